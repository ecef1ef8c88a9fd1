id: all-saints
title: Novena to All the Saints
group: saints
needs: [holiness, encouragement, loneliness, perseverance, hope of heaven, departed family]
feast: 11-01
introduction: >-
  On November 1 the Church honours everyone who is in heaven, the few who have been canonised and
  the multitude known only to God. They are alive in Christ and remain joined to us in the communion
  of saints, so that we can ask their prayers as we would a friend’s. This novena goes through their
  company rank by rank, somewhat as the Litany of the Saints does. It is for those who feel alone in
  their faith, or doubt that holiness could be meant for them.
prayer: >-
  All you saints of God, famous and forgotten, you have known the troubles of this life and have
  come safely through. Pray for me, who am still on the way. You whose names I bear, you who lived
  where I live, and you of my own family who now see God, join in asking him for the grace that I
  need. May he who made you holy from such different beginnings be patient with me also, and bring
  me into your company, through Christ our Lord. Amen.
prayerSource: original
days:
  - theme: Too many to count
    citation: Revelation 7:9-10
    meditation: >-
      John has just listened to a careful numbering of the tribes. Then he looks, and counting
      becomes impossible. Heaven is crowded. He can still make out the different peoples and hear
      their languages, so nobody has been made to resemble anyone else. The one thing they all say
      is that their rescue was God’s doing. A person who kneels in a nearly empty church is praying
      with this congregation.
    prayer: >-
      Saints of every nation and language, when I feel that I am the only one left who believes,
      surround me. Ask God to widen my hope to the size of heaven. Amen.

  - theme: Patriarchs and prophets
    citation: Hebrews 11:13-16
    meditation: >-
      Abraham was promised a land and died owning a grave in it. Moses saw it from a mountain. The
      prophets spoke of a day that none of them lived to see. The Church counts these holy men and
      women of Israel among her saints, and the letter pictures them waving to the promise from a
      distance, like sailors sighting a coast. They know about prayers that take longer than a
      lifetime.
    prayer: >-
      Abraham and Sarah, Moses and all you prophets, pray for me when God’s promises seem far off.
      Ask that I may keep travelling, and work for what I shall not live to see. Amen.

  - theme: The apostles
    citation: Ephesians 2:19-22
    meditation: >-
      The foundation consists of some fishermen, a tax collector and several men of whom we know
      little but the names. They argued about precedence and ran away in the crisis. Set against the
      cornerstone, they have borne the weight of twenty centuries. Every later believer has been
      laid on top of someone earlier, and the wall is still going up. There is a gap in the present
      course that is your shape.
    prayer: >-
      Holy apostles, I have the faith because you handed it on. Pray that I may be at home in God’s
      household, and firm enough for someone else to rest on. Amen.

  - theme: The martyrs
    citation: Revelation 6:9-11
    meditation: >-
      Even in heaven they ask how long. The martyrs have not become indifferent to what goes on
      here, and they leave the judgement of it to God. Their number runs from Stephen, through
      Perpetua and the young pages of Uganda, to people killed at Mass within our own memory. Most
      were afraid, and had hoped to live. Each is handed a white robe individually and told to rest.
    prayer: >-
      Holy martyrs, pray for those who will risk their lives by going to church this week, and for
      their persecutors. Obtain for me the courage that my smaller trials require. Amen.

  - theme: Pastors and teachers
    citation: Hebrews 13:7-8
    meditation: >-
      Augustine wrote a library, and John Vianney could barely pass his examinations. Catherine of
      Siena, who had no schooling, told a pope his duty. All of them spoke the word of God, and the
      letter advises us to look at how their lives turned out. You may be able to add a name, a
      priest or a teacher who plainly believed it. They have gone, and the Christ they spoke of is
      the same today.
    prayer: >-
      Holy pastors and doctors, pray for those who preach and teach now. Ask God to reward the
      people who first spoke to me of him, and to keep me in their faith. Amen.

  - theme: Those who sold everything
    citation: Matthew 13:44-46
    meditation: >-
      To the neighbours, the man selling his furniture to buy a field has lost his mind. They have
      not seen what is in it. Anthony going into the desert, Francis handing back his clothes and
      Clare slipping out of her family’s house by night all looked like that. The parable says that
      he did it for joy. Monks, nuns and hermits are remembered for what they gave up, but they
      thought they had a bargain.
    prayer: >-
      Holy monks, virgins and hermits, ask God to give me a glimpse of the treasure that you found.
      Pray for those he is calling now, that they may answer gladly. Amen.

  - theme: The saints nobody noticed
    citation: 1 Thessalonians 4:9-11
    meditation: >-
      Love one another, live quietly, attend to your own affairs and do your work. By far the
      greater part of heaven must have got there on this programme. They brought up children, nursed
      a husband, were honest in a small shop and said their prayers. No one collected evidence or
      thought of a statue. The first of November is their only feast, and you have very probably
      known some of them.
    prayer: >-
      Hidden saints of kitchens, fields and factories, and any of my own family among you, pray that
      I may find God in the life I have, as you did in yours. Amen.

  - theme: The forgiven
    citation: Luke 7:44-48
    meditation: >-
      Simon looks at the woman and sees what she has been. Jesus asks him to look again. Heaven is
      full of people with a history: a thief, a persecutor, Margaret of Cortona who lived nine years
      as a nobleman’s mistress, Camillus who gambled away all he had. They do not avoid the subject,
      since it is the reason they love so much. No past disqualifies a person from becoming a saint.
    prayer: >-
      Holy penitents, you know how hard it is to change and how often one falls back. Ask the Lord
      to forgive me much, and to let me love him in proportion. Amen.

  - theme: The cloud of witnesses
    citation: Hebrews 12:1-2
    meditation: >-
      The picture is of a stadium near the end of a long race. Those who have finished have gone up
      into the stands, and they are staying to see the rest come in. They know this stretch of the
      course and how the legs feel. Yet the runner is told not to gaze at them. They themselves are
      all looking one way, towards Jesus, who stands at the line.
    prayer: >-
      All you saints, pray that I may lay down what hinders me and run the part that remains. Keep
      my eyes on Jesus until I take my place among you. Amen.
