id: nativity-of-mary
title: Novena for the Nativity of Mary
group: our-lady
needs: [newborn, birthday, daughters, grandchildren, longing for a child, family]
saint: mary
feast: 09-08
introduction: >-
  The Church celebrates three earthly birthdays: those of Jesus, John the Baptist and Mary. Hers is
  kept on September 8, a feast that began in Jerusalem. Scripture says nothing of the event; the
  names of her parents, Joachim and Anne, come from a second-century story. What is certain is that
  a Jewish girl was born, unnoticed by the world, and that salvation was then very near. This novena
  is prayed for babies and growing children, for families, and by those who are waiting for
  something good to begin.
prayer: >-
  Holy Mary, you were once a newborn child, washed and wrapped and laid in your mother’s arms. I
  thank God for the day you were born. Pray for my family, for those who came before me and those
  who will follow. Pray for every child born today, and for every home that longs for one. Carry my
  own request to the Lord, who prepared your coming through so many patient centuries, and ask him
  to help me cherish the small beginnings of his work. Amen.
prayerSource: original
days:
  - theme: Counting the stars
    citation: Genesis 15:3-6
    meditation: >-
      Mary’s story begins with an old man standing outside his tent at night. Abraham has no child,
      and God tells him to count the stars. Many centuries will pass before the girl is born through
      whose Son all nations are blessed. Abraham saw very little of what he was promised. He
      believed, and handed the promise on, and some of our own prayers may travel as far.
    prayer: >-
      God of Abraham, you already knew Mary when you showed him the stars. I entrust to you the
      hopes for my family that I may not live to see fulfilled. Amen.

  - theme: The family tree
    citation: Matthew 1:2-6
    meditation: >-
      The Gospel for Mary’s birthday is a list of names, the ancestry of the house into which she
      married. It includes Jacob, who deceived his father; Rahab, who had a past; Ruth, a foreign
      widow; and David, who took Uriah’s wife. Matthew hides none of them. God brought his purpose
      through these households, and there is nothing in our own family history that he has not met
      before.
    prayer: >-
      Mary, daughter of Israel, pray for my relations, living and dead, including those of whom we
      seldom speak. Ask God to bring good out of all that we have been. Amen.

  - theme: A home that waited
    citation: 1 Samuel 1:9-11
    meditation: >-
      An ancient legend says that Joachim and Anne were long childless, and that Anne wept in her
      garden at the sight of a sparrows’ nest. The storyteller had Hannah in mind, praying through
      her tears at Shiloh. Many couples know how a pram or a christening invitation can hurt. Some
      are given a child and some are not, and God holds both equally dear.
    prayer: >-
      Lord, you heard what Hannah could hardly say. Through the prayers of Mary and her parents,
      comfort all who long for a child or have lost one, and make their love fruitful. Amen.

  - theme: A girl is born
    citation: Micah 5:1-3
    meditation: >-
      No one wrote down the date. We are not even sure of the town, though Jerusalem has long
      pointed to a spot near the pool of Bethesda. Some women heated water, there was a cry, and
      word went round that it was a girl. Micah had spoken of a mother who would one day bear
      Israel’s shepherd. Here she was, needing to be fed.
    prayer: >-
      Father, be present wherever a child is born today. Steady the midwives, protect the mothers,
      and for love of the infant Mary let every daughter be received with joy. Amen.

  - theme: Her name was Mary
    citation: Isaiah 43:1-3
    meditation: >-
      They called her Miriam, after the sister of Moses who sang beside the sea. It was about the
      commonest name a Jewish girl could have; the Gospels must keep explaining which Mary they
      mean. God has never confused one of his children with another. The name by which she was
      called in from the street is now spoken with love in every language, and he knows ours as well
      as hers.
    prayer: >-
      Holy Mary, I tell you now the names of the children who are dear to me. Repeat them to your
      Son, and ask that each may recognise his voice when he calls. Amen.

  - theme: First light
    citation: Song of Songs 6:9-10
    meditation: >-
      The liturgy likens this birth to dawn. At that hour the sun is still out of sight and the
      fields are cold, but anyone who has been awake all night can tell that something has changed.
      The light in the east already comes from the sun, as all Mary’s brightness comes from Christ.
      Most of the world slept through her arrival. God’s answers often start that quietly.
    prayer: >-
      Christ, Sun of justice, you sent your mother ahead of you like the morning. Where I have been
      waiting long in the dark, help me to notice the first signs of your coming. Amen.

  - theme: Learning her prayers
    citation: Deuteronomy 6:4-7
    meditation: >-
      Somebody taught the Mother of God to pray. Somebody said these words over her at bedtime and
      on the way to the well, lit the Sabbath lamp while she watched, and answered her questions at
      Passover. Whoever did it could not know to whom she would teach them in turn. Those who guide
      a small hand through the sign of the cross know just as little of where it will lead.
    prayer: >-
      Lord, reward the people who first spoke to me of you. With Mary’s help may I pass on the faith
      kindly, and trust you with the young who seem to have forgotten it. Amen.

  - theme: A child at rest
    citation: Psalm 131:1-3
    meditation: >-
      For years Mary’s whole vocation was to be a child. She slept, grew, lost her milk teeth and
      was carried home when she was tired. God was in no hurry for her to be useful. The psalmist, a
      grown man with troubles of his own, has had to learn again what a weaned child knows: how to
      lean against someone without demanding or understanding anything.
    prayer: >-
      Mary, once small enough to be carried, pray for me when I fret over things beyond my reach.
      Ask God to quiet my soul, and to give every child a safe place to sleep. Amen.

  - theme: A birthday song
    citation: Zephaniah 3:14-17
    meditation: >-
      On a birthday we thank people simply for existing. The prophet tells the daughter of Zion to
      sing, and then says something bolder: the Lord himself is rejoicing over her. The Church hears
      those words as Mary’s, and joins in. Some of us find it difficult to believe that our own
      birth was good news to anyone. It was good news to God.
    prayer: >-
      Father, I bless you for the birth of Mary, and I thank you for my own. Receive the request of
      these nine days, and let the years that remain to me give you joy. Amen.
