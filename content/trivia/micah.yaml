- id: micah-zion
  level: 3
  prompt: What did Micah say would happen to Zion because of its corrupt leaders?
  answer: It would be ploughed up
  wrong:
    - It would sink beneath the sea
    - It would be split in two
    - It would be buried in sand
  ref: Micah 3:11-12
  keywords: [ploughed as a field]

- id: micah-fig-tree
  level: 2
  prompt: In Micah’s picture of peace, where will everyone sit unafraid?
  answer: Under his vine and fig tree
  wrong:
    - At the gate of his city
    - Beside his own well
    - On the roof of his house
  ref: Micah 4:4
  keywords: [vine, fig tree]

- id: micah-bethlehem
  level: 1
  prompt: From which little town did Micah say the ruler of Israel would come?
  answer: Bethlehem
  wrong:
    - Nazareth
    - Hebron
    - Capernaum
  ref: Micah 5:1
  keywords: [Bethlehem]

- id: micah-reproach
  level: 3
  prompt: In words of Micah echoed on Good Friday, what does God ask his people?
  answer: What have I done to you?
  wrong:
    - Why do you seek me?
    - Where is your brother?
    - Whom shall I send?
  ref: Micah 6:3
  keywords: [what have I done to thee]

- id: micah-requires
  level: 1
  prompt: According to Micah, what does the Lord require besides doing justice and loving mercy?
  answer: Walking with God
  wrong:
    - Offering rivers of oil
    - Fasting twice a week
    - Going up to Zion each year
  ref: Micah 6:7-8
  keywords: [walk solicitous]

- id: micah-sea
  level: 2
  prompt: Where does Micah say that God will cast all our sins?
  answer: Into the depths of the sea
  wrong:
    - Into an unquenchable fire
    - Out into the wilderness
    - Beyond the mountains
  ref: Micah 7:19
  keywords: [bottom of the sea]
