- id: stanislaw-of-krakow
  name: Stanisław of Kraków
  title: Saint
  feast: 04-11
  role: Bishop and Martyr
  years: c. 1030–1079
  place: Poland
  patronage: [Poland, Kraków]
  aliases: [Stanislaus, Stanislas, Stanislaw of Szczepanow]
  celebrations: [stanislaus_of_szczepanow_bishop]
  bio: >-
    Born at Szczepanów, Stanisław became Bishop of Kraków in 1072, and was remembered as a preacher
    and a friend of the poor. His king, Bolesław the Bold, was a brilliant soldier and a violent
    man. The cause of their quarrel is not entirely clear. The earliest chronicle, written for the
    royal house, calls the bishop a traitor while condemning what was done to him. Polish tradition
    holds that he rebuked the king for his cruelty to his subjects and his immoral life, and at last
    excommunicated him.


    In April 1079 he was put to death. According to the traditional account, the king’s men dared
    not touch him, and Bolesław himself cut him down as he said Mass in the church at Skałka. The
    king soon lost his throne and died in exile. Stanisław was canonised at Assisi in 1253, and
    Poland’s kings were later crowned beside his tomb in Wawel Cathedral. Saint John Paul II, his
    successor in that see, held him up as a defender of the moral order against the state.
  prayer: >-
    Saint Stanisław, you told a king that he too stood under the law of God. Pray for Poland, for
    all who must correct the powerful, and for us when we are the ones who need to be told. Amen.

- id: gemma-galgani
  name: Gemma Galgani
  title: Saint
  feast: 04-11
  role: Virgin and Mystic
  years: 1878–1903
  place: Italy
  patronage: [pharmacists, students, back pain]
  aliases: [Gemma of Lucca]
  bio: >-
    Gemma was a pharmacist’s daughter in Lucca. Her mother died when she was eight, then her
    favourite brother, and then her father, leaving the children so poor that creditors searched her
    pockets. At twenty she was paralysed by a disease of the spine and was thought to be dying, but
    recovered suddenly after a novena. She longed to be a Passionist nun, and no convent would take
    her.


    From June 1899 the wounds of Christ appeared on her body each week from Thursday evening until
    Friday. She spoke with Jesus, Mary and her guardian angel as simply as with her family, and
    pleaded stubbornly for particular sinners. Some, including her own confessor at times, doubted
    these experiences, and she accepted their tests obediently. The Giannini family took her into
    their large household, where she mended socks and looked after anyone who was ill. She died of
    tuberculosis on Holy Saturday, aged twenty-five, and was canonised in 1940.
  prayer: >-
    Saint Gemma, you lost your parents, your health and the convent you hoped for, and still talked
    to Jesus as your dearest friend. Pray for those in constant pain, and plead for sinners as
    stubbornly as you did on earth. Amen.

- id: giuseppe-moscati
  name: Giuseppe Moscati
  title: Saint
  feast: 04-12
  role: Physician
  years: 1880–1927
  place: Italy
  patronage: [doctors]
  aliases: [Joseph Moscati, Holy Doctor of Naples]
  bio: >-
    Caring for a brother who had suffered a head injury turned Giuseppe Moscati towards medicine. He
    qualified at Naples in 1903 and spent his career at the Hospital of the Incurables, becoming a
    noted researcher in biochemistry and an early user of insulin. His skill in diagnosis astonished
    his colleagues. When Vesuvius erupted in 1906 he got the patients out of a hospital at Torre del
    Greco just before the roof fell in, and he worked through the cholera of 1911.


    He received Communion each morning, and visited the sick in the slums before going on to the
    wards. He chose to remain single, and passed up a professorship to stay with his patients and
    students. The poor paid nothing, and sometimes found a banknote folded into the prescription. He
    would tell people frankly when he thought that they needed confession as well as medicine. He
    died in his armchair between patients one afternoon, aged forty-six, and was canonised in 1987.
    Naples keeps his feast on November 16.
  prayer: >-
    Saint Giuseppe, you brought exact science and a warm heart to every bedside. Guide our doctors
    to see what is wrong, stay with those who are waiting for results, and provide for the sick who
    cannot pay. Amen.

- id: martin-i
  name: Martin I
  title: Saint
  feast: 04-13
  role: Pope and Martyr
  years: died 655
  place: Rome and Crimea
  aliases: [Pope Martin I]
  celebrations: [martin_i_pope]
  bio: >-
    Martin, a native of Todi, had been papal envoy in Constantinople and knew what he was risking.
    The Emperor Constans II, for the sake of political peace, had forbidden all discussion of
    whether Christ has a human will as well as a divine one. Within months of his election in 649,
    Martin held a council at the Lateran which taught that he has, since he is fully man, and
    condemned the emperor’s decree.


    In 653 soldiers arrested the Pope as he lay ill in the Lateran basilica. After a long voyage and
    three months in solitary confinement he was tried for treason at Constantinople, publicly
    stripped of his vestments and dragged through the city in chains. The death sentence was changed
    to exile in the Crimea. His letters from there speak of hunger, and of his hurt that the Roman
    clergy, who had already elected a successor, sent him nothing. He prayed for them nonetheless.
    He is the last pope to be honoured as a martyr.
  prayer: >-
    Lord Jesus, you obeyed the Father with a human will, and Martin suffered cold and hunger for
    saying so. Through his prayers, unite our wills to yours, and bring to our minds someone whom we
    have left forgotten. Amen.

- id: lidwina
  name: Lidwina
  title: Saint
  feast: 04-14
  role: Virgin
  years: 1380–1433
  place: Netherlands
  patronage: [the chronically ill, ice skaters, Schiedam]
  aliases: [Lydwine, Liduina, Lidwina of Schiedam]
  bio: >-
    At fifteen Lidwina, a nightwatchman’s daughter at Schiedam in Holland, was knocked over while
    skating with friends and broke a rib. The injury never healed. Abscesses, paralysis and partial
    blindness followed, and she spent most of the remaining thirty-eight years of her life in bed.
    Some doctors have seen in her symptoms an early description of multiple sclerosis.


    For the first years she was bitter, and wept when she heard other girls at play. A priest
    suggested that she think about the Passion of Christ a little at a time. She found it very hard
    at first, but slowly came to believe that she could keep him company and offer her pain for
    others. She ate almost nothing and lived for Holy Communion, though one parish priest treated
    her as a fraud. Whatever alms she received went to poorer neighbours, and troubled people came
    to her bedside for counsel. She died in Easter week. Thomas à Kempis wrote an account of her
    life.
  prayer: >-
    Saint Lidwina, one fall changed your whole life, and it took you years to make peace with it.
    Pray for those whose illness will not end or is not believed, and for the people who nurse them
    day after day. Amen.

- id: cesar-de-bus
  name: César de Bus
  title: Saint
  feast: 04-15
  role: Priest and Founder
  years: 1544–1607
  place: France
  aliases: [Caesar de Bus]
  bio: >-
    César fought as a young man in the French Wars of Religion, tried his hand at poetry and
    painting, and spent some years enjoying himself at court in Paris. Back home at Cavaillon in
    Provence, he was brought to his senses by two humble people: a sacristan, and a servant named
    Antoinette who could not read and asked him to read the lives of the saints to her. He was
    ordained in 1582.


    Inspired by the example of Saint Charles Borromeo, he gave himself to teaching the faith to
    country people left in ignorance by the wars. He used short, plain words, questions and answers,
    songs, and pictures that he painted himself, and he involved parents in their children’s
    lessons. In 1592 he founded the Fathers of Christian Doctrine, and he helped to establish the
    first Ursulines in France. In his last years he was blind, but continued to preach and hear
    confessions. He died at Avignon on Easter Sunday and was canonised in 2022.
  prayer: >-
    Saint César, you were converted by reading aloud to a servant, and learned to speak so that
    anyone could understand. Pray for catechists and parents, that their words may be clear and
    their lives may say the same. Amen.

- id: bernadette-soubirous
  name: Bernadette Soubirous
  title: Saint
  feast: 04-16
  role: Virgin
  years: 1844–1879
  place: France
  patronage: [the sick, shepherds, Lourdes]
  aliases: [Bernadette of Lourdes, Sister Marie-Bernard]
  bio: >-
    In 1858 the Soubirous family, ruined millers, were living in a disused prison cell at Lourdes.
    Bernadette, the eldest child, was fourteen, asthmatic and unable to read, and had not yet made
    her First Communion. Between February and July she saw Our Lady eighteen times at the grotto of
    Massabielle. Police, magistrates and clergy questioned and threatened her, and she neither
    changed her account nor added to it. Her task, she said, was to tell them, and she had not been
    asked to make them believe. She refused every gift of money.


    In 1866 she joined the Sisters of Charity at Nevers and never saw Lourdes again. She was a deft
    and cheerful assistant in the infirmary, though her superiors treated her coldly for fear that
    she would grow proud. She compared herself to a broom, put back behind the door after use.
    Tuberculosis of the bone confined her to bed, and she died at thirty-five, saying the Hail Mary.
    She was canonised in 1933.
  prayer: >-
    Saint Bernadette, you delivered your message and were content to be put aside. Pray for the poor
    and for all who fight for breath, and help us to tell the plain truth and want no credit for it.
    Amen.

- id: benedict-joseph-labre
  name: Benedict Joseph Labre
  title: Saint
  feast: 04-16
  role: Pilgrim
  years: 1748–1783
  place: France and Italy
  patronage: [homeless people, beggars, pilgrims, people with mental illness]
  aliases: [Beggar of Rome, Benoît-Joseph Labre]
  bio: >-
    The eldest of fifteen children of a shopkeeper at Amettes in northern France, Benedict Joseph
    wanted only to be a monk. The Trappists and Carthusians either refused him or sent him away, for
    each time that he was enclosed he fell into anguish and scruples. At twenty-two, on the road to
    Italy, he understood that the road itself was to be his cloister.


    For some seven years he walked from shrine to shrine across western Europe, with a rosary, a
    breviary and a few other books. He slept in the open, seldom begged, and passed on to others
    whatever he did not need that day. He was ragged and verminous, and was often driven off. At
    last he stayed in Rome, sleeping in the ruins of the Colosseum and spending his days in
    whichever church was keeping the Forty Hours. In Holy Week 1783 he collapsed on some church
    steps and died in a butcher’s house. Children ran through the streets calling out that the saint
    was dead.
  prayer: >-
    Saint Benedict Joseph, you fitted in nowhere and were at home before every tabernacle. Pray for
    those who will sleep outside tonight and those whose minds give them no rest, and stop us from
    looking away. Amen.

- id: robert-of-molesme
  name: Robert of Molesme
  title: Saint
  feast: 04-17
  role: Abbot
  years: c. 1028–1111
  place: France
  aliases: [Robert of Molesmes, Robert of Cîteaux]
  bio: >-
    Robert spent a long life looking for a monastery where the Rule of Saint Benedict was really
    kept. Born in Champagne, he became a monk at fifteen and was put in charge of more than one
    house that had no wish to be reformed. In 1075 he led a group of hermits to the forest of
    Molesme, where they lived in huts of branches. Their holiness attracted gifts, and with wealth
    the old laxity came back.


    In 1098, when he was about seventy, he set out again with some twenty monks, including Saints
    Alberic and Stephen Harding, and founded a new monastery at Cîteaux, south of Dijon. It was the
    beginning of the Cistercian order. The next year his old community persuaded the Pope to send
    him back. Robert obeyed, left the life that he had always wanted, and governed Molesme well
    until his death. Cistercians honour him as the first of their three founders.
  prayer: >-
    Saint Robert, you made a new start at seventy and gave it up when you were called back. Pray
    that we may never grow too old to want something better, nor too attached to hand it over to
    others. Amen.

- id: barbe-acarie
  name: Barbe Acarie
  title: Blessed
  feast: 04-18
  role: Widow and Religious
  years: 1566–1618
  place: France
  aliases: [Madame Acarie, Mary of the Incarnation Avrillot, Barbe Avrillot]
  bio: >-
    Barbe Avrillot would have chosen the convent, but at sixteen she was married to Pierre Acarie, a
    devout and hot-headed Paris official. They had six children. When he was banished for his part
    in the Catholic League and left her with ruinous debts, she fought his case herself and
    recovered the family’s fortunes. A fall from a horse left her lame for life.


    Pierre had once replaced her romances with spiritual books, and a sentence in one of them, that
    a person for whom God is not enough is too greedy, changed her completely. She received mystical
    graces while running a large household and serving in the hospitals. Pierre de Bérulle and Saint
    Francis de Sales were among those who met at her house. After hearing the life of Saint Teresa
    of Ávila read, she arranged for Spanish Carmelites to come to Paris in 1604. Her three daughters
    joined them, and as a widow she did too, as a lay sister in the kitchen, named Mary of the
    Incarnation. She died at Pontoise.
  prayer: >-
    Blessed Barbe, you found God among children, creditors and callers, and knew that he was enough.
    Pray for those who must hold a family together through debt or disgrace, and keep a quiet place
    for him in our busy days. Amen.

- id: leo-ix
  name: Leo IX
  title: Saint
  feast: 04-19
  role: Pope
  years: 1002–1054
  place: Alsace and Rome
  aliases: [Bruno of Toul, Bruno of Egisheim, Pope Leo IX]
  bio: >-
    Bruno, son of an Alsatian count, had been Bishop of Toul for over twenty years when his kinsman
    the emperor named him Pope. He would accept only if the clergy and people of Rome elected him,
    and he arrived in 1049 dressed as a pilgrim. He gathered able reformers around him, among them
    the future Gregory VII, and took the papacy on the road, holding councils in Italy, France and
    Germany against the sale of church offices and in support of clerical celibacy. At Reims he
    asked each bishop to declare publicly whether he had paid for his see.


    His reign ended in sorrow. He led an army against the Normans in southern Italy, for which Saint
    Peter Damian criticised him, and was defeated and held for nine months. The legates whom he sent
    to Constantinople quarrelled with the patriarch and, three months after Leo’s death,
    excommunicated him, deepening the breach between East and West. Leo had his bed carried into
    Saint Peter’s as he was dying.
  prayer: >-
    Saint Leo, you came to Rome as a pilgrim and wore yourself out to make the Church honest. Pray
    that holy things may never be for sale among us, and that Catholics and Orthodox may be one
    again. Amen.

- id: alphege-of-canterbury
  name: Alphege of Canterbury
  title: Saint
  feast: 04-19
  role: Bishop and Martyr
  years: c. 953–1012
  place: England
  aliases: [Ælfheah, Elphege, Alfege]
  bio: >-
    Alphege was a monk at Deerhurst, then a hermit and abbot at Bath, before Saint Dunstan had him
    made Bishop of Winchester in 984. It was said that his almsgiving left no beggars in the
    diocese. Sent to treat with the Viking leader Olaf Tryggvason, he brought him to confirmation
    and obtained a promise, which was kept, never to raid England again. He became Archbishop of
    Canterbury in 1006.


    Five years later a Danish army sacked the city and carried him off to their ships at Greenwich.
    They held him for seven months and demanded three thousand pounds for his release. Knowing that
    it would be wrung from people who had already lost everything, he forbade anyone to pay. On the
    Saturday after Easter his captors, drunk at a feast, pelted him with the bones and heads of
    cattle, until one killed him with the back of an axe. When it was later asked whether this was
    really martyrdom, Saint Anselm answered that to die for justice is to die for Christ.
  prayer: >-
    Saint Alphege, you would not have your life bought with the bread of the poor. Pray for hostages
    and those who wait for them, and keep us from seeking our own safety at another’s expense. Amen.

- id: agnes-of-montepulciano
  name: Agnes of Montepulciano
  title: Saint
  feast: 04-20
  role: Virgin
  years: c. 1268–1317
  place: Italy
  aliases: [Agnese Segni]
  bio: >-
    Agnes Segni talked her parents into letting her enter a convent at Montepulciano when she was
    nine. The nuns were called Sisters of the Sack, from their coarse habits. She showed such good
    sense that in her early teens she was sent to help with a new foundation at Proceno, and at
    fifteen, by special permission, was made its superior. For years she lived on bread and water
    and slept on the ground, until illness obliged her to be gentler with herself.


    Her townspeople wanted her back, and she returned to build a convent on a site that had been
    occupied by a brothel. She placed it under the Dominicans and was prioress until her death. Her
    life was written by Blessed Raymond of Capua, who collected the sisters’ stories of bread
    multiplied and of a vision in which she held the infant Jesus and was most unwilling to give him
    back. Saint Catherine of Siena came on pilgrimage to her tomb. She was canonised in 1726.
  prayer: >-
    Saint Agnes, you were given charge of others while still a girl, and built a house of prayer in
    a place of shame. Pray for young people who carry heavy duties, and teach us to hold fast to
    Jesus. Amen.
