id: saint-nicholas
title: Novena to Saint Nicholas
group: saints
needs: [children, money troubles, generosity, sailors, the falsely accused, those hoping to marry, Christian unity]
saint: nicholas
feast: 12-06
introduction: >-
  Nicholas was bishop of Myra, a port in what is now Turkey, in the fourth century. History knows
  little more, but East and West have filled the gap with legends, nearly all of them about someone
  being rescued just in time. They are told here as legends, for what they show of how Christians
  have known him and of the God whom he served. He is the patron of children, sailors and brides,
  and of people who need practical help and are embarrassed to ask.
prayer: >-
  Saint Nicholas, good bishop, you have always had the name of coming quickly and making no fuss.
  You see what is needed in my house, including what I hide from the neighbours. Speak of it to our
  Father, the giver of every good gift. Ask him to protect our children, to bring travellers safely
  home, and to provide for those who have come to the end of their means. And pray that I may have
  the joy, at least once, of being his answer to someone else’s prayer. Amen.
prayerSource: original
days:
  - theme: A father with nothing left
    citation: 2 Kings 4:1-7
    meditation: >-
      The best-known story begins with a man who has lost his money, and has started to think the
      unthinkable about how his three daughters might live. Scripture knows such households: this
      widow’s creditor is coming for her sons. In neither case does the man of God deliver a
      lecture. Elisha sees to it that she can pay, with something over, and Nicholas finds three
      dowries. God takes seriously the kind of trouble that comes down to a sum of money.
    prayer: >-
      Saint Nicholas, pray for parents who cannot give their children a start, and for couples who
      cannot afford to marry. Ask that help may come before desperation does. Amen.

  - theme: Through the window
    citation: Matthew 6:2-4
    meditation: >-
      He could have knocked. He threw the gold in at night so that a proud man would not have to say
      thank you, or lower his eyes in the street ever afterwards. When the father caught him the
      third time, the legend says, Nicholas made him promise to tell no one. Jesus asks for secrecy
      in giving, for the sake of the giver’s soul. Nicholas saw that it is also a courtesy to the
      one who receives.
    prayer: >-
      Father who sees in secret, show me a kindness that I can do without being found out. Bless
      those who have helped me and never let me know. Amen.

  - theme: Seizing the sword
    citation: Proverbs 24:11-12
    meditation: >-
      In the oldest of the tales, a governor has been bribed to condemn three innocent men. Nicholas
      hears of it, hurries across the town, and arrives when they are already kneeling with their
      faces covered. He takes the sword out of the executioner’s hand, and then goes to have words
      with the governor. This is a sterner figure than the one on the Christmas cards. The proverb,
      too, will not accept our excuse that there was nothing we could do.
    prayer: >-
      Saint Nicholas, defend those who are accused of what they did not do. When I see someone being
      wronged, get me to my feet while there is still time. Amen.

  - theme: A hand on the ropes
    citation: Psalm 107:23-30
    meditation: >-
      Sailors in a gale called on the bishop of Myra, of whom they had only heard. A stranger
      appeared on deck, it is said, and set to work with them on the ropes until the wind dropped.
      Ashore, they recognised him in church, and he told them to thank God. The psalm knows the
      moment when experienced men are at their wits’ end. Help may come then as a great calm, or at
      first just as someone hauling alongside.
    prayer: >-
      Lord of the sea, at Saint Nicholas’s prayer watch over crews far from their families, and
      refugees in open boats. Bring them, and me, into harbour. Amen.

  - theme: The grain ships
    citation: 1 Kings 17:12-16
    meditation: >-
      During a famine, ships put in with wheat for the emperor. Nicholas begged a share from each,
      and the captains protested that it had all been measured. They gave in, the story says, and at
      the end of the voyage nothing was missing. Elijah asked something harder of the widow with her
      last handful of meal. Neither story is a scheme for getting one’s money back. Both speak to
      the fear that says we cannot possibly spare anything.
    prayer: >-
      Saint Nicholas, I count what I have and it never seems enough to share. Pray for the hungry of
      my own town, and loosen my grip. Amen.

  - theme: The children’s saint
    citation: Matthew 18:10
    meditation: >-
      A grim medieval legend has him stop at an inn where three boys have been killed and hidden.
      Everyone else has noticed nothing. Nicholas asks to see what is in the tub, and calls them
      back to life. People told it because they knew that children do come to harm behind
      respectable doors, and they longed for a bishop who would insist on looking. Jesus warns that
      each little one has an angel who stands before his Father’s face.
    prayer: >-
      Protector of children, pray for every child who is afraid of a grown-up. Ask God to bring
      hidden harm to light, and to make me someone who notices and acts. Amen.

  - theme: The faith of Nicaea
    citation: Colossians 1:15-17
    meditation: >-
      Tradition places Nicholas among the bishops at Nicaea, who confessed that Jesus is true God
      from true God. A much later tale has him slap Arius, which need be neither believed nor
      imitated. But the question was worth caring about. If Christ is less than God, then God only
      sent someone. If he is the one in whom all things hold together, as Paul says, then God came
      himself, and the child in the manger is the giver as well as the gift.
    prayer: >-
      Lord Jesus, I often say the Creed without attending. With Saint Nicholas I say now that you
      are my God, and that you came down for me. Amen.

  - theme: One tomb, two liturgies
    citation: John 17:20-21
    meditation: >-
      Seamen from Bari carried off his bones in 1087, to the grief of the people of Myra. It was not
      a promising start for friendship between East and West. Yet today Orthodox and Catholic
      pilgrims go down the same steps to the same crypt, sometimes from countries that are at war,
      and each finds that the other loves him too. Jesus prayed that his own might be one. Nicholas
      seems to be working at it in his usual way, quietly.
    prayer: >-
      Holy Nicholas, beloved in East and West, pray that divided Christians may come to share one
      chalice, and that nations who honour you may stop harming each other. Amen.

  - theme: Not because we were good
    citation: Titus 3:4-5
    meditation: >-
      Children who put out their shoes on his eve are told that he comes to those who have behaved.
      In the morning it generally turns out that he has come anyway. In this he is a sound
      theologian. The kindness of God appeared, says Paul, through no good works of ours, simply out
      of mercy. It arrived at night, while most people were asleep. You have not had to earn a
      hearing by the way you kept these nine days.
    prayer: >-
      Generous God, give me a child’s readiness to receive. I leave my need before you like an empty
      shoe, and with Saint Nicholas I trust you to choose what goes in it. Amen.
