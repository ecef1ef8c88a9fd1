- id: birth-of-moses
  age: exodus
  title: A Basket on the Nile
  passages: [Exodus 1:8—2:10]
  introduction: >-
    Generations later the family has become a people, and a new Pharaoh has made them slaves. He
    orders their baby boys killed. Two midwives, a mother, a sister and his own daughter defeat
    him.

- id: burning-bush
  age: exodus
  title: The Burning Bush
  passages: [Exodus 3:1—4:17]
  introduction: >-
    Moses has killed an Egyptian and is keeping sheep far from Egypt when he turns aside to look at
    a fire. God has heard the slaves crying, tells Moses his name, and sends him back. Moses makes
    every excuse that he can think of.

- id: passover
  age: exodus
  title: The Passover
  passages: [Exodus 12:1-42]
  introduction: >-
    Nine plagues have not moved Pharaoh. Before the tenth, each Hebrew household kills a lamb,
    marks its door with the blood and eats dressed for the road. The Jewish people have kept this
    night ever since, and Jesus went to his death at this feast.

- id: red-sea
  age: exodus
  title: The Red Sea
  passages: [Exodus 14:5—15:21]
  introduction: >-
    Pharaoh changes his mind, and the people are caught between his chariots and the water. A wind
    blows all night. In the morning they stand free on the far shore, and Miriam takes up a
    tambourine.

- id: manna
  age: exodus
  title: Bread from Heaven
  passages: [Exodus 16:1—17:7]
  introduction: >-
    A month into the desert, slavery begins to look well fed. God answers the grumbling with quail,
    water from a rock, and a fine white food that lies on the ground each morning. It cannot be
    hoarded, so they must trust him again every day.

- id: sinai
  age: exodus
  title: The Covenant at Sinai
  passages: [Exodus 19:1—20:21, Exodus 24:3-8]
  introduction: >-
    At a mountain wrapped in smoke, God offers to make these freed slaves his own people. The Ten
    Commandments open by recalling what he has already done for them. The people give their word,
    and the covenant is sealed in blood.

- id: golden-calf
  age: exodus
  title: The Golden Calf
  passages: [Exodus 32:1-20, Exodus 34:1-10]
  introduction: >-
    Moses is forty days on the mountain, and the people ask Aaron for a god that they can see. The
    tablets are broken almost as soon as they are written. Moses pleads for the guilty, and God
    renews the covenant.

- id: tabernacle
  age: exodus
  title: The Tabernacle
  passages: [Exodus 25:1-22, Exodus 40:16-38]
  introduction: >-
    A people living in tents is asked to make one more, so that God may dwell among them. At its
    heart stands the ark, a gilded chest that holds the tablets of the covenant. When the work is
    finished a cloud settles over it, and they move camp only when the cloud lifts.

- id: forty-years
  age: exodus
  title: Forty Years
  passages: [Numbers 13:25—14:35, Numbers 21:4-9]
  introduction: >-
    Scouts come back from Canaan with fruit and with tales of giants, and the people refuse to go
    in. That generation will live out its days in the wilderness. Late in the wandering comes the
    bronze serpent, which Jesus will take as a sign of his Cross.

- id: death-of-moses
  age: exodus
  title: Moses Sees the Land
  passages: [Deuteronomy 6:4-13, Deuteronomy 30:11-20, Deuteronomy 34]
  introduction: >-
    On the plains of Moab the old man gives the Law again to the children of those he led out. He
    tells them to love God with their whole heart, and to choose life. Then he climbs Mount Nebo to
    look at a country that he will not enter.
