- id: before-a-crucifix
  title: Before a Crucifix
  group: our-lord
  summary: A prayer on the five wounds
  source: traditional
  aliases: [En Ego]
  text:
    - >-
      Behold, O kind and most sweet Jesus, I cast myself upon my knees in thy sight, and with the
      most fervent desire of my soul I pray and beseech thee to impress upon my heart lively
      sentiments of faith, hope and charity, with true repentance for my sins and a firm desire of
      amendment, while with deep affection and grief of soul I ponder within myself and mentally
      contemplate thy five most precious wounds, having before my eyes that which David spoke in
      prophecy of thee, O good Jesus: “They have pierced my hands and my feet; they have numbered
      all my bones.” Amen.

- id: we-adore-thee
  title: We Adore Thee, O Christ
  group: our-lord
  summary: Said at each station of the Way of the Cross
  source: traditional
  text:
    - versicle: We adore thee, O Christ, and we bless thee.
    - response: Because by thy holy Cross thou hast redeemed the world.
  latin:
    - versicle: Adoramus te, Christe, et benedicimus tibi.
    - response: Quia per sanctam Crucem tuam redemisti mundum.

- id: heart-of-jesus
  title: May the Heart of Jesus
  group: our-lord
  summary: Praise of Christ in every tabernacle
  source: traditional
  aliases: [Sacred Heart]
  text:
    - >-
      May the Heart of Jesus in the Most Blessed Sacrament be praised, adored and loved with
      grateful affection, at every moment, in all the tabernacles of the world, even to the end of
      time. Amen.

- id: prayer-of-saint-richard
  title: Prayer of Saint Richard
  group: our-lord
  summary: To know, love and follow Christ
  source: traditional
  text:
    - >-
      Thanks be to thee, my Lord Jesus Christ, for all the benefits which thou hast given me, for
      all the pains and insults which thou hast borne for me. O most merciful Redeemer, friend and
      brother, may I know thee more clearly, love thee more dearly, and follow thee more nearly.
      Amen.

- id: benedictus
  title: The Benedictus
  group: our-lord
  summary: Zechariah’s canticle, the Church’s song at dawn
  source: traditional
  note: From the Douay-Rheims Bible.
  aliases: [Canticle of Zechariah]
  text:
    - scripture: Luke 1:68-79
    - prayer: glory-be

- id: nunc-dimittis
  title: The Nunc Dimittis
  group: our-lord
  summary: Simeon’s canticle, the Church’s song at night
  source: traditional
  note: From the Douay-Rheims Bible.
  aliases: [Canticle of Simeon]
  text:
    - scripture: Luke 2:29-32
    - prayer: glory-be
