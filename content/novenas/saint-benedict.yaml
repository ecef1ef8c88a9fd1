id: saint-benedict
title: Novena to Saint Benedict
group: saints
needs: [protection from evil, temptation, peace at home, order in daily life, a happy death, Europe, monks and nuns]
saint: benedict
feast: 07-11
introduction: >-
  Benedict left his studies in Rome about the year 500 to seek God in a cave at Subiaco, and ended
  as abbot of Monte Cassino. His short Rule, with its balance of prayer, work and reading, has
  guided monks and many others ever since. The stories of his life come from Saint Gregory the
  Great, who wrote some fifty years after his death. He is invoked against evil and for a happy
  death. The medal that bears his name is a prayer to Christ crucified, and no charm.
prayer: >-
  Saint Benedict, father of monks, you built a house of peace while the world around you was falling
  down. Take me as one of your beginners. By the cross in which you trusted, pray that I and my
  household may be kept from evil, and that what troubles me now may be set in order by God. Teach
  me to listen, to work, and to stay when I would like to run. May I put nothing before Christ, and
  may he lead us, side by side, into the life that has no end. Amen.
prayerSource: original
days:
  - theme: Listen
    citation: Psalm 95:7-8
    meditation: >-
      The first word of the Rule is “Listen”, and Benedict adds that it must be done with the ear of
      the heart. He had his monks sing this psalm every day before dawn, so that each morning began
      with the word “today”. Yesterday’s deafness was over and tomorrow’s troubles had not come. We
      usually start a novena with a great deal to say. He would let us say it, and then suggest that
      we stay a little longer.
    prayer: >-
      Lord, I have told you what I want. Now, with Saint Benedict, I will be quiet for a moment.
      Soften whatever in me has stopped expecting to hear you. Amen.

  - theme: The broken cup
    citation: Psalm 16:5
    meditation: >-
      Gregory tells how some monks who had begged Benedict to govern them came to hate him, and
      poisoned his wine. He made the sign of the cross over it, as he always did, and the vessel
      shattered. He stood up with a calm face, asked God to have mercy on them, and left. There is
      real malice in the world, and he neither denied it nor became fascinated by it. His cup, as
      the psalm says, was the Lord.
    prayer: >-
      May the holy cross be my light. Lord Jesus, break whatever is meant for my harm, free me from
      dread, and show me when it is time to walk away. Amen.

  - theme: Dash them on the rock
    citation: James 4:7-8
    meditation: >-
      Alone in his cave, Benedict was once so shaken by the memory of a woman that he nearly gave
      up, and Gregory says that he threw himself into the nettles. The advice that he later wrote
      for others is gentler. Catch a bad thought while it is young, dash it against Christ, and tell
      it to a wise elder. James also joins resisting the devil with drawing near to God. A
      temptation loses much of its strength once it has been said aloud.
    prayer: >-
      Saint Benedict, you know the thought that keeps returning to me. Pray that I may take it to
      Christ at once, and have the humility to tell a confessor. Amen.

  - theme: Nothing harsh
    citation: Genesis 33:13-14
    meditation: >-
      Benedict gives the abbot these words of Jacob to remember: if the flocks are overdriven they
      will all die in a day. Things should be so arranged that the strong are left wanting more and
      the weak are not frightened off. He even has the opening psalm said slowly, for the sake of
      those who are late. Many of our resolutions fail because they were made for somebody else, who
      needs less sleep. A small rule that is kept will carry you further.
    prayer: >-
      God of Jacob, set my pace. Help me to find a measure of prayer and work that I can keep, and
      not to overdrive those who walk with me. Amen.

  - theme: The tools of the house
    citation: Zechariah 14:20-21
    meditation: >-
      The monk in charge of the stores is told to treat all the utensils of the monastery as though
      they were the sacred vessels of the altar. Zechariah had foreseen such a day, when every
      cooking pot in Jerusalem would be holy. Benedict thought that it could begin now, with
      returning the spade clean. And when this same monk has nothing to give to someone who asks, he
      is to give a kind word. Most of life is made of such materials.
    prayer: >-
      Saint Benedict, bless the sink, the desk and the tools that wait for me. May I handle them
      without resentment, so that in all things God may be glorified. Amen.

  - theme: The knock at the door
    citation: Hebrews 13:1-2
    meditation: >-
      Guests, the Rule remarks, are never lacking, and arrive at odd hours. Each is to be received
      as Christ, and the poor with particular care, since the rich get respect anyway. The porter is
      to answer a knock by saying, “Thanks be to God.” Benedict had once been found in his cave by a
      priest bringing dinner, who had to tell him that it was Easter. He knew, with this letter,
      that an unexpected caller may be carrying a message from heaven.
    prayer: >-
      Christ, you seldom come when it is convenient. Make my home a place where people are glad to
      have knocked, and let me recognise you before you leave. Amen.

  - theme: The blade in the lake
    citation: 2 Kings 6:4-7
    meditation: >-
      A Goth, a simple man whom Benedict had gladly taken in, was clearing brambles when the blade
      flew off his tool into deep water. He went trembling to own up. In Gregory’s story, which
      echoes this one of Elisha, the abbot holds the handle in the lake and the iron returns to it.
      Then he hands it back and says, “There, work, and do not be sad.” He seems to have cared less
      for the tool than for the man’s misery.
    prayer: >-
      Father Benedict, I have made a mistake and cannot stop thinking about it. Help me to admit it
      simply, and ask God to send me back to work comforted. Amen.

  - theme: Before sunset
    citation: Ephesians 4:26-27
    meditation: >-
      His monks promised to stay with the same people for life, so Benedict had no illusions about
      community. He has the Our Father said aloud morning and evening because of the thorns of
      contention that keep springing up, and asks the brothers to bear most patiently with one
      another’s weaknesses of body and character. His list of good works ends with making peace
      before the sun goes down, as Paul asks, and then, for those who have failed, with never
      despairing of God’s mercy.
    prayer: >-
      Lord, there is a coldness under my own roof. Give me the first word before tonight, and if it
      goes badly, the hope to try tomorrow. Amen.

  - theme: Held up to the end
    citation: Exodus 17:11-12
    meditation: >-
      On the sixth day of a fever Benedict had himself carried into the chapel. He received the Body
      and Blood of the Lord, and died on his feet, with his hands raised and his disciples holding
      him up. Moses had needed the same help when his arms grew heavy. The man who began alone in a
      cave had learned that we go to God together. When you can no longer keep up your own prayer,
      it is no defeat to lean.
    prayer: >-
      Saint Benedict, be near at my last hour. Ask that I may have the sacraments and someone at my
      side, and until then let me be an arm for others. Amen.
