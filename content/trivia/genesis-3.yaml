- id: genesis-joseph-sons
  level: 2
  prompt: Who were the two sons born to Joseph in Egypt?
  answer: Manasseh and Ephraim
  wrong:
    - Gershom and Eliezer
    - Perez and Zerah
    - Issachar and Zebulun
  ref: Genesis 41:50-52
  keywords: [Manasses, Ephraim]

- id: genesis-brothers-to-egypt
  level: 1
  prompt: Why did Jacob first send ten of his sons down to Egypt?
  answer: To buy grain
  wrong:
    - To look for Joseph
    - To sell their wool
    - To find wives
  ref: Genesis 42:1-3
  keywords: [buy corn]

- id: genesis-brothers-spies
  level: 2
  prompt: Of what did Joseph accuse his brothers when they first came before him in Egypt?
  answer: Being spies
  wrong:
    - Being cattle thieves
    - Being runaway slaves
    - Being sorcerers
  ref: Genesis 42:8-9
  keywords: [spies]

- id: genesis-simeon-hostage
  level: 3
  prompt: Which brother did Joseph keep bound in Egypt while the others went home?
  answer: Simeon
  wrong:
    - Reuben
    - Judah
    - Naphtali
  ref: Genesis 42:24-25, 36
  keywords: [Simeon]

- id: genesis-silver-cup
  level: 2
  prompt: What did Joseph have hidden in Benjamin’s sack and in no other?
  answer: A silver cup
  wrong:
    - A gold chain
    - A signet ring
    - A linen robe
  ref: Genesis 44:1-2, 12
  keywords: [silver cup, Benjamin]

- id: genesis-judah-pleads
  level: 3
  prompt: Which brother offered to stay in Egypt as a slave in Benjamin’s place?
  answer: Judah
  wrong:
    - Reuben
    - Levi
    - Simeon
  ref: Genesis 44:18, 33
  keywords: [Juda, instead of the boy]

- id: genesis-joseph-revealed
  level: 2
  prompt: >-
    On making himself known to his brothers, why did Joseph say God had sent him ahead to Egypt?
  answer: To save lives
  wrong:
    - To punish their envy
    - To humble Pharaoh
    - To learn wisdom
  ref: Genesis 45:4-7
  keywords: [preservation]

- id: genesis-goshen
  level: 2
  prompt: In which region of Egypt did Jacob’s family settle?
  answer: Goshen
  wrong:
    - Pathros
    - Thebes
    - Syene
  ref: Genesis 47:27
  keywords: [Gessen]

- id: genesis-crossed-hands
  level: 3
  prompt: On whose head did the aged Jacob lay his right hand when he crossed his arms in blessing?
  answer: Ephraim’s
  wrong:
    - Manasseh’s
    - Benjamin’s
    - Joseph’s
  ref: Genesis 48:14
  keywords: [right hand, Ephraim]

- id: genesis-sceptre-judah
  level: 2
  prompt: From which son did the dying Jacob say the sceptre would not depart?
  answer: Judah
  wrong:
    - Joseph
    - Reuben
    - Levi
  ref: Genesis 49:10
  keywords: [sceptre, Juda]

- id: genesis-judah-lion
  level: 2
  prompt: To which animal did Jacob liken Judah in his last blessing?
  answer: A lion
  wrong:
    - A wolf
    - A serpent
    - A deer
  ref: Genesis 49:9
  keywords: [Juda, lion]

- id: genesis-evil-to-good
  level: 1
  prompt: >-
    After Jacob’s death, what did Joseph tell his brothers about the evil they had planned against
    him?
  answer: God had turned it to good
  wrong:
    - They must repay it sevenfold
    - It would fall on their children
    - Pharaoh would be its judge
  ref: Genesis 50:19-21
  keywords: [God turned it into good]

- id: genesis-joseph-bones
  level: 2
  prompt: What did the dying Joseph make the Israelites swear to do?
  answer: Carry his bones out of Egypt
  wrong:
    - Serve Pharaoh’s house for ever
    - Make Ephraim their ruler
    - Keep the granaries full
  ref: Genesis 50:24-25
  keywords: [bones]

- id: genesis-very-good
  level: 1
  prompt: How did God find all that he had made, at the end of the sixth day?
  answer: Very good
  wrong:
    - Still empty
    - Unfinished
    - Without form
  ref: Genesis 1:31
  keywords: [very good]

- id: genesis-not-good-alone
  level: 1
  prompt: What did God say was not good for the man in the garden of Eden?
  answer: To be alone
  wrong:
    - To be idle
    - To be hungry
    - To be unclothed
  ref: Genesis 2:18
  keywords: [not good for man to be alone]

- id: genesis-in-the-beginning
  level: 1
  prompt: According to the first sentence of the Bible, what did God create in the beginning?
  answer: Heaven and earth
  wrong:
    - Sun and moon
    - Man and woman
    - Land and sea
  ref: Genesis 1:1
  keywords: [heaven, earth]

- id: genesis-first-blessing
  level: 1
  prompt: What did God tell man and woman to do when he first blessed them?
  answer: Be fruitful and multiply
  wrong:
    - Build an altar to him
    - Keep watch and pray
    - Go out and found a city
  ref: Genesis 1:28
  keywords: [Increase and multiply]

- id: genesis-third-day
  level: 2
  prompt: >-
    What did the earth bring forth on the third day of creation, once the dry land had appeared?
  answer: Plants and trees
  wrong:
    - Cattle and reptiles
    - Birds and insects
    - Gold and gemstones
  ref: Genesis 1:9-13
  keywords: [fruit tree, third day]

- id: genesis-breath-of-life
  level: 1
  prompt: How did God give life to the man he had formed?
  answer: He breathed into him
  wrong:
    - He called his name
    - He touched his heart
    - He bathed him
  ref: Genesis 2:7
  keywords: [breath of life]

- id: genesis-bone-of-my-bones
  level: 1
  prompt: How did Adam greet the woman when God brought her to him?
  answer: As bone of his bones
  wrong:
    - As light of his eyes
    - As queen of the garden
    - As joy of his heart
  ref: Genesis 2:22-23
  keywords: [bone of my bones]

- id: genesis-hiding
  level: 1
  prompt: What did Adam and Eve do when they heard God in the garden after they had sinned?
  answer: They hid among the trees
  wrong:
    - They ran to beg pardon
    - They offered a lamb
    - They feigned sleep
  ref: Genesis 3:8
  keywords: [hid themselves, trees]

- id: genesis-thorns
  level: 1
  prompt: What did God say the ground would bring forth for Adam after his sin?
  answer: Thorns and thistles
  wrong:
    - Salt and sulphur
    - Reeds and rushes
    - Gall and wormwood
  ref: Genesis 3:17-18
  keywords: [Thorns and thistles]

- id: genesis-cain-anger
  level: 1
  prompt: Why was Cain angry with Abel?
  answer: God favoured Abel’s offering
  wrong:
    - Abel had taken his birthright
    - Abel’s sheep had eaten his crops
    - Adam loved Abel more
  ref: Genesis 4:3-5
  keywords: [had respect to Abel, angry]

- id: genesis-abel-blood
  level: 2
  prompt: What did God tell Cain was crying out to him from the ground?
  answer: His brother’s blood
  wrong:
    - His mother’s tears
    - His rejected gift
    - His broken oath
  ref: Genesis 4:10
  keywords: [blood crieth]

- id: genesis-first-city
  level: 3
  prompt: Who is the first person in Genesis said to have built a city?
  answer: Cain
  wrong:
    - Nimrod
    - Seth
    - Noah
  ref: Genesis 4:17
  keywords: [Cain, built a city]

- id: genesis-noah-favour
  level: 1
  prompt: Why was Noah chosen to be saved from the Flood?
  answer: He was a just man
  wrong:
    - He was the oldest man alive
    - He was a skilled shipwright
    - He was king of his people
  ref: Genesis 6:8-9
  keywords: [just, walked with God]

- id: genesis-ark-door
  level: 2
  prompt: Who shut the door of the ark once Noah and the animals were inside?
  answer: The Lord
  wrong:
    - Noah’s wife
    - Shem
    - Japheth
  ref: Genesis 7:16
  keywords: [the Lord shut him in]

- id: genesis-noah-covered
  level: 2
  prompt: What did Shem and Japheth do when they heard that Noah lay drunk in his tent?
  answer: Covered him with a cloak
  wrong:
    - Poured the rest of his wine away
    - Woke him and reproached him
    - Moved their tents away from his
  ref: Genesis 9:21-23
  keywords: [going backward, covered]

- id: genesis-lot-chooses
  level: 2
  prompt: Which land did Lot choose when Abraham offered him first choice?
  answer: The Jordan plain
  wrong:
    - The hills of Hebron
    - The coast of Gaza
    - The slopes of Carmel
  ref: Genesis 13:10-11
  keywords: [Lot chose, Jordan]

- id: genesis-sodom-spoils
  level: 3
  prompt: Why did Abraham refuse to keep any of the goods of the king of Sodom?
  answer: Lest the king claim to have made him rich
  wrong:
    - Because they had been offered to idols
    - Because he had no camels to carry them
    - Lest his herdsmen quarrel over them
  ref: Genesis 14:21-23
  keywords: [I have enriched Abram]

- id: genesis-covenant-fire
  level: 3
  prompt: What passed between the halves of the animals when God made his covenant with Abraham?
  answer: Smoke and a flaming torch
  wrong:
    - A stream of clear water
    - An angel with a sword
    - A flock of white doves
  ref: Genesis 15:17-18
  keywords: [smoking furnace, lamp of fire]

- id: genesis-bondage-foretold
  level: 2
  prompt: >-
    What did God tell Abraham, in a deep sleep, would befall his descendants for four hundred years?
  answer: Slavery abroad
  wrong:
    - Wandering in a desert
    - War among the tribes
    - Rule by wicked kings
  ref: Genesis 15:12-13
  keywords: [bondage, four hundred years]

- id: genesis-sarai
  level: 2
  prompt: What was Sarah called before God changed her name?
  answer: Sarai
  wrong:
    - Serah
    - Salome
    - Susanna
  ref: Genesis 17:15
  keywords: [Sarai]

- id: genesis-abraham-hospitality
  level: 2
  prompt: How did Abraham receive the three strangers who came to his tent?
  answer: He gave them a meal
  wrong:
    - He asked them for a sign
    - He armed his servants
    - He sent them on to Lot
  ref: Genesis 18:2-7
  keywords: [made haste, calf]

- id: genesis-zoar
  level: 3
  prompt: To which little town was Lot allowed to flee from Sodom?
  answer: Zoar
  wrong:
    - Admah
    - Gerar
    - Luz
  ref: Genesis 19:20-23
  keywords: [Segor]

- id: genesis-lot-descendants
  level: 3
  prompt: Which two peoples descended from Lot?
  answer: Moabites and Ammonites
  wrong:
    - Edomites and Amalekites
    - Hittites and Jebusites
    - Medes and Persians
  ref: Genesis 19:36-38
  keywords: [Moabites, Ammonites]

- id: genesis-hagar-sent-away
  level: 2
  prompt: Why did Sarah demand that Hagar and her son be sent away?
  answer: So that Isaac alone was heir
  wrong:
    - Because Hagar had stolen from her
    - Because the wells were running dry
    - So that he could be raised in Egypt
  ref: Genesis 21:9-10
  keywords: [shall not be heir]

- id: genesis-beersheba
  level: 3
  prompt: Which place took its name from the oath that Abraham and Abimelech swore over a well?
  answer: Beersheba
  wrong:
    - Bethel
    - Hebron
    - Kadesh
  ref: Genesis 21:30-32
  keywords: [Bersabee]

- id: genesis-god-will-provide
  level: 1
  prompt: What did Abraham answer when Isaac asked where the victim for the sacrifice was?
  answer: God would provide it
  wrong:
    - A servant was bringing it
    - They would buy it on the way
    - None would be needed
  ref: Genesis 22:7-8
  keywords: [God will provide]

- id: genesis-hand-stayed
  level: 1
  prompt: Who called out to stop Abraham from sacrificing Isaac?
  answer: An angel of the Lord
  wrong:
    - His wife Sarah
    - His servant Eliezer
    - The king of Salem
  ref: Genesis 22:10-12
  keywords: [angel of the Lord]

- id: genesis-servant-oath
  level: 3
  prompt: Abraham made his servant swear not to choose a wife for Isaac from which people?
  answer: The Canaanites
  wrong:
    - The Egyptians
    - The Chaldeans
    - The Arameans
  ref: Genesis 24:2-4
  keywords: [Chanaanites]

- id: genesis-laban
  level: 2
  prompt: Who was Rebekah’s brother, for whom Jacob later worked?
  answer: Laban
  wrong:
    - Bethuel
    - Nahor
    - Lot
  ref: Genesis 24:29
  keywords: [Laban]

- id: genesis-esau-hunter
  level: 1
  prompt: At what was Esau skilled, to the delight of his father Isaac?
  answer: Hunting
  wrong:
    - Music
    - Metalwork
    - Trading
  ref: Genesis 25:27-28
  keywords: [skilful hunter]

- id: genesis-twins-oracle
  level: 2
  prompt: What did the Lord tell Rebekah about the twins struggling in her womb?
  answer: The elder would serve the younger
  wrong:
    - Both would be kings in Canaan
    - One would die in a far land
    - They would never be parted
  ref: Genesis 25:22-23
  keywords: [elder shall serve the younger]

- id: genesis-jacob-voice
  level: 2
  prompt: What made the blind Isaac doubt that the son before him was Esau?
  answer: His voice
  wrong:
    - His hands
    - His clothes
    - His footsteps
  ref: Genesis 27:22
  keywords: [voice of Jacob]

- id: genesis-jacob-vow
  level: 3
  prompt: What did Jacob vow at Bethel to give God if he came safely home?
  answer: A tenth of all he received
  wrong:
    - His firstborn son
    - The best ram of each flock
    - Seven years of service
  ref: Genesis 28:20-22
  keywords: [tithes]

- id: genesis-leah
  level: 1
  prompt: Who was Rachel’s elder sister?
  answer: Leah
  wrong:
    - Dinah
    - Rebekah
    - Zilpah
  ref: Genesis 29:16
  keywords: [elder was Lia]

- id: genesis-judah-name
  level: 3
  prompt: Which son did Leah name with the words that now she would praise the Lord?
  answer: Judah
  wrong:
    - Levi
    - Gad
    - Dan
  ref: Genesis 29:35
  keywords: [praise the Lord, Juda]

- id: genesis-jacob-gifts
  level: 2
  prompt: How did Jacob try to win Esau over before they met again?
  answer: He sent droves of livestock ahead
  wrong:
    - He offered back the birthright
    - He asked Isaac to plead for him
    - He promised him Dinah’s hand
  ref: Genesis 32:17-21
  keywords: [drove, appease him]

- id: genesis-twelve-sons
  level: 1
  prompt: How many sons did Jacob have?
  answer: Twelve
  wrong:
    - Seven
    - Ten
    - Fourteen
  ref: Genesis 42:29, 32
  keywords: [Jacob, twelve brethren]

- id: genesis-the-dreamer
  level: 1
  prompt: What did Joseph’s brothers call him as they saw him coming and plotted to kill him?
  answer: The dreamer
  wrong:
    - The tale-bearer
    - The little prince
    - The favourite
  ref: Genesis 37:18-19
  keywords: [dreamer]

- id: genesis-joseph-garment
  level: 2
  prompt: What did Joseph leave behind when he fled from Potiphar’s wife?
  answer: His garment
  wrong:
    - His sandals
    - His staff
    - His keys
  ref: Genesis 39:12
  keywords: [garment]

- id: genesis-joseph-jailer
  level: 2
  prompt: How did the keeper of the Egyptian prison treat Joseph?
  answer: He set him over the prisoners
  wrong:
    - He chained him in the deepest cell
    - He helped him send word to Jacob
    - He hired him out to the quarries
  ref: Genesis 39:21-22
  keywords: [all the prisoners]

- id: genesis-joseph-credits-god
  level: 1
  prompt: To whom or what did Joseph give the credit when Pharaoh asked him to explain his dreams?
  answer: God
  wrong:
    - The stars
    - His father
    - His studies
  ref: Genesis 41:15-16
  keywords: [God shall give]

- id: genesis-joseph-plan
  level: 2
  prompt: What did Joseph advise Pharaoh to do during the years of plenty?
  answer: Store up a fifth of the harvest
  wrong:
    - Dig new canals from the Nile
    - Sell the surplus to Canaan
    - Let half the fields lie fallow
  ref: Genesis 41:34-36
  keywords: [fifth part]

- id: genesis-money-in-sacks
  level: 2
  prompt: What did Joseph’s brothers find in their sacks after their first journey to Egypt?
  answer: The money they had paid
  wrong:
    - Sand in place of grain
    - A bloodstained coat
    - A letter from Pharaoh
  ref: Genesis 42:35
  keywords: [money]

- id: genesis-jacob-wagons
  level: 3
  prompt: What sight convinced Jacob that Joseph was alive in Egypt?
  answer: The wagons Joseph had sent
  wrong:
    - Joseph’s signet ring
    - A letter in Joseph’s hand
    - The coat Joseph had worn
  ref: Genesis 45:26-28
  keywords: [wagons]
