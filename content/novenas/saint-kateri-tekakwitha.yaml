id: saint-kateri-tekakwitha
title: Novena to Saint Kateri Tekakwitha
group: saints
needs: [Indigenous peoples, care of creation, converts, family opposition, disfigurement, poor sight, orphans]
saint: kateri-tekakwitha
feast: 07-14
introduction: >-
  Tekakwitha was born in 1656 in what is now New York State, to a Mohawk father and a Christian
  Algonquin mother. Smallpox orphaned her at four and marked her for life. Baptised at Easter 1676,
  she met such hostility that she left for the Christian village of Kahnawake near Montreal, where
  she died in 1680. She was canonised in 2012, and is a patron of Native Americans and of care for
  the earth. Her feast is kept on July 14 in the United States and on April 17 in Canada.
prayer: >-
  Saint Kateri, Lily of the Mohawks, you lost your family, your health and your home, and found in
  Jesus a love that nobody could take from you. Carry my need to him. Pray for your own people and
  all the first peoples of the world, for the woods and waters among which you prayed, and for
  everyone who is alone in believing. Ask that I may hold quietly to what I know to be true, and
  walk on when I can see only a little way. Amen.
prayerSource: original
days:
  - theme: She who feels her way
    citation: Isaiah 42:16
    meditation: >-
      The epidemic took her father, her mother and her small brother, and left her eyes so weak that
      she went about with a blanket drawn over her head against the sun. Her name is often explained
      as meaning one who gropes her way forward. It may describe you too, after what has happened.
      Through Isaiah, God makes a particular promise to people who cannot see the path: he will lead
      them along it, and will not leave them halfway.
    prayer: >-
      Saint Kateri, pray for orphans, for survivors and for all whose sight is failing. When I put
      out my hand in the dark, may I find the Lord’s. Amen.

  - theme: What her mother left
    citation: 2 Timothy 1:5
    meditation: >-
      Her mother was a captive from another nation, a Christian without priest or church, who died
      before her daughter could be baptised. She had only four years with the child. We do not know
      what prayers she whispered or what Tekakwitha remembered; she may well have thought that her
      faith would end with her. Sixteen years later it came up. Paul could see Lois and Eunice in
      Timothy, and God keeps track of such inheritances when we have lost sight of them.
    prayer: >-
      Lord, I have had so little chance to hand on what I believe. Guard whatever has been planted,
      and bring it to life in a season of your choosing. Amen.

  - theme: Beads and firewood
    citation: Exodus 35:25-26
    meditation: >-
      In the dimness of the longhouse, where her eyes hurt least, she became expert at beadwork and
      at decorating moccasins and belts. She pounded corn and carried wood like the other women.
      None of this stopped at her baptism. She prayed in Mohawk and remained a Mohawk, though
      Christians have too often demanded that her people give up their language and ways. When God
      had a dwelling made in the desert, he wanted what the women already knew how to spin.
    prayer: >-
      Creator of the nations, heal the wounds done to Indigenous peoples, above all those done in
      your name. May their children inherit their languages, and your Church receive their gifts.
      Amen.

  - theme: The day she stayed at home
    citation: Isaiah 43:1
    meditation: >-
      For years she had watched the missionaries and said nothing, for her uncle distrusted them.
      Then an injured foot kept her from the fields, and Father de Lamberville, who usually passed
      that house by, happened to look in. Shy as she was, she told him in front of the other women
      that she wanted baptism. At Easter she received the name Kateri. The God who calls by name had
      made use of a day on which she could go nowhere.
    prayer: >-
      Saint Kateri, there is a desire that I have never said aloud. Help me to recognise the moment
      when it comes, and the person whom I can tell. Amen.

  - theme: Hungry on Sundays
    citation: Matthew 4:3-4
    meditation: >-
      Because she would not work in the fields on Sunday, her household gave her nothing to eat that
      day. Children threw stones, and “the Christian” became her nickname. These were the people who
      had brought her up, and they had their reasons for fearing what came with the Europeans. She
      neither denounced them nor gave way. Week after week she learned with an empty stomach what
      Jesus answered with his, that there is something else by which we live.
    prayer: >-
      Jesus, it is lonely to be the only one at home who believes. Feed me yourself. Keep me firm
      without being superior, and loving towards those who cannot understand. Amen.

  - theme: Two hundred miles north
    citation: Psalm 121:5-8
    meditation: >-
      When the threats grew worse, she did not think it her duty to stay and be harmed. In 1677,
      while her uncle was away, she left with Christian visitors, by canoe and on foot through the
      forest. She carried a letter telling the priests at Kahnawake that they were being sent a
      treasure. She never saw her valley again. The psalm asks God to keep our going out as well as
      our coming in, for leaving can be an act of faith.
    prayer: >-
      Saint Kateri, travel with everyone who must leave home to be safe. Ask for them trustworthy
      companions, and people at the other end who will see their worth. Amen.

  - theme: Crosses in the woods
    citation: Psalm 96:11-13
    meditation: >-
      On the winter hunt she was months away from any chapel. So she went early to a place by a
      stream, made a cross there among the trees, and joined herself in thought to the Mass being
      said in the village. She had grown up among people who give thanks for water, maize and maple.
      In the psalm the trees of the forest are already rejoicing before the Lord. Kateri, kneeling
      in the snow, was one more of the congregation.
    prayer: >-
      Maker of the earth, thank you for the piece of it that I know best. Let me meet you there, and
      take from it no more than I need. Amen.

  - theme: Told to be gentler
    citation: Hosea 6:6
    meditation: >-
      In her eagerness to answer Christ’s love, Kateri treated her frail body with a harshness that
      alarmed her confessor, and he made her moderate it. Saints are not to be copied in everything.
      What the village remembered with most affection was her care for the old and the sick, and how
      people liked to kneel near her in church. If you are inclined to think that God is pleased by
      your hurting, listen to what he tells Hosea that he wants.
    prayer: >-
      Merciful God, when I want to punish myself, turn me towards someone who can help. Teach me to
      know you, and to treat my own body with mercy. Amen.

  - theme: Her face
    citation: 2 Corinthians 3:18
    meditation: >-
      She had refused every match and vowed herself to Christ, though a woman without a hunter could
      expect to be poor. She died in Holy Week, telling Jesus that she loved him. Those at the
      bedside said that within minutes the smallpox scars faded and her face shone. But he had
      chosen her with the scars, and she had loved him for years from under that blanket. The
      transformation of which Paul speaks had been going on all along.
    prayer: >-
      Saint Kateri, pray for all who hide their faces or hate the mirror. Help me to look at Jesus
      until I can say your last words as my own: Jesus, I love you. Amen.
