id: assumption
title: Novena for the Assumption
group: our-lady
needs: [hope, heaven, fear of death, growing old, frailty, harvest]
saint: mary
feast: 08-15
introduction: >-
  When Mary’s earthly life was over, God took her, body and soul, into the glory of heaven.
  Scripture does not describe it, but East and West have kept the feast since ancient times, and
  Pope Pius XII defined the doctrine in 1950. She already has the share in Christ’s resurrection for
  which all Christians hope. This novena, which leads up to August 15, is for those who feel their
  bodies failing, who fear the grave, or for whom heaven has grown hard to imagine.
prayer: >-
  Mary, taken up into heaven, your journey is over and you are with your Son. You have not forgotten
  those who are still on the road. Pray for me in the need that weighs on me now. When I am tired in
  body or low in spirit, ask God to renew my hope of the resurrection. May I use this life well,
  leave it in his friendship, and be raised on the last day, with all whom I have loved, to the joy
  in which you live. Amen.
prayerSource: original
days:
  - theme: The later years
    citation: Psalm 63:2-5
    meditation: >-
      After Pentecost the Scriptures fall silent about Mary. We do not know how long she lived, or
      whether she ended her days in Jerusalem or Ephesus. Joseph was gone, her Son had returned to
      the Father, and younger people were doing the travelling. She had this psalm, with its thirst
      of soul and flesh for God. Anyone who has outlived those dearest to them can guess how she
      prayed it.
    prayer: >-
      Mary, you knew what it is to be the one who stays behind. Pray for the old and the widowed,
      that their longing for heaven may be peaceful and their remaining days fruitful. Amen.

  - theme: Falling asleep
    citation: Song of Songs 2:10-13
    meditation: >-
      Eastern Christians call this feast the Dormition, the falling asleep. Their icon shows Mary on
      her bier with the apostles gathered round, as the old legend tells. Behind her stands Christ,
      holding what looks like a baby wrapped in white. It is her soul. He carries her just as she
      once carried him. The winter is over, and he has come himself to tell her so.
    prayer: >-
      Lord Jesus, you came for your mother when her work was done. Soften my dread of dying, and
      when my own time arrives, let me know the voice that bids me rise. Amen.

  - theme: Christ the firstfruits
    citation: 1 Corinthians 15:20-23
    meditation: >-
      Saint Paul insists on an order: Christ first, then those who belong to him. Mary did not climb
      to heaven by any power of her own. She was taken, and everything that happened to her depends
      on what happened in a garden tomb on Easter morning. Her glory is the evidence that his
      resurrection can be shared, and by someone who is a creature like ourselves.
    prayer: >-
      Risen Christ, all my hope hangs upon your empty tomb. You have shared your victory with Mary;
      at her prayer, keep me always among those who belong to you. Amen.

  - theme: Body and soul
    citation: 1 Corinthians 6:19-20
    meditation: >-
      The doctrine was proclaimed five years after a war in which human bodies had been starved,
      numbered and burned by the million. To that world the Church said that a Jewish woman’s body
      is in the glory of God. Flesh matters to him. Hands roughened by work, a face lined with age,
      the body we may dislike in the mirror: he has made these his temple.
    prayer: >-
      Holy Spirit, teach me reverence for the body, my own and my neighbour’s. Through Mary’s
      intercession, defend all who are beaten, used or neglected, and restore to them their dignity.
      Amen.

  - theme: When strength goes
    citation: Philippians 3:20-21
    meditation: >-
      The stairs get steeper, the print smaller, and a day comes when someone else has to fasten our
      buttons. It can feel like being taken apart. Saint Paul, writing in prison, expects this same
      lowly body to be remade in the likeness of Christ’s. For Mary that has been done. Whatever the
      years took from her has been given back with more besides.
    prayer: >-
      Mother in glory, pray for me when my body will no longer do what I ask of it. Obtain for me
      patience with its weakness, and confidence in the one who will renew it. Amen.

  - theme: A place prepared
    citation: John 14:1-3
    meditation: >-
      Mary once got things ready for Jesus: the linen before his birth, the bed, the meal at the end
      of a working day. He knew from her what it is to be expected. When he wanted to tell his
      friends about heaven, he spoke of a house, and of going ahead to prepare a place. We know
      little else about it, except that he wants us where he is.
    prayer: >-
      Jesus, you have welcomed your mother into the Father’s house. Bring there those of my family
      who have died, and do not let my heart be troubled about the way. Amen.

  - theme: Harvest home
    citation: Psalm 65:10-14
    meditation: >-
      Across much of Europe this feast comes at harvest, and people bring herbs, flowers and ears of
      corn to church to be blessed. The custom suits the day. Mary is the best that our earth has
      grown, and she has been gathered in. The rain, the seed and the slow weeks of ripening were
      all for something. In her, a part of the material world has already reached its goal.
    prayer: >-
      Lord of the harvest, bless the fields and those who work them. With Mary’s prayers to help me,
      may I ripen through every kind of weather and have something to bring you. Amen.

  - theme: Still near us
    citation: Hebrews 12:1-2
    meditation: >-
      When people do well and move away, we expect to hear less of them. With the saints it is
      otherwise, since to be with God is to be close to all he loves. On earth Mary could attend to
      one village and one household at a time. Now she stands in the great cloud of witnesses,
      watching a race that she has run herself, and she knows where the hills are.
    prayer: >-
      Mary, you have finished the course. See how far I still have to go, and ask Jesus to give me
      strength for this stretch of it, with my eyes fixed on him. Amen.

  - theme: The things above
    citation: Colossians 3:1-4
    meditation: >-
      Painters of the Assumption like to leave the apostles at the bottom of the canvas, shading
      their eyes. Soon they will have to go back to work. To seek the things above is to do that
      work knowing how the story ends, a little less frightened of loss and a little less inclined
      to hoard. Our life is hidden with Christ for now. Hers shows what it will look like uncovered.
    prayer: >-
      Father, you have brought Mary safely home. Into your hands I put the request of this novena.
      Loosen my grip on what is passing, and make me desire the life that lasts. Amen.
