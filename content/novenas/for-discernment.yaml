id: for-discernment
title: Novena for Discernment
group: needs
needs: [decisions, vocation, guidance, knowing God’s will, a crossroads, uncertainty]
introduction: >-
  This novena is for someone with a choice to make: about a vocation, a marriage, a job, a move, or
  the care of another person. God seldom sends an unmistakable sign. He usually guides us through
  prayer, clear thinking, good advice and the desires that last, and the nine days take these in
  turn. Put your question into one sentence before you begin, and note each day what you notice. You
  may not have an answer by the end, but you may be freer to recognise one.
prayer: >-
  God of wisdom, you know the choice that is before me, and you see where each road goes. I want to
  do your will, and where I do not yet want it, I ask you to change me. Send your Holy Spirit to
  clear my mind and quiet my fears. Show me as much as I need for the next step, and give me the
  courage to take it. If I am mistaken, set me right; and wherever I go, let it be with you, through
  Christ our Lord. Amen.
prayerSource: original
days:
  - theme: What are you looking for?
    citation: John 1:38-39
    meditation: >-
      The first words of Jesus in this Gospel are a question about what two people want. We may
      suppose that our own wishes are beside the point, or even that God’s will must be whichever
      thing we dread. But he made the heart, and its deepest desires are among his ways of speaking.
      They take some finding, beneath the wish to be safe or admired. The disciples can only answer
      with another question, and it is enough to get them invited in.
    prayer: >-
      Jesus, you ask what I am seeking, and I am not sure. Let me stay with you long enough to find
      out, and to say it without embarrassment. Amen.

  - theme: An understanding heart
    citation: 1 Kings 3:7-9
    meditation: >-
      Solomon is out of his depth and says so. Offered anything he likes, he might have asked to be
      told the right answer each time. He asks instead for a heart able to discern, and God is
      delighted. We would often prefer instructions, since then nothing would be our fault. But a
      good father wants his children to grow up. It may be that God is not concealing his decision
      from you so much as forming you to make one.
    prayer: >-
      Lord, I do not know how to go out or come in. Give me good judgement, and the willingness to
      use it and to answer for what I choose. Amen.

  - theme: What is already clear
    citation: Micah 6:8
    meditation: >-
      Part of God’s will needs no discerning, because he has told us. He is not calling you to
      anything that requires a lie, a cruelty, or the desertion of someone to whom you are bound.
      That may settle the matter, and perhaps you have been hoping that it would not. If both roads
      pass this test, then take heart. You are choosing between good things, and on either of them
      it will be possible to act justly, love mercy and walk with him.
    prayer: >-
      God, keep me from asking for light on what I know already. While the large question stays
      open, make me faithful in today’s plain duties. Amen.

  - theme: Whatever the answer
    citation: Jeremiah 42:5-7
    meditation: >-
      These people ask the prophet to find out whether they should stay or go to Egypt, and swear to
      obey either way. The answer takes ten days. When it comes, and is “stay”, they call him a liar
      and go. They had only wanted approval. It is worth asking whether there is one reply that you
      have privately ruled out. You do not have to like it. Just try, for a moment, holding both
      possibilities in open hands.
    prayer: >-
      Father, you know which answer I am hoping for, and which I am afraid of. Loosen my grip until
      I could hear either, and trust you in both. Amen.

  - theme: Sitting down to count
    citation: Luke 14:28-30
    meditation: >-
      Jesus is speaking of the cost of following him, and he takes it for granted that a sensible
      builder does his sums. Thinking is no rival to the Holy Spirit. Find out the facts that you
      have been avoiding. Write down what is for and against, including your health, your debts, and
      who else will bear the cost. Picture an ordinary wet Tuesday in each life. Then consider what
      you would say to a stranger who brought you the same list.
    prayer: >-
      Lord, you gave me a mind; help me to use it honestly. Let me neither hide from the price of a
      good thing nor refuse it merely because it has one. Amen.

  - theme: Someone who will tell you
    citation: Exodus 18:17-19
    meditation: >-
      Moses spoke with God as nobody else did, and it took his father-in-law, on a visit, to point
      out that he was wearing himself out. Some things can only be seen from outside. Choose a
      person who is wise, who has nothing to gain, and who is fond enough of you to disagree. Tell
      them the part that you usually leave out. A call to marriage or to the altar needs another’s
      yes in any case, and is never settled wholly in private.
    prayer: >-
      Holy Spirit, lead me to the right adviser, and stop me from going round until I find one who
      agrees. If the truth is unwelcome, help me to be grateful for it. Amen.

  - theme: Everyone is looking for you
    citation: Mark 1:35-38
    meditation: >-
      Capernaum wants him to stay, and with good reason; there are still sick people there. Jesus
      has been out praying since before dawn, and says that he is going on to the next town. Even he
      could not do one good thing without leaving another undone, or without disappointing people
      who loved him. A need is not always a call, and neither is someone else’s expectation. In the
      quiet he had remembered what he came for.
    prayer: >-
      Jesus, there are so many voices, and I hate to let anyone down. Take me aside with you, and
      give me peace about the good things that I shall not do. Amen.

  - theme: The burning heart
    citation: Luke 24:32-33
    meditation: >-
      It is only afterwards that they notice what had been happening to them on the road. Look back
      in the same way over these days, and further. When you leaned towards one choice, did you grow
      more hopeful and generous, or more cramped? God’s peace can exist alongside a good deal of
      nervousness, and differs from the mere relief of getting out of something. One evening’s
      emotion proves little. Attend to the warmth that keeps returning, and that sends you back
      towards other people.
    prayer: >-
      Risen Lord, you have been walking with me longer than I knew. Help me to remember where my
      heart has burned, and to trust what you were saying there. Amen.

  - theme: Setting out
    citation: Hebrews 11:8
    meditation: >-
      Abraham went without knowing where, and he is our model of faith. Certainty is seldom given
      beforehand. If things are clear enough, take the first step, and do not dig the question up
      each morning. If they are not, name a day to look at it again, and wait in peace. God has not
      hidden one right path and left you to be lost on all the others. He comes along, and can work
      even with an honest mistake.
    prayer: >-
      God of Abraham, I offer you my choice, as well as I can make it. Confirm it or correct it as I
      go, and be yourself the end of the journey. Amen.
