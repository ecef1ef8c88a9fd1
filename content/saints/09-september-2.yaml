- id: john-gabriel-perboyre
  name: John Gabriel Perboyre
  title: Saint
  feast: 09-11
  role: Priest and Martyr
  years: 1802–1840
  place: France and China
  aliases: [Jean-Gabriel Perboyre]
  bio: >-
    A farmer’s son from near Cahors, John Gabriel went to the seminary only to keep his younger
    brother Louis company, and found that he wanted to stay. He joined the Vincentians and spent ten
    years teaching and forming students for the priesthood. When Louis died on the voyage to China,
    he begged to go in his place, despite his own poor health.


    He reached Macao in 1835 and travelled inland to serve scattered and very poor Catholics in
    Henan and Hubei, where foreign priests were forbidden. In 1839 soldiers raided the mission, and
    his hiding place was given away by one of his own flock. For a year he was taken from court to
    court, flogged and made to kneel on chains. He would neither tread on the crucifix nor name his
    companions. He was tied to a cross-shaped gibbet and strangled at Wuchang on September 11, 1840,
    and was canonised in 1996.
  prayer: >-
    Saint John Gabriel, you took up the journey that your brother could not finish. Pray for the
    Catholics of China, and obtain for us such love of the crucified Lord that we never disown him
    or betray one another. Amen.

- id: guy-of-anderlecht
  name: Guy of Anderlecht
  title: Saint
  feast: 09-12
  role: Layman and Pilgrim
  years: c. 950–c. 1012
  place: Belgium
  patronage: [sacristans, horses, Anderlecht]
  aliases: [Guido of Anderlecht, Guidon, Poor Man of Anderlecht]
  bio: >-
    Guy is known from a life written about a century after his death. It describes a peasant’s son
    of Brabant who became sacristan of Our Lady’s church at Laeken, near Brussels. He swept the
    floor, cared for the altar, prayed there at night and gave away most of his small wage.


    A merchant persuaded him that he would have more to give if he went into trade. The boat
    carrying their goods was lost in the river, and Guy, who had given up his post, was left with
    nothing. He set out on foot as a penitent and spent seven years on pilgrimage to Rome and
    Jerusalem. He came home exhausted and died at Anderlecht. His grave was forgotten until wonders
    were reported there, and for centuries afterwards farmers and coachmen brought their horses to
    be blessed at his church.
  prayer: >-
    Saint Guy, you knew both the peace of a well-swept church and the shame of a failed venture.
    Pray for sacristans and cleaners, and for all who have lost their savings and must begin again.
    Amen.

- id: john-chrysostom
  name: John Chrysostom
  title: Saint
  feast: 09-13
  role: Bishop and Doctor
  years: c. 349–407
  place: Antioch and Constantinople (Turkey)
  patronage: [preachers, public speakers]
  aliases: [Golden Mouth, John of Antioch]
  celebrations: [john_chrysostom_bishop]
  bio: >-
    Brought up in Antioch by his widowed mother and trained in rhetoric, John spent six years as a
    monk in the hills and ruined his stomach with fasting. Back in the city as a priest, he preached
    through whole books of Scripture with a force that later earned him the name Chrysostom, “golden
    mouth”. He told the rich that it was useless to give Christ a gold chalice while leaving him
    hungry at the door. Some of his sermons also attack the Jews in language that the Church today
    rejects.


    Made bishop of Constantinople in 398, he cut his household’s spending, founded hospitals and
    disciplined the clergy. His bluntness turned the empress Eudoxia and rival bishops against him,
    and he was deposed and banished to Armenia. When his letters proved as influential as his voice,
    he was ordered to a remoter place and marched until he collapsed. He died at Comana, giving
    glory to God for everything. The usual eucharistic liturgy of the Byzantine Churches bears his
    name.
  prayer: >-
    Saint John Chrysostom, ask God to give our preachers clear and fearless words. May we who honour
    Christ on the altar know him again in the beggar outside, and learn to thank God even on the
    road of exile. Amen.

- id: albert-of-jerusalem
  name: Albert of Jerusalem
  title: Saint
  feast: 09-14
  role: Bishop
  years: c. 1150–1214
  place: Italy and Holy Land
  aliases: [Albert of Vercelli, Albert Avogadro]
  bio: >-
    Albert was a canon regular of Mortara in northern Italy who became bishop of Bobbio and then,
    for twenty years, of Vercelli. He had a gift for settling disputes, and was trusted as a
    mediator by pope and emperor alike. In 1205 he was appointed Latin patriarch of Jerusalem. Since
    the holy city was no longer in Christian hands, he lived at the port of Acre.


    Across the bay, on Mount Carmel, a group of hermits had settled near the spring of Elijah. They
    asked him to put their way of life in writing. His answer was a few pages woven from Scripture,
    directing each to stay in his cell pondering God’s law day and night, to gather for daily Mass,
    to work and to keep silence. It is still the Rule of all Carmelites.


    He was stabbed to death during a procession at Acre by a man whom he had removed from office.
    The Carmelites keep his feast on September 17.
  prayer: >-
    Saint Albert, you gave the hermits of Carmel a rule short enough to carry in the heart. Help us
    to order our days simply, with room for work, for silence and for the word of God. Amen.

- id: catherine-of-genoa
  name: Catherine of Genoa
  title: Saint
  feast: 09-15
  role: Widow and Mystic
  years: 1447–1510
  place: Italy
  patronage: [Italian hospitals]
  aliases: [Caterina Fieschi Adorno]
  bio: >-
    Caterina Fieschi was married at sixteen to Giuliano Adorno, to seal a peace between two Genoese
    families. He was unfaithful, quick-tempered and wasteful. She spent five years in lonely misery
    and five more trying to distract herself in society. Then, kneeling for confession in March
    1473, she was overwhelmed by a sense of her own sin and of God’s love, and went home a changed
    woman.


    She began nursing the poor, and received Communion almost daily, which was then very rare.
    Giuliano, by now nearly ruined, was converted too, and they moved into the great Pammatone
    hospital to work together. Catherine became its director, kept its accounts exactly and stayed
    through the plague of 1493.


    Her friends gathered her teaching into the Treatise on Purgatory. Drawing on her own experience,
    she described purgatory as an inward fire of divine love, which the soul willingly accepts
    because it burns away the last rust of sin.
  prayer: >-
    Saint Catherine of Genoa, God’s love found you after ten unhappy years. Pray for those who are
    lonely in their marriage, and ask that the same love may begin now to cleanse whatever keeps us
    from him. Amen.

- id: cornelius
  name: Cornelius
  title: Saint
  feast: 09-16
  role: Pope and Martyr
  years: died 253
  place: Rome
  patronage: [epilepsy, cattle]
  aliases: [Pope Cornelius]
  celebrations: [cornelius_i_pope_and_cyprian_of_carthage_bishop_martyrs]
  bio: >-
    After Pope Fabian was martyred in 250, the persecution of Decius kept the Roman Church without a
    bishop for fourteen months. The priest Cornelius was elected in March 251, and at once faced the
    question of the many Christians who had sacrificed to the gods out of fear and now begged to
    return.


    A learned priest named Novatian held that the Church could never readmit them, and had himself
    consecrated as a rival bishop. Cornelius maintained that they could be restored after penance. A
    synod of sixty bishops upheld him, as did Cyprian of Carthage, who became his friend by letter.
    One of Cornelius’s own letters mentions that the Church in Rome was supporting more than fifteen
    hundred widows and people in need.


    When persecution resumed he was banished to Civitavecchia, where he died, probably of hardship.
    His tombstone in the catacomb of Callistus calls him a martyr.
  prayer: >-
    Saint Cornelius, you kept the door open for Christians whose courage had failed. Pray for those
    who think that they can never come back, and keep us from being stricter with them than Christ
    is. Amen.

- id: cyprian-of-carthage
  name: Cyprian of Carthage
  title: Saint
  feast: 09-16
  role: Bishop and Martyr
  years: c. 210–258
  place: North Africa (Tunisia)
  patronage: [North Africa]
  aliases: [Thascius Caecilius Cyprianus]
  celebrations: [cornelius_i_pope_and_cyprian_of_carthage_bishop_martyrs]
  bio: >-
    Cyprian was a wealthy teacher of rhetoric who doubted that anyone could really change, until his
    baptism in about 246 changed him. He gave away much of his fortune, and within three years was
    bishop of Carthage.


    During the persecution of Decius he governed his people by letter from hiding, for which some
    blamed him. Afterwards he insisted that those who had lapsed must do real penance and must then
    be received back. When plague struck, he organised Christians to nurse the sick, their
    persecutors included. He wrote on the Lord’s Prayer and on the unity of the Church, which he
    compared to Christ’s seamless tunic. He also disputed sharply with Pope Stephen about baptism
    given outside the Church, a question on which the pope’s view prevailed.


    Arrested under Valerian, he refused to sacrifice. The record of his trial survives: on hearing
    the sentence he said, “Thanks be to God.” He had twenty-five gold pieces given to the
    executioner, and was beheaded on September 14, 258.
  prayer: >-
    Saint Cyprian, you could not bear to see the tunic of Christ torn. Pray for the Church in North
    Africa and for unity among all the baptised, that we may say Our Father with one heart. Amen.

- id: robert-bellarmine
  name: Robert Bellarmine
  title: Saint
  feast: 09-17
  role: Bishop and Doctor
  years: 1542–1621
  place: Italy
  patronage: [catechists, catechumens, canon lawyers]
  aliases: [Roberto Bellarmino]
  celebrations: [robert_bellarmine_bishop]
  bio: >-
    Born at Montepulciano in Tuscany, Robert entered the Jesuits at eighteen and taught at Louvain
    and Rome. His lectures became the Controversies, the fullest Catholic reply of the age to the
    Protestant reformers, notable for stating their arguments fairly before answering them. He also
    wrote a little catechism that was used for three centuries, and was spiritual father to the
    young Aloysius Gonzaga.


    Made a cardinal in 1599, he went on living plainly, and is said to have given the hangings of
    his rooms to clothe the poor, remarking that the walls would not catch cold. For three years he
    was archbishop of Capua, where he preached and taught children himself. Recalled to Rome as the
    popes’ theologian, he served the Holy Office, and in 1616 conveyed to Galileo the order not to
    hold that the earth moves round the sun. His last books were on prayer and on dying well. Pius
    XI named him a Doctor of the Church in 1931.
  prayer: >-
    Saint Robert, you wrote for scholars and for children with equal care. Help us to understand
    what we believe, to explain it simply, and to listen fairly to those who disagree with us. Amen.

- id: hildegard-of-bingen
  name: Hildegard of Bingen
  title: Saint
  feast: 09-17
  role: Abbess and Doctor
  years: 1098–1179
  place: Germany
  aliases: [Hildegard von Bingen, Hildegarde, Sibyl of the Rhine]
  celebrations: [hildegard_of_bingen_abbess]
  bio: >-
    From early childhood Hildegard saw visions in what she called the living light. Her noble
    parents entrusted her to the recluse Jutta, and she became a Benedictine nun at Disibodenberg
    and in time the community’s leader. She was forty-two before she dared to write down what she
    saw. The result, Scivias, took ten years, and Pope Eugene III encouraged her to continue.


    Against the wishes of the monks she moved her nuns to a new house at Rupertsberg, near Bingen on
    the Rhine. There she composed some seventy chants and a sung drama of the virtues, wrote on
    plants, animals and medicine, and sent frank letters to popes and to the emperor Frederick
    Barbarossa. In her sixties she travelled to Cologne, Trier and other cities, publicly calling
    the clergy to reform. She loved to speak of grace as greenness, the sap by which God keeps all
    things alive.


    Benedict XVI declared her a Doctor of the Church in 2012.
  prayer: >-
    God of living light, you filled Saint Hildegard with music and with wonder at all that grows. By
    her prayers make green again what has withered in us, and give us courage to use the gifts that
    we have hidden. Amen.

- id: joseph-of-cupertino
  name: Joseph of Cupertino
  title: Saint
  feast: 09-18
  role: Priest
  years: 1603–1663
  place: Italy
  patronage: [students, exams, pilots, air travellers]
  aliases: [Giuseppe da Copertino, Joseph of Copertino, Flying Friar]
  bio: >-
    Joseph Desa was born in a stable at Copertino in Apulia, his father being in flight from
    creditors. He was a sickly, absent-minded boy who failed as a shoemaker’s apprentice and was
    sent away by the Capuchins for clumsiness. The Conventual Franciscans took him on to look after
    the mule, noticed his humility and let him study for the priesthood. He learned with great
    difficulty. The story goes that at one examination he was asked about the only text he could
    explain, and at the next was passed without being questioned.


    After his ordination in 1628, a hymn or the name of Mary could send him into ecstasy, and many
    witnesses swore that they had seen him lifted from the ground. The crowds alarmed the
    authorities. Though the Inquisition found no fault in him, he was moved from one friary to
    another and kept out of public sight for years. He bore it without bitterness, and died at
    Osimo.
  prayer: >-
    Saint Joseph of Cupertino, you know what it is to be thought slow and to dread an examiner.
    Obtain a calm mind for all who face a test, and the assurance that God loves them whatever the
    result. Amen.

- id: januarius
  name: Januarius
  title: Saint
  feast: 09-19
  role: Bishop and Martyr
  years: died c. 305
  place: Italy
  patronage: [Naples, blood banks, volcanic eruptions]
  aliases: [Gennaro, San Gennaro]
  celebrations: [januarius_i_of_benevento_bishop]
  bio: >-
    Januarius was bishop of Benevento, and died for the faith at Pozzuoli, near Naples, in the
    persecution of Diocletian. Later accounts say that he was arrested while visiting imprisoned
    Christians, and add the legend that a furnace and wild beasts both left him unharmed before he
    was beheaded with six companions. By the fifth century his body had been brought to Naples,
    which has turned to him ever since in plague, war and the eruptions of Vesuvius.


    The cathedral keeps sealed phials of a dark solid believed to be his blood. On his feast and on
    two other occasions in the year it is shown to the people, and it usually becomes liquid. This
    was first recorded in 1389. The Church permits the devotion, and has made no formal declaration
    that the event is a miracle.
  prayer: >-
    Saint Januarius, shepherd who shed your blood for Christ, watch over Naples and all who live in
    the shadow of disaster. Ask God to soften whatever has grown hard and dry in our hearts. Amen.

- id: andrew-kim-and-companions
  name: Andrew Kim Tae-gon, Paul Chong Ha-sang and Companions
  title: Saints
  feast: 09-20
  role: Martyrs
  years: died 1839–1867
  place: Korea
  patronage: [Korea, Korean clergy]
  aliases: [Korean Martyrs, Martyrs of Korea, Andrew Kim Taegon, Kim Dae-geon, Paul Chong Hasang]
  celebrations: [andrew_kim_tae_gon_priest_paul_chong_ha_sang_and_companions_martyrs]
  bio: >-
    The Church in Korea was begun by lay people. Scholars read Catholic books from China, and one of
    them was baptised in Beijing in 1784 and came home to baptise his friends. When a priest reached
    them ten years later, he found four thousand believers. Over the next century some ten thousand
    were put to death.


    Paul Chong Ha-sang, whose father and brother were martyred, travelled repeatedly to Beijing as a
    servant to beg for priests, and wrote a defence of the faith for the government. He was executed
    in 1839. Andrew Kim Tae-gon, also a martyr’s son, left home at fifteen to study in Macao and in
    1845 became the first Korean priest. Thirteen months later, caught while arranging a sea route
    for missionaries, he was beheaded near Seoul. He was twenty-five.


    John Paul II canonised 103 of the martyrs in Seoul in 1984. Ten were French missionaries; nearly
    all the rest were lay men and women.
  prayer: >-
    Saints Andrew, Paul and all you martyrs of Korea, you handed on the faith from house to house
    when there was no priest. Make us as eager to share it, and pray that your divided land may have
    peace and freedom to worship. Amen.
