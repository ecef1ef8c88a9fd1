id: saint-michael
title: Chaplet of Saint Michael
summary: A salutation for each of the nine choirs of angels
about: >-
  This chaplet is traced to a Portuguese religious, Antónia d’Astónaco, and spread in the nineteenth
  century. Each choir of angels has a salutation, an Our Father and three Hail Marys. Four Our
  Fathers follow, for the three archangels and your guardian angel.
source: traditional
prayers:
  - id: anthem
    title: To Saint Michael
    text:
      - >-
        O glorious prince Saint Michael, chief and commander of the heavenly hosts, guardian of
        souls, vanquisher of rebel spirits, servant in the house of the divine King and our
        admirable conductor, thou who dost shine with excellence and superhuman virtue: deliver us
        from all evil, who turn to thee with confidence, and enable us by thy gracious protection to
        serve God more and more faithfully every day.
      - versicle: Pray for us, O glorious Saint Michael, prince of the Church of Jesus Christ.
      - response: That we may be made worthy of his promises.
  - id: closing
    title: Closing Prayer
    text:
      - >-
        Almighty and everlasting God, who by a prodigy of goodness and a merciful desire for the
        salvation of all hast appointed the most glorious Archangel Saint Michael prince of thy
        Church: make us worthy, we beseech thee, to be delivered from all our enemies, that none of
        them may harass us at the hour of death, but that we may be conducted by him into thy
        presence. This we ask through the merits of Jesus Christ our Lord. Amen.
order:
  pendant: [medal, large, large, large, large]
  firstLargeBead: loop
  groupName: Salutation
  opening:
    - say: sign-of-the-cross
      on: 1
    - say: come-to-my-assistance
      on: 1
    - say: glory-be
      on: 1
  onLarge: our-father
  onSmall: hail-mary
  groups:
    - title: The Seraphim
      meditation: >-
        By the intercession of Saint Michael and the celestial choir of Seraphim, may the Lord make
        us worthy to burn with the fire of perfect charity. Amen.
      beads: 3
    - title: The Cherubim
      meditation: >-
        By the intercession of Saint Michael and the celestial choir of Cherubim, may the Lord grant
        us the grace to leave the ways of sin and run in the paths of Christian perfection. Amen.
      beads: 3
    - title: The Thrones
      meditation: >-
        By the intercession of Saint Michael and the celestial choir of Thrones, may the Lord infuse
        into our hearts a true and sincere spirit of humility. Amen.
      beads: 3
    - title: The Dominions
      meditation: >-
        By the intercession of Saint Michael and the celestial choir of Dominions, may the Lord give
        us grace to govern our senses and subdue our unruly passions. Amen.
      beads: 3
    - title: The Powers
      meditation: >-
        By the intercession of Saint Michael and the celestial choir of Powers, may the Lord protect
        our souls against the snares and temptations of the devil. Amen.
      beads: 3
    - title: The Virtues
      meditation: >-
        By the intercession of Saint Michael and the celestial choir of Virtues, may the Lord
        preserve us from evil and from falling into temptation. Amen.
      beads: 3
    - title: The Principalities
      meditation: >-
        By the intercession of Saint Michael and the celestial choir of Principalities, may God
        fill our souls with a true spirit of obedience. Amen.
      beads: 3
    - title: The Archangels
      meditation: >-
        By the intercession of Saint Michael and the celestial choir of Archangels, may the Lord
        give us perseverance in faith and in all good works, that we may attain the glory of heaven.
        Amen.
      beads: 3
    - title: The Angels
      meditation: >-
        By the intercession of Saint Michael and the celestial choir of Angels, may the Lord grant
        us to be protected by them in this mortal life and conducted hereafter to eternal glory.
        Amen.
      beads: 3
  closing:
    - say: our-father
      on: 5
      intention: In honour of Saint Michael
    - say: our-father
      on: 4
      intention: In honour of Saint Gabriel
    - say: our-father
      on: 3
      intention: In honour of Saint Raphael
    - say: our-father
      on: 2
      intention: In honour of your guardian angel
    - say: anthem
      on: 1
    - say: closing
      on: 1
    - say: sign-of-the-cross
      on: 1
