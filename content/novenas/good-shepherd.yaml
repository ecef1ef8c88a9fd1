id: good-shepherd
title: Novena to the Good Shepherd
group: trinity
needs: [feeling lost, guidance, a straying loved one, vocations, fear of death, comfort]
introduction: >-
  Long before Christians commonly pictured Jesus on the cross, they painted him in the catacombs as
  a young shepherd with a sheep across his shoulders. He had chosen the image himself, from the
  psalms and prophets in which God tends Israel. The Fourth Sunday of Easter is called Good Shepherd
  Sunday and is a day of prayer for vocations. People turn to him when they have lost their way,
  when someone dear has strayed, and when death is near.
prayer: >-
  Jesus, Good Shepherd, you know me by name and you laid down your life for me. I am easily
  frightened and I wander without meaning to. Keep me within sound of your voice. Lead me where I
  shall be fed, tend what is injured in me, and carry me when I can walk no farther. Go after those
  for whom I am praying, wherever they have got to. Give your Church shepherds like yourself, and at
  nightfall count us all safely into your fold. Amen.
prayerSource: original
days:
  - theme: Called by name
    citation: John 10:2-5
    meditation: >-
      Several flocks might share one fold for the night. In the morning each shepherd stood at the
      gate and called, and his own animals lifted their heads and came. They had no special
      cleverness; they had simply heard him every day. Christ’s voice is learned in the same way, by
      familiarity with the Gospel. In time one notices that the voice which sneers or stampedes is a
      stranger’s.
    prayer: >-
      Shepherd of my soul, among all the voices telling me what to do, let me pick out yours. Call
      me by my name, and go in front where I must follow. Amen.

  - theme: Pasture and water
    citation: Psalm 23:1-3
    meditation: >-
      In the dry hills of Judea grass lies in scattered patches, and a flock depends on someone who
      knows where the next one is. Our old translation says that the Lord rules me, where others
      call him my shepherd, and the following lines show what his ruling consists of. He finds food,
      water and a place to stop. Rest comes first in this psalm, before any mention of right paths.
    prayer: >-
      Lord, I have gone too long without stopping. Bring me to the water of refreshment, let me rest
      without guilt, and revive my soul for the path ahead. Amen.

  - theme: Until he finds it
    citation: Luke 15:4-7
    meditation: >-
      A sheep seldom decides to leave. It goes from one tuft to the next with its head down, and
      looks up at dusk alone. The parable sets no limit to the search except success. Nor is the
      animal driven home with a stick; it is too spent to walk, and the man seems delighted to bear
      the weight. The person you are anxious about is being looked for by someone who knows the
      hills.
    prayer: >-
      Good Shepherd, you know where my dear ones are, though I cannot reach them. Keep searching
      when I am too tired to hope, and fetch me too when I stray. Amen.

  - theme: I myself will seek them
    citation: Ezekiel 34:11-16
    meditation: >-
      Just before these verses God denounces the shepherds who fed themselves and let the flock be
      torn. Some sheep are missing because they were driven away. He knows the difference, and he
      lays the blame where it belongs. Anyone who has been harmed by a pastor may listen to how
      often he now says “I will”. He is coming in person, and he is bringing bandages.
    prayer: >-
      True Shepherd, bind up those who were wounded by people who should have guarded them. Bring
      the truth to light, give them justice, and lead them to ground where they are safe. Amen.

  - theme: The pace of the weakest
    citation: Isaiah 40:10-11
    meditation: >-
      The same arm appears in both verses. In the first it rules with irresistible strength, and in
      the second it is crooked round a lamb. The exiles had a long way to go home, and some must
      have feared that they would never keep up. They are told that this shepherd gives his closest
      attention to the back of the flock, where the newborn and the heavily pregnant are.
    prayer: >-
      Gentle Shepherd, gather up expectant mothers, small children and all of us who have grown
      slow. When I fall behind the others, let me find that you have waited. Amen.

  - theme: The shadow of death
    citation: Psalm 23:4-6
    meditation: >-
      Up to this point the psalmist has been talking about the Lord. When the light fails he begins
      talking to him. He can no longer see the figure ahead, but there is the knock of the staff on
      the rocks, close by. The dark ravine is part of the route, and he has not come into it by
      being a bad sheep. On the far side a table is already laid.
    prayer: >-
      Lord, you are with me; let that be enough when I can see nothing. Walk beside the dying and
      those who sit with them, and bring them through to your house. Amen.

  - theme: When the wolf comes
    citation: John 10:11-15
    meditation: >-
      On a fine day you could not tell the hired man from the owner. The difference appears with the
      wolf, when one of them reflects that the wages do not cover this. Many people have learned in
      a bad year which of their friends would stay. Jesus saw the torches coming through the olive
      trees, stepped forward, and told the soldiers to take him and let the others go.
    prayer: >-
      Jesus, you stood between me and the wolf, and it cost you your life. Thank you for counting me
      your own. Help me to stay by those entrusted to me when staying is hard. Amen.

  - theme: Shepherds for the flock
    citation: Matthew 9:36-38
    meditation: >-
      Where the disciples perhaps saw a tiresome crowd, Jesus saw sheep lying on the ground, too
      harried to get up. His first instruction is to pray for more workers. He means his care to
      arrive through human beings, someone who will drive to the hospital at night or sit for hours
      in a confessional. In the next chapter, the people whom he told to pray are the ones he sends.
    prayer: >-
      Lord, call priests, deacons and religious from our families, and refresh those who are worn
      out in your service. If there is someone whom I should be tending, send me. Amen.

  - theme: Safe in his hand
    citation: John 10:27-30
    meditation: >-
      We worry a good deal about our hold on God, and what will become of it if memory goes or pain
      makes prayer impossible. Jesus speaks here about his hold on us. He keeps no one against their
      will, but nothing can snatch a sheep that wants to stay. The Christians who painted the
      shepherd above their graves in Rome were saying that death had tried, and could not open that
      hand.
    prayer: >-
      Good Shepherd, when my grip fails, keep yours. I leave in your hand and your Father’s all whom
      I love, living and dead, and ask for us life everlasting. Amen.
