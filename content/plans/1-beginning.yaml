- id: first-week
  title: A First Week
  group: beginning
  summary: Seven short readings for someone new to the Bible
  introduction: >-
    The Bible is a library, and nobody has to start at the first shelf and work along. These seven
    readings give the outline of the whole: a good world, a God who stays near, and the birth,
    teaching, death and rising of Jesus. Tap any verse that puzzles you to see what the
    commentaries say.
  days:
    - title: In the beginning
      passages: [Genesis 1:1—2:3]
    - title: A God who knows you
      passages: [Psalm 23, Psalm 139:1-18]
    - title: A child is born
      passages: [Luke 2:1-20]
    - title: How to live
      passages: [Matthew 5:1-16, Matthew 6:5-15]
    - title: The way home
      passages: [Luke 15:11-32]
    - title: The Cross
      passages: [Luke 23:32-56]
    - title: He is risen
      passages: [Luke 24:1-35]

- id: learning-to-pray
  title: Learning to Pray
  group: beginning
  summary: Two weeks with people who spoke to God
  introduction: >-
    Abraham bargains, Hannah weeps, Samuel listens and David owns his guilt. The first week keeps
    company with them, and the second turns to what Jesus and his apostles taught and did. After
    each reading, stay a minute or two and say something of your own.
  days:
    - title: Abraham dares to ask
      passages: [Genesis 18:16-33]
    - title: Moses speaks as to a friend
      passages: [Exodus 33:7-23]
    - title: Hannah pours out her soul
      passages: [1 Samuel 1:9-20]
    - title: Samuel learns to listen
      passages: [1 Samuel 3:1-18]
    - title: David confesses
      passages: [Psalm 32]
    - title: Solomon chooses what to ask
      passages: [1 Kings 3:5-15]
    - title: All creation gives praise
      passages: [Daniel 3:52-90]
    - title: Behind a closed door
      passages: [Matthew 6:5-15]
    - title: Ask, seek, knock
      passages: [Luke 11:1-13]
    - title: Persistence and humility
      passages: [Luke 18:1-14]
    - title: Coming back to give thanks
      passages: [Luke 17:11-19, Psalm 138]
    - title: The Father’s will
      passages: [Mark 14:32-42]
    - title: When there are no words
      passages: [Romans 8:14-27]
    - title: Praying for others
      passages: [Ephesians 3:14-21, James 5:13-18]
