id: saint-ignatius-of-loyola
title: Novena to Saint Ignatius of Loyola
group: saints
needs: [decisions, scruples, desolation, retreats, starting again, convalescence, generosity with God]
saint: ignatius-of-loyola
feast: 07-31
introduction: >-
  Ignatius was a Basque courtier whose career was ended by a cannonball in 1521. During a long
  convalescence he began to notice how God was at work in his own thoughts and desires, and he spent
  the rest of his life helping others to notice the same. He wrote the Spiritual Exercises, founded
  the Society of Jesus, and died in Rome in 1556. In telling his story he called himself simply the
  pilgrim. These nine days follow his road, and try some of his advice.
prayer: >-
  Saint Ignatius, God taught you patiently, as a schoolmaster teaches a child, and you wrote down
  the lessons for the rest of us. You told us to ask for what we desire, and so I name it now. Bring
  it to Christ our Lord. Then ask him to make me free, so that I may want his will more than my own
  plan. Pray that I may know him more closely, love him more warmly and follow him more readily, and
  learn to find him in all things. Amen.
prayerSource: original
days:
  - theme: The cannonball
    citation: Genesis 32:25-32
    meditation: >-
      When the leg knitted with a lump that would spoil the line of his boots, he had the bone sawn
      off, and then had the limb stretched for weeks. He would have endured anything to get his old
      life back. It did not come back, and he limped until he died. Jacob also came out of a long
      night lame, with a blessing and a new name. Neither man would have chosen the injury, and
      neither would afterwards have returned what came with it.
    prayer: >-
      Saint Ignatius, something has broken in my life, and I keep trying to make it as it was. Pray
      that I may hold on to God until he blesses me here. Amen.

  - theme: Two daydreams
    citation: Galatians 5:22-23
    meditation: >-
      Lying in bed, he spent hours imagining exploits to impress a certain lady, and other hours
      imagining himself outdoing Saint Francis. Both were delightful at the time. One day he noticed
      that the first left him dry and discontented, while after the second he stayed happy. That
      small observation was the seed of all his teaching. Paul says that the Spirit is known by his
      fruit, and fruit takes a little while. Ask how a thing leaves you, once it is over.
    prayer: >-
      Holy Spirit, make me attentive, as you made Ignatius. Show me which of my pleasures leave me
      emptier, and which desires have your peace in them. Amen.

  - theme: Scruples at Manresa
    citation: Psalm 103:10-14
    meditation: >-
      He had made a confession that took three days, and still he kept thinking of things left out.
      He confessed again, and again. It grew so bad that he was tempted to kill himself, and cried
      that he would follow a puppy if it could lead him to help. Release came when he saw where
      these thoughts were driving him, and resolved never to confess the past again. God had already
      put it as far away as east from west. Such torment needs a wise confessor, and a doctor. If
      your thoughts are going where his did, tell someone today.
    prayer: >-
      Father, you know that I am dust. At Saint Ignatius’s prayer, help me to leave forgiven things
      alone, even while I still feel uneasy. Amen.

  - theme: Sent home from Jerusalem
    citation: Mark 5:18-20
    meditation: >-
      He was quite certain that God wanted him to spend his life in the Holy Land. He begged his way
      there, and after about three weeks the Franciscan superior ordered him to leave. The master of
      discernment had got it wrong. The man in the Gospel also asks for something holy, to stay with
      Jesus, and is refused and given other work. Ignatius took the closed door as information, and
      on the way back began asking what he ought to do now.
    prayer: >-
      Lord, I truly thought that this was what you wanted. Save me from sulking, and from
      distrusting every desire. With your pilgrim I ask you, what next? Amen.

  - theme: On the bench with schoolboys
    citation: Sirach 6:18-19
    meditation: >-
      The answer turned out to be Latin grammar. At thirty-three, a man who had had visions of the
      Trinity sat among children in Barcelona, learning verbs. Beautiful spiritual thoughts kept
      coming during lessons, and he recognised them as a temptation. His studies took eleven years.
      Sirach says that wisdom is approached like ploughing and sowing, with a wait before the crop.
      If you want to help people, the will of God may be a long, dull course, begun late.
    prayer: >-
      Saint Ignatius, encourage all who are starting again among people half their age. Keep me at
      the tedious thing that love requires, when I would prefer something more inspiring. Amen.

  - theme: In desolation
    citation: Isaiah 50:10
    meditation: >-
      Ignatius describes it exactly: the soul is dark, listless and sad, and feels cut off from its
      Maker. His advice is never to make a change at such a time. Keep to what you decided when you
      could see, pray a little more rather than less, tell someone, and remember that consolation
      will return. Isaiah takes it for granted that a faithful person may have to walk without any
      light. He tells him to lean on God, which can be done in the dark.
    prayer: >-
      My God, just now I feel like abandoning everything. Hold me to the good that I chose on a
      clearer day, until I can see again. Amen.

  - theme: Looking back over the day
    citation: Genesis 28:16
    meditation: >-
      He would excuse a sick or busy Jesuit from long prayers, but hardly ever from the examen. It
      takes a few minutes. One begins by giving thanks, asks for light, goes back through the hours,
      asks pardon, and looks to tomorrow. Those who try it find themselves saying what Jacob said on
      waking, that the Lord was in this place and they did not know. He was in a remark at lunch, or
      a moment’s unexpected patience. Try it tonight.
    prayer: >-
      Thank you, Lord, for this day, most of which I hurried past. Walk back through it with me, and
      show me where you were. Amen.

  - theme: Placed with the Son
    citation: John 12:26
    meditation: >-
      For months he had been asking Mary to place him with her Son. In a wayside chapel at La Storta
      he saw Christ carrying the cross, and knew that the Father had done it. He thought that it
      might mean being crucified in Rome. It meant, for the most part, sixteen years at a desk, with
      gallstones and thousands of letters. Jesus says that his servant will be where he is. Ignatius
      had asked for the company, and left the address to God.
    prayer: >-
      Mary, ask for me what you asked for Ignatius. Let me be beside your Son, whether he is on the
      road or among the papers on my table. Amen.

  - theme: Take and receive
    citation: 1 Chronicles 29:14
    meditation: >-
      The Exercises end with counting up God’s gifts, and then offering everything back: liberty,
      memory, understanding and will. Like David, we can only give what came from his hand. Ignatius
      once asked himself how he would feel if the Society, his life’s work, were dissolved like salt
      in water. He thought that he would need a quarter of an hour in prayer to be at peace. We may
      need much longer, and can make the offering before we feel it.
    prayer: >-
      Lord, all that I have was yours first, even the thing for which I have been praying. I put it
      back in your hands. Leave me your love and your grace. Amen.
