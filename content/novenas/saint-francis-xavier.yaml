id: saint-francis-xavier
title: Novena to Saint Francis Xavier
group: saints
needs: [missions, missionaries, zeal, working abroad, distant friends, catechists, unfinished work]
saint: francis-xavier
feast: 12-03
introduction: >-
  Francis Xavier, a nobleman of Navarre and one of the first Jesuits, sailed from Lisbon in 1541 and
  never came home. In ten years he carried the Gospel through southern India, the Moluccas and
  Japan, and he died in 1552 within sight of China. He is a patron of the missions. His novena may
  be prayed before his feast, or from March 4 to 12, the anniversary of his canonisation, when many
  churches keep what is called the Novena of Grace.
prayer: >-
  Saint Francis Xavier, no distance seemed too great to you if someone at the end of it had not
  heard of Christ. Come the short way to me. Ask the Lord for the favour that I seek, if it will
  serve his glory and my salvation, and if not, for whatever will. Pray for the peoples of Asia whom
  you loved, and for all who are far from home for the Gospel’s sake. Shake me out of my comfort,
  and make me eager that others should know the one who has been so good to me. Amen.
prayerSource: original
days:
  - theme: The room-mate’s question
    citation: Matthew 16:26
    meditation: >-
      Francis was a fine athlete, a coming man in the university, and had his eye on a comfortable
      post in the Church at home. He thought the shabby, limping older student who shared his
      lodgings rather a joke. Ignatius found him pupils, helped him with money, and, tradition says,
      kept asking him this question from the Gospel. It took years. When Francis gave in, he lost
      none of his ambition. He still wanted the whole world, but now for someone else.
    prayer: >-
      Jesus, I am working very hard for things that I have never stopped to question. Ask me what
      you asked Francis, and keep on until I answer. Amen.

  - theme: The substitute
    citation: Isaiah 6:8
    meditation: >-
      He was not chosen for the Indies. Another man was, and fell ill, and the ambassador could not
      wait. Ignatius sent for the only companion available, who was acting as his secretary. Francis
      said, in effect, “Good, here I am,” mended some old clothes, and left the next day. Isaiah
      also volunteers before he has heard the details. The work of a lifetime may arrive looking
      like a gap in the rota, which somebody has to fill.
    prayer: >-
      Saint Francis, I like to have notice, and to be the first choice. Obtain for me your
      readiness, when I am needed simply because I am there. Amen.

  - theme: A bell in the street
    citation: Deuteronomy 6:6-7
    meditation: >-
      In Goa the pope’s envoy walked up and down ringing a handbell, calling to people to send out
      their children. He put the creed and the commandments to tunes, and before long they were
      being sung in the fields and the fishing boats. The children went home and taught their
      parents. This is how Moses wanted God’s words passed on, in the house and along the road,
      until they are part of the day. A master of arts from Paris did not think it beneath him.
    prayer: >-
      Lord, bless catechists, and parents at bedtime, and all who say the same simple things over
      and over. Give me Francis’s knack of making them loved. Amen.

  - theme: So few hands
    citation: Matthew 9:36-38
    meditation: >-
      Among the pearl fishers his arms ached from baptising and his voice gave out. There were
      villages that he could not get to at all. He wrote that he felt like running through the
      universities of Europe, shouting like a madman at those who had more learning than love. The
      letter was copied everywhere, and men left their careers because of it. Jesus looked at the
      crowds with the same pang, and the first thing he told his friends to do was pray.
    prayer: >-
      Lord of the harvest, send someone to the people whom nobody has reached. If I have an
      education or an hour that you could use, do not let me hoard it. Amen.

  - theme: A letter to the king
    citation: James 5:4
    meditation: >-
      The worst obstacle to his preaching was the Christians. Portuguese officials cheated and
      plundered the very people whom he had baptised, and he said bitterly that they knew how to
      conjugate the verb “to rob” in every tense. He wrote to warn King John, who paid for the
      mission, that he would have to answer for it at his death. James says that stolen wages cry
      out to God. Francis could not tell people of a Father’s love and ignore what was being done to
      them.
    prayer: >-
      Saint Francis, pray for the poor whose labour makes my life cheap and easy. Ask that the way I
      deal with others may never turn them against Christ. Amen.

  - theme: The signatures
    citation: Philippians 1:3-7
    meditation: >-
      A reply from Rome could take years. When letters did come he read them in tears, and he cut
      out his friends’ signatures and wore them round his neck with the formula of his vows. This
      tireless man was often very lonely, and did not pretend otherwise. Paul, writing from prison,
      tells the Philippians that he has them in his heart, and that he prays whenever he thinks of
      them. It is a way of being together that no ocean interferes with.
    prayer: >-
      God of all places, here are the names that I carry about with me. Bless each one today,
      wherever they are, and remind me to write. Amen.

  - theme: When the Latin grows dark
    citation: Matthew 10:39
    meditation: >-
      Friends begged him not to go to the Moro islands, where strangers were said to be poisoned,
      and pressed antidotes on him. He admitted in a letter that this verse, so easy to construe,
      becomes strangely obscure when one may really be about to lose one’s life. Then only God can
      explain it. He went, and wrote afterwards that he had never been so consoled anywhere, and
      that they ought to be called the Islands of Hope in God.
    prayer: >-
      Saint Francis, I believed these words until they applied to me. Pray that I may go where I am
      afraid to go, and find that God has got there first. Amen.

  - theme: The wrong word for God
    citation: 1 Corinthians 14:9-11
    meditation: >-
      In Japan he said that he stood like a statue while people talked about him, and had to become
      a child again to learn. For many months he preached using a name for God that turned out to
      mean a Buddhist divinity, and he had to go back into the streets and unsay it. Paul knew how
      it is to be a foreigner speaking into the air. Francis changed his words, his clothes and his
      methods, and admired the Japanese more than ever.
    prayer: >-
      Lord, help everyone who is struggling in a new language. When I have been misunderstood, make
      me willing to think that the mistake was mine, and to learn. Amen.

  - theme: In sight of China
    citation: Deuteronomy 34:4-5
    meditation: >-
      He had hired a merchant to smuggle him to the mainland, a few miles off. The man never came.
      One by one the Portuguese ships left, and Francis, aged forty-six, died of fever in a hut,
      with a Chinese friend named Antonio watching by him. Moses too was shown a land and told that
      he would not cross over; he is still called the servant of the Lord. That same autumn Matteo
      Ricci was born, who would reach Beijing.
    prayer: >-
      Saint Francis, there is something that I may never see accomplished. Help me to leave it to
      God and to those who come after, and to be content that I was his. Amen.
