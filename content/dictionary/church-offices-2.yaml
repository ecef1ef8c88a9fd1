- id: vatican-apostolic-archive
  term: Vatican Apostolic Archive
  topic: church-offices
  aliases: [Vatican Secret Archive]
  definition: >-
    The central store of the historical records of the Holy See, opened to scholars by Leo XIII in
    1881. Until 2019 it was called the Secret Archive, from a Latin word that meant simply the
    pope’s private collection.
  seeAlso: [vatican-library, holy-see, papal-bull]

- id: pontifical-mission-societies
  term: Pontifical Mission Societies
  topic: church-offices
  aliases: [Missio]
  definition: >-
    Four bodies that gather prayer and money for the missions in the pope’s name: the Propagation of
    the Faith, the Holy Childhood, Saint Peter the Apostle and the Missionary Union. The first was
    founded at Lyon in 1822 through Blessed Pauline Jaricot.
  seeAlso: [world-mission-sunday, dicastery-for-evangelisation, missionary]

- id: dicastery-for-consecrated-life
  term: Dicastery for Consecrated Life
  topic: church-offices
  aliases: [Congregation for Religious]
  definition: >-
    The Roman department that oversees religious and secular institutes and societies of apostolic
    life in the Latin Church. It approves their constitutions and deals with their government,
    mergers and closure. Hermits and consecrated virgins also come under its care.
  seeAlso: [consecrated-life, society-of-apostolic-life, constitutions]

- id: dicastery-for-laity-family-and-life
  term: Dicastery for Laity, Family and Life
  topic: church-offices
  definition: >-
    The department created in 2016 to foster the vocation of lay people, the pastoral care of
    families, young people and the elderly, and the protection of human life. It recognises
    international lay associations and coordinates World Youth Day.
  seeAlso: [laity, ecclesial-movement, world-youth-day]

- id: dicastery-for-culture-and-education
  term: Dicastery for Culture and Education
  topic: church-offices
  definition: >-
    The Roman department responsible for Catholic schools and universities, the Church’s cultural
    heritage and her dialogue with the arts and learning. It was formed in 2022 from the
    Congregation for Catholic Education and the Pontifical Council for Culture.
  seeAlso: [pontifical-university, gravissimum-educationis, dicastery]

- id: vatican-library
  term: Vatican Library
  topic: church-offices
  aliases: [Vatican Apostolic Library]
  definition: >-
    The research library of the popes, begun by Nicholas V and formally established by Sixtus IV in
    1475. Its tens of thousands of manuscripts include the Codex Vaticanus, a fourth-century copy of
    the Greek Bible.
  seeAlso: [vatican-apostolic-archive, codex, illuminated-manuscript]

- id: vatican-observatory
  term: Vatican Observatory
  topic: church-offices
  aliases: [Specola Vaticana]
  definition: >-
    The Holy See’s institute of astronomy, refounded by Leo XIII in 1891 and staffed largely by
    Jesuits. Its headquarters are at Castel Gandolfo, near Rome, and it operates a telescope on
    Mount Graham in Arizona.
  seeAlso: [jesuits, pontifical-academy, vatican-city]

- id: cardinal-vicar
  term: Cardinal vicar
  topic: church-offices
  aliases: [Vicar of Rome]
  definition: >-
    The cardinal who runs the diocese of Rome from day to day on behalf of its bishop, the pope.
    From offices at the Lateran he oversees the city’s parishes and clergy, and he stays in office
    when the pope dies.
  seeAlso: [vicar-general, lateran-basilica, pope]

- id: bishop
  term: Bishop
  topic: church-offices
  definition: >-
    A successor of the apostles, who has received the fullness of holy orders to teach, sanctify and
    govern in communion with the pope. A diocesan bishop shepherds his own local Church with
    authority proper to him. Only bishops can ordain. The name comes from the Greek for “overseer”,
    and the signs of the office are the ring, mitre and crosier.
  seeAlso: [apostolic-succession, diocese, college-of-bishops, episcopal-consecration]

- id: college-of-bishops
  term: College of Bishops
  topic: church-offices
  aliases: [Episcopal college]
  definition: >-
    All the bishops in communion with the pope, forming one body that succeeds the apostles. With
    him as its head, and never without him, it holds supreme authority over the Church, exercised
    most solemnly in an ecumenical council (canon 336).
  seeAlso: [collegiality, ecumenical-council, pope]

- id: archbishop
  term: Archbishop
  topic: church-offices
  definition: >-
    The bishop of an archdiocese, usually also the metropolitan of a province. Nuncios, senior Roman
    officials and some others hold the title as a rank of honour. An archbishop has the same
    sacramental powers as any bishop.
  seeAlso: [metropolitan, archdiocese, pallium]

- id: metropolitan
  term: Metropolitan
  topic: church-offices
  definition: >-
    The archbishop who presides over a province of neighbouring dioceses, and wears the pallium as a
    sign of it. In the Latin Church he watches over faith and discipline there but does not govern
    the other dioceses. Eastern metropolitans have wider powers.
  seeAlso: [ecclesiastical-province, suffragan, pallium]

- id: primate
  term: Primate
  topic: church-offices
  definition: >-
    A title held by the bishop of the oldest or chief see of certain countries, such as Armagh in
    Ireland or Gniezno in Poland. It once carried authority over other bishops, but in the Latin
    Church is now normally an honour only.
  seeAlso: [archbishop, metropolitan, patriarch]

- id: patriarch
  term: Patriarch
  topic: church-offices
  definition: >-
    The bishop of one of the most eminent sees. An Eastern Catholic patriarch is father and head of
    his own Church, which he governs with its synod; there are six. In Latin sees such as Venice and
    Lisbon the title brings honour without added authority.
  seeAlso: [pentarchy, major-archbishop, holy-synod]

- id: auxiliary-bishop
  term: Auxiliary bishop
  topic: church-offices
  definition: >-
    A bishop appointed to help the bishop of a large or busy diocese. He holds a titular see and
    normally serves as a vicar general or episcopal vicar. Unlike a coadjutor, he has no right of
    succession.
  seeAlso: [coadjutor-bishop, titular-bishop, vicar-general]

- id: coadjutor-bishop
  term: Coadjutor bishop
  topic: church-offices
  aliases: [Coadjutor]
  definition: >-
    A bishop appointed to assist a diocesan bishop, with the right to succeed him. He serves as
    vicar general, and becomes bishop of the diocese as soon as the see falls vacant.
  seeAlso: [auxiliary-bishop, bishop, vicar-general]

- id: titular-bishop
  term: Titular bishop
  topic: church-offices
  definition: >-
    A bishop who does not head a diocese, such as an auxiliary, a nuncio or an official in Rome. He
    is usually given the title of a former see, often in North Africa or Asia Minor, where he has no
    duties.
  seeAlso: [auxiliary-bishop, see, nuncio]

- id: suffragan
  term: Suffragan
  topic: church-offices
  aliases: [Suffragan bishop]
  definition: >-
    A diocese belonging to a province headed by a metropolitan archbishop, or the bishop of such a
    diocese. He governs it in his own right. Anglicans often use the word differently, for an
    assistant bishop.
  seeAlso: [metropolitan, ecclesiastical-province, auxiliary-bishop]

- id: bishop-emeritus
  term: Bishop emeritus
  topic: church-offices
  aliases: [Retired bishop]
  definition: >-
    A bishop whose resignation the pope has accepted. Diocesan bishops are asked to offer it at
    seventy-five (canon 401). He keeps a bond with his former diocese, remains a member of the
    College of Bishops and may go on preaching and celebrating the sacraments.
  seeAlso: [bishop, college-of-bishops, pope-emeritus]

- id: ordinary
  term: Ordinary
  topic: church-offices
  definition: >-
    One who holds general governing power by virtue of his office. The pope, diocesan bishops and
    their equivalents, vicars general and episcopal vicars are local ordinaries. Major superiors of
    clerical religious institutes of pontifical right are ordinaries for their own members (canon
    134).
  seeAlso: [ordinary-power, bishop, vicar-general, provincial]

- id: prelate
  term: Prelate
  topic: church-offices
  definition: >-
    A cleric of high rank, from the Latin for “set before”. The word is used of bishops, abbots and
    others with governing authority, particularly the head of a prelature, and also of priests given
    the dignity as a papal honour.
  seeAlso: [bishop, monsignor, territorial-prelature, personal-prelature]

- id: episcopal-conference
  term: Episcopal conference
  topic: church-offices
  aliases: [Bishops’ conference, Conference of bishops]
  definition: >-
    The permanent assembly of the bishops of a country or region, through which they act together on
    shared pastoral concerns. It prepares liturgical translations and can legislate where the law or
    the Holy See allows, but does not replace each bishop’s authority in his diocese.
  seeAlso: [bishop, particular-law, collegiality]

- id: ad-limina-visit
  term: Ad limina visit
  topic: church-offices
  definition: >-
    The visit that a diocesan bishop must make to Rome, in principle every five years, to pray at
    the tombs of Saints Peter and Paul, meet the pope and report on his diocese. Ad limina
    apostolorum means “to the thresholds of the apostles”.
  seeAlso: [bishop, dicastery-for-bishops, roman-curia]

- id: see
  term: See
  topic: church-offices
  aliases: [Episcopal see]
  definition: >-
    A bishop’s office, or the place from which he governs, from the Latin sedes, a seat. A see
    normally takes the name of the city where the cathedral stands, and is called vacant when it has
    no bishop.
  seeAlso: [cathedra, diocese, holy-see]

- id: diocese
  term: Diocese
  topic: church-offices
  aliases: [Bishopric]
  definition: >-
    The Catholics, usually of one district, who have the same bishop as their shepherd and are
    served by his clergy. It is a true local Church, in which the one Church of Christ is present.
    It is divided into parishes, and only the supreme authority can establish one.
  seeAlso: [bishop, particular-church, parish, eparchy]

- id: archdiocese
  term: Archdiocese
  topic: church-offices
  definition: >-
    A diocese headed by an archbishop, usually because of its age or the importance of its city.
    Most are the chief see of a province, though a few stand alone. It is governed like any other
    diocese.
  seeAlso: [archbishop, diocese, ecclesiastical-province]

- id: ecclesiastical-province
  term: Ecclesiastical province
  topic: church-offices
  definition: >-
    A group of neighbouring dioceses joined under a metropolitan archbishop to encourage common
    pastoral work. It consists of his archdiocese and the suffragan sees. The provinces of religious
    orders are separate divisions with their own boundaries.
  seeAlso: [metropolitan, suffragan, provincial-council]

- id: particular-church
  term: Particular church
  topic: church-offices
  aliases: [Local Church]
  definition: >-
    A community of the faithful under its own bishop or equivalent pastor: above all a diocese or
    eparchy. The one Catholic Church exists in and from these Churches (canon 368). The Second
    Vatican Council also used the term for each of the Eastern Churches.
  seeAlso: [diocese, church, church-sui-iuris]

- id: apostolic-vicariate
  term: Apostolic vicariate
  topic: church-offices
  aliases: [Vicariate apostolic]
  definition: >-
    A mission territory not yet established as a diocese, governed in the pope’s name by a vicar
    apostolic, who is normally a titular bishop. England and Wales were governed in this way until
    1850.
  seeAlso: [apostolic-prefecture, diocese, dicastery-for-evangelisation]

- id: apostolic-prefecture
  term: Apostolic prefecture
  topic: church-offices
  aliases: [Prefecture apostolic]
  definition: >-
    A mission territory at an early stage of organisation, governed in the pope’s name by a prefect
    who is usually a priest. As the Catholic community grows it may become a vicariate and then a
    diocese.
  seeAlso: [apostolic-vicariate, mission, particular-church]

- id: territorial-prelature
  term: Territorial prelature
  topic: church-offices
  aliases: [Prelature nullius]
  definition: >-
    An area that for special reasons belongs to no diocese and is entrusted to a prelate, usually a
    bishop, who governs it as its own pastor. The shrines of Loreto and Pompeii are examples, as are
    several remote regions of Latin America.
  seeAlso: [prelate, particular-church, personal-prelature]

- id: personal-prelature
  term: Personal prelature
  topic: church-offices
  definition: >-
    A body of secular priests and deacons under a prelate, established by the Holy See for special
    pastoral work, with which lay people may cooperate by agreement. Since 2023 the law has likened
    it to a public clerical association. Opus Dei became the first in 1982.
  seeAlso: [opus-dei, prelate, territorial-prelature]

- id: personal-ordinariate
  term: Personal ordinariate
  topic: church-offices
  aliases: [Anglican ordinariate]
  definition: >-
    A structure like a diocese for former Anglicans who have entered full communion with the
    Catholic Church while keeping much of their liturgical and spiritual heritage. Benedict XVI
    provided for them in 2009 by the constitution Anglicanorum Coetibus. They belong to the Latin
    Church.
  seeAlso: [anglicanism, divine-worship-the-missal, reception-into-full-communion]

- id: military-ordinariate
  term: Military ordinariate
  topic: church-offices
  definition: >-
    The equivalent of a diocese for the Catholics of a country’s armed forces and their families,
    wherever they are stationed. It is normally headed by a bishop and served by military chaplains.
  seeAlso: [chaplain, ordinary, diocese]

- id: titular-church
  term: Titular church
  topic: church-offices
  definition: >-
    A church in Rome assigned to a cardinal priest as a sign that he belongs to the clergy of the
    pope’s diocese. He supports it and celebrates there on occasion but does not govern it. A
    cardinal deacon’s church is called a deaconry.
  seeAlso: [cardinal, suburbicarian-see, station-church]

- id: suburbicarian-see
  term: Suburbicarian see
  topic: church-offices
  definition: >-
    One of seven ancient dioceses around Rome whose titles are given to cardinal bishops: Ostia,
    Albano, Frascati, Palestrina, Porto-Santa Rufina, Sabina-Poggio Mirteto and Velletri-Segni. The
    cardinals no longer govern them, that task being left to other bishops.
  seeAlso: [cardinal, dean-of-the-college-of-cardinals, titular-church]

- id: apostolic-administrator
  term: Apostolic administrator
  topic: church-offices
  definition: >-
    A cleric, usually a bishop, appointed by the pope to govern a diocese in his name during a
    vacancy or for some other serious reason. The title also belongs to the head of a territory
    permanently organised as an apostolic administration.
  seeAlso: [diocesan-administrator, sede-vacante, diocese]

- id: diocesan-administrator
  term: Diocesan administrator
  topic: church-offices
  aliases: [Vicar capitular]
  definition: >-
    The priest or bishop elected by the college of consultors to govern a vacant diocese until a new
    bishop takes possession. He must be at least thirty-five. He has most of a bishop’s governing
    powers but may make no major innovations.
  seeAlso: [college-of-consultors, apostolic-administrator, sede-vacante]

- id: diocesan-curia
  term: Diocesan curia
  topic: church-offices
  aliases: [Chancery]
  definition: >-
    The people and offices that help a bishop to govern his diocese, in pastoral work,
    administration and justice. It includes the vicar general, episcopal vicars, chancellor, finance
    officer and tribunal.
  seeAlso: [vicar-general, chancellor, moderator-of-the-curia, tribunal]

- id: vicar-general
  term: Vicar general
  topic: church-offices
  definition: >-
    The priest or bishop who serves as a diocesan bishop’s chief deputy, with executive authority
    throughout the diocese except in matters reserved to the bishop. Every diocese must have one
    (canon 475). He cannot make laws.
  seeAlso: [episcopal-vicar, ordinary, protosyncellus]

- id: episcopal-vicar
  term: Episcopal vicar
  topic: church-offices
  definition: >-
    A priest or auxiliary bishop who has a vicar general’s authority for just one district, kind of
    business or group of people in a diocese. There may be a vicar for clergy, for example, or for
    religious.
  seeAlso: [vicar-general, ordinary, diocesan-curia]

- id: judicial-vicar
  term: Judicial vicar
  topic: church-offices
  aliases: [Officialis]
  definition: >-
    The priest who acts as chief judge of a diocese and directs its tribunal, forming one court with
    the bishop. He must be at least thirty and hold a licentiate or doctorate in canon law (canon
    1420).
  seeAlso: [tribunal, canonist, vicar-general]

- id: chancellor
  term: Chancellor
  topic: church-offices
  definition: >-
    The official who sees that the documents of a diocesan curia are properly drawn up and kept in
    its archives. The chancellor is also a notary, may be a lay man or woman, and is often given
    wider administrative duties.
  seeAlso: [diocesan-curia, notary, moderator-of-the-curia]

- id: moderator-of-the-curia
  term: Moderator of the curia
  topic: church-offices
  definition: >-
    A priest whom a bishop may appoint to coordinate the administration of the diocesan offices and
    see that the staff carry out their duties. The post is optional and normally goes to a vicar
    general.
  seeAlso: [diocesan-curia, vicar-general, chancellor]

- id: finance-council
  term: Finance council
  topic: church-offices
  aliases: [Finance committee]
  definition: >-
    A group of the faithful that helps to oversee Church money and property, required in every
    diocese and parish. The diocesan council, of at least three experts, prepares the budget and
    examines the accounts, and the bishop needs its consent for certain major transactions.
  seeAlso: [temporal-goods, alienation, pastoral-council]

- id: college-of-consultors
  term: College of consultors
  topic: church-offices
  definition: >-
    A body of six to twelve priests chosen by the bishop from his presbyteral council for five years
    (canon 502). Its consent is needed for major financial acts, and it elects an administrator when
    the diocese falls vacant.
  seeAlso: [presbyteral-council, diocesan-administrator, alienation]

- id: presbyteral-council
  term: Presbyteral council
  topic: church-offices
  aliases: [Council of priests]
  definition: >-
    The body of priests that represents the clergy of a diocese and advises the bishop as his
    senate. About half are elected by their fellow priests. He must hear it before certain
    decisions, such as establishing or suppressing a parish.
  seeAlso: [presbyterate, college-of-consultors, pastoral-council]
