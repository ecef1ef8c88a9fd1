id: saint-gabriel
title: Novena to Saint Gabriel
group: angels
needs: [waiting for news, understanding, pregnancy, vocation, hard conversations, communication]
saint: gabriel
feast: 09-29
introduction: >-
  Gabriel, whose name speaks of the strength of God, is the messenger of the Incarnation. He
  explained visions to Daniel, told Zechariah of the birth of John the Baptist, and was sent to Mary
  at Nazareth. His greeting begins every Hail Mary. Pope Pius XII made him patron of those who work
  in telecommunications. People ask his prayers when they are waiting for news or have to break it,
  when they hope for a child, and when they are trying to understand what God wants.
prayer: >-
  Saint Gabriel, you stand in the presence of God, and you were trusted with the best news that the
  world has ever had. Carry my petition to him who sent you. Ask him to quiet my fears, so that I
  can hear what he is saying, and to give me faith when his word seems too hard or too good to be
  true. Pray that my own words may be truthful and kind, and that I may answer God as Mary did, with
  my whole life. Amen.
prayerSource: original
days:
  - theme: Seeking the meaning
    citation: Daniel 8:15-18
    meditation: >-
      Gabriel’s first task in Scripture is to help a bewildered man understand what he has seen.
      Daniel collapses before the explanation has properly begun, and the angel stops, touches him
      and stands him up. Even afterwards, Daniel admits, much of it remained beyond him. God does
      not resent our wish to make sense of things. Often he gives part of the meaning, and the
      strength to stay upright without the rest.
    prayer: >-
      Saint Gabriel, things have happened that I cannot make sense of. Ask God to give me as much
      understanding as I can bear, and to set me on my feet. Amen.

  - theme: At the evening sacrifice
    citation: Daniel 9:20-23
    meditation: >-
      The temple was in ruins, and no evening sacrifice had been offered for many years. Daniel, far
      away in Babylon, still told the time by it and still prayed at that hour. It is then that
      Gabriel comes, flying swiftly, and calls him a man of desires, which means one dearly loved.
      The appointment that he had gone on keeping, apparently alone, had been observed in heaven all
      along.
    prayer: >-
      Saint Gabriel, swift messenger, pray that I may keep my times of prayer when they seem empty,
      and believe that I too am dearly loved by the God who listens. Amen.

  - theme: An old prayer
    citation: Luke 1:11-14
    meditation: >-
      “Thy prayer is heard,” says the angel, and Zechariah may have had to think which one. He and
      Elizabeth had surely stopped asking for a child long ago. The request that they had put away
      was still before God, as fresh as on the day they made it. His answers do not always take the
      form that theirs did. But no prayer is mislaid, including those we can no longer bear to say.
    prayer: >-
      Saint Gabriel, you know of petitions that I gave up years ago. Commend them again to God’s
      wisdom, and pray for every couple who are longing for a child. Amen.

  - theme: Nine months of silence
    citation: Luke 1:18-20
    meditation: >-
      Long disappointment has made Zechariah careful, and he wants a guarantee. He states his age;
      the angel replies by stating his own name and where he stands. The old priest is left unable
      to speak, yet the promise is not withdrawn. It goes ahead in its own time, while he watches
      his wife grow round and has leisure to think. When his voice returns, the first use he makes
      of it is praise.
    prayer: >-
      Saint Gabriel, I have learned to protect myself by expecting little. Ask the Lord to hush my
      objections, and to carry on his work in spite of my doubts. Amen.

  - theme: Sent to Nazareth
    citation: Luke 1:26-28
    meditation: >-
      His previous errand was to the sanctuary in Jerusalem, amid gold and incense. This one is to a
      village that the Old Testament never mentions, and a girl of no public importance. The
      archangel greets her with more honour than he showed to prophet or priest. He sees what the
      neighbours cannot, a soul filled with grace. We have been repeating his words ever since,
      fifty at a time.
    prayer: >-
      Saint Gabriel, lend me your reverence when I say the Hail Mary. Pray that I may expect God in
      unimportant places, and greet with respect the people who live there. Amen.

  - theme: Fear not, Mary
    citation: Luke 1:29-33
    meditation: >-
      He has the greatest announcement in history to deliver, and he sees that she is troubled. So
      he attends to that first. He uses her name and tells her that she is in God’s favour, and only
      then speaks of the child and the throne. Anyone who must bring life-changing news, a doctor or
      a daughter on the telephone, could learn from the order in which Gabriel says things.
    prayer: >-
      Saint Gabriel, be near to all who are waiting for a result or a call. Ask God to steady those
      who must hear, and to give gentleness to those who must tell. Amen.

  - theme: How shall this be?
    citation: Luke 1:34-36
    meditation: >-
      Mary asks a practical question, and it is welcomed. Faith is allowed to enquire how. The reply
      is a mystery deeper than the difficulty, for she is told that the Holy Spirit will overshadow
      her. But Gabriel adds a piece of family news that she had not asked for: Elizabeth is six
      months pregnant. He leaves her with the name of the one woman who will understand.
    prayer: >-
      Saint Gabriel, I cannot see how to do what God seems to be asking. Pray that his Spirit may
      overshadow me, and that I may be shown an Elizabeth to confide in. Amen.

  - theme: The angel departed
    citation: Luke 1:37-38
    meditation: >-
      The messenger waits, because God will not do this without her consent. She gives it, and he
      goes. The Gospels record no further visit to her, at Bethlehem, on the road to Egypt or on
      Calvary. Mary lived for decades on what she had been told in a few minutes. Most callings are
      like that, with one clear moment and then long years of keeping faith with it.
    prayer: >-
      Saint Gabriel, you heard Mary give her answer. Pray that I may give mine, and be true to it on
      all the days when no angel comes. Amen.

  - theme: Carrying good news
    citation: Isaiah 52:7-9
    meditation: >-
      A runner is coming over the hills to a ruined city, and to the people on the walls even his
      dusty feet look beautiful. Since Nazareth, Gabriel’s message has been handed on chiefly by
      such carriers, human and out of breath. We send more words in a day than our ancestors did in
      a month. Among today’s there could be one that tells somebody they are remembered, and that
      God is near.
    prayer: >-
      Saint Gabriel, pray for all who write, broadcast and deliver the news, that they may serve the
      truth. Ask God to make me someone whose messages are opened gladly. Amen.
