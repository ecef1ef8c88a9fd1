id: in-thanksgiving
title: Novena in Thanksgiving
group: needs
needs: [thanksgiving, gratitude, answered prayer, recovery, anniversary, good news]
introduction: >-
  It is an old custom to follow nine days of asking with nine days of thanks. This novena may be
  prayed after a favour received, a recovery or a safe arrival, at a birthday or jubilee, or simply
  because thanks are overdue. It begins with one particular gift and widens to take in creation,
  daily bread, other people, forgiveness and even the harder years, before coming to the Eucharist,
  the Church’s great thanksgiving. It may help to write down one thing each day for which you have
  never thanked God.
prayer: >-
  Father, giver of every good thing, I have often come to you in need, and today I come to say thank
  you. I thank you for the kindness that is fresh in my mind, for the many that I have forgotten,
  and for those I never saw. Above all I thank you for Jesus your Son, and for the life that I have
  in him. Give me one thing more, a heart that remembers. Let my gratitude outlast these nine days
  and make me generous to those who are still waiting. Amen.
prayerSource: original
days:
  - theme: Turning back
    citation: Luke 17:12-19
    meditation: >-
      The other nine were doing as they had been told, and no doubt they were delighted. They had
      families to run to. Relief carries us forward so quickly that within a week we can hardly
      remember how afraid we were. One man stopped, and walked back the way he had come. All ten had
      their health, and he had also a meeting with the one who gave it.
    prayer: >-
      Jesus, I asked for your help with all my heart, and I want to thank you with no less. Here I
      am at your feet, to name what you have done for me. Amen.

  - theme: The world we were given
    citation: Psalm 104:10-15
    meditation: >-
      The psalmist goes round creation like a guest admiring a house: the springs, the wild donkeys,
      the birds in the branches, the wine. None of it had to exist. Saint Francis made his canticle
      of thanks for the sun when he was nearly blind and its light hurt his eyes. There is something
      within sight of where you are sitting that would astonish you if it were the only one.
    prayer: >-
      Maker of all things, thank you for water and daylight, for animals and trees, and for the
      place on earth that I love best. Teach me to notice your work and take care of it. Amen.

  - theme: Daily bread
    citation: Deuteronomy 8:7-11
    meditation: >-
      Moses is less worried about the desert than about the good land. Hungry people remember God;
      it is when they have eaten and are full that they begin to think that they managed it all
      themselves. So he commands a blessing after the meal. Behind an ordinary breakfast stand rain,
      soil, and the labour of dozens of strangers. Grace at table takes ten seconds, and tells the
      truth about all that.
    prayer: >-
      Father, I have been fed on more days than I can count. Thank you for my food, my bed and the
      strength to work. Bless those whose labour supplies my table. Amen.

  - theme: The people
    citation: Philippians 1:3-7
    meditation: >-
      Paul thanks God whenever he thinks of his friends at Philippi, and then he does something
      further: he writes and tells them. Somebody taught us to read, gave us a first chance, or put
      up with us through a bad year. God’s kindness has mostly reached us with a human face. Some of
      those people are still alive, and have no idea what they did.
    prayer: >-
      Lord, thank you for those who have loved me, taught me and forgiven me. Reward the ones who
      have died, and prompt me to thank one of the living today. Amen.

  - theme: Forgiven
    citation: Psalm 103:8-13
    meditation: >-
      Among God’s gifts are the things that he has not done. He has not treated us as our sins
      deserved, or brought up again what we confessed, or tired of hearing it. We need not go back
      over the details, since he has put them as far off as east is from west. But it is good to
      recall now and then how it felt to come out of church with the weight gone.
    prayer: >-
      Compassionate Father, thank you for every absolution, and for your patience in the years when
      I was not even sorry. May I be as ready to let things go as you have been. Amen.

  - theme: What I did not see
    citation: Genesis 28:15-17
    meditation: >-
      Jacob lay down in the open with a stone for a pillow, a runaway who believed that he was on
      his own. He woke saying that the Lord had been there and he had not known it. Looking back, we
      can sometimes make out the same thing: the post that we did not get, the chance meeting, the
      prayer that was mercifully refused. Far more must have escaped us altogether.
    prayer: >-
      God of my whole journey, thank you for the dangers that I never knew of and the guidance that
      I took for luck. You were in those places, and I bless you now. Amen.

  - theme: In all circumstances
    citation: 1 Thessalonians 5:16-18
    meditation: >-
      Saint Paul says to give thanks in all things, which is different from calling all things good.
      No one need be grateful for a cruelty or a death. Yet people who have been through the worst
      often speak of something that was given in the midst of it, a neighbour’s loyalty or a
      strength not their own. If there is a time of which you cannot yet say this, God can wait.
    prayer: >-
      Lord, you know which years were hardest. Thank you for bringing me through them, and for those
      who stood by me. What I cannot thank you for, I simply place in your hands. Amen.

  - theme: The cup of salvation
    citation: Psalm 116:12-14
    meditation: >-
      What can be given to someone who owns everything? The psalmist’s odd answer is that he will
      take something more: he will take up the cup. The word Eucharist means thanksgiving. On the
      night he was betrayed Jesus gave thanks, and at every Mass he gathers our small, forgetful
      gratitude into his own, which is perfect. Next Sunday there is something particular to put on
      the altar.
    prayer: >-
      Father, my thanks are too small for your goodness, so I offer you those of your Son. Thank you
      for his Body and Blood, and for every Communion of my life. Amen.

  - theme: Passing it on
    citation: 2 Corinthians 9:8-12
    meditation: >-
      Many a hospital, and many a wayside chapel, was built because someone’s prayer had been
      answered. Gratitude wants something to do. Saint Paul describes a kind of circulation, in
      which God supplies us, we supply another, and that person gives thanks to God. Somebody nearby
      is now where we were when we began to pray, and we know better than most what would help.
    prayer: >-
      Generous God, show me what to give, and to whom, in memory of your kindness. Let another
      person have cause to thank you because of it, and keep me grateful all my days. Amen.
