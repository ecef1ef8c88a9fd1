id: god-the-father
title: Novena to God the Father
group: trinity
needs: [feeling unloved, abandonment, trust, family wounds, coming home, fear]
introduction: >-
  In Luke’s Gospel the first recorded words of Jesus and his last words on the cross both speak of
  his Father. He taught his disciples to use the same name. For some people it comes easily; for
  others it is tangled with the memory of a parent who was absent or harsh. These nine days let
  Scripture say what kind of Father God is. They are for anyone who feels unwanted, has been long
  away, or needs to be looked after.
prayer: >-
  Father of our Lord Jesus Christ, I call you my Father because he told me to. You knew me before
  anyone had seen my face, and you have never lost sight of me. I come without a prepared speech,
  bringing the need that you already know. Give me what is good for me, forgive what I have done
  wrong, and hold me when I do not understand. Send the Spirit of your Son into my heart, so that I
  may live and die as your child. Amen.
prayerSource: original
days:
  - theme: Known before birth
    citation: Psalm 139:13-16
    meditation: >-
      There were some weeks when nobody on earth knew that you existed, not even your mother. The
      psalmist thinks about that hidden time and finds God already there, watching over bones that
      had yet to harden. Whether the news of your coming was met with joy or with dismay, an earlier
      welcome had been given. The Father saw you unfinished and wanted you.
    prayer: >-
      Father, your eyes were on me in the womb. When I doubt that my life matters to anyone, bring
      me back to that first welcome, which you have never withdrawn. Amen.

  - theme: He hears the cry
    citation: Exodus 3:7-8
    meditation: >-
      The Hebrews had made bricks for years under a sky that seemed shut. Now God tells Moses what
      was happening during the silence: he saw, he heard, he knew their sorrow. He had even noticed
      the overseers. Soon he will send word to Pharaoh that Israel is his firstborn son. The rescue
      is being arranged at a bush in the desert, while the slaves still know nothing of it.
    prayer: >-
      Father, you heard your people in the brickfields. Hear those who are driven and ill-treated
      today, and sustain me while I can see no sign of your answer. Amen.

  - theme: Carried unawares
    citation: Hosea 11:3-4
    meditation: >-
      God speaks like a parent remembering a grown child’s infancy: I carried him, I made him well,
      I brought the food to his mouth. Ephraim, his people, recalls none of it. No child does. The
      years in which we were most tended are the ones we cannot remember, and much of the Father’s
      care lies in the same blind place, among troubles that passed and harms that never came.
    prayer: >-
      Father, I thank you for the times you carried me when I thought I was walking. Draw me with
      your bands of love, and lift the yoke that chafes me. Amen.

  - theme: When parents fail
    citation: Psalm 27:9-10
    meditation: >-
      Fathers and mothers leave. Some go by choice, some are lost to drink or anger while still in
      the house, and even the best are taken by death. The psalm says so without excusing or
      accusing anyone. Then it says that the Lord takes up the one who was left, as a child is
      lifted from a doorstep. His fatherhood is older than theirs and has none of its faults.
    prayer: >-
      Father, take me up. Supply what my parents could not give, heal what was wrongly done, and
      have mercy on them, for they are your children as well. Amen.

  - theme: Behind the shut door
    citation: Matthew 6:6-8
    meditation: >-
      A petitioner before an official rehearses his case, afraid that one wrong word will lose it.
      Jesus tells us that we can leave all that outside the room. The Father has no need to be
      informed or worn down. He knew what was the matter before the door closed. A single sentence
      will do, and if you are too tired for a sentence he sees that also.
    prayer: >-
      Father who sees in secret, here is the thing that I have told to no one. I shall stop
      explaining it now, and stay a little while with you. Amen.

  - theme: He runs
    citation: Luke 15:20-24
    meditation: >-
      The son has prepared a speech that ends with a request to be taken on as a hired hand. He
      never reaches that part. His father has seen him far down the road, has run to him, and is
      already calling for a robe, a ring and shoes. It was chiefly hunger that turned the boy
      homeward. The father does not inquire into his motives before kissing him.
    prayer: >-
      Father, I have wasted much of what you gave me, and even my sorrow is mixed. Meet me on the
      road, and call me your child again. Amen.

  - theme: He comes out again
    citation: Luke 15:28-32
    meditation: >-
      For the second time that day the father leaves the house to fetch a son. This one stayed,
      worked, kept every rule, and has come to think of himself as unpaid staff. His bitterness is
      heard to the end. Then he is told what he had missed in all those dutiful years: that his
      company was treasured, and that everything on the farm was already his.
    prayer: >-
      Father, when I feel overlooked for doing my duty, come out and find me. Soften my resentment,
      and bring me in to sit beside my brother. Amen.

  - theme: Abba
    citation: Mark 14:34-36
    meditation: >-
      Only once do the Gospels give the Aramaic word by which Jesus addressed his Father, and it is
      here, with his face to the ground. He asks plainly to be spared. The cup stays, and he is no
      less the beloved Son for that. The Father’s answer will come on the third day. Until then
      Jesus holds on to the name, and goes to meet the soldiers.
    prayer: >-
      Abba, all things are possible to you. Take from me what I dread; and if I must go through it,
      let me never think that you have ceased to love me. Amen.

  - theme: The Father’s house
    citation: John 14:1-3
    meditation: >-
      Jesus describes heaven to frightened friends in the simplest way he can: it is his Father’s
      house, and there is plenty of room. He speaks as one who knows the place. He will go ahead to
      make things ready and come back himself to fetch them. At the end of a Christian’s life there
      is someone expecting us, with a place prepared.
    prayer: >-
      Father, gather into your house those whom I have loved and buried. Calm my troubled heart, and
      when my own time comes, send your Son to bring me home. Amen.
