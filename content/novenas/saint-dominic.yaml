id: saint-dominic
title: Novena to Saint Dominic
group: saints
needs: [preachers, teachers of the faith, those who have left the Church, sharing the faith, the rosary, discouragement]
saint: dominic
feast: 08-08
introduction: >-
  Dominic was a Castilian priest who, passing through southern France, found whole districts that
  had left the Church. He stayed to talk with them, going about on foot and in poverty, and in 1216
  his companions were approved as the Order of Preachers. He died at Bologna in 1221. He left almost
  no writings, but those who knew him said that he spoke only with God or about God. Ask his prayers
  for anyone who has lost the faith, and for the right words to say.
prayer: >-
  Holy father Dominic, you gave your days to your neighbour and your nights to God, and had room in
  your heart for everyone. Make room there for me, and for the people about whom I am anxious. Ask
  Christ to give light to those who are confused, and good preachers to those who have never heard
  him well described. Obtain for me a love of the truth that is patient and cheerful, and a life
  that does not contradict what I say I believe. Amen.
prayerSource: original
days:
  - theme: Dead skins
    citation: James 2:15-17
    meditation: >-
      There was famine in Palencia while Dominic was a student. His books were parchment, annotated
      in his own hand, and he sold them, saying that he would not study on dead skins while people
      were dying of hunger. He never thought learning unimportant; he would one day send his friars
      to the universities. But he had read in those very books that good wishes do not feed anyone,
      and he took the page at its word.
    prayer: >-
      Saint Dominic, I know more of the Gospel than I practise. Pray that something I have read may
      cost me something today, and do another person good. Amen.

  - theme: The innkeeper of Toulouse
    citation: 2 Timothy 2:24-25
    meditation: >-
      After a day in the saddle Dominic discovered that his host had joined the Cathars. He could
      have found other lodgings. Instead he sat up with the man until morning, and by then the
      innkeeper had returned to the faith. Nobody stays awake all night to be lectured; there must
      have been much listening. Paul asks the Lord’s servant to be mild and patient and never to
      wrangle, and he leaves the change of heart to God.
    prayer: >-
      Lord, when religion comes up at our table I grow sharp or fall silent. Give me Dominic’s
      interest in the other person, and his willingness to take time. Amen.

  - theme: Getting off the horse
    citation: Luke 9:2-4
    meditation: >-
      The pope’s legates had been preaching with horses, baggage and servants, and were ready to
      give up. Dominic and his bishop, Diego, told them to send it all home and go as the apostles
      went. People had left the Church partly because of what they saw in churchmen, and no argument
      would answer that. Dominic took to carrying his shoes between towns. Someone you love may be
      waiting less for an explanation than for a believable Christian.
    prayer: >-
      Jesus, forgive whatever in me has made you harder to believe in. Through Saint Dominic’s
      prayers, strip your Church of the pride that gets in your way. Amen.

  - theme: Everything made is good
    citation: 1 Timothy 4:4-5
    meditation: >-
      The Cathars taught that the body was a prison and matter the work of an evil power. Dominic,
      hard as he was on himself, spent his life denying it. The nuns in Rome remembered that he
      carried wooden spoons all the way from Spain, one for each of them, and that one evening he
      sent round a cup of wine and told them to drink up. Every creature of God is good, says Paul,
      and that includes your body.
    prayer: >-
      Creator of all, when I am disgusted with myself or weary of the world, correct me. With Saint
      Dominic I thank you for food, for friends and for my own flesh. Amen.

  - theme: Ten thin years
    citation: Galatians 6:9
    meditation: >-
      Bishop Diego went home and died. The other preachers drifted away, and war swept over the
      country that Dominic had hoped to persuade. He stayed on around Fanjeaux for most of a decade,
      jeered at and pelted with mud, with one small convent of women and a few companions to show
      for it. Nearly all that he is famous for happened in his last six years. Paul says that the
      harvest comes in due time, and gives no date.
    prayer: >-
      Saint Dominic, I have been at this for a long while and can see very little. Ask God to keep
      me from giving up merely because I am tired. Amen.

  - theme: What will become of sinners?
    citation: Joel 2:17
    meditation: >-
      He had no bed of his own. The brothers who hid in the church to watch him saw him bow, kneel,
      lie flat and stretch up his arms, and sometimes he woke the house by crying out, “What will
      become of sinners?” Joel wanted priests like that, weeping between the porch and the altar. In
      the morning nobody was better company. He had taken his grief over people to God, and so did
      not need to take it out on them.
    prayer: >-
      Spare your people, Lord, and especially those whom I name to you now. Let me do my weeping
      with you, and meet them tomorrow with a glad face. Amen.

  - theme: Scattering the seed
    citation: Ecclesiastes 11:4-6
    meditation: >-
      In 1217 he had about sixteen friars, and he announced that he was sending them off to Paris,
      Spain and elsewhere. Everyone told him that it was too soon. He replied that he knew what he
      was doing, and that grain rots if it is kept in a heap. Ecclesiastes observes that a farmer
      who waits for perfect weather never sows. There comes a day to let go of the pupil, the child
      or the plan, ready or not.
    prayer: >-
      Saint Dominic, you trusted your brothers more than they trusted themselves. Pray that I may
      open my hand, and leave it to God which seed comes up. Amen.

  - theme: With Mary’s beads
    citation: Luke 2:16-19
    meditation: >-
      A later legend has Our Lady handing Dominic the rosary. In fact it grew slowly, and his friars
      did most to spread it; but it is very like him, for he sang to Mary on the roads and wanted
      the Gospel within everyone’s reach. The beads do what she did at Bethlehem, keeping the things
      that have happened and turning them over. They can be held in a waiting room, by someone who
      has no words of their own.
    prayer: >-
      Mother of God, Dominic placed his family in your care. Take me through your Son’s life at your
      own pace, and bring me back when my mind wanders. Amen.

  - theme: More use to you there
    citation: 2 Peter 1:13-15
    meditation: >-
      He died in another friar’s cell, wearing another friar’s habit. Seeing the brothers in tears,
      he told them not to cry, because he would be more useful to them where he was going than he
      had ever been here. The apostle in this letter is also about to fold his tent, and is also
      thinking of how to help afterwards. Dominicans still sing a responsory that reminds their
      founder of what he said and asks him to keep his word.
    prayer: >-
      Saint Dominic, I make bold to remind you too. Go on working for those whom I have brought to
      you in these nine days, and do not forget me. Amen.
