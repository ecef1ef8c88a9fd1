- id: philippians-chains
  level: 2
  prompt: What does Paul tell the Philippians has come of his imprisonment?
  answer: It has helped the gospel to spread
  wrong:
    - It has frightened the brethren away
    - It has won the emperor to the faith
    - It has cost him the last of his sight
  ref: Philippians 1:12-14
  keywords: [furtherance of the gospel]

- id: philippians-torn
  level: 2
  prompt: Between which two desires does Paul tell the Philippians he is torn?
  answer: To be with Christ or to live on for them
  wrong:
    - To go west to Spain or to return to Judea
    - To preach to the Jews or to the Gentiles
    - To appeal to Caesar or to keep silent
  ref: Philippians 1:21-24
  keywords: [be with Christ, abide still in the flesh]

- id: philippians-emptied
  level: 1
  prompt: In the hymn in Philippians, whose form did Christ take when he emptied himself?
  answer: A servant’s
  wrong:
    - An angel’s
    - A prophet’s
    - A high priest’s
  ref: Philippians 2:6-7
  keywords: [form of a servant]

- id: philippians-every-knee
  level: 1
  prompt: What should happen at the name of Jesus, according to Philippians?
  answer: Every knee should bend
  wrong:
    - Every voice should be hushed
    - Every hand should be raised
    - Every head should be covered
  ref: Philippians 2:10-11
  keywords: [every knee should bow]

- id: philippians-fear-and-trembling
  level: 2
  prompt: In what spirit does Paul tell the Philippians to work out their salvation?
  answer: With fear and trembling
  wrong:
    - With songs and dancing
    - With sackcloth and ashes
    - With ease and assurance
  ref: Philippians 2:12
  keywords: [fear and trembling]

- id: philippians-epaphroditus
  level: 3
  prompt: Which messenger from Philippi fell ill and nearly died while helping Paul?
  answer: Epaphroditus
  wrong:
    - Aristarchus
    - Onesiphorus
    - Clement
  ref: Philippians 2:25-27
  keywords: [Epaphroditus, sick]

- id: philippians-tribe
  level: 2
  prompt: To which tribe of Israel did Paul belong?
  answer: Benjamin
  wrong:
    - Judah
    - Levi
    - Ephraim
  ref: Philippians 3:5
  keywords: [Benjamin]

- id: philippians-loss
  level: 1
  prompt: For the sake of what does Paul tell the Philippians he counts everything else as loss?
  answer: Knowing Christ
  wrong:
    - Keeping the law
    - Regaining his freedom
    - Seeing Jerusalem
  ref: Philippians 3:8
  keywords: [knowledge of Jesus Christ]

- id: philippians-euodia
  level: 3
  prompt: Which two women does Paul beg to settle their differences at Philippi?
  answer: Euodia and Syntyche
  wrong:
    - Tryphaena and Tryphosa
    - Lois and Eunice
    - Lydia and Damaris
  ref: Philippians 4:2
  keywords: [Evodia, Syntyche]

- id: philippians-rejoice
  level: 1
  prompt: What does Paul tell the Philippians to do always, and then at once tell them again?
  answer: Rejoice
  wrong:
    - Repent
    - Keep watch
    - Give alms
  ref: Philippians 4:4
  keywords: [Rejoice in the Lord always]

- id: philippians-peace
  level: 2
  prompt: What does Paul promise will guard the hearts of those who pray instead of worrying?
  answer: The peace of God
  wrong:
    - The angel of the Lord
    - The law of Moses
    - The fear of judgement
  ref: Philippians 4:6-7
  keywords: [peace of God]

- id: philippians-content
  level: 2
  prompt: What does Paul tell the Philippians he has learned through both plenty and hunger?
  answer: To be content in any state
  wrong:
    - To save up for lean years
    - To accept gifts from no one
    - To trust in his own strength
  ref: Philippians 4:11-13
  keywords: [content]
