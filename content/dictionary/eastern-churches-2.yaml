- id: hegumen
  term: Hegumen
  topic: eastern-churches
  aliases: [Igumen, Hegumenos]
  definition: >-
    The superior of a Byzantine monastery, corresponding to a Western abbot; the Greek means
    “leader”. The head of a community of nuns is a hegumenia. In the Coptic Church the title is
    given to senior priests.
  seeAlso: [abbot, archimandrite, monastery]

- id: hieromonk
  term: Hieromonk
  topic: eastern-churches
  definition: >-
    An Eastern monk who is also a priest. Most Eastern monks are not ordained, a monastery
    traditionally having only as many priests as its services require. A monk who is a deacon is
    called a hierodeacon.
  seeAlso: [monk, hegumen, archimandrite]

- id: starets
  term: Starets
  topic: eastern-churches
  aliases: [Staretz, Geron]
  definition: >-
    The Russian word for a spiritual elder, usually a monk, sought out as a guide because of his
    holiness and discernment. No one appoints him, and he need not be a priest. The elders of Optina
    were famous in nineteenth-century Russia.
  seeAlso: [spiritual-direction, hesychasm, desert-fathers]

- id: stylite
  term: Stylite
  topic: eastern-churches
  aliases: [Pillar saint]
  definition: >-
    An ascetic who lived on top of a pillar, praying in all weathers and counselling those who came
    to its foot. The first was Saint Simeon the Elder, who died in Syria in 459 after more than
    thirty years aloft.
  seeAlso: [asceticism, hermit, holy-fool]

- id: holy-fool
  term: Holy fool
  topic: eastern-churches
  aliases: [Fool for Christ, Yurodivy]
  definition: >-
    An ascetic who takes on the appearance of madness to escape praise and to speak the truth
    freely, even to rulers. The calling draws on 1 Corinthians 4:10 and is especially honoured in
    Russia. Saint Benedict Joseph Labre is often named as a Western parallel.
  seeAlso: [asceticism, humility, starets]

- id: lavra
  term: Lavra
  topic: eastern-churches
  aliases: [Laura]
  definition: >-
    Originally a cluster of hermits’ cells in the Palestinian desert, whose monks gathered on
    Saturdays and Sundays for worship. The name later became a title of honour for great
    monasteries, such as the Monastery of the Caves in Kyiv.
  seeAlso: [skete, monastery, mount-athos]

- id: skete
  term: Skete
  topic: eastern-churches
  definition: >-
    A small Eastern monastic settlement, usually dependent on a larger monastery, offering a life
    midway between solitude and full community. The name comes from Scetis, a centre of the early
    monks in the Egyptian desert.
  seeAlso: [lavra, hermitage, mount-athos]

- id: mount-athos
  term: Mount Athos
  topic: eastern-churches
  aliases: [Holy Mountain]
  definition: >-
    A peninsula in northern Greece that has been a centre of Byzantine monasticism for more than a
    thousand years. Its twenty Orthodox monasteries form a self-governing territory under the
    spiritual authority of the Ecumenical Patriarch. Only men may visit.
  seeAlso: [hesychasm, skete, ecumenical-patriarch]

- id: divine-liturgy
  term: Divine Liturgy
  topic: eastern-churches
  definition: >-
    The celebration of the Eucharist in the Byzantine and some other Eastern traditions, the same
    sacrifice and sacrament as the Mass. In its Byzantine form it has three parts: the preparation
    of the gifts, the Liturgy of the Word or of the catechumens, and the Liturgy of the faithful. It
    is normally sung, and Communion is given under both kinds.
  seeAlso: [liturgy-of-saint-john-chrysostom, liturgy-of-saint-basil, mass, proskomedia]

- id: liturgy-of-saint-john-chrysostom
  term: Liturgy of Saint John Chrysostom
  topic: eastern-churches
  definition: >-
    The form of the Byzantine Eucharist used on most days of the year. It bears the name of the
    great Archbishop of Constantinople who died in 407, and who probably brought its Eucharistic
    Prayer from Antioch and reworked it.
  seeAlso: [divine-liturgy, liturgy-of-saint-basil, byzantine-rite]

- id: liturgy-of-saint-basil
  term: Liturgy of Saint Basil
  topic: eastern-churches
  definition: >-
    The longer form of the Byzantine Eucharist, whose great prayer recounts the whole history of
    salvation. It is celebrated ten times a year, including five Sundays of Lent and Saint Basil’s
    feast on January 1. The Copts use a related liturgy as their usual one.
  seeAlso: [divine-liturgy, liturgy-of-saint-john-chrysostom, great-lent]

- id: liturgy-of-saint-james
  term: Liturgy of Saint James
  topic: eastern-churches
  definition: >-
    The ancient Eucharistic liturgy of Jerusalem, traditionally ascribed to Saint James, the city’s
    first bishop. It is the model for West Syriac worship and is occasionally celebrated in
    Byzantine churches. The hymn “Let all mortal flesh keep silence” comes from it.
  seeAlso: [west-syriac-rite, divine-liturgy, holy-qurbana]

- id: liturgy-of-the-presanctified-gifts
  term: Liturgy of the Presanctified Gifts
  topic: eastern-churches
  aliases: [Presanctified Liturgy]
  definition: >-
    A Byzantine service of Vespers with Holy Communion from gifts consecrated on the previous
    Sunday. It is held on weekdays of Great Lent, chiefly Wednesdays and Fridays, when the full
    Divine Liturgy is not celebrated.
  seeAlso: [great-lent, vespers, divine-liturgy]

- id: holy-qurbana
  term: Holy Qurbana
  topic: eastern-churches
  aliases: [Qurbana, Qurbono]
  definition: >-
    The name for the Eucharistic liturgy in the Churches of Syriac tradition, from the word for
    “offering”. Chaldean and Syro-Malabar Catholics say Qurbana, while the western pronunciation,
    used by the Maronites, is Qurbono.
  seeAlso: [east-syriac-rite, west-syriac-rite, syro-malabar-church, mass]

- id: anaphora-of-addai-and-mari
  term: Anaphora of Addai and Mari
  topic: eastern-churches
  definition: >-
    One of the oldest Eucharistic Prayers still in use, named after two traditional evangelists of
    Mesopotamia. As prayed in the Assyrian Church it has no continuous account of the Last Supper.
    In 2001 the Holy See recognised it as valid, finding the words of institution present in a
    dispersed way throughout.
  seeAlso: [east-syriac-rite, assyrian-church-of-the-east, institution-narrative, eucharistic-prayer]

- id: proskomedia
  term: Proskomedia
  topic: eastern-churches
  aliases: [Prothesis, Liturgy of Preparation]
  definition: >-
    The preparation of the bread and wine at a side table before the Byzantine Divine Liturgy. The
    priest cuts out a square of bread, called the Lamb, and arranges particles around it for the
    Mother of God, the saints, the living and the dead.
  seeAlso: [prosphora, diskos, divine-liturgy]

- id: little-entrance
  term: Little Entrance
  topic: eastern-churches
  aliases: [Small Entrance]
  definition: >-
    The procession early in the Byzantine Divine Liturgy in which the Gospel book is carried out of
    the sanctuary and back through the royal doors. Originally the entry of clergy and people into
    church, it is seen as Christ’s coming to preach.
  seeAlso: [great-entrance, book-of-the-gospels, royal-doors]

- id: great-entrance
  term: Great Entrance
  topic: eastern-churches
  definition: >-
    The solemn procession in the Byzantine Divine Liturgy that brings the prepared bread and wine
    through the church to the altar. It takes place during the Cherubic Hymn, with candles and
    incense, while the clergy pray aloud for Church leaders and all the people.
  seeAlso: [cherubic-hymn, little-entrance, offertory]

- id: cherubic-hymn
  term: Cherubic Hymn
  topic: eastern-churches
  aliases: [Cherubikon]
  definition: >-
    The slow chant that accompanies the Great Entrance in the Byzantine Liturgy, introduced in the
    sixth century. It calls on the worshippers, who stand in the place of the cherubim, to put
    earthly cares aside and welcome the King of all.
  seeAlso: [great-entrance, cherubim, divine-liturgy]

- id: trisagion
  term: Trisagion
  topic: eastern-churches
  aliases: [Thrice-Holy Hymn]
  definition: >-
    The ancient prayer “Holy God, Holy Mighty, Holy Immortal, have mercy on us”, used throughout the
    Christian East. Byzantine Christians address it to the Trinity and sing it before the readings.
    The Roman Rite has it in the Reproaches of Good Friday.
  seeAlso: [reproaches, divine-liturgy, divine-mercy-chaplet]

- id: ektenia
  term: Ektenia
  topic: eastern-churches
  aliases: [Ectenia, Synapte]
  definition: >-
    A litany in Byzantine worship. The deacon sings a series of petitions for the Church and the
    world, and the people answer each with “Lord, have mercy” or “Grant it, O Lord”. The priest
    concludes with praise of the Trinity.
  seeAlso: [litany, kyrie, prayer-of-the-faithful]

- id: troparion
  term: Troparion
  topic: eastern-churches
  aliases: [Tropar, Apolytikion]
  definition: >-
    A short Byzantine hymn of one stanza, especially the one that sums up the feast or saint of the
    day. It is sung in one of eight tones and recurs at Vespers, Matins and the Divine Liturgy.
  seeAlso: [kontakion, octoechos, collect]

- id: kontakion
  term: Kontakion
  topic: eastern-churches
  aliases: [Kondak]
  definition: >-
    Originally a long sermon in verse, a form perfected by Saint Romanos the Melodist in the sixth
    century. The name now usually means its opening stanza alone, sung after the troparion to
    express the meaning of a feast.
  seeAlso: [troparion, akathist, orthros]

- id: prokeimenon
  term: Prokeimenon
  topic: eastern-churches
  aliases: [Prokimenon]
  definition: >-
    A refrain, usually from the psalms, sung with one or more verses before a Scripture reading in
    Byzantine worship. The Greek means “set before”. At the Divine Liturgy it precedes the Epistle,
    and resembles the Roman responsorial psalm.
  seeAlso: [responsorial-psalm, gradual, divine-liturgy]

- id: akathist
  term: Akathist
  topic: eastern-churches
  aliases: [Akathistos]
  definition: >-
    A Byzantine hymn to the Mother of God in twenty-four stanzas, dating from about the fifth or
    sixth century, which praises the Incarnation in long chains of greetings. Its name means “not
    sitting”, since all stand for it. Later hymns on the same pattern honour Christ and the saints.
  seeAlso: [kontakion, paraklesis, mother-of-god]

- id: paraklesis
  term: Paraklesis
  topic: eastern-churches
  aliases: [Paraclesis]
  definition: >-
    A Byzantine service of supplication to the Mother of God, asking for help in sickness and
    distress. The Greek word means both entreaty and consolation. It is sung especially on the
    evenings of the fast before the Dormition in August.
  seeAlso: [moleben, dormition, akathist]

- id: moleben
  term: Moleben
  topic: eastern-churches
  aliases: [Molieben]
  definition: >-
    A short service of petition or thanksgiving in the Slavic Byzantine Churches, addressed to
    Christ, the Mother of God or a saint. Modelled on Matins, it may be held for a feast or for a
    need such as illness or a journey.
  seeAlso: [paraklesis, akathist, orthros]

- id: panikhida
  term: Panikhida
  topic: eastern-churches
  aliases: [Panachida, Parastas]
  definition: >-
    The Byzantine memorial service for the dead, customarily held on the third, ninth and fortieth
    days after death and on anniversaries. It ends with the chant “Eternal memory”. A dish of boiled
    wheat is often blessed as a sign of resurrection.
  seeAlso: [prayer-for-the-dead, office-of-the-dead, months-mind]

- id: orthros
  term: Orthros
  topic: eastern-churches
  aliases: [Byzantine Matins]
  definition: >-
    The morning office of the Byzantine Rite, from the Greek for “dawn”. The longest of the daily
    services, it includes six opening psalms, a series of poetic odes called the canon, and psalms
    of praise. On Sundays a Gospel of the Resurrection is read.
  seeAlso: [lauds, horologion, octoechos]

- id: chrismation
  term: Chrismation
  topic: eastern-churches
  definition: >-
    The Eastern name and form of the sacrament that Latin Catholics call confirmation. The priest
    gives it straight after baptism, even to infants, anointing the forehead and other parts of the
    body with perfumed oil, called myron, consecrated by a bishop or patriarch. Holy Communion
    traditionally follows, so that initiation is completed at one celebration.
  seeAlso: [confirmation, chrism, sacraments-of-initiation]

- id: mystery-of-crowning
  term: Mystery of Crowning
  topic: eastern-churches
  aliases: [Crowning]
  definition: >-
    The marriage rite of the Eastern Churches, named after the crowns or wreaths placed on the bride
    and groom as signs of honour and of a self-giving like that of the martyrs. A priest’s blessing
    is required for validity, so a deacon cannot officiate.
  seeAlso: [matrimony, nuptial-blessing, betrothal]

- id: prosphora
  term: Prosphora
  topic: eastern-churches
  aliases: [Prosphoron]
  definition: >-
    The round, leavened bread offered for the Byzantine Eucharist; the Greek means “offering”. Often
    baked by parishioners, each loaf is stamped with a cross and the letters IC XC NIKA, “Jesus
    Christ conquers”. The stamped portion is cut out to be consecrated.
  seeAlso: [proskomedia, antidoron, host]

- id: antidoron
  term: Antidoron
  topic: eastern-churches
  definition: >-
    Blessed bread handed out at the end of the Byzantine Liturgy, cut from what remains of the
    loaves after the portion for consecration has been removed. It is not the Eucharist; the name
    means “instead of the gift”.
  seeAlso: [prosphora, sacramental, divine-liturgy]

- id: zeon
  term: Zeon
  topic: eastern-churches
  aliases: [Teplota]
  definition: >-
    The hot water poured into the consecrated chalice just before Communion in the Byzantine
    Liturgy, or the small vessel that holds it. Its warmth signifies the fervour of faith and the
    life-giving presence of the Holy Spirit.
  seeAlso: [divine-liturgy, commingling, chalice]

- id: diptychs
  term: Diptychs
  topic: eastern-churches
  definition: >-
    The lists of the living and dead commemorated in the liturgy, once written on a pair of hinged
    tablets. To name a bishop in them is a sign of communion with him, and to strike out his name a
    sign that it has been broken.
  seeAlso: [full-communion, memento, autocephaly]

- id: metany
  term: Metany
  topic: eastern-churches
  aliases: [Metania, Poklon]
  definition: >-
    A bow of reverence and penitence in Byzantine prayer, made with the sign of the cross and named
    from the Greek for “repentance”. In the lesser form one bends and reaches towards the floor; in
    the greater one kneels and touches it with the forehead.
  seeAlso: [prostration, bow, sign-of-the-cross]

- id: church-slavonic
  term: Church Slavonic
  topic: eastern-churches
  aliases: [Old Church Slavonic]
  definition: >-
    The traditional liturgical language of the Slavic Churches, descended from the translations made
    by Saints Cyril and Methodius in the ninth century. Several Orthodox Churches still use it,
    while most Slavic Eastern Catholics now worship chiefly in modern languages.
  seeAlso: [byzantine-rite, vernacular, ruthenian-church]

- id: syriac
  term: Syriac
  topic: eastern-churches
  definition: >-
    The form of Aramaic spoken at Edessa, closely related to the language of Jesus, which became the
    chief tongue of Christians from Syria to India. Saint Ephrem wrote his hymns in it, and it is
    still heard in Maronite, Chaldean and other liturgies.
  seeAlso: [aramaic, peshitta, west-syriac-rite, east-syriac-rite]

- id: geez
  term: Ge’ez
  topic: eastern-churches
  aliases: [Ethiopic]
  definition: >-
    The ancient Semitic language of the kingdom of Aksum, no longer spoken in daily life but still
    used in worship by Orthodox and Catholic Christians of Ethiopia and Eritrea. It gives its name
    to their form of the Alexandrian Rite.
  seeAlso: [alexandrian-rite, ethiopian-catholic-church, eritrean-catholic-church]

- id: typikon
  term: Typikon
  topic: eastern-churches
  aliases: [Typicon]
  definition: >-
    The book of directions for Byzantine worship, which explains how the daily, weekly and yearly
    cycles of texts fit together on any given day. The word is also used for the rule of life of an
    Eastern monastery.
  seeAlso: [ordo, horologion, menaion]

- id: horologion
  term: Horologion
  topic: eastern-churches
  aliases: [Chasoslov]
  definition: >-
    The Byzantine book of the hours, containing the unchanging psalms and prayers of the daily
    services, such as Vespers, Compline and Matins. It is meant chiefly for readers and singers, who
    add the day’s hymns from other books.
  seeAlso: [liturgy-of-the-hours, typikon, orthros]

- id: euchologion
  term: Euchologion
  topic: eastern-churches
  definition: >-
    The Byzantine book of the prayers said by the priest and deacon at the Divine Liturgy, the daily
    offices, the sacraments and blessings. It does the work of the Latin missal, ritual and
    pontifical, and is often divided into smaller volumes.
  seeAlso: [roman-ritual, sacramentary, horologion]

- id: menaion
  term: Menaion
  topic: eastern-churches
  aliases: [Menaia]
  definition: >-
    The set of twelve Byzantine service books, one for each month, containing the hymns and readings
    for saints’ days and feasts with fixed dates. The series starts with September, when the
    Byzantine Church year begins.
  seeAlso: [proper-of-saints, synaxarion, typikon]
