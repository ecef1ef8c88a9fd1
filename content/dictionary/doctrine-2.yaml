- id: evil
  term: Evil
  topic: doctrine
  definition: >-
    The absence or spoiling of a good that ought to be present, as blindness is the lack of sight.
    Physical evil includes pain, disease and disaster. Moral evil, which is far worse, is sin, and
    comes from the free choices of creatures. God is never its cause, and permits it out of respect
    for freedom and because he can bring good from it.
  seeAlso: [theodicy, sin, suffering, dualism]

- id: suffering
  term: Suffering
  topic: doctrine
  definition: >-
    The experience of pain or loss in body or mind. Jesus denied that it must be a punishment for
    the sufferer’s own sin (John 9:3); he relieved it in others and bore it himself. Christians are
    to ease it wherever they can, and may join what cannot be avoided to his Passion, for the good
    of others.
  seeAlso: [salvifici-doloris, offering-up, theodicy, anointing-of-the-sick]

- id: evolution
  term: Evolution
  topic: doctrine
  definition: >-
    The scientific account of how living species have developed from earlier forms. The Church sees
    no conflict between it and faith in the Creator, provided it is held that each human soul is
    created directly by God. Pius XII allowed its discussion in 1950, and Saint John Paul II
    acknowledged in 1996 that the evidence had carried it beyond a mere hypothesis.
  seeAlso: [creation, humani-generis, soul]

- id: supernatural
  term: Supernatural
  topic: doctrine
  definition: >-
    Whatever exceeds the powers and claims of every created nature and can come only as God’s free
    gift, such as grace, faith and the vision of God in heaven. It raises and perfects nature.
    Everyday speech uses the word for anything ghostly or uncanny, which is a different meaning.
  seeAlso: [grace, nature, beatific-vision, preternatural-gifts]

- id: miracle
  term: Miracle
  topic: doctrine
  definition: >-
    An event perceptible to the senses that goes beyond the powers of nature and is worked by God as
    a sign. The miracles of Jesus showed who he was and that the kingdom had come. A miracle
    credited to a saint is God’s answer to that saint’s prayer, and the Church examines such claims
    with medical and other experts before accepting them.
  seeAlso: [motives-of-credibility, canonisation, supernatural, eucharistic-miracle]

- id: jesus-christ
  term: Jesus Christ
  topic: doctrine
  aliases: [Jesus, Christ, Jesus of Nazareth]
  definition: >-
    The eternal Son of God made man, true God and true man, the Saviour of the world. Born a Jew, of
    the Virgin Mary, at Bethlehem, he grew up in Nazareth, proclaimed the kingdom of God, healed the
    sick and gathered disciples. He was crucified under Pontius Pilate in about the year 30, rose on
    the third day and ascended into heaven, and he will come again. “Jesus” means “the Lord saves”;
    “Christ”, like “Messiah”, means “anointed”.
  seeAlso: [incarnation, messiah, paschal-mystery, god-the-son]

- id: incarnation
  term: Incarnation
  topic: doctrine
  definition: >-
    The mystery of the Son of God becoming man, from the Latin for “taking flesh” (John 1:14). By
    the power of the Holy Spirit he took a complete human nature, body and soul, in the womb of the
    Virgin Mary, while remaining fully God. He did so to save us, to show God’s love and to give us
    a share in the divine life. He remains man for ever. The Church celebrates the mystery at the
    Annunciation and at Christmas.
  seeAlso: [hypostatic-union, jesus-christ, annunciation, logos]

- id: hypostatic-union
  term: Hypostatic union
  topic: doctrine
  definition: >-
    The joining of two natures, divine and human, in the single Person (in Greek, hypostasis) of God
    the Son. Each nature stays complete and unmixed, so that Jesus has a human mind and will as well
    as the divine, and yet is a single someone. The Councils of Ephesus and Chalcedon taught the
    doctrine in 431 and 451.
  seeAlso: [incarnation, chalcedonian-definition, nature, communication-of-idioms]

- id: logos
  term: Logos
  topic: doctrine
  aliases: [Eternal Word]
  definition: >-
    Greek for “word” or “reason”, the title given to God the Son at the opening of Saint John’s
    Gospel. As a word expresses a mind, the Son perfectly expresses the Father. The term joined the
    Old Testament’s teaching on God’s word and wisdom to Greek thought about the reason that orders
    the world.
  seeAlso: [god-the-son, word-of-god, gospel-of-john, verbum-caro-factum-est]

- id: kenosis
  term: Kenosis
  topic: doctrine
  aliases: [Self-emptying]
  definition: >-
    The “self-emptying” of Christ described in Philippians 2:6-8. Though equal with God, he took the
    condition of a servant and accepted death on a cross. Catholic teaching understands that he hid
    his glory and took on human weakness without giving up his divinity or any of its perfections.
  seeAlso: [incarnation, humility, suffering-servant]

- id: virgin-birth
  term: Virgin birth
  topic: doctrine
  aliases: [Virginal conception]
  definition: >-
    The doctrine that Jesus was conceived by the power of the Holy Spirit, without a human father,
    and born of Mary while she remained a virgin (Matthew 1:18-25; Luke 1:26-38). It is often
    confused with the Immaculate Conception, which concerns the beginning of Mary’s own life.
  seeAlso: [perpetual-virginity, annunciation, immaculate-conception]

- id: communication-of-idioms
  term: Communication of idioms
  topic: doctrine
  aliases: [Communicatio idiomatum]
  definition: >-
    The rule that whatever belongs to either of Christ’s natures may be said of his one Person.
    “Idioms” here means properties. It is therefore true to say that God was born of Mary and died
    on the cross, although the divine nature itself can neither be born nor die.
  seeAlso: [hypostatic-union, mother-of-god, nestorianism]

- id: hidden-life
  term: Hidden life
  topic: doctrine
  definition: >-
    The thirty years or so that Jesus spent in obscurity, mostly at Nazareth, before his public
    ministry. He obeyed his parents, worked with his hands and kept the Jewish law. After his
    infancy the Gospels record just one episode from these years, the finding in the Temple (Luke
    2:41-52).
  seeAlso: [holy-family, nazareth, dignity-of-work]

- id: passion-of-christ
  term: Passion of Christ
  topic: doctrine
  aliases: [Passion of the Lord]
  definition: >-
    The sufferings of Jesus from his agony in Gethsemane to his death on the cross, freely accepted
    for the salvation of all; also a Gospel account of them. The Church teaches that all sinners
    bear responsibility for the Passion, and that it cannot be charged to all the Jews of that time
    or to Jews today.
  seeAlso: [crucifixion, paschal-mystery, good-friday, stations-of-the-cross]

- id: crucifixion
  term: Crucifixion
  topic: doctrine
  definition: >-
    Execution by being nailed or tied to a cross, a punishment that the Romans used chiefly for
    slaves and rebels. Jesus died in this way outside Jerusalem, between two criminals, on the order
    of Pontius Pilate. Christians see in his death the sacrifice that redeemed the world.
  seeAlso: [passion-of-christ, calvary, crucifix, redemption]

- id: descent-into-hell
  term: Descent into hell
  topic: doctrine
  aliases: [Harrowing of hell]
  definition: >-
    The article of the Apostles’ Creed which says that Jesus, between his death and Resurrection,
    went in his soul to the realm of the dead. “Hell” here means that realm, the Hebrew Sheol, as
    distinct from the state of the damned. He truly shared our death, and opened heaven to the just
    who had died before him.
  seeAlso: [sheol, holy-saturday, limbo, bosom-of-abraham]

- id: resurrection-of-christ
  term: Resurrection of Christ
  topic: doctrine
  aliases: [Resurrection]
  definition: >-
    The rising of Jesus from the dead on the third day, the truth on which Christian faith stands (1
    Corinthians 15:14). His tomb was found empty and he appeared to many witnesses, who spoke and
    ate with him. He rose in the body that had been crucified, now glorified and beyond death,
    unlike Lazarus, who returned to mortal life. The Resurrection confirms all that he taught and is
    the source and pledge of our own.
  seeAlso: [easter, empty-tomb, paschal-mystery, resurrection-of-the-body]

- id: ascension
  term: Ascension
  topic: doctrine
  aliases: [Ascension of the Lord, Ascension Day]
  definition: >-
    The entry of the risen Jesus, body and soul, into the glory of the Father, forty days after
    Easter (Acts 1:3-11). There he reigns and intercedes for us until he comes again. The solemnity
    falls on the Thursday of the sixth week of Easter or, in many places, on the following Sunday.
  seeAlso: [resurrection-of-christ, pentecost, second-coming, assumption]

- id: paschal-mystery
  term: Paschal mystery
  topic: doctrine
  aliases: [Easter mystery]
  definition: >-
    Christ’s Passion, death, Resurrection and Ascension, seen as the single act by which he saved
    the world. “Paschal” comes from the word for Passover: as Israel passed from slavery to freedom,
    he passed through death to life. The liturgy makes this mystery present, above all in the
    Eucharist, and baptism draws a person into it.
  seeAlso: [passover, paschal-triduum, redemption, eucharist]

- id: redemption
  term: Redemption
  topic: doctrine
  definition: >-
    Christ’s freeing of the human race from sin and death at the cost of his own life. The word
    means “buying back”, as a slave or captive was ransomed (Mark 10:45). He died for everyone
    without exception, and what he won is received through faith and the sacraments.
  seeAlso: [atonement, salvation, paschal-mystery, justification]

- id: atonement
  term: Atonement
  topic: doctrine
  aliases: [Expiation]
  definition: >-
    The reconciling of sinners with God through the death of Christ; the English word was formed
    from “at one”. By his loving obedience Jesus made amends for the disobedience of all. The
    initiative was the Father’s own love, and Catholic teaching does not hold that the Father
    rejected his Son or was angry with him.
  seeAlso: [redemption, sacrifice, day-of-atonement, reparation]

- id: salvation
  term: Salvation
  topic: doctrine
  definition: >-
    Rescue from sin and death, and entry into everlasting life with God. It is his gift, and comes
    through Jesus Christ alone. It begins in this life, can be lost by mortal sin and is complete in
    heaven. Christ can also save those who are not to blame for not knowing him, when they answer
    his grace by living up to the light that they have.
  seeAlso: [redemption, grace, universal-salvific-will, extra-ecclesiam-nulla-salus]

- id: mediator
  term: Mediator
  topic: doctrine
  definition: >-
    One who stands between two parties to bring them together. Jesus, being both God and man, is the
    one mediator between God and the human race (1 Timothy 2:5). The prayers of Mary and the saints,
    and the ministry of priests, depend wholly on his mediation and add nothing to its power.
  seeAlso: [jesus-christ, mediatrix, intercession-of-the-saints]

- id: new-adam
  term: New Adam
  topic: doctrine
  aliases: [Second Adam, Last Adam]
  definition: >-
    A title of Christ as the head of a renewed human race. Saint Paul draws the comparison: the
    first Adam’s disobedience brought sin and death to all, and Christ’s obedience brings grace and
    life in far greater measure (Romans 5:12-21; 1 Corinthians 15:45).
  seeAlso: [adam, new-eve, recapitulation, typology]

- id: threefold-office
  term: Threefold office
  topic: doctrine
  aliases: [Tria munera, Munus triplex]
  definition: >-
    Christ’s work as priest, prophet and king: he sanctifies, teaches and rules. All the baptised
    share in it by offering their lives to God, witnessing to the faith and serving others. Bishops
    and priests exercise it in a distinct way through ordination.
  seeAlso: [common-priesthood, ministerial-priesthood, christ-the-king]

- id: sacrifice
  term: Sacrifice
  topic: doctrine
  definition: >-
    An offering made to God in adoration, thanksgiving, petition or sorrow for sin, as the outward
    sign of giving oneself. The sacrifices of the Old Testament were fulfilled in Christ’s offering
    on the cross, made once for all. The Mass makes that same sacrifice present, and the faithful
    join their own lives to it.
  seeAlso: [atonement, mass, burnt-offering, lamb-of-god]

- id: economy-of-salvation
  term: Economy of salvation
  topic: doctrine
  aliases: [Divine economy, Plan of salvation]
  definition: >-
    God’s whole plan for creating and saving the world, and the ordered way in which he carries it
    out. “Economy” has its old Greek sense of managing a household. The Fathers distinguished it
    from “theology”, by which they meant the mystery of God’s own inner life.
  seeAlso: [salvation-history, economic-trinity, sacramental-economy]

- id: kingdom-of-god
  term: Kingdom of God
  topic: doctrine
  aliases: [Kingdom of heaven, Reign of God]
  definition: >-
    God’s reign of justice, love and peace, the main theme of the preaching of Jesus. It arrived in
    his own person, grows quietly like seed or yeast, and will be complete when he returns. One
    enters it by repentance and faith. The Church is its beginning on earth, and no political order
    can be identified with it.
  seeAlso: [parable, church, second-coming, beatitudes]

- id: lord
  term: Lord
  topic: doctrine
  aliases: [Kyrios]
  definition: >-
    The title spoken in place of God’s holy name in the Old Testament, Adonai in Hebrew and Kyrios
    in Greek. The New Testament gives it to Jesus as well as to the Father. To call Jesus Lord is
    therefore to confess his divinity and his claim on one’s whole life (Philippians 2:11).
  seeAlso: [adonai, tetragrammaton, kyrie, jesus-christ]

- id: universal-salvific-will
  term: Universal salvific will
  topic: doctrine
  definition: >-
    God’s desire that every human being be saved (1 Timothy 2:4). Christ died for all, and grace is
    offered to each person, sometimes in ways that only God knows. It does not follow that all are
    certainly saved, since the offer can be freely refused.
  seeAlso: [salvation, predestination, universalism, sufficient-grace]

- id: pre-existence-of-christ
  term: Pre-existence of Christ
  topic: doctrine
  definition: >-
    The truth that the one who was born as Jesus existed from all eternity as God the Son. He speaks
    of existing before Abraham, and of his glory with the Father before the world began (John 8:58;
    John 17:5). His human body and soul began at the Incarnation.
  seeAlso: [god-the-son, logos, incarnation, adoptionism]

- id: recapitulation
  term: Recapitulation
  topic: doctrine
  definition: >-
    The gathering up of all things under Christ as their head (Ephesians 1:10). Saint Irenaeus
    developed the idea in the second century, teaching that Jesus passed through each stage of human
    life and, by his obedience, put right what had gone wrong in Adam.
  seeAlso: [new-adam, redemption, economy-of-salvation]

- id: empty-tomb
  term: Empty tomb
  topic: doctrine
  definition: >-
    The grave of Jesus as the women found it on Easter morning, with the stone rolled away and the
    body gone. All four Gospels report it. Alone it would not prove the Resurrection, but it was the
    first sign, and prepared the disciples to meet the risen Lord.
  seeAlso: [resurrection-of-christ, church-of-the-holy-sepulchre, easter]

- id: salvation-history
  term: Salvation history
  topic: doctrine
  aliases: [History of salvation]
  definition: >-
    The course of events through which God has revealed himself and saved his people. It runs from
    creation through the covenants with Noah, Abraham and Moses to its centre in Christ, and
    continues in the Church until he returns. The readings of the Easter Vigil retell it.
  seeAlso: [covenant, economy-of-salvation, typology, easter-vigil]

- id: grace
  term: Grace
  topic: doctrine
  definition: >-
    God’s free and unearned gift of his own life and help, won for us by Christ. It forgives sin,
    heals our nature and makes us his children, able to believe, hope and love. Sanctifying grace is
    a lasting state of the soul; actual graces are helps given at particular moments. Grace always
    comes first, and it invites a free response without forcing one. The sacraments are its ordinary
    channels, though God is not confined to them.
  seeAlso: [sanctifying-grace, actual-grace, justification, sacrament]

- id: sanctifying-grace
  term: Sanctifying grace
  topic: doctrine
  aliases: [Habitual grace]
  definition: >-
    The abiding gift by which a person shares in God’s own life and becomes his child, a temple of
    the Holy Spirit and an heir of heaven. It is given in baptism and grows through the sacraments,
    prayer and works of love. Mortal sin destroys it, and the sacrament of Penance restores it.
  seeAlso: [grace, actual-grace, state-of-grace, divine-indwelling]

- id: actual-grace
  term: Actual grace
  topic: doctrine
  definition: >-
    A passing help from God that enlightens the mind or strengthens the will to do some good or
    avoid some evil. A prompting to pray, forgive or go to confession is an example. Unlike
    sanctifying grace it is also given to people in mortal sin, to draw them back.
  seeAlso: [sanctifying-grace, prevenient-grace, sufficient-grace, efficacious-grace]

- id: prevenient-grace
  term: Prevenient grace
  topic: doctrine
  definition: >-
    Grace that “comes before” any movement of ours towards God and awakens it. Even the first wish
    to believe or repent is his gift. The Second Council of Orange taught this in 529, and Trent
    repeated it, adding that a person remains free to accept or refuse.
  seeAlso: [actual-grace, semi-pelagianism, second-council-of-orange]

- id: efficacious-grace
  term: Efficacious grace
  topic: doctrine
  definition: >-
    An actual grace that achieves its purpose, so that the person freely does the good for which it
    was given. Dominicans and Jesuits long disputed whether it succeeds by its own inner power or
    through a consent that God foresees. In 1607 Paul V allowed both opinions.
  seeAlso: [sufficient-grace, molinism, thomism, free-will]

- id: sufficient-grace
  term: Sufficient grace
  topic: doctrine
  definition: >-
    An actual grace that gives a person real power to do what God asks, whether or not the person
    uses it. The term safeguards the truth that God does not command the impossible. The Church
    upheld it against the Jansenists, who denied that inward grace is ever resisted.
  seeAlso: [efficacious-grace, actual-grace, jansenism]

- id: state-of-grace
  term: State of grace
  topic: doctrine
  definition: >-
    The condition of someone who has sanctifying grace and is therefore in God’s friendship, free
    from mortal sin. Venial sins do not end it. It is required for receiving Holy Communion
    worthily, and whoever dies in it is saved. One may have a well-founded confidence of being in
    this state, though without the certainty of faith.
  seeAlso: [sanctifying-grace, mortal-sin, holy-communion, sacrament-of-penance]

- id: grace-of-state
  term: Grace of state
  topic: doctrine
  definition: >-
    The help that God gives for the duties of a particular calling or office, such as those of a
    spouse, parent, priest or religious superior. It supports honest effort and is no guarantee
    against mistakes. The term is easily confused with “state of grace”.
  seeAlso: [vocation, actual-grace, sacramental-grace]

- id: justification
  term: Justification
  topic: doctrine
  definition: >-
    God’s act of making a sinner righteous through Christ. It both forgives sin and renews the
    person inwardly, and is given through faith and baptism. Nothing done beforehand can earn it,
    though adults must freely co-operate, and it bears fruit in love and good works. It was the
    central dispute of the Reformation; Catholics and Lutherans declared agreement on its basic
    truths in 1999.
  seeAlso: [grace, merit, sola-fide, joint-declaration-on-the-doctrine-of-justification]

- id: sanctification
  term: Sanctification
  topic: doctrine
  definition: >-
    The work by which the Holy Spirit makes a person holy. It begins at baptism and goes on
    throughout life, as one co-operates with grace in prayer, the sacraments and daily acts of love.
    Catholic teaching treats it as inseparable from justification.
  seeAlso: [holiness, justification, sanctifying-grace, theosis]

- id: merit
  term: Merit
  topic: doctrine
  definition: >-
    The worthiness of a good act to be rewarded by God. No one has a strict claim on him: merit
    exists because he has promised to reward what his own grace enables us freely to do. The first
    grace of conversion cannot be merited. Saint Augustine said that in crowning our merits God
    crowns his gifts.
  seeAlso: [grace, justification, treasury-of-the-church, pelagianism]

- id: predestination
  term: Predestination
  topic: doctrine
  definition: >-
    God’s eternal plan to bring people by grace to the glory of heaven (Romans 8:29-30). The plan
    includes each person’s free response. The Church teaches that God wills all to be saved and
    destines no one to hell, and she leaves theologians free to differ on how his choice and our
    freedom fit together.
  seeAlso: [universal-salvific-will, foreknowledge, free-will, calvinism]

- id: final-perseverance
  term: Final perseverance
  topic: doctrine
  definition: >-
    The gift of remaining in God’s grace until death. The Council of Trent taught that no one can be
    absolutely sure of it without a special revelation, and that everyone should hope firmly for it.
    Catholics ask for it in the closing words of the Hail Mary.
  seeAlso: [state-of-grace, hope, death, presumption]

- id: divine-adoption
  term: Divine adoption
  topic: doctrine
  aliases: [Divine filiation, Adoptive sonship]
  definition: >-
    The gift by which the baptised become children of God, sharing by grace in the sonship that
    belongs to Jesus by nature. Human adoption confers a name and an inheritance; this one also
    gives new life within, so that they can call God Father (Romans 8:15-17).
  seeAlso: [baptism, sanctifying-grace, abba]

- id: divine-indwelling
  term: Divine indwelling
  topic: doctrine
  aliases: [Indwelling of the Holy Spirit]
  definition: >-
    The presence of the Father, the Son and the Holy Spirit in everyone who lives in grace. God is
    in all things as their creator, but here he is present as a friend, to be known and loved. Jesus
    promised it at the Last Supper (John 14:23).
  seeAlso: [sanctifying-grace, omnipresence, interior-life]

- id: charism
  term: Charism
  topic: doctrine
  aliases: [Charismatic gift]
  definition: >-
    A gift of the Holy Spirit given to one person for the good of others and the building up of the
    Church (1 Corinthians 12:4-11). Some, like healing or prophecy, are striking; most, like
    teaching or caring for the sick, are ordinary. Pastors must test them. The word also means the
    distinctive spirit of a religious community.
  seeAlso: [holy-spirit, gifts-of-the-holy-spirit, charismatic-renewal, gift-of-tongues]

- id: gifts-of-the-holy-spirit
  term: Gifts of the Holy Spirit
  topic: doctrine
  aliases: [Seven gifts of the Holy Spirit]
  definition: >-
    Seven endowments by which the soul catches God’s guidance, as sails catch the wind: wisdom,
    understanding, counsel, fortitude, knowledge, piety and fear of the Lord. The list comes from
    Isaiah 11:2-3 in its Greek and Latin versions. They complete the virtues, and are given in
    baptism and increased in Confirmation.
  seeAlso: [fruits-of-the-holy-spirit, confirmation, wisdom, fear-of-the-lord]

- id: fruits-of-the-holy-spirit
  term: Fruits of the Holy Spirit
  topic: doctrine
  aliases: [Fruit of the Spirit]
  definition: >-
    The qualities that ripen in a life led by the Holy Spirit. Following the Latin text of Galatians
    5:22-23, tradition counts twelve: charity, joy, peace, patience, kindness, goodness, generosity,
    gentleness, faithfulness, modesty, self-control and chastity. The Greek text, and so most modern
    Bibles, lists nine.
  seeAlso: [gifts-of-the-holy-spirit, charity, joy, peace]
