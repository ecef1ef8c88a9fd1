- id: general-chapter
  term: General chapter
  topic: religious-orders
  definition: >-
    The assembly that represents a whole religious institute and holds the highest authority within
    it (canon 631). Meeting every few years, it elects the superior general, decides major questions
    and makes rules binding on all the members.
  seeAlso: [superior-general, constitutions, canonical-election]

- id: chapter-of-faults
  term: Chapter of faults
  topic: religious-orders
  definition: >-
    A meeting at which religious acknowledge outward failings against the rule, such as lateness or
    breaking silence, and receive a small penance. It is distinct from sacramental confession. Many
    communities have replaced it with a shared review of their life.
  seeAlso: [chapter-house, fraternal-correction, humility]

- id: abbot
  term: Abbot
  topic: religious-orders
  definition: >-
    The superior of an abbey of monks, whose title comes from abba, “father”. He is elected by the
    community, for life or for a term, and receives a solemn blessing. He may use the mitre, ring
    and crosier, though he is not a bishop.
  seeAlso: [abbey, abbess, prior, hegumen]

- id: abbess
  term: Abbess
  topic: religious-orders
  definition: >-
    The elected superior of certain monasteries of nuns, such as those of Benedictines, Cistercians
    and Poor Clares. She is the community’s spiritual mother and governs its affairs. In some orders
    she wears a ring and pectoral cross and carries a crosier.
  seeAlso: [abbot, abbey, nun]

- id: abbot-primate
  term: Abbot primate
  topic: religious-orders
  definition: >-
    The abbot elected to represent the worldwide Benedictine Confederation, an office created by Leo
    XIII in 1893. He lives at Sant’Anselmo in Rome and fosters unity among the monasteries, which
    continue to govern themselves.
  seeAlso: [benedictines, abbot, superior-general]

- id: prior
  term: Prior
  topic: religious-orders
  aliases: [Prioress]
  definition: >-
    The superior of a priory, or the second in authority in an abbey. Dominicans, Carmelites,
    Augustinians and Carthusians all give this title to the head of a house. A woman holding the
    office is a prioress.
  seeAlso: [priory, abbot, guardian]

- id: guardian
  term: Guardian
  topic: religious-orders
  definition: >-
    The superior of a local community of Franciscan friars, appointed for a limited term. Saint
    Francis wished none of his brothers to be called prior, meaning “first”, and preferred titles
    that spoke of care and service.
  seeAlso: [franciscans, friary, provincial]

- id: superior-general
  term: Superior general
  topic: religious-orders
  aliases: [Minister general, Mother general]
  definition: >-
    The head of an entire religious institute, elected by its general chapter, usually for a fixed
    term. The title varies: the Franciscans have a minister general, the Dominicans a master and the
    Cistercians an abbot general.
  seeAlso: [general-chapter, provincial, mother-superior]

- id: provincial
  term: Provincial
  topic: religious-orders
  aliases: [Provincial superior]
  definition: >-
    The superior of a province, a regional group of houses within a religious institute. Under the
    superior general, the provincial admits candidates, assigns members to their work and visits the
    communities. Canon law counts provincials among the major superiors.
  seeAlso: [superior-general, ordinary, general-chapter]

- id: mother-superior
  term: Mother superior
  topic: religious-orders
  aliases: [Reverend Mother]
  definition: >-
    A traditional title for the sister in charge of a convent or a congregation of women. She is
    elected or appointed, usually for a set term, and governs according to the constitutions. Many
    communities now use simpler titles.
  seeAlso: [abbess, prior, convent]

- id: cellarer
  term: Cellarer
  topic: religious-orders
  definition: >-
    The monk or nun in charge of a monastery’s provisions, property and business affairs. Saint
    Benedict asks that the cellarer be wise and humble, take special care of the sick, guests and
    the poor, and handle ordinary tools as carefully as altar vessels.
  seeAlso: [abbot, rule-of-saint-benedict, procurator]

- id: dom
  term: Dom
  topic: religious-orders
  definition: >-
    A title placed before the name of a professed monk among Benedictines, Carthusians and some
    other orders, shortened from the Latin dominus, “master”. Some Benedictine nuns are called Dame.
    In Portuguese-speaking countries Dom is also the title of a bishop.
  seeAlso: [benedictines, monk, carthusians]

- id: monastery
  term: Monastery
  topic: religious-orders
  definition: >-
    The home of a community of monks or nuns, or the community itself, which is normally
    self-governing. Its traditional buildings are a church, chapter house, refectory and sleeping
    quarters grouped around a cloister, with a guest house nearby.
  seeAlso: [abbey, priory, cloister, monasticism]

- id: abbey
  term: Abbey
  topic: religious-orders
  definition: >-
    A self-governing monastery of full rank, ruled by an abbot or abbess. Many churches and houses
    in Britain, such as Westminster Abbey, keep the name although their communities were dissolved
    in the sixteenth century.
  seeAlso: [abbot, abbess, priory, monastery]

- id: priory
  term: Priory
  topic: religious-orders
  definition: >-
    A religious house governed by a prior or prioress. Among monks and nuns it is usually smaller or
    newer than an abbey and may depend on one. Dominicans and some other friars use the name for
    their ordinary houses.
  seeAlso: [prior, abbey, friary]

- id: convent
  term: Convent
  topic: religious-orders
  definition: >-
    A house in which religious live together, from the Latin for “a gathering”. In modern English it
    nearly always means a house of sisters, though the word can properly be used of a community of
    friars as well.
  seeAlso: [religious-sister, monastery, motherhouse]

- id: friary
  term: Friary
  topic: religious-orders
  definition: >-
    The house of a community of friars, especially Franciscans. Friaries have usually been built in
    towns, with a church open to the public, and serve as a base for preaching, hearing confessions
    and helping the poor.
  seeAlso: [friar, guardian, priory]

- id: hermitage
  term: Hermitage
  topic: religious-orders
  definition: >-
    The dwelling of a hermit, or a settlement where several live in separate cells around a chapel.
    Many monasteries and retreat houses also keep small hermitages where a person can spend some
    days alone in prayer.
  seeAlso: [hermit, camaldolese, retreat]

- id: motherhouse
  term: Motherhouse
  topic: religious-orders
  definition: >-
    The principal house of a religious congregation, often the place of its founding and the
    residence of its superior general. Among monks and nuns, it is a monastery from which others,
    called daughter houses, have been founded.
  seeAlso: [convent, superior-general, religious-congregation]

- id: cell
  term: Cell
  topic: religious-orders
  definition: >-
    The small, plain room of a monk, nun or friar, used for sleep, reading and private prayer. A
    Carthusian’s cell is a little house with its own workshop and garden, where he spends most of
    the day.
  seeAlso: [monastery, carthusians, solitude]

- id: benedictines
  term: Benedictines
  topic: religious-orders
  aliases: [Order of Saint Benedict, OSB]
  definition: >-
    Monks and nuns who follow the Rule of Saint Benedict, who founded Monte Cassino about 529. They
    live in self-governing monasteries, giving first place to the Divine Office, with reading, work
    and hospitality. Their houses did much to evangelise Europe and preserve its learning. The habit
    is usually black.
  seeAlso: [rule-of-saint-benedict, abbot-primate, oblate, cistercians]

- id: cluniacs
  term: Cluniacs
  topic: religious-orders
  aliases: [Order of Cluny]
  definition: >-
    The Benedictine monks of Cluny in Burgundy, founded in 910, and of its hundreds of dependent
    houses. Free from the control of local lords, they led a great monastic reform and were known
    for splendid liturgy and prayer for the dead. The abbey was suppressed in the French Revolution.
  seeAlso: [benedictines, gregorian-reform, all-souls-day]

- id: cistercians
  term: Cistercians
  topic: religious-orders
  aliases: [White Monks]
  definition: >-
    Monks and nuns of the order that Saint Robert of Molesme and his companions began at Cîteaux in
    1098, seeking to keep the Rule of Saint Benedict more exactly. Marked by simplicity and manual
    labour, it spread rapidly through the influence of Saint Bernard of Clairvaux.
  seeAlso: [trappists, benedictines, lay-brother]

- id: trappists
  term: Trappists
  topic: religious-orders
  aliases: [Cistercians of the Strict Observance, OCSO]
  definition: >-
    Cistercian monks and nuns of a reform named after La Trappe in Normandy, where Abbot de Rancé
    introduced an austere observance in the seventeenth century. A separate order since 1892, they
    live by prayer and manual work. They value silence highly but take no vow of it.
  seeAlso: [cistercians, contemplative-life, great-silence]

- id: carthusians
  term: Carthusians
  topic: religious-orders
  definition: >-
    An order of monks and nuns begun by Saint Bruno in 1084 in the Chartreuse mountains of France.
    Members spend most of the day alone in their cells, meeting for the night Office, Mass and
    Vespers. Their monasteries are called charterhouses in English.
  seeAlso: [hermit, cell, contemplative-life]

- id: camaldolese
  term: Camaldolese
  topic: religious-orders
  definition: >-
    Monks and nuns of the Benedictine family who stem from Saint Romuald’s reform in the early
    eleventh century. Named after Camaldoli in Tuscany, they wear white and make room for both
    community life and the solitude of the hermitage.
  seeAlso: [benedictines, hermit, hermitage]

- id: olivetans
  term: Olivetans
  topic: religious-orders
  definition: >-
    A congregation of Benedictines founded in 1319 by Saint Bernard Tolomei at Monte Oliveto, near
    Siena. They wear a white habit in honour of Our Lady, and their monasteries are closely united
    under one abbot general.
  seeAlso: [benedictines, camaldolese, vallombrosans]

- id: norbertines
  term: Norbertines
  topic: religious-orders
  aliases: [Premonstratensians, White Canons]
  definition: >-
    An order of canons regular founded by Saint Norbert at Prémontré in France, where the first
    members made their vows in 1121. Living in abbeys under the Rule of Saint Augustine, they join
    choral prayer and devotion to the Eucharist with parish work and teaching.
  seeAlso: [canons-regular, rule-of-saint-augustine, abbey]

- id: augustinians
  term: Augustinians
  topic: religious-orders
  aliases: [Order of Saint Augustine, Austin Friars, OSA]
  definition: >-
    An order of friars formed in 1244 and enlarged in 1256 by uniting groups of hermits under the
    Rule of Saint Augustine. They stress community and the search for truth, and work in parishes,
    schools and missions. Gregor Mendel belonged to the order, and Leo XIV was once its prior
    general.
  seeAlso: [rule-of-saint-augustine, mendicant-orders, canons-regular]

- id: dominicans
  term: Dominicans
  topic: religious-orders
  aliases: [Order of Preachers, Black Friars, OP]
  definition: >-
    The Order of Preachers, founded by Saint Dominic and approved in 1216 to preach the Gospel from
    a life of prayer, study and poverty. The family includes friars, nuns, sisters and laity, among
    them Saints Thomas Aquinas and Catherine of Siena. The habit is white with a black cloak.
  seeAlso: [mendicant-orders, thomism, contemplata-aliis-tradere, rosary]

- id: franciscans
  term: Franciscans
  topic: religious-orders
  aliases: [Friars Minor, Grey Friars, OFM]
  definition: >-
    The followers of Saint Francis of Assisi, whose way of living the Gospel in poverty and
    brotherhood received papal approval about 1209. The friars form three main branches: the Friars
    Minor, the Conventuals and the Capuchins. The wider family includes the Poor Clares and the
    third orders, regular and secular.
  seeAlso: [capuchins, conventual-franciscans, poor-clares, secular-franciscans]

- id: capuchins
  term: Capuchins
  topic: religious-orders
  aliases: [Order of Friars Minor Capuchin]
  definition: >-
    A branch of the Franciscan friars, approved in 1528, that sought a return to stricter poverty
    and prayer. They are named after their long pointed hood, in Italian cappuccio. Known as popular
    preachers and confessors, they include Saint Pio of Pietrelcina.
  seeAlso: [franciscans, conventual-franciscans, friar]

- id: conventual-franciscans
  term: Conventual Franciscans
  topic: religious-orders
  aliases: [Order of Friars Minor Conventual]
  definition: >-
    The branch of the Franciscan friars descended from the larger town communities, distinct from
    the Observants since 1517. They wear black or grey, and care for the basilicas of Saint Francis
    at Assisi and Saint Anthony at Padua. Saint Maximilian Kolbe was one of them.
  seeAlso: [franciscans, capuchins, friary]

- id: poor-clares
  term: Poor Clares
  topic: religious-orders
  aliases: [Order of Saint Clare]
  definition: >-
    The enclosed nuns of the Franciscan family, founded at Assisi in 1212 by Saints Clare and
    Francis. They live in prayer and poverty, supported by their work and by alms. Branches include
    the Colettines and the Capuchin Poor Clares.
  seeAlso: [franciscans, nun, enclosure]

- id: secular-franciscans
  term: Secular Franciscans
  topic: religious-orders
  aliases: [Secular Franciscan Order, OFS]
  definition: >-
    Lay people, married or single, and diocesan clergy who promise to live the Gospel in the manner
    of Saint Francis in their own homes and work. They meet in local fraternities. The order goes
    back to his lifetime, and its present rule dates from 1978.
  seeAlso: [third-order, franciscans, franciscan-spirituality]

- id: carmelites
  term: Carmelites
  topic: religious-orders
  aliases: [White Friars]
  definition: >-
    An order that began with hermits on Mount Carmel, who received a rule from Saint Albert of
    Jerusalem early in the thirteenth century. After moving to Europe they became friars, later
    joined by nuns and lay members. They are devoted to prayer, taking Our Lady and Elijah as their
    models.
  seeAlso: [discalced-carmelites, brown-scapular, mount-carmel, carmelite-spirituality]

- id: discalced-carmelites
  term: Discalced Carmelites
  topic: religious-orders
  aliases: [Teresian Carmelites]
  definition: >-
    The nuns and friars of the Carmelite reform begun by Saint Teresa of Ávila in 1562 and extended
    to men with Saint John of the Cross. “Discalced” means unshod, from their wearing sandals. They
    give two hours a day to silent prayer.
  seeAlso: [carmelites, carmelite-spirituality, interior-castle]

- id: servites
  term: Servites
  topic: religious-orders
  aliases: [Servants of Mary]
  definition: >-
    An order of friars begun about 1233 by seven merchants of Florence, honoured together as the
    Seven Holy Founders. They are especially devoted to Mary standing by the Cross, and have spread
    the chaplet of her seven sorrows.
  seeAlso: [seven-sorrows, mendicant-orders, friar]

- id: trinitarians
  term: Trinitarians
  topic: religious-orders
  aliases: [Order of the Most Holy Trinity]
  definition: >-
    An order founded by Saint John of Matha and approved in 1198 to ransom Christian captives, for
    which it set aside a third of its income. Its members, who wear a red and blue cross, now serve
    prisoners, parishes and persecuted Christians.
  seeAlso: [mercedarians, mendicant-orders, trinity]

- id: mercedarians
  term: Mercedarians
  topic: religious-orders
  aliases: [Order of Our Lady of Mercy]
  definition: >-
    An order founded at Barcelona by Saint Peter Nolasco, traditionally in 1218, to free Christians
    held captive in Muslim lands. By a fourth vow its members pledge their own lives, if need be,
    for those in danger of losing the faith. Many now work in prisons.
  seeAlso: [trinitarians, mendicant-orders, slavery]

- id: minims
  term: Minims
  topic: religious-orders
  definition: >-
    An order of friars founded in fifteenth-century Calabria by Saint Francis of Paola. Their name
    means “the least”. To the usual three vows they add a fourth, to keep a Lenten way of life
    throughout the year.
  seeAlso: [mendicant-orders, abstinence, humility]

- id: bridgettines
  term: Bridgettines
  topic: religious-orders
  aliases: [Order of the Most Holy Saviour, Brigittines]
  definition: >-
    An order founded by Saint Bridget of Sweden at Vadstena and approved in 1370, originally with
    nuns and priests in double monasteries. The sisters wear a white linen crown with five red marks
    for Christ’s wounds. Saint Elizabeth Hesselblad began a new branch in 1911.
  seeAlso: [nun, abbess, ecumenism]

- id: jesuits
  term: Jesuits
  topic: religious-orders
  aliases: [Society of Jesus, SJ]
  definition: >-
    The Society of Jesus, an order of priests and brothers founded by Saint Ignatius of Loyola and
    approved in 1540. They are known for education, missions, scholarship and retreats, and the
    fully professed vow special obedience to the pope regarding missions. Suppressed in 1773, the
    order was restored in 1814. Francis was the first Jesuit pope.
  seeAlso: [ignatian-spirituality, spiritual-exercises, ad-maiorem-dei-gloriam, clerks-regular]

- id: theatines
  term: Theatines
  topic: religious-orders
  definition: >-
    An order of clerks regular founded in Rome in 1524 by Saint Cajetan and Gian Pietro Carafa,
    later Paul IV, to reform the clergy by example. The name comes from Carafa’s diocese of Chieti,
    in Latin Theate.
  seeAlso: [clerks-regular, counter-reformation, barnabites]

- id: barnabites
  term: Barnabites
  topic: religious-orders
  aliases: [Clerics Regular of Saint Paul]
  definition: >-
    An order of priests founded at Milan in 1530 by Saint Anthony Mary Zaccaria and two companions,
    and nicknamed after their church of Saint Barnabas. Inspired by the letters of Saint Paul, they
    preach, teach and serve parishes.
  seeAlso: [clerks-regular, forty-hours, theatines]

- id: piarists
  term: Piarists
  topic: religious-orders
  aliases: [Order of the Pious Schools]
  definition: >-
    A teaching order founded by Saint Joseph Calasanz, who in 1597 began teaching Rome’s poor
    children free of charge. Its members take a fourth vow, to devote themselves to the education of
    the young.
  seeAlso: [clerks-regular, de-la-salle-brothers, salesians]

- id: camillians
  term: Camillians
  topic: religious-orders
  aliases: [Ministers of the Sick]
  definition: >-
    An order of priests and brothers founded in Rome in the 1580s by Saint Camillus de Lellis. They
    wear a red cross on the habit and take a fourth vow to nurse the sick whatever the danger to
    themselves.
  seeAlso: [brothers-hospitallers, clerks-regular, corporal-works-of-mercy]

- id: oratorians
  term: Oratorians
  topic: religious-orders
  aliases: [Congregation of the Oratory]
  definition: >-
    Priests and brothers who live without vows in self-governing houses modelled on the Roman
    Oratory of Saint Philip Neri, approved in 1575. Their work is prayer, preaching and the
    sacraments. Saint John Henry Newman brought the Oratory to England in 1848.
  seeAlso: [society-of-apostolic-life, provost, oratorio]

- id: vincentians
  term: Vincentians
  topic: religious-orders
  aliases: [Congregation of the Mission, Lazarists]
  definition: >-
    A society of priests and brothers founded in Paris in 1625 by Saint Vincent de Paul to preach to
    the rural poor, and soon also to train the clergy. Their other name, Lazarists, comes from their
    early headquarters at Saint-Lazare.
  seeAlso: [daughters-of-charity, society-of-saint-vincent-de-paul, parish-mission]

- id: sulpicians
  term: Sulpicians
  topic: religious-orders
  aliases: [Society of the Priests of Saint Sulpice]
  definition: >-
    A society of diocesan priests devoted to forming other priests, founded by Jean-Jacques Olier in
    1641 and named after his Paris parish of Saint-Sulpice. In 1791 they opened the first Catholic
    seminary in the United States, at Baltimore.
  seeAlso: [seminary, french-school-of-spirituality, society-of-apostolic-life]

- id: passionists
  term: Passionists
  topic: religious-orders
  aliases: [Congregation of the Passion]
  definition: >-
    A congregation begun in Italy in 1720 by Saint Paul of the Cross, whose members vow to keep
    alive the memory of Christ’s Passion. They preach missions and retreats and wear a heart-shaped
    badge on a black habit. There are also enclosed Passionist nuns.
  seeAlso: [passion-of-christ, parish-mission, redemptorists]

- id: redemptorists
  term: Redemptorists
  topic: religious-orders
  aliases: [Congregation of the Most Holy Redeemer, CSsR]
  definition: >-
    A congregation founded by Saint Alphonsus Liguori at Scala, near Amalfi, in 1732 to preach to
    the poor and most abandoned. They are known for parish missions and moral theology, and for
    spreading devotion to Our Lady of Perpetual Help.
  seeAlso: [our-lady-of-perpetual-help, parish-mission, moral-theology]

- id: spiritans
  term: Spiritans
  topic: religious-orders
  aliases: [Holy Ghost Fathers, Congregation of the Holy Spirit]
  definition: >-
    A missionary congregation founded in Paris in 1703 by Claude Poullart des Places and renewed in
    1848 under Francis Libermann. Its priests and brothers have worked above all in Africa, and also
    run schools and universities.
  seeAlso: [missionary, missionaries-of-africa, religious-congregation]

- id: salesians
  term: Salesians
  topic: religious-orders
  aliases: [Salesians of Don Bosco, SDB]
  definition: >-
    A congregation founded at Turin in 1859 by Saint John Bosco for the young, especially the poor,
    and named after Saint Francis de Sales. Its schools and youth centres rely on reason, religion
    and kindness. With Saint Mary Mazzarello he also founded the Salesian Sisters.
  seeAlso: [mary-help-of-christians, religious-congregation, piarists]

- id: marists
  term: Marists
  topic: religious-orders
  aliases: [Marist Fathers]
  definition: >-
    The priests and brothers of the Society of Mary, begun at Lyon in 1816 and approved in 1836
    under Jean-Claude Colin. They seek to serve in Mary’s unassuming spirit, and were pioneers of
    the missions in Oceania, where Saint Peter Chanel was martyred.
  seeAlso: [marist-brothers, marianists, missionary]
