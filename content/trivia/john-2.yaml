- id: john-many-leave
  level: 2
  prompt: What did many disciples do after Jesus’ teaching on the bread of life?
  answer: They stopped following him
  wrong:
    - They asked to be baptised
    - They sold their possessions
    - They reported him to Pilate
  ref: John 6:66
  keywords:
    - walked no more with him

- id: john-to-whom-go
  level: 2
  prompt: Who answered Jesus, “Lord, to whom shall we go?”
  answer: Peter
  wrong:
    - Thomas
    - John
    - Philip
  ref: John 6:68
  keywords:
    - Simon Peter

- id: john-tabernacles
  level: 3
  prompt: >-
    To which feast did Jesus go up in secret, after his relatives had urged him to show himself?
  answer: Tabernacles
  wrong:
    - Passover
    - Pentecost
    - Dedication
  ref: John 7:2-4, 10
  keywords:
    - tabernacles
    - in secret

- id: john-rivers-spirit
  level: 3
  prompt: What does John say Jesus meant by the rivers of living water?
  answer: The Spirit
  wrong:
    - The Scriptures
    - Tears of sorrow
    - The nations
  ref: John 7:38-39
  keywords:
    - of the Spirit

- id: john-officers-return
  level: 3
  prompt: >-
    Why did the officers sent to arrest Jesus at the feast say they had come back without him?
  answer: No one had ever spoken as he did
  wrong:
    - They could not find him in the crowd
    - His disciples had drawn their swords
    - Pilate had forbidden the arrest
  ref: John 7:45-46
  keywords:
    - Never did man speak

- id: john-nicodemus-defends
  level: 3
  prompt: >-
    Who asked his fellow Pharisees whether the law condemns a man without first hearing him?
  answer: Nicodemus
  wrong:
    - Gamaliel
    - Jairus
    - Caiaphas
  ref: John 7:50-51
  keywords:
    - Nicodemus

- id: john-writes-on-ground
  level: 1
  prompt: What did Jesus stoop to do when a woman caught in adultery was brought to him?
  answer: Write on the ground
  wrong:
    - Pick up a stone
    - Loosen her bonds
    - Untie his sandals
  ref: John 8:3-6
  keywords:
    - wrote with his finger

- id: john-first-stone
  level: 1
  prompt: Who, said Jesus, should throw the first stone at the woman caught in adultery?
  answer: Whoever was without sin
  wrong:
    - Whoever had seen the deed
    - The husband she had wronged
    - The eldest man present
  ref: John 8:7
  keywords:
    - without sin

- id: john-sin-no-more
  level: 2
  prompt: What did Jesus tell the woman caught in adultery once her accusers had gone?
  answer: To go and sin no more
  wrong:
    - To show herself to the priest
    - To leave the city at once
    - To fast for seven days
  ref: John 8:10-11
  keywords:
    - sin no more

- id: john-light-of-world
  level: 1
  prompt: >-
    What did Jesus call himself when he promised that his followers would not walk in darkness?
  answer: The light of the world
  wrong:
    - The bright morning star
    - The sun of justice
    - The pillar of fire
  ref: John 8:12
  keywords:
    - light of the world

- id: john-truth-free
  level: 1
  prompt: What did Jesus say the truth would do for those who know it?
  answer: Make them free
  wrong:
    - Make them wise
    - Make them strong
    - Make them glad
  ref: John 8:32
  keywords:
    - make you free

- id: john-father-of-lies
  level: 2
  prompt: Whom did Jesus call a murderer from the beginning and the father of lies?
  answer: The devil
  wrong:
    - Cain
    - King Herod
    - Pharaoh
  ref: John 8:44
  keywords:
    - devil
    - murderer

- id: john-before-abraham
  level: 2
  prompt: Which patriarch had Jesus just named when he said “I am” and his hearers in the Temple took up stones?
  answer: Abraham
  wrong:
    - Noah
    - Jacob
    - Joseph
  ref: John 8:58-59
  keywords:
    - before Abraham

- id: john-born-blind-why
  level: 2
  prompt: Why, according to Jesus, had the beggar in Jerusalem been born blind?
  answer: So that God’s works might be seen
  wrong:
    - Because his parents had sinned gravely
    - Because of sins he would later commit
    - So that he might never look on evil
  ref: John 9:1-3
  keywords:
    - works of God

- id: john-born-blind-clay
  level: 1
  prompt: What did Jesus put on the eyes of the man born blind?
  answer: Clay
  wrong:
    - Oil
    - Fish gall
    - Wine
  ref: John 9:6
  keywords:
    - clay

- id: john-siloam
  level: 2
  prompt: Where did Jesus send the man born blind to wash?
  answer: The pool of Siloam
  wrong:
    - The river Jordan
    - The brook Kidron
    - The pool of Bethesda
  ref: John 9:7
  keywords:
    - pool of Siloe

- id: john-blind-parents
  level: 3
  prompt: Why did the parents of the man born blind say, “He is of age, ask him”?
  answer: They feared expulsion from the synagogue
  wrong:
    - They had not seen him for many years
    - They doubted that he was really their son
    - They had been paid to keep silent
  ref: John 9:22-23
  keywords:
    - put out of the synagogue

- id: john-sheep-know-voice
  level: 2
  prompt: Why do the sheep follow their shepherd, in Jesus’ teaching about the sheepfold?
  answer: They know his voice
  wrong:
    - They fear his staff
    - They see his lantern
    - They want his food
  ref: John 10:4
  keywords:
    - know his voice

- id: john-door-of-sheep
  level: 3
  prompt: With which part of a sheepfold did Jesus identify himself?
  answer: The gate
  wrong:
    - The wall
    - The manger
    - The watchtower
  ref: John 10:7-9
  keywords:
    - door of the sheep

- id: john-good-shepherd
  level: 1
  prompt: What does Jesus say the good shepherd gives for his sheep?
  answer: His life
  wrong:
    - His wages
    - His cloak
    - His bread
  ref: John 10:11
  keywords:
    - giveth his life

- id: john-hireling
  level: 2
  prompt: What does the hired man do when he sees the wolf coming, in Jesus’ teaching?
  answer: Leaves the sheep and runs
  wrong:
    - Calls the other shepherds
    - Lights a fire by the fold
    - Throws it one of the lambs
  ref: John 10:12
  keywords:
    - leaveth the sheep

- id: john-dedication
  level: 3
  prompt: During which winter feast did Jesus walk in Solomon’s porch?
  answer: Dedication
  wrong:
    - Tabernacles
    - Purim
    - Pentecost
  ref: John 10:22-23
  keywords:
    - dedication

- id: john-lazarus-village
  level: 2
  prompt: In which village did Lazarus, the friend of Jesus, live?
  answer: Bethany
  wrong:
    - Bethlehem
    - Bethsaida
    - Emmaus
  ref: John 11:1
  keywords:
    - Bethania

- id: john-lazarus-sisters
  level: 1
  prompt: Who were the sisters of Lazarus?
  answer: Martha and Mary
  wrong:
    - Joanna and Susanna
    - Mary and Salome
    - Leah and Rachel
  ref: John 11:1-3
  keywords:
    - Mary
    - Martha

- id: john-lazarus-delay
  level: 2
  prompt: What did Jesus do on hearing that Lazarus was ill?
  answer: Stayed two days where he was
  wrong:
    - Set out that very night
    - Sent Peter and John ahead
    - Healed him from a distance
  ref: John 11:6
  keywords:
    - two days

- id: john-thomas-die-with-him
  level: 3
  prompt: >-
    When Jesus set out for Judea to raise Lazarus, who said, “Let us also go, that we may die with
    him”?
  answer: Thomas
  wrong:
    - Peter
    - James
    - Andrew
  ref: John 11:16
  keywords:
    - Thomas

- id: john-lazarus-four-days
  level: 2
  prompt: How long had Lazarus been in the tomb when Jesus arrived?
  answer: Four days
  wrong:
    - Three days
    - One day
    - Seven days
  ref: John 11:17
  keywords:
    - four days

- id: john-resurrection-and-life
  level: 2
  prompt: To whom did Jesus say, “I am the resurrection and the life”?
  answer: Martha
  wrong:
    - Nicodemus
    - Jairus
    - Peter
  ref: John 11:24-25
  keywords:
    - Martha
    - resurrection and the life

- id: john-jesus-wept
  level: 1
  prompt: At the death of which friend did Jesus weep?
  answer: Lazarus
  wrong:
    - Nicodemus
    - Zacchaeus
    - Jairus
  ref: John 11:14, 33-36
  keywords:
    - Lazarus
    - Jesus wept

- id: john-lazarus-called
  level: 1
  prompt: How did Jesus bring Lazarus out of the tomb?
  answer: He called out to him
  wrong:
    - He took him by the hand
    - He breathed upon his face
    - He anointed him with oil
  ref: John 11:43-44
  keywords:
    - loud voice
    - come forth

- id: john-caiaphas-prophecy
  level: 2
  prompt: Who told the council that it was better for one man to die for the people?
  answer: Caiaphas
  wrong:
    - Annas
    - Gamaliel
    - Pilate
  ref: John 11:49-50
  keywords:
    - Caiphas

- id: john-mary-anoints
  level: 2
  prompt: In John, who anointed the feet of Jesus with costly nard six days before the Passover?
  answer: Mary of Bethany
  wrong:
    - Martha of Bethany
    - Mary of Clopas
    - Mary of Nazareth
  ref: John 12:1-3
  keywords:
    - Mary
    - spikenard

- id: john-judas-objects
  level: 2
  prompt: >-
    In John, who complained that the ointment poured on Jesus should have been sold for the poor?
  answer: Judas Iscariot
  wrong:
    - Simon Peter
    - Simon the leper
    - Lazarus
  ref: John 12:4-5
  keywords:
    - Judas Iscariot

- id: john-judas-purse
  level: 2
  prompt: What task did Judas Iscariot have among the Twelve?
  answer: Keeping the purse
  wrong:
    - Finding lodgings
    - Steering the boat
    - Holding back the crowds
  ref: John 12:4-6
  keywords:
    - purse

- id: john-plot-lazarus
  level: 3
  prompt: >-
    Whom else did the chief priests plan to kill, since many believed in Jesus because of him?
  answer: Lazarus
  wrong:
    - Nicodemus
    - Bartimaeus
    - Peter
  ref: John 12:10-11
  keywords:
    - kill Lazarus

- id: john-palms
  level: 1
  prompt: What does John say the crowd carried as they went out to meet Jesus entering Jerusalem?
  answer: Palm branches
  wrong:
    - Lighted torches
    - Sheaves of barley
    - Tambourines
  ref: John 12:12-13
  keywords:
    - palm trees

- id: john-greeks
  level: 3
  prompt: >-
    Which apostle did some Gentile pilgrims at the Passover approach, saying that they wished to
    see Jesus?
  answer: Philip
  wrong:
    - Peter
    - John
    - Matthew
  ref: John 12:20-21
  keywords:
    - Philip

- id: john-grain-of-wheat
  level: 2
  prompt: What must a grain of wheat do, says Jesus, if it is to bear much fruit?
  answer: Fall into the ground and die
  wrong:
    - Be sifted from the chaff
    - Ripen in the summer sun
    - Be kept safe from the birds
  ref: John 12:24
  keywords:
    - grain of wheat
    - die

- id: john-voice-thunder
  level: 3
  prompt: When a voice from heaven answered Jesus’ prayer, “Father, glorify thy name”, what did some in the crowd take it for?
  answer: Thunder
  wrong:
    - A trumpet
    - An earthquake
    - The wind
  ref: John 12:28-29
  keywords:
    - thundered

- id: john-washing-feet
  level: 1
  prompt: What humble service did Jesus do for his disciples at the Last Supper?
  answer: He washed their feet
  wrong:
    - He anointed their heads
    - He mended their cloaks
    - He baked their bread
  ref: John 13:5
  keywords:
    - wash the feet

- id: john-peter-refuses
  level: 1
  prompt: Which disciple at first refused to let Jesus wash his feet?
  answer: Peter
  wrong:
    - Judas
    - John
    - Thomas
  ref: John 13:8
  keywords:
    - Peter
    - never wash my feet

- id: john-morsel
  level: 2
  prompt: In John, by what sign did Jesus point out his betrayer to the beloved disciple?
  answer: By giving him a morsel
  wrong:
    - By writing his name down
    - By passing the cup to him last
    - By leaving his feet unwashed
  ref: John 13:25-26
  keywords:
    - bread dipped

- id: john-judas-errand
  level: 3
  prompt: When Judas left the Last Supper, what did some of the others suppose he had gone to do?
  answer: Buy what the feast required
  wrong:
    - Keep watch at the door
    - Bring the mother of Jesus
    - Find lodging for the night
  ref: John 13:29
  keywords:
    - Buy those things

- id: john-new-commandment
  level: 1
  prompt: What new commandment did Jesus give at the Last Supper?
  answer: Love one another
  wrong:
    - Pray without ceasing
    - Judge no one
    - Keep the sabbath
  ref: John 13:34
  keywords:
    - new commandment
    - love one another

- id: john-many-mansions
  level: 2
  prompt: Where did Jesus say he was going to prepare a place for his disciples?
  answer: In his Father’s house
  wrong:
    - In the hills of Galilee
    - In the courts of the Temple
    - In the upper room
  ref: John 14:2
  keywords:
    - house
    - prepare a place

- id: john-way-truth-life
  level: 1
  prompt: >-
    How did Jesus describe himself when Thomas asked how they could know where he was going?
  answer: The way, the truth and the life
  wrong:
    - The first and the last
    - The root of King David
    - The Alpha and the Omega
  ref: John 14:5-6
  keywords:
    - I am the way

- id: john-show-us-father
  level: 3
  prompt: Who said to Jesus at the Last Supper, “Lord, show us the Father”?
  answer: Philip
  wrong:
    - Thomas
    - Andrew
    - Jude
  ref: John 14:8
  keywords:
    - Philip
