id: holy-souls
title: Novena for the Holy Souls
group: needs
needs: [the dead, purgatory, anniversary of a death, deceased parents, sudden death, November]
feast: 11-02
introduction: >-
  The holy souls are those who have died in God’s friendship and are still being made ready for the
  joy of heaven. The Church calls this cleansing purgatory, and from her earliest days has helped
  them by prayer, almsgiving and above all the Mass. Their salvation is certain, and our love can
  still reach them. This novena remembers a different company of the dead each day. It is prayed
  before All Souls’ Day, November 2, and also after a death or as an anniversary comes round.
prayer: >-
  Father of mercies, all the dead are alive to you. I bring you those whom I have loved, those to
  whom I am indebted, and those whom nobody remembers. Your Son died and rose for each of them.
  Finish in them the work of your grace: forgive what remains to be forgiven, heal what sin has
  damaged, and bring them soon to the sight of your face. Give them eternal rest and unfailing
  light, and teach me so to live that I may join them in your house. Through Christ our Lord. Amen.
prayerSource: original
days:
  - theme: A holy thought
    citation: 2 Maccabees 12:43-46
    meditation: >-
      After a battle, Judas Maccabeus found that his fallen soldiers had been wearing pagan charms.
      They were brave men who had died in a good cause, and they had done wrong. He neither
      pretended that they were faultless nor gave them up. He took a collection and had sacrifice
      offered for them. Most of our dead were a mixture too, and praying for them lets us love them
      truthfully.
    prayer: >-
      Lord, you know the good and the ill in those I mourn, and you love them more than I do. Loose
      them from their sins, and raise them up on the last day. Amen.

  - theme: Parents and family
    citation: Sirach 44:10-14
    meditation: >-
      As she lay dying at Ostia, far from the grave that she had prepared, Saint Monica told her
      sons to bury her anywhere. She asked only to be remembered at the altar. Years later Augustine
      was still asking his readers to do it. We have our parents’ gestures, their sayings and
      perhaps their faith, and can no longer do them any other service. We can have a Mass offered.
    prayer: >-
      God of our fathers and mothers, remember those from whom I received my life, and all our
      family who have died. Repay their care, pardon their failings, and give them peace. Amen.

  - theme: Those who were not finished
    citation: 1 Corinthians 3:11-15
    meditation: >-
      Few people die with the work complete. The foundation is sound, but a good deal of straw has
      gone into the walls: a temper never mastered, a comfortable selfishness. Saint Paul says that
      such a builder is saved, as through fire. Pope Benedict XVI suggested that the fire may be
      Christ himself, whose gaze burns away what is false. It is the pain of being healed, and the
      souls would not wish it undone.
    prayer: >-
      Jesus, look with love on those who died with much still to put right. Make them wholly what
      you created them to be, and begin the same work in me now. Amen.

  - theme: Friends and benefactors
    citation: 2 Timothy 1:16-18
    meditation: >-
      Onesiphorus had searched Rome until he found the prison where Paul was held, and was not
      ashamed to be seen visiting. He seems to have died by the time of this letter, and Paul’s
      gratitude turns into a prayer that he may find mercy. We all have such people: a teacher, a
      neighbour, the priest who baptised us, a friend who came when others stayed away. Some we
      never thanked.
    prayer: >-
      Lord, grant mercy to all who were good to me and have gone ahead. I name those whom I can
      remember; do not overlook the ones whose kindness I never noticed. Amen.

  - theme: Those who died suddenly
    citation: Luke 23:39-43
    meditation: >-
      Some had no warning and no priest. Some seemed far from God, and some died by their own hand,
      in a distress that we could not reach. The Church prays for them all with hope, for God has
      ways of his own to meet a soul. Anyone who knew the thief’s record, and was standing too far
      off to hear, would have gone home with quite the wrong idea of how he ended.
    prayer: >-
      Jesus, remember those who were taken in a moment, and those who could not bear to live. You
      were nearer to them than anyone knew. Bring them into your kingdom. Keep alive all who are in
      such distress today, and give them the courage to tell someone. Amen.

  - theme: Those with whom we were not at peace
    citation: Colossians 3:12-13
    meditation: >-
      Death sometimes interrupts a quarrel. We are left with an apology that we did not make, or one
      that we never received. Within the Body of Christ it is not too late for either. Whoever is
      being purified now sees the harm they did and is sorry for it, and bears no grudge for ours.
      We need not feel fond of someone, or excuse what happened, in order to hand them over to
      mercy.
    prayer: >-
      Father, you know what was left unsettled between us. Forgive my part, help me in time to
      forgive theirs, and bring us both to the place where it will be mended. Amen.

  - theme: The forgotten
    citation: Luke 12:6-7
    meditation: >-
      Some funerals are attended only by the undertaker. There are graves whose lettering has worn
      away, pits dug after battles and famines, and whole generations for whom nobody has prayed by
      name in centuries. The Church mentions them all at every Mass, like a mother who counts
      everyone in. God has not lost track of one sparrow. Today’s prayer is an alms to a stranger,
      whom we may one day meet.
    prayer: >-
      God, you know the name of everyone who has ever lived. Accept my prayer for the soul who has
      no one else, and for all who lie in unmarked graves. Amen.

  - theme: Waiting for morning
    citation: Psalm 130:1-6
    meditation: >-
      This is the Church’s psalm for the dead, and she says it in their voice. It comes out of the
      depths, but it is the cry of someone keeping watch, who has no doubt that there will be a
      dawn. The holy souls suffer chiefly from longing, now that they know how good God is. Saint
      Catherine of Genoa thought that no happiness except heaven’s could be compared with theirs.
    prayer: >-
      Lord, hear those who wait for you with their whole being. Let the morning break for them soon,
      and give me some share in their desire to see your face. Amen.

  - theme: None shall be lost
    citation: John 6:37-40
    meditation: >-
      In many countries families spend the first evenings of November at the cemetery, and whole
      hillsides glow with candles. Children run about between the graves. It is a visit to relations
      whom we expect to see again. Purgatory will come to an end; Jesus has been charged to lose
      nothing that the Father gave him, and to raise it up. Those whom we have helped will not
      forget to pray for us.
    prayer: >-
      Risen Lord, I leave all my dead in your keeping. When I am among them, move someone to pray
      for me, and bring us together to the resurrection of life. Amen.
