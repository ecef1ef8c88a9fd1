id: divine-mercy
title: Divine Mercy Chaplet
summary: For mercy on the whole world, often prayed at three o’clock
about: >-
  Saint Faustina Kowalska, a Polish sister, wrote down this chaplet in Vilnius in 1935. It offers
  the Father the sacrifice of his Son, and is prayed on ordinary rosary beads, especially at the
  hour of the Lord’s death and beside the dying.
source: original
note: >-
  The chaplet’s own prayers are rendered from the Polish for this app, so they differ a little from
  the English that you may know by heart. Use whichever words are familiar.
prayers:
  - id: blood-and-water
    title: O Blood and Water
    text:
      - >-
        O Blood and Water, which sprang from the Heart of Jesus to be a wellspring of mercy for us,
        I put my trust in you.
  - id: offering
    title: The Offering
    text:
      - >-
        Father everlasting, to you I offer your most dear Son, our Lord Jesus Christ, his Body and
        Blood, his Soul and Godhead,
      - to make amends for our sins and for the sins of all the world.
  - id: plea
    title: The Plea for Mercy
    text:
      - Because of his bitter Passion,
      - be merciful to us and to all the world.
  - id: trisagion
    title: Holy God
    text:
      - >-
        Holy God, holy and strong, holy and immortal, take pity on us and on all the world.
  - id: trust
    title: Closing Prayer
    text:
      - >-
        Father, your mercy has no end. When we are hard pressed, keep us from losing heart, and help
        us to leave ourselves in your hands. Jesus, I put my trust in you. Amen.
order:
  pendant: [cross, large, small, small, small, large]
  firstLargeBead: pendant
  groupName: Decade
  opening:
    - say: sign-of-the-cross
      on: 1
    - say: blood-and-water
      on: 2
    - say: our-father
      on: 3
    - say: hail-mary
      on: 4
    - say: apostles-creed
      on: 5
  onLarge: offering
  onSmall: plea
  groups:
    - beads: 10
    - beads: 10
    - beads: 10
    - beads: 10
    - beads: 10
  closing:
    - say: trisagion
      times: 3
    - say: trust
    - say: sign-of-the-cross
      on: 1
