id: franciscan-crown
title: Franciscan Crown
summary: Seven decades for the seven joys of Our Lady
about: >-
  A Franciscan legend of the fifteenth century tells of a novice who missed weaving flowers for
  Mary’s statue, and learned to weave her a crown of prayers. Seven decades and two more Hail Marys
  make seventy-two, the years that one tradition gives to her life.
source: traditional
note: >-
  The order and its prayers are traditional. The meditations were written for this app.
order:
  pendant: [cross, small, large, small, small, large]
  firstLargeBead: pendant
  groupName: Decade
  themeName: Joy
  opening:
    - say: sign-of-the-cross
      on: 1
  onLarge: our-father
  onSmall: hail-mary
  groups:
    - title: The Annunciation
      citation: Luke 1:30-31
      meditation: >-
        Before the angel asks anything of Mary, he tells her that she has found favour with God. All
        that Israel has longed for is about to begin, quietly, under her own heart.
      beads: 10
    - title: The Visitation
      citation: Luke 1:46-47
      meditation: >-
        Here at last is someone who understands without being told. Two expectant mothers embrace on
        a doorstep, an unborn child leaps, and Mary’s gladness breaks into song.
      beads: 10
    - title: The Birth of Jesus
      citation: Luke 2:16
      meditation: >-
        For nine months she has wondered what his face would be like. Now she sees it, and it is a
        little like her own. She may kiss her God and rock him to sleep.
      beads: 10
    - title: The Adoration of the Magi
      citation: Matthew 2:11
      meditation: >-
        Learned strangers stoop to come in, and kneel on her floor. She has the joy of seeing her
        Son loved by others, and she holds him out to the nations.
      beads: 10
    - title: The Finding in the Temple
      citation: Luke 2:46-47
      meditation: >-
        Across a crowded court she hears a voice that she would know anywhere. Three days of dread
        fall away. Ask her for that joy on behalf of anyone who has lost sight of him.
      beads: 10
    - title: The Resurrection
      citation: Mark 16:6
      meditation: >-
        The Gospels do not tell of it, but Christians have long believed that the risen Jesus came
        to his Mother. She who stayed through the worst of Friday has her Son again, for ever.
      beads: 10
    - title: The Assumption and Coronation
      citation: Revelation 12:1
      meditation: >-
        There will be no more partings. Body and soul, Mary is at home with her Son, and her
        happiness now includes every child of hers who comes safely in.
      beads: 10
  closing:
    - say: hail-mary
      on: 5
      intention: In honour of the years of Our Lady’s life
    - say: hail-mary
      on: 4
      intention: In honour of the years of Our Lady’s life
    - say: our-father
      on: 3
      intention: For the intentions of the Pope
    - say: hail-mary
      on: 2
      intention: For the intentions of the Pope
    - say: sign-of-the-cross
      on: 1
