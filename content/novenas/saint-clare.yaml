id: saint-clare
title: Novena to Saint Clare
group: saints
needs: [protection, long illness, being housebound, eye trouble, perseverance, religious vocation, contemplation]
saint: clare-of-assisi
feast: 08-11
introduction: >-
  Clare left a noble house in Assisi at about eighteen to follow Christ in the way of Saint Francis.
  She spent more than forty years in the little convent of San Damiano, many of them ill in bed, and
  from her the Poor Clares take their name. We know her from her rule, her letters to Agnes of
  Prague, and the sworn memories of the sisters who lived with her. She died in 1253. She is a good
  friend to anyone whose life has narrow walls.
prayer: >-
  Saint Clare, you lived in one small house and lacked for nothing, because your eyes were on
  Christ. Turn my eyes to him too. Lay my need before him with the confidence that you had when
  there were soldiers at the door and half a loaf in the cupboard. Ask him to guard those whom I
  cannot guard, to steady me in what I have promised, and to make me thankful for the life that he
  has given me, until I see him clearly. Amen.
prayerSource: original
days:
  - theme: The night of Palm Sunday
    citation: Psalm 45:11-12
    meditation: >-
      That morning Clare had gone to church in her best clothes with the other young ladies. That
      night she cleared the beams and stones from a disused door with her own hands, and went down
      through the dark to where the friars were waiting with torches. The psalm asks a bride to
      leave her father’s house, and gives one reason: she is desired by the king. Clare could leave
      so much because she knew that she was wanted.
    prayer: >-
      Saint Clare, pray for all who are on the point of giving their lives to God. Where my own way
      to him is blocked, lend me your determination. Amen.

  - theme: Holding the altar cloth
    citation: Psalm 84:4-5
    meditation: >-
      Her kinsmen came after her with threats, and then with promises, which may have been harder.
      They thought that she had disgraced them. Clare took hold of the altar cloth and uncovered her
      cropped head. The psalmist had envied the sparrow that nests by God’s altars, a slight
      creature in a very safe place. Those who oppose us do not always stay opposed: her sister soon
      joined her, and in time so did her mother.
    prayer: >-
      Lord of hosts, when people I love cannot understand my choice, give me something of yours to
      hold. Keep me firm, and keep me fond of them. Amen.

  - theme: The privilege of having nothing
    citation: Matthew 13:44-46
    meditation: >-
      Pope Gregory was worried for the sisters and urged Clare to accept some land. If her vow was
      the difficulty, he said, he could release her. She answered that she had no wish ever to be
      released from following Christ. The man in the parable sells everything for joy, and would be
      baffled by our sympathy. Clare went on courteously refusing for decades, and her rule was
      approved two days before she died.
    prayer: >-
      Saint Clare, kind and sensible people sometimes advise me to settle for less than God has
      asked. Pray that I may know my treasure, and keep it without rudeness. Amen.

  - theme: Blankets in the night
    citation: John 13:12-15
    meditation: >-
      When the sisters were questioned after her death, this is what they remembered. She went round
      the dormitory on cold nights, covering them. She cleaned the commodes of the sick. She washed
      the feet of those who came in from the road, and once, bending to kiss a foot, was
      accidentally kicked in the mouth, and kissed it anyway. She had never wanted to be abbess, and
      knew of only one example of how to do it.
    prayer: >-
      Jesus, Master and servant, bless everyone who gets up in the night for someone else. Give me
      Clare’s tenderness towards the people who are in my charge. Amen.

  - theme: The mirror
    citation: 2 Corinthians 3:18
    meditation: >-
      Agnes of Prague was a king’s daughter and had grown up with mirrors. Clare wrote to her that
      Christ was the mirror now, and that she should study her face in it daily: his poverty in the
      manger, his humility, his love on the cross. Saint Paul says that we are changed into what we
      behold. The patron of television might gently ask what we look at for hours, and what it is
      making of us.
    prayer: >-
      Lord Jesus, I have gazed long at things that leave me envious and restless. Hold my attention
      for a few minutes today, and let some likeness begin. Amen.

  - theme: Soldiers in the cloister
    citation: Psalm 74:19-21
    meditation: >-
      In September 1240 the emperor’s mercenaries came over the wall. Clare could not stand unaided.
      She had herself helped to the door, with the Blessed Sacrament before her, and told the Lord
      that he must defend these women, because she could not. It is the psalm’s own plea, that God
      should not forget his poor or hand them over. The men withdrew. She had not known that they
      would when she placed herself between them and her sisters.
    prayer: >-
      Lord, there are people whom I would give anything to protect, and I am not able. With Saint
      Clare I put them behind you. Guard them, and guard our town. Amen.

  - theme: Not made of brass
    citation: Job 6:11-12
    meditation: >-
      In her youth Clare fasted so severely that Francis and the bishop had to order her to eat. Her
      health never recovered. Years later, hearing that Agnes was doing the same, she borrowed Job’s
      words: our flesh is not brass, nor our strength that of stone. She begged her friend to be
      wise, and to praise the Lord by staying alive. It is advice with a cost behind it. God has not
      asked you to be indestructible.
    prayer: >-
      Saint Clare, I drive myself in ways that I would never drive a friend. Ask for me the humility
      to eat, to rest and to accept my limits. Amen.

  - theme: Left behind at Christmas
    citation: Psalm 139:7-10
    meditation: >-
      Everyone had gone down to the night office, and Clare lay alone, as ill as she had been for
      years. She sighed, and pointed out to the Lord that she had been left by herself. Then, she
      told the sisters, she heard the organ and the friars’ singing from the church of Saint Francis
      across the town, and saw the crib. The psalm finds God in the heights and beyond the sea. A
      bedroom is not too far for him.
    prayer: >-
      Saint Clare, remember those who follow Mass on a screen, or cannot follow it at all. Ask Jesus
      to come to them, and to prompt someone to visit. Amen.

  - theme: Thank you for creating me
    citation: Wisdom 11:24-26
    meditation: >-
      As she lay dying the sisters heard her telling someone to go without fear, since there was a
      good escort for the journey. They asked whom she meant, and she said that she was talking to
      her soul. Its Maker had always guarded it as a mother does her child. Then she blessed him for
      having created her. Wisdom says that nothing would exist unless God loved it. After nearly
      thirty years of illness, Clare was glad to have been.
    prayer: >-
      Lover of souls, you wanted there to be such a person as me. On the days when I cannot thank
      you for that, let Saint Clare say it, until I can. Amen.
