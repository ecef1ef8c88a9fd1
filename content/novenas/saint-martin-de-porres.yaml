id: saint-martin-de-porres
title: Novena to Saint Martin de Porres
group: saints
needs: [racial justice, illness, nurses, poverty, animals, absent father, being looked down on]
saint: martin-de-porres
feast: 11-03
introduction: >-
  Martin was born in Lima in 1579, the son of a Spanish gentleman and a freed black woman. Trained
  as a barber-surgeon, he came to the Dominicans as a servant and was later professed as a brother,
  despite the barriers against men of his colour. He ran the infirmary, fed the poor of the city and
  cared for its stray animals, and many healings were credited to his prayers. He died in 1639 and
  was canonised in 1962. He is a patron of social justice and of harmony between races.
prayer: >-
  Brother Martin, nobody who came to the priory door was too poor, too dirty or too late for you. I
  am knocking now. Look at what hurts in me and in those I love, and ask the Lord to heal it as he
  sees best. Pray for all who are despised for their colour or their birth, and for the conversion
  of those who despise them. Obtain for me a heart like yours, which had every excuse for bitterness
  and made room for every creature. Amen.
prayerSource: original
days:
  - theme: Father unknown
    citation: Galatians 4:4-7
    meditation: >-
      The baptismal register calls him the son of an unknown father. The man was known well enough,
      but did not care to own a dark-skinned child, and for years Ana Velázquez brought up Martin
      and his sister in poverty. Such a beginning can leave a person forever trying to prove
      something. Somewhere, very early, Martin heard the Spirit within him crying “Abba”. All his
      life he did a servant’s work with the ease of a son and heir.
    prayer: >-
      Saint Martin, pray for children whom a parent has not claimed, and for mothers managing alone.
      Where I was not wanted, let me hear God call me his own. Amen.

  - theme: The barber’s apprentice
    citation: Sirach 38:4-8
    meditation: >-
      At twelve he began learning to draw teeth, set bones and dress wounds, and later he grew his
      own herbs. When patients recovered in ways that startled the doctors, he would point to the
      poultice, and is remembered as saying that he did the treating and God the healing. He saw no
      rivalry between the two. Neither does Sirach, for whom medicines come out of the earth by
      God’s design, and a sensible person takes them.
    prayer: >-
      Creator of every remedy, bless the treatment that has been prescribed for me or for the one I
      love. Through Martin’s prayers, ease the pain and guide those who nurse us. Amen.

  - theme: Brother Broom
    citation: John 13:3-5
    meditation: >-
      He is nearly always pictured with a broom. He was handed the lowest jobs because of what
      people thought he was, and that was an injustice. Yet he made them into something that nobody
      had ordered, a way of cherishing a whole household. The Gospel is careful to say that Jesus
      knew where he came from and where he was going when he picked up the towel. Someone sure of
      that can kneel without being diminished.
    prayer: >-
      Lord Jesus, honour the cleaners and porters whose names I have not bothered to learn. When the
      dirty job falls to me, let me do it knowing whose I am. Amen.

  - theme: The names they called him
    citation: Galatians 3:26-28
    meditation: >-
      Racism followed him into the house of God. Rules barred men of African descent from full
      membership, and a sick friar whom he was nursing could call him a dog. Martin would answer
      lightly and come back with something to tempt the man’s appetite. His patience does not excuse
      them. They had all read Paul’s words about being one in Christ, and had managed not to see
      what those words required. We are capable of the same.
    prayer: >-
      Father of all, comfort those who meet contempt even in church. Show me the prejudice that I
      take for common sense, and give me courage to object when others are insulted. Amen.

  - theme: The beggar in his bed
    citation: Matthew 12:7
    meditation: >-
      Finding an old man covered in sores, Martin put him into his own bed. A brother complained
      about the state of the bedding. Martin replied that soap would deal with the sheets, whereas a
      flood of tears would hardly wash out the stain of having been unkind. Jesus had the same
      argument with people whose standards were good ones, kept in the wrong order. Mercy nearly
      always makes a mess of something: the spare room, the budget, the afternoon.
    prayer: >-
      Saint Martin, I like to help in ways that leave my life tidy. Pray that when I have to choose,
      I may choose the person. Amen.

  - theme: One standard of care
    citation: James 2:1-5
    meditation: >-
      The great men of Lima sent for him, and he went. He also walked out to the estates where
      enslaved Africans lay sick, and for whom nobody would have sent. He brought the same skill and
      the same manners to both. He even found discreet ways of feeding gentlefolk who were too
      ashamed to beg. James had noticed how quickly Christians find a chair for the man with the
      gold ring. Martin seems to have seen only where it hurt.
    prayer: >-
      Lord of glory, be with those who wait longest for a doctor because they are poor. Let me speak
      in the same voice to everyone I meet today. Amen.

  - theme: Sell me
    citation: 1 Peter 1:18-19
    meditation: >-
      It is told that when the priory was in debt, the prior set off to sell some of its valuables.
      Martin ran after him and proposed that they sell him instead. The prior, in tears, sent him
      home. It is a story of great love, and a terrible one, for in that city such a sale was
      perfectly imaginable; his own mother had once had a price. Peter says that no silver or gold
      comes near what has already been paid for each of us.
    prayer: >-
      Saint Martin, stand by those whom debt has made desperate, or who think that their families
      would be better off without them. Tell them that they are beyond price, and lead them today to
      someone who can help. Amen.

  - theme: A treaty with the mice
    citation: Psalm 145:15-16
    meditation: >-
      The best-loved legend says that mice were ruining the priory linen, and poison was proposed.
      Martin caught one and explained that if they would all move to the end of the garden he would
      bring them food every day. Both sides kept the bargain. He certainly did bandage stray dogs,
      and lodged them with his long-suffering sister. The psalm sees the eyes of every living thing
      turned towards God’s open hand, and Martin was happy to be that hand.
    prayer: >-
      Good Creator, look after the animals that I love, and those that nobody does. Teach me to ask,
      even about a nuisance, whether it is simply hungry. Amen.

  - theme: After the ward was quiet
    citation: Psalm 63:7-9
    meditation: >-
      When the last patient was settled, Martin went to the crucifix or the tabernacle and stayed
      for much of the night. Friars said that if they woke feverish and wished for him, he would
      somehow be there with water and a clean shirt. He clung to God, as the psalm says, and that
      seems to have kept him within earshot of everyone. When he died, the great of the city carried
      the coffin of the man who had swept its floors.
    prayer: >-
      Brother Martin, keep me on your rounds when this novena is over. In the small hours, when I
      have no one to call, remind me whose wings are over me. Amen.
