- id: 2-peter-divine-nature
  level: 3
  prompt: In what does Peter’s second letter say believers come to share through God’s great promises?
  answer: The divine nature
  wrong:
    - The wisdom of Solomon
    - The land of Canaan
    - The rank of angels
  ref: 2 Peter 1:4
  keywords: [partakers of the divine nature]

- id: 2-peter-eyewitness
  level: 2
  prompt: Which event does Peter recall when he writes of hearing the Father’s voice on the holy mountain?
  answer: The Transfiguration
  wrong:
    - The Ascension
    - The Lord’s baptism
    - The Crucifixion
  ref: 2 Peter 1:16-18
  keywords: [my beloved Son, holy mount]

- id: 2-peter-balaam
  level: 2
  prompt: Which prophet, Peter recalls, was rebuked by a beast of burden speaking with a human voice?
  answer: Balaam
  wrong:
    - Jonah
    - Hananiah
    - Amos
  ref: 2 Peter 2:15-16
  keywords: [Balaam]

- id: 2-peter-thousand-years
  level: 1
  prompt: To what span of time does Peter liken a single day with the Lord?
  answer: A thousand years
  wrong:
    - Forty years
    - Seventy weeks
    - A hundred years
  ref: 2 Peter 3:8
  keywords: [thousand years]

- id: 2-peter-delay
  level: 2
  prompt: How does Peter explain the Lord’s seeming slowness to return?
  answer: He is giving everyone time to repent
  wrong:
    - He is waiting for Rome to fall
    - He has already come back in secret
    - He has withdrawn his promise
  ref: 2 Peter 3:9
  keywords: [patiently, penance]

- id: 2-peter-hard-letters
  level: 2
  prompt: Whose letters does Peter admit contain things that are hard to understand?
  answer: Paul’s
  wrong:
    - John’s
    - James’s
    - Jude’s
  ref: 2 Peter 3:15-16
  keywords: [Paul, hard to be understood]
