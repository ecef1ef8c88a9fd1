- id: grief
  title: In Time of Grief
  group: trials
  summary: Short readings for someone who mourns
  introduction: >-
    Scripture lets the bereaved weep, protest and sit in silence before it speaks of hope, and
    these readings keep to that order. They are short, since grief is tiring. Take them at whatever
    pace you can, and stay with one for as long as it helps.
  days:
    - title: Seven days of silence
      passages: [Job 1:18-22, Job 2:11-13]
    - title: Tears day and night
      passages: [Psalm 42]
    - title: A father’s cry
      passages: [2 Samuel 18:31—19:5]
    - title: Naomi comes home empty
      passages: [Ruth 1:3-22]
    - title: Out of the depths
      passages: [Psalm 130]
    - title: Jesus weeps
      passages: [John 11:17-36]
    - title: New every morning
      passages: [Lamentations 3:17-33]
    - title: Through the dark valley
      passages: [Psalm 23]
    - title: In the hand of God
      passages: [Wisdom 3:1-9]
    - title: Praying for the dead
      passages: [2 Maccabees 12:43-46, John 6:37-40]
    - title: A place prepared
      passages: [John 14:1-7]
    - title: Sorrow with hope
      passages: [1 Thessalonians 4:13-18]
    - title: Nothing can separate us
      passages: [Romans 8:31-39]
    - title: Every tear wiped away
      passages: [Isaiah 25:6-9, Revelation 21:1-5]

- id: be-not-afraid
  title: Be Not Afraid
  group: trials
  summary: For anxious days and sleepless nights
  introduction: >-
    The people to whom God says not to be afraid usually have good reason for fear: an army behind
    them, a price on their head, water coming into the boat. What he offers each of them is his
    presence. Read slowly, and keep one line to repeat when the worry returns.
  days:
    - title: Help from the hills
      passages: [Psalm 121]
    - title: Between the army and the sea
      passages: [Exodus 14:10-22]
    - title: Elijah has had enough
      passages: [1 Kings 19:1-18]
    - title: Called by name
      passages: [Isaiah 43:1-7]
    - title: Though the earth shake
      passages: [Psalm 46]
    - title: The birds and the lilies
      passages: [Matthew 6:25-34]
    - title: Asleep in the boat
      passages: [Mark 4:35-41, Psalm 4]
    - title: A hand on the water
      passages: [Matthew 14:22-33]
    - title: Rest for the burdened
      passages: [Matthew 11:25-30, Psalm 131]
    - title: Peace beyond understanding
      passages: [Philippians 4:4-13, 1 Peter 5:6-7]
