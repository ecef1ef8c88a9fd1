id: to-forgive
title: Novena for the Grace to Forgive
group: needs
needs: [forgiveness, resentment, betrayal, anger, family quarrel, estrangement, old wounds]
introduction: >-
  Jesus asks us to forgive, and anyone who has been badly hurt knows how impossible that can seem.
  To forgive is to give up revenge and, with God’s help, to will the other person’s good. It does
  not require you to call the wrong acceptable, to forget it, to forgo justice or to go back into
  danger. Feelings may take years to follow, and their slowness is no sin. Keep one person in mind
  through these nine days. If the harm is still going on, seek safety and help first.
prayer: >-
  Father of mercy, you know who hurt me, and you know all that it took from me. I have carried it
  for a long time and I cannot put it down by myself. Your Son forgave from the cross: let his
  Spirit begin in me what is beyond my strength. Heal the wound, guard me from further harm, and
  take out of my heart the wish to wound in return. I leave this person to your justice and your
  mercy, and I ask your mercy for myself. Amen.
prayerSource: original
days:
  - theme: It was you
    citation: Psalm 55:13-15
    meditation: >-
      From a stranger, says the psalmist, he could have borne it. But this was someone who had eaten
      at his table and walked beside him to worship. He does not hurry to say that it hardly
      matters, or that they probably meant well. Forgiveness cannot start from there, for if nothing
      wrong was done there is nothing to forgive. Begin by telling God exactly what happened and
      what you lost by it. He will not ask you to keep your voice down.
    prayer: >-
      Lord, this is what was done, and this is who did it. It was wrong, and it still hurts. Thank
      you for hearing me out. Amen.

  - theme: Not wanting to
    citation: Jonah 4:1-4
    meditation: >-
      Jonah finally admits why he ran away. He was afraid that God would be kind to Nineveh, and
      Nineveh had done dreadful things. Perhaps you also fear that if you let go, they will have got
      away with it, and nobody will be left to remember. The anger has been a sort of company. God
      does not cast off his furious prophet; he asks him a question and stays for the answer. It is
      enough today to be honest about where you are.
    prayer: >-
      God, I do not want to forgive. The most that I can say is that I would like to want to. Start
      there. Amen.

  - theme: Handing over the case
    citation: Romans 12:17-21
    meditation: >-
      You have conducted the trial many times, in the shower and at the wheel, and your closing
      speech is perfect. The accused is never present, and it is you who serve the sentence. Paul
      does not say that justice is unimportant. He says that it belongs to someone else, who knows
      all the evidence. You may still need to report a crime or claim what is owed. What you give up
      is the private task of making them suffer.
    prayer: >-
      Just Judge, here is the whole file. I resign from the case. When I find myself reopening it,
      remind me that it is in better hands. Amen.

  - theme: What I have been let off
    citation: Matthew 18:23-27
    meditation: >-
      The servant asks only for time, as if such a sum could ever be paid, and the king cancels the
      lot. To remember this is not to say that you were to blame for what was done to you. You may
      have been entirely innocent in that. But somewhere there is a person who has had to forgive
      you, and beyond them all there is God, who has never brought it up again. We are asked to pass
      on something that we have first been given.
    prayer: >-
      Father, let me stay for a moment with the memory of being pardoned. Thank you. Let some of
      that mercy run over towards the one who is in my debt. Amen.

  - theme: From the other hill
    citation: 1 Samuel 26:21-25
    meditation: >-
      David has just spared the life of the man who is hunting him. Saul is sorry, calls him his son
      and begs him to come back; he has been sorry before. David answers without hatred from the
      opposite hill, asks that a servant be sent over to collect the spear, and goes on his own way.
      Here are mercy and distance together. Forgiveness can be given by one person, but trust has to
      be rebuilt by two, and sometimes it is not safe to try.
    prayer: >-
      Lord, give me wisdom to know how near I should be. Where a door must stay shut, let me shut it
      without malice and without guilt. Amen.

  - theme: Borrowing his words
    citation: Luke 23:33-34
    meditation: >-
      Nobody at Calvary had apologised. They were throwing dice for his clothes. You may be waiting
      for an acknowledgement that will never come, because the other person sees nothing wrong, or
      has died. Jesus shows that we need not stay bound until they are ready. And he does it by
      turning to his Father and asking him to forgive. When you cannot say “I forgive you” and mean
      it, you may be able to say this after him.
    prayer: >-
      Father, forgive them. They did not know, or did not care to know, all that they were doing. I
      say it with Jesus, until I can say it myself. Amen.

  - theme: One good thing
    citation: Luke 6:27-28
    meditation: >-
      Jesus does not command us to feel fond of our enemies. His instructions are all things that
      can be done with a cold heart: do good, bless, pray. Try saying the name before God, without
      adding the charges. This person was once a child, has fears of their own, and is more than the
      worst thing that they did to you. Then ask one good thing for them. It may be repentance,
      which is a very great good.
    prayer: >-
      Lord, I bring you this name, which I find so hard to say. Give them what they need to become
      the person whom you meant them to be. Amen.

  - theme: When it all comes back
    citation: Matthew 18:21-22
    meditation: >-
      You thought that you had done it. Then came a song, or a family wedding, and the anger was as
      fresh as ever. It does not follow that your forgiveness was false. Peter was thinking of seven
      separate offences, but a single deep one may use up the whole seventy times seven, as you
      discover further things that it has cost you. We cannot order ourselves to stop feeling. Each
      time, we can make the same choice, and often it comes a little sooner.
    prayer: >-
      Patient Lord, here it is again. I meant what I said to you before, and I say it once more
      today. Do not let me lose heart. Amen.

  - theme: Fruitful in that very land
    citation: Genesis 41:51-52
    meditation: >-
      Joseph names one son for forgetting, though he plainly remembers his brothers well enough;
      what has gone is the power of the memory to fill every day. He names the other for having
      grown in the land of his misery. All this is years before any reunion, when he has no reason
      to expect one. You may be reconciled some day, or never in this life. Either way, what was
      done to you need not be the main thing about you.
    prayer: >-
      God of Joseph, if peace between us is possible, prepare us both for it. Meanwhile turn my face
      to the life that you are giving me, and make it fruitful. Amen.
