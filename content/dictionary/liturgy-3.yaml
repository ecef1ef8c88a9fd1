- id: midnight-mass
  term: Midnight Mass
  topic: liturgy
  aliases: [Mass during the Night]
  definition: >-
    The Mass of Christmas night, at which Saint Luke’s account of the birth of Jesus is read. The
    Missal calls it the Mass during the Night and does not fix the hour. It is the first of three
    traditional Christmas Masses, the others being at dawn and during the day.
  seeAlso: [christmas, christmas-proclamation, nativity]

- id: red-mass
  term: Red Mass
  topic: liturgy
  definition: >-
    A Mass asking the Holy Spirit’s guidance for judges, lawyers and public officials, usually at
    the opening of the legal year. The custom dates from medieval Europe. It is named from the red
    vestments of the clergy, matched in some countries by the judges’ scarlet robes.
  seeAlso: [votive-mass, holy-spirit, liturgical-colours]

- id: rorate-mass
  term: Rorate Mass
  topic: liturgy
  definition: >-
    An Advent Mass in honour of Our Lady, traditionally celebrated before dawn by candlelight and in
    white vestments. It is named from its entrance chant, Rorate caeli, which asks the heavens to
    drop down dew (Isaiah 45:8). The custom is especially loved in central Europe.
  seeAlso: [advent, votive-mass, simbang-gabi]

- id: gregorian-masses
  term: Gregorian Masses
  topic: liturgy
  aliases: [Trental]
  definition: >-
    Thirty Masses offered on thirty consecutive days for one person who has died. The custom comes
    from Saint Gregory the Great’s story of a monk freed from suffering after such a series. It is a
    pious practice, and the Church guarantees no particular result from it.
  seeAlso: [mass-intention, purgatory, prayer-for-the-dead]

- id: mass-intention
  term: Mass intention
  topic: liturgy
  definition: >-
    The particular person or need for which a priest offers a Mass, although every Mass benefits the
    whole Church. Anyone may request one, for the living or the dead. An offering is customary, but
    it is no price, and priests are urged to accept the intentions of those who can give nothing.
  seeAlso: [mass-stipend, missa-pro-populo, months-mind]

- id: months-mind
  term: Month’s mind
  topic: liturgy
  definition: >-
    A Mass offered for someone about a month after death or burial, often followed by a gathering of
    family and friends. “Mind” here has its old sense of remembrance. Common in medieval England,
    the custom remains especially strong in Ireland.
  seeAlso: [requiem, mass-intention, prayer-for-the-dead]

- id: communion-service
  term: Communion service
  topic: liturgy
  aliases: [Holy Communion outside Mass]
  definition: >-
    A celebration of readings and prayers at which Holy Communion is given from hosts consecrated at
    an earlier Mass. A deacon or authorised lay person may lead it when no priest is available,
    under the bishop’s rules. It has no Eucharistic Prayer and is not a Mass.
  seeAlso: [holy-communion, extraordinary-minister-of-holy-communion, reservation-of-the-eucharist]

- id: station-church
  term: Station church
  topic: liturgy
  aliases: [Stational church]
  definition: >-
    A church in Rome appointed for the principal liturgy of a given day, where the pope once met the
    clergy and people for Mass, often after a procession. Each day of Lent still has its station,
    beginning with Santa Sabina on Ash Wednesday.
  seeAlso: [lent, titular-church, procession]

- id: funeral-rites
  term: Funeral rites
  topic: liturgy
  aliases: [Christian burial, Order of Christian Funerals, Exequies, Funeral]
  definition: >-
    The liturgy with which the Church commends the dead to God’s mercy, honours their bodies and
    consoles the living with the hope of resurrection. It normally has three stages: a vigil, the
    funeral Mass or service, and the committal. Cremation is permitted, though burial is preferred.
  seeAlso: [vigil-for-the-deceased, requiem, final-commendation, committal]

- id: vigil-for-the-deceased
  term: Vigil for the deceased
  topic: liturgy
  aliases: [Wake]
  definition: >-
    The first of the main funeral rites, usually held on the evening before the funeral in the home,
    funeral parlour or church. It consists of readings and prayers, or part of the Office of the
    Dead, and is a fitting time to share memories. The Rosary is often added.
  seeAlso: [funeral-rites, office-of-the-dead, eulogy]

- id: final-commendation
  term: Final commendation
  topic: liturgy
  definition: >-
    The community’s farewell at the end of a funeral, entrusting the dead person to God before the
    body is taken away. After silent prayer the coffin may be sprinkled with holy water and
    incensed, a song of farewell is sung, and the minister says a closing prayer.
  seeAlso: [funeral-rites, in-paradisum, committal]

- id: committal
  term: Committal
  topic: liturgy
  aliases: [Rite of Committal, Graveside service]
  definition: >-
    The last of the funeral rites, held at the grave, tomb or other place where the body or ashes
    are laid to rest. It includes a verse of Scripture, a blessing of the place if needed, and
    prayers for the dead person and the mourners.
  seeAlso: [funeral-rites, cemetery, cremation]

- id: dedication-of-a-church
  term: Dedication of a church
  topic: liturgy
  aliases: [Consecration of a church]
  definition: >-
    The solemn rite by which a bishop sets a building apart permanently for worship. He sprinkles
    it, may place relics beneath the altar, anoints altar and walls with chrism, and celebrates the
    Eucharist there. The anniversary is kept in that church every year as a solemnity.
  seeAlso: [consecration-crosses, altar, sacred-place]

- id: benediction
  term: Benediction
  topic: liturgy
  aliases: [Benediction of the Blessed Sacrament]
  definition: >-
    The blessing of the people with the Blessed Sacrament at the close of a period of adoration.
    After a hymn such as the Tantum Ergo, incensing and a prayer, a priest or deacon wearing the
    humeral veil silently traces a cross over them with the monstrance or ciborium.
  seeAlso: [exposition, monstrance, tantum-ergo, divine-praises]

- id: exposition
  term: Exposition
  topic: liturgy
  aliases: [Exposition of the Blessed Sacrament]
  definition: >-
    The placing of the Blessed Sacrament on view for adoration, in a monstrance or ciborium, with
    lighted candles. It may last a short while or continue day and night, provided someone is always
    present. When a priest or deacon presides, it normally ends with Benediction.
  seeAlso: [benediction, eucharistic-adoration, monstrance, forty-hours]

- id: procession
  term: Procession
  topic: liturgy
  definition: >-
    An ordered walk from one place to another as an act of prayer, usually with singing and led by a
    cross. Some belong to the liturgy, as at Candlemas, Palm Sunday and Corpus Christi; others
    honour Our Lady or a patron saint. They picture the Church on pilgrimage.
  seeAlso: [corpus-christi, processional-cross, rogation-days, pilgrimage]

- id: mass-without-a-congregation
  term: Mass without a congregation
  topic: liturgy
  aliases: [Private Mass, Missa sine populo]
  definition: >-
    A Mass celebrated by a priest with only one minister or, for a just and reasonable cause, alone
    (canon 906). Though often called private, it remains an act of Christ and the whole Church,
    offered for the good of all.
  seeAlso: [mass, celebrant, side-altar]

- id: papal-mass
  term: Papal Mass
  topic: liturgy
  definition: >-
    A Mass at which the pope presides. It once had an elaborate ceremonial of its own, but now
    largely follows that of any bishop. On some great occasions the Gospel is chanted in both Latin
    and Greek, to show the unity of West and East.
  seeAlso: [pontifical-mass, pope, saint-peters-basilica]

- id: first-mass
  term: First Mass
  topic: liturgy
  definition: >-
    The first Mass at which a newly ordained priest presides, often in his home parish. It is also
    called a Mass of thanksgiving, since he has already concelebrated at his ordination. By custom
    he afterwards gives his blessing to people one by one.
  seeAlso: [ordination, concelebration, priest]

- id: canonical-coronation
  term: Canonical coronation
  topic: liturgy
  aliases: [Pontifical coronation]
  definition: >-
    The solemn crowning, in the pope’s name, of an image of Our Lady that has long been venerated;
    images of Christ and Saint Joseph have been so honoured too. The practice spread from Rome in
    the seventeenth century. A diocesan bishop may also crown an image on his own authority.
  seeAlso: [queenship-of-mary, veneration-of-images, may-crowning]

- id: eulogy
  term: Eulogy
  topic: liturgy
  aliases: [Words of remembrance]
  definition: >-
    A speech in praise of someone who has died. At a Catholic funeral it may not take the place of
    the homily, whose subject is Christ’s death and resurrection. Where local rules allow, a
    relative or friend may speak briefly before the final commendation; longer tributes suit the
    vigil.
  seeAlso: [homily, funeral-rites, vigil-for-the-deceased]

- id: liturgical-year
  term: Liturgical year
  topic: liturgy
  aliases: [Church year, Liturgical calendar]
  definition: >-
    The yearly round of seasons and feasts through which the Church celebrates the whole mystery of
    Christ. It begins on the First Sunday of Advent and comprises Advent, Christmastide, Lent, the
    Paschal Triduum, Eastertide and Ordinary Time, with the saints’ days woven through them. Its
    summit is the Triduum.
  seeAlso: [advent, paschal-triduum, ordinary-time, general-roman-calendar]

- id: general-roman-calendar
  term: General Roman Calendar
  topic: liturgy
  aliases: [Universal calendar]
  definition: >-
    The calendar of seasons and saints’ days observed throughout the Roman Rite. It was thoroughly
    revised in 1969, and popes add to it from time to time. It contains only a selection of the
    saints; countries, dioceses and religious orders supplement it with their own.
  seeAlso: [particular-calendar, roman-martyrology, liturgical-year]

- id: proper-of-time
  term: Proper of Time
  topic: liturgy
  aliases: [Temporale, Proper of Seasons, Temporal cycle]
  definition: >-
    The section of the Missal and breviary that gives the texts for the Sundays and weekdays of each
    season, and the cycle of days that it covers. It is governed by Easter and Christmas and runs
    alongside the cycle of saints’ days.
  seeAlso: [proper-of-saints, liturgical-year, movable-feast]

- id: proper-of-saints
  term: Proper of Saints
  topic: liturgy
  aliases: [Sanctorale, Sanctoral cycle]
  definition: >-
    The section of the Missal and breviary arranged by calendar date, holding the texts for each
    saint’s day and for some fixed feasts of the Lord. Where a saint has only a collect, the rest
    comes from the weekday or from the Commons.
  seeAlso: [common-of-saints, proper-of-time, general-roman-calendar]

- id: common-of-saints
  term: Common of Saints
  topic: liturgy
  aliases: [Commons]
  definition: >-
    A set of prayers and readings shared by a whole class of saints, and used when a particular
    saint has few or none of his or her own. There are Commons for Our Lady, martyrs, pastors,
    doctors, virgins, and holy men and women.
  seeAlso: [proper-of-saints, memorial, roman-missal]

- id: solemnity
  term: Solemnity
  topic: liturgy
  definition: >-
    The highest rank of celebration in the calendar, above feasts and memorials. It begins on the
    evening before, and its Mass has the Gloria, three readings and the Creed. Christmas, Saint
    Joseph and the Assumption are examples. Only some solemnities are holy days of obligation.
  seeAlso: [feast, memorial, first-vespers, holy-day-of-obligation]

- id: feast
  term: Feast
  topic: liturgy
  aliases: [Feast day]
  definition: >-
    A celebration of the second rank, below a solemnity and above a memorial, such as the
    Transfiguration or the days of most apostles. Its Mass has the Gloria and its own readings, but
    on a weekday no Creed. Loosely, the word means any day honouring a mystery or saint.
  seeAlso: [solemnity, memorial, patronal-feast]

- id: memorial
  term: Memorial
  topic: liturgy
  aliases: [Obligatory memorial]
  definition: >-
    The rank given to most saints’ days, below solemnities and feasts. A memorial may be obligatory
    or optional. The Mass uses the saint’s collect, usually keeps the weekday readings, and has no
    Gloria. When it falls on a Sunday it is omitted that year.
  seeAlso: [optional-memorial, feast, commemoration]

- id: optional-memorial
  term: Optional memorial
  topic: liturgy
  definition: >-
    A saint’s day or other minor celebration that may be kept or passed over in favour of the
    weekday. The priest chooses with the people’s good in mind. If several fall on one date, only
    one is celebrated.
  seeAlso: [memorial, feria, saturday-memorial-of-our-lady]

- id: commemoration
  term: Commemoration
  topic: liturgy
  definition: >-
    A reduced way of honouring a saint whose memorial falls on a weekday of Lent, from December 17
    to 24, or within the Christmas octave. The Mass remains that of the season, but the saint’s
    collect may be used. All Souls’ Day also bears the title, in a different sense.
  seeAlso: [memorial, feria, table-of-liturgical-days]

- id: feria
  term: Feria
  topic: liturgy
  aliases: [Ferial day, Weekday]
  definition: >-
    A weekday on which no solemnity, feast or memorial is celebrated, so that the Mass and Office
    are those of the season. Church Latin numbers the days with this word: Monday is feria secunda
    and Friday feria sexta.
  seeAlso: [memorial, votive-mass, ordinary-time]

- id: octave
  term: Octave
  topic: liturgy
  definition: >-
    The prolonging of a great feast over eight days, or the eighth day itself. The Roman calendar
    once had many, but now keeps only those of Easter and Christmas. Each day of the Easter octave
    is celebrated as a solemnity of the Lord.
  seeAlso: [easter, christmastide, divine-mercy-sunday]

- id: vigil
  term: Vigil
  topic: liturgy
  definition: >-
    A watch of prayer kept on the night before a feast, on the model of the Easter Vigil. The name
    later passed to the whole preceding day, often a fast. Today certain solemnities have an evening
    vigil Mass, and the Office of Readings may be lengthened into a vigil.
  seeAlso: [easter-vigil, vigil-mass, office-of-readings]

- id: movable-feast
  term: Movable feast
  topic: liturgy
  aliases: [Moveable feast]
  definition: >-
    A celebration whose date changes from year to year. Most depend on Easter, as do Ash Wednesday,
    the Ascension, Pentecost, Corpus Christi and the Sacred Heart. Others, such as Christ the King,
    move because they are attached to a particular Sunday.
  seeAlso: [computus, easter, transfer-of-a-feast]

- id: transfer-of-a-feast
  term: Transfer of a feast
  topic: liturgy
  aliases: [Transferred feast]
  definition: >-
    The moving of a celebration to another day. A solemnity that clashes with a higher-ranking day
    is moved to a free one nearby, while lesser celebrations are dropped that year. Where the
    Epiphany, Ascension and Corpus Christi are not holy days of obligation, they are kept on a
    Sunday.
  seeAlso: [table-of-liturgical-days, solemnity, holy-day-of-obligation]

- id: sunday
  term: Sunday
  topic: liturgy
  aliases: [Lord’s Day]
  definition: >-
    The first day of the week, on which Christ rose from the dead, and the Church’s original feast.
    Christians have gathered on it for the Eucharist since the time of the apostles. Catholics keep
    it holy by taking part in Mass and by resting from work that would hinder worship, joy and
    refreshment.
  seeAlso: [sunday-obligation, sabbath, resurrection-of-christ]

- id: lectionary-cycle
  term: Lectionary cycle
  topic: liturgy
  aliases: [Sunday cycle, Weekday cycle]
  definition: >-
    The rotation of readings at Mass. Sundays follow three years: A draws mainly on Matthew, B on
    Mark and C on Luke, with John read especially in Lent and Eastertide. On weekdays of Ordinary
    Time the first reading follows Year I in odd-numbered years and Year II in even ones.
  seeAlso: [lectionary, liturgical-year, synoptic-gospels]

- id: ordinary-time
  term: Ordinary Time
  topic: liturgy
  aliases: [Tempus per annum]
  definition: >-
    The thirty-three or thirty-four weeks of the year outside the great seasons, when the Church
    follows Christ’s public life and teaching. It runs from the end of Christmastide until Lent, and
    again from the Monday after Pentecost until Advent. Its colour is green.
  seeAlso: [liturgical-year, lectionary-cycle, christ-the-king]

- id: advent
  term: Advent
  topic: liturgy
  definition: >-
    The season that opens the Church’s year and prepares for Christmas. It has four Sundays, the
    first falling between November 27 and December 3. It looks first to Christ’s return in glory and
    then, from December 17, to his birth. The name means “coming”, and the colour is violet.
  seeAlso: [advent-wreath, gaudete-sunday, o-antiphons, second-coming]

- id: advent-wreath
  term: Advent wreath
  topic: liturgy
  definition: >-
    A ring of evergreens holding four candles, one more of which is lit on each Sunday of Advent.
    Three are commonly violet and one rose. The custom began among German Lutherans in the
    nineteenth century and has been widely adopted in Catholic homes and churches.
  seeAlso: [advent, gaudete-sunday, jesse-tree]

- id: gaudete-sunday
  term: Gaudete Sunday
  topic: liturgy
  definition: >-
    The Third Sunday of Advent, named from the first word of its entrance chant, Saint Paul’s call
    to rejoice because the Lord is near (Philippians 4:4-5). Rose vestments may replace violet, and
    the rose candle of the Advent wreath is lit.
  seeAlso: [advent, laetare-sunday, liturgical-colours]

- id: o-antiphons
  term: O Antiphons
  topic: liturgy
  aliases: [Great Antiphons]
  definition: >-
    Seven antiphons sung with the Magnificat at Vespers from December 17 to 23. Each begs Christ to
    come under an Old Testament title: Wisdom, Lord, Root of Jesse, Key of David, Rising Sun, King
    of the Nations and Emmanuel. The hymn “O come, O come, Emmanuel” is based on them.
  seeAlso: [advent, magnificat, emmanuel]

- id: christmas
  term: Christmas
  topic: liturgy
  aliases: [Christmas Day, Nativity of the Lord]
  definition: >-
    The solemnity of the birth of Jesus Christ, kept on December 25 and second only to Easter. It
    celebrates the Son of God’s coming among us as man. The date is attested at Rome by about 336.
    It is a holy day of obligation, and the English name means “Christ’s Mass”.
  seeAlso: [incarnation, nativity, midnight-mass, christmastide]

- id: christmastide
  term: Christmastide
  topic: liturgy
  aliases: [Christmas Time, Christmas season]
  definition: >-
    The season that runs from the evening of December 24 to the feast of the Baptism of the Lord in
    January. It includes the Christmas octave, the feast of the Holy Family, the solemnity of Mary,
    Mother of God, and the Epiphany. Its colour is white.
  seeAlso: [christmas, epiphany, baptism-of-the-lord]

- id: epiphany
  term: Epiphany
  topic: liturgy
  aliases: [Three Kings’ Day]
  definition: >-
    The solemnity of Christ’s showing to the nations, represented by the Magi who came to adore him.
    Its liturgy also recalls his baptism and the wedding at Cana. The Greek name means
    manifestation. It falls on January 6 or, in many countries, the Sunday between January 2 and 8.
  seeAlso: [magi, theophany, twelfth-night, chalking-the-door]

- id: baptism-of-the-lord
  term: Baptism of the Lord
  topic: liturgy
  aliases: [Baptism of Jesus]
  definition: >-
    The feast recalling Jesus’s baptism by John in the Jordan, when the Spirit descended and the
    Father declared him his beloved Son. It closes Christmastide, usually on the Sunday after
    January 6. Where the Epiphany is kept on January 7 or 8, it moves to the Monday following.
  seeAlso: [epiphany, theophany, jordan, christmastide]

- id: presentation-of-the-lord
  term: Presentation of the Lord
  topic: liturgy
  aliases: [Candlemas, Purification of Mary, Presentation in the Temple]
  definition: >-
    The feast on February 2, forty days after Christmas, recalling how Mary and Joseph brought the
    child Jesus to the Temple (Luke 2:22-38). Because Simeon hailed him as a light for the nations,
    candles are blessed and carried in procession before Mass.
  seeAlso: [simeon, nunc-dimittis, anna-the-prophetess]
