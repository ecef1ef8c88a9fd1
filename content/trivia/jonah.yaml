- id: jonah-nineveh
  level: 1
  prompt: To which great city did God send Jonah to preach?
  answer: Nineveh
  wrong:
    - Babylon
    - Damascus
    - Tyre
  ref: Jonah 1:1-2
  keywords: [Ninive]

- id: jonah-tarshish
  level: 2
  prompt: For which place did Jonah set sail to flee from the Lord?
  answer: Tarshish
  wrong:
    - Cyprus
    - Ophir
    - Alexandria
  ref: Jonah 1:3
  keywords: [Tharsis]

- id: jonah-joppa
  level: 3
  prompt: At which port did the fleeing Jonah find a ship?
  answer: Joppa
  wrong:
    - Tyre
    - Sidon
    - Ashkelon
  ref: Jonah 1:3
  keywords: [Joppe]

- id: jonah-asleep
  level: 1
  prompt: What was Jonah doing while the sailors fought the storm?
  answer: Sleeping
  wrong:
    - Praying
    - Rowing
    - Bailing water
  ref: Jonah 1:5
  keywords: [sleep]

- id: jonah-lots
  level: 2
  prompt: How did the sailors find out that Jonah was the cause of the storm?
  answer: They cast lots
  wrong:
    - The captain had a dream
    - They searched his bag
    - A voice named him
  ref: Jonah 1:7
  keywords: [cast lots]

- id: jonah-overboard
  level: 1
  prompt: What did Jonah tell the sailors to do to calm the sea?
  answer: Throw him overboard
  wrong:
    - Turn back to port
    - Smash their idols
    - Sacrifice a lamb
  ref: Jonah 1:12
  keywords: [cast me into the sea]

- id: jonah-rowing
  level: 3
  prompt: What did the sailors try first, when Jonah told them to throw him into the sea?
  answer: Rowing back to land
  wrong:
    - Dropping four anchors
    - Cutting down the mast
    - Setting him in a boat
  ref: Jonah 1:12-13
  keywords: [rowed hard]

- id: jonah-fish
  level: 1
  prompt: Which prophet was swallowed by a great fish?
  answer: Jonah
  wrong:
    - Joel
    - Elisha
    - Nahum
  ref: Jonah 2:1
  keywords: [Jonas, great fish]

- id: jonah-three-days
  level: 1
  prompt: How long was Jonah inside the great fish?
  answer: Three days and nights
  wrong:
    - One day and one night
    - Seven days and nights
    - Forty days and nights
  ref: Jonah 2:1
  keywords: [three days]

- id: jonah-prayed
  level: 1
  prompt: What did Jonah do in the belly of the fish?
  answer: He prayed to God
  wrong:
    - He cursed his birth
    - He lit a fire
    - He slept soundly
  ref: Jonah 2:2
  keywords: [prayed]

- id: jonah-forty
  level: 2
  prompt: How long did Jonah say it would be before Nineveh was destroyed?
  answer: Forty days
  wrong:
    - Three days
    - Seven weeks
    - One year
  ref: Jonah 3:4
  keywords: [forty days]

- id: jonah-repent
  level: 1
  prompt: How did the people of Nineveh respond to Jonah’s preaching?
  answer: They fasted and wore sackcloth
  wrong:
    - They drove him out with stones
    - They laughed and went on feasting
    - They fled into the hills
  ref: Jonah 3:5
  keywords: [fast, sackcloth]

- id: jonah-animals
  level: 3
  prompt: Who, besides the people, had to fast and wear sackcloth by order of Nineveh’s king?
  answer: The animals
  wrong:
    - The idols
    - The foreign envoys
    - The sailors
  ref: Jonah 3:7-8
  keywords: [beasts, sackcloth]

- id: jonah-angry
  level: 2
  prompt: Why was Jonah angry after his preaching in Nineveh?
  answer: God spared the city
  wrong:
    - No one would listen to him
    - The king imprisoned him
    - He was given no reward
  ref: Jonah 3:10-4:2
  keywords: [mercy, angry]

- id: jonah-worm
  level: 2
  prompt: What killed the plant that shaded Jonah?
  answer: A worm
  wrong:
    - A goat
    - A frost
    - A hailstorm
  ref: Jonah 4:6-7
  keywords: [worm]

- id: jonah-lesson
  level: 2
  prompt: What did God teach Jonah through his grief for a withered plant?
  answer: That God is right to pity a great city
  wrong:
    - That a prophet must live without comforts
    - That Israel would soon be uprooted
    - That the wicked flourish only briefly
  ref: Jonah 4:10-11
  keywords: [spare Ninive]
