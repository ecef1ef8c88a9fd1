id: seven-sorrows
title: Chaplet of the Seven Sorrows
summary: Keep Mary company in the griefs of her life
about: >-
  The Servite friars spread this chaplet, which is also called the Servite Rosary. It has an Our
  Father and seven Hail Marys for each of Our Lady’s sorrows, and ends with three Hail Marys in
  honour of her tears.
source: traditional
note: >-
  The order and its prayers are traditional. The meditations were written for this app, and the
  English of the closing prayer is adapted from older versions.
prayers:
  - id: closing
    title: Closing Prayer
    text:
      - versicle: Pray for us, O Virgin most sorrowful.
      - response: That we may be made worthy of the promises of Christ.
      - >-
        Grant, we beseech thee, O Lord Jesus Christ, that the Blessed Virgin Mary, thy Mother, whose
        most holy soul was pierced by a sword of sorrow in the hour of thy Passion, may intercede
        for us before thy mercy, now and at the hour of our death. Who livest and reignest, world
        without end. Amen.
order:
  pendant: [medal, small, small, small, large]
  firstLargeBead: pendant
  groupName: Sorrow
  opening:
    - say: sign-of-the-cross
      on: 1
    - say: act-of-contrition
      on: 1
  onLarge: our-father
  onSmall: hail-mary
  groups:
    - title: The Prophecy of Simeon
      citation: Luke 2:34-35
      meditation: >-
        Her child is forty days old when Mary learns that he will be opposed, and that she will be
        wounded with him. She takes him back from the old man’s arms and carries him home.
      beads: 7
    - title: The Flight into Egypt
      citation: Matthew 2:14
      meditation: >-
        Joseph wakes her in the dark, and they leave with what they can carry. She learns what every
        refugee knows: the listening for hoofbeats, the strange language, the waiting for news.
      beads: 7
    - title: The Loss of the Child Jesus
      citation: Luke 2:48
      meditation: >-
        Each had thought that he was safe among the relatives. For three days she asks strangers
        whether they have seen a boy of twelve. Pray with her for all whose children are lost to
        them.
      beads: 7
    - title: Mary Meets Jesus on the Way
      citation: Luke 23:27
      meditation: >-
        Tradition places her among the women on the road to Calvary. She who once picked him up
        whenever he fell may not touch him now. She follows, as close as the soldiers allow.
      beads: 7
    - title: Jesus Dies on the Cross
      citation: John 19:25
      meditation: >-
        She hears every breath until the last. The yes that she gave at Nazareth is asked of her
        again, and she does not take it back. Here she becomes the mother of his disciples.
      beads: 7
    - title: Mary Receives His Body
      citation: John 19:38
      meditation: >-
        The nails are drawn and he is lowered into waiting arms. Christians have always pictured
        those arms as hers. Stay beside her, as you would beside any mother, with no need to speak.
      beads: 7
    - title: Jesus Is Laid in the Tomb
      citation: John 19:41-42
      meditation: >-
        The burial has to be hurried before the sabbath. The stone is set in place, and she must
        turn and walk away. Through the long silent day that follows, she goes on believing.
      beads: 7
  closing:
    - say: hail-mary
      on: 4
      intention: In honour of Our Lady’s tears
    - say: hail-mary
      on: 3
      intention: In honour of Our Lady’s tears
    - say: hail-mary
      on: 2
      intention: In honour of Our Lady’s tears
    - say: closing
      on: 1
    - say: sign-of-the-cross
      on: 1
