id: saint-patrick
title: Novena to Saint Patrick
group: saints
needs: [Ireland, emigrants, homesickness, victims of trafficking, forgiving enemies, betrayal, protection]
saint: patrick
feast: 03-17
introduction: >-
  Patrick was a boy from Roman Britain who was kidnapped and sold in Ireland in the fifth century.
  He escaped, and later went back as a bishop to bring the Gospel to the people who had enslaved
  him. Behind the legends of snakes and shamrock is a man whose own voice can still be heard, in his
  Confession and in one angry letter, and these nine days are drawn from them. He is the patron of
  Ireland and Nigeria, and a friend to anyone far from home.
prayer: >-
  Saint Patrick, you found God on a cold hillside, when everything familiar had been taken from you.
  Pray that I may find him in the place where I am now. Ask him to look on my need, and to bring
  some good that I cannot yet imagine out of what has hurt me. Remember Ireland and all who received
  the faith through her, and every exile and captive. May Christ go ahead of me today and follow
  after me, and be with me when I lie down. Amen.
prayerSource: original
days:
  - theme: A stone in the mud
    citation: Psalm 40:2-3
    meditation: >-
      He introduces himself as a sinner and a countryman, the least of the faithful. Though his
      father was a deacon, at sixteen he did not know God and paid no heed to the priests. He says
      that he was like a stone lying in deep mud, until someone mighty came and lifted it to the top
      of the wall. The psalmist was pulled from the same mire. A stone contributes nothing to its
      own rescue, which is encouraging for those who feel like one.
    prayer: >-
      Mighty God, reach down for me, and for the young people I love who take no interest in you.
      You had a place in the wall for Patrick all along. Amen.

  - theme: A hundred prayers a day
    citation: Psalm 119:147-148
    meditation: >-
      The psalmist is awake before dawn, crying out. So was the slave who tended another man’s
      flocks in the woods and on the mountain, in snow, frost and rain. Patrick had no church, no
      book and no priest. He simply began to pray, up to a hundred times in a day and nearly as
      often at night, and found that the love of God kept growing. His situation did not alter for
      six years. The prayers must have been very short ones.
    prayer: >-
      Saint Patrick, I cannot get out of my circumstances just now. Teach me a few words to say over
      and over inside them, until the Spirit warms me. Amen.

  - theme: The voice of the Irish
    citation: Genesis 50:19-21
    meditation: >-
      Safe at home, he dreamed of a man bringing letters from Ireland, and heard voices begging him
      to come and walk among them again. They had stolen his youth. They had also, without meaning
      to, taught him their language. Joseph tells the brothers who sold him that they intended evil,
      and he does not soften it; then he says that God has turned it to good, and undertakes to feed
      their children. Both men needed many years to get so far.
    prayer: >-
      Lord, I am not ready to be thankful for what was done to me, and you do not call it good. Make
      some use of it, and bring me slowly to forgive. Amen.

  - theme: Ashamed of his Latin
    citation: 2 Corinthians 3:2-3
    meditation: >-
      While other boys were at their lessons, Patrick was herding animals, and he never caught up.
      As an old man he still blushed for it, and admits that he had put off writing for fear of what
      educated people would say. Their polished compositions have vanished. His awkward pages are
      still read, and the thousands whom he baptised were what Paul calls a letter of Christ,
      written without ink. God was not held up by the gap in his schooling.
    prayer: >-
      Saint Patrick, I keep quiet for fear of showing what I never learned. Ask for me the nerve to
      offer what I have, mistakes and all. Amen.

  - theme: His closest friend
    citation: Psalm 55:13-15
    meditation: >-
      Before he became a deacon, Patrick confided to his dearest friend something that he had done
      in one hour at about fifteen. Thirty years later it was brought up against him in public. He
      says that he came near to falling for ever, and he is plainly still bewildered, as the
      psalmist is, that it should have been that man. But in the night he understood that God had
      seen his disgrace with displeasure, and had taken his side.
    prayer: >-
      Jesus, you too were handed over by a friend. Tend the place where my trust was broken, and
      make me a safe keeper of what others have told me. Amen.

  - theme: The letter to Coroticus
    citation: Proverbs 31:8-9
    meditation: >-
      The chrism was still on their foreheads when the raiders came. Some of Patrick’s converts were
      killed and the rest carried off for sale, by men who were supposed to be Christians. When he
      sent to ask for them back, the soldiers laughed. So he wrote a letter, and asked that it be
      read out everywhere. Scripture commands us to open our mouths for those who cannot speak. He
      knew what it was to be on such a boat, hoping that someone would.
    prayer: >-
      Saint Patrick, once a slave, pray for every person who is being bought or sold today. Ask God
      to bring them out, and to let me be disturbed until they are free. Amen.

  - theme: In the threefold name
    citation: Matthew 28:19-20
    meditation: >-
      The shamrock is a much later story, but the faith that it illustrates is truly his. Near the
      start of the Confession he breaks into a creed, adoring one God in the Trinity of the holy
      name, and he quotes these verses as the reason for his life. Looking out at the Atlantic, he
      believed that he had carried them to the last nation on earth. The same name was spoken over
      you at the font, with the same promise of company.
    prayer: >-
      Father, Son and Holy Spirit, thank you for everyone by whom the faith travelled as far as me.
      Be round me like a breastplate, and let it not stop here. Amen.

  - theme: Longing for home
    citation: Mark 10:29-30
    meditation: >-
      How dearly he would have loved, he writes, to go to Britain and see his family, and on to Gaul
      to see the faces of the brethren. God knew how much he wished it. But he felt bound to stay,
      and so far as we know he did. Jesus promises a hundredfold of brothers, sisters and children
      to those who leave their own, and Patrick received them, and was homesick still. One can be in
      the right place and ache for another.
    prayer: >-
      Saint Patrick, be close to emigrants, and to the parents who watch their grandchildren grow up
      on a screen. Pray that we may find kin where we are. Amen.

  - theme: Whatever the day brings
    citation: Psalm 55:23
    meditation: >-
      “Every day I expect to be murdered, or cheated, or enslaved,” he says, and adds that he fears
      none of it, because he has thrown himself into the hands of God. Then he quotes this verse. He
      had already been seized more than once, so he did not mean that nothing could happen to him.
      He had resolved to give thanks whether good or bad came, having learned at sixteen that there
      was nowhere he could be taken where God was not.
    prayer: >-
      Lord, here is the care that I have carried through these nine days. With Saint Patrick I throw
      it on you, and myself after it. Hold us both. Amen.
