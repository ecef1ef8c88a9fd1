- id: luke-boy-jesus-age
  level: 1
  prompt: How old was Jesus when he stayed behind in Jerusalem without his parents’ knowledge?
  answer: Twelve
  wrong:
    - Seven
    - Nine
    - Fifteen
  ref: Luke 2:42-43
  keywords:
    - twelve years old

- id: luke-finding-temple
  level: 1
  prompt: Where did Mary and Joseph find the boy Jesus after three days?
  answer: Among the teachers in the Temple
  wrong:
    - Among his cousins in the caravan
    - At a friend’s house in Bethany
    - At prayer on the Mount of Olives
  ref: Luke 2:46
  keywords:
    - temple
    - doctors

- id: luke-obedient-nazareth
  level: 1
  prompt: What does Luke say of the boy Jesus after he was found in the Temple?
  answer: He went home and obeyed his parents
  wrong:
    - He stayed to study with the teachers
    - He went to live in the desert
    - He began to preach in Galilee
  ref: Luke 2:51
  keywords:
    - subject to them

- id: luke-baptist-emperor
  level: 3
  prompt: In which emperor’s fifteenth year did the word of God come to John in the desert?
  answer: Tiberius
  wrong:
    - Augustus
    - Caligula
    - Claudius
  ref: Luke 3:1-2
  keywords:
    - Tiberius

- id: luke-two-coats
  level: 2
  prompt: What did John the Baptist tell the man with two coats to do?
  answer: Share with one who has none
  wrong:
    - Sell both and buy sackcloth
    - Offer the better one at the Temple
    - Keep one for the sabbath
  ref: Luke 3:11
  keywords:
    - give to him that hath none

- id: luke-baptist-soldiers
  level: 3
  prompt: With what did John the Baptist tell soldiers to be content?
  answer: Their pay
  wrong:
    - Their rank
    - Their quarters
    - Their share of spoil
  ref: Luke 3:14
  keywords:
    - content with your pay

- id: luke-baptism-praying
  level: 3
  prompt: According to Luke, what was the newly baptised Jesus doing when heaven opened?
  answer: Praying
  wrong:
    - Preaching
    - Healing
    - Weeping
  ref: Luke 3:21
  keywords:
    - praying

- id: luke-age-at-ministry
  level: 2
  prompt: About how old was Jesus when he began his public ministry?
  answer: Thirty
  wrong:
    - Twenty
    - Twenty-five
    - Forty
  ref: Luke 3:23
  keywords:
    - thirty years

- id: luke-genealogy-adam
  level: 3
  prompt: Who is the earliest man named in Luke’s genealogy of Jesus?
  answer: Adam
  wrong:
    - Abraham
    - Noah
    - Enoch
  ref: Luke 3:38
  keywords:
    - Adam

- id: luke-nazareth-scroll
  level: 2
  prompt: From which prophet did Jesus read in the synagogue at Nazareth?
  answer: Isaiah
  wrong:
    - Jeremiah
    - Ezekiel
    - Micah
  ref: Luke 4:16-18
  keywords:
    - Isaias

- id: luke-today-fulfilled
  level: 2
  prompt: >-
    What did Jesus say of the passage that he had just read aloud in the synagogue at Nazareth?
  answer: It was fulfilled that very day
  wrong:
    - It was sealed until the end
    - It spoke of John the Baptist
    - It had been wrongly copied
  ref: Luke 4:20-21
  keywords:
    - This day is fulfilled

- id: luke-prophet-own-country
  level: 1
  prompt: Where, said Jesus, is no prophet accepted?
  answer: In his own country
  wrong:
    - In a king’s palace
    - Among the rich
    - In a foreign land
  ref: Luke 4:24
  keywords:
    - own country

- id: luke-naaman
  level: 3
  prompt: Which cleansed leper did Jesus recall in his sermon at Nazareth?
  answer: Naaman
  wrong:
    - Gehazi
    - Uzziah
    - Miriam
  ref: Luke 4:27
  keywords:
    - Naaman

- id: luke-nazareth-cliff
  level: 2
  prompt: What did the people of Nazareth try to do after hearing Jesus in their synagogue?
  answer: Throw him from a hilltop
  wrong:
    - Make him their king
    - Hand him over to Herod
    - Shut him in a cistern
  ref: Luke 4:28-30
  keywords:
    - brow of the hill

- id: luke-boat-pulpit
  level: 2
  prompt: From whose boat did Jesus teach the crowd at the Lake of Gennesaret?
  answer: Simon’s
  wrong:
    - Zebedee’s
    - Philip’s
    - Levi’s
  ref: Luke 5:1-3
  keywords:
    - Simon
    - out of the ship

- id: luke-into-the-deep
  level: 2
  prompt: After teaching from Simon’s boat, where did Jesus tell him to go and let down the nets?
  answer: Out into deep water
  wrong:
    - Close to the reeds
    - To the river mouth
    - To the far shore
  ref: Luke 5:4
  keywords:
    - into the deep

- id: luke-peter-sinful
  level: 2
  prompt: How did Simon Peter respond to the catch of fish that nearly sank two boats?
  answer: He begged Jesus to leave
  wrong:
    - He offered Jesus half of the catch
    - He ran to tell the whole town
    - He asked Jesus to stay at his house
  ref: Luke 5:7-8
  keywords:
    - Depart from me
    - sinful man

- id: luke-levi-feast
  level: 3
  prompt: According to Luke, what did Levi do for Jesus just after being called?
  answer: Gave a great feast
  wrong:
    - Bought him a boat
    - Paid his Temple tax
    - Wrote down his words
  ref: Luke 5:27-29
  keywords:
    - great feast

- id: luke-night-before-twelve
  level: 2
  prompt: How did Jesus spend the night before he chose the twelve apostles?
  answer: Praying on a mountain
  wrong:
    - Fishing on the lake
    - Teaching in a house
    - Walking to Jerusalem
  ref: Luke 6:12-13
  keywords:
    - whole night
    - prayer

- id: luke-simon-zealot
  level: 2
  prompt: Which of the Twelve was called the Zealot?
  answer: Simon
  wrong:
    - Philip
    - Thomas
    - James
  ref: Luke 6:15
  keywords:
    - Simon who is called Zelotes

- id: luke-woe-spoken-well
  level: 3
  prompt: Why does Jesus say “Woe to you” when everyone speaks well of you?
  answer: False prophets were treated so
  wrong:
    - Flatterers expect a reward
    - Envy is sure to follow
    - Fame is soon forgotten
  ref: Luke 6:26
  keywords:
    - false prophets

- id: luke-be-merciful
  level: 2
  prompt: >-
    In Luke’s sermon on the plain, in which quality are the disciples told to be like their Father?
  answer: Mercy
  wrong:
    - Wisdom
    - Strength
    - Knowledge
  ref: Luke 6:36
  keywords:
    - merciful

- id: luke-blind-guide
  level: 2
  prompt: What happens, says Jesus, when one blind man leads another?
  answer: Both fall into a pit
  wrong:
    - Both walk in a circle
    - Both are robbed on the road
    - Both miss the feast
  ref: Luke 6:39
  keywords:
    - fall into the ditch

- id: luke-centurion-synagogue
  level: 3
  prompt: What had the centurion of Capernaum done that led the Jewish elders to plead for him?
  answer: Built their synagogue
  wrong:
    - Freed their prisoners
    - Lowered their taxes
    - Dug a well for their town
  ref: Luke 7:3-5
  keywords:
    - built us a synagogue

- id: luke-nain
  level: 2
  prompt: At the gate of which town did Jesus raise a widow’s only son?
  answer: Nain
  wrong:
    - Cana
    - Bethany
    - Jericho
  ref: Luke 7:11-15
  keywords:
    - Naim
    - only son

- id: luke-sinful-woman-hair
  level: 1
  prompt: With what did the sinful woman in the Pharisee’s house dry the feet of Jesus?
  answer: Her hair
  wrong:
    - Her veil
    - Her sleeve
    - A towel
  ref: Luke 7:37-38
  keywords:
    - hairs of her head

- id: luke-two-debtors
  level: 2
  prompt: In Jesus’ story told to Simon the Pharisee, which debtor will love the creditor more?
  answer: The one who was forgiven more
  wrong:
    - The one who repaid him sooner
    - The one who had borrowed less
    - The one who had known him longer
  ref: Luke 7:41-43
  keywords:
    - forgave most

- id: luke-magdalene-demons
  level: 2
  prompt: From which woman had seven demons gone out?
  answer: Mary Magdalene
  wrong:
    - Mary of Clopas
    - Joanna
    - Susanna
  ref: Luke 8:2
  keywords:
    - Magdalen
    - seven devils

- id: luke-joanna
  level: 3
  prompt: Which of the women who provided for Jesus was married to Herod’s steward?
  answer: Joanna
  wrong:
    - Susanna
    - Salome
    - Martha
  ref: Luke 8:3
  keywords:
    - Joanna
    - steward

- id: luke-herod-perplexed
  level: 2
  prompt: Which rumour about Jesus perplexed Herod the tetrarch?
  answer: That John had risen from the dead
  wrong:
    - That he was an agent of Rome
    - That he was raising an army
    - That he was Herod’s own kinsman
  ref: Luke 9:7-9
  keywords:
    - John was risen from the dead

- id: luke-transfiguration-talk
  level: 3
  prompt: According to Luke, what did Moses and Elijah speak of with Jesus on the mountain?
  answer: His coming death in Jerusalem
  wrong:
    - The giving of the law on Sinai
    - The choosing of the apostles
    - The day of the world’s end
  ref: Luke 9:30-31
  keywords:
    - decease
    - Jerusalem

- id: luke-fire-from-heaven
  level: 2
  prompt: Which disciples wanted to call down fire on a Samaritan village?
  answer: James and John
  wrong:
    - Peter and Andrew
    - Philip and Thomas
    - Simon and Jude
  ref: Luke 9:52-54
  keywords:
    - James and John
    - fire

- id: luke-plough
  level: 2
  prompt: >-
    Who, says Jesus, is not fit for the kingdom of God once he has put his hand to the plough?
  answer: One who looks back
  wrong:
    - One who works for pay
    - One who grows weary
    - One who starts late
  ref: Luke 9:62
  keywords:
    - looking back

- id: luke-disciples-pairs
  level: 2
  prompt: >-
    In Luke, how did Jesus send out the larger band of disciples to the towns he meant to visit?
  answer: In pairs
  wrong:
    - One by one
    - In sevens
    - By families
  ref: Luke 10:1
  keywords:
    - two and two

- id: luke-peace-to-house
  level: 3
  prompt: What were the disciples sent ahead by Jesus to do first on entering a house?
  answer: Wish it peace
  wrong:
    - Ask for water
    - Call it to repent
    - Seek out its sick
  ref: Luke 10:5
  keywords:
    - Peace be to this house

- id: luke-satan-lightning
  level: 2
  prompt: Jesus said that he saw Satan fall from heaven like what?
  answer: Lightning
  wrong:
    - A millstone
    - Hail
    - A withered leaf
  ref: Luke 10:18
  keywords:
    - lightning

- id: luke-names-in-heaven
  level: 3
  prompt: >-
    When the disciples returned glad that demons obeyed them, what better reason for joy did Jesus
    give?
  answer: Their names were written in heaven
  wrong:
    - Their fame had reached Jerusalem
    - Their journeys were now at an end
    - Their enemies had been put to shame
  ref: Luke 10:20
  keywords:
    - names are written in heaven

- id: luke-samaritan-question
  level: 1
  prompt: Which question did Jesus answer with the parable of the Good Samaritan?
  answer: Who is my neighbour?
  wrong:
    - What is truth?
    - How often must I forgive?
    - Who is the greatest?
  ref: Luke 10:29-30
  keywords:
    - who is my neighbour

- id: luke-samaritan-road
  level: 2
  prompt: In the parable of the Good Samaritan, where was the traveller from Jerusalem going?
  answer: Jericho
  wrong:
    - Emmaus
    - Damascus
    - Joppa
  ref: Luke 10:30
  keywords:
    - Jericho

- id: luke-samaritan-passers
  level: 1
  prompt: Which two men passed by the wounded traveller before the Samaritan came?
  answer: A priest and a Levite
  wrong:
    - A scribe and a Pharisee
    - A soldier and a merchant
    - A judge and an elder
  ref: Luke 10:31-33
  keywords:
    - priest
    - Levite

- id: luke-samaritan-wounds
  level: 2
  prompt: What did the Good Samaritan pour on the traveller’s wounds?
  answer: Oil and wine
  wrong:
    - Water and salt
    - Myrrh and aloes
    - Milk and honey
  ref: Luke 10:33-34
  keywords:
    - oil and wine

- id: luke-samaritan-inn
  level: 1
  prompt: Where did the Good Samaritan take the man he found half dead?
  answer: To an inn
  wrong:
    - To his own home
    - To a synagogue
    - To a physician
  ref: Luke 10:34
  keywords:
    - inn
