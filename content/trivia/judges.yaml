- id: judges-why-judges
  level: 1
  prompt: Why did the Lord raise up the judges?
  answer: To rescue Israel from oppressors
  wrong:
    - To build a temple in Jerusalem
    - To write down the Law of Moses
    - To collect the tribes’ tithes
  ref: Judges 2:16
  keywords: [judges, deliver them]

- id: judges-othniel
  level: 3
  prompt: Which kinsman of Caleb was the first of Israel’s judges?
  answer: Othniel
  wrong:
    - Shamgar
    - Jephthah
    - Tola
  ref: Judges 3:9-10
  keywords: [Othoniel]

- id: judges-ehud
  level: 3
  prompt: Which judge killed Eglon, the very fat king of Moab, with a hidden dagger?
  answer: Ehud
  wrong:
    - Barak
    - Shamgar
    - Jair
  ref: Judges 3:17-21
  keywords: [Aod, Eglon, dagger]

- id: judges-shamgar
  level: 3
  prompt: Which judge struck down six hundred Philistines with a farm tool?
  answer: Shamgar
  wrong:
    - Othniel
    - Jephthah
    - Ibzan
  ref: Judges 3:31
  keywords: [Samgar, six hundred]

- id: judges-deborah
  level: 1
  prompt: Which prophetess judged Israel, sitting under a palm tree?
  answer: Deborah
  wrong:
    - Huldah
    - Miriam
    - Noadiah
  ref: Judges 4:4-5
  keywords: [Debbora, palm tree]

- id: judges-barak
  level: 2
  prompt: Which commander refused to go into battle unless Deborah went with him?
  answer: Barak
  wrong:
    - Gideon
    - Ehud
    - Abner
  ref: Judges 4:8
  keywords: [Barac]

- id: judges-sisera-chariots
  level: 3
  prompt: What made the army of Sisera so feared in the days of Deborah?
  answer: Nine hundred chariots
  wrong:
    - Thirty war elephants
    - A company of giants
    - Ten thousand mounted archers
  ref: Judges 4:2-3
  keywords: [nine hundred chariots]

- id: judges-tabor
  level: 3
  prompt: From which mountain did Barak charge down against Sisera?
  answer: Tabor
  wrong:
    - Carmel
    - Gilboa
    - Nebo
  ref: Judges 4:14
  keywords: [Thabor]

- id: judges-jael
  level: 2
  prompt: Who killed the general Sisera with a tent peg as he slept?
  answer: Jael
  wrong:
    - Judith
    - Deborah
    - Rahab
  ref: Judges 4:21
  keywords: [Jahel, nail]

- id: judges-gideon-enemy
  level: 2
  prompt: From which raiders was Gideon called to save Israel?
  answer: The Midianites
  wrong:
    - The Philistines
    - The Assyrians
    - The Egyptians
  ref: Judges 6:13-14
  keywords: [Madian]

- id: judges-gideon-winepress
  level: 3
  prompt: What was Gideon doing when the angel of the Lord greeted him?
  answer: Threshing wheat at a winepress
  wrong:
    - Watering his father’s camels
    - Ploughing with oxen
    - Mending a sheepfold
  ref: Judges 6:11-12
  keywords: [threshing, winepress]

- id: judges-gideon-baal
  level: 3
  prompt: What did Gideon pull down by night, for fear of the townspeople?
  answer: His father’s altar to Baal
  wrong:
    - The gate of an enemy fort
    - The watchtower of Shechem
    - A statue of Dagon
  ref: Judges 6:25-27
  keywords: [altar of Baal, night]

- id: judges-gideon-fleece
  level: 1
  prompt: What did Gideon lay on the ground overnight to ask God for a sign?
  answer: A fleece
  wrong:
    - A sword
    - A barley loaf
    - A cloak
  ref: Judges 6:36-37
  keywords: [fleece]

- id: judges-gideon-too-many
  level: 2
  prompt: Why did God tell Gideon that his army was too large?
  answer: Israel might claim the credit
  wrong:
    - There was too little food for it
    - The enemy would hear it coming
    - The valley could not hold it
  ref: Judges 7:2
  keywords: [my own strength]

- id: judges-gideon-lapping
  level: 2
  prompt: By what test were Gideon’s men finally chosen?
  answer: How they drank water
  wrong:
    - How they drew a bow
    - How fast they could run
    - How long they kept watch
  ref: Judges 7:5-7
  keywords: [lapped]

- id: judges-gideon-three-hundred
  level: 1
  prompt: Which judge routed a vast army with only three hundred men?
  answer: Gideon
  wrong:
    - Samson
    - Jephthah
    - Barak
  ref: Judges 7:7
  keywords: [Gedeon, three hundred]

- id: judges-barley-loaf
  level: 3
  prompt: In the dream that Gideon overheard, what rolled into the enemy camp and flattened a tent?
  answer: A barley loaf
  wrong:
    - A millstone
    - A chariot wheel
    - A ball of fire
  ref: Judges 7:13
  keywords: [barley bread]

- id: judges-gideon-weapons
  level: 2
  prompt: What did Gideon give his men for their night attack?
  answer: Trumpets, jars and torches
  wrong:
    - Slings, stones and staves
    - Ropes, ladders and axes
    - Bows, arrows and shields
  ref: Judges 7:16
  keywords: [trumpets, pitchers, lamps]

- id: judges-gideon-refuses
  level: 2
  prompt: What did Gideon answer when Israel asked him to be their ruler?
  answer: The Lord would rule over them
  wrong:
    - His son would rule in his place
    - The elders must first cast lots
    - He would rule for seven years
  ref: Judges 8:22-23
  keywords: [the Lord shall rule over you]

- id: judges-abimelech
  level: 3
  prompt: Which son of Gideon murdered his brothers and was made king at Shechem?
  answer: Abimelech
  wrong:
    - Jotham
    - Jether
    - Adoni-bezek
  ref: Judges 9:4-6
  keywords: [Abimelech, king]

- id: judges-jotham-fable
  level: 3
  prompt: In Jotham’s fable, which plant agreed to be king over the trees?
  answer: The bramble
  wrong:
    - The olive
    - The fig tree
    - The vine
  ref: Judges 9:14-15
  keywords: [bramble]

- id: judges-millstone
  level: 3
  prompt: What did a woman drop on Abimelech from the tower of Thebez?
  answer: A millstone
  wrong:
    - A water jar
    - A roof beam
    - A burning torch
  ref: Judges 9:50-53
  keywords: [millstone]

- id: judges-jephthah-daughter
  level: 2
  prompt: Who came out first to meet Jephthah after his rash vow?
  answer: His daughter
  wrong:
    - His wife
    - His aged father
    - His servant
  ref: Judges 11:34
  keywords: [daughter]

- id: judges-shibboleth
  level: 2
  prompt: How did Jephthah’s men detect fleeing Ephraimites at the fords of the Jordan?
  answer: By how they pronounced a word
  wrong:
    - By how they wore their beards
    - By the cut of their cloaks
    - By which hand held the sword
  ref: Judges 12:5-6
  keywords: [Scibboleth]

- id: judges-manoah
  level: 3
  prompt: Who was the father of Samson?
  answer: Manoah
  wrong:
    - Elkanah
    - Joash
    - Kish
  ref: Judges 13:21-24
  keywords: [Manue, Samson]

- id: judges-samson-nazirite
  level: 2
  prompt: What did the angel say Samson would be from his mother’s womb?
  answer: A Nazirite
  wrong:
    - A Levite
    - A high priest
    - A king
  ref: Judges 13:5
  keywords: [Nazarite]

- id: judges-angel-in-flame
  level: 3
  prompt: How did the angel who announced Samson’s birth leave his parents?
  answer: He rose in the altar’s flame
  wrong:
    - He walked away into the desert
    - He was carried off in a chariot
    - He faded into the mist
  ref: Judges 13:20
  keywords: [ascended, flame]

- id: judges-samson-enemy
  level: 1
  prompt: From which people was Samson born to begin delivering Israel?
  answer: The Philistines
  wrong:
    - The Babylonians
    - The Moabites
    - The Egyptians
  ref: Judges 13:5
  keywords: [Philistines]

- id: judges-samson-lion
  level: 1
  prompt: Which animal did Samson tear apart with his bare hands?
  answer: A lion
  wrong:
    - A bear
    - A wolf
    - A wild bull
  ref: Judges 14:5-6
  keywords: [lion]

- id: judges-samson-honey
  level: 2
  prompt: What did Samson later find in the carcass of the beast he had killed?
  answer: Bees and honey
  wrong:
    - A nest of vipers
    - A bag of silver
    - A dove’s eggs
  ref: Judges 14:8
  keywords: [bees]

- id: judges-samson-riddle
  level: 2
  prompt: How did the wedding guests learn the answer to Samson’s riddle?
  answer: His bride coaxed it from him
  wrong:
    - His father let it slip at table
    - They heard him talk in his sleep
    - They paid a soothsayer
  ref: Judges 14:16-18
  keywords: [wept, told her countrymen]

- id: judges-samson-foxes
  level: 2
  prompt: How did Samson set fire to the Philistines’ grain?
  answer: With torches tied to foxes
  wrong:
    - With arrows dipped in pitch
    - With a blazing cart of straw
    - With coals from an altar
  ref: Judges 15:4-5
  keywords: [foxes, torches]

- id: judges-samson-jawbone
  level: 1
  prompt: With what did Samson strike down a thousand men?
  answer: A donkey’s jawbone
  wrong:
    - A shepherd’s sling
    - A blacksmith’s hammer
    - An ox’s horn
  ref: Judges 15:15
  keywords: [jawbone, thousand men]

- id: judges-gaza-gates
  level: 2
  prompt: What did Samson carry off from Gaza in the middle of the night?
  answer: The doors of the city gate
  wrong:
    - The great statue of Dagon
    - The throne of its ruler
    - The prison millstone
  ref: Judges 16:1-3
  keywords: [doors of the gate]

- id: judges-delilah
  level: 1
  prompt: Which woman coaxed from Samson the secret of his strength?
  answer: Delilah
  wrong:
    - Jezebel
    - Athaliah
    - Jael
  ref: Judges 16:6, 17-18
  keywords: [Dalila]

- id: judges-delilah-bribe
  level: 2
  prompt: What did the Philistine lords promise Delilah for betraying Samson?
  answer: Silver
  wrong:
    - A vineyard
    - A royal husband
    - Jewels
  ref: Judges 16:4-5
  keywords: [pieces of silver]

- id: judges-samson-hair
  level: 1
  prompt: How did Samson lose his strength?
  answer: His hair was cut off
  wrong:
    - His wine was drugged
    - He was tied with new ropes
    - He ate unclean food
  ref: Judges 16:17-19
  keywords: [shaven, strength]

- id: judges-samson-prison
  level: 2
  prompt: What work was the blinded Samson made to do in prison?
  answer: Grinding grain
  wrong:
    - Making bricks
    - Quarrying stone
    - Drawing water
  ref: Judges 16:21
  keywords: [grind]

- id: judges-dagon-feast
  level: 3
  prompt: Which god were the Philistines honouring when they called for Samson to amuse them?
  answer: Dagon
  wrong:
    - Chemosh
    - Molech
    - Bel
  ref: Judges 16:23-25
  keywords: [Dagon]

- id: judges-samson-death
  level: 1
  prompt: How did Samson die?
  answer: A building fell on him
  wrong:
    - He was shot by an archer
    - He was thrown from a city wall
    - He wasted away in a dungeon
  ref: Judges 16:29-30
  keywords: [pillars, house fell]

- id: judges-samson-prayer
  level: 1
  prompt: What did Samson ask of God in his last prayer?
  answer: His strength once more
  wrong:
    - The return of his sight
    - Pardon for Delilah
    - A son to succeed him
  ref: Judges 16:28
  keywords: [strength]

- id: judges-micah-levite
  level: 3
  prompt: Whom did Micah of Ephraim hire as priest for his household shrine?
  answer: A Levite from Bethlehem
  wrong:
    - A prophet from Shiloh
    - A soothsayer from Ashkelon
    - An elder from Gilead
  ref: Judges 17:9-12
  keywords: [Levite, Bethlehem]

- id: judges-laish
  level: 3
  prompt: Which tribe seized the quiet town of Laish and renamed it after their ancestor?
  answer: Dan
  wrong:
    - Gad
    - Asher
    - Naphtali
  ref: Judges 18:27-29
  keywords: [Dan, Lais]

- id: judges-benjamin-war
  level: 3
  prompt: Which tribe was almost wiped out by the others after the crime at Gibeah?
  answer: Benjamin
  wrong:
    - Ephraim
    - Manasseh
    - Simeon
  ref: Judges 20:46-48; 21:6
  keywords: [Benjamin, One tribe]

- id: judges-no-king
  level: 2
  prompt: According to the last words of Judges, what did Israel lack in the days when everyone did as he thought right?
  answer: A king
  wrong:
    - A priest
    - A code of law
    - An altar
  ref: Judges 21:25
  keywords: [no king in Israel]

- id: judges-new-generation
  level: 2
  prompt: What did the generation after Joshua do that brought enemies upon Israel?
  answer: They served the Baals
  wrong:
    - They went back to Egypt
    - They crowned a foreign king
    - They sold the Ark
  ref: Judges 2:10-14
  keywords: [served Baalim]

- id: judges-gideon-objection
  level: 2
  prompt: What objection did Gideon raise when he was told to save Israel?
  answer: His family was lowly
  wrong:
    - He was too old to carry a sword
    - He had always been slow of speech
    - He had only just married
  ref: Judges 6:15
  keywords: [meanest, least]

- id: judges-mother-in-israel
  level: 3
  prompt: Who is called “a mother in Israel” in the victory song over Sisera?
  answer: Deborah
  wrong:
    - Jael
    - Rachel
    - Zipporah
  ref: Judges 5:7
  keywords: [Debbora, mother]

- id: judges-gideon-offering
  level: 2
  prompt: What happened when the angel touched Gideon’s offering of meat and bread with his staff?
  answer: Fire from the rock consumed it
  wrong:
    - It was turned into stone
    - It multiplied to feed the town
    - An eagle carried it away
  ref: Judges 6:21
  keywords: [fire from the rock]

- id: judges-jephthah-vow
  level: 2
  prompt: >-
    Which judge vowed to sacrifice whoever first came out of his house if he defeated the Ammonites?
  answer: Jephthah
  wrong:
    - Gideon
    - Othniel
    - Samson
  ref: Judges 11:29-31
  keywords: [Jephte, vow]
