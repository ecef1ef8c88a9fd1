id: saint-jude
title: Novena to Saint Jude
group: saints
needs: [hopeless cases, desperate situations, serious illness, despair, urgent need, feeling forgotten]
saint: jude
feast: 10-28
introduction: >-
  Jude, also called Thaddeus, was one of the twelve apostles. The Gospels record a single question
  of his, and a short letter of the New Testament bears the name Jude and has traditionally been
  linked with him. He is said to have been martyred in Persia with Saint Simon. A popular
  explanation of his patronage is that, sharing a name with the traitor, he was invoked only when
  every other saint had been tried. People come to him when a situation seems beyond hope. If you
  are thinking of ending your life, tell someone now, or call a crisis line or the emergency
  services.
prayer: >-
  Saint Jude, apostle and friend of Jesus, people come to you when they have tried everything else,
  and that is how I come. You know what I am facing and how little strength I have left. Take it to
  the Lord, with whom you walked and ate, and for whom nothing is impossible. Ask him to open a way
  where I can see none. Whatever he wills, pray that I may not lose hold of his love, and that I may
  live to encourage someone else who is close to giving up. Amen.
prayerSource: original
days:
  - theme: Near the end of the list
    citation: Luke 6:12-16
    meditation: >-
      Jude comes eleventh, next to the traitor, and in Greek their names are identical. For the rest
      of his life he must have had to explain which one he was. Yet Jesus had spent the whole night
      in prayer before choosing, and Jude was as much the fruit of that night as Peter. To be
      overlooked or mistaken for someone else by the world is no guide to how one is known by God.
    prayer: >-
      Saint Jude, I feel like a name at the bottom of a list. Obtain for me the assurance of being
      chosen and remembered by Jesus, who never confuses me with anyone else. Amen.

  - theme: Sent to the hopeless
    citation: Matthew 10:2-8
    meditation: >-
      Here he is called Thaddeus, and these are his first orders. He is to go to the sick, the
      lepers, the possessed and the dead, a roll of all the cases that had been given up. He has no
      qualifications and is not even to take money. Whatever happens will clearly be God’s doing.
      From the beginning, then, Jude was sent towards the people of whom others said that nothing
      could be done.
    prayer: >-
      Saint Jude Thaddeus, pray for all who have been told that nothing more can be done. Ask the
      Lord to bring his kingdom close to them, in body and in soul. Amen.

  - theme: The boat is filling
    citation: Mark 4:37-40
    meditation: >-
      As one of the Twelve, Jude would have known this night at first hand: the water round his
      shins, the fishermen themselves terrified, and Jesus asleep on a cushion. What they shout is
      hardly a prayer. It is an accusation that he does not care. He gets up for it all the same.
      Desperate people are seldom polite, and this apostle is unlikely to be shocked by anything you
      say.
    prayer: >-
      Saint Jude, the water is coming in and the Lord seems to be asleep. Call to him with me, and
      ask him to speak his peace to this storm and to my fear. Amen.

  - theme: His one question
    citation: John 14:22-23
    meditation: >-
      At the Last Supper Jude asks why Jesus will not show himself to the whole world. It is the
      question of everyone who has wanted God to do something unmistakable. The reply seems at first
      to be about something else. Jesus says that he and the Father will come and live with anyone
      who loves him. Jude had hoped for a public demonstration, and is promised that God will move
      in.
    prayer: >-
      Saint Jude, I too wish that God would make himself plain. While I wait, pray that I may keep
      his word and find him already living in the midst of my trouble. Amen.

  - theme: Staying with the others
    citation: Acts 1:13-14
    meditation: >-
      This is the last time that the Bible lists him among the apostles, and now his name comes at
      the end, because the other Judas is gone. Both had failed Jesus on the same night, one by
      betraying and one by running. One went off alone with his remorse. Jude came back to the
      others, and so he was in the room when hope returned. Trouble tells us to withdraw from
      people, and it is bad advice.
    prayer: >-
      Saint Jude, keep me from shutting myself away. Ask God to give me someone to tell, and people
      to pray beside, as you prayed with Mary and the apostles. Amen.

  - theme: Called, loved and kept
    citation: Jude 1:1-3
    meditation: >-
      The letter that bears Jude’s name was written in an emergency, in place of the calmer one that
      its author had planned. Even so, before he comes to the crisis he tells his readers three
      things about themselves: they are beloved, preserved and called. Only then does he urge them
      to fight. A desperate situation soon comes to seem the whole truth about us. These three
      things were true before it and remain so.
    prayer: >-
      Saint Jude, servant of Jesus Christ, ask for me the mercy, peace and charity of that greeting.
      Pray that I may hold to the faith when everything else is shaking. Amen.

  - theme: Out of the fire
    citation: Jude 1:20-23
    meditation: >-
      Often the hopeless case is another person, someone who drinks or gambles or will not be
      helped. The letter tells us to pull such people from the fire if we can, and to be careful
      that we are not burned. But first it says to keep ourselves in the love of God, to pray and to
      wait for mercy. We are allowed to stand on firm ground. They have a Saviour, who can reach
      farther in than we can.
    prayer: >-
      Saint Jude, you know for whom I am afraid. Ask God to rescue them, to show me what help is
      really help, and to keep me in his love while I wait. Amen.

  - theme: When the worst happens
    citation: Romans 8:35-39
    meditation: >-
      Statues of Jude show him with a club, the weapon by which tradition says he died. The patron
      of desperate cases met one of his own, and was not rescued from it. Paul’s list includes the
      sword, too; he never says that these things will pass us by. He says that none of them can
      come between us and the love of Christ. Jude can vouch for that from the other side.
    prayer: >-
      Saint Jude, faithful martyr, I hardly dare to think of what may happen. Pray that even then I
      may be held by the love from which nothing can separate me. Amen.

  - theme: To him who is able
    citation: Jude 1:24-25
    meditation: >-
      A short and troubled letter ends in praise, with none of its problems yet solved. The writer
      turns from what he cannot do to the one who is able. Jude is usually pictured wearing an image
      of Christ on his breast, so that whoever comes to him ends by looking at Jesus. Your own
      matter may stand today just where it stood. It has been heard, and God’s last word for you is
      exceeding joy.
    prayer: >-
      Saint Jude, thank you for keeping me company. Before I know the outcome, I give glory to God
      with you. Go on praying for me until I stand joyful in his presence. Amen.
