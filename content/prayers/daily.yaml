- id: morning-prayer
  title: Morning Prayer
  group: daily
  summary: A few minutes to give the day to God
  source: original
  note: >-
    A short order arranged for this app around traditional prayers. It is not the Liturgy of the
    Hours.
  text:
    - prayer: sign-of-the-cross
    - versicle: O Lord, thou wilt open my lips.
    - response: And my mouth shall declare thy praise.
    - >-
      Father, you have brought me safely through the night. Before the day fills with other things,
      I thank you for my life, for my baptism, and for the people you have given me to love.
    - heading: Psalm
    - scripture: Psalm 63:2-5
    - prayer: glory-be
    - heading: Offering
    - prayer: morning-offering
    - heading: Petitions
    - rubric: Think of what lies ahead today, and name those who need your prayer.
    - prayer: our-father
    - prayer: hail-mary
    - prayer: angel-of-god
    - heading: Blessing
    - >-
      May the Lord bless us, keep us from all evil, and bring us to life everlasting. Amen.

- id: morning-offering
  title: Morning Offering
  group: daily
  summary: The day’s prayers, works, joys and sufferings, joined to the Mass
  source: traditional
  text:
    - >-
      O Jesus, through the Immaculate Heart of Mary, I offer thee my prayers, works, joys and
      sufferings of this day, for all the intentions of thy Sacred Heart, in union with the Holy
      Sacrifice of the Mass throughout the world, in reparation for my sins, for the intentions of
      all my relatives and friends, and in particular for the intentions of the Holy Father. Amen.

- id: angelus
  title: The Angelus
  group: daily
  summary: The Incarnation, recalled at morning, noon and evening
  source: traditional
  inEasterTime: regina-caeli
  text:
    - versicle: The Angel of the Lord declared unto Mary.
    - response: And she conceived of the Holy Spirit.
    - prayer: hail-mary
    - versicle: Behold the handmaid of the Lord.
    - response: Be it done unto me according to thy word.
    - prayer: hail-mary
    - versicle: And the Word was made flesh.
    - response: And dwelt among us.
    - prayer: hail-mary
    - versicle: Pray for us, O holy Mother of God.
    - response: That we may be made worthy of the promises of Christ.
    - >-
      Let us pray. Pour forth, we beseech thee, O Lord, thy grace into our hearts, that we, to whom
      the Incarnation of Christ, thy Son, was made known by the message of an angel, may by his
      Passion and Cross be brought to the glory of his Resurrection. Through the same Christ our
      Lord. Amen.
  latin:
    - versicle: Angelus Domini nuntiavit Mariae.
    - response: Et concepit de Spiritu Sancto.
    - prayer: hail-mary
    - versicle: Ecce ancilla Domini.
    - response: Fiat mihi secundum verbum tuum.
    - prayer: hail-mary
    - versicle: Et Verbum caro factum est.
    - response: Et habitavit in nobis.
    - prayer: hail-mary
    - versicle: Ora pro nobis, sancta Dei Genetrix.
    - response: Ut digni efficiamur promissionibus Christi.
    - >-
      Oremus. Gratiam tuam, quaesumus, Domine, mentibus nostris infunde; ut qui, Angelo nuntiante,
      Christi Filii tui incarnationem cognovimus, per passionem eius et crucem ad resurrectionis
      gloriam perducamur. Per eundem Christum Dominum nostrum. Amen.

- id: regina-caeli
  title: Regina Caeli
  group: daily
  summary: Said in place of the Angelus from Easter to Pentecost
  source: traditional
  aliases: [Queen of Heaven, Regina Coeli]
  text:
    - versicle: Queen of Heaven, rejoice, alleluia.
    - response: For he whom thou didst merit to bear, alleluia.
    - versicle: Hath risen, as he said, alleluia.
    - response: Pray for us to God, alleluia.
    - versicle: Rejoice and be glad, O Virgin Mary, alleluia.
    - response: For the Lord hath truly risen, alleluia.
    - >-
      Let us pray. O God, who through the Resurrection of thy Son, our Lord Jesus Christ, didst
      vouchsafe to give joy to the world, grant, we beseech thee, that through his Mother, the
      Virgin Mary, we may obtain the joys of everlasting life. Through the same Christ our Lord.
      Amen.
  latin:
    - versicle: Regina caeli, laetare, alleluia.
    - response: Quia quem meruisti portare, alleluia.
    - versicle: Resurrexit, sicut dixit, alleluia.
    - response: Ora pro nobis Deum, alleluia.
    - versicle: Gaude et laetare, Virgo Maria, alleluia.
    - response: Quia surrexit Dominus vere, alleluia.
    - >-
      Oremus. Deus, qui per resurrectionem Filii tui, Domini nostri Iesu Christi, mundum laetificare
      dignatus es, praesta, quaesumus, ut per eius Genetricem Virginem Mariam perpetuae capiamus
      gaudia vitae. Per eundem Christum Dominum nostrum. Amen.

- id: grace-before-meals
  title: Grace before Meals
  group: daily
  summary: A blessing on the table and those around it
  source: traditional
  text:
    - >-
      Bless us, O Lord, and these thy gifts, which we are about to receive from thy bounty. Through
      Christ our Lord. Amen.
  latin:
    - >-
      Benedic, Domine, nos et haec tua dona, quae de tua largitate sumus sumpturi. Per Christum
      Dominum nostrum. Amen.

- id: grace-after-meals
  title: Grace after Meals
  group: daily
  summary: Thanks for food, with a remembrance of the dead
  source: traditional
  text:
    - >-
      We give thee thanks, almighty God, for all thy benefits, who livest and reignest, world
      without end. Amen.
    - >-
      May the souls of the faithful departed, through the mercy of God, rest in peace. Amen.
  latin:
    - >-
      Agimus tibi gratias, omnipotens Deus, pro universis beneficiis tuis, qui vivis et regnas in
      saecula saeculorum. Amen.
    - Fidelium animae, per misericordiam Dei, requiescant in pace. Amen.

- id: before-work
  title: Before Work
  group: daily
  summary: That each task may begin and end in God
  source: traditional
  aliases: [Actiones Nostras]
  text:
    - >-
      Direct, we beseech thee, O Lord, our actions by thy holy inspirations, and carry them on by
      thy gracious assistance, that every prayer and work of ours may begin always from thee, and by
      thee be happily ended. Through Christ our Lord. Amen.
  latin:
    - >-
      Actiones nostras, quaesumus, Domine, aspirando praeveni et adiuvando prosequere, ut cuncta
      nostra oratio et operatio a te semper incipiat, et per te coepta finiatur. Per Christum
      Dominum nostrum. Amen.

- id: night-prayer
  title: Night Prayer
  group: daily
  summary: Pardon, a psalm and peace before sleep
  source: original
  note: >-
    A short order arranged for this app around traditional prayers. It is not the Liturgy of the
    Hours.
  aliases: [Evening prayer, Bedtime]
  text:
    - prayer: sign-of-the-cross
    - prayer: come-to-my-assistance
    - heading: Looking back
    - rubric: >-
        Be still for a moment. Thank God for one good thing from today, and ask pardon for what went
        wrong.
    - prayer: act-of-contrition
    - heading: Psalm
    - scripture: Psalm 121:1-8
    - prayer: glory-be
    - versicle: Into thy hands, O Lord, I commend my spirit.
    - response: Thou hast redeemed us, O Lord, God of truth.
    - heading: The Canticle of Simeon
    - >-
      Save us, O Lord, while we are awake, and guard us while we sleep, that we may watch with
      Christ and rest in peace.
    - prayer: nunc-dimittis
    - heading: For the night
    - prayer: visit-this-house
    - May the Lord almighty grant us a quiet night and a perfect end. Amen.
    - heading: To Our Lady
    - prayer: sub-tuum

- id: visit-this-house
  title: Visit This House
  group: daily
  summary: The old collect of Compline, for all under one roof
  source: traditional
  text:
    - >-
      Visit, we beseech thee, O Lord, this dwelling, and drive far from it all the snares of the
      enemy. Let thy holy angels dwell herein to preserve us in peace, and let thy blessing be
      always upon us. Through Christ our Lord. Amen.
  latin:
    - >-
      Visita, quaesumus, Domine, habitationem istam, et omnes insidias inimici ab ea longe repelle.
      Angeli tui sancti habitent in ea, qui nos in pace custodiant, et benedictio tua sit super nos
      semper. Per Christum Dominum nostrum. Amen.
