id: immaculate-heart
title: Novena to the Immaculate Heart of Mary
group: our-lady
needs: [prayer life, distraction, painful memories, hardness of heart, inner peace, consecration]
saint: mary
feast: immaculate_heart_of_mary
introduction: >-
  In the Bible the heart is the place where a person thinks, remembers and decides. Twice Saint Luke
  tells us that Mary kept in her heart what she saw of her Son. Devotion to that hidden life was
  spread by Saint John Eudes in the seventeenth century, and its feast is now kept on the day after
  that of the Sacred Heart. People pray this novena when they are scattered or hardened within, when
  they want to learn to pray, or before entrusting themselves to Mary’s care.
prayer: >-
  Father, you formed in Mary a heart that listened to you without resistance and loved you without
  reserve. You see mine as it is, crowded, changeable and often afraid. Through her intercession
  make it quiet enough to hear you and large enough for the people you send. Heal what it remembers
  and purify what it wants. Receive the intention that lies deepest in it today, and draw me, in her
  company, close to the Heart of Jesus your Son. Amen.
prayerSource: original
days:
  - theme: A heart that ponders
    citation: Luke 2:16-19
    meditation: >-
      Everyone else in the stable is talking. The shepherds have their story, the hearers are
      astonished, and by next month most of them will be thinking of other things. Mary keeps it.
      Luke’s word for her pondering means putting things side by side: this remark with that
      prophecy, the angels with the straw. She gives events time to show their meaning. Ten quiet
      minutes at evening would be a beginning for us.
    prayer: >-
      Mary, so much happens to me that I never stop to consider. Pray for me as I go back over this
      day, that I may see where God was in it. Amen.

  - theme: An undivided heart
    citation: Psalm 86:11-13
    meditation: >-
      We call her heart immaculate because there is nothing mixed in it. Ours want several things at
      once: to be generous and to be seen being generous, to follow God and to keep a way of
      retreat. Much of our tiredness comes from that quarrel. The psalmist asks to be led in God’s
      way and to praise him with his whole heart. Mary knew the restfulness of wanting one thing.
    prayer: >-
      Lord, you know how mixed my motives are, even now as I pray. For love of Mary’s Immaculate
      Heart, gather my scattered desires and turn them all towards you. Amen.

  - theme: Good ground
    citation: Luke 8:11-15
    meditation: >-
      When Jesus describes the good soil, he speaks of people who hear the word, hold it in a good
      heart and bear fruit in patience. Luke has already shown his readers one such person. Mary had
      cares enough to choke a seed, with little money and a household to run. She probably owned no
      scroll. What she heard on the Sabbath she learned, and took with her to the work.
    prayer: >-
      Sower of the word, clear a patch of ground in me. At your mother’s prayer, let one sentence of
      Scripture stay with me today and take root among my occupations. Amen.

  - theme: What she did not understand
    citation: Luke 2:49-51
    meditation: >-
      The Gospel says plainly that Mary did not understand what her Son told her. Being sinless did
      not spare her from being puzzled. She neither threw the saying away nor forced a meaning on
      it; she took it home to Nazareth and kept it with the rest, for some twenty years. A believing
      heart has room for things that do not yet make sense.
    prayer: >-
      Patient Mother, there is something God has allowed that I cannot understand. Help me by your
      prayers to keep it before him without bitterness until he chooses to make it clear. Amen.

  - theme: The inner room
    citation: Matthew 6:5-6
    meditation: >-
      A house in Nazareth had little privacy, and Mary’s inner room must often have been simply her
      own heart. The women who queued with her at the well saw a neighbour with a water jar. The
      deepest love that any creature has had for God was going on beside them, and made no noise.
      The Father who sees in secret was the only one who needed to know.
    prayer: >-
      Father, teach me to shut the door and be with you. When I can find no quiet place, let me meet
      you within, as Mary did in the midst of her work. Amen.

  - theme: A heart of flesh
    citation: Ezekiel 36:25-27
    meditation: >-
      Pictures of Mary’s heart show it ringed with roses, burning, and wounded. It has no armour.
      After we have been hurt a few times it seems sensible to feel less, and the stone forms so
      gradually that we take it for maturity. She never protected herself in that way. God’s promise
      through Ezekiel is to make us able to be moved again, and we may need courage to want it.
    prayer: >-
      God of tenderness, you know when I began to harden, and why. Through Mary’s intercession take
      away the stone, as gently as you can, and give me a living heart. Amen.

  - theme: What the heart stores
    citation: Luke 6:43-45
    meditation: >-
      We all keep things in our hearts. Some of us can repeat, word for word, an insult of thirty
      years ago, because we have taken it out and looked at it so often. Mary heard cruel things
      said about her Son, some of them by her own townspeople. Yet in her few recorded words there
      is no trace of spite. Her speech came from what she had chosen to treasure.
    prayer: >-
      Immaculate Heart of Mary, pray for the healing of my memory. May I stop rehearsing old
      injuries, and lay up instead the kindnesses of God, until they come out in the way I speak.
      Amen.

  - theme: Two hearts
    citation: Matthew 11:28-30
    meditation: >-
      His heart began to beat a few inches from hers. Saint John Eudes found the two so united that
      he liked to speak of the one heart of Jesus and Mary, and the calendar sets their feasts side
      by side, on a Friday and a Saturday. She was the first to learn from him how to be meek and
      humble. Whoever spends time with her picks up his ways.
    prayer: >-
      Jesus, meek and humble of heart, nobody has known you as your mother does. Let me learn you
      from her, and find under your yoke the rest that I have sought elsewhere. Amen.

  - theme: Giving the heart
    citation: Proverbs 3:3-6
    meditation: >-
      To consecrate oneself to Mary’s heart is to ask her help in belonging to God. It adds nothing
      to the promises of baptism except a companion in keeping them. No special feeling is required,
      and we need not wait until we have a better heart to offer. The proverb asks for trust with
      the whole of it, and that can be given in plain words, this morning and again tomorrow.
    prayer: >-
      Mary, I entrust myself to your Immaculate Heart, with the people I love and the favour I have
      asked. Keep us there as you kept the things of Jesus, and offer us to him. Amen.
