- id: luke-ten-lepers
  level: 1
  prompt: Of the ten lepers whom Jesus cleansed, how many came back to thank him?
  answer: One
  wrong:
    - Three
    - Five
    - Nine
  ref: Luke 17:15-17
  keywords:
    - one of them
    - giving thanks

- id: luke-grateful-leper
  level: 2
  prompt: Of what people was the one leper in ten who returned to thank Jesus?
  answer: The Samaritans
  wrong:
    - The Galileans
    - The Romans
    - The Syrians
  ref: Luke 17:15-16
  keywords:
    - Samaritan

- id: luke-lots-wife
  level: 3
  prompt: >-
    Warning against turning back on the day of the Son of Man, whom did Jesus tell his disciples to
    remember?
  answer: Lot’s wife
  wrong:
    - Job’s wife
    - Noah’s sons
    - Jephthah’s daughter
  ref: Luke 17:31-32
  keywords:
    - Remember Lot

- id: luke-persistent-widow
  level: 2
  prompt: Why did the unjust judge in the parable finally give the widow justice?
  answer: She kept on troubling him
  wrong:
    - She offered him a bribe
    - He came to fear God
    - The king ordered him to
  ref: Luke 18:4-5
  keywords:
    - troublesome

- id: luke-pharisee-boast
  level: 3
  prompt: How often does the Pharisee praying in the Temple boast that he fasts?
  answer: Twice a week
  wrong:
    - Once a month
    - Every other day
    - Every sabbath eve
  ref: Luke 18:11-12
  keywords:
    - twice in a week

- id: luke-publican-prayer
  level: 1
  prompt: >-
    In the parable of two men praying in the Temple, what does the tax collector ask of God?
  answer: Mercy on him, a sinner
  wrong:
    - A reward for his fasting
    - Justice against his enemies
    - Wisdom in his work
  ref: Luke 18:13
  keywords:
    - merciful to me a sinner

- id: luke-zacchaeus-town
  level: 2
  prompt: In which town did Jesus meet Zacchaeus?
  answer: Jericho
  wrong:
    - Bethany
    - Capernaum
    - Emmaus
  ref: Luke 19:1-2
  keywords:
    - Jericho

- id: luke-zacchaeus-tree
  level: 1
  prompt: Who climbed a sycamore tree in order to see Jesus?
  answer: Zacchaeus
  wrong:
    - Nicodemus
    - Bartimaeus
    - Jairus
  ref: Luke 19:2-4
  keywords:
    - Zacheus
    - sycamore

- id: luke-zacchaeus-work
  level: 1
  prompt: How did Zacchaeus make his living?
  answer: Collecting taxes
  wrong:
    - Changing money
    - Selling purple cloth
    - Copying scrolls
  ref: Luke 19:2
  keywords:
    - chief of the publicans

- id: luke-zacchaeus-promise
  level: 2
  prompt: How much of his property did Zacchaeus say he would give to the poor?
  answer: Half
  wrong:
    - A tenth
    - A third
    - All
  ref: Luke 19:8
  keywords:
    - half of my goods

- id: luke-son-of-man-seeks
  level: 1
  prompt: At the house of Zacchaeus, what did Jesus say the Son of Man had come to do?
  answer: Seek and save the lost
  wrong:
    - Judge the nations
    - Overthrow the mighty
    - Cleanse the Temple
  ref: Luke 19:10
  keywords:
    - to seek and to save

- id: luke-stones-cry-out
  level: 2
  prompt: What did Jesus say would cry out if his disciples kept silent as he neared Jerusalem?
  answer: The stones
  wrong:
    - The angels
    - The trees
    - The dead
  ref: Luke 19:39-40
  keywords:
    - stones will cry out

- id: luke-weeps-over-city
  level: 2
  prompt: What did Jesus do when he came in sight of Jerusalem on Palm Sunday, according to Luke?
  answer: Wept over it
  wrong:
    - Knelt and kissed the ground
    - Sang a psalm
    - Lifted his hands to bless it
  ref: Luke 19:41
  keywords:
    - wept over it

- id: luke-no-defence-prepared
  level: 2
  prompt: >-
    Why did Jesus tell his disciples not to prepare their defence before kings and governors?
  answer: He would give them words and wisdom
  wrong:
    - They were to keep silent in court
    - Angels would carry them away
    - No judge would listen to them
  ref: Luke 21:12-15
  keywords:
    - a mouth and wisdom

- id: luke-passover-preparers
  level: 3
  prompt: Which two disciples does Luke say were sent to prepare the Passover?
  answer: Peter and John
  wrong:
    - Andrew and Philip
    - James and John
    - Thomas and Judas
  ref: Luke 22:8
  keywords:
    - Peter and John

- id: luke-do-this
  level: 1
  prompt: >-
    At which meal did Jesus break bread and tell the apostles to do the same in memory of him?
  answer: The Last Supper
  wrong:
    - The wedding at Cana
    - The supper at Emmaus
    - Levi’s banquet
  ref: Luke 22:14-19
  keywords:
    - commemoration of me

- id: luke-sift-as-wheat
  level: 3
  prompt: >-
    Jesus warned Simon that Satan wanted to sift the disciples. What was Simon to do once he had
    turned back?
  answer: Strengthen his brothers
  wrong:
    - Return to his nets
    - Fast for forty days
    - Flee from Jerusalem
  ref: Luke 22:31-32
  keywords:
    - confirm thy brethren

- id: luke-agony-prayer
  level: 1
  prompt: What did Jesus add after asking the Father to take the cup from him?
  answer: That God’s will be done
  wrong:
    - That Judas be turned back
    - That Elijah be sent to him
    - That the night pass quickly
  ref: Luke 22:42
  keywords:
    - not my will, but thine be done

- id: luke-agony-angel
  level: 2
  prompt: In Luke, who came to strengthen Jesus during his agony on the Mount of Olives?
  answer: An angel
  wrong:
    - His mother
    - Elijah
    - John
  ref: Luke 22:43
  keywords:
    - angel

- id: luke-agony-sweat
  level: 1
  prompt: What did the sweat of Jesus become like as he prayed in his agony?
  answer: Drops of blood
  wrong:
    - Morning dew
    - Beads of oil
    - Winter rain
  ref: Luke 22:44
  keywords:
    - drops of blood

- id: luke-ear-healed
  level: 2
  prompt: What miracle does Luke record during the arrest of Jesus?
  answer: He healed a servant’s ear
  wrong:
    - He blinded the soldiers
    - He loosed his own bonds
    - He put out the torches
  ref: Luke 22:50-51
  keywords:
    - touched his ear

- id: luke-lord-looks
  level: 3
  prompt: According to Luke, what did Jesus do as the cock crowed after Peter’s denials?
  answer: Turned to look at him
  wrong:
    - Called out Peter’s name
    - Bowed his head and wept
    - Sent John to find Peter
  ref: Luke 22:60-61
  keywords:
    - looked on Peter

- id: luke-sent-to-herod
  level: 2
  prompt: To whom did Pilate send Jesus on learning that he was a Galilean?
  answer: Herod
  wrong:
    - Annas
    - Caesar
    - Felix
  ref: Luke 23:6-7
  keywords:
    - Herod

- id: luke-herod-hope
  level: 3
  prompt: Why was Herod glad when Jesus was brought before him?
  answer: He hoped to see a miracle
  wrong:
    - He wished to ask forgiveness
    - He wanted a dream explained
    - He expected a large ransom
  ref: Luke 23:8
  keywords:
    - hoped to see some sign

- id: luke-herod-pilate-friends
  level: 3
  prompt: Which two former enemies became friends on the day Jesus was tried?
  answer: Herod and Pilate
  wrong:
    - Annas and Caiaphas
    - Pilate and Caiaphas
    - Herod and Philip
  ref: Luke 23:12
  keywords:
    - Herod and Pilate were made friends

- id: luke-daughters-jerusalem
  level: 2
  prompt: For whom did Jesus tell the women of Jerusalem to weep, on his way to Calvary?
  answer: Themselves and their children
  wrong:
    - The soldiers who led him away
    - The two men condemned with him
    - His mother and his disciples
  ref: Luke 23:28
  keywords:
    - for yourselves and for your children

- id: luke-father-forgive
  level: 1
  prompt: What did Jesus ask the Father to do for those who crucified him?
  answer: Forgive them
  wrong:
    - Judge them
    - Scatter them
    - Send them a sign
  ref: Luke 23:33-34
  keywords:
    - forgive them

- id: luke-good-thief
  level: 1
  prompt: To whom did Jesus promise, “This day thou shalt be with me in paradise”?
  answer: A criminal crucified beside him
  wrong:
    - The centurion guarding the cross
    - The man who carried his cross
    - The disciple whom he loved
  ref: Luke 23:39-43
  keywords:
    - paradise

- id: luke-last-words
  level: 2
  prompt: In Luke, what does Jesus commend into the Father’s hands as he dies?
  answer: His spirit
  wrong:
    - His mother
    - His disciples
    - His people
  ref: Luke 23:46
  keywords:
    - commend my spirit

- id: luke-women-spices
  level: 1
  prompt: What were the women bringing to the tomb at dawn on Easter day?
  answer: Spices
  wrong:
    - Lilies
    - Bread and wine
    - A shroud
  ref: Luke 24:1
  keywords:
    - spices

- id: luke-living-among-dead
  level: 2
  prompt: In Luke, what did two men in shining garments ask the women at the tomb?
  answer: Why they sought the living among the dead
  wrong:
    - Why they had come without the apostles
    - Who had rolled the stone away for them
    - What they were carrying in their jars
  ref: Luke 24:4-5
  keywords:
    - living with the dead

- id: luke-idle-tale
  level: 2
  prompt: How did the apostles first take the women’s report of the empty tomb, in Luke?
  answer: They thought it nonsense
  wrong:
    - They broke into song
    - They set out for Galilee
    - They told the chief priests
  ref: Luke 24:10-11
  keywords:
    - idle tales

- id: luke-emmaus
  level: 1
  prompt: To which village were two disciples walking when the risen Jesus joined them?
  answer: Emmaus
  wrong:
    - Bethany
    - Bethphage
    - Nain
  ref: Luke 24:13-15
  keywords:
    - Emmaus

- id: luke-cleopas
  level: 3
  prompt: Which of the two disciples on the road to Emmaus does Luke name?
  answer: Cleopas
  wrong:
    - Matthias
    - Barnabas
    - Silas
  ref: Luke 24:18
  keywords:
    - Cleophas

- id: luke-emmaus-scriptures
  level: 2
  prompt: What did the risen Jesus explain to the two disciples on the road to Emmaus?
  answer: What the Scriptures said of him
  wrong:
    - How the stone had been moved
    - When the world would come to its end
    - Who should take the place of Judas
  ref: Luke 24:27
  keywords:
    - expounded
    - scriptures

- id: luke-emmaus-bread
  level: 1
  prompt: At what moment did the disciples at Emmaus recognise Jesus?
  answer: When he broke the bread
  wrong:
    - When he spoke their names
    - When he showed his wounds
    - When he washed their feet
  ref: Luke 24:30-31
  keywords:
    - brake
    - knew him

- id: luke-risen-eats-fish
  level: 2
  prompt: What did the risen Jesus eat in front of the disciples in Jerusalem?
  answer: Fish
  wrong:
    - Lamb
    - Figs
    - Olives
  ref: Luke 24:41-43
  keywords:
    - broiled fish

- id: luke-ascension-place
  level: 3
  prompt: >-
    In Luke’s Gospel, as far as which village does Jesus lead the disciples before he ascends?
  answer: Bethany
  wrong:
    - Emmaus
    - Bethlehem
    - Ephraim
  ref: Luke 24:50-51
  keywords:
    - Bethania

- id: luke-ascension-blessing
  level: 3
  prompt: In Luke’s Gospel, what is Jesus doing at the moment he is carried up to heaven?
  answer: Blessing the disciples
  wrong:
    - Breaking bread with them
    - Singing a psalm
    - Kneeling in prayer
  ref: Luke 24:50-51
  keywords:
    - whilst he blessed them
