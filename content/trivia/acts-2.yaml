- id: acts-gamaliel-advice
  level: 2
  prompt: >-
    Which teacher advised the council to leave the apostles alone, lest it be found fighting God?
  answer: Gamaliel
  wrong:
    - Nicodemus
    - Caiaphas
    - Hillel
  ref: Acts 5:34, 38-39
  keywords:
    - Gamaliel
    - let them alone

- id: acts-rejoicing
  level: 2
  prompt: In what spirit did the apostles leave the council after being flogged?
  answer: Glad to suffer for the name of Jesus
  wrong:
    - Resolved to leave Jerusalem for good
    - Afraid to speak in public again
    - Eager to complain to the governor
  ref: Acts 5:40-41
  keywords:
    - rejoicing

- id: acts-seven-why
  level: 2
  prompt: What complaint led the apostles to appoint seven men to serve?
  answer: Some widows were being neglected
  wrong:
    - Some alms had been stolen
    - Some preachers were teaching error
    - Some converts were refused baptism
  ref: Acts 6:1-3
  keywords:
    - widows were neglected

- id: acts-seven-member
  level: 3
  prompt: Which of these was among the seven chosen with Stephen to serve at table?
  answer: Nicanor
  wrong:
    - Apollos
    - Tychicus
    - Silas
  ref: Acts 6:5
  keywords:
    - Nicanor

- id: acts-seven-hands
  level: 2
  prompt: >-
    With what gesture did the apostles, after praying, appoint Stephen and his six companions?
  answer: Laying hands on them
  wrong:
    - Breathing on them
    - Washing their feet
    - Anointing their heads
  ref: Acts 6:5-6
  keywords:
    - imposed hands

- id: acts-stephen-charge
  level: 2
  prompt: Against what was Stephen accused of speaking?
  answer: The Temple and the law
  wrong:
    - Caesar and his taxes
    - Herod and his family
    - The gods of Rome
  ref: Acts 6:13
  keywords:
    - holy place and the law

- id: acts-stephen-face
  level: 2
  prompt: What did Stephen’s face look like to the council that was trying him?
  answer: An angel’s
  wrong:
    - A lion’s
    - A child’s
    - A dead man’s
  ref: Acts 6:15
  keywords:
    - face of an angel

- id: acts-stephen-vision
  level: 2
  prompt: What did Stephen see when he gazed up to heaven at the end of his trial?
  answer: Jesus at the right hand of God
  wrong:
    - A ladder crowded with angels
    - Moses and Elijah in glory
    - A city coming down from God
  ref: Acts 7:55-56
  keywords:
    - right hand of God

- id: acts-stephen-death
  level: 1
  prompt: How was Stephen, the first martyr, put to death?
  answer: He was stoned
  wrong:
    - He was beheaded
    - He was crucified
    - He was burned
  ref: Acts 7:58-59
  keywords:
    - stoned Stephen

- id: acts-saul-cloaks
  level: 1
  prompt: At whose feet did the witnesses lay their cloaks when Stephen was killed?
  answer: Saul’s
  wrong:
    - Gamaliel’s
    - Herod’s
    - Mark’s
  ref: Acts 7:58
  keywords:
    - Saul

- id: acts-stephen-prayer
  level: 2
  prompt: What did Stephen pray with his last breath?
  answer: That his killers be forgiven
  wrong:
    - That his blood be avenged
    - That the apostles be kept safe
    - That the Temple be spared
  ref: Acts 7:60
  keywords:
    - lay not this sin to their charge

- id: acts-persecution-scatters
  level: 3
  prompt: Who stayed in Jerusalem when persecution scattered the Church after Stephen’s death?
  answer: The apostles
  wrong:
    - The widows
    - The Greek speakers
    - The deacons
  ref: Acts 8:1
  keywords:
    - except the apostles

- id: acts-scattered-preach
  level: 2
  prompt: What did the believers do when Saul’s persecution drove them from Jerusalem?
  answer: Preached as they went
  wrong:
    - Hid in the desert caves
    - Appealed to the emperor
    - Took up arms in Galilee
  ref: Acts 8:3-4
  keywords:
    - preaching the word

- id: acts-samaria-spirit
  level: 3
  prompt: >-
    Who were sent to lay hands on the baptised Samaritans so that they might receive the Holy
    Spirit?
  answer: Peter and John
  wrong:
    - Paul and Barnabas
    - James and Andrew
    - Judas and Silas
  ref: Acts 8:14-17
  keywords:
    - Peter and John

- id: acts-simon-magus
  level: 2
  prompt: What did Simon the magician try to buy from the apostles?
  answer: The power to give the Holy Spirit
  wrong:
    - The seamless tunic worn by Jesus
    - The secret of the world’s end
    - The place left empty by Judas
  ref: Acts 8:18-19
  keywords:
    - offered them money

- id: acts-ethiopian-reading
  level: 2
  prompt: Which prophet was the Ethiopian official reading on the road to Gaza?
  answer: Isaiah
  wrong:
    - Jeremiah
    - Daniel
    - Jonah
  ref: Acts 8:26-28
  keywords:
    - Isaias

- id: acts-ethiopian-office
  level: 3
  prompt: Of what was the Ethiopian whom Philip met in charge, at the court of his queen?
  answer: Her treasury
  wrong:
    - Her army
    - Her library
    - Her stables
  ref: Acts 8:27
  keywords:
    - treasures

- id: acts-ethiopian
  level: 1
  prompt: >-
    Who explained the Scriptures to an Ethiopian official in his chariot and then baptised him?
  answer: Philip
  wrong:
    - Peter
    - Stephen
    - Barnabas
  ref: Acts 8:35-38
  keywords:
    - Philip
    - baptized him

- id: acts-philip-caught-away
  level: 2
  prompt: What became of Philip just after he baptised the Ethiopian official?
  answer: The Spirit carried him away
  wrong:
    - He travelled on to Ethiopia
    - Soldiers arrested him
    - He was given the chariot
  ref: Acts 8:39
  keywords:
    - took away Philip

- id: acts-saul-purpose
  level: 1
  prompt: Why had Saul set out for Damascus with letters from the high priest?
  answer: To arrest followers of Jesus
  wrong:
    - To collect the Temple tax
    - To study under a famous rabbi
    - To take charge of a synagogue
  ref: Acts 9:1-2
  keywords:
    - bring them bound

- id: acts-damascus-road
  level: 1
  prompt: To which city was Saul travelling when a light from heaven shone around him?
  answer: Damascus
  wrong:
    - Antioch
    - Tarsus
    - Jericho
  ref: Acts 9:3
  keywords:
    - Damascus

- id: acts-voice-to-saul
  level: 1
  prompt: What did the voice ask Saul as he lay on the ground near Damascus?
  answer: Why he was persecuting him
  wrong:
    - Whether he loved him
    - Whom he was looking for
    - Why he had so little faith
  ref: Acts 9:4
  keywords:
    - why persecutest thou me

- id: acts-who-art-thou
  level: 1
  prompt: Who did the voice say that he was, when Saul asked on the Damascus road?
  answer: Jesus
  wrong:
    - Gabriel
    - Stephen
    - Elijah
  ref: Acts 9:5
  keywords:
    - I am Jesus

- id: acts-saul-blind
  level: 1
  prompt: What affliction did Saul suffer for three days after meeting the risen Lord?
  answer: Blindness
  wrong:
    - Deafness
    - Fever
    - Lameness
  ref: Acts 9:8-9
  keywords:
    - without sight

- id: acts-straight-street
  level: 3
  prompt: On which street in Damascus was Saul lodging after his conversion?
  answer: Straight Street
  wrong:
    - Bakers’ Street
    - Broad Street
    - Fullers’ Street
  ref: Acts 9:11
  keywords:
    - street
    - Strait

- id: acts-chosen-vessel
  level: 2
  prompt: >-
    Whom did the Lord call his chosen instrument to carry his name before Gentiles and kings?
  answer: Saul
  wrong:
    - Peter
    - Barnabas
    - Stephen
  ref: Acts 9:11-15
  keywords:
    - Saul
    - vessel of election

- id: acts-ananias-damascus
  level: 2
  prompt: Which disciple in Damascus laid hands on Saul so that he saw again?
  answer: Ananias
  wrong:
    - Barnabas
    - Agabus
    - Silas
  ref: Acts 9:17-18
  keywords:
    - Ananias

- id: acts-scales
  level: 1
  prompt: When Saul regained his sight, what seemed to fall from his eyes?
  answer: Scales
  wrong:
    - Ashes
    - Sparks
    - Thorns
  ref: Acts 9:18
  keywords:
    - scales

- id: acts-basket
  level: 1
  prompt: How did Saul escape those who watched the gates of Damascus to kill him?
  answer: He was lowered in a basket
  wrong:
    - He was hidden in a hay cart
    - He was dressed as a soldier
    - He was led through a tunnel
  ref: Acts 9:24-25
  keywords:
    - basket

- id: acts-barnabas-vouches
  level: 2
  prompt: >-
    Who brought the newly converted Saul to the apostles when the disciples were afraid of him?
  answer: Barnabas
  wrong:
    - Ananias
    - Philip
    - Mark
  ref: Acts 9:26-27
  keywords:
    - Barnabas

- id: acts-aeneas
  level: 3
  prompt: Which man, bedridden for eight years, did Peter heal at Lydda?
  answer: Aeneas
  wrong:
    - Eutychus
    - Publius
    - Jason
  ref: Acts 9:32-34
  keywords:
    - Eneas

- id: acts-tabitha
  level: 2
  prompt: Which charitable woman did Peter raise from the dead at Joppa?
  answer: Tabitha
  wrong:
    - Lydia
    - Rhoda
    - Priscilla
  ref: Acts 9:36, 40
  keywords:
    - Tabitha

- id: acts-tabitha-work
  level: 3
  prompt: What did the weeping widows show Peter when he came to the room where Tabitha lay?
  answer: Clothes she had made
  wrong:
    - Letters she had written
    - Bread she had baked
    - Orphans she had reared
  ref: Acts 9:39
  keywords:
    - coats and garments

- id: acts-simon-tanner
  level: 3
  prompt: What was the trade of Simon, with whom Peter lodged at Joppa?
  answer: Tanner
  wrong:
    - Potter
    - Tentmaker
    - Smith
  ref: Acts 9:43
  keywords:
    - tanner

- id: acts-cornelius
  level: 1
  prompt: Which centurion of Caesarea was told by an angel to send for Peter?
  answer: Cornelius
  wrong:
    - Julius
    - Claudius
    - Longinus
  ref: Acts 10:1-5
  keywords:
    - Cornelius

- id: acts-cornelius-alms
  level: 2
  prompt: What did the angel tell Cornelius had gone up as a memorial before God?
  answer: His prayers and alms
  wrong:
    - His burnt offerings
    - His vows and tears
    - His brave deeds
  ref: Acts 10:3-4
  keywords:
    - prayers
    - alms

- id: acts-peter-sheet
  level: 2
  prompt: What did Peter see let down from heaven as he prayed on a rooftop in Joppa?
  answer: A sheet full of animals
  wrong:
    - A net full of fish
    - A scroll sealed seven times
    - A basket of summer fruit
  ref: Acts 10:9-12
  keywords:
    - linen sheet
    - beasts

- id: acts-peter-only-man
  level: 2
  prompt: What did Peter do when Cornelius fell at his feet?
  answer: Raised him, saying he too was a man
  wrong:
    - Baptised him there at the door
    - Refused to enter a Gentile’s house
    - Told him to lay aside his sword
  ref: Acts 10:25-26
  keywords:
    - I myself also am a man
