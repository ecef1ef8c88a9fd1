- id: alphonsus-liguori
  name: Alphonsus Liguori
  title: Saint
  feast: 08-01
  role: Bishop and Doctor
  years: 1696–1787
  place: Italy
  patronage: [confessors, moral theologians, arthritis]
  aliases: [Alphonsus Mary de’ Liguori, Alfonso Maria de’ Liguori]
  celebrations: [alphonsus_mary_liguori_bishop]
  bio: >-
    Alphonsus was a doctor of law at sixteen and one of the most successful advocates in Naples,
    until he lost a great case and walked out of the courts for good. Ordained at thirty, he held
    evening meetings for the city’s porters and street sellers. Then, resting in the hills above
    Amalfi, he met goatherds whom no priest ever visited, and in 1732 he founded the Redemptorists
    to preach to such people in words that they could follow.


    His Moral Theology found a way between laxity and the rigour that was frightening people from
    the sacraments. He wrote more than a hundred other books, among them Visits to the Blessed
    Sacrament and The Glories of Mary, and composed Italy’s favourite carol, Tu scendi dalle stelle.
    As Bishop of Sant’Agata dei Goti he sold his carriage to feed the hungry in a famine.


    Arthritis bent his neck until his chin wore a wound in his chest. In extreme old age, nearly
    blind, he was misled into signing a document that split his congregation, and he suffered
    torments of scruple. He died in peace at ninety.
  prayer: >-
    Saint Alphonsus, you eased so many consciences and had such trouble with your own. Pray for the
    scrupulous and for those whose joints ache, and persuade us that whoever keeps praying is never
    far from mercy. Amen.

- id: eusebius-of-vercelli
  name: Eusebius of Vercelli
  title: Saint
  feast: 08-02
  role: Bishop
  years: died 371
  place: Italy
  patronage: [Piedmont]
  aliases: [Eusebio di Vercelli]
  celebrations: [eusebius_of_vercelli_bishop]
  bio: >-
    Eusebius was born in Sardinia, served as a reader in Rome, and about 345 became the first Bishop
    of Vercelli in Piedmont. He lived in community with his clergy, under a discipline like that of
    monks, and Saint Ambrose says that he was the first bishop in the West to do so.


    At a council in Milan in 355 the Emperor Constantius demanded that the bishops condemn Saint
    Athanasius. Eusebius laid the Nicene Creed on the table and proposed that everyone sign that
    first. He was banished to Scythopolis in Palestine, where his Arian keepers dragged him through
    the streets half naked and left him for days without food, and afterwards to Cappadocia and
    Egypt. A letter survives in which he asks his people for news and sends greetings even to those
    outside the Church who are fond of him.


    Freed after the emperor’s death, he joined Athanasius in offering easy terms to bishops who had
    given way, and worked with Saint Hilary to restore the faith in northern Italy.
  prayer: >-
    Saint Eusebius, you put the Creed on the table before any other business, and afterwards were
    gentle with those who had been less brave. Pray that our priests may support one another as
    brothers, in the same faith and kindness. Amen.

- id: peter-julian-eymard
  name: Peter Julian Eymard
  title: Saint
  feast: 08-02
  role: Priest and Founder
  years: 1811–1868
  place: France
  aliases: [Pierre-Julien Eymard, Apostle of the Eucharist]
  celebrations: [peter_julian_eymard_priest]
  bio: >-
    As a small child at La Mure, near Grenoble, Peter Julian was once found on the steps behind the
    altar with his head against the tabernacle, and explained that he could listen better there. His
    father wanted him in the family oil press, and poor health delayed him further, but he was
    ordained in 1834. After five years in parishes he joined the Marists and became one of their
    superiors.


    He grew convinced that the answer to the coldness of his age was the love of Christ in the
    Eucharist. It cost him much to leave the Marists, but in 1856, in Paris, he founded the
    Congregation of the Blessed Sacrament, and later, with Marguerite Guillot, a community of women.
    They began in such poverty that his first companions left. Along with adoration he took on the
    preparing of young ragpickers and factory hands for First Communion. When the grieving Auguste
    Rodin entered as a novice, Eymard sent him back to his sculpture. He was canonised in 1962.
  prayer: >-
    Saint Peter Julian, from childhood you leaned close to the tabernacle to listen. Draw us there
    too, and send us out again to those who have grown up without knowing that a place is laid for
    them. Amen.

- id: peter-faber
  name: Peter Faber
  title: Saint
  feast: 08-02
  role: Priest
  years: 1506–1546
  place: Savoy
  aliases: [Pierre Favre, Peter Favre, Pedro Fabro]
  bio: >-
    Pierre Favre kept sheep in the Alps of Savoy, and cried until his parents let him go to school.
    At the University of Paris he shared a room with Francis Xavier and an older student, Ignatius
    of Loyola. He coached Ignatius in Aristotle, and Ignatius helped him out of his scruples and
    indecision. He was the first of the companions to be ordained, and said the Mass at Montmartre
    in 1534 at which they made their vows.


    He spent his last seven years on the roads of Italy, Germany, the Low Countries, Spain and
    Portugal. Ignatius thought that no one gave the Spiritual Exercises better. Sent to the debates
    with the Lutherans, he concluded that argument would do little, and that one must first love
    them and win their affection. He prayed by name for Luther and Henry VIII, and greeted the
    angels of each town that he entered. He drew Saint Peter Canisius into the Society. Summoned to
    the Council of Trent, he died in Rome on the way, aged forty. Pope Francis declared him a saint
    in 2013.
  prayer: >-
    Saint Peter Faber, you knew anxious moods from within, and won people one conversation at a
    time. Teach us to pray by name for those with whom we disagree, and to begin from what we share.
    Amen.

- id: augustine-kazotic
  name: Augustine Kažotić
  title: Blessed
  feast: 08-03
  role: Bishop
  years: c. 1260–1323
  place: Croatia and Italy
  aliases: [Augustin Kažotić, Augustine of Lucera, Augustine of Trogir]
  bio: >-
    Augustine Kažotić was born at Trogir on the Dalmatian coast, joined the Dominicans as a youth
    and studied in Paris. In 1303 he was made Bishop of Zagreb, in a land disordered by a struggle
    for the Hungarian crown. He visited his diocese on foot, put its worship in order, and founded a
    cathedral school at which poor students were taught free. He was known for his care of the sick,
    and wrote that simple people caught up in superstition needed teaching more than punishment.


    In 1318 he went to the pope at Avignon with the bishops’ complaints against King Charles Robert,
    and the king barred his return. After four years of waiting he was given the see of Lucera in
    southern Italy. He had only about a year there, but it was long enough for the people to regard
    him as a saint, and his body is still in their cathedral. The devotion to him was confirmed at
    the beginning of the eighteenth century.
  prayer: >-
    Blessed Augustine, shut out of your own country, you gave your last year wholeheartedly to
    strangers. Pray for Croatia, for students with no money, and for all who have to start afresh
    late in life. Amen.

- id: john-vianney
  name: John Vianney
  title: Saint
  feast: 08-04
  role: Priest
  years: 1786–1859
  place: France
  patronage: [parish priests, confessors]
  aliases: [Curé of Ars, Curé d’Ars, Jean-Marie Vianney, John Mary Vianney]
  celebrations: [john_mary_vianney_priest]
  bio: >-
    Jean-Marie Vianney, a farmer’s son from near Lyons, made his First Communion in secret during
    the Revolution. He began his studies late, could not master Latin, and spent over a year in
    hiding after failing to join his regiment. He was ordained chiefly because of his evident
    goodness and the persistence of the priest who taught him.


    In 1818 he was sent to Ars, a village of some two hundred and thirty people. He prayed for them
    through the night, lived on cold potatoes, visited every household, preached fiercely against
    the taverns and opened a free home for girls. The village changed. Word spread that its priest
    could read hearts, and in time tens of thousands came each year, keeping him in the confessional
    for as much as sixteen hours a day. He grew gentler as he aged, and would weep because his
    penitents did not. He endured nightly disturbances that he put down to the devil, and felt so
    unfit for a parish that he several times tried to run away. He stayed for forty-one years.
  prayer: >-
    Saint John Vianney, you thought yourself unfit for one small parish, and all France came to it.
    Pray for our own parish priest in his tiredness and discouragement, and bring us to confession
    with trust. Amen.

- id: oswald-of-northumbria
  name: Oswald of Northumbria
  title: Saint
  feast: 08-05
  role: King and Martyr
  years: c. 604–642
  place: England
  aliases: [King Oswald]
  bio: >-
    When his father, the King of Northumbria, was killed, the boy Oswald fled to the Irish of
    western Scotland, and was baptised among the monks of Iona. He came back in 634 to face the
    invader Cadwallon. On the eve of the battle, at Heavenfield near Hadrian’s Wall, he held a
    wooden cross upright with his own hands while his men packed earth round it, and had the little
    army kneel and pray.


    Victorious, he sent to Iona for a bishop, and gave Saint Aidan the island of Lindisfarne. Since
    Aidan knew little English, the king stood beside him and interpreted his sermons. Bede says that
    he prayed so constantly that he sat with his palms turned upwards on his knees. One Easter he
    sent his own dinner out to the poor, and had the silver dish broken up for them too. After eight
    years he fell in battle against the pagan Penda of Mercia, praying for the souls of his
    soldiers. His head lies in Saint Cuthbert’s tomb at Durham.
  prayer: >-
    Saint Oswald, you were a king and were glad to be a preacher’s interpreter. Pray that we may put
    the Gospel into words that our own people understand, and keep our hands open to God and to the
    poor. Amen.

- id: hormisdas
  name: Hormisdas
  title: Saint
  feast: 08-06
  role: Pope
  years: died 523
  place: Italy
  patronage: [Frosinone]
  aliases: [Pope Hormisdas, Ormisda]
  bio: >-
    Hormisdas came from Frosinone, south of Rome. He had been married before his ordination, and his
    son Silverius was later pope and is also a saint. He served as a deacon under Pope Symmachus
    through a bitter disputed election, and on succeeding him in 514 his first care was to receive
    back the last of the opposing party.


    A greater division remained. Rome and Constantinople had been out of communion for thirty years,
    in a quarrel over the Council of Chalcedon and its teaching that Christ is both truly God and
    truly man. Two embassies to the Emperor Anastasius came to nothing. Hormisdas waited, and under
    the next emperor, in Holy Week of 519, the patriarch signed a statement of faith that he had
    drawn up, as did a great many Eastern bishops. This Formula of Hormisdas, which affirms that the
    faith has always been kept whole in the Apostolic See, was quoted by the First Vatican Council.
    He was buried in Saint Peter’s, with an epitaph written by his son.
  prayer: >-
    Saint Hormisdas, you were rebuffed twice and tried a third time, and a long schism came to an
    end. Pray for all who work at mending old divisions, that they may lose neither the truth nor
    their patience. Amen.

- id: maria-francesca-rubatto
  name: Maria Francesca Rubatto
  title: Saint
  feast: 08-06
  role: Virgin and Foundress
  years: 1844–1904
  place: Italy and Uruguay
  aliases: [Anna Maria Rubatto, Francisca Rubatto, Mary Frances of Jesus, Madre Rubatto]
  bio: >-
    Anna Maria Rubatto, from Carmagnola in Piedmont, lost both parents by the age of nineteen. For
    many years she was companion to a wealthy lady in Turin, and gave her free time to teaching
    catechism and visiting the sick. In 1883 she was on holiday at Loano when a stone fell from a
    building site and struck a young workman. She washed the wound and gave him money to stay at
    home and recover. The building was meant for a new community of sisters who had no one to lead
    them, and a Capuchin friar decided that she was the person.


    She took the habit at forty, as Maria Francesca of Jesus. Her Capuchin Sisters nursed the poor
    at home and taught neglected children. In 1892 she went with them to Montevideo, and then to
    Argentina and Brazil, where seven of her sisters were killed at their mission in 1901. She asked
    to be buried among the working people of Montevideo, and in 2022 was canonised as Uruguay’s
    first saint. Her feast is kept there on August 9.
  prayer: >-
    Saint Maria Francesca, you stopped to bandage a stranger and it led you across the ocean. Pray
    for Uruguay, and make us ready to attend to the person in front of us, wherever that may take
    us. Amen.

- id: sixtus-ii-and-companions
  name: Sixtus II and Companions
  title: Saints
  feast: 08-07
  role: Pope and Deacons, Martyrs
  years: died 258
  place: Rome
  aliases: [Xystus II, Pope Sixtus II, Felicissimus and Agapitus]
  celebrations: [sixtus_ii_pope_and_companions_martyrs]
  bio: >-
    Sixtus was Bishop of Rome for less than a year. In that time he restored good relations with the
    churches of Africa and Asia Minor, which had been near breaking point over the baptism of
    heretics, and an African writer remembered him as a good and peaceable priest.


    The Emperor Valerian had forbidden Christians to meet in their cemeteries, and in 258 he ordered
    that bishops, priests and deacons be put to death at once. On August 6 soldiers found Sixtus
    seated in his chair, teaching the people in the cemetery of Callistus on the Appian Way.
    According to his epitaph the congregation were ready to die with him, and he offered himself
    first so that they should not be harmed. He was beheaded with four of his deacons. Two more,
    Felicissimus and Agapitus, were killed on the same day, and the seventh, Saint Lawrence, four
    days later. Saint Cyprian passed on the news in a letter, weeks before his own martyrdom. Sixtus
    is named in the Roman Canon.
  prayer: >-
    Saint Sixtus, the soldiers found you teaching, and you stepped forward to spare your people.
    With your faithful deacons, pray for all who risk their lives by gathering for worship, and for
    the pastors who shield them. Amen.

- id: cajetan
  name: Cajetan
  title: Saint
  feast: 08-07
  role: Priest and Founder
  years: 1480–1547
  place: Italy
  patronage: [the unemployed, people seeking work]
  aliases: [Gaetano da Thiene, San Cayetano, Cajetan of Thiene]
  celebrations: [cajetan_of_thiene_priest]
  bio: >-
    Gaetano, son of the Count of Thiene, was born at Vicenza, took a degree in law and held a post
    at the court of Pope Julius II. He saw there how badly the Church needed reform, and concluded
    that it must start with the clergy, himself first. Ordained at thirty-six, he shocked his
    relations by joining a brotherhood of working men and nursing in hospitals for incurables.


    In 1524, with Gian Pietro Carafa, later Pope Paul IV, and two others, he founded the Theatines.
    They were to be priests living like the apostles, with no income, and forbidden even to beg,
    relying on what providence sent. He was tortured by soldiers in the sack of Rome, who supposed
    that he had money hidden. He worked afterwards in Venice and in Naples, where he encouraged a
    lending house to save the poor from usurers, and he died there while the city was torn by riots,
    offering his life for its peace. In Buenos Aires huge crowds queue on his feast to ask for bread
    and work.
  prayer: >-
    Saint Cajetan, you owned nothing and found that the Father knew your needs. Pray for all who are
    out of work or deep in debt, that they may have bread on the table and the dignity of earning
    it. Amen.

- id: dominic
  name: Dominic
  title: Saint
  feast: 08-08
  role: Priest and Founder
  years: c. 1170–1221
  place: Spain, France and Italy
  patronage: [astronomers, Dominican Republic, preachers]
  aliases: [Dominic de Guzmán, Domingo de Guzmán, Santo Domingo]
  celebrations: [dominic_de_guzman_priest]
  bio: >-
    Dominic was born at Caleruega in Castile. As a student he sold his books in a famine, unwilling
    to study on dead skins while people starved. He was a canon of Osma when a journey took him
    through southern France, where many had joined the Cathars, who held the material world to be
    evil. At Toulouse he sat up all night talking with his innkeeper, and by morning had won him
    back.


    He saw that churchmen who travelled in state would never be believed. For some ten years, while
    others made war on the heretics, he went about on foot, begging and debating. He settled a
    community of women at Prouille, and in 1216 obtained approval for an Order of Preachers, devoted
    to study and governed by elected superiors. The next year he scattered his sixteen or so
    brothers to Paris, Spain and elsewhere, saying that grain rots if it is hoarded.


    Those who knew him remembered that he was cheerful by day and wept for sinners at night. His
    order later spread the rosary. He died at Bologna, in a borrowed habit.
  prayer: >-
    Saint Dominic, you spent your days speaking of God and your nights speaking to him. Give us your
    concern for those who have lost their way, and the patience to sit up and talk with them. Amen.

- id: mary-mackillop
  name: Mary MacKillop
  title: Saint
  feast: 08-08
  role: Virgin and Foundress
  years: 1842–1909
  place: Australia
  patronage: [Australia]
  aliases: [Mary of the Cross, Mary of the Cross MacKillop]
  bio: >-
    Mary was born in Melbourne, the eldest of eight children of Scottish immigrants, and from her
    teens was the family’s main support. In 1866, with Father Julian Tenison Woods, she opened a
    free school in a stable at Penola in South Australia. The Sisters of Saint Joseph who gathered
    round her went in twos and threes to mining camps and outback settlements, and lived as poorly
    as the families whom they taught.


    She wanted them governed by their own superior rather than by each local bishop, and this
    brought years of conflict. In 1871 the Bishop of Adelaide, misled by her critics, excommunicated
    her. She would not hear a word said against him, and five months later, when he was dying, he
    lifted the sentence. She travelled to Rome and won approval for her institute, yet was
    afterwards falsely accused again and removed from office for a time. Her sisters spread through
    Australia and New Zealand, running schools, orphanages and refuges. A stroke left her in a
    wheelchair for her last years. In 2010 she became Australia’s first saint.
  prayer: >-
    Saint Mary of the Cross, you were wronged within the Church and went on serving her without
    bitterness. Pray for Australia, for children in remote places, and for us, that when we see a
    need we may do something about it. Amen.

- id: teresa-benedicta-of-the-cross
  name: Teresa Benedicta of the Cross
  title: Saint
  feast: 08-09
  role: Virgin and Martyr
  years: 1891–1942
  place: Germany
  patronage: [Europe]
  aliases: [Edith Stein, Teresia Benedicta]
  celebrations: [teresa_benedicta_of_the_cross_stein_virgin]
  bio: >-
    Edith Stein was born to a Jewish family in Breslau on the Day of Atonement. She gave up praying
    in her teens. A brilliant student of philosophy, she became assistant to Edmund Husserl and
    wrote on empathy, but as a woman was refused a university chair. The calm faith of a widowed
    friend shook her unbelief, and in 1921 she read the life of Saint Teresa of Ávila and recognised
    it as the truth. Her baptism grieved her devout mother, whom she still accompanied to the
    synagogue.


    She taught and lectured until Nazi laws ended her work in 1933. That year she wrote begging the
    pope to speak out against the persecution of the Jews, and entered the Carmel of Cologne. She
    was later moved for safety to Echt in the Netherlands. When the Dutch bishops publicly condemned
    the deportations, Catholics of Jewish birth were seized in reprisal. In the transit camp she was
    seen washing and combing children whose mothers had given way to despair. She and her sister
    Rosa were gassed at Auschwitz, with so many of the people whom she never ceased to call her own.
  prayer: >-
    Saint Teresa Benedicta, daughter of Israel and of Carmel, you followed the truth wherever it
    led. Pray for all who seek it honestly, and keep us from ever being silent when the Jewish
    people, or any people, are hated. Amen.

- id: lawrence
  name: Lawrence
  title: Saint
  feast: 08-10
  role: Deacon and Martyr
  years: died 258
  place: Rome
  patronage: [deacons, cooks, the poor, librarians, comedians, Rome]
  aliases: [Lawrence of Rome, Laurence, San Lorenzo]
  celebrations: [lawrence_of_rome_deacon]
  bio: >-
    Lawrence was one of the seven deacons of Rome, who had charge of the Church’s goods and its care
    of the poor. He was martyred under the Emperor Valerian, four days after Pope Sixtus II, and
    buried on the road to Tivoli. So much is certain.


    The rest was being told a century later by Saint Ambrose and the poet Prudentius. Ordered to
    hand over the treasures of the Church, Lawrence asked for three days. He gave away whatever
    there was, then assembled the blind, the lame, the widows and the beggars whom the Church
    supported, and presented them to the prefect as its treasure. He was sentenced to be roasted on
    a gridiron, and after a time told his executioners that he was done on that side and could be
    turned over. Historians think it likelier that he was beheaded, like his bishop.


    Rome has loved no martyr more after Peter and Paul. Constantine built a basilica by his tomb,
    and the shooting stars of mid-August are called his tears.
  prayer: >-
    Saint Lawrence, you knew where the Church keeps her treasure. Teach us to value the poor as you
    did, pray for our deacons, and obtain for us a faith that can still smile when things are at
    their worst. Amen.
