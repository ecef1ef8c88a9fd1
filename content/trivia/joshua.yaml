- id: joshua-be-strong
  level: 1
  prompt: What did God repeatedly tell Joshua to be as he took the place of Moses?
  answer: Strong and courageous
  wrong:
    - Silent and watchful
    - Gentle and slow to anger
    - Shrewd and cautious
  ref: Joshua 1:6-9
  keywords: [Take courage, be strong]

- id: joshua-father-nun
  level: 2
  prompt: Who was Joshua’s father?
  answer: Nun
  wrong:
    - Hur
    - Jephunneh
    - Amram
  ref: Joshua 1:1
  keywords: [son of Nun]

- id: joshua-rahab
  level: 1
  prompt: Who sheltered Joshua’s two spies in Jericho?
  answer: Rahab
  wrong:
    - Deborah
    - Jael
    - Delilah
  ref: Joshua 2:1-4
  keywords: [Rahab]

- id: joshua-flax
  level: 3
  prompt: Under what were Joshua’s spies hidden on a roof in Jericho?
  answer: Stalks of flax
  wrong:
    - Sheaves of barley
    - Fleeces of wool
    - Fishing nets
  ref: Joshua 2:6
  keywords: [flax]

- id: joshua-spies-escape
  level: 2
  prompt: How did Joshua’s two spies get out of Jericho?
  answer: By a rope from a window
  wrong:
    - By a tunnel under the wall
    - In a cart loaded with straw
    - In women’s clothing
  ref: Joshua 2:15
  keywords: [cord out of a window]

- id: joshua-scarlet-cord
  level: 1
  prompt: What sign marked Rahab’s house so that her family would be spared?
  answer: A scarlet cord
  wrong:
    - A burning lamp
    - An olive branch
    - A white cloth
  ref: Joshua 2:18
  keywords: [scarlet cord]

- id: joshua-jordan
  level: 1
  prompt: Which river stopped flowing so that Joshua could lead Israel into Canaan?
  answer: The Jordan
  wrong:
    - The Nile
    - The Euphrates
    - The Jabbok
  ref: Joshua 3:15-17
  keywords: [Jordan]

- id: joshua-ark-in-jordan
  level: 2
  prompt: At what moment did the Jordan stop flowing for Joshua and the people?
  answer: When the Ark’s bearers stepped in
  wrong:
    - When Joshua raised his staff
    - When the trumpets sounded
    - When the sun rose over the camp
  ref: Joshua 3:14-16
  keywords: [feet were dipped, stood]

- id: joshua-twelve-stones
  level: 2
  prompt: What did Israel take from the bed of the Jordan as a memorial of the crossing?
  answer: Twelve stones
  wrong:
    - Seven jars of water
    - A bundle of reeds
    - Ten shells
  ref: Joshua 4:3-7
  keywords: [twelve, stones]

- id: joshua-gilgal
  level: 3
  prompt: Where did Israel camp and keep its first Passover after crossing the Jordan?
  answer: Gilgal
  wrong:
    - Shiloh
    - Bethel
    - Shechem
  ref: Joshua 5:10
  keywords: [Galgal, phase]

- id: joshua-manna-ceases
  level: 2
  prompt: When did the manna stop?
  answer: When Israel ate the produce of Canaan
  wrong:
    - When Moses died in the land of Moab
    - When the walls of Jericho fell
    - When the scouts brought back grapes
  ref: Joshua 5:12
  keywords: [manna ceased]

- id: joshua-commander
  level: 2
  prompt: Whom did Joshua meet near Jericho, standing with a drawn sword?
  answer: The captain of the Lord’s army
  wrong:
    - The champion of Jericho
    - The last giant of Bashan
    - The spirit of Moses
  ref: Joshua 5:13-14
  keywords: [prince of the host of the Lord]

- id: joshua-jericho
  level: 1
  prompt: The walls of which city fell when the Israelites sounded trumpets and shouted?
  answer: Jericho
  wrong:
    - Jerusalem
    - Hebron
    - Hazor
  ref: Joshua 6:2-5, 20
  keywords: [Jericho, walls]

- id: joshua-seventh-day
  level: 1
  prompt: What did Israel do differently on the seventh day of marching round Jericho?
  answer: They circled it seven times
  wrong:
    - They marched round it barefoot
    - They left the Ark in the camp
    - They carried lighted torches
  ref: Joshua 6:14-15
  keywords: [seven times]

- id: joshua-achan
  level: 2
  prompt: Whose theft from the spoils of Jericho brought defeat on Israel?
  answer: Achan’s
  wrong:
    - Korah’s
    - Caleb’s
    - Othniel’s
  ref: Joshua 7:1
  keywords: [Achan]

- id: joshua-achan-hiding
  level: 3
  prompt: Where did Achan hide the mantle, silver and gold that he took from Jericho?
  answer: In the ground inside his tent
  wrong:
    - In a cave above the Jordan
    - In a dry well outside the camp
    - In a sack of barley
  ref: Joshua 7:21
  keywords: [hid them in the ground, tent]

- id: joshua-ai-ambush
  level: 3
  prompt: How did Joshua capture Ai at the second attempt?
  answer: By an ambush
  wrong:
    - By a long siege
    - By a bribe
    - By a tunnel
  ref: Joshua 8:3-7
  keywords: [ambush]

- id: joshua-ebal-altar
  level: 3
  prompt: What did Joshua write on stones when he built an altar on Mount Ebal?
  answer: A copy of the Law of Moses
  wrong:
    - The names of the fallen
    - The borders of the tribes
    - A list of conquered kings
  ref: Joshua 8:30-32
  keywords: [wrote upon stones, law of Moses]

- id: joshua-gibeonite-trick
  level: 2
  prompt: How did the Gibeonites obtain a treaty with Joshua?
  answer: By pretending to come from far away
  wrong:
    - By paying him a fortune in silver
    - By handing over their king
    - By taking Israelite hostages
  ref: Joshua 9:3-6
  keywords: [Gabaon, far country]

- id: joshua-gibeonite-work
  level: 3
  prompt: What work was laid on the Gibeonites when their deceit was discovered?
  answer: Cutting wood and carrying water
  wrong:
    - Making bricks and laying them
    - Herding and shearing sheep
    - Grinding corn and baking bread
  ref: Joshua 9:27
  keywords: [hewing wood, carrying water]

- id: joshua-sun-stands
  level: 1
  prompt: What wonder took place at Joshua’s word during the battle at Gibeon?
  answer: The sun stood still
  wrong:
    - The river turned to blood
    - The earth opened
    - The stars fell from the sky
  ref: Joshua 10:12-13
  keywords: [sun stood still]

- id: joshua-hailstones
  level: 3
  prompt: What killed more of the Amorites fleeing from Gibeon than Israel’s swords did?
  answer: Hailstones
  wrong:
    - Hornets
    - Floodwaters
    - Lightning
  ref: Joshua 10:11
  keywords: [hailstones]

- id: joshua-five-kings
  level: 3
  prompt: Where did the five Amorite kings hide from Joshua at Makkedah?
  answer: In a cave
  wrong:
    - In a tower
    - In a winepress
    - In a well
  ref: Joshua 10:16-17
  keywords: [cave, Maceda]

- id: joshua-hazor
  level: 3
  prompt: Which chief city of the northern kingdoms, ruled by Jabin, did Joshua burn?
  answer: Hazor
  wrong:
    - Megiddo
    - Sidon
    - Dor
  ref: Joshua 11:10-13
  keywords: [Asor]

- id: joshua-caleb-hebron
  level: 3
  prompt: Which city did Joshua give to the eighty-five-year-old Caleb?
  answer: Hebron
  wrong:
    - Shechem
    - Bethel
    - Gaza
  ref: Joshua 14:10-13
  keywords: [Hebron]

- id: joshua-caleb-reason
  level: 2
  prompt: Why was Caleb granted an inheritance of his own choosing in Canaan?
  answer: He had followed the Lord faithfully
  wrong:
    - He had married a niece of Moses
    - He had been first over the Jordan
    - He had killed the king of Jericho
  ref: Joshua 14:13-14
  keywords: [followed the Lord]

- id: joshua-by-lot
  level: 2
  prompt: How was the land of Canaan shared out among the tribes?
  answer: By lot
  wrong:
    - By auction
    - By order of birth
    - By contest
  ref: Joshua 14:1-2
  keywords: [by lot]

- id: joshua-shiloh
  level: 3
  prompt: Where did Israel set up the tent of meeting once the land was subdued under Joshua?
  answer: Shiloh
  wrong:
    - Jerusalem
    - Hebron
    - Dan
  ref: Joshua 18:1
  keywords: [Silo, tabernacle]

- id: joshua-levi-no-land
  level: 2
  prompt: Which tribe received towns to live in but no territory when Canaan was divided?
  answer: Levi
  wrong:
    - Benjamin
    - Asher
    - Dan
  ref: Joshua 14:3-4
  keywords: [Levites, cities to dwell in]

- id: joshua-altar-witness
  level: 3
  prompt: Why did the eastern tribes say they had built a great altar by the Jordan?
  answer: As a lasting witness
  wrong:
    - As a place for their own sacrifices
    - As a monument to the fallen
    - As a thank-offering for their flocks
  ref: Joshua 22:26-27
  keywords: [testimony]

- id: joshua-me-and-my-house
  level: 1
  prompt: Who told Israel that he and his household would serve the Lord, whomever they chose?
  answer: Joshua
  wrong:
    - Gideon
    - Samuel
    - Moses
  ref: Joshua 24:1-2, 15
  keywords: [Josue, we will serve the Lord]

- id: joshua-shechem-assembly
  level: 3
  prompt: Where did the aged Joshua gather the tribes to renew the covenant?
  answer: Shechem
  wrong:
    - Jericho
    - Beersheba
    - Mizpah
  ref: Joshua 24:1, 25
  keywords: [Sichem, covenant]

- id: joshua-stone-witness
  level: 3
  prompt: What did Joshua set up under an oak as a witness to the people’s promise to serve God?
  answer: A great stone
  wrong:
    - A bronze pillar
    - His own spear
    - A banner
  ref: Joshua 24:26-27
  keywords: [great stone]

- id: joshua-joseph-buried
  level: 3
  prompt: >-
    Which patriarch’s bones were finally buried at Shechem, as told at the end of the book of
    Joshua?
  answer: Joseph’s
  wrong:
    - Isaac’s
    - Abraham’s
    - Judah’s
  ref: Joshua 24:32
  keywords: [bones of Joseph, Sichem]

- id: joshua-rahab-spared
  level: 1
  prompt: Why were Rahab and her family spared when Jericho fell?
  answer: She had hidden Israel’s spies
  wrong:
    - She had opened the city gates
    - She had paid a ransom in silver
    - She was an Israelite by birth
  ref: Joshua 6:25
  keywords: [hid the messengers]

- id: joshua-ark-round-jericho
  level: 1
  prompt: What sacred object was carried round Jericho behind the priests with trumpets?
  answer: The Ark of the Covenant
  wrong:
    - The bronze serpent
    - The seven-branched lampstand
    - The altar of incense
  ref: Joshua 6:6-8
  keywords: [ark of the covenant]
