id: our-lady-of-czestochowa
title: Novena to Our Lady of Częstochowa
group: our-lady
needs: [Poland, homeland, old wounds, abuse, freedom, endurance, Black Madonna]
saint: mary
feast: 08-26
introduction: >-
  The icon known as the Black Madonna has been kept since about 1382 by the Pauline monks of Jasna
  Góra, the Bright Mountain, at Częstochowa in Poland. Legend says that Saint Luke painted it on a
  table from the Holy Family’s house. Her cheek bears the cuts of a raid in 1430. Through invasion,
  partition and dictatorship, Poles have come to her as their Queen, and they keep her feast on
  August 26. This novena is for those who carry old wounds, those who must hold out, and those who
  pray for their country.
prayer: >-
  Our Lady of Częstochowa, your face is dark and wounded, and you have never turned it away from
  your people. Look on me and on the need that I bring to your Bright Mountain. Ask your Son, whom
  you carry on your arm, to heal what violence has marked, to uphold those who are near the end of
  their strength, and to give my country justice and freedom. Pray that I may stay faithful to him
  in hard times, and remember him when they are over. Amen.
prayerSource: original
days:
  - theme: The table from Nazareth
    citation: Psalm 128:1-4
    meditation: >-
      Historians see an icon of Byzantine type, much repainted. The legend prefers to say that its
      boards were the table at which Mary served her family, and it is easy to see why people have
      loved the idea. In Polish homes her picture hangs near the place where the bread is cut. A
      faith that outlasted empires was handed on mostly there, at meals, by parents and
      grandmothers.
    prayer: >-
      Mother of Jasna Góra, take your place at our table. Ask God to bless those who sit at it and
      those who are missing, and to keep the faith alive in our house. Amen.

  - theme: The dark face
    citation: Song of Songs 1:5-6
    meditation: >-
      Her colour is put down to old pigments, varnish and centuries of candle smoke. Pilgrims do not
      much care about the reason. She looks like someone who has worked out of doors, as the bride
      in the Song had, and been through a good deal. Jewelled robes are hung over the picture, but
      they leave the face uncovered, unsmiling and steady. People in real trouble find that they can
      meet it.
    prayer: >-
      Black Madonna, pray for those whom labour and care have aged, and for all who are despised for
      their colour. May they know that they are beautiful in the sight of God. Amen.

  - theme: The scars
    citation: John 20:24-28
    meditation: >-
      At Easter in 1430 robbers stripped the icon, slashed the face and left the boards broken. The
      king had it restored, yet two long cuts still run down her cheek. Legend says that they came
      back through the paint; it may be that the restorers chose to mark them. Her Son also kept his
      wounds. What was done to her can be seen by everyone, and she is loved the more.
    prayer: >-
      Wounded Mother, pray for all who have been struck or violated. Ask Jesus to bring them to
      safety, to lift the shame that was never theirs, and to touch what still hurts. Amen.

  - theme: The siege
    citation: 2 Chronicles 20:12-15
    meditation: >-
      In 1655 Swedish armies had overrun Poland so completely that the time is called the Deluge.
      The king had fled. At Jasna Góra, Prior Augustine Kordecki had about seventy monks and a small
      garrison, and resolved not to open the gates. They repaired the walls and went on singing the
      Office. After some forty days, just past Christmas, the besiegers left, and the country took
      heart from the news.
    prayer: >-
      Our Lady, I am outnumbered and do not know what to do. Pray that I may keep my eyes on God and
      hold the small post that he has given me for one more day. Amen.

  - theme: A king’s vow
    citation: Isaiah 58:6-9
    meditation: >-
      The next spring King John Casimir knelt in the cathedral at Lwów and proclaimed Mary Queen of
      Poland. He also vowed to free the peasants from their unjust burdens. The first part was
      remembered with splendour, and the second was not carried out. It has always been easier to
      give Our Lady a crown than to give her poorer children their due, and Isaiah leaves no doubt
      which God is waiting for.
    prayer: >-
      Mary, our Queen, recall to me the promises I made when I was in trouble. Ask God to help me
      keep them, above all those that concern what I owe to others. Amen.

  - theme: A country off the map
    citation: Psalm 137:1-6
    meditation: >-
      For a hundred and twenty-three years there was no Poland. Three empires shared it out, and
      there were schools where children were beaten for refusing to give up praying in Polish.
      People came to Częstochowa across all three frontiers, and in her chapel knew that they were
      one nation. Those deported to Siberia or sailing for America packed her picture, as the exiles
      in Babylon carried the memory of Jerusalem.
    prayer: >-
      Mother of exiles, pray for peoples whose land is occupied or whose language is forbidden.
      Obtain for me a love of my own country that has no contempt in it for any other. Amen.

  - theme: The empty frame
    citation: 2 Timothy 2:8-10
    meditation: >-
      In 1966 the Communist authorities seized a copy of the icon that was travelling from parish to
      parish, and put it under guard. The pilgrimage continued without it. For six years villages
      decorated their streets and turned out in crowds to welcome an empty frame, with a candle and
      the book of the Gospels. Everyone knew who was visiting. As Saint Paul wrote from his chains,
      the word of God is not bound.
    prayer: >-
      Our Lady, when the comforts of my religion are taken away and I face a blank, pray that I may
      go on honouring God as faithfully as when I could see. Amen.

  - theme: On foot to the Bright Mountain
    citation: Psalm 122:1-4
    meditation: >-
      Every August tens of thousands walk to Częstochowa; from Warsaw it takes about nine days, the
      length of a novena. They call each other brother and sister, sleep in barns, and are fed by
      strangers at cottage gates. By the eighth day there is little fervour left, and a great many
      blisters. Each is carrying some intention, and goes on for the sake of it until the spire
      appears.
    prayer: >-
      Mary, I have come most of the way through these nine days, and you know for whom I am walking.
      Ask God to accept my tiredness, and to bless all who have helped me along. Amen.

  - theme: The evening watch
    citation: Mark 13:33-37
    meditation: >-
      At nine each night the shrine sings a short pledge to Mary, in which each person tells her
      that he is present, that he remembers and that he is keeping watch. Saint John Paul II, who
      had come there secretly as a student under the occupation, explained it to the young. To keep
      watch, he said, is to be a person of conscience, and to call good and evil by their names.
    prayer: >-
      Queen of Jasna Góra, here I am. Keep my petition near you when this novena is over, and pray
      that your Son, whenever he comes, may find me awake. Amen.
