id: saint-john-paul-ii
title: Novena to Saint John Paul II
group: saints
needs: [courage, young people, families, Parkinson’s disease, old age, oppressed nations, loss of parents]
saint: john-paul-ii
feast: 10-22
introduction: >-
  Karol Wojtyła grew up in Wadowice in Poland, lived under both Nazi and communist rule, and was a
  labourer, actor, poet and professor before he became a bishop. Elected pope in 1978, he carried
  the Gospel to 129 countries, survived an assassin’s bullets and grew old and helpless in full view
  of the world. He died in 2005 and was canonised in 2014. His feast falls on the anniversary of the
  Mass at which he first told the crowds not to be afraid. This novena follows his life from boyhood
  to its last window.
prayer: >-
  Saint John Paul, you saw some of the worst that people can do to one another, and never ceased to
  believe in the worth of every one of them. Pray for me to Christ, the Redeemer in whom you placed
  that hope. Bring him the need that I carry, my family, and the young people whom I love. Ask that
  fear may not make my decisions for me, and that, with Mary’s help, I may give my whole life to
  God, the strong years and the weak ones alike. Amen.
prayerSource: original
days:
  - theme: His father on his knees
    citation: Psalm 27:8-10
    meditation: >-
      Karol’s mother died when he was eight, and his brother when he was twelve. Sometimes he woke
      in the night and saw his father, a retired soldier, kneeling in the dark; he later called that
      example his first seminary. At twenty he came home with food and medicine and found his father
      dead. There was nobody left. The psalmist, with neither father nor mother, says that the Lord
      has taken him up, and Karol knew where to seek that face.
    prayer: >-
      Saint John Paul, pray for those who are the last of their family. Thank God with me for
      whoever first let me see them praying. Amen.

  - theme: The quarry
    citation: Mark 6:2-3
    meditation: >-
      When the occupiers closed his university, the student of literature went to break limestone in
      the winter cold, and afterwards carried buckets at a chemical works. He saw a workmate killed.
      Other labourers covered for him on the night shift so that he could read. He never forgot
      them, and as pope insisted that work exists for the person who does it. Nazareth could not
      believe that wisdom might come from a carpenter. Wojtyła had met it among quarrymen.
    prayer: >-
      Jesus the carpenter, bless all who do heavy or dangerous work, and those whose plans have been
      broken off. Let these years, which I did not choose, teach me something. Amen.

  - theme: They called him Uncle
    citation: Song of Songs 8:6-7
    meditation: >-
      Priests were not allowed to lead youth outings in communist Poland, so on their hikes and
      kayak trips the students called him Uncle. He said Mass on an upturned boat and listened for
      hours as they fell in love, quarrelled and married. Among them, he said, he learned to love
      human love. All that he later taught about the body and marriage began there, with the
      conviction of this song that love cannot be bought, only given.
    prayer: >-
      Friend of the young, pray for those who are looking for love and those struggling to keep it.
      May I never use another person, or think myself fit only to be used. Amen.

  - theme: Open the doors
    citation: Revelation 3:20
    meditation: >-
      On October 22, 1978, he stood in Saint Peter’s Square and told the world not to be afraid, and
      to open wide the doors for Christ. He meant frontiers and political systems, but he also knew
      the private fear that if Christ is let in he will take away what makes life ours. The one who
      knocks in this verse forces nothing. He waits outside, and what he proposes to do when
      admitted is to share supper.
    prayer: >-
      Lord Jesus, there is a room that I have kept shut because I am afraid of what you will ask. My
      hand is on the latch. Help me to lift it. Amen.

  - theme: The face of this land
    citation: Psalm 104:29-30
    meditation: >-
      In Warsaw, on the eve of Pentecost 1979, he took up this psalm and called on the Spirit to
      renew the face of the earth, and then added: of this land. The crowds looked about them and
      saw how many they were. He had brought no weapon and urged none. Martial law and prison still
      lay ahead, and ten years passed before Poland was free. What God has begun may look for a long
      while like more of the same.
    prayer: >-
      Holy Spirit, come down on every country where people are afraid to speak, and on my own.
      Breathe on the things that I have decided can never change. Amen.

  - theme: Two chairs in a cell
    citation: Romans 12:17-21
    meditation: >-
      Four days after he was shot, he spoke from his hospital bed of the brother who had struck him,
      and said that he had forgiven him. Two and a half years later he sat knee to knee with Mehmet
      Ali Ağca in a Roman prison, and kept their conversation private. The sentence still stood, and
      the wounds had been real. He simply declined to let evil set the terms, which is what Paul
      means by overcoming it with good.
    prayer: >-
      Saint John Paul, I am not yet able to call my enemy a brother or sister. Pray that I may at
      least lay down revenge, and be led on from there. Amen.

  - theme: Asking pardon
    citation: Daniel 9:4-6
    meditation: >-
      Daniel was a faithful man, yet he prays, “We have sinned.” In Lent of the year 2000, against
      some advice, the old pope did the same for the sins of Christians: violence in the name of
      truth, contempt for the Jewish people, the humiliation of women. Two weeks later he placed a
      prayer for forgiveness in the Western Wall. Saints too have their misjudgements, and he had
      his. He went to confession every week.
    prayer: >-
      God of our fathers, heal those whom members of your Church have harmed or failed to hear.
      Where I owe an apology, let me make it without adding an excuse. Amen.

  - theme: Wholly yours
    citation: John 19:26-27
    meditation: >-
      As a young man he worried that devotion to Mary might crowd out Christ. A small book by Saint
      Louis de Montfort, read at the factory until it was stained with soda, persuaded him that she
      leads only to her Son. From it he took his motto, Totus tuus, wholly yours. His coat of arms
      was simply this Gospel scene: a cross, with the letter M standing beneath it. A motherless boy
      had taken her into his home.
    prayer: >-
      Mary, Jesus gave you to me as well. I entrust to you what I have and what I lack. Keep me
      beside you, near to him. Amen.

  - theme: The silent window
    citation: John 21:18-19
    meditation: >-
      Parkinson’s disease took the skier’s stride, then the actor’s face, and finally the voice. On
      his last Easter Sunday he was brought to the window, struggled to say the blessing, and could
      only trace a cross in the air. He let everyone see. Jesus had told the first pope that in old
      age another would dress him and lead him where he did not wish to go, and it was after this
      that he said, “Follow me.”
    prayer: >-
      Saint John Paul, stand by all who are losing their powers, and those who wash and feed them.
      When my turn comes, help me on to the Father’s house. Amen.
