- id: matthew-yoke-rest
  level: 1
  prompt: What does Jesus promise that those who take his yoke upon them will find?
  answer: Rest for their souls
  wrong:
    - Honour among the nations
    - Bread for the journey
    - Length of days
  ref: Matthew 11:28-30
  keywords:
    - rest to your souls

- id: matthew-sheep-in-pit
  level: 3
  prompt: >-
    In Matthew, Jesus defends healing on the sabbath by asking who would not lift which animal from
    a pit?
  answer: A sheep
  wrong:
    - A camel
    - A dog
    - A horse
  ref: Matthew 12:11-12
  keywords:
    - sheep
    - pit

- id: matthew-unforgiven-blasphemy
  level: 2
  prompt: Which sin did Jesus say will not be forgiven, in this world or the next?
  answer: Blasphemy against the Spirit
  wrong:
    - Insulting the Son of Man
    - Swearing a false oath
    - Cursing father or mother
  ref: Matthew 12:31-32
  keywords:
    - blasphemy of the Spirit

- id: matthew-sign-of-jonah
  level: 1
  prompt: Which prophet did Jesus give as a sign of his own three days in the heart of the earth?
  answer: Jonah
  wrong:
    - Daniel
    - Jeremiah
    - Hosea
  ref: Matthew 12:39-40
  keywords:
    - Jonas

- id: matthew-queen-of-south
  level: 3
  prompt: >-
    Who, said Jesus, will condemn his generation because she came from far away to hear Solomon?
  answer: The queen of the south
  wrong:
    - The widow of Zarephath
    - Pharaoh’s daughter
    - Ruth the Moabite
  ref: Matthew 12:42
  keywords:
    - queen of the south

- id: matthew-true-kindred
  level: 2
  prompt: Whom did Jesus call his brother and sister and mother?
  answer: Whoever does his Father’s will
  wrong:
    - Whoever is of Abraham’s line
    - Whoever calls him Lord
    - Whoever eats at his table
  ref: Matthew 12:50
  keywords:
    - will of my Father

- id: matthew-weeds-sower
  level: 2
  prompt: In the parable, how did weeds come to be growing among the householder’s wheat?
  answer: An enemy sowed them
  wrong:
    - The wind carried them in
    - The servants bought bad seed
    - Birds dropped them
  ref: Matthew 13:24-28
  keywords:
    - enemy
    - cockle

- id: matthew-weeds-wait
  level: 2
  prompt: >-
    What did the householder tell the servants who offered to pull the weeds out of his wheat?
  answer: Let both grow until the harvest
  wrong:
    - Pull them up before they seed
    - Plough it all and sow again
    - Let the goats graze on them
  ref: Matthew 13:28-30
  keywords:
    - both to grow until the harvest

- id: matthew-mustard-seed
  level: 1
  prompt: >-
    To which tiny seed, which grows until birds lodge in its branches, did Jesus compare the
    kingdom?
  answer: Mustard
  wrong:
    - Cumin
    - Flax
    - Coriander
  ref: Matthew 13:31-32
  keywords:
    - mustard seed

- id: matthew-leaven
  level: 1
  prompt: In a parable of the kingdom, what does a woman hide in three measures of flour?
  answer: Leaven
  wrong:
    - A coin
    - Salt
    - A gold ring
  ref: Matthew 13:33
  keywords:
    - leaven

- id: matthew-weeds-reapers
  level: 3
  prompt: When Jesus explains the parable of the weeds, who are the reapers?
  answer: The angels
  wrong:
    - The apostles
    - The prophets
    - The martyrs
  ref: Matthew 13:39
  keywords:
    - reapers are the angels

- id: matthew-hidden-treasure
  level: 2
  prompt: In the parable, what does the man do after finding treasure hidden in a field?
  answer: Sells all to buy the field
  wrong:
    - Carries it home in the night
    - Takes it to the field’s owner
    - Shares it with his neighbours
  ref: Matthew 13:44
  keywords:
    - buyeth that field

- id: matthew-pearl
  level: 1
  prompt: For what does a merchant sell everything he has, in a parable of the kingdom?
  answer: A pearl
  wrong:
    - A ruby
    - A vineyard
    - A ship
  ref: Matthew 13:45-46
  keywords:
    - pearl of great price

- id: matthew-dragnet
  level: 3
  prompt: In the parable of the net, what does the sorting of good fish from bad stand for?
  answer: The judgement at the end of the world
  wrong:
    - The choosing of the twelve apostles
    - The law of clean and unclean foods
    - The return from Babylon
  ref: Matthew 13:47-50
  keywords:
    - end of the world
    - separate the wicked

- id: matthew-scribe-householder
  level: 3
  prompt: >-
    What does a scribe trained for the kingdom bring out of his treasure, like a householder?
  answer: Things new and old
  wrong:
    - Silver and gold
    - Bread and oil
    - Scrolls and ink
  ref: Matthew 13:52
  keywords:
    - new things and old

- id: matthew-peter-on-water
  level: 1
  prompt: Which disciple climbed out of the boat and walked on the water towards Jesus?
  answer: Peter
  wrong:
    - John
    - Andrew
    - Thomas
  ref: Matthew 14:28-29
  keywords:
    - Peter
    - walked upon the water

- id: matthew-peter-sinks
  level: 2
  prompt: What did Jesus call Peter as he caught him sinking in the lake?
  answer: A man of little faith
  wrong:
    - A son of thunder
    - A reed shaken by the wind
    - A stumbling block
  ref: Matthew 14:30-31
  keywords:
    - little faith

- id: matthew-canaanite-crumbs
  level: 2
  prompt: What did the Canaanite woman answer when Jesus spoke of the children’s bread?
  answer: Even the dogs eat the crumbs that fall
  wrong:
    - Even the ravens are fed by God
    - Even a stranger may glean the fields
    - Even servants have bread to spare
  ref: Matthew 15:26-27
  keywords:
    - whelps
    - crumbs

- id: matthew-leaven-pharisees
  level: 3
  prompt: >-
    In Matthew, what did the disciples finally understand by the leaven of the Pharisees and
    Sadducees?
  answer: Their teaching
  wrong:
    - Their wealth
    - Their bread
    - Their ancestry
  ref: Matthew 16:12
  keywords:
    - doctrine

- id: matthew-confession-place
  level: 2
  prompt: >-
    Near which town did Peter confess Jesus to be the Christ, the Son of the living God, and
    receive the promise of the keys?
  answer: Caesarea Philippi
  wrong:
    - Cana in Galilee
    - Sychar in Samaria
    - Bethany beyond the Jordan
  ref: Matthew 16:13-16, 19
  keywords:
    - Philippi
    - Son of the living God

- id: matthew-who-revealed
  level: 2
  prompt: Who, said Jesus, had revealed to Simon Peter that he was the Christ?
  answer: The Father in heaven
  wrong:
    - John the Baptist
    - The angel Gabriel
    - The scribes of Jerusalem
  ref: Matthew 16:16-17
  keywords:
    - my Father who is in heaven

- id: matthew-upon-this-rock
  level: 1
  prompt: What did Jesus tell Peter he would build “upon this rock”?
  answer: His Church
  wrong:
    - His throne
    - His altar
    - His city
  ref: Matthew 16:18
  keywords:
    - build my church

- id: matthew-keys
  level: 1
  prompt: To which apostle did Jesus promise the keys of the kingdom of heaven?
  answer: Peter
  wrong:
    - John
    - James
    - Matthew
  ref: Matthew 16:18-19
  keywords:
    - Peter
    - keys of the kingdom

- id: matthew-gates-of-hell
  level: 2
  prompt: What did Jesus promise Peter would never prevail against his Church?
  answer: The gates of hell
  wrong:
    - The kings of the earth
    - The legions of Rome
    - The passing years
  ref: Matthew 16:18
  keywords:
    - gates of hell

- id: matthew-behind-me-satan
  level: 2
  prompt: Why did Jesus once call Peter “Satan”?
  answer: Peter objected to his Passion
  wrong:
    - Peter asked for the highest place
    - Peter wanted to call down fire on a village
    - Peter drove away a blind beggar
  ref: Matthew 16:21-23
  keywords:
    - be it far from thee
    - Satan

- id: matthew-faith-mountain
  level: 1
  prompt: >-
    In Matthew, what does Jesus say will move at the word of one with faith like a mustard seed?
  answer: A mountain
  wrong:
    - A river
    - The Temple
    - The moon
  ref: Matthew 17:20
  keywords:
    - mountain

- id: matthew-temple-tax-coin
  level: 2
  prompt: Where did Jesus tell Peter he would find a coin to pay the Temple tax?
  answer: In the mouth of a fish
  wrong:
    - Under a loose stone
    - In his cloak’s hem
    - At the foot of a well
  ref: Matthew 17:27
  keywords:
    - fish
    - mouth
    - stater

- id: matthew-greatest-child
  level: 1
  prompt: Whom did Jesus set among the disciples when they asked who is greatest in the kingdom?
  answer: A little child
  wrong:
    - A poor widow
    - A blind beggar
    - An old shepherd
  ref: Matthew 18:1-4
  keywords:
    - little child

- id: matthew-little-ones-angels
  level: 3
  prompt: Why does Jesus warn against despising one of the little ones?
  answer: Their angels see the Father’s face
  wrong:
    - Their parents will plead for them
    - They will one day be elders
    - Their prayers are the shortest
  ref: Matthew 18:10
  keywords:
    - their angels

- id: matthew-correct-brother
  level: 2
  prompt: >-
    What is the first step that Jesus gives for dealing with a brother who sins against you?
  answer: Speak to him alone
  wrong:
    - Tell it to the Church
    - Bring two witnesses
    - Keep away from him
  ref: Matthew 18:15
  keywords:
    - between thee and him alone

- id: matthew-two-or-three
  level: 1
  prompt: What does Jesus promise wherever two or three are gathered in his name?
  answer: He is there among them
  wrong:
    - No sickness will touch them
    - Their number will be doubled
    - An angel will guard the door
  ref: Matthew 18:20
  keywords:
    - in the midst of them

- id: matthew-peter-forgive
  level: 2
  prompt: >-
    How many times did Peter suggest that he might forgive his brother, before Jesus named a far
    greater number?
  answer: Seven
  wrong:
    - Three
    - Ten
    - Twelve
  ref: Matthew 18:21-22
  keywords:
    - till seven times

- id: matthew-unforgiving-servant
  level: 2
  prompt: >-
    In the parable, what did the servant who was forgiven a huge debt do to a man who owed him a
    little?
  answer: Had him thrown into prison
  wrong:
    - Cancelled half of the debt
    - Took his cloak as a pledge
    - Gave him another year to pay
  ref: Matthew 18:27-30
  keywords:
    - cast him into prison

- id: matthew-divorce-moses
  level: 2
  prompt: Why, according to Jesus, did Moses allow divorce?
  answer: Because their hearts were hard
  wrong:
    - Because it had been so from the start
    - Because of the hardships of the desert
    - Because it was the custom in Egypt
  ref: Matthew 19:8
  keywords:
    - hardness of your heart

- id: matthew-rich-young-man
  level: 1
  prompt: Why did the young man who had kept the commandments go away from Jesus sad?
  answer: He had great possessions
  wrong:
    - His father had died
    - He was judged too young
    - His friends mocked him
  ref: Matthew 19:20-22
  keywords:
    - great possessions

- id: matthew-camel-needle
  level: 1
  prompt: >-
    Which animal could pass through a needle’s eye more easily than a rich man enters the kingdom?
  answer: A camel
  wrong:
    - An ox
    - A horse
    - A donkey
  ref: Matthew 19:24
  keywords:
    - camel

- id: matthew-twelve-thrones
  level: 3
  prompt: >-
    What did Jesus promise that the apostles, who had left everything, would do from twelve
    thrones?
  answer: Judge the tribes of Israel
  wrong:
    - Rule the provinces of Rome
    - Command the angels
    - Guard the gates of heaven
  ref: Matthew 19:27-28
  keywords:
    - judging the twelve tribes

- id: matthew-vineyard-wages
  level: 2
  prompt: >-
    In the parable of the vineyard, what were the labourers hired at the eleventh hour paid?
  answer: The same as those hired first
  wrong:
    - Half as much as those hired first
    - Twice as much as those hired first
    - Nothing but their supper
  ref: Matthew 20:9-12
  keywords:
    - equal to us

- id: matthew-zebedee-mother
  level: 2
  prompt: In Matthew, who asks Jesus that the sons of Zebedee may sit at his right and left?
  answer: Their mother
  wrong:
    - Their father
    - Simon Peter
    - Mary Magdalene
  ref: Matthew 20:20-21
  keywords:
    - mother of the sons of Zebedee

- id: matthew-palm-sunday-mount
  level: 1
  prompt: On what animal did Jesus ride into Jerusalem?
  answer: A donkey
  wrong:
    - A white horse
    - A camel
    - A mule
  ref: Matthew 21:5-7
  keywords:
    - ass
    - colt

- id: matthew-hosanna
  level: 1
  prompt: What cry did the crowds raise to the Son of David as Jesus entered Jerusalem?
  answer: Hosanna
  wrong:
    - Alleluia
    - Maranatha
    - Shalom
  ref: Matthew 21:9
  keywords:
    - Hosanna

- id: matthew-den-of-thieves
  level: 1
  prompt: In Matthew, what does Jesus say the traders have made of God’s house of prayer?
  answer: A den of thieves
  wrong:
    - A nest of vipers
    - A house of idols
    - A whitewashed tomb
  ref: Matthew 21:12-13
  keywords:
    - den of thieves
