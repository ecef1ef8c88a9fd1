- id: mary
  name: Mary, Mother of God
  feast: 01-01
  role: Virgin and Mother of God
  years: 1st century BC–1st century AD
  place: Holy Land
  patronage: [the Church, mothers, United States]
  aliases: [Our Lady, Blessed Virgin Mary, Blessed Mother, Madonna, Theotokos, Mary of Nazareth]
  celebrations:
    - mary_mother_of_god
    - annunciation_of_the_lord
    - mary_mother_of_the_church
    - visitation_of_mary
    - immaculate_heart_of_mary
    - dedication_of_the_basilica_of_saint_mary_major
    - assumption_of_the_blessed_virgin_mary
    - queenship_of_the_blessed_virgin_mary
    - nativity_of_the_blessed_virgin_mary
    - most_holy_name_of_mary
    - our_lady_of_sorrows
    - our_lady_of_the_rosary
    - presentation_of_the_blessed_virgin_mary
    - immaculate_conception_of_the_blessed_virgin_mary
    - our_lady_of_loreto
  bio: >-
    Mary was a young Jewish woman of Nazareth, betrothed to Joseph, when the angel Gabriel told her
    that she would bear the Son of God by the Holy Spirit. She consented, and hurried into the hills
    to her kinswoman Elizabeth, where she sang the Magnificat. She gave birth at Bethlehem, fled
    with the child to Egypt and brought him up in Galilee. At Cana her word to him led to his first
    miracle. She stood by his cross, where he gave her to the beloved disciple as a mother, and she
    was praying with the apostles in the days before Pentecost.


    The Council of Ephesus in 431 upheld her title Mother of God, since her son is one person, both
    God and man. The Church also teaches that she remained always a virgin, that by Christ’s merits
    she was preserved from original sin from her conception, and that at the end of her earthly life
    she was taken body and soul into heaven. Catholics honour her above every other saint and ask
    her prayers, while adoring God alone.
  prayer: >-
    Mary, Mother of God, you carried him, fed him and stayed with him when he died. Be a mother to
    us also. Tell your Son what we lack, as you did at Cana, and help us to do whatever he asks.
    Amen.

- id: basil-the-great
  name: Basil the Great
  title: Saint
  feast: 01-02
  role: Bishop and Doctor
  years: c. 330–379
  place: Cappadocia (Turkey)
  patronage: [monks, hospital administrators]
  aliases: [Basil of Caesarea]
  celebrations: [basil_the_great_and_gregory_nazianzen_bishops]
  bio: >-
    Basil came home from the schools of Athens with a high opinion of himself, and it was his sister
    Macrina who turned him towards the Gospel. After baptism he toured the monasteries of Egypt and
    Syria, then settled with a few companions by the river Iris. He thought community safer than
    solitude, asking whose feet a hermit would wash. His answers to the monks’ questions still guide
    monastic life in the East.


    In a famine he sold his inheritance and served the hungry himself. Made Bishop of Caesarea in
    370, he built a hospital, guest house and refuge for the poor so large that people called it a
    new city. When the Arian emperor’s prefect threatened him with confiscation, exile and death, he
    replied that he owned only some worn clothes and a few books, and was at home anywhere on God’s
    earth. He wrote a lasting defence of the Holy Spirit’s divinity, and died, worn out, at about
    forty-nine.
  prayer: >-
    Saint Basil, you told the rich that their spare bread belonged to the hungry and their stored
    coats to the cold. Pray that the Holy Spirit, whose glory you defended, may open our cupboards
    and our hearts. Amen.

- id: gregory-nazianzen
  name: Gregory Nazianzen
  title: Saint
  feast: 01-02
  role: Bishop and Doctor
  years: c. 329–390
  place: Cappadocia (Turkey)
  aliases: [Gregory of Nazianzus, Gregory the Theologian]
  celebrations: [basil_the_great_and_gregory_nazianzen_bishops]
  bio: >-
    A poet who longed for quiet, Gregory was repeatedly pushed into office by people he loved. His
    father, the Bishop of Nazianzus, ordained him against his wishes, and he ran away for some
    months. Saint Basil, his closest friend since their student days in Athens, made him bishop of a
    dusty road junction called Sasima. He never took up the post, and the friendship was badly
    bruised.


    In 379 he agreed to serve the few Catholics left in Arian Constantinople. In a house chapel
    which he named the Anastasia, or Resurrection, he preached the five sermons on the Trinity that
    earned him the title of the Theologian. He was pelted with stones, but his congregation grew. As
    bishop of the capital he presided for a time over the council of 381, then resigned when his
    appointment was disputed. He spent his last years on the family estate, writing letters and
    thousands of lines of frank, prayerful verse.
  prayer: >-
    Father, Son and Holy Spirit, Gregory spent his finest words on you and gave up his throne for
    the sake of peace. Through his prayers, make us reverent when we speak of you and faithful to
    friends who have hurt us. Amen.

- id: genevieve
  name: Geneviève
  title: Saint
  feast: 01-03
  role: Virgin
  years: c. 422–c. 502
  place: France
  patronage: [Paris]
  aliases: [Genovefa, Geneviève of Paris]
  bio: >-
    According to her early biographer, Geneviève was a child at Nanterre when Saint Germanus of
    Auxerre, passing on his way to Britain, picked her out of the crowd and encouraged her to give
    her life to God. She was consecrated as a virgin in her teens and, after her parents died, lived
    with her godmother in Paris, where her fasts and prophecies at first made her enemies.


    When Attila’s army approached in 451, she gathered the women to pray in the baptistery and urged
    the men not to abandon the city. Some wanted to drown her, but the Huns turned towards Orléans.
    Later, when the Franks blockaded Paris, she led boats upriver and brought back grain for the
    starving. Kings Childeric and Clovis released prisoners at her request, and she had a church
    raised over the grave of Saint Denis. For centuries Parisians carried her relics through the
    streets in times of flood and plague.
  prayer: >-
    Saint Geneviève, you steadied a frightened city and fetched it bread. Pray for all who live
    under siege or wait for an army’s coming, and obtain for us a calm head when those around us
    panic. Amen.

- id: kuriakose-elias-chavara
  name: Kuriakose Elias Chavara
  title: Saint
  feast: 01-03
  role: Priest and Founder
  years: 1805–1871
  place: India
  aliases: [Cyriac Elias Chavara, Chavara Achan]
  bio: >-
    Born at Kainakary in the backwaters of Kerala, Kuriakose belonged to the ancient community that
    traces its faith to the apostle Thomas. He was ordained in 1829, and two years later helped two
    older priests to begin a religious house at Mannanam. From it grew the Carmelites of Mary
    Immaculate, whom he led from their first vows in 1855 until his death. With an Italian
    missionary he also founded a congregation of Carmelite sisters.


    He set up a printing press, opened a Sanskrit school that took pupils regardless of caste, and
    founded a home for the destitute and dying. As vicar general for the Syro-Malabar Catholics he
    pressed parishes to build a school beside each church, and held his people in communion with
    Rome when a bishop arrived without the Pope’s authority. His writings in Malayalam include poems
    and a much-loved letter of advice to families. He was canonised in 2014.
  prayer: >-
    Saint Kuriakose, you wanted a school beside every church and a place in it for every child. Pray
    for the Church in India, for children shut out of learning, and for peace within our families.
    Amen.

- id: elizabeth-ann-seton
  name: Elizabeth Ann Seton
  title: Saint
  feast: 01-04
  role: Widow and Foundress
  years: 1774–1821
  place: United States
  patronage: [Catholic schools, widows, seafarers]
  aliases: [Mother Seton, Elizabeth Bayley Seton]
  celebrations: [elizabeth_ann_seton_religious]
  bio: >-
    Elizabeth Bayley grew up a devout Episcopalian in New York, married the merchant William Seton
    at nineteen and had five children. His business failed, and then his lungs. They sailed to Italy
    for his health, were shut in a cold quarantine station at Livorno, and he died days after their
    release, in December 1803. The Filicchi family, who took her in, brought her to Mass, and she
    was drawn by their faith in the Blessed Sacrament.


    She became a Catholic in New York in 1805, losing friends and much of her means of support.
    Invited to Maryland to teach, she founded the Sisters of Charity of Saint Joseph at Emmitsburg
    in 1809 and opened a school that took poor girls free of charge. She raised her own children
    alongside the community and buried two of her daughters there. Tuberculosis killed her at
    forty-six. In 1975 she became the first person born in what is now the United States to be
    canonised.
  prayer: >-
    Saint Elizabeth Ann, you knew unpaid bills, a husband’s deathbed and the graves of your
    daughters. Pray for those who must begin again alone, and for all who teach, that they may find
    in the Eucharist the strength you found. Amen.

- id: angela-of-foligno
  name: Angela of Foligno
  title: Saint
  feast: 01-04
  role: Widow and Mystic
  years: 1248–1309
  place: Italy
  aliases: [Angela da Foligno]
  bio: >-
    Until her late thirties Angela was a well-off wife and mother in Umbria, fond of clothes and
    admiration. She carried a sin that she was too ashamed to confess. In about 1285, after praying
    to Saint Francis for help, she found a friar to whom she could tell everything. Within a few
    years her mother, husband and children had all died. She sold her property and joined the
    Franciscan Third Order.


    On a pilgrimage to Assisi she was so overwhelmed by God’s presence, and then by its withdrawal,
    that she cried aloud at the door of the basilica. An embarrassed friar, her relative, demanded
    an explanation and ended by writing down her whole story. This Memorial traces her path from
    fear of hell, through love of Christ crucified, to a knowledge of God in darkness beyond words.
    She nursed people with leprosy and guided a circle of disciples who called her mother. Pope
    Francis declared her a saint in 2013.
  prayer: >-
    Lord Jesus, you freed Angela from the sin she dared not name and drew her deep into your love.
    By her prayers, loosen our tongues in confession, and let no shame keep us away from you. Amen.

- id: john-neumann
  name: John Neumann
  title: Saint
  feast: 01-05
  role: Bishop
  years: 1811–1860
  place: Bohemia and United States
  patronage: [Catholic education]
  aliases: [John Nepomucene Neumann, Jan Neumann]
  celebrations: [john_nepomucene_neumann_bishop]
  bio: >-
    Bohemia had so many priests that John Neumann, his studies finished, could find no bishop to
    ordain him. He sailed for New York in 1836, landed with about a dollar, and was a priest within
    a month. For four years he walked between immigrant settlements near Niagara. Lonely and
    exhausted, he joined the Redemptorists, and served in Pittsburgh and Baltimore.


    In 1852 he was made Bishop of Philadelphia. Fashionable Catholics were disappointed by a very
    short man with an accent and worn boots, but he organised the parish schools into a diocesan
    system, built churches at a rate of nearly one a month, wrote catechisms and established the
    Forty Hours devotion throughout the diocese. He heard confessions in at least six languages, and
    learned Irish for the sake of those who had no other. He collapsed and died in the street while
    running errands, aged forty-eight, and was canonised in 1977.
  prayer: >-
    Saint John Neumann, you crossed an ocean to be of use and learned new languages to hear the
    sorrows of the poor. Pray for immigrants and their pastors, and keep us faithful to our last
    errand. Amen.

- id: andre-bessette
  name: André Bessette
  title: Saint
  feast: 01-06
  role: Religious
  years: 1845–1937
  place: Canada
  aliases: [Brother André, Frère André, Alfred Bessette]
  celebrations: [andre_bessette_religious]
  bio: >-
    Orphaned at twelve, sickly and barely able to write, Alfred Bessette tried farm work,
    shoemaking, baking and the mills of New England before his parish priest sent him to the
    Congregation of Holy Cross. They hesitated to keep him. As Brother André he was made porter of
    Notre-Dame College in Montreal, and liked to say that he had been shown the door and had stayed
    there forty years.


    He listened to the sick who called, prayed with them, and gave them oil from a lamp that burned
    before Saint Joseph’s statue. Many said that they were cured. He insisted, sometimes crossly,
    that he cured no one, and that they should thank God and Saint Joseph. With coins saved from
    cutting the pupils’ hair he helped to build a small chapel on Mount Royal in 1904. It grew into
    Saint Joseph’s Oratory, the largest church in Canada. When he died at ninety-one, about a
    million people came through the winter weather to pass his coffin.
  prayer: >-
    Saint André, you answered the door to everyone and sent them on to Joseph. Take our sick ones to
    him now, and ask that we may greet with patience the next person who interrupts us. Amen.

- id: raymond-of-penafort
  name: Raymond of Peñafort
  title: Saint
  feast: 01-07
  role: Priest
  years: c. 1175–1275
  place: Spain
  patronage: [canon lawyers, lawyers]
  aliases: [Raymond of Penyafort, Raymond of Pennafort, Ramon de Penyafort]
  celebrations: [raymond_of_penyafort_priest]
  bio: >-
    Raymond was a Catalan who taught law at Bologna and was well into his forties when he became a
    Dominican in Barcelona. For his fellow friars he wrote a handbook of cases to help confessors
    judge fairly. Pope Gregory IX called him to Rome as his own confessor and set him to sort the
    scattered rulings of popes and councils. The resulting five books of Decretals, issued in 1234,
    remained the backbone of the Church’s law until 1917.


    He declined the archbishopric of Tarragona. Elected Master of the Dominicans in 1238, he revised
    their constitutions and resigned after two years. In his long old age he promoted the study of
    Arabic and Hebrew among the friars, and is said to have asked Saint Thomas Aquinas to write the
    Summa contra Gentiles. A legend has him sailing from Majorca on his cloak when a king whom he
    had rebuked refused him a ship. He lived to be about a hundred.
  prayer: >-
    Saint Raymond, you put the Church’s laws in order so that sinners might be justly and gently
    heard. Pray for judges, lawyers and confessors, and for everyone who is waiting anxiously on
    their decision. Amen.

- id: lawrence-giustiniani
  name: Lawrence Giustiniani
  title: Saint
  feast: 01-08
  role: Bishop
  years: 1381–1456
  place: Italy
  aliases: [Lawrence Justinian, Lorenzo Giustiniani]
  bio: >-
    The Giustiniani were among the great families of Venice, and Lawrence’s widowed mother hoped to
    see him well married. At about nineteen he joined a community of canons on the island of San
    Giorgio in Alga, and was soon carrying a begging sack through the streets where he had grown up,
    calling at his own door with the rest. He became prior and then general, and shaped the
    congregation so thoroughly that he was regarded as its founder.


    Pope Eugene IV made him Bishop of Castello, the diocese of Venice, in 1433, and in 1451 he
    became the city’s first patriarch. He restored churches, formed new parishes and reformed the
    clergy. His household ate from earthenware, and his income went to the poor, usually as food and
    clothing. His books on the spiritual life return often to Christ as eternal Wisdom. When he was
    dying he refused a feather bed and asked to lie on straw.
  prayer: >-
    Eternal Wisdom, you won the heart of Lawrence amid all the riches of Venice. At his prayer, cure
    us of caring how we look to our neighbours, and make us content with plain things. Amen.

- id: adrian-of-canterbury
  name: Adrian of Canterbury
  title: Saint
  feast: 01-09
  role: Abbot
  years: c. 635–710
  place: North Africa and England
  aliases: [Hadrian of Canterbury]
  bio: >-
    An African by birth, at home in both Greek and Latin, Adrian was abbot of a monastery near
    Naples when Pope Vitalian asked him to be Archbishop of Canterbury. He declined and suggested a
    Greek monk, Theodore of Tarsus. The Pope agreed on condition that Adrian go too. They set out in
    668, and Adrian was held up in Gaul on suspicion of being the Byzantine emperor’s agent.


    Once in Kent he became abbot of the monastery of Saints Peter and Paul, later called Saint
    Augustine’s, and travelled the country as Theodore’s adviser. For nearly forty years he ran a
    school that taught Scripture, poetry, astronomy and the reckoning of the calendar. Saint Aldhelm
    studied under him, and Saint Bede reports that some of the pupils knew Latin and Greek as well
    as their mother tongue. Many became the bishops and abbots of the young English Church. He was
    buried in his monastery.
  prayer: >-
    Saint Adrian, you chose the second place and carried the learning of Africa and Italy to a cold,
    far island. Pray for teachers who work away from home, and make us glad to help another succeed.
    Amen.

- id: gregory-of-nyssa
  name: Gregory of Nyssa
  title: Saint
  feast: 01-10
  role: Bishop
  years: c. 335–c. 395
  place: Cappadocia (Turkey)
  aliases: [Gregory Nyssen]
  bio: >-
    The younger brother of Saint Basil and Saint Macrina, Gregory began as a teacher of rhetoric and
    seems to have married. Basil, needing allies, made him bishop of the small town of Nyssa in 372,
    and then complained of his lack of practical sense. Arian opponents accused him of mishandling
    funds and had him deposed. He returned two years later to a joyful welcome in the rain.


    After Basil’s death he came into his own. He was a leading voice at the Council of
    Constantinople in 381, and wrote deeply on the Trinity, the making of man and the resurrection.
    In his Life of Moses he taught that, because God is infinite, holiness is a growth that never
    ends. Almost alone in the ancient world, he condemned slavery outright, asking what price could
    be put on the image of God. He also left a tender account of his last conversations with Macrina
    as she lay dying.
  prayer: >-
    God without limit, you taught Gregory that whoever finds you longs for you the more. Keep us
    climbing, however old we are, and let us see your image in every person whom the world buys and
    sells. Amen.
