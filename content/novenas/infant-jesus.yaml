id: infant-jesus
title: Novena to the Infant Jesus
group: trinity
needs: [children, urgent need, money worries, exams, loss of a child, trust]
introduction: >-
  God the Son was once a small child, and Christians have always found him easy to approach in that
  form. He is honoured as the Santo Niño in Cebu and the Santo Bambino in Rome. Best known is the
  little wax-coated statue given to the Carmelites of Prague in 1628, crowned and holding the world
  in one hand. Families turn to the Infant Jesus for their children, for household needs and in
  sudden trouble, and ask him for a simpler trust.
prayer: >-
  Child Jesus, true God and Mary’s little son, you hold the world in your hand, and you once needed
  to be held. Nobody could be afraid of you, and so I tell you my trouble just as it is. Do with it
  whatever your wisdom and kindness choose. Bless my home, provide for our needs and watch over
  every child who is dear to me. Take away my self-importance, and teach me to depend on your Father
  as contentedly as you did. Amen.
prayerSource: original
days:
  - theme: A small shoulder
    citation: Isaiah 9:5-6
    meditation: >-
      To a people terrified of the Assyrian army, Isaiah announces a birth. He heaps enormous titles
      on the baby and lays the government on a shoulder a few inches wide. The statue at Prague
      makes the same point with its heavy crown and its round cheeks. God has all the power there
      is, and when he wished to win us he chose the form least likely to make us run.
    prayer: >-
      Little King, Prince of Peace, I have been trying to govern everything myself. I lay my affairs
      on your shoulder, which is so much stronger than it looks. Amen.

  - theme: His first cry
    citation: Wisdom 7:3-6
    meditation: >-
      A king is speaking, and he admits that he started like everyone else, with a gulp of air and a
      wail. No king, he says, ever had another beginning. The King of kings made no exception for
      himself. The Word through whom the stars were made could tell his mother that he was hungry
      only by crying, and so he knows that a cry can be a complete prayer.
    prayer: >-
      Infant Jesus, wrapped in swaddling bands, guard the babies born today, above all the early and
      the frail. Understand me when I too can do nothing but cry. Amen.

  - theme: A poor family’s child
    citation: 2 Corinthians 8:8-9
    meditation: >-
      Grateful people have sewn splendid robes for his statues, but the child himself wore what a
      village workman could afford. He grew up hearing adults discuss the price of flour. Paul
      recalls this chosen poverty in the middle of an appeal for money, a collection for
      hard-pressed Christians in Jerusalem. It is quite in order to speak to such a Lord about the
      rent and the school shoes.
    prayer: >-
      Child Jesus, who became poor for me, look on what my household lacks. Help all parents who go
      without for their children, and make me rich in readiness to share. Amen.

  - theme: In an old man’s arms
    citation: Luke 2:25-30
    meditation: >-
      Simeon has waited most of a lifetime for the consolation of Israel, and it turns out to weigh
      about as much as a lamb. The baby does nothing. Rome still rules, and the old man’s joints
      still ache. Yet with that warmth against his chest he finds that he has no further requests
      and is not afraid to die. He has the Saviour, and can leave the saving to him.
    prayer: >-
      Holy Child, come to the arms of the old and of all who have waited long. Give me Simeon’s
      peace in having you, before anything else has changed. Amen.

  - theme: The children of Bethlehem
    citation: Matthew 2:16-18
    meditation: >-
      The boys whom Herod killed would have been his playmates. Matthew offers their mothers no
      explanation; he lets Rachel weep and records that she refused to be comforted. Jesus was
      carried away that night to die on a later day, for those children too. The Church counts them
      among her saints, though they never learned to speak, and she entrusts every lost child to the
      same mercy.
    prayer: >-
      Infant Jesus, keep close to you the children who have died, born and unborn. Stay with their
      parents, who cannot be comforted, and shield every child in danger tonight. Amen.

  - theme: The child grew
    citation: Luke 2:39-40
    meditation: >-
      A dozen years pass in one verse. Somewhere within it are first steps, lost teeth, grazed knees
      and psalms got by heart. The salvation of the world was under way, and it could go no faster
      than a boy grows. Mary would have noticed nothing from one day to the next, until a tunic was
      suddenly too short. Grace in us generally keeps to the same pace.
    prayer: >-
      Child of Nazareth, I want everything mended at once. Give me patience with my own slow growth,
      and let the children I love become strong and wise in your good time. Amen.

  - theme: Listening and asking
    citation: Luke 2:46-49
    meditation: >-
      Painters like to show the boy lecturing his elders, but Luke first says that he was listening
      and asking questions. He had a human mind and loved to use it. At twelve he is also beginning
      to go where his parents cannot follow, and they are hurt and bewildered. Even in the holiest
      of families a child had a calling of his own, which had to be discovered with some pain.
    prayer: >-
      Boy Jesus, help all who are studying or facing examinations, and give them good teachers. Lead
      the young to your Father’s business, and steady the parents who must let them go. Amen.

  - theme: Let them come
    citation: Mark 10:13-16
    meditation: >-
      The disciples think that they are protecting his time, and he is indignant with them. The
      grown Jesus has not forgotten what it is to be knee-high in a crowd. He was asked only to
      touch the children, and he hugs them. Then he tells the adults to study how a child takes a
      present, with both hands and no thought of deserving it or paying it back.
    prayer: >-
      Jesus, friend of children, may I never stand between a little one and you. Cure me of
      bargaining, and let me take your kingdom as the gift that it is. Amen.

  - theme: A quieted child
    citation: Psalm 131:1-2
    meditation: >-
      A nursing baby frets at its mother for milk. A weaned child has come through the distress of
      being refused, and now climbs on to her lap simply to be there. Jesus rested against Mary like
      that, and later learned this psalm. For nine days you have been asking, as he told you to.
      Today it is enough to leave the great matters with him and be still.
    prayer: >-
      Infant Jesus, you have heard all that I have to say. Whatever the answer is to be, quiet my
      soul, and let me love you more than anything you give. Amen.
