- id: judith-king
  level: 3
  prompt: In the Book of Judith, which king sends his general to subdue the lands of the west?
  answer: Nebuchadnezzar
  wrong:
    - Esarhaddon
    - Sennacherib
    - Shalmaneser
  ref: Judith 2:4-6
  keywords: [Nabuchodonosor, west]

- id: judith-achior
  level: 3
  prompt: Which Ammonite leader warned Holofernes that God would defend Israel unless it had sinned?
  answer: Achior
  wrong:
    - Nahash
    - Hanun
    - Tobiah
  ref: Judith 5:20-22
  keywords: [Achior, defend]

- id: judith-water
  level: 2
  prompt: How did Holofernes try to force Judith’s town to surrender?
  answer: By cutting off its water
  wrong:
    - By setting fire to its gates
    - By digging under its walls
    - By bribing its elders
  ref: Judith 7:17-21
  keywords: [water]

- id: judith-five-days
  level: 3
  prompt: How long did Uzziah ask Judith’s besieged townsfolk to wait for God’s help before giving in?
  answer: Five days
  wrong:
    - Three days
    - Seven days
    - Forty days
  ref: Judith 7:30-31
  keywords: [five days]

- id: judith-widow
  level: 1
  prompt: What was Judith’s state of life when she saved her people?
  answer: A widow
  wrong:
    - A new bride
    - A slave
    - A queen
  ref: Judith 8:4
  keywords: [widow]

- id: judith-husband
  level: 3
  prompt: How did Judith’s husband Manasseh die?
  answer: Of the heat at harvest
  wrong:
    - Of a wound received in battle
    - Of a fall from his own roof
    - Of a snakebite in his vineyard
  ref: Judith 8:2-3
  keywords: [barley harvest, heat]

- id: judith-rebuke
  level: 2
  prompt: Why did Judith rebuke the elders of her besieged town?
  answer: They had set God a time limit
  wrong:
    - They had hoarded the last food
    - They had consulted a soothsayer
    - They had sent to Egypt for help
  ref: Judith 8:11-14
  keywords: [set a time]

- id: judith-finery
  level: 1
  prompt: How did Judith dress to go to the enemy camp?
  answer: In her finest clothes and jewels
  wrong:
    - In sackcloth and ashes
    - In a soldier’s cloak and helmet
    - In the rags of a beggar
  ref: Judith 10:3-4
  keywords: [garments of her gladness, ornaments]

- id: judith-maid
  level: 2
  prompt: Who went with Judith to the Assyrian camp?
  answer: Her maid
  wrong:
    - Her brother
    - Her sister
    - A priest
  ref: Judith 10:9-10
  keywords: [maid]

- id: judith-own-food
  level: 2
  prompt: What did Judith decline when Holofernes offered it to her?
  answer: Food from his table
  wrong:
    - A tent of her own to sleep in
    - Leave to go out and pray
    - A seat at his banquet
  ref: Judith 12:1-2
  keywords: [cannot eat]

- id: judith-drunk
  level: 1
  prompt: Why was Holofernes helpless when Judith was left alone with him?
  answer: He was drunk
  wrong:
    - He was wounded
    - He had a fever
    - He was tied up
  ref: Judith 13:1-2
  keywords: [drunk]

- id: judith-weapon
  level: 2
  prompt: With what did Judith kill the Assyrian general?
  answer: His own sword
  wrong:
    - A tent peg
    - A hidden dagger
    - A millstone
  ref: Judith 13:6-8
  keywords: [his sword]

- id: judith-holofernes
  level: 1
  prompt: Which enemy general did Judith behead?
  answer: Holofernes
  wrong:
    - Sisera
    - Nicanor
    - Naaman
  ref: Judith 13:15
  keywords: [head of Holofernes]

- id: judith-convert
  level: 3
  prompt: What did Achior the Ammonite do after seeing what God had done through Judith?
  answer: He believed and joined Israel
  wrong:
    - He fled to his own country
    - He took command of the Assyrians
    - He asked to marry her
  ref: Judith 14:10
  keywords: [believed God, joined]

- id: judith-glory
  level: 2
  prompt: Which woman was hailed by the high priest as the glory of Jerusalem, in words the Church applies to Mary?
  answer: Judith
  wrong:
    - Esther
    - Deborah
    - Ruth
  ref: Judith 15:8-9
  keywords: [Judith, glory of Jerusalem]

- id: judith-bethulia
  level: 2
  prompt: Which town was Judith’s home, saved by her courage?
  answer: Bethulia
  wrong:
    - Bethany
    - Bethel
    - Beersheba
  ref: Judith 16:21-23
  keywords: [Bethulia]
