- id: proverbs-solomon
  level: 1
  prompt: Which king is named in the opening words of Proverbs as the source of its sayings?
  answer: Solomon
  wrong:
    - Hezekiah
    - Josiah
    - Saul
  ref: Proverbs 1:1
  keywords: [Solomon]

- id: proverbs-fear
  level: 1
  prompt: According to Proverbs, what is the beginning of wisdom?
  answer: The fear of the Lord
  wrong:
    - The love of sound learning
    - The knowledge of oneself
    - The counsel of the old
  ref: Proverbs 9:10
  keywords: [fear of the Lord]

- id: proverbs-trust
  level: 1
  prompt: Proverbs says to trust in the Lord with all your heart, and not to lean on what?
  answer: Your own understanding
  wrong:
    - Your father’s wealth
    - The promises of princes
    - The strength of your arm
  ref: Proverbs 3:5
  keywords: [own prudence]

- id: proverbs-correction
  level: 2
  prompt: According to Proverbs, whom does the Lord correct, as a father does his son?
  answer: The one he loves
  wrong:
    - The one who mocks
    - The one who is idle
    - The one who doubts
  ref: Proverbs 3:12
  keywords: [loveth]

- id: proverbs-heart
  level: 2
  prompt: What does Proverbs say to guard with all care, because life flows from it?
  answer: Your heart
  wrong:
    - Your tongue
    - Your well
    - Your good name
  ref: Proverbs 4:23
  keywords: [heart]

- id: proverbs-ant
  level: 1
  prompt: To which creature does Proverbs send the lazy man to learn wisdom?
  answer: The ant
  wrong:
    - The spider
    - The ox
    - The swallow
  ref: Proverbs 6:6
  keywords: [ant]

- id: proverbs-pillars
  level: 2
  prompt: In Proverbs, how many pillars has the house that Wisdom built?
  answer: Seven
  wrong:
    - Four
    - Ten
    - Twelve
  ref: Proverbs 9:1
  keywords: [seven pillars]

- id: proverbs-grandchildren
  level: 2
  prompt: Whom does Proverbs call the crown of the old?
  answer: Their grandchildren
  wrong:
    - Their lifelong friends
    - Their faithful servants
    - Their grateful pupils
  ref: Proverbs 17:6
  keywords: [crown of old men]

- id: proverbs-ring
  level: 3
  prompt: To what does Proverbs compare a beautiful woman who lacks good sense?
  answer: A gold ring in a pig’s snout
  wrong:
    - A jewelled bridle on a donkey
    - A lily growing among thorns
    - A silver cup full of vinegar
  ref: Proverbs 11:22
  keywords: [golden ring, snout]

- id: proverbs-answer
  level: 1
  prompt: According to Proverbs, what turns away anger?
  answer: A gentle answer
  wrong:
    - A firm rebuke
    - A clever joke
    - A long journey
  ref: Proverbs 15:1
  keywords: [mild answer]

- id: proverbs-pride
  level: 1
  prompt: What does Proverbs say goes before destruction and a fall?
  answer: Pride
  wrong:
    - Anger
    - Greed
    - Idleness
  ref: Proverbs 16:18
  keywords: [Pride]

- id: proverbs-patient
  level: 2
  prompt: Whom does Proverbs rank above the warrior who captures a city?
  answer: One who rules his own temper
  wrong:
    - One who builds a city
    - One who raises many sons
    - One who ploughs a field
  ref: Proverbs 16:32
  keywords: [ruleth his spirit]

- id: proverbs-silent-fool
  level: 2
  prompt: According to Proverbs, how may even a fool be thought wise?
  answer: By keeping silent
  wrong:
    - By quoting the elders
    - By dressing richly
    - By travelling widely
  ref: Proverbs 17:28
  keywords: [hold his peace]

- id: proverbs-lend
  level: 2
  prompt: Who, according to Proverbs, lends to the Lord?
  answer: Whoever is kind to the poor
  wrong:
    - Whoever pays the Temple tax
    - Whoever rests on the Sabbath
    - Whoever fasts in secret
  ref: Proverbs 19:17
  keywords: [mercy on the poor]

- id: proverbs-name
  level: 2
  prompt: What does Proverbs say is to be chosen above great riches?
  answer: A good name
  wrong:
    - A long life
    - A large family
    - A strong body
  ref: Proverbs 22:1
  keywords: [good name]

- id: proverbs-enemy
  level: 1
  prompt: What does Proverbs tell you to do if your enemy is hungry?
  answer: Give him food
  wrong:
    - Name your terms
    - Keep your door barred
    - Leave him to God
  ref: Proverbs 25:21
  keywords: [give him to eat]

- id: proverbs-dog
  level: 2
  prompt: To what does Proverbs compare a fool who repeats his folly?
  answer: A dog returning to its vomit
  wrong:
    - A moth flying back to the flame
    - An ox circling the millstone
    - A sheep straying from the fold
  ref: Proverbs 26:11
  keywords: [dog, vomit]

- id: proverbs-quarrel
  level: 3
  prompt: According to Proverbs, meddling in someone else’s quarrel is like doing what?
  answer: Grabbing hold of a dog
  wrong:
    - Stirring a hornets’ nest
    - Walking on hot coals
    - Waking a sleeping lion
  ref: Proverbs 26:17
  keywords: [dog]

- id: proverbs-iron
  level: 2
  prompt: In Proverbs, one person sharpens another just as which metal sharpens its own kind?
  answer: Iron
  wrong:
    - Bronze
    - Silver
    - Tin
  ref: Proverbs 27:17
  keywords: [Iron sharpeneth iron]

- id: proverbs-agur
  level: 3
  prompt: In a prayer in Proverbs, what does Agur ask to be given?
  answer: Neither poverty nor riches
  wrong:
    - Neither honour nor shame
    - Both wisdom and long life
    - Both sons and daughters
  ref: Proverbs 30:8
  keywords: [neither beggary]

- id: proverbs-lemuel
  level: 3
  prompt: In Proverbs, who taught King Lemuel the sayings that bear his name?
  answer: His mother
  wrong:
    - His father
    - A prophet
    - His steward
  ref: Proverbs 31:1
  keywords: [mother]

- id: proverbs-wife
  level: 2
  prompt: Beauty is fleeting, says the poem that ends Proverbs. Which woman is to be praised?
  answer: She who fears the Lord
  wrong:
    - She who bears many sons
    - She who keeps silence
    - She who is nobly born
  ref: Proverbs 31:30
  keywords: [feareth the Lord]
