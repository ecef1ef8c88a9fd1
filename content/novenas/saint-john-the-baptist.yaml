id: saint-john-the-baptist
title: Novena to Saint John the Baptist
group: saints
needs: [repentance, courage, doubt, speaking the truth, prisoners, humility]
saint: john-the-baptist
feast: 06-24
introduction: >-
  John, the son of Zechariah and Elizabeth, was the prophet sent to prepare Israel for Christ. He
  lived in the desert, baptised in the Jordan, pointed out the Lamb of God and was beheaded for
  rebuking a ruler. Apart from Jesus and Mary, he is the only person whose birth the Church’s
  calendar celebrates, on June 24. People ask his prayers when they need to change their lives, to
  tell an unwelcome truth, or to hold on to faith in a dark place.
prayer: >-
  Saint John, forerunner of the Lord, you knew him before you were born and served him until it cost
  you your life. Point him out to me now. Ask God to give me true sorrow for my sins and the will to
  live differently. Pray that I may speak honestly, live simply and be glad when others are
  preferred. Bring my present need before the Lamb of God, and if his answer is not what I expected,
  obtain for me the grace to trust him still. Amen.
prayerSource: original
days:
  - theme: A leap in the womb
    citation: Luke 1:41-44
    meditation: >-
      We think of John as stern, but the first thing recorded of him is that he jumped for joy. He
      was three months from birth, and Jesus had only just been conceived. Neither could see or
      speak. Two pregnant women stood in a doorway, and the prophet did his life’s work for the
      first time, by letting his mother know that Christ was near. All his later severity grew from
      that gladness.
    prayer: >-
      Saint John, you rejoiced at Christ’s coming while still unborn. Pray for children in the womb
      and for their mothers, and ask that my religion may never lose its joy. Amen.

  - theme: John is his name
    citation: Luke 1:59-64
    meditation: >-
      The relatives have it all settled. He will be Zechariah like his father, and no doubt a priest
      in his turn. Elizabeth says no, and the old man backs her in writing. The name that God has
      chosen means that the Lord is gracious, and nobody in the family has had it before. A person
      is more than the continuation of a household, with its trades, expectations and old mistakes.
    prayer: >-
      Saint John, God had his own name and purpose for you. Ask him to show me what he made me for,
      and to help me allow the young to be other than I expected. Amen.

  - theme: The desert
    citation: Matthew 3:1-4
    meditation: >-
      He needed one garment and ate what he found. As a result there was nothing that anyone could
      offer him or take away, and people walked a day’s journey to hear a man who could not be
      bought. Years of silence had left him with one thing to say. Few are called to locusts, but
      most of us could do without something, and might hear better for it.
    prayer: >-
      Saint John, voice in the wilderness, show me what is cluttering the Lord’s path to me. Ask him
      for the strength I need to give it up, and to bear a little silence. Amen.

  - theme: What shall we do?
    citation: Luke 3:10-14
    meditation: >-
      After his thunder about the axe and the fire, the crowds brace themselves for some tremendous
      demand. He tells them to give away the spare coat. Tax collectors are to charge the right
      amount, and soldiers are to stop bullying. Nobody is told to move to the desert. Repentance is
      specific and close to home, and generally concerns the particular temptation that goes with
      one’s own job.
    prayer: >-
      Saint John, I ask what the crowds asked. Pray that I may see the one plain thing that I must
      share, repay or stop, and do it before this novena ends. Amen.

  - theme: You come to me?
    citation: Matthew 3:13-15
    meditation: >-
      John has announced a mighty judge, and finds him waiting in the queue with the sinners. It is
      all the wrong way round, and he tries to prevent it. His sense of unworthiness is perfectly
      accurate. Jesus does not dispute it, but asks him to go ahead anyway. So the humblest thing
      that John ever did was to stop protesting and pour the water.
    prayer: >-
      Saint John, you baptised the one whose sandals you felt unfit to carry. When I plead
      unworthiness to escape a task, pray that I may simply do as Jesus asks. Amen.

  - theme: Behold the Lamb
    citation: John 1:35-37
    meditation: >-
      Painters know John by his finger, which is always pointing away from himself. Here he says one
      sentence and loses two of his best disciples by it. They walk off after Jesus, and he stays
      where he is and watches them go. His words are repeated at every Mass. Parents, godparents and
      teachers have succeeded when those they formed no longer need to look at them.
    prayer: >-
      Saint John, turn my eyes to the Lamb who takes away my sin. Pray that those who know me may
      find it easier, on that account, to follow him. Amen.

  - theme: The bridegroom’s friend
    citation: John 3:26-30
    meditation: >-
      His followers are jealous for him, because the crowds have moved on. John answers that he is
      the best man, and a best man is hardly upset when the bride goes to the groom. He is still
      young, and his work is nearly over. Saint Augustine noticed that the days begin to shorten at
      John’s birthday and to lengthen at Christ’s. John himself called this dwindling the completion
      of his joy.
    prayer: >-
      Saint John, friend of the bridegroom, pray for me when I am replaced, retired or passed over.
      Ask that Christ may grow in the space that is left, and free me from envy. Amen.

  - theme: A question from prison
    citation: Matthew 11:2-6
    meditation: >-
      The man of the open desert is in a cell, and the Messiah he proclaimed has done nothing about
      it. Whether for his own sake or his disciples’, he sends to ask if Jesus is really the one. He
      takes the question to the right person. The reply tells of wonders done for other people and
      makes no mention of release. As the messengers leave, Jesus tells the crowd that no greater
      man has been born.
    prayer: >-
      Saint John, pray for prisoners, and for me when others are helped and I am not. May I bring my
      questions straight to Jesus, and never turn from him in disappointment. Amen.

  - theme: Faithful to the end
    citation: Mark 6:24-29
    meditation: >-
      He had told Herod that it was wrong to take his brother’s wife, and he would not unsay it. He
      dies because of a grudge, a dance and a ruler afraid to lose face before his guests. No last
      words are recorded. It looks entirely senseless, and his friends can do nothing but fetch the
      body. Yet he was the forerunner still, going ahead of Jesus into an unjust death and a tomb.
    prayer: >-
      Saint John, martyr for the truth, obtain for me courage to say what is right when it is
      unwelcome. Pray for all who mourn a senseless death, that they may find hope in Christ. Amen.
