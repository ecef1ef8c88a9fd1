- id: vestments
  term: Vestments
  topic: vestments-and-vessels
  aliases: [Sacred vestments]
  definition: >-
    The special garments worn by ministers in the liturgy, which show each one’s office and add to
    the beauty of the rite. Most descend from the ordinary dress of the late Roman world. At Mass a
    priest wears alb, stole and chasuble, and a deacon alb, stole and dalmatic.
  seeAlso: [alb, stole, chasuble, liturgical-colours]

- id: liturgical-colours
  term: Liturgical colours
  topic: vestments-and-vessels
  aliases: [Liturgical colors]
  definition: >-
    The colours of vestments that mark the day or season. In the Roman Rite white is for Christmas,
    Easter and saints who were not martyrs; red for the Passion, Pentecost, apostles and martyrs;
    green for Ordinary Time; violet for Advent and Lent. Rose is allowed on two Sundays, and
    funerals use violet, black or, in some countries, white.
  seeAlso: [vestments, liturgical-year, gaudete-sunday, laetare-sunday]

- id: alb
  term: Alb
  topic: vestments-and-vessels
  definition: >-
    A white, ankle-length robe with sleeves, the basic vestment common to ordained and lay
    ministers. Any other vestments go over it. It comes from the Roman tunic, takes its name from
    the Latin for white, and recalls the garment received at baptism.
  seeAlso: [amice, cincture, baptismal-garment, surplice]

- id: amice
  term: Amice
  topic: vestments-and-vessels
  definition: >-
    A rectangle of white linen with two long tapes, put round the neck and shoulders before the alb.
    It is needed whenever the alb does not cover the ordinary collar. Its vesting prayer likens it
    to the helmet of salvation.
  seeAlso: [alb, vesting-prayers, cincture]

- id: cincture
  term: Cincture
  topic: vestments-and-vessels
  aliases: [Girdle]
  definition: >-
    A cord, usually with tasselled ends, tied round the waist to gather the alb. It may be white or
    the colour of the day, and can be left off if the alb fits without it. It traditionally stands
    for chastity and self-control.
  seeAlso: [alb, fascia, vesting-prayers]

- id: stole
  term: Stole
  topic: vestments-and-vessels
  definition: >-
    A long, narrow band of cloth in the colour of the day, the sign of ordained ministry. Bishops
    and priests wear it round the neck, hanging down in front; deacons wear it from the left
    shoulder across to the right side. It is used at Mass and for other sacraments and blessings.
  seeAlso: [chasuble, dalmatic, epitrachelion, orarion]

- id: chasuble
  term: Chasuble
  topic: vestments-and-vessels
  definition: >-
    The sleeveless outer vestment worn by a priest or bishop at Mass, over the alb and stole, in the
    colour of the day. It developed from a Roman travelling cloak nicknamed casula, “little house”.
    Because it covers everything else, it is taken as a symbol of charity.
  seeAlso: [stole, fiddleback, liturgical-colours, phelonion]

- id: fiddleback
  term: Fiddleback
  topic: vestments-and-vessels
  aliases: [Roman chasuble]
  definition: >-
    An informal name for the stiff, short style of chasuble that leaves the arms free, common from
    the seventeenth century to the twentieth. Its cut-away front resembles a violin. The fuller,
    draped style is called Gothic, and either may be worn today.
  seeAlso: [chasuble, orphrey, baroque]

- id: dalmatic
  term: Dalmatic
  topic: vestments-and-vessels
  definition: >-
    The deacon’s outer vestment, a knee-length tunic with wide sleeves, often decorated with two
    vertical stripes. It is worn over the alb and stole in the colour of the day. A bishop may wear
    a light one under his chasuble. The garment came to Rome from Dalmatia.
  seeAlso: [deacon, stole, tunicle]

- id: tunicle
  term: Tunicle
  topic: vestments-and-vessels
  definition: >-
    The outer vestment of a subdeacon, like the dalmatic but originally plainer and with narrower
    sleeves. It passed out of general use when the subdiaconate was discontinued in the Latin Church
    in 1972, and is still seen at Solemn Mass in the older form.
  seeAlso: [subdeacon, dalmatic, high-mass]

- id: maniple
  term: Maniple
  topic: vestments-and-vessels
  definition: >-
    A band of silk matching the chasuble, hung over the left forearm at Mass. It began as a Roman
    handkerchief and came to signify the toil and tears of ministry. No longer required after 1967,
    it remains in use in the older form of Mass.
  seeAlso: [traditional-latin-mass, stole, vesting-prayers]

- id: cope
  term: Cope
  topic: vestments-and-vessels
  aliases: [Pluvial]
  definition: >-
    A long ceremonial cloak, hanging open below a clasp on the chest, often with a shield-shaped
    flap behind that is the remnant of a hood. Clergy wear it for processions, Benediction, solemn
    Lauds and Vespers, and sacraments celebrated outside Mass.
  seeAlso: [morse, benediction, humeral-veil]

- id: morse
  term: Morse
  topic: vestments-and-vessels
  definition: >-
    The clasp or band that fastens a cope across the chest. It may be a simple piece of embroidered
    cloth or an ornament of metal. Medieval examples made for bishops were often enamelled or set
    with jewels.
  seeAlso: [cope, orphrey, papal-mantum]

- id: humeral-veil
  term: Humeral veil
  topic: vestments-and-vessels
  definition: >-
    A long, wide scarf worn over the shoulders, with ends that cover the hands. A priest or deacon
    uses it to hold the monstrance or ciborium at Benediction and in processions, out of reverence
    and to show that the blessing is Christ’s own.
  seeAlso: [benediction, monstrance, vimpa]

- id: surplice
  term: Surplice
  topic: vestments-and-vessels
  aliases: [Cotta]
  definition: >-
    A loose white garment with wide sleeves, reaching to about the knee and worn over a cassock. It
    developed from the alb and is used by clergy, servers and singers. The name means “over furs”,
    from the lined gowns once needed in cold northern churches. A short form is called a cotta.
  seeAlso: [cassock, alb, rochet, choir-dress]

- id: orphrey
  term: Orphrey
  topic: vestments-and-vessels
  definition: >-
    An ornamental band, often richly embroidered, on a chasuble, cope or other vestment. On a
    chasuble it commonly forms a column, a cross or the shape of a Y. The word comes from the Latin
    for Phrygian gold work.
  seeAlso: [chasuble, cope, vestments]

- id: vimpa
  term: Vimpa
  topic: vestments-and-vessels
  aliases: [Vimp]
  definition: >-
    A long, light veil worn over the shoulders by the servers who hold a bishop’s mitre and crosier
    during a ceremony. Its ends cover their hands, keeping the insignia clean and showing that they
    belong to someone else.
  seeAlso: [mitre, crosier, humeral-veil]

- id: vesting-prayers
  term: Vesting prayers
  topic: vestments-and-vessels
  definition: >-
    Short prayers said while washing the hands and putting on each vestment before Mass, asking for
    the virtue that the garment symbolises. They are prescribed in the older Missal. Though no
    longer required, they are still used by many priests as a preparation.
  seeAlso: [vestments, amice, sacristy]

- id: cassock
  term: Cassock
  topic: vestments-and-vessels
  aliases: [Soutane]
  definition: >-
    The close-fitting, ankle-length robe of the clergy, also worn in church by seminarians and
    servers. A priest’s is black, or often white in hot countries. For ceremonies a bishop’s is
    purple and a cardinal’s scarlet, while the pope’s is always white.
  seeAlso: [fascia, surplice, clerical-collar, choir-dress]

- id: clerical-collar
  term: Clerical collar
  topic: vestments-and-vessels
  aliases: [Roman collar, Dog collar]
  definition: >-
    The stiff white band, fastened behind or slipped into the neck of a shirt, that marks a cleric’s
    everyday dress. It became usual in the nineteenth century and is worn by ministers of many
    Churches. Bishops’ conferences set the rules for clerical dress in each country.
  seeAlso: [rabat, cassock, clergy]

- id: fascia
  term: Fascia
  topic: vestments-and-vessels
  definition: >-
    The broad sash worn above the waist over a cassock, with two fringed ends hanging on the left.
    It is black for priests, purple for bishops and monsignors, scarlet for cardinals and white for
    the pope.
  seeAlso: [cassock, cincture, choir-dress]

- id: biretta
  term: Biretta
  topic: vestments-and-vessels
  definition: >-
    A stiff square cap with three raised ridges and often a tuft, worn by clergy. It is black for
    priests, purple for bishops and scarlet for cardinals, who receive theirs from the pope. Few
    priests now wear it outside the older liturgy.
  seeAlso: [zucchetto, choir-dress, consistory]

- id: zucchetto
  term: Zucchetto
  topic: vestments-and-vessels
  aliases: [Skullcap, Pileolus]
  definition: >-
    The small round skullcap of the clergy, white for the pope, scarlet for cardinals and purple for
    bishops. It originally kept the tonsured head warm. At Mass it is taken off before the Preface
    and put on again after Communion.
  seeAlso: [biretta, mitre, tonsure]

- id: choir-dress
  term: Choir dress
  topic: vestments-and-vessels
  definition: >-
    What clergy and religious wear when attending the liturgy without celebrating it in vestments.
    For a priest it is cassock and surplice; for a bishop, a purple cassock with rochet, mozzetta,
    pectoral cross and skullcap. Religious wear their habit, and monks the cowl.
  seeAlso: [surplice, rochet, mozzetta, cowl]

- id: rochet
  term: Rochet
  topic: vestments-and-vessels
  definition: >-
    A white, knee-length linen garment, often edged with lace, worn over the cassock by bishops and
    certain other prelates as part of choir dress. It resembles a surplice, but can be told apart by
    its close-fitting sleeves.
  seeAlso: [surplice, mozzetta, choir-dress]

- id: mozzetta
  term: Mozzetta
  topic: vestments-and-vessels
  aliases: [Mozetta]
  definition: >-
    An elbow-length cape buttoned down the front, worn over the rochet as part of choir dress. It is
    purple for bishops, scarlet for cardinals and a deep red for the pope. Some abbots and cathedral
    canons also wear one.
  seeAlso: [rochet, pellegrina, choir-dress]

- id: mantelletta
  term: Mantelletta
  topic: vestments-and-vessels
  definition: >-
    A sleeveless, knee-length mantle, open in front and with slits for the arms. Bishops formerly
    wore it when outside their own jurisdiction. Since 1969 it has been confined to a few senior
    officials of the Roman Curia who are not bishops, and to certain canons.
  seeAlso: [mozzetta, protonotary-apostolic, choir-dress]

- id: pellegrina
  term: Pellegrina
  topic: vestments-and-vessels
  definition: >-
    A short shoulder cape, open at the front, worn with the everyday cassock by the pope, cardinals
    and bishops, and in some countries by priests. The Italian name recalls a pilgrim’s cape. Unlike
    the buttoned mozzetta, it is not part of choir dress.
  seeAlso: [cassock, mozzetta, fascia]

- id: ferraiolo
  term: Ferraiolo
  topic: vestments-and-vessels
  aliases: [Ferraiolone]
  definition: >-
    A light, full-length cloak tied at the neck with ribbons, worn over the cassock on formal
    occasions outside the liturgy, such as academic ceremonies and diplomatic receptions. It is
    black, purple or scarlet according to rank, and is now seldom seen.
  seeAlso: [cassock, cappa-magna, nuncio]

- id: cappa-magna
  term: Cappa magna
  topic: vestments-and-vessels
  definition: >-
    A great cloak with a long train and a hooded shoulder cape, purple for bishops and scarlet for
    cardinals. Since 1969 it has been optional and limited to the most solemn occasions. It is
    rarely worn except in connection with the older liturgy.
  seeAlso: [choir-dress, cardinal, pontifical-mass]

- id: galero
  term: Galero
  topic: vestments-and-vessels
  aliases: [Cardinal’s hat]
  definition: >-
    A broad-brimmed hat with hanging tassels. A red one was the distinctive sign of a cardinal from
    1245 until the 1960s, and by custom was hung above his tomb. It survives in church coats of
    arms, where its colour and number of tassels show rank.
  seeAlso: [cardinal, ecclesiastical-heraldry, biretta]

- id: saturno
  term: Saturno
  topic: vestments-and-vessels
  aliases: [Cappello romano]
  definition: >-
    A clerical hat for outdoor wear, with a low round crown and a wide brim, nicknamed from its
    likeness to the ringed planet. It is usually black, though popes have worn red ones. It has no
    use in the liturgy and is now uncommon.
  seeAlso: [cassock, galero, biretta]

- id: pontificals
  term: Pontificals
  topic: vestments-and-vessels
  aliases: [Pontificalia, Pontifical insignia]
  definition: >-
    The insignia of a bishop: the ring, pectoral cross, mitre and crosier, with the pallium for
    those entitled to it. Abbots and certain other prelates may also use the first four. The older
    liturgy adds further items, including gloves and buskins.
  seeAlso: [mitre, crosier, pectoral-cross, episcopal-ring]

- id: mitre
  term: Mitre
  topic: vestments-and-vessels
  aliases: [Miter]
  definition: >-
    The tall folding headdress of bishops and abbots, rising to a peak in front and behind, with two
    bands hanging at the back. A bishop wears it when seated, walking in procession or giving a
    solemn blessing, and takes it off to lead prayer and to hear the Gospel.
  seeAlso: [lappets, crosier, zucchetto, pontificals]

- id: lappets
  term: Lappets
  topic: vestments-and-vessels
  aliases: [Infulae]
  definition: >-
    The two fringed bands of cloth that hang from the back of a mitre to the wearer’s shoulders, and
    likewise from the papal tiara. They are often embroidered with a cross or with the bishop’s coat
    of arms.
  seeAlso: [mitre, papal-tiara]

- id: crosier
  term: Crosier
  topic: vestments-and-vessels
  aliases: [Crozier, Pastoral staff]
  definition: >-
    The staff, curved at the top like a shepherd’s crook, that a bishop receives at his ordination
    as a sign of his care for the flock. He holds it in processions, during the Gospel and when
    blessing. Abbots, and by custom some abbesses, also have one.
  seeAlso: [mitre, papal-ferula, pontificals, good-shepherd]

- id: pectoral-cross
  term: Pectoral cross
  topic: vestments-and-vessels
  definition: >-
    A cross worn on the breast, from a chain or cord, by the pope, cardinals, bishops and abbots. It
    is usually of metal and traditionally held a relic. The name comes from the Latin pectus,
    meaning chest.
  seeAlso: [pontificals, episcopal-ring, engolpion]

- id: episcopal-ring
  term: Episcopal ring
  topic: vestments-and-vessels
  aliases: [Bishop’s ring]
  definition: >-
    The ring given to a bishop at his ordination as a sign of his faithfulness to the Church, the
    bride of Christ. He wears it at all times on his right hand. Kissing it is a traditional mark of
    respect for his office, and is not required.
  seeAlso: [pontificals, fishermans-ring, episcopal-consecration]

- id: pallium
  term: Pallium
  topic: vestments-and-vessels
  definition: >-
    A narrow circular band of white wool, with pendants in front and behind and six black crosses,
    worn over the chasuble by the pope and metropolitan archbishops. It signifies an archbishop’s
    authority in his province, in communion with Rome. The pope blesses new ones on June 29.
  seeAlso: [metropolitan, archbishop, omophorion]

- id: gremial
  term: Gremial
  topic: vestments-and-vessels
  aliases: [Gremiale]
  definition: >-
    A cloth spread over a bishop’s lap while he is seated, to protect his vestments. A linen one is
    used when he anoints with chrism or washes feet. In the older pontifical Mass a silk one matches
    the colour of the day.
  seeAlso: [pontifical-mass, chrism, faldstool]

- id: buskins
  term: Buskins
  topic: vestments-and-vessels
  aliases: [Caligae]
  definition: >-
    Ceremonial silk stockings worn by a bishop, with embroidered slippers called sandals, at a
    solemn pontifical Mass in the older Roman liturgy. They generally match the colour of the day.
    The present liturgical books do not call for them.
  seeAlso: [pontificals, episcopal-gloves, pontifical-mass]

- id: episcopal-gloves
  term: Episcopal gloves
  topic: vestments-and-vessels
  aliases: [Pontifical gloves, Chirothecae]
  definition: >-
    Silk gloves in the colour of the day, often embroidered on the back, worn by a bishop until the
    offertory of a solemn Mass in the older Roman liturgy. They date from about the tenth century
    and fell out of general use after the Second Vatican Council.
  seeAlso: [pontificals, buskins, pontifical-mass]
