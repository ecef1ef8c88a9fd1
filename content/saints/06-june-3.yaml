- id: aloysius-gonzaga
  name: Aloysius Gonzaga
  title: Saint
  feast: 06-21
  role: Religious
  years: 1568–1591
  place: Italy
  patronage: [young people, students, people with AIDS, carers]
  aliases: [Luigi Gonzaga, Luis Gonzaga]
  celebrations: [aloysius_gonzaga_religious]
  bio: >-
    The heir of the Marquis of Castiglione was meant to be a soldier, and at four was taken to camp
    in a miniature suit of armour. He served as a page at the courts of Florence and Madrid, among
    intrigue and vice, and reacted with a regime of prayer and penance that he devised for himself.
    He received his First Communion from Saint Charles Borromeo. After a long struggle with his
    father he signed over his inheritance to his brother, and at seventeen joined the Jesuits in
    Rome.


    He described himself as a twisted piece of iron that had come to be straightened. His superiors
    made him eat more, pray less and join in recreation, and Saint Robert Bellarmine was his
    confessor. When an epidemic struck the city in 1591 he begged for the sick, carried them from
    the streets and washed them, though he had to master his disgust to do it. He caught the
    infection, and after three months of fever died at twenty-three, before he could be ordained.
  prayer: >-
    Saint Aloysius, you gave up a title, and then your own ideas of holiness, and carried the dying
    on your back. Pray that the young may have clean hearts and strong wills, and strengthen those
    who nurse the sick. Amen.

- id: thomas-more
  name: Thomas More
  title: Saint
  feast: 06-22
  role: Martyr
  years: 1478–1535
  place: England
  patronage: [lawyers, politicians, statesmen, civil servants]
  aliases: [Sir Thomas More]
  celebrations: [john_fisher_bishop_and_thomas_more_martyrs]
  bio: >-
    Thomas More, a London lawyer, lived for some years beside the Carthusians before deciding that
    he was called to marriage. He was the friend of Erasmus and the author of Utopia. In his house
    at Chelsea there were daily prayers, pet animals and constant jokes, and his daughters were as
    well educated as his son. As a judge he was quick and could not be bribed. He also pursued
    heretics with a severity that the Church would not defend today.


    Henry VIII made him Lord Chancellor in 1529. Unable to support the king’s divorce or his claim
    to rule the Church, More resigned, and kept silent. In 1534 he refused the oath required of him
    and was sent to the Tower, where he wrote on Christ’s agony in the garden and resisted even the
    pleading of his beloved daughter Margaret. Convicted on perjured evidence, he told his judges
    that he hoped they would all meet merrily in heaven. He was beheaded on July 6, 1535, declaring
    himself the king’s good servant, and God’s first.
  prayer: >-
    Saint Thomas More, you loved your home, your books and your king, and would not buy them with a
    false oath. Pray for all who make or practise law, and help us to keep both our conscience and
    our good humour. Amen.

- id: john-fisher
  name: John Fisher
  title: Saint
  feast: 06-22
  role: Bishop and Martyr
  years: 1469–1535
  place: England
  patronage: [Diocese of Rochester]
  aliases: [John of Rochester, Cardinal Fisher]
  celebrations: [john_fisher_bishop_and_thomas_more_martyrs]
  bio: >-
    A mercer’s son from Beverley, John Fisher went up to Cambridge as a boy and rose to be its
    chancellor. With Lady Margaret Beaufort, whose confessor he was, he founded Christ’s and Saint
    John’s Colleges, and he brought Erasmus to teach Greek. For thirty years he was Bishop of
    Rochester, the poorest see in England, and would not exchange it for a richer. He preached
    constantly, and sat for hours with the sick in cottages so smoky that his servants waited
    outside.


    He was Queen Catherine’s chief defender when Henry VIII sought to put her away, and the only one
    of the English bishops to refuse the oath of 1534. He spent fourteen months in the Tower, old,
    ill and cold. The pope made him a cardinal, which only hastened his trial for denying that the
    king was head of the Church. Woken at five on June 22, 1535, and told that he would die that
    morning, he asked to sleep a little longer, and did. He was canonised with Thomas More in 1935.
  prayer: >-
    Saint John Fisher, you stood firm when your brother bishops gave way, and slept soundly on the
    morning of your death. Pray that our bishops may have your courage, and that we may have so
    quiet a conscience. Amen.

- id: paulinus-of-nola
  name: Paulinus of Nola
  title: Saint
  feast: 06-22
  role: Bishop
  years: c. 354–431
  place: France, Spain and Italy
  aliases: [Paolino di Nola, Paulinus of Bordeaux]
  celebrations: [paulinus_of_nola_bishop]
  bio: >-
    Paulinus was born at Bordeaux to a family with estates in Gaul, Spain and Italy. A pupil of the
    poet Ausonius, he was governor of Campania while still in his twenties, and married a Spanish
    lady, Therasia. He was baptised in his middle thirties. After their only child died at eight
    days old, the couple began to sell their lands for the poor, to the dismay of their friends and
    the admiration of Ambrose, Augustine and Jerome.


    The people of Barcelona insisted on his being ordained. He and Therasia then settled at Nola,
    near Naples, beside the tomb of Saint Felix, living as ascetics on the upper floor of a house
    whose ground floor was a hostel for the poor. He built a church, had it painted with Bible
    scenes for pilgrims who could not read, and wrote a poem for Felix’s feast every year. Chosen
    bishop about 409, he saw his people through the Gothic invasion. Some fifty of his letters
    survive, and show a great gift for friendship.
  prayer: >-
    Saint Paulinus, when you and Therasia lost your child you opened your house to the poor. Pray
    for parents who grieve, and keep us faithful to our friends across distance and disagreement.
    Amen.

- id: joseph-cafasso
  name: Joseph Cafasso
  title: Saint
  feast: 06-23
  role: Priest
  years: 1811–1860
  place: Italy
  patronage: [prisoners, prison chaplains, those condemned to death]
  aliases: [Giuseppe Cafasso, Priest of the Gallows]
  bio: >-
    Small, and with a twisted spine, Joseph Cafasso came from Castelnuovo d’Asti to Turin as a newly
    ordained priest to study at the college of Saint Francis of Assisi. He remained there for life,
    as lecturer and then rector, training young priests to hear confessions. Against the harsh
    teaching then common, he followed Saint Alphonsus and Saint Francis de Sales, and taught them to
    send people away with hope.


    One of his pupils was Saint John Bosco, from the same village. Cafasso took him into the prisons
    to see what became of neglected boys, steered him towards his life’s work, and supported it with
    advice and money for twenty years. He himself visited those filthy cells week after week,
    bringing fruit and tobacco and putting up with insults until he was trusted. He accompanied some
    sixty condemned men to the scaffold, and was so sure of their repentance that he called them his
    hanged saints and asked for their prayers. He was canonised in 1947.
  prayer: >-
    Saint Joseph Cafasso, you rode in the cart with the condemned and expected to meet them in
    heaven. Pray for prisoners and their chaplains, and never let us think that anyone is past the
    mercy of God. Amen.

- id: john-the-baptist
  name: John the Baptist
  title: Saint
  feast: 06-24
  role: Prophet and Martyr
  years: died c. 29
  place: Holy Land
  patronage: [baptism, converts, Florence, French Canadians, Jordan, Puerto Rico]
  aliases: [John the Forerunner, John the Baptiser, San Juan Bautista, Jean-Baptiste]
  celebrations: [nativity_of_john_the_baptist, passion_of_saint_john_the_baptist]
  bio: >-
    John was born to the priest Zechariah and his wife Elizabeth when both were old. He leapt in the
    womb at Mary’s greeting, and the Church keeps his birthday, six months before Christmas, as it
    does otherwise only for Jesus and Mary. He grew up in the desert, and appeared by the Jordan
    dressed in camel’s hair, calling Israel to repent and be baptised. His advice was practical:
    share your spare coat, collect no more than is due, be content with your pay.


    Many wondered whether he was the Messiah. He said that he was only a voice, unfit to untie the
    sandals of the one who was coming. He baptised Jesus, pointed him out as the Lamb of God, and
    was glad to see his own disciples follow him. Herod Antipas imprisoned him for condemning his
    marriage to Herodias, his brother’s wife, and beheaded him to keep a rash promise made to her
    daughter at a banquet. That death is remembered on August 29. Jesus said that no one born of
    woman was greater.
  prayer: >-
    Saint John the Baptist, you knew the Lord before you were born and spent your life pointing away
    from yourself. Show us what must be made straight in us, and teach us to grow less so that he
    may grow greater. Amen.

- id: william-of-vercelli
  name: William of Vercelli
  title: Saint
  feast: 06-25
  role: Abbot
  years: 1085–1142
  place: Italy
  patronage: [Irpinia]
  aliases: [William of Montevergine, Guglielmo da Vercelli]
  bio: >-
    Orphaned as a child, William left Vercelli at about fifteen and walked to Compostela, wearing
    iron bands round his body as a penance. He then went to southern Italy, meaning to sail for
    Jerusalem. His friend Saint John of Matera told him that God had work for him where he was, and
    after being beaten by robbers on the road he came to agree.


    He built a hut on a high mountain above Avellino. Others joined him, and by 1124 they had raised
    a church to Our Lady; the place is known as Montevergine. In time the brethren complained that
    the life was too hard and that he gave too much away. Rather than be a cause of strife he
    appointed another superior and left. He founded several more houses, with the favour of King
    Roger II of Sicily, and died at one of them, Goleto, a monastery for both women and men.
    Montevergine adopted the Rule of Saint Benedict and is still one of the best-loved shrines in
    the south of Italy.
  prayer: >-
    Saint William, you never reached Jerusalem, and you walked away from your own mountain to keep
    the peace. Pray that we may accept a change of road, and leave our work in other hands without
    resentment. Amen.

- id: josemaria-escriva
  name: Josemaría Escrivá
  title: Saint
  feast: 06-26
  role: Priest and Founder
  years: 1902–1975
  place: Spain and Rome
  patronage: [Opus Dei]
  aliases: [Josemaría Escrivá de Balaguer, Jose Maria Escriva]
  bio: >-
    Josemaría was born at Barbastro in Aragon. Three of his sisters died in childhood and his
    father’s business failed. At about sixteen he saw the prints of a Carmelite friar’s bare feet in
    the snow, and asked himself what he was doing for God. He was ordained in 1925, and worked among
    the sick and the poor of Madrid.


    During a retreat on October 2, 1928, he saw what his task was to be: to tell people in every
    trade and profession that they are called to be saints, and that their daily work, done well and
    offered to God, is the means. He named the undertaking Opus Dei, the Work of God. In the Civil
    War he lived in hiding and escaped on foot across the Pyrenees. From 1946 he directed its growth
    from Rome, through misunderstanding and years of severe diabetes, and at his death it had some
    sixty thousand members. His book of short counsels, The Way, has been read by millions. He was
    canonised in 2002.
  prayer: >-
    Saint Josemaría, you taught that God waits for us at the desk, the workbench and the kitchen
    sink. Help us to begin today’s work on time, to finish it with care, and to do it for love.
    Amen.

- id: cyril-of-alexandria
  name: Cyril of Alexandria
  title: Saint
  feast: 06-27
  role: Bishop and Doctor
  years: c. 376–444
  place: Egypt
  patronage: [Alexandria]
  aliases: [Kyrillos of Alexandria]
  celebrations: [cyril_of_alexandria_bishop]
  bio: >-
    Cyril succeeded his uncle as Bishop of Alexandria in 412. His first years were marked by a
    harshness that cannot be excused. He closed the churches of a rival sect, drove Jews from the
    city after a riot and feuded with the governor, and in that climate a Christian mob murdered the
    philosopher Hypatia, though there is no proof that he had a part in it.


    He is honoured for his teaching about Christ. When Nestorius, Bishop of Constantinople, objected
    to calling Mary Theotokos, Mother of God, Cyril saw that the whole faith was at stake. The child
    whom she bore is the eternal Son himself, one person, so that it is God who suffered for us in
    the flesh and whose life-giving body we receive. The Council of Ephesus, over which he presided
    in 431, upheld this. Two years later he showed that he could yield over words, and reached an
    agreement with the bishops of Antioch who had opposed him. He left long commentaries on
    Scripture, notably on Saint John.
  prayer: >-
    Lord Jesus, true God and Mary’s Son, you made use of Cyril’s fierce nature to guard the truth
    about yourself. By his prayers, make our faith exact and our zeal merciful, and show us when to
    make peace. Amen.

- id: irenaeus
  name: Irenaeus
  title: Saint
  feast: 06-28
  role: Bishop, Martyr and Doctor
  years: c. 130–c. 202
  place: Asia Minor and France
  aliases: [Irenaeus of Lyons, Irenaeus of Lyon, Irénée]
  celebrations: [irenaeus_of_lyon_bishop]
  bio: >-
    As a boy in Smyrna, Irenaeus listened to Saint Polycarp telling what he had heard from John, who
    had seen the Lord. He became a priest far to the west, at Lyons. In 177 he was sent to Rome with
    a letter, and came back to be chosen to succeed the bishop, who had died with many of the flock
    in a savage persecution.


    His great work, Against Heresies, answers the Gnostics, who claimed a secret knowledge and
    despised the material world. Irenaeus replied that the apostles’ teaching is public, handed down
    by the bishops of the churches that they founded, above all at Rome, and written in four
    Gospels. The one God made both body and soul, and has gathered up the whole human story in
    Christ. Mary’s obedience untied the knot that Eve had made. True to his name, which means
    peaceable, he urged Pope Victor not to break with the churches of Asia over the date of Easter.
    A later tradition calls him a martyr. In 2022 Pope Francis named him Doctor of Unity.
  prayer: >-
    Saint Irenaeus, you kept all your life what an old man told you of the Lord. Make us grateful to
    those who handed us the faith, glad of the world that God made, and slow to divide over customs.
    Amen.

- id: peter
  name: Peter
  title: Saint
  feast: 06-29
  role: Apostle
  years: died c. 64
  place: Galilee and Rome
  patronage: [popes, fishermen, Rome, locksmiths]
  aliases: [Simon Peter, Cephas, Peter the Apostle, San Pedro]
  celebrations:
    - peter_and_paul_apostles
    - chair_of_saint_peter_the_apostle
    - dedication_of_the_basilicas_of_saints_peter_and_paul_apostles
  bio: >-
    Simon was a married fisherman, living at Capernaum, when his brother Andrew brought him to
    Jesus. He was usually the first of the Twelve to speak. He stepped out on the water and sank; he
    confessed that Jesus was the Christ, and moments later was rebuked for refusing to hear of the
    cross. Jesus named him Peter, the rock, promising to build the Church on him and to give him the
    keys of the kingdom. On the night of the arrest he three times denied knowing his master, and
    wept. The risen Lord asked him three times for his love, and gave him the flock to feed.


    He preached at Pentecost, healed in the name of Jesus, was imprisoned, and received the Gentile
    Cornelius into the Church. Two letters in the New Testament bear his name. He went to Antioch
    and at last to Rome, where he was crucified under Nero, head downwards according to an early
    tradition. Saint Peter’s Basilica stands over his grave, and the Bishops of Rome succeed to his
    office.
  prayer: >-
    Saint Peter, you know what it is to promise everything and fail before morning. When we sink,
    call to the Lord for us; when we have denied him, bring us back to say that we love him. Pray
    for the pope and for the whole flock. Amen.

- id: paul
  name: Paul
  title: Saint
  feast: 06-29
  role: Apostle
  years: died c. 67
  place: Tarsus and Rome
  patronage: [missionaries, writers, tentmakers, Rome, Malta]
  aliases: [Saul of Tarsus, Paul the Apostle, Apostle of the Gentiles, San Pablo]
  celebrations:
    - peter_and_paul_apostles
    - conversion_of_saint_paul_the_apostle
    - dedication_of_the_basilicas_of_saints_peter_and_paul_apostles
  bio: >-
    Saul was a Jew of Tarsus, a Roman citizen and a Pharisee trained under Gamaliel. He approved the
    stoning of Stephen, and was on his way to Damascus to arrest more disciples when a light threw
    him to the ground and he heard Jesus ask why he was persecuting him. Blind for three days, he
    was healed and baptised by Ananias.


    On three long journeys he carried the Gospel through Asia Minor and Greece, earning his keep as a
    tentmaker. He was flogged, stoned and shipwrecked, and worried constantly over the churches that
    he had founded. His letters to them are the oldest Christian writings that we have. They teach
    that we are saved by God’s grace through faith in Christ, that the baptised are one body, and
    that without love the greatest gifts are worthless. He never ceased to love his own people, and
    insisted that God has not taken back their calling. Arrested in Jerusalem, he appealed to Caesar
    and was sent to Rome, where by ancient tradition he was beheaded under Nero.
  prayer: >-
    Saint Paul, Christ stopped you when you were most certain that you were right. Pray that he may
    break in on us too, that his grace may be enough in our weakness, and that we may finish the
    race. Amen.

- id: first-martyrs-of-rome
  name: First Martyrs of the Church of Rome
  feast: 06-30
  role: Martyrs
  years: died 64
  place: Rome
  aliases: [Protomartyrs of Rome, First Martyrs of the Holy Roman Church]
  celebrations: [first_martyrs_of_the_holy_roman_church]
  bio: >-
    In July of the year 64 a fire burned for more than a week and destroyed much of Rome. The rumour
    spread that the Emperor Nero had ordered it. To be rid of the suspicion he laid the blame on the
    Christians, a small and unpopular body, and a great number were arrested.


    The pagan historian Tacitus, who had no liking for them, describes what followed. Their deaths
    were made an entertainment. Some were sewn into the skins of animals and torn by dogs. Others
    were crucified, or set alight at dusk to serve as lamps in the emperor’s gardens on the Vatican
    hill, while he mingled with the crowd dressed as a charioteer. Even the Romans began to pity
    them. Saint Clement, writing from Rome some thirty years later, recalls that women were among
    the sufferers.


    None of their names is known. They are remembered on the day after Saints Peter and Paul, who
    died in the same persecution.
  prayer: >-
    First martyrs of Rome, God knows each of the names that we have lost. Pray for all who are
    blamed for what they did not do, and keep us from ever finding amusement in another’s pain.
    Amen.
