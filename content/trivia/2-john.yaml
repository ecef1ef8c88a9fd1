- id: 2-john-lady
  level: 3
  prompt: To whom is the Second Letter of John addressed?
  answer: A chosen lady and her children
  wrong:
    - A bishop and his deacons
    - A centurion and his household
    - A widow and her sister
  ref: 2 John 1
  keywords: [lady Elect, children]

- id: 2-john-false-teacher
  level: 3
  prompt: How does John’s second letter say to treat a visiting teacher who does not bring the teaching of Christ?
  answer: Do not take him into the house
  wrong:
    - Debate with him before the church
    - Lodge him for three days only
    - Report him to the magistrates
  ref: 2 John 9-10
  keywords: [receive him not into the house]
