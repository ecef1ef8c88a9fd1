id: immaculate-conception
title: Novena to the Immaculate Conception
group: our-lady
needs: [purity, temptation, shame, fresh start, bad habits, Advent]
saint: mary
feast: 12-08
introduction: >-
  From the first instant of her life in her mother’s womb, Mary was kept free of original sin by the
  grace that her Son would win on the Cross. Pope Pius IX defined this belief in 1854, after
  centuries in which the Church had kept its feast. People turn to her under this title when they
  are weary of their sins and want to begin again. These nine days go from Eden to the baptismal
  font, and are customarily prayed from November 29 to December 7.
prayer: >-
  Mary Immaculate, God loved you before you could know him, and no sin ever came between you. You
  know better than any of us what his mercy can do. Look kindly on me, who have so often begun well
  and fallen back. Ask your Son to forgive what I have done, to heal what I have inherited, and to
  finish the work he began at my baptism. Bring before him the need I carry through these nine days,
  and pray that I may come to want holiness with my whole heart. Amen.
prayerSource: original
days:
  - theme: Very good
    citation: Genesis 1:27-31
    meditation: >-
      Goodness is older than sin. Before anyone had lied or struck a blow, God looked at the man and
      the woman and was pleased with his work. We excuse our faults by saying that we are only
      human, as though meanness belonged to the design. Mary lacked nothing human by lacking sin. In
      her we can still see what the Maker had in mind.
    prayer: >-
      Creator of us all, you made me in your image and have never regretted it. At the prayer of
      Mary, teach me to respect your workmanship in myself and in everyone I meet. Amen.

  - theme: Hiding among the trees
    citation: Genesis 3:8-10
    meditation: >-
      The first thing sin teaches Adam is to be afraid of a friend’s footsteps. We are all born into
      that estrangement, and we know its habits: the prayer put off, the confession postponed, the
      subject changed. One daughter of Adam never had to hide. She knows that the voice calling
      through the garden belongs to someone who misses us, and she can coax us out.
    prayer: >-
      Mary, you were never ashamed to be seen by God. Stay beside me while I tell him where I am and
      how I came here, and pray that I may trust his welcome. Amen.

  - theme: The first promise
    citation: Genesis 3:13-15
    meditation: >-
      Before Adam and Eve hear a word about toil or dust, they overhear a promise. There will be a
      woman, and her offspring, and the serpent will not have things his own way. The victory is
      Christ’s, and his mother shares it so fully that artists put the snake beneath her bare foot.
      They seldom show her troubling to look down at it.
    prayer: >-
      Lord Jesus, Son of the promised woman, you know the temptation with which I keep making terms.
      Through your mother’s prayers, give me the courage to break off the conversation today. Amen.

  - theme: Known in the womb
    citation: Psalm 139:13-16
    meditation: >-
      Mary was conceived as other children are, of a father and a mother. For some weeks not even
      they knew that she existed. Yet in that darkness, before she had hands to fold or a tongue to
      pray with, God had already given her his friendship. She had done nothing to earn it. His love
      for each of us is also older than anything we have achieved.
    prayer: >-
      Father, you saw Mary when she was hidden from every other eye. Watch over all who are newly
      conceived, and free me from the anxious thought that I must earn your love. Amen.

  - theme: Saved from falling
    citation: Jude 24-25
    meditation: >-
      Great theologians hesitated over this doctrine, because Christ is the Saviour of all and Mary
      could be no exception. Blessed John Duns Scotus answered that a perfect redeemer can preserve
      as well as rescue. One traveller is pulled from the pit; another is caught at its edge. Mary
      owes her Son more than anyone does. We too have been spared falls of which we know nothing.
    prayer: >-
      Jesus, Saviour of your own mother, I thank you for the times you lifted me up and for the
      times you held me back. Keep hold of me where the ground is uncertain. Amen.

  - theme: All fair
    citation: Song of Songs 4:6-7
    meditation: >-
      The Church borrows a bridegroom’s words for this feast and sings them to Mary: Tota pulchra
      es, you are altogether beautiful. We may suspect that someone so spotless would be cold
      towards people like us. But it is sin that makes a heart cold, bored and quick to despise.
      Hers has never been dulled, and so nobody is easier for a sinner to approach.
    prayer: >-
      Mary most pure, ask God to cleanse my eyes and my imagination. May I look on others without
      greed or contempt, and never make my own efforts at virtue a reason for harshness. Amen.

  - theme: Grace in greater measure
    citation: Romans 5:18-21
    meditation: >-
      Saint Paul puts Adam’s disobedience on one side of the scales and Christ’s obedience on the
      other, and finds that they do not balance. Grace is far heavier. That can be hard to believe
      when the same fault turns up in every confession, or the same trouble in each generation of a
      family. In Mary there is one whole human life where grace had its way throughout.
    prayer: >-
      God of abounding grace, I have begun to think that I shall never change. Hear Mary’s prayer
      for me, and let my hope rest on the obedience of your Son. Amen.

  - theme: The washing
    citation: Titus 3:4-7
    meditation: >-
      What Mary received at her conception has its likeness in what we received at the font. Many of
      us were carried there asleep, with no more to offer than she had. Water was poured, a name was
      spoken, and the Holy Spirit came to live in us. The weakness remains and must be struggled
      with, but we struggle as heirs, and confession restores the grace we lose.
    prayer: >-
      Holy Spirit, you dwelt in Mary from her beginning and came to me in baptism. Bless those who
      brought me to the water, and renew in me the life you gave that day. Amen.

  - theme: Chosen to be spotless
    citation: Ephesians 1:3-6
    meditation: >-
      This passage is read at Mass on Mary’s feast, and its surprise is the word “us”. We are the
      ones chosen before the world was founded to be holy and unspotted in God’s sight. She was
      given at the start what he means the whole Church to have at the end. The work in us is slower
      and often painful, and he has no intention of leaving it half done.
    prayer: >-
      Immaculate Mother, pray that I may not tire before God has finished with me. I leave my
      petition with you, hoping one day to stand beside you, clean and glad in his sight. Amen.
