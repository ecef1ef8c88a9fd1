id: sacred-heart
title: Novena to the Sacred Heart of Jesus
group: trinity
needs: [weariness, heartbreak, family, grief, healing, feeling unloved]
feast: most_sacred_heart_of_jesus
introduction: >-
  The Son of God loves us with a human heart, one that quickened with pity, ached at a grave and was
  pierced on the cross. Devotion to it grew in the medieval monasteries and spread through the
  Church after Saint Margaret Mary Alacoque told of her visions at Paray-le-Monial in the 1670s. Its
  picture has hung in countless kitchens. People bring here whatever lies closest to their own
  hearts. The feast is on the Friday after the second Sunday following Pentecost.
prayer: >-
  Lord Jesus, your heart was opened on the cross and has never closed. I bring to it my home, the
  people I love and the need that weighs on me most. You know from within what it is to be tired, to
  be fond of someone and to be hurt. Forgive the coldness with which I have often met your love. Do
  for me what that love sees to be best, and make my heart gentle and humble, so that others may
  find some rest there. Amen.
prayerSource: original
days:
  - theme: Meek and humble
    citation: Matthew 11:28-30
    meditation: >-
      Here Jesus tells us in his own words what his heart is like, and of all that he might have
      claimed he chooses gentleness and humility. The only qualification for coming is to be worn
      out. He does speak of a yoke, but a yoke is commonly made for two, and a carpenter would know
      how to shape one so that it did not rub.
    prayer: >-
      Gentle Heart of Jesus, I have been pulling this load alone and I am tired. Come in beside me,
      set the pace, and give rest to my soul. Amen.

  - theme: Moved with pity
    citation: Mark 1:40-42
    meditation: >-
      The leper is sure that Jesus can heal him. What he doubts is whether anyone would want to. It
      may be years since he was touched. Jesus, who could cure at a distance, puts out his hand and
      lays it on the diseased skin before he says a word. The man feels that hand while he is still
      a leper, and so has his real question answered.
    prayer: >-
      Compassionate Heart of Jesus, I believe in your power more easily than in your affection. Lay
      your hand on the part of my life that I think untouchable. Amen.

  - theme: Love that lets us choose
    citation: Mark 10:20-22
    meditation: >-
      Mark records the look before he records the demand. Jesus loved this eager, decent man, and
      for that reason named the one thing that was holding him. Then he watched him walk away. He
      did not lower the terms or block the road, and nothing says that he stopped loving him. Anyone
      who has watched a dear person choose badly knows something of this heart.
    prayer: >-
      Patient Heart of Jesus, look at me and tell me what I am clinging to. Follow with your love
      those who have gone away sad, and keep their road back open. Amen.

  - theme: Tears at Bethany
    citation: John 11:32-36
    meditation: >-
      Mary greets him with a reproach: if he had come sooner, her brother would be alive. He offers
      no defence. He asks where the grave is, and on the way he weeps so openly that the neighbours
      remark on it. Within the hour he will call Lazarus out. Knowing of the resurrection did not
      spare him tears, and he does not expect it to spare us.
    prayer: >-
      Heart of Jesus, shaken at the tomb of your friend, come and see where I have laid those I
      love. Weep with me, and be their resurrection and life. Amen.

  - theme: Leaning close
    citation: John 13:21-25
    meditation: >-
      It is an anxious table. Jesus is troubled, betrayal has been mentioned, and the disciples are
      searching one another’s faces. One of them is near enough to feel him breathe, and asks his
      frightened question from there. The same disciple will be found next day beneath the cross.
      Perhaps he was able to stand on Friday because of where he had rested on Thursday.
    prayer: >-
      Lord Jesus, give me the beloved disciple’s place tonight. Let me ask my hard questions leaning
      against your heart, and draw from it the strength to stay with you. Amen.

  - theme: One hour
    citation: Matthew 26:37-40
    meditation: >-
      He who had been asked for so much now asks for something himself. He wants his friends to stay
      awake. They cannot alter what is coming; he would simply like them near. The custom of the
      Holy Hour grew from this request, and reparation at its simplest means the same thing: giving
      company to a love that has been left alone, and returning after we have dozed.
    prayer: >-
      Sorrowful Heart of Jesus, I have often slept when you wanted me. Accept this time in amends,
      and wake me to anyone near me who is suffering without company. Amen.

  - theme: The opened side
    citation: John 19:33-37
    meditation: >-
      The soldier is only making sure of a death. His spear brings out blood and water, and the
      witness stops his story to insist that he saw it. The Fathers of the Church recognised baptism
      and the Eucharist there, and the Church drawn from Christ’s side as Eve was from Adam’s. The
      last injury that anyone did to his body was answered with a gift.
    prayer: >-
      Pierced Heart of Jesus, I look on you and have nothing to say for myself. Wash me in that
      water, nourish me with that blood, and shelter me in your wound. Amen.

  - theme: A heart of flesh
    citation: Ezekiel 36:25-27
    meditation: >-
      Hearts usually harden for a reason. Someone was let down once too often and resolved to feel
      less, and the plan worked. Through Ezekiel, God offers exiles an exchange that they could
      never perform on themselves. It has a cost, since flesh can be hurt as stone cannot. The heart
      of Jesus is pictured with its thorns still on it, and it is alive and burning.
    prayer: >-
      Living Heart of Jesus, you know when and why I hardened. Take away the stone as gently as you
      can, and make me able to care again. Amen.

  - theme: Breadth, length, height and depth
    citation: Ephesians 3:17-19
    meditation: >-
      Paul begins to measure the love of Christ as one might pace out a building, and gives up in
      the middle of the sentence. It is wide enough for the person you cannot like and long enough
      for your last day. It goes lower than you have ever been. He says that we grasp it together
      with all the saints, for each has explored only a corner.
    prayer: >-
      Sacred Heart of Jesus, I entrust myself and my household to you. Live among us, root us in
      your charity, and let everyone who comes to our door feel its warmth. Amen.
