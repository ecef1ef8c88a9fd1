- id: 1-corinthians-chloe
  level: 3
  prompt: Whose household told Paul about the quarrels in the church at Corinth?
  answer: Chloe’s
  wrong:
    - Lydia’s
    - Phoebe’s
    - Jason’s
  ref: 1 Corinthians 1:11
  keywords: [Chloe]

- id: 1-corinthians-factions
  level: 2
  prompt: Besides Paul and Christ, which two names had become rallying cries for factions in Corinth?
  answer: Apollos and Cephas
  wrong:
    - Barnabas and Mark
    - James and John
    - Silas and Timothy
  ref: 1 Corinthians 1:12
  keywords: [Apollo, Cephas]

- id: 1-corinthians-stephanas
  level: 3
  prompt: Writing to the Corinthians, whose household does Paul recall baptising, besides Crispus and Gaius?
  answer: That of Stephanas
  wrong:
    - That of Cornelius
    - That of Onesiphorus
    - That of Narcissus
  ref: 1 Corinthians 1:14-16
  keywords: [household of Stephanus]

- id: 1-corinthians-stumbling-block
  level: 1
  prompt: What does Paul preach that is a stumbling block to Jews and foolishness to Gentiles?
  answer: Christ crucified
  wrong:
    - The last judgement
    - Love of enemies
    - The oneness of God
  ref: 1 Corinthians 1:23
  keywords: [Christ crucified]

- id: 1-corinthians-greeks-seek
  level: 2
  prompt: Paul tells the Corinthians that Jews ask for signs. What does he say Greeks look for?
  answer: Wisdom
  wrong:
    - Beauty
    - Glory
    - Freedom
  ref: 1 Corinthians 1:22
  keywords: [wisdom]

- id: 1-corinthians-milk
  level: 1
  prompt: What does Paul say he fed the Corinthians, since they were not ready for solid food?
  answer: Milk
  wrong:
    - Honey
    - Broth
    - Water
  ref: 1 Corinthians 3:1-2
  keywords: [milk]

- id: 1-corinthians-watered
  level: 2
  prompt: Paul says that he planted the church at Corinth and God gave the growth. Who did the watering?
  answer: Apollos
  wrong:
    - Timothy
    - Barnabas
    - Titus
  ref: 1 Corinthians 3:6
  keywords: [Apollo watered]

- id: 1-corinthians-tested-by-fire
  level: 2
  prompt: What will test the work that each person builds on the foundation of Christ, according to Paul?
  answer: Fire
  wrong:
    - Flood
    - Wind
    - Earthquake
  ref: 1 Corinthians 3:11-15
  keywords: [fire shall try]

- id: 1-corinthians-passover
  level: 2
  prompt: Telling the Corinthians to clear out the old leaven, Paul calls Christ the sacrifice of which feast?
  answer: Passover
  wrong:
    - Pentecost
    - Tabernacles
    - Dedication
  ref: 1 Corinthians 5:7-8
  keywords: [pasch]

- id: 1-corinthians-judge-angels
  level: 3
  prompt: Rebuking the Corinthians for their lawsuits, whom does Paul say Christians will one day judge?
  answer: Angels
  wrong:
    - Prophets
    - Patriarchs
    - Apostles
  ref: 1 Corinthians 6:1-3
  keywords: [judge angels]

- id: 1-corinthians-body-temple
  level: 1
  prompt: Warning the Corinthians against unchastity, what does Paul call the Christian’s body?
  answer: A temple of the Holy Spirit
  wrong:
    - A prison of the soul
    - A garden of the Lord
    - A shadow that passes away
  ref: 1 Corinthians 6:18-20
  keywords: [temple of the Holy Ghost]

- id: 1-corinthians-unmarried
  level: 2
  prompt: What advantage does Paul see in staying unmarried?
  answer: Undivided attention to the Lord
  wrong:
    - More money to give to the poor
    - Freedom from all temptation
    - A longer and healthier life
  ref: 1 Corinthians 7:32-34
  keywords: [without a wife, belong to the Lord]

- id: 1-corinthians-puffs-up
  level: 3
  prompt: Discussing food offered to idols, Paul says that love builds up. What does he say makes people swell with pride?
  answer: Knowledge
  wrong:
    - Wealth
    - Fasting
    - Praise
  ref: 1 Corinthians 8:1
  keywords: [Knowledge puffeth up]

- id: 1-corinthians-give-up-meat
  level: 2
  prompt: What does Paul tell the Corinthians he would give up for ever rather than cause a brother to fall?
  answer: Eating meat
  wrong:
    - Making tents
    - Writing letters
    - Going to sea
  ref: 1 Corinthians 8:13
  keywords: [never eat flesh]

- id: 1-corinthians-ox
  level: 3
  prompt: To show that preachers deserve their keep, Paul quotes a law of Moses about which animal?
  answer: The ox
  wrong:
    - The donkey
    - The camel
    - The sheep
  ref: 1 Corinthians 9:9-11
  keywords: [ox, muzzle]

- id: 1-corinthians-all-things
  level: 2
  prompt: Why does Paul say he became all things to all people?
  answer: To bring them to salvation
  wrong:
    - To escape their persecution
    - To learn from their wisdom
    - To earn his daily bread
  ref: 1 Corinthians 9:22
  keywords: [all things to all men, save]

- id: 1-corinthians-athletes
  level: 1
  prompt: Whose strict training for a perishable crown does Paul set before the Corinthians as an example?
  answer: Athletes
  wrong:
    - Poets
    - Princes
    - Musicians
  ref: 1 Corinthians 9:24-25
  keywords: [run in the race, corruptible crown]

- id: 1-corinthians-rock
  level: 2
  prompt: Who, according to Paul, was the spiritual rock from which Israel drank in the desert?
  answer: Christ
  wrong:
    - Moses
    - Abraham
    - Aaron
  ref: 1 Corinthians 10:4
  keywords: [rock was Christ]

- id: 1-corinthians-temptation
  level: 1
  prompt: What does Paul promise the Corinthians that God will do when they are tempted?
  answer: Enable them to bear it
  wrong:
    - Overlook whatever they do
    - Send an angel they can see
    - Take away their free will
  ref: 1 Corinthians 10:13
  keywords: [above that which you are able]

- id: 1-corinthians-one-bread
  level: 2
  prompt: What shared thing, Paul tells the Corinthians, makes the many into one body?
  answer: The one bread
  wrong:
    - The one purse
    - The one language
    - The one homeland
  ref: 1 Corinthians 10:16-17
  keywords: [one bread, one body]

- id: 1-corinthians-supper-abuse
  level: 3
  prompt: What fault does Paul find with the way the Corinthians gather for the Lord’s Supper?
  answer: Some go hungry while others get drunk
  wrong:
    - Some fall asleep during the preaching
    - They charge strangers a fee at the door
    - They meet only once in the year
  ref: 1 Corinthians 11:20-22
  keywords: [hungry, drunk]

- id: 1-corinthians-proclaim
  level: 1
  prompt: What does Paul say Christians proclaim whenever they eat the bread and drink the cup?
  answer: The Lord’s death
  wrong:
    - The Lord’s birth
    - The Lord’s baptism
    - The Lord’s ascension
  ref: 1 Corinthians 11:26
  keywords: [death of the Lord]

- id: 1-corinthians-examine
  level: 1
  prompt: What does Paul tell the Corinthians each person must do before eating the bread and drinking the Lord’s cup?
  answer: Examine himself
  wrong:
    - Wash his hands
    - Give alms
    - Recite a psalm
  ref: 1 Corinthians 11:27-29
  keywords: [prove himself]

- id: 1-corinthians-many-members
  level: 1
  prompt: To what does Paul compare the Church when he explains to the Corinthians why their different gifts are all needed?
  answer: A body with many parts
  wrong:
    - A house with many rooms
    - A net with many fish
    - A harp with many strings
  ref: 1 Corinthians 12:12, 27
  keywords: [body, many members]

- id: 1-corinthians-without-love
  level: 1
  prompt: What does Paul say he would be like if he spoke in the tongues of angels but had no love?
  answer: A clashing cymbal
  wrong:
    - A broken harp
    - A dry well
    - A reed in the wind
  ref: 1 Corinthians 13:1
  keywords: [cymbal]

- id: 1-corinthians-mirror
  level: 2
  prompt: To what does Paul compare our present sight of God, before we see him face to face?
  answer: A dim image in a mirror
  wrong:
    - A shadow cast on a wall
    - A lamp seen through mist
    - A dream lost on waking
  ref: 1 Corinthians 13:12
  keywords: [through a glass]

- id: 1-corinthians-greatest
  level: 1
  prompt: Which virtue does Paul tell the Corinthians is the greatest of those that remain?
  answer: Love
  wrong:
    - Faith
    - Hope
    - Humility
  ref: 1 Corinthians 13:13
  keywords: [charity]

- id: 1-corinthians-prophecy
  level: 3
  prompt: Which gift does Paul rank above speaking in tongues, because it builds up, encourages and consoles the church?
  answer: Prophecy
  wrong:
    - Healing
    - Working miracles
    - Discerning spirits
  ref: 1 Corinthians 14:1-5
  keywords: [prophesieth, greater]

- id: 1-corinthians-five-hundred
  level: 2
  prompt: According to Paul, the risen Christ once appeared to a crowd of the brethren. How large was it?
  answer: Over five hundred
  wrong:
    - About seventy
    - About three thousand
    - Over five thousand
  ref: 1 Corinthians 15:6
  keywords: [five hundred]

- id: 1-corinthians-least-apostle
  level: 1
  prompt: Why does Paul call himself the least of the apostles?
  answer: He had persecuted the Church
  wrong:
    - He had denied the Lord three times
    - He was the youngest of them
    - He was born outside Judea
  ref: 1 Corinthians 15:9
  keywords: [persecuted the church]

- id: 1-corinthians-faith-vain
  level: 1
  prompt: Paul tells the Corinthians that his preaching and their faith are empty unless which event took place?
  answer: The Resurrection
  wrong:
    - The Transfiguration
    - The Annunciation
    - The Exodus
  ref: 1 Corinthians 15:14
  keywords: [not risen again, vain]

- id: 1-corinthians-last-enemy
  level: 2
  prompt: What does Paul name as the last enemy to be destroyed?
  answer: Death
  wrong:
    - Sin
    - Babylon
    - The Antichrist
  ref: 1 Corinthians 15:26
  keywords: [death, destroyed last]

- id: 1-corinthians-trumpet
  level: 1
  prompt: What sound, Paul tells the Corinthians, will signal the raising of the dead?
  answer: A trumpet
  wrong:
    - A bell
    - A rushing wind
    - A harp
  ref: 1 Corinthians 15:52
  keywords: [trumpet]

- id: 1-corinthians-first-day
  level: 3
  prompt: When does Paul tell the Corinthians to put money aside for the collection?
  answer: On the first day of the week
  wrong:
    - On the eve of each Sabbath
    - At every new moon
    - At the end of the harvest
  ref: 1 Corinthians 16:1-2
  keywords: [first day of the week]
