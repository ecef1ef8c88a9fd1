id: saint-peregrine
title: Novena to Saint Peregrine
group: saints
needs: [cancer, serious illness, surgery, chemotherapy, waiting for results, carers, remission]
saint: peregrine
feast: 05-01
introduction: >-
  Peregrine Laziosi was a Servite friar of Forlì in Italy, who died in 1345. At about sixty he
  developed a sore on his leg, traditionally taken for a cancer, and on the night before it was to
  be amputated he was healed while praying before a picture of the crucifixion. He is the patron of
  people with cancer. Pray this novena for yourself or for someone else, alongside medical treatment
  and never in place of it. If you are too tired to read, one line is enough.
prayer: >-
  Saint Peregrine, you have heard a doctor say what you dreaded, and have lain awake with it. Be a
  brother to me and to everyone for whom I pray. Ask Jesus to stretch out his hand to us as he did
  to you. I ask plainly for healing. I ask too for skill in those who treat us, for relief from pain
  and sickness, and for courage one day at a time. Whatever the next results may be, pray that we
  may know ourselves held by him, in body and in soul. Amen.
prayerSource: original
days:
  - theme: The word nobody wants
    citation: Isaiah 43:1-2
    meditation: >-
      It began as a bad leg, the sort of thing that a busy man ignores. Then came the day when the
      physician said that it was spreading. After such a day one is apt to become a case, with a
      number and a stage. God says through Isaiah that he has called you by your name, and that you
      are his. He speaks of deep water and of fire as things to be gone through, and says where he
      will be meanwhile.
    prayer: >-
      Saint Peregrine, I can hardly say the word aloud. Ask the Lord to come into this fear with me,
      and to remind me that I am still myself. Amen.

  - theme: The blow that was forgiven
    citation: Micah 7:18-19
    meditation: >-
      As a young hothead, the story goes, Peregrine struck Saint Philip Benizi in the face, then ran
      after him and was forgiven on the spot. Did he think of it forty years later, when the sore
      appeared? Sick people do search their past, for a sin or a habit that would explain things.
      But God had thrown that blow to the bottom of the sea, and he does not dredge. Cancer comes to
      saints and to small children. It is not his verdict on you.
    prayer: >-
      God who delights in mercy, I keep asking what I did to bring this on. Quiet that voice, and
      let me keep my strength for getting through the day. Amen.

  - theme: Those who stand by
    citation: John 19:25
    meditation: >-
      Peregrine’s order, the Servants of Mary, keeps company with the Mother of Jesus at the cross,
      and he had spent years at other people’s bedsides. The Gospel does not record that she said or
      did anything there. She stood. Around every patient are people who drive to appointments,
      count tablets and cry in the car park, and who feel useless because they cannot take the
      illness on themselves. Jesus saw who was there, and it mattered to him.
    prayer: >-
      Saint Peregrine, servant of Mary, pray for those who love someone with cancer. Ask that they
      may sleep, and that somebody may think to ask how they are. Amen.

  - theme: Having to sit down
    citation: Matthew 11:28-30
    meditation: >-
      For decades his chosen penance was to stand when he might have sat. Illness took away even
      that, and the man who had looked after everyone had to lie and be looked after. The tiredness
      that comes with cancer and its treatment is like no other, and people will keep telling you to
      fight. Jesus says something else to the exhausted. He tells them to come and be rested. A day
      spent under a blanket can be spent with him.
    prayer: >-
      Gentle Lord, I have no energy to be brave or positive, or even to pray. Take my lying here as
      my coming to you, and give me rest. Amen.

  - theme: A changed body
    citation: Isaiah 53:2-4
    meditation: >-
      The old account does not spare us: the leg was so swollen, and smelled so bad, that those
      around him could scarcely bear it. Peregrine knew what it is to see people trying not to
      react. Lost hair, a scar, a bag or a missing breast can make one a stranger in the mirror.
      Isaiah describes someone acquainted with infirmity, whose looks were gone, and the Church
      recognises her Lord. That body was never more loved by the Father than then.
    prayer: >-
      Jesus, I grieve for the way I used to look and feel. Help me to be tender towards this body,
      which has been through so much and is still yours. Amen.

  - theme: The physician
    citation: Colossians 4:14
    meditation: >-
      Peregrine had a doctor, who came to see him, pitied him, and proposed the only treatment that
      there was. The saint did not refuse it or think it a want of faith. The appointment stood.
      Saint Paul, through whom God worked miracles, kept a physician beside him and called him most
      dear. Surgeons, radiographers, the nurse who can find a vein and the researcher whom you will
      never meet may all be part of God’s reply.
    prayer: >-
      Lord, bless by name each person on my medical team. Make them attentive and truthful, give me
      the confidence to ask questions, and prosper those who search for cures. Amen.

  - theme: The night before
    citation: Mark 14:33-36
    meditation: >-
      The operation was fixed for the morning, and there was no anaesthetic. When the house was
      asleep Peregrine dragged himself to the chapter room, where the crucifixion was painted on the
      wall. He went to someone who had also had a night before. In the garden Jesus was afraid,
      wanted his friends near, and asked outright to be spared. So you may do all three, on the eve
      of surgery or a scan. Peregrine prayed until he fell asleep.
    prayer: >-
      Abba, Father, all things are possible to you; take this away. And if I must go through with
      tomorrow, be there before me, and let me sleep tonight. Amen.

  - theme: But if not
    citation: Daniel 3:17-18
    meditation: >-
      He dreamed that Christ came down and touched him, and woke with a sound leg. Such things
      happen, and it is right to ask. It is also true that many who pray to him just as trustingly
      are not cured, and they have not failed, or been loved less. The three young men tell the king
      that God is able to save them, and that if he does not they will be faithful still. Both
      halves of that sentence are faith.
    prayer: >-
      Saint Peregrine, ask for me the healing that you received. Pray too for those whose treatment
      has stopped working, that they may have comfort, good company and peace. Amen.

  - theme: The time that is given
    citation: Romans 14:7-8
    meditation: >-
      Peregrine had twenty more years, and went back to his ordinary duties. Perhaps he examined
      that leg every morning, as people do who live from one check-up to the next. At about eighty
      he died of a fever, and met the one who had touched him. So the cure was for a while, and the
      friendship was for good. Paul says that living or dying we are the Lord’s. No scan can find
      anything that alters that.
    prayer: >-
      Lord, I do not know how long I have, and I never did. Let me taste today and love the people
      in it. Saint Peregrine, stay with me for the rest. Amen.
