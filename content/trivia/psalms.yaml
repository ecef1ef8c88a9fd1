- id: psalms-tree
  level: 1
  prompt: To what does the first psalm compare the man who delights in the law of the Lord?
  answer: A tree by a stream
  wrong:
    - A house built upon rock
    - A city set on a hill
    - A lamp burning in the night
  ref: Psalm 1:2-3
  keywords: [tree, running waters]

- id: psalms-chaff
  level: 2
  prompt: In the first psalm, what are the wicked like?
  answer: Chaff or dust blown by the wind
  wrong:
    - Thorns or briars cut for the fire
    - Frost or snow melted by the sun
    - Sheep or goats lost on the hills
  ref: Psalm 1:4
  keywords: [dust, wind]

- id: psalms-begotten
  level: 2
  prompt: In the second psalm, what does the Lord call the king set over Zion?
  answer: His son
  wrong:
    - His shepherd
    - His right hand
    - His friend
  ref: Psalm 2:6-7
  keywords: [my son]

- id: psalms-infants
  level: 2
  prompt: In a psalm that Jesus quoted in the Temple, from whose mouths does God draw praise?
  answer: Babes and infants
  wrong:
    - Priests and Levites
    - Prophets and kings
    - Widows and orphans
  ref: Psalm 8:3
  keywords: [infants]

- id: psalms-crowned
  level: 2
  prompt: The psalmist asks, “What is man, that thou art mindful of him?” With what has God crowned man?
  answer: Glory and honour
  wrong:
    - Wisdom and strength
    - Peace and plenty
    - Joy and gladness
  ref: Psalm 8:5-6
  keywords: [glory and honour]

- id: psalms-fool
  level: 1
  prompt: According to the Psalms, who says in his heart that there is no God?
  answer: The fool
  wrong:
    - The rich man
    - The mourner
    - The foreigner
  ref: Psalm 14:1
  keywords: [fool, no God]

- id: psalms-apple
  level: 2
  prompt: Asking to be sheltered under God’s wings, the psalmist begs to be kept as what?
  answer: The apple of God’s eye
  wrong:
    - The ring on God’s finger
    - The lamb in God’s arms
    - The arrow in God’s quiver
  ref: Psalm 17:8
  keywords: [apple of thy eye]

- id: psalms-heavens
  level: 1
  prompt: According to the psalmist, what do the heavens proclaim?
  answer: The glory of God
  wrong:
    - The fate of kings
    - The end of the age
    - The sins of mankind
  ref: Psalm 19:2
  keywords: [glory of God]

- id: psalms-honey
  level: 1
  prompt: The psalmist calls the Lord’s judgements more desirable than gold, and sweeter than what?
  answer: Honey
  wrong:
    - New wine
    - Ripe figs
    - Manna
  ref: Psalm 19:10-11
  keywords: [honey]

- id: psalms-forsaken
  level: 1
  prompt: Which of Jesus’ sayings from the cross is the opening of a psalm?
  answer: “My God, why hast thou forsaken me?”
  wrong:
    - “They know not what they do”
    - “Woman, behold thy son”
    - “Thou shalt be with me in paradise”
  ref: Psalm 22:2
  keywords: [forsaken me]

- id: psalms-lots
  level: 1
  prompt: In the psalm of the forsaken sufferer, what do his enemies do with his clothing?
  answer: Cast lots for it
  wrong:
    - Dip it in goat’s blood
    - Burn it in the street
    - Sell it to traders
  ref: Psalm 22:19
  keywords: [cast lots]

- id: psalms-shepherd
  level: 1
  prompt: In the psalm that pictures the Lord as a shepherd, where does he settle the psalmist?
  answer: In a pasture beside water
  wrong:
    - In a high-walled fold
    - In a cave in the hills
    - In the shade of a cedar
  ref: Psalm 23:1-2
  keywords: [pasture, water]

- id: psalms-rod
  level: 1
  prompt: What comforts the psalmist as he walks through the shadow of death?
  answer: The Lord’s rod and staff
  wrong:
    - The Lord’s sword and shield
    - The songs of the angels
    - The light of the morning star
  ref: Psalm 23:4
  keywords: [rod, staff]

- id: psalms-ascend
  level: 2
  prompt: According to the psalmist, who may go up the mountain of the Lord?
  answer: Those with clean hands and a pure heart
  wrong:
    - Those who bring a lamb without blemish
    - Those born of the house of Aaron
    - Those who have fasted for forty days
  ref: Psalm 24:3-4
  keywords: [clean of heart]

- id: psalms-gates
  level: 2
  prompt: For whom does a psalm bid the ancient gates be lifted up?
  answer: The King of glory
  wrong:
    - The returning exiles
    - The Queen of Sheba
    - The high priest
  ref: Psalm 24:7
  keywords: [King of Glory]

- id: psalms-one-thing
  level: 2
  prompt: What is the one thing that the psalmist asks of the Lord and seeks after?
  answer: To live in the Lord’s house all his days
  wrong:
    - To see his children’s children in peace
    - To be given wisdom to judge the people
    - To see the downfall of all his enemies
  ref: Psalm 27:4
  keywords: [dwell in the house]

- id: psalms-cedars
  level: 3
  prompt: In the psalm of the thunderstorm, what does the voice of the Lord break?
  answer: The cedars of Lebanon
  wrong:
    - The ships of Tarshish
    - The walls of Jericho
    - The chariots of Pharaoh
  ref: Psalm 29:3-5
  keywords: [cedars]

- id: psalms-morning
  level: 2
  prompt: The psalmist says that weeping comes in the evening. What comes in the morning?
  answer: Joy
  wrong:
    - Toil
    - Sleep
    - Judgement
  ref: Psalm 30:6
  keywords: [gladness]

- id: psalms-keeper
  level: 1
  prompt: In the psalm that begins with eyes lifted to the mountains, what does the keeper of Israel never do?
  answer: Sleep
  wrong:
    - Hurry
    - Grow old
    - Grow angry
  ref: Psalm 121:1-4
  keywords: [slumber, sleep]

- id: psalms-taste
  level: 1
  prompt: What does the psalmist invite us to taste and see?
  answer: That the Lord is good
  wrong:
    - That the land is rich
    - That wisdom is sweet
    - That the feast is ready
  ref: Psalm 34:9
  keywords: [taste, Lord is sweet]

- id: psalms-sow-in-tears
  level: 1
  prompt: What does a psalm promise to those who sow in tears?
  answer: A joyful harvest
  wrong:
    - A rest from their toil
    - A land without thorns
    - A long and quiet life
  ref: Psalm 126:5
  keywords: [reap in joy]

- id: psalms-betrayer
  level: 2
  prompt: In a psalm that Jesus applied to Judas, who has turned against the psalmist?
  answer: A friend who ate his bread
  wrong:
    - A son who wanted his throne
    - A servant who kept his purse
    - A priest who knew his sins
  ref: Psalm 41:10
  keywords: [ate my bread]

- id: psalms-deer
  level: 1
  prompt: To which thirsty animal does the psalmist compare his soul’s longing for God?
  answer: A deer
  wrong:
    - A camel
    - A lamb
    - An ox
  ref: Psalm 42:2
  keywords: [hart]

- id: psalms-be-still
  level: 1
  prompt: In the Psalms, what does God tell us to do in order to know that he is God?
  answer: Be still
  wrong:
    - Look up
    - Keep watch
    - Draw near
  ref: Psalm 46:11
  keywords: [Be still]

- id: psalms-harps
  level: 2
  prompt: In the psalm of the exiles who wept for Zion, what did they hang on the trees?
  answer: Their instruments
  wrong:
    - Their broken chains
    - Their mourning clothes
    - Their shields and bows
  ref: Psalm 137:1-2
  keywords: [instruments]

- id: psalms-hyssop
  level: 2
  prompt: In the Miserere, with which plant does David ask to be cleansed?
  answer: Hyssop
  wrong:
    - Myrtle
    - Aloe
    - Balsam
  ref: Psalm 51:9
  keywords: [hyssop]

- id: psalms-clean-heart
  level: 1
  prompt: What does the repentant David ask God to create in him?
  answer: A clean heart
  wrong:
    - A wise mind
    - A truthful tongue
    - A listening ear
  ref: Psalm 51:12
  keywords: [clean heart]

- id: psalms-sacrifice
  level: 1
  prompt: According to the Miserere, which sacrifice will God not despise?
  answer: A contrite heart
  wrong:
    - A lamb without blemish
    - The first of the harvest
    - A poor man’s dove
  ref: Psalm 51:18-19
  keywords: [contrite]

- id: psalms-dove
  level: 2
  prompt: The psalmist longs to fly away and be at rest. Which bird’s wings does he wish for?
  answer: A dove’s
  wrong:
    - An eagle’s
    - A swallow’s
    - A stork’s
  ref: Psalm 55:7
  keywords: [dove]

- id: psalms-kings
  level: 3
  prompt: In the psalm sung at the Epiphany, the kings of the islands bring gifts along with the kings of which place?
  answer: Tarshish
  wrong:
    - Nineveh
    - Damascus
    - Babylon
  ref: Psalm 72:10
  keywords: [Tharsis]

- id: psalms-angels-bread
  level: 2
  prompt: What does a psalm about Israel’s years in the desert call the manna?
  answer: The bread of angels
  wrong:
    - The bread of affliction
    - The bread of the Presence
    - The bread of tears
  ref: Psalm 78:24-25
  keywords: [bread of angels]

- id: psalms-vine
  level: 3
  prompt: A psalm pictures Israel as a plant that God brought out of Egypt. Which plant?
  answer: A vine
  wrong:
    - A fig tree
    - A palm
    - An olive tree
  ref: Psalm 80:9
  keywords: [vineyard out of Egypt]

- id: psalms-sparrow
  level: 3
  prompt: In the psalm of longing for God’s courts, which bird has found a home by his altars?
  answer: The sparrow
  wrong:
    - The raven
    - The stork
    - The pelican
  ref: Psalm 84:2-4
  keywords: [sparrow]

- id: psalms-kiss
  level: 3
  prompt: In the psalmist’s picture of salvation, which two have kissed?
  answer: Justice and peace
  wrong:
    - Wisdom and might
    - Heaven and earth
    - Faith and hope
  ref: Psalm 85:11
  keywords: [justice and peace]

- id: psalms-thousand-years
  level: 2
  prompt: According to the psalmist, what are a thousand years like in God’s sight?
  answer: Yesterday, now past
  wrong:
    - A single harvest
    - The life of a man
    - One turn of a millstone
  ref: Psalm 90:4
  keywords: [yesterday]

- id: psalms-moses
  level: 3
  prompt: The psalm that calls the Lord our refuge in every generation, before the mountains were made, is titled as whose prayer?
  answer: Moses’
  wrong:
    - Solomon’s
    - Asaph’s
    - Hezekiah’s
  ref: Psalm 90:1-2
  keywords: [Moses]

- id: psalms-lifespan
  level: 2
  prompt: What does the psalmist give as the span of our life?
  answer: Seventy or eighty years
  wrong:
    - Fifty or sixty years
    - Ninety or a hundred years
    - A hundred and twenty years
  ref: Psalm 90:10
  keywords: [threescore and ten, fourscore]

- id: psalms-angels
  level: 1
  prompt: According to the psalm, who will bear you up lest you strike your foot against a stone?
  answer: God’s angels
  wrong:
    - Your brothers
    - The holy prophets
    - The four winds
  ref: Psalm 91:11-12
  keywords: [angels]

- id: psalms-harden
  level: 2
  prompt: What does the psalmist warn us not to do if today we hear God’s voice?
  answer: Harden our hearts
  wrong:
    - Hide our faces
    - Ask for a sign
    - Look behind us
  ref: Psalm 95:7-8
  keywords: [harden not your hearts]

- id: psalms-east-west
  level: 2
  prompt: How far, says the psalmist, has God removed our sins from us?
  answer: As far as east is from west
  wrong:
    - As far as Dan is from Beersheba
    - As far as Egypt is from Zion
    - As far as the sun is from the moon
  ref: Psalm 103:12
  keywords: [east, west]

- id: psalms-wine
  level: 2
  prompt: In the great psalm of creation, what does God give to gladden the human heart?
  answer: Wine
  wrong:
    - Music
    - Sunlight
    - Honey
  ref: Psalm 104:14-15
  keywords: [wine]

- id: psalms-melchizedek
  level: 2
  prompt: In the Psalms, the Lord swears that the king is a priest for ever in the manner of whom?
  answer: Melchizedek
  wrong:
    - Aaron
    - Zadok
    - Phinehas
  ref: Psalm 110:4
  keywords: [Melchisedech]

- id: psalms-cornerstone
  level: 1
  prompt: According to the psalm, what became of the stone that the builders rejected?
  answer: It became the cornerstone
  wrong:
    - It was ground into dust
    - It was set up as an altar
    - It sealed the king’s tomb
  ref: Psalm 118:22
  keywords: [head of the corner]

- id: psalms-lamp
  level: 1
  prompt: What does the psalmist call a lamp for his feet and a light for his path?
  answer: God’s word
  wrong:
    - God’s angel
    - His conscience
    - His father’s advice
  ref: Psalm 119:105
  keywords: [word is a lamp]

- id: psalms-builders
  level: 1
  prompt: According to the psalm, when do the builders of a house labour in vain?
  answer: When the Lord does not build it
  wrong:
    - When they lay it upon sand
    - When they work on the Sabbath
    - When they do not count the cost
  ref: Psalm 127:1
  keywords: [Unless the Lord build]

- id: psalms-arrows
  level: 3
  prompt: A psalm calls children a gift from the Lord. To what in a warrior’s hand does it compare them?
  answer: Arrows
  wrong:
    - Spears
    - Sling stones
    - Banners
  ref: Psalm 127:3-4
  keywords: [arrows]

- id: psalms-depths
  level: 1
  prompt: From where does the psalmist cry to the Lord in the De profundis?
  answer: The depths
  wrong:
    - The mountain top
    - The Temple gate
    - The desert
  ref: Psalm 130:1
  keywords: [depths]

- id: psalms-unity
  level: 3
  prompt: To what does the psalmist compare brothers living together in unity?
  answer: Oil running down Aaron’s beard
  wrong:
    - Water flowing from the rock
    - Incense rising from the altar
    - Manna falling around the camp
  ref: Psalm 133:1-2
  keywords: [beard of Aaron]

- id: psalms-babylon
  level: 1
  prompt: By the rivers of which place did the exiles sit and weep as they remembered Zion?
  answer: Babylon
  wrong:
    - Egypt
    - Damascus
    - Nineveh
  ref: Psalm 137:1
  keywords: [Babylon]

- id: psalms-incense
  level: 2
  prompt: Lifting up his hands like an evening sacrifice, the psalmist asks that his prayer be like what?
  answer: Incense
  wrong:
    - A trumpet
    - Morning dew
    - An arrow
  ref: Psalm 141:2
  keywords: [incense]

- id: psalms-last
  level: 2
  prompt: In its closing words, whom does the last psalm call on to praise the Lord?
  answer: Everything that breathes
  wrong:
    - The priests in the Temple
    - The kings of the earth
    - The twelve tribes of Israel
  ref: Psalm 150:5-6
  keywords: [every spirit]
