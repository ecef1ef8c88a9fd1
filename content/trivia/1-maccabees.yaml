- id: 1-maccabees-alexander
  level: 2
  prompt: With the victories of which conqueror does the First Book of Maccabees open?
  answer: Alexander the Great
  wrong:
    - Cyrus the Great
    - Julius Caesar
    - Nebuchadnezzar
  ref: 1 Maccabees 1:1
  keywords: [Alexander]

- id: 1-maccabees-antiochus
  level: 2
  prompt: Which king plundered the Temple in the days of the Maccabees?
  answer: Antiochus
  wrong:
    - Sennacherib
    - Belshazzar
    - Herod
  ref: 1 Maccabees 1:20-23
  keywords: [Antiochus, sanctuary]

- id: 1-maccabees-books
  level: 3
  prompt: What did the officers of Antiochus do with the books of the Law that they found?
  answer: Tore them up and burned them
  wrong:
    - Sent them to the king’s library
    - Sold them to foreign traders
    - Threw them into the sea
  ref: 1 Maccabees 1:56
  keywords: [books of the law]

- id: 1-maccabees-modein
  level: 3
  prompt: In which town did the revolt of the Maccabees begin?
  answer: Modein
  wrong:
    - Emmaus
    - Hebron
    - Mizpah
  ref: 1 Maccabees 2:23-25
  keywords: [Modin]

- id: 1-maccabees-mattathias
  level: 2
  prompt: Which priest, the father of Judas Maccabeus, began the revolt against Antiochus?
  answer: Mattathias
  wrong:
    - Onias
    - Menelaus
    - Alcimus
  ref: 1 Maccabees 2:24-27
  keywords: [Mathathias]

- id: 1-maccabees-sons
  level: 3
  prompt: How many sons had Mattathias, the father of the Maccabees?
  answer: Five
  wrong:
    - Three
    - Seven
    - Twelve
  ref: 1 Maccabees 2:1-5
  keywords: [five sons]

- id: 1-maccabees-sabbath
  level: 2
  prompt: Early in the Maccabean revolt, why did a thousand Jews in the wilderness die without fighting back?
  answer: It was the Sabbath
  wrong:
    - They were caught asleep
    - They had sworn a truce
    - Their leader had fled
  ref: 1 Maccabees 2:34-38
  keywords: [sabbath, thousand]

- id: 1-maccabees-judas
  level: 1
  prompt: Which son of Mattathias was called Maccabeus and took command after him?
  answer: Judas
  wrong:
    - Simon
    - Jonathan
    - John
  ref: 1 Maccabees 3:1
  keywords: [Judas, Machabeus]

- id: 1-maccabees-strength
  level: 2
  prompt: On what did Judas Maccabeus tell his outnumbered men that victory depends?
  answer: Strength from heaven
  wrong:
    - The high ground
    - Surprise and speed
    - The help of allies
  ref: 1 Maccabees 3:18-19
  keywords: [from heaven]

- id: 1-maccabees-dedication
  level: 2
  prompt: Which event did Judas Maccabeus order to be kept each year, in the feast now called Hanukkah?
  answer: The altar’s dedication
  wrong:
    - The return of the Ark to Zion
    - The giving of the Law on Sinai
    - The death of King Antiochus
  ref: 1 Maccabees 4:59
  keywords: [dedication of the altar]

- id: 1-maccabees-eight-days
  level: 2
  prompt: For how many days did the Maccabees celebrate the dedication of the new altar?
  answer: Eight
  wrong:
    - Three
    - Twelve
    - Forty
  ref: 1 Maccabees 4:56
  keywords: [eight days]

- id: 1-maccabees-elephant
  level: 2
  prompt: How did Eleazar, the brother of Judas Maccabeus, die?
  answer: An elephant he had stabbed fell on him
  wrong:
    - A tower he was climbing collapsed
    - He drowned while crossing the Jordan
    - A chariot he was chasing ran over him
  ref: 1 Maccabees 6:43-46
  keywords: [elephant]

- id: 1-maccabees-rome
  level: 2
  prompt: With which distant power did Judas Maccabeus make an alliance?
  answer: Rome
  wrong:
    - Carthage
    - Persia
    - Athens
  ref: 1 Maccabees 8:17
  keywords: [Rome]

- id: 1-maccabees-jonathan
  level: 3
  prompt: Who was chosen as leader when Judas Maccabeus fell in battle?
  answer: Jonathan
  wrong:
    - Simon
    - John Hyrcanus
    - Alcimus
  ref: 1 Maccabees 9:28-31
  keywords: [Jonathan]

- id: 1-maccabees-sparta
  level: 3
  prompt: Which Greek people wrote to the high priest Onias that they too were descended from Abraham?
  answer: The Spartans
  wrong:
    - The Athenians
    - The Corinthians
    - The Cretans
  ref: 1 Maccabees 12:20-21
  keywords: [Spartans, Abraham]

- id: 1-maccabees-simon
  level: 3
  prompt: Which of the Maccabees was made leader and high priest until a faithful prophet should arise?
  answer: Simon
  wrong:
    - Judas
    - Eleazar
    - John
  ref: 1 Maccabees 14:35,41
  keywords: [Simon, faithful prophet]
