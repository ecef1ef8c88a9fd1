- id: isaiah-ox
  level: 2
  prompt: In words of Isaiah recalled in the Christmas crib, which two animals know their master?
  answer: The ox and the donkey
  wrong:
    - The sheep and the goat
    - The camel and the horse
    - The dog and the dove
  ref: Isaiah 1:3
  keywords: [ox, ass]

- id: isaiah-scarlet
  level: 1
  prompt: Though your sins are like scarlet, what does God promise through Isaiah that they shall become?
  answer: White as snow
  wrong:
    - Light as chaff
    - Clear as water
    - Small as dust
  ref: Isaiah 1:18
  keywords: [white as snow]

- id: isaiah-ploughshares
  level: 1
  prompt: In Isaiah’s vision of peace, into what will the nations beat their swords?
  answer: Ploughshares
  wrong:
    - Anvils
    - Trumpets
    - Horseshoes
  ref: Isaiah 2:4
  keywords: [ploughshares]

- id: isaiah-vineyard
  level: 2
  prompt: In Isaiah’s song of the vineyard, what does the vineyard stand for?
  answer: The house of Israel
  wrong:
    - The garden of Eden
    - The Assyrian realm
    - The Law of Moses
  ref: Isaiah 5:7
  keywords: [house of Israel]

- id: isaiah-uzziah
  level: 3
  prompt: Isaiah saw the Lord on a lofty throne in the year that which king died?
  answer: Uzziah
  wrong:
    - Ahaz
    - Hezekiah
    - Josiah
  ref: Isaiah 6:1
  keywords: [Ozias]

- id: isaiah-wings
  level: 2
  prompt: How many wings had each of the seraphim that Isaiah saw?
  answer: Six
  wrong:
    - Two
    - Four
    - Eight
  ref: Isaiah 6:2
  keywords: [six wings]

- id: isaiah-holy
  level: 1
  prompt: What did the seraphim cry to one another in Isaiah’s vision?
  answer: “Holy, holy, holy”
  wrong:
    - “Glory in the highest”
    - “Worthy is the Lamb”
    - “Alleluia, amen”
  ref: Isaiah 6:2-3
  keywords: [Holy]

- id: isaiah-coal
  level: 1
  prompt: With what did a seraph touch Isaiah’s lips?
  answer: A burning coal
  wrong:
    - A hyssop sprig
    - A drop of oil
    - A golden rod
  ref: Isaiah 6:6-7
  keywords: [live coal]

- id: isaiah-send-me
  level: 1
  prompt: How did Isaiah answer when the Lord asked whom he should send?
  answer: “Here am I, send me”
  wrong:
    - “I am only a child”
    - “Send someone else”
    - “Speak, thy servant heareth”
  ref: Isaiah 6:8
  keywords: [send me]

- id: isaiah-ahaz
  level: 3
  prompt: Which king refused to ask for a sign and was given the prophecy of Emmanuel?
  answer: Ahaz
  wrong:
    - Ahab
    - Manasseh
    - Jotham
  ref: Isaiah 7:10-14
  keywords: [Achaz, Emmanuel]

- id: isaiah-emmanuel
  level: 1
  prompt: What name did Isaiah foretell for the son whom the virgin would bear?
  answer: Emmanuel
  wrong:
    - Israel
    - Jedidiah
    - Nathanael
  ref: Isaiah 7:14
  keywords: [Emmanuel]

- id: isaiah-light
  level: 1
  prompt: According to Isaiah, what have the people who walked in darkness seen?
  answer: A great light
  wrong:
    - A new city
    - A rainbow
    - An open door
  ref: Isaiah 9:1
  keywords: [great light]

- id: isaiah-prince
  level: 1
  prompt: Which title does Isaiah give to the child who is born to us, with the government on his shoulder?
  answer: Prince of Peace
  wrong:
    - Lamb of God
    - Lion of Judah
    - Morning Star
  ref: Isaiah 9:5
  keywords: [Prince of Peace]

- id: isaiah-jesse
  level: 1
  prompt: From whose root does Isaiah say a shoot will spring, on whom the Spirit will rest?
  answer: Jesse’s
  wrong:
    - Aaron’s
    - Joseph’s
    - Saul’s
  ref: Isaiah 11:1-2
  keywords: [Jesse]

- id: isaiah-gifts
  level: 2
  prompt: Which list in Catholic teaching comes from Isaiah’s words about wisdom, understanding, counsel and fortitude?
  answer: The gifts of the Holy Spirit
  wrong:
    - The fruits of the Holy Spirit
    - The spiritual works of mercy
    - The evangelical counsels
  ref: Isaiah 11:2-3
  keywords: [spirit of wisdom, counsel]

- id: isaiah-wolf
  level: 2
  prompt: In Isaiah’s peaceful kingdom, which animal will live with the lamb?
  answer: The wolf
  wrong:
    - The bear
    - The fox
    - The jackal
  ref: Isaiah 11:6
  keywords: [wolf]

- id: isaiah-child
  level: 1
  prompt: In Isaiah’s peaceful kingdom, who will lead the calf and the lion?
  answer: A little child
  wrong:
    - An old shepherd
    - A mighty angel
    - A king
  ref: Isaiah 11:6
  keywords: [little child]

- id: isaiah-barefoot
  level: 3
  prompt: What did Isaiah do as a three-year sign against Egypt and Ethiopia?
  answer: Went naked and barefoot
  wrong:
    - Wore a yoke on his neck
    - Lay bound on his left side
    - Spoke to no one
  ref: Isaiah 20:3
  keywords: [naked and barefoot]

- id: isaiah-key
  level: 3
  prompt: On whose shoulder did God promise, through Isaiah, to lay the key of the house of David?
  answer: Eliakim’s
  wrong:
    - Shebna’s
    - Hezekiah’s
    - Joah’s
  ref: Isaiah 22:20-22
  keywords: [Eliacim, key]

- id: isaiah-feast
  level: 2
  prompt: What does Isaiah say the Lord will provide for all peoples on the mountain where he destroys death?
  answer: A rich feast
  wrong:
    - A new law
    - A strong tower
    - A tree of life
  ref: Isaiah 25:6-8
  keywords: [feast]

- id: isaiah-lame
  level: 2
  prompt: When God comes to save, Isaiah says that the lame will leap like which animal?
  answer: A deer
  wrong:
    - A calf
    - A lamb
    - A locust
  ref: Isaiah 35:4-6
  keywords: [hart]

- id: isaiah-figs
  level: 3
  prompt: What did Isaiah prescribe for King Hezekiah’s boil?
  answer: A poultice of figs
  wrong:
    - Balm brought from Gilead
    - Oil mixed with wine
    - Seven baths in the Jordan
  ref: Isaiah 38:21
  keywords: [figs]

- id: isaiah-voice
  level: 1
  prompt: In Isaiah, what does the voice cry out to be prepared in the wilderness?
  answer: The way of the Lord
  wrong:
    - A table for the poor
    - A tent for the Ark
    - A city of refuge
  ref: Isaiah 40:3
  keywords: [way of the Lord]

- id: isaiah-grass
  level: 1
  prompt: The grass withers and the flower fades, says Isaiah. What stands for ever?
  answer: The word of God
  wrong:
    - The throne of David
    - The hill of Zion
    - The circle of the earth
  ref: Isaiah 40:8
  keywords: [word of our Lord]

- id: isaiah-eagles
  level: 1
  prompt: Isaiah says that those who hope in the Lord will take wing like which birds?
  answer: Eagles
  wrong:
    - Doves
    - Swallows
    - Storks
  ref: Isaiah 40:31
  keywords: [eagles]

- id: isaiah-reed
  level: 2
  prompt: According to Isaiah, what will the Lord’s gentle servant not break?
  answer: A bruised reed
  wrong:
    - A cracked jar
    - A worn thread
    - A dry branch
  ref: Isaiah 42:1-3
  keywords: [bruised reed]

- id: isaiah-idol
  level: 3
  prompt: Isaiah mocks a man who carves a god from part of a tree. What does he do with the rest?
  answer: Burns it to cook his meal
  wrong:
    - Builds a boat with it
    - Sells it to pay his debts
    - Makes a yoke for his oxen
  ref: Isaiah 44:16-17
  keywords: [burnt with fire]

- id: isaiah-cyrus
  level: 2
  prompt: Which foreign king does the Lord call his anointed in the Book of Isaiah?
  answer: Cyrus
  wrong:
    - Darius
    - Hiram
    - Sennacherib
  ref: Isaiah 45:1
  keywords: [anointed Cyrus]

- id: isaiah-nations
  level: 2
  prompt: In Isaiah, God says that restoring Israel is too small a task for his servant. What else will he be?
  answer: A light to the nations
  wrong:
    - A scourge to Babylon
    - A wall around Zion
    - A judge over angels
  ref: Isaiah 49:6
  keywords: [light of the Gentiles]

- id: isaiah-mother
  level: 1
  prompt: To which bond does God appeal in Isaiah when he promises never to forget his people?
  answer: Mother and baby
  wrong:
    - Shepherd and flock
    - King and subject
    - Brother and sister
  ref: Isaiah 49:15
  keywords: [woman forget her infant]

- id: isaiah-hands
  level: 2
  prompt: In Isaiah, where does God say that he has engraved Zion?
  answer: On his hands
  wrong:
    - On his throne
    - On tablets of stone
    - Among the stars
  ref: Isaiah 49:14-16
  keywords: [graven thee in my hands]

- id: isaiah-feet
  level: 2
  prompt: Of whom does Isaiah say that his feet are beautiful upon the mountains?
  answer: The bringer of good news
  wrong:
    - The pilgrim bound for Zion
    - The shepherd seeking strays
    - The priest bearing the Ark
  ref: Isaiah 52:7
  keywords: [good tidings]

- id: isaiah-wounds
  level: 1
  prompt: By what, says Isaiah of the suffering servant, are we healed?
  answer: His wounds
  wrong:
    - His words
    - His tears
    - His touch
  ref: Isaiah 53:5
  keywords: [bruises we are healed]

- id: isaiah-silent
  level: 1
  prompt: How does Isaiah’s suffering servant behave when he is led to the slaughter?
  answer: He does not open his mouth
  wrong:
    - He calls down judgement
    - He pleads his innocence
    - He sings a psalm of David
  ref: Isaiah 53:7
  keywords: [opened not his mouth]

- id: isaiah-thirsty
  level: 2
  prompt: In Isaiah’s invitation to all who thirst, what is the price of wine and milk?
  answer: Nothing at all
  wrong:
    - A single coin
    - A day’s labour
    - A tenth of the harvest
  ref: Isaiah 55:1
  keywords: [without money]

- id: isaiah-rain
  level: 2
  prompt: In Isaiah, to what does God compare his word, which does not return to him empty?
  answer: Rain and snow
  wrong:
    - Thunder and lightning
    - A hunter’s arrow
    - A merchant’s ship
  ref: Isaiah 55:10-11
  keywords: [rain, snow]

- id: isaiah-house
  level: 1
  prompt: In words of Isaiah that Jesus quoted, what shall God’s house be called for all peoples?
  answer: A house of prayer
  wrong:
    - A house of bread
    - A house of judgement
    - A house of refuge
  ref: Isaiah 56:7
  keywords: [house of prayer]

- id: isaiah-fast
  level: 2
  prompt: According to Isaiah, what kind of fast does God choose?
  answer: Sharing one’s bread with the hungry
  wrong:
    - Bowing the head and lying in sackcloth
    - Going without bread until the sun has set
    - Keeping silence and watching all night
  ref: Isaiah 58:6-7
  keywords: [bread to the hungry]

- id: isaiah-gifts-sheba
  level: 2
  prompt: In Isaiah’s prophecy read at the Epiphany, what do those who come from Sheba bring?
  answer: Gold and frankincense
  wrong:
    - Silver and ivory
    - Myrrh and cinnamon
    - Purple and linen
  ref: Isaiah 60:6
  keywords: [gold and frankincense]

- id: isaiah-anointed
  level: 2
  prompt: In the passage of Isaiah that Jesus read at Nazareth, what does the anointed one proclaim to captives?
  answer: Freedom
  wrong:
    - Patience
    - Judgement
    - Repentance
  ref: Isaiah 61:1
  keywords: [release to the captives]

- id: isaiah-potter
  level: 1
  prompt: In a prayer in Isaiah that calls God our Father and maker, to which material are we compared?
  answer: Clay
  wrong:
    - Gold
    - Wax
    - Stone
  ref: Isaiah 64:7
  keywords: [clay]

- id: isaiah-footstool
  level: 2
  prompt: In Isaiah, God says that heaven is his throne. What is the earth?
  answer: His footstool
  wrong:
    - His garden
    - His vineyard
    - His tent
  ref: Isaiah 66:1
  keywords: [footstool]

- id: isaiah-new-heavens
  level: 2
  prompt: What does God promise, near the end of Isaiah, to create so that former things are forgotten?
  answer: New heavens and a new earth
  wrong:
    - A new ark and a new altar
    - A new sun and a new moon
    - New tablets and a new law
  ref: Isaiah 65:17
  keywords: [new heavens, new earth]

- id: isaiah-father
  level: 3
  prompt: Who was the father of the prophet Isaiah?
  answer: Amoz
  wrong:
    - Hilkiah
    - Buzi
    - Amittai
  ref: Isaiah 1:1
  keywords: [son of Amos]
