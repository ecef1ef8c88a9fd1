id: saints-louis-and-zelie
title: Novena to Saints Louis and Zélie Martin
group: saints
needs: [marriage, parents, finding a spouse, a difficult child, loss of a child, breast cancer, dementia, family business]
saint: louis-and-zelie-martin
feast: 07-12
introduction: >-
  Louis Martin, a watchmaker, and Zélie Guérin, a lacemaker, married at Alençon in Normandy in 1858.
  They ran a business, had nine children and buried four; the youngest of the five who lived is
  Saint Thérèse of Lisieux. Zélie died of breast cancer at forty-five, and Louis spent three of his
  last years in an asylum after strokes had clouded his mind. In 2015 they became the first husband
  and wife to be canonised together. There are few family troubles of which they know nothing.
prayer: >-
  Saints Louis and Zélie, you came to God together, by way of orders to finish, children to get to
  bed and illnesses that you would never have chosen. Come into my home as it is today. Pray for
  each person in it and each one missing from it, and for the need that I now confide to you. Ask
  that we may be patient with one another, put God first without neglecting anyone, and all meet
  again in heaven. Amen.
prayerSource: original
days:
  - theme: Two refusals
    citation: Mark 5:18-20
    meditation: >-
      Louis climbed to the monastery of the Great Saint Bernard and was told to come back when he
      knew Latin. He tried, and gave up. Zélie applied to the Daughters of Charity and was told
      flatly that it was not God’s will. Each felt rejected for the best thing. The man in this
      Gospel also begged to go with Jesus, and was sent home instead, because home was where he was
      needed. It took them both some years to see it as a call.
    prayer: >-
      Lord, I did not get the life for which I asked you. Help me to stop treating this one as a
      consolation prize, and to find you in it. Amen.

  - theme: On the bridge
    citation: Tobit 8:4-8
    meditation: >-
      He was thirty-four and contented with his clocks and his fishing rod; she was twenty-six.
      Passing him on a bridge, she felt inwardly that this was the man prepared for her. Three
      months later they married, at midnight, and he gave her a medal of Tobias and Sarah. They had
      much to learn, and needed a confessor’s advice to become fully husband and wife. Years
      afterwards she wrote that she could hardly bear to be away from him.
    prayer: >-
      Louis and Zélie, pray for those still hoping to meet someone, and for couples finding the
      beginning harder than they expected. Teach them to pray side by side. Amen.

  - theme: The lace business
    citation: Acts 18:1-3
    meditation: >-
      Her lace did so well that Louis sold his own shop to keep her books and travel for orders, an
      unusual step for a man of his time. She sat up late joining the pieces, fretting when there
      was too much work and when there was too little. They paid their workers promptly, visited
      them when ill, and would not trade on Sunday. Like Aquila and Priscilla among the tent cloth,
      they shared a trade and made room in it for God.
    prayer: >-
      Lord, bless the way in which we earn our living. Keep us from rivalry over whose work matters
      more, make us fair to others, and give us the nerve to rest. Amen.

  - theme: Four small graves
    citation: 2 Samuel 12:22-23
    meditation: >-
      In less than four years they lost two baby boys, a baby girl and five-year-old Hélène, who
      died in her mother’s arms. Zélie tormented herself over what she might have done differently.
      When people said that it would have been better never to have had them, she could not bear it.
      She did not regret one of them, she wrote, and would find them again above. That is David’s
      hope too, spoken when the fasting and pleading were over: I shall go to him.
    prayer: >-
      Saints Louis and Zélie, you always counted nine. Pray for parents who hesitate when asked how
      many children they have, and help them to grieve together. Amen.

  - theme: Poor Léonie
    citation: Luke 13:6-9
    meditation: >-
      Their third daughter was slow, stormy and sent home from school more than once. Zélie
      confessed that she was at her wits’ end, and discovered very late that a maid had been
      terrorising the girl under her own roof. She died still worrying about her. Léonie failed
      three times at religious life, succeeded at the fourth, and became so gentle that her own
      cause for canonisation has been opened. The gardener in the parable asks for another year.
      Some trees need thirty.
    prayer: >-
      Patient God, you know which child keeps me awake. Forgive what I have missed, show me what
      lies behind the behaviour, and go on digging when I no longer can. Amen.

  - theme: One more at the table
    citation: Isaiah 58:7-8
    meditation: >-
      Coming home from church, they once met a destitute old man, brought him in to dinner and found
      him boots. Louis asked one such guest to bless his daughters. On another occasion he took off
      his hat in a railway station and went round collecting the fare for a sick stranger. Their
      daughters forgot many instructions, no doubt, but they remembered these things all their
      lives. Isaiah says that light rises on the house into which the poor are brought.
    prayer: >-
      Lord, keep our family from closing in on its own concerns. Let the children among us see us
      being kind to someone who cannot repay it. Amen.

  - theme: Zélie’s diagnosis
    citation: Luke 22:41-43
    meditation: >-
      The doctor told her bluntly that it was too late to operate. Her youngest was not yet four.
      Louis put away his fishing tackle and would not leave her. She went to Lourdes, a wretched
      journey, asking for enough years to bring up her children, and came home worse. Then she
      cheered up the disappointed family and set her affairs in order. She had prayed both halves of
      the prayer of Gethsemane, and meant the first as much as the second.
    prayer: >-
      Saint Zélie, pray for everyone with cancer, above all for parents of young children. Ask for
      their healing, and for an angel to strengthen them on the worst nights. Amen.

  - theme: A father lets go
    citation: 1 Samuel 1:27-28
    meditation: >-
      Widowed, he left his friends and moved to Lisieux so that the girls could be near their aunt.
      Then one after another asked to leave for the convent. When Thérèse, his little queen, told
      him in the garden at fourteen, he wept, picked a small white flower from the wall and gave it
      to her with its roots still on. He even took her to the bishop to plead her case. Hannah too
      knew that a child is lent.
    prayer: >-
      Saint Louis, help me to want for my children what God wants, even if it takes them far away.
      Keep me company when the house is quiet. Amen.

  - theme: The asylum at Caen
    citation: Sirach 3:12-13
    meditation: >-
      He began to forget, to imagine dangers, and to wander off for days. At last his family could
      not keep him safe and had to place him in an institution, while neighbours whispered that his
      daughters were to blame. In clear moments he accepted it, and was kind to the other patients.
      Sirach speaks directly of a father whose understanding fails, and says that care for him is
      never forgotten. Louis was no less a saint in those years, and no less their father.
    prayer: >-
      Louis and Zélie, together again, pray for those with dementia and for families facing hard
      decisions about their care. See us all through to the reunion that you now enjoy. Amen.
