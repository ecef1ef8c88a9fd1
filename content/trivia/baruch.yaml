- id: baruch-place
  level: 2
  prompt: Where was the Book of Baruch written, according to its opening?
  answer: Babylon
  wrong:
    - Egypt
    - Jerusalem
    - Nineveh
  ref: Baruch 1:1
  keywords: [Babylonia]

- id: baruch-pray
  level: 3
  prompt: In the Book of Baruch, for whose life do the exiles ask the people of Jerusalem to pray?
  answer: Nebuchadnezzar’s
  wrong:
    - Jeremiah’s
    - Ezekiel’s
    - Zedekiah’s
  ref: Baruch 1:11
  keywords: [Nabuchodonosor]

- id: baruch-law
  level: 2
  prompt: What does Baruch say lasts for ever and brings life to all who keep it?
  answer: The law of God
  wrong:
    - The fire on the altar
    - The treasure of Zion
    - The crown of David
  ref: Baruch 4:1
  keywords: [commandments of God]

- id: baruch-garment
  level: 2
  prompt: In a reading for Advent, what does Baruch tell Jerusalem to take off?
  answer: Her robe of mourning
  wrong:
    - Her crown of pride
    - Her bridal veil
    - Her sandals
  ref: Baruch 5:1
  keywords: [garment of thy mourning]

- id: baruch-idols
  level: 2
  prompt: Against what does the letter of Jeremiah, at the end of Baruch, warn the exiles?
  answer: Fearing Babylon’s idols
  wrong:
    - Eating Babylon’s food
    - Learning Babylon’s speech
    - Joining Babylon’s army
  ref: Baruch 6:3-4
  keywords: [gods of gold]
