- id: matthew-light-shine
  level: 2
  prompt: Why does Jesus tell his disciples to let their light shine before others?
  answer: So that people may glorify the Father
  wrong:
    - So that their enemies may be shamed
    - So that their names may live on
    - So that rulers may let them be
  ref: Matthew 5:16
  keywords:
    - glorify your Father

- id: matthew-fulfil-law
  level: 1
  prompt: What did Jesus say he had come to do with the law and the prophets?
  answer: Fulfil them
  wrong:
    - Abolish them
    - Shorten them
    - Seal them up
  ref: Matthew 5:17
  keywords:
    - fulfil

- id: matthew-gift-at-altar
  level: 2
  prompt: >-
    What should you do, says Jesus, if at the altar you remember that your brother has something
    against you?
  answer: Go and be reconciled first
  wrong:
    - Offer a second gift for him
    - Ask the priest to judge the case
    - Finish the offering and then fast
  ref: Matthew 5:23-24
  keywords:
    - reconciled

- id: matthew-oaths
  level: 3
  prompt: What does Jesus tell his disciples to do instead of swearing oaths?
  answer: Say a plain yes or no
  wrong:
    - Call on two witnesses
    - Put it in writing
    - Leave a pledge
  ref: Matthew 5:34-37
  keywords:
    - not to swear at all

- id: matthew-other-cheek
  level: 1
  prompt: In the Sermon on the Mount, how should a disciple respond to a blow on the right cheek?
  answer: By offering the other
  wrong:
    - By calling two witnesses
    - By going to the judge
    - By leaving the town
  ref: Matthew 5:39
  keywords:
    - turn to him also the other

- id: matthew-second-mile
  level: 2
  prompt: What does Jesus tell a disciple to do when someone forces him to go one mile?
  answer: Go on further with him
  wrong:
    - Ask a fair wage of him
    - Refuse without anger
    - Walk it in silence
  ref: Matthew 5:41
  keywords:
    - go with him

- id: matthew-love-enemies
  level: 1
  prompt: How does Jesus tell his followers to treat their enemies?
  answer: Love them and pray for them
  wrong:
    - Avoid them and forget them
    - Warn them and shun them
    - Repay them in kind
  ref: Matthew 5:44
  keywords:
    - Love your enemies
    - pray

- id: matthew-sun-and-rain
  level: 3
  prompt: Which gifts does Jesus say the Father sends on good and bad alike?
  answer: Sunshine and rain
  wrong:
    - Bread and wine
    - Sleep and health
    - Flocks and herds
  ref: Matthew 5:45
  keywords:
    - sun to rise
    - raineth

- id: matthew-left-hand
  level: 2
  prompt: During which good work should the left hand not know what the right is doing?
  answer: Giving alms
  wrong:
    - Fasting
    - Burying the dead
    - Tending the sick
  ref: Matthew 6:3
  keywords:
    - alms

- id: matthew-pray-in-secret
  level: 2
  prompt: Where does Jesus tell his disciples to pray, unlike those who love to be seen?
  answer: In a room with the door shut
  wrong:
    - At the back of a synagogue
    - On a hilltop at daybreak
    - On the roof of the house
  ref: Matthew 6:5-6
  keywords:
    - chamber
    - shut the door

- id: matthew-many-words
  level: 3
  prompt: What mistake in prayer does Jesus say the pagans make?
  answer: They trust in their many words
  wrong:
    - They pray only when in trouble
    - They face the rising sun
    - They pray without kneeling
  ref: Matthew 6:7
  keywords:
    - much speaking

- id: matthew-our-father-first-petition
  level: 1
  prompt: What is the first thing asked in the Our Father?
  answer: That God’s name be hallowed
  wrong:
    - That God’s kingdom come
    - That we be given daily bread
    - That we be delivered from evil
  ref: Matthew 6:9
  keywords:
    - hallowed be thy name

- id: matthew-forgive-condition
  level: 1
  prompt: >-
    Just after teaching the Our Father, what does Jesus say we must do if the Father is to pardon
    our offences?
  answer: Forgive other people
  wrong:
    - Fast twice in the week
    - Offer a lamb
    - Go up to Jerusalem
  ref: Matthew 6:14-15
  keywords:
    - if you will forgive men

- id: matthew-fasting-face
  level: 2
  prompt: What does Jesus tell his disciples to do when they fast?
  answer: Wash their faces
  wrong:
    - Put on sackcloth and ashes
    - Stay indoors and keep silence
    - Go barefoot and unshaven
  ref: Matthew 6:17
  keywords:
    - anoint thy head
    - wash thy face

- id: matthew-treasure-heart
  level: 1
  prompt: According to Jesus, what will be found wherever your treasure is?
  answer: Your heart
  wrong:
    - Your enemy
    - Your strength
    - Your name
  ref: Matthew 6:21
  keywords:
    - thy heart

- id: matthew-two-masters
  level: 1
  prompt: Saying that no one can serve two masters, which rival to God does Jesus name?
  answer: Mammon
  wrong:
    - Caesar
    - Baal
    - Moloch
  ref: Matthew 6:24
  keywords:
    - mammon

- id: matthew-lilies-solomon
  level: 1
  prompt: Who, in all his glory, was not clothed like one of the lilies of the field?
  answer: Solomon
  wrong:
    - David
    - Pharaoh
    - Aaron
  ref: Matthew 6:28-29
  keywords:
    - Solomon

- id: matthew-seek-first
  level: 1
  prompt: What does Jesus tell those anxious about food and clothing to seek first?
  answer: The kingdom of God
  wrong:
    - The counsel of the elders
    - An honest day’s work
    - A sign from heaven
  ref: Matthew 6:31-33
  keywords:
    - first the kingdom

- id: matthew-speck-and-beam
  level: 1
  prompt: What must you do, says Jesus, before taking the speck out of your brother’s eye?
  answer: Take the beam out of your own
  wrong:
    - Wash both of your hands
    - Bring him out into the light
    - Ask if he wants your help
  ref: Matthew 7:3-5
  keywords:
    - beam

- id: matthew-pearls-swine
  level: 1
  prompt: Before which animals does Jesus warn against throwing pearls?
  answer: Swine
  wrong:
    - Goats
    - Camels
    - Ravens
  ref: Matthew 7:6
  keywords:
    - pearls before swine

- id: matthew-bread-stone
  level: 2
  prompt: In the Sermon on the Mount, what would no father hand to a son who asks for bread?
  answer: A stone
  wrong:
    - A thistle
    - A bone
    - A husk
  ref: Matthew 7:9
  keywords:
    - stone

- id: matthew-golden-rule
  level: 1
  prompt: How does the Golden Rule of the Sermon on the Mount tell us to treat others?
  answer: As we wish them to treat us
  wrong:
    - As they have treated us
    - As their rank deserves
    - As our fathers did
  ref: Matthew 7:12
  keywords:
    - do you also to them

- id: matthew-narrow-gate
  level: 1
  prompt: How does Jesus describe the gate that leads to life?
  answer: Narrow
  wrong:
    - Golden
    - Wide
    - Guarded
  ref: Matthew 7:13-14
  keywords:
    - narrow

- id: matthew-false-prophets-wolves
  level: 1
  prompt: What are false prophets inwardly, says Jesus, though they come in sheep’s clothing?
  answer: Ravenous wolves
  wrong:
    - Roaring lions
    - Cunning foxes
    - Poisonous serpents
  ref: Matthew 7:15
  keywords:
    - wolves

- id: matthew-known-by-fruits
  level: 2
  prompt: In the Sermon on the Mount, how does Jesus say false prophets can be recognised?
  answer: By their fruits
  wrong:
    - By their accent
    - By their miracles
    - By their numbers
  ref: Matthew 7:15-16
  keywords:
    - By their fruits

- id: matthew-house-on-rock
  level: 2
  prompt: Who is like the wise man who built his house on rock?
  answer: One who acts on the words of Jesus
  wrong:
    - One who learns the whole law by heart
    - One who stores grain against a famine
    - One who prophesies in the Lord’s name
  ref: Matthew 7:24
  keywords:
    - heareth
    - doth them

- id: matthew-house-on-sand
  level: 1
  prompt: In Matthew, on what did the foolish man build the house that fell in the storm?
  answer: Sand
  wrong:
    - Clay
    - Marsh
    - Rubble
  ref: Matthew 7:26-27
  keywords:
    - sand

- id: matthew-centurion-not-worthy
  level: 1
  prompt: Who told Jesus, “Lord, I am not worthy that thou shouldst enter under my roof”?
  answer: A centurion
  wrong:
    - A tax collector
    - A leper
    - A synagogue ruler
  ref: Matthew 8:8
  keywords:
    - centurion

- id: matthew-foxes-holes
  level: 2
  prompt: Foxes have holes and birds have nests. What did Jesus say the Son of Man lacks?
  answer: A place to lay his head
  wrong:
    - A cloak against the cold
    - A field to call his own
    - A coin to pay the toll
  ref: Matthew 8:20
  keywords:
    - lay his head

- id: matthew-bury-father
  level: 3
  prompt: In Matthew, what did a disciple ask leave to do before following Jesus?
  answer: Bury his father
  wrong:
    - Sell his field
    - Finish the harvest
    - Pay his debts
  ref: Matthew 8:21-22
  keywords:
    - bury my father

- id: matthew-call-of-matthew
  level: 1
  prompt: What was Matthew doing when Jesus said to him, “Follow me”?
  answer: Sitting at the tax office
  wrong:
    - Mending his fishing nets
    - Teaching in a synagogue
    - Ploughing a field
  ref: Matthew 9:9
  keywords:
    - custom house

- id: matthew-hairs-counted
  level: 1
  prompt: Telling his disciples not to be afraid, what did Jesus say have all been counted?
  answer: The hairs of their heads
  wrong:
    - The steps of their journeys
    - The tears that they have shed
    - The alms that they have given
  ref: Matthew 10:30-31
  keywords: [hairs, numbered]

- id: matthew-harvest-labourers
  level: 2
  prompt: What did Jesus tell his disciples to ask of the Lord of the harvest?
  answer: To send out labourers
  wrong:
    - To send rain in its season
    - To keep off the locusts
    - To fill the barns
  ref: Matthew 9:37-38
  keywords:
    - send forth labourers

- id: matthew-first-mission
  level: 3
  prompt: To whom were the Twelve sent on their first mission, in Matthew?
  answer: The lost sheep of Israel
  wrong:
    - The towns of the Samaritans
    - The Greeks of the Decapolis
    - The garrisons of the Romans
  ref: Matthew 10:5-6
  keywords:
    - lost sheep of the house of Israel

- id: matthew-serpents-doves
  level: 2
  prompt: Jesus told the Twelve to be as innocent as doves and as wise as which creatures?
  answer: Serpents
  wrong:
    - Owls
    - Foxes
    - Ravens
  ref: Matthew 10:16
  keywords:
    - wise as serpents

- id: matthew-sparrows
  level: 1
  prompt: Which birds, sold two for a small coin, do not fall to the ground without the Father?
  answer: Sparrows
  wrong:
    - Swallows
    - Quails
    - Turtledoves
  ref: Matthew 10:29
  keywords:
    - sparrows

- id: matthew-cup-of-water
  level: 2
  prompt: Which small gift to one of his little ones does Jesus promise will not lose its reward?
  answer: A cup of cold water
  wrong:
    - A crust of barley bread
    - A handful of figs
    - A little oil for a lamp
  ref: Matthew 10:42
  keywords:
    - cup of cold water

- id: matthew-baptist-question
  level: 2
  prompt: What did John the Baptist send from prison to ask Jesus?
  answer: Whether he was the one who was to come
  wrong:
    - Whether he would plead with Herod
    - When he would go up to Jerusalem
    - Why he ate with tax collectors
  ref: Matthew 11:2-3
  keywords:
    - he that art to come

- id: matthew-greatest-born
  level: 2
  prompt: Of whom did Jesus say that no one greater had arisen among those born of women?
  answer: John the Baptist
  wrong:
    - King Solomon
    - Simon Peter
    - Abraham
  ref: Matthew 11:11
  keywords:
    - greater than John the Baptist

- id: matthew-baptist-elijah
  level: 2
  prompt: Which prophet, expected to come again, did Jesus identify with John the Baptist?
  answer: Elijah
  wrong:
    - Elisha
    - Jeremiah
    - Samuel
  ref: Matthew 11:13-14
  keywords:
    - Elias

- id: matthew-woe-chorazin
  level: 3
  prompt: >-
    Which town did Jesus reproach together with Bethsaida, saying that Tyre and Sidon would have
    repented?
  answer: Chorazin
  wrong:
    - Nazareth
    - Magdala
    - Tiberias
  ref: Matthew 11:21
  keywords:
    - Corozain

- id: matthew-revealed-little-ones
  level: 3
  prompt: To whom did Jesus thank the Father for revealing what he had hidden from the wise?
  answer: Little ones
  wrong:
    - Prophets
    - Kings
    - Angels
  ref: Matthew 11:25
  keywords:
    - little ones
