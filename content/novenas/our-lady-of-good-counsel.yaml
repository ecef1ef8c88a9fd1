id: our-lady-of-good-counsel
title: Novena to Our Lady of Good Counsel
group: our-lady
needs: [decisions, guidance, confusion, career, vocation, giving advice]
saint: mary
feast: 04-26
introduction: >-
  In the Augustinian church at Genazzano, south-east of Rome, is a small fresco of Mary with the
  Child’s cheek against her own. It came to light in 1467, during rebuilding; legend says that it
  was carried there from Shkodër in Albania. Popes and villagers alike have asked her guidance, and
  Leo XIII added the title Mother of Good Counsel to the Litany of Loreto. This novena is for anyone
  with a decision to make, and goes step by step from first perplexity to acting in peace.
prayer: >-
  Mother of Good Counsel, I have a choice to make and I do not see my way. You lived for thirty
  years under one roof with the Wisdom of God. Ask him to send me his Spirit, so that I may see
  things as they are, want what is right, and know whose advice to take. Pray that neither fear nor
  vanity may decide for me. When the time comes, obtain for me the courage to act, and afterwards
  the peace of leaving the outcome to God. Amen.
prayerSource: original
days:
  - theme: Admitting that I do not know
    citation: James 1:5-6
    meditation: >-
      It is uncomfortable to be undecided, and we are tempted to end the discomfort by seizing the
      first answer or by refusing to think at all. Saint James proposes that we begin by telling God
      that we lack wisdom. He adds that God gives it without scolding. Try today to put the question
      into one sentence, and to say that sentence aloud in Mary’s hearing.
    prayer: >-
      Mother, here is the matter that I cannot settle. Bring it with me to God, who gives
      generously, and pray that I may bear with not knowing for as long as I must. Amen.

  - theme: Cheek to cheek
    citation: Isaiah 11:1-3
    meditation: >-
      In the fresco the Child has one arm round his mother’s neck, and his other hand holds the edge
      of her dress. Her head is bent to his, and her eyes are lowered. She seems to be listening to
      something that he is telling her. The spirit of counsel rests on him, and whatever she has to
      give us she has had from him, at that distance.
    prayer: >-
      Jesus, Wonderful Counsellor, I have wanted your answer more than your company. Draw me as
      close as your mother is, and let me grow familiar with the sound of your voice. Amen.

  - theme: Her one piece of advice
    citation: John 2:3-7
    meditation: >-
      The Gospels preserve a single counsel of Mary’s, given to some waiters: they are to do
      whatever he tells them. She says it before anyone knows what that will be. Often we ask for
      guidance with the private condition that it must agree with us. It is worth finding out
      whether there is an answer that we have forbidden God to give.
    prayer: >-
      Mary, you know which way I am hoping this will go. Ask for me the freedom to take the other
      road if your Son should point to it, and to take it willingly. Amen.

  - theme: What is already clear
    citation: Micah 6:6-8
    meditation: >-
      Some of God’s will needs no discerning. If one of the courses before us involves a lie, a
      broken vow or the abandoning of someone who has a claim on us, it can be crossed off, however
      attractive it looks. The prophet’s questioner suggests ever more extravagant offerings, and is
      told in a sentence what the Lord requires. Justice, mercy and humility narrow the field
      considerably.
    prayer: >-
      Mother of Good Counsel, pray that I may not call a thing complicated when it is only costly.
      May God keep my conscience honest, and make me attentive to his Church’s teaching. Amen.

  - theme: Counting the cost
    citation: Luke 14:28-30
    meditation: >-
      A widow of Genazzano named Petruccia spent all she had on rebuilding Our Lady’s church, and
      the money ran out with the walls barely begun. The neighbours laughed, just as they do in the
      parable. Then the picture appeared, and pilgrims finished the work. Jesus does tell us to sit
      down and do the sums. Having done them, we may still be asked to risk something, with our eyes
      open.
    prayer: >-
      Lord, you gave me a mind and expect me to use it. Through Mary’s intercession help me to find
      out the facts, weigh them soberly, and tell faith from recklessness. Amen.

  - theme: Asking someone wise
    citation: Exodus 18:17-23
    meditation: >-
      Moses spoke with God on the mountain, and it took his father-in-law to notice that he was
      wearing himself out. Guidance often comes in a familiar and slightly unwelcome voice. Choose
      someone who prays, who knows the subject and who has nothing to gain, and tell that person the
      whole story. Going from one adviser to another until somebody agrees with us is a different
      exercise.
    prayer: >-
      Our Lady, ask God to lead me to a truthful friend, and to make me teachable. When others come
      to me for advice, may I listen long before I speak. Amen.

  - theme: Where peace lies
    citation: Galatians 5:22-25
    meditation: >-
      Laid up with a shattered leg, Ignatius of Loyola noticed that some daydreams left him dry and
      restless, while others left him content long afterwards. He had begun to recognise the Spirit
      by its fruit. We can live for a day as though we had chosen one way, then for a day as though
      we had chosen the other. The right course may be frightening and still have peace underneath
      it.
    prayer: >-
      Mary, you knew the touch of the Holy Spirit. Pray that I may distinguish his peace from mere
      relief, and notice which path makes me more patient and more loving. Amen.

  - theme: Light for one step
    citation: Psalm 119:105-108
    meditation: >-
      The lamp of the psalm was a wick in a saucer of oil, and it lit about a yard of the path. To
      see the next yard one had to walk. We may be waiting for a certainty that is never going to be
      given, while delay quietly makes the choice for us. Where two ways are both good, God may
      really be leaving it to us, and will come along either.
    prayer: >-
      Good Mother, I have prayed, thought and asked. Obtain for me now the resolve to decide when
      decision is due, and to take the first step by the light I have. Amen.

  - theme: Without looking back
    citation: Philippians 3:12-14
    meditation: >-
      After a decision come the second thoughts, and the road not taken begins to look very smooth.
      Difficulty is no proof that we chose wrongly; Mary followed God’s will exactly, and it led
      through Egypt. If we have made an honest mistake, he can work with that too. Saint Paul had
      more to regret than most, and he put his strength into what lay ahead.
    prayer: >-
      Mother of Good Counsel, I commit this choice and its consequences to God. Pray that I may be
      humble enough to correct it if need be, and otherwise live it with my whole heart. Amen.
