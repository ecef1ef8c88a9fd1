- id: hugh-of-grenoble
  name: Hugh of Grenoble
  title: Saint
  feast: 04-01
  role: Bishop
  years: 1053–1132
  place: France
  patronage: [Grenoble]
  aliases: [Hugh of Châteauneuf]
  bio: >-
    Hugh was a canon of Valence, twenty-seven years old and not yet ordained, when he was chosen to
    reform the diocese of Grenoble. He found church offices bought and sold, the clergy lax and the
    people untaught. After two years he concluded that he had failed, and went off to be a monk at
    La Chaise-Dieu. Pope Gregory VII ordered him back. He asked one pope after another for leave to
    resign, and remained bishop for fifty-two years, during which the diocese was transformed.


    In 1084 Saint Bruno and six companions came to him looking for solitude. Hugh, who is said to
    have dreamed of seven stars, led them up to the wilderness of the Chartreuse, where the
    Carthusian order began. He visited so often and stayed so long that Bruno had to send him home.
    He suffered for decades from headaches and from distressing temptations to blasphemy, wept with
    those whose confessions he heard, and in a famine sold his ring and a gold chalice to buy food.
  prayer: >-
    Saint Hugh, you thought yourself a failure and stayed at your post for fifty years. Pray for all
    who feel unequal to their work or are plagued by thoughts they do not want, and let God be the
    judge of our success. Amen.

- id: mary-of-egypt
  name: Mary of Egypt
  title: Saint
  feast: 04-01
  role: Penitent
  years: perhaps 5th century
  place: Egypt and Holy Land
  patronage: [penitents]
  aliases: [Mary the Egyptian, Maria Aegyptiaca]
  bio: >-
    The grave of a woman hermit was known in the desert of Palestine in the sixth century. Around
    her memory grew a story, legendary in its details, that is read every Lent in the Byzantine
    Churches.


    It tells that Mary ran away to Alexandria at twelve and lived promiscuously for seventeen years.
    For amusement she joined a shipload of pilgrims to Jerusalem, but at the door of the church of
    the Holy Sepulchre an unseen force held her back. Seeing an icon of the Mother of God, she wept,
    promised to change her life, and was able to go in and venerate the cross. Then she crossed the
    Jordan with three loaves. Forty-seven years later a monk named Zosimus, who had begun to think
    himself perfect, met her in the desert and found her far holier than he. He brought her
    Communion the next Holy Thursday. When he returned a year later she was dead, and a lion helped
    him to dig her grave.
  prayer: >-
    Saint Mary of Egypt, you turned to the Mother of God at a door you could not pass. Pray for
    those who are held by habits they hate, and keep the respectable from thinking that they need no
    mercy. Amen.

- id: francis-of-paola
  name: Francis of Paola
  title: Saint
  feast: 04-02
  role: Hermit and Founder
  years: 1416–1507
  place: Italy and France
  patronage: [sailors, Calabria]
  aliases: [Francesco di Paola, Francis of Paula]
  celebrations: [francis_of_paola_hermit]
  bio: >-
    Named after the saint of Assisi, to whom his parents had prayed for a child, Francis was living
    in a cave near Paola in Calabria by the age of fifteen. Companions joined him, and the
    neighbours turned out to build them a monastery. He called his friars Minims, the least of all,
    and they vowed to keep a Lenten diet all year round. He spoke up for the peasants against the
    King of Naples, and countless wonders were told of him, including the legend that he crossed the
    Strait of Messina on his cloak when a boatman refused him passage.


    In 1483 the Pope sent him to Louis XI of France, who was terrified of dying and hoped for a
    miracle. Francis refused the king’s gold, told him that his life was in God’s hands, and helped
    him to die in peace. The next two kings would not let him leave, and he died near Tours on Good
    Friday, aged ninety-one.
  prayer: >-
    Saint Francis of Paola, least of the brethren, you brought a frightened king something better
    than a cure. Pray for those who dread death and those in peril at sea, and teach us to be
    content with less. Amen.

- id: pedro-calungsod
  name: Pedro Calungsod
  title: Saint
  feast: 04-02
  role: Catechist and Martyr
  years: c. 1654–1672
  place: Philippines and Guam
  patronage: [Filipino youth]
  aliases: [Peter Calungsod]
  bio: >-
    Pedro was one of the boys from the Visayan islands whom the Jesuits trained as catechists and
    took with them to the Marianas, where their mission began in 1668. Nothing certain is known of
    his home or family. The young helpers carried supplies over cliffs and through jungle, served
    Mass and taught the prayers to the Chamorro people.


    At first the missionaries were welcomed, but resentment grew, and when some infants died a
    rumour spread that the water of baptism was poisoned. On April 2, 1672, Pedro came with Blessed
    Diego Luis de San Vitores to Tumon on Guam. The priest baptised the newborn daughter of a chief,
    Matapang, with the consent of her Christian mother. The enraged father and another man attacked
    them with spears. Witnesses said that Pedro, who was about seventeen, dodged the first throws
    and could easily have escaped, but would not leave the priest alone. Both were killed and their
    bodies sunk in the sea. He was canonised in 2012.
  prayer: >-
    Saint Pedro, you were quick enough to run and chose to stay. Pray for young catechists and for
    Filipinos who work far from their islands, and make us companions who can be counted on. Amen.

- id: richard-of-chichester
  name: Richard of Chichester
  title: Saint
  feast: 04-03
  role: Bishop
  years: 1197–1253
  place: England
  patronage: [Sussex]
  aliases: [Richard of Wych, Richard de Wyche]
  bio: >-
    Richard put off his studies to rescue the family farm at Droitwich, working at the plough
    himself. At Oxford he was so poor that he shared a gown with his friends, and they went to
    lectures in turn. He became chancellor of the university and then of the diocese of Canterbury
    under Saint Edmund, whom he followed into exile. Only after Edmund’s death was he ordained.


    In 1244 he was chosen Bishop of Chichester against the wishes of Henry III, who seized the
    revenues and forbade anyone to help him. For two years he lodged with a country priest at
    Tarring, visiting his diocese on foot and grafting fruit trees in his spare time. Once in
    possession he was open-handed to the poor and strict with the clergy, insisting that the
    sacraments be given without charge. He died at Dover. The well-known prayer to know Christ more
    clearly, love him more dearly and follow him more nearly grew from his deathbed thanksgiving.
  prayer: >-
    Saint Richard, locked out of your own house, you walked the lanes of Sussex and came to know
    your people. Pray that setbacks may bring us closer to our neighbours, and that our last words
    to Christ may be thanks. Amen.

- id: isidore-of-seville
  name: Isidore of Seville
  title: Saint
  feast: 04-04
  role: Bishop and Doctor
  years: c. 560–636
  place: Spain
  patronage: [the internet (by popular custom), computer users (by popular custom)]
  aliases: [Isidoro de Sevilla]
  celebrations: [isidore_of_seville_bishop]
  bio: >-
    Isidore was educated by his elder brother, Saint Leander. A story says that he once ran away
    from his lessons, noticed how a rope had worn a groove in the stone of a well, and went back
    persuaded that persistence would do the same for him. He succeeded Leander as Bishop of Seville
    in about 600 and served for more than thirty-five years. In 633, presiding over a council at
    Toledo, he secured schools for the training of clergy and a common liturgy for Spain. That
    council forbade forced baptism, though it passed other harsh measures against Jews, which the
    Church today rejects.


    Seeing the learning of the ancient world slipping away, he set out to save what he could. His
    Etymologies, in twenty books, cover grammar, medicine, law, animals, ships, clothing and kitchen
    utensils, and served Europe as an encyclopedia for centuries. For this reason he is popularly
    regarded as patron of the internet. Before he died he gave away his goods and publicly asked his
    people’s forgiveness.
  prayer: >-
    Saint Isidore, you gathered all the knowledge you could find and put it in order for others.
    Guide us through the flood of things we read, that we may keep what is true and pass on only
    what does good. Amen.

- id: benedict-the-moor
  name: Benedict the Moor
  title: Saint
  feast: 04-04
  role: Religious
  years: c. 1526–1589
  place: Sicily
  patronage: [African Americans, Palermo]
  aliases: [Benedict the African, Benedict the Black, Benedict of Palermo, São Benedito]
  bio: >-
    Benedict was born at San Fratello in Sicily to enslaved African parents, whose owner had
    promised that their first child would be free. He worked as a herdsman and saved enough for a
    pair of oxen. When he was about twenty-one, a hermit saw the dignity with which he bore his
    neighbours’ jeers at his colour, and invited him to join his community. Benedict sold the oxen,
    and in time the hermits chose him as their leader.


    In 1562 the Pope directed them to enter established orders, and he became a Franciscan lay
    brother and the cook at Saint Mary of Jesus near Palermo. Although he could not read, the friars
    elected him guardian and afterwards made him master of novices. Theologians and the viceroy came
    to consult him, and the sick to ask his prayers. When his terms of office ended he went back
    happily to the kitchen. Enslaved Africans in Brazil and Spanish America took him as their own
    long before his canonisation in 1807.
  prayer: >-
    Saint Benedict, son of slaves and father to your friars, you were the same man in the superior’s
    chair and at the stove. Pray for all who are insulted for their colour, and for the conversion
    of those who insult them. Amen.

- id: vincent-ferrer
  name: Vincent Ferrer
  title: Saint
  feast: 04-05
  role: Priest
  years: 1350–1419
  place: Spain and France
  patronage: [builders, Valencia]
  aliases: [Vicente Ferrer]
  celebrations: [vincent_ferrer_priest]
  bio: >-
    A Dominican of Valencia, Vincent lived through the Great Schism, when rival popes divided
    Christendom. He sincerely believed in the Avignon line and became confessor to Benedict XIII,
    but the strain of that court made him gravely ill. He recovered after a vision of Christ with
    Saints Dominic and Francis, and in 1399 set out to preach.


    For twenty years he travelled through Spain, France, Switzerland and northern Italy, on foot and
    later on a donkey, speaking in public squares on sin, repentance and a judgement that he
    believed was near. Confessors and penitents followed him from town to town, feuds were ended and
    many miracles reported. He also backed laws that segregated Jews and compelled them to hear
    sermons, a coercion that the Church now rejects. When Benedict obstinately refused to resign for
    the sake of unity, Vincent publicly withdrew support from his old friend in 1416, which helped
    to end the schism. He died at Vannes in Brittany.
  prayer: >-
    Saint Vincent, you put the unity of the Church before an old loyalty and called whole cities to
    repent. Wake us from our delays, and pray that we may make peace today with God and our
    neighbour. Amen.

- id: peter-of-verona
  name: Peter of Verona
  title: Saint
  feast: 04-06
  role: Priest and Martyr
  years: c. 1205–1252
  place: Italy
  aliases: [Peter Martyr]
  bio: >-
    Peter’s family at Verona favoured the Cathars, who held that the material world was the work of
    an evil power. As a schoolboy, it is told, he argued with an uncle by reciting the first line of
    the Creed, that God is creator of heaven and earth. While studying at Bologna he joined the
    Dominicans, in the lifetime of their founder.


    He became a famous preacher across northern and central Italy, debated with Cathar teachers, set
    up lay confraternities in honour of Our Lady, and in Florence encouraged the founders of the
    Servites. In 1251 the Pope appointed him inquisitor for Lombardy. Less than a year later hired
    assassins waylaid him in a wood between Como and Milan and split his skull. He died saying the
    Creed; according to legend he wrote its first word on the ground in his blood. He was canonised
    within a year. His killer, Carino, repented and spent the rest of his life as a Dominican lay
    brother. The order keeps Peter’s feast on June 4.
  prayer: >-
    Maker of heaven and earth, Peter confessed you as a child and with his last breath, and your
    mercy overtook his murderer. Keep us in that faith, and teach us to commend it by truth and
    charity alone. Amen.

- id: john-baptist-de-la-salle
  name: John Baptist de La Salle
  title: Saint
  feast: 04-07
  role: Priest and Founder
  years: 1651–1719
  place: France
  patronage: [teachers]
  aliases: [Jean-Baptiste de La Salle, De La Salle]
  celebrations: [john_baptist_de_la_salle_priest]
  bio: >-
    A wealthy young canon of Reims, John Baptist agreed to help a layman open a school for poor
    boys, and found himself looking after the rough, untrained masters. He later said that he would
    never have begun if he had seen where it would lead. He invited them to his table, then into his
    house, to his family’s horror. When they pointed out that it was easy for a rich man to talk of
    Providence, he resigned his canonry and gave away his fortune in a famine.


    They became the Brothers of the Christian Schools, laymen consecrated to teaching without fees.
    He had pupils taught together in classes, and taught to read in French before Latin. He opened
    training colleges for teachers, Sunday classes for young workmen and a school for delinquents.
    Rival schoolmasters sued him, church authorities tried to depose him, and some Brothers
    deserted. He died at Rouen on Good Friday. Pope Pius XII named him patron of teachers in 1950.
  prayer: >-
    Saint John Baptist de La Salle, God led you one step at a time into a life you had not planned.
    Pray for tired teachers, that they may remember his presence in the classroom and reach the
    hearts of their pupils. Amen.

- id: julie-billiart
  name: Julie Billiart
  title: Saint
  feast: 04-08
  role: Virgin and Foundress
  years: 1751–1816
  place: France and Belgium
  aliases: [Julia Billiart]
  bio: >-
    Julie, a small shopkeeper’s daughter at Cuvilly in Picardy, was explaining the catechism to
    other children by the age of seven. In her early twenties she saw someone fire a shot at her
    father, and the illness that followed left her paralysed for twenty-two years. She went on
    teaching from her bed. During the Revolution she helped priests in hiding, and had to be
    smuggled out of the village under a load of straw.


    At Amiens she met Françoise Blin de Bourdon, a noblewoman who had narrowly escaped the
    guillotine, and in 1804 they founded the Sisters of Notre Dame to educate poor girls. That same
    year, during a novena, a priest told her to take a step in honour of the Sacred Heart, and she
    walked. Misunderstood and dismissed by the Bishop of Amiens, she moved the community to Namur,
    and made scores of journeys to open schools. In every circumstance she repeated, “How good the
    good God is.” She was canonised in 1969.
  prayer: >-
    Saint Julie, you called God good through twenty-two years in bed and on every road afterwards.
    Pray for those who cannot move as they once did, and help us to find his goodness in this day.
    Amen.

- id: waldetrudis
  name: Waldetrudis
  title: Saint
  feast: 04-09
  role: Wife, Mother and Religious
  years: died c. 688
  place: Belgium
  patronage: [Mons]
  aliases: [Waudru, Waltrude, Waldetrude]
  bio: >-
    Waldetrudis, known in Belgium as Waudru, belonged to a noble Frankish family of Hainaut in which
    nearly everyone came to be honoured as a saint: her parents, her sister Aldegundis, her husband
    Madelgarius and their four children, one of whom died as a little boy. What is known of them
    comes from lives written long afterwards.


    After years of marriage, she and her husband agreed to give the rest of their lives to God. He
    became a monk at Hautmont, taking the name Vincent. She remained at home for a time, then on the
    advice of the hermit Saint Ghislain received the veil and settled in a small house on a wooded
    hill. She lived there in poverty, troubled for a while by slander and by doubts about her
    choice, and was known for ransoming captives and for the healing of sick children. Other women
    joined her, and the town of Mons grew up around their convent. Her relics are still drawn
    through its streets each year on a gilded carriage.
  prayer: >-
    Saint Waldetrudis, you sought God first in a full house and then in a quiet one. Pray for
    parents whose children have grown and gone, and ask that our whole family may meet again in
    heaven. Amen.

- id: magdalene-of-canossa
  name: Magdalene of Canossa
  title: Saint
  feast: 04-10
  role: Virgin and Foundress
  years: 1774–1835
  place: Italy
  aliases: [Maddalena di Canossa]
  bio: >-
    Magdalene was born in a palace in Verona, but her childhood was unhappy. Her father died when
    she was five, her mother remarried and left the children behind, and a governess treated her
    harshly. She tried the Carmelites and found that it was not her place. For years she ran the
    family household, where Napoleon was more than once a guest, while her thoughts were on the
    girls growing up untaught in the slums.


    In 1808, overcoming her relatives’ objections, she moved to the poor district of San Zeno with a
    few companions. They washed and combed the children, taught them reading and the catechism,
    visited hospitals and trained teachers for country villages. She called them Daughters of
    Charity, Servants of the Poor, and set before them Christ on the cross, stripped of everything
    except love. Houses followed in Venice, Milan, Bergamo and Trent, and a congregation for men in
    1831. Saint Josephine Bakhita was later one of her Canossian sisters. She was canonised in 1988.
    The Canossians keep her feast on May 8.
  prayer: >-
    Saint Magdalene, you missed a mother’s care and gave it to the children of the back streets.
    Pray that our own early hurts may make us kind, and that through us Jesus may be better known
    and loved. Amen.
