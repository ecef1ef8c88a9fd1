- id: charles-de-foucauld
  name: Charles de Foucauld
  title: Saint
  feast: 12-01
  role: Priest
  years: 1858–1916
  place: France and Algeria
  aliases: [Brother Charles of Jesus]
  bio: >-
    Orphaned as a small boy, Charles de Foucauld lost his faith at school and became a rich, idle
    cavalry officer. A dangerous exploration of Morocco sobered him, and the sight of Muslims at
    prayer made him wonder about God. In 1886 he asked a Paris priest, Henri Huvelin, for
    instruction, and was told to kneel down and confess. From that moment he knew that he could live
    only for God.


    He wanted the hidden life of Jesus at Nazareth. He was a Trappist for seven years, then a
    convent handyman in Nazareth itself. Ordained in 1901, he went to the Sahara, and settled at
    last at Tamanrasset among the Tuareg. He adored the Eucharist, welcomed every caller, compiled a
    great dictionary of their language, and hoped to be a brother to all. When he was starving, they
    saved him with goats’ milk. He was shot during a raid on December 1, 1916, without one follower.
    Many communities now live by his example. He was canonised in 2022.
  prayer: >-
    Saint Charles, brother to everyone who came to your door, teach us to make Jesus known by
    friendship. When we see no fruit from our lives, help us to leave ourselves in the Father’s
    hands. Amen.

- id: edmund-campion
  name: Edmund Campion
  title: Saint
  feast: 12-01
  role: Priest and Martyr
  years: 1540–1581
  place: England
  bio: >-
    A London bookseller’s son, Edmund Campion was the most admired speaker in Oxford and won the
    favour of Queen Elizabeth. He took deacon’s orders in the Church of England, but his reading of
    the Fathers left him no peace. He went abroad, was reconciled to the Catholic Church, joined the
    Jesuits and taught in Prague.


    In 1580 he was sent to England, disguised as a jewel merchant. For a year he moved between
    Catholic houses, preaching and hearing confessions. A statement of his purely religious aims,
    known as Campion’s Brag, passed from hand to hand, and his secretly printed Ten Reasons appeared
    on the benches of the university church. Betrayed at Lyford Grange, he refused offers of
    advancement, was racked, and still held his own in public debate. Convicted of an invented plot,
    he said that in condemning him England condemned all its own ancestors. He died at Tyburn
    praying for the queen, and was canonised in 1970 among the Forty Martyrs.
  prayer: >-
    Saint Edmund, you gave up a brilliant future to bring the Mass to hunted people. Obtain for us
    your courtesy in argument and your gladness in danger, and pray that the Christians of England
    may be one. Amen.

- id: marie-clementine-anuarite
  name: Marie-Clémentine Anuarite
  title: Blessed
  feast: 12-01
  role: Virgin and Martyr
  years: 1939–1964
  place: Democratic Republic of the Congo
  aliases: [Anuarite Nengapeta, Anwarite]
  bio: >-
    Anuarite Nengapeta was born at Wamba in the north-east of the Congo and was baptised as a child
    together with her mother. Against her mother’s wishes she climbed on to a lorry taking
    postulants to the convent, and became Sister Marie-Clémentine of the Holy Family congregation.
    She worked as teacher, sacristan and cook, lively and quick-tempered, with a special care for
    the girls whom others found difficult.


    In November 1964, during the Simba rebellion, soldiers carried off the whole community to Isiro.
    One of their colonels demanded her for himself. She refused again and again, saying that she
    belonged to God and would sooner die. In the early hours of December 1 she was beaten, stabbed
    and shot. Before she died she told her killer that she forgave him, because he did not know what
    he was doing. John Paul II beatified her in Kinshasa in 1985, in the presence of her parents.
  prayer: >-
    Blessed Anuarite, you kept your promise to Christ and forgave with your last breath. Pray for
    peace in the Congo, and for all women who suffer violence in war, that they may be protected,
    honoured and healed. Amen.

- id: john-ruysbroeck
  name: John Ruysbroeck
  title: Blessed
  feast: 12-02
  role: Priest and Mystic
  years: 1293–1381
  place: Belgium
  aliases: [Jan van Ruusbroec, John of Ruysbroeck]
  bio: >-
    At eleven John left his village to live with a relative who was a canon in Brussels. Ordained in
    1317, he served for twenty-six years as a chaplain at Saint Gudule’s, a quiet, shabby figure
    whom few noticed in the street. To counter teachers who claimed that the truly spiritual had no
    need of virtue or sacraments, he began to write about prayer in the people’s own Dutch. His
    masterpiece is The Spiritual Espousals.


    At fifty he withdrew with two friends to Groenendaal in the forest of Soignes, where they became
    Augustinian canons and he was prior. He wrote under the trees and helped in the garden, pulling
    up vegetables along with the weeds. He taught that the person most united to God goes out to
    others in love and returns to rest in him, as naturally as breathing. Among his visitors was
    Geert Groote, whose movement later produced The Imitation of Christ.
  prayer: >-
    Blessed John, you found God in the streets of Brussels and under the forest trees. Teach us to
    go from prayer to work and back again without leaving him, and to hurry out whenever the
    Bridegroom comes. Amen.

- id: francis-xavier
  name: Francis Xavier
  title: Saint
  feast: 12-03
  role: Priest
  years: 1506–1552
  place: Spain, India and Japan
  patronage: [missions, missionaries, Goa, India, Japan, Navarre]
  aliases: [Francisco Javier, Apostle of the Indies]
  celebrations: [francis_xavier_priest]
  bio: >-
    Francis, a nobleman of Navarre, was an ambitious scholar and athlete in Paris when he found
    himself sharing rooms with Ignatius of Loyola. He resisted him for years, then became one of the
    seven who made vows at Montmartre in 1534, the first Jesuits. When a man chosen for the Indies
    fell ill, Francis took his place at a day’s notice.


    He reached Goa in 1542. He rang a bell through the streets to gather children, set the creed to
    tunes, and among the pearl fishers of the south baptised until he could not lift his arm. He
    protested to the king of Portugal about the colonists’ greed. He went on to Malacca and the
    Moluccas, and in 1549 brought the Gospel to Japan, whose people delighted him. He wore his
    friends’ signatures, cut from their letters, next to his heart.


    Hoping to enter China, he died of fever in a hut on the island of Shangchuan, a few miles from
    its coast. His body lies in Goa.
  prayer: >-
    Saint Francis Xavier, you left at a day’s notice and never saw home again. Pray for the peoples
    of Asia and for lonely missionaries, and stir us out of our comfort when there is someone who
    has not heard of Christ. Amen.

- id: john-damascene
  name: John Damascene
  title: Saint
  feast: 12-04
  role: Priest and Doctor
  years: c. 675–c. 749
  place: Syria and Holy Land
  patronage: [icon painters]
  aliases: [John of Damascus, Yuhanna ibn Mansur]
  celebrations: [john_damascene_priest]
  bio: >-
    John was born in Damascus to a Christian family that managed the revenues of the Muslim caliphs,
    and for a time he held office himself. He left it to become a monk and priest near Jerusalem, by
    tradition at the monastery of Saint Sabas.


    When the Byzantine emperor ordered sacred images destroyed, John, who lived beyond his reach,
    wrote three defences of them. The invisible God, he argued, has made himself visible in Christ
    and has saved us by means of matter; worship belongs to God alone, and the honour shown to an
    image passes to the person portrayed. An iconoclast council cursed his name after his death, but
    the Second Council of Nicaea vindicated him in 787.


    His Exposition of the Orthodox Faith gathered the teaching of the Greek Fathers into one book,
    which Thomas Aquinas often used. He preached on Mary’s Assumption, and his Easter hymns are
    still sung in East and West.
  prayer: >-
    Saint John, you defended the holy images because God has taken a human face. May the pictures
    before which we pray lead us to him, and may the Christians of your native Syria live in peace.
    Amen.

- id: barbara
  name: Barbara
  title: Saint
  feast: 12-04
  role: Virgin and Martyr
  years: perhaps 3rd–4th century
  place: Nicomedia (Turkey)
  patronage: [miners, gunners, firefighters, architects, lightning, sudden death]
  aliases: [Barbara of Nicomedia]
  bio: >-
    Barbara has been venerated as a martyr since at least the seventh century. The accounts disagree
    even about where she lived, and her story is a legend. It tells that her father Dioscorus shut
    her in a tower to keep her from suitors. There she became a Christian, and while he was away she
    had the builders of a bathhouse add a third window in honour of the Trinity. Enraged, he handed
    her over to the judge and finally beheaded her himself. On his way home he was killed by
    lightning.


    She was therefore invoked against storms and fire, and later by gunners, miners and all who
    might die without warning. Pictures show her with a tower, and often with a chalice, since
    people asked her that they might not die without the sacraments. She is one of the Fourteen Holy
    Helpers. In central Europe cherry twigs are cut on her day, to blossom indoors by Christmas.
  prayer: >-
    Saint Barbara, watch over those who work underground or among fire and explosives, and bring
    them home at the end of the day. Pray that death may not find us unready or far from the
    sacraments. Amen.

- id: sabas
  name: Sabas
  title: Saint
  feast: 12-05
  role: Abbot
  years: 439–532
  place: Cappadocia (Turkey) and Holy Land
  aliases: [Sabbas the Sanctified, Mar Saba, Savvas]
  bio: >-
    Left with quarrelling uncles while his father was on military service, Sabas ran away to a
    monastery in Cappadocia at the age of eight. At eighteen he went to Palestine, where Saint
    Euthymius judged him too young for solitude and set him to carry water and wood in a community.
    Later he was allowed a cave, and wove baskets there five days a week.


    After years in the desert he settled in a cliff above the Kidron gorge. Disciples occupied the
    caves round him, and in 483 the Great Laura began. Some of them thought him too rustic to lead
    and broke away; hearing that they were in want, he brought them supplies and built them a
    church. He was put over all the hermits of Palestine, and twice went to Constantinople, the
    second time at about ninety, to defend the faith of Chalcedon and ask relief from taxes for the
    people. Monks still live in his monastery, Mar Saba.
  prayer: >-
    Saint Sabas, you carried food to the monks who had rejected you. Obtain for us a heart as free
    from resentment, and pray for all who live and worship in the Holy Land. Amen.

- id: nicholas
  name: Nicholas of Myra
  title: Saint
  feast: 12-06
  role: Bishop
  years: 4th century
  place: Myra (Turkey)
  patronage: [children, sailors, merchants, pawnbrokers, brides, Greece, Russia]
  aliases: [Nicholas of Bari, Santa Claus, Saint Nick, Nicholas the Wonderworker]
  celebrations: [nicholas_of_myra_bishop]
  bio: >-
    Nicholas was bishop of Myra, a port on the southern coast of Asia Minor, in the fourth century.
    Tradition says that he was imprisoned under Diocletian and attended the Council of Nicaea.
    Little else is known, but few saints have gathered so many stories, and nearly all are about
    rescue.


    He hears that a ruined neighbour’s three daughters have no dowries and face a life of shame, and
    throws bags of gold through the window by night. He seizes the executioner’s sword to save three
    innocent men. He appears to sailors in a storm, obtains grain in a famine, and in a later legend
    restores three murdered boys to life.


    In 1087 Italian seamen carried his relics to Bari, where Catholics and Orthodox now both pray at
    his tomb. The custom of giving children secret presents on his feast travelled with the Dutch to
    America, where Sinterklaas became Santa Claus.
  prayer: >-
    Saint Nicholas, you did your kindness in the dark and hurried away. Protect children and those
    at sea, and show us someone whom we can help this Advent without being found out. Amen.

- id: ambrose
  name: Ambrose
  title: Saint
  feast: 12-07
  role: Bishop and Doctor
  years: c. 339–397
  place: Italy
  patronage: [Milan, beekeepers, candle makers]
  aliases: [Ambrose of Milan, Ambrogio]
  celebrations: [ambrose_of_milan_bishop]
  bio: >-
    Ambrose was the Roman governor at Milan in 374, when he went to keep order at a disputed
    election of a bishop and found the crowd shouting his own name. He was not yet baptised. He
    tried to hide, gave in, and was baptised and ordained within about a week. He gave away his
    wealth and began, as he admitted, to teach while he was still learning.


    His preaching helped to convert Augustine, whom he baptised in 387. When the imperial court
    demanded a basilica for the Arians, he and his people occupied it, surrounded by soldiers, and
    he kept up their spirits with hymns of his own; some are still in the Divine Office. He melted
    down church plate to ransom captives. After the emperor Theodosius allowed a massacre at
    Thessalonica, Ambrose told him privately that he could not offer the Eucharist in his presence,
    and the emperor did public penance. He died early on Holy Saturday, his arms spread in prayer.
  prayer: >-
    Saint Ambrose, you were called before you felt ready, and learned as you served. Help us in
    duties that seem beyond us, and give our bishops words that draw the doubtful and bring the
    mighty to repentance. Amen.

- id: narcisa-de-jesus-martillo
  name: Narcisa de Jesús Martillo
  title: Saint
  feast: 12-08
  role: Virgin
  years: 1832–1869
  place: Ecuador and Peru
  aliases: [Narcisa de Jesús Martillo Morán, Niña Narcisa]
  bio: >-
    Narcisa was born on a farm at Nobol, near the coast of Ecuador, and lost her mother when she was
    small. She sang, played the guitar and liked to slip away to pray under a guava tree. On reading
    the life of Saint Mariana of Quito she resolved to follow her, giving herself wholly to God
    without entering a convent.


    After her father’s death she moved to Guayaquil and earned her living as a seamstress, lodging
    in attics and bare back rooms. She taught children their catechism, visited the sick and gave
    eight hours a day to prayer, adding severe penances that she offered for sinners. In 1868 she
    went to Lima for the sake of spiritual direction, and lived as a laywoman in a house of
    Dominican tertiaries. She died there on December 8, 1869. Her body has since been returned to
    Nobol, and she was canonised in 2008.
  prayer: >-
    Saint Narcisa, with a needle and a rented room you had all that you needed to belong to Jesus.
    Pray for those who live alone and work for little, and help us to make time for him. Amen.

- id: juan-diego
  name: Juan Diego
  title: Saint
  feast: 12-09
  role: Layman
  years: 1474–1548
  place: Mexico
  patronage: [indigenous peoples]
  aliases: [Juan Diego Cuauhtlatoatzin]
  celebrations: [juan_diego_cuauhtlatoatzin]
  bio: >-
    Cuauhtlatoatzin, “the eagle who speaks”, was a native of Cuautitlán in the Valley of Mexico. He
    lived through the Spanish conquest, and at about fifty was baptised by Franciscans with the name
    Juan Diego. His story is told in a Nahuatl account, the Nican Mopohua.


    On December 9, 1531, by then a widower, he was passing Tepeyac hill on his way to instruction
    when the Mother of God called him by name and sent him to ask the bishop for a church. He was
    not believed, and begged her to choose someone important. She answered that it must be he. Three
    days later he tried to avoid her, hurrying to fetch a priest for his dying uncle; she met him,
    assured him of the cure, and sent him to the bishop with flowers. When he opened his cloak, her
    image was on it.


    He spent his remaining years beside her chapel, sweeping it and receiving pilgrims. John Paul II
    canonised him in 2002.
  prayer: >-
    Saint Juan Diego, you thought yourself a nobody, and Our Lady would have no other messenger.
    Pray for the native peoples of the Americas, and help us to go back and try again when we have
    not been heard. Amen.

- id: eulalia-of-merida
  name: Eulalia of Mérida
  title: Saint
  feast: 12-10
  role: Virgin and Martyr
  years: died c. 304
  place: Spain
  patronage: [Mérida, Archdiocese of Oviedo]
  aliases: [Olalla, Eulalie]
  bio: >-
    Eulalia died at Mérida in the persecution of Diocletian, and became the most celebrated of
    Spain’s early martyrs. Excavations under her basilica have uncovered a shrine of the fourth
    century.


    The poet Prudentius, writing about a hundred years after her death, gives the story as it was
    then told. She was twelve, and her mother had taken her to the country to keep her out of
    danger. She slipped away by night, walked to the city and rebuked the magistrate for forcing
    people to worship idols. He coaxed her to touch just a little salt and incense; she knocked the
    offering over, and was tortured and burned. The poet says that a white dove flew from her mouth
    and that snow fell to cover her body. One of the oldest poems in French, from about 880, is also
    in her honour.
  prayer: >-
    Saint Eulalia, you were a child and saw clearly what frightened adults would not say. Pray for
    children who suffer for their faith, and keep us from the small betrayals that are made to look
    harmless. Amen.
