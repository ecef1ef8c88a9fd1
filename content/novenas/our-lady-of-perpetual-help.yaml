id: our-lady-of-perpetual-help
title: Novena to Our Lady of Perpetual Help
group: our-lady
needs: [urgent need, fear, anxiety, money worries, family troubles, long illness]
saint: mary
feast: 06-27
introduction: >-
  Our Lady of Perpetual Help, or Perpetual Succour, is an icon in the Byzantine manner, said to have
  been brought from Crete to Rome in the late fifteenth century. It shows the child Jesus clinging
  to his mother as two angels bring the instruments of his Passion. Pope Pius IX entrusted it to the
  Redemptorists, who enthroned it in 1866 and carried copies across the world. This novena looks at
  the picture one detail at a time. It is prayed in every kind of trouble, especially the kind that
  goes on.
prayer: >-
  Mother of Perpetual Help, your own Child ran to you when he was afraid, and you took him up. I
  come in the same haste. You see what is looming over me and how little I can do about it. Ask
  Jesus for the help I need today, and when tomorrow comes, ask again. Pray that in every temptation
  and alarm I may remember to call on you, and that nothing in life or death may loosen my hold on
  him, my Redeemer. Amen.
prayerSource: original
days:
  - theme: Her name
    citation: Psalm 121:1-4
    meditation: >-
      Most help runs out. Friends are wonderful for the first few weeks, offices close at five, and
      we grow ashamed of bringing up the same trouble again. The comfort of this title lies in its
      adjective. The keeper of Israel neither slumbers nor sleeps, and he has given Mary a share in
      his own constancy. She may be asked at four in the morning, and for the hundredth time.
    prayer: >-
      Mother of Perpetual Help, here I am again, with the need you already know. Take it once more
      to the Lord who made heaven and earth, from whom all my help comes. Amen.

  - theme: The two angels
    citation: Isaiah 53:3-5
    meditation: >-
      In the upper corners are Michael and Gabriel, their hands veiled as if for something holy. One
      brings the lance and the sponge, the other the cross and the nails. The Child has turned his
      head and seen them. The painter does not pretend that our fears are all imaginary. Some of
      what we dread will come, and the Son of God knew what it was to see it coming.
    prayer: >-
      Jesus, you looked ahead to your wounds and accepted them for my healing. Through your mother’s
      prayers, help me to face what I have been afraid even to name. Amen.

  - theme: The loose sandal
    citation: Psalm 94:17-19
    meditation: >-
      One small sandal dangles by its strap. People have long explained it by saying that he ran to
      her so fast that it came undone. He did not stop to make himself tidy. We sometimes put off
      praying until we are calmer, or have behaved better for a while, or can think how to put it.
      The psalmist merely says that his foot is slipping, and mercy holds him up.
    prayer: >-
      Mary, I come in disorder, with nothing prepared. Receive me as you received your Child, and
      ask God to steady me before the worries of this day carry me off my feet. Amen.

  - theme: The hands
    citation: Isaiah 41:10-13
    meditation: >-
      At the centre of the picture both his hands are clasped round her thumb. Hers does not close
      over them. It stays open, and the long fingers point towards him, for this is the kind of icon
      that the Greeks call “she who shows the way”. With a single gesture she gives support and
      direction. Whoever takes hold of her hand finds that his are already there.
    prayer: >-
      Mother, give me your hand and guide mine into your Son’s. Pray that when I have been comforted
      I may also follow him, and do the next thing that he shows me. Amen.

  - theme: Her eyes
    citation: Exodus 3:7-8
    meditation: >-
      We should expect her to be looking at the frightened child. Instead she looks out of the
      picture, at whoever has come in. The eyes are large and grave, and the mouth is small; she has
      the face of someone listening. God began the rescue of his people by telling Moses that he had
      seen their affliction. Before anything is put right, it is a relief to have been seen.
    prayer: >-
      Mary, you see what I keep from showing at home and at work. Let me rest a moment under your
      gaze, and speak for me to the God who knows my sorrow. Amen.

  - theme: The arm that carries
    citation: Isaiah 46:3-4
    meditation: >-
      Her left arm bears his whole weight, and shows no strain. She does not send the angels away or
      cover his eyes. The help she gives is to hold him while he looks. Often that is the help we
      are given too: the debt or the illness is still there, and yet we get through another week,
      and cannot quite explain how. God promises to carry us until our hair is grey.
    prayer: >-
      Faithful God, you have borne me further than I thought I could go. At Mary’s intercession,
      lift this burden if you will, and for as long as it stays, carry me. Amen.

  - theme: The ground of gold
    citation: Romans 8:16-18
    meditation: >-
      Behind the figures there is no room or landscape, only gold, which in an icon stands for the
      light of God. It surrounds the cross and the nails, and glints in the folds of the clothing.
      The angels hold those dreadful things like trophies, because the picture was painted by
      someone who knew about Easter. The moment of fear is real, and it is set within something much
      larger.
    prayer: >-
      Mother of the Redeemer, my trouble has filled my whole view. Ask your Son to let me glimpse
      the glory around it, and to keep me mindful that I am his fellow heir. Amen.

  - theme: Forgotten and found
    citation: Luke 15:8-10
    meditation: >-
      When its church was destroyed after the French took Rome in 1798, the icon was moved and came
      to hang in a private chapel, gathering dust. One old brother kept telling an altar boy,
      Michael Marchi, what it was. The boy became a Redemptorist, and when his community began
      asking about a lost picture, he remembered. A devotion that has lain neglected for most of a
      lifetime can be taken up again.
    prayer: >-
      Our Lady, pray for those who knew you in childhood and have not prayed for years. Ask God to
      stir the memory in them, and to bless the old who keep faith alive. Amen.

  - theme: Wednesday’s crowd
    citation: 2 Corinthians 1:3-4
    meditation: >-
      Every Wednesday at Baclaran in Manila, tens of thousands come before a copy of this icon, many
      straight from work. They leave letters about examinations, rent, a husband who drinks, a
      daughter abroad. Some are read aloud, along with letters of thanks, so that each person ends
      by praying for a stranger’s need. Our Lady’s help very often arrives by way of someone in the
      next pew.
    prayer: >-
      Mother of Perpetual Help, I place my petition among all the others brought to you today. Pray
      for each of us, and ask God to make me part of the answer to someone else’s. Amen.
