- id: cathedral
  term: Cathedral
  topic: art-and-architecture
  definition: >-
    The principal church of a diocese, so called because it contains the bishop’s chair, or
    cathedra. There he presides on the great feasts, ordains and blesses the holy oils. The title
    has nothing to do with size, and some cathedrals are quite modest buildings.
  seeAlso: [cathedra, diocese, basilica, cathedral-chapter]

- id: basilica
  term: Basilica
  topic: art-and-architecture
  aliases: [Minor basilica, Major basilica]
  definition: >-
    A church given this title of honour by the pope for its history or importance as a place of
    worship. Four in Rome are major basilicas; all others are minor. In architecture the word means
    a long hall with aisles and an apse, a plan that Christians borrowed from Roman public
    buildings.
  seeAlso: [lateran-basilica, saint-peters-basilica, cathedral, ombrellino]

- id: chapel
  term: Chapel
  topic: art-and-architecture
  definition: >-
    A place of worship smaller than a parish church or serving an institution, such as a school or
    hospital; also a part of a larger church with its own altar. The word comes from the shrine in
    which the Frankish kings kept the cloak (cappella) of Saint Martin.
  seeAlso: [oratory, lady-chapel, chaplain]

- id: oratory
  term: Oratory
  topic: art-and-architecture
  definition: >-
    In canon law, a place of worship that serves one community, such as a convent or college, and is
    opened by leave of the ordinary (canon 1223). It differs from a church, which all the faithful
    have a right to attend. The name also belongs to the houses and churches of Saint Philip Neri’s
    congregation.
  seeAlso: [chapel, oratorians, sacred-place]

- id: shrine
  term: Shrine
  topic: art-and-architecture
  definition: >-
    A goal of pilgrimage, usually a church, that draws people because of a relic, image or event and
    has been recognised by the local ordinary. It may be diocesan, national or international. The
    word is also used for a saint’s tomb or any small place of devotion.
  seeAlso: [pilgrimage, relic, lourdes, home-altar]

- id: collegiate-church
  term: Collegiate church
  topic: art-and-architecture
  definition: >-
    A church served by a chapter, or college, of canons who celebrate the liturgy together, but
    which is not a bishop’s seat. Many were founded in the Middle Ages, and most of these lost their
    chapters at the Reformation or after the French Revolution.
  seeAlso: [canon, cathedral-chapter, minster]

- id: minster
  term: Minster
  topic: art-and-architecture
  definition: >-
    An old English title for a church that began as a monastery or as the home of clergy serving a
    wide district. It comes from the Latin monasterium. It survives at York, Beverley and elsewhere,
    and in place names such as Westminster.
  seeAlso: [collegiate-church, monastery, cathedral]

- id: chantry
  term: Chantry
  topic: art-and-architecture
  aliases: [Chantry chapel]
  definition: >-
    A medieval endowment that paid a priest to offer Masses for the souls of the founder and others,
    or the chapel built for the purpose. Chantry priests often kept schools as well. In England the
    chantries were suppressed under Acts of 1545 and 1547.
  seeAlso: [prayer-for-the-dead, pious-foundation, chapel]

- id: lady-chapel
  term: Lady chapel
  topic: art-and-architecture
  definition: >-
    A chapel dedicated to the Blessed Virgin Mary within a larger church. In medieval English
    cathedrals it was often built at the east end, behind the high altar, and a Mass in her honour
    was sung there every day.
  seeAlso: [chapel, blessed-virgin-mary, side-altar]

- id: house-church
  term: House church
  topic: art-and-architecture
  aliases: [Domus ecclesiae]
  definition: >-
    A private home in which the first Christians met for the Eucharist, as they did at that of
    Prisca and Aquila (Romans 16:3-5), or a house later converted for worship. The earliest
    identified example, at Dura-Europos in Syria, dates from about 240.
  seeAlso: [titular-church, domestic-church, basilica]

- id: catacombs
  term: Catacombs
  topic: art-and-architecture
  aliases: [Catacomb]
  definition: >-
    Underground cemeteries of galleries and burial niches, especially those dug by Christians
    outside Rome from the late second century to the fifth. They hold martyrs’ tombs and some of the
    earliest Christian art. The idea that Christians lived in them to hide from persecution is a
    legend.
  seeAlso: [martyr, cemetery, orans, sarcophagus]

- id: crypt
  term: Crypt
  topic: art-and-architecture
  aliases: [Undercroft]
  definition: >-
    A vaulted room beneath the floor of a church, usually under the sanctuary, used as a chapel or
    burial place. Many were built so that pilgrims could come close to a saint’s tomb. The name
    comes from the Greek for “hidden”.
  seeAlso: [confessio, vault, relic]

- id: baptistery
  term: Baptistery
  topic: art-and-architecture
  aliases: [Baptistry]
  definition: >-
    The building or part of a church that contains the font and is set apart for baptism. Early ones
    often stood separately, as at the Lateran and Ravenna. Many have eight sides, signifying the
    “eighth day” of the Resurrection and the new creation.
  seeAlso: [baptismal-font, baptism, lateran-basilica]

- id: cemetery
  term: Cemetery
  topic: art-and-architecture
  aliases: [Graveyard, Churchyard]
  definition: >-
    Ground set apart for burying the dead. The name, from the Greek for a sleeping place, expresses
    the hope of resurrection. A blessed Catholic cemetery is a sacred place; when a Catholic is
    buried elsewhere, the individual grave is blessed.
  seeAlso: [committal, sacred-place, columbarium, resurrection-of-the-body]

- id: columbarium
  term: Columbarium
  topic: art-and-architecture
  definition: >-
    A wall or room with niches for urns holding the ashes of the dead, named from the Latin for a
    dovecote. One in a cemetery or church meets the Church’s requirement that ashes be laid in a
    sacred place and not scattered.
  seeAlso: [cremation, cemetery, committal]

- id: ossuary
  term: Ossuary
  topic: art-and-architecture
  aliases: [Charnel house]
  definition: >-
    A box, room or building for the bones of the dead. Jews in the time of Christ gathered bones
    into small stone chests about a year after burial. In Christian Europe, bones from crowded
    churchyards were moved to chapels where people prayed for the departed.
  seeAlso: [cemetery, memento-mori, sarcophagus]

- id: grotto
  term: Grotto
  topic: art-and-architecture
  definition: >-
    A natural or artificial cave used as a shrine. The cave honoured as Christ’s birthplace at
    Bethlehem is one. Most of those in parish grounds copy the grotto of Massabielle at Lourdes,
    where Saint Bernadette saw Our Lady in 1858.
  seeAlso: [lourdes, shrine, bethlehem]

- id: rectory
  term: Rectory
  topic: art-and-architecture
  aliases: [Presbytery, Parochial house]
  definition: >-
    The house in which the priests of a parish live, usually beside the church and often containing
    the parish office. This is the common American term; in Britain it is generally called the
    presbytery, and in Ireland the parochial house.
  seeAlso: [parish-priest, parish, rector]

- id: cloister
  term: Cloister
  topic: art-and-architecture
  aliases: [Cloisters]
  definition: >-
    A covered walk round an open square, linking the church with the other main buildings of a
    monastery or cathedral. It was used for reading and processions as well as for passage. By
    extension the word means the enclosure, or monastic life itself.
  seeAlso: [monastery, enclosure, chapter-house, refectory]

- id: chapter-house
  term: Chapter house
  topic: art-and-architecture
  aliases: [Chapter room]
  definition: >-
    The room in which a monastic community or the canons of a cathedral meet for business,
    instruction and elections. It usually opens off the cloister. The name comes from the monks’
    custom of hearing a chapter of their Rule read there each day.
  seeAlso: [cloister, cathedral-chapter, chapter-of-faults]

- id: refectory
  term: Refectory
  topic: art-and-architecture
  definition: >-
    The dining hall of a monastery, convent or seminary. In monastic houses meals are commonly eaten
    in silence while one member reads aloud, as Saint Benedict directed. Leonardo’s Last Supper was
    painted for the refectory of a Dominican priory in Milan.
  seeAlso: [monastery, cloister, rule-of-saint-benedict]

- id: scriptorium
  term: Scriptorium
  topic: art-and-architecture
  definition: >-
    The place in a medieval monastery where books were copied and decorated by hand. Through such
    work Scripture, the Fathers and most surviving Latin literature were handed down until the
    invention of printing.
  seeAlso: [illuminated-manuscript, monastery, codex]

- id: saint-peters-basilica
  term: Saint Peter’s Basilica
  topic: art-and-architecture
  aliases: [Vatican Basilica]
  definition: >-
    The great church in the Vatican, built over the place venerated since early times as the apostle
    Peter’s tomb. Constantine’s basilica was replaced between 1506 and 1626 by the present one, the
    work of Bramante, Michelangelo, Maderno and others. Most papal ceremonies take place there,
    though it is not the pope’s cathedral.
  seeAlso: [lateran-basilica, vatican-city, confessio, baldachin]

- id: lateran-basilica
  term: Lateran Basilica
  topic: art-and-architecture
  aliases: [Saint John Lateran]
  definition: >-
    The cathedral of the pope as Bishop of Rome, honoured as the mother of all churches. Founded by
    Constantine, it is dedicated to Christ the Saviour and to Saints John the Baptist and John the
    Evangelist. The whole Roman Rite keeps the feast of its dedication on November 9.
  seeAlso: [basilica, cathedral, scala-sancta, fourth-lateran-council]

- id: saint-mary-major
  term: Saint Mary Major
  topic: art-and-architecture
  aliases: [Santa Maria Maggiore, Liberian Basilica]
  definition: >-
    Rome’s chief church of Our Lady and one of its four major basilicas, dedicated by Sixtus III
    soon after the Council of Ephesus of 431. It has fifth-century mosaics and the icon Salus Populi
    Romani. Legend says that an August snowfall marked out the site.
  seeAlso: [basilica, mother-of-god, council-of-ephesus]

- id: saint-paul-outside-the-walls
  term: Saint Paul Outside the Walls
  topic: art-and-architecture
  aliases: [San Paolo fuori le Mura]
  definition: >-
    The major basilica built over the tomb of Saint Paul, on the road from Rome to Ostia. The
    fourth-century church was largely destroyed by fire in 1823 and rebuilt on the same plan. It is
    served by Benedictine monks and displays mosaic portraits of all the popes.
  seeAlso: [basilica, saint-peters-basilica, holy-door]

- id: sistine-chapel
  term: Sistine Chapel
  topic: art-and-architecture
  definition: >-
    The principal chapel of the Vatican palace, where the cardinals meet to elect a pope. It is
    named after Sixtus IV, who had it built. Michelangelo painted its ceiling with scenes from
    Genesis between 1508 and 1512, and finished the Last Judgement on the altar wall in 1541.
  seeAlso: [conclave, fresco, renaissance-art]

- id: church-of-the-holy-sepulchre
  term: Church of the Holy Sepulchre
  topic: art-and-architecture
  aliases: [Church of the Holy Sepulcher, Church of the Resurrection]
  definition: >-
    The church in Jerusalem that encloses the traditional sites of Calvary and Christ’s tomb.
    Constantine’s buildings were dedicated in 335, and much of the present structure is the
    crusaders’ work. Greek Orthodox, Franciscans and Armenians are its chief custodians, and Copts,
    Ethiopians and Syriac Christians also worship there.
  seeAlso: [calvary, empty-tomb, holy-land, order-of-the-holy-sepulchre]

- id: scala-sancta
  term: Scala Sancta
  topic: art-and-architecture
  aliases: [Holy Stairs, Scala Santa]
  definition: >-
    A flight of twenty-eight marble steps near the Lateran in Rome, which pilgrims climb on their
    knees in memory of the Passion. According to medieval legend they are the stairs of Pilate’s
    headquarters, trodden by Jesus and brought from Jerusalem by Saint Helena.
  seeAlso: [lateran-basilica, pontius-pilate, pilgrimage]

- id: nave
  term: Nave
  topic: art-and-architecture
  definition: >-
    The main body of a church, between the entrance and the sanctuary, where the congregation
    gathers. The name comes from the Latin for a ship, an ancient image of the Church carrying her
    people to safety.
  seeAlso: [aisle, sanctuary, narthex, transept]

- id: aisle
  term: Aisle
  topic: art-and-architecture
  definition: >-
    A part of a church that runs alongside the nave, divided from it by a row of columns and usually
    having a lower roof. The word comes from the Latin for a wing. In everyday speech it also means
    any passage between the pews.
  seeAlso: [nave, clerestory, ambulatory]

- id: narthex
  term: Narthex
  topic: art-and-architecture
  aliases: [Vestibule]
  definition: >-
    The porch or entrance hall of a church, between the outer doors and the nave. In early times it
    was the place of catechumens and penitents. The opening rites of baptisms, weddings and funerals
    often take place there.
  seeAlso: [nave, atrium, holy-water-stoup]

- id: atrium
  term: Atrium
  topic: art-and-architecture
  definition: >-
    An open courtyard surrounded by colonnades in front of an early Christian basilica, usually with
    a fountain at which people washed before entering. Old Saint Peter’s had one, and examples can
    be seen at San Clemente in Rome and Sant’Ambrogio in Milan.
  seeAlso: [narthex, basilica, cloister]

- id: transept
  term: Transept
  topic: art-and-architecture
  definition: >-
    The part of a cross-shaped church that runs at right angles to the nave and forms the arms of
    the cross. Its two ends are called the north and south transepts, and often contain side altars
    or doors.
  seeAlso: [crossing, nave, side-altar]

- id: crossing
  term: Crossing
  topic: art-and-architecture
  definition: >-
    The space in a cross-shaped church where the nave, transepts and eastern arm meet. It is often
    crowned by a tower, spire or dome resting on four great piers. In many older churches the main
    altar now stands there.
  seeAlso: [transept, nave, dome]

- id: apse
  term: Apse
  topic: art-and-architecture
  definition: >-
    A semicircular or many-sided recess, usually vaulted, at the sanctuary end of a church. In early
    basilicas it held the bishop’s chair and benches for his priests, and its half-dome was often
    covered with a mosaic of Christ.
  seeAlso: [sanctuary, basilica, ambulatory, mosaic]

- id: ambulatory
  term: Ambulatory
  topic: art-and-architecture
  definition: >-
    A passage that curves behind the high altar of a large church, continuing the side aisles round
    the apse. Chapels often open off it. It allowed processions and pilgrims to circulate and visit
    relics without disturbing the services in the choir.
  seeAlso: [apse, aisle, lady-chapel]

- id: sanctuary
  term: Sanctuary
  topic: art-and-architecture
  aliases: [Chancel]
  definition: >-
    The part of a church in which the altar, ambo and priest’s chair stand, usually marked off by
    steps or by richer decoration. In older buildings it forms the far end of the chancel. The word
    can also mean a shrine or any holy place.
  seeAlso: [altar, ambo, altar-rail, right-of-sanctuary]

- id: sacristy
  term: Sacristy
  topic: art-and-architecture
  aliases: [Vestry]
  definition: >-
    The room in which vestments, vessels and liturgical books are kept, and where the clergy and
    servers prepare and vest. It is usually next to the sanctuary or near the main door, and is in
    the care of the sacristan.
  seeAlso: [sacristan, sacrarium, vestments]

- id: clerestory
  term: Clerestory
  topic: art-and-architecture
  aliases: [Clearstory]
  definition: >-
    The upper part of the walls of a nave, rising above the aisle roofs and pierced with windows
    that light the centre of the church. Gothic builders enlarged it until it was nearly all glass.
    The word is pronounced “clear storey”.
  seeAlso: [nave, triforium, flying-buttress]

- id: triforium
  term: Triforium
  topic: art-and-architecture
  definition: >-
    A shallow arcaded passage in the wall of a large medieval church, above the main arches and
    below the clerestory windows. It usually lies at the level of the aisle roofs, and so is often
    unlit.
  seeAlso: [clerestory, aisle, gothic]

- id: vault
  term: Vault
  topic: art-and-architecture
  aliases: [Vaulting]
  definition: >-
    An arched ceiling of stone or brick. A barrel vault is shaped like a tunnel; a groin vault is
    formed where two of these cross; and a rib vault, typical of Gothic churches, has a framework of
    slender arches. The word also means an underground burial chamber.
  seeAlso: [romanesque, gothic, flying-buttress, crypt]

- id: dome
  term: Dome
  topic: art-and-architecture
  aliases: [Cupola]
  definition: >-
    A rounded roof on a circular or many-sided base, often set over the centre of a church as an
    image of heaven. Famous examples include those of Hagia Sophia in Istanbul, Florence Cathedral
    and Saint Peter’s in Rome.
  seeAlso: [crossing, pantocrator, saint-peters-basilica]

- id: flying-buttress
  term: Flying buttress
  topic: art-and-architecture
  definition: >-
    An arch or half-arch outside a church that carries the outward thrust of a high vault across to
    a heavy pier. Developed in the twelfth century, it let Gothic builders raise thinner, taller
    walls with far larger windows, as at Notre-Dame in Paris.
  seeAlso: [gothic, vault, clerestory]

- id: spire
  term: Spire
  topic: art-and-architecture
  definition: >-
    A tall, tapering structure of stone or timber on top of a church tower or roof. It makes the
    church visible from afar and draws the eye towards heaven. A tower and its spire together are
    called a steeple.
  seeAlso: [bell-tower, gothic, crossing]

- id: bell-tower
  term: Bell tower
  topic: art-and-architecture
  aliases: [Campanile, Belfry]
  definition: >-
    A tower in which a church’s bells are hung, high enough for their sound to carry. It may be part
    of the building or stand apart, as is common in Italy, where the Leaning Tower of Pisa is the
    best-known example.
  seeAlso: [church-bells, spire, angelus]

- id: church-bells
  term: Church bells
  topic: art-and-architecture
  definition: >-
    Bells rung to call people to worship, to mark the Angelus, to celebrate weddings and feasts, and
    to toll for the dead. In use since the early Middle Ages, they are solemnly blessed and often
    given saints’ names, in a rite once popularly called their baptism.
  seeAlso: [bell-tower, angelus, altar-bell]

- id: tympanum
  term: Tympanum
  topic: art-and-architecture
  definition: >-
    The space between the lintel of a doorway and the arch above it. In Romanesque and Gothic
    churches it is often filled with sculpture, typically Christ in glory or the Last Judgement, as
    at Autun, Conques and Chartres.
  seeAlso: [romanesque, christ-in-majesty, last-judgement]

- id: gargoyle
  term: Gargoyle
  topic: art-and-architecture
  definition: >-
    A projecting spout, carved as a beast or monster, that throws rainwater clear of a church’s
    walls. The name comes from an old French word for the throat. Similar carvings that carry no
    water are properly called grotesques.
  seeAlso: [gothic, flying-buttress, misericord]

- id: cornerstone
  term: Cornerstone
  topic: art-and-architecture
  aliases: [Foundation stone]
  definition: >-
    A stone, usually marked with a cross and the date, that is blessed and laid when the building of
    a church begins. It represents Christ, whom Scripture calls the cornerstone on which God’s
    household is built (Ephesians 2:20).
  seeAlso: [dedication-of-a-church, church, blessing]
