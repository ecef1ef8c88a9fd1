- id: bible-in-a-year
  title: The Bible in a Year
  group: whole
  summary: All 73 books, with both Testaments side by side
  introduction: >-
    Each day has a portion of the Old Testament, while the New Testament and the Psalms run
    alongside it through the year. The four Gospels are spaced out among the letters, so that you
    return to the life of Christ in every season. No verse is left out.
  dayCount: 365
  fingerprint: cde580698d7e
  streams:
    - books:
        - Genesis to Judith
        - Esther A; 1-3; B; 4; C-D; 5-8; E; 9-10; F
        - 1 Maccabees to Job
        - Proverbs to Malachi
    - books:
        - Luke
        - Acts to Romans
        - Matthew
        - 1 Corinthians to Colossians
        - Mark
        - 1 Thessalonians to 2 Peter
        - John
        - 1 John to Revelation
    - books:
        - Psalms

- id: bible-in-two-years
  title: The Bible in Two Years
  group: whole
  summary: Every verse at a gentler pace, in the order of the story
  introduction: >-
    The books are arranged here roughly by the times they tell of. The earlier prophets follow the
    kings to whom they preached, Ezekiel and Daniel come with the Exile, and the Maccabees lead up
    to the Gospels. Psalms and Proverbs are spread through both years.
  dayCount: 730
  fingerprint: 696c1bd0c82e
  streams:
    - books:
        - Genesis
        - Job
        - Exodus to 1 Kings
        - Ecclesiastes to Song of Songs
        - 2 Kings
        - Jonah
        - Amos
        - Hosea
        - Micah
        - Isaiah
        - Tobit
        - Nahum to Zephaniah
        - Judith
        - Jeremiah to Baruch
        - Obadiah
        - Ezekiel to Daniel
        - 1 Chronicles to Ezra
        - Haggai to Zechariah
        - Esther A; 1-3; B; 4; C-D; 5-8; E; 9-10; F
        - Nehemiah
        - Joel
        - Malachi
        - Sirach
        - 1 Maccabees to 2 Maccabees
        - Wisdom
        - Matthew to Revelation
    - books:
        - Psalms to Proverbs

- id: new-testament
  title: The New Testament
  group: whole
  summary: All 27 books in three months
  introduction: >-
    Each Gospel is followed by the writings that sit best beside it: Matthew by James and Hebrews,
    Mark by the letters of Peter and Jude, Luke by Acts and Paul, and John by the three letters and
    Revelation. In this way the life of Christ is told four times, with room between the tellings.
  dayCount: 90
  fingerprint: da0629ed23c3
  streams:
    - books:
        - Matthew
        - James
        - Hebrews
        - Mark
        - 1 Peter to 2 Peter
        - Jude
        - Luke
        - Acts to Philemon
        - John
        - 1 John to 3 John
        - Revelation
