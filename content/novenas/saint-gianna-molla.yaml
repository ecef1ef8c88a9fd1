id: saint-gianna-molla
title: Novena to Saint Gianna Molla
group: saints
needs: [difficult pregnancy, mothers, working parents, doctors, miscarriage, medical decisions, unborn children]
saint: gianna-molla
feast: 04-28
introduction: >-
  Gianna Beretta Molla was a doctor near Milan, a wife and a mother, who loved mountains, music and
  good clothes. In 1961, early in a pregnancy, she was found to have a tumour of the womb, and chose
  the operation that would spare her child though it left her at greater risk. She died on April 28,
  1962, a week after her daughter’s birth, aged thirty-nine. Her husband attended her canonisation
  in 2004. The Church honours her whole life, of which that last choice was the fruit.
prayer: >-
  Saint Gianna, you know this from both sides, as the doctor who gives the news and the mother who
  hears it. Attend to the need that I bring, and lay it before Jesus. Pray for women whose
  pregnancies are dangerous, for their children and for those who treat them. Ask for me your
  delight in being alive, your good sense and your trust in Providence, so that I may love my own
  people well for all the days that I am given. Amen.
prayerSource: original
days:
  - theme: Skis and concert tickets
    citation: 1 Timothy 4:4-5
    meditation: >-
      The photographs show her on a ski slope in sunglasses, or laughing with a baby on her knee.
      She drove a little Fiat, painted, had seats for concerts in Milan and followed the fashions.
      Her husband said that he had never realised that he was living with a saint. We need to know
      this first, or we shall think that she gave up something that she did not much value. Like
      Paul, she held that everything God made is good, and said thank you.
    prayer: >-
      Lord, trouble has made me forget what I enjoy. Give me back one simple pleasure today, and let
      me take it from your hand without guilt. Amen.

  - theme: The surgery at Mesero
    citation: Sirach 38:12-14
    meditation: >-
      She went out at night to farms, and when patients could not pay she left them the medicine and
      sometimes money as well. In her notes she wrote that as the priest touches Jesus, so doctors
      touch him in the bodies of the sick. She also thought that they should study hard and do the
      job properly. Sirach pictures a physician who is really needed, and who prays that the
      treatment will work. It is good to remember that ours may be anxious too.
    prayer: >-
      Doctor Gianna, pray for those into whose hands I must put myself or my child. Ask that they
      may be rested, attentive and honest with me. Amen.

  - theme: Not Brazil
    citation: Proverbs 16:9
    meditation: >-
      For years she intended to join her brother, a missionary and doctor in Brazil, and she
      prepared for it seriously. But her health would not stand the climate, and she was advised to
      let it go. She was past thirty, and the future that she had thought was God’s will had closed.
      She went to Lourdes with a trainload of the sick and asked Our Lady what to do. Soon after she
      came home, she grew close to an engineer named Pietro.
    prayer: >-
      Lord, I had it all planned, and I thought that the plan was for you. Direct my steps now, and
      keep me from thinking that it is too late. Amen.

  - theme: Letters to Pietro
    citation: Proverbs 31:10-12
    meditation: >-
      In her very first letter she wrote that she wanted to make him happy, and asked how. During
      their engagement she told him that she often thought over this passage, and hoped to be the
      wife in whom his heart could trust. He travelled a great deal, and she told him frankly how
      much she missed him. Their letters are full of endearments, train times and prayer, all on the
      same page. Neither left the other to guess.
    prayer: >-
      Saint Gianna, pray for engaged and married couples, especially those whom worry has made
      silent. Help me to say the loving thing while there is time to say it. Amen.

  - theme: Three children and a practice
    citation: Psalm 127:1-3
    meditation: >-
      Three babies came in under four years, each after a hard pregnancy, and she kept her surgery
      open. There were broken nights, childhood illnesses, headaches and a husband abroad. She
      accepted help from her sister and others, and fitted a visit to church between calls. Anyone
      who is needed in two places knows the feeling of failing in both. The psalm that calls
      children a gift also says that God wants his beloved to get some sleep.
    prayer: >-
      Lord, build this house, for I cannot keep it all up by myself. Show me what may be left
      undone, and make me willing to be helped. Amen.

  - theme: The two she lost
    citation: Psalm 139:13-16
    meditation: >-
      Between her third child and her last, Gianna miscarried twice. It usually gets one line in her
      biographies, as it gets little mention in most lives. She was a specialist in the care of
      children, she prayed daily, and she could not prevent it. The psalm says that God’s eyes see
      us while we are still unformed, and that it is all written in his book. A life that few people
      knew of is fully known there.
    prayer: >-
      Saint Gianna, you have grieved as I have, or as someone dear to me does. Help us to entrust
      these little ones to God, and to stop searching for what we did wrong. Amen.

  - theme: Three options
    citation: James 1:5
    meditation: >-
      The surgeon set out three courses. One would have directly ended the child’s life, and she
      ruled it out. Another, removing the diseased womb, was one that the Church allows, though the
      baby would have died. She chose the third and riskiest, knowing exactly what it meant and
      hoping that both would live. A mother who chooses the permitted treatment does not love less.
      James promises that God gives wisdom to those who ask, and that he does not reproach them.
    prayer: >-
      Father, there are decisions ahead that frighten me. Give me the facts, good counsel and a
      quiet conscience, and stay with me in whatever follows. Amen.

  - theme: Easter week
    citation: John 13:1
    meditation: >-
      She went back to her patients for the remaining months, and asked Pietro to bring fashion
      magazines from Paris, in case she should still be here. She also told him that if it came to a
      choice, he must choose the child. The baby was born on Holy Saturday. A week of terrible pain
      followed, in which she kept repeating that she loved Jesus, and she died at home. She had
      loved her own all along; loving them to the end was of a piece with it.
    prayer: >-
      Jesus, I want to live, and I want those I love to live. I ask you for that with all my heart.
      Whatever comes, keep me loving. Amen.

  - theme: Those who were left
    citation: 1 Corinthians 13:7-8
    meditation: >-
      Pietro was left with four small children, and two years later one of them, Mariolina, died
      too. He did not pretend to understand. He brought up the others, and lived to see his wife
      canonised. The baby became a doctor, and in his old age gave up her post to look after him.
      None of that made the loss small, and the children would have liked to have their mother. But
      the love that she began went on working in that family, as Paul says it does.
    prayer: >-
      Saint Gianna, watch over motherless children and parents left alone. Keep my family in your
      care when these nine days end, until we are all together in God. Amen.
