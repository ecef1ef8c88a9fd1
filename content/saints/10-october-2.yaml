- id: john-xxiii
  name: John XXIII
  title: Saint
  feast: 10-11
  role: Pope
  years: 1881–1963
  place: Italy
  patronage: [papal delegates, Italian army]
  aliases: [Angelo Roncalli, Good Pope John, Pope John 23]
  celebrations: [john_xxiii_pope]
  bio: >-
    Angelo Roncalli was born into a large family of sharecroppers at Sotto il Monte, near Bergamo.
    He was a bishop’s secretary, then a medical orderly and chaplain in the First World War. For
    nearly thirty years he represented the Holy See in Bulgaria, Turkey, Greece and France, making
    friends among Orthodox Christians and Muslims and helping Jews to escape the Nazis. He was
    patriarch of Venice when, at seventy-six, he was elected pope in 1958.


    Little was expected of so old a man. He visited sick children and prisoners, and within three
    months announced an ecumenical council, so that the ancient faith might be presented afresh to
    the modern world. He opened the Second Vatican Council on October 11, 1962. That month he
    pleaded for peace in the Cuban missile crisis, and, already dying of cancer, he went on to write
    the encyclical Pacem in Terris. His lifelong spiritual notes were published as Journal of a
    Soul. He was canonised in 2014.
  prayer: >-
    Good Pope John, you looked first for what unites people, and in old age began something new.
    Share with us your untroubled trust in the Holy Spirit, and keep praying for peace on earth.
    Amen.

- id: carlo-acutis
  name: Carlo Acutis
  title: Saint
  feast: 10-12
  role: Layman
  years: 1991–2006
  place: Italy
  aliases: [Charles Acutis]
  bio: >-
    Carlo was born in London and grew up in Milan, in a family that seldom went to church. After his
    First Communion at seven he tried never to miss daily Mass, and his questions brought his mother
    back to the faith. He prayed the Rosary, went to confession weekly and called the Eucharist his
    highway to heaven.


    He liked football, animals and video games, which he rationed to an hour a week. He stood up for
    classmates who were bullied, and spent his pocket money on sleeping bags for homeless people.
    Having taught himself programming, he built websites for his parish and school and put together
    an exhibition on eucharistic miracles that has since travelled the world.


    In October 2006 he fell ill with acute leukaemia. He offered his suffering for the Pope and the
    Church, and died within days, aged fifteen. He is buried in Assisi. Pope Leo XIV canonised him
    on September 7, 2025.
  prayer: >-
    Saint Carlo, you were at home at a keyboard and happiest before the tabernacle. Help us to use
    our screens for good and to know when to put them down, and lead the young to Jesus in the
    Eucharist. Amen.

- id: seraphin-of-montegranaro
  name: Seraphin of Montegranaro
  title: Saint
  feast: 10-12
  role: Religious
  years: 1540–1604
  place: Italy
  aliases: [Serafino da Montegranaro, Seraphin of Ascoli]
  bio: >-
    As a boy in the Marches he minded sheep, and after his parents died he laboured for an elder
    brother, a mason, who treated him brutally. The Capuchins accepted him as a lay brother with
    some hesitation, and named him Seraphin. He could not read, and proved awkward at almost every
    job that he was given, so that he was often scolded and moved from house to house.


    He took it all with good humour. As doorkeeper and collector of alms he came to know the poor,
    and went short himself to feed them. He spent much of the night before the Blessed Sacrament,
    and said that his crucifix and rosary were all the books he needed. At Ascoli Piceno, where he
    passed his last years, the sick asked for his blessing and men of rank came for his advice. He
    was canonised in 1767.
  prayer: >-
    Saint Seraphin, you were often told that you were useless, and it never made you bitter. Pray
    for those who are bullied at home or at work, and make us patient with clumsiness, including our
    own. Amen.

- id: alexandrina-da-costa
  name: Alexandrina da Costa
  title: Blessed
  feast: 10-13
  role: Laywoman and Mystic
  years: 1904–1955
  place: Portugal
  aliases: [Alexandrina of Balazar, Alexandrina Maria da Costa]
  bio: >-
    Alexandrina was a strong, lively country girl of Balazar in northern Portugal. When she was
    fourteen, three men forced their way into the room where she was sewing, and she jumped from a
    window to escape them. The injury to her spine worsened until, from 1925, she could not leave
    her bed.


    At first she prayed hard for a cure. Gradually she came to see a vocation in her illness: Jesus
    was confined in the tabernacle, and she would keep him company and offer her pain for sinners.
    For some years she relived his Passion on Fridays. It is reported that for her last thirteen
    years she took no food except Holy Communion, and doctors observed her fast for forty days in a
    hospital. She became a Salesian Cooperator, and received thousands of visitors with a smile that
    hid much inner darkness. She was beatified in 2004.
  prayer: >-
    Blessed Alexandrina, for thirty years your bed was your place of prayer and your mission. Be
    close to all who are paralysed or housebound, and let them know that Jesus keeps them company.
    Amen.

- id: edward-the-confessor
  name: Edward the Confessor
  title: Saint
  feast: 10-13
  role: King
  years: c. 1003–1066
  place: England
  patronage: [kings, City of Westminster]
  aliases: [King Edward the Confessor]
  bio: >-
    The son of Ethelred the Unready and Emma of Normandy, Edward was driven abroad as a boy by the
    Danish conquest and spent about twenty-five years in exile. He became king of England in 1042.
    Hemmed in by powerful earls, one of whose daughters, Edith, he married, he nevertheless kept the
    country largely at peace for more than two decades, and ended a heavy tax raised to pay for
    warships.


    He was remembered as devout, approachable and generous to the poor, and sick people came to be
    touched by him. A legend tells how he gave his ring to a beggar who proved to be Saint John. His
    great work was the rebuilding of Saint Peter’s abbey at Westminster. Too ill to attend its
    consecration, he died a week later, childless, in January 1066. He was canonised in 1161, and
    his body, enshrined on October 13, 1163, still lies in the abbey.
  prayer: >-
    Saint Edward, long exile taught you to prize a quiet realm. Pray for England and for those in
    authority, that they may lighten the burdens of the poor and build what will outlast them. Amen.

- id: callistus-i
  name: Callistus I
  title: Saint
  feast: 10-14
  role: Pope and Martyr
  years: died 222
  place: Rome
  patronage: [cemetery workers]
  aliases: [Callixtus I, Calixtus]
  celebrations: [callistus_i_pope]
  bio: >-
    Most of what we know about Callistus was written by an enemy. By that account he was a slave who
    lost the money of a bank entrusted to him, ran away, and was later sentenced as a Christian to
    the mines of Sardinia. After his release Pope Zephyrinus made him a deacon and entrusted to him
    the Church’s cemetery on the Appian Way, which is still called the catacomb of Saint Callistus.


    In 217 the former slave was elected pope. He taught that even those guilty of adultery and other
    grave sins could be restored to communion after penance, comparing the Church to Noah’s ark with
    its clean and unclean animals. He also recognised marriages between free women and slaves, which
    Roman law did not. Stricter Christians were outraged. He died in 222, perhaps in a riot in
    Trastevere, and was honoured as a martyr by the fourth century.
  prayer: >-
    Saint Callistus, you knew disgrace and were trusted again, and as pope you gave others the same
    chance. Pray for all who are trying to live down their past, and for those who tend the graves
    of our dead. Amen.

- id: teresa-of-avila
  name: Teresa of Ávila
  title: Saint
  feast: 10-15
  role: Virgin and Doctor
  years: 1515–1582
  place: Spain
  patronage: [headaches, Spanish writers, chess players]
  aliases: [Teresa of Jesus, Theresa of Avila, Teresa de Cepeda y Ahumada]
  celebrations: [teresa_of_jesus_of_avila_virgin]
  bio: >-
    Charming and strong-willed, Teresa entered the Carmelite convent of the Incarnation at Ávila
    when she was twenty. A grave illness followed, and then nearly twenty years in which she was
    torn between God and the pleasant society of the parlour. At thirty-nine, before an image of the
    wounded Christ, she gave way completely. Her prayer, which she described as friendship with one
    who we know loves us, deepened into visions and union with God.


    In 1562 she opened Saint Joseph’s, a small, poor and strictly enclosed house. Despite bad
    health, lawsuits and the suspicion of the Inquisition, she crossed Spain in covered carts to
    found convent after convent, and enlisted John of the Cross to begin the same reform among the
    friars. She was a shrewd organiser who disliked gloomy piety and told her nuns that the Lord
    walks among the pots and pans.


    She wrote her Life, The Way of Perfection and The Interior Castle. In 1970 she became the first
    woman Doctor of the Church.
  prayer: >-
    Saint Teresa, you knew years of distraction before prayer became your delight. Lend us your
    determination never to give it up, and lead us inwards, room by room, to the Friend who is
    waiting for us. Amen.

- id: margaret-mary-alacoque
  name: Margaret Mary Alacoque
  title: Saint
  feast: 10-16
  role: Virgin
  years: 1647–1690
  place: France
  patronage: [devotion to the Sacred Heart, polio patients]
  aliases: [Marguerite-Marie Alacoque]
  celebrations: [margaret_mary_alacoque_virgin]
  bio: >-
    Margaret lost her father, a Burgundian notary, when she was eight. She spent four years ill in
    bed, and she and her mother were treated as servants by the relatives who took over their home.
    In 1671 she joined the Visitation nuns of Paray-le-Monial, where she was thought humble, kind
    and rather slow.


    Between 1673 and 1675 Christ appeared to her and showed her his heart, burning with love for
    humanity and meeting mostly with indifference. He asked for love in return: Communion on each
    month’s first Friday, an hour of prayer on Thursday night in memory of his agony, and a feast in
    honour of his Sacred Heart. Her superiors and sisters suspected delusion, but the Jesuit Saint
    Claude La Colombière believed her. She lived to be mistress of novices and to see her own
    community keep the feast. It was extended to the whole Church in 1856, and she was canonised in
    1920.
  prayer: >-
    Saint Margaret Mary, Jesus showed you his heart and told you how little love it receives. Ask
    him to warm our coldness, so that we may gladly watch an hour with him and come to Communion
    with gratitude. Amen.

- id: hedwig-of-silesia
  name: Hedwig of Silesia
  title: Saint
  feast: 10-16
  role: Widow and Religious
  years: c. 1174–1243
  place: Bavaria and Silesia (Poland)
  patronage: [Silesia, Berlin]
  aliases: [Jadwiga of Silesia, Hedwig of Andechs, Edwiges]
  celebrations: [hedwig_of_silesia_religious]
  bio: >-
    Hedwig, a Bavarian count’s daughter and an aunt of Saint Elizabeth of Hungary, was married at
    about twelve to Henry, later duke of Silesia. They had seven children. She learned Polish, and
    with her husband founded hospitals, a house for women with leprosy and the Cistercian convent at
    Trzebnica. She pleaded for prisoners, forgave her tenants’ debts and fed the poor before she sat
    down herself. The story is told that when ordered to wear shoes in winter, she obediently
    carried a pair under her arm.


    Her family brought her much grief. When Henry was captured by a rival, she went in person and
    secured his release. Six of her children died before her, among them her son Henry, killed
    fighting the Mongols in 1241. As a widow she lived with the nuns at Trzebnica, taking no vows so
    that she could go on giving her property away. Poles and Germans honour her together.
  prayer: >-
    Saint Hedwig, you made a foreign people your own and outlived nearly all your children. Comfort
    parents who mourn, help those weighed down by debt, and pray for friendship between neighbouring
    nations. Amen.

- id: gerard-majella
  name: Gerard Majella
  title: Saint
  feast: 10-16
  role: Religious
  years: 1726–1755
  place: Italy
  patronage: [expectant mothers, pregnancy, childbirth, unborn children, falsely accused people]
  aliases: [Gerardo Maiella]
  bio: >-
    Gerard was twelve when his father died, and was apprenticed to a tailor at Muro in southern
    Italy to support the family. The Capuchins refused him as too frail. So did the Redemptorists,
    but he climbed out of his bedroom window, leaving a note that he had gone to become a saint, and
    followed the missioners until they gave in.


    As a lay brother he was gardener, tailor, sacristan and doorkeeper, and was said to do the work
    of three. He fed crowds in a hard winter, and became known for reading consciences and for
    wonders. When a young woman accused him of grave misconduct he offered no defence, and bore the
    penalty imposed by Saint Alphonsus Liguori until she confessed the lie. He died of tuberculosis
    at twenty-nine.


    It is told that a girl to whom he once left his handkerchief called for it years later, when
    near death in labour, and was safely delivered. Mothers have turned to him ever since.
  prayer: >-
    Saint Gerard, friend of mothers, pray for every woman who is carrying a child and every couple
    longing for one. Ask for them a safe birth and a glad welcome, and stay close to those who have
    lost a baby. Amen.

- id: ignatius-of-antioch
  name: Ignatius of Antioch
  title: Saint
  feast: 10-17
  role: Bishop and Martyr
  years: died c. 107
  place: Antioch (Turkey) and Rome
  aliases: [Ignatius Theophorus]
  celebrations: [ignatius_of_antioch_bishop]
  bio: >-
    Ignatius was bishop of Antioch in the generation after the apostles. Under the emperor Trajan he
    was condemned to the wild beasts and sent to Rome, chained to ten soldiers whom he called
    leopards, since kindness only made them worse. Christians came out to meet him along the way,
    and from Smyrna and Troas he wrote seven letters that survive.


    They show what the Church believed at the start of the second century. He insists that Jesus is
    God and truly suffered in the flesh, that the Eucharist is that same flesh and the medicine of
    immortality, and that each community must stay united round its bishop, priests and deacons. He
    is the first writer known to speak of the “Catholic Church”. He begged the Romans not to try to
    save him: he was God’s wheat, he said, and must be ground by the teeth of beasts to become pure
    bread. Early tradition records that he had his wish.
  prayer: >-
    Saint Ignatius, on the road to your death you thought only of Christ and the unity of his
    people. Keep us gathered round one altar with our bishop, and pray that we may be Christians in
    fact as well as in name. Amen.

- id: luke
  name: Luke
  title: Saint
  feast: 10-18
  role: Evangelist
  years: 1st century
  place: Syria and Greece
  patronage: [doctors, surgeons, artists, painters]
  aliases: [Luke the Evangelist]
  celebrations: [luke_evangelist]
  bio: >-
    Saint Paul calls Luke the beloved physician, and near the end of his life writes from prison
    that Luke alone is with him. Early tradition says that he was a Gentile from Antioch, and names
    him as author of the third Gospel and the Acts of the Apostles. Where Acts changes from “they”
    to “we”, he seems to be recalling his own travels with Paul, including the shipwreck on Malta.


    He had not known Jesus, and tells us that he inquired carefully of those who had. To him we owe
    the Annunciation, the shepherds at Bethlehem, the good Samaritan, the prodigal son, the
    repentant thief and the walk to Emmaus. He gives special attention to women, to the poor and to
    prayer, and the Church sings three of the canticles from his Gospel every day. A later legend
    says that he painted Our Lady’s portrait. His emblem is the ox.
  prayer: >-
    Saint Luke, you wrote down for us how the father ran to meet his son. Pray for doctors and
    artists, and ask that our hearts may burn as we read your Gospel and our eyes be opened at the
    breaking of bread. Amen.

- id: north-american-martyrs
  name: John de Brébeuf, Isaac Jogues and Companions
  title: Saints
  feast: 10-19
  role: Martyrs
  years: died 1642–1649
  place: Canada and United States
  patronage: [Canada]
  aliases: [North American Martyrs, Canadian Martyrs, Jean de Brébeuf, René Goupil]
  celebrations: [john_de_brebeuf_isaac_jogues_priests_and_companions_martyrs]
  bio: >-
    These eight Frenchmen, six Jesuit priests and two helpers, died in the mission to the Wendat, or
    Huron, people, at a time when European diseases and war with the Iroquois were destroying that
    nation.


    John de Brébeuf first went to live among the Wendat in 1626. He mastered their language, and
    told new missionaries to love them as brothers and never keep them waiting at the canoes. Isaac
    Jogues was captured by Mohawks in 1642 and lost several fingers under torture. He escaped to
    France, asked to return, and was killed in 1646 at Ossernenon, in what is now New York State, as
    was John de Lalande. René Goupil had died there four years earlier for signing a child with the
    cross.


    In Ontario, Anthony Daniel fell at his chapel in 1648. The next year Brébeuf and Gabriel
    Lalemant were tortured to death, and Charles Garnier and Noël Chabanel were killed. Many Wendat
    Christians died with them. The eight were canonised in 1930.
  prayer: >-
    Saints John, Isaac and your companions, you learned another people’s speech and stayed to share
    their danger. Pray for the first peoples of North America, and give us courage to go back to a
    duty that has already cost us dearly. Amen.

- id: paul-of-the-cross
  name: Paul of the Cross
  title: Saint
  feast: 10-19
  role: Priest and Founder
  years: 1694–1775
  place: Italy
  patronage: [Passionists]
  aliases: [Paolo della Croce, Paolo Francesco Danei]
  celebrations: [paul_of_the_cross_priest]
  bio: >-
    Paul Danei was born at Ovada in northern Italy, the son of a struggling merchant. He tried
    soldiering briefly and declined both an inheritance and a marriage. In 1720 his bishop clothed
    him in a black tunic, and during forty days in a cold storeroom beside a church he wrote the
    rule for a community that did not yet exist. Its purpose would be to keep alive the memory of
    Christ’s Passion, which he saw as the greatest work of God’s love.


    He and his brother John Baptist were ordained in 1727 and settled on Monte Argentario, where the
    Passionists slowly took root. For decades Paul preached missions in the poor, malarial districts
    of central Italy, crucifix in hand, moving even soldiers and bandits to confession. He wrote
    thousands of letters of spiritual direction while himself enduring some forty-five years of
    inner desolation. Near the end of his life he founded the Passionist nuns. He died in Rome.
  prayer: >-
    Saint Paul of the Cross, you looked at the wounds of Jesus and saw an ocean of love. Keep his
    Passion fresh in our memory, and when we feel nothing in prayer, help us to remain beside him.
    Amen.

- id: jerzy-popieluszko
  name: Jerzy Popiełuszko
  title: Blessed
  feast: 10-19
  role: Priest and Martyr
  years: 1947–1984
  place: Poland
  patronage: [Solidarity trade union]
  aliases: [George Popieluszko, Father Jerzy]
  bio: >-
    A farmer’s son from eastern Poland, Jerzy Popiełuszko was conscripted as a seminarian into an
    army unit designed to break vocations, and was punished for refusing to give up his rosary. His
    health never recovered. He was a little-known priest in Warsaw until August 1980, when he was
    sent to say Mass for striking steelworkers and became their chaplain.


    After the communist government imposed martial law and banned the Solidarity union, he attended
    trials and looked after prisoners’ families. His monthly Masses for the homeland drew many
    thousands. He told them to live in the truth, to refuse hatred and, in Saint Paul’s words, to
    overcome evil with good. He was followed, interrogated and slandered. On October 19, 1984, three
    officers of the security police kidnapped him, beat him and threw him, bound, into the Vistula.
    Hundreds of thousands came to his funeral. His mother was present at his beatification in 2010.
  prayer: >-
    Blessed Jerzy, you spoke the truth aloud and would not hate the men who hunted you. Pray for
    workers denied their rights and for all who live under lies, and free us from fear and the wish
    for revenge. Amen.

- id: maria-bertilla-boscardin
  name: Maria Bertilla Boscardin
  title: Saint
  feast: 10-20
  role: Virgin
  years: 1888–1922
  place: Italy
  aliases: [Bertilla Boscardin, Anna Francesca Boscardin]
  bio: >-
    Anna Francesca Boscardin grew up near Vicenza in a peasant home made frightening by her father’s
    drinking. She had little schooling and was nicknamed “the goose”. On joining the Sisters of
    Saint Dorothy in 1905, she told the novice mistress that she could do nothing and asked to be
    taught how to become a saint.


    She was put to work in the kitchen of the hospital at Treviso, until a shortage of staff took
    her into the children’s diphtheria ward. There she turned out to be a born nurse, able to calm
    terrified children and to win the doctors’ complete trust. When the town was bombed in the First
    World War, she stayed beside the patients who could not be moved. A superior who undervalued her
    sent her to the laundry, and she went without complaint. She died at thirty-four after an
    operation for a tumour. Former patients attended her canonisation in 1961.
  prayer: >-
    Saint Bertilla, people called you stupid, and sick children knew better. Pray for nurses through
    their long nights, and open our eyes to the gifts of those whom we have underrated. Amen.
