- id: bible
  term: Bible
  topic: scripture
  aliases: [Sacred Scripture, Holy Scripture, Scripture]
  definition: >-
    The collection of books that the Church receives as inspired by the Holy Spirit and therefore as
    the written word of God. The Catholic Bible has seventy-three: forty-six form the Old Testament
    and twenty-seven the New. Composed over about a thousand years in Hebrew, Aramaic and Greek,
    they are read as one whole with Christ at its centre, within the Church’s living Tradition.
  seeAlso: [old-testament, new-testament, inspiration, tradition]

- id: old-testament
  term: Old Testament
  topic: scripture
  definition: >-
    The forty-six books of the Bible written before Christ, which tell of creation and of God’s
    covenant with Israel. They are grouped as the Pentateuch, the historical books, the wisdom books
    and the prophets. The Church holds that they prepare for the Gospel and keep their own lasting
    value, since God has never revoked that covenant.
  seeAlso: [pentateuch, deuterocanonical-books, typology, covenant]

- id: new-testament
  term: New Testament
  topic: scripture
  definition: >-
    The twenty-seven books of the Bible that come from the apostles and their circle: four Gospels,
    the Acts of the Apostles, twenty-one letters and the Book of Revelation. They were written in
    Greek, from about the year 50 onward. Testament here means covenant.
  seeAlso: [gospel, epistle, new-covenant, old-testament]

- id: canon-of-scripture
  term: Canon of Scripture
  topic: scripture
  aliases: [Biblical canon]
  definition: >-
    The list of books that the Church recognises as inspired, from a Greek word for a measuring rod.
    It was discerned gradually from apostolic Tradition and use in worship. Councils at Hippo in 393
    and Carthage in 397 gave the present list, and the Council of Trent defined it in 1546.
  seeAlso: [deuterocanonical-books, apocrypha, council-of-trent, councils-of-carthage]

- id: deuterocanonical-books
  term: Deuterocanonical books
  topic: scripture
  aliases: [Deuterocanon]
  definition: >-
    Seven books of the Catholic Old Testament that are absent from the Jewish and Protestant canons:
    Tobit, Judith, Wisdom, Sirach, Baruch and 1 and 2 Maccabees, to which parts of Esther and Daniel
    are added. The name, “of the second canon”, means that their place was once debated. They are as
    fully inspired as the rest.
  seeAlso: [canon-of-scripture, septuagint, apocrypha]

- id: apocrypha
  term: Apocrypha
  topic: scripture
  aliases: [Apocryphal books]
  definition: >-
    Ancient writings that resemble biblical books or bear biblical names but lie outside the canon,
    such as the Book of Enoch and the Gospel of Thomas. The word is Greek for “hidden things”.
    Protestants use it differently, for the books that Catholics call deuterocanonical and a few
    others.
  seeAlso: [deuterocanonical-books, gospel-of-thomas, protoevangelium-of-james]

- id: inspiration
  term: Inspiration
  topic: scripture
  aliases: [Biblical inspiration]
  definition: >-
    The action of the Holy Spirit on the writers of the Bible, by which their books have God as
    their author. It was no mere dictation: they were true authors, using their own minds, sources
    and styles, and yet what they set down was exactly what God intended. It extends to every book
    of the canon in all its parts (Catechism 105–106).
  seeAlso: [inerrancy, dei-verbum, word-of-god, canon-of-scripture]

- id: inerrancy
  term: Inerrancy
  topic: scripture
  aliases: [Biblical inerrancy]
  definition: >-
    The freedom of Scripture from error, which follows from its inspiration. Whatever the sacred
    writers really assert, the Holy Spirit asserts, so the Bible reliably teaches the truth that God
    wished recorded for our salvation. To find what a writer asserts, one must attend to his
    purpose, his literary form and the ways of speaking of his day.
  seeAlso: [inspiration, literary-genre, dei-verbum, biblical-fundamentalism]

- id: word-of-god
  term: Word of God
  topic: scripture
  definition: >-
    First of all the eternal Son, in whom the Father expresses himself completely and who became man
    in Jesus. The phrase also means all that God has revealed, handed on in Scripture and Tradition
    together. The Bible is called the word of God because it is that revelation written under
    inspiration.
  seeAlso: [logos, revelation, tradition, bible]

- id: pentateuch
  term: Pentateuch
  topic: scripture
  aliases: [Torah, Five Books of Moses]
  definition: >-
    The first five books of the Bible: Genesis, Exodus, Leviticus, Numbers and Deuteronomy. Jews
    call them the Torah, meaning instruction or law. They run from creation to the death of Moses,
    whose name they traditionally bear, though they reached their present form over many centuries.
  seeAlso: [law-of-moses, genesis, documentary-hypothesis, moses]

- id: historical-books
  term: Historical books
  topic: scripture
  definition: >-
    The sixteen Old Testament books from Joshua to Maccabees, which follow Israel from the entry
    into Canaan through monarchy and exile to the second century BC. They judge events by
    faithfulness to the covenant. The group includes Tobit, Judith and Esther, which treat history
    freely in order to teach.
  seeAlso: [book-of-joshua, books-of-kings, books-of-maccabees, literary-genre]

- id: wisdom-literature
  term: Wisdom literature
  topic: scripture
  aliases: [Wisdom books, Sapiential books]
  definition: >-
    The Old Testament writings that reflect on how to live well before God, and on suffering, love
    and death. Catholic Bibles group seven books under this name: Job, Psalms, Proverbs,
    Ecclesiastes, the Song of Songs, Wisdom and Sirach. Most are in verse.
  seeAlso: [proverbs, job, book-of-wisdom, fear-of-the-lord]

- id: major-prophets
  term: Major prophets
  topic: scripture
  definition: >-
    Isaiah, Jeremiah, Ezekiel and Daniel, called major because of the length of their books.
    Lamentations and Baruch are placed with Jeremiah. The Jewish Bible counts only the first three
    among the prophets and puts Daniel with the Writings.
  seeAlso: [isaiah, jeremiah, ezekiel, minor-prophets]

- id: minor-prophets
  term: Minor prophets
  topic: scripture
  aliases: [Book of the Twelve]
  definition: >-
    The twelve shorter prophetic books: Hosea, Joel, Amos, Obadiah, Jonah, Micah, Nahum, Habakkuk,
    Zephaniah, Haggai, Zechariah and Malachi. Minor refers only to their length. They were copied
    together on one scroll, and Jews count them as a single book.
  seeAlso: [major-prophets, prophet, hosea, amos]

- id: gospel
  term: Gospel
  topic: scripture
  aliases: [Good News]
  definition: >-
    The good news of salvation in Jesus Christ, and so each of the four inspired accounts of his
    life, teaching, death and Resurrection, by Matthew, Mark, Luke and John. The Church holds that
    they faithfully hand on what he did and taught, and gives them first place in Scripture. At Mass
    the people stand while a deacon or priest proclaims the Gospel.
  seeAlso: [evangelist, synoptic-gospels, gospel-of-john, book-of-the-gospels]

- id: synoptic-gospels
  term: Synoptic Gospels
  topic: scripture
  aliases: [Synoptics]
  definition: >-
    Matthew, Mark and Luke, which share so much in outline and wording that they can be set in
    parallel columns and “seen together”, as the Greek name suggests. How they are related is called
    the synoptic problem. Most scholars think that Mark was written first and used by the other two.
  seeAlso: [q-source, gospel-of-mark, gospel-of-john]

- id: epistle
  term: Epistle
  topic: scripture
  definition: >-
    A letter, especially one of the twenty-one in the New Testament. Thirteen bear the name of Saint
    Paul; the others are Hebrews and the seven Catholic Epistles. In the older form of Mass the word
    names the reading before the Gospel, whatever book it comes from.
  seeAlso: [catholic-epistles, pastoral-epistles, second-reading]

- id: catholic-epistles
  term: Catholic Epistles
  topic: scripture
  aliases: [General Epistles, Catholic Letters]
  definition: >-
    The seven New Testament letters that bear the names of James, Peter, John and Jude. They are
    called catholic, meaning general, because most are addressed to Christians at large, whereas
    Saint Paul wrote to particular churches and persons.
  seeAlso: [letter-of-james, letters-of-peter, letters-of-john, letter-of-jude]

- id: pastoral-epistles
  term: Pastoral Epistles
  topic: scripture
  aliases: [Pastoral Letters]
  definition: >-
    The two letters to Timothy and the letter to Titus, so named because they advise pastors on
    sound teaching and the choice of bishops, presbyters and deacons. They bear Saint Paul’s name.
    Many scholars ascribe them to a disciple of his, a question that does not affect their
    inspiration.
  seeAlso: [letters-to-timothy, letter-to-titus, epistle]

- id: apocalyptic-literature
  term: Apocalyptic literature
  topic: scripture
  definition: >-
    A kind of Jewish and Christian writing that discloses God’s plan for history through visions,
    angels, strange beasts and symbolic numbers. It flourished from about 200 BC to AD 200, often to
    encourage the persecuted. Daniel and Revelation are the chief biblical examples. The Greek word
    means unveiling.
  seeAlso: [daniel, book-of-revelation, literary-genre, eschatology]

- id: septuagint
  term: Septuagint
  topic: scripture
  aliases: [LXX]
  definition: >-
    The translation of the Old Testament into Greek, begun by Jews of Alexandria in the third
    century BC. Its name, from the Latin for seventy, recalls the legend of its seventy or
    seventy-two translators. It includes the deuterocanonical books and is the version that New
    Testament writers most often quote.
  seeAlso: [deuterocanonical-books, masoretic-text, koine-greek]

- id: vulgate
  term: Vulgate
  topic: scripture
  aliases: [Latin Vulgate]
  definition: >-
    The Latin Bible, largely translated or revised by Saint Jerome between 382 and about 405, which
    became the common version of the West. The Council of Trent declared it authoritative for public
    use. A revision, the Nova Vulgata of 1979, is now the Church’s official Latin text.
  seeAlso: [old-latin-bible, douay-rheims-bible, council-of-trent]

- id: douay-rheims-bible
  term: Douay-Rheims Bible
  topic: scripture
  aliases: [Douay Bible, Douai Bible]
  definition: >-
    The English translation of the Vulgate made by Catholic exiles, chiefly Gregory Martin. The New
    Testament appeared at Rheims in 1582 and the Old at Douai in 1609–10. As revised by Bishop
    Challoner in the eighteenth century it long served English-speaking Catholics. It keeps the
    Latin forms of names and numbering of the psalms.
  seeAlso: [vulgate, psalms, bible]

- id: masoretic-text
  term: Masoretic Text
  topic: scripture
  definition: >-
    The standard Hebrew text of the Jewish Scriptures. Scholars called Masoretes, working from about
    the seventh to the tenth century, guarded the inherited consonants with great care and added
    signs for vowels and chanting. Most modern translations of the Old Testament start from it.
  seeAlso: [hebrew, septuagint, dead-sea-scrolls]

- id: dead-sea-scrolls
  term: Dead Sea Scrolls
  topic: scripture
  aliases: [Qumran scrolls]
  definition: >-
    Remains of some nine hundred Jewish manuscripts found in caves near Qumran between about 1947
    and 1956. Dating from the third century BC to the first century AD, they include the oldest
    known copies of most Old Testament books, along with the rules and hymns of a strict religious
    community.
  seeAlso: [essenes, dead-sea, masoretic-text]

- id: hebrew
  term: Hebrew
  topic: scripture
  definition: >-
    The Semitic language of ancient Israel and of most of the Old Testament, written from right to
    left in an alphabet of twenty-two consonants. Amen, alleluia and hosanna have passed from it
    into the liturgy. The Bible also uses Hebrews as an early name for the Israelites.
  seeAlso: [aramaic, masoretic-text, amen]

- id: aramaic
  term: Aramaic
  topic: scripture
  definition: >-
    A language akin to Hebrew, widespread in the Near East under the Persian Empire and the everyday
    speech of Jesus. Parts of Ezra and Daniel are written in it. The Gospels keep a few of his
    Aramaic words, including Abba, Talitha cumi and Peter’s name, Cephas.
  seeAlso: [hebrew, abba, targum, syriac]

- id: koine-greek
  term: Koine Greek
  topic: scripture
  aliases: [Biblical Greek]
  definition: >-
    The “common” form of Greek spoken around the eastern Mediterranean after the conquests of
    Alexander the Great. It is the language of the Septuagint and the whole New Testament, and the
    Church of Rome itself worshipped in it before turning to Latin.
  seeAlso: [septuagint, new-testament, kyrie]

- id: exegesis
  term: Exegesis
  topic: scripture
  definition: >-
    The work of drawing out the meaning of a biblical passage by studying its language, form and
    setting. Catholic exegesis seeks what the human author meant, and also reads his words in the
    light of the whole Bible, the Church’s Tradition and the rest of the faith.
  seeAlso: [hermeneutics, senses-of-scripture, historical-critical-method, analogy-of-faith]

- id: hermeneutics
  term: Hermeneutics
  topic: scripture
  definition: >-
    The study of the principles by which texts, and the Bible especially, are rightly interpreted.
    Where exegesis explains a particular passage, hermeneutics asks how such explaining should be
    done, and how words from a distant age can speak to a reader now.
  seeAlso: [exegesis, senses-of-scripture, dei-verbum]

- id: senses-of-scripture
  term: Senses of Scripture
  topic: scripture
  aliases: [Four senses of Scripture]
  definition: >-
    The levels of meaning that the Church finds in the Bible. The literal sense is what the words
    themselves convey. On it rests the spiritual sense, in which the things and events described are
    also signs: of Christ (allegorical), of right living (moral) and of eternal life (anagogical).
    See Catechism 115–118.
  seeAlso: [literal-sense, allegorical-sense, moral-sense, anagogical-sense]

- id: literal-sense
  term: Literal sense
  topic: scripture
  definition: >-
    The meaning that the inspired author expressed by his words, on which every other sense of
    Scripture depends. It differs from literalism, since it respects figures of speech: when a psalm
    calls God a rock, the literal sense is that he is a sure refuge.
  seeAlso: [senses-of-scripture, literary-genre, exegesis]

- id: allegorical-sense
  term: Allegorical sense
  topic: scripture
  definition: >-
    The spiritual sense by which persons and events in Scripture point to Christ and his Church. The
    manna in the desert, for example, foreshadows the Eucharist. Saint Paul reads the story of Sarah
    and Hagar in this way in Galatians 4.
  seeAlso: [senses-of-scripture, typology, sensus-plenior]

- id: moral-sense
  term: Moral sense
  topic: scripture
  aliases: [Tropological sense]
  definition: >-
    The spiritual sense by which the events of Scripture teach Christians how to act. Thus Saint
    Paul takes the clearing out of old leaven at Passover as a call to be rid of malice and to live
    sincerely (1 Corinthians 5:7-8).
  seeAlso: [senses-of-scripture, allegorical-sense, lectio-divina]

- id: anagogical-sense
  term: Anagogical sense
  topic: scripture
  aliases: [Anagogy]
  definition: >-
    The spiritual sense by which things in Scripture signify eternal life, from a Greek word for
    leading upward. Read in this way, Jerusalem stands for the heavenly city, and the Sabbath for
    the rest that the blessed enjoy with God.
  seeAlso: [senses-of-scripture, new-jerusalem, heaven]

- id: typology
  term: Typology
  topic: scripture
  definition: >-
    The reading of Old Testament persons, events and institutions as foreshadowings, or types, of
    what God accomplished in Christ. Adam is a type of Christ, the Flood of baptism, the Passover
    lamb of the Cross. The New Testament and the liturgy constantly read so, without denying the
    earlier events their own worth.
  seeAlso: [allegorical-sense, new-adam, passover, old-testament]

- id: historical-critical-method
  term: Historical-critical method
  topic: scripture
  aliases: [Historical criticism]
  definition: >-
    The study of biblical texts as documents of their own time, asking about their sources, forms,
    editing and first audience. The Church regards it as indispensable, because revelation took
    place in history, but as incomplete unless joined to a reading in faith of Scripture as a whole.
  seeAlso: [form-criticism, redaction-criticism, canonical-exegesis, divino-afflante-spiritu]

- id: analogy-of-faith
  term: Analogy of faith
  topic: scripture
  definition: >-
    The way in which everything that God has revealed fits together, taken as a rule for reading
    Scripture. Since God does not contradict himself, no passage is rightly understood in a way that
    conflicts with the rest of the faith. The phrase comes from Romans 12:6.
  seeAlso: [exegesis, deposit-of-faith, hierarchy-of-truths]

- id: biblical-fundamentalism
  term: Biblical fundamentalism
  topic: scripture
  aliases: [Biblical literalism]
  definition: >-
    An approach that takes every statement of the Bible as exact history or science, with little
    regard for literary form, the human authors or Tradition. The Pontifical Biblical Commission
    warned against it in 1993, while agreeing with its insistence that Scripture is inspired and
    true.
  seeAlso: [literal-sense, inerrancy, literary-genre, sola-scriptura]

- id: concordance
  term: Concordance
  topic: scripture
  definition: >-
    An alphabetical index of the words of the Bible, showing the passages in which each occurs. It
    serves to find a half-remembered verse or follow a theme. The first was made from the Vulgate by
    Dominicans under Hugh of Saint-Cher about 1230.
  seeAlso: [bible, vulgate, exegesis]

- id: q-source
  term: Q source
  topic: scripture
  definition: >-
    A supposed collection of the sayings of Jesus, proposed to explain the material that Matthew and
    Luke share but Mark lacks. The letter is usually traced to the German Quelle, “source”. No copy
    has been found, and the theory, though widely held, remains a scholarly hypothesis.
  seeAlso: [synoptic-gospels, gospel-of-matthew, gospel-of-luke]

- id: divino-afflante-spiritu
  term: Divino Afflante Spiritu
  topic: scripture
  definition: >-
    The encyclical on biblical studies issued by Pius XII in 1943. It urged Catholic scholars to
    work from the original languages and to use archaeology, textual criticism and the study of
    ancient literary forms. It prepared the way for the Second Vatican Council’s teaching on
    Scripture.
  seeAlso: [dei-verbum, literary-genre, historical-critical-method]

- id: textual-criticism
  term: Textual criticism
  topic: scripture
  definition: >-
    The comparison of manuscripts and early translations to recover a book’s original wording as
    nearly as possible. No biblical author’s own copy survives, and copyists made slips and changes.
    More than five thousand Greek manuscripts contain some of the New Testament; most of their
    differences are slight.
  seeAlso: [codex, masoretic-text, dead-sea-scrolls]

- id: form-criticism
  term: Form criticism
  topic: scripture
  definition: >-
    A method that sorts biblical passages by type, such as lament, parable or miracle story, and
    asks how each was used in the community before being written down. Catholic scholars employ it
    without accepting the doubts about the Gospels’ history held by some of its German pioneers.
  seeAlso: [historical-critical-method, literary-genre, redaction-criticism]

- id: redaction-criticism
  term: Redaction criticism
  topic: scripture
  definition: >-
    The study of how a biblical writer selected, arranged and reworded his sources, in order to
    discover his own concerns. By comparing Luke with Mark, for instance, it shows how often Luke
    draws attention to Jesus at prayer. Redaction means editing.
  seeAlso: [form-criticism, synoptic-gospels, historical-critical-method]

- id: canonical-exegesis
  term: Canonical exegesis
  topic: scripture
  aliases: [Canonical criticism]
  definition: >-
    An approach that interprets each biblical text in its final form and as part of the one Bible
    received by the believing community. It arose in North America in the 1970s as a complement to
    historical criticism, and Benedict XVI commended and practised it.
  seeAlso: [exegesis, canon-of-scripture, historical-critical-method]

- id: literary-genre
  term: Literary genre
  topic: scripture
  aliases: [Literary form]
  definition: >-
    A kind of writing with its own conventions, such as history, law, poetry, prophecy or parable.
    Each tells the truth in its own way, so the Church asks readers to notice which kind they have
    before them when deciding what a biblical author meant to affirm.
  seeAlso: [literal-sense, inerrancy, parable, apocalyptic-literature]

- id: documentary-hypothesis
  term: Documentary hypothesis
  topic: scripture
  aliases: [JEDP theory]
  definition: >-
    The theory that the Pentateuch was woven from four written sources of different dates: the
    Yahwist, Elohist, Deuteronomist and Priestly, or J, E, D and P. Julius Wellhausen gave it
    classic form in the nineteenth century. Scholars now dispute much of it, and the Church does not
    impose any such theory.
  seeAlso: [pentateuch, historical-critical-method, elohim]

- id: pericope
  term: Pericope
  topic: scripture
  definition: >-
    A self-contained passage of Scripture, such as a single parable or healing, marked off for study
    or for reading in the liturgy. The word has four syllables, stressed on the second, and comes
    from the Greek for “cutting around”.
  seeAlso: [lectionary, exegesis, form-criticism]

- id: codex
  term: Codex
  topic: scripture
  definition: >-
    A manuscript made of leaves bound along one side like a modern book. Christians preferred it to
    the scroll from very early times. The Codex Vaticanus and Codex Sinaiticus, both of the fourth
    century, are the oldest surviving volumes that gathered the Greek Bible together.
  seeAlso: [textual-criticism, illuminated-manuscript, vatican-library]

- id: targum
  term: Targum
  topic: scripture
  definition: >-
    An ancient Jewish translation of part of the Hebrew Scriptures into Aramaic, often expanded with
    explanation. Targums began as spoken renderings for synagogue congregations that no longer knew
    Hebrew well. They show how Jews of the early Christian centuries understood the text.
  seeAlso: [aramaic, synagogue, midrash]

- id: midrash
  term: Midrash
  topic: scripture
  definition: >-
    The traditional Jewish way of searching Scripture for its meaning and application, by linking
    verse with verse and by retelling its stories; also a collection of such commentary. Saint Paul
    sometimes argues in a similar manner, as when he speaks of the rock that followed Israel in the
    desert.
  seeAlso: [talmud, targum, rabbi]
