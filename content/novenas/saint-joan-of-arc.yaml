id: saint-joan-of-arc
title: Novena to Saint Joan of Arc
group: saints
needs: [courage, soldiers, young people, false accusation, being hurt by the Church, France, following a call]
saint: joan-of-arc
feast: 05-30
introduction: >-
  Joan was a peasant girl of Domrémy who believed that God was sending her to the rescue of France.
  At seventeen she raised the siege of Orléans and saw her king crowned; at about nineteen, in 1431,
  she was burned by order of a Church court that served her enemies. The verdict was later annulled,
  and she was canonised in 1920. The record of her trial preserves her own quick, plain words. She
  is a patron for soldiers, and for anyone who must be brave alone.
prayer: >-
  Saint Joan, you were young, untaught and often afraid, and you went forward because God had asked
  it. I have something to face for which I do not feel fit. Stand by me, and put my cause before the
  King of Heaven. Ask him to show me what is right and to give me the courage to do it, whether I
  win or lose. Pray for all who serve in arms and all who are unjustly judged, and teach me to let
  God be served first. Amen.
prayerSource: original
days:
  - theme: In her father’s garden
    citation: 1 Samuel 3:8-10
    meditation: >-
      She was about thirteen, it was noon on a summer day, and she was very frightened. What the
      voice first told her was to be good and to go to church. For some four years she went on
      spinning and helping at home, and told nobody. Samuel too was a child, and needed several
      tries to learn who was calling. Few of us will hear voices, but the beginning is the same for
      everyone: a willingness to listen, practised in small things.
    prayer: >-
      Speak, Lord, in whatever way I am able to hear. Make me faithful, like Joan, to the plain
      duties that come before any great one. Amen.

  - theme: Only a girl
    citation: Jeremiah 1:6-8
    meditation: >-
      She objected that she was a poor girl who did not know how to ride or make war. The captain at
      Vaucouleurs agreed, and said that she should be taken home to her father for a beating. She
      came back until he gave her an escort. God does not tell Jeremiah that he is older or abler
      than he thinks. He tells him to stop saying it, and that he will be with him. Joan’s reasons
      for staying at home were all perfectly true.
    prayer: >-
      Saint Joan, pray for young people who are not taken seriously. When I am laughed out of the
      room for a good cause, help me to go back in. Amen.

  - theme: The soldiers will fight
    citation: Proverbs 21:31
    meditation: >-
      A theologian at Poitiers put it to her that if God wished to deliver France he had no need of
      soldiers. “The soldiers will fight,” she said, “and God will give the victory.” She could not
      read the Book of Proverbs, but that is just what it says. The horse must be got ready, and the
      outcome is the Lord’s. Praying about a difficulty is no substitute for making the telephone
      call, and making the call is no substitute for prayer.
    prayer: >-
      God of Joan, show me which part of this is mine to do, and let me do it today with all my
      might. The result I leave to you. Amen.

  - theme: The banner
    citation: Psalm 20:8
    meditation: >-
      She told her judges that she loved her banner forty times better than her sword, and carried
      it herself so as not to kill anyone. On it were the names of Jesus and Mary. Her page
      remembered her getting off her horse to hold the head of a dying Englishman, and finding him a
      priest. Those who call on the name of the Lord, as the psalm has it, cannot fight just as
      others do. The enemy has a soul as well.
    prayer: >-
      Saint Joan, pray for soldiers, for those who wait for them, and for those who came home
      changed. In my own battles, keep me from hatred. Amen.

  - theme: No word from the king
    citation: Psalm 146:3-7
    meditation: >-
      At Compiègne she was covering the retreat when the drawbridge went up, with her outside. She
      was pulled from her horse and in due course sold. Charles, who owed her his crown, sent no
      ransom. She never spoke against him, and defended his name in public a week before her death.
      The psalm says without rancour that princes cannot be leaned on. It goes on to name the one
      who keeps faith for ever, and who attends to prisoners.
    prayer: >-
      Faithful God, people for whom I did much have gone quiet now that I need them. With Saint Joan
      I turn to you. Do not let their silence poison me. Amen.

  - theme: Are you in God’s grace?
    citation: 1 Corinthians 4:3-4
    meditation: >-
      The question was a trap: yes would be presumption, and no a confession. She answered, “If I am
      not, may God put me there; and if I am, may God keep me there.” The notary recalled that her
      questioners were astonished. Saint Paul likewise declines to be his own judge, and leaves it
      to the Lord. Anyone who lies awake cross-examining their soul may borrow her reply. It turns a
      question that we cannot settle into a prayer that God can answer.
    prayer: >-
      Lord, I do not know just how I stand with you, and you do. If I have strayed, fetch me; if I
      am near, hold me there. Amen.

  - theme: Wronged by churchmen
    citation: Ezekiel 34:10-11
    meditation: >-
      It was a bishop who tried her, with learned priests to assist him. They refused her the Mass
      and ignored her appeal to the pope. She told him to his face that she died through him. Yet
      she would not let them take the Church from her, saying that to her mind Christ and the Church
      were all one. God declares in Ezekiel that he is against shepherds who devour the flock.
      Twenty-five years later, at her mother’s petition, the sentence was overturned.
    prayer: >-
      Saint Joan, pray for everyone who has been harmed by those who spoke for God. Obtain justice
      for them, and ask the true Shepherd to seek them out himself. Amen.

  - theme: The day she gave way
    citation: Micah 7:8
    meditation: >-
      In the cemetery of Saint-Ouen, exhausted, with the executioner waiting, she put her mark to a
      paper that disowned her mission. Four days later she took it back, saying that she had done it
      for fear of the fire. She knew what that would cost. It is good to have a saint of courage
      whose courage once failed. Micah speaks for all who have been seen to go down: do not rejoice
      over me, for I shall arise.
    prayer: >-
      Saint Joan, I have backed down when I should have stood, and I am ashamed. Pray that it may
      not be my last word, as it was not yours. Amen.

  - theme: Hold it high
    citation: Romans 10:11-13
    meditation: >-
      In the market place at Rouen she asked for a cross, and an English soldier made her one from a
      stick. A friar fetched the crucifix from the church, and she begged him to hold it where she
      could see it. She had hoped that the deliverance promised her meant escape. She died calling
      out the name of Jesus, again and again. Paul says that nobody who calls on that name will be
      put to shame, and she has not been.
    prayer: >-
      Jesus, if rescue does not come in the way that I expect, keep your cross before my eyes. Let
      your name be my last word too, and my victory. Amen.
