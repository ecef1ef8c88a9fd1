- id: matthew-genealogy-opening
  level: 2
  prompt: The first line of Matthew’s Gospel calls Jesus Christ the son of which two men?
  answer: David and Abraham
  wrong:
    - Moses and Aaron
    - Solomon and Jacob
    - Adam and Noah
  ref: Matthew 1:1
  keywords:
    - son of David
    - son of Abraham

- id: matthew-genealogy-women
  level: 3
  prompt: Which of these women is named in Matthew’s genealogy of Jesus?
  answer: Rahab
  wrong:
    - Sarah
    - Rebekah
    - Esther
  ref: Matthew 1:5
  keywords:
    - Rahab

- id: matthew-joseph-father
  level: 3
  prompt: In Matthew’s genealogy, who is the father of Joseph, the husband of Mary?
  answer: Jacob
  wrong:
    - Joachim
    - Eleazar
    - Zadok
  ref: Matthew 1:16
  keywords:
    - Jacob begot Joseph

- id: matthew-genealogy-fourteen
  level: 3
  prompt: >-
    Matthew divides his genealogy into three sets of fourteen generations. Which event ends the
    second?
  answer: The exile to Babylon
  wrong:
    - The exodus from Egypt
    - The fall of Jericho
    - The great flood
  ref: Matthew 1:17
  keywords:
    - transmigration of Babylon

- id: matthew-joseph-first-plan
  level: 1
  prompt: What did Joseph at first intend when Mary was found to be with child?
  answer: To part from her quietly
  wrong:
    - To bring her before the elders
    - To ask the high priest’s advice
    - To take her away to Egypt
  ref: Matthew 1:18-19
  keywords:
    - put her away privately

- id: matthew-joseph-dream
  level: 1
  prompt: How did Joseph learn that he should not fear to take Mary as his wife?
  answer: An angel told him in a dream
  wrong:
    - A prophet visited him
    - Elizabeth sent him word
    - A voice spoke in the Temple
  ref: Matthew 1:20
  keywords:
    - angel
    - in his sleep

- id: matthew-name-jesus-reason
  level: 2
  prompt: What reason did the angel give Joseph for naming the child Jesus?
  answer: He would save his people from their sins
  wrong:
    - He would rebuild Jerusalem’s walls
    - He would lead Israel across the Jordan
    - He would bear the name of an ancestor
  ref: Matthew 1:21
  keywords:
    - save his people from their sins

- id: matthew-emmanuel-meaning
  level: 1
  prompt: What does the name Emmanuel mean, as Matthew explains it?
  answer: God with us
  wrong:
    - God is my strength
    - God has heard
    - Gift of God
  ref: Matthew 1:23
  keywords:
    - God with us

- id: matthew-king-at-birth
  level: 1
  prompt: Who was king in Jerusalem when the Magi came looking for the newborn Jesus?
  answer: Herod
  wrong:
    - Agrippa
    - Archelaus
    - Antiochus
  ref: Matthew 2:1
  keywords:
    - king Herod

- id: matthew-magi-sign
  level: 1
  prompt: What told the Magi that the king of the Jews had been born?
  answer: A star
  wrong:
    - An eclipse
    - A choir of angels
    - A pillar of cloud
  ref: Matthew 2:1-2
  keywords:
    - his star

- id: matthew-magi-origin
  level: 1
  prompt: From which direction did the Magi come to Jerusalem?
  answer: The east
  wrong:
    - The west
    - The north
    - The south
  ref: Matthew 2:1
  keywords:
    - from the east

- id: matthew-city-on-hill
  level: 1
  prompt: Calling his disciples the light of the world, what did Jesus say cannot be hidden?
  answer: A city on a hill
  wrong:
    - A fire in a forest
    - A star in the night
    - A ship on the lake
  ref: Matthew 5:14
  keywords: [city, cannot be hid]

- id: matthew-herod-pretext
  level: 2
  prompt: What reason did Herod give the Magi for wanting to know where the child was?
  answer: He wished to worship him too
  wrong:
    - He wished to make him his heir
    - He wished to enrol him in the census
    - He wished to send him a guard
  ref: Matthew 2:8
  keywords:
    - adore him

- id: matthew-magi-gifts
  level: 1
  prompt: What gifts did the Magi offer the child Jesus?
  answer: Gold, frankincense and myrrh
  wrong:
    - Silver, cinnamon and myrrh
    - Gold, ivory and purple
    - Pearls, incense and aloes
  ref: Matthew 2:11
  keywords:
    - gold
    - frankincense
    - myrrh

- id: matthew-magi-other-road
  level: 1
  prompt: Why did the Magi go home by another road?
  answer: They were warned in a dream
  wrong:
    - The star led them northward
    - Soldiers had closed the highway
    - The shepherds advised them to
  ref: Matthew 2:12
  keywords:
    - in sleep
    - another way

- id: matthew-flight-egypt
  level: 1
  prompt: To which land did Joseph take Mary and the child Jesus to escape Herod?
  answer: Egypt
  wrong:
    - Syria
    - Arabia
    - Persia
  ref: Matthew 2:13-14
  keywords:
    - Egypt

- id: matthew-return-from-egypt
  level: 2
  prompt: What had happened when an angel told Joseph to bring the child Jesus back from Egypt?
  answer: Herod had died
  wrong:
    - A famine had begun
    - The census had ended
    - The Magi had sent word
  ref: Matthew 2:19-20
  keywords: [Herod was dead]

- id: matthew-holy-innocents
  level: 1
  prompt: What did Herod order when he saw that the Magi were not coming back?
  answer: The killing of Bethlehem’s little boys
  wrong:
    - The arrest of all the chief priests
    - The burning of the town of Nazareth
    - The closing of the roads to the east
  ref: Matthew 2:16
  keywords:
    - killed
    - Bethlehem

- id: matthew-rachel-weeping
  level: 2
  prompt: >-
    Telling of the Holy Innocents, Matthew recalls a prophecy of which woman weeping for her
    children?
  answer: Rachel
  wrong:
    - Sarah
    - Hannah
    - Naomi
  ref: Matthew 2:17-18
  keywords:
    - Rachel

- id: matthew-holy-family-settles
  level: 1
  prompt: In which town did the Holy Family settle after coming back from Egypt?
  answer: Nazareth
  wrong:
    - Bethlehem
    - Capernaum
    - Bethany
  ref: Matthew 2:21-23
  keywords:
    - Nazareth

- id: matthew-archelaus
  level: 3
  prompt: On returning from Egypt, Joseph was afraid to go to Judea because who now ruled there?
  answer: Archelaus
  wrong:
    - Herod Agrippa
    - Pontius Pilate
    - Lysanias
  ref: Matthew 2:22
  keywords:
    - Archelaus

- id: matthew-baptist-cry
  level: 2
  prompt: Why, in John the Baptist’s preaching in the desert of Judea, should the people repent?
  answer: The kingdom of heaven was at hand
  wrong:
    - The Romans were on the march
    - The year of jubilee had come
    - A great famine was about to begin
  ref: Matthew 3:1-2
  keywords:
    - kingdom of heaven is at hand

- id: matthew-brood-of-vipers
  level: 2
  prompt: What did John the Baptist call the Pharisees and Sadducees who came to his baptism?
  answer: A brood of vipers
  wrong:
    - A pack of wolves
    - A swarm of locusts
    - A herd of wild goats
  ref: Matthew 3:7
  keywords:
    - brood of vipers

- id: matthew-children-from-stones
  level: 3
  prompt: From what, said John the Baptist, could God raise up children to Abraham?
  answer: Stones
  wrong:
    - Dry bones
    - Reeds
    - Ashes
  ref: Matthew 3:9
  keywords:
    - stones

- id: matthew-baptise-fire
  level: 2
  prompt: >-
    With what did John the Baptist say that the mightier one coming after him would baptise?
  answer: The Holy Spirit and fire
  wrong:
    - Oil and sweet incense
    - Salt and running water
    - Blood and hyssop
  ref: Matthew 3:11
  keywords:
    - Holy Ghost and fire

- id: matthew-baptist-objects
  level: 2
  prompt: What objection did John the Baptist raise when Jesus came to him for baptism?
  answer: That Jesus ought to be baptising him
  wrong:
    - That the day was the sabbath
    - That Herod’s spies were watching
    - That the crowd should leave first
  ref: Matthew 3:13-14
  keywords:
    - I ought to be baptized by thee

- id: matthew-spirit-dove
  level: 1
  prompt: In what likeness did the Spirit of God come down at the baptism of Jesus?
  answer: A dove
  wrong:
    - A flame
    - An eagle
    - A cloud
  ref: Matthew 3:16
  keywords:
    - dove

- id: matthew-fast-length
  level: 1
  prompt: How long did Jesus fast in the desert after his baptism?
  answer: Forty days
  wrong:
    - Seven days
    - Thirty days
    - Fifty days
  ref: Matthew 4:1-2
  keywords:
    - forty days

- id: matthew-first-temptation
  level: 1
  prompt: What did the devil first tempt Jesus to do in the desert?
  answer: Turn stones into bread
  wrong:
    - Draw water from a rock
    - Call down fire from heaven
    - Make manna fall again
  ref: Matthew 4:3
  keywords:
    - stones be made bread

- id: matthew-not-bread-alone
  level: 2
  prompt: By what does man live besides bread, as Jesus answered the tempter?
  answer: Every word from the mouth of God
  wrong:
    - The labour of his own two hands
    - The wisdom of his forefathers
    - The kindness of his neighbour
  ref: Matthew 4:4
  keywords:
    - every word

- id: matthew-temptation-pinnacle
  level: 2
  prompt: From where did the devil urge Jesus to throw himself down?
  answer: The pinnacle of the Temple
  wrong:
    - The summit of Mount Carmel
    - The tower of Siloam
    - The city wall of Jericho
  ref: Matthew 4:5-6
  keywords:
    - pinnacle of the temple

- id: matthew-temptation-kingdoms
  level: 1
  prompt: What did the devil offer if Jesus would fall down and worship him?
  answer: Every kingdom on earth
  wrong:
    - All the gold in the Temple
    - The office of high priest
    - The wisdom of King Solomon
  ref: Matthew 4:8-9
  keywords:
    - all the kingdoms of the world

- id: matthew-home-by-lake
  level: 2
  prompt: In which lakeside town did Jesus make his home after leaving Nazareth?
  answer: Capernaum
  wrong:
    - Tiberias
    - Magdala
    - Bethsaida
  ref: Matthew 4:13
  keywords:
    - Capharnaum

- id: matthew-zebulun-naphtali
  level: 3
  prompt: >-
    The lands of which two tribes saw a great light, says Matthew, when Jesus settled by the lake?
  answer: Zebulun and Naphtali
  wrong:
    - Judah and Benjamin
    - Reuben and Gad
    - Dan and Simeon
  ref: Matthew 4:13-16
  keywords:
    - Zabulon
    - Nephthalim

- id: matthew-fishers-of-men
  level: 1
  prompt: >-
    What did Jesus promise to make of Peter and Andrew when he called them by the Sea of Galilee?
  answer: Fishers of men
  wrong:
    - Teachers of the law
    - Princes of Galilee
    - Sons of the prophets
  ref: Matthew 4:18-19
  keywords:
    - fishers of men

- id: matthew-beatitude-poor-spirit
  level: 1
  prompt: Who are called blessed in the first Beatitude of the Sermon on the Mount?
  answer: The poor in spirit
  wrong:
    - The pure in heart
    - The peacemakers
    - Those who are persecuted
  ref: Matthew 5:3
  keywords:
    - poor in spirit

- id: matthew-beatitude-meek
  level: 1
  prompt: In the Beatitudes, who shall inherit the earth?
  answer: The meek
  wrong:
    - The merciful
    - The wise
    - The persecuted
  ref: Matthew 5:4-5
  keywords:
    - meek
    - possess the land

- id: matthew-beatitude-mourn
  level: 1
  prompt: What do the Beatitudes in Matthew promise to those who mourn?
  answer: They shall be comforted
  wrong:
    - They shall be avenged
    - They shall see God
    - They shall live long
  ref: Matthew 5:4-5
  keywords:
    - mourn
    - comforted

- id: matthew-beatitude-justice
  level: 2
  prompt: In the Beatitudes, for what do those who shall be satisfied hunger and thirst?
  answer: Righteousness
  wrong:
    - Knowledge
    - Freedom
    - Friendship
  ref: Matthew 5:6
  keywords:
    - thirst after justice

- id: matthew-beatitude-pure
  level: 2
  prompt: What do the Beatitudes promise to the pure in heart?
  answer: They shall see God
  wrong:
    - They shall obtain mercy
    - They shall have their fill
    - They shall judge angels
  ref: Matthew 5:8
  keywords:
    - clean of heart
    - see God

- id: matthew-beatitude-peacemakers
  level: 2
  prompt: In the Beatitudes, who shall be called children of God?
  answer: The peacemakers
  wrong:
    - The merciful
    - The poor in spirit
    - The mourners
  ref: Matthew 5:9
  keywords:
    - peacemakers

- id: matthew-salt-of-earth
  level: 1
  prompt: >-
    In the Sermon on the Mount, to what does Jesus liken his disciples, warning that it is thrown
    out if it loses its taste?
  answer: Salt
  wrong:
    - Wine
    - Honey
    - Oil
  ref: Matthew 5:13
  keywords:
    - salt of the earth
