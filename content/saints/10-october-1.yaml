- id: therese-of-lisieux
  name: Thérèse of Lisieux
  title: Saint
  feast: 10-01
  role: Virgin and Doctor
  years: 1873–1897
  place: France
  patronage: [missions, missionaries, florists, France]
  aliases: [Little Flower, Thérèse of the Child Jesus, Theresa of Lisieux, Thérèse Martin]
  celebrations: [therese_of_the_child_jesus_and_the_holy_face_of_lisieux_virgin]
  bio: >-
    The youngest child of Saints Louis and Zélie Martin, Thérèse lost her mother at four and grew up
    tearful and oversensitive, until a grace received at Christmas 1886 gave her command of herself.
    She appealed to Pope Leo XIII in person for leave to enter the Carmel of Lisieux, and was
    admitted at fifteen.


    Her nine years there were outwardly uneventful. Knowing that she was incapable of great
    penances, she found a “little way”: to trust God as a child trusts a father, and to put love
    into small things, such as smiling at the sister who annoyed her most. During her last eighteen
    months, while tuberculosis consumed her, heaven seemed a blank, and she offered that darkness
    for unbelievers. She died at twenty-four, hoping to spend her heaven doing good on earth.


    The memoir that she wrote under obedience, Story of a Soul, went round the world. She was
    canonised in 1925, named patron of the missions, and declared a Doctor of the Church in 1997.
  prayer: >-
    Saint Thérèse, you were glad to be small because Jesus could then carry you. Teach us your
    little way. Help us to do today’s ordinary things with love, and to come to the Father with
    empty hands and no fear. Amen.

- id: guardian-angels
  name: Guardian Angels
  feast: 10-02
  role: Angels
  aliases: [Guardian Angel, Holy Guardian Angels]
  celebrations: [holy_guardian_angels]
  bio: >-
    Angels are spirits created by God, with intelligence and will, who worship him and serve his
    plans. The Church teaches that their care accompanies human life from its beginning until death.
    Scripture speaks of it often. God promises Israel an angel to guard them on the road; Psalm 91
    says that he commands his angels to keep us in all our ways; an angel leads Peter out of prison.
    Jesus warns against despising any of the little ones, because their angels always see his
    Father’s face.


    From such passages Saint Basil, Saint Jerome and others concluded that each of the faithful has
    an angel as protector and guide. These companions do not override our freedom or spare us every
    sorrow; their task is to help us towards salvation. Saint Bernard asked his monks to show them
    reverence, affection and trust. Their feast has been kept on October 2 since the seventeenth
    century.
  prayer: >-
    Angel whom God has set beside me, thank you for the care that I have never noticed. Warn me when
    I stray, prompt me towards what is good, and stay with me until I too see the Father’s face.
    Amen.

- id: gerard-of-brogne
  name: Gerard of Brogne
  title: Saint
  feast: 10-03
  role: Abbot
  years: c. 885–959
  place: Belgium
  aliases: [Gérard de Brogne]
  bio: >-
    Gerard was a nobleman and soldier in the service of the count of Namur, known for his sweet
    temper. He rebuilt a chapel on his family’s estate at Brogne and then, according to his medieval
    biographer, was so struck by the monks of Saint-Denis during an errand to Paris that he asked to
    join them, and sat down as a grown man to learn his letters. He returned to make Brogne a
    Benedictine abbey.


    He would have liked to stay there in a hermit’s cell. But many monasteries had been ruined by
    Viking raids or treated by lords as private property, and rulers began asking him to restore
    them. For some twenty years he went from house to house, bringing back the Rule of Saint
    Benedict at Saint-Ghislain, at the two great abbeys of Ghent and elsewhere in Flanders. In old
    age he went home to Brogne to die.
  prayer: >-
    Saint Gerard of Brogne, you gave up your solitude to rekindle prayer in houses where it had gone
    out. Help us to take up again the good habits that we have dropped, and to correct others only
    with gentleness. Amen.

- id: francis-of-assisi
  name: Francis of Assisi
  title: Saint
  feast: 10-04
  role: Religious and Founder
  years: c. 1182–1226
  place: Italy
  patronage: [animals, pets, ecology, Italy, merchants]
  aliases: [Poverello, Francesco d’Assisi, Francesco di Bernardone]
  celebrations: [francis_of_assisi]
  bio: >-
    Francis, a rich cloth merchant’s son, dreamed of knighthood until war, prison and illness
    unsettled him. He dated his conversion from the time when he overcame his disgust and went among
    lepers. Praying in the ruined chapel of San Damiano, he heard Christ tell him to repair his
    house. When his father demanded his money back, Francis handed over even his clothes.


    He set out to follow the Gospel to the letter, owning nothing and preaching peace and
    repentance. Pope Innocent III approved his band of lesser brothers, who soon numbered thousands;
    Saint Clare and many lay people took the same path. In 1219 he crossed the battle lines in Egypt
    to speak with the sultan. At Greccio he kept Christmas with a real manger, and on La Verna in
    1224 he received the wounds of Christ in his body.


    Nearly blind, he composed a canticle praising God for Brother Sun and all creatures. He added a
    verse for Sister Death, and died lying on the bare ground.
  prayer: >-
    Saint Francis, you owned nothing and found the whole world your family. Loosen our grip on our
    possessions, make us gentle with every creature, and lead us to the poor and crucified Lord who
    was your joy. Amen.

- id: faustina-kowalska
  name: Faustina Kowalska
  title: Saint
  feast: 10-05
  role: Virgin
  years: 1905–1938
  place: Poland
  aliases: [Sister Faustina, Maria Faustyna, Helena Kowalska, Apostle of Divine Mercy]
  celebrations: [faustina_kowalska_virgin]
  bio: >-
    Helena Kowalska was the third of ten children on a poor Polish farm, and had barely three years
    of school. She worked as a housemaid, and was turned away by several convents before the Sisters
    of Our Lady of Mercy accepted her in 1925. As Sister Faustina she served as cook, gardener and
    doorkeeper.


    At Płock in 1931 she saw Jesus with red and pale rays coming from his breast, and understood
    that he wanted this image painted and the whole world urged to trust in his mercy. At the
    direction of her confessor in Vilnius, Blessed Michael Sopoćko, she recorded her experiences in
    a diary. From it come the Chaplet of Divine Mercy and the custom of prayer at three in the
    afternoon. Few of her sisters knew anything of this. She died of tuberculosis in Kraków, aged
    thirty-three.


    John Paul II canonised her in 2000, and gave the Sunday after Easter the name of Divine Mercy
    Sunday.
  prayer: >-
    Saint Faustina, in the kitchen and at the convent gate you learned how far God’s mercy reaches.
    Ask that we may believe it of our own worst sins, and show it today to someone who has hurt us.
    Amen.

- id: francis-xavier-seelos
  name: Francis Xavier Seelos
  title: Blessed
  feast: 10-05
  role: Priest
  years: 1819–1867
  place: Germany and United States
  aliases: [Father Seelos, Franz Xaver Seelos]
  celebrations: [francis_xavier_seelos_priest]
  bio: >-
    Born at Füssen in Bavaria, Francis Xavier Seelos joined the Redemptorists after reading of
    German immigrants in America who had no priests. He sailed for New York in 1843 and was ordained
    in Baltimore the next year. In Pittsburgh he served under Saint John Neumann, who became his
    spiritual guide.


    He was unfailingly cheerful, preached simply and thought teaching children one of his chief
    duties. People queued for hours at his confessional, where he heard them in German, English or
    French and made it easy to tell the truth. He was later a parish priest and director of students
    in Maryland, begged successfully not to be made bishop of Pittsburgh, and spent three years
    giving missions in many states.


    Sent to New Orleans in 1866, he visited the sick during an epidemic of yellow fever, caught it,
    and died at forty-eight. He was beatified in 2000.
  prayer: >-
    Blessed Francis Xavier Seelos, your good humour took the fear out of confession. Pray for those
    who have stayed away a long time, and for newcomers who long to be understood in their own
    language. Amen.

- id: bartolo-longo
  name: Bartolo Longo
  title: Saint
  feast: 10-05
  role: Layman and Founder
  years: 1841–1926
  place: Italy
  aliases: [Bartholomew Longo, Apostle of the Rosary]
  bio: >-
    As a law student in Naples, Bartolo Longo abandoned his faith and went so deep into spiritualism
    that he took on a kind of priesthood in it. His health and peace of mind collapsed. A friend and
    a Dominican confessor brought him back, and he became a lay Dominican.


    In 1872 business for the widowed Countess Marianna De Fusco took him to Pompeii, where the farm
    workers were destitute and hardly knew a prayer. Walking there one day, close to despair over
    his past, he resolved to stay and spread the Rosary. A shabby picture of Our Lady arrived on a
    dung cart; round it rose the great shrine of Our Lady of the Rosary. With the countess, whom he
    married, he also built an orphanage, schools and homes for the children of prisoners, whom
    experts of the day considered born criminals. He handed everything over to the Holy See, and was
    canonised in 2025.
  prayer: >-
    Saint Bartolo, when your past told you that you were lost, you took hold of the Rosary. Pray for
    all who are entangled in the occult or haunted by old sins, and for children with a parent in
    prison. Amen.

- id: bruno
  name: Bruno
  title: Saint
  feast: 10-06
  role: Priest and Founder
  years: c. 1030–1101
  place: Germany, France and Italy
  patronage: [Calabria, Carthusians]
  aliases: [Bruno of Cologne, Bruno the Carthusian]
  celebrations: [bruno_of_cologne_priest]
  bio: >-
    Bruno of Cologne was for some twenty years the admired head of the cathedral school at Reims. He
    opposed a corrupt archbishop, lost his post and property for it, and might have succeeded the
    man when he fell. But he had already promised God, in a conversation with two friends in a
    garden, to leave passing things for eternal ones.


    In 1084 Saint Hugh of Grenoble led him and six companions to a high valley called the
    Chartreuse. They lived as hermits in separate cells, meeting in church for the night office and
    supporting one another in silence. So began the Carthusians, whose life has changed little
    since.


    Six years later a former pupil, now Pope Urban II, summoned him to Rome. Bruno obeyed, declined
    an archbishopric, and was eventually allowed to make a second hermitage in Calabria, where he
    died. His two surviving letters are full of happiness, and his monks remembered that his face
    was always cheerful.
  prayer: >-
    Saint Bruno, in the silence of the mountains you found that God is enough. Help us to turn off
    the noise for a while each day and to stay with him, until the quiet becomes a joy. Amen.

- id: marie-rose-durocher
  name: Marie Rose Durocher
  title: Blessed
  feast: 10-06
  role: Virgin and Foundress
  years: 1811–1849
  place: Canada
  aliases: [Eulalie Durocher, Mother Marie-Rose]
  celebrations: [marie_rose_durocher_virgin]
  bio: >-
    Eulalie Durocher was the tenth of eleven children in a farming family at
    Saint-Antoine-sur-Richelieu in Quebec. Poor health defeated her hope of entering a convent. For
    twelve years she kept house for her brother, the parish priest of Beloeil, where she visited the
    poor, organised the young women of the parish and saw how few country girls had any schooling.


    When teaching sisters expected from France failed to come, Bishop Bourget of Montreal asked her
    to begin a congregation herself. In 1843, at Longueuil, she and two friends founded the Sisters
    of the Holy Names of Jesus and Mary. As Mother Marie Rose she insisted on well-trained teachers
    and on places for pupils who could not pay. She endured poverty and the public attacks of a
    hostile priest, and had opened four convents with their schools when she died, on her
    thirty-eighth birthday. She was beatified in 1982.
  prayer: >-
    Blessed Marie Rose, you waited many years for your work and were given only six in which to do
    it. Help us to trust God’s timing, and pray for girls who still have no school to go to. Amen.

- id: justina-of-padua
  name: Justina of Padua
  title: Saint
  feast: 10-07
  role: Virgin and Martyr
  years: died c. 304
  place: Italy
  patronage: [Padua]
  aliases: [Giustina]
  bio: >-
    Justina was a young Christian woman of Padua who is believed to have died in the persecution of
    Diocletian. A basilica stood over her grave by the early sixth century, the poet Venantius
    Fortunatus sang of her, and she walks in the procession of virgins in the mosaics of Ravenna.
    The account of her trial, in which she refuses to sacrifice and is killed with a sword, is much
    later and cannot be relied on for details.


    Her abbey in Padua became the centre of a great Benedictine reform in the fifteenth century. The
    Venetians held her in special honour after the battle of Lepanto was won on her feast in 1571.
  prayer: >-
    Saint Justina, time has kept little of you except your name and your faithfulness to Christ.
    Pray for the people of Padua, and ask that we may be content to be remembered for the same
    thing. Amen.

- id: pelagia-of-antioch
  name: Pelagia of Antioch
  title: Saint
  feast: 10-08
  role: Virgin and Martyr
  years: died c. 303
  place: Antioch (Turkey)
  aliases: [Pelagia the Virgin]
  bio: >-
    Pelagia was a Christian girl of Antioch, about fifteen years old, who is known from the praise
    of Saint John Chrysostom and Saint Ambrose. During the persecution of Diocletian, soldiers came
    to arrest her when she was alone in the house. Knowing that they were likely to violate her, she
    asked leave to go in and change her clothes, and died in throwing herself from the roof to
    escape them.


    The Church of Antioch counted her among its martyrs. Her act was understood as an exceptional
    one, and the Church does not offer it for imitation: as Saint Augustine taught, a person who
    suffers assault loses nothing of her purity. She is often confused with Pelagia the Penitent, a
    converted actress of legend.
  prayer: >-
    Saint Pelagia, you were young and alone when violent men came to your door. Pray for every girl
    in danger, and for all who have suffered assault, that they may find safety, justice and the
    healing love of Christ. Amen.

- id: john-henry-newman
  name: John Henry Newman
  title: Saint
  feast: 10-09
  role: Priest and Doctor
  years: 1801–1890
  place: England
  patronage: [Catholic education, Ordinariate of Our Lady of Walsingham]
  aliases: [Cardinal Newman]
  celebrations: [john_henry_newman_priest]
  bio: >-
    A London banker’s son, Newman experienced at fifteen a conversion that left him certain of God
    for life. As an Anglican priest he drew Oxford to his sermons and led a movement to recall the
    Church of England to its ancient roots. His study of the Fathers slowly convinced him that their
    Church lived on in the Church of Rome. On October 9, 1845 he was received by Blessed Dominic
    Barberi, at the cost of his position and many friendships.


    Ordained in Rome, he founded the Oratory in Birmingham, where he served a largely poor parish,
    and a university in Dublin. For years he was distrusted by Protestants and Catholics alike,
    until the candour of his Apologia won the country’s respect. He wrote enduring works on
    conscience, education and the development of doctrine, and the hymn “Lead, Kindly Light”. Made a
    cardinal in 1879, he chose the motto “Heart speaks to heart”. He was canonised in 2019 and
    declared a Doctor of the Church in 2025.
  prayer: >-
    Saint John Henry, you followed the truth one step at a time, even when it led away from those
    you loved. Pray for all who are searching, and obtain for us light enough for today and a
    conscience ready to obey it. Amen.

- id: denis-and-companions
  name: Denis and Companions
  title: Saints
  feast: 10-09
  role: Bishop and Martyrs
  years: 3rd century
  place: France
  patronage: [Paris, France, headaches]
  aliases: [Denis of Paris, Denys, Dionysius, Rusticus and Eleutherius]
  celebrations: [denis_of_paris_bishop_and_companions_martyrs]
  bio: >-
    According to Gregory of Tours, Denis was one of seven bishops sent to preach in Gaul in about
    the year 250. He became the first bishop of Paris, then a modest Roman town on the Seine, and
    was beheaded there for the faith. Tradition gives him two companions in death, the priest
    Rusticus and the deacon Eleutherius, and places their execution on Montmartre.


    Saint Geneviève had a church built over the grave. It grew into the abbey of Saint-Denis, the
    resting place of French kings and the cradle of Gothic architecture. In the Middle Ages he was
    wrongly identified with Dionysius, Saint Paul’s convert at Athens. A famous legend says that
    after his execution he picked up his head and walked with it to the place where he wished to
    lie, and that is how statues show him.
  prayer: >-
    Saint Denis, with your priest and deacon you planted the faith beside the Seine. Pray for Paris
    and for France, and for all who try to speak of Christ in great cities where he is little known.
    Amen.

- id: john-leonardi
  name: John Leonardi
  title: Saint
  feast: 10-09
  role: Priest and Founder
  years: 1541–1609
  place: Italy
  patronage: [pharmacists]
  aliases: [Giovanni Leonardi]
  celebrations: [john_leonardi_priest]
  bio: >-
    John Leonardi trained as an apothecary in Lucca and worked at the trade for about ten years
    before studying for the priesthood. Ordained in his early thirties, he threw himself into the
    renewal called for by the Council of Trent. He visited hospitals and prisons, wrote a short
    catechism and formed lay people to teach it to children.


    In 1574 he gathered the community that became the Clerks Regular of the Mother of God. His
    reforms so alarmed the leading families of Lucca that he was kept out of his own city for most
    of his remaining life. In Rome he was befriended by Saint Philip Neri, was sent by the pope to
    reform several religious houses, and helped to plan a college for foreign missionaries. He told
    Paul V that renewal must begin with those at the top. He died after nursing the sick in an
    epidemic.
  prayer: >-
    Saint John Leonardi, you left your medicines to offer people the healing of Christ. Pray for
    pharmacists and catechists, and when we wish that the Church were holier, help us to take the
    remedy first ourselves. Amen.

- id: daniel-comboni
  name: Daniel Comboni
  title: Saint
  feast: 10-10
  role: Bishop and Founder
  years: 1831–1881
  place: Italy and Sudan
  aliases: [Daniele Comboni]
  bio: >-
    Daniel Comboni was born to poor gardeners at Limone on Lake Garda, the only one of their eight
    children to live a full life. Educated in Verona, he vowed as a youth to give himself to Africa,
    and in 1857 set out for Sudan. Fever killed several of his companions and soon drove him home.


    Praying at Saint Peter’s tomb in 1864, he conceived a new plan, which he summed up as saving
    Africa through Africa: Africans themselves, trained as priests, teachers and craftworkers, would
    bring the Gospel to their continent. He begged support all over Europe, put the case to the
    bishops of the First Vatican Council, and founded institutes of missionary men and women. He
    also fought the slave trade. Made bishop for Central Africa in 1877, he shared a dreadful
    drought and famine with his people, and died at Khartoum aged fifty. He was canonised in 2003.
  prayer: >-
    Saint Daniel Comboni, you believed in the peoples of Africa when others saw only something to
    plunder. Pray for peace and bread in Sudan and South Sudan, and for the African Church that you
    hoped to see. Amen.
