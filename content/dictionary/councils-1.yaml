- id: ecumenical-council
  term: Ecumenical council
  topic: councils
  aliases: [General council]
  definition: >-
    A solemn assembly of the bishops of the whole Church, with and under the pope, exercising
    supreme authority in doctrine and discipline. Under present law only the pope can call one, and
    its decrees need his confirmation. Its definitions on faith and morals are infallible. Catholics
    count twenty-one, from Nicaea in 325 to the Second Vatican Council; the Orthodox recognise the
    first seven. “Ecumenical” here means worldwide.
  seeAlso: [college-of-bishops, infallibility, first-council-of-nicaea, second-vatican-council]

- id: plenary-council
  term: Plenary council
  topic: councils
  definition: >-
    A council of all the dioceses belonging to one bishops’ conference, usually those of a nation,
    held with the approval of the Holy See (canon 439). Clergy, religious and lay people take part,
    but the deciding votes belong to the bishops. It can make laws for its territory, which Rome
    reviews before they are issued.
  seeAlso: [provincial-council, episcopal-conference, councils-of-baltimore, recognitio]

- id: provincial-council
  term: Provincial council
  topic: councils
  definition: >-
    A council of the dioceses of one ecclesiastical province, called by the metropolitan archbishop
    with the consent of most of the other bishops. It can legislate for the province. The First
    Council of Nicaea wanted such meetings twice a year, but they are now rare.
  seeAlso: [plenary-council, ecclesiastical-province, metropolitan]

- id: synod
  term: Synod
  topic: councils
  definition: >-
    An assembly called to consider the Church’s teaching, discipline or pastoral work, from a Greek
    word for a meeting. In early times it meant the same as “council”. In the Latin Church today
    synods are usually advisory, whereas the synod of an Eastern patriarchal Church makes laws and
    elects the patriarch and bishops.
  seeAlso: [synod-of-bishops, diocesan-synod, holy-synod, synodality]

- id: diocesan-synod
  term: Diocesan synod
  topic: councils
  definition: >-
    A gathering of selected priests, religious and lay people of a diocese, called by the bishop to
    advise him on its needs (canons 460-468). Members discuss freely and have a consultative vote.
    The bishop is the only legislator, and he alone signs its decrees.
  seeAlso: [synod, diocese, pastoral-council, particular-law]

- id: synod-of-bishops
  term: Synod of Bishops
  topic: councils
  definition: >-
    An assembly of bishops chosen from around the world to advise the pope on a given subject. Saint
    Paul VI established it in 1965. It is normally consultative, and has usually been followed by an
    apostolic exhortation. In 2023 and 2024 some priests, religious and lay people, women among
    them, took part as voting members.
  seeAlso: [synodality, collegiality, instrumentum-laboris, apostolic-exhortation]

- id: synodality
  term: Synodality
  topic: councils
  definition: >-
    The way of living and deciding in the Church by which all the baptised “walk together”, praying,
    listening to one another and sharing responsibility for her mission, each according to his or
    her role. Pastors consult widely and keep their authority to decide. It was the subject of a
    worldwide synod from 2021 to 2024.
  seeAlso: [synod-of-bishops, sense-of-the-faithful, collegiality, people-of-god]

- id: council-father
  term: Council father
  topic: councils
  definition: >-
    A member of an ecumenical council with the right to speak and cast a deciding vote. All bishops
    in communion with the pope have that right, and others, such as the heads of religious orders,
    may be given it. About 2,500 attended the opening of the Second Vatican Council.
  seeAlso: [ecumenical-council, peritus, college-of-bishops]

- id: peritus
  term: Peritus
  topic: councils
  aliases: [Periti]
  definition: >-
    Latin for “expert”: a theologian or canon lawyer who advises a council or one of its bishops and
    helps to draft texts, without having a vote. The periti of the Second Vatican Council included
    Yves Congar, Henri de Lubac, Karl Rahner and Joseph Ratzinger, later Benedict XVI.
  seeAlso: [council-father, schema, second-vatican-council]

- id: schema
  term: Schema
  topic: councils
  aliases: [Schemata]
  definition: >-
    A draft document laid before a council for debate, amendment and voting. Some seventy were
    prepared for the Second Vatican Council. The bishops set aside or thoroughly rewrote most of
    them, and in the end approved sixteen documents.
  seeAlso: [ecumenical-council, peritus, instrumentum-laboris]

- id: conciliar-canon
  term: Conciliar canon
  topic: councils
  definition: >-
    A short, formal ruling of a council, from the Greek for a measuring rod. Disciplinary canons lay
    down rules of Church life and are the oldest source of canon law after Scripture and custom.
    Doctrinal canons, such as those of Trent, state an error precisely and condemn it.
  seeAlso: [anathema, canon-law, ecumenical-council]

- id: dogmatic-constitution
  term: Dogmatic constitution
  topic: councils
  definition: >-
    A council document of the highest rank, setting out the Church’s doctrine on a major subject.
    The First Vatican Council issued two, on faith and on the papacy, and the Second two more, on
    the Church and on revelation. The title does not mean that every sentence is an infallible
    definition.
  seeAlso: [lumen-gentium, dei-verbum, dei-filius, pastor-aeternus]

- id: anathema
  term: Anathema
  topic: councils
  aliases: [Anathema sit]
  definition: >-
    A solemn declaration that a teaching is contrary to the faith and that whoever holds it is cut
    off from the Church’s communion. Councils took the formula “let him be anathema” from Galatians
    1:8-9. It was never a sentence of damnation. As a penalty it no longer exists in canon law,
    though the doctrines so defined still stand.
  seeAlso: [conciliar-canon, excommunication, heresy]

- id: conciliarism
  term: Conciliarism
  topic: councils
  definition: >-
    The theory that a general council has higher authority than the pope and may judge or overrule
    him. It gained ground during the Western Schism and was asserted at Constance and Basel. Pius II
    forbade appeals from pope to council in 1460, and the First Vatican Council definitively
    excluded the theory.
  seeAlso: [council-of-constance, council-of-basel, papal-primacy, western-schism]

- id: reception-of-a-council
  term: Reception of a council
  topic: councils
  definition: >-
    The process by which a council’s teaching is understood, accepted and absorbed into the life of
    the Church. It can take generations, as it did after Nicaea and Trent. In Catholic teaching
    reception makes a council fruitful, while its authority comes from the bishops acting with the
    pope.
  seeAlso: [ecumenical-council, sense-of-the-faithful, hermeneutic-of-reform]

- id: instrumentum-laboris
  term: Instrumentum laboris
  topic: councils
  definition: >-
    The “working document” for an assembly of the Synod of Bishops. Compiled from the replies to a
    worldwide consultation, it lays out the questions to be discussed. It is a starting point for
    debate and has no authority as Church teaching.
  seeAlso: [synod-of-bishops, lineamenta, schema]

- id: lineamenta
  term: Lineamenta
  topic: councils
  definition: >-
    Latin for “outlines”: a preliminary paper introducing the theme of a coming synod, usually with
    a list of questions. It is sent to bishops’ conferences and other bodies, whose answers are used
    to prepare the working document. Recent synods have called it the preparatory document.
  seeAlso: [synod-of-bishops, instrumentum-laboris, episcopal-conference]

- id: aggiornamento
  term: Aggiornamento
  topic: councils
  definition: >-
    Italian for “bringing up to date”, the word used by Saint John XXIII for the renewal that he
    hoped for from the Second Vatican Council. He meant that the Church’s methods, discipline and
    way of speaking should suit the present age, with the substance of the faith kept whole.
  seeAlso: [second-vatican-council, ressourcement, signs-of-the-times]

- id: ressourcement
  term: Ressourcement
  topic: councils
  definition: >-
    French for “return to the sources”: the renewal of theology through fresh study of Scripture,
    the Fathers and the early liturgy. Led in the mid-twentieth century by Henri de Lubac, Jean
    Daniélou and Yves Congar, it was at first viewed with suspicion and later deeply influenced the
    Second Vatican Council.
  seeAlso: [aggiornamento, patristics, second-vatican-council, liturgical-movement]

- id: signs-of-the-times
  term: Signs of the times
  topic: councils
  definition: >-
    The events, needs and hopes of an age, considered as places where God’s call may be discerned.
    The phrase comes from Jesus (Matthew 16:3) and was taken up by Saint John XXIII and the Second
    Vatican Council. Such signs must be judged by the Gospel, since not every trend is from God.
  seeAlso: [gaudium-et-spes, aggiornamento, pacem-in-terris]

- id: hermeneutic-of-reform
  term: Hermeneutic of reform
  topic: councils
  aliases: [Hermeneutic of continuity]
  definition: >-
    The way of interpreting the Second Vatican Council that Benedict XVI recommended in an address
    of December 2005. It sees the council as a real renewal within the one continuing Church, whose
    principles endure while their applications can change. He contrasted it with readings that treat
    the council as a break with the past.
  seeAlso: [second-vatican-council, development-of-doctrine, reception-of-a-council]

- id: council-of-jerusalem
  term: Council of Jerusalem
  topic: councils
  aliases: [Apostolic Council]
  definition: >-
    The meeting of apostles and elders, in about the year 49, which decided that Gentile converts
    need not be circumcised or keep the whole Law of Moses (Acts 15). Peter, Paul, Barnabas and
    James all spoke. It is the model for later councils, though it is not numbered among the
    ecumenical ones.
  seeAlso: [judaisers, gentiles, circumcision, ecumenical-council]

- id: first-council-of-nicaea
  term: First Council of Nicaea
  topic: councils
  aliases: [Nicaea I, Council of Nicaea, Council of Nicea]
  definition: >-
    The first ecumenical council, called by the Emperor Constantine in 325 at Nicaea, now İznik in
    Turkey. Its bishops, traditionally numbered at 318, condemned Arius and declared the Son to be
    true God, consubstantial with the Father, in the first form of the Nicene Creed. They also
    sought a common date for Easter and issued twenty canons.
  seeAlso: [arianism, nicene-creed, consubstantial, computus]

- id: first-council-of-constantinople
  term: First Council of Constantinople
  topic: councils
  aliases: [Constantinople I]
  definition: >-
    The second ecumenical council, a meeting of about 150 Eastern bishops called by the Emperor
    Theodosius I in 381. It reaffirmed the faith of Nicaea and upheld the divinity of the Holy
    Spirit. The fuller creed associated with it is the one said at Mass. The West came to accept it
    as ecumenical after Chalcedon.
  seeAlso: [nicene-creed, pneumatomachians, apollinarianism, cappadocian-fathers]

- id: council-of-ephesus
  term: Council of Ephesus
  topic: councils
  definition: >-
    The third ecumenical council, held in 431 and led by Saint Cyril of Alexandria. It deposed
    Nestorius and taught that the one born of Mary is the eternal Son himself, so that she is
    rightly called Mother of God. The bishops of Antioch’s party, who had arrived late and objected,
    reached agreement with Cyril in 433.
  seeAlso: [mother-of-god, nestorianism, hypostatic-union]

- id: council-of-chalcedon
  term: Council of Chalcedon
  topic: councils
  definition: >-
    The fourth ecumenical council, held in 451 across the water from Constantinople. It welcomed the
    teaching of Pope Saint Leo the Great and defined that Christ is one Person in two natures, fully
    God and fully man. The Churches now called Oriental Orthodox did not accept its wording, and the
    separation continues.
  seeAlso: [chalcedonian-definition, tome-of-leo, monophysitism, oriental-orthodox-churches]

- id: second-council-of-constantinople
  term: Second Council of Constantinople
  topic: councils
  aliases: [Constantinople II]
  definition: >-
    The fifth ecumenical council, called by the Emperor Justinian in 553 in the hope of winning back
    the opponents of Chalcedon. It condemned the writings known as the Three Chapters and affirmed
    that he who was crucified is one of the Trinity. Pope Vigilius, under heavy pressure, refused to
    attend but afterwards approved it.
  seeAlso: [three-chapters, council-of-chalcedon, origenism]

- id: third-council-of-constantinople
  term: Third Council of Constantinople
  topic: councils
  aliases: [Constantinople III]
  definition: >-
    The sixth ecumenical council (680–681), which defined that Christ has two wills, divine and
    human, the human freely following the divine. It accepted a doctrinal letter from Pope Saint
    Agatho, and condemned the promoters of the one-will teaching, together with an earlier pope,
    Honorius I, who had failed to oppose it.
  seeAlso: [monothelitism, hypostatic-union, council-in-trullo]

- id: second-council-of-nicaea
  term: Second Council of Nicaea
  topic: councils
  aliases: [Nicaea II]
  definition: >-
    The seventh ecumenical council, held in 787 under the Empress Irene. It condemned iconoclasm and
    taught that images of Christ, Mary, the angels and the saints should be displayed and venerated,
    adoration being kept for God alone. It is the last council that both Catholics and Orthodox
    count as ecumenical.
  seeAlso: [iconoclasm, veneration-of-images, icon]

- id: fourth-council-of-constantinople
  term: Fourth Council of Constantinople
  topic: councils
  aliases: [Constantinople IV]
  definition: >-
    The council of 869–870, reckoned by Catholics as the eighth ecumenical council. It condemned
    Photius, confirmed Saint Ignatius as Patriarch of Constantinople and upheld the veneration of
    images. The Orthodox do not accept it, and honour instead a council of 879–880 that vindicated
    Photius.
  seeAlso: [photian-schism, ecumenical-council, east-west-schism]

- id: first-lateran-council
  term: First Lateran Council
  topic: councils
  aliases: [Lateran I]
  definition: >-
    The ninth ecumenical council and the first held in the West, called to Rome by Callistus II in
    1123. It confirmed the Concordat of Worms, which had ended the quarrel with the emperor over
    appointing bishops, and legislated against simony and clerical concubinage.
  seeAlso: [investiture-controversy, gregorian-reform, simony, lateran-basilica]

- id: second-lateran-council
  term: Second Lateran Council
  topic: councils
  aliases: [Lateran II]
  definition: >-
    The tenth ecumenical council, held by Innocent II in 1139 to restore unity after the rival
    papacy of Anacletus II. It declared that marriages attempted by clergy in major orders or by
    professed religious were invalid, and condemned usury and tournaments.
  seeAlso: [clerical-celibacy, antipope, usury]

- id: third-lateran-council
  term: Third Lateran Council
  topic: councils
  aliases: [Lateran III]
  definition: >-
    The eleventh ecumenical council, held by Alexander III in 1179 after his long conflict with the
    Emperor Frederick Barbarossa. To prevent disputed elections it required a two-thirds majority of
    the cardinals for choosing a pope, as is still the rule. It also ordered every cathedral to
    provide a teacher for poor pupils.
  seeAlso: [conclave, college-of-cardinals, catharism]

- id: fourth-lateran-council
  term: Fourth Lateran Council
  topic: councils
  aliases: [Lateran IV]
  definition: >-
    The twelfth ecumenical council and the greatest of the Middle Ages, held by Innocent III in
    1215. It affirmed the goodness of creation against the Cathars, used the language of
    transubstantiation, and required yearly confession and Easter Communion. It also imposed
    distinctive dress on Jews and Muslims, discrimination of a kind that the Church now condemns.
  seeAlso: [transubstantiation, easter-duty, catharism, nostra-aetate]

- id: first-council-of-lyon
  term: First Council of Lyon
  topic: councils
  aliases: [Lyon I, First Council of Lyons]
  definition: >-
    The thirteenth ecumenical council, held in 1245 by Innocent IV, who had fled from Italy. Its
    main act was to declare the Emperor Frederick II deposed. It also discussed the Mongol
    invasions, the loss of Jerusalem and the reform of Church courts.
  seeAlso: [ecumenical-council, crusades, second-council-of-lyon]

- id: second-council-of-lyon
  term: Second Council of Lyon
  topic: councils
  aliases: [Lyon II, Second Council of Lyons]
  definition: >-
    The fourteenth ecumenical council, called by Blessed Gregory X in 1274. It proclaimed a reunion
    with the Greek Church that soon collapsed, defined the doctrine of the Filioque, and established
    the conclave. Saint Thomas Aquinas died on his way there, and Saint Bonaventure during it.
  seeAlso: [filioque, conclave, east-west-schism, council-of-florence]

- id: council-of-vienne
  term: Council of Vienne
  topic: councils
  definition: >-
    The fifteenth ecumenical council, held on the Rhône in 1311–1312. During it Clement V, pressed
    by Philip IV of France, suppressed the Knights Templar without pronouncing them guilty. The
    council taught that the rational soul is the form of the body, and ordered the teaching of
    Hebrew and Arabic at leading universities.
  seeAlso: [knights-templar, avignon-papacy, beguines, hylomorphism]

- id: council-of-constance
  term: Council of Constance
  topic: councils
  definition: >-
    The sixteenth ecumenical council (1414–1418), which ended the Western Schism. Gregory XII
    resigned, two rival claimants were deposed and Martin V was elected. It condemned the teachings
    of John Wycliffe and of Jan Hus, who was burned despite a safe-conduct. Its decree claiming
    authority over popes is not accepted as Catholic doctrine.
  seeAlso: [western-schism, conciliarism, hussites, council-of-pisa]

- id: council-of-basel
  term: Council of Basel
  topic: councils
  aliases: [Council of Basle]
  definition: >-
    A council that opened in 1431, reached a settlement with the moderate Hussites and claimed to be
    superior to the pope. When Eugene IV transferred it to Ferrara in 1437, many members stayed
    behind and went on to elect an antipope, Felix V. This remnant dissolved itself in 1449.
  seeAlso: [council-of-florence, conciliarism, hussites, antipope]

- id: council-of-florence
  term: Council of Florence
  topic: councils
  aliases: [Council of Ferrara-Florence]
  definition: >-
    The seventeenth ecumenical council, which began at Basel and moved to Ferrara in 1438 and
    Florence in 1439. There Greeks and Latins signed a decree of union covering the Filioque,
    purgatory and the papal primacy. Agreements with Armenians and Copts followed. The union was
    widely rejected in the East, but became a model for the Eastern Catholic Churches.
  seeAlso: [council-of-basel, filioque, east-west-schism, eastern-catholic-churches]

- id: fifth-lateran-council
  term: Fifth Lateran Council
  topic: councils
  aliases: [Lateran V]
  definition: >-
    The eighteenth ecumenical council, held from 1512 to 1517 under Julius II and Leo X. It affirmed
    the immortality of each human soul and approved charitable loan offices for the poor. Its modest
    reforms were little enforced, and it closed seven months before Martin Luther published his
    theses.
  seeAlso: [immortality, reformation, council-of-trent]

- id: council-of-trent
  term: Council of Trent
  topic: councils
  aliases: [Tridentine Council]
  definition: >-
    The nineteenth ecumenical council, which met in northern Italy in three periods between 1545 and
    1563 to answer the Reformation and correct abuses. It defined Catholic teaching on Scripture and
    Tradition, original sin, justification, the seven sacraments and the Mass. It required bishops
    to live in their dioceses and to found seminaries, and led to a new catechism, breviary and
    missal. “Tridentine” comes from the city’s Latin name.
  seeAlso: [counter-reformation, justification, roman-catechism, seminary]

- id: first-vatican-council
  term: First Vatican Council
  topic: councils
  aliases: [Vatican I]
  definition: >-
    The twentieth ecumenical council, opened by Blessed Pius IX in December 1869. It taught the
    harmony of faith and reason, and defined the primacy and infallibility of the pope. It was
    suspended in October 1870, after Italian troops took Rome, leaving its teaching on bishops and
    the rest of the Church unfinished.
  seeAlso: [dei-filius, pastor-aeternus, infallibility, old-catholics]

- id: second-vatican-council
  term: Second Vatican Council
  topic: councils
  aliases: [Vatican II]
  definition: >-
    The twenty-first and most recent ecumenical council, opened by Saint John XXIII on October 11,
    1962, and closed by Saint Paul VI on December 8, 1965. It sought to renew Catholic life and
    present the faith afresh to the modern world. Its four constitutions, nine decrees and three
    declarations led to reform of the liturgy, wider reading of Scripture, a fuller role for the
    laity, and commitment to Christian unity, religious freedom and dialogue with other religions.
  seeAlso: [sacrosanctum-concilium, lumen-gentium, dei-verbum, gaudium-et-spes]

- id: council-of-elvira
  term: Council of Elvira
  topic: councils
  aliases: [Synod of Elvira]
  definition: >-
    A council of nineteen Spanish bishops held near modern Granada early in the fourth century. The
    eighty-one canons ascribed to it, many of them very severe, deal with idolatry, marriage and
    penance. They include the oldest known law requiring clergy to live in continence.
  seeAlso: [clerical-celibacy, public-penance, conciliar-canon]

- id: council-of-arles
  term: Council of Arles
  topic: councils
  aliases: [Synod of Arles]
  definition: >-
    A council of Western bishops summoned to southern Gaul by Constantine in 314 to settle the
    Donatist dispute. It ruled against the Donatists and forbade rebaptising those already baptised
    in the name of the Trinity. Three bishops came from Britain, early evidence of an organised
    Church there.
  seeAlso: [donatism, trinitarian-formula, edict-of-milan]

- id: council-of-sardica
  term: Council of Sardica
  topic: councils
  aliases: [Council of Serdica]
  definition: >-
    A council held in about 343 at what is now Sofia, in an attempt to end the Arian conflict. Most
    of the Eastern bishops withdrew, and the rest vindicated Saint Athanasius. Its canons recognise
    the right of a deposed bishop to appeal to the Bishop of Rome.
  seeAlso: [arianism, papal-primacy, first-council-of-nicaea]

- id: council-of-laodicea
  term: Council of Laodicea
  topic: councils
  aliases: [Synod of Laodicea]
  definition: >-
    A regional council held in Phrygia in the later fourth century, known only from some sixty
    canons on worship and the conduct of clergy and people. The last of them, possibly a later
    addition, lists the books of the Bible, omitting Revelation and most of the deuterocanonical
    books.
  seeAlso: [canon-of-scripture, conciliar-canon, council-of-hippo]
