id: our-lady-of-knock
title: Novena to Our Lady of Knock
group: our-lady
needs: [Ireland, emigrants, healing, hard times, losing a home, old age, no words to pray]
saint: mary
feast: 08-17
introduction: >-
  On the wet evening of August 21, 1879, people in the village of Knock, County Mayo, reported
  seeing Our Lady, Saint Joseph and Saint John at the gable of their church, beside an altar on
  which stood a Lamb before a cross, with angels about it. The sight lasted some two hours, and not
  a word was spoken. Fifteen witnesses gave evidence to a Church inquiry, which found it
  trustworthy; like any private revelation, it adds nothing to the faith. Knock is now Ireland’s
  national Marian shrine, with its feast on August 17. The sick, the hard pressed and those far from
  home turn there.
prayer: >-
  Our Lady of Knock, you came in the rain to a people who had buried their dead and parted with
  their children, and you stood among them and prayed. Stand by me now. You know what I need, even
  when I cannot find words for it. With Saint Joseph and Saint John, bring it before the Lamb who
  takes away our sins. Pray for the sick, for Ireland, and for all who are far from home, and ask
  that we may be gathered at last round the one altar. Amen.
prayerSource: original
days:
  - theme: A wet evening in Mayo
    citation: Habakkuk 3:17-19
    meditation: >-
      The older people remembered the Great Famine, and in 1879 the potatoes were failing again.
      Rents could not be met, and families were being put out on the road. It had rained all that
      day on whatever was left in the fields. Nobody in Knock was expecting anything from heaven but
      more of it. The priest’s housekeeper, passing the church on her way to a neighbour’s, took the
      figures for new statues.
    prayer: >-
      Our Lady, you came in a bad year. Pray for those whose livelihood is failing or who fear to
      lose their home, and ask God to be their strength when the fields are bare. Amen.

  - theme: Come and see
    citation: John 1:45-46
    meditation: >-
      Mary Byrne saw that the figures were no statues, and ran to fetch her family. Others were
      called from their firesides, until a little group stood by the wall, from a child of about
      five to a woman in her seventies. One small boy had to be lifted up to look. No one had been
      singled out for holiness. Whoever was told, and came out into the wet, saw it.
    prayer: >-
      Mary, I thank God for the neighbours and relations who brought me to the faith. Pray that I
      may have the simplicity to knock at a door and invite someone else. Amen.

  - theme: The silence
    citation: Job 2:11-13
    meditation: >-
      At other shrines there is a message. Here the people waited two hours, and she said nothing at
      all. Job’s friends were at their best during the seven days when they sat on the ground with
      him and did not speak, because they saw how great his grief was. Country people understand
      such a visit. One goes to the house of sorrow, and takes a chair, and stays.
    prayer: >-
      Silent Lady of Knock, I am tired of explaining and of being advised. Let me sit with you
      before God, and ask that I may learn to keep others company in the same way. Amen.

  - theme: Her lifted hands
    citation: Psalm 141:1-2
    meditation: >-
      The witnesses described a white cloak, a crown, and a rose upon her brow. She was not looking
      at them. Her eyes were raised, and her hands were held up at the height of her shoulders,
      rather as a priest holds his at Mass. They had come upon her at her prayers. For one evening
      they were allowed to see what goes on all the time on behalf of places like Knock.
    prayer: >-
      Mother, it comforts me that you were praying for me before I thought to ask. Let my poor
      evening prayer go up with yours, like incense in the sight of God. Amen.

  - theme: Saint Joseph bows
    citation: Matthew 1:20-24
    meditation: >-
      At her right stood Joseph, grey in the beard, with his head bent towards her. The Gospels
      record no word of his either. He was a working man who had known what it is to be without a
      roof for his wife, and to take his family abroad. Many of the men of Mayo went to England each
      year for the harvest, and showed their love mainly by what they sent home.
    prayer: >-
      Our Lady and Saint Joseph, pray for fathers and husbands who carry their worries in silence.
      Ask God to bless those who work far from their families, and to keep their marriages strong.
      Amen.

  - theme: Saint John’s open book
    citation: 1 John 4:7-10
    meditation: >-
      On her other side stood a figure in a bishop’s mitre, whom they took for Saint John. He held a
      book open and had one hand raised, like a preacher making a point. A boy went close enough to
      see the lines and letters. No sermon was heard, and perhaps none was needed, since John had
      long ago written down what he had to say: that God is love, and loved us first.
    prayer: >-
      Mary, you shared a home with the beloved disciple. Pray that I may open the Scriptures when I
      am longing for a message, and find there what God has already said to me. Amen.

  - theme: The Lamb on the altar
    citation: Revelation 5:11-13
    meditation: >-
      We call it an apparition of Our Lady, but she stood to one side. In the middle of the gable
      was a plain altar, and on it a young lamb, with angels circling. These were people who kept
      sheep and knew how defenceless a lamb is. They were being shown, on the outside wall, what
      happened within it at every Mass, when all heaven attends a country parish.
    prayer: >-
      Lamb of God, slain and living, I worship you with Mary and the angels. Through her prayers
      open my eyes at Mass, however plain the church and however few of us are there. Amen.

  - theme: The dry ground
    citation: Isaiah 25:4-5
    meditation: >-
      Bridget Trench, who was about seventy-four, gave thanks aloud in Irish and went straight up to
      kiss Our Lady’s feet. Her hands met only the wall. But she noticed that, though the rain was
      driving against that gable, the ground beneath the figures was dry. She stayed there saying
      her beads. She could not hold what she saw, and was soaked herself, and she spoke afterwards
      only of her delight.
    prayer: >-
      Our Lady of Knock, pray for the old, whose faith has stood through so much weather. When I
      reach out and feel nothing, ask God to be my shelter all the same. Amen.

  - theme: A witness far from home
    citation: Psalm 107:1-7
    meditation: >-
      Life in Knock was no easier the next morning, and some of the witnesses emigrated like
      everyone else. John Curry, the small boy, ended his days in a home for the aged in New York,
      where he served Mass. Questioned there nearly sixty years later, he remembered it still. Mary
      Byrne, on oath and near death, said the same as she had at first. One evening had lasted them
      all their lives.
    prayer: >-
      Mary, ask God to gather his scattered people from every shore. Keep my petition in your quiet
      prayer, and obtain for me the grace to remember his kindness as long as I live. Amen.
