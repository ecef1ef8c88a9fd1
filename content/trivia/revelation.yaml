- id: revelation-alpha
  level: 1
  prompt: Which two Greek letters does the Lord take as a title in Revelation?
  answer: Alpha and Omega
  wrong:
    - Chi and Rho
    - Iota and Eta
    - Delta and Tau
  ref: Revelation 1:8
  keywords: [Alpha and Omega]

- id: revelation-patmos
  level: 1
  prompt: On which island did John receive the visions of Revelation?
  answer: Patmos
  wrong:
    - Cyprus
    - Malta
    - Crete
  ref: Revelation 1:9
  keywords: [Patmos]

- id: revelation-lords-day
  level: 2
  prompt: On what day was John caught up in the Spirit at the start of Revelation?
  answer: The Lord’s day
  wrong:
    - The Sabbath
    - The Day of Atonement
    - The day of Preparation
  ref: Revelation 1:10
  keywords: [Lord’s day]

- id: revelation-seven-churches
  level: 1
  prompt: To how many churches in Asia is John told to send the book of his visions?
  answer: Seven
  wrong:
    - Three
    - Ten
    - Twelve
  ref: Revelation 1:11
  keywords: [seven churches]

- id: revelation-lampstands
  level: 2
  prompt: What do the golden lampstands in John’s opening vision stand for?
  answer: Churches
  wrong:
    - Angels
    - Sacraments
    - Prophets
  ref: Revelation 1:20
  keywords: [candlesticks are the seven churches]

- id: revelation-mouth
  level: 2
  prompt: What comes from the mouth of the Son of Man in John’s opening vision in Revelation?
  answer: A sharp sword
  wrong:
    - A stream of water
    - A tongue of fire
    - A white dove
  ref: Revelation 1:13-16
  keywords: [sword]

- id: revelation-ephesus
  level: 3
  prompt: Which church in Revelation is rebuked for abandoning the love it had at first?
  answer: Ephesus
  wrong:
    - Smyrna
    - Philadelphia
    - Pergamum
  ref: Revelation 2:1-4
  keywords: [Ephesus, first charity]

- id: revelation-smyrna
  level: 3
  prompt: What is the church of Smyrna promised if it stays faithful until death?
  answer: The crown of life
  wrong:
    - The morning star
    - The hidden manna
    - The key of David
  ref: Revelation 2:8-10
  keywords: [crown of life]

- id: revelation-white-stone
  level: 3
  prompt: What is written on the white stone promised to the victor in Revelation?
  answer: A new name
  wrong:
    - A new song
    - A commandment
    - A number
  ref: Revelation 2:17
  keywords: [new name]

- id: revelation-jezebel
  level: 3
  prompt: What name does Revelation give to the false prophetess of Thyatira?
  answer: Jezebel
  wrong:
    - Delilah
    - Athaliah
    - Herodias
  ref: Revelation 2:18-20
  keywords: [Jezabel]

- id: revelation-sardis
  level: 3
  prompt: Which church in Revelation has a name for being alive, but is dead?
  answer: Sardis
  wrong:
    - Thyatira
    - Pergamum
    - Philadelphia
  ref: Revelation 3:1
  keywords: [Sardis]

- id: revelation-lukewarm
  level: 2
  prompt: Which church in Revelation is rebuked for being lukewarm?
  answer: Laodicea
  wrong:
    - Ephesus
    - Sardis
    - Smyrna
  ref: Revelation 3:14-16
  keywords: [Laodicea, lukewarm]

- id: revelation-knock
  level: 1
  prompt: In Revelation, what does Christ promise to do for anyone who opens the door when he knocks?
  answer: Come in and eat with him
  wrong:
    - Fill his barns with grain
    - Wash and anoint his feet
    - Mark his doorposts
  ref: Revelation 3:20
  keywords: [sup with him]

- id: revelation-elders
  level: 2
  prompt: How many elders sit round God’s throne in Revelation?
  answer: Twenty-four
  wrong:
    - Twelve
    - Seventy
    - Forty
  ref: Revelation 4:4
  keywords: [four and twenty ancients]

- id: revelation-creatures
  level: 2
  prompt: Three of the living creatures in Revelation resemble a lion, an ox and a man. What does the fourth resemble?
  answer: An eagle
  wrong:
    - A dove
    - A bear
    - A horse
  ref: Revelation 4:7
  keywords: [eagle]

- id: revelation-holy
  level: 1
  prompt: Which word do the four living creatures of Revelation repeat three times in their endless praise?
  answer: Holy
  wrong:
    - Worthy
    - Hosanna
    - Alleluia
  ref: Revelation 4:8
  keywords: [Holy]

- id: revelation-scroll
  level: 1
  prompt: In Revelation, who is found worthy to open the scroll with seven seals?
  answer: The Lamb
  wrong:
    - Michael
    - The first elder
    - Moses
  ref: Revelation 5:6-9
  keywords: [Lamb, open the seals]

- id: revelation-incense
  level: 2
  prompt: What do the elders’ golden bowls of incense stand for in Revelation?
  answer: The prayers of the saints
  wrong:
    - The gifts of the nations
    - The sins of the world
    - The alms of the rich
  ref: Revelation 5:8
  keywords: [prayers of saints]

- id: revelation-red-horse
  level: 3
  prompt: What colour is the horse in Revelation whose rider takes peace from the earth?
  answer: Red
  wrong:
    - White
    - Black
    - Pale green
  ref: Revelation 6:4
  keywords: [red, take peace]

- id: revelation-black-horse
  level: 3
  prompt: What does the rider of the black horse hold in Revelation?
  answer: A pair of scales
  wrong:
    - A great sword
    - A bow
    - A sickle
  ref: Revelation 6:5
  keywords: [pair of scales]

- id: revelation-fourth-rider
  level: 1
  prompt: What is the name of the fourth horseman in Revelation?
  answer: Death
  wrong:
    - Famine
    - War
    - Conquest
  ref: Revelation 6:7-8
  keywords: [Death]

- id: revelation-martyrs
  level: 3
  prompt: Where does John see the souls of the martyrs when the fifth seal of Revelation is opened?
  answer: Under the altar
  wrong:
    - On the sea of glass
    - At the city gates
    - Beside the river
  ref: Revelation 6:9
  keywords: [under the altar]

- id: revelation-sealed
  level: 1
  prompt: How many from the tribes of Israel are marked with God’s seal in Revelation?
  answer: 144,000
  wrong:
    - 7,000
    - 70,000
    - 600,000
  ref: Revelation 7:4
  keywords: [hundred forty-four thousand]

- id: revelation-robes
  level: 1
  prompt: In what has the great multitude of Revelation washed its robes white?
  answer: The blood of the Lamb
  wrong:
    - The river of life
    - The waters of the Jordan
    - The sea of glass
  ref: Revelation 7:14
  keywords: [blood of the Lamb]

- id: revelation-silence
  level: 3
  prompt: What happens in heaven as soon as the Lamb opens the seventh seal?
  answer: There is silence for half an hour
  wrong:
    - The elders cast down their crowns
    - A rainbow circles the throne
    - The martyrs sing a new song
  ref: Revelation 8:1
  keywords: [silence in heaven]

- id: revelation-wormwood
  level: 2
  prompt: What is the name of the star in Revelation that falls and turns the waters bitter?
  answer: Wormwood
  wrong:
    - Hemlock
    - Gall
    - Marah
  ref: Revelation 8:10-11
  keywords: [Wormwood]

- id: revelation-abaddon
  level: 3
  prompt: What is the Hebrew name of the angel of the abyss, king of the locusts in Revelation?
  answer: Abaddon
  wrong:
    - Asmodeus
    - Azazel
    - Belial
  ref: Revelation 9:7, 10-11
  keywords: [Abaddon]

- id: revelation-little-scroll
  level: 2
  prompt: What is John told to do with the little scroll that he takes from the angel’s hand?
  answer: Eat it
  wrong:
    - Burn it
    - Bury it
    - Copy it
  ref: Revelation 10:9-10
  keywords: [eat it up]

- id: revelation-witnesses
  level: 3
  prompt: What happens to the two witnesses of Revelation three and a half days after they are killed?
  answer: They rise and go up to heaven
  wrong:
    - Angels bury them on a mountain
    - Fire consumes their bodies
    - The earth swallows them up
  ref: Revelation 11:11-12
  keywords: [spirit of life, went up to heaven]

- id: revelation-ark
  level: 2
  prompt: What is seen inside God’s heavenly temple just before the sign of the woman clothed with the sun?
  answer: The ark of the covenant
  wrong:
    - The bronze serpent
    - The burning bush
    - The ladder of Jacob
  ref: Revelation 11:19; 12:1
  keywords: [ark of his testament]

- id: revelation-crown
  level: 1
  prompt: What crowns the woman clothed with the sun in Revelation?
  answer: Twelve stars
  wrong:
    - Seven flames
    - White lilies
    - A rainbow
  ref: Revelation 12:1
  keywords: [crown of twelve stars]

- id: revelation-dragon-waits
  level: 2
  prompt: Why does the red dragon of Revelation stand before the woman in labour?
  answer: To devour her child
  wrong:
    - To steal her crown
    - To offer her a kingdom
    - To accuse her of sin
  ref: Revelation 12:3-4
  keywords: [devour her son]

- id: revelation-michael
  level: 1
  prompt: Who leads the angels against the dragon in the war in heaven?
  answer: Michael
  wrong:
    - Gabriel
    - Raphael
    - Elijah
  ref: Revelation 12:7
  keywords: [Michael]

- id: revelation-wings
  level: 3
  prompt: How does the woman of Revelation escape from the dragon into the desert?
  answer: She is given an eagle’s wings
  wrong:
    - She rides in a fiery chariot
    - She is hidden in a cloud
    - She is led by a star
  ref: Revelation 12:13-14
  keywords: [wings of a great eagle]

- id: revelation-mark
  level: 2
  prompt: In Revelation, what can no one do without the mark of the beast?
  answer: Buy or sell
  wrong:
    - Marry or inherit
    - Sow or reap
    - Read or write
  ref: Revelation 13:16-17
  keywords: [buy or sell]

- id: revelation-number
  level: 1
  prompt: What is the number of the beast in Revelation?
  answer: "666"
  wrong:
    - "777"
    - "144"
    - 1,260
  ref: Revelation 13:18
  keywords: [six hundred sixty-six]

- id: revelation-armageddon
  level: 1
  prompt: At what place are the kings of the world gathered for battle in Revelation?
  answer: Armageddon
  wrong:
    - Gehenna
    - Jericho
    - Golgotha
  ref: Revelation 16:14-16
  keywords: [Armagedon]

- id: revelation-babylon
  level: 2
  prompt: Which city’s name is on the forehead of the woman who rides the scarlet beast?
  answer: Babylon
  wrong:
    - Sodom
    - Nineveh
    - Tyre
  ref: Revelation 17:3-5
  keywords: [Babylon]

- id: revelation-linen
  level: 3
  prompt: What does the fine linen worn by the Lamb’s bride stand for?
  answer: The righteous deeds of the saints
  wrong:
    - The teaching of the twelve apostles
    - The burial cloths of the Lord
    - The promises made to Israel
  ref: Revelation 19:7-8
  keywords: [justifications of saints]

- id: revelation-supper
  level: 1
  prompt: In Revelation, John is told to write that those invited to a certain event are blessed. What is it?
  answer: The wedding feast of the Lamb
  wrong:
    - The council of the elders
    - The dedication of the Temple
    - The harvest of the vineyard
  ref: Revelation 19:9
  keywords: [marriage supper of the Lamb]

- id: revelation-rider
  level: 3
  prompt: What is the rider called who comes from the opened heaven on a white horse to judge and make war?
  answer: Faithful and True
  wrong:
    - Meek and Lowly
    - Strong and Mighty
    - Holy and Immortal
  ref: Revelation 19:11
  keywords: [faithful and true]

- id: revelation-bound
  level: 2
  prompt: For how long does an angel chain Satan in the abyss in Revelation?
  answer: A thousand years
  wrong:
    - Forty-two months
    - Seventy years
    - Seven generations
  ref: Revelation 20:1-3
  keywords: [thousand years]

- id: revelation-book-of-life
  level: 1
  prompt: In which book must a person’s name be found at the last judgement in Revelation?
  answer: The book of life
  wrong:
    - The book of the law
    - The book of the kings
    - The book of wisdom
  ref: Revelation 20:12-15
  keywords: [book of life]

- id: revelation-new-city
  level: 1
  prompt: Which city does John see coming down from heaven like a bride?
  answer: The new Jerusalem
  wrong:
    - The new Bethlehem
    - The new Nazareth
    - The new Rome
  ref: Revelation 21:2
  keywords: [new Jerusalem]

- id: revelation-tears
  level: 1
  prompt: What does Revelation promise that God will wipe away when death is no more?
  answer: Every tear
  wrong:
    - Every memory
    - Every border
    - Every name
  ref: Revelation 21:4
  keywords: [wipe away all tears]

- id: revelation-foundations
  level: 2
  prompt: Whose names are on the foundations of the heavenly city in Revelation?
  answer: The apostles’
  wrong:
    - The prophets’
    - The archangels’
    - The patriarchs’
  ref: Revelation 21:14
  keywords: [twelve apostles]

- id: revelation-gates
  level: 1
  prompt: What is each gate of the heavenly city made from in Revelation?
  answer: Pearl
  wrong:
    - Gold
    - Jasper
    - Sapphire
  ref: Revelation 21:21
  keywords: [twelve pearls]

- id: revelation-no-temple
  level: 2
  prompt: Which of these does John say he did not see in the new Jerusalem?
  answer: A temple
  wrong:
    - A wall
    - A river
    - A throne
  ref: Revelation 21:22
  keywords: [no temple]

- id: revelation-leaves
  level: 2
  prompt: What are the leaves of the tree of life for, in Revelation?
  answer: Healing the nations
  wrong:
    - Clothing the saints
    - Crowning the martyrs
    - Shading the throne
  ref: Revelation 22:2
  keywords: [healing of the nations]

- id: revelation-angel-worship
  level: 2
  prompt: What does the angel tell John when he falls at the angel’s feet at the end of Revelation?
  answer: To worship God instead
  wrong:
    - To take off his sandals
    - To cover his face
    - To confess his sins
  ref: Revelation 22:8-9
  keywords: [Adore God]

- id: revelation-last-prayer
  level: 1
  prompt: With what prayer does John answer Christ’s last promise in Revelation?
  answer: “Come, Lord Jesus”
  wrong:
    - “Lord, have mercy”
    - “Thy will be done”
    - “Stay with us, Lord”
  ref: Revelation 22:20
  keywords: [Come, Lord Jesus]
