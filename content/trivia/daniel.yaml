- id: daniel-name
  level: 3
  prompt: What name was Daniel given at the court of Babylon?
  answer: Belteshazzar
  wrong:
    - Shadrach
    - Abednego
    - Sheshbazzar
  ref: Daniel 1:7
  keywords: [Baltassar]

- id: daniel-diet
  level: 1
  prompt: What did Daniel and his friends ask for in place of the king’s food and wine?
  answer: Vegetables and water
  wrong:
    - Bread and goat’s milk
    - Locusts and wild honey
    - Fish and figs
  ref: Daniel 1:12
  keywords: [pulse, water]

- id: daniel-demand
  level: 2
  prompt: What impossible thing did Nebuchadnezzar demand of his wise men?
  answer: To tell him what he had dreamed
  wrong:
    - To name the day of his death
    - To turn his bronze into gold
    - To count the stars
  ref: Daniel 2:5
  keywords: [tell me the dream]

- id: daniel-head
  level: 2
  prompt: In Nebuchadnezzar’s dream of a great statue, what was the head made of?
  answer: Gold
  wrong:
    - Silver
    - Bronze
    - Iron
  ref: Daniel 2:31-32
  keywords: [fine gold]

- id: daniel-feet
  level: 2
  prompt: Of what were the feet of the statue in Nebuchadnezzar’s dream made?
  answer: Iron and clay
  wrong:
    - Gold and silver
    - Bronze and lead
    - Marble and ivory
  ref: Daniel 2:33-34
  keywords: [iron and clay]

- id: daniel-stone
  level: 2
  prompt: What destroyed the great statue in Nebuchadnezzar’s dream?
  answer: A stone cut by no hand
  wrong:
    - A bolt of lightning
    - A flood from the river
    - An angel with a hammer
  ref: Daniel 2:34
  keywords: [without hands]

- id: daniel-music
  level: 2
  prompt: What was the signal for everyone to fall down and worship Nebuchadnezzar’s golden statue?
  answer: The sound of music
  wrong:
    - The lighting of a great fire
    - The raising of the sceptre
    - The first ray of sunrise
  ref: Daniel 3:4-5
  keywords: [music]

- id: daniel-furnace
  level: 1
  prompt: Why were Shadrach, Meshach and Abednego thrown into the furnace?
  answer: They would not worship a golden statue
  wrong:
    - They would not eat the king’s food
    - They could not explain a dream
    - They had tried to escape to Jerusalem
  ref: Daniel 3:16-20
  keywords: [golden statue]

- id: daniel-seven-times
  level: 2
  prompt: How much hotter than usual did Nebuchadnezzar have the furnace made?
  answer: Seven times
  wrong:
    - Three times
    - Ten times
    - A hundred times
  ref: Daniel 3:19
  keywords: [seven times]

- id: daniel-canticle
  level: 2
  prompt: In their song in the furnace, what do the three young men call on all God’s works to do?
  answer: Bless the Lord
  wrong:
    - Put out the fire
    - Weep for Jerusalem
    - Witness against the king
  ref: Daniel 3:57
  keywords: [bless the Lord]

- id: daniel-fourth
  level: 1
  prompt: What astonished Nebuchadnezzar when he looked into the furnace?
  answer: Four men were walking unharmed
  wrong:
    - The fire had gone out
    - The three men had vanished
    - A dove hovered in the flames
  ref: Daniel 3:91-92
  keywords: [four men]

- id: daniel-tree
  level: 3
  prompt: In the dream that foretold his humbling, as what did Nebuchadnezzar appear?
  answer: A great tree
  wrong:
    - A lofty tower
    - A golden ship
    - A bright star
  ref: Daniel 4:17-20
  keywords: [tree]

- id: daniel-counsel
  level: 3
  prompt: How did Daniel advise Nebuchadnezzar to make up for his sins?
  answer: By mercy to the poor
  wrong:
    - By rebuilding the Temple
    - By fasting for forty days
    - By giving up his throne
  ref: Daniel 4:24
  keywords: [mercy to the poor]

- id: daniel-grass
  level: 2
  prompt: Which proud king was driven from among men and ate grass like an ox?
  answer: Nebuchadnezzar
  wrong:
    - Belshazzar
    - Sennacherib
    - Artaxerxes
  ref: Daniel 4:30
  keywords: [Nabuchodonosor, eat grass]

- id: daniel-vessels
  level: 2
  prompt: From what did Belshazzar and his guests drink at his great feast?
  answer: Vessels from the Temple
  wrong:
    - The horns of sacred bulls
    - Cups taken from Pharaoh
    - The helmets of captives
  ref: Daniel 5:2-3
  keywords: [vessels, temple]

- id: daniel-writing
  level: 1
  prompt: What terrified King Belshazzar during his feast?
  answer: A hand writing on the wall
  wrong:
    - A voice speaking from the fire
    - Wine turning into blood
    - An idol falling on its face
  ref: Daniel 5:5-6
  keywords: [writing, wall]

- id: daniel-tekel
  level: 3
  prompt: In the writing on the wall, what did the word Tekel tell the king?
  answer: He was weighed and found wanting
  wrong:
    - His kingdom was to be divided
    - His days had been numbered
    - His name was to be blotted out
  ref: Daniel 5:26-28
  keywords: [Thecel, weighed]

- id: daniel-that-night
  level: 2
  prompt: What happened to Belshazzar on the night that Daniel read the writing on the wall?
  answer: He was killed
  wrong:
    - He lost his reason
    - He fled to Egypt
    - He was struck blind
  ref: Daniel 5:29-30
  keywords: [slain]

- id: daniel-prayer
  level: 2
  prompt: How often did Daniel kneel to pray, even after it was forbidden?
  answer: Three times a day
  wrong:
    - Twice a day
    - Once a day
    - Five times a day
  ref: Daniel 6:11
  keywords: [three times a day]

- id: daniel-windows
  level: 2
  prompt: Towards what did the windows open in the room where Daniel prayed?
  answer: Jerusalem
  wrong:
    - Mount Sinai
    - The sunrise
    - The palace
  ref: Daniel 6:11
  keywords: [towards Jerusalem]

- id: daniel-den
  level: 1
  prompt: How was Daniel punished for praying to God against the king’s decree?
  answer: He was thrown to the lions
  wrong:
    - He was cast into a furnace
    - He was sold as a slave
    - He was lowered into a muddy well
  ref: Daniel 6:14-17
  keywords: [den of the lions]

- id: daniel-darius
  level: 2
  prompt: Which king was trapped by his own decree against prayer into condemning Daniel?
  answer: Darius
  wrong:
    - Belshazzar
    - Nebuchadnezzar
    - Ahasuerus
  ref: Daniel 6:8-10,17
  keywords: [Darius]

- id: daniel-angel
  level: 1
  prompt: How did Daniel explain his safe night among the lions?
  answer: An angel had shut their mouths
  wrong:
    - A deep sleep had fallen on them
    - A wall of fire had kept them off
    - A cloud had hidden him from them
  ref: Daniel 6:23
  keywords: [angel, mouths of the lions]

- id: daniel-beasts
  level: 3
  prompt: What did the four great beasts from the sea stand for in Daniel’s vision?
  answer: Four kingdoms
  wrong:
    - Four plagues
    - Four false gods
    - Four fallen angels
  ref: Daniel 7:17
  keywords: [four kingdoms]

- id: daniel-ancient
  level: 2
  prompt: In Daniel’s vision of the Ancient of Days, what was the throne like?
  answer: Flames of fire
  wrong:
    - Sapphire
    - Carved ivory
    - Storm clouds
  ref: Daniel 7:9
  keywords: [throne like flames of fire]

- id: daniel-son-of-man
  level: 2
  prompt: In Daniel’s night vision, who came with the clouds of heaven and received an everlasting kingdom?
  answer: One like a son of man
  wrong:
    - A lamb that had been slain
    - A rider on a white horse
    - A woman clothed with the sun
  ref: Daniel 7:13-14
  keywords: [son of man]

- id: daniel-goat
  level: 3
  prompt: In Daniel’s vision of the ram and the goat, the goat stood for the king of which people?
  answer: The Greeks
  wrong:
    - The Persians
    - The Egyptians
    - The Medes
  ref: Daniel 8:20-21
  keywords: [Greeks]

- id: daniel-gabriel
  level: 2
  prompt: Which angel came to Daniel at the hour of the evening sacrifice to tell him of the seventy weeks?
  answer: Gabriel
  wrong:
    - Michael
    - Raphael
    - Uriel
  ref: Daniel 9:21-24
  keywords: [Gabriel]

- id: daniel-jeremiah
  level: 3
  prompt: Whose prophecy of seventy years was Daniel pondering when he prayed for Jerusalem?
  answer: Jeremiah’s
  wrong:
    - Isaiah’s
    - Ezekiel’s
    - Zephaniah’s
  ref: Daniel 9:2-3
  keywords: [Jeremias]

- id: daniel-michael
  level: 1
  prompt: Who is called the great prince who guards God’s people in the Book of Daniel?
  answer: Michael
  wrong:
    - Gabriel
    - Raphael
    - Zerubbabel
  ref: Daniel 12:1
  keywords: [Michael]

- id: daniel-stars
  level: 2
  prompt: According to Daniel, those who lead many to justice will shine for ever like what?
  answer: The stars
  wrong:
    - Refined gold
    - Altar lamps
    - The dawn
  ref: Daniel 12:3
  keywords: [stars]

- id: daniel-susanna
  level: 1
  prompt: Which innocent woman did the young Daniel save from being put to death?
  answer: Susanna
  wrong:
    - Judith
    - Tamar
    - Bathsheba
  ref: Daniel 13:60-63
  keywords: [Susanna, innocent blood]

- id: daniel-accusers
  level: 2
  prompt: Who falsely accused Susanna of adultery?
  answer: Two elders
  wrong:
    - Two maidservants
    - Her two brothers
    - Two soldiers
  ref: Daniel 13:27-28
  keywords: [two elders]

- id: daniel-trees
  level: 2
  prompt: With which question did Daniel expose Susanna’s accusers?
  answer: Under what tree did you see them?
  wrong:
    - At what hour did you see them?
    - What was the young man wearing?
    - By which gate did he flee?
  ref: Daniel 13:54,58
  keywords: [under what tree]

- id: daniel-ashes
  level: 2
  prompt: How did Daniel prove that the idol Bel did not eat the food set before it?
  answer: Ashes on the floor showed footprints
  wrong:
    - Dye stained the priests’ lips
    - He hid all night behind the altar
    - He broke the idol open with an axe
  ref: Daniel 14:14,19-21
  keywords: [ashes, footsteps]

- id: daniel-dragon
  level: 3
  prompt: How did Daniel kill the dragon that the Babylonians worshipped?
  answer: With cakes of pitch, fat and hair
  wrong:
    - With a stone from a shepherd’s sling
    - With a spear heated in the furnace
    - With a bowl of poisoned wine
  ref: Daniel 14:27
  keywords: [pitch, fat, hair]

- id: daniel-habakkuk
  level: 3
  prompt: Which prophet was carried by his hair to bring dinner to Daniel in the lions’ den?
  answer: Habakkuk
  wrong:
    - Haggai
    - Zephaniah
    - Ezekiel
  ref: Daniel 14:33-37
  keywords: [Habacuc, hair]
