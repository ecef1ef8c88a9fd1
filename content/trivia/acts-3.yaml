- id: acts-vision-meaning
  level: 2
  prompt: What did Peter tell the household of Cornelius that God had shown him?
  answer: To call no person unclean
  wrong:
    - To eat no meat at all
    - To enter no Roman house
    - To baptise no soldier
  ref: Acts 10:28
  keywords:
    - call no man common or unclean

- id: acts-gentile-pentecost
  level: 3
  prompt: What moved Peter to order the baptism of Cornelius and his household?
  answer: The Holy Spirit came down on them
  wrong:
    - They promised to keep the law of Moses
    - A letter arrived from the apostles
    - They gave their goods to the poor
  ref: Acts 10:44-48
  keywords:
    - Holy Ghost fell

- id: acts-barnabas-fetches-saul
  level: 2
  prompt: Who went to Tarsus to look for Saul and brought him to Antioch?
  answer: Barnabas
  wrong:
    - Ananias
    - Peter
    - Silas
  ref: Acts 11:25-26
  keywords:
    - Barnabas went to Tarsus

- id: acts-christians
  level: 1
  prompt: In which city were the disciples first called Christians?
  answer: Antioch
  wrong:
    - Jerusalem
    - Rome
    - Ephesus
  ref: Acts 11:26
  keywords:
    - Antioch
    - Christians

- id: acts-agabus-famine
  level: 3
  prompt: What did the prophet Agabus foretell at Antioch?
  answer: A great famine
  wrong:
    - An earthquake
    - A war with Persia
    - A plague
  ref: Acts 11:27-28
  keywords:
    - great famine

- id: acts-james-martyred
  level: 2
  prompt: Which apostle did King Herod put to death with the sword?
  answer: James, the brother of John
  wrong:
    - Andrew, the brother of Peter
    - James, the son of Alphaeus
    - Simon the Zealot
  ref: Acts 12:1-2
  keywords:
    - James, the brother of John

- id: acts-church-prays
  level: 1
  prompt: What was the Church doing while Herod held Peter in prison?
  answer: Praying for him
  wrong:
    - Raising a ransom
    - Planning a rescue
    - Choosing a successor
  ref: Acts 12:5
  keywords:
    - prayer was made

- id: acts-peter-freed
  level: 1
  prompt: Who freed Peter from his chains on the night before Herod meant to bring him to trial?
  answer: An angel
  wrong:
    - A jailer
    - A centurion
    - John
  ref: Acts 12:6-7
  keywords:
    - angel
    - chains fell off

- id: acts-house-of-mary
  level: 3
  prompt: To whose mother’s house did Peter go after his escape from Herod’s prison?
  answer: John Mark’s
  wrong:
    - Timothy’s
    - Stephen’s
    - Philip’s
  ref: Acts 12:12
  keywords:
    - mother of John
    - Mark

- id: acts-rhoda
  level: 3
  prompt: >-
    Which servant girl was so glad to hear Peter’s voice that she left him standing at the gate?
  answer: Rhoda
  wrong:
    - Dorcas
    - Damaris
    - Chloe
  ref: Acts 12:13-14
  keywords:
    - Rhode

- id: acts-herod-death
  level: 3
  prompt: Why was King Herod struck down after the people hailed his voice as a god’s?
  answer: He did not give the glory to God
  wrong:
    - He had broken a solemn oath
    - He had robbed the Temple
    - He had consulted a sorcerer
  ref: Acts 12:21-23
  keywords:
    - not given the honour to God

- id: acts-set-apart
  level: 2
  prompt: >-
    Which two men did the Holy Spirit tell the church at Antioch to set apart for a mission?
  answer: Barnabas and Saul
  wrong:
    - Peter and John
    - Silas and Timothy
    - Philip and Stephen
  ref: Acts 13:2
  keywords:
    - Saul
    - Barnabas

- id: acts-first-island
  level: 3
  prompt: To which island did Barnabas and Saul sail first on their mission from Antioch?
  answer: Cyprus
  wrong:
    - Crete
    - Sicily
    - Patmos
  ref: Acts 13:4
  keywords:
    - Cyprus

- id: acts-sergius-paulus
  level: 3
  prompt: Which proconsul on Cyprus sent for Barnabas and Saul and came to believe?
  answer: Sergius Paulus
  wrong:
    - Porcius Festus
    - Claudius Lysias
    - Antonius Felix
  ref: Acts 13:7, 12
  keywords:
    - Sergius Paulus
    - believed

- id: acts-elymas
  level: 3
  prompt: What happened to the magician Elymas when he opposed Paul before the proconsul?
  answer: He went blind for a time
  wrong:
    - He fell dead on the spot
    - He was covered with leprosy
    - He lost his speech
  ref: Acts 13:8-11
  keywords:
    - blind

- id: acts-saul-paul
  level: 1
  prompt: By what other name is Saul of Tarsus known?
  answer: Paul
  wrong:
    - Silas
    - Justus
    - Mark
  ref: Acts 13:9
  keywords:
    - Saul
    - Paul

- id: acts-turn-to-gentiles
  level: 2
  prompt: >-
    To whom did Paul and Barnabas say they would turn when their message was rejected at Antioch in
    Pisidia?
  answer: The Gentiles
  wrong:
    - The Samaritans
    - The magistrates
    - The Sadducees
  ref: Acts 13:46
  keywords:
    - turn to the Gentiles

- id: acts-lystra-gods
  level: 2
  prompt: For whom did the people of Lystra take Paul and Barnabas after a lame man was healed?
  answer: Gods in human form
  wrong:
    - Spies from Rome
    - Magicians from Egypt
    - Prophets risen again
  ref: Acts 14:8-12
  keywords:
    - gods are come down

- id: acts-paul-stoned
  level: 3
  prompt: >-
    In which town was Paul stoned and dragged out for dead, soon after being hailed as a god?
  answer: Lystra
  wrong:
    - Derbe
    - Philippi
    - Corinth
  ref: Acts 14:8, 11, 19
  keywords:
    - Lystra
    - stoning Paul

- id: acts-many-tribulations
  level: 2
  prompt: >-
    Through what did Paul and Barnabas tell new disciples that we must enter the kingdom of God?
  answer: Many hardships
  wrong:
    - Long study
    - Strict fasts
    - Great wonders
  ref: Acts 14:22
  keywords:
    - many tribulations

- id: acts-council-question
  level: 2
  prompt: Which dispute brought Paul and Barnabas to the apostles and elders in Jerusalem?
  answer: Whether Gentiles must be circumcised
  wrong:
    - Whether the dead will rise in the body
    - Whether taxes should be paid to Rome
    - Whether widows might marry again
  ref: Acts 15:1-2
  keywords:
    - circumcised

- id: acts-council-james
  level: 3
  prompt: >-
    At the Council of Jerusalem, who spoke after Paul and Barnabas and urged that Gentile converts
    not be troubled?
  answer: James
  wrong:
    - John
    - Silas
    - Matthew
  ref: Acts 15:12-13, 19
  keywords:
    - James answered

- id: acts-council-decree
  level: 3
  prompt: From which of these did the Council of Jerusalem ask Gentile believers to abstain?
  answer: Food offered to idols
  wrong:
    - Wine and strong drink
    - Service in the army
    - Work on the sabbath
  ref: Acts 15:28-29
  keywords:
    - sacrificed to idols

- id: acts-seemed-good
  level: 2
  prompt: >-
    The letter of the Council of Jerusalem says that its decision seemed good to the writers and to
    whom else?
  answer: The Holy Spirit
  wrong:
    - The high priest
    - The emperor
    - The holy angels
  ref: Acts 15:28
  keywords:
    - seemed good to the Holy Ghost

- id: acts-paul-barnabas-part
  level: 2
  prompt: Over whom did Paul and Barnabas disagree so sharply that they parted?
  answer: John Mark
  wrong:
    - Timothy
    - Titus
    - Apollos
  ref: Acts 15:37-39
  keywords:
    - Mark

- id: acts-silas-chosen
  level: 2
  prompt: Whom did Paul choose as his companion on parting from Barnabas?
  answer: Silas
  wrong:
    - Apollos
    - Philip
    - Mark
  ref: Acts 15:39-40
  keywords:
    - Silas

- id: acts-timothy
  level: 2
  prompt: Which disciple, the son of a Jewish mother and a Gentile father, joined Paul at Lystra?
  answer: Timothy
  wrong:
    - Titus
    - Luke
    - Tychicus
  ref: Acts 16:1-3
  keywords:
    - Timothy

- id: acts-macedonian
  level: 2
  prompt: In Paul’s night vision at Troas, a man begged him to come over and help which land?
  answer: Macedonia
  wrong:
    - Egypt
    - Spain
    - Bithynia
  ref: Acts 16:8-9
  keywords:
    - Macedonia

- id: acts-lydia
  level: 2
  prompt: What did Lydia, who was baptised at Philippi, sell for a living?
  answer: Purple cloth
  wrong:
    - Spices
    - Silver shrines
    - Olive oil
  ref: Acts 16:14-15
  keywords:
    - seller of purple

- id: acts-slave-girl
  level: 3
  prompt: >-
    Why did the owners of a slave girl at Philippi drag Paul and Silas before the magistrates?
  answer: Her fortune-telling profits had ended
  wrong:
    - She had run away to join the apostles
    - She had given their money to the poor
    - Her household idols had been smashed
  ref: Acts 16:16-19
  keywords:
    - hope of their gain was gone

- id: acts-midnight-hymns
  level: 2
  prompt: What were Paul and Silas doing at midnight in the prison at Philippi?
  answer: Praying and praising God
  wrong:
    - Sleeping between two guards
    - Writing to the churches
    - Loosening their chains
  ref: Acts 16:25
  keywords:
    - praying
    - praised God

- id: acts-philippi-earthquake
  level: 1
  prompt: What opened the doors of the prison where Paul and Silas were held at Philippi?
  answer: An earthquake
  wrong:
    - A thunderbolt
    - A rioting crowd
    - A flood
  ref: Acts 16:26
  keywords:
    - earthquake

- id: acts-jailer-question
  level: 2
  prompt: What did the trembling jailer at Philippi ask Paul and Silas?
  answer: What he must do to be saved
  wrong:
    - Why they had not run away
    - Which god had shaken the earth
    - Where the other prisoners were
  ref: Acts 16:29-30
  keywords:
    - that I may be saved

- id: acts-jailer-baptised
  level: 2
  prompt: >-
    What happened to the jailer at Philippi on the night he washed the wounds of Paul and Silas?
  answer: He was baptised with his household
  wrong:
    - He was dismissed from his post
    - He was put in chains in their place
    - He fled with them from the city
  ref: Acts 16:33
  keywords:
    - baptized

- id: acts-beroea
  level: 3
  prompt: For what are the Jews of Beroea praised when Paul preaches to them?
  answer: Searching the Scriptures daily
  wrong:
    - Giving generously to the poor
    - Fasting twice in the week
    - Building a house of prayer
  ref: Acts 17:10-11
  keywords:
    - daily searching the scriptures

- id: acts-athens-philosophers
  level: 3
  prompt: Philosophers of which two schools debated with Paul in Athens?
  answer: Epicureans and Stoics
  wrong:
    - Cynics and Sceptics
    - Platonists and Sophists
    - Pythagoreans and Cynics
  ref: Acts 17:18
  keywords:
    - Epicureans
    - Stoics

- id: acts-areopagus
  level: 2
  prompt: In which city did Paul speak at the Areopagus?
  answer: Athens
  wrong:
    - Corinth
    - Rome
    - Ephesus
  ref: Acts 17:22
  keywords:
    - Areopagus
    - Athens

- id: acts-unknown-god
  level: 1
  prompt: To whom was the altar dedicated that Paul took as the theme of his speech in Athens?
  answer: An unknown god
  wrong:
    - The goddess of wisdom
    - The divine emperor
    - The sun god
  ref: Acts 17:23
  keywords:
    - unknown God
