- id: sacrament
  term: Sacrament
  topic: sacraments
  aliases: [Seven sacraments]
  definition: >-
    A visible sign that Christ instituted for his Church, and that gives the grace it signifies.
    There are seven: Baptism, Confirmation, the Eucharist, Penance, the Anointing of the Sick, Holy
    Orders and Matrimony. Christ himself acts in them, so their power does not depend on the
    minister’s holiness, though their fruit does depend on the faith and readiness of the person who
    receives them.
  seeAlso: [grace, matter-and-form, ex-opere-operato, sacramental]

- id: sacraments-of-initiation
  term: Sacraments of initiation
  topic: sacraments
  aliases: [Christian initiation]
  definition: >-
    Baptism, Confirmation and the Eucharist, which together make up the entry into Christian life: a
    person is born anew, strengthened and fed. Adults normally receive all three in one celebration,
    as do infants in the Eastern tradition. For children in the Latin Church they are spread over
    several years.
  seeAlso: [baptism, confirmation, eucharist, order-of-christian-initiation-of-adults]

- id: sacraments-of-healing
  term: Sacraments of healing
  topic: sacraments
  definition: >-
    Penance and the Anointing of the Sick, through which Christ continues his work of forgiving
    sinners and caring for the ill. They are given because the new life received in baptism can be
    weakened or lost by sin, and is still lived amid suffering and death.
  seeAlso: [sacrament-of-penance, anointing-of-the-sick, sacrament]

- id: sacraments-at-the-service-of-communion
  term: Sacraments at the service of communion
  topic: sacraments
  aliases: [Sacraments of service, Sacraments of vocation]
  definition: >-
    The Catechism’s name for Holy Orders and Matrimony. Each is received for the sake of other
    people, and gives a task in the Church. Those who receive them grow holy by serving their flock
    or their spouse and family.
  seeAlso: [holy-orders, matrimony, vocation]

- id: matter-and-form
  term: Matter and form
  topic: sacraments
  definition: >-
    The two essential parts of a sacramental sign. The matter is the thing or action used, and the
    form is the words that give it its meaning: in baptism, washing with water and the invocation of
    the Trinity. If either is substantially changed, no sacrament takes place.
  seeAlso: [sacrament, validity, trinitarian-formula, hylomorphism]

- id: sacramental-character
  term: Sacramental character
  topic: sacraments
  aliases: [Indelible mark, Indelible character]
  definition: >-
    The permanent spiritual mark given by Baptism, Confirmation and Holy Orders, by which a person
    belongs to Christ and shares in his priesthood. Not even grave sin or loss of faith can erase
    it, and so these three sacraments are never repeated.
  seeAlso: [baptism, confirmation, holy-orders, res-et-sacramentum]

- id: sacramental-grace
  term: Sacramental grace
  topic: sacraments
  definition: >-
    The grace proper to each sacrament, suited to its particular purpose. Besides giving or
    increasing a share in God’s life, a sacrament brings help to live out what it signifies:
    strength to bear witness in Confirmation, for example, or faithful love in marriage.
  seeAlso: [sanctifying-grace, sacrament, grace-of-state]

- id: minister-of-a-sacrament
  term: Minister of a sacrament
  topic: sacraments
  definition: >-
    The person who confers a sacrament as Christ’s instrument. Only a bishop ordains; only a priest
    or bishop confirms, consecrates the Eucharist, absolves or anoints the sick. Deacons also
    baptise, as may anyone in necessity. In the Latin Church, bride and groom are understood to
    confer marriage on each other.
  seeAlso: [sacramental-intention, ex-opere-operato, in-persona-christi]

- id: sacramental-intention
  term: Sacramental intention
  topic: sacraments
  definition: >-
    The will to do what the Church does, which a minister must have for a sacrament to be valid.
    Holiness and correct belief are not required for this, but a rite acted in a play confers
    nothing. An adult recipient must likewise intend to receive the sacrament.
  seeAlso: [validity, minister-of-a-sacrament, matter-and-form]

- id: validity
  term: Validity
  topic: sacraments
  aliases: [Valid]
  definition: >-
    The quality of a sacrament or legal act that really takes effect because everything essential is
    present. A sacrament needs the right matter and form, a minister with the necessary power and
    intention, and a person able to receive it. An act may be valid even though it was done
    unlawfully.
  seeAlso: [liceity, matter-and-form, sacramental-intention]

- id: liceity
  term: Liceity
  topic: sacraments
  aliases: [Licitness, Licit]
  definition: >-
    The lawfulness of an act, meaning that it is done as the Church’s law requires. It is distinct
    from validity. A bishop ordained without the pope’s mandate, for instance, is truly a bishop,
    but his ordination is illicit and gravely wrong.
  seeAlso: [validity, canon-law, faculty]

- id: laying-on-of-hands
  term: Laying on of hands
  topic: sacraments
  aliases: [Imposition of hands]
  definition: >-
    The biblical gesture of placing hands on someone’s head to bless, heal or hand on an office, and
    especially to give the Holy Spirit. With the prayer of consecration it is the essential rite of
    ordination. It is also used in Confirmation and the Anointing of the Sick.
  seeAlso: [ordination, confirmation, apostolic-succession]

- id: anointing
  term: Anointing
  topic: sacraments
  aliases: [Unction]
  definition: >-
    The applying of oil as a sign of consecration, strength or healing. Israel anointed its priests
    and kings, and the title Christ means “the anointed one”. The Church anoints in Baptism,
    Confirmation, the ordination of priests and bishops, and the sacrament of the sick, and when
    dedicating churches and altars.
  seeAlso: [holy-oils, chrism, messiah, anointing-of-the-sick]

- id: holy-oils
  term: Holy oils
  topic: sacraments
  definition: >-
    The three oils used in the Church’s rites: chrism, the oil of catechumens and the oil of the
    sick. They are made from olives or other plants, blessed each year by the bishop at the Chrism
    Mass, and taken from there to every parish of the diocese.
  seeAlso: [chrism, oil-of-catechumens, oil-of-the-sick, ambry]

- id: chrism
  term: Chrism
  topic: sacraments
  aliases: [Sacred chrism, Myron]
  definition: >-
    Oil mixed with balsam or another perfume and consecrated by a bishop, signifying the gift of the
    Holy Spirit. It is used in Confirmation, after the baptism of infants, on the hands of new
    priests and the heads of new bishops, and in dedicating churches and altars.
  seeAlso: [chrism-mass, confirmation, holy-oils, chrismation]

- id: oil-of-catechumens
  term: Oil of catechumens
  topic: sacraments
  definition: >-
    The blessed oil with which those preparing for baptism are anointed, as a sign of Christ’s
    strength in turning from sin and evil. Adults may receive it more than once during their
    preparation. Infants are anointed on the breast shortly before they are baptised.
  seeAlso: [catechumen, holy-oils, minor-exorcism]

- id: oil-of-the-sick
  term: Oil of the sick
  topic: sacraments
  aliases: [Oleum infirmorum]
  definition: >-
    The olive or other plant oil used in the Anointing of the Sick. The bishop normally blesses it
    at the Chrism Mass, but in necessity any priest may do so during the sacrament itself. Its
    container is often marked OI, for the Latin oleum infirmorum.
  seeAlso: [anointing-of-the-sick, holy-oils, oil-stock]

- id: sacramental-economy
  term: Sacramental economy
  topic: sacraments
  aliases: [Sacramental dispensation]
  definition: >-
    The way in which Christ shares out the fruits of his death and Resurrection through the Church’s
    liturgy and sacraments, from Pentecost until he comes again. “Economy” here keeps its Greek
    sense of the ordering of a household.
  seeAlso: [economy-of-salvation, paschal-mystery, sacrament]

- id: reviviscence
  term: Reviviscence
  topic: sacraments
  aliases: [Revival of a sacrament]
  definition: >-
    The later coming to life of a sacrament that was received validly but without grace, because of
    an obstacle such as unrepented grave sin. When the obstacle is removed, the grace is given.
    Theologians commonly hold this of Baptism, Confirmation and Orders, and many also of Matrimony
    and Anointing.
  seeAlso: [sacramental-character, sacramental-grace, validity]

- id: discipline-of-the-secret
  term: Discipline of the secret
  topic: sacraments
  aliases: [Disciplina arcani]
  definition: >-
    A later name for the early Christian custom of not disclosing the sacraments, the Creed and the
    Lord’s Prayer to the unbaptised. It was strongest in the fourth and fifth centuries, when
    catechumens left Mass after the sermon, and faded as infant baptism became the rule.
  seeAlso: [catechumen, mystagogy, presentation-of-the-creed]

- id: baptism
  term: Baptism
  topic: sacraments
  aliases: [Christening]
  definition: >-
    The first sacrament and the door to the others, given by washing with water in the name of the
    Father, the Son and the Holy Spirit. It forgives original sin and all personal sins, makes a
    person a child of God and a member of Christ and his Church, and can never be repeated. Christ
    made it necessary for salvation, so no one who knows this may refuse it, though God can save in
    other ways those who never have the chance.
  seeAlso: [original-sin, infant-baptism, baptism-of-desire, sacramental-character]

- id: infant-baptism
  term: Infant baptism
  topic: sacraments
  aliases: [Paedobaptism]
  definition: >-
    The baptism of children too young to ask for it, a practice of the Church from her early
    centuries which shows that grace is an unearned gift. Parents are to seek it within the first
    few weeks (canon 867). Outside danger of death, there must be a well-founded hope of a Catholic
    upbringing.
  seeAlso: [baptism, godparent, original-sin, limbo]

- id: baptism-of-blood
  term: Baptism of blood
  topic: sacraments
  definition: >-
    The death of an unbaptised person for the sake of Christ. The Church has always held that such
    martyrdom brings the fruits of baptism, the forgiveness of sins and eternal life, although it is
    not itself a sacrament (Catechism 1258).
  seeAlso: [baptism-of-desire, martyr, holy-innocents]

- id: baptism-of-desire
  term: Baptism of desire
  topic: sacraments
  definition: >-
    The saving grace given to someone who longs for baptism, with repentance and love, but dies
    without it, as a catechumen might. The desire can be implicit: someone who has never really
    heard of Christ, but is led by grace to live honestly before God, would have wanted baptism had
    he known of it, and can be saved.
  seeAlso: [baptism, baptism-of-blood, invincible-ignorance, universal-salvific-will]

- id: conditional-baptism
  term: Conditional baptism
  topic: sacraments
  definition: >-
    Baptism given when, after careful inquiry, there is still serious doubt whether a person was
    ever validly baptised. The minister intends it to take effect only if the person is unbaptised,
    since the sacrament cannot be repeated. It is not given routinely to Christians who become
    Catholics.
  seeAlso: [validity, sacramental-character, reception-into-full-communion]

- id: emergency-baptism
  term: Emergency baptism
  topic: sacraments
  aliases: [Lay baptism]
  definition: >-
    Baptism given without the full ceremonies to someone in danger of death. Anyone, even a
    non-Christian, may give it by pouring water on the head while saying the baptismal words and
    intending what the Church intends. The parish priest should be told, and the remaining rites can
    follow if the person recovers.
  seeAlso: [trinitarian-formula, baptism, sacramental-intention]

- id: immersion
  term: Immersion
  topic: sacraments
  definition: >-
    Baptising by lowering the person into the water, wholly or in part, three times as the Persons
    of the Trinity are named. It shows most fully the meaning of being buried and raised with Christ
    (Romans 6:4). Usual in the East, it is also allowed in the Latin Church.
  seeAlso: [affusion, baptism, baptismal-font]

- id: affusion
  term: Affusion
  topic: sacraments
  aliases: [Baptism by pouring, Baptism by infusion]
  definition: >-
    Baptising by pouring water three times over the head, the commonest way in the Latin Church. It
    is as valid as immersion, and is mentioned as early as the Didache, around the end of the first
    century, for use where water was scarce.
  seeAlso: [immersion, baptismal-shell, didache]

- id: baptismal-promises
  term: Baptismal promises
  topic: sacraments
  aliases: [Baptismal vows]
  definition: >-
    The renouncing of Satan and sin, and the profession of faith in Father, Son and Holy Spirit,
    made in answer to questions just before baptism. At an infant’s baptism the parents and
    godparents answer. Catholics renew the promises at Confirmation and every Easter.
  seeAlso: [baptism, easter-vigil, apostles-creed]

- id: baptismal-name
  term: Baptismal name
  topic: sacraments
  aliases: [Christian name]
  definition: >-
    The name by which a person is baptised. It is traditionally that of a saint, who becomes a
    patron and example, though it may also express a Christian mystery or virtue. Church law asks
    only that it not be at odds with Christian feeling (canon 855).
  seeAlso: [patron-saint, name-day, confirmation-name]

- id: baptismal-garment
  term: Baptismal garment
  topic: sacraments
  aliases: [White garment, Chrisom, Christening gown]
  definition: >-
    The white robe or shawl put on the newly baptised, as a sign that they have clothed themselves
    with Christ (Galatians 3:27) and are a new creation. In the early Church it was worn throughout
    Easter week. The alb and the funeral pall both recall it.
  seeAlso: [baptism, alb, funeral-pall, neophyte]

- id: baptismal-candle
  term: Baptismal candle
  topic: sacraments
  definition: >-
    A candle lit from the paschal candle and given to the newly baptised, or to an infant’s parent
    or godparent. It signifies the light of faith received from Christ, to be kept burning through
    life. Some families light it again on the anniversary.
  seeAlso: [paschal-candle, baptism, baptismal-garment]

- id: godparent
  term: Godparent
  topic: sacraments
  aliases: [Sponsor, Godfather, Godmother]
  definition: >-
    A person who presents someone for Baptism or Confirmation and undertakes to help him or her live
    as a Christian. A godparent must be a confirmed Catholic who has received Communion, lives in
    keeping with the faith, is normally at least sixteen and is not the candidate’s parent. Baptism
    calls for one, or one of each sex.
  seeAlso: [infant-baptism, christian-witness, confirmation]

- id: christian-witness
  term: Christian witness
  topic: sacraments
  definition: >-
    A baptised member of a non-Catholic Christian community who stands at a Catholic baptism
    alongside a Catholic godparent (canon 874). The witness’s name is recorded, but he or she is not
    a godparent. An Eastern Orthodox Christian may be a true godparent together with a Catholic one.
  seeAlso: [godparent, ecclesial-community, ecumenism]

- id: regeneration
  term: Regeneration
  topic: sacraments
  aliases: [Baptismal regeneration, New birth]
  definition: >-
    The new birth that baptism gives, by which a person is freed from sin and begins to share God’s
    life as his adopted child. The term comes from Christ’s words to Nicodemus about being born of
    water and the Spirit (John 3:5), and from Titus 3:5.
  seeAlso: [baptism, divine-adoption, sanctifying-grace]

- id: ephphatha-rite
  term: Ephphatha rite
  topic: sacraments
  aliases: [Ephpheta]
  definition: >-
    The touching of the ears and mouth of a candidate for baptism, or of a newly baptised infant,
    with a prayer that they be opened to hear and profess the faith. The Aramaic word, meaning “Be
    opened”, was spoken by Jesus in healing a deaf man (Mark 7:34).
  seeAlso: [baptism, elect, aramaic]

- id: order-of-christian-initiation-of-adults
  term: Order of Christian Initiation of Adults
  topic: sacraments
  aliases: [OCIA, RCIA, Rite of Christian Initiation of Adults]
  definition: >-
    The process and rites by which unbaptised adults and older children become Catholics. A time of
    inquiry leads to the catechumenate, then to a Lent of final preparation, and to Baptism,
    Confirmation and the Eucharist, normally at the Easter Vigil. It is adapted for Christians who
    are already baptised.
  seeAlso: [catechumen, rite-of-election, mystagogy, reception-into-full-communion]

- id: precatechumenate
  term: Precatechumenate
  topic: sacraments
  aliases: [Period of inquiry]
  definition: >-
    The first stage of adult initiation, in which an inquirer hears the Gospel, asks questions and
    gets to know the Christian community. It has no fixed length and involves no commitment. Those
    who come to a first faith may then ask to be accepted as catechumens.
  seeAlso: [order-of-christian-initiation-of-adults, catechumen, kerygma]

- id: catechumen
  term: Catechumen
  topic: sacraments
  aliases: [Catechumenate]
  definition: >-
    An unbaptised person who has been publicly accepted for preparation for baptism, and is being
    formed in Christian belief, prayer and conduct. Catechumens are already joined to the Church and
    may have a Christian funeral. Baptised Christians preparing to become Catholics are called
    candidates instead.
  seeAlso: [order-of-christian-initiation-of-adults, elect, baptism-of-desire]

- id: rite-of-election
  term: Rite of Election
  topic: sacraments
  aliases: [Enrolment of names, Enrollment of names]
  definition: >-
    The ceremony, usually on the First Sunday of Lent, at which the bishop declares catechumens
    ready to be baptised at the coming Easter. Their godparents testify for them and their names are
    enrolled in a book. From then on they are called the elect.
  seeAlso: [elect, catechumen, scrutinies]

- id: scrutinies
  term: Scrutinies
  topic: sacraments
  aliases: [Scrutiny]
  definition: >-
    Three rites of prayer and exorcism for adults soon to be baptised, held on the Third, Fourth and
    Fifth Sundays of Lent. They ask God to heal what is sinful and strengthen what is good. Their
    Gospels tell of the Samaritan woman, the man born blind and the raising of Lazarus.
  seeAlso: [elect, minor-exorcism, lent]

- id: neophyte
  term: Neophyte
  topic: sacraments
  definition: >-
    A newly baptised Christian, especially an adult. The Greek word means “newly planted”. Neophytes
    have a place of honour at the Sunday Masses of Eastertide, while their godparents and parish
    help them settle into the life of the Church.
  seeAlso: [mystagogy, baptismal-garment, catechumen]

- id: mystagogy
  term: Mystagogy
  topic: sacraments
  aliases: [Mystagogical catechesis]
  definition: >-
    Teaching that leads the baptised more deeply into the mysteries they have received, starting
    from the words and signs of the liturgy. It is the last stage of adult initiation, filling the
    Easter season. Famous examples come from Saint Cyril of Jerusalem and Saint Ambrose.
  seeAlso: [neophyte, catechesis, order-of-christian-initiation-of-adults]

- id: reception-into-full-communion
  term: Reception into full communion
  topic: sacraments
  definition: >-
    The rite by which someone validly baptised in another Christian community becomes a Catholic.
    After instruction and confession, the candidate professes the faith, is received, is normally
    confirmed, and takes Communion. Baptism is never repeated. Eastern Orthodox Christians need only
    make a profession of faith.
  seeAlso: [full-communion, conditional-baptism, confirmation, profession-of-faith]

- id: confirmation
  term: Confirmation
  topic: sacraments
  definition: >-
    The sacrament that completes baptismal grace with a special outpouring of the Holy Spirit,
    binding a person more closely to the Church and giving strength to witness to Christ. It is
    given once, by anointing the forehead with chrism, with the laying on of the hand and the
    appointed words. In the Latin Church the usual minister is the bishop, though priests confirm in
    certain cases, and the age varies by region.
  seeAlso: [chrism, gifts-of-the-holy-spirit, chrismation, sacraments-of-initiation]

- id: confirmation-name
  term: Confirmation name
  topic: sacraments
  definition: >-
    The name of a saint chosen by someone being confirmed, who takes that saint as a patron and
    model. The custom is common in English-speaking and some other countries, but neither the rite
    nor canon law requires it, and the baptismal name may be used.
  seeAlso: [confirmation, baptismal-name, patron-saint]

- id: confirmand
  term: Confirmand
  topic: sacraments
  aliases: [Confirmandi]
  definition: >-
    A person about to be confirmed. He or she must be baptised and, outside danger of death, if past
    early childhood, must have been prepared, be in a state of grace and be ready to profess the
    faith again. A sponsor, ideally the baptismal godparent, presents the candidate.
  seeAlso: [confirmation, godparent, baptismal-promises]
