- id: lavabo
  term: Lavabo
  topic: liturgy
  aliases: [Washing of hands]
  definition: >-
    The priest’s washing of his hands at the side of the altar after preparing the gifts, a sign of
    his desire to be inwardly clean. The name, Latin for “I will wash”, comes from the verse of
    Psalm 26 said at this point in the older Missal.
  seeAlso: [offertory, ewer, finger-towel]

- id: orate-fratres
  term: Orate fratres
  topic: liturgy
  definition: >-
    The priest’s invitation, after washing his hands, to pray that God will accept the sacrifice
    which is both his and the people’s. The Latin means “Pray, brethren”. The congregation stands
    and answers, asking that the offering may glorify God and benefit the whole Church.
  seeAlso: [offertory, prayer-over-the-offerings, sacrifice]

- id: prayer-over-the-offerings
  term: Prayer over the Offerings
  topic: liturgy
  aliases: [Prayer over the Gifts, Secret]
  definition: >-
    The short prayer, varying with the day, that concludes the preparation of the bread and wine and
    asks God to accept them. In the older Missal it is said in a low voice and is called the Secret.
  seeAlso: [offertory, orate-fratres, preface]

- id: eucharistic-prayer
  term: Eucharistic Prayer
  topic: liturgy
  aliases: [Anaphora]
  definition: >-
    The great prayer of thanksgiving and consecration at the heart of the Mass. The priest praises
    the Father, calls on the Holy Spirit, repeats Christ’s words over the bread and wine, offers the
    sacrifice and prays for the living and the dead. The Roman Missal has four principal forms, with
    others for reconciliation and for various needs.
  seeAlso: [roman-canon, preface, epiclesis, consecration]

- id: roman-canon
  term: Roman Canon
  topic: liturgy
  aliases: [Canon of the Mass, Eucharistic Prayer I]
  definition: >-
    The First Eucharistic Prayer of the Missal, and until 1968 the only one in the Roman Rite. Saint
    Ambrose quotes an early form in the fourth century, and it has changed little since Saint
    Gregory the Great. It is easily recognised by its two lists of apostles and martyrs.
  seeAlso: [eucharistic-prayer, communicantes, memento]

- id: preface
  term: Preface
  topic: liturgy
  definition: >-
    The opening of the Eucharistic Prayer, in which the priest thanks God for some part of his
    saving work suited to the day or season. It begins with a dialogue calling the people to lift up
    their hearts, and leads into the Sanctus.
  seeAlso: [sursum-corda, sanctus, eucharistic-prayer]

- id: sanctus
  term: Sanctus
  topic: liturgy
  aliases: [Holy Holy Holy]
  definition: >-
    The acclamation “Holy, Holy, Holy”, sung or said by priest and people at the end of the Preface.
    It joins the song of the seraphim in Isaiah 6:3 to the crowd’s welcome of Jesus into Jerusalem
    in Matthew 21:9, uniting the worship of earth with that of heaven.
  seeAlso: [preface, hosanna, seraphim]

- id: hosanna
  term: Hosanna
  topic: liturgy
  definition: >-
    A Hebrew plea meaning “Save, we pray”, from Psalm 118, which became a shout of welcome and
    praise. The crowds greeted Jesus with it as he entered Jerusalem. The Church repeats it on Palm
    Sunday and in the Sanctus of every Mass.
  seeAlso: [sanctus, palm-sunday, alleluia]

- id: epiclesis
  term: Epiclesis
  topic: liturgy
  definition: >-
    A prayer calling on the Father to send the Holy Spirit. At Mass the priest, with hands
    outstretched over the bread and wine, asks that they become Christ’s Body and Blood; later he
    asks that those who receive them be made one. Eastern liturgies generally place it after
    Christ’s words of institution.
  seeAlso: [eucharistic-prayer, consecration, holy-spirit, anamnesis]

- id: institution-narrative
  term: Institution narrative
  topic: liturgy
  aliases: [Words of institution]
  definition: >-
    The account of the Last Supper within the Eucharistic Prayer, containing Christ’s words over the
    bread and the chalice and his command to do this in his memory. It draws on the Gospels of
    Matthew, Mark and Luke and on 1 Corinthians 11:23-25.
  seeAlso: [consecration, last-supper, hoc-est-enim-corpus-meum]

- id: consecration
  term: Consecration
  topic: liturgy
  definition: >-
    The moment in the Mass when, by Christ’s words spoken by the priest and the power of the Holy
    Spirit, bread and wine become the Body and Blood of Christ. More widely, the word means any
    solemn and lasting setting apart of a person or thing for God.
  seeAlso: [transubstantiation, institution-narrative, elevation, consecrated-life]

- id: elevation
  term: Elevation
  topic: liturgy
  definition: >-
    The priest’s raising of the host, and then the chalice, for the people to see and adore after
    each is consecrated. A bell may be rung and incense used. The showing of the host spread from
    Paris in the early thirteenth century. Both are lifted again as the Eucharistic Prayer ends.
  seeAlso: [consecration, altar-bell, per-ipsum]

- id: memorial-acclamation
  term: Memorial acclamation
  topic: liturgy
  definition: >-
    The people’s response just after the consecration, when the priest announces the mystery of
    faith. Each of its three forms in the Roman Missal is addressed to Christ and proclaims his
    saving death. It was added to the Roman Mass after the Second Vatican Council, following Eastern
    models.
  seeAlso: [mysterium-fidei, anamnesis, consecration]

- id: anamnesis
  term: Anamnesis
  topic: liturgy
  definition: >-
    The part of the Eucharistic Prayer, after the consecration, in which the Church recalls Christ’s
    Passion, Resurrection and Ascension as he commanded. The Greek word means remembrance, in the
    strong biblical sense of a memorial that makes God’s saving deed present to those who keep it.
  seeAlso: [eucharistic-prayer, paschal-mystery, epiclesis, passover]

- id: memento
  term: Memento
  topic: liturgy
  definition: >-
    Either of two passages in the Roman Canon that begin with this Latin word, meaning “remember”.
    The first, before the consecration, prays for the living; the second, after it, for the dead. At
    each the priest pauses to call particular people to mind.
  seeAlso: [roman-canon, diptychs, mass-intention]

- id: doxology
  term: Doxology
  topic: liturgy
  definition: >-
    A formula giving glory to God, usually naming the three Persons of the Trinity. The Gloria is
    called the greater doxology and the Glory Be the lesser. Another closes the Eucharistic Prayer,
    and many hymns end with one as their last verse.
  seeAlso: [gloria, glory-be, per-ipsum, great-amen]

- id: great-amen
  term: Great Amen
  topic: liturgy
  definition: >-
    The customary name for the people’s Amen at the end of the Eucharistic Prayer, by which they
    make their own all that the priest has prayed and offered. It is often sung. Saint Justin
    singled it out when describing the Mass in about the year 155.
  seeAlso: [amen, doxology, eucharistic-prayer]

- id: communion-rite
  term: Communion Rite
  topic: liturgy
  definition: >-
    The part of the Mass that follows the Eucharistic Prayer. The Lord’s Prayer, the sign of peace
    and the breaking of the host prepare the faithful to receive Christ. Communion is then given,
    and after a time of thanksgiving the rite ends with the Prayer after Communion.
  seeAlso: [holy-communion, sign-of-peace, fraction, prayer-after-communion]

- id: embolism
  term: Embolism
  topic: liturgy
  aliases: [Libera nos]
  definition: >-
    The prayer that the priest adds straight after the Our Father at Mass. It enlarges on the last
    petition, asking for deliverance from evil and for peace while the Church waits for Christ’s
    return. The name comes from a Greek word for an insertion.
  seeAlso: [lords-prayer, communion-rite, doxology]

- id: sign-of-peace
  term: Sign of peace
  topic: liturgy
  aliases: [Kiss of peace, Rite of Peace]
  definition: >-
    A gesture of communion and charity exchanged with those nearby before receiving the Eucharist.
    Its form, such as a handshake or bow, follows local custom, and it may be omitted. It descends
    from the holy kiss of the first Christians. Eastern rites place it before the Eucharistic
    Prayer.
  seeAlso: [communion-rite, pax-brede, pax-vobiscum]

- id: fraction
  term: Fraction
  topic: liturgy
  aliases: [Fraction rite]
  definition: >-
    The breaking of the consecrated host by the priest while the Agnus Dei is sung or said. It
    repeats Christ’s action at the Last Supper and signifies that the many who share one bread are
    one body. Christ himself is undivided and is wholly present in each piece.
  seeAlso: [agnus-dei, commingling, host]

- id: commingling
  term: Commingling
  topic: liturgy
  aliases: [Commixture]
  definition: >-
    The placing of a small piece of the consecrated host in the chalice just after the fraction,
    with a quiet prayer by the priest. It signifies the unity of the Body and Blood of Christ, who
    is risen and alive.
  seeAlso: [fraction, fermentum, concomitance]

- id: agnus-dei
  term: Agnus Dei
  topic: liturgy
  definition: >-
    The chant sung or said while the host is broken at Mass, calling on Christ as the Lamb of God
    for mercy and, the last time, for peace. It echoes John 1:29 and is credited to Pope Sergius I,
    who died in 701. The name was also given to blessed wax discs stamped with a lamb.
  seeAlso: [lamb-of-god, fraction, dona-nobis-pacem, ordinary-of-the-mass]

- id: communion-antiphon
  term: Communion antiphon
  topic: liturgy
  aliases: [Communion chant]
  definition: >-
    A short text, usually from Scripture, appointed for the time of Communion at each Mass. It may
    be sung with psalm verses as the people come forward, or replaced by another suitable chant.
    When there is no singing it may be recited.
  seeAlso: [antiphon, proper-of-the-mass, communion-rite]

- id: ablutions
  term: Ablutions
  topic: liturgy
  aliases: [Purification of the vessels]
  definition: >-
    The cleansing of the chalice, paten and other vessels after Communion, so that nothing of the
    Eucharist is left in them. A priest, deacon or instituted acolyte gathers any fragments, rinses
    the chalice with water, or wine and water, and drinks it. The priest may also rinse his fingers.
  seeAlso: [purificator, ablution-cup, sacred-vessels]

- id: prayer-after-communion
  term: Prayer after Communion
  topic: liturgy
  aliases: [Postcommunion]
  definition: >-
    The prayer with which the priest ends the Communion Rite, asking that the sacrament just
    received may bear fruit in the people’s lives. It changes with the day. Any notices are given
    after it, before the final blessing.
  seeAlso: [communion-rite, collect, dismissal]

- id: solemn-blessing
  term: Solemn blessing
  topic: liturgy
  definition: >-
    A fuller form of the blessing at the end of Mass, provided for the great seasons and feasts and
    for occasions such as weddings. The people bow while the priest, with hands extended, makes
    several invocations, usually three, and they answer Amen to each.
  seeAlso: [blessing, prayer-over-the-people, dismissal]

- id: prayer-over-the-people
  term: Prayer over the People
  topic: liturgy
  aliases: [Oratio super populum]
  definition: >-
    A single prayer for God’s help and protection, said by the priest with hands outstretched over
    the congregation before the final blessing. It is an old Roman custom especially linked with
    Lent, and the present Missal gives one for each day of that season.
  seeAlso: [solemn-blessing, lent, dismissal]

- id: dismissal
  term: Dismissal
  topic: liturgy
  definition: >-
    The last words of the Mass, with which the deacon or priest sends the people out to praise and
    serve God in daily life. They answer, “Thanks be to God.” A double Alleluia is added during the
    Easter octave and at Pentecost.
  seeAlso: [ite-missa-est, deo-gratias, recessional]

- id: last-gospel
  term: Last Gospel
  topic: liturgy
  definition: >-
    The opening of Saint John’s Gospel (John 1:1-14), read by the priest at the end of most Masses
    in the older Roman Missal. All genuflect at the mention of the Word made flesh. It began as a
    private thanksgiving and is not part of the present Order of Mass.
  seeAlso: [traditional-latin-mass, verbum-caro-factum-est, altar-cards]

- id: prayers-at-the-foot-of-the-altar
  term: Prayers at the foot of the altar
  topic: liturgy
  definition: >-
    The preparation said by priest and servers before going up the altar steps in the older form of
    the Roman Mass. It consists chiefly of Psalm 43 (42 in the Latin numbering), the Confiteor said
    by each in turn, and some short verses.
  seeAlso: [introibo-ad-altare-dei, confiteor, traditional-latin-mass]

- id: leonine-prayers
  term: Leonine Prayers
  topic: liturgy
  aliases: [Prayers after Low Mass]
  definition: >-
    Prayers ordered by Leo XIII in 1884 to be said kneeling after Low Mass. They came to include
    three Hail Marys, the Salve Regina, a collect and the Prayer to Saint Michael. Offered first for
    the Church’s freedom and later for Russia, they ceased to be prescribed in 1965.
  seeAlso: [prayer-to-saint-michael, low-mass, salve-regina]

- id: recessional
  term: Recessional
  topic: liturgy
  aliases: [Closing hymn]
  definition: >-
    The hymn or organ music that accompanies the priest and ministers as they leave after Mass, or
    the procession itself. A closing hymn is a widespread custom, but the Missal does not call for
    one: the Mass ends with the dismissal.
  seeAlso: [dismissal, entrance-procession, hymn]

- id: entrance-procession
  term: Entrance procession
  topic: liturgy
  definition: >-
    The walk of the priest and ministers to the altar at the beginning of Mass, while the people
    stand and sing. In its full form incense leads, followed by the cross and candles, the other
    ministers, the Book of the Gospels and lastly the celebrant.
  seeAlso: [introit, processional-cross, kissing-the-altar]

- id: kissing-the-altar
  term: Kissing the altar
  topic: liturgy
  aliases: [Veneration of the altar]
  definition: >-
    The reverence with which priests and deacons greet the altar at the beginning of Mass, and with
    which the celebrant and deacon take leave of it. The kiss honours Christ, whom the altar
    represents, and has also been understood as honouring the saints whose relics lie there.
  seeAlso: [altar, entrance-procession, bow]

- id: mingling-of-water-and-wine
  term: Mingling of water and wine
  topic: liturgy
  aliases: [Mixed chalice]
  definition: >-
    The adding of a little water to the wine when the chalice is prepared at Mass. Wine was
    ordinarily drunk diluted in Christ’s day. Christians came to see in the mixture his union with
    his people, their share in his divinity, and the blood and water from his side.
  seeAlso: [offertory, cruets, altar-wine, admirabile-commercium]

- id: communicantes
  term: Communicantes
  topic: liturgy
  definition: >-
    The passage of the Roman Canon that places the worshippers in the company of the saints. It
    names Mary, Saint Joseph, twelve apostles and twelve martyrs honoured at Rome, and has special
    forms for the greatest feasts. Saint John XXIII added Saint Joseph’s name in 1962.
  seeAlso: [roman-canon, communion-of-saints, memento]

- id: fermentum
  term: Fermentum
  topic: liturgy
  definition: >-
    A piece of the Eucharist that the pope, in the early centuries, sent from his own Mass to the
    priests of Rome’s other churches. Each placed it in his chalice as a sign of unity with the
    bishop. The Latin word means leaven.
  seeAlso: [commingling, titular-church, station-church]

- id: high-mass
  term: High Mass
  topic: liturgy
  aliases: [Solemn Mass, Missa solemnis]
  definition: >-
    In the older Roman liturgy, a Mass sung by a priest assisted by a deacon and subdeacon, with
    choir and incense. The present Missal has no such category, but many parishes still give the
    name to their principal sung Mass on Sunday.
  seeAlso: [low-mass, missa-cantata, subdeacon]

- id: low-mass
  term: Low Mass
  topic: liturgy
  aliases: [Missa lecta]
  definition: >-
    The simplest form of Mass in the older Roman liturgy, spoken throughout by one priest, usually
    with a server making the responses. It developed in the Middle Ages as priests came to celebrate
    daily, and was the form most Catholics knew best until the 1960s.
  seeAlso: [high-mass, missa-cantata, traditional-latin-mass]

- id: missa-cantata
  term: Missa cantata
  topic: liturgy
  aliases: [Sung Mass]
  definition: >-
    A Mass in the older Roman form that is sung by the priest and choir without a deacon and
    subdeacon. It stands between Low Mass and Solemn Mass, and incense may be used. In the United
    States it was commonly called High Mass.
  seeAlso: [high-mass, low-mass, traditional-latin-mass]

- id: pontifical-mass
  term: Pontifical Mass
  topic: liturgy
  aliases: [Stational Mass]
  definition: >-
    A solemn Mass celebrated by a bishop, or by an abbot or other prelate entitled to the mitre and
    crosier. The present books call its fullest form, with the diocesan bishop surrounded by his
    priests, deacons and people, the stational Mass.
  seeAlso: [pontificals, ceremonial-of-bishops, cathedra]

- id: votive-mass
  term: Votive Mass
  topic: liturgy
  definition: >-
    A Mass chosen out of devotion in place of the Mass of the day, in honour of a mystery of the
    Lord, Our Lady, the angels or a saint. It may be freely chosen on weekdays of Ordinary Time that
    have no obligatory celebration. The Mass of the Sacred Heart on Fridays is an example.
  seeAlso: [ritual-mass, feria, rorate-mass, first-fridays]

- id: ritual-mass
  term: Ritual Mass
  topic: liturgy
  definition: >-
    A Mass with its own prayers and readings, used when a sacrament or another solemn rite is
    celebrated within it, such as confirmation, ordination, marriage or religious profession. On the
    highest-ranking days of the calendar, the Mass of the day is used instead.
  seeAlso: [nuptial-mass, votive-mass, table-of-liturgical-days]

- id: requiem
  term: Requiem
  topic: liturgy
  aliases: [Requiem Mass, Mass for the Dead, Funeral Mass]
  definition: >-
    A Mass offered for the dead, at a funeral, on an anniversary or on All Souls’ Day. The name is
    the first word of its Latin entrance chant, a prayer for eternal rest. It also means a musical
    setting of the texts, such as Mozart’s or Fauré’s.
  seeAlso: [funeral-rites, all-souls-day, dies-irae, prayer-for-the-dead]

- id: vigil-mass
  term: Vigil Mass
  topic: liturgy
  aliases: [Anticipated Mass]
  definition: >-
    Strictly, a Mass with its own texts for the evening before certain solemnities, such as
    Christmas and Pentecost. In everyday speech it means the Sunday Mass celebrated on Saturday
    evening. Attending Mass on the evening before a Sunday or holy day fulfils the obligation (canon
    1248).
  seeAlso: [vigil, sunday-obligation, first-vespers]

- id: conventual-mass
  term: Conventual Mass
  topic: liturgy
  aliases: [Community Mass]
  definition: >-
    The daily Mass of a monastery, cathedral chapter or other community bound to celebrate the
    Office together. It is the centre of the day’s round of prayer and is fittingly sung, with all
    the members taking part according to their order.
  seeAlso: [liturgy-of-the-hours, monastery, cathedral-chapter]

- id: chrism-mass
  term: Chrism Mass
  topic: liturgy
  aliases: [Mass of the Oils]
  definition: >-
    The Mass at which a bishop, with the priests of his diocese, consecrates the chrism and blesses
    the oil of catechumens and the oil of the sick. The priests also renew their ordination
    promises. It is held on Holy Thursday morning or on an earlier day near Easter.
  seeAlso: [holy-oils, chrism, holy-thursday]
