- id: habakkuk-chaldeans
  level: 3
  prompt: Which fierce nation did God tell Habakkuk that he was raising up?
  answer: The Chaldeans
  wrong:
    - The Philistines
    - The Egyptians
    - The Greeks
  ref: Habakkuk 1:6
  keywords: [Chaldeans]

- id: habakkuk-write
  level: 3
  prompt: What was Habakkuk told to do with the vision that he had watched for?
  answer: Write it on tablets
  wrong:
    - Seal it up until the end
    - Whisper it to the king
    - Sing it at the city gate
  ref: Habakkuk 2:1-2
  keywords: [Write the vision]

- id: habakkuk-faith
  level: 1
  prompt: In words of Habakkuk that Saint Paul quotes, by what shall the just live?
  answer: Faith
  wrong:
    - Wisdom
    - Sacrifice
    - Toil
  ref: Habakkuk 2:4
  keywords: [faith]

- id: habakkuk-rejoice
  level: 2
  prompt: What will Habakkuk do even if the fig tree does not blossom and the fields yield no food?
  answer: Rejoice in the Lord
  wrong:
    - Go down to Egypt
    - Sow his seed again
    - Sit in ashes
  ref: Habakkuk 3:17-18
  keywords: [rejoice in the Lord]
