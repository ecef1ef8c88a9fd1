- id: holy-door
  term: Holy Door
  topic: prayer
  aliases: [Porta Santa]
  definition: >-
    A door in each of the four major basilicas of Rome that is kept sealed except during a jubilee.
    The Pope begins the holy year by opening the one at Saint Peter’s. Pilgrims pass through as a
    sign of conversion and of coming to the Father through Christ, who called himself the door.
  seeAlso: [jubilee, saint-peters-basilica, pilgrimage]

- id: portiuncula-indulgence
  term: Portiuncula indulgence
  topic: prayer
  aliases: [Pardon of Assisi]
  definition: >-
    A plenary indulgence attached to August 2, named from the little chapel near Assisi for which
    Saint Francis is said to have obtained it in 1216. It may now be gained in any parish church or
    cathedral by a visit with the Our Father and Creed, under the usual conditions.
  seeAlso: [plenary-indulgence, franciscans, indulgence]

- id: spiritual-bouquet
  term: Spiritual bouquet
  topic: prayer
  definition: >-
    A gift of prayers, Masses, Communions or sacrifices offered for another person and listed on a
    card, like flowers gathered in a bunch. Families, schools and parishes give one for an
    anniversary or ordination, or in sickness or bereavement.
  seeAlso: [intercession, mass-intention, offering-up]

- id: prayer-for-the-dead
  term: Prayer for the dead
  topic: prayer
  aliases: [Suffrages for the dead]
  definition: >-
    Prayer asking God to purify the departed and bring them into heaven. Commended in 2 Maccabees 12
    and practised by Christians from the earliest times, it is a spiritual work of mercy. Its
    highest form is the offering of Mass, and November is especially given to it.
  seeAlso: [purgatory, all-souls-day, eternal-rest, mass-intention]

- id: las-posadas
  term: Las Posadas
  topic: prayer
  aliases: [Posadas]
  definition: >-
    A Mexican and Central American custom for the nine evenings from December 16 to 24, re-enacting
    the search of Mary and Joseph for lodging. A procession sings from door to door and is turned
    away until one house admits it for prayer and festivity. The name means “the inns”.
  seeAlso: [novena, advent, nativity]

- id: simbang-gabi
  term: Simbang Gabi
  topic: prayer
  aliases: [Misa de Aguinaldo]
  definition: >-
    The Filipino novena of Masses in preparation for Christmas, traditionally celebrated before dawn
    from December 16 to 24, and now also on the preceding evenings. The name means “night Mass”.
    Dating from Spanish times, it is kept festively in honour of Our Lady, with star lanterns and
    shared food.
  seeAlso: [novena, rorate-mass, advent]

- id: chalking-the-door
  term: Chalking the door
  topic: prayer
  aliases: [Epiphany chalk]
  definition: >-
    An Epiphany custom of writing the year and the letters C, M and B, with crosses between, above
    the entrance of a home in blessed chalk. The letters stand for the legendary names of the Magi
    and are also read as Christus mansionem benedicat, “May Christ bless this house”.
  seeAlso: [epiphany, magi, house-blessing]

- id: ex-voto
  term: Ex-voto
  topic: prayer
  aliases: [Votive offering]
  definition: >-
    An object left at a shrine in fulfilment of a vow or in thanks for a favour, from the Latin for
    “out of a vow”. Common kinds are silver hearts, plaques, crutches, model ships and small
    paintings of the danger from which the giver was saved.
  seeAlso: [shrine, vow, votive-candle]

- id: week-of-prayer-for-christian-unity
  term: Week of Prayer for Christian Unity
  topic: prayer
  aliases: [Church Unity Octave]
  definition: >-
    Eight days of prayer for the reunion of Christians, kept from January 18 to 25, or around
    Pentecost in some southern countries. Father Paul Wattson began it in 1908 and Abbé Paul
    Couturier widened its appeal. Its texts are issued jointly by the Holy See and the World Council
    of Churches.
  seeAlso: [ecumenism, unitatis-redintegratio, dicastery-for-promoting-christian-unity]

- id: scriptural-rosary
  term: Scriptural Rosary
  topic: prayer
  definition: >-
    A way of praying the Rosary in which a Bible passage is read at the start of each decade, or a
    short verse before each Hail Mary. The readings unfold the mystery step by step and help to hold
    the attention. The prayers themselves are unchanged.
  seeAlso: [rosary, decade, lectio-divina]

- id: chaplet-of-saint-michael
  term: Chaplet of Saint Michael
  topic: prayer
  aliases: [Angelic Crown]
  definition: >-
    A devotion of nine salutations, one for each choir of angels, each with an Our Father and three
    Hail Marys. Four further Our Fathers honour Michael, Gabriel, Raphael and one’s guardian angel.
    It is traced to a vision reported of an eighteenth-century Portuguese nun, Antónia d’Astónaco.
  seeAlso: [choirs-of-angels, chaplet, prayer-to-saint-michael]

- id: litany-of-the-sacred-heart
  term: Litany of the Sacred Heart
  topic: prayer
  definition: >-
    A litany of thirty-three invocations to the Heart of Jesus, one for each traditional year of his
    earthly life, many of them drawn from Scripture. Compiled from earlier French litanies, it was
    approved for public use by Leo XIII in 1899. It is prayed especially in June and on first
    Fridays.
  seeAlso: [sacred-heart, litany, first-fridays]

- id: litany-of-saint-joseph
  term: Litany of Saint Joseph
  topic: prayer
  definition: >-
    A litany invoking the husband of Mary by his offices and virtues, as head of the Holy Family,
    model of workers and patron of the dying. Saint Pius X approved it in 1909, and seven
    invocations were added in 2021, during the Year of Saint Joseph.
  seeAlso: [litany, holy-family, saint-josephs-table]

- id: litany-of-the-holy-name
  term: Litany of the Holy Name
  topic: prayer
  definition: >-
    A litany that calls on Jesus by a long series of titles, such as Good Shepherd and Father of the
    poor, and asks for deliverance through the mysteries of his life. It probably dates from the
    fifteenth century, and Leo XIII extended it to the whole Church in 1886.
  seeAlso: [holy-name-of-jesus, litany, ihs]

- id: litany-of-humility
  term: Litany of Humility
  topic: prayer
  definition: >-
    A private prayer asking Jesus for freedom from the desire to be praised and the fear of being
    slighted, and for the grace to be glad when others are preferred. It is associated with Cardinal
    Rafael Merry del Val, Secretary of State to Saint Pius X, though earlier versions exist.
  seeAlso: [humility, litany, human-respect]

- id: novena-of-grace
  term: Novena of Grace
  topic: prayer
  definition: >-
    A novena to Saint Francis Xavier, kept from March 4 to 12, the anniversary of his canonisation.
    It arose from the recovery of the Jesuit Marcello Mastrilli, gravely injured at Naples in 1633,
    who credited his cure to the saint. It is preached especially in Jesuit churches.
  seeAlso: [novena, jesuits, intercession-of-the-saints]

- id: green-scapular
  term: Green Scapular
  topic: prayer
  definition: >-
    A single piece of green cloth on a cord, bearing images of Mary and her Immaculate Heart. It
    comes from visions reported in 1840 by Justine Bisqueyburu, a Daughter of Charity. It belongs to
    no religious habit and needs no enrolment, and is used especially in praying for someone’s
    conversion.
  seeAlso: [immaculate-heart, brown-scapular, sacramental]

- id: saint-josephs-table
  term: Saint Joseph’s Table
  topic: prayer
  aliases: [Saint Joseph’s Altar]
  definition: >-
    A Sicilian custom for March 19, in which a tiered table is laden with bread, beans, pastries and
    meatless dishes in the saint’s honour and the food is shared with the poor. Tradition traces it
    to thanks for relief from famine. Emigrants carried it to America, notably New Orleans.
  seeAlso: [popular-piety, almsgiving, litany-of-saint-joseph]

- id: santo-nino
  term: Santo Niño
  topic: prayer
  aliases: [Holy Child of Cebu]
  definition: >-
    The Holy Child Jesus as honoured in the Philippines, above all in a small crowned statue at
    Cebu. It is held to be the one given to the local queen at her baptism during Magellan’s visit
    in 1521. The feast, on the third Sunday of January, is marked by the Sinulog dance.
  seeAlso: [infant-of-prague, black-nazarene, popular-piety]

- id: black-nazarene
  term: Black Nazarene
  topic: prayer
  aliases: [Jesús Nazareno]
  definition: >-
    A dark, life-size statue of Christ carrying his Cross, brought from Mexico to Manila in the
    early seventeenth century and kept in the basilica at Quiapo. Every January 9 vast crowds, many
    barefoot, accompany it in a procession called the Traslación.
  seeAlso: [santo-nino, procession, popular-piety]

- id: day-of-the-dead
  term: Day of the Dead
  topic: prayer
  aliases: [Día de los Muertos]
  definition: >-
    The Mexican keeping of November 1 and 2, when families visit graves and prepare home altars with
    marigolds, candles, photographs and food in memory of their dead. It blends indigenous customs
    with All Saints and All Souls. It is distinct from the cult of Santa Muerte, which the Church
    rejects.
  seeAlso: [all-souls-day, prayer-for-the-dead, home-altar]

- id: oplatek
  term: Oplatek
  topic: prayer
  aliases: [Christmas wafer]
  definition: >-
    A thin unleavened wafer stamped with a Christmas scene, which Polish families share before
    supper on Christmas Eve. Each person breaks a piece from another’s while exchanging good wishes
    and forgiveness. It may be blessed but is not consecrated. Lithuanians and Slovaks have a
    similar custom.
  seeAlso: [christmas, domestic-church, popular-piety]

- id: home-altar
  term: Home altar
  topic: prayer
  aliases: [Prayer corner, Home shrine]
  definition: >-
    A shelf, table or corner of a house set apart for prayer, usually with a crucifix, a Bible, holy
    images and a candle. It gives the family a place to gather and may change with the Church’s
    seasons. Eastern Christians keep an icon corner for the same purpose.
  seeAlso: [domestic-church, icon, enthronement-of-the-sacred-heart]

- id: mary-garden
  term: Mary garden
  topic: prayer
  definition: >-
    A garden planted in honour of Our Lady, usually round her statue, with flowers linked to her by
    name or symbol, such as lilies, roses and marigolds. The idea draws on medieval plant names and
    on the enclosed garden of the Song of Songs.
  seeAlso: [lily, may-crowning, song-of-songs]

- id: seven-churches-visitation
  term: Seven churches visitation
  topic: prayer
  aliases: [Visita Iglesia]
  definition: >-
    The custom of going from church to church on Holy Thursday night, traditionally to seven, to
    pray at each altar of repose. It is often linked with the pilgrimage to seven Roman basilicas
    promoted by Saint Philip Neri, and is popular in Italy, Malta, Latin America and the
    Philippines.
  seeAlso: [altar-of-repose, holy-thursday, pilgrimage]

- id: holy-house-of-loreto
  term: Holy House of Loreto
  topic: prayer
  aliases: [Loreto, Our Lady of Loreto]
  definition: >-
    Three stone walls enshrined in a basilica near Ancona in Italy, venerated as part of Mary’s home
    at Nazareth. Legend says that angels carried them there in 1294; some historians suggest
    shipment by a family named Angeli. Our Lady of Loreto, patroness of air travellers, is
    remembered on December 10.
  seeAlso: [litany-of-loreto, nazareth, shrine]

- id: czestochowa
  term: Częstochowa
  topic: prayer
  aliases: [Our Lady of Częstochowa, Jasna Góra]
  definition: >-
    The Polish city whose monastery of Jasna Góra has housed a dark icon of the Mother of God since
    the 1380s. Her cheek bears slashes from a raid in 1430. After the monastery withstood a Swedish
    siege in 1655 she was proclaimed Queen of Poland. The feast is on August 26.
  seeAlso: [black-madonna, hodegetria, pilgrimage]

- id: la-salette
  term: La Salette
  topic: prayer
  aliases: [Our Lady of La Salette]
  definition: >-
    A shrine in the French Alps where on September 19, 1846, two young cowherds, Mélanie Calvat and
    Maximin Giraud, saw Our Lady weeping. She called for conversion, lamenting blasphemy and neglect
    of Sunday. The bishop approved the apparition in 1851; that approval does not cover Mélanie’s
    later writings.
  seeAlso: [apparition, private-revelation, reparation]

- id: medjugorje
  term: Medjugorje
  topic: prayer
  definition: >-
    A village in Bosnia and Herzegovina where six young people began reporting apparitions of Mary,
    as Queen of Peace, in 1981. In 2024 the Holy See authorised public devotion there in view of its
    good spiritual fruits, without declaring the apparitions supernatural. No Catholic is obliged to
    believe in them.
  seeAlso: [apparition, private-revelation, pilgrimage]

- id: lough-derg
  term: Lough Derg
  topic: prayer
  aliases: [Saint Patrick’s Purgatory]
  definition: >-
    A lake in County Donegal, Ireland, whose Station Island has been a place of penance since at
    least the twelfth century and is linked by legend with Saint Patrick. The traditional pilgrimage
    lasts three days, with fasting, barefoot rounds of prayer and a vigil of twenty-four hours.
  seeAlso: [pilgrimage, penance, croagh-patrick]

- id: croagh-patrick
  term: Croagh Patrick
  topic: prayer
  aliases: [The Reek]
  definition: >-
    A mountain above Clew Bay in County Mayo, Ireland, on which Saint Patrick is said to have fasted
    for forty days. Thousands climb it, some barefoot, on the last Sunday of July, called Reek
    Sunday, when Mass is offered and confessions are heard at the summit.
  seeAlso: [lough-derg, pilgrimage, knock]

- id: our-lady-of-good-counsel
  term: Our Lady of Good Counsel
  topic: prayer
  aliases: [Mother of Good Counsel]
  definition: >-
    A title of Mary attached to a small fresco of the Mother and Child in the Augustinian church at
    Genazzano, near Rome. Legend says that it came miraculously from Albania in 1467. Leo XIII added
    the title to the Litany of Loreto, and the feast is on April 26.
  seeAlso: [augustinians, counsel, litany-of-loreto]

- id: mary-help-of-christians
  term: Mary, Help of Christians
  topic: prayer
  aliases: ["Our Lady, Help of Christians", Auxilium Christianorum]
  definition: >-
    A title of Our Lady as protector of the Church in danger, found in the Litany of Loreto since
    the sixteenth century. Pius VII set its feast on May 24 in thanks for his return from captivity
    under Napoleon. Saint John Bosco spread the devotion, and under this name she is patroness of
    Australia.
  seeAlso: [salesians, litany-of-loreto, patron-saint]

- id: veil-of-veronica
  term: Veil of Veronica
  topic: prayer
  aliases: [Veronica’s veil]
  definition: >-
    The cloth with which, according to legend, a woman wiped the face of Jesus on the way to
    Calvary, and on which his likeness remained. The story is absent from the Gospels but forms the
    sixth Station of the Cross. A cloth venerated under this name is kept in Saint Peter’s.
  seeAlso: [holy-face, stations-of-the-cross, relic]

- id: true-cross
  term: True Cross
  topic: prayer
  definition: >-
    The wood on which Jesus was crucified, as venerated in Jerusalem from the fourth century.
    Tradition credits its finding to Saint Helena, mother of Constantine. Fragments were soon spread
    throughout the Christian world, and not every piece now claimed can be verified.
  seeAlso: [relic, exaltation-of-the-holy-cross, veneration-of-the-cross]

- id: name-day
  term: Name day
  topic: prayer
  definition: >-
    The feast of the saint whose name a person bears. In many Catholic and Orthodox countries it is
    celebrated as much as a birthday, with Mass, greetings and a family meal. Members of religious
    communities often keep it too.
  seeAlso: [patron-saint, baptismal-name, religious-name]

- id: popes-worldwide-prayer-network
  term: Pope’s Worldwide Prayer Network
  topic: prayer
  aliases: [Apostleship of Prayer]
  definition: >-
    A work of the Holy See whose members offer each day to God for the Church’s mission and pray for
    an intention chosen by the Pope each month. It began among Jesuit students in France in 1844 as
    the Apostleship of Prayer, and is rooted in devotion to the Sacred Heart.
  seeAlso: [morning-offering, sacred-heart, jesuits]

- id: spirituality
  term: Spirituality
  topic: prayer
  definition: >-
    The living of the Christian faith under the guidance of the Holy Spirit; also a particular way
    of doing so, with its own emphases in prayer and service. The Church has many, often springing
    from a saint or a religious order, and all are ways of following the one Gospel.
  seeAlso: [interior-life, ignatian-spirituality, carmelite-spirituality, franciscan-spirituality]

- id: interior-life
  term: Interior life
  topic: prayer
  aliases: [Spiritual life]
  definition: >-
    A person’s inward life with God, who dwells in the soul by grace. It is fed by prayer and the
    sacraments and grows through faith, hope and charity. Spiritual writers regard it as the source
    of all fruitful outward work, for lay people as much as for religious.
  seeAlso: [divine-indwelling, mental-prayer, recollection]

- id: spiritual-direction
  term: Spiritual direction
  topic: prayer
  aliases: [Spiritual accompaniment]
  definition: >-
    Regular conversation with an experienced guide who helps a person to recognise God’s leading and
    to grow in prayer and virtue. The director may be a priest, a religious or a lay person. It
    differs from confession and from counselling, and must respect the freedom of the one guided.
  seeAlso: [discernment-of-spirits, confessor, starets]

- id: spiritual-reading
  term: Spiritual reading
  topic: prayer
  definition: >-
    The regular, unhurried reading of books that nourish the love of God, such as Scripture, the
    lives of the saints and the classics of devotion. Its purpose is conversion more than
    information. A quarter of an hour daily is often advised as a support to prayer.
  seeAlso: [lectio-divina, imitation-of-christ, rule-of-life]

- id: retreat
  term: Retreat
  topic: prayer
  definition: >-
    A period of withdrawal from ordinary occupations for prayer and reflection, lasting from a day
    to a month and often kept in silence. It may be preached to a group, individually guided or made
    alone. Clergy and religious are bound to make retreats, and all the faithful are encouraged to.
  seeAlso: [spiritual-exercises, recollection, solitude]

- id: parish-mission
  term: Parish mission
  topic: prayer
  definition: >-
    A course of sermons and services lasting several days, usually given by visiting preachers, to
    renew a parish’s faith and draw back the lapsed, with ample opportunity for confession. The
    Vincentians, Passionists and Redemptorists were founded largely for this work.
  seeAlso: [retreat, redemptorists, passionists, new-evangelisation]

- id: recollection
  term: Recollection
  topic: prayer
  definition: >-
    The gathering of one’s scattered thoughts so as to attend to God present within, whether at the
    start of prayer or as a habit through the day. Saint Teresa of Ávila teaches a form of prayer by
    this name. A day of recollection is a short retreat.
  seeAlso: [practice-of-the-presence-of-god, distraction, retreat]

- id: spiritual-exercises
  term: Spiritual Exercises
  topic: prayer
  aliases: [Ignatian Exercises]
  definition: >-
    The course of meditations and rules composed by Saint Ignatius of Loyola and approved in 1548,
    meant to free a person to find and follow God’s will. Its four “weeks” treat sin and mercy,
    Christ’s life, his Passion and his Resurrection. It is made with a guide, in thirty days of
    silence or over months of ordinary life.
  seeAlso: [ignatian-spirituality, discernment-of-spirits, retreat, suscipe]

- id: examen
  term: Examen
  topic: prayer
  aliases: [Daily examen, Ignatian examen]
  definition: >-
    A short prayerful review of the day, taught by Saint Ignatius of Loyola. One gives thanks, asks
    for light, looks back over the hours, asks pardon and resolves for tomorrow. It attends to God’s
    gifts and promptings as well as to faults, and so is wider than the examination of conscience
    made before confession.
  seeAlso: [examination-of-conscience, ignatian-spirituality, predominant-fault]

- id: discernment-of-spirits
  term: Discernment of spirits
  topic: prayer
  aliases: [Discernment]
  definition: >-
    The sifting of inward thoughts and attractions to learn whether they come from God, from oneself
    or from the evil one, judging above all by where they lead. Saint Paul lists it among the
    charisms, and Saint Ignatius gave practical rules for it. A true prompting never contradicts
    faith or the moral law.
  seeAlso: [consolation, desolation, spiritual-direction]

- id: consolation
  term: Consolation
  topic: prayer
  aliases: [Spiritual consolation]
  definition: >-
    In the spiritual life, an inward movement that draws a person towards God, with an increase of
    faith, hope and love, and usually peace. It may include tears and is different from mere good
    spirits. Saint Ignatius advises receiving it humbly and storing strength for harder times.
  seeAlso: [desolation, discernment-of-spirits, gift-of-tears]

- id: desolation
  term: Desolation
  topic: prayer
  aliases: [Spiritual desolation]
  definition: >-
    A state of inward darkness, restlessness and discouragement in which God seems far away and
    prayer distasteful. It is not in itself a sin. Saint Ignatius counsels making no change to
    earlier good decisions while it lasts, but persevering in prayer and waiting patiently for it to
    pass.
  seeAlso: [consolation, dryness, agere-contra]

- id: composition-of-place
  term: Composition of place
  topic: prayer
  definition: >-
    A preparation for meditation, taught by Saint Ignatius, in which one pictures the scene to be
    pondered: the road to Bethlehem, for instance, or the room of the Last Supper. It settles the
    imagination and helps one to enter the Gospel as if present.
  seeAlso: [spiritual-exercises, meditation, colloquy]

- id: colloquy
  term: Colloquy
  topic: prayer
  definition: >-
    The heart-to-heart conversation with which an Ignatian meditation ends, addressed to Christ, the
    Father or Our Lady. One speaks freely, as to a friend, asking a grace, admitting a fault or
    seeking advice, and usually closes with a familiar prayer.
  seeAlso: [spiritual-exercises, mental-prayer, composition-of-place]

- id: holy-indifference
  term: Holy indifference
  topic: prayer
  aliases: [Ignatian indifference]
  definition: >-
    An inward freedom that is ready for health or sickness, wealth or poverty, honour or obscurity,
    according to what better serves God. Saint Ignatius and Saint Francis de Sales both teach it. It
    implies no coldness of heart, since it springs from loving God’s will above everything else.
  seeAlso: [detachment, abandonment-to-providence, suscipe]

- id: distraction
  term: Distraction
  topic: prayer
  definition: >-
    A wandering of the mind during prayer. When involuntary it is no sin and does not spoil the
    prayer; the saints suffered it too. The usual advice is to turn gently back to God each time one
    notices, without stopping to fight the stray thought.
  seeAlso: [recollection, dryness, mental-prayer]

- id: dryness
  term: Dryness
  topic: prayer
  aliases: [Aridity, Spiritual dryness]
  definition: >-
    A lack of feeling or relish in prayer, when thoughts of God bring no comfort. It may come from
    tiredness or illness, from one’s own carelessness, or from God’s weaning the soul from
    dependence on feelings. Prayer faithfully continued in this state loses none of its worth.
  seeAlso: [desolation, night-of-the-senses, lukewarmness]

- id: detachment
  term: Detachment
  topic: prayer
  definition: >-
    Freedom of heart from any clinging to possessions, comforts, reputation or one’s own way that
    would hinder the love of God. It does not despise created things or human affection, and in fact
    allows a person to love them rightly, as gifts.
  seeAlso: [poverty-of-spirit, holy-indifference, mortification]
