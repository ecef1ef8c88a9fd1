- id: popular-piety
  term: Popular piety
  topic: prayer
  aliases: [Popular devotion, Popular religiosity]
  definition: >-
    The forms of prayer and custom that grow from a people’s faith and culture alongside the
    liturgy, such as processions, pilgrimages, medals and home shrines. The Church values them as a
    true expression of faith, guards them against superstition, and issued a directory on them in
    2002.
  seeAlso: [devotion, inculturation, sacramental, superstition]

- id: rosary
  term: Rosary
  topic: prayer
  aliases: [Holy Rosary, Rosary beads]
  definition: >-
    A prayer in which one ponders events in the lives of Jesus and Mary while saying decades of Hail
    Marys; also the beads on which they are counted. There are twenty mysteries in four sets, and
    five decades are usually said at a time. It grew up in the Middle Ages as a people’s psalter and
    was spread by Dominicans, whose tradition credits it to Saint Dominic.
  seeAlso: [decade, joyful-mysteries, hail-mary, chaplet]

- id: decade
  term: Decade
  topic: prayer
  definition: >-
    One section of the Rosary: an Our Father, ten Hail Marys and a Glory Be, said while thinking on
    a single mystery. Many add the Fatima Prayer. The word is also used for the group of ten beads
    on which it is counted.
  seeAlso: [rosary, hail-mary, fatima-prayer]

- id: joyful-mysteries
  term: Joyful Mysteries
  topic: prayer
  definition: >-
    The five Rosary meditations on the coming and childhood of Christ: the Annunciation, the
    Visitation, the Nativity, the Presentation and the Finding in the Temple. All are drawn from the
    first two chapters of Saint Luke. They are customarily prayed on Mondays and Saturdays.
  seeAlso: [rosary, annunciation, infancy-narratives, luminous-mysteries]

- id: luminous-mysteries
  term: Luminous Mysteries
  topic: prayer
  aliases: [Mysteries of Light]
  definition: >-
    The five Rosary meditations on Christ’s public life, proposed by Saint John Paul II in 2002: the
    Baptism in the Jordan, the Wedding at Cana, the Proclamation of the Kingdom, the Transfiguration
    and the Institution of the Eucharist. Thursday is their usual day.
  seeAlso: [rosary, cana, transfiguration, sorrowful-mysteries]

- id: sorrowful-mysteries
  term: Sorrowful Mysteries
  topic: prayer
  definition: >-
    The five Rosary meditations on the Passion: the Agony in the Garden, the Scourging at the
    Pillar, the Crowning with Thorns, the Carrying of the Cross and the Crucifixion. They are prayed
    on Tuesdays and Fridays, and by many on the Sundays of Lent.
  seeAlso: [rosary, passion-of-christ, gethsemane, glorious-mysteries]

- id: glorious-mysteries
  term: Glorious Mysteries
  topic: prayer
  definition: >-
    The five Rosary meditations on Christ’s victory and its fruits: the Resurrection, the Ascension,
    the Descent of the Holy Spirit, the Assumption of Mary and her Coronation as Queen of Heaven.
    Custom assigns them to Wednesdays and Sundays.
  seeAlso: [rosary, resurrection-of-christ, assumption, queenship-of-mary]

- id: chaplet
  term: Chaplet
  topic: prayer
  definition: >-
    A set of prayers counted on beads, or the beads themselves, from an old French word for a
    wreath. It may mean five decades of the Rosary, but in English usually denotes another devotion
    with its own arrangement, such as those of Divine Mercy or the Seven Sorrows.
  seeAlso: [rosary, divine-mercy-chaplet, franciscan-crown]

- id: divine-mercy-chaplet
  term: Divine Mercy Chaplet
  topic: prayer
  aliases: [Chaplet of Divine Mercy]
  definition: >-
    A prayer said on ordinary rosary beads, which offers Christ’s Passion to the Father and begs
    mercy for the whole world. Saint Faustina Kowalska recorded receiving it from the Lord at
    Vilnius in 1935. It is often prayed at three in the afternoon and beside the dying.
  seeAlso: [divine-mercy, hour-of-mercy, divine-mercy-sunday]

- id: hour-of-mercy
  term: Hour of Mercy
  topic: prayer
  aliases: [Hour of Great Mercy]
  definition: >-
    Three o’clock in the afternoon, the hour of Christ’s death, kept in the Divine Mercy devotion by
    a pause to recall his Passion and pray for sinners. The practice comes from Saint Faustina
    Kowalska. A moment’s prayer suffices, though many make the Stations or say the chaplet.
  seeAlso: [divine-mercy-chaplet, divine-mercy, none]

- id: franciscan-crown
  term: Franciscan Crown
  topic: prayer
  aliases: [Seraphic Rosary, Rosary of the Seven Joys]
  definition: >-
    A rosary of seven decades honouring Mary’s joys: the Annunciation, Visitation, Nativity,
    Adoration of the Magi, Finding in the Temple, Resurrection, and her Assumption and Coronation.
    Two further Hail Marys make seventy-two, her supposed age. Franciscan legend traces it to a
    novice’s vision in 1422.
  seeAlso: [rosary, chaplet, franciscans]

- id: novena
  term: Novena
  topic: prayer
  definition: >-
    Prayer made on nine successive days, or once a week for nine weeks, to prepare for a feast or
    ask a particular grace. Its model is the waiting of Mary and the apostles between the Ascension
    and Pentecost. It expresses perseverance and trust; no formula guarantees a result.
  seeAlso: [pentecost, triduum, petition, superstition]

- id: triduum
  term: Triduum
  topic: prayer
  definition: >-
    Any period of three days given to special prayer, from the Latin for “three days”. A parish or
    community may keep one before a patron’s feast, in thanksgiving or in time of need, rather as a
    short novena. The liturgical three days of Easter are called the Paschal Triduum.
  seeAlso: [novena, paschal-triduum, patronal-feast]

- id: litany
  term: Litany
  topic: prayer
  definition: >-
    A prayer made of a series of invocations or petitions, each answered by a fixed response such as
    “Pray for us” or “Have mercy on us”. The word is Greek for supplication. A few are approved for
    public worship in the Latin Church, and many more are used privately.
  seeAlso: [litany-of-the-saints, litany-of-loreto, ektenia, kyrie]

- id: litany-of-the-saints
  term: Litany of the Saints
  topic: prayer
  definition: >-
    The oldest of the Latin Church’s litanies, which calls on God’s mercy, asks the prayers of Mary,
    the angels and the saints by name, and pleads for the Church’s needs. It is sung at the Easter
    Vigil, ordinations and the dedication of churches, and in short form at baptisms.
  seeAlso: [litany, communion-of-saints, easter-vigil, ordination]

- id: litany-of-loreto
  term: Litany of Loreto
  topic: prayer
  aliases: [Litany of the Blessed Virgin Mary, Litany of Our Lady]
  definition: >-
    The litany of Our Lady, invoking her as Mother, Virgin and Queen and by images such as Mystical
    Rose and Morning Star. Named from the Italian shrine where it was sung, it was approved by
    Sixtus V in 1587. Popes have added titles since, three of them in 2020. It often follows the
    Rosary.
  seeAlso: [holy-house-of-loreto, litany, rosary]

- id: stations-of-the-cross
  term: Stations of the Cross
  topic: prayer
  aliases: [Way of the Cross, Via Crucis]
  definition: >-
    A devotion that follows Christ from his condemnation to his burial in fourteen scenes, marked by
    crosses round a church or out of doors. Spread by the Franciscans, it brings the Jerusalem
    pilgrimage within everyone’s reach and is prayed especially on Fridays in Lent. Some scenes,
    such as the three falls, come from tradition.
  seeAlso: [via-dolorosa, stabat-mater, veil-of-veronica, via-lucis]

- id: via-lucis
  term: Via Lucis
  topic: prayer
  aliases: [Way of Light, Stations of the Resurrection]
  definition: >-
    The “Way of Light”, an Easter devotion modelled on the Stations of the Cross. Its fourteen
    stations run from the Resurrection, through the appearances of the risen Lord, to Pentecost. It
    arose among the Salesians in Rome in the late twentieth century.
  seeAlso: [stations-of-the-cross, eastertide, emmaus]

- id: seven-last-words
  term: Seven Last Words
  topic: prayer
  definition: >-
    The seven sayings of Jesus from the Cross, gathered from the four Gospels: his prayer for his
    executioners, his promise to the thief, his words to Mary and John, his cry of abandonment, his
    thirst, his declaration that all is finished, and his surrender to the Father. They are often
    preached on Good Friday.
  seeAlso: [good-friday, consummatum-est, crucifixion]

- id: five-wounds
  term: Five Wounds
  topic: prayer
  aliases: [Holy Wounds]
  definition: >-
    The wounds in Christ’s hands, feet and side, which he kept in his risen body and showed to his
    disciples. Devotion to them flourished in the Middle Ages, notably in England, and prepared for
    devotion to the Sacred Heart. Five grains of incense in the paschal candle represent them.
  seeAlso: [sacred-heart, stigmata, paschal-candle]

- id: seven-sorrows
  term: Seven Sorrows
  topic: prayer
  aliases: [Seven Dolours, Seven Dolors, Our Lady of Sorrows]
  definition: >-
    Seven griefs of Mary: Simeon’s prophecy, the flight into Egypt, the loss of the boy Jesus, the
    meeting on the way to Calvary, the Crucifixion, the taking down from the Cross and the burial.
    The Servites spread the devotion and its chaplet. Our Lady of Sorrows is honoured on September
    15.
  seeAlso: [stabat-mater, servites, pieta, simeon]

- id: sacred-heart
  term: Sacred Heart
  topic: prayer
  aliases: [Sacred Heart of Jesus]
  definition: >-
    The human heart of Jesus, pierced on the Cross, adored as the sign of his divine and human love
    for each person. The devotion has medieval roots and spread through the visions of Saint
    Margaret Mary Alacoque in the 1670s, with its call to love and reparation. The solemnity falls
    on the Friday after the second Sunday after Pentecost.
  seeAlso: [first-fridays, reparation, dilexit-nos, immaculate-heart]

- id: immaculate-heart
  term: Immaculate Heart
  topic: prayer
  aliases: [Immaculate Heart of Mary]
  definition: >-
    The heart of Mary, honoured as the sign of her sinless love for God and her motherly love for
    us. Saint Luke says that she pondered her Son’s mysteries there. Saint John Eudes promoted the
    devotion and Fatima spread it. The memorial is on the day after the solemnity of the Sacred
    Heart.
  seeAlso: [sacred-heart, first-saturdays, fatima]

- id: holy-name-of-jesus
  term: Holy Name of Jesus
  topic: prayer
  aliases: [Holy Name]
  definition: >-
    The name Jesus, meaning “the Lord saves”, reverenced because it stands for the Saviour himself.
    Saint Bernardine of Siena spread the devotion in the fifteenth century with the monogram IHS.
    Catholics customarily bow the head at the name, and its optional memorial is on January 3.
  seeAlso: [ihs, litany-of-the-holy-name, jesus-prayer]

- id: holy-face
  term: Holy Face
  topic: prayer
  definition: >-
    The face of Christ, bruised in his Passion, as an object of loving contemplation and of
    reparation for blasphemy. Linked with Veronica’s veil and the Shroud of Turin, the devotion
    spread from the Carmel of Tours in the 1840s. Saint Thérèse of Lisieux added the title to her
    religious name.
  seeAlso: [veil-of-veronica, shroud-of-turin, reparation]

- id: infant-of-prague
  term: Infant of Prague
  topic: prayer
  aliases: [Child of Prague, Infant Jesus of Prague]
  definition: >-
    A small wax-coated wooden statue of the child Jesus, robed and crowned as a king, kept at Our
    Lady of Victory, a church in Prague. Of Spanish origin, it was given to the Discalced Carmelites
    there in 1628. Copies are honoured in homes and churches throughout the world.
  seeAlso: [santo-nino, discalced-carmelites, veneration-of-images]

- id: first-fridays
  term: First Fridays
  topic: prayer
  aliases: [Nine First Fridays]
  definition: >-
    The practice of receiving Holy Communion on the first Friday of nine successive months, in love
    and reparation to the Sacred Heart. It comes from the private revelations of Saint Margaret Mary
    Alacoque. The hope of final perseverance associated with it is no automatic guarantee and
    supposes a sincere Christian life.
  seeAlso: [sacred-heart, first-saturdays, private-revelation]

- id: first-saturdays
  term: First Saturdays
  topic: prayer
  aliases: [Five First Saturdays]
  definition: >-
    A devotion of reparation to the Immaculate Heart of Mary, kept on the first Saturday of five
    successive months. It consists of confession, Holy Communion, five decades of the Rosary and
    fifteen minutes’ meditation on its mysteries. Sister Lúcia of Fatima reported Our Lady’s request
    for it in 1925.
  seeAlso: [immaculate-heart, fatima, first-fridays]

- id: eucharistic-adoration
  term: Eucharistic adoration
  topic: prayer
  aliases: [Adoration of the Blessed Sacrament]
  definition: >-
    Worship of Christ truly present in the Blessed Sacrament, whether reserved in the tabernacle or
    exposed in a monstrance. It prolongs the worship of the Mass and leads back to Communion. People
    may spend the time in silence, reading Scripture or praying together.
  seeAlso: [real-presence, exposition, benediction, holy-hour]

- id: perpetual-adoration
  term: Perpetual adoration
  topic: prayer
  definition: >-
    Adoration of the Blessed Sacrament continued day and night, with worshippers taking turns so
    that the exposed Host is never left alone. Some religious communities were founded for it, and
    many parishes maintain it in a chapel with the bishop’s approval. It is suspended during the
    Paschal Triduum.
  seeAlso: [eucharistic-adoration, exposition, holy-hour]

- id: holy-hour
  term: Holy Hour
  topic: prayer
  definition: >-
    An hour of prayer, usually before the Blessed Sacrament, in answer to Christ’s question in
    Gethsemane whether his disciples could not watch one hour with him. The custom stems from Saint
    Margaret Mary Alacoque, who kept it on Thursday nights. No particular prayers are required.
  seeAlso: [gethsemane, eucharistic-adoration, sacred-heart]

- id: forty-hours
  term: Forty Hours
  topic: prayer
  aliases: [Quarant’Ore]
  definition: >-
    A period of solemn exposition of the Blessed Sacrament, continuous or spread over three days,
    recalling the time that Christ’s body is reckoned to have lain in the tomb. It took shape in
    Milan in the sixteenth century. Saint John Neumann promoted it in the United States.
  seeAlso: [exposition, eucharistic-adoration, procession]

- id: visit-to-the-blessed-sacrament
  term: Visit to the Blessed Sacrament
  topic: prayer
  definition: >-
    A time of private prayer, however brief, before Christ present in the tabernacle, often made on
    passing a church. Saint Alphonsus Liguori wrote a popular book of such visits. Church law asks
    that churches where the Eucharist is reserved normally be open some hours each day for this
    (canon 937).
  seeAlso: [tabernacle, eucharistic-adoration, spiritual-communion]

- id: spiritual-communion
  term: Spiritual communion
  topic: prayer
  definition: >-
    An earnest desire to receive Jesus in the Eucharist, expressed in prayer when one cannot receive
    him sacramentally. It may be made anywhere and in any words; a form by Saint Alphonsus Liguori
    is well known. It is a real means of grace, though it does not replace the sacrament.
  seeAlso: [holy-communion, communion-of-the-sick, visit-to-the-blessed-sacrament]

- id: marian-consecration
  term: Marian consecration
  topic: prayer
  aliases: [Total consecration, Consecration to Mary]
  definition: >-
    The entrusting of oneself to Mary in order to belong more fully to Christ and live one’s
    baptismal promises. The best-known form, with thirty-three days of preparation, comes from Saint
    Louis de Montfort. Consecration in the strict sense is made to God alone, so the act is also
    called entrustment.
  seeAlso: [totus-tuus, ad-iesum-per-mariam, baptismal-promises]

- id: enthronement-of-the-sacred-heart
  term: Enthronement of the Sacred Heart
  topic: prayer
  aliases: [Home enthronement]
  definition: >-
    A ceremony in which a household sets an image of the Sacred Heart in a place of honour and
    dedicates itself to Christ as its king and friend, often with a priest present. Father Mateo
    Crawley-Boevey began spreading the practice in 1907.
  seeAlso: [sacred-heart, domestic-church, home-altar]

- id: may-crowning
  term: May crowning
  topic: prayer
  definition: >-
    The custom of placing a wreath of flowers on a statue of Our Lady during May, the month
    popularly dedicated to her. It usually includes a procession and hymns, often led by children.
    It is simpler than the solemn crowning of an image in the Pope’s name.
  seeAlso: [queenship-of-mary, canonical-coronation, popular-piety]

- id: brown-scapular
  term: Brown Scapular
  topic: prayer
  aliases: [Scapular of Our Lady of Mount Carmel]
  definition: >-
    Two small pieces of brown cloth joined by cords and worn over the shoulders, a miniature of the
    Carmelite habit. It is a sacramental signifying trust in Mary and a commitment to live as she
    did. The story that she gave it to Saint Simon Stock in 1251 is a pious tradition. It is never a
    charm.
  seeAlso: [scapular, carmelites, sacramental, mount-carmel]

- id: miraculous-medal
  term: Miraculous Medal
  topic: prayer
  aliases: [Medal of the Immaculate Conception]
  definition: >-
    An oval medal made after the visions of Saint Catherine Labouré in Paris in 1830. It shows Mary
    with rays streaming from her hands and invokes her as conceived without sin; the back bears a
    cross, the letter M and two hearts. The popular name came from the favours reported by its
    wearers.
  seeAlso: [immaculate-conception, sacramental, apparition]

- id: saint-benedict-medal
  term: Saint Benedict Medal
  topic: prayer
  aliases: [Benedictine medal]
  definition: >-
    A medal showing Saint Benedict with a cross and his Rule, and on the back a cross with the
    initials of Latin prayers rejecting Satan. The usual design was struck in 1880. Once blessed it
    is a sacramental, worn or kept as a prayer for protection from evil.
  seeAlso: [vade-retro-satana, sacramental, benedictines]

- id: holy-card
  term: Holy card
  topic: prayer
  aliases: [Prayer card]
  definition: >-
    A small print showing Christ, Our Lady or a saint, usually with a prayer on the back, kept in a
    missal or wallet. Such cards are often given to mark a First Communion or ordination, or to ask
    prayers for someone who has died.
  seeAlso: [veneration-of-images, popular-piety, prayer-for-the-dead]

- id: relic
  term: Relic
  topic: prayer
  aliases: [Relics]
  definition: >-
    Part of the body of a saint, or an object closely connected with a saint or with Christ, kept
    with honour. Custom speaks of three classes: the body, things used by the saint, and things
    touched to these. The veneration passes to the person and to God. Selling relics is forbidden
    (canon 1190).
  seeAlso: [reliquary, dulia, true-cross, altar-stone]

- id: shroud-of-turin
  term: Shroud of Turin
  topic: prayer
  aliases: [Holy Shroud, Turin Shroud]
  definition: >-
    A linen cloth bearing the faint image of a crucified man, kept in Turin since 1578 and believed
    by many to be Christ’s burial sheet. Carbon tests in 1988 gave a medieval date, which some
    researchers contest. The Church has not ruled on its authenticity and honours it as an image of
    the Passion.
  seeAlso: [holy-face, relic, passion-of-christ]

- id: pilgrimage
  term: Pilgrimage
  topic: prayer
  definition: >-
    A journey to a holy place, made in prayer, penance or thanksgiving. Jerusalem, Rome and
    Compostela were the great medieval goals, and shrines of Our Lady draw millions today. It is
    also an image of the whole Christian life as a journey towards God.
  seeAlso: [shrine, holy-land, camino-de-santiago, jubilee]

- id: camino-de-santiago
  term: Camino de Santiago
  topic: prayer
  aliases: [Way of Saint James]
  definition: >-
    The network of pilgrim roads leading to Santiago de Compostela in north-west Spain, where a tomb
    has been venerated as that of the apostle James since the ninth century. Its badge is the
    scallop shell. Those who walk at least the last hundred kilometres may receive a certificate,
    the Compostela.
  seeAlso: [pilgrimage, shrine, apostle]

- id: holy-land
  term: Holy Land
  topic: prayer
  definition: >-
    The Christian name for the country where Jesus lived, died and rose, lying chiefly in
    present-day Israel and Palestine, with parts of Jordan. The Franciscans have had custody of many
    of its shrines since 1342. A yearly collection, usually on Good Friday, supports these places
    and the local Christians.
  seeAlso: [jerusalem, church-of-the-holy-sepulchre, pilgrimage, promised-land]

- id: lourdes
  term: Lourdes
  topic: prayer
  aliases: [Our Lady of Lourdes]
  definition: >-
    A town in the French Pyrenees where Saint Bernadette Soubirous saw Our Lady eighteen times in
    1858, uncovered a spring and heard her name herself the Immaculate Conception. The bishop
    approved the apparitions in 1862. It is above all a place of pilgrimage for the sick. The
    memorial is on February 11.
  seeAlso: [apparition, immaculate-conception, grotto, miracle]

- id: fatima
  term: Fatima
  topic: prayer
  aliases: [Our Lady of Fatima]
  definition: >-
    The place in Portugal where three shepherd children, Lúcia dos Santos and Saints Francisco and
    Jacinta Marto, saw Our Lady six times between May and October 1917. Her message called for the
    Rosary, penance and devotion to her Immaculate Heart. The bishop approved the apparitions in
    1930; the memorial is on May 13.
  seeAlso: [immaculate-heart, first-saturdays, fatima-prayer, private-revelation]

- id: guadalupe
  term: Guadalupe
  topic: prayer
  aliases: [Our Lady of Guadalupe]
  definition: >-
    The shrine in Mexico City at Tepeyac, where according to the traditional account Our Lady
    appeared to Saint Juan Diego in December 1531 and left her image on his cloak, or tilma. The
    image is venerated there still. Under this title she is patroness of the Americas, celebrated on
    December 12.
  seeAlso: [apparition, shrine, inculturation]

- id: knock
  term: Knock
  topic: prayer
  aliases: [Our Lady of Knock]
  definition: >-
    A village in County Mayo, Ireland, where on August 21, 1879, fifteen witnesses saw Our Lady,
    Saint Joseph and Saint John beside a lamb on an altar, at the gable of the parish church. No
    word was spoken. It is Ireland’s chief Marian shrine.
  seeAlso: [apparition, lamb-of-god, pilgrimage]

- id: walsingham
  term: Walsingham
  topic: prayer
  aliases: [Our Lady of Walsingham]
  definition: >-
    England’s national shrine of Our Lady, in Norfolk. Tradition says that in 1061 the lady
    Richeldis was asked in a vision to build a copy of the house of Nazareth. Destroyed in 1538, it
    was revived from 1897. Catholics gather at the Slipper Chapel, and Anglicans have a shrine in
    the village.
  seeAlso: [shrine, annunciation, pilgrimage]

- id: our-lady-of-perpetual-help
  term: Our Lady of Perpetual Help
  topic: prayer
  aliases: [Our Lady of Perpetual Succour]
  definition: >-
    A title of Mary and an icon, probably from Crete, in which the child Jesus clasps her hand as
    two angels show him the instruments of the Passion. Pius IX entrusted it to the Redemptorists,
    who enshrined it in Rome in 1866 and made it known everywhere. Its feast is June 27.
  seeAlso: [icon, redemptorists, instruments-of-the-passion]

- id: mary-undoer-of-knots
  term: Mary, Undoer of Knots
  topic: prayer
  aliases: ["Mary, Untier of Knots", "Our Lady, Undoer of Knots"]
  definition: >-
    A title taken from a painting of about 1700 in Augsburg, which shows Mary untying a tangled
    ribbon. It echoes Saint Irenaeus, who wrote that her obedience loosed the knot of Eve’s
    disobedience. Pope Francis made the devotion widely known, and people turn to it especially in
    family troubles.
  seeAlso: [new-eve, novena, intercession-of-the-saints]

- id: star-of-the-sea
  term: Star of the Sea
  topic: prayer
  aliases: [Stella Maris]
  definition: >-
    An ancient title of Mary as a sure guide through the storms of life, and so the patroness of
    seafarers. It seems to have arisen from a copyist’s change to Saint Jerome’s explanation of her
    name, stilla maris, “drop of the sea”. Saint Bernard preached on it memorably.
  seeAlso: [ave-maris-stella, blessed-virgin-mary, alma-redemptoris-mater]

- id: jubilee
  term: Jubilee
  topic: prayer
  aliases: [Holy Year]
  definition: >-
    A holy year of pardon and pilgrimage proclaimed by the Pope, ordinarily every twenty-five years
    and sometimes on special occasions. Boniface VIII held the first in 1300. It is named after the
    fiftieth year in Leviticus 25, when land was restored and Israelites in bondage went free.
  seeAlso: [holy-door, plenary-indulgence, sabbatical-year, pilgrimage]
