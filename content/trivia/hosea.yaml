- id: hosea-gomer
  level: 2
  prompt: What was the name of the unfaithful woman whom Hosea married?
  answer: Gomer
  wrong:
    - Rahab
    - Delilah
    - Tamar
  ref: Hosea 1:2-3
  keywords: [Gomer]

- id: hosea-not-my-people
  level: 3
  prompt: What did the name that God gave to Hosea’s youngest son mean?
  answer: Not my people
  wrong:
    - God is with us
    - A remnant shall return
    - The glory has gone
  ref: Hosea 1:8-9
  keywords: [Not my people]

- id: hosea-wilderness
  level: 3
  prompt: In Hosea, where will God lead unfaithful Israel to speak to her heart?
  answer: Into the wilderness
  wrong:
    - Into the Temple courts
    - To the top of Carmel
    - To the shore of the sea
  ref: Hosea 2:16
  keywords: [wilderness]

- id: hosea-betrothal
  level: 1
  prompt: Through Hosea, which bond does God promise to make with Israel for ever?
  answer: That of husband and wife
  wrong:
    - That of master and servant
    - That of teacher and pupil
    - That of host and guest
  ref: Hosea 2:21-22
  keywords: [espouse thee]

- id: hosea-mercy
  level: 1
  prompt: In words of Hosea that Jesus quoted, what does God desire rather than sacrifice?
  answer: Merciful love
  wrong:
    - Strict fasting
    - Long prayers
    - Generous tithes
  ref: Hosea 6:6
  keywords: [mercy]

- id: hosea-whirlwind
  level: 2
  prompt: According to Hosea, what will those who sow the wind reap?
  answer: The whirlwind
  wrong:
    - Thistles
    - The dust
    - Empty husks
  ref: Hosea 8:7
  keywords: [whirlwind]

- id: hosea-egypt
  level: 1
  prompt: In Hosea, out of which land does God say that he called his son?
  answer: Egypt
  wrong:
    - Assyria
    - Midian
    - Edom
  ref: Hosea 11:1
  keywords: [Egypt]

- id: hosea-dew
  level: 3
  prompt: To what does Hosea compare the short-lived love of Ephraim and Judah?
  answer: The morning dew
  wrong:
    - A desert flower
    - A shooting star
    - A fire of thorns
  ref: Hosea 6:4
  keywords: [dew]
