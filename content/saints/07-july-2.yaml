- id: benedict
  name: Benedict of Nursia
  title: Saint
  feast: 07-11
  role: Abbot
  years: c. 480–c. 547
  place: Italy
  patronage: [Europe, monks, a happy death, protection from poison]
  aliases: [Benedict of Norcia, San Benito, Benedetto]
  celebrations: [benedict_of_nursia_abbot]
  bio: >-
    Sent from Nursia to study in Rome, Benedict was so dismayed by the life of the city that he
    left, and lived for three years in a cave at Subiaco. We know his story from Saint Gregory the
    Great, who tells how some monks begged him to be their abbot and then tried to poison him, and
    how the cup broke when he blessed it. Better disciples came. About 529 he moved to Monte
    Cassino, where he remained until he died, standing in the chapel with his arms held up by his
    monks. He was buried with his sister, Saint Scholastica.


    There he wrote what he called a little rule for beginners. It divides the day between the
    psalms, reading and work, and asks nothing harsh. The abbot is to adapt himself to each
    character and to listen even to the youngest. Guests and the sick are to be treated as Christ,
    and the tools of the house as carefully as altar vessels. It became the rule of nearly all
    Western monks, and in 1964 he was named patron of Europe.
  prayer: >-
    Saint Benedict, you wrote for beginners, and we are beginners still. Teach us to listen, to give
    prayer, work and rest their proper hours, and to welcome Christ in whoever next comes to the
    door. Amen.

- id: olga-of-kyiv
  name: Olga of Kyiv
  title: Saint
  feast: 07-11
  role: Princess and Widow
  years: died 969
  place: Kyivan Rus
  patronage: [widows, converts]
  aliases: [Olga of Kiev, Olha, Helga]
  bio: >-
    Olga was the wife of Prince Igor of Kyiv, who was killed in 945 while extorting tribute from a
    neighbouring people, the Drevlians. The old chronicle tells with relish of her revenge: their
    envoys buried alive or burned in a bathhouse, and their town set on fire. She then governed for
    her young son Sviatoslav, and did so ably, replacing plunder with fixed dues.


    In middle life she became a Christian, taking the name Helen. Her baptism is linked with a visit
    to Constantinople, about 957, where the emperor received her with great ceremony. She came home
    to build churches and give alms, and asked the German king Otto for a bishop, but the mission
    failed. Her own son refused baptism, saying that his warriors would laugh at him. She went on
    praying for him and for her country, and died with little to show for it. Some twenty years
    later her grandson Vladimir brought his people to the font. Eastern Christians call her Equal to
    the Apostles.
  prayer: >-
    Saint Olga, you turned from vengeance to Christ, and the prayers that you said for your son were
    answered in your grandson. Pray for Kyiv, and for all grandparents who long to pass on their
    faith. Amen.

- id: louis-and-zelie-martin
  name: Louis and Zélie Martin
  title: Saints
  feast: 07-12
  role: Married Couple
  years: 1823–1894 and 1831–1877
  place: France
  patronage: [married couples, parents]
  aliases: [Louis Martin, Zélie Guérin, Azélie Martin, Parents of Saint Thérèse]
  bio: >-
    Louis Martin, a watchmaker, and Zélie Guérin, a lacemaker, had each hoped to enter religious
    life and been turned away. They met on a bridge in Alençon in 1858 and married three months
    later. Her business did so well that he sold his own to help manage it. They went to early Mass
    daily, paid their workers promptly, refused to trade on Sunday and brought the poor to their
    table.


    Of their nine children, four died very young. The five surviving daughters all became nuns, and
    the youngest is Saint Thérèse of Lisieux. Zélie’s letters are full of lace orders, teething,
    worry over her difficult daughter Léonie, and love for her husband. She died of breast cancer at
    forty-five, when Thérèse was four.


    Louis moved the family to Lisieux and gave his daughters to God one after another. Then strokes
    clouded his mind, and he spent three years in an asylum at Caen before returning to his family.
    In 2015 they became the first husband and wife to be canonised as a couple.
  prayer: >-
    Saints Louis and Zélie, you knew the cares of a business, the graves of children, cancer and a
    failing mind. Pray for our families in whichever of these we meet, and keep tenderness alive in
    our homes. Amen.

- id: john-gualbert
  name: John Gualbert
  title: Saint
  feast: 07-12
  role: Abbot
  years: c. 995–1073
  place: Italy
  patronage: [foresters, park rangers]
  aliases: [Giovanni Gualberto]
  bio: >-
    John was a young Florentine nobleman whose brother, or close kinsman, had been murdered, and it
    was held to be his duty to take revenge. One day, Good Friday according to the tradition, he met
    the killer in a lane too narrow for escape. The man fell to the ground and spread out his arms
    like one crucified. John sheathed his sword and forgave him. He went on to the church of San
    Miniato, where the crucifix is said to have bowed its head to him, and asked to be received as a
    monk.


    He left that abbey on learning that its new abbot had bought his office. After a stay at
    Camaldoli he founded his own monastery among the woods of Vallombrosa, with a strict observance
    of Saint Benedict’s Rule and a place for lay brothers. His monks led the fight against the sale
    of Church offices in Tuscany, and fed the hungry in time of famine. Out of humility he was never
    ordained. The order’s long care of its forests made him the patron of foresters.
  prayer: >-
    Saint John Gualbert, you had your enemy at your mercy and saw in him the shape of the cross.
    When our chance comes to pay back an injury, pray that we may let it pass for the sake of
    Christ. Amen.

- id: henry-ii
  name: Henry II
  title: Saint
  feast: 07-13
  role: Emperor
  years: 973–1024
  place: Germany
  patronage: [Benedictine oblates, childless couples, Bamberg]
  aliases: [Henry the Emperor, Heinrich II, Henry of Bavaria]
  celebrations: [henry_ii_emperor]
  bio: >-
    Henry, son of the Duke of Bavaria, was educated by Saint Wolfgang of Regensburg. He was elected
    King of Germany in 1002 and crowned emperor in Rome in 1014. He spent his reign in the saddle,
    putting down revolts and making war in Italy and against Poland, and he used bishops as officers
    of state. But he took care to choose good ones, attended their synods and supported the reform
    of monasteries.


    He and his wife, Saint Cunegund, who shared in the government, had no children. He would not put
    her aside, and declared that he made God his heir, giving his wealth to found the diocese of
    Bamberg. It was at his request that the Creed began to be sung at Mass in Rome. A legend says
    that he once asked to become a monk at Verdun, and that the abbot accepted his promise of
    obedience and then ordered him back to rule the empire. He and Cunegund lie in one tomb in their
    cathedral.
  prayer: >-
    Saint Henry, you and Cunegund had no child to follow you, and you left what you had to God. Pray
    for couples who share that sorrow, and help us to serve him in the duties that we cannot lay
    down. Amen.

- id: carlos-manuel-rodriguez
  name: Carlos Manuel Rodríguez
  title: Blessed
  feast: 07-13
  role: Layman
  years: 1918–1963
  place: Puerto Rico
  aliases: [Blessed Charlie, Carlos Manuel Rodríguez Santiago]
  bio: >-
    Carlos Manuel Rodríguez, known as Charlie, was born at Caguas in Puerto Rico. When he was six a
    fire destroyed the family’s shop and home. In his teens he developed ulcerative colitis, which
    troubled him all his life and forced him to give up university after a year. He worked as an
    office clerk, read widely and played the organ in church.


    His passion was the liturgy. Years before the Second Vatican Council he wanted ordinary people
    to understand the Mass and take their full part in it. He spent his small salary on translating
    articles and sending them out in a duplicated bulletin, and led study circles for students and
    professors at the Catholic University Centre in Río Piedras. Above all he loved the Easter
    Vigil, and rejoiced when Pius XII restored it to the hours of darkness. “We live for that
    night,” he used to say. He died of cancer at forty-four, after months in which God seemed
    absent. In 2001 he became the first Puerto Rican to be beatified.
  prayer: >-
    Blessed Carlos Manuel, through years of illness and office work you kept your eyes on the night
    of Easter. Pray for Puerto Rico, and help us to understand what we celebrate and to live by it.
    Amen.

- id: teresa-of-the-andes
  name: Teresa of the Andes
  title: Saint
  feast: 07-13
  role: Virgin
  years: 1900–1920
  place: Chile
  patronage: [young people]
  aliases: [Teresa de Los Andes, Teresa of Jesus of Los Andes, Juanita Fernández Solar]
  bio: >-
    Juanita Fernández Solar grew up in a comfortable family in Santiago. She swam, played tennis,
    sang, and loved to gallop across the country on horseback. By her own account she was also vain,
    stubborn and quick to lose her temper, and she worked hard on these faults in preparing for her
    First Communion. From that day, she wrote in her diary, Jesus spoke to her, and she had supposed
    that he did so to everyone.


    She taught catechism to the children on the family’s estates and, after reading Thérèse of
    Lisieux and Elizabeth of the Trinity, set her heart on Carmel. In May 1919 she entered the poor
    convent at Los Andes, taking the name Teresa of Jesus. Her letters home overflow with happiness,
    and say that God is infinite joy. Eleven months later she caught typhus, made her vows on her
    deathbed and died on April 12, 1920, aged nineteen. In 1993 she became Chile’s first saint, and
    crowds of young people walk to her shrine every year. Chile and the Carmelites keep her feast on
    July 13, her birthday.
  prayer: >-
    Saint Teresa, you found God’s joy on horseback and behind the grille of Carmel. Pray for the
    young people of Chile and of our own family, that they may discover how happy his friendship can
    make them. Amen.

- id: camillus-de-lellis
  name: Camillus de Lellis
  title: Saint
  feast: 07-14
  role: Priest and Founder
  years: 1550–1614
  place: Italy
  patronage: [the sick, nurses, hospitals, compulsive gamblers]
  aliases: [Camillo de Lellis, San Camilo]
  celebrations: [camillus_de_lellis_priest]
  bio: >-
    Camillus was a huge, quarrelsome soldier of fortune with a sore on his leg that would not heal.
    The Roman hospital of San Giacomo took him on as a servant while treating it, and dismissed him
    for card-playing. By twenty-four he had gambled away everything, down to his weapons, and was
    labouring on a building site for the Capuchins. There a friar’s words went home, and in 1575 he
    was converted.


    The friars could not keep him because of his leg, so he returned to San Giacomo, and rose to
    manage it. Appalled by the neglect of patients, he gathered men who would nurse for the love of
    God. Guided by Saint Philip Neri, he learned Latin among schoolboys and was ordained. His
    Ministers of the Sick wore a red cross and vowed to serve even the plague-stricken at the risk
    of their lives, and many died doing so. He insisted on fresh air, clean beds and proper food,
    and told his brothers to tend each patient as a mother would her only child.
  prayer: >-
    Saint Camillus, you lost everything at cards and then staked your life on the sick. Pray for
    those who cannot stop gambling, and for all who work in hospitals, that their hands may be
    skilful and full of heart. Amen.

- id: kateri-tekakwitha
  name: Kateri Tekakwitha
  title: Saint
  feast: 07-14
  role: Virgin
  years: 1656–1680
  place: New York and Canada
  patronage: [Native Americans, ecology, the environment]
  aliases: [Lily of the Mohawks, Catherine Tekakwitha]
  celebrations: [kateri_tekakwitha_virgin]
  bio: >-
    Tekakwitha was born at Ossernenon, in what is now New York State, to a Mohawk chief and a
    Christian Algonquin mother. When she was four, smallpox killed her parents and her brother and
    left her with a scarred face and weak eyes. She grew up in her uncle’s longhouse, skilled at
    beadwork, and steadily refused the marriages arranged for her.


    A Jesuit missionary baptised her at Easter 1676 with the name Catherine, in Mohawk Kateri. She
    was mocked and threatened, and went without food on Sundays because she would not work. The next
    year she slipped away and travelled some two hundred miles to the Christian village of
    Kahnawake, near Montreal. There she made her First Communion, cared for the old and the sick,
    prayed before crosses that she made in the woods, and practised penances that her confessor had
    to moderate. In 1679 she vowed her virginity to Christ. She died in Holy Week of the following
    year, and those present said that the scars faded from her face. She was canonised in 2012.
  prayer: >-
    Saint Kateri, with your dim eyes you found Jesus in the forest and at the altar. Pray for the
    native peoples of America, for their lands and waters, and for all who are laughed at for their
    faith or their looks. Amen.

- id: bonaventure
  name: Bonaventure
  title: Saint
  feast: 07-15
  role: Bishop and Doctor
  years: c. 1217–1274
  place: Italy and France
  aliases: [Giovanni di Fidanza, Bonaventura, Seraphic Doctor]
  celebrations: [bonaventure_of_bagnoregio_bishop]
  bio: >-
    Giovanni di Fidanza, of Bagnoregio, believed that he owed his recovery from a childhood illness
    to Saint Francis. He joined the Franciscans in Paris, as Brother Bonaventure, and taught at the
    university in the same years as Saint Thomas Aquinas. For him all study was meant to end in
    love, and every creature was a footprint of its maker.


    In 1257 he was elected minister general of an order of some thirty thousand friars, badly
    divided over how poor they ought to be. He governed for seventeen years with such balance that
    he is called its second founder, and wrote the life of Francis that became the official one. On
    Mount La Verna he conceived his short masterpiece, The Journey of the Mind into God.


    The story goes that the envoys who brought his cardinal’s hat found him washing dishes, and were
    asked to hang it on a tree until he had finished. As Bishop of Albano he helped to guide the
    Second Council of Lyons, working for reunion with the Greeks, and died while it was sitting.
  prayer: >-
    Saint Bonaventure, you followed God’s footprints through the world until thought gave way to
    love. Pray that what we learn may make us humbler and warmer, and never too grand to wash the
    dishes. Amen.

- id: vladimir-of-kyiv
  name: Vladimir of Kyiv
  title: Saint
  feast: 07-15
  role: Prince
  years: c. 958–1015
  place: Kyivan Rus
  patronage: [Ukraine, Russia, converts]
  aliases: [Volodymyr, Vladimir the Great, Vladimir of Kiev]
  bio: >-
    Vladimir, or Volodymyr, a grandson of Saint Olga, won the throne of Kyiv by having his
    half-brother killed. He kept many wives and concubines and set up idols above the city. The
    chronicle tells that he sent envoys to examine the religions of his neighbours, and that those
    who attended the liturgy in Constantinople reported that they had not known whether they were in
    heaven or on earth. Policy played its part too, for baptism was the price of marrying the
    emperor’s sister Anna.


    He was baptised about 988, had the idol of Perun dragged into the Dnieper, and ordered his
    people down to the river to be baptised in their turn. What surprised everyone was the change in
    the man. He built churches and schools, sent carts of bread, meat and mead round the streets for
    those too ill to come to his table, and hesitated to execute even bandits, for fear of sin. The
    Christians of Ukraine, Belarus and Russia, Catholic and Orthodox, all trace their faith to him.
  prayer: >-
    Saint Vladimir, you came to the font with mixed motives and blood on your hands, and grace made
    you merciful. Pray for the nations that share your baptism, that they may live in justice and
    peace. Amen.

- id: our-lady-of-mount-carmel
  name: Our Lady of Mount Carmel
  feast: 07-16
  role: Title of the Blessed Virgin Mary
  place: Holy Land
  patronage: [Carmelites, Chile, Bolivia, seafarers]
  aliases: [Virgen del Carmen, Madonna del Carmine, Our Lady of the Brown Scapular]
  celebrations: [our_lady_of_mount_carmel]
  bio: >-
    Carmel is the green ridge above Haifa where Elijah called Israel back to the living God, and
    where his servant saw a little cloud rise from the sea at the end of a long drought. About the
    year 1200 some hermits from the West settled there beside the prophet’s spring. They built a
    chapel to Mary in the midst of their cells and took her as their patroness, and so became known
    as the Brothers of Our Lady of Mount Carmel. Driven to Europe, they carried the name with them.
    They saw in her a mother and a sister, and the model of a heart that ponders the word of God.


    The feast began in the fourteenth century as their thanksgiving for her protection, and was
    extended to the whole Latin Church in 1726. It is linked with the brown scapular, which
    tradition says that she gave to Saint Simon Stock. Millions wear this small form of the habit as
    a sign that they entrust themselves to her and mean to follow her Son. In Spanish ports her
    statue is taken out to sea on this day.
  prayer: >-
    Our Lady of Mount Carmel, mother and sister of those who pray, wrap us in your care. In our dry
    seasons be the small cloud that promises rain, and lead us up the mountain to your Son. Amen.

- id: marie-madeleine-postel
  name: Marie-Madeleine Postel
  title: Saint
  feast: 07-16
  role: Virgin and Foundress
  years: 1756–1846
  place: France
  aliases: [Mary Magdalene Postel, Julie Postel]
  bio: >-
    Julie Postel, a rope-maker’s daughter, opened a school for poor girls in the Norman fishing port
    of Barfleur when she was eighteen. During the Revolution she hid hunted priests and arranged
    secret Masses. She was allowed to keep the Blessed Sacrament in a tiny chapel under her stairs,
    and to carry it to the dying when no priest could come.


    In 1807 she and three companions made vows at Cherbourg, and she took the name Marie-Madeleine.
    For years they were moved from one poor lodging to another, at one time a stable, and even their
    priest advised them to give up. She refused. In her middle seventies she bought the ruined abbey
    of Saint-Sauveur-le-Vicomte, and in her eighties set about rebuilding its church, sorting the
    stones with her own hands. When the new bell tower fell in a storm, she began again. She died in
    her ninetieth year, leaving the Sisters of the Christian Schools of Mercy firmly established,
    and was canonised in 1925.
  prayer: >-
    Saint Marie-Madeleine, you sheltered the Lord under your stairs and were still carrying stones
    for him in old age. Pray that we may never think it too late to begin, or to begin again. Amen.

- id: carmelite-martyrs-of-compiegne
  name: Carmelite Martyrs of Compiègne
  feast: 07-17
  role: Virgins and Martyrs
  years: died 1794
  place: France
  aliases: [Martyrs of Compiègne, Teresa of Saint Augustine and Companions, Carmelites of Compiègne]
  bio: >-
    In 1792 the French Revolution turned the Carmelites of Compiègne out of their convent. They
    lodged in small groups about the town, in ordinary clothes, and kept their hours of prayer as
    before. At the suggestion of the prioress, Teresa of Saint Augustine, they offered their lives
    to God each day for the return of peace to the Church and to France.


    Sixteen were arrested in June 1794: choir nuns, lay sisters, a novice and two women who served
    the convent. In Paris they were condemned as fanatics. One of them asked what the word meant,
    and on being told that it meant their attachment to their religion, she rejoiced. On July 17
    they sang in the carts on the way to the guillotine, and renewed their vows at its foot. The
    novice, Constance, went first, after kneeling to ask the prioress’s permission to die. The
    singing lessened by one voice at a time, and the prioress went last. The Terror ended ten days
    later. Pope Francis declared them saints in 2024.
  prayer: >-
    Holy Carmelites of Compiègne, you kept the psalm going until the last voice was stilled. Pray
    for countries in the grip of hatred, and help us to lend one another courage when our own runs
    short. Amen.

- id: bruno-of-segni
  name: Bruno of Segni
  title: Saint
  feast: 07-18
  role: Bishop
  years: c. 1048–1123
  place: Italy
  patronage: [Segni]
  aliases: [Bruno of Asti]
  bio: >-
    Bruno was born at Solero in Piedmont, studied at Bologna and became a canon of Siena. At a synod
    in Rome in 1079 he defended Christ’s real presence in the Eucharist against Berengar of Tours,
    and Saint Gregory VII soon made him Bishop of Segni. He advised four popes in their struggle to
    free the Church from the control of princes, and was once imprisoned by a local count for it.


    Longing for quiet, he became a monk at Monte Cassino, although his people would not let him
    resign the see, and in 1107 he was elected abbot. When Pope Paschal II, a prisoner of the
    emperor, conceded the right to invest bishops, Bruno told him bluntly that he was wrong, while
    protesting that he loved him as a father. The offended pope ordered him to give up the abbey.
    His monks were ready to resist, but he laid his staff on the altar and went back to Segni. His
    commentaries on Scripture were among the best of his age.
  prayer: >-
    Saint Bruno, you told the pope the truth as you saw it, and then obeyed him to your own cost.
    Pray that we may be both frank and loyal, and firm in our faith in the Body of the Lord. Amen.

- id: macrina-the-younger
  name: Macrina the Younger
  title: Saint
  feast: 07-19
  role: Virgin
  years: c. 327–379
  place: Asia Minor
  aliases: [Makrina]
  bio: >-
    Macrina was the eldest child of a Cappadocian family that produced three sainted bishops, Basil
    the Great, Gregory of Nyssa and Peter of Sebaste. All three owed much to her. When the young man
    chosen as her husband died, she said that he was only away on a journey, in view of the
    resurrection, and that she would not marry another. She brought up Peter herself, and when Basil
    came home from Athens puffed up with learning, she took him in hand.


    With her widowed mother she turned the family estate at Annisa in Pontus into a monastery, where
    former slaves and their mistresses shared the same food and work. In a famine she took in girls
    found starving by the road.


    Gregory, visiting soon after Basil’s death, found her dying on a plank bed, and she spent her
    last hours consoling him with a discussion of the soul and the resurrection. He wrote it up as a
    dialogue in which he calls her the Teacher. She owned nothing fit to be buried in.
  prayer: >-
    Saint Macrina, you were teacher to the teachers of the Church, and comforted your brother from
    your own deathbed. Pray for our brothers and sisters, and steady our grief with your certainty
    that the dead will rise. Amen.

- id: apollinaris
  name: Apollinaris
  title: Saint
  feast: 07-20
  role: Bishop and Martyr
  years: c. 2nd century
  place: Italy
  patronage: [Ravenna, Emilia-Romagna]
  aliases: [Apollinaris of Ravenna, Apollinare]
  celebrations: [apollinaris_of_ravenna_bishop]
  bio: >-
    Apollinaris was the first Bishop of Ravenna, and probably lived towards the end of the second
    century. He was buried at Classe, the port of the Roman fleet, where sailors and traders from
    the East may first have brought the faith. His successor Saint Peter Chrysologus says in a
    sermon that he shed his blood many times for Christ, but was long kept alive by the prayers of a
    young Church that could not spare him, and that he is no less a martyr for that.


    A legend of about the seventh century makes him a disciple of Saint Peter from Antioch, who is
    beaten and driven out of the city again and again, and each time comes back. The basilica built
    over his grave was consecrated in 549. In the mosaic of its apse he stands with his hands raised
    in prayer in a green meadow, beneath a jewelled cross, with twelve white sheep about him.
  prayer: >-
    Saint Apollinaris, you bore one wound after another and stayed with the flock that needed you.
    Pray for small and struggling churches, and for all whose trial is to go on for a long time.
    Amen.

- id: margaret-of-antioch
  name: Margaret of Antioch
  title: Saint
  feast: 07-20
  role: Virgin and Martyr
  years: died c. 304
  place: Asia Minor
  patronage: [pregnant women, childbirth]
  aliases: [Marina of Antioch, Margaret the Virgin]
  bio: >-
    Margaret, whom the East calls Marina, is honoured as a martyr of Antioch in Pisidia. Nothing
    certain is known of her, and her story is a legend. It tells that she was the daughter of a
    pagan priest, learned the faith from her nurse, and was turned out of the house to keep sheep.
    The governor Olybrius saw her and wanted her, and when she refused both him and his gods he had
    her tortured. In prison the devil came as a dragon and swallowed her, but the cross that she
    carried split him open and she stepped out unharmed. Before being beheaded she prayed for all
    women in labour who should call on her.


    Even medieval writers had doubts about the dragon, but few saints were better loved. She was one
    of the Fourteen Holy Helpers, more than two hundred old English churches bear her name, and her
    story was read aloud at childbirths. Hers was one of the voices that Saint Joan of Arc heard.
  prayer: >-
    Saint Margaret, generations of mothers have called on you in their labour. Pray for every woman
    who is near her time and for the child that she carries, and bring us by the cross through the
    fears that would swallow us. Amen.
