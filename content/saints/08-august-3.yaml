- id: pius-x
  name: Pius X
  title: Saint
  feast: 08-21
  role: Pope
  years: 1835–1914
  place: Italy
  patronage: [first communicants, catechists]
  aliases: [Giuseppe Sarto, Pope Pius X, Pio X]
  celebrations: [pius_x_pope]
  bio: >-
    Giuseppe Sarto, son of the village messenger of Riese near Venice, used to walk to school with
    his shoes over his shoulder to save the leather. He was a curate and parish priest for seventeen
    years, then Bishop of Mantua and Patriarch of Venice, and was forever pawning his belongings for
    the poor. Elected pope in 1903, he took as his aim the restoring of all things in Christ.


    He remained a parish priest at heart, and explained the Gospel on Sundays in a Vatican
    courtyard. He urged frequent and even daily Communion, and admitted children to it from about
    the age of seven. He revived Gregorian chant, reformed the breviary and the Curia, issued a
    simple catechism and began the codifying of canon law. He let the Church in France lose its
    property rather than its freedom. He condemned Modernism as a danger to the faith, in a campaign
    under which some loyal scholars also suffered. He died in the first weeks of the Great War,
    having written in his will that he was born poor and wished to die poor.
  prayer: >-
    Saint Pius, you opened the way to the altar for little children and bade the rest of us come
    often. Pray that we may receive Jesus as simply as they do, and let him put all things right in
    us. Amen.

- id: philip-benizi
  name: Philip Benizi
  title: Saint
  feast: 08-22
  role: Priest
  years: 1233–1285
  place: Italy
  aliases: [Filippo Benizi, Philip Benitius]
  bio: >-
    Philip Benizi, a Florentine, is said to have studied medicine at Paris and Padua. At twenty-one
    he joined the newly founded Servants of Mary as a lay brother, saying nothing of his education,
    and worked in the garden at Monte Senario. His learning came out by chance in a conversation
    with two Dominicans on the road, and he was told to prepare for ordination.


    In 1267 he was elected prior general. When a Church council ruled against new orders of friars,
    his patient diplomacy saved the Servites from being closed down. He preached peace between
    Guelphs and Ghibellines; at Forlì he was beaten and driven out, and his meekness converted one
    of the attackers, the future Saint Peregrine. He also guided Saint Juliana Falconieri. The
    order’s tradition says that, hearing that some cardinals wished to make him pope, he hid in the
    mountains until the danger had passed. He died in the poor friary at Todi. Near the end he kept
    asking for his book, and the brothers brought one after another before they understood that he
    meant the crucifix. The Servites keep his feast on August 23.
  prayer: >-
    Saint Philip Benizi, after all your studies you wanted only one book. Teach us to read the
    crucifix, and to learn from it how to answer a blow with a blessing. Amen.

- id: rose-of-lima
  name: Rose of Lima
  title: Saint
  feast: 08-23
  role: Virgin
  years: 1586–1617
  place: Peru
  patronage: [Peru, Latin America, the Philippines, gardeners, florists]
  aliases: [Rosa de Lima, Isabel Flores de Oliva, Santa Rosa]
  celebrations: [rose_of_lima_virgin]
  bio: >-
    Isabel Flores de Oliva was so pretty a baby that she was called Rose. Her parents, who had many
    children and little money, counted on a good marriage. She had other intentions, cut off her
    hair, and after ten years of argument took the habit of a lay Dominican, like her model Saint
    Catherine of Siena. She stayed at home, and helped to support the family by needlework and by
    growing flowers for the market.


    With her brother’s help she built a tiny cell in the garden, where she prayed for much of the
    night and sang songs of her own making. Her penances were extreme, and alarmed even her
    confessors. She endured long periods of desolation, and was examined by theologians, who judged
    that her experiences came from God. In a room of the house she nursed sick Indigenous people,
    Africans and old women who had no one else. When she died, at thirty-one, the crowds were so
    great that the burial had to be delayed. In 1671 she became the first canonised saint of the
    Americas.
  prayer: >-
    Saint Rose, you found room for a hermitage and a hospital in your parents’ house. Pray for Peru
    and all the Americas, and show us how much love can be grown in the small plot that we have been
    given. Amen.

- id: bartholomew
  name: Bartholomew
  title: Saint
  feast: 08-24
  role: Apostle
  years: 1st century
  place: Galilee
  patronage: [Armenia, tanners, leatherworkers, butchers, bookbinders]
  aliases: [Nathanael, Nathaniel, Bartholomew the Apostle]
  celebrations: [bartholomew_apostle]
  bio: >-
    Bartholomew appears in all four lists of the apostles, usually next to Philip, and nothing else
    is said of him under that name, which means son of Tolmai. Since Saint John never mentions him,
    but tells how Philip brought a friend called Nathanael to Jesus, the two have long been taken to
    be one man.


    Nathanael came from Cana, and had a neighbour’s low opinion of Nazareth. He went to see all the
    same. Jesus greeted him as a true Israelite with no deceit in him, and said that he had seen him
    under the fig tree before Philip called. Whatever that meant to Nathanael, it was enough, and he
    hailed Jesus as Son of God and King of Israel. He was among the seven who met the risen Lord by
    the lake.


    Traditions take him to India and to Armenia, whose Church honours him as a founder, and where he
    is said to have been flayed alive. His relics are venerated on the island in the Tiber at Rome.
  prayer: >-
    Saint Bartholomew, Jesus knew you before you had met, and loved your honesty. Pray that we may
    be free of pretence, willing to have our prejudices overturned, and glad to be seen by him as we
    are. Amen.

- id: louis-ix-of-france
  name: Louis IX of France
  title: Saint
  feast: 08-25
  role: King
  years: 1214–1270
  place: France
  patronage: [France, Secular Franciscans, barbers]
  aliases: [King Louis IX, Louis of France, San Luis Rey]
  celebrations: [louis_ix_of_france]
  bio: >-
    Louis became king at twelve, and was formed by his formidable mother, Blanche of Castile. He and
    his wife, Margaret of Provence, had eleven children. His friend Joinville describes him sitting
    under an oak at Vincennes to hear anyone who had a grievance. He sent inspectors to put right
    the wrongs done by his own officials, banned trial by combat, and gave up land to England for
    the sake of peace. He fed the poor at his table, tended lepers, founded a hospice for three
    hundred blind people, and built the Sainte-Chapelle for the crown of thorns.


    He also shared the wrongs of his age. He had the Talmud burned and made Jews wear a badge, acts
    of a kind that the Church now deplores. He led two crusades, and both failed. In the first he
    was captured in Egypt, and insisted on paying his ransom in full when his men had cheated in the
    counting. In the second he died of disease outside Tunis, lying on ashes. He told his son always
    to side with the poor until the truth was known.
  prayer: >-
    Saint Louis, you sat where anyone could reach you and kept your word even to your captors. Pray
    that judges and rulers may hear the poor first, and that we may be honest when cheating would be
    safe. Amen.

- id: joseph-calasanz
  name: Joseph Calasanz
  title: Saint
  feast: 08-25
  role: Priest and Founder
  years: 1557–1648
  place: Spain and Rome
  patronage: [Catholic schools, schoolchildren, teachers]
  aliases: [José de Calasanz, Joseph Calasanctius, Giuseppe Calasanzio]
  celebrations: [joseph_of_calasanz_priest]
  bio: >-
    Joseph Calasanz, a priest from Aragon, came to Rome in 1592 in the hope of a comfortable
    canonry. He was distracted by the children running wild in Trastevere. Unable to persuade anyone
    else to teach them, in 1597 he opened, in two rooms at the church of Santa Dorotea, what is
    reckoned the first free public school in Europe. When the canonry was at last offered he no
    longer wanted it.


    His Pious Schools soon had a thousand pupils, and his teachers became an order, the Piarists. He
    taught arithmetic as well as Latin, so that boys could find work, admitted Jewish children,
    swept the classrooms himself, and sent some of his men to study with Galileo.


    His old age was bitter. Ambitious members of the order, one of whom he had failed to expel when
    he was accused of abusing pupils, had him arrested and deposed, and in 1646 the order was all
    but dissolved. He answered in the words of Job, blessing the name of the Lord. It was restored
    after his death.
  prayer: >-
    Saint Joseph Calasanz, you came looking for a post and found the children of the streets. Pray
    that every school may be a safe and hopeful place, and console those who see their life’s work
    undone. Amen.

- id: mariam-baouardy
  name: Mariam Baouardy
  title: Saint
  feast: 08-26
  role: Virgin
  years: 1846–1878
  place: Holy Land
  aliases: [Mary of Jesus Crucified, Little Arab, Mariam Bawardi, Mariam of Bethlehem]
  bio: >-
    Mariam was born to Melkite Catholic parents at Ibillin in Galilee, and orphaned before she was
    three. An uncle took her to Alexandria, and was furious when at thirteen she refused the
    marriage that he had arranged. A man to whom she turned for help cut her throat when she would
    not give up her faith. She always said that a woman in blue, whom she knew to be Our Lady, had
    nursed her back to life; the scar and a damaged voice remained.


    She worked as a housemaid in several cities, and at last in Marseilles. In 1867 she entered the
    Carmel of Pau as Mary of Jesus Crucified. She could barely read, and did the rough work, calling
    herself the little nothing. Her sisters recorded ecstasies and the stigmata, and her constant
    prayer to the Holy Spirit. She helped to found a Carmel at Mangalore in India and another at
    Bethlehem, where she oversaw the builders. She fell while carrying them drinking water, and died
    of gangrene at thirty-two. She was canonised in 2015.
  prayer: >-
    Saint Mariam, little daughter of Galilee, you died of carrying water to thirsty men. Ask the
    Holy Spirit to guide us as he did you, and beg peace for all the peoples of the land where you
    were born. Amen.

- id: monica
  name: Monica
  title: Saint
  feast: 08-27
  role: Widow
  years: c. 331–387
  place: North Africa
  patronage: [mothers, wives, difficult marriages, alcoholics, conversion of relatives]
  aliases: [Monnica, Monica of Hippo]
  celebrations: [monica_of_hippo]
  bio: >-
    We know Monica from the Confessions of her son, Saint Augustine. She was born to a Christian
    family at Thagaste, in what is now Algeria. As a girl she took to sipping the wine that she was
    sent to draw, until a servant’s taunt cured her. Her husband, Patricius, was a hot-tempered and
    unfaithful pagan. She won over both him and his mother, and he was baptised before he died.


    Her brilliant eldest son took a mistress and joined the Manichees. At first she shut him out of
    the house; then she wept, prayed and pestered the clergy, until one bishop told her to go away,
    since the son of such tears could not be lost. Augustine tricked her and sailed for Italy by
    night. She followed him to Milan, and there at Easter 387 saw Saint Ambrose baptise him.


    At Ostia, waiting for a ship home, mother and son leaned at a window and talked of heaven until
    for a moment they seemed to touch it. She fell ill within days. She told her sons to bury her
    anywhere, and only to remember her at the altar.
  prayer: >-
    Saint Monica, you prayed for your son through many years when nothing seemed to change. Take up
    our prayers for those whom we love and cannot reach, and teach us when to speak and when to
    leave them to God. Amen.

- id: augustine-of-hippo
  name: Augustine of Hippo
  title: Saint
  feast: 08-28
  role: Bishop and Doctor
  years: 354–430
  place: North Africa
  patronage: [theologians, converts, printers, brewers]
  aliases: [Aurelius Augustinus, San Agustín, Doctor of Grace]
  celebrations: [augustine_of_hippo_bishop]
  bio: >-
    Augustine was born at Thagaste in Roman Africa, and dismissed his mother Monica’s faith as fit
    for the simple. He lived for many years with a woman who bore him a son, spent nine years among
    the Manichees, and rose to be professor of rhetoric at Milan. There Saint Ambrose’s preaching
    answered his objections, but he could not bring himself to change his life. In a garden in 386
    he heard a child’s voice chanting, “Take and read,” opened Saint Paul, and found that the
    struggle was over.


    He went home meaning to live as a monk, but the people of Hippo seized on him for their priest,
    and he was their bishop for some thirty-five years. He preached, judged lawsuits and argued
    against Donatists and Pelagians, teaching that everything good in us begins with God’s grace.
    His Confessions tell his story as a prayer to the God for whom our restless hearts were made.
    With The City of God and The Trinity they have shaped Western thought ever since. He died with
    the Vandals besieging the town and the penitential psalms hung by his bed.
  prayer: >-
    Saint Augustine, you looked everywhere for the beauty that was waiting within you, and grieved
    that you had loved him so late. Pray for the restless, and for us when we know what is right and
    keep saying tomorrow. Amen.

- id: moses-the-black
  name: Moses the Black
  title: Saint
  feast: 08-28
  role: Priest and Monk
  years: c. 330–c. 405
  place: Egypt
  patronage: [Africa, nonviolence]
  aliases: [Moses the Ethiopian, Abba Moses, Moses the Strong]
  bio: >-
    Moses, an Ethiopian of enormous strength, was the slave of an Egyptian official who turned him
    out for theft. He became the chief of a band of robbers. How he was converted is not known, but
    he appeared among the monks of Scetis in the desert, and fought for years against his old
    passions under the guidance of Abba Isidore. At night he went round secretly filling the water
    jars of the aged hermits. He bore insults about his colour, even from clergy, and in time was
    ordained priest and had many disciples.


    Called to a meeting to judge a brother who had sinned, he came carrying a leaking basket of
    sand, and said that his own sins were running out behind him where he could not see them. The
    brother was forgiven. He told a monk who asked for advice to go and sit in his cell, which would
    teach him everything. When raiders approached he would neither flee nor fight, remembering that
    he had once lived by the sword, and he was killed with several companions.
  prayer: >-
    Saint Moses, you never forgot how much you had been forgiven. Pray for those caught up in gangs
    and violence, and when we are about to judge another, show us the sand running out behind us.
    Amen.

- id: jeanne-jugan
  name: Jeanne Jugan
  title: Saint
  feast: 08-29
  role: Virgin and Foundress
  years: 1792–1879
  place: France
  patronage: [the elderly]
  aliases: [Mary of the Cross Jugan, Sister Mary of the Cross]
  bio: >-
    Jeanne was born at Cancale in Brittany, and her father was lost at sea when she was small. She
    worked as a kitchen maid and a nurse, and told a sailor who proposed that God was keeping her
    for a work not yet known. She was forty-seven when, in the winter of 1839, she carried a blind
    and paralysed old woman up to her rooms at Saint-Servan and put her in her own bed. Others
    followed, and young women came to help. To feed them all she went out daily with a basket. A man
    once slapped her face; she said that that was for her, and asked what he had for her poor.


    So began the Little Sisters of the Poor. But their priest adviser removed her from office, gave
    himself out as the founder, and at last sent her to live among the novices. She stayed there for
    twenty-seven years, and most of them never knew who she was. At her death there were some two
    thousand four hundred sisters. The truth came out later, and she was canonised in 2009. Her
    sisters keep her feast on August 30.
  prayer: >-
    Saint Jeanne, you gave up your bed to an old woman and your good name to God. Pray that no one
    may grow old unwanted, and keep us at peace when others have the credit for what we did. Amen.

- id: fiacre
  name: Fiacre
  title: Saint
  feast: 08-30
  role: Hermit
  years: died c. 670
  place: Ireland and France
  patronage: [gardeners, taxi drivers, haemorrhoids]
  aliases: [Fiachra, Fiacrius]
  bio: >-
    Fiacre was an Irish hermit who went to France in search of greater solitude. Saint Faro, Bishop
    of Meaux, gave him a place in the forest at Breuil. According to legend he was offered as much
    land as he could dig round in a day, and the ground opened in a trench as he drew his staff
    along it.


    He cleared the trees and built a cell, a chapel of Our Lady and a guest house for travellers,
    which grew into the village of Saint-Fiacre. He fed his visitors on the vegetables that he
    raised, and treated the sick with his herbs and his prayers. For centuries pilgrims came to his
    shrine, particularly those with piles, and French gardeners still carry flowers and produce in
    procession on his feast. His emblem is a spade. The first carriages for hire in Paris stood
    outside a house named after him and came to be called fiacres, which is how a hermit became the
    patron of cab drivers.
  prayer: >-
    Saint Fiacre, you dug and planted so as to have something for whoever came. Bless with your
    prayers our gardens and allotments, and teach us to weed our hearts patiently and to wait for
    God to give the growth. Amen.

- id: margaret-clitherow
  name: Margaret Clitherow
  title: Saint
  feast: 08-30
  role: Martyr
  years: c. 1556–1586
  place: England
  patronage: [Catholic Women’s League]
  aliases: [Pearl of York]
  bio: >-
    Margaret was the wife of a well-to-do butcher in the Shambles at York, good at business and
    popular for her wit. Brought up a Protestant, she became a Catholic about three years after her
    marriage. Her husband, who conformed to the established Church, paid her fines and asked no
    questions. She was imprisoned three times for not attending its services, and used the time to
    learn to read. She had a hidden room made for priests, and Mass was said in her house.


    In March 1586 the house was searched, and a frightened boy showed where the vestments were kept.
    Charged with harbouring priests, she refused to plead, so that her children and servants would
    not have to give evidence nor a jury bear the guilt of her death. The penalty was to be crushed
    under weights. She sent her hat to her husband and her shoes to her daughter Anne, prayed for
    the queen, and died on March 25, calling on Jesus. Anne became a nun. Margaret was canonised in
    1970, and England keeps her feast on August 30.
  prayer: >-
    Saint Margaret, you made room for the Mass above a busy shop and kept silent to shield your
    children. Pray for households of mixed belief, and never let us take for granted the altar that
    cost you so much. Amen.

- id: aidan-of-lindisfarne
  name: Aidan of Lindisfarne
  title: Saint
  feast: 08-31
  role: Bishop
  years: died 651
  place: Ireland and England
  patronage: [Northumbria]
  aliases: [Aodhán, Apostle of Northumbria]
  bio: >-
    The first monk whom Iona sent to King Oswald’s Northumbria came home saying that the English
    were too stubborn to be taught. Aidan, an Irishman, remarked that he had perhaps been too hard
    on them, and should have begun with milk. Everyone looked at him, and in 635 he was sent as
    bishop.


    He settled on the tidal island of Lindisfarne, within sight of the royal fortress of Bamburgh.
    He travelled on foot, so as to talk with whomever he met. What the rich gave him he passed to
    the poor or spent on freeing slaves, some of whom he trained as priests. Saints Chad and Cedd
    were his pupils, and he encouraged Saint Hilda. When King Oswine gave him a fine horse he handed
    it to a beggar, and asked the indignant king whether a mare’s foal was dearer to him than a
    child of God.


    He died at Bamburgh, leaning against a post of the church. Bede, who strongly disapproved of his
    way of dating Easter, says that he lived exactly as he taught.
  prayer: >-
    Saint Aidan, you went on foot so that no one would have to look up to speak to you. Give us your
    gentleness with beginners, and pray that our lives may agree with our words. Amen.

- id: raymond-nonnatus
  name: Raymond Nonnatus
  title: Saint
  feast: 08-31
  role: Religious
  years: c. 1204–1240
  place: Spain
  patronage: [expectant mothers, childbirth, midwives, newborn babies, the falsely accused]
  aliases: [Ramón Nonato, Raymund Nonnatus]
  bio: >-
    Raymond was called Nonnatus, not born, because, by tradition, he was cut from the womb after his
    mother had died in labour. He came from Portell in Catalonia, and joined the Mercedarians, whom
    Saint Peter Nolasco had lately founded to ransom Christians enslaved in Muslim lands. The
    accounts of his life were written centuries afterwards, and their details are uncertain.


    They tell that he was sent to Algiers, and that when his money ran out he stayed as a hostage so
    that others could go free. He encouraged the captives and spoke of Christ to their masters,
    until the governor had his lips pierced and fastened with a padlock. After eight months his
    order ransomed him. He is said to have been named a cardinal, and to have died at Cardona as he
    set out for Rome. Because of the manner of his birth, women throughout the Spanish-speaking
    world ask his prayers for a safe delivery, and in Mexico people leave padlocks at his altar to
    ask for an end to gossip.
  prayer: >-
    Saint Raymond, your life began as your mother’s ended, and you spent it in setting others free.
    Watch over difficult births, guide midwives and surgeons, and pray for all who are held hostage.
    Amen.

- id: joseph-of-arimathea
  name: Joseph of Arimathea
  title: Saint
  feast: 08-31
  role: Disciple of the Lord
  years: 1st century
  place: Holy Land
  patronage: [funeral directors, undertakers, pallbearers]
  aliases: [Joseph of Arimathaea]
  bio: >-
    Joseph was a rich and respected member of the Jewish council, a good man who was waiting for the
    kingdom of God. He was a disciple of Jesus, but in secret, because he was afraid, and he had not
    consented to the decision against him.


    On the evening of the crucifixion, when the apostles had scattered and there was nothing to be
    gained, he took courage, went to Pilate and asked for the body. He bought a linen cloth and took
    Jesus down from the cross. With Nicodemus, who brought myrrh and aloes, he wrapped him and laid
    him in the new tomb that he had cut in the rock for himself, and rolled a stone across the door.
    All four Gospels record it, and they say no more of him.


    The stories that he brought the Holy Grail to Britain, and that his staff took root as the
    Glastonbury thorn, are medieval legends. The Roman Martyrology remembers him and Nicodemus
    together on this day.
  prayer: >-
    Saint Joseph of Arimathea, you came forward when all seemed lost, and gave the Lord your own
    grave. Pray for those who care for the dead, and for timid believers, that our courage may come
    when it is needed. Amen.
