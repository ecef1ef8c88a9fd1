- id: 1-samuel-david-errand
  level: 2
  prompt: Why had David come to the army’s camp on the day he fought Goliath?
  answer: To deliver food
  wrong:
    - To enlist as a soldier
    - To look for a stray lamb
    - To bring word from Samuel
  ref: 1 Samuel 17:17-18
  keywords: [ten loaves, brethren]

- id: 1-samuel-lion-and-bear
  level: 2
  prompt: Which beasts did David tell Saul he had killed while guarding his father’s flock?
  answer: A lion and a bear
  wrong:
    - A wolf and a leopard
    - A boar and a jackal
    - A viper and an eagle
  ref: 1 Samuel 17:34-36
  keywords: [lion, bear]

- id: 1-samuel-saul-armour
  level: 2
  prompt: Why did David take off Saul’s armour before facing Goliath?
  answer: He was not used to it
  wrong:
    - Samuel had forbidden it
    - It had been cracked in battle
    - Jonathan needed it
  ref: 1 Samuel 17:38-39
  keywords: [not used to it]

- id: 1-samuel-five-stones
  level: 1
  prompt: What did David pick up from the brook on his way to meet Goliath?
  answer: Five smooth stones
  wrong:
    - Three sharp flints
    - Seven white pebbles
    - One great boulder
  ref: 1 Samuel 17:40
  keywords: [five smooth stones]

- id: 1-samuel-in-the-name
  level: 1
  prompt: Goliath came with sword and spear. How did David say that he himself came?
  answer: In the name of the Lord of hosts
  wrong:
    - In the strength of his youth
    - With the blessing of the king
    - With the prayers of all Israel
  ref: 1 Samuel 17:45
  keywords: [name of the Lord of hosts]

- id: 1-samuel-sling
  level: 1
  prompt: With which weapon did David bring Goliath to the ground?
  answer: A sling
  wrong:
    - A bow
    - A javelin
    - A club
  ref: 1 Samuel 17:49-50
  keywords: [sling]

- id: 1-samuel-jonathan
  level: 1
  prompt: Which son of Saul loved David as his own soul?
  answer: Jonathan
  wrong:
    - Ishbosheth
    - Abinadab
    - Malchishua
  ref: 1 Samuel 18:1
  keywords: [Jonathan, own soul]

- id: 1-samuel-jonathan-gifts
  level: 2
  prompt: What did Jonathan give David when they made their covenant of friendship?
  answer: His own robe, sword and bow
  wrong:
    - His horse and chariot
    - His ring and a purse of gold
    - His fields at Gibeah
  ref: 1 Samuel 18:3-4
  keywords: [coat, sword, bow]

- id: 1-samuel-saul-jealous
  level: 2
  prompt: What first made Saul jealous of David?
  answer: The women’s victory song
  wrong:
    - David’s growing wealth
    - A dream of a fallen crown
    - The size of David’s house
  ref: 1 Samuel 18:6-9
  keywords: [women sung, ten thousands]

- id: 1-samuel-saul-spear
  level: 2
  prompt: What did Saul do while David was playing music for him?
  answer: He tried to spear him
  wrong:
    - He had poison put in his cup
    - He smashed the harp to pieces
    - He had him bound in chains
  ref: 1 Samuel 19:9-10
  keywords: [nail David to the wall]

- id: 1-samuel-michal
  level: 2
  prompt: Which daughter of Saul loved David and became his wife?
  answer: Michal
  wrong:
    - Merab
    - Abigail
    - Tamar
  ref: 1 Samuel 18:20; 19:11
  keywords: [Michol]

- id: 1-samuel-michal-ruse
  level: 3
  prompt: How did Michal gain time for David after letting him down from a window?
  answer: She laid an idol in his bed
  wrong:
    - She set the house on fire
    - She gave the guards wine
    - She rode off in his cloak
  ref: 1 Samuel 19:12-14
  keywords: [image, bed]

- id: 1-samuel-arrows
  level: 2
  prompt: By what signal did Jonathan warn David that he must flee from Saul?
  answer: Arrows shot beyond a boy
  wrong:
    - A fire lit on a hilltop
    - Three blasts on a horn
    - A cloth hung from a window
  ref: 1 Samuel 20:20-22
  keywords: [arrows are beyond thee]

- id: 1-samuel-holy-bread
  level: 2
  prompt: What food did the priest at Nob give the fleeing David, as Jesus later recalled?
  answer: The holy bread
  wrong:
    - The Passover lamb
    - The jar of manna
    - The firstfruits
  ref: 1 Samuel 21:7
  keywords: [hallowed bread]

- id: 1-samuel-goliath-sword
  level: 3
  prompt: Which weapon did David receive from the priest Ahimelech?
  answer: Goliath’s sword
  wrong:
    - Saul’s spear
    - Jonathan’s bow
    - Ehud’s dagger
  ref: 1 Samuel 21:9-10
  keywords: [sword of Goliath]

- id: 1-samuel-feigned-madness
  level: 2
  prompt: How did David save himself when he was recognised at the court of the king of Gath?
  answer: He pretended to be mad
  wrong:
    - He bribed the guards
    - He dressed as a priest
    - He sang for the king
  ref: 1 Samuel 21:13-16
  keywords: [mad]

- id: 1-samuel-adullam
  level: 3
  prompt: In which cave did about four hundred distressed and indebted men gather round David?
  answer: Adullam
  wrong:
    - Machpelah
    - Makkedah
    - Horeb
  ref: 1 Samuel 22:1-2
  keywords: [Odollam, four hundred]

- id: 1-samuel-doeg
  level: 3
  prompt: Who killed the priests of Nob when Saul’s guards refused to?
  answer: Doeg the Edomite
  wrong:
    - Abner son of Ner
    - Uriah the Hittite
    - Ziba the steward
  ref: 1 Samuel 22:17-18
  keywords: [Doeg]

- id: 1-samuel-robe-corner
  level: 1
  prompt: What did David do when he had Saul at his mercy in a cave?
  answer: He cut off a piece of his robe
  wrong:
    - He bound him hand and foot
    - He took the crown from his head
    - He sealed the cave with stones
  ref: 1 Samuel 24:4-5
  keywords: [cut off the hem]

- id: 1-samuel-lords-anointed
  level: 2
  prompt: Why did David refuse to kill Saul?
  answer: Saul was the Lord’s anointed
  wrong:
    - Samuel had forbidden him to
    - He feared Saul’s bodyguard
    - It was the Sabbath day
  ref: 1 Samuel 24:7
  keywords: [anointed]

- id: 1-samuel-abigail
  level: 2
  prompt: Who turned away David’s anger by bringing him food after her husband had insulted him?
  answer: Abigail
  wrong:
    - Ahinoam
    - Bathsheba
    - Rizpah
  ref: 1 Samuel 25:18, 32-33
  keywords: [Abigail, loaves]

- id: 1-samuel-nabal
  level: 3
  prompt: Which rich sheep owner, whose name means fool, refused provisions to David’s men?
  answer: Nabal
  wrong:
    - Naboth
    - Barzillai
    - Shimei
  ref: 1 Samuel 25:10-11, 25
  keywords: [Nabal, fool]

- id: 1-samuel-spear-and-jug
  level: 3
  prompt: What did David take from beside the sleeping Saul in his camp?
  answer: His spear and water jug
  wrong:
    - His crown and bracelet
    - His shield and sandals
    - His sword and signet
  ref: 1 Samuel 26:12
  keywords: [spear, cup of water]

- id: 1-samuel-endor
  level: 2
  prompt: Whom did Saul ask the medium of Endor to call up from the dead?
  answer: Samuel
  wrong:
    - Moses
    - Eli
    - Joshua
  ref: 1 Samuel 28:7, 11
  keywords: [Endor, Bring me up Samuel]

- id: 1-samuel-ziklag
  level: 3
  prompt: Which town did the Philistine king Achish give David to live in?
  answer: Ziklag
  wrong:
    - Ekron
    - Keilah
    - Ashkelon
  ref: 1 Samuel 27:6
  keywords: [Siceleg]

- id: 1-samuel-equal-shares
  level: 3
  prompt: What share of the spoil did David award to the men who had stayed with the baggage?
  answer: The same as those who fought
  wrong:
    - Half a fighting man’s share
    - A tenth of the whole
    - Nothing but their own goods
  ref: 1 Samuel 30:24
  keywords: [baggage, divide alike]

- id: 1-samuel-gilboa
  level: 3
  prompt: On which mountain did Saul and three of his sons die?
  answer: Gilboa
  wrong:
    - Tabor
    - Carmel
    - Gerizim
  ref: 1 Samuel 31:8
  keywords: [Gelboe]

- id: 1-samuel-saul-death
  level: 2
  prompt: What did the wounded Saul do when his armour-bearer refused to kill him?
  answer: He fell on his own sword
  wrong:
    - He gave himself up
    - He fled in his chariot
    - He hid among the slain
  ref: 1 Samuel 31:4
  keywords: [took his sword, fell upon it]

- id: 1-samuel-eli-priest
  level: 1
  prompt: To which priest did Hannah bring the young Samuel?
  answer: Eli
  wrong:
    - Zadok
    - Aaron
    - Abiathar
  ref: 1 Samuel 1:24-25
  keywords: [child to Heli]

- id: 1-samuel-shiloh
  level: 2
  prompt: Where was the house of the Lord in which the boy Samuel served?
  answer: Shiloh
  wrong:
    - Jerusalem
    - Gilgal
    - Hebron
  ref: 1 Samuel 1:24
  keywords: [Silo]

- id: 1-samuel-rejected-god
  level: 2
  prompt: When Israel asked Samuel for a king, whom did God say they had really rejected?
  answer: God himself
  wrong:
    - Moses
    - Samuel’s sons
    - The priests
  ref: 1 Samuel 8:7
  keywords: ["not rejected thee, but me"]

- id: 1-samuel-saul-prophesies
  level: 2
  prompt: >-
    What did the newly anointed Saul do that astonished those who knew him, and became a proverb?
  answer: He prophesied among the prophets
  wrong:
    - He gave away his father’s herds
    - He killed a lion bare-handed
    - He fasted for forty days
  ref: 1 Samuel 10:10-12
  keywords: [Saul also among the prophets]

- id: 1-samuel-samuel-sons
  level: 2
  prompt: What was the fault of Samuel’s sons when he made them judges?
  answer: They took bribes
  wrong:
    - They worshipped idols
    - They fled from battle
    - They married Philistines
  ref: 1 Samuel 8:1-3
  keywords: [took bribes]

- id: 1-samuel-samuel-prays
  level: 2
  prompt: In his farewell to Israel, what did Samuel say it would be a sin for him to stop doing?
  answer: Praying for them
  wrong:
    - Judging their disputes
    - Leading them in war
    - Gathering their tithes
  ref: 1 Samuel 12:20, 23
  keywords: [cease to pray for you]

- id: 1-samuel-own-heart
  level: 2
  prompt: What kind of man did Samuel tell Saul the Lord had sought to rule in his place?
  answer: One after his own heart
  wrong:
    - One mighty in battle
    - One learned in the whole Law
    - One from the line of Aaron
  ref: 1 Samuel 13:13-14
  keywords: [according to his own heart]
