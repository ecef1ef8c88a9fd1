id: saint-anthony
title: Novena to Saint Anthony of Padua
group: saints
needs: [lost things, missing people, lost faith, debt, poverty, travel, a change of plans]
saint: anthony-of-padua
feast: 06-13
introduction: >-
  Anthony was born in Lisbon about 1195, left a quiet life of study to join the first Franciscans,
  and became the best-loved preacher of his day. He died near Padua in 1231 and was canonised within
  a year. Catholics everywhere ask him to find what they have lost, whether it is a key, a person or
  their faith. He was also a fierce defender of people in debt, and the customary way to thank him
  is to give something to the poor.
prayer: >-
  Saint Anthony, you have never thought a trouble too small to be brought to God. You know what is
  missing from my life, and how long I have been looking. Speak of it to Jesus, whose word you knew
  by heart. If it is good for me to have it, ask him to bring it within my reach; if I must do
  without, ask him to fill the place himself. Keep me mindful of those who lack even bread, and pray
  that, whatever else I lose, I may never lose him. Amen.
prayerSource: original
days:
  - theme: Blown off course
    citation: Acts 16:6-10
    meditation: >-
      Anthony gave up everything to preach in Morocco, and fell ill when he got there. He could not
      even get home: a storm put him ashore in Sicily. It must have looked like the end of his one
      great idea. Paul, too, was stopped at two borders in a row, with no reason given, and only at
      Troas learned who was waiting for him. Anthony is named today after a city that was never in
      his plans.
    prayer: >-
      Saint Anthony, this is not where I meant to be. Ask the Lord to ease my disappointment, and to
      show me who has need of me here. Amen.

  - theme: The sermon nobody had prepared
    citation: Matthew 13:52
    meditation: >-
      At the hermitage they knew him as the foreign priest who washed the dishes. Then came an
      ordination with no preacher, and he was told to say whatever he could. Out came all the years
      of Scripture that he had stored up at Coimbra. Jesus compares such a person to a householder
      with a full cupboard. What you have learned, and what nobody has yet asked you for, will keep.
    prayer: >-
      Lord, you know what I could give if I had the chance. Through Saint Anthony’s prayers keep me
      from souring while I wait, and make me ready on the day. Amen.

  - theme: The missing psalter
    citation: Luke 15:8-10
    meditation: >-
      The story goes that a novice ran away with Anthony’s book of psalms, which held the notes for
      his teaching. Anthony minded very much, and prayed. Jesus understood that kind of distress; he
      could describe exactly how a woman turns out her house for one coin. He says that God searches
      like that. The best of the old story is that when the book came back, the novice came with it.
    prayer: >-
      Saint Anthony, calm me, so that I can remember clearly and look properly. And while I search,
      let me understand a little of how much I matter to God. Amen.

  - theme: When it is a person who is lost
    citation: Ezekiel 34:15-16
    meditation: >-
      Among the things left at Anthony’s tomb in Padua are photographs, great numbers of them.
      People who began by asking him about their keys come in the end with a face: a son who does
      not ring, a sister who has vanished, a friend who no longer believes. In Ezekiel, God says
      that he will go after the lost sheep himself. He knows where each one is tonight, even when we
      have no address.
    prayer: >-
      Shepherd of Israel, Saint Anthony and I bring you a name. Go where I cannot follow, bind up
      whatever is broken there, and keep my door open. Amen.

  - theme: Preaching to the fish
    citation: Job 12:7-10
    meditation: >-
      Legend says that when the people of Rimini would not listen, Anthony walked down to the shore
      and addressed the fish, who lifted their heads in rows. He reminded them of how well their
      Maker had provided for them, and the townspeople came running. Job also sends his hearers to
      the fish, to learn whose hand holds every living thing. Being ignored is hard. In this story
      it produces no bitterness, only praise in another direction.
    prayer: >-
      Saint Anthony, I have said all that I can to people who will not hear it. Obtain for me the
      good humour to stop pressing, and to leave them in God’s hand. Amen.

  - theme: In debt
    citation: Nehemiah 5:10-12
    meditation: >-
      In March 1231 Padua passed a law that a debtor who gave up his goods could no longer be kept
      in prison, and the statute records that Brother Anthony had asked for it. He had three months
      to live. Like Nehemiah, he went straight to those who could lift the burden. If you dread the
      post and lie awake adding figures, this saint does not despise you. Let someone trustworthy
      see the figures too.
    prayer: >-
      Friend of debtors, pray that I may have the courage to open the letters and ask for advice.
      Ask God to move those who lend to deal mercifully. Amen.

  - theme: Saint Anthony’s bread
    citation: 1 John 3:17-18
    meditation: >-
      The most eloquent man of his age complained that Christians were full of words and empty of
      deeds, like the fig tree that had only leaves. Let the talking stop, he said, and let actions
      speak. Saint John is just as blunt. So it is fitting that Anthony is thanked with food for the
      hungry. The gift buys nothing from heaven, and there is no need to wait for an answer before
      giving it.
    prayer: >-
      Father, my own worry has made me slow to notice other people’s. In honour of Saint Anthony,
      show me one person whose table I can help to fill this week. Amen.

  - theme: The Child on the book
    citation: Mark 9:36-37
    meditation: >-
      It is told that a man with whom Anthony was staying saw light under the door, looked in, and
      found him holding the Child Jesus. Statues show the boy seated on the open Bible, as though he
      had climbed out of the page. In the Gospel it is Jesus who puts his arms round a child, and
      says that this is how he himself is received. All Anthony’s learning had led to something as
      simple as that.
    prayer: >-
      Jesus, you made yourself small enough to be held. When I am too tired for thinking, let me be
      quiet with you as Anthony was, and welcome you in whoever is little. Amen.

  - theme: I see my Lord
    citation: Job 19:25-27
    meditation: >-
      Swollen with illness and worn out by preaching, Anthony asked to be taken back to Padua. The
      cart got as far as Arcella, just outside. There he sang a hymn to Our Lady, and then lay
      gazing at something. A brother asked what it was, and he said, “I see my Lord.” Job, who had
      lost more than anyone, hoped for the same sight with his own eyes. Some things are found only
      then.
    prayer: >-
      Saint Anthony, I leave with God whatever has not been given back. Stay my friend until the end
      of the road, and bring me to see what you saw. Amen.
