- id: titus-crete
  level: 2
  prompt: On which island did Paul leave Titus to appoint presbyters in every town?
  answer: Crete
  wrong:
    - Cyprus
    - Malta
    - Rhodes
  ref: Titus 1:5
  keywords: [Crete]

- id: titus-cretans
  level: 3
  prompt: Writing to Titus, Paul quotes a Cretan’s verdict on his own countrymen. What does it call them?
  answer: Liars
  wrong:
    - Cowards
    - Pirates
    - Misers
  ref: Titus 1:12
  keywords: [liars]

- id: titus-older-women
  level: 2
  prompt: What does Paul tell Titus the older women should teach the younger ones?
  answer: To love their families
  wrong:
    - To read the law and the prophets
    - To prepare the dead for burial
    - To lead the singing of psalms
  ref: Titus 2:3-5
  keywords: [love their husbands]

- id: titus-nicopolis
  level: 3
  prompt: Where does Paul ask Titus to join him, having decided to spend the winter there?
  answer: Nicopolis
  wrong:
    - Neapolis
    - Troas
    - Miletus
  ref: Titus 3:12
  keywords: [Nicopolis]
