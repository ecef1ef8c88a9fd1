- id: zephaniah-josiah
  level: 3
  prompt: In the reign of which king of Judah did Zephaniah prophesy?
  answer: Josiah
  wrong:
    - Ahaz
    - Uzziah
    - Zedekiah
  ref: Zephaniah 1:1
  keywords: [Josias]

- id: zephaniah-wrath
  level: 2
  prompt: In words that inspired the Dies irae, what does Zephaniah call the great day of the Lord?
  answer: A day of wrath
  wrong:
    - A day of jubilee
    - A day of harvest
    - A day of gladness
  ref: Zephaniah 1:14-15
  keywords: [day of wrath]

- id: zephaniah-rejoice
  level: 2
  prompt: What does Zephaniah tell Zion that the Lord in her midst will do?
  answer: Rejoice over her
  wrong:
    - Weigh her in his scales
    - Hide his face from her
    - Send her back to the desert
  ref: Zephaniah 3:16-17
  keywords: [rejoice over thee]
