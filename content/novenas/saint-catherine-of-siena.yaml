id: saint-catherine-of-siena
title: Novena to Saint Catherine of Siena
group: saints
needs: [the Church, the pope, nurses, carers, courage to speak, temptation, prisoners]
saint: catherine-of-siena
feast: 04-29
introduction: >-
  Catherine Benincasa, a dyer’s daughter of Siena, had no schooling and held no office. She lived at
  home as a Dominican tertiary, nursed the sick, and dictated letters of astonishing frankness to
  prisoners, queens and popes. She died in Rome in 1380, aged thirty-three, and is a Doctor of the
  Church and a patron of Italy, Europe and nurses. People turn to her when they need courage, when
  caring is thankless, and when the state of the Church grieves them.
prayer: >-
  Saint Catherine, you spoke to God with the boldness of a daughter, and to everyone else with the
  boldness that you learned from him. Speak up for me. You would not leave him alone until he had
  shown mercy to those whom you loved; count me and my need among them. Ask him to warm what has
  gone cold in me, to make me truthful without cruelty, and to cleanse and unite his Church, for
  which you spent your life, through the blood of Christ crucified. Amen.
prayerSource: original
days:
  - theme: The cell within
    citation: Matthew 6:6
    meditation: >-
      To cure Catherine of her refusal to marry, her parents took away her room and set her to work
      as the family’s servant. She was never to be alone. So she made a cell in her own mind, from
      which nobody could fetch her out, and served at table as though her father were Christ and her
      brothers the apostles. Jesus tells us to go into our chamber and shut the door. She discovered
      that it can be done in a crowded kitchen.
    prayer: >-
      Father, I have hardly a minute or a corner to myself. Show me the room that Catherine found,
      and be there whenever I look in. Amen.

  - theme: She who is not
    citation: Exodus 3:13-14
    meditation: >-
      She told her confessor that the Lord had once asked whether she knew who she was and who he
      was. “You are she who is not; I am he who is.” It sounds crushing, and it made her fearless.
      If her very existence was a gift, renewed each moment out of love, she had no position to keep
      up and nothing to lose. Moses was given the same name of God when he felt unequal to his
      errand.
    prayer: >-
      You who are, I am tired of trying to be enough. Let me receive myself from you this morning,
      as Catherine did, and go where I am sent. Amen.

  - theme: Where were you?
    citation: Psalm 139:11-12
    meditation: >-
      For days she was besieged by obscene thoughts, and prayer brought no relief. When at last it
      lifted she asked the Lord where he had been while her heart was full of such filth. He said
      that he had been in her heart. Had the thoughts pleased her or grieved her? The grief had been
      his presence. Darkness is not dark to God, says the psalm. What comes into your mind against
      your will is no sin, and does not drive him out.
    prayer: >-
      Saint Catherine, you know how it is to be ashamed of one’s own mind. Pray that I may not
      panic, and may believe that Christ has stayed. Amen.

  - theme: On two feet
    citation: 1 John 4:20-21
    meditation: >-
      After three years of solitude, her confessor relates, Christ told her to go and have dinner
      with her family. She wept, thinking that she was being sent away from him. He explained that
      love has two commandments, and that he wanted her to walk on both feet. Later she understood
      why. We can never love God first or for nothing, as he has loved us, so he gives us a
      neighbour, whom we can see, and counts that love as paid to himself.
    prayer: >-
      Lord, I find you easier than the people downstairs. When they interrupt my prayers, help me to
      get up and go, and to meet you there. Amen.

  - theme: The ungrateful patient
    citation: Luke 6:32-35
    meditation: >-
      Catherine nursed a leper named Tecca, who sneered if she came late from church, and a widow
      named Andrea, whose sore no one else could bear to dress and who spread foul stories about
      her. Her mother was furious and told her to stop. Catherine asked whether God stops being
      merciful when people are ungrateful. Pain and dependence can make the sick cruel to the very
      person who turns up. Jesus says that the Most High knows such work from the inside.
    prayer: >-
      Patron of nurses, pray for everyone who washes, lifts and feeds, and gets complaints for it.
      Ask God to send us patience, and someone to take a turn. Amen.

  - theme: Niccolò
    citation: Luke 23:40-43
    meditation: >-
      A young man from Perugia, condemned to death in Siena, was raging against God. Catherine
      visited him, took him to Mass, and let him lean his head on her breast. He asked her to be
      there at the end. She arrived before him, and tried her own neck on the block. He died saying
      “Jesus” and “Catherine”. She did not get him a reprieve. Like the thief, he was given someone
      beside him, and a promise about where he was going.
    prayer: >-
      Jesus, remember prisoners and all who face what cannot be put off. When I can change nothing
      for someone, give me Catherine’s courage to stay. Amen.

  - theme: Telling the pope
    citation: 2 Timothy 1:6-7
    meditation: >-
      Gregory XI knew that he ought to leave Avignon for Rome, and was surrounded by people who
      warned him of poison. Catherine called him her sweet father, and told him to stop being a
      frightened child. She could say it because he could not doubt her love. Paul does the same for
      Timothy, blowing on a gift that is already there. Most people who are failing in a duty know
      it, and need to be given heart more than information.
    prayer: >-
      Saint Catherine, there is something that I ought to say to someone above me. Pray that I may
      love them first, and then say it to their face. Amen.

  - theme: The bridge
    citation: John 14:4-6
    meditation: >-
      In her Dialogue the road to heaven has been broken by sin, and a river runs across it in which
      everyone drowns. So God makes a bridge of his Son. It has three stairs, at his feet, his open
      side and his mouth, and there is an inn on it where travellers are fed, in case they faint.
      Thomas asked for directions and was told, “I am the way.” Catherine allows that many first
      climb out of the water simply from fear. It is a start.
    prayer: >-
      Christ my bridge, the current is stronger than I am. Get me as far as your feet, and from
      there draw me on to your heart. Amen.

  - theme: The weight of the ship
    citation: Colossians 1:24
    meditation: >-
      The pope came home, and within two years there were two claimants to his throne. Catherine’s
      work seemed ruined. In her last Lent she dragged herself daily to Saint Peter’s, and felt the
      ship of the Church laid on her shoulders. She had described the sins of the clergy more
      plainly than any enemy, and she offered her life for that same Church, as Paul offered his
      sufferings. The schism outlasted her by thirty-seven years. It did end.
    prayer: >-
      Saint Catherine, I am often ashamed and sad for the Church. Teach me to love her with open
      eyes, and to work for a healing that I may not see. Amen.
