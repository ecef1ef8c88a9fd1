id: for-work
title: Novena for Work
group: needs
needs: [work, unemployment, finding a job, redundancy, interviews, trouble at work, providing for a family]
introduction: >-
  This novena is for anyone who is looking for work, afraid of losing it, or worn down by the work
  they have, and it can be prayed on another’s behalf. The Church teaches that people have a right
  to work and to a wage on which they can live, so there is nothing unspiritual in asking. Being
  without a job is very often no fault of one’s own. Let these few minutes give a beginning to each
  day, before the applications and the waiting.
prayer: >-
  Father, you made us to share in your work, and your Son earned his living with his hands. You know
  my situation, and who depends on me. I ask you for honest work that I can do well, with fair pay
  and time left for those I love. Lead me to it, and prepare the people whom I shall meet. Until
  then provide for our needs, keep me from panic and from bitterness, and let me not forget what I
  am worth to you. Saint Joseph the Worker, pray for me. Amen.
prayerSource: original
days:
  - theme: Nobody has hired us
    citation: Matthew 20:1-7
    meditation: >-
      At five in the afternoon there are still men in the market place. A passer-by might call them
      idle, but when someone troubles to ask, the reason is simple: no one has hired them. They have
      stood all day watching others be picked, and wondering what to say at home. Jesus had noticed
      such men. In his story God is the one who keeps going back to see who is left, and who knows
      that their day has been a hard one too.
    prayer: >-
      Lord of the vineyard, I am willing, and I am still here. Come by this way again, for me and
      for everyone who is waiting to be chosen. Amen.

  - theme: And what do you do?
    citation: Mark 1:9-11
    meditation: >-
      It is the first thing that people ask, and you may have begun avoiding them because of it. A
      job gives us a name for ourselves, and its loss can feel like disappearing. At the Jordan,
      Jesus has left the workshop and has not yet preached a sermon or healed anyone. Just then,
      with nothing to show, he is told that he is the beloved Son and that his Father is pleased
      with him. You were given that standing at baptism, and no employer can end it.
    prayer: >-
      Father, when I am ashamed to meet people, tell me again whose child I am. Let me walk into
      every room today knowing it. Amen.

  - theme: Enough to live on
    citation: Proverbs 30:8-9
    meditation: >-
      This is the only prayer in the Book of Proverbs, and it is about income. The writer does not
      want to be rich. He wants enough, and he admits that poverty might drive him to things he
      would be sorry for. God can be spoken to in actual figures: the rent, the date, the amount
      that is missing. His answer may come through a benefit, a food bank or a relative. There is no
      shame in taking your turn to receive.
    prayer: >-
      Give us this day our daily bread, Lord, and what is due at the end of the month. Keep me
      honest while I am short, and humble enough to ask for help. Amen.

  - theme: One more application
    citation: Luke 5:4-6
    meditation: >-
      Simon knows his trade, has worked all night, and has nothing. He has just finished washing the
      nets when he is asked to put them out again. Anyone who has spent hours on a form and not even
      had a reply will recognise his tone. He says what he feels, and then does it anyway, because
      of who is asking. We are not told that every cast will fill the boat. But Jesus was sitting in
      it while it was still empty.
    prayer: >-
      Master, I am tired of trying and hearing nothing. At your word I will make one more attempt
      today. Be with me as I write, and when I am interviewed. Amen.

  - theme: Gleaning
    citation: Ruth 2:2-3
    meditation: >-
      Ruth is a widow and an immigrant, and the only work open to her is picking up what the
      harvesters drop. She goes out and does it, since there are two mouths to feed. The storyteller
      says that she happened on the field of Boaz, and expects us to smile at “happened”. You may
      have to take something well below your training, for now. It does not lower you. God is as
      much at work in a stopgap as in a career.
    prayer: >-
      God of Ruth, free me from the pride that would sooner do nothing than something small. Bless
      those who are starting from the bottom in a strange country. Amen.

  - theme: What I am good at
    citation: Exodus 31:1-5
    meditation: >-
      God tells Moses that he has filled a man with his Spirit, and the man is a craftsman, and the
      gift is for metalwork and joinery. Skill of every kind comes from there, whether it is with
      engines, figures or frightened people. A run of refusals, or a manager who finds only faults,
      can persuade you that you have none. It may be worth writing down what you do well, as a form
      of thanksgiving, and asking a friend what you have left out.
    prayer: >-
      Holy Spirit, thank you for what my hands and mind can do. Help me to speak of it without
      boasting or apology, and to learn something new if I must. Amen.

  - theme: When the job is the trouble
    citation: Deuteronomy 24:14-15
    meditation: >-
      Some people pray for work, and others feel sick on Sunday evening at the thought of it. There
      are bullies in charge, hours that leave no life, and wages that come late or short. God’s law
      concerns itself with such details, down to the time of day at which a labourer is paid, and it
      expects that the worker will cry to him. Patience is not the only Christian response. It can
      be right to object, to join with others, or to leave.
    prayer: >-
      Just God, hear all who are cheated or humiliated at work and cannot afford to say so. Show me
      what I should do, and make me fair to anyone who works for me. Amen.

  - theme: Of the same trade
    citation: Acts 18:1-3
    meditation: >-
      Aquila and Priscilla have lost their home and business through a government decree. Paul
      arrives in Corinth alone and needing to earn. They find each other because they all make
      tents, and out of that arrangement come a lifelong friendship and a church. Even an apostle
      got his job through meeting people. The instinct when out of work is to hide until there is
      good news, but help usually has a human face, and people cannot offer it unless they know.
    prayer: >-
      Lord, give me the nerve to tell someone that I am looking. And if I hear of an opening that
      would suit another, let me be quick to pass it on. Amen.

  - theme: The work of our hands
    citation: Psalm 90:16-17
    meditation: >-
      A psalm about how quickly life goes by ends by asking, twice over, that God will direct the
      work of our hands. We want our days to have counted for something. You may have news by now,
      or there may be none. Either way there is work within reach that is real although nobody pays
      for it: a meal to cook, a neighbour to drive, the search itself. God sees it as he sees any
      other, and he also commands a day off.
    prayer: >-
      Lord, I leave my future with you, and will go on looking. Make today useful to someone. When I
      have work, let me remember how this felt, and who is still waiting. Amen.
