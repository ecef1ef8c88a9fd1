- id: talmud
  term: Talmud
  topic: scripture
  definition: >-
    The great compilation of rabbinic law and teaching, consisting of the Mishnah, edited about AD
    200, and the later discussion of it called the Gemara. It exists in a Jerusalem and a longer
    Babylonian form. After the Bible it is the central text of Judaism.
  seeAlso: [judaism, rabbi, midrash, law-of-moses]

- id: peshitta
  term: Peshitta
  topic: scripture
  definition: >-
    The standard Bible of the Syriac Churches; the name means “simple” or “common”. Its Old
    Testament was translated from Hebrew about the second century, and its New Testament was in use
    by the fifth. Maronite, Chaldean and other Syriac Catholics inherit it in their liturgies.
  seeAlso: [syriac, maronite-church, chaldean-church]

- id: old-latin-bible
  term: Old Latin Bible
  topic: scripture
  aliases: [Vetus Latina]
  definition: >-
    The collective name for the Latin translations made from Greek before Saint Jerome’s Vulgate,
    from the late second century onward. Their many disagreements led Pope Damasus to ask him for a
    revision. Their wording survives in some chants of the Roman Mass.
  seeAlso: [vulgate, septuagint, ecclesiastical-latin]

- id: infancy-narratives
  term: Infancy narratives
  topic: scripture
  definition: >-
    The first two chapters of Matthew and of Luke, which tell of the birth and childhood of Jesus.
    Matthew follows Joseph and gives the Magi and the flight into Egypt; Luke follows Mary and gives
    the Annunciation and the shepherds. Both affirm the virginal conception and the birth at
    Bethlehem.
  seeAlso: [nativity, annunciation, magi, virgin-birth]

- id: captivity-epistles
  term: Captivity Epistles
  topic: scripture
  aliases: [Prison Epistles]
  definition: >-
    The four letters in which Saint Paul writes as a prisoner to the Ephesians, Philippians,
    Colossians and Philemon. Tradition places them during his house arrest in Rome, about 61 to 63,
    though some scholars suggest Ephesus or Caesarea.
  seeAlso: [letter-to-the-ephesians, letter-to-the-philippians, letter-to-the-colossians, letter-to-philemon]

- id: parallelism
  term: Parallelism
  topic: scripture
  definition: >-
    The chief feature of Hebrew poetry, in which a second line echoes, opposes or completes the
    thought of the first. Because it matches ideas and does not depend on rhyme, it survives
    translation, and it gives the verses of the psalms their two balanced halves.
  seeAlso: [psalms, proverbs, psalmody]

- id: protoevangelium-of-james
  term: Protoevangelium of James
  topic: scripture
  aliases: [Gospel of James]
  definition: >-
    An apocryphal book of the second century about the birth and girlhood of Mary and the birth of
    Jesus. It is the earliest source for her parents’ names, Joachim and Anne, and her presentation
    in the Temple. Though largely legendary and outside Scripture, it shows early belief in her
    lasting virginity.
  seeAlso: [apocrypha, presentation-of-mary, perpetual-virginity]

- id: gospel-of-thomas
  term: Gospel of Thomas
  topic: scripture
  definition: >-
    An apocryphal collection of 114 sayings ascribed to Jesus, probably compiled in the second
    century and found in a Coptic copy at Nag Hammadi in Egypt in 1945. Some resemble Gospel
    sayings; others promise salvation through secret knowledge. It has no account of the Passion,
    and the Church never received it as Scripture.
  seeAlso: [apocrypha, gnosticism, canon-of-scripture]

- id: genesis
  term: Genesis
  topic: scripture
  aliases: [Book of Genesis]
  definition: >-
    The first book of the Bible, whose name means “origin”. Chapters 1 to 11 tell, often in
    figurative language, of creation, the Fall, the Flood and Babel. The rest follows Abraham,
    Isaac, Jacob and Joseph, and God’s promise to bless all nations through their family.
  seeAlso: [creation, fall, abraham, pentateuch]

- id: book-of-exodus
  term: Book of Exodus
  topic: scripture
  definition: >-
    The second book of the Bible. It tells how God called Moses, freed the Israelites from slavery
    in Egypt and made a covenant with them at Sinai, giving the Ten Commandments. It closes with his
    glory filling the newly built Tent of Meeting.
  seeAlso: [exodus, moses, passover, ten-commandments]

- id: leviticus
  term: Leviticus
  topic: scripture
  aliases: [Book of Leviticus]
  definition: >-
    The third book of the Bible, named after the priestly tribe of Levi. It sets out Israel’s laws
    on sacrifice, priesthood, purity and feasts, all under the call to be holy as God is holy. The
    command to love one’s neighbour as oneself comes from it (19:18).
  seeAlso: [levites, ritual-purity, day-of-atonement, pentateuch]

- id: numbers
  term: Numbers
  topic: scripture
  aliases: [Book of Numbers]
  definition: >-
    The fourth book of the Bible, named from its two censuses of the people. It covers Israel’s
    forty years in the wilderness, from Sinai to the plains of Moab, with their repeated rebellions,
    the bronze serpent, the oracles of Balaam and the priestly blessing given to Aaron.
  seeAlso: [pentateuch, bronze-serpent, balaam]

- id: deuteronomy
  term: Deuteronomy
  topic: scripture
  aliases: [Book of Deuteronomy]
  definition: >-
    The fifth book of the Bible, cast as the farewell speeches of Moses before Israel crosses the
    Jordan. Its Greek name means “second law”. It restates the commandments and pleads for
    wholehearted love of God. Jesus answered all three temptations in the desert with words from it.
  seeAlso: [shema, pentateuch, law-of-moses, temptation-of-christ]

- id: book-of-joshua
  term: Book of Joshua
  topic: scripture
  aliases: [Joshua, Josue]
  definition: >-
    The account of Israel’s entry into Canaan under Joshua, the successor of Moses: the crossing of
    the Jordan, the fall of Jericho, the sharing of the land and the covenant at Shechem. Joshua and
    Jesus are forms of one name, and the Fathers saw in him a figure of the Saviour.
  seeAlso: [promised-land, jericho, jordan, caleb]

- id: book-of-judges
  term: Book of Judges
  topic: scripture
  aliases: [Judges]
  definition: >-
    The book that covers the unsettled years between Joshua and the first kings. Time after time
    Israel turns to idols, falls under an enemy and cries for help, and God raises a deliverer.
    These judges, among them Deborah, Gideon and Samson, were chiefly leaders in war.
  seeAlso: [deborah, gideon, samson]

- id: book-of-ruth
  term: Book of Ruth
  topic: scripture
  aliases: [Ruth]
  definition: >-
    A short Old Testament story set in the days of the judges. Ruth, a Moabite widow, refuses to
    leave her mother-in-law Naomi, follows her to Bethlehem and there marries Boaz. So a foreigner
    becomes the great-grandmother of David and an ancestor of Jesus.
  seeAlso: [naomi, boaz, moabites]

- id: books-of-samuel
  term: Books of Samuel
  topic: scripture
  aliases: [1 Samuel, 2 Samuel]
  definition: >-
    Two Old Testament books, originally one, on the beginning of Israel’s monarchy. The first tells
    of Samuel, Saul and the young David; the second of David’s reign, his sin and God’s promise of a
    lasting throne. The Douay-Rheims calls them 1 and 2 Kings.
  seeAlso: [samuel, saul, david, books-of-kings]

- id: books-of-kings
  term: Books of Kings
  topic: scripture
  aliases: [1 Kings, 2 Kings]
  definition: >-
    Two Old Testament books that run from the accession of Solomon, through the division of the
    kingdom, to the fall of Jerusalem in 587 BC. Each king is judged by his loyalty to God, and
    Elijah and Elisha have a large place. The Douay-Rheims calls them 3 and 4 Kings.
  seeAlso: [solomon, elijah, babylonian-exile, books-of-samuel]

- id: books-of-chronicles
  term: Books of Chronicles
  topic: scripture
  aliases: [Paralipomenon, 1 Chronicles, 2 Chronicles]
  definition: >-
    Two books, written after the Exile, that retell sacred history from Adam to the decree of Cyrus
    with special attention to David, the Temple and its worship. Older Catholic Bibles use their
    Greek name, Paralipomenon, meaning “things left out”.
  seeAlso: [books-of-kings, temple, book-of-ezra]

- id: book-of-ezra
  term: Book of Ezra
  topic: scripture
  aliases: [Ezra, Esdras]
  definition: >-
    The account of the Jews’ return from Babylon, the rebuilding of the Temple, and the reforms of
    Ezra, a priest and scribe who restored the Law of Moses to the centre of their life. The
    Douay-Rheims calls it 1 Esdras.
  seeAlso: [book-of-nehemiah, cyrus, zerubbabel]

- id: book-of-nehemiah
  term: Book of Nehemiah
  topic: scripture
  aliases: [Nehemiah, Nehemias]
  definition: >-
    The story, partly in his own words, of the Persian king’s Jewish cupbearer who became governor
    of Judah in 445 BC and rebuilt the walls of Jerusalem in fifty-two days. It includes Ezra’s
    public reading of the Law. The Douay-Rheims also calls it 2 Esdras.
  seeAlso: [book-of-ezra, jerusalem, babylonian-exile]

- id: tobit
  term: Tobit
  topic: scripture
  aliases: [Book of Tobit, Tobias]
  definition: >-
    A deuterocanonical tale of a devout exile in Nineveh who loses his sight. His son Tobias, guided
    by the angel Raphael in disguise, makes a journey, marries the afflicted Sarah and brings home a
    cure. The book commends almsgiving, prayer, burial of the dead and faithful marriage.
  seeAlso: [deuterocanonical-books, archangel, almsgiving]

- id: judith
  term: Judith
  topic: scripture
  aliases: [Book of Judith]
  definition: >-
    A deuterocanonical book and its heroine, a devout widow who saves her besieged town by beheading
    the enemy general Holofernes. The story handles history freely to show God’s victory through the
    weak. The liturgy applies to Our Lady the praises given to Judith by her people.
  seeAlso: [deuterocanonical-books, esther, historical-books]

- id: esther
  term: Esther
  topic: scripture
  aliases: [Book of Esther]
  definition: >-
    An Old Testament book and its heroine, a Jewish queen of Persia who risks her life to save her
    people from the massacre plotted by Haman. It explains the feast of Purim. Catholic Bibles
    include passages preserved in Greek, among them the prayers of Esther and Mordecai.
  seeAlso: [mordecai, purim, deuterocanonical-books]

- id: books-of-maccabees
  term: Books of Maccabees
  topic: scripture
  aliases: [1 Maccabees, 2 Maccabees, Machabees]
  definition: >-
    Two deuterocanonical books, by different authors, on Jewish resistance to Greek persecution in
    the second century BC. The first is a history of Judas Maccabeus and his brothers. The second
    dwells on the martyrs and bears witness to the resurrection of the body and to prayer for the
    dead.
  seeAlso: [judas-maccabeus, antiochus-epiphanes, purgatory, deuterocanonical-books]

- id: job
  term: Job
  topic: scripture
  aliases: [Book of Job]
  definition: >-
    A wisdom book about an upright man who loses his wealth, children and health. His friends insist
    that he must have sinned; Job protests and demands a hearing. God answers from the whirlwind,
    giving no explanation but showing his wisdom in creation, then rebukes the friends and restores
    him.
  seeAlso: [suffering, wisdom-literature, theodicy, leviathan]

- id: psalms
  term: Psalms
  topic: scripture
  aliases: [Book of Psalms, Psalm]
  definition: >-
    The Bible’s book of 150 sung prayers of praise, lament, thanks and trust, many ascribed to
    David. Jesus prayed them, and the Church does so daily at Mass and in the Liturgy of the Hours.
    For most psalms the Greek and Latin number is one lower than the Hebrew, so Psalm 23 is 22 in
    the Douay-Rheims.
  seeAlso: [psalter, david, liturgy-of-the-hours, penitential-psalms]

- id: proverbs
  term: Proverbs
  topic: scripture
  aliases: [Book of Proverbs]
  definition: >-
    An Old Testament collection of short sayings and fatherly advice on work, speech, money,
    friendship and family, gathered under the name of Solomon. It grounds all wisdom in the fear of
    the Lord, pictures Wisdom as a woman inviting guests to her table, and ends by praising a
    capable wife.
  seeAlso: [wisdom-literature, solomon, fear-of-the-lord]

- id: ecclesiastes
  term: Ecclesiastes
  topic: scripture
  aliases: [Qoheleth]
  definition: >-
    A wisdom book in which a teacher called Qoheleth weighs pleasure, toil and learning and finds
    them all as fleeting as breath, since death comes to everyone. He counsels gratitude for simple
    joys and reverence for God. Its best-known passage says that everything has its season.
  seeAlso: [vanitas-vanitatum, wisdom-literature, sirach]

- id: song-of-songs
  term: Song of Songs
  topic: scripture
  aliases: [Canticle of Canticles, Song of Solomon]
  definition: >-
    An Old Testament book of love poems exchanged between a bride and bridegroom; the title means
    “the finest song”. It celebrates human love as good. Jews and Christians have also read it of
    God and Israel, Christ and the Church, and God and the soul.
  seeAlso: [bride-of-christ, spiritual-marriage, wisdom-literature]

- id: book-of-wisdom
  term: Book of Wisdom
  topic: scripture
  aliases: [Wisdom of Solomon]
  definition: >-
    A deuterocanonical book written in Greek, probably at Alexandria in the first century BC, by a
    Jew speaking in the person of Solomon. It praises divine Wisdom and teaches that God made us for
    immortality. Its passage on the souls of the just is often read at funerals.
  seeAlso: [deuterocanonical-books, wisdom-literature, immortality]

- id: sirach
  term: Sirach
  topic: scripture
  aliases: [Ecclesiasticus, Ben Sira]
  definition: >-
    A long deuterocanonical book of practical and religious counsel, written in Hebrew by the
    Jerusalem teacher Ben Sira about 180 BC and put into Greek by his grandson. Its Latin name,
    Ecclesiasticus or “church book”, probably reflects its wide use in Christian instruction.
  seeAlso: [deuterocanonical-books, wisdom-literature, proverbs]

- id: isaiah
  term: Isaiah
  topic: scripture
  aliases: [Isaias]
  definition: >-
    A prophet of Jerusalem in the eighth century BC, and the book that bears his name. It proclaims
    the holiness of God and contains the Emmanuel prophecy and the songs of the Suffering Servant.
    Chapters 40 to 66 are generally ascribed to later prophets of the Exile and return. It is read
    especially in Advent.
  seeAlso: [emmanuel, suffering-servant, major-prophets]

- id: jeremiah
  term: Jeremiah
  topic: scripture
  aliases: [Jeremias]
  definition: >-
    A prophet, called in his youth about 627 BC, who for forty years warned Jerusalem of its coming
    fall and was beaten and imprisoned for it. His book records his anguished prayers and God’s
    promise of a new covenant written on the heart.
  seeAlso: [new-covenant, lamentations, baruch, babylonian-exile]

- id: lamentations
  term: Lamentations
  topic: scripture
  definition: >-
    Five poems mourning the destruction of Jerusalem by the Babylonians in 587 BC, traditionally
    ascribed to Jeremiah. The first four follow the order of the Hebrew alphabet. At their centre
    stands trust in God’s unfailing mercy. The Church has long sung them in Holy Week.
  seeAlso: [jeremiah, tenebrae, babylonian-exile]

- id: baruch
  term: Baruch
  topic: scripture
  definition: >-
    A deuterocanonical book named after the secretary of Jeremiah. It contains the exiles’
    confession of sin, a poem on wisdom that is read at the Easter Vigil, and words of comfort for
    Jerusalem. Its sixth chapter, the Letter of Jeremiah, ridicules idols.
  seeAlso: [jeremiah, deuterocanonical-books, babylonian-exile]

- id: ezekiel
  term: Ezekiel
  topic: scripture
  aliases: [Ezechiel]
  definition: >-
    A priest deported to Babylon in 597 BC who became a prophet among the exiles, and the book of
    his visions. He saw God’s glory leave the Temple, dry bones come to life and a river flow from a
    new sanctuary, and announced God’s gift of a new heart and spirit.
  seeAlso: [babylonian-exile, major-prophets, tetramorph]

- id: daniel
  term: Daniel
  topic: scripture
  aliases: [Book of Daniel]
  definition: >-
    An Old Testament book about a faithful Jew at the court of Babylon. It joins stories, such as
    the fiery furnace and the lions’ den, to visions of God’s kingdom and the resurrection. Most
    scholars date its present form to about 165 BC. Catholic Bibles include the Greek sections,
    among them Susanna.
  seeAlso: [son-of-man, apocalyptic-literature, susanna, benedicite]

- id: hosea
  term: Hosea
  topic: scripture
  aliases: [Osee]
  definition: >-
    A prophet of the northern kingdom in the eighth century BC, whose book stands first among the
    minor prophets. His marriage to the unfaithful Gomer became a picture of God’s wounded,
    persistent love for Israel. Jesus quoted his saying that God desires mercy more than sacrifice.
  seeAlso: [minor-prophets, covenant, baal]

- id: joel
  term: Joel
  topic: scripture
  definition: >-
    A short prophetic book that takes a plague of locusts as a warning of the day of the Lord. Its
    call to fasting and repentance is read on Ash Wednesday, and Saint Peter declared its promise of
    the Spirit poured out on all people fulfilled at Pentecost.
  seeAlso: [day-of-the-lord, pentecost, minor-prophets]

- id: amos
  term: Amos
  topic: scripture
  definition: >-
    A herdsman from Tekoa in Judah, sent about 760 BC to preach in the prosperous northern kingdom.
    Probably the earliest prophet to have a book of his own, he denounced those who cheated the poor
    and declared that God rejects worship offered without justice.
  seeAlso: [minor-prophets, bethel, social-justice]

- id: obadiah
  term: Obadiah
  topic: scripture
  aliases: [Abdias]
  definition: >-
    The shortest book of the Old Testament, a prophecy of twenty-one verses. It condemns Edom for
    gloating over the fall of Jerusalem and preying on a brother nation, and foretells the
    restoration of Zion under the Lord’s rule.
  seeAlso: [edomites, minor-prophets, day-of-the-lord]

- id: jonah
  term: Jonah
  topic: scripture
  aliases: [Jonas]
  definition: >-
    A short book, widely read as a teaching story, about a prophet who flees his mission, is
    swallowed by a great fish, and then resents God’s mercy when Nineveh repents. Jesus made Jonah’s
    three days in the fish a sign of his own burial and Resurrection.
  seeAlso: [nineveh, minor-prophets, typology]

- id: micah
  term: Micah
  topic: scripture
  aliases: [Micheas]
  definition: >-
    A country prophet of Judah in the time of Isaiah, who attacked grasping landowners and corrupt
    leaders. His book foretells a ruler to come from Bethlehem, and sums up what God requires as
    justice, love of mercy and a humble walk with him.
  seeAlso: [bethlehem, minor-prophets, reproaches]

- id: nahum
  term: Nahum
  topic: scripture
  definition: >-
    A prophet of the seventh century BC whose three chapters of vivid poetry announce the fall of
    Nineveh, which came in 612. He presents the end of Assyria’s cruelty as God’s justice and as
    good news for the peoples it had crushed.
  seeAlso: [nineveh, assyria, minor-prophets]

- id: habakkuk
  term: Habakkuk
  topic: scripture
  aliases: [Habacuc]
  definition: >-
    A prophet of about 600 BC who asks God why the violent prosper, and is told to wait, for the
    just will live by faith. Saint Paul builds on that answer in Romans and Galatians. The book ends
    with a canticle of joy in God even when every harvest fails.
  seeAlso: [minor-prophets, faith, justification]

- id: zephaniah
  term: Zephaniah
  topic: scripture
  aliases: [Sophonias]
  definition: >-
    A prophet of Judah in the reign of Josiah. His book warns of a day of wrath, the source of the
    opening of the Dies Irae, but promises that a humble remnant will be spared and calls on
    daughter Zion to rejoice that the Lord is in her midst.
  seeAlso: [day-of-the-lord, remnant, dies-irae]

- id: haggai
  term: Haggai
  topic: scripture
  aliases: [Aggeus]
  definition: >-
    A prophet who in 520 BC roused the Jews returned from exile to rebuild the Temple, which lay in
    ruins while they improved their own houses. His two chapters promise that the new sanctuary will
    have a greater glory than the old.
  seeAlso: [zerubbabel, temple, zechariah]

- id: zechariah
  term: Zechariah
  topic: scripture
  aliases: [Zacharias]
  definition: >-
    A prophet who, with Haggai, encouraged the rebuilding of the Temple. The later chapters of his
    book speak of a humble king on a donkey, thirty pieces of silver and one who is pierced, all
    recalled in the Passion. The father of Saint John the Baptist bears the same name.
  seeAlso: [haggai, palm-sunday, minor-prophets, benedictus]

- id: malachi
  term: Malachi
  topic: scripture
  aliases: [Malachias]
  definition: >-
    The last of the minor prophets, from the fifth century BC; the name means “my messenger”. The
    book rebukes careless priests and faithless husbands and promises Elijah’s return. The Church
    sees the Eucharist foretold in its words about a pure offering made from the sun’s rising to its
    setting.
  seeAlso: [minor-prophets, elijah, sacrifice]

- id: gospel-of-matthew
  term: Gospel of Matthew
  topic: scripture
  definition: >-
    The first book of the New Testament, ascribed by tradition to the apostle who had been a tax
    collector. Written for Christians of Jewish background, it presents Jesus as the Messiah who
    fulfils the Law and the prophets, and gathers his teaching into five discourses. It supplies
    most Sunday Gospels of Year A.
  seeAlso: [sermon-on-the-mount, synoptic-gospels, great-commission, lectionary-cycle]

- id: gospel-of-mark
  term: Gospel of Mark
  topic: scripture
  definition: >-
    The shortest Gospel and probably the earliest, written about 65 to 70. Ancient tradition says
    that Mark recorded the preaching of Saint Peter in Rome. Swift and vivid, it leads to the Cross,
    where a centurion acknowledges Jesus as Son of God. It is read on Sundays in Year B.
  seeAlso: [synoptic-gospels, evangelist, lectionary-cycle]
