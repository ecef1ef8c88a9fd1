- id: gelasius-i
  name: Gelasius I
  title: Saint
  feast: 11-21
  role: Pope
  years: died 496
  place: Rome
  aliases: [Pope Gelasius]
  bio: >-
    Gelasius, who was of African descent, drafted letters for his predecessor before becoming pope
    himself in 492. His reign lasted under five years, with Italy ruled by the Goths and
    Constantinople out of communion with Rome. In a letter to the emperor Anastasius he explained
    that the world is governed by two powers, the sacred authority of bishops and the power of
    kings, each with its own task under God. The idea shaped Western thought about Church and state
    for a thousand years.


    He opposed the lingering pagan festival of the Lupercalia, and required that a quarter of church
    revenues go to the poor. He relieved Rome in a famine, and a writer of the next generation says
    that he regarded his office as service and died poor. He composed prayers for the liturgy,
    though the ancient sacramentary named after him is a later compilation.
  prayer: >-
    Saint Gelasius, you told an emperor where his power ended and kept the poor in the Church’s
    accounts. Pray that rulers may respect conscience, and that pastors may want no privilege except
    to serve. Amen.

- id: frances-siedliska
  name: Frances Siedliska
  title: Blessed
  feast: 11-21
  role: Virgin and Foundress
  years: 1842–1902
  place: Poland and Rome
  aliases: [Franciszka Siedliska, Mary of Jesus the Good Shepherd]
  bio: >-
    Frances Siedliska was born to Polish landowners who gave her every advantage except religion. A
    Capuchin who prepared her for First Communion awakened her love of God, and she resolved to
    belong to him. Her father’s opposition and her own poor health delayed her until she was past
    thirty.


    With the blessing of Pius IX she founded the Sisters of the Holy Family of Nazareth in Rome in
    1875, taking the name Mary of Jesus the Good Shepherd. Her ideal was the hidden life of Jesus,
    Mary and Joseph, in which love filled ordinary work, and her sisters were to serve families. In
    1885 she took half the community to Chicago to teach and care for Polish immigrants. Houses
    followed in Paris, London and elsewhere, nearly thirty in all. Worn out by travel, she died in
    Rome, and was beatified in 1989.
  prayer: >-
    Blessed Frances, you grew up in a house where God was seldom mentioned and found your home at
    Nazareth. Pray for our families, and especially for children who have no one to teach them to
    pray. Amen.

- id: cecilia
  name: Cecilia
  title: Saint
  feast: 11-22
  role: Virgin and Martyr
  years: perhaps 3rd century
  place: Rome
  patronage: [musicians, music, singers, composers, organ builders]
  aliases: [Cecily, Cecelia]
  celebrations: [cecilia_of_rome_virgin]
  bio: >-
    Cecilia has been honoured since ancient times at the church in Trastevere that bears her name,
    and she is among the women named in the Roman Canon. Her story comes from a fifth-century
    legend. It tells of a noble Roman girl, vowed to Christ, who was given in marriage to a pagan
    named Valerian and won both him and his brother Tiburtius to the faith. The brothers were
    executed for burying martyrs. Cecilia survived an attempt to suffocate her in her own bathhouse,
    and lived for three days after the headsman’s blows, leaving her goods to the poor and her house
    to the Church.


    The legend says that while the instruments played at her wedding she sang to God in her heart,
    and from this she became the patron of music. Purcell, Handel and Britten all wrote works for
    her day. Stefano Maderno’s statue, carved after her tomb was opened in 1599, shows her lying as
    if asleep.
  prayer: >-
    Saint Cecilia, pray for all who compose, play and sing, that their music may lift others towards
    God. Amid the noise of our days, keep a song for him going in our hearts. Amen.

- id: clement-of-rome
  name: Clement of Rome
  title: Saint
  feast: 11-23
  role: Pope and Martyr
  years: died c. 99
  place: Rome
  patronage: [sailors, stonecutters, marble workers]
  aliases: [Clement I, Pope Clement]
  celebrations: [clement_i_pope]
  bio: >-
    Clement was the third successor of Saint Peter. Irenaeus says that he had known the apostles and
    still had their preaching in his ears. In about the year 96, hearing that the Christians of
    Corinth had deposed their presbyters, he wrote to them on behalf of the Roman Church. His letter
    is among the oldest Christian writings outside the New Testament.


    It warns against jealousy, recalls the deaths of Peter and Paul, and explains that the apostles
    provided for others to succeed them in their ministry. Pointing to the harmony of the seasons
    and the stars, it pleads for humility and peace, and ends with a long prayer that includes the
    rulers of the empire. Corinth was still reading it aloud on Sundays seventy years later.


    A much later legend has him banished to the quarries of Crimea and drowned with an anchor round
    his neck. The basilica of San Clemente in Rome keeps his memory.
  prayer: >-
    Saint Clement, you wrote patiently to a church that was tearing itself apart. Pray for parishes
    troubled by rivalry, and make each of us willing to give way for the peace of Christ’s flock.
    Amen.

- id: columban
  name: Columban
  title: Saint
  feast: 11-23
  role: Abbot
  years: c. 543–615
  place: Ireland, France and Italy
  patronage: [motorcyclists]
  aliases: [Columbanus, Colombano]
  celebrations: [columban_of_luxeuil_abbot]
  bio: >-
    Columban left his home in Leinster over his mother’s protests and lived for many years as a monk
    and teacher at Bangor under Saint Comgall. He was nearing fifty when he sailed with twelve
    companions to be an exile for Christ. In the forests of Burgundy he founded Annegray, Luxeuil
    and Fontaine. His rule was severe, yet recruits poured in, and he helped to spread on the
    Continent the Irish practice of private and repeated confession.


    He argued with the local bishops about the date of Easter, and wrote to popes with a mixture of
    loyalty and bluntness. When he refused to bless the illegitimate sons of King Theuderic, he was
    ordered back to Ireland, but the ship was driven ashore. He made his way up the Rhine to Lake
    Constance, where Saint Gall stayed behind, and crossed the Alps at about seventy to found
    Bobbio. There he died. His letters are among the first to speak of Europe as a whole.
  prayer: >-
    Saint Columban, you taught that life is a road and that we should not mistake it for home. Watch
    over all who travel, pray for the peoples of Europe, and keep us moving towards God. Amen.

- id: miguel-pro
  name: Miguel Pro
  title: Blessed
  feast: 11-23
  role: Priest and Martyr
  years: 1891–1927
  place: Mexico
  aliases: [Miguel Agustín Pro, Padre Pro]
  celebrations: [miguel_agustin_pro_priest]
  bio: >-
    A mining engineer’s son from Zacatecas, Miguel Pro was a mimic and practical joker who entered
    the Jesuits at twenty. Revolution drove the novices abroad, and he was ordained in Belgium in
    1925. After several stomach operations he was sent home the next year, just before public
    worship ceased under the anticlerical laws of President Calles.


    For sixteen months he ministered secretly in Mexico City, getting about on a bicycle and
    dressing as a mechanic or a man of fashion. He gave Communion to hundreds a day, supported many
    poor families and repeatedly slipped past the police. In November 1927 he was falsely accused of
    a part in a bomb attack and condemned without trial. He forgave the firing squad, stretched out
    his arms in a cross and said, “Long live Christ the King.” The government had invited
    photographers, and their pictures were soon treasured as relics. He was beatified in 1988.
  prayer: >-
    Blessed Miguel, you kept your jokes through pain and danger and met the rifles with open arms.
    Pray for priests who must work in hiding, and help us to serve Christ our King with a light
    heart. Amen.

- id: andrew-dung-lac-and-companions
  name: Andrew Dung-Lac and Companions
  title: Saints
  feast: 11-24
  role: Martyrs
  years: died 1745–1862
  place: Vietnam
  patronage: [Vietnam]
  aliases: [Vietnamese Martyrs, Martyrs of Vietnam, Anrê Dũng Lạc, Théophane Vénard]
  celebrations: [andrew_dung_lac_priest_and_companions_martyrs]
  bio: >-
    Between the seventeenth and nineteenth centuries, perhaps a hundred thousand or more Catholics
    were killed in Vietnam. They were ordered to step on a cross; those who refused were caged,
    branded on the face, strangled or beheaded, and whole villages were scattered. In 1988 John Paul
    II canonised 117 of them: ninety-six Vietnamese, eleven Spanish Dominicans and ten French
    missionaries. They include bishops, priests, catechists, farmers, soldiers and a mother of six,
    Agnes Lê Thị Thành.


    Andrew Dung-Lac was born to poor parents in the north in about 1795, and was taught and brought
    to baptism by a catechist. Ordained in 1823, he was a plain-living and tireless parish priest.
    His people ransomed him after an arrest, and he changed his name from Dung to Lac in order to
    carry on. He was caught again with Father Peter Thi, to whom he had gone for confession, and
    they were beheaded together at Hanoi on December 21, 1839.
  prayer: >-
    Saint Andrew and all you martyrs of Vietnam, you chose to die before you would tread on the
    cross. Pray for your people, at home and overseas, and help us to make that sign with reverence
    and without shame. Amen.

- id: catherine-of-alexandria
  name: Catherine of Alexandria
  title: Saint
  feast: 11-25
  role: Virgin and Martyr
  years: died c. 305
  place: Egypt
  patronage: [philosophers, students, unmarried women, wheelwrights, preachers]
  aliases: [Katherine of Alexandria, Catherine of the Wheel]
  celebrations: [catherine_of_alexandria_virgin]
  bio: >-
    Catherine is honoured as a martyr of Alexandria, but no record of her survives from the early
    centuries, and her story is legend. It presents a learned young noblewoman who went to the
    emperor Maxentius and reproached him for persecuting Christians. He summoned fifty philosophers
    to refute her, and she converted them. In prison she converted his wife and his general too. She
    refused his offer of marriage, being promised to Christ; the spiked wheel prepared for her flew
    to pieces, and she was beheaded. Angels are said to have carried her body to Mount Sinai, where
    the ancient monastery bears her name.


    She was among the best loved saints of the Middle Ages, one of the Fourteen Holy Helpers and the
    patron of colleges and scholars. Saint Joan of Arc named her as one of her voices. Her feast,
    removed from the general calendar in 1969, was restored in 2002.
  prayer: >-
    Saint Catherine, honoured for a wisdom that no threat could silence, pray for students and
    philosophers, and for women denied an education. Help us to give the reasons for our hope with
    clarity and courtesy. Amen.

- id: leonard-of-port-maurice
  name: Leonard of Port Maurice
  title: Saint
  feast: 11-26
  role: Priest
  years: 1676–1751
  place: Italy
  patronage: [parish missions]
  aliases: [Leonardo da Porto Maurizio]
  bio: >-
    Paul Jerome Casanova, a sea captain’s son from the Ligurian coast, was educated in Rome and
    disappointed the uncle who meant him for medicine by becoming a Franciscan. He hoped to go to
    China, but fell so ill that he was not expected to live. He promised Our Lady that if he
    recovered he would spend his life for the conversion of sinners.


    He kept his word for more than forty years, walking barefoot through Italy and Corsica and
    preaching missions to crowds too large for the churches. Wherever he went he left the Stations
    of the Cross, convinced that nothing changed people so surely as thinking about the Passion. He
    set up more than five hundred and seventy sets, including those in the Colosseum in 1750. He
    also founded a hermitage near Florence where friars could recover silence, and urged the
    definition of the Immaculate Conception. He died in Rome, hours after returning from a last
    mission.
  prayer: >-
    Saint Leonard, you marked out the road to Calvary in hundreds of towns. Walk it with us, station
    by station, until we are sorry for our sins and sure of the love that bore them. Amen.

- id: james-alberione
  name: James Alberione
  title: Blessed
  feast: 11-26
  role: Priest and Founder
  years: 1884–1971
  place: Italy
  aliases: [Giacomo Alberione]
  bio: >-
    On the night between 1900 and 1901, a sixteen-year-old seminarian prayed for four hours before
    the Blessed Sacrament in the cathedral of Alba in Piedmont, and felt bound to do something for
    the people of the new century. James Alberione, a frail farmer’s son, came to see that this
    meant preaching with the tools that were forming their minds.


    In 1914 he began the Society of Saint Paul with two boys and a printing press. With Thecla Merlo
    he founded the Daughters of Saint Paul, and in time the Pauline Family had ten branches. They
    produced Bibles, books and magazines such as Famiglia Cristiana, and moved into film, radio and
    records on every continent. He asked what Saint Paul would do if he were alive now, and rose
    before dawn for hours of prayer in spite of constant back pain. Paul VI visited him on the day
    he died. He was beatified in 2003.
  prayer: >-
    Blessed James, you saw a pulpit in the printing press and the microphone. Pray for all who
    publish, broadcast and post, that they may serve Jesus, the Way, the Truth and the Life. Amen.

- id: virgil-of-salzburg
  name: Virgil of Salzburg
  title: Saint
  feast: 11-27
  role: Bishop
  years: c. 700–784
  place: Ireland and Austria
  patronage: [Salzburg]
  aliases: [Fergal, Vergilius, Virgilius, Feirgil]
  bio: >-
    Virgil, or Fergal, was an Irish monk, said to have been abbot of Aghaboe, whose learning earned
    him the name of the Geometer. In the 740s he left Ireland as a pilgrim, spent two years at the
    court of Pepin and was sent on to Bavaria, where he became abbot of Saint Peter’s in Salzburg
    and later bishop.


    Twice Saint Boniface complained of him to Rome. The first time Virgil had accepted baptisms
    performed by a priest who garbled the Latin, and Pope Zachary agreed that they were valid. The
    second charge was that he believed in other people living on the far side of the earth; nothing
    shows that he was ever condemned. He built Salzburg’s first cathedral, dedicated in 774, and
    sent missionaries to the Slavs of Carinthia, whose apostle he is called. He was canonised in
    1233.
  prayer: >-
    Saint Virgil, you wondered about the far side of the world and cared for the people over the
    next mountain. Keep our minds open and our faith firm, and give us patience when good people
    misunderstand us. Amen.

- id: catherine-laboure
  name: Catherine Labouré
  title: Saint
  feast: 11-28
  role: Virgin
  years: 1806–1876
  place: France
  patronage: [elderly people]
  aliases: [Zoé Labouré, Saint of the Miraculous Medal]
  bio: >-
    Catherine was a Burgundian farmer’s daughter. When her mother died, the nine-year-old climbed up
    to a statue of Our Lady and asked her to be her mother now. From twelve she ran the household,
    with almost no schooling, and in 1830 she overcame her father’s resistance and joined the
    Daughters of Charity.


    That year, in the chapel in the Rue du Bac in Paris, Mary appeared to her. On November 27
    Catherine saw her standing on a globe with light streaming from her hands, framed by a prayer to
    her as conceived without sin, and was told to have a medal made. Her confessor obtained the
    archbishop’s consent, and within a few years millions were wearing what they called the
    Miraculous Medal.


    Catherine kept her part secret until the last months of her life. For forty-five years she
    nursed old men in a hospice and looked after the poultry and the linen. She was canonised in
    1947.
  prayer: >-
    Saint Catherine, you knelt at Our Lady’s knee and then went back to work and said nothing. Teach
    us to ask her confidently for the graces that we need, and to do good without wanting it known.
    Amen.

- id: james-of-the-marches
  name: James of the Marches
  title: Saint
  feast: 11-28
  role: Priest
  years: c. 1393–1476
  place: Italy
  patronage: [Naples]
  aliases: [Giacomo della Marca, James Gangala]
  bio: >-
    Born to a poor family at Monteprandone, James took a doctorate in law at Perugia and worked as a
    tutor and magistrate before joining the Observant Franciscans at Assisi in 1416. He studied
    under Saint Bernardine of Siena, and like him preached devotion to the Holy Name of Jesus.


    For half a century he was on the road, in Italy, Bosnia, Hungary and beyond, fasting so hard
    that Bernardine told him to eat. Popes employed him as envoy and as inquisitor, an office in
    which he shared the severity of his age. He reconciled warring towns, collected a library for
    his friars, and promoted the funds called montes pietatis, from which the poor could borrow on a
    small pledge without being ruined by interest. He is said to have declined the archbishopric of
    Milan. He died in Naples, which counts him among its patrons.
  prayer: >-
    Saint James, you preached the name of Jesus and saw to it that the poor could borrow without
    ruin. Pray for families trapped in debt, and move those who lend to deal with them fairly. Amen.

- id: saturninus-of-toulouse
  name: Saturninus of Toulouse
  title: Saint
  feast: 11-29
  role: Bishop and Martyr
  years: died c. 250
  place: France
  patronage: [Toulouse]
  aliases: [Sernin, Saturnin, Cernin]
  bio: >-
    Saturninus was the first bishop of Toulouse, in about the year 250. A fifth-century account
    tells that his way to his little church led past the town’s chief temple, and that its priests
    blamed him when their oracles fell silent. One day, as a bull was being prepared for sacrifice,
    someone in the crowd pointed him out. Ordered to make the offering, he answered that he knew
    only one God, and could hardly fear gods who were said to be afraid of him.


    He was tied by the feet to the bull, which was driven down the temple steps and through the
    streets. Two Christian women dared to gather up his body and bury it. The church of the Taur is
    said to mark where the rope broke, and his relics lie in the great Romanesque basilica of
    Saint-Sernin.
  prayer: >-
    Saint Saturninus, your daily walk to church was enough to trouble the idols. Keep us faithful in
    going to worship when others mock, and give us the courage of the two women who stayed to bury
    you. Amen.

- id: andrew
  name: Andrew
  title: Saint
  feast: 11-30
  role: Apostle
  years: 1st century
  place: Holy Land and Greece
  patronage: [Scotland, fishermen, Greece, Russia, Ukraine, Romania]
  aliases: [Andrew the Apostle, Andrew the First-Called]
  celebrations: [andrew_apostle]
  bio: >-
    Andrew was a fisherman from Bethsaida and a disciple of John the Baptist. When John pointed out
    the Lamb of God, he followed Jesus, spent the day with him, and then went to find his brother
    Simon Peter and tell him that they had found the Messiah. The Christian East therefore names him
    the First-Called. Later, by the lake, both brothers left their nets for good.


    In John’s Gospel he is usually bringing someone to Jesus: his brother, then the boy with five
    loaves and two fish, and, with Philip, some Greeks who had asked to see him. Tradition says that
    he preached round the Black Sea and in Greece, and was crucified at Patras, greeting his cross
    with joy. The X-shaped cross belongs to medieval art, and a legend brings some of his relics to
    Fife. He is patron of the Church of Constantinople, to which the pope sends a delegation each
    year on his feast.
  prayer: >-
    Saint Andrew, your first thought on meeting Jesus was to fetch your brother. Help us to bring to
    him those whom we love, and pray that the Churches of East and West may be as close as you and
    Peter. Amen.
