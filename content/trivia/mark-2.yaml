- id: mark-herodias
  level: 2
  prompt: Which woman bore a grudge against John the Baptist and wanted him put to death?
  answer: Herodias
  wrong:
    - Bernice
    - Drusilla
    - Sapphira
  ref: Mark 6:18-19
  keywords:
    - Herodias

- id: mark-herod-birthday
  level: 2
  prompt: On what occasion did the dance take place that cost John the Baptist his life?
  answer: Herod’s birthday
  wrong:
    - Herod’s wedding
    - Herod’s coronation
    - Herod’s return from Rome
  ref: Mark 6:21-22
  keywords:
    - birthday

- id: mark-baptist-head
  level: 1
  prompt: What did the girl who danced for Herod ask as her reward?
  answer: The head of John the Baptist
  wrong:
    - A full half of his kingdom
    - The release of a prisoner
    - A palace beside the lake
  ref: Mark 6:22-25
  keywords:
    - head of John the Baptist

- id: mark-without-shepherd
  level: 2
  prompt: >-
    In Mark, why did Jesus pity the crowd that met him before the feeding of the five thousand?
  answer: They were like untended sheep
  wrong:
    - They were like fatherless children
    - They were like reeds in the wind
    - They were like a city without walls
  ref: Mark 6:34
  keywords:
    - sheep not having a shepherd

- id: mark-loaves-fish
  level: 1
  prompt: With what food did Jesus feed the five thousand?
  answer: Five loaves and two fish
  wrong:
    - Two loaves and five fish
    - Seven loaves and three fish
    - Twelve loaves and one fish
  ref: Mark 6:41-44
  keywords:
    - five loaves
    - two fishes

- id: mark-twelve-baskets
  level: 1
  prompt: How many baskets of fragments were gathered after the five thousand had eaten?
  answer: Twelve
  wrong:
    - Seven
    - Five
    - Seventy
  ref: Mark 6:42-44
  keywords:
    - twelve

- id: mark-thought-ghost
  level: 2
  prompt: What did the disciples think they were seeing when Jesus came walking on the sea?
  answer: A ghost
  wrong:
    - An angel
    - Elijah
    - A distant sail
  ref: Mark 6:49
  keywords:
    - apparition

- id: mark-corban
  level: 3
  prompt: >-
    Which word, meaning a gift to God, did Jesus say was used as an excuse for not supporting
    parents?
  answer: Corban
  wrong:
    - Mammon
    - Raca
    - Hosanna
  ref: Mark 7:11-12
  keywords:
    - Corban

- id: mark-what-defiles
  level: 2
  prompt: What did Jesus teach really defiles a person?
  answer: What comes out of the heart
  wrong:
    - What goes into the mouth
    - What is bought at market
    - What has touched the dead
  ref: Mark 7:20-23
  keywords:
    - out of the heart

- id: mark-ephphatha
  level: 2
  prompt: What does “Ephphatha”, spoken by Jesus as he healed a deaf man, mean?
  answer: Be opened
  wrong:
    - Be still
    - Be made clean
    - Rise up
  ref: Mark 7:32-35
  keywords:
    - Be thou opened

- id: mark-four-thousand
  level: 3
  prompt: About how many people did Jesus feed with seven loaves and a few small fish?
  answer: Four thousand
  wrong:
    - Five thousand
    - Seven thousand
    - Three thousand
  ref: Mark 8:6-9
  keywords:
    - four thousand

- id: mark-trees-walking
  level: 3
  prompt: When the blind man of Bethsaida first began to see, what did people look like to him?
  answer: Walking trees
  wrong:
    - Drifting clouds
    - Flickering flames
    - Grazing sheep
  ref: Mark 8:22-24
  keywords:
    - trees

- id: mark-take-up-cross
  level: 1
  prompt: What must anyone who would follow Jesus take up, after denying himself?
  answer: His cross
  wrong:
    - His staff
    - His sword
    - His lamp
  ref: Mark 8:34
  keywords:
    - take up his cross

- id: mark-transfiguration-witnesses
  level: 1
  prompt: Which three disciples saw Jesus transfigured?
  answer: Peter, James and John
  wrong:
    - Peter, Andrew and Philip
    - James, John and Thomas
    - Peter, Matthew and John
  ref: Mark 9:2
  keywords:
    - Peter and James and John

- id: mark-transfiguration-visitors
  level: 1
  prompt: Which two men appeared talking with Jesus at the Transfiguration?
  answer: Moses and Elijah
  wrong:
    - Abraham and David
    - Enoch and Elijah
    - Moses and Aaron
  ref: Mark 9:2-4
  keywords:
    - Elias
    - Moses

- id: mark-transfiguration-tents
  level: 2
  prompt: What did Peter offer to make on the mountain of the Transfiguration?
  answer: Three tents
  wrong:
    - Three altars
    - A stone pillar
    - A signal fire
  ref: Mark 9:5
  keywords:
    - three tabernacles

- id: mark-help-unbelief
  level: 3
  prompt: Who cried out to Jesus that he believed, and begged help for his unbelief?
  answer: The father of a possessed boy
  wrong:
    - The ruler of a synagogue
    - A leper on the road to Jerusalem
    - The apostle Thomas
  ref: Mark 9:20-24
  keywords:
    - father of the boy
    - help my unbelief

- id: mark-argued-greatest
  level: 2
  prompt: >-
    What had the disciples argued about on the road to Capernaum, so that they kept silent when
    Jesus asked?
  answer: Which of them was greatest
  wrong:
    - Who should hold the purse
    - Who had left the bread
    - Whether to pay the tax
  ref: Mark 9:33-34
  keywords:
    - greatest

- id: mark-millstone
  level: 2
  prompt: What had better be hung round a man’s neck than that he lead a little one into sin?
  answer: A millstone
  wrong:
    - An anchor
    - An iron yoke
    - A prison chain
  ref: Mark 9:42
  keywords:
    - millstone

- id: mark-joined-together
  level: 1
  prompt: Of what was Jesus speaking when he said that no one may separate what God has joined?
  answer: Husband and wife
  wrong:
    - Body and soul
    - King and people
    - Faith and works
  ref: Mark 10:7-9
  keywords:
    - wife
    - joined together

- id: mark-children-come
  level: 1
  prompt: What did Jesus do when the disciples tried to turn away people bringing children?
  answer: Embraced and blessed the children
  wrong:
    - Asked the parents to come later
    - Sent the children home
    - Withdrew across the lake by boat
  ref: Mark 10:13-16
  keywords:
    - embracing them
    - blessed them

- id: mark-ransom
  level: 2
  prompt: >-
    For what did the Son of Man come, as Jesus told the disciples who were angry with James and
    John?
  answer: To serve and to give his life
  wrong:
    - To restore the throne to Israel
    - To give each disciple a kingdom
    - To be served by all the nations
  ref: Mark 10:41-45
  keywords:
    - to minister
    - give his life

- id: mark-bartimaeus
  level: 2
  prompt: What was the name of the blind beggar whom Jesus healed at Jericho?
  answer: Bartimaeus
  wrong:
    - Bartholomew
    - Zacchaeus
    - Malchus
  ref: Mark 10:46, 51-52
  keywords:
    - Bartimeus

- id: mark-fig-tree
  level: 1
  prompt: What kind of tree withered after Jesus found nothing on it but leaves?
  answer: A fig tree
  wrong:
    - An olive tree
    - A date palm
    - An almond tree
  ref: Mark 11:13-14, 20
  keywords:
    - fig tree
    - dried up

- id: mark-authority-question
  level: 3
  prompt: When asked by what authority he acted, what did Jesus ask in return?
  answer: Where John’s baptism was from
  wrong:
    - Whether one may heal on the sabbath
    - Whose son the Christ was to be
    - Which commandment was the greatest
  ref: Mark 11:28-30
  keywords:
    - baptism of John

- id: mark-wicked-tenants
  level: 2
  prompt: In the parable of the wicked tenants, whom did the vineyard’s owner send last of all?
  answer: His son
  wrong:
    - His steward
    - His brother
    - His oldest servant
  ref: Mark 12:6
  keywords:
    - one son

- id: mark-sadducees-resurrection
  level: 2
  prompt: >-
    Which group, who denied the resurrection, asked Jesus about a woman married to seven brothers?
  answer: The Sadducees
  wrong:
    - The Pharisees
    - The Herodians
    - The Zealots
  ref: Mark 12:18-23
  keywords:
    - Sadducees

- id: mark-like-angels
  level: 2
  prompt: Whom will those who rise from the dead be like, says Jesus, since they do not marry?
  answer: The angels
  wrong:
    - The prophets
    - The Nazirites
    - The Levites
  ref: Mark 12:25
  keywords:
    - angels

- id: mark-widow-mite
  level: 1
  prompt: Why did Jesus say that the poor widow had put more into the treasury than all the rest?
  answer: She gave all she had
  wrong:
    - She gave when no one saw her
    - She gave every single day
    - She gave her dowry jewels
  ref: Mark 12:42-44
  keywords:
    - all she had

- id: mark-temple-stones
  level: 2
  prompt: What did Jesus foretell when a disciple admired the great buildings of the Temple?
  answer: Not one stone would be left on another
  wrong:
    - They would stand to the end of time
    - They would become a palace for Caesar
    - All nations would bring gold to them
  ref: Mark 13:1-2
  keywords:
    - stone upon a stone

- id: mark-simon-leper
  level: 3
  prompt: >-
    In whose house at Bethany, according to Mark, did a woman pour costly ointment on Jesus’ head?
  answer: Simon the leper’s
  wrong:
    - Simon the tanner’s
    - Simon the Zealot’s
    - Simon of Cyrene’s
  ref: Mark 14:3
  keywords:
    - Simon the leper

- id: mark-man-with-pitcher
  level: 3
  prompt: Whom were two disciples told to follow in order to find the room for the Passover?
  answer: A man carrying water
  wrong:
    - A boy leading a lamb
    - A woman selling bread
    - A Levite holding a lamp
  ref: Mark 14:13-15
  keywords:
    - pitcher of water

- id: mark-abba
  level: 2
  prompt: By what Aramaic word did Jesus address God in Gethsemane?
  answer: Abba
  wrong:
    - Rabboni
    - Eloi
    - Maranatha
  ref: Mark 14:36
  keywords:
    - Abba

- id: mark-young-man-flees
  level: 3
  prompt: What did a young man leave in the hands of those who seized him at Jesus’ arrest?
  answer: A linen cloth
  wrong:
    - A leather belt
    - A lantern
    - A pair of sandals
  ref: Mark 14:51-52
  keywords:
    - linen cloth

- id: mark-high-priest-tears
  level: 2
  prompt: What did the high priest do when Jesus declared that he was the Christ?
  answer: Tore his garments
  wrong:
    - Stopped his ears
    - Fell to the ground
    - Threw dust in the air
  ref: Mark 14:61-63
  keywords:
    - rending his garments

- id: mark-simon-cyrene
  level: 1
  prompt: Who was made to help carry the cross of Jesus?
  answer: Simon of Cyrene
  wrong:
    - Joseph of Arimathea
    - Lazarus of Bethany
    - Saul of Tarsus
  ref: Mark 15:21
  keywords:
    - Simon
    - Cyrenian

- id: mark-cyrene-sons
  level: 3
  prompt: Whom does Mark name as the sons of Simon of Cyrene?
  answer: Alexander and Rufus
  wrong:
    - James and Joses
    - Jason and Sosipater
    - Gaius and Aristarchus
  ref: Mark 15:21
  keywords:
    - Alexander
    - Rufus

- id: mark-golgotha
  level: 1
  prompt: To what place was Jesus led to be crucified?
  answer: Golgotha
  wrong:
    - Gethsemane
    - Gehenna
    - Gilgal
  ref: Mark 15:22-24
  keywords:
    - Golgotha

- id: mark-eloi
  level: 2
  prompt: What was Jesus asking when he cried from the cross in words beginning “Eloi, Eloi”?
  answer: Why God had forsaken him
  wrong:
    - When Elijah would come
    - Who would help his mother
    - Where his friends had gone
  ref: Mark 15:34
  keywords:
    - forsaken me

- id: mark-centurion-confession
  level: 2
  prompt: In Mark, who saw how Jesus died and declared that this man was the Son of God?
  answer: The centurion
  wrong:
    - The good thief
    - Simon of Cyrene
    - Nicodemus
  ref: Mark 15:39
  keywords:
    - centurion

- id: mark-arimathea
  level: 1
  prompt: Who went boldly to Pilate and asked for the body of Jesus?
  answer: Joseph of Arimathea
  wrong:
    - Lazarus of Bethany
    - Simon of Cyrene
    - Mary Magdalene
  ref: Mark 15:43
  keywords:
    - Joseph of Arimathea

- id: mark-women-worry
  level: 2
  prompt: What were the women asking one another on their way to the tomb on Easter morning?
  answer: Who would roll back the stone
  wrong:
    - Whether the guards would let them by
    - Where they could buy more spices
    - Which tomb was the right one
  ref: Mark 16:2-3
  keywords:
    - roll us back the stone

- id: mark-tell-peter
  level: 3
  prompt: >-
    In Mark, which disciple is singled out by name in the message given to the women at the empty
    tomb?
  answer: Peter
  wrong:
    - John
    - Thomas
    - James
  ref: Mark 16:6-7
  keywords:
    - Peter
