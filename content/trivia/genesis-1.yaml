- id: genesis-first-day-light
  level: 1
  prompt: What did God call into being with his first words in the account of creation?
  answer: Light
  wrong:
    - The stars
    - Dry land
    - The sea
  ref: Genesis 1:3
  keywords: [light]

- id: genesis-fourth-day
  level: 2
  prompt: What did God make on the fourth day of creation?
  answer: The sun, moon and stars
  wrong:
    - The fish and the birds
    - The plants and fruit trees
    - The cattle and wild beasts
  ref: Genesis 1:16-19
  keywords: [two great lights, stars, fourth day]

- id: genesis-fifth-day
  level: 2
  prompt: Which living things did God make on the fifth day of creation?
  answer: Sea creatures and birds
  wrong:
    - Cattle and wild beasts
    - Grasses and fruit trees
    - Man and woman
  ref: Genesis 1:21-23
  keywords: [whales, fowl, fifth day]

- id: genesis-image-of-god
  level: 1
  prompt: In the account of creation, what is said of man and woman and of no other creature?
  answer: They are made in God’s image
  wrong:
    - They are blessed by God
    - They are told to multiply
    - They are given food
  ref: Genesis 1:27
  keywords: [image of God]

- id: genesis-seventh-day
  level: 1
  prompt: What did God do on the seventh day of creation?
  answer: He rested
  wrong:
    - He made man
    - He planted Eden
    - He named the stars
  ref: Genesis 2:2-3
  keywords: [rested, seventh day]

- id: genesis-adam-formed
  level: 1
  prompt: From what did God form the first man?
  answer: The soil of the ground
  wrong:
    - The water of the sea
    - The wood of a tree
    - The light of the sun
  ref: Genesis 2:7
  keywords: [slime of the earth]

- id: genesis-eden-rivers
  level: 2
  prompt: Which of these is one of the four rivers that flowed out of Eden?
  answer: The Euphrates
  wrong:
    - The Jordan
    - The Orontes
    - The Jabbok
  ref: Genesis 2:10-14
  keywords: [Euphrates]

- id: genesis-adam-task
  level: 2
  prompt: For what work did God place Adam in the garden of Eden?
  answer: To till it and keep it
  wrong:
    - To build an altar in it
    - To hunt its wild beasts
    - To raise a wall round it
  ref: Genesis 2:15
  keywords: [dress it, keep it]

- id: genesis-forbidden-tree
  level: 1
  prompt: Of which tree did God forbid Adam to eat?
  answer: The tree of knowledge
  wrong:
    - The tree of judgement
    - The tree of blessing
    - The tree of the covenant
  ref: Genesis 2:16-17
  keywords: [tree of knowledge]

- id: genesis-naming-animals
  level: 1
  prompt: Who gave the beasts and birds their names?
  answer: Adam
  wrong:
    - Eve
    - Noah
    - Abel
  ref: Genesis 2:19-20
  keywords: [Adam called]

- id: genesis-eve-rib
  level: 1
  prompt: From which part of Adam did God make the first woman?
  answer: A rib
  wrong:
    - A lock of hair
    - A finger
    - A heel
  ref: Genesis 2:21-22
  keywords: [rib, woman]

- id: genesis-one-flesh
  level: 1
  prompt: >-
    According to Genesis, what do a man and his wife become when he leaves his parents and clings to
    her?
  answer: One flesh
  wrong:
    - One voice
    - One vine
    - One flame
  ref: Genesis 2:24
  keywords: [one flesh]

- id: genesis-serpent
  level: 1
  prompt: Which creature tempted Eve in the garden?
  answer: A serpent
  wrong:
    - A raven
    - A scorpion
    - A jackal
  ref: Genesis 3:1-4
  keywords: [serpent]

- id: genesis-serpent-promise
  level: 1
  prompt: What did the serpent say Adam and Eve would gain by eating the forbidden fruit?
  answer: Knowledge of good and evil
  wrong:
    - Command over the angels
    - Children without number
    - The earth’s treasures
  ref: Genesis 3:4-5
  keywords: [knowing good and evil]

- id: genesis-fig-leaves
  level: 1
  prompt: Which leaves did Adam and Eve sew together to cover themselves?
  answer: Fig leaves
  wrong:
    - Palm leaves
    - Vine leaves
    - Olive leaves
  ref: Genesis 3:7
  keywords: [fig leaves]

- id: genesis-adam-excuse
  level: 1
  prompt: What excuse did Adam give God for eating the forbidden fruit?
  answer: The woman had given it to him
  wrong:
    - He was faint with hunger
    - He had mistaken the tree
    - It had fallen to the ground
  ref: Genesis 3:12
  keywords: [The woman, gave me]

- id: genesis-enmity
  level: 2
  prompt: After the Fall, what did God say he would put between the serpent and the woman?
  answer: Enmity
  wrong:
    - A chasm
    - Silence
    - A veil
  ref: Genesis 3:15
  keywords: [enmities]

- id: genesis-return-to-dust
  level: 1
  prompt: In words recalled on Ash Wednesday, to what did God tell Adam he would return?
  answer: Dust
  wrong:
    - Darkness
    - Eden
    - Water
  ref: Genesis 3:19
  keywords: [dust]

- id: genesis-eve-name
  level: 2
  prompt: Why did Adam call his wife Eve?
  answer: She was mother of all the living
  wrong:
    - She was made at the close of day
    - She was the first to speak to him
    - She was the fairest of creatures
  ref: Genesis 3:20
  keywords: [mother of all the living]

- id: genesis-garments-of-skin
  level: 2
  prompt: From what did God make clothes for Adam and Eve before they left Eden?
  answer: Animal skins
  wrong:
    - Woven flax
    - Plaited rushes
    - Tree bark
  ref: Genesis 3:21
  keywords: [garments of skins]

- id: genesis-eden-guard
  level: 1
  prompt: What guarded the way to the tree of life after Adam and Eve were sent out of Eden?
  answer: Cherubim and a flaming sword
  wrong:
    - Lions and a hedge of thorns
    - Seraphim and a bronze gate
    - Giants and a river of fire
  ref: Genesis 3:24
  keywords: [Cherubims, flaming sword]

- id: genesis-abel-shepherd
  level: 1
  prompt: What was the work of Abel, the son of Adam?
  answer: Keeping sheep
  wrong:
    - Tilling the soil
    - Hunting game
    - Forging tools
  ref: Genesis 4:2
  keywords: [Abel was a shepherd]

- id: genesis-cain-kills-abel
  level: 1
  prompt: Who committed the first murder in the Bible?
  answer: Cain
  wrong:
    - Lamech
    - Esau
    - Ham
  ref: Genesis 4:8
  keywords: [Cain, slew him]

- id: genesis-brothers-keeper
  level: 1
  prompt: What did Cain reply when God asked him where Abel was?
  answer: “Am I my brother’s keeper?”
  wrong:
    - “Is he not with his flock?”
    - “Who made me judge over him?”
    - “Is anything hidden from you?”
  ref: Genesis 4:9
  keywords: [keeper]

- id: genesis-mark-of-cain
  level: 2
  prompt: Why did God put a mark on Cain?
  answer: So that no one would kill him
  wrong:
    - So that all would shun him
    - So that he could not hide
    - So that Adam would know him
  ref: Genesis 4:15
  keywords: [mark, should not kill him]

- id: genesis-jubal
  level: 3
  prompt: Which descendant of Cain is called the father of those who play musical instruments?
  answer: Jubal
  wrong:
    - Jabal
    - Tubal-cain
    - Irad
  ref: Genesis 4:21
  keywords: [Jubal, harp]

- id: genesis-seth
  level: 2
  prompt: Which son did Eve say God had given her in place of Abel?
  answer: Seth
  wrong:
    - Enosh
    - Shem
    - Enoch
  ref: Genesis 4:25
  keywords: [Seth]

- id: genesis-enoch-taken
  level: 2
  prompt: >-
    Which patriarch before the Flood walked with God and was seen no more, because God took him?
  answer: Enoch
  wrong:
    - Jared
    - Lamech
    - Seth
  ref: Genesis 5:22-24
  keywords: [Henoch, God took him]

- id: genesis-methuselah
  level: 1
  prompt: Who lived 969 years, the longest life recorded in the Bible?
  answer: Methuselah
  wrong:
    - Melchizedek
    - Mahalalel
    - Noah
  ref: Genesis 5:27
  keywords: [Mathusala]

- id: genesis-flood-reason
  level: 1
  prompt: Why did God send the Flood in the days of Noah?
  answer: Human wickedness had grown great
  wrong:
    - Men had built a tower to heaven
    - The land was dying of drought
    - Men had broken into Eden
  ref: Genesis 6:5-7
  keywords: [wickedness of men]

- id: genesis-ark-pitch
  level: 2
  prompt: With what was Noah told to coat the ark inside and out?
  answer: Pitch
  wrong:
    - Beeswax
    - Clay
    - Lime
  ref: Genesis 6:14
  keywords: [pitch]

- id: genesis-ark-passengers
  level: 1
  prompt: Who went into the ark with Noah and his wife?
  answer: Their sons and their sons’ wives
  wrong:
    - Their daughters and their husbands
    - Their brothers and their servants
    - Their parents and their neighbours
  ref: Genesis 7:7
  keywords: [wives of his sons]

- id: genesis-flood-rain
  level: 1
  prompt: For how many days and nights did the rain pour down when Noah’s Flood began?
  answer: Forty
  wrong:
    - Seven
    - Twelve
    - Seventy
  ref: Genesis 7:12
  keywords: [forty days]

- id: genesis-noah-sons
  level: 1
  prompt: Who were the three sons of Noah?
  answer: Shem, Ham and Japheth
  wrong:
    - Abram, Nahor and Haran
    - Cain, Abel and Seth
    - Gershon, Kohath and Merari
  ref: Genesis 9:18
  keywords: [Sem, Cham, Japheth]

- id: genesis-noah-raven
  level: 2
  prompt: Which bird did Noah send out of the ark first?
  answer: A raven
  wrong:
    - A dove
    - A swallow
    - An eagle
  ref: Genesis 8:6-7
  keywords: [raven]

- id: genesis-noah-dove
  level: 1
  prompt: From which tree did the dove bring Noah a sign that the waters had gone down?
  answer: The olive
  wrong:
    - The fig
    - The cedar
    - The almond
  ref: Genesis 8:11
  keywords: [olive]

- id: genesis-noah-altar
  level: 2
  prompt: What did Noah build as soon as he had left the ark?
  answer: An altar
  wrong:
    - A tower
    - A sheepfold
    - A house
  ref: Genesis 8:18-20
  keywords: [altar]

- id: genesis-rainbow
  level: 1
  prompt: What sign did God give of his covenant never again to destroy the earth by a flood?
  answer: A rainbow
  wrong:
    - A new star
    - A pillar of cloud
    - A white dove
  ref: Genesis 9:13-15
  keywords: [bow in the clouds]

- id: genesis-noah-vineyard
  level: 2
  prompt: What did Noah plant after the Flood?
  answer: A vineyard
  wrong:
    - An olive grove
    - A cedar forest
    - A fig orchard
  ref: Genesis 9:20
  keywords: [vineyard]

- id: genesis-nimrod
  level: 2
  prompt: Who is described in Genesis as a mighty hunter before the Lord?
  answer: Nimrod
  wrong:
    - Ishmael
    - Lamech
    - Canaan
  ref: Genesis 10:8-9
  keywords: [Nemrod, hunter]

- id: genesis-babel-tongues
  level: 1
  prompt: How did God stop the building of the tower of Babel?
  answer: He confused the builders’ speech
  wrong:
    - He struck the tower with lightning
    - He sent a plague on the builders
    - He shook the plain with an earthquake
  ref: Genesis 11:7-9
  keywords: [confound their tongue]

- id: genesis-babel-motive
  level: 2
  prompt: What did the builders of Babel say they wanted from their city and tower?
  answer: To become famous
  wrong:
    - To escape a second flood
    - To study the stars
    - To store their grain
  ref: Genesis 11:4
  keywords: [make our name famous]

- id: genesis-terah
  level: 3
  prompt: Who was the father of Abraham?
  answer: Terah
  wrong:
    - Nahor
    - Haran
    - Eber
  ref: Genesis 11:27
  keywords: [Thare begot Abram]

- id: genesis-ur
  level: 2
  prompt: From which city of the Chaldeans did Abraham’s family set out for Canaan?
  answer: Ur
  wrong:
    - Babylon
    - Erech
    - Accad
  ref: Genesis 11:31
  keywords: [Ur of the Chaldees]

- id: genesis-abram-call
  level: 1
  prompt: >-
    Whom did God call to leave his country and his father’s house, promising to make of him a great
    nation?
  answer: Abraham
  wrong:
    - Noah
    - Melchizedek
    - Joseph
  ref: Genesis 12:1-2
  keywords: [Abram, great nation]

- id: genesis-sarah-sister
  level: 2
  prompt: When famine took Abraham to Egypt, what did he ask his wife to say she was?
  answer: His sister
  wrong:
    - His servant
    - His daughter
    - His cousin
  ref: Genesis 12:11-13
  keywords: [my sister]

- id: genesis-lot-nephew
  level: 1
  prompt: How was Lot related to Abraham?
  answer: He was his nephew
  wrong:
    - He was his uncle
    - He was his grandson
    - He was his son-in-law
  ref: Genesis 12:5
  keywords: [Lot his brother’s son]

- id: genesis-lot-parting
  level: 2
  prompt: Why did Abraham and Lot go separate ways?
  answer: Their men quarrelled
  wrong:
    - Their wives were at odds
    - Pharaoh had ordered it
    - Lot longed for Chaldea
  ref: Genesis 13:7-9
  keywords: [strife, herdsmen]

- id: genesis-abram-rescues-lot
  level: 2
  prompt: Why did Abraham lead 318 men of his household into battle?
  answer: To rescue the captured Lot
  wrong:
    - To win back his stolen wells
    - To free Sarah from Pharaoh
    - To take the city of Hebron
  ref: Genesis 14:14-16
  keywords: [Lot, three hundred and eighteen]

- id: genesis-melchizedek-gifts
  level: 1
  prompt: What did the priest Melchizedek bring out when he met Abraham?
  answer: Bread and wine
  wrong:
    - Milk and honey
    - Oil and incense
    - A lamb and a dove
  ref: Genesis 14:18
  keywords: [bread and wine]

- id: genesis-melchizedek-city
  level: 2
  prompt: Of which city was Melchizedek king?
  answer: Salem
  wrong:
    - Sodom
    - Gerar
    - Hebron
  ref: Genesis 14:18
  keywords: [king of Salem]

- id: genesis-melchizedek-tithe
  level: 2
  prompt: What share of the spoils did Abraham give to Melchizedek?
  answer: A tenth
  wrong:
    - A fifth
    - A third
    - A half
  ref: Genesis 14:18-20
  keywords: [tithes]

- id: genesis-count-the-stars
  level: 1
  prompt: What did God take the childless Abraham outside to count, as a sign of his descendants?
  answer: The stars
  wrong:
    - The sheep
    - The olive trees
    - The birds
  ref: Genesis 15:5
  keywords: [number the stars]

- id: genesis-abram-believed
  level: 2
  prompt: >-
    What did Abraham do that was credited to him as righteousness when God promised him an heir?
  answer: He believed God
  wrong:
    - He fasted forty days
    - He freed his slaves
    - He gave alms
  ref: Genesis 15:4-6
  keywords: [Abram believed God]

- id: genesis-hagar
  level: 1
  prompt: Who was Sarah’s Egyptian maid, who bore Abraham a son?
  answer: Hagar
  wrong:
    - Keturah
    - Bilhah
    - Zilpah
  ref: Genesis 16:1-4
  keywords: [Agar, Egyptian]

- id: genesis-ishmael
  level: 1
  prompt: What was the name of Abraham’s son by Hagar?
  answer: Ishmael
  wrong:
    - Midian
    - Isaac
    - Issachar
  ref: Genesis 16:15
  keywords: [Ismael]

- id: genesis-abraham-name
  level: 2
  prompt: What reason did God give for changing Abram’s name to Abraham?
  answer: He would be father of many nations
  wrong:
    - He had wrestled with God and won
    - He had left the land of his fathers
    - He would be a priest for all time
  ref: Genesis 17:5
  keywords: [father of many nations]

- id: genesis-circumcision
  level: 1
  prompt: What was the sign of God’s covenant with Abraham and his descendants?
  answer: Circumcision
  wrong:
    - The Sabbath rest
    - Anointing with oil
    - Uncut hair
  ref: Genesis 17:10-11
  keywords: [circumcise, sign of the covenant]

- id: genesis-three-visitors
  level: 3
  prompt: >-
    Where was Abraham sitting at his tent door when three visitors appeared in the heat of the day?
  answer: Mamre
  wrong:
    - Bethel
    - Shechem
    - Gerar
  ref: Genesis 18:1-2
  keywords: [Mambre, three men]
