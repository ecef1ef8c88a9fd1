- id: 1-thessalonians-nurse
  level: 3
  prompt: To whom does Paul compare himself in recalling how gentle he was among the Thessalonians?
  answer: A woman nursing her children
  wrong:
    - A shepherd carrying his lambs
    - A gardener tending young vines
    - A doctor binding a wound
  ref: 1 Thessalonians 2:7
  keywords: [nurse, children]

- id: 1-thessalonians-timothy-sent
  level: 3
  prompt: Whom did Paul send from Athens to strengthen the Thessalonians in their trials?
  answer: Timothy
  wrong:
    - Titus
    - Barnabas
    - Dionysius
  ref: 1 Thessalonians 3:1-2
  keywords: [Athens, Timothy]

- id: 1-thessalonians-rise-first
  level: 2
  prompt: How does Paul comfort the Thessalonians about believers who die before the Lord’s coming?
  answer: They will rise first
  wrong:
    - They have become angels
    - They will be born anew on earth
    - They will sleep for ever in peace
  ref: 1 Thessalonians 4:15-18
  keywords: [shall rise first]

- id: 1-thessalonians-meet-the-lord
  level: 2
  prompt: Where does Paul tell the Thessalonians the faithful will meet the Lord when he comes?
  answer: In the air
  wrong:
    - On Mount Zion
    - At the Jordan
    - In the desert
  ref: 1 Thessalonians 4:17
  keywords: [into the air]

- id: 1-thessalonians-thief
  level: 1
  prompt: To what does Paul compare the coming of the day of the Lord when writing to the Thessalonians?
  answer: A thief in the night
  wrong:
    - A ship nearing harbour
    - A slowly rising tide
    - A guest at noon
  ref: 1 Thessalonians 5:2
  keywords: [thief in the night]

- id: 1-thessalonians-pray
  level: 1
  prompt: How often does Paul tell the Thessalonians to pray?
  answer: Without ceasing
  wrong:
    - Seven times a day
    - Morning and evening
    - Every Sabbath
  ref: 1 Thessalonians 5:16-18
  keywords: [Pray without ceasing]

- id: 1-thessalonians-holy-kiss
  level: 1
  prompt: With what does Paul tell the Thessalonians to greet all the brethren?
  answer: A holy kiss
  wrong:
    - A deep bow
    - A cup of wine
    - A lighted lamp
  ref: 1 Thessalonians 5:26
  keywords: [holy kiss]
