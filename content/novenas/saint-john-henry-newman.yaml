id: saint-john-henry-newman
title: Novena to Saint John Henry Newman
group: saints
needs: [guidance, converts, doubt, students, conscience, failure, finding a purpose]
saint: john-henry-newman
feast: 10-09
introduction: >-
  John Henry Newman was the most admired Anglican preacher in Oxford when his study of the early
  Church led him, slowly and against his wishes, to become a Catholic in 1845. He founded the
  Oratory in Birmingham, and for years was distrusted on both sides and saw one project after
  another fail. Made a cardinal in old age, he died in 1890. He was canonised in 2019 and declared a
  Doctor of the Church in 2025. He is a patient guide for anyone who is thinking something through
  and cannot yet see the end of it.
prayer: >-
  Saint John Henry, you followed the truth one step at a time, though it led you away from much that
  you loved. Pray for me in my own uncertainty, and in the need that I bring to you. Ask that I may
  think honestly, wait without bitterness and act when the light is given. Remember all who are
  searching for God or for his Church, and obtain for us the grace of speaking with him heart to
  heart. Amen.
prayerSource: original
days:
  - theme: A summer at school
    citation: 1 Samuel 3:8-10
    meditation: >-
      At fifteen he was a clever boy who read sceptical authors and thought that he would like to be
      virtuous without being religious. Then his father’s bank failed, he fell ill, and he was left
      at school through the holidays. An evangelical master lent him books. By the winter he was as
      sure of his Creator as of his own existence, and he remained grateful to that Protestant
      teacher all his life. Samuel also needed someone to tell him who was calling.
    prayer: >-
      Lord, thank you for those who first made you real to me, whatever their church. In this
      unwelcome pause of my life, speak; I am listening. Amen.

  - theme: One step enough
    citation: Exodus 13:21-22
    meditation: >-
      In 1833 he nearly died of fever in Sicily. Aching to get home, and sure that he had some work
      to do there, he boarded an orange boat, which lay becalmed for a week. There he wrote “Lead,
      Kindly Light”, confessing that he had always loved to choose and see his path, and asking now
      only for the next step. The pillar of fire gave Israel no view of the promised land. It lit
      the ground just ahead, and it never failed.
    prayer: >-
      Kindly Light, I want the whole route before I will move. Show me what is to be done today, and
      keep my feet. Amen.

  - theme: Growth takes time
    citation: Mark 4:26-29
    meditation: >-
      Six years passed between his first serious doubt about his position and his decision. Friends
      on both sides found the delay maddening. He would not be hurried, for he knew that it is the
      whole person who moves, and not the logic alone. He spent the last of those years showing how
      the Church’s own teaching has unfolded while remaining itself, as the blade becomes the ear.
      Ten thousand difficulties, he said later, do not make one doubt.
    prayer: >-
      Saint John Henry, I have questions that will not be settled quickly. Pray that I may neither
      bury them nor panic, and that faith may be growing while I sleep. Amen.

  - theme: The parting of friends
    citation: Matthew 13:45-46
    meditation: >-
      On a night of pouring rain at Littlemore, he knelt before an Italian missionary who was drying
      himself at the fire and asked to be received. It cost him Oxford, his income and many of those
      dearest to him; one of his sisters broke with him for good. For over thirty years he saw the
      spires only from the railway. He never regretted it and never ceased to feel it. The merchant
      in the parable sold things that were really precious.
    prayer: >-
      Jesus, be the reward of those who have paid dearly for following you. Watch over the
      friendships that have been strained, and in time give them back. Amen.

  - theme: Some definite service
    citation: Ephesians 2:10
    meditation: >-
      He was asked to found a university, and was thwarted; to translate the Bible, and the plan was
      dropped; to edit a magazine, and was made to resign. His journal for those years is very
      bleak. Yet among his papers is a meditation affirming that God had created him for some
      definite service, which he might never know in this life, and that even sickness or perplexity
      could perform it. Paul agrees that the good works are prepared. He does not say that we shall
      recognise them.
    prayer: >-
      My God, I cannot see what I am for. You know what you are about. Let me serve your purpose
      even in what looks to me like waste. Amen.

  - theme: Telling his own story
    citation: 2 Corinthians 4:1-2
    meditation: >-
      In 1864 a famous novelist remarked in print that Newman did not care about truth. He decided
      that the only answer was to lay open the whole history of his mind. He wrote for weeks,
      standing at his desk, often in tears, concealing none of his hesitations and speaking lovingly
      of those whom he had left. The Apologia won over a country that had thought him a traitor. It
      was Paul’s method: no craft, only the truth set before every conscience.
    prayer: >-
      Saint John Henry, when my motives are misread I want to wound in return. Help me to explain
      myself simply, mistakes included, and to be fair to my accuser. Amen.

  - theme: The voice within
    citation: Romans 2:14-15
    meditation: >-
      Why are we ashamed of something that nobody saw? Newman thought it was because there is
      Someone before whom we stand, and he called conscience Christ’s first representative in the
      soul. He defended its rights against all comers, but was scathing about using the word to mean
      doing as one likes. The law that Paul finds written in the heart has to be listened for,
      taught by the Church and obeyed. It grows clearer each time that we act on it.
    prayer: >-
      Lord, beneath my arguments there is something that I already know. Correct me where I am
      mistaken, and where I am not, give me the courage to do it. Amen.

  - theme: A short road to perfection
    citation: Luke 16:10
    meditation: >-
      One of the subtlest minds of the century spent decades hearing the confessions of Birmingham
      factory workers and quietly paying for their coal. His advice on becoming perfect takes up
      about a page. Get up at the proper time, give your first thoughts to God, visit the Blessed
      Sacrament, say the Rosary well, examine your conscience and go to bed in good time. While the
      great question of your life remains open, the least things, as Jesus calls them, are quite
      clear.
    prayer: >-
      Saint John Henry, I have been living in my head. Bring me back to the duties of this one day,
      and help me to do them well. Amen.

  - theme: Out of shadows
    citation: 1 Corinthians 13:12
    meditation: >-
      He was seventy-eight when Leo XIII made him a cardinal, and he said that the cloud was lifted
      from him for ever. For his motto he chose “Heart speaks to heart”, and for his memorial, words
      that mean “Out of shadows and images into the truth”. After so many volumes, he counted all
      that he had understood as Paul’s dim reflection. What he had been following since he was
      fifteen was a person, and he expected to see his face.
    prayer: >-
      Lord, support me through what remains of the day, with its questions answered or unanswered.
      When evening comes, bring me with your servant John Henry to where all is clear. Amen.
