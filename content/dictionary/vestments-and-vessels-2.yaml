- id: papal-tiara
  term: Papal tiara
  topic: vestments-and-vessels
  aliases: [Triregnum, Triple crown, Tiara]
  definition: >-
    The tall, rounded headdress encircled by three crowns with which popes were formerly crowned.
    Saint Paul VI, the last to receive it, laid his on the altar of Saint Peter’s in 1964 as a gift
    for the poor. It still appears on the Vatican flag.
  seeAlso: [pope, crossed-keys, mitre]

- id: fishermans-ring
  term: Fisherman’s Ring
  topic: vestments-and-vessels
  aliases: [Ring of the Fisherman, Piscatory ring]
  definition: >-
    The ring given to a pope at the start of his ministry, bearing his name and an image of Saint
    Peter, traditionally shown fishing. It was once used to seal papal briefs. When the pontificate
    ends it is defaced or destroyed.
  seeAlso: [pope, papal-brief, camerlengo, episcopal-ring]

- id: fanon
  term: Fanon
  topic: vestments-and-vessels
  aliases: [Papal fanon]
  definition: >-
    A circular double cape of white silk with gold and red stripes, worn over the chasuble by the
    pope at solemn Mass. It developed from the amice. Rarely seen since the Second Vatican Council,
    it was used on a few occasions by Benedict XVI.
  seeAlso: [papal-mass, amice, pallium]

- id: camauro
  term: Camauro
  topic: vestments-and-vessels
  definition: >-
    A cap of red velvet or wool edged with white fur, worn by popes in cold weather outside the
    liturgy. Familiar from Renaissance portraits, it was revived by Saint John XXIII and briefly by
    Benedict XVI.
  seeAlso: [pope, zucchetto, mozzetta]

- id: papal-ferula
  term: Papal ferula
  topic: vestments-and-vessels
  aliases: [Ferula]
  definition: >-
    The pope’s pastoral staff, which is topped by a cross or crucifix where other bishops have a
    crook. The best known is the silver one made by Lello Scorzelli for Saint Paul VI and carried
    round the world by Saint John Paul II.
  seeAlso: [crosier, pope, pontificals]

- id: sedia-gestatoria
  term: Sedia gestatoria
  topic: vestments-and-vessels
  aliases: [Gestatorial chair]
  definition: >-
    A portable throne on which the pope was carried shoulder-high by twelve bearers in solemn
    processions, so that the crowds could see him. Blessed John Paul I was the last to use it, in
    1978. An open vehicle now serves the purpose.
  seeAlso: [pope, papal-tiara, papal-audience]

- id: habit
  term: Habit
  topic: vestments-and-vessels
  aliases: [Religious habit]
  definition: >-
    The distinctive clothing of a religious institute, worn as a sign of consecration and a witness
    to poverty. It often consists of a tunic, belt or cord, and scapular, with a hood or veil. Each
    institute’s own law lays down its form and use.
  seeAlso: [clothing, scapular, religious-veil, cowl]

- id: cowl
  term: Cowl
  topic: vestments-and-vessels
  aliases: [Cuculla]
  definition: >-
    The full, long-sleeved outer robe, usually hooded, that monks and many nuns wear over the habit
    in choir. It is normally given at solemn profession, and is black for most Benedictines and
    white for Cistercians. The word is also used loosely for the hood alone.
  seeAlso: [habit, monk, solemn-vows]

- id: religious-veil
  term: Religious veil
  topic: vestments-and-vessels
  aliases: [Veil]
  definition: >-
    The head covering worn by nuns and many sisters as a sign of belonging to Christ, derived from
    the veil of a Roman bride. Novices commonly wear white and the professed black. “To take the
    veil” is an old expression for entering religious life.
  seeAlso: [habit, wimple, clothing, consecrated-virgin]

- id: wimple
  term: Wimple
  topic: vestments-and-vessels
  definition: >-
    A linen cloth wrapped round the head, cheeks and neck so as to frame the face, and worn beneath
    a veil. It was the ordinary dress of married women in the Middle Ages. Nuns kept it when
    fashions changed, and some communities still do.
  seeAlso: [religious-veil, guimpe, habit]

- id: scapular
  term: Scapular
  topic: vestments-and-vessels
  definition: >-
    A long strip of cloth with an opening for the head, hanging in front and behind as part of many
    religious habits. It began as a work apron and came to signify Christ’s yoke. Lay people wear
    small versions, two pieces of cloth joined by cords, as a sign of devotion.
  seeAlso: [brown-scapular, habit, third-order, sacramental]

- id: mantilla
  term: Mantilla
  topic: vestments-and-vessels
  aliases: [Chapel veil]
  definition: >-
    A lace or silk veil, Spanish in origin, worn over the head by some women in church. The Code of
    Canon Law of 1917 required women to cover their heads at worship. The present Code has no such
    rule, and the practice is a matter of personal choice.
  seeAlso: [religious-veil, devotion, traditional-latin-mass]

- id: cornette
  term: Cornette
  topic: vestments-and-vessels
  aliases: [Cornet]
  definition: >-
    A large starched white headdress with wing-like sides, best known as that of the Daughters of
    Charity. It developed from the everyday headwear of French countrywomen in the seventeenth
    century. The sisters exchanged it for a simpler head covering in 1964.
  seeAlso: [daughters-of-charity, religious-veil, wimple]

- id: papal-mantum
  term: Papal mantum
  topic: vestments-and-vessels
  aliases: [Mantum]
  definition: >-
    A very long cope, red or white, reserved to the pope. In the Middle Ages, clothing the newly
    elected pope in it was a principal sign of his taking office. It passed out of regular use under
    Saint Paul VI.
  seeAlso: [cope, papal-tiara, fanon]

- id: rabat
  term: Rabat
  topic: vestments-and-vessels
  aliases: [Clerical stock]
  definition: >-
    A backless shirt-front, usually black, attached to a clerical collar and worn under a jacket or
    cassock. The word also means the pair of bands formerly worn at the throat by French clergy, and
    in white by the De La Salle Brothers.
  seeAlso: [clerical-collar, cassock, de-la-salle-brothers]

- id: almuce
  term: Almuce
  topic: vestments-and-vessels
  aliases: [Amess]
  definition: >-
    A hooded shoulder cape made of fur or lined with it, worn by medieval canons against the cold
    during long services. It became a badge of their rank, often simply carried over the left arm,
    and survives in a few cathedral chapters.
  seeAlso: [canon, cathedral-chapter, mozzetta]

- id: guimpe
  term: Guimpe
  topic: vestments-and-vessels
  definition: >-
    A broad collar of white cloth, often starched, that covers the neck, shoulders and upper chest
    in the traditional habit of many nuns and sisters. Most communities gave it up when habits were
    simplified in the 1960s.
  seeAlso: [wimple, habit, religious-veil]

- id: hair-shirt
  term: Hair shirt
  topic: vestments-and-vessels
  aliases: [Cilice]
  definition: >-
    A rough garment of goat’s hair or similar cloth, worn next to the skin as a penance. It descends
    from the sackcloth of the Bible; Saints Thomas Becket and Thomas More each wore one. Spiritual
    writers warn against taking up such austerities without a director’s guidance.
  seeAlso: [mortification, penance, asceticism]

- id: rationale
  term: Rationale
  topic: vestments-and-vessels
  aliases: [Superhumeral]
  definition: >-
    An ornamental shoulder collar worn over the chasuble by certain bishops, chiefly in medieval
    Germany, and inspired by the vesture of the Jewish high priest. It is purely an honour. A few
    sees retain it, among them Eichstätt, Paderborn and Kraków.
  seeAlso: [pallium, ephod, pontificals]

- id: sacred-vessels
  term: Sacred vessels
  topic: vestments-and-vessels
  definition: >-
    The containers that hold the Body and Blood of Christ, chiefly the chalice, paten, ciborium, pyx
    and monstrance. They are blessed and kept for worship alone. They should be of precious metal,
    or of another worthy material that does not easily break or decay.
  seeAlso: [chalice, paten, ciborium, monstrance]

- id: chalice
  term: Chalice
  topic: vestments-and-vessels
  definition: >-
    The cup in which wine is consecrated at Mass and becomes the Blood of Christ. Its bowl must not
    absorb liquid, and if made of a metal less precious than gold is normally gilded inside. A new
    priest is handed a chalice and paten at his ordination.
  seeAlso: [paten, precious-blood, purificator, pall]

- id: paten
  term: Paten
  topic: vestments-and-vessels
  definition: >-
    The small plate or shallow dish that holds the bread to be consecrated at Mass, especially the
    priest’s host. It is usually of gilded metal and made to match the chalice. Larger ones can hold
    the hosts for the people as well.
  seeAlso: [chalice, host, ciborium, diskos]

- id: ciborium
  term: Ciborium
  topic: vestments-and-vessels
  definition: >-
    A cup or bowl with a lid, used to hold consecrated hosts for the people’s Communion and to keep
    them in the tabernacle. It often resembles a covered chalice. In architecture the same word
    means a canopy on columns over an altar.
  seeAlso: [tabernacle, pyx, ciborium-veil, baldachin]

- id: pyx
  term: Pyx
  topic: vestments-and-vessels
  aliases: [Pix]
  definition: >-
    A small round case, usually of metal and about the size of a pocket watch, in which the
    Eucharist is taken to the sick and housebound. It is commonly carried in a pouch hung from the
    neck. The name comes from the Greek for a box.
  seeAlso: [communion-of-the-sick, burse, viaticum]

- id: monstrance
  term: Monstrance
  topic: vestments-and-vessels
  aliases: [Ostensorium, Ostensory]
  definition: >-
    A vessel with a window in which the consecrated host is displayed for adoration, Benediction and
    processions. It stands on a stem and is often shaped like a sun with rays. It came into use with
    the feast of Corpus Christi, and is named from the Latin for “to show”.
  seeAlso: [lunette, exposition, benediction, humeral-veil]

- id: lunette
  term: Lunette
  topic: vestments-and-vessels
  aliases: [Luna, Lunula]
  definition: >-
    The crescent-shaped clip or round glass case that holds the consecrated host upright in a
    monstrance. It can be taken out with the host inside and kept in the tabernacle. The name means
    “little moon”.
  seeAlso: [monstrance, custodia, exposition]

- id: custodia
  term: Custodia
  topic: vestments-and-vessels
  aliases: [Standing pyx]
  definition: >-
    A round metal case, often on a foot, in which the lunette and its host are kept in the
    tabernacle between times of exposition. In Spanish the word means a monstrance, including the
    great tower-shaped ones carried at Corpus Christi in Toledo and Seville.
  seeAlso: [lunette, monstrance, tabernacle]

- id: cruets
  term: Cruets
  topic: vestments-and-vessels
  aliases: [Cruet]
  definition: >-
    The two small jugs that hold the wine and water for Mass. They are usually of glass, so that the
    contents can be seen. Metal ones are often marked V and A, for the Latin vinum and aqua.
  seeAlso: [credence-table, altar-wine, mingling-of-water-and-wine]

- id: flagon
  term: Flagon
  topic: vestments-and-vessels
  definition: >-
    A large jug in which wine is brought to the altar when many people are to receive from the
    chalice. The wine is poured into chalices at the preparation of the gifts, since the Precious
    Blood is not to be poured from one vessel to another after the consecration.
  seeAlso: [cruets, chalice, communion-under-both-kinds]

- id: ewer
  term: Ewer
  topic: vestments-and-vessels
  definition: >-
    A jug used with a basin for washing the celebrant’s hands at Mass, and after anointing or giving
    ashes. A server pours the water and offers a towel. A larger one is used for the washing of feet
    on Holy Thursday.
  seeAlso: [lavabo, finger-towel, washing-of-feet]

- id: communion-plate
  term: Communion plate
  topic: vestments-and-vessels
  aliases: [Communion paten]
  definition: >-
    A flat metal plate, often with a handle, held under the chin or hands of those receiving
    Communion, to catch the host or any fragment that falls. It is usually held by a server and is
    purified afterwards with the other vessels.
  seeAlso: [paten, communion-cloth, intinction]

- id: ablution-cup
  term: Ablution cup
  topic: vestments-and-vessels
  aliases: [Ablution bowl]
  definition: >-
    A small covered bowl of water kept near the tabernacle or on the credence table. Those who have
    given Communion dip their fingers in it to remove any particles of the host. The water is later
    poured into the sacrarium.
  seeAlso: [ablutions, sacrarium, purificator]

- id: oil-stock
  term: Oil stock
  topic: vestments-and-vessels
  definition: >-
    A small metal container in which a priest carries holy oil, usually soaked into cotton wool.
    Some have three sections that screw together, each marked with initials for chrism, the oil of
    catechumens or the oil of the sick.
  seeAlso: [holy-oils, ambry, anointing-of-the-sick]

- id: thurible
  term: Thurible
  topic: vestments-and-vessels
  aliases: [Censer]
  definition: >-
    A metal vessel with a pierced lid, hung on chains, in which incense is burned on charcoal. It is
    swung towards the person or thing being honoured, such as the altar, the Gospel book, the people
    or the Blessed Sacrament.
  seeAlso: [incense, incense-boat, thurifer]

- id: incense
  term: Incense
  topic: vestments-and-vessels
  aliases: [Frankincense]
  definition: >-
    Grains of fragrant resin burned in worship as a sign of reverence and of prayer rising to God
    (Psalm 141:2; Revelation 8:3-4). It may be used at any Mass, and is customary at Benediction, in
    processions and at funerals, where it honours the body of the baptised.
  seeAlso: [thurible, incense-boat, thurifer]

- id: incense-boat
  term: Incense boat
  topic: vestments-and-vessels
  aliases: [Navicula, Boat]
  definition: >-
    The small lidded container, traditionally shaped like a ship, that holds incense before it is
    burned. The celebrant spoons grains from it on to the charcoal in the thurible. It is carried by
    the thurifer or by a young server alongside.
  seeAlso: [incense, thurible, thurifer]

- id: aspergillum
  term: Aspergillum
  topic: vestments-and-vessels
  aliases: [Aspergill, Holy water sprinkler]
  definition: >-
    The instrument used to sprinkle holy water. It may be a brush or a rod ending in a hollow,
    perforated ball, and a leafy sprig can serve as well. The name comes from the Latin for “to
    sprinkle”.
  seeAlso: [aspersorium, asperges, holy-water]

- id: aspersorium
  term: Aspersorium
  topic: vestments-and-vessels
  aliases: [Holy water bucket, Situla]
  definition: >-
    The small bucket with a handle in which holy water is carried for sprinkling. A server holds it
    beside the priest, who dips the aspergillum into it as he blesses people, objects or a coffin.
  seeAlso: [aspergillum, holy-water, holy-water-stoup]

- id: baptismal-shell
  term: Baptismal shell
  topic: vestments-and-vessels
  definition: >-
    A scallop shell, or a metal scoop in that shape, used to pour water over the head in baptism.
    Its use is a matter of custom. Artists often show John the Baptist holding one, and the shell
    has become an emblem of the sacrament.
  seeAlso: [affusion, baptism, baptismal-font]

- id: reliquary
  term: Reliquary
  topic: vestments-and-vessels
  definition: >-
    A container in which relics are kept and shown for veneration. It may be a small locket, a stand
    with a window, a casket, or a likeness of the part of the body inside. The relic is normally
    sealed in and accompanied by a certificate of authenticity.
  seeAlso: [relic, shrine, true-cross]

- id: pax-brede
  term: Pax brede
  topic: vestments-and-vessels
  aliases: [Pax board, Osculatory]
  definition: >-
    A small tablet of metal, ivory or wood, with a sacred image in front and a handle behind. From
    the thirteenth century it was kissed by the priest at Mass and then offered to others to kiss,
    as a way of passing the peace. It is now rarely used.
  seeAlso: [sign-of-peace, sarum-use]

- id: altar-linens
  term: Altar linens
  topic: vestments-and-vessels
  definition: >-
    The white cloths used at the altar for Mass: the altar cloth, corporal, purificator, pall and
    finger towel. Those that may have touched the Eucharist are rinsed before laundering, and the
    water is poured into the sacrarium or on to the ground.
  seeAlso: [altar-cloth, corporal, purificator, sacrarium]
