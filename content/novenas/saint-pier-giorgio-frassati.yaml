id: saint-pier-giorgio-frassati
title: Novena to Saint Pier Giorgio Frassati
group: saints
needs: [young adults, students, friendship, heartbreak, examinations, tension at home, serving the poor]
saint: pier-giorgio-frassati
feast: 07-04
introduction: >-
  Pier Giorgio Frassati was the son of a wealthy Turin newspaper owner: an engineering student,
  mountaineer, practical joker and opponent of Fascism. He received Communion daily and spent his
  money and spare hours in the slums, to an extent that his family discovered only at his funeral.
  He died of polio on July 4, 1925, aged twenty-four, and was canonised a hundred years later. On a
  photograph of one of his last climbs he wrote “Verso l’alto”, towards the heights.
prayer: >-
  Saint Pier Giorgio, you used to drop back on the mountain to walk with whoever was struggling, and
  take some of their load. Drop back for me. Carry my need to Jesus, whom you met each morning at
  the altar and each afternoon among the poor. Ask for me good friends, a generous heart and a joy
  that can survive disappointment. Do not let me settle for getting by, when God has called me to
  live. Amen.
prayerSource: original
days:
  - theme: Shoes at the door
    citation: Tobit 4:7-8
    meditation: >-
      When he was very small, a woman came begging at the house with a barefoot child. Pier Giorgio
      pulled off his own shoes and socks and handed them over before anyone could be consulted. He
      never really developed a more sophisticated method. Years later in Berlin he came home through
      a hard frost without his overcoat. Tobit’s advice to his son is just as direct: do not turn
      your face away, and give according to what you have, even when it is little.
    prayer: >-
      Lord, by the time I have thought it over, the moment has usually gone. Let me act on the next
      generous impulse that you send. Amen.

  - theme: The disappointing son
    citation: Mark 3:20-21
    meditation: >-
      His father thought him aimless, his mother feared that he would become a priest, and their own
      marriage was close to breaking. Meals were tense. He was scolded for arriving late, when he
      had run home because his tram fare had gone to someone else. He did not explain or sulk, and
      went on loving them both. Those closest to Jesus also concluded that he had lost his senses.
      It is possible to be unknown at one’s own table and still bring peace to it.
    prayer: >-
      Pier Giorgio, pray for those whose parents are at odds, and those who can never seem to please
      them. Keep me affectionate where I am not understood. Amen.

  - theme: Two examinations short
    citation: Galatians 6:9
    meditation: >-
      Study did not come easily. He failed Latin at school, and his engineering course dragged on
      for years, while he looked out of the window at the Alps. He stuck to it because he wanted to
      work among miners, whose lives were among the hardest that he knew. He died with the degree
      almost finished. Were all those hours wasted? Paul promises a harvest to those who do not give
      up, and the love with which Pier Giorgio studied was already part of it.
    prayer: >-
      Lord, I am behind, and sick of these books and tasks. Remind me whom I hope to serve by them,
      and keep me at the desk for another hour. Amen.

  - theme: Returning the visit
    citation: 1 John 4:19-21
    meditation: >-
      In the country, to get to early Mass without waking the household, he had the gardener tug a
      rope that hung from his window. In Turin he climbed stinking staircases with coal and
      medicine. He explained the connection as a matter of manners: Jesus visited him every morning
      in Communion, and he returned the call in the only way that he could, by visiting the poor.
      Saint John has the same order of events. God loves first, and our reply is delivered to our
      brother.
    prayer: >-
      Jesus, you have come to me so many times, and I owe you a visit. Tell me at which address I
      shall find you. Amen.

  - theme: The Shady Characters
    citation: Philippians 1:3-5
    meditation: >-
      He and his friends founded a society, the Tipi Loschi or Shady Characters, with absurd titles
      and mock proclamations. He sang loudly and out of tune, and played practical jokes. Under the
      nonsense lay a serious plan. He knew that jobs and marriages would soon scatter them, and
      wanted them tied by something that distance could not cut, a promise to pray for each other.
      Paul, in prison and far from his favourite people, kept hold of them in the same way.
    prayer: >-
      Thank you, Lord, for everyone with whom I have laughed until it hurt. I name them now,
      especially those who have drifted. Give good companions to all who have none. Amen.

  - theme: Blackshirts at lunchtime
    citation: Amos 5:14-15
    meditation: >-
      When Fascist thugs broke into the family home in 1924, he chased them out into the street. He
      had already been arrested at a Catholic youth march, still holding the torn banner. What
      sickened him most was to see Catholics making their peace with Mussolini for the advantages.
      Charity was not enough, he said; there had to be reform. Amos likewise tells devout people
      that loving good includes establishing justice at the gate, where public business is done.
    prayer: >-
      Saint Pier Giorgio, keep me from admiring bullies, even when they claim to be on my side. Pray
      that I may care why people are poor, and be willing to say so. Amen.

  - theme: Laura
    citation: 2 Corinthians 6:10
    meditation: >-
      He fell in love with a fellow student, Laura Hidalgo, and never told her. His parents would
      not have accepted her, and he feared that the quarrel would finish their marriage. Others
      might rightly have chosen differently; his letters show how much it hurt. In those same months
      his sister asked whether he was cheerful, and he answered that he would be as long as faith
      gave him strength. Sorrow, he said, is a different thing from gloom. Paul too was sorrowful
      and rejoicing at once.
    prayer: >-
      Lord, you know whom I have loved and cannot have. Bless that person. Let this ache make me
      larger of heart, and in time give me joy again. Amen.

  - theme: Towards the heights
    citation: Philippians 3:12-14
    meditation: >-
      The photograph shows him spread against a rock face, looking up for the next hold. He had a
      month to live. He loved summits because they made him feel near to God, though he would give
      up an expedition rather than miss Sunday Mass. To a friend he wrote that we ought to live, and
      never merely get along. Paul sounds like a climber here: he has not arrived, he does not look
      down, and he is stretching for what is just ahead.
    prayer: >-
      Christ, you have hold of my rope. I have been resting on this ledge for a long time. Show me
      the next move, and give me the nerve to make it. Amen.

  - theme: The last note
    citation: Acts 9:36-39
    meditation: >-
      His grandmother was dying down the corridor, so he made no fuss, and he was paralysed before
      the family understood. It was Friday, his day for the poor. With a hand that would hardly move
      he scrawled a note about some injections for one man and a pawn ticket for another. At the
      funeral the streets filled with strangers, like the widows who crowded round Tabitha holding
      the coats that she had made. Only then did his parents learn who had been living with them.
    prayer: >-
      Saint Pier Giorgio, add my name to your list, and do not forget what I have asked. Pray that I
      too may leave behind more kindness than anyone knew about. Amen.
