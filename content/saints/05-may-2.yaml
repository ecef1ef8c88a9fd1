- id: ignatius-of-laconi
  name: Ignatius of Laconi
  title: Saint
  feast: 05-11
  role: Religious
  years: 1701–1781
  place: Sardinia
  aliases: [Ignazio da Laconi, Vincenzo Peis]
  bio: >-
    Vincenzo Peis, the son of poor Sardinian farmers, promised during an illness that he would
    become a friar if he recovered. He got well and put it off. Only after a bolting horse had
    nearly killed him did he go to the Capuchins at Cagliari, who received him in 1721 as Brother
    Ignatius.


    He worked for years at household tasks and in the friary’s cloth workshop, and was then made its
    questor, the brother who begs for the community’s food. For some forty years he walked the steep
    streets of the city with a sack. He could not read, but people brought him their quarrels, their
    sick and their children, and many told of cures. A favourite story says that he always passed by
    the house of a grasping moneylender. Ordered to call there, he came home with a sack that
    dripped blood, and explained that it was the blood of the poor. He lost his sight two years
    before he died, and was canonised in 1951.
  prayer: >-
    Saint Ignatius, you went out with an empty sack and left a blessing at each door. Help us to
    keep the promises that we have put off, and to want nothing that was wrung from the poor. Amen.

- id: nereus-and-achilleus
  name: Nereus and Achilleus
  title: Saints
  feast: 05-12
  role: Martyrs
  years: died c. 304
  place: Rome
  aliases: [Nereo e Achilleo]
  celebrations: [nereus_of_terracina_and_achilleus_of_terracina_martyrs]
  bio: >-
    What is known of these two martyrs comes from the verses that Pope Damasus had carved for their
    tomb late in the fourth century. They were soldiers, he says, who carried out a tyrant’s cruel
    orders because they were afraid. Then all at once they changed. They left the camp, threw away
    their shields, their decorations and their bloodstained weapons, and confessed Christ, knowing
    what it would cost. They probably died under Diocletian, whose persecution began in the army.


    They were buried in the cemetery of Domitilla on the Via Ardeatina, and a later legend turned
    them into servants of that noble lady. The basilica built over their grave was uncovered in the
    1870s. In it were found pieces of the inscription, and a small column carved with the beheading
    of Achilleus, one of the oldest pictures of a martyrdom.
  prayer: >-
    Saints Nereus and Achilleus, you obeyed out of fear until faith made you free. Pray for soldiers
    and for all who are under orders, that they may know a wicked command and have the strength to
    refuse it. Amen.

- id: pancras
  name: Pancras
  title: Saint
  feast: 05-12
  role: Martyr
  years: died c. 304
  place: Rome
  patronage: [children, oaths, people seeking work]
  aliases: [Pancratius, Pancrazio, San Pancracio]
  celebrations: [pancras_of_rome_martyr]
  bio: >-
    A martyr named Pancras was buried on the Aurelian Way outside Rome, and about the year 500 Pope
    Symmachus built a basilica over his grave. The rest comes from a later legend. It makes him an
    orphan from Phrygia, brought to Rome by an uncle and baptised there. At fourteen he was led
    before Diocletian, who had known his father and offered to treat him as a son if he would give
    up Christ. The boy refused and was beheaded.


    Romans used to swear their most solemn oaths at his tomb, believing that no perjurer could do so
    unpunished, and the newly baptised went there on the Sunday after Easter. The monks who came
    from Rome to convert the English dedicated one of their first churches at Canterbury to him.
    Another old church of his gave its name to a district of London and so to the railway station.
    In Spain people ask his help in finding work.
  prayer: >-
    Saint Pancras, at fourteen you kept the word that you had given at the font. Pray for boys and
    girls who are pressed to go against their conscience, and make us people whose promises can be
    trusted. Amen.

- id: leopold-mandic
  name: Leopold Mandić
  title: Saint
  feast: 05-12
  role: Priest
  years: 1866–1942
  place: Montenegro and Italy
  patronage: [cancer patients, confessors]
  aliases: [Leopold of Castelnuovo, Leopoldo Mandic, Bogdan Mandić]
  bio: >-
    Bogdan Mandić was born to a Croatian family at Herceg Novi on the Adriatic, where Catholics and
    Orthodox lived side by side. He became a Capuchin, with the name Leopold, in the hope of
    returning to the East to work for their reunion. But he was well under five feet tall, often
    ill, and had a defect of speech that made preaching impossible. His superiors set him to hear
    confessions.


    For more than thirty years he sat in a small, cold room in Padua, often for twelve hours a day.
    He decided that each person who came through the door would be his East. Accused of being too
    lenient, he pointed to the crucifix and said that the bad example had been set by the Lord, who
    had gone so far as to die for sinners. He gave light penances and made up the rest himself at
    night.


    He died of cancer of the oesophagus. When bombs wrecked the friary church in 1944, his
    confessional was left standing. He was canonised in 1983.
  prayer: >-
    Saint Leopold, no one was afraid of you for long. Take by the hand those who dread confession,
    comfort those who share your last illness, and go on praying that East and West may be one.
    Amen.

- id: imelda-lambertini
  name: Imelda Lambertini
  title: Blessed
  feast: 05-12
  role: Virgin
  years: c. 1322–1333
  place: Italy
  patronage: [first communicants]
  aliases: [Imelda of Bologna]
  bio: >-
    Imelda was the daughter of a noble family of Bologna, and at about nine was placed, at her own
    wish, with the Dominican nuns of Val di Pietra. Children were not then admitted to Holy
    Communion until they were twelve or older. She asked often, and was always told to wait.


    The story of her death was handed down in the convent and written out long afterwards. On the
    eve of the Ascension in 1333 she stayed in her place after the sisters had received. A host was
    seen shining in the air above her head, and the chaplain, taking this as a sign, gave it to her.
    The nuns left her to make her thanksgiving. When they came to fetch her she was still kneeling,
    and they found that she had died. She was eleven years old. Pope Leo XII confirmed the devotion
    to her in 1826.
  prayer: >-
    Blessed Imelda, you waited with your whole heart for one Communion. Pray for the children who
    are preparing for their first, and wake that longing again in us who have received so many.
    Amen.

- id: our-lady-of-fatima
  name: Our Lady of Fatima
  feast: 05-13
  role: Title of the Blessed Virgin Mary
  years: '1917'
  place: Portugal
  aliases: [Our Lady of the Rosary of Fatima, Nossa Senhora de Fátima, Virgin of Fatima]
  celebrations: [our_lady_of_fatima]
  bio: >-
    On May 13, 1917, in the midst of the First World War, three children were minding sheep at the
    Cova da Iria near Fatima. Lúcia dos Santos was ten, and her cousins Francisco and Jacinta Marto
    were younger. They said that they had seen a lady brighter than the sun above a small holm oak.
    In six meetings between May and October she asked them to say the rosary daily for peace and to
    do penance for sinners, and spoke of her Immaculate Heart. They kept to their story even when
    the local administrator locked them up. On October 13 she named herself the Lady of the Rosary,
    and many in a crowd of tens of thousands reported seeing the sun spin and plunge.


    The Bishop of Leiria declared the visions worthy of belief in 1930. Like all private
    revelations, they add nothing to the faith, and Catholics are not bound to accept them. Saint
    John Paul II, who was shot on May 13, 1981, credited Mary with saving his life. One of the
    bullets is set in the crown of her statue.
  prayer: >-
    Our Lady of Fatima, in a time of war you asked three shepherd children for their prayers. Keep
    us faithful to the rosary, turn our hearts back to your Son, and plead for the peace of the
    world. Amen.

- id: andrew-hubert-fournet
  name: Andrew Hubert Fournet
  title: Saint
  feast: 05-13
  role: Priest and Founder
  years: 1752–1834
  place: France
  aliases: [André-Hubert Fournet]
  bio: >-
    As a schoolboy Andrew wrote in one of his books that he would never be a priest or a monk. He
    tried law and the army before an uncle, a country priest, changed his mind. Even as parish
    priest of Maillé, near Poitiers, he lived comfortably, until a beggar came to the door while the
    table was laid for guests. Andrew said that he had no money. The man replied that the table was
    covered with silver. He sold it, and both his housekeeping and his preaching became plain.


    During the Revolution he refused the oath imposed on the clergy and escaped to Spain, but he
    returned in 1797 while priests were still being hunted, and said Mass at night in barns. At one
    of these Masses he met Saint Elizabeth Bichier des Ages. Together they founded the Daughters of
    the Cross, to teach country children and nurse the sick poor. He gave his last years to guiding
    the sisters at La Puye, and was canonised in 1933.
  prayer: >-
    Saint Andrew Hubert, you let a beggar tell you the truth about yourself. Pray that we may take a
    just rebuke as well as you did, and see how much we have to give. Amen.

- id: matthias
  name: Matthias
  title: Saint
  feast: 05-14
  role: Apostle
  years: 1st century
  place: Holy Land
  patronage: [alcoholics, carpenters, tailors]
  aliases: [Matthias the Apostle, Mathias]
  celebrations: [matthias_apostle]
  bio: >-
    In the days between the Ascension and Pentecost, Peter stood up among some hundred and twenty
    believers and said that the place left by Judas must be filled. The new apostle had to be
    someone who had gone about with Jesus the whole time, from John’s baptism onwards, and could
    bear witness to the resurrection. Two men were put forward, Joseph Barsabbas and Matthias. The
    community prayed to the Lord who knows every heart, and cast lots, and the lot fell to Matthias.


    That passage in the first chapter of Acts is all that Scripture says of him. He had followed
    from the beginning without once being named in the Gospels. Early writers counted him among the
    seventy-two disciples, and Clement of Alexandria reports that he taught self-denial. Traditions
    disagree about where he preached and how he was martyred. The abbey that bears his name at
    Trier, in Germany, claims his relics and still draws pilgrims on foot.
  prayer: >-
    Saint Matthias, you followed Jesus all the way from the Jordan with no thought of a place among
    the Twelve. Pray that we may be faithful while we are overlooked, and ready when the lot falls
    to us. Amen.

- id: isidore-the-farmer
  name: Isidore the Farmer
  title: Saint
  feast: 05-15
  role: Layman
  years: c. 1070–1130
  place: Spain
  patronage: [farmers, farm workers, rural communities, Madrid]
  aliases: [Isidore the Labourer, San Isidro Labrador, Isidore of Madrid]
  celebrations: [isidore_the_farmer]
  bio: >-
    Isidore was a hired hand who spent most of his life working the land of one family outside
    Madrid. He married a woman as poor and devout as himself, who is honoured in Spain as María de
    la Cabeza, and they had one son. He went to church before work, prayed behind the plough, and
    often brought hungry people home to share what was in the pot.


    The stories about him were collected more than a century after his death. In one, the other
    labourers complain that his prayers make him late, and the master, hiding to catch him out, sees
    angels ploughing beside him with white oxen. In another he pours out part of a sack of wheat for
    birds starving in the snow, and the remainder yields a full measure of flour at the mill. He was
    canonised in 1622, on the same day as Ignatius of Loyola, Francis Xavier, Teresa of Ávila and
    Philip Neri. Fields and farm animals are blessed on his feast from Spain to the Philippines.
  prayer: >-
    Saint Isidore, you prayed your way along another man’s furrows. Ask for rain and sun in their
    seasons, a just wage for those who grow our food, and enough left over for the poor and the
    birds. Amen.

- id: simon-stock
  name: Simon Stock
  title: Saint
  feast: 05-16
  role: Priest
  years: died 1265
  place: England
  aliases: [Simon of England, Simon Anglus]
  bio: >-
    Simon was an Englishman and an early prior general of the Carmelites. He led them in the
    difficult years after they had left Mount Carmel for Europe, when men who had been hermits were
    learning to live as friars in towns and universities, and many in the Church saw no need for
    another order. He had a name for holiness, and died at Bordeaux. Little else is certain. The
    tale that he earned his surname by living as a boy in the stock, or trunk, of a hollow tree is a
    legend.


    He is remembered above all for a tradition first written down more than a century after his
    death. It tells that as he prayed for his threatened order the Virgin Mary appeared, holding the
    brown scapular of its habit, and gave it as a pledge of her protection. Historians cannot
    confirm the vision. The Church values the scapular as a sign of belonging to Mary and of the
    resolve to live as she did. Some of his relics were brought to Aylesford in Kent in 1951.
  prayer: >-
    Saint Simon, when your brothers had lost their mountain and feared for their future, you turned
    to the Mother of God. Pray that in every upheaval we may do the same, and be clothed in her
    faith. Amen.

- id: brendan
  name: Brendan
  title: Saint
  feast: 05-16
  role: Abbot
  years: c. 484–c. 577
  place: Ireland
  patronage: [sailors, navigators, travellers, Kerry]
  aliases: [Brendan the Navigator, Brendan the Voyager, Brendan of Clonfert, Bréanainn]
  bio: >-
    Brendan was born near Tralee in Kerry and, by tradition, was fostered by Saint Ita and ordained
    by Bishop Erc. Like many Irish monks he took to the sea for the love of God, and Adomnán’s Life
    of Columba shows him visiting that saint in the Scottish isles. He founded several monasteries,
    of which the chief was Clonfert in Galway, where he is buried. Mount Brandon on the Dingle
    peninsula is named after him.


    His fame rests on the Voyage of Saint Brendan, a tale composed two or three centuries later and
    read all over Europe. In it he and his monks sail for seven years in a boat of oxhide, seeking
    the land promised to the saints. They pass a pillar of crystal and a mountain of fire, hear
    birds singing the psalms, and keep Easter on an island that proves to be a whale. It is a
    legend, though it may hold real sailors’ memories of icebergs and volcanoes. There is no proof
    that he reached America.
  prayer: >-
    Saint Brendan, you trusted God with only a skin of leather between you and the deep. Pray for
    all who are at sea tonight, and for us when we must leave a shore that we know. Amen.

- id: paschal-baylon
  name: Paschal Baylon
  title: Saint
  feast: 05-17
  role: Religious
  years: 1540–1592
  place: Spain
  patronage: [Eucharistic congresses, shepherds, cooks]
  aliases: [Pascual Bailón, Pascal Baylon, San Pasqual]
  bio: >-
    From the age of seven until he was twenty-four Paschal kept sheep, at first near his home at
    Torrehermosa in Aragon. He learned to read by asking passers-by to tell him the letters, so that
    he could say the Office of Our Lady. When he could not leave the flock for Mass, he knelt on the
    hillside at the sound of the bell. If his sheep strayed into a crop, he paid for the damage out
    of his wages.


    In 1564 he became a lay brother among the Franciscans of Saint Peter of Alcántara’s reform. He
    served as cook, gardener and most often doorkeeper, and saved the best of what there was for the
    poor. Sent once with letters across France during the wars of religion, he was stoned for
    professing his faith in the Eucharist, and his shoulder never recovered. Every free moment, and
    much of the night, he spent before the tabernacle. He died at Villarreal at Pentecost. In 1897
    Leo XIII made him patron of Eucharistic congresses and societies.
  prayer: >-
    Saint Paschal, from the hillside and the kitchen your heart kept turning to the altar. Pray for
    those whose work keeps them from Mass, and teach us to spend a spare moment with Jesus in the
    Blessed Sacrament. Amen.

- id: john-i
  name: John I
  title: Saint
  feast: 05-18
  role: Pope and Martyr
  years: died 526
  place: Italy
  aliases: [Pope John I]
  celebrations: [john_i_pope]
  bio: >-
    John, a Tuscan, was already old and frail when he was elected pope in 523. Italy was then ruled
    by Theodoric the Goth, an Arian who had long treated Catholics fairly but was growing suspicious
    of their ties with Constantinople. When the Emperor Justin began closing Arian churches in the
    East, Theodoric ordered the pope to go and have the measures withdrawn.


    No pope had visited Constantinople before. The city came out to meet him with candles, the
    emperor bowed to the ground, and John celebrated Easter there in 526. He won some concessions,
    but did not obtain what the king most wanted, that Arians who had become Catholics should be
    allowed to go back. Theodoric, who had already put John’s friend Boethius to death, took the
    splendid welcome as evidence of treason. He had the pope detained at Ravenna on his return, and
    there, worn out by the journey and by ill treatment, John died within days. His body was carried
    back to Saint Peter’s.
  prayer: >-
    Saint John, you were sent in old age on an errand that you had not chosen, and were punished on
    your return. Pray for all who are caught between the powerful, and for those who are held on
    mere suspicion. Amen.

- id: dunstan
  name: Dunstan
  title: Saint
  feast: 05-19
  role: Bishop
  years: c. 909–988
  place: England
  patronage: [blacksmiths, goldsmiths, locksmiths, bell-ringers]
  aliases: [Dunstan of Canterbury]
  bio: >-
    Monastic life had almost died out in England when Dunstan was born near Glastonbury. Driven from
    the royal court by jealous rivals, he became a monk there, and worked as a scribe, harpist and
    metalworker. A later legend has him seizing the devil by the nose with his tongs. About 940 King
    Edmund, after narrowly escaping a fall into Cheddar Gorge, repented of treating him badly and
    made him abbot. Dunstan rebuilt the house on the Rule of Saint Benedict.


    He was exiled to Flanders after rebuking the young King Eadwig, but Edgar recalled him and made
    him Archbishop of Canterbury. With Saints Ethelwold and Oswald he restored abbeys across the
    country, and as the king’s chief counsellor he worked for just laws and a better-taught clergy.
    The service used for Edgar’s crowning at Bath in 973 lies behind the coronation rite to this
    day. In old age he withdrew to Canterbury, where he corrected manuscripts and taught the boys of
    the cathedral school.
  prayer: >-
    Saint Dunstan, you served God with hammer, harp and pen, and spoke frankly to kings. Pray for
    all who make things with their hands, and give us heart to rebuild what has been let fall. Amen.

- id: celestine-v
  name: Celestine V
  title: Saint
  feast: 05-19
  role: Pope and Hermit
  years: c. 1215–1296
  place: Italy
  patronage: [bookbinders, L’Aquila]
  aliases: [Peter Celestine, Pietro da Morrone, Pope Celestine V]
  bio: >-
    Peter of Morrone, the eleventh child of peasants, lived for most of his life as a hermit in the
    mountains of the Abruzzi, and formed his many disciples into a branch of the Benedictines. In
    1294, when the cardinals had failed for more than two years to elect a pope, he sent them a
    warning of God’s displeasure. They responded by electing him.


    He was about eighty. He rode to his coronation at L’Aquila on a donkey, and granted a pardon
    that the city still celebrates every August. But he knew nothing of government, could refuse no
    one, and was managed by the King of Naples. Seeing the confusion that he was causing, he took
    advice on the law and after five months resigned. He wanted only to return to his cell. His
    successor, Boniface VIII, feared that others would use him to start a schism, and confined him
    in the castle of Fumone, where he died. He was canonised in 1313.
  prayer: >-
    Saint Celestine, you saw that the highest office in the Church was beyond your strength, and you
    laid it down. Pray that we may know our limits without shame, and recognise the time to let go.
    Amen.

- id: bernardine-of-siena
  name: Bernardine of Siena
  title: Saint
  feast: 05-20
  role: Priest
  years: 1380–1444
  place: Italy
  patronage: [advertisers, public relations, compulsive gamblers]
  aliases: [Bernardino of Siena, Bernardino degli Albizzeschi]
  celebrations: [bernardine_of_siena_priest]
  bio: >-
    When plague struck Siena in 1400, Bernardine, an orphan of noble family, then about twenty,
    gathered some friends and nursed the sick in the city’s great hospital for four months. Two
    years later he joined the Franciscans. His voice was weak at first, but he became the most
    famous preacher in Italy, walking from town to town and speaking for hours in the open squares.
    A cloth-worker took down one course of his sermons word for word, with all the jokes, mimicry
    and asides.


    He attacked usury, gambling and above all the feuds that divided the cities. He would hold up a
    board painted with the letters IHS, for the name of Jesus, and persuade factions to put it on
    their walls in place of their own badges. Accused of heresy for this, he was cleared. He also
    spoke against Jews and supposed witches in ways that the Church today rejects. He refused three
    bishoprics, led the Observant reform of his order, and died on a preaching journey at L’Aquila.
  prayer: >-
    Saint Bernardine, you set the name of Jesus over the doors of people who had been enemies. Pray
    that his name may be dearer to us than any party, and that we may never speak it without love.
    Amen.
