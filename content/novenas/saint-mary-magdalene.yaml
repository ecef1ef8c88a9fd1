id: saint-mary-magdalene
title: Novena to Saint Mary Magdalene
group: saints
needs: [grief, a new start, inner torment, women, being misjudged, hope]
saint: mary-magdalene
feast: 07-22
introduction: >-
  Mary of Magdala was freed by Jesus from seven demons, followed him from Galilee and helped to
  support his work. She saw him die, saw him buried, and was sent by the risen Lord to tell the
  disciples, for which she is called the apostle to the apostles. Western tradition long identified
  her with the sinful woman in Luke’s Gospel, though Scripture does not say so. People ask her
  prayers in bereavement, in torment of mind, and when they are making a new start.
prayer: >-
  Saint Mary Magdalene, Jesus brought you out of great darkness, and you stayed by him when the
  darkness was his. You looked for him in tears and heard him speak your name. Pray for me in my own
  searching, and bring him the need that I confide to you. Ask him to free me from all that binds
  me, to make my love as steadfast as yours, and to turn my mourning, in his own time, into news of
  the resurrection for someone else. Amen.
prayerSource: original
days:
  - theme: Seven demons
    citation: Luke 8:1-2
    meditation: >-
      Luke gives her past in half a verse. Seven is the number of completeness, so whatever
      afflicted her had taken over everything. We are not told what it looked like, and it is not
      called her fault. Later ages filled the gap with a reputation that the Gospels never gave her.
      Jesus knew the real story, and the woman whom Magdala had probably given up on is next seen
      walking freely in his company.
    prayer: >-
      Saint Mary Magdalene, pray for all who are tormented in mind, and for those who are talked
      about. Ask Jesus to lead us to the help we need and give us back ourselves. Amen.

  - theme: Out of her own means
    citation: Luke 8:2-3
    meditation: >-
      Someone had to buy the bread. Thirteen men were walking round Galilee with no income, and Luke
      tells us that it was women who paid. Mary is named first among them, beside the wife of a
      court official whom she might otherwise never have met. Her gratitude took the form of
      shopping, money and miles on foot, month after month. The Lord who had given her everything
      was willing to depend on her.
    prayer: >-
      Saint Mary Magdalene, pray for the women whose work and generosity sustain the Church. Ask
      that my thanks to God may be practical, and last longer than my feelings. Amen.

  - theme: Looking on
    citation: Mark 15:40-41
    meditation: >-
      She had always been able to do something for him, and now there is nothing to be done. She
      cannot so much as give him water. Most of the men have fled, and it would be easier to go too.
      She stays where he could see her if he raised his head, for as long as it takes. Those who
      have sat by a deathbed know how much labour there is in that.
    prayer: >-
      Saint Mary Magdalene, stand with those who must watch someone they love suffer. Ask God to
      give me strength to remain when I can no longer be of use. Amen.

  - theme: Opposite the tomb
    citation: Matthew 27:59-61
    meditation: >-
      Joseph of Arimathea has done all that is proper, and he goes home. Two women are still sitting
      there, facing a stone. It is the moment after the funeral when the cars are leaving and one
      cannot make one’s legs move. Matthew records no prayer or thought of theirs. Yet because she
      stayed she knew exactly which tomb it was, and on Sunday that numb hour became part of the
      Church’s evidence.
    prayer: >-
      Saint Mary Magdalene, sit beside the newly bereaved, who cannot yet take it in. When I am too
      numb to pray, ask God to accept my sitting there. Amen.

  - theme: The long Sabbath
    citation: Luke 23:55-56
    meditation: >-
      She gets the spices ready, since it helps to have something to do, and then the Sabbath comes
      and even that must stop. We call it Holy Saturday and know what follows. For her it was the
      first whole day without him. She kept the commandment of a God who had let this happen.
      Meanwhile, beyond anything that she could perceive, Christ was among the dead, opening their
      prison.
    prayer: >-
      Saint Mary Magdalene, pray for me through the blank days when nothing happens and nothing
      helps. May I keep to my prayers, and may God be at work where I cannot see. Amen.

  - theme: While it was still dark
    citation: John 20:1-2
    meditation: >-
      She cannot sleep, so she goes before dawn. The resurrection has already happened, the stone is
      lying there to prove it, and she takes it for one more cruelty: now they have stolen the body.
      Grief reads everything as further loss. She runs to her friends with the wrong explanation,
      and even that sets the morning in motion. The good news was true for some time before she felt
      any better.
    prayer: >-
      Saint Mary Magdalene, I have come to expect the worst of every change. Keep me company as I go
      to Christ in the dark, and ask him to make me open to a mercy I have misread. Amen.

  - theme: Why are you weeping?
    citation: John 20:11-13
    meditation: >-
      Peter and the other disciple have looked and gone home. Mary stays, and stoops to look again
      into a place that she knows is empty. Two angels fail to impress her; she wants only him.
      Saint Gregory the Great observed that it was the one who remained to search who found. Heaven
      does not tell her to stop crying. It asks her the reason, and lets her say it all again.
    prayer: >-
      Saint Mary Magdalene, you were not ashamed of your tears. Tell the Lord what has been taken
      from me, and ask that my longing may keep me near him. Amen.

  - theme: Mary
    citation: John 20:14-16
    meditation: >-
      She is looking straight at him and sees a gardener. She even offers to carry the body away by
      herself. He could have proved who he was in many ways, and he chooses to say her name, as he
      must have said it on the day she was healed. The victory over death is first made known in a
      single word, addressed to one person, in a tone that she recognises.
    prayer: >-
      Saint Mary Magdalene, the Lord may be nearer to me than I think. Ask him to speak my name so
      that I know it, and pray that I may turn and answer. Amen.

  - theme: Go and tell
    citation: John 20:17-18
    meditation: >-
      Naturally she wants to hold on, and to have things as they were. He tells her gently that the
      old way of having him is over, and gives her an errand. The men who deserted him are to be
      called his brothers. So she leaves the garden, of her own accord, with him still in it. For
      the length of that walk the whole preaching of the Church is one woman saying what she has
      seen.
    prayer: >-
      Saint Mary Magdalene, apostle to the apostles, help me to let go of what cannot return. Pray
      that I may carry word of the living Christ to someone who is still mourning. Amen.
