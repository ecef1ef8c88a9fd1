id: saint-cecilia
title: Novena to Saint Cecilia
group: saints
needs: [musicians, singers, choirs, composers, auditions, conversion of a spouse, praise]
saint: cecilia
feast: 11-22
introduction: >-
  Cecilia is a Roman martyr, honoured from early times at her church in Trastevere and named in the
  Roman Canon. Her story comes from a fifth-century legend, which tells how she brought her husband
  and his brother to Christ and followed them to death. One line of it says that she sang to God in
  her heart, and that has made her the patron of music. This novena is for those who sing and play,
  and for anyone who has lost the heart to.
prayer: >-
  Saint Cecilia, you kept a song for God within you that no noise could drown and no threat could
  stop. Take up my prayer, thin as it is, and join it to the praise of heaven. Ask the Lord to
  attend to the need that I bring, and to put in tune whatever is at odds in me. Watch over all who
  make music, especially those who lead the Church’s worship, and pray that what we sing with our
  lips we may mean with our lives. Amen.
prayerSource: original
days:
  - theme: While the instruments played
    citation: Ephesians 5:19-20
    meditation: >-
      The legend does not say that Cecilia played anything. The band was playing for her wedding, a
      marriage that she had not wanted, and underneath the din she was singing to God in her heart,
      asking not to be put to shame. So the patron of music earned her title with a song that nobody
      heard, on a day when she had reason to be afraid. Paul puts the melody in the same place. For
      that kind, no one is tone-deaf.
    prayer: >-
      Lord, my day will be loud with things that I did not choose. Give me one line of a psalm to
      carry through it, and listen for me as you did for Cecilia. Amen.

  - theme: Known by heart
    citation: Psalm 119:54
    meditation: >-
      She is said to have carried the Gospel always next to her breast, under her fine clothes. The
      psalmist carried God’s law by turning it into songs for the road. What we have sung goes in
      deeper than what we have been told, and stays longer; an old woman who no longer knows the day
      can often manage every verse of a hymn. It is worth choosing with care what we learn now,
      since it may be what remains.
    prayer: >-
      Saint Cecilia, I thank God for whoever first sang the faith to me. Pray that his words may be
      lodged so deep that they come back when I need them. Amen.

  - theme: Telling Valerian
    citation: John 1:40-42
    meditation: >-
      That night, the story goes, she told her pagan bridegroom that she had a secret: she belonged
      to Christ, and an angel guarded her. He asked to see the angel. She sent him to old Urban,
      hiding among the tombs, and he came home baptised, and saw. Then, like Andrew, he wanted it at
      once for his brother. It all began with her risking the truth about what mattered most to her,
      to the person with whom it was hardest.
    prayer: >-
      Saint Cecilia, I am shyest about God with those closest to me. Ask that I may speak of him
      simply, and that one day we may praise him together. Amen.

  - theme: Music for the dead
    citation: Acts 8:2
    meditation: >-
      Valerian and his brother were arrested, we are told, for burying martyrs, and Cecilia in turn
      buried them. Like the devout men who mourned for Stephen, they thought that nobody should
      leave the world unhonoured. Her musicians have inherited the duty. On weekday mornings an
      organist and a few singers turn out for the funeral of a stranger, and supply a voice for a
      family that has none left. It is seldom their best performance, and it is a work of mercy.
    prayer: >-
      God of the living, bless those who sing at gravesides. And when a certain tune undoes me,
      because of someone who is gone, receive it as my prayer for them. Amen.

  - theme: Teachers and beginners
    citation: 1 Chronicles 25:7-8
    meditation: >-
      The musicians of David’s sanctuary had training and a rota, and the expert took his turn along
      with the learner. Choirs and academies that bear Cecilia’s name know how little of music is
      inspiration. It is scales, cold rehearsal rooms, and being corrected in front of others. It is
      also hearing someone else get the solo. To hold your own line while listening to your
      neighbour’s, neither dragging nor showing off, is good practice for more than singing.
    prayer: >-
      Patron of musicians, keep me faithful to practice, steady when I am nervous, and glad of other
      people’s gifts. Pray for peace in every choir. Amen.

  - theme: David’s harp
    citation: 1 Samuel 16:23
    meditation: >-
      No advice could reach Saul when the darkness was on him, but a boy with a harp could, and for
      a while the king breathed more easily. The poets who wrote odes for Saint Cecilia’s day loved
      to marvel at this power of music over the passions. It was not a cure; David had to be sent
      for again and again. Still, an hour’s relief is a real gift, and God is not too grand to send
      it by way of a song.
    prayer: >-
      Thank you, Lord, for the music that has got me through bad nights, and for those who made it.
      With Saint Cecilia I ask you to ease someone that way now. Amen.

  - theme: Harps on the willows
    citation: Psalm 137:1-4
    meditation: >-
      The marble Cecilia under the altar in Trastevere lies on her side with her face turned away
      and a cut across her neck. It is a very silent image for the patron of song. She can keep
      company with the singer whose voice has gone, the player with stiff hands or failing ears, and
      the exile too unhappy to join in. Those captives in Babylon could not sing. But they hung
      their instruments up, and did not break them.
    prayer: >-
      Saint Cecilia, I have no music in me at present. Sing my part for me, and ask God to keep safe
      what I have had to lay aside. Amen.

  - theme: Three days more
    citation: Romans 16:3-5
    meditation: >-
      The executioner bungled his work, says the legend, and she lived for three days. She spent
      them encouraging her friends, giving her goods to the poor, and arranging for her house to
      become a church. Rome’s first Christians did meet in such homes; Paul greets a couple who had
      risked their necks for him and had a congregation under their roof. On the spot that bears
      Cecilia’s name, nuns still sing the psalms every day.
    prayer: >-
      Lord, may there be some prayer in the world after me because I was here. Through Saint
      Cecilia’s intercession, let my own home be a place where you are praised. Amen.

  - theme: The new song
    citation: Revelation 14:2-3
    meditation: >-
      Raphael painted her with broken instruments at her feet and a little organ slipping from her
      hands. She has just heard the angels, and has forgotten that she is holding it. Saint John,
      trying to describe that sound, needs the sea, thunder and harps all at once. The loveliest
      music leaves us with an ache, as if it were reminding us of something. Christians believe that
      there really is something, and that we are meant to hear it.
    prayer: >-
      Saint Cecilia, let every beautiful thing that I hear make me a little more homesick for God.
      Keep a place for me in that choir, and for those I love. Amen.
