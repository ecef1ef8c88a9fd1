- id: septuagesima
  term: Septuagesima
  topic: liturgy
  aliases: [Pre-Lent]
  definition: >-
    The third Sunday before Ash Wednesday in the older Roman calendar, and the short season of
    preparation for Lent that it opens. Violet is worn and the Alleluia ceases. The name means
    “seventieth”, a round figure for the days until Easter. The calendar of 1969 omitted it.
  seeAlso: [quinquagesima, lent, traditional-latin-mass]

- id: shrove-tuesday
  term: Shrove Tuesday
  topic: liturgy
  aliases: [Mardi Gras, Pancake Day, Fat Tuesday]
  definition: >-
    The day before Ash Wednesday, named from the custom of being shriven, or confessed and absolved,
    before Lent. Households used up the eggs and fat once forbidden during the fast, which explains
    the pancakes. It has no special place in the liturgy.
  seeAlso: [ash-wednesday, carnival, lent]

- id: lent
  term: Lent
  topic: liturgy
  aliases: [Quadragesima]
  definition: >-
    The season of preparation for Easter, from Ash Wednesday until the evening Mass of Holy
    Thursday. Its traditional forty days recall Christ’s fast in the desert. Catechumens make ready
    for baptism, and the faithful renew their own conversion through prayer, fasting and almsgiving.
    Violet is worn and the Alleluia is not used.
  seeAlso: [ash-wednesday, fasting, abstinence, holy-week]

- id: ash-wednesday
  term: Ash Wednesday
  topic: liturgy
  definition: >-
    The first day of Lent, forty-six days before Easter, when blessed ashes are placed on people’s
    heads as a sign of repentance and mortality. It is a day of fasting and abstinence from meat,
    though not a holy day of obligation.
  seeAlso: [lent, blessed-ashes, fasting, abstinence]

- id: laetare-sunday
  term: Laetare Sunday
  topic: liturgy
  aliases: [Mothering Sunday]
  definition: >-
    The Fourth Sunday of Lent, a day of encouragement midway through the fast. Its entrance chant
    bids Jerusalem rejoice (Latin laetare). Rose vestments, flowers and instrumental music are
    allowed. In Britain and Ireland it is also kept as Mothering Sunday.
  seeAlso: [lent, gaudete-sunday, golden-rose]

- id: passiontide
  term: Passiontide
  topic: liturgy
  definition: >-
    The traditional name for the last two weeks before Easter, when the liturgy turns more closely
    to Christ’s sufferings. It is no longer a separate season in the Roman calendar, but Prefaces of
    the Passion are still used then, and crosses and images may be veiled.
  seeAlso: [veiling-of-images, holy-week, passion-of-christ]

- id: holy-week
  term: Holy Week
  topic: liturgy
  aliases: [Great Week]
  definition: >-
    The week before Easter, in which the Church follows Christ from his entry into Jerusalem to his
    death and burial. It begins on Palm Sunday and takes in both the last days of Lent and, from
    Thursday evening, the beginning of the Paschal Triduum.
  seeAlso: [palm-sunday, paschal-triduum, chrism-mass, tenebrae]

- id: palm-sunday
  term: Palm Sunday
  topic: liturgy
  aliases: [Passion Sunday]
  definition: >-
    The Sunday before Easter, which opens Holy Week. Branches are blessed and carried in memory of
    Christ’s entry into Jerusalem, and at Mass the Passion is read from Matthew, Mark or Luke,
    according to the year. The vestments are red.
  seeAlso: [holy-week, blessed-palms, hosanna, gloria-laus]

- id: spy-wednesday
  term: Spy Wednesday
  topic: liturgy
  aliases: [Holy Wednesday]
  definition: >-
    A popular name, especially in Ireland, for the Wednesday of Holy Week. The day’s Gospel tells
    how Judas agreed to hand Jesus over for thirty pieces of silver and began watching for his
    chance (Matthew 26:14-16).
  seeAlso: [holy-week, judas-iscariot, tenebrae]

- id: paschal-triduum
  term: Paschal Triduum
  topic: liturgy
  aliases: [Easter Triduum, Sacred Triduum]
  definition: >-
    The three days of Christ’s Passion, death and Resurrection, the summit of the liturgical year.
    It begins with the Mass of the Lord’s Supper on Holy Thursday evening, continues through Good
    Friday and Holy Saturday, has its centre in the Easter Vigil, and closes with Vespers on Easter
    Sunday.
  seeAlso: [mass-of-the-lords-supper, good-friday, easter-vigil, paschal-mystery]

- id: holy-thursday
  term: Holy Thursday
  topic: liturgy
  aliases: [Maundy Thursday]
  definition: >-
    The Thursday before Easter, when the Church recalls the Last Supper. Lent ends and the Paschal
    Triduum begins with the evening Mass. The English name Maundy comes from the Latin mandatum, the
    new commandment of love that Jesus gave that night (John 13:34).
  seeAlso: [mass-of-the-lords-supper, chrism-mass, washing-of-feet, last-supper]

- id: washing-of-feet
  term: Washing of feet
  topic: liturgy
  aliases: [Mandatum, Maundy]
  definition: >-
    An optional rite after the homily on Holy Thursday evening, in which the priest washes the feet
    of some of the faithful as Jesus washed those of his disciples (John 13:1-15). Since 2016 the
    Missal has provided that they may be chosen from all the people of God, women and men.
  seeAlso: [holy-thursday, mass-of-the-lords-supper, humility]

- id: altar-of-repose
  term: Altar of repose
  topic: liturgy
  aliases: [Place of repose]
  definition: >-
    The place, adorned with candles and flowers, to which the Blessed Sacrament is carried after the
    evening Mass of Holy Thursday and kept for Communion on Good Friday. People watch there in
    memory of Gethsemane. After midnight the adoration continues without solemnity.
  seeAlso: [mass-of-the-lords-supper, seven-churches-visitation, gethsemane]

- id: stripping-of-the-altar
  term: Stripping of the altar
  topic: liturgy
  definition: >-
    The removal of the altar’s cloths and ornaments after the evening Mass of Holy Thursday. Apart
    from a cloth spread for Communion on Good Friday, it stays bare until the Easter Vigil. Devotion
    has seen in this an image of Christ stripped of his garments.
  seeAlso: [holy-thursday, good-friday, altar-cloth]

- id: good-friday
  term: Good Friday
  topic: liturgy
  aliases: [Friday of the Passion of the Lord]
  definition: >-
    The day of Christ’s crucifixion, kept on the Friday before Easter with fasting and abstinence.
    No Mass is celebrated. The afternoon liturgy has three parts: readings, with Saint John’s
    Passion and the solemn intercessions; the adoration of the Cross; and Communion from hosts
    consecrated the evening before.
  seeAlso: [veneration-of-the-cross, paschal-triduum, crucifixion, stations-of-the-cross]

- id: veneration-of-the-cross
  term: Veneration of the Cross
  topic: liturgy
  aliases: [Adoration of the Holy Cross, Creeping to the Cross]
  definition: >-
    The part of the Good Friday liturgy in which a cross is solemnly shown and the people come
    forward to kiss it, touch it or genuflect. The honour is directed to Christ who died on it. The
    pilgrim Egeria saw such a rite in fourth-century Jerusalem.
  seeAlso: [good-friday, reproaches, true-cross]

- id: reproaches
  term: Reproaches
  topic: liturgy
  aliases: [Improperia]
  definition: >-
    Chants sung on Good Friday while the Cross is venerated, in which Christ sets God’s kindnesses
    in the Exodus beside the sufferings of his Passion. The Church hears them as addressed to her
    own sinful members; they are not to be understood as an accusation against the Jewish people.
  seeAlso: [veneration-of-the-cross, trisagion, nostra-aetate]

- id: tenebrae
  term: Tenebrae
  topic: liturgy
  definition: >-
    The traditional name, Latin for darkness, of Matins and Lauds on Holy Thursday, Good Friday and
    Holy Saturday. Psalms and passages from Lamentations are chanted while candles are put out one
    by one, and a loud noise ends the service. Many churches keep an adapted form.
  seeAlso: [tenebrae-hearse, lamentations, office-of-readings, holy-week]

- id: holy-saturday
  term: Holy Saturday
  topic: liturgy
  aliases: [Easter Eve]
  definition: >-
    The day between Good Friday and Easter, when the Church waits at the Lord’s tomb and ponders his
    descent among the dead. The altar is bare, there is no Mass before the night’s Vigil, and
    Communion is given only to the dying. Continuing the Good Friday fast is encouraged.
  seeAlso: [descent-into-hell, easter-vigil, paschal-triduum]

- id: easter-vigil
  term: Easter Vigil
  topic: liturgy
  aliases: [Paschal Vigil]
  definition: >-
    The greatest liturgy of the year, celebrating Christ’s Resurrection after nightfall on Holy
    Saturday. It has four parts: the service of light, a long series of readings tracing the history
    of salvation, the baptism of new Christians with everyone’s renewal of baptismal promises, and
    the Eucharist.
  seeAlso: [lucernarium, exsultet, paschal-candle, sacraments-of-initiation]

- id: lucernarium
  term: Lucernarium
  topic: liturgy
  aliases: [Service of Light]
  definition: >-
    A service of lamp-lighting with which early Christians began evening prayer, greeting Christ as
    the light of the world. The name now belongs especially to the first part of the Easter Vigil:
    the blessing of the fire, the procession with the paschal candle, and the Exsultet.
  seeAlso: [easter-fire, exsultet, lumen-christi, vespers]

- id: exsultet
  term: Exsultet
  topic: liturgy
  aliases: [Easter Proclamation, Exultet]
  definition: >-
    The Easter Proclamation, sung beside the paschal candle at the Easter Vigil by a deacon or, if
    need be, a priest or cantor. It praises the night of Israel’s deliverance and of Christ’s
    rising, and offers the candle to God. Its first word calls on heaven to rejoice.
  seeAlso: [easter-vigil, paschal-candle, felix-culpa]

- id: easter
  term: Easter
  topic: liturgy
  aliases: [Easter Sunday, Pascha, Pasch]
  definition: >-
    The feast of Christ’s Resurrection, the oldest and greatest of the Christian year. In the West
    it falls between March 22 and April 25, on the Sunday after the first full moon of spring as the
    Church reckons it. Many languages call it by a form of Pascha, meaning Passover.
  seeAlso: [resurrection-of-christ, easter-vigil, eastertide, computus]

- id: eastertide
  term: Eastertide
  topic: liturgy
  aliases: [Easter Time, Easter season, Paschaltide]
  definition: >-
    The season of fifty days that opens on Easter Sunday and closes at Pentecost, kept as one long
    feast. The paschal candle stands lit in the sanctuary, the Acts of the Apostles is read at Mass,
    and the Regina Caeli replaces the Angelus. The season’s colour is white.
  seeAlso: [easter, ascension, pentecost, regina-caeli]

- id: computus
  term: Computus
  topic: liturgy
  aliases: [Date of Easter]
  definition: >-
    The method of calculating the date of Easter: the first Sunday after the full moon that falls on
    or after March 21, the moon being reckoned by tables. Most Orthodox Churches apply the rule with
    the Julian calendar and older tables, so their Easter often comes later.
  seeAlso: [easter, movable-feast, quartodeciman-controversy, synod-of-whitby]

- id: divine-mercy-sunday
  term: Divine Mercy Sunday
  topic: liturgy
  aliases: [Low Sunday, Second Sunday of Easter, Quasimodo Sunday]
  definition: >-
    The Second Sunday of Easter, given this further title by Saint John Paul II in 2000 when he
    canonised Saint Faustina Kowalska. Its Gospel tells how the risen Christ showed his wounds and
    gave the apostles power to forgive sins. An older English name for the day is Low Sunday.
  seeAlso: [divine-mercy, divine-mercy-chaplet, octave]

- id: good-shepherd-sunday
  term: Good Shepherd Sunday
  topic: liturgy
  aliases: [Vocations Sunday]
  definition: >-
    The Fourth Sunday of Easter, whose Gospel is always taken from the tenth chapter of John, where
    Jesus speaks of himself as the shepherd of his flock. It is also the World Day of Prayer for
    Vocations. The older calendar keeps it a week earlier.
  seeAlso: [good-shepherd, eastertide, vocation]

- id: pentecost
  term: Pentecost
  topic: liturgy
  aliases: [Whitsun, Whit Sunday]
  definition: >-
    The solemnity that closes Eastertide on its fiftieth day, celebrating the descent of the Holy
    Spirit on the disciples and the start of the Church’s preaching (Acts 2). The Greek name,
    meaning “fiftieth”, first belonged to the Jewish Feast of Weeks, on which this happened. Red
    vestments recall the tongues of fire.
  seeAlso: [holy-spirit, upper-room, veni-sancte-spiritus, confirmation]

- id: trinity-sunday
  term: Trinity Sunday
  topic: liturgy
  aliases: [Solemnity of the Most Holy Trinity]
  definition: >-
    The solemnity on the Sunday after Pentecost, honouring the one God who is Father, Son and Holy
    Spirit. It was kept locally for some centuries before Pope John XXII extended it to the whole
    Western Church in 1334.
  seeAlso: [trinity, pentecost, athanasian-creed]

- id: corpus-christi
  term: Corpus Christi
  topic: liturgy
  aliases: [Most Holy Body and Blood of Christ, Corpus Domini]
  definition: >-
    The solemnity of the Body and Blood of Christ, kept on the Thursday after Trinity Sunday or, in
    many countries, the Sunday following. Urban IV established it in 1264, after Saint Juliana of
    Liège had urged such a feast. The Blessed Sacrament is often carried through the streets.
  seeAlso: [eucharist, procession, lauda-sion, monstrance]

- id: christ-the-king
  term: Christ the King
  topic: liturgy
  aliases: [King of the Universe]
  definition: >-
    The solemnity on the last Sunday of Ordinary Time, honouring Jesus as Lord of all peoples and of
    all creation. Pius XI instituted it in 1925 in answer to growing secularism. First kept on the
    last Sunday of October, it was moved in the calendar of 1969.
  seeAlso: [kingdom-of-god, ordinary-time, second-coming]

- id: all-saints-day
  term: All Saints’ Day
  topic: liturgy
  aliases: [All Hallows, Hallowmas]
  definition: >-
    The solemnity on November 1 that honours everyone in heaven, the unknown as well as the
    canonised. It grew out of early feasts of all the martyrs, and this date became general in the
    West in the ninth century. In the Church’s universal law it is a holy day of obligation.
  seeAlso: [communion-of-saints, all-souls-day, all-hallows-eve]

- id: all-souls-day
  term: All Souls’ Day
  topic: liturgy
  aliases: [Commemoration of All the Faithful Departed]
  definition: >-
    The day of prayer on November 2 for all the dead who are being purified for heaven. Saint Odilo
    of Cluny established it in his monasteries in about 998. Each priest may celebrate three Masses,
    and it is customary to visit and tend family graves.
  seeAlso: [purgatory, prayer-for-the-dead, all-saints-day, day-of-the-dead]

- id: all-hallows-eve
  term: All Hallows’ Eve
  topic: liturgy
  aliases: [Halloween]
  definition: >-
    October 31, the eve of All Saints’ Day; “hallow” is an old word for saint. It was formerly a
    vigil with fasting, and the solemnity still begins that evening. The lanterns and disguises of
    Halloween come from Irish and British folk custom and are no part of the liturgy.
  seeAlso: [all-saints-day, vigil, all-souls-day]

- id: exaltation-of-the-holy-cross
  term: Exaltation of the Holy Cross
  topic: liturgy
  aliases: [Triumph of the Cross, Holy Cross Day, Holy Rood Day]
  definition: >-
    The feast on September 14 that honours the Cross as the instrument of Christ’s victory. It goes
    back to the dedication of Constantine’s church at Calvary in 335, and later also recalled the
    Emperor Heraclius’s recovery of the relic of the Cross from the Persians.
  seeAlso: [true-cross, cross, church-of-the-holy-sepulchre]

- id: chair-of-saint-peter
  term: Chair of Saint Peter
  topic: liturgy
  aliases: [Cathedra Petri]
  definition: >-
    The feast on February 22 that celebrates the teaching and pastoral office given to Peter and
    continued by the popes. It was kept at Rome by the fourth century. The name also belongs to an
    ancient wooden throne enclosed in Bernini’s bronze monument in Saint Peter’s Basilica.
  seeAlso: [cathedra, papal-primacy, saint-peters-basilica]

- id: michaelmas
  term: Michaelmas
  topic: liturgy
  aliases: [Feast of the Archangels]
  definition: >-
    The old English name for September 29, the feast of Saint Michael, which since 1969 has also
    honoured the archangels Gabriel and Raphael. It was a quarter day, when rents fell due, and
    still names the autumn term in some courts and universities.
  seeAlso: [archangel, prayer-to-saint-michael, angel]

- id: ember-days
  term: Ember days
  topic: liturgy
  aliases: [Quatuor tempora, Quarter tense]
  definition: >-
    A Wednesday, Friday and Saturday in each of the four seasons, traditionally set aside for
    fasting, thanksgiving for the fruits of the earth, and ordinations. They fell in Advent, Lent,
    Pentecost week and September. Since 1969 their dates and observance have been left to each
    bishops’ conference.
  seeAlso: [rogation-days, fasting, days-of-penance]

- id: rogation-days
  term: Rogation days
  topic: liturgy
  aliases: [Rogationtide]
  definition: >-
    Days of prayer for the crops and for protection from disaster, traditionally April 25 and the
    three days before the Ascension. The Litany of the Saints was sung in procession through the
    fields. The name comes from the Latin for asking. Bishops’ conferences now decide how they are
    kept.
  seeAlso: [ember-days, litany-of-the-saints, procession]

- id: patronal-feast
  term: Patronal feast
  topic: liturgy
  aliases: [Titular feast]
  definition: >-
    The yearly celebration of the patron saint of a place or community, and loosely of the saint or
    mystery after which a church is named. A church keeps its own title as a solemnity, whatever the
    day’s rank elsewhere, often with a procession and festivities.
  seeAlso: [patron-saint, particular-calendar, solemnity]

- id: saturday-memorial-of-our-lady
  term: Saturday memorial of Our Lady
  topic: liturgy
  definition: >-
    An optional celebration of Mary in the Mass and Office on Saturdays of Ordinary Time that have
    no obligatory memorial. The custom dates from the age of Charlemagne. It is often explained as
    recalling her faith on the Saturday when her Son lay in the tomb.
  seeAlso: [optional-memorial, blessed-virgin-mary, first-saturdays]

- id: veiling-of-images
  term: Veiling of images
  topic: liturgy
  aliases: [Lenten veiling]
  definition: >-
    The custom of covering a church’s crosses, statues and pictures, usually in violet, from the
    Fifth Sunday of Lent, where the bishops’ conference allows it. Crosses stay covered until the
    end of the Good Friday liturgy, and other images until the Easter Vigil begins.
  seeAlso: [passiontide, lent, veneration-of-the-cross]

- id: solemnity-of-mary-mother-of-god
  term: Solemnity of Mary, Mother of God
  topic: liturgy
  aliases: [Octave Day of Christmas]
  definition: >-
    The celebration on January 1, the octave day of Christmas, of Mary’s motherhood of the Son of
    God. It also recalls the circumcision and naming of Jesus, and is kept as the World Day of
    Peace. The Latin Church’s general law makes it a holy day of obligation, though not every
    country keeps it as one.
  seeAlso: [mother-of-god, octave, christmastide, circumcision]

- id: nativity-of-mary
  term: Nativity of Mary
  topic: liturgy
  aliases: [Birthday of Our Lady]
  definition: >-
    The feast of Our Lady’s birth, on September 8, nine months after the Immaculate Conception.
    Scripture does not record the event. The feast began in Jerusalem and reached Rome by the
    seventh century. The only other births celebrated in the calendar are those of Jesus and John
    the Baptist.
  seeAlso: [immaculate-conception, presentation-of-mary, protoevangelium-of-james]

- id: presentation-of-mary
  term: Presentation of Mary
  topic: liturgy
  definition: >-
    The memorial on November 21 that celebrates Mary’s dedication of herself to God from childhood.
    The story that her parents brought her to the Temple at the age of three comes from the
    apocryphal Protoevangelium of James. The date recalls the dedication of a Jerusalem church in
    543.
  seeAlso: [protoevangelium-of-james, nativity-of-mary, twelve-great-feasts]

- id: holy-innocents
  term: Holy Innocents
  topic: liturgy
  aliases: [Childermas]
  definition: >-
    The boys of Bethlehem, two years old and under, whom Herod killed in his attempt to destroy the
    infant Jesus (Matthew 2:16-18). The Church honours them as martyrs, since they died in Christ’s
    place, and keeps their feast on December 28.
  seeAlso: [herod-the-great, flight-into-egypt, baptism-of-blood]

- id: christmas-proclamation
  term: Christmas Proclamation
  topic: liturgy
  aliases: [Kalenda]
  definition: >-
    The solemn announcement of Christ’s birth from the Roman Martyrology, which may be chanted
    before the Mass of Christmas night. It counts the ages from creation, the flood, Abraham, the
    Exodus and David down to the reign of Augustus, setting the Nativity within the world’s history.
  seeAlso: [midnight-mass, roman-martyrology, christmas]

- id: twelfth-night
  term: Twelfth Night
  topic: liturgy
  definition: >-
    The evening that ends the twelve days of Christmas, usually reckoned as January 5, the eve of
    the Epiphany, though some count it as January 6. It was marked with plays, games and a special
    cake. The liturgical season continues until the Baptism of the Lord.
  seeAlso: [epiphany, christmastide, chalking-the-door]
