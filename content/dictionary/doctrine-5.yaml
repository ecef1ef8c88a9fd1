- id: patristics
  term: Patristics
  topic: doctrine
  aliases: [Patrology]
  definition: >-
    The branch of learning devoted to the Church Fathers and other early Christian writers, chiefly
    those who wrote in Greek, Latin and Syriac. Where the two words are distinguished, patristics
    deals with their thought and patrology with their lives and the history of their writings.
  seeAlso: [fathers-of-the-church, apostolic-fathers, ressourcement]

- id: apologetics
  term: Apologetics
  topic: doctrine
  definition: >-
    The reasoned explanation and defence of the faith, from the Greek apologia, a speech in one’s
    own defence. It sets out grounds for believing and answers objections. Saint Peter asks
    Christians to be ready to account for their hope, and to do it gently (1 Peter 3:15-16).
  seeAlso: [motives-of-credibility, fundamental-theology, evangelisation]

- id: natural-theology
  term: Natural theology
  topic: doctrine
  definition: >-
    What can be known about God by reason alone, starting from the world and the human person,
    without appeal to revelation. The First Vatican Council, following Romans 1:20, taught that his
    existence can be known with certainty in this way. Mysteries such as the Trinity lie beyond its
    reach.
  seeAlso: [five-ways, praeambula-fidei, dei-filius, revelation]

- id: fundamental-theology
  term: Fundamental theology
  topic: doctrine
  definition: >-
    The discipline that examines the foundations on which the rest of theology stands. It asks what
    revelation is, how it is handed on, what faith is and why believing is reasonable. It grew out
    of apologetics and includes dialogue with philosophy, science and other religions.
  seeAlso: [revelation, faith, apologetics, motives-of-credibility]

- id: dogmatic-theology
  term: Dogmatic theology
  topic: doctrine
  aliases: [Systematic theology, Dogmatics]
  definition: >-
    The orderly study of what the Church believes about God, creation, Christ, grace, the sacraments
    and the last things. It traces each doctrine through Scripture and Tradition and shows how it
    fits with the others. Moral theology, by contrast, deals with how Christians should live.
  seeAlso: [theology, dogma, moral-theology]

- id: theodicy
  term: Theodicy
  topic: doctrine
  aliases: [Problem of evil]
  definition: >-
    The attempt to show how a good and almighty God can allow evil and suffering. The philosopher
    Leibniz coined the word in 1710. Christian answers appeal to freedom and to God’s power to bring
    good out of evil, above all at the cross, while admitting that full understanding must wait for
    heaven.
  seeAlso: [evil, suffering, providence, job]

- id: scholasticism
  term: Scholasticism
  topic: doctrine
  definition: >-
    The philosophy and theology of the medieval schools and universities. Its method was to pose a
    question, weigh arguments and authorities on each side, draw distinctions and answer objections.
    Begun by thinkers such as Saint Anselm, it reached its height with Saint Thomas Aquinas, Saint
    Bonaventure and Blessed John Duns Scotus.
  seeAlso: [thomism, scotism, summa-theologiae, nominalism]

- id: thomism
  term: Thomism
  topic: doctrine
  definition: >-
    The school of thought that follows Saint Thomas Aquinas (died 1274), who brought Aristotle’s
    philosophy into the service of Christian doctrine. It holds that faith and reason agree, that
    grace perfects nature and that God is being itself. The Church especially recommends it for
    study, without excluding other schools.
  seeAlso: [summa-theologiae, five-ways, aeterni-patris, scholasticism]

- id: scotism
  term: Scotism
  topic: doctrine
  definition: >-
    The mainly Franciscan school of thought that follows Blessed John Duns Scotus (died 1308). It
    emphasises love, the freedom of the will and the uniqueness of each individual thing. Scotus
    held that God willed the Incarnation for its own sake, whether or not Adam sinned, and gave the
    classic defence of the Immaculate Conception.
  seeAlso: [scholasticism, thomism, immaculate-conception, franciscans]

- id: molinism
  term: Molinism
  topic: doctrine
  definition: >-
    The theory of grace and freedom proposed in 1588 by the Spanish Jesuit Luis de Molina. It holds
    that God has a “middle knowledge” of what anyone would freely do in any circumstances, and
    arranges his graces accordingly. Dominican theologians opposed it, and it remains a permitted
    opinion.
  seeAlso: [efficacious-grace, foreknowledge, predestination, thomism]

- id: augustinianism
  term: Augustinianism
  topic: doctrine
  definition: >-
    The current of thought that stems from Saint Augustine of Hippo (354–430). Its themes are the
    heart’s restless desire for God, the search for truth within, the weakness of fallen nature and
    the primacy of grace. It has deeply shaped Western theology, though the Church has not adopted
    all his opinions.
  seeAlso: [grace, city-of-god, confessions-of-saint-augustine, pelagianism]

- id: five-ways
  term: Five Ways
  topic: doctrine
  aliases: [Quinque viae]
  definition: >-
    The five arguments for God’s existence that Saint Thomas Aquinas sketches near the start of the
    Summa Theologiae. They reason from change, from causation, from things that need not exist, from
    degrees of perfection and from purpose in nature to a first source, which everyone calls God.
  seeAlso: [natural-theology, summa-theologiae, ontological-argument]

- id: ontological-argument
  term: Ontological argument
  topic: doctrine
  definition: >-
    An argument for God’s existence from the very idea of God, first put by Saint Anselm in about
    1078. By “God” we mean a being so great that no greater is conceivable, and such a being cannot
    exist in thought alone. Saint Thomas Aquinas did not accept it, and philosophers still debate
    it.
  seeAlso: [five-ways, natural-theology, fides-quaerens-intellectum]

- id: analogy-of-being
  term: Analogy of being
  topic: doctrine
  aliases: [Analogia entis]
  definition: >-
    The principle that creatures resemble God enough for us to speak truly of him, because they
    receive their being from him. Words like “good” and “wise” apply to him in a related and far
    higher sense. The Fourth Lateran Council cautioned that the unlikeness is always greater than
    the likeness.
  seeAlso: [natural-theology, divine-attributes, apophatic-theology]

- id: substance
  term: Substance
  topic: doctrine
  aliases: [Ousia]
  definition: >-
    In philosophy, what a thing fundamentally is and what exists in its own right, as distinct from
    qualities such as its size or colour. The meaning differs from the chemist’s. The Church uses
    the word for the one being of the Trinity, and for what is changed when bread and wine become
    Christ’s Body and Blood.
  seeAlso: [accident, transubstantiation, consubstantial, nature]

- id: accident
  term: Accident
  topic: doctrine
  definition: >-
    In philosophy, a feature that exists in something else and can alter while that thing remains
    what it is, such as colour, weight, shape or taste. In the Eucharist the accidents of bread and
    wine remain after their substance has become the Body and Blood of Christ.
  seeAlso: [substance, transubstantiation, eucharistic-species]

- id: nature
  term: Nature
  topic: doctrine
  definition: >-
    What a thing is, considered as the source of what it can do. It is distinguished from person,
    the one who has the nature: God is three Persons in one nature, and Christ is one Person in two.
    The word is also used for the created order as distinct from grace.
  seeAlso: [divine-person, hypostatic-union, substance, supernatural]

- id: summa-theologiae
  term: Summa Theologiae
  topic: doctrine
  aliases: [Summa Theologica]
  definition: >-
    The masterpiece of Saint Thomas Aquinas, a survey of all theology written for students and left
    unfinished in 1273. Its three parts treat of God and creation, the moral life, and Christ and
    the sacraments. Each article raises a question, lists objections, gives an answer and replies to
    each objection.
  seeAlso: [thomism, five-ways, scholasticism]

- id: liberation-theology
  term: Liberation theology
  topic: doctrine
  definition: >-
    A movement that arose in Latin America in the late 1960s, reading the Gospel from the experience
    of the poor and seeking to change unjust structures. Gustavo Gutiérrez was its best-known voice.
    Instructions from the Holy See in 1984 and 1986 criticised the use of Marxism in some of its
    forms, while affirming the Christian commitment to justice.
  seeAlso: [option-for-the-poor, medellin-conference, structures-of-sin]

- id: theology-of-the-body
  term: Theology of the body
  topic: doctrine
  definition: >-
    The teaching that Saint John Paul II gave at his Wednesday audiences from 1979 to 1984 on the
    meaning of being created male and female. Starting from Genesis, he argued that the body reveals
    the person’s call to self-giving love, which is lived in marriage or in celibacy for the
    kingdom.
  seeAlso: [conjugal-love, chastity, humanae-vitae, christian-anthropology]

- id: biblical-theology
  term: Biblical theology
  topic: doctrine
  definition: >-
    The study of what the Bible teaches about God and his works, in the Bible’s own terms and order.
    Building on the exegesis of single passages, it follows themes such as covenant, kingdom or
    sacrifice through both Testaments to their fulfilment in Christ.
  seeAlso: [exegesis, typology, salvation-history, dogmatic-theology]

- id: pastoral-theology
  term: Pastoral theology
  topic: doctrine
  aliases: [Practical theology]
  definition: >-
    Reflection on how the Church cares for people in the actual conditions of their lives, through
    preaching, catechesis, the sacraments, guidance and works of charity. It takes its name from the
    Latin for shepherd, makes use of the human sciences and is part of every priest’s training.
  seeAlso: [theology, cura-animarum, catechesis]

- id: christian-anthropology
  term: Christian anthropology
  topic: doctrine
  aliases: [Theological anthropology]
  definition: >-
    The understanding of the human person in the light of revelation. It sees each one as a unity of
    body and soul, male or female, made in God’s image for communion, wounded by sin and called to
    glory. Its key is Christ, in whom we see what it is to be fully human.
  seeAlso: [image-of-god, soul, human-dignity, gaudium-et-spes]

- id: missiology
  term: Missiology
  topic: doctrine
  definition: >-
    The study of the Church’s missionary work, including its basis in Scripture and doctrine, its
    history and its methods. It became a university subject for Catholics in the early twentieth
    century, and gives much attention to cultures and other religions.
  seeAlso: [mission, inculturation, ad-gentes]

- id: hagiography
  term: Hagiography
  topic: doctrine
  definition: >-
    Writing about the lives of the saints, and the study of such writing. It ranges from trial
    records and eyewitness memoirs to late legends composed to edify. Since the seventeenth century
    the Jesuit scholars called Bollandists have worked to sift the history from the embroidery.
  seeAlso: [saint, roman-martyrology, synaxarion]

- id: metaphysics
  term: Metaphysics
  topic: doctrine
  definition: >-
    The branch of philosophy that studies being as such and its ultimate causes. It asks what it
    means to exist, to change and to depend on something else. Catholic theology borrows many of its
    terms, and the Church defends the mind’s ability to reach truths beyond what can be measured.
  seeAlso: [substance, natural-theology, analogy-of-being, fides-et-ratio]

- id: hylomorphism
  term: Hylomorphism
  topic: doctrine
  definition: >-
    Aristotle’s theory that every bodily thing is composed of matter and of a form that makes it the
    kind of thing it is. Medieval thinkers used it to explain the unity of the human person, whose
    soul is the form of the body, and by comparison to describe the parts of a sacrament.
  seeAlso: [soul, matter-and-form, thomism, council-of-vienne]

- id: nominalism
  term: Nominalism
  topic: doctrine
  definition: >-
    The view that only individual things exist, and that general terms like “humanity” are names or
    concepts with no shared nature behind them. Associated with William of Ockham in the fourteenth
    century, it often went with a strong emphasis on God’s sheer will, and it influenced the
    schooling of Martin Luther.
  seeAlso: [scholasticism, nature, metaphysics]

- id: neoplatonism
  term: Neoplatonism
  topic: doctrine
  definition: >-
    The form of Plato’s philosophy developed by Plotinus in the third century, in which all things
    flow from a supreme One and the soul seeks to return to it. It helped Saint Augustine to
    conceive of God as spirit. Christians borrowed from it while insisting on free creation and the
    goodness of the body.
  seeAlso: [augustinianism, apophatic-theology, metaphysics]

- id: pascals-wager
  term: Pascal’s wager
  topic: doctrine
  definition: >-
    An argument addressed to the undecided in the Pensées of Blaise Pascal (1623–1662). Since
    everyone must stake a life on God’s existing or not, and the possible gain is infinite, it is
    reasonable to live as a believer. It is offered as a motive for seeking faith and makes no claim
    to be a proof.
  seeAlso: [agnosticism, apologetics, faith]

- id: motives-of-credibility
  term: Motives of credibility
  topic: doctrine
  definition: >-
    The signs that make it reasonable to accept that a revelation comes from God. They include the
    miracles of Christ and the saints, fulfilled prophecy, and the holiness and endurance of the
    Church. They show that faith is no blind leap, though believing still requires grace and a free
    choice.
  seeAlso: [faith, apologetics, miracle, fideism]

- id: city-of-god
  term: City of God
  topic: doctrine
  aliases: [De Civitate Dei]
  definition: >-
    Saint Augustine’s work in twenty-two books, begun after the sack of Rome in 410 to answer pagans
    who blamed Christianity for the disaster. It reads history as the story of two cities, one built
    on love of God and the other on love of self, which are mingled until the Last Judgement.
  seeAlso: [augustinianism, kingdom-of-god, providence]

- id: cappadocian-fathers
  term: Cappadocian Fathers
  topic: doctrine
  definition: >-
    Three fourth-century bishops from Cappadocia, in present-day Turkey: Saint Basil the Great, his
    brother Saint Gregory of Nyssa and his friend Saint Gregory Nazianzen. They defended the
    divinity of the Son and the Holy Spirit, and settled the language of one divine being in three
    Persons.
  seeAlso: [fathers-of-the-church, trinity, first-council-of-constantinople]

- id: heresy
  term: Heresy
  topic: doctrine
  aliases: [Heretic]
  definition: >-
    The sin of a Christian who knows that the Church teaches something as revealed by God, yet
    persists in rejecting or wilfully doubting it (canon 751); also the false teaching itself. An
    honest mistake is not the sin of heresy, and people brought up in other Christian communities
    are not charged with it. It differs from apostasy, which abandons the whole faith, and schism,
    which breaks communion.
  seeAlso: [dogma, apostasy, schism, excommunication]

- id: arianism
  term: Arianism
  topic: doctrine
  definition: >-
    The teaching of Arius, a priest of Alexandria (died 336), that the Son of God is the highest of
    creatures and had a beginning. The First Council of Nicaea condemned it in 325. Favoured by
    several emperors and resisted by Saint Athanasius, it divided the Church for decades and long
    survived among the Goths and other Germanic peoples.
  seeAlso: [first-council-of-nicaea, consubstantial, subordinationism, nicene-creed]

- id: gnosticism
  term: Gnosticism
  topic: doctrine
  definition: >-
    A family of religious movements, strongest in the second century, that promised salvation
    through secret knowledge (in Greek, gnosis). Most saw the material world as the work of an
    inferior god and the body as a prison. Saint Irenaeus answered them by appealing to the goodness
    of creation and the public teaching handed down from the apostles.
  seeAlso: [dualism, docetism, gospel-of-thomas, tradition]

- id: docetism
  term: Docetism
  topic: doctrine
  definition: >-
    The early heresy that Christ only appeared to have a human body and to suffer, from the Greek
    dokein, “to seem”. The letters of Saint John already oppose such ideas (2 John 7), and Saint
    Ignatius of Antioch insisted that Jesus was really born, really crucified and really raised.
  seeAlso: [incarnation, gnosticism, heresy]

- id: marcionism
  term: Marcionism
  topic: doctrine
  definition: >-
    The teaching of Marcion, expelled from the Roman Church in 144, that the God of the Old
    Testament is different from the loving Father of Jesus. He kept only an edited Gospel of Luke
    and ten letters of Saint Paul. In rejecting him the Church affirmed that the Scriptures of
    Israel are permanently God’s word.
  seeAlso: [old-testament, canon-of-scripture, dualism]

- id: montanism
  term: Montanism
  topic: doctrine
  definition: >-
    A movement begun in Phrygia in the later second century by Montanus, who with the prophetesses
    Prisca and Maximilla claimed new revelations from the Holy Spirit. It announced that the end was
    near, imposed severe fasts and forbade second marriages. The bishops rejected it, but it won
    over the writer Tertullian.
  seeAlso: [private-revelation, rigorism, millenarianism]

- id: manichaeism
  term: Manichaeism
  topic: doctrine
  aliases: [Manicheism, Manichaeanism]
  definition: >-
    The religion founded in the Persian empire by Mani in the third century. It taught that light
    and darkness are two eternal powers at war, and that matter belongs to the darkness. It spread
    from North Africa to China. Saint Augustine followed it for about nine years and later wrote
    much against it.
  seeAlso: [dualism, gnosticism, evil, catharism]

- id: modalism
  term: Modalism
  topic: doctrine
  aliases: [Sabellianism]
  definition: >-
    The error that the Father, Son and Holy Spirit are merely three roles or appearances of a single
    divine Person. It would follow that the Father suffered on the cross and that Jesus prayed to
    himself. Sabellius taught it in Rome in the early third century and was condemned.
  seeAlso: [trinity, divine-person, tritheism]

- id: adoptionism
  term: Adoptionism
  topic: doctrine
  definition: >-
    The error that Jesus was a man whom God adopted as his Son, at his baptism or Resurrection. It
    appeared in the second century. A subtler Spanish form, which called him an adopted son in his
    humanity only, was condemned at Frankfurt in 794.
  seeAlso: [pre-existence-of-christ, council-of-frankfurt, ebionites]

- id: subordinationism
  term: Subordinationism
  topic: doctrine
  definition: >-
    Any teaching that makes the Son or the Holy Spirit less fully God than the Father. Some early
    writers used such language before the terms were settled, and Arianism was its extreme form. The
    Church teaches that the Son and the Spirit have their origin from the Father and are entirely
    his equals.
  seeAlso: [arianism, consubstantial, pneumatomachians]

- id: tritheism
  term: Tritheism
  topic: doctrine
  definition: >-
    The error of treating the three divine Persons as three separate beings, and so as three gods.
    It was charged against the philosopher John Philoponus in the sixth century and Roscelin in the
    eleventh. The Church confesses that each Person is the one undivided God.
  seeAlso: [trinity, monotheism, modalism]

- id: apollinarianism
  term: Apollinarianism
  topic: doctrine
  aliases: [Apollinarism]
  definition: >-
    The teaching of Apollinaris, a fourth-century bishop of Laodicea in Syria, that in Christ the
    divine Word took the place of a human mind. Saint Gregory Nazianzen replied that whatever Christ
    did not take on he did not heal. It was condemned at Constantinople in 381.
  seeAlso: [incarnation, first-council-of-constantinople, monophysitism]

- id: nestorianism
  term: Nestorianism
  topic: doctrine
  definition: >-
    The doctrine that in Christ a human person and the divine Son are two subjects, closely joined.
    It is named after Nestorius, Bishop of Constantinople, who objected to calling Mary Mother of
    God and was deposed at Ephesus in 431. The Assyrian Church of the East, long called Nestorian,
    professed a common faith in Christ with the Catholic Church in 1994.
  seeAlso: [council-of-ephesus, mother-of-god, assyrian-church-of-the-east, hypostatic-union]

- id: monophysitism
  term: Monophysitism
  topic: doctrine
  aliases: [Eutychianism]
  definition: >-
    The doctrine that Christ has only one nature, his humanity being absorbed into his divinity. It
    is associated with the monk Eutyches and was condemned at Chalcedon in 451. The Oriental
    Orthodox Churches, once given this label, also reject Eutyches, and modern joint declarations
    recognise that they confess Christ as fully God and fully man.
  seeAlso: [council-of-chalcedon, miaphysitism, oriental-orthodox-churches]

- id: monothelitism
  term: Monothelitism
  topic: doctrine
  aliases: [Monotheletism]
  definition: >-
    The seventh-century teaching that Christ has two natures but only one will, promoted by emperors
    who hoped to reconcile the opponents of Chalcedon. Pope Saint Martin I and Saint Maximus the
    Confessor died in exile for resisting it. The Third Council of Constantinople defined in 681
    that he has a human will as well as the divine.
  seeAlso: [third-council-of-constantinople, hypostatic-union, monophysitism]

- id: donatism
  term: Donatism
  topic: doctrine
  definition: >-
    A North African schism that began in about 311, holding that sacraments were worthless if given
    by clergy who had betrayed the faith under persecution. Saint Augustine answered that Christ is
    the one who acts in the sacraments, whatever the minister’s worthiness, and that the Church on
    earth includes sinners.
  seeAlso: [ex-opere-operato, council-of-arles, schism, novatianism]

- id: novatianism
  term: Novatianism
  topic: doctrine
  definition: >-
    The rigorist schism of Novatian, a Roman priest who set himself up against Pope Saint Cornelius
    in 251. He denied that the Church could readmit Christians who had lapsed in persecution.
    Cornelius and Saint Cyprian upheld her power to forgive them after penance.
  seeAlso: [antipope, rigorism, public-penance, donatism]

- id: pelagianism
  term: Pelagianism
  topic: doctrine
  definition: >-
    The teaching, named after the British ascetic Pelagius, that people can keep God’s law and reach
    salvation by their own effort, and that Adam’s sin harmed them only by bad example. Saint
    Augustine fought it, and it was condemned at Carthage in 418 and Ephesus in 431.
  seeAlso: [grace, original-sin, semi-pelagianism, councils-of-carthage]

- id: semi-pelagianism
  term: Semi-Pelagianism
  topic: doctrine
  definition: >-
    A later name for the view of some fifth-century monks in southern Gaul that, while grace is
    needed for salvation, a person can take the first step towards God unaided. The Second Council
    of Orange taught in 529 that even the beginning of faith is God’s gift.
  seeAlso: [pelagianism, prevenient-grace, second-council-of-orange]
