- id: nehemiah-cupbearer
  level: 2
  prompt: What was Nehemiah’s post at the Persian court?
  answer: Cupbearer
  wrong:
    - Treasurer
    - Physician
    - Chief baker
  ref: Nehemiah 1:11
  keywords: [cupbearer]

- id: nehemiah-sad-face
  level: 2
  prompt: What led King Artaxerxes to ask Nehemiah what was the matter?
  answer: His sad face
  wrong:
    - His torn clothes
    - His long absence
    - His trembling hands
  ref: Nehemiah 2:1-2
  keywords: [countenance sad]

- id: nehemiah-night
  level: 3
  prompt: How did Nehemiah first survey the ruins of Jerusalem?
  answer: Secretly, by night
  wrong:
    - Disguised as a merchant
    - In procession with the priests
    - From a tower, at dawn
  ref: Nehemiah 2:12-13
  keywords: [night, viewed]

- id: nehemiah-walls
  level: 1
  prompt: What did Nehemiah rally the people of Jerusalem to rebuild?
  answer: The city walls
  wrong:
    - The royal palace
    - The Temple altar
    - The water tunnel
  ref: Nehemiah 2:17
  keywords: [build up the walls]

- id: nehemiah-fox
  level: 3
  prompt: Tobiah the Ammonite jeered that Nehemiah’s wall would be no match for which animal?
  answer: A fox
  wrong:
    - A goat
    - A mouse
    - A dog
  ref: Nehemiah 3:35
  keywords: [fox]

- id: nehemiah-armed
  level: 2
  prompt: What did Nehemiah’s labourers hold in one hand while they worked with the other?
  answer: A weapon
  wrong:
    - A lamp
    - A scroll
    - A palm branch
  ref: Nehemiah 4:11
  keywords: [sword]

- id: nehemiah-debts
  level: 3
  prompt: For what did Nehemiah angrily rebuke the nobles and officials of Judah?
  answer: Charging their own people interest
  wrong:
    - Selling the stones meant for the wall
    - Hiding their sons from the night watch
    - Sending their gold to Egypt
  ref: Nehemiah 5:6-7
  keywords: [usury]

- id: nehemiah-sanballat
  level: 3
  prompt: Who joined Geshem in trying to lure Nehemiah away from his work to the plain of Ono?
  answer: Sanballat
  wrong:
    - Sennacherib
    - Haman
    - Nicanor
  ref: Nehemiah 6:2-3
  keywords: [Sanaballat, Ono]

- id: nehemiah-fifty-two
  level: 3
  prompt: How long did it take to rebuild Jerusalem’s wall under Nehemiah?
  answer: Fifty-two days
  wrong:
    - Forty days
    - Seven months
    - Three years
  ref: Nehemiah 6:15
  keywords: [two and fifty days]

- id: nehemiah-reading
  level: 2
  prompt: After the exile, who read the Law aloud to the people at the Water Gate from morning until midday?
  answer: Ezra
  wrong:
    - Haggai
    - Zerubbabel
    - Baruch
  ref: Nehemiah 8:2-3
  keywords: [Esdras, water gate]

- id: nehemiah-joy
  level: 1
  prompt: When the returned exiles wept on hearing the Law, what were they told was their strength?
  answer: The joy of the Lord
  wrong:
    - The walls of the city
    - The favour of the king
    - The faith of their fathers
  ref: Nehemiah 8:9-10
  keywords: [joy of the Lord]

- id: nehemiah-sabbath
  level: 2
  prompt: How did Nehemiah stop merchants from trading in Jerusalem on the Sabbath?
  answer: He had the gates shut
  wrong:
    - He burned their stalls
    - He doubled their taxes
    - He seized their scales
  ref: Nehemiah 13:19-20
  keywords: [shut the gates]
