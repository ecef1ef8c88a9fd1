id: saint-faustina
title: Novena to Saint Faustina
group: saints
needs: [trust, mercy, vocation, feeling unworthy, rejection, hidden work, conversion of sinners]
saint: faustina-kowalska
feast: 10-05
introduction: >-
  Helena Kowalska, a Polish housemaid with barely three years of school, became Sister Faustina and
  served her convents as cook, gardener and doorkeeper. From 1931 she understood that Jesus was
  asking her to remind the world of his mercy, and she recorded what she saw and heard in a diary.
  These are private revelations, which no Catholic is bound to believe. She died in Kraków in 1938,
  aged thirty-three, and was canonised in 2000. This is a different prayer from the Divine Mercy
  novena that begins on Good Friday: it follows her own life, to learn from her how trust is lived.
prayer: >-
  Saint Faustina, among the saucepans and at the convent gate you came to know how much God longs to
  be trusted. I find it hard to trust him, both with my sins and with the matter that weighs on me
  now. Speak for me to the merciful Jesus. Ask that I may go to him without waiting to be better,
  accept what he gives, and be as gentle with the failings of others as I hope that he will be with
  mine. Amen.
prayerSource: original
days:
  - theme: The dance at Łódź
    citation: Luke 9:61-62
    meditation: >-
      Her parents had refused to let her enter a convent, so Helena tried to forget about it, bought
      nice clothes and went out. In the middle of a dance she saw, as she tells it, the suffering
      Christ beside her, asking how long she meant to keep him waiting. She slipped away to the
      cathedral, and soon afterwards took the train to Warsaw with the dress that she wore. Like the
      man in the Gospel, she had been saying, “Yes, but not yet.”
    prayer: >-
      Saint Faustina, there is something that I have long known God wants of me. Pray that I may
      stop filling the silence, and take the first practical step. Amen.

  - theme: One door after another
    citation: Matthew 7:7-8
    meditation: >-
      She might have expected that after such a summons the way would be clear. Instead, convent
      after convent looked at a servant girl without money or education and said no. The one that
      finally agreed told her to go and earn the price of her clothing, which meant another year of
      minding someone else’s children. Jesus tells us to knock, and does not say at how many doors.
      A real call can meet with a great many refusals.
    prayer: >-
      Lord, I have been turned down so often that I have begun to agree with them. Give me heart to
      try again, and be with me in the year of waiting. Amen.

  - theme: The pot of potatoes
    citation: Colossians 3:23-24
    meditation: >-
      As a novice she dreaded draining the great pot of potatoes. It was too heavy for her, she
      spilled them, and when she hung back the sisters thought her unwilling. At last she told God
      about it. She relates that the next time she lifted it easily, and for a moment saw it full of
      roses. No difficulty was too silly to mention to him, it seemed, and kitchen work done from
      the heart was received as Paul says it is.
    prayer: >-
      Jesus, you know the small task that I dread, though I would be embarrassed to tell anyone
      else. Take the other handle, and accept the work as a gift. Amen.

  - theme: Tears over a painting
    citation: 2 Corinthians 4:6-7
    meditation: >-
      She had seen Jesus with red and pale light streaming from his breast, and she could not paint.
      For months in 1934 she visited an artist in Vilnius, correcting his efforts, and then went to
      the chapel and wept because the result fell so far short. She was given to understand that its
      worth would come from grace. Paul, who had also seen glory in the face of Christ, says that
      such treasure is always carried in earthenware.
    prayer: >-
      Merciful Lord, nothing that I do for you comes out as I meant it to. Shine through it anyway.
      Beneath my own poor attempt I write: Jesus, I trust in you. Amen.

  - theme: Willing to be tested
    citation: 1 Thessalonians 5:19-21
    meditation: >-
      Some sisters called her a fantasist, and she was often afraid that they were right. Her
      confessor, Father Sopoćko, had her examined by a psychiatrist before he would go further. She
      went, and was found to be of sound mind. She told him everything, and did nothing without
      permission. Paul asks us neither to despise prophecy nor to swallow it whole. What is from God
      can bear a second opinion, and seeking one does not offend him.
    prayer: >-
      Saint Faustina, I cannot always tell God’s voice from my own fears and wishes. Ask him to send
      me a sensible guide, and make me honest enough to be helped. Amen.

  - theme: The one thing held back
    citation: 1 John 1:8-9
    meditation: >-
      Late in her life she believed that she had offered Jesus everything, and was puzzled to learn
      in prayer that something was missing. It was her wretchedness, the one thing that was entirely
      her own. We too would prefer to hand over our good points and deal with the rest privately.
      Saint John says that this is self-deception, and that whatever is confessed is cleansed. Mercy
      can do nothing with the version of you that has no need of it.
    prayer: >-
      Jesus, here is what I have been keeping back: the old sin, the meanness, the failure that
      still makes me wince. Since you ask for it, it is yours. Amen.

  - theme: Soup at the gate
    citation: Hebrews 13:1-2
    meditation: >-
      On a cold, wet day in Kraków a barefoot young man came to the door asking for something hot.
      She was already ill herself. She found a little soup, warmed it and crumbled bread into it,
      and she tells us that as she took back the mug she knew him for the Lord. She had done it
      before she knew. For her, devotion to mercy meant practising it daily, by a deed if possible,
      and otherwise by a word or a prayer.
    prayer: >-
      Saint Faustina, someone will interrupt me today. Pray that I may look properly at them, and go
      and see what there is in the kitchen. Amen.

  - theme: Three in the afternoon
    citation: Mark 15:33-37
    meditation: >-
      The ninth hour, when Jesus cried out and died, falls in the flattest part of the working day.
      Faustina learned to stop then, if only for a moment and wherever her duties had put her, to
      remember how abandoned he was and to plead for sinners. She felt drawn above all to people who
      were dying at that instant, unprepared and unknown to her. There is somebody in that position
      now, for whom yours may be the only prayer.
    prayer: >-
      Jesus, by your last cry, have mercy on whoever is dying alone or afraid to meet you. Let them
      find that you have come to meet them. Amen.

  - theme: Nineteen years in the ground
    citation: John 12:24
    meditation: >-
      She died with almost nothing accomplished, and most of her community unaware that there had
      been anything to accomplish. She had foreseen that the work would seem to be destroyed. In
      1959 Rome, relying in part on faulty texts, forbade the spreading of the devotion, and the ban
      stood until 1978. Six months after it was lifted, the archbishop of Kraków became pope. A
      buried grain looks exactly like a lost one. Trust is what we do in the meantime.
    prayer: >-
      Saint Faustina, I have asked for nine days, and now I let the matter fall into God’s ground.
      Pray that I may rely on his goodness however long it lies there. Amen.
