- id: islam
  term: Islam
  topic: doctrine
  aliases: [Muslims]
  definition: >-
    The religion of Muslims, preached by Muhammad in seventh-century Arabia, whose sacred book is
    the Qur’an. Muslims adore the one merciful Creator, revere Jesus as a prophet and honour Mary,
    but do not accept the Trinity or the Incarnation. The Second Vatican Council spoke of them with
    esteem and urged mutual understanding and common work for peace.
  seeAlso: [nostra-aetate, monotheism, interreligious-dialogue]

- id: polytheism
  term: Polytheism
  topic: doctrine
  definition: >-
    Belief in many gods, as in the religions of ancient Egypt, Canaan, Greece and Rome. The first
    commandment forbids worship of any but the one God. The prophets struggled to keep Israel from
    it, and many early Christians died for refusing to sacrifice to the gods of the empire.
  seeAlso: [monotheism, idolatry, baal]

- id: clericalism
  term: Clericalism
  topic: doctrine
  definition: >-
    An attitude that treats the clergy as a superior caste, and their office as privilege and power
    when it was given for service. Lay people can foster it too, by undue deference or by leaving
    the Church’s mission to priests. Pope Francis often denounced it and named it among the causes
    of abuse and its concealment.
  seeAlso: [clergy, laity, common-priesthood, synodality]

- id: anticlericalism
  term: Anticlericalism
  topic: doctrine
  definition: >-
    Hostility to the clergy and to the Church’s influence in public life. It was a strong political
    force in Catholic countries from the French Revolution onwards, leading to the seizure of
    property and the expulsion of religious orders, and in twentieth-century Mexico and Spain to
    violent persecution.
  seeAlso: [secularism, clericalism, religious-freedom]

- id: rerum-novarum
  term: Rerum Novarum
  topic: doctrine
  definition: >-
    Leo XIII’s encyclical of 1891 on the condition of workers, the founding document of modern
    Catholic social teaching. It defended private property against socialism, condemned the
    exploitation of labour, and upheld a just wage, the right to form associations and the state’s
    duty to protect the poor.
  seeAlso: [catholic-social-teaching, just-wage, trade-unions, quadragesimo-anno]

- id: quadragesimo-anno
  term: Quadragesimo Anno
  topic: doctrine
  definition: >-
    The encyclical on rebuilding the social order that Pius XI issued in 1931, during the Great
    Depression and forty years after Rerum Novarum. It criticised both socialism and the
    concentration of economic power in a few hands, and gave the classic statement of subsidiarity.
  seeAlso: [rerum-novarum, subsidiarity, social-justice]

- id: pacem-in-terris
  term: Pacem in Terris
  topic: doctrine
  definition: >-
    “Peace on Earth”, the encyclical that Saint John XXIII addressed to all people of good will in
    April 1963, months after the Cuban missile crisis. It bases peace on truth, justice, love and
    freedom, sets out human rights and duties, and calls for an end to the arms race.
  seeAlso: [peace, human-rights, disarmament]

- id: populorum-progressio
  term: Populorum Progressio
  topic: doctrine
  definition: >-
    Saint Paul VI’s encyclical of 1967 on the development of peoples. It taught that true progress
    must reach every person and the whole person, that rich nations owe poorer ones aid and fair
    trade, and that lasting peace depends on such development.
  seeAlso: [integral-human-development, sollicitudo-rei-socialis, caritas-in-veritate]

- id: humanae-vitae
  term: Humanae Vitae
  topic: doctrine
  definition: >-
    Saint Paul VI’s encyclical of 1968 on married love and the regulation of births. It teaches that
    the uniting and life-giving meanings of the marriage act may not be deliberately separated, and
    so excludes contraception. Couples with serious reasons may space births by using the infertile
    times. Though widely contested, it has been reaffirmed by later popes.
  seeAlso: [contraception, natural-family-planning, responsible-parenthood, conjugal-love]

- id: evangelii-nuntiandi
  term: Evangelii Nuntiandi
  topic: doctrine
  definition: >-
    Saint Paul VI’s apostolic exhortation of 1975 on evangelisation in the modern world. It presents
    the proclaiming of the Gospel as the very reason for the Church’s existence, reaching cultures
    as well as individuals, and observes that people today are persuaded more by witnesses than by
    teachers.
  seeAlso: [evangelisation, evangelii-gaudium, inculturation]

- id: familiaris-consortio
  term: Familiaris Consortio
  topic: doctrine
  definition: >-
    The apostolic exhortation on the Christian family that Saint John Paul II issued in 1981 after a
    synod on the subject. It gives the family four tasks: to form a community of persons, to serve
    life, to help build society and to share in the Church’s mission.
  seeAlso: [family, domestic-church, amoris-laetitia, law-of-gradualness]

- id: laborem-exercens
  term: Laborem Exercens
  topic: doctrine
  definition: >-
    Saint John Paul II’s encyclical of 1981 on human work. It teaches that work takes its value from
    the person who does it, and that labour therefore has priority over capital. It defends just
    wages and trade unions, and presents work as a share in the Creator’s activity.
  seeAlso: [dignity-of-work, just-wage, trade-unions]

- id: centesimus-annus
  term: Centesimus Annus
  topic: doctrine
  definition: >-
    Saint John Paul II’s encyclical of 1991, marking the centenary of Rerum Novarum and reflecting
    on the fall of communism in Europe. It recognises the value of enterprise, markets and
    democracy, provided that they are held within a framework of law and moral truth and serve the
    human person.
  seeAlso: [rerum-novarum, capitalism, communism, consumerism]

- id: veritatis-splendor
  term: Veritatis Splendor
  topic: doctrine
  definition: >-
    “The Splendour of Truth”, Saint John Paul II’s encyclical of 1993 on the foundations of moral
    teaching. Beginning from the rich young man’s question to Jesus, it argues that freedom and
    conscience depend on truth, and that some acts are always wrong whatever the intention or
    circumstances.
  seeAlso: [intrinsic-evil, proportionalism, fundamental-option, conscience]

- id: evangelium-vitae
  term: Evangelium Vitae
  topic: doctrine
  definition: >-
    “The Gospel of Life”, Saint John Paul II’s encyclical of 1995. It solemnly confirms that the
    deliberate killing of the innocent, abortion and euthanasia are gravely wrong, finds almost no
    remaining case for the death penalty, and calls for a culture that welcomes and protects every
    life.
  seeAlso: [sanctity-of-life, abortion, euthanasia, culture-of-death]

- id: fides-et-ratio
  term: Fides et Ratio
  topic: doctrine
  definition: >-
    “Faith and Reason”, Saint John Paul II’s encyclical of 1998, which compares the two to a pair of
    wings lifting the mind to truth. It urges philosophers to take up the great questions again, and
    warns that faith without reason declines into feeling or superstition.
  seeAlso: [faith, fideism, rationalism, metaphysics]

- id: ut-unum-sint
  term: Ut Unum Sint
  topic: doctrine
  definition: >-
    “That They May Be One”, Saint John Paul II’s encyclical of 1995 on Christian unity. It declares
    the Catholic commitment to ecumenism irreversible, reviews the fruits of dialogue and invites
    other Christians to help find a way of exercising the papal primacy that all could recognise as
    a service.
  seeAlso: [ecumenism, unitatis-redintegratio, papal-primacy]

- id: deus-caritas-est
  term: Deus Caritas Est
  topic: doctrine
  definition: >-
    “God Is Love”, the first encyclical of Benedict XVI, dated Christmas 2005. Its first half shows
    how human desire, eros, is purified and fulfilled in self-giving love, agape. The second
    explains that organised care for those in need is as essential to the Church as preaching and
    the sacraments.
  seeAlso: [charity, caritas-internationalis, spe-salvi]

- id: spe-salvi
  term: Spe Salvi
  topic: doctrine
  definition: >-
    Benedict XVI’s encyclical of 2007 on Christian hope, named from Saint Paul’s words that we are
    saved in hope (Romans 8:24). It contrasts trust in God with modern faith in progress, and
    describes prayer, action, suffering and the Last Judgement as settings in which hope is learned.
  seeAlso: [hope, eternal-life, purgatory, deus-caritas-est]

- id: caritas-in-veritate
  term: Caritas in Veritate
  topic: doctrine
  definition: >-
    “Charity in Truth”, Benedict XVI’s social encyclical of 2009, published during a world financial
    crisis. It argues that every economic decision has a moral side and that markets need trust and
    generosity. It links true development with respect for life and for the environment.
  seeAlso: [integral-human-development, populorum-progressio, catholic-social-teaching]

- id: evangelii-gaudium
  term: Evangelii Gaudium
  topic: doctrine
  definition: >-
    “The Joy of the Gospel”, the apostolic exhortation of 2013 in which Pope Francis set out the
    aims of his pontificate. It asks every Christian to be a missionary disciple and every parish to
    reach outward, and has long sections on the homily and on the place of the poor.
  seeAlso: [evangelisation, kerygma, aparecida-conference, evangelii-nuntiandi]

- id: laudato-si
  term: Laudato Si’
  topic: doctrine
  definition: >-
    Pope Francis’s encyclical of 2015 on care for the earth, named from the refrain “Praised be you”
    in the canticle of Saint Francis of Assisi. It addresses pollution, climate change and the loss
    of species, shows that harm to nature falls hardest on the poor, and calls for changed policies
    and simpler lives.
  seeAlso: [integral-ecology, stewardship, throwaway-culture, canticle-of-the-creatures]

- id: amoris-laetitia
  term: Amoris Laetitia
  topic: doctrine
  definition: >-
    “The Joy of Love”, Pope Francis’s apostolic exhortation of 2016, following two synods on the
    family. It includes a meditation on 1 Corinthians 13 and advice on married life and raising
    children. While reaffirming that marriage is indissoluble, its much-discussed eighth chapter
    asks pastors to accompany the divorced and remarried and discern each case.
  seeAlso: [family, familiaris-consortio, indissolubility, law-of-gradualness]

- id: fratelli-tutti
  term: Fratelli Tutti
  topic: doctrine
  definition: >-
    Pope Francis’s encyclical on fraternity and social friendship, signed at Assisi in 2020. Built
    round the parable of the Good Samaritan, it calls for welcome to migrants, politics in the
    service of the common good and friendship between religions, and speaks strongly against war and
    the death penalty.
  seeAlso: [solidarity, good-samaritan, migration, death-penalty]

- id: dilexit-nos
  term: Dilexit Nos
  topic: doctrine
  definition: >-
    “He Loved Us”, Pope Francis’s encyclical of 2024 on the human and divine love of the Heart of
    Jesus. It traces the devotion through Scripture and the saints, offers it to a hurried and
    consumerist age, and links reparation with love of neighbour.
  seeAlso: [sacred-heart, reparation, divine-mercy]

- id: mystici-corporis
  term: Mystici Corporis
  topic: doctrine
  aliases: [Mystici Corporis Christi]
  definition: >-
    Pius XII’s encyclical of 1943 on the Church as the Mystical Body of Christ. It taught that her
    visible structure and her inner life in the Holy Spirit are one reality and cannot be set
    against each other. It prepared the way for the Second Vatican Council’s teaching on the Church.
  seeAlso: [mystical-body-of-christ, lumen-gentium, ecclesiology]

- id: syllabus-of-errors
  term: Syllabus of Errors
  topic: doctrine
  definition: >-
    A list of eighty condemned propositions issued by Blessed Pius IX in 1864 with the encyclical
    Quanta Cura. They concern rationalism, indifferentism, state control of the Church and the
    liberalism of the day. Each was drawn from an earlier papal statement, and has to be read in
    that setting and alongside later teaching.
  seeAlso: [rationalism, indifferentism, dignitatis-humanae]

- id: dominus-iesus
  term: Dominus Iesus
  topic: doctrine
  definition: >-
    A declaration issued in 2000 by the Congregation for the Doctrine of the Faith under Cardinal
    Joseph Ratzinger. Against religious relativism it reaffirms that Jesus Christ is the one Saviour
    of all, and that his Church subsists in the Catholic Church, while acknowledging that his grace
    reaches people beyond her visible bounds.
  seeAlso: [subsistit-in, indifferentism, ecclesial-community, salvation]

- id: redemptor-hominis
  term: Redemptor Hominis
  topic: doctrine
  definition: >-
    “The Redeemer of Man”, the first encyclical of Saint John Paul II, issued in March 1979. It
    announced the themes of his pontificate: Christ is the centre of history, he shows human beings
    their own dignity, and the Church must therefore care for each person and defend human rights.
  seeAlso: [redemption, human-dignity, dives-in-misericordia]

- id: humani-generis
  term: Humani Generis
  topic: doctrine
  definition: >-
    Pius XII’s encyclical of 1950, warning against trends in theology that seemed to make dogma
    relative. It allowed research into the evolution of the human body, while insisting that God
    directly creates each soul, and cautioned against theories of many first ancestors because of
    their bearing on original sin.
  seeAlso: [evolution, original-sin, ressourcement]

- id: casti-connubii
  term: Casti Connubii
  topic: doctrine
  definition: >-
    Pius XI’s encyclical of 1930 on Christian marriage. It expounds Saint Augustine’s three
    blessings of children, fidelity and sacrament, and speaks of spouses helping each other to
    holiness. It condemned contraception, which the Anglican bishops had just permitted in some
    cases, along with abortion and eugenic sterilisation.
  seeAlso: [goods-of-marriage, contraception, humanae-vitae, eugenics]

- id: mit-brennender-sorge
  term: Mit brennender Sorge
  topic: doctrine
  definition: >-
    “With Burning Concern”, Pius XI’s encyclical of 1937 on the Church in Nazi Germany. Written in
    German, it was distributed secretly and read from pulpits on Palm Sunday. It protested at
    breaches of the concordat, condemned the idolising of race and state, and defended the Old
    Testament.
  seeAlso: [racism, concordat, antisemitism]

- id: aeterni-patris
  term: Aeterni Patris
  topic: doctrine
  definition: >-
    Leo XIII’s encyclical of 1879 on the restoration of Christian philosophy. It urged seminaries
    and universities to return to the works of Saint Thomas Aquinas, and set going a revival of
    Thomism that shaped Catholic education until the middle of the twentieth century.
  seeAlso: [thomism, scholasticism, fides-et-ratio]

- id: salvifici-doloris
  term: Salvifici Doloris
  topic: doctrine
  definition: >-
    Saint John Paul II’s apostolic letter of 1984 on the Christian meaning of suffering. It moves
    from the questions of Job to the cross, teaching that those who suffer can share in Christ’s
    redeeming work, and ends with the Good Samaritan’s duty to stop and help.
  seeAlso: [suffering, offering-up, job, good-samaritan]

- id: ordinatio-sacerdotalis
  term: Ordinatio Sacerdotalis
  topic: doctrine
  definition: >-
    The apostolic letter of 1994 in which Saint John Paul II declared that the Church has no
    authority to ordain women as priests, and that all the faithful must hold this definitively. It
    appeals to Christ’s choice of the Twelve and to constant tradition, and denies that this implies
    any lesser dignity in women.
  seeAlso: [holy-orders, ministerial-priesthood, mulieris-dignitatem]

- id: joint-declaration-on-the-doctrine-of-justification
  term: Joint Declaration on the Doctrine of Justification
  topic: doctrine
  definition: >-
    An agreement signed at Augsburg on October 31, 1999, by the Catholic Church and the Lutheran
    World Federation. Both confess that we are accepted by God through grace alone, in faith in
    Christ, and are renewed for good works. The sixteenth-century condemnations do not apply to the
    teaching as it presents it. Methodist, Anglican and Reformed bodies have since endorsed it.
  seeAlso: [justification, lutheranism, ecumenism, sola-fide]

- id: ineffabilis-deus
  term: Ineffabilis Deus
  topic: doctrine
  definition: >-
    The apostolic constitution of December 8, 1854, by which Blessed Pius IX defined the Immaculate
    Conception of Mary as a truth revealed by God. He had first consulted the bishops of the world,
    the great majority of whom were in favour.
  seeAlso: [immaculate-conception, ex-cathedra, dogma]

- id: munificentissimus-deus
  term: Munificentissimus Deus
  topic: doctrine
  definition: >-
    The apostolic constitution in which Pius XII, on November 1, 1950, defined the dogma of Mary’s
    bodily Assumption into heaven. It reviews the witness of the liturgy, the Fathers and the
    faithful. No other dogma has been defined ex cathedra since the First Vatican Council.
  seeAlso: [assumption, ex-cathedra, infallibility]

- id: pascendi
  term: Pascendi
  topic: doctrine
  aliases: [Pascendi Dominici Gregis]
  definition: >-
    Saint Pius X’s encyclical of 1907 against Modernism. It drew the scattered ideas of several
    writers into a system, which it condemned as the meeting point of all heresies, and ordered
    strict censorship and a council of vigilance in every diocese.
  seeAlso: [modernism, thomism, encyclical]

- id: mediator-dei
  term: Mediator Dei
  topic: doctrine
  definition: >-
    Pius XII’s encyclical of 1947 on the liturgy, which it describes as the public worship of the
    whole Body of Christ, head and members. It encouraged the liturgical movement and the people’s
    participation at Mass, while warning against unauthorised changes and against reviving customs
    merely because they are ancient.
  seeAlso: [liturgical-movement, sacrosanctum-concilium, active-participation]

- id: dives-in-misericordia
  term: Dives in Misericordia
  topic: doctrine
  definition: >-
    “Rich in Mercy”, Saint John Paul II’s encyclical of 1980 on God the Father. Reflecting on the
    prodigal son and the cross, it shows that mercy restores the dignity of the one who receives it,
    and argues that a society cannot live by justice alone.
  seeAlso: [divine-mercy, prodigal-son, mercy]

- id: redemptoris-mater
  term: Redemptoris Mater
  topic: doctrine
  definition: >-
    “Mother of the Redeemer”, the encyclical that Saint John Paul II issued in 1987 to introduce a
    Marian Year. It presents Mary as going before the Church in a pilgrimage of faith, explains her
    motherly mediation as dependent on Christ’s, and praises the devotion of the Christian East.
  seeAlso: [blessed-virgin-mary, mariology, mediatrix]

- id: redemptoris-missio
  term: Redemptoris Missio
  topic: doctrine
  definition: >-
    Saint John Paul II’s encyclical of 1990 on the lasting urgency of missionary work. It
    distinguishes the mission to peoples who do not know Christ from ordinary pastoral care and from
    the new evangelisation, and teaches that dialogue and development do not replace proclaiming the
    Gospel.
  seeAlso: [mission, ad-gentes, new-evangelisation]

- id: sollicitudo-rei-socialis
  term: Sollicitudo Rei Socialis
  topic: doctrine
  definition: >-
    Saint John Paul II’s encyclical of 1987 on the Church’s social concern, twenty years after
    Populorum Progressio. It laments the widening gap between rich and poor nations, criticises both
    blocs of the Cold War, speaks of structures of sin and proposes the virtue of solidarity as the
    remedy.
  seeAlso: [solidarity, structures-of-sin, populorum-progressio]

- id: mulieris-dignitatem
  term: Mulieris Dignitatem
  topic: doctrine
  definition: >-
    Saint John Paul II’s apostolic letter of 1988 on the dignity and vocation of women. Drawing on
    Genesis, the figure of Mary and the way Jesus treated women, it affirms the equality and
    complementarity of the sexes, and reads the submission of spouses in Ephesians 5 as mutual.
  seeAlso: [image-of-god, theology-of-the-body, human-dignity]

- id: christifideles-laici
  term: Christifideles Laici
  topic: doctrine
  definition: >-
    The apostolic exhortation of 1988 in which Saint John Paul II gathered the results of a synod on
    the laity. Using the Gospel image of labourers in the vineyard, it calls lay people to holiness
    and mission in family, work, culture and politics, and gives criteria for judging lay movements.
  seeAlso: [laity, apostolicam-actuositatem, ecclesial-movement]

- id: ecclesia-de-eucharistia
  term: Ecclesia de Eucharistia
  topic: doctrine
  definition: >-
    The last encyclical of Saint John Paul II, issued on Holy Thursday 2003. It teaches that the
    Church lives from the Eucharist, restates the doctrines of the sacrifice and the Real Presence,
    encourages adoration outside Mass and asks for faithful observance of the liturgical norms.
  seeAlso: [eucharist, real-presence, eucharistic-adoration]

- id: lumen-fidei
  term: Lumen Fidei
  topic: doctrine
  definition: >-
    “The Light of Faith”, the first encyclical of Pope Francis, published in 2013 and largely
    drafted by Benedict XVI to follow his letters on charity and hope. It describes faith as a light
    born of meeting God’s love, handed on in the Church and good for the life of society.
  seeAlso: [faith, deus-caritas-est, spe-salvi]

- id: gaudete-et-exsultate
  term: Gaudete et Exsultate
  topic: doctrine
  definition: >-
    “Rejoice and Be Glad”, Pope Francis’s apostolic exhortation of 2018 on holiness in today’s
    world. It points to the sanctity of ordinary neighbours, takes the Beatitudes and Matthew 25 as
    its guide, and warns against trusting in one’s own knowledge or willpower.
  seeAlso: [universal-call-to-holiness, beatitudes, pelagianism]

- id: christus-vivit
  term: Christus Vivit
  topic: doctrine
  definition: >-
    “Christ Is Alive”, the apostolic exhortation that Pope Francis addressed to young people and the
    whole Church in 2019, after the synod on youth. It tells them that God loves them and that
    Christ saves them and lives, and discusses youth ministry, friendship with the old and finding
    one’s vocation.
  seeAlso: [vocation, world-youth-day, kerygma]

- id: apostolicae-curae
  term: Apostolicae Curae
  topic: doctrine
  definition: >-
    The bull of 1896 in which Leo XIII declared Anglican ordinations invalid, because of defects of
    form and intention in the rite introduced under Edward VI. The judgement still stands, and
    Anglican clergy who become Catholic priests are ordained, though the Church acknowledges the
    fruitfulness of their earlier ministry.
  seeAlso: [anglicanism, validity, holy-orders, personal-ordinariate]
