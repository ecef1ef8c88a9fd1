- id: 1-timothy-ephesus
  level: 2
  prompt: In which city did Paul urge Timothy to stay and put a stop to false teaching?
  answer: Ephesus
  wrong:
    - Corinth
    - Antioch
    - Lystra
  ref: 1 Timothy 1:3
  keywords: [remain at Ephesus]

- id: 1-timothy-foremost-sinner
  level: 1
  prompt: Paul tells Timothy that Christ came to save sinners. Whom does he name as the foremost of them?
  answer: Himself
  wrong:
    - Judas
    - Pilate
    - Herod
  ref: 1 Timothy 1:15
  keywords: [sinners, I am the chief]

- id: 1-timothy-pray-for-kings
  level: 2
  prompt: For whom does Paul tell Timothy to have prayers offered, so that Christians may live in peace and quiet?
  answer: Kings and all in authority
  wrong:
    - Soldiers on the frontier
    - Sailors and travellers
    - Farmers and labourers
  ref: 1 Timothy 2:1-2
  keywords: [kings, quiet]

- id: 1-timothy-mediator
  level: 1
  prompt: Whom does Paul name to Timothy as the one mediator between God and mankind?
  answer: Christ Jesus
  wrong:
    - Moses
    - The archangel Michael
    - The high priest
  ref: 1 Timothy 2:5
  keywords: [one mediator, Christ Jesus]

- id: 1-timothy-new-convert
  level: 3
  prompt: Why does Paul tell Timothy that a recent convert should not be made a bishop?
  answer: He might grow proud
  wrong:
    - He might flee persecution
    - He would be unknown to the flock
    - He might return to his idols
  ref: 1 Timothy 3:2, 6
  keywords: [neophyte, pride]

- id: 1-timothy-pillar
  level: 2
  prompt: What does Paul describe to Timothy as the pillar that upholds the truth?
  answer: The Church
  wrong:
    - The Scriptures
    - The law
    - The conscience
  ref: 1 Timothy 3:15
  keywords: [church, pillar]

- id: 1-timothy-youth
  level: 1
  prompt: Paul tells Timothy to let no one look down on him. On what account might they have done so?
  answer: His youth
  wrong:
    - His poverty
    - His accent
    - His stammer
  ref: 1 Timothy 4:12
  keywords: [despise thy youth]

- id: 1-timothy-widows
  level: 3
  prompt: How old did a widow have to be before Timothy could enrol her on the church’s list?
  answer: Sixty
  wrong:
    - Forty
    - Fifty
    - Seventy
  ref: 1 Timothy 5:9
  keywords: [threescore]

- id: 1-timothy-wine
  level: 2
  prompt: What does Paul advise Timothy to take for his stomach and his frequent illnesses?
  answer: A little wine
  wrong:
    - Some honey
    - Olive oil
    - Dried figs
  ref: 1 Timothy 5:23
  keywords: [little wine]

- id: 1-timothy-root
  level: 1
  prompt: What does Paul warn Timothy is the root of all evils?
  answer: The love of money
  wrong:
    - The fear of death
    - Idleness
    - Strong drink
  ref: 1 Timothy 6:10
  keywords: [desire of money, root of all evils]
