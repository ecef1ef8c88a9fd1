- id: haggai-houses
  level: 2
  prompt: For what did Haggai reproach the people who had come back from exile?
  answer: Leaving the house of God in ruins
  wrong:
    - Bringing the idols of Babylon home with them
    - Building up the walls while the poor went hungry
    - Forgetting the language of their fathers
  ref: Haggai 1:4
  keywords: [ceiled houses, desolate]

- id: haggai-wages
  level: 3
  prompt: Where, says Haggai, do those who neglect God’s house put their wages?
  answer: In a bag with holes
  wrong:
    - In a buried jar
    - In a thief’s hand
    - In a rusting chest
  ref: Haggai 1:6
  keywords: [bag with holes]

- id: haggai-signet
  level: 3
  prompt: Whom did God promise, through Haggai, to make like a signet ring?
  answer: Zerubbabel
  wrong:
    - Nehemiah
    - Darius
    - Ezra
  ref: Haggai 2:23
  keywords: [Zorobabel, signet]
