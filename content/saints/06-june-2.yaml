- id: barnabas
  name: Barnabas
  title: Saint
  feast: 06-11
  role: Apostle
  years: 1st century
  place: Cyprus
  patronage: [Cyprus, Antioch, peacemakers]
  aliases: [Joseph Barnabas, Son of Encouragement]
  celebrations: [barnabas_apostle]
  bio: >-
    Joseph, a Levite from Cyprus, sold a field and laid the money at the feet of the apostles. They
    called him Barnabas, which Saint Luke explains as son of encouragement. Although he was not one
    of the Twelve, the Acts of the Apostles gives him their title.


    When the converted Saul came to Jerusalem and everyone was afraid of him, it was Barnabas who
    vouched for him. Sent to look into the preaching to Gentiles at Antioch, he saw God’s grace
    there and was glad, and went to Tarsus to fetch Saul to help. The two carried famine relief to
    Judea, made the first missionary journey through Cyprus and Asia Minor, and defended the freedom
    of Gentile converts at the council of Jerusalem. At Lystra the crowd mistook him for Zeus.


    They parted after a sharp quarrel over his cousin Mark, who had once deserted them and to whom
    Barnabas wished to give another chance. Paul later came to value Mark highly. Tradition says
    that Barnabas was martyred at Salamis in Cyprus.
  prayer: >-
    Saint Barnabas, you trusted Paul when he was feared and Mark when he had failed. Make us quick
    to see grace in other people, and glad when those whom we have helped go further than we do.
    Amen.

- id: leo-iii
  name: Leo III
  title: Saint
  feast: 06-12
  role: Pope
  years: died 816
  place: Rome
  aliases: [Pope Leo III]
  bio: >-
    Leo, a Roman priest who had risen through the papal household, was elected in 795 on the day
    that his predecessor was buried. The late pope’s noble relatives resented him. In April 799, as
    he rode in a procession, armed men pulled him down and tried to cut out his eyes and tongue. He
    was shut up in a monastery, escaped, recovered, and crossed the Alps to ask the protection of
    Charlemagne at Paderborn.


    The king had him escorted home and came to Rome the next year, where Leo cleared himself on oath
    of his enemies’ charges. When they were sentenced to death he asked that their lives be spared.
    On Christmas Day 800, in Saint Peter’s, he crowned Charlemagne emperor, an act that shaped
    Europe for a thousand years. Yet he could refuse his protector. Although he held that the Spirit
    proceeds from the Son as well as the Father, he would not add the words to the Creed shared with
    the East, and had the old text engraved on silver in Greek and Latin.
  prayer: >-
    Saint Leo, you begged for the lives of the men who had tried to blind you. Pray for those who
    are recovering from violence, and for the day when Greek and Latin will profess the Creed at one
    altar. Amen.

- id: gaspar-bertoni
  name: Gaspar Bertoni
  title: Saint
  feast: 06-12
  role: Priest and Founder
  years: 1777–1853
  place: Italy
  aliases: [Gaspare Bertoni, Caspar Bertoni]
  bio: >-
    Gaspar Bertoni lived all his life in Verona, which in his youth was fought over by French and
    Austrian armies. As a seminarian he nursed the wounded. After his ordination in 1800 he gathered
    the boys whom the wars had left idle and untaught into clubs for prayer, lessons and games,
    until Napoleon’s government closed them. The bishop made him spiritual director of the seminary,
    and much of the city’s clergy, and several founders of religious orders, came to rely on his
    advice.


    In 1816 he and a few companions opened a free school beside a church dedicated to the stigmata
    of Saint Francis. From it they took the name Stigmatines. They were to be missionaries at the
    service of bishops, and to accept no honours or reward. From his middle thirties he was seldom
    well. He underwent some three hundred operations on his right leg, without anaesthetic, and went
    on counselling from his bed, teaching his visitors to leave themselves in the hands of God. He
    was canonised in 1989.
  prayer: >-
    Saint Gaspar, you faced the surgeon again and again, and still had attention to spare for your
    visitors. Pray for those whose treatment seems to have no end, that they may rest in the wounded
    hands of Christ. Amen.

- id: anthony-of-padua
  name: Anthony of Padua
  title: Saint
  feast: 06-13
  role: Priest and Doctor
  years: c. 1195–1231
  place: Portugal and Italy
  patronage: [lost things, the poor, travellers, Portugal, Lisbon, Padua]
  aliases: [Anthony of Lisbon, Antony of Padua, San Antonio, Fernando Martins]
  celebrations: [anthony_of_padua_priest]
  bio: >-
    He was born in Lisbon, baptised Fernando, and spent his youth studying Scripture as an
    Augustinian canon. In 1220 the bodies of five Franciscans killed in Morocco were brought to his
    monastery at Coimbra, and he joined the friars in order to take their place. Illness forced him
    back from Africa, and a storm carried his ship to Sicily. He was living unnoticed in an Italian
    hermitage when he was told to speak at an ordination for which no one had prepared a sermon.


    From then on he preached across northern Italy and southern France, and Saint Francis allowed
    him to teach the brothers theology. In Padua shops closed when he spoke. He denounced
    moneylenders, and obtained a law to keep debtors out of prison. He died at about thirty-six and
    was canonised within a year.


    The custom of asking him to find lost things is traced to the story of a novice who ran off with
    his psalter and was moved to bring it back. Alms given in thanks are called Saint Anthony’s
    bread.
  prayer: >-
    Saint Anthony, we come to you for keys and papers, and you never think it too small a matter.
    Help us to find what we have lost, and pray most of all for those who have mislaid their faith
    or their peace. Amen.

- id: methodius-of-constantinople
  name: Methodius of Constantinople
  title: Saint
  feast: 06-14
  role: Bishop
  years: died 847
  place: Sicily and Constantinople
  aliases: [Methodius the Confessor, Methodius I]
  bio: >-
    Methodius left Syracuse for Constantinople to seek a post at court, and was persuaded by a monk
    to enter a monastery instead. When the Emperor Leo V renewed the ban on holy images in 815, he
    went to Rome to report to the pope. He returned after Leo’s death with a papal letter asking
    that the images be restored. The new emperor had him flogged and imprisoned for some seven
    years, part of the time, it is said, in a tomb. He came out looking like a skeleton and of
    exactly the same opinion.


    In 843 the Empress Theodora, ruling for her small son, had him made patriarch. On the first
    Sunday of Lent he led the procession that brought the icons back to Hagia Sophia, a day that
    Byzantine Christians still keep as the Sunday of Orthodoxy. His jaw had been so injured that he
    wore it bound with a cloth. He took no revenge, and was criticised by stricter men for his
    moderation.
  prayer: >-
    Saint Methodius, you suffered in the dark for the right to look on the face of Christ. Help us
    to honour his image in our churches and in our neighbours, and to be gentle when we have won.
    Amen.

- id: germaine-cousin
  name: Germaine Cousin
  title: Saint
  feast: 06-15
  role: Virgin
  years: 1579–1601
  place: France
  patronage: [abused children, people with disabilities, shepherdesses]
  aliases: [Germaine of Pibrac, Germana Cousin]
  bio: >-
    Germaine was born at Pibrac, near Toulouse, with a withered hand, and suffered from scrofula,
    which left swellings on her neck. Her mother died when she was a baby. According to the memories
    gathered later in the village, her stepmother would not have her near the other children. She
    was fed on scraps, slept in the stable or on vine twigs, and was sent out with the sheep as soon
    as she could manage them.


    She had no schooling beyond the catechism. She said the rosary, went to Mass every day, leaving
    her distaff stuck in the ground among the flock, and talked about God to the small children who
    gathered round her. She shared her crusts with beggars. The story is told that one winter day,
    accused of stealing bread, she opened her apron and summer flowers fell out. She was found dead
    on her bed of twigs at twenty-two. In 1644 her body was discovered incorrupt, and pilgrims began
    to come. She was canonised in 1867.
  prayer: >-
    Saint Germaine, there was no place for you at your own father’s table, and you shared your
    crusts. Pray for children who are unwanted or cruelly treated, and open our eyes in time to help
    them. Amen.

- id: vitus
  name: Vitus
  title: Saint
  feast: 06-15
  role: Martyr
  years: died c. 303
  place: Italy
  patronage: [dancers, actors, epilepsy, Bohemia]
  aliases: [Vito, Guy, Veit]
  bio: >-
    Vitus was a martyr of Lucania in southern Italy, honoured there and in Rome by the fifth
    century. Nothing more is known for certain. His legend makes him a Sicilian boy, brought up a
    Christian by his tutor Modestus and his nurse Crescentia without his pagan father’s knowledge.
    The three escape by boat to the mainland. Vitus frees the Emperor Diocletian’s child from an
    evil spirit, is accused of sorcery for it, and comes unharmed through a boiling cauldron before
    he dies.


    Relics of his were taken to the abbey of Corvey in Saxony in 836, and Saint Wenceslaus obtained
    one for Prague, whose cathedral bears his name. He was counted among the Fourteen Holy Helpers
    and called upon for fits and convulsions, so that one such disorder became known as Saint
    Vitus’s dance. By that roundabout way he came to be the patron of dancers.
  prayer: >-
    Saint Vitus, for centuries people have turned to you when their limbs would not obey them. Pray
    for all who live with seizures or tremors, and for those who dance, that body and soul may
    praise God together. Amen.

- id: lutgardis
  name: Lutgardis
  title: Saint
  feast: 06-16
  role: Virgin
  years: 1182–1246
  place: Belgium
  patronage: [the blind, childbirth, Flanders]
  aliases: [Lutgarde, Lutgard of Aywières, Lutgart of Tongeren]
  bio: >-
    Lutgardis of Tongeren was sent to the Benedictine nuns near Sint-Truiden at twelve because her
    dowry had been lost in a business venture. She had no vocation, and treated the convent as a
    lodging where she could receive admirers. She was talking with one of them when she saw Christ
    before her, showing the wound in his side and asking for her love. She sent the young man away.


    Her friend Thomas of Cantimpré, who wrote her life, tells how the Lord once asked what gift she
    wanted. She asked for his heart, and he answered that he wanted hers. It is one of the earliest
    accounts of devotion to the Sacred Heart. To escape being superior she moved to the Cistercians
    of Aywières, where the nuns spoke French, and in forty years she learned hardly enough of it to
    ask for bread. She kept long fasts for sinners, and people in distress were comforted by her
    without sharing her language. She was blind for the last eleven years of her life.
  prayer: >-
    Saint Lutgardis, you came to God’s house for want of anywhere else, and he gave you his heart.
    Ask him to take ours in exchange, and be close to those whose sight is failing. Amen.

- id: albert-chmielowski
  name: Albert Chmielowski
  title: Saint
  feast: 06-17
  role: Religious and Founder
  years: 1845–1916
  place: Poland
  aliases: [Brother Albert, Adam Chmielowski, Brat Albert]
  bio: >-
    Adam Chmielowski was still in his teens when he joined the Polish rising of 1863 against Russia,
    and lost a leg. He studied art in Paris and Munich and became a respected painter. He tried the
    Jesuit novitiate, but fell into a depression so deep that he spent months in a hospital. On
    recovering he found his way through the Third Order of Saint Francis.


    In Kraków he visited the city’s night shelter, was appalled, and decided that he could help the
    people there only by living with them. In 1887 he put on a rough grey habit and took the name
    Albert. He begged for them through the streets with a cart, opened shelters and soup kitchens,
    and founded the Albertine Brothers and Sisters. His best-known picture, of Christ crowned with
    thorns, was never quite finished. He used to say that one should be as good as bread, which lies
    on the table for anyone who is hungry. He died on Christmas Day. The young Karol Wojtyła wrote a
    play about him, and as pope canonised him in 1989.
  prayer: >-
    Saint Albert, you put down your brushes when you found the face of Christ in a night shelter.
    Pray for the homeless and for those in depression, and make us as plain and good as bread. Amen.

- id: rainerius-of-pisa
  name: Rainerius of Pisa
  title: Saint
  feast: 06-17
  role: Hermit
  years: c. 1117–c. 1160
  place: Italy and the Holy Land
  patronage: [Pisa, travellers]
  aliases: [Ranieri, Rainier, Ranieri Scacceri]
  bio: >-
    The son of a prosperous merchant of Pisa, Ranieri spent his youth singing and playing at
    parties. A meeting with a holy man named Albert, a Corsican nobleman who had given away
    everything, brought him to repentance, and he wept so much that his parents feared for his sight
    and his reason.


    He sailed to the Holy Land on business, and there gave up his goods and put on the rough tunic
    of a penitent. For many years he lived on alms, fasting and praying at the holy places, above
    all at the Holy Sepulchre. About 1154 he came home. He never took vows or holy orders, but
    lodged as a layman at the monastery of San Vito, where the townspeople came to him for counsel
    and healing. He so often gave them blessed water that they named him Ranieri of the Water. His
    disciple Benincasa wrote his life. He lies in the cathedral of Pisa, and on the eve of his feast
    the city lights the banks of the Arno with candles.
  prayer: >-
    Saint Rainerius, you came back a changed man to the town that remembered your follies. Pray for
    pilgrims on the road, and help us to live at home what we promised God when we were far away.
    Amen.

- id: gregory-barbarigo
  name: Gregory Barbarigo
  title: Saint
  feast: 06-18
  role: Bishop
  years: 1625–1697
  place: Italy
  aliases: [Gregorio Barbarigo]
  bio: >-
    As a young Venetian nobleman Gregory Barbarigo accompanied his republic’s ambassador to the
    talks that ended the Thirty Years’ War. There he met the papal envoy, the future Alexander VII,
    who encouraged him towards the priesthood. When plague reached Rome in 1656 the pope put him in
    charge of relief in Trastevere. He admitted that he was terrified, and did the work.


    He was made Bishop of Bergamo, then a cardinal, and for thirty-three years was Bishop of Padua.
    Taking Saint Charles Borromeo as his model, he visited even the remotest of his parishes, taught
    the catechism himself, and sold his furnishings for the poor. His great work was the seminary,
    which he made one of the best in Europe, with a fine library and a press that printed in Greek,
    Arabic and other Eastern languages, for he longed to see the Churches reunited. Saint John
    XXIII, a native of the diocese of Bergamo who had admired him from youth, canonised him in 1960.
  prayer: >-
    Saint Gregory, you went frightened into streets full of plague, and spent your fortune on the
    schooling of priests. Pray for seminarians and their teachers, and help us to do our duty before
    we feel brave. Amen.

- id: romuald
  name: Romuald
  title: Saint
  feast: 06-19
  role: Abbot
  years: c. 951–1027
  place: Italy
  aliases: [Romualdo, Romuald of Ravenna]
  celebrations: [romuald_of_ravenna_abbot]
  bio: >-
    Romuald was about twenty when he saw his father, a nobleman of Ravenna, kill a relative in a
    duel over land. He went to the abbey of Sant’Apollinare in Classe to do forty days’ penance, and
    stayed to become a monk. His zeal made him so unpopular there that he left to live under a rough
    old hermit near Venice, and afterwards spent some years beside the abbey of Cuxa in the
    Pyrenees.


    For the rest of his life he moved about Italy, founding hermitages and reforming monasteries,
    and going on as soon as each was settled. The Emperor Otto III made him abbot of his first
    monastery, but within about a year he threw down his staff. His lasting foundation was Camaldoli
    in the Tuscan mountains, where hermits and monks in community form one family under the Rule of
    Saint Benedict. A disciple preserved his short advice: to sit in the cell as if in paradise, to
    keep to the psalms, and to wait on God like a chick that has only what its mother brings.
  prayer: >-
    Saint Romuald, you turned from a family’s bloodshed to the silence of the hills. When our
    thoughts wander, bring us back to the psalms, and teach us to wait quietly for whatever God will
    give. Amen.

- id: john-of-matera
  name: John of Matera
  title: Saint
  feast: 06-20
  role: Abbot
  years: c. 1070–1139
  place: Italy
  aliases: [John of Pulsano, Giovanni da Matera]
  bio: >-
    As a boy John slipped away from his well-to-do family at Matera and found work minding sheep for
    a monastery on an island off Taranto. His austerity annoyed the monks, and he moved on to
    Calabria and Sicily, and then to Ginosa, where he lived for a long time in almost complete
    silence. When he rebuilt a ruined church there, people said that he must have found buried
    treasure and kept it, and the local lord put him in prison.


    He got free, and stayed for a while with his friend Saint William of Vercelli. At Bari his
    preaching drew crowds, and also a charge of heresy, of which he was cleared. He was about sixty
    before he found a lasting home, at Pulsano on Monte Gargano, near the shrine of Saint Michael.
    His handful of companions soon grew to fifty or more, keeping the Rule of Saint Benedict with
    great strictness, and other houses followed. His relics are in the cathedral of Matera.
  prayer: >-
    Saint John of Matera, you were misjudged in one place after another and were growing old before
    you found your home. Pray for those who seem to fit in nowhere, that they may not give up the
    search. Amen.

- id: dermot-ohurley
  name: Dermot O’Hurley
  title: Blessed
  feast: 06-20
  role: Bishop and Martyr
  years: c. 1530–1584
  place: Ireland
  aliases: [Diarmaid Ó hUrthuile, Dermot Hurley, Irish Martyrs]
  bio: >-
    Dermot O’Hurley, a native of Munster, spent most of his life abroad as a scholar and professor
    of law at Louvain and Reims. He was still a layman, living in Rome, when Gregory XIII chose him
    in 1581 to be Archbishop of Cashel. He knew what the appointment meant under Elizabeth I.


    He landed secretly north of Dublin in 1583 and was sheltered by the Baron of Slane. When the
    government learned of it and threatened his host, he gave himself up to spare him. In Dublin
    Castle he was questioned about plots of which he knew nothing, and his legs were roasted in
    boots filled with oil. He was offered advancement if he would accept the queen’s supremacy in
    the Church, and refused. Since no ordinary court was likely to convict him, he was condemned by
    martial law and hanged outside the city early on June 20, 1584. He had never been able to take
    up his see. He was beatified with sixteen other Irish martyrs in 1992.
  prayer: >-
    Blessed Dermot, you left a scholar’s quiet life for certain danger, and would not let your host
    suffer in your place. Pray for all victims of torture, and for lasting friendship among the
    Christians of Ireland. Amen.
