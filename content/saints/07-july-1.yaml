- id: junipero-serra
  name: Junípero Serra
  title: Saint
  feast: 07-01
  role: Priest
  years: 1713–1784
  place: Spain, Mexico and California
  patronage: [vocations]
  aliases: [Miguel José Serra, Father Serra, Apostle of California]
  celebrations: [junipero_serra_priest]
  bio: >-
    Junípero Serra was a Franciscan professor of theology on his native Majorca when, at
    thirty-five, he left for the missions. He insisted on walking from Veracruz to Mexico City, and
    an infected bite on the way left him lame for life. He worked for eight years among the Pame
    people of the Sierra Gorda, and learned their language.


    In 1769 he went with the Spanish expedition into Upper California. Beginning at San Diego he
    founded nine missions, among them San Francisco and San Juan Capistrano, and baptised and
    confirmed thousands. He travelled to Mexico City to protest to the viceroy at the soldiers’
    abuse of native people, and pleaded for the lives of men who had killed one of his friars.


    The missions were also part of a conquest. Converts were not free to leave and could be flogged,
    which he accepted, and European diseases killed great numbers; many Native Californians remember
    that time with grief. He died at Carmel, and was canonised in Washington in 2015.
  prayer: >-
    Saint Junípero, you limped thousands of miles to speak of Christ. Pray for California and its
    first peoples, for the healing of old wrongs, and for messengers of the Gospel who will go
    forward with both zeal and respect. Amen.

- id: oliver-plunkett
  name: Oliver Plunkett
  title: Saint
  feast: 07-01
  role: Bishop and Martyr
  years: 1625–1681
  place: Ireland
  patronage: [peace and reconciliation in Ireland]
  aliases: [Oliver Plunket, Oilibhéar Pluincéid]
  bio: >-
    Born at Loughcrew in County Meath, Oliver Plunkett went to Rome to study for the priesthood, and
    stayed on as a professor because Cromwell’s conquest made it impossible to return. In 1669 he
    was named Archbishop of Armagh. He found a Church that had been almost without bishops for
    years. Travelling at times disguised as an army captain, he confirmed tens of thousands, often
    in the open air, settled bitter disputes among the clergy and opened a school at Drogheda that
    Protestant boys also attended. When persecution returned he would not leave the country, and hid
    in the hills through the winter.


    In 1679 he was arrested in the panic over the invented Popish Plot. A trial in Ireland
    collapsed, so he was taken to London, denied time to bring his witnesses, and convicted of
    treason on the word of perjurers, some of them priests whom he had disciplined. He forgave them
    from the scaffold. He was the last Catholic martyr to die at Tyburn, and was canonised in 1975.
    His head is enshrined at Drogheda.
  prayer: >-
    Saint Oliver, you were sworn to death by your own countrymen and prayed for them at Tyburn.
    Plead for all who are denied a fair trial, and for a peace in Ireland that reaches every street
    and heart. Amen.

- id: bernardine-realino
  name: Bernardine Realino
  title: Saint
  feast: 07-02
  role: Priest
  years: 1530–1616
  place: Italy
  patronage: [Lecce]
  aliases: [Bernardino Realino]
  bio: >-
    Bernardine Realino of Carpi was a doctor of law with a taste for poetry and a quick temper; as a
    young man he once wounded an opponent with his sword. He became an honest and successful
    magistrate in several Italian towns. The woman whom he loved died, and some years later, in
    Naples, he made a retreat with the Jesuits and in 1564 gave up his career to join them.


    Ten years later he was sent to Lecce, in the heel of Italy, to see about a college. He stayed
    for forty-two years. Each time that his superiors ordered him elsewhere, a fever or foul weather
    prevented his leaving. He did the ordinary work of a priest, hearing confessions, teaching, and
    visiting the sick, prisoners and slaves, until the whole town depended on him. As he lay dying,
    the mayor and councillors came to his bedside with a formal request that he would go on looking
    after Lecce from heaven. He signified that he would.
  prayer: >-
    Saint Bernardine, you loved one town for forty-two years and promised not to stop at death. Pray
    for the place where we live and for those who govern it, and make us good neighbours in it.
    Amen.

- id: thomas-the-apostle
  name: Thomas the Apostle
  title: Saint
  feast: 07-03
  role: Apostle
  years: 1st century
  place: Holy Land and India
  patronage: [India, architects, builders, people in doubt]
  aliases: [Doubting Thomas, Didymus, Mar Thoma]
  celebrations: [thomas_apostle]
  bio: >-
    Thomas, whose name means twin, comes to life in Saint John’s Gospel. When Jesus resolved to go
    back to Judea, where he had nearly been stoned, Thomas urged the others to go too and die with
    him. At the Last Supper he objected that they did not know where Jesus was going and so could
    not know the way, and drew from him the answer that he is himself the way, the truth and the
    life.


    He was absent on Easter evening, and refused to believe the others unless he could put his
    finger into the marks of the nails. A week later Jesus came again and invited him to do so.
    Thomas replied with the fullest confession of faith in the Gospels: “My Lord and my God.”


    An ancient tradition holds that he took the Gospel to India, landing in Kerala in the year 52,
    and was killed with a spear near Mylapore, now part of Chennai. Millions of Indian Christians
    call themselves by his name.
  prayer: >-
    Saint Thomas, you said honestly what you could not believe, and stayed with the others until the
    Lord came. Pray for all who doubt, that they may find him by his wounds and call him their Lord
    and their God. Amen.

- id: elizabeth-of-portugal
  name: Elizabeth of Portugal
  title: Saint
  feast: 07-04
  role: Queen and Widow
  years: 1271–1336
  place: Aragon and Portugal
  patronage: [peace, difficult marriages, Coimbra]
  aliases: [Isabel of Portugal, Elizabeth of Aragon, Rainha Santa Isabel]
  celebrations: [elizabeth_of_portugal]
  bio: >-
    A princess of Aragon, named after her great-aunt Saint Elizabeth of Hungary, she was married at
    about twelve to King Denis of Portugal. He was an able ruler and an unfaithful husband. She saw
    to the upbringing of his children by other women along with her own two, kept the daily hours of
    prayer, and founded a hospital, a home for foundlings and a refuge for women.


    Her son Afonso, jealous of a half-brother, took up arms against his father. Denis suspected her
    of encouraging him and banished her from court for a time. Yet when the two armies were drawn up
    near Lisbon in 1323 she rode out between them, on a mule as the story goes, and brought father
    and son to terms. She nursed the king through his last illness, and then lived in the Franciscan
    habit beside the Poor Clares of Coimbra. In the summer of 1336 she set out in great heat to stop
    another war, between her son and the King of Castile, and died at Estremoz.
  prayer: >-
    Saint Elizabeth, you loved the men on both sides of the battlefield and rode out between them.
    Pray for parents and children who are not speaking, and give someone the courage to make the
    first move. Amen.

- id: pier-giorgio-frassati
  name: Pier Giorgio Frassati
  title: Saint
  feast: 07-04
  role: Layman
  years: 1901–1925
  place: Italy
  patronage: [young people, students, mountaineers]
  aliases: [Peter George Frassati, Man of the Beatitudes]
  bio: >-
    Pier Giorgio’s father owned the Turin newspaper La Stampa and was for a time ambassador in
    Berlin. Neither parent was devout, and they thought their son a little disappointing. He was a
    noisy, pipe-smoking practical joker who loved mountains and Dante, and struggled with his
    examinations. He chose mining engineering in order to serve Christ among miners.


    He received Communion daily, prayed at night before the Blessed Sacrament and became a lay
    Dominican. He opposed Fascism openly. From the age of seventeen, with the Society of Saint
    Vincent de Paul, he carried food, coal and medicine up the stairs of the city’s slums, and often
    ran home because he had given away his tram fare.


    In 1925 he caught polio. The household was occupied with his dying grandmother, and hardly
    noticed until he was paralysed. His last note, barely legible, was about medicine for a poor
    man. At his funeral the family were astonished to find the streets full of people whom he had
    helped. Pope Leo XIV canonised him in 2025.
  prayer: >-
    Saint Pier Giorgio, you climbed peaks and tenement stairs with the same joy. Pray that the young
    may have good friends and high aims, and help us to return Christ’s visit in Communion by
    visiting him in the poor. Amen.

- id: anthony-zaccaria
  name: Anthony Zaccaria
  title: Saint
  feast: 07-05
  role: Priest and Founder
  years: 1502–1539
  place: Italy
  patronage: [physicians]
  aliases: [Anthony Mary Zaccaria, Antonio Maria Zaccaria]
  celebrations: [anthony_zaccaria_priest]
  bio: >-
    Anthony Mary Zaccaria was brought up in Cremona by his mother, who had been widowed at eighteen.
    He studied medicine at Padua, but on coming home found himself more and more occupied with
    people’s souls, and he was ordained in his middle twenties.


    Moving to Milan, a city worn down by war and long neglected by its bishops, he and two friends
    founded the Clerics Regular of Saint Paul, later called Barnabites after their church. With
    Countess Ludovica Torelli he began a community of women, the Angelic Sisters, and he drew
    married couples into the same work of renewal. They preached at street corners, did public
    penance and urged frequent Communion, and were twice investigated and cleared. He promoted the
    Forty Hours of adoration, and had bells rung at three on Fridays in memory of the Lord’s death.
    His letters, full of Saint Paul, treat lukewarmness as the worst enemy of a Christian. Exhausted
    by a mission of peace to Guastalla, he died in his mother’s house at thirty-six.
  prayer: >-
    Saint Anthony Mary, you trained as a doctor and saw that our commonest sickness is
    half-heartedness. Pray that we may be cured of it, and run towards God and our neighbour while
    there is time. Amen.

- id: maria-goretti
  name: Maria Goretti
  title: Saint
  feast: 07-06
  role: Virgin and Martyr
  years: 1890–1902
  place: Italy
  patronage: [girls, young people, victims of sexual assault, forgiveness]
  aliases: [Marietta Goretti]
  celebrations: [maria_goretti_virgin]
  bio: >-
    Maria’s parents were sharecroppers in the marshes south of Rome. When her father died of malaria
    her mother took his place in the fields, and Maria, who never learned to read, cooked and minded
    the younger children. Her First Communion was the great event of her life.


    The family shared a house with another, whose son, Alessandro Serenelli, began to harass and
    threaten her. On July 5, 1902, he tried to rape her. She struggled, crying out that it was a
    sin, and he stabbed her fourteen times. She died the next day in the hospital at Nettuno, aged
    eleven, having said that she forgave him and wanted him with her in paradise.


    For years in prison he showed no remorse, until he dreamed that she was handing him lilies. On
    his release he begged her mother’s pardon and received it, and he ended his days working in a
    Capuchin friary. Her mother saw her canonised in 1950. The Church honours Maria’s purity and her
    mercy, and teaches that the guilt of an assault lies wholly with the attacker.
  prayer: >-
    Saint Maria, you were a child and should have been safe in your own home. Pray for the healing
    of all who have been assaulted, for the repentance of those who harm, and for us when
    forgiveness is beyond our strength. Amen.

- id: peter-to-rot
  name: Peter To Rot
  title: Saint
  feast: 07-07
  role: Catechist and Martyr
  years: 1912–1945
  place: Papua New Guinea
  aliases: [Peter ToRot, Petro To Rot]
  bio: >-
    Peter To Rot was the son of a chief at Rakunai on the island of New Britain, whose family were
    among the first there to be baptised. He trained as a catechist, returned at twenty-one to serve
    his own village, and married Paula Ia Varpit. They had three children, the last born after his
    death.


    When Japanese forces occupied the island in 1942 and interned the missionaries, the parish was
    left in his hands. He led prayers, baptised, witnessed marriages, buried the dead and walked
    long distances to bring Communion to the sick. After worship was forbidden he went on in secret.
    The occupiers, hoping to win over the chiefs, encouraged a return to polygamy, and he opposed it
    openly, even when his own brother took a second wife. He was arrested in 1945. Guessing what was
    planned, he asked Paula to bring his best clothes and his catechist’s cross, and was killed in
    the prison by an injection. In 2025 he became the first canonised saint of Papua New Guinea.
  prayer: >-
    Saint Peter To Rot, when the priests were taken you kept your village praying, and you died for
    the honour of marriage. Pray for catechists, and for husbands and wives, that each may be true
    to the end. Amen.

- id: aquila-and-priscilla
  name: Aquila and Priscilla
  title: Saints
  feast: 07-08
  role: Married Couple
  years: 1st century
  place: Rome, Corinth and Ephesus
  patronage: [married couples]
  aliases: [Prisca, Priscilla and Aquila]
  bio: >-
    Aquila, a Jew from Pontus, and his wife Priscilla, or Prisca, were tentmakers. They had to leave
    Rome about the year 49, when the Emperor Claudius expelled the Jews, and had just set up shop in
    Corinth when Saint Paul arrived. He was of the same trade, so he lodged and worked with them,
    and when he sailed for Ephesus they went too.


    There they heard an eloquent preacher named Apollos, whose knowledge of the faith was
    incomplete. They took him aside and explained it to him more accurately, and he became one of
    the great teachers of the early Church. At Ephesus, and again when they returned to Rome, the
    Christians met in their house. Paul calls them his fellow workers, and says that they once
    risked their necks for his life and that all the Gentile churches are in their debt. The New
    Testament mentions them six times, never one without the other, and more often than not with her
    name first.
  prayer: >-
    Saints Aquila and Priscilla, wherever you had to move, your home became a church. Pray for
    couples who work side by side, and teach us to keep an open door and to correct one another
    kindly. Amen.

- id: augustine-zhao-rong-and-companions
  name: Augustine Zhao Rong and Companions
  title: Saints
  feast: 07-09
  role: Martyrs
  years: died 1648–1930
  place: China
  aliases: [Chinese Martyrs, Martyrs of China, Martyr Saints of China]
  celebrations: [augustine_zhao_rong_priest_and_companions_martyrs]
  bio: >-
    Zhao Rong was a guard in south-west China whose duties put him in charge of Christian prisoners.
    The patience and the teaching of a captive French missionary so moved him that he asked for
    baptism, and took the name Augustine. He was later ordained, and worked for many years among
    scattered and hunted congregations. Arrested when he was nearly seventy, he was savagely beaten,
    and died in prison in 1815, the first Chinese priest to be martyred.


    He heads a company of one hundred and twenty, canonised together in 2000. Eighty-seven were
    Chinese: catechists, farmers, cooks, seminarians, mothers and children, the youngest only nine.
    Thirty-three were missionaries from Europe. Most died in the Boxer rising of 1900. Among them
    were Anna Wang, aged fourteen, who would not follow her stepmother in renouncing the faith, and
    Mark Ji Tianxiang, a doctor who had been kept from the sacraments for thirty years by his
    addiction to opium and had never stopped coming to church.
  prayer: >-
    Saint Augustine Zhao Rong, you learned freedom from a prisoner in your charge. With all the
    martyrs of China, pray for that great people, and for its Catholics, that they may be united and
    able to worship without fear. Amen.

- id: veronica-giuliani
  name: Veronica Giuliani
  title: Saint
  feast: 07-09
  role: Virgin and Abbess
  years: 1660–1727
  place: Italy
  aliases: [Orsola Giuliani, Ursula Giuliani]
  bio: >-
    Orsola Giuliani was a lively and rather imperious child from Mercatello in the Marches. In 1677
    she overcame her father’s objections and entered the Capuchin Poor Clares at Città di Castello,
    taking the name Veronica. She lived there for fifty years, absorbed in the Passion of Christ and
    in prayer for sinners.


    On Good Friday 1697 she received the stigmata. The Church authorities tested her severely. Her
    hands were sealed in gloves, she was shut away from the other nuns, and she was deprived for
    years of any voice in the community. She submitted without complaint, and this did more than
    anything to convince them. Under obedience she kept a diary, which runs to some twenty-two
    thousand pages.


    She was also thoroughly practical. As mistress of novices she steered the young away from books
    on mysticism, and as abbess for her last eleven years she enlarged the convent and had water
    piped into it. Her last message to her sisters was that Love had let himself be found.
  prayer: >-
    Saint Veronica, you bore the wounds of Jesus and the suspicion that came with them, and still
    thought of your sisters’ daily needs. Pray that our devotion may be proved by patience and by
    useful kindness. Amen.

- id: canute-of-denmark
  name: Canute of Denmark
  title: Saint
  feast: 07-10
  role: King and Martyr
  years: c. 1042–1086
  place: Denmark
  patronage: [Denmark]
  aliases: [Canute IV, Knud, Knut, Cnut the Holy]
  bio: >-
    Canute IV, a great-nephew of the Canute who ruled England, became King of Denmark in 1080.
    Christianity was still shallowly rooted there, and he set about strengthening it with the same
    force that he used to strengthen the crown. He endowed the cathedrals of Lund and Roskilde,
    enforced the Church’s feasts and fasts, put down piracy and gave the protection of the law to
    freed slaves and foreigners. In private he fasted and prayed like a monk.


    His taxes and his demand for tithes were bitterly resented. In 1085 a fleet that he had gathered
    to invade England broke up without sailing, and the fines that he imposed set off a revolt. He
    fled to Odense and took refuge in the wooden church of Saint Alban. There, on July 10, 1086,
    having made his confession, he was killed before the altar with his brother Benedict and
    seventeen of his men. Miracles were reported at his tomb, and within fifteen years he was
    recognised as Denmark’s first saint.
  prayer: >-
    Saint Canute, when your power was gone you knelt at the altar and asked for mercy like any other
    man. Pray for Denmark, and for all who rule, that they may weigh the burdens that they lay on
    others. Amen.
