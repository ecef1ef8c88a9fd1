id: saint-joseph
title: Novena to Saint Joseph
group: saints
needs: [work, family, fathers, housing, a happy death, decisions, refugees]
saint: joseph
feast: 03-19
introduction: >-
  Joseph was a craftsman of Nazareth, descended from David, the husband of Mary and a father to
  Jesus in everything but begetting. The Gospels record none of his words, only what he did. Blessed
  Pius IX named him patron of the universal Church in 1870, and Saint Teresa of Ávila urged everyone
  to go to him. People bring him the things that he had to see to himself: work, a roof, the safety
  of a family and a good death. His solemnity is March 19.
prayer: >-
  Saint Joseph, God trusted you with the two people he loved best, and you fed, housed and protected
  them by the work of your hands. Take my household into your care as well. Speak to Jesus, who
  called you father, about the need that I bring. Ask for me your readiness to listen and your
  promptness to act, and the grace to be faithful without being noticed. Watch over the Church, and
  when my work is done, pray that I may die in the company of Jesus and Mary. Amen.
prayerSource: original
days:
  - theme: A just man
    citation: Matthew 1:18-19
    meditation: >-
      We meet Joseph in the worst week of his life. Mary is expecting a child, he knows that it is
      not his, and no explanation has reached him from heaven. Whatever he supposed, his concern in
      deciding what to do is that she should not be exposed. He is prepared to look bad himself and
      say nothing. When the Gospel calls him just, this considerateness is the evidence that it
      offers.
    prayer: >-
      Saint Joseph, when I am hurt and do not have all the facts, pray that I may be slow to accuse,
      and careful of the other person’s good name. Amen.

  - theme: Rising from sleep
    citation: Matthew 1:20-24
    meditation: >-
      He had made up his mind, carefully and in good conscience, and in one night he is asked to
      unmake it. The angel gives him no view of the years ahead, only two instructions: take her
      home, and name the child. By naming him, Joseph will make the boy his own and an heir of
      David. Mary gave her consent in words. His consists of getting up in the morning and doing it.
    prayer: >-
      Saint Joseph, husband of Mary, ask God to make me willing to change my plans for his. Pray for
      all who love and bring up children not born to them. Amen.

  - theme: No room
    citation: Luke 2:4-7
    meditation: >-
      A man who could have made a fine cradle had to see the baby laid in a trough. He had brought
      his wife to his own ancestral town and could not find her a proper bed. Parents ashamed of how
      little they can provide may stand beside him. He made the place as clean and warm as he could,
      and it was there that God was content to be born.
    prayer: >-
      Saint Joseph, you know what it is to look for lodging. Pray for all who need a home or fear to
      lose one, and ask God to bless the best that I can manage. Amen.

  - theme: Two pigeons
    citation: Luke 2:22-24
    meditation: >-
      The law asked for a lamb, and allowed a pair of birds to those who could not afford one. So we
      know roughly what Joseph had in his purse. He stood in the temple with the offering of the
      poor, where everyone could see it, and presented to God a son who he knew had never been his
      possession. Every parent has to learn that in time. Joseph knew it from the start.
    prayer: >-
      Saint Joseph, help me to give what I can without shame. With you I present to God those in my
      care; pray that I may love them without trying to own them. Amen.

  - theme: By night into Egypt
    citation: Matthew 2:13-15
    meditation: >-
      God could have stopped Herod in a dozen ways. What he did was to wake Joseph. The safety of
      the Saviour was left to a tired man who had to pack in the dark, find the road, and then look
      for work among foreigners. He was not told how long it would be, only to stay until further
      word. Families are crossing borders tonight on much the same terms.
    prayer: >-
      Saint Joseph, guardian of the Redeemer, pray for refugees and for every child in danger. Ask
      God to make me quick to protect, and able to endure a trouble with no end in sight. Amen.

  - theme: Beginning again
    citation: Matthew 2:19-23
    meditation: >-
      The angel says to go back to the land of Israel, and leaves out the address. On the way Joseph
      hears who is now ruling Judea, and is afraid. His fear is sensible, and a further dream
      confirms it. So he reaches Nazareth by a mixture of revelation, news and his own judgement,
      and sets about building up a trade once more. God guided him through his prudence as well as
      his sleep.
    prayer: >-
      Saint Joseph, I have a decision to make and only part of the picture. Obtain for me good
      sense, an ear for God, and the heart to start over if I must. Amen.

  - theme: The carpenter
    citation: Matthew 13:54-55
    meditation: >-
      The neighbours mean it as a put-down, but Jesus never disowned the description. He spent far
      longer at Joseph’s bench than he did preaching. The one through whom trees were made was shown
      by this man how to follow the grain, how to price a job and how to finish the side that nobody
      sees. There must also have been slack months, and customers who did not pay.
    prayer: >-
      Saint Joseph the worker, pray for those seeking employment and those worn down by it. Ask that
      I may earn an honest living, and do today’s task as though Jesus shared the bench. Amen.

  - theme: Three days’ search
    citation: Luke 2:43-48
    meditation: >-
      He had kept the child safe from Herod, and now he has lost him on a family pilgrimage. One can
      imagine what he said to himself in those streets. When they find the boy, Mary speaks of
      Joseph’s anguish before her own, and calls him “thy father”. Jesus answers by speaking of
      another Father. Joseph does not understand, and takes him home, and goes on loving him.
    prayer: >-
      Saint Joseph, you searched in sorrow for your son. Pray for parents who blame themselves, and
      for children whom they cannot find or fathom, that all may meet in the Father’s house. Amen.

  - theme: A good death
    citation: Psalm 31:2-6
    meditation: >-
      Joseph leaves the Gospel without a farewell. Since he is absent from Cana and Calvary,
      Christians have long supposed that he died at Nazareth, with Jesus and Mary beside him. If so,
      he saw none of the miracles and heard none of the preaching, and had to hand over his work
      unfinished. He would have known this psalm. Perhaps it was from him that Jesus first learned
      the verse with which he died.
    prayer: >-
      Saint Joseph, comfort of the dying, be with those who are near their end. Pray that I may go
      in God’s grace, at peace with everyone, commending my spirit into his hands. Amen.
