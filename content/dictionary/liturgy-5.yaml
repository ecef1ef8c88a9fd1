- id: carnival
  term: Carnival
  topic: liturgy
  aliases: [Shrovetide]
  definition: >-
    The days of feasting, masks and parades before Lent in many Catholic countries, ending on Shrove
    Tuesday. The word probably comes from a Latin phrase for putting away meat. It is a folk custom
    and has no place in the Church’s liturgy.
  seeAlso: [shrove-tuesday, lent, abstinence]

- id: quinquagesima
  term: Quinquagesima
  topic: liturgy
  aliases: [Shrove Sunday]
  definition: >-
    The Sunday before Ash Wednesday in the older Roman calendar, the last of three that prepare for
    Lent, after Septuagesima and Sexagesima. The name means “fiftieth”, and it is the fiftieth day
    before Easter if both are counted. It is now a Sunday of Ordinary Time.
  seeAlso: [septuagesima, shrove-tuesday, ash-wednesday]

- id: mass-of-the-lords-supper
  term: Mass of the Lord’s Supper
  topic: liturgy
  definition: >-
    The evening Mass of Holy Thursday, which opens the Paschal Triduum. It commemorates the
    institution of the Eucharist and the priesthood, and Christ’s command of love. Bells ring at the
    Gloria and then fall silent until Easter. Feet may be washed, and the Blessed Sacrament is
    afterwards carried to a place of repose.
  seeAlso: [holy-thursday, washing-of-feet, altar-of-repose, last-supper]

- id: easter-fire
  term: Easter fire
  topic: liturgy
  aliases: [New fire]
  definition: >-
    The fire kindled and blessed outside the darkened church at the start of the Easter Vigil. The
    paschal candle is lit from it, and from that the candles of all the people, as a sign of the
    risen Christ’s light spreading through the world.
  seeAlso: [lucernarium, paschal-candle, easter-vigil]

- id: table-of-liturgical-days
  term: Table of Liturgical Days
  topic: liturgy
  aliases: [Precedence of liturgical days]
  definition: >-
    The official list that ranks every kind of celebration in thirteen levels, from the Paschal
    Triduum down to ordinary weekdays. When two fall on the same date, the higher is kept. It forms
    part of the norms for the calendar issued in 1969.
  seeAlso: [transfer-of-a-feast, solemnity, general-roman-calendar]

- id: particular-calendar
  term: Particular calendar
  topic: liturgy
  aliases: [Proper calendar, National calendar]
  definition: >-
    The calendar of a country, diocese or religious order, made by adding its own saints, patrons
    and anniversaries to the General Roman Calendar. It needs the Holy See’s approval. So Saint
    Patrick has a solemnity in Ireland and an optional memorial in most other places.
  seeAlso: [general-roman-calendar, patronal-feast, ordo]

- id: world-mission-sunday
  term: World Mission Sunday
  topic: liturgy
  aliases: [Mission Sunday, World Mission Day]
  definition: >-
    The day of prayer and giving for the Church’s missions, kept on the last Sunday but one of
    October. Pius XI established it in 1926. Its collection, taken in parishes throughout the world,
    is shared among mission dioceses through the Pontifical Mission Societies.
  seeAlso: [pontifical-mission-societies, mission, evangelisation]

- id: sunday-of-the-word-of-god
  term: Sunday of the Word of God
  topic: liturgy
  aliases: [Word of God Sunday]
  definition: >-
    The Third Sunday in Ordinary Time, which Pope Francis set aside in 2019 for celebrating,
    studying and spreading the Scriptures. Parishes may enthrone the Bible, commission readers or
    give out copies. It falls in January, close to the Week of Prayer for Christian Unity.
  seeAlso: [word-of-god, bible, lectio-divina]

- id: liturgy-of-the-hours
  term: Liturgy of the Hours
  topic: liturgy
  aliases: [Divine Office, Canonical hours, Daily Office]
  definition: >-
    The Church’s daily public prayer of psalms, hymns, readings and intercessions, which makes the
    whole course of the day holy. It consists of the Office of Readings and Morning, Daytime,
    Evening and Night Prayer. Priests, deacons and many religious are bound to all or part of it,
    and lay people are warmly invited to share it.
  seeAlso: [lauds, vespers, compline, breviary]

- id: invitatory
  term: Invitatory
  topic: liturgy
  aliases: [Venite]
  definition: >-
    The call to praise that opens the day’s Liturgy of the Hours, before the Office of Readings or
    Morning Prayer, whichever comes first. A verse asking the Lord to open our lips is followed by
    Psalm 95, or one of three alternatives, with a repeated antiphon.
  seeAlso: [office-of-readings, lauds, antiphon]

- id: office-of-readings
  term: Office of Readings
  topic: liturgy
  aliases: [Matins]
  definition: >-
    The hour of the Divine Office given to longer meditation. After a hymn and three portions of
    psalmody come two readings, one from Scripture and one from the Fathers, saints or other Church
    writings. It descends from the night office of Matins, but may now be prayed at any time.
  seeAlso: [liturgy-of-the-hours, nocturn, te-deum, fathers-of-the-church]

- id: lauds
  term: Lauds
  topic: liturgy
  aliases: [Morning Prayer]
  definition: >-
    The Church’s Morning Prayer, which with Vespers is one of the two chief hours of the Office. It
    dedicates the day to God and recalls the Resurrection. A hymn, two psalms and an Old Testament
    canticle lead to a short reading, the Benedictus, intercessions and the Our Father. The name
    means “praises”.
  seeAlso: [benedictus, vespers, liturgy-of-the-hours]

- id: prime
  term: Prime
  topic: liturgy
  definition: >-
    A short office formerly said at the first hour of daylight, about six in the morning, before the
    day’s work was assigned. The Second Vatican Council suppressed it, leaving Lauds as the morning
    prayer. It survives in some monasteries and wherever the older breviary is used.
  seeAlso: [lauds, terce, breviary]

- id: daytime-prayer
  term: Daytime Prayer
  topic: liturgy
  aliases: [Prayer during the Day, Little Hours]
  definition: >-
    The short hour of the Office between Morning and Evening Prayer, made up of a hymn, three
    portions of psalmody, a brief reading and a prayer. It has forms for mid-morning, midday and
    mid-afternoon. Most people choose one; contemplative communities commonly keep all three.
  seeAlso: [terce, sext, none]

- id: terce
  term: Terce
  topic: liturgy
  aliases: [Midmorning Prayer]
  definition: >-
    The mid-morning prayer of the Divine Office, named from the third hour of the Roman day, about
    nine o’clock. Its hymn and prayers recall the coming of the Holy Spirit at that hour on
    Pentecost (Acts 2:15).
  seeAlso: [daytime-prayer, sext, pentecost]

- id: sext
  term: Sext
  topic: liturgy
  aliases: [Midday Prayer]
  definition: >-
    The prayer of the Divine Office for noon, the sixth hour by Roman reckoning. Tradition links it
    with Christ’s hanging on the cross and with Saint Peter’s midday prayer on the housetop at Joppa
    (Acts 10:9).
  seeAlso: [daytime-prayer, terce, none]

- id: none
  term: None
  topic: liturgy
  aliases: [Midafternoon Prayer, Nones]
  definition: >-
    The last of the three daytime hours of the Office, prayed at about three in the afternoon. This
    was the ninth hour, at which Christ died and at which Peter and John went up to the Temple to
    pray (Acts 3:1). The word rhymes with “bone”.
  seeAlso: [daytime-prayer, sext, hour-of-mercy]

- id: vespers
  term: Vespers
  topic: liturgy
  aliases: [Evening Prayer, Evensong]
  definition: >-
    The Church’s Evening Prayer, offered in thanksgiving as the day declines. It consists of a hymn,
    two psalms, a New Testament canticle, a short reading and responsory, the Magnificat,
    intercessions, the Our Father and a closing prayer. Parishes are encouraged to celebrate it
    together on Sundays.
  seeAlso: [magnificat, first-vespers, lauds, liturgy-of-the-hours]

- id: first-vespers
  term: First Vespers
  topic: liturgy
  aliases: [Evening Prayer I]
  definition: >-
    Evening Prayer on the eve of a Sunday or solemnity, with which its celebration begins. The
    practice follows the biblical reckoning of a day from sunset to sunset. Evening Prayer on the
    day itself is then called Second Vespers.
  seeAlso: [vespers, solemnity, vigil-mass]

- id: compline
  term: Compline
  topic: liturgy
  aliases: [Night Prayer]
  definition: >-
    The last prayer of the day in the Divine Office, said before going to bed. It includes an
    examination of conscience, a hymn, one or two psalms, a short reading and the Nunc Dimittis, and
    ends with an anthem to Our Lady. The name comes from the Latin for completion.
  seeAlso: [nunc-dimittis, marian-antiphons, examination-of-conscience]

- id: nocturn
  term: Nocturn
  topic: liturgy
  definition: >-
    A division of the night office of Matins, made up of psalms followed by readings and
    responsories. In the older Roman breviary great feasts have three nocturns and lesser days one.
    Many monasteries still arrange their night prayer in this way.
  seeAlso: [office-of-readings, responsory, tenebrae]

- id: antiphon
  term: Antiphon
  topic: liturgy
  definition: >-
    A short sentence, often from Scripture, sung or said before and after a psalm or canticle. It
    brings out a thought from the psalm or ties it to the feast. The word is also used for the
    entrance and Communion chants of Mass and for certain anthems to Our Lady.
  seeAlso: [psalmody, o-antiphons, marian-antiphons, introit]

- id: canticle
  term: Canticle
  topic: liturgy
  definition: >-
    A song from a book of the Bible other than the Psalms. The Office has an Old Testament canticle
    each morning and one from the letters or Revelation each evening. The three Gospel canticles,
    the Benedictus, Magnificat and Nunc Dimittis, are prayed daily, standing.
  seeAlso: [benedictus, magnificat, nunc-dimittis, benedicite]

- id: responsory
  term: Responsory
  topic: liturgy
  definition: >-
    A chant that answers a reading in the Divine Office, with verses given by a leader and a refrain
    repeated, wholly or in part, by all. It turns what has been heard into prayer. Those of Lauds,
    Vespers and Compline are short; those of the Office of Readings are fuller.
  seeAlso: [office-of-readings, versicle, antiphon]

- id: versicle
  term: Versicle
  topic: liturgy
  definition: >-
    A short line, usually from a psalm, said or sung by a leader and answered by the people with a
    response. Prayer books mark the pair with the letters V and R. Versicles open the hours of the
    Office and often introduce a concluding prayer.
  seeAlso: [responsory, deus-in-adiutorium, antiphon]

- id: psalmody
  term: Psalmody
  topic: liturgy
  definition: >-
    The singing or reciting of psalms in worship, and the part of each hour of the Office that
    consists of them. The verses may be taken by two sides in turn, by a cantor with a refrain for
    the people, or straight through by everyone.
  seeAlso: [psalter, psalm-tone, antiphon, psalms]

- id: psalter
  term: Psalter
  topic: liturgy
  aliases: [Four-week psalter]
  definition: >-
    The Book of Psalms, especially as arranged or bound separately for prayer. The present Liturgy
    of the Hours spreads the psalms over four weeks, whereas Saint Benedict’s Rule and the older
    Roman breviary go through all 150 in one.
  seeAlso: [psalms, psalmody, liturgy-of-the-hours]

- id: benedictus
  term: Benedictus
  topic: liturgy
  aliases: [Canticle of Zechariah]
  definition: >-
    The song of Zechariah at the birth of his son, John the Baptist (Luke 1:68-79), blessing God for
    the dawn of salvation. It is the Gospel canticle of Morning Prayer. Musicians use the same name
    for the second half of the Sanctus.
  seeAlso: [lauds, canticle, magnificat, sanctus]

- id: magnificat
  term: Magnificat
  topic: liturgy
  aliases: [Canticle of Mary]
  definition: >-
    Mary’s song of praise on visiting Elizabeth (Luke 1:46-55), named from its first word in Latin.
    She rejoices in God who lifts up the lowly, feeds the hungry and keeps his promise to Abraham.
    The Church sings it every day at Evening Prayer.
  seeAlso: [visitation, vespers, canticle, hannah]

- id: nunc-dimittis
  term: Nunc Dimittis
  topic: liturgy
  aliases: [Canticle of Simeon]
  definition: >-
    The song of the aged Simeon as he held the child Jesus in the Temple (Luke 2:29-32). Having seen
    the Saviour, he tells God that he is ready to depart in peace. It is the Gospel canticle of
    Night Prayer.
  seeAlso: [compline, simeon, presentation-of-the-lord]

- id: te-deum
  term: Te Deum
  topic: liturgy
  aliases: [Ambrosian Hymn]
  definition: >-
    A Latin hymn of praise dating from about the year 400. It follows the readings of the Office on
    solemnities, feasts and Sundays outside Lent, and is sung in public thanksgiving, as at the
    year’s end. Legend has Saints Ambrose and Augustine composing it together; its author is
    uncertain.
  seeAlso: [office-of-readings, thanksgiving, hymn]

- id: office-of-the-dead
  term: Office of the Dead
  topic: liturgy
  aliases: [Office for the Dead]
  definition: >-
    A form of the Liturgy of the Hours prayed for those who have died, with psalms and readings of
    trust and resurrection. It is used on All Souls’ Day and may be said at a wake, before a funeral
    or on an anniversary. The word “dirge” comes from one of its old antiphons.
  seeAlso: [all-souls-day, vigil-for-the-deceased, prayer-for-the-dead]

- id: little-office-of-our-lady
  term: Little Office of Our Lady
  topic: liturgy
  aliases: [Little Office of the Blessed Virgin Mary]
  definition: >-
    A short round of psalms, hymns and readings in Mary’s honour, modelled on the Divine Office and
    varying little from day to day. In use by the tenth century, it became the core of the medieval
    Book of Hours and the daily prayer of many sisters and tertiaries.
  seeAlso: [book-of-hours, liturgy-of-the-hours, third-order]

- id: marian-antiphons
  term: Marian antiphons
  topic: liturgy
  aliases: [Marian anthems]
  definition: >-
    The anthems to Our Lady sung at the end of Night Prayer. By tradition Alma Redemptoris Mater is
    used from Advent to Candlemas, Ave Regina Caelorum from then until Holy Week, Regina Caeli in
    Eastertide, and Salve Regina for the rest of the year.
  seeAlso: [alma-redemptoris-mater, ave-regina-caelorum, regina-caeli, salve-regina]

- id: psalm-prayer
  term: Psalm prayer
  topic: liturgy
  aliases: [Psalter collect]
  definition: >-
    A short collect said after a psalm and a pause for silence, gathering up its thoughts and giving
    them a Christian reading. The practice comes from early monasticism. Such prayers are optional
    in the Liturgy of the Hours, and only some editions print them.
  seeAlso: [psalmody, collect, liturgy-of-the-hours]

- id: gradual-psalms
  term: Gradual psalms
  topic: liturgy
  aliases: [Songs of Ascents]
  definition: >-
    The fifteen psalms numbered 120 to 134, each headed as a song of ascents and probably sung by
    pilgrims going up to Jerusalem. Medieval monks recited them as a devotion before Matins. Several
    now serve as the additional psalms for Daytime Prayer.
  seeAlso: [psalms, daytime-prayer, pilgrimage]

- id: imprecatory-psalms
  term: Imprecatory psalms
  topic: liturgy
  aliases: [Cursing psalms]
  definition: >-
    Psalms that call down God’s punishment on enemies. Christians have read them as cries for
    justice that leave vengeance to God, or as prayers against sin and the devil. The present
    Liturgy of the Hours omits three of them, Psalms 58, 83 and 109, and some verses of others.
  seeAlso: [psalms, psalter, love-of-enemies]

- id: benedicite
  term: Benedicite
  topic: liturgy
  aliases: [Canticle of the Three Young Men]
  definition: >-
    The song that Daniel’s three companions sang in the furnace (Daniel 3:57-88), calling on sun and
    moon, frost and fire, beasts and people to bless the Lord. It is sung at Morning Prayer on
    alternate Sundays and on solemnities and feasts.
  seeAlso: [canticle, lauds, daniel]

- id: roman-missal
  term: Roman Missal
  topic: liturgy
  aliases: [Missal, Missale Romanum]
  definition: >-
    The book containing the prayers, chants and directions for Mass in the Roman Rite; the readings
    are now in the Lectionary. Saint Pius V issued a standard edition in 1570 and Saint Paul VI a
    revised one in 1970. The English translation of the third edition came into use in 2011.
  seeAlso: [order-of-mass, general-instruction-of-the-roman-missal, lectionary, typical-edition]

- id: general-instruction-of-the-roman-missal
  term: General Instruction of the Roman Missal
  topic: liturgy
  aliases: [GIRM]
  definition: >-
    The document at the front of the Missal that explains the meaning of each part of the Mass and
    lays down how it is celebrated. It covers ministers, postures, music, furnishings and the choice
    of texts. It has the force of law, with approved adaptations for each country.
  seeAlso: [roman-missal, rubric, order-of-mass]

- id: lectionary
  term: Lectionary
  topic: liturgy
  definition: >-
    The book of Scripture readings and psalms appointed for Mass, arranged by day and occasion. The
    present Roman arrangement dates from 1969 and answers the Second Vatican Council’s wish that
    more of the Bible be heard. Bishops’ conferences choose the translation, which therefore differs
    between countries.
  seeAlso: [lectionary-cycle, book-of-the-gospels, liturgy-of-the-word, pericope]

- id: book-of-the-gospels
  term: Book of the Gospels
  topic: liturgy
  aliases: [Evangeliary, Gospel book]
  definition: >-
    A volume, often richly bound, containing the Gospel passages read at Mass. As a sign of Christ
    it is carried in procession, laid on the altar, incensed and kissed. It is handed to a new
    deacon and held open over the head of a bishop at his ordination.
  seeAlso: [gospel, lectionary, gospel-acclamation]

- id: sacramentary
  term: Sacramentary
  topic: liturgy
  definition: >-
    An early liturgical book containing only the prayers said by the bishop or priest, without
    readings or chants. The best known are the Verona, Gelasian and Gregorian. Until 2011 the
    English Missal bore this title in several countries, including the United States.
  seeAlso: [roman-missal, collect, lectionary]

- id: breviary
  term: Breviary
  topic: liturgy
  aliases: [Roman Breviary]
  definition: >-
    The book, or set of volumes, containing the Liturgy of the Hours. The name means an abridgement:
    in the Middle Ages the psalms, readings, hymns and prayers of several large choir books were
    condensed into one that a travelling cleric or friar could carry.
  seeAlso: [liturgy-of-the-hours, psalter, antiphonary]

- id: roman-ritual
  term: Roman Ritual
  topic: liturgy
  aliases: [Rituale Romanum]
  definition: >-
    The collection of rites, other than the Mass and Office, that a priest or deacon celebrates,
    among them baptism, penance, marriage, anointing, funerals and blessings. Paul V issued it as
    one book in 1614. Since the Second Vatican Council it has appeared in separate volumes.
  seeAlso: [roman-pontifical, book-of-blessings, rite]

- id: roman-pontifical
  term: Roman Pontifical
  topic: liturgy
  aliases: [Pontificale Romanum]
  definition: >-
    The liturgical book of rites normally celebrated by a bishop. It includes confirmation,
    ordinations, the institution of lectors and acolytes, the consecration of virgins, the blessing
    of abbots and of the holy oils, and the dedication of churches and altars.
  seeAlso: [roman-ritual, ceremonial-of-bishops, ordination]

- id: roman-martyrology
  term: Roman Martyrology
  topic: liturgy
  aliases: [Martyrology]
  definition: >-
    The Roman Rite’s official list of saints and blesseds, arranged by day with a brief notice of
    each. Despite its name it is not confined to martyrs. First issued under Gregory XIII, it was
    revised in 2001 and 2004, and names thousands who have no place in the general calendar.
  seeAlso: [general-roman-calendar, martyr, dies-natalis]

- id: ceremonial-of-bishops
  term: Ceremonial of Bishops
  topic: liturgy
  aliases: [Caeremoniale Episcoporum]
  definition: >-
    The book of directions for liturgies at which a bishop presides, through the whole year and on
    special occasions. First published in 1600 and wholly revised in 1984, it is also consulted as a
    guide to good practice in parish worship.
  seeAlso: [pontifical-mass, roman-pontifical, master-of-ceremonies]
