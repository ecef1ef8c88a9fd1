- id: exodus-jethro
  level: 2
  prompt: Which priest of Midian was the father-in-law of Moses?
  answer: Jethro
  wrong:
    - Balaam
    - Laban
    - Eleazar
  ref: Exodus 3:1
  keywords: [Jethro, father in law]

- id: exodus-jethro-advice
  level: 2
  prompt: What did Jethro advise when he saw Moses wearing himself out with the people’s disputes?
  answer: Appoint other judges
  wrong:
    - Settle each case by lot
    - Hear cases once a month
    - Hand the task to Aaron
  ref: Exodus 18:18-22
  keywords: [able men, judge]

- id: exodus-eagles-wings
  level: 2
  prompt: On the wings of which bird did God say he had carried Israel to himself?
  answer: The eagle
  wrong:
    - The dove
    - The stork
    - The pelican
  ref: Exodus 19:4
  keywords: [wings of eagles]

- id: exodus-priestly-kingdom
  level: 2
  prompt: What kind of kingdom did God say Israel would be if it kept his covenant at Sinai?
  answer: A kingdom of priests
  wrong:
    - A kingdom of prophets
    - A kingdom of warriors
    - A kingdom of sages
  ref: Exodus 19:5-6
  keywords: [priestly kingdom]

- id: exodus-sinai
  level: 1
  prompt: On which mountain did God give Moses the tablets of the Law?
  answer: Sinai
  wrong:
    - Carmel
    - Tabor
    - Nebo
  ref: Exodus 31:18
  keywords: [Sinai, two stone tables]

- id: exodus-sinai-trumpet
  level: 2
  prompt: What sound grew louder and louder as the Lord came down on Sinai in fire?
  answer: A trumpet blast
  wrong:
    - A rushing river
    - A choir of angels
    - A beating drum
  ref: Exodus 19:18-19
  keywords: [trumpet, louder]

- id: exodus-first-commandment
  level: 1
  prompt: What does the first of the Ten Commandments forbid?
  answer: Having other gods
  wrong:
    - Bearing false witness
    - Working on the Sabbath
    - Taking a life
  ref: Exodus 20:2-3
  keywords: [strange gods]

- id: exodus-name-in-vain
  level: 1
  prompt: According to the Ten Commandments, what must never be taken in vain?
  answer: The Lord’s name
  wrong:
    - A father’s blessing
    - A neighbour’s gift
    - The daily bread
  ref: Exodus 20:7
  keywords: [name of the Lord, in vain]

- id: exodus-sabbath-holy
  level: 1
  prompt: Which day do the Ten Commandments tell Israel to remember and keep holy?
  answer: The Sabbath
  wrong:
    - The Passover
    - The new moon
    - The Day of Atonement
  ref: Exodus 20:8
  keywords: [sabbath day]

- id: exodus-honour-parents
  level: 2
  prompt: Which of the Ten Commandments comes with a promise of long life in the land?
  answer: Honour your father and mother
  wrong:
    - Do not commit adultery
    - Do not bear false witness
    - Keep holy the Sabbath day
  ref: Exodus 20:12
  keywords: [Honour thy father]

- id: exodus-eye-for-eye
  level: 1
  prompt: Which words of the Law of Moses set the measure of the penalty for an injury?
  answer: “Eye for eye, tooth for tooth”
  wrong:
    - “Sevenfold for every wound”
    - “Measure for measure, blow for blow”
    - “As he sows, so shall he reap”
  ref: Exodus 21:23-25
  keywords: [Eye for eye]

- id: exodus-strangers
  level: 2
  prompt: What reason does the Law in Exodus give Israel for not oppressing a foreigner?
  answer: They had been foreigners
  wrong:
    - A foreigner may be an angel
    - Foreigners enrich the land
    - His own people may avenge him
  ref: Exodus 23:9
  keywords: [strangers in the land of Egypt]

- id: exodus-cloak-pledge
  level: 2
  prompt: By when did the Law require a cloak taken in pledge to be given back?
  answer: By sunset
  wrong:
    - By the Sabbath
    - By the new moon
    - By harvest
  ref: Exodus 22:25-26
  keywords: [pledge, before sunset]

- id: exodus-enemy-ox
  level: 2
  prompt: What does the Law in Exodus command someone who finds an enemy’s ox straying?
  answer: Take it back to him
  wrong:
    - Give it to the priests
    - Keep it for a year
    - Leave it alone
  ref: Exodus 23:4
  keywords: [bring it back]

- id: exodus-blood-of-covenant
  level: 2
  prompt: With what did Moses sprinkle the people to seal the covenant at Sinai?
  answer: Blood
  wrong:
    - Oil
    - Ashes
    - Incense
  ref: Exodus 24:8
  keywords: [blood of the covenant]

- id: exodus-forty-days
  level: 1
  prompt: How long did Moses stay on the mountain after he entered the cloud?
  answer: Forty days and nights
  wrong:
    - Three days and nights
    - Twelve days and nights
    - Ten days and nights
  ref: Exodus 24:18
  keywords: [forty days]

- id: exodus-ark-cherubim
  level: 2
  prompt: Which golden figures stood at the two ends of the cover of the Ark of the Covenant?
  answer: Cherubim
  wrong:
    - Lions
    - Eagles
    - Palm trees
  ref: Exodus 25:18-20
  keywords: [cherubims]

- id: exodus-lampstand
  level: 2
  prompt: From what was the seven-branched lampstand of the tabernacle made?
  answer: Pure gold
  wrong:
    - Polished bronze
    - Beaten silver
    - Cedar wood
  ref: Exodus 25:31
  keywords: [candlestick, gold]

- id: exodus-table-bread
  level: 2
  prompt: What was always to lie before the Lord on the table in the tabernacle?
  answer: Loaves of bread
  wrong:
    - Clusters of grapes
    - Scrolls of the Law
    - Sheaves of barley
  ref: Exodus 25:30
  keywords: [loaves]

- id: exodus-veil
  level: 2
  prompt: What divided the Holy Place from the Holy of Holies in the tabernacle?
  answer: A veil
  wrong:
    - A bronze gate
    - A cedar wall
    - A row of lamps
  ref: Exodus 26:33
  keywords: [veil]

- id: exodus-lamp-oil
  level: 2
  prompt: What were the Israelites to bring to keep the sanctuary lamp burning?
  answer: Olive oil
  wrong:
    - Beeswax
    - Sheep’s tallow
    - Pine resin
  ref: Exodus 27:20
  keywords: [oil of the olives]

- id: exodus-first-priests
  level: 1
  prompt: Who was set apart with his sons to serve as Israel’s priests?
  answer: Aaron
  wrong:
    - Joshua
    - Caleb
    - Hur
  ref: Exodus 28:1
  keywords: [Aaron, his sons]

- id: exodus-breastplate
  level: 2
  prompt: What was engraved on the twelve stones of the high priest’s breastplate?
  answer: The names of the tribes
  wrong:
    - The names of the months
    - The words of the covenant
    - The titles of God
  ref: Exodus 28:21
  keywords: [twelve tribes]

- id: exodus-robe-bells
  level: 3
  prompt: What hung between the pomegranates on the hem of the high priest’s robe?
  answer: Golden bells
  wrong:
    - Silver keys
    - Crimson tassels
    - Ivory beads
  ref: Exodus 28:33-34
  keywords: [golden bell]

- id: exodus-bezalel
  level: 3
  prompt: Which craftsman of Judah was filled with the spirit of God to make the tabernacle?
  answer: Bezalel
  wrong:
    - Hiram
    - Ithamar
    - Tubal-cain
  ref: Exodus 31:2-5
  keywords: [Beseleel, spirit of God]

- id: exodus-tablets-written
  level: 2
  prompt: With what does Exodus say the first stone tablets were written?
  answer: The finger of God
  wrong:
    - The staff of Moses
    - An angel’s sword
    - A pen of iron
  ref: Exodus 31:18
  keywords: [finger of God]

- id: exodus-golden-calf
  level: 1
  prompt: What idol did the Israelites worship while Moses was on the mountain?
  answer: A golden calf
  wrong:
    - A silver serpent
    - A bronze eagle
    - A stone lion
  ref: Exodus 32:3-4
  keywords: [molten calf]

- id: exodus-calf-maker
  level: 1
  prompt: Who collected the people’s earrings and made the golden calf?
  answer: Aaron
  wrong:
    - Korah
    - Bezalel
    - Hur
  ref: Exodus 32:2-4
  keywords: [Aaron, earrings]

- id: exodus-tablets-broken
  level: 1
  prompt: What did Moses do with the tablets when he saw the calf and the dancing?
  answer: He smashed them
  wrong:
    - He buried them
    - He read them aloud
    - He gave them to Joshua
  ref: Exodus 32:19
  keywords: [broke them]

- id: exodus-calf-powder
  level: 3
  prompt: What did Moses do with the golden calf after grinding it to powder?
  answer: Made the people drink it in water
  wrong:
    - Buried it below the mountain
    - Had it made into sacred vessels
    - Sent it back to the Egyptians
  ref: Exodus 32:20
  keywords: [powder, drink]

- id: exodus-levites-rally
  level: 3
  prompt: >-
    Which tribe rallied to Moses when he called for those on the Lord’s side after the golden calf?
  answer: Levi
  wrong:
    - Judah
    - Benjamin
    - Dan
  ref: Exodus 32:26
  keywords: [sons of Levi]

- id: exodus-blot-me-out
  level: 3
  prompt: What did Moses ask for himself if God would not forgive the sin of the golden calf?
  answer: To be struck out of God’s book
  wrong:
    - To be sent back to Midian
    - To be given another people to lead
    - To be left on the mountain
  ref: Exodus 32:31-32
  keywords: [strike me out of the book]

- id: exodus-face-to-face
  level: 2
  prompt: According to Exodus, the Lord used to speak to Moses as a man speaks to whom?
  answer: His friend
  wrong:
    - His servant
    - His child
    - His pupil
  ref: Exodus 33:11
  keywords: [friend]

- id: exodus-cleft-of-rock
  level: 2
  prompt: Where did God say he would place Moses while his glory passed by?
  answer: In a cleft of the rock
  wrong:
    - Behind the sanctuary veil
    - Under a broom tree
    - Beside the altar
  ref: Exodus 33:21-22
  keywords: [hole of the rock]

- id: exodus-moses-veil
  level: 2
  prompt: What did Moses wear among the people after he had been speaking with the Lord?
  answer: A veil over his face
  wrong:
    - A gold plate on his brow
    - A mantle of camel hair
    - A linen ephod
  ref: Exodus 34:33-35
  keywords: [veil upon his face]

- id: exodus-too-many-gifts
  level: 3
  prompt: Why did Moses tell the people to stop bringing gifts for the tabernacle?
  answer: They had given more than enough
  wrong:
    - Their gifts were unclean
    - They were competing for honour
    - The camp was about to move
  ref: Exodus 36:5-7
  keywords: [more than is necessary]

- id: exodus-glory-fills
  level: 2
  prompt: Why could Moses not enter the tabernacle when it was finished?
  answer: God’s glory filled it
  wrong:
    - He had not yet been purified
    - Only Aaron had the right
    - An armed angel barred it
  ref: Exodus 40:34-35
  keywords: [glory of the Lord filled it]

- id: exodus-cloud-signal
  level: 2
  prompt: How did the Israelites in the desert know that it was time to move camp?
  answer: The cloud lifted
  wrong:
    - The manna failed for a day
    - The springs of water ran dry
    - The new moon appeared
  ref: Exodus 40:36-37
  keywords: [cloud removed]

- id: exodus-manna-kept
  level: 2
  prompt: What did Moses tell Aaron to put in a jar and keep before the Lord for future generations?
  answer: Some of the manna
  wrong:
    - Water from the rock
    - Dust from Mount Sinai
    - Ashes of the golden calf
  ref: Exodus 16:33
  keywords: [vessel, manna]

- id: exodus-fleshpots
  level: 2
  prompt: >-
    What did the hungry Israelites say they missed about Egypt, just before the manna was given?
  answer: Pots of meat and plenty of bread
  wrong:
    - Brick houses and shady gardens
    - Jars of wine and ripe dates
    - Herds of cattle and fresh milk
  ref: Exodus 16:3
  keywords: [fleshpots, ate bread to the full]

- id: exodus-manna-question
  level: 2
  prompt: What did the Israelites say to one another when they first saw the manna?
  answer: “What is this?”
  wrong:
    - “Who has sent it?”
    - “Is it clean?”
    - “Will it be enough?”
  ref: Exodus 16:15
  keywords: [What is this]

- id: exodus-false-witness
  level: 1
  prompt: What do the Ten Commandments forbid anyone to bear against a neighbour?
  answer: False witness
  wrong:
    - A drawn sword
    - An old grudge
    - A claim of debt
  ref: Exodus 20:16
  keywords: [false witness]

- id: exodus-god-of-fathers
  level: 1
  prompt: At the burning bush, God called himself the God of which three men?
  answer: Abraham, Isaac and Jacob
  wrong:
    - Adam, Enoch and Noah
    - Joseph, Judah and Benjamin
    - Shem, Ham and Japheth
  ref: Exodus 3:6
  keywords: [God of Abraham, God of Isaac, God of Jacob]

- id: exodus-hebrew-slave
  level: 2
  prompt: In which year of his service did the Law in Exodus let a Hebrew slave go free?
  answer: The seventh
  wrong:
    - The third
    - The tenth
    - The twentieth
  ref: Exodus 21:2
  keywords: [seventh, free]

- id: exodus-ark-contents
  level: 1
  prompt: What did God tell Moses to keep inside the Ark of the Covenant?
  answer: The tablets of the Law
  wrong:
    - The bones of Joseph
    - The garments of the priests
    - The gold of Egypt
  ref: Exodus 25:16; 31:18
  keywords: [ark, tables of testimony]

- id: exodus-moses-at-well
  level: 3
  prompt: How did Moses first help the daughters of the priest of Midian?
  answer: He defended them from shepherds
  wrong:
    - He killed a lion that stalked them
    - He found their strayed camels
    - He healed their sick father
  ref: Exodus 2:16-17
  keywords: [shepherds, defending the maids]

- id: exodus-covenant-answer
  level: 2
  prompt: How did the people answer when Moses read them the book of the covenant at Sinai?
  answer: They promised to do all it said
  wrong:
    - They begged for a lighter law
    - They asked for a sign from heaven
    - They tore their clothes and wept
  ref: Exodus 24:7
  keywords: [we will do]

- id: exodus-sister-watches
  level: 1
  prompt: Who stood at a distance to see what would become of the baby Moses by the river?
  answer: His sister
  wrong:
    - His father
    - His brother
    - A midwife
  ref: Exodus 2:3-4
  keywords: [His sister]

- id: exodus-pharaoh-heart
  level: 2
  prompt: What does Exodus say happened to Pharaoh’s heart when the plague of hail stopped?
  answer: It was hardened
  wrong:
    - It was broken
    - It melted
    - It was humbled
  ref: Exodus 9:34-35
  keywords: [heart was hardened]

- id: exodus-goshen-spared
  level: 2
  prompt: Where in Egypt did no hail fall during the plague of hail?
  answer: Where the Israelites lived
  wrong:
    - Where Pharaoh’s palace stood
    - Along the banks of the Nile
    - Around the temples
  ref: Exodus 9:26
  keywords: [Gessen, hail fell not]

- id: exodus-at-the-sea
  level: 2
  prompt: What did Moses tell the terrified people when Pharaoh’s army overtook them by the sea?
  answer: The Lord would fight for them
  wrong:
    - They must take up their swords
    - They should scatter by night
    - He would bargain with Pharaoh
  ref: Exodus 14:13-14
  keywords: [The Lord will fight for you]

- id: exodus-song-at-sea
  level: 2
  prompt: >-
    According to the song that Moses sang after the crossing, what had the Lord thrown into the sea?
  answer: The horse and its rider
  wrong:
    - The idol and its maker
    - The throne and the crown
    - The yoke and the whip
  ref: Exodus 15:1
  keywords: [the horse and the rider]

- id: exodus-firstborn-consecrated
  level: 2
  prompt: Whom did God tell Moses to consecrate to him as Israel left Egypt?
  answer: Every firstborn
  wrong:
    - Every elder
    - Every widow
    - Every seventh son
  ref: Exodus 13:1-2
  keywords: [every firstborn]

- id: exodus-moses-pleads
  level: 2
  prompt: >-
    What did Moses ask God to remember when he pleaded for Israel after the golden calf was made?
  answer: His oath to the patriarchs
  wrong:
    - The people’s offerings
    - The rainbow of Noah
    - Aaron’s long service
  ref: Exodus 32:11-14
  keywords: [Remember Abraham]

- id: exodus-second-tablets
  level: 2
  prompt: What did God tell Moses to prepare before climbing Sinai again, after the sin of the golden calf?
  answer: Two stone tablets
  wrong:
    - A scroll of fine leather
    - Twelve plates of gold
    - A lamb without blemish
  ref: Exodus 34:1-2
  keywords: [two tables of stone]
