- id: esther-susa
  level: 3
  prompt: In which royal city does the story of Esther take place?
  answer: Susa
  wrong:
    - Babylon
    - Nineveh
    - Persepolis
  ref: Esther 2:8
  keywords: [Susan]

- id: esther-vashti
  level: 2
  prompt: Which queen lost her crown and was replaced by Esther?
  answer: Vashti
  wrong:
    - Zeresh
    - Athaliah
    - Jezebel
  ref: Esther 2:17
  keywords: [Vasthi]

- id: esther-refusal
  level: 2
  prompt: How did Queen Vashti anger her husband?
  answer: She refused to come when he sent for her
  wrong:
    - She plotted to poison him
    - She gave away his signet ring
    - She entered his court without a summons
  ref: Esther 1:10-12
  keywords: [refused]

- id: esther-guardian
  level: 1
  prompt: Who brought up the orphaned Esther as his own daughter?
  answer: Mordecai
  wrong:
    - Nehemiah
    - Tobit
    - Zerubbabel
  ref: Esther 2:7
  keywords: [Mardochai, adopted]

- id: esther-tribe
  level: 3
  prompt: To which tribe did Esther’s guardian Mordecai belong?
  answer: Benjamin
  wrong:
    - Judah
    - Ephraim
    - Levi
  ref: Esther A:1
  keywords: [Benjamin]

- id: esther-secret
  level: 1
  prompt: What did Esther keep secret at court, as Mordecai had told her to?
  answer: That she was Jewish
  wrong:
    - That she was betrothed
    - That she could read and write
    - That she was a widow
  ref: Esther 2:5-7, 10
  keywords: [her people]

- id: esther-queen
  level: 1
  prompt: Which young Jewish woman was crowned queen of Persia?
  answer: Esther
  wrong:
    - Judith
    - Susanna
    - Abigail
  ref: Esther 2:15-17
  keywords: [Esther, queen]

- id: esther-plot
  level: 2
  prompt: What service did Mordecai do for the king of Persia?
  answer: He uncovered a plot to kill him
  wrong:
    - He explained a troubling dream
    - He saved the land from famine
    - He cured the king’s eldest son
  ref: Esther 2:21-22
  keywords: [kill him, Mardochai]

- id: esther-bow
  level: 1
  prompt: Why was Haman enraged with Mordecai?
  answer: Mordecai would not bow to him
  wrong:
    - Mordecai had called him a thief
    - Mordecai would not pay his tax
    - Mordecai had taken his house
  ref: Esther 3:5
  keywords: [bend his knee]

- id: esther-lots
  level: 2
  prompt: How did Haman choose the date for destroying the Jews?
  answer: By casting lots
  wrong:
    - By reading the stars
    - By a dream
    - By asking his wife
  ref: Esther 3:7
  keywords: [lot was cast]

- id: esther-unsummoned
  level: 1
  prompt: What did Queen Esther risk by going to the king without being summoned?
  answer: Death
  wrong:
    - Exile
    - Prison
    - Slavery
  ref: Esther 4:11
  keywords: [put to death]

- id: esther-such-a-time
  level: 2
  prompt: Who suggested to Esther that she had become queen for just such a time as her people’s hour of danger?
  answer: Mordecai
  wrong:
    - Hegai
    - Vashti
    - Ahasuerus
  ref: Esther 4:12-14
  keywords: [Mardochai, such a time]

- id: esther-fast
  level: 2
  prompt: What did Esther ask the Jews to do before she went to the king?
  answer: Fast for three days
  wrong:
    - Flee by night
    - Gather a ransom
    - Offer seven lambs
  ref: Esther 4:16
  keywords: [three days]

- id: esther-sceptre
  level: 2
  prompt: How did the king show that Esther was welcome when she came to him unbidden?
  answer: He held out his sceptre
  wrong:
    - He gave her his signet ring
    - He put his cloak around her
    - He offered her his own cup
  ref: Esther 5:2
  keywords: [golden sceptre]

- id: esther-sleepless
  level: 3
  prompt: In the Book of Esther, what did the king call for on a night when he could not sleep?
  answer: The chronicles
  wrong:
    - The court musicians
    - The royal astrologers
    - His treasury accounts
  ref: Esther 6:1
  keywords: [chronicles]

- id: esther-horse
  level: 2
  prompt: What honour was Haman made to pay to Mordecai?
  answer: Leading him through the city on horseback
  wrong:
    - Waiting on him at the king’s own table
    - Washing his feet at the palace gate
    - Setting up his statue in the city square
  ref: Esther 6:11
  keywords: [horse]

- id: esther-haman
  level: 1
  prompt: Whom did Esther name to the king as the enemy who sought to destroy her people?
  answer: Haman
  wrong:
    - Holofernes
    - Hegai
    - Sanballat
  ref: Esther 7:4-6
  keywords: [Aman]

- id: esther-banquet
  level: 2
  prompt: Where did Esther beg the king for her own life and unmask her people’s enemy?
  answer: At a banquet
  wrong:
    - At the city gate
    - On a royal hunt
    - In a law court
  ref: Esther 7:1-6
  keywords: [drink, my life]

- id: esther-gallows
  level: 1
  prompt: Who died on the gallows that had been built for Mordecai?
  answer: Haman
  wrong:
    - Hegai
    - Harbona
    - Hathach
  ref: Esther 7:9-10
  keywords: [Aman, gibbet]

- id: esther-purim
  level: 1
  prompt: Which Jewish feast recalls the deliverance won by Esther and Mordecai?
  answer: Purim
  wrong:
    - Hanukkah
    - Passover
    - Pentecost
  ref: Esther 9:26-29
  keywords: [Phurim]
