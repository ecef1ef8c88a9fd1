- id: philemon-onesimus
  level: 1
  prompt: On behalf of which slave did Paul write to Philemon?
  answer: Onesimus
  wrong:
    - Malchus
    - Eutychus
    - Rufus
  ref: Philemon 10-12, 16
  keywords: [Onesimus]

- id: philemon-brother
  level: 1
  prompt: How does Paul ask Philemon to receive his returning slave?
  answer: As a beloved brother
  wrong:
    - As a hired labourer
    - As a debtor
    - As a prisoner
  ref: Philemon 15-17
  keywords: [most dear brother]

- id: philemon-debt
  level: 2
  prompt: What does Paul propose about anything that Philemon’s slave may owe his master?
  answer: Paul will repay it himself
  wrong:
    - The slave will work it off
    - The church will collect it
    - A magistrate will assess it
  ref: Philemon 18-19
  keywords: [I will repay it]

- id: philemon-guest-room
  level: 3
  prompt: What does Paul, hoping to be freed from prison, ask Philemon to get ready for him?
  answer: A guest room
  wrong:
    - A ship’s passage
    - A workshop
    - A winter cloak
  ref: Philemon 22
  keywords: [lodging]
