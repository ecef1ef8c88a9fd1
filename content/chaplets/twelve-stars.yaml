id: twelve-stars
title: Crown of Twelve Stars
summary: Twelve Hail Marys in thanks for what God did in Our Lady
about: >-
  The woman of the Book of Revelation wears a crown of twelve stars. Saint Joseph Calasanz taught
  his schoolchildren to praise each Person of the Trinity for four of Mary’s graces, with an Our
  Father, four Hail Marys and a Glory Be. Saint Louis de Montfort spread another form on the same
  beads.
source: traditional
note: >-
  The order and its prayers are traditional. The praises are worded for this app, after the themes
  of Saint Joseph Calasanz.
order:
  pendant: [medal, large]
  firstLargeBead: pendant
  groupName: Part
  opening:
    - say: sign-of-the-cross
      on: 1
  onLarge: our-father
  onSmall: hail-mary
  afterGroup: [glory-be]
  groups:
    - title: Praise to the Father
      meditation: >-
        Let us praise the Holy Trinity, who has shown us Mary clothed with the sun and crowned with
        twelve stars. And first let us thank the Father, who chose her for his daughter.
      beads: 4
      intentions:
        - He chose her from eternity to be the Mother of his Son
        - He kept her free from sin from her conception
        - He filled her with his gifts at her birth
        - He gave her Saint Joseph as her husband and companion
    - title: Praise to the Son
      meditation: Let us praise and thank God the Son, who chose her for his Mother.
      beads: 4
      intentions:
        - He took flesh in her womb and dwelt there nine months
        - He was born of her and fed at her breast
        - He let her teach him in his childhood
        - He opened to her the mysteries of our redemption
    - title: Praise to the Holy Spirit
      meditation: Let us praise and thank God the Holy Spirit, who chose her for his spouse.
      beads: 4
      intentions:
        - He made himself known to her at the angel’s word
        - By his power she is both Virgin and Mother
        - He made her the living temple of the Trinity
        - He raised her in heaven above every creature
  closing:
    - say: hail-holy-queen
      intention: For the Church, and for peace
    - say: sub-tuum
    - say: sign-of-the-cross
      on: 1
