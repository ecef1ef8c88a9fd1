- id: 1-john-no-sin
  level: 2
  prompt: What does John’s first letter say of us if we claim to have no sin?
  answer: We deceive ourselves
  wrong:
    - We have been made perfect
    - We need no teacher
    - We are like the angels
  ref: 1 John 1:8
  keywords: [deceive ourselves]

- id: 1-john-confess
  level: 1
  prompt: What does John’s first letter promise that God will do if we confess our sins?
  answer: Forgive and cleanse us
  wrong:
    - Spare us all sickness
    - End our temptations
    - Lengthen our days
  ref: 1 John 1:9
  keywords: [forgive, cleanse]

- id: 1-john-advocate
  level: 2
  prompt: Whom does John’s first letter call our advocate with the Father if we sin?
  answer: Jesus Christ
  wrong:
    - The Holy Spirit
    - Michael
    - Abraham
  ref: 1 John 2:1
  keywords: [advocate, Jesus Christ]

- id: 1-john-antichrist
  level: 2
  prompt: What name does John give to one who denies the Father and the Son?
  answer: Antichrist
  wrong:
    - Beelzebul
    - Abaddon
    - Belial
  ref: 1 John 2:22
  keywords: [Antichrist]

- id: 1-john-like-him
  level: 3
  prompt: Why does John’s first letter say we shall be like God when he appears?
  answer: We shall see him as he is
  wrong:
    - We shall have kept the law
    - We shall leave our bodies behind
    - We shall know good and evil
  ref: 1 John 3:2
  keywords: [see him as he is]

- id: 1-john-cain
  level: 1
  prompt: Which killer of his own brother does John’s first letter warn us not to imitate?
  answer: Cain
  wrong:
    - Absalom
    - Abimelech
    - Jehoram
  ref: 1 John 3:12
  keywords: [Cain]

- id: 1-john-test-spirits
  level: 3
  prompt: By what test does John say a spirit can be recognised as coming from God?
  answer: It confesses that Jesus came in the flesh
  wrong:
    - It works great signs before the people
    - It foretells things that come to pass
    - It speaks in the tongues of angels
  ref: 1 John 4:1-2
  keywords: [come in the flesh]

- id: 1-john-god-is-love
  level: 1
  prompt: With which virtue does John’s first letter identify God himself?
  answer: Love
  wrong:
    - Patience
    - Prudence
    - Fortitude
  ref: 1 John 4:8
  keywords: [God is charity]

- id: 1-john-fear
  level: 1
  prompt: What does perfect love drive out, according to John?
  answer: Fear
  wrong:
    - Doubt
    - Anger
    - Grief
  ref: 1 John 4:18
  keywords: [casteth out fear]

- id: 1-john-liar
  level: 2
  prompt: What does John call someone who claims to love God while hating his brother?
  answer: A liar
  wrong:
    - A heretic
    - A thief
    - A coward
  ref: 1 John 4:20
  keywords: [liar]

- id: 1-john-witnesses
  level: 3
  prompt: In John’s first letter, which two things join the Spirit in bearing witness?
  answer: The water and the blood
  wrong:
    - The law and the prophets
    - The wind and the fire
    - The bread and the wine
  ref: 1 John 5:8
  keywords: [water, blood]
