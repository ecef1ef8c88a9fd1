id: visitation
title: Novena for the Visitation
group: our-lady
needs: [expectant mothers, safe delivery, friendship, carers, loneliness, joy]
saint: mary
feast: 05-31
introduction: >-
  Newly pregnant herself, Mary travelled from Galilee to the hills of Judah to stay with her elderly
  relative Elizabeth, who was expecting John the Baptist. Their meeting gave the Church part of the
  Hail Mary and the whole of the Magnificat, which is sung every evening. The feast falls on May 31.
  This is a novena for expectant mothers, for friends, for those who look after a relative, and for
  those who wish that someone would come to the door.
prayer: >-
  Mary, you crossed the hills with Christ beneath your heart, and a whole household was the happier
  for your coming. Visit my home too, and bring him with you. Pray for women who are carrying a
  child, for the old who need a helping hand, and for the intention that I confide to you now. Ask
  God to make me quick to set out, glad of another’s blessings and willing to stay as long as I am
  needed, until my soul has learned to magnify the Lord with yours. Amen.
prayerSource: original
days:
  - theme: Setting out
    citation: Luke 1:39-40
    meditation: >-
      Nobody told Mary to go. The angel had only mentioned Elizabeth’s condition, and she worked out
      the rest: a first baby, at that age, with the heavy months still ahead. The journey took
      several days and ended uphill. She had every excuse for staying at home to think about her own
      situation. Luke says that she went with haste.
    prayer: >-
      Mary, you heard of a need and packed for the road. Pray that I may make the visit or the
      telephone call that I have been meaning to make for so long. Amen.

  - theme: The ark in the hills
    citation: 2 Samuel 6:9-11
    meditation: >-
      In this same hill country David once asked how the ark of the Lord could come to him. It
      stayed three months in a private house, and everyone there was blessed. Luke’s story echoes
      that one, for Mary carries God’s presence as the ark did. To people on the road she was one
      more dusty traveller. Anyone walking home from Holy Communion looks just as unremarkable.
    prayer: >-
      Lord Jesus, you travelled hidden in Mary, the ark of the new covenant. Go with me into every
      house I enter this week, and leave your blessing on those who live there. Amen.

  - theme: The child leaps
    citation: Luke 1:41-44
    meditation: >-
      All Mary has done is call out a greeting, probably the everyday wish of peace. At the sound of
      it an unborn child leaps, and his mother understands why. John cannot yet see or speak, and
      already he is doing his life’s work of pointing to Christ. The first meeting of the Lord and
      his prophet takes place while two pregnant women embrace.
    prayer: >-
      Giver of life, you filled John with joy before he was born. Through Mary’s intercession, keep
      safe the babies now stirring in the womb, and bring prompt care to every mother who fears that
      something is wrong. Amen.

  - theme: Two are better than one
    citation: Ecclesiastes 4:9-12
    meditation: >-
      Elizabeth had kept to the house for five months, with a husband who could not speak. Mary held
      a secret that she could scarcely expect anyone to believe. Each was perhaps the only person
      alive who could understand the other. God had given them both great graces, and he still
      thought that they needed company. The one who came to help was helped as well.
    prayer: >-
      Lord, you gave Mary and Elizabeth to each other. Thank you for those who have understood me.
      Send a friend to whoever has none, and make me humble enough to be helped. Amen.

  - theme: Blessed for believing
    citation: Luke 1:45-47
    meditation: >-
      Elizabeth has waited a lifetime for her good news, and a girl arrives with better. There is no
      trace of envy in her. She blesses her young visitor aloud and tells her that she was right to
      believe. Only then does Mary sing. She had carried the Magnificat all the way from Nazareth,
      perhaps, and it took an older woman’s encouragement to bring it out.
    prayer: >-
      Saint Elizabeth and holy Mary, pray that I may be glad when others are favoured. Ask God to
      show me someone younger who needs to hear a generous word from me. Amen.

  - theme: Great things
    citation: Luke 1:48-50
    meditation: >-
      Mary does not wave the compliment away. She agrees that all generations will call her blessed,
      and says why: the Mighty One noticed a servant of no importance and did great things for her.
      Her humility is simple accuracy. She can look straight at her own gifts because she knows
      where they came from, and within a sentence she is thinking of his mercy to everyone else.
    prayer: >-
      Mighty God, holy is your name. With Mary I want to acknowledge what you have done for me. Save
      me both from boasting and from belittling the gifts you chose. Amen.

  - theme: The hungry filled
    citation: Luke 1:51-55
    meditation: >-
      Herod was on his throne and Augustus on his when a village woman announced that God puts down
      the mighty. She speaks as though it had already happened, so sure is she of the child she
      carries. Mary knew people who went to bed hungry. Whoever sings her song at evening is taking
      their side, and may have to ask what is in his own cupboard.
    prayer: >-
      Mother of the poor, pray for the families who cannot fill their table tonight. Ask your Son to
      unseat my pride and open my hands, so that I can sing your song honestly. Amen.

  - theme: Three months
    citation: Luke 1:56-58
    meditation: >-
      The song takes a minute to say, and the visit lasted about three months. Luke passes over them
      in a line. We may suppose grain to be ground, water carried, swollen feet to be eased and
      small clothes sewn. Anyone who cares for a relative knows how much of love goes unrecorded. At
      the end of it there was a healthy boy, and the neighbours came round rejoicing.
    prayer: >-
      Lord, you saw the work Mary did in Elizabeth’s house. Give strength and rest to those who
      cook, lift and wash for another, and be near every woman whose time has come. Amen.

  - theme: God has visited his people
    citation: Luke 1:76-79
    meditation: >-
      When Zechariah gets his voice back, the word he finds for salvation is a visit. He has had
      time to think about it, sitting silent while the mother of his Lord went in and out of his
      rooms. God has come in person to those who sit in darkness. Mary goes home to face her own
      future, and the house she leaves is full of praise.
    prayer: >-
      Jesus, Dawn from on high, visit the housebound and the forgotten. Receive what I have asked in
      your mother’s company, and guide my feet to the next door where I am needed. Amen.
