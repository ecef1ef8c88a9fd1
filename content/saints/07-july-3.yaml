- id: lawrence-of-brindisi
  name: Lawrence of Brindisi
  title: Saint
  feast: 07-21
  role: Priest and Doctor
  years: 1559–1619
  place: Italy
  patronage: [Brindisi]
  aliases: [Lorenzo da Brindisi, Giulio Cesare Russo, Laurence of Brindisi]
  celebrations: [lawrence_of_brindisi_priest]
  bio: >-
    Giulio Cesare Russo was born at Brindisi, educated in Venice, and became a Capuchin at sixteen
    with the name Lawrence. He had an extraordinary memory and gift for languages. He knew the Bible
    in Hebrew and Greek, read the rabbis in the original, and could preach in most of the tongues of
    western Europe.


    He planted his order in Prague, Vienna and Graz, and as its head visited the friaries of several
    countries on foot. Popes and princes used him as an ambassador. In 1601, as chaplain to the
    imperial army in Hungary, he rode before the troops carrying only a cross. Yet the centre of his
    day was the Mass, over which he would linger for hours in tears. His writings, mostly sermons,
    include a notable series on Our Lady.


    Old and ill, he agreed to carry to the King of Spain the complaints of the people of Naples
    against an oppressive viceroy. He caught up with the court at Lisbon, delivered his message and
    died there on his sixtieth birthday. He was named a Doctor of the Church in 1959.
  prayer: >-
    Saint Lawrence, you learned many languages in order to know and preach one Word. Give us an
    appetite for the Scriptures, and the will to use our talents for people who cannot get a
    hearing. Amen.

- id: mary-magdalene
  name: Mary Magdalene
  title: Saint
  feast: 07-22
  role: Disciple of the Lord
  years: 1st century
  place: Holy Land
  patronage: [penitents, converts, contemplatives, perfumers, hairdressers]
  aliases: [Mary of Magdala, Mary Magdalen, Apostle to the Apostles]
  celebrations: [mary_magdalene]
  bio: >-
    Mary came from Magdala, a fishing town on the Sea of Galilee. Jesus freed her from seven demons,
    and she became one of the women who travelled with him and supported him from their own means.
    She was there when he was crucified, and she watched to see where he was buried.


    All four Gospels place her at the tomb on Easter morning. Saint John tells how she stayed
    outside it weeping, and took the man who spoke to her for the gardener until he said her name.
    He sent her to tell his brothers, and she went with the news that she had seen the Lord. For
    this she has long been called the apostle to the apostles.


    In the West she was for centuries identified with Mary of Bethany and with the sinful woman who
    anointed Jesus’ feet, and so became the great image of repentance. The Gospels do not say this,
    nor that she was a prostitute. Eastern tradition has her die at Ephesus, and a French legend in
    Provence. In 2016 her day was raised to the rank of a feast.
  prayer: >-
    Saint Mary Magdalene, you stayed at the tomb when the others had gone home. Pray for all who
    weep at a grave, that they may hear the risen Jesus speak their name, and have good news to
    carry. Amen.

- id: bridget-of-sweden
  name: Bridget of Sweden
  title: Saint
  feast: 07-23
  role: Widow and Foundress
  years: c. 1303–1373
  place: Sweden and Rome
  patronage: [Europe, Sweden, widows]
  aliases: [Birgitta, Birgitta of Vadstena, Birgitta Birgersdotter]
  celebrations: [bridget_of_sweden_religious]
  bio: >-
    Birgitta, the daughter of a Swedish provincial governor, was married in her early teens to Ulf
    Gudmarsson. They were happy for twenty-eight years and had eight children, one of whom is Saint
    Catherine of Sweden. She ran a large estate, nursed the sick and served as chief lady to the
    queen. Ulf died soon after they had made the pilgrimage to Compostela together.


    As a widow she received the revelations that made her famous. Some are vivid scenes of Christ’s
    birth and Passion. Others are stinging messages to kings, prelates and popes, which she did not
    hesitate to deliver. She planned a new order, of nuns and priests under an abbess, with its
    first house at Vadstena. In 1349 she left for Rome to seek its approval, and never saw Sweden
    again. For over twenty years she lived there in poverty, caring for pilgrims and urging the
    popes to return from Avignon. She died after a last pilgrimage, to Jerusalem, at about seventy.
    In 1999 she was named a patron of Europe.
  prayer: >-
    Saint Bridget, when your marriage ended in grief God still had half your life’s work to give
    you. Pray for widows, for mothers anxious over grown children, and for Europe, that it may look
    again on Christ crucified. Amen.

- id: charbel-makhlouf
  name: Charbel Makhlouf
  title: Saint
  feast: 07-24
  role: Priest and Hermit
  years: 1828–1898
  place: Lebanon
  patronage: [Lebanon]
  aliases: [Sharbel Makhluf, Mar Charbel, Youssef Makhlouf]
  celebrations: [sharbel_makhluf_priest]
  bio: >-
    Youssef Makhlouf was born at Bekaa Kafra, high in the mountains of Lebanon. His father, a mule
    driver, died when he was three. As a boy he used to pray in a cave while minding the family’s
    animals, and at twenty-three he left home without a word to become a Maronite monk. He took the
    name of an early martyr, Charbel, studied under Saint Nimatullah Hardini and was ordained in
    1859.


    For sixteen years he lived in the monastery of Annaya, and for twenty-three more in its
    hermitage. He ate once a day, slept on the floor, worked in the vineyard and seldom spoke or
    raised his eyes. He said Mass late in the morning, so as to have half the day to prepare and
    half to give thanks. He suffered a stroke at the altar and died on Christmas Eve.


    Lights were seen about his grave, and his body was found incorrupt. Thousands of cures have
    since been reported at Annaya, where Muslims come to pray as well as Christians. He was
    canonised in 1977.
  prayer: >-
    Saint Charbel, you hid yourself on a mountain, and God has brought the sick of the world to your
    door. Pray for them and for Lebanon, and obtain for us a little of your silence. Amen.

- id: james-the-greater
  name: James the Greater
  title: Saint
  feast: 07-25
  role: Apostle
  years: died c. 44
  place: Holy Land
  patronage: [Spain, pilgrims, Galicia]
  aliases: ["James, son of Zebedee", James the Great, James the Apostle, Santiago]
  celebrations: [james_apostle]
  bio: >-
    James and his brother John were mending nets with their father Zebedee when Jesus called them,
    and they left the boat at once. He nicknamed them sons of thunder; they once wanted to call down
    fire on a Samaritan village. With Peter they were the three whom he took to see the raising of
    Jairus’s daughter, his transfiguration and his agony in Gethsemane.


    The brothers asked for the seats at his right and left in the kingdom. He asked in return
    whether they could drink his cup, and they said that they could. James was the first of the
    Twelve to do so. King Herod Agrippa had him killed with the sword in Jerusalem, shortly before
    Passover, and his is the only apostle’s martyrdom recorded in Scripture.


    Much later traditions give him a mission in Spain and have his body carried to Galicia. A tomb
    found there in the ninth century became Santiago de Compostela, to which pilgrims still walk in
    hundreds of thousands, wearing his scallop shell.
  prayer: >-
    Saint James, you asked for a throne and accepted a cup. Pray that our ambition and our anger may
    be turned to Christ’s service, and walk beside all pilgrims until they reach the end of the
    road. Amen.

- id: christopher
  name: Christopher
  title: Saint
  feast: 07-25
  role: Martyr
  years: c. 3rd century
  place: Asia Minor
  patronage: [travellers, motorists, drivers]
  aliases: [Cristóbal, Christophoros, Christ-bearer]
  bio: >-
    Christopher was a martyr of Asia Minor, traditionally of Lycia under the Emperor Decius. A
    church was dedicated to him near Chalcedon in 452. His name means Christ-bearer, and from it
    grew one of the best-loved legends of the Middle Ages.


    It tells of a giant who would serve only the strongest of masters. He left a king who feared the
    devil, and left the devil on seeing him flinch at a cross. A hermit told him that, since he was
    no good at fasting or long prayers, he might serve Christ by carrying travellers over a
    dangerous river. One night a small child asked to be taken across, and grew so heavy that they
    barely reached the bank. The child told him that he had carried the whole world and its maker.


    His picture was painted opposite church doors, where passers-by could see it, and now hangs in
    countless cars. His feast was left to local calendars in 1969, but he remains a saint of the
    Church and is listed in the Roman Martyrology.
  prayer: >-
    Saint Christopher, pray for all who travel today. Make us careful of other lives on the road,
    bring us safely to those who expect us, and help us to recognise Christ in anyone whom we have
    to carry. Amen.

- id: anne
  name: Anne
  title: Saint
  feast: 07-26
  role: Mother of the Virgin Mary
  years: 1st century BC
  place: Holy Land
  patronage:
    - grandmothers
    - grandparents
    - mothers
    - childless couples
    - women in labour
    - Brittany
    - Quebec
  aliases: [Ann, Anna, Santa Ana, Good Saint Anne]
  celebrations: [joachim_and_anne_parents_of_mary]
  bio: >-
    Scripture does not mention the parents of Mary. Their names come from the Protoevangelium of
    James, a second-century book that is not part of the Bible, and its story is a legend modelled
    on that of Hannah, the mother of Samuel. Anne has grown old without a child. Sitting under a
    laurel in her garden, she sees a nest of sparrows and laments that even the birds are fruitful.
    An angel tells her that she will bear a child who will be spoken of throughout the world, and
    she promises it to God.


    Behind the legend stands a real woman, who brought up the mother of the Lord in the faith of
    Israel. A church was built in her honour at Constantinople in the sixth century, and another
    marks the traditional site of her house in Jerusalem. Medieval artists loved to show her
    teaching Mary to read. Her great shrines are at Auray in Brittany and Beaupré in Quebec, and she
    is especially dear to many of the First Nations of Canada.
  prayer: >-
    Good Saint Anne, Mary learned her first prayers at your knee. Pray for women who long for a
    child, and for mothers and grandmothers, that what they teach in small ways may bear fruit
    beyond their seeing. Amen.

- id: joachim
  name: Joachim
  title: Saint
  feast: 07-26
  role: Father of the Virgin Mary
  years: 1st century BC
  place: Holy Land
  patronage: [grandfathers, grandparents, fathers]
  aliases: [Joaquín, Gioacchino]
  celebrations: [joachim_and_anne_parents_of_mary]
  bio: >-
    Joachim is the name that Christians have given since the second century to the father of Mary
    and grandfather of Jesus. The Gospels say nothing of him. In the legend told by the
    Protoevangelium of James he is a rich and generous man whose offering at the Temple is
    challenged because he has no children. Too ashamed to go home, he fasts for forty days in the
    wilderness, until an angel tells him that his prayer has been heard. Anne is waiting at the
    gate, and runs to throw her arms round his neck. Giotto’s painting of that meeting, at Padua, is
    one of the tenderest pictures of an old married couple. When their daughter is three they take
    her to the Temple and give her back to God.


    The East honoured him long before the West, and keeps his feast with Anne’s on the day after
    Mary’s birthday. Since 2021 the Church has held a day for grandparents and the elderly on the
    fourth Sunday of July, close to their memorial.
  prayer: >-
    Saint Joachim, grandfather of Jesus, pray for old men who wonder what their lives have come to.
    May they be honoured in their families, and trust that God is doing more through them than they
    know. Amen.

- id: pantaleon
  name: Pantaleon
  title: Saint
  feast: 07-27
  role: Martyr
  years: died c. 305
  place: Asia Minor
  patronage: [physicians, midwives]
  aliases: [Panteleimon, Pantaleone]
  bio: >-
    Pantaleon was martyred at Nicomedia, the eastern capital of Diocletian, and was widely honoured
    from early times. His story comes to us as a legend. The son of a pagan father and a Christian
    mother, he studied medicine, was taken up by the court and drifted from his mother’s faith. An
    old priest, Hermolaus, won him back by telling him of a physician who could heal both body and
    soul. From then on he treated the poor for nothing, in the name of Christ. Jealous colleagues
    denounced him, and after many tortures he was tied to an olive tree and beheaded, praying for
    his executioners.


    In the East he is called Panteleimon, the all-merciful, and is ranked among the holy doctors who
    took no fee. Icons show him as a young man with a medicine box and a spoon. In the West he was
    one of the Fourteen Holy Helpers. A relic of his blood, kept at Ravello, is said to liquefy
    about the time of his feast.
  prayer: >-
    Saint Pantaleon, you learned from Christ to heal without asking a fee. Pray for our doctors, and
    for the sick who cannot afford one, that no one may be left untreated for being poor. Amen.

- id: simeon-stylites
  name: Simeon Stylites
  title: Saint
  feast: 07-27
  role: Hermit
  years: c. 390–459
  place: Syria
  aliases: [Simeon the Stylite, Simeon Stylites the Elder, Symeon]
  bio: >-
    Simeon was a shepherd boy on the borders of Syria who heard the Beatitudes read in church and
    asked how he could obtain them. He entered a monastery, but his fasts were so extreme that he
    was asked to leave. As a hermit he was besieged by people who wanted to touch him, and to escape
    them he went up on to a pillar, in Greek stylos. He lived on one pillar after another for about
    thirty-seven years, the last some sixty feet high.


    Bishop Theodoret, who knew him, was aware that readers would hardly believe it. He reports that
    Simeon prayed through the night, and each afternoon preached, settled lawsuits and answered all
    comers with great gentleness. Arab tribes came to be instructed, and emperors wrote for advice.
    It is told that the elders of the desert tested him by ordering him down; he at once began to
    obey, and so they let him stay. The ruins of a vast church surround the site of his pillar,
    north-west of Aleppo.
  prayer: >-
    Saint Simeon, you stood for years between earth and heaven and had patience for everyone who
    called up to you. Pray for Syria, and help us to stay at our own post with our hearts lifted to
    God. Amen.

- id: titus-brandsma
  name: Titus Brandsma
  title: Saint
  feast: 07-27
  role: Priest and Martyr
  years: 1881–1942
  place: Netherlands
  patronage: [journalists]
  aliases: [Anno Sjoerd Brandsma]
  bio: >-
    Anno Brandsma, the son of a Frisian dairy farmer, took the name Titus as a Carmelite. He taught
    philosophy and the history of mysticism at the Catholic University of Nijmegen, and served as
    its rector. Small, frail and always busy, he was also a working journalist, and adviser to the
    country’s Catholic press. He lectured against Nazi ideas in the 1930s and protested at the
    treatment of the Jews.


    Under the German occupation he opposed the removal of Jewish children from Catholic schools. In
    January 1942, on behalf of the bishops, he went from editor to editor to say that no Catholic
    paper could print Nazi propaganda. He was arrested before he had finished the round. In prison
    he arranged his cell like a friar’s, wrote poems and began a life of Saint Teresa. At Dachau he
    was repeatedly beaten, and urged his companions to pray for the guards. He gave his rosary to
    the nurse who killed him by injection on July 26; she later returned to the faith and testified
    for his cause. He was canonised in 2022.
  prayer: >-
    Saint Titus, you would not let a lie be printed, and you would not hate those who killed you for
    it. Pray for journalists in danger, and make us careful that what we pass on is true. Amen.

- id: alphonsa
  name: Alphonsa of the Immaculate Conception
  title: Saint
  feast: 07-28
  role: Virgin
  years: 1910–1946
  place: India
  patronage: [the sick]
  aliases: [Alphonsa Muttathupadathu, Alphonsamma, Anna Muttathupadathu]
  bio: >-
    Anna Muttathupadathu, called Annakutty, was born at Kudamaloor in Kerala, in the Syro-Malabar
    Church. Her mother died when she was a baby, and she was brought up by a strict aunt who was
    determined to see her well married. Anna was as determined to be a nun. Hoping to spoil her
    prospects by a small burn on the foot, she slipped into a pit of smouldering chaff and was badly
    injured.


    She joined the Franciscan Clarists at Bharananganam, taking the name Alphonsa. She was able to
    teach for only about a year. The rest was illness: haemorrhages, fevers, pneumonia, a loss of
    memory after the shock of finding a thief in her room, and at last a tumour. Some thought that
    she exaggerated. She remained cheerful and offered it all to Christ, and the schoolchildren
    loved to visit her. Few people attended her funeral, but the children kept going to her grave
    with their requests, and their parents followed. In 2008 she became the first woman of India to
    be canonised.
  prayer: >-
    Saint Alphonsa, you spent your youth in a sickroom and children remembered your smile. Pray for
    those who are never quite well, and for those whose pain is doubted, that they may know how dear
    they are to Jesus. Amen.

- id: stanley-rother
  name: Stanley Rother
  title: Blessed
  feast: 07-28
  role: Priest and Martyr
  years: 1935–1981
  place: United States and Guatemala
  aliases: [Padre Apla’s, Stanley Francis Rother]
  bio: >-
    Stanley Rother grew up on a farm at Okarche, Oklahoma. He was sent away from his first seminary
    for failing Latin, but was given another chance and ordained in 1963. Five years later he
    volunteered for his diocese’s mission at Santiago Atitlán in Guatemala. There he learned the
    Mayan language of the Tz’utujil people well enough to preach in it, and helped to bring out the
    New Testament in it. He mended trucks, worked in the fields and ate in his parishioners’
    one-room houses.


    In the civil war his catechists began to disappear. He searched for their bodies and supported
    their widows. In January 1981 his name was on a death list and he went home to Oklahoma, but he
    had already written that a shepherd cannot run at the first sign of danger, and he was back for
    Holy Week. On July 28 three men broke into the rectory at night and shot him. His body was
    returned to Oklahoma, and his people kept his heart. He was beatified in 2017, the first
    recognised martyr born in the United States.
  prayer: >-
    Blessed Stanley, you were safe at home and went back because your people were not. Pray for
    Guatemala and for the families of the disappeared, and encourage every student who has been told
    that he will not do. Amen.

- id: martha-mary-and-lazarus
  name: Martha, Mary and Lazarus
  title: Saints
  feast: 07-29
  role: Friends of the Lord
  years: 1st century
  place: Holy Land
  patronage: [cooks, homemakers, hospitality, waiters and waitresses]
  aliases: [Martha of Bethany, Mary of Bethany, Lazarus of Bethany, Santa Marta]
  celebrations: [martha_of_bethany_mary_of_bethany_and_lazarus_of_bethany]
  bio: >-
    These two sisters and their brother lived at Bethany, about two miles from Jerusalem, and Saint
    John says simply that Jesus loved them. Saint Luke describes a visit on which Mary sat listening
    at his feet while Martha, left with the serving, complained. He told her gently that she was
    anxious about many things, and that Mary had chosen the one that was needed.


    When Lazarus fell ill the sisters sent for him, but he arrived four days after the burial.
    Martha went out to meet him, and in her grief confessed that he was the Christ, the Son of God.
    Mary fell at his feet in tears, and he wept too. Then he called Lazarus out of the tomb. Six
    days before the Passover they gave him a supper. Martha served, Lazarus sat at table, and Mary
    poured costly perfume over his feet and wiped them with her hair.


    Martha, the patron of cooks and housekeepers, long had this day to herself in the general
    calendar. Since 2021 the three have shared it.
  prayer: >-
    Saints Martha, Mary and Lazarus, Jesus was at ease in your house. Pray that he may be so in
    ours: that we may serve without fretting, sit still to listen, and come out when he calls us
    from the grave. Amen.

- id: olaf-of-norway
  name: Olaf of Norway
  title: Saint
  feast: 07-29
  role: King and Martyr
  years: c. 995–1030
  place: Norway
  patronage: [Norway]
  aliases: [Olav, Olave, Olaf II Haraldsson]
  bio: >-
    Olaf Haraldsson went to sea as a Viking at twelve, and raided and fought from the Baltic to
    England. He was baptised at Rouen, and in 1015 sailed home with English bishops on board to
    claim the throne of Norway. He built churches and gave the country a Christian law, which
    forbade the exposure of infants and provided for the freeing of slaves. But he imposed the faith
    by force, often cruelly, and made many enemies. The chieftains went over to Canute of Denmark
    and England, and Olaf fled to Rus.


    He returned with a small army and was killed at Stiklestad on July 29, 1030. Almost at once
    there was talk of miracles, even among the men who had fought against him, and a year later his
    body was found incorrupt. In death he won the people as he had never done in life. The cathedral
    of Nidaros, at Trondheim, was built over his grave and became the chief place of pilgrimage in
    the North. He is called Norway’s eternal king.
  prayer: >-
    Lord Christ, you did more through Olaf’s defeat than through all his victories. By his prayers,
    bless the people of Norway, and teach us to commend the faith by patience and to trust you with
    our failures. Amen.

- id: peter-chrysologus
  name: Peter Chrysologus
  title: Saint
  feast: 07-30
  role: Bishop and Doctor
  years: c. 380–c. 450
  place: Italy
  patronage: [Imola]
  aliases: [Pietro Crisologo, Peter of Ravenna]
  celebrations: [peter_chrysologus_bishop]
  bio: >-
    Peter was born at Imola and trained by its bishop, Cornelius, whom he always spoke of as a
    father. About 430 he became Bishop of Ravenna, then the seat of the Western emperors, and had
    the support of the Empress Galla Placidia in building its churches.


    He is known almost entirely from his sermons, of which about a hundred and eighty survive. They
    are short, because he was afraid of tiring his hearers, and they explain the Gospels, the Creed
    and the Our Father in homely pictures. God became a child, he says, because he wished to be
    loved rather than feared. Prayer, fasting and mercy live from one another, and a fast without
    mercy is like a field without rain. A later age gave him the name Chrysologus, golden-worded.
    When the monk Eutyches, condemned for his teaching about Christ, wrote to ask for support, Peter
    advised him to listen to the Bishop of Rome. He is said to have gone home to Imola to die.
  prayer: >-
    Saint Peter Chrysologus, you said great things briefly, out of kindness to your hearers. Pray
    for all who preach, and help us to join mercy to our prayer and fasting, so that they may not
    wither. Amen.

- id: solanus-casey
  name: Solanus Casey
  title: Blessed
  feast: 07-30
  role: Priest
  years: 1870–1957
  place: United States
  aliases: [Father Solanus, Bernard Francis Casey, Barney Casey]
  bio: >-
    Barney Casey was one of sixteen children of Irish immigrants on a Wisconsin farm. He worked as a
    logger, a prison guard and a streetcar driver before joining the Capuchins, who named him
    Solanus. The classes were in German and Latin, and he did so poorly that when he was ordained in
    1904 he was not permitted to hear confessions or preach doctrinal sermons. He was never heard to
    resent it.


    He was set to answer the door, first in New York and then for over twenty years at Saint
    Bonaventure’s in Detroit. People found that he listened as though he had all day, and soon they
    were waiting in lines. He would ask them to do something for God or the poor, and to thank God
    ahead of time for whatever answer came. The notebooks that he was told to keep record hundreds
    of reported cures. In the Depression he helped to start a soup kitchen that still runs. He
    played the violin badly, often alone before the tabernacle. He was beatified in Detroit in 2017.
  prayer: >-
    Blessed Solanus, you were given the least of jobs and made a doorway into a place of healing.
    Help us to listen without hurry, and to thank God today for the answer that we have not yet
    seen. Amen.

- id: ignatius-of-loyola
  name: Ignatius of Loyola
  title: Saint
  feast: 07-31
  role: Priest and Founder
  years: 1491–1556
  place: Spain and Rome
  patronage: [retreats, soldiers, Jesuits, the Basque Country]
  aliases: [Íñigo de Loyola, Ignatius Loyola, Ignacio de Loyola]
  celebrations: [ignatius_of_loyola_priest]
  bio: >-
    Íñigo, a vain Basque courtier, had his leg shattered by a cannonball at Pamplona in 1521. There
    were no romances in the house where he lay recovering, so he read a life of Christ and the lives
    of the saints. He noticed that daydreams of glory left him empty afterwards, while thoughts of
    imitating the saints left him content. It was the beginning of his teaching on discernment.


    He hung up his sword at Montserrat and spent nearly a year at Manresa, in prayer, scruples and
    at last great light. His notes grew into the Spiritual Exercises. After a pilgrimage to
    Jerusalem he went back to school at thirty-three, and in Paris gathered six companions, among
    them Francis Xavier and Peter Faber. They put themselves at the pope’s disposal, and in 1540
    became the Society of Jesus.


    He passed his remaining years in a few small rooms in Rome, writing its constitutions and
    thousands of letters, opening schools and sending men to India and Brazil. At his death there
    were about a thousand Jesuits.
  prayer: >-
    Saint Ignatius, on a sickbed you learned to tell which thoughts came from God. Help us to notice
    his leading in the course of each day, and to be free enough to choose whatever gives him
    greater glory. Amen.
