- id: colossians-image
  level: 2
  prompt: In Colossians, what is Christ said to be in relation to the invisible God?
  answer: His image
  wrong:
    - His shadow
    - His herald
    - His footstool
  ref: Colossians 1:15
  keywords: [image of the invisible God]

- id: colossians-sufferings
  level: 2
  prompt: For whose sake does Paul say he fills up in his flesh what is lacking in Christ’s afflictions?
  answer: The Church’s
  wrong:
    - The emperor’s
    - The angels’
    - The patriarchs’
  ref: Colossians 1:24
  keywords: [fill up, church]

- id: colossians-epaphras
  level: 3
  prompt: From which fellow servant of Paul had the Colossians learned the gospel?
  answer: Epaphras
  wrong:
    - Apollos
    - Barnabas
    - Aristarchus
  ref: Colossians 1:6-7
  keywords: [Epaphras]

- id: colossians-nailed
  level: 3
  prompt: According to Colossians, what was cancelled and nailed to the cross?
  answer: The record against us
  wrong:
    - The promise made to Abraham
    - The sentence passed by Pilate
    - The covenant made with Noah
  ref: Colossians 2:13-14
  keywords: [handwriting, cross]

- id: colossians-things-above
  level: 1
  prompt: What should those who have been raised with Christ seek, according to Colossians?
  answer: The things that are above
  wrong:
    - The wisdom of the philosophers
    - The praise of their neighbours
    - Signs and wonders
  ref: Colossians 3:1-2
  keywords: [things that are above]

- id: colossians-physician
  level: 1
  prompt: Which of his companions does Paul call the beloved physician?
  answer: Luke
  wrong:
    - Mark
    - Demas
    - Silas
  ref: Colossians 4:14
  keywords: [Luke, physician]

- id: colossians-mark-kinsman
  level: 3
  prompt: According to Colossians, Mark was a close relative of which missionary?
  answer: Barnabas
  wrong:
    - Silas
    - Timothy
    - Apollos
  ref: Colossians 4:10
  keywords: [Mark, Barnabas]

- id: colossians-swap-letters
  level: 3
  prompt: With which neighbouring church were the Colossians told to exchange letters?
  answer: Laodicea
  wrong:
    - Smyrna
    - Philadelphia
    - Miletus
  ref: Colossians 4:16
  keywords: [Laodiceans]
