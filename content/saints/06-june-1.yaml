- id: justin-martyr
  name: Justin Martyr
  title: Saint
  feast: 06-01
  role: Martyr
  years: c. 100–c. 165
  place: Samaria and Rome
  patronage: [philosophers, apologists]
  aliases: [Justin the Philosopher]
  celebrations: [justin_martyr]
  bio: >-
    Justin was born to pagan parents at what is now Nablus, and went from one school of philosophy
    to another in search of God. A Stoic had nothing to tell him on the subject, a follower of
    Aristotle was chiefly concerned about the fee, and a Pythagorean required him to learn music and
    geometry first. He had settled on Plato when an old man, met by the sea, directed him to the
    Hebrew prophets and to Christ. He had already been struck by how fearlessly Christians died.


    After his baptism he kept his philosopher’s cloak and opened a school in Rome. He held that
    whatever is true in any thinker is a seed of the Word who became flesh. His two Apologies ask
    the Roman authorities for justice, and the first describes the Sunday Eucharist in an order that
    we still follow: readings, homily, prayers, the thanksgiving over bread and wine, and Communion,
    which deacons carry to the absent. He was beheaded with six companions for refusing to
    sacrifice. The record of their trial survives.
  prayer: >-
    Saint Justin, you knocked at many doors before you found the truth. Pray for those who are still
    searching, and help us to honour what they have already found and to explain our hope with
    courtesy. Amen.

- id: marcellinus-and-peter
  name: Marcellinus and Peter
  title: Saints
  feast: 06-02
  role: Martyrs
  years: died 304
  place: Rome
  aliases: [Peter the Exorcist, Marcellino e Pietro]
  celebrations: [marcellinus_of_rome_and_peter_the_exorcist_martyrs]
  bio: >-
    Marcellinus was a priest of Rome and Peter an exorcist, one of the lesser clergy. They were
    beheaded in the persecution of Diocletian. Pope Damasus, who wrote their epitaph, says that as a
    boy he heard the story from the executioner himself. The judge had ordered them to be killed
    deep in a thicket, so that no one should know the place, and they cleared the ground and dug
    their grave willingly with their own hands. The spot was discovered all the same, and a woman
    named Lucilla had the bodies moved to a catacomb on the Via Labicana. A later legend adds that
    they had converted their gaoler and his family.


    Constantine built a basilica there, and beside it the tomb of his mother, Saint Helena. In the
    ninth century Charlemagne’s biographer Einhard obtained their relics for Seligenstadt in
    Germany. Both are named in the Roman Canon of the Mass.
  prayer: >-
    Saints Marcellinus and Peter, you were killed in secret so as to be forgotten, and your names
    are spoken at altars throughout the world. Pray for all who lie in unmarked graves, and for
    those who search for them. Amen.

- id: charles-lwanga-and-companions
  name: Charles Lwanga and Companions
  title: Saints
  feast: 06-03
  role: Martyrs
  years: died 1885–1887
  place: Uganda
  patronage: [African youth]
  aliases: [Uganda Martyrs, Martyrs of Uganda, Karoli Lwanga, Kizito]
  celebrations: [charles_lwanga_and_companions_martyrs]
  bio: >-
    Catholic missionaries reached the kingdom of Buganda in 1879, and some of their first converts
    were pages at the royal court. The young King Mwanga feared foreign influence, and was enraged
    that Christian pages refused his sexual demands. In November 1885 he put to death his steward,
    Joseph Mukasa, who had reproached him for the murder of an Anglican bishop. Charles Lwanga was
    baptised within a day, and took over the protection and teaching of the boys.


    The next May, seeing what was coming, Charles secretly baptised several catechumens, among them
    Kizito, who was about fourteen. In the morning the king ordered those who prayed to stand apart,
    and asked whether they meant to remain Christians. They said that they did, until death. They
    were marched to Namugongo, wrapped in reeds and burned on June 3, 1886, Ascension Day. Anglicans
    died in the same fire, as Saint Paul VI recalled when he canonised the twenty-two Catholic
    martyrs in 1964. Vast crowds now walk to Namugongo for their feast.
  prayer: >-
    Saint Charles, you stood between the young and a man who abused his power. With Kizito and all
    your companions, pray for the Church in Africa, and make us brave in protecting every child.
    Amen.

- id: kevin-of-glendalough
  name: Kevin of Glendalough
  title: Saint
  feast: 06-03
  role: Abbot
  years: died c. 618
  place: Ireland
  patronage: [Dublin]
  aliases: [Coemgen, Caoimhín]
  bio: >-
    Kevin is said to have come of a royal family of Leinster and to have been educated by monks.
    Wanting solitude, he went into the Wicklow mountains to Glendalough, the valley of the two
    lakes, and lived by the upper lake, where a small cave in the cliff is still called his bed.
    Disciples found him, and he became abbot of a monastery that grew after his death into one of
    the great schools and places of pilgrimage of Ireland. Its round tower and stone churches are
    still standing.


    The accounts of his life were written centuries later, and are full of legends about animals. An
    otter brings salmon for the monks and fetches his psalter from the lake. A hunted boar takes
    refuge beside him. In the best known, he is praying with one arm stretched out through the
    window of his narrow hut when a blackbird lays her eggs in his palm, and he holds still until
    the young are hatched.
  prayer: >-
    Saint Kevin, you sought God between the mountain and the lake, and wild things were not afraid
    of you. Teach us to be still in prayer, and gentle with whatever small life is put into our
    hands. Amen.

- id: francis-caracciolo
  name: Francis Caracciolo
  title: Saint
  feast: 06-04
  role: Priest and Founder
  years: 1563–1608
  place: Italy
  patronage: [Italian cooks, Naples]
  aliases: [Francesco Caracciolo, Ascanio Caracciolo]
  bio: >-
    At twenty-two Ascanio Caracciolo, a nobleman from the Abruzzi, caught a skin disease that was
    taken for leprosy. He promised his life to God if he recovered, and on getting well he gave away
    his goods and went to Naples to be ordained. There he joined a brotherhood that prepared
    condemned prisoners for death.


    In 1588 a letter meant for a relative of the same name was delivered to him by mistake. It came
    from John Augustine Adorno, who was looking for help in founding a new order. He took the error
    as providence, and together they began the Clerics Regular Minor, in which he was called
    Francis. Its members vowed never to seek honours, and took turns to keep up adoration of the
    Blessed Sacrament. After Adorno’s death he reluctantly became superior and made foundations in
    Spain, while still sweeping rooms and begging for the poor. He refused a bishopric and chose to
    sleep in a recess under the stairs. He died of a fever at Agnone, aged forty-four.
  prayer: >-
    Saint Francis Caracciolo, you read God’s will in a letter that came to the wrong man. Help us to
    find him in the accidents of our days, and to take our turn in watching before the Blessed
    Sacrament. Amen.

- id: boniface
  name: Boniface
  title: Saint
  feast: 06-05
  role: Bishop and Martyr
  years: c. 675–754
  place: England and Germany
  patronage: [Germany, Devon, brewers]
  aliases: [Winfrid, Wynfrith, Boniface of Mainz, Apostle of Germany]
  celebrations: [boniface_of_mainz_bishop]
  bio: >-
    Winfrid, born by tradition at Crediton in Devon, was a monk and schoolmaster until he was about
    forty. His first mission, to Frisia, failed. He went to Rome, where Gregory II named him
    Boniface and sent him to the peoples east of the Rhine. At Geismar he took an axe to the oak
    sacred to the thunder god, and when no harm came to him he built a chapel from the timber.


    For more than thirty years he founded dioceses and monasteries in Hesse, Thuringia and Bavaria,
    and he called councils to reform the Frankish Church and bind it to Rome. English monks and nuns
    came out to help, among them his kinswoman Saint Lioba. His letters home ask for books and
    prayers, and admit to much discouragement.


    When nearly eighty he gave up the see of Mainz and returned to Frisia. He was waiting near
    Dokkum to confirm some converts when an armed band fell on the camp. He forbade his companions
    to fight, and some fifty died with him. He is buried at Fulda.
  prayer: >-
    Saint Boniface, in old age you went back to the place of your first failure. Pray for the Church
    in Germany, and help us to cut down what we wrongly fear and to build with it something for God.
    Amen.

- id: norbert
  name: Norbert
  title: Saint
  feast: 06-06
  role: Bishop and Founder
  years: c. 1080–1134
  place: Germany and France
  patronage: [Bohemia, safe childbirth]
  aliases: [Norbert of Xanten]
  celebrations: [norbert_of_xanten_bishop]
  bio: >-
    Norbert held a comfortable canonry at Xanten and a place at the emperor’s court, and avoided the
    priesthood because it would have interfered with his pleasures. In 1115 he was thrown from his
    horse in a thunderstorm and got up a changed man. He was ordained, tried without success to
    reform his fellow canons, and then gave away his property and went barefoot through northern
    France, preaching and settling feuds.


    The Bishop of Laon offered him the lonely valley of Prémontré. There, on Christmas Day 1121, he
    and his companions made their vows under the Rule of Saint Augustine. These white-robed canons,
    called Premonstratensians or Norbertines, joined a common life of prayer to the care of
    parishes. At Antwerp he restored faith in the sacraments after a sect had taught people to
    despise them, and so he is shown holding a monstrance. Made Archbishop of Magdeburg in 1126, he
    arrived so poorly dressed, it is said, that the porter turned him away. His reforms there
    provoked attempts on his life. His body now rests in Prague.
  prayer: >-
    Saint Norbert, it took a fall to stop you on your easy road. Pray that we may listen when God
    interrupts us, and may carry peace from the altar to those who are at odds. Amen.

- id: robert-of-newminster
  name: Robert of Newminster
  title: Saint
  feast: 06-07
  role: Abbot
  years: c. 1100–1159
  place: England
  bio: >-
    Robert came from Craven in Yorkshire, studied in Paris and returned to be parish priest of
    Gargrave. He then became a Benedictine at Whitby. In 1132 a group of monks from York, who wanted
    a stricter life, settled in midwinter in the wild valley of the Skell, with little more than an
    elm tree for shelter. Robert had his abbot’s leave to join them, and so shared the hungry
    beginnings of the Cistercian abbey of Fountains.


    About 1138 he was sent with twelve monks to found Newminster, near Morpeth in Northumberland. He
    governed it for twenty-one years, and sent out three more communities, to Pipewell, Roche and
    Sawley. He was remembered as mild with others and sparing with himself. Once, when he had been
    persuaded to take some buttered oatcake, he thought better of it and sent it to a poor man at
    the gate. His close friend, the hermit Saint Godric of Finchale, said that on the night of
    Robert’s death he saw his soul rising like a globe of fire.
  prayer: >-
    Saint Robert, you left a settled house to begin again with a few cold and hungry men. Pray for
    all who are starting something for God with very little, and send them a friend as Godric was to
    you. Amen.

- id: mariam-thresia-chiramel
  name: Mariam Thresia Chiramel
  title: Saint
  feast: 06-08
  role: Virgin and Foundress
  years: 1876–1926
  place: India
  patronage: [families]
  aliases: [Mariam Thresia Mankidiyan, Mary Theresa Chiramel]
  bio: >-
    Thresia was born at Puthenchira in Kerala, into a Syro-Malabar family that had lost its land in
    paying dowries. Her father and a brother took to drink, and her mother died when she was twelve.
    She knew from within what an unhappy home was like.


    At a time when a respectable woman did not go out without a man, she and three friends went from
    house to house, whatever the caste or religion of those inside. They nursed people with smallpox
    and leprosy, sat with the dying, took in orphans and pleaded with drunkards. She had visions and
    hid the marks of Christ’s wounds, and her bishop, doubting their source, had her undergo
    repeated exorcisms, which she bore obediently. In 1914 the same bishop recognised her little
    group as the Congregation of the Holy Family. In twelve years she opened convents, schools and
    an orphanage. She died at fifty, when an injury to her leg would not heal because of diabetes,
    and was canonised in 2019.
  prayer: >-
    Saint Mariam Thresia, you walked into troubled houses when others stayed outside. Visit with
    your prayers the families worn down by drink, debt or sickness, and bring them something of the
    peace of Nazareth. Amen.

- id: hedwig-of-poland
  name: Hedwig of Poland
  title: Saint
  feast: 06-08
  role: Queen
  years: c. 1374–1399
  place: Hungary and Poland
  patronage: [Poland, queens]
  aliases: [Jadwiga, Jadwiga of Poland, Hedwig of Anjou]
  bio: >-
    Hedwig, in Polish Jadwiga, was a daughter of the King of Hungary and Poland, and was crowned in
    Kraków as sovereign in her own right at the age of ten. She had been promised from infancy to
    William of Austria, and was fond of him. The Polish lords wanted her to marry Jagiełło, the much
    older pagan ruler of Lithuania, who offered to be baptised with his people. After long prayer
    before a black crucifix that still hangs in Wawel Cathedral, she agreed. The marriage, in 1386,
    brought the last pagan state in Europe into the Church.


    She proved a skilful negotiator, founded hospitals and provided for the training of Lithuanian
    priests. When the king compensated some peasants whose cattle had been seized, she is said to
    have asked who would give them back their tears. She died on July 17, 1399, a few days after her
    newborn daughter, and left her jewels to restore the university of Kraków. Saint John Paul II,
    one of its students, canonised her in 1997. Poland keeps her feast on June 8.
  prayer: >-
    Saint Hedwig, you brought the hardest choice of your young life to the foot of the cross. Pray
    for Poland and Lithuania, and teach those in authority to count the tears of the poor as well as
    their losses. Amen.

- id: ephrem-the-syrian
  name: Ephrem the Syrian
  title: Saint
  feast: 06-09
  role: Deacon and Doctor
  years: c. 306–373
  place: Mesopotamia
  patronage: [spiritual directors]
  aliases: [Ephraem, Ephraim the Syrian, Mar Aprem, Harp of the Holy Spirit]
  celebrations: [ephrem_the_syrian_deacon]
  bio: >-
    Ephrem was for many years a teacher and deacon at Nisibis, on the eastern frontier of the Roman
    Empire, and lived through three Persian sieges. When the city was handed over to Persia in 363
    he left with its other Christians and began again, a refugee of nearly sixty, at Edessa.


    He wrote in Syriac, a form of the language that Jesus spoke, and he did his theology in verse.
    Finding that false teachers spread their ideas by songs, he composed better ones and trained
    choirs of women to sing them in church. More than four hundred of his hymns survive, on the
    Nativity, on Paradise, on faith. He distrusted attempts to define God, and preferred images: a
    pearl turned in the hand, fire hidden in bread, Scripture as a spring that no drinker can
    exhaust.


    During a famine in his last year the rich of Edessa said that they knew no one honest enough to
    distribute their grain. He offered himself, and set up three hundred beds for the starving. He
    was named a Doctor of the Church in 1920.
  prayer: >-
    Saint Ephrem, you lost your city and went on singing. Pray for the Christians of Syria and Iraq,
    and for all who make music in church, and give us your wonder before the things that we cannot
    explain. Amen.

- id: columba
  name: Columba
  title: Saint
  feast: 06-09
  role: Abbot
  years: c. 521–597
  place: Ireland and Scotland
  patronage: [Ireland, Scotland, Derry, poets, bookbinders]
  aliases: [Colmcille, Colum Cille, Columcille, Columba of Iona]
  bio: >-
    Colum Cille, the dove of the Church, was born at Gartan in Donegal into a family of kings. He
    became a monk and priest, and the monasteries of Derry and Durrow look to him as their founder.
    In 563 he left Ireland with twelve companions. Later tradition says that he went in penance for
    a battle that arose from his copying a psalter without leave; his biographer Adomnán says that
    he wished to be a pilgrim for Christ.


    He settled on Iona, a small island off Mull. From there he founded other houses, advised rulers,
    and travelled up the Great Glen to the king of the Picts. He was a poet and a tireless scribe,
    with a voice that carried a great distance and a temper that mellowed with the years. On his
    last day he blessed the barn, was nuzzled by the monastery’s old white horse, and went on
    copying a psalm to the foot of the page. He died that night before the altar. Monks from Iona
    later carried the faith to northern England.
  prayer: >-
    Saint Columba, you left the land that you loved and made a bare island a home of prayer.
    Remember Ireland and Scotland and all their exiles, and pray that the years may soften us as
    they softened you. Amen.

- id: jose-de-anchieta
  name: José de Anchieta
  title: Saint
  feast: 06-09
  role: Priest
  years: 1534–1597
  place: Canary Islands and Brazil
  patronage: [Brazil, catechists]
  aliases: [Joseph Anchieta, Apostle of Brazil]
  bio: >-
    Born on Tenerife, José joined the Jesuits while a student at Coimbra. A disease of the spine
    left him bent and in constant pain, and at nineteen he was sent to Brazil, partly in the hope
    that the climate would help. In January 1554 he was one of the small band who opened a mission
    school in a hut at Piratininga. It became the city of São Paulo.


    He mastered the Tupi language, wrote its first grammar, and taught the faith through songs and
    plays that stand at the beginning of Brazilian literature. In 1563 he stayed for months as a
    hostage among the Tamoio people while a peace was negotiated. Having no paper, it is said, he
    traced a long Latin poem to the Virgin on the sand and learned it by heart. He was ordained
    afterwards, helped in the founding of Rio de Janeiro, and for ten years led the Jesuits of
    Brazil, travelling the coast on foot and by boat and opposing settlers who raided for slaves. He
    was canonised in 2014.
  prayer: >-
    Saint José, with an aching back you walked the coast of Brazil and learned to speak of Christ in
    its own tongue. Pray for its native peoples, and give catechists words that their hearers can
    love. Amen.

- id: edward-poppe
  name: Edward Poppe
  title: Blessed
  feast: 06-10
  role: Priest
  years: 1890–1924
  place: Belgium
  aliases: [Edouard Poppe, Priester Poppe]
  bio: >-
    A baker’s son from Temse in Flanders, Edward Poppe was ordained in 1916 and sent as curate to a
    working-class parish in Ghent. Many of its families had given up the Church. He lived as poorly
    as they did, visited their homes and began with the children, training young catechists and
    forming a league for frequent Communion. In two years he had worn himself out.


    He was moved to the village of Moerzeke as chaplain to a convent, and after a heart attack in
    1919 spent much of his time in bed. From there he wrote hundreds of articles and thousands of
    letters, and became the guiding spirit of the children’s Eucharistic Crusade. Priests came to
    his room for advice and went away wanting to pray. His last post was at Leopoldsburg, caring for
    seminarians who were doing their military service. He loved the little way of Saint Thérèse,
    whose grave he had visited. He died at thirty-three, and was beatified in 1999.
  prayer: >-
    Blessed Edward, you did more from a sickbed than you had been able to do on your feet. Pray for
    priests who are ill or exhausted, and for children, that they may grow up at home with Jesus in
    the Eucharist. Amen.
