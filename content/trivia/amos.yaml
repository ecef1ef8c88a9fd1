- id: amos-shepherd
  level: 2
  prompt: What was Amos doing when the Lord took him to be a prophet?
  answer: Following the flock
  wrong:
    - Tending the altar
    - Threshing wheat
    - Mending nets
  ref: Amos 7:14-15
  keywords: [followed the flock]

- id: amos-tekoa
  level: 3
  prompt: From which town did the prophet Amos come?
  answer: Tekoa
  wrong:
    - Anathoth
    - Moresheth
    - Bethel
  ref: Amos 1:1
  keywords: [Thecua]

- id: amos-sandals
  level: 3
  prompt: Amos accuses Israel of selling the just for silver, and the poor for what?
  answer: A pair of sandals
  wrong:
    - A loaf of bread
    - A jar of oil
    - A bowl of stew
  ref: Amos 2:6
  keywords: [pair of shoes]

- id: amos-justice
  level: 2
  prompt: What does God, through Amos, want to see flowing like a stream, in place of noisy songs?
  answer: Justice
  wrong:
    - Tears
    - Oil
    - New wine
  ref: Amos 5:23-24
  keywords: [justice]

- id: amos-amaziah
  level: 3
  prompt: Which priest of Bethel told Amos to go away and prophesy in Judah?
  answer: Amaziah
  wrong:
    - Pashhur
    - Eli
    - Jehoiada
  ref: Amos 7:10-13
  keywords: [Amasias]

- id: amos-merchants
  level: 2
  prompt: Why were the merchants denounced by Amos impatient for the Sabbath to end?
  answer: To get back to selling and cheating
  wrong:
    - To set out on their hunting trips
    - To begin the feast of Baal
    - To finish their ivory houses
  ref: Amos 8:4-6
  keywords: [sabbath, deceitful balances]

- id: amos-famine
  level: 2
  prompt: Amos foretold a famine, but not of bread. What would be lacking?
  answer: Hearing the word of the Lord
  wrong:
    - Heirs for the land
    - Oil for the Temple lamps
    - Love between neighbours
  ref: Amos 8:11
  keywords: [hearing the word]
