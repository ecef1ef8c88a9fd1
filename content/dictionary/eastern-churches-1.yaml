- id: eastern-catholic-churches
  term: Eastern Catholic Churches
  topic: eastern-churches
  aliases: [Eastern Catholics, Eastern Rite Catholics]
  definition: >-
    The twenty-three self-governing Churches of Eastern tradition in full communion with the pope.
    They share one faith and the same sacraments with the Latin Church and are equal to it in
    dignity, while keeping their own liturgy, theology, spirituality and law. Any Catholic may
    fulfil the Sunday obligation and receive Communion in them.
  seeAlso: [church-sui-iuris, orientalium-ecclesiarum, code-of-canons-of-the-eastern-churches, latin-church]

- id: church-sui-iuris
  term: Church sui iuris
  topic: eastern-churches
  aliases: [Church sui juris, Ritual Church]
  definition: >-
    A Church “of its own law”: a community of the faithful with its own hierarchy, recognised as
    self-governing within the Catholic communion. There are twenty-four, one Latin and the rest
    Eastern. A Church is a body of people, whereas a rite is the heritage they live by and may share
    with others.
  seeAlso: [eastern-catholic-churches, latin-church, rite]

- id: latin-church
  term: Latin Church
  topic: eastern-churches
  aliases: [Western Church]
  definition: >-
    By far the largest of the Churches that make up the Catholic Church, formed in the
    Latin-speaking West and now spread throughout the world. It has the pope as its immediate head,
    is governed by the Code of Canon Law and mostly uses the Roman Rite.
  seeAlso: [roman-rite, church-sui-iuris, code-of-canon-law]

- id: eastern-orthodox-church
  term: Eastern Orthodox Church
  topic: eastern-churches
  aliases: [Orthodox Church, Eastern Orthodoxy]
  definition: >-
    The family of self-governing Churches of Byzantine tradition, such as the Greek, Russian and
    Romanian, that accept the first seven ecumenical councils and are not in full communion with
    Rome. The Catholic Church recognises them as true particular Churches with apostolic succession
    and valid sacraments. The chief matter still dividing them from her is the authority of the
    pope.
  seeAlso: [east-west-schism, ecumenical-patriarch, autocephaly, oriental-orthodox-churches]

- id: oriental-orthodox-churches
  term: Oriental Orthodox Churches
  topic: eastern-churches
  aliases: [Non-Chalcedonian Churches]
  definition: >-
    The Coptic, Syriac, Armenian, Ethiopian, Eritrean and Malankara Churches, which accept the first
    three ecumenical councils but not Chalcedon. Distinct from the Eastern Orthodox, they too have
    apostolic succession and true sacraments. Since the 1970s popes and several of their leaders
    have jointly declared a common faith in Christ.
  seeAlso: [miaphysitism, council-of-chalcedon, eastern-orthodox-church]

- id: assyrian-church-of-the-east
  term: Assyrian Church of the East
  topic: eastern-churches
  aliases: [Church of the East]
  definition: >-
    The heir of the ancient Church of Persia, whose missionaries reached India and China. It did not
    receive the Council of Ephesus and was long called Nestorian, a name now avoided. Though not in
    full communion with Rome, it signed a common declaration of faith in Christ with Saint John Paul
    II in 1994.
  seeAlso: [chaldean-church, east-syriac-rite, anaphora-of-addai-and-mari, nestorianism]

- id: byzantine-rite
  term: Byzantine Rite
  topic: eastern-churches
  aliases: [Greek Rite, Constantinopolitan Rite]
  definition: >-
    The liturgical and spiritual tradition that developed at Constantinople, drawing on Antioch and
    the monasteries of Palestine. It is followed by the Eastern Orthodox and by fourteen Eastern
    Catholic Churches. Worship is sung throughout, in many languages, amid icons and incense.
  seeAlso: [divine-liturgy, iconostasis, eastern-catholic-churches, rite]

- id: alexandrian-rite
  term: Alexandrian Rite
  topic: eastern-churches
  aliases: [Coptic Rite]
  definition: >-
    The liturgical tradition of the Church of Alexandria, which honours Saint Mark as its founder.
    It has two branches, the Coptic in Egypt and the Ge’ez in Ethiopia and Eritrea. Both are deeply
    marked by monasticism and keep long fasts.
  seeAlso: [coptic-catholic-church, ethiopian-catholic-church, eritrean-catholic-church, geez]

- id: west-syriac-rite
  term: West Syriac Rite
  topic: eastern-churches
  aliases: [Antiochene Rite]
  definition: >-
    The liturgical tradition of Antioch as handed down in Syriac, rich in poetry and possessing
    dozens of Eucharistic Prayers. It is used by the Maronite, Syriac Catholic and Syro-Malankara
    Churches, and by the Syriac and Malankara Orthodox.
  seeAlso: [maronite-church, syriac-catholic-church, syro-malankara-church, liturgy-of-saint-james]

- id: east-syriac-rite
  term: East Syriac Rite
  topic: eastern-churches
  aliases: [Chaldean Rite]
  definition: >-
    The liturgical tradition that grew up in Edessa and Mesopotamia, largely beyond the Roman
    Empire, and keeps a strongly Semitic character. The Chaldean and Syro-Malabar Catholic Churches
    share it with the Assyrian Church of the East.
  seeAlso: [chaldean-church, syro-malabar-church, anaphora-of-addai-and-mari]

- id: armenian-rite
  term: Armenian Rite
  topic: eastern-churches
  definition: >-
    The liturgical tradition of the Armenian Apostolic and Armenian Catholic Churches, celebrated in
    classical Armenian. It draws on Syriac, Cappadocian and Jerusalem sources, with later Byzantine
    and Latin borrowings. Unleavened bread is used, and a curtain veils the altar at certain
    moments.
  seeAlso: [armenian-catholic-church, oriental-orthodox-churches, rite]

- id: maronite-church
  term: Maronite Church
  topic: eastern-churches
  aliases: [Maronites]
  definition: >-
    An Eastern Catholic Church of Syriac tradition, centred in Lebanon and named after Saint Maron,
    a hermit who died about 410. It has no Orthodox counterpart and holds that it never broke
    communion with Rome. Its head, a Patriarch of Antioch, resides at Bkerke.
  seeAlso: [west-syriac-rite, patriarch, syriac]

- id: melkite-church
  term: Melkite Church
  topic: eastern-churches
  aliases: [Melkite Greek Catholic Church, Melkites]
  definition: >-
    The Byzantine Catholic Church of the Middle East, worshipping mainly in Arabic under a Patriarch
    of Antioch who resides at Damascus. Its Catholic line of patriarchs dates from 1724. The name,
    from the Syriac for “king”, first described those who held with the emperor to the Council of
    Chalcedon.
  seeAlso: [byzantine-rite, patriarch, antioch]

- id: ukrainian-greek-catholic-church
  term: Ukrainian Greek Catholic Church
  topic: eastern-churches
  aliases: [Ukrainian Catholic Church]
  definition: >-
    The largest Byzantine Catholic Church, which traces its life to the baptism of Kyivan Rus’ in
    988 and its renewed communion with Rome to 1596. Outlawed by the Soviet state in 1946, it
    survived underground until 1989. Its major archbishop has his seat in Kyiv.
  seeAlso: [union-of-brest, major-archbishop, byzantine-rite]

- id: ruthenian-church
  term: Ruthenian Church
  topic: eastern-churches
  aliases: [Ruthenian Greek Catholic Church, Byzantine Catholic Church]
  definition: >-
    A Byzantine Catholic Church with roots among the Rusyn people of the Carpathian mountains,
    united with Rome since 1646. It includes the eparchy of Mukachevo in Ukraine and a metropolitan
    Church based in Pittsburgh, and is known for its congregational chant.
  seeAlso: [union-of-uzhhorod, byzantine-rite, eparchy]

- id: romanian-greek-catholic-church
  term: Romanian Greek Catholic Church
  topic: eastern-churches
  aliases: [Romanian Church United with Rome]
  definition: >-
    A Byzantine Catholic Church formed in Transylvania about 1700, with its centre at Blaj. The
    communist government suppressed it in 1948 and imprisoned its bishops, seven of whom were
    beatified as martyrs in 2019. Free again since 1989, it is led by a major archbishop.
  seeAlso: [byzantine-rite, major-archbishop, eastern-catholic-churches]

- id: italo-albanian-church
  term: Italo-Albanian Church
  topic: eastern-churches
  aliases: [Italo-Greek Church]
  definition: >-
    A small Byzantine Catholic Church in Italy, heir to the ancient Greek communities of the south
    and to Albanians who settled there from the fifteenth century. It comprises the eparchies of
    Lungro and Piana degli Albanesi and the abbey of Grottaferrata, near Rome.
  seeAlso: [byzantine-rite, basilian-monks, eparchy]

- id: chaldean-church
  term: Chaldean Church
  topic: eastern-churches
  aliases: [Chaldean Catholic Church]
  definition: >-
    An Eastern Catholic Church descended from the Church of the East, part of which entered
    communion with Rome in 1553. Its patriarch resides in Baghdad. It is the largest Church in Iraq,
    although war and persecution have driven many of its people abroad.
  seeAlso: [east-syriac-rite, assyrian-church-of-the-east, patriarch]

- id: syro-malabar-church
  term: Syro-Malabar Church
  topic: eastern-churches
  definition: >-
    The largest Church of the Saint Thomas Christians of India, Catholic in communion and East
    Syriac in rite. It has more than four million members, in Kerala and around the world, and has
    been led by a major archbishop since 1992.
  seeAlso: [saint-thomas-christians, east-syriac-rite, holy-qurbana, major-archbishop]

- id: syro-malankara-church
  term: Syro-Malankara Church
  topic: eastern-churches
  definition: >-
    An Indian Catholic Church of the West Syriac tradition, formed in 1930 when Archbishop Mar
    Ivanios and a few companions from the Malankara Orthodox entered communion with Rome. Its major
    archbishop, whom it calls catholicos, resides at Trivandrum in Kerala.
  seeAlso: [saint-thomas-christians, west-syriac-rite, catholicos]

- id: syriac-catholic-church
  term: Syriac Catholic Church
  topic: eastern-churches
  aliases: [Syrian Catholic Church]
  definition: >-
    The Catholic counterpart of the Syriac Orthodox Church, with an unbroken line of patriarchs
    since the 1780s. Its head bears the title of Antioch and resides in Beirut. Most of its faithful
    come from Iraq, Syria and Lebanon.
  seeAlso: [west-syriac-rite, syriac, oriental-orthodox-churches]

- id: coptic-catholic-church
  term: Coptic Catholic Church
  topic: eastern-churches
  definition: >-
    The Eastern Catholic Church of Egypt, which shares its heritage with the far larger Coptic
    Orthodox Church and worships in Coptic and Arabic. Leo XIII re-established its patriarchate of
    Alexandria in 1895. The patriarch resides in Cairo.
  seeAlso: [alexandrian-rite, oriental-orthodox-churches, patriarch]

- id: ethiopian-catholic-church
  term: Ethiopian Catholic Church
  topic: eastern-churches
  definition: >-
    An Eastern Catholic Church of the Alexandrian tradition, led by the Metropolitan of Addis Ababa.
    It shares the Ge’ez liturgy of the Ethiopian Orthodox, and owes its modern beginnings largely to
    the nineteenth-century mission of Saint Justin de Jacobis.
  seeAlso: [alexandrian-rite, geez, eritrean-catholic-church]

- id: eritrean-catholic-church
  term: Eritrean Catholic Church
  topic: eastern-churches
  definition: >-
    An Eastern Catholic Church established by Pope Francis in 2015 from eparchies that had belonged
    to the Ethiopian Catholic Church. Led by the Metropolitan of Asmara, it follows the Alexandrian
    tradition in Ge’ez and has the care of all Catholics in Eritrea.
  seeAlso: [ethiopian-catholic-church, geez, church-sui-iuris]

- id: armenian-catholic-church
  term: Armenian Catholic Church
  topic: eastern-churches
  definition: >-
    The Catholic counterpart of the Armenian Apostolic Church. Its patriarchate of Cilicia was
    recognised by Benedict XIV in 1742 and is based in Lebanon. It suffered terribly in the genocide
    that began in 1915, and its people are now widely scattered.
  seeAlso: [armenian-rite, catholicos, oriental-orthodox-churches]

- id: saint-thomas-christians
  term: Saint Thomas Christians
  topic: eastern-churches
  aliases: [Nasrani, Malabar Christians]
  definition: >-
    The ancient Christian community of Kerala in south India, which by tradition was founded by the
    apostle Thomas. Long linked with the Church of the East, it divided in 1653 after the Portuguese
    imposed Latin ways. Its members now belong to Catholic, Orthodox and other Churches.
  seeAlso: [syro-malabar-church, syro-malankara-church, synod-of-diamper]

- id: east-west-schism
  term: East-West Schism
  topic: eastern-churches
  aliases: [Schism of 1054, Eastern Schism]
  definition: >-
    The breach between Rome and the Byzantine Churches, conventionally dated to the excommunications
    of 1054. It came about gradually, through differences of culture and disputes over papal
    authority and the Filioque, and hardened after crusaders sacked Constantinople in 1204. In 1965
    Saint Paul VI and Patriarch Athenagoras set the excommunications aside, though full communion is
    still to be restored.
  seeAlso: [eastern-orthodox-church, filioque, papal-primacy, council-of-florence]

- id: union-of-brest
  term: Union of Brest
  topic: eastern-churches
  definition: >-
    The agreement of 1595 and 1596 by which the Metropolitan of Kyiv and most of his bishops entered
    communion with Rome, keeping their Byzantine liturgy and married clergy. The Ukrainian and
    Belarusian Greek Catholic Churches descend from it.
  seeAlso: [ukrainian-greek-catholic-church, union-of-uzhhorod, uniatism]

- id: union-of-uzhhorod
  term: Union of Uzhhorod
  topic: eastern-churches
  definition: >-
    The act by which sixty-three Orthodox priests of the Carpathian region were received into
    Catholic communion at Uzhhorod in 1646, retaining their own rite. The Ruthenian, Slovak and
    Hungarian Greek Catholic Churches look to it as their origin.
  seeAlso: [ruthenian-church, union-of-brest, uniatism]

- id: uniatism
  term: Uniatism
  topic: eastern-churches
  definition: >-
    The former method of seeking unity by bringing parts of Eastern Churches into communion with
    Rome separately. The Catholic and Orthodox dialogue set it aside at Balamand in 1993, while
    affirming the right of the Eastern Catholic Churches to exist. The label “Uniate” is now
    considered disparaging.
  seeAlso: [union-of-brest, ecumenism, eastern-catholic-churches]

- id: latinisation
  term: Latinisation
  topic: eastern-churches
  aliases: [Latinization]
  definition: >-
    The replacing of an Eastern Church’s own worship and customs with Latin ones, whether under
    pressure or by imitation. Leo XIII opposed it in 1894, and the Second Vatican Council urged
    Eastern Catholics to recover the traditions they had lost.
  seeAlso: [orientalium-ecclesiarum, synod-of-diamper, eastern-catholic-churches]

- id: pentarchy
  term: Pentarchy
  topic: eastern-churches
  definition: >-
    The five great sees of the ancient Church, in their order of honour: Rome, Constantinople,
    Alexandria, Antioch and Jerusalem. The word also names the Byzantine theory that their
    patriarchs together lead the Church. Rome always maintained that its own primacy came from Saint
    Peter.
  seeAlso: [patriarch, ecumenical-patriarch, papal-primacy]

- id: autocephaly
  term: Autocephaly
  topic: eastern-churches
  aliases: [Autocephalous Church]
  definition: >-
    The status of an Orthodox Church that chooses its own head and answers to no higher bishop,
    while remaining in communion with the others. The word is from the Greek for “self-headed”. Who
    may grant this status is disputed among the Orthodox.
  seeAlso: [eastern-orthodox-church, church-sui-iuris, holy-synod]

- id: miaphysitism
  term: Miaphysitism
  topic: eastern-churches
  definition: >-
    The teaching of the Oriental Orthodox, drawn from Saint Cyril of Alexandria, that the incarnate
    Word has one united nature, fully divine and fully human without confusion. It differs from the
    error that his humanity was absorbed. Catholics speak of two natures, but modern joint
    declarations recognise the same faith beneath the different words.
  seeAlso: [oriental-orthodox-churches, monophysitism, hypostatic-union, council-of-chalcedon]

- id: ecumenical-patriarch
  term: Ecumenical Patriarch
  topic: eastern-churches
  aliases: [Patriarch of Constantinople]
  definition: >-
    The Archbishop of Constantinople, who ranks first in honour among Eastern Orthodox bishops and
    resides at the Phanar in Istanbul. The title has been used since the sixth century. He has a
    coordinating role but does not govern the other self-governing Orthodox Churches.
  seeAlso: [eastern-orthodox-church, primus-inter-pares, pentarchy]

- id: major-archbishop
  term: Major archbishop
  topic: eastern-churches
  definition: >-
    The head of an Eastern Catholic Church who has nearly all the authority of a patriarch without
    the title. His election by the synod needs the pope’s confirmation. The Ukrainian, Syro-Malabar,
    Syro-Malankara and Romanian Churches each have one.
  seeAlso: [patriarch, holy-synod, church-sui-iuris]

- id: catholicos
  term: Catholicos
  topic: eastern-churches
  definition: >-
    A title, from the Greek for “general”, first given to the chief bishops of Churches beyond the
    eastern frontier of the Roman Empire. It is still borne by the heads of Armenian, Georgian,
    Assyrian and Indian Churches, and is often equivalent to patriarch.
  seeAlso: [patriarch, assyrian-church-of-the-east, syro-malankara-church]

- id: eparchy
  term: Eparchy
  topic: eastern-churches
  aliases: [Archeparchy]
  definition: >-
    The Eastern equivalent of a diocese, from a Greek word for a province. Its bishop is called an
    eparch, and governs it in his own right with the help of his priests. An archeparchy corresponds
    to an archdiocese.
  seeAlso: [diocese, exarch, protosyncellus]

- id: exarch
  term: Exarch
  topic: eastern-churches
  aliases: [Exarchate]
  definition: >-
    In the Eastern Catholic Churches, a prelate, usually a bishop, who governs a community not yet
    established as an eparchy. His charge is called an exarchate. Among the Orthodox the title
    generally means a patriarch’s deputy for a region.
  seeAlso: [eparchy, apostolic-vicariate, patriarch]

- id: protosyncellus
  term: Protosyncellus
  topic: eastern-churches
  definition: >-
    The chief deputy of an Eastern bishop in governing his eparchy, corresponding to a Latin vicar
    general. A syncellus corresponds to an episcopal vicar. The word first described a monk who
    shared the bishop’s cell or lodging.
  seeAlso: [vicar-general, eparchy, episcopal-vicar]

- id: chorbishop
  term: Chorbishop
  topic: eastern-churches
  aliases: [Chorepiscopus]
  definition: >-
    Originally a “country bishop”, who served rural districts under the bishop of a city. In the
    Maronite and other Syriac Churches it is now a dignity conferred on a senior priest, who uses
    some of a bishop’s insignia but cannot ordain priests.
  seeAlso: [maronite-church, monsignor, archimandrite]

- id: holy-synod
  term: Holy Synod
  topic: eastern-churches
  definition: >-
    The assembly of bishops that governs an Eastern Church together with its head. In a Catholic
    patriarchal Church the synod of bishops makes laws, acts as a high court, and elects the
    patriarch and the bishops of its own territory.
  seeAlso: [patriarch, synod, autocephaly]

- id: archimandrite
  term: Archimandrite
  topic: eastern-churches
  definition: >-
    In the Byzantine tradition, the superior of an important monastery or group of monasteries. The
    title, from Greek words meaning “head of the fold”, is now often given as an honour to an
    unmarried priest.
  seeAlso: [hegumen, hieromonk, abbot]
