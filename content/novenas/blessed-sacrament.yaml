id: blessed-sacrament
title: Novena to the Blessed Sacrament
group: trinity
needs: [strength, First Communion, returning to Mass, faith, exhaustion, thanksgiving]
feast: most_holy_body_and_blood_of_christ
introduction: >-
  At Mass bread and wine become the Body and Blood of Christ. He is wholly present, God and man,
  under their appearances: offered to the Father, given as food, and reserved in the tabernacle for
  the sick and for our adoration. This novena prepares for Corpus Christi, a feast extended to the
  whole Latin Church in 1264. It is also prayed before a First Communion, for someone’s return to
  Mass, or for strength. It can be made in church or from a bed at home.
prayer: >-
  Lord Jesus, I believe that you are truly present in the Blessed Sacrament, though my eyes see only
  bread. You wished to stay with us, and found this humble way to do it. I adore you in every
  tabernacle, and especially in the one nearest to me now. Forgive my careless Communions and deepen
  my hunger for you. Receive the intention that I place upon your altar. Feed me through all the
  days of my life, and be my food for the last journey. Amen.
prayerSource: original
days:
  - theme: Bread and wine brought out
    citation: Genesis 14:18-20
    meditation: >-
      Melchizedek steps into the story from nowhere, meets Abraham returning from battle, and brings
      out bread and wine with a blessing. The Roman Canon still remembers him. Wheat and grapes do
      not become these things without months of human labour, so that when they are carried up at
      Mass a great deal of ordinary life goes with them. Your own week, with its skirmishes, can be
      laid on the same plate.
    prayer: >-
      Jesus, priest for ever, I put my work and my weariness beside the bread and wine. Bless them,
      offer them with yourself, and make of them what you will. Amen.

  - theme: Food for the journey
    citation: 1 Kings 19:4-8
    meditation: >-
      Elijah has had enough and asks to die. Heaven does not argue with him. He is allowed to sleep,
      and wakes to find a loaf by his head; he sleeps again and is fed again. The angel simply
      agrees that the way is long. The Church has always seen the Eucharist in that hearth cake,
      given to people who cannot go on, and who afterwards somehow do.
    prayer: >-
      Bread of the weary, find me under my juniper tree. Feed me as often as it takes, send me the
      help I need, and get me to my feet again. Amen.

  - theme: He meant what he said
    citation: John 6:51-56
    meditation: >-
      When his hearers object, Jesus has every chance to explain that it was a figure of speech. He
      repeats it more bluntly, and lets disciples leave over it. The Church has taken him at his
      word ever since. She cannot make it imaginable, but she can see why love would do it. He wants
      to live in us and have us live in him, and nothing comes closer than food.
    prayer: >-
      Living Bread, my senses tell me nothing, and I rely on your word. Strengthen my faith in your
      presence, abide in me, and raise me up on the last day. Amen.

  - theme: The night he was betrayed
    citation: 1 Corinthians 11:23-26
    meditation: >-
      This is the oldest written account of the Last Supper, and Paul is already handing on what he
      was given. He dates it by the betrayal. On the night when people were at their worst, Jesus
      took bread and gave thanks. The sacrifice he made once on the cross is present whenever his
      command is obeyed, so that nobody has been born too late to stand at Calvary.
    prayer: >-
      Lord Jesus, thank you for every Mass at which I have been present, and for the priests who
      offered them. Give your Church priests to do this until you come. Amen.

  - theme: Under my roof
    citation: Matthew 8:5-8
    meditation: >-
      Of all the words that might have been chosen for the moment before Communion, the Church took
      those of a foreign army officer worried about his servant. He knows that his house is no fit
      place, and he is perfectly confident all the same. Popes and seven-year-olds repeat his
      sentence together. If grave sin is keeping you away, confession is near at hand, and Jesus has
      already said that he will come.
    prayer: >-
      Lord, you know the state of my house and still offer to visit. Speak your healing word over
      me, and over all who long for Communion and cannot now receive it. Amen.

  - theme: The breaking of bread
    citation: Luke 24:28-32
    meditation: >-
      Two disciples are walking away from Jerusalem, having given up. A stranger goes with them in
      the wrong direction, explains the Scriptures and then breaks bread: the same two parts that
      every Mass has. At the instant they know him, he is gone from sight, and the bread is in their
      hands. Only afterwards do they realise that their hearts had been burning for miles.
    prayer: >-
      Stay with us, Lord, when the day is far spent. Walk beside those who have drifted from Mass,
      and let them know you again at your table. Amen.

  - theme: One bread, one body
    citation: 1 Corinthians 10:16-17
    meditation: >-
      Look at the line going up for Communion. You would not have chosen these people, and there may
      be one whom you take care to avoid. Each is about to receive the same Christ, whole and
      entire. Paul wrote to a parish split into factions, and his argument was the loaf on their
      altar. We cannot be joined to the Lord and remain unconnected with everyone else who is joined
      to him.
    prayer: >-
      Jesus, you make one bread from many grains. Bind me to the people of my parish, especially the
      poor and the difficult, and hasten the day when all Christians share one altar. Amen.

  - theme: The sparrow’s nest
    citation: Psalm 84:2-5
    meditation: >-
      A pilgrim in the temple notices birds nesting close to the altar, and envies them. They
      understand nothing of the ceremonies; they just live there. A visit to the Blessed Sacrament
      can be as simple as that. The lamp is burning, someone is at home, and there is no need to
      think of anything to say. Those who cannot get to church can turn towards it, as the psalmist
      did from far away.
    prayer: >-
      Jesus, quietly present in the tabernacle, give me a sparrow’s place near you. There I lay
      those I worry about, as she lays her young, and there I rest. Amen.

  - theme: The marriage supper
    citation: Revelation 19:7-9
    meditation: >-
      The priest echoes this invitation when he holds up the Host, because each Communion is a first
      taste of that wedding. In heaven there will be no tabernacles, and the sacrament will give way
      to sight. Until then the altar is where we come closest to those who have died in Christ. They
      are with him, and he is with us, at what is really one long table.
    prayer: >-
      Lamb of God, do not let me die without the food for that journey. Call my departed loved ones
      to your wedding feast, and keep a place there for me. Amen.
