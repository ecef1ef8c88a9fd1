- id: romans-not-ashamed
  level: 1
  prompt: What does Paul tell the Romans he is not ashamed of, because it is God’s power to save every believer?
  answer: The gospel
  wrong:
    - The law of Moses
    - His imprisonment
    - His ancestry
  ref: Romans 1:16
  keywords: [not ashamed, gospel]

- id: romans-known-from-creation
  level: 2
  prompt: According to Romans, how have God’s eternal power and divinity always been visible, even to pagans?
  answer: Through the things he has made
  wrong:
    - Through dreams in the night
    - Through the oracles of their seers
    - Through visits from angels
  ref: Romans 1:19-20
  keywords: [things that are made]

- id: romans-law-on-hearts
  level: 1
  prompt: Where, according to Paul, are the law’s demands written for Gentiles who never received it?
  answer: On their hearts
  wrong:
    - In the stars
    - On their altars
    - In their poetry
  ref: Romans 2:14-15
  keywords: [written in their hearts]

- id: romans-advantage
  level: 3
  prompt: What does Paul name first when he asks, in Romans, what advantage the Jewish people have?
  answer: God’s words were entrusted to them
  wrong:
    - The holy land was given to them
    - The Temple was built among them
    - They were rescued from Egypt
  ref: Romans 3:1-2
  keywords: [words of God were committed]

- id: romans-abraham-believed
  level: 1
  prompt: Whom does Paul hold up to the Romans as a man counted righteous for his faith before he was circumcised?
  answer: Abraham
  wrong:
    - Moses
    - Jacob
    - Joshua
  ref: Romans 4:9-11
  keywords: [Abraham, faith]

- id: romans-proof-of-love
  level: 1
  prompt: What does Paul give the Romans as the proof of God’s love for us?
  answer: Christ died for us while we were sinners
  wrong:
    - He sends rain on the just and unjust
    - He made us little less than the angels
    - He led our fathers through the sea
  ref: Romans 5:8-9
  keywords: [sinners, Christ died for us]

- id: romans-one-man
  level: 1
  prompt: Through which man, according to Romans, did sin and death enter the world?
  answer: Adam
  wrong:
    - Cain
    - Lamech
    - Nimrod
  ref: Romans 5:12-14
  keywords: [by one man, Adam]

- id: romans-grace-abounded
  level: 2
  prompt: According to Romans, what grew even more plentiful where sin increased?
  answer: Grace
  wrong:
    - Wrath
    - Sorrow
    - Fear
  ref: Romans 5:20
  keywords: [grace did more abound]

- id: romans-buried-with-christ
  level: 1
  prompt: Through which sacrament does Paul tell the Romans they were buried with Christ?
  answer: Baptism
  wrong:
    - The Eucharist
    - Confirmation
    - Anointing of the Sick
  ref: Romans 6:3-4
  keywords: [buried, baptism]

- id: romans-wages
  level: 1
  prompt: What wages does sin pay, according to Paul?
  answer: Death
  wrong:
    - Shame
    - Exile
    - Poverty
  ref: Romans 6:23
  keywords: [wages of sin is death]

- id: romans-inner-struggle
  level: 2
  prompt: What inner struggle does Paul describe to the Romans?
  answer: He does the evil he does not want to do
  wrong:
    - He doubts the vision he had on the road
    - He cannot forgive those who stoned him
    - He longs for the honours he once enjoyed
  ref: Romans 7:18-20
  keywords: [evil which I will not]

- id: romans-abba
  level: 1
  prompt: By what Aramaic word, Paul tells the Romans, do God’s adopted children cry out to him?
  answer: Abba
  wrong:
    - Rabboni
    - Ephphatha
    - Talitha
  ref: Romans 8:15
  keywords: [Abba]

- id: romans-creation-groans
  level: 2
  prompt: To what does Paul compare the groaning of all creation?
  answer: Labour pains
  wrong:
    - A ship in a storm
    - An ox under the yoke
    - Mourners at a grave
  ref: Romans 8:22
  keywords: [groaneth, travaileth]

- id: romans-spirit-pleads
  level: 1
  prompt: Who, according to Romans, pleads for us with wordless groans when we do not know how to pray?
  answer: The Holy Spirit
  wrong:
    - Our guardian angel
    - The patriarch Abraham
    - The prophet Elijah
  ref: Romans 8:26
  keywords: [Spirit himself, groanings]

- id: romans-separate
  level: 1
  prompt: What does Paul conclude is able to separate us from God’s love in Christ?
  answer: Nothing in all creation
  wrong:
    - The coming of death
    - The power of fallen angels
    - Long persecution
  ref: Romans 8:38-39
  keywords: [nor any other creature, separate]

- id: romans-cut-off
  level: 3
  prompt: For whose sake does Paul say he could wish himself accursed and cut off from Christ?
  answer: His fellow Israelites
  wrong:
    - His Gentile converts
    - His Roman jailers
    - His fellow apostles
  ref: Romans 9:2-4
  keywords: [anathema, Israelites]

- id: romans-potter
  level: 2
  prompt: To which craftsman does Paul compare God when he asks the Romans who may answer back to their Maker?
  answer: A potter
  wrong:
    - A weaver
    - A goldsmith
    - A mason
  ref: Romans 9:20-21
  keywords: [potter]

- id: romans-faith-from-hearing
  level: 2
  prompt: How does faith come to a person, according to Romans?
  answer: By hearing
  wrong:
    - By seeing
    - By fasting
    - By reasoning
  ref: Romans 10:17
  keywords: [hearing]

- id: romans-olive
  level: 2
  prompt: Paul pictures Gentile believers as wild shoots grafted on to what?
  answer: An olive tree
  wrong:
    - A fig tree
    - A grapevine
    - An almond tree
  ref: Romans 11:17
  keywords: [olive tree, ingrafted]

- id: romans-living-sacrifice
  level: 2
  prompt: What does Paul urge the Romans to offer to God as a living sacrifice?
  answer: Their bodies
  wrong:
    - Their firstborn
    - Their flocks and herds
    - Their households
  ref: Romans 12:1
  keywords: [bodies, living sacrifice]

- id: romans-burning-coals
  level: 2
  prompt: What, Paul tells the Romans, will heap burning coals on an enemy’s head?
  answer: Giving him food and drink
  wrong:
    - Calling on God to judge him
    - Rebuking him before the church
    - Refusing to greet him
  ref: Romans 12:20
  keywords: [give him to eat, coals of fire]

- id: romans-authorities
  level: 2
  prompt: Why does Paul tell the Romans to be subject to their rulers?
  answer: Their authority comes from God
  wrong:
    - Their armies are too strong to resist
    - Their wisdom surpasses the people’s
    - Their reign will soon be over
  ref: Romans 13:1
  keywords: [no power but from God]

- id: romans-only-debt
  level: 1
  prompt: What is the only thing Paul wants the Romans to owe one another?
  answer: Love
  wrong:
    - Thanks
    - Obedience
    - Hospitality
  ref: Romans 13:8
  keywords: [Owe no man, love one another]

- id: romans-weak-diet
  level: 3
  prompt: When Paul asks the Romans not to judge each other over food, what does he say the weak person eats?
  answer: Only vegetables
  wrong:
    - Only fish
    - Only flat bread
    - Only locusts
  ref: Romans 14:1-3
  keywords: [herbs]

- id: romans-kingdom-not-food
  level: 3
  prompt: Paul tells the Romans that God’s kingdom is not a matter of food and drink. In what does he say it consists?
  answer: Righteousness, peace and joy
  wrong:
    - Prayer, fasting and almsgiving
    - Wisdom, honour and power
    - Signs, wonders and healings
  ref: Romans 14:17
  keywords: [justice, peace, joy]

- id: romans-spain
  level: 2
  prompt: Which land did Paul hope to reach after visiting the Christians of Rome?
  answer: Spain
  wrong:
    - Gaul
    - Britain
    - Egypt
  ref: Romans 15:24
  keywords: [Spain]

- id: romans-collection
  level: 2
  prompt: For the poor Christians of which city had Macedonia and Achaia made a collection?
  answer: Jerusalem
  wrong:
    - Antioch
    - Damascus
    - Rome
  ref: Romans 15:25-26
  keywords: [poor, Jerusalem]

- id: romans-phoebe
  level: 2
  prompt: Which woman, who served the church at Cenchreae, does Paul commend to the Romans?
  answer: Phoebe
  wrong:
    - Lydia
    - Tabitha
    - Damaris
  ref: Romans 16:1-2
  keywords: [Phebe]

- id: romans-risked-necks
  level: 2
  prompt: Which couple does Paul say risked their necks to save his life?
  answer: Prisca and Aquila
  wrong:
    - Andronicus and Junia
    - Philemon and Apphia
    - Ananias and Sapphira
  ref: Romans 16:3-4
  keywords: [Prisca, Aquila, necks]

- id: romans-tertius
  level: 3
  prompt: Which scribe adds his own greeting to the Letter to the Romans, saying that he wrote it down?
  answer: Tertius
  wrong:
    - Quartus
    - Silvanus
    - Luke
  ref: Romans 16:22
  keywords: [Tertius]

- id: romans-erastus
  level: 3
  prompt: Which city treasurer sends his greetings at the end of Romans?
  answer: Erastus
  wrong:
    - Gaius
    - Sosipater
    - Jason
  ref: Romans 16:23
  keywords: [Erastus, treasurer]
