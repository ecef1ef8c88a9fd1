id: for-a-marriage
title: Novena for a Marriage
group: needs
needs: [marriage, husband, wife, marriage difficulties, anniversary, reconciliation, infidelity, separation]
introduction: >-
  This novena is for a marriage, whether it is happy, tired or in serious trouble. Husband and wife
  may pray it together, or one may pray it alone; if it is for another couple, put their names in
  place of “us”. Prayer goes well with honest talk and a good counsellor, and it cannot override
  another person’s freedom. If you are afraid of your spouse, seek safety and help first. The Church
  does not ask anyone to remain in danger.
prayer: >-
  Faithful God, you heard the promises that we made, when we could not know what they would ask of
  us. You know what we have been to each other since, the best and the worst, and how things stand
  today. Bless the one I married. Protect what is good between us, heal what is hurt, and show me
  what is mine to change. When our own love runs short, give us some of yours, which is patient and
  does not end. We ask this through Christ, the bridegroom of the Church. Amen.
prayerSource: original
days:
  - theme: What we saw at first
    citation: Genesis 2:21-24
    meditation: >-
      The first human words that the Bible quotes are a man’s delight at a woman. There was a time
      when you too could hardly believe your luck. It is easy to decide later that this was an
      illusion, and that the irritating person across the table is the reality. But perhaps you were
      seeing then, for a while, what God sees always. Call to mind today one thing that made you
      choose each other, and if you can, say it.
    prayer: >-
      Creator of us both, thank you that out of all the people in the world we met. Clear my eyes of
      habit, and let me see again whom you brought to me. Amen.

  - theme: Swift to hear
    citation: James 1:19-20
    meditation: >-
      Most couples have one argument, which they hold in many forms for years. Each knows the
      other’s lines and has stopped listening to them. Yet underneath the complaint about money or
      lateness there is usually a question that has never been put: do I matter to you, can I rely
      on you? Saint James gives an order of proceeding, with hearing first and anger last. One
      person can begin to follow it without waiting for the other to agree.
    prayer: >-
      Lord, slow my tongue the next time that we start. Help me to hear what is really being asked,
      and to care more about understanding than about winning. Amen.

  - theme: The quarrel about the goat
    citation: Tobit 2:11-14
    meditation: >-
      Tobit has gone blind, and Anna is supporting them both by weaving. She comes home with a young
      goat, and he suggests that it may be stolen. She rounds on him and asks what all his piety has
      got him. These are two good people, and the goat has little to do with it. He is humiliated
      and she is exhausted. Illness, debt and broken nights can set a couple against each other,
      when it is the trouble that is the enemy.
    prayer: >-
      God of Tobit and Anna, you know the strain that we are under. Show me what my spouse is
      carrying, remind me to say thank you, and put us on the same side. Amen.

  - theme: The bolted door
    citation: Song of Songs 5:2-6
    meditation: >-
      Even the Bible’s great lovers miss each other. He knocks, and she has just got comfortable; by
      the time she opens, he has gone. In a marriage there are countless such knocks, a hand on the
      shoulder or a remark that hopes for an answer. After enough of them have been missed, both
      stop trying, and two lonely people lie a few inches apart. In the Song she gets up and goes
      looking. Somebody has to risk being the one who wants the other.
    prayer: >-
      Lord, you made our bodies and our need for tenderness. Where we have grown shy or cold, help
      us to find each other again, gently and without demands. Amen.

  - theme: Mercy and truth
    citation: Psalm 85:11
    meditation: >-
      Some wounds go far beyond friction: an affair, a hidden debt, a long lie. Then there is
      pressure to choose between telling the truth and keeping the peace. The psalm says that in
      God’s presence they meet. Forgiving does not mean pretending, and it is not the same as
      trusting again, which has to be earned slowly. If you did the harm, your part is honesty
      without excuses. If you suffered it, you are allowed to take time, and to have help.
    prayer: >-
      God of truth and mercy, come into the thing that we can hardly speak of. Give real repentance
      where it is owed, and in your own time the freedom to forgive. Amen.

  - theme: To cherish
    citation: Ephesians 5:28-29
    meditation: >-
      This chapter has been quoted to keep people in their place, but look at the verbs that Paul
      chooses: to nourish and to cherish. Christ never frightens, belittles or controls the one he
      loves. Contempt can creep into any marriage, through a tone of voice or a joke in company, and
      should be turned out at once. And where there are threats or blows, the vow does not require
      you to endure them. Getting to safety is no sin against it.
    prayer: >-
      Jesus, let no one have cause to flinch from me. Teach us to handle each other with honour, and
      bring help quickly to every husband or wife who lives in fear. Amen.

  - theme: They have no wine
    citation: John 2:3-7
    meditation: >-
      It ran out even at a wedding where Jesus was a guest. Mary does not ask whose fault it was;
      she just tells him. Then the servants are given a job that seems beside the point, hauling
      water, a great deal of it. When feeling has run dry, what is left may be as plain as that:
      courtesy, a cup of tea, an appointment with a counsellor kept. We cannot turn these into wine.
      We can fill the jars and let him have them.
    prayer: >-
      Mother of Jesus, you notice what is lacking before anyone admits it. Tell your Son about us,
      and help me to do whatever he says. Amen.

  - theme: Praying for two
    citation: Tobit 8:4-8
    meditation: >-
      On their wedding night Tobiah and Sarah get up and pray together. Many couples find that more
      embarrassing than anything else they share, and one Our Father would be a brave beginning. For
      others it is out of the question, because one does not believe, or has moved out. If you are
      saying these prayers alone, you cannot make the other’s choices, and are not answerable for
      them. God hears your half, and he holds you both in view.
    prayer: >-
      Lord, have mercy on us, on the one who is praying and the one who may not be. Draw each of us
      nearer to you, and stay with me whatever is decided. Amen.

  - theme: To grey hairs
    citation: Isaiah 46:4
    meditation: >-
      Nobody stays married to quite the person whom they married. Bodies alter, children come or do
      not, and one day one of you may be doing up the other’s buttons. To promise all that in
      advance would be madness, if there were not an older promise underneath it. God says that he
      will be the same when your hair is grey, and that he will do the carrying. That holds for your
      marriage, and it holds for you, however the story goes.
    prayer: >-
      Faithful God, we cannot live all our years at once. Give us love enough for tomorrow, and
      carry us both, at the last, to the wedding feast of your Son. Amen.
