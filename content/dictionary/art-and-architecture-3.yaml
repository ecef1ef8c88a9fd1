- id: iconography
  term: Iconography
  topic: art-and-architecture
  definition: >-
    The customary subjects, symbols and poses by which Christian art conveys its meaning, and the
    study of them. It explains, for example, why a man holding keys is Saint Peter. In the Eastern
    Churches the word also means the art of painting icons.
  seeAlso: [saints-attribute, icon, sacred-art]

- id: mystery-play
  term: Mystery play
  topic: art-and-architecture
  definition: >-
    A medieval drama on a biblical subject, performed in the people’s language. In English towns
    such as York and Chester, craft guilds staged whole cycles from the Creation to the Last
    Judgement, often on wagons at Corpus Christi or Whitsun. They were suppressed after the
    Reformation and revived in the twentieth century.
  seeAlso: [passion-play, corpus-christi, trope]

- id: passion-play
  term: Passion play
  topic: art-and-architecture
  definition: >-
    A drama of Christ’s suffering, death and Resurrection, usually acted by local people in Lent or
    Holy Week. The best known, at Oberammergau in Bavaria, began in 1634 after a vow made during a
    plague. The Church insists that such plays must not blame the Jewish people for his death.
  seeAlso: [mystery-play, passion-of-christ, nostra-aetate]

- id: oratorio
  term: Oratorio
  topic: art-and-architecture
  definition: >-
    A large musical work on a sacred story, for soloists, choir and orchestra, performed without
    scenery or acting and outside the liturgy. It takes its name from the prayer meetings of Saint
    Philip Neri’s Oratory in Rome. Handel’s Messiah and Haydn’s Creation are famous examples.
  seeAlso: [oratorians, sacred-music, motet]

- id: cross
  term: Cross
  topic: art-and-architecture
  aliases: [Latin cross]
  definition: >-
    The instrument of execution on which Jesus died, and the chief emblem of the Christian faith. A
    thing of shame in the Roman world, it became the sign of his love and victory, and was openly
    displayed from the fourth century. The word also means the sufferings that a disciple bears with
    him.
  seeAlso: [crucifix, sign-of-the-cross, true-cross, crucifixion]

- id: crucifix
  term: Crucifix
  topic: art-and-architecture
  aliases: [Rood]
  definition: >-
    A cross bearing the figure of Christ, which is called the corpus. One must be on or near the
    altar at Mass, and most Catholic homes have one. Early examples show him alive and reigning;
    from about the thirteenth century Western artists dwelt more on his suffering.
  seeAlso: [cross, inri, san-damiano-cross, processional-cross]

- id: celtic-cross
  term: Celtic cross
  topic: art-and-architecture
  aliases: [High cross]
  definition: >-
    A cross with a ring round the meeting of its arms. The form is best known from the tall stone
    crosses raised in Ireland and Scotland from about the eighth century, carved with interlace and
    Bible scenes, as at Monasterboice and Iona.
  seeAlso: [cross, book-of-kells, saint-brigids-cross]

- id: jerusalem-cross
  term: Jerusalem cross
  topic: art-and-architecture
  aliases: [Crusaders’ cross]
  definition: >-
    A large cross with a bar at the end of each arm and four small crosses in the angles. The five
    are often taken to represent Christ’s wounds. It was the badge of the crusader kingdom of
    Jerusalem, and is used by the Franciscans of the Holy Land.
  seeAlso: [five-wounds, order-of-the-holy-sepulchre, holy-land]

- id: tau-cross
  term: Tau cross
  topic: art-and-architecture
  aliases: [Saint Anthony’s cross]
  definition: >-
    A cross shaped like the letter T, called tau in Greek. Christians linked it with the mark set on
    the foreheads of the faithful in Ezekiel 9:4. It is an emblem of Saint Anthony the Abbot and of
    Saint Francis, who used it as his signature.
  seeAlso: [cross, franciscans, secular-franciscans]

- id: greek-cross
  term: Greek cross
  topic: art-and-architecture
  definition: >-
    A cross with four arms of equal length, as distinct from the Latin cross, whose lower arm is
    longer. It is among the oldest Christian forms, and has supplied the ground plan of many domed
    churches, including Saint Mark’s in Venice.
  seeAlso: [cross, byzantine-art, dome]

- id: san-damiano-cross
  term: San Damiano Cross
  topic: art-and-architecture
  aliases: [San Damiano Crucifix]
  definition: >-
    The painted twelfth-century crucifix before which Saint Francis was praying when, his early
    biographers relate, he heard Christ tell him to repair his house. It shows the Lord upright and
    open-eyed among witnesses of the Passion. It now hangs in the Basilica of Saint Clare in Assisi.
  seeAlso: [crucifix, franciscan-spirituality, poor-clares]

- id: chi-rho
  term: Chi-Rho
  topic: art-and-architecture
  aliases: [Chrismon]
  definition: >-
    A monogram formed from the first two letters of “Christ” in Greek, which look like X and P laid
    one over the other. Constantine placed it on his military standard, the labarum, and it has been
    common on tombs, altars and vestments ever since.
  seeAlso: [ihs, in-hoc-signo-vinces, alpha-and-omega]

- id: ihs
  term: IHS
  topic: art-and-architecture
  aliases: [JHS]
  definition: >-
    A monogram of the name of Jesus, from its first three letters in Greek. Saint Bernardine of
    Siena popularised it, surrounded by rays, and the Jesuits took it as their emblem. The reading
    Iesus Hominum Salvator, “Jesus, Saviour of mankind”, is a later interpretation.
  seeAlso: [holy-name-of-jesus, chi-rho, jesuits]

- id: inri
  term: INRI
  topic: art-and-architecture
  aliases: [Titulus crucis, Iesus Nazarenus Rex Iudaeorum]
  definition: >-
    The initials of the Latin for “Jesus of Nazareth, King of the Jews”, shown on a small placard at
    the top of a crucifix. They stand for the notice that Pilate had fixed to the cross in Hebrew,
    Latin and Greek (John 19:19-20).
  seeAlso: [crucifix, pontius-pilate, crucifixion]

- id: ichthys
  term: Ichthys
  topic: art-and-architecture
  aliases: [Ichthus, Fish symbol]
  definition: >-
    The fish, one of the earliest Christian symbols. The five letters of this Greek word for fish
    are the initials of “Jesus Christ, Son of God, Saviour”. It appears in inscriptions and catacomb
    paintings, where it can also suggest baptism and, with loaves, the Eucharist.
  seeAlso: [anchor, catacombs, chi-rho]

- id: alpha-and-omega
  term: Alpha and Omega
  topic: art-and-architecture
  definition: >-
    The first and last letters of the Greek alphabet, used in the Book of Revelation as a title of
    God and of Christ, the beginning and end of all things (Revelation 22:13). They often flank the
    cross or Chi-Rho, and are marked on the paschal candle.
  seeAlso: [paschal-candle, chi-rho, book-of-revelation]

- id: anchor
  term: Anchor
  topic: art-and-architecture
  definition: >-
    An early Christian symbol of hope, which the Letter to the Hebrews calls the anchor of the soul
    (Hebrews 6:19). It is often carved on graves in the catacombs, where its crossbar may also hint
    at the cross. It is the attribute of Saint Clement of Rome.
  seeAlso: [hope, ichthys, catacombs]

- id: pelican
  term: Pelican
  topic: art-and-architecture
  aliases: [Pelican in her piety]
  definition: >-
    A symbol of Christ’s self-giving in the Passion and the Eucharist. It comes from the old legend
    that the bird wounds its own breast to feed or revive its young with its blood. It is often
    shown on altars and tabernacle doors.
  seeAlso: [adoro-te-devote, eucharist, precious-blood]

- id: dove
  term: Dove
  topic: art-and-architecture
  definition: >-
    The usual symbol of the Holy Spirit, who came down on Jesus in this form at his baptism. With an
    olive branch it recalls the end of Noah’s flood and stands for peace. On early Christian tombs
    it represents the soul at rest.
  seeAlso: [holy-spirit, baptism-of-the-lord, noah, eucharistic-dove]

- id: lily
  term: Lily
  topic: art-and-architecture
  aliases: [Madonna lily]
  definition: >-
    In Christian art, the white flower that signifies purity and virginity. It appears in most
    paintings of the Annunciation and is carried by Saint Joseph, Saint Anthony of Padua and Saint
    Catherine of Siena, among others. Lilies also decorate churches at Easter.
  seeAlso: [annunciation, fleur-de-lis, saints-attribute]

- id: crossed-keys
  term: Crossed keys
  topic: art-and-architecture
  aliases: [Keys of Saint Peter]
  definition: >-
    The emblem of Saint Peter and the papacy, recalling Christ’s promise to give Peter the keys of
    the kingdom of heaven (Matthew 16:19). One is gold and one silver, tied with a red cord. Beneath
    the tiara they form the arms of the Holy See.
  seeAlso: [power-of-the-keys, holy-see, papal-tiara]

- id: halo
  term: Halo
  topic: art-and-architecture
  aliases: [Nimbus]
  definition: >-
    A disc or ring of light round the head of a holy person in art, signifying a share in God’s
    glory. Christians adopted it from Roman art in about the fourth century. Christ’s is usually
    marked with a cross, and a square one shows someone who was still alive when portrayed.
  seeAlso: [mandorla, saints-attribute, iconography]

- id: mandorla
  term: Mandorla
  topic: art-and-architecture
  aliases: [Aureole, Vesica piscis]
  definition: >-
    An almond-shaped frame of light surrounding the whole figure of Christ or Our Lady, named from
    the Italian for almond. It marks moments when heavenly glory breaks into view, such as the
    Transfiguration, the Ascension and the Assumption.
  seeAlso: [halo, christ-in-majesty, transfiguration]

- id: saints-attribute
  term: Saint’s attribute
  topic: art-and-architecture
  aliases: [Emblem of a saint]
  definition: >-
    An object or animal by which a saint is recognised in art, drawn from his or her life, death or
    legend. Peter has keys, Paul a sword, Catherine of Alexandria a wheel and Jerome a lion. Some
    belong to a whole class, like the martyr’s palm.
  seeAlso: [iconography, halo, patron-saint]

- id: tetramorph
  term: Tetramorph
  topic: art-and-architecture
  aliases: [Symbols of the evangelists, Four living creatures]
  definition: >-
    The four living creatures of Ezekiel 1 and Revelation 4, shown together as symbols of the
    evangelists. In the scheme made standard by Saint Jerome, the man stands for Matthew, the lion
    for Mark, the ox for Luke and the eagle for John.
  seeAlso: [evangelist, christ-in-majesty, ezekiel]

- id: instruments-of-the-passion
  term: Instruments of the Passion
  topic: art-and-architecture
  aliases: [Arma Christi]
  definition: >-
    The objects connected with Christ’s suffering, grouped in art as an aid to meditation. They
    include the cross, nails, crown of thorns, pillar, scourge, lance, sponge, dice and ladder.
    Medieval artists often set them on a shield, as the arms with which he won his victory.
  seeAlso: [passion-of-christ, man-of-sorrows, five-wounds]

- id: madonna
  term: Madonna
  topic: art-and-architecture
  aliases: [Madonna and Child]
  definition: >-
    A picture or statue of the Virgin Mary, most often with the child Jesus. The word is old Italian
    for “my lady”, and is also used of Mary herself. The earliest such images are paintings in the
    Roman catacombs.
  seeAlso: [blessed-virgin-mary, black-madonna, hodegetria, pieta]

- id: black-madonna
  term: Black Madonna
  topic: art-and-architecture
  aliases: [Black Virgin]
  definition: >-
    An image of Mary, usually with her Child, in which the faces are dark. Some were made so, while
    others have darkened through age and candle smoke. Many are the focus of great pilgrimages, as
    at Częstochowa, Montserrat, Einsiedeln and Aparecida.
  seeAlso: [madonna, czestochowa, shrine]

- id: pieta
  term: Pietà
  topic: art-and-architecture
  aliases: [Our Lady of Pity, Vesperbild]
  definition: >-
    An image of Mary holding the dead Christ on her lap after he was taken down from the cross. The
    Italian name means pity or devotion. The subject arose in Germany around 1300; the most famous
    example is the marble carved by the young Michelangelo, now in Saint Peter’s.
  seeAlso: [seven-sorrows, madonna, stabat-mater]

- id: pantocrator
  term: Pantocrator
  topic: art-and-architecture
  aliases: [Pantokrator, Christ Pantocrator]
  definition: >-
    The image of Christ as “ruler of all”, facing the viewer with his right hand raised in blessing
    and the Gospels in his left. It commonly fills the dome or apse of a Byzantine church. A
    celebrated sixth-century icon of the type is kept at Saint Catherine’s Monastery, Sinai.
  seeAlso: [icon, christ-in-majesty, byzantine-art]

- id: deesis
  term: Deesis
  topic: art-and-architecture
  aliases: [Deisis]
  definition: >-
    An image of Christ between the Virgin Mary and Saint John the Baptist, who turn to him with
    hands outstretched in prayer for humanity. The Greek word means entreaty. It often forms the
    centre of one row of an iconostasis.
  seeAlso: [iconostasis, pantocrator, intercession-of-the-saints]

- id: hodegetria
  term: Hodegetria
  topic: art-and-architecture
  aliases: [Hodigitria]
  definition: >-
    A type of icon in which Mary holds the Christ child on one arm and points to him with her other
    hand. The Greek title means “she who shows the way”. The original, venerated at Constantinople,
    was attributed by legend to Saint Luke.
  seeAlso: [eleusa, icon, our-lady-of-perpetual-help, czestochowa]

- id: eleusa
  term: Eleusa
  topic: art-and-architecture
  aliases: [Virgin of Tenderness, Eleousa]
  definition: >-
    A type of icon in which the Christ child presses his cheek against his mother’s, while her grave
    look suggests foreknowledge of his Passion. The Greek title means “showing mercy”. The
    twelfth-century Virgin of Vladimir is the best-known example.
  seeAlso: [hodegetria, icon, madonna]

- id: man-of-sorrows
  term: Man of Sorrows
  topic: art-and-architecture
  aliases: [Imago pietatis]
  definition: >-
    A devotional image of Christ, usually from the waist up, displaying the wounds of his Passion
    and often standing in the tomb. It shows no single moment of the Gospel story. Popular in the
    late Middle Ages, it takes its name from Isaiah 53:3.
  seeAlso: [suffering-servant, ecce-homo, instruments-of-the-passion]

- id: christ-in-majesty
  term: Christ in Majesty
  topic: art-and-architecture
  aliases: [Maiestas Domini, Christ in Glory]
  definition: >-
    The image of Christ enthroned as Lord of the world, blessing and holding a book, usually within
    a mandorla and surrounded by the symbols of the four evangelists. Drawn from the visions of
    Ezekiel and Revelation, it is common over Romanesque doorways and in apses.
  seeAlso: [pantocrator, mandorla, tetramorph, tympanum]

- id: jesse-tree
  term: Jesse Tree
  topic: art-and-architecture
  aliases: [Tree of Jesse]
  definition: >-
    A picture of Christ’s ancestry as a tree growing from the sleeping Jesse, father of David, with
    kings and prophets in its branches and Mary and Jesus at the top (Isaiah 11:1). The name is also
    given to an Advent custom of hanging a biblical symbol on a branch each day.
  seeAlso: [david, advent, o-antiphons, stained-glass]

- id: nativity-scene
  term: Nativity scene
  topic: art-and-architecture
  aliases: [Crib, Crèche, Manger scene, Presepio]
  definition: >-
    A set of figures showing the infant Jesus in the manger with Mary, Joseph, shepherds and
    animals, displayed in churches and homes at Christmas. The Magi are added at the Epiphany. Saint
    Francis made the custom popular by his celebration at Greccio in 1223.
  seeAlso: [nativity, christmas, magi]

- id: dance-of-death
  term: Dance of Death
  topic: art-and-architecture
  aliases: [Danse macabre]
  definition: >-
    A late medieval theme in painting and verse, in which skeletons lead away people of every rank,
    from pope and emperor to ploughman and child. It spread in the century after the Black Death, as
    a warning that all must die and should repent in time.
  seeAlso: [memento-mori, death, last-things]

- id: ecclesiastical-heraldry
  term: Ecclesiastical heraldry
  topic: art-and-architecture
  aliases: [Church heraldry]
  definition: >-
    The system of coats of arms used by clergy, dioceses and religious houses. In place of a helmet,
    a broad hat above the shield shows rank by its colour and tassels: green with six a side for a
    bishop, ten for an archbishop, and red with fifteen for a cardinal.
  seeAlso: [galero, archiepiscopal-cross, crossed-keys]

- id: maltese-cross
  term: Maltese cross
  topic: art-and-architecture
  aliases: [Eight-pointed cross]
  definition: >-
    A cross of four arms that widen from the centre and are notched at the ends, making eight
    points. White on black or red, it is the badge of the Order of Malta. The points are
    traditionally said to stand for the eight Beatitudes.
  seeAlso: [order-of-malta, cross, beatitudes]

- id: saint-andrews-cross
  term: Saint Andrew’s cross
  topic: art-and-architecture
  aliases: [Saltire, Crux decussata]
  definition: >-
    A cross in the shape of an X. Early accounts say that the apostle Andrew was crucified at Patras
    in Greece, and medieval tradition gave his cross this form. It is his attribute in art and
    appears on the flag of Scotland, whose patron he is.
  seeAlso: [cross, saints-attribute, apostle]

- id: patriarchal-cross
  term: Patriarchal cross
  topic: art-and-architecture
  aliases: [Double cross]
  definition: >-
    A cross with two horizontal bars, the shorter upper one representing the notice fixed above
    Christ’s head. Common in Byzantine art and on reliquaries of the True Cross, it is used in
    heraldry for patriarchs and archbishops. The Cross of Lorraine is closely related.
  seeAlso: [archiepiscopal-cross, inri, patriarch]

- id: saint-brigids-cross
  term: Saint Brigid’s cross
  topic: art-and-architecture
  aliases: [Brigid’s cross]
  definition: >-
    A small cross woven from rushes or straw, with a square centre and four tied arms. In Ireland it
    is made for Saint Brigid’s day, February 1, and hung in the home. Legend says that she wove the
    first while explaining the faith to a dying pagan.
  seeAlso: [celtic-cross, popular-piety, cross]

- id: triquetra
  term: Triquetra
  topic: art-and-architecture
  aliases: [Trinity knot]
  definition: >-
    A figure of three interlaced arcs drawn in one unbroken line, sometimes woven through a circle.
    It appears as an ornament in early Celtic and Norse art, and in modern times has been widely
    adopted as a symbol of the three Persons in one God.
  seeAlso: [trinity, celtic-cross, book-of-kells]

- id: fleur-de-lis
  term: Fleur-de-lis
  topic: art-and-architecture
  aliases: [Fleur-de-lys]
  definition: >-
    A stylised lily or iris of three petals bound together near the base. Long the badge of the
    kings of France, it is used in churches as an emblem of Our Lady’s purity, and its three parts
    can also suggest the Trinity.
  seeAlso: [lily, blessed-virgin-mary, ecclesiastical-heraldry]

- id: peacock
  term: Peacock
  topic: art-and-architecture
  definition: >-
    An early Christian symbol of immortality and resurrection, owing to the ancient belief that its
    flesh did not decay and to the yearly renewal of its feathers. Peacocks appear in catacombs and
    on tombs, often in pairs drinking from a vase.
  seeAlso: [catacombs, sarcophagus, resurrection-of-the-body]

- id: eye-of-providence
  term: Eye of Providence
  topic: art-and-architecture
  aliases: [All-seeing eye]
  definition: >-
    An eye within a triangle surrounded by rays, representing the watchful care of the Triune God.
    It appears in Christian art from the Renaissance and is common in Baroque churches. Its use on
    the Great Seal of the United States and by Freemasons came later.
  seeAlso: [providence, trinity, omniscience]

- id: doom-painting
  term: Doom painting
  topic: art-and-architecture
  aliases: [Doom]
  definition: >-
    A medieval English wall painting of the Last Judgement, usually over the chancel arch, facing
    the people. Christ sits above the dead rising from their graves, with heaven on his right and
    the mouth of hell on his left. “Doom” is the old word for judgement.
  seeAlso: [last-judgement, rood-screen, fresco]
