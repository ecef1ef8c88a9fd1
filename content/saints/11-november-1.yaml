- id: rupert-mayer
  name: Rupert Mayer
  title: Blessed
  feast: 11-01
  role: Priest
  years: 1876–1945
  place: Germany
  aliases: [Apostle of Munich]
  bio: >-
    Rupert Mayer of Stuttgart joined the Jesuits a year after his ordination, and in 1912 was sent
    to Munich to care for the poor families flooding into the city. As a chaplain in the First World
    War he crawled among the wounded under fire, won the Iron Cross and lost his left leg.


    Back in Munich he led a large men’s sodality, collected food and fuel for the needy, and began
    Sunday Masses at the railway station for early travellers. He said openly from the 1920s that a
    Catholic could not be a Nazi. Forbidden to preach in 1937, he continued, and was arrested three
    times and sent to Sachsenhausen. When his health failed, the regime, fearing to make a martyr,
    confined him in the abbey of Ettal. He returned to the ruined city in May 1945. On All Saints’
    Day he suffered a fatal stroke while preaching, and remained upright on his artificial leg. He
    was beatified in 1987. Munich and the Jesuits keep his feast on November 3.
  prayer: >-
    Blessed Rupert, you recognised an evil cause early and would not be quiet about it. Give us
    clear sight in public affairs, a generous hand for our neighbours, and the strength to stay
    standing. Amen.

- id: malachy
  name: Malachy
  title: Saint
  feast: 11-02
  role: Bishop
  years: 1094–1148
  place: Ireland
  patronage: [Archdiocese of Armagh, Diocese of Down and Connor]
  aliases: [Malachy of Armagh, Máel Máedóc, Malachy O’More]
  bio: >-
    Malachy was born at Armagh, a teacher’s son, at a time when Irish church offices often passed
    down in powerful families and the sacraments were widely neglected. He restored the abbey of
    Bangor, and at thirty became bishop of Connor, going about on foot to revive confession,
    confirmation and Christian marriage. Named archbishop of Armagh, he faced years of armed
    opposition from the family that claimed the see. Once he had secured its freedom, he resigned
    and took the small diocese of Down.


    On his way to Rome he stayed at Clairvaux, and wished to remain as a monk. The pope sent him
    home as legate, but companions whom he left to be trained founded Mellifont, Ireland’s first
    Cistercian abbey, in 1142. On a second journey he fell ill at Clairvaux and died on All Souls’
    Day with his friend Saint Bernard beside him. Bernard wrote his life. The prophecies about the
    popes that bear his name are a sixteenth-century forgery. Ireland keeps his feast on November 3.
  prayer: >-
    Saint Malachy, you found the Church in Ireland weary and set about its renewal on foot. Pray for
    it again today, and obtain for us a faithful friend to help us in life and be with us at death.
    Amen.

- id: martin-de-porres
  name: Martin de Porres
  title: Saint
  feast: 11-03
  role: Religious
  years: 1579–1639
  place: Peru
  patronage:
    - social justice
    - racial harmony
    - people of mixed race
    - barbers
    - hairdressers
    - public health workers
  aliases: [Martín de Porres, Fray Escoba]
  celebrations: [martin_de_porres_religious]
  bio: >-
    Martin was born in Lima to a Spanish gentleman and a freed black woman from Panama, Ana
    Velázquez. For years his father would not acknowledge him. Apprenticed to a barber-surgeon, he
    learned to dress wounds and prepare medicines, and at fifteen he offered himself to the
    Dominicans as a servant. Nine years later, despite the barriers against men of his colour, he
    made his vows as a brother.


    He swept the priory, cut hair and ran the infirmary, treating noblemen and enslaved Africans
    with the same care. Reproved for putting a beggar covered in sores into his own bed, he answered
    that sheets could be washed more easily than unkindness. He fed scores of people daily, found
    dowries for poor girls and helped to found a home for orphans. He looked after stray dogs and
    cats, and is said to have persuaded the mice to move to the garden. Much of the night he spent
    in prayer. John XXIII canonised him in 1962.
  prayer: >-
    Saint Martin, with a broom and a basin you answered every insult by kindness. Pray for those who
    are slighted for their colour or their birth, and make us willing to do the humble job that is
    waiting. Amen.

- id: charles-borromeo
  name: Charles Borromeo
  title: Saint
  feast: 11-04
  role: Bishop
  years: 1538–1584
  place: Italy
  patronage: [bishops, seminarians, catechists]
  aliases: [Carlo Borromeo]
  celebrations: [charles_borromeo_bishop]
  bio: >-
    Charles Borromeo was made a cardinal at twenty-one because his uncle had become Pope Pius IV. He
    proved a tireless administrator, and did much to bring the Council of Trent to its conclusion
    and to produce its catechism. When his elder brother died, the family expected him to marry; he
    had himself ordained instead.


    Milan had had no resident archbishop for some eighty years when he went to live there. He
    founded seminaries, held synods, climbed to the remotest Alpine parishes and organised Sunday
    classes for tens of thousands of children. He preached constantly in spite of a speech
    impediment. His strictness made enemies, and a member of one order that he was reforming shot at
    him while he knelt at prayer.


    In the plague of 1576, when the governor had left the city, Charles stayed, fed the hungry at
    his own cost, cut up his hangings for clothing and took the sacraments to the dying. He died,
    worn out, at forty-six.
  prayer: >-
    Saint Charles, you were handed privilege and turned it into service. Pray for our bishops and
    for those preparing to be priests, that they may live what they teach and stay with their people
    in the worst of times. Amen.

- id: bernhard-lichtenberg
  name: Bernhard Lichtenberg
  title: Blessed
  feast: 11-05
  role: Priest and Martyr
  years: 1875–1943
  place: Germany
  aliases: [Bernard Lichtenberg]
  bio: >-
    Bernhard Lichtenberg, a Silesian, served for forty years in the parishes of Berlin and became
    provost of Saint Hedwig’s Cathedral. As early as 1935 he protested to the government about
    cruelty in a concentration camp. After the pogrom of November 1938 he is reported to have told
    his congregation that the synagogue burning outside was also a house of God, and from then on he
    prayed publicly every evening for the Jews and for prisoners. He also wrote to condemn the
    killing of disabled people.


    Denounced in 1941, he told his interrogators that the deported Jews were his neighbours and
    asked to go with them. He served two years in prison with a failing heart. At the end of the
    sentence the Gestapo sent him to Dachau, and he died on the way, at Hof. He was beatified in
    1996, and Yad Vashem has named him Righteous Among the Nations.
  prayer: >-
    Blessed Bernhard, evening after evening you named before God the people whom your city had cast
    out. Pray for the Jewish people, and keep us from looking away when our neighbours are
    threatened. Amen.

- id: leonard-of-noblac
  name: Leonard of Noblac
  title: Saint
  feast: 11-06
  role: Hermit
  years: 6th century
  place: France
  patronage: [prisoners, prisoners of war, women in labour, horses]
  aliases: [Leonard of Limoges, Leonhard]
  bio: >-
    Leonard is honoured as a hermit who lived in the forest near Limoges, where the town of
    Saint-Léonard-de-Noblat now stands. Nothing was written about him until the eleventh century,
    and that account is legend.


    It makes him a Frankish noble, a disciple of Saint Remigius, to whom King Clovis granted the
    right to free any prisoner whom he visited. He refused a bishopric and withdrew to the woods.
    When the queen went into labour there during a hunt, his prayers brought her safely through, and
    he was given land on which released captives could settle and earn an honest living.


    His fame spread rapidly during the Crusades. Freed prisoners, among them Prince Bohemond of
    Antioch, came to give thanks at his tomb, and many hung up their chains. Well over a hundred
    English churches were dedicated to him, and in Bavaria horses are still blessed on his day.
  prayer: >-
    Saint Leonard, so many have left their chains at your tomb. Pray for prisoners and hostages, and
    for those newly released, that they may find a home, honest work and someone who believes in
    them. Amen.

- id: willibrord
  name: Willibrord
  title: Saint
  feast: 11-07
  role: Bishop
  years: 658–739
  place: England, Netherlands and Luxembourg
  patronage: [Netherlands, Luxembourg, epilepsy]
  aliases: [Apostle of the Frisians, Clement of Utrecht]
  bio: >-
    A Northumbrian, Willibrord was brought up in Saint Wilfrid’s monastery at Ripon and then studied
    for twelve years in Ireland. In 690 he sailed with eleven companions to preach to the Frisians,
    in what is now the Netherlands. He sought the backing of both the Frankish ruler Pepin and the
    pope, and in 695 Sergius I ordained him archbishop. He built his cathedral at Utrecht and
    founded an abbey at Echternach in Luxembourg.


    A journey to Denmark bore little fruit, and on Heligoland he was nearly killed for baptising in
    a sacred spring. When Pepin died, the Frisian king Radbod destroyed most of his churches.
    Willibrord, by then about sixty, went back and started again, helped for three years by Saint
    Boniface. His own calendar survives, with a note in the margin recalling his crossing of the
    sea. Pilgrims still go to his tomb at Echternach in a dancing procession each Whit Tuesday.
  prayer: >-
    Saint Willibrord, you saw the work of twenty-five years pulled down and returned to build it
    again. Pray for the Low Countries, and give fresh heart to all who fear that their labour has
    been wasted. Amen.

- id: john-duns-scotus
  name: John Duns Scotus
  title: Blessed
  feast: 11-08
  role: Priest
  years: c. 1266–1308
  place: Scotland, England, France and Germany
  aliases: [Duns Scotus, Subtle Doctor]
  bio: >-
    John took his name from Duns in the Scottish Borders. He became a Franciscan, was ordained at
    Northampton in 1291, and lectured at Oxford and Paris. In 1303 he had to leave France for a time
    because he would not side with the king against the pope. He was teaching at Cologne when he
    died, in his early forties.


    The fineness of his reasoning earned him the title of Subtle Doctor. He held that love is at the
    root of all God’s works, that each individual thing has a uniqueness of its own, and that the
    Incarnation would have happened even without Adam’s sin. Against the common opinion of the
    schools he defended Mary’s Immaculate Conception, arguing that Christ redeemed her in the most
    perfect way, by preserving her from sin. The Church defined that doctrine in 1854. John Paul II
    confirmed his title of Blessed in 1993.
  prayer: >-
    Blessed John, you saw all creation made for Christ, and his mother as the masterpiece of his
    mercy. Pray for those who study and teach theology, that hard thinking may end in greater love.
    Amen.

- id: elizabeth-of-the-trinity
  name: Elizabeth of the Trinity
  title: Saint
  feast: 11-08
  role: Virgin
  years: 1880–1906
  place: France
  aliases: [Élisabeth Catez, Elizabeth of Dijon]
  bio: >-
    Élisabeth Catez, an army officer’s daughter, was a child of violent tempers who set herself to
    master them from the time of her first confession and Communion. She grew up in Dijon, won first
    prize for piano at the conservatoire, and enjoyed dances and holidays. Through it all she was
    aware of a presence within her. Her widowed mother made her wait until twenty-one before
    entering the Carmel that she could see from their house.


    In Saint Paul’s letters she found her calling, to be a praise of God’s glory. She wrote to her
    married sister and her friends that the Trinity dwells in every baptised soul, so that heaven
    can begin in the midst of any occupation. In 1904 she composed a prayer to the Trinity that has
    become famous. She died of Addison’s disease at twenty-six, after months of great pain, and was
    canonised in 2016.
  prayer: >-
    Father, Son and Holy Spirit, Saint Elizabeth found her heaven in your presence within her.
    Through her prayers quieten our restless minds, and help us to remember, wherever we are today,
    that you are at home in us. Amen.

- id: george-napper
  name: George Napper
  title: Blessed
  feast: 11-09
  role: Priest and Martyr
  years: 1550–1610
  place: England
  aliases: [George Napier]
  bio: >-
    George Napper was born at Holywell Manor in Oxford and was expelled from Corpus Christi College
    for being a Catholic. He later spent more than eight years in a London prison, and gained his
    freedom in 1589 by acknowledging the queen’s supremacy over the Church. He came to regret it. In
    his mid-forties he entered the English College at Douai, and in 1603 he returned as a priest to
    work quietly in his own county.


    Seven years later he was arrested at Kirtlington early one morning. The constable found his
    breviary and holy oils, but missed the pyx in which he was carrying the Blessed Sacrament.
    Friends obtained a reprieve, and he might only have been banished; but in Oxford Castle he
    reconciled a condemned criminal to the Church, and he refused the new oath of allegiance. He
    said Mass on the morning of November 9, 1610, and was executed that afternoon. He was beatified
    in 1929.
  prayer: >-
    Blessed George, you gave way once and were granted another chance to stand firm. Pray for us
    when we are ashamed of our compromises, and assure us that it is not too late to serve God well.
    Amen.

- id: leo-the-great
  name: Leo the Great
  title: Saint
  feast: 11-10
  role: Pope and Doctor
  years: c. 400–461
  place: Rome
  aliases: [Leo I, Pope Leo the Great]
  celebrations: [leo_i_the_great_pope]
  bio: >-
    Leo was a Roman deacon, away on a peace mission in Gaul, when he was elected pope in 440. The
    Western empire was falling apart. He understood his office as Peter’s continuing care for the
    whole Church, and exercised it with calm authority for twenty-one years.


    When a monk of Constantinople taught that Christ’s humanity was absorbed in his divinity, Leo
    set out in a letter that Jesus is one person in two complete natures. When it was read to the
    council that met at Chalcedon in 451, the bishops cried out that Peter had spoken through Leo.
    The next year he went to meet Attila near Mantua, and the Huns turned back. He could not stop
    the Vandals from plundering Rome in 455, but persuaded them to refrain from fire and slaughter.


    Nearly a hundred of his short, lucid sermons survive. They urge almsgiving, and tell Christians
    to remember their dignity, now that God has shared their nature.
  prayer: >-
    Saint Leo, you confessed Jesus as truly God and truly one of us, and went unarmed to meet the
    invader. Help us to live up to our baptism, and to face what frightens us with a steady mind.
    Amen.
