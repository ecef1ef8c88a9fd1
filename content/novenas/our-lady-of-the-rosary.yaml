id: our-lady-of-the-rosary
title: Novena to Our Lady of the Rosary
group: our-lady
needs: [family prayer, perseverance, distraction, return to faith, protection, learning to pray]
saint: mary
feast: 10-07
introduction: >-
  The Rosary grew up in the Middle Ages as a way for ordinary people to pray through the life of
  Christ in his mother’s company. Legend says that she gave it to Saint Dominic, and his friars
  certainly spread it. The feast on October 7 began in thanksgiving for the battle of Lepanto in
  1571. This novena considers the prayer itself, its words, its four sets of mysteries and the
  people who have clung to it. A decade may be added each day, if you wish.
prayer: >-
  Our Lady of the Rosary, countless hands have held these beads before mine, in kitchens and prisons
  and beside sickbeds. Take me through the life of your Son as one who was there. Show me his face
  in joy and in light, in sorrow and in glory, until I begin to resemble him. When my mind wanders,
  call me back; when I am weary of praying, keep me company. Pray to God for my household and for
  the intention of this novena, now and at the hour of our death. Amen.
prayerSource: original
days:
  - theme: The psalter of the poor
    citation: Psalm 136:1-5
    meditation: >-
      Monks sang a hundred and fifty psalms. People who could not read wanted a share, so they
      counted Our Fathers, and later Hail Marys, on a knotted cord, up to the same number. They had
      good precedent for repeating themselves: this psalm says the same thing about God’s mercy in
      every one of its verses. Those who love each other have never minded hearing the same few
      words again.
    prayer: >-
      Lord, you have made a way of prayer that needs no learning. At Mary’s intercession give me the
      simplicity to use it, and let your mercy become the refrain of my day. Amen.

  - theme: The large bead
    citation: Luke 11:1-4
    meditation: >-
      Every decade opens with the prayer that Jesus gave when a disciple admitted that he needed
      teaching. Before a word is said to Mary, we have spoken to the Father, asked for the day’s
      bread and undertaken to forgive. The bead is set a little apart so that the fingers cannot
      miss it. All the Hail Marys that follow are travelling in the direction it has set.
    prayer: >-
      Father, I have said your Son’s prayer so often that I scarcely hear it. With Mary beside me,
      may I say it once today slowly, and mean each thing I ask. Amen.

  - theme: The name in the middle
    citation: Philippians 2:9-11
    meditation: >-
      The Hail Mary was put together over centuries. An angel supplied the opening, Elizabeth the
      next line, and the Church added a plea for sinners. At the join stands one word, Jesus,
      towards which the first half climbs and on which the second leans. Many people were taught to
      bow their heads there. In five decades they have confessed fifty times the name above all
      names.
    prayer: >-
      Mary, no name is sweeter to you than your Son’s. Ask that I may speak it with reverence while
      I live, and have it on my lips at the hour of my death. Amen.

  - theme: The joyful mysteries
    citation: Luke 2:10-12
    meditation: >-
      A pregnancy, a visit to a relative, a birth, a ceremony for the baby, a fright on a journey:
      the first five mysteries could come from any family’s album. Each has its share of worry, and
      still they are called joyful, because Christ is in them. The shepherds were told to look for
      great joy in a very ordinary bundle. Praying these decades trains the eye to do the same at
      home.
    prayer: >-
      Mother of the joyful mysteries, I bring you the small events of my own family. Pray that I may
      find Jesus in them, even on the days when they are mostly worry. Amen.

  - theme: The mysteries of light
    citation: Matthew 17:1-5
    meditation: >-
      For centuries the Rosary went straight from the boy in the Temple to the agony in the garden.
      In 2002 Saint John Paul II proposed five mysteries for the years between, from the Jordan to
      the Last Supper. Mary appears in only one of them. She is content to stand back among the
      listeners while the voice from the cloud tells us whom to hear.
    prayer: >-
      Jesus, beloved Son, let me look at you as steadily as your mother did. Shed your light on my
      working years, and give me the will to do what I hear you say. Amen.

  - theme: The sorrowful mysteries
    citation: Mark 14:35-39
    meditation: >-
      Mark notes that in Gethsemane Jesus went back and prayed again, saying the same words. In
      great distress nobody composes new ones. That is when many people discover what the Rosary is
      for. In the corridor outside an operating theatre, the beads give the hands something to hold
      and the mind a path to follow, and the path leads through a suffering that he has already
      borne.
    prayer: >-
      Our Lady, pray with all who are holding a rosary in fear at this moment. When I have no words
      of my own, let these worn ones keep me near your suffering Son. Amen.

  - theme: The glorious mysteries
    citation: Acts 1:12-14
    meditation: >-
      Between the second glorious mystery and the third lie nine days, which the disciples spend in
      an upstairs room with Mary. It is the first novena. They have seen the Lord risen and have no
      idea what comes next, so they keep praying together. The last decades of the Rosary carry us
      on from that room to things we have yet to see, and accustom us to expecting them.
    prayer: >-
      Mary, you prayed with the Church while it waited for the Spirit. Gather my own household to
      prayer, however briefly, and ask that we may live as people who believe in the resurrection.
      Amen.

  - theme: A rope to hold
    citation: Luke 18:1-8
    meditation: >-
      As a student in Naples, Saint Bartolo Longo lost his faith and plunged into spiritualism. Even
      after his return he was close to despair about his past. Walking near Pompeii in 1872, he
      resolved to spend his life spreading the Rosary, and he kept at it for over fifty years,
      building a shrine and homes for orphans and prisoners’ children. Like the widow in the
      parable, he simply would not stop asking.
    prayer: >-
      Queen of the Rosary, pray for those who think that they have gone too far to come back. Obtain
      for me the persistence to go on asking for them, and for myself. Amen.

  - theme: Back to the crucifix
    citation: Colossians 3:15-17
    meditation: >-
      The beads make a circle, and we end at the cross where we began. Very likely our thoughts have
      been to the shops and back, and we may have dozed. Saint Thérèse confessed that she found the
      Rosary hard to say alone. Yet over the years the word of Christ does come to dwell in those
      who keep it up, and shows in how they speak when the beads are put away.
    prayer: >-
      Mother, accept these nine days with all their distractions. Offer them to God with my
      petition, and pray that what I have pondered in the mysteries may appear in what I do. Amen.
