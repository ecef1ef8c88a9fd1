id: sacred-heart
title: Chaplet of the Sacred Heart
summary: Thirty-three short acts of love
about: >-
  The thirty-three small beads stand for the years of the Lord’s life on earth: three on the pendant
  for his public ministry, and five groups of six for the hidden years. Several forms are in use,
  and this is the one prayed on thirty-nine beads.
source: traditional
prayers:
  - id: meek
    title: Meek and Humble of Heart
    text:
      - Jesus, meek and humble of heart, make my heart like unto thine.
  - id: my-love
    title: To the Heart of Jesus
    text:
      - Sweet Heart of Jesus, be my love.
  - id: heart-of-mary
    title: To the Heart of Mary
    text:
      - Sweet Heart of Mary, be my salvation.
  - id: invocations
    title: Invocations
    text:
      - Sacred Heart of Jesus, have mercy on us.
      - Immaculate Heart of Mary, pray for us.
order:
  pendant: [cross, large, small, small, small, large]
  firstLargeBead: pendant
  groupName: Group
  opening:
    - say: sign-of-the-cross
      on: 1
    - say: anima-christi
      on: 1
    - say: meek
      on: 2
    - say: my-love
      on: 3
    - say: my-love
      on: 4
    - say: my-love
      on: 5
  onLarge: meek
  onSmall: my-love
  afterGroup: [heart-of-mary]
  groups:
    - beads: 6
    - beads: 6
    - beads: 6
    - beads: 6
    - beads: 6
  closing:
    - say: invocations
    - say: heart-of-jesus
    - say: sign-of-the-cross
      on: 1
