id: saint-maximilian-kolbe
title: Novena to Saint Maximilian Kolbe
group: saints
needs: [prisoners, drug addiction, journalists, families, self-sacrifice, facing hatred, refugees]
saint: maximilian-kolbe
feast: 08-14
introduction: >-
  Maximilian Kolbe was a Polish Conventual Franciscan who set out to win the world for Christ
  through Mary, whom he called the Immaculata. He used printing presses and radio, and founded
  friaries near Warsaw and at Nagasaki. In Auschwitz in 1941 he asked to take the place of a married
  man condemned to starve, and was killed by injection on August 14. He was canonised as a martyr in
  1982. Prisoners, journalists and families claim him as a patron, and so, because of the manner of
  his death, do people addicted to drugs.
prayer: >-
  Saint Maximilian, in a place built to prove that love is useless, you stepped out of the line for
  a man you hardly knew. Step forward now for me, and for those whom I bring with me. Pray for all
  who are held by bars, by drugs or by hatred, and for the families who wait for them. Place my need
  in the hands of Mary Immaculate, to be given to her Son, and ask that when love requires something
  of me I may be ready. Amen.
prayerSource: original
days:
  - theme: What will become of you?
    citation: Luke 1:66
    meditation: >-
      After some piece of mischief his exasperated mother asked what would become of him. The boy
      took it to heart and put the question to Our Lady. He told his mother afterwards that she had
      held out two crowns, white for purity and red for martyrdom, and that he had chosen both. The
      neighbours asked much the same about John the Baptist, and Luke adds what no anxious parent
      can see: the hand of the Lord was with him.
    prayer: >-
      Saint Maximilian, I wonder what will become of someone I love, and sometimes of me. Help me to
      turn that question into a prayer, as you did. Amen.

  - theme: Seven friars and a statue
    citation: John 2:5-7
    meditation: >-
      In October 1917 seven young friars met in a room in Rome, before a small statue of Mary, and
      resolved to convert the world. Their whole programme fitted on one sheet, and their leader was
      already coughing blood. His idea was to be an instrument in her hands, like a brush held by a
      painter. At Cana we see what she does with willing servants: she sends them straight to Jesus,
      and they fill the jars to the brim.
    prayer: >-
      Mary Immaculate, I have only water, and poor health or poor courage to carry it with. Take me
      into your service, and tell me again to do whatever he says. Amen.

  - theme: The presses
    citation: 2 Thessalonians 3:1
    meditation: >-
      Paul asked prayers that the word of God might run, and Kolbe thought that it should have the
      fastest machinery available. He begged the money for the first number of his magazine; in time
      it neared a million copies. The friars wore patched habits and lived in huts beside the newest
      presses in Poland. In one of his last articles, printed under the occupation, he wrote that
      nobody can alter the truth; we can only seek it and serve it.
    prayer: >-
      Patron of journalists, protect those who report the truth at a cost. Pray that nothing I write
      or pass on today may be false, or teach anyone contempt. Amen.

  - theme: The wrong side of the mountain
    citation: Acts 16:9-10
    meditation: >-
      Like Paul crossing to Macedonia, he set out for Japan in 1930 as soon as he felt called, with
      no money and no Japanese. A month after landing he had a magazine in print. He bought a cheap
      plot on a steep slope at the edge of Nagasaki, and it is said that people thought it a poor
      choice. In 1945 the hills shielded it from the atomic bomb, and the friars were there to take
      in orphans.
    prayer: >-
      Lord, I have had to settle for what looks like second best. Use it for some good that I cannot
      foresee, even if I am not there to see it. Amen.

  - theme: Room for the refugees
    citation: Isaiah 58:7-8
    meditation: >-
      War stopped the presses and scattered the community. Kolbe came back from a first imprisonment
      in December 1939 to a looted friary, his life’s work apparently finished. Then thousands of
      people expelled from their homes arrived, many of them Jews, and the brothers fed them and
      mended their shoes. Isaiah says that light breaks out when the homeless are brought indoors.
      Unable to do what he had planned, Kolbe did what had come to the gate.
    prayer: >-
      Saint Maximilian, pray for all who have been driven from home. When something I have built is
      taken away, help me to see who could be sheltered in what remains. Amen.

  - theme: Do you believe in this?
    citation: John 18:22-23
    meditation: >-
      A cellmate in Warsaw’s Pawiak prison recalled that a guard seized the crucifix on the friar’s
      rosary and asked whether he believed in it. He said that he did, and was struck in the face.
      The question, the answer and the blow were repeated. When the man had gone, it was Kolbe who
      calmed the others. Jesus, struck by another guard, named the wrong and did not return it.
      Hatred builds nothing, Kolbe used to say; only love is creative.
    prayer: >-
      Jesus, defend everyone who is at the mercy of a violent person, and bring them to safety. Do
      not let what has been done to me make me cruel. Amen.

  - theme: I am a Catholic priest
    citation: John 15:12-13
    meditation: >-
      Ten men had been picked to die, and Franciszek Gajowniczek cried out for his wife and
      children. Prisoner 16670 walked up to the officer and asked to go instead. Asked who he was,
      he said that he was a Catholic priest. It took a minute, but he had been practising for it:
      for weeks he had been giving away pieces of his bread. The greater love of which Jesus speaks
      is usually learned in such portions.
    prayer: >-
      Lord, I doubt that I could have left that line. Train me in small exchanges: the worse seat,
      the extra shift, the turn that was not mine to take. Amen.

  - theme: Hymns from the bunker
    citation: Acts 16:23-25
    meditation: >-
      He saved one man, and went down with nine whom he could not save. A prisoner who worked in
      that basement testified that prayers and hymns to Mary came from the starvation cell, and that
      men in the neighbouring cells joined in. Luke notes that when Paul and Silas sang at midnight,
      the other prisoners heard them. At Auschwitz no earthquake followed and no door opened. Yet
      those men had a friend with them to the end.
    prayer: >-
      Saint Maximilian, go down to those whom I cannot reach, in prison or shut inside an addiction.
      Stay beside them, and let them hear that God has not left. Amen.

  - theme: The man who went home
    citation: Galatians 2:20
    meditation: >-
      Gajowniczek survived the camps and found his wife, but learned that both his sons had been
      killed. The gift did not spare him grief. He lived more than fifty years longer, stood in
      Saint Peter’s Square at the canonisation, and told anyone who would listen what had been done
      for him. Every Christian is in his position. Paul says it in the singular, as though there had
      been nobody else in the yard: he loved me, and delivered himself for me.
    prayer: >-
      Son of God, you took my place. On days when my life seems worth little, remind me what you
      gave for it, and help me to spend it gratefully. Amen.
