id: saint-francis-of-assisi
title: Novena to Saint Francis of Assisi
group: saints
needs: [peace, animals, pets, care of creation, simplicity, conversion, estrangement from parents]
saint: francis-of-assisi
feast: 10-04
introduction: >-
  Francis, the son of a rich cloth merchant of Assisi, gave up everything in order to follow the
  Gospel to the letter. He nursed lepers, begged his food, made peace and called every creature his
  brother or sister. He also knew failure, long illness and a break with his father. Two years
  before his death in 1226 he received the wounds of Christ. People ask his prayers for peace, for
  animals and the earth, and for a simpler and gladder heart.
prayer: >-
  Saint Francis, little poor man of Assisi, you let go of all that you had and found that the whole
  world was your family. I come to you with my hands full of cares. Carry them to the most high and
  good Lord, whose wounds you bore. Ask him to free me from what I do not need, to make me gentle
  with every living thing, and to put an end to the quarrels in me and around me. Pray that I may
  learn to praise him in all weathers. Amen.
prayerSource: original
days:
  - theme: Among the lepers
    citation: Mark 1:40-42
    meditation: >-
      As a young man Francis would hold his nose at the distant sight of the lepers’ houses.
      Dictating his Testament at the end of his life, he began with them: the Lord had led him among
      them, and what had seemed bitter was turned into sweetness. Jesus could have healed this man
      with a word, and chose to touch him first. For Francis the change of feeling came afterwards.
      He had to get down from his horse without it.
    prayer: >-
      Lord, you know whom I go out of my way to avoid. Lead me towards them as you led Francis, and
      let my feelings follow when they can. Amen.

  - theme: Repair my house
    citation: Haggai 1:7-8
    meditation: >-
      When the crucifix at San Damiano told him to repair God’s house, Francis looked at the cracked
      walls and went off to find stones. It was the whole Church that was meant, and he took years
      to see it. Yet no time was wasted. Haggai’s message is just as practical: go up the hill and
      fetch timber. We are seldom shown the full meaning of a task until we have started on the part
      that we understand.
    prayer: >-
      Saint Francis, so much needs mending that I do nothing. Ask Christ to point out one stone that
      I can lift, in my parish or my home. Amen.

  - theme: In the bishop’s courtyard
    citation: Psalm 27:9-10
    meditation: >-
      Francis laid his clothes at his father’s feet and said that from now on he had a Father in
      heaven. It is a famous scene, and it was also a family breaking. No reconciliation is
      recorded. When Pietro cursed him in the street it hurt so much that he asked a beggar to walk
      beside him and bless him instead. The psalm admits that parents can turn away, and says who
      takes us up when they do.
    prayer: >-
      Father in heaven, give me the blessing that I have missed at home. Be good to those from whom
      I am parted, and heal what we could not. Amen.

  - theme: Crossing the lines
    citation: Luke 10:3-6
    meditation: >-
      In 1219, in the middle of a crusade, Francis walked with one companion into the enemy’s camp.
      He had no weapon and nothing to offer but his faith. Sultan al-Kamil heard him courteously and
      sent him safely back. The sultan was not converted and the war went on. Jesus had said only to
      speak peace at every door, whoever might live behind it, and that a peace which found no
      welcome would not be lost.
    prayer: >-
      Saint Francis, go with me to the person whom I think of as the other side. Pray that I may
      arrive unarmed, say honestly what I believe, and listen. Amen.

  - theme: Hay at Greccio
    citation: 2 Corinthians 8:9
    meditation: >-
      Three years before he died, Francis asked a friend to bring an ox, an ass and some hay to a
      hillside for Christmas Mass. He wanted to see with his own eyes what the baby had gone
      without. This was the root of his poverty. He had no quarrel with the good things of the
      world; he loved someone who, being rich, had become poor, and he could not bear to be better
      off.
    prayer: >-
      Child of Bethlehem, I own much and am anxious about most of it. Show me what I could give
      away, and make me rich as you made Francis rich. Amen.

  - theme: Perfect joy
    citation: James 1:2-4
    meditation: >-
      Francis asked Brother Leo to imagine arriving home on a winter night, muddy and frozen, and
      being told by one’s own brothers to go away, because they had no more need of such a
      simpleton. To keep patience then, he said, would be true joy. The story was close to the bone,
      for his order was outgrowing him. Like Saint James, he prizes what the trial can leave behind:
      a heart that no porter can turn out of doors.
    prayer: >-
      Saint Francis, it stings to be unwanted where I once belonged. Obtain for me a patience that
      lasts the night, and a joy that depends on God alone. Amen.

  - theme: A note for Brother Leo
    citation: Numbers 6:24-26
    meditation: >-
      On La Verna, where Francis received the wounds of Christ, his companion was suffering a
      trouble of spirit that he was too shy to mention. Francis asked for ink, wrote out some
      praises of God and this ancient blessing, and added Leo’s name. Leo carried it until he died,
      and the parchment still shows the creases. At the height of his own union with the Crucified,
      Francis had noticed that his friend was unhappy.
    prayer: >-
      Lord, put my name into that blessing. Turn your face towards the trouble of which I cannot
      speak, and show me who needs a few lines from me. Amen.

  - theme: Brother Sun
    citation: Psalm 148:7-10
    meditation: >-
      The Canticle of the Creatures was composed in a dark hut overrun with mice, by a man whose
      diseased eyes could not bear daylight. He thanked God for the sun and for fire when both of
      them hurt him. The psalm calls on the same great family, hail and cedars, cattle and birds.
      Francis, who moved worms off the road, would think it quite natural that you should pray for a
      sick animal or a spoiled river.
    prayer: >-
      Be praised, good Lord, for every creature that shares my days. Look kindly on those that
      suffer, and teach me to treat the earth as I would a sister. Amen.

  - theme: Let us begin
    citation: Psalm 142:6-8
    meditation: >-
      Near the end he used to say, “Let us begin, brothers, to serve the Lord, for so far we have
      done little.” On his last evening he had himself laid on the bare ground, and with what voice
      he had he sang this psalm, which asks to be let out of prison in order to give praise. Owning
      nothing, he had nothing for Sister Death to take. Larks were seen circling the roof, though it
      was dusk.
    prayer: >-
      Saint Francis, you did what was yours to do, and prayed that Christ would teach us ours. Ask
      that for me now, and help me to begin. Amen.
