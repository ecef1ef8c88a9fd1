- id: plenary-indulgence
  term: Plenary indulgence
  topic: sacraments
  definition: >-
    An indulgence that removes all the temporal punishment due to forgiven sins. Besides the
    prescribed work it requires confession, Communion, prayer for the pope’s intentions and freedom
    from all attachment to sin, even venial; otherwise it is partial. Only one may be gained in a
    day, except at the point of death.
  seeAlso: [indulgence, partial-indulgence, apostolic-pardon, jubilee]

- id: partial-indulgence
  term: Partial indulgence
  topic: sacraments
  definition: >-
    An indulgence that removes some of the temporal punishment due to forgiven sins. It requires a
    state of grace and a contrite heart. Older prayer books measure it in days or years, which
    referred to periods of earthly penance; that reckoning was abolished in 1967.
  seeAlso: [indulgence, plenary-indulgence, temporal-punishment]

- id: treasury-of-the-church
  term: Treasury of the Church
  topic: sacraments
  aliases: [Treasury of merit]
  definition: >-
    The inexhaustible worth before God of Christ’s saving work, together with the prayers and good
    deeds that his grace has brought about in Mary and all the saints. In the communion of saints
    one member’s holiness benefits the others, and the Church draws on this in granting indulgences.
  seeAlso: [indulgence, communion-of-saints, merit]

- id: anointing-of-the-sick
  term: Anointing of the Sick
  topic: sacraments
  aliases: [Extreme Unction, Sacrament of the Sick]
  definition: >-
    The sacrament for those who are seriously ill or weakened by old age, described in James
    5:14-15. A priest lays on hands and anoints the forehead and hands with blessed oil, praying as
    he does so. It gives peace and courage, unites the sufferer to Christ’s Passion, forgives sins
    if confession is impossible, and may restore health. It is not only for the dying, and can be
    repeated.
  seeAlso: [oil-of-the-sick, last-rites, viaticum, sacraments-of-healing]

- id: viaticum
  term: Viaticum
  topic: sacraments
  definition: >-
    Holy Communion given to someone who is dying, as food for the passage to eternal life. The Latin
    word meant provisions for a journey. It is properly the Christian’s last sacrament, requires no
    fast, and may be received even by one who has already had Communion that day.
  seeAlso: [last-rites, communion-of-the-sick, apostolic-pardon]

- id: last-rites
  term: Last rites
  topic: sacraments
  aliases: [Last sacraments]
  definition: >-
    The popular name for the sacraments and prayers given to a Catholic near death: confession, the
    Anointing of the Sick and Viaticum, with the apostolic pardon and the commendation of the dying.
    A priest should be called early, since sacraments can be given only to the living.
  seeAlso: [anointing-of-the-sick, viaticum, apostolic-pardon, commendation-of-the-dying]

- id: apostolic-pardon
  term: Apostolic pardon
  topic: sacraments
  definition: >-
    A blessing with a plenary indulgence that a priest gives to a person in danger of death, usually
    with the last sacraments. If no priest can come, the Church grants the same indulgence at the
    moment of death to the rightly disposed who have been in the habit of praying.
  seeAlso: [last-rites, plenary-indulgence, in-articulo-mortis]

- id: commendation-of-the-dying
  term: Commendation of the dying
  topic: sacraments
  aliases: [Prayers for the dying, Commendation of the soul]
  definition: >-
    The prayers said at the bedside as death draws near. They include short verses of Scripture, the
    Litany of the Saints and an ancient prayer bidding the Christian soul go forth from this world.
    When no priest or deacon is present, family or friends may lead them.
  seeAlso: [last-rites, viaticum, litany-of-the-saints]

- id: integrity-of-confession
  term: Integrity of confession
  topic: sacraments
  aliases: [Integral confession]
  definition: >-
    The requirement to confess, in kind and number, all the unconfessed mortal sins that one
    remembers after a careful examination (canon 988). Deliberately hiding one makes the confession
    invalid. A sin honestly forgotten is forgiven with the rest, and should be mentioned next time.
  seeAlso: [mortal-sin, examination-of-conscience, sacrament-of-penance]

- id: penitential-books
  term: Penitential books
  topic: sacraments
  aliases: [Penitentials]
  definition: >-
    Early medieval handbooks for confessors, listing sins with a suitable penance for each, often a
    period of fasting. They appeared in Wales and Ireland in the sixth century and were carried to
    the Continent by missionary monks, along with the practice of repeated private confession.
  seeAlso: [public-penance, satisfaction, confessor]

- id: holy-orders
  term: Holy Orders
  topic: sacraments
  aliases: [Sacrament of Orders]
  definition: >-
    The sacrament by which the ministry that Christ gave his apostles is handed on. It has three
    degrees: bishop, priest and deacon. A bishop confers it by the laying on of hands and a prayer
    of consecration, and it marks the recipient for ever. The Church ordains only baptised men, and
    teaches that she has no authority to confer the priesthood on women.
  seeAlso: [bishop, priest, deacon, apostolic-succession]

- id: ordination
  term: Ordination
  topic: sacraments
  definition: >-
    The rite by which a bishop makes a man a deacon, priest or bishop. It takes place during Mass,
    and its essential part is the laying on of hands with the prayer that follows. The candidate
    also makes promises, lies prostrate during a litany, and receives the signs of his office.
  seeAlso: [holy-orders, laying-on-of-hands, ordinand, prostration]

- id: ministerial-priesthood
  term: Ministerial priesthood
  topic: sacraments
  aliases: [Ordained priesthood, Hierarchical priesthood]
  definition: >-
    The share in Christ’s priesthood given to bishops and priests by ordination. It enables them to
    act in the person of Christ the head, teaching, offering the Eucharist, forgiving sins and
    shepherding his people. It differs in kind from the priesthood of all the baptised, which it
    serves.
  seeAlso: [common-priesthood, priest, in-persona-christi]

- id: episcopal-consecration
  term: Episcopal consecration
  topic: sacraments
  aliases: [Episcopal ordination]
  definition: >-
    The ordination of a bishop, which gives the fullness of Holy Orders and a place among the
    successors of the apostles. At least three bishops normally take part. In the Latin Church it
    requires a mandate from the pope, without which both consecrator and consecrated incur automatic
    excommunication.
  seeAlso: [bishop, apostolic-succession, college-of-bishops]

- id: ordinand
  term: Ordinand
  topic: sacraments
  definition: >-
    A man about to be ordained. He must be baptised and confirmed, properly formed, acting freely
    and judged suitable by his bishop or superior, and must first make a retreat. In the Latin
    Church the minimum age for the priesthood is twenty-five.
  seeAlso: [ordination, candidacy, seminary, dimissorial-letters]

- id: candidacy
  term: Candidacy
  topic: sacraments
  aliases: [Admission to candidacy]
  definition: >-
    The step at which a man preparing to be a deacon or priest publicly declares his intention and
    is formally accepted by the bishop as a candidate for Holy Orders. Saint Paul VI introduced the
    rite in 1972. It neither makes him a cleric nor gives a right to be ordained.
  seeAlso: [ordinand, seminary, tonsure]

- id: minor-orders
  term: Minor orders
  topic: sacraments
  definition: >-
    The four lower ranks of porter, lector, exorcist and acolyte, through which men in the Latin
    Church formerly passed on the way to the priesthood. In 1972 Saint Paul VI replaced them with
    two lay ministries. Eastern Churches have their own, and communities using the older liturgy
    keep the rites.
  seeAlso: [instituted-ministries, porter, subdeacon, tonsure]

- id: matrimony
  term: Matrimony
  topic: sacraments
  aliases: [Marriage, Holy Matrimony, Sacrament of Marriage]
  definition: >-
    The covenant by which a man and a woman give themselves to each other for life, for their own
    good and for the having and raising of children. Marriage belongs to creation itself, and Christ
    made it a sacrament between the baptised: a sign of his love for the Church and a source of
    grace for the couple. It comes about through their consent, and is by nature faithful and
    permanent.
  seeAlso: [matrimonial-consent, indissolubility, canonical-form, domestic-church]

- id: matrimonial-consent
  term: Matrimonial consent
  topic: sacraments
  aliases: [Marriage vows, Wedding vows]
  definition: >-
    The free decision of bride and groom to belong to each other for life, expressed in their vows.
    The marriage comes into being through it, and neither parents nor priest can give it for them
    (canon 1057). If it is forced, feigned or beyond a person’s capacity, there is no marriage.
  seeAlso: [matrimony, simulation-of-consent, force-and-fear, declaration-of-nullity]

- id: marriage-bond
  term: Marriage bond
  topic: sacraments
  aliases: [Matrimonial bond]
  definition: >-
    The lasting and exclusive tie between husband and wife that arises from a valid marriage. It is
    established by God through their consent, and continues whatever becomes of their feelings, even
    after separation or civil divorce. It ends with the death of either spouse.
  seeAlso: [indissolubility, prior-bond, defender-of-the-bond]

- id: indissolubility
  term: Indissolubility
  topic: sacraments
  definition: >-
    The permanence of marriage, taught by Christ when he forbade anyone to separate what God has
    joined (Mark 10:9). A consummated marriage between two baptised people can be ended only by
    death; other marriages the Church can dissolve in limited cases. A declaration of nullity is a
    finding that no valid bond ever existed.
  seeAlso: [marriage-bond, divorce, declaration-of-nullity, pauline-privilege]

- id: unity-of-marriage
  term: Unity of marriage
  topic: sacraments
  definition: >-
    The essential property of marriage by which it joins one man and one woman, to the exclusion of
    all others. It follows from their equal dignity and the completeness of their gift to each
    other. It rules out polygamy and calls for lifelong faithfulness.
  seeAlso: [indissolubility, polygamy, adultery]

- id: goods-of-marriage
  term: Goods of marriage
  topic: sacraments
  definition: >-
    The three blessings that Saint Augustine identified in marriage: children, faithfulness and the
    unbreakable bond. Modern teaching also speaks of the good of the spouses themselves. Someone who
    deliberately excludes any of these when giving consent does not marry validly.
  seeAlso: [matrimony, unity-of-marriage, indissolubility, simulation-of-consent]

- id: nuptial-blessing
  term: Nuptial blessing
  topic: sacraments
  definition: >-
    The solemn prayer over a newly married couple, calling down the Holy Spirit and asking for
    faithful love, the gift of children and a share in heaven. At a wedding Mass it follows the Our
    Father. It is also given at weddings celebrated without Mass.
  seeAlso: [nuptial-mass, matrimony, mystery-of-crowning]

- id: nuptial-mass
  term: Nuptial Mass
  topic: sacraments
  aliases: [Wedding Mass]
  definition: >-
    A Mass within which a wedding is celebrated, with the vows and rings after the homily and the
    nuptial blessing before Communion. It is the normal form when both spouses are Catholic. When
    one is not, the wedding usually takes place in a Liturgy of the Word.
  seeAlso: [nuptial-blessing, ritual-mass, mixed-marriage]

- id: wedding-ring
  term: Wedding ring
  topic: sacraments
  definition: >-
    A ring blessed and given during the marriage rite, after the exchange of consent, as a sign of
    love and faithfulness. The custom grew from the betrothal ring of ancient Rome. Rings are not
    needed for the marriage to be valid.
  seeAlso: [matrimony, matrimonial-consent, betrothal]

- id: betrothal
  term: Betrothal
  topic: sacraments
  aliases: [Engagement]
  definition: >-
    A mutual promise of future marriage. It was once a formal contract with legal effects, and among
    the Jews of Mary and Joseph’s day it already bound the couple. In present canon law it gives no
    right to compel a wedding. Engaged couples may ask for a blessing.
  seeAlso: [marriage-preparation, banns, matrimony]

- id: banns
  term: Banns
  topic: sacraments
  aliases: [Banns of marriage]
  definition: >-
    Public announcements of an intended marriage, made so that anyone who knows of an impediment can
    report it. The Fourth Lateran Council made them general in 1215, and they were traditionally
    read on three Sundays. Each bishops’ conference now decides whether they are required.
  seeAlso: [impediment, prenuptial-investigation, betrothal]

- id: marriage-preparation
  term: Marriage preparation
  topic: sacraments
  aliases: [Pre-Cana]
  definition: >-
    The formation that the Church gives people before they marry. It begins in childhood, but the
    term usually means an engaged couple’s meetings with a priest or deacon and a course, often led
    by married people, on the sacrament and family life. Dioceses commonly ask for at least six
    months’ notice.
  seeAlso: [matrimony, prenuptial-investigation, natural-family-planning]

- id: natural-marriage
  term: Natural marriage
  topic: sacraments
  aliases: [Non-sacramental marriage]
  definition: >-
    A valid marriage in which one or both spouses are unbaptised. It is a true and good marriage,
    faithful and lifelong by nature, but it is not a sacrament unless both come to be baptised. In
    certain cases the Church can dissolve it in favour of the faith.
  seeAlso: [matrimony, disparity-of-cult, pauline-privilege, petrine-privilege]

- id: instituted-ministries
  term: Instituted ministries
  topic: sacraments
  definition: >-
    Stable forms of service conferred on lay people by a liturgical rite, without ordination. Saint
    Paul VI established those of lector and acolyte in 1972, and candidates for Holy Orders must
    receive both. In 2021 Pope Francis opened them to women and added the ministry of catechist.
  seeAlso: [lector, acolyte, catechist, minor-orders]

- id: sacramental
  term: Sacramental
  topic: sacraments
  aliases: [Sacramentals]
  definition: >-
    A sacred sign established by the Church, such as a blessing, holy water or ashes, that opens the
    heart to grace and brings God’s blessing into everyday life. Unlike the sacraments, which come
    from Christ and confer grace of themselves, sacramentals work through the Church’s prayer and
    the user’s faith. They are not charms.
  seeAlso: [sacrament, blessing, holy-water, superstition]

- id: blessing
  term: Blessing
  topic: sacraments
  definition: >-
    A prayer that praises God and asks his favour on a person, place or thing, or sets it apart for
    his service, usually with the sign of the cross. Blessings are the chief sacramentals. Many are
    reserved to the clergy, but lay people may give some, as at meals or over their children.
  seeAlso: [sacramental, book-of-blessings, grace-at-meals, benediction]

- id: holy-water
  term: Holy water
  topic: sacraments
  definition: >-
    Water blessed by a priest or deacon, used to recall baptism and to ask God’s cleansing and
    protection. Catholics sign themselves with it on entering a church, and many keep some at home.
    It is sprinkled in blessings, at funerals and sometimes at the start of Sunday Mass.
  seeAlso: [holy-water-stoup, asperges, sacramental, baptismal-water]

- id: blessed-salt
  term: Blessed salt
  topic: sacraments
  definition: >-
    Salt blessed as a sacramental, signifying preservation from corruption. It may be mixed into
    holy water, recalling how Elisha made a spring wholesome (2 Kings 2:19-22). In the older rite of
    baptism a little is placed on the candidate’s tongue as a sign of wisdom.
  seeAlso: [holy-water, sacramental, elisha]

- id: exorcism
  term: Exorcism
  topic: sacraments
  aliases: [Major exorcism]
  definition: >-
    A rite in which the Church uses the authority given her by Christ to drive away the devil or
    break his hold on someone. The solemn or major form, for cases of possession, may be performed
    only by a priest with the local ordinary’s express permission (canon 1172), after care has been
    taken to rule out illness.
  seeAlso: [exorcist, demonic-possession, minor-exorcism, deliverance-prayer]

- id: minor-exorcism
  term: Minor exorcism
  topic: sacraments
  definition: >-
    A prayer in the rites leading to baptism, asking God to free the candidate from sin and the
    influence of evil and to give strength for the Christian life. It is used for both infants and
    adults, and in no way implies that the person is possessed.
  seeAlso: [exorcism, scrutinies, oil-of-catechumens]

- id: churching-of-women
  term: Churching of women
  topic: sacraments
  aliases: [Blessing after childbirth]
  definition: >-
    A blessing traditionally given to a mother on her first return to church after childbirth, in
    memory of Mary’s visit to the Temple. Though often popularly taken for a purification, the Roman
    rite was a thanksgiving. A blessing of the mother now forms part of her child’s baptism.
  seeAlso: [blessing, presentation-of-the-lord, infant-baptism]

- id: house-blessing
  term: House blessing
  topic: sacraments
  aliases: [Blessing of a home]
  definition: >-
    A prayer asking God’s peace and protection for a home and those who live there, usually with a
    reading and the sprinkling of holy water. It is given when people move in, and in many countries
    every year at the Epiphany or in Eastertide.
  seeAlso: [blessing, chalking-the-door, holy-water]

- id: blessing-of-throats
  term: Blessing of throats
  topic: sacraments
  aliases: [Blessing of Saint Blaise]
  definition: >-
    A blessing given on February 3, the memorial of Saint Blaise, with two crossed candles held at
    the throat and a prayer for protection from illness. It arose from the legend that this bishop
    and martyr of Armenia saved a boy who was choking on a fishbone.
  seeAlso: [blessing, fourteen-holy-helpers, sacramental]

- id: blessed-ashes
  term: Blessed ashes
  topic: sacraments
  aliases: [Ashes]
  definition: >-
    Ashes made by burning the previous year’s palms, blessed and marked on the forehead or sprinkled
    on the head on Ash Wednesday. They are a biblical sign of repentance and mortality. Anyone may
    receive them, and there is no rule about how long to leave them on.
  seeAlso: [ash-wednesday, blessed-palms, sacramental]

- id: blessed-palms
  term: Blessed palms
  topic: sacraments
  aliases: [Palms]
  definition: >-
    Branches of palm, olive, willow or another tree, blessed and carried on Palm Sunday. People keep
    them at home, often behind a crucifix or folded into crosses, as a sign of Christ’s victory. Old
    ones are customarily burned, buried or returned to the parish to make ashes.
  seeAlso: [palm-sunday, blessed-ashes, sacramental]

- id: deliverance-prayer
  term: Deliverance prayer
  topic: sacraments
  definition: >-
    Prayer asking God to free someone from the temptation or oppression of evil spirits. Any
    Christian may pray in this way, as in the last petition of the Our Father. It is distinct from
    solemn exorcism, whose formulas are reserved to authorised priests, and is no substitute for
    medical care.
  seeAlso: [exorcism, spiritual-warfare, prayer-to-saint-michael]

- id: blessing-of-animals
  term: Blessing of animals
  topic: sacraments
  aliases: [Blessing of pets]
  definition: >-
    A rite that thanks God for his creatures and asks his protection on pets and livestock. It is
    commonly held around October 4, the day of Saint Francis of Assisi, or in some countries on
    January 17, that of Saint Anthony the Abbot.
  seeAlso: [blessing, book-of-blessings, canticle-of-the-creatures]

- id: blessing-of-easter-food
  term: Blessing of Easter food
  topic: sacraments
  aliases: [Święconka, Blessing of Easter baskets]
  definition: >-
    The blessing, on Holy Saturday or Easter Day, of food for the first meal after the Lenten fast.
    Families bring baskets of eggs, bread, meat, butter and salt to church. The custom is especially
    dear to Poles, Ukrainians and other peoples of central and eastern Europe.
  seeAlso: [holy-saturday, easter, blessing]

- id: quinceanera-blessing
  term: Quinceañera blessing
  topic: sacraments
  aliases: [Quince años]
  definition: >-
    A celebration of a girl’s fifteenth birthday, customary in Mexico and other Latin American
    communities. Within or outside Mass she gives thanks for her life, renews her baptismal
    promises, entrusts herself to Our Lady and is blessed. It is not a sacrament and does not
    replace Confirmation.
  seeAlso: [blessing, baptismal-promises, popular-piety]
