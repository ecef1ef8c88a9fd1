- id: our-lady-of-lourdes
  name: Our Lady of Lourdes
  feast: 02-11
  role: Title of the Blessed Virgin Mary
  years: "1858"
  place: France
  patronage: [the sick]
  aliases: [Notre-Dame de Lourdes, Virgin of Lourdes]
  celebrations: [our_lady_of_lourdes]
  bio: >-
    On February 11, 1858, Bernadette Soubirous, a poor and asthmatic girl of fourteen, was gathering
    firewood by the river Gave when she saw a young lady in white in a hollow of the rock of
    Massabielle. She saw her eighteen times between then and July. The lady asked for penance and
    prayer for sinners, and for a chapel and processions. She told Bernadette to drink and wash at a
    spring, which began to flow where the girl scraped the mud. On March 25 she gave her name in the
    local dialect: “I am the Immaculate Conception.”


    After an inquiry the Bishop of Tarbes judged the apparitions worthy of belief in 1862. Millions
    now come each year, and the sick have the first place in every procession. Some seventy cures
    have been recognised as miraculous after medical examination, and many more pilgrims speak of
    going home with peace to bear their illness. Saint John Paul II made this feast the World Day of
    the Sick.
  prayer: >-
    Our Lady of Lourdes, you smiled on a poor, sick child and showed her a spring in the mud. Bring
    our sick to your Son. Ask him to wash us from sin, and to give healing or the strength to
    endure. Amen.

- id: gregory-ii
  name: Gregory II
  title: Saint
  feast: 02-11
  role: Pope
  years: 669–731
  place: Rome
  aliases: [Pope Gregory II]
  bio: >-
    A Roman brought up in the papal household, Gregory served as treasurer and librarian, and as a
    deacon went with Pope Constantine to Constantinople, where his answers impressed the emperor. He
    was elected Pope in 715. He repaired the walls of Rome, turned his family home into a monastery,
    and had the abbey of Monte Cassino rebuilt after more than a century in ruins.


    In 719 he commissioned an English monk named Wynfrith to preach in Germany, giving him the name
    Boniface. He later consecrated him bishop and answered his many practical questions by letter.
    When the Emperor Leo III began his campaign against sacred images, Gregory told him that
    doctrine was no business of emperors. Imperial officials plotted against his life, yet he
    restrained the Italians from setting up a rival emperor. In 729 he went out to meet the Lombard
    king Liutprand, who was encamped before Rome, and persuaded him to withdraw.
  prayer: >-
    Saint Gregory, you sent Boniface to the forests of Germany and defended the images of Christ and
    his saints. Pray that we may resist what is wrong without rancour, and rebuild what others have
    left in ruins. Amen.

- id: benedict-of-aniane
  name: Benedict of Aniane
  title: Saint
  feast: 02-12
  role: Abbot
  years: c. 750–821
  place: France and Germany
  aliases: [Witiza]
  bio: >-
    Witiza, son of a Gothic count in southern France, served at the courts of Pepin and Charlemagne.
    On campaign in Italy he nearly drowned trying to rescue his brother, and soon afterwards he
    became a monk near Dijon under the name Benedict. At first he thought the Rule of Saint Benedict
    fit only for beginners, and half starved himself. Experience, and the loss of disciples who
    could not bear his severity, taught him its wisdom.


    The monastery that he founded on his family’s land at Aniane grew to some three hundred monks.
    Louis the Pious built him an abbey near the palace at Aachen and gave him oversight of the
    monasteries of the empire, and at councils there in 816 and 817 the Rule was made their common
    standard. He gathered the older monastic rules into one collection to show their agreement with
    it. That western monks came to be Benedictines is in large part his doing.
  prayer: >-
    Saint Benedict of Aniane, you learned by your own mistakes the worth of a moderate rule. Obtain
    for us a steady pattern of prayer, work and rest, and keep us from laying on others more than
    they can carry. Amen.

- id: meletius-of-antioch
  name: Meletius of Antioch
  title: Saint
  feast: 02-12
  role: Bishop
  years: died 381
  place: Antioch (Turkey)
  aliases: [Meletios]
  bio: >-
    The Church of Antioch was bitterly divided over the divinity of Christ when Meletius, a mild man
    from Melitene in Armenia, was made its bishop in 360. The Arians supposed that he was theirs.
    Within weeks he preached before the emperor in a way that showed otherwise, and was sent into
    the first of three exiles.


    His people were so attached to him that they named their children after him and had his likeness
    engraved on their rings. Yet a stricter Catholic party distrusted anyone whom Arians had helped
    to elect, and chose a rival, whom Rome and Alexandria recognised. Meletius, supported by Saint
    Basil, bore the misunderstanding patiently and is said to have offered to share the care of the
    flock. He baptised the young John Chrysostom and ordained him deacon. In 381 he was chosen to
    preside at the Council of Constantinople, and died while it was in session. Saint Gregory of
    Nyssa preached at his funeral.
  prayer: >-
    Saint Meletius, you were banished by your opponents and doubted by those who shared your faith,
    and you stayed gentle. Pray for divided parishes and divided Churches, and make us slow to
    suspect a fellow Christian. Amen.

- id: jordan-of-saxony
  name: Jordan of Saxony
  title: Blessed
  feast: 02-13
  role: Priest
  years: c. 1190–1237
  place: Germany, France and Italy
  patronage: [Dominican vocations]
  aliases: [Jordanus de Saxonia]
  bio: >-
    Jordan was a German scholar at Paris when he met Saint Dominic and made his confession to him.
    He took the habit on Ash Wednesday 1220, together with his dearest friend, Henry. Only two years
    later he was elected to succeed Dominic as Master of the Order of Preachers.


    He spent fifteen years on the road, preaching Lent at Paris and Bologna in turn and going as far
    as Oxford. He was cheerful, quick-witted and so persuasive with students that priories had
    habits made in advance of his visits. He is said to have drawn a thousand to the order, Saint
    Albert the Great among them. He wrote the first account of its beginnings, and established the
    singing of the Salve Regina after Compline. His affectionate letters to Blessed Diana d’Andalò
    and her nuns keep warning them against too much penance. He drowned in a shipwreck off the
    Syrian coast, returning from a visit to the friars in the Holy Land.
  prayer: >-
    Blessed Jordan, students heard you and wanted to give their lives to God. Pray for those who are
    weighing a vocation, send them good friends for the road, and let our own faith be a happy one.
    Amen.

- id: cyril-and-methodius
  name: Cyril and Methodius
  title: Saints
  feast: 02-14
  role: Monk and Bishop
  years: c. 827–869 and c. 815–885
  place: Greece and Moravia
  patronage: [Europe, Slavic peoples]
  aliases: [Apostles of the Slavs, Constantine the Philosopher]
  celebrations:
    - cyril_constantine_the_philosopher_monk_and_methodius_michael_of_thessaloniki_bishop
  bio: >-
    These brothers grew up in Thessalonica, where they heard Slavonic spoken around them. Methodius
    governed a province before becoming a monk, and Constantine taught philosophy in the capital.
    When the Prince of Moravia asked for teachers who could use his people’s language, the Byzantine
    emperor sent them, in 863. Constantine devised an alphabet, and they translated the Gospels and
    the liturgy.


    Frankish clergy objected that God could be worshipped only in Hebrew, Greek or Latin. The
    brothers took their case to Rome, where Pope Adrian II approved the Slavonic books. Constantine
    died there in 869, having become a monk with the name Cyril. Methodius returned as archbishop,
    was imprisoned for over two years by neighbouring bishops, and lived to translate nearly the
    whole Bible. After his death their disciples were expelled and carried the work to Bulgaria,
    from where it spread through the Slav world. Saint John Paul II named them patrons of Europe in
    1980.
  prayer: >-
    Saints Cyril and Methodius, you made an alphabet so that a people could hear God in their mother
    tongue. Pray for translators, for the nations of Europe, and for the day when East and West will
    share one chalice. Amen.

- id: valentine
  name: Valentine
  title: Saint
  feast: 02-14
  role: Martyr
  years: died c. 270
  place: Italy
  patronage: [love, engaged couples, happy marriages, epilepsy, beekeepers]
  aliases: [Valentinus, Valentine of Rome, Valentine of Terni]
  bio: >-
    A martyr named Valentine was buried beside the Flaminian Way outside Rome, and a church was
    built there in the fourth century. Early lists also give, on the same day, a Valentine who was
    Bishop of Terni, further along the same road. They may well be one man.


    The legends are late. In one he is a Roman priest who restores the sight of his guard’s
    daughter, baptises the household and is beheaded under the Emperor Claudius II. In the other he
    is a bishop, called to Rome to heal a scholar’s disabled son, and killed for the conversions
    that follow. The tale that he secretly married soldiers to their sweethearts is more recent
    still.


    His link with lovers appears first in the time of Chaucer, who wrote that the birds choose their
    mates on Saint Valentine’s day. Although his feast left the General Calendar in 1969, he remains
    in the Roman Martyrology, and engaged couples go to Terni to be blessed.
  prayer: >-
    Saint Valentine, you loved Christ enough to die for him. Pray for those who are courting, those
    long married and those who are alone today, that our love may be honest and may last when it
    begins to cost. Amen.

- id: claude-la-colombiere
  name: Claude La Colombière
  title: Saint
  feast: 02-15
  role: Priest
  years: 1641–1682
  place: France and England
  aliases: [Claude de la Colombière]
  bio: >-
    Claude admitted that he had entered the Jesuits with a horror of the life, but he became one of
    their most polished preachers, and made a private vow to keep every rule. In 1675 he was sent as
    superior to the small town of Paray-le-Monial. There a Visitation nun, Saint Margaret Mary
    Alacoque, was being told that her visions of the Sacred Heart were delusions. He listened,
    assured her that they came from God, and consecrated himself to the Heart of Jesus.


    The next year he went to London as preacher to the Duchess of York. He lived in Saint James’s
    Palace without a fire and quietly reconciled many to the Church. In 1678 he was falsely accused
    during the panic of the Popish Plot, and some weeks in prison ruined his lungs. Banished to
    France, he died at Paray aged forty-one. His retreat notes, published afterwards, first made the
    message of the Sacred Heart widely known. He was canonised in 1992.
  prayer: >-
    Saint Claude, you believed a frightened nun when others would not, and staked everything on the
    mercy of Christ’s Heart. Obtain for us wise guides, and a confidence in him that outlasts our
    health and our good name. Amen.

- id: joseph-allamano
  name: Joseph Allamano
  title: Saint
  feast: 02-16
  role: Priest and Founder
  years: 1851–1926
  place: Italy
  aliases: [Giuseppe Allamano]
  bio: >-
    A nephew of Saint Joseph Cafasso and a pupil of Saint John Bosco, Joseph Allamano wanted to be a
    missionary, but his health was too poor. At twenty-nine he was made rector of the Consolata,
    Turin’s shrine of Our Lady of Consolation, and he held the post for forty-six years. He restored
    the run-down building, trained young priests, heard confessions and encouraged Catholic
    newspapers and workers’ associations.


    It troubled him that Turin had so many clergy while whole peoples had none. After recovering
    from a grave illness he founded the Consolata Missionaries in 1901, and the first four left for
    Kenya the next year. A congregation of sisters followed in 1910. He formed them by Sunday talks
    and by reading the diaries that they sent home, telling them to be saints first and missionaries
    afterwards, and that good should be done well and without noise. He was canonised in 2024, after
    the healing of a Yanomami man mauled by a jaguar in Brazil.
  prayer: >-
    Saint Joseph Allamano, from one church in Turin you sent Our Lady’s consolation to distant
    peoples. Pray for your missionaries, and help us to do today’s good carefully and without
    drawing attention to it. Amen.

- id: seven-holy-founders
  name: Seven Holy Founders of the Servite Order
  feast: 02-17
  role: Religious
  years: 13th century
  place: Italy
  aliases: [Servites, Servants of Mary, Alexis Falconieri, Bonfilius]
  celebrations: [seven_holy_founders_of_the_servite_order]
  bio: >-
    In about 1233, when Florence was rich and torn by feuds, seven of its merchants who belonged to
    a confraternity of Our Lady decided to leave their business. Some were married or widowed, and
    they first provided for their families. They lived together in poverty outside the walls and
    then, to escape a stream of visitors, climbed to the solitude of Monte Senario. Tradition names
    them as Bonfilius, Bonajunta, Manettus, Amadeus, Hugh, Sostene and Alexis.


    Others asked to join them. Encouraged by Saint Peter of Verona, they took the Rule of Saint
    Augustine, a black habit and the name Servants of Mary. Their order became known for its
    devotion to Our Lady in her sorrows, and received final approval in 1304. Only Alexis, who had
    remained a lay brother and begged for the community, lived to see it. The seven share one tomb,
    and in 1888 Pope Leo XIII canonised them together.
  prayer: >-
    Holy Founders, in a quarrelling city you seven were of one heart. Pray that our friendships may
    bring us nearer to God, and that we may stand with Mary beside those who are on the cross today.
    Amen.

- id: fra-angelico
  name: Fra Angelico
  title: Blessed
  feast: 02-18
  role: Priest
  years: c. 1395–1455
  place: Italy
  patronage: [artists, painters]
  aliases: [John of Fiesole, Giovanni da Fiesole, Beato Angelico, Guido di Pietro]
  bio: >-
    Guido di Pietro was already a trained painter when he joined the reformed Dominicans at Fiesole
    and became Brother John. Painting was his way of preaching. When the friars took over San Marco
    in Florence, he and his assistants frescoed the cloister, the corridors and each small cell with
    a scene from the life of Christ, spare and full of light, for one man to pray before. His
    Annunciation still meets the visitor at the head of the stairs.


    He served his community as bursar and prior, and his fees went to the common purse. Popes called
    him to Rome, where he decorated the chapel of Nicholas V with the stories of Saints Stephen and
    Lawrence. Vasari, writing a century later, reports that he prayed before taking up his brush and
    wept when he painted the Crucifixion. He died in Rome and is buried in Santa Maria sopra
    Minerva. Saint John Paul II beatified him in 1982 and later named him patron of artists.
  prayer: >-
    Blessed Angelico, you gave your best work to the wall of a brother’s cell. Pray for all who
    paint, carve and design, and ask that our eyes may be made clean enough to see the beauty of
    Christ. Amen.

- id: conrad-of-piacenza
  name: Conrad of Piacenza
  title: Saint
  feast: 02-19
  role: Hermit
  years: c. 1290–1351
  place: Italy
  patronage: [hernia sufferers, Noto]
  aliases: [Corrado Confalonieri]
  bio: >-
    Out hunting one day, Conrad, a nobleman of Piacenza, ordered his servants to set light to some
    brushwood to drive out the game. The wind carried the fire through fields and woods, and he
    slipped home and said nothing. A poor man found near the spot was arrested and condemned to
    death. As the prisoner was being led to execution, Conrad came forward and confessed.


    Paying for the damage took everything that he owned. He and his wife came to see their ruin as a
    call from God. She entered the Poor Clares, and he joined some hermits of the Franciscan Third
    Order. When his reputation began to draw visitors he moved away, to Rome and finally to Noto in
    Sicily, where he served the sick and then lived in a cave in the hills. People came to him for
    bread in time of famine, and many cures were credited to his prayers. He is said to have died on
    his knees. He was never formally canonised, and is called a saint by long custom.
  prayer: >-
    Saint Conrad, you spoke up before another man could die for your fault. Get us the courage to
    say that we are to blame, and to repair the harm we have done, whatever it costs. Amen.

- id: francisco-and-jacinta-marto
  name: Francisco and Jacinta Marto
  title: Saints
  feast: 02-20
  role: Children of Fatima
  years: 1908–1919 and 1910–1920
  place: Portugal
  aliases: [Francisco Marto, Jacinta Marto, Little Shepherds of Fatima]
  bio: >-
    Francisco was eight and his sister Jacinta seven when, minding sheep with their cousin Lúcia on
    May 13, 1917, they first saw Our Lady at the Cova da Iria near Fatima. She asked them to pray
    the Rosary daily for peace and to make sacrifices for sinners. They were mocked and endlessly
    questioned. In August the district administrator locked them up and threatened to have them
    boiled in oil, but they would not change their story.


    Francisco, a placid boy who liked birds and his flute, took to spending hours near the
    tabernacle, wanting to console the hidden Jesus. Jacinta, who had loved dancing and was inclined
    to sulk, gave her lunch to poorer children and prayed constantly for sinners and the Pope. Both
    caught influenza in the epidemic of 1918. He died at home the next April, and she in a Lisbon
    hospital in February 1920, far from her family. In 2017 they became the youngest children, other
    than martyrs, to be canonised.
  prayer: >-
    Saints Francisco and Jacinta, you took Our Lady at her word. Pray for children who are ill or
    alone in hospital, and help us to say our Rosary for peace and to keep Jesus company. Amen.
