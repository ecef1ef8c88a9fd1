- id: malachi-blemished
  level: 2
  prompt: What was wrong with the sacrifices for which Malachi rebuked the priests?
  answer: The animals were blind, lame or sick
  wrong:
    - They were offered on the wrong days
    - They were burned on pagan hilltops
    - They were bought from foreigners
  ref: Malachi 1:8
  keywords: [blind, lame]

- id: malachi-offering
  level: 2
  prompt: What does Malachi say is made to God among the nations, from the rising of the sun to its setting?
  answer: A pure offering
  wrong:
    - A bitter complaint
    - A solemn pilgrimage
    - An empty promise
  ref: Malachi 1:11
  keywords: [clean oblation]

- id: malachi-messenger
  level: 1
  prompt: Whom does God promise, through Malachi, to send ahead to prepare the way before him?
  answer: His messenger
  wrong:
    - His army
    - His high priest
    - His shepherd
  ref: Malachi 3:1
  keywords: [my angel, prepare the way]

- id: malachi-refiner
  level: 2
  prompt: To which craftsman does Malachi compare the Lord, who comes to purify the sons of Levi?
  answer: A refiner of silver
  wrong:
    - A carver of wood
    - A cutter of stone
    - A tanner of hides
  ref: Malachi 3:2-3
  keywords: [refining, silver]

- id: malachi-tithes
  level: 2
  prompt: How, according to Malachi, were the people cheating God?
  answer: By holding back their tithes
  wrong:
    - By shortening the Sabbath
    - By melting the Temple’s gold
    - By hiding their firstborn sons
  ref: Malachi 3:8-10
  keywords: [tithes]

- id: malachi-sun
  level: 2
  prompt: What does Malachi say will rise, bringing healing, for those who fear God’s name?
  answer: The sun of justice
  wrong:
    - The star of Jacob
    - The river of life
    - The root of Jesse
  ref: Malachi 3:20
  keywords: [Sun of justice]

- id: malachi-elijah
  level: 1
  prompt: Which prophet does Malachi say God will send before the great day of the Lord?
  answer: Elijah
  wrong:
    - Samuel
    - Isaiah
    - Jeremiah
  ref: Malachi 3:23
  keywords: [Elias]
