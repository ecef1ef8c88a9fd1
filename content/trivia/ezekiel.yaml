- id: ezekiel-chebar
  level: 3
  prompt: Beside which river did Ezekiel see the heavens opened?
  answer: The Chebar
  wrong:
    - The Jordan
    - The Jabbok
    - The Nile
  ref: Ezekiel 1:1
  keywords: [Chobar]

- id: ezekiel-priest
  level: 2
  prompt: Besides being a prophet, what was Ezekiel?
  answer: A priest
  wrong:
    - A shepherd
    - A prince
    - A soldier
  ref: Ezekiel 1:3
  keywords: [priest]

- id: ezekiel-faces
  level: 2
  prompt: The living creatures that Ezekiel first saw had the faces of a man, a lion, an ox and what else?
  answer: An eagle
  wrong:
    - A lamb
    - A serpent
    - A bear
  ref: Ezekiel 1:10
  keywords: [eagle]

- id: ezekiel-wheels
  level: 2
  prompt: What covered the rims of the wheels in Ezekiel’s vision?
  answer: Eyes
  wrong:
    - Wings
    - Names
    - Horns
  ref: Ezekiel 1:18
  keywords: [full of eyes]

- id: ezekiel-scroll
  level: 1
  prompt: What was Ezekiel told to eat when God called him?
  answer: A scroll
  wrong:
    - A locust
    - A bitter herb
    - A burning coal
  ref: Ezekiel 3:1-2
  keywords: [eat this book]

- id: ezekiel-honey
  level: 2
  prompt: How did the scroll that Ezekiel ate taste?
  answer: Sweet as honey
  wrong:
    - Bitter as wormwood
    - Sharp as vinegar
    - Salty as the sea
  ref: Ezekiel 3:3
  keywords: [sweet as honey]

- id: ezekiel-watchman
  level: 2
  prompt: What did God appoint Ezekiel to be for Israel, with the duty of warning the wicked?
  answer: A watchman
  wrong:
    - A judge
    - A steward
    - A standard-bearer
  ref: Ezekiel 3:17-18
  keywords: [watchman]

- id: ezekiel-brick
  level: 3
  prompt: On what did Ezekiel draw Jerusalem in order to act out its siege?
  answer: A clay brick
  wrong:
    - A sheepskin
    - A bronze shield
    - A cedar plank
  ref: Ezekiel 4:1-2
  keywords: [tile]

- id: ezekiel-hair
  level: 3
  prompt: What did Ezekiel weigh and divide into thirds, to be burned, struck and scattered?
  answer: His hair and beard
  wrong:
    - His barley and lentils
    - His silver and gold
    - His cloak and tunic
  ref: Ezekiel 5:1-2
  keywords: [hair, beard]

- id: ezekiel-glory
  level: 3
  prompt: What did Ezekiel see leave Jerusalem and halt on the mountain to the east?
  answer: The glory of the Lord
  wrong:
    - The Ark of the Covenant
    - The king and his guard
    - The angel of death
  ref: Ezekiel 11:23
  keywords: [glory of the Lord]

- id: ezekiel-three-men
  level: 3
  prompt: Which three righteous men, God told Ezekiel, could save only themselves in a sinful land?
  answer: Noah, Daniel and Job
  wrong:
    - Abraham, Isaac and Jacob
    - Moses, Aaron and Samuel
    - Abel, Enoch and Lot
  ref: Ezekiel 14:14
  keywords: [Noe, Daniel, Job]

- id: ezekiel-grapes
  level: 3
  prompt: In the proverb that God rejects through Ezekiel, what have the fathers eaten to set their children’s teeth on edge?
  answer: Sour grapes
  wrong:
    - Bitter herbs
    - Green figs
    - Wild gourds
  ref: Ezekiel 18:2-3
  keywords: [sour grapes]

- id: ezekiel-wicked
  level: 1
  prompt: What did God tell Ezekiel that he wants for the wicked?
  answer: That they turn back and live
  wrong:
    - That they perish quickly
    - That they be sent far away
    - That they be forgotten
  ref: Ezekiel 33:11
  keywords: [turn from his way]

- id: ezekiel-wife
  level: 3
  prompt: What was Ezekiel told not to do when his wife died?
  answer: Mourn for her openly
  wrong:
    - Bury her in Babylon
    - Take another wife
    - Speak her name
  ref: Ezekiel 24:16-18
  keywords: [make no mourning]

- id: ezekiel-shepherds
  level: 2
  prompt: Of what did God accuse the shepherds of Israel through Ezekiel?
  answer: Feeding themselves and not the flock
  wrong:
    - Counting the flock against his will
    - Shearing the flock on the Sabbath
    - Mixing the sheep with the goats
  ref: Ezekiel 34:2
  keywords: [fed themselves]

- id: ezekiel-heart
  level: 1
  prompt: Through Ezekiel, what did God promise to give in place of a heart of stone?
  answer: A heart of flesh
  wrong:
    - A heart of gold
    - A heart of fire
    - A heart of wax
  ref: Ezekiel 36:26
  keywords: [heart of flesh]

- id: ezekiel-bones
  level: 1
  prompt: What filled the valley where Ezekiel was told to prophesy?
  answer: Dry bones
  wrong:
    - Broken idols
    - Thorn bushes
    - Enemy tents
  ref: Ezekiel 37:1-4
  keywords: [dry bones]

- id: ezekiel-sticks
  level: 3
  prompt: What did Ezekiel show by joining two sticks in his hand?
  answer: The divided kingdoms would be one
  wrong:
    - The Temple would have two pillars
    - Egypt and Babylon would be allies
    - Priest and king would be one man
  ref: Ezekiel 37:19-22
  keywords: [one nation]

- id: ezekiel-gog
  level: 3
  prompt: Against which prince of Meshech and Tubal was Ezekiel told to prophesy?
  answer: Gog
  wrong:
    - Eglon
    - Agag
    - Sihon
  ref: Ezekiel 38:2
  keywords: [Gog]

- id: ezekiel-river
  level: 2
  prompt: In Ezekiel’s vision, from where did the water flow that became a life-giving river?
  answer: Under the Temple’s threshold
  wrong:
    - A rock in the wilderness
    - The roots of a great cedar
    - Beneath King David’s tomb
  ref: Ezekiel 47:1
  keywords: [threshold]

- id: ezekiel-gate
  level: 3
  prompt: Why was the east gate of the sanctuary in Ezekiel’s vision to stay shut?
  answer: The Lord had entered by it
  wrong:
    - The enemy had defiled it
    - It faced towards Babylon
    - The Ark lay beneath it
  ref: Ezekiel 44:1-2
  keywords: [hath entered in by it]
