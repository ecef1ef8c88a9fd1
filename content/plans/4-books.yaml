- id: psalms
  title: The Psalms in a Month
  group: books
  summary: The prayer book of Israel and of the Church
  introduction: >-
    Jesus prayed these songs, and the Church sings them daily in the Liturgy of the Hours. They
    hold praise, complaint, anger, repentance and trust, often on the same page. Read them aloud if
    you can. When a psalm does not fit your own day, pray it for someone whose day it fits.
  dayCount: 30
  fingerprint: 9b96c9d0e778
  streams:
    - books:
        - Psalms

- id: deuterocanon
  title: The Deuterocanon
  group: books
  summary: The seven books that many Bibles leave out
  introduction: >-
    Tobit, Judith, Baruch, Sirach, Wisdom and the two books of Maccabees came to the Church in the
    Greek Old Testament, along with longer forms of Esther and Daniel. Catholics and Orthodox
    receive them as Scripture. Here are the archangel Raphael, prayer for the dead, and a clear
    hope of the resurrection.
  dayCount: 60
  fingerprint: 2a6be34621bf
  streams:
    - books:
        - Tobit to Judith
        - Esther A-F
        - Baruch
        - Daniel 3:24-90; 13-14
        - Sirach
        - 1 Maccabees to 2 Maccabees
        - Wisdom

- id: wisdom-books
  title: The Way of Wisdom
  group: books
  summary: Work, friendship, suffering and love, with Israel’s sages
  introduction: >-
    Proverbs teaches that a good life goes well. Job and Ecclesiastes ask why it so often does not,
    and the Song of Songs sings of love. Sirach and Wisdom, written last, find wisdom in God’s law
    and look beyond the grave. Take one saying from each reading into the day.
  dayCount: 75
  fingerprint: 704f6d9ef9ef
  streams:
    - books:
        - Proverbs
        - Job
        - Ecclesiastes to Song of Songs
        - Sirach
        - Wisdom

- id: prophets
  title: The Prophets
  group: books
  summary: From Amos to Daniel, roughly in the order of their times
  introduction: >-
    The prophets called Israel back to the covenant, defended the poor and kept hope alive in
    exile. This plan begins with those who preached under the threat of Assyria, passes through the
    fall of Jerusalem, and ends with the rebuilding of the Temple and the visions of Daniel.
  dayCount: 120
  fingerprint: 8aed3360e1c3
  streams:
    - books:
        - Amos
        - Hosea
        - Isaiah 1-39
        - Micah
        - Zephaniah
        - Nahum to Habakkuk
        - Jeremiah to Ezekiel
        - Obadiah
        - Isaiah 40-66
        - Haggai to Malachi
        - Joel
        - Jonah
        - Daniel

- id: letters-of-paul
  title: The Letters of Saint Paul
  group: books
  summary: Thirteen letters, in a likely order of writing
  introduction: >-
    Bibles arrange these letters roughly by length. Read by date, so far as the dates can be known,
    they follow the Apostle from his first anxious note to Thessalonica, through the troubles of
    Galatia and Corinth and the great letter to Rome, to prison and a farewell to Timothy.
  dayCount: 30
  fingerprint: be9bea1b2154
  streams:
    - books:
        - 1 Thessalonians to 2 Thessalonians
        - Galatians
        - 1 Corinthians to 2 Corinthians
        - Romans
        - Philippians
        - Philemon
        - Colossians
        - Ephesians
        - 1 Timothy
        - Titus
        - 2 Timothy
