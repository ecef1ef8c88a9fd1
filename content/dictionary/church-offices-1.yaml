- id: hierarchy
  term: Hierarchy
  topic: church-offices
  definition: >-
    The ordered body of the Church’s ordained ministers: bishops, priests and deacons, in communion
    with the pope. Their authority comes from Christ and exists for the service of his people. In
    everyday use the word often means the bishops of a country.
  seeAlso: [bishop, holy-orders, college-of-bishops, laity]

- id: clergy
  term: Clergy
  topic: church-offices
  aliases: [Cleric]
  definition: >-
    Those who have received holy orders: bishops, priests and deacons. In the Latin Church a man
    becomes a cleric at ordination to the diaconate; before the reform of 1972 he did so at tonsure.
    Religious who are not ordained are not clergy.
  seeAlso: [laity, holy-orders, incardination]

- id: laity
  term: Laity
  topic: church-offices
  aliases: [Lay faithful, Lay people]
  definition: >-
    The baptised who are not ordained and, in the usage of the Second Vatican Council, are not
    religious either. They share in Christ’s work as priest, prophet and king and are fully called
    to holiness. Their particular vocation is to bring the Gospel into family life, work and
    society.
  seeAlso: [common-priesthood, apostolate, christifideles-laici, clergy]

- id: pope
  term: Pope
  topic: church-offices
  aliases: [Holy Father, Roman Pontiff, Supreme Pontiff, Bishop of Rome]
  definition: >-
    The Bishop of Rome, who is Saint Peter’s successor, head of the College of Bishops and shepherd
    of the whole Church. He is the visible source of her unity and has full, supreme and universal
    authority in her (canon 331). Elected by the cardinals, he serves until death or resignation.
    The name comes from an affectionate word for father.
  seeAlso: [papal-primacy, infallibility, conclave, holy-see]

- id: vicar-of-christ
  term: Vicar of Christ
  topic: church-offices
  definition: >-
    A title of the pope, expressing that he governs the Church on earth as Christ’s representative.
    It became usual from the time of Innocent III. The Second Vatican Council also calls bishops
    vicars of Christ in their own dioceses.
  seeAlso: [pope, papal-primacy, servus-servorum-dei]

- id: pope-emeritus
  term: Pope emeritus
  topic: church-offices
  definition: >-
    The title used by Benedict XVI from his resignation in 2013 until his death in 2022. A pope who
    resigns keeps none of the authority of the office, since there is only one pope at a time.
  seeAlso: [papal-resignation, pope, bishop-emeritus]

- id: antipope
  term: Antipope
  topic: church-offices
  definition: >-
    A man who claims the papacy in opposition to the lawfully elected pope. History counts more than
    thirty, many of them backed by emperors or rival factions. The last with any considerable
    following was Felix V, who submitted in 1449.
  seeAlso: [western-schism, pope, schism]

- id: holy-see
  term: Holy See
  topic: church-offices
  aliases: [Apostolic See]
  definition: >-
    The office of the pope as Bishop of Rome, together with the curial bodies that act in his name.
    It is sovereign in international law and distinct from Vatican City, its territory. Ambassadors
    are accredited to the Holy See.
  seeAlso: [pope, roman-curia, vatican-city, nuncio]

- id: vatican-city
  term: Vatican City
  topic: church-offices
  aliases: [Vatican, Vatican City State]
  definition: >-
    The world’s smallest independent state, about 109 acres around Saint Peter’s Basilica in Rome,
    with the pope as sovereign. The Lateran Treaty created it in 1929 to secure his freedom from any
    civil power.
  seeAlso: [holy-see, lateran-treaty, saint-peters-basilica]

- id: papal-states
  term: Papal States
  topic: church-offices
  aliases: [States of the Church]
  definition: >-
    The lands in central Italy that the popes ruled as sovereigns from the eighth century until
    Italian troops took Rome in 1870. The resulting dispute, called the Roman Question, was settled
    in 1929 with the creation of Vatican City.
  seeAlso: [vatican-city, lateran-treaty, holy-see]

- id: conclave
  term: Conclave
  topic: church-offices
  aliases: [Papal election]
  definition: >-
    The closed assembly in which the cardinals under eighty elect a pope, named from the Latin for a
    room locked with a key. They vote secretly in the Sistine Chapel until someone has two thirds of
    the votes. Black smoke signals no result, and white an election.
  seeAlso: [college-of-cardinals, sede-vacante, habemus-papam, sistine-chapel]

- id: papal-audience
  term: Papal audience
  topic: church-offices
  aliases: [General audience]
  definition: >-
    A meeting granted by the pope. Private audiences are for individuals and small groups. At the
    general audience, usually on Wednesday morning, he gives a short teaching, greets pilgrims and
    blesses them and their religious articles. Tickets are free.
  seeAlso: [pope, papal-household, angelus]

- id: cardinal
  term: Cardinal
  topic: church-offices
  definition: >-
    A senior churchman chosen by the pope to advise him and, if under eighty, to vote for his
    successor. Many lead major dioceses or Roman departments. The rank is no further degree of holy
    orders. Its scarlet signifies readiness to shed one’s blood for the faith.
  seeAlso: [college-of-cardinals, conclave, consistory, titular-church]

- id: college-of-cardinals
  term: College of Cardinals
  topic: church-offices
  aliases: [Sacred College]
  definition: >-
    The cardinals as a body, ranked as cardinal bishops, priests and deacons in memory of their
    origin among the clergy of Rome. The college elects the pope, advises him, and looks after the
    Church’s ordinary business while the Holy See is vacant.
  seeAlso: [cardinal, conclave, dean-of-the-college-of-cardinals]

- id: dean-of-the-college-of-cardinals
  term: Dean of the College of Cardinals
  topic: church-offices
  aliases: [Cardinal dean]
  definition: >-
    The cardinal who presides over the others as first among equals, elected by the cardinal bishops
    and approved by the pope. He holds the title of Ostia, summons the cardinals when the papacy
    falls vacant and customarily celebrates a pope’s funeral.
  seeAlso: [college-of-cardinals, suburbicarian-see, conclave]

- id: protodeacon
  term: Protodeacon
  topic: church-offices
  aliases: [Cardinal protodeacon]
  definition: >-
    The senior cardinal deacon, who announces a new pope’s name from the balcony of Saint Peter’s
    and by custom places the pallium on him at his inauguration. In the Byzantine Churches the word
    is a title of honour for a senior deacon.
  seeAlso: [habemus-papam, cardinal, pallium]

- id: camerlengo
  term: Camerlengo
  topic: church-offices
  aliases: [Chamberlain of the Holy Roman Church]
  definition: >-
    The cardinal who administers the property and temporal affairs of the Holy See between popes. He
    officially verifies the pope’s death, seals his rooms and helps to arrange the conclave. He has
    none of the pope’s authority over the Church.
  seeAlso: [sede-vacante, conclave, fishermans-ring]

- id: consistory
  term: Consistory
  topic: church-offices
  definition: >-
    A formal meeting of the cardinals called by the pope and held in his presence. Ordinary
    consistories serve for such acts as creating cardinals and approving canonisations. To an
    extraordinary one all the cardinals are summoned to discuss weighty questions.
  seeAlso: [cardinal, college-of-cardinals, canonisation]

- id: papal-legate
  term: Papal legate
  topic: church-offices
  aliases: [Legate]
  definition: >-
    A representative sent by the pope to a local Church, government or gathering. Some, such as
    nuncios, hold standing posts. A legate a latere, “from the side” of the pope, is a cardinal who
    stands in for him on a special occasion.
  seeAlso: [nuncio, apostolic-delegate, holy-see]

- id: nuncio
  term: Nuncio
  topic: church-offices
  aliases: [Apostolic nuncio, Papal nuncio]
  definition: >-
    The pope’s ambassador to a state, who also represents him to the Church in that country. Usually
    a titular archbishop, he keeps Rome informed and enquires into candidates for appointment as
    bishops. His embassy is called a nunciature.
  seeAlso: [apostolic-delegate, papal-legate, secretariat-of-state]

- id: apostolic-delegate
  term: Apostolic delegate
  topic: church-offices
  definition: >-
    The pope’s representative to the Church in a country that has no full diplomatic relations with
    the Holy See. He does a nuncio’s work among the bishops and faithful but is not accredited to
    the government.
  seeAlso: [nuncio, papal-legate, holy-see]

- id: swiss-guard
  term: Swiss Guard
  topic: church-offices
  aliases: [Pontifical Swiss Guard]
  definition: >-
    The small armed corps that protects the pope and his residence, founded by Julius II in 1506.
    Its members are Swiss Catholic men. Recruits are customarily sworn in on May 6, the day in 1527
    when 147 guards died defending Clement VII.
  seeAlso: [vatican-city, papal-household, pope]

- id: papal-household
  term: Papal household
  topic: church-offices
  aliases: [Pontifical household]
  definition: >-
    The clergy and lay people who attend the pope in his ceremonies and daily duties, including his
    preacher and theologian. Saint Paul VI formed it from the old papal court in 1968. Its
    prefecture arranges audiences.
  seeAlso: [papal-audience, papal-almoner, monsignor]

- id: papal-almoner
  term: Papal almoner
  topic: church-offices
  aliases: [Apostolic almoner]
  definition: >-
    The prelate who gives help to the poor in the pope’s name and heads the Dicastery for the
    Service of Charity. His office issues parchments of papal blessing for weddings and
    anniversaries, and the proceeds go to those in need.
  seeAlso: [almsgiving, peters-pence, papal-household]

- id: peters-pence
  term: Peter’s Pence
  topic: church-offices
  definition: >-
    A voluntary offering from Catholics worldwide for the pope’s charities and the running of the
    Holy See, usually collected near June 29. It began in Anglo-Saxon England as a yearly penny from
    each household.
  seeAlso: [holy-see, collection, papal-almoner]

- id: papal-knighthood
  term: Papal knighthood
  topic: church-offices
  aliases: [Papal orders of chivalry]
  definition: >-
    An honour conferred by the pope on lay men and women for service to the Church or society,
    usually at a bishop’s recommendation. The orders most often awarded are those of Saint Gregory
    the Great and Saint Sylvester. Women receive the title Dame.
  seeAlso: [order-of-malta, order-of-the-holy-sepulchre, laity]

- id: annuario-pontificio
  term: Annuario Pontificio
  topic: church-offices
  aliases: [Pontifical Yearbook]
  definition: >-
    The official yearbook of the Holy See, published in Italian and bound in red. It lists the
    popes, cardinals, bishops, dioceses, Roman offices and religious institutes, with statistics for
    every diocese.
  seeAlso: [holy-see, roman-curia, acta-apostolicae-sedis]

- id: losservatore-romano
  term: L’Osservatore Romano
  topic: church-offices
  definition: >-
    The newspaper of the Holy See, founded in 1861; its name means “The Roman Observer”. Published
    daily in Italian and less often in other languages, it carries papal addresses, official
    announcements and comment. Its articles are not in themselves Church teaching.
  seeAlso: [holy-see, acta-apostolicae-sedis, vatican-city]

- id: roman-curia
  term: Roman Curia
  topic: church-offices
  aliases: [Curia]
  definition: >-
    The departments, courts and offices that help the pope to govern the Church, acting in his name
    and by his authority. Pope Francis reorganised them in 2022 by the constitution Praedicate
    Evangelium, which opened leading posts to lay people.
  seeAlso: [dicastery, secretariat-of-state, holy-see]

- id: dicastery
  term: Dicastery
  topic: church-offices
  aliases: [Roman congregation]
  definition: >-
    A department of the Roman Curia responsible for one field, such as doctrine, worship or the
    clergy. In 2022 the name, from a Greek word for a law court, replaced the older titles of
    congregation and pontifical council.
  seeAlso: [roman-curia, prefect, secretariat-of-state]

- id: prefect
  term: Prefect
  topic: church-offices
  definition: >-
    The head of a dicastery or of certain other offices of the Holy See. Prefects have usually been
    cardinals or archbishops, but a layman was first appointed to lead a dicastery in 2018 and a
    religious sister in 2025.
  seeAlso: [dicastery, roman-curia, apostolic-prefecture]

- id: secretariat-of-state
  term: Secretariat of State
  topic: church-offices
  definition: >-
    The office of the Roman Curia that works most closely with the pope, headed by the Secretary of
    State. Its three sections handle general Church affairs, relations with states and international
    organisations, and the Holy See’s diplomatic staff.
  seeAlso: [roman-curia, nuncio, concordat]

- id: dicastery-for-the-doctrine-of-the-faith
  term: Dicastery for the Doctrine of the Faith
  topic: church-offices
  aliases: [Holy Office, Congregation for the Doctrine of the Faith]
  definition: >-
    The Roman department that promotes and protects Catholic teaching on faith and morals. It also
    judges the gravest canonical crimes, including clerical abuse of minors, and oversees the
    discernment of alleged apparitions. It began in 1542 as the Roman Inquisition.
  seeAlso: [magisterium, reserved-delicts, inquisition]

- id: dicastery-for-evangelisation
  term: Dicastery for Evangelisation
  topic: church-offices
  aliases: [Dicastery for Evangelization, Propaganda Fide]
  definition: >-
    The Roman department for spreading the Gospel and caring for the young Churches of mission
    lands, presided over by the pope himself. Formed in 2022, it unites the missionary congregation
    founded in 1622 with the council for the new evangelisation.
  seeAlso: [evangelisation, pontifical-mission-societies, apostolic-vicariate]

- id: dicastery-for-divine-worship
  term: Dicastery for Divine Worship
  topic: church-offices
  aliases: [Congregation for Divine Worship]
  definition: >-
    The department responsible for the liturgy and the discipline of the sacraments in the Latin
    Church. It prepares the official liturgical books, confirms translations made by bishops’
    conferences, approves local calendars and grants the title of minor basilica.
  seeAlso: [liturgy, typical-edition, general-roman-calendar]

- id: dicastery-for-the-causes-of-saints
  term: Dicastery for the Causes of Saints
  topic: church-offices
  aliases: [Congregation for the Causes of Saints]
  definition: >-
    The Roman department that examines candidates for beatification and canonisation. With
    historians, theologians and doctors it weighs the evidence for virtue, martyrdom and miracles,
    and submits its findings to the pope. It also regulates the authentication of relics.
  seeAlso: [canonisation, beatification, positio]

- id: dicastery-for-bishops
  term: Dicastery for Bishops
  topic: church-offices
  aliases: [Congregation for Bishops]
  definition: >-
    The department that prepares the pope’s appointment of bishops for most Latin dioceses outside
    mission territory. It also deals with creating, dividing and uniting dioceses, and arranges the
    bishops’ periodic visits to Rome.
  seeAlso: [bishop, nuncio, ad-limina-visit]

- id: dicastery-for-the-clergy
  term: Dicastery for the Clergy
  topic: church-offices
  aliases: [Congregation for the Clergy]
  definition: >-
    The Roman department concerned with the life and ministry of diocesan priests and deacons. Its
    work includes seminaries, questions about parishes and Church property, and petitions for
    release from the obligations of ordination.
  seeAlso: [diocesan-priest, seminary, laicisation]

- id: dicastery-for-the-eastern-churches
  term: Dicastery for the Eastern Churches
  topic: church-offices
  aliases: [Congregation for the Oriental Churches]
  definition: >-
    The department through which the Holy See deals with the Eastern Catholic Churches, in their
    homelands and abroad. Made independent by Benedict XV in 1917, it counts their patriarchs and
    major archbishops among its members by right.
  seeAlso: [eastern-catholic-churches, church-sui-iuris, eparchy]

- id: dicastery-for-promoting-christian-unity
  term: Dicastery for Promoting Christian Unity
  topic: church-offices
  definition: >-
    The Roman department that conducts dialogue with other Christians and guides Catholic ecumenical
    work. Saint John XXIII founded it as a secretariat in 1960. The Commission for Religious
    Relations with the Jews is attached to it.
  seeAlso: [ecumenism, unitatis-redintegratio, nostra-aetate]

- id: apostolic-penitentiary
  term: Apostolic Penitentiary
  topic: church-offices
  definition: >-
    The tribunal of the Holy See for matters of conscience, headed by the Major Penitentiary. It
    lifts censures reserved to the pope and regulates indulgences. Confessors apply to it on a
    penitent’s behalf without giving the person’s name.
  seeAlso: [internal-forum, indulgence, remission-of-a-penalty]

- id: apostolic-signatura
  term: Apostolic Signatura
  topic: church-offices
  definition: >-
    The highest court of the Church under the pope. It hears challenges to the lawfulness of
    administrative decisions made or approved by the Roman Curia, deals with certain complaints
    against the Rota, and supervises Church tribunals throughout the world.
  seeAlso: [roman-rota, hierarchical-recourse, tribunal]

- id: roman-rota
  term: Roman Rota
  topic: church-offices
  aliases: [Rota]
  definition: >-
    The Holy See’s ordinary court of appeal, dating from the Middle Ages. Its judges, called
    auditors, usually sit in panels of three. Most of its cases concern the nullity of marriage, and
    its decisions guide lower tribunals.
  seeAlso: [appeal, apostolic-signatura, declaration-of-nullity]

- id: pontifical-biblical-commission
  term: Pontifical Biblical Commission
  topic: church-offices
  definition: >-
    A body of Catholic Scripture scholars that advises the Holy See. Leo XIII founded it in 1902,
    and its early replies were binding. Since 1971 it has been consultative, attached to the office
    for the doctrine of the faith.
  seeAlso: [exegesis, dicastery-for-the-doctrine-of-the-faith, historical-critical-method]

- id: international-theological-commission
  term: International Theological Commission
  topic: church-offices
  definition: >-
    A group of up to thirty theologians from around the world, appointed by the pope to study
    doctrinal questions for the Holy See. It was established in 1969. Its documents are respected
    advice and are not acts of the magisterium.
  seeAlso: [theology, dicastery-for-the-doctrine-of-the-faith, magisterium]

- id: pontifical-academy
  term: Pontifical academy
  topic: church-offices
  definition: >-
    A learned society under the patronage of the Holy See, such as the academies for Sciences,
    Social Sciences and Life. Members are chosen for their scholarship, and in several academies
    need not be Catholics.
  seeAlso: [pontifical-university, vatican-observatory, holy-see]

- id: pontifical-university
  term: Pontifical university
  topic: church-offices
  definition: >-
    A university established or approved by the Holy See, which grants degrees by its authority in
    subjects such as theology, philosophy and canon law. The Gregorian, the Lateran and the
    Angelicum in Rome are among the best known.
  seeAlso: [dicastery-for-culture-and-education, seminary, canonical-mission]
