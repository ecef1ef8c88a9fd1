id: saint-francis-de-sales
title: Novena to Saint Francis de Sales
group: saints
needs: [gentleness, anger, patience, scruples, writers, deaf people, holiness in daily life]
saint: francis-de-sales
feast: 01-24
introduction: >-
  Francis de Sales, a nobleman of Savoy trained in law, was Bishop of Geneva from 1602 until his
  death in 1622, living at Annecy. In thousands of letters and in his Introduction to the Devout
  Life he taught busy lay people that they could be holy where they were, and that they would get
  there sooner by being patient with themselves. With Saint Jane Frances de Chantal he founded the
  Visitation order. He is a Doctor of the Church and the patron of writers and of deaf people.
prayer: >-
  Saint Francis, you answered every letter as though you had nothing else to do, and never made a
  troubled person feel a fool. Hear what troubles me, and commend it to God. Ask him to quiet my
  hurry and soften my tongue. Pray that I may serve him in the life that I actually have, bear
  kindly with other people and with myself, and do everything through love and nothing through
  force. Amen.
prayerSource: original
days:
  - theme: The student who thought he was damned
    citation: 1 John 4:16-19
    meditation: >-
      At about nineteen, after hearing debates on predestination, Francis became convinced that he
      was lost. For weeks he could hardly eat or sleep. At last, before a statue of Our Lady in
      Paris, he told God that if he could not love him in eternity he would at least love him now,
      and said the Memorare. The terror fell away. He spent his life teaching what Saint John says
      here, that God loved us first and fear need not have the last word.
    prayer: >-
      Saint Francis, pray for all who are tormented by the thought that God is against them. Help me
      to leave eternity to him, and to love him today. Amen.

  - theme: Under the doors
    citation: Ecclesiastes 11:4-6
    meditation: >-
      In the Calvinist Chablais he preached through a bitter winter to a handful of people, and once
      spent the night in a tree to escape wolves. Since nobody would come to listen, he wrote out
      his arguments on sheets and slipped them under doors, with no way of knowing which were read
      and which lit the fire. For a long time there was almost nothing to report. Ecclesiastes
      advises sowing morning and evening, precisely because we cannot tell what will come up.
    prayer: >-
      Patron of writers, when my words seem to reach no one, help me to find another way in, and to
      keep them courteous and true. Amen.

  - theme: Devotion for shopkeepers
    citation: Luke 3:10-14
    meditation: >-
      John the Baptist did not tell the tax collectors and soldiers to join him in the desert. He
      sent them back to do their jobs justly. Francis was equally firm. It would be ridiculous, he
      wrote, for a tradesman to spend all day in church like a monk, or for a bishop to live like a
      hermit; real devotion spoils no calling, and makes people pleasanter to live with. We lose
      much time in planning how holy we would be somewhere else.
    prayer: >-
      Lord, I keep waiting for a quieter life in which to serve you. Meet me in this one, between
      the things that I have to do today. Amen.

  - theme: Water on the boil
    citation: Proverbs 16:32
    meditation: >-
      People assumed that he had been born mild. He confided that anger sometimes seethed in him
      like water in a pot, and that he had made a pact with his tongue to say nothing while it did.
      Urged once to answer an insult, he asked whether he should lose in a quarter of an hour the
      little gentleness that he had spent twenty years collecting. The proverb ranks this above
      capturing a city, and it can be a longer siege.
    prayer: >-
      Gentle Saint Francis, you know who gets the worst of my temper. Win me a few seconds of
      silence when it rises, and a quick apology when I fail. Amen.

  - theme: A language for Martin
    citation: Mark 7:32-35
    meditation: >-
      A young deaf man named Martin was generally supposed incapable of religion. The bishop took
      him into his household, worked out signs with him, and in the midst of governing a diocese
      taught him the faith until he could make his confession and receive Communion. Jesus also led
      a deaf man away from the crowd and used touch and gesture that he could follow. Francis worked
      no cure. He took it that the one with something to learn was himself.
    prayer: >-
      Lord, bless deaf people, and open your Church fully to them and their gifts. Where I have
      stopped trying to reach someone, make me willing to learn their language. Amen.

  - theme: Patience with yourself
    citation: Proverbs 24:16
    meditation: >-
      He noticed that people who have lost their temper then become angry at having been angry, and
      so prepare the next outburst. Such vexation, he thought, is mostly pride, surprised to find
      that weakness is weak. He advised speaking to one’s own heart as to a friend: poor heart, here
      we are in the ditch again; let us get up and ask God’s mercy. In the proverb it is the just
      man who falls seven times. Getting up is what marks him out.
    prayer: >-
      Merciful God, I have done it again. I am sorry, and I will not spend the day punishing myself.
      Give me your hand, and let us go on. Amen.

  - theme: A friend in Dijon
    citation: Sirach 6:14-17
    meditation: >-
      Preaching in Lent 1604, he noticed a young widow listening intently. Jane de Chantal had four
      children, a difficult father-in-law and a director who had tied her up in vows and scruples.
      Francis wrote to her in capital letters that she must do all by love and nothing by force.
      Their friendship lasted until his death, and he leaned on it as much as she did. Sirach calls
      such a friend a medicine, and neither saint thought it holier to go without.
    prayer: >-
      Thank you, Lord, for those with whom I can speak of what matters most. If I have no such
      friend, send me one, and make me fit to be one. Amen.

  - theme: Room for the frail
    citation: Isaiah 42:2-3
    meditation: >-
      The strict convents of his day required a strong constitution. Francis and Jane founded one
      that would take widows, the delicate and the lame, with little fasting and a great deal of
      consideration for each other. He recommended what he called the little virtues, which grow at
      the foot of the cross: putting up with a headache, a slight, a broken cup. The Lord’s servant
      does not snap the bruised reed. He has uses for people who cannot manage much.
    prayer: >-
      Jesus, I have not the strength for great things, and some days hardly for small ones. Shield
      my bit of flame, and accept what I can do. Amen.

  - theme: One hand for the blackberries
    citation: Isaiah 41:13
    meditation: >-
      Go through your affairs, he said, like a small child who holds on to its father with one hand
      and picks berries along the hedge with the other. Gather what you need, but look up now and
      then, and never let go in order to gather more. He considered anxiety the worst thing that can
      befall a soul, apart from sin. Isaiah adds the reassuring detail that it is God who has taken
      hold of us.
    prayer: >-
      Father, I go back now to all that I must see to. You have looked after me today and will be
      there tomorrow. If my grip slackens, tighten yours. Amen.
