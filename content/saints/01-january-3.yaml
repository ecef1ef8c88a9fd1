- id: agnes
  name: Agnes
  title: Saint
  feast: 01-21
  role: Virgin and Martyr
  years: died c. 304
  place: Rome
  patronage: [girls, chastity, engaged couples]
  aliases: [Agnes of Rome, Inés]
  celebrations: [agnes_of_rome_virgin]
  bio: >-
    Agnes was about twelve or thirteen when she was put to death at Rome, probably in the
    persecution of Diocletian. Within a few decades Constantine’s daughter had built a basilica by
    her grave on the Via Nomentana, and Pope Damasus, Saint Ambrose and the poet Prudentius all
    wrote in her praise. Their accounts differ about how she died, but agree that she was very young
    and quite unafraid. Ambrose remarks that the fetters were too large for her wrists.


    According to the later legend, she refused a powerful suitor because she had promised herself to
    Christ, was denounced as a Christian, and was protected by God when the judge had her exposed in
    a brothel. She is named in the Roman Canon of the Mass. Because her name resembles the Latin for
    lamb, two lambs are blessed on her feast, and their wool goes into the pallia that the Pope
    gives to archbishops.
  prayer: >-
    Saint Agnes, you were still a child when you faced the judge and would not be moved. Watch over
    girls who are threatened or pressed to do wrong, and ask for us an undivided love of Christ the
    Lamb. Amen.

- id: vincent-of-saragossa
  name: Vincent of Saragossa
  title: Saint
  feast: 01-22
  role: Deacon and Martyr
  years: died 304
  place: Spain
  patronage: [winegrowers, Lisbon, Valencia]
  aliases: [Vincent the Deacon, Vincent of Zaragoza]
  celebrations: [vincent_of_saragossa_deacon]
  bio: >-
    The most celebrated of Spain’s early martyrs was a deacon of Saragossa. Tradition says that his
    bishop, Valerius, had a stammer and relied on Vincent to preach for him. In Diocletian’s
    persecution both were taken in chains to Valencia, where the deacon again spoke for the two of
    them. The governor, Dacian, banished the old man and turned his anger on the young one.


    The accounts, already embellished when Prudentius put them into verse, tell of the rack, iron
    hooks, a gridiron and a cell strewn with broken pottery, and of a gaoler converted by the
    prisoner’s serenity. Vincent died of his injuries after being laid at last on a soft bed. Legend
    adds that a raven guarded his body. A century later Saint Augustine, who preached several times
    on his feast, could say that it was kept wherever the name of Christ was known. Lisbon claims
    his relics and shows ravens on its coat of arms.
  prayer: >-
    Saint Vincent, you lent your voice to your bishop and did not lose it under torture. Pray for
    our deacons, for prisoners in the hands of cruel men, and for us when it is our turn to speak.
    Amen.

- id: vincent-pallotti
  name: Vincent Pallotti
  title: Saint
  feast: 01-22
  role: Priest and Founder
  years: 1795–1850
  place: Italy
  aliases: [Vincenzo Pallotti]
  bio: >-
    A grocer’s son, Vincent Pallotti spent his whole life in Rome. He was ordained in 1818 and
    tutored in theology for ten years before giving himself entirely to the city’s people. He heard
    confessions for hours, visited soldiers and prisoners, arranged evening classes for young
    tradesmen, and often came home without his coat or shoes. After the cholera of 1837 he opened a
    home for orphaned girls.


    His guiding conviction, unusual at the time, was that every baptised person is called to be an
    apostle. In 1835 he founded the Union of Catholic Apostolate, in which lay people, religious and
    priests would work together to revive faith and charity. The Pallottine priests, brothers and
    sisters grew from it. Each Epiphany he held eight days of worship in the various rites of East
    and West, to show Romans the breadth of the Church. Saint John XXIII canonised him in 1963,
    during the council that took up his teaching on the laity.
  prayer: >-
    God of infinite love, you showed Vincent Pallotti an apostle in every shopkeeper, servant and
    invalid. Through his prayers, show us to whom we are sent, in our own street and among our own
    people. Amen.

- id: laura-vicuna
  name: Laura Vicuña
  title: Blessed
  feast: 01-22
  role: Virgin
  years: 1891–1904
  place: Chile and Argentina
  patronage: [abuse victims]
  aliases: [Laura del Carmen Vicuña]
  bio: >-
    Laura was born in Santiago, Chile. Left without a husband’s support, her mother, Mercedes, took
    her two small daughters over the Andes to Argentina and became the mistress of a violent
    rancher, Manuel Mora. The girls were sent to board with the Salesian sisters at Junín de los
    Andes, where Laura was happy and made her First Communion.


    There she came to understand how her mother was living. In the holidays Mora turned his
    attentions to Laura herself. She resisted him, and he stopped paying her fees, but the sisters
    kept her on. With her confessor’s permission she offered her life to God for her mother’s return
    to the sacraments. Her health failed, and the early accounts say that Mora beat her in the
    street shortly before the end. On her deathbed she told her mother of her offering, and Mercedes
    promised to leave him. Laura was twelve years old. She was beatified in 1988.
  prayer: >-
    Blessed Laura, you knew what it is to be afraid at home. Pray that every child in danger may be
    believed and brought to safety, and that mothers trapped by violent men may find a way out.
    Amen.

- id: marianne-cope
  name: Marianne Cope
  title: Saint
  feast: 01-23
  role: Virgin
  years: 1838–1918
  place: United States
  patronage: [people with leprosy, outcasts, Hawaii]
  aliases: [Mother Marianne, Marianne of Molokai]
  celebrations: [marianne_cope_virgin]
  bio: >-
    Brought from Germany to Utica, New York, as a baby, Barbara Cope worked in a factory to support
    her family before joining the Franciscan sisters of Syracuse at twenty-four. As Mother Marianne
    she ran a hospital that admitted patients of any race or creed, and was strict about clean hands
    long before that was usual.


    In 1883 she answered an appeal from Hawaii, which dozens of congregations had declined, for
    sisters to nurse people with leprosy. She went with six companions, meaning to settle them in,
    and stayed thirty-five years. They transformed a filthy hospital in Honolulu and opened a home
    for the patients’ daughters. In 1888 she moved to the settlement on Molokai, where she assured
    the dying Saint Damien that his work would go on. She planted flowers, taught the girls music
    and saw that they had pretty dresses. None of her sisters ever caught the disease. She was
    canonised in 2012.
  prayer: >-
    Saint Marianne, you brought clean linen, gardens and bright ribbons to people sent away to die.
    Pray for nurses, and take from us the fear that keeps us at a distance from the sick. Amen.

- id: francis-de-sales
  name: Francis de Sales
  title: Saint
  feast: 01-24
  role: Bishop and Doctor
  years: 1567–1622
  place: Savoy (France)
  patronage: [writers, journalists, deaf people]
  aliases: [François de Sales]
  celebrations: [francis_de_sales_bishop]
  bio: >-
    As a student in Paris, Francis was tormented for weeks by the fear that he was damned. It lifted
    as he prayed before a statue of Our Lady, and ever afterwards he worked at persuading people of
    God’s love. He took a doctorate in law at Padua to please his father, then became a priest and
    volunteered for the Calvinist district of the Chablais. When no one would come to hear him, he
    wrote leaflets and slipped them under doors. In four years much of the region returned to the
    Catholic faith.


    From 1602 he was Bishop of Geneva, living at Annecy. He visited mountain parishes, taught
    children their catechism and instructed a deaf servant by signs. His Introduction to the Devout
    Life showed that soldiers, shopkeepers and married women can be holy where they are. He and
    Saint Jane Frances de Chantal began the Visitation order, open to women too frail for other
    convents. His famous gentleness was won by long struggle with a quick temper.
  prayer: >-
    Saint Francis de Sales, you mastered your temper and wrote to make the love of God believable.
    Teach us patience with everyone, ourselves included, and guide those who write for the public to
    be truthful and kind. Amen.

- id: henry-suso
  name: Henry Suso
  title: Blessed
  feast: 01-25
  role: Priest and Mystic
  years: c. 1295–1366
  place: Germany
  aliases: [Heinrich Seuse]
  bio: >-
    Henry entered the Dominican house at Constance at thirteen and was an indifferent friar until,
    at eighteen, he fell in love with the eternal Wisdom of whom he heard in the Scriptures. He
    studied under Meister Eckhart at Cologne and later defended what was sound in his teaching. For
    many years he treated his body with frightening harshness. At about forty he understood that God
    wanted this to stop, and threw his instruments of penance into the river.


    Trials that he had not chosen followed. As a travelling preacher and guide of nuns in
    Switzerland and the Rhineland he was accused of theft, of poisoning wells and of fathering a
    child, and friends deserted him. Watching a dog toss a rag about the cloister, he resolved to be
    as unresisting as the rag. His Little Book of Eternal Wisdom, a conversation with the suffering
    Christ, became one of the most copied books of the later Middle Ages. He died at Ulm.
  prayer: >-
    Blessed Henry, you laid aside the sufferings you had invented and accepted those that came. Pray
    for all who are slandered and all who are cruel to themselves, that they may learn the
    tenderness of Christ. Amen.

- id: timothy-and-titus
  name: Timothy and Titus
  title: Saints
  feast: 01-26
  role: Bishops
  years: 1st century
  place: Ephesus and Crete
  patronage: [stomach ailments (Timothy), Crete (Titus)]
  aliases: [Timothy of Ephesus, Titus of Crete]
  celebrations: [timothy_of_ephesus_and_titus_of_crete_bishops]
  bio: >-
    These two were the helpers on whom Saint Paul leaned most. Timothy came from Lystra, the son of
    a Greek father and a Jewish mother, Eunice, who with his grandmother Lois taught him the
    Scriptures. He joined Paul on the second missionary journey, carried his messages to
    Thessalonica and Corinth, and was later left in charge at Ephesus. He seems to have been shy and
    often unwell. Paul told him to let no one despise his youth, and to take a little wine for his
    stomach.


    Titus was a Gentile, whom Paul brought to Jerusalem as living proof that pagans could be
    Christians without circumcision. He had a gift for hard errands: he made peace between Paul and
    the Corinthians, organised the collection for the poor of Jerusalem, and was given the task of
    appointing presbyters in Crete. Three letters of the New Testament are addressed to the pair.
    Tradition says that Timothy was killed by a mob at Ephesus and that Titus died in Crete in old
    age.
  prayer: >-
    Saints Timothy and Titus, true sons of Paul in the faith, pray for our bishops. Ask courage for
    the timid, tact for those sent to settle quarrels, and a blessing on the mothers and
    grandmothers who first taught us to believe. Amen.

- id: angela-merici
  name: Angela Merici
  title: Saint
  feast: 01-27
  role: Virgin and Foundress
  years: c. 1474–1540
  place: Italy
  aliases: [Angela of Brescia]
  celebrations: [angela_merici_virgin]
  bio: >-
    Angela grew up on a farm at Desenzano on Lake Garda, and lost her parents and a beloved sister
    while still young. She became a Franciscan tertiary. A vision in the fields convinced her that
    she would one day found a company of women, but some forty years passed first. She spent them in
    work and prayer, latterly in Brescia, where people of every class came to her for advice and to
    have their feuds settled. On a pilgrimage to the Holy Land she lost her sight, went round the
    holy places nonetheless, and recovered it on the way home.


    In 1535 she and twenty-eight companions formed the Company of Saint Ursula. They were to live
    consecrated to Christ in their own homes, with no habit or cloister, under the guidance of
    women. She told the leaders to know each daughter individually, never to use force, and to
    change the rules prudently as times required. From this beginning came the Ursulines, teachers
    of girls across the world.
  prayer: >-
    Saint Angela, you waited forty years for the work God had shown you. Pray that we may not think
    it too late to begin, and that those who guide the young may lead them one by one, with
    kindness. Amen.

- id: thomas-aquinas
  name: Thomas Aquinas
  title: Saint
  feast: 01-28
  role: Priest and Doctor
  years: c. 1225–1274
  place: Italy
  patronage: [students, universities, Catholic schools, theologians, philosophers]
  aliases: [Angelic Doctor, Tommaso d’Aquino]
  celebrations: [thomas_aquinas_priest]
  bio: >-
    Thomas’s noble family intended him to be Abbot of Monte Cassino. When he joined the begging
    Dominicans instead, his brothers kidnapped him and he was held at home for a year, to no effect.
    Fellow students called the large, silent young man the Dumb Ox, but his teacher, Saint Albert,
    foretold that his bellowing would be heard throughout the world.


    He taught in Paris and Italy, sometimes dictating to several secretaries at once. Sure that
    faith and reason come from the same God, he learned from Aristotle and from Jewish and Muslim
    thinkers, and stated his opponents’ case fairly before answering it. Besides the Summa
    Theologiae he wrote commentaries on Scripture and the hymns for Corpus Christi, from which come
    the Tantum Ergo and O Salutaris. After an experience at Mass in December 1273 he stopped
    writing, saying that it all seemed like straw beside what he had seen. He died three months
    later at Fossanova, on his way to the Council of Lyons.
  prayer: >-
    Saint Thomas, you asked every question and wanted no reward except the Lord himself. Pray for
    those who study, that they may think clearly, argue fairly and end, as you did, in adoration.
    Amen.

- id: gildas
  name: Gildas
  title: Saint
  feast: 01-29
  role: Abbot
  years: c. 500–570
  place: Britain and Brittany
  aliases: [Gildas the Wise, Gweltas]
  bio: >-
    Gildas is almost the only voice that reaches us from Britain in the century after Roman rule had
    collapsed. His book On the Ruin of Britain tells of the coming of the Saxons and of the British
    victory at Mount Badon, which he seems to date to the year of his own birth. It is above all a
    sermon. He says that he kept silent for ten years before writing, and then, in the language of
    the prophets, he denounces five kings by name and a clergy grown greedy and idle. Saint Bede
    drew on it for his history.


    The rest comes mostly from lives written centuries later. They say that he was born near the
    Clyde, studied in Wales under Saint Illtud, visited Ireland, and finally founded the monastery
    of Rhuys in Brittany, dying on the island of Houat. Irish monks certainly consulted him on
    discipline. In the surviving fragments of his letters he warns that fasting is worthless without
    charity.
  prayer: >-
    Saint Gildas, you grieved for your country and told its rulers and priests the truth. Pray for
    our own land, and ask that we may repent of our sins before we lament those of the age. Amen.

- id: hyacintha-mariscotti
  name: Hyacintha Mariscotti
  title: Saint
  feast: 01-30
  role: Virgin
  years: 1585–1640
  place: Italy
  aliases: [Giacinta Marescotti]
  bio: >-
    When the marquis she hoped to marry chose her younger sister, Clarice Mariscotti became so hard
    to live with that her family steered her into the Franciscan convent at Viterbo. She took the
    name Hyacintha and let it be known that she meant to live as a noblewoman. For ten years or more
    she had finely furnished rooms, her own kitchen and a habit of the best cloth.


    Then she fell ill, and the friar who came to hear her confession spoke bluntly about what he
    saw. She begged the community’s pardon, gave up her comforts and began a life of severe penance.
    With others she showed good sense, and she became a wise guide of novices. She also organised
    two lay confraternities, which nursed the sick, sheltered the aged and collected alms for
    prisoners and for people too ashamed to beg. She was canonised in 1807.
  prayer: >-
    Merciful God, Hyacintha entered your house in a sulk, and you waited years for her heart. Be as
    patient with us. Heal our old disappointments, and help us to choose at last the life in which
    we find ourselves. Amen.

- id: john-bosco
  name: John Bosco
  title: Saint
  feast: 01-31
  role: Priest and Founder
  years: 1815–1888
  place: Italy
  patronage: [young people, apprentices, editors and publishers, magicians]
  aliases: [Don Bosco, Giovanni Bosco]
  celebrations: [john_bosco_priest]
  bio: >-
    At nine, a fatherless farm boy in Piedmont dreamed that he was told to win a crowd of fighting
    children by kindness instead of blows. John Bosco began at once, learning juggling and tightrope
    walking and charging a prayer for admission. He worked his way through school and was ordained
    in 1841.


    In Turin he found boys from the countryside sleeping rough and filling the prisons. He gathered
    them on Sundays for Mass, catechism and games, and was moved on from place to place until he
    rented a shed at Valdocco. With his mother, Margaret, as housekeeper, it grew into a home with
    workshops and classrooms. He negotiated contracts for apprentices and wrote and printed popular
    books. His method rested on reason, religion and loving kindness, and he said that the young
    must know that they are loved. He founded the Salesians in 1859 and, with Saint Mary Mazzarello,
    the Daughters of Mary Help of Christians, and sent missionaries as far as Patagonia.
  prayer: >-
    Saint John Bosco, you went looking for the boys whom everyone else moved on. Pray for young
    people without work or welcome, and help us to love our own in ways that they can recognise.
    Amen.
