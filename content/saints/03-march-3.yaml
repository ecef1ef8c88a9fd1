- id: nicholas-of-flue
  name: Nicholas of Flüe
  title: Saint
  feast: 03-21
  role: Hermit
  years: 1417–1487
  place: Switzerland
  patronage: [Switzerland]
  aliases: [Brother Klaus, Bruder Klaus, Niklaus von Flüe]
  bio: >-
    Until he was fifty, Nicholas was a prosperous farmer in Obwalden who had served as soldier,
    councillor and judge. He and his wife, Dorothy, had ten children. He had long risen at night to
    pray, and felt a call to solitude that gave him no rest. In 1467, with Dorothy’s hard-won
    consent, he left home as a pilgrim, but was led back to a ravine called the Ranft, only minutes
    from his own door.


    He lived there in a small cell for nearly twenty years. Witnesses, and officials who set a watch
    on him, reported that he took no food except the Eucharist. He could not read, and meditated
    with the help of a drawing of a wheel. Neighbours and ambassadors alike came to Brother Klaus
    for advice. In 1481, when the Swiss cantons meeting at Stans were on the edge of civil war, a
    priest hurried to him by night and brought back a message that produced agreement within hours.
    Swiss Catholics and Protestants both honour him. He was canonised in 1947. Switzerland keeps his
    feast on September 25.
  prayer: >-
    Brother Klaus, from your silence came the word that kept your country from war. Pray for those
    who negotiate peace, and for all who, like Dorothy, bear the cost of another’s calling. Ask God
    to clear away whatever keeps us from him. Amen.

- id: nicholas-owen
  name: Nicholas Owen
  title: Saint
  feast: 03-22
  role: Religious and Martyr
  years: died 1606
  place: England
  aliases: [Little John]
  bio: >-
    Nicholas Owen was an Oxford joiner, so short that he was called Little John, and lame after an
    accident with a horse. For some eighteen years he travelled as servant to the Jesuit superior
    Henry Garnet, and at some point became a lay brother. His real work was building hiding places
    for priests in Catholic houses. By day he did ordinary repairs. By night, alone, he cut into
    walls, chimneys and staircases, making each hide different from the last. He received Communion
    before beginning one, and never spoke of where they were. Many lives were saved by them, and
    some can still be seen.


    He is credited with helping to arrange Father John Gerard’s escape from the Tower of London.
    After the Gunpowder Plot he was starved out of a hide at Hindlip Hall in Worcestershire, and the
    government expected to learn all his secrets. Although he had a hernia, he was tortured in the
    Tower until he died. He gave away none of them. He was canonised with thirty-nine other English
    and Welsh martyrs in 1970.
  prayer: >-
    Saint Nicholas Owen, your finest work was made never to be noticed, and you died to keep it
    hidden. Pray for all who work with their hands, and make us people with whom a secret and a life
    are safe. Amen.

- id: turibius-of-mogrovejo
  name: Turibius of Mogrovejo
  title: Saint
  feast: 03-23
  role: Bishop
  years: 1538–1606
  place: Spain and Peru
  patronage: [Latin American bishops, Peru]
  aliases: [Toribio de Mogrovejo, Turibius of Lima]
  celebrations: [turibius_of_mogrovejo_bishop]
  bio: >-
    Turibius was a layman, a lawyer presiding over the Inquisition’s court at Granada, when King
    Philip II chose him as Archbishop of Lima. He protested in vain, received holy orders, and
    reached Peru in 1581. His diocese stretched for hundreds of miles along the coast and over the
    Andes.


    He spent most of the next twenty-five years visiting it, on foot or by mule, and confirmed
    hundreds of thousands of people, among them probably Saint Rose of Lima. He learned Quechua,
    required his priests to preach in the native languages, and through the Third Council of Lima
    issued a catechism in Spanish, Quechua and Aymara, the first book printed in South America. He
    founded a seminary and clashed with colonists and viceroys over their treatment of the
    Indigenous people. To those who pleaded custom he replied that Christ had called himself the
    truth, and had never called himself the custom. He died on his travels, at Zaña, on Holy
    Thursday.
  prayer: >-
    Saint Turibius, no village was too high or too small for you to visit. Pray for the peoples of
    the Andes and their bishops, and do not let us excuse a wrong because it has always been done.
    Amen.

- id: oscar-romero
  name: Oscar Romero
  title: Saint
  feast: 03-24
  role: Bishop and Martyr
  years: 1917–1980
  place: El Salvador
  patronage: [Caritas Internationalis]
  aliases: [Óscar Arnulfo Romero, Monseñor Romero]
  bio: >-
    Oscar Romero was apprenticed to a carpenter before he entered the seminary. A shy, studious and
    cautious priest, he was thought a safe choice when he was made Archbishop of San Salvador in
    February 1977. But as a country bishop he had seen how the coffee pickers lived, and within
    three weeks his friend Father Rutilio Grande was murdered.


    For the next three years his Sunday homilies, heard by radio all over the country, explained the
    Scriptures and then named those who had been killed or had disappeared that week. He opened a
    legal aid office for their families, and condemned violence from the left as well as from the
    government. He was vilified in the press and opposed by fellow bishops, and he admitted to being
    afraid. On March 23, 1980, he begged and ordered soldiers in God’s name to stop killing their
    own people. The next evening he was shot at the altar in the chapel of the cancer hospital where
    he lived. He was canonised in 2018.
  prayer: >-
    Saint Oscar Romero, you read out the names of the dead and mingled your blood with theirs at the
    altar. Pray for families who still search for the missing, and help us to tell the truth even
    while we are afraid. Amen.

- id: catherine-of-sweden
  name: Catherine of Sweden
  title: Saint
  feast: 03-24
  role: Religious
  years: c. 1331–1381
  place: Sweden and Italy
  patronage: [protection from miscarriage]
  aliases: [Catherine of Vadstena, Katarina Ulfsdotter]
  bio: >-
    The fourth child of Saint Bridget of Sweden, Catherine was married young to a devout nobleman,
    Eggard, and the two agreed to live in continence. In about 1350 she went to visit her mother in
    Rome, and while there learned that he had died. She was homesick, and for safety’s sake could
    hardly leave the house, but she refused all suitors and stayed for twenty-three years as
    Bridget’s companion, sharing her prayer, her care of the poor and her pilgrimage to Jerusalem.


    When Bridget died, Catherine brought the body home across Europe to Vadstena, and became head of
    the monastery that her mother had planned but never seen in being. It was she who formed the
    first Bridgettine community. She then returned to Rome for five years to obtain approval of the
    order and to give evidence for her mother’s canonisation, and supported Pope Urban VI when the
    schism broke out. She died soon after coming back to Vadstena.
  prayer: >-
    Saint Catherine, you gave your best years to your mother and finished what she began. Pray for
    daughters and sons who care for a parent, and for women who fear or mourn the loss of an unborn
    child. Amen.

- id: dismas
  name: Dismas
  title: Saint
  feast: 03-25
  role: The Good Thief
  years: died c. 30
  place: Jerusalem
  patronage: [prisoners, people condemned to death, repentant thieves, undertakers]
  aliases: [Good Thief, Penitent Thief, Dysmas]
  bio: >-
    Two criminals were crucified with Jesus, one on each side. Saint Luke tells that one of them
    joined in the mockery, and that the other rebuked him, saying that they were getting what their
    deeds deserved, while this man had done nothing wrong. Then he asked Jesus to remember him when
    he came into his kingdom. Jesus promised that he would be with him in paradise that very day
    (Luke 23:39-43).


    Nothing else is known of him. The name Dismas comes from an apocryphal writing some centuries
    later, and the story that he once protected the Holy Family from robbers on the road to Egypt is
    a legend. The Fathers of the Church marvelled that he recognised a king in a dying man when the
    disciples had fled, and liked to say that he ended his career by stealing heaven. Byzantine
    Christians make his plea their own before every Communion. He is remembered on March 25, an
    ancient date for the Crucifixion.
  prayer: >-
    Jesus, the thief had nothing to offer you but the truth about himself, and you gave him
    paradise. Remember us also. Remember those in prison, those under sentence of death, and all who
    have left it very late. Amen.

- id: ludger
  name: Ludger
  title: Saint
  feast: 03-26
  role: Bishop
  years: c. 742–809
  place: Netherlands and Germany
  patronage: [Münster]
  aliases: [Liudger]
  bio: >-
    As a boy in Frisia, Ludger once saw the aged Saint Boniface, and never forgot it. He studied at
    Utrecht and then at York under Alcuin, coming home with a load of books. After his ordination in
    777 he worked for seven years around Dokkum, where Boniface had been killed, until a Saxon
    invasion destroyed his churches and drove him out. He spent the interval in Rome and at Monte
    Cassino.


    Charlemagne then sent him back to the Frisians, and he carried the Gospel as far as the island
    of Heligoland. Later he was given the western Saxons, who had been conquered with great
    brutality and had little reason to love Christianity. He won them by patient preaching in a
    tongue close to his own. The monastery that he built gave its name to Münster, of which he
    became first bishop in 805, and he also founded the abbey of Werden. It is told that he once
    kept the emperor waiting until he had finished his prayers. He preached twice on his last day.
  prayer: >-
    Saint Ludger, you brought Christ gently to people who had met Christians only as conquerors.
    Pray for all who have been hurt in the name of religion, and help us to give God the first claim
    on our time. Amen.

- id: rupert-of-salzburg
  name: Rupert of Salzburg
  title: Saint
  feast: 03-27
  role: Bishop
  years: died c. 718
  place: Germany and Austria
  patronage: [Salzburg, salt miners]
  aliases: [Ruprecht, Hrodbert]
  bio: >-
    Rupert, a Frank of noble family, was Bishop of Worms when Duke Theodo invited him to Bavaria in
    about 696. The country had heard the Gospel, but its Christianity was thin and mixed with pagan
    custom. He was welcomed at Regensburg, preached along the Danube, and then looked for a centre
    for his work. He chose the overgrown ruins of a Roman town called Juvavum, which the duke
    granted him along with a share in the nearby salt springs.


    There he built the church and monastery of Saint Peter. He went home to recruit helpers and
    returned with his kinswoman Saint Erentrude, for whom he founded a convent on the Nonnberg. Both
    communities have lasted to the present day. He is credited with reviving the salt workings,
    which gave the people a livelihood and the town its new name of Salzburg, and artists show him
    holding a tub of salt. Tradition says that he died on Easter Sunday. Salzburg keeps his feast on
    September 24.
  prayer: >-
    Saint Rupert, you raised a city from ruins and cared for both its prayer and its daily work.
    Pray for towns that have lost their livelihood, and for Christians whose faith has lost its
    savour. Amen.

- id: stephen-harding
  name: Stephen Harding
  title: Saint
  feast: 03-28
  role: Abbot
  years: c. 1059–1134
  place: England and France
  aliases: [Stephen of Cîteaux]
  bio: >-
    An Englishman schooled by the monks of Sherborne in Dorset, Stephen wandered as a student to
    Scotland and France and made a pilgrimage to Rome, reciting the psalter daily with a friend. On
    the way back he joined the abbey of Molesme. In 1098 he was among those who left it with Saint
    Robert to keep the Rule more exactly in the marshy woods of Cîteaux, and about ten years later
    he became their third abbot.


    He banished gold and silk from the church and stopped the duke from holding court there, at the
    risk of losing their chief benefactor. He corrected the text of the Latin Bible, consulting
    Jewish scholars about the Hebrew. The community was poor and few until the young Saint Bernard
    arrived with some thirty companions. As new houses multiplied, Stephen drew up the Charter of
    Charity, which bound them together by yearly visits and a general meeting of abbots, with no tax
    paid to the mother house. Nearly blind, he resigned shortly before his death.
  prayer: >-
    Saint Stephen, you held on through the lean years at Cîteaux and wanted no bond among your
    brothers except charity. Pray for communities that are few and ageing, and teach us to love what
    is simple and accurate. Amen.

- id: ludolf-of-ratzeburg
  name: Ludolf of Ratzeburg
  title: Saint
  feast: 03-29
  role: Bishop and Martyr
  years: died 1250
  place: Germany
  aliases: [Ludolph]
  bio: >-
    Ludolf was a Premonstratensian canon of the cathedral of Ratzeburg, near the Baltic coast, and
    was elected its bishop in 1236. He went on living by the rule of his order, and endowed a new
    convent of nuns at Rehna. When Duke Albert of Saxony tried to take over the property and rights
    of the cathedral, Ludolf refused to give way. He had to flee his see, and the lord of
    Mecklenburg gave him refuge at Wismar, where he died. His legend adds that the duke’s men had
    imprisoned and tortured him, and that he never recovered. He is honoured as a martyr for the
    freedom of the Church.
  prayer: >-
    Saint Ludolf, you lost your health and your home sooner than hand over the church in your care.
    Pray for bishops who are in prison or exile, and for those who dare to take them in. Amen.

- id: john-climacus
  name: John Climacus
  title: Saint
  feast: 03-30
  role: Abbot
  years: c. 579–c. 649
  place: Sinai (Egypt)
  aliases: [John of the Ladder, John of Sinai, John Scholasticus]
  bio: >-
    John came to Mount Sinai at sixteen and was trained by an old monk named Martyrius. After his
    master’s death he lived for forty years as a hermit near the foot of the mountain. So many came
    for his advice that some called him a chatterer, whereupon he said nothing for a year, until his
    critics begged him to speak again. Late in life he was chosen abbot of the monastery.


    At the request of a neighbouring abbot he wrote The Ladder of Divine Ascent, from whose Greek
    title, Klimax, he takes his name. Its thirty steps, one for each year of Christ’s hidden life,
    lead from renunciation through the struggle with anger, gossip, gluttony and listlessness to
    stillness and love. He is a shrewd and often funny observer, who notes that he is vain when he
    fasts, and vain of his prudence when he eats to hide it. The book is read every Lent in Eastern
    monasteries, and the Byzantine Churches give him a Sunday of that season.
  prayer: >-
    Saint John of the Ladder, you knew that no one reaches the top in a single stride. Show us the
    next rung, pray for us when we slip, and encourage us until we come to love. Amen.

- id: benjamin-the-deacon
  name: Benjamin the Deacon
  title: Saint
  feast: 03-31
  role: Deacon and Martyr
  years: died c. 424
  place: Persia (Iran)
  aliases: [Benjamin of Persia]
  bio: >-
    The Christians of Persia had enjoyed some years of peace when, in about 420, the destruction of
    a Zoroastrian fire temple, which a bishop refused to rebuild, set off a fierce persecution. The
    historian Theodoret, who was living at the time, tells the story of one of its victims.


    Benjamin, a deacon, had been in prison for two years when an ambassador from the Roman emperor
    asked for his release. The king agreed, provided that he promised not to speak of Christ to the
    priests of the Persian religion, and the ambassador gave his word for him. Benjamin said that he
    could not hide the light that he had been given, and knew from the Gospel what became of the
    servant who buried his talent. He was freed nonetheless, and went on teaching. A year later the
    king ordered him to deny his God. Benjamin asked what the king would think of a subject who
    deserted him for another. He was tortured with sharpened reeds and impaled.
  prayer: >-
    Saint Benjamin, you would not buy your freedom with silence. Pray for the Christians of Iran and
    for all who are forbidden to speak of Jesus, and stir us to use the liberty that we have. Amen.
