id: our-lady-of-guadalupe
title: Novena to Our Lady of Guadalupe
group: our-lady
needs: [unborn children, migrants, sick relative, feeling worthless, discrimination, the Americas]
saint: our-lady-of-guadalupe
feast: 12-12
introduction: >-
  In December 1531, ten years after the Spanish conquest of Mexico, Our Lady appeared on Tepeyac
  hill to Juan Diego, a native convert. The story of this private revelation is handed down in a
  Nahuatl account, the Nican Mopohua, which this novena follows. It tells how she spoke his
  language, asked for a church, and left her image on his cloak, or tilma. Millions visit it each
  year. She is patroness of the Americas, and is invoked for unborn children, for migrants and for
  all who are made to feel of no account.
prayer: >-
  Holy Mary of Guadalupe, Mother of the true God, you asked for a house where you could listen to
  your children’s troubles. I have come to tell you mine. Hold me and those I love in the fold of
  your mantle, and speak for us to your Son. Pray for the child not yet born, for the family far
  from home, and for the peoples who have been robbed and despised. Obtain for me the trust of Saint
  Juan Diego, so that I may go wherever I am sent. Amen.
prayerSource: original
days:
  - theme: Birdsong at Tepeyac
    citation: Isaiah 52:7-9
    meditation: >-
      Juan Diego had seen his world destroyed. The great city had fallen, and smallpox had emptied
      the villages. Early one Saturday, on the long walk to his religious instruction, he heard
      singing from the top of a hill, like that of many precious birds, and wondered whether he was
      dreaming. Then it stopped, and someone called him by an affectionate form of his name, as one
      does in a family.
    prayer: >-
      Mother, you came with singing to a land in mourning. Pray for all who have lost the world they
      knew, that they may hear God calling them tenderly by name. Amen.

  - theme: In his own tongue
    citation: Acts 2:5-8
    meditation: >-
      The faith had reached Mexico in the same ships as the soldiers, and it was easy to suppose
      that God was a Spaniard. The Lady on the hill spoke Nahuatl, with all its graceful courtesies,
      and her face was brown. Juan Diego did not have to become somebody else in order to be her
      son. As at Pentecost, the news came in the language in which he was born.
    prayer: >-
      Virgin of Tepeyac, pray for migrants and for all who are scorned for their accent or their
      skin. Ask God to make our parishes places where each of them is at home. Amen.

  - theme: A little house
    citation: Isaiah 56:6-7
    meditation: >-
      She asked for a church, and explained what it was for. There she would make God known, and
      there she would hear the weeping of all who lived in that land, and of anyone else who sought
      her. Conquerors and conquered would have to come in by the same door. They come still, some on
      their knees, and a great many have no business there except to tell her what has happened.
    prayer: >-
      Compassionate Mother, hear now the thing that I have not been able to tell anyone else. Bring
      it to the God by whom we live, and bring me to him with it. Amen.

  - theme: Send someone else
    citation: Jeremiah 1:6-8
    meditation: >-
      The bishop listened and told him to come another time. Juan Diego went back to the hill and
      begged her to choose someone important. He was only a porter’s rope, he said, a leaf, a man
      made for carrying loads. He had learned to see himself as others saw him. She answered that
      she had plenty of messengers, and that it was necessary for him to be the one.
    prayer: >-
      Lord, I have believed those who told me that I do not count. Through Our Lady of Guadalupe,
      show me the errand that is mine, and give me heart to try the door again. Amen.

  - theme: The other side of the hill
    citation: Psalm 139:7-10
    meditation: >-
      By Tuesday his uncle, Juan Bernardino, was dying and wanted a priest. Juan Diego had missed
      his appointment with the Lady, and took a path round the far side of the hill so that she
      would not delay him. She came down and met him there. Embarrassed, he asked whether she had
      slept well. There was no reproach; she wanted to know what was the matter and where he was
      going.
    prayer: >-
      Mary, when worry and nursing crowd out my prayers, come and find me on the road I have taken.
      Ask God to assure me that I have never been out of his sight. Amen.

  - theme: Am I not here?
    citation: Isaiah 66:12-14
    meditation: >-
      Her reply is written over the doors of her basilica, and Mexicans learn it as children. Was
      she not there, she who was his mother? Was he not under her shadow, in the crossing of her
      arms? That is how women of his people carried their babies, wrapped in a shawl against the
      body. She told him that his uncle was well, and he believed her before he had seen it.
    prayer: >-
      Mother, you know whose illness or trouble is frightening me. Carry us both, and ask your Son
      to quiet my heart while I wait to learn what he will do. Amen.

  - theme: Flowers in December
    citation: Isaiah 35:1-4
    meditation: >-
      The bishop had asked for a sign, and she sent Juan Diego to the summit to pick flowers. He
      knew the place: rocks, thorns and cactus, and this was the season of frost. He climbed anyway,
      and found it covered with blossom, wet with dew. When he brought the flowers down she took
      them in her own hands and laid them back in his cloak.
    prayer: >-
      God, you can make stony ground flower in winter. At Mary’s prayer, give me the obedience to go
      and look once more in the place where I have stopped expecting anything. Amen.

  - theme: The image on the tilma
    citation: Revelation 12:1-2
    meditation: >-
      He let the cloak fall open, thinking that the flowers were the sign, and saw the bishop go
      down on his knees. On the rough cloth was a woman clothed with the sun, standing on the moon.
      Her head is bowed and her hands are joined, for she worships someone greater. The dark sash
      tied high at her waist is understood to mean that she is carrying him.
    prayer: >-
      Our Lady of Guadalupe, you came to us as an expectant mother. Pray for every unborn child, for
      women who see no way to go on, and for all who grieve over a pregnancy. Amen.

  - theme: The keeper of the chapel
    citation: Psalm 84:2-5
    meditation: >-
      Tradition says that Juan Diego spent his last seventeen years in a room beside the chapel,
      sweeping it and telling the story to whoever asked. His people came in great numbers, and many
      sought baptism. He had been promised no office and received none. The man who called himself a
      leaf had found, like the sparrow in the psalm, a place to live near the altar.
    prayer: >-
      Holy Mary, with Saint Juan Diego pray for all the peoples of the Americas. I leave my petition
      in your house; ask that I may be content to serve God in small ways. Amen.
