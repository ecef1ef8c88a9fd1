id: saint-carlo-acutis
title: Novena to Saint Carlo Acutis
group: saints
needs: [teenagers, internet, screen habits, love of the Eucharist, bullying, leukaemia, sick children]
saint: carlo-acutis
feast: 10-12
introduction: >-
  Carlo Acutis was born in London in 1991 and grew up in Milan. He liked football, animals and video
  games, taught himself to program, and from the age of seven tried to get to Mass every day. He
  made friends with doormen and homeless people, and put together an exhibition on eucharistic
  miracles that has gone round the world. He died of leukaemia in October 2006, aged fifteen, and
  was canonised in 2025. This novena is for the young, for those who love them, and for anyone
  trying to live well with a screen in their pocket.
prayer: >-
  Saint Carlo, you lived in a world like mine, with homework, traffic and things to click on, and
  you kept Jesus at the centre of it. Talk to him about what I need, as one friend to another. Pray
  for young people who are lonely, ill or losing their way. Ask that I may want the Eucharist as you
  did, use my time for things that last, and become the person whom God had in mind when he made me.
  Amen.
prayerSource: original
days:
  - theme: The child who asked questions
    citation: Luke 2:46-48
    meditation: >-
      His mother says that before he was born she had been to Mass about three times. Then she had a
      small son who wanted to go into every church to say hello to Jesus, encouraged by a Polish
      nanny, and who asked things that she could not answer. Embarrassment drove her to a priest,
      and then to classes, and then to faith. Even Mary and Joseph were astonished by their child.
      God does not always work through a family from the top down.
    prayer: >-
      Saint Carlo, pray for the people in my home who have little time for God. Let my faith make
      them curious, and make me ready to learn from someone younger. Amen.

  - theme: The highway
    citation: John 6:35
    meditation: >-
      He called the Eucharist his highway to heaven. On holiday, the first thing that he wanted to
      know was where the nearest church was and the time of Mass. It baffled him that people would
      queue for hours for a concert and walk past a tabernacle. He thought us luckier than the
      crowds in Galilee, who had to push through to get near Jesus. The one who says “I am the bread
      of life” is probably within a few streets of you.
    prayer: >-
      Jesus, you have made yourself so easy to reach that I put off coming. Draw me in this week, if
      only for five minutes, and wake up my hunger. Amen.

  - theme: Originals and photocopies
    citation: 1 Samuel 17:38-40
    meditation: >-
      Everyone is born an original, Carlo used to say, but many die as photocopies. He went to
      school among well-off teenagers who knew exactly which labels to wear, and he argued with his
      mother when she wanted to buy him a second pair of shoes. He did not hide his faith, and was
      liked anyway. David tried on the king’s armour, found that he could not walk in it, and had
      the sense to take it off.
    prayer: >-
      God my maker, I am worn out with trying to be like people whom I hardly know. Show me what I
      can take off, and what you have put in my own hand. Amen.

  - theme: An hour a week
    citation: 1 Corinthians 6:12
    meditation: >-
      He really liked his PlayStation. He had also seen what games could do to people, and decided
      for himself on a limit of an hour a week. The number is not a commandment. The point is the
      one that Paul makes, that something may be perfectly allowable and still be getting the upper
      hand. Much of what is on the device that you are holding was designed to be hard to put down.
      Who decides when you stop?
    prayer: >-
      Saint Carlo, you know where my hours go, and what I look at. Help me to set one limit that I
      can keep, and to enjoy what I get back. Amen.

  - theme: On the side of the odd one out
    citation: Proverbs 31:8-9
    meditation: >-
      When a classmate with a disability was being mocked, Carlo stood up for him. When friends’
      parents were separating, he made a point of asking them home. These are small things to put in
      the life of a saint, until one remembers what it costs at thirteen to be seen with the wrong
      person. The proverb says twice to open your mouth. In a corridor or a group chat, one voice is
      often all that it takes to spoil the fun of cruelty.
    prayer: >-
      Lord, be with every child who dreads tomorrow at school. Give them an adult to tell and a
      friend to sit with. Do not let me be one who watches. Amen.

  - theme: The sleeping bag
    citation: Exodus 22:25-26
    meditation: >-
      In the middle of Israel’s laws, God stops to worry about what a poor man is going to sleep in.
      Carlo had the same thought about someone whom he passed on the way to Mass, and spent his
      savings on a sleeping bag. He took out hot food in the evenings, and got off his bicycle to
      chat with the immigrant doormen of the neighbourhood. At his funeral his parents saw many
      faces that they did not know.
    prayer: >-
      Compassionate God, there is someone on my usual route whom I have learned not to see. Let me
      find out their name, and one thing that they need. Amen.

  - theme: What he made with a computer
    citation: 1 Peter 4:10-11
    meditation: >-
      He read university programming manuals for fun. It could have been merely a way of being
      impressive, but he built a website for his parish, helped whoever was stuck, and spent a long
      time gathering accounts of eucharistic miracles, dragging his parents about to take
      photographs. He wanted people to notice what he had noticed. Peter says that whatever gift we
      have received is meant for passing round, and makes no exception for gifts that had not yet
      been invented.
    prayer: >-
      Saint Carlo, I had not thought that God could want the thing that I am good at. Help me to
      offer it, and to leave the internet a little better than I found it. Amen.

  - theme: The balloon
    citation: Hebrews 12:1-2
    meditation: >-
      A hot-air balloon cannot rise until it drops its weights, he said, and that was why he went to
      confession every week. His own were ordinary: he was too fond of chocolate spread and ice
      cream, could be lazy, and played the clown in class. He worked at them without drama. Sadness,
      he thought, is looking at yourself, and happiness is looking at God. This passage has both
      halves, laying aside the weight and fixing our eyes on Jesus.
    prayer: >-
      Jesus, I have got used to carrying things that I could simply hand to you. Bring me to
      confession, and then help me to look up. Amen.

  - theme: One week in October
    citation: Wisdom 4:13-15
    meditation: >-
      It seemed to be flu. Within days it was acute leukaemia, and there was nothing to be done.
      Carlo offered what he had to suffer for the Pope and the Church, and told the staff that
      others were worse off. He was then his parents’ only child, and no canonisation makes such a
      loss easy. Wisdom admits that people see such a death and do not understand. It says only that
      a short life can be a complete one.
    prayer: >-
      Saint Carlo, pray for children in cancer wards and the parents sleeping in chairs beside them.
      Ask for their recovery, and for all of us the grace not to waste today. Amen.
