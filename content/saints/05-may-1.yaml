- id: peregrine
  name: Peregrine Laziosi
  title: Saint
  feast: 05-01
  role: Religious
  years: c. 1265–1345
  place: Italy
  patronage: [cancer patients, the seriously ill]
  aliases: [Pellegrino Laziosi, Peregrinus]
  bio: >-
    Peregrine grew up in Forlì, a city then in revolt against the pope. When Saint Philip Benizi
    came to preach peace, the story goes, the young man joined the mob that drove him out and struck
    him in the face. Ashamed, he ran after the friar to beg his pardon. Some years later he entered
    Philip’s own order, the Servants of Mary, at Siena. He was sent back to Forlì, where he spent
    the rest of a long life serving the poor and the sick, and made it his penance to stand when he
    might have sat.


    At about sixty he developed a spreading sore on his leg, which has traditionally been taken for
    a cancer. The surgeon decided to amputate. On the night before the operation Peregrine dragged
    himself to a painting of the crucifixion, fell asleep praying, and seemed to see Christ come
    down and touch him. In the morning the leg was sound. He lived another twenty years, and was
    canonised in 1726. The Servites keep his feast on May 4.
  prayer: >-
    Saint Peregrine, you know how long the night is before an operation. Stay near all who have
    cancer, and those who wait with them. Ask the crucified Lord to lay his hand on them, to heal
    and to give courage. Amen.

- id: athanasius
  name: Athanasius
  title: Saint
  feast: 05-02
  role: Bishop and Doctor
  years: c. 296–373
  place: Egypt
  aliases: [Athanasius of Alexandria, Athanasius the Great]
  celebrations: [athanasius_of_alexandria_bishop]
  bio: >-
    As a young deacon Athanasius went with his bishop to the Council of Nicaea in 325. The council
    rejected the teaching of Arius, that the Son of God is a creature, and declared him to be of one
    substance with the Father. Three years later Athanasius became Bishop of Alexandria, and the
    defence of that creed took up the rest of his life. His reasoning was simple: only if Christ is
    truly God can he give us a share in God’s life.


    Emperors who wanted a compromise found him immovable, and he could be a harsh opponent. He was
    driven from his see five times and spent some seventeen years in exile, at Trier, in Rome and in
    hiding among the monks of the desert. His people never gave him up, and he died among them in
    peace. He left a treatise On the Incarnation, and a Life of Saint Antony that spread the
    monastic ideal to the West. His Easter letter of 367 lists the twenty-seven books of the New
    Testament just as we have them.
  prayer: >-
    Saint Athanasius, five exiles could not make you say less of Christ than the truth. Pray that we
    may mean the Creed when we recite it, and hold to it when we have to stand alone. Amen.

- id: philip
  name: Philip the Apostle
  title: Saint
  feast: 05-03
  role: Apostle
  years: 1st century
  place: Galilee
  patronage: [Uruguay, hatters]
  aliases: [Philip of Bethsaida]
  celebrations: [philip_and_james_apostles]
  bio: >-
    Philip came from Bethsaida, the town of Peter and Andrew, and nearly all that we know of him is
    in Saint John’s Gospel. Jesus found him and told him to follow. Philip at once went looking for
    Nathanael, and when his friend doubted that any good could come from Nazareth he answered only,
    “Come and see.”


    He seems to have been a practical man. Faced with five thousand hungry people, he worked out
    that two hundred days’ wages would not buy them a mouthful each. Some Greeks who wished to meet
    Jesus in Jerusalem applied to him first, perhaps because of his Greek name. At the Last Supper
    he asked to be shown the Father, and was told that whoever has seen Jesus has seen the Father
    already.


    An early tradition, which at times confuses him with Philip the deacon, says that he preached in
    Phrygia and died at Hierapolis. He shares a feast with Saint James because their relics were
    placed together in the church of the Twelve Apostles in Rome.
  prayer: >-
    Saint Philip, you met your friend’s doubts with an invitation. Help us to bring others to Jesus
    as simply, and pray that in looking at him we may come to know the Father. Amen.

- id: james-the-less
  name: James the Less
  title: Saint
  feast: 05-03
  role: Apostle
  years: died c. 62
  place: Holy Land
  patronage: [Uruguay, fullers]
  aliases: ["James, son of Alphaeus", James the Lesser, James the Younger, James the Just]
  celebrations: [philip_and_james_apostles]
  bio: >-
    The Gospels name James, the son of Alphaeus, among the Twelve and record nothing that he said.
    He is called the Less, meaning the younger or the shorter, to tell him apart from James the son
    of Zebedee.


    Western tradition has taken him to be the same man as James the kinsman of the Lord, although
    the Eastern Churches and many scholars count them as two. That James saw the risen Christ and
    led the Church in Jerusalem, where Saint Paul reckoned him one of its pillars. At the council
    held there he gave the judgement that Gentile converts should not be burdened with the whole Law
    of Moses, which he himself kept devoutly. The Letter of James, with its warnings about the
    tongue and about faith without works, bears his name. An early writer says that he prayed so
    long in the Temple that his knees grew as hard as a camel’s. The historian Josephus records that
    he was condemned to be stoned in the year 62.
  prayer: >-
    Saint James, the Lord chose you for one of his Twelve, and not a word of yours is kept in the
    Gospels. Pray that we may be content to serve unnoticed, and let our deeds show our faith. Amen.

- id: florian
  name: Florian
  title: Saint
  feast: 05-04
  role: Martyr
  years: died 304
  place: Austria
  patronage:
    - firefighters
    - protection from fire
    - protection from floods
    - chimney sweeps
    - Upper Austria
  aliases: [Florian of Lorch]
  bio: >-
    Florian had been a senior official on the staff of the Roman governor of Noricum, in what is now
    Austria. According to the account of his death, written some centuries later, he was living in
    retirement when he heard that forty Christians had been arrested at Lauriacum, the modern Lorch,
    under the edicts of Diocletian. He set out to join them. On the road he met soldiers with whom
    he had once served, and told them that if they were hunting Christians they need look no
    further. He refused to sacrifice, was beaten, and was thrown from the bridge into the river Enns
    with a stone tied to his neck.


    The abbey of Sankt Florian, near Linz, stands on the traditional site of his grave, and he is
    greatly honoured in Poland too. Because he died by water, people came to call on him against
    both flood and fire. Artists show him as a Roman soldier emptying a bucket over a burning house.
  prayer: >-
    Saint Florian, you walked towards danger because others were already in it. Watch over
    firefighters and all who answer an alarm. Pray that they may be in time, and come home safe to
    those who love them. Amen.

- id: nunzio-sulprizio
  name: Nunzio Sulprizio
  title: Saint
  feast: 05-05
  role: Layman
  years: 1817–1836
  place: Italy
  patronage: [young workers, people with disabilities]
  aliases: [Nuntius Sulprizio]
  bio: >-
    Both of Nunzio’s parents were dead by the time he was six, and the grandmother who taught him to
    pray died three years later. An uncle, a blacksmith at Pescosansonesco in the Abruzzi, took him
    out of school and put him to work in the forge. The boy was beaten, underfed and sent over the
    hills in all weathers with loads too heavy for him. A disease of the bone broke out in his leg.
    He worked the bellows as long as he could stand, and would limp to a spring to wash the wound,
    saying the rosary as he sat there.


    In 1832 he was brought to Naples, where a colonel named Felice Wochinger cared for him like a
    father. In the Hospital for Incurables he made his First Communion, and went from bed to bed
    comforting other patients and teaching the children their catechism. He hoped to enter religious
    life, but the disease could not be stopped, and he died at nineteen. Pope Francis canonised him
    in 2018, during the synod on young people.
  prayer: >-
    Saint Nunzio, you were ill-used at the forge and it did not make you bitter. Pray for children
    who are made to work and for young people in pain, that each may find someone to take their
    part. Amen.

- id: francois-de-laval
  name: François de Laval
  title: Saint
  feast: 05-06
  role: Bishop
  years: 1623–1708
  place: France and Canada
  patronage: [bishops of Canada]
  aliases: [Francis de Laval, François de Montmorency-Laval]
  bio: >-
    Born into one of the old noble families of France, François de Laval signed away his inheritance
    and hoped to be a missionary in Asia. He was sent to Canada instead. He landed at Quebec in 1659
    as vicar apostolic, and in 1674 became first bishop of a diocese that took in all the French
    lands in North America.


    He visited the scattered settlements by canoe in summer and on snowshoes in winter. In 1663 he
    founded the Seminary of Quebec, which was both a school for priests and a home to which they
    could return when sick or worn out; Laval University later grew from it. His hardest fight was
    against the traders who sold brandy to the First Nations. He excommunicated them, quarrelled
    with governors over it and carried the matter to the king.


    After resigning his see he lived poorly at the seminary for twenty years, giving away what he
    had. He died of the effects of frostbite suffered at the services of Holy Week, and was declared
    a saint in 2014.
  prayer: >-
    Saint François, you crossed snow and rapids to reach a handful of your people. Pray for the
    Church in Canada, for parishes far from any priest, and for all whose ruin is another’s profit.
    Amen.

- id: dominic-savio
  name: Dominic Savio
  title: Saint
  feast: 05-06
  role: Schoolboy
  years: 1842–1857
  place: Italy
  patronage: [choirboys, altar servers, the falsely accused]
  aliases: [Domenico Savio]
  bio: >-
    At his First Communion, aged seven, this blacksmith’s son wrote down four resolutions, among
    them that Jesus and Mary would be his friends and that he would die rather than sin. At twelve
    he met Saint John Bosco, who remarked that he seemed good cloth. Dominic asked him to be the
    tailor and make a coat for the Lord.


    At the Oratory in Turin he set about becoming a saint by putting stones in his bed and going
    without blankets. Don Bosco forbade it, and told him to be cheerful, do his lessons and join in
    the games. He learned this well enough to teach it to newcomers. He once stopped two boys from
    fighting a duel with stones by standing between them with a crucifix, and he formed a group of
    friends who quietly looked after the lonely and the difficult pupils. Several of them were among
    the first Salesians. His lungs failed, and he died at home on March 9, 1857, aged fourteen. He
    was canonised in 1954, and the Salesians keep his feast on May 6.
  prayer: >-
    Saint Dominic Savio, you learned to be holy in the classroom and the playground. Pray for
    schoolchildren, that they may choose good friends, notice the one who is left out, and have the
    nerve to make peace. Amen.

- id: rose-venerini
  name: Rose Venerini
  title: Saint
  feast: 05-07
  role: Virgin and Foundress
  years: 1656–1728
  place: Italy
  aliases: [Rosa Venerini]
  bio: >-
    A doctor’s daughter of Viterbo, Rose was for a long time unsure what to do with her life. She
    tried a Dominican convent, but came home after a few months when her father died. She began
    inviting the women and girls of the neighbourhood to say the rosary in her house, and found from
    their talk afterwards how little anyone had taught them, about their faith or anything else.


    In 1685, encouraged by her Jesuit confessor, she and two friends opened a free school for girls,
    often reckoned the first of its kind in Italy. Some of the clergy thought that teaching doctrine
    was their own business, and respectable people disliked seeing a lady at such work. But Cardinal
    Barbarigo asked her to start schools in his diocese of Montefiascone, where she trained Saint
    Lucy Filippini, and in 1716 Pope Clement XI came in person to listen to the lessons at her
    school in Rome. By her death she had opened some forty. Her teachers became the Venerini
    Sisters.
  prayer: >-
    Saint Rose, you found your life’s work by listening to your neighbours. Pray for those who
    cannot yet see their way, and for every girl who is still waiting for a place in school. Amen.

- id: catherine-of-saint-augustine
  name: Catherine of Saint Augustine
  title: Blessed
  feast: 05-08
  role: Virgin
  years: 1632–1668
  place: France and Canada
  aliases: [Marie-Catherine de Saint-Augustin, Catherine de Longpré]
  bio: >-
    Catherine de Longpré was twelve when she joined the Augustinian nursing sisters at Bayeux in
    Normandy. When their hospital in Quebec appealed for help she volunteered, against her father’s
    strong opposition, and sailed in 1648 at the age of sixteen. She nearly died of an epidemic on
    the voyage.


    The colony was small, poor and at war, and her family urged her to come home. She vowed to stay
    for life. At the Hôtel-Dieu she nursed settlers and people of the First Nations alike, and
    served in turn as bursar, director of the hospital and mistress of novices. Her sisters knew her
    as a cheerful and capable woman. Only after her death, at thirty-six, did they learn what her
    confessor and her bishop had known: that she had lived for years with visions and with violent
    temptations, and had offered it all for the people of Canada. She is counted among the founders
    of the Church in that country, and was beatified in 1989.
  prayer: >-
    Blessed Catherine, you brought a calm face to the wards while your own soul was in turmoil. Pray
    for nurses, and for all who care for others while carrying a trouble that no one sees. Amen.

- id: pachomius
  name: Pachomius
  title: Saint
  feast: 05-09
  role: Abbot
  years: c. 292–c. 347
  place: Egypt
  aliases: [Pachomius the Great, Pakhom]
  bio: >-
    At about twenty Pachomius, a pagan from Upper Egypt, was seized for the Roman army and shipped
    down the Nile. At Thebes, where the conscripts were locked up for the night, strangers came with
    food and drink. He asked who they were, and was told that they were Christians, who showed mercy
    to everyone. He promised that if he were freed he would serve their God by serving other people.


    On his release he was baptised, and trained for some years under a hermit named Palamon. Then he
    settled in the deserted village of Tabennisi and began something new. Most monks until then had
    lived alone or in loose groups. His lived within one wall, under one rule, praying and eating
    together and working at trades for a common purse. He discouraged feats of fasting and nursed
    the sick himself. When he died in an epidemic he was father to nine monasteries of men and two
    of women. Saint Jerome put his rule into Latin, and Saint Benedict drew on it.
  prayer: >-
    Saint Pachomius, a meal brought by strangers was your first news of Christ. Pray that we may be
    as kind to people whom we shall never see again, and patient with those whom we see every day.
    Amen.

- id: louise-de-marillac
  name: Louise de Marillac
  title: Saint
  feast: 05-09
  role: Widow and Foundress
  years: 1591–1660
  place: France
  patronage: [social workers]
  aliases: [Louise Le Gras]
  bio: >-
    Louise was born outside marriage into a distinguished French family and never knew her mother.
    Refused by a convent because of her health, she married Antoine Le Gras, a secretary to the
    queen, and had a son who caused her much worry. During her husband’s long illness she was
    tormented by doubts, until at Pentecost 1623 she was given an assurance that she would one day
    serve her neighbour in a new kind of community.


    Saint Vincent de Paul became her director and, once she was widowed, sent her to inspect his
    charitable confraternities. The anxious woman turned out to be a superb organiser. In 1633 she
    took a few country girls into her house to train them, and so began the Daughters of Charity,
    who had no cloister except the streets. She sent them to hospitals, foundlings, galley convicts,
    village schools and battlefields, guiding them through hundreds of practical letters. She died
    six months before Vincent. Saint John XXIII named her patron of Christian social workers. In
    2016 her feast was moved from March 15 to May 9.
  prayer: >-
    Saint Louise, God turned your anxious heart towards the needs of others and gave it peace. Pray
    for social workers and carers who have more cases than hours, and make our charity both tender
    and well ordered. Amen.

- id: john-of-avila
  name: John of Ávila
  title: Saint
  feast: 05-10
  role: Priest and Doctor
  years: c. 1499–1569
  place: Spain
  patronage: [diocesan priests of Spain]
  aliases: [Juan de Ávila, Apostle of Andalusia]
  celebrations: [john_of_avila_priest]
  bio: >-
    After his first Mass John sat twelve poor men down to dinner, and then gave away the fortune
    that his parents had left him. He meant to sail for Mexico, but the Archbishop of Seville kept
    him in Spain, and he spent his strength preaching through the towns of Andalusia. Denounced to
    the Inquisition, he passed about a year in prison before being cleared in 1533. He said that he
    learned more of the mystery of Christ there than in all his studies, and there he began his
    best-known book, Audi, filia.


    One of his sermons changed the life of Saint John of God. He guided Saint Francis Borgia, and
    Saint Teresa sent him the story of her life for his judgement. Convinced that the Church could
    be reformed only through holy and well-taught priests, he founded some fifteen colleges and the
    university of Baeza, and sent proposals to the Council of Trent. He spent his last years ill at
    Montilla, still advising by letter. Benedict XVI named him a Doctor of the Church in 2012.
  prayer: >-
    Saint John of Ávila, you longed for Mexico and found your mission at home. Pray for our priests,
    that they may come to the pulpit from their knees and speak of a love that they know. Amen.

- id: damien-of-molokai
  name: Damien of Molokai
  title: Saint
  feast: 05-10
  role: Priest
  years: 1840–1889
  place: Belgium and Hawaii
  patronage: [people with leprosy, Hawaii]
  aliases: [Father Damien, Damien de Veuster, Jozef De Veuster]
  celebrations: [damien_de_veuster_priest]
  bio: >-
    Jozef De Veuster, a Flemish farmer’s son, took the name Damien in the Congregation of the Sacred
    Hearts and went to Hawaii in place of his brother, who had fallen ill. The government there was
    deporting everyone found to have leprosy to a peninsula on Molokai, shut in by cliffs and the
    sea. In 1873 he volunteered to go to them.


    He stayed for sixteen years. He dressed sores, built houses and chapels, piped in fresh water,
    made coffins and dug graves. He took in orphans, encouraged a choir and a band, and badgered the
    authorities until they thought him obstinate and rude. He ate from the same dish as his people,
    and in his sermons counted himself one of them long before it was literally true.


    By early 1885 he knew that he had the disease, having scalded his foot and felt nothing. He
    worked on, and lived to see Saint Marianne Cope and her sisters arrive. He died in Holy Week of
    1889 and was canonised in 2009.
  prayer: >-
    Saint Damien, you took the hands that no one else would touch, until your own were like them.
    Pray for all whom sickness has cut off from home, and free us from the fear that keeps us away.
    Amen.
