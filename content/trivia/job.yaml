- id: job-uz
  level: 2
  prompt: In which land did Job live?
  answer: Uz
  wrong:
    - Ur
    - Nod
    - Moab
  ref: Job 1:1
  keywords: [Hus]

- id: job-offerings
  level: 3
  prompt: Why did Job offer sacrifices after each round of his children’s feasts?
  answer: In case they had sinned in their hearts
  wrong:
    - To give thanks for the year’s harvest
    - To ask that they might all marry well
    - To keep a vow made at their birth
  ref: Job 1:5
  keywords: [sinned]

- id: job-accuser
  level: 1
  prompt: Who claimed that Job feared God only because God had made him prosper?
  answer: Satan
  wrong:
    - His wife
    - Eliphaz
    - Elihu
  ref: Job 1:9-11
  keywords: [Satan]

- id: job-children
  level: 2
  prompt: How did Job’s sons and daughters die?
  answer: A wind brought the house down
  wrong:
    - Raiders put them to the sword
    - Fire fell on them from heaven
    - A plague swept the land
  ref: Job 1:18-19
  keywords: [violent wind]

- id: job-gave
  level: 1
  prompt: Who said, on losing everything, “The Lord gave, and the Lord hath taken away”?
  answer: Job
  wrong:
    - Tobit
    - Lot
    - Jeremiah
  ref: Job 1:20-21
  keywords: [Job, the Lord gave]

- id: job-limit
  level: 2
  prompt: What limit did God set when he let Satan strike Job’s body?
  answer: His life must be spared
  wrong:
    - His sight must be left him
    - It must end in forty days
    - His hands must be unharmed
  ref: Job 2:6
  keywords: [save his life]

- id: job-sores
  level: 1
  prompt: With what bodily affliction was Job struck?
  answer: Sores from head to foot
  wrong:
    - Blindness in both eyes
    - A withered right hand
    - The loss of his speech
  ref: Job 2:7
  keywords: [ulcer]

- id: job-potsherd
  level: 3
  prompt: With what did the afflicted Job scrape himself?
  answer: A piece of pottery
  wrong:
    - A flint knife
    - A sheep’s bone
    - A branch of thorn
  ref: Job 2:8
  keywords: [potsherd]

- id: job-wife
  level: 1
  prompt: Who urged the suffering Job to give up his integrity and die?
  answer: His wife
  wrong:
    - His brother
    - His steward
    - His son
  ref: Job 2:9-10
  keywords: [wife]

- id: job-friends
  level: 2
  prompt: Which three friends came to comfort Job?
  answer: Eliphaz, Bildad and Zophar
  wrong:
    - Korah, Dathan and Abiram
    - Shem, Ham and Japheth
    - Joab, Abishai and Asahel
  ref: Job 2:11
  keywords: [Eliphaz, Baldad, Sophar]

- id: job-silence
  level: 2
  prompt: What did Job’s friends do for the first seven days of their visit?
  answer: Sat in silence
  wrong:
    - Offered sacrifices
    - Dressed his wounds
    - Argued with him
  ref: Job 2:13
  keywords: [seven days, no man spoke]

- id: job-curse
  level: 2
  prompt: What did Job curse when he broke his silence?
  answer: The day of his birth
  wrong:
    - The raiders who robbed him
    - The name of Satan
    - The land he lived in
  ref: Job 3:1-3
  keywords: [cursed his day]

- id: job-redeemer
  level: 1
  prompt: In the depth of his suffering, what did Job declare that he knew?
  answer: That his Redeemer lives
  wrong:
    - That his wealth would return
    - That Satan was behind it all
    - That his friends were right
  ref: Job 19:25
  keywords: [Redeemer liveth]

- id: job-charge
  level: 1
  prompt: How did Job’s friend Eliphaz explain his sufferings?
  answer: As punishment for sin
  wrong:
    - As mere bad luck
    - As a sorcerer’s curse
    - As a test set by Satan
  ref: Job 22:5-10
  keywords: [wickedness, iniquities]

- id: job-eyes-to-blind
  level: 3
  prompt: Recalling his days of prosperity, what did Job say he had been to the blind and the lame?
  answer: Eyes and feet
  wrong:
    - Lamp and staff
    - Bread and wine
    - Sun and shade
  ref: Job 29:15
  keywords: [eye to the blind, foot to the lame]

- id: job-covenant
  level: 3
  prompt: With what did Job say he had made a covenant, so as to stay chaste?
  answer: His eyes
  wrong:
    - His heart
    - His hands
    - His lips
  ref: Job 31:1
  keywords: [covenant with my eyes]

- id: job-elihu
  level: 3
  prompt: Which young man waited for his elders to finish before he angrily answered Job?
  answer: Elihu
  wrong:
    - Bildad
    - Zophar
    - Abihu
  ref: Job 32:4-6
  keywords: [Eliu]

- id: job-whirlwind
  level: 1
  prompt: From where did God at last answer Job?
  answer: A whirlwind
  wrong:
    - A burning bush
    - A mountain top
    - A pillar of fire
  ref: Job 38:1
  keywords: [whirlwind]

- id: job-foundations
  level: 2
  prompt: When God answered Job, he began by asking where Job had been at which event?
  answer: The founding of the earth
  wrong:
    - The coming of the flood
    - The parting of the sea
    - The fall of the angels
  ref: Job 38:4
  keywords: [foundations of the earth]

- id: job-behemoth
  level: 3
  prompt: Which mighty beast, eating grass like an ox, did God tell Job to consider?
  answer: Behemoth
  wrong:
    - Leviathan
    - Rahab
    - Abaddon
  ref: Job 40:15
  keywords: [behemoth]

- id: job-leviathan
  level: 2
  prompt: Which creature did God ask whether Job could draw out with a hook?
  answer: Leviathan
  wrong:
    - Behemoth
    - Dagon
    - Apollyon
  ref: Job 40:25
  keywords: [leviathan, hook]

- id: job-intercession
  level: 2
  prompt: What did Job do for the friends who had spoken wrongly of God?
  answer: He prayed for them
  wrong:
    - He paid their debts
    - He sent them into exile
    - He gave them his flocks
  ref: Job 42:8-10
  keywords: [pray for you]

- id: job-double
  level: 1
  prompt: How did Job’s wealth at the end compare with what he had before his trials?
  answer: It was twice as great
  wrong:
    - It was just the same
    - It was half as great
    - It was ten times as great
  ref: Job 42:10
  keywords: [twice as much]

- id: job-daughters
  level: 3
  prompt: What did Job give the three daughters born after his trials?
  answer: An inheritance with their brothers
  wrong:
    - A town each, called by her name
    - Marriage to the sons of his friends
    - A place of service in the sanctuary
  ref: Job 42:15
  keywords: [inheritance among their brethren]
