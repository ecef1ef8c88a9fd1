id: saint-padre-pio
title: Novena to Saint Padre Pio
group: saints
needs: [healing, chronic pain, worry, confession, being misunderstood, hospital, Pio of Pietrelcina]
saint: pius-of-pietrelcina
feast: 09-23
introduction: >-
  Francesco Forgione, a farmer’s son from Pietrelcina, became the Capuchin friar Padre Pio and lived
  for over fifty years at San Giovanni Rotondo in southern Italy. From 1918 he bore wounds like
  those of the crucified Christ. Crowds came for his Mass and his confessional, and many told of
  healings, which he always referred to God. He also knew years of suspicion from Church
  authorities, and built a great hospital. He died in 1968 and was canonised in 2002. People turn to
  him in pain, in worry and when they need to come back to God.
prayer: >-
  Padre Pio, sacks of letters reached you from people who were ill, ashamed or frightened for
  someone they loved, and you carried them all to the altar. Let this prayer be one more. You know
  what I am asking; ask it with me of Jesus crucified. Be a father to me, frank when I need the
  truth and tender when I can bear no more. Pray that what can be healed may be healed, and that I
  may never carry the rest alone. Amen.
prayerSource: original
days:
  - theme: A friar who prays
    citation: Luke 11:1-2
    meditation: >-
      Visitors arrived hoping to see marvels, and he told them that he wanted only to be a poor
      friar who prays. He was up long before dawn, and the rosary was seldom out of his hand. He
      called prayer the key that opens the heart of God. It was the sight of Jesus praying that made
      a disciple ask to be taught, and the lesson began with one word, Father. Begin there too,
      before you name your trouble.
    prayer: >-
      Padre Pio, I came because I want something. Teach me also to want the Father himself, and to
      stay a little longer after I have asked. Amen.

  - theme: The mittens
    citation: Galatians 6:14-17
    meditation: >-
      The wounds appeared in September 1918, as he prayed before a crucifix after Mass. He was
      mortified. He begged God to take away the outward marks, even if the pain remained, and for
      fifty years he covered his hands with fingerless gloves. Doctors probed them and strangers
      argued about them. Paul, who also spoke of bearing the marks of Jesus, wished to boast only of
      the cross. Pio knew what it is to hurt daily and to be doubted as well.
    prayer: >-
      Crucified Lord, be near to all whose pain does not let up, and to those who are not believed.
      Join what I suffer to your own love. Amen.

  - theme: The queue for confession
    citation: John 20:21-23
    meditation: >-
      So many wanted to confess to him that they had to take tickets and wait for days. He could be
      gruff, and sent away some who came from curiosity or without sorrow; often they returned in
      earnest and found him gentleness itself. Yet he had no absolution to give beyond the one that
      the risen Jesus entrusted to his apostles, with a greeting of peace. The same pardon is
      waiting in your nearest church, and the queue is shorter.
    prayer: >-
      Padre Pio, you know the thing that I would rather not say. Get me as far as the confessional
      door, and pray while I am inside. Amen.

  - theme: Two years behind a door
    citation: 1 Peter 5:6-7
    meditation: >-
      In 1931 Rome, which had received damaging reports, forbade him to hear confessions or to say
      Mass in public. For two years he celebrated in an inner chapel with a single server. He wept,
      and he obeyed, and he rebuked the friends who wanted to defend him by spreading scandal about
      others. Peter’s words about casting our care on God were written for people who had been
      brought low and did not know for how long.
    prayer: >-
      Lord, it is bitter to be misjudged, and most of all within your Church. Keep me truthful and
      free from spite, and lift me up in your own time. Amen.

  - theme: Mass at five in the morning
    citation: 1 Corinthians 11:23-26
    meditation: >-
      People stood in the dark on a cold mountainside, waiting for the church doors to open. His
      Mass could last two hours. He lingered over the names of the living and the dead, and at the
      consecration could sometimes scarcely get the words out. Those who watched said that they
      understood at last what Paul means by showing the death of the Lord. Whatever was present on
      that altar is present at the most hurried weekday Mass.
    prayer: >-
      Jesus, I have so often been at Calvary with my mind elsewhere. At my next Mass, let me lay
      this need beside the bread and wine and attend to you. Amen.

  - theme: A home for the relief of suffering
    citation: Luke 10:33-35
    meditation: >-
      A man famous for miracles spent years collecting money for operating theatres. His hospital
      opened in 1956 on a bare hillside, and when people complained that it was too fine, he
      answered that nothing was too good for the sick. He asked its doctors to bring love to the
      bedside along with the medicine. The Samaritan’s compassion likewise took the form of
      dressings, transport and a bill paid. Keeping your appointment is no failure of faith.
    prayer: >-
      Padre Pio, pray for everyone lying in a ward tonight, and for the one I name now. Ask skill
      for those who treat them, and kindness in every hand. Amen.

  - theme: Pray, hope and do not worry
    citation: Philippians 4:6-7
    meditation: >-
      His best-known advice can sound easy, until one reads his early letters and finds him
      tormented by fears that he had displeased God. He needed his own directors to tell him the
      same thing again and again. The order of the words matters, and it is close to Paul’s: first
      make the request known, all of it, and then let God stand guard. When the worry returns in ten
      minutes, go back to the first word.
    prayer: >-
      Merciful God, I have told you what I fear. I hope in you. When I snatch the matter back, as I
      shall, help me to hand it over once more. Amen.

  - theme: The wrong side of the embroidery
    citation: 1 Corinthians 13:12
    meditation: >-
      He liked to describe a child on a low stool, looking up at his mother’s needlework. From
      underneath it is all knots and trailing colours, and he asks why she is making such a mess.
      Then she lowers the frame and shows him the other side. Pio did not claim to explain anyone’s
      tragedy. He only said where we are sitting. Paul admits as much: for now we know in part, and
      seeing face to face comes later.
    prayer: >-
      Father, I can find no pattern in what has happened, and I will not pretend to. Keep me close
      by your knee until the day you show me. Amen.

  - theme: Waiting at the gate
    citation: Matthew 18:19-20
    meditation: >-
      He asked his spiritual children to meet in small groups and pray, and those groups had
      gathered at San Giovanni Rotondo when he said his last Mass. He died in the night that
      followed, repeating the names of Jesus and Mary. He is remembered as saying that he would wait
      at heaven’s gate until all his children were in. Jesus promises his presence to two or three
      together. Is there someone you could ask to go on praying with you?
    prayer: >-
      Padre Pio, take me for one of your children. Whatever answer I receive, find me companions in
      prayer, and do not stop looking out for me until I am home. Amen.
