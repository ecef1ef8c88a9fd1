- id: 1-peter-gold
  level: 1
  prompt: To what does Peter compare faith that has been proved by trials?
  answer: Gold tested in fire
  wrong:
    - Wheat ground in a mill
    - Grapes in a winepress
    - Cloth bleached white
  ref: 1 Peter 1:6-7
  keywords: [gold, fire]

- id: 1-peter-ransom
  level: 1
  prompt: With what does Peter say Christians were ransomed, rather than with silver or gold?
  answer: The blood of Christ
  wrong:
    - The merits of Abraham
    - The tears of the prophets
    - The offerings of the Temple
  ref: 1 Peter 1:18-19
  keywords: [precious blood of Christ]

- id: 1-peter-living-stones
  level: 2
  prompt: What does Peter call believers when he says that they are being built into a spiritual house?
  answer: Living stones
  wrong:
    - Cedar beams
    - Bronze pillars
    - Open doors
  ref: 1 Peter 2:5
  keywords: [living stones]

- id: 1-peter-insulted
  level: 1
  prompt: How did Christ respond to insults and suffering, according to Peter?
  answer: He made no threats in return
  wrong:
    - He called down fire from heaven
    - He appealed to the emperor
    - He cursed his accusers
  ref: 1 Peter 2:21-23
  keywords: [threatened not]

- id: 1-peter-sarah
  level: 3
  prompt: Which woman of the Old Testament does Peter set before wives as an example?
  answer: Sarah
  wrong:
    - Rebekah
    - Ruth
    - Esther
  ref: 1 Peter 3:5-6
  keywords: [Sara]

- id: 1-peter-reason
  level: 2
  prompt: For what does Peter tell Christians always to be ready to give a reason?
  answer: Their hope
  wrong:
    - Their fasting
    - Their poverty
    - Their silence
  ref: 1 Peter 3:15
  keywords: [reason of that hope]

- id: 1-peter-flood
  level: 2
  prompt: Which Old Testament rescue does Peter present as a figure of baptism?
  answer: Noah’s from the flood
  wrong:
    - Jonah’s from the fish
    - Moses’ from the Nile
    - Lot’s from Sodom
  ref: 1 Peter 3:20-21
  keywords: [Noe, baptism]

- id: 1-peter-covers
  level: 1
  prompt: What does Peter say covers a multitude of sins?
  answer: Love
  wrong:
    - Fasting
    - Silence
    - Zeal
  ref: 1 Peter 4:8
  keywords: [charity covereth]

- id: 1-peter-lion
  level: 1
  prompt: To which prowling animal does Peter compare the devil?
  answer: A lion
  wrong:
    - A wolf
    - A bear
    - A leopard
  ref: 1 Peter 5:8
  keywords: [roaring lion]

- id: 1-peter-babylon
  level: 3
  prompt: By what name does Peter call the place from which he sends greetings in his first letter?
  answer: Babylon
  wrong:
    - Nineveh
    - Egypt
    - Zion
  ref: 1 Peter 5:13
  keywords: [Babylon]

- id: 1-peter-mark
  level: 3
  prompt: Whom does Peter call his son at the end of his first letter?
  answer: Mark
  wrong:
    - Silvanus
    - Clement
    - Linus
  ref: 1 Peter 5:13
  keywords: [my son Mark]
