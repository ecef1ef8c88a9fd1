- id: god
  term: God
  topic: doctrine
  definition: >-
    The one eternal and infinite being, who made all things and keeps them in existence. He is pure
    spirit, perfect in power, wisdom and goodness, and depends on nothing. Reason can know from the
    world that he exists. He has also made himself known, first to Israel and fully in Jesus Christ,
    as Father, Son and Holy Spirit, whose very being is love (1 John 4:8). Every human word for him
    falls short of what he is.
  seeAlso: [trinity, divine-attributes, creation, revelation]

- id: trinity
  term: Trinity
  topic: doctrine
  aliases: [Holy Trinity, Blessed Trinity, Triune God]
  definition: >-
    The truth at the heart of Christianity: there is one God in three Persons, the Father, the Son
    and the Holy Spirit. Each is wholly God, and none is earlier or greater than another. They are
    distinct only in their relations: the Father begets, the Son is begotten, and the Spirit
    proceeds. Reason alone could never have discovered this. It was revealed in the sending of the
    Son and the Spirit, and Christians are baptised in the threefold name (Matthew 28:19).
  seeAlso: [divine-person, god-the-father, god-the-son, holy-spirit]

- id: god-the-father
  term: God the Father
  topic: doctrine
  aliases: [First Person of the Trinity]
  definition: >-
    The first Person of the Trinity, who comes from no other and is the source of the Son and the
    Holy Spirit. He is Father from all eternity because he begets the Son, and he makes the baptised
    his children by adoption. The name implies no sex, since God is neither man nor woman. Scripture
    also likens his tenderness to a mother’s (Isaiah 66:13).
  seeAlso: [trinity, abba, divine-adoption, lords-prayer]

- id: god-the-son
  term: God the Son
  topic: doctrine
  aliases: [Son of God, Second Person of the Trinity]
  definition: >-
    The second Person of the Trinity, eternally begotten by the Father and equal to him in
    everything. There was never a time when he did not exist, and all things were made through him.
    Without ceasing to be God he took a human nature from the Virgin Mary, and is Jesus Christ.
    Saint John calls him the Word.
  seeAlso: [jesus-christ, logos, consubstantial, incarnation]

- id: holy-spirit
  term: Holy Spirit
  topic: doctrine
  aliases: [Paraclete, Holy Ghost, Third Person of the Trinity]
  definition: >-
    The third Person of the Trinity, who proceeds from the Father and the Son and is adored with
    them as one God. He inspired the prophets, brought about the conception of Jesus and was poured
    out on the Church at Pentecost. He guides her into truth, acts in the sacraments and dwells in
    believers to make them holy. Jesus calls him the Paraclete, meaning advocate or consoler (John
    14:26). His signs include wind, fire, water and the dove.
  seeAlso: [trinity, pentecost, gifts-of-the-holy-spirit, confirmation]

- id: divine-person
  term: Divine Person
  topic: doctrine
  aliases: [Hypostasis]
  definition: >-
    The Father, the Son or the Holy Spirit, considered as distinct from the other two. “Nature”
    answers the question of what God is, and “Person” the question of who. Unlike three human
    persons, the three are never separate individuals: they have one being, one mind and one will,
    and differ only by their relations of origin.
  seeAlso: [trinity, nature, divine-processions, perichoresis]

- id: divine-processions
  term: Divine processions
  topic: doctrine
  definition: >-
    The two eternal ways in which one divine Person comes from another. The Son is begotten by the
    Father, and the Holy Spirit proceeds from the Father and the Son. Neither involves time, change
    or inequality. Following Saint Augustine, Western theologians compare the first to a mind
    forming a thought and the second to the love that follows.
  seeAlso: [trinity, spiration, filioque, divine-missions]

- id: divine-missions
  term: Divine missions
  topic: doctrine
  definition: >-
    The sending of the Son and the Holy Spirit into the world, which reflects in time their eternal
    origin within God. The Son was sent visibly at the Incarnation and the Spirit at Pentecost. Both
    are sent invisibly to the soul by grace. The Father, who comes from no one, sends and is never
    sent.
  seeAlso: [divine-processions, economic-trinity, incarnation, divine-indwelling]

- id: consubstantial
  term: Consubstantial
  topic: doctrine
  aliases: [Homoousios]
  definition: >-
    Having one and the same substance or being. The First Council of Nicaea used the Greek word
    homoousios in 325 to declare, against Arius, that the Son is God exactly as the Father is God.
    The same is true of the Holy Spirit. Chalcedon added that Christ, in his humanity, also shares
    our nature.
  seeAlso: [nicene-creed, arianism, substance, first-council-of-nicaea]

- id: filioque
  term: Filioque
  topic: doctrine
  definition: >-
    Latin for “and the Son”, words added to the Nicene Creed in the West to say that the Holy Spirit
    proceeds from the Father and the Son. The addition spread from Spain and was adopted at Rome in
    the eleventh century. The Orthodox object to it. The Catholic Church regards the Eastern
    formula, from the Father through the Son, as a complementary expression of the same faith, and
    Eastern Catholics need not say the added words.
  seeAlso: [nicene-creed, spiration, east-west-schism, council-of-florence]

- id: perichoresis
  term: Perichoresis
  topic: doctrine
  aliases: [Circumincession, Circuminsession]
  definition: >-
    The dwelling of the three divine Persons in one another, so that each is wholly in the other two
    while remaining distinct. Jesus speaks of it when he says that he is in the Father and the
    Father in him (John 14:10). Saint John Damascene made the Greek term familiar.
  seeAlso: [trinity, divine-person, consubstantial]

- id: appropriation
  term: Appropriation
  topic: doctrine
  definition: >-
    The practice of ascribing to one divine Person a work or quality that belongs to all three,
    because it suggests what is distinctive of that Person. Creation and power are thus attributed
    to the Father, wisdom to the Son, and goodness and sanctification to the Holy Spirit.
  seeAlso: [trinity, divine-person, divine-missions]

- id: spiration
  term: Spiration
  topic: doctrine
  definition: >-
    The eternal “breathing forth” of the Holy Spirit by the Father and the Son, who are together his
    single source. Theologians use the word to distinguish the Spirit’s origin from that of the Son,
    which is called generation, and commonly explain it as a procession of love.
  seeAlso: [divine-processions, holy-spirit, filioque]

- id: omnipotence
  term: Omnipotence
  topic: doctrine
  aliases: [Almighty]
  definition: >-
    God’s unlimited power, professed whenever the Creed calls him almighty. Nothing is too hard for
    him, and his power is always one with his wisdom and love. That he cannot lie, sin or make a
    contradiction true is no limit, since these would be failures or would mean nothing at all.
  seeAlso: [divine-attributes, providence, theodicy]

- id: omniscience
  term: Omniscience
  topic: doctrine
  definition: >-
    God’s perfect knowledge of himself and of everything past, present, future or merely possible,
    including the secret thoughts of the heart. He neither learns nor forgets, and knows all in a
    single eternal act. Psalm 139 is Scripture’s great meditation on being so known.
  seeAlso: [divine-attributes, foreknowledge, eternity]

- id: omnipresence
  term: Omnipresence
  topic: doctrine
  definition: >-
    God’s presence in every place and every thing, as the cause that holds it in being. Having no
    body, he is whole everywhere and contained nowhere. This universal presence differs from his
    dwelling in the soul by grace and from Christ’s presence in the Eucharist.
  seeAlso: [immanence, divine-indwelling, real-presence, divine-attributes]

- id: eternity
  term: Eternity
  topic: doctrine
  definition: >-
    God’s manner of existing, without beginning, end or succession of moments. Boethius described it
    as possessing unending life completely and all at once, so that every time is present to God.
    More loosely the word means the life after death of creatures, who had a beginning and will have
    no end.
  seeAlso: [immutability, eternal-life, foreknowledge]

- id: immutability
  term: Immutability
  topic: doctrine
  definition: >-
    God’s freedom from all change. Being perfect, he can gain nothing and lose nothing, and his love
    and promises do not waver (James 1:17). When Scripture says that he relents or repents, it
    describes in human terms a change in his dealings with people who have themselves changed.
  seeAlso: [divine-attributes, impassibility, eternity]

- id: divine-simplicity
  term: Divine simplicity
  topic: doctrine
  definition: >-
    The doctrine that God has no parts of any kind. His wisdom, justice and love are identical with
    his being, although we must think of them one at a time. The three Persons do not divide him,
    for each is the whole God. The Fourth Lateran and First Vatican Councils both taught it.
  seeAlso: [divine-attributes, aseity, trinity]

- id: impassibility
  term: Impassibility
  topic: doctrine
  definition: >-
    Freedom from suffering. God in his divine nature cannot be injured or swept along by emotion,
    though he loves his creatures without measure. The Son truly suffered in the human nature that
    he took. The word is also used of the risen bodies of the just, which will be beyond pain and
    death.
  seeAlso: [immutability, communication-of-idioms, glorified-body]

- id: aseity
  term: Aseity
  topic: doctrine
  definition: >-
    God’s existing of himself, from the Latin a se. Everything else receives its being from another,
    whereas he has no cause and needs nothing. Christian thinkers have found this truth in the name
    “I am”, given to Moses at the burning bush (Exodus 3:14).
  seeAlso: [divine-attributes, divine-simplicity, tetragrammaton]

- id: transcendence
  term: Transcendence
  topic: doctrine
  definition: >-
    God’s being wholly beyond the world that he made. He is no part of the universe, is bound by
    neither space nor time, and exceeds every image or idea that we form of him. Catholic teaching
    always holds this together with his immanence, or nearness to each creature.
  seeAlso: [immanence, apophatic-theology, pantheism]

- id: immanence
  term: Immanence
  topic: doctrine
  definition: >-
    God’s presence and action within all that he has made. He sustains each creature from within
    while remaining distinct from it. Saint Paul told the Athenians that we live and move in him
    (Acts 17:28), and Saint Augustine found him nearer than his own inmost self.
  seeAlso: [transcendence, omnipresence, deism]

- id: providence
  term: Providence
  topic: doctrine
  aliases: [Divine Providence]
  definition: >-
    The wise and loving care by which God guides all creation to its goal. It reaches the smallest
    things, even a sparrow’s fall (Matthew 10:29), and usually works through natural causes and free
    human choices, prayer among them. God never causes sin. He permits evil because he can draw good
    from it, in ways that often stay hidden in this life.
  seeAlso: [will-of-god, theodicy, abandonment-to-providence, predestination]

- id: will-of-god
  term: Will of God
  topic: doctrine
  aliases: [Divine will, God’s will]
  definition: >-
    What God wants and purposes, above all that people be saved and made holy. It is learned from
    his commandments, the teaching of Christ, the duties of one’s life and prayerful discernment.
    Theologians distinguish what he positively wills from what he only permits, such as sin.
  seeAlso: [providence, universal-salvific-will, discernment-of-spirits, fiat-voluntas-tua]

- id: glory
  term: Glory
  topic: doctrine
  aliases: [Glory of God]
  definition: >-
    The splendour of God’s holiness and goodness as it shines out. In the Old Testament it appears
    as cloud and fire, and in the New it is seen in Christ. To give God glory is to acknowledge that
    splendour, which nothing can increase. The word also names the state of the blessed in heaven.
  seeAlso: [shekinah, transfiguration, doxology, heaven]

- id: holiness
  term: Holiness
  topic: doctrine
  aliases: [Sanctity]
  definition: >-
    In God, his utter goodness and his difference from all that is created. In people, a share in
    his life, given by grace and measured by love of God and neighbour. Places, times and objects
    are called holy because they are set apart for him.
  seeAlso: [universal-call-to-holiness, sanctification, saint, charity]

- id: divine-mercy
  term: Divine Mercy
  topic: doctrine
  aliases: [Mercy of God]
  definition: >-
    God’s faithful love as it meets human sin and misery, forgiving the one and relieving the other.
    It is shown most fully in Christ’s death and Resurrection. The name also belongs to a devotion
    of trust spread through Saint Faustina Kowalska, a Polish sister who died in 1938, with its
    image, chaplet and feast.
  seeAlso: [divine-mercy-sunday, divine-mercy-chaplet, dives-in-misericordia, divine-justice]

- id: wrath-of-god
  term: Wrath of God
  topic: doctrine
  aliases: [Divine wrath]
  definition: >-
    A biblical expression for God’s settled opposition to evil and for the just consequences of sin.
    It implies no loss of temper or change in his love. Saint Paul sees it at work when God leaves
    people to what they have chosen (Romans 1:18-25).
  seeAlso: [divine-justice, divine-mercy, impassibility, day-of-the-lord]

- id: monotheism
  term: Monotheism
  topic: doctrine
  definition: >-
    Belief that there is only one God, the creator of all. Jews, Christians and Muslims hold it in
    common, and Israel’s daily confession of it (Deuteronomy 6:4) was repeated by Jesus. Christian
    faith in the Trinity is monotheistic, since the three Persons are a single divine being.
  seeAlso: [god, shema, trinity, polytheism]

- id: divine-attributes
  term: Divine attributes
  topic: doctrine
  aliases: [Attributes of God]
  definition: >-
    The perfections that reason and revelation ascribe to God, such as eternity, power, knowledge,
    goodness, justice and mercy. In him they are one undivided reality. We name them separately, and
    by comparison with creatures, because no single human idea can take him in.
  seeAlso: [divine-simplicity, omnipotence, omniscience, analogy-of-being]

- id: divine-justice
  term: Divine justice
  topic: doctrine
  aliases: [Justice of God, Righteousness of God]
  definition: >-
    God’s perfect uprightness, by which he keeps his promises, defends the wronged and judges each
    person according to the truth. It never conflicts with his mercy. In Saint Paul’s letters the
    justice of God also means the saving action by which he sets sinners right with himself.
  seeAlso: [divine-mercy, justification, last-judgement]

- id: foreknowledge
  term: Foreknowledge
  topic: doctrine
  aliases: [Divine foreknowledge, Prescience]
  definition: >-
    God’s knowledge of everything that to us is still future, including free choices. Since all
    times are present to him, he sees what we will do without forcing us to do it, much as watching
    someone walk does not make that person walk.
  seeAlso: [omniscience, predestination, free-will, molinism]

- id: economic-trinity
  term: Economic Trinity
  topic: doctrine
  definition: >-
    The Trinity as made known in creation and salvation, from the Greek oikonomia, the running of a
    household. It is paired with “immanent Trinity”, meaning God in his own eternal life. The terms
    describe the same God, whose works truly show who he is.
  seeAlso: [trinity, economy-of-salvation, divine-missions]

- id: creation
  term: Creation
  topic: doctrine
  definition: >-
    God’s act of bringing all things, visible and invisible, into being from nothing; also the world
    so made. He creates freely, to share his goodness, and upholds his creatures at every moment.
    All that he made is good. Genesis teaches these truths in figurative language, and the doctrine
    does not compete with scientific accounts of how the universe developed.
  seeAlso: [ex-nihilo, evolution, providence, genesis]

- id: angel
  term: Angel
  topic: doctrine
  definition: >-
    A purely spiritual creature, with mind and free will and without a body. The name comes from the
    Greek for messenger. Angels worship God and serve his plan of salvation, as at the Annunciation
    and the empty tomb. Their existence is a truth of faith. They are a different kind of being from
    us, and the dead do not become angels.
  seeAlso: [guardian-angel, archangel, choirs-of-angels, demon]

- id: archangel
  term: Archangel
  topic: doctrine
  definition: >-
    A chief angel, entrusted with a mission of special weight. Scripture names three whom the Church
    honours by this title: Michael, the defender of God’s people; Gabriel, who was sent to Mary; and
    Raphael, the guide and healer in the Book of Tobit. They share a feast on September 29.
  seeAlso: [angel, choirs-of-angels, michaelmas, annunciation]

- id: guardian-angel
  term: Guardian angel
  topic: doctrine
  definition: >-
    An angel given by God to protect a person and guide him or her towards salvation throughout
    life. The belief rests on passages such as Psalm 91:11 and Matthew 18:10, and on the constant
    teaching of the Church. The guardian angels have their memorial on October 2.
  seeAlso: [angel, angel-of-god, providence]

- id: choirs-of-angels
  term: Choirs of angels
  topic: doctrine
  aliases: [Nine choirs of angels, Celestial hierarchy]
  definition: >-
    The nine ranks into which tradition groups the angels: seraphim, cherubim, thrones, dominions,
    virtues, powers, principalities, archangels and angels. The names come from Scripture. Their
    arrangement, owed chiefly to the writer known as Pseudo-Dionysius in about 500, is a theological
    opinion and has never been defined.
  seeAlso: [angel, seraphim, cherubim, archangel]

- id: seraphim
  term: Seraphim
  topic: doctrine
  aliases: [Seraph]
  definition: >-
    The six-winged beings whom Isaiah saw attending God’s throne and proclaiming him three times
    holy (Isaiah 6:2-3). Their name is usually explained as “burning ones”. Tradition ranks them
    highest among the angels and associates them with ardent love.
  seeAlso: [choirs-of-angels, cherubim, sanctus]

- id: cherubim
  term: Cherubim
  topic: doctrine
  aliases: [Cherub]
  definition: >-
    Winged heavenly beings who in Scripture guard the way to the tree of life and bear God’s throne.
    Two golden figures of them stood on the Ark of the Covenant. Tradition makes them the second
    choir of angels, noted for knowledge. The plump infants called cherubs are an invention of later
    artists.
  seeAlso: [choirs-of-angels, seraphim, ark-of-the-covenant]

- id: devil
  term: Devil
  topic: doctrine
  aliases: [Satan, Lucifer, Evil One]
  definition: >-
    The chief of the fallen angels, also called Satan, “the adversary”. God created him good, and he
    became evil by his own irrevocable choice. He tempts people to sin, and Jesus calls him a liar
    and a murderer (John 8:44). He is only a creature, in no way God’s equal: he cannot force the
    human will, and Christ has already defeated him.
  seeAlso: [demon, temptation, exorcism, fall]

- id: demon
  term: Demon
  topic: doctrine
  aliases: [Fallen angel, Evil spirit]
  definition: >-
    One of the angels who joined Satan in rejecting God. Demons keep their spiritual nature and
    intelligence and use them to draw people away from him, though only within the limits that he
    allows. In the Gospels Jesus drives them out as a sign that God’s kingdom has come.
  seeAlso: [devil, demonic-possession, exorcism, angel]

- id: demonic-possession
  term: Demonic possession
  topic: doctrine
  aliases: [Diabolical possession]
  definition: >-
    A rare condition in which an evil spirit takes control of a person’s body, without being able to
    compel the soul’s consent. The Church requires that it be carefully distinguished from illness,
    especially mental illness, which needs medical care. Only a priest with the express permission
    of the local ordinary may perform an exorcism (canon 1172).
  seeAlso: [demon, exorcism, exorcist]

- id: soul
  term: Soul
  topic: doctrine
  definition: >-
    The spiritual principle that makes a human body alive and enables a person to know and to choose
    freely. Parents hand on bodily life, but each soul is God’s own direct creation. Soul and body
    together form one human nature, so the body is as truly oneself as the soul is. The soul
    survives death and will be reunited with the body at the resurrection.
  seeAlso: [immortality, resurrection-of-the-body, hylomorphism, image-of-god]

- id: immortality
  term: Immortality
  topic: doctrine
  aliases: [Immortality of the soul]
  definition: >-
    Freedom from death. God has it of himself, and he has given it to angels and to the human soul,
    which is spiritual and does not perish with the body. The Fifth Lateran Council affirmed this of
    each individual soul in 1513. The body will receive immortality at the resurrection.
  seeAlso: [soul, eternal-life, resurrection-of-the-body]

- id: image-of-god
  term: Image of God
  topic: doctrine
  aliases: [Imago Dei]
  definition: >-
    The likeness to the Creator in which every man and woman is made (Genesis 1:27). It is seen in
    the ability to know, to choose freely and to enter into love with God and other people. Sin
    disfigures the image without destroying it, and Christ restores it. It is the ground of the
    equal dignity of all human beings.
  seeAlso: [human-dignity, soul, christian-anthropology]

- id: original-justice
  term: Original justice
  topic: doctrine
  definition: >-
    The state of harmony in which the first human beings were created. Living in God’s friendship,
    which is called original holiness, they were at peace within themselves, with each other and
    with the rest of creation. This harmony was a gift, and was lost by the first sin.
  seeAlso: [fall, preternatural-gifts, original-sin, eden]

- id: preternatural-gifts
  term: Preternatural gifts
  topic: doctrine
  definition: >-
    The privileges that, in traditional theology, our first parents enjoyed along with grace:
    freedom from death, from suffering and from disordered desire, and knowledge suited to their
    state. They are called preternatural because they go beyond what human nature requires. They
    were lost at the Fall, and baptism does not restore them in this life.
  seeAlso: [original-justice, fall, supernatural, concupiscence]

- id: fall
  term: Fall
  topic: doctrine
  aliases: [Fall of man]
  definition: >-
    The first sin of the human race, by which our first parents, tempted by the devil, distrusted
    and disobeyed God. They lost his friendship, and death entered human history. Genesis 3 tells in
    figurative language of something that really happened, and already contains the promise of a
    Redeemer.
  seeAlso: [original-sin, original-justice, protoevangelium, felix-culpa]

- id: original-sin
  term: Original sin
  topic: doctrine
  definition: >-
    The lack of holiness and friendship with God in which human beings are conceived, as a result of
    the first sin. It is an inherited condition and involves no personal fault in those who inherit
    it. Human nature is wounded by it, prone to ignorance, suffering, death and sin, yet remains
    good. Baptism takes original sin away, although the weakness stays. Christ was free of it, and
    Mary was preserved from it by his grace.
  seeAlso: [fall, concupiscence, baptism, immaculate-conception]

- id: concupiscence
  term: Concupiscence
  topic: doctrine
  definition: >-
    The tendency of human desires to run against reason and incline us to sin. It results from
    original sin and remains after baptism. It affects every kind of appetite, sexual or otherwise.
    The Council of Trent taught that it is not itself a sin and cannot harm those who, with God’s
    grace, refuse consent.
  seeAlso: [original-sin, temptation, passions]
