- id: peter-canisius
  name: Peter Canisius
  title: Saint
  feast: 12-21
  role: Priest and Doctor
  years: 1521–1597
  place: Netherlands, Germany and Switzerland
  patronage: [Catholic press, Germany]
  aliases: [Peter Kanis, Petrus Canisius]
  celebrations: [peter_canisius_priest]
  bio: >-
    The son of the mayor of Nijmegen, Peter joined the Jesuits in 1543 after a retreat under Saint
    Peter Faber. He was sent to German lands where Catholic life seemed close to collapse: parishes
    stood empty, and Vienna had seen hardly an ordination in years. He preached at first to almost
    no one, and won a hearing by nursing the plague-stricken and visiting prisoners.


    For thirty years he travelled, founding colleges at Ingolstadt, Prague, Innsbruck and elsewhere,
    advising the emperor and attending the Council of Trent. His three catechisms, for students,
    schoolchildren and beginners, went through some two hundred editions in his lifetime. He thought
    that bitter attacks on Protestants only hardened them, and preferred to set out the faith
    plainly and kindly. He spent his last seventeen years at Fribourg in Switzerland. Called the
    second apostle of Germany, he was canonised and declared a Doctor on the same day in 1925.
  prayer: >-
    Saint Peter Canisius, you preached to empty benches and kept on until they filled. Encourage
    parents and teachers who are trying to hand on the faith, and take all bitterness out of our
    defence of it. Amen.

- id: thomas-holland
  name: Thomas Holland
  title: Blessed
  feast: 12-22
  role: Priest and Martyr
  years: 1600–1642
  place: England
  bio: >-
    Thomas Holland was born at Sutton in Lancashire and educated at the English colleges of
    Saint-Omer and Valladolid. He entered the Jesuits in Flanders in 1624, and his companions,
    impressed by his store of spiritual reading, called him a library of piety.


    Sent to London in about 1635, he worked for seven years in poor health, often shut indoors by
    day and going out to his people by night. He was expert at disguise and could pass as a
    Frenchman, a Spaniard or a Fleming. In October 1642 he was arrested in the street. There was no
    real proof that he was a priest, but he would not swear that he was not, and the jury convicted
    him. Crowds came to him in Newgate, where he heard confessions and managed to say Mass on his
    last morning. He was hanged at Tyburn, praying for the king and the country, and was beatified
    in 1929.
  prayer: >-
    Blessed Thomas, you wore many disguises and would not save yourself by one false oath. Help us
    to be prudent without deceit, and never to deny what God has made us. Amen.

- id: john-of-kanty
  name: John of Kanty
  title: Saint
  feast: 12-23
  role: Priest
  years: 1390–1473
  place: Poland
  patronage: [Poland, Lithuania, teachers, students]
  aliases: [John Cantius, Jan Kanty, John of Kęty]
  celebrations: [john_of_kanty_priest]
  bio: >-
    John came from the small town of Kęty to the university of Kraków, and apart from some years
    running a school at Miechów he spent nearly all his life there, teaching philosophy and then
    theology. He copied manuscripts in his own hand, many thousands of pages, and told his students
    to oppose false opinions with patience and good manners. On his wall he wrote a warning against
    damaging anyone’s good name, since it is so hard to make amends.


    He ate little, slept on the floor and made pilgrimages to Rome on foot. The poor of Kraków knew
    that his salary, his dinner and even his shoes were theirs for the asking. A favourite story
    tells how, after assuring some robbers that he had nothing more, he found coins sewn into his
    cloak and ran after them to correct himself; they gave everything back. He died on Christmas Eve
    and is buried in the university church of Saint Anne.
  prayer: >-
    Saint John of Kanty, you would not deceive even a thief or speak ill even of an opponent. Pray
    for lecturers and their students, and as Christmas comes, help us to keep a place at our table
    for the poor. Amen.

- id: paula-elizabeth-cerioli
  name: Paula Elizabeth Cerioli
  title: Saint
  feast: 12-24
  role: Widow and Foundress
  years: 1816–1865
  place: Italy
  aliases: [Paola Elisabetta Cerioli, Costanza Cerioli]
  bio: >-
    Costanza Cerioli, the frail youngest child of a noble family of Soncino in Lombardy, was married
    at nineteen to a difficult widower of nearly sixty. She was a patient wife for nineteen years.
    Of her children only Carlo survived infancy, and he died at sixteen, telling her that God would
    give her others. Her husband died within the same year, 1854.


    After months of darkness, praying before Our Lady of Sorrows, she began to understand her son’s
    words. She took two orphaned farm girls into her country house at Comonte, near Bergamo, then
    more, and sold her jewels to keep them. In 1857 she founded the Sisters of the Holy Family,
    taking the name Paula Elizabeth, and later a congregation of men to care for boys. The children
    were given a home, schooling and a sound training in agriculture. She died on Christmas Eve,
    aged forty-nine, and was canonised in 2004.
  prayer: >-
    Saint Paula Elizabeth, you buried your children and found that you were still a mother. Be with
    those who face Christmas with an empty chair, and bless all who foster or adopt. Amen.

- id: anastasia
  name: Anastasia
  title: Saint
  feast: 12-25
  role: Martyr
  years: died c. 304
  place: Sirmium (Serbia)
  patronage: [widows, weavers]
  aliases: [Anastasia of Sirmium]
  bio: >-
    Anastasia died for the faith at Sirmium, now Sremska Mitrovica in Serbia, probably under
    Diocletian. Her relics were taken to Constantinople in the fifth century, and in Rome a church
    at the foot of the Palatine came to bear her name, which recalls the Greek word for
    resurrection. She is one of the women named in the Roman Canon.


    A later legend makes her a Roman lady, ill-treated by a pagan husband, who went in disguise to
    the prisons to feed Christians and dress their wounds, and as a widow followed them from city to
    city until she was herself arrested and burned. In the East she is called the deliverer from
    poisons.


    Because her feast fell on December 25, the popes used to stop at her church to celebrate Mass
    early that morning. This was the origin of the Christmas Mass at dawn.
  prayer: >-
    Saint Anastasia, you were born to heaven on the day when we keep the Saviour’s birth. Remember
    before him all who spend Christmas in prison or in pain, and bring us to the dawn of the
    resurrection. Amen.

- id: stephen
  name: Stephen
  title: Saint
  feast: 12-26
  role: Deacon and First Martyr
  years: died c. 34
  place: Holy Land
  patronage: [deacons, altar servers, stonemasons, bricklayers, horses]
  aliases: [Stephen the Protomartyr, Stephen the First Martyr]
  celebrations: [stephen_the_first_martyr]
  bio: >-
    When the Greek-speaking widows of the Church in Jerusalem were being overlooked in the daily
    sharing of food, the apostles laid hands on seven men to see to it. Stephen, full of faith and
    the Holy Spirit, is named first, and tradition regards the seven as the first deacons. He also
    worked wonders and spoke of Jesus so persuasively that opponents had him brought before the
    council on a charge of blasphemy.


    The Acts of the Apostles says that his face looked like an angel’s. He retraced Israel’s
    history, reproached his judges in the manner of the prophets, and declared that he saw heaven
    open and Jesus standing at God’s right hand. He was dragged outside the city and stoned. Like
    his Master, he gave up his spirit with a prayer that his killers be forgiven. A young man named
    Saul looked after their coats and approved; he would become the apostle Paul.
  prayer: >-
    Saint Stephen, you served widows at table and prayed for the men who stoned you. Pray for our
    deacons, and help us to ask good things for our enemies, since God may yet make apostles of
    them. Amen.

- id: john-the-apostle
  name: John the Apostle
  title: Saint
  feast: 12-27
  role: Apostle and Evangelist
  years: died c. 100
  place: Holy Land and Ephesus (Turkey)
  patronage: [theologians, writers, publishers, booksellers, friendship]
  aliases: [John the Evangelist, Beloved Disciple, John the Divine, John the Theologian]
  celebrations: [john_apostle]
  bio: >-
    John was mending nets with his brother James when Jesus called them. He nicknamed them sons of
    thunder, and had to correct both their temper and their ambition. With Peter they witnessed the
    Transfiguration and the agony in Gethsemane. Tradition identifies John with the disciple whom
    Jesus loved, who leaned on his breast at supper, stood by the cross, took Mary into his home,
    and outran Peter to the empty tomb.


    After Pentecost he preached and was arrested with Peter, and Paul calls him a pillar of the
    Church. Early writers say that he was exiled to Patmos and died very old at Ephesus. The fourth
    Gospel, three letters and the Book of Revelation have come down under his name; they proclaim
    that the Word became flesh and that God is love. Saint Jerome tells that when he was too weak to
    preach he would say only, “Little children, love one another.” His emblem is the eagle.
  prayer: >-
    Saint John, you heard, saw and touched the Word of life. Draw us close to his heart, help us to
    make room in our homes for his mother, and keep telling us to love one another until we do.
    Amen.

- id: holy-innocents
  name: Holy Innocents
  feast: 12-28
  role: Martyrs
  years: 1st century BC
  place: Bethlehem
  patronage: [babies, children, foundlings, choirboys]
  aliases: [Childermas, Innocents of Bethlehem]
  celebrations: [holy_innocents_martyrs]
  bio: >-
    Matthew’s Gospel tells that King Herod, alarmed by the Magi’s news of a newborn king and furious
    when they did not return, ordered the death of all the boys of two years and under in and around
    Bethlehem. Joseph, warned in a dream, had already fled with Jesus and Mary to Egypt. The
    evangelist recalls Jeremiah’s picture of Rachel weeping for her children and refusing to be
    comforted.


    No other source records the killing, though it fits a ruler who put three of his own sons to
    death. Bethlehem was small, and the victims may have numbered about twenty. They knew nothing of
    Christ, yet they died in his place, and the Church has honoured them as martyrs from early
    times, keeping their feast within the days of Christmas. In England it was called Childermas. It
    has become a day of prayer for all children who die by violence or neglect, before or after
    birth.
  prayer: >-
    Lord Jesus, the children of Bethlehem died before they could speak your name, and you have made
    them yours for ever. At their prayer shield the little ones whom the powerful find inconvenient,
    and comfort every mother and father who weeps. Amen.

- id: thomas-becket
  name: Thomas Becket
  title: Saint
  feast: 12-29
  role: Bishop and Martyr
  years: c. 1119–1170
  place: England
  patronage: [English diocesan clergy]
  aliases: [Thomas of Canterbury, Thomas à Becket]
  celebrations: [thomas_becket_bishop]
  bio: >-
    A London merchant’s son, Thomas Becket rose to be chancellor of England and the close friend of
    Henry II, famous for his hawks, his clothes and his table. In 1162 the king made him archbishop
    of Canterbury, expecting an ally. Thomas had warned him otherwise. He resigned the
    chancellorship, took to prayer and penance, and resisted Henry’s attempts to control the
    Church’s courts and its appeals to Rome. Both men were proud and unyielding. Threatened with
    ruin, Thomas fled to France for six years.


    A fragile peace brought him home in December 1170, but his censure of bishops who had sided with
    the king provoked Henry to an outburst that four knights took as an order. On December 29 they
    followed Thomas into his cathedral. He forbade the monks to bar the doors, and died saying that
    he accepted death for the name of Jesus and the Church. He was canonised in 1173, the king did
    penance, and Canterbury became one of Europe’s great pilgrimages.
  prayer: >-
    Saint Thomas, you lost a king’s friendship when you took up the care of Christ’s flock. Pray for
    the freedom of the Church in every country, and help us to grow into the duties that we have
    been given. Amen.

- id: egwin
  name: Egwin
  title: Saint
  feast: 12-30
  role: Bishop
  years: died 717
  place: England
  patronage: [Evesham]
  aliases: [Ecgwine, Egwin of Evesham, Egwin of Worcester]
  bio: >-
    Egwin, said to be of the royal house of Mercia, became the third bishop of Worcester in about
    693. His firmness about Christian marriage and the conduct of the clergy made him enemies, and
    he went to Rome to answer their complaints. A legend says that he first locked fetters on his
    feet and threw the key into the Avon, and that it turned up in Rome inside a fish. The pope sent
    him home vindicated.


    His lasting work was the abbey of Evesham. The story goes that a herdsman named Eof saw Our Lady
    in a clearing by the river, and that Egwin went there barefoot to pray and saw her too. King
    Ethelred gave the land, and the monastery built in her honour became one of the greatest in
    England. Egwin made a second journey to Rome in 709, in the company of two kings, and was buried
    at Evesham.
  prayer: >-
    Saint Egwin, you took a herdsman at his word and went to see for yourself. Make us ready to
    learn from humble people, and ask God to unlock the fetters that we have fastened on ourselves.
    Amen.

- id: sylvester-i
  name: Sylvester I
  title: Saint
  feast: 12-31
  role: Pope
  years: died 335
  place: Rome
  aliases: [Silvester, Pope Sylvester]
  celebrations: [sylvester_i_pope]
  bio: >-
    Sylvester, a Roman priest, became pope in January 314, less than a year after Constantine
    granted Christians freedom of worship. He had lived through the last great persecution, and for
    almost twenty-two years he presided over a Church learning to live in the open. In his time the
    emperor built the Lateran basilica and began the first Saint Peter’s over the apostle’s grave.
    Sylvester did not travel to the Council of Nicaea in 325, but sent two priests who subscribed to
    its creed in his name.


    Little more is known of him. The tales that he cured Constantine of leprosy, baptised him and
    subdued a dragon are legends, and the document in which the emperor grants him rule over the
    West is an eighth-century forgery. He was buried at the cemetery of Priscilla on December 31,
    and in many countries New Year’s Eve is still called by his name.
  prayer: >-
    Saint Sylvester, you led the Church out of one age and into another. As this year ends, help us
    to thank God for its blessings, to leave its failures to his mercy, and to enter the next in
    peace. Amen.
