- id: damasus-i
  name: Damasus I
  title: Saint
  feast: 12-11
  role: Pope
  years: c. 305–384
  place: Rome
  patronage: [archaeologists]
  aliases: [Pope Damasus]
  celebrations: [damasus_i_pope]
  bio: >-
    Damasus was a deacon of Rome, where his father had also served among the clergy. His election in
    366 was contested, and fighting between his supporters and those of a rival left many dead, a
    scandal that shadowed him for years.


    He proved a capable pope. He upheld the faith of Nicaea and the divinity of the Holy Spirit, and
    taught that Rome’s authority rested on Christ’s words to Peter. In his time Latin was becoming
    established as the language of the Roman liturgy, and he asked his secretary, Saint Jerome, to
    revise the Latin Gospels, the beginning of the Vulgate.


    He loved the martyrs. He searched out their neglected graves in the catacombs, made stairways
    for pilgrims, and composed verses that were cut in marble in beautiful lettering. In the crypt
    of the popes he wrote that he would have liked to lie there, but feared to disturb the ashes of
    the saints.
  prayer: >-
    Saint Damasus, you would not let the martyrs’ names be lost. Make us grateful to those who
    believed before us, careful of what they left, and eager to hear the Gospel in words that we
    understand. Amen.

- id: our-lady-of-guadalupe
  name: Our Lady of Guadalupe
  feast: 12-12
  role: Title of the Blessed Virgin Mary
  years: 1531
  place: Mexico
  patronage: [the Americas, Mexico, unborn children]
  aliases: [Virgin of Guadalupe, Nuestra Señora de Guadalupe, La Morenita, La Guadalupana]
  celebrations: [our_lady_of_guadalupe]
  bio: >-
    In December 1531, ten years after the fall of the Aztec capital, Mary appeared on Tepeyac hill
    to a native Christian, Juan Diego. As the traditional account tells it, she spoke in his own
    Nahuatl, called herself the mother of the true God, and asked for a house where she could hear
    the weeping of all the people of the land. When he was anxious, she asked whether she, his
    mother, was not there with him.


    The bishop wanted a sign. On December 12 she sent Juan Diego to gather flowers on the wintry
    hilltop, and as they fell from his cloak her image was seen on the cloth. It shows a
    dark-skinned young woman clothed with the sun, her hands joined, wearing the sash of an
    expectant mother. A conquered people recognised her as their own, and great numbers sought
    baptism.


    The cloak hangs in her basilica in Mexico City, visited by millions each year. She is honoured
    as patroness of all the Americas.
  prayer: >-
    Our Lady of Guadalupe, you came to a grieving people with their own face and speech. Gather into
    your mantle the poor, the migrant and the child in the womb, and when we are afraid, tell us
    again that you are here. Amen.

- id: finnian-of-clonard
  name: Finnian of Clonard
  title: Saint
  feast: 12-12
  role: Abbot
  years: c. 470–549
  place: Ireland
  patronage: [Diocese of Meath]
  aliases: [Finian, Fionnán]
  bio: >-
    Finnian was born in Leinster, by tradition at Myshall in County Carlow. The lives written long
    afterwards say that he spent years in Wales, learning from Saint Cadoc and Saint Gildas a
    monastic life that joined austerity to study. He returned to found several churches, and in
    about 520 settled at Clonard on the Boyne.


    His teaching of Scripture drew students from the whole country, three thousand of them according
    to the old accounts, and he is called the tutor of the saints of Ireland. Columba of Iona,
    Ciarán of Clonmacnoise and Brendan are counted among his pupils, and each is said to have left
    with a bell, a staff or a Gospel book for a foundation of his own. He slept on the ground and
    lived on bread and herbs. He died in the great plague of the middle of the sixth century.
  prayer: >-
    Saint Finnian, your pupils became more famous than their master. Pray for all who teach the
    Scriptures, and ask God to reward the people who first opened them to us. Amen.

- id: lucy
  name: Lucy
  title: Saint
  feast: 12-13
  role: Virgin and Martyr
  years: died 304
  place: Sicily
  patronage: [blind people, eye problems, eyesight, Syracuse]
  aliases: [Lucia, Lucy of Syracuse, Santa Lucia]
  celebrations: [lucy_of_syracuse_virgin]
  bio: >-
    Lucy was martyred at Syracuse in the persecution of Diocletian. An inscription in the catacombs
    there shows that her feast was being kept about a century later, and she is named in the Roman
    Canon.


    The legend of her death tells that she took her sick mother to the tomb of Saint Agatha, and
    after the cure obtained leave to remain unmarried and give her dowry to the poor. Her
    disappointed suitor denounced her. Sentenced to a brothel, she answered that the body is not
    defiled unless the mind consents; a team of oxen could not drag her there, and she was killed
    with a sword. Still later stories about the loss of her eyes explain why painters show them on a
    dish.


    Her name comes from the Latin for light, and her feast once fell on the shortest day of the
    year. In Sweden girls crowned with candles bring in the morning in her honour.
  prayer: >-
    Saint Lucy, your feast shines in the darkest weeks of the year. Pray for those who are blind or
    whose sight is failing, and for all who care for them, and keep the eyes of our faith fixed on
    Christ. Amen.

- id: odilia-of-alsace
  name: Odilia of Alsace
  title: Saint
  feast: 12-13
  role: Abbess
  years: c. 660–c. 720
  place: France
  patronage: [Alsace, eyesight, eye problems, blind people]
  aliases: [Odile, Ottilia, Ottilie]
  bio: >-
    Odilia was the daughter of Adalric, duke of Alsace, and the first abbess of a convent in his
    stronghold of Hohenburg, high in the Vosges. She is also credited with a second house and a
    hospice at the foot of the mountain, for the poor and sick who could not manage the climb.


    A life written in the tenth century adds the legend by which she is known. She was born blind,
    and her father wanted her killed; her mother had her taken secretly to a distant convent. When
    she was baptised, at about twelve, she received her sight. Her brother brought her home, and the
    duke in his fury struck him dead; then, overcome with remorse, he slowly softened and gave her
    the castle. After his death she wept and prayed for his soul. Pilgrims to Mont Sainte-Odile
    still bathe their eyes at her spring, and the Blessed Sacrament is adored there day and night.
  prayer: >-
    Saint Odilia, remembered as the child whom a father did not want, pray that every baby born with
    a disability may be cherished. Ask healing for our eyes, and the grace to forgive those who
    failed to love us. Amen.

- id: john-of-the-cross
  name: John of the Cross
  title: Saint
  feast: 12-14
  role: Priest and Doctor
  years: 1542–1591
  place: Spain
  patronage: [mystics, contemplatives, Spanish poets]
  aliases: [Juan de la Cruz, Juan de Yepes]
  celebrations: [john_of_the_cross_priest]
  bio: >-
    Juan de Yepes grew up hungry, the son of a widowed weaver, and worked as a hospital orderly
    while he studied. He became a Carmelite, and was thinking of leaving for the Carthusians when
    Teresa of Ávila won him for her reform. In 1568 he began its first house of friars in a
    tumbledown building at Duruelo.


    In 1577 friars opposed to the reform seized him and kept him for nine months in a dark closet in
    Toledo, with regular floggings. There he composed some of the finest poetry in Spanish, the song
    of a bride searching for her beloved. He escaped by night down a rope of knotted blankets.


    His books, among them The Ascent of Mount Carmel, The Dark Night and The Spiritual Canticle,
    explain his poems. They teach that God frees the soul for union with himself through times when
    it can feel and understand nothing. Set aside and slandered at the end by some of his own
    brethren, he died at Úbeda.
  prayer: >-
    Saint John of the Cross, in a cell without light you sang of the Beloved. Stay near us when God
    seems hidden, help us to let go of what is less than he is, and teach us to bring love where we
    find none. Amen.

- id: virginia-centurione-bracelli
  name: Virginia Centurione Bracelli
  title: Saint
  feast: 12-15
  role: Widow and Foundress
  years: 1587–1651
  place: Italy
  aliases: [Virginia Bracelli]
  bio: >-
    Virginia, whose father became doge of Genoa, wanted to be a nun but was married at fifteen to
    Gaspare Bracelli, a gambler whose way of life soon destroyed his health. She nursed him to a
    peaceful death, and at twenty was a widow with two daughters. She refused a second match,
    brought up her girls and gave much of her wealth to the poor.


    When war and famine filled Genoa with refugees, she found an abandoned girl in the street one
    winter night and took her in. Soon her house was full. She rented an empty convent called Monte
    Calvario, and within a few years was sheltering three hundred, teaching them the faith and a
    trade and begging for them in the streets. Two congregations of sisters descend from her
    helpers. In later life, dropped by many of her wealthy supporters, she went on reconciling the
    city’s feuding parties. She was canonised in 2003.
  prayer: >-
    Saint Virginia, you heard one girl crying in the street and opened your door. Pray for young
    people with nowhere safe to sleep, and give us the courage to begin with the one in front of us.
    Amen.

- id: adelaide
  name: Adelaide
  title: Saint
  feast: 12-16
  role: Empress
  years: 931–999
  place: Burgundy, Italy and Germany
  patronage: [widows, second marriages, step-parents, in-law problems]
  aliases: [Adelheid, Adelaide of Italy, Adelaide of Burgundy]
  bio: >-
    A princess of Burgundy, Adelaide was married at sixteen to Lothair, king of Italy, and widowed
    three years later. His successor Berengar imprisoned her by Lake Garda when she refused to marry
    his son. She escaped with the help of a priest, and in 951 married Otto the Great of Germany.
    They were crowned emperor and empress in Rome in 962.


    After Otto’s death she was estranged from her son, who thought her almsgiving extravagant, and
    was at odds with his Greek wife Theophano. Twice she left the court. Saint Majolus of Cluny
    reconciled mother and son, and at sixty she returned to govern for her young grandson, taking no
    revenge on anyone. She supported the reform of Cluny, founded and restored monasteries, and in
    her last year travelled to Burgundy to make peace among its nobles. She died at her abbey of
    Selz in Alsace.
  prayer: >-
    Saint Adelaide, you knew bereavement, a second marriage and coldness within your own family.
    Pray for parents estranged from their children, and help us to be generous to the relatives whom
    we find hardest. Amen.

- id: john-of-matha
  name: John of Matha
  title: Saint
  feast: 12-17
  role: Priest and Founder
  years: c. 1160–1213
  place: France and Rome
  patronage: [Trinitarians]
  aliases: [Jean de Matha, Juan de Mata]
  bio: >-
    John was born at Faucon in Provence and became a master of theology in Paris. An early account
    says that at his first Mass, in 1193, he saw Christ holding by the hand two chained captives,
    one white and one black. In that age of crusades and piracy, thousands of Christians and Muslims
    were held as slaves on either side of the Mediterranean.


    He joined some hermits at Cerfroid, among whom tradition names Saint Felix of Valois, and
    founded the Order of the Most Holy Trinity for the ransom of captives. Innocent III approved its
    rule in 1198. A third of all income was to be set aside for buying or exchanging prisoners, and
    the friars, who wore a red and blue cross, were to ride only donkeys. They also ran hospices for
    the sick and for travellers. John spent his last years in Rome. The Trinitarians still work for
    prisoners and persecuted Christians.
  prayer: >-
    Most Holy Trinity, you showed Saint John of Matha your Son between two captives. At his prayer
    set free those who are held for their faith or for gain, and make us ready to pay something for
    another’s liberty. Amen.

- id: winnibald
  name: Winnibald
  title: Saint
  feast: 12-18
  role: Abbot
  years: c. 702–761
  place: England and Germany
  aliases: [Winebald, Wunibald, Wynnebald, Winnebald]
  bio: >-
    Winnibald belonged to a remarkable family of Wessex: Saint Willibald was his brother, Saint
    Walburga his sister and Saint Boniface a kinsman. As a young man he set out on pilgrimage with
    his father and brother. The father died at Lucca, and both sons caught fever in Rome. Willibald
    went on to the Holy Land, while Winnibald, whose health never fully recovered, stayed to study
    and live as a monk.


    Boniface, visiting Rome, recruited him for Germany. He was ordained, had the care of seven
    churches in Thuringia, and preached in Bavaria. In 752 he and his brother founded a monastery at
    Heidenheim, clearing the ground themselves, and he ruled it according to the Rule of Saint
    Benedict. Neighbours who resented his teaching on marriage threatened his life. In his last
    years, too lame to reach the church, he said Mass in his cell. A nun of his kindred, Hugeburc,
    wrote his life.
  prayer: >-
    Saint Winnibald, you served God far from home in a body that was never strong. Pray for those
    who live with long illness, and for brothers and sisters, that they may encourage one another in
    the faith. Amen.

- id: urban-v
  name: Urban V
  title: Blessed
  feast: 12-19
  role: Pope
  years: c. 1310–1370
  place: France and Rome
  aliases: [Guillaume de Grimoard]
  bio: >-
    Guillaume de Grimoard was a Benedictine, a teacher of canon law and abbot of Saint-Victor in
    Marseille. He was not a cardinal, and was away on a mission in Italy, when he was elected pope
    at Avignon in 1362. He kept his monk’s habit and timetable, cut down the luxury of the court and
    acted against the holding of multiple benefices. He supported hundreds of poor students, saying
    that learning would do them good whatever work they took up, and approved new universities at
    Kraków and Vienna.


    In 1367, over the protests of his cardinals, he took the papacy back to Rome after an absence of
    some sixty years. He repaired its ruined basilicas and received the Byzantine emperor. But
    unrest in Italy and the hope of making peace between France and England drew him back to
    Avignon, despite the warning of Saint Bridget. He died within three months, with the doors open
    so that anyone might come in.
  prayer: >-
    Blessed Urban, you remained a monk on the papal throne and knew the sorrow of a task left
    unfinished. Pray for students who are short of money, and ask God to complete what we have only
    been able to begin. Amen.

- id: dominic-of-silos
  name: Dominic of Silos
  title: Saint
  feast: 12-20
  role: Abbot
  years: c. 1000–1073
  place: Spain
  patronage: [prisoners, expectant mothers, shepherds]
  aliases: [Domingo de Silos]
  bio: >-
    Dominic kept his father’s sheep at Cañas in La Rioja before becoming a priest and a Benedictine
    at San Millán de la Cogolla. As prior he refused to hand over the monastery’s goods to the king
    of Navarre, and was driven into exile. Ferdinand I of Castile welcomed him and in 1041 gave him
    the decayed abbey of Silos, which had only a handful of monks.


    In thirty-two years he restored its worship, its buildings and its almsgiving, and made it
    famous for the copying of books. He worked to free Christians held captive in Muslim Spain, and
    after his death many former prisoners hung their chains at his tomb. Tradition says that Blessed
    Jane of Aza prayed there for a child, and named her son, the founder of the Order of Preachers,
    after him. Monks still sing the office at Silos beside its Romanesque cloister.
  prayer: >-
    Saint Dominic of Silos, you were banished for saying no to a king, and made a ruin flourish.
    Pray for those who have lost their place through honesty, for captives, and for women hoping for
    a child. Amen.
