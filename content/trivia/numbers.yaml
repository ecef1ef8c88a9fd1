- id: numbers-levites-census
  level: 2
  prompt: >-
    Which tribe was left out of the census of fighting men and put in charge of the tabernacle?
  answer: Levi
  wrong:
    - Judah
    - Simeon
    - Dan
  ref: Numbers 1:49-50
  keywords: [tribe of Levi, tabernacle]

- id: numbers-nazirite
  level: 2
  prompt: What did a Nazirite give up for the time of his vow?
  answer: Wine and cutting his hair
  wrong:
    - Meat and wearing sandals
    - Speech and sleeping indoors
    - Marriage and owning land
  ref: Numbers 6:2-5
  keywords: [wine, razor]

- id: numbers-priestly-blessing
  level: 2
  prompt: With which gift does the blessing that God gave Aaron to say over Israel end?
  answer: Peace
  wrong:
    - Wisdom
    - Long life
    - Joy
  ref: Numbers 6:23-26
  keywords: [peace]

- id: numbers-second-passover
  level: 3
  prompt: What was allowed to an Israelite who was unclean or far from home at Passover?
  answer: To keep it a month later
  wrong:
    - To send a servant in his place
    - To pay a shekel instead
    - To fast for seven days instead
  ref: Numbers 9:10-11
  keywords: [second month]

- id: numbers-silver-trumpets
  level: 3
  prompt: What did God tell Moses to make for calling the people together and breaking camp?
  answer: Two silver trumpets
  wrong:
    - Two great bronze bells
    - Two golden cymbals
    - Two leather drums
  ref: Numbers 10:2
  keywords: [two trumpets, silver]

- id: numbers-egypt-foods
  level: 2
  prompt: Which foods of Egypt did the Israelites long for when they tired of manna?
  answer: Cucumbers, melons and garlic
  wrong:
    - Apples, almonds and raisins
    - Lentils, cheese and honey
    - Olives, dates and butter
  ref: Numbers 11:5
  keywords: [cucumbers, melons, garlic]

- id: numbers-seventy-elders
  level: 3
  prompt: With whom did God share the spirit that was on Moses, to help him bear the people?
  answer: Seventy elders
  wrong:
    - Twelve scouts
    - The sons of Aaron
    - Forty Levites
  ref: Numbers 11:16-17
  keywords: [seventy men, spirit]

- id: numbers-eldad-medad
  level: 3
  prompt: How did Moses answer when Joshua asked him to stop Eldad and Medad from prophesying?
  answer: He wished all the people were prophets
  wrong:
    - He had them put outside the camp
    - He told them to work a sign
    - He sent them to be judged by Aaron
  ref: Numbers 11:27-29
  keywords: [all the people might prophesy]

- id: numbers-moses-meek
  level: 2
  prompt: In which virtue does the book of Numbers say Moses surpassed everyone on earth?
  answer: Meekness
  wrong:
    - Courage
    - Prudence
    - Generosity
  ref: Numbers 12:3
  keywords: [meek]

- id: numbers-miriam-leprosy
  level: 2
  prompt: What happened to Miriam after she and Aaron spoke against Moses?
  answer: She became leprous
  wrong:
    - She lost her voice
    - She was struck blind
    - She was bitten by a snake
  ref: Numbers 12:10
  keywords: [leprosy]

- id: numbers-spies-sent
  level: 1
  prompt: Why did Moses send one leader from each tribe into Canaan?
  answer: To spy out the land
  wrong:
    - To buy grain and cattle
    - To make a treaty
    - To find Abraham’s tomb
  ref: Numbers 13:2-3
  keywords: [view the land]

- id: numbers-joshua-name
  level: 3
  prompt: What was Joshua called before Moses changed his name?
  answer: Hoshea
  wrong:
    - Jeshurun
    - Nun
    - Eliab
  ref: Numbers 13:16
  keywords: [Osee, Josue]

- id: numbers-grapes
  level: 1
  prompt: What did two of the scouts carry back from Canaan on a pole?
  answer: A cluster of grapes
  wrong:
    - A great jar of honey
    - A slain lion
    - A sheaf of wheat
  ref: Numbers 13:23
  keywords: [cluster of grapes]

- id: numbers-giants
  level: 2
  prompt: Why did most of the scouts sent by Moses say that Canaan could not be taken?
  answer: Its people were too strong
  wrong:
    - Its rivers were too deep to ford
    - Its soil could feed no army
    - Its towns were full of plague
  ref: Numbers 13:31-33
  keywords: [stronger than we, giant]

- id: numbers-faithful-spies
  level: 1
  prompt: Which two scouts urged Israel to trust the Lord and enter Canaan?
  answer: Joshua and Caleb
  wrong:
    - Dathan and Abiram
    - Nadab and Abihu
    - Eldad and Medad
  ref: Numbers 14:6-9
  keywords: [Josue, Caleb]

- id: numbers-forty-years
  level: 1
  prompt: How long was Israel sentenced to wander in the desert after refusing to enter Canaan?
  answer: Forty years
  wrong:
    - Seven years
    - Twelve years
    - Seventy years
  ref: Numbers 14:33
  keywords: [forty years]

- id: numbers-year-for-day
  level: 3
  prompt: The years of Israel’s wandering were to match the number of what?
  answer: The days of scouting
  wrong:
    - The times they had grumbled
    - The days spent at Sinai
    - The elders who had rebelled
  ref: Numbers 14:34
  keywords: [year shall be counted for a day]

- id: numbers-fringes
  level: 2
  prompt: Why were the Israelites to wear tassels on the corners of their garments?
  answer: To remember the commandments
  wrong:
    - To show their tribe
    - To mourn their dead
    - To count their daily prayers
  ref: Numbers 15:38-39
  keywords: [fringes, remember all the commandments]

- id: numbers-korah
  level: 2
  prompt: Which Levite led a revolt against Moses together with Dathan and Abiram?
  answer: Korah
  wrong:
    - Phinehas
    - Ithamar
    - Amram
  ref: Numbers 16:1-3
  keywords: [Core, Dathan]

- id: numbers-earth-opens
  level: 2
  prompt: How did the rebels Dathan and Abiram die?
  answer: The earth swallowed them
  wrong:
    - Fiery serpents bit them
    - The people stoned them
    - A sudden flood drowned them
  ref: Numbers 16:27, 31-33
  keywords: [earth broke asunder]

- id: numbers-aaron-incense
  level: 3
  prompt: What did Aaron carry when he stood between the dead and the living and a plague ceased?
  answer: A censer of incense
  wrong:
    - The tablets of the Law
    - A bowl of lamb’s blood
    - The jar of manna
  ref: Numbers 17:11-13
  keywords: [censer, between the dead and the living]

- id: numbers-aaron-rod
  level: 2
  prompt: >-
    How did God show that he had chosen Aaron, when the leaders’ staffs were left overnight in the
    tent?
  answer: His staff blossomed
  wrong:
    - His staff turned to gold
    - His staff stood upright
    - His staff gave light
  ref: Numbers 17:23
  keywords: [rod of Aaron, blossoms]

- id: numbers-levite-tithes
  level: 2
  prompt: What were the Levites given in return for their service at the tabernacle?
  answer: The tithes of Israel
  wrong:
    - The plain of the Jordan
    - A wage from the elders
    - The gold of Egypt
  ref: Numbers 18:21
  keywords: [tithes]

- id: numbers-meribah
  level: 2
  prompt: At Meribah, God told Moses to speak to the rock. What did Moses do?
  answer: He struck it twice
  wrong:
    - He poured oil on it
    - He dug beneath it
    - He walked away from it
  ref: Numbers 20:8-11
  keywords: [struck the rock twice]

- id: numbers-edom-refuses
  level: 3
  prompt: Which kindred nation refused Israel passage when Moses sent messengers from Kadesh?
  answer: Edom
  wrong:
    - Ammon
    - Midian
    - Aram
  ref: Numbers 20:14, 18-21
  keywords: [Edom, Cades]

- id: numbers-aaron-death
  level: 3
  prompt: Who was clothed in Aaron’s vestments when Aaron died on Mount Hor?
  answer: Eleazar
  wrong:
    - Ithamar
    - Phinehas
    - Joshua
  ref: Numbers 20:25-28
  keywords: [Eleazar]

- id: numbers-bronze-serpent
  level: 1
  prompt: >-
    What did Moses set up so that Israelites dying of poisonous bites could look at it and live?
  answer: A bronze serpent
  wrong:
    - A golden lampstand
    - A silver trumpet
    - A stone pillar
  ref: Numbers 21:8-9
  keywords: [brazen serpent]

- id: numbers-og
  level: 3
  prompt: Which king of Bashan did Israel defeat at Edrei?
  answer: Og
  wrong:
    - Sihon
    - Balak
    - Eglon
  ref: Numbers 21:33-35
  keywords: [Og, Basan]

- id: numbers-balak-hires
  level: 2
  prompt: Why did King Balak of Moab send for Balaam?
  answer: To curse Israel
  wrong:
    - To explain a dream
    - To heal his son
    - To lead his army
  ref: Numbers 22:4-6
  keywords: [curse this people]

- id: numbers-balaam-donkey
  level: 1
  prompt: Which animal spoke to Balaam?
  answer: A donkey
  wrong:
    - A camel
    - A serpent
    - A raven
  ref: Numbers 22:28
  keywords: [mouth of the ass]

- id: numbers-donkey-sees
  level: 2
  prompt: Why did Balaam’s donkey turn off the road?
  answer: She saw an angel with a sword
  wrong:
    - She smelled a lion nearby
    - She was startled by thunder
    - She saw a snake on the path
  ref: Numbers 22:23
  keywords: [angel, drawn sword]

- id: numbers-balaam-star
  level: 2
  prompt: What did Balaam foresee rising out of Jacob, together with a sceptre from Israel?
  answer: A star
  wrong:
    - A cedar
    - A river
    - A flame
  ref: Numbers 24:17
  keywords: [STAR SHALL RISE]

- id: numbers-phinehas
  level: 3
  prompt: Which grandson of Aaron was promised a lasting priesthood for his zeal?
  answer: Phinehas
  wrong:
    - Gershom
    - Abiathar
    - Ahimelech
  ref: Numbers 25:11-13
  keywords: [Phinees, priesthood]

- id: numbers-zelophehad
  level: 3
  prompt: What did the five daughters of Zelophehad ask of Moses, and receive?
  answer: The right to inherit land
  wrong:
    - Leave to return to Egypt
    - A place among the singers
    - Release from their father’s vow
  ref: Numbers 27:3-7
  keywords: [possession, inheritance]

- id: numbers-joshua-successor
  level: 1
  prompt: On whom did Moses lay his hands to make him the next leader of Israel?
  answer: Joshua
  wrong:
    - Caleb
    - Gershom
    - Phinehas
  ref: Numbers 27:18-23
  keywords: [Josue, hands]

- id: numbers-east-of-jordan
  level: 3
  prompt: Which two tribes asked to settle east of the Jordan because they had so much livestock?
  answer: Reuben and Gad
  wrong:
    - Judah and Simeon
    - Dan and Asher
    - Issachar and Zebulun
  ref: Numbers 32:1-5
  keywords: [Ruben and Gad, cattle]

- id: numbers-refuge
  level: 2
  prompt: For whom were the six cities of refuge set apart?
  answer: Those who killed by accident
  wrong:
    - Those who could not pay their debts
    - Those who had leprosy
    - Those who fled from slavery
  ref: Numbers 35:11-15
  keywords: [refuge, against his will]

- id: numbers-balaam-blesses
  level: 1
  prompt: What did Balaam do when he was brought to curse Israel?
  answer: He blessed them
  wrong:
    - He fled from them
    - He fought them
    - He mocked them
  ref: Numbers 24:10
  keywords: [blessed them three times]

- id: numbers-census
  level: 2
  prompt: With what command to Moses does the book of Numbers begin?
  answer: To take a census of Israel
  wrong:
    - To build the tabernacle
    - To send out twelve scouts
    - To ordain Aaron’s sons
  ref: Numbers 1:1-3
  keywords: [Take the sum]

- id: numbers-back-to-egypt
  level: 2
  prompt: What did the people propose on hearing the scouts’ fearful report of Canaan?
  answer: To choose a leader and return to Egypt
  wrong:
    - To send tribute to the kings of Canaan
    - To settle at the foot of Sinai
    - To send out a second party of scouts
  ref: Numbers 14:2-4
  keywords: [appoint a captain, return into Egypt]

- id: numbers-meribah-penalty
  level: 2
  prompt: What were Moses and Aaron told after they failed to trust God at the waters of Meribah?
  answer: They would not lead Israel into the land
  wrong:
    - They would lose the power of speech
    - Their sons would die before them
    - They would be shut out of the camp
  ref: Numbers 20:12-13
  keywords: [shall not bring these people into the land]

- id: numbers-serpents-why
  level: 2
  prompt: What had the Israelites done just before fiery serpents came among them?
  answer: Complained against God and Moses
  wrong:
    - Bowed down to a golden calf
    - Gathered wood on the Sabbath
    - Touched the Ark of the Covenant
  ref: Numbers 21:5-6
  keywords: [against God and Moses, fiery serpents]
