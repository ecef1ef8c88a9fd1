id: for-christian-unity
title: Novena for Christian Unity
group: needs
needs: [Christian unity, ecumenism, divisions in the Church, interchurch families, mixed marriage, reconciliation]
introduction: >-
  On the night before he died Jesus prayed that his followers would be one, and we are not. The
  Catholic Church believes that the unity he gave endures in her, and also that other baptised
  Christians are truly our brothers and sisters, that the Spirit works in their communities, and
  that people on both sides were to blame for the divisions. She calls prayer and change of heart
  the soul of the work for unity. This novena suits the days before Pentecost, or those ending on
  January 25, the close of the Week of Prayer for Christian Unity.
prayer: >-
  Lord Jesus Christ, you have one flock, and we have grown used to its being scattered. Give us a
  share in your sorrow over it. Bless all who call on your name, Catholic and Orthodox, Anglican and
  Protestant, in the East and in the West. Forgive what we have done to each other, and lead us
  together into the whole truth. By your Holy Spirit bring about the unity that you desire, until we
  can gather at one altar and the world can see whose we are. Amen.
prayerSource: original
days:
  - theme: His own prayer
    citation: John 17:20-23
    meditation: >-
      With only hours left, Jesus prayed for the people who would one day believe, and what he asked
      for us was that we should be one. He gave the reason: so that the world may believe. A
      passer-by who sees four rival churches in one street may be forgiven for doubting their
      message of reconciliation. Unity is therefore no hobby for specialists, and we do not have to
      talk God into it. We are joining a prayer that has been going on since that night.
    prayer: >-
      Jesus, I have seldom minded about something that mattered so much to you. Pray your prayer in
      me until I want what you want. Amen.

  - theme: The same water
    citation: Ephesians 4:3-6
    meditation: >-
      When a baptised Methodist or Lutheran becomes a Catholic, nobody baptises them again. It has
      been done, and it was Christ who did it. Before we come to any of our differences, then, we
      are already related. Paul counts up what is held in common, and uses the word “one” seven
      times. The woman going into the chapel down the road was adopted by the same Father as you.
      Ours is a quarrel within a family, which is why it hurts and why there is hope.
    prayer: >-
      Father of all, bless the congregations that meet near my home, and those who lead them. Teach
      me to think of them as my own people. Amen.

  - theme: First be reconciled
    citation: Matthew 5:23-24
    meditation: >-
      Every church remembers its own martyrs and is vague about the ones that it made. Catholics
      recall the gallows and the penal laws; others recall the burnings, or the crusaders who sacked
      Constantinople. Jesus tells us to attend to what our brother has against us. In 1965 Pope Paul
      VI and Patriarch Athenagoras together expressed regret for the excommunications of 1054. It
      had taken nine centuries, and it began with two men being willing to meet.
    prayer: >-
      Lord, forgive the cruelty that Catholics have shown to other Christians, and help us to
      forgive what we have suffered. Take the old sneers out of my own mouth. Amen.

  - theme: Asking what they meant
    citation: Joshua 22:24-27
    meditation: >-
      The tribes across the Jordan had built an altar, and the rest of Israel armed for war.
      Fortunately someone went to ask about it first, and learned that it meant the opposite of what
      they had assumed. Not all Christian differences are misunderstandings, and the real ones
      cannot be wished away. But in 1999, after decades of listening, Catholics and Lutherans found
      that they could state together basic truths about grace, the very matter over which they had
      parted.
    prayer: >-
      Spirit of truth, give patience and honesty to those engaged in dialogue. Let me learn what
      others believe from their own lips, and explain my faith without scoring points. Amen.

  - theme: Peter and Andrew
    citation: John 1:40-42
    meditation: >-
      Rome looks to Peter, and Constantinople to Andrew, and they were brothers who shared a boat.
      With the Orthodox and the other ancient churches of the East we have in common the priesthood,
      the Eucharist and love for the Mother of God. What chiefly divides us is how Peter’s ministry
      should be exercised. Saint John Paul II said that the Church must breathe with both her lungs.
      In the Gospel Peter receives his name from Jesus, and it is his brother who has brought him
      there.
    prayer: >-
      Holy apostles Peter and Andrew, pray for the Pope and the patriarchs, and for the Eastern
      Catholics who feel this wound so closely. Bring East and West to Jesus together. Amen.

  - theme: Glad of their gifts
    citation: 1 Corinthians 12:26
    meditation: >-
      Catholics sing Charles Wesley’s hymns, pray before Russian icons and are moved to tears by
      Bach. Many have been shamed into opening the Bible by an evangelical friend, or have seen the
      Salvation Army out on a night when everyone else stayed in. It takes nothing from our faith to
      recognise the Holy Spirit in all this. Paul says that when one member is honoured the rest
      rejoice. Think of a Christian of another tradition without whom you would know Christ less
      well.
    prayer: >-
      Thank you, Lord, for that person, and for the community that formed them. Free me from envy of
      other churches, and from any pleasure in their troubles. Amen.

  - theme: Left in the pew
    citation: 1 Corinthians 10:16-17
    meditation: >-
      For some the division runs through the marriage bed and the Sunday morning. A husband and wife
      share everything else, and at Communion one stays behind. Because the one bread expresses a
      unity of faith and life, the Church does not ordinarily share it where that unity is still
      broken. The pain of this is real, and such families bear it on behalf of the rest of us, who
      can forget. They also show daily how much love is possible in the meantime.
    prayer: >-
      Jesus, bless the homes in which two churches meet, and the children who grow up there. Do not
      let us be comfortable until we can receive you side by side. Amen.

  - theme: Already one in blood
    citation: Revelation 7:9-10
    meditation: >-
      Persecutors do not ask which denomination. Catholics and Anglicans died in one fire in Uganda;
      priests and pastors shared the huts of Dachau. In 2015 twenty-one labourers, nearly all
      Egyptian Copts, were killed on a Libyan beach calling on Jesus, and Pope Francis later
      announced that Rome would honour them as martyrs too. In the crowd that John sees there are no
      separate enclosures. Those who have come closest to the Lamb have arrived, by doing so, beside
      each other.
    prayer: >-
      Lamb of God, strengthen all who suffer for being yours, whatever their church. May we who live
      in safety not keep up walls that they have left behind. Amen.

  - theme: Two sticks in one hand
    citation: Ezekiel 37:15-19
    meditation: >-
      The two kingdoms had been apart for over three centuries, and one had practically vanished,
      when Ezekiel was told to walk about holding two sticks end to end. Nothing joined them but his
      grip, and God said that so it would be in his own hand. We cannot manufacture unity and may
      not live to see it. We can hold things together where we are: a food bank run jointly, an Our
      Father said with a neighbour, a quarrel in our own parish ended.
    prayer: >-
      God who gathers, take us all into your hand. Show me one thing that I can do with other
      Christians, and finish in your time what we cannot. Amen.
