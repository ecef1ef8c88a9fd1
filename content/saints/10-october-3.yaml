- id: laura-montoya
  name: Laura Montoya
  title: Saint
  feast: 10-21
  role: Virgin and Foundress
  years: 1874–1949
  place: Colombia
  aliases: [Madre Laura, Laura of Saint Catherine of Siena]
  bio: >-
    Laura Montoya was two when her father was killed in one of Colombia’s civil wars and the
    family’s goods were seized. Her mother taught her to pray for his killer. After a lonely
    childhood among relatives she trained as a teacher, and became increasingly troubled that the
    indigenous peoples of her country were despised and left without the Gospel.


    No existing order would undertake the life that she had in mind. In 1914 she set out on muleback
    for the forests of Dabeiba with five other women, one of them her mother. They lived in huts
    among the Emberá, learned their ways and treated them as equals, while critics in both Church
    and town called the venture madness. From it grew the Missionaries of Mary Immaculate and Saint
    Catherine of Siena. She spent her last nine years in a wheelchair, still writing and governing.
    In 2013 she became the first Colombian to be canonised.
  prayer: >-
    Saint Laura, you learned as a child to pray for an enemy and as a woman to honour the despised.
    Ask God for lasting peace in Colombia, and for respect for the indigenous peoples whom you
    loved. Amen.

- id: ursula
  name: Ursula
  title: Saint
  feast: 10-21
  role: Virgin and Martyr
  years: perhaps 4th century
  place: Germany
  patronage: [Cologne, schoolgirls, Ursulines]
  aliases: [Ursula and Companions, Ursula of Cologne]
  bio: >-
    A stone inscription at Cologne, usually dated to about the year 400, records that a man named
    Clematius rebuilt a church on the spot where some virgins had shed their blood for Christ. That
    is all that is known. Their names and number appear only centuries later, and the famous figure
    of eleven thousand may come from a misread abbreviation.


    The medieval legend makes Ursula a British king’s daughter who put off marriage to a pagan
    prince by sailing away with her companions on pilgrimage to Rome. On their return they were
    massacred at Cologne by the Huns, and Ursula, who refused their chief, was shot with an arrow.
    Memling and Carpaccio painted the story. Because she was pictured as a leader and protector of
    young women, Saint Angela Merici placed her new company under her patronage, and so the
    Ursulines carry her name.
  prayer: >-
    Saint Ursula, with the martyrs of Cologne whose names God alone knows, spread your cloak over
    girls who are growing up. Obtain for them wise teachers, and friends who will make one another
    brave. Amen.

- id: charles-of-austria
  name: Charles of Austria
  title: Blessed
  feast: 10-21
  role: Emperor
  years: 1887–1922
  place: Austria and Hungary
  aliases: [Karl of Austria, Emperor Karl, Charles I of Austria]
  bio: >-
    Charles of Habsburg married Princess Zita of Bourbon-Parma on October 21, 1911, telling her that
    they must now help each other to heaven. They had eight children. The murder of his uncle at
    Sarajevo made him heir to Austria-Hungary, and in 1916, in the middle of the First World War, he
    became emperor at twenty-nine.


    He had seen the front, and regarded peace as his first duty. He welcomed the appeal of Pope
    Benedict XV and made secret approaches to France, which failed and were turned against him. At
    home he set up a ministry of social welfare and used the court’s carriages to deliver coal. The
    empire collapsed in 1918. After two attempts to regain the Hungarian throne, which he abandoned
    to avoid civil war, he was banished to Madeira. There, in a damp borrowed house, he died of
    pneumonia at thirty-four, forgiving his enemies. He was beatified in 2004, and his feast is his
    wedding day.
  prayer: >-
    Blessed Charles, you sought peace when it was called weakness, and lost a throne without losing
    your trust in God. Pray for the leaders of nations at war, and help husbands and wives to bring
    each other to heaven. Amen.

- id: john-paul-ii
  name: John Paul II
  title: Saint
  feast: 10-22
  role: Pope
  years: 1920–2005
  place: Poland and Rome
  patronage: [World Youth Day, families, young people]
  aliases: [Karol Wojtyła, JP2, Pope John Paul 2]
  celebrations: [john_paul_ii_pope]
  bio: >-
    Karol Wojtyła of Wadowice had lost his mother, brother and father by the age of twenty. Under
    the Nazi occupation he worked in a quarry and a chemical plant, acted in an underground theatre
    and studied secretly for the priesthood. He became a student chaplain, a professor of ethics and
    archbishop of Kraków, and in 1978 the first Polish pope.


    He began by telling the world not to be afraid to open its doors to Christ. His visits to Poland
    helped to bring about the peaceful end of communist rule. Shot in Saint Peter’s Square in 1981,
    he went to the prison to forgive the gunman. He travelled to 129 countries, began the World
    Youth Days, issued the Catechism and defended human life and the family. He visited Rome’s
    synagogue and a mosque in Damascus, and asked God’s pardon for the sins of Christians.


    He bore Parkinson’s disease in public until he could no longer speak, and died on the eve of
    Divine Mercy Sunday. He was canonised in 2014.
  prayer: >-
    Saint John Paul, you served Christ in your strength and went on serving him in your weakness.
    Pray for the young, for families and for the frail, and help us to open to him the doors that
    fear has shut. Amen.

- id: john-of-capistrano
  name: John of Capistrano
  title: Saint
  feast: 10-23
  role: Priest
  years: 1386–1456
  place: Italy and Hungary
  patronage: [military chaplains, jurists, judges]
  aliases: [Giovanni da Capestrano, John of Capestrano, Juan Capistrano]
  celebrations: [john_of_capistrano_priest]
  bio: >-
    John was a successful lawyer and a magistrate in Perugia when he was captured in a local war. In
    prison he reconsidered his life, and at about thirty he joined the Observant Franciscans. Saint
    Bernardine of Siena became his teacher and friend, and John spread his devotion to the Holy Name
    of Jesus.


    For decades he preached to enormous crowds in Italy, Germany, Austria and Poland, reformed
    friaries and served several popes as envoy. As an inquisitor he was harsh towards Hussites and
    Jews, and his preaching brought grave suffering on Jewish communities, conduct that the Church
    today deplores.


    After the fall of Constantinople he was sent, at seventy, to rally Hungary against the Ottoman
    advance. He brought thousands of ill-armed peasants to join John Hunyadi at Belgrade, and stood
    among them with a cross during the battle that lifted the siege in July 1456. He died three
    months later of disease caught in the camp.
  prayer: >-
    Saint John of Capistrano, a prison cell turned you from ambition to the name of Jesus. Pray for
    judges and for chaplains who go with soldiers into danger, and ask that our zeal may always be
    ruled by charity. Amen.

- id: anthony-mary-claret
  name: Anthony Mary Claret
  title: Saint
  feast: 10-24
  role: Bishop and Founder
  years: 1807–1870
  place: Spain and Cuba
  patronage: [weavers, textile workers, Catholic press]
  aliases: [Antonio María Claret]
  celebrations: [anthony_mary_claret_bishop]
  bio: >-
    A Catalan weaver’s son, Anthony Claret was skilled at the loom and had good prospects in
    Barcelona when he chose the priesthood. He walked from town to town through Catalonia and the
    Canary Islands preaching missions, and founded a publishing house that put millions of cheap
    religious books and leaflets into people’s hands. In 1849 he began the Missionary Sons of the
    Immaculate Heart of Mary, the Claretians.


    Almost at once he was made archbishop of Santiago de Cuba. He visited his neglected diocese
    again and again, set up savings banks for the poor, upheld marriages between people of different
    races and angered slave owners. An attacker slashed his face open; Anthony pleaded for the man’s
    life. Recalled in 1857 to be confessor to Queen Isabella II, he disliked the court and was
    viciously libelled. He followed her into exile, attended the First Vatican Council, and died in
    a French monastery.
  prayer: >-
    Saint Anthony Mary, you used every road and printing press that you could find to make God
    known. From the heart of Mary obtain for us some of that fire, and the grace to keep our peace
    when we are slandered. Amen.

- id: crispin-and-crispinian
  name: Crispin and Crispinian
  title: Saints
  feast: 10-25
  role: Martyrs
  years: died c. 286
  place: France
  patronage: [shoemakers, cobblers, leather workers, saddlers]
  aliases: [Crispin, Crispinian, Crispian]
  bio: >-
    Crispin and Crispinian were martyrs honoured at Soissons in northern France, where a church
    stood over their tomb by the sixth century. The rest is legend. It says that they were brothers
    of a noble Roman family who came to Gaul to spread the faith and, like Saint Paul, would not
    live at their hearers’ expense. They preached by day and made shoes by night, charging the poor
    nothing. Brought before a persecuting governor, they survived a series of tortures and were
    finally beheaded.


    Guilds of shoemakers throughout Europe took them as patrons, and an English tradition has them
    plying their trade for a time at Faversham in Kent. The battle of Agincourt was fought on their
    feast, which is why their names ring through the king’s speech in Shakespeare’s Henry V.
  prayer: >-
    Saints Crispin and Crispinian, remembered at the cobbler’s bench, pray for all who make and mend
    things. May our work be sound and our prices fair, so that those who deal with us think better
    of our faith. Amen.

- id: anthony-of-saint-anne-galvao
  name: Anthony of Saint Anne Galvão
  title: Saint
  feast: 10-25
  role: Priest
  years: 1739–1822
  place: Brazil
  patronage: [builders, expectant mothers]
  aliases: [Frei Galvão, Antônio de Sant’Anna Galvão]
  bio: >-
    Born into a prosperous and devout family at Guaratinguetá, Anthony Galvão was schooled by the
    Jesuits and became a Franciscan at twenty-one. He spent almost all his priestly life in São
    Paulo as preacher, confessor and doorkeeper. In 1774, with Sister Helena Maria of the Holy
    Spirit, he founded a house of prayer for women, now the Monastery of Light. He designed it and
    oversaw the building for decades, at times working among the masons. When a governor banished
    him for protesting against a soldier’s execution, the people made such an outcry that the order
    was withdrawn.


    Once, unable to visit a person in great pain, he wrote a line of prayer to Our Lady on a slip of
    paper and sent it to be swallowed. The sisters still give out these paper “pills”, especially to
    expectant mothers. In 2007 he became the first saint born in Brazil.
  prayer: >-
    Saint Anthony Galvão, you laid stone on stone for years and still had time for everyone at the
    door. Pray for Brazil, for those who work on building sites, and for the sick whom we cannot
    reach except by prayer. Amen.

- id: cedd
  name: Cedd
  title: Saint
  feast: 10-26
  role: Bishop
  years: c. 620–664
  place: England
  patronage: [Essex]
  aliases: [Cedda, Cedd of Lastingham]
  bio: >-
    Cedd was one of four Northumbrian brothers, Saint Chad among them, who all became priests. He
    was trained on Lindisfarne in the tradition of Saint Aidan. In 653 he was sent to preach to the
    Middle Angles, and soon afterwards to the East Saxons, whose bishop he became. He baptised,
    ordained clergy and founded communities at Tilbury and at Bradwell-on-Sea, where his chapel,
    built from the stones of a Roman fort, still stands by the shore. Bede tells how he rebuked even
    the king to his face.


    On a visit to the north he was given wild moorland at Lastingham for a monastery, and prepared
    the site with a Lent of fasting and prayer. At the Synod of Whitby in 664 he acted as
    interpreter between the Irish and Roman parties, trusted by both, and accepted the Roman date of
    Easter. He died of plague at Lastingham that autumn.
  prayer: >-
    Saint Cedd, you helped Christians who disagreed to understand each other’s words. Make us fair
    when we report what others have said, and teach us to begin every undertaking with prayer. Amen.

- id: jose-gregorio-hernandez
  name: José Gregorio Hernández
  title: Saint
  feast: 10-26
  role: Layman
  years: 1864–1919
  place: Venezuela
  aliases: [Doctor of the Poor, José Gregorio Hernández Cisneros]
  bio: >-
    Born in the Andean village of Isnotú, José Gregorio Hernández qualified in medicine at Caracas
    and was sent to Paris for further study. He came home to found the teaching of bacteriology in
    Venezuela. Each day he went to Mass, lectured, and made his rounds on foot, taking no fee from
    the poor and often paying for their medicines.


    He longed to be a priest. He entered a Carthusian monastery in Italy and later a seminary in
    Rome, and each time his health gave way. He accepted that his vocation was that of a doctor, and
    lived it as a Franciscan tertiary, working through the influenza epidemic of 1918. On June 29,
    1919, having just bought medicine for a poor patient, he was struck by a motor car and killed.
    He had offered his life for peace in the world. Loved by Venezuelans of every kind, he was
    canonised in 2025.
  prayer: >-
    Saint José Gregorio, you brought the best science of your day to the poorest bedsides. Pray for
    doctors and researchers, for patients who cannot pay, and for the people of Venezuela, at home
    and far away. Amen.

- id: evaristus
  name: Evaristus
  title: Saint
  feast: 10-27
  role: Pope
  years: died c. 107
  place: Rome
  aliases: [Aristus]
  bio: >-
    Evaristus led the Church of Rome for about eight years in the reign of Trajan. Saint Irenaeus,
    listing the bishops who had handed down the apostles’ teaching there, names him after Clement,
    which makes him the fourth successor of Saint Peter.


    Nothing else is certain. A much later book of papal lives says that he was a Greek, the son of a
    Jewish father from Bethlehem, that he assigned priests to the districts of the city, and that he
    was buried near Peter on the Vatican hill. He was long honoured as a martyr, though no early
    evidence tells how he died.
  prayer: >-
    Saint Evaristus, you received the faith from those who had known the apostles and passed it on
    whole. Pray that we may be sound links in the same chain, and that those who come after us may
    believe. Amen.

- id: jude
  name: Jude
  title: Saint
  feast: 10-28
  role: Apostle
  years: 1st century
  place: Holy Land
  patronage: [lost causes, hopeless cases, desperate situations, impossible causes]
  aliases: [Jude Thaddeus, Thaddaeus, Judas Tadeo, Jude the Apostle]
  celebrations: [simon_and_jude_apostles]
  bio: >-
    Luke lists among the Twelve a second Judas, “of James”, whom Matthew and Mark call Thaddaeus.
    English shortens his name to Jude to distinguish him from the traitor. He speaks once in the
    Gospels, at the Last Supper, asking why Jesus will show himself to the disciples and not to the
    world. Jesus replies that he and the Father will make their home with anyone who loves him and
    keeps his word.


    Tradition has linked him with the short Letter of Jude, which urges Christians to hold to the
    faith and be merciful to those who waver. He is said to have preached in Mesopotamia and been
    martyred in Persia with Saint Simon. Pictures show him with an image of Christ on his breast,
    from a legend about the healing of the king of Edessa. A popular explanation of his patronage is
    that, because of his name, people turned to him only when all else had failed.
  prayer: >-
    Saint Jude, apostle and friend of those who have tried everything, carry to Jesus the trouble
    for which we can see no remedy. Keep hope alive in us, and whatever the answer, ask him to make
    his home in our hearts. Amen.

- id: simon-the-apostle
  name: Simon the Apostle
  title: Saint
  feast: 10-28
  role: Apostle
  years: 1st century
  place: Holy Land
  patronage: [sawyers, tanners]
  aliases: [Simon the Zealot, Simon the Cananaean]
  celebrations: [simon_and_jude_apostles]
  bio: >-
    Simon appears in all four lists of the apostles, and no word of his is recorded. Luke calls him
    the Zealot; Matthew and Mark use an Aramaic word, Cananaean, that means the same. The name may
    describe his ardour for the Law of Moses, or sympathy with those who wanted to throw off Roman
    rule. If so, Jesus called him into the same small company as Matthew, who had collected taxes.


    He was sent out with the others to preach and heal, saw the risen Lord and received the Holy
    Spirit at Pentecost. Later accounts take him to Egypt, the Black Sea coast and elsewhere.
    Western tradition says that he was martyred in Persia with Saint Jude, and their relics share an
    altar in Saint Peter’s. He is often shown holding a saw, the instrument of his death in legend.
  prayer: >-
    Saint Simon, Jesus took your zeal and seated you beside men whom you might have hated. Ask him
    to turn our strong opinions into love of his kingdom, and to make us brothers and sisters of all
    whom he has called. Amen.

- id: narcissus-of-jerusalem
  name: Narcissus of Jerusalem
  title: Saint
  feast: 10-29
  role: Bishop
  years: died c. 216
  place: Holy Land
  bio: >-
    Narcissus was already old when he became bishop of Jerusalem late in the second century. With
    the bishop of Caesarea he presided at a council which agreed that Easter should always be kept
    on a Sunday. The historian Eusebius passes on a local story that once, when the lamp oil ran out
    at the Easter Vigil, he prayed over water from the well and it burned like oil.


    Three men who feared his strictness swore to a false charge against him. Few believed them, but
    Narcissus, who had long wanted solitude, disappeared into the wilderness, and for years no one
    knew where he was. Other bishops took his place. When at last he returned, as if from the dead,
    the people begged him to resume his office. He did so with Saint Alexander as his helper, who
    wrote in a letter that the old man was then a hundred and sixteen and still joined him in
    prayer.
  prayer: >-
    Saint Narcissus, you left your good name in God’s keeping and served him into extreme old age.
    Pray for the very old, that their lamps may not fail, and that they may accept help as
    graciously as you did. Amen.

- id: chiara-badano
  name: Chiara Badano
  title: Blessed
  feast: 10-29
  role: Laywoman
  years: 1971–1990
  place: Italy
  aliases: [Chiara Luce, Chiara Luce Badano]
  bio: >-
    Chiara was the long-awaited only child of a lorry driver and his wife at Sassello in Liguria. At
    nine she joined the Focolare movement, and learned from it to love Jesus especially in his
    abandonment on the cross. She enjoyed tennis, swimming and evenings with friends, failed a year
    at school, and hoped to be a flight attendant.


    At seventeen a stab of pain on the tennis court led to a diagnosis of bone cancer. After one
    hospital visit she lay silent for twenty-five minutes, and then gave Jesus a consent that she
    never took back: if he wanted it, so did she. She lost the use of her legs, gave her savings to
    a friend working in Africa, and cheered those who came to comfort her. Chiara Lubich gave her
    the name Luce, “light”. She planned her funeral as a wedding, and died at eighteen, telling her
    mother to be happy because she was. She was beatified in 2010.
  prayer: >-
    Blessed Chiara Luce, you know how hard it is to say yes when the news is bad. Be near young
    people with cancer and their parents, and ask Jesus to give them the light that others saw in
    your face. Amen.

- id: marcellus-the-centurion
  name: Marcellus the Centurion
  title: Saint
  feast: 10-30
  role: Martyr
  years: died 298
  place: Tangier (Morocco)
  patronage: [León]
  aliases: [Marcellus of Tangier, Marcelo de León]
  bio: >-
    In July 298, during a banquet for the emperors’ anniversary, with its customary pagan rites, a
    centurion named Marcellus stood up before the standards of his legion and threw down his belt,
    his sword and his staff of rank. He declared that he was a soldier of Jesus Christ, the eternal
    king, and could no longer serve under an oath that bound him to gods of wood and stone.


    His commander said that the matter could not be hushed up, and sent him to the deputy prefect
    Agricolanus at Tangier. A brief record of the hearing survives. Asked whether he had said and
    done these things, Marcellus answered each time that he had. He was beheaded on October 30.
    Later Spanish tradition places his legion at León, which keeps his relics and honours him as
    patron.
  prayer: >-
    Saint Marcellus, you gave up rank and life when they could be kept only by false worship. Help
    us to see where we must draw the line, and to say so plainly when we are asked. Amen.

- id: alphonsus-rodriguez
  name: Alphonsus Rodríguez
  title: Saint
  feast: 10-31
  role: Religious
  years: 1532–1617
  place: Spain
  patronage: [Jesuit brothers, Majorca]
  aliases: [Alonso Rodríguez, Alfonso Rodríguez]
  bio: >-
    Alphonsus was a cloth merchant of Segovia who by his late thirties had lost his wife, his
    children and his business. In his grief he turned to prayer, and asked to join the Jesuits. They
    judged him too old, frail and uneducated, but the provincial finally admitted him as a brother
    in 1571.


    He was sent to the college at Palma in Majorca and remained for forty-six years, most of them as
    doorkeeper. Whenever the bell rang he imagined that Christ was outside, and answered in his
    heart, “I am coming, Lord.” He suffered long from scruples and temptations, and his fingers were
    seldom without a rosary. Students, merchants and officials learned to stop at the lodge for
    advice; one of them, Peter Claver, went to South America at his urging. The two were canonised
    together in 1888. Gerard Manley Hopkins wrote a sonnet on the hidden battles of his uneventful
    years.
  prayer: >-
    Saint Alphonsus, you began again in middle life when everything had been taken from you. Pray
    for the widowed, and help us to answer each knock and call as though the Lord himself were
    waiting. Amen.
