- id: altar-cloth
  term: Altar cloth
  topic: vestments-and-vessels
  definition: >-
    The white cloth that covers the top of the altar, out of reverence for the sacrifice and banquet
    celebrated there. At least one is required for Mass; the older rubrics call for three. It is
    removed after the evening Mass of Holy Thursday.
  seeAlso: [altar-linens, antependium, stripping-of-the-altar]

- id: corporal
  term: Corporal
  topic: vestments-and-vessels
  definition: >-
    A square of white linen unfolded on the altar at Mass, on which the chalice, paten and ciboria
    stand. It is folded inwards so as to retain any fragments of the host. The name comes from the
    Latin corpus, since the Lord’s Body rests on it.
  seeAlso: [burse, altar-linens, paten]

- id: purificator
  term: Purificator
  topic: vestments-and-vessels
  aliases: [Purifier]
  definition: >-
    A small white cloth, folded lengthwise in three and usually marked with a cross, used to wipe
    the rim of the chalice after each person drinks and to dry the vessels when they are cleansed
    after Communion.
  seeAlso: [ablutions, chalice, altar-linens]

- id: pall
  term: Pall
  topic: vestments-and-vessels
  aliases: [Chalice pall]
  definition: >-
    A stiff square of linen laid on top of the chalice during Mass to keep out dust and insects. It
    developed from the corporal, whose back edge was once drawn over the cup. Its use is now
    optional. The same word names the cloth spread over a coffin.
  seeAlso: [chalice, corporal, funeral-pall]

- id: funeral-pall
  term: Funeral pall
  topic: vestments-and-vessels
  definition: >-
    A large cloth spread over the coffin during a funeral. Formerly black, it is now usually white,
    recalling the garment given at baptism. Because it covers costly and plain coffins alike, it
    also shows that all are equal before God.
  seeAlso: [funeral-rites, baptismal-garment, catafalque]

- id: finger-towel
  term: Finger towel
  topic: vestments-and-vessels
  aliases: [Lavabo towel, Manuterge]
  definition: >-
    The small cloth on which the priest dries his hands after washing them at the preparation of the
    gifts. It lies beside the water and bowl on the credence table. Unlike the purificator, it does
    not touch the sacred vessels.
  seeAlso: [lavabo, ewer, purificator]

- id: chalice-veil
  term: Chalice veil
  topic: vestments-and-vessels
  definition: >-
    A square of fine cloth that covers the chalice and paten until the offertory, and again after
    they have been cleansed. It may be white or the colour of the day. The present Missal commends
    its use without requiring it.
  seeAlso: [chalice, burse, liturgical-colours]

- id: burse
  term: Burse
  topic: vestments-and-vessels
  definition: >-
    A stiff, square, cloth-covered case that holds the corporal when it is folded away, resting on
    the veiled chalice. It usually matches the vestments. The name is also given to the small pouch
    in which a pyx is carried to the sick.
  seeAlso: [corporal, chalice-veil, pyx]

- id: antependium
  term: Antependium
  topic: vestments-and-vessels
  aliases: [Altar frontal, Frontal]
  definition: >-
    A hanging or panel that covers the front of an altar. It is commonly of rich cloth in the colour
    of the season, though some are of carved wood or precious metal. A matching piece may hang from
    the ambo.
  seeAlso: [altar, altar-cloth, liturgical-colours]

- id: tabernacle-veil
  term: Tabernacle veil
  topic: vestments-and-vessels
  aliases: [Conopaeum]
  definition: >-
    A curtain or tent-like covering for the tabernacle, white or in the colour of the day, showing
    that the Blessed Sacrament is inside. It recalls the tent in which God dwelt among the
    Israelites. Once obligatory, it is now used according to local custom.
  seeAlso: [tabernacle, sanctuary-lamp, tent-of-meeting]

- id: cerecloth
  term: Cerecloth
  topic: vestments-and-vessels
  aliases: [Chrismale]
  definition: >-
    A linen cloth waxed on one side and laid directly on a stone altar, beneath the other cloths. It
    protects them from damp and from the chrism used in the altar’s dedication. The word also means
    waxed cloth formerly used to wrap the dead.
  seeAlso: [altar-cloth, mensa, dedication-of-a-church]

- id: dossal
  term: Dossal
  topic: vestments-and-vessels
  aliases: [Dorsal, Dossal curtain]
  definition: >-
    An ornamental curtain hung on the wall behind an altar, in place of a carved or painted reredos.
    It may be changed with the seasons, and is sometimes accompanied by side curtains called
    riddels. The name comes from the Latin for “back”.
  seeAlso: [reredos, antependium, altar]

- id: ciborium-veil
  term: Ciborium veil
  topic: vestments-and-vessels
  definition: >-
    A small circular cover of white or gold silk placed over a ciborium to show that it contains
    consecrated hosts. Required under the Code of 1917, it is no longer prescribed by general law,
    but many churches keep the custom.
  seeAlso: [ciborium, tabernacle-veil, reservation-of-the-eucharist]

- id: communion-cloth
  term: Communion cloth
  topic: vestments-and-vessels
  aliases: [Houseling cloth]
  definition: >-
    A long white cloth attached to the altar rail, or held by servers, beneath the chins of kneeling
    communicants to catch any host that might fall. The communion plate has largely replaced it,
    though it is still seen at some Masses in the older form.
  seeAlso: [altar-rail, communion-plate]

- id: tabernacle-key
  term: Tabernacle key
  topic: vestments-and-vessels
  definition: >-
    The key with which the tabernacle is locked to protect the Blessed Sacrament from profanation.
    It is often gilded or marked with a tassel. Canon 938 requires the person in charge of the
    church to see that it is kept with the greatest care.
  seeAlso: [tabernacle, reservation-of-the-eucharist, sacrilege]

- id: eucharistic-dove
  term: Eucharistic dove
  topic: vestments-and-vessels
  aliases: [Peristerium]
  definition: >-
    A hollow metal vessel in the form of a dove, hung above the altar to hold the reserved
    Eucharist. Such vessels were used in the Middle Ages, especially in France, where many were
    enamelled at Limoges. Some Eastern churches and a few monasteries still have them.
  seeAlso: [pyx, tabernacle, dove]

- id: altar-candles
  term: Altar candles
  topic: vestments-and-vessels
  definition: >-
    The candles lit on or beside the altar as a sign of reverence and festivity. At least two are
    used at every Mass, and there may be four or six, especially on Sundays and holy days. Seven are
    used when the diocesan bishop celebrates.
  seeAlso: [altar, paschal-candle, processional-torch]

- id: paschal-candle
  term: Paschal candle
  topic: vestments-and-vessels
  aliases: [Easter candle]
  definition: >-
    The large wax candle, representing the risen Christ, that is lit from the new fire at the Easter
    Vigil. It is marked with a cross, Alpha and Omega and the year, and may hold five grains of
    incense. It burns at services throughout Eastertide, and afterwards at baptisms and funerals.
  seeAlso: [easter-vigil, exsultet, baptismal-candle, alpha-and-omega]

- id: sanctuary-lamp
  term: Sanctuary lamp
  topic: vestments-and-vessels
  aliases: [Tabernacle lamp, Sanctuary light]
  definition: >-
    The lamp that burns day and night near the tabernacle to indicate and honour Christ’s presence
    in the Blessed Sacrament (canon 940). It is normally fed by oil or wax. Red glass is customary,
    but no colour is prescribed.
  seeAlso: [tabernacle, reservation-of-the-eucharist, real-presence]

- id: votive-candle
  term: Votive candle
  topic: vestments-and-vessels
  aliases: [Vigil light, Prayer candle]
  definition: >-
    A candle lit before the Blessed Sacrament or an image of Christ, Our Lady or a saint, as an
    offering that accompanies a petition or thanksgiving. Left burning, it stands for the prayer of
    the person who has gone. The name comes from the Latin for a vow.
  seeAlso: [ex-voto, popular-piety, intercession-of-the-saints]

- id: bugia
  term: Bugia
  topic: vestments-and-vessels
  aliases: [Palmatoria, Hand candle]
  definition: >-
    A low candlestick with a long handle, held beside the book from which a bishop reads in the
    older Roman liturgy. It served both as a light and as a mark of honour. It is named after
    Bougie, now Béjaïa, an Algerian port that exported wax.
  seeAlso: [pontifical-mass, pontificals]

- id: tenebrae-hearse
  term: Tenebrae hearse
  topic: vestments-and-vessels
  definition: >-
    A triangular stand holding fifteen candles, used at Tenebrae in Holy Week. One candle is put out
    after each psalm until only the topmost remains. This is hidden for a time and then brought
    back, an image of Christ’s death and Resurrection.
  seeAlso: [tenebrae, holy-week]

- id: processional-cross
  term: Processional cross
  topic: vestments-and-vessels
  definition: >-
    A crucifix mounted on a tall staff and carried at the front of a procession, usually between two
    candles, as a sign that the people follow Christ. At Mass it may be placed beside the altar to
    serve as the altar cross.
  seeAlso: [crucifer, entrance-procession, crucifix]

- id: processional-canopy
  term: Processional canopy
  topic: vestments-and-vessels
  definition: >-
    A covering of rich white or gold cloth, held up on four or more poles over the priest who
    carries the Blessed Sacrament in procession. It is an honour once paid to kings, and is most
    often seen at Corpus Christi.
  seeAlso: [corpus-christi, ombrellino, baldachin]

- id: processional-banner
  term: Processional banner
  topic: vestments-and-vessels
  aliases: [Gonfalon]
  definition: >-
    A cloth painted or embroidered with a sacred image or emblem, hung from a crossbar on a pole and
    carried in processions. Parishes, schools and confraternities often have their own, behind which
    their members walk on feast days and pilgrimages.
  seeAlso: [procession, confraternity, pilgrimage]

- id: ombrellino
  term: Ombrellino
  topic: vestments-and-vessels
  aliases: [Umbraculum]
  definition: >-
    A small, flat umbrella of white silk held over the Blessed Sacrament when it is carried a short
    distance, as from one altar to another. A larger, half-open umbrella striped in red and gold is
    a traditional emblem of basilicas and of a vacancy in the Holy See.
  seeAlso: [processional-canopy, basilica, tintinnabulum, sede-vacante]

- id: altar-bell
  term: Altar bell
  topic: vestments-and-vessels
  aliases: [Sanctus bell, Sacring bell]
  definition: >-
    A small bell, or cluster of bells, rung by a server to draw attention to the most solemn moments
    of Mass. According to local custom it is sounded shortly before the consecration and as the host
    and chalice are shown. It is also rung at Benediction.
  seeAlso: [elevation, crotalus, altar-server]

- id: crotalus
  term: Crotalus
  topic: vestments-and-vessels
  aliases: [Clapper, Matraca]
  definition: >-
    A wooden clapper or rattle used in place of the altar bell between the Gloria of Holy Thursday
    and the Gloria of the Easter Vigil, when bells are silent. Its use is a custom. The name comes
    from the Greek for a rattle.
  seeAlso: [altar-bell, paschal-triduum, mass-of-the-lords-supper]

- id: altar-cards
  term: Altar cards
  topic: vestments-and-vessels
  definition: >-
    Three framed cards stood on the altar in the older form of Mass, printed with fixed prayers that
    the priest cannot conveniently read from the Missal. The large central one includes the words of
    consecration; the side cards carry the psalm for the washing of hands and the Last Gospel.
  seeAlso: [traditional-latin-mass, last-gospel, lavabo]

- id: missal-stand
  term: Missal stand
  topic: vestments-and-vessels
  aliases: [Book stand]
  definition: >-
    A small sloping desk of wood or metal that holds the Missal on the altar, so that the priest can
    read with his hands free. A cushion sometimes serves instead. In the older form of Mass the
    server moves it from one side to the other.
  seeAlso: [roman-missal, altar, lectern]

- id: credence-table
  term: Credence table
  topic: vestments-and-vessels
  aliases: [Credence]
  definition: >-
    A small table or shelf at the side of the sanctuary, on which the chalice, cruets, bowl and
    towel are kept until they are needed at the altar. The vessels may be cleansed there after
    Communion.
  seeAlso: [cruets, sanctuary, ablutions]

- id: faldstool
  term: Faldstool
  topic: vestments-and-vessels
  definition: >-
    A folding seat with arms but no back, used by a bishop when he is not at his throne or is
    outside his own cathedral, chiefly in the older liturgy. With a cushion placed before it, it
    also serves as a support when he kneels.
  seeAlso: [cathedra, pontifical-mass, prie-dieu]

- id: prie-dieu
  term: Prie-dieu
  topic: vestments-and-vessels
  aliases: [Kneeler, Prayer desk]
  definition: >-
    A kneeling desk for one person, with a ledge for the arms or a book. The French name means “pray
    to God”. Such desks are used for private prayer, in confessionals and chapels of adoration, and
    by the bride and groom at weddings.
  seeAlso: [kneeling, pew, home-altar]

- id: catafalque
  term: Catafalque
  topic: vestments-and-vessels
  definition: >-
    A raised platform on which a coffin rests for a funeral or lying in state. In the older liturgy
    the word also means a coffin-shaped frame, draped in black and flanked by candles, that
    represents the dead at a Requiem when no body is present.
  seeAlso: [requiem, funeral-pall, all-souls-day]

- id: golden-rose
  term: Golden Rose
  topic: vestments-and-vessels
  definition: >-
    An ornament of gold in the form of a rose or spray of roses, traditionally blessed by the pope
    on Laetare Sunday and sent as a mark of esteem. Recorded since the eleventh century, it once
    went to rulers and cities, and is now given chiefly to shrines of Our Lady.
  seeAlso: [laetare-sunday, shrine, canonical-coronation]

- id: tintinnabulum
  term: Tintinnabulum
  topic: vestments-and-vessels
  definition: >-
    A small bell mounted in an ornamental frame on a pole, traditionally one of the emblems of a
    basilica. It is carried in processions together with a red and gold umbrella, and is said to
    have once announced the pope’s approach.
  seeAlso: [basilica, ombrellino, procession]

- id: poor-box
  term: Poor box
  topic: vestments-and-vessels
  aliases: [Alms box]
  definition: >-
    A locked box with a slot, fixed near the door of a church, in which people can leave money for
    those in need without being seen. In many parishes the Society of Saint Vincent de Paul
    distributes what is given.
  seeAlso: [almsgiving, collection, society-of-saint-vincent-de-paul]

- id: processional-torch
  term: Processional torch
  topic: vestments-and-vessels
  definition: >-
    A candle on a staff, often shielded by glass, carried by a server in honour of the Blessed
    Sacrament. Torchbearers kneel before the altar during the Eucharistic Prayer at a solemn Mass,
    and walk beside the canopy in eucharistic processions.
  seeAlso: [altar-server, processional-canopy, altar-candles]

- id: archiepiscopal-cross
  term: Archiepiscopal cross
  topic: vestments-and-vessels
  aliases: [Metropolitan cross]
  definition: >-
    The processional cross carried before an archbishop as a sign of his office, traditionally with
    the figure of Christ turned towards him. In heraldry it is drawn with two crossbars and placed
    behind the shield, where a bishop’s has one.
  seeAlso: [archbishop, patriarchal-cross, ecclesiastical-heraldry]

- id: sick-call-set
  term: Sick call set
  topic: vestments-and-vessels
  definition: >-
    A small kit kept in a Catholic home for a priest’s visit to someone ill. It typically holds a
    crucifix, two candles, holy water and a white cloth, often stored inside a hollow wall cross. It
    is a help, but the sacraments can be given without it.
  seeAlso: [communion-of-the-sick, anointing-of-the-sick, last-rites]

- id: sacristy-bell
  term: Sacristy bell
  topic: vestments-and-vessels
  definition: >-
    A bell hung beside the sacristy door and rung as the priest and servers come out, to tell the
    people that Mass is beginning and that they should stand. Its use is a matter of local custom.
  seeAlso: [sacristy, entrance-procession, altar-bell]
