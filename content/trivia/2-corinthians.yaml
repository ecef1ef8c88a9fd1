- id: 2-corinthians-comfort
  level: 2
  prompt: Why, Paul tells the Corinthians, does God console us in all our troubles?
  answer: So that we can do so for others
  wrong:
    - So that we may forget what is past
    - So that we never suffer again
    - So that our foes are shamed
  ref: 2 Corinthians 1:3-4
  keywords: [able to comfort them]

- id: 2-corinthians-letter
  level: 3
  prompt: What does Paul say is his letter of recommendation to the church at Corinth?
  answer: The believers themselves
  wrong:
    - The scars on his back
    - A note from the apostles
    - The miracles he has worked
  ref: 2 Corinthians 3:1-3
  keywords: [You are our epistle]

- id: 2-corinthians-veil
  level: 1
  prompt: Who, as Paul reminds the Corinthians, covered his face with a veil before the Israelites?
  answer: Moses
  wrong:
    - Aaron
    - Elijah
    - Samuel
  ref: 2 Corinthians 3:13
  keywords: [Moses, veil]

- id: 2-corinthians-earthen-vessels
  level: 1
  prompt: In what does Paul say we carry our treasure, to show that the power is God’s and not ours?
  answer: Vessels of clay
  wrong:
    - Baskets of reed
    - Chests of cedar
    - Bags of leather
  ref: 2 Corinthians 4:7
  keywords: [earthen vessels]

- id: 2-corinthians-ambassadors
  level: 2
  prompt: What title does Paul take when he begs the Corinthians, on Christ’s behalf, to be reconciled to God?
  answer: Ambassador
  wrong:
    - Watchman
    - Shepherd
    - Physician
  ref: 2 Corinthians 5:20
  keywords: [ambassadors]

- id: 2-corinthians-day-of-salvation
  level: 2
  prompt: When, Paul tells the Corinthians, is the day of salvation?
  answer: Now
  wrong:
    - At death
    - At the last trumpet
    - Each Sabbath
  ref: 2 Corinthians 6:2
  keywords: [now is the day of salvation]

- id: 2-corinthians-titus-arrives
  level: 3
  prompt: Who comforted Paul in Macedonia by arriving with good news from Corinth?
  answer: Titus
  wrong:
    - Luke
    - Apollos
    - Silas
  ref: 2 Corinthians 7:5-7
  keywords: [coming of Titus]

- id: 2-corinthians-macedonia
  level: 3
  prompt: The churches of which region does Paul praise to the Corinthians for giving generously out of deep poverty?
  answer: Macedonia
  wrong:
    - Galatia
    - Cilicia
    - Judea
  ref: 2 Corinthians 8:1-2
  keywords: [Macedonia, poverty]

- id: 2-corinthians-cheerful-giver
  level: 1
  prompt: What kind of giver does God love, according to Paul?
  answer: A cheerful one
  wrong:
    - A prudent one
    - A lavish one
    - A solemn one
  ref: 2 Corinthians 9:7
  keywords: [cheerful giver]

- id: 2-corinthians-critics
  level: 3
  prompt: Paul’s critics in Corinth admitted that his letters were weighty. What did they say of him in person?
  answer: He was weak and a poor speaker
  wrong:
    - He was proud and richly dressed
    - He was a glutton and a drunkard
    - He was too young to be a teacher
  ref: 2 Corinthians 10:10
  keywords: [bodily presence is weak, speech]

- id: 2-corinthians-angel-of-light
  level: 2
  prompt: What disguise does Paul warn the Corinthians that Satan puts on?
  answer: An angel of light
  wrong:
    - A beggar at the gate
    - A shepherd of the flock
    - A prince of peace
  ref: 2 Corinthians 11:14
  keywords: [angel of light]

- id: 2-corinthians-shipwrecks
  level: 3
  prompt: Listing his hardships for the Corinthians, how often does Paul say he has been shipwrecked?
  answer: Three times
  wrong:
    - Twice
    - Five times
    - Seven times
  ref: 2 Corinthians 11:25
  keywords: [thrice I suffered shipwreck]

- id: 2-corinthians-aretas
  level: 3
  prompt: Which king’s governor was guarding Damascus when Paul escaped in a basket?
  answer: Aretas
  wrong:
    - Agrippa
    - Archelaus
    - Antiochus
  ref: 2 Corinthians 11:32-33
  keywords: [Aretas]

- id: 2-corinthians-third-heaven
  level: 2
  prompt: Paul tells of a man in Christ who was caught up to which heaven?
  answer: The third
  wrong:
    - The second
    - The seventh
    - The ninth
  ref: 2 Corinthians 12:2
  keywords: [third heaven]

- id: 2-corinthians-thorn
  level: 1
  prompt: How did the Lord answer when Paul begged three times to be rid of his thorn in the flesh?
  answer: He said his grace was enough
  wrong:
    - He healed him on the third day
    - He told him to fast and pray
    - He sent him to Luke the doctor
  ref: 2 Corinthians 12:7-9
  keywords: [My grace is sufficient]

- id: 2-corinthians-became-poor
  level: 2
  prompt: Urging the Corinthians to be generous, what does Paul say Christ did in order to make them rich?
  answer: He became poor
  wrong:
    - He blessed their trade
    - He multiplied loaves
    - He abolished the tithe
  ref: 2 Corinthians 8:9
  keywords: [became poor]
