- id: readings
  section: word
  title: The readings
  when: [mass, good-friday]
  posture: sit
  postureNote: In the psalm, repeat the response that the cantor or reader gives out.
  meaning: >-
    When Scripture is read in church, God is speaking to his people now. We answer him with a
    psalm, in words that he himself has given us.
  readings: before-gospel
  afterReading:
    - reader: The word of the Lord.
    - people: Thanks be to God.

- id: easter-sequence
  title: The Easter Sequence
  when: [easter-sequence]
  posture: sit
  meaning: >-
    The hymn Victimae paschali laudes tells of the duel between death and life, and asks Mary
    Magdalene what she saw. It is always used on Easter Day, and may be throughout the octave.

- id: pentecost-sequence
  title: The Pentecost Sequence
  when: [pentecost-sequence]
  posture: sit
  meaning: >-
    Before the Alleluia comes Veni, Sancte Spiritus, which begs the Holy Spirit to wash what is
    soiled, water what is dry and heal what is wounded.

- id: corpus-christi-sequence
  title: The Corpus Christi Sequence
  when: [corpus-christi-sequence]
  posture: sit
  meaning: >-
    Lauda, Sion is Saint Thomas Aquinas’s hymn on the Eucharist. It is optional, and often only
    its last verses are sung, from Ecce panis angelorum.

- id: sorrows-sequence
  title: The Sequence of Our Lady of Sorrows
  when: [sorrows-sequence]
  posture: sit
  meaning: >-
    The Stabat Mater may be said or sung today. It places us beside Mary at the foot of the Cross,
    and asks for a share in her love.

- id: alleluia
  title: The Alleluia
  when: [alleluia]
  unless: [easter-vigil]
  posture: stand
  meaning: >-
    We rise to welcome Christ, who is about to speak in the Gospel. The word is Hebrew, and means
    “praise the Lord”.
  lines:
    - rubric: Before and after the cantor’s verse.
    - people: Alleluia.

- id: easter-alleluia
  title: The Alleluia returns
  when: [easter-vigil]
  posture: stand
  postureNote: Rise as soon as the Epistle has ended.
  meaning: >-
    Unheard since Lent began, the Alleluia is intoned three times, each higher than the last. It
    is also the response to the psalm above.
  lines:
    - people: Alleluia.

- id: lenten-acclamation
  title: The Gospel acclamation
  when: [mass, good-friday]
  unless: [alleluia]
  posture: stand
  meaning: >-
    From Ash Wednesday until the Easter Vigil the Church puts away her most joyful word, even on
    feasts, and greets the Gospel with another acclamation.
  lines:
    - rubric: Repeat what the cantor sings, which may be this.
    - people: Praise to you, Lord Jesus Christ, King of endless glory.

- id: gospel
  title: The Gospel
  unless: [palm-sunday]
  posture: stand
  meaning: >-
    Here are the words and deeds of Christ himself, and so the book is honoured with a kiss, and
    sometimes with candles and incense.
  lines:
    - deacon: The Lord be with you.
    - people: And with your spirit.
    - rubric: As the Gospel is named, trace a small cross on your forehead, lips and breast.
    - people: Glory to you, O Lord.
  readings: gospel
  afterReading:
    - deacon: The Gospel of the Lord.
    - people: Praise to you, Lord Jesus Christ.

- id: passion
  title: The Passion
  when: [palm-sunday, good-friday]
  posture: stand
  postureNote: Kneel in silence when the Lord’s death is told. Sit if standing so long is hard.
  meaning: >-
    The account of Christ’s suffering is read without greeting, candles or incense, often by
    several voices. In many parishes the people take the part of the crowd.
  readings: gospel
  afterReading:
    - deacon: The Gospel of the Lord.
    - people: Praise to you, Lord Jesus Christ.

- id: homily
  title: The homily
  when: [mass, good-friday]
  posture: sit
  meaning: >-
    The bishop, priest or deacon opens up what has been read. Listen for one thing to take home.
    On an ordinary weekday there may be no homily.

- id: ashes
  title: The giving of ashes
  when: [ash-wednesday]
  posture: come-forward
  meaning: >-
    Ashes take the place of the Penitential Act today. As they are put on your head you are told
    to repent, or reminded that you are dust. Anyone may receive them, and no answer is needed.

- id: washing-of-feet
  title: The washing of feet
  when: [lords-supper]
  posture: sit
  meaning: >-
    The priest may kneel and wash the feet of some of his people, as Jesus did on this night when
    he commanded us to love one another.

- id: priestly-promises
  title: The priests’ promises and the oils
  when: [chrism]
  posture: sit
  postureNote: Stand when the bishop asks for your prayers.
  meaning: >-
    The priests renew the promises of their ordination. Now or later in the Mass, the bishop
    blesses the oils of the sick and of catechumens, and consecrates the chrism for the coming
    year.

- id: creed
  title: The Creed
  when: [creed]
  posture: stand
  postureNote: >-
    Bow at the words that tell of the Incarnation. At Christmas and on the Annunciation, kneel for
    them.
  meaning: >-
    We answer God’s word with the faith of the councils of Nicaea and Constantinople. The shorter
    Apostles’ Creed may be said instead, especially in Lent and Easter Time.
  longText:
    opening: I believe in one God…
    latin:
      - >-
        Credo in unum Deum, Patrem omnipotentem, factorem caeli et terrae, visibilium omnium et
        invisibilium.
      - >-
        Et in unum Dominum Iesum Christum, Filium Dei unigenitum, et ex Patre natum ante omnia
        saecula. Deum de Deo, lumen de lumine, Deum verum de Deo vero, genitum, non factum,
        consubstantialem Patri: per quem omnia facta sunt. Qui propter nos homines et propter
        nostram salutem descendit de caelis.
      - Et incarnatus est de Spiritu Sancto ex Maria Virgine, et homo factus est.
      - >-
        Crucifixus etiam pro nobis sub Pontio Pilato; passus et sepultus est, et resurrexit tertia
        die, secundum Scripturas, et ascendit in caelum, sedet ad dexteram Patris. Et iterum
        venturus est cum gloria, iudicare vivos et mortuos, cuius regni non erit finis.
      - >-
        Et in Spiritum Sanctum, Dominum et vivificantem: qui ex Patre Filioque procedit. Qui cum
        Patre et Filio simul adoratur et conglorificatur: qui locutus est per prophetas.
      - >-
        Et unam, sanctam, catholicam et apostolicam Ecclesiam. Confiteor unum baptisma in
        remissionem peccatorum. Et exspecto resurrectionem mortuorum, et vitam venturi saeculi.
        Amen.
    english:
      - I believe in one God, the almighty Father, who made heaven and earth and all things, seen and unseen.
      - >-
        And in one Lord, Jesus Christ, God’s only-begotten Son, born of the Father before all
        worlds: God of God, light of light, true God of true God; begotten and not made, of one
        substance with the Father, by whom all things were made. For us men and for our salvation
        he descended from heaven.
      - And he took flesh by the Holy Spirit from the Virgin Mary, and was made man.
      - >-
        He was crucified also for us under Pontius Pilate; he suffered and was buried. On the third
        day he rose again, according to the Scriptures, and went up into heaven, and sits at the
        Father’s right hand. He shall come again with glory to judge the living and the dead, and
        of his kingdom there shall be no end.
      - >-
        And in the Holy Spirit, who is Lord and gives life, who proceeds from the Father and the
        Son; who together with the Father and the Son is worshipped and glorified; who spoke by the
        prophets.
      - >-
        And in the Church, one, holy, catholic and apostolic. I acknowledge one baptism for the
        remission of sins. And I await the resurrection of the dead, and the life of the age to
        come. Amen.

- id: baptism
  section: baptism
  title: Baptism and Confirmation
  when: [easter-vigil]
  posture: stand
  meaning: >-
    The saints are called on and the water is blessed. Those who have been preparing die and rise
    with Christ in the font, and the adults among them are confirmed. With no baptism and no font
    to bless, the litany is left out.
  lines:
    - rubric: After the name of each saint.
    - people: Pray for us.

- id: baptismal-promises
  title: The renewal of baptismal promises
  when: [easter-vigil, easter-day]
  posture: stand
  meaning: >-
    We renounce Satan, profess the faith and are sprinkled with Easter water. This replaces the
    Creed at the Vigil. In many countries, the United States among them, it may do so on Easter
    Day too.
  lines:
    - rubric: To each of the priest’s questions.
    - people: I do.

- id: universal-prayer
  title: The Universal Prayer
  posture: stand
  meaning: >-
    The baptised pray for the Church, for those who govern, for all who suffer and for their own
    community. It is also called the Prayer of the Faithful, or the bidding prayers.
  lines:
    - rubric: After each intention. The response varies from place to place.
    - people: Lord, hear our prayer.

- id: solemn-intercessions
  title: The Solemn Intercessions
  when: [good-friday]
  posture: stand
  postureNote: Kneel for the silences if you are invited to.
  meaning: >-
    Christ died for all, so today’s ten prayers leave no one out. Each has an invitation, a
    silence and a prayer by the priest.
  lines:
    - people: Amen.

- id: adoration-of-the-cross
  section: cross
  title: The showing and adoration of the Cross
  when: [good-friday]
  posture: stand
  postureNote: Kneel for a moment after each response. Then come forward in turn.
  meaning: >-
    The Cross is lifted up three times. Each person then honours it with a genuflection, a kiss or
    a touch, and through it adores the one who hung there.
  lines:
    - priest: Behold the wood of the Cross…
    - people: Come, let us adore.
