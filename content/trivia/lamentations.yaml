- id: lamentations-city
  level: 1
  prompt: The ruin of which city is mourned in the Book of Lamentations?
  answer: Jerusalem
  wrong:
    - Samaria
    - Nineveh
    - Bethlehem
  ref: Lamentations 1:7-8
  keywords: [Jerusalem]

- id: lamentations-widow
  level: 2
  prompt: To whom does the opening of Lamentations compare the city that was once full of people?
  answer: A widow
  wrong:
    - An orphan
    - A leper
    - A beggar
  ref: Lamentations 1:1
  keywords: [widow]

- id: lamentations-roads
  level: 3
  prompt: Why, in Lamentations, do the roads to Zion mourn?
  answer: No one comes to the feasts
  wrong:
    - Robbers lie in wait on them
    - No rain has fallen there for years
    - Chariots have broken them up
  ref: Lamentations 1:4
  keywords: [solemn feast]

- id: lamentations-mercies
  level: 2
  prompt: According to Lamentations, how often are the Lord’s mercies renewed?
  answer: Every morning
  wrong:
    - Every Sabbath
    - Every new moon
    - Every harvest
  ref: Lamentations 3:22-23
  keywords: [new every morning]
