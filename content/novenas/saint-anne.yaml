id: saint-anne
title: Novena to Saint Anne
group: saints
needs: [grandchildren, infertility, mothers, pregnancy, old age, marriage, passing on the faith]
saint: anne
feast: 07-26
introduction: >-
  Anne is the name by which the Church honours the mother of Mary and grandmother of Jesus.
  Scripture does not mention her. Her name, her husband Joachim’s and the legend of their long
  childlessness come from a second-century book, the Protoevangelium of James. She is dearly loved
  in Brittany and Quebec, where pilgrims crowd her shrines at Auray and Beaupré. Mothers,
  grandparents and couples hoping for a child ask her prayers. These days use passages that light up
  a life like hers.
prayer: >-
  Good Saint Anne, mother of Mary and grandmother of our Lord, you made the home in which she
  learned to trust God. There is room on your lap for my family too. Pray for our children and our
  old people, for those who long for a child and those who are anxious about one. Take my particular
  request to your grandson Jesus, and ask him to do what is best. Obtain for me patience with God’s
  slow ways, and a faith worth handing on. Amen.
prayerSource: original
days:
  - theme: Of whom there is no record
    citation: Sirach 44:8-14
    meditation: >-
      In the middle of praising famous men, Sirach pauses over the people whom nobody wrote about.
      Their goodness has not vanished, he says; it has gone into their descendants. Anne is one of
      these. We have no saying of hers and no certain fact, except the daughter she brought up. Most
      of those to whom we owe our faith are just as obscure, a name on the back of a photograph or
      not even that.
    prayer: >-
      Saint Anne, I thank God with you for the forgotten people from whom I come. Pray for their
      souls, and ask that some good of mine may outlast my name. Amen.

  - theme: The empty cradle
    citation: 1 Samuel 1:9-11
    meditation: >-
      The woman weeping here is Hannah, mother of Samuel, whose name Anne shares and on whose story
      her legend was modelled. That legend has Anne sitting under a laurel tree, catching sight of a
      sparrows’ nest and breaking down because even the birds have young. Whoever wrote it knew how
      this grief ambushes a person. Childlessness is no punishment, and neither woman thought that
      she had to hide her tears from God.
    prayer: >-
      Saint Anne, pray for all who long for a child, and for those who have lost one before birth.
      Ask God to hear their tears and make their love fruitful as he knows best. Amen.

  - theme: Anne and Joachim
    citation: Ecclesiastes 4:9-12
    meditation: >-
      In the old story Joachim takes his sorrow off to the wilderness and Anne bears hers at home,
      each alone with the same pain. Then they are sent to find each other. Giotto painted them
      meeting at the city gate, two people no longer young, her hand on his beard as they kiss. The
      Church keeps their feast on one day. Whatever they went through, they are remembered as having
      come through it together.
    prayer: >-
      Saint Anne, with Joachim your husband, pray for couples whom trouble has made silent, and for
      the widowed who miss that warmth. May God be the third strand in every marriage. Amen.

  - theme: A daughter is born
    citation: Psalm 126:1-6
    meditation: >-
      The Church believes that Mary was free from original sin from the first moment of her life in
      her mother’s womb. The redemption of the world was dawning within Anne, and there is no reason
      to think that she knew. She felt the first kicks, went through labour and was handed a girl.
      Like every mother, she was carrying home a greater harvest than she could see.
    prayer: >-
      Saint Anne, be near to women who are pregnant or in labour, and ask God to bring them safely
      through. Pray that every daughter may be welcomed as gladly as yours. Amen.

  - theme: Teaching Mary
    citation: Psalm 78:3-7
    meditation: >-
      Statues of Saint Anne usually show her with a book, and a little girl following her finger
      along the line. The scene is imagined, but when Mary came to sing her Magnificat it was woven
      from the Scriptures, and she had them from someone. Faith is mostly passed on at this height,
      by a person who smells of cooking and is willing to tell the same story again.
    prayer: >-
      Saint Anne, teacher of Our Lady, pray for those who taught me my first prayers. Ask God to
      give me simple words and a good example for the children who are watching me. Amen.

  - theme: The work of a house
    citation: Proverbs 31:19-21
    meditation: >-
      These verses are all about hands. They grip the spindle, they open to a beggar, and they have
      the winter clothes ready before the snow. Any village wife of Anne’s day spent her life so, in
      work that was eaten or worn out and had to be done again. Years later, at a wedding in Cana,
      her daughter would be the first to notice that the wine was running short.
    prayer: >-
      Saint Anne, pray for all who cook, clean and remember what everyone needs. Ask God to accept
      my repeated chores as love, and to keep my door open to the poor. Amen.

  - theme: Lent to the Lord
    citation: 1 Samuel 1:26-28
    meditation: >-
      Hannah brings back to the sanctuary the very child for whom she begged. Legend tells the same
      of Anne, and says that three-year-old Mary danced on the altar step and did not turn round to
      her parents. It is what they had hoped for, and it must have hurt. Children are brought up in
      order to leave, and God’s plan for them is seldom the one that we had sketched.
    prayer: >-
      Saint Anne, your daughter’s calling went beyond anything you could have planned. Pray that I
      may release those I love into God’s hands, and bless the road that he chooses for them. Amen.

  - theme: A grandmother’s faith
    citation: 2 Timothy 1:3-5
    meditation: >-
      Paul traces Timothy’s faith back through his mother to his grandmother Lois, as one might
      trace the colour of his eyes. We do not know whether Anne lived to hold Jesus, but something
      of her must have been in his face and his turns of speech. Many grandparents grieve that the
      young ones are not brought to church. They can still love them, be seen to pray, and mention
      them to God night and day.
    prayer: >-
      Saint Anne, grandmother of Jesus, I name to you the young people of my family. Ask him to make
      himself known to each, and to show me when to speak and when to wait. Amen.

  - theme: Grey hairs
    citation: Psalm 71:5-9
    meditation: >-
      The psalmist has trusted God since youth and is frightened of old age all the same. He says
      so, and carries on singing. Christian art has usually given Anne a lined face, and people have
      loved her for it. In some pictures she sits behind Mary and the child with an arm round both,
      doing nothing at all. When strength has gone there remains this work of holding a family
      before God.
    prayer: >-
      Saint Anne, pray for the old, especially those whom no one visits. As my own strength fails,
      ask God to stay close, and to gather all my family with yours in heaven. Amen.
