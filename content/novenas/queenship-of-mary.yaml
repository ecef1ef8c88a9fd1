id: queenship-of-mary
title: Novena for the Queenship of Mary
group: our-lady
needs: [leaders, government, responsibility, injustice, humility, someone to speak for me]
saint: mary
feast: 08-22
introduction: >-
  Christians have long hailed Mary as Queen, because her Son is King and she shares more closely
  than anyone in his reign. Pope Pius XII gave the title its own feast in 1954; it is now kept on
  August 22, a week after the Assumption. In Christ’s kingdom to reign is to serve, and Mary uses
  her place to plead for others. This novena is for those who hold authority, those who suffer under
  it, and anyone who needs someone to speak on their behalf.
prayer: >-
  Mary, Queen of heaven, God raised you from a village home to the side of his Son, and you are
  still the servant you always were. I have no claim to make except my need. Be my advocate, and lay
  it before the King. Pray for those who govern, and for the people whose petitions nobody reads.
  Ask that Christ may rule in my thoughts, my spending and my dealings with others, and that I may
  find my honour, as you do, in belonging to him. Amen.
prayerSource: original
days:
  - theme: Her Son’s kingdom
    citation: Isaiah 9:5-6
    meditation: >-
      Mary had no estate, no court and no soldiers. Her whole title rests on the child of whom
      Isaiah speaks, with the government upon his shoulder. Medieval carvers understood this. They
      show her seated, upright and still, with the boy on her knees raising his hand in blessing.
      She is his throne, and anyone who kneels to look at her is facing him.
    prayer: >-
      Christ, Prince of Peace, I honour your mother for your sake. Show me the part of my life that
      I have kept outside your rule, and help me to hand it over. Amen.

  - theme: The king’s mother
    citation: 1 Kings 2:19-20
    meditation: >-
      In David’s kingdom the first lady of the court was the king’s mother. Solomon rises for
      Bathsheba, bows, and has a throne set at his right hand; people bring their requests to her.
      That day’s petition was tangled in palace intrigue, and he refused it. The scene is only a
      rough sketch of heaven, where the Mother wants nothing but what is good, and her Son’s wisdom
      never fails.
    prayer: >-
      Mother of the King, I give you my request just as it is. Set right whatever is foolish or
      selfish in it, and present it to your Son as you think best. Amen.

  - theme: For the life of her people
    citation: Esther 7:2-4
    meditation: >-
      Esther was an orphan and an exile before she was a queen. When her people were marked for
      destruction she might have kept quiet and hoped to be overlooked. Offered half the kingdom,
      she asks for their lives, and says “we”. The Church sees Mary in her: one of our own who has
      reached the palace and still counts herself among us.
    prayer: >-
      Gracious advocate, plead for every people threatened with hatred, and for the Jewish people
      from whom you came. Ask God to give me courage to speak when silence would be safer. Amen.

  - theme: The lowest place
    citation: Luke 14:8-11
    meditation: >-
      Jesus watched guests edging towards the best seats and told them to try the bottom of the
      table. He had grown up with someone who sat there without thinking about it. During the years
      of his fame she asked for no position, though another mother did for her sons. The crowning of
      Mary is the host coming the length of the room to say, “Friend, go up higher.”
    prayer: >-
      Lord, you notice those whom nobody has thought to seat. Through the prayers of your lowly
      Queen, free me from keeping count of slights, and let your regard be enough for me. Amen.

  - theme: To reign is to serve
    citation: Luke 22:24-27
    meditation: >-
      On the night before he died, the apostles were arguing about rank, and Jesus pointed out that
      he was the one waiting at table. That is how things are done in his kingdom, and Mary’s
      greatness means that she has more people to look after. Most of us have some small power, over
      a child, an employee or a patient. What is it like to be on the other side of it?
    prayer: >-
      Queen and handmaid, pray for me in whatever authority I hold. May those who depend on me find
      me fair, easy to approach and ready to share the least pleasant work. Amen.

  - theme: A prayer for rulers
    citation: Psalm 72:11-14
    meditation: >-
      Israel prayed for a king who would be judged by what he did for the poor man with no helper.
      Mary lived under rulers of another sort. One moved her across the country for a census when
      she was near her time, and another tried to kill her child. She knows how a decision taken in
      a distant room comes down on an ordinary family.
    prayer: >-
      Mary, pray for those who govern our country and sit in its courts. Ask God to keep them
      honest, and to put before their eyes the people who will bear what they decide. Amen.

  - theme: Mother of mercy
    citation: Hebrews 4:14-16
    meditation: >-
      In many monasteries the last sound of the day is the Salve Regina, sung with the lamps put
      out. It calls Mary Queen, and in the same breath Mother of mercy. The singers make no speech
      about their merits; they say that they are exiles and have been crying. She learned mercy from
      the High Priest who has felt our weakness, and at his throne such an introduction is
      sufficient.
    prayer: >-
      Holy Queen, look with pity on what I have made of this day. Lead me to the throne of grace,
      and ask for me the mercy that I hesitate to ask for myself. Amen.

  - theme: Queen of all saints
    citation: Revelation 4:9-11
    meditation: >-
      The Litany of Loreto goes through heaven rank by rank, naming Mary Queen of angels,
      patriarchs, prophets, apostles and martyrs. No one there grudges it. In Saint John’s vision
      those who have crowns lay them down before the throne, delighted to have something to give.
      All the honour that we pay to Mary goes the same way, for she keeps none of it from God.
    prayer: >-
      Lord our God, you alone are to be adored. Let me join Mary and all the saints in praising you,
      and return to you the credit for whatever I have done well. Amen.

  - theme: A crown laid up
    citation: 2 Timothy 4:6-8
    meditation: >-
      Paul, awaiting execution, is sure that a crown is being kept for him, and adds at once that it
      is for everyone who loves the Lord’s coming. Mary does not wish to be the only one. At baptism
      each of us was anointed to share in Christ’s kingship. The woman who cleans the church and the
      man who sleeps in its porch are called to reign with her.
    prayer: >-
      Mary, my Queen, I leave my cause in your hands. Pray that I may keep the faith to the end, and
      treat everyone I meet as someone for whom God has a crown waiting. Amen.
