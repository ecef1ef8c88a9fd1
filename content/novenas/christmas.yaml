id: christmas
title: Christmas Novena
group: trinity
needs: [Advent, hope, family, peace, loneliness, grief at Christmas]
feast: 12-25
introduction: >-
  From December 16 to Christmas Eve, Catholics in many lands keep nine days of expectation: the
  Posadas in Mexico, the dawn Masses of Simbang Gabi in the Philippines, the sung novena in Italy.
  At Evening Prayer from December 17 to 23 the Church calls on Christ by seven ancient titles, known
  as the O Antiphons, and the middle days of this novena follow them. It is for all who want to be
  ready for his birth, including those who find the season hard.
prayer: >-
  Come, Lord Jesus. The prophets longed for you, Mary carried you, and Joseph searched for a place
  where you could be born. I have little to offer but a crowded heart; clear a corner of it for
  yourself. Hear the hope that I bring to your manger this year. Bless those with whom I shall keep
  the feast, those who are far away, and those whose places are empty. Be born among us in our
  poverty, and give us the peace of which the angels sang. Amen.
prayerSource: original
days:
  - theme: A road in the wilderness
    citation: Isaiah 40:1-5
    meditation: >-
      These words were first spoken to exiles who had stopped expecting anything. Before they are
      asked to prepare, they are comforted and told that they are forgiven. Only then does the
      road-building start, and it is a road for God to travel towards them. With nine days left
      there are many lists to get through. The one preparation that he asks for may be an apology, a
      confession or ten quiet minutes.
    prayer: >-
      God of comfort, speak to my heart beneath the noise of these days. Lower my pride, fill in my
      discouragement, and make a way for your Son to reach me. Amen.

  - theme: O Wisdom
    citation: Wisdom 7:29-8:1
    meditation: >-
      The first of the great antiphons borrows this verse about a Wisdom that spans the universe and
      arranges everything with strength and sweetness. See how it is being done. An emperor wants a
      census, a carpenter shuts his workshop, and an old prophecy about Bethlehem is about to come
      true through people going about their business. Meanwhile Wisdom himself lies curled in the
      dark, beneath his mother’s heart.
    prayer: >-
      O Wisdom of the Most High, come and put my muddled life in order. Where my plans for this
      Christmas go astray, let me trust your gentler arrangement. Amen.

  - theme: O Lord of Israel
    citation: Exodus 3:2-6
    meditation: >-
      Today the Church calls the coming child Adonai, the title that Israel speaks in place of God’s
      holy name. The one in the manger is the Lord of the burning bush. The Fathers saw in that bush
      an image of Mary, who held the divine fire and was unharmed. Moses hid his face and dared not
      look. In a few days shepherds will be invited to come as close as they like.
    prayer: >-
      O Adonai, who called to Moses from the flame, come and set us free. Give me back my awe, so
      that I approach the crib as holy ground. Amen.

  - theme: O Root of Jesse
    citation: Isaiah 11:1-4
    meditation: >-
      By Joseph’s time no son of David had reigned for nearly six hundred years. The royal tree was
      a stump, and its heir worked with his hands in Galilee. The family history included adultery,
      murder and long stretches of nobody in particular. From that wood the flower came. Christmas
      brings many of us up against our own families, and Christ has shown that he can be born into a
      damaged one.
    prayer: >-
      O Root of Jesse, come to my family, with all its history. Where affection or faith has been
      cut to the ground, bring up one green shoot. Amen.

  - theme: O Key of David
    citation: Isaiah 22:20-22
    meditation: >-
      The steward of David’s palace wore its key on his shoulder and decided who might see the king.
      The antiphon gives that key to Christ and begs him to use it on a prison. He will be born
      where doors are closed to him, and he comes to open the one that has been shut since Eden. No
      habit or old sorrow has a lock that he does not understand.
    prayer: >-
      O Key of David, come and open what I cannot. Visit those who will spend Christmas in prison,
      in addiction or unable to leave their rooms, and let in your light. Amen.

  - theme: O Rising Sun
    citation: Luke 1:78-79
    meditation: >-
      This antiphon is sung on December 21, when northern nights are longest. The Orient of
      Zechariah’s song is the sunrise, and the people it finds are sitting down, like travellers
      overtaken by darkness who dare not take another step. Those who are mourning this Christmas
      know the posture. They are not required to be merry. Dawn comes without any help from those
      who wait, and at first gives just enough light for the feet.
    prayer: >-
      O Dawn from on high, come to all who sit in the shadow of a death this year. Shine on those we
      miss, and show us the next step. Amen.

  - theme: O King of the Nations
    citation: Isaiah 2:2-4
    meditation: >-
      Isaiah hears peace as the sound of a smithy, where weapons are being hammered into farm tools.
      The same iron that wounded will feed people. Augustus boasted of having pacified the world,
      and kept his legions ready; the king born in his reign came with no soldier at all. His peace
      still has to be beaten out by hand, between nations and across a dinner table.
    prayer: >-
      O King for whom all peoples long, come to the lands at war, and to the land of your birth.
      Take the sharp word I have ready, and forge it into something kind. Amen.

  - theme: O Emmanuel
    citation: Isaiah 7:10-14
    meditation: >-
      King Ahaz is invited to ask for any sign he likes, and declines with a pious excuse, having
      already made his own arrangements. God gives one regardless. It is a child whose name means
      that God is with us. People had prayed for help to be sent; few had dared to think that he
      would come in person, to stay, and share the cold, the work and the dying.
    prayer: >-
      O Emmanuel, I have often expected too little of you. Come and be with me in my life as it
      really is, and with everyone who will be alone this week. Amen.

  - theme: Laid in a manger
    citation: Luke 2:1-7
    meditation: >-
      After centuries of prophecy, the event takes one sentence. A young woman far from home gives
      birth, wraps her baby and looks round for somewhere to put him down. Nothing was as she would
      have prepared it at Nazareth. Tonight there will be things left undone in your house, and in
      your soul as well. He came when the time was full, and a feeding trough was enough.
    prayer: >-
      Jesus, born this night, I am not ready, and you are welcome. Take the poor place that I have,
      shelter all who have none, and let me adore you with Mary and Joseph. Amen.
