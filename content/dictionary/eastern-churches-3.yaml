- id: octoechos
  term: Octoechos
  topic: eastern-churches
  aliases: [Oktoechos, Book of Eight Tones]
  definition: >-
    The Byzantine system of eight musical tones, and the book of hymns arranged by them. Each tone
    has its own texts and melodies and governs one week, so that the cycle repeats every eight
    weeks. Tradition associates it with Saint John Damascene.
  seeAlso: [troparion, church-modes, typikon]

- id: triodion
  term: Triodion
  topic: eastern-churches
  aliases: [Lenten Triodion]
  definition: >-
    The Byzantine service book for the ten weeks before Easter, covering the preparatory Sundays,
    Great Lent and Holy Week. It is so named because its weekday canons at Matins have only three
    odes. The season itself goes by the same name.
  seeAlso: [great-lent, pentecostarion, forgiveness-sunday]

- id: pentecostarion
  term: Pentecostarion
  topic: eastern-churches
  aliases: [Flowery Triodion]
  definition: >-
    The Byzantine book of hymns for the Easter season, used from Easter night until the Sunday of
    All Saints, a week after Pentecost. Its Sundays recall, among others, Saint Thomas, the
    myrrh-bearing women and the Samaritan woman.
  seeAlso: [triodion, bright-week, eastertide]

- id: synaxarion
  term: Synaxarion
  topic: eastern-churches
  aliases: [Synaxarium]
  definition: >-
    An Eastern collection of short lives of the saints and explanations of feasts, arranged by the
    days of the year. The day’s entry is appointed for Matins in the Byzantine Rite, while the Copts
    read theirs during the Eucharist.
  seeAlso: [roman-martyrology, menaion, hagiography]

- id: great-lent
  term: Great Lent
  topic: eastern-churches
  aliases: [Great Fast]
  definition: >-
    The Byzantine fast of forty days, running from the Monday seven weeks before Easter to the
    Friday before Palm Sunday, with Holy Week following. The traditional rule excludes meat, eggs
    and dairy foods throughout. Each Eastern Catholic Church sets its own minimum.
  seeAlso: [lent, forgiveness-sunday, liturgy-of-the-presanctified-gifts, triodion]

- id: forgiveness-sunday
  term: Forgiveness Sunday
  topic: eastern-churches
  aliases: [Cheesefare Sunday]
  definition: >-
    The last day before Great Lent in the Byzantine calendar, and traditionally the last for eating
    dairy foods. Its hymns recall Adam’s expulsion from paradise. At Vespers clergy and people bow
    to one another in turn and ask pardon.
  seeAlso: [great-lent, forgiveness, triodion]

- id: sunday-of-orthodoxy
  term: Sunday of Orthodoxy
  topic: eastern-churches
  aliases: [Triumph of Orthodoxy]
  definition: >-
    The first Sunday of Great Lent, on which Byzantine Christians, both Catholic and Orthodox,
    celebrate the restoration of the holy images in 843 after the iconoclast controversy. Clergy and
    people carry icons in procession.
  seeAlso: [iconoclasm, icon, second-council-of-nicaea]

- id: lazarus-saturday
  term: Lazarus Saturday
  topic: eastern-churches
  definition: >-
    The day before Palm Sunday, when the Byzantine Churches celebrate Christ’s raising of Lazarus,
    told in John 11. Standing between Great Lent and Holy Week, it is kept joyfully as a pledge of
    the resurrection of all.
  seeAlso: [palm-sunday, great-lent, bethany]

- id: bright-week
  term: Bright Week
  topic: eastern-churches
  aliases: [Renewal Week]
  definition: >-
    The week beginning on Easter Sunday in the Byzantine Rite, kept as one continuous feast day. The
    doors of the iconostasis stand open throughout, there is no fasting, and the services repeat the
    hymns of Easter night.
  seeAlso: [easter, octave, royal-doors, paschal-greeting]

- id: paschal-greeting
  term: Paschal greeting
  topic: eastern-churches
  aliases: [Easter greeting, Christos anesti]
  definition: >-
    The exchange with which Eastern Christians greet one another during the Easter season. One says
    “Christ is risen”, and the other answers “Indeed he is risen”. It is used in church and in daily
    life, often with three kisses.
  seeAlso: [easter, bright-week, resurrection-of-christ]

- id: nativity-fast
  term: Nativity Fast
  topic: eastern-churches
  aliases: [Philip’s Fast, Christmas Fast]
  definition: >-
    The Byzantine season of preparation for Christmas, traditionally lasting forty days from
    November 15. It is also called Philip’s Fast because it follows that apostle’s feast. It is
    milder than Great Lent, and some Eastern Catholic Churches have shortened it.
  seeAlso: [advent, great-lent, christmas]

- id: twelve-great-feasts
  term: Twelve Great Feasts
  topic: eastern-churches
  definition: >-
    The chief Byzantine feasts after Easter, which stands above them all. They are the Nativity of
    Mary, the Exaltation of the Cross, Mary’s Entry into the Temple, Christmas, Theophany, the
    Meeting of the Lord, the Annunciation, Palm Sunday, the Ascension, Pentecost, the
    Transfiguration and the Dormition.
  seeAlso: [theophany, dormition, transfiguration, exaltation-of-the-holy-cross]

- id: theophany
  term: Theophany
  topic: eastern-churches
  definition: >-
    The Eastern feast of January 6, celebrating Christ’s baptism in the Jordan, where the Father’s
    voice and the Spirit’s descent made the Trinity known. Water is solemnly blessed, often at a
    river, and priests then visit homes with it. More generally the word means any visible
    manifestation of God.
  seeAlso: [epiphany, baptism-of-the-lord, twelve-great-feasts, house-blessing]

- id: dormition
  term: Dormition
  topic: eastern-churches
  definition: >-
    The feast of Mary’s “falling asleep”, kept in the East on August 15, in the Byzantine Rite after
    a fortnight’s fast. It celebrates the same mystery as the Assumption, dwelling on her peaceful
    death before she was raised to glory. Its icon shows the apostles round her bier and Christ
    holding her soul like an infant.
  seeAlso: [assumption, twelve-great-feasts, paraklesis]

- id: protection-of-the-mother-of-god
  term: Protection of the Mother of God
  topic: eastern-churches
  aliases: [Pokrov]
  definition: >-
    A Byzantine feast of Mary’s intercession, kept on October 1 and especially dear to the Slavic
    Churches. It rests on the story that Andrew, a holy fool, saw her spread her veil over the
    people in the Blachernae church at Constantinople.
  seeAlso: [mother-of-god, holy-fool, sub-tuum-praesidium]

- id: synaxis
  term: Synaxis
  topic: eastern-churches
  definition: >-
    A Greek word for a gathering, especially for worship. In the Byzantine calendar it names a
    celebration, often on the day after a great feast, of someone who had a part in it: the Mother
    of God on December 26, for example, and Saint John the Baptist on January 7.
  seeAlso: [liturgical-assembly, synaxarion, theophany]

- id: icon
  term: Icon
  topic: eastern-churches
  aliases: [Ikon]
  definition: >-
    A sacred image of Christ, Mary, a saint or a feast, usually painted on wood according to
    traditional patterns. Eastern Christians honour icons with kisses, lamps and incense. The Second
    Council of Nicaea taught that such honour passes to the person shown, adoration belonging to God
    alone. Christ can be portrayed because he truly became man.
  seeAlso: [veneration-of-images, iconostasis, second-council-of-nicaea, pantocrator]

- id: iconostasis
  term: Iconostasis
  topic: eastern-churches
  aliases: [Icon screen, Iconostas]
  definition: >-
    The screen of icons that stands between the sanctuary and the nave of a Byzantine church,
    marking the meeting of heaven and earth. It has three doorways. As the people face it, Christ is
    to the right of the central doors and the Mother of God to the left.
  seeAlso: [icon, royal-doors, rood-screen, deesis]

- id: royal-doors
  term: Royal doors
  topic: eastern-churches
  aliases: [Holy doors of the iconostasis, Beautiful Gate]
  definition: >-
    The central pair of doors in an iconostasis, opening directly before the altar and usually
    painted with the Annunciation and the four evangelists. Only clergy pass through them, at set
    moments, as when bringing out the Gospel or Holy Communion.
  seeAlso: [iconostasis, great-entrance, bright-week]

- id: antimension
  term: Antimension
  topic: eastern-churches
  aliases: [Antimins]
  definition: >-
    A cloth bearing a picture of Christ’s burial, usually with a relic sewn in, on which the
    Byzantine Eucharist is celebrated. Consecrated and signed by the bishop, it shows that the
    priest acts with his authority, and can serve where there is no consecrated altar.
  seeAlso: [corporal, altar-stone, relic]

- id: diskos
  term: Diskos
  topic: eastern-churches
  aliases: [Discos]
  definition: >-
    The Byzantine counterpart of the paten: a metal plate, usually standing on a foot. It holds the
    Lamb, the bread to be consecrated, together with the particles that commemorate the saints, the
    living and the dead.
  seeAlso: [paten, asterisk, proskomedia]

- id: asterisk
  term: Asterisk
  topic: eastern-churches
  aliases: [Asteriskos]
  definition: >-
    A frame of two crossed metal arches placed on the diskos to keep the veil from touching the
    bread in the Byzantine Liturgy. Its name means “little star”, and it recalls the star that stood
    over the child at Bethlehem.
  seeAlso: [diskos, proskomedia, sacred-vessels]

- id: communion-spoon
  term: Communion spoon
  topic: eastern-churches
  aliases: [Liturgical spoon, Labis]
  definition: >-
    The long spoon with which most Byzantine priests give Communion, placing in the mouth a particle
    of the Lord’s Body steeped in his Blood. Its Greek name means “tongs”, after those with which
    the seraph brought a burning coal to Isaiah’s lips.
  seeAlso: [intinction, communion-under-both-kinds, divine-liturgy]

- id: ripidion
  term: Ripidion
  topic: eastern-churches
  aliases: [Liturgical fan, Hexapterygon]
  definition: >-
    A ceremonial fan used in Eastern worship, usually a metal disc on a pole bearing the image of a
    six-winged seraph. First used to keep insects from the gifts, fans are now carried in
    processions as a sign of the angels’ presence.
  seeAlso: [seraphim, great-entrance, deacon]

- id: epitaphios
  term: Epitaphios
  topic: eastern-churches
  aliases: [Plashchanitsa]
  definition: >-
    A large embroidered or painted cloth showing Christ laid out for burial. On Good Friday in
    Byzantine churches it is placed on a tomb decked with flowers, venerated by the people and
    carried in procession.
  seeAlso: [good-friday, holy-saturday, antimension]

- id: tetrapod
  term: Tetrapod
  topic: eastern-churches
  definition: >-
    A small table standing in the nave of many Byzantine churches, holding a cross and the icon of
    the feast for people to venerate as they enter. Baptisms, weddings and memorial services take
    place before it. The name means “four-footed”.
  seeAlso: [icon, iconostasis, mystery-of-crowning]

- id: sticharion
  term: Sticharion
  topic: eastern-churches
  aliases: [Stikhar]
  definition: >-
    The long, sleeved tunic that is the basic Byzantine vestment, recalling the robe of baptism.
    Priests and bishops wear a light one under their other vestments, like an alb. Deacons and
    servers wear a richer one as an outer garment.
  seeAlso: [alb, dalmatic, orarion]

- id: epitrachelion
  term: Epitrachelion
  topic: eastern-churches
  aliases: [Epitrakhil]
  definition: >-
    The stole of a Byzantine priest, worn round the neck with its two halves joined down the front.
    He puts it on for every service, and commonly lays its end on the penitent’s head when giving
    absolution.
  seeAlso: [stole, orarion, phelonion]

- id: orarion
  term: Orarion
  topic: eastern-churches
  aliases: [Orar]
  definition: >-
    The long, narrow stole of a Byzantine deacon, worn over the left shoulder. He lifts one end as
    he leads the litanies, and before Communion binds it crosswise about himself. Tradition likens
    it to an angel’s wings.
  seeAlso: [stole, deacon, ektenia]

- id: phelonion
  term: Phelonion
  topic: eastern-churches
  aliases: [Phelon]
  definition: >-
    The outer vestment of a Byzantine priest, which shares its origin with the Western chasuble. It
    is a full, sleeveless cape, long at the back and shortened in front to leave the hands free.
  seeAlso: [chasuble, sakkos, epitrachelion]

- id: sakkos
  term: Sakkos
  topic: eastern-churches
  aliases: [Saccos]
  definition: >-
    The rich, wide-sleeved tunic that a Byzantine bishop wears in place of the priest’s phelonion.
    Probably derived from imperial dress, it resembles a dalmatic and is fastened at the sides,
    often with small bells.
  seeAlso: [phelonion, omophorion, dalmatic]

- id: omophorion
  term: Omophorion
  topic: eastern-churches
  aliases: [Omophor]
  definition: >-
    The broad band, marked with crosses, worn about the shoulders by every Byzantine bishop. Related
    to the Western pallium, it stands for the lost sheep carried home by the Good Shepherd. To be
    “under his omophorion” is to be in a bishop’s care.
  seeAlso: [pallium, sakkos, good-shepherd]

- id: klobuk
  term: Klobuk
  topic: eastern-churches
  definition: >-
    The headdress of Byzantine monks, nuns and bishops: a stiff, brimless hat covered by a veil that
    falls over the shoulders and back. It is usually black, though some metropolitans and patriarchs
    wear white.
  seeAlso: [habit, cowl, hieromonk]

- id: engolpion
  term: Engolpion
  topic: eastern-churches
  aliases: [Encolpion, Panagia medallion]
  definition: >-
    A medallion worn on a chain over the breast by Eastern bishops as a sign of office. It usually
    bears an icon of the Mother of God, and is then also called a panagia, from her title
    “All-holy”.
  seeAlso: [pectoral-cross, icon, omophorion]

- id: theosis
  term: Theosis
  topic: eastern-churches
  aliases: [Deification, Divinisation, Divinization]
  definition: >-
    The transformation by which a human being comes to share in God’s own life through grace, as 2
    Peter 1:4 promises. The person remains a creature while being made like God, as iron glows in
    fire. It is the work of the Holy Spirit through the sacraments, prayer and love. Central to
    Eastern theology, it is the faith of the West also (Catechism 460).
  seeAlso: [sanctifying-grace, divine-adoption, divine-energies, incarnation]

- id: hesychasm
  term: Hesychasm
  topic: eastern-churches
  definition: >-
    An Eastern tradition of contemplative prayer that seeks inner stillness, in Greek hesychia,
    through watchfulness over one’s thoughts and constant calling on the name of Jesus. Rooted in
    the desert monks, it flourished on Mount Athos and was defended by Gregory Palamas in the
    fourteenth century.
  seeAlso: [jesus-prayer, philokalia, divine-energies, mount-athos]

- id: jesus-prayer
  term: Jesus Prayer
  topic: eastern-churches
  aliases: [Prayer of the heart]
  definition: >-
    The invocation “Lord Jesus Christ, Son of God, have mercy on me, a sinner”, repeated quietly and
    attentively as a way of praying at all times. It joins the cry of the blind man at Jericho to
    that of the tax collector in the Temple. It comes from the monks of the East.
  seeAlso: [prayer-rope, hesychasm, holy-name-of-jesus, aspiration]

- id: prayer-rope
  term: Prayer rope
  topic: eastern-churches
  aliases: [Chotki, Komboskini]
  definition: >-
    A loop of knots, usually of black wool and ending in a cross, on which Eastern Christians count
    repetitions of the Jesus Prayer. It commonly has thirty-three, fifty or a hundred knots. Monks
    and nuns receive one at their profession.
  seeAlso: [jesus-prayer, rosary, metany]

- id: philokalia
  term: Philokalia
  topic: eastern-churches
  definition: >-
    An anthology of Greek writings on prayer and the guarding of the heart, dating from the fourth
    to the fifteenth century. Compiled by Nicodemus of the Holy Mountain and Macarius of Corinth, it
    was published at Venice in 1782. The title means “love of the beautiful”.
  seeAlso: [hesychasm, jesus-prayer, spiritual-reading]

- id: apophatic-theology
  term: Apophatic theology
  topic: eastern-churches
  aliases: [Negative theology, Via negativa]
  definition: >-
    The way of speaking about God by saying what he is not, since he surpasses every word and idea:
    he is uncreated, unlimited, incomprehensible. It balances affirmative, or cataphatic, theology.
    Especially prized in the East, it also shaped Saint Thomas Aquinas and Saint John of the Cross.
  seeAlso: [transcendence, analogy-of-being, cloud-of-unknowing]

- id: divine-energies
  term: Divine energies
  topic: eastern-churches
  aliases: [Essence and energies, Palamism]
  definition: >-
    In Byzantine theology, God himself as he acts and gives himself to creatures, distinguished from
    his essence, which no creature can comprehend. Gregory Palamas developed the distinction in the
    fourteenth century. The Orthodox and many Eastern Catholics hold it; the Catholic Church has not
    defined it, and theologians discuss how it accords with God’s simplicity.
  seeAlso: [theosis, hesychasm, divine-simplicity]
