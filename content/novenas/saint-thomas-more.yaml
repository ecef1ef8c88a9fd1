id: saint-thomas-more
title: Novena to Saint Thomas More
group: saints
needs: [lawyers, politicians, conscience, court cases, integrity at work, fathers, religious freedom]
saint: thomas-more
feast: 06-22
introduction: >-
  Thomas More was a London lawyer, a writer, the father of a lively household and Lord Chancellor of
  England. He resigned rather than support Henry VIII’s divorce and claim to rule the Church,
  refused the oath that nearly everyone else took, and was beheaded in 1535. He had no wish to be a
  martyr, and used every honest means to avoid it. He is the patron of lawyers and statesmen, and a
  counsellor for anyone whose conscience is likely to prove expensive.
prayer: >-
  Saint Thomas More, you loved your family, your work and your life, and you loved God enough to lay
  them down. Be my advocate in the matter that I bring. Ask for me a clear head to see what is
  right, prudence to avoid needless trouble, and steadiness if trouble cannot honestly be avoided.
  Pray for those who make and administer our laws. Keep me from thinking ill of people who decide
  otherwise than I do, and obtain for me, in all of it, a merry heart. Amen.
prayerSource: original
days:
  - theme: The Charterhouse and the law
    citation: 1 Corinthians 7:7
    meditation: >-
      For about four years the young barrister shared the prayers of the London Carthusians and
      wondered whether to stay. He concluded that he was meant to marry. Paul, who preferred the
      single life, is clear that each has his own gift from God. More never treated his as
      permission to be half a Christian. He rose very early to pray, and at Chelsea kept Fridays for
      it when he could. What he drew on in the Tower had been put by over decades.
    prayer: >-
      Saint Thomas, my life is full of business and people, and that is where God has put me. Help
      me to keep some corner of each day for him alone. Amen.

  - theme: A merry house
    citation: Proverbs 17:22
    meditation: >-
      At Chelsea there were children, stepchildren and wards, a monkey, a fool, and daughters who
      knew Greek. Erasmus said that More seemed born for friendship. He had known sorrow, having
      been left a widower with four small children, and his cheerfulness was partly a decision. He
      counted talking with his wife and chatting with the children as business that must be done,
      unless a man wants to be a stranger in his own home. The proverb says that such a spirit keeps
      people flourishing.
    prayer: >-
      Lord, my family often gets what is left of me. Give me Thomas More’s delight in his own
      people, and let me bring home something better than my tiredness. Amen.

  - theme: The gilt cup
    citation: Deuteronomy 16:19-20
    meditation: >-
      His enemies once thought that they had him: he admitted accepting a gilt cup from a litigant’s
      wife. He let them enjoy it for a moment, and then finished the story. He had drunk her health
      in it and handed it straight back. He said that if his father stood on one side and the devil
      on the other, and the devil’s cause was good, the devil should have his rights. Gifts blind
      even the wise, says Moses. More’s great refusal was prepared by many little ones.
    prayer: >-
      Patron of lawyers, pray for judges, and for all who await a court’s decision. Make me exact in
      the small matters where nobody would check. Amen.

  - theme: When the barns burned
    citation: Job 1:20-21
    meditation: >-
      He was away with the king when word came that his barns had burned with the harvest in them,
      and some of the neighbours’ too. His letter to his wife survives. God sent all that we have
      lost, he says, much as Job did; take the household to church and thank him for what he has
      given, taken and left. Then find out what the neighbours have lost, for they must not suffer
      by it, though it should leave him without a spoon.
    prayer: >-
      Father, when I have a loss, I can think of nothing else. Teach me to count what remains, and
      to ask who else has been hurt. Amen.

  - theme: What he did not see
    citation: Luke 9:54-56
    meditation: >-
      As Chancellor, More hunted heretics, wrote of them savagely, and approved when some were
      burned. He believed that he was protecting souls. The Church now teaches that no one may be
      coerced in religion, and does not honour him for this. James and John also wanted fire, out of
      loyalty, and Jesus rebuked them and kept them as his friends. If so honest a man could be so
      wrong along with his age, it is unlikely that we have no blind spot.
    prayer: >-
      Lord Jesus, show me where my zeal is not of your spirit. Heal the memories that divide
      Christians, and make me defend the conscience of others as I would my own. Amen.

  - theme: God’s servant first
    citation: Matthew 22:19-21
    meditation: >-
      He gave Caesar everything that he could. He resigned without a speech, made no trouble, and
      offered to swear to the succession, which Parliament had a right to settle. He called the
      family together and explained cheerfully how they might live on much less. Only one thing was
      not the king’s, and that he kept. Jesus’ answer about the coin requires this sort of careful
      sorting. It leaves room neither for picking quarrels nor for signing whatever is put in front
      of us.
    prayer: >-
      Saint Thomas, I am under pressure to go along with something. Help me to see how far I
      honestly may, and to stop there, even if it costs me my place. Amen.

  - theme: Margaret
    citation: Acts 21:12-14
    meditation: >-
      Threats were easier to bear than his daughter. Meg, who understood him best, had taken the
      oath herself, and came to the Tower to talk him round. He told her that nothing pained him so
      much. Paul, too, had to ask his friends why they were breaking his heart. More could not give
      her what she wanted, and neither of them loved the other any less. After his sentence she
      pushed through the guards to kiss him, and his last letter thanks her for it.
    prayer: >-
      Lord, someone dear to me thinks that I am wrong, and it hurts us both. Through the prayers of
      Saint Thomas, let our love outlast the disagreement. Amen.

  - theme: Afraid of pain
    citation: Matthew 14:29-31
    meditation: >-
      He confessed that he shrank from pain more than a Christian should, and lay awake imagining
      what might be done to him. He was not sure that he would hold out. So he made a plan for that
      too. If he felt himself sinking, he told Margaret, he would remember Saint Peter and call on
      Christ; and if he went further, and swore and forswore like Peter, he trusted that Christ
      would look on him with pity and raise him again.
    prayer: >-
      Jesus, I cannot answer for how I shall behave when it comes. Like Thomas More, I rely on your
      hand. Catch me, before I fall or after. Amen.

  - theme: Merrily in heaven
    citation: Acts 7:58-60
    meditation: >-
      Convicted on perjured evidence, he was asked whether he had anything more to say. He reminded
      his judges of this passage. Paul had minded the coats of those who stoned Stephen, and the two
      were now friends for ever; so he would pray that he and their lordships might yet all meet
      merrily in heaven. He went beyond letting them off. He looked forward to their company. Five
      days later he was joking with the officer who helped him up the scaffold.
    prayer: >-
      Saint Thomas, there is someone whom I have no wish to meet again, here or hereafter. Pray for
      us both, until I can want us to be happy together in God. Amen.
