id: saint-teresa-of-calcutta
title: Novena to Saint Teresa of Calcutta
group: saints
needs: [spiritual dryness, carers, the poor, feeling unwanted, loneliness, the dying, Mother Teresa]
saint: teresa-of-calcutta
feast: 09-05
introduction: >-
  Mother Teresa was born to Albanian parents in Skopje in 1910, and taught for many years as a
  Loreto sister in Calcutta. In 1948 she went out alone into the slums, and two years later founded
  the Missionaries of Charity to serve the poorest of the poor. Only after her death in 1997 did the
  world learn that for almost fifty years she had felt God to be absent. She was canonised in 2016.
  She is good company for those who care for others, those who feel unwanted, and those who pray and
  feel nothing.
prayer: >-
  Mother Teresa, you stopped for people whom everyone else stepped round, and saw Jesus in each of
  them. Stop now for me. Take my need to him, with those of all who have nobody to pray for them.
  You stayed faithful through long years without comfort: ask that I may not measure his love by my
  feelings. Open my eyes to the person nearest to me who is hungry for bread or for kindness, and
  help me to begin there. Amen.
prayerSource: original
days:
  - theme: I thirst
    citation: John 19:28
    meditation: >-
      On September 10, 1946, on the train to Darjeeling for her annual retreat, a contented
      headmistress understood that Jesus was longing for the poor who did not know him, and wanted
      her to go to them. She had these two words of his put beside the crucifix in her chapels
      throughout the world. She heard in them more than a dying man’s need for water. Before you
      thought of beginning this novena, he was already thirsty for your company.
    prayer: >-
      Jesus, I can believe that you put up with me. Help me to believe that you long for me. Here is
      the little love I have; drink it. Amen.

  - theme: Five rupees
    citation: Hebrews 11:8-9
    meditation: >-
      She waited nearly two years for permission, then walked out of the convent she loved with a
      cheap sari and five rupees. Leaving Loreto, she said, was harder than leaving her family. Her
      first school was a patch of mud on which she scratched letters with a stick. Tramping the
      streets in search of a house, she was sorely tempted to go back. Abraham too went out not
      knowing where. Neither of them could see what we now know came next.
    prayer: >-
      Mother Teresa, pray for me in the stretch between leaving one thing and finding another. Ask
      for me the courage to start with what is to hand. Amen.

  - theme: The Gospel on five fingers
    citation: Matthew 25:37-40
    meditation: >-
      She would take a visitor’s hand and fold down the fingers one by one, a word for each: “You
      did it to me.” She took the sentence literally. The body that she washed was Christ’s, in what
      she called a distressing disguise, and the disguise could include ingratitude and a terrible
      smell. The just in the parable had noticed nothing holy at the time. Neither, perhaps, do you,
      changing the sheets again or answering the same question.
    prayer: >-
      Lord, you are well hidden in the person I look after. When I am tired and short of patience,
      let me glance at my hand and remember who this is. Amen.

  - theme: The house at Kalighat
    citation: Mark 14:6-8
    meditation: >-
      In 1952 the city lent her a pilgrims’ hostel beside the temple of Kali, and she brought there
      people who were dying on the pavement. The care was very simple, and some have said that it
      should have been more. They were washed, fed, called by name and not left alone. When a woman
      was criticised for spending ointment on a man about to die, Jesus answered that she had done
      what she could.
    prayer: >-
      Jesus, there is suffering before me that I cannot cure. Show me what I can do, help me to do
      it well, and let me not run away from the bedside. Amen.

  - theme: Half the rice
    citation: 2 Corinthians 8:1-4
    meditation: >-
      She often told of taking rice to a Hindu mother whose children had not eaten for days. The
      woman divided it and went out with half. Asked where she had been, she said that her Muslim
      neighbours were hungry too. What astonished Mother Teresa was that in her own distress she
      knew. Paul saw the same thing in Macedonia, where people in deep poverty begged to be allowed
      to give. Trouble need not take that dignity from us.
    prayer: >-
      Generous God, my own worries have filled the whole window. Let me notice how things are next
      door, and share something before I feel that I have enough. Amen.

  - theme: Watching the door
    citation: John 5:5-8
    meditation: >-
      Visiting a well-equipped home for the elderly in the West, she noticed that nobody smiled and
      that everyone was facing the door. They were hoping, she was told, that a son or daughter
      would come. She thought being unwanted a poverty harder to relieve than hunger. The man at the
      pool had lain for years in a crowd, and his complaint was that he had no one. Jesus went over
      to him and started a conversation.
    prayer: >-
      Mother Teresa, you know whether I am the one who waits or the one who has not visited. Pray
      that a door may open this week, and that love may begin at home. Amen.

  - theme: The smallest guest
    citation: Luke 1:41-44
    meditation: >-
      When she received the Nobel Peace Prize she asked that the banquet be cancelled and the money
      spent on the poor. In her lecture she recalled this scene, in which an unborn child is the
      first to greet Christ, and pleaded for children in the womb. She had cots waiting, and would
      say that if a child was not wanted, it should be given to her. Elizabeth’s welcome took in
      both the baby and the young mother at her door.
    prayer: >-
      Lord of life, protect the unborn, and send real help to every frightened mother. To those who
      grieve over an abortion, give your mercy and your peace. Amen.

  - theme: The long darkness
    citation: Psalm 22:2-3
    meditation: >-
      Almost as soon as the work began, the sense of God’s presence left her, and apart from a few
      weeks it did not return. She told her confessors that she felt unwanted by him, and that her
      smile covered a great emptiness. In time a priest helped her to see it as a share in the
      abandonment of the poor, and of Jesus, who prayed this psalm. The one who feels forsaken is
      still saying “my God”.
    prayer: >-
      Saint Teresa, I call and hear nothing, and wonder what I have done wrong. You have been here.
      Stay with me, and help me to turn up again tomorrow. Amen.

  - theme: Before the day’s work
    citation: Mark 1:32-35
    meditation: >-
      There were always more people at the gate than could be helped. Nevertheless she rose well
      before five, began with prayer and Mass, and added a daily hour of adoration to the sisters’
      timetable. Jesus, with a whole town’s sick at his door, also slipped away before dawn. She is
      remembered for saying that God asked her to be faithful rather than successful. These nine
      days may have left much unsolved; the meeting with him is worth keeping.
    prayer: >-
      Jesus, I leave with you all that I have not managed and all that I have asked. Meet me in the
      quiet each morning, and make of my day something beautiful for God. Amen.
