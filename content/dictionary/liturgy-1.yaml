- id: liturgy
  term: Liturgy
  topic: liturgy
  aliases: [Sacred liturgy]
  definition: >-
    The Church’s public worship, in which Christ continues his work as priest and joins his people
    to himself in praising the Father. It includes the Mass, the other sacraments, the Liturgy of
    the Hours, funerals and blessings, and differs from private devotion in being an act of the
    whole Church. The Second Vatican Council called it the summit and source of her life. The Greek
    word meant a public service.
  seeAlso: [mass, sacrament, liturgy-of-the-hours, sacrosanctum-concilium]

- id: rite
  term: Rite
  topic: liturgy
  definition: >-
    The set words and actions of a ceremony, such as the rite of baptism. In a larger sense, a whole
    inheritance of worship, theology, spirituality and discipline, such as the Byzantine Rite.
    Several Churches may share one rite, and the Catholic Church holds all her rites equal in
    dignity.
  seeAlso: [roman-rite, byzantine-rite, church-sui-iuris]

- id: roman-rite
  term: Roman Rite
  topic: liturgy
  definition: >-
    The form of worship that grew up in the city of Rome and is now followed by the great majority
    of Catholics. Known for its brief, sober prayers, it absorbed Frankish elements in the early
    Middle Ages. Its books were revised after the Council of Trent and again after the Second
    Vatican Council.
  seeAlso: [latin-church, roman-missal, mass-of-paul-vi, traditional-latin-mass]

- id: ambrosian-rite
  term: Ambrosian Rite
  topic: liturgy
  aliases: [Milanese Rite]
  definition: >-
    The liturgy of most of the archdiocese of Milan and some neighbouring districts, named after
    Saint Ambrose. It has its own chant and calendar, with an Advent of six weeks and no Ash
    Wednesday, and places the sign of peace before the gifts are brought to the altar.
  seeAlso: [rite, roman-rite, mozarabic-rite]

- id: mozarabic-rite
  term: Mozarabic Rite
  topic: liturgy
  aliases: [Hispanic Rite, Visigothic Rite]
  definition: >-
    The ancient Latin liturgy of Spain, which flourished under the Visigoths and was kept by
    Christians living under Muslim rule. The Roman Rite largely replaced it in the eleventh century,
    but it is still celebrated daily in a chapel of Toledo Cathedral.
  seeAlso: [ambrosian-rite, gallican-rite, councils-of-toledo]

- id: gallican-rite
  term: Gallican Rite
  topic: liturgy
  definition: >-
    The family of Latin liturgies used in Gaul until the eighth century, when Pepin and Charlemagne
    promoted the Roman books in their place. Its prayers were longer and more ornate than Rome’s,
    and a number of its customs passed into the Roman Rite.
  seeAlso: [roman-rite, mozarabic-rite, sacramentary]

- id: sarum-use
  term: Sarum Use
  topic: liturgy
  aliases: [Sarum Rite, Use of Salisbury]
  definition: >-
    The medieval variety of the Roman Rite followed at Salisbury Cathedral and, by the eve of the
    Reformation, in most of England. It was noted for elaborate ceremonies and processions. It fell
    out of regular use in the sixteenth century, though the Book of Common Prayer drew on it.
  seeAlso: [roman-rite, divine-worship-the-missal, reformation]

- id: dominican-rite
  term: Dominican Rite
  topic: liturgy
  definition: >-
    The form of the Mass and Office fixed for the Order of Preachers in the thirteenth century.
    Among its distinctive features, the chalice is prepared at the very start of Low Mass. The order
    adopted the revised Roman Rite after the Second Vatican Council, but some friars still celebrate
    its own.
  seeAlso: [dominicans, roman-rite, low-mass]

- id: zaire-use
  term: Zaire Use
  topic: liturgy
  aliases: [Congolese Rite, Zairean Rite]
  definition: >-
    An adaptation of the Roman Mass approved in 1988 for the dioceses of Zaire, now the Democratic
    Republic of the Congo. It includes rhythmic movement and an invocation of the saints and upright
    ancestors, and places the penitential act and sign of peace after the homily and Creed.
  seeAlso: [inculturation, roman-rite, rite]

- id: traditional-latin-mass
  term: Traditional Latin Mass
  topic: liturgy
  aliases: [Tridentine Mass, Extraordinary Form, Usus antiquior, Latin Mass]
  definition: >-
    The Roman Mass in the form codified by Saint Pius V in 1570 and last issued in the Missal of
    1962. It is celebrated in Latin, usually with priest and people facing the same way, and the
    Canon is said quietly. Benedict XVI widened permission for it in 2007; Pope Francis restricted
    it in 2021.
  seeAlso: [mass-of-paul-vi, summorum-pontificum, traditionis-custodes, ad-orientem]

- id: mass-of-paul-vi
  term: Mass of Paul VI
  topic: liturgy
  aliases: [Novus Ordo, Ordinary Form]
  definition: >-
    The present form of the Roman Mass, promulgated by Saint Paul VI in 1969 following the Second
    Vatican Council. It has a wider range of readings than the earlier form, several Eucharistic
    Prayers and a restored Prayer of the Faithful. It may be celebrated in Latin or in the people’s
    language.
  seeAlso: [traditional-latin-mass, roman-missal, sacrosanctum-concilium]

- id: liturgical-movement
  term: Liturgical movement
  topic: liturgy
  definition: >-
    The effort in the nineteenth and twentieth centuries to make the liturgy better understood and
    the centre of ordinary Catholics’ prayer. It began in Benedictine abbeys such as Solesmes. Its
    leaders included Prosper Guéranger, Lambert Beauduin and Romano Guardini, and it prepared the
    way for the Second Vatican Council’s reforms.
  seeAlso: [active-participation, mediator-dei, sacrosanctum-concilium]

- id: active-participation
  term: Active participation
  topic: liturgy
  aliases: [Actuosa participatio]
  definition: >-
    The conscious and wholehearted sharing in the liturgy to which every Catholic is called by
    baptism. It is first inward, the joining of oneself to Christ’s offering, and shows itself in
    listening, answering, singing, posture and silence. It does not require having a special task to
    perform.
  seeAlso: [sacrosanctum-concilium, common-priesthood, sacred-silence]

- id: vernacular
  term: Vernacular
  topic: liturgy
  definition: >-
    The everyday language of a people, as distinct from a sacred language such as Latin. The Second
    Vatican Council allowed it a wider place in the Roman liturgy while directing that Latin be
    preserved. Translations are approved by bishops’ conferences and confirmed by the Holy See.
  seeAlso: [ecclesiastical-latin, liturgiam-authenticam, typical-edition]

- id: ecclesiastical-latin
  term: Ecclesiastical Latin
  topic: liturgy
  aliases: [Church Latin]
  definition: >-
    Latin as the Western Church uses it in worship, law and official teaching. It differs from
    classical Latin in its Christian vocabulary and often simpler sentences, and is commonly
    pronounced in the Italian way. It had replaced Greek in the liturgy of Rome by the late fourth
    century.
  seeAlso: [vernacular, vulgate, typical-edition]

- id: rubric
  term: Rubric
  topic: liturgy
  aliases: [Rubrics]
  definition: >-
    A direction in a liturgical book that says what is to be done, such as when to bow or extend the
    hands. The name comes from the Latin for red, the colour in which such directions are printed to
    set them apart from the words to be spoken.
  seeAlso: [roman-missal, general-instruction-of-the-roman-missal, ars-celebrandi]

- id: worship
  term: Worship
  topic: liturgy
  definition: >-
    The honour given to God because he is God, expressed in adoration, sacrifice, prayer and an
    obedient life. Its highest act is the Mass. Older English also used the word for lesser kinds of
    honour, but Catholics adore God alone; Mary and the saints are venerated.
  seeAlso: [latria, dulia, adoration, liturgy]

- id: liturgical-assembly
  term: Liturgical assembly
  topic: liturgy
  aliases: [Assembly]
  definition: >-
    The baptised people gathered with their ministers to celebrate the liturgy. The whole assembly
    worships, each member according to his or her role, and Christ is present in it, as he promised
    to be wherever two or three meet in his name (Matthew 18:20).
  seeAlso: [active-participation, celebrant, common-priesthood]

- id: celebrant
  term: Celebrant
  topic: liturgy
  aliases: [Presider]
  definition: >-
    The minister who leads a liturgical rite. At Mass this is always a bishop or priest, who acts in
    the person of Christ and prays in the name of all present. When several priests offer Mass
    together, the one who presides is the principal celebrant.
  seeAlso: [concelebration, in-persona-christi, presiders-chair]

- id: concelebration
  term: Concelebration
  topic: liturgy
  aliases: [Concelebrant]
  definition: >-
    The offering of one Mass by several priests together, all of whom say the words of consecration.
    It shows the unity of the priesthood. Long customary in the East, it was confined in the West to
    ordinations until the Second Vatican Council extended it.
  seeAlso: [celebrant, chrism-mass, presbyterate]

- id: summorum-pontificum
  term: Summorum Pontificum
  topic: liturgy
  definition: >-
    The apostolic letter of 2007 by which Benedict XVI allowed priests of the Latin Church wide use
    of the 1962 Missal. It called the older and newer liturgies the extraordinary and ordinary forms
    of one Roman Rite. Its provisions were replaced by Traditionis Custodes in 2021.
  seeAlso: [traditional-latin-mass, traditionis-custodes, motu-proprio]

- id: traditionis-custodes
  term: Traditionis Custodes
  topic: liturgy
  definition: >-
    Pope Francis’s apostolic letter of 2021 restricting use of the 1962 Missal, with the stated aim
    of protecting the Church’s unity. It declared the reformed books the sole expression of the
    Roman Rite’s rule of prayer, and made celebrations in the older form depend on the diocesan
    bishop, under the Holy See’s guidelines.
  seeAlso: [summorum-pontificum, traditional-latin-mass, mass-of-paul-vi]

- id: mass
  term: Mass
  topic: liturgy
  aliases: [Holy Mass, Sacrifice of the Mass]
  definition: >-
    The celebration of the Eucharist, the central act of Catholic worship. In it Christ’s one
    sacrifice on the cross is made present, bread and wine become his Body and Blood, and the
    faithful receive him in Communion. Its two main parts, the Liturgy of the Word and the Liturgy
    of the Eucharist, form a single act. Only a priest or bishop can celebrate it. The name comes
    from the Latin words of dismissal, Ite, missa est.
  seeAlso: [eucharist, liturgy-of-the-word, liturgy-of-the-eucharist, sunday-obligation]

- id: order-of-mass
  term: Order of Mass
  topic: liturgy
  aliases: [Ordo Missae]
  definition: >-
    The section of the Missal that sets out the sequence of every Mass, with its regular prayers,
    responses and directions. It runs from the Introductory Rites through the Liturgy of the Word
    and the Liturgy of the Eucharist to the blessing and dismissal.
  seeAlso: [mass, roman-missal, ordinary-of-the-mass]

- id: ordinary-of-the-mass
  term: Ordinary of the Mass
  topic: liturgy
  definition: >-
    The parts of the Mass whose words stay the same from day to day. In music the term means five of
    them: the Kyrie, Gloria, Creed, Sanctus and Agnus Dei. The Gloria and Creed are left out on most
    weekdays.
  seeAlso: [proper-of-the-mass, mass-setting, kyriale]

- id: proper-of-the-mass
  term: Proper of the Mass
  topic: liturgy
  aliases: [Propers]
  definition: >-
    The texts of the Mass that change with the day or feast. They include the Collect, the Prayer
    over the Offerings and the Prayer after Communion. Musicians use the term for the changing
    chants: introit, gradual, alleluia or tract, offertory and communion.
  seeAlso: [ordinary-of-the-mass, introit, collect, graduale-romanum]

- id: introductory-rites
  term: Introductory Rites
  topic: liturgy
  definition: >-
    Everything in the Mass that comes before the first reading: the entrance, sign of the cross,
    greeting, Penitential Act, Kyrie, Gloria when appointed, and Collect. These rites draw those
    present together and prepare them to hear God’s word and celebrate the Eucharist.
  seeAlso: [entrance-procession, penitential-act, collect]

- id: introit
  term: Introit
  topic: liturgy
  aliases: [Entrance antiphon, Entrance chant]
  definition: >-
    The chant appointed for the entrance of the priest and ministers at Mass, usually an antiphon
    with a psalm verse. Another suitable song may replace it, and when nothing is sung the antiphon
    is recited. Gaudete and Laetare Sundays are named from the first words of their introits.
  seeAlso: [entrance-procession, antiphon, proper-of-the-mass]

- id: penitential-act
  term: Penitential Act
  topic: liturgy
  aliases: [Penitential rite]
  definition: >-
    The acknowledgement of sin and plea for mercy near the beginning of Mass. It has three forms, of
    which the Confiteor is the first. The priest’s concluding prayer for forgiveness does not have
    the effect of sacramental absolution, so grave sins must still be confessed.
  seeAlso: [confiteor, kyrie, asperges, sacrament-of-penance]

- id: confiteor
  term: Confiteor
  topic: liturgy
  aliases: [I confess]
  definition: >-
    The prayer beginning “I confess”, named from its first word in Latin. Those who say it admit
    their sins before God and one another, strike the breast, and ask the prayers of Mary, the
    angels, the saints and all present. It is used at Mass and often at Night Prayer.
  seeAlso: [penitential-act, mea-culpa, striking-the-breast]

- id: asperges
  term: Asperges
  topic: liturgy
  aliases: [Sprinkling rite]
  definition: >-
    The sprinkling of the people with holy water in memory of baptism. It may replace the
    Penitential Act on Sundays, especially in Eastertide. The name is the first word of its
    traditional Latin chant, taken from Psalm 51, which asks God to sprinkle the sinner with hyssop.
  seeAlso: [holy-water, vidi-aquam, aspergillum]

- id: kyrie
  term: Kyrie
  topic: liturgy
  aliases: [Kyrie eleison, Lord have mercy]
  definition: >-
    The cry “Lord, have mercy; Christ, have mercy”, sung or said near the start of Mass and at the
    opening of litanies. Its words, Kyrie eleison and Christe eleison, are Greek, and remain so even
    when the rest of the Mass is in Latin.
  seeAlso: [penitential-act, gloria, litany]

- id: gloria
  term: Gloria
  topic: liturgy
  aliases: [Gloria in excelsis Deo, Greater doxology]
  definition: >-
    An ancient hymn of praise that opens with the angels’ song at Bethlehem (Luke 2:14). It is sung
    or said before the Collect on Sundays outside Advent and Lent, and on solemnities and feasts. It
    began as a Greek hymn for morning prayer.
  seeAlso: [doxology, ordinary-of-the-mass, glory-be]

- id: collect
  term: Collect
  topic: liturgy
  aliases: [Opening prayer]
  definition: >-
    The prayer that ends the Introductory Rites of Mass and expresses the character of the day.
    After an invitation and a short silence, the priest gathers the people’s unspoken prayers into
    one petition, normally addressed to the Father, through Christ, in the Holy Spirit. The stress
    falls on the first syllable.
  seeAlso: [introductory-rites, oremus, proper-of-the-mass]

- id: liturgy-of-the-word
  term: Liturgy of the Word
  topic: liturgy
  aliases: [Mass of the Catechumens]
  definition: >-
    The first of the two main parts of the Mass, in which God speaks to his people through
    Scripture. On Sundays it consists of a first reading, psalm, second reading, acclamation and
    Gospel, followed by the homily, Creed and Prayer of the Faithful. Other rites include a shorter
    one.
  seeAlso: [liturgy-of-the-eucharist, lectionary, homily, ambo]

- id: first-reading
  term: First reading
  topic: liturgy
  definition: >-
    The opening passage of Scripture at Mass. On Sundays it comes from the Old Testament and is
    usually chosen to match the Gospel, except in Eastertide, when the Acts of the Apostles is read.
    On weekdays it may come from either Testament.
  seeAlso: [responsorial-psalm, second-reading, lectionary]

- id: responsorial-psalm
  term: Responsorial psalm
  topic: liturgy
  definition: >-
    The psalm or biblical canticle that follows the first reading at Mass and helps the people to
    pray over it. A cantor or reader gives the verses and everyone repeats a refrain. It is
    preferably sung, and may not be replaced by a non-biblical song.
  seeAlso: [first-reading, gradual, psalmist, psalms]

- id: second-reading
  term: Second reading
  topic: liturgy
  definition: >-
    The passage read between the psalm and the Gospel on Sundays and solemnities, taken as a rule
    from the New Testament letters or Revelation. In Ordinary Time it works through one letter over
    several weeks, so its subject may differ from that of the other readings.
  seeAlso: [epistle, first-reading, lectionary-cycle]

- id: gradual
  term: Gradual
  topic: liturgy
  definition: >-
    An ornate chant, usually of two psalm verses, sung after the first reading at Mass. It takes its
    name from the step (Latin gradus) of the ambo on which the cantor stood. The responsorial psalm
    now usually has its place, though the gradual may still be sung.
  seeAlso: [responsorial-psalm, tract, graduale-romanum]

- id: tract
  term: Tract
  topic: liturgy
  definition: >-
    A chant of psalm verses sung straight through, without a refrain, in place of the Alleluia
    before the Gospel. It belongs to Lent and, in the older Missal, also to the Sundays just before
    Lent and to Masses for the dead.
  seeAlso: [gradual, alleluia, gospel-acclamation]

- id: sequence
  term: Sequence
  topic: liturgy
  definition: >-
    A poem sung before the Gospel acclamation on certain days. The Middle Ages produced thousands;
    the Roman Mass now has four. Victimae Paschali at Easter and Veni Sancte Spiritus at Pentecost
    are obligatory, while Lauda Sion for Corpus Christi and Stabat Mater for Our Lady of Sorrows are
    optional.
  seeAlso: [victimae-paschali-laudes, veni-sancte-spiritus, lauda-sion, stabat-mater]

- id: alleluia
  term: Alleluia
  topic: liturgy
  aliases: [Hallelujah]
  definition: >-
    A Hebrew cry meaning “Praise the Lord”, found in the Psalms and in the song of heaven in
    Revelation 19. It greets the Gospel at Mass and fills the prayers of Eastertide. The Roman Rite
    gives it up from Ash Wednesday until the Easter Vigil.
  seeAlso: [gospel-acclamation, eastertide, tract]

- id: gospel-acclamation
  term: Gospel acclamation
  topic: liturgy
  aliases: [Verse before the Gospel]
  definition: >-
    The short chant with which the people stand to welcome Christ, who is about to speak in the
    Gospel. It is an Alleluia with a verse, except in Lent, when other words of praise are used. A
    procession with the Gospel book may accompany it.
  seeAlso: [alleluia, book-of-the-gospels, tract]

- id: homily
  term: Homily
  topic: liturgy
  aliases: [Sermon]
  definition: >-
    Preaching within the liturgy that explains the readings or prayers of the day and applies them
    to Christian life. It is reserved to a bishop, priest or deacon. At Masses with a congregation
    on Sundays and holy days of obligation it may be omitted only for a grave reason (canon 767).
  seeAlso: [liturgy-of-the-word, ambo, eulogy]

- id: prayer-of-the-faithful
  term: Prayer of the Faithful
  topic: liturgy
  aliases: [Universal Prayer, Bidding prayers, General intercessions]
  definition: >-
    The petitions that close the Liturgy of the Word, in which the baptised pray for the Church, for
    governments and the world, for people in need and for the local community. An ancient practice,
    long kept at Rome only on Good Friday, it was restored by the Second Vatican Council.
  seeAlso: [intercession, liturgy-of-the-word, common-priesthood]

- id: liturgy-of-the-eucharist
  term: Liturgy of the Eucharist
  topic: liturgy
  aliases: [Mass of the Faithful]
  definition: >-
    The second main part of the Mass, centred on the altar. It follows what Christ did at the Last
    Supper: bread and wine are taken at the offertory, thanks is given and they are consecrated in
    the Eucharistic Prayer, and the host is broken and Communion given.
  seeAlso: [offertory, eucharistic-prayer, communion-rite, liturgy-of-the-word]

- id: offertory
  term: Offertory
  topic: liturgy
  aliases: [Preparation of the Gifts, Presentation of the Gifts]
  definition: >-
    The part of the Mass in which the altar is made ready and bread and wine are brought to it,
    often by members of the congregation, along with gifts for the Church and the poor. The word
    also names the chant sung meanwhile. The sacrifice itself is offered in the Eucharistic Prayer.
  seeAlso: [collection, lavabo, prayer-over-the-offerings]

- id: collection
  term: Collection
  topic: liturgy
  definition: >-
    The gathering of money at Mass for the support of the Church and the relief of the poor. Saint
    Paul asked for gifts to be set aside on the first day of the week (1 Corinthians 16:2), and
    Saint Justin describes the Sunday custom in the second century.
  seeAlso: [offertory, almsgiving, tithe, peters-pence]
