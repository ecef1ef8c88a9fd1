- id: 2-chronicles-moriah
  level: 2
  prompt: On which mountain does Chronicles say Solomon built the Temple?
  answer: Moriah
  wrong:
    - Gerizim
    - Horeb
    - Carmel
  ref: 2 Chronicles 3:1
  keywords: [Moria]

- id: 2-chronicles-joppa
  level: 3
  prompt: To which port was the timber for Solomon’s Temple floated from Lebanon?
  answer: Joppa
  wrong:
    - Gaza
    - Ashkelon
    - Ezion-geber
  ref: 2 Chronicles 2:15
  keywords: [Joppe]

- id: 2-chronicles-fire-from-heaven
  level: 2
  prompt: What happened to the sacrifices when Solomon ended his prayer dedicating the Temple?
  answer: Fire from heaven consumed them
  wrong:
    - An angel carried them upward
    - Dew from heaven covered them
    - They were given to the poor
  ref: 2 Chronicles 7:1
  keywords: [fire came down from heaven]

- id: 2-chronicles-heal-their-land
  level: 2
  prompt: >-
    What did God promise Solomon he would do if his people prayed and turned from their wicked ways?
  answer: Forgive them and heal their land
  wrong:
    - Give them rule over all nations
    - Free them from all their toil
    - Send them another Moses
  ref: 2 Chronicles 7:14
  keywords: [forgive their sins, heal their land]

- id: 2-chronicles-bronze-shields
  level: 3
  prompt: With what did Rehoboam replace the golden shields that the king of Egypt carried off?
  answer: Shields of bronze
  wrong:
    - Shields of silver
    - Banners of purple
    - Panels of cedar
  ref: 2 Chronicles 12:9-10
  keywords: [brazen]

- id: 2-chronicles-asa-physicians
  level: 3
  prompt: For what does Chronicles fault King Asa when his feet were diseased?
  answer: Seeking physicians and not the Lord
  wrong:
    - Sending to the god of Ekron
    - Entering the Temple while unclean
    - Hiding his illness from the people
  ref: 2 Chronicles 16:12
  keywords: [physicians]

- id: 2-chronicles-jehoshaphat-teachers
  level: 3
  prompt: >-
    Why did Jehoshaphat send officials, Levites and priests round the towns of Judah early in his
    reign?
  answer: To teach the Law
  wrong:
    - To take a census
    - To gather a tax
    - To raise an army
  ref: 2 Chronicles 17:7-9
  keywords: [taught, book of the law]

- id: 2-chronicles-singers-first
  level: 2
  prompt: >-
    Whom did King Jehoshaphat place at the head of his army as it marched out against Moab and
    Ammon?
  answer: Singers
  wrong:
    - Archers
    - Charioteers
    - Elders
  ref: 2 Chronicles 20:21
  keywords: [singing men]

- id: 2-chronicles-captives-returned
  level: 3
  prompt: >-
    What did the leaders of Samaria do with their captives from Judah after the prophet Oded rebuked
    the army?
  answer: Clothed, fed and returned them
  wrong:
    - Sold them to the merchants of Tyre and Sidon
    - Set them to work in the royal quarries
    - Held them until a ransom was paid
  ref: 2 Chronicles 28:9, 15
  keywords: [Oded, clothed, Jericho]

- id: 2-chronicles-zechariah-stoned
  level: 3
  prompt: Which son of the priest Jehoiada was stoned in the Temple court for rebuking the people?
  answer: Zechariah
  wrong:
    - Hilkiah
    - Hanani
    - Uriah
  ref: 2 Chronicles 24:20-21
  keywords: [Zacharias, stoned]

- id: 2-chronicles-uzziah-incense
  level: 2
  prompt: What was King Uzziah trying to do when leprosy broke out on his forehead?
  answer: Burn incense in the Temple
  wrong:
    - Open the Ark of the Covenant
    - Melt down the sacred vessels
    - Arrest the prophet Isaiah
  ref: 2 Chronicles 26:16-19
  keywords: [burn incense, leprosy]

- id: 2-chronicles-ahaz-doors
  level: 3
  prompt: >-
    Which king of Judah shut the doors of the Temple and set up altars on every corner in Jerusalem?
  answer: Ahaz
  wrong:
    - Asa
    - Jotham
    - Amaziah
  ref: 2 Chronicles 28:24
  keywords: [Achaz, shut up the doors]

- id: 2-chronicles-hezekiah-invites
  level: 3
  prompt: To what did Hezekiah invite the people of Ephraim and Manasseh by letter?
  answer: The Passover in Jerusalem
  wrong:
    - A war against Assyria
    - The crowning of his son
    - A council at Shechem
  ref: 2 Chronicles 30:1
  keywords: [letters, phase]

- id: 2-chronicles-hezekiah-water
  level: 2
  prompt: Which king diverted the waters of Gihon into the city of David?
  answer: Hezekiah
  wrong:
    - Solomon
    - Josiah
    - Uzziah
  ref: 2 Chronicles 32:30
  keywords: [Ezechias, Gihon]

- id: 2-chronicles-manasseh-repents
  level: 2
  prompt: What did the wicked King Manasseh do when he was taken in chains to Babylon?
  answer: He repented and prayed to God
  wrong:
    - He cursed God and died
    - He bought his freedom with gold
    - He became a priest of Bel
  ref: 2 Chronicles 33:11-13
  keywords: [prayed, did penance]

- id: 2-chronicles-jeremiah-laments
  level: 3
  prompt: Which prophet does Chronicles name as lamenting the death of King Josiah?
  answer: Jeremiah
  wrong:
    - Isaiah
    - Ezekiel
    - Micah
  ref: 2 Chronicles 35:25
  keywords: [Jeremias]

- id: 2-chronicles-messengers-mocked
  level: 2
  prompt: According to Chronicles, how did Judah treat the messengers whom God kept sending before the exile?
  answer: It mocked them
  wrong:
    - It bribed them
    - It worshipped them
    - It made them judges
  ref: 2 Chronicles 36:15-16
  keywords: [mocked the messengers]

- id: 2-chronicles-cyrus
  level: 1
  prompt: Which king proclaimed, at the end of Chronicles, that the exiles could go up and rebuild the Temple?
  answer: Cyrus
  wrong:
    - Xerxes
    - Belshazzar
    - Sennacherib
  ref: 2 Chronicles 36:22-23
  keywords: [Cyrus]
