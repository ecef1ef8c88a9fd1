- id: joel-locusts
  level: 2
  prompt: Which disaster strips the land at the opening of the Book of Joel?
  answer: Locusts
  wrong:
    - Hail
    - A flood
    - An earthquake
  ref: Joel 1:4
  keywords: [locust]

- id: joel-rend
  level: 1
  prompt: In the reading for Ash Wednesday, what does Joel tell the people to tear instead of their garments?
  answer: Their hearts
  wrong:
    - Their hair
    - Their tents
    - Their scrolls
  ref: Joel 2:13
  keywords: [rend your hearts]

- id: joel-spirit
  level: 1
  prompt: In the prophecy of Joel that Peter quoted at Pentecost, what will God pour out on all flesh?
  answer: His spirit
  wrong:
    - His anger
    - Clean water
    - The oil of gladness
  ref: Joel 3:1
  keywords: [my spirit]

- id: joel-old-men
  level: 2
  prompt: When God pours out his spirit, what does Joel say the old men will do?
  answer: Dream dreams
  wrong:
    - Grow young again
    - Dance in the streets
    - Judge the nations
  ref: Joel 3:1
  keywords: [dream dreams]

- id: joel-valley
  level: 3
  prompt: In which valley does Joel say that God will gather all nations for judgement?
  answer: Jehoshaphat
  wrong:
    - Hinnom
    - Jezreel
    - Rephaim
  ref: Joel 4:2
  keywords: [Josaphat]
