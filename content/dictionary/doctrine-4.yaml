- id: christendom
  term: Christendom
  topic: doctrine
  definition: >-
    The Christian peoples taken together, and especially the society of medieval Europe, in which
    law, learning and government were shaped by a shared faith. It was one historical arrangement,
    and is distinct from the Church, which is tied to no single culture or political system.
  seeAlso: [church, investiture-controversy, reformation, secularism]

- id: revelation
  term: Revelation
  topic: doctrine
  aliases: [Divine revelation, Public revelation]
  definition: >-
    God’s making known of himself and his plan of salvation, by deeds and words, so that people may
    share his life. It unfolded through the history of Israel and reached its fullness in Jesus
    Christ. It comes to us in Scripture and Tradition. No further public revelation will be given
    before Christ returns, though the Church’s understanding of it grows.
  seeAlso: [tradition, bible, dei-verbum, private-revelation]

- id: private-revelation
  term: Private revelation
  topic: doctrine
  definition: >-
    A vision or message believed to come from God after the time of the apostles. It adds nothing to
    the deposit of faith, though it may help people to live the Gospel in a particular age. Even
    when the Church approves the devotion that follows, Catholics are not obliged to believe in it.
  seeAlso: [revelation, apparition, locution, deposit-of-faith]

- id: apparition
  term: Apparition
  topic: doctrine
  aliases: [Marian apparition]
  definition: >-
    An appearance of Christ, Mary, an angel or a saint to someone on earth. Reports are examined by
    the local bishop with the Holy See. Under norms of 2024 the most favourable ordinary verdict is
    a nihil obstat, which encourages devotion without declaring the event supernatural. Belief in an
    apparition is never required.
  seeAlso: [private-revelation, lourdes, fatima, guadalupe]

- id: tradition
  term: Tradition
  topic: doctrine
  aliases: [Sacred Tradition, Apostolic Tradition]
  definition: >-
    The living transmission of all that the apostles received from Christ and the Holy Spirit,
    carried on in the Church’s teaching, life and worship. It is older than the New Testament, and
    with Scripture forms one deposit of the word of God. It differs from the many traditions of
    discipline and devotion, which can be changed or dropped.
  seeAlso: [deposit-of-faith, magisterium, dei-verbum, fathers-of-the-church]

- id: deposit-of-faith
  term: Deposit of faith
  topic: doctrine
  aliases: [Depositum fidei]
  definition: >-
    The whole of what God has revealed in Christ, contained in Scripture and Tradition and entrusted
    by the apostles to the Church. The image is of valuables left in safe keeping (1 Timothy 6:20).
    She must guard and explain it, and can neither add to it nor take from it.
  seeAlso: [revelation, tradition, magisterium, development-of-doctrine]

- id: magisterium
  term: Magisterium
  topic: doctrine
  aliases: [Teaching office]
  definition: >-
    The teaching office of the Church, held by the pope and the bishops in communion with him, from
    the Latin magister, “teacher”. It interprets the word of God with Christ’s authority, and is the
    servant of that word. It is called extraordinary when a pope or ecumenical council solemnly
    defines a doctrine, and ordinary in its everyday exercise.
  seeAlso: [ordinary-magisterium, infallibility, religious-assent, deposit-of-faith]

- id: ordinary-magisterium
  term: Ordinary magisterium
  topic: doctrine
  definition: >-
    The day-to-day teaching of the pope and bishops, in encyclicals, catechisms, pastoral letters
    and preaching. It calls for religious assent even when it is not infallible. When the bishops
    throughout the world, with the pope, agree that a doctrine must be held definitively, this
    “ordinary and universal” teaching is infallible.
  seeAlso: [magisterium, religious-assent, infallibility, encyclical]

- id: dogma
  term: Dogma
  topic: doctrine
  definition: >-
    A truth that the Church definitively proposes as revealed by God, and which all the faithful are
    therefore bound to believe. The Trinity, the Real Presence and the Assumption are examples. Its
    wording may be improved and its meaning more deeply understood, but it cannot be reversed.
  seeAlso: [doctrine, de-fide, infallibility, heresy]

- id: doctrine
  term: Doctrine
  topic: doctrine
  definition: >-
    Any teaching of the Church on faith or morals, or that teaching as a whole. Doctrines carry
    different degrees of authority: some are dogmas, some are taught definitively because they are
    bound up with revelation, and others are authoritative without being final. All differ from
    discipline, the Church’s changeable rules.
  seeAlso: [dogma, magisterium, development-of-doctrine, hierarchy-of-truths]

- id: development-of-doctrine
  term: Development of doctrine
  topic: doctrine
  definition: >-
    The growth over time in the Church’s understanding and expression of what was revealed once for
    all. What was implicit becomes explicit, as a child grows and stays the same person. Saint
    Vincent of Lérins described it in the fifth century, and Saint John Henry Newman in 1845
    proposed tests for telling true developments from corruptions.
  seeAlso: [deposit-of-faith, tradition, dogma, hermeneutic-of-reform]

- id: hierarchy-of-truths
  term: Hierarchy of truths
  topic: doctrine
  definition: >-
    The order among Catholic doctrines according to how near each lies to the foundation of the
    faith, the Trinity and salvation in Christ. Teaching about Mary, for example, depends on
    teaching about her Son. The principle, stated by the Second Vatican Council, shows how doctrines
    connect and makes none of them optional.
  seeAlso: [doctrine, unitatis-redintegratio, analogy-of-faith]

- id: sense-of-the-faithful
  term: Sense of the faithful
  topic: doctrine
  aliases: [Sensus fidelium, Sensus fidei]
  definition: >-
    The instinct for the truth of the Gospel that the Holy Spirit gives to believers. Because of it
    the whole people of God, bishops and laity together, cannot err when all agree on a matter of
    faith or morals. It grows with prayer and life in the Church, and cannot be measured by opinion
    polls.
  seeAlso: [people-of-god, infallibility, synodality]

- id: religious-assent
  term: Religious assent
  topic: doctrine
  aliases: [Obsequium religiosum, Religious submission]
  definition: >-
    The sincere acceptance of mind and will owed to what the pope or the college of bishops teaches
    on faith or morals without declaring it definitive (canon 752). It is distinct from the assent
    of faith. Its weight varies with the kind of document and the firmness and frequency of the
    teaching.
  seeAlso: [ordinary-magisterium, doctrine, faith]

- id: creed
  term: Creed
  topic: doctrine
  aliases: [Symbol of faith, Credo]
  definition: >-
    A short, authorised summary of Christian belief, from the Latin credo, “I believe”. Creeds grew
    out of the questions put at baptism, and councils later expanded them to exclude errors. They
    are also called symbols, from a Greek word for a token by which people recognised each other.
  seeAlso: [apostles-creed, nicene-creed, athanasian-creed, profession-of-faith]

- id: apostles-creed
  term: Apostles’ Creed
  topic: doctrine
  definition: >-
    The short creed that developed from the ancient baptismal profession of the Church of Rome. It
    faithfully sums up the apostles’ teaching, though the story that each of the Twelve supplied a
    clause is a legend. It begins the Rosary and may replace the Nicene Creed at Mass, especially in
    Lent and Eastertide.
  seeAlso: [creed, nicene-creed, article-of-faith, baptismal-promises]

- id: nicene-creed
  term: Nicene Creed
  topic: doctrine
  aliases: [Niceno-Constantinopolitan Creed]
  definition: >-
    The creed ordinarily said at Mass on Sundays and solemnities. It comes from the Councils of
    Nicaea (325) and Constantinople (381), which affirmed that the Son and the Holy Spirit are fully
    God. Catholics, Orthodox and many Protestants share it, apart from the Western addition known as
    the Filioque.
  seeAlso: [first-council-of-nicaea, first-council-of-constantinople, consubstantial, filioque]

- id: athanasian-creed
  term: Athanasian Creed
  topic: doctrine
  aliases: [Quicumque, Quicunque vult]
  definition: >-
    A Latin statement of faith in the Trinity and the Incarnation, set out in exact, rhythmical
    clauses. Although named after Saint Athanasius, it was probably composed in southern Gaul in
    about 500, long after his death. It was formerly recited on Sundays at the office of Prime.
  seeAlso: [creed, trinity, hypostatic-union]

- id: article-of-faith
  term: Article of faith
  topic: doctrine
  definition: >-
    A distinct revealed truth that forms part of the Creed, as a joint (in Latin, articulus) forms
    part of a body. The Apostles’ Creed is traditionally divided into twelve. More loosely, the
    phrase means any doctrine that Catholics must believe.
  seeAlso: [apostles-creed, dogma, de-fide]

- id: mystery
  term: Mystery
  topic: doctrine
  definition: >-
    A truth about God that can be known only because he reveals it, and that even then exceeds our
    understanding, although it never contradicts reason. Saint Paul uses the word for God’s saving
    plan in Christ. It also names an event in the life of Jesus, as in the Rosary, and, especially
    in the East, a sacrament.
  seeAlso: [revelation, trinity, paschal-mystery, sacrament]

- id: kerygma
  term: Kerygma
  topic: doctrine
  definition: >-
    The first and central announcement of the Gospel: that God loves us, that Jesus died for our
    sins and rose again, and that he offers new life to all who turn to him. The word is Greek for a
    herald’s proclamation. Saint Peter’s sermon at Pentecost (Acts 2:14-39) is the classic example.
  seeAlso: [evangelisation, catechesis, gospel]

- id: catechesis
  term: Catechesis
  topic: doctrine
  definition: >-
    Orderly education in the faith, for children or adults, aimed at bringing them into closer union
    with Christ. It follows the first proclamation of the Gospel and covers belief, worship, conduct
    and prayer. The word comes from the Greek for teaching by word of mouth.
  seeAlso: [kerygma, catechism, catechist, mystagogy]

- id: catechism
  term: Catechism
  topic: doctrine
  definition: >-
    A book that sets out Christian doctrine for teaching, often in questions and answers to be
    learned by heart. Most are built round the Creed, the sacraments, the commandments and the
    Lord’s Prayer. They multiplied in the sixteenth century, when Saint Peter Canisius and Saint
    Robert Bellarmine wrote famous ones.
  seeAlso: [catechism-of-the-catholic-church, roman-catechism, baltimore-catechism, catechesis]

- id: catechism-of-the-catholic-church
  term: Catechism of the Catholic Church
  topic: doctrine
  aliases: [CCC]
  definition: >-
    The official summary of Catholic teaching, issued by Saint John Paul II in 1992, with a
    definitive Latin edition in 1997. Its 2,865 numbered paragraphs fall into four parts, on the
    Creed, the sacraments, the moral life and prayer. A shorter Compendium in questions and answers
    followed in 2005.
  seeAlso: [catechism, roman-catechism, magisterium]

- id: baltimore-catechism
  term: Baltimore Catechism
  topic: doctrine
  definition: >-
    The question-and-answer catechism published in 1885 on the orders of the American bishops, who
    had met in council at Baltimore the year before. In graded editions, and revised in 1941, it was
    the standard text for Catholic children in the United States until the 1960s.
  seeAlso: [catechism, councils-of-baltimore, catechism-of-the-catholic-church]

- id: fathers-of-the-church
  term: Fathers of the Church
  topic: doctrine
  aliases: [Church Fathers]
  definition: >-
    The teachers of the early centuries whom the Church honours for their sound doctrine and holy
    lives, such as Saints Athanasius, Basil, Ambrose and Augustine. Their age is usually reckoned to
    end with Saint Isidore (died 636) in the West and Saint John Damascene (died about 749) in the
    East. They are privileged witnesses to Tradition.
  seeAlso: [apostolic-fathers, patristics, doctor-of-the-church, tradition]

- id: apostolic-fathers
  term: Apostolic Fathers
  topic: doctrine
  definition: >-
    The Christian writers of the late first and early second centuries who knew the apostles or
    lived close to their time. They include Saint Clement of Rome, Saint Ignatius of Antioch and
    Saint Polycarp. The Didache and the Shepherd of Hermas are usually collected with their letters.
  seeAlso: [fathers-of-the-church, didache, apostolic-succession]

- id: doctor-of-the-church
  term: Doctor of the Church
  topic: doctrine
  definition: >-
    A title given by the pope to a saint whose teaching has been of outstanding benefit to the whole
    Church; doctor is Latin for teacher. The first so honoured were Ambrose, Jerome, Augustine and
    Gregory the Great. In 1970 Teresa of Ávila and Catherine of Siena became the first women. The
    title does not imply freedom from every error.
  seeAlso: [fathers-of-the-church, saint, theology]

- id: didache
  term: Didache
  topic: doctrine
  aliases: [Teaching of the Twelve Apostles]
  definition: >-
    A short Greek manual of Christian life, probably written in the late first century and
    rediscovered in 1873. It describes the two ways of life and death, and gives directions for
    baptism, fasting, the Eucharist and the choice of ministers. It is not part of Scripture.
  seeAlso: [apostolic-fathers, baptism, eucharist]

- id: last-things
  term: Last things
  topic: doctrine
  aliases: [Four last things]
  definition: >-
    Death, judgement, heaven and hell, the final realities that face each human being. Remembering
    them has long been recommended as a help to living well, and the liturgy turns to them in
    November and early Advent. Their study is called eschatology.
  seeAlso: [death, particular-judgement, heaven, hell]

- id: death
  term: Death
  topic: doctrine
  definition: >-
    The end of earthly life, when soul and body are parted and the time for accepting or refusing
    God’s grace is over. Though bodily nature is mortal, Scripture teaches that death entered human
    history through sin. Christ has changed it by dying and rising, so that for those who die in him
    it is the way to the Father.
  seeAlso: [particular-judgement, resurrection-of-the-body, last-rites, funeral-rites]

- id: particular-judgement
  term: Particular judgement
  topic: doctrine
  aliases: [Particular judgment]
  definition: >-
    The judgement of each person at the moment of death, when his or her life is seen in the light
    of Christ. The soul then enters heaven, either at once or after purification, or is separated
    from God in hell. The Last Judgement will make this outcome known and will not alter it.
  seeAlso: [last-judgement, heaven, purgatory, hell]

- id: last-judgement
  term: Last Judgement
  topic: doctrine
  aliases: [Last Judgment, General judgement, Final judgement]
  definition: >-
    The judgement of all the living and the dead by Christ when he returns and the dead are raised.
    The whole truth of every life, with all its consequences, will be laid open, and God’s justice
    and providence will be understood. Jesus says that we shall be judged by how we treated him in
    the needy (Matthew 25:31-46).
  seeAlso: [second-coming, particular-judgement, resurrection-of-the-body, corporal-works-of-mercy]

- id: heaven
  term: Heaven
  topic: doctrine
  definition: >-
    The state of complete and unending happiness with the Trinity, in the company of Mary, the
    angels and all the saints. Those who die in God’s grace and are fully purified see him face to
    face, and every true human longing is satisfied. Since it is beyond imagining, Scripture speaks
    of it in pictures: a wedding feast, a city, paradise, the Father’s house.
  seeAlso: [beatific-vision, eternal-life, purgatory, communion-of-saints]

- id: hell
  term: Hell
  topic: doctrine
  aliases: [Damnation, Eternal punishment]
  definition: >-
    The state of everlasting separation from God, chosen by those who die in mortal sin, refusing
    his mercy to the end. Its chief pain is the loss of the God for whom we were made. Jesus warned
    of it often, using the image of fire. The Church teaches that hell is real and eternal and that
    God destines no one to it. She has never declared any particular human being to be there, and
    prays that all may be saved.
  seeAlso: [mortal-sin, gehenna, impenitence, universalism]

- id: purgatory
  term: Purgatory
  topic: doctrine
  definition: >-
    The purification after death of those who die in God’s friendship but are not yet ready to see
    him. They are certain of heaven, and their state is wholly unlike that of the damned. The living
    can help them by prayer, alms, indulgences and the Mass, in keeping with a practice found in 2
    Maccabees 12:43-46. The Church has defined nothing about its place or duration.
  seeAlso: [prayer-for-the-dead, temporal-punishment, indulgence, all-souls-day]

- id: limbo
  term: Limbo
  topic: doctrine
  definition: >-
    A state of natural happiness without the vision of God, once commonly proposed by theologians
    for infants who die unbaptised. It was never defined as doctrine. The Church today entrusts
    these children to God’s mercy, with good grounds to hope that they are saved (Catechism 1261).
    The “limbo of the fathers” is the state in which the just awaited Christ.
  seeAlso: [baptism, original-sin, descent-into-hell, universal-salvific-will]

- id: beatific-vision
  term: Beatific vision
  topic: doctrine
  aliases: [Vision of God]
  definition: >-
    The direct sight of God as he is, enjoyed by the angels and saints in heaven (1 John 3:2).
    “Beatific” means “making happy”. It is a knowing of the mind, filled with love, which takes the
    place of faith. No creature can reach it unaided, and none can ever exhaust what it sees.
  seeAlso: [heaven, happiness, eternal-life, supernatural]

- id: eternal-life
  term: Eternal life
  topic: doctrine
  aliases: [Everlasting life, Life everlasting]
  definition: >-
    A share in God’s own life, which death cannot end. Jesus describes it as knowing the Father and
    the one whom he sent (John 17:3). It begins on earth with faith and baptism, is nourished by the
    Eucharist and comes to fullness in heaven.
  seeAlso: [heaven, sanctifying-grace, eternity]

- id: resurrection-of-the-body
  term: Resurrection of the body
  topic: doctrine
  aliases: [Resurrection of the dead, General resurrection]
  definition: >-
    The raising of all the dead at the last day, when God will reunite each soul with its own body.
    The just will rise to glory, as Christ did, and the unjust to judgement (John 5:28-29). How this
    will happen is beyond our knowledge; neither decay nor cremation is any obstacle to it.
  seeAlso: [glorified-body, resurrection-of-christ, last-judgement, cremation]

- id: glorified-body
  term: Glorified body
  topic: doctrine
  aliases: [Risen body]
  definition: >-
    The body as it is in the risen Christ and will be in the saved: truly the same body, transformed
    and immortal. From 1 Corinthians 15:42-44 theologians have drawn four qualities, namely freedom
    from suffering, radiance, ease of movement and perfect responsiveness to the spirit.
  seeAlso: [resurrection-of-the-body, impassibility, transfiguration]

- id: second-coming
  term: Second Coming
  topic: doctrine
  aliases: [Parousia]
  definition: >-
    The return of Christ in glory at the end of history, to raise the dead, judge the world and
    complete God’s kingdom. No one knows its day (Mark 13:32), and the Church gives no credit to
    predictions. She expects a final trial first, and does not teach a secret “rapture” of believers
    beforehand.
  seeAlso: [last-judgement, antichrist, maranatha, advent]

- id: antichrist
  term: Antichrist
  topic: doctrine
  definition: >-
    The great opponent of Christ expected before the end of the world, who will deceive many with a
    false salvation in which humanity glorifies itself in God’s place. Saint John uses the name also
    for anyone who denies Christ (1 John 2:18-22). The Church has not identified this figure with
    any person.
  seeAlso: [second-coming, number-of-the-beast, millenarianism]

- id: new-heavens-and-new-earth
  term: New heavens and new earth
  topic: doctrine
  aliases: [New creation]
  definition: >-
    Scripture’s name for the universe as God will renew it at the end of time, free from sin, sorrow
    and death (2 Peter 3:13; Revelation 21:1-4). The material world will share in the glory of the
    redeemed. When and how are unknown, and the hope gives more reason to care for this world now.
  seeAlso: [new-jerusalem, second-coming, kingdom-of-god]

- id: reincarnation
  term: Reincarnation
  topic: doctrine
  aliases: [Transmigration of souls, Metempsychosis]
  definition: >-
    The belief, found in Hinduism and other traditions, that the soul is born again in a succession
    of bodies. It is incompatible with Christian faith, which holds that each person lives and dies
    once (Hebrews 9:27), is saved by God’s grace and will rise in his or her own body.
  seeAlso: [resurrection-of-the-body, soul, particular-judgement]

- id: theology
  term: Theology
  topic: doctrine
  definition: >-
    The reasoned study of God, and of everything else in relation to him, in the light of
    revelation. Saint Anselm called it faith seeking understanding. It draws on Scripture and
    Tradition with the help of philosophy and history. Theologians serve the Church’s teaching
    office, and their opinions do not have its authority.
  seeAlso: [fides-quaerens-intellectum, dogmatic-theology, moral-theology, magisterium]

- id: christology
  term: Christology
  topic: doctrine
  definition: >-
    The branch of theology that asks who Jesus Christ is. It studies the Gospels, the titles given
    to him and the teaching of the early councils, in order to understand how he is both God and man
    in one Person.
  seeAlso: [jesus-christ, hypostatic-union, soteriology, council-of-chalcedon]

- id: ecclesiology
  term: Ecclesiology
  topic: doctrine
  definition: >-
    The theological study of the Church: her origin in Christ, her nature and structure, and her
    mission. Its chief modern source is the constitution Lumen Gentium, since which the idea of the
    Church as a communion has had a central place.
  seeAlso: [church, lumen-gentium, marks-of-the-church]

- id: mariology
  term: Mariology
  topic: doctrine
  definition: >-
    The part of theology concerned with the Virgin Mary and her place in God’s plan. It always
    considers her in relation to Christ and the Church. For that reason the Second Vatican Council
    put its teaching about her in the last chapter of its constitution on the Church.
  seeAlso: [blessed-virgin-mary, mother-of-god, lumen-gentium, redemptoris-mater]

- id: eschatology
  term: Eschatology
  topic: doctrine
  definition: >-
    The study of the final destiny of each person and of the world, from the Greek eschata, “last
    things”. It covers death, judgement, purgatory, heaven and hell, the return of Christ and the
    resurrection. Christians hold that the last age has already begun in him and awaits completion.
  seeAlso: [last-things, second-coming, kingdom-of-god]

- id: soteriology
  term: Soteriology
  topic: doctrine
  definition: >-
    The theology of salvation, from the Greek soter, “saviour”. It asks how the life, death and
    Resurrection of Jesus free us from sin and unite us to God. Scripture offers several images,
    among them ransom, sacrifice, victory and reconciliation, and no single theory contains them
    all.
  seeAlso: [salvation, redemption, atonement, christology]

- id: pneumatology
  term: Pneumatology
  topic: doctrine
  definition: >-
    The branch of theology that treats of the Holy Spirit: his divinity, his relation to the Father
    and the Son, and his work in the Church and in each believer. The name comes from the Greek
    pneuma, meaning breath, wind or spirit.
  seeAlso: [holy-spirit, filioque, charism]
