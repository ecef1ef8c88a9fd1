id: holy-name
title: Novena to the Holy Name of Jesus
group: trinity
needs: [fear, temptation, unable to pray, swearing, illness, protection]
feast: 01-03
introduction: >-
  The name Jesus means “the Lord saves”, and it is the shortest prayer that a Christian has. Monks
  of the East have repeated it with their breathing for centuries. Saint Bernardine of Siena held up
  its letters, IHS, before the feuding towns of Italy, and Saint Joan of Arc died calling it. This
  novena suits those who are too ill, frightened or distracted for long prayers, and those who wish
  to honour a name so often misused. The memorial falls on January 3.
prayer: >-
  Jesus, your name was brought from heaven by an angel and first spoken over you by those who loved
  you most. I thank you that I am allowed to use it. Be to me what it means: save me from my sins,
  and help me in the need for which I call on you now. Let it come to my lips when I am tempted,
  when I am glad and when I wake afraid. If I should forget every other word, leave me this one.
  Amen.
prayerSource: original
days:
  - theme: A name with a task
    citation: Matthew 1:20-21
    meditation: >-
      It was a common name, the same as Joshua’s, and other boys in Galilee would have turned round
      when it was called. Parents gave it as an act of faith that God would one day save his people.
      The angel tells Joseph that this child will do the saving himself, and will start with their
      sins. We cannot even address him without mentioning the reason he came.
    prayer: >-
      Jesus, Saviour, I have tried for a long time to put myself right. I call you by the name that
      Joseph gave you, and ask you to do what I cannot. Amen.

  - theme: The eighth day
    citation: Luke 2:21-22
    meditation: >-
      He received his name as every Jewish boy did, at his circumcision, when he entered the
      covenant of Abraham. For the next thirty years it was mostly a household word. Mary used it to
      wake him and to call him in for supper; customers used it when a job was ready. The name
      before which angels bow is quite at home in a kitchen, spoken with plain affection.
    prayer: >-
      Jesus, son of Abraham and son of Mary, teach me to say your name as your mother said it,
      easily and with love, among the ordinary noises of my home. Amen.

  - theme: A shout from the roadside
    citation: Mark 10:46-49
    meditation: >-
      Bartimaeus cannot see where to go or push through the crowd. All he has is a name that he has
      overheard, and he shouts it until people tell him to be quiet, and then shouts louder. Jesus,
      on his way to Jerusalem to die, stands still. The Jesus Prayer of the Christian East is little
      more than this beggar’s cry, repeated until the heart says it unprompted.
    prayer: >-
      Jesus, Son of David, have mercy on me. When my own thoughts tell me that it is useless to
      call, make me call again, and stop for me as you pass. Amen.

  - theme: Asking in his name
    citation: John 16:23-24
    meditation: >-
      To go somewhere in another’s name is to be received as he would be, and also to be on his
      business. Jesus gives his friends both at once. They may approach the Father with the Son’s
      own standing, wanting what the Son wants. A request changes as it is carried in that way. Some
      of it falls off, and what remains can be asked with great boldness.
    prayer: >-
      Father, I come in the name of Jesus, having no other introduction. Make my request one that he
      would gladly put his name to, and answer it for my lasting joy. Amen.

  - theme: Neither silver nor gold
    citation: Acts 3:3-8
    meditation: >-
      The man at the temple gate hopes for a coin, and Peter has none. He might have looked away, as
      we do when we have nothing to give. Instead he looks straight at him, speaks the name of Jesus
      of Nazareth and takes him by the hand. Later he will insist that no power of his own was
      involved. The name is no charm; it belongs to someone alive.
    prayer: >-
      Jesus of Nazareth, I speak your name over the sick people I love and cannot cure. Raise them
      up as you know best, and use my hand to steady them. Amen.

  - theme: Forbidden to say it
    citation: Acts 5:40-42
    meditation: >-
      The apostles could have had a quiet life by dropping one word. They might still have prayed,
      given alms and spoken of God in general. They leave the court with their backs bleeding,
      feeling that they have been paid a compliment, and say it again next morning. Some Christians
      today run the same risk. Others of us are silenced by nothing worse than a raised eyebrow.
    prayer: >-
      Jesus, uphold all who are beaten or imprisoned for your name. Forgive the times when I have
      been embarrassed by it, and let me own you simply when I am asked. Amen.

  - theme: The same mouth
    citation: James 3:8-10
    meditation: >-
      Many people hear the name of Jesus only when someone has dropped a plate. An old Catholic
      habit is to bow the head slightly at such moments and finish the word silently as a prayer.
      James, however, turns the question on the devout. The tongue that blessed God this morning may
      have torn a neighbour by noon, and that neighbour bears the likeness of the one we praised.
    prayer: >-
      Blessed be your name, Lord Jesus, wherever it is used in anger or contempt today. Let it so
      sweeten my mouth that I lose the taste for cruel talk. Amen.

  - theme: In word or in work
    citation: Colossians 3:16-17
    meditation: >-
      Generations of Catholics wrote the name of Jesus, or its initials, at the top of letters and
      school exercises. What followed might be only sums or family news. They had understood Paul,
      who leaves nothing outside it. Whatever can honestly be done under that heading becomes an
      offering, the ironing included, and the thing that cannot be done under it is better left
      undone.
    prayer: >-
      Jesus, I write your name at the head of this day. May my errands, messages and conversations
      be fit to stand beneath it, and give thanks to the Father through you. Amen.

  - theme: Above every name
    citation: Philippians 2:8-11
    meditation: >-
      It was once written on a board and nailed above a dying man, to identify a criminal. Paul
      sings that every knee will bend at it, in heaven, on earth and among the dead. Other names
      have power over us now: the name of a disease, of a creditor, of someone who did us harm. Each
      of them ranks lower than his, and will one day be seen to.
    prayer: >-
      Lord Jesus, I kneel in spirit with all creation. Reign over everything that I am afraid to
      name, and be the last word I breathe in this world. Amen.
