- id: genesis-sarah-laughs
  level: 1
  prompt: What did Sarah do on overhearing that she would bear a son in her old age?
  answer: She laughed
  wrong:
    - She wept
    - She fainted
    - She sang aloud
  ref: Genesis 18:10-12
  keywords: [laughed]

- id: genesis-ten-just
  level: 2
  prompt: >-
    When Abraham had finished pleading for Sodom, for how few just people would God have spared it?
  answer: Ten
  wrong:
    - Five
    - Twelve
    - Three
  ref: Genesis 18:32
  keywords: [sake of ten]

- id: genesis-sodom-blindness
  level: 2
  prompt: How did the two angels stop the men of Sodom from breaking into Lot’s house?
  answer: They struck them blind
  wrong:
    - They put them to sleep
    - They raised a wall of fire
    - They turned them to stone
  ref: Genesis 19:10-11
  keywords: [blindness]

- id: genesis-sodom-gomorrah
  level: 1
  prompt: Which city was destroyed with Sodom by fire from heaven?
  answer: Gomorrah
  wrong:
    - Nineveh
    - Jericho
    - Beersheba
  ref: Genesis 19:24
  keywords: [Gomorrha]

- id: genesis-lots-wife
  level: 1
  prompt: What did Lot’s wife become when she looked back at Sodom?
  answer: A pillar of salt
  wrong:
    - A heap of ashes
    - A withered thorn tree
    - A block of marble
  ref: Genesis 19:26
  keywords: [salt]

- id: genesis-isaac-mother
  level: 1
  prompt: Who was the mother of Isaac?
  answer: Sarah
  wrong:
    - Rebekah
    - Hagar
    - Leah
  ref: Genesis 21:2-3
  keywords: [Sara, Isaac]

- id: genesis-abraham-hundred
  level: 2
  prompt: How old was Abraham when Isaac was born?
  answer: A hundred
  wrong:
    - Seventy-five
    - Eighty-six
    - Ninety
  ref: Genesis 21:5
  keywords: [hundred years old]

- id: genesis-hagar-well
  level: 2
  prompt: What did God show Hagar when her son was near death in the wilderness?
  answer: A well of water
  wrong:
    - A passing caravan
    - A grove of date palms
    - A sheltered cave
  ref: Genesis 21:17-19
  keywords: [well of water]

- id: genesis-abraham-test
  level: 1
  prompt: What did God ask of Abraham to test him?
  answer: To offer his son Isaac
  wrong:
    - To give away all his flocks
    - To fast for forty days
    - To go back to live in Ur
  ref: Genesis 22:1-2
  keywords: [Isaac, offer him]

- id: genesis-isaac-wood
  level: 2
  prompt: What did Isaac carry up the mountain where he was to be offered?
  answer: The wood
  wrong:
    - The fire
    - The knife
    - The water
  ref: Genesis 22:6
  keywords: [wood, laid it upon Isaac]

- id: genesis-ram
  level: 1
  prompt: What did Abraham sacrifice in place of Isaac?
  answer: A ram
  wrong:
    - A calf
    - A dove
    - An ox
  ref: Genesis 22:13
  keywords: [ram]

- id: genesis-sarah-tomb
  level: 2
  prompt: Why did Abraham buy a field and its cave from Ephron the Hittite?
  answer: To bury Sarah
  wrong:
    - To store his grain
    - To shelter his flocks
    - To hide Lot
  ref: Genesis 23:16-19
  keywords: [Ephron, buried Sara]

- id: genesis-rebekah-sign
  level: 2
  prompt: By what sign did Abraham’s servant recognise the bride meant for Isaac?
  answer: She offered to water his camels
  wrong:
    - She greeted him by name
    - She came carrying a lamb
    - She wore a thread of scarlet
  ref: Genesis 24:14, 18-19
  keywords: [camels drink]

- id: genesis-isaac-wife
  level: 1
  prompt: Whom did Isaac marry?
  answer: Rebekah
  wrong:
    - Rachel
    - Leah
    - Zipporah
  ref: Genesis 25:20
  keywords: [Rebecca]

- id: genesis-keturah
  level: 3
  prompt: Which wife of Abraham was the mother of Midian?
  answer: Keturah
  wrong:
    - Milcah
    - Basemath
    - Asenath
  ref: Genesis 25:1-2
  keywords: [Cetura, Madian]

- id: genesis-abraham-burial
  level: 3
  prompt: Who buried Abraham?
  answer: Isaac and Ishmael
  wrong:
    - Jacob and Esau
    - Lot and Eliezer
    - Laban and Bethuel
  ref: Genesis 25:8-9
  keywords: [Isaac and Ismael]

- id: genesis-jacob-twin
  level: 1
  prompt: Who was Jacob’s twin brother?
  answer: Esau
  wrong:
    - Laban
    - Ishmael
    - Lot
  ref: Genesis 25:24-26
  keywords: [twins, Esau]

- id: genesis-jacob-heel
  level: 2
  prompt: What was Jacob gripping as he was born?
  answer: His brother’s foot
  wrong:
    - His brother’s hair
    - The midwife’s finger
    - A scarlet thread
  ref: Genesis 25:25-26
  keywords: [foot, Jacob]

- id: genesis-birthright
  level: 1
  prompt: For what did Esau sell his birthright?
  answer: Bread and lentil stew
  wrong:
    - A flock of goats
    - A bag of silver
    - A bow and a quiver
  ref: Genesis 25:33-34
  keywords: [lentils]

- id: genesis-isaac-wells
  level: 2
  prompt: Over what did the herdsmen of Gerar quarrel with Isaac’s herdsmen?
  answer: Wells of water
  wrong:
    - Straying sheep
    - The price of grain
    - Boundary stones
  ref: Genesis 26:19-21
  keywords: [herdsmen, our water]

- id: genesis-jacob-disguise
  level: 1
  prompt: How was Jacob made to feel like Esau to the touch of their blind father?
  answer: Goatskins were put on his hands
  wrong:
    - Clay was rubbed into his arms
    - Sackcloth was tied on his arms
    - Wool was woven into his beard
  ref: Genesis 27:15-16
  keywords: [skins of the kids, hands]

- id: genesis-rebekah-plan
  level: 2
  prompt: Who devised the plan by which Jacob took the blessing meant for Esau?
  answer: His mother Rebekah
  wrong:
    - His uncle Laban
    - His wife Rachel
    - The old nurse Deborah
  ref: Genesis 27:5-10
  keywords: [Rebecca, follow my counsel]

- id: genesis-jacob-flees
  level: 2
  prompt: Why did Rebekah urge Jacob to flee to her brother in Haran?
  answer: Esau meant to kill him
  wrong:
    - Famine had struck the land
    - Isaac had disowned him
    - The Philistines sought him
  ref: Genesis 27:42-43
  keywords: [threateneth to kill thee]

- id: genesis-jacob-ladder
  level: 1
  prompt: Who dreamed of angels going up and down between earth and heaven?
  answer: Jacob
  wrong:
    - Joseph
    - Abraham
    - Noah
  ref: Genesis 28:10-12
  keywords: [Jacob, ladder, angels]

- id: genesis-jacob-pillow
  level: 1
  prompt: On what did Jacob rest his head the night he dreamed of the ladder to heaven?
  answer: A stone
  wrong:
    - A saddle
    - A fleece
    - A sheaf
  ref: Genesis 28:11-12
  keywords: [stones, under his head]

- id: genesis-bethel
  level: 2
  prompt: What name did Jacob give to the place he called the house of God and the gate of heaven?
  answer: Bethel
  wrong:
    - Peniel
    - Shiloh
    - Mahanaim
  ref: Genesis 28:17-19
  keywords: [Bethel, gate of heaven]

- id: genesis-jacob-meets-rachel
  level: 2
  prompt: Where did Jacob first meet Rachel?
  answer: At a well
  wrong:
    - At a wedding
    - In a vineyard
    - At a city gate
  ref: Genesis 29:9-11
  keywords: [Rachel, well]

- id: genesis-seven-years
  level: 1
  prompt: For love of whom did Jacob serve seven years that seemed only a few days?
  answer: Rachel
  wrong:
    - Leah
    - Rebekah
    - Dinah
  ref: Genesis 29:20
  keywords: [seven years for Rachel]

- id: genesis-laban-trick
  level: 1
  prompt: How did Laban deceive Jacob on his wedding night?
  answer: He gave him Leah as his bride
  wrong:
    - He drove off all his flocks
    - He sent the bride away to Canaan
    - He paid the dowry in false silver
  ref: Genesis 29:23-25
  keywords: [Lia]

- id: genesis-reuben-firstborn
  level: 2
  prompt: Who was Jacob’s firstborn son?
  answer: Reuben
  wrong:
    - Judah
    - Simeon
    - Issachar
  ref: Genesis 35:23
  keywords: [Ruben]

- id: genesis-mandrakes
  level: 3
  prompt: What did young Reuben find in the field that Rachel begged from Leah?
  answer: Mandrakes
  wrong:
    - Pomegranates
    - Wild honey
    - Almonds
  ref: Genesis 30:14
  keywords: [mandrakes]

- id: genesis-dinah
  level: 2
  prompt: What was the name of the daughter of Jacob and Leah?
  answer: Dinah
  wrong:
    - Tamar
    - Miriam
    - Adah
  ref: Genesis 34:1
  keywords: [Dina, daughter of Lia]

- id: genesis-joseph-mother
  level: 2
  prompt: Who was the mother of Joseph and Benjamin?
  answer: Rachel
  wrong:
    - Leah
    - Bilhah
    - Zilpah
  ref: Genesis 35:24
  keywords: [sons of Rachel]

- id: genesis-jacob-wages
  level: 3
  prompt: Which animals did Jacob ask of Laban as his wages?
  answer: The speckled and spotted
  wrong:
    - The firstborn of each ewe
    - The pure white and unmarked
    - The lame and the weak
  ref: Genesis 30:32
  keywords: [speckled, wages]

- id: genesis-rachel-idols
  level: 2
  prompt: What did Rachel steal from her father Laban when Jacob’s family fled?
  answer: His household idols
  wrong:
    - His signet and staff
    - His silver drinking cup
    - His finest camel
  ref: Genesis 31:19
  keywords: [Rachel stole, idols]

- id: genesis-jacob-wrestles
  level: 1
  prompt: How did Jacob spend the night at the Jabbok before meeting Esau?
  answer: Wrestling with a stranger
  wrong:
    - Building an altar of stones
    - Sharpening his men’s swords
    - Feasting with his sons
  ref: Genesis 32:23-25
  keywords: [wrestled]

- id: genesis-israel-name
  level: 1
  prompt: What new name was given to Jacob?
  answer: Israel
  wrong:
    - Judah
    - Edom
    - Ephraim
  ref: Genesis 32:28-29
  keywords: [Israel]

- id: genesis-jacob-limp
  level: 2
  prompt: What mark did Jacob’s night of wrestling leave on him?
  answer: A limp
  wrong:
    - A scarred face
    - A withered hand
    - A stammer
  ref: Genesis 32:32-33
  keywords: [halted]

- id: genesis-esau-embrace
  level: 2
  prompt: What did Esau do when Jacob came home after twenty years away?
  answer: He ran and embraced him
  wrong:
    - He demanded his birthright
    - He turned his back on him
    - He seized his flocks
  ref: Genesis 33:4
  keywords: [Esau ran, embraced]

- id: genesis-dinah-avengers
  level: 3
  prompt: Which two sons of Jacob attacked the city of Shechem to avenge their sister?
  answer: Simeon and Levi
  wrong:
    - Reuben and Judah
    - Dan and Naphtali
    - Gad and Asher
  ref: Genesis 34:25
  keywords: [Simeon and Levi]

- id: genesis-benoni
  level: 2
  prompt: Rachel died giving birth to which son of Jacob?
  answer: Benjamin
  wrong:
    - Joseph
    - Naphtali
    - Zebulun
  ref: Genesis 35:17-19
  keywords: [Benoni, Benjamin]

- id: genesis-rachel-tomb
  level: 2
  prompt: On the road to which town was Rachel buried?
  answer: Bethlehem
  wrong:
    - Beersheba
    - Jericho
    - Damascus
  ref: Genesis 35:19
  keywords: [Bethlehem]

- id: genesis-edomites
  level: 2
  prompt: Which people descended from Esau?
  answer: The Edomites
  wrong:
    - The Moabites
    - The Ammonites
    - The Midianites
  ref: Genesis 36:8-9
  keywords: [Esau, Edom]

- id: genesis-joseph-coat
  level: 1
  prompt: What gift showed that Jacob loved Joseph above his other sons?
  answer: A special coat
  wrong:
    - A signet ring
    - A carved wooden staff
    - A silver cup
  ref: Genesis 37:3
  keywords: [coat]

- id: genesis-joseph-sheaves
  level: 2
  prompt: In young Joseph’s first dream, what bowed down in the field?
  answer: His brothers’ sheaves
  wrong:
    - His father’s flocks
    - A row of tall cedars
    - Seven ears of grain
  ref: Genesis 37:5-7
  keywords: [sheaves, bowed down]

- id: genesis-joseph-stars
  level: 1
  prompt: Who dreamed that the sun, the moon and eleven stars bowed down to him?
  answer: Joseph
  wrong:
    - Jacob
    - Pharaoh
    - Daniel
  ref: Genesis 37:3, 9
  keywords: [Joseph, eleven stars]

- id: genesis-reuben-pit
  level: 3
  prompt: Which brother had Joseph put in a dry cistern, meaning to rescue him later?
  answer: Reuben
  wrong:
    - Judah
    - Simeon
    - Benjamin
  ref: Genesis 37:21-22
  keywords: [Ruben, pit]

- id: genesis-judah-sale
  level: 3
  prompt: Which brother proposed selling Joseph to passing traders?
  answer: Judah
  wrong:
    - Reuben
    - Levi
    - Simeon
  ref: Genesis 37:26-27
  keywords: [Juda, sold]

- id: genesis-joseph-price
  level: 2
  prompt: For how many pieces of silver was Joseph sold to the Ishmaelites?
  answer: Twenty
  wrong:
    - Thirty
    - Twelve
    - Seventy
  ref: Genesis 37:28
  keywords: [twenty pieces of silver]

- id: genesis-bloodied-coat
  level: 1
  prompt: What did Jacob believe had happened when he was shown Joseph’s coat?
  answer: A wild beast had devoured him
  wrong:
    - Robbers had carried him away
    - He had drowned in a deep cistern
    - He had run away to Egypt
  ref: Genesis 37:31-33
  keywords: [wild beast]

- id: genesis-tamar-twins
  level: 3
  prompt: Who bore Judah the twins Perez and Zerah?
  answer: Tamar
  wrong:
    - Dinah
    - Asenath
    - Bilhah
  ref: Genesis 38:24, 27-30
  keywords: [Thamar, Phares, Zara]

- id: genesis-potiphar
  level: 1
  prompt: Which officer of Pharaoh bought Joseph as a slave?
  answer: Potiphar
  wrong:
    - Abimelech
    - Phicol
    - Eliezer
  ref: Genesis 39:1
  keywords: [Putiphar]

- id: genesis-joseph-prison
  level: 1
  prompt: Why was Joseph thrown into prison in Egypt?
  answer: A woman accused him falsely
  wrong:
    - He refused to worship Egypt’s gods
    - He was caught trying to run away
    - He struck one of the overseers
  ref: Genesis 39:17-20
  keywords: [wife, prison]

- id: genesis-fellow-prisoners
  level: 2
  prompt: Which two of Pharaoh’s servants had their dreams explained by Joseph in prison?
  answer: The cupbearer and the baker
  wrong:
    - The scribe and the treasurer
    - The cook and the charioteer
    - The steward and the barber
  ref: Genesis 40:1-5
  keywords: [butler, baker, dream]

- id: genesis-cupbearer-forgets
  level: 2
  prompt: What did Pharaoh’s cupbearer do about Joseph on being restored to his post?
  answer: He forgot him
  wrong:
    - He sent him food
    - He slandered him
    - He paid his ransom
  ref: Genesis 40:21-23
  keywords: [forgot]

- id: genesis-pharaoh-cows
  level: 1
  prompt: In Pharaoh’s dream, which seven lean animals swallowed seven fat ones?
  answer: Cows
  wrong:
    - Goats
    - Camels
    - Rams
  ref: Genesis 41:17-20
  keywords: [kine, devoured]

- id: genesis-dream-meaning
  level: 1
  prompt: What did Joseph say would follow Egypt’s seven years of plenty?
  answer: Seven years of famine
  wrong:
    - Seven years of war
    - Seven years of pestilence
    - Seven years of flood
  ref: Genesis 41:29-30
  keywords: [famine]

- id: genesis-joseph-governor
  level: 1
  prompt: How did Pharaoh reward Joseph for explaining his dreams?
  answer: He set him over all Egypt
  wrong:
    - He sent him home to Canaan
    - He made him chief magician
    - He named a city after him
  ref: Genesis 41:39-41
  keywords: [over the whole land of Egypt]

- id: genesis-asenath
  level: 3
  prompt: Whom did Pharaoh give to Joseph as his wife?
  answer: Asenath
  wrong:
    - Zipporah
    - Keturah
    - Hagar
  ref: Genesis 41:45
  keywords: [Aseneth]
