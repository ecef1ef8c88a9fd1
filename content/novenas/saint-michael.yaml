id: saint-michael
title: Novena to Saint Michael
group: angels
needs: [protection, temptation, evil, fear, police, soldiers, the dying]
saint: michael
feast: 09-29
introduction: >-
  Michael the Archangel appears in the book of Daniel as the protector of God’s people, and in
  Revelation as leader of the angels who cast down the dragon. His name is a question: who is like
  God? Christians have built his shrines on high places, from Monte Gargano to Mont-Saint-Michel,
  and soldiers and police claim him as patron. People ask his help in temptation, in danger and at
  the hour of death. He shares September 29 with Gabriel and Raphael.
prayer: >-
  Saint Michael, prince of the heavenly host, you stood firm when others fell, because you loved God
  more than your own splendour. Stand by me now. Ask the Lord to shield me and those I love from
  harm of body and soul, and bring before him the trouble in which I find myself. Obtain for me a
  clear eye for evil, courage to refuse it and a heart free from hatred. Be near in my last
  struggle, and lead me into the presence of Christ, whose victory you serve. Amen.
prayerSource: original
days:
  - theme: Who is like God?
    citation: Psalm 113:5-8
    meditation: >-
      The psalm asks the question that Michael bears as a name. Tradition makes it his reply to the
      angel who wished to be God’s equal. It says nothing whatever about Michael, and that is his
      strength. The psalmist’s answer is unexpected, too: what sets God apart is how far he stoops.
      The Most High, whom the archangel defends, is found lifting a poor man off a rubbish heap.
    prayer: >-
      Saint Michael, put your question to everything that overawes me, and to my own pride. Pray
      that I may worship God alone, and trust him to stoop as low as I am. Amen.

  - theme: Twenty-one days
    citation: Daniel 10:11-13
    meditation: >-
      Daniel has fasted and prayed for three weeks with no sign of an answer. Now he learns that he
      was heard on the first day. There has been a struggle of which he knew nothing, and Michael
      came to help in it. The vision lifts only a corner of the curtain and leaves much unexplained.
      It is enough to show that a long silence may be full of activity on our behalf.
    prayer: >-
      Saint Michael, you came to help while Daniel waited in ignorance. Come to the aid of my cause
      as God wills, and pray that I do not give up on the twentieth day. Amen.

  - theme: Your prince
    citation: Daniel 10:18-21
    meditation: >-
      Persia and Greece were the great powers, and Daniel’s people were a remnant who counted for
      nothing with either. Yet he is told that they have a prince of their own, and one of the chief
      in heaven. The Church, grafted on to Israel, has placed herself under the same guard. It seems
      that the mightiest protectors are assigned to those with the least influence on earth.
    prayer: >-
      Saint Michael, guardian of God’s people, watch over the Church where she is small and
      threatened, and over the Jewish people, whom he first called. Ask for us courage and peace.
      Amen.

  - theme: Leaving judgement to the Lord
    citation: Jude 1:9-10
    meditation: >-
      Jude alludes to an old Jewish story of a dispute over the body of Moses. If ever insult was
      justified it was then, with an archangel on one side and the devil on the other. Michael would
      not use it. He held his ground and referred the matter to God. It is possible to oppose evil
      so savagely that one catches it, and the captain of heaven’s armies takes no such risk.
    prayer: >-
      Saint Michael, you would not rail even at Satan. When I am in the right, ask God to guard my
      tongue, so that I stand firm without contempt for anyone. Amen.

  - theme: War in heaven
    citation: Revelation 12:7-9
    meditation: >-
      The battle is over in three verses. It is worth noticing who fights it: the dragon is matched
      against Michael, one creature against another, for God has no opposite. The devil is real and
      can do harm, but he is limited, and he has already lost his place. Old paintings get this
      right when they give the archangel a perfectly calm face. A Christian need not be fascinated
      by evil or live in terror of it.
    prayer: >-
      Saint Michael, by the power of God drive far from my home the enemy who deceives the world.
      Obtain for me a share in your calm, since Christ has conquered. Amen.

  - theme: The accuser silenced
    citation: Revelation 12:10-11
    meditation: >-
      Satan’s occupation, day and night, is to accuse. Many people know the sound of it, the inward
      voice that goes over their record and concludes that they are hopeless. The Holy Spirit also
      shows us our sins, but always with a way home. When Michael’s battle is won, heaven gives the
      credit to the blood of the Lamb, and that is the only reply the accuser needs from us.
    prayer: >-
      Saint Michael, when I am told that I am past forgiving, help me to know who is speaking. Pray
      that I may stop arguing my case and take refuge in the Lamb. Amen.

  - theme: The armour of God
    citation: Ephesians 6:13-17
    meditation: >-
      Artists dress Michael in steel, but the armour issued to us is made of honesty, fair dealing,
      faith and readiness to make peace. Paul has just said that our enemies are never flesh and
      blood. The fight is mostly undramatic, conducted in front of a bottle, a screen or an expenses
      form. His repeated order is simply to stand. On some days, to be still there at evening is the
      victory.
    prayer: >-
      Saint Michael, you know the place where my defences are weakest. Keep watch with me there
      today, and ask God for the grace that I need to stand for one more hour. Amen.

  - theme: Those who keep the city
    citation: Psalm 127:1-2
    meditation: >-
      While most of us sleep, someone is on patrol, on a fire engine or at a frontier, and someone
      else is lying awake until they come home. Many of them carry Michael’s medal. The psalm does
      not send the watchman off duty, but it tells him that the city’s safety rests finally with the
      Lord. That is a check on those who bear arms, and a relief to those who could not save
      everyone.
    prayer: >-
      Saint Michael, pray for police, soldiers and all who go towards danger. May God keep them just
      in using force, heal what they have seen, and bring them safely home. Amen.

  - theme: Those who sleep in the dust
    citation: Daniel 12:1-3
    meditation: >-
      One of the Bible’s first clear promises of resurrection opens with Michael rising to his feet.
      For this reason cemetery chapels are often named after him, and the Church’s ancient chant for
      the dead asks that he lead them into the holy light. Dying is the one passage on which no
      friend can come with us. Christians have taken comfort in the thought of a strong escort who
      knows the way.
    prayer: >-
      Saint Michael, standard-bearer of Christ, defend the dying from despair and accompany the
      souls of those I mourn. Pray that we may wake together to everlasting life. Amen.
