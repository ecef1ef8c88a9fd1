id: holy-spirit
title: Novena to the Holy Spirit
group: trinity
needs: [guidance, decisions, confirmation, courage, wisdom, dryness in prayer]
feast: pentecost_sunday
introduction: >-
  Every novena looks back to the nine days between the Ascension and Pentecost, when Mary and the
  disciples prayed together for the Spirit whom Jesus had promised. The Church still keeps those
  days each year. This novena begins in the upper room, asks in turn for the seven gifts that
  tradition draws from the eleventh chapter of Isaiah, and ends with wind and fire. It is also
  prayed before Confirmation, before a hard decision, and when faith has gone cold.
prayer: >-
  Holy Spirit, Lord and Comforter, you overshadowed Mary and filled the house where the apostles
  prayed. Come to me now. Stir up the gifts that I received in baptism and have so often left
  unused. Where I am confused, give light; where I have grown cold, kindle me; when I cannot find
  words, pray within me. Take the matter that is on my mind and lead me through it in the way of
  Jesus, to the glory of God the Father. Amen.
prayerSource: original
days:
  - theme: Waiting in the upper room
    citation: Acts 1:12-14
    meditation: >-
      They have been told to carry the Gospel to the ends of the earth, and their first step is to
      walk back into the city and go upstairs. Nobody knows how long the wait will be. Among them
      sits Mary, on whom the Spirit came more than thirty years before. She knows that his work
      begins out of sight, and that it cannot be hurried.
    prayer: >-
      Promised Spirit, I take my place in that room beside the mother of Jesus. Keep me from running
      ahead of you, and hold me to these nine days of asking. Amen.

  - theme: Wisdom
    citation: Wisdom 9:16-18
    meditation: >-
      The prayer is put in the mouth of Solomon, and even he admits that we can hardly guess right
      about what lies in front of us. Wisdom has to be sent. The old teachers described it as a kind
      of taste, by which a person relishes God and so knows what other things are worth. It is often
      found in people who left school early and have prayed for sixty years.
    prayer: >-
      Spirit of wisdom, give me a taste for God. Let me see my present concerns at their true size,
      and love best what is going to last. Amen.

  - theme: Understanding
    citation: 1 Corinthians 2:10-12
    meditation: >-
      You can live beside someone for years and never know what he is thinking unless he tells you.
      Paul says that God has gone further than telling: he has given us his own Spirit, who knows
      him from within. So it happens that words repeated since childhood, such as “forgive us” or
      “rose again”, one day open, and we see a little way into what we have always said.
    prayer: >-
      Spirit of understanding, who searches the depths of God, take one truth that has worn smooth
      with repeating, and let me hear it as if it were news. Amen.

  - theme: Counsel
    citation: Acts 16:6-10
    meditation: >-
      Paul tries for Asia and is stopped. He tries for Bithynia and is stopped again. Both were good
      plans, and he walks hundreds of miles with no guidance except refusals, until the land runs
      out at Troas. Only there does the call to Macedonia come, and the companions reach their
      conclusion together. The Spirit had been steering them the whole way, by means that felt like
      frustration.
    prayer: >-
      Spirit of counsel, I have choices to make. Close the roads that are wrong for me, give me
      honest advisers, and make me prompt when the way is clear. Amen.

  - theme: Fortitude
    citation: Acts 4:29-31
    meditation: >-
      Peter and John have just been released with threats, and the community meets to pray. One
      would expect them to ask for safety. They ask for the nerve to go on speaking. These people
      have already had Pentecost, yet they need to be filled again, and they are. Courage is seldom
      issued once for a lifetime. The threats were still in force when they opened the door.
    prayer: >-
      Spirit of fortitude, yesterday’s courage is used up. Fill me again for the conversation, the
      treatment or the duty that I am dreading, and go into it with me. Amen.

  - theme: Knowledge
    citation: Wisdom 13:3-5
    meditation: >-
      The writer has some sympathy with those who worshipped the stars. They were right to be
      overwhelmed, and only stopped too soon. By the gift of knowledge we see created things as they
      are, lovely and unable to save us. A garden, a career or a beloved face can then be enjoyed
      without being asked to be God, and each brings word of its maker.
    prayer: >-
      Spirit of knowledge, lead me from the beauty that I see to its first author. Loosen my grip on
      any good thing from which I have expected everything. Amen.

  - theme: Piety
    citation: Romans 8:14-16
    meditation: >-
      Piety once meant the affection that binds a family. A slave and a son may do the same task in
      the same house, but one listens anxiously for the master’s step and the other is glad to hear
      it. The Spirit makes that change in us. Mass and morning prayers become visits to someone
      dear, and the tiresome person in the next pew becomes a relation.
    prayer: >-
      Spirit of adoption, warm what has become mere duty in my religion. Cry “Abba” in me, and give
      me a family tenderness towards the Father’s other children. Amen.

  - theme: Fear of the Lord
    citation: Psalm 51:12-14
    meditation: >-
      Tradition hears David in this psalm, after his great sin. He might have begged to keep his
      throne or his reputation. What he cannot bear is the thought of losing God’s presence. That is
      holy fear, the carefulness of someone who holds what is precious and knows that his hands are
      clumsy. It lives quite easily with joy, which he asks for in the next breath.
    prayer: >-
      Holy Spirit, make me reverent before your majesty and quick to notice when I have grieved you.
      Create a clean heart in me, and free me from lesser fears. Amen.

  - theme: Wind and fire
    citation: Acts 2:1-6
    meditation: >-
      The fire divides, and a flame rests on each of them, the unknown disciples as well as Peter.
      Then the pilgrims in the street hear of God in the languages their mothers spoke. What was
      given indoors was meant for the people outside. You may feel no wind today. Look for the
      Spirit afterwards, in some patience or some apt word that you did not have before.
    prayer: >-
      Come, Spirit of Pentecost, upon the whole Church and upon me. Send me out to someone who needs
      to hear of Christ, and give me words that person can understand. Amen.
