id: for-priests
title: Novena for Priests
group: needs
needs: [priests, parish priest, vocations, seminarians, bishops, a priest in difficulty, ordination]
introduction: >-
  Priests are asked for their prayers every day, and are less often told that someone is praying for
  them. This novena goes through the parts of their life, the altar and the confessional, the
  overwork and the empty house, and does not pass over the harm that some have done. It may be
  offered for all priests or for one by name, at any time: before an ordination or an anniversary,
  for instance, or in the days leading to Holy Thursday or the feast of the Sacred Heart.
prayer: >-
  Lord Jesus, our one High Priest, you chose to reach us through men as frail as ourselves. Thank
  you for those who have baptised, fed and forgiven me in your name. Keep your priests close to you,
  especially the one whom I remember now. Make them men of prayer, truthful, chaste and kind. Rest
  the weary, befriend the lonely, bring the erring to repentance, and call others to follow them, so
  that your people may never be without shepherds after your own heart. Amen.
prayerSource: original
days:
  - theme: Taken from among us
    citation: Hebrews 5:1-4
    meditation: >-
      He came from somebody’s kitchen table, with that family’s temper or shyness, and ordination
      removed none of it. He may preach too long or forget your name. This letter counts a priest’s
      weakness among his qualifications, since it is how he learns to deal gently with ours, and
      notes that he has sins of his own to bring to God. It is unfair to put him on a pedestal, and
      just as unfair to resent him for not staying there.
    prayer: >-
      Lord, I pray for the priest whom I actually have. Bless what is good in him, help him with the
      rest, and let me speak of him with charity. Amen.

  - theme: The third Mass of Sunday
    citation: Luke 22:19-20
    meditation: >-
      He has said these words thousands of times, and today he has driven between churches to say
      them again, with a cold, wondering who has the key to the hall. The sacrament does not depend
      on what he feels. But it is hard on a man to handle holy things daily if his own prayer has
      dried up, and prayer is the easiest appointment to cancel. “This is my body, given for you”
      was meant for him as well.
    prayer: >-
      Jesus, give your priests back the wonder of their first Mass. Guard their time alone with you,
      and feed them with what they hand to us. Amen.

  - theme: What he hears and cannot tell
    citation: 2 Corinthians 5:18-20
    meditation: >-
      On some Saturdays nobody comes. On others, someone kneels down after thirty years, and
      everything hangs on the tone of his first sentence. He hears griefs that he can never repeat
      to anyone, and then goes out to be asked about the flower rota. Paul calls this being an
      ambassador, through whom God himself is pleading. People remember for a lifetime how they were
      received at that moment, whether it was well or badly.
    prayer: >-
      Merciful Father, make confessors patient and wise. Lift from them what they have had to hear,
      and lead them often to receive the pardon that they give. Amen.

  - theme: Too heavy for me
    citation: Numbers 11:14-17
    meditation: >-
      Moses tells God that he would sooner die than go on carrying these people alone. Many a priest
      has three parishes where there used to be five clergy, with a roof to repair and a child’s
      funeral on the same morning. Some become depressed, and think that they must not say so. God
      does not tell Moses to be more devout. He tells him to find seventy other people. The answer
      to today’s prayer may include something that you could take on.
    prayer: >-
      Lord, notice the priest who is near the end of his strength. Give him the courage to ask for
      help and a bishop who listens, and show me my share. Amen.

  - theme: Bring the cloak
    citation: 2 Timothy 4:10-13
    meditation: >-
      The great apostle is cold, wants his books, and is counting the friends who have left. It is
      among the most human pages of the Bible. After the Christmas Masses, when every family has
      gone home, a priest locks the church and lets himself into a silent house. He may be thousands
      of miles from his own people. Celibacy is a way of loving, and it needs friendship if it is
      not to turn into mere solitude, or look for comfort where there is none.
    prayer: >-
      Jesus, you called your apostles friends. Give every priest a Luke who stays, and a table where
      he is welcome with nothing asked of him. Amen.

  - theme: When shepherds do harm
    citation: Ezekiel 34:10-12
    meditation: >-
      Some priests have abused children and adults who trusted them, and some in authority protected
      them. No honest prayer for the clergy can step round this. God does not close ranks: he
      declares himself against such shepherds, removes them, and goes in person to look for those
      who were scattered. The wounded come first. To pray for priests is to ask for truth and
      justice, and also to remember the faithful ones who go on serving under a shame that they did
      not earn.
    prayer: >-
      Lord, find and heal everyone whom a priest has harmed. Bring the guilty to justice and
      repentance, uphold the innocent, and make your Church safe. Amen.

  - theme: In chains
    citation: Acts 12:5-7
    meditation: >-
      Peter is in prison, and the Church has no influence to use, so it prays without stopping.
      Today there are priests who have been kidnapped on the road to a village Mass, jailed for a
      sermon, or who have stayed under shelling because their people could not leave. Not all are
      rescued as Peter was. Those who do come home often say that they could tell they were being
      prayed for. Most of their names will never reach us.
    prayer: >-
      God of the captives, send light into the cell of every imprisoned priest and bishop. Protect
      those who serve in danger, and sustain the people who are waiting for them. Amen.

  - theme: Those who will come after
    citation: Matthew 9:36-38
    meditation: >-
      Jesus looks at a harassed crowd, and his pity turns into an instruction to pray for workers.
      Somewhere a young man has a thought that he keeps pushing away, and is afraid of what his
      friends will say, or his mother. A seminarian is wondering whether to stay. It is easy to ask
      for vocations in general while hoping that they will come from other families. Many priests
      say that it began when somebody simply asked whether they had ever considered it.
    prayer: >-
      Lord of the harvest, call generous and well-balanced men, from among those I love if you wish.
      Give wisdom to those who form them, and freedom to their answer. Amen.

  - theme: Grey hairs
    citation: Psalm 71:17-18
    meditation: >-
      In a care home there is a man who baptised half a town and sat with its dying, and who now has
      few visitors. He has no children, and the parishes that he served have been merged. He may
      wonder what it all came to. The psalm is his: you taught me from my youth; do not forsake me
      now. Think of a priest who was once there when you needed him. If he is living, you could
      write and tell him.
    prayer: >-
      Good Shepherd, comfort your old and sick priests, and let them know that it was worthwhile.
      Welcome those who have died to the table of which their altars were the promise. Amen.
