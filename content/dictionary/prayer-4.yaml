- id: abandonment-to-providence
  term: Abandonment to providence
  topic: prayer
  aliases: [Self-abandonment]
  definition: >-
    The trustful surrender of oneself to God’s care, doing the duty of the present moment and
    accepting what he sends or permits. It is taught in a well-known book ascribed to the Jesuit
    Jean-Pierre de Caussade. Unlike quietism, it does not excuse a person from effort.
  seeAlso: [providence, holy-indifference, quietism]

- id: practice-of-the-presence-of-god
  term: Practice of the presence of God
  topic: prayer
  definition: >-
    The habit of remembering that God is near and speaking simply with him in the middle of daily
    work. It is associated with Brother Lawrence, a Carmelite lay brother and cook in
    seventeenth-century Paris, whose letters and conversations are published under this title.
  seeAlso: [recollection, aspiration, carmelite-spirituality]

- id: little-way
  term: Little Way
  topic: prayer
  aliases: [Spiritual childhood]
  definition: >-
    The path to holiness taught by Saint Thérèse of Lisieux: accepting one’s weakness, trusting
    God’s merciful love as a child trusts its father, and doing the smallest everyday things with
    love. She compared it to a lift that carries up those too small to climb the stairs.
  seeAlso: [story-of-a-soul, carmelite-spirituality, universal-call-to-holiness]

- id: asceticism
  term: Asceticism
  topic: prayer
  aliases: [Ascesis]
  definition: >-
    The steady effort, helped by grace, to master selfish desires and grow in virtue through such
    means as fasting, simplicity and regular prayer. The word comes from the Greek for athletic
    training. Christian asceticism holds the body to be good, and its goal is freedom to love.
  seeAlso: [mortification, fasting, desert-fathers, mysticism]

- id: mortification
  term: Mortification
  topic: prayer
  aliases: [Self-denial]
  definition: >-
    Voluntary self-denial undertaken to “put to death” sinful inclinations and share in Christ’s
    Cross. It may be outward, like giving up a comfort, or inward, like holding back a sharp reply.
    Spiritual guides rank the inward kind higher and warn against anything that harms health or
    duty.
  seeAlso: [asceticism, penance, custody-of-the-senses]

- id: penance
  term: Penance
  topic: prayer
  aliases: [Penitence]
  definition: >-
    Sorrow for sin with the will to turn back to God, and the acts that express it, chiefly prayer,
    fasting and almsgiving. All Christians are bound to do penance, and the Church sets aside
    Fridays and Lent for it. The word also names the sacrament of reconciliation and the task that
    the confessor assigns.
  seeAlso: [sacrament-of-penance, days-of-penance, satisfaction, conversion]

- id: fasting
  term: Fasting
  topic: prayer
  definition: >-
    Limiting one’s food for a religious purpose, as penance or an aid to prayer. Latin Catholics
    from eighteen until their fifty-ninth birthday must fast on Ash Wednesday and Good Friday,
    taking one full meal and, if needed, a little food twice more. The sick are excused. Abstinence,
    by contrast, means going without meat.
  seeAlso: [abstinence, days-of-penance, eucharistic-fast, lent]

- id: reparation
  term: Reparation
  topic: prayer
  definition: >-
    Making amends for sin, one’s own or that of others, by acts of love, prayer and sacrifice joined
    to the offering of Christ, who alone fully atones. It is central to devotion to the Sacred
    Heart. Where a neighbour has been harmed, it includes repairing the damage and asking
    forgiveness.
  seeAlso: [atonement, sacred-heart, restitution]

- id: compunction
  term: Compunction
  topic: prayer
  definition: >-
    A piercing of the heart with sorrow for sin, joined to gratitude for God’s mercy and longing for
    him. The word comes from the Latin for “to prick”. Monastic writers prize it as a lasting and
    peaceful disposition, quite unlike scrupulous anxiety or despair.
  seeAlso: [contrition, gift-of-tears, scrupulosity]

- id: offering-up
  term: Offering up
  topic: prayer
  aliases: [Offering it up]
  definition: >-
    The practice of accepting a pain, disappointment or tedious task and giving it to God in union
    with Christ’s Cross, often for a particular person. It draws on Saint Paul’s words in Colossians
    1:24. It does not forbid seeking relief, and never requires submitting to abuse.
  seeAlso: [suffering, morning-offering, salvifici-doloris]

- id: spiritual-warfare
  term: Spiritual warfare
  topic: prayer
  aliases: [Spiritual combat]
  definition: >-
    The Christian’s lifelong struggle against temptation from the world, the flesh and the devil.
    Saint Paul describes its armour in Ephesians 6. Its ordinary weapons are prayer, the sacraments,
    watchfulness and humility, and it is fought in the confidence that Christ has already won.
  seeAlso: [temptation, devil, prayer-to-saint-michael]

- id: rule-of-life
  term: Rule of life
  topic: prayer
  aliases: [Plan of life]
  definition: >-
    A personal plan that gives fixed places in the day, week and year to prayer, Mass, confession,
    reading and works of charity. It should be modest, suited to one’s duties and ideally agreed
    with a spiritual director. It does not bind under sin.
  seeAlso: [spiritual-direction, religious-rule, examen]

- id: purgative-way
  term: Purgative way
  topic: prayer
  definition: >-
    The first of the three traditional stages of spiritual growth, that of beginners. Its chief work
    is to break with serious sin and bring the passions into order through repentance, self-denial
    and regular meditation. The stages overlap, and no one wholly leaves this one behind.
  seeAlso: [illuminative-way, unitive-way, mortification]

- id: illuminative-way
  term: Illuminative way
  topic: prayer
  definition: >-
    The second of the three traditional stages of spiritual growth, that of those making progress.
    Having turned from deliberate sin, the person is chiefly concerned to know and imitate Christ
    and to grow in the virtues, and prayer becomes simpler and more affectionate.
  seeAlso: [purgative-way, unitive-way, night-of-the-senses]

- id: unitive-way
  term: Unitive way
  topic: prayer
  definition: >-
    The last of the three traditional stages of spiritual growth, in which a person lives in
    habitual loving union with God and wants only what he wants. It is marked by great charity and
    readiness to follow the Holy Spirit, and need involve no extraordinary experiences.
  seeAlso: [illuminative-way, spiritual-marriage, contemplation]

- id: mysticism
  term: Mysticism
  topic: prayer
  aliases: [Mystical theology]
  definition: >-
    The knowledge of God that comes through a direct, loving experience of his presence, given by
    grace and beyond the reach of any technique; also the teaching of those who have received it. It
    is a flowering of the life begun in baptism. Visions and other wonders are not essential to it.
  seeAlso: [contemplation, unitive-way, dark-night-of-the-soul]

- id: dark-night-of-the-soul
  term: Dark night of the soul
  topic: prayer
  aliases: [Dark night]
  definition: >-
    A phrase from Saint John of the Cross for the painful purification by which God leads a person
    to union with himself, withdrawing all felt light so that only faith remains. He describes a
    night of the senses and a deeper night of the spirit. It differs from depression, though the two
    may occur together.
  seeAlso: [night-of-the-senses, dryness, unitive-way, carmelite-spirituality]

- id: prayer-of-quiet
  term: Prayer of quiet
  topic: prayer
  definition: >-
    An early form of infused contemplation, in which God holds the will in deep peace and love while
    the memory and imagination may still wander. Saint Teresa of Ávila describes it in the fourth
    dwelling places of the Interior Castle. It cannot be produced by effort.
  seeAlso: [contemplation, prayer-of-union, interior-castle]

- id: spiritual-marriage
  term: Spiritual marriage
  topic: prayer
  aliases: [Mystical marriage, Transforming union]
  definition: >-
    The highest union with God possible in this life, as described by Saint Teresa of Ávila and
    Saint John of the Cross. The soul, while remaining a creature, lives in settled awareness of the
    indwelling Trinity and is wholly one with God’s will. Its fruit, Teresa insists, is good works.
  seeAlso: [interior-castle, unitive-way, song-of-songs]

- id: ecstasy
  term: Ecstasy
  topic: prayer
  definition: >-
    A state in which a person is so absorbed in God that the bodily senses are for a time suspended;
    the Greek word means standing outside oneself. Many saints experienced it. Since illness or
    suggestion can imitate it, the Church judges it cautiously and by its fruits.
  seeAlso: [mysticism, vision, prayer-of-union]

- id: locution
  term: Locution
  topic: prayer
  definition: >-
    Words that a person perceives as spoken by God, an angel or a saint, whether heard with the
    ears, formed in the imagination or given directly to the mind. Saint John of the Cross warns
    that self-deception is easy, and that they should be submitted to a wise director.
  seeAlso: [vision, private-revelation, discernment-of-spirits]

- id: vision
  term: Vision
  topic: prayer
  definition: >-
    A supernatural perception of someone or something not naturally visible. Following Saint
    Augustine, writers distinguish visions seen with the eyes, those given to the imagination, and
    those grasped by the mind without any image. They do not prove holiness, should not be sought,
    and add nothing to the deposit of faith.
  seeAlso: [apparition, locution, private-revelation]

- id: stigmata
  term: Stigmata
  topic: prayer
  definition: >-
    Wounds or pains corresponding to those of the crucified Christ, appearing in a person’s body
    without outward cause. Saint Francis of Assisi received them in 1224, and Saint Pio of
    Pietrelcina bore them for fifty years. The Church examines such claims warily and canonises no
    one on account of them.
  seeAlso: [five-wounds, mysticism, transverberation]

- id: bilocation
  term: Bilocation
  topic: prayer
  definition: >-
    The presence, real or apparent, of one person in two places at once. It is reported in the lives
    of Saint Alphonsus Liguori, Saint Martin de Porres and Saint Pio, among others. Theologians
    differ on how it could be explained, and Catholics are free to weigh each story on its evidence.
  seeAlso: [miracle, levitation, mysticism]

- id: levitation
  term: Levitation
  topic: prayer
  definition: >-
    The raising of a person’s body from the ground without visible support, usually during ecstasy.
    It was reported many times of Saint Joseph of Cupertino, and Saint Teresa of Ávila describes her
    embarrassment at it. The Church does not treat it as proof of holiness.
  seeAlso: [ecstasy, bilocation, mysticism]

- id: incorruptibility
  term: Incorruptibility
  topic: prayer
  aliases: [Incorruptibles]
  definition: >-
    The preservation of a holy person’s body from normal decay, in whole or in part, long after
    death. Popular piety sees in it a sign of the resurrection. Natural causes or embalming explain
    some cases, and displayed bodies often wear wax masks. It is not counted as a miracle for
    canonisation.
  seeAlso: [relic, odour-of-sanctity, canonisation]

- id: transverberation
  term: Transverberation
  topic: prayer
  definition: >-
    A mystical experience of the heart’s being pierced by the love of God, with intense pain and joy
    together. Saint Teresa of Ávila describes an angel wounding her with a fiery golden dart, the
    scene carved by Bernini. Discalced Carmelites commemorate it on August 26.
  seeAlso: [ecstasy, stigmata, carmelite-spirituality]

- id: gift-of-tears
  term: Gift of tears
  topic: prayer
  definition: >-
    Weeping that comes unforced in prayer, from sorrow for sin, compassion or joy in God’s love, and
    that leaves the soul at peace. The Desert Fathers valued it highly, and Saint Ignatius often
    records it in his diary. Its absence is no sign of a want of devotion.
  seeAlso: [compunction, consolation, desert-fathers]

- id: odour-of-sanctity
  term: Odour of sanctity
  topic: prayer
  aliases: [Odor of sanctity]
  definition: >-
    A sweet fragrance said to come from the bodies of certain holy people in life or after death, as
    is told of Saint Teresa of Ávila. To say that someone “died in the odour of sanctity” usually
    means only that he or she had a reputation for holiness.
  seeAlso: [incorruptibility, holiness, servant-of-god]

- id: charismatic-renewal
  term: Charismatic renewal
  topic: prayer
  aliases: [Catholic Charismatic Renewal]
  definition: >-
    A movement in the Church that stresses personal conversion and openness to the gifts of the Holy
    Spirit, including healing, prophecy and tongues. Among Catholics it began at a retreat for
    students of Duquesne University, Pittsburgh, in 1967. Successive popes have encouraged its
    prayer groups and communities.
  seeAlso: [baptism-in-the-spirit, charism, gift-of-tongues, pentecostalism]

- id: devotio-moderna
  term: Devotio Moderna
  topic: prayer
  definition: >-
    The “modern devotion”, a movement of renewal begun in the Netherlands by Geert Groote in the
    late fourteenth century. Spread by the Brothers and Sisters of the Common Life and the canons of
    Windesheim, it favoured humility, inwardness and methodical meditation on Christ’s life over
    learned speculation.
  seeAlso: [imitation-of-christ, meditation, canons-regular]

- id: imitation-of-christ
  term: Imitation of Christ
  topic: prayer
  aliases: [Following of Christ]
  definition: >-
    A devotional book of the early fifteenth century, generally ascribed to Thomas à Kempis and
    among the most widely read of all Christian works. Its four parts give brief counsels on
    humility, the inner life, friendship with Jesus and Holy Communion. The phrase also names every
    Christian’s calling to follow his example.
  seeAlso: [devotio-moderna, spiritual-reading, interior-life]

- id: interior-castle
  term: Interior Castle
  topic: prayer
  aliases: [The Mansions]
  definition: >-
    The chief work on prayer of Saint Teresa of Ávila, written in 1577. It pictures the soul as a
    crystal castle with seven sets of dwelling places, or mansions, and God at the centre. Prayer is
    the door, and the journey inward leads from self-knowledge to spiritual marriage.
  seeAlso: [spiritual-marriage, prayer-of-quiet, prayer-of-union]

- id: cloud-of-unknowing
  term: Cloud of Unknowing
  topic: prayer
  definition: >-
    An anonymous English guide to contemplation from the late fourteenth century. It teaches that
    God cannot be grasped by thought but can be reached by love, and advises putting all else under
    a “cloud of forgetting” and holding to one short word. It assumes a reader grounded in the
    sacraments.
  seeAlso: [contemplation, apophatic-theology, revelations-of-divine-love]

- id: introduction-to-the-devout-life
  term: Introduction to the Devout Life
  topic: prayer
  aliases: [Philothea]
  definition: >-
    A guide to holiness for people living in the world, published by Saint Francis de Sales in 1609.
    Addressed to “Philothea”, a soul who loves God, it gives gentle, practical advice on prayer, the
    virtues, friendship and temptation, and insists that devotion must fit each person’s calling.
  seeAlso: [universal-call-to-holiness, spiritual-reading, devotion]

- id: taize-prayer
  term: Taizé prayer
  topic: prayer
  definition: >-
    A style of common prayer made of short chants repeated many times, Scripture and a long silence,
    often by candlelight. It comes from the ecumenical monastic community founded by Brother Roger,
    who settled at Taizé in Burgundy in 1940, and is used in many Catholic parishes.
  seeAlso: [ecumenism, meditation, sacred-silence]

- id: affective-prayer
  term: Affective prayer
  topic: prayer
  definition: >-
    Mental prayer in which acts of love, trust, sorrow and gratitude take up more of the time than
    reasoning does. It commonly grows out of meditation once the truths of faith are familiar. The
    affections meant are movements of the will, and need not be strongly felt.
  seeAlso: [meditation, prayer-of-simplicity, colloquy]

- id: prayer-of-simplicity
  term: Prayer of simplicity
  topic: prayer
  aliases: [Acquired contemplation, Prayer of simple regard]
  definition: >-
    A form of mental prayer in which many thoughts and affections give way to one quiet, loving gaze
    upon God. The name is associated with Bossuet. Writers place it between affective prayer and
    infused contemplation, and hold that it can be reached with the help of ordinary grace.
  seeAlso: [affective-prayer, contemplation, prayer-of-quiet]

- id: prayer-of-union
  term: Prayer of union
  topic: prayer
  definition: >-
    A degree of infused contemplation in which God briefly takes hold of mind, memory and will
    together, so that distractions cease and the person is left certain of having been in him. Saint
    Teresa treats it in the fifth dwelling places, comparing the soul to a silkworm that becomes a
    butterfly.
  seeAlso: [prayer-of-quiet, interior-castle, spiritual-marriage]

- id: night-of-the-senses
  term: Night of the senses
  topic: prayer
  definition: >-
    The first purification described by Saint John of the Cross, by which God leads a person from
    meditation to contemplation. He gives three signs that must be found together: no satisfaction
    in God or in creatures, an anxious concern to serve him, and an inability to meditate as before.
  seeAlso: [dark-night-of-the-soul, dryness, illuminative-way]

- id: custody-of-the-senses
  term: Custody of the senses
  topic: prayer
  aliases: [Custody of the eyes]
  definition: >-
    The habit of choosing what one looks at and listens to, so as to avoid temptation and keep the
    mind free for God. Its most familiar form is custody of the eyes. It applies to reading and
    screens as much as to the street.
  seeAlso: [mortification, modesty, occasion-of-sin]

- id: predominant-fault
  term: Predominant fault
  topic: prayer
  aliases: [Root sin, Dominant fault]
  definition: >-
    The weakness, such as vanity, anger or sloth, to which a particular person is most inclined and
    from which most of his or her sins spring. Spiritual writers advise identifying it and working
    on it steadily, with a brief daily review called the particular examen.
  seeAlso: [capital-sins, examen, vice]

- id: solitude
  term: Solitude
  topic: prayer
  definition: >-
    Being alone in order to be with God, after the example of Jesus, who withdrew to deserted places
    to pray. Hermits make it a way of life, and every Christian needs some measure of it. Unlike
    isolation, it is meant to deepen love for other people.
  seeAlso: [hermit, retreat, desert-fathers]

- id: spiritual-senses
  term: Spiritual senses
  topic: prayer
  definition: >-
    The soul’s ways of perceiving God by grace, described by comparison with sight, hearing, taste,
    smell and touch, as when Psalm 34 speaks of tasting the Lord’s goodness. Origen and Saint
    Bonaventure developed the idea. It is a different matter from the spiritual sense of Scripture.
  seeAlso: [mysticism, contemplation, senses-of-scripture]

- id: ignatian-spirituality
  term: Ignatian spirituality
  topic: prayer
  definition: >-
    The way of prayer and service that comes from Saint Ignatius of Loyola and his Spiritual
    Exercises. It seeks God in all things, prays the Gospels with the imagination, and attends to
    the heart’s movements in order to choose what gives God greater glory. Jesuits and many lay
    people follow it.
  seeAlso: [spiritual-exercises, examen, magis, jesuits]

- id: carmelite-spirituality
  term: Carmelite spirituality
  topic: prayer
  definition: >-
    The tradition that seeks intimate friendship with God through silent prayer and detachment,
    taking Elijah and Our Lady as its models. Begun among the hermits of Mount Carmel, it has given
    the Church three Doctors: Saints Teresa of Ávila, John of the Cross and Thérèse of Lisieux.
  seeAlso: [carmelites, interior-castle, dark-night-of-the-soul, little-way]

- id: franciscan-spirituality
  term: Franciscan spirituality
  topic: prayer
  definition: >-
    The way of following the poor and humble Christ that comes from Saints Francis and Clare of
    Assisi. It centres on the crib, the Cross and the Eucharist, and is marked by simplicity, joy,
    peacemaking and a sense of kinship with the poor and with all creatures.
  seeAlso: [franciscans, canticle-of-the-creatures, pax-et-bonum, secular-franciscans]

- id: french-school-of-spirituality
  term: French school of spirituality
  topic: prayer
  definition: >-
    A seventeenth-century movement led by Cardinal Pierre de Bérulle, with Charles de Condren,
    Jean-Jacques Olier and Saint John Eudes. It stressed adoration of God and sharing in the inner
    dispositions of the incarnate Word. It deeply shaped the training of priests and the Marian
    teaching of Saint Louis de Montfort.
  seeAlso: [sulpicians, marian-consecration, incarnation]

- id: rhineland-mystics
  term: Rhineland mystics
  topic: prayer
  definition: >-
    A group of fourteenth-century German preachers and writers, chiefly the Dominicans Meister
    Eckhart, John Tauler and Blessed Henry Suso. They taught radical detachment and the birth of
    God’s Word in the depths of the soul. Some statements of Eckhart, who had submitted to the
    Church’s judgement, were condemned in 1329.
  seeAlso: [mysticism, detachment, dominicans]

- id: baptism-in-the-spirit
  term: Baptism in the Spirit
  topic: prayer
  aliases: [Baptism in the Holy Spirit]
  definition: >-
    In the charismatic renewal, an experience of God’s love and power that awakens faith, often when
    others pray over a person. It is not a sacrament or a second baptism. Catholics understand it as
    a stirring up of graces already given in baptism and confirmation.
  seeAlso: [charismatic-renewal, confirmation, charism]

- id: confessions-of-saint-augustine
  term: Confessions of Saint Augustine
  topic: prayer
  definition: >-
    The account of his early life and conversion that Saint Augustine wrote about 397 to 400, in the
    form of a long prayer. He confesses both his sins and God’s goodness, and remembers his mother,
    Saint Monica. The last four of its thirteen books reflect on memory, time and creation.
  seeAlso: [conversion, city-of-god, augustinianism]

- id: story-of-a-soul
  term: Story of a Soul
  topic: prayer
  definition: >-
    The autobiography of Saint Thérèse of Lisieux, made from three manuscripts written at the
    request of her sisters and prioress and published in 1898, the year after her death. It tells of
    her childhood, her life in Carmel and her trial of faith, and made her Little Way known
    worldwide.
  seeAlso: [little-way, carmelite-spirituality, spiritual-reading]

- id: revelations-of-divine-love
  term: Revelations of Divine Love
  topic: prayer
  aliases: [Showings]
  definition: >-
    The book in which Julian of Norwich, an English anchoress, records and ponders sixteen
    “showings” received during a grave illness in 1373. It dwells on Christ’s Passion and his
    assurance that all shall be well. It is the earliest surviving book in English known to be by a
    woman.
  seeAlso: [anchorite, private-revelation, cloud-of-unknowing]
