id: epiphany
title: Epiphany Novena
group: trinity
needs: [searching for God, direction, converts, travel, new year, loved ones far from faith]
feast: epiphany_of_the_lord
introduction: >-
  Epiphany means a showing. On this feast the Church celebrates Christ made known to the nations, in
  the persons of the wise men who followed a star to Bethlehem. Matthew gives neither their names
  nor their number; later tradition made them three kings. The feast is kept on January 6, or in
  many countries on the Sunday between January 2 and 8. Falling at the turn of the year, its novena
  suits those who need direction, and those praying for someone still searching.
prayer: >-
  Lord Jesus, light of the nations, you drew strangers from the East by a star and received them on
  your mother’s knee. Draw me too. Give me enough light for the next stage of my road, and
  perseverance when it is hidden. Guide all who are looking for you without knowing your name, and
  especially those whom I carry in my heart. Accept what I have to offer, bless my home in the year
  ahead, and let all my journeys end in your presence. Amen.
prayerSource: original
days:
  - theme: A star in the East
    citation: Matthew 2:1-2
    meditation: >-
      The shepherds were sent an angel, but these men studied the sky, so God put his message there.
      He spoke in the only language that they could read. Many others must have noticed the same
      light and made a note of it. What marks out the Magi is that they packed. They set off with
      one piece of evidence and a question, prepared to look foolish in a foreign capital.
    prayer: >-
      Lord, you know what I pay attention to. Meet me there, in my work and my interests, and when
      you give me a sign, let me do more than admire it. Amen.

  - theme: They come from afar
    citation: Isaiah 60:1-6
    meditation: >-
      Jerusalem was a half-rebuilt town when the prophet told her to lift her eyes. She is like a
      mother who has given up watching the road, and there on the horizon are her sons and
      daughters, with whole nations and their camels behind. They had been travelling for some time
      before she could see them. Someone who seems very far from God today may already be on the
      way.
    prayer: >-
      Lord, I name before you those I love who are far from the faith. Rise upon them, and make your
      Church a light that they will want to walk towards. Amen.

  - theme: Herod is troubled
    citation: Matthew 2:3-4
    meditation: >-
      The news that brought strangers across a desert in hope fills Herod with alarm. He understands
      at least that a newborn king means the end of his own sovereignty, and he has spent his life
      defending it. It is easy to hate him and miss the resemblance. Most of us have some small
      territory, a habit or a plan, about which we would prefer God to make no enquiries.
    prayer: >-
      Newborn King, show me where I treat you as a rival. Calm my fear of what you might ask, and
      turn the hearts of rulers who keep their power by cruelty. Amen.

  - theme: Directions from the prophet
    citation: Matthew 2:5-6
    meditation: >-
      The star brought them most of the way, but for the name of the town they needed the Scriptures
      of Israel. These learned men had to ask, and be told. The nations come to Christ by way of the
      Jewish people, who kept the promises and handed them on. Bethlehem was about six miles off. It
      is possible, for any of us, to know the right answer and never take the walk.
    prayer: >-
      God of Israel, thank you for the people through whom your word has reached me. Make me humble
      enough to ask the way, and willing to go where the page points. Amen.

  - theme: The star again
    citation: Matthew 2:9-10
    meditation: >-
      Matthew is a sober writer, but here he piles word upon word for joy. It reads like the relief
      of men who had lost sight of their star, and had wondered in Herod’s corridors whether the
      whole expedition was a mistake. They took the Bethlehem road on the strength of a text. It was
      after they had started that they looked up and saw the old light ahead.
    prayer: >-
      Lord, I was once surer of you than I am now. Keep me walking by what I have been told, and in
      your own time give me back the joy. Amen.

  - theme: Gold
    citation: Psalm 72:10-15
    meditation: >-
      This psalm helped to turn the Magi into kings in Christian imagination. It also gives the
      reason why such a ruler deserves gold: he rescues the poor who have no helper, frees them from
      moneylenders and holds their names in honour. Tribute paid to him does not stay in a treasury.
      The first gold he received went to a family that was about to become refugees.
    prayer: >-
      Christ, King of the poor, I open my purse before you. Take your share of what I earn and own
      this year, and show me to whom it should be delivered. Amen.

  - theme: Frankincense
    citation: Psalm 141:1-2
    meditation: >-
      Incense was for God, and the Church has seen in this gift a confession of who the child is.
      The grains are dull little lumps of resin until they are put on the coal. Then they are used
      up, and there is nothing to show for it except that the whole room has changed. Time given to
      adoration goes the same way, and the psalmist asks no more for his evening prayer.
    prayer: >-
      Jesus, true God, I give you these minutes, which I might have spent usefully elsewhere. Set
      fire to my dull prayer, and let it rise for your pleasure alone. Amen.

  - theme: Myrrh
    citation: John 19:39-40
    meditation: >-
      It was a strange thing to bring to a baby. Myrrh appears again at the far end of the story,
      when Nicodemus comes with a great weight of it to bury him. The third gift acknowledges that
      this child can die. It is also the gift that everyone has in the house, for those with no gold
      and little prayer can still bring him their grief, and he accepts it with the rest.
    prayer: >-
      Jesus, mortal like me, here is my myrrh: the losses of the past year and my fear of those to
      come. Keep them among your treasures until the resurrection. Amen.

  - theme: Home by another way
    citation: Matthew 2:11-12
    meditation: >-
      At the end of all those miles there is an ordinary house, with a woman and a child in it.
      Their wisdom shows in the fact that they are not disappointed. They get down on the floor and
      adore. Then they return to the same country, the same work and the same neighbours, with no
      star to follow now. But they cannot go back by way of Herod.
    prayer: >-
      Lord Jesus, I kneel with the wise men before you and your mother. Send me back to my usual
      life by a different road, avoiding whatever would betray you. Amen.
