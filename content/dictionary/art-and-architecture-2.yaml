- id: rose-window
  term: Rose window
  topic: art-and-architecture
  aliases: [Wheel window]
  definition: >-
    A large circular window whose stone tracery spreads from the centre like petals, usually set in
    the west front or a transept of a Gothic church. Christ or Our Lady often occupies the middle.
    Those of Chartres and Notre-Dame in Paris are celebrated.
  seeAlso: [stained-glass, gothic, transept]

- id: stained-glass
  term: Stained glass
  topic: art-and-architecture
  definition: >-
    Coloured glass, often with painted detail, joined by strips of lead to make pictures or patterns
    in a window. The art reached its height in the twelfth and thirteenth centuries, filling
    churches with scenes from Scripture and the saints’ lives, and was widely revived in the
    nineteenth.
  seeAlso: [rose-window, gothic, jesse-tree]

- id: labyrinth
  term: Labyrinth
  topic: art-and-architecture
  definition: >-
    A single winding path leading to a centre, laid in the floor of some medieval cathedrals, most
    famously Chartres. Unlike a maze it has no dead ends. Its original purpose is uncertain; the
    idea that walking it replaced a pilgrimage to Jerusalem is recorded only much later.
  seeAlso: [pilgrimage, gothic, nave]

- id: altar
  term: Altar
  topic: art-and-architecture
  definition: >-
    The table at which Mass is celebrated, where Christ’s sacrifice becomes present and his people
    are fed. It is the centre of the church and a symbol of Christ, and so is anointed, kissed and
    incensed. A fixed altar normally has a top of natural stone.
  seeAlso: [mensa, mass, altar-stone, kissing-the-altar]

- id: high-altar
  term: High altar
  topic: art-and-architecture
  aliases: [Main altar]
  definition: >-
    The principal altar of a church that has several, traditionally raised on steps at the far end
    of the sanctuary and backed by a reredos. Where a free-standing altar has since been added, the
    name is often still used for the older one behind it.
  seeAlso: [altar, side-altar, reredos]

- id: side-altar
  term: Side altar
  topic: art-and-architecture
  definition: >-
    A lesser altar in an aisle or chapel, usually dedicated to Our Lady or a saint. Such altars
    multiplied in the Middle Ages, when many priests in one church each said a daily Mass. New
    churches are normally built with a single altar, signifying one Christ and one Eucharist.
  seeAlso: [high-altar, lady-chapel, chantry]

- id: altar-stone
  term: Altar stone
  topic: art-and-architecture
  definition: >-
    A small consecrated slab, marked with five crosses and enclosing relics of martyrs, which was
    formerly required for Mass on any altar that was not itself consecrated. It was set into the
    table or carried by travelling priests. Present law no longer requires one.
  seeAlso: [altar, mensa, relic]

- id: mensa
  term: Mensa
  topic: art-and-architecture
  aliases: [Altar table]
  definition: >-
    The flat top of an altar, from the Latin for a table. In a fixed altar it is traditionally a
    single slab of natural stone, often carved with five crosses, and the bishop anoints it with
    chrism at its dedication.
  seeAlso: [altar, altar-stone, dedication-of-a-church]

- id: altar-rail
  term: Altar rail
  topic: art-and-architecture
  aliases: [Communion rail]
  definition: >-
    A low barrier of wood, stone or metal between the sanctuary and the nave, at which people kneel
    for Communion. Rails became common from the sixteenth century. Many were removed after the
    Second Vatican Council, though no universal law required it, and some churches still use them.
  seeAlso: [sanctuary, communion-cloth, rood-screen]

- id: baldachin
  term: Baldachin
  topic: art-and-architecture
  aliases: [Baldacchino, Baldaquin]
  definition: >-
    A canopy of honour over an altar or throne, standing on columns or hung from above. The name
    comes from an Italian word for Baghdad, the source of a rich silk. The most famous is Bernini’s
    bronze canopy over the papal altar in Saint Peter’s.
  seeAlso: [high-altar, ciborium, saint-peters-basilica]

- id: reredos
  term: Reredos
  topic: art-and-architecture
  aliases: [Altarpiece, Retable, Retablo]
  definition: >-
    A painted or carved screen or panel rising behind an altar, showing Christ, the saints or the
    mystery to which the altar is dedicated. It may be a single picture, a set of folding panels or,
    as often in Spain, a gilded structure filling the whole wall.
  seeAlso: [triptych, predella, dossal, high-altar]

- id: predella
  term: Predella
  topic: art-and-architecture
  aliases: [Footpace]
  definition: >-
    The strip of small paintings or carvings along the base of an altarpiece, often telling stories
    from the lives of the saints shown above. The word also means the platform at the top of the
    altar steps, on which the priest stands.
  seeAlso: [reredos, triptych, gradine]

- id: gradine
  term: Gradine
  topic: art-and-architecture
  aliases: [Gradin, Altar ledge]
  definition: >-
    A step-like shelf at the back of an altar, on which the cross, candlesticks, flowers and
    reliquaries are placed. Gradines became common from about the sixteenth century on altars built
    against a wall or reredos.
  seeAlso: [high-altar, reredos, altar-candles]

- id: tabernacle
  term: Tabernacle
  topic: art-and-architecture
  definition: >-
    The fixed, solid, locked container in which the Blessed Sacrament is kept, in a prominent place
    in the sanctuary or in a chapel suited to prayer. A lamp burns beside it, and Catholics
    genuflect towards it. The name, meaning “tent”, recalls God’s dwelling among the Israelites in
    the desert.
  seeAlso: [reservation-of-the-eucharist, sanctuary-lamp, genuflection, tent-of-meeting]

- id: ambo
  term: Ambo
  topic: art-and-architecture
  aliases: [Ambon]
  definition: >-
    The fixed, raised desk from which the readings, psalm and Gospel are proclaimed. The homily and
    the Prayer of the Faithful may also be given there. It is kept for God’s word as the altar is
    for the Eucharist, so notices and song-leading belong elsewhere.
  seeAlso: [liturgy-of-the-word, lectern, pulpit]

- id: pulpit
  term: Pulpit
  topic: art-and-architecture
  definition: >-
    A raised, enclosed platform for preaching, often set partway down the nave and topped by a
    sounding board to carry the voice. Pulpits spread with the preaching of the friars in the later
    Middle Ages. The homily is now usually given from the ambo or the chair.
  seeAlso: [ambo, homily, mendicant-orders]

- id: cathedra
  term: Cathedra
  topic: art-and-architecture
  aliases: [Bishop’s throne, Bishop’s chair]
  definition: >-
    The bishop’s chair in his cathedral, the sign of his authority to teach and govern the diocese.
    A new bishop is led to it at his installation. A priest who celebrates Mass in the cathedral
    uses a different seat.
  seeAlso: [cathedral, ex-cathedra, chair-of-saint-peter, presiders-chair]

- id: presiders-chair
  term: Presider’s chair
  topic: art-and-architecture
  aliases: [Celebrant’s chair, Presidential chair]
  definition: >-
    The seat in the sanctuary from which the priest leads the opening and closing rites of Mass and
    listens to the readings. It signifies his office of presiding over the assembly and guiding its
    prayer, and should not look like a throne.
  seeAlso: [celebrant, cathedra, sedilia]

- id: sedilia
  term: Sedilia
  topic: art-and-architecture
  definition: >-
    Seats for the priest and his assistants, traditionally three, for celebrant, deacon and
    subdeacon. In medieval churches they were often recessed into the south wall of the chancel
    under carved canopies. The word is Latin for “seats”.
  seeAlso: [presiders-chair, high-mass, sanctuary]

- id: choir-stalls
  term: Choir stalls
  topic: art-and-architecture
  definition: >-
    Rows of fixed seats facing each other across the choir of a cathedral or monastic church, from
    which the community sings the Office. The arrangement suits the chanting of psalms by two sides
    in turn. Many are richly carved and canopied.
  seeAlso: [choir, misericord, psalmody]

- id: misericord
  term: Misericord
  topic: art-and-architecture
  definition: >-
    A small ledge on the underside of a hinged choir seat, on which a monk or canon could lean while
    standing through long services. The name comes from the Latin for mercy. The brackets beneath
    are often carved with animals, fables or comic scenes of daily life.
  seeAlso: [choir-stalls, gargoyle, liturgy-of-the-hours]

- id: pew
  term: Pew
  topic: art-and-architecture
  definition: >-
    A long bench with a back, usually fitted with a kneeler, for the congregation. For many
    centuries people stood or knelt on the open floor, as they still do in many Eastern churches.
    Fixed seating spread in the West from the late Middle Ages.
  seeAlso: [nave, kneeling, prie-dieu]

- id: rood-screen
  term: Rood screen
  topic: art-and-architecture
  aliases: [Chancel screen, Jubé]
  definition: >-
    An openwork partition of wood or stone between the nave and chancel of a medieval church. Above
    it stood the rood, a large crucifix flanked by Our Lady and Saint John. In England nearly all
    the roods were destroyed at the Reformation, though many screens remain.
  seeAlso: [crucifix, iconostasis, altar-rail, doom-painting]

- id: baptismal-font
  term: Baptismal font
  topic: art-and-architecture
  aliases: [Font]
  definition: >-
    The basin or pool, commonly of stone, at which baptism is given. Every parish church is to have
    one. It often stands near the entrance, because baptism is the way into the Church, and outside
    Eastertide the paschal candle is kept beside it.
  seeAlso: [baptistery, baptism, baptismal-water, paschal-candle]

- id: holy-water-stoup
  term: Holy water stoup
  topic: art-and-architecture
  aliases: [Stoup, Holy water font]
  definition: >-
    A small basin of holy water at the door of a church. People dip their fingers in it and make the
    sign of the cross as they enter, in memory of their baptism. Smaller ones hang by the door in
    many Catholic homes.
  seeAlso: [holy-water, sign-of-the-cross, narthex]

- id: confessional
  term: Confessional
  topic: art-and-architecture
  aliases: [Reconciliation room, Confession box]
  definition: >-
    The booth or small room in which confessions are heard. Churches are to provide one with a fixed
    grille, so that penitents who wish can remain unseen (canon 964); many also allow confession
    face to face. Saint Charles Borromeo promoted the familiar box in the sixteenth century.
  seeAlso: [sacrament-of-penance, confessor, seal-of-confession]

- id: ambry
  term: Ambry
  topic: art-and-architecture
  aliases: [Aumbry]
  definition: >-
    A cupboard or wall recess in which the holy oils are kept, usually in the sanctuary or near the
    font. Modern ones often have glass doors. In medieval churches ambries also held vessels and
    books, and sometimes the Blessed Sacrament.
  seeAlso: [holy-oils, oil-stock, baptistery]

- id: sacrarium
  term: Sacrarium
  topic: art-and-architecture
  aliases: [Piscina]
  definition: >-
    A special sink, usually in the sacristy, that drains directly into the earth. It receives water
    used for rinsing sacred vessels and linens, and old holy water. The Precious Blood must never be
    poured into it. Its medieval forerunner was a basin in the wall beside the altar.
  seeAlso: [sacristy, altar-linens, ablution-cup]

- id: consecration-crosses
  term: Consecration crosses
  topic: art-and-architecture
  aliases: [Dedication crosses]
  definition: >-
    The twelve crosses, or sometimes four, on the inside walls of a church that mark where the
    bishop anointed it with chrism at its dedication. The number twelve recalls the apostles. A
    candle is fixed by each and is customarily lit on the anniversary.
  seeAlso: [dedication-of-a-church, chrism, new-jerusalem]

- id: confessio
  term: Confessio
  topic: art-and-architecture
  definition: >-
    The tomb of a martyr beneath an altar, or the sunken area in front from which pilgrims can see
    and approach it. The name refers to the martyr’s confession of faith. The best known is that of
    Saint Peter in the Vatican Basilica.
  seeAlso: [crypt, martyr, saint-peters-basilica]

- id: lychgate
  term: Lychgate
  topic: art-and-architecture
  aliases: [Lichgate]
  definition: >-
    A roofed gateway at the entrance to a churchyard, found especially in England and Wales. Bearers
    rested the dead under it while they waited for the priest to begin the funeral. “Lych” is an Old
    English word for a corpse.
  seeAlso: [cemetery, funeral-rites]

- id: lectern
  term: Lectern
  topic: art-and-architecture
  definition: >-
    A stand with a sloping top that holds a book for reading or singing. Older ones are often made
    in the form of a brass eagle. The word is loosely used for the ambo, but strictly means a
    simpler, movable stand such as a cantor uses.
  seeAlso: [ambo, pulpit, cantor]

- id: choir-loft
  term: Choir loft
  topic: art-and-architecture
  aliases: [Organ loft]
  definition: >-
    A gallery for the singers and organ, usually over the main entrance at the back of a church.
    Such galleries became common from the Baroque period. Newer churches often place the choir at
    floor level, to show that it is part of the congregation.
  seeAlso: [choir, pipe-organ, choir-stalls]

- id: hagioscope
  term: Hagioscope
  topic: art-and-architecture
  aliases: [Squint]
  definition: >-
    A slanting opening cut through an inside wall or pier of a medieval church, giving a view of the
    high altar from an aisle or side chapel. It enabled those placed there to see the elevation of
    the host.
  seeAlso: [elevation, high-altar, anchorite]

- id: easter-sepulchre
  term: Easter sepulchre
  topic: art-and-architecture
  aliases: [Easter sepulcher]
  definition: >-
    A recess, tomb or wooden chest on the north side of the chancel in medieval English churches. A
    cross and the consecrated host were laid in it on Good Friday, watched over, and brought out in
    triumph on Easter morning. A similar custom continues in Poland and neighbouring countries.
  seeAlso: [good-friday, sarum-use, altar-of-repose]

- id: sarcophagus
  term: Sarcophagus
  topic: art-and-architecture
  definition: >-
    A stone coffin, often carved and meant to stand above ground. Christian examples from the third
    and fourth centuries are among the earliest Christian sculpture. They favour scenes of rescue
    from death, such as Jonah, Daniel among the lions and the raising of Lazarus.
  seeAlso: [catacombs, ossuary, good-shepherd]

- id: sacred-art
  term: Sacred art
  topic: art-and-architecture
  aliases: [Liturgical art]
  definition: >-
    Art made for worship and prayer, which seeks to reflect the beauty of God and the mysteries of
    faith. The Church holds that Christ may be portrayed because he truly became man, and that
    honour paid to an image passes to the person shown. She has adopted no one style as her own.
  seeAlso: [veneration-of-images, iconography, second-council-of-nicaea, via-pulchritudinis]

- id: byzantine-art
  term: Byzantine art
  topic: art-and-architecture
  definition: >-
    The art of the Eastern Roman Empire, centred on Constantinople until 1453, and of the lands it
    influenced. It is known for domed churches, mosaics and icons, whose solemn figures on gold
    grounds suggest the world of heaven. Hagia Sophia and the churches of Ravenna are among its
    monuments.
  seeAlso: [icon, mosaic, pantocrator, iconoclasm]

- id: romanesque
  term: Romanesque
  topic: art-and-architecture
  aliases: [Norman architecture]
  definition: >-
    The style of Western church building in the eleventh and twelfth centuries, with round arches,
    thick walls, small windows and vigorous carving on doorways and capitals. It spread with the
    monasteries and along the pilgrim roads. In England it is called Norman, and Durham Cathedral is
    a great example.
  seeAlso: [gothic, tympanum, vault]

- id: gothic
  term: Gothic
  topic: art-and-architecture
  aliases: [Gothic architecture]
  definition: >-
    The style of architecture that arose near Paris in about 1140 and prevailed in Europe until the
    sixteenth century. Pointed arches, rib vaults and flying buttresses made possible very tall
    churches filled with coloured light, such as Chartres and Amiens. The name was a later term of
    scorn.
  seeAlso: [flying-buttress, stained-glass, romanesque, gothic-revival]

- id: renaissance-art
  term: Renaissance art
  topic: art-and-architecture
  definition: >-
    The art of the fifteenth and sixteenth centuries, beginning in Italy, which drew on classical
    models, perspective and close study of the human body. Much of it was made for churches,
    including the works of Fra Angelico, Leonardo, Raphael and Michelangelo.
  seeAlso: [sistine-chapel, fresco, pieta, baroque]

- id: baroque
  term: Baroque
  topic: art-and-architecture
  definition: >-
    The dramatic style of art and architecture that spread from Rome in the seventeenth century. It
    used movement, light and splendour to stir the heart to faith, and served the Catholic renewal
    after the Council of Trent. Bernini, Caravaggio and Rubens were among its masters, and
    missionaries carried it round the world.
  seeAlso: [counter-reformation, rococo, baldachin]

- id: rococo
  term: Rococo
  topic: art-and-architecture
  definition: >-
    A light and playful development of the Baroque in the eighteenth century, marked by white and
    gold, pale colours and curling, shell-like ornament. It began in French houses, but its finest
    churches are in southern Germany and Austria, such as the pilgrimage church of the Wies.
  seeAlso: [baroque, fresco, sacred-art]

- id: gothic-revival
  term: Gothic Revival
  topic: art-and-architecture
  aliases: [Neo-Gothic]
  definition: >-
    The return to medieval Gothic forms that dominated much nineteenth-century church building. Its
    English champion, the Catholic convert Augustus Pugin, held it to be the truly Christian style.
    Saint Patrick’s Cathedral in New York and countless parish churches belong to it.
  seeAlso: [gothic, stained-glass, oxford-movement]

- id: fresco
  term: Fresco
  topic: art-and-architecture
  definition: >-
    A wall painting made on fresh, damp plaster, so that the colours become part of the surface as
    it dries. The artist must finish a section each day. Giotto’s scenes in the Scrovegni Chapel at
    Padua and Michelangelo’s Sistine ceiling were painted in this way.
  seeAlso: [sistine-chapel, renaissance-art, mosaic]

- id: mosaic
  term: Mosaic
  topic: art-and-architecture
  definition: >-
    A picture or pattern made of small cubes of coloured stone or glass set in mortar. From the
    fourth century Christians used it on the walls and apses of churches, often with gold
    backgrounds that catch the light. Rome, Ravenna, Venice and Monreale have splendid examples.
  seeAlso: [byzantine-art, apse, saint-mary-major]

- id: triptych
  term: Triptych
  topic: art-and-architecture
  definition: >-
    A painting or carving in three panels, the outer two often hinged to close over the centre.
    Large ones served as altarpieces, opened on feast days, and small ones for prayer at home or on
    journeys. A work with more panels is a polyptych.
  seeAlso: [reredos, predella, icon]

- id: illuminated-manuscript
  term: Illuminated manuscript
  topic: art-and-architecture
  definition: >-
    A handwritten book decorated with gold and colours, in its initials, borders and pictures.
    Gospel books, psalters and Books of Hours were the kinds most often so adorned. They were made
    at first chiefly in monasteries, and from the thirteenth century increasingly in town workshops.
  seeAlso: [scriptorium, book-of-kells, book-of-hours]

- id: book-of-hours
  term: Book of Hours
  topic: art-and-architecture
  aliases: [Primer]
  definition: >-
    A prayer book for lay people, very popular from the thirteenth century to the sixteenth. Built
    round the Little Office of Our Lady, it usually added a calendar, the penitential psalms, a
    litany and the Office of the Dead. Many copies were beautifully illustrated.
  seeAlso: [little-office-of-our-lady, illuminated-manuscript, penitential-psalms]

- id: book-of-kells
  term: Book of Kells
  topic: art-and-architecture
  definition: >-
    A Latin manuscript of the four Gospels, made in about 800 by monks of Saint Columba’s community,
    on Iona or at Kells in Ireland. It is famous for the intricacy of its ornament, above all the
    Chi-Rho page. It is kept at Trinity College, Dublin.
  seeAlso: [illuminated-manuscript, chi-rho, celtic-cross]
