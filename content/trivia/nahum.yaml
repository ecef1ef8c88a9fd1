- id: nahum-nineveh
  level: 2
  prompt: The fall of which city is the subject of Nahum’s prophecy?
  answer: Nineveh
  wrong:
    - Babylon
    - Samaria
    - Tyre
  ref: Nahum 1:1
  keywords: [Ninive]

- id: nahum-fortresses
  level: 3
  prompt: To what does Nahum compare Nineveh’s fortresses, ready to fall at a shake?
  answer: Fig trees in fruit
  wrong:
    - Tents with loosened pegs
    - Nests on a rotten branch
    - Jars on the edge of a shelf
  ref: Nahum 3:12
  keywords: [fig trees]
