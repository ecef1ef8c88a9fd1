- id: before-communion
  title: Before Communion
  group: eucharist
  summary: The preparation of Saint Thomas Aquinas
  source: traditional
  note: A traditional prayer, shortened. Its English is adapted for this app from older versions.
  text:
    - >-
      Almighty and everlasting God, behold, I come to the Sacrament of thine only-begotten Son, our
      Lord Jesus Christ. I come as one sick to the physician of life, as one unclean to the fountain
      of mercy, as one blind to the light of everlasting brightness, as one poor and needy to the
      Lord of heaven and earth.
    - >-
      Therefore I implore the abundance of thy measureless bounty, that thou wouldst vouchsafe to
      heal my sickness, to wash away my defilement, to enlighten my blindness, to enrich my poverty
      and to clothe my nakedness; that I may receive the Bread of angels, the King of kings and Lord
      of lords, with such reverence and humility, such contrition and devotion, such purity and
      faith, such purpose and intention, as may be profitable to the salvation of my soul.
    - >-
      O most loving Father, grant that I may one day behold face to face for ever thy beloved Son,
      whom now on my pilgrimage I purpose to receive under a veil; who liveth and reigneth with thee
      in the unity of the Holy Spirit, God, world without end. Amen.

- id: on-the-way-to-communion
  title: On the Way to Communion
  group: eucharist
  summary: A few words for the walk to the altar
  source: original
  text:
    - >-
      Jesus, I am coming to you as I am, with my mind half elsewhere and my hands empty. I believe
      that it is you. Make room in me for yourself, and stay. Amen.

- id: after-communion
  title: After Communion
  group: eucharist
  summary: The thanksgiving of Saint Thomas Aquinas
  source: traditional
  note: A traditional prayer. Its English is adapted for this app from older versions.
  text:
    - >-
      I give thee thanks, O holy Lord, Father almighty, eternal God, who hast vouchsafed, through no
      merit of mine, but of thy mercy alone, to feed me, a sinner and thine unworthy servant, with
      the precious Body and Blood of thy Son, our Lord Jesus Christ.
    - >-
      I pray that this Holy Communion may not be to me a cause of condemnation, but a saving plea
      for pardon. May it be to me the armour of faith and the shield of good will. May it empty me
      of my vices, put an end to evil desires, and increase in me charity and patience, humility and
      obedience, and every virtue. May it be a firm defence against the snares of all my enemies,
      visible and invisible; the perfect quieting of all my impulses, of body and of spirit; a firm
      cleaving to thee, the one true God; and a happy ending to my life.
    - >-
      And I pray thee to bring me, a sinner, to that ineffable banquet where thou, with thy Son and
      the Holy Spirit, art to thy saints true light, full content, everlasting joy, gladness without
      alloy and perfect happiness. Through the same Christ our Lord. Amen.

- id: anima-christi
  title: Anima Christi
  group: eucharist
  summary: A medieval prayer for the moments after Communion
  source: traditional
  aliases: [Soul of Christ]
  text:
    - |-
      Soul of Christ, sanctify me.
      Body of Christ, save me.
      Blood of Christ, inebriate me.
      Water from the side of Christ, wash me.
      Passion of Christ, strengthen me.
      O good Jesus, hear me.
      Within thy wounds hide me.
      Suffer me not to be separated from thee.
      From the malicious enemy defend me.
      In the hour of my death call me,
      and bid me come unto thee,
      that with thy saints I may praise thee
      for ever and ever. Amen.
  latin:
    - |-
      Anima Christi, sanctifica me.
      Corpus Christi, salva me.
      Sanguis Christi, inebria me.
      Aqua lateris Christi, lava me.
      Passio Christi, conforta me.
      O bone Iesu, exaudi me.
      Intra tua vulnera absconde me.
      Ne permittas me separari a te.
      Ab hoste maligno defende me.
      In hora mortis meae voca me,
      et iube me venire ad te,
      ut cum sanctis tuis laudem te
      in saecula saeculorum. Amen.

- id: spiritual-communion
  title: Spiritual Communion
  group: eucharist
  summary: By Saint Alphonsus Liguori, for when you cannot receive
  source: traditional
  text:
    - >-
      My Jesus, I believe that thou art present in the Most Holy Sacrament. I love thee above all
      things, and I desire to receive thee into my soul. Since I cannot now receive thee
      sacramentally, come at least spiritually into my heart. I embrace thee as if thou wert already
      there, and unite myself wholly to thee. Never permit me to be separated from thee. Amen.

- id: o-sacrum-convivium
  title: O Sacred Banquet
  group: eucharist
  summary: An antiphon from the office of Corpus Christi
  source: traditional
  text:
    - >-
      O sacred banquet, in which Christ is received, the memory of his Passion is renewed, the mind
      is filled with grace, and a pledge of future glory is given to us.
  latin:
    - >-
      O sacrum convivium, in quo Christus sumitur, recolitur memoria passionis eius, mens impletur
      gratia, et futurae gloriae nobis pignus datur.

- id: o-salutaris
  title: O Salutaris Hostia
  group: eucharist
  summary: Sung as the Blessed Sacrament is exposed
  source: traditional
  note: >-
    A traditional hymn by Saint Thomas Aquinas, in the customary English after Edward Caswall.
  text:
    - |-
      O saving Victim, opening wide
      The gate of heaven to man below,
      Our foes press on from every side;
      Thine aid supply, thy strength bestow.
    - |-
      To thy great name be endless praise,
      Immortal Godhead, One in Three;
      O grant us endless length of days
      In our true native land with thee. Amen.
  latin:
    - |-
      O salutaris Hostia,
      Quae caeli pandis ostium,
      Bella premunt hostilia;
      Da robur, fer auxilium.
    - |-
      Uni trinoque Domino
      Sit sempiterna gloria,
      Qui vitam sine termino
      Nobis donet in patria. Amen.

- id: tantum-ergo
  title: Tantum Ergo
  group: eucharist
  summary: The hymn of Benediction
  source: traditional
  note: A traditional hymn by Saint Thomas Aquinas, in the English of Edward Caswall.
  text:
    - |-
      Down in adoration falling,
      Lo, the sacred Host we hail;
      Lo, o’er ancient forms departing,
      Newer rites of grace prevail;
      Faith for all defects supplying,
      Where the feeble senses fail.
    - |-
      To the everlasting Father,
      And the Son who reigns on high,
      With the Holy Ghost proceeding
      Forth from each eternally,
      Be salvation, honour, blessing,
      Might and endless majesty. Amen.
  latin:
    - |-
      Tantum ergo Sacramentum
      Veneremur cernui,
      Et antiquum documentum
      Novo cedat ritui;
      Praestet fides supplementum
      Sensuum defectui.
    - |-
      Genitori Genitoque
      Laus et iubilatio,
      Salus, honor, virtus quoque
      Sit et benedictio;
      Procedenti ab utroque
      Compar sit laudatio. Amen.

- id: divine-praises
  title: The Divine Praises
  group: eucharist
  summary: Said after Benediction, in reparation for blasphemy
  source: traditional
  text:
    - |-
      Blessed be God.
      Blessed be his holy Name.
      Blessed be Jesus Christ, true God and true man.
      Blessed be the Name of Jesus.
      Blessed be his most Sacred Heart.
      Blessed be his most Precious Blood.
      Blessed be Jesus in the most holy Sacrament of the altar.
      Blessed be the Holy Spirit, the Paraclete.
    - |-
      Blessed be the great Mother of God, Mary most holy.
      Blessed be her holy and Immaculate Conception.
      Blessed be her glorious Assumption.
      Blessed be the name of Mary, Virgin and Mother.
      Blessed be Saint Joseph, her most chaste spouse.
      Blessed be God in his angels and in his saints.
