id: saint-therese
title: Novena to Saint Thérèse
group: saints
needs: [trust, feeling inadequate, doubt, difficult people, missionaries, conversion of a loved one, Little Flower]
saint: therese-of-lisieux
feast: 10-01
introduction: >-
  Thérèse Martin entered the Carmel of Lisieux at fifteen and died there of tuberculosis in 1897,
  aged twenty-four. Her memoir, Story of a Soul, taught millions her “little way” of trusting God
  and putting love into small things, and she is now a Doctor of the Church and patron of the
  missions. She spoke of letting fall a shower of roses, and some people look for a rose during her
  novena. No sign is owed to us, and a prayer that receives none has been heard just as well.
prayer: >-
  Saint Thérèse, you found that you could not make yourself great, and dared to believe that God
  wanted you as you were. I come with a need too big for me and very little to offer. Speak of it to
  Jesus as freely as you always spoke to him. Ask him to give me your confidence in the Father, so
  that I may leave the outcome in his hands and get on with loving the people whom he has put beside
  me today. Amen.
prayerSource: original
days:
  - theme: Christmas on the stairs
    citation: 1 Corinthians 13:11
    meditation: >-
      At nearly fourteen Thérèse still cried over everything, and then cried for having cried. Going
      upstairs after midnight Mass in 1886, she overheard her tired father say that, thankfully,
      this was the last year of presents in her shoes. Her sister waited for the tears. Thérèse
      turned round, went down and opened the parcels happily. She had tried for years to put away
      childish things, and said that Jesus did it in an instant.
    prayer: >-
      Saint Thérèse, you know how easily I am hurt and how long I have tried to change. Ask the
      Child of Bethlehem to lend me his strength. Amen.

  - theme: Her first child
    citation: Luke 23:39-43
    meditation: >-
      The newspapers of 1887 were full of Henri Pranzini, condemned for three murders and showing no
      remorse. A girl in Lisieux decided to pray for him. She told God that she would believe in his
      mercy even if she saw no sign of it. Then she read that on the scaffold he had reached for the
      crucifix and kissed it. Like the thief on Calvary he had only moments left, and moments are
      enough for Jesus.
    prayer: >-
      Thérèse, adopt the person for whom I have almost stopped hoping. Pray for them as stubbornly
      as you prayed for him, and help me to trust without seeing. Amen.

  - theme: Daisies as well as roses
    citation: Matthew 6:28-30
    meditation: >-
      It puzzled her that God seems to give some souls so much more than others. She found her
      answer out of doors. If every small flower insisted on being a rose, the fields would be bare
      in spring. Jesus, too, pointed at things growing in the grass and said that Solomon was never
      so well dressed. Someone else may have the gifts or the life that you wanted. No less care
      went into making you.
    prayer: >-
      Father, I have spent so much time comparing. With the Little Flower, let me be glad to be what
      you had in mind, in the ground where you planted me. Amen.

  - theme: Asleep at prayer
    citation: Psalm 103:13-14
    meditation: >-
      This Doctor of the Church often dozed through her hours of prayer, and admitted that saying
      the Rosary alone was a great labour. She thought that she ought to be miserable about it, and
      found that she was not. Parents, she reasoned, love their children as much asleep as awake.
      Then she quoted this psalm: he knows our frame. Your tiredness and wandering thoughts come as
      no news to the one who made you from dust.
    prayer: >-
      Lord, this is a poor, distracted prayer, and it is the one I have. Look on me as a father
      looks in on a sleeping child. Amen.

  - theme: The lift
    citation: Isaiah 66:12-13
    meditation: >-
      Rich people’s houses had a new invention that saved them climbing stairs. Thérèse, who felt
      too small for the steep staircase of holiness, searched the Bible for something of the kind,
      and came upon these verses about being carried and caressed on a mother’s knees. The arms of
      Jesus would be her lift. She went on trying, like a toddler raising one foot to the bottom
      step, but she expected him to come down for her.
    prayer: >-
      Jesus, I am still at the same step where you found me last year. I will try it again today.
      Come down, pick me up and carry me. Amen.

  - theme: The sister who annoyed her
    citation: Luke 6:32-35
    meditation: >-
      One nun managed to displease her in everything: her manner, her words, her character. Thérèse
      resolved to treat her as she would the person she loved best. She did her small services,
      smiled when she wanted to snap, and sometimes simply fled. At last the sister asked what
      Thérèse found so attractive in her. Jesus observes that anyone can love the congenial. His own
      kind of love often starts as a decision, with the feelings far behind.
    prayer: >-
      Saint Thérèse, you can guess whose face has come to mind. Help me to find Jesus hidden in that
      person, and to do them one unnoticed kindness. Amen.

  - theme: In the heart of the Church
    citation: 1 Corinthians 12:27-31
    meditation: >-
      She wanted to be everything, apostle and martyr and missionary on five continents, and she
      would never again leave one small convent. Paul’s list of callings only sharpened the ache,
      until she read on to his more excellent way. If the Church is a body it must have a heart, and
      she would be love there. Later, hardly able to stand, she took her prescribed walk for the
      sake of some exhausted missionary far away.
    prayer: >-
      Patron of the missions, my life is narrower than my hopes were. Show me how to offer today’s
      few steps for someone who is carrying the Gospel. Amen.

  - theme: At table with unbelievers
    citation: Matthew 9:10-13
    meditation: >-
      From Easter 1896 until her death, the thought of heaven gave her nothing. A wall seemed to
      reach up to the sky, and a mocking voice said that only nothingness lay beyond. She had once
      doubted that anyone could sincerely lack faith. Now she called such people her brothers, and
      was willing to stay at their table, as Jesus sat down at Matthew’s. In her poems, she said,
      she sang of what she wanted to believe.
    prayer: >-
      Thérèse, sit with me when faith feels empty, and with those I love who cannot believe at all.
      Tell Jesus that I want to, and ask light for us together. Amen.

  - theme: Heaven spent on earth
    citation: Matthew 25:21
    meditation: >-
      The story goes that as she lay ill one of the nuns wondered what could be put in her obituary,
      since she had never done anything. Thérèse, meanwhile, was making plans. She wanted to spend
      her heaven doing good on earth. In the parable, the servant who has been faithful in a few
      things is given joy, and with it a great deal more to do. Her few things were laundry,
      sweeping and patience.
    prayer: >-
      Saint Thérèse, count me among the people whom you meant to help. With a rose or without one,
      keep me trusting, until I can say with my last breath, as you did, “My God, I love you.” Amen.
