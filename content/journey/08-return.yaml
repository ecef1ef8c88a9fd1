- id: temple-rebuilt
  age: return
  title: The Homecoming
  passages: [Ezra 1, Ezra 3, Psalm 126]
  introduction: >-
    Cyrus of Persia conquers Babylon and lets the captives go. Those who return set up the altar
    first and then lay the foundation of a second Temple. The young shout for joy, while the old,
    who remember the first, weep.

- id: esther
  age: return
  title: Esther
  passages: [Esther 3:1-11, Esther 4, Esther 7]
  introduction: >-
    Many Jews stay on in Persia, where the king’s minister Haman obtains a decree to destroy them
    all. The queen has told no one at court that she is one of them. To approach the king uninvited
    is to risk death.

- id: ezra-reads-the-law
  age: return
  title: The Law Is Read Again
  passages: [Nehemiah 2:1-18, Nehemiah 8:1-12]
  introduction: >-
    Nehemiah leaves a good post at the Persian court to rebuild Jerusalem’s walls. When they are
    finished, Ezra reads the Law aloud from dawn to noon. The people weep, and are sent home to
    feast and to share with those who have nothing.

- id: maccabees
  age: return
  title: The Maccabees
  passages: [1 Maccabees 2:1-28, 1 Maccabees 4:36-59]
  introduction: >-
    A Greek king outlaws the Jewish faith and profanes the Temple. The priest Mattathias and his
    five sons take to the hills, and his son Judas wins the sanctuary back. The feast of its
    rededication is still kept, as Hanukkah.
