- id: creation
  age: beginnings
  title: Creation
  passages: [Genesis 1-2]
  introduction: >-
    God speaks, and there is light, sky, land and life. Genesis tells it twice, first as a week of
    work crowned by rest and then as the planting of a garden. Both tellings use the language of
    images to say who made the world, that it is good, and that man and woman are made for God and
    for each other.

- id: the-fall
  age: beginnings
  title: The Fall
  passages: [Genesis 3]
  introduction: >-
    One tree is withheld, and the serpent suggests that God is keeping the best for himself. The
    man and the woman eat, hide and pass the blame. Before they leave the garden they hear a
    sentence on the serpent, which Christians call the first announcement of the Gospel.

- id: cain-and-abel
  age: beginnings
  title: Cain and Abel
  passages: [Genesis 4:1-16]
  introduction: >-
    The first death in the Bible is a murder, and the victim is a brother. God warns Cain
    beforehand, questions him afterwards, and even then puts a mark on him to keep him alive.

- id: the-flood
  age: beginnings
  title: The Flood
  passages: [Genesis 6:5-22, Genesis 7:11—8:12, Genesis 9:8-17]
  introduction: >-
    Violence has filled the earth, and the waters that were parted at creation close again. One
    household rides them out, with the animals. The covenant made afterwards takes in every living
    thing, and Saint Peter will see in the ark a figure of baptism.

- id: babel
  age: beginnings
  title: The Tower of Babel
  passages: [Genesis 11:1-9]
  introduction: >-
    Settlers on a plain discover brick and set out to make a name for themselves. They end unable
    to understand one another. The scattering of the nations is the last scene before Abraham, and
    it waits for its answer until Pentecost.
