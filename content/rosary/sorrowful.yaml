id: sorrowful
mysteries:
  - title: The Agony in the Garden
    passage: Luke 22:39-46
    citation: Luke 22:41-42
    fruit: Sorrow for sin
    meditation: >-
      Under the olive trees Jesus is afraid, and his friends have fallen asleep. He tells the Father
      plainly what he dreads. Then he places his will in the Father’s, and rises to meet the
      torches.
  - title: The Scourging at the Pillar
    passage: Mark 15:6-15
    citation: Mark 15:15
    fruit: Purity
    meditation: >-
      Pilate has found no crime in him, and has him flogged all the same. The body that Mary washed
      and wrapped is torn by strangers doing their job. By these wounds we are healed.
  - title: The Crowning with Thorns
    passage: Matthew 27:27-31
    citation: Matthew 27:29
    fruit: Moral courage
    meditation: >-
      The soldiers make a game of him, with a cloak, a reed and a twist of thorn. Their joke is the
      truth: he is their king. He bears their laughter and does not stop loving them.
  - title: The Carrying of the Cross
    passage: Luke 23:26-32
    citation: John 19:17
    fruit: Patience
    meditation: >-
      He carries the wood through streets busy with the feast, one step and then another. When his
      strength fails he accepts a stranger’s help. Bring what you are carrying today, and walk
      behind him.
  - title: The Crucifixion
    passage: Luke 23:33-49
    citation: Luke 23:46
    fruit: Perseverance
    meditation: >-
      From the Cross Jesus forgives his executioners, promises paradise to a thief, and gives his
      Mother to the disciple he loves. Nothing has been held back. Stand with Mary, who stays to the
      end.
