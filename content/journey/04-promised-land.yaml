- id: crossing-the-jordan
  age: promised-land
  title: Crossing the Jordan
  passages: [Joshua 1:1-9, Joshua 3]
  introduction: >-
    Joshua succeeds Moses with the river in flood before him. The priests who carry the ark of the
    covenant walk in first, and the water stops when their feet touch it. Israel enters the land as
    it left Egypt, on dry ground.

- id: jericho
  age: promised-land
  title: The Walls of Jericho
  passages: [Joshua 2, Joshua 6]
  introduction: >-
    The first city falls to a procession and trumpets. The slaughter that follows is hard to read,
    and the Church reads such pages in the light of Christ, who commands love of enemies. Rahab,
    who hid the spies, is spared, and Matthew names her among the ancestors of Jesus.

- id: gideon
  age: promised-land
  title: Gideon’s Three Hundred
  passages: [Judges 6:11-23, Judges 7:1-22]
  introduction: >-
    Settled in the land, the tribes forget God, fall to their neighbours and cry for help, over and
    over. The rescuers whom he sends are called judges. This one is found threshing in hiding, and
    is told that his army is too large.

- id: samson
  age: promised-land
  title: Samson
  passages: [Judges 13:2-7, Judges 16:4-31]
  introduction: >-
    An angel announces his birth, and his uncut hair marks him as given to God. Samson spends his
    great strength mostly on his own quarrels and loses it to Delilah. Blind and in chains, he
    prays once more.

- id: ruth
  age: promised-land
  title: Ruth
  passages: [Ruth 1-2, Ruth 4:13-17]
  introduction: >-
    In the violent days of the judges, a widow from Moab refuses to leave her mother-in-law and
    follows her to Bethlehem. She gleans barley to feed them both. The field happens to belong to
    Boaz, and their great-grandson will be David.

- id: call-of-samuel
  age: promised-land
  title: The Call of Samuel
  passages: [1 Samuel 1:9—2:11, 1 Samuel 3]
  introduction: >-
    Hannah begs for a son and gives him back to serve at the shrine of Shiloh. One night the boy
    hears his name and supposes that the old priest wants him. He will be the last of the judges,
    and will anoint two kings.
