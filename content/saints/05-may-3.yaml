- id: christopher-magallanes-and-companions
  name: Christopher Magallanes and Companions
  title: Saints
  feast: 05-21
  role: Martyrs
  years: died 1915–1937
  place: Mexico
  aliases: [Cristóbal Magallanes, Mexican Martyrs, Cristero Martyrs, Toribio Romo]
  celebrations: [christopher_magallanes_priest_and_companions_martyrs]
  bio: >-
    These twenty-five martyrs, twenty-two priests and three laymen, were killed in the years when
    the Mexican state closed seminaries and made much of a priest’s work a crime. Most died between
    1926 and 1929, during the Cristero rising. The priests had not taken up arms. They were shot or
    hanged because they stayed with their people.


    Cristóbal Magallanes, once a shepherd boy, was parish priest of his native Totatiche in Jalisco.
    He had opened schools and workshops, helped to build a dam, preached among the Huichol people
    and set up a seminary when the one at Guadalajara was shut. He wrote and spoke against armed
    rebellion. In May 1927 he was arrested on his way to say Mass at a farm, and four days later he
    was shot without trial at Colotlán, together with his young assistant, Agustín Caloca. He
    declared his innocence, forgave the firing squad and asked that his blood might bring peace to
    his divided country. Saint John Paul II canonised the group in 2000.
  prayer: >-
    Saint Christopher and your companions, you went on carrying the sacraments to farms and villages
    when it could cost your lives. Pray for peace in Mexico, and for every priest who works under
    threat. Amen.

- id: franz-jagerstatter
  name: Franz Jägerstätter
  title: Blessed
  feast: 05-21
  role: Martyr
  years: 1907–1943
  place: Austria
  patronage: [conscientious objectors]
  aliases: [Franz Jaegerstaetter]
  bio: >-
    Franz was a farmer at Sankt Radegund in Upper Austria. He had been a rowdy young man, the owner
    of the first motorcycle in the village and the father of a child outside marriage. After he
    married Franziska Schwaninger in 1936 they read the Bible together and his faith deepened. They
    had three daughters, and he became the parish sacristan.


    In 1938 he was the only person in the village to vote against union with Hitler’s Germany. He
    went through military training, but came to the conviction that he could not fight in the Nazis’
    unjust war and remain a follower of Christ. Neighbours, priests and his bishop all urged him to
    think of his family. Franziska stood by him. Called up in 1943, he refused to bear arms, and his
    offer to serve as a medical orderly was ignored. He was beheaded at Brandenburg on August 9. His
    widow, aged ninety-four, was present at his beatification in 2007. His feast falls on the day of
    his baptism.
  prayer: >-
    Blessed Franz, you said no when nearly everyone whom you respected advised you to give way. Help
    us to form our conscience by the Gospel and then to follow it, and pray for the families who
    share the cost. Amen.

- id: rita-of-cascia
  name: Rita of Cascia
  title: Saint
  feast: 05-22
  role: Widow and Religious
  years: c. 1381–1457
  place: Italy
  patronage: [impossible causes, difficult marriages, abuse victims, widows]
  aliases: [Margherita Lotti, Santa Rita]
  celebrations: [rita_of_cascia_religious]
  bio: >-
    Rita was born at Roccaporena in the Umbrian hills. She wished to be a nun, but her parents
    arranged a marriage, and tradition describes her husband as a violent man whom she slowly
    softened. After some eighteen years he was murdered in a feud. She forgave the killers, and
    dreaded that her two sons would avenge him. Both died of illness before they could.


    Left alone, she asked to join the Augustinian nuns at Cascia and was refused, probably for fear
    of bringing the vendetta into the convent. She went to both families and persuaded them to make
    peace, and then the door was opened. She lived there for about forty years. For the last fifteen
    she bore a wound in her forehead, received while she prayed to share the pain of Christ’s crown
    of thorns. It is told that on her deathbed, in winter, she asked for a rose from her old garden,
    and one was found in bloom. Roses are blessed on her feast. She was canonised in 1900.
  prayer: >-
    Saint Rita, you buried a husband and two sons, and still made peace with those who had wronged
    you. Pray for all who are unhappy or unsafe at home, and take to God the need that we have given
    up as hopeless. Amen.

- id: john-baptist-de-rossi
  name: John Baptist de Rossi
  title: Saint
  feast: 05-23
  role: Priest
  years: 1698–1764
  place: Italy
  aliases: [Giovanni Battista de Rossi]
  bio: >-
    Born at Voltaggio near Genoa, John Baptist came to Rome at thirteen to study with the Jesuits.
    He damaged his health by unwise penances and began to suffer from epilepsy, so that he needed a
    dispensation to be ordained in 1721. In later life he warned students not to copy him.


    He looked for people whom no parish reached. Early in the morning and late at night he taught
    the drovers who brought cattle to market in the Forum. He served for some forty years at the
    night shelter of Santa Galla, and opened a refuge for homeless women. For a long time he would
    not hear confessions, mistrusting his health and his learning. When a bishop at last persuaded
    him, he found that it was his real vocation, and the poor queued for him in churches, prisons
    and hospitals. As a canon of Santa Maria in Cosmedin he gave away his income, and he died too
    poor to pay for his own burial. He was canonised in 1881.
  prayer: >-
    Saint John Baptist de Rossi, illness narrowed your plans and you filled what was left with
    mercy. Pray for those who live with epilepsy, and for all who will sleep tonight in a shelter or
    a doorway. Amen.

- id: vincent-of-lerins
  name: Vincent of Lérins
  title: Saint
  feast: 05-24
  role: Priest and Monk
  years: died c. 445
  place: France
  aliases: [Vincentius Lirinensis]
  bio: >-
    After some years in what he called the storms of worldly life, Vincent became a monk and priest
    on the island of Lérins, off Cannes. In 434 he wrote a short book under the name Peregrinus, the
    Pilgrim. He called it the Commonitorium, or reminder, saying that he needed it because his
    memory was poor.


    It asks how a Christian can tell true teaching from false when all sides quote Scripture. His
    answer is that the Bible must be read with the Church, holding to what all have believed,
    everywhere and always. He then asks whether this leaves any room for progress, and replies that
    it leaves a great deal. Doctrine grows as a child’s body grows into an adult’s, becoming larger
    and stronger while remaining the same person. The First Vatican Council quoted him, and Saint
    John Henry Newman took up his thought in writing on the development of doctrine.
  prayer: >-
    Saint Vincent, in your island cloister you wrote down what you feared to forget. Pray that we
    may keep whole the faith that was handed to us, and let it grow in us to its full stature. Amen.

- id: bede
  name: Bede the Venerable
  title: Saint
  feast: 05-25
  role: Priest and Doctor
  years: c. 673–735
  place: England
  patronage: [historians, scholars]
  aliases: [Venerable Bede, Beda]
  celebrations: [bede_the_venerable_priest]
  bio: >-
    At seven Bede was given into the care of the monks of Wearmouth in Northumbria, and he soon
    moved to their new house at Jarrow. He hardly left it again. Between the daily services, he
    said, his delight had always been to learn, to teach or to write.


    Most of his books are commentaries on Scripture. He also wrote on poetry, the tides and the
    calendar, and did more than anyone to spread the custom of counting years from the birth of
    Christ. His Ecclesiastical History of the English People, finished in 731, names its sources and
    weighs them, and without it we should know little of Augustine, Aidan or Hilda.


    A pupil described his death on the eve of the Ascension. Short of breath, he went on dictating,
    having been at work on an English version of Saint John’s Gospel. He shared out his few
    treasures, some pepper, napkins and incense, completed a last sentence, and died on the floor of
    his cell singing the Glory Be. He is buried in Durham Cathedral.
  prayer: >-
    Saint Bede, you found the whole world in one monastery and worked to your last sentence. Make us
    careful of the truth and glad to pass it on, and pray that we too may end with praise. Amen.

- id: gregory-vii
  name: Gregory VII
  title: Saint
  feast: 05-25
  role: Pope
  years: c. 1020–1085
  place: Italy
  aliases: [Hildebrand, Pope Gregory VII]
  celebrations: [gregory_vii_pope]
  bio: >-
    Hildebrand, a Tuscan monk of modest birth, served a succession of reforming popes before the
    people of Rome acclaimed him pope in 1073. He found a Church in which offices were bought and
    sold, the rule of celibacy was widely ignored, and kings chose bishops and handed them ring and
    staff. He set himself against all three, with an energy that even his friends found alarming.


    The German king Henry IV declared him deposed, and Gregory excommunicated the king. In January
    1077 Henry stood for three days as a penitent in the snow outside the castle of Canossa. To
    absolve him was to lose the political advantage, but Gregory was a priest and did so. The
    quarrel soon began again. Henry took Rome and installed an antipope, and the Normans who came to
    the rescue sacked the city so brutally that Gregory had to leave with them. He died at Salerno,
    saying that he was in exile because he had loved justice. The reform that bears his name
    outlasted his defeat.
  prayer: >-
    Saint Gregory, you fought for the freedom of the Church and died without seeing it won. Pray
    that her offices may never be bought or her voice be hired, and encourage those whose honest
    work seems to have failed. Amen.

- id: mary-magdalene-de-pazzi
  name: Mary Magdalene de’ Pazzi
  title: Saint
  feast: 05-25
  role: Virgin
  years: 1566–1607
  place: Italy
  aliases: [Maria Maddalena de’ Pazzi, Caterina de’ Pazzi]
  celebrations: [mary_magdalene_de_pazzi_virgin]
  bio: >-
    Caterina de’ Pazzi came of a great Florentine family. At sixteen she chose the Carmel of Saint
    Mary of the Angels, because its nuns had the rare privilege of daily Communion. She fell so ill
    as a novice that she made her vows from a bed carried before the altar, and for forty days
    afterwards she was rapt in prayer each morning. The sisters took down what she said in these and
    later ecstasies, filling several volumes. Once she rang the convent bells, calling on everyone
    to come and love the Love who is not loved.


    There followed five years of dryness and temptation, in which she came close to despair and to
    taking her own life. She held on by obedience, and peace returned at Pentecost in 1590. She
    dictated letters to the pope and cardinals urging the renewal of the Church, and proved a shrewd
    and affectionate mistress of novices. She died after three years of painful illness, and was
    canonised in 1669.
  prayer: >-
    Saint Mary Magdalene de’ Pazzi, you rang the bells for joy in God, and then went five years
    without feeling him near. Pray for those who are in that darkness now, that they may hold on
    until their Pentecost. Amen.

- id: madeleine-sophie-barat
  name: Madeleine Sophie Barat
  title: Saint
  feast: 05-25
  role: Virgin and Foundress
  years: 1779–1865
  place: France
  aliases: [Sophie Barat]
  bio: >-
    Sophie was the daughter of a cooper and vine-grower at Joigny in Burgundy. Her elder brother
    Louis, who was studying for the priesthood, drilled her severely in Latin, Greek, history and
    mathematics, and so gave her an education that almost no girl of her time received. She hoped to
    be a Carmelite. But the Revolution had swept away the Christian schools of France, and Father
    Joseph Varin persuaded her that she was needed there.


    In 1800, in Paris, she and three companions began the Society of the Sacred Heart. She was made
    superior at twenty-three, and led it for more than sixty years, through revolutions, expulsions
    and a long dispute within its own ranks. Beside its boarding schools she wanted free schools for
    the poor. She sent Saint Rose Philippine Duchesne to America, and governed largely by letter,
    with patience and tact; some fourteen thousand of her letters survive. At her death there were
    more than three thousand five hundred sisters. She was canonised in 1925.
  prayer: >-
    Saint Madeleine Sophie, you were taught with severity and chose to teach with gentleness. Pray
    for all who have charge of schools, that every child in them may learn something of the Heart of
    Jesus. Amen.

- id: philip-neri
  name: Philip Neri
  title: Saint
  feast: 05-26
  role: Priest
  years: 1515–1595
  place: Italy
  patronage: [Rome, joy, humour]
  aliases: [Filippo Neri, Apostle of Rome, Pippo Buono]
  celebrations: [philip_neri_priest]
  bio: >-
    Philip, a Florentine, gave up a future in business and came to Rome at about eighteen. For years
    he lived as a layman in an attic, praying at night in the catacombs and by day falling into
    conversation with shop boys and bank clerks, whom he would ask when they were going to begin
    doing good. At Pentecost in 1544 he felt the love of God enter his heart like a ball of fire.


    Ordained in 1551, he heard confessions for hours daily and gathered his penitents for informal
    talks, prayer and music, followed by a visit to a hospital or a walk round the seven churches
    with a picnic. From these meetings grew the Congregation of the Oratory. He cured vanity with
    absurd penances, and guarded against his own reputation for holiness by reading joke books and
    going about with half his beard shaved off. Popes and cardinals sought his advice, and he
    refused to become a cardinal himself. He died in the night after Corpus Christi, having heard
    confessions to the last day.
  prayer: >-
    Saint Philip, you laughed people out of their pride and into the love of God. Keep us from
    taking ourselves too seriously, and ask the Holy Spirit to warm our hearts as he did yours.
    Amen.

- id: augustine-of-canterbury
  name: Augustine of Canterbury
  title: Saint
  feast: 05-27
  role: Bishop
  years: died c. 604
  place: Rome and England
  aliases: [Austin of Canterbury, Apostle of the English]
  celebrations: [augustine_of_canterbury_bishop]
  bio: >-
    Augustine was prior of Saint Andrew’s monastery in Rome when Pope Gregory the Great chose him to
    lead some forty monks to the English. On the way through Gaul they heard such tales of that
    people that they sent him back to ask if they might give up. Gregory encouraged them and sent
    them on, and in 597 they landed on the Isle of Thanet.


    King Ethelbert of Kent, whose Frankish wife Bertha was a Christian, met them in the open air for
    fear of magic. They came singing, behind a silver cross and a painted image of Christ. He gave
    them a lodging in Canterbury and leave to preach, and in time was baptised with thousands of his
    subjects. As first archbishop, Augustine sent anxious questions to Rome and received generous
    answers: he was to adopt good customs wherever he found them. He failed to win over the British
    bishops of the west, who thought him proud. But in about seven years he had established sees at
    Canterbury, Rochester and London.
  prayer: >-
    Saint Augustine, you wanted to turn back, and went on because you were sent. Pray for the people
    of England, for unity among her Christians, and for us when a task looks more frightening than
    it is. Amen.

- id: germanus-of-paris
  name: Germanus of Paris
  title: Saint
  feast: 05-28
  role: Bishop
  years: c. 496–576
  place: France
  aliases: [Germain of Paris, Germain of Autun]
  bio: >-
    As abbot of Saint Symphorian near Autun, his native town, Germanus gave so much to beggars that
    his monks rebelled, fearing that there would be no bread left for them. He happened to be in
    Paris about 555 when its bishop died, and King Childebert kept him there to fill the see. He
    went on living as a monk, with the poor at his table, and spent what money came to him on
    freeing prisoners and slaves of every nation.


    The Frankish royal family was violent, and he did what he could to restrain it. He
    excommunicated King Charibert for his unlawful marriages, and wrote to Queen Brunhild begging
    her to hold her husband back from war with his brother. The plea was ignored. His friend the
    poet Venantius Fortunatus wrote his life. He was buried at the abbey church that he and
    Childebert had founded in the meadows outside the city, which is now known as
    Saint-Germain-des-Prés.
  prayer: >-
    Saint Germanus, you gave until your household was alarmed, and pleaded with brothers not to go
    to war. Loosen our grip on what we own, and pray for families that are divided against
    themselves. Amen.

- id: paul-vi
  name: Paul VI
  title: Saint
  feast: 05-29
  role: Pope
  years: 1897–1978
  place: Italy
  aliases: [Giovanni Battista Montini, Pope Paul VI]
  celebrations: [paul_vi_pope]
  bio: >-
    Giovanni Battista Montini, the shy son of a newspaper editor from Brescia, worked for thirty
    years in the Vatican’s Secretariat of State, where he organised help for prisoners and refugees
    during the Second World War. As Archbishop of Milan he sought out the workers in their
    factories. Elected pope in 1963, he guided the Second Vatican Council through its last three
    sessions and then carried out its decisions, among them the reform of the Mass.


    He was the first pope to travel by air. He embraced Patriarch Athenagoras in Jerusalem, and at
    the United Nations pleaded for an end to war. In Populorum progressio he pressed the claims of
    poor nations, and in Humanae vitae, in 1968, he upheld the Church’s teaching that married love
    must remain open to life. The opposition that followed, and the departure of many priests,
    grieved him deeply. In his last spring he begged in vain for the life of his kidnapped friend
    Aldo Moro. He died on the feast of the Transfiguration and was canonised in 2018.
  prayer: >-
    Saint Paul VI, you held the Church together through years of change and were blamed from every
    side. Pray that we may listen patiently, speak the truth when it is unwelcome, and honour every
    human life. Amen.

- id: joan-of-arc
  name: Joan of Arc
  title: Saint
  feast: 05-30
  role: Virgin
  years: c. 1412–1431
  place: France
  patronage: [France, soldiers]
  aliases: [Jeanne d’Arc, Maid of Orleans, La Pucelle]
  bio: >-
    Joan was a farmer’s daughter of Domrémy who could neither read nor write. From the age of
    thirteen she heard voices, which she knew as Saints Michael, Catherine and Margaret, and in time
    they told her to go to the help of France, much of which was held by the English and their
    Burgundian allies. At seventeen she talked her way to the uncrowned Charles VII. In May 1429, in
    armour and carrying a banner with the names of Jesus and Mary, she raised the siege of Orléans.
    In July she stood beside him at his coronation in Reims.


    Captured the next year, she was sold to the English, and the king did nothing to save her. A
    Church court at Rouen, working for her enemies, questioned her for months without counsel. Asked
    whether she was in God’s grace, she prayed him to put her there if she was not, and to keep her
    there if she was. She was burned at about nineteen, calling on Jesus. The verdict was annulled
    in 1456, and she was canonised in 1920.
  prayer: >-
    Saint Joan, you were deserted by your king and condemned by churchmen, and you loved Christ and
    his Church to the end. Ask for us a quick ear for God’s call and a bold answer when we are
    afraid. Amen.

- id: dymphna
  name: Dymphna
  title: Saint
  feast: 05-30
  role: Virgin and Martyr
  years: 7th century
  place: Ireland and Belgium
  patronage: [mental illness, anxiety, depression, nervous disorders, epilepsy, abuse victims]
  aliases: [Dympna, Dimpna, Dymphna of Geel]
  bio: >-
    Dymphna’s story is a legend, written down in the thirteenth century from what the people of
    Geel, in Belgium, told about a grave in their town. It says that she was the Christian daughter
    of a pagan Irish king. When her mother died, grief unhinged him, and he determined to marry the
    daughter who so resembled her. She fled overseas with an old priest, Gerebern, but her father
    traced them to Geel. His men killed the priest, and when she still refused him he beheaded her
    himself.


    What followed is history. People with illnesses of the mind were brought to her shrine in such
    numbers that the church could not lodge them, and the townsfolk took them into their own homes.
    They ate with the family, worked on the farm and walked freely in the streets, in centuries when
    elsewhere they would have been chained. Households in Geel still take in boarders today, with
    the support of a psychiatric hospital. Her feast was long kept on May 15, and in many places
    still is.
  prayer: >-
    Saint Dymphna, pray for all who are anxious, depressed or confused in mind, and for those who
    have had to flee from home. May they find good care, quiet sleep, and a welcome like the one
    given at Geel. Amen.

- id: camilla-battista-da-varano
  name: Camilla Battista da Varano
  title: Saint
  feast: 05-31
  role: Virgin and Abbess
  years: 1458–1524
  place: Italy
  aliases: [Baptista Varano, Battista Varani]
  bio: >-
    Camilla was born outside marriage to the lord of Camerino and brought up at his court, where she
    learned Latin and loved music, dancing and fine clothes. As a small girl she heard a friar urge
    his listeners to shed one tear each Friday for the Passion of Christ. She made it a vow, and
    kept it even in the years when she could not bear the sight of a nun. Out of that habit grew a
    vocation. Her father resisted for more than two years, but in 1481 she entered the Poor Clares
    at Urbino, as Sister Battista, and he built a convent at Camerino to have her near him.


    She knew both great consolations and long desolation. In 1502 Cesare Borgia seized the city, and
    her father and three brothers were killed; she had to flee, and returned to serve as abbess. Her
    writings include an account of her own life and a meditation on the sorrows that Jesus suffered
    in his mind and heart. She died during a plague and was canonised in 2010.
  prayer: >-
    Saint Camilla Battista, God made a whole life out of your one tear on Fridays. Keep us faithful
    to our small promises, and lead us by them into the sorrowing and loving heart of Jesus. Amen.
