id: saint-john-vianney
title: Novena to Saint John Vianney
group: saints
needs: [parish priests, parish, confession, seminarians, examinations, discouragement, bereaved by suicide, Curé of Ars]
saint: john-vianney
feast: 08-04
introduction: >-
  Jean-Marie Vianney, a farmer’s son from near Lyons, was so poor a student that he was very nearly
  not ordained. In 1818 he was sent to Ars, a village of some two hundred and thirty people, and
  stayed for forty-one years. By the end tens of thousands were coming each year to confess to him,
  while he remained convinced that he was unfit for a parish. He died in 1859 and is the patron of
  parish priests. Pray this novena for your own priest and parish, for a return to confession, or in
  any work that feels beyond you.
prayer: >-
  Saint John Vianney, Curé of Ars, people travelled for days to have a few minutes with you, and
  went home lighter. Give me my few minutes now. Pray to the good God for the need that I bring, for
  my parish and for the priest who serves it. Ask that I may be truly sorry for my sins and still
  more sure of his pardon, and that I may stay at my post and love him there to the end of my life.
  Amen.
prayerSource: original
days:
  - theme: Bottom of the class
    citation: Jeremiah 1:6-8
    meditation: >-
      At twenty he sat among young boys, and one of them, Mathias Loras, lost patience with his
      slowness and hit him. Vianney knelt and apologised; Loras burst into tears and became his
      friend for life. The Latin never did go in, and the seminary sent him away. His old teacher,
      Father Balley, coached him in French and pleaded for another examination. God does not dispute
      Jeremiah’s lack of qualifications either. He only says that he will be with him.
    prayer: >-
      Saint John, pray for students who work hard and still fail, and especially for seminarians.
      Send each of them someone who will not give up on them. Amen.

  - theme: The way to Ars
    citation: John 14:4-6
    meditation: >-
      The village remembers that its new priest got lost in the February mist, and had to ask a
      shepherd boy for directions. He thanked him with a promise: you have shown me the way to Ars,
      and I will show you the way to heaven. He began, then, by needing a parishioner’s help. Thomas
      too admitted that he did not know the road, and his question drew from Jesus the answer on
      which every parish lives.
    prayer: >-
      Jesus, you are the way, and I am not sure where I have got to. Make me humble enough to ask,
      and let my priest and his people bring each other home. Amen.

  - theme: A lantern before dawn
    citation: Colossians 1:9-10
    meditation: >-
      He had been warned that there was not much love of God in that parish. Long before daylight
      the neighbours would see a light crossing the churchyard, and one who followed found him on
      the floor before the altar, begging for the conversion of his people. By day he called at the
      farms and talked about crops. It took years. Like Paul with the Colossians, he had begun
      asking on the first day, and he did not cease.
    prayer: >-
      Lord, I have complained about my parish and my family more than I have prayed for them. Today
      I will name them to you one by one. Amen.

  - theme: The farmer at the back
    citation: Psalm 34:5-6
    meditation: >-
      The Curé loved to tell of a villager who left his tools at the church door and stayed for a
      long time without moving his lips. Asked what he said to the Lord, the man replied, “I look at
      him, and he looks at me.” His priest thought that there was nothing to add. The psalm asks no
      more: come to him, and let the light fall on your face. If you have run out of words, you have
      not run out of prayer.
    prayer: >-
      Jesus, present in the tabernacle, I have said all that I know how to say. Let me be quiet with
      you for a while. Amen.

  - theme: The attic at La Providence
    citation: 1 Kings 17:14-16
    meditation: >-
      He opened a free home for girls with nothing to run it on, and one year the grain in the attic
      was down to a few handfuls. He set the children praying, and expected to have to send some
      away. Witnesses said that when the door was next tried it would hardly open for the wheat.
      More often the help came as it did to the widow, just enough at a time, and after he had
      begged for it and sold his furniture.
    prayer: >-
      God of the widow’s jar, others depend on me and I can see the floorboards. Provide for them,
      and make me unashamed to ask for help. Amen.

  - theme: I weep because you do not
    citation: Luke 15:20
    meditation: >-
      He sat for up to sixteen hours a day in a wooden box, freezing or stifled. As a young priest
      he had been severe, but listening made him gentle. He gave small penances and did the rest
      himself. To a man who asked why he was crying, he said that it was because the man was not.
      God, he taught, is quicker to forgive than a mother to snatch her child from the fire. In the
      parable it is the father who runs.
    prayer: >-
      Holy Curé, it may be a long time since my last good confession. Obtain for me the sorrow that
      I lack, and a kind priest to hear me. Amen.

  - theme: Between the bridge and the water
    citation: Psalm 139:7-10
    meditation: >-
      It is told that a widow came to Ars in despair because her husband had thrown himself into a
      river. The Curé stopped beside her in the crowd and said that between the bridge and the water
      there had been time for God’s mercy, and that she should pray for him. The Church prays with
      hope for those who have taken their own lives. The psalmist can think of no depth, and no
      distant sea, where God’s hand is not there first. This is comfort for those who mourn. If you
      are thinking of ending your own life, God wants you to live: tell someone now, or call a
      crisis line or the emergency services.
    prayer: >-
      Merciful God, I entrust to you those whose last moments I cannot know. Hold them, comfort all
      who loved them, and bring help tonight to anyone near despair. Amen.

  - theme: Signing the petition
    citation: 1 Corinthians 4:3-4
    meditation: >-
      Some neighbouring clergy resented seeing their people go off to consult an ignoramus. The
      story goes that they circulated a letter of complaint to the bishop, that it reached Vianney,
      and that he added his own signature. He did remark that one post had brought a letter calling
      him a saint and another calling him a fraud, and that neither had changed him at all. Paul
      goes further still, and declines even to be his own judge.
    prayer: >-
      Lord, one word of praise or blame can govern my whole day. I am what I am in your sight. Let
      me leave the verdict with you. Amen.

  - theme: The priest who ran away
    citation: Jonah 3:1-3
    meditation: >-
      Several times he crept out of Ars by night, meaning to find a monastery and weep over his poor
      life. He could see none of the good that was obvious to everyone else. Each time he came back,
      or was brought back, and went into the confessional again. The word of the Lord came to Jonah
      a second time, with no reproach in it. Wanting to escape did not stop either man from being
      the one whom God had sent.
    prayer: >-
      Saint John Vianney, pray for every priest who is close to giving up, and for me. Ask for us
      rest where we need it, and grace to begin again. Amen.
