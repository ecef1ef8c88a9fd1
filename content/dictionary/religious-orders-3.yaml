- id: marianists
  term: Marianists
  topic: religious-orders
  definition: >-
    A congregation founded at Bordeaux in 1817 by Blessed William Joseph Chaminade to rebuild the
    faith after the French Revolution. Brothers and priests live as equals and work chiefly in
    education. Like the Marists, a separate body, they are formally called the Society of Mary.
  seeAlso: [marists, marian-consecration, religious-brother]

- id: claretians
  term: Claretians
  topic: religious-orders
  aliases: [Missionary Sons of the Immaculate Heart of Mary]
  definition: >-
    A missionary congregation founded at Vic in Catalonia in 1849 by Saint Anthony Mary Claret. Its
    priests and brothers spread the word of God by preaching, teaching and parish work, and are
    especially active in publishing.
  seeAlso: [immaculate-heart, missionary, religious-congregation]

- id: pallottines
  term: Pallottines
  topic: religious-orders
  aliases: [Society of the Catholic Apostolate]
  definition: >-
    A society of priests and brothers founded in Rome in 1835 by Saint Vincent Pallotti, who held
    that every Catholic is called to be an apostle. With sisters and lay members they form the Union
    of Catholic Apostolate.
  seeAlso: [apostolate, society-of-apostolic-life, laity]

- id: paulists
  term: Paulists
  topic: religious-orders
  aliases: [Paulist Fathers]
  definition: >-
    A society of priests founded in New York in 1858 by Isaac Hecker and fellow converts to present
    the Catholic faith to the people of North America. They work through preaching, publishing,
    broadcasting, university chaplaincy and ecumenical dialogue.
  seeAlso: [society-of-apostolic-life, evangelisation, ecumenism]

- id: oblates-of-mary-immaculate
  term: Oblates of Mary Immaculate
  topic: religious-orders
  aliases: [OMI]
  definition: >-
    A congregation of priests and brothers founded at Aix-en-Provence in 1816 by Saint Eugene de
    Mazenod to bring the Gospel to the poor. They became known for taking on hard missions, from the
    Canadian Arctic to southern Africa and Sri Lanka.
  seeAlso: [missionary, parish-mission, religious-congregation]

- id: congregation-of-holy-cross
  term: Congregation of Holy Cross
  topic: religious-orders
  aliases: [Holy Cross Fathers, CSC]
  definition: >-
    A community of priests and brothers formed in 1837 by Blessed Basil Moreau at Sainte-Croix, near
    Le Mans, for education and mission. It founded the University of Notre Dame in Indiana. Saint
    André Bessette of Montreal was one of its brothers.
  seeAlso: [ave-crux-spes-unica, religious-brother, religious-congregation]

- id: divine-word-missionaries
  term: Divine Word Missionaries
  topic: religious-orders
  aliases: [Society of the Divine Word, SVD]
  definition: >-
    A large missionary congregation founded in 1875 by Saint Arnold Janssen, a German priest, at
    Steyl in the Netherlands. Its priests and brothers live in international communities and are
    noted for the study of languages and cultures.
  seeAlso: [missionary, inculturation, religious-congregation]

- id: missionaries-of-africa
  term: Missionaries of Africa
  topic: religious-orders
  aliases: [White Fathers]
  definition: >-
    A missionary society founded in 1868 by Charles Lavigerie, Archbishop of Algiers. Its members
    were nicknamed White Fathers from their North African robes. They brought the Catholic faith to
    Uganda and have long experience of dialogue with Muslims.
  seeAlso: [society-of-apostolic-life, interreligious-dialogue, comboni-missionaries]

- id: maryknoll
  term: Maryknoll
  topic: religious-orders
  aliases: [Catholic Foreign Mission Society of America]
  definition: >-
    An American missionary family named after its home near Ossining, New York. James Anthony Walsh
    and Thomas Frederick Price founded the society of priests and brothers in 1911, and Mary Joseph
    Rogers the sisters in 1912. With lay missioners they serve in Asia, Africa and Latin America.
  seeAlso: [missionary, society-of-apostolic-life, columban-missionaries]

- id: columban-missionaries
  term: Columban Missionaries
  topic: religious-orders
  aliases: [Missionary Society of Saint Columban, Columban Fathers]
  definition: >-
    A society of missionary priests begun in Ireland in 1916 by Edward Galvin and John Blowick as
    the Maynooth Mission to China, and formally established in 1918. Together with Columban sisters
    and lay missionaries, they work in Asia, the Pacific and Latin America.
  seeAlso: [missionary, maryknoll, society-of-apostolic-life]

- id: josephites
  term: Josephites
  topic: religious-orders
  aliases: [Saint Joseph’s Society of the Sacred Heart]
  definition: >-
    A society of priests and brothers serving African American communities. It grew from the work of
    the English Mill Hill Missionaries, who reached Baltimore in 1871, and became independent in
    1893. A Belgian teaching congregation and Saint Mary MacKillop’s Australian sisters share the
    name.
  seeAlso: [society-of-apostolic-life, sisters-of-saint-joseph, missionary]

- id: de-la-salle-brothers
  term: De La Salle Brothers
  topic: religious-orders
  aliases: [Brothers of the Christian Schools, Lasallians]
  definition: >-
    A congregation of teaching brothers founded at Reims about 1680 by Saint John Baptist de La
    Salle. They pioneered the training of teachers and class lessons in the pupils’ own language.
    None is ordained. In the United States they are often called Christian Brothers.
  seeAlso: [christian-brothers, religious-brother, marist-brothers]

- id: christian-brothers
  term: Christian Brothers
  topic: religious-orders
  aliases: [Irish Christian Brothers, Edmund Rice Brothers]
  definition: >-
    A congregation of teaching brothers begun at Waterford in 1802 by Blessed Edmund Rice for poor
    boys, and distinct from the De La Salle Brothers. Their schools spread through the
    English-speaking world. Public inquiries have found grave abuse in a number of their
    institutions, for which they have apologised.
  seeAlso: [de-la-salle-brothers, religious-brother, presentation-sisters]

- id: brothers-hospitallers
  term: Brothers Hospitallers
  topic: religious-orders
  aliases: [Hospitaller Order of Saint John of God, Fatebenefratelli]
  definition: >-
    A nursing order that grew from the work of Saint John of God at Granada and was approved in
    1572. The brothers take a fourth vow of hospitality, and care for people who are sick, disabled,
    mentally ill or homeless.
  seeAlso: [camillians, hospitality, religious-brother]

- id: ursulines
  term: Ursulines
  topic: religious-orders
  aliases: [Order of Saint Ursula]
  definition: >-
    Communities of women descended from the Company of Saint Ursula, founded at Brescia in 1535 by
    Saint Angela Merici. The first members lived at home; most later became religious devoted to
    educating girls. They reached Quebec in 1639 and New Orleans in 1727.
  seeAlso: [religious-sister, secular-institute, loreto-sisters]

- id: visitandines
  term: Visitandines
  topic: religious-orders
  aliases: [Order of the Visitation, Visitation Sisters]
  definition: >-
    An order of contemplative nuns founded at Annecy in 1610 by Saints Francis de Sales and Jane
    Frances de Chantal. Stressing humility and gentleness, it welcomed widows and women too frail
    for austere orders. Saint Margaret Mary Alacoque was a member.
  seeAlso: [sacred-heart, nun, visitation]

- id: daughters-of-charity
  term: Daughters of Charity
  topic: religious-orders
  definition: >-
    A society of women founded in Paris in 1633 by Saints Vincent de Paul and Louise de Marillac to
    serve the poor in their homes and in hospitals, free from enclosure. They make their vows for
    one year at a time. Saint Catherine Labouré was one of them.
  seeAlso: [vincentians, sisters-of-charity, miraculous-medal, cornette]

- id: sisters-of-charity
  term: Sisters of Charity
  topic: religious-orders
  definition: >-
    The name of many congregations devoted to the poor, the sick and education, often inspired by
    Saint Vincent de Paul. Several in North America descend from Saint Elizabeth Ann Seton’s
    foundation of 1809. Mary Aikenhead founded an Irish congregation in 1815.
  seeAlso: [daughters-of-charity, religious-sister, sisters-of-mercy]

- id: sisters-of-mercy
  term: Sisters of Mercy
  topic: religious-orders
  aliases: [RSM]
  definition: >-
    A congregation founded in Dublin in 1831 by Catherine McAuley to serve the poor, the sick and
    the uneducated. Called the walking nuns because they went out into the streets, they established
    schools and hospitals across the English-speaking world.
  seeAlso: [corporal-works-of-mercy, presentation-sisters, religious-sister]

- id: sisters-of-saint-joseph
  term: Sisters of Saint Joseph
  topic: religious-orders
  definition: >-
    A family of congregations begun at Le Puy in France about 1650 by the Jesuit Jean-Pierre
    Médaille and six women, to meet their neighbours’ every need. Scattered by the Revolution, they
    were refounded at Lyon and reached the United States in 1836.
  seeAlso: [religious-sister, josephites, ignatian-spirituality]

- id: loreto-sisters
  term: Loreto Sisters
  topic: religious-orders
  aliases: [Institute of the Blessed Virgin Mary, IBVM]
  definition: >-
    Teaching sisters of the Irish branch of the institute that the Englishwoman Mary Ward began in
    1609 on the Jesuit model. Frances Teresa Ball established them in Dublin in the early 1820s.
    Saint Teresa of Calcutta spent some twenty years among them. In 2025 they merged with the other
    branch, the Congregation of Jesus, whose name they now formally bear.
  seeAlso: [ignatian-spirituality, ursulines, missionaries-of-charity]

- id: presentation-sisters
  term: Presentation Sisters
  topic: religious-orders
  definition: >-
    A congregation founded at Cork in 1775 by Nano Nagle, who had run schools for poor children in
    defiance of the penal laws. The sisters work in education and among the poor in many countries,
    and take her lantern as their emblem.
  seeAlso: [sisters-of-mercy, christian-brothers, presentation-of-mary]

- id: little-sisters-of-the-poor
  term: Little Sisters of the Poor
  topic: religious-orders
  definition: >-
    A congregation begun in Brittany in 1839 by Saint Jeanne Jugan to give a home to elderly people
    of little means and stay with them until death. The sisters take a fourth vow of hospitality and
    still collect alms for their residents.
  seeAlso: [hospitality, religious-sister, corporal-works-of-mercy]

- id: missionaries-of-charity
  term: Missionaries of Charity
  topic: religious-orders
  definition: >-
    The congregation founded by Saint Teresa of Calcutta in 1950, whose sisters wear a white sari
    bordered with blue. By a fourth vow they give themselves freely to serving the very poorest,
    including the dying and abandoned. There are also brothers, priests and contemplative branches.
  seeAlso: [loreto-sisters, corporal-works-of-mercy, religious-congregation]

- id: daughters-of-saint-paul
  term: Daughters of Saint Paul
  topic: religious-orders
  aliases: [Pauline Sisters]
  definition: >-
    A congregation founded at Alba in Italy in 1915 by Blessed James Alberione, with Thecla Merlo,
    to spread the Gospel through the media. The sisters write, publish, run bookshops and work in
    broadcasting and online.
  seeAlso: [evangelisation, inter-mirifica, religious-sister]

- id: vallombrosans
  term: Vallombrosans
  topic: religious-orders
  definition: >-
    A congregation of Benedictine monks founded in the eleventh century by Saint John Gualbert at
    Vallombrosa, in the wooded hills near Florence. Austere in their common life, they were leaders
    in the struggle against the buying of Church offices.
  seeAlso: [benedictines, simony, gregorian-reform]

- id: hieronymites
  term: Hieronymites
  topic: religious-orders
  aliases: [Order of Saint Jerome]
  definition: >-
    A monastic order formed from groups of Spanish hermits and approved in 1373, taking Saint Jerome
    as its model. It once held great royal monasteries such as the Escorial. A few monks remain at
    Segovia, and there are several houses of nuns.
  seeAlso: [monk, rule-of-saint-augustine, contemplative-life]

- id: assumptionists
  term: Assumptionists
  topic: religious-orders
  aliases: [Augustinians of the Assumption]
  definition: >-
    A congregation founded at Nîmes in 1845 by Emmanuel d’Alzon, following the Rule of Saint
    Augustine. Its members are known for education, Catholic journalism, pilgrimages to Lourdes and
    the study of the Christian East.
  seeAlso: [rule-of-saint-augustine, pilgrimage, ecumenism]

- id: comboni-missionaries
  term: Comboni Missionaries
  topic: religious-orders
  aliases: [Verona Fathers]
  definition: >-
    A missionary institute founded at Verona in 1867 by Saint Daniel Comboni, who wanted Africans
    themselves to lead the evangelisation of Africa. He added a congregation of sisters in 1872.
    Both now serve on several continents.
  seeAlso: [missionary, missionaries-of-africa, spiritans]

- id: scalabrinians
  term: Scalabrinians
  topic: religious-orders
  aliases: [Missionaries of Saint Charles]
  definition: >-
    A congregation founded in 1887 by Saint John Baptist Scalabrini, Bishop of Piacenza, to
    accompany Italians emigrating to the Americas. Its members now serve migrants, refugees and
    seafarers of every nationality.
  seeAlso: [migration, missionary, religious-congregation]

- id: marist-brothers
  term: Marist Brothers
  topic: religious-orders
  aliases: [Little Brothers of Mary]
  definition: >-
    A congregation of teaching brothers founded in France in 1817 by Saint Marcellin Champagnat for
    neglected country children. They are related to the Marist Fathers but governed separately, and
    run schools in many parts of the world.
  seeAlso: [marists, religious-brother, de-la-salle-brothers]

- id: montfort-missionaries
  term: Montfort Missionaries
  topic: religious-orders
  aliases: [Company of Mary]
  definition: >-
    A congregation of priests and brothers begun in western France in the early eighteenth century
    by Saint Louis de Montfort. They preach missions, serve the poor and spread his teaching on
    consecration to Jesus through Mary.
  seeAlso: [marian-consecration, totus-tuus, parish-mission]

- id: society-of-the-sacred-heart
  term: Society of the Sacred Heart
  topic: religious-orders
  aliases: [Religious of the Sacred Heart, RSCJ]
  definition: >-
    A congregation of women founded in France in 1800 by Saint Madeleine Sophie Barat to make known
    the love of Christ’s heart through education. Saint Rose Philippine Duchesne took it to North
    America in 1818.
  seeAlso: [sacred-heart, religious-sister, ursulines]

- id: school-sisters-of-notre-dame
  term: School Sisters of Notre Dame
  topic: religious-orders
  aliases: [SSND]
  definition: >-
    A teaching congregation founded in Bavaria in 1833 by Blessed Mary Theresa Gerhardinger, who
    sent sisters in twos and threes to village schools. From 1847 they taught immigrants’ children
    in the United States, where they staffed many parish schools.
  seeAlso: [religious-sister, religious-congregation, ursulines]

- id: felician-sisters
  term: Felician Sisters
  topic: religious-orders
  aliases: [Sisters of Saint Felix of Cantalice]
  definition: >-
    A Franciscan congregation founded in Warsaw in 1855 by Blessed Mary Angela Truszkowska. People
    named them after Saint Felix of Cantalice, at whose altar they prayed with the children in their
    care. They came to the United States in 1874 to serve Polish immigrants.
  seeAlso: [franciscans, third-order, religious-sister]

- id: priestly-fraternity-of-saint-peter
  term: Priestly Fraternity of Saint Peter
  topic: religious-orders
  aliases: [FSSP]
  definition: >-
    A society of priests who celebrate the Mass and sacraments according to the Roman books of 1962,
    in full communion with the pope. It was founded in 1988 by clergy who left Archbishop Lefebvre’s
    movement when he consecrated bishops without papal mandate.
  seeAlso: [traditional-latin-mass, society-of-apostolic-life, traditionis-custodes]

- id: basilian-monks
  term: Basilian monks
  topic: religious-orders
  aliases: [Order of Saint Basil the Great]
  definition: >-
    Members of several Byzantine Catholic orders that follow the monastic teaching of Saint Basil
    the Great. The largest, chiefly Ukrainian, was organised in 1617 with the help of Saint
    Josaphat. The Basilian Fathers, a Latin teaching congregation, are a separate body.
  seeAlso: [monasticism, ukrainian-greek-catholic-church, melkite-church, italo-albanian-church]

- id: order-of-malta
  term: Order of Malta
  topic: religious-orders
  aliases: [Knights of Malta, Knights Hospitaller]
  definition: >-
    A lay religious order that began in a pilgrims’ hospital at Jerusalem and received papal
    recognition in 1113. It later ruled Rhodes and Malta, and is still sovereign in international
    law. Its knights and dames carry out medical and relief work; a small number of knights take
    religious vows.
  seeAlso: [military-orders, order-of-the-holy-sepulchre, knights-templar]

- id: order-of-the-holy-sepulchre
  term: Order of the Holy Sepulchre
  topic: religious-orders
  aliases: [Knights of the Holy Sepulchre, Order of the Holy Sepulcher]
  definition: >-
    An order of knights and dames under the protection of the Holy See which supports the Church in
    the Holy Land, especially the parishes and schools of the Latin Patriarchate. It grew from the
    medieval knighting of pilgrims at Christ’s tomb and was reorganised in 1847.
  seeAlso: [holy-land, church-of-the-holy-sepulchre, papal-knighthood]

- id: knights-templar
  term: Knights Templar
  topic: religious-orders
  aliases: [Templars]
  definition: >-
    A military order founded about 1119 to protect pilgrims, named after its headquarters on the
    site of the Temple in Jerusalem. Philip IV of France arrested its members in 1307 and extracted
    confessions by torture. Under his pressure Clement V suppressed the order in 1312, without
    condemning it.
  seeAlso: [military-orders, crusades, council-of-vienne]

- id: teutonic-order
  term: Teutonic Order
  topic: religious-orders
  aliases: [Teutonic Knights]
  definition: >-
    An order that began as a German hospital at Acre in 1190, soon became military and for centuries
    ruled lands along the Baltic. Since 1929 it has been a purely religious order of priests,
    brothers and sisters, with its seat in Vienna.
  seeAlso: [military-orders, crusades, order-of-malta]

- id: knights-of-columbus
  term: Knights of Columbus
  topic: religious-orders
  definition: >-
    A fraternal society of Catholic men founded in 1882 at New Haven, Connecticut, by Blessed
    Michael McGivney, to strengthen their faith and provide for their widows and orphans. It runs an
    insurance programme and extensive charitable works. Members take no religious vows.
  seeAlso: [association-of-the-faithful, laity, society-of-saint-vincent-de-paul]

- id: opus-dei
  term: Opus Dei
  topic: religious-orders
  definition: >-
    An institution founded in Madrid in 1928 by Saint Josemaría Escrivá to help people seek holiness
    in their daily work; the name means “Work of God”. It became a personal prelature in 1982. Most
    of its people are married, while some live in celibacy and a small proportion are priests.
  seeAlso: [personal-prelature, universal-call-to-holiness, dignity-of-work]

- id: legion-of-mary
  term: Legion of Mary
  topic: religious-orders
  definition: >-
    A lay association founded in Dublin in 1921 by Frank Duff. Active members meet weekly in a group
    called a praesidium, pray the Rosary and take on work such as visiting homes and hospitals.
    Auxiliary members support them by daily prayer.
  seeAlso: [apostolate, marian-consecration, association-of-the-faithful]

- id: society-of-saint-vincent-de-paul
  term: Society of Saint Vincent de Paul
  topic: religious-orders
  aliases: [SVP]
  definition: >-
    A lay charity founded in Paris in 1833 by Blessed Frédéric Ozanam and his friends. Working in
    small groups called conferences, usually attached to a parish, members visit people in need of
    any creed and offer friendship and practical help.
  seeAlso: [vincentians, corporal-works-of-mercy, almsgiving]

- id: confraternity
  term: Confraternity
  topic: religious-orders
  aliases: [Sodality, Archconfraternity]
  definition: >-
    An association of the faithful formed to promote a devotion or work of charity, such as the
    Rosary or the burial of the dead. Members undertake certain prayers or duties without vows. One
    entitled to affiliate others to itself is called an archconfraternity.
  seeAlso: [association-of-the-faithful, third-order, popular-piety]

- id: ecclesial-movement
  term: Ecclesial movement
  topic: religious-orders
  aliases: [Lay movement]
  definition: >-
    A body of Catholics, mostly lay, who follow a particular way of Christian life and mission
    springing from a founder’s charism. Many arose in the twentieth century. They often include
    married people, priests and consecrated members together.
  seeAlso: [charism, focolare, neocatechumenal-way, communion-and-liberation]

- id: focolare
  term: Focolare
  topic: religious-orders
  aliases: [Work of Mary]
  definition: >-
    A movement begun at Trent in 1943 by Chiara Lubich, inspired by Christ’s prayer that all may be
    one. The name is Italian for “hearth”. It works for unity within the Church, among Christians
    and with people of other religions or none.
  seeAlso: [ecclesial-movement, ecumenism, interreligious-dialogue]

- id: neocatechumenal-way
  term: Neocatechumenal Way
  topic: religious-orders
  definition: >-
    A programme of Christian formation begun in the slums of Madrid in 1964 by Kiko Argüello and
    Carmen Hernández. In small parish communities, adults rediscover their baptism by stages over
    many years. Its statutes received final approval in 2008.
  seeAlso: [ecclesial-movement, catechumen, kerygma]

- id: communion-and-liberation
  term: Communion and Liberation
  topic: religious-orders
  definition: >-
    A movement that grew from the work of Father Luigi Giussani among Milan school students,
    beginning in 1954. It presents Christianity as an encounter with Christ that bears on all of
    life and culture. Members meet regularly in groups called Schools of Community.
  seeAlso: [ecclesial-movement, catholic-action, association-of-the-faithful]

- id: community-of-santegidio
  term: Community of Sant’Egidio
  topic: religious-orders
  aliases: [Sant’Egidio]
  definition: >-
    A lay community begun in Rome in 1968 by Andrea Riccardi and fellow students, and named after
    its church in Trastevere. It is devoted to prayer, friendship with the poor and peace, and
    helped to negotiate the end of Mozambique’s civil war in 1992.
  seeAlso: [ecclesial-movement, peace, option-for-the-poor]

- id: cursillo
  term: Cursillo
  topic: religious-orders
  aliases: [Cursillos in Christianity]
  definition: >-
    A movement begun on Majorca in the 1940s to form lay people who will bring Christ into their
    everyday surroundings. The name means “little course”. A three-day weekend of talks and prayer
    is followed by regular meetings in small groups.
  seeAlso: [ecclesial-movement, retreat, apostolate]

- id: catholic-action
  term: Catholic Action
  topic: religious-orders
  definition: >-
    The organised apostolate of lay people working in close cooperation with their bishops, strongly
    promoted by Pius XI. It took many forms, among them the Young Christian Workers with their
    method of “see, judge, act”, and remains prominent in Italy and elsewhere.
  seeAlso: [apostolate, laity, apostolicam-actuositatem]

- id: catholic-worker-movement
  term: Catholic Worker Movement
  topic: religious-orders
  aliases: [Catholic Worker]
  definition: >-
    A movement begun in New York in 1933 by Dorothy Day and Peter Maurin, with a newspaper sold for
    a penny. Its independent houses of hospitality and farms practise voluntary poverty, the works
    of mercy and nonviolence.
  seeAlso: [corporal-works-of-mercy, pacifism, catholic-social-teaching, distributism]
