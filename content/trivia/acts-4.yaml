- id: acts-athens-mock
  level: 2
  prompt: At the mention of what did some of Paul’s hearers in Athens begin to mock?
  answer: The resurrection of the dead
  wrong:
    - The creation of the world
    - The parting of the Red Sea
    - The forgiveness of enemies
  ref: Acts 17:32
  keywords:
    - resurrection of the dead

- id: acts-dionysius
  level: 3
  prompt: Which member of the Areopagus became a believer after hearing Paul?
  answer: Dionysius
  wrong:
    - Demetrius
    - Sosthenes
    - Erastus
  ref: Acts 17:34
  keywords:
    - Dionysius

- id: acts-priscilla
  level: 2
  prompt: Who was the wife of Aquila, with whom Paul stayed in Corinth?
  answer: Priscilla
  wrong:
    - Phoebe
    - Lydia
    - Drusilla
  ref: Acts 18:1-3
  keywords:
    - Priscilla his wife

- id: acts-claudius-edict
  level: 3
  prompt: Which emperor’s order that Jews leave Rome had brought Aquila to Corinth?
  answer: Claudius
  wrong:
    - Nero
    - Tiberius
    - Vespasian
  ref: Acts 18:2
  keywords:
    - Claudius

- id: acts-tentmaker
  level: 1
  prompt: What trade did Paul share with Aquila?
  answer: Tentmaking
  wrong:
    - Fishing
    - Carpentry
    - Pottery
  ref: Acts 18:2-3
  keywords:
    - tentmakers

- id: acts-corinth-vision
  level: 2
  prompt: What did the Lord tell Paul in a night vision at Corinth?
  answer: To speak on without fear
  wrong:
    - To leave the city at once
    - To write to the apostles
    - To go back to his trade
  ref: Acts 18:9-10
  keywords:
    - Do not fear, but speak

- id: acts-gallio
  level: 3
  prompt: Which proconsul of Achaia refused to judge the charges brought against Paul?
  answer: Gallio
  wrong:
    - Felix
    - Festus
    - Publius
  ref: Acts 18:12-16
  keywords:
    - Gallio

- id: acts-apollos
  level: 2
  prompt: Which eloquent preacher from Alexandria was further instructed by Priscilla and Aquila?
  answer: Apollos
  wrong:
    - Titus
    - Barnabas
    - Epaphras
  ref: Acts 18:24-26
  keywords:
    - Apollo

- id: acts-ephesus-disciples
  level: 3
  prompt: >-
    What baptism had the disciples at Ephesus received, who had not heard of the Holy Spirit?
  answer: John’s
  wrong:
    - Peter’s
    - Philip’s
    - Paul’s
  ref: Acts 19:1-3
  keywords:
    - John
    - baptism

- id: acts-handkerchiefs
  level: 3
  prompt: What things, carried from Paul to the sick at Ephesus, brought them healing?
  answer: Handkerchiefs and aprons
  wrong:
    - Letters and scrolls
    - Sandals and staffs
    - Loaves and flasks of oil
  ref: Acts 19:11-12
  keywords:
    - handkerchiefs and aprons

- id: acts-sceva
  level: 3
  prompt: >-
    What befell the sons of Sceva when they tried using the name of Jesus over a possessed man?
  answer: They were overpowered and wounded
  wrong:
    - They were hailed as gods
    - They were struck blind for a day
    - They were thrown into prison
  ref: Acts 19:13-16
  keywords:
    - naked and wounded

- id: acts-books-burned
  level: 3
  prompt: What did converts at Ephesus who had practised magic do with their books?
  answer: Burned them in public
  wrong:
    - Sold them for the poor
    - Threw them into the sea
    - Buried them by night
  ref: Acts 19:19
  keywords:
    - burnt them before all

- id: acts-demetrius
  level: 3
  prompt: What was the trade of Demetrius, who stirred up a riot against Paul at Ephesus?
  answer: Silversmith
  wrong:
    - Stonemason
    - Wine merchant
    - Innkeeper
  ref: Acts 19:24
  keywords:
    - silversmith

- id: acts-artemis
  level: 2
  prompt: Which goddess did the rioting crowd at Ephesus acclaim as great?
  answer: Artemis (Diana)
  wrong:
    - Athena (Minerva)
    - Aphrodite (Venus)
    - Hera (Juno)
  ref: Acts 19:28
  keywords:
    - Diana

- id: acts-eutychus
  level: 2
  prompt: What happened to young Eutychus while Paul talked late into the night at Troas?
  answer: He dozed off and fell from a window
  wrong:
    - He knocked a lamp over and was burned
    - He began to speak in other tongues
    - He slipped out to fetch the soldiers
  ref: Acts 20:9
  keywords:
    - window
    - deep sleep

- id: acts-more-blessed
  level: 2
  prompt: Which saying of Jesus, found in no Gospel, did Paul recall to the elders of Ephesus?
  answer: Giving is more blessed than receiving
  wrong:
    - Obedience is better than sacrifice
    - Love covers a multitude of sins
    - A soft answer turns away wrath
  ref: Acts 20:35
  keywords:
    - more blessed thing to give

- id: acts-miletus-tears
  level: 3
  prompt: What most grieved the elders of Ephesus as they brought Paul to his ship?
  answer: They would not see his face again
  wrong:
    - He had refused to take their gift
    - He had rebuked them in public
    - They could not keep Timothy with them
  ref: Acts 20:37-38
  keywords:
    - see his face no more

- id: acts-philip-daughters
  level: 3
  prompt: What gift had the four daughters of Philip the evangelist?
  answer: Prophecy
  wrong:
    - Healing
    - Tongues
    - Exorcism
  ref: Acts 21:8-9
  keywords:
    - prophesy

- id: acts-agabus-belt
  level: 3
  prompt: With what did Agabus bind his own hands and feet to foretell Paul’s arrest?
  answer: Paul’s belt
  wrong:
    - A prison chain
    - A tent rope
    - A fishing net
  ref: Acts 21:10-11
  keywords:
    - girdle

- id: acts-temple-riot
  level: 3
  prompt: Of what was Paul accused by the crowd that seized him in the Temple?
  answer: Bringing Gentiles inside it
  wrong:
    - Stealing from its treasury
    - Overturning the traders’ tables
    - Offering incense unlawfully
  ref: Acts 21:27-29
  keywords:
    - brought in Gentiles

- id: acts-paul-birthplace
  level: 1
  prompt: In which city was Paul born?
  answer: Tarsus
  wrong:
    - Rome
    - Antioch
    - Damascus
  ref: Acts 22:3
  keywords:
    - born at Tarsus

- id: acts-paul-teacher
  level: 2
  prompt: At the feet of which teacher was Paul educated in Jerusalem?
  answer: Gamaliel
  wrong:
    - Nicodemus
    - Shammai
    - Annas
  ref: Acts 22:3
  keywords:
    - Gamaliel

- id: acts-roman-citizen
  level: 1
  prompt: What did Paul reveal that stopped the soldiers in Jerusalem from scourging him?
  answer: He was a Roman citizen
  wrong:
    - He was a Temple priest
    - He was the governor’s kinsman
    - He was gravely ill
  ref: Acts 22:25-29
  keywords:
    - Roman

- id: acts-council-divided
  level: 3
  prompt: >-
    Which two parties did Paul set at odds by telling the council that he was on trial over the
    resurrection?
  answer: Pharisees and Sadducees
  wrong:
    - Herodians and Zealots
    - Priests and Levites
    - Hebrews and Hellenists
  ref: Acts 23:6-7
  keywords:
    - Pharisees
    - Sadducees

- id: acts-witness-in-rome
  level: 2
  prompt: >-
    After Paul’s arrest in Jerusalem, in which city did the Lord say that he must also bear
    witness?
  answer: Rome
  wrong:
    - Athens
    - Alexandria
    - Babylon
  ref: Acts 23:11
  keywords:
    - Rome

- id: acts-paul-nephew
  level: 3
  prompt: Who uncovered the plot of more than forty men to kill Paul in Jerusalem?
  answer: His sister’s son
  wrong:
    - His old teacher
    - His jailer’s wife
    - His physician
  ref: Acts 23:13-16
  keywords:
    - sister
    - son

- id: acts-felix-bribe
  level: 3
  prompt: What did the governor Felix hope to get from his prisoner Paul?
  answer: Money
  wrong:
    - A cure
    - A prophecy
    - A confession
  ref: Acts 24:25-26
  keywords:
    - money

- id: acts-appeal-caesar
  level: 1
  prompt: To whom did Paul appeal when Festus proposed a trial in Jerusalem?
  answer: Caesar
  wrong:
    - King Agrippa
    - The high priest
    - Peter
  ref: Acts 25:9-11
  keywords:
    - I appeal to Caesar

- id: acts-festus-mad
  level: 3
  prompt: What did Festus say was driving Paul mad?
  answer: His great learning
  wrong:
    - His long imprisonment
    - His constant fasting
    - His many travels
  ref: Acts 26:24
  keywords:
    - much learning

- id: acts-agrippa
  level: 2
  prompt: >-
    Before which king, who spoke of being persuaded to become a Christian, did Paul defend himself?
  answer: Agrippa
  wrong:
    - Archelaus
    - Aretas
    - Antipas
  ref: Acts 26:28
  keywords:
    - Agrippa

- id: acts-storm-angel
  level: 3
  prompt: What did an angel promise Paul during the storm on the voyage to Rome?
  answer: All on board would be spared
  wrong:
    - The wind would drop by dawn
    - The cargo would reach harbour
    - Another ship would find them
  ref: Acts 27:22-24
  keywords:
    - given thee all them that sail with thee

- id: acts-shipwreck-ashore
  level: 2
  prompt: How did those who could not swim reach land when Paul’s ship broke up?
  answer: On planks and wreckage
  wrong:
    - In the ship’s boat
    - Along an anchor rope
    - In islanders’ boats
  ref: Acts 27:43-44
  keywords:
    - boards

- id: acts-malta
  level: 1
  prompt: On which island was Paul shipwrecked on his way to Rome?
  answer: Malta
  wrong:
    - Crete
    - Cyprus
    - Sicily
  ref: Acts 28:1
  keywords:
    - Melita

- id: acts-viper
  level: 2
  prompt: What fastened on Paul’s hand as he laid sticks on a fire after the shipwreck?
  answer: A viper
  wrong:
    - A scorpion
    - A spider
    - A rat
  ref: Acts 28:3
  keywords:
    - viper

- id: acts-publius
  level: 3
  prompt: Whose father did Paul cure of fever and dysentery on Malta?
  answer: Publius’s
  wrong:
    - Julius’s
    - Timothy’s
    - Luke’s
  ref: Acts 28:8
  keywords:
    - father of Publius

- id: acts-ending
  level: 2
  prompt: Where is Paul, preaching from his own lodging for two years, when Acts ends?
  answer: Rome
  wrong:
    - Jerusalem
    - Ephesus
    - Corinth
  ref: Acts 28:16, 30-31
  keywords:
    - Rome
    - two whole years
