- id: anselm-of-canterbury
  name: Anselm of Canterbury
  title: Saint
  feast: 04-21
  role: Bishop and Doctor
  years: 1033–1109
  place: Italy, Normandy and England
  aliases: [Anselm of Aosta, Anselm of Bec]
  celebrations: [anselm_of_canterbury_bishop]
  bio: >-
    After his mother’s death and a quarrel with his father, Anselm left Aosta and crossed the Alps.
    He came at length to the Norman abbey of Bec, where he was monk, prior and abbot for
    thirty-three years. He was a much-loved teacher, who told another abbot that boys, like young
    trees, grow crooked if they are hemmed in with threats and blows. He described his own work as
    faith seeking understanding. His Proslogion, written as a prayer, reasons from the idea that
    nothing greater than God can be thought, and a later book asks why God became man.


    In 1093 he was made Archbishop of Canterbury, the staff being forced into his clenched hand. He
    had no taste for politics, but would not let William Rufus or Henry I control the Church, and
    was twice in exile. A council that he held in London condemned the selling of people like
    cattle. On his deathbed he said that he would have liked time to settle one more question, on
    the origin of the soul.
  prayer: >-
    God, greater than all we can conceive, Anselm sought you with his whole mind because he already
    loved you. Through his prayers, turn our questions into longing, and let us understand a little
    of what we believe. Amen.

- id: theodore-of-sykeon
  name: Theodore of Sykeon
  title: Saint
  feast: 04-22
  role: Bishop
  years: died 613
  place: Galatia (Turkey)
  aliases: [Theodore the Sykeote, Theodore of Sikion]
  bio: >-
    Theodore was born at a roadside inn in Galatia, kept by his mother, aunt and grandmother, who
    were also prostitutes. His father was a passing imperial messenger. The household changed its
    ways, helped by a devout cook named Stephen whose food brought in a better trade, and who taught
    the boy to pray and fast. Theodore took to climbing at night to a chapel of Saint George, and in
    his teens went to live there as a hermit. His austerities were extraordinary, and he was
    ordained very young.


    A monastery grew up around him. His disciple George, who wrote his life, describes villagers
    coming for help with sickness, evil spirits, locusts, floods and unhappy marriages, and says
    that he sent some to the right doctor or hot spring. He was made Bishop of Anastasiopolis
    against his will, and after about eleven years resigned, distressed that managing estates left
    no time for prayer or for his monks. He spent the rest of his life at Sykeon, consulted by
    emperors and ploughmen.
  prayer: >-
    Saint Theodore, God found you in an unlikely home and taught you through the cook. Pray for
    children who have a difficult start, and for country people anxious about their crops, their
    animals and their health. Amen.

- id: george
  name: George
  title: Saint
  feast: 04-23
  role: Martyr
  years: died c. 303
  place: Holy Land
  patronage: [England, soldiers, Scouts, Georgia, Catalonia]
  aliases: [George of Lydda, Jorge, Jordi]
  celebrations: [george_of_lydda_martyr]
  bio: >-
    George was martyred at Lydda in Palestine, probably in the persecution of Diocletian, and
    pilgrims were visiting his tomb from early times. Tradition makes him a soldier from Cappadocia
    who gave his goods to the poor and declared himself a Christian before the emperor. The accounts
    of his tortures grew so fantastic that an early Roman decree warned against reading them. In the
    East he is called the Great Martyr, and many Muslims also hold him in honour.


    The dragon entered his legend many centuries later. In the tale, a town has been feeding the
    monster its sheep and then its children, and the lot has fallen on the king’s daughter when
    George rides by. He overcomes it in the name of Christ, sees the people baptised, gives his
    reward to the poor and rides on. Crusaders brought home a new devotion to him, and by the end of
    the fourteenth century he was regarded as the patron of England, whose flag bears his red cross.
  prayer: >-
    Saint George, soldier and martyr, your real victory was to die faithful to Christ. Pray for
    England and all the lands that claim you, and make us brave in defending the weak and in
    fighting the evil within ourselves. Amen.

- id: adalbert-of-prague
  name: Adalbert of Prague
  title: Saint
  feast: 04-23
  role: Bishop and Martyr
  years: c. 956–997
  place: Bohemia and Poland
  patronage: [Bohemia, Poland]
  aliases: [Vojtěch, Wojciech]
  celebrations: [adalbert_of_prague_bishop]
  bio: >-
    Vojtěch, a Bohemian noble, took the name Adalbert from the archbishop who educated him at
    Magdeburg. He was present when the first Bishop of Prague died in terror over his own
    worldliness, and it sobered him for life. Chosen as successor while still in his twenties, he
    entered the city barefoot. He preached against polygamy and the sale of Christians as slaves,
    made little headway, and left to become a monk in Rome.


    Sent back, he founded the abbey of Břevnov, but left again after a woman to whom he had given
    sanctuary was dragged out and killed. Most of his family were later massacred by their rivals.
    He had also preached in Hungary, and now, with the help of Duke Bolesław of Poland, he went to
    the pagan Prussians on the Baltic coast. Within days he was speared to death. Bolesław is said
    to have bought the body for its weight in gold, and his shrine at Gniezno became the seat of
    Poland’s first archbishop.
  prayer: >-
    Saint Adalbert, you seemed to fail wherever you went, and three nations now call you father.
    Pray for pastors whose people will not listen, and for friendship among the peoples of central
    Europe. Amen.

- id: fidelis-of-sigmaringen
  name: Fidelis of Sigmaringen
  title: Saint
  feast: 04-24
  role: Priest and Martyr
  years: 1577–1622
  place: Germany and Switzerland
  aliases: [Mark Roy, Markus Rey]
  celebrations: [fidelis_of_sigmaringen_priest]
  bio: >-
    Mark Roy, son of the burgomaster of Sigmaringen, spent six years touring Europe as tutor to some
    young noblemen and then practised law in Alsace. He was known as the poor man’s advocate.
    Disgusted by colleagues who spun out cases for the fees, he gave up the profession, was
    ordained, and in 1612 joined the Capuchins, who named him Fidelis, meaning faithful. As guardian
    at Feldkirch he nursed soldiers through an epidemic.


    In 1622 he was sent to preach to the Protestants of the Grisons in Switzerland. The district had
    just been occupied by Austria, and its people saw the friars as agents of a power that was
    suppressing their liberty and religion. He knew his danger, and signed his letters as one who
    would soon be food for worms. On April 24 he was shot at in the pulpit at Seewis, and then cut
    down outside by armed peasants, asking God to forgive them. He is honoured as the first martyr
    of Rome’s newly founded congregation for the missions.
  prayer: >-
    Saint Fidelis, you were honest in the law courts and forgiving under the sword. Pray for those
    who cannot afford an advocate, and ask that Christians who once shed each other’s blood may be
    faithful together to one Lord. Amen.

- id: mark
  name: Mark
  title: Saint
  feast: 04-25
  role: Evangelist
  years: 1st century
  place: Jerusalem, Rome and Egypt
  patronage: [Venice, Egypt, notaries]
  aliases: [Mark the Evangelist, John Mark, San Marco]
  celebrations: [mark_evangelist]
  bio: >-
    The author of the second Gospel is traditionally identified with John Mark, at whose mother’s
    house the first Christians of Jerusalem met. He set out with Paul and his own cousin Barnabas on
    their first mission, but turned back, and Paul refused to take him again. The breach was healed,
    for Paul later asked for him from prison as a useful helper. The First Letter of Peter calls him
    “my son”.


    Papias, writing early in the second century, says that Mark was Peter’s interpreter and set down
    carefully what he remembered of his preaching. His Gospel is the shortest and probably the
    earliest. It moves at speed, notices details such as the cushion on which Jesus slept in the
    boat, and does not spare Peter’s failures. It leads up to the cross, where a Roman centurion
    recognises the Son of God. Tradition makes Mark the founder of the Church of Alexandria and a
    martyr there. Venetian merchants carried off his relics in 828, and his winged lion became their
    city’s emblem.
  prayer: >-
    Saint Mark, you turned back once and were trusted again. Pray for all who need a second chance
    and for the Christians of Egypt, and bring us through your Gospel to know the crucified Jesus as
    the Son of God. Amen.

- id: peter-of-saint-joseph-betancur
  name: Peter of Saint Joseph Betancur
  title: Saint
  feast: 04-25
  role: Religious and Founder
  years: 1626–1667
  place: Canary Islands and Guatemala
  patronage: [Guatemala, homeless people]
  aliases: [Hermano Pedro, Pedro de San José Betancur, Peter de Betancourt]
  bio: >-
    Pedro herded sheep on Tenerife until, at twenty-three, he sailed for the New World. He reached
    Guatemala so poor and ill that he had to join the bread line at the Franciscan friary. He hoped
    to be a priest, but after three years of effort could not master Latin, and became a Franciscan
    tertiary instead.


    In 1658 he acquired a hut and began carrying to it poor patients who had been discharged from
    hospital with nowhere to recover. It grew into a convalescent hospital, with a school and a
    shelter, open to people of every race and named after Bethlehem. He visited prisoners and
    slaves, and walked the streets at night with a bell, calling on the city to remember that we
    have only one soul. He loved Christmas, and is often credited with spreading the posadas, the
    processions in which Mary and Joseph look for lodging. His companions became the Bethlehemite
    order. In 2002 he was canonised in Guatemala, the first saint of Central America.
  prayer: >-
    Brother Pedro, you failed your studies and opened a Bethlehem for those who had no room
    anywhere. Pray for all who leave hospital with no one to look after them, and make us quick to
    answer a knock. Amen.

- id: rafael-arnaiz-baron
  name: Rafael Arnáiz Barón
  title: Saint
  feast: 04-26
  role: Religious
  years: 1911–1938
  place: Spain
  patronage: [people with diabetes]
  aliases: [Brother Rafael, Hermano Rafael, María Rafael]
  bio: >-
    Rafael was a student of architecture in Madrid, a gifted painter and a charming, well-dressed
    young man who enjoyed cars and good restaurants. A visit to the Trappist abbey of San Isidro de
    Dueñas captured him, and he entered in January 1934, sure that he had found his place for life.
    Four months later he collapsed with severe diabetes and was sent home.


    He came back three times, between absences caused by his illness and the Civil War. Since he
    could not keep the Rule, he could not take vows, and was received only as an oblate, in the last
    place, living mostly in the infirmary. He suffered from thirst, hunger and loneliness, and from
    feeling a burden. His notebooks and letters record all this with humour and candour, including a
    day when he found God while peeling turnips, and return constantly to the words “God alone”. He
    died at twenty-seven, and was canonised in 2009.
  prayer: >-
    Saint Rafael, illness took away the life you had chosen, and you learned to want God alone. Pray
    for those who live with diabetes, and teach us how to wait, and how to love him in the dullest
    task. Amen.

- id: paschasius-radbertus
  name: Paschasius Radbertus
  title: Saint
  feast: 04-26
  role: Abbot
  years: c. 790–c. 865
  place: France
  aliases: [Radbert, Paschase Radbert]
  bio: >-
    Left as a baby to the care of the nuns of Soissons, Radbert was brought up by them and never
    ceased to be grateful. After some years in the world he entered the abbey of Corbie, where he
    taught the young monks, and in 822 he helped to found its daughter house of Corvey in Saxony.
    Out of humility he remained a deacon all his life.


    For the newly converted Saxons he wrote On the Body and Blood of the Lord, the first full
    treatise on the Eucharist. In it he taught that what we receive at the altar is truly the flesh
    that was born of Mary, suffered on the cross and rose again. The book caused debate, even within
    his own monastery, and greatly influenced later teaching. He was elected abbot in about 844, but
    resigned after some seven years of dissension and went back with relief to his long commentary
    on Saint Matthew. He asked that no one write his life.
  prayer: >-
    Lord Jesus, Radbert was a foundling who found his home at your altar. Through his prayers,
    deepen our faith that it is you, the Son of Mary, whom we receive, and bless all who bring up
    another’s child. Amen.

- id: zita
  name: Zita
  title: Saint
  feast: 04-27
  role: Virgin
  years: c. 1218–1278
  place: Italy
  patronage: [domestic workers, housekeepers, lost keys, Lucca]
  aliases: [Sitha, Zita of Lucca]
  bio: >-
    At twelve Zita went into service with the Fatinelli family in Lucca, and she stayed with them
    until she died, forty-eight years later. She rose early for Mass and worked so thoroughly that
    the other servants resented her and turned her employers against her. She put up with years of
    abuse without sulking, and held that devotion in a servant is false if it makes her idle.


    In time she was given charge of the whole house, and took no revenge on anyone. She gave her own
    food and often her bed to the poor, and visited prisoners. Lucca tells many legends of her: that
    angels baked the bread when she had lingered in church, that a store of beans she had given away
    in a famine was found full, and that her master’s fur cloak, lent to a shivering man on
    Christmas Eve, was returned by a shining stranger. In medieval England, where she was called
    Sitha, housewives asked her help in finding lost keys.
  prayer: >-
    Saint Zita, you served God for a lifetime in someone else’s kitchen. Pray that cleaners, cooks
    and carers may be fairly paid and kindly spoken to, and help us to do our own housework with
    love. Amen.

- id: peter-chanel
  name: Peter Chanel
  title: Saint
  feast: 04-28
  role: Priest and Martyr
  years: 1803–1841
  place: France and Futuna
  patronage: [Oceania]
  aliases: [Pierre Chanel]
  celebrations: [peter_chanel_priest]
  bio: >-
    A shepherd boy from eastern France, Peter Chanel became a priest and revived a neglected parish
    chiefly by his kindness to the sick. He joined the newly formed Marists in the hope of going to
    the missions, and after some years of teaching sailed for the Pacific. In 1837 he was put ashore
    with one lay brother on the small island of Futuna.


    He struggled with the language, went hungry, and in three years baptised only a few people, most
    of them dying. The islanders called him the man with the good heart. King Niuliki, who had
    welcomed him at first, came to fear that the new religion would undermine his authority, and
    when his own son asked to become a Christian he gave consent to the missionary’s death. On April
    28, 1841, warriors clubbed Peter down in his hut and killed him with an adze. Within a few years
    almost the whole island had been baptised, including men who had taken part. He was canonised in
    1954.
  prayer: >-
    Saint Peter Chanel, when you had few words the people of Futuna understood your kindness. Pray
    for the islands of the Pacific, and for everyone who has worked for years and can see nothing
    for it. Amen.

- id: louis-de-montfort
  name: Louis de Montfort
  title: Saint
  feast: 04-28
  role: Priest
  years: 1673–1716
  place: France
  aliases: [Louis-Marie Grignion de Montfort, Louis Mary de Montfort]
  celebrations: [louis_grignion_de_montfort_priest]
  bio: >-
    Louis-Marie Grignion, a big, ardent and unconventional Breton, walked to Paris to study for the
    priesthood and gave away his money and his new suit on the road. After ordination in 1700 he
    served in the poorhouse at Poitiers, where with Blessed Marie-Louise Trichet he began the
    Daughters of Wisdom. Unsure of his path, he walked to Rome, and Pope Clement XI sent him back to
    preach in France.


    He gave some two hundred missions and retreats in the west of the country, teaching the Rosary,
    setting hymns to popular tunes and leading people to renew their baptismal promises. Several
    bishops ordered him out. A huge Calvary that peasants had built with him at Pontchâteau was
    demolished by royal command. He died at forty-three, leaving only a handful of followers in his
    Company of Mary. His True Devotion, on giving oneself wholly to Jesus through Mary, lay hidden
    until 1842. Saint John Paul II took from it his motto, Totus Tuus.
  prayer: >-
    Saint Louis-Marie, you found in Mary the surest road to Jesus, the eternal Wisdom. Help us to
    live the promises of our baptism, and to place in her hands all that we have, even the work we
    see pulled down. Amen.

- id: gianna-molla
  name: Gianna Beretta Molla
  title: Saint
  feast: 04-28
  role: Wife, Mother and Physician
  years: 1922–1962
  place: Italy
  patronage: [mothers, expectant mothers, unborn children, doctors]
  aliases: [Gianna Molla, Joanna Beretta Molla]
  bio: >-
    Gianna Beretta was a doctor with a practice at Mesero, near Milan, and a special care for
    children and mothers. She was a leader in Catholic Action, and loved skiing, mountains, concerts
    and good clothes. She had hoped to join her brother, a missionary in Brazil, but her health
    would not allow it. In 1955 she married Pietro Molla, an engineer, and their letters show how
    much they were in love. She went on working while they had three children.


    Early in another pregnancy, in 1961, a tumour was found in her womb. She could in good
    conscience have had the womb removed, but chose a riskier operation that would spare the baby.
    Shortly before the birth she told Pietro that if a choice had to be made, they were to save the
    child. Gianna Emanuela was born on Holy Saturday 1962, and her mother died of peritonitis a week
    later, aged thirty-nine. Her husband and that daughter, herself a doctor, attended her
    canonisation in 2004.
  prayer: >-
    Saint Gianna, you loved your husband, your children, your patients and your life. Pray for women
    whose pregnancy has brought frightening news, for their babies and their doctors, and for
    fathers left to raise a family alone. Amen.

- id: catherine-of-siena
  name: Catherine of Siena
  title: Saint
  feast: 04-29
  role: Virgin and Doctor
  years: 1347–1380
  place: Italy
  patronage: [Italy, Europe, nurses]
  aliases: [Caterina Benincasa, Katherine of Siena]
  celebrations: [catherine_of_siena_virgin]
  bio: >-
    One of the youngest of a Sienese dyer’s twenty-five children, Catherine cut off her hair to
    avoid marriage and became a Dominican tertiary, living for three years in silence in a small
    room at home. Then she understood that Christ was sending her out to love him in her neighbour.
    She nursed the patients whom no one would touch, stayed through the plague, and accompanied a
    condemned man to the block. A circle of priests and lay people gathered round her and called her
    Mamma.


    Though unschooled, she dictated nearly four hundred surviving letters, to prisoners,
    mercenaries, queens and popes. In 1376 she went to Avignon and urged Gregory XI to overcome his
    fears and return to Rome. When schism followed his death, she spent her last strength there in
    the cause of Urban VI. Her Dialogue describes Christ as the bridge between earth and heaven.
    Worn out by fasting and labour, she died at thirty-three. She was declared a Doctor of the
    Church in 1970.
  prayer: >-
    Saint Catherine, you loved the Church enough to tell her shepherds the truth. Pray for the Pope
    and for Europe, and teach us to build within ourselves a cell where we may know our own poverty
    and God’s great love. Amen.

- id: pius-v
  name: Pius V
  title: Saint
  feast: 04-30
  role: Pope
  years: 1504–1572
  place: Italy
  aliases: [Michele Ghislieri, Pope Pius V]
  celebrations: [pius_v_pope]
  bio: >-
    Antonio Ghislieri herded sheep in Piedmont until the Dominicans took him in at fourteen and
    named him Michele. He taught theology, and rose to be a bishop, a cardinal and head of the Roman
    Inquisition. Elected Pope in 1566, he went on living like a friar, gave the money for his
    coronation festivities to the poor, and walked barefoot in processions.


    In six years he put the Council of Trent into effect. He published the Roman Catechism, the
    Breviary and the Missal that was used for the next four centuries, and made bishops live in
    their dioceses. He could be very severe. He pursued heresy relentlessly and expelled the Jews
    from most of the Papal States, measures that the Church would not defend today, and his
    excommunication of Elizabeth I made life harder for English Catholics. He brought together the
    alliance that defeated the Ottoman fleet at Lepanto in 1571, and credited the victory to Our
    Lady. The feast that he established in thanksgiving became that of the Rosary.
  prayer: >-
    Saint Pius, you began the reform of the Church with your own table and your own prayers. Obtain
    for us reverence at Mass, perseverance in the Rosary, and the honesty to correct ourselves
    first. Amen.

- id: marie-of-the-incarnation-guyart
  name: Marie of the Incarnation Guyart
  title: Saint
  feast: 04-30
  role: Widow and Religious
  years: 1599–1672
  place: France and Canada
  aliases: [Marie Guyart, Marie de l’Incarnation, Mary of the Incarnation]
  bio: >-
    A baker’s daughter of Tours, Marie Guyart was a widow at nineteen, with a baby son and a
    bankrupt silk business. For ten years she helped to run her brother-in-law’s carrying firm,
    receiving profound graces of prayer among the carters and horses. In 1631 she entered the
    Ursulines. Her son Claude, who was eleven, came to the convent door crying for her, and she felt
    the wound all her life. He became a Benedictine, and their letters are tender and frank.


    In 1639 she sailed to Quebec, one of the first women missionaries in the New World, and opened a
    school for French and Indigenous girls. She rebuilt it after a fire in the depth of winter, and
    stayed through war and epidemics. In middle age she learned Algonquin, Innu, Wendat and
    Iroquois, and compiled dictionaries and a catechism. Governors and traders came to her grille
    for advice, and her letters are a chief source for the history of early Canada. Pope Francis
    declared her a saint in 2014.
  prayer: >-
    Saint Marie, you prayed among the wagons of Tours and the snows of Quebec, and never stopped
    loving the son you left. Pray for Canada and its first peoples, and for parents and children who
    live an ocean apart. Amen.
