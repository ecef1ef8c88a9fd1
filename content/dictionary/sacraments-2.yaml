- id: common-priesthood
  term: Common priesthood
  topic: sacraments
  aliases: [Priesthood of the faithful, Baptismal priesthood, Royal priesthood]
  definition: >-
    The share in Christ’s priesthood that all the faithful receive in baptism (1 Peter 2:9). They
    exercise it by joining in the offering of the Eucharist, and by prayer, witness and lives of
    charity. The ordained priesthood differs from it in kind and exists to serve it.
  seeAlso: [ministerial-priesthood, threefold-office, laity]

- id: elect
  term: Elect
  topic: sacraments
  definition: >-
    Catechumens who have been chosen at the Rite of Election to be baptised at the next Easter, and
    who spend Lent in prayerful preparation. In Scripture and theology the word more broadly means
    those whom God has chosen, and especially those who reach heaven.
  seeAlso: [rite-of-election, scrutinies, predestination]

- id: presentation-of-the-creed
  term: Presentation of the Creed
  topic: sacraments
  aliases: [Traditio symboli, Handing on of the Creed]
  definition: >-
    The rite in which the Church entrusts the Creed to those preparing for baptism, normally in the
    third week of Lent. They listen as the community recites it, learn it by heart, and say it back
    before they are baptised. The Lord’s Prayer is handed on in a similar rite.
  seeAlso: [elect, creed, scrutinies]

- id: baptismal-water
  term: Baptismal water
  topic: sacraments
  definition: >-
    Water blessed for baptism with a prayer recalling creation, the flood, the Red Sea and the
    Jordan. That blessed at the Easter Vigil is used throughout Eastertide; at other times it is
    normally blessed at each celebration. In an emergency ordinary unblessed water is enough.
  seeAlso: [baptismal-font, holy-water, easter-vigil]

- id: trinitarian-formula
  term: Trinitarian formula
  topic: sacraments
  aliases: [Baptismal formula]
  definition: >-
    The words that name the Father, the Son and the Holy Spirit in baptism, as Christ commanded
    (Matthew 28:19). They are essential to the sacrament. The Holy See has ruled that baptisms using
    substitute titles, such as Creator, Redeemer and Sanctifier, or beginning “We baptise”, are
    invalid.
  seeAlso: [baptism, matter-and-form, validity, trinity]

- id: eucharist
  term: Eucharist
  topic: sacraments
  aliases: [Blessed Sacrament, Holy Eucharist, Lord’s Supper]
  definition: >-
    The sacrament of Christ’s Body and Blood, which he instituted at the Last Supper. In it he is
    truly present, though the appearances of bread and wine remain; his one sacrifice on the cross
    is made present and offered to the Father; and he gives himself as food. The other sacraments
    and all the Church’s work are directed towards it. The name is Greek for thanksgiving, and is
    used both for the Mass and for the consecrated gifts.
  seeAlso: [real-presence, transubstantiation, mass, holy-communion]

- id: real-presence
  term: Real Presence
  topic: sacraments
  definition: >-
    The doctrine that in the Eucharist Jesus Christ is truly, really and substantially present, with
    his body, blood, soul and divinity. The presence begins at the consecration, does not depend on
    the faith of those who receive, and lasts as long as the appearances of bread and wine remain.
    Christ is present in other ways too, as in his word and in the poor, but here in the fullest
    sense. The sacrament is therefore adored.
  seeAlso: [transubstantiation, eucharist, eucharistic-adoration, concomitance]

- id: transubstantiation
  term: Transubstantiation
  topic: sacraments
  definition: >-
    The change, at the consecration, of the whole substance of bread into Christ’s Body and of the
    whole substance of wine into his Blood. Substance means what a thing most deeply is; everything
    that can be seen, tasted or measured stays as it was. The Fourth Lateran Council used the term
    in 1215, and the Council of Trent declared it a most fitting name for what the Church had always
    believed.
  seeAlso: [real-presence, substance, eucharistic-species, consecration]

- id: consubstantiation
  term: Consubstantiation
  topic: sacraments
  definition: >-
    The theory that Christ’s Body and Blood are present in the Eucharist together with bread and
    wine that remain what they were. The Council of Trent rejected it. It is often attributed to
    Lutherans, who affirm Christ’s real presence but generally disown the term and speak of a
    sacramental union.
  seeAlso: [transubstantiation, real-presence, lutheranism]

- id: concomitance
  term: Concomitance
  topic: sacraments
  definition: >-
    The doctrine that the whole Christ is present under the appearance of bread alone, and likewise
    of wine alone, because the risen Lord’s body, blood, soul and divinity cannot be separated.
    Someone who receives only the host, or only from the chalice, therefore receives him entirely.
  seeAlso: [communion-under-both-kinds, real-presence, eucharistic-species]

- id: eucharistic-species
  term: Eucharistic species
  topic: sacraments
  aliases: [Sacred species, Species]
  definition: >-
    The appearances of bread and wine, such as colour, taste, weight and power to nourish, that
    remain after the consecration. The Latin word species means appearance. Christ is present whole
    and entire under each, and in every part, for as long as they last.
  seeAlso: [transubstantiation, accident, concomitance]

- id: host
  term: Host
  topic: sacraments
  aliases: [Altar bread, Sacred Host, Communion wafer]
  definition: >-
    The bread used at Mass, especially once it has been consecrated and is the Body of Christ. The
    Latin Church uses an unleavened wafer made only of wheat flour and water; most Eastern Churches
    use leavened bread. The name comes from the Latin hostia, a sacrificial victim.
  seeAlso: [eucharist, low-gluten-host, paten, prosphora]

- id: precious-blood
  term: Precious Blood
  topic: sacraments
  aliases: [Blood of Christ]
  definition: >-
    The blood of Christ, shed for the world’s redemption (1 Peter 1:18-19), and the usual name for
    the Eucharist under the appearance of wine. What remains after Communion is consumed and may
    never be poured away. By custom July is devoted to the Precious Blood.
  seeAlso: [chalice, communion-under-both-kinds, redemption]

- id: holy-communion
  term: Holy Communion
  topic: sacraments
  aliases: [Communion]
  definition: >-
    The receiving of Christ’s Body and Blood in the Eucharist. It deepens union with him and with
    his Church, forgives venial sins and strengthens against grave ones. A Catholic must keep the
    eucharistic fast and, if aware of mortal sin, first go to confession. Other Christians may
    receive only in the particular circumstances set out in canon 844.
  seeAlso: [eucharist, eucharistic-fast, state-of-grace, communicatio-in-sacris]

- id: first-communion
  term: First Communion
  topic: sacraments
  aliases: [First Holy Communion]
  definition: >-
    A person’s first reception of the Eucharist. Children in the Latin Church make it from about the
    age of seven, after instruction and first confession, as Saint Pius X directed in 1910. Adults
    receive at their baptism, as do infants in many Eastern Churches.
  seeAlso: [first-confession, age-of-reason, sacraments-of-initiation]

- id: communion-under-both-kinds
  term: Communion under both kinds
  topic: sacraments
  aliases: [Communion under both species]
  definition: >-
    Receiving the Eucharist both as the host and from the chalice. It was usual in the West until
    about the twelfth century, has always been so in the East, and was allowed again after the
    Second Vatican Council. It is a fuller sign, although Christ is wholly received under either
    kind.
  seeAlso: [concomitance, intinction, precious-blood]

- id: communion-in-the-hand
  term: Communion in the hand
  topic: sacraments
  definition: >-
    Receiving the host on the open palm and consuming it at once before the minister. Common in the
    early centuries, the practice has been permitted again since 1969 in countries whose bishops
    have obtained the Holy See’s consent. Communicants remain free to receive on the tongue.
  seeAlso: [holy-communion, host, indult]

- id: communion-of-the-sick
  term: Communion of the sick
  topic: sacraments
  definition: >-
    The bringing of the Eucharist to people kept from Mass by illness or age. A priest, deacon or
    extraordinary minister gives it in a short rite of Scripture and prayer. Someone unable to
    swallow the host may receive under the form of wine alone.
  seeAlso: [pyx, viaticum, sick-call-set, extraordinary-minister-of-holy-communion]

- id: intinction
  term: Intinction
  topic: sacraments
  definition: >-
    Giving Communion under both kinds by dipping the host partly into the chalice. In the Roman Rite
    the priest does this and places it on the communicant’s tongue. Communicants may not dip the
    host themselves or receive a dipped host in the hand.
  seeAlso: [communion-under-both-kinds, communion-plate, communion-spoon]

- id: eucharistic-fast
  term: Eucharistic fast
  topic: sacraments
  aliases: [Communion fast]
  definition: >-
    Going without food and drink, apart from water and medicine, for at least one hour before
    receiving Communion (canon 919). The elderly, the sick and those who care for them are excused.
    Until the 1950s the fast began at midnight.
  seeAlso: [holy-communion, fasting, viaticum]

- id: easter-duty
  term: Easter duty
  topic: sacraments
  aliases: [Paschal precept]
  definition: >-
    The obligation of every Catholic who has made First Communion to receive the Eucharist at least
    once a year, during the Easter season unless there is good reason for another time (canon 920).
    It is commonly joined with the duty of confessing grave sins at least yearly.
  seeAlso: [precepts-of-the-church, eastertide, holy-communion]

- id: reservation-of-the-eucharist
  term: Reservation of the Eucharist
  topic: sacraments
  aliases: [Reserved Sacrament]
  definition: >-
    The keeping of consecrated hosts in the tabernacle after Mass. Its first purpose is that
    Communion can be taken to the dying and the sick; from this grew the adoration of Christ present
    there. A lamp burns nearby, and the hosts are regularly renewed.
  seeAlso: [tabernacle, sanctuary-lamp, viaticum, visit-to-the-blessed-sacrament]

- id: altar-wine
  term: Altar wine
  topic: sacraments
  aliases: [Sacramental wine, Communion wine]
  definition: >-
    Wine suitable for Mass. It must be natural wine made from grapes, unspoilt and unmixed with
    foreign substances, and may be red or white. Drinks made from other fruit cannot be consecrated.
    A little water is added to it at the offertory.
  seeAlso: [mustum, mingling-of-water-and-wine, cruets]

- id: low-gluten-host
  term: Low-gluten host
  topic: sacraments
  definition: >-
    A wheat host made with only a trace of gluten, for people with coeliac disease or a similar
    intolerance. It is valid for the Eucharist, whereas wholly gluten-free hosts are not. Those who
    can take no gluten at all may receive from the chalice alone.
  seeAlso: [host, concomitance, mustum]

- id: mustum
  term: Mustum
  topic: sacraments
  definition: >-
    Grape juice that is fresh, or whose fermentation has been halted without changing its nature,
    for instance by freezing. It is valid for the Eucharist, and the ordinary may permit it for a
    priest or lay person who cannot take normal wine.
  seeAlso: [altar-wine, low-gluten-host, validity]

- id: eucharistic-miracle
  term: Eucharistic miracle
  topic: sacraments
  definition: >-
    An extraordinary event reported in connection with the Eucharist, such as a host that bleeds or
    remains unspoilt for centuries. Lanciano, Bolsena and Siena have famous traditions of this kind.
    The Church permits veneration at some such places, but Catholics are not obliged to believe in
    them.
  seeAlso: [real-presence, miracle, private-revelation]

- id: eucharistic-congress
  term: Eucharistic congress
  topic: sacraments
  definition: >-
    A large gathering of a diocese, a nation or the whole Church to honour the Eucharist through
    Masses, adoration, teaching and a procession. The first international congress met at Lille in
    1881. They are now held every few years, attended by the pope or his legate.
  seeAlso: [eucharist, eucharistic-adoration, papal-legate]

- id: frequent-communion
  term: Frequent Communion
  topic: sacraments
  aliases: [Daily Communion]
  definition: >-
    The practice of receiving the Eucharist often, even daily. Rare among lay people for many
    centuries, it was strongly encouraged by Saint Pius X in 1905 for everyone free from mortal sin
    who comes with a right intention. One may receive a second time in a day, within a Mass one
    attends.
  seeAlso: [holy-communion, state-of-grace, jansenism]

- id: sacrament-of-penance
  term: Sacrament of Penance
  topic: sacraments
  aliases: [Confession, Reconciliation, Sacrament of Reconciliation]
  definition: >-
    The sacrament in which sins committed after baptism are forgiven and the sinner is reconciled
    with God and the Church. The penitent is sorry, confesses to a priest and accepts a penance; the
    priest absolves by the power that the risen Christ gave his apostles (John 20:22-23). Grave sins
    must be confessed at least once a year and before receiving Communion. Confessing lesser sins is
    warmly recommended.
  seeAlso: [contrition, absolution, seal-of-confession, examination-of-conscience]

- id: penitent
  term: Penitent
  topic: sacraments
  definition: >-
    A person who repents of sin, and especially one who comes to confession. Three acts belong to
    the penitent in the sacrament: contrition, confession and satisfaction. In the early Church the
    word meant a member of a distinct group doing public penance.
  seeAlso: [contrition, satisfaction, confessor, public-penance]

- id: confessor
  term: Confessor
  topic: sacraments
  definition: >-
    A priest who hears confessions. Besides ordination he needs the faculty to do so, usually from a
    bishop, though any priest may absolve someone in danger of death. The faithful are free to
    choose their confessor. The word is also an old title for a saint who was not martyred.
  seeAlso: [faculty, seal-of-confession, absolution, confessor-of-the-faith]

- id: contrition
  term: Contrition
  topic: sacraments
  definition: >-
    Being truly sorry for one’s sins, turning from them and meaning to give them up. It is the
    penitent’s most important act, without which there is no forgiveness. It lies in the will and
    need not be strongly felt. It is called perfect or imperfect according to its motive.
  seeAlso: [perfect-contrition, attrition, act-of-contrition, purpose-of-amendment]

- id: perfect-contrition
  term: Perfect contrition
  topic: sacraments
  definition: >-
    Sorrow for sin that springs from love of God above all things. The word “perfect” describes its
    motive, whatever the strength of feeling. Through it God pardons even mortal sins straight away,
    provided that the person really means to confess them at the first opportunity (Catechism 1452).
  seeAlso: [contrition, attrition, act-of-contrition, mortal-sin]

- id: attrition
  term: Attrition
  topic: sacraments
  aliases: [Imperfect contrition]
  definition: >-
    Sorrow for sin that arises from a motive less than love of God, such as disgust at the sin or
    fear of hell. It is a real gift of grace and is sufficient for a good confession, though apart
    from the sacrament it does not obtain forgiveness of grave sins.
  seeAlso: [contrition, perfect-contrition, sacrament-of-penance]

- id: purpose-of-amendment
  term: Purpose of amendment
  topic: sacraments
  aliases: [Firm purpose of amendment]
  definition: >-
    The sincere resolve to give up sin and to avoid what leads to it. It is part of true contrition
    and is needed for absolution. It concerns what a person intends now, and can exist alongside the
    fear, born of experience, that he or she may fall again.
  seeAlso: [contrition, occasion-of-sin, absolution]

- id: absolution
  term: Absolution
  topic: sacraments
  definition: >-
    The act by which a priest, in Christ’s name, forgives a repentant sinner in the Sacrament of
    Penance. With hand extended he says the appointed prayer and makes the sign of the cross. The
    penitent must be physically present; it cannot be given by telephone or online.
  seeAlso: [sacrament-of-penance, general-absolution, power-of-the-keys, confessor]

- id: general-absolution
  term: General absolution
  topic: sacraments
  definition: >-
    Absolution given to many people at once without individual confession. It is allowed only in
    imminent danger of death or in grave necessity as judged by the bishop (canon 961). Those
    absolved must be contrite and must intend to confess their grave sins individually when they
    can.
  seeAlso: [absolution, penance-service, general-confession]

- id: general-confession
  term: General confession
  topic: sacraments
  definition: >-
    A private confession that goes over the sins of one’s whole life or of a long period, including
    those already forgiven. People sometimes make one on retreat or before marriage, ordination or
    religious vows. It is usually discouraged for the scrupulous.
  seeAlso: [devotional-confession, scrupulosity, general-absolution, spiritual-exercises]

- id: satisfaction
  term: Satisfaction
  topic: sacraments
  definition: >-
    The making of amends for sin, especially by the prayer, good work or self-denial that a
    confessor assigns, commonly called a penance. Absolution takes away guilt, but harm to oneself
    and others may remain to be repaired. Such acts have their value from Christ, who alone made
    full satisfaction for sin.
  seeAlso: [penance, temporal-punishment, restitution, atonement]

- id: seal-of-confession
  term: Seal of confession
  topic: sacraments
  aliases: [Sacramental seal, Seal of the confessional]
  definition: >-
    The absolute duty of a priest never to reveal or even hint at what a penitent has confessed, not
    even to save his life or obey a civil law (canon 983). A confessor who directly breaks it incurs
    automatic excommunication. Interpreters and anyone who overhears are also bound to secrecy.
  seeAlso: [confessor, sacrament-of-penance, internal-forum, latae-sententiae]

- id: examination-of-conscience
  term: Examination of conscience
  topic: sacraments
  definition: >-
    A prayerful review of one’s thoughts, words, deeds and omissions in order to recognise one’s
    sins. It is made before confession, often with the help of the Ten Commandments or the
    Beatitudes, and more briefly at the end of each day.
  seeAlso: [sacrament-of-penance, examen, conscience, ten-commandments]

- id: penance-service
  term: Penance service
  topic: sacraments
  aliases: [Reconciliation service, Penitential service]
  definition: >-
    A gathering, common in Advent and Lent, at which people hear Scripture, examine their
    consciences and ask God’s mercy together. It usually includes individual confession and
    absolution, with several priests available. Without these it is a help to repentance but is not
    the sacrament.
  seeAlso: [sacrament-of-penance, general-absolution, examination-of-conscience]

- id: public-penance
  term: Public penance
  topic: sacraments
  aliases: [Canonical penance, Order of penitents]
  definition: >-
    The early Church’s discipline for grave sins such as apostasy, murder and adultery. The sinner
    was enrolled among the penitents and kept from Communion, sometimes for years, until reconciled
    by the bishop. Generally allowed only once in a lifetime, it gave way to private, repeatable
    penance from about the seventh century.
  seeAlso: [penitent, penitential-books, ash-wednesday]

- id: devotional-confession
  term: Devotional confession
  topic: sacraments
  aliases: [Confession of devotion, Frequent confession]
  definition: >-
    Confession made by someone who has only venial sins to tell. It is not obligatory, but the
    Church strongly recommends it as a regular practice, because the sacrament’s grace forms the
    conscience, weakens bad habits and helps a person grow in humility and love.
  seeAlso: [venial-sin, sacrament-of-penance, spiritual-direction]

- id: first-confession
  term: First confession
  topic: sacraments
  aliases: [First Reconciliation, First Penance]
  definition: >-
    A baptised person’s first reception of the Sacrament of Penance. Children in the Latin Church
    make it after reaching the use of reason and before their First Communion (canon 914). Adults
    being baptised do not confess beforehand, since baptism itself forgives all their sins.
  seeAlso: [first-communion, age-of-reason, sacrament-of-penance]

- id: temporal-punishment
  term: Temporal punishment
  topic: sacraments
  definition: >-
    The consequence of sin that can remain after its guilt is forgiven: the heart’s lingering hold
    on what it wrongly loved, which must be loosened before or after death. It is damage that sin
    itself does, and no act of revenge by God. Prayer, charity, patient suffering and indulgences
    help to remove it.
  seeAlso: [purgatory, indulgence, satisfaction]

- id: indulgence
  term: Indulgence
  topic: sacraments
  definition: >-
    A release from the temporal punishment due to sins already forgiven, which the Church grants
    from the merits of Christ and the saints to those who perform certain prayers or good works with
    the right dispositions. It may be partial or plenary, and gained for oneself or offered for the
    dead. It does not forgive sin and cannot be bought; abuses involving money helped to provoke the
    Reformation.
  seeAlso: [plenary-indulgence, partial-indulgence, temporal-punishment, treasury-of-the-church]
