- id: 3-john-gaius
  level: 3
  prompt: To which friend is the Third Letter of John written?
  answer: Gaius
  wrong:
    - Demetrius
    - Theophilus
    - Titus
  ref: 3 John 1
  keywords: [Gaius]

- id: 3-john-joy
  level: 2
  prompt: What news does the writer of John’s third letter most love to hear of his spiritual children?
  answer: That they walk in the truth
  wrong:
    - That they work miracles
    - That they are safe from arrest
    - That they grow in number
  ref: 3 John 3-4
  keywords: [walk in truth]

- id: 3-john-diotrephes
  level: 3
  prompt: Who is criticised in John’s third letter for loving to be first and refusing to welcome the brethren?
  answer: Diotrephes
  wrong:
    - Demetrius
    - Alexander
    - Nicolaus
  ref: 3 John 9-10
  keywords: [Diotrephes]
