- id: mark-opening-preacher
  level: 2
  prompt: Mark’s Gospel has no Christmas story. With whose preaching does it begin?
  answer: John the Baptist’s
  wrong:
    - Simon Peter’s
    - Zechariah the priest’s
    - Simeon the elder’s
  ref: Mark 1:1-4
  keywords:
    - John was in the desert

- id: mark-baptist-river
  level: 1
  prompt: In which river did John baptise the people of Judea and Jerusalem?
  answer: The Jordan
  wrong:
    - The Jabbok
    - The Nile
    - The Euphrates
  ref: Mark 1:5
  keywords:
    - Jordan

- id: mark-baptist-clothing
  level: 1
  prompt: What was John the Baptist’s clothing made of?
  answer: Camel’s hair
  wrong:
    - Lamb’s wool
    - Coarse linen
    - Woven rushes
  ref: Mark 1:6
  keywords:
    - hair
    - leathern girdle

- id: mark-baptist-food
  level: 1
  prompt: What did John the Baptist eat in the desert?
  answer: Locusts and wild honey
  wrong:
    - Barley bread and figs
    - Quails and manna
    - Dates and goat’s milk
  ref: Mark 1:6
  keywords:
    - locusts and wild honey

- id: mark-baptist-unworthy
  level: 2
  prompt: >-
    In Mark, what did John the Baptist say he was unworthy to do for the one coming after him?
  answer: Untie his sandals
  wrong:
    - Anoint his head
    - Carry his staff
    - Speak his name
  ref: Mark 1:7
  keywords:
    - latchet
    - shoes

- id: mark-baptism-voice
  level: 1
  prompt: What did the voice from heaven call Jesus at his baptism?
  answer: His beloved Son
  wrong:
    - His faithful prophet
    - His anointed king
    - His spotless Lamb
  ref: Mark 1:9-11
  keywords:
    - beloved Son

- id: mark-desert-beasts
  level: 3
  prompt: Besides Satan and the angels, what company does Mark say Jesus had in the desert?
  answer: Wild beasts
  wrong:
    - Shepherds
    - Two disciples
    - Passing traders
  ref: Mark 1:13
  keywords:
    - beasts

- id: mark-zebedee
  level: 1
  prompt: Who was the father of the apostles James and John?
  answer: Zebedee
  wrong:
    - Zechariah
    - Cleopas
    - Jairus
  ref: Mark 1:19-20
  keywords:
    - Zebedee

- id: mark-mending-nets
  level: 2
  prompt: In Mark, what were James and John doing when Jesus called them?
  answer: Mending their nets
  wrong:
    - Selling their catch
    - Hoisting their sail
    - Cooking their supper
  ref: Mark 1:19-20
  keywords:
    - mending their nets

- id: mark-taught-with-authority
  level: 2
  prompt: Why were the people in the synagogue at Capernaum astonished at Jesus’ teaching?
  answer: He taught with authority
  wrong:
    - He spoke in Greek
    - He quoted the poets
    - He read with no scroll
  ref: Mark 1:21-22
  keywords:
    - as one having power

- id: mark-peter-mother-in-law
  level: 1
  prompt: Which relative of Simon Peter did Jesus cure of a fever?
  answer: His mother-in-law
  wrong:
    - His eldest daughter
    - His father-in-law
    - His brother
  ref: Mark 1:30-31
  keywords:
    - mother
    - fever

- id: mark-leper-touched
  level: 2
  prompt: >-
    In Mark, what did Jesus do when a leper knelt and said that he could make him clean if he
    willed?
  answer: Touched him
  wrong:
    - Sent him to the Jordan
    - Anointed him with oil
    - Put clay on his sores
  ref: Mark 1:40-42
  keywords:
    - touching him
    - made clean

- id: mark-paralytic-roof
  level: 1
  prompt: How did four men get a paralysed man to Jesus in a crowded house at Capernaum?
  answer: They let him down through the roof
  wrong:
    - They passed him through a window
    - They took him in by a back door
    - They lifted him over the crowd
  ref: Mark 2:3-4
  keywords:
    - uncovered the roof

- id: mark-paralytic-first-words
  level: 2
  prompt: What did Jesus first tell the paralysed man who was lowered to him on a mat?
  answer: That his sins were forgiven
  wrong:
    - That he should go and wash
    - That he must fast a week
    - That he should give alms
  ref: Mark 2:4-5
  keywords:
    - sins are forgiven

- id: mark-levi-father
  level: 3
  prompt: According to Mark, who was the father of Levi, the tax collector whom Jesus called?
  answer: Alphaeus
  wrong:
    - Zebedee
    - Timaeus
    - Thaddaeus
  ref: Mark 2:14
  keywords:
    - Levi
    - Alpheus

- id: mark-physician
  level: 1
  prompt: Asked why he ate with sinners, to whom did Jesus compare himself?
  answer: A physician among the sick
  wrong:
    - A judge among the accused
    - A king among his subjects
    - A lender among debtors
  ref: Mark 2:16-17
  keywords:
    - physician

- id: mark-bridegroom-fast
  level: 2
  prompt: What reason did Jesus give for his disciples’ not fasting as John’s did?
  answer: The bridegroom was still with them
  wrong:
    - The harvest work was too heavy
    - The law excused travellers
    - They kept their fasts in secret
  ref: Mark 2:18-20
  keywords:
    - bridegroom is with them

- id: mark-new-wine
  level: 2
  prompt: What happens, says Jesus, when new wine is put into old wineskins?
  answer: The skins burst
  wrong:
    - The wine turns sour
    - The skins soften
    - The wine matures
  ref: Mark 2:22
  keywords:
    - burst the bottles

- id: mark-sabbath-grain
  level: 2
  prompt: What were the disciples doing on a sabbath walk that the Pharisees called unlawful?
  answer: Plucking grain
  wrong:
    - Gathering firewood
    - Drawing well water
    - Carrying their nets
  ref: Mark 2:23-24
  keywords:
    - pluck the ears of corn

- id: mark-david-loaves
  level: 3
  prompt: >-
    Defending his hungry disciples on the sabbath, Jesus recalled whose eating of the holy bread?
  answer: David’s
  wrong:
    - Elijah’s
    - Samson’s
    - Saul’s
  ref: Mark 2:25-26
  keywords:
    - David
    - loaves of proposition

- id: mark-sabbath-for-man
  level: 1
  prompt: For whom did Jesus say that the sabbath was made?
  answer: Man
  wrong:
    - Priests
    - Angels
    - Kings
  ref: Mark 2:27
  keywords:
    - sabbath was made for man

- id: mark-withered-hand
  level: 2
  prompt: >-
    In Mark, what afflicted the man whom Jesus told to stand in the middle of the synagogue on a
    sabbath?
  answer: A withered hand
  wrong:
    - A crooked back
    - A lame foot
    - A stammering tongue
  ref: Mark 3:1-5
  keywords:
    - withered hand

- id: mark-twelve-chosen
  level: 1
  prompt: >-
    How many men did Jesus appoint on the mountain to be with him and to be sent out to preach?
  answer: Twelve
  wrong:
    - Seven
    - Ten
    - Twenty
  ref: Mark 3:13-14
  keywords:
    - twelve

- id: mark-boanerges
  level: 2
  prompt: What does Boanerges, the name that Jesus gave to James and John, mean?
  answer: Sons of thunder
  wrong:
    - Sons of consolation
    - Sons of light
    - Sons of the sea
  ref: Mark 3:17
  keywords:
    - sons of thunder

- id: mark-beelzebul
  level: 2
  prompt: By whose power did scribes from Jerusalem claim that Jesus cast out demons?
  answer: Beelzebul’s
  wrong:
    - Solomon’s
    - Asmodeus’s
    - The Baptist’s
  ref: Mark 3:22
  keywords:
    - Beelzebub

- id: mark-house-divided
  level: 1
  prompt: What did Jesus say of a house divided against itself?
  answer: It cannot stand
  wrong:
    - It needs a new master
    - It passes to the firstborn
    - It will be sold
  ref: Mark 3:25
  keywords:
    - cannot stand

- id: mark-sower-path
  level: 1
  prompt: In the parable of the sower, what became of the seed that fell along the path?
  answer: Birds ate it
  wrong:
    - The sun scorched it
    - Thorns choked it
    - Rain washed it away
  ref: Mark 4:3-4
  keywords:
    - birds

- id: mark-sower-seed
  level: 1
  prompt: When Jesus explains the parable of the sower, what is it that the sower sows?
  answer: The word
  wrong:
    - Good deeds
    - Alms
    - Tears
  ref: Mark 4:14
  keywords:
    - soweth the word

- id: mark-sower-thorns
  level: 2
  prompt: In the parable of the sower, what do the thorns stand for?
  answer: Worldly cares
  wrong:
    - Times of persecution
    - False teachers
    - Sickness and old age
  ref: Mark 4:18-19
  keywords:
    - cares of the world
    - riches

- id: mark-storm-asleep
  level: 1
  prompt: >-
    What was Jesus doing as a storm began to fill the boat in which he and the disciples sailed?
  answer: Sleeping
  wrong:
    - Praying
    - Rowing
    - Teaching
  ref: Mark 4:37-38
  keywords:
    - sleeping

- id: mark-storm-calmed
  level: 1
  prompt: How did Jesus still the storm when his frightened disciples woke him?
  answer: He rebuked the wind
  wrong:
    - He struck the sea
    - He threw in salt
    - He raised a staff
  ref: Mark 4:38-39
  keywords:
    - rebuked the wind

- id: mark-legion
  level: 1
  prompt: >-
    What name did the unclean spirit give when Jesus questioned the man who lived among the tombs?
  answer: Legion
  wrong:
    - Abaddon
    - Belial
    - Leviathan
  ref: Mark 5:8-9
  keywords:
    - Legion

- id: mark-swine
  level: 1
  prompt: Into what animals did Jesus allow the demons called Legion to go?
  answer: Pigs
  wrong:
    - Goats
    - Dogs
    - Camels
  ref: Mark 5:11-13
  keywords:
    - swine

- id: mark-demoniac-sent-home
  level: 3
  prompt: What did Jesus tell the man freed from Legion, who begged to go with him?
  answer: To go home and tell of the Lord’s mercy
  wrong:
    - To say nothing to anyone about the cure
    - To offer a sacrifice in Jerusalem
    - To repay the owners of the herd
  ref: Mark 5:18-19
  keywords:
    - Go into thy house
    - mercy

- id: mark-jairus-office
  level: 2
  prompt: What was the position of Jairus, who begged Jesus to save his daughter?
  answer: Synagogue ruler
  wrong:
    - Roman centurion
    - Chief tax collector
    - Temple priest
  ref: Mark 5:22-23
  keywords:
    - rulers of the synagogue

- id: mark-talitha
  level: 2
  prompt: To whom did Jesus speak the Aramaic command that begins “Talitha”?
  answer: The daughter of Jairus
  wrong:
    - The widow of Nain
    - Mary Magdalene
    - The Syrophoenician woman
  ref: Mark 5:22-23, 41-42
  keywords:
    - Jairus
    - Talitha

- id: mark-woman-touches
  level: 1
  prompt: What did the woman who had suffered bleeding for twelve years do in order to be healed?
  answer: Touched Jesus’ garment
  wrong:
    - Anointed Jesus’ feet
    - Lay in Jesus’ shadow
    - Shouted Jesus’ name
  ref: Mark 5:25-29
  keywords:
    - touched his garment

- id: mark-jairus-food
  level: 3
  prompt: What did Jesus say should be done for Jairus’s daughter once he had raised her?
  answer: She should be given food
  wrong:
    - She should be left to sleep
    - She should be shown to a priest
    - She should be bathed
  ref: Mark 5:42-43
  keywords:
    - given her to eat

- id: mark-carpenter
  level: 1
  prompt: By what trade did the people of his own town know Jesus, in Mark?
  answer: Carpenter
  wrong:
    - Fisherman
    - Shepherd
    - Potter
  ref: Mark 6:3
  keywords:
    - carpenter

- id: mark-nazareth-unbelief
  level: 3
  prompt: At what did Jesus marvel when he visited his own town, according to Mark?
  answer: The people’s unbelief
  wrong:
    - The people’s generosity
    - The size of the crowd
    - The new synagogue
  ref: Mark 6:4-6
  keywords:
    - unbelief

- id: mark-shake-dust
  level: 1
  prompt: What were the Twelve to do on leaving a place that would not receive them?
  answer: Shake the dust from their feet
  wrong:
    - Call down fire from heaven
    - Tear their cloaks at the gate
    - Mark its doorposts with ashes
  ref: Mark 6:11
  keywords:
    - shake off the dust

- id: mark-anoint-sick
  level: 2
  prompt: With what did the Twelve anoint the sick when Jesus sent them out?
  answer: Oil
  wrong:
    - Wine
    - Clay
    - Myrrh
  ref: Mark 6:13
  keywords:
    - anointed with oil

- id: mark-baptist-rebukes-herod
  level: 2
  prompt: For what had John the Baptist rebuked Herod, in Mark’s account of his arrest?
  answer: Marrying his brother’s wife
  wrong:
    - Robbing the Temple’s funds
    - Raising a statue of Caesar
    - Seizing a poor man’s field
  ref: Mark 6:17-18
  keywords:
    - not lawful
    - wife
