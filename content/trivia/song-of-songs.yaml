- id: song-of-songs-solomon
  level: 2
  prompt: Which king’s splendid litter, made of wood from Lebanon, is described in the Song of Songs?
  answer: Solomon’s
  wrong:
    - David’s
    - Hezekiah’s
    - Hiram’s
  ref: Song of Songs 3:9
  keywords: [Solomon]

- id: song-of-songs-lily
  level: 2
  prompt: In the Song of Songs, the bride among other women is like which flower among thorns?
  answer: A lily
  wrong:
    - A violet
    - A poppy
    - An iris
  ref: Song of Songs 2:2
  keywords: [lily among thorns]

- id: song-of-songs-winter
  level: 2
  prompt: In the Song of Songs, what reason does the lover give for calling his beloved to arise and come?
  answer: The winter is past
  wrong:
    - The harvest is gathered
    - The watchmen are asleep
    - The guests have arrived
  ref: Song of Songs 2:10-11
  keywords: [winter is now past]

- id: song-of-songs-foxes
  level: 3
  prompt: In the Song of Songs, which little animals must be caught because they spoil the vines?
  answer: Foxes
  wrong:
    - Goats
    - Hares
    - Mice
  ref: Song of Songs 2:15
  keywords: [little foxes]

- id: song-of-songs-death
  level: 2
  prompt: The Song of Songs says that love is as strong as what?
  answer: Death
  wrong:
    - Iron
    - A lion
    - The sea
  ref: Song of Songs 8:6
  keywords: [strong as death]

- id: song-of-songs-waters
  level: 1
  prompt: According to the Song of Songs, what can many waters not quench?
  answer: Love
  wrong:
    - Thirst
    - Anger
    - Hope
  ref: Song of Songs 8:7
  keywords: [charity]
