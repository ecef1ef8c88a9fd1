- id: martin-of-tours
  name: Martin of Tours
  title: Saint
  feast: 11-11
  role: Bishop
  years: c. 316–397
  place: Hungary and France
  patronage: [soldiers, beggars, France, conscientious objectors, wine growers]
  aliases: [Martinmas, San Martín Caballero]
  celebrations: [martin_of_tours_bishop]
  bio: >-
    Born in what is now Hungary, Martin was an officer’s son and was obliged to join the Roman army
    at fifteen. One bitter day at the gate of Amiens he cut his cloak in two to cover a beggar, and
    that night he dreamed of Christ wearing the half that he had given. He was baptised, and later
    asked for his discharge, offering to stand unarmed in the front line to prove that he was no
    coward.


    Guided by Saint Hilary, he founded at Ligugé what is reckoned the first monastery in Gaul. In
    371 the people of Tours lured him to town with a plea to visit a sick woman, and made him their
    bishop. He went on living as a monk, travelled the countryside preaching and healing, replaced
    pagan shrines with churches, and protested to the emperor against the execution of heretics.
    Dying, he told God that he would not refuse more work if he was still needed. He was among the
    first saints honoured without being martyrs.
  prayer: >-
    Saint Martin, you had only a cloak and a sword, and used the one to share the other. Pray for
    those who will sleep in the cold tonight, and do not let us ride past Christ at the gate. Amen.

- id: josaphat
  name: Josaphat
  title: Saint
  feast: 11-12
  role: Bishop and Martyr
  years: c. 1580–1623
  place: Ukraine, Lithuania and Belarus
  patronage: [Ukraine, Christian unity]
  aliases: [Josaphat Kuntsevych, Josaphat of Polotsk]
  celebrations: [josaphat_kuntsevych_bishop]
  bio: >-
    John Kuntsevych was born to Orthodox parents at Volodymyr in Ukraine and apprenticed to a
    merchant in Vilnius. In 1596, by the Union of Brest, a number of bishops of his Church entered
    communion with Rome while keeping their Byzantine worship. He embraced the union, became a monk
    under the name Josaphat, and with his friend Joseph Rutsky renewed the monastic life from which
    the Basilian order grew.


    As archbishop of Polotsk from 1618 he repaired churches, held synods, wrote a catechism and
    lived very austerely. The union was bitterly contested, with wrongs on both sides, and a rival
    bishop was set up against him. Knowing the danger, he went to Vitebsk, where a mob broke into
    his house. He came out to ask them to spare his servants, and was killed with an axe and thrown
    into the river. He was canonised in 1867. His body lies in Saint Peter’s, and Catholics and
    Orthodox now seek by dialogue the unity for which he died.
  prayer: >-
    Saint Josaphat, you loved the worship of the East and communion with the See of Peter. Pray that
    Catholics and Orthodox may forgive each other’s wrongs and share one chalice, and ask peace for
    the lands where you lived. Amen.

- id: frances-xavier-cabrini
  name: Frances Xavier Cabrini
  title: Saint
  feast: 11-13
  role: Virgin and Foundress
  years: 1850–1917
  place: Italy and United States
  patronage: [immigrants, migrants, hospital administrators]
  aliases: [Mother Cabrini, Francesca Saverio Cabrini]
  celebrations: [frances_xavier_cabrini_virgin]
  bio: >-
    As a child in Lombardy, Francesca Cabrini sailed paper boats filled with violets and called them
    missionaries. Two convents refused her for poor health, so after teaching and running an
    orphanage she founded her own Missionary Sisters of the Sacred Heart in 1880. She hoped to go to
    China. Pope Leo XIII told her to go west, where Italian emigrants were living in misery.


    She landed in New York with six sisters in 1889, found that no house was ready, and was advised
    by the archbishop to go home. She stayed, begged from door to door and opened an orphanage. In
    the end she founded sixty-seven schools, hospitals and homes in the Americas and Europe, driving
    hard bargains and visiting mines and prisons. Though afraid of water, she crossed the Atlantic
    more than twenty times. She became an American citizen in 1909 and died in Chicago. In 1946 she
    was the first citizen of the United States to be canonised.
  prayer: >-
    Mother Cabrini, you stepped off the boat to find no welcome, and made one for thousands. Pray
    for all who have left their homeland, and ask the Heart of Jesus to make us bolder than our
    fears. Amen.

- id: stanislaw-kostka
  name: Stanisław Kostka
  title: Saint
  feast: 11-13
  role: Religious
  years: 1550–1568
  place: Poland and Rome
  patronage: [young people, novices, students, Poland]
  aliases: [Stanislaus Kostka, Stanislas Kostka]
  bio: >-
    Stanisław, the son of a Polish senator, was sent at fourteen to the Jesuit college in Vienna
    with his elder brother Paul, who found his piety maddening and bullied him for two years. During
    a grave illness, when their landlord would not let a priest into the house, he believed that
    angels brought him Communion, and that Our Lady told him to join the Society of Jesus.


    The Jesuits in Vienna would not take him without his father’s consent, which there was no hope
    of getting. So in August 1567 he dressed as a peasant, eluded his brother’s pursuit and walked
    some four hundred miles into Germany. Saint Peter Canisius tried him for a few weeks at waiting
    on tables, and sent him on to Rome, where Saint Francis Borgia received him. His father wrote
    threatening chains. He was a novice for less than ten months, doing ordinary things with great
    care, and died of a fever on the feast of the Assumption, aged seventeen. Paul lived to repent,
    and gave evidence of his holiness. The Jesuits keep his feast on November 13, and Poland on
    September 18.
  prayer: >-
    Saint Stanisław, you knew that you were born for greater things and set out on foot to find
    them. Pray for young people who are bullied, and for those whose families cannot understand
    their calling. Amen.

- id: laurence-otoole
  name: Laurence O’Toole
  title: Saint
  feast: 11-14
  role: Bishop
  years: 1128–1180
  place: Ireland
  patronage: [Archdiocese of Dublin]
  aliases: [Lorcán Ua Tuathail, Lawrence O’Toole]
  bio: >-
    A Leinster chieftain’s son, Laurence was handed over at ten as a hostage to King Dermot
    MacMurrough, who treated him cruelly for two years. Released into the care of the monks of
    Glendalough, he chose to stay, and was their abbot at twenty-five. In a famine he spent the
    monastery’s treasure on food.


    He became archbishop of Dublin in 1162. He brought regular canons to Christ Church and shared
    their life, fed the poor at his table daily and took in homeless children. When the Normans
    stormed the city in 1170, he went among the soldiers trying to stop the killing, and from then
    on he was the go-between for Irish and invaders. He attended the Third Lateran Council and was
    made papal legate. Following Henry II to Normandy on one more errand of peace, he fell ill and
    died at Eu. Asked about a will, he said that he had not a penny in the world.
  prayer: >-
    Saint Laurence, you were a hostage as a child and grew up to be a maker of peace. Pray for
    Dublin, for its homeless, and for children caught in the quarrels of the powerful. Amen.

- id: albert-the-great
  name: Albert the Great
  title: Saint
  feast: 11-15
  role: Bishop and Doctor
  years: c. 1200–1280
  place: Germany
  patronage: [scientists, natural sciences, philosophers]
  aliases: [Albertus Magnus, Universal Doctor]
  celebrations: [albert_the_great_bishop]
  bio: >-
    Albert, a knight’s son from Swabia, joined the Dominicans while a student at Padua. He taught at
    Paris and Cologne, and set out to explain the whole of Aristotle to the Latin world, drawing on
    Muslim and Jewish thinkers and confident that reason and faith could not be enemies. He wrote on
    logic, stars, minerals, plants and animals as well as on Scripture and theology. Where the old
    books were wrong he said so, having watched spiders, questioned falconers and looked for
    himself.


    He recognised the genius of a silent pupil, Thomas Aquinas. As provincial he visited the German
    priories on foot, and for two years he was bishop of Regensburg before resigning to teach again.
    Cologne more than once called on him to settle its disputes. He outlived Thomas and defended his
    teaching. In his last years his memory failed, and he gave himself to prayer. He was declared a
    saint and Doctor in 1931.
  prayer: >-
    Saint Albert, nothing that God made was too small to interest you. Pray for scientists, that
    they may be honest in research and wise in its use, and teach us to look closely at the world
    and give thanks. Amen.

- id: roque-gonzalez
  name: Roque González
  title: Saint
  feast: 11-15
  role: Priest and Martyr
  years: 1576–1628
  place: Paraguay
  aliases: [Roque González de Santa Cruz, Roch Gonzalez]
  bio: >-
    Roque González was born in Asunción to a leading Spanish family and spoke Guaraní from
    childhood. Ordained in his early twenties, he declined high office in the diocese and joined the
    Jesuits in 1609 to become a missionary. He was a pioneer of the reductions, settlements where
    the Guaraní could live as Christians out of reach of the colonists who exploited their labour,
    an abuse that he denounced even to his own brother.


    For nearly twenty years he founded one village after another along the Paraná and Uruguay
    rivers, working as builder, ploughman and nurse, and travelling without soldiers, with a picture
    of Our Lady. In November 1628, at Caaró in what is now Brazil, he was stooping to fix the
    clapper of a church bell when men sent by a hostile chief killed him. His fellow Jesuits Alonso
    Rodríguez and Juan del Castillo also died. John Paul II canonised the three in Asunción in 1988.
  prayer: >-
    Saint Roque, you spoke of God in Guaraní and defended those who spoke it, even against your own
    kin. Pray for Paraguay, and help us to put justice before the interests of our own circle. Amen.

- id: margaret-of-scotland
  name: Margaret of Scotland
  title: Saint
  feast: 11-16
  role: Queen
  years: c. 1045–1093
  place: Hungary, England and Scotland
  patronage: [Scotland, large families]
  aliases: [Queen Margaret, Margaret of Wessex]
  celebrations: [margaret_of_scotland]
  bio: >-
    An English princess born in exile in Hungary, Margaret became a refugee again after the Norman
    Conquest and found shelter in Scotland. She had thought of being a nun, but in about 1070 she
    married King Malcolm III. He was a rough warrior who could not read; he used to kiss her prayer
    books and have them bound in gold. They had eight children, among them Saint David.


    She urged church councils to restore Easter Communion, Sunday rest and the full Lenten fast,
    brought Benedictines to Dunfermline, and provided a free ferry over the Forth for pilgrims to
    Saint Andrews, at the place still called Queensferry. She ransomed English captives, fed orphans
    with her own spoon, and in Advent and Lent washed the feet of the poor with the king beside her.
    She died in Edinburgh Castle just after hearing that her husband and eldest son had been killed
    in battle. Her Gospel book survives at Oxford.
  prayer: >-
    Saint Margaret, you came to Scotland seeking refuge and became its mother. Pray for its people,
    and help us to make our homes places where the Gospel is read and the hungry are given a seat.
    Amen.

- id: gertrude-the-great
  name: Gertrude the Great
  title: Saint
  feast: 11-16
  role: Virgin
  years: 1256–c. 1302
  place: Germany
  patronage: [West Indies]
  aliases: [Gertrude of Helfta]
  celebrations: [gertrude_the_great_virgin]
  bio: >-
    Nothing is known of Gertrude’s family. She was brought at five to the monastery of Helfta in
    Saxony, where Saint Mechtilde taught her, and she grew into a brilliant Latin scholar who cared
    more for her books than for prayer. In January 1281, when she was twenty-five and deeply
    unsettled, Christ appeared to her as a young man, took her hand and lifted her over a hedge of
    thorns to his side.


    From then on she gave her mind to Scripture and the Fathers, and wrote simple explanations of
    them for others. Her prayer sprang from the Mass and the daily office, and centred on the heart
    of Jesus, which she approached with complete confidence; she is one of the earliest teachers of
    that devotion. She prayed much for the dead. Often ill, she never held high office. Her
    experience is preserved in The Herald of Divine Love and her Spiritual Exercises.
  prayer: >-
    Saint Gertrude, the Lord lifted you over the thorns that you could not pass. Ask him to do as
    much for us, and to let us find in the Church’s daily prayer the way into his heart. Amen.

- id: elizabeth-of-hungary
  name: Elizabeth of Hungary
  title: Saint
  feast: 11-17
  role: Widow and Religious
  years: 1207–1231
  place: Hungary and Germany
  patronage: [bakers, charities, widows, Secular Franciscans]
  aliases: [Elizabeth of Thuringia, Elisabeth of Hungary]
  celebrations: [elizabeth_of_hungary_religious]
  bio: >-
    A daughter of the king of Hungary, Elizabeth was sent at four to the court of Thuringia and at
    fourteen married its young ruler, Ludwig. They loved each other dearly and had three children.
    He defended her when courtiers complained that she gave too much away. She would not eat food
    unjustly taken from peasants, built a hospital below the Wartburg castle, and in a famine opened
    the granaries. A legend tells of bread in her cloak turning to roses.


    In 1227 Ludwig died on his way to the crusade. Elizabeth, twenty years old and distraught, left
    the castle or was driven from it. She refused to marry again, provided for her children and took
    a grey habit in the spirit of Saint Francis. Under a harsh confessor, Conrad of Marburg, she
    kept her gaiety, spinning wool for a living and nursing the worst cases in the hospital that she
    built at Marburg. She died at twenty-four and was canonised four years later.
  prayer: >-
    Saint Elizabeth, you wanted the poor to be happy as well as fed. Make us cheerful in giving and
    careful that our comforts cost no one else their bread, and console those who are widowed young.
    Amen.

- id: rose-philippine-duchesne
  name: Rose Philippine Duchesne
  title: Saint
  feast: 11-18
  role: Virgin
  years: 1769–1852
  place: France and United States
  patronage: [Diocese of Springfield–Cape Girardeau]
  aliases: [Philippine Duchesne]
  celebrations: [rose_philippine_duchesne_virgin]
  bio: >-
    Philippine Duchesne entered the Visitation convent at Grenoble against her father’s wishes, only
    to see it closed by the Revolution. She spent the next decade caring for prisoners, fugitive
    priests and street children. In 1804 she joined Saint Madeleine Sophie Barat’s new Society of
    the Sacred Heart, and begged for years to be sent to the native peoples of America.


    She sailed in 1818, aged forty-eight, and was set to teach settlers’ daughters. In a log cabin
    at Saint Charles, Missouri, she opened the first free school west of the Mississippi. Other
    houses followed, through cold, hunger and fever, though she never mastered English and thought
    herself a failure. At seventy-one she at last reached a mission among the Potawatomi at Sugar
    Creek in Kansas. Too frail to teach, she spent her one year there visiting the sick and kneeling
    in the chapel, and they named her the woman who always prays. She was canonised in 1988.
  prayer: >-
    Saint Philippine, your dream was granted when you had no strength left except to pray. Encourage
    those who feel that they have failed or grown useless, and show them how much they can still
    give. Amen.

- id: mechtilde-of-hackeborn
  name: Mechtilde of Hackeborn
  title: Saint
  feast: 11-19
  role: Virgin
  years: c. 1241–1298
  place: Germany
  aliases: [Mechtild of Helfta, Matilda of Hackeborn, Mechtildis]
  bio: >-
    At seven Mechtilde was taken to visit her elder sister in a convent, and refused to go home. The
    community later moved to Helfta in Saxony, with that sister as abbess. Mechtilde ran its school
    and led its choir, and had so lovely a voice that she was called God’s nightingale. One of the
    children given into her care became Saint Gertrude the Great.


    Nuns, neighbours and learned friars all brought her their troubles. Only at fifty, during a long
    illness, did she speak freely of what she had been shown in prayer: how Christ had given her his
    heart as a refuge, and how he himself makes up what is lacking in our praise. Gertrude and
    another sister secretly wrote it down. Mechtilde was distressed when she found out, then
    accepted that it might help others and corrected the text. It is known as The Book of Special
    Grace.
  prayer: >-
    Saint Mechtilde, you spent your voice in the praise of God. Pray for cantors and choirs, and
    when our own prayer is flat and tired, ask Jesus to complete it from his heart. Amen.

- id: edmund-the-martyr
  name: Edmund the Martyr
  title: Saint
  feast: 11-20
  role: King and Martyr
  years: c. 841–869
  place: England
  patronage: [East Anglia, Suffolk, kings]
  aliases: [Edmund of East Anglia, King Edmund]
  bio: >-
    Edmund became king of the East Angles while still a youth. In 869 a great Danish army wintered
    at Thetford; he fought it, was defeated and was killed. Within a generation the Danish settlers
    themselves were striking coins that called him a saint.


    The fuller story was written over a century later by Abbo of Fleury, who had it from Saint
    Dunstan, who as a boy had heard it from the king’s aged armour-bearer. It says that Edmund was
    offered his life if he would rule under the pagan leader, and refused unless the Dane first
    became a Christian. Throwing aside his weapons, he was tied to a tree, shot with arrows and
    beheaded, calling on Christ to the end. Legend adds that a wolf guarded his head until his
    people found it. The abbey and town of Bury Saint Edmunds grew round his shrine, and he was long
    regarded as a patron of England.
  prayer: >-
    Saint Edmund, you would not keep a crown at the price of your faith, and your enemies’ children
    came to honour you. Pray that we may be true in defeat, and that those who do us harm may find
    Christ. Amen.
