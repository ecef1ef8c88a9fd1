id: holy-cross
title: Novena of the Holy Cross
group: trinity
needs: [suffering, chronic illness, carers, heavy burdens, feeling forsaken, perseverance]
feast: 09-14
introduction: >-
  The cross was Rome’s most shameful punishment, and Christ made it the means of the world’s
  salvation. The feast of its Exaltation, on September 14, goes back to the dedication in 335 of the
  church built at Calvary and the tomb; tradition credits Saint Helena with finding the wood. In
  honouring the cross we adore the one who hung on it. This novena is for people carrying something
  that they did not choose and cannot put down.
prayer: >-
  Lord Jesus Christ, you carried the cross for me, and by dying on it you destroyed the power of
  death. I stand beneath it with the burden that you know. If it may be lifted, lift it. If it must
  be borne, put your shoulder under it with mine, and keep me from growing bitter. Let me never lay
  a cross on anyone else. May this sign guard me in life, be before my eyes in death, and lead me to
  your resurrection. Amen.
prayerSource: original
days:
  - theme: Lifted up in the desert
    citation: Numbers 21:6-9
    meditation: >-
      The people ask for the snakes to be taken away. They are given instead an image of the very
      thing that is killing them, raised on a pole, and told to look. Jesus applied the story to
      himself. A crucifix shows us pain and death, which we most want to avoid, turned into the
      place of healing. And looking is something that even a person too weak to move can do.
    prayer: >-
      Jesus, lifted up for my healing, I have been staring at my wound for a long time. Raise my
      eyes to your cross, and draw the poison out of me. Amen.

  - theme: Daily
    citation: Luke 9:23-25
    meditation: >-
      Luke has one word here that Matthew and Mark lack: daily. It brings the cross indoors, among
      the tablets to be counted, the stairs, the relative who asks the same question again. Jesus
      does not tell us to seek out pain or to submit to abuse. He speaks of what love and
      faithfulness cost, and he measures it out by the day. Nobody is asked to lift next year this
      morning.
    prayer: >-
      Lord, I take up what today holds, and no more than that. Show me which burdens come with
      following you and which I may put down, and walk where I can see you. Amen.

  - theme: Simon of Cyrene
    citation: Mark 15:20-22
    meditation: >-
      He was coming in from the country with plans of his own when the soldiers seized him. Most
      crosses arrive like that, by a telephone call, with no volunteering. Nothing says that Simon
      was gracious about it. But Mark names his sons as people whom his readers would know, which
      suggests that the worst afternoon of his life brought his family to Christ. And Jesus, for his
      part, let himself be helped.
    prayer: >-
      Jesus, you needed another man’s back. Bless all who have been pressed into caring for someone,
      forgive our grumbling, and make me willing to accept a Simon of my own. Amen.

  - theme: The first word
    citation: Luke 23:33-34
    meditation: >-
      Pain narrows the mind until there is room for little else, and the crucified commonly cursed
      their executioners. Jesus is thinking about his, and finding what can be said in their
      defence. They have not apologised; they are busy dividing his clothes. He puts it as a request
      to his Father, which gives us somewhere to start when we cannot yet say to an enemy that we
      forgive.
    prayer: >-
      Father, I borrow the words of your crucified Son for those who have hurt me: forgive them.
      Keep my suffering from making me cruel to the people around me. Amen.

  - theme: The ninth hour
    citation: Mark 15:33-37
    meditation: >-
      After three hours of darkness he asks why. The words open a psalm that he had known from
      boyhood, and Mark preserves their very sound. The Father had not ceased to love him, yet he
      entered the place where that love cannot be felt, and no voice answered as it had at the
      Jordan. Whoever reaches that place now finds Christ there already, still saying “My God”.
    prayer: >-
      Jesus, you cried out in the dark. Take my own why into yours, and hold on to everyone who
      feels abandoned by God today, until the light returns. Amen.

  - theme: The cancelled bond
    citation: Colossians 2:13-14
    meditation: >-
      A debtor in the ancient world wrote out the bond in his own hand, so that he could never deny
      it. Paul imagines such a document, listing all that we owe to God. The ink is wiped off, and
      then for good measure the sheet is nailed to the cross. Our troubles are therefore no
      instalments on that bill, whatever we may fear in a low hour. It was settled by someone else.
    prayer: >-
      Lord Jesus, I recognise my handwriting on that page. Thank you for blotting it out. When I
      suspect that I am being paid back, point me to the nail. Amen.

  - theme: The foolishness of God
    citation: 1 Corinthians 1:22-25
    meditation: >-
      One of the earliest pictures of the crucifixion is a taunt scratched on a wall in Rome. It
      shows a man worshipping a crucified figure with a donkey’s head. Paul knew how the message
      sounded and would not improve it. God did his greatest work when he could move neither hand
      nor foot. Those who lie helpless, and think that their useful days are over, may be nearer the
      centre of that work than anyone.
    prayer: >-
      Christ crucified, power and wisdom of God, I hate being weak. Take what I can no longer do,
      unite it to your cross, and use it for someone’s good. Amen.

  - theme: Marked on the forehead
    citation: Ezekiel 9:3-4
    meditation: >-
      In Ezekiel’s vision those who grieve over the city’s evil are marked with tau, the last Hebrew
      letter, which in the old script was shaped like a cross. Early Christians noticed this, and
      traced the sign on their foreheads when they dressed, ate or lit the lamps. It was drawn on
      you at baptism before the water was poured. Each time you make it you go over the lines of
      that first claim.
    prayer: >-
      Lord, I sign myself slowly today, from head to heart and from shoulder to shoulder. Know me by
      this mark as yours, and never let me be at ease with evil. Amen.

  - theme: The tree of life
    citation: Revelation 22:1-2
    meditation: >-
      The Bible begins with a tree from which we were barred and ends with one growing in the public
      street. Between them stands the cross. In the church of San Clemente in Rome a mosaic shows it
      putting out green coils that fill the whole apse, with birds among them and a woman feeding
      hens. The dead wood has taken root. Its pain lasted some hours, and its fruit comes every
      month for ever.
    prayer: >-
      Risen Lord, you have made the cross blossom. Lay its healing leaves on the nations and on me,
      and let me see one day what has grown from the wood I carried. Amen.
