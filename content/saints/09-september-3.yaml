- id: matthew
  name: Matthew
  title: Saint
  feast: 09-21
  role: Apostle and Evangelist
  years: 1st century
  place: Holy Land
  patronage: [accountants, bankers, tax collectors, bookkeepers, customs officers]
  aliases: [Levi, Matthew the Apostle, Matthew the Evangelist]
  celebrations: [matthew_apostle]
  bio: >-
    Matthew was sitting at the customs post in Capernaum when Jesus told him to follow, and he got
    up and went. Tax collectors were despised as cheats and servants of an unwelcome power. Mark and
    Luke, who call him Levi, describe the dinner that followed, with a crowd of his old colleagues
    at the table. When people objected to such company, Jesus answered that a doctor is needed by
    the sick, and that he had come to call sinners.


    Matthew is named in every list of the Twelve, and was in the upper room before Pentecost. From
    the second century the first Gospel has borne his name. It presents Jesus as the fulfilment of
    the Law and the prophets, and gives us the visit of the Magi, the Sermon on the Mount and the
    judgement of the sheep and the goats. Traditions differ about where he preached and died. His
    relics are honoured at Salerno, and his emblem is a winged man.
  prayer: >-
    Saint Matthew, you left the money on the table when Jesus called, and then brought your friends
    to meet him. Keep us honest in all our dealings, and quick to rise when he speaks our name.
    Amen.

- id: maurice
  name: Maurice
  title: Saint
  feast: 09-22
  role: Martyr
  years: died c. 287
  place: Egypt and Switzerland
  patronage: [soldiers, infantry, Swiss Guards, dyers]
  aliases: [Moritz, Mauritius, Theban Legion]
  bio: >-
    Maurice and his fellow soldiers have been honoured at Agaunum, now Saint-Maurice in Switzerland,
    since the late fourth century. Their story was written down by Eucherius, bishop of Lyon, about
    a hundred and fifty years after the event, and historians doubt its scale.


    As he tells it, Maurice commanded a legion of Christians from Thebes in Egypt, brought over the
    Alps by the emperor Maximian. Ordered to take part in persecuting fellow Christians, they
    refused. Every tenth man was killed, and then every tenth again. The survivors replied that they
    owed the emperor their service and God their innocence, and that they would not use their
    weapons even to defend themselves. All were put to the sword.


    An abbey founded over their graves in 515 has kept up its prayer ever since. From the thirteenth
    century artists often showed Maurice as a black African knight.
  prayer: >-
    Saint Maurice, you were loyal to your commander until he ordered what God forbids. Pray for all
    who bear arms, that they may protect the innocent and have the courage to refuse a wicked
    command. Amen.

- id: ignatius-of-santhia
  name: Ignatius of Santhià
  title: Saint
  feast: 09-22
  role: Priest
  years: 1686–1770
  place: Italy
  aliases: [Ignazio da Santhià, Lorenzo Maurizio Belvisotti]
  bio: >-
    Lorenzo Belvisotti had been a diocesan priest in Piedmont for six years, with a comfortable
    career opening before him, when he asked to join the Capuchins. He wanted, he said, to live
    under obedience. As Father Ignatius he went wherever he was put, serving as sacristan, confessor
    and, for some fourteen years, master of novices at Mondovì. His novices could knock at his door
    at any hour.


    An eye disease ended that work. When he had partly recovered he became chaplain to the king of
    Sardinia’s troops, and went from bed to bed in military hospitals full of wounded and infected
    men. His last twenty years and more were spent at the friary on the Monte in Turin, hearing
    confessions and walking down into the city to visit the sick poor. So many hardened sinners
    sought him out that he was called the father of the desperate. He was canonised in 2002.
  prayer: >-
    Saint Ignatius of Santhià, no one who knocked at your door was made to feel a nuisance. Obtain
    for us patience with interruptions, and lead those who despair of themselves to a kind
    confessor. Amen.

- id: pius-of-pietrelcina
  name: Pius of Pietrelcina
  title: Saint
  feast: 09-23
  role: Priest
  years: 1887–1968
  place: Italy
  patronage: [civil defence volunteers, adolescents]
  aliases: [Padre Pio, Pio of Pietrelcina, Francesco Forgione]
  celebrations: [pius_francesco_forgione_priest]
  bio: >-
    Francesco Forgione, the son of small farmers in southern Italy, entered the Capuchins at fifteen
    and was ordained in 1910. In 1916 he was sent to the remote friary of San Giovanni Rotondo,
    which was his home until he died. While he was praying before a crucifix on September 20, 1918,
    wounds like Christ’s appeared in his hands, feet and side. They remained for fifty years, and
    embarrassed him deeply.


    Pilgrims came in their thousands to his early Mass and waited days to confess to him. He spent
    much of each day in the confessional, could be gruff with the insincere, and often seemed to
    know sins before they were told. Church authorities investigated him repeatedly, and for two
    years forbade him to hear confessions or say Mass in public. He obeyed.


    He founded prayer groups and built a large hospital, the Home for the Relief of Suffering, which
    opened in 1956. John Paul II canonised him in 2002.
  prayer: >-
    Padre Pio, you carried the wounds of Jesus and spent your days dispensing his pardon. Help us to
    make an honest confession, to bear pain and misunderstanding with patience, and to leave our
    worries in God’s hands. Amen.

- id: gerard-of-csanad
  name: Gerard of Csanád
  title: Saint
  feast: 09-24
  role: Bishop and Martyr
  years: c. 980–1046
  place: Venice and Hungary
  patronage: [Budapest, Hungary]
  aliases: [Gellért, Gerard Sagredo, Gerardo Sagredo]
  bio: >-
    Gerard was a Benedictine monk of Venice who set out for the Holy Land and never arrived. His
    journey brought him to Hungary, where King Stephen, labouring to make his people Christian,
    persuaded him to stay. Tradition makes him tutor to the king’s son, Saint Emeric. After some
    years as a hermit at Bakonybél, he was appointed in 1030 the first bishop of Csanád, in the
    south-east of the kingdom.


    He built churches, trained clergy and taught his converts a warm devotion to the Mother of God.
    One of his books survives, a meditation on the song from the fiery furnace in the Book of
    Daniel. In the struggles that followed Stephen’s death, a revolt broke out against the new
    religion. Gerard was seized at a crossing of the Danube, stoned and killed with a lance. The
    hill in Budapest where he died bears his Hungarian name, Gellért.
  prayer: >-
    Saint Gerard, you were bound for Jerusalem and found your life’s work on the way. When our plans
    are overturned, help us to love the place and the people that God gives us instead. Pray for
    Hungary. Amen.

- id: sergius-of-radonezh
  name: Sergius of Radonezh
  title: Saint
  feast: 09-25
  role: Abbot
  years: c. 1314–1392
  place: Russia
  patronage: [Russia]
  aliases: [Sergei of Radonezh, Sergiy Radonezhsky]
  bio: >-
    Born to a noble family near Rostov that had fallen into poverty, the boy Bartholomew was slow at
    learning to read. After his parents’ death he went into the forest beyond Radonezh with his
    brother and built a wooden chapel in honour of the Holy Trinity. The brother found the winters
    too hard and left. He stayed on alone, took the name Sergius as a monk, and is said to have
    shared his bread with a bear.


    Disciples gathered, and he reluctantly became their abbot, still cutting wood and carrying water
    in clothes so patched that visitors mistook him for a labourer. He restored the common life to
    Russian monasticism, made peace between princes and declined to become metropolitan of Moscow.
    His followers founded dozens of monasteries, and Andrei Rublev painted his icon of the Trinity
    for the church over his tomb. Dearly loved by Orthodox Christians, he is also named in the Roman
    Martyrology.
  prayer: >-
    Holy Trinity, to whom Saint Sergius raised a chapel in the forest, hear his prayer for Russia
    and her neighbours. Turn rulers towards peace, and draw Catholics and Orthodox together into the
    unity that is yours. Amen.

- id: cosmas-and-damian
  name: Cosmas and Damian
  title: Saints
  feast: 09-26
  role: Martyrs
  years: died c. 300
  place: Syria
  patronage: [doctors, surgeons, pharmacists, barbers, twins]
  aliases: [Cosmas, Damian, Cosimo and Damiano, Holy Unmercenaries]
  celebrations: [cosmas_of_cilicia_and_damian_of_cilicia_martyrs]
  bio: >-
    Cosmas and Damian were martyrs whose tomb at Cyrrhus in northern Syria was drawing pilgrims by
    the fifth century. Tradition says that they were twin brothers from Arabia who practised
    medicine and would accept no payment, so that the Christian East calls them the “moneyless
    ones”. Their kindness won many patients to Christ and made them conspicuous when persecution
    came under Diocletian. They were tortured and beheaded.


    Legends multiplied round them. In the best known, often painted, they appear to a sleeping man
    and replace his diseased leg with a sound one. The emperor Justinian believed that he owed a
    recovery to their prayers, and the sick used to spend the night in their churches hoping for a
    cure. In the sixth century Pope Felix IV dedicated a basilica to them beside the Roman Forum.
    Both are named in the Roman Canon of the Mass.
  prayer: >-
    Saints Cosmas and Damian, brothers in blood, in skill and in death, guide the hands of surgeons
    and the judgement of those who prescribe. Pray that no sick person may go untreated for want of
    money. Amen.

- id: vincent-de-paul
  name: Vincent de Paul
  title: Saint
  feast: 09-27
  role: Priest and Founder
  years: 1581–1660
  place: France
  patronage: [charities, charity workers, volunteers, hospitals, prisoners]
  aliases: [Monsieur Vincent, Vincent Depaul]
  celebrations: [vincent_de_paul_priest]
  bio: >-
    A Gascon peasant’s son, Vincent became a priest at nineteen largely in the hope of a good
    income. He had found one, as tutor in the powerful Gondi family, when two events in 1617 changed
    him. A dying countryman’s confession showed him how the rural poor had been left without
    pastoral care; and at Châtillon, seeing a whole parish rush to help one sick household, he
    realised that charity needs organising if it is to last.


    He formed parish confraternities of women to visit the sick, and in 1625 founded the
    Congregation of the Mission to preach in villages and train priests. With Saint Louise de
    Marillac he began the Daughters of Charity, who worked in streets and hospitals with no
    cloister. He cared for galley convicts and abandoned babies, and raised huge sums for provinces
    wrecked by war. By nature irritable, he became known for gentleness. Leo XIII named him patron
    of all works of charity.
  prayer: >-
    Saint Vincent, you called the poor your masters and served them with a clear head and a warm
    heart. Turn our kind impulses into help that lasts, and teach us to give without humiliating
    anyone. Amen.

- id: wenceslaus
  name: Wenceslaus
  title: Saint
  feast: 09-28
  role: Martyr
  years: c. 907–c. 935
  place: Bohemia (Czech Republic)
  patronage: [Czech Republic, Bohemia, Prague]
  aliases: [Wenceslas, Václav, Good King Wenceslas]
  celebrations: [wenceslaus_i_of_bohemia_martyr]
  bio: >-
    Wenceslaus was heir to the duchy of Bohemia when Christianity there was barely two generations
    old. His grandmother, Saint Ludmila, saw to his education in the faith. After his father’s death
    she was murdered at the order of his mother, the regent, and the young man came to power in a
    bitterly divided court.


    He welcomed priests, founded the church of Saint Vitus in Prague and chose to pay tribute to the
    German king to spare his people a war. Early lives praise his care for orphans, prisoners and
    slaves, and say that he prepared with his own hands the bread and wine for Mass. His brother
    Boleslav invited him to a feast, and next morning had him cut down at the church door, in 929 or
    935.


    The Czechs have honoured him ever since as their protector. The carol about his walk through the
    snow is a Victorian tale built on his name for almsgiving.
  prayer: >-
    Saint Wenceslaus, you valued your people’s peace above your own pride, and died by a brother’s
    plot. Pray for the Czech nation, for all who govern, and for brothers and sisters who have
    become rivals. Amen.

- id: lorenzo-ruiz-and-companions
  name: Lorenzo Ruiz and Companions
  title: Saints
  feast: 09-28
  role: Martyrs
  years: died 1633–1637
  place: Philippines and Japan
  patronage: [Philippines, Filipinos, overseas Filipino workers]
  aliases: [Lawrence Ruiz, San Lorenzo Ruiz de Manila]
  celebrations: [lawrence_ruiz_and_companions_martyrs]
  bio: >-
    Lorenzo Ruiz was born in Binondo, Manila, to a Chinese father and a Tagalog mother. He worked as
    a clerk for the Dominicans, belonged to the Rosary confraternity, and had a wife and three
    children. In 1636, accused in connection with a killing and afraid of the courts, he boarded a
    ship with some friars. It took him to Japan, where Christianity was a capital crime.


    The party was soon arrested, and after a year in prison was brought to Nagasaki. Under torture
    Lorenzo asked whether he would be spared if he gave up his faith; then he steadied, and declared
    that if he had a thousand lives he would give them all to God. He died hanging head down in a
    pit in September 1637.


    He is honoured with fifteen others of the Dominican mission martyred in those years: nine
    Japanese, four Spaniards, a Frenchman and an Italian. Their canonisation in 1987 made him the
    first Filipino saint.
  prayer: >-
    Saint Lorenzo, you never meant to be a martyr and died far from your wife and children. With
    your companions, pray for all who work abroad and the families who miss them, and steady us when
    we waver. Amen.

- id: michael
  name: Michael the Archangel
  title: Saint
  feast: 09-29
  role: Archangel
  patronage: [police officers, soldiers, paratroopers, protection from evil, the dying, grocers]
  aliases: [Archangel Michael, Michaelmas]
  celebrations: [michael_gabriel_and_raphael_archangels]
  bio: >-
    Michael’s name is a question in Hebrew: “Who is like God?” The Book of Daniel calls him the
    great prince who stands guard over Israel. The Letter of Jude calls him an archangel and tells
    how, disputing with the devil, he left the rebuke to the Lord. In the twelfth chapter of
    Revelation he leads the angels who drive the dragon out of heaven.


    Christians have therefore looked to him as defender of the Church and as a helper at the hour of
    death. Artists give him armour and a sword, or scales for weighing souls. In the East he was
    also invoked as a healer, while in the West his shrines were set on high places, such as Monte
    Gargano in Italy and Mont-Saint-Michel in Normandy. September 29, long known in England as
    Michaelmas, recalls the dedication of a basilica to him near Rome. The familiar prayer for his
    protection comes from Pope Leo XIII.
  prayer: >-
    Saint Michael, your very name declares that no one is like God. Stand by us when pride or fear
    attacks, guard those who risk their lives to keep us safe, and be near us in our last hour.
    Amen.

- id: gabriel
  name: Gabriel the Archangel
  title: Saint
  feast: 09-29
  role: Archangel
  patronage: [messengers, postal workers, broadcasters, telecommunications workers, diplomats]
  aliases: [Archangel Gabriel, Angel Gabriel]
  celebrations: [michael_gabriel_and_raphael_archangels]
  bio: >-
    Gabriel, whose name means “God is my strength”, appears in Scripture when God has something to
    announce. He comes to Daniel at the hour of the evening sacrifice to explain a vision of the
    time of deliverance. In Luke’s Gospel he stands beside the altar of incense and tells the old
    priest Zechariah that he will be the father of John the Baptist, describing himself as one who
    stands in God’s presence.


    Six months later he is sent to Nazareth. He greets Mary as full of grace, tells her not to fear,
    and makes known that she will conceive the Son of the Most High by the Holy Spirit. He leaves
    only when she has given her answer. His greeting opens the Hail Mary, and the Angelus recalls
    the scene three times a day. In 1951 Pius XII named him patron of those who work in
    telecommunications.
  prayer: >-
    Saint Gabriel, you carried to Nazareth the best news ever told, and waited for a young woman’s
    reply. Make us attentive when God speaks, and let the messages that we send be truthful and
    kind. Amen.

- id: raphael
  name: Raphael the Archangel
  title: Saint
  feast: 09-29
  role: Archangel
  patronage: [travellers, blind people, healing, pharmacists, happy meetings, finding a spouse]
  aliases: [Archangel Raphael, Rafael]
  celebrations: [michael_gabriel_and_raphael_archangels]
  bio: >-
    Raphael, “God heals”, is known from the Book of Tobit. Two people far apart pray in misery on
    the same day: Tobit, an exile in Nineveh who has gone blind, and Sarah, whose seven bridegrooms
    have each died on the wedding night. Raphael is sent in answer to both.


    Taking the form of a kinsman called Azariah, he hires himself out as guide to Tobit’s son
    Tobias, who must travel to Media to collect some money. On the way he has the young man catch a
    fish and keep parts of it as medicine. He brings about the marriage of Tobias and Sarah, frees
    her from the demon that afflicted her, and leads the couple home, where Tobit’s sight is
    restored. Only when the family tries to pay him does he reveal that he is one of the seven
    angels who stand before the Lord. He tells them to give their thanks to God.
  prayer: >-
    Saint Raphael, you walked beside Tobias unrecognised and brought him safely home. Go with all
    who travel, bring God’s healing to the sick and those losing their sight, and guide towards each
    other those who are called to marry. Amen.

- id: jerome
  name: Jerome
  title: Saint
  feast: 09-30
  role: Priest and Doctor
  years: c. 345–420
  place: Dalmatia, Rome and Bethlehem
  patronage: [translators, librarians, Bible scholars, archaeologists]
  aliases: [Hieronymus, Jerome of Stridon]
  celebrations: [jerome_of_stridon_priest]
  bio: >-
    Born at Stridon in Dalmatia, Jerome was educated and baptised in Rome. He loved the Latin
    classics so much that he once dreamed of being condemned as a follower of Cicero. As a hermit in
    the Syrian desert he fought his temptations by learning Hebrew.


    Pope Damasus made him his secretary and asked him to revise the Latin Gospels. He also guided a
    circle of Roman women in the study of Scripture, but his sarcasm made many enemies, and after
    the pope’s death he left the city. In 386 he settled at Bethlehem, where Saint Paula built
    monasteries and a hostel for pilgrims. There, consulting Jewish teachers, he translated most of
    the Old Testament from the Hebrew. His work became the core of the Vulgate, the Bible of the
    Western Church for well over a thousand years.


    He quarrelled fiercely, even with friends, and did penance as fiercely. When refugees arrived
    after the sack of Rome, he put down his books to shelter them.
  prayer: >-
    Saint Jerome, you wore out your eyes over the sacred page in order to know Christ. Give us an
    appetite for Scripture and patience with its hard places, and pray for those of us who have a
    sharp tongue. Amen.
