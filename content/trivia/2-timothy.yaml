- id: 2-timothy-lois
  level: 2
  prompt: What was the name of Timothy’s grandmother, whose faith Paul praises?
  answer: Lois
  wrong:
    - Eunice
    - Claudia
    - Lydia
  ref: 2 Timothy 1:5
  keywords: [grandmother Lois]

- id: 2-timothy-hands
  level: 2
  prompt: How had Timothy received the gift of God that Paul urges him to rekindle?
  answer: By the laying on of hands
  wrong:
    - By a vision in the night
    - By the casting of lots
    - By tongues of fire
  ref: 2 Timothy 1:6
  keywords: [imposition of my hands]

- id: 2-timothy-onesiphorus
  level: 3
  prompt: Which friend, unashamed of Paul’s chains, searched Rome until he found him?
  answer: Onesiphorus
  wrong:
    - Hermogenes
    - Phygelus
    - Hymenaeus
  ref: 2 Timothy 1:16-17
  keywords: [Onesiphorus, Rome]

- id: 2-timothy-hymenaeus
  level: 3
  prompt: What error does Paul tell Timothy that Hymenaeus and Philetus are spreading?
  answer: The resurrection is past
  wrong:
    - Christ only seemed to have a body
    - Gentiles must all be circumcised
    - Angels ought to be worshipped
  ref: 2 Timothy 2:17-18
  keywords: [resurrection is past already]

- id: 2-timothy-jannes
  level: 3
  prompt: What names does Paul, writing to Timothy, give to two men who opposed Moses?
  answer: Jannes and Jambres
  wrong:
    - Eldad and Medad
    - Nadab and Abihu
    - Oreb and Zeeb
  ref: 2 Timothy 3:8
  keywords: [Jannes, Mambres]

- id: 2-timothy-scriptures
  level: 2
  prompt: Since when does Paul say Timothy has known the sacred writings?
  answer: His early childhood
  wrong:
    - His baptism
    - His ordination
    - His first voyage
  ref: 2 Timothy 3:15
  keywords: [from thy infancy]

- id: 2-timothy-inspired
  level: 1
  prompt: What does Paul tell Timothy is inspired by God and useful for teaching and correction?
  answer: Scripture
  wrong:
    - Philosophy
    - Nature
    - Conscience
  ref: 2 Timothy 3:16
  keywords: [scripture, inspired of God]

- id: 2-timothy-crown
  level: 1
  prompt: Having fought the good fight and kept the faith, what does Paul say is waiting for him?
  answer: A crown of righteousness
  wrong:
    - A robe of fine linen
    - A chariot of fire
    - A throne of sapphire
  ref: 2 Timothy 4:7-8
  keywords: [crown of justice]

- id: 2-timothy-demas
  level: 3
  prompt: Which companion deserted Paul out of love for the present world?
  answer: Demas
  wrong:
    - Crescens
    - Titus
    - Tychicus
  ref: 2 Timothy 4:10
  keywords: [Demas]

- id: 2-timothy-cloak
  level: 2
  prompt: Besides his books and parchments, what does Paul ask Timothy to bring from Troas?
  answer: His cloak
  wrong:
    - His staff
    - His sandals
    - His tools
  ref: 2 Timothy 4:13
  keywords: [cloak, Troas]
