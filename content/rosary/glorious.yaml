id: glorious
mysteries:
  - title: The Resurrection
    passage: Matthew 28:1-10
    citation: Matthew 28:5-6
    fruit: Faith
    meditation: >-
      The women come at first light to visit a grave, and find it open. Jesus is alive, in the body
      that was crucified, never to die again. He meets them on the road and tells them not to be
      afraid.
  - title: The Ascension
    passage: Acts 1:6-11
    citation: Luke 24:50-51
    fruit: Hope
    meditation: >-
      Their last sight of him is of hands raised in blessing. He takes our human nature, scars and
      all, to the Father’s side, and prepares a place there for us. They walk back to the city full
      of joy.
  - title: The Descent of the Holy Spirit
    passage: Acts 2:1-11
    citation: Acts 2:3-4
    fruit: Love of God
    meditation: >-
      The disciples have been waiting and praying with Mary in the upper room. Wind fills the house,
      and fire rests on each of them. Peter, who was afraid of a servant girl, goes out to speak to
      the crowd.
  - title: The Assumption
    passage: Luke 1:46-55
    citation: Luke 1:48-49
    fruit: The grace of a happy death
    meditation: >-
      When her life on earth is complete, Mary is taken body and soul into heaven. She once made a
      home for her Son, and now he welcomes her into his. Where she has gone, we hope to follow.
  - title: The Coronation of Mary
    passage: Revelation 12:1-6
    citation: Revelation 12:1
    fruit: Trust in Mary’s intercession
    meditation: >-
      She called herself a servant, and sang that God lifts up the lowly. Now she is Queen of angels
      and saints, and a mother still, noticing what her children lack and speaking of it to her Son.
