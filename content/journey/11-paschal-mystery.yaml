- id: palm-sunday
  age: paschal-mystery
  title: The Entry into Jerusalem
  passages: [Zechariah 9:9-10, Matthew 21:1-17]
  introduction: >-
    The city is filling for Passover when the Son of David rides in on a borrowed donkey, as
    Zechariah had foretold. The crowd spreads cloaks and branches. He goes straight to the Temple
    and overturns the tables.

- id: last-supper
  age: paschal-mystery
  title: The Last Supper
  passages: [John 13:1-17, Luke 22:7-30]
  introduction: >-
    On the night before he dies, Jesus washes his disciples’ feet. He gives them his Body and Blood
    under the appearances of bread and wine, and speaks of the new covenant that Jeremiah promised.
    Every Mass obeys what he tells them to do.

- id: gethsemane
  age: paschal-mystery
  title: Gethsemane
  passages: [Matthew 26:36-75]
  introduction: >-
    Among the olive trees he asks to be spared, and accepts his Father’s will while his friends
    sleep. One disciple betrays him and the rest run. By cockcrow he has been condemned, and Peter
    has sworn that he never knew him.

- id: crucifixion
  age: paschal-mystery
  title: The Crucifixion
  passages: [John 18:28—19:42]
  introduction: >-
    Pilate finds no case against him and hands him over all the same. Jesus carries the wood up the
    hill, gives his mother to the beloved disciple, and dies, as John tells it, on the day when the
    Passover lambs are killed. He lays down his life freely, for the sins of all.

- id: resurrection
  age: paschal-mystery
  title: The Resurrection
  passages: [John 20]
  introduction: >-
    On the first day of the week, in a garden, Mary Magdalene finds the stone moved and supposes
    that the body has been stolen. She knows him when he says her name. That evening he stands
    among the disciples, and a week later he comes back for Thomas.

- id: emmaus
  age: paschal-mystery
  title: The Road to Emmaus
  passages: [Luke 24:13-49]
  introduction: >-
    Two disciples are walking away from Jerusalem when a stranger falls in with them. Beginning
    with Moses, he goes through the story that you have been reading and shows where it was
    leading. They recognise him at table.

- id: ascension
  age: paschal-mystery
  title: The Ascension
  passages: [Matthew 28:16-20, Acts 1:1-14]
  introduction: >-
    For forty days he teaches them, and then sends them to all the nations that were to be blessed
    in Abraham. A cloud takes him from their sight. They go back to the upper room, with Mary, to
    pray and wait.

- id: pentecost
  age: paschal-mystery
  title: Pentecost
  passages: [Acts 2]
  introduction: >-
    The Holy Spirit comes in wind and fire, fifty days after Passover. Pilgrims from many lands
    hear the apostles each in their own language, and the scattering of Babel begins to be undone.
    Three thousand are baptised that day, and the story goes on in the Church.
