- id: ruth-famine
  level: 2
  prompt: Why did Naomi’s family leave Bethlehem to live abroad?
  answer: There was a famine
  wrong:
    - There was a plague
    - They were in debt
    - They were driven out by war
  ref: Ruth 1:1-2
  keywords: [famine]

- id: ruth-elimelech
  level: 3
  prompt: Who was Naomi’s husband?
  answer: Elimelech
  wrong:
    - Mahlon
    - Elkanah
    - Ahimelech
  ref: Ruth 1:2-3
  keywords: [Elimelech]

- id: ruth-homeland
  level: 1
  prompt: From which country did Ruth come?
  answer: Moab
  wrong:
    - Edom
    - Egypt
    - Midian
  ref: Ruth 1:4
  keywords: [Moab, Ruth]

- id: ruth-naomi-relation
  level: 1
  prompt: How was Naomi related to Ruth?
  answer: She was her mother-in-law
  wrong:
    - She was her elder sister
    - She was her aunt
    - She was her grandmother
  ref: Ruth 1:22
  keywords: [daughter in law]

- id: ruth-orpah
  level: 2
  prompt: Which daughter-in-law kissed Naomi goodbye and went back to her own people?
  answer: Orpah
  wrong:
    - Peninnah
    - Tamar
    - Milcah
  ref: Ruth 1:14
  keywords: [Orpha]

- id: ruth-your-people
  level: 1
  prompt: Who told Naomi, “Thy people shall be my people, and thy God my God”?
  answer: Ruth
  wrong:
    - Orpah
    - Boaz
    - Hannah
  ref: Ruth 1:14-16
  keywords: [Ruth, thy God my God]

- id: ruth-mara
  level: 2
  prompt: What name, meaning bitter, did Naomi ask to be called on coming home?
  answer: Mara
  wrong:
    - Merab
    - Milcah
    - Maacah
  ref: Ruth 1:20
  keywords: [Mara]

- id: ruth-town
  level: 1
  prompt: To which town did Naomi bring Ruth?
  answer: Bethlehem
  wrong:
    - Nazareth
    - Beersheba
    - Jericho
  ref: Ruth 1:19
  keywords: [Bethlehem]

- id: ruth-barley
  level: 3
  prompt: Which harvest was beginning when Naomi and Ruth arrived in Judah?
  answer: Barley
  wrong:
    - Grape
    - Olive
    - Wheat
  ref: Ruth 1:22
  keywords: [barley harvest]

- id: ruth-gleaning
  level: 1
  prompt: How did Ruth find food for herself and Naomi?
  answer: By gleaning behind the reapers
  wrong:
    - By spinning wool for hire
    - By begging at the town gate
    - By tending a kinsman’s goats
  ref: Ruth 2:2-3
  keywords: [gleaned]

- id: ruth-boaz-kindness
  level: 2
  prompt: What reason did Boaz give for his kindness to the foreigner Ruth?
  answer: Her loyalty to Naomi
  wrong:
    - Her skill at the harvest
    - A dream sent by God
    - A debt to her father
  ref: Ruth 2:10-11
  keywords: [mother in law]

- id: ruth-handfuls
  level: 3
  prompt: What did Boaz tell his reapers to do for Ruth?
  answer: Drop some grain
  wrong:
    - Carry her sheaves home
    - Pay her a reaper’s wage
    - Build her a shelter
  ref: Ruth 2:15-16
  keywords: [let fall, handfuls]

- id: ruth-threshing-floor
  level: 2
  prompt: Where did Ruth go by night, on Naomi’s advice, to lie at the feet of Boaz?
  answer: The threshing floor
  wrong:
    - The sheepfold
    - The vineyard watchtower
    - The olive press
  ref: Ruth 3:2-7
  keywords: [barnfloor, feet]

- id: ruth-sandal
  level: 2
  prompt: What did the nearer kinsman take off to show that he gave up his claim in favour of Boaz?
  answer: His sandal
  wrong:
    - His ring
    - His cloak
    - His turban
  ref: Ruth 4:7-8
  keywords: [shoe]

- id: ruth-husband
  level: 1
  prompt: Whom did the widowed Ruth marry?
  answer: Boaz
  wrong:
    - Jesse
    - Obed
    - Elkanah
  ref: Ruth 4:13
  keywords: [Booz, Ruth]

- id: ruth-obed
  level: 2
  prompt: What was the name of Ruth’s son?
  answer: Obed
  wrong:
    - Jesse
    - Perez
    - Salmon
  ref: Ruth 4:13-17
  keywords: [Obed]

- id: ruth-david
  level: 1
  prompt: Which king was Ruth’s great-grandson?
  answer: David
  wrong:
    - Saul
    - Solomon
    - Hezekiah
  ref: Ruth 4:13, 17
  keywords: [Obed, David]

- id: ruth-seven-sons
  level: 3
  prompt: The women of Bethlehem told Naomi that Ruth was worth more to her than what?
  answer: Seven sons
  wrong:
    - Ten fields
    - Fine gold
    - A king’s ransom
  ref: Ruth 4:14-15
  keywords: [seven sons]
