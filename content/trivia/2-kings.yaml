- id: 2-kings-baalzebub
  level: 3
  prompt: Which god of Ekron did King Ahaziah send to consult after his fall?
  answer: Baal-zebub
  wrong:
    - Dagon
    - Chemosh
    - Rimmon
  ref: 2 Kings 1:2
  keywords: [Beelzebub]

- id: 2-kings-elijah-belt
  level: 2
  prompt: >-
    Which prophet did King Ahaziah recognise from a description of his hairy appearance and leather
    belt?
  answer: Elijah
  wrong:
    - Elisha
    - Micaiah
    - Amos
  ref: 2 Kings 1:8
  keywords: [girdle of leather, Elias]

- id: 2-kings-jordan-parted
  level: 2
  prompt: With what did Elijah strike the Jordan to part it?
  answer: His cloak
  wrong:
    - His staff
    - His sandal
    - His hand
  ref: 2 Kings 2:8
  keywords: [mantle, struck the waters]

- id: 2-kings-double-portion
  level: 2
  prompt: What did Elisha ask of Elijah before they were parted?
  answer: A double share of his spirit
  wrong:
    - A place beside him in heaven
    - The scroll of his prophecies
    - A sign to show the king
  ref: 2 Kings 2:9
  keywords: [double spirit]

- id: 2-kings-elijah-taken
  level: 1
  prompt: Which prophet went up to heaven in a whirlwind, as a chariot of fire appeared?
  answer: Elijah
  wrong:
    - Elisha
    - Ezekiel
    - Isaiah
  ref: 2 Kings 2:11
  keywords: [Elias, whirlwind]

- id: 2-kings-elijah-successor
  level: 1
  prompt: Who took up Elijah’s fallen mantle and carried on his work?
  answer: Elisha
  wrong:
    - Obadiah
    - Micaiah
    - Gehazi
  ref: 2 Kings 2:13-15
  keywords: [mantle, Eliseus]

- id: 2-kings-jericho-spring
  level: 3
  prompt: What did Elisha throw into the spring at Jericho to make its water wholesome?
  answer: Salt
  wrong:
    - Flour
    - Ashes
    - Hyssop
  ref: 2 Kings 2:19-22
  keywords: [salt]

- id: 2-kings-bears
  level: 2
  prompt: Which animals attacked the youths who jeered at Elisha’s baldness?
  answer: Bears
  wrong:
    - Lions
    - Wolves
    - Wild dogs
  ref: 2 Kings 2:23-24
  keywords: [two bears]

- id: 2-kings-widow-oil
  level: 2
  prompt: What did Elisha multiply so that a widow could pay her debts?
  answer: Oil
  wrong:
    - Wine
    - Wool
    - Silver
  ref: 2 Kings 4:2-7
  keywords: [sell the oil]

- id: 2-kings-shunem-room
  level: 2
  prompt: What did the wealthy woman of Shunem provide for Elisha?
  answer: A small furnished room
  wrong:
    - A donkey and a servant
    - A field with a well
    - A new cloak each year
  ref: 2 Kings 4:8-10
  keywords: [little chamber]

- id: 2-kings-shunem-son
  level: 2
  prompt: What did Elisha do for the woman of Shunem after her boy collapsed at the harvest?
  answer: He raised him from the dead
  wrong:
    - He buried him in his own tomb
    - He promised her another son
    - He sent her a healing herb
  ref: 2 Kings 4:32-36
  keywords: [dead, opened his eyes]

- id: 2-kings-death-in-pot
  level: 3
  prompt: What did Elisha add to a pot of poisonous stew to make it safe?
  answer: Flour
  wrong:
    - Honey
    - Vinegar
    - Milk
  ref: 2 Kings 4:40-41
  keywords: [meal, pot]

- id: 2-kings-twenty-loaves
  level: 2
  prompt: Which prophet fed a hundred men with twenty barley loaves and had some left over?
  answer: Elisha
  wrong:
    - Elijah
    - Samuel
    - Isaiah
  ref: 2 Kings 4:38, 42-44
  keywords: [Eliseus, twenty loaves]

- id: 2-kings-naaman-disease
  level: 1
  prompt: From what did Naaman, the Syrian commander, suffer?
  answer: Leprosy
  wrong:
    - Blindness
    - Paralysis
    - Deafness
  ref: 2 Kings 5:1
  keywords: [Naaman, leper]

- id: 2-kings-naaman-maid
  level: 2
  prompt: Who first said that a prophet in Samaria could cure Naaman?
  answer: A captive girl
  wrong:
    - A travelling merchant
    - The king’s physician
    - A priest of Rimmon
  ref: 2 Kings 5:2-3
  keywords: [little maid]

- id: 2-kings-naaman-wash
  level: 1
  prompt: What did Elisha tell Naaman to do in order to be healed?
  answer: Wash seven times in the Jordan
  wrong:
    - Fast seven days in sackcloth
    - Offer seven bulls at Bethel
    - Walk seven times round Samaria
  ref: 2 Kings 5:10
  keywords: [wash seven times]

- id: 2-kings-naaman-earth
  level: 3
  prompt: What did the healed Naaman ask to take home from Israel?
  answer: Two mule-loads of earth
  wrong:
    - Two jars of Jordan water
    - A copy of the Law
    - The prophet’s staff
  ref: 2 Kings 5:17
  keywords: [earth, mules]

- id: 2-kings-gehazi
  level: 2
  prompt: Which servant of Elisha ran after Naaman for gifts and was struck with his disease?
  answer: Gehazi
  wrong:
    - Ziba
    - Obadiah
    - Baruch
  ref: 2 Kings 5:20, 27
  keywords: [Giezi, leprosy]

- id: 2-kings-axe-head
  level: 2
  prompt: Which borrowed object did Elisha cause to float?
  answer: An axe head
  wrong:
    - A ploughshare
    - A bronze pot
    - A millstone
  ref: 2 Kings 6:5-6
  keywords: [head of the ax, iron swam]

- id: 2-kings-fiery-chariots
  level: 2
  prompt: >-
    What did Elisha’s servant see when his eyes were opened in a town surrounded by the Syrians?
  answer: Horses and chariots of fire
  wrong:
    - A ladder reaching to heaven
    - A valley full of dry bones
    - A throne set on the clouds
  ref: 2 Kings 6:15-17
  keywords: [chariots of fire]

- id: 2-kings-blinded-army
  level: 3
  prompt: >-
    What did Elisha tell the king of Israel to do with the Syrian troops he had led into Samaria?
  answer: Feed them and send them home
  wrong:
    - Hold them for a ransom
    - Set them to repair the walls
    - Put them to the sword
  ref: 2 Kings 6:21-23
  keywords: [bread and water]

- id: 2-kings-four-lepers
  level: 3
  prompt: Who discovered that the Syrians besieging Samaria had abandoned their camp?
  answer: Four lepers
  wrong:
    - Two shepherd boys
    - Three watchmen
    - Seven priests
  ref: 2 Kings 7:3-5
  keywords: [lepers]

- id: 2-kings-hazael
  level: 3
  prompt: >-
    Over which future king of Syria did Elisha weep, foreseeing the harm he would do to Israel?
  answer: Hazael
  wrong:
    - Rezin
    - Naaman
    - Hadadezer
  ref: 2 Kings 8:11-13
  keywords: [Hazael, wept]

- id: 2-kings-jehu-driving
  level: 2
  prompt: Which newly anointed king was recognised from afar by his furious driving?
  answer: Jehu
  wrong:
    - Ahab
    - Joram
    - Omri
  ref: 2 Kings 9:20
  keywords: [Jehu, furiously]

- id: 2-kings-jezebel-death
  level: 2
  prompt: How did Jezebel die?
  answer: She was thrown from a window
  wrong:
    - She drank poison at a feast
    - She was struck by an arrow
    - She was burned in her palace
  ref: 2 Kings 9:30-33
  keywords: [window, Throw her down]

- id: 2-kings-jehu-baal
  level: 3
  prompt: How did Jehu gather all the worshippers of Baal in order to destroy them?
  answer: He announced a sacrifice
  wrong:
    - He offered them posts at court
    - He summoned them for a census
    - He invited them to his wedding
  ref: 2 Kings 10:18-19
  keywords: [great sacrifice]

- id: 2-kings-athaliah
  level: 3
  prompt: Which queen mother killed the royal family of Judah and seized the throne?
  answer: Athaliah
  wrong:
    - Jezebel
    - Maacah
    - Nehushta
  ref: 2 Kings 11:1-3
  keywords: [Athalia]

- id: 2-kings-joash-hidden
  level: 3
  prompt: Which future king was hidden in the Temple for six years as a small child?
  answer: Joash
  wrong:
    - Josiah
    - Uzziah
    - Manasseh
  ref: 2 Kings 11:2-3
  keywords: [Joas, six years]

- id: 2-kings-jehoiada-chest
  level: 3
  prompt: How did the priest Jehoiada collect money to repair the Temple?
  answer: In a chest with a hole in its lid
  wrong:
    - By a toll at the city gates
    - By selling the royal horses
    - In baskets sent round the tribes
  ref: 2 Kings 12:10
  keywords: [chest, hole]

- id: 2-kings-elisha-bones
  level: 2
  prompt: What happened to a dead man whose body touched the bones of Elisha?
  answer: He came back to life
  wrong:
    - His body never decayed
    - His face began to shine
    - He vanished from the tomb
  ref: 2 Kings 13:21
  keywords: [came to life]

- id: 2-kings-samaria-falls
  level: 2
  prompt: Which empire captured Samaria and deported the northern tribes?
  answer: Assyria
  wrong:
    - Babylon
    - Egypt
    - Persia
  ref: 2 Kings 17:6
  keywords: [Assyrians took Samaria]

- id: 2-kings-why-exile
  level: 2
  prompt: What reason does the second book of Kings give for the fall of the northern kingdom?
  answer: It served other gods
  wrong:
    - Its army had too few chariots
    - Its kings had left no heirs
    - Its harvests had failed
  ref: 2 Kings 17:6-8
  keywords: [worshipped strange gods]

- id: 2-kings-nehushtan
  level: 2
  prompt: Which relic of Moses did Hezekiah destroy because people were burning incense to it?
  answer: The bronze serpent
  wrong:
    - The jar of manna
    - The wooden staff
    - The silver trumpets
  ref: 2 Kings 18:4
  keywords: [brazen serpent]

- id: 2-kings-sennacherib
  level: 2
  prompt: Which Assyrian king captured the fortified towns of Judah in the reign of Hezekiah?
  answer: Sennacherib
  wrong:
    - Tiglath-pileser
    - Esarhaddon
    - Ashurbanipal
  ref: 2 Kings 18:13
  keywords: [Sennacherib]

- id: 2-kings-hezekiah-letter
  level: 2
  prompt: What did Hezekiah do with the threatening letter from the king of Assyria?
  answer: He spread it before God
  wrong:
    - He burned it in a brazier
    - He sent it on to Pharaoh
    - He had it read from the walls
  ref: 2 Kings 19:14
  keywords: [spread it before the Lord]

- id: 2-kings-assyrians-struck
  level: 2
  prompt: How was Jerusalem saved from the Assyrian army in Hezekiah’s day?
  answer: An angel struck the camp
  wrong:
    - A flood swept the camp away
    - Hezekiah led a charge at dawn
    - A widow beheaded its general
  ref: 2 Kings 19:35-36
  keywords: [angel of the Lord]

- id: 2-kings-hezekiah-prophet
  level: 2
  prompt: Which prophet told the sick King Hezekiah to put his house in order?
  answer: Isaiah
  wrong:
    - Jeremiah
    - Elisha
    - Hosea
  ref: 2 Kings 20:1
  keywords: [Isaias]

- id: 2-kings-fifteen-years
  level: 2
  prompt: What did God grant when the dying Hezekiah prayed and wept?
  answer: Fifteen more years of life
  wrong:
    - A death without pain
    - A vision of the Messiah
    - A son wiser than Solomon
  ref: 2 Kings 20:5-6
  keywords: [fifteen years]

- id: 2-kings-shadow
  level: 2
  prompt: What sign was given to Hezekiah that he would recover?
  answer: A shadow moved backwards
  wrong:
    - A dry staff blossomed
    - A fleece was wet with dew
    - A lamp burned without oil
  ref: 2 Kings 20:9-11
  keywords: [shadow, backwards]

- id: 2-kings-babylon-envoys
  level: 3
  prompt: What did Hezekiah do for the envoys from Babylon that drew a warning from Isaiah?
  answer: He showed them his riches
  wrong:
    - He let them sacrifice to Bel
    - He promised them his daughter
    - He gave them the Temple gold
  ref: 2 Kings 20:13-17
  keywords: [treasures]

- id: 2-kings-manasseh
  level: 3
  prompt: Which son of Hezekiah rebuilt the high places and set up pagan altars in the Temple?
  answer: Manasseh
  wrong:
    - Amon
    - Ahaz
    - Jotham
  ref: 2 Kings 21:1-4
  keywords: [Manasses, high places]

- id: 2-kings-josiah-age
  level: 2
  prompt: Which reforming king of Judah came to the throne at the age of eight?
  answer: Josiah
  wrong:
    - Hezekiah
    - Asa
    - Jehoshaphat
  ref: 2 Kings 22:1-2
  keywords: [Josias, eight years old]

- id: 2-kings-book-found
  level: 1
  prompt: What was found in the Temple during the repairs ordered by King Josiah?
  answer: The book of the Law
  wrong:
    - The staff of Aaron
    - The crown of David
    - The jar of manna
  ref: 2 Kings 22:8
  keywords: [book of the law]

- id: 2-kings-huldah
  level: 3
  prompt: Which prophetess did Josiah’s officials consult about the book found in the Temple?
  answer: Huldah
  wrong:
    - Deborah
    - Anna
    - Noadiah
  ref: 2 Kings 22:14
  keywords: [Holda]

- id: 2-kings-josiah-passover
  level: 2
  prompt: Which feast did Josiah keep as it had not been kept since the days of the judges?
  answer: Passover
  wrong:
    - Pentecost
    - Purim
    - Dedication
  ref: 2 Kings 23:21-23
  keywords: [Phase]

- id: 2-kings-megiddo
  level: 3
  prompt: Where was King Josiah killed when he went out against Pharaoh Neco?
  answer: Megiddo
  wrong:
    - Lachish
    - Carchemish
    - Gilboa
  ref: 2 Kings 23:29
  keywords: [Mageddo]

- id: 2-kings-nebuchadnezzar
  level: 1
  prompt: Which king of Babylon besieged Jerusalem and had its Temple burned?
  answer: Nebuchadnezzar
  wrong:
    - Belshazzar
    - Sennacherib
    - Evil-merodach
  ref: 2 Kings 25:1, 8-9
  keywords: [Nabuchodonosor, burnt the house of the Lord]

- id: 2-kings-zedekiah
  level: 3
  prompt: Which last king of Judah was blinded and led in chains to Babylon?
  answer: Zedekiah
  wrong:
    - Jehoiachin
    - Jehoahaz
    - Hoshea
  ref: 2 Kings 25:7
  keywords: [Sedecias, eyes]

- id: 2-kings-exile
  level: 1
  prompt: To which land were the people of Judah deported when Solomon’s Temple was destroyed?
  answer: Babylon
  wrong:
    - Egypt
    - Greece
    - Moab
  ref: 2 Kings 25:7-11
  keywords: [Babylon, carried away]

- id: 2-kings-jehoiachin-freed
  level: 3
  prompt: With what kindness to the exiled King Jehoiachin does the second book of Kings end?
  answer: He dines at the king’s table
  wrong:
    - He is sent home to rebuild Jerusalem
    - He is given back the Temple vessels
    - He is made governor of a province
  ref: 2 Kings 25:27-30
  keywords: [Joachin, out of prison]
