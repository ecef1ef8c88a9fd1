- id: brigid-of-kildare
  name: Brigid of Kildare
  title: Saint
  feast: 02-01
  role: Virgin and Abbess
  years: c. 451–c. 525
  place: Ireland
  patronage: [Ireland, dairy workers, cattle, midwives, poets]
  aliases: [Bridget of Ireland, Bride, Bríd, Mary of the Gael]
  bio: >-
    Brigid founded a monastery at Kildare which housed both women and men and became one of the
    chief churches of Ireland. Little more is certain, for her earliest lives were written over a
    century after her death and consist mainly of wonders.


    They say that she was the daughter of a Leinster chieftain and a slave, and was put to work in
    the dairy, where she gave the butter to the poor and found the store refilled. Her exasperated
    father tried to sell her to the king, and while he was bargaining she handed his sword to a
    beggar. She refused marriage and took the veil. In the legends her cows give milk three times a
    day, and a later tale has her cloak spread until it covers all the land she needs. Nearly every
    story is about feeding or freeing someone. With Patrick and Columba she is a patron of Ireland,
    where crosses of rushes are woven for her feast and hung in homes and byres.
  prayer: >-
    Saint Brigid, no one went hungry from your door. Ask God’s blessing on our kitchens, our fields
    and our cattle, and on the people of Ireland everywhere, and teach us to see Christ in the
    guest. Amen.

- id: jeanne-de-lestonnac
  name: Jeanne de Lestonnac
  title: Saint
  feast: 02-02
  role: Widow and Foundress
  years: 1556–1640
  place: France
  aliases: [Joan de Lestonnac, Juana de Lestonnac]
  bio: >-
    Jeanne grew up in Bordeaux in a divided house. Her mother had become a Calvinist and hoped that
    she would follow, while her father and her uncle, the essayist Montaigne, encouraged her to
    remain Catholic. She married at seventeen and had seven children, three of whom died in infancy.
    Widowed, and with her family grown, she entered a strict Cistercian convent at Toulouse in her
    late forties, but within months her health gave way.


    On her last night there she understood that she was to hold out a hand to young girls in danger.
    After nursing the sick through a plague in Bordeaux, she founded the Company of Mary Our Lady,
    approved in 1607, to give girls the kind of schooling that the Jesuits gave boys. For a time she
    was deposed and humiliated through the intrigues of one of her own sisters, and bore it without
    bitterness. When she died at eighty-three there were thirty houses. She was canonised in 1949.
    Her order keeps her feast on May 15.
  prayer: >-
    Saint Jeanne, wife, mother, widow and nun, you found your greatest work on the night your plans
    failed. Pray for families divided in faith, and for everyone who must seek a new path in middle
    life. Amen.

- id: blaise
  name: Blaise
  title: Saint
  feast: 02-03
  role: Bishop and Martyr
  years: died c. 316
  place: Armenia
  patronage: [sore throats, throat ailments, wool combers, Dubrovnik]
  aliases: [Blase, Blasius, Blas, Biagio]
  celebrations: [blaise_of_sebaste_bishop]
  bio: >-
    Blaise is honoured as a bishop of Sebaste in Armenia, now Sivas in Turkey, who was martyred
    early in the fourth century, probably under the Emperor Licinius. Everything else comes from
    much later legend.


    It tells that he had been a physician, and that during the persecution he hid in a cave, where
    wild animals came to him to be healed. Hunters found him among them. As he was led to prison a
    mother brought her son, who was choking on a fishbone, and at the bishop’s prayer the boy
    recovered. A poor woman whose pig he had rescued from a wolf brought food and candles to his
    cell. He was torn with iron combs and beheaded.


    Christians in the East were already calling on him for ailments of the throat in the sixth
    century, and the West counted him among the Fourteen Holy Helpers. On his feast throats are
    blessed with two crossed candles.
  prayer: >-
    Saint Blaise, bishop and martyr, pray for all who struggle to swallow, to breathe or to speak,
    and for parents sitting up with a sick child. May the voices God has given us be used to bless.
    Amen.

- id: ansgar
  name: Ansgar
  title: Saint
  feast: 02-03
  role: Bishop
  years: 801–865
  place: Germany, Denmark and Sweden
  patronage: [Scandinavia, Denmark]
  aliases: [Anskar, Anschar, Apostle of the North]
  celebrations: [ansgar_of_hamburg_bishop]
  bio: >-
    When most of Europe was praying to be delivered from the Vikings, Ansgar volunteered to go to
    them. A monk of Corbie in Picardy who had been teaching in Saxony, he accompanied a newly
    baptised Danish king home in 826. The king was soon driven out. Ansgar next sailed for Sweden,
    lost his books to pirates on the way, and gathered a small congregation at Birka.


    He was made the first bishop of Hamburg, with charge of the northern missions. In 845 raiders
    burned the town, his church and his library, and the Swedish mission collapsed at about the same
    time. Given the see of Bremen, he started again, won the trust of the Danish king Horik and
    returned to Sweden. He ransomed captives, founded a hospital and knotted nets while he recited
    the psalms. His one regret was that he had not been a martyr. Little of his work survived him,
    and Scandinavia became Christian only some two centuries later.
  prayer: >-
    Saint Ansgar, you saw the work of years burned in a day and began it over. Pray for the peoples
    of the North, and keep us sowing when we have no harvest to show. Amen.

- id: john-de-britto
  name: John de Britto
  title: Saint
  feast: 02-04
  role: Priest and Martyr
  years: 1647–1693
  place: Portugal and India
  aliases: [John de Brito, João de Brito, Arul Anandar]
  bio: >-
    As a page at the court of Lisbon, John was a companion of the future king. He recovered from a
    childhood illness after his mother prayed to Saint Francis Xavier, and grew up determined to
    follow him. He joined the Jesuits at fifteen and in 1673, despite efforts to keep him at home,
    reached India.


    In the Madurai mission he lived as an Indian holy man, wearing an ochre cloth, giving up meat
    and wine and travelling on foot. Tamils knew him as Arul Anandar. He made many converts, and was
    once tortured and expelled from the Marava country. Sent to Portugal on the mission’s business,
    he refused every offer of honours and sailed back. When a prince whom he had converted agreed to
    keep only one wife, one of those dismissed complained to her uncle, the ruler. John was
    arrested, and beheaded at Oriyur in February 1693. He wrote his last letters from prison in
    charcoal. He was canonised in 1947.
  prayer: >-
    Saint John de Britto, you exchanged a palace for the roads of Tamil Nadu and went back knowing
    the danger. Pray that missionaries may love the people among whom they live, and that comfort
    may never hold us from our duty. Amen.

- id: agatha
  name: Agatha
  title: Saint
  feast: 02-05
  role: Virgin and Martyr
  years: died c. 251
  place: Sicily
  patronage: [breast cancer patients, nurses, bell founders, protection from fire, Catania]
  aliases: [Agatha of Sicily, Agata, Águeda]
  celebrations: [agatha_of_sicily_virgin]
  bio: >-
    Agatha died for Christ at Catania in Sicily, probably in the persecution of Decius. Devotion to
    her spread early through East and West, and her name is in the Roman Canon of the Mass.


    The account of her passion, written some two centuries later, is legendary in its details. It
    describes a young woman of good family who had consecrated herself to God and who rejected the
    governor, Quintian. He handed her over to a brothel keeper, and when that failed to change her,
    had her tortured and her breasts cut off. She asked whether he was not ashamed, having been
    nursed by a mother himself. Saint Peter came to her cell by night and healed her, and after
    further torments she died in prison, praying.


    The people of Catania believe that her veil halted the lava of Etna a year later, and they still
    fill the streets for three days at her feast. Women with diseases of the breast have long asked
    her help.
  prayer: >-
    Saint Agatha, no wound could take away your dignity. Stay close to women who face breast cancer,
    surgery or violence. Ask healing for their bodies, skill for those who tend them, and the
    certainty that Christ holds them dear. Amen.

- id: paul-miki-and-companions
  name: Paul Miki and Companions
  title: Saints
  feast: 02-06
  role: Martyrs
  years: died 1597
  place: Japan
  aliases:
    - Twenty-six Martyrs of Japan
    - Martyrs of Nagasaki
    - Peter Baptist
    - Philip of Jesus
    - Gonsalo Garcia
  celebrations: [paul_miki_and_companions_martyrs]
  bio: >-
    Less than fifty years after Saint Francis Xavier landed, Japan had some hundreds of thousands of
    Christians. Its ruler, Toyotomi Hideyoshi, came to suspect the missionaries of preparing a
    foreign conquest, and ordered an example to be made. The prisoners had part of an ear cut off in
    Kyoto and were then driven for a month, in midwinter, to Nagasaki.


    There were twenty-six in the end: six Franciscans from Spain, Mexico and India, three Japanese
    Jesuits, and seventeen laymen, among them catechists, tradesmen and three boys, the youngest
    twelve years old. On February 5, 1597, they were fastened to crosses on a hill above the
    harbour, where the boys sang a psalm. Paul Miki, a Jesuit and a gifted preacher who was not yet
    ordained, spoke from his cross. He told the crowd that he was Japanese like them, that he was
    dying only for teaching the way of Christ, and that he forgave the ruler and his executioners.
    All were killed with lances. They were canonised in 1862.
  prayer: >-
    Lord Jesus, on the hill of Nagasaki men and boys sang to you from their crosses. Through the
    prayers of Paul Miki and his companions, bless the people of Japan, and put words of pardon on
    our lips. Amen.

- id: pius-ix
  name: Pius IX
  title: Blessed
  feast: 02-07
  role: Pope
  years: 1792–1878
  place: Italy
  aliases: [Pio Nono, Giovanni Maria Mastai-Ferretti, Pope Pius IX]
  bio: >-
    Giovanni Maria Mastai-Ferretti suffered from seizures as a young man and was ordained only with
    difficulty. He ran an orphanage in Rome, travelled on a mission to Chile, and was a generous
    bishop at Spoleto and Imola. Elected Pope in 1846, he began with an amnesty and reforms, but the
    revolution of 1848 drove him from Rome and left him deeply distrustful of liberalism. By 1870 he
    had lost the Papal States, and he never again left the Vatican.


    In a reign of nearly thirty-two years he defined the Immaculate Conception, restored the
    hierarchies of England and the Netherlands, encouraged the missions, and called the First
    Vatican Council, which defined papal infallibility. Ordinary Catholics loved him for his warmth,
    humour and evident piety. His Syllabus of Errors, and his refusal to return Edgardo Mortara, a
    secretly baptised Jewish child, to his parents, caused lasting controversy and pain. At his
    beatification in 2000, Saint John Paul II noted that the Church honours a person’s virtues
    without celebrating each of his historical choices.
  prayer: >-
    Blessed Pius, you lost a kingdom and kept your trust in God and in Mary Immaculate. Pray for the
    successor of Peter, and for us when the world we knew is passing away. Amen.

- id: josephine-bakhita
  name: Josephine Bakhita
  title: Saint
  feast: 02-08
  role: Virgin
  years: c. 1869–1947
  place: Sudan and Italy
  patronage: [Sudan, victims of human trafficking]
  aliases: [Bakhita, Giuseppina Bakhita]
  celebrations: [josephine_bakhita_virgin]
  bio: >-
    Slave raiders seized her in Darfur when she was about eight, and terror drove her own name from
    her memory. They called her Bakhita, meaning lucky. She was sold several times, flogged, and cut
    with more than a hundred incisions into which salt was rubbed. At last an Italian consul bought
    her in Khartoum and took her to Italy, where she became nursemaid to a friend’s daughter.


    Lodged with the child at the Canossian convent in Venice, she learned about the God whom she had
    wondered at as a girl, looking at the stars. When her mistress came to take her back to Africa
    she refused to go, and in 1889 the authorities declared her free. She was baptised Josephine the
    next year and later became a Canossian sister. For over forty years at Schio she cooked, sewed
    and kept the door, loved for her gentle voice. She forgave her captors, although in her last
    illness she still begged the nurse to loosen her chains. She was canonised in 2000.
  prayer: >-
    Saint Josephine, you were robbed even of your name, and found that God had always known and
    loved you. Pray for every person who is bought, sold or held by force today, and make us
    determined to see them free. Amen.

- id: jerome-emiliani
  name: Jerome Emiliani
  title: Saint
  feast: 02-08
  role: Founder
  years: 1486–1537
  place: Italy
  patronage: [orphans, abandoned children]
  aliases: [Girolamo Miani, Gerolamo Emiliani]
  celebrations: [jerome_emiliani]
  bio: >-
    A Venetian nobleman and soldier, Jerome was commanding a fortress on the Piave when it fell in
    1511 and he was thrown into a dungeon. He had given little thought to God until then. He prayed
    to Our Lady, escaped in a way that he always credited to her, and left his chains at her shrine
    in Treviso.


    During the famine and epidemic of 1528 he spent what he had on the starving, buried the dead by
    night and nearly died of fever himself. On recovering he gave up his rank and went to live with
    the children whom the disaster had left on the streets. He opened homes in Venice, Brescia,
    Bergamo, Como and Milan, where orphans learned reading and a trade and were taught the faith by
    question and answer. His helpers became the Somaschi, named after the village of Somasca. He
    remained a layman, and died there of an illness caught while nursing the sick.
  prayer: >-
    Father of orphans, you brought Jerome out of a dungeon to make a home for children who had none.
    At his prayer, give every abandoned child someone who will stay, and bless all who foster and
    adopt. Amen.

- id: apollonia
  name: Apollonia
  title: Saint
  feast: 02-09
  role: Virgin and Martyr
  years: died 249
  place: Egypt
  patronage: [dentists, toothache]
  aliases: [Apollonia of Alexandria, Apolline]
  bio: >-
    The death of Apollonia is described in a letter by her own bishop, Saint Dionysius of
    Alexandria. Shortly before the persecution of Decius, an agitator stirred up the city against
    the Christians. Houses were looted and several believers were killed. The mob seized Apollonia,
    a consecrated virgin, advanced in years and much respected, and struck her in the face until her
    teeth were broken out. They lit a fire outside the city and threatened to burn her alive unless
    she repeated their blasphemies. She asked for a moment, and when they let go of her she stepped
    into the flames.


    Saint Augustine, who taught firmly that no one may take his own life, thought that martyrs who
    acted in such a way might have had a special prompting from God. The Church has honoured her
    from the first for her refusal to deny Christ. Artists usually show her, wrongly, as a young
    girl, holding a tooth in a pair of pincers.
  prayer: >-
    Saint Apollonia, blows could not force from your mouth one word against Christ. Pray for those
    in pain from their teeth, for the dentists who care for them, and for old people who live in
    fear of violence. Amen.

- id: miguel-febres-cordero
  name: Miguel Febres Cordero
  title: Saint
  feast: 02-09
  role: Religious
  years: 1854–1910
  place: Ecuador
  aliases: [Brother Miguel, Hermano Miguel]
  bio: >-
    Francisco Febres Cordero was born at Cuenca with deformed feet and did not walk until he was
    five. His prominent family sent him to the new school of the De La Salle Brothers and were
    dismayed when he wanted to join them, thinking a teaching brother beneath their station. He
    persisted, and took the habit at thirteen as Brother Miguel.


    He taught in Quito for nearly forty years. Before he was twenty he had published a Spanish
    grammar, which was adopted in schools throughout Ecuador, and his studies of the language
    brought him election to the national Academy. The work that he refused to give up was preparing
    small boys for their First Communion. In 1907 he was called to Europe to translate textbooks.
    Evacuated by gunboat during anticlerical riots near Barcelona, he died of pneumonia at Premià de
    Mar the following winter. In 1984 he was canonised by Saint John Paul II.
  prayer: >-
    Saint Miguel, scholars honoured you, and you were happiest among the First Communion class. Pray
    for children who are preparing to receive Jesus, for those who find walking hard, and for all
    who teach them. Amen.

- id: anne-catherine-emmerich
  name: Anne Catherine Emmerich
  title: Blessed
  feast: 02-09
  role: Virgin and Mystic
  years: 1774–1824
  place: Germany
  aliases: [Anna Katharina Emmerick]
  bio: >-
    The daughter of poor Westphalian peasants, Anne Catherine worked as a farmhand and seamstress,
    and was refused by several convents for lack of a dowry. The Augustinian nuns of Dülmen accepted
    her in 1802. Nine years later the government closed the house, and soon afterwards she became
    bedridden in a rented room. The wounds of Christ appeared on her body, and she endured long and
    humiliating investigations by Church and state. She sewed clothes for poor children as she lay
    there, and her many visitors went away comforted.


    The poet Clemens Brentano sat by her for five years, taking notes of her visions of the lives of
    Jesus and Mary. The books that appeared after her death, including The Dolorous Passion, contain
    so much of his own that they cannot be relied on as her words, and they were set aside in
    examining her cause. She was beatified in 2004 for her patience, faith and charity.
  prayer: >-
    Blessed Anne Catherine, from one small room you kept company with the suffering Christ and
    consoled all who climbed the stairs. Pray for the bedridden, that they may know how much they
    still have to give. Amen.

- id: scholastica
  name: Scholastica
  title: Saint
  feast: 02-10
  role: Virgin
  years: c. 480–c. 547
  place: Italy
  patronage: [Benedictine nuns, protection from storms]
  aliases: [Scholastica of Nursia]
  celebrations: [scholastica_of_nursia_virgin]
  bio: >-
    All that is known of Saint Benedict’s sister comes from a few pages by Saint Gregory the Great.
    She had been dedicated to God from childhood, and once a year she met her brother at a house
    near his monastery of Monte Cassino. Later tradition makes them twins.


    At their last meeting they spent the day in prayer and talk, and after supper she begged him to
    stay until morning and go on speaking of heaven. He answered that he could not possibly spend a
    night outside the monastery. She put her head down on her hands and prayed, and out of a clear
    sky came such a storm that he could not step through the door. When he protested, she said that
    she had asked him and he would not listen, so she had asked God, who did. Gregory comments that
    she could do more because she loved more. Three days later Benedict saw her soul rise to heaven
    like a dove. He buried her in the grave prepared for himself.
  prayer: >-
    Saint Scholastica, God sent a storm so that you could have one more night’s talk with your
    brother. Pray for our brothers and sisters, and teach us to ask simply and to make time for one
    another while we can. Amen.

- id: jose-sanchez-del-rio
  name: José Sánchez del Río
  title: Saint
  feast: 02-10
  role: Martyr
  years: 1913–1928
  place: Mexico
  aliases: [Joselito, José Luis Sánchez del Río]
  bio: >-
    José was a schoolboy from Sahuayo in Michoacán when the Mexican government’s laws against the
    Church provoked the Cristero rising. His older brothers joined it, and he pleaded to follow,
    telling his mother that heaven had never been so easy to win. He was allowed to serve as a
    standard-bearer. In a skirmish in February 1928 he gave his horse to his commander, whose own
    had been shot, and was captured.


    He was locked in the parish church where he had been baptised. His godfather, the local
    political chief, offered him ways out if he would change sides, and he refused them all. An aunt
    smuggled Holy Communion to him. On the night of February 10 soldiers cut the soles of his feet
    and made him walk to the cemetery, promising to spare him if he denied Christ. He kept
    answering, “Long live Christ the King,” and was stabbed and shot beside his grave. He was
    fourteen. Pope Francis canonised him in 2016.
  prayer: >-
    Saint José, you walked on wounded feet and would not disown your King. Pray for Mexico, for
    children caught up in war, and for young people who are the only ones among their friends to
    believe. Amen.
