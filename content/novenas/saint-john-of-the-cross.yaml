id: saint-john-of-the-cross
title: Novena to Saint John of the Cross
group: saints
needs: [spiritual darkness, dryness in prayer, when God seems absent, unjust treatment, letting go, poets]
saint: john-of-the-cross
feast: 12-14
introduction: >-
  John was a small, quiet Carmelite friar who helped Saint Teresa in her reform, and was imprisoned
  for it by members of his own order. In a dark cell in Toledo he composed some of the greatest love
  poetry in Spanish, and his books were written to explain it. He died in 1591 and is a Doctor of
  the Church. He has a name for severity, but those who came to him found him very gentle. He is the
  guide for times when God seems to have gone away.
prayer: >-
  Saint John of the Cross, you have been through the night and know that it leads somewhere. Walk
  with me, for I cannot see my way. Bring my need to the Beloved whom you sought, and ask him to
  keep me faithful when I feel nothing and understand less. Pray that I may let go of whatever is
  not God, without fear and without hardness, and that in the emptied place he may light his own
  living flame of love. Amen.
prayerSource: original
days:
  - theme: The weaver’s son
    citation: Matthew 25:35-36
    meditation: >-
      His father is said to have been disowned for marrying a poor weaver, and he died when John was
      small. The boy knew hunger, and as a youth worked in a hospital for the poorest and most
      shunned of the sick, washing them and begging for them in the streets. As prior he would nurse
      an ailing friar himself. Before we follow him up the mountain, it helps to know that he first
      met Christ where Christ said that he would be.
    prayer: >-
      Saint John, keep my search for God from turning into an interest in myself. When I cannot find
      him in prayer, send me to someone who needs a visit. Amen.

  - theme: The bird and the thread
    citation: Mark 10:21-22
    meditation: >-
      It makes no difference, John says, whether a bird is tied by a cord or by a fine thread; until
      it is broken the bird cannot fly. It grieved him to see people who had given up great things
      held back by a trifle, such as a small vanity or the need to have the last word. Jesus looks
      at the rich man with love before he names the one thing. He names it because he would like to
      see him fly.
    prayer: >-
      Lord, I think that we both know what my thread is. Look at me in that way again, and do not
      let me go away sad. Amen.

  - theme: Where have you hidden?
    citation: Song of Songs 3:1-4
    meditation: >-
      They put him in a closet six feet by ten, with a slit for a window. He was flogged and
      forbidden to say Mass, and feared that his friends thought he had deserted them. The poem that
      he made there opens by asking the Beloved where he has hidden, leaving him to groan. He took
      the voice of this bride, who searches the streets at night. Nobody misses a stranger. If God’s
      absence hurts you, then he has already touched you, and the pain is a form of love.
    prayer: >-
      Where are you, Lord? I used to know, and now I do not. With Saint John I will go on calling,
      and accept no substitute. Amen.

  - theme: Although it is night
    citation: Psalm 36:9-10
    meditation: >-
      The river Tagus ran below his prison, out of sight. In the cell he composed a song about a
      spring that he knows well, which flows and runs, and every verse ends, “although it is night”.
      He does not claim to see it or to feel it. He knows that it is there, the fountain of life of
      which the psalm speaks, and that it is hidden for us in the living bread. Faith for him was
      that: quite certain, and quite dark.
    prayer: >-
      Fountain of life, I believe that you are flowing now, beneath everything that I feel. Keep me
      coming to you in the Eucharist, although it is night. Amen.

  - theme: The knotted blankets
    citation: Psalm 124:7-8
    meditation: >-
      The great teacher of accepting the cross spent some days quietly loosening the screws of his
      lock. On an August night he stepped past sleeping friars, let himself down from a window on
      strips of blanket, and made his way to the nuns, who hid him and gave him stewed pears. The
      snare is broken, sings the psalm, and gives God the credit. John bore what could not be
      helped, and when it could be helped, he left.
    prayer: >-
      Saint John, pray that I may know a suffering that I must bear from one that I should escape.
      If there is a window, help me to see it. Amen.

  - theme: Being weaned
    citation: Psalm 131:1-3
    meditation: >-
      At first, John explains, God nurses the soul like a mother, and prayer is sweet. Then he sets
      the child down to walk, and it thinks that it has been abandoned or has done something wrong.
      If you still long for God but can no longer meditate, he advises you to stop straining and
      rest in a loving attention, like the weaned child of the psalm. He also knew that illness can
      look like this night, and wanted people to have a sensible guide.
    prayer: >-
      God, if you are teaching me a plainer love, I consent. If I am unwell, lead me to help. Either
      way, let me be quiet against you now. Amen.

  - theme: The one Word
    citation: Hebrews 1:1-2
    meditation: >-
      In the dark we crave a sign, and John met many people who were chasing visions and messages.
      He imagined the Father’s reply to them: I have told you everything in my Son, and have no
      other word; fix your eyes on him, and you will find more than you are asking. He took this
      from the opening of Hebrews. God’s present silence is that of someone who has kept nothing
      back. The Gospel is addressed to you, and can be opened today.
    prayer: >-
      Father, I have been waiting for some private word, and neglecting the one that you have given.
      Through Saint John’s prayers, let me hear Jesus as if for the first time. Amen.

  - theme: Where there is no love
    citation: 1 Peter 3:8-9
    meditation: >-
      In his last year the reformed friars, his own side, left him without any office, and one of
      them went round the convents collecting slander against him. A nun wrote to him in distress.
      He answered, “Where there is no love, put love, and you will draw out love.” It is Peter’s
      rule of returning a blessing for an insult. Offered a choice of houses in which to be nursed,
      he picked the one whose prior disliked him.
    prayer: >-
      Saint John, there is a place in my life where I have been waiting for the other person to
      start. Ask God for a little love that I can put there. Amen.

  - theme: In the evening
    citation: Song of Songs 8:6-7
    meditation: >-
      The prior who had grudged him his keep ended by begging his pardon. On the last night, when
      the friars began the prayers for the dying, John asked them to read from the Song of Songs
      instead. At midnight the bell rang for Matins, and he said that he would sing them in heaven.
      He had once written that in the evening we shall be examined in love. Many waters had gone
      over his, and had not put it out.
    prayer: >-
      Beloved Lord, when my evening comes, you will not ask how much I felt or understood. Teach me
      to love in the time that remains, and bring me with John to the dawn. Amen.
