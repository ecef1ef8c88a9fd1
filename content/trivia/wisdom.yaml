- id: wisdom-rulers
  level: 3
  prompt: Whom does the Book of Wisdom tell, in its opening words, to love justice?
  answer: Those who judge the earth
  wrong:
    - Those who serve at the altar
    - Those who buy and sell
    - Those who teach the young
  ref: Wisdom 1:1
  keywords: [judges of the earth]

- id: wisdom-not-made
  level: 2
  prompt: What does the Book of Wisdom say that God did not make?
  answer: Death
  wrong:
    - Darkness
    - The sea
    - Time
  ref: Wisdom 1:13
  keywords: [God made not death]

- id: wisdom-just-man
  level: 2
  prompt: In the Book of Wisdom, how do the wicked plan to test whether the just man is God’s son?
  answer: By condemning him to a shameful death
  wrong:
    - By offering him a kingdom
    - By demanding a sign from heaven
    - By setting him riddles from the Law
  ref: Wisdom 2:18-20
  keywords: [shameful death]

- id: wisdom-envy
  level: 2
  prompt: According to the Book of Wisdom, through what did death enter the world?
  answer: The devil’s envy
  wrong:
    - Cain’s anger
    - Lamech’s revenge
    - Babel’s pride
  ref: Wisdom 2:24
  keywords: [envy of the devil]

- id: wisdom-souls
  level: 1
  prompt: In a reading from Wisdom often heard at funerals, where are the souls of the just?
  answer: In the hand of God
  wrong:
    - Beneath the altar
    - Among the stars
    - In Abraham’s bosom
  ref: Wisdom 3:1
  keywords: [hand of God]

- id: wisdom-gold
  level: 1
  prompt: The Book of Wisdom says that God has tested the just like what?
  answer: Gold in a furnace
  wrong:
    - Wheat in a sieve
    - Clay on a wheel
    - Iron on an anvil
  ref: Wisdom 3:5-6
  keywords: [gold in the furnace]

- id: wisdom-old-age
  level: 3
  prompt: What does the Book of Wisdom count as true old age, rather than number of years?
  answer: A blameless life
  wrong:
    - A seat among the elders
    - Many grandchildren
    - Long suffering
  ref: Wisdom 4:8-9
  keywords: [spotless life]

- id: wisdom-mirror
  level: 3
  prompt: To which spotless object does the Book of Wisdom liken wisdom, the image of God’s goodness?
  answer: A mirror
  wrong:
    - A pearl
    - A veil
    - A lamp
  ref: Wisdom 7:26
  keywords: [unspotted mirror]

- id: wisdom-virtues
  level: 2
  prompt: The Book of Wisdom names four virtues that wisdom teaches. Which goes with temperance, prudence and justice?
  answer: Fortitude
  wrong:
    - Humility
    - Obedience
    - Hope
  ref: Wisdom 8:7
  keywords: [fortitude]

- id: wisdom-measure
  level: 3
  prompt: According to the Book of Wisdom, by what has God arranged all things?
  answer: Measure, number and weight
  wrong:
    - Fire, water and air
    - Times, seasons and years
    - Height, breadth and depth
  ref: Wisdom 11:20
  keywords: [measure, number, weight]

- id: wisdom-creator
  level: 1
  prompt: According to the Book of Wisdom, what can be known from the greatness and beauty of created things?
  answer: Their Creator
  wrong:
    - The course of the future
    - The age of the world
    - The names of the angels
  ref: Wisdom 13:5
  keywords: [creator]

- id: wisdom-word
  level: 3
  prompt: In the Book of Wisdom, when did God’s almighty word leap down from heaven?
  answer: In the silence of midnight
  wrong:
    - At the first light of dawn
    - In the heat of noon
    - In the cool of the evening
  ref: Wisdom 18:14-15
  keywords: [quiet silence, night]
