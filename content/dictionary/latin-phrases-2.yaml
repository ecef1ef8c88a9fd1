- id: pro-multis
  term: Pro multis
  topic: latin-phrases
  definition: >-
    “For many.” Words in the consecration of the chalice, taken from Matthew 26:28 and echoing
    Isaiah 53. Many translations once gave “for all”; in 2006 the Holy See asked for the exact
    rendering. The Church’s teaching that Christ died for everyone is unchanged.
  seeAlso: [institution-narrative, universal-salvific-will, suffering-servant]

- id: per-ipsum
  term: Per ipsum
  topic: latin-phrases
  definition: >-
    “Through him.” The opening words, and so the name, of the doxology that ends every Eucharistic
    Prayer. Raising the paten and chalice, the priest gives all glory to the Father through, with
    and in Christ, in the Holy Spirit, and the people answer Amen.
  seeAlso: [doxology, great-amen, eucharistic-prayer]

- id: in-saecula-saeculorum
  term: In saecula saeculorum
  topic: latin-phrases
  aliases: [World without end]
  definition: >-
    “Unto ages of ages”, that is, for ever and ever. This biblical expression ends the Glory Be,
    where the traditional English is “world without end”. A fuller form, per omnia saecula
    saeculorum, concludes many prayers of the Mass.
  seeAlso: [glory-be, doxology, eternity]

- id: verbum-domini
  term: Verbum Domini
  topic: latin-phrases
  definition: >-
    “The word of the Lord.” The acclamation after a Scripture reading at Mass; in Latin the same
    words follow the Gospel too. It is also the title of Benedict XVI’s exhortation of 2010 on the
    word of God in the Church’s life and mission.
  seeAlso: [liturgy-of-the-word, word-of-god, deo-gratias]

- id: lumen-christi
  term: Lumen Christi
  topic: latin-phrases
  definition: >-
    “The light of Christ.” The proclamation sung three times by the deacon or priest as he carries
    the newly lit paschal candle into the dark church at the Easter Vigil. The people answer Deo
    gratias, and their candles are lit from its flame.
  seeAlso: [paschal-candle, easter-vigil, lucernarium]

- id: felix-culpa
  term: Felix culpa
  topic: latin-phrases
  aliases: [O felix culpa, Happy fault]
  definition: >-
    “Happy fault.” The Easter Exsultet’s daring name for the sin of Adam, because it was the
    occasion of Christ’s coming as Redeemer. The sin remains an evil; the phrase marvels that God
    drew from it a good greater than what was lost.
  seeAlso: [exsultet, original-sin, redemption]

- id: introibo-ad-altare-dei
  term: Introibo ad altare Dei
  topic: latin-phrases
  definition: >-
    “I will go in to the altar of God.” A verse of Psalm 43 (42 in the Vulgate), with which the
    priest begins his preparation below the altar steps in the older form of Mass. The server’s
    reply speaks of God who gives joy to one’s youth.
  seeAlso: [prayers-at-the-foot-of-the-altar, traditional-latin-mass, altar-server]

- id: benedicamus-domino
  term: Benedicamus Domino
  topic: latin-phrases
  definition: >-
    “Let us bless the Lord”, answered by Deo gratias. It closes certain hours of the Divine Office,
    and formerly replaced the usual dismissal at Masses without a Gloria. In many seminaries and
    religious houses it served as the morning call to rise.
  seeAlso: [deo-gratias, versicle, ite-missa-est]

- id: deus-in-adiutorium
  term: Deus in adiutorium
  topic: latin-phrases
  aliases: [Deus in adjutorium]
  definition: >-
    The first words of “O God, come to my assistance”, the verse from Psalm 70 that opens the hours
    of the Divine Office and is said with the sign of the cross. Saint John Cassian recommended it
    as a prayer for every moment, and Saint Benedict prescribed it in his Rule.
  seeAlso: [liturgy-of-the-hours, versicle, aspiration]

- id: ubi-caritas
  term: Ubi caritas
  topic: latin-phrases
  definition: >-
    “Where charity is.” A hymn of about the eighth century whose refrain declares that God is
    present wherever there is true love. Long sung at the washing of feet, it is now appointed for
    the procession with the gifts on Holy Thursday evening.
  seeAlso: [mass-of-the-lords-supper, washing-of-feet, charity]

- id: lux-aeterna
  term: Lux aeterna
  topic: latin-phrases
  definition: >-
    “Eternal light.” The Communion chant of the Mass for the dead, asking that God’s unending light
    may shine on the departed in the company of his saints. It forms a movement in many musical
    settings of the Requiem.
  seeAlso: [requiem, eternal-rest, communion-antiphon]

- id: libera-me
  term: Libera me
  topic: latin-phrases
  definition: >-
    “Deliver me.” A responsory begging to be saved from everlasting death on the day of judgement.
    In the older funeral rite it is sung beside the coffin after Mass, and it may still be chosen
    today. Verdi and Fauré included it in their Requiems.
  seeAlso: [requiem, final-commendation, dies-irae]

- id: adeste-fideles
  term: Adeste fideles
  topic: latin-phrases
  aliases: ["O Come, All Ye Faithful"]
  definition: >-
    The Latin Christmas hymn sung in English as “O Come, All Ye Faithful”. Its earliest copies were
    made in the 1740s by John Francis Wade, an English Catholic music copyist in exile, who may be
    its author. Frederick Oakeley made the familiar translation a century later.
  seeAlso: [carol, christmas, hymn]

- id: et-incarnatus-est
  term: Et incarnatus est
  topic: latin-phrases
  definition: >-
    “And he was made flesh.” The clause of the Nicene Creed professing that the Son of God became
    man of the Virgin Mary by the Holy Spirit. All bow while it is said at Mass, and at Christmas
    and on the Annunciation they genuflect.
  seeAlso: [incarnation, nicene-creed, bow]

- id: adsum
  term: Adsum
  topic: latin-phrases
  definition: >-
    “I am here”, or “Present”. The answer that a candidate for ordination gives when his name is
    called, before he steps forward to the bishop. It recalls the readiness of Abraham, Samuel and
    Isaiah when God called them.
  seeAlso: [ordination, ordinand, vocation]

- id: ecce-sacerdos-magnus
  term: Ecce sacerdos magnus
  topic: latin-phrases
  definition: >-
    “Behold a great priest.” A chant traditionally sung as a bishop solemnly enters a church. Its
    text, adapted from the praise of Israel’s forefathers in Sirach, comes from the liturgy for
    saints who were bishops. Bruckner and Elgar wrote settings of it.
  seeAlso: [bishop, responsory, pontifical-mass]

- id: vexilla-regis
  term: Vexilla Regis
  topic: latin-phrases
  aliases: [The Royal Banners Forward Go]
  definition: >-
    “The banners of the King.” A hymn to the Cross as Christ’s royal standard, written by Venantius
    Fortunatus for the arrival of a relic of the True Cross at Poitiers in 569. It is sung at
    Vespers in Holy Week and on the Exaltation of the Holy Cross.
  seeAlso: [ave-crux-spes-unica, true-cross, passiontide]

- id: ad-orientem
  term: Ad orientem
  topic: latin-phrases
  definition: >-
    “Towards the east.” The arrangement in which the priest at the altar faces the same way as the
    people, recalling the ancient custom of praying towards the sunrise as a sign of Christ’s
    return. It was usual in the Roman Rite until the 1960s, remains possible in it, and is the norm
    in most Eastern Churches.
  seeAlso: [versus-populum, altar, traditional-latin-mass]

- id: versus-populum
  term: Versus populum
  topic: latin-phrases
  definition: >-
    “Facing the people.” The arrangement in which the priest stands behind a freestanding altar and
    looks towards the congregation. Long known in some Roman basilicas, it became general after the
    Second Vatican Council, whose own documents do not mention it. The present Missal asks that
    altars be built to allow it.
  seeAlso: [ad-orientem, mass-of-paul-vi, altar]

- id: ars-celebrandi
  term: Ars celebrandi
  topic: latin-phrases
  definition: >-
    “The art of celebrating.” The skill of carrying out the liturgy faithfully and prayerfully, with
    care for word, gesture, silence and music, so that attention goes to God. Benedict XVI taught
    that it is the chief means of fostering the people’s participation.
  seeAlso: [active-participation, rubric, celebrant]

- id: ad-libitum
  term: Ad libitum
  topic: latin-phrases
  definition: >-
    “At one’s choice.” A direction in liturgical books and calendars marking something as optional,
    such as a chant, a prayer or a saint’s celebration. A memoria ad libitum is an optional
    memorial. It allows a choice among the things provided and gives no licence to improvise.
  seeAlso: [optional-memorial, rubric, ordo]

- id: fiat
  term: Fiat
  topic: latin-phrases
  definition: >-
    “Let it be done.” The key word, in Latin, of Mary’s reply to the angel in Luke 1:38, and so a
    name for her free consent to become the mother of God’s Son. By extension it means any
    wholehearted acceptance of God’s will.
  seeAlso: [annunciation, ecce-ancilla-domini, fiat-voluntas-tua]

- id: fiat-lux
  term: Fiat lux
  topic: latin-phrases
  definition: >-
    “Let there be light.” God’s first words in the Latin Bible (Genesis 1:3), showing that he
    creates by his command alone. Saint Paul recalls them when he speaks of God shining in our
    hearts with the knowledge of Christ (2 Corinthians 4:6).
  seeAlso: [creation, ex-nihilo, genesis]

- id: fiat-voluntas-tua
  term: Fiat voluntas tua
  topic: latin-phrases
  definition: >-
    “Thy will be done.” The third petition of the Our Father, which Jesus himself prayed in
    Gethsemane. It asks both that God’s saving plan be accomplished and that we may have the
    strength to do our part, and is often used alone as a prayer in trouble.
  seeAlso: [lords-prayer, will-of-god, gethsemane]

- id: ecce-ancilla-domini
  term: Ecce ancilla Domini
  topic: latin-phrases
  definition: >-
    “Behold the handmaid of the Lord.” The words with which Mary began her answer to Gabriel (Luke
    1:38), placing herself wholly at God’s service. They form the second verse of the Angelus and
    often appear in paintings of the Annunciation.
  seeAlso: [fiat, angelus, annunciation]

- id: gratia-plena
  term: Gratia plena
  topic: latin-phrases
  aliases: [Full of grace]
  definition: >-
    “Full of grace.” The Latin rendering of the Greek kecharitomene, by which Gabriel addresses Mary
    in Luke 1:28, and which describes one who has been and remains favoured by God. The Church’s
    reflection on it contributed to the doctrine of the Immaculate Conception.
  seeAlso: [hail-mary, immaculate-conception, grace]

- id: verbum-caro-factum-est
  term: Verbum caro factum est
  topic: latin-phrases
  definition: >-
    “The Word was made flesh.” Saint John’s statement of the Incarnation (John 1:14), declaring that
    the eternal Son took our complete human nature with its frailty. It is the third verse of the
    Angelus, at which it is customary to bow or genuflect.
  seeAlso: [incarnation, logos, angelus, last-gospel]

- id: ecce-homo
  term: Ecce homo
  topic: latin-phrases
  definition: >-
    “Behold the man.” Pilate’s words as he showed Jesus to the crowd, scourged, crowned with thorns
    and dressed in purple (John 19:5). The name is given to pictures and statues of that moment, and
    to an arch on the Via Dolorosa.
  seeAlso: [pontius-pilate, man-of-sorrows, via-dolorosa]

- id: noli-me-tangere
  term: Noli me tangere
  topic: latin-phrases
  definition: >-
    “Do not touch me.” The words of the risen Jesus to Mary Magdalene in the garden (John 20:17),
    where the Greek suggests “Do not cling to me”. He sends her instead to tell his brethren.
    Paintings of the scene go by this title.
  seeAlso: [resurrection-of-christ, empty-tomb, ascension]

- id: quo-vadis
  term: Quo vadis
  topic: latin-phrases
  aliases: ["Domine, quo vadis"]
  definition: >-
    “Where are you going?” In a legend from the second-century Acts of Peter, the apostle, fleeing
    Rome, meets Christ and asks him this. Told that the Lord is going to be crucified again, he
    turns back to face martyrdom. A small church on the Appian Way recalls the story.
  seeAlso: [apocrypha, martyr, tu-es-petrus]

- id: consummatum-est
  term: Consummatum est
  topic: latin-phrases
  definition: >-
    “It is finished”, or “It is accomplished”. The last words of Jesus on the Cross in Saint John’s
    Gospel (19:30). They declare that he has completed the work given him by the Father and
    fulfilled the Scriptures.
  seeAlso: [seven-last-words, crucifixion, redemption]

- id: tu-es-petrus
  term: Tu es Petrus
  topic: latin-phrases
  definition: >-
    “You are Peter.” The beginning of Christ’s promise to build his Church on the apostle whose name
    means rock (Matthew 16:18), a chief scriptural ground of the papacy. The words run round the
    inside of the dome of Saint Peter’s and are sung at papal ceremonies.
  seeAlso: [papal-primacy, power-of-the-keys, caesarea-philippi]

- id: duc-in-altum
  term: Duc in altum
  topic: latin-phrases
  definition: >-
    “Put out into the deep.” The command of Jesus to Simon Peter after a night of fruitless fishing,
    which led to the miraculous catch (Luke 5:4). Saint John Paul II made it his call to the Church
    at the start of the third millennium.
  seeAlso: [new-evangelisation, vocation, sea-of-galilee]

- id: vanitas-vanitatum
  term: Vanitas vanitatum
  topic: latin-phrases
  definition: >-
    “Vanity of vanities.” The refrain of Ecclesiastes, where the Hebrew word means breath or vapour:
    everything under the sun is fleeting and cannot satisfy. It gave the name vanitas to still-life
    paintings of skulls, fading flowers and spent candles.
  seeAlso: [ecclesiastes, memento-mori, detachment]

- id: non-serviam
  term: Non serviam
  topic: latin-phrases
  definition: >-
    “I will not serve.” In Jeremiah 2:20 these are the words of faithless Israel to God. Christian
    tradition has put them in the mouth of Lucifer, to express the pride of the angels’ fall and the
    refusal that lies within every sin.
  seeAlso: [serviam, devil, pride, quis-ut-deus]

- id: quis-ut-deus
  term: Quis ut Deus
  topic: latin-phrases
  definition: >-
    “Who is like God?” The Latin translation of the Hebrew name Michael, understood as the
    archangel’s challenge to the pride of Satan. It is often written on his shield in pictures that
    show him overcoming the dragon of Revelation 12.
  seeAlso: [archangel, prayer-to-saint-michael, non-serviam]

- id: via-dolorosa
  term: Via Dolorosa
  topic: latin-phrases
  definition: >-
    The “Sorrowful Way” through the Old City of Jerusalem, along which pilgrims recall Christ’s
    carrying of the Cross. Nine stations are on the route and five within the Church of the Holy
    Sepulchre. Its course was fixed by later devotion, and Franciscans lead a procession along it
    every Friday.
  seeAlso: [stations-of-the-cross, calvary, church-of-the-holy-sepulchre]

- id: sedes-sapientiae
  term: Sedes Sapientiae
  topic: latin-phrases
  aliases: [Seat of Wisdom]
  definition: >-
    “Seat of Wisdom.” A title of Mary in the Litany of Loreto, because she bore and held Christ, the
    Wisdom of God. It also names a type of medieval statue showing her enthroned with the Child on
    her lap. Many universities honour her under it.
  seeAlso: [litany-of-loreto, madonna, wisdom]

- id: tota-pulchra-es
  term: Tota pulchra es
  topic: latin-phrases
  definition: >-
    “You are all beautiful.” The bridegroom’s words in Song of Songs 4:7, which go on to say that
    there is no blemish in his beloved. An antiphon for the Immaculate Conception applies them to
    Mary’s freedom from original sin.
  seeAlso: [immaculate-conception, song-of-songs, antiphon]

- id: caritas-christi-urget-nos
  term: Caritas Christi urget nos
  topic: latin-phrases
  definition: >-
    “The love of Christ urges us on.” Saint Paul’s explanation of his labours in 2 Corinthians 5:14:
    since Christ died for all, the living should live for him. Many charitable institutes have taken
    it as a motto, including the foundations of Saint Joseph Cottolengo.
  seeAlso: [charity, zeal, daughters-of-charity]

- id: ex-cathedra
  term: Ex cathedra
  topic: latin-phrases
  definition: >-
    “From the chair.” Said of the Pope when he uses his full authority as universal pastor to settle
    a question of faith or morals finally, binding the whole Church. The First Vatican Council
    taught that such definitions are infallible. They are rare; the Immaculate Conception in 1854
    and the Assumption in 1950 are the clearest examples.
  seeAlso: [infallibility, pastor-aeternus, dogma, cathedra]

- id: ex-opere-operato
  term: Ex opere operato
  topic: latin-phrases
  definition: >-
    “By the work performed.” The principle, affirmed at Trent, that a validly celebrated sacrament
    gives grace by Christ’s power, whatever the holiness of the minister. There is nothing magical
    in this: the recipient must place no obstacle, and the fruit depends on his or her dispositions
    (Catechism 1128).
  seeAlso: [ex-opere-operantis, sacrament, donatism, validity]

- id: ex-opere-operantis
  term: Ex opere operantis
  topic: latin-phrases
  definition: >-
    “By the work of the one acting.” Said of spiritual benefit that depends on a person’s faith and
    devotion, as in private prayer or in the greater or lesser fruit drawn from a sacrament.
    Sacramentals are said to work in this way through the prayer of the Church.
  seeAlso: [ex-opere-operato, sacramental, sacramental-grace]

- id: ex-nihilo
  term: Ex nihilo
  topic: latin-phrases
  aliases: [Creatio ex nihilo]
  definition: >-
    “Out of nothing.” The phrase states that God created the world freely, needing no material or
    help, so that everything other than God owes its whole being to him. The belief is voiced in 2
    Maccabees 7:28 and was defined by the Fourth Lateran Council in 1215.
  seeAlso: [creation, omnipotence, fourth-lateran-council]

- id: in-persona-christi
  term: In persona Christi
  topic: latin-phrases
  aliases: [In persona Christi Capitis]
  definition: >-
    “In the person of Christ.” By ordination a bishop or priest is enabled to act so that Christ,
    the Head of the Church, acts through him, above all in consecrating the Eucharist and forgiving
    sins. This guarantees the sacraments; it does not preserve the man from error or sin.
  seeAlso: [ministerial-priesthood, alter-christus, sacramental-character]
