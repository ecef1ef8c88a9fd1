- id: acts-forty-days
  level: 1
  prompt: For how long did the risen Jesus appear to the apostles before his Ascension?
  answer: Forty days
  wrong:
    - Fifty days
    - Eight days
    - Three days
  ref: Acts 1:3
  keywords:
    - forty days

- id: acts-wait-in-jerusalem
  level: 2
  prompt: Where did the risen Jesus tell the apostles to wait for the promise of the Father?
  answer: Jerusalem
  wrong:
    - Capernaum
    - Nazareth
    - Antioch
  ref: Acts 1:4
  keywords:
    - not depart from Jerusalem

- id: acts-last-question
  level: 3
  prompt: What did the apostles ask Jesus just before his Ascension?
  answer: Whether he would now restore Israel’s kingdom
  wrong:
    - Which of them would take the place of Judas
    - Whether they should preach to the Gentiles
    - How they were to recognise the Holy Spirit
  ref: Acts 1:6
  keywords:
    - restore again the kingdom

- id: acts-witnesses
  level: 2
  prompt: >-
    What did Jesus say the apostles would be for him, from Jerusalem to the ends of the earth?
  answer: Witnesses
  wrong:
    - Judges
    - Scribes
    - Soldiers
  ref: Acts 1:8
  keywords:
    - witnesses

- id: acts-ascension-cloud
  level: 1
  prompt: What hid Jesus from the apostles’ sight at his Ascension?
  answer: A cloud
  wrong:
    - A whirlwind
    - A chariot of fire
    - Darkness
  ref: Acts 1:9
  keywords:
    - cloud

- id: acts-men-in-white
  level: 2
  prompt: What did two men in white tell the apostles as they gazed up after the Ascension?
  answer: Jesus would come again in the same way
  wrong:
    - They should build a shrine on that spot
    - They should return to their nets
    - Elijah would soon be sent to them
  ref: Acts 1:10-11
  keywords:
    - shall so come

- id: acts-ascension-mount
  level: 2
  prompt: From which mountain did the apostles return to Jerusalem after the Ascension?
  answer: The Mount of Olives
  wrong:
    - Mount Tabor
    - Mount Carmel
    - Mount Gerizim
  ref: Acts 1:12
  keywords:
    - Olivet

- id: acts-mary-upper-room
  level: 1
  prompt: >-
    Which woman does Acts name as praying with the apostles in the upper room before Pentecost?
  answer: Mary, the mother of Jesus
  wrong:
    - Martha, the sister of Lazarus
    - Joanna, the wife of Chuza
    - Mary Magdalene
  ref: Acts 1:13-14
  keywords:
    - Mary the mother of Jesus

- id: acts-akeldama
  level: 3
  prompt: What does Akeldama, the name of the field linked with the death of Judas, mean?
  answer: Field of Blood
  wrong:
    - Field of Silver
    - Field of Tears
    - Field of Strangers
  ref: Acts 1:18-19
  keywords:
    - field of blood

- id: acts-replacement-condition
  level: 3
  prompt: What did Peter require of the man who would take the place of Judas?
  answer: He had been with Jesus from the start
  wrong:
    - He was born of the tribe of Judah
    - He had worked at least one miracle
    - He was able to read and write Greek
  ref: Acts 1:21-22
  keywords:
    - companied with us

- id: acts-lots
  level: 2
  prompt: >-
    After praying, how did the disciples decide between the two candidates to replace Judas?
  answer: By casting lots
  wrong:
    - By a show of hands
    - By asking Mary
    - By choosing the elder
  ref: Acts 1:24-26
  keywords:
    - lot fell

- id: acts-matthias
  level: 1
  prompt: Who was chosen to take the place of Judas among the Twelve?
  answer: Matthias
  wrong:
    - Barnabas
    - Stephen
    - Paul
  ref: Acts 1:26
  keywords:
    - Matthias

- id: acts-pentecost-feast
  level: 1
  prompt: On which feast did the Holy Spirit come upon the disciples gathered in Jerusalem?
  answer: Pentecost
  wrong:
    - Passover
    - Tabernacles
    - Purim
  ref: Acts 2:1-4
  keywords:
    - Pentecost

- id: acts-pentecost-sound
  level: 1
  prompt: What was the sound like that filled the house at Pentecost?
  answer: A mighty wind
  wrong:
    - A trumpet blast
    - A rushing river
    - A great choir
  ref: Acts 2:2
  keywords:
    - mighty wind

- id: acts-pentecost-fire
  level: 1
  prompt: What appeared and rested on each of the disciples at Pentecost?
  answer: Tongues as of fire
  wrong:
    - Doves white as snow
    - Crowns as of gold
    - Drops as of dew
  ref: Acts 2:3
  keywords:
    - tongues
    - fire

- id: acts-pentecost-languages
  level: 1
  prompt: What amazed the pilgrims of many nations who heard the disciples at Pentecost?
  answer: Each heard his own language
  wrong:
    - Each was called by his name
    - Each was told his secret sins
    - Each saw a different vision
  ref: Acts 2:6-8
  keywords:
    - own tongue

- id: acts-new-wine
  level: 2
  prompt: How did mockers explain the disciples’ speech at Pentecost?
  answer: They were drunk
  wrong:
    - They were possessed
    - They had been bribed
    - They had a fever
  ref: Acts 2:13-15
  keywords:
    - full of new wine

- id: acts-pentecost-preacher
  level: 1
  prompt: Which apostle stood up and preached to the crowd on the day of Pentecost?
  answer: Peter
  wrong:
    - James
    - Andrew
    - Matthew
  ref: Acts 2:14
  keywords:
    - Peter standing up

- id: acts-joel
  level: 3
  prompt: >-
    Which prophet did Peter quote at Pentecost on God’s pouring out his Spirit on all flesh?
  answer: Joel
  wrong:
    - Amos
    - Ezekiel
    - Malachi
  ref: Acts 2:16-17
  keywords:
    - Joel

- id: acts-david-tomb
  level: 2
  prompt: >-
    At Pentecost, Peter said that which king, whose tomb was still among them, had foreseen the
    Resurrection?
  answer: David
  wrong:
    - Solomon
    - Hezekiah
    - Josiah
  ref: Acts 2:29-31
  keywords:
    - David
    - resurrection of Christ

- id: acts-what-shall-we-do
  level: 2
  prompt: What did Peter tell the crowd at Pentecost when they asked what they should do?
  answer: Repent and be baptised
  wrong:
    - Offer sacrifice and fast
    - Go home and keep silent
    - Leave the city and flee
  ref: Acts 2:37-38
  keywords:
    - penance
    - baptized

- id: acts-three-thousand
  level: 2
  prompt: About how many people were baptised after Peter’s sermon at Pentecost?
  answer: Three thousand
  wrong:
    - Five hundred
    - Seven thousand
    - A hundred and twenty
  ref: Acts 2:41
  keywords:
    - three thousand

- id: acts-four-marks
  level: 3
  prompt: >-
    In which of these did the first believers persevere, along with the apostles’ teaching and the
    prayers?
  answer: The breaking of bread
  wrong:
    - The washing of feet
    - The copying of scrolls
    - The keeping of silence
  ref: Acts 2:42
  keywords:
    - breaking of bread

- id: acts-goods-in-common
  level: 1
  prompt: What did the first believers in Jerusalem do with their possessions?
  answer: Shared them in common
  wrong:
    - Gave them to the Temple
    - Hid them from the Romans
    - Burned them in public
  ref: Acts 2:44-45
  keywords:
    - all things common

- id: acts-beautiful-gate
  level: 2
  prompt: At which gate of the Temple did Peter and John meet a man lame from birth?
  answer: The Beautiful Gate
  wrong:
    - The Sheep Gate
    - The Water Gate
    - The Fountain Gate
  ref: Acts 3:2-3
  keywords:
    - Beautiful

- id: acts-silver-and-gold
  level: 1
  prompt: What did Peter tell the lame beggar at the Temple that he did not have?
  answer: Silver or gold
  wrong:
    - Bread or wine
    - House or land
    - Staff or sandals
  ref: Acts 3:6
  keywords:
    - Silver and gold I have none

- id: acts-lame-man-leaps
  level: 1
  prompt: What did the lame beggar do as soon as Peter had healed him at the Temple gate?
  answer: Went in leaping and praising God
  wrong:
    - Ran home to tell his parents
    - Gave away the alms he had begged
    - Slipped off into the crowd
  ref: Acts 3:7-8
  keywords:
    - leaping and praising God

- id: acts-rejected-stone
  level: 3
  prompt: Speaking to the council after healing the lame man, to what did Peter compare Jesus?
  answer: A stone rejected by the builders
  wrong:
    - A lamb led to the slaughter
    - A star rising out of Jacob
    - A shoot from the stump of Jesse
  ref: Acts 4:10-11
  keywords:
    - stone which was rejected

- id: acts-no-other-name
  level: 1
  prompt: By whose name alone, Peter told the council, must we be saved?
  answer: Jesus
  wrong:
    - Moses
    - Abraham
    - Elijah
  ref: Acts 4:10-12
  keywords:
    - no other name

- id: acts-unlearned
  level: 3
  prompt: Why did the boldness of Peter and John astonish the council?
  answer: They were uneducated men
  wrong:
    - They were so very young
    - They were Roman citizens
    - They were sons of priests
  ref: Acts 4:13
  keywords:
    - illiterate

- id: acts-prayer-for-boldness
  level: 2
  prompt: What did the believers pray for after Peter and John had been threatened and released?
  answer: Boldness to speak God’s word
  wrong:
    - A safe road out of the city
    - The fall of the high priest
    - A friend on the council
  ref: Acts 4:29
  keywords:
    - with all confidence

- id: acts-barnabas-name
  level: 3
  prompt: >-
    What name did the apostles give to Joseph, a Levite who sold a field and brought them the
    money?
  answer: Barnabas
  wrong:
    - Barsabbas
    - Silas
    - Niger
  ref: Acts 4:36-37
  keywords:
    - Barnabas

- id: acts-barnabas-home
  level: 3
  prompt: Of which island was Barnabas a native?
  answer: Cyprus
  wrong:
    - Crete
    - Malta
    - Rhodes
  ref: Acts 4:36
  keywords:
    - Cyprian

- id: acts-ananias-sapphira
  level: 2
  prompt: Which couple fell dead after lying about the price of their land?
  answer: Ananias and Sapphira
  wrong:
    - Aquila and Priscilla
    - Felix and Drusilla
    - Andronicus and Junia
  ref: Acts 5:1-2, 5, 10
  keywords:
    - Ananias
    - Saphira

- id: acts-ananias-lied-to
  level: 2
  prompt: To whom did Peter say Ananias had lied in keeping back part of the price of his land?
  answer: The Holy Spirit
  wrong:
    - The high priest
    - His own wife
    - The buyer
  ref: Acts 5:3
  keywords:
    - lie to the Holy Ghost

- id: acts-peter-shadow
  level: 2
  prompt: Why were the sick laid in the streets of Jerusalem as Peter passed?
  answer: So that his shadow might fall on them
  wrong:
    - So that he might give them alms
    - So that they might hear him preach
    - So that he might sprinkle them with water
  ref: Acts 5:15
  keywords:
    - shadow

- id: acts-apostles-freed
  level: 3
  prompt: >-
    Where were the apostles found the morning after an angel let them out of the public prison?
  answer: Teaching in the Temple
  wrong:
    - Hiding in the upper room
    - Walking towards Galilee
    - Praying at the empty tomb
  ref: Acts 5:19-21, 25
  keywords:
    - temple
    - teaching the people

- id: acts-obey-god
  level: 2
  prompt: >-
    What did Peter and the apostles answer when the high priest recalled his ban on their teaching?
  answer: God must be obeyed rather than men
  wrong:
    - They would appeal to Caesar
    - They had not understood the order
    - They would teach only in private
  ref: Acts 5:28-29
  keywords:
    - obey God rather than men
