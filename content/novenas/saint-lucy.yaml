id: saint-lucy
title: Novena to Saint Lucy
group: saints
needs: [eyesight, eye disease, blindness, eye surgery, courage, survivors of assault, dark times]
saint: lucy
feast: 12-13
introduction: >-
  Lucy was a young Christian of Syracuse in Sicily, put to death in 304 in the persecution of
  Diocletian. She has been honoured ever since, and is named in the Roman Canon of the Mass. The
  details of her story come from a later legend. Because her name means light she became the patron
  of the blind and of all who have trouble with their eyes, and her feast is kept with candles in
  the darkest part of the northern year.
prayer: >-
  Saint Lucy, virgin and martyr, you kept your lamp alight when it was dangerous to be seen with it.
  Pray for me to Christ, the light of the world. Ask him to guard the sight of my eyes, to heal it
  where it is failing, if that is his will, and to help me in the need that I bring. Above all ask
  him to keep my faith clear, so that I may find my way through whatever darkness comes, and arrive
  where you are. Amen.
prayerSource: original
days:
  - theme: Euskia’s feast day
    citation: Hebrews 12:1-2
    meditation: >-
      The oldest trace of Lucy is a gravestone in the catacombs of Syracuse. It belongs to another
      young woman, Euskia, who died at about twenty-five, and it notes that she died on the feast of
      “my lady Lucy”, for whom no praise is enough. Within a century or so of the martyrdom, someone
      in grief was already finding comfort in her. That is the cloud of witnesses: people who have
      finished the course, and help us to keep our eyes on Jesus.
    prayer: >-
      My lady Lucy, people have leaned on you for sixteen hundred years and more. Let me join them,
      and turn my face towards the one to whom you looked. Amen.

  - theme: For her mother
    citation: Mark 5:25-29
    meditation: >-
      The legend opens with a daughter taking her mother to a shrine. Eutychia had suffered from
      bleeding for years, and doctors had not helped. At Saint Agatha’s tomb they heard this very
      Gospel read, and Lucy urged her to believe that the same Lord was within reach. Her mother
      recovered. So the saint whom we ask for healing first appears as an anxious relative, who has
      made the arrangements and come along to give an arm.
    prayer: >-
      Saint Lucy, you know what it is to watch a parent grow frail. Pray for mine, living or dead,
      and help me through the crowd to the hem of Christ’s garment. Amen.

  - theme: Carry the lamp in front
    citation: Proverbs 3:27-28
    meditation: >-
      Lucy wanted to give her dowry to the poor. Her mother, in the story, made the sensible
      suggestion that it could wait until she herself was dead. Lucy answered that it is not much of
      a gift to give God what we cannot take with us anyway. The proverb agrees: do not tell your
      neighbour to come back tomorrow when you have it by you now. A lamp is more use carried before
      us than behind.
    prayer: >-
      Lord, I have many kindnesses planned for some later date. Prompt me, as Lucy prompted her
      mother, to do one of them while I can still see the person’s face. Amen.

  - theme: Before the governor
    citation: Matthew 10:18-20
    meditation: >-
      Denounced by the man who had expected to marry her, she stood in court with nobody to speak on
      her behalf. The governor, says the legend, told her that her words would stop when the blows
      began. She replied with this promise of Jesus, that the Spirit would do the speaking. We
      rehearse dreaded interviews for nights on end and are no readier. The help is promised for
      that hour, which is why we cannot feel it beforehand.
    prayer: >-
      Holy Spirit, you know the appointment that I am dreading. Be there as you were for Lucy, and
      give me a steady voice and the words that I need. Amen.

  - theme: Still a temple
    citation: 1 Corinthians 3:16-17
    meditation: >-
      The judge threatened to send her to a brothel, so that the Holy Spirit would leave her. The
      answer that the legend gives her has been quoted by the Church’s teachers ever since: the body
      is not defiled unless the mind consents. Nothing done to a person by force can make that
      person impure. Paul’s anger is all for the one who violates God’s temple. Of the temple itself
      he says, in the present tense, that it is holy.
    prayer: >-
      Saint Lucy, stand beside everyone who has been assaulted. Ask God to lift off a shame that was
      never theirs, and to let them feel at home in their bodies again. Amen.

  - theme: She could not be moved
    citation: Psalm 16:8
    meditation: >-
      The storytellers enjoyed this part. Soldiers pulled at her, then more soldiers with ropes,
      then a team of oxen, and the girl stood as though she had taken root. It is a legend’s way of
      saying something true of all the martyrs, that an empire could kill them and could not shift
      them. The psalm gives the secret, and it is a kind of seeing that needs no eyes: “I set the
      Lord always in my sight.”
    prayer: >-
      Lord, I am easily dragged along, by other people and by my own alarm. Stay at my right hand,
      and give me some of Lucy’s weight. Amen.

  - theme: That I may see
    citation: Mark 10:49-52
    meditation: >-
      Painters show Lucy holding two eyes on a dish, from a late tale that she lost them and had
      them restored. Behind it lie generations of people frightened by a blur or a shadow, who
      wanted a saint of their own. Jesus asks the blind man what he wants, though it is obvious,
      because he likes to be told. Tell him, then: that you want to go on reading, or driving, or to
      know your grandchildren’s faces.
    prayer: >-
      Master, I want to see. Through Saint Lucy’s prayers guide the hands of eye surgeons, and bring
      help to those who are going blind for want of simple treatment. Amen.

  - theme: By a way they do not know
    citation: Isaiah 42:16
    meditation: >-
      Sight does not always come back. Then there is a real bereavement to go through, and a slow
      learning of kerbs, kettles and voices, and of how to ask. Lucy is the patron of those who stay
      blind quite as much as of those who are cured. In this verse God speaks as a guide, who offers
      an arm on an unfamiliar road and goes at the other’s pace. It ends with his word that he has
      not forsaken them.
    prayer: >-
      Saint Lucy, pray for all whose world is growing dim. Obtain for them skill, independence and
      considerate friends, and a sure sense of who is leading them. Amen.

  - theme: The longest night
    citation: John 1:4-5
    meditation: >-
      Before the calendar was corrected, her feast fell at the very bottom of the year. In Sweden a
      girl still comes through the house before dawn on that day, with candles in her hair, singing
      and bringing breakfast. It is as dark outside as ever, and months of cold lie ahead. Saint
      John does not say that the darkness has gone, only that the light shines in it and has not
      been mastered. One day we shall see it with nothing in between.
    prayer: >-
      Jesus, true light, thank you for Saint Lucy’s company. Let me carry a little brightness into
      someone else’s winter, and open my eyes at last on your face. Amen.
