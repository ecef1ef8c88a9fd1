id: saint-augustine
title: Novena to Saint Augustine
group: saints
needs: [conversion, habits of sin, chastity, seekers, restlessness, regret, returning to the faith]
saint: augustine-of-hippo
feast: 08-28
introduction: >-
  Augustine was born in Roman Africa in 354, and spent his youth looking for happiness in love,
  success and one philosophy after another. He was baptised at thirty-two, became bishop of Hippo,
  and died there in 430, the most influential teacher of the Western Church. In his Confessions he
  tells the whole story to God, leaving out nothing that embarrasses him. This novena is for anyone
  who is searching, who is caught in a habit, or who fears to have left it too late.
prayer: >-
  Saint Augustine, you tried nearly every other road before you took the one that led home, and you
  never forgot how hard it was to turn. You will not be surprised by anything in me. Pray to the God
  who was so patient with you, that he may hear what I am asking and give what I most deeply need.
  Where I am in two minds, may he make me whole; where I have no strength, may his grace go first;
  and may my heart come at last to rest in him. Amen.
prayerSource: original
days:
  - theme: The restless heart
    citation: Psalm 63:2-4
    meditation: >-
      Sick with nerves over a speech in praise of the emperor, Augustine passed a tipsy beggar in a
      Milan street and realised that the man was happier than he was. He had got nearly everything
      that he had aimed at. Later he understood the trouble: God has made us for himself, and our
      heart is restless until it rests in him. The psalm calls it thirst. Your discontent may be the
      soundest thing about you.
    prayer: >-
      O God, I keep thinking that the next thing will satisfy me. Through Saint Augustine’s prayers,
      let me recognise whom I have been wanting all this time. Amen.

  - theme: The stolen pears
    citation: Psalm 25:6-7
    meditation: >-
      At sixteen he and some friends stripped a neighbour’s pear tree and threw the fruit to the
      pigs. In his forties he was still puzzling over it. He had not been hungry; he had liked doing
      wrong, and would never have done it alone. Most of us have some such memory, small and mean.
      Augustine could examine his calmly because he did so in front of God, asking with the psalm to
      be remembered according to mercy.
    prayer: >-
      Lord, there are things from long ago that still make me wince. Look at them with me once,
      forgive them, and let them remind me only of your kindness. Amen.

  - theme: A man who was kind
    citation: Acts 8:30-31
    meditation: >-
      He had tried the Bible as a student and thought it crude. When he went to hear Ambrose it was
      only to judge his technique. But the bishop had welcomed him like a father, and Augustine says
      that he began to love him, at first simply as a man who was kind to him. Gradually he
      discovered that what he had been rejecting for years was not what the Church believed. Like
      the Ethiopian, he had needed someone to show him.
    prayer: >-
      Saint Augustine, pray for those who have turned down a faith that was never properly explained
      to them. Ask God to send each an Ambrose, and me as well. Amen.

  - theme: But not yet
    citation: Romans 7:18-20
    meditation: >-
      “Give me chastity,” he had prayed, “but not yet.” Even when his doubts were gone he could not
      move. He describes how desire, indulged, became habit, and habit, unresisted, became
      necessity, a chain that he had made link by link. He was like a sleeper who keeps murmuring
      that he will get up in a minute. Paul knew this war between two wills. If you can only want to
      want to be free, that much can be brought to God.
    prayer: >-
      Lord, you know the thing that I ask you to take away and then hold on to. I cannot break it
      alone. Give what you command, and lead me to help. Amen.

  - theme: Take and read
    citation: Romans 13:12-14
    meditation: >-
      He was lying under a fig tree, sobbing, “Tomorrow, tomorrow; why not now?” From a house nearby
      came a child’s sing-song, telling him to take and read. He went back to the bench where he had
      left Saint Paul, and these were the lines on which his eye fell. They told him to put on
      Christ, as one puts on clothes that someone else has provided. After so many years of effort,
      it came as a gift. He told his friend, and they went in to his mother.
    prayer: >-
      Jesus, let me not say tomorrow again. Clothe me in your own strength, and show me one step to
      take today and one person to tell. Amen.

  - theme: Late have I loved you
    citation: Acts 17:27-28
    meditation: >-
      Paul told the Athenians that the God for whom they were groping was not far from any of them.
      Augustine found it so. “Late have I loved you, Beauty so ancient and so new. You were within
      me, and I was outside.” There is regret in that, and there were people whom his wandering had
      hurt, above all the woman whom he sent away. Yet the sentence is a love song. He did not waste
      the remaining years in mourning the wasted ones.
    prayer: >-
      Ancient Beauty, I wish that I had come sooner. Be good to those who paid for my delay, and
      take all the time that I have left. Amen.

  - theme: A life he had not planned
    citation: 1 Peter 5:2-4
    meditation: >-
      He wanted a quiet life with books and friends, and kept away from towns that needed a bishop.
      At Hippo the congregation seized him for the priesthood, and he wept. There followed nearly
      forty years of sermons, lawsuits and other people’s quarrels. Peter asks shepherds to serve
      willingly, and Augustine had to grow into the willingness. He told his people that what he was
      for them frightened him, and what he was with them consoled him: for them a bishop, with them
      a Christian.
    prayer: >-
      Saint Augustine, my days are eaten up by duties that I never chose. Pray that I may come to
      love the people who interrupt me, and pray for our bishop. Amen.

  - theme: Second thoughts
    citation: James 3:1-2
    meditation: >-
      In his seventies, the most famous teacher in the Latin world sat down to reread all his books
      in order and publish a list of what was wrong with them. He quoted this passage at the start:
      in many things we all offend. His conversion in the garden had not finished him. He had freely
      admitted, as a bishop, to being tempted still by food, old memories and praise. To need
      correcting long after one’s conversion is the ordinary Christian condition.
    prayer: >-
      God of truth, I had expected to be better by now. Give me Augustine’s freedom to say that I
      was wrong, and to go on being converted. Amen.

  - theme: Psalms on the wall
    citation: Psalm 32:5-7
    meditation: >-
      The Vandals were round Hippo, and the churches that he had spent his life building up were
      burning. Augustine had the penitential psalms copied out and hung where he could see them from
      his bed, and for ten days he read them and wept. This is one of them. It speaks of sin
      confessed and forgiven, and of a refuge for someone surrounded. After millions of words about
      grace, he went to God relying on nothing else.
    prayer: >-
      Saint Augustine, when my work is coming undone and my time is short, pray that I may trust in
      mercy alone, and come to the sabbath that has no evening. Amen.
