id: saint-dymphna
title: Novena to Saint Dymphna
group: saints
needs: [mental illness, anxiety, depression, intrusive thoughts, dementia, abuse, carers]
saint: dymphna
feast: 05-30
introduction: >-
  Dymphna’s legend tells of an Irish princess who fled from her deranged father and was killed by
  him at Geel, in Belgium. What is certain is that people with illnesses of the mind have come to
  her shrine for centuries, and that the townsfolk took them into their homes. Many places still
  keep her feast on May 15. Mental illness is no failure of faith, and this novena belongs beside
  your treatment. If you are thinking of ending your life, tell someone or call the emergency
  services now.
prayer: >-
  Saint Dymphna, friend of all who suffer in mind, you have been hearing for centuries what people
  can tell to no one else. Hear me now, for myself and for those I love. Ask Jesus to quiet what is
  racing and to lift what is heavy, and to lead us to the people and the treatment that can help.
  When I cannot trust my own thoughts, pray that I may be kept safe; and when I cannot feel that God
  loves me, hold that truth for me until I can. Amen.
prayerSource: original
days:
  - theme: An illness like others
    citation: Matthew 4:23-24
    meditation: >-
      In Matthew’s list of those who were brought to Jesus, the troubled in mind stand alongside the
      paralysed and people in pain. Our old translation has a hard word for them, but nobody tells
      them to pull themselves together. They are ill, and he receives them. Families made the same
      journey to Dymphna’s grave, so many that rooms were built on to the church. You belong to a
      very large company, and there is no disgrace in being among them.
    prayer: >-
      Jesus, I have been ashamed of this as I would never be of a broken leg. With Saint Dymphna
      beside me, I come to you just as unwell as I am. Amen.

  - theme: When the light goes out
    citation: Psalm 88:14-19
    meditation: >-
      Her legend begins in a house where the mother has died and nobody recovers. Depression may
      arrive like that, after a loss, or for no reason that anyone can find. Food has no taste,
      washing is a labour, and God seems to have left with everyone else. This psalm says so, and
      ends without cheering up. It was put in the Bible exactly as it is. Someone who feels nothing
      but absence, and tells God that, is praying in the words of Scripture.
    prayer: >-
      Lord, I cannot feel you, or much of anything. Count it as prayer that I have opened this page,
      and help me to do the next small thing. Amen.

  - theme: She was right to run
    citation: Matthew 2:13-14
    meditation: >-
      When her own father wanted what no father should, Dymphna, the story says, refused him and got
      away. She did not think that honouring a parent meant submitting to that. God’s instruction to
      Joseph, when a child was in danger, was to get up and leave. Much suffering of the mind begins
      in what was done to us by someone who should have kept us safe. Whether or not you were able
      to run, the guilt was never yours.
    prayer: >-
      Saint Dymphna, pray for all who were harmed at home, and whose bodies still expect danger. Ask
      God to give us a safe place, and someone who believes us. Amen.

  - theme: Wings like a dove
    citation: Psalm 55:5-9
    meditation: >-
      A pounding heart, trembling, the certainty that one is about to die, the overwhelming wish to
      be anywhere else: the psalmist has described a panic attack. A girl in hiding, listening for
      horses, would have known it too. Fear of this kind is no sin against trust, and cannot be
      argued away. The psalm calls it a storm, and speaks of waiting for the one who saves. Storms
      do blow over. You need only breathe out slowly, and stay for this one minute.
    prayer: >-
      Saint Dymphna, when the fear rises, sit with me until it falls. Remind me of the name of
      Jesus, and of the ground under my feet. Amen.

  - theme: Gerebern
    citation: Ecclesiastes 4:9-10
    meditation: >-
      She did not cross the sea alone. In the legend she told an old priest what was happening, and
      he took her seriously and went with her. Ecclesiastes assumes that people fall, and pities
      only the one who has nobody to help him up. Illness will tell you that you are a burden and
      should keep it to yourself. Seeing a doctor, talking to a therapist and taking the tablets are
      all ways of letting someone into the boat.
    prayer: >-
      Lord, send me a Gerebern, and give me the words to begin. Guide those who treat me, and keep
      me patient while we find out what works. Amen.

  - theme: Thoughts that are not to be believed
    citation: 1 John 3:19-20
    meditation: >-
      Dymphna is painted with a small demon on a chain, still grimacing and unable to do a thing. It
      is no diagnosis, but it is a fair picture of certain thoughts. An ill mind can produce
      horrible images, accusing voices, or endless doubts about whether one has sinned. What you do
      not choose is not held against you. Saint John says that when our heart condemns us, God is
      greater than our heart and knows everything, and that includes knowing what is illness.
    prayer: >-
      God, greater than my heart, you can tell me apart from my symptoms. Let the thoughts go by
      without my having to answer them, and let your judgement be enough. Amen.

  - theme: We are all here
    citation: Acts 16:27-28
    meditation: >-
      The jailer is sure that everything is lost and that there is only one way out. It is dark, and
      he is mistaken about the facts. Paul shouts to him to do himself no harm, because they are all
      still there. Dymphna crossed a sea in order to live, and she wants you to live. If death has
      begun to look like an answer, say so to someone now: a friend, a crisis line, the emergency
      services. This darkness can lift.
    prayer: >-
      Jesus, keep alive tonight everyone who is close to the edge, and bring a voice to them in
      time. Gather into your mercy those who have died so, and comfort their families. Amen.

  - theme: A place at the table
    citation: 2 Samuel 9:6-8
    meditation: >-
      Jonathan’s disabled son thinks of himself as a dead dog. David cannot mend his feet; he calls
      him by name and tells him that he will always eat at the king’s table. The farmers of Geel did
      the same for pilgrims who were not cured. They gave them a chair and a share of the work,
      sometimes for decades. Anyone who loves a person with a lasting illness knows how much that
      is, and that no household can do it alone.
    prayer: >-
      Saint Dymphna, pray for families who are worn out with caring. Make our parish a little more
      like Geel, and show me for whom I could pull up a chair. Amen.

  - theme: Not forgotten
    citation: Isaiah 49:15-16
    meditation: >-
      Almost everything about the real Dymphna has been forgotten. There was a grave and a name, and
      God knew the rest, and has done centuries of good through her. That may comfort those who fear
      losing themselves, to dementia or to an illness that keeps returning, or who visit someone who
      no longer knows them. Who we are does not depend on our own grip. It is engraved, says Isaiah,
      on the hands of God.
    prayer: >-
      Father, remember me when I am not myself, and remember those who can no longer remember you.
      Keep us whole in your hands until the day when every mind is clear. Amen.
