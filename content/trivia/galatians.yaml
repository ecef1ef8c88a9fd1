- id: galatians-astonished
  level: 2
  prompt: What astonishes Paul at the start of his letter to the Galatians?
  answer: They are turning to another gospel
  wrong:
    - They are suing one another in court
    - They have given up their daily work
    - They deny that the dead will rise
  ref: Galatians 1:6-7
  keywords: [another gospel]

- id: galatians-arabia
  level: 3
  prompt: Where does Paul tell the Galatians he went after his call, before returning to Damascus?
  answer: Arabia
  wrong:
    - Egypt
    - Cyprus
    - Samaria
  ref: Galatians 1:15-17
  keywords: [Arabia]

- id: galatians-fifteen-days
  level: 3
  prompt: With whom did Paul stay for fifteen days on his first visit to Jerusalem as a Christian?
  answer: Peter
  wrong:
    - John
    - Barnabas
    - Philip
  ref: Galatians 1:18
  keywords: [Peter, fifteen days]

- id: galatians-pillars
  level: 2
  prompt: Which three, regarded as pillars, gave Paul and Barnabas the right hand of fellowship?
  answer: James, Peter and John
  wrong:
    - Peter, Andrew and Philip
    - Matthew, Thomas and Jude
    - Stephen, Philip and Silas
  ref: Galatians 2:9
  keywords: [James, Cephas, John, pillars]

- id: galatians-remember-poor
  level: 3
  prompt: According to Galatians, what one thing did the leaders in Jerusalem ask of Paul’s mission to the Gentiles?
  answer: To remember the poor
  wrong:
    - To keep the Sabbath
    - To report back each year
    - To stay out of Judea
  ref: Galatians 2:9-10
  keywords: [mindful of the poor]

- id: galatians-antioch
  level: 2
  prompt: Why did Paul oppose Peter to his face at Antioch?
  answer: Peter had stopped eating with Gentiles
  wrong:
    - Peter had refused to travel with Mark
    - Peter had baptised a Roman centurion
    - Peter had taken money for preaching
  ref: Galatians 2:11-12
  keywords: [eat with the Gentiles, withdrew]

- id: galatians-lives-in-me
  level: 1
  prompt: What does Paul tell the Galatians has come of his being crucified with the Lord?
  answer: Christ now lives in him
  wrong:
    - He can no longer be tempted
    - He no longer feels pain
    - His preaching is at an end
  ref: Galatians 2:19-20
  keywords: [Christ liveth in me]

- id: galatians-foolish
  level: 2
  prompt: Which Christians does Paul call foolish, asking who has bewitched them?
  answer: The Galatians
  wrong:
    - The Philippians
    - The Ephesians
    - The Romans
  ref: Galatians 3:1
  keywords: [Galatians, bewitched]

- id: galatians-neither-jew-nor-greek
  level: 1
  prompt: Why does Paul tell the Galatians that there is no longer Jew or Greek, slave or free?
  answer: All are one in Christ
  wrong:
    - All are subjects of Caesar
    - All must return to dust
    - All are bound by the law
  ref: Galatians 3:27-28
  keywords: [all one in Christ]

- id: galatians-fullness-of-time
  level: 1
  prompt: What did God do when the fullness of time had come, according to Galatians?
  answer: He sent his Son, born of a woman
  wrong:
    - He gave the law on Mount Sinai
    - He called Abraham out of Ur
    - He set David on the throne
  ref: Galatians 4:4-5
  keywords: [sent his Son, woman]

- id: galatians-hagar
  level: 3
  prompt: In Paul’s allegory of the two covenants, which woman stands for Mount Sinai?
  answer: Hagar
  wrong:
    - Sarah
    - Leah
    - Zipporah
  ref: Galatians 4:24
  keywords: [Agar]

- id: galatians-fruit
  level: 1
  prompt: Which of these does Paul list among the fruit of the Spirit?
  answer: Joy
  wrong:
    - Wisdom
    - Prophecy
    - Knowledge
  ref: Galatians 5:22-23
  keywords: [joy]

- id: galatians-burdens
  level: 2
  prompt: How does Paul tell the Galatians they will fulfil the law of Christ?
  answer: By bearing one another’s burdens
  wrong:
    - By keeping the appointed feasts
    - By tithing all that they own
    - By fasting twice a week
  ref: Galatians 6:2
  keywords: [burdens, law of Christ]

- id: galatians-boast
  level: 1
  prompt: What is the only thing Paul tells the Galatians he will boast of?
  answer: The cross of Christ
  wrong:
    - The churches he founded
    - His visions of heaven
    - His zeal for the law
  ref: Galatians 6:14
  keywords: [glory, cross]
