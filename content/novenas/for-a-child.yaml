id: for-a-child
title: Novena for Those Who Long for a Child
group: needs
needs: [infertility, hoping for a baby, conception, miscarriage, childlessness, adoption]
introduction: >-
  This novena is for those who hope for a child, a first or another, and are still waiting. The
  Bible takes this sorrow very seriously and returns to it often. Its stories mostly end with a
  birth, and not every couple’s story does, so these days stay with the people in them while they
  did not yet know. No prayer earns a baby, and none is refused for being badly said. Pray it
  together or alone, and leave out any day that is too much just now.
prayer: >-
  God, giver of life, you know how much we long for a child, and how long we have been hoping. We
  ask you simply: give us a son or daughter to love. Heal whatever in our bodies needs healing, and
  guide those who advise us. While we wait, keep us tender with each other, and do not let this
  sorrow take all our joy. And if our path is to be different from the one we ask for, walk it with
  us, and let none of the love that we have stored up go to waste. Amen.
prayerSource: original
days:
  - theme: What will you give me?
    citation: Genesis 15:2-5
    meditation: >-
      The first thing that Abram is recorded as saying to God is a complaint that he has no
      children. He has flocks, silver and a great destiny, and he asks what use they are. People may
      have told you to count your blessings. God does not say that to him. He takes him outside, and
      stays with him under the night sky. The promise of the stars was Abram’s own; the freedom to
      speak so bluntly belongs to all of us.
    prayer: >-
      Lord, you have given me much, and there is still this. I will not pretend to you that I do not
      mind. Come and stand with me in the dark. Amen.

  - theme: Month after month
    citation: Proverbs 13:12
    meditation: >-
      This grief has a calendar. Hope builds in spite of you; you work out when the birthday would
      be; then it is over again, and you have to wash your face and go to work. Nothing has happened
      that anyone could send a card for. Scripture states, with no moral attached, that hope
      deferred afflicts the soul. So you are not making a fuss. God has been present on each of
      those days, and has not lost count either.
    prayer: >-
      Father, I am afraid to hope and unable to stop. Be gentle with me on the day of
      disappointment, and give me back some life in between. Amen.

  - theme: Both were just before God
    citation: Luke 1:5-7
    meditation: >-
      Luke tells us that Elizabeth and Zechariah were blameless, and in the very next breath that
      they had no child. He puts it in that order on purpose, because the neighbours will have had
      their theories. You may have your own: that you left it too late, or are being punished for
      something, or that God knows you would make a poor parent. Children are not handed out as
      prizes or withheld as penalties. Your body has not disgraced you.
    prayer: >-
      God of Elizabeth and Zechariah, silence the accusations that I bring against myself. Help me
      to be at peace with my body, and to believe that you are pleased to call me yours. Amen.

  - theme: Other people’s news
    citation: Genesis 30:1-2
    meditation: >-
      Rachel’s sister has one baby after another, apparently without trying, and Rachel has to live
      next door to it. Another announcement, another christening, another relative asking when it
      will be your turn: you can be truly glad for a friend and still need to cry on the way home.
      That first stab is pain, and is no sin. It is all right to miss a party. Rachel said some wild
      things in her misery, and God did not stop listening to her.
    prayer: >-
      Lord, bless the children who have been given to others; I mean it as far as I can. Keep my
      sadness from hardening, and give me one friend who understands. Amen.

  - theme: Two ways of grieving
    citation: 1 Samuel 1:6-8
    meditation: >-
      Elkanah loves Hannah dearly and says the wrong thing. Is he not better to her than ten
      children? Under the clumsiness there is a real question, for he is afraid that he is not
      enough. One of you may need to talk while the other goes quiet, and the one whose test result
      it was may feel like apologising. Even your love-making can become a timetable. You were a
      family from the day of your wedding, and that family needs looking after.
    prayer: >-
      God who joined us, do not let this come between us. Help us to ask each other how it is, and
      to enjoy each other again for no further reason. Amen.

  - theme: Doctors and decisions
    citation: 2 Maccabees 7:22-23
    meditation: >-
      A mother of seven admits that she has no idea how they came to be; it was not she who gave
      them breath. Medicine now knows much more, and it is good to seek the cause of infertility and
      treat it. Yet a child remains a gift. That is why the Church welcomes treatment that helps a
      couple’s own union to be fruitful, and cannot accept what replaces it or puts embryos at risk.
      This can be very hard. Every child, however conceived, is wholly loved by God.
    prayer: >-
      Creator of life, give us skilled and respectful doctors. When we are offered choices, send us
      wise counsel and courage to do right, and show us when to rest. Amen.

  - theme: The ones we did not meet
    citation: Psalm 139:13-16
    meditation: >-
      For some, the waiting has included a few weeks of secret happiness, and then a silent scan.
      Perhaps hardly anyone knew. The psalm says that God’s eyes see us while we are still unformed,
      and that it is all written in his book. A life too brief for any register is known to him, and
      may be trusted to his mercy. If you have never had even that, and mourn a child whom you have
      only imagined, he sees that hidden loss too.
    prayer: >-
      Father, keep every little one who has gone to you before being born. Comfort their parents,
      and be close to those who are expecting again and hardly dare to breathe. Amen.

  - theme: Hannah goes home
    citation: 1 Samuel 1:12-18
    meditation: >-
      She prays so desperately that the priest thinks she is drunk; even in God’s house she has to
      explain herself. Then she goes and has something to eat, and her face is different. It is
      worth noticing that at this point she is not pregnant, and has only an old man’s blessing to
      go on. What has changed is that she has poured it all out and been heard. For that evening,
      someone else is holding it.
    prayer: >-
      Lord of hosts, like Hannah I ask you with my whole heart for a child. Now I have said it all.
      Keep it for me tonight, and let me eat and sleep. Amen.

  - theme: Not a dry tree
    citation: Isaiah 56:3-5
    meditation: >-
      Here, for once, the Bible speaks to people who will not have children, and no surprise baby
      follows. God forbids them to call themselves a dry tree. They have a place in his house, and a
      name that will last. You do not yet know what is ahead. It may be a birth, or a child already
      born who needs a home, or some other fruitfulness that you cannot want at present. You need
      not decide today. None of these is a life that he has overlooked.
    prayer: >-
      Faithful God, I am still asking. Whatever your answer, make our love a shelter for someone,
      and lead us into a future in which we can be glad. Amen.
