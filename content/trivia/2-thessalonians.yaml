- id: 2-thessalonians-before-the-day
  level: 3
  prompt: What does Paul tell the alarmed Thessalonians must come before the day of the Lord?
  answer: A great falling away
  wrong:
    - A worldwide flood
    - A century of peace
    - A new king in Judea
  ref: 2 Thessalonians 2:2-3
  keywords: [revolt first]

- id: 2-thessalonians-traditions
  level: 2
  prompt: What does Paul tell the Thessalonians to hold fast, whether received by word of mouth or by letter?
  answer: The traditions
  wrong:
    - The genealogies
    - The food laws
    - The parables
  ref: 2 Thessalonians 2:15
  keywords: [hold the traditions]

- id: 2-thessalonians-work
  level: 1
  prompt: What rule did Paul give the Thessalonians about anyone unwilling to work?
  answer: He should not eat
  wrong:
    - He should not marry
    - He should pay a fine
    - He should leave the city
  ref: 2 Thessalonians 3:10
  keywords: [neither let him eat]

- id: 2-thessalonians-signature
  level: 3
  prompt: How could the Thessalonians tell that a letter really came from Paul?
  answer: By a greeting in his own hand
  wrong:
    - By the seal of his signet ring
    - By a fish drawn at the foot
    - By a password from the bearer
  ref: 2 Thessalonians 3:17
  keywords: [my own hand, sign]
