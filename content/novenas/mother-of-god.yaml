id: mother-of-god
title: Novena to Mary, Mother of God
group: our-lady
needs: [mothers, children, new year, parenting, family, faith]
saint: mary
feast: 01-01
introduction: >-
  Mother of God is the greatest of Mary’s titles and the root of all the others. The Council of
  Ephesus upheld it in 431 in order to safeguard the truth about Jesus: the child she bore is one
  person, truly God and truly man. The Church honours her by this name on January 1, the eighth day
  of Christmas. The novena follows her through the work of bringing up her Son. It is prayed for
  mothers and their children, and to place a new year in her care.
prayer: >-
  Holy Mother of God, you gave birth to your Creator, fed him who feeds the world and taught the
  eternal Word to talk. He has never ceased to be your Son. Speak to him, with a mother’s
  confidence, of the need that I bring you. Pray for my own mother, and for all who have a child to
  raise or to let go. Ask that I may hold firmly to the faith that he is God with us, and live all
  my days as a member of his family. Amen.
prayerSource: original
days:
  - theme: Born of a woman
    citation: Galatians 4:4-7
    meditation: >-
      The earliest mention of Mary in Christian writing does not give her name. Saint Paul says only
      that God sent his Son, born of a woman, so that we might be adopted. It is an exchange of
      families. He takes a human mother, and we are given his Father, along with the right to use
      the same familiar word that he used, Abba.
    prayer: >-
      Father, in the fullness of time you entrusted your Son to Mary. Through her prayers, rid me of
      a servant’s dread, and let me speak to you as your child. Amen.

  - theme: The God-bearer
    citation: Colossians 1:15-19
    meditation: >-
      Some in the fifth century thought it safer to call Mary only the mother of Christ. How could
      the one in whom all things were created have a mother? The bishops at Ephesus held to the word
      that the people already used in prayer, Theotokos, God-bearer. She did not give him his
      divinity. But a mother bears a person, and the person she bore is God.
    prayer: >-
      Lord Jesus Christ, eternal Son of the Father and true Son of Mary, I adore you. Keep me in
      this faith, and draw together the Christians of East and West who confess it. Amen.

  - theme: Swaddling clothes
    citation: Luke 2:6-7
    meditation: >-
      Luke gives Mary three things to do: she bears her son, wraps him and lays him down. She is far
      from home, and the only cot is a feeding trough. No doubt she had wanted something better for
      him, as parents do. God had put himself wholly into her hands, and what she could manage that
      night was enough for him.
    prayer: >-
      Mother of God, you made do with a manger. Pray for parents who lack money or a proper home,
      and for all who fear that they are not giving their children enough. Amen.

  - theme: The eighth day
    citation: Luke 2:20-21
    meditation: >-
      The shepherds have gone back to work, and a week of broken nights has passed. Mary and Joseph
      do what faithful Jewish parents do: they have the boy circumcised into the covenant of
      Abraham, and they give him his name. It means that the Lord saves. The Church reads this
      Gospel on the first of January, so that his name is written at the head of the year.
    prayer: >-
      Jesus, at your mother’s prayer, set your name upon the months ahead of me. I do not know what
      they hold. Be my Saviour in each of them, and give the world peace. Amen.

  - theme: Teaching him to walk
    citation: Hosea 11:1-4
    meditation: >-
      Through Hosea, God remembers Israel’s infancy, how he carried the child in his arms and
      stooped to feed him. At Nazareth the places are changed. God holds on to a woman’s fingers and
      tries a step. He learns his words from her and will speak all his life with her Galilean
      accent. The repetitive work of raising a small child has been done for the Lord himself.
    prayer: >-
      Mary, you know how long a day with a little child can be. Ask God to give patience to tired
      parents, and to reward whoever fed and carried me before I can remember. Amen.

  - theme: Growing up
    citation: Luke 2:51-52
    meditation: >-
      The one who gave the commandment to honour father and mother spent most of his earthly life
      keeping it. He grew taller than Mary, learned a trade and had thoughts that she could not
      follow. She had to be a different mother to the man than she had been to the boy. One day he
      put down his tools and went to the Jordan, and she let him go.
    prayer: >-
      Mother of Jesus, pray for sons and daughters who are finding their own way. Obtain for their
      parents the wisdom to know when to speak, and a love that leaves the door open. Amen.

  - theme: A wider family
    citation: Mark 3:31-35
    meditation: >-
      Mary stands outside a crowded house and hears that whoever does God’s will is her Son’s
      brother and sister and mother. Nobody fits the description better than she does. Saint
      Augustine held that being Christ’s disciple was a greater thing for her than giving him birth.
      She loses nothing as the circle widens, and people with no family of their own find that they
      have one.
    prayer: >-
      Lord Jesus, you looked round the room and called your hearers kin. Count me among them with
      Mary, and help me to make room in our parish for those who come alone. Amen.

  - theme: Can a mother forget?
    citation: Isaiah 49:14-16
    meditation: >-
      The word “mother” does not comfort everyone. Some lost theirs early, some were hurt by her,
      and some now visit a mother who no longer knows their face. God admits through Isaiah that
      even this love can fail, and says that his will not. Mary’s tenderness is drawn from that
      source. She can be approached slowly by those who have had little practice at being mothered.
    prayer: >-
      God who never forgets, I bring you my mother, with all that she gave and all that she could
      not give. Bless her, heal what hurts between us, and let me know Mary’s care. Amen.

  - theme: Under her protection
    citation: Numbers 6:24-26
    meditation: >-
      A scrap of papyrus found in Egypt preserves one of the oldest prayers to Mary. It calls her
      Mother of God and asks for shelter in danger. Christians have been saying it ever since. What
      she seeks for us is Aaron’s ancient blessing, that the Lord would turn his face towards us and
      give us peace. She knows that face well, having washed and kissed it.
    prayer: >-
      Holy Mother of God, shelter my household and remember the petition of this novena. Ask your
      Son to look upon us kindly, and to keep us until we see him face to face. Amen.
