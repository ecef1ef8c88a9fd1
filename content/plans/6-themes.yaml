- id: mary
  title: Mary in Scripture
  group: themes
  summary: The Mother of the Lord, from Eden to the crown of stars
  introduction: >-
    The New Testament says little about Mary, and places her at each turning point: the
    Incarnation, the first sign, the Cross and the wait for Pentecost. Several days set a Gospel
    scene beside an older passage in which the Church has learnt to see her foreshadowed.
  days:
    - title: The woman and her offspring
      passages: [Genesis 3:8-20, Galatians 4:4-7]
    - title: A virgin shall conceive
      passages: [Isaiah 7:10-14, Micah 5:1-3]
    - title: Full of grace
      passages: [Zephaniah 3:14-17, Luke 1:26-38]
    - title: The ark in the hill country
      passages: [2 Samuel 6:9-15, Luke 1:39-45]
    - title: The Magnificat
      passages: [1 Samuel 2:1-10, Luke 1:46-56]
    - title: The wife of Joseph
      passages: [Matthew 1:18-25]
    - title: She kept all these things
      passages: [Luke 2:1-20]
    - title: A sword foretold
      passages: [Luke 2:22-35]
    - title: The child and his mother
      passages: [Matthew 2:9-23]
    - title: Three days of searching
      passages: [Luke 2:41-52]
    - title: The wedding at Cana
      passages: [John 2:1-12]
    - title: Hearing the word and keeping it
      passages: [Luke 8:15-21, Luke 11:27-28]
    - title: At the Cross and in the upper room
      passages: [John 19:25-30, Acts 1:12-14]
    - title: Clothed with the sun
      passages: [Revelation 11:19—12:17]

- id: eucharist
  title: The Bread of Life
  group: themes
  summary: The Eucharist, foreshadowed, given and lived
  introduction: >-
    At Mass Christ gives his own Body and Blood under the appearances of bread and wine. These
    readings trace that gift from Melchizedek and the Passover to the upper room and the wedding
    feast of heaven. They suit a time of adoration, or the weeks before a First Communion in the
    family.
  days:
    - title: Melchizedek’s bread and wine
      passages: [Genesis 14:17-20, Psalm 110]
    - title: The Passover lamb
      passages: [Exodus 12:1-14]
    - title: Manna
      passages: [Exodus 16:2-15, Wisdom 16:20-21]
    - title: The blood of the covenant
      passages: [Exodus 24:1-11]
    - title: Food for the journey
      passages: [1 Kings 19:1-8, Psalm 23]
    - title: Wisdom lays her table
      passages: [Proverbs 9:1-6, Isaiah 55:1-3, Malachi 1:11]
    - title: Five barley loaves
      passages: [2 Kings 4:42-44, John 6:1-15]
    - title: The true bread from heaven
      passages: [John 6:22-47]
    - title: Flesh for the life of the world
      passages: [John 6:48-69]
    - title: The upper room
      passages: [Luke 22:7-20]
    - title: Known in the breaking of bread
      passages: [Luke 24:13-35, Acts 2:42-47]
    - title: One bread, one body
      passages: [1 Corinthians 10:16-17, 1 Corinthians 11:17-29]
    - title: Offered once for all
      passages: [Hebrews 9:11-28]
    - title: The supper of the Lamb
      passages: [Revelation 5:6-14, Revelation 19:5-9]

- id: mercy
  title: The Mercy of God
  group: themes
  summary: For coming back, and for learning to forgive
  introduction: >-
    When God tells Moses who he is, he speaks first of mercy. The prophets and the Gospels show
    what that means for particular people, most of whom had given up expecting it. The last days
    turn to the mercy that we owe each other. The plan makes a good preparation for confession.
  days:
    - title: The Lord proclaims his name
      passages: [Exodus 34:1-9]
    - title: As far as east from west
      passages: [Psalm 103]
    - title: A sinner’s prayer
      passages: [Psalm 51]
    - title: A father who cannot let go
      passages: [Hosea 11:1-9, Micah 7:18-20]
    - title: A prophet resents mercy
      passages: [Jonah 3-4]
    - title: He loves all that he made
      passages: [Wisdom 11:22—12:2, Isaiah 55:6-9]
    - title: A doctor for the sick
      passages: [Matthew 9:1-13]
    - title: She loved much
      passages: [Luke 7:36-50]
    - title: The sheep, the coin and the son
      passages: [Luke 15]
    - title: No stone is thrown
      passages: [John 8:1-11]
    - title: Mercy at the last hour
      passages: [Luke 23:33-43]
    - title: The power to forgive
      passages: [John 20:19-23, 2 Corinthians 5:17-21]
    - title: The unforgiving servant
      passages: [Matthew 18:21-35]
    - title: Go and do the same
      passages: [Luke 10:25-37]

- id: women-of-the-bible
  title: Women of the Bible
  group: themes
  summary: Mothers, judges, queens and disciples
  introduction: >-
    The promise often hangs on a woman’s courage: a midwife who disobeys a king, a foreigner who
    will not go home, a queen who enters unbidden. These three weeks go from Sarah’s tent to the
    house churches of Saint Paul.
  days:
    - title: Sarah
      passages: [Genesis 18:1-15, Genesis 21:1-7]
    - title: Hagar
      passages: [Genesis 16, Genesis 21:14-21]
    - title: Rebekah
      passages: ['Genesis 24:10-28, 54-67']
    - title: Shiphrah, Puah and the mother of Moses
      passages: [Exodus 1:15—2:10]
    - title: Rahab
      passages: [Joshua 2]
    - title: Deborah
      passages: [Judges 4]
    - title: Ruth and Naomi
      passages: [Ruth 1, Ruth 4:13-17]
    - title: Hannah
      passages: [1 Samuel 1]
    - title: Abigail
      passages: [1 Samuel 25:2-35]
    - title: The woman of Shunem
      passages: [2 Kings 4:8-37]
    - title: Judith
      passages: [Judith 8:9-27, Judith 13:1-20]
    - title: Esther
      passages: [Esther 4, Esther 7]
    - title: Susanna
      passages: [Daniel 13]
    - title: The mother of seven sons
      passages: [2 Maccabees 7:20-41]
    - title: Mary and Elizabeth
      passages: [Luke 1:26-56]
    - title: The Samaritan woman
      passages: [John 4:5-42]
    - title: The woman who touched his cloak
      passages: [Mark 5:25-34]
    - title: The Canaanite mother
      passages: [Matthew 15:21-28]
    - title: Martha and Mary
      passages: [Luke 10:38-42, John 11:17-35]
    - title: Mary Magdalene
      passages: [Luke 8:1-3, John 20:1-18]
    - title: Lydia, Priscilla and Phoebe
      passages: [Acts 16:11-15, Acts 18:24-28, Romans 16:1-6]
