- id: consecrated-life
  term: Consecrated life
  topic: religious-orders
  definition: >-
    A lasting state, recognised by the Church, in which men and women give themselves wholly to God
    by professing chastity, poverty and obedience (canon 573). It deepens the consecration of
    baptism and is a sign of the life to come. Its forms include religious and secular institutes
    and the life of hermits, and consecrated virgins are counted with them.
  seeAlso: [evangelical-counsels, religious-life, secular-institute, consecrated-virgin]

- id: religious-life
  term: Religious life
  topic: religious-orders
  aliases: [Religious institute]
  definition: >-
    The form of consecrated life marked by public vows of poverty, chastity and obedience, life in
    community and a certain separation from the world. Those who follow it are called religious.
    They include monks, nuns, friars, sisters and brothers, and many of the men are also priests.
  seeAlso: [consecrated-life, religious-order, religious-congregation, perfectae-caritatis]

- id: religious-order
  term: Religious order
  topic: religious-orders
  definition: >-
    In common speech, any community of religious living under a rule. Strictly it is one of the
    older institutes whose members take solemn vows, such as the Benedictines or Dominicans. The
    present Code calls orders and congregations alike religious institutes.
  seeAlso: [religious-congregation, solemn-vows, mendicant-orders]

- id: religious-congregation
  term: Religious congregation
  topic: religious-orders
  definition: >-
    A religious institute whose members take simple vows. Most have been founded since the
    seventeenth century for teaching, nursing, preaching or the missions. A congregation is of
    pontifical right if approved by the Holy See, and otherwise of diocesan right.
  seeAlso: [religious-order, simple-vows, society-of-apostolic-life]

- id: secular-institute
  term: Secular institute
  topic: religious-orders
  definition: >-
    A form of consecrated life whose members commit themselves to poverty, chastity and obedience
    while remaining in their ordinary work and surroundings. They wear no habit and may live alone,
    with their families or in groups. Pius XII gave such institutes formal recognition in 1947.
  seeAlso: [consecrated-life, evangelical-counsels, third-order]

- id: society-of-apostolic-life
  term: Society of apostolic life
  topic: religious-orders
  definition: >-
    A community whose members live together and pursue a particular apostolic work without taking
    religious vows (canon 731). Some bind themselves by promises, oaths or vows of another kind. The
    Oratorians, the Daughters of Charity and many missionary societies are examples.
  seeAlso: [oratorians, vincentians, daughters-of-charity, religious-congregation]

- id: monasticism
  term: Monasticism
  topic: religious-orders
  aliases: [Monastic life]
  definition: >-
    The way of life of those who withdraw from ordinary society to seek God in prayer, work and
    self-denial, alone or in community. It flowered in Egypt and Syria in the fourth century. Saint
    Basil became its chief guide in the East and Saint Benedict in the West.
  seeAlso: [monk, desert-fathers, rule-of-saint-benedict, cenobite]

- id: mendicant-orders
  term: Mendicant orders
  topic: religious-orders
  aliases: [Mendicants]
  definition: >-
    The orders of friars that arose in the thirteenth century to preach in the growing towns, named
    from the Latin for “to beg” because they relied on alms instead of estates. The four chief ones
    are the Franciscans, Dominicans, Carmelites and Augustinians.
  seeAlso: [friar, franciscans, dominicans, carmelites]

- id: canons-regular
  term: Canons regular
  topic: religious-orders
  definition: >-
    Clergy who live in community under vows, usually following the Rule of Saint Augustine, and
    combine solemn worship in their own church with pastoral work. They took shape in the reforms of
    the eleventh century. Their female counterparts are canonesses.
  seeAlso: [norbertines, rule-of-saint-augustine, canon]

- id: clerks-regular
  term: Clerks regular
  topic: religious-orders
  aliases: [Clerics regular]
  definition: >-
    Members of orders of priests, founded from the sixteenth century onwards, who take religious
    vows but arrange their life around active ministry. They generally dress like diocesan clergy
    and have fewer common observances than monks or friars. The Theatines were the first.
  seeAlso: [jesuits, theatines, barnabites]

- id: contemplative-life
  term: Contemplative life
  topic: religious-orders
  definition: >-
    A life given chiefly to prayer, in silence, solitude and penance, as distinct from the active
    life of teaching or service. The Church counts such prayer as a real share in her mission, and
    wholly contemplative communities may not be called away to pastoral work (canon 674).
  seeAlso: [contemplation, enclosure, monasticism]

- id: military-orders
  term: Military orders
  topic: religious-orders
  definition: >-
    Religious orders of the crusading age whose members took vows and also bore arms, protecting
    pilgrims and fighting in the Holy Land, Spain and the Baltic. Some began as hospital
    brotherhoods. Those that survive are now religious, charitable or honorary bodies.
  seeAlso: [knights-templar, order-of-malta, teutonic-order, crusades]

- id: consecrated-virgin
  term: Consecrated virgin
  topic: religious-orders
  aliases: [Order of virgins]
  definition: >-
    A woman who resolves to remain a virgin for life and is consecrated by the bishop as a bride of
    Christ (canon 604). She usually lives in the world and supports herself. This ancient vocation
    was restored for women outside monasteries in 1970.
  seeAlso: [virginity, consecrated-life, bride-of-christ]

- id: hermit
  term: Hermit
  topic: religious-orders
  aliases: [Eremite]
  definition: >-
    A person who lives alone for God in silence, prayer and penance; the word comes from the Greek
    for “desert”. Some hermits belong to religious orders. Others profess the evangelical counsels
    before the diocesan bishop and follow a plan of life under his guidance (canon 603).
  seeAlso: [anchorite, hermitage, desert-fathers, solitude]

- id: anchorite
  term: Anchorite
  topic: religious-orders
  aliases: [Anchoress, Recluse]
  definition: >-
    A solitary, especially one of the medieval recluses who were enclosed for life in a cell beside
    a church. One window gave a view of the altar and another let visitors ask for counsel. Julian
    of Norwich is the best known.
  seeAlso: [hermit, revelations-of-divine-love, cell]

- id: cenobite
  term: Cenobite
  topic: religious-orders
  aliases: [Coenobite]
  definition: >-
    A monk who lives in a community under a rule and a superior, as distinct from a hermit. The word
    comes from the Greek for “common life”. Saint Pachomius organised such communities in Egypt in
    the fourth century.
  seeAlso: [monasticism, hermit, monastery]

- id: desert-fathers
  term: Desert Fathers
  topic: religious-orders
  aliases: [Desert Fathers and Mothers]
  definition: >-
    The hermits and monks who sought God in the deserts of Egypt, Palestine and Syria from the late
    third century to the fifth, Saint Anthony being the most famous. Women such as Syncletica shared
    the life. Their brief sayings on prayer, humility and temptation were collected and are still
    read.
  seeAlso: [monasticism, hermit, asceticism, cenobite]

- id: beguines
  term: Beguines
  topic: religious-orders
  definition: >-
    Devout laywomen, found chiefly in the Low Countries from about 1200, who lived in prayer and
    charitable work without permanent vows. They kept their property and were free to leave and
    marry. Many of their walled settlements, called beguinages, still stand.
  seeAlso: [third-order, rhineland-mystics, council-of-vienne]

- id: monk
  term: Monk
  topic: religious-orders
  definition: >-
    A man vowed to the monastic life of prayer, sacred reading and work, normally within one
    monastery under an abbot. He may or may not be a priest. Benedictines, Cistercians and
    Carthusians are monks, while Franciscans and Dominicans are friars.
  seeAlso: [monasticism, friar, monastery, stability]

- id: nun
  term: Nun
  topic: religious-orders
  definition: >-
    Strictly, a woman who belongs to a monastery and lives a contemplative life, usually with solemn
    vows and enclosure, such as a Carmelite or Poor Clare. In everyday speech the word is used of
    any religious sister.
  seeAlso: [religious-sister, enclosure, contemplative-life, abbess]

- id: friar
  term: Friar
  topic: religious-orders
  definition: >-
    A man who belongs to a mendicant order, from the Latin frater, “brother”. Friars live and pray
    in community but go out to preach and serve. Unlike a monk, a friar belongs to a province and
    may be moved from house to house.
  seeAlso: [mendicant-orders, monk, friary]

- id: religious-sister
  term: Religious sister
  topic: religious-orders
  aliases: [Sister]
  definition: >-
    A woman under vows in a religious institute, especially one engaged in active work such as
    teaching, nursing or care of the poor. She lives in community but is not bound by the strict
    enclosure of a nun.
  seeAlso: [nun, religious-congregation, convent]

- id: religious-brother
  term: Religious brother
  topic: religious-orders
  aliases: [Brother]
  definition: >-
    A man who has taken religious vows and is not ordained. His is a complete vocation in itself.
    Some brothers belong to institutes that also have priests, others to institutes made up of
    brothers, often devoted to teaching or nursing.
  seeAlso: [lay-brother, de-la-salle-brothers, religious-life]

- id: lay-brother
  term: Lay brother
  topic: religious-orders
  aliases: [Conversus]
  definition: >-
    Historically, a member of a monastery or order who did its manual work and said simple prayers
    in place of the choir Office. Lay sisters had a like role in convents. Most such distinctions of
    rank were removed after the Second Vatican Council.
  seeAlso: [religious-brother, cistercians, extern-sister]

- id: extern-sister
  term: Extern sister
  topic: religious-orders
  definition: >-
    A member of an enclosed monastery of women who is not herself bound by the full enclosure. She
    receives visitors, does the shopping and handles other outside business, so that the nuns can
    remain within.
  seeAlso: [enclosure, nun, poor-clares]

- id: oblate
  term: Oblate
  topic: religious-orders
  aliases: [Benedictine oblate]
  definition: >-
    A lay person or diocesan cleric who is attached to a particular monastery and follows the spirit
    of its rule at home, without vows. The word means “offered”, and once described children given
    to a monastery. Several religious congregations also use it in their names.
  seeAlso: [benedictines, third-order, rule-of-saint-benedict]

- id: third-order
  term: Third order
  topic: religious-orders
  aliases: [Tertiary]
  definition: >-
    An association of people who live in the world and share the spirit of a religious order under
    its guidance. The name places them after the friars and nuns, the first and second orders.
    Members of a third order regular, by contrast, take vows and live in community.
  seeAlso: [secular-franciscans, oblate, association-of-the-faithful]

- id: evangelical-counsels
  term: Evangelical counsels
  topic: religious-orders
  aliases: [Counsels of perfection]
  definition: >-
    Poverty, chastity and obedience, as Christ lived them and commended them in the Gospel. They are
    called counsels because they invite a person beyond what the commandments require, freeing the
    heart for love of God and neighbour. Every Christian is to live in their spirit; those in
    consecrated life bind themselves to them by vows or other sacred bonds.
  seeAlso: [vow-of-poverty, vow-of-chastity, vow-of-obedience, consecrated-life]

- id: vow
  term: Vow
  topic: religious-orders
  definition: >-
    A promise to God by which a person knowingly and willingly binds himself or herself to some
    better course that is within reach (canon 1191). It is public if a superior accepts it in the
    Church’s name, and otherwise private. A parish priest can dispense his parishioners from private
    vows for a just reason.
  seeAlso: [oath, religious-profession, dispensation, virtue-of-religion]

- id: vow-of-poverty
  term: Vow of poverty
  topic: religious-orders
  definition: >-
    The vow by which a religious gives up the independent use of money and goods, to live simply and
    share everything in imitation of Christ. Earnings go to the community. In some institutes
    members renounce ownership altogether.
  seeAlso: [evangelical-counsels, poverty-of-spirit, solemn-vows]

- id: vow-of-chastity
  term: Vow of chastity
  topic: religious-orders
  definition: >-
    The vow to forgo marriage and live in complete continence for the sake of the kingdom of heaven
    (canon 599). All Christians are called to the virtue of chastity; the vow dedicates a person’s
    whole capacity for love to God.
  seeAlso: [evangelical-counsels, chastity, clerical-celibacy]

- id: vow-of-obedience
  term: Vow of obedience
  topic: religious-orders
  definition: >-
    The vow by which a religious follows Christ’s obedience to the Father, accepting the decisions
    of superiors within the limits that the institute’s own law sets (canon 601). It covers such
    matters as where one lives and works, and can never require anything sinful.
  seeAlso: [evangelical-counsels, obedience, constitutions]

- id: stability
  term: Stability
  topic: religious-orders
  aliases: [Vow of stability]
  definition: >-
    The promise of a Benedictine or Cistercian monk or nun to belong to one community for life.
    Saint Benedict required it, together with obedience and fidelity to monastic life, as a remedy
    for restless wandering from house to house.
  seeAlso: [conversatio-morum, benedictines, monk]

- id: conversatio-morum
  term: Conversatio morum
  topic: religious-orders
  aliases: [Conversion of life]
  definition: >-
    One of the three promises in the Rule of Saint Benedict, usually translated as fidelity to
    monastic life or conversion of life. It commits a monk or nun to the whole monastic way, poverty
    and chastity included, and to turning daily towards God.
  seeAlso: [stability, rule-of-saint-benedict, conversion]

- id: solemn-vows
  term: Solemn vows
  topic: religious-orders
  aliases: [Solemn profession]
  definition: >-
    Perpetual vows that the Church recognises as solemn, taken in the older religious orders. They
    normally include the complete renunciation of property. They once differed from simple vows in
    other legal effects too, but the present Code makes little of the distinction.
  seeAlso: [simple-vows, perpetual-vows, religious-order]

- id: simple-vows
  term: Simple vows
  topic: religious-orders
  definition: >-
    Vows that the Church has not designated as solemn, whether temporary or lifelong, such as those
    taken in religious congregations. A person in simple vows may generally keep the ownership of
    property while handing over its use and management.
  seeAlso: [solemn-vows, religious-congregation, temporary-vows]

- id: temporary-vows
  term: Temporary vows
  topic: religious-orders
  aliases: [First vows]
  definition: >-
    Vows taken for a fixed period at the end of the novitiate and often renewed. Under the Code this
    stage lasts from three to six years and may be extended to nine; for contemplative nuns it lasts
    at least five. When the vows expire, the religious is free to leave.
  seeAlso: [perpetual-vows, juniorate, novice]

- id: perpetual-vows
  term: Perpetual vows
  topic: religious-orders
  aliases: [Final vows]
  definition: >-
    Vows taken for life, by which a religious becomes a permanent member of an institute. The person
    must be at least twenty-one and normally have spent three years or more in temporary vows (canon
    658). Release is granted only for very grave reasons.
  seeAlso: [temporary-vows, religious-profession, solemn-vows]

- id: religious-profession
  term: Religious profession
  topic: religious-orders
  definition: >-
    The public vowing of poverty, chastity and obedience, after which a novice belongs to God and to
    the community as a religious (canon 654). It usually takes place during Mass, and is made first
    for a time and later for life.
  seeAlso: [vow, temporary-vows, perpetual-vows, evangelical-counsels]

- id: aspirant
  term: Aspirant
  topic: religious-orders
  definition: >-
    A person in the earliest stage of exploring a call to a religious community, before the
    postulancy. An aspirant gets to know the community through visits or a period of residence, and
    has made no commitment.
  seeAlso: [postulant, vocations-director, vocation]

- id: postulant
  term: Postulant
  topic: religious-orders
  aliases: [Postulancy]
  definition: >-
    A candidate who lives with a religious community for a trial period before becoming a novice,
    commonly for between six months and two years. The word comes from the Latin for “to ask”, since
    the person is asking for admission.
  seeAlso: [aspirant, novice, clothing]

- id: novice
  term: Novice
  topic: religious-orders
  aliases: [Novitiate]
  definition: >-
    A person in the period of prayer, study and testing with which religious life formally begins.
    This time, called the novitiate, lasts from one to two years. A novice has taken no vows and may
    leave freely.
  seeAlso: [postulant, novice-master, temporary-vows]

- id: novice-master
  term: Novice master
  topic: religious-orders
  aliases: [Novice mistress, Director of novices]
  definition: >-
    The religious responsible for forming the novices, teaching them the community’s way of life and
    helping to test their vocation. He or she must be a member of the institute in perpetual vows
    (canon 651).
  seeAlso: [novice, juniorate, spiritual-direction]

- id: juniorate
  term: Juniorate
  topic: religious-orders
  aliases: [Scholasticate]
  definition: >-
    The stage of formation between first vows and final profession, or the house where it is spent.
    Junior religious continue their spiritual training and studies while gradually taking a share in
    the community’s work.
  seeAlso: [temporary-vows, novice, perpetual-vows]

- id: clothing
  term: Clothing
  topic: religious-orders
  aliases: [Taking the habit]
  definition: >-
    The ceremony in which a candidate receives the habit of a religious community, traditionally at
    the start of the novitiate. In many communities of women the novice is given a white veil, and
    in some a new name.
  seeAlso: [habit, novice, religious-name]

- id: tonsure
  term: Tonsure
  topic: religious-orders
  definition: >-
    The ritual cutting or shaving of the hair as a sign of dedication to God. It marked entry into
    the Latin clergy until the reform of 1972. It continues in some religious communities and in the
    Eastern Churches, where it is part of monastic profession.
  seeAlso: [clergy, minor-orders, clothing]

- id: religious-name
  term: Religious name
  topic: religious-orders
  definition: >-
    A new name taken on entering a religious community or making vows, as a sign of a new life. It
    is usually a saint’s, sometimes with a title added, as in Thérèse of the Child Jesus. Many
    religious now keep their baptismal names.
  seeAlso: [clothing, baptismal-name, patron-saint]

- id: enclosure
  term: Enclosure
  topic: religious-orders
  aliases: [Clausura, Papal enclosure]
  definition: >-
    The part of a religious house reserved to its members, and the rules that limit going out and
    coming in. Every house has some enclosure. Wholly contemplative nuns normally keep the strictest
    kind, called papal because the Holy See lays down its norms (canon 667).
  seeAlso: [cloister, nun, contemplative-life, extern-sister]

- id: exclaustration
  term: Exclaustration
  topic: religious-orders
  definition: >-
    Leave for a religious in perpetual vows to live outside the community for a time, granted for a
    grave reason and occasionally imposed. The person remains a member and under vows, but is freed
    from duties incompatible with the new situation and cannot vote or be elected.
  seeAlso: [indult, perpetual-vows, enclosure]

- id: religious-rule
  term: Religious rule
  topic: religious-orders
  aliases: [Monastic rule]
  definition: >-
    The founding text that sets out the spirit and basic pattern of life of a religious order. The
    great rules include those of Saints Basil, Augustine, Benedict and Francis. Many institutes
    share one rule and add their own constitutions.
  seeAlso: [constitutions, rule-of-saint-benedict, rule-of-saint-augustine]

- id: rule-of-saint-benedict
  term: Rule of Saint Benedict
  topic: religious-orders
  aliases: [Benedictine Rule]
  definition: >-
    The guide to monastic life written by Saint Benedict in sixth-century Italy, in a prologue and
    seventy-three chapters. It balances common prayer, reading and work under an abbot, and asks
    that guests be received as Christ. Its moderation helped to make it the standard rule of the
    West.
  seeAlso: [benedictines, stability, lectio-divina, ora-et-labora]

- id: rule-of-saint-augustine
  term: Rule of Saint Augustine
  topic: religious-orders
  aliases: [Augustinian Rule]
  definition: >-
    A short guide to community life written by Saint Augustine about the year 400, calling its
    followers to be of one mind and heart in God and to hold their goods in common. Canons regular,
    Dominicans, Augustinians and many congregations of sisters follow it.
  seeAlso: [augustinians, canons-regular, dominicans]

- id: constitutions
  term: Constitutions
  topic: religious-orders
  definition: >-
    The fundamental law of a religious institute, stating its purpose and spirit and regulating its
    government, formation and vows. Constitutions are approved by the Holy See or the diocesan
    bishop, and cannot be changed without that authority’s consent (canon 587).
  seeAlso: [religious-rule, general-chapter, statutes]

- id: great-silence
  term: Great Silence
  topic: religious-orders
  aliases: [Grand silence]
  definition: >-
    The strict silence kept in a monastery or convent from the end of Compline until after prayer
    the next morning. It keeps the night for rest and for God, and is broken only in real need.
  seeAlso: [compline, horarium, monastery]

- id: horarium
  term: Horarium
  topic: religious-orders
  definition: >-
    The daily timetable of a religious house or seminary, from the Latin for “hour”. Built around
    Mass and the Liturgy of the Hours, it fixes the times for private prayer, work, meals,
    recreation and sleep.
  seeAlso: [liturgy-of-the-hours, great-silence, ora-et-labora]
