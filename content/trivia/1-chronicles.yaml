- id: 1-chronicles-first-name
  level: 2
  prompt: With whose name do the genealogies of Chronicles begin?
  answer: Adam
  wrong:
    - Abraham
    - Noah
    - David
  ref: 1 Chronicles 1:1
  keywords: [Adam]

- id: 1-chronicles-jabez
  level: 3
  prompt: Who prayed that God would bless him and enlarge his borders, and was granted his request?
  answer: Jabez
  wrong:
    - Caleb
    - Hezron
    - Othniel
  ref: 1 Chronicles 4:10
  keywords: [Jabes, enlarge my borders]

- id: 1-chronicles-reuben-birthright
  level: 3
  prompt: According to Chronicles, to whose sons did Reuben’s forfeited birthright pass?
  answer: Joseph’s
  wrong:
    - Levi’s
    - Simeon’s
    - Benjamin’s
  ref: 1 Chronicles 5:1
  keywords: [sons of Joseph]

- id: 1-chronicles-joab-first
  level: 3
  prompt: How did Joab win the command of David’s army, according to Chronicles?
  answer: He led the attack on the Jebusites
  wrong:
    - He killed the brother of Goliath
    - He brought the Ark back from Gath
    - He saved David from a lion
  ref: 1 Chronicles 11:6
  keywords: [Joab, went up first]

- id: 1-chronicles-ark-bearers
  level: 2
  prompt: After the death of Uzzah, who alone did David say should carry the Ark?
  answer: The Levites
  wrong:
    - The elders
    - The king’s sons
    - The prophets
  ref: 1 Chronicles 15:2
  keywords: [Levites]

- id: 1-chronicles-asaph
  level: 3
  prompt: >-
    Which Levite, whose name heads several psalms, did David make chief of those who gave praise
    before the Ark?
  answer: Asaph
  wrong:
    - Korah
    - Ethan
    - Zadok
  ref: 1 Chronicles 16:4-5
  keywords: [Asaph]

- id: 1-chronicles-david-not-builder
  level: 2
  prompt: Why was David not allowed to build the Temple?
  answer: He had shed much blood
  wrong:
    - He was not a Levite
    - He had too little gold
    - He had a Moabite ancestor
  ref: 1 Chronicles 22:7-8
  keywords: [shed much blood]

- id: 1-chronicles-man-of-peace
  level: 2
  prompt: What did God promise David that Israel would have in the days of Solomon?
  answer: Peace and quiet
  wrong:
    - Victory and spoil
    - Signs and wonders
    - Trial and exile
  ref: 1 Chronicles 22:9
  keywords: [peace and quietness]

- id: 1-chronicles-priestly-divisions
  level: 3
  prompt: How was the order of the twenty-four divisions of priests settled in David’s time?
  answer: By lot
  wrong:
    - By age
    - By vote
    - By wealth
  ref: 1 Chronicles 24:5-7, 18
  keywords: [by lot]

- id: 1-chronicles-temple-plans
  level: 2
  prompt: What did David hand to Solomon before the assembled leaders of Israel?
  answer: The Temple plans
  wrong:
    - The sword of Goliath
    - The harp of his youth
    - A list of his enemies
  ref: 1 Chronicles 28:11-12
  keywords: [description, temple]

- id: 1-chronicles-all-from-god
  level: 2
  prompt: What did David say in prayer about the people’s rich gifts for the Temple?
  answer: They had come from God’s own hand
  wrong:
    - They would atone for Israel’s sins
    - They outshone the wealth of Egypt
    - They were still far too few
  ref: 1 Chronicles 29:14
  keywords: [received of thy hand]

- id: 1-chronicles-saul-unfaithful
  level: 2
  prompt: Which act does Chronicles name among the reasons for the death of Saul?
  answer: Consulting a medium
  wrong:
    - Counting the people
    - Touching the Ark
    - Marrying a foreigner
  ref: 1 Chronicles 10:13
  keywords: [witch]
