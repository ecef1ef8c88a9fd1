id: saint-teresa-of-avila
title: Novena to Saint Teresa of Ávila
group: saints
needs: [prayer, distractions, lukewarmness, headaches, patience, a new start in midlife, good humour]
saint: teresa-of-avila
feast: 10-15
introduction: >-
  Teresa of Jesus was a Carmelite of Ávila in Spain who, after nearly twenty half-hearted years in
  the convent, gave herself wholly to God and became one of the great teachers of prayer. Always
  unwell and usually short of money, she founded convents all over Spain, and wrote books that sound
  just like someone talking. She died in 1582, and was the first woman to be named a Doctor of the
  Church. This novena is especially for those who want to pray and think that they are no good at
  it.
prayer: >-
  Saint Teresa, you talked with Jesus as frankly as with any friend, and you wanted everyone to know
  that they could. Take me in to him, and help me to say what is on my mind. Ask His Majesty, as you
  loved to call him, to provide for it as he sees best. Obtain for me great desires, common sense,
  and a determination never to give up prayer, however badly it seems to go, until I know for myself
  that God is enough. Amen.
prayerSource: original
days:
  - theme: Waiting for the clock
    citation: 1 Kings 18:21
    meditation: >-
      For years, she admits, she spent her prayer time listening for the clock to strike. She could
      not enjoy God for thinking of her amusements, or her amusements for thinking of God. Elijah
      calls this limping between two sides. For a year or more she gave up praying altogether,
      supposing that it was more humble, and she later thought it the worst temptation of her life.
      Her advice to anyone in that state is to go on turning up, just as you are.
    prayer: >-
      Saint Teresa, I have been lukewarm for so long that it feels like my character. Pray that I
      may not stay away from the only one who can change it. Amen.

  - theme: The statue in the oratory
    citation: Luke 7:37-38
    meditation: >-
      Someone had borrowed an image of the wounded Christ for a feast and left it where she would
      pass. She was thirty-nine, and had seen hundreds. This time it broke her heart. She threw
      herself down beside it, thinking of the woman who wept at his feet, and told him that she
      would not get up until he helped her. What was different, she thought afterwards, was that she
      had at last lost all confidence in herself and placed it in him.
    prayer: >-
      Jesus, my resolutions have all worn out. I have nothing to bring to your feet but that. Do for
      me, at my age, what you did for Teresa at hers. Amen.

  - theme: Time with a friend
    citation: Exodus 33:11
    meditation: >-
      Prayer, in her opinion, is nothing but friendship: often spending time alone with someone who
      we know loves us. Moses had that, and she saw no reason why her nuns should not. To those who
      said that they could not meditate, she replied that she was not asking for fine thoughts, only
      that they should look at him. If you are happy, look at him risen; if sad, in the garden. You
      find words for other people, she said, so why not for him?
    prayer: >-
      Lord, here I am, with no speech prepared. Let me tell you how things really are today, and
      then stay a while because we like each other’s company. Amen.

  - theme: Watering the garden
    citation: Isaiah 58:11
    meditation: >-
      She pictured the soul as a garden, which may be watered by bucket, by water wheel, by a
      stream, or by rain. Beginners have the bucket. It is heavy work, and often it comes up empty.
      She tells them not to conclude that they are failing, for the garden is the Lord’s and he can
      keep the flowers alive without water if he chooses. Isaiah’s promise of an unfailing spring is
      God’s to fulfil. Ours is the walk to the well.
    prayer: >-
      Saint Teresa, my prayer is dry and I seem to get nothing from it. Ask that I may be glad just
      to work in his garden, and that in his time it may rain. Amen.

  - theme: Noises in the head
    citation: 2 Corinthians 4:7
    meditation: >-
      In the middle of her greatest book she breaks off to say that her head is full of rushing
      rivers and whistling birds. She had headaches, fevers and sickness for most of her life, and
      an imagination that would not keep still. She learned that the soul can be with God while all
      that clatters on like a mill. When the body is the trouble, she advised, do not force it; go
      for a walk. The treasure, says Paul, is kept in earthenware.
    prayer: >-
      Patron of all whose heads ache, ask God to ease my pain. When I cannot put two thoughts
      together, remind me that what matters is to love much. Amen.

  - theme: The castle
    citation: John 14:2
    meditation: >-
      Jesus spoke of many mansions in his Father’s house, and Teresa reflected that since God lives
      in us, the soul must be like that too: a castle cut from a single diamond, with the King in
      the innermost room. Most of us camp outside with the guards, and have no idea what we are.
      Even sin does not put out the light at the centre; it throws a cloth over the crystal. There
      is a door, she says, and it is prayer.
    prayer: >-
      My God, I have thought of myself as a poor, cramped sort of place. Since you are content to
      live here, call me further in. Amen.

  - theme: Among the pots and pans
    citation: Luke 10:38-42
    meditation: >-
      Her nuns complained that their jobs kept them from contemplation. She told them that if they
      were sent to the kitchen, the Lord walks among the pots and pans. She took her own turn at the
      cooking. Mary chose the better part, she agreed, but Martha and Mary must join forces if he is
      to be given anything to eat. And the test of prayer was never raptures. It was whether, when a
      sister was ill, you went and looked after her.
    prayer: >-
      Lord Jesus, I have a great deal to do today and you are welcome in the middle of it. Take the
      fret out of my work, and leave the love. Amen.

  - theme: The bookmark
    citation: Psalm 102:26-28
    meditation: >-
      After her death some lines were found in her breviary. Let nothing disturb you, they say;
      everything passes, God does not change, and God alone is enough. They were not written in a
      quiet life. She had been denounced to the Inquisition, sued, stranded in floods and called a
      restless gadabout by the nuncio. Presumably she kept them there because she needed to read
      them often. The psalm says that even the heavens will wear out like a coat, and he will be the
      same.
    prayer: >-
      Unchanging God, this trouble fills my whole sky, and it will pass. With Saint Teresa I ask for
      patience to outlast it, and a little laughter meanwhile. Amen.

  - theme: Time to set out
    citation: Psalm 51:19
    meditation: >-
      She died at Alba de Tormes, on a journey that she had not wanted to make. She had known
      visions and founded seventeen convents, and she mentioned none of it. She kept repeating this
      verse, that God will not despise a contrite heart, and thanking him that she was a daughter of
      the Church. When the Blessed Sacrament was brought in she sat up, though she had been unable
      to move, and told her Lord that it was time they saw each other.
    prayer: >-
      Saint Teresa, keep me to the friendship that I have begun in these days. Pray that when death
      comes, I may be going to someone whom I know. Amen.
