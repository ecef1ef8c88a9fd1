- id: book-of-blessings
  term: Book of Blessings
  topic: liturgy
  aliases: [De Benedictionibus]
  definition: >-
    The part of the Roman Ritual, revised in 1984, that provides blessings for people, homes, work,
    food, animals and devotional objects. Each normally includes a reading from Scripture and a
    prayer of praise and petition. Some may be led by lay people, such as parents blessing their
    children.
  seeAlso: [blessing, roman-ritual, sacramental]

- id: ordo
  term: Ordo
  topic: liturgy
  definition: >-
    A yearly booklet for a diocese, region or religious order that shows which Mass and Office are
    to be celebrated each day, with their rank, colour and readings. The Latin word, meaning order,
    also appears in the titles of individual rites.
  seeAlso: [particular-calendar, table-of-liturgical-days, liturgical-colours]

- id: missalette
  term: Missalette
  topic: liturgy
  definition: >-
    A small paper-covered booklet for the congregation, containing the Order of Mass with the
    readings and prayers for a season, and often hymns. It is replaced as the year goes on, unlike a
    bound hand missal, which covers the whole cycle.
  seeAlso: [roman-missal, order-of-mass, hymnal]

- id: typical-edition
  term: Typical edition
  topic: liturgy
  aliases: [Editio typica]
  definition: >-
    The official text of a liturgical book, published by the Holy See, to which all reprints must
    conform and from which translations are made. In the Roman Rite it is in Latin. The present
    Missal has had three, in 1970, 1975 and 2002.
  seeAlso: [roman-missal, vernacular, recognitio]

- id: graduale-romanum
  term: Graduale Romanum
  topic: liturgy
  aliases: [Roman Gradual]
  definition: >-
    The official book of Gregorian chants for the Mass, giving the introit, gradual, alleluia or
    tract, offertory and communion for each day. The Vatican edition appeared in 1908, and in 1974
    the monks of Solesmes published it rearranged for the revised liturgy.
  seeAlso: [gregorian-chant, proper-of-the-mass, kyriale]

- id: liber-usualis
  term: Liber Usualis
  topic: liturgy
  definition: >-
    A thick handbook of Gregorian chant compiled by the monks of Solesmes and first published in
    1896. It gathers the music most often needed for Mass and the Office on Sundays and feasts. It
    follows the older liturgy, and choirs still use reprints.
  seeAlso: [gregorian-chant, graduale-romanum, antiphonary]

- id: antiphonary
  term: Antiphonary
  topic: liturgy
  aliases: [Antiphonal, Antiphoner]
  definition: >-
    The book containing the music for the sung Divine Office, chiefly its antiphons and
    responsories. Medieval copies were often made very large and finely decorated, so that a group
    of singers could read from one volume on a stand.
  seeAlso: [antiphon, breviary, graduale-romanum]

- id: kyriale
  term: Kyriale
  topic: liturgy
  definition: >-
    The collection of Gregorian chants for the unchanging parts of the Mass. It has eighteen
    numbered sets, most with Kyrie, Gloria, Sanctus and Agnus Dei, together with melodies for the
    Creed and the sprinkling rite. It is printed within the Graduale Romanum and separately.
  seeAlso: [ordinary-of-the-mass, missa-de-angelis, graduale-romanum]

- id: hymnal
  term: Hymnal
  topic: liturgy
  aliases: [Hymn book]
  definition: >-
    A book of hymns for congregational singing, usually arranged by season or subject and often
    including psalms and Mass settings. There is no single hymnal for the whole Church; the approval
    of texts sung in the liturgy belongs to the bishops.
  seeAlso: [hymn, sacred-music, missalette]

- id: divine-worship-the-missal
  term: "Divine Worship: The Missal"
  topic: liturgy
  aliases: [Ordinariate Use, Anglican Use]
  definition: >-
    The Missal in use since 2015 in the personal ordinariates for Catholics of Anglican heritage. It
    is a form of the Roman Rite in traditional English, and includes prayers from the Book of Common
    Prayer, such as the Collect for Purity and the Prayer of Humble Access.
  seeAlso: [personal-ordinariate, anglicanism, sarum-use]

- id: international-commission-on-english-in-the-liturgy
  term: International Commission on English in the Liturgy
  topic: liturgy
  aliases: [ICEL]
  definition: >-
    The body set up in 1963 by English-speaking bishops’ conferences to translate the Latin
    liturgical books. Its offices are in Washington. Each conference votes on its drafts, and the
    Holy See confirms a text before it comes into use.
  seeAlso: [vernacular, liturgiam-authenticam, typical-edition]

- id: liturgiam-authenticam
  term: Liturgiam Authenticam
  topic: liturgy
  definition: >-
    The Holy See’s instruction of 2001 on translating the Roman liturgy. It required close fidelity
    to the wording of the Latin, and shaped the English Missal of 2011. In 2017 Pope Francis’s
    letter Magnum Principium gave bishops’ conferences greater responsibility for translations.
  seeAlso: [vernacular, international-commission-on-english-in-the-liturgy, roman-missal]

- id: sacred-music
  term: Sacred music
  topic: liturgy
  aliases: [Liturgical music, Church music]
  definition: >-
    Music composed for worship, whose purpose is to glorify God and make the faithful holy. Joined
    to the words of the rite, it is part of the liturgy itself. The Roman Rite gives first place to
    Gregorian chant, and also values polyphony, congregational song and the musical traditions of
    different peoples.
  seeAlso: [gregorian-chant, polyphony, hymn, sacrosanctum-concilium]

- id: gregorian-chant
  term: Gregorian chant
  topic: liturgy
  aliases: [Plainchant, Plainsong]
  definition: >-
    The Roman Rite’s own song: a single line of melody in free rhythm, set to Latin words and
    needing no accompaniment. Though named after Saint Gregory the Great, it took shape in the
    eighth and ninth centuries from Roman and Frankish singing. The monks of Solesmes led its modern
    revival.
  seeAlso: [neume, church-modes, graduale-romanum, sacred-music]

- id: polyphony
  term: Polyphony
  topic: liturgy
  aliases: [Sacred polyphony]
  definition: >-
    Music in which several independent lines of melody are sung together. It grew out of chant in
    the Middle Ages and reached a height in the sixteenth century with Palestrina, Victoria, Lassus
    and Byrd. The Second Vatican Council singled it out, after chant, as suited to worship.
  seeAlso: [motet, organum, mass-setting, gregorian-chant]

- id: hymn
  term: Hymn
  topic: liturgy
  definition: >-
    A song of praise or prayer, usually in verses of regular metre sung to a repeated tune. Saint
    Ambrose made hymns popular in the West in the fourth century. Every hour of the Office has one,
    and at Mass they often accompany the entrance, offertory and Communion.
  seeAlso: [hymnal, canticle, carol, sacred-music]

- id: motet
  term: Motet
  topic: liturgy
  definition: >-
    A fairly short choral piece on a sacred text, usually in Latin and often unaccompanied. The form
    arose in the thirteenth century. Motets are commonly sung at the offertory or during Communion;
    Palestrina’s Sicut cervus and Byrd’s Ave verum corpus are well-known examples.
  seeAlso: [polyphony, choir, ave-verum-corpus]

- id: carol
  term: Carol
  topic: liturgy
  aliases: [Christmas carol]
  definition: >-
    A popular religious song for a festival, now above all for Christmas. The medieval carol had a
    refrain and was connected with dancing, and often mixed Latin with everyday speech. Carols were
    sung in homes and streets long before they became usual in church.
  seeAlso: [hymn, christmas, adeste-fideles]

- id: neume
  term: Neume
  topic: liturgy
  aliases: [Neum]
  definition: >-
    A sign in the notation of chant that stands for one note, or a small group of notes, sung to a
    syllable. The earliest, from the ninth century, only traced the melody’s shape. Modern chant
    books print them as square notes on a four-line stave.
  seeAlso: [gregorian-chant, melisma, liber-usualis]

- id: psalm-tone
  term: Psalm tone
  topic: liturgy
  definition: >-
    A simple melodic formula for chanting psalm verses of any length. Most of the words are sung on
    one note, with a small rise or fall at the middle and end. Gregorian chant has eight regular
    tones, one for each mode, chosen to match the antiphon.
  seeAlso: [psalmody, church-modes, antiphon]

- id: church-modes
  term: Church modes
  topic: liturgy
  aliases: [Gregorian modes]
  definition: >-
    The eight patterns of scale by which Gregorian melodies are classified. They are paired on four
    final notes, D, E, F and G, each with a higher and a lower range. Their difference from modern
    major and minor keys gives chant much of its character.
  seeAlso: [gregorian-chant, psalm-tone, octoechos]

- id: trope
  term: Trope
  topic: liturgy
  definition: >-
    Words or music added in the Middle Ages to an existing chant, to adorn or explain it. Tropes
    were dropped from the Missal of 1570, though chant Masses such as Orbis factor are still named
    after them. The term is now also used for short invocations before each Kyrie.
  seeAlso: [kyrie, sequence, mystery-play]

- id: choir
  term: Choir
  topic: liturgy
  aliases: [Quire]
  definition: >-
    A group of singers who perform the more demanding music of the liturgy and lead and support the
    people’s song. Theirs is a true liturgical ministry. The word also means the part of a cathedral
    or monastic church where the Office is sung.
  seeAlso: [schola-cantorum, cantor, choir-stalls]

- id: schola-cantorum
  term: Schola cantorum
  topic: liturgy
  aliases: [Schola]
  definition: >-
    A body of trained church singers, especially one devoted to Gregorian chant. The name, Latin for
    “school of singers”, first belonged to the papal choir of early medieval Rome, whose members
    helped to carry Roman chant to England and the Frankish lands.
  seeAlso: [choir, gregorian-chant, cantor]

- id: cantor
  term: Cantor
  topic: liturgy
  definition: >-
    A singer who leads the congregation, begins the chants and sings solo verses to which the people
    respond. The role matters most where there is no choir. The cantor often serves also as
    psalmist, singing the responsorial psalm from the ambo.
  seeAlso: [psalmist, choir, responsorial-psalm]

- id: pipe-organ
  term: Pipe organ
  topic: liturgy
  aliases: [Organ]
  definition: >-
    A keyboard instrument sounded by air passing through ranks of pipes, used in Western churches
    since the early Middle Ages. The Latin Church holds it in special honour, while admitting other
    suitable instruments. In Lent it is played only to support singing, except on Laetare Sunday,
    solemnities and feasts.
  seeAlso: [sacred-music, choir-loft, hymn]

- id: dies-irae
  term: Dies Irae
  topic: liturgy
  aliases: [Day of Wrath]
  definition: >-
    A thirteenth-century Latin poem on the Last Judgement, which moves from dread to a plea for the
    mercy of Jesus. Its title means “day of wrath”, and it is often attributed to Thomas of Celano.
    Long the sequence of Requiem Masses, it is now an optional Office hymn in the last week before
    Advent.
  seeAlso: [requiem, sequence, last-judgement]

- id: in-paradisum
  term: In Paradisum
  topic: liturgy
  definition: >-
    The antiphon sung as the body is carried from the church at the end of a funeral. It prays that
    angels may lead the dead person into paradise, that the martyrs may give welcome, and that he or
    she may rest with Lazarus, who once was poor.
  seeAlso: [final-commendation, funeral-rites, requiem]

- id: vidi-aquam
  term: Vidi Aquam
  topic: liturgy
  definition: >-
    The chant that accompanies the sprinkling with holy water in Eastertide, in place of the
    Asperges. Its opening words mean “I saw water”. It draws on Ezekiel’s vision of a life-giving
    stream flowing from the Temple (Ezekiel 47), which Christians read as an image of baptism.
  seeAlso: [asperges, eastertide, holy-water]

- id: victimae-paschali-laudes
  term: Victimae Paschali Laudes
  topic: liturgy
  aliases: [Easter sequence]
  definition: >-
    The sequence of Easter Sunday, which may be repeated throughout the octave. It praises Christ
    the paschal victim, describes the duel between life and death, and asks Mary Magdalene what she
    saw at the tomb. It is usually attributed to Wipo, an eleventh-century imperial chaplain.
  seeAlso: [sequence, easter, empty-tomb]

- id: lauda-sion
  term: Lauda Sion
  topic: liturgy
  aliases: [Lauda Sion Salvatorem]
  definition: >-
    The sequence for Corpus Christi, written by Saint Thomas Aquinas in about 1264. It calls on Zion
    to praise her Saviour and sets out the doctrine of the Eucharist in exact verse. It is optional
    at Mass, and may be shortened to the part beginning Ecce panis angelorum.
  seeAlso: [sequence, corpus-christi, pange-lingua]

- id: genuflection
  term: Genuflection
  topic: liturgy
  aliases: [Genuflexion, Genuflect]
  definition: >-
    The bending of the right knee to the ground as a sign of adoration. It is made to the Blessed
    Sacrament, whether in the tabernacle or exposed, and to the Cross from its veneration on Good
    Friday until the Easter Vigil. Those who cannot manage it may bow.
  seeAlso: [bow, kneeling, tabernacle, real-presence]

- id: kneeling
  term: Kneeling
  topic: liturgy
  definition: >-
    A posture of adoration, repentance and earnest prayer, which Jesus himself took in Gethsemane.
    In the Roman Rite the people kneel at least for the consecration, and in many countries from the
    Sanctus to the Great Amen. Ill health, lack of room or another good reason excuses.
  seeAlso: [genuflection, prostration, prie-dieu]

- id: bow
  term: Bow
  topic: liturgy
  aliases: [Profound bow]
  definition: >-
    An inclination made in reverence. The Roman Rite has two kinds: a bow of the head, as at the
    names of Jesus, Mary and the saint of the day; and a deep bow of the body, made to the altar and
    at the words of the Creed about the Incarnation.
  seeAlso: [genuflection, et-incarnatus-est, metany]

- id: prostration
  term: Prostration
  topic: liturgy
  definition: >-
    Lying face down on the ground as a sign of complete humility and self-offering before God. The
    priest and deacon do so in silence at the start of the Good Friday liturgy. Candidates for
    ordination, and often for perpetual vows, lie prostrate during the Litany of the Saints.
  seeAlso: [good-friday, ordination, litany-of-the-saints, metany]

- id: orans
  term: Orans
  topic: liturgy
  aliases: [Orant, Orante]
  definition: >-
    The ancient posture of prayer, standing with arms raised and hands open. Figures in this
    attitude are painted in the catacombs, often representing the soul at peace. The priest uses it
    at Mass when praying in the name of all. The Latin word means “praying”.
  seeAlso: [catacombs, celebrant, collect]

- id: striking-the-breast
  term: Striking the breast
  topic: liturgy
  definition: >-
    A gesture of sorrow for sin, made by bringing the closed hand to the chest, as the tax collector
    did in Christ’s parable (Luke 18:13). Everyone makes it when admitting fault in the Confiteor,
    and the priest does so once in the Roman Canon.
  seeAlso: [confiteor, mea-culpa, contrition]

- id: sacred-silence
  term: Sacred silence
  topic: liturgy
  definition: >-
    Quiet kept as a part of the liturgy itself. It allows recollection in the Penitential Act and
    before the Collect, reflection after the readings and homily, and thanksgiving after Communion.
    The Missal also commends silence in the church and sacristy before Mass begins.
  seeAlso: [active-participation, recollection, collect]

- id: mass-setting
  term: Mass setting
  topic: liturgy
  definition: >-
    A composition providing music for the fixed texts of the Mass, traditionally the Kyrie, Gloria,
    Creed, Sanctus and Agnus Dei. Settings range from simple congregational tunes to works for choir
    and orchestra. Machaut’s, from the fourteenth century, is the earliest complete one by a known
    composer.
  seeAlso: [ordinary-of-the-mass, polyphony, missa-de-angelis]

- id: melisma
  term: Melisma
  topic: liturgy
  definition: >-
    A run of many notes sung to a single syllable. Melismas abound in the graduals and alleluias of
    Gregorian chant. The long one on the last syllable of Alleluia is called the jubilus, a word
    that Saint Augustine used for joy too great for speech.
  seeAlso: [neume, gregorian-chant, alleluia]

- id: organum
  term: Organum
  topic: liturgy
  definition: >-
    The earliest Western polyphony, in which one or more voices were added to a line of chant. First
    described in the ninth century, it flowered at Notre-Dame in Paris around 1200 in the music of
    Léonin and Pérotin.
  seeAlso: [polyphony, gregorian-chant, motet]

- id: missa-de-angelis
  term: Missa de Angelis
  topic: liturgy
  aliases: [Mass of the Angels, Mass VIII]
  definition: >-
    The “Mass of the Angels”, number VIII in the Kyriale and the Gregorian setting that
    congregations know best. Its melodies are mostly late medieval and sound close to a modern major
    key. It is often sung with Credo III at international gatherings.
  seeAlso: [kyriale, mass-setting, gregorian-chant]

- id: attende-domine
  term: Attende Domine
  topic: liturgy
  aliases: [Lent Prose]
  definition: >-
    A Latin chant for Lent, whose refrain begs the Lord to listen and have mercy on those who have
    sinned against him. Its verses come from an old Mozarabic litany addressed to Christ the
    Redeemer. An English version is known as the Lent Prose.
  seeAlso: [lent, mozarabic-rite, miserere]

- id: gloria-laus
  term: Gloria Laus
  topic: liturgy
  aliases: [All Glory Laud and Honour]
  definition: >-
    The hymn to Christ the King sung in the Palm Sunday procession, known in English as “All glory,
    laud and honour”. Theodulf, Bishop of Orléans, wrote it in the early ninth century. Legend says
    that he won release from prison by singing it as the emperor passed.
  seeAlso: [palm-sunday, procession, hymn]
