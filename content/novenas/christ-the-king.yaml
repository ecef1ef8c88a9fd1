id: christ-the-king
title: Novena to Christ the King
group: trinity
needs: [peace, my country, leaders, justice, persecution, fear of the future]
feast: our_lord_jesus_christ_king_of_the_universe
introduction: >-
  Pope Pius XI established the feast of Christ the King in 1925, when old empires had fallen and new
  regimes were claiming the whole of their people’s loyalty. Two years later Blessed Miguel Pro
  faced a Mexican firing squad with that title on his lips. The feast now falls on the last Sunday
  of the Church’s year. People pray this novena for their country and its leaders, for the
  persecuted, and for the grace to let Christ rule their own lives.
prayer: >-
  Lord Jesus Christ, King of all creation, you won your kingdom by giving your life, and you compel
  no one to enter it. I give you my allegiance freely. Rule my thoughts, my speech, my money and my
  time. Guide those who govern, defend those who suffer under unjust power, and give peace to my
  country and to the world. Hear the petition that I lay before you, and keep me loyal in small
  things until you come in glory. Amen.
prayerSource: original
days:
  - theme: Our bone and flesh
    citation: 2 Samuel 5:1-3
    meditation: >-
      After years of civil war the tribes come to Hebron, and the first reason they give for wanting
      David is that he is family. The second is that God told him to feed the people, as he once fed
      sheep. Israel never forgot this idea of a king, though few lived up to it. We can say the same
      words to the Son of David, who has carried our bone and flesh to the throne of God.
    prayer: >-
      Jesus, Son of David, you are my kinsman as well as my Lord. I come as the tribes came, tired
      of conflict, and ask you to take charge of me. Amen.

  - theme: The crown he refused
    citation: Matthew 4:8-10
    meditation: >-
      All the kingdoms of the world were on offer that day, with no cross attached. Think of the
      good that he might have done with them by evening. The price was a single act of homage to
      evil, in a place where nobody would see. He refused, and went down the mountain to win people
      one at a time. His followers have been offered the same bargain often since, and have not
      always declined.
    prayer: >-
      Christ, who would not kneel to Satan, keep your Church from the love of power. Stop me when I
      am tempted to serve a good cause by crooked means. Amen.

  - theme: Seed and leaven
    citation: Matthew 13:31-33
    meditation: >-
      Asked to picture a kingdom, most people would think of walls and banners. Jesus thinks of a
      man in a field and a woman with her sleeves rolled up. Both put something very small out of
      sight and then wait. His reign is advancing today in ways that no news report will carry,
      wherever a debt is let go or a child is taught to pray. Dough makes no noise as it rises.
    prayer: >-
      Hidden King, when the state of the world discourages me, show me your leaven at work. Knead me
      into the place where I live, and let me do some good there. Amen.

  - theme: Not so among you
    citation: Mark 10:42-45
    meditation: >-
      Two disciples have been angling for the best seats, and the other ten are cross at being
      forestalled. Jesus calls them together and explains how rank works in his realm. It is
      measured by the number of people one waits on, and the King holds the top place because he
      serves everybody. Almost all of us have someone in our power, if only a child, a patient or a
      shop assistant.
    prayer: >-
      Servant King, make me careful with whatever authority I have. Give to those who lead nations
      and parishes a greater wish to be useful than to be obeyed. Amen.

  - theme: Riding on a donkey
    citation: Zechariah 9:9-10
    meditation: >-
      Nobody charges into battle on a donkey. It goes at walking pace and leaves its rider about
      level with the crowd, where anyone can speak to him. Jesus chose this prophecy for his entry
      into Jerusalem, and even the animal was borrowed. The prophet adds that the first chariots
      this king gets rid of are those of his own side. Then he speaks peace to the nations.
    prayer: >-
      Humble King, break the bows that are bent today, and protect the families who live within
      their range. Give enemies courage to talk, and begin the disarming with me. Amen.

  - theme: Before Pilate
    citation: John 18:36-37
    meditation: >-
      The governor wants to know whether this prisoner has troops. He is told of a kingdom that
      draws its strength from elsewhere, whose subjects are all those who care for the truth. Pilate
      can see that the man is innocent, and will condemn him anyway because he is afraid. Of the
      two, it is the one with tied hands who is free. Every state meets its limit in a conscience
      that listens to that voice.
    prayer: >-
      King of truth, strengthen all who stand before courts for conscience’ sake. Keep me from
      repeating what is false because it suits my side, and tune my ear to you. Amen.

  - theme: The title on the cross
    citation: John 19:19-22
    meditation: >-
      His only royal proclamation was drafted as a sneer. It was posted by a busy road in the
      languages of worship, learning and government, so that everyone could get the joke, and every
      word of it was true. Pilate, who had given way on everything else, would not alter it. The
      four letters INRI still stand above the crucifix, telling us where to look when we ask who is
      in charge.
    prayer: >-
      Jesus of Nazareth, crucified King, I acknowledge you in the hour when you seemed most
      defeated. Reign in the part of my life that looks like failure. Amen.

  - theme: The King’s judgement
    citation: Matthew 25:31-36
    meditation: >-
      Folk tales tell of kings who go among their people in rags to learn what they are really like.
      Jesus says that he is doing so now. When the nations are assembled and the throne is set, the
      questions turn out to concern meals, clothing and visits. He has told us in advance what he
      will ask, and there is nothing on the list that requires talent or position.
    prayer: >-
      Just King, before I meet you on your throne, let me serve you in the hospital, the prison and
      the queue for food. Forgive the times that I walked past. Amen.

  - theme: The last enemy
    citation: 1 Corinthians 15:22-28
    meditation: >-
      Every other ruler has been beaten by death in the end, and has a tomb to prove it. This one
      has left his behind. Paul admits that the campaign is unfinished, as we know at each funeral,
      but he has no doubt of the order of events. Death will be destroyed last. Then the Son will
      bring the whole rescued creation to his Father, like someone coming home with a gift.
    prayer: >-
      Risen King, I place my dead and my own dying under your rule. Hasten the day when nothing is
      left to fear, and God is all in all. Amen.
