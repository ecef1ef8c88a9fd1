id: saint-thomas-aquinas
title: Novena to Saint Thomas Aquinas
group: saints
needs: [students, exams, teachers, study, doubts, understanding, wisdom]
saint: thomas-aquinas
feast: 01-28
introduction: >-
  Thomas Aquinas, a Dominican friar who taught in Paris and Italy and died in 1274, is the Church’s
  great teacher of theology. He was sure that faith has nothing to fear from any truth, and he gave
  his life to answering questions clearly and fairly. He was also a humble man who wept at Mass and
  wrote the hymns that we still sing at Benediction. Students and teachers ask his help, and so may
  anyone who is troubled by a question that will not go away.
prayer: >-
  Saint Thomas, you never began to study without praying, and when you were stuck you prayed again.
  Pray now with me. Ask God, from whom all light comes, to clear my mind, to strengthen my memory
  and to keep me at my task. Where I am mistaken, may I be glad to be corrected; where I cannot
  understand, may I be content to adore. Bring my present need before him, and let all that I learn
  lead me to love him more. Amen.
prayerSource: original
days:
  - theme: A year under guard
    citation: Wisdom 7:7-10
    meditation: >-
      His family had no objection to religion, provided that he became Abbot of Monte Cassino. When
      he chose a begging order they seized him on the road and kept him at home for a year. Thomas
      used the time to read the Bible through, and came out wanting exactly what he had wanted
      before. Like the speaker in this passage, he had set wisdom beside a throne and made his
      comparison. Other people’s ambitions for us can be a loving sort of prison.
    prayer: >-
      Saint Thomas, pray for all who study under the weight of a family’s hopes. Help me to want
      what is worth most, and to hold to it peaceably. Amen.

  - theme: The Dumb Ox
    citation: 1 Samuel 16:7
    meditation: >-
      He was large and said little, and his classmates at Cologne concluded that he was slow. One of
      them, it is told, kindly offered to coach him, and Thomas thanked him and accepted. It took
      Saint Albert to see what was there. Even the prophet Samuel had to be told that God does not
      go by appearances. A nickname, a mark or a place in the class records what someone noticed on
      one day, and very little else.
    prayer: >-
      Lord, you see the heart. Loosen the hold of the labels that I was given at school, and send a
      teacher like Albert to every child who is thought stupid. Amen.

  - theme: The objections first
    citation: Proverbs 18:13
    meditation: >-
      Each article of the Summa opens with the case against what Thomas believes, often put better
      than his opponents had put it. He learned from a pagan Greek, a Jewish rabbi and Muslim
      philosophers, and said that we should be grateful even to those whose opinions we reject,
      since they too have helped in the search. The proverb calls it folly to answer before hearing.
      Only someone who trusts the truth can afford to listen so thoroughly.
    prayer: >-
      Saint Thomas, I am usually preparing my reply while others are still speaking. Obtain for me
      the fairness to understand them, and the honesty to admit when they are right. Amen.

  - theme: What is God?
    citation: Wisdom 13:3-5
    meditation: >-
      As a small boy among the monks he is said to have kept asking, “What is God?” Nobody managed
      to stop him. He came to hold, with the Book of Wisdom, that reason can climb from the beauty
      of things to their Maker, and also that what God is remains far beyond us. So he asked
      thousands of questions, beginning with whether God exists at all. Your own difficulty may be
      the start of a deeper faith, if you follow it patiently.
    prayer: >-
      God of truth, you gave me this mind and are not offended when I use it. Here is the question
      that frightens me. Lead me through it towards you. Amen.

  - theme: Sleep and a bath
    citation: Psalm 127:1-2
    meditation: >-
      In the middle of his greatest work Thomas asks what helps with sadness. He recommends
      something enjoyable, a good cry, the sympathy of friends, the contemplation of truth, and
      sleep and baths. He held that soul and body are one creature, so that what rests the one
      relieves the other. The psalm likewise tells anxious workers that rising before dawn achieves
      nothing without the Lord, who gives his beloved sleep. Tonight it may be wisest to shut the
      book.
    prayer: >-
      Saint Thomas, I am worn out and nothing is going in. Pray that I may do a fair day’s work,
      then stop, and trust God with the night. Amen.

  - theme: A kind of friendship
    citation: John 15:15
    meditation: >-
      When Thomas came to define the love of God, he had a difficulty. Aristotle, whom he revered,
      had said that friendship is impossible where the distance is too great, as between a man and a
      god. Thomas set against that this one verse, and concluded that charity is friendship, because
      God has shared his own happiness with us. It needs no cleverness. He remarked that any old
      woman with faith knows more of God than all the philosophers before Christ.
    prayer: >-
      Jesus, you have called me your friend, and I still behave like a candidate before an examiner.
      Teach me, as you taught Thomas, to enjoy your company. Amen.

  - theme: Where the senses fail
    citation: 1 Corinthians 11:23-26
    meditation: >-
      Asked for hymns for the new feast of Corpus Christi, the professor turned out to be a poet.
      Nobody had reasoned more exactly about the Eucharist, yet what he sings is that the senses
      fall short here and faith must make up the lack. He rested, as Paul did, on what the Lord had
      said on the night of his betrayal. Each morning Thomas celebrated one Mass and then stayed for
      another, often serving it himself.
    prayer: >-
      Hidden Lord, I often see only bread and feel nothing at all. I take you at your word. Give me
      a little of the wonder with which Thomas received you. Amen.

  - theme: Nothing but you
    citation: Psalm 73:25-26
    meditation: >-
      A sacristan at Naples said that he heard a voice from the crucifix tell Thomas that he had
      written well, and ask what reward he would have. Thomas answered, “Nothing but you, Lord.” He
      had once gone carefully through wealth, honour, fame, power and pleasure, showing why none of
      them can make us happy, and evidently he had meant it. The psalmist reaches the same place
      when flesh and heart are failing. It is still right to ask for lesser things.
    prayer: >-
      Lord, you know the result that I am hoping for, and I do ask for it. But whether I pass or
      fail, give me yourself. Amen.

  - theme: Like straw
    citation: 1 Corinthians 13:9-12
    meditation: >-
      After Mass one December morning he put away his pens. His secretary, Reginald, begged him to
      go on, and he said that he could not: all that he had written seemed like straw beside what he
      had seen. The Summa breaks off in the middle of the sacrament of penance. Paul had warned that
      all our knowledge is partial, and will give way to a face. Our own work will be left
      unfinished too, and God was once content to lie on straw.
    prayer: >-
      Saint Thomas, you now see what you laboured to describe. Offer my incomplete efforts with
      yours, and pray that I may come to know as I am known. Amen.
