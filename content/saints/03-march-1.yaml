- id: david-of-wales
  name: David of Wales
  title: Saint
  feast: 03-01
  role: Bishop
  years: died c. 589
  place: Wales
  patronage: [Wales]
  aliases: [Dewi Sant, Dafydd]
  bio: >-
    David was a monk and bishop of the sixth century who founded a monastery at Mynyw, on the
    western tip of Wales, where the cathedral named after him now stands. Most of what is told of
    him comes from a life written five hundred years later by Rhygyfarch, and cannot be checked.


    It makes him the son of Saint Non and describes a very hard rule. His monks pulled the plough
    themselves, spoke only when necessary, owned nothing, and lived on bread, vegetables and water,
    so that he was known as the Waterman. They fed pilgrims, widows and the poor. At the synod of
    Brefi, the legend says, the ground rose under him so that the crowd could hear him preach, and a
    dove settled on his shoulder. On the Sunday before he died he told his people to be joyful, to
    keep the faith, and to do the little things that they had seen and heard from him. The words are
    still a proverb in Wales.
  prayer: >-
    Saint David, you lived on little and worked with your own shoulders. Pray for Wales and her
    people, and keep us cheerful, firm in faith and attentive to the little things. Amen.

- id: agnes-of-bohemia
  name: Agnes of Bohemia
  title: Saint
  feast: 03-02
  role: Virgin and Abbess
  years: c. 1211–1282
  place: Bohemia (Czech Republic)
  patronage: [Bohemia]
  aliases: [Agnes of Prague, Anežka Česká]
  bio: >-
    From the age of three Agnes, daughter of King Ottokar I of Bohemia, was promised to one prince
    after another as policy required. When the Emperor Frederick II himself sought her hand, she
    appealed to the Pope and won her freedom. Frederick is said to have remarked that he could
    hardly take offence at being passed over for the King of Heaven.


    She had heard from the first friars in Prague about Clare of Assisi. She built a hospital for
    the poor, a friary and a convent, and in 1234 entered the convent herself, with sisters sent by
    Clare. There she cooked and mended the clothes of people with leprosy, and pressed Rome for the
    right to live without endowments. The two women never met, but four of Clare’s letters to her
    survive, and the last calls her half of her own soul. Agnes was canonised on November 12, 1989,
    days before the peaceful revolution that ended Communist rule in her country.
  prayer: >-
    Saint Agnes of Bohemia, you refused an empire to follow the poor Christ. Pray for the Czech
    people, for those whose future is bargained over by others, and for friends who must love each
    other from afar. Amen.

- id: katharine-drexel
  name: Katharine Drexel
  title: Saint
  feast: 03-03
  role: Virgin and Foundress
  years: 1858–1955
  place: United States
  patronage: [racial justice, philanthropists]
  aliases: [Mother Drexel, Katherine Drexel]
  celebrations: [katharine_drexel_virgin]
  bio: >-
    The Drexels of Philadelphia were bankers who opened their house to the poor several days a week.
    Katharine and her two sisters inherited an immense fortune. Having seen the misery on
    reservations in the West, she asked Pope Leo XIII in 1887 to send missionaries to the Native
    Americans. He asked why she did not become one herself.


    In 1891 she founded the Sisters of the Blessed Sacrament, to serve Native and African Americans.
    Over her lifetime she gave some twenty million dollars, while mending her own clothes and using
    pencils down to the stub. She opened about sixty schools and missions, and in New Orleans
    founded Xavier University, the country’s only historically Black Catholic university. Her
    sisters met threats and arson, and she sometimes had to buy property through a third party.
    After a heart attack in 1935 she spent her last twenty years in quiet prayer within sight of the
    altar. She was canonised in 2000.
  prayer: >-
    Saint Katharine, you asked that someone be sent and found that it was you. Pray that we who
    share one Eucharist may put an end to racial contempt, and spend what we have on one another.
    Amen.

- id: casimir
  name: Casimir
  title: Saint
  feast: 03-04
  role: Prince
  years: 1458–1484
  place: Poland and Lithuania
  patronage: [Poland, Lithuania, young people]
  aliases: [Kazimierz, Kazimieras]
  celebrations: [casimir_of_poland]
  bio: >-
    Casimir was the second son of the King of Poland and Grand Duke of Lithuania, and was taught by
    the historian John Długosz. At thirteen he was sent with an army to take the throne of Hungary.
    The promised support did not appear, the unpaid troops deserted, and he came home humiliated.


    He grew into a capable and serious young man. For about two years he governed Poland in his
    father’s absence, and was praised for his justice and for taking up the petitions of the poor.
    He lived austerely at court, and was sometimes found before dawn kneeling outside the locked
    doors of a church. Having resolved on celibacy, he declined a marriage with the emperor’s
    daughter. He so loved the Latin hymn known in English as “Daily, daily, sing to Mary” that it
    was long thought to be his own. He died of tuberculosis at Grodno, aged twenty-five, and is
    buried in the cathedral of Vilnius.
  prayer: >-
    Saint Casimir, you learned early how little a crown is worth, and used your rank to plead for
    the poor. Pray for Poland and Lithuania, and for young people smarting from their first failure.
    Amen.

- id: john-joseph-of-the-cross
  name: John Joseph of the Cross
  title: Saint
  feast: 03-05
  role: Priest
  years: 1654–1734
  place: Italy
  patronage: [Ischia]
  aliases: [Giovan Giuseppe della Croce, Carlo Gaetano Calosirto]
  bio: >-
    Carlo Gaetano Calosirto left a well-to-do home on the island of Ischia at sixteen to join the
    Franciscans in Naples. He chose the strict reform of Saint Peter of Alcántara, lately brought
    from Spain, and was the first Italian to enter it. At about twenty he was sent to help found a
    friary at Piedimonte d’Alife, where he carried stone and mortar himself. He would have liked to
    remain unordained, as a simple friar, but accepted the priesthood under obedience and proved a
    perceptive confessor.


    He was novice master, guardian and, from 1702, the first superior of the Italian friars after a
    painful separation from the Spanish. Very hard on himself, he took care that his novices had
    recreation, and as superior kept the lowest chores for his own. In old age he was a familiar
    sight in Naples in his one much-patched habit, visiting the sick, and many healings were
    attributed to him. He was canonised in 1839.
  prayer: >-
    Saint John Joseph, you kept the heavy stones and the humble jobs for yourself. Pray that we may
    ask more of ourselves than of others, and wear whatever authority we have as lightly as your
    patched habit. Amen.

- id: colette
  name: Colette
  title: Saint
  feast: 03-06
  role: Virgin and Abbess
  years: 1381–1447
  place: France and Flanders
  patronage: [women hoping to conceive, expectant mothers]
  aliases: [Colette of Corbie, Nicolette Boellet]
  bio: >-
    A carpenter at the abbey of Corbie and his wife, childless until late in life, named their
    daughter Nicolette in thanks to Saint Nicholas. Orphaned at about eighteen, she gave away what
    they left, tried several forms of religious life, and at last had herself enclosed in a cell
    beside the church. After some years there she became convinced, much against her will, that
    Saint Francis was asking her to restore the Poor Clares to their first poverty.


    It was the time of the Great Schism. She went to Benedict XIII, whom France recognised as pope,
    and he professed her and gave her authority for the task. Existing convents mostly shut their
    doors, and she was called a sorceress. She travelled on through the Hundred Years’ War, and
    founded or reformed seventeen houses in France, Savoy and Flanders. The Colettine Poor Clares
    still follow her constitutions. Stories of her help to mothers and newborn babies began in her
    lifetime. She died at Ghent.
  prayer: >-
    Saint Colette, you were the child of your parents’ long waiting. Pray for couples who hope for a
    baby and for mothers near their time, and lead us back to the love with which we first served
    God. Amen.

- id: perpetua-and-felicity
  name: Perpetua and Felicity
  title: Saints
  feast: 03-07
  role: Martyrs
  years: died 203
  place: Carthage (Tunisia)
  patronage: [mothers, expectant mothers]
  aliases: [Felicitas, Vibia Perpetua]
  celebrations: [perpetua_of_carthage_and_felicity_of_carthage_martyrs]
  bio: >-
    Perpetua was a well-born woman of about twenty-two with a baby at the breast. Felicity was a
    slave, and pregnant. They were arrested at Carthage with three men while preparing for baptism,
    and their teacher gave himself up to join them. Perpetua kept a diary in prison, one of the
    earliest writings that we have by a Christian woman. She tells of the darkness and heat, her
    anxiety for her child, her dreams, and her father’s desperate pleading. Pointing to a water jug,
    she asked him whether it could be called by any other name, and said that neither could she be
    called anything but a Christian.


    Felicity gave birth to a girl shortly before the games, and a Christian woman adopted the child.
    In the arena the two were tossed by a wild cow. Perpetua got up, pinned her hair, and went to
    lift Felicity to her feet. The martyrs exchanged the kiss of peace and were killed by the sword.
    Both women are named in the Roman Canon.
  prayer: >-
    Saints Perpetua and Felicity, baptism made you sisters, and you stood side by side at the end.
    Pray for mothers in prison and for children parted from them, and make us unashamed of the name
    of Christian. Amen.

- id: john-of-god
  name: John of God
  title: Saint
  feast: 03-08
  role: Religious
  years: 1495–1550
  place: Portugal and Spain
  patronage: [hospitals, nurses, the sick, booksellers, heart patients]
  aliases: [Juan de Dios, João Cidade]
  celebrations: [john_of_god_duarte_cidade_religious]
  bio: >-
    Taken from his home in Portugal at eight, John was by turns a shepherd, a soldier, a labourer in
    North Africa and a pedlar of books. He was over forty and keeping a bookshop in Granada when a
    sermon by Saint John of Ávila threw him into such wild grief for his sins that he was locked up
    as insane. The treatment was chains and whipping. He came out resolved to have a hospital of his
    own where the sick would be treated kindly.


    He rented a house, carried patients to it on his back, gave them beds and separated them
    according to their illnesses. At night he went through the streets with a basket, calling on
    people to do themselves good by giving. He turned no one away and was always in debt. When the
    royal hospital caught fire he brought out the inmates through the flames. He died after plunging
    into a flooded river to try to save a boy. His helpers became the Brothers Hospitallers.
  prayer: >-
    Saint John of God, you were chained among the mentally ill and never forgot them. Pray for all
    in hospital tonight and for those on duty beside them, that every patient may be handled with
    tenderness. Amen.

- id: frances-of-rome
  name: Frances of Rome
  title: Saint
  feast: 03-09
  role: Wife, Mother and Religious
  years: 1384–1440
  place: Italy
  patronage: [motorists, widows, Benedictine oblates]
  aliases: [Francesca Romana]
  celebrations: [frances_of_rome_religious]
  bio: >-
    Frances wanted to be a nun, but at about twelve she was married to Lorenzo Ponziani, a wealthy
    Roman. The marriage lasted forty years and became a devoted one. Finding that her sister-in-law
    Vannozza shared her longings, she went out with her to nurse in the hospitals, and in time of
    famine gave away the family’s corn and wine. She held that a wife must sometimes leave God at
    the altar to find him in her housekeeping.


    In the wars that ravaged Rome, Lorenzo was badly wounded and driven into exile, their house was
    plundered and a son was taken hostage. Two other children died young. She turned part of the
    ruined house into a hospital. In 1425 she formed a society of women, attached to the Olivetan
    Benedictines, to pray and serve the poor, and after Lorenzo’s death she joined them at Tor de’
    Specchi. She is said to have seen her guardian angel lighting her way at night, which is why
    drivers have her as their patron.
  prayer: >-
    Saint Frances, you left your prayers whenever your household called, and found God in both. Help
    us to bear interruptions with good grace, and ask his angels to light the road for all who
    travel tonight. Amen.

- id: john-ogilvie
  name: John Ogilvie
  title: Saint
  feast: 03-10
  role: Priest and Martyr
  years: 1579–1615
  place: Scotland
  bio: >-
    The son of a Banffshire laird, John Ogilvie was raised a Calvinist and sent abroad for his
    education. The religious debates that he heard there unsettled him, and at seventeen he became a
    Catholic at Louvain. He joined the Jesuits, was ordained in Paris, and begged to be sent to
    Scotland, where saying Mass was a crime.


    He landed in 1613, posing as a horse dealer named Watson, and ministered in secret in Edinburgh
    and Glasgow for less than a year before a pretended convert betrayed him. To make him name those
    who had sheltered him, he was kept awake for eight days and nine nights. He named nobody, and
    answered his judges with a wit that they could not help admiring. He said that he would gladly
    obey King James in all civil matters, but could not grant him authority over the Church. He was
    hanged at Glasgow Cross, after throwing his rosary into the crowd, and was canonised in 1976.
  prayer: >-
    Saint John Ogilvie, nine sleepless nights could not make you betray a friend. Pray for Scotland
    and for goodwill among her Christians, and keep us loyal to our conscience and to those who have
    trusted us. Amen.
