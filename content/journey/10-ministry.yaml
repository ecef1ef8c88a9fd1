- id: first-disciples
  age: ministry
  title: Fishers of Men
  passages: ['Luke 5:1-11, 27-32', Luke 6:12-16]
  introduction: >-
    Jesus borrows a boat to preach from, then tells its tired owner to try the nets again. He calls
    fishermen and a tax collector. After a night of prayer he chooses twelve, the number of the
    tribes of Israel.

- id: cana
  age: ministry
  title: The Wedding at Cana
  passages: [John 2:1-12]
  introduction: >-
    The wine gives out at a village wedding, and the mother of Jesus notices. Her words to the
    servants are the last of hers that the Gospels record. John calls what follows the first of the
    signs.

- id: woman-at-the-well
  age: ministry
  title: The Woman at the Well
  passages: [John 4:5-42]
  introduction: >-
    Tired at noon, Jesus sits down by Jacob’s well and asks a Samaritan for a drink. Her people
    and his have been estranged for centuries. He knows her whole history and offers her living
    water, and she leaves her jar to go and tell the town.

- id: sermon-on-the-mount
  age: ministry
  title: The Sermon on the Mount
  passages: [Matthew 5-7]
  introduction: >-
    Like Moses, Jesus goes up a mountain, and there he carries the Law down to its roots in the
    heart. The Beatitudes, the Our Father and the golden rule are all here. The crowd is struck
    most by the authority with which he speaks.

- id: storm-and-healings
  age: ministry
  title: Wind, Sickness and Death
  passages: [Mark 4:35—5:43]
  introduction: >-
    In two crossings of the lake, Jesus meets a storm, a man whom no chain can hold, a woman ill
    for twelve years and a child who has just died. The disciples begin to ask each other who he
    can be.

- id: bread-of-life
  age: ministry
  title: The Bread of Life
  passages: ['John 6:1-15, 25-69']
  introduction: >-
    Near Passover he feeds five thousand on a hillside, and they think of the manna. Next day he
    tells them that the true bread is his own flesh. Many leave him over it, and he asks the Twelve
    whether they will go too.

- id: transfiguration
  age: ministry
  title: The Rock and the Mountain
  passages: [Matthew 16:13—17:9]
  introduction: >-
    Simon says that Jesus is the Christ, and is named the rock on which the Church will be built.
    Then he hears of the Cross for the first time, and protests. Six days later he sees his master
    shining between Moses and Elijah.

- id: parables-of-mercy
  age: ministry
  title: Parables of Mercy
  passages: [Luke 10:25-37, Luke 15]
  introduction: >-
    On the road to Jerusalem a lawyer asks who counts as his neighbour, and others complain of the
    company that Jesus keeps. He answers with stories: a traveller left for dead, a sheep, a coin,
    and a father watching the road.

- id: lazarus
  age: ministry
  title: The Raising of Lazarus
  passages: [John 11:1-53]
  introduction: >-
    Jesus reaches Bethany four days after his friend’s burial, and both sisters tell him that he
    has come too late. He weeps, and then has the stone moved. After this sign the chief priests
    resolve on his death.
