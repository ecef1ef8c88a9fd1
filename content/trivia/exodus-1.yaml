- id: exodus-new-king
  level: 2
  prompt: Why did a new king of Egypt set the Israelites to forced labour?
  answer: He feared their growing numbers
  wrong:
    - They had withheld his taxes
    - They had mocked Egypt’s gods
    - A dream had warned him
  ref: Exodus 1:8-11
  keywords: [numerous, lest they multiply]

- id: exodus-store-cities
  level: 3
  prompt: Which two cities did the enslaved Israelites build for Pharaoh?
  answer: Pithom and Rameses
  wrong:
    - Memphis and Thebes
    - Migdol and Tahpanhes
    - Zoan and Syene
  ref: Exodus 1:11
  keywords: [Phithom, Ramesses]

- id: exodus-midwives
  level: 2
  prompt: Who were Shiphrah and Puah, who feared God and disobeyed Pharaoh?
  answer: Midwives
  wrong:
    - Weavers
    - Prophetesses
    - Princesses
  ref: Exodus 1:15-17
  keywords: [midwives, feared God]

- id: exodus-boys-in-river
  level: 1
  prompt: What did Pharaoh order all his people to do with newborn Hebrew boys?
  answer: Throw them into the river
  wrong:
    - Sell them to traders
    - Leave them in the desert
    - Bring them to the palace
  ref: Exodus 1:22
  keywords: [cast into the river]

- id: exodus-basket
  level: 1
  prompt: Where did the mother of Moses put him when she could hide him no longer?
  answer: In a basket among the reeds
  wrong:
    - In a manger in a stable
    - In a cave in the hills
    - In a jar in a granary
  ref: Exodus 2:3
  keywords: [basket, sedges]

- id: exodus-found-by
  level: 1
  prompt: Who found the baby Moses and adopted him?
  answer: Pharaoh’s daughter
  wrong:
    - Pharaoh’s mother
    - The wife of Potiphar
    - A priestess of Egypt
  ref: Exodus 2:5-10
  keywords: [daughter of Pharao, adopted]

- id: exodus-moses-nurse
  level: 2
  prompt: Whom did Pharaoh’s daughter hire to nurse the infant Moses?
  answer: His own mother
  wrong:
    - His father’s sister
    - An Egyptian maid
    - A Midianite slave
  ref: Exodus 2:7-9
  keywords: [called her mother, nurse]

- id: exodus-moses-name
  level: 2
  prompt: What reason did Pharaoh’s daughter give for the name Moses?
  answer: She drew him out of the water
  wrong:
    - She heard him crying at dawn
    - She had long prayed for a son
    - She saw that he was beautiful
  ref: Exodus 2:10
  keywords: [out of the water]

- id: exodus-moses-flees
  level: 1
  prompt: What had Moses done that made him flee from Egypt as a young man?
  answer: Killed an Egyptian
  wrong:
    - Broken an idol
    - Robbed the treasury
    - Cursed Pharaoh
  ref: Exodus 2:12-15
  keywords: [slew the Egyptian, fled]

- id: exodus-midian
  level: 2
  prompt: In which land did Moses settle after fleeing from Pharaoh?
  answer: Midian
  wrong:
    - Moab
    - Edom
    - Bashan
  ref: Exodus 2:15
  keywords: [Madian]

- id: exodus-zipporah
  level: 2
  prompt: Whom did Moses marry in Midian?
  answer: Zipporah
  wrong:
    - Jochebed
    - Elisheba
    - Asenath
  ref: Exodus 2:21
  keywords: [Sephora]

- id: exodus-gershom
  level: 3
  prompt: What did Moses name his first son, because he was a stranger in a foreign land?
  answer: Gershom
  wrong:
    - Eliezer
    - Ithamar
    - Phinehas
  ref: Exodus 2:22
  keywords: [Gersam, stranger]

- id: exodus-moses-shepherd
  level: 1
  prompt: What was Moses doing when he came upon the burning bush?
  answer: Tending a flock
  wrong:
    - Gathering wood
    - Digging for water
    - Hunting game
  ref: Exodus 3:1-2
  keywords: [fed the sheep]

- id: exodus-burning-bush
  level: 1
  prompt: What astonished Moses about the bush at Horeb?
  answer: It burned without being consumed
  wrong:
    - It flowered in midwinter
    - It poured water from its roots
    - It bore twelve kinds of fruit
  ref: Exodus 3:2-3
  keywords: [on fire, not burnt]

- id: exodus-holy-ground
  level: 1
  prompt: What did God tell Moses to do because he stood on holy ground?
  answer: Take off his sandals
  wrong:
    - Wash his hands
    - Lay down his staff
    - Build an altar
  ref: Exodus 3:5
  keywords: [shoes, holy ground]

- id: exodus-milk-and-honey
  level: 1
  prompt: With what did God tell Moses the Promised Land was flowing?
  answer: Milk and honey
  wrong:
    - Wine and oil
    - Balm and myrrh
    - Silver and gold
  ref: Exodus 3:8
  keywords: [milk and honey]

- id: exodus-divine-name
  level: 1
  prompt: How did God name himself when Moses asked at the burning bush?
  answer: “I am who am”
  wrong:
    - “The First and the Last”
    - “The Ancient of Days”
    - “King of kings”
  ref: Exodus 3:13-14
  keywords: [I AM WHO AM]

- id: exodus-staff-serpent
  level: 1
  prompt: What did the staff of Moses become when he threw it on the ground?
  answer: A serpent
  wrong:
    - A flame
    - A green tree
    - A sword
  ref: Exodus 4:2-3
  keywords: [serpent]

- id: exodus-leprous-hand
  level: 2
  prompt: What happened when Moses, at God’s command, first put his hand inside his cloak?
  answer: It came out leprous
  wrong:
    - It came out shining
    - It came out bleeding
    - It came out full of gold
  ref: Exodus 4:6
  keywords: [leprous]

- id: exodus-slow-of-speech
  level: 2
  prompt: What weakness did Moses plead when God sent him to Pharaoh?
  answer: He was slow of speech
  wrong:
    - He was dim of sight
    - He was lame in one foot
    - He was hard of hearing
  ref: Exodus 4:10
  keywords: [slowness of tongue]

- id: exodus-aaron-spokesman
  level: 1
  prompt: Whom did God appoint to speak to the people for Moses?
  answer: Aaron
  wrong:
    - Joshua
    - Jethro
    - Hur
  ref: Exodus 4:14-16
  keywords: [Aaron, speak in thy stead]

- id: exodus-no-straw
  level: 1
  prompt: What did Pharaoh stop supplying to the Israelite brickmakers?
  answer: Straw
  wrong:
    - Clay
    - Water
    - Moulds
  ref: Exodus 5:6-7
  keywords: [straw]

- id: exodus-moses-parents
  level: 3
  prompt: Who were the parents of Moses and Aaron?
  answer: Amram and Jochebed
  wrong:
    - Elkanah and Hannah
    - Elimelech and Naomi
    - Nahor and Milcah
  ref: Exodus 6:20
  keywords: [Amram, Jochabed]

- id: exodus-moses-eighty
  level: 3
  prompt: How old was Moses when he and Aaron spoke to Pharaoh?
  answer: Eighty
  wrong:
    - Forty
    - Thirty
    - A hundred
  ref: Exodus 7:7
  keywords: [eighty years old]

- id: exodus-aaron-staff
  level: 2
  prompt: What did Aaron’s staff do to the staffs of Pharaoh’s magicians?
  answer: It swallowed them
  wrong:
    - It set them on fire
    - It broke them in two
    - It drove them away
  ref: Exodus 7:12
  keywords: [devoured their rods]

- id: exodus-first-plague
  level: 1
  prompt: What was the first of the plagues of Egypt?
  answer: Water turned to blood
  wrong:
    - Darkness over the land
    - Swarms of locusts
    - Hail mixed with fire
  ref: Exodus 7:20
  keywords: [turned into blood]

- id: exodus-let-my-people-go
  level: 1
  prompt: What demand did God send Moses to make of Pharaoh again and again?
  answer: “Let my people go”
  wrong:
    - “Tear down your idols”
    - “Pay my people their wages”
    - “Open your barns”
  ref: Exodus 9:1
  keywords: [Let my people go]

- id: exodus-frogs
  level: 1
  prompt: In the plagues of Egypt, which creatures came up from the river into beds and ovens?
  answer: Frogs
  wrong:
    - Snakes
    - Rats
    - Lizards
  ref: Exodus 7:27-28
  keywords: [frogs, ovens]

- id: exodus-finger-of-god
  level: 3
  prompt: What did Pharaoh’s magicians call the plague of gnats, which they could not copy?
  answer: The finger of God
  wrong:
    - The breath of heaven
    - The curse of Joseph
    - The wrath of the Nile
  ref: Exodus 8:14-15
  keywords: [finger of God]

- id: exodus-boils
  level: 3
  prompt: Which plague began when Moses threw soot from a furnace into the air?
  answer: Boils
  wrong:
    - Darkness
    - Hail
    - Flies
  ref: Exodus 9:10
  keywords: [ashes, boils]

- id: exodus-locusts
  level: 2
  prompt: Which plague of Egypt destroyed whatever crops the hail had left?
  answer: Locusts
  wrong:
    - Frogs
    - Drought
    - Field mice
  ref: Exodus 10:12-15
  keywords: [locusts, hail had left]

- id: exodus-darkness
  level: 2
  prompt: Which plague kept the Egyptians from moving about for three days?
  answer: Darkness
  wrong:
    - Boils
    - Hailstones
    - Gnats
  ref: Exodus 10:22-23
  keywords: [darkness, three days]

- id: exodus-last-plague
  level: 1
  prompt: What was the last plague, after which Pharaoh sent Israel away?
  answer: The death of the firstborn
  wrong:
    - The days of darkness
    - The plague on the cattle
    - The coming of the locusts
  ref: Exodus 12:29-31
  keywords: [slew every firstborn]

- id: exodus-doorposts
  level: 1
  prompt: What did the Israelites put on their doorposts on the night of the Passover?
  answer: The blood of a lamb
  wrong:
    - The ashes of a heifer
    - A scarlet cord
    - Oil of anointing
  ref: Exodus 12:5-7
  keywords: [lamb, blood]

- id: exodus-passover-roasted
  level: 2
  prompt: How were the Israelites in Egypt told to cook the Passover lamb?
  answer: Roasted over fire
  wrong:
    - Boiled in water
    - Stewed in milk
    - Baked in clay
  ref: Exodus 12:8-9
  keywords: [roasted at the fire]

- id: exodus-passover-haste
  level: 2
  prompt: How were the Israelites to eat the first Passover?
  answer: In haste, dressed for a journey
  wrong:
    - In silence, wearing sackcloth
    - At leisure, lying on couches
    - At sunrise, out of doors
  ref: Exodus 12:11
  keywords: [in haste, shoes on your feet]

- id: exodus-hyssop
  level: 2
  prompt: Which plant did the Israelites use to mark their doors with the Passover blood?
  answer: Hyssop
  wrong:
    - Myrtle
    - Willow
    - Palm
  ref: Exodus 12:22
  keywords: [hyssop]

- id: exodus-no-bone-broken
  level: 2
  prompt: Which of these is a rule that Exodus gives for the Passover lamb?
  answer: No bone of it may be broken
  wrong:
    - It must be eaten out of doors
    - It must be boiled in water
    - Only priests may eat of it
  ref: Exodus 12:46
  keywords: [break a bone]

- id: exodus-unleavened
  level: 1
  prompt: Why was the bread that the Israelites baked on leaving Egypt unleavened?
  answer: They left in a hurry
  wrong:
    - Their yeast had spoiled
    - Slaves were denied leaven
    - It was lighter to carry
  ref: Exodus 12:39
  keywords: [unleavened, pressing them to depart]

- id: exodus-egyptian-gifts
  level: 2
  prompt: What did the Israelites ask of their Egyptian neighbours as they left?
  answer: Silver, gold and clothing
  wrong:
    - Swords, bows and spears
    - Horses, mules and wagons
    - Grain, wine and oil
  ref: Exodus 12:35-36
  keywords: [silver and gold, raiment]

- id: exodus-coast-road
  level: 3
  prompt: Why did God not lead Israel out by the short road through Philistine country?
  answer: They might see war and turn back
  wrong:
    - They might find no water there
    - They might take up Philistine gods
    - They might be caught by floods
  ref: Exodus 13:17
  keywords: [wars, return into Egypt]

- id: exodus-pillar-of-fire
  level: 1
  prompt: What guided the Israelites by night when they came out of Egypt?
  answer: A pillar of fire
  wrong:
    - A moving star
    - A distant trumpet
    - A shining dove
  ref: Exodus 13:21
  keywords: [pillar of fire]

- id: exodus-sea-wind
  level: 2
  prompt: By what did the Lord drive back the sea all night, when Moses stretched out his hand?
  answer: A strong wind
  wrong:
    - An earthquake
    - A host of angels
    - A great frost
  ref: Exodus 14:21
  keywords: [wind, all the night]

- id: exodus-army-drowned
  level: 1
  prompt: What became of the Egyptian army that pursued Moses and the Israelites?
  answer: The sea closed over it
  wrong:
    - The earth swallowed it
    - A sandstorm scattered it
    - Fire from heaven burned it
  ref: Exodus 14:27-28
  keywords: [waters returned, covered]

- id: exodus-miriam-timbrel
  level: 1
  prompt: Who led the women with tambourines and dancing after the crossing of the Red Sea?
  answer: Miriam
  wrong:
    - Zipporah
    - Deborah
    - Rahab
  ref: Exodus 15:20
  keywords: [Mary the prophetess, timbrel]

- id: exodus-marah
  level: 3
  prompt: How were the bitter waters of Marah made sweet?
  answer: Moses threw wood into them
  wrong:
    - Aaron put salt in them
    - Moses breathed on them
    - Miriam sang over them
  ref: Exodus 15:23-25
  keywords: [tree, sweetness]

- id: exodus-elim
  level: 3
  prompt: At which desert camp did Israel find twelve springs and seventy palm trees?
  answer: Elim
  wrong:
    - Marah
    - Rephidim
    - Kadesh
  ref: Exodus 15:27
  keywords: [Elim, seventy palm trees]

- id: exodus-quails
  level: 2
  prompt: Which birds covered the Israelites’ desert camp in the evening to give them meat?
  answer: Quails
  wrong:
    - Doves
    - Partridges
    - Geese
  ref: Exodus 16:13
  keywords: [quails]

- id: exodus-manna
  level: 1
  prompt: What did the Israelites call the bread that God gave them in the desert?
  answer: Manna
  wrong:
    - Corban
    - Omer
    - Showbread
  ref: Exodus 16:31
  keywords: [Manna]

- id: exodus-manna-taste
  level: 2
  prompt: According to Exodus, the manna tasted as if made with what?
  answer: Honey
  wrong:
    - Cinnamon
    - Salt
    - Raisins
  ref: Exodus 16:31
  keywords: [honey]

- id: exodus-manna-sixth-day
  level: 1
  prompt: Why did the Israelites gather twice as much manna on the sixth day?
  answer: The next day was the Sabbath
  wrong:
    - Half was owed to the priests
    - They broke camp the next morning
    - Half was burned as an offering
  ref: Exodus 16:22-23
  keywords: [twice as much, sabbath]

- id: exodus-manna-hoarded
  level: 2
  prompt: What happened to the manna that some Israelites kept overnight against the order of Moses?
  answer: It bred worms
  wrong:
    - It turned to stone
    - It caught fire
    - It blew away
  ref: Exodus 16:19-20
  keywords: [worms]

- id: exodus-water-from-rock
  level: 1
  prompt: How did Moses get water for the thirsty people at Horeb?
  answer: He struck a rock
  wrong:
    - He dug in the sand
    - He prayed for rain
    - He followed a deer
  ref: Exodus 17:6
  keywords: [strike the rock]

- id: exodus-raised-hands
  level: 1
  prompt: Israel prevailed against Amalek as long as Moses did what?
  answer: Held up his hands
  wrong:
    - Sounded the trumpet
    - Knelt on the ground
    - Sang a psalm
  ref: Exodus 17:11
  keywords: [lifted up his hands]

- id: exodus-aaron-and-hur
  level: 2
  prompt: Who supported the arms of Moses during the battle with Amalek?
  answer: Aaron and Hur
  wrong:
    - Joshua and Caleb
    - Nadab and Abihu
    - Eldad and Medad
  ref: Exodus 17:12
  keywords: [Aaron and Hur]
