id: for-the-sick
title: Novena for the Sick
group: needs
needs: [illness, healing, cancer, surgery, hospital, diagnosis, pain, mental illness]
introduction: >-
  Much of the Gospel takes place among sick people, and Jesus never treats one of them as an
  interruption. This novena may be prayed for yourself or for someone else. It asks plainly for
  healing, as they did, and for the grace to live through whatever comes. It goes along with medical
  care and with the Anointing of the Sick, for which anyone seriously ill may ask. If you are too
  tired for the whole of a day’s prayer, one line is enough, or another person can say it for you.
prayer: >-
  Lord Jesus, people brought their sick to you at sunset, and you laid your hands on every one. I
  bring you the illness that fills my thoughts, and the person who bears it. You can heal, and I ask
  you to. Ease the pain, quiet the fear, and give skill and kindness to all who provide care. If the
  way is to be long, give strength for each day of it. In sickness or in health, let nothing
  persuade us that you have ceased to love us. Amen.
prayerSource: original
days:
  - theme: The news
    citation: Isaiah 38:2-5
    meditation: >-
      When King Hezekiah is told how ill he is, he turns his face to the wall and weeps. Anyone who
      has sat in a consulting room and stopped hearing after the first sentence will know that wall.
      Scripture finds no fault with him for it. His prayer is half a protest, and God’s reply begins
      by saying that he has heard it and has seen the tears.
    prayer: >-
      Lord, everything has changed so quickly, and we are frightened. Be with all who have had bad
      news or are waiting for results. Hear what we say, and see what we cannot say. Amen.

  - theme: Asking to be healed
    citation: Mark 10:47-52
    meditation: >-
      It must have been obvious what a blind man wanted, but Jesus asks him. Bartimaeus has already
      been told to keep quiet and has shouted all the louder. Now he says it without any polite
      qualification: he wants to see. We sometimes trim our prayers to spare ourselves
      disappointment. It is no failure of resignation to tell the Lord exactly what we are hoping
      for.
    prayer: >-
      Jesus, Son of David, have mercy on us. You ask what I want, and I want this sickness gone. I
      say it trusting in your power and in your love. Amen.

  - theme: Nobody’s punishment
    citation: John 9:1-3
    meditation: >-
      The disciples want to know whose fault it is. The sick ask the same question in the small
      hours, going back over their sins, or their diet, or the appointment that they put off. Others
      may hint that with more faith they would be better by now. Jesus dismisses the search for a
      culprit. He is interested in what God is going to do for the man in front of him.
    prayer: >-
      Lord, lift from the sick the weight of blaming themselves. Silence the thought that you have
      turned against them, and let your goodness be seen in their lives just as they are. Amen.

  - theme: The long night
    citation: Job 7:3-4
    meditation: >-
      Pain is worse at night. The visitors have gone, the next dose is two hours off, and the clock
      seems to have stopped. Job’s complaint about it has been kept in the Bible as holy writ. It is
      right to ask for relief and to take it. What remains can be put beside the suffering of
      Christ, for someone we love, without fine words; looking at a crucifix will do.
    prayer: >-
      Jesus, you were awake and in anguish while your friends slept. Keep company with all who are
      in pain tonight. Give them relief and rest, and join what they endure to your Cross. Amen.

  - theme: Doctors and nurses
    citation: Sirach 38:1-4
    meditation: >-
      Ben Sira sees no rivalry between prayer and medicine. God made the physician, and put the
      remedies in the earth to be found. A healing that comes by way of a surgeon’s long training,
      or a tablet taken every morning, is his gift as surely as a miracle would be. So are the nurse
      who finds the vein at the first attempt and the porter who makes a joke on the way to theatre.
    prayer: >-
      Creator of all remedies, guide those who examine, prescribe and operate. Refresh them when
      they are exhausted, prosper their research, and bring care within reach of the sick who cannot
      pay. Amen.

  - theme: When the mind is ill
    citation: 1 Kings 19:4-8
    meditation: >-
      Elijah lies down under a bush and says that he has had enough of living. The angel who comes
      to him offers no argument. There is a touch, some bread and water, more sleep, and then the
      same again, because the journey is long. Illness of the mind is real illness, and bodily
      sickness often brings it along. It deserves the same practical gentleness, and should be told
      to someone who can help. If you feel as Elijah did, tell someone today.
    prayer: >-
      God of Elijah, come to those who are depressed, tormented or confused. Keep them safe, give
      them the words to ask for help, and send them people who will return a second time. Amen.

  - theme: Being carried
    citation: Luke 5:18-20
    meditation: >-
      The man on the stretcher does nothing in this story except be heavy. For someone used to
      looking after others, that can be the hardest part of illness. His friends get the sore arms
      and the trouble with the roof, and it is their faith that Jesus notices. There are seasons for
      carrying and seasons for being carried, and all of them arrive before him together.
    prayer: >-
      Lord, give the sick grace to accept help without feeling that they are a burden. Sustain the
      families and friends who carry them, and send someone to take a turn at the stretcher. Amen.

  - theme: Oil and prayer
    citation: James 5:13-16
    meditation: >-
      Many people put off sending for the priest, in case it should look like the end. Saint James
      meant it for the sick, and the Church offers it at the start of a serious illness or before a
      major operation. Hands are laid on the head in silence; the forehead and palms are anointed.
      Christ gives courage, peace and forgiveness by it, and bodily health too where that serves the
      person’s salvation.
    prayer: >-
      Jesus, you still touch the sick through your sacraments. Let none of them be left without that
      comfort, and help those who cannot come to church to know that they belong among us. Amen.

  - theme: Whatever comes
    citation: Romans 8:35-39
    meditation: >-
      After nine days there may be good news, or no change, or something harder to face. None of
      these is a verdict on how well we prayed. Saint Paul healed others, and had to leave a friend
      behind ill, and bore an affliction of his own. He had tested most of the things on his list,
      and he reports that not one of them can come between us and the love of Christ.
    prayer: >-
      Father, thank you for every sign of improvement and every kindness along the way. I go on
      asking for health, and I entrust to you what I cannot foresee. Hold us in your love. Amen.
