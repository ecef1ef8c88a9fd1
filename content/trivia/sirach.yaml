- id: sirach-source
  level: 1
  prompt: Where does all wisdom come from, according to the opening of Sirach?
  answer: From the Lord
  wrong:
    - From long years
    - From the elders
    - From suffering
  ref: Sirach 1:1
  keywords: [All wisdom is from the Lord]

- id: sirach-trials
  level: 2
  prompt: For what does Sirach tell you to prepare when you come to serve the Lord?
  answer: Being tested
  wrong:
    - Being honoured
    - Growing rich
    - Living alone
  ref: Sirach 2:1
  keywords: [temptation]

- id: sirach-father
  level: 1
  prompt: What does Sirach ask of a son whose aged father’s mind is failing?
  answer: To be patient with him
  wrong:
    - To take over his property
    - To hide it from others
    - To correct him firmly
  ref: Sirach 3:12-13
  keywords: [have patience]

- id: sirach-humble
  level: 1
  prompt: According to Sirach, the greater you are, the more you should do what?
  answer: Humble yourself
  wrong:
    - Guard your wealth
    - Speak up in council
    - Distrust your friends
  ref: Sirach 3:18
  keywords: [humble thyself]

- id: sirach-mother
  level: 2
  prompt: To whom does Sirach compare a person who honours his mother?
  answer: One who stores up treasure
  wrong:
    - One who plants a vineyard
    - One who builds upon rock
    - One who finds a desert spring
  ref: Sirach 3:4
  keywords: [mother, treasure]

- id: sirach-friend
  level: 1
  prompt: Whom does Sirach call a strong shelter, and a treasure to whoever finds one?
  answer: A faithful friend
  wrong:
    - A just ruler
    - An honest merchant
    - A learned teacher
  ref: Sirach 6:14
  keywords: [faithful friend]

- id: sirach-last-end
  level: 2
  prompt: What does Sirach tell you to remember in all you do, so that you will never sin?
  answer: The end of your life
  wrong:
    - The day of your birth
    - Your mother’s teaching
    - The flight from Egypt
  ref: Sirach 7:36
  keywords: [last end]

- id: sirach-new-friend
  level: 3
  prompt: To what does Sirach compare a new friend?
  answer: New wine
  wrong:
    - A green fig
    - An unbroken colt
    - A new sandal
  ref: Sirach 9:10
  keywords: [new wine]

- id: sirach-choice
  level: 3
  prompt: Teaching that we are free to choose, Sirach says that God has set which two things before us?
  answer: Fire and water
  wrong:
    - Bread and stone
    - Gold and clay
    - Wheat and chaff
  ref: Sirach 15:16-17
  keywords: [water and fire]

- id: sirach-forgive
  level: 1
  prompt: What does Sirach say you must do if your own sins are to be pardoned when you pray?
  answer: Forgive your neighbour
  wrong:
    - Face Jerusalem
    - Wash your hands
    - Put on sackcloth
  ref: Sirach 28:2
  keywords: [Forgive thy neighbour]

- id: sirach-tongue
  level: 2
  prompt: Many have fallen by the sword, says Sirach, but more have fallen by what?
  answer: The tongue
  wrong:
    - Famine
    - The wine cup
    - Plague
  ref: Sirach 28:18
  keywords: [tongue]

- id: sirach-physician
  level: 2
  prompt: Whom does Sirach tell us to honour because we need him, adding that God made medicines from the earth?
  answer: The physician
  wrong:
    - The farmer
    - The priest
    - The scribe
  ref: Sirach 38:1-4
  keywords: [physician]

- id: sirach-elijah
  level: 2
  prompt: In his praise of Israel’s ancestors, which prophet does Sirach say arose like a fire?
  answer: Elijah
  wrong:
    - Samuel
    - Nathan
    - Ezekiel
  ref: Sirach 48:1
  keywords: [Elias]

- id: sirach-simon
  level: 3
  prompt: Which high priest, the son of Onias, does Sirach praise for repairing the Temple?
  answer: Simon
  wrong:
    - Jason
    - Hilkiah
    - Eliashib
  ref: Sirach 50:1
  keywords: [Simon]
