id: saint-monica
title: Novena to Saint Monica
group: saints
needs: [children who have left the faith, mothers, conversion of relatives, difficult marriages, alcoholism, patience]
saint: monica
feast: 08-27
introduction: >-
  Monica was a Christian of Roman Africa with a difficult husband and a brilliant son who threw over
  her faith. She prayed and wept for that son through many years, and lived just long enough to see
  him baptised, in 387. He was Saint Augustine, and all that we know of her comes from him,
  including her mistakes. Her story is no guarantee of how or when another will end, since God
  forces nobody. It offers the company of someone who knows what the waiting is like.
prayer: >-
  Saint Monica, you know what it is to love someone and be unable to reach them. I bring you the one
  who is on my mind when I wake. Add your prayers to mine, for mine are getting tired. Ask God to
  follow them wherever they go, to put good people in their path, and to draw them to himself in the
  way that he knows best. Obtain for me the wisdom to know when to speak and when to be silent, and
  a heart that stays hopeful and kind. Amen.
prayerSource: original
days:
  - theme: The girl in the wine cellar
    citation: Proverbs 15:31-32
    meditation: >-
      Sent to draw the family’s wine, young Monica took a sip, and a little more each day, until she
      was drinking it by the cup. A servant, in a quarrel, called her a drunkard. It was meant to
      wound, but it was true, and she stopped. The proverb calls that wisdom. She must have told
      this story to her son herself. The great intercessor for other people’s conversion began by
      needing one, and did not hide it from her children.
    prayer: >-
      Saint Monica, pray for all who drink in secret, and for whom stopping is far harder. Before I
      ask God to change anyone else, let me hear the truth about myself. Amen.

  - theme: Believing alone
    citation: 1 Corinthians 7:13-16
    meditation: >-
      Patricius was generous, hot-tempered and unfaithful, and did not share her religion. For most
      of her marriage Monica went to church without him. He was baptised only near his death. Paul
      says that one believer brings holiness into a whole household, and also admits that nobody
      knows whether she will save her husband. Monica had few choices in her day, and her patience
      obliges no one to stay in danger. It does show that faith kept alone is not kept for nothing.
    prayer: >-
      Lord, it is lonely to be the only one at home who prays. Bless my family through me, even when
      they do not notice, and keep us in peace. Amen.

  - theme: Where you are, he will be
    citation: Jeremiah 31:16-17
    meditation: >-
      When Augustine came home a Manichee, she would not have him in the house. Then she dreamed
      that she was standing on a wooden rule, weeping, and a shining youth told her to look: where
      she was, there was her son also. Nearly nine more years passed with no sign of it. But the
      dream did one thing at once, for she let him back to her table. Rachel, too, is given hope
      while her children are still far off.
    prayer: >-
      Saint Monica, I have sometimes made my disapproval plainer than my love. Pray that I may stand
      where I stand and still lay a place for them. Amen.

  - theme: The son of these tears
    citation: Luke 18:1-7
    meditation: >-
      She begged a bishop to argue with the boy. He refused, saying that Augustine was not ready to
      listen, and that she should let him be and pray. She kept on, until he said in some
      irritation, “Go away; it cannot be that the son of these tears should perish.” Jesus has a
      soft spot for widows who make a nuisance of themselves. The bishop’s advice was sound as well.
      Her persistence was better spent on God, who does not weary of it.
    prayer: >-
      Father, here I am again, about the same person. When I am about to nag them, turn me round to
      you, and do not let me lose heart. Amen.

  - theme: Left on the shore
    citation: Isaiah 55:8-9
    meditation: >-
      At Carthage he told her that he was only seeing off a friend, and persuaded her to spend the
      night in a chapel. She prayed until dawn that God would stop him from sailing. In the morning
      the ship was gone. It was the worst refusal of her life, and that ship was carrying him
      towards Milan and baptism. Augustine says that God denied what she asked that night in order
      to grant what she was always asking. She could not have known it, standing there.
    prayer: >-
      God, whose ways are above mine, the very thing that I begged you to prevent has happened. Stay
      with me on this shore, and be on the ship too. Amen.

  - theme: Someone else’s voice
    citation: 1 Corinthians 3:6-7
    meditation: >-
      In the end it was Ambrose whom Augustine listened to, and an old priest, a chance visitor and
      a child next door. They probably said little that his mother had not been saying for years.
      Monica showed no jealousy; she loved Ambrose as an angel of God. One plants, says Paul, and
      another waters. Yet her planting had held: Augustine admits that no philosophy could wholly
      capture him if it lacked the name of Christ, which he had drunk in with her milk.
    prayer: >-
      Saint Monica, I may be the last person from whom they can hear it. Ask God to send a friend
      whom they respect, and to guard whatever I once sowed. Amen.

  - theme: He gave him to his mother
    citation: Luke 7:12-15
    meditation: >-
      Augustine says that in her thoughts she carried him out before God on a bier, waiting for the
      words spoken at Nain. The widow in the Gospel does not raise her son, or even ask. Nor does
      Jesus enquire where she went wrong. He sees her, and is moved. Parents go over the past
      endlessly, looking for the mistake, and Monica had made some, being too ambitious for her boy.
      The Lord’s first response to such a mother is compassion.
    prayer: >-
      Jesus, forgive what I did badly, and relieve me of the blame for choices that were not mine.
      Come near to the one I carry, and speak. Amen.

  - theme: The window at Ostia
    citation: 1 Corinthians 2:9-10
    meditation: >-
      Waiting for a ship home, the two of them leaned at a window over a garden and wondered what
      eternal life would be like, which eye has not seen. As they talked they seemed for one
      heartbeat to touch it. For so long he had been her problem, and now he was her companion. The
      person for whom you pray is more than a cause of worry. There may be something that you could
      simply enjoy together, even now.
    prayer: >-
      Saint Monica, obtain for us one easy hour, with nothing to be won. And pray that we may share
      at last what God has prepared for those who love him. Amen.

  - theme: Nothing is far from God
    citation: John 6:39-40
    meditation: >-
      She had always been anxious to be buried beside her husband. Now, in a foreign port, she said
      that they could lay her anywhere: nothing is far from God, and he would know where to find
      her. She asked only to be remembered at the altar. Monica saw her answer, and many parents die
      without seeing theirs. Her words hold for them too. Christ’s charge is to lose nothing that
      was given him, and he works on after we stop.
    prayer: >-
      Lord Jesus, no one whom I love is far from you. I leave them at your altar, for as long as it
      takes, whether or not I am here to see. Amen.
