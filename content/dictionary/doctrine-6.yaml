- id: iconoclasm
  term: Iconoclasm
  topic: doctrine
  definition: >-
    The rejection and destruction of sacred images as idolatrous. Byzantine emperors enforced it
    from about 726 to 787 and again from 815 to 843, against the resistance of monks, popes and
    Saint John Damascene. The Second Council of Nicaea condemned it. Image-breaking recurred in
    parts of Europe at the Reformation.
  seeAlso: [veneration-of-images, second-council-of-nicaea, icon, sunday-of-orthodoxy]

- id: catharism
  term: Catharism
  topic: doctrine
  aliases: [Cathars, Albigensianism, Albigensians]
  definition: >-
    A dualist religion that spread in southern France and northern Italy in the twelfth and
    thirteenth centuries. It held matter to be evil and rejected the Incarnation, the Church’s
    sacraments and marriage. Saint Dominic met it with preaching and poverty. It was crushed by a
    brutal crusade (1209–1229) and by the Inquisition.
  seeAlso: [dualism, bogomils, inquisition, dominicans]

- id: waldensians
  term: Waldensians
  topic: doctrine
  aliases: [Waldenses]
  definition: >-
    Followers of Valdes, a merchant of Lyon who gave away his wealth in the 1170s to preach in
    poverty. Condemned in 1184 after preaching without permission, and long persecuted, they joined
    the Reformation in 1532 and remain a Protestant community, chiefly in Italy. Pope Francis asked
    their forgiveness in 2015.
  seeAlso: [protestantism, third-lateran-council, ecumenism]

- id: lollards
  term: Lollards
  topic: doctrine
  aliases: [Lollardy, Wycliffites]
  definition: >-
    English followers of the Oxford theologian John Wycliffe (died 1384). They circulated the Bible
    in English, attacked the wealth of the clergy and rejected transubstantiation, pilgrimages and
    papal authority. Harshly repressed after 1401, they survived in small groups until the
    Reformation.
  seeAlso: [hussites, council-of-constance, reformation]

- id: hussites
  term: Hussites
  topic: doctrine
  definition: >-
    Bohemian followers of the reforming preacher Jan Hus, who was burned at the Council of Constance
    in 1415. They demanded Communion from the chalice for the laity and defeated several crusades
    sent against them. In 1999 Saint John Paul II expressed deep regret for the cruelty of his
    death.
  seeAlso: [council-of-constance, council-of-basel, communion-under-both-kinds, lollards]

- id: jansenism
  term: Jansenism
  topic: doctrine
  definition: >-
    A severe movement in seventeenth- and eighteenth-century Catholicism, named after Cornelius
    Jansen, Bishop of Ypres, and centred on the French convent of Port-Royal. It held that grace
    cannot be resisted and that Christ did not die for all, and it discouraged frequent Communion.
    It was condemned in 1653 and again in 1713.
  seeAlso: [sufficient-grace, rigorism, frequent-communion, synod-of-pistoia]

- id: quietism
  term: Quietism
  topic: doctrine
  definition: >-
    The teaching that perfection lies in complete passivity before God, so that one should give up
    petition, effort against temptation and even the desire for heaven. Its chief exponent, Miguel
    de Molinos, was condemned in 1687. It should be distinguished from the true stillness of
    contemplative prayer.
  seeAlso: [contemplation, prayer-of-quiet, mysticism]

- id: gallicanism
  term: Gallicanism
  topic: doctrine
  definition: >-
    The view, long held in France, that the national Church and the king enjoyed wide independence
    from the pope, and that his rulings on doctrine needed the Church’s consent to be final. It was
    stated in four articles in 1682. The First Vatican Council ruled it out in 1870.
  seeAlso: [ultramontanism, conciliarism, febronianism, pastor-aeternus]

- id: ultramontanism
  term: Ultramontanism
  topic: doctrine
  definition: >-
    The outlook of Catholics who looked “beyond the mountains”, across the Alps to Rome, and
    favoured strong papal authority against control of the Church by national governments. It
    flourished in the nineteenth century. The First Vatican Council upheld its main claims, within
    narrower limits than its keenest supporters wished.
  seeAlso: [gallicanism, papal-primacy, first-vatican-council]

- id: modernism
  term: Modernism
  topic: doctrine
  definition: >-
    The name given to a group of ideas, current among some Catholic scholars around 1900, that
    treated dogma as a changeable expression of inner religious experience. Alfred Loisy and George
    Tyrrell were leading figures. Saint Pius X condemned it in 1907, and clergy took an oath against
    it from 1910 until 1967.
  seeAlso: [pascendi, development-of-doctrine, historical-critical-method]

- id: americanism
  term: Americanism
  topic: doctrine
  definition: >-
    A set of opinions criticised by Leo XIII in an 1899 letter to Cardinal Gibbons of Baltimore.
    They included softening doctrine to attract converts, preferring active to so-called passive
    virtues, and belittling religious vows and spiritual direction. Gibbons replied that American
    Catholics did not hold them.
  seeAlso: [modernism, paulists, indifferentism]

- id: millenarianism
  term: Millenarianism
  topic: doctrine
  aliases: [Millennialism, Chiliasm]
  definition: >-
    The belief that Christ will reign visibly on earth for a thousand years before the Last
    Judgement, based on a literal reading of Revelation 20. Some early Fathers held it. The Church
    rejects it, together with every political promise of a perfect kingdom within history (Catechism
    676).
  seeAlso: [second-coming, book-of-revelation, antichrist]

- id: universalism
  term: Universalism
  topic: doctrine
  aliases: [Apocatastasis]
  definition: >-
    The doctrine that everyone will certainly be saved in the end. A form of it that included the
    demons was condemned in the sixth century. The Church prays and hopes for the salvation of all
    people, while teaching that it is really possible to refuse God for ever.
  seeAlso: [hell, universal-salvific-will, origenism]

- id: indifferentism
  term: Indifferentism
  topic: doctrine
  aliases: [Religious indifferentism]
  definition: >-
    The opinion that all religions are of equal worth, or that religion does not matter. The Church
    rejects it because everyone has a duty to seek the truth, which God has revealed in Christ.
    Respect for other believers and defence of their freedom do not imply it.
  seeAlso: [relativism, religious-freedom, dominus-iesus]

- id: fideism
  term: Fideism
  topic: doctrine
  definition: >-
    The view that reason can know nothing about God, so that belief must rest on faith alone without
    rational grounds. It arose among some nineteenth-century Catholics in reaction to rationalism.
    The First Vatican Council rejected both, teaching that faith and reason support each other.
  seeAlso: [rationalism, dei-filius, fides-et-ratio, motives-of-credibility]

- id: rationalism
  term: Rationalism
  topic: doctrine
  definition: >-
    In religion, the view that human reason is the only source and measure of truth, leaving no room
    for revelation, mystery or miracle. It spread with the Enlightenment. The Church prizes reason,
    and holds that God can reveal truths which exceed it without contradicting it.
  seeAlso: [fideism, deism, dei-filius, mystery]

- id: deism
  term: Deism
  topic: doctrine
  definition: >-
    Belief in a God who made the world and then leaves it to run by itself, giving no revelation and
    working no miracles. It was common among educated people in the seventeenth and eighteenth
    centuries. Christian faith holds that the Creator constantly sustains his creatures and has
    entered their history.
  seeAlso: [providence, rationalism, revelation]

- id: pantheism
  term: Pantheism
  topic: doctrine
  definition: >-
    The belief that God and the universe are the same thing, so that all that exists is part of him.
    The First Vatican Council rejected it. In Catholic teaching God is intimately present in
    everything and yet distinct from the world, which he freely created.
  seeAlso: [immanence, transcendence, creation]

- id: atheism
  term: Atheism
  topic: doctrine
  definition: >-
    The denial that God exists, whether in theory or in the way one lives. The Church regards it as
    a grave error, while recognising that a person’s blame may be much reduced by circumstances. The
    Second Vatican Council admitted that believers who teach or live their faith badly can be partly
    responsible for it.
  seeAlso: [agnosticism, materialism, gaudium-et-spes, natural-theology]

- id: agnosticism
  term: Agnosticism
  topic: doctrine
  definition: >-
    The position that one does not know, or that nobody can know, whether God exists. It may go with
    a sincere search for him, or with a wish to avoid the question. The Church holds that human
    reason is able to know God from the things that he has made.
  seeAlso: [atheism, natural-theology, pascals-wager]

- id: materialism
  term: Materialism
  topic: doctrine
  definition: >-
    The theory that nothing exists except matter, which excludes God, the spiritual soul and life
    after death. The word also describes a practical attitude, possible even in believers, that
    treats possessions and comfort as the chief aims of life.
  seeAlso: [atheism, soul, consumerism, determinism]

- id: secularism
  term: Secularism
  topic: doctrine
  definition: >-
    An outlook that would shut God and religion out of public life, or out of life altogether. The
    Church distinguishes it from a healthy secularity, in which Church and state each have their own
    sphere and believers are free to contribute to society on the same terms as anyone else.
  seeAlso: [religious-freedom, anticlericalism, political-authority]

- id: syncretism
  term: Syncretism
  topic: doctrine
  definition: >-
    The blending of beliefs or rites from different religions in a way that ignores their
    contradictions, as when Christ is honoured as one god among many. It differs from inculturation,
    which expresses the unchanged Gospel in the forms of a particular culture.
  seeAlso: [inculturation, indifferentism, new-age]

- id: dualism
  term: Dualism
  topic: doctrine
  definition: >-
    The belief that two ultimate powers, one good and one evil, contend for the world, matter
    usually being assigned to the evil one. The word also covers theories that treat the body as a
    mere container for the soul. The Church rejects both: one God made everything good, and a person
    is a unity of body and soul.
  seeAlso: [manichaeism, gnosticism, creation, soul]

- id: new-age
  term: New Age
  topic: doctrine
  definition: >-
    A loose collection of spiritual ideas and practices, popular since the 1970s, drawing on
    astrology, the occult, Eastern religions and psychology. It tends to see God as an impersonal
    energy and salvation as self-discovery. A Vatican study of 2003 found its outlook incompatible
    with Christianity, while taking seriously the longings behind it.
  seeAlso: [pantheism, gnosticism, reincarnation, astrology]

- id: reformation
  term: Reformation
  topic: doctrine
  aliases: [Protestant Reformation]
  definition: >-
    The sixteenth-century movement that began as a protest against abuses and a dispute over grace,
    and ended by dividing Western Christianity. It is dated from Martin Luther’s theses on
    indulgences in 1517, and gave rise to the Lutheran, Reformed, Anglican and Anabaptist
    traditions. The Catholic Church acknowledges that people on both sides were to blame.
  seeAlso: [protestantism, lutheranism, counter-reformation, council-of-trent]

- id: counter-reformation
  term: Counter-Reformation
  topic: doctrine
  aliases: [Catholic Reformation]
  definition: >-
    The renewal of the Catholic Church in the sixteenth and seventeenth centuries, partly in answer
    to Protestantism and partly from older roots. It centred on the Council of Trent and brought
    seminaries, new orders such as the Jesuits, worldwide missions, and saints like Charles
    Borromeo, Teresa of Ávila and Philip Neri.
  seeAlso: [council-of-trent, reformation, jesuits, baroque]

- id: protestantism
  term: Protestantism
  topic: doctrine
  aliases: [Protestant]
  definition: >-
    The forms of Christianity that descend from the Reformation. Though very varied, they generally
    stress the supreme authority of Scripture, justification by faith alone and the priesthood of
    all believers. The name comes from a protest made by German princes and cities at Speyer in
    1529. Catholics recognise baptised Protestants as fellow Christians.
  seeAlso: [reformation, sola-scriptura, ecclesial-community, ecumenism]

- id: lutheranism
  term: Lutheranism
  topic: doctrine
  aliases: [Lutherans]
  definition: >-
    The Protestant tradition that follows Martin Luther (1483–1546) and the Augsburg Confession of
    1530. Its heart is justification by grace through faith. Lutherans keep a liturgical form of
    worship and believe that Christ is truly present in the Lord’s Supper. Official dialogue with
    Catholics led to a joint declaration on justification in 1999.
  seeAlso: [reformation, sola-fide, joint-declaration-on-the-doctrine-of-justification, consubstantiation]

- id: calvinism
  term: Calvinism
  topic: doctrine
  aliases: [Reformed tradition]
  definition: >-
    The Protestant tradition shaped by John Calvin (1509–1564) at Geneva. It emphasises God’s
    sovereignty, the authority of Scripture and plain worship. In its classic form it teaches that
    God predestines some to salvation and others to damnation; the Catholic Church denies that he
    destines anyone to be lost.
  seeAlso: [predestination, presbyterianism, reformation]

- id: anglicanism
  term: Anglicanism
  topic: doctrine
  aliases: [Anglicans]
  definition: >-
    The tradition of the Church of England, which separated from Rome under Henry VIII in 1534, and
    of the churches descended from it. It combines bishops and a set liturgy with Reformation
    teaching. Dialogue with Catholics has reached much agreement, though differences remain over
    authority, ordination and some moral questions.
  seeAlso: [oxford-movement, apostolicae-curae, personal-ordinariate, reformation]

- id: methodism
  term: Methodism
  topic: doctrine
  aliases: [Methodists]
  definition: >-
    The Protestant tradition that grew from the eighteenth-century revival led by John and Charles
    Wesley, both Anglican clergymen. It is known for preaching, hymn-singing, care for the poor and
    the conviction that grace and holiness are offered to all. Methodists have been in official
    dialogue with Catholics since 1967.
  seeAlso: [anglicanism, evangelicalism, ecumenism]

- id: pentecostalism
  term: Pentecostalism
  topic: doctrine
  aliases: [Pentecostals]
  definition: >-
    A worldwide Christian movement that began in the United States in the early twentieth century,
    notably at the Azusa Street revival of 1906 in Los Angeles. It stresses a personal experience of
    the Holy Spirit and gifts such as tongues, healing and prophecy. The Catholic charismatic
    renewal shares several of its emphases.
  seeAlso: [charismatic-renewal, baptism-in-the-spirit, gift-of-tongues, evangelicalism]

- id: ebionites
  term: Ebionites
  topic: doctrine
  aliases: [Ebionism]
  definition: >-
    Jewish Christian groups of the early centuries, named from the Hebrew for “the poor”. According
    to the Fathers, who are our main source, they honoured Jesus as the Messiah but denied his
    divinity, required observance of the Law of Moses and rejected Saint Paul.
  seeAlso: [adoptionism, judaisers, law-of-moses]

- id: pneumatomachians
  term: Pneumatomachians
  topic: doctrine
  aliases: [Macedonianism]
  definition: >-
    A fourth-century party who denied that the Holy Spirit is God; the Greek name means “fighters
    against the Spirit”. Saint Basil wrote his treatise on the Holy Spirit to answer them. The
    Council of Constantinople condemned them in 381, and its creed affirms that the Spirit is adored
    with the Father and the Son.
  seeAlso: [holy-spirit, first-council-of-constantinople, cappadocian-fathers]

- id: origenism
  term: Origenism
  topic: doctrine
  definition: >-
    A set of speculations drawn from Origen of Alexandria (died about 254) and exaggerated by later
    admirers, including the existence of souls before their bodies and the final restoration of all
    spirits. They were condemned in the sixth century. Origen himself is still valued as a great
    interpreter of Scripture and teacher of prayer.
  seeAlso: [universalism, second-council-of-constantinople, allegorical-sense]

- id: priscillianism
  term: Priscillianism
  topic: doctrine
  definition: >-
    An ascetic movement in fourth-century Spain, led by Priscillian, Bishop of Ávila, and accused of
    dualist teaching. He was executed at Trier in about 385 on a charge of sorcery, to the dismay of
    Saint Martin of Tours and Saint Ambrose. Councils at Toledo and Braga condemned the doctrines
    ascribed to him.
  seeAlso: [dualism, manichaeism, councils-of-toledo]

- id: bogomils
  term: Bogomils
  topic: doctrine
  aliases: [Bogomilism]
  definition: >-
    A dualist sect that arose in tenth-century Bulgaria, named after a priest called Bogomil. Its
    members held that the devil made the visible world, and rejected the sacraments, the cross and
    the clergy. It spread through the Byzantine empire and influenced the Cathars in the West.
  seeAlso: [catharism, dualism, manichaeism]

- id: febronianism
  term: Febronianism
  topic: doctrine
  definition: >-
    A German theory that reduced the pope’s authority in favour of bishops and general councils. It
    was published in 1763 under the pen name Febronius by an auxiliary bishop of Trier, Johann
    Nikolaus von Hontheim, who hoped that it would help reunion with Protestants. Clement XIII
    condemned his book the next year.
  seeAlso: [gallicanism, josephinism, papal-primacy]

- id: josephinism
  term: Josephinism
  topic: doctrine
  aliases: [Josephism]
  definition: >-
    The policy of state control over the Church pursued in the Austrian lands by Emperor Joseph II
    in the 1780s. He closed hundreds of monasteries, took over the training of priests, redrew
    parishes and regulated worship in minute detail. Pius VI travelled to Vienna to protest, with
    little effect.
  seeAlso: [febronianism, gallicanism, synod-of-pistoia]

- id: feeneyism
  term: Feeneyism
  topic: doctrine
  definition: >-
    The opinion, named after the American priest Leonard Feeney, that only those who are visibly
    members of the Catholic Church can be saved. The Holy Office rejected it in 1949, explaining
    that even an implicit desire can unite someone to the Church. Feeney was excommunicated for
    disobedience in 1953 and reconciled in 1972.
  seeAlso: [extra-ecclesiam-nulla-salus, baptism-of-desire, invincible-ignorance]

- id: sedevacantism
  term: Sedevacantism
  topic: doctrine
  definition: >-
    The claim of some small traditionalist groups that the see of Peter is vacant, usually since the
    death of Pius XII in 1958, because they consider the later popes heretics. The Church rejects
    the claim, and refusing submission to the pope constitutes schism.
  seeAlso: [schism, sede-vacante, indefectibility, second-vatican-council]

- id: old-catholics
  term: Old Catholics
  topic: doctrine
  definition: >-
    Christians who separated from Rome after rejecting the definitions of papal primacy and
    infallibility in 1870. They received bishops through the Church of Utrecht, already separated
    since the eighteenth century, and formed the Union of Utrecht in 1889. Its churches are in
    communion with Anglicans, and most now ordain women.
  seeAlso: [first-vatican-council, infallibility, schism]

- id: anabaptists
  term: Anabaptists
  topic: doctrine
  definition: >-
    Radical reformers of the sixteenth century who rejected infant baptism and baptised adult
    believers; their opponents’ name for them means “rebaptisers”. Most refused oaths and the
    bearing of arms. They were cruelly persecuted by Catholic and Protestant authorities alike. The
    Mennonites, Amish and Hutterites descend from them.
  seeAlso: [reformation, infant-baptism, baptists, pacifism]

- id: baptists
  term: Baptists
  topic: doctrine
  definition: >-
    Protestants who baptise only those able to profess their own faith, normally by immersion, and
    whose congregations govern themselves. They began among English exiles in Amsterdam in 1609 and
    were early champions of religious liberty. They form the largest Protestant family in the United
    States.
  seeAlso: [protestantism, immersion, infant-baptism, evangelicalism]

- id: presbyterianism
  term: Presbyterianism
  topic: doctrine
  aliases: [Presbyterians]
  definition: >-
    The branch of Reformed Protestantism that is governed by assemblies of ministers and elders (in
    Greek, presbyteroi) and has no bishops. It was established in Scotland through the work of John
    Knox and his successors, and spread to Ireland, North America, Korea and elsewhere.
  seeAlso: [calvinism, protestantism, reformation]

- id: evangelicalism
  term: Evangelicalism
  topic: doctrine
  aliases: [Evangelicals]
  definition: >-
    A movement found across many Protestant denominations, marked by personal conversion, the
    authority of the Bible, the centrality of the cross and eagerness to spread the Gospel. It stems
    from the revivals of the eighteenth century. Evangelicals and Catholics share much in doctrine
    and morals, and differ chiefly on the Church and the sacraments.
  seeAlso: [protestantism, methodism, sola-scriptura, biblical-fundamentalism]

- id: quakers
  term: Quakers
  topic: doctrine
  aliases: [Society of Friends]
  definition: >-
    Members of the Religious Society of Friends, begun in England by George Fox in the
    mid-seventeenth century. They seek the inward light of Christ, and traditionally worship in
    silence, without clergy, creeds or outward sacraments. They are known for refusing war and for
    their work against slavery.
  seeAlso: [pacifism, protestantism, ecumenism]

- id: unitarianism
  term: Unitarianism
  topic: doctrine
  aliases: [Unitarians]
  definition: >-
    The belief that God is one Person only, which denies the Trinity and the divinity of Christ. It
    took organised form in Poland and Transylvania in the sixteenth century, and later in England
    and America. Many Unitarians today hold no fixed creed.
  seeAlso: [trinity, arianism, deism]

- id: oxford-movement
  term: Oxford Movement
  topic: doctrine
  aliases: [Tractarianism]
  definition: >-
    A movement begun in 1833 to recover the Catholic heritage of the Church of England, led by John
    Keble, Edward Pusey and Saint John Henry Newman through their Tracts for the Times. Newman
    became a Catholic in 1845. Those who stayed renewed Anglican worship and religious life.
  seeAlso: [anglicanism, development-of-doctrine, personal-ordinariate]

- id: recusants
  term: Recusants
  topic: doctrine
  aliases: [Recusancy]
  definition: >-
    Catholics in England and Wales who refused to attend the services of the established Church, as
    the law required from 1559; the Latin recusare means “to refuse”. They faced heavy fines and
    prison, and those who sheltered priests risked death. The offence was ended for Catholics in
    1791.
  seeAlso: [anglicanism, martyr, douay-rheims-bible, religious-freedom]

- id: judaism
  term: Judaism
  topic: doctrine
  definition: >-
    The faith and way of life of the Jewish people, founded on God’s covenant with Abraham and the
    Torah given through Moses. Jesus, Mary and the apostles were Jews, and the Church’s bond with
    Judaism is unlike that with any other religion. She teaches that God has never revoked his
    covenant with this people (Romans 11:29), and condemns all antisemitism.
  seeAlso: [jews, nostra-aetate, covenant, antisemitism]
