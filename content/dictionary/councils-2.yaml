- id: council-of-hippo
  term: Council of Hippo
  topic: councils
  aliases: [Synod of Hippo]
  definition: >-
    A council of North African bishops held in 393, at which Saint Augustine, still a priest, was
    invited to speak on the Creed. It listed the books of Scripture, including the deuterocanonical
    ones. Councils at Carthage repeated the list, and Trent later defined the same canon.
  seeAlso: [canon-of-scripture, deuterocanonical-books, councils-of-carthage]

- id: councils-of-carthage
  term: Councils of Carthage
  topic: councils
  aliases: [Council of Carthage]
  definition: >-
    A long series of councils held in the chief city of Roman Africa. Those under Saint Cyprian in
    the 250s dealt with lapsed Christians and baptism by heretics. Those of 397 and 419 listed the
    books of the Bible, and that of 418 taught original sin and the need for grace against Pelagius.
  seeAlso: [canon-of-scripture, pelagianism, council-of-hippo, donatism]

- id: second-council-of-orange
  term: Second Council of Orange
  topic: councils
  aliases: [Council of Orange]
  definition: >-
    A small council held in southern Gaul in 529 under Saint Caesarius of Arles and confirmed by
    Pope Boniface II. It taught that grace comes before every step towards salvation, including the
    first desire to believe, and firmly denied that God predestines anyone to evil.
  seeAlso: [semi-pelagianism, prevenient-grace, predestination]

- id: councils-of-toledo
  term: Councils of Toledo
  topic: councils
  aliases: [Council of Toledo]
  definition: >-
    Eighteen councils held at Toledo in Spain between about 400 and the early eighth century. At the
    third, in 589, King Reccared and the Visigoths renounced Arianism, and the Creed was ordered to
    be said at Mass. Their professions of faith are valued statements on the Trinity and helped to
    spread the Filioque.
  seeAlso: [arianism, filioque, mozarabic-rite]

- id: robber-synod
  term: Robber Synod
  topic: councils
  aliases: [Second Council of Ephesus, Latrocinium]
  definition: >-
    The name, taken from a remark of Pope Saint Leo the Great, for a council held at Ephesus in 449
    under Dioscorus of Alexandria. It cleared the monk Eutyches, left the pope’s letter unread and
    deposed Saint Flavian of Constantinople, who died after rough treatment. Chalcedon reversed its
    acts two years later.
  seeAlso: [council-of-chalcedon, tome-of-leo, monophysitism]

- id: council-in-trullo
  term: Council in Trullo
  topic: councils
  aliases: [Quinisext Council]
  definition: >-
    An Eastern council held in 691–692 in a domed hall (trullos) of the palace at Constantinople, to
    supply disciplinary rules for the fifth and sixth ecumenical councils. Its 102 canons remain
    basic to Byzantine Church law, including the rules for married priests. Some criticised Latin
    customs, and Pope Saint Sergius I refused to sign them.
  seeAlso: [third-council-of-constantinople, byzantine-rite, clerical-celibacy]

- id: synod-of-whitby
  term: Synod of Whitby
  topic: councils
  definition: >-
    A meeting held in 664 at Saint Hilda’s monastery to decide whether Northumbria should follow the
    Irish or the Roman dating of Easter. After hearing Saint Colman and Saint Wilfrid, King Oswiu
    chose the Roman practice, out of respect, Saint Bede says, for Saint Peter as keeper of heaven’s
    keys.
  seeAlso: [computus, easter, tonsure]

- id: council-of-frankfurt
  term: Council of Frankfurt
  topic: councils
  definition: >-
    A council of Western bishops called by Charlemagne in 794, with papal legates present. It
    condemned the adoptionism then taught in Spain. Misled in part by a faulty Latin translation, it
    also rejected the Second Council of Nicaea, which it supposed to have commanded the adoration of
    images.
  seeAlso: [adoptionism, second-council-of-nicaea, veneration-of-images]

- id: council-of-clermont
  term: Council of Clermont
  topic: councils
  definition: >-
    A reforming council held in central France by Blessed Urban II in November 1095. It renewed the
    ban on lay investiture and extended the Truce of God. At its close the pope appealed for an
    expedition to help Eastern Christians and free Jerusalem, which became the First Crusade.
  seeAlso: [crusades, peace-of-god, investiture-controversy]

- id: council-of-pisa
  term: Council of Pisa
  topic: councils
  definition: >-
    An assembly called in 1409 by cardinals from both sides of the Western Schism. It declared the
    Roman and Avignon claimants deposed and elected Alexander V. Since neither would give way, there
    were then three claimants. It is not recognised as an ecumenical council.
  seeAlso: [western-schism, council-of-constance, conciliarism]

- id: synod-of-pistoia
  term: Synod of Pistoia
  topic: councils
  definition: >-
    A diocesan synod held in Tuscany in 1786 by Bishop Scipione de’ Ricci, with the backing of Grand
    Duke Leopold. It adopted Jansenist and Gallican ideas and ordered sweeping changes to worship,
    devotions and religious orders. Pius VI censured eighty-five of its propositions in the bull
    Auctorem Fidei of 1794.
  seeAlso: [jansenism, gallicanism, josephinism]

- id: synod-of-diamper
  term: Synod of Diamper
  topic: councils
  aliases: [Synod of Udayamperoor]
  definition: >-
    A synod held in Kerala in 1599 by Aleixo de Menezes, the Portuguese Archbishop of Goa. It
    brought the Saint Thomas Christians under Latin control, altered their liturgy and had many
    Syriac books corrected or burned. The resentment that it caused led to a revolt in 1653 and to
    lasting divisions.
  seeAlso: [saint-thomas-christians, latinisation, syro-malabar-church]

- id: councils-of-baltimore
  term: Councils of Baltimore
  topic: councils
  definition: >-
    The councils that organised Catholic life in the United States: a series of provincial councils
    from 1829, and three plenary councils in 1852, 1866 and 1884. The last called for a school in
    every parish, commissioned a national catechism and prepared the founding of the Catholic
    University of America.
  seeAlso: [plenary-council, baltimore-catechism, provincial-council]

- id: medellin-conference
  term: Medellín Conference
  topic: councils
  definition: >-
    The second general conference of the bishops of Latin America, held in Colombia in 1968 to apply
    the Second Vatican Council to their continent. It denounced entrenched injustice as a form of
    violence, committed the Church to the poor and encouraged small local Christian communities.
  seeAlso: [option-for-the-poor, liberation-theology, aparecida-conference]

- id: aparecida-conference
  term: Aparecida Conference
  topic: councils
  definition: >-
    The fifth general conference of the bishops of Latin America and the Caribbean, opened by
    Benedict XVI at Brazil’s national Marian shrine in 2007. It called all the baptised to be
    missionary disciples. Cardinal Jorge Bergoglio, later Pope Francis, led the drafting of its
    final document.
  seeAlso: [evangelii-gaudium, medellin-conference, popular-piety]

- id: sacrosanctum-concilium
  term: Sacrosanctum Concilium
  topic: councils
  aliases: [Constitution on the Sacred Liturgy]
  definition: >-
    The Second Vatican Council’s constitution on the liturgy, issued on December 4, 1963. It
    presents worship as the high point and source of the Church’s life and seeks the full
    participation of the people. It ordered the rites to be revised, with more Scripture and wider
    use of local languages, while retaining Latin and Gregorian chant.
  seeAlso: [active-participation, mass-of-paul-vi, vernacular, liturgical-movement]

- id: lumen-gentium
  term: Lumen Gentium
  topic: councils
  aliases: [Dogmatic Constitution on the Church]
  definition: >-
    “Light of the Nations”, the Second Vatican Council’s dogmatic constitution on the Church (1964);
    the opening words refer to Christ. Its eight chapters treat of the Church as mystery and as
    People of God, the bishops, the laity, the call of all to holiness, religious, the Church’s
    heavenly goal and the Virgin Mary.
  seeAlso: [people-of-god, collegiality, universal-call-to-holiness, subsistit-in]

- id: dei-verbum
  term: Dei Verbum
  topic: councils
  aliases: [Dogmatic Constitution on Divine Revelation]
  definition: >-
    The Second Vatican Council’s dogmatic constitution on revelation (1965). It teaches that God
    reveals himself in deeds and words, fully in Christ, and that Scripture and Tradition form one
    deposit, served by the Magisterium. It explains how the Bible is inspired and should be
    interpreted, and urges all the faithful to read it often.
  seeAlso: [revelation, tradition, inspiration, inerrancy]

- id: gaudium-et-spes
  term: Gaudium et Spes
  topic: councils
  aliases: [Pastoral Constitution on the Church in the Modern World]
  definition: >-
    “Joy and Hope”, the pastoral constitution on the Church in the modern world (1965), the longest
    document of the Second Vatican Council. It first considers human dignity, conscience, community
    and work in the light of Christ, then turns to marriage and family, culture, economic life,
    politics and peace.
  seeAlso: [human-dignity, signs-of-the-times, catholic-social-teaching, conscience]

- id: nostra-aetate
  term: Nostra Aetate
  topic: councils
  definition: >-
    The Second Vatican Council’s short declaration of 1965 on non-Christian religions. It honours
    what is true and holy in them, mentioning Hinduism, Buddhism and Islam. It affirms the Church’s
    roots in Israel, denies that Jews as a people are guilty of Christ’s death or rejected by God,
    and deplores antisemitism and all discrimination.
  seeAlso: [judaism, islam, interreligious-dialogue, antisemitism]

- id: dignitatis-humanae
  term: Dignitatis Humanae
  topic: councils
  aliases: [Declaration on Religious Freedom]
  definition: >-
    The Second Vatican Council’s declaration on religious freedom (1965). It teaches that, because
    of human dignity, no one may be forced to act against conscience in religion or, within due
    limits, be kept from following it. It also reaffirms everyone’s moral duty to seek the truth and
    hold to it.
  seeAlso: [religious-freedom, conscience, human-dignity]

- id: gravissimum-educationis
  term: Gravissimum Educationis
  topic: councils
  aliases: [Declaration on Christian Education]
  definition: >-
    The declaration on Christian education issued by the Second Vatican Council in 1965. It asserts
    every person’s right to an education, names parents as the first educators, with a right to
    choose their children’s schools, and describes the purpose of Catholic schools and universities.
  seeAlso: [second-vatican-council, family, dicastery-for-culture-and-education]

- id: unitatis-redintegratio
  term: Unitatis Redintegratio
  topic: councils
  aliases: [Decree on Ecumenism]
  definition: >-
    The Second Vatican Council’s decree on ecumenism (1964). It recognises other baptised Christians
    as brothers and sisters in real though imperfect communion with the Catholic Church, admits
    fault on both sides of the divisions, and calls all Catholics to work for unity through
    conversion, prayer and dialogue.
  seeAlso: [ecumenism, ut-unum-sint, hierarchy-of-truths, ecclesial-community]

- id: orientalium-ecclesiarum
  term: Orientalium Ecclesiarum
  topic: councils
  definition: >-
    The decree of 1964 in which the Second Vatican Council affirmed that the Eastern Catholic
    Churches are equal in dignity to the Latin Church. It urges them to keep or recover their own
    traditions, upholds the rights of their patriarchs and allows some sharing of sacraments with
    the Orthodox.
  seeAlso: [eastern-catholic-churches, latinisation, communicatio-in-sacris, patriarch]

- id: ad-gentes
  term: Ad Gentes
  topic: councils
  definition: >-
    “To the Nations”, the Second Vatican Council’s decree on missionary activity (1965). It teaches
    that the Church is missionary by nature, because she springs from the sending of the Son and the
    Spirit. It asks for local Churches rooted in their own cultures, and forbids any pressure to
    convert.
  seeAlso: [mission, inculturation, redemptoris-missio, divine-missions]

- id: apostolicam-actuositatem
  term: Apostolicam Actuositatem
  topic: councils
  aliases: [Decree on the Apostolate of the Laity]
  definition: >-
    The Second Vatican Council’s decree on the apostolate of the laity (1965). It teaches that lay
    people receive their mission from Christ himself through baptism and Confirmation. They carry it
    out by witness and charity, and by bringing the spirit of the Gospel into family, work and
    public life.
  seeAlso: [laity, apostolate, christifideles-laici]

- id: christus-dominus
  term: Christus Dominus
  topic: councils
  definition: >-
    The Second Vatican Council’s decree on the pastoral office of bishops (1965). It describes their
    share in caring for the whole Church and their duties in their own dioceses. It encouraged
    bishops’ conferences and pastoral councils, and asked for a reform of the Roman Curia.
  seeAlso: [bishop, collegiality, episcopal-conference, diocese]

- id: presbyterorum-ordinis
  term: Presbyterorum Ordinis
  topic: councils
  definition: >-
    The decree on the ministry and life of priests, approved at the end of the Second Vatican
    Council in December 1965. It presents them as co-workers of the bishops, whose first task is to
    proclaim the Gospel and whose ministry centres on the Eucharist. It confirms celibacy in the
    Latin Church and honours the married priests of the East.
  seeAlso: [priest, presbyterate, clerical-celibacy, optatam-totius]

- id: optatam-totius
  term: Optatam Totius
  topic: councils
  definition: >-
    The Second Vatican Council’s decree on the training of priests (1965). It makes the fostering of
    vocations a duty of the whole community and has each country draw up its own programme of
    formation. Spiritual, intellectual and pastoral training are to go together, with Scripture at
    the heart of theology.
  seeAlso: [seminary, vocation, presbyterorum-ordinis]

- id: perfectae-caritatis
  term: Perfectae Caritatis
  topic: councils
  definition: >-
    The Second Vatican Council’s decree on the renewal of religious life (1965). It asked every
    institute to return to the Gospel and the spirit of its founder, and to adapt its customs to
    present needs. Orders throughout the world revised their constitutions as a result.
  seeAlso: [religious-life, evangelical-counsels, constitutions, charism]

- id: inter-mirifica
  term: Inter Mirifica
  topic: councils
  definition: >-
    The Second Vatican Council’s decree of 1963 on the press, cinema, radio and television. It
    affirms a right to information, sets out the moral duties of those who produce and use the
    media, and urges the Church to employ them. The annual World Communications Day stems from it.
  seeAlso: [second-vatican-council, truthfulness, evangelisation]

- id: dei-filius
  term: Dei Filius
  topic: councils
  definition: >-
    The First Vatican Council’s dogmatic constitution on the Catholic faith, adopted in April 1870.
    It teaches that God freely created the world and can be known from it by reason, that he has
    also revealed mysteries beyond reason’s reach, and that faith and reason can never truly
    conflict.
  seeAlso: [first-vatican-council, natural-theology, rationalism, fideism]

- id: pastor-aeternus
  term: Pastor Aeternus
  topic: councils
  definition: >-
    The First Vatican Council’s dogmatic constitution of July 18, 1870. It defines that the pope, as
    Saint Peter’s successor, has full and immediate jurisdiction over the whole Church, and that he
    is preserved from error when, as pastor of all Christians, he defines a doctrine of faith or
    morals.
  seeAlso: [papal-primacy, infallibility, ex-cathedra, first-vatican-council]

- id: tome-of-leo
  term: Tome of Leo
  topic: councils
  aliases: [Leo’s Tome]
  definition: >-
    The letter that Pope Saint Leo the Great sent to Flavian of Constantinople in 449, explaining
    against Eutyches that Christ is one Person in whom two complete natures each keep their own
    properties. When it was read at Chalcedon, the bishops acclaimed it as the voice of Peter.
  seeAlso: [council-of-chalcedon, robber-synod, hypostatic-union]

- id: chalcedonian-definition
  term: Chalcedonian Definition
  topic: councils
  aliases: [Definition of Chalcedon]
  definition: >-
    The statement of faith adopted at Chalcedon in 451. It confesses one and the same Christ,
    complete in divinity and complete in humanity, like us in everything except sin. His two natures
    are united in one Person, and are neither confused nor changed, neither divided nor separated.
    Catholics, Eastern Orthodox and most Protestants accept it.
  seeAlso: [council-of-chalcedon, hypostatic-union, tome-of-leo, miaphysitism]

- id: three-chapters
  term: Three Chapters
  topic: councils
  definition: >-
    Theodore of Mopsuestia and his books, certain writings of Theodoret of Cyrus and a letter of
    Ibas of Edessa, condemned as Nestorian by the Emperor Justinian and by the council of 553. Many
    in the West thought this a betrayal of Chalcedon, and a schism in northern Italy lasted until
    about 700.
  seeAlso: [second-council-of-constantinople, nestorianism, council-of-chalcedon]

- id: roman-catechism
  term: Roman Catechism
  topic: councils
  aliases: [Catechism of the Council of Trent]
  definition: >-
    The catechism ordered by the Council of Trent and published by Saint Pius V in 1566, as a manual
    to help parish priests instruct their people. Its four parts, on the Creed, the sacraments, the
    commandments and the Lord’s Prayer, supplied the plan of the present Catechism.
  seeAlso: [council-of-trent, catechism, catechism-of-the-catholic-church]

- id: edict-of-milan
  term: Edict of Milan
  topic: councils
  definition: >-
    The customary name for the agreement reached in 313 by the emperors Constantine and Licinius,
    granting freedom of worship to Christians and everyone else and restoring confiscated Church
    property. It did not make Christianity the religion of the empire; that came under Theodosius I
    in 380.
  seeAlso: [religious-freedom, first-council-of-nicaea, christendom]

- id: quartodeciman-controversy
  term: Quartodeciman controversy
  topic: councils
  aliases: [Quartodecimanism]
  definition: >-
    A second-century dispute over the date of Easter. The Churches of Asia Minor kept it on the
    fourteenth (in Latin, quartadecima) of the Jewish month Nisan, whatever the weekday, while
    others kept a Sunday. Pope Saint Victor I moved to break off communion, and Saint Irenaeus
    pleaded for peace. The Sunday observance prevailed.
  seeAlso: [easter, passover, computus]

- id: investiture-controversy
  term: Investiture Controversy
  topic: councils
  aliases: [Investiture Contest]
  definition: >-
    The struggle between popes and rulers over who should choose bishops and abbots and give them
    their ring and staff. Its most famous scene was the Emperor Henry IV’s penance before Saint
    Gregory VII at Canossa in 1077. The Concordat of Worms settled it in 1122 by distinguishing the
    spiritual office from its lands and civil powers.
  seeAlso: [gregorian-reform, first-lateran-council, concordat]

- id: gregorian-reform
  term: Gregorian Reform
  topic: councils
  definition: >-
    The eleventh-century movement, named after Pope Saint Gregory VII (1073–1085), to free the
    Church from control by lay lords and raise the standards of the clergy. It fought simony,
    enforced celibacy and gave papal elections to the cardinals. It greatly strengthened the papacy
    and the study of canon law.
  seeAlso: [investiture-controversy, simony, clerical-celibacy, cluniacs]

- id: crusades
  term: Crusades
  topic: councils
  definition: >-
    Military expeditions authorised by the popes from 1095, chiefly to aid Eastern Christians and
    recover the Holy Land from Muslim rule. Jerusalem was taken in 1099 and lost in 1187, and Acre
    fell in 1291. Real devotion was mixed with greed and with massacres of Muslims and Jews. Saint
    John Paul II expressed sorrow for the crusaders’ sack of Constantinople in 1204.
  seeAlso: [council-of-clermont, military-orders, holy-land, east-west-schism]

- id: avignon-papacy
  term: Avignon Papacy
  topic: councils
  definition: >-
    The period from 1309 to 1377 when seven successive popes, all French, lived at Avignon on the
    Rhône. They were lawful popes and able administrators, but were criticised for heavy taxation
    and closeness to the French crown. Gregory XI, urged on by Saint Catherine of Siena, returned to
    Rome.
  seeAlso: [western-schism, council-of-vienne, papal-states]

- id: western-schism
  term: Western Schism
  topic: councils
  aliases: [Great Western Schism]
  definition: >-
    The division from 1378 to 1417 during which two, and later three, men each claimed to be pope.
    It began when the cardinals disowned their election of Urban VI and chose a rival, who settled
    at Avignon. Nations and even saints took different sides. The Council of Constance ended it with
    the election of Martin V.
  seeAlso: [council-of-constance, council-of-pisa, antipope, avignon-papacy]

- id: unam-sanctam
  term: Unam Sanctam
  topic: councils
  definition: >-
    The bull issued by Boniface VIII in 1302, during his quarrel with Philip IV of France. It
    asserts the unity of the Church, the subjection of temporal to spiritual power and the necessity
    for salvation of submission to the pope. Its political claims belong to its time, and the Church
    reads the rest in the light of her fuller teaching on salvation.
  seeAlso: [papal-primacy, extra-ecclesiam-nulla-salus, papal-bull]

- id: lateran-treaty
  term: Lateran Treaty
  topic: councils
  aliases: [Lateran Pacts]
  definition: >-
    The agreement of February 11, 1929, between the Holy See and Italy that created the independent
    Vatican City State. It ended the dispute caused by the seizure of Rome in 1870. A financial
    settlement and a concordat were signed with it, and the concordat was revised in 1984.
  seeAlso: [vatican-city, papal-states, concordat, holy-see]

- id: peace-of-god
  term: Peace of God
  topic: councils
  aliases: [Pax Dei]
  definition: >-
    A movement begun by bishops in southern France in the late tenth century to shield clergy,
    peasants and other unarmed people from feuding lords, on pain of excommunication. The related
    Truce of God later forbade fighting on certain days of the week and in holy seasons.
  seeAlso: [council-of-clermont, just-war, right-of-sanctuary]

- id: photian-schism
  term: Photian Schism
  topic: councils
  definition: >-
    A ninth-century breach between Rome and Constantinople. Pope Saint Nicholas I refused to
    recognise Photius, who had replaced the ousted Patriarch Ignatius, and in 867 Photius attacked
    the Filioque and declared the pope deposed. Peace was later restored, and he died in communion
    with Rome. The Orthodox honour him as a saint.
  seeAlso: [fourth-council-of-constantinople, filioque, east-west-schism]
