- id: hail-holy-queen
  title: Hail, Holy Queen
  group: our-lady
  summary: The anthem that closes the Rosary
  source: traditional
  aliases: [Salve Regina]
  text:
    - >-
      Hail, holy Queen, Mother of mercy, our life, our sweetness and our hope. To thee do we cry,
      poor banished children of Eve. To thee do we send up our sighs, mourning and weeping in this
      valley of tears.
    - >-
      Turn then, most gracious advocate, thine eyes of mercy towards us, and after this our exile
      show unto us the blessed fruit of thy womb, Jesus. O clement, O loving, O sweet Virgin Mary.
    - versicle: Pray for us, O holy Mother of God.
    - response: That we may be made worthy of the promises of Christ.
  latin:
    - >-
      Salve, Regina, mater misericordiae; vita, dulcedo et spes nostra, salve. Ad te clamamus,
      exsules filii Evae. Ad te suspiramus, gementes et flentes in hac lacrimarum valle.
    - >-
      Eia ergo, advocata nostra, illos tuos misericordes oculos ad nos converte. Et Iesum,
      benedictum fructum ventris tui, nobis post hoc exsilium ostende. O clemens, o pia, o dulcis
      Virgo Maria.
    - versicle: Ora pro nobis, sancta Dei Genetrix.
    - response: Ut digni efficiamur promissionibus Christi.

- id: memorare
  title: The Memorare
  group: our-lady
  summary: A confident appeal to Mary in any need
  source: traditional
  text:
    - >-
      Remember, O most gracious Virgin Mary, that never was it known that anyone who fled to thy
      protection, implored thy help, or sought thy intercession was left unaided. Inspired by this
      confidence, I fly unto thee, O Virgin of virgins, my Mother. To thee do I come; before thee I
      stand, sinful and sorrowful. O Mother of the Word Incarnate, despise not my petitions, but in
      thy mercy hear and answer me. Amen.
  latin:
    - >-
      Memorare, o piissima Virgo Maria, non esse auditum a saeculo, quemquam ad tua currentem
      praesidia, tua implorantem auxilia, tua petentem suffragia, esse derelictum. Ego tali animatus
      confidentia, ad te, Virgo virginum, Mater, curro; ad te venio; coram te gemens peccator
      assisto. Noli, Mater Verbi, verba mea despicere, sed audi propitia et exaudi. Amen.

- id: sub-tuum
  title: We Fly to Thy Patronage
  group: our-lady
  summary: Among the oldest prayers to the Mother of God
  source: traditional
  text:
    - >-
      We fly to thy patronage, O holy Mother of God; despise not our petitions in our necessities,
      but deliver us always from all dangers, O glorious and blessed Virgin. Amen.
  latin:
    - >-
      Sub tuum praesidium confugimus, sancta Dei Genetrix; nostras deprecationes ne despicias in
      necessitatibus, sed a periculis cunctis libera nos semper, Virgo gloriosa et benedicta. Amen.

- id: magnificat
  title: The Magnificat
  group: our-lady
  summary: Mary’s canticle, the Church’s song at evening
  source: traditional
  note: From the Douay-Rheims Bible.
  aliases: [Canticle of Mary]
  text:
    - scripture: Luke 1:46-55
    - prayer: glory-be

- id: litany-of-loreto
  title: The Litany of Loreto
  group: our-lady
  summary: Our Lady’s titles, often said after the Rosary
  source: traditional
  aliases: [Litany of the Blessed Virgin Mary]
  text:
    - |-
      Lord, have mercy.
      Christ, have mercy.
      Lord, have mercy.
      Christ, hear us.
      Christ, graciously hear us.
    - rubric: 'After each: Have mercy on us.'
    - |-
      God the Father of heaven,
      God the Son, Redeemer of the world,
      God the Holy Spirit,
      Holy Trinity, one God.
    - rubric: 'After each: Pray for us.'
    - |-
      Holy Mary,
      Holy Mother of God,
      Holy Virgin of virgins.
    - |-
      Mother of Christ,
      Mother of the Church,
      Mother of mercy,
      Mother of divine grace,
      Mother of hope,
      Mother most pure,
      Mother most chaste,
      Mother inviolate,
      Mother undefiled,
      Mother most amiable,
      Mother most admirable,
      Mother of good counsel,
      Mother of our Creator,
      Mother of our Saviour.
    - |-
      Virgin most prudent,
      Virgin most venerable,
      Virgin most renowned,
      Virgin most powerful,
      Virgin most merciful,
      Virgin most faithful.
    - |-
      Mirror of justice,
      Seat of wisdom,
      Cause of our joy,
      Spiritual vessel,
      Vessel of honour,
      Singular vessel of devotion,
      Mystical rose,
      Tower of David,
      Tower of ivory,
      House of gold,
      Ark of the covenant,
      Gate of heaven,
      Morning star.
    - |-
      Health of the sick,
      Refuge of sinners,
      Solace of migrants,
      Comforter of the afflicted,
      Help of Christians.
    - |-
      Queen of angels,
      Queen of patriarchs,
      Queen of prophets,
      Queen of apostles,
      Queen of martyrs,
      Queen of confessors,
      Queen of virgins,
      Queen of all saints,
      Queen conceived without original sin,
      Queen assumed into heaven,
      Queen of the most holy Rosary,
      Queen of families,
      Queen of peace.
    - versicle: Lamb of God, who takest away the sins of the world,
    - response: Spare us, O Lord.
    - versicle: Lamb of God, who takest away the sins of the world,
    - response: Graciously hear us, O Lord.
    - versicle: Lamb of God, who takest away the sins of the world,
    - response: Have mercy on us.
    - versicle: Pray for us, O holy Mother of God.
    - response: That we may be made worthy of the promises of Christ.
    - >-
      Let us pray. Grant, we beseech thee, O Lord God, that we thy servants may enjoy perpetual
      health of mind and body; and by the glorious intercession of blessed Mary, ever Virgin, may be
      delivered from present sorrow and enjoy eternal gladness. Through Christ our Lord. Amen.

- id: miraculous-medal
  title: O Mary, Conceived without Sin
  group: our-lady
  summary: The words on the Miraculous Medal
  source: traditional
  text:
    - O Mary, conceived without sin, pray for us who have recourse to thee.

- id: my-queen-my-mother
  title: My Queen, My Mother
  group: our-lady
  summary: A short daily consecration to Mary
  source: traditional
  text:
    - >-
      My Queen, my Mother, I give myself entirely to thee; and to show my devotion to thee, I
      consecrate to thee this day my eyes, my ears, my mouth, my heart, my whole being without
      reserve. Wherefore, good Mother, as I am thine own, keep me, guard me, as thy property and
      possession. Amen.

- id: fatima-prayer
  title: The Fatima Prayer
  group: our-lady
  summary: Commonly added after each decade of the Rosary
  source: traditional
  text:
    - >-
      O my Jesus, forgive us our sins, save us from the fires of hell, lead all souls to heaven,
      especially those in most need of thy mercy.
  latin:
    - >-
      O mi Iesu, dimitte nobis debita nostra, libera nos ab igne inferni, conduc in caelum omnes
      animas, praesertim illas quae maxime indigent misericordia tua.

- id: rosary-prayer
  title: Closing Prayer of the Rosary
  group: our-lady
  summary: To imitate what the mysteries contain
  source: traditional
  text:
    - >-
      Let us pray. O God, whose only-begotten Son, by his life, death and resurrection, has
      purchased for us the rewards of eternal life, grant, we beseech thee, that meditating upon
      these mysteries of the most holy Rosary of the Blessed Virgin Mary, we may imitate what they
      contain and obtain what they promise. Through the same Christ our Lord. Amen.
  latin:
    - >-
      Oremus. Deus, cuius Unigenitus per vitam, mortem et resurrectionem suam nobis salutis aeternae
      praemia comparavit, concede, quaesumus, ut haec mysteria sacratissimo beatae Mariae Virginis
      Rosario recolentes, et imitemur quod continent, et quod promittunt assequamur. Per eundem
      Christum Dominum nostrum. Amen.
