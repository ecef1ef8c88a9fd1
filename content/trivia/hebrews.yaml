- id: hebrews-spoken
  level: 1
  prompt: Hebrews opens by saying that God once spoke through the prophets. Through whom has he spoken in these last days?
  answer: His Son
  wrong:
    - His angels
    - His priests
    - His scribes
  ref: Hebrews 1:1-2
  keywords: [by his Son]

- id: hebrews-angels
  level: 2
  prompt: Whom does Hebrews describe as sent out to serve those who will inherit salvation?
  answer: The angels
  wrong:
    - The prophets
    - The Levites
    - The deacons
  ref: Hebrews 1:13-14
  keywords: [angels, ministering spirits]

- id: hebrews-sword
  level: 1
  prompt: Hebrews says that the word of God is sharper than what?
  answer: A two-edged sword
  wrong:
    - A barber’s razor
    - A hunter’s arrow
    - A reaper’s sickle
  ref: Hebrews 4:12
  keywords: [two edged sword]

- id: hebrews-sympathise
  level: 1
  prompt: Why, according to Hebrews, can Jesus our high priest sympathise with our weakness?
  answer: He was tested as we are, yet never sinned
  wrong:
    - He was born into the priestly tribe of Levi
    - He hears of our troubles from the angels
    - He served for many years in the Temple
  ref: Hebrews 4:14-15
  keywords: [tempted in all things, without sin]

- id: hebrews-obedience
  level: 2
  prompt: How did Christ learn obedience, according to Hebrews?
  answer: Through what he suffered
  wrong:
    - Through study of the law
    - Through Joseph’s example
    - Through John’s preaching
  ref: Hebrews 5:8
  keywords: [learned obedience, suffered]

- id: hebrews-anchor
  level: 2
  prompt: Which virtue does Hebrews call an anchor of the soul?
  answer: Hope
  wrong:
    - Faith
    - Patience
    - Prudence
  ref: Hebrews 6:18-19
  keywords: [hope, anchor]

- id: hebrews-same-for-ever
  level: 1
  prompt: What does Hebrews say of Jesus Christ yesterday, today and for ever?
  answer: He is the same
  wrong:
    - He is our judge
    - He is at work
    - He is hidden from us
  ref: Hebrews 13:8
  keywords: [the same]

- id: hebrews-salem
  level: 3
  prompt: How does Hebrews translate Melchizedek’s title, king of Salem?
  answer: King of peace
  wrong:
    - King of glory
    - King of kings
    - King of the ages
  ref: Hebrews 7:1-2
  keywords: [king of peace]

- id: hebrews-ark
  level: 3
  prompt: Besides the tablets of the covenant, what does Hebrews say the ark contained?
  answer: The manna and Aaron’s staff
  wrong:
    - The bronze serpent and a censer
    - The Urim and the Thummim
    - Joseph’s bones and his coat
  ref: Hebrews 9:4
  keywords: [manna, rod of Aaron]

- id: hebrews-own-blood
  level: 1
  prompt: With what, according to Hebrews, did Christ enter the heavenly sanctuary once for all?
  answer: His own blood
  wrong:
    - The blood of goats
    - A golden censer
    - The ashes of a heifer
  ref: Hebrews 9:11-12
  keywords: [his own blood]

- id: hebrews-after-death
  level: 1
  prompt: Hebrews says that people are appointed to die once. What does it say comes next?
  answer: Judgement
  wrong:
    - Sleep
    - Rebirth
    - Silence
  ref: Hebrews 9:27
  keywords: [judgment]

- id: hebrews-assembly
  level: 2
  prompt: What habit of some Christians does Hebrews warn against as the Day draws near?
  answer: Staying away from the assembly
  wrong:
    - Arriving late for the prayers
    - Fasting in order to be admired
    - Quarrelling over the best seats
  ref: Hebrews 10:24-25
  keywords: [forsaking our assembly]

- id: hebrews-faith
  level: 1
  prompt: Which virtue does Hebrews define by its hold on things hoped for and things not seen?
  answer: Faith
  wrong:
    - Charity
    - Patience
    - Wisdom
  ref: Hebrews 11:1
  keywords: [faith]

- id: hebrews-city
  level: 2
  prompt: According to Hebrews, what was Abraham looking forward to while he lived in tents?
  answer: A city built by God
  wrong:
    - A return to his homeland
    - A crown of his own
    - A temple on Mount Moriah
  ref: Hebrews 11:8-10
  keywords: [city, builder]

- id: hebrews-isaac
  level: 3
  prompt: According to Hebrews, what did Abraham reckon when he was about to offer Isaac?
  answer: That God could raise the dead
  wrong:
    - That an angel would stop him
    - That Ishmael would be his heir
    - That Sarah would bear again
  ref: Hebrews 11:17-19
  keywords: [raise up even from the dead]

- id: hebrews-moses
  level: 2
  prompt: What did Moses refuse when he had grown up, according to Hebrews?
  answer: To be called the son of Pharaoh’s daughter
  wrong:
    - To lead Pharaoh’s army against Ethiopia
    - To bow down before the gods of Egypt
    - To marry the daughter of a priest of On
  ref: Hebrews 11:24
  keywords: [Moses, denied himself]

- id: hebrews-throne-of-grace
  level: 2
  prompt: What does Hebrews urge us to approach with confidence, so as to receive mercy in time of need?
  answer: The throne of grace
  wrong:
    - The altar of incense
    - The mountain of the law
    - The gate of the Temple
  ref: Hebrews 4:16
  keywords: [throne of grace]

- id: hebrews-cloud
  level: 1
  prompt: What does Hebrews say surrounds us as we run the race set before us?
  answer: A cloud of witnesses
  wrong:
    - A wall of fire
    - A pack of wolves
    - A hedge of thorns
  ref: Hebrews 12:1
  keywords: [cloud of witnesses]

- id: hebrews-discipline
  level: 2
  prompt: What does Hebrews say the Lord’s discipline shows about those who receive it?
  answer: They are his children
  wrong:
    - They have lost his favour
    - Their parents have sinned
    - Their prayers were too few
  ref: Hebrews 12:6-7
  keywords: [chastiseth, sons]

- id: hebrews-esau
  level: 2
  prompt: Whom does Hebrews hold up as a warning for selling his birthright for one meal?
  answer: Esau
  wrong:
    - Reuben
    - Ishmael
    - Laban
  ref: Hebrews 12:16
  keywords: [Esau]

- id: hebrews-hospitality
  level: 1
  prompt: Why does Hebrews tell its readers not to forget hospitality?
  answer: Some have hosted angels unawares
  wrong:
    - The inns are full of temptation
    - Their guests will repay them
    - It wins the favour of rulers
  ref: Hebrews 13:2
  keywords: [entertained angels]

- id: hebrews-outside-gate
  level: 3
  prompt: Hebrews likens Jesus’ suffering outside the city gate to which practice of the old law?
  answer: Burning the bodies of sin offerings
  wrong:
    - Sending lepers away from the camp
    - Fleeing to a city of refuge
    - Living in booths for seven days
  ref: Hebrews 13:11-12
  keywords: [burned without the camp, without the gate]

- id: hebrews-timothy
  level: 3
  prompt: Whose release is announced at the close of the Letter to the Hebrews?
  answer: Timothy’s
  wrong:
    - Peter’s
    - Silas’s
    - Luke’s
  ref: Hebrews 13:23
  keywords: [Timothy, set at liberty]
