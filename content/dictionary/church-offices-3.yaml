- id: pastoral-council
  term: Pastoral council
  topic: church-offices
  aliases: [Parish council]
  definition: >-
    A consultative group, made up largely of lay people, that studies the pastoral needs of a
    diocese or parish and proposes ways to meet them. The bishop or parish priest presides.
    Universal law leaves its establishment to the bishop’s judgement.
  seeAlso: [finance-council, parish, synodality]

- id: cathedral-chapter
  term: Cathedral chapter
  topic: church-offices
  aliases: [Chapter of canons]
  definition: >-
    A college of priests, called canons, who celebrate the more solemn services of a cathedral and
    carry out tasks given by the bishop. Chapters once commonly elected bishops, and a few still
    have a part in doing so. Many dioceses have none.
  seeAlso: [canon, cathedral, provost]

- id: canon
  term: Canon
  topic: church-offices
  definition: >-
    A priest who belongs to the chapter of a cathedral or collegiate church, or holds the title as
    an honour. The same word, Greek for “rule”, also means an article of Church law, the list of the
    books of Scripture, and the Roman Eucharistic Prayer.
  seeAlso: [cathedral-chapter, canons-regular, canon-law, canon-of-scripture]

- id: canon-penitentiary
  term: Canon penitentiary
  topic: church-offices
  definition: >-
    A priest of a cathedral or collegiate chapter empowered by his office to absolve in confession
    from automatic censures that have not been declared and are not reserved to the Holy See. Where
    there is no chapter, the bishop appoints another priest (canon 508).
  seeAlso: [remission-of-a-penalty, cathedral-chapter, apostolic-penitentiary]

- id: provost
  term: Provost
  topic: church-offices
  definition: >-
    The head of certain chapters of canons, including Catholic cathedral chapters in England. The
    title, from the Latin for “placed in charge”, is also used for the superior of an Oratory and of
    some other communities.
  seeAlso: [cathedral-chapter, oratorians, dean]

- id: archdeacon
  term: Archdeacon
  topic: church-offices
  definition: >-
    Originally the chief deacon of a diocese, who managed its goods, and in the Middle Ages a
    powerful official with his own court. In the Latin Church his work has passed to the vicar
    general. The title survives among Eastern Christians and Anglicans.
  seeAlso: [vicar-general, deacon, saint-thomas-christians]

- id: archpriest
  term: Archpriest
  topic: church-offices
  definition: >-
    Originally the senior priest of a cathedral or district, who stood in for the bishop at worship.
    Today the title belongs to the prelates in charge of Rome’s four papal basilicas and to some
    parish priests, and is an honour in the Eastern Churches.
  seeAlso: [dean, basilica, archdeacon]

- id: monsignor
  term: Monsignor
  topic: church-offices
  aliases: [Monsignore]
  definition: >-
    The form of address for a priest who has received an honorary title from the pope, most often
    Chaplain of His Holiness. It brings distinctive dress but no added powers. In Italy and some
    other countries bishops are addressed this way too.
  seeAlso: [prelate, protonotary-apostolic, papal-household]

- id: protonotary-apostolic
  term: Protonotary apostolic
  topic: church-offices
  aliases: [Prothonotary apostolic]
  definition: >-
    A prelate of the highest grade of monsignor. A small college of them in Rome act as notaries for
    solemn papal acts, such as canonisations. Others, called supernumerary, hold the title purely as
    an honour.
  seeAlso: [monsignor, notary, prelate]

- id: priest
  term: Priest
  topic: church-offices
  aliases: [Presbyter]
  definition: >-
    A man ordained to the second degree of holy orders as a co-worker of the bishops. Acting in the
    person of Christ the head, he offers the Mass, forgives sins, anoints the sick, preaches and
    shepherds the faithful. He may belong to a diocese or a religious community. The English word
    comes from the Greek presbyteros, “elder”.
  seeAlso: [ministerial-priesthood, holy-orders, in-persona-christi, diocesan-priest]

- id: diocesan-priest
  term: Diocesan priest
  topic: church-offices
  aliases: [Secular priest]
  definition: >-
    A priest who belongs to a diocese and serves under its bishop, most often in a parish. He
    promises obedience and, in the Latin Church, normally celibacy. Unlike a religious he takes no
    vow of poverty, though he is asked to live simply.
  seeAlso: [priest, incardination, religious-life]

- id: presbyterate
  term: Presbyterate
  topic: church-offices
  aliases: [Presbyterium]
  definition: >-
    The order of priests, which is the second degree of holy orders. The word also means the priests
    of a diocese taken together, united with their bishop, a bond shown each year at the Chrism
    Mass.
  seeAlso: [priest, presbyteral-council, chrism-mass]

- id: parish
  term: Parish
  topic: church-offices
  definition: >-
    One of the local communities into which a diocese is divided, led by a priest whom the bishop
    appoints (canon 515). It usually includes all the Catholics of a given area, whether or not they
    have registered, and is the ordinary place of their worship, instruction and charity.
  seeAlso: [parish-priest, diocese, domicile, personal-parish]

- id: personal-parish
  term: Personal parish
  topic: church-offices
  definition: >-
    A parish whose members are determined by something other than where they live, such as their
    rite, language or nationality, or their belonging to a university. The national parishes founded
    for immigrants in American cities are familiar examples.
  seeAlso: [parish, personal-ordinariate, chaplain]

- id: parish-priest
  term: Parish priest
  topic: church-offices
  aliases: [Pastor]
  definition: >-
    The priest to whom a parish is entrusted under the bishop’s authority, called the pastor in the
    United States. He must preach, provide the sacraments, know his people and administer the
    parish’s goods, and he offers Mass for his parishioners on Sundays and holy days.
  seeAlso: [parish, parochial-vicar, missa-pro-populo]

- id: parochial-vicar
  term: Parochial vicar
  topic: church-offices
  aliases: [Curate, Assistant priest, Associate pastor]
  definition: >-
    A priest appointed by the bishop to share in the care of a parish under its parish priest. He
    may serve the whole parish, one group within it or several parishes. It is usually a new
    priest’s first post.
  seeAlso: [parish-priest, parish, parish-administrator]

- id: parish-administrator
  term: Parish administrator
  topic: church-offices
  aliases: [Parochial administrator]
  definition: >-
    A priest appointed to look after a parish that is vacant, or whose parish priest cannot serve
    through illness or another cause. He normally has the same duties and rights, but may do nothing
    to prejudice the parish priest’s rights or harm parish property.
  seeAlso: [parish-priest, parochial-vicar, parish]

- id: dean
  term: Dean
  topic: church-offices
  aliases: [Vicar forane, Rural dean]
  definition: >-
    A priest charged with overseeing a group of neighbouring parishes, called a deanery. He
    coordinates their common work, visits them and cares for their clergy, especially the sick. The
    heads of some chapters and faculties have the same title.
  seeAlso: [parish-priest, archpriest, diocese]

- id: rector
  term: Rector
  topic: church-offices
  definition: >-
    The priest in charge of a church that is not a parish church, or of a shrine or seminary. The
    title is also given to heads of universities, to some religious superiors and, by custom, to the
    priest who runs a cathedral.
  seeAlso: [seminary, shrine, parish-priest]

- id: chaplain
  term: Chaplain
  topic: church-offices
  definition: >-
    A priest appointed to look after the people of an institution, such as a hospital, prison,
    school, ship or regiment (canon 564). Institutions often use the word for deacons and lay
    workers too, though canon law keeps it for priests.
  seeAlso: [military-ordinariate, chapel, priest]

- id: exorcist
  term: Exorcist
  topic: church-offices
  definition: >-
    A priest with express permission from the local ordinary to perform the rite of exorcism over
    the possessed (canon 1172). He must be devout, learned and prudent, and take care to distinguish
    possession from illness. The name also belonged to one of the former minor orders.
  seeAlso: [exorcism, demonic-possession, minor-orders]

- id: deacon
  term: Deacon
  topic: church-offices
  aliases: [Diaconate]
  definition: >-
    A man ordained to the first degree of holy orders, for service in the liturgy, the word and
    charity. He proclaims the Gospel, preaches, baptises, conducts funerals and, in the Latin
    Church, assists at marriages. He cannot celebrate Mass, absolve or anoint the sick. Tradition
    traces the office to the seven men chosen in Acts 6.
  seeAlso: [permanent-deacon, transitional-deacon, holy-orders, dalmatic]

- id: permanent-deacon
  term: Permanent deacon
  topic: church-offices
  definition: >-
    A deacon ordained to serve in that order for life, a practice that the Latin Church restored
    following the Second Vatican Council. A married candidate must be at least thirty-five and have
    his wife’s consent; a single one must be twenty-five and remain celibate. Many keep their
    ordinary jobs.
  seeAlso: [deacon, transitional-deacon, clerical-celibacy]

- id: deaconess
  term: Deaconess
  topic: church-offices
  definition: >-
    A woman appointed in the early Church, chiefly in the East, to assist at the baptism of women
    and visit those who were sick. The office largely died out in the Middle Ages. Church law admits
    only men to holy orders. A papal study commission, reporting in 2025, advised against ordaining
    women as deacons, without calling its judgement definitive.
  seeAlso: [deacon, holy-orders, baptism]

- id: subdeacon
  term: Subdeacon
  topic: church-offices
  definition: >-
    A minister ranking below the deacon, who chanted the Epistle and helped at the altar. Saint Paul
    VI discontinued the order in the Latin Church in 1972, giving its duties to lectors and
    acolytes. It remains in Eastern Churches and in communities using the older Roman books.
  seeAlso: [minor-orders, acolyte, tunicle]

- id: seminary
  term: Seminary
  topic: church-offices
  definition: >-
    A house where men are prepared for the priesthood through human, spiritual, intellectual and
    pastoral formation. The course lasts at least six years and includes philosophy and theology.
    The Council of Trent ordered dioceses to provide seminaries in 1563.
  seeAlso: [ordinand, rector, optatam-totius]

- id: acolyte
  term: Acolyte
  topic: church-offices
  definition: >-
    A lay person permanently instituted to serve at the altar, who may also purify the vessels and
    help to give Communion when needed. Once a minor order, the ministry has been open to women as
    well as men since 2021. The word is loosely used of any server.
  seeAlso: [instituted-ministries, lector, altar-server]

- id: lector
  term: Lector
  topic: church-offices
  aliases: [Reader]
  definition: >-
    One who proclaims the Scripture readings at the liturgy, other than the Gospel. Strictly the
    title belongs to a man or woman instituted in this ministry by a liturgical rite; in most
    parishes other lay readers are deputed to do the work.
  seeAlso: [instituted-ministries, liturgy-of-the-word, ambo]

- id: porter
  term: Porter
  topic: church-offices
  aliases: [Ostiary, Doorkeeper]
  definition: >-
    The lowest of the former minor orders, whose holder guarded the church doors and rang the bells.
    It was discontinued in general Latin use in 1972. In a religious house the porter is the member
    who receives callers.
  seeAlso: [minor-orders, usher, sacristan]

- id: catechist
  term: Catechist
  topic: church-offices
  definition: >-
    A person who teaches the faith to children or adults, often preparing them for the sacraments.
    In mission lands catechists may also lead a community’s prayer when no priest can come. Pope
    Francis established an instituted lay ministry of catechist in 2021.
  seeAlso: [catechesis, instituted-ministries, catechumen]

- id: altar-server
  term: Altar server
  topic: church-offices
  aliases: [Altar boy, Altar girl]
  definition: >-
    A child or adult who assists the priest and deacon at the liturgy by carrying the cross and
    candles, holding the book, bringing the bread, wine and water, and ringing the bell. Girls and
    women may serve where the bishop permits.
  seeAlso: [acolyte, thurifer, crucifer]

- id: extraordinary-minister-of-holy-communion
  term: Extraordinary minister of Holy Communion
  topic: church-offices
  aliases: [Extraordinary minister]
  definition: >-
    A lay person authorised to help distribute Communion at Mass, or take it to the sick, when there
    are too few clergy. The word “extraordinary” marks the difference from bishops, priests and
    deacons, who are its ordinary ministers.
  seeAlso: [holy-communion, communion-of-the-sick, acolyte]

- id: master-of-ceremonies
  term: Master of ceremonies
  topic: church-offices
  definition: >-
    The cleric or lay person who prepares a solemn liturgy and quietly directs those taking part, so
    that it proceeds with order and reverence. A bishop usually has one beside him at major
    celebrations.
  seeAlso: [ceremonial-of-bishops, pontifical-mass, rubric]

- id: sacristan
  term: Sacristan
  topic: church-offices
  definition: >-
    The person who looks after the sacristy and lays out the vestments, vessels, books, bread and
    wine for worship. The sacristan commonly also tends the linens, candles and sanctuary lamp.
  seeAlso: [sacristy, sacred-vessels, verger]

- id: thurifer
  term: Thurifer
  topic: church-offices
  definition: >-
    The server who carries the thurible and keeps its charcoal alight; the Latin means “incense
    bearer”. The thurifer leads the entrance procession and, when there is no deacon, incenses the
    priest and people.
  seeAlso: [thurible, incense, altar-server]

- id: crucifer
  term: Crucifer
  topic: church-offices
  aliases: [Cross-bearer]
  definition: >-
    The server who carries the cross in a procession, usually walking between two others with
    lighted candles. At the entrance of Mass the crucifer goes first, unless a thurifer leads the
    way with incense.
  seeAlso: [processional-cross, altar-server, entrance-procession]

- id: usher
  term: Usher
  topic: church-offices
  definition: >-
    A lay person who welcomes people at the church door, helps them to find seats, takes up the
    collection and keeps processions orderly. Ushers also watch for anyone who is unwell or needs
    Communion brought to the pew.
  seeAlso: [collection, porter, verger]

- id: missionary
  term: Missionary
  topic: church-offices
  definition: >-
    A priest, religious or lay person sent by the Church to proclaim the Gospel and build up
    Christian communities, especially where Christ is little known. The word means “one sent”. In a
    wider sense every Christian is a missionary by baptism.
  seeAlso: [mission, evangelisation, ad-gentes, inculturation]

- id: apostolate
  term: Apostolate
  topic: church-offices
  definition: >-
    Any activity by which members of the Church carry on the apostles’ work of bringing people to
    Christ. All the baptised share in it, by example, word and service. A particular undertaking,
    such as teaching or prison visiting, is also called an apostolate.
  seeAlso: [laity, apostolicam-actuositatem, evangelisation]

- id: caritas-internationalis
  term: Caritas Internationalis
  topic: church-offices
  definition: >-
    The worldwide confederation of more than 160 national Catholic agencies for relief, development
    and social service, founded in 1951 and based in Rome. Its members include CAFOD in England and
    Wales, Trócaire in Ireland and Catholic Relief Services in the United States.
  seeAlso: [charity, corporal-works-of-mercy, integral-human-development]

- id: world-youth-day
  term: World Youth Day
  topic: church-offices
  definition: >-
    A gathering of young people with the pope for prayer, teaching and Mass, begun by Saint John
    Paul II in the 1980s and held in a different city every few years. Dioceses keep it annually on
    the feast of Christ the King.
  seeAlso: [pilgrimage, dicastery-for-laity-family-and-life, christus-vivit]

- id: transitional-deacon
  term: Transitional deacon
  topic: church-offices
  definition: >-
    A man ordained deacon on his way to the priesthood. He receives the same order as a permanent
    deacon, and must be at least twenty-three. At least six months must pass before he is ordained
    priest (canon 1031).
  seeAlso: [deacon, permanent-deacon, seminary]

- id: psalmist
  term: Psalmist
  topic: church-offices
  definition: >-
    The minister who sings the verses of the psalm between the readings at Mass, usually from the
    ambo, while the people sing the response. The word also means the author of a psalm,
    traditionally King David.
  seeAlso: [responsorial-psalm, cantor, psalms]

- id: verger
  term: Verger
  topic: church-offices
  definition: >-
    A lay official who cares for a church building and leads dignitaries in procession, named after
    the rod, or verge, once carried to clear the way. The office is chiefly Anglican today, though
    some Catholic cathedrals have it.
  seeAlso: [sacristan, usher, master-of-ceremonies]

- id: vocations-director
  term: Vocations director
  topic: church-offices
  aliases: [Vocation director]
  definition: >-
    The person appointed by a diocese or religious community to encourage vocations and accompany
    those who think they may be called. The director is usually an enquirer’s first contact, and
    guides any application that follows.
  seeAlso: [vocation, seminary, aspirant]

- id: lay-ecclesial-minister
  term: Lay ecclesial minister
  topic: church-offices
  definition: >-
    A trained lay person authorised to hold a responsible post in Church work, such as pastoral
    associate or director of religious education. The term is used chiefly in the United States.
    Such service rests on baptism and is distinct from ordained ministry.
  seeAlso: [laity, catechist, instituted-ministries]

- id: worker-priest
  term: Worker priest
  topic: church-offices
  definition: >-
    A priest who takes a job in a factory or on the docks to share the life of working people
    estranged from the Church. The movement began in France in the 1940s, was halted by Rome in the
    1950s and was allowed again in 1965.
  seeAlso: [priest, dignity-of-work, catholic-action]
