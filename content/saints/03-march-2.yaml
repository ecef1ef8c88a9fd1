- id: eulogius-of-cordoba
  name: Eulogius of Córdoba
  title: Saint
  feast: 03-11
  role: Priest and Martyr
  years: c. 810–859
  place: Spain
  aliases: [Eulogio, Eulogius of Cordova]
  bio: >-
    In ninth-century Córdoba, the capital of Muslim Spain, Christians could worship on payment of a
    tax, but to speak against Islam or to convert from it was punished by death. Eulogius, a learned
    priest of an old family, feared that his people were forgetting their faith and their Latin, and
    brought back books for them from the monasteries of Navarre.


    In the 850s some fifty Christians were executed. Some had sought out the judges, and many in the
    Church thought them reckless. Eulogius defended them and recorded their stories. Imprisoned
    himself for a time, he wrote to encourage two young women, Flora and Mary, who were awaiting
    sentence. He was elected Archbishop of Toledo but was never able to take up the office. In 859
    he was arrested for hiding Leocritia, a girl of Muslim family who had become a Christian. A
    friendly official urged him to say a few words and save himself. He declined and was beheaded,
    and she died a few days later.
  prayer: >-
    Saint Eulogius, you gave your life for sheltering a girl who asked to follow Christ. Pray that
    people everywhere may be free to seek God, and that Christians and Muslims may live as
    neighbours without fear. Amen.

- id: luigi-orione
  name: Luigi Orione
  title: Saint
  feast: 03-12
  role: Priest and Founder
  years: 1872–1940
  place: Italy
  aliases: [Don Orione, Aloysius Orione, Louis Orione]
  bio: >-
    As a boy Luigi Orione worked beside his father, paving roads in Piedmont. The Franciscans sent
    him home because of illness, and he spent three years at the school of Saint John Bosco, whom he
    never ceased to imitate. While still a seminarian at Tortona, earning his keep as a cathedral
    caretaker, he opened a school for poor boys. He was ordained in 1895.


    His Little Work of Divine Providence came to include priests, brothers, hermits and sisters,
    among them a community of blind nuns devoted to adoration. He hurried to the earthquakes at
    Messina in 1908 and in the Abruzzi in 1915, digging out survivors and gathering orphans. One of
    these, the novelist Ignazio Silone, remembered seeing him commandeer one of the king’s cars for
    the children. He founded homes for disabled and abandoned people in Italy and South America,
    where those who came to the door were to be asked only whether they had a sorrow. He was
    canonised in 2004.
  prayer: >-
    Saint Luigi, you ran towards the ruins and trusted Providence for the rest. Pray for the victims
    of earthquakes and for their rescuers, and teach us to help first and leave our questions until
    later. Amen.

- id: rutilio-grande
  name: Rutilio Grande
  title: Blessed
  feast: 03-12
  role: Priest and Martyr
  years: 1928–1977
  place: El Salvador
  aliases: [Padre Tilo, Rutilio Grande García]
  bio: >-
    Rutilio Grande was born in the village of El Paisnal and joined the Jesuits at seventeen. He
    suffered from periods of severe anxiety and depression, and long doubted his fitness for the
    priesthood. After years of training seminarians, whom he sent out to live among the poor, he
    became in 1972 parish priest of Aguilares, the sugar-growing district that included his
    birthplace.


    He and his team gathered the labourers in small communities to read the Gospel, and trained lay
    leaders. He said plainly that God had laid one table for everyone, with a place for each, and
    landowners called him a subversive. On March 12, 1977, driving to say Mass for the novena of
    Saint Joseph, he was ambushed and shot, along with Manuel Solórzano, aged seventy-two, and a
    teenager, Nelson Lemus. His friend Oscar Romero, newly made archbishop, watched by the bodies
    that night and was deeply marked by it. The three were beatified together in 2022.
  prayer: >-
    Blessed Rutilio, you carried your own fears and still spoke up for the cane cutters. Pray for
    those who labour on other people’s land and those who struggle in mind, until all have their
    place at the Father’s table. Amen.

- id: leander-of-seville
  name: Leander of Seville
  title: Saint
  feast: 03-13
  role: Bishop
  years: c. 534–c. 600
  place: Spain
  aliases: [Leandro]
  bio: >-
    Leander was the eldest of four children, all honoured as saints, of a family that had moved from
    Cartagena to Seville. He became a monk and then bishop of the city, and brought up his youngest
    brother, Isidore, who would succeed him.


    Spain’s Visigothic rulers were Arians, who denied the full divinity of Christ. Leander helped to
    bring the king’s son Hermenegild to the Catholic faith, and spent some years in exile. In
    Constantinople he made a lifelong friend of the future Pope Gregory the Great and urged him to
    write his commentary on Job; in later letters the two compared their sufferings from gout.
    Hermenegild was put to death, but his brother Reccared became a Catholic on inheriting the
    throne. At the Third Council of Toledo in 589, which Leander guided, the Visigoths renounced
    Arianism, and it was ordered that the Creed be recited at Mass. He also wrote a rule of life for
    his sister Florentina and her nuns.
  prayer: >-
    Saint Leander, you raised a young brother and brought a divided nation to one Creed. Pray for
    Spain, for those who stand in a parent’s place, and for the people whose return to the faith we
    long to see. Amen.

- id: matilda
  name: Matilda
  title: Saint
  feast: 03-14
  role: Queen
  years: c. 895–968
  place: Germany
  patronage: [large families]
  aliases: [Mathilda, Maud, Matilda of Ringelheim]
  bio: >-
    Brought up in a convent by her grandmother, Matilda was married in 909 to Henry the Fowler, who
    became King of Germany. She was known for visiting the sick and pleading for prisoners, and her
    husband never grudged what she gave away. Their five children included the Emperor Otto the
    Great and Saint Bruno, Archbishop of Cologne.


    Her troubles began with Henry’s death in 936, and were partly of her own making, for she
    favoured her second son, Henry, and wanted him to have the crown. The brothers went to war. Then
    they agreed in accusing her of wasting the royal wealth on the poor and the Church. She gave up
    her dower lands and withdrew to her childhood home in Westphalia, until Otto’s wife, Edith,
    persuaded him to ask her pardon. Restored to court, she went on giving as before, and founded
    religious houses at Quedlinburg, Pöhlde and Nordhausen. She died at Quedlinburg and was buried
    beside her husband.
  prayer: >-
    Saint Matilda, you saw your sons quarrel and felt them turn against you. Pray for parents who
    are estranged from their children or regret their own mistakes, and bring our families to ask
    and give forgiveness. Amen.

- id: clement-mary-hofbauer
  name: Clement Mary Hofbauer
  title: Saint
  feast: 03-15
  role: Priest
  years: 1751–1820
  place: Moravia, Poland and Austria
  patronage: [Vienna]
  aliases: [Clemens Maria Hofbauer, Klemens Hofbauer]
  bio: >-
    Too poor to study for the priesthood, this Moravian butcher’s son worked as a baker and lived
    for a time as a hermit, until some ladies whom he had helped in the rain outside Vienna’s
    cathedral offered to pay his fees. He joined the Redemptorists in Rome and was ordained in 1785.


    For twenty years he served Saint Benno’s church in Warsaw, where he kept up a perpetual mission,
    with sermons daily in Polish and German, and ran an orphanage and schools. It is told that a man
    in a tavern spat in his face when he asked for alms, and that he answered, “That was for me.
    Now, something for my boys.” In 1808 Napoleon’s government closed everything. Clement went to
    Vienna, where as a convent chaplain, watched by the police and for a time forbidden to preach,
    he drew students, writers and the poor to his confessional and his rooms. His congregation was
    permitted in Austria just after his death.
  prayer: >-
    Saint Clement, doors were shut on you all your life, and you kept knocking at the next. Pray for
    those whose vocation is delayed, and make us willing to swallow an insult for the sake of
    someone in need. Amen.

- id: heribert-of-cologne
  name: Heribert of Cologne
  title: Saint
  feast: 03-16
  role: Bishop
  years: c. 970–1021
  place: Germany
  patronage: [rain in time of drought]
  aliases: [Herbert of Cologne]
  bio: >-
    Educated at the cathedral school of Worms and the abbey of Gorze, Heribert became chancellor and
    closest adviser to the young Emperor Otto III. He was elected Archbishop of Cologne in 999, and
    is said to have entered the city barefoot in December. He was at Otto’s deathbed in Italy and
    brought his body home to Aachen.


    He had opposed the succession of Saint Henry II, who briefly held him prisoner and distrusted
    him for nearly twenty years, although Heribert served him loyally. Out of favour at court, he
    gave himself to his diocese. In years of famine he fed the crowds who poured into Cologne and
    sent money to priests elsewhere to do the same. He founded the abbey of Deutz across the Rhine,
    where he is buried. His biographer tells that a drought ended as he prayed. Shortly before
    Heribert died, the emperor came to him, admitted that he had misjudged him and asked his pardon.
  prayer: >-
    Saint Heribert, you went on serving a ruler who thought ill of you. Pray for those who are
    misjudged at their work, and ask God to send rain on dry fields and food to those whose harvest
    has failed. Amen.

- id: patrick
  name: Patrick
  title: Saint
  feast: 03-17
  role: Bishop
  years: 5th century
  place: Britain and Ireland
  patronage: [Ireland, Nigeria]
  aliases: [Pádraig, Apostle of Ireland]
  celebrations: [patrick_of_ireland_bishop]
  bio: >-
    Patrick tells his own story in his Confession. The son of a deacon in Roman Britain, he cared
    little for God until, at about sixteen, he was carried off by raiders and sold in Ireland.
    Herding animals in frost and rain, he learned to pray, as often as a hundred times a day. After
    six years he escaped and found his way home. Then in a dream he heard the voices of the Irish,
    begging him to come and walk among them again.


    He returned as a bishop, over the objections of those who thought him ill-educated. He baptised
    thousands, ordained clergy and received the sons and daughters of chieftains as monks and
    virgins, expecting daily to be killed or enslaved. When a British warlord seized some of his
    converts, he wrote a blazing letter demanding their release. The shamrock and the banishing of
    the snakes are later legends, and the Breastplate that bears his name was probably composed
    after his time. Tradition places his grave at Downpatrick.
  prayer: >-
    Saint Patrick, you went back with the Gospel to the people who had enslaved you. Pray for
    Ireland and her scattered children, and teach us to pray in all weathers and to do good to those
    who have wronged us. Amen.

- id: cyril-of-jerusalem
  name: Cyril of Jerusalem
  title: Saint
  feast: 03-18
  role: Bishop and Doctor
  years: c. 315–386
  place: Holy Land
  celebrations: [cyril_of_jerusalem_bishop]
  bio: >-
    Cyril grew up in or near Jerusalem while Constantine’s great church was rising over Calvary and
    the tomb of Christ. There, as a priest and then from about 350 as bishop, he prepared adults for
    baptism. Someone took down his Lenten talks, which go through the Creed article by article in
    warm and simple language, pointing to the very places where it happened. Five further talks
    handed down under his name explain the sacraments to the newly baptised, and tell them to make
    one hand a throne for the other when they receive the Body of Christ.


    He was a peaceable man in a quarrelsome age, suspected by both sides in the Arian dispute. The
    Arian bishop of Caesarea had him deposed on a charge of selling church furnishings, which he had
    done to feed the poor in a famine. He was exiled three times, for about sixteen years in all. In
    381 he took part in the Council of Constantinople, and his fellow bishops afterwards praised his
    long struggle for the faith.
  prayer: >-
    Saint Cyril, you taught the Creed within sight of the empty tomb. Pray for those preparing for
    baptism and for their catechists, ask peace for Jerusalem, and make us careful and glad when we
    receive the Lord. Amen.

- id: joseph
  name: Joseph
  title: Saint
  feast: 03-19
  role: Husband of the Blessed Virgin Mary
  years: 1st century BC–1st century AD
  place: Holy Land
  patronage:
    - the universal Church
    - fathers
    - workers
    - carpenters
    - a happy death
    - families
    - homes
    - Canada
  aliases: [Joseph the Worker, Joseph of Nazareth, San José, San Giuseppe]
  celebrations: [joseph_spouse_of_mary, joseph_the_worker]
  bio: >-
    The Gospels record no word spoken by Joseph. He was a craftsman of Nazareth, descended from King
    David, and Saint Matthew calls him a just man. Finding that Mary, his betrothed, was with child,
    he planned to part from her quietly so as to spare her shame. An angel told him in a dream that
    the child was of the Holy Spirit, and he took her into his home and gave the boy the name Jesus.


    He found what shelter he could at Bethlehem, made the offering of the poor in the Temple, and
    got up in the night to take his family to Egypt, out of Herod’s reach. Afterwards he settled
    them in Nazareth, where Jesus was known as the carpenter’s son. He last appears searching
    anxiously with Mary for the twelve-year-old in Jerusalem. Since he seems to have died before the
    public ministry, with Jesus and Mary beside him, he is invoked for a happy death. Blessed Pius
    IX declared him patron of the whole Church in 1870, and he is honoured again on May 1 as Joseph
    the Worker.
  prayer: >-
    Saint Joseph, God trusted you with his Son and with Mary. Keep watch over our home and our work.
    Help us to rise and do what is asked without many words, and be near us, with them, when we die.
    Amen.

- id: cuthbert
  name: Cuthbert
  title: Saint
  feast: 03-20
  role: Bishop
  years: c. 635–687
  place: England
  patronage: [Northumbria]
  aliases: [Cuthbert of Lindisfarne]
  bio: >-
    Guarding sheep on the hills one night in 651, Cuthbert saw a soul carried to heaven in light,
    and learned next day that Saint Aidan had died. He entered the monastery of Melrose. As prior he
    would be gone for weeks, preaching in hill villages so poor and remote that others avoided them.
    After the Synod of Whitby he had the task of bringing the monks of Lindisfarne to accept Roman
    customs. When tempers rose in chapter he would simply walk out, and begin again calmly the next
    day.


    In 676 he withdrew to the rocky island of Inner Farne, where he grew barley and lived among the
    seabirds. Saint Bede tells that otters once dried his feet after a night of prayer in the sea.
    The king himself had to sail out to persuade him to become a bishop. He served for two years,
    comforting the survivors of plague, and went back to his island to die. Monks fleeing the
    Vikings carried his body with them, and it rests in Durham Cathedral.
  prayer: >-
    Saint Cuthbert, you loved the tide and the seabirds, and left them when your people needed you.
    Pray for the north country and for all in lonely places, and give us your patience to begin a
    hard conversation again. Amen.
