- id: ezra-vessels
  level: 2
  prompt: What did King Cyrus hand back to the Jews who were going home from Babylon?
  answer: The Temple vessels
  wrong:
    - The Ark of the Covenant
    - The crown of King David
    - The tablets of the Law
  ref: Ezra 1:7
  keywords: [vessels, Cyrus]

- id: ezra-altar
  level: 2
  prompt: What did the exiles who came back from Babylon rebuild first, before the Temple’s foundations were laid?
  answer: The altar
  wrong:
    - The city wall
    - The palace
    - The aqueduct
  ref: Ezra 3:2-6
  keywords: [built the altar, not yet founded]

- id: ezra-weeping
  level: 2
  prompt: What did the old men who remembered Solomon’s Temple do when the new one’s foundations were laid?
  answer: They wept aloud
  wrong:
    - They danced
    - They walked away
    - They kept silent
  ref: Ezra 3:12
  keywords: [wept]

- id: ezra-zerubbabel
  level: 2
  prompt: Who led the rebuilding of the Temple after the exile, together with the priest Jeshua?
  answer: Zerubbabel
  wrong:
    - Gedaliah
    - Mordecai
    - Mattathias
  ref: Ezra 5:2
  keywords: [Zorobabel]

- id: ezra-prophets
  level: 3
  prompt: Which two prophets stirred the returned exiles to take up work on the Temple again?
  answer: Haggai and Zechariah
  wrong:
    - Nahum and Habakkuk
    - Joel and Obadiah
    - Amos and Hosea
  ref: Ezra 5:1-2
  keywords: [Aggeus, Zacharias]

- id: ezra-darius
  level: 3
  prompt: In the reign of which Persian king was the second Temple finished?
  answer: Darius
  wrong:
    - Cyrus
    - Xerxes
    - Cambyses
  ref: Ezra 6:15
  keywords: [Darius]

- id: ezra-scribe
  level: 1
  prompt: Besides being a priest, what was Ezra?
  answer: A scribe of the Law
  wrong:
    - A commander of the army
    - A master of stonemasons
    - A physician to the king
  ref: Ezra 7:6
  keywords: [ready scribe]

- id: ezra-escort
  level: 3
  prompt: Why was Ezra ashamed to ask the Persian king for an armed escort to Jerusalem?
  answer: He had said that God protects those who seek him
  wrong:
    - He had already been given so much royal gold
    - He had refused to bow before the king’s throne
    - He had told the people that the road was safe
  ref: Ezra 8:22
  keywords: [ashamed, seek him]

- id: ezra-marriages
  level: 2
  prompt: What news made Ezra tear his clothes and pull hair from his head and beard?
  answer: The people had married pagan wives
  wrong:
    - The Temple had been robbed
    - The king had withdrawn his decree
    - The high priest had been killed
  ref: Ezra 9:1-3
  keywords: [daughters, beard]

- id: ezra-weather
  level: 3
  prompt: What added to the people’s trembling when Ezra gathered them in the open square before the Temple?
  answer: Heavy rain
  wrong:
    - An earthquake
    - A solar eclipse
    - A sandstorm
  ref: Ezra 10:9-10
  keywords: [rain]
