id: undoer-of-knots
title: Novena to Our Lady, Undoer of Knots
group: our-lady
needs: [marriage problems, family quarrels, debt, addiction, worry, feeling stuck, impossible situations]
saint: mary
introduction: >-
  In the church of Saint Peter am Perlach in Augsburg hangs a painting, made about 1700, of Mary
  patiently untying the knots in a long white ribbon. The idea goes back to Saint Irenaeus, who
  wrote in the second century that her obedience loosed the knot of Eve’s disobedience. The devotion
  spread in Argentina and then widely, encouraged by Pope Francis. People bring to it the problems
  that have become too tangled to explain: a marriage, a feud, a debt, a habit. It may be prayed at
  any time.
prayer: >-
  Mary, Undoer of Knots, I have pulled at this trouble until it is tighter than before, and I can no
  longer find where it begins. I put the ribbon of my life into your hands. Bring it to your Son,
  who came to set us free. Ask him to loosen what sin, fear and misunderstanding have tied, and to
  show me honestly my own part in it. Obtain for me patience while the work is slow, and the courage
  to do whatever falls to me. Amen.
prayerSource: original
days:
  - theme: Handing over the ribbon
    citation: 1 Peter 5:6-7
    meditation: >-
      A child with a knotted shoelace tugs at it, gets angry, and at last holds out his foot. His
      mother’s first request is that he take his own fingers away. In the painting an angel passes
      the ribbon up to Mary just as it is, snarled and unsorted. Today it is enough to say what the
      knot is, as plainly as we can, and to stop pulling for a moment.
    prayer: >-
      Mother, this is my knot, and I name it to you now. Pray that I may cast the care of it on God,
      and not snatch it back as soon as I have finished praying. Amen.

  - theme: The oldest knot
    citation: Genesis 3:1-6
    meditation: >-
      The serpent begins by suggesting that God is keeping something back. Once Eve and Adam believe
      that, they must look after themselves, and grasping leads to hiding, and hiding to blame.
      Saint Irenaeus noticed that a knot is undone by passing the cord back the way it came. Mary
      went back through the very place where it had tightened, and trusted that God meant her well.
    prayer: >-
      Mary, new Eve, beneath many of my troubles lies the suspicion that God cannot be trusted. Ask
      him to loosen that first, so that I can obey him without fear. Amen.

  - theme: The knot I tied myself
    citation: Psalm 32:3-5
    meditation: >-
      Some tangles began with a thing we did and then had to cover. One untruth needed a second; a
      letter went unopened, and then all the letters. The psalmist tried keeping silent, and felt it
      in his bones. What ended it was one sentence of admission. There is usually a loose end
      somewhere, and quite often it is the thing that we least want to say.
    prayer: >-
      Lord Jesus, I admit my own share in this. Through your mother’s prayers, bring me to confess
      it simply, and to tell the truth to the person who has a right to hear it. Amen.

  - theme: The marriage ribbon
    citation: Ephesians 4:1-3
    meditation: >-
      A story is told that the grandparents of the picture’s donor had been on the point of
      separating, and that a Jesuit prayed with the husband before Our Lady, lifting up their
      wedding ribbon. Whatever its history, couples recognise the picture. Their knots are mostly
      small ones, tied on top of each other over years. They come out singly, with mildness and
      patience. Patience never requires anyone to stay where they are in danger.
    prayer: >-
      Our Lady, pray for husbands and wives who can no longer talk without wounding. Ask God to give
      them a first kind word and wise help, and to bring to safety anyone who is afraid at home.
      Amen.

  - theme: The grudge
    citation: Matthew 18:21-22
    meditation: >-
      It may have started over a will, or who did most when Mother was ill. By now there are cousins
      who have never met. Peter would like to know when he can reasonably stop forgiving, and is
      given a number too large to keep track of. To forgive does not declare that the wrong was
      nothing. It lets go of our end of the cord, whatever the other person does with theirs.
    prayer: >-
      Mary, you know whose name makes me stiffen. I ask you to pray for that person’s good, and to
      obtain for me at least the wish to forgive. Amen.

  - theme: Bound for years
    citation: Luke 13:11-16
    meditation: >-
      For eighteen years she had seen little but the ground, and everyone was used to her that way.
      Jesus speaks of her as someone tied up, and calls her a daughter of Abraham. He looks in the
      same way on a person bound by drink, drugs or gambling: he can tell the captive from the rope.
      His freeing of them may come through doctors, meetings and many fresh starts.
    prayer: >-
      Undoer of Knots, plead for all who are held by something stronger than their resolutions, and
      for their families. Ask Jesus to call them to him and help them stand upright. Amen.

  - theme: Thoughts that go round
    citation: Matthew 6:31-34
    meditation: >-
      At night the mind goes over the same figures and the same conversation, and by morning has
      added several knots that do not yet exist. Jesus knows that food and clothing must be paid
      for; so, he says, does the Father. He limits us to one day’s trouble. The woman in the
      painting has a great length of ribbon waiting, and is attending to one knot.
    prayer: >-
      Calm Mother, pray for me when I lie awake calculating. May God show me the one thing that can
      be done today, provide what we need, and give me sleep. Amen.

  - theme: The traveller and the angel
    citation: Psalm 91:11-12
    meditation: >-
      At the foot of the canvas, easily missed, a tiny figure walks through the dusk with an angel
      and a dog. He is usually taken for young Tobias, who set out to collect a debt and came home
      with a wife and a cure for his father’s blindness. Two families’ miseries were being
      unravelled together, and all that he knew was that he had found a good guide.
    prayer: >-
      Mary, ask God to send me the right companion for this road, whether friend, priest or adviser.
      Pray that I may accept help, and trust that more is being done than I can see. Amen.

  - theme: The smooth ribbon
    citation: Romans 8:26-28
    meditation: >-
      On Mary’s other side the ribbon falls straight, and a second angel holds it out for us to see.
      It is the same ribbon. She has cut nothing off. After nine days our own knot may be looser, or
      may look just as it did, and some are only undone in heaven. But God can work every inch of a
      life into good, including the years that were spent in a tangle.
    prayer: >-
      Mother, I thank you for your patience with me. What is still knotted I leave in your hands,
      before God. Pray that I may go on in peace, and tie no burdens for others. Amen.
