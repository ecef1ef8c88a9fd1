id: saint-paul
title: Novena to Saint Paul
group: saints
needs: [conversion, a troubled past, weakness, perseverance, missionaries, sharing the faith]
saint: paul
feast: 06-29
introduction: >-
  Saul of Tarsus, a learned and zealous Pharisee, was hunting down the followers of Jesus when the
  risen Lord met him near Damascus. For some thirty years afterwards he carried the Gospel round the
  Mediterranean, founding churches and writing the letters that are still read at Mass. He was
  beheaded in Rome under Nero, and shares June 29 with Saint Peter. People ask his prayers for
  someone’s conversion, for freedom from their own past, and for endurance in work or weakness.
prayer: >-
  Saint Paul, apostle of the nations, Christ took hold of you when you were running the other way,
  and you never ceased to wonder that he loved you and gave himself for you. Pray that I may know
  him as you did. You carried all your churches in your heart; find room there for me and for the
  intention that I bring. Ask God to turn those who resist him, to uphold all who preach the Gospel,
  and to give me grace enough to finish my course. Amen.
prayerSource: original
days:
  - theme: The Damascus road
    citation: Acts 9:3-6
    meditation: >-
      That morning no Christian would have named Saul as a likely convert. He was not searching or
      wavering; he had warrants in his bag. But Stephen had died praying for his killers while this
      young man minded their coats. The voice calls him twice by name and asks why he is persecuting
      “me”. All that Paul later taught about the Church as Christ’s body was contained in that word.
    prayer: >-
      Saint Paul, I bring you the person whose conversion seems to me least possible. Ask Jesus to
      meet them on their road, and to stop me wherever I am confidently wrong. Amen.

  - theme: Brother Saul
    citation: Acts 9:17-19
    meditation: >-
      Christ could have finished the work himself, but he leaves Saul blind for three days until an
      ordinary disciple comes round. Ananias has every reason to be afraid, for his own name may be
      on the list. He walks in, lays his hands on the persecutor and calls him brother. The first
      face that the great apostle saw as a believer belonged to one of the people he had come to
      arrest.
    prayer: >-
      Saint Paul, you had to be led by the hand and welcomed by a stranger. Pray for those entering
      the Church, and ask that I may believe it when someone has changed. Amen.

  - theme: Living with the past
    citation: 1 Timothy 1:12-16
    meditation: >-
      Paul never forgot what he had done. There must have been families in Jerusalem who could not
      forget it either. He neither hides the record nor broods on it. He has found a use for it, as
      proof of how patient Christ can be, to be shown to anyone who thinks their own case too bad.
      The passage about his worst years begins with thanks.
    prayer: >-
      Saint Paul, there are things that I cannot undo. Ask the Lord to comfort those I harmed, and
      to turn my remorse into gratitude and gentleness with other sinners. Amen.

  - theme: The unknown God
    citation: Acts 17:22-25
    meditation: >-
      Before he says anything on the Areopagus, Paul has walked round Athens and read the
      inscriptions. The idols distress him, but he chooses to begin from the one altar at which the
      Athenians admit that there is something they do not know. He will go on to quote their poets.
      The results are modest: some laugh, some put him off, a few believe. Luke thinks those few
      worth recording, and gives two of their names.
    prayer: >-
      Saint Paul, teach me to notice what my unbelieving friends already long for. Pray that I may
      speak of Christ with respect, and not be discouraged by a shrug. Amen.

  - theme: Tentmakers
    citation: Acts 18:1-4
    meditation: >-
      He reached Corinth alone and, as he later admitted, in fear and trembling. What God provided
      was a job and a married couple. Aquila and Priscilla had just been expelled from Rome and were
      starting again themselves, and they made room for him at the workbench. One of the great
      churches of the ancient world began among three displaced people stitching. Years later he
      wrote that they had risked their necks for him.
    prayer: >-
      Saint Paul, I thank God for the friends who took me in when I was low. Pray for those starting
      out in a strange town, and for my witness among the people I work with. Amen.

  - theme: The thorn
    citation: 2 Corinthians 12:7-10
    meditation: >-
      Nobody knows what it was, an illness perhaps or an enemy, and so every sufferer can fill in
      the blank. Paul, through whom others were healed, asked three times for relief and did not get
      it. He was right to ask. What he received was a sentence to live on, and the discovery that
      people met Christ more readily in him when he was visibly not coping by his own strength.
    prayer: >-
      Saint Paul, you know what it is to be refused. Ask the Lord once more to take away my thorn,
      and if it stays, to prove his grace sufficient for me today. Amen.

  - theme: Charity is patient
    citation: 1 Corinthians 13:4-7
    meditation: >-
      We hear it at weddings, but it was written to a congregation that was quarrelling and going to
      law. Its author had a temper. He once parted from Barnabas, his oldest ally, after a blazing
      disagreement over young Mark. When he puts patience first and says that love is not provoked,
      he is describing Christ, and very likely examining his own conscience. Each phrase is
      something that can be done without feeling affectionate.
    prayer: >-
      Saint Paul, you learned charity among difficult people and were sometimes one yourself. Obtain
      for me patience and kindness towards the person who will try them most today. Amen.

  - theme: Content in chains
    citation: Philippians 4:11-14
    meditation: >-
      This is a thank-you letter from prison, for a parcel. The famous line about being able to do
      all things refers to going hungry without bitterness and being well fed without forgetting
      God. Paul says that he learned it, so there was a time when he did not know how. And having
      declared that he can manage, he quickly adds that it was good of them to think of him.
    prayer: >-
      Saint Paul, pray for Christians in prison, and for me in the circumstances that I cannot
      change. Ask Christ to teach me contentment, and to make me grateful for every kindness. Amen.

  - theme: The cloak and the crown
    citation: 2 Timothy 4:6-13
    meditation: >-
      Near the end he is sure of a crown, and he is also cold and would like his coat. Friends have
      scattered. He wants his books, and he asks for Mark, the very man he once refused to travel
      with, so that quarrel has been mended. Looking back, he does not count the churches that he
      founded. He says that he stayed in the race and kept the faith, which is open to anyone.
    prayer: >-
      Saint Paul, pray for those who are ending their days in loneliness. Ask that I may make up my
      quarrels while there is time, keep the faith, and love the Lord’s coming. Amen.
