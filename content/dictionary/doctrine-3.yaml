- id: conversion
  term: Conversion
  topic: doctrine
  aliases: [Metanoia]
  definition: >-
    A turning of the whole person away from sin and towards God, prompted by grace. The first
    conversion leads to faith and baptism; a second, lifelong one goes on through repentance and the
    sacrament of Penance. In everyday speech the word also means adopting a religion.
  seeAlso: [contrition, baptism, sacrament-of-penance, reception-into-full-communion]

- id: universal-call-to-holiness
  term: Universal call to holiness
  topic: doctrine
  definition: >-
    The teaching that every Christian, in whatever state or occupation, is called to the fullness of
    love for God and neighbour. Marriage, work and illness can be paths to sanctity as truly as the
    cloister. The Second Vatican Council gave it the fifth chapter of Lumen Gentium.
  seeAlso: [holiness, lumen-gentium, gaudete-et-exsultate, vocation]

- id: vocation
  term: Vocation
  topic: doctrine
  aliases: [Calling]
  definition: >-
    A call from God. Everyone is called to know and love him, and each to do so in a particular way,
    such as marriage, ordained ministry, consecrated life or service as a single person. A vocation
    is usually recognised gradually, through prayer, aptitude and advice. A call to orders or
    religious vows must be confirmed by the Church.
  seeAlso: [universal-call-to-holiness, discernment-of-spirits, consecrated-life, matrimony]

- id: blessed-virgin-mary
  term: Blessed Virgin Mary
  topic: doctrine
  aliases: [Mary, Our Lady, Virgin Mary, Blessed Mother]
  definition: >-
    The mother of Jesus, a Jewish woman of Nazareth and the wife of Saint Joseph. She freely
    consented to bear the Son of God, stood by his cross and prayed with the disciples before
    Pentecost. Four dogmas concern her: she is Mother of God, ever virgin, conceived without
    original sin and assumed into heaven. Catholics honour her above all other saints and ask her
    prayers as their mother. She is a creature, redeemed by her Son, and is never adored.
  seeAlso: [mother-of-god, immaculate-conception, assumption, hyperdulia]

- id: mother-of-god
  term: Mother of God
  topic: doctrine
  aliases: [Theotokos, Divine maternity, Mater Dei]
  definition: >-
    Mary’s greatest title, in Greek Theotokos, “God-bearer”. The child whom she conceived and bore
    is God the Son, and a mother is the mother of a person. The title makes no claim that she is the
    source of his divinity. The Council of Ephesus upheld it in 431 to safeguard the truth that
    Christ is one Person.
  seeAlso: [council-of-ephesus, blessed-virgin-mary, communication-of-idioms, solemnity-of-mary-mother-of-god]

- id: immaculate-conception
  term: Immaculate Conception
  topic: doctrine
  definition: >-
    The dogma that Mary was kept free from original sin from the first instant of her existence, by
    a unique grace given in view of the merits of Christ. She was conceived by her parents in the
    ordinary way, and was redeemed by being preserved. Blessed Pius IX defined the doctrine in 1854,
    and its solemnity is December 8. It should be distinguished from the virginal conception of
    Jesus.
  seeAlso: [ineffabilis-deus, original-sin, virgin-birth, lourdes]

- id: perpetual-virginity
  term: Perpetual virginity
  topic: doctrine
  aliases: [Ever-Virgin, Aeiparthenos]
  definition: >-
    The dogma that Mary remained a virgin in conceiving Jesus, in giving him birth and ever
    afterwards, and had no other children. The Church understands the brothers and sisters of Jesus
    in the Gospels to be close relatives, following biblical usage. The Second Council of
    Constantinople called her ever-virgin in 553.
  seeAlso: [virgin-birth, brothers-of-the-lord, blessed-virgin-mary]

- id: assumption
  term: Assumption
  topic: doctrine
  aliases: [Assumption of Mary]
  definition: >-
    The dogma that Mary, at the end of her earthly life, was taken body and soul into the glory of
    heaven. She already enjoys the resurrection promised to all who belong to Christ. Pius XII
    defined this ancient belief in 1950, leaving open whether she first died, as the common
    tradition holds. The solemnity is August 15.
  seeAlso: [munificentissimus-deus, dormition, resurrection-of-the-body, queenship-of-mary]

- id: queenship-of-mary
  term: Queenship of Mary
  topic: doctrine
  aliases: [Queen of Heaven]
  definition: >-
    Mary’s share in the reign of her Son, as mother of the King and first among the saints. She
    exercises it by her intercession. Pius XII established a feast in 1954, now kept as a memorial
    on August 22, a week after the Assumption.
  seeAlso: [assumption, glorious-mysteries, salve-regina]

- id: mediatrix
  term: Mediatrix
  topic: doctrine
  definition: >-
    A title given to Mary because she brought Christ into the world and continues to pray for those
    he redeemed. The Second Vatican Council mentioned it while insisting that her role depends
    entirely on Christ, the one mediator (Lumen Gentium 62). The fuller title “Mediatrix of all
    graces” has never been defined, and a doctrinal note of 2025 warned that it is easily
    misunderstood, since God alone gives grace.
  seeAlso: [mediator, co-redemptrix, intercession-of-the-saints, lumen-gentium]

- id: new-eve
  term: New Eve
  topic: doctrine
  aliases: [Second Eve]
  definition: >-
    A title of Mary, drawn from a comparison made in the second century by Saint Justin and Saint
    Irenaeus. Eve listened to the serpent and shared in Adam’s fall; Mary believed the angel, and by
    her obedience became the mother of the one who restores life.
  seeAlso: [new-adam, eve, protoevangelium, mary-undoer-of-knots]

- id: mother-of-the-church
  term: Mother of the Church
  topic: doctrine
  aliases: [Mater Ecclesiae]
  definition: >-
    A title of Mary as mother of Christ’s members as well as of Christ their head. It recalls his
    entrusting the beloved disciple to her from the cross (John 19:26-27). Saint Paul VI proclaimed
    it in 1964, and since 2018 its memorial has been kept on the Monday after Pentecost.
  seeAlso: [blessed-virgin-mary, mystical-body-of-christ, beloved-disciple]

- id: saint
  term: Saint
  topic: doctrine
  definition: >-
    Anyone who is with God in heaven, and especially one whom the Church has recognised as such and
    proposes as an example and intercessor. Far more are in heaven than have ever been canonised. In
    the New Testament all Christians are called saints, because baptism has made them holy.
  seeAlso: [canonisation, communion-of-saints, all-saints-day, intercession-of-the-saints]

- id: communion-of-saints
  term: Communion of saints
  topic: doctrine
  aliases: [Communio sanctorum]
  definition: >-
    The bond that unites all who belong to Christ, whether on earth, in purgatory or in heaven, so
    that the good of each benefits the rest. Because death does not break it, we can pray for the
    dead and ask the saints to pray for us. This phrase of the Apostles’ Creed also means a sharing
    in holy things, above all the Eucharist.
  seeAlso: [intercession-of-the-saints, prayer-for-the-dead, mystical-body-of-christ, treasury-of-the-church]

- id: intercession-of-the-saints
  term: Intercession of the saints
  topic: doctrine
  definition: >-
    The prayer that those in heaven offer to God for people on earth. Catholics ask for it much as
    they ask for the prayers of a friend. Whatever is granted comes from God, through Christ. The
    Book of Revelation pictures the elders in heaven presenting the prayers of the faithful like
    incense (Revelation 5:8).
  seeAlso: [communion-of-saints, dulia, mediator, patron-saint]

- id: latria
  term: Latria
  topic: doctrine
  definition: >-
    The adoration owed to God alone, as Creator and Lord of all. It is given to each Person of the
    Trinity and to Christ in the Eucharist. It differs in kind from the honour shown to Mary and the
    saints, and to offer it to any creature is idolatry.
  seeAlso: [adoration, dulia, hyperdulia, idolatry]

- id: dulia
  term: Dulia
  topic: doctrine
  aliases: [Veneration of saints]
  definition: >-
    The honour given to saints and angels as God’s friends and servants, from a Greek word for
    service. It is shown by keeping their feasts, asking their prayers and following their example.
    It praises what God has done in them and is wholly distinct from adoration.
  seeAlso: [latria, hyperdulia, intercession-of-the-saints]

- id: hyperdulia
  term: Hyperdulia
  topic: doctrine
  definition: >-
    The special veneration given to the Virgin Mary because she is the Mother of God and the holiest
    of creatures. It is greater than the honour paid to any other saint, and remains essentially
    different from the adoration that belongs to God.
  seeAlso: [dulia, latria, blessed-virgin-mary]

- id: martyr
  term: Martyr
  topic: doctrine
  aliases: [Martyrdom]
  definition: >-
    A person who accepts death rather than deny Christ or act against Christian virtue. The word is
    Greek for “witness”. For the Church to declare someone a martyr, the killing must have been done
    out of hatred of the faith and borne willingly. No miracle is then required for beatification.
    Red is worn on martyrs’ feasts.
  seeAlso: [in-odium-fidei, protomartyr, baptism-of-blood, confessor-of-the-faith]

- id: patron-saint
  term: Patron saint
  topic: doctrine
  definition: >-
    A saint regarded as the special intercessor for a person, parish, country, occupation or need.
    The link usually comes from something in the saint’s life or legend. Some patrons are formally
    confirmed by the Holy See, while many rest on popular custom alone.
  seeAlso: [intercession-of-the-saints, baptismal-name, patronal-feast, name-day]

- id: holy-family
  term: Holy Family
  topic: doctrine
  definition: >-
    Jesus, Mary and Joseph, considered as the household of Nazareth and the model of family life.
    Devotion to them spread from the seventeenth century. Their feast is the Sunday within the
    octave of Christmas, or December 30 when there is no such Sunday.
  seeAlso: [hidden-life, domestic-church, flight-into-egypt]

- id: co-redemptrix
  term: Co-redemptrix
  topic: doctrine
  definition: >-
    A title sometimes given to Mary to express her co-operation, wholly subordinate to Christ, in
    the work of redemption. It has never been defined, and the Second Vatican Council avoided it. In
    2025 the doctrinal note Mater Populi Fidelis judged its use inappropriate, because it can
    obscure the truth that Christ is the only Redeemer.
  seeAlso: [mediatrix, redemption, new-eve]

- id: veneration-of-images
  term: Veneration of images
  topic: doctrine
  definition: >-
    The honour shown to pictures and statues of Christ, Mary and the saints, as by kissing them or
    lighting candles. It passes to the person represented, and no power is thought to lie in the
    object. The Second Council of Nicaea approved the practice in 787, on the ground that in Christ
    God has become visible.
  seeAlso: [icon, iconoclasm, second-council-of-nicaea, dulia]

- id: protomartyr
  term: Protomartyr
  topic: doctrine
  definition: >-
    The first martyr. The title belongs above all to Saint Stephen, whose stoning is told in Acts 7.
    It is also given to the first to die for the faith in a particular land, such as Saint Alban in
    Britain or Saint Peter Chanel in Oceania.
  seeAlso: [martyr, acts-of-the-apostles, deacon]

- id: fourteen-holy-helpers
  term: Fourteen Holy Helpers
  topic: doctrine
  aliases: [Auxiliary Saints]
  definition: >-
    A group of saints, nearly all early martyrs, invoked together against illness and danger. The
    devotion arose in Germany in the fourteenth century, the age of the plague. The list varies, and
    usually includes Blaise, Christopher, George, Barbara, Margaret and Catherine of Alexandria.
    Much of what is told of them is legend.
  seeAlso: [patron-saint, intercession-of-the-saints, blessing-of-throats]

- id: confessor-of-the-faith
  term: Confessor of the faith
  topic: doctrine
  definition: >-
    In the early Church, a Christian who suffered prison, torture or exile for the faith without
    being killed. The title was later given to any male saint who was not a martyr, such as King
    Edward the Confessor. It has nothing to do with hearing confessions.
  seeAlso: [martyr, saint, confessor]

- id: church
  term: Church
  topic: doctrine
  aliases: [Ecclesia]
  definition: >-
    The people whom God gathers in Christ, founded on the apostles and given life by the Holy
    Spirit. She is at once a visible society and a spiritual communion, the sign and instrument of
    salvation. Christ’s Church subsists in the Catholic Church, led by the pope and the bishops,
    though many elements of holiness and truth are found among other Christians. The word also means
    a diocese or other local community, and a building for worship.
  seeAlso: [marks-of-the-church, mystical-body-of-christ, people-of-god, subsistit-in]

- id: catholic
  term: Catholic
  topic: doctrine
  aliases: [Catholicity]
  definition: >-
    Universal, from the Greek for “according to the whole”. The Church is catholic because she has
    the fullness of the faith and the means of salvation, and is sent to all peoples. Saint Ignatius
    of Antioch first called her so, early in the second century. A Catholic is a baptised person, of
    the Latin or an Eastern Church, in full communion with the pope.
  seeAlso: [marks-of-the-church, full-communion, eastern-catholic-churches]

- id: marks-of-the-church
  term: Marks of the Church
  topic: doctrine
  aliases: [Four marks of the Church, Notes of the Church]
  definition: >-
    The four qualities of the Church named in the Nicene Creed. She is one in faith, worship and
    government; holy in her founder and his gifts, although her members sin; catholic, as having the
    whole faith for all peoples; and apostolic, as built on the apostles and led by their
    successors.
  seeAlso: [church, catholic, apostolic-succession, nicene-creed]

- id: mystical-body-of-christ
  term: Mystical Body of Christ
  topic: doctrine
  aliases: [Mystical Body]
  definition: >-
    The Church understood as one living body, with Christ as head, the baptised as members and the
    Holy Spirit as its soul. The image is Saint Paul’s (1 Corinthians 12:12-27): the members have
    different tasks, and each needs the others. “Mystical” distinguishes this body from Christ’s
    physical body and from a merely human association.
  seeAlso: [church, mystici-corporis, christus-totus, communion-of-saints]

- id: people-of-god
  term: People of God
  topic: doctrine
  definition: >-
    A biblical name for Israel, given also to the Church, whose members come from every nation
    through faith and baptism (1 Peter 2:9-10). The Second Vatican Council used it to stress that
    God saves us together, and that clergy, religious and laity share one dignity. God’s gifts to
    the Jewish people, and his call, stand unrevoked.
  seeAlso: [church, lumen-gentium, christian-faithful, israel]

- id: bride-of-christ
  term: Bride of Christ
  topic: doctrine
  aliases: [Spouse of Christ]
  definition: >-
    An image of the Church as loved by Christ, who gave his life for her and joined her to himself
    for ever (Ephesians 5:25-32). It continues the prophets’ picture of God as Israel’s husband, and
    explains why the Church is called “she”. The title is also used of consecrated women.
  seeAlso: [church, matrimony, consecrated-virgin]

- id: apostolic-succession
  term: Apostolic succession
  topic: doctrine
  definition: >-
    The unbroken handing on of the apostles’ mission and authority to the bishops, through the
    laying on of hands in ordination. It keeps the Church in continuity with their teaching and
    sacraments. The Catholic Church recognises that the Orthodox and other ancient Eastern Churches
    have preserved it.
  seeAlso: [bishop, apostle, holy-orders, tradition]

- id: indefectibility
  term: Indefectibility
  topic: doctrine
  definition: >-
    The assurance that the Church will last to the end of time and never lose the faith, sacraments
    or essential structure that Christ gave her (Matthew 16:18). It does not promise that her
    leaders will be free from sin, or that she will survive in any particular country.
  seeAlso: [church, infallibility, marks-of-the-church]

- id: infallibility
  term: Infallibility
  topic: doctrine
  aliases: [Papal infallibility]
  definition: >-
    The gift by which the Holy Spirit keeps the Church from error when she teaches definitively on
    faith or morals. It is exercised by the pope when he speaks ex cathedra, and by the bishops with
    him, either in an ecumenical council or when, throughout the world, they agree that a teaching
    must be definitively held. It brings no new revelation, and does not make a pope sinless or
    right in all that he says.
  seeAlso: [ex-cathedra, magisterium, pastor-aeternus, dogma]

- id: papal-primacy
  term: Papal primacy
  topic: doctrine
  aliases: [Petrine primacy, Primacy of Peter]
  definition: >-
    The full and supreme authority that Saint Peter’s successor, the Bishop of Rome, holds over the
    whole Church, in the service of her unity. It rests on Christ’s words to Peter (Matthew
    16:18-19; John 21:15-17) and was defined in 1870. It supports the authority of each bishop, who
    is a true pastor of his own diocese.
  seeAlso: [pope, pastor-aeternus, collegiality, power-of-the-keys]

- id: collegiality
  term: Collegiality
  topic: doctrine
  aliases: [Episcopal collegiality]
  definition: >-
    The principle that the bishops form one body, with the pope as its head, and share
    responsibility for the whole Church, as the apostles did with Peter. In the strict sense it is
    at work when they all act together with him, as at an ecumenical council; synods and bishops’
    conferences express its spirit. Lumen Gentium set out the doctrine in 1964.
  seeAlso: [college-of-bishops, papal-primacy, ecumenical-council, synodality]

- id: power-of-the-keys
  term: Power of the keys
  topic: doctrine
  aliases: [Keys of the kingdom]
  definition: >-
    The authority that Christ gave Saint Peter under the image of the keys of the kingdom (Matthew
    16:19), like that of a steward over a royal house. It includes teaching, governing and forgiving
    sins. The related power to bind and loose was given also to the other apostles, in union with
    him.
  seeAlso: [papal-primacy, absolution, crossed-keys, tu-es-petrus]

- id: church-militant
  term: Church Militant
  topic: doctrine
  aliases: [Pilgrim Church]
  definition: >-
    A traditional name for the members of the Church on earth, who are still struggling against sin
    and temptation. The warfare meant is spiritual (Ephesians 6:12). Since the Second Vatican
    Council the more usual expression has been “the pilgrim Church”.
  seeAlso: [church-suffering, church-triumphant, spiritual-warfare]

- id: church-suffering
  term: Church Suffering
  topic: doctrine
  aliases: [Church Expectant, Holy Souls]
  definition: >-
    The souls in purgatory, considered as part of the one Church. They died in God’s friendship and
    are certain of heaven, and the living can help them by prayer, almsgiving and above all the
    Mass. They are remembered especially in November.
  seeAlso: [purgatory, all-souls-day, prayer-for-the-dead, church-triumphant]

- id: church-triumphant
  term: Church Triumphant
  topic: doctrine
  definition: >-
    All those in heaven, canonised or unknown, who share Christ’s victory over sin and death. They
    remain united with the faithful on earth and pray for them, and the Church’s liturgy joins in
    their worship. They are honoured together on November 1.
  seeAlso: [heaven, communion-of-saints, all-saints-day, church-militant]

- id: domestic-church
  term: Domestic church
  topic: doctrine
  aliases: [Ecclesia domestica]
  definition: >-
    The Christian family, seen as the Church in miniature. In the home children first hear of God
    from their parents and learn to pray, forgive and serve. The idea is found in Saint John
    Chrysostom and was revived by the Second Vatican Council (Lumen Gentium 11).
  seeAlso: [family, familiaris-consortio, matrimony, holy-family]

- id: full-communion
  term: Full communion
  topic: doctrine
  definition: >-
    Complete unity with the Catholic Church through three visible bonds: the same faith, the same
    sacraments and the government of the pope and bishops (canon 205). The Eastern Catholic Churches
    have it. Other baptised Christians are in a real though incomplete communion with the Church.
  seeAlso: [reception-into-full-communion, ecumenism, schism, eastern-catholic-churches]

- id: ecumenism
  term: Ecumenism
  topic: doctrine
  aliases: [Ecumenical movement]
  definition: >-
    The effort to restore visible unity among Christians, in answer to Christ’s prayer that his
    followers be one (John 17:21). It proceeds by conversion of heart, common prayer, honest
    dialogue and shared service. The Second Vatican Council made it a concern of every Catholic.
    Relations with other religions are called interreligious dialogue.
  seeAlso: [unitatis-redintegratio, ut-unum-sint, week-of-prayer-for-christian-unity, interreligious-dialogue]

- id: ecclesial-community
  term: Ecclesial community
  topic: doctrine
  definition: >-
    The term in Catholic documents for a Christian body, usually one stemming from the Reformation,
    that in the Catholic judgement has not kept the apostolic succession of bishops and the full
    reality of the Eucharist. Its baptised members are brothers and sisters in Christ, and the Holy
    Spirit uses such communities as means of salvation.
  seeAlso: [ecumenism, protestantism, apostolic-succession, subsistit-in]

- id: interreligious-dialogue
  term: Interreligious dialogue
  topic: doctrine
  aliases: [Interfaith dialogue]
  definition: >-
    Respectful meeting between Christians and followers of other religions, in daily life, common
    work, scholarly exchange and the sharing of spiritual experience. The Church values whatever is
    true and holy in those religions. Dialogue belongs to her mission and goes together with her
    duty to proclaim Christ.
  seeAlso: [nostra-aetate, judaism, islam, semina-verbi]

- id: evangelisation
  term: Evangelisation
  topic: doctrine
  aliases: [Evangelization, Evangelism]
  definition: >-
    Making Jesus Christ and his Gospel known, by word and by the witness of life, so that people and
    cultures may be renewed by him. It is the Church’s essential task and the duty of every baptised
    person. It appeals to freedom and excludes all pressure.
  seeAlso: [kerygma, great-commission, evangelii-nuntiandi, proselytism]

- id: new-evangelisation
  term: New evangelisation
  topic: doctrine
  aliases: [New evangelization]
  definition: >-
    The fresh proclamation of the Gospel to people and societies that were once Christian and have
    drifted from the faith. Saint John Paul II made the phrase familiar, asking for renewed fervour
    and for new methods and language in presenting the same message.
  seeAlso: [evangelisation, redemptoris-missio, evangelii-gaudium]

- id: mission
  term: Mission
  topic: doctrine
  definition: >-
    The sending of the Church by Christ to make disciples of all nations, which continues his own
    sending by the Father. In a narrower sense, the work of bringing the Gospel to peoples who have
    not heard it, or a place where that work is done.
  seeAlso: [great-commission, missionary, ad-gentes, parish-mission]

- id: inculturation
  term: Inculturation
  topic: doctrine
  definition: >-
    The process by which the Gospel takes root in a people’s culture and finds expression in its
    language, art, thought and customs. The faith stays the same. It takes up what is good in the
    culture and purifies what is not, and the whole Church is enriched in return.
  seeAlso: [mission, zaire-use, syncretism, vernacular]

- id: proselytism
  term: Proselytism
  topic: doctrine
  definition: >-
    In present Catholic usage, seeking converts by unworthy means, such as pressure, material
    inducements or misrepresenting other people’s beliefs. The Church rejects it as an offence
    against freedom of conscience, while upholding the duty to evangelise. In older writing the word
    may simply mean making converts.
  seeAlso: [evangelisation, religious-freedom, ecumenism]

- id: christian
  term: Christian
  topic: doctrine
  definition: >-
    A follower of Jesus Christ, joined to him by faith and baptism. The disciples were first given
    the name at Antioch (Acts 11:26). The Catholic Church gladly recognises it as belonging also to
    the baptised of other Churches and communities.
  seeAlso: [baptism, disciple, catholic, ecumenism]
