- id: obadiah-edom
  level: 3
  prompt: Against which nation is the short prophecy of Obadiah directed?
  answer: Edom
  wrong:
    - Moab
    - Egypt
    - Assyria
  ref: Obadiah 1:1
  keywords: [Edom]

- id: obadiah-brother
  level: 3
  prompt: For what does Obadiah say that Esau’s descendants will be covered with shame?
  answer: Violence to their brother Jacob
  wrong:
    - Sacrifices to the god Molech
    - Breaking a treaty with Tyre
    - Stealing the Ark
  ref: Obadiah 1:9-10
  keywords: [brother Jacob]
