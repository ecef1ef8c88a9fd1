- id: new-fire
  section: light
  title: The new fire and the candle
  when: [easter-vigil]
  posture: stand
  meaning: >-
    The Vigil begins outside, after dark. The paschal candle is lit from a new fire and carried
    into the unlit church, and its flame is passed from hand to hand.
  lines:
    - rubric: Three times, as the candle is carried in.
    - deacon: The Light of Christ.
    - people: Thanks be to God.

- id: exsultet
  section: light
  title: The Easter Proclamation
  when: [easter-vigil]
  posture: stand
  meaning: >-
    The Exsultet praises the night on which Israel crossed the sea and Christ rose from the dead.
    Hold your lighted candle while it is sung.

- id: silent-entrance
  section: opening
  title: The entrance in silence
  when: [good-friday]
  posture: kneel
  postureNote: Stand as the priest enters, kneel when he lies down, and rise with him for the prayer.
  meaning: >-
    The altar is bare, and there is no song or greeting. The priest lies face down before it, and
    the whole Church is silent at the death of her Lord.

- id: palms
  section: opening
  title: The Lord’s entry into Jerusalem
  when: [palm-sunday]
  posture: stand
  meaning: >-
    Branches are blessed and carried into the church, as the crowds once went out to meet Christ.
    After a procession or solemn entrance, Mass goes on at the Collect. Where there is neither, it
    begins with the usual greeting and Penitential Act.
  readings: procession

- id: candles
  section: opening
  title: The blessing of candles
  when: [candlemas]
  posture: stand
  meaning: >-
    Forty days after Christmas, candles are blessed and carried in honour of the child whom Simeon
    called a light for the nations. Where this is done, Mass goes on at the Gloria.

- id: entrance
  section: opening
  title: The entrance
  unless: [easter-vigil, palm-sunday]
  posture: stand
  postureNote: >-
    On arriving, bless yourself with holy water. Genuflect towards the tabernacle, unless it is
    empty.
  meaning: >-
    The priest and ministers come in, often to a hymn, and people who arrived one by one become
    one body. He kisses the altar, which stands for Christ.

- id: greeting
  section: opening
  title: The greeting
  unless: [easter-vigil, palm-sunday]
  posture: stand
  meaning: >-
    We begin under the sign and the name in which we were baptised. The greeting has longer forms,
    taken from Saint Paul, and the answer is the same for each.
  lines:
    - rubric: Make the Sign of the Cross.
    - priest: In the name of the Father, and of the Son, and of the Holy Spirit.
    - people: Amen.
    - priest: The Lord be with you.
    - people: And with your spirit.

- id: penitential-act
  section: opening
  title: The Penitential Act
  unless: [easter-vigil, palm-sunday, ash-wednesday]
  posture: stand
  postureNote: Strike your breast at the words about your own fault.
  meaning: >-
    Before coming near to God we admit, together, that we have sinned. The priest may use a
    shorter form of calls and answers instead or, on Sundays, sprinkle the people with holy water.
  longText:
    opening: I confess to almighty God…
    latin:
      - >-
        Confiteor Deo omnipotenti et vobis, fratres, quia peccavi nimis cogitatione, verbo, opere
        et omissione: mea culpa, mea culpa, mea maxima culpa.
      - >-
        Ideo precor beatam Mariam semper Virginem, omnes Angelos et Sanctos, et vos, fratres, orare
        pro me ad Dominum Deum nostrum.
    english:
      - >-
        I confess to God almighty, and to you, my brethren, that I have sinned exceedingly in
        thought, word, deed and omission: by my fault, by my fault, by my very great fault.
      - >-
        And so I beg blessed Mary, ever Virgin, all the angels and saints, and you, my brethren, to
        pray to the Lord our God for me.
  lines:
    - rubric: The priest asks God’s pardon for all.
    - people: Amen.

- id: kyrie
  section: opening
  title: The Kyrie
  unless: [easter-vigil, palm-sunday, ash-wednesday]
  posture: stand
  meaning: >-
    This is the cry of the blind and the sick who met Jesus on the road. It is often sung in
    Greek, as Kyrie eleison, Christe eleison, Kyrie eleison.
  lines:
    - rubric: Repeat each line after the priest or cantor.
    - people: Lord, have mercy.
    - people: Christ, have mercy.
    - people: Lord, have mercy.

- id: vigil-readings
  section: word
  title: The readings of the Vigil
  when: [easter-vigil]
  posture: sit
  postureNote: Stand for the prayer after each psalm.
  meaning: >-
    The Church keeps watch by telling the whole story of God’s rescue, from creation onwards. A
    parish may read fewer than the seven, but never leaves out the crossing of the sea.
  readings: vigil
  afterReading:
    - reader: The word of the Lord.
    - people: Thanks be to God.

- id: pentecost-vigil-readings
  section: word
  title: The readings of the Vigil
  when: [extended-vigil]
  posture: sit
  postureNote: Stand for the prayer after each psalm.
  meaning: >-
    Like the apostles waiting with Mary in the upper room, we listen at length to the promises of
    the Spirit before the Gloria is sung.
  readings: vigil
  afterReading:
    - reader: The word of the Lord.
    - people: Thanks be to God.

- id: gloria
  title: The Gloria
  when: [gloria]
  posture: stand
  meaning: >-
    This ancient hymn opens with the angels’ song at Bethlehem. It belongs to feasts, solemnities
    and Sundays, except the Sundays of Advent and Lent.
  longText:
    opening: Glory to God in the highest…
    latin:
      - >-
        Gloria in excelsis Deo et in terra pax hominibus bonae voluntatis. Laudamus te, benedicimus
        te, adoramus te, glorificamus te, gratias agimus tibi propter magnam gloriam tuam, Domine
        Deus, Rex caelestis, Deus Pater omnipotens.
      - >-
        Domine Fili unigenite, Iesu Christe, Domine Deus, Agnus Dei, Filius Patris, qui tollis
        peccata mundi, miserere nobis; qui tollis peccata mundi, suscipe deprecationem nostram. Qui
        sedes ad dexteram Patris, miserere nobis.
      - >-
        Quoniam tu solus Sanctus, tu solus Dominus, tu solus Altissimus, Iesu Christe, cum Sancto
        Spiritu: in gloria Dei Patris. Amen.
    english:
      - >-
        Glory be to God on high, and on earth peace to those of good will. We praise thee, we bless
        thee, we worship thee, we glorify thee. We thank thee for thy great glory, O Lord God, King
        of heaven, God the Father almighty.
      - >-
        O Lord, the only-begotten Son, Jesus Christ; O Lord God, Lamb of God, the Father’s Son: thou
        who takest away the world’s sins, have mercy on us; thou who takest away the world’s sins,
        accept our plea; thou who sittest at the Father’s right hand, have mercy on us.
      - >-
        For thou only art holy, thou only art Lord, thou only art most high, O Jesus Christ, with
        the Holy Spirit, in the glory of God the Father. Amen.

- id: collect
  title: The Collect
  posture: stand
  meaning: >-
    In the short silence, tell God what you have come with. The priest then collects everyone’s
    prayers into the prayer of the day, and your Amen makes it yours.
  lines:
    - priest: Let us pray.
    - rubric: At the end of the prayer.
    - people: Amen.
