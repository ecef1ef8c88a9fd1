- id: tobit-tribe
  level: 3
  prompt: To which tribe of Israel did Tobit belong?
  answer: Naphtali
  wrong:
    - Benjamin
    - Judah
    - Zebulun
  ref: Tobit 1:1
  keywords: [Nephtali]

- id: tobit-nineveh
  level: 2
  prompt: In which city did Tobit live as an exile?
  answer: Nineveh
  wrong:
    - Babylon
    - Damascus
    - Susa
  ref: Tobit 1:10
  keywords: [Ninive]

- id: tobit-burial
  level: 1
  prompt: For which work of mercy did Tobit risk his life?
  answer: Burying the dead
  wrong:
    - Nursing lepers
    - Ransoming slaves
    - Sheltering travellers
  ref: Tobit 2:7-8
  keywords: [buried]

- id: tobit-blindness
  level: 1
  prompt: Of which affliction was the old Tobit healed when his son came home?
  answer: Blindness
  wrong:
    - Leprosy
    - Deafness
    - Lameness
  ref: Tobit 11:10-13
  keywords: [blind, recovered his sight]

- id: tobit-anna
  level: 2
  prompt: What was the name of Tobit’s wife, who worked at weaving when he was blind?
  answer: Anna
  wrong:
    - Edna
    - Sarah
    - Deborah
  ref: Tobit 2:11
  keywords: [Anna]

- id: tobit-goat
  level: 3
  prompt: Which animal did the blind Tobit hear in his house and suspect had been stolen?
  answer: A young goat
  wrong:
    - A cockerel
    - A donkey
    - A calf
  ref: Tobit 2:12-13
  keywords: [kid, stolen]

- id: tobit-seven-husbands
  level: 2
  prompt: How many husbands had Raguel’s daughter Sarah lost before she married Tobiah?
  answer: Seven
  wrong:
    - Three
    - Five
    - Twelve
  ref: Tobit 3:7-8
  keywords: [seven husbands]

- id: tobit-asmodeus
  level: 2
  prompt: In the Book of Tobit, which demon killed Sarah’s bridegrooms?
  answer: Asmodeus
  wrong:
    - Beelzebul
    - Abaddon
    - Azazel
  ref: Tobit 3:8
  keywords: [Asmodeus]

- id: tobit-golden-rule
  level: 2
  prompt: Which rule for treating others did Tobit teach his son?
  answer: Do to no one what you yourself would hate
  wrong:
    - Trust no one until you have eaten with him
    - Repay each man just as he has treated you
    - Ask of no one what you cannot give back
  ref: Tobit 4:15
  keywords: [never do to another]

- id: tobit-errand
  level: 2
  prompt: Why did Tobit send his son on the long journey to Media?
  answer: To collect money left there
  wrong:
    - To find a physician
    - To escape the king’s anger
    - To study under a scribe
  ref: Tobit 4:20-21
  keywords: [ten talents]

- id: tobit-gabael
  level: 3
  prompt: With whom had Tobit left ten talents of silver?
  answer: Gabael
  wrong:
    - Raguel
    - Ahiqar
    - Nadab
  ref: Tobit 4:20
  keywords: [Gabelus]

- id: tobit-azariah
  level: 3
  prompt: What name did the angel give when Tobit asked about his family?
  answer: Azariah
  wrong:
    - Mishael
    - Gamaliel
    - Eliakim
  ref: Tobit 5:11-13
  keywords: [Azarias]

- id: tobit-dog
  level: 2
  prompt: Which animal followed Tobit’s son as he set out on his journey with the angel?
  answer: A dog
  wrong:
    - A lamb
    - A dove
    - A goat
  ref: Tobit 6:1-2
  keywords: [dog]

- id: tobit-tigris
  level: 3
  prompt: At which river did a great fish leap at Tobit’s son?
  answer: The Tigris
  wrong:
    - The Jordan
    - The Euphrates
    - The Nile
  ref: Tobit 6:1-2
  keywords: [Tigris, fish]

- id: tobit-fish-parts
  level: 3
  prompt: Which parts of the fish did the angel tell Tobit’s son to keep as remedies?
  answer: Heart, gall and liver
  wrong:
    - Scales, fins and tail
    - Eyes, tongue and teeth
    - Skin, bones and roe
  ref: Tobit 6:4-5
  keywords: [heart, gall, liver]

- id: tobit-bride
  level: 1
  prompt: Whom did Tobit’s son Tobiah marry?
  answer: Sarah
  wrong:
    - Judith
    - Susanna
    - Leah
  ref: Tobit 7:9,12
  keywords: [Sara]

- id: tobit-egypt
  level: 3
  prompt: Where did the angel bind the demon that had tormented Tobiah’s bride?
  answer: In Egypt
  wrong:
    - In Arabia
    - In Sodom
    - In Lebanon
  ref: Tobit 8:3
  keywords: [Egypt]

- id: tobit-wedding-night
  level: 1
  prompt: What did Tobiah ask his bride to get up and do with him on their wedding night?
  answer: Pray to God
  wrong:
    - Flee the city
    - Feed the poor
    - Greet the guests
  ref: Tobit 8:4
  keywords: [pray]

- id: tobit-grave
  level: 2
  prompt: What did Sarah’s father Raguel have his servants do on the night she married Tobiah?
  answer: Dig a grave
  wrong:
    - Guard the door
    - Fetch a priest
    - Load the camels
  ref: Tobit 8:9-10
  keywords: [grave]

- id: tobit-cure
  level: 1
  prompt: With what did Tobiah cure his father Tobit’s blindness?
  answer: The gall of a fish
  wrong:
    - Clay and spittle
    - A poultice of figs
    - Water from the Jordan
  ref: Tobit 11:10-13
  keywords: [gall of the fish]

- id: tobit-wages
  level: 3
  prompt: What reward did Tobit and his son offer the young man’s guide at the end of the journey?
  answer: Half of what they brought home
  wrong:
    - A tenth of all that the family owned
    - A home with them for life
    - The best of their camels and sheep
  ref: Tobit 12:1-5
  keywords: [half]

- id: tobit-alms
  level: 2
  prompt: What, according to the angel in the Book of Tobit, delivers from death and purges sin?
  answer: Almsgiving
  wrong:
    - Pilgrimage
    - Burnt sacrifice
    - Ritual washing
  ref: Tobit 12:8-9
  keywords: [alms delivereth]

- id: tobit-raphael
  level: 1
  prompt: Which angel travelled in disguise with Tobit’s son?
  answer: Raphael
  wrong:
    - Gabriel
    - Michael
    - Uriel
  ref: Tobit 12:15
  keywords: [Raphael]

- id: tobit-seven-angels
  level: 2
  prompt: The angel who healed Tobit said that he was one of how many who stand before the Lord?
  answer: Seven
  wrong:
    - Four
    - Twelve
    - Seventy
  ref: Tobit 12:15
  keywords: [one of the seven]
