- id: jude-brother
  level: 2
  prompt: Whose brother does Jude call himself at the start of his letter?
  answer: James’s
  wrong:
    - Peter’s
    - John’s
    - Andrew’s
  ref: Jude 1
  keywords: [brother of James]

- id: jude-contend
  level: 2
  prompt: For what does Jude urge his readers to fight, since it was handed down once for all?
  answer: The faith
  wrong:
    - The Temple
    - The promised land
    - The Sabbath
  ref: Jude 3
  keywords: [contend earnestly for the faith]

- id: jude-michael
  level: 2
  prompt: According to Jude, over whose body did the archangel Michael dispute with the devil?
  answer: That of Moses
  wrong:
    - That of Adam
    - That of Elijah
    - That of Abel
  ref: Jude 9
  keywords: [body of Moses]

- id: jude-enoch
  level: 3
  prompt: Whose prophecy of the Lord coming with his holy ones does Jude quote?
  answer: Enoch’s
  wrong:
    - Noah’s
    - Daniel’s
    - Elijah’s
  ref: Jude 14-15
  keywords: [Enoch]
