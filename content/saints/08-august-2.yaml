- id: clare-of-assisi
  name: Clare of Assisi
  title: Saint
  feast: 08-11
  role: Virgin and Foundress
  years: c. 1194–1253
  place: Italy
  patronage: [television, eye disease, embroiderers]
  aliases: [Chiara Offreduccio, Santa Clara, Claire]
  celebrations: [clare_of_assisi_virgin]
  bio: >-
    Clare was about eighteen, the daughter of a noble house in Assisi, when she slipped out on the
    night of Palm Sunday to join Saint Francis. He cut off her hair and gave her a rough tunic. When
    her kinsmen came to fetch her she held on to the altar cloth and uncovered her shorn head. Her
    sister Agnes followed her, and in time their mother.


    She lived for more than forty years at San Damiano, much of the time ill in bed, sewing altar
    linen. As abbess she washed the sisters’ feet and went round at night to cover them. Francis
    turned to her for advice. When imperial soldiers climbed the wall in 1240 she prayed before the
    Blessed Sacrament, and they withdrew. Popes pressed her to accept property, and she respectfully
    refused. Her rule, the first written by a woman to be approved, was confirmed two days before
    she died.


    One Christmas, too ill to go to church, she saw and heard the service from her bed, and for this
    she was made patron of television.
  prayer: >-
    Saint Clare, you fought all your life for the right to have nothing but Christ. Clear our eyes
    of what distracts them, so that we may gaze on him, and thank him as you did for having made us.
    Amen.

- id: jane-frances-de-chantal
  name: Jane Frances de Chantal
  title: Saint
  feast: 08-12
  role: Widow and Foundress
  years: 1572–1641
  place: France
  patronage: [widows, parents separated from their children, in-law problems]
  aliases: [Jeanne-Françoise Frémyot de Chantal, Jeanne de Chantal]
  celebrations: [jane_frances_de_chantal_religious]
  bio: >-
    Jeanne Frémyot of Dijon married the Baron de Chantal at twenty, rescued his estate from debt and
    fed the poor at its door. They were very happy. After eight years he was shot by a friend in a
    hunting accident, leaving her with four small children. It took her a long time to forgive the
    man, though in the end she stood godmother to his child. For seven years she had to live with a
    bad-tempered father-in-law and the housekeeper who ruled him.


    In 1604 she heard Saint Francis de Sales preach, and there began one of the great friendships in
    the history of the Church. At Annecy in 1610, having provided for her children, she founded with
    him the Order of the Visitation, open to widows and to women too frail for other convents. She
    outlived him, and all but one of her children. For some forty years she suffered doubts against
    faith and dryness in prayer, while guiding others with great good sense. At her death there were
    more than eighty houses.
  prayer: >-
    Saint Jane Frances, you buried nearly everyone whom you loved, and served God for years without
    feeling his comfort. Pray for the bereaved, and for those who want to forgive and find that it
    takes time. Amen.

- id: isidore-bakanja
  name: Isidore Bakanja
  title: Blessed
  feast: 08-12
  role: Martyr
  years: c. 1887–1909
  place: Congo
  aliases: [Isidore of the Congo]
  bio: >-
    Isidore Bakanja, of the Boangi people, was working as a builder’s labourer at Mbandaka, in King
    Leopold’s Congo, when he met Trappist missionaries. He was baptised in 1906. They taught him
    that a Christian is known by the rosary and the scapular, and he was never without either.


    He took a job as a servant on a rubber plantation, where in his free time he taught other
    workers to pray. The Belgian manager hated religion, believing that it undermined his authority,
    and ordered him to take off the scapular. When he did not, the man tore it from his neck and had
    him flogged with a hide whip studded with nails, then chained up and hidden from a visiting
    inspector. Isidore dragged himself into the inspector’s path. He was taken away and cared for,
    but the wounds were past healing, and he lingered for six months. He told the priests who
    anointed him that he had forgiven the manager and would pray for him in heaven. He died in
    August 1909 and was beatified in 1994.
  prayer: >-
    Blessed Isidore, you would not take off the sign that you belonged to Jesus and Mary. Pray for
    the people of the Congo and for all ill-treated workers, and make us unashamed to be known as
    Christians. Amen.

- id: pontian-and-hippolytus
  name: Pontian and Hippolytus
  title: Saints
  feast: 08-13
  role: Pope and Priest, Martyrs
  years: died c. 235
  place: Rome and Sardinia
  aliases: [Pontianus, Hippolytus of Rome, Pope Pontian]
  celebrations: [pontian_i_pope_and_hippolytus_of_rome_priest]
  bio: >-
    Pontian became Bishop of Rome in 230. Five years later the Emperor Maximinus had him deported to
    the mines of Sardinia, from which few returned, together with a priest named Hippolytus. So that
    the Church should not be left without a shepherd, Pontian resigned, the first pope known to have
    done so. Both men died of their treatment.


    Hippolytus is traditionally identified with the most learned Roman theologian of the day,
    although scholars dispute which writings are his. That Hippolytus was a rigorist, who attacked
    Pope Callistus for forgiving grave sinners too easily and let himself be set up as a rival
    bishop. If so, the two prisoners had been opponents for years, and it is believed that they were
    reconciled on the island and that he told his followers to return to unity. Pope Fabian brought
    both bodies home. They were buried on the same day, August 13, and the Roman Church has honoured
    them together as martyrs since at least the fourth century.
  prayer: >-
    Saints Pontian and Hippolytus, you shared one sentence and now share one feast. Pray for
    Catholics who are set against each other, that we may not wait for disaster to discover that we
    are brothers and sisters. Amen.

- id: michael-mcgivney
  name: Michael McGivney
  title: Blessed
  feast: 08-13
  role: Priest and Founder
  years: 1852–1890
  place: United States
  patronage: [Knights of Columbus]
  aliases: [Father McGivney, Michael Joseph McGivney]
  bio: >-
    Michael McGivney was the eldest of thirteen children of Irish immigrants in Waterbury,
    Connecticut. At thirteen he went to work making spoons in a brass factory. His father’s death
    nearly ended his studies for the priesthood, and he did not forget what the loss of a wage could
    do to a family.


    As curate at Saint Mary’s in New Haven he organised plays and baseball games, went to court to
    keep a fatherless boy out of an institution, and visited a condemned man constantly until the
    day of his hanging. Catholic working men were then shut out of much of American life, and were
    drifting into secret societies. In 1882, in the church basement, he formed some of them into the
    Knights of Columbus, to strengthen one another’s faith and provide for members’ widows and
    orphans. He left its leadership to laymen, and went on to be parish priest at Thomaston. He died
    of pneumonia during a pandemic, two days after his thirty-eighth birthday, and was beatified in
    2020.
  prayer: >-
    Blessed Michael, you knew what happens in a house when the breadwinner dies. Pray for widows and
    their children, and stir the men of our parishes to stand by one another in faith and practical
    help. Amen.

- id: maximilian-kolbe
  name: Maximilian Kolbe
  title: Saint
  feast: 08-14
  role: Priest and Martyr
  years: 1894–1941
  place: Poland
  patronage: [prisoners, drug addiction, journalists, amateur radio operators, families]
  aliases: [Maksymilian Kolbe, Raymund Kolbe, Maximilian Mary Kolbe]
  celebrations: [maximilian_mary_raymund_kolbe_priest]
  bio: >-
    As a boy Raymund Kolbe told his mother that Our Lady had offered him two crowns, white for
    purity and red for martyrdom, and that he had chosen both. He became a Conventual Franciscan,
    and in 1917 founded the Militia of the Immaculata to win the world for Christ through Mary.
    Despite tuberculosis he built up, at Niepokalanów near Warsaw, a friary of some seven hundred
    men with modern presses, a daily paper and a radio station. He founded another at Nagasaki.


    After the German invasion his friary sheltered thousands of refugees, many of them Jews. He was
    arrested in 1941 and sent to Auschwitz. That summer ten men were picked to be starved to death
    in reprisal for an escape, and one, Franciszek Gajowniczek, cried out for his wife and children.
    Kolbe stepped forward, said that he was a Catholic priest, and asked to take his place. He led
    the dying in prayer for two weeks, and was killed by injection on August 14. The man whom he
    saved was present at his canonisation in 1982.
  prayer: >-
    Saint Maximilian, you stepped out of the line so that another man might go home. Pray for
    prisoners and for all in the grip of addiction, and ask Mary Immaculate to make us ready when
    love requires something of us. Amen.

- id: tarcisius
  name: Tarcisius
  title: Saint
  feast: 08-15
  role: Martyr
  years: 3rd century
  place: Rome
  patronage: [altar servers, first communicants]
  aliases: [Tarsicius, Tarcisio]
  bio: >-
    All that is known of Tarcisius comes from a few lines that Pope Damasus composed for his tomb in
    the fourth century. He was carrying the Eucharist when a mob pressed him to show them what he
    had, and he chose to be beaten to death rather than give up the Body of Christ. Damasus compares
    him to Saint Stephen, and he may, like Stephen, have been a deacon.


    A later account calls him an acolyte, and adds that his attackers searched his body and could
    find no trace of the Sacrament. The familiar picture of a young boy, who volunteers to take
    Communion to Christians in prison because no one will suspect a child, owes most to Cardinal
    Wiseman’s novel Fabiola, published in 1854. His grave was in the cemetery of Callistus on the
    Appian Way.
  prayer: >-
    Saint Tarcisius, you held the Body of the Lord to your heart and would not let go. Pray for
    altar servers and for those who take Communion to the sick, and make us mindful of whom we carry
    home from Mass. Amen.

- id: stephen-of-hungary
  name: Stephen of Hungary
  title: Saint
  feast: 08-16
  role: King
  years: c. 975–1038
  place: Hungary
  patronage: [Hungary, kings, stonemasons]
  aliases: [István, Stephen I, Szent István]
  celebrations: [stephen_i_of_hungary]
  bio: >-
    Vajk, son of the chief of the Magyars, was baptised as a boy with the name Stephen, and married
    Gisela of Bavaria, whose brother was Saint Henry. His people had until lately been the terror of
    Europe. Succeeding his father in 997, he defeated his pagan rivals, and at about Christmas of
    the year 1000 was crowned first King of Hungary, with the blessing of Pope Sylvester II.


    He founded dioceses and abbeys, ordered every ten villages to build a church, and opened a safe
    road for pilgrims to Jerusalem. His laws were stern, and he dealt harshly with rebels. But the
    poor could always reach him, and it is told that when some beggars knocked him down and pulled
    his beard as he gave alms in disguise, he only thanked Our Lady. The advice written for his son
    Emeric urges mercy and a welcome for foreigners, since a kingdom of one language is weak. Emeric
    was killed while hunting, and Stephen’s last years were darkened by illness and plots. Dying on
    the feast of the Assumption, he entrusted his country to Mary.
  prayer: >-
    Saint Stephen, you lost the son for whom you had built, and placed your life’s work in Mary’s
    hands. Pray for Hungary, for leaders who will welcome the stranger, and for fathers who have
    outlived a child. Amen.

- id: roch
  name: Roch
  title: Saint
  feast: 08-16
  role: Pilgrim
  years: 14th century
  place: France and Italy
  patronage: [plague, epidemics, dogs, the falsely accused, pilgrims]
  aliases: [Rocco, Roque, Rock]
  bio: >-
    Roch was a native of Montpellier who nursed victims of the plague in Italy in the fourteenth
    century. Even his dates are disputed, and the lives written in the following century are largely
    legend.


    They tell that he was orphaned at twenty, gave away his fortune and set out as a pilgrim for
    Rome. Finding the plague at Acquapendente, he stopped to serve in the hospital, and went on from
    one stricken town to another, healing many with the sign of the cross. At Piacenza he caught the
    disease himself and crept away into a wood so as to be a burden to no one. A dog found him and
    came every day with a loaf from its master’s table, until the master followed it and took care
    of him. On his way home, so altered that no one knew him, he was arrested as a spy, and he died
    after five years in prison.


    Towns all over Europe built chapels to him in times of epidemic. He is shown pointing to the
    sore on his thigh, with the dog beside him.
  prayer: >-
    Saint Roch, you nursed the contagious, and when your own turn came God sent you a dog. Pray for
    those who are ill and alone, shield us in times of epidemic, and make us grateful for the
    animals that keep us company. Amen.

- id: clare-of-montefalco
  name: Clare of Montefalco
  title: Saint
  feast: 08-17
  role: Virgin and Abbess
  years: c. 1268–1308
  place: Italy
  aliases: [Clare of the Cross, Chiara da Montefalco]
  bio: >-
    Clare was only six when she went to live with her elder sister Joan in a hermitage at Montefalco
    in Umbria. In 1290 the little community adopted the Rule of Saint Augustine, and on Joan’s death
    Clare, much against her will, was chosen abbess. She passed through eleven years of inner
    darkness. Although she had little schooling, theologians and cardinals came to consult her at
    the grille, and she saw through a friar who was teaching that those led by the Spirit are free
    to do as they please. She sent food and medicine to the poor, and worked for peace between the
    neighbouring towns.


    In a vision she met Christ as a weary traveller, who told her that he could find nowhere firm to
    plant his cross. She offered her heart, and often said afterwards that she carried the cross
    there. When she died the sisters took her at her word, opened her heart, and reported finding in
    it the shapes of a crucifix and the instruments of the Passion. She was canonised in 1881.
  prayer: >-
    Saint Clare of the Cross, you gave the tired Christ a place to set down his burden. Pray that he
    may find firm ground in us, and that we may never mistake our own wishes for his Spirit. Amen.

- id: helena
  name: Helena
  title: Saint
  feast: 08-18
  role: Empress
  years: c. 250–c. 330
  place: Asia Minor and Rome
  patronage: [archaeologists, converts, divorced people, difficult marriages]
  aliases: [Helen, Helena of Constantinople, Santa Elena]
  bio: >-
    Helena was of humble birth, probably from Bithynia; Saint Ambrose says that she worked at an
    inn. She bore a son, Constantine, to the Roman officer Constantius, who after some twenty years
    put her aside to make a political marriage. Nothing is heard of her until her son became
    emperor, brought her to court and gave her the title Augusta.


    She became a Christian when she was past sixty. She dressed plainly to worship among the people,
    and used the treasury to relieve the poor and to free prisoners from the mines. In her late
    seventies, soon after Constantine had put his own son and his wife to death, she travelled as a
    pilgrim to Palestine, where Bethlehem and the Mount of Olives each received a church from her.


    The wood of the cross was being venerated in Jerusalem within about twenty years of her visit,
    and since the end of the fourth century tradition has credited her with finding it. The Roman
    basilica of Santa Croce stands in what was her palace.
  prayer: >-
    Saint Helena, you were cast off in middle life and found Christ in old age. Pray for those whose
    marriages have ended, and help us to search the rubble of our sorrows until we find his cross
    there. Amen.

- id: alberto-hurtado
  name: Alberto Hurtado
  title: Saint
  feast: 08-18
  role: Priest
  years: 1901–1952
  place: Chile
  patronage: [the poor, street children, social workers]
  aliases: [Padre Hurtado, Alberto Hurtado Cruchaga]
  bio: >-
    Alberto Hurtado was four when his father died, and he grew up as a poor relation in other
    people’s houses. A scholarship took him to the Jesuit school in Santiago. He qualified in law
    before entering the Society, was ordained in Belgium, and came home to be a teacher and a
    much-loved chaplain to the young. He upset many people with a book that asked whether Chile,
    with such poverty and so few priests, could be called a Catholic country.


    One night in 1944 a sick and shivering man with nowhere to sleep stopped him in the street. He
    spoke of it to some women on retreat, telling them that the man was Christ, and they gave him
    money and jewels on the spot. So began the Hogar de Cristo, Christ’s Home. He drove round at
    night in a green truck, collecting children from under the bridges. Holding that charity cannot
    take the place of justice, he also founded an association for trade unionists. He died of cancer
    at fifty-one, still repeating, “Content, Lord, content.” He was canonised in 2005.
  prayer: >-
    Saint Alberto, you went looking for Christ under the bridges of Santiago. Make us ask what he
    would do in our place, give us a hunger for justice, and teach us your contentment. Amen.

- id: john-eudes
  name: John Eudes
  title: Saint
  feast: 08-19
  role: Priest and Founder
  years: 1601–1680
  place: France
  aliases: [Jean Eudes]
  celebrations: [john_eudes_priest]
  bio: >-
    John Eudes, a Norman farmer’s son, joined the French Oratory and was ordained in 1625. In two
    outbreaks of plague he went out to tend the sick, and at Caen he slept in a large barrel in a
    field so as not to infect his brethren. He became the foremost preacher of parish missions in
    Normandy, giving more than a hundred, each lasting for weeks.


    A woman of Caen once challenged him to stop merely praying for the prostitutes whom he had
    converted and find them somewhere to live. He opened a refuge, from which came the Sisters of
    Our Lady of Charity and later those of the Good Shepherd. Seeing that missions did little
    lasting good without good parish priests, he left the Oratory in 1643 and, against much
    opposition, founded the Congregation of Jesus and Mary to run seminaries. He taught that a
    Christian’s life is meant to continue the life of Jesus, and he composed the first Masses and
    offices for feasts of the Heart of Mary and the Heart of Jesus.
  prayer: >-
    Saint John Eudes, you found one love beating in the hearts of Jesus and Mary. Ask that it may
    beat in ours, and that we may offer a roof as well as a prayer to those who want to start again.
    Amen.

- id: bernard-of-clairvaux
  name: Bernard of Clairvaux
  title: Saint
  feast: 08-20
  role: Abbot and Doctor
  years: 1090–1153
  place: France
  patronage: [Cistercians, beekeepers, candlemakers, Gibraltar]
  aliases: [Mellifluous Doctor, Bernardo de Claraval]
  celebrations: [bernard_of_clairvaux_abbot]
  bio: >-
    When Bernard, a young Burgundian nobleman, decided to enter the struggling monastery of Cîteaux,
    he brought about thirty relatives and friends with him. Three years later he was sent to found
    Clairvaux. He ruined his digestion by austerity and at first asked too much of his monks, but
    learned better, and by his death the abbey had sixty-eight daughter houses.


    He longed for the cloister and was constantly called out of it. He ended a papal schism, rebuked
    kings, opposed Abelard, and wrote to warn a former monk, Pope Eugene III, against being too busy
    to pray. He preached the Second Crusade, and bore the blame for its disastrous failure. When the
    same fervour led to massacres of Jews in the Rhineland he went there to stop them, and a Jewish
    chronicler recorded it with gratitude.


    His real subject was love. In eighty-six sermons on the Song of Songs he reached only the start
    of the third chapter. He called the name of Jesus honey in the mouth, and told those in any
    storm to look to the star and call on Mary.
  prayer: >-
    Saint Bernard, you taught that our love for God should know no measure. When we are too busy,
    call us back to him; when we are tossed about, point us to Mary, the star of the sea. Amen.
