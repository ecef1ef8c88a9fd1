- id: censor
  term: Censor
  topic: canon-law
  aliases: [Censor librorum]
  definition: >-
    A person of sound learning appointed to examine a book before publication and judge whether it
    agrees with Catholic faith and morals. The censor gives a written opinion, on which the ordinary
    decides whether to grant an imprimatur.
  seeAlso: [nihil-obstat, imprimatur, index-of-forbidden-books]

- id: index-of-forbidden-books
  term: Index of Forbidden Books
  topic: canon-law
  aliases: [Index Librorum Prohibitorum]
  definition: >-
    The former official list of books that Catholics could not read or keep without permission.
    First issued for the whole Church in 1559, it lost the force of law in 1966. The moral duty to
    guard one’s faith in reading remains.
  seeAlso: [censor, imprimatur, inquisition]

- id: profession-of-faith
  term: Profession of faith
  topic: canon-law
  definition: >-
    A public declaration of what the Church believes, as in reciting the Creed. Canon law requires a
    set form from those taking up certain offices (canon 833): the Nicene Creed, followed by three
    paragraphs accepting the Church’s teaching at its different levels of authority.
  seeAlso: [creed, oath-of-fidelity, religious-assent]

- id: oath-of-fidelity
  term: Oath of fidelity
  topic: canon-law
  definition: >-
    A sworn promise made on taking up an office exercised in the Church’s name. The person
    undertakes to remain in communion with her, hand on the faith entire and observe her discipline.
    It follows the profession of faith, and the present form dates from 1989.
  seeAlso: [profession-of-faith, oath, ecclesiastical-office]

- id: canonical-mission
  term: Canonical mission
  topic: canon-law
  aliases: [Missio canonica]
  definition: >-
    An official commission to teach or exercise an office in the name of the Church. A bishop
    receives one when assigned his charge, and those who teach subjects concerning faith or morals
    in ecclesiastical faculties need one from the chancellor.
  seeAlso: [ecclesiastical-office, pontifical-university, bishop]

- id: incardination
  term: Incardination
  topic: canon-law
  definition: >-
    The lasting attachment of a cleric to a diocese, religious institute or similar body, which he
    serves and which provides for him. It begins with ordination as a deacon. The law allows no
    cleric to be unattached (canon 265).
  seeAlso: [excardination, diocesan-priest, clergy]

- id: excardination
  term: Excardination
  topic: canon-law
  definition: >-
    The release of a deacon or priest from his diocese so that he may belong permanently to another.
    It normally requires signed letters from both bishops, and takes effect only when he is
    incardinated in the new diocese.
  seeAlso: [incardination, diocesan-priest, diocese]

- id: clerical-celibacy
  term: Clerical celibacy
  topic: canon-law
  aliases: [Celibacy, Priestly celibacy]
  definition: >-
    The obligation of clergy to remain unmarried and continent for the sake of the kingdom of
    heaven, giving themselves undividedly to Christ and his people (canon 277). It is a discipline,
    deeply valued, which admits exceptions. The Latin Church ordains married men as permanent
    deacons and occasionally as priests; most Eastern Catholic Churches have married priests.
    Bishops are always celibate.
  seeAlso: [continence, priest, permanent-deacon, eastern-catholic-churches]

- id: laicisation
  term: Laicisation
  topic: canon-law
  aliases: [Laicization, Loss of the clerical state]
  definition: >-
    The loss of a cleric’s legal status, with its rights and duties, either at his own request or as
    a penalty. Ordination itself is never undone, and a laicised priest may still absolve someone in
    danger of death. Release from celibacy is granted only by the pope.
  seeAlso: [sacramental-character, clerical-celibacy, expiatory-penalty]

- id: dimissorial-letters
  term: Dimissorial letters
  topic: canon-law
  aliases: [Dimissorials]
  definition: >-
    The document by which a candidate’s own bishop or major religious superior authorises a bishop
    to ordain him. It is issued only once his fitness has been established. To ordain another’s
    subject without it is unlawful and carries a penalty.
  seeAlso: [ordination, ordinand, incardination]

- id: celebret
  term: Celebret
  topic: canon-law
  definition: >-
    A letter or card from a priest’s bishop or superior certifying that he is in good standing, so
    that he may be allowed to say Mass when travelling. The Latin means “let him celebrate”. It
    should be no more than a year old (canon 903).
  seeAlso: [priest, faculty, concelebration]

- id: irregularity
  term: Irregularity
  topic: canon-law
  definition: >-
    A permanent bar to receiving or exercising holy orders, removable only by dispensation. Causes
    include apostasy, wilful homicide, procuring an abortion and mental illness that makes a man
    unfit for ministry. Its purpose is to protect the ministry, and it is distinct from a penalty.
  seeAlso: [holy-orders, impediment, dispensation]

- id: canonical-visitation
  term: Canonical visitation
  topic: canon-law
  aliases: [Pastoral visitation]
  definition: >-
    An official visit by a bishop or religious superior to learn the state of a parish or community,
    encourage it and correct what is amiss. A bishop must visit his whole diocese at least every
    five years, through a deputy if he is prevented (canon 396).
  seeAlso: [bishop, ad-limina-visit, parish-registers]

- id: bination
  term: Bination
  topic: canon-law
  definition: >-
    The celebration of two Masses by one priest on the same day. One is the rule, apart from
    occasions such as Christmas, but where priests are few the ordinary may allow two, and even
    three on Sundays and holy days (canon 905).
  seeAlso: [mass, mass-stipend, celebrant]

- id: mass-stipend
  term: Mass stipend
  topic: canon-law
  aliases: [Mass offering]
  definition: >-
    An offering given to a priest who agrees to apply a Mass for a particular intention. It helps to
    support him and the Church, and is in no sense a price. Priests are urged to offer Mass for the
    intentions of the poor even when nothing is given (canon 945).
  seeAlso: [mass-intention, stole-fee, simony]

- id: stole-fee
  term: Stole fee
  topic: canon-law
  definition: >-
    A customary offering made on the occasion of a baptism, wedding or funeral, named after the
    stole the minister wears. It is presumed to be for the parish. No one may be deprived of the
    sacraments through poverty (canon 848).
  seeAlso: [mass-stipend, simony, parish-priest]

- id: benefice
  term: Benefice
  topic: canon-law
  definition: >-
    A Church office joined to an endowment whose income supported the holder. For centuries this was
    the usual way of maintaining the clergy. The Second Vatican Council called for the system to be
    abandoned or reformed, and diocesan funds have largely replaced it.
  seeAlso: [ecclesiastical-office, temporal-goods, tithe]

- id: tithe
  term: Tithe
  topic: canon-law
  aliases: [Tithing]
  definition: >-
    A tenth of one’s produce or income given for worship, the clergy and the poor, as required by
    the Law of Moses and later in much of Christendom. Catholics today must help to provide for the
    Church’s needs (canon 222), but universal law fixes no proportion.
  seeAlso: [precepts-of-the-church, almsgiving, collection]

- id: temporal-goods
  term: Temporal goods
  topic: canon-law
  aliases: [Church property]
  definition: >-
    The land, buildings, money and other property that the Church holds for her work. Their proper
    purposes are worship, the support of her ministers, and works of apostolate and charity,
    especially for the needy. Book V of the Code governs them.
  seeAlso: [alienation, finance-council, juridic-person]

- id: alienation
  term: Alienation
  topic: canon-law
  definition: >-
    The transfer of Church property to another owner by sale, gift or exchange. Above a set value it
    needs a just cause, expert valuation and official permission. The largest transactions, and
    those involving precious or votive objects, also need leave from the Holy See.
  seeAlso: [temporal-goods, finance-council, college-of-consultors]

- id: pious-foundation
  term: Pious foundation
  topic: canon-law
  definition: >-
    Money or property set aside for a religious or charitable purpose. It may be established as a
    body in its own right, or entrusted to a diocese or parish with a long-term duty attached, such
    as having Masses said each year from the income.
  seeAlso: [mass-stipend, chantry, temporal-goods]

- id: parish-registers
  term: Parish registers
  topic: canon-law
  aliases: [Sacramental records]
  definition: >-
    The books in which each parish must record baptisms, marriages and deaths (canon 535).
    Confirmation, marriage, ordination and perpetual religious profession are noted beside a
    person’s baptismal entry, which is why a newly issued baptismal certificate is requested before
    a wedding.
  seeAlso: [parish, baptism, prenuptial-investigation]

- id: holy-day-of-obligation
  term: Holy day of obligation
  topic: canon-law
  aliases: [Day of precept]
  definition: >-
    A feast on which Catholics must take part in Mass and refrain from work that hinders worship and
    rest, as on Sunday. The Latin Code lists ten besides Sundays (canon 1246). With Rome’s approval
    a bishops’ conference may lift the obligation or move a feast to Sunday, so the list varies by
    country.
  seeAlso: [sunday-obligation, solemnity, precepts-of-the-church]

- id: sunday-obligation
  term: Sunday obligation
  topic: canon-law
  definition: >-
    The grave duty of Catholics to take part in Mass every Sunday and keep the day free for worship
    and rest. Mass in any Catholic rite, on the day or the evening before, fulfils it (canons 1247
    and 1248). A serious reason, such as illness, frailty or the care of infants, excuses a person.
  seeAlso: [holy-day-of-obligation, sunday, vigil-mass, precepts-of-the-church]

- id: abstinence
  term: Abstinence
  topic: canon-law
  definition: >-
    Going without meat as an act of penance. It binds Latin Catholics from the age of fourteen on
    Ash Wednesday and on Fridays that are not solemnities. Bishops’ conferences may substitute
    another penance; in the United States, Friday abstinence is obligatory only in Lent and on Good
    Friday.
  seeAlso: [fasting, days-of-penance, lent]

- id: days-of-penance
  term: Days of penance
  topic: canon-law
  aliases: [Penitential days]
  definition: >-
    The times when the whole Church does penance together: in Latin law, every Friday and the season
    of Lent (canon 1250). Ash Wednesday and Good Friday are days of both fasting and abstinence.
    Fasting binds from the eighteenth birthday until the fifty-ninth.
  seeAlso: [abstinence, fasting, lent, good-friday]

- id: sacred-place
  term: Sacred place
  topic: canon-law
  definition: >-
    A church, chapel or cemetery that has been dedicated or blessed, and so withdrawn from everyday
    use (canon 1205). Nothing out of keeping with its holiness may be done there.
  seeAlso: [dedication-of-a-church, oratory, shrine, desecration]

- id: desecration
  term: Desecration
  topic: canon-law
  aliases: [Profanation]
  definition: >-
    The violation of a holy place or thing. A church may be desecrated by an outrage committed
    there, such as murder or sacrilege; the local ordinary decides whether this has happened.
    Worship may not resume until a penitential rite has repaired the wrong (canon 1211).
  seeAlso: [sacrilege, sacred-place, reparation]

- id: cremation
  term: Cremation
  topic: canon-law
  definition: >-
    The reduction of a dead body to ashes by fire. The Church prefers burial, but since 1963 has
    allowed cremation unless it is chosen for reasons contrary to the faith. The ashes are to be
    laid in a sacred place; they may not be scattered, made into keepsakes or ordinarily kept at
    home. Since 2023 a family may ask the bishop’s leave to keep a very small part in a place that
    mattered in the dead person’s life.
  seeAlso: [funeral-rites, columbarium, resurrection-of-the-body]

- id: right-of-sanctuary
  term: Right of sanctuary
  topic: canon-law
  aliases: [Right of asylum]
  definition: >-
    The protection from arrest once enjoyed by a fugitive who took refuge in a church. Recognised in
    late Roman and medieval law, it gave time for mercy and restrained private vengeance. States
    gradually abolished it, and the present Code does not mention it.
  seeAlso: [sacred-place, sanctuary, christendom]

- id: association-of-the-faithful
  term: Association of the faithful
  topic: canon-law
  definition: >-
    A group of Catholics joined for a purpose such as prayer, charity or evangelisation. A private
    association is formed by its members’ own agreement; a public one is established by Church
    authority and acts in the Church’s name. New religious communities often begin this way.
  seeAlso: [confraternity, ecclesial-movement, third-order]

- id: impediment
  term: Impediment
  topic: canon-law
  aliases: [Diriment impediment]
  definition: >-
    A circumstance that makes a person unable to marry validly, such as an existing marriage, close
    kinship, insufficient age or holy orders. Impediments of Church law can be dispensed; those of
    divine law cannot. The word is also used for obstacles to ordination.
  seeAlso: [dispensation, prior-bond, consanguinity, irregularity]

- id: canonical-form
  term: Canonical form
  topic: canon-law
  definition: >-
    The requirement that a Catholic marry before an authorised bishop, priest or deacon and two
    witnesses (canon 1108). Introduced by the Council of Trent against secret marriages, it is
    normally necessary for validity. A dispensation can be given when the other party is not a
    Catholic.
  seeAlso: [matrimony, civil-marriage, convalidation, mixed-marriage]

- id: mixed-marriage
  term: Mixed marriage
  topic: canon-law
  definition: >-
    A marriage between a Catholic and a baptised Christian who is not a Catholic. It is a sacrament,
    and needs the local ordinary’s permission. The Catholic undertakes to keep the faith and do
    everything possible to have the children baptised and raised in it; the other party is told of
    this promise.
  seeAlso: [disparity-of-cult, canonical-form, matrimony]

- id: disparity-of-cult
  term: Disparity of cult
  topic: canon-law
  aliases: [Disparity of worship]
  definition: >-
    The impediment that makes a marriage between a Catholic and an unbaptised person invalid unless
    a dispensation is granted (canon 1086). The same promises are asked as for a mixed marriage.
    With the dispensation the union is a true marriage, though not a sacrament.
  seeAlso: [mixed-marriage, natural-marriage, impediment]

- id: consanguinity
  term: Consanguinity
  topic: canon-law
  definition: >-
    Relationship by blood. It makes marriage invalid between ancestors and descendants, and between
    other relatives as far as first cousins (canon 1091). Cousins may be dispensed, but no
    dispensation is ever given in the direct line or to brother and sister.
  seeAlso: [affinity, impediment, dispensation]

- id: affinity
  term: Affinity
  topic: canon-law
  definition: >-
    The relationship that a valid marriage creates between each spouse and the other’s blood
    relatives. In the Latin Church it is an impediment to marriage only in the direct line, as with
    a mother-in-law or a stepson (canon 1092).
  seeAlso: [consanguinity, public-propriety, impediment]

- id: prior-bond
  term: Prior bond
  topic: canon-law
  aliases: [Ligamen]
  definition: >-
    The impediment that prevents anyone already married from validly marrying another (canon 1085).
    Civil divorce does not remove it. While the first spouse lives, a new marriage is possible only
    if the earlier one has been lawfully shown to be null or dissolved.
  seeAlso: [marriage-bond, indissolubility, declaration-of-nullity]

- id: impotence
  term: Impotence
  topic: canon-law
  definition: >-
    The inability to have marital intercourse. It makes a marriage invalid only if it exists
    beforehand and is permanent, and in case of doubt the wedding is not to be prevented. Sterility,
    the inability to have children, is no impediment (canon 1084).
  seeAlso: [impediment, consummation, matrimony]

- id: public-propriety
  term: Public propriety
  topic: canon-law
  aliases: [Public honesty]
  definition: >-
    An impediment arising when a couple have lived together in an invalid marriage or in publicly
    known concubinage. Neither can then validly marry the other’s parent or child without a
    dispensation (canon 1093).
  seeAlso: [affinity, impediment, cohabitation]

- id: abduction
  term: Abduction
  topic: canon-law
  definition: >-
    The impediment that exists when a woman has been carried off or held with a view to marriage.
    She cannot validly marry the man until she has been separated from her captor, is safe and free,
    and chooses the marriage herself (canon 1089).
  seeAlso: [impediment, force-and-fear, matrimonial-consent]

- id: declaration-of-nullity
  term: Declaration of nullity
  topic: canon-law
  aliases: [Annulment, Decree of nullity]
  definition: >-
    A Church tribunal’s finding that what seemed a marriage was invalid from the start, because of
    an impediment, a defect of consent or a failure of the required form. Unlike divorce, it makes
    no claim to end an existing bond. The parties are ordinarily then free to marry, and the
    legitimacy of their children is unaffected.
  seeAlso: [tribunal, matrimonial-consent, putative-marriage, divorce]

- id: convalidation
  term: Convalidation
  topic: canon-law
  aliases: [Validation of marriage]
  definition: >-
    The making valid of an invalid marriage by a new act of consent, once any impediment has ceased
    or been dispensed. It is often called having a marriage blessed, but for Catholics who wed
    outside the Church it is the true exchange of vows.
  seeAlso: [radical-sanation, canonical-form, civil-marriage]

- id: radical-sanation
  term: Radical sanation
  topic: canon-law
  aliases: [Sanatio in radice]
  definition: >-
    The validation of a marriage by an act of the Holy See or the diocesan bishop, without a new
    exchange of vows; the name means “healing at the root”. The couple’s original consent must still
    endure. Its legal effects normally reach back to the wedding (canon 1161).
  seeAlso: [convalidation, matrimonial-consent, canonical-form]

- id: putative-marriage
  term: Putative marriage
  topic: canon-law
  definition: >-
    An invalid marriage that at least one party entered in good faith. It remains putative until
    both are certain of its nullity. Children conceived or born of it are legitimate (canon 1137).
  seeAlso: [declaration-of-nullity, validity, convalidation]

- id: consummation
  term: Consummation
  topic: canon-law
  definition: >-
    The completion of a marriage by the spouses’ first act of marital intercourse, freely performed.
    Consent makes the marriage; once a marriage between two baptised people is also consummated,
    nothing but death can dissolve it (canon 1141).
  seeAlso: [ratum-sed-non-consummatum, indissolubility, matrimonial-consent]

- id: pauline-privilege
  term: Pauline privilege
  topic: canon-law
  definition: >-
    The dissolution of a marriage between two unbaptised people when one is afterwards baptised and
    the other departs or refuses to live with the convert in peace. The first bond ends when the
    baptised party marries again. The practice rests on 1 Corinthians 7:12-15.
  seeAlso: [petrine-privilege, natural-marriage, indissolubility]

- id: petrine-privilege
  term: Petrine privilege
  topic: canon-law
  aliases: [Favour of the faith, Favor of the faith]
  definition: >-
    The popular name for the pope’s dissolution, for the good of someone’s faith, of a valid
    marriage in which at least one spouse was unbaptised. It is a favour granted case by case, and
    is possible because such a marriage is not a sacrament.
  seeAlso: [pauline-privilege, natural-marriage, declaration-of-nullity]

- id: separation-of-spouses
  term: Separation of spouses
  topic: canon-law
  definition: >-
    The living apart of husband and wife while their marriage bond remains. Church law allows it for
    adultery, or where one gravely endangers the other or the children or makes common life too
    hard. A spouse in danger may leave at once, without waiting for permission (canon 1153).
  seeAlso: [divorce, marriage-bond, indissolubility]

- id: civil-marriage
  term: Civil marriage
  topic: canon-law
  definition: >-
    A marriage contracted before an official of the state. The Church recognises it as valid between
    people who are free to marry and not bound to a religious form. For a Catholic it is ordinarily
    invalid unless a dispensation from canonical form has been given.
  seeAlso: [canonical-form, convalidation, natural-marriage]

- id: marriage-by-proxy
  term: Marriage by proxy
  topic: canon-law
  aliases: [Proxy marriage]
  definition: >-
    A wedding at which an absent party gives consent through a representative. The proxy needs a
    special signed mandate naming the intended spouse, and must act in person (canon 1105). Such
    weddings are rare and normally need the local ordinary’s permission.
  seeAlso: [matrimonial-consent, canonical-form, procurator]

- id: simulation-of-consent
  term: Simulation of consent
  topic: canon-law
  definition: >-
    Saying the wedding vows while inwardly resolving not to be truly married, or to refuse an
    essential such as fidelity, permanence or openness to children. It makes the marriage invalid,
    though the law presumes that people mean what they say (canon 1101).
  seeAlso: [matrimonial-consent, goods-of-marriage, declaration-of-nullity]

- id: lack-of-due-discretion
  term: Lack of due discretion
  topic: canon-law
  definition: >-
    A ground of nullity in which a person’s judgement about the essential rights and duties of
    marriage was gravely defective at the time of the wedding (canon 1095). Ordinary immaturity or
    an unwise choice is not enough, and tribunals often consult a psychological expert.
  seeAlso: [declaration-of-nullity, matrimonial-consent, simulation-of-consent]
