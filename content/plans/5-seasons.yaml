- id: advent
  title: Advent with the Prophets
  group: seasons
  summary: From December 1 to Christmas Eve
  introduction: >-
    For sixteen days the prophets, and Isaiah above all, describe the one who is to come. From
    December 17, as at Mass, the Gospels take up the story of the months before his birth. Start on
    December 1 and the last reading falls on Christmas Eve.
  days:
    - title: Swords into ploughshares
      passages: [Isaiah 2:1-5, Romans 13:11-14]
    - title: Stay awake
      passages: [Isaiah 63:16—64:7, Mark 13:33-37]
    - title: The first promise
      passages: [Genesis 3:8-20]
    - title: A sceptre and a star
      passages: [Genesis 49:8-12, Numbers 24:15-19]
    - title: A house for David
      passages: [2 Samuel 7:1-17]
    - title: The sign of Emmanuel
      passages: [Isaiah 7:1-14]
    - title: A great light
      passages: [Isaiah 9:1-6, Psalm 27]
    - title: The root of Jesse
      passages: [Isaiah 11:1-10, Isaiah 12]
    - title: A feast on the mountain
      passages: [Isaiah 25:1-9]
    - title: The desert will flower
      passages: [Isaiah 35, Matthew 11:2-6]
    - title: Comfort for the exiles
      passages: [Isaiah 40:1-11]
    - title: Dew from above
      passages: [Isaiah 45:5-8, Psalm 85]
    - title: The just branch
      passages: [Jeremiah 23:1-8, Psalm 72]
    - title: Little Bethlehem
      passages: [Micah 5:1-3, Psalm 80]
    - title: Rejoice, daughter of Zion
      passages: [Zephaniah 3:14-20, Philippians 4:4-7]
    - title: The messenger
      passages: [Malachi 3:1-4, Luke 3:1-18]
    - title: The generations
      passages: [Matthew 1:1-17]
    - title: Zechariah at the altar
      passages: [Luke 1:5-25]
    - title: The Annunciation
      passages: [Luke 1:26-38]
    - title: The Visitation
      passages: [Song of Songs 2:8-14, Luke 1:39-45]
    - title: Mary’s song
      passages: [1 Samuel 2:1-10, Luke 1:46-56]
    - title: Joseph’s dream
      passages: [Matthew 1:18-25]
    - title: His name is John
      passages: [Luke 1:57-66]
    - title: The dawn from on high
      passages: [Luke 1:67-80, Isaiah 62:1-5]

- id: christmas
  title: The Twelve Days of Christmas
  group: seasons
  summary: From Christmas Day to Twelfth Night
  introduction: >-
    The Church is only beginning to keep Christmas when the shops have finished. Start on December
    25, and these readings meet Saint Stephen, Saint John, the Holy Innocents and the Mother of God
    on their own days, and bring you to Bethlehem with the Magi on January 5.
  days:
    - title: The Nativity
      passages: [Luke 2:1-20]
    - title: Saint Stephen
      passages: [Acts 6:8-15, Acts 7:54-60]
    - title: Saint John
      passages: [1 John 1:1—2:2]
    - title: The Holy Innocents
      passages: [Matthew 2:13-23, Jeremiah 31:15-17]
    - title: Simeon and Anna
      passages: [Luke 2:22-40]
    - title: The family at Nazareth
      passages: [Luke 2:41-52, Colossians 3:12-17]
    - title: The Word among us
      passages: [John 1:1-18]
    - title: Born of a woman
      passages: [Numbers 6:22-27, Galatians 4:1-7]
    - title: God has spoken by his Son
      passages: [Hebrews 1]
    - title: The name above every name
      passages: [Philippians 2:1-11, Psalm 8]
    - title: Nations come to the light
      passages: [Isaiah 60]
    - title: Gold, frankincense and myrrh
      passages: [Matthew 2:1-12]

- id: lent
  title: The Road through Lent
  group: seasons
  summary: From Ash Wednesday to Holy Saturday, with the Sundays
  introduction: >-
    The first days are a call to prayer, fasting and almsgiving. The weeks that follow go through
    the desert with Israel, dwell on repentance and baptism, and turn towards the suffering
    Servant. Start on Ash Wednesday, and the last seven readings fall in Holy Week.
  days:
    - title: Return with all your heart
      passages: [Joel 2:12-18, 'Matthew 6:1-6, 16-18']
    - title: Choose life
      passages: [Deuteronomy 30:11-20, Luke 9:22-25]
    - title: The fast that God wants
      passages: [Isaiah 58]
    - title: A father’s advice on alms
      passages: [Tobit 4:5-11, Mark 12:41-44]
    - title: Forty days in the desert
      passages: [Matthew 4:1-11, Psalm 91]
    - title: Bread for one day
      passages: [Exodus 16:1-21]
    - title: Water from the rock
      passages: [Exodus 17:1-7, Psalm 95]
    - title: The ten words
      passages: [Exodus 20:1-21]
    - title: The golden calf
      passages: [Exodus 32:1-20]
    - title: The bronze serpent
      passages: [Numbers 21:4-9, John 3:14-21]
    - title: Remember the road
      passages: [Deuteronomy 8]
    - title: A glimpse of glory
      passages: [Matthew 17:1-9, 2 Peter 1:16-19]
    - title: Nathan’s parable
      passages: [2 Samuel 12:1-13]
    - title: A clean heart
      passages: [Psalm 51]
    - title: Nineveh repents
      passages: [Jonah 3]
    - title: The beggar at the gate
      passages: [Luke 16:19-31]
    - title: Scarlet made white
      passages: [Isaiah 1:10-20]
    - title: A father and two sons
      passages: [Luke 15:11-32]
    - title: Living water
      passages: [John 4:5-42]
    - title: Naaman washes in the Jordan
      passages: [2 Kings 5:1-15]
    - title: Through the flood
      passages: [Genesis 9:8-17, 1 Peter 3:18-22]
    - title: Through the sea
      passages: [Exodus 14:10-31]
    - title: A heart of flesh
      passages: [Ezekiel 36:22-28, Jeremiah 31:31-34]
    - title: Buried with Christ
      passages: [Romans 6:1-14]
    - title: Clothed anew
      passages: [Colossians 3:1-17]
    - title: Eyes opened
      passages: [John 9]
    - title: Children of light
      passages: [Ephesians 4:25—5:14]
    - title: Guarding the tongue
      passages: [James 3]
    - title: Love for enemies
      passages: [Matthew 5:38-48]
    - title: What the Lord requires
      passages: [Micah 6:1-8]
    - title: The least of his brethren
      passages: [Matthew 25:31-46]
    - title: The greatest of these
      passages: [1 Corinthians 13]
    - title: Lazarus, come out
      passages: [John 11:1-45]
    - title: One man for the people
      passages: [John 11:46-57]
    - title: The just man is put to the test
      passages: [Wisdom 2:12-24]
    - title: A prophet in the stocks
      passages: [Jeremiah 20:1-13]
    - title: The gentle Servant
      passages: [Isaiah 42:1-9, Isaiah 49:1-6]
    - title: A priest who knows our weakness
      passages: [Hebrews 4:14—5:10]
    - title: The cup that he must drink
      passages: [Mark 10:32-45]
    - title: Palm Sunday
      passages: [Matthew 21:1-11, Philippians 2:5-11]
    - title: The anointing at Bethany
      passages: [John 12:1-11]
    - title: The hour has come
      passages: [John 12:20-36]
    - title: Thirty pieces of silver
      passages: [Isaiah 50:4-9, Matthew 26:14-25]
    - title: Holy Thursday
      passages: [John 13:1-17, 1 Corinthians 11:23-26]
    - title: Good Friday
      passages: [Isaiah 52:13—53:12, John 19:16-37]
    - title: Holy Saturday
      passages: [John 19:38-42, Lamentations 3:19-33]

- id: easter
  title: The Fifty Days of Easter
  group: seasons
  summary: From the empty tomb, through Acts, to Pentecost
  introduction: >-
    The octave is spent with those who saw the risen Lord. Then, as at Mass in this season, the
    Acts of the Apostles shows what became of them. Start on Easter Sunday: the Ascension falls on
    the fortieth day, and nine days on the Holy Spirit lead to Pentecost.
  days:
    - title: The empty tomb
      passages: [John 20:1-10, Psalm 118]
    - title: The women and the guards
      passages: [Matthew 28:1-15]
    - title: Mary Magdalene
      passages: [John 20:11-18]
    - title: The road to Emmaus
      passages: [Luke 24:13-35]
    - title: Flesh and bones
      passages: [Luke 24:36-49]
    - title: By the lake
      passages: [John 21:1-19]
    - title: The witnesses
      passages: [1 Corinthians 15:1-22]
    - title: Thomas
      passages: [John 20:19-31]
    - title: The first believers
      passages: [Acts 2:22-47]
    - title: At the Beautiful Gate
      passages: [Acts 3]
    - title: No other name
      passages: [Acts 4]
    - title: Gamaliel’s counsel
      passages: [Acts 5:12-42]
    - title: Seven are chosen
      passages: [Acts 6]
    - title: The first martyr
      passages: [Acts 7:44—8:3]
    - title: The shepherd lives
      passages: [John 10:1-18, Psalm 23]
    - title: Philip and the Ethiopian
      passages: [Acts 8:4-40]
    - title: The road to Damascus
      passages: [Acts 9]
    - title: Cornelius
      passages: [Acts 10]
    - title: First called Christians
      passages: [Acts 11]
    - title: Peter’s chains
      passages: [Acts 12]
    - title: Paul and Barnabas set out
      passages: [Acts 13]
    - title: A living hope
      passages: [1 Peter 1]
    - title: Mistaken for gods
      passages: [Acts 14]
    - title: The council of Jerusalem
      passages: [Acts 15]
    - title: Lydia and the jailer
      passages: [Acts 16]
    - title: The unknown God
      passages: [Acts 17]
    - title: Tentmakers in Corinth
      passages: [Acts 18]
    - title: Uproar in Ephesus
      passages: [Acts 19]
    - title: The Lamb who was slain
      passages: [Revelation 5]
    - title: Farewell at Miletus
      passages: [Acts 20]
    - title: Arrest in the Temple
      passages: [Acts 21]
    - title: An appeal to Caesar
      passages: [Acts 25]
    - title: Before King Agrippa
      passages: [Acts 26]
    - title: Shipwreck
      passages: [Acts 27]
    - title: Rome at last
      passages: [Acts 28]
    - title: All things new
      passages: [Revelation 21]
    - title: The body that will rise
      passages: [1 Corinthians 15:35-58]
    - title: The things above
      passages: [Colossians 3:1-17]
    - title: At the right hand
      passages: [Psalm 110, Ephesians 1:15-23]
    - title: The Ascension
      passages: [Acts 1:1-14, Psalm 47]
    - title: The breath of creation
      passages: [Psalm 104]
    - title: The seventy elders
      passages: ['Numbers 11:16-17, 24-30']
    - title: Another Advocate
      passages: [John 14:15-31]
    - title: The seven gifts
      passages: [Isaiah 11:1-9, Isaiah 61:1-3]
    - title: Dry bones
      passages: [Ezekiel 37:1-14]
    - title: The Spirit of adoption
      passages: [Romans 8:1-27]
    - title: Many gifts, one body
      passages: [1 Corinthians 12]
    - title: The fruit of the Spirit
      passages: [Galatians 5:13-26]
    - title: On all flesh
      passages: [Joel 3:1-5, John 7:37-39]
    - title: Pentecost
      passages: [Acts 2:1-21]
