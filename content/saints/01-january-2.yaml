- id: theodosius-the-cenobiarch
  name: Theodosius the Cenobiarch
  title: Saint
  feast: 01-11
  role: Abbot
  years: c. 423–529
  place: Holy Land
  aliases: ["Theodosius the Great, Abbot"]
  bio: >-
    Theodosius left Cappadocia as a young man on pilgrimage to Jerusalem, stopping on the way to
    receive the blessing of Saint Simeon on his pillar. After some years of training as a monk he
    withdrew to a cave in the desert east of Bethlehem, where tradition said that the Magi had
    rested. Disciples gathered until he had to build for hundreds.


    His monastery was like a small town, with workshops, guest houses and separate infirmaries for
    the sick, the aged and those whose minds had given way. Monks of different nations sang the
    psalms in their own languages in their own churches, then came together for the Eucharist. The
    Patriarch of Jerusalem set him over all the monks of Palestine who lived in community, which is
    the meaning of Cenobiarch, while his friend Saint Sabbas led the hermits. Together they defended
    the Council of Chalcedon against the Emperor Anastasius. He is said to have died at a hundred
    and five.
  prayer: >-
    Saint Theodosius, you made one household out of many nations and kept room in it for the old and
    the troubled in mind. Pray that our parishes may be as wide, and may meet in peace at one altar.
    Amen.

- id: aelred-of-rievaulx
  name: Ælred of Rievaulx
  title: Saint
  feast: 01-12
  role: Abbot
  years: 1110–1167
  place: England
  aliases: [Aelred, Ailred]
  bio: >-
    A priest’s son from Hexham, Ælred was brought up at the court of King David of Scotland and
    became his steward. In about 1134, on the king’s business in Yorkshire, he visited the new
    Cistercian abbey of Rievaulx. He started for home the next day, paused on the road above the
    valley, and went down again to stay.


    He served as novice master, then as Abbot of Revesby, and from 1147 ruled Rievaulx itself, which
    grew to more than six hundred men. He held that its special glory was to bear with the weak, and
    his biographer says that he hardly ever sent anyone away. At Saint Bernard’s urging he wrote The
    Mirror of Charity. His Spiritual Friendship teaches that Christ makes a third wherever two are
    true friends. In his last ten years arthritis and kidney stones confined him for long spells to
    a hut by the infirmary, where the monks sat round his bed and talked.
  prayer: >-
    Lord Jesus, Ælred found you in the company of his friends. Bless those whom you have given us to
    love, mend the friendships we have neglected, and send a companion to everyone who has none.
    Amen.

- id: marguerite-bourgeoys
  name: Marguerite Bourgeoys
  title: Saint
  feast: 01-12
  role: Virgin and Foundress
  years: 1620–1700
  place: France and Canada
  aliases: [Margaret Bourgeoys]
  bio: >-
    Turned down by the Carmelites, Marguerite was teaching poor children in her native Troyes when
    the governor of Montreal came looking for a schoolmistress. She sailed in 1653 with one small
    bundle. The settlement was then a fort where few children survived infancy, so she helped the
    mothers and organised the building of a chapel. In 1658 she opened its first school in a stone
    stable.


    She housed the young women sent from France as brides, taught them how to manage in the colony
    and looked over their suitors. Three times she went back across the Atlantic to find helpers and
    plead for her work. Her Congregation of Notre-Dame travelled by canoe and on foot to teach
    French and Indigenous girls, and for decades she resisted attempts to put them in a cloister,
    pointing out that Our Lady had gone out to visit Elizabeth. Their rule was approved two years
    before her death. She was canonised in 1982.
  prayer: >-
    Saint Marguerite, you made a school of a stable and took to the road as Mary did. Pray for young
    women far from home, and help us to begin good work with whatever lies at hand. Amen.

- id: hilary-of-poitiers
  name: Hilary of Poitiers
  title: Saint
  feast: 01-13
  role: Bishop and Doctor
  years: c. 315–367
  place: France
  aliases: [Hilarius, Hilaire]
  celebrations: [hilary_of_poitiers_bishop]
  bio: >-
    Hilary was a well-educated pagan, married and with a daughter, whose search for the purpose of
    life led him to the Scriptures. God’s name revealed to Moses and the opening of Saint John’s
    Gospel convinced him. Not long after his baptism, the Christians of Poitiers chose him as their
    bishop.


    Because he would not join in condemning Saint Athanasius, the Arian emperor Constantius banished
    him to Phrygia in 356. He used the four years to learn from the Greek theologians and to write
    his twelve books On the Trinity, which showed Latin readers why the Son must be confessed as
    truly God. He was patient with bishops who only stumbled over terms, and so troublesome to the
    rest that he was sent home. Back in Gaul he restored the Nicene faith, encouraged Saint Martin
    to begin monastic life at Ligugé, and explained the psalms. He is the earliest writer of Latin
    hymns whom we know by name.
  prayer: >-
    Saint Hilary, you read your way to faith and turned exile into work for Christ. Pray for all who
    are searching for the meaning of their lives, that they may come to know the Son, true God with
    the Father. Amen.

- id: felix-of-nola
  name: Felix of Nola
  title: Saint
  feast: 01-14
  role: Priest
  years: 3rd century
  place: Italy
  bio: >-
    What is known of Felix comes from the poems of Saint Paulinus, who settled beside his tomb more
    than a century later and gathered the local traditions. The son of a Syrian soldier, Felix gave
    away most of his inheritance and became a priest at Nola, near Naples. In a persecution,
    probably that of Decius in 250, he was flogged and chained. The story tells that an angel freed
    him, that he found his old bishop, Maximus, dying of cold in the hills and carried him to
    shelter, and that a spider hid him from the soldiers by spinning across the gap where he had
    crept.


    When peace came he declined to be bishop and would not sue for his confiscated land. He rented a
    small plot, dug it himself and shared the crop with the poor. If he had two coats, he gave away
    the better. Though he died peacefully, he was honoured like a martyr, and his grave drew
    pilgrims from all over Italy.
  prayer: >-
    Saint Felix, you carried your old bishop on your back and let your lost fields go. Pray that we
    may bear the frail gladly, stop brooding over what was taken from us, and give away the better
    coat. Amen.

- id: devasahayam-pillai
  name: Devasahayam Pillai
  title: Saint
  feast: 01-14
  role: Martyr
  years: 1712–1752
  place: India
  aliases: [Lazarus Devasahayam, Neelakanta Pillai]
  bio: >-
    Neelakanta Pillai was a Hindu of high caste and an official at the court of Travancore, in the
    far south of India. After a run of heavy losses he confided in Eustachius De Lannoy, a Catholic
    officer in the king’s service, who told him the story of Job. He was baptised in 1745 and took
    the name Devasahayam, the Tamil for Lazarus, meaning “God is my help”. His wife became a
    Christian too.


    He now ate and mixed with people of every caste and said openly that all were equal before God.
    Powerful men accused him of treason, and in 1749 he was arrested. For three years he was beaten,
    kept in chains and paraded through the towns on a buffalo, while people came to him for prayer
    and counsel. On January 14, 1752, soldiers shot him in the hills at Aralvaimozhi. His tomb is in
    the cathedral at Kottar. In 2022 he became the first Indian layman to be canonised.
  prayer: >-
    Saint Devasahayam, you gave up rank to sit at table with all God’s children. Pray for converts
    who suffer for their baptism, and root out of us every thought that another person is beneath
    us. Amen.

- id: arnold-janssen
  name: Arnold Janssen
  title: Saint
  feast: 01-15
  role: Priest and Founder
  years: 1837–1909
  place: Germany and Netherlands
  bio: >-
    Few people thought Arnold Janssen the man to start a missionary society. He was a shy priest
    from Goch in the Rhineland who had spent twelve years teaching mathematics and science, and he
    had no money. But Germany had no seminary for the foreign missions, and nobody else answered his
    appeals for one. Since Bismarck’s laws made it impossible at home, he crossed the Dutch border
    and in 1875 opened a house in an old inn at Steyl.


    Four years later his Society of the Divine Word sent two priests to China, one of them Saint
    Joseph Freinademetz. Arnold set up a printing works whose magazines paid for the missions,
    welcomed thousands of lay people on retreat, and had his students learn the languages and
    cultures of the peoples they would serve. He founded two congregations of sisters dedicated to
    the Holy Spirit, one for mission and one for perpetual adoration. He never went to the missions
    himself. He was canonised in 2003.
  prayer: >-
    Divine Word, from an old inn at Steyl you sent Arnold’s sons and daughters across the earth.
    Through his prayers, give us perseverance when others smile at our plans, and show those who
    stay at home how to serve your mission. Amen.

- id: joseph-vaz
  name: Joseph Vaz
  title: Saint
  feast: 01-16
  role: Priest
  years: 1651–1711
  place: India and Sri Lanka
  patronage: [Sri Lanka]
  aliases: [Apostle of Sri Lanka, Apostle of Ceylon, José Vaz]
  bio: >-
    The Catholics of Ceylon had been some thirty years without a priest, under Dutch rulers who
    banned their faith, when Joseph Vaz resolved to reach them. A Konkani priest from Goa, where he
    had formed a community of the Oratory, he landed at Jaffna in 1687 disguised as a labourer, with
    one companion, John. He begged from door to door with a rosary round his neck until he found the
    faithful, and said Mass for them by night.


    Moving to the Buddhist kingdom of Kandy, he was imprisoned as a spy and used the time to learn
    Sinhala. He won the king’s protection, helped, it is told, by rain that fell at his prayer
    during a drought. When smallpox emptied the city he stayed to nurse the abandoned, whatever
    their religion. For twenty-four years he crossed the island barefoot, rebuilding the Church in
    its own languages. Pope Francis canonised him in Colombo in 2015.
  prayer: >-
    Saint Joseph Vaz, you went barefoot and in disguise to a flock that had no shepherd. Pray for
    Catholics who wait years for a priest, and for friendship among the peoples and religions of Sri
    Lanka. Amen.

- id: anthony-of-egypt
  name: Anthony of Egypt
  title: Saint
  feast: 01-17
  role: Abbot
  years: c. 251–356
  place: Egypt
  patronage: [monks, farm animals, skin diseases, basket makers]
  aliases: [Anthony the Great, Anthony the Abbot, Antony of the Desert]
  celebrations: [anthony_of_egypt_abbot]
  bio: >-
    At about twenty, newly orphaned and the owner of a good farm, Anthony heard read in church
    Christ’s words to the rich young man: sell what you have and give to the poor. He did so,
    provided for his sister, and went to learn prayer from an old ascetic nearby. He lived first
    among tombs, where he endured violent temptations, and then for twenty years in a deserted fort.
    When friends broke down the door they were astonished to see him come out healthy, calm and
    kind.


    So many followed him into the desert that he is called the father of monks. He moved to a
    mountain near the Red Sea, grew vegetables and wove baskets, but went twice to Alexandria, to
    encourage the martyrs and later to oppose the Arians. He died at a reputed hundred and five and
    had his grave kept secret. The Life written by Saint Athanasius carried his example across the
    empire and played a part in Saint Augustine’s conversion.
  prayer: >-
    Saint Anthony, you heard the Gospel as though it were read for you alone. Stand by us in the
    night when temptation is loud, and pray that silence may leave us, as it left you, gentler with
    other people. Amen.

- id: margaret-of-hungary
  name: Margaret of Hungary
  title: Saint
  feast: 01-18
  role: Virgin
  years: 1242–1270
  place: Hungary
  aliases: [Margit]
  bio: >-
    With the Mongols laying Hungary waste, King Béla IV and his queen vowed their unborn child to
    God if the country were spared. The invaders withdrew, and at three Margaret was taken to the
    Dominican nuns at Veszprém. Later she moved to a convent that her parents built on an island in
    the Danube, now Margaret Island in Budapest.


    She made their promise her own. When her father changed his mind and wanted her to marry King
    Ottokar of Bohemia, she flatly refused. The sisters who gave evidence after her death remembered
    a princess who wore the roughest habit, scrubbed pots, carried out slops and took on the
    patients whom no one else could bear to nurse. Her fasts and vigils were extreme, and probably
    shortened her life. She grieved and prayed over the war between her father and her brother until
    they were reconciled. She died at twenty-eight and was venerated at once, though not canonised
    until 1943.
  prayer: >-
    Saint Margaret, you were promised to God before your birth and chose him again when offered a
    crown. Help us to make our own the promises spoken at our baptism, and to take the chores that
    others leave. Amen.

- id: macarius-the-great
  name: Macarius the Great
  title: Saint
  feast: 01-19
  role: Abbot
  years: c. 300–c. 390
  place: Egypt
  aliases: [Macarius of Egypt, Macarius the Elder]
  bio: >-
    Macarius had been a camel driver before he began to live as a solitary near an Egyptian village.
    A pregnant girl named him as the father of her child. He was beaten through the streets, made no
    defence, and wove extra baskets to support her. When she admitted the lie and the villagers set
    out to apologise, he fled from their praise to the desert of Scetis. He was about thirty, and he
    stayed for sixty years.


    He visited Saint Anthony, was ordained priest, and became the father of a great settlement of
    monks. A monastery there still bears his name. In old age he was briefly exiled for holding the
    Nicene faith. The sayings of the desert fathers remember chiefly his mercy: he covered other
    people’s faults as though he had not seen them, and once helped a thief to load up the contents
    of his own cell. Asked how to pray, he said that few words were needed, and that in a struggle
    it was enough to cry, “Lord, help.”
  prayer: >-
    Lord, you know what we need, and Macarius taught that it is enough to ask your help. Help us,
    then. Keep us quiet under unfair blame, and quick to cover the faults of our neighbour. Amen.

- id: fabian
  name: Fabian
  title: Saint
  feast: 01-20
  role: Pope and Martyr
  years: died 250
  place: Rome
  aliases: [Pope Fabian, Fabianus]
  celebrations: [fabian_i_pope]
  bio: >-
    The historian Eusebius passes on the story that Fabian had just come in from the country when
    the Christians of Rome met to elect a bishop in 236. Nobody was thinking of him until a dove
    settled on his head, and the whole assembly cried out that he was worthy.


    He governed for fourteen mostly peaceful years. He divided the city into seven districts, each
    under a deacon responsible for its poor, and carried out works in the catacombs. He is also
    credited with bringing home the body of Pope Pontian, who had died a convict in Sardinia. When
    the Emperor Decius ordered everyone to sacrifice to the gods, Fabian was among the first to die,
    on January 20, 250. Saint Cyprian wrote from Carthage that his death had been as honourable as
    his government. The slab from his grave can still be seen in the catacomb of Callistus, with his
    name and the words bishop and martyr in Greek.
  prayer: >-
    Saint Fabian, you were called when no one expected it, and used the quiet years to provide for
    the poor. Pray for the Pope, and ask that our own peaceful days may make us ready for the hard
    ones. Amen.

- id: sebastian
  name: Sebastian
  title: Saint
  feast: 01-20
  role: Martyr
  years: died c. 288
  place: Rome
  patronage: [athletes, soldiers, archers, plague victims]
  aliases: [Sebastiano]
  celebrations: [sebastian_of_milan_martyr]
  bio: >-
    Sebastian was martyred at Rome, probably under Diocletian, and buried on the Appian Way, where a
    basilica bears his name. Saint Ambrose says that he came from Milan. That is all that history
    can vouch for.


    The familiar story comes from a legend of the fifth century. It makes him an officer of the
    imperial guard who used his position to visit Christians in prison and strengthen those who were
    wavering. Found out, he was tied up, shot with arrows and left for dead. A widow named Irene
    came to bury him, found him breathing and nursed him back to health. He then went and confronted
    the emperor over his cruelty, and was clubbed to death.


    Because plague seemed to strike like arrows, cities turned to him in epidemics, and he became
    one of the most often painted of all saints. His endurance has made him the patron of athletes
    as well as soldiers.
  prayer: >-
    Saint Sebastian, martyr of Rome, generations have called on you in battle and in plague. Pray
    for soldiers, for athletes and for the sick, and win us the courage to stand up again after we
    are wounded. Amen.

- id: cyprian-michael-iwene-tansi
  name: Cyprian Michael Iwene Tansi
  title: Blessed
  feast: 01-20
  role: Priest and Monk
  years: 1903–1964
  place: Nigeria and England
  aliases: [Father Tansi]
  bio: >-
    Iwene Tansi was born to an Igbo farming family near Aguleri in southern Nigeria, and was
    baptised Michael as a schoolboy. He was a headmaster before he entered the seminary, against his
    family’s wishes, and was ordained in 1937. In the huge parishes of Dunukofia and Akpu he
    travelled on foot and by bicycle, lived in great poverty, prepared young women for marriage and
    defended their dignity. Among the boys he inspired was the future Cardinal Arinze.


    His bishop hoped to bring monastic life to Nigeria, and Father Tansi volunteered to learn it. In
    1950 he entered the Cistercian abbey of Mount Saint Bernard in Leicestershire, taking the name
    Cyprian. The famous pastor became a novice who felt the cold badly and worked unnoticed in the
    refectory and bookbindery. He was chosen as novice master for a foundation in Cameroon, but died
    in hospital at Leicester before he could go. Saint John Paul II beatified him in Nigeria in
    1998.
  prayer: >-
    Blessed Cyprian, you served God as wholly in an English cloister as on the roads of Nigeria.
    Pray for the priests and monks of Africa, and for all who prepare a work that they will not live
    to see. Amen.
