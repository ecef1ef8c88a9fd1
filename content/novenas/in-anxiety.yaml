id: in-anxiety
title: Novena in Time of Anxiety
group: needs
needs: [anxiety, worry, panic attacks, fear, sleeplessness, stress, scruples, mental health]
introduction: >-
  This novena is for anyone whose mind will not rest, whether there is a plain reason or none that
  you can find. Anxiety is no sin and no proof of weak faith. It is often an illness, and seeing a
  doctor or counsellor, or taking what they prescribe, goes well with prayer. If you ever feel
  unable to stay safe, tell someone or call the emergency services at once. Chest pain that is new
  to you also needs a doctor at once. Nothing here has to be done perfectly: if you miss a day or
  lose the thread, simply carry on, with no need to repeat anything.
prayer: >-
  Father, I am afraid, and I am tired of being afraid. You know what I keep turning over, and the
  dread that has no name. I cannot make myself calm, so I come to you as I am. Look after the people
  and the things that I cannot control. Steady my body, slow my thoughts, and lead me to those who
  can help. Give me your peace, and on the days when I cannot feel it, hold me just the same,
  through Jesus Christ your Son. Amen.
prayerSource: original
days:
  - theme: He began to be afraid
    citation: Mark 14:33-36
    meditation: >-
      On top of the fear there is often shame: a real Christian, you think, would trust more. But
      Mark says plainly that Jesus began to fear. He could not stay on his feet, he wanted his
      friends close by, and he asked for the thing to be taken away. His trust in the Father was
      perfect that whole time. So trust and terror can be in one heart together, and you do not have
      to get rid of the second before you pray.
    prayer: >-
      Jesus, you know this feeling from the inside. I will stop apologising to you for it. Stay here
      and watch with me. Amen.

  - theme: Three in the morning
    citation: Psalm 77:3-5
    meditation: >-
      Everything is larger at night. A remark becomes a dismissal, a twinge becomes a diagnosis, and
      you calculate again how little sleep is left. The psalmist has been there, eyes open before
      each change of the watch, too troubled to speak and unable to take in any comfort. He solves
      nothing. He just lifts his hands in the dark. No verdict reached at that hour needs to be
      believed, and lying quietly in God’s company is a kind of rest.
    prayer: >-
      Lord, you will be awake all night in any case. Take over the watch. Whatever really needs my
      attention, give it back to me in the morning. Amen.

  - theme: When the body sounds the alarm
    citation: 1 Kings 19:3-8
    meditation: >-
      The heart pounds, the chest tightens, and everything in you says run. Elijah did run, until he
      dropped under a bush and wished that he were dead. Heaven’s response contains no sermon. He is
      touched, given bread and water, and allowed to sleep, and then the same again. God treats a
      frightened body as a body. Breathing out slowly, eating something and walking round the block
      may be today’s obedience. If you feel as Elijah did, tell someone today.
    prayer: >-
      God who made my nerves and my lungs, be with me when panic rises, and until it has passed.
      Help me to be as kind to this body as you are. Amen.

  - theme: What if
    citation: Mark 16:2-4
    meditation: >-
      All the way to the tomb the women go over the problem of the stone. It is a sensible worry;
      the stone is very large. Anxiety rehearses the future like this, in great detail, and some of
      what it predicts may even happen. But it always leaves one thing out of the picture, which is
      that God will have got there first. Notice, too, that they kept walking with the question
      unanswered.
    prayer: >-
      Risen Lord, I have lived through so many disasters that never came. When I imagine what lies
      ahead, help me to imagine you in it, and to keep walking. Amen.

  - theme: Only today
    citation: Matthew 6:34
    meditation: >-
      Jesus does not say that there is nothing to worry about. He was speaking to people who could
      be ruined by one bad harvest, and he grants that each day has its trouble. He only limits the
      load to one day’s worth. You may be trying to lift next month’s rent, next year’s results and
      your whole old age with this morning’s strength. Is there one thing that can actually be done
      before tonight? If a day is too long, take the next hour.
    prayer: >-
      Father, show me what belongs to today, and help me to do it. The rest I put down here, and I
      will put it down again when I need to. Amen.

  - theme: Afraid for someone else
    citation: John 4:49-53
    meditation: >-
      The official wants Jesus to come home with him, where he can see him at work. He is given only
      a sentence, and a long road; it is the next day before he has any news. Anyone who has waited
      for a key in the door or a message from a hospital knows that road. It can feel as though our
      worrying is what keeps them alive. But Jesus had reached the boy while the father was still
      miles away, doing nothing but walking.
    prayer: >-
      Lord, you are with the one I love at this moment, where I cannot be. You love them more than I
      do. Help me to bear not knowing. Amen.

  - theme: The accusing heart
    citation: 1 John 3:19-20
    meditation: >-
      Sometimes anxiety dresses up as conscience. Did I offend her, did I lock it, did I confess
      that properly? Checking brings a minute’s relief, and then the doubt is back, asking for more.
      Saint John knows that a heart can accuse without ceasing, and he does not tell us to win the
      argument. He appeals to someone greater, who already knows everything and loves us. If
      scruples torment you, choose one wise confessor, and let his word be enough.
    prayer: >-
      God, you are greater than my heart. I cannot reach certainty, so I rest on your mercy. I will
      say this prayer once, and trust that you have heard it. Amen.

  - theme: Someone to hold up your arms
    citation: Exodus 17:11-12
    meditation: >-
      You may have become very good at seeming fine. Moses, with everything apparently depending on
      him, could not keep his own hands in the air, and God did not send him extra strength. He was
      given a stone to sit on and two people who had noticed. Help of that ordinary kind might be a
      friend who is told the truth, a therapist, or a tablet each morning. Scripture thinks no less
      of Moses for being propped up.
    prayer: >-
      Lord, I have been holding this position for too long. Show me whom to tell, give me the first
      sentence, and bless those who will help me. Amen.

  - theme: Doing it frightened
    citation: Judges 6:27
    meditation: >-
      Gideon was too scared to do what God asked by daylight, so he did it at night, with ten men
      for company. It counted. He is listed in the New Testament among the heroes of faith. After
      nine days you may feel calmer, or much the same, and that is no measure of how you have
      prayed. Fear tends to shrink a life, one avoided thing at a time. It can be widened again in
      the same way, with shaking hands.
    prayer: >-
      Faithful God, I will not wait to be fearless before I live. Come with me into one small thing
      that I have been avoiding, and be my peace there. Amen.
