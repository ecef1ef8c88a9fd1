- id: call-of-abraham
  age: patriarchs
  title: The Call of Abraham
  passages: [Genesis 12:1-9, Genesis 15]
  introduction: >-
    God begins again with one childless man of seventy-five, still called Abram. He is told to
    leave home for a land that he has not seen, and is promised descendants as many as the stars.
    Through him every family on earth is to be blessed.

- id: visitors-at-mamre
  age: patriarchs
  title: Three Visitors
  passages: [Genesis 18:1-15, Genesis 21:1-7]
  introduction: >-
    Twenty-four years have gone by, and Sarah has no son. Three strangers stop at the tent in the
    heat of the day, and she overhears something that makes her laugh. The child will be named
    Isaac, from the Hebrew word for laughing.

- id: binding-of-isaac
  age: patriarchs
  title: The Binding of Isaac
  passages: [Genesis 22:1-19]
  introduction: >-
    Abraham is asked for the son on whom the whole promise rests. The boy carries the wood up the
    hill himself and asks where the lamb is. God stops the knife, and the Church reads this story
    at the Easter Vigil with another Son in mind.

- id: jacobs-ladder
  age: patriarchs
  title: Jacob’s Ladder
  passages: [Genesis 27:1-45, Genesis 28:10-22]
  introduction: >-
    Isaac’s younger son cheats his brother Esau of their blind father’s blessing and has to run for
    his life. Asleep in the open with a stone for a pillow, he is given the promise of Abraham,
    which he has done nothing to deserve.

- id: jacob-wrestles
  age: patriarchs
  title: Jacob Wrestles
  passages: [Genesis 32:4—33:17]
  introduction: >-
    After twenty years Jacob turns home, and hears that Esau is coming with four hundred men. In
    the night a stranger fights him at the ford. He goes on at sunrise with a limp and a new name,
    Israel.

- id: joseph-sold
  age: patriarchs
  title: Joseph Is Sold
  passages: [Genesis 37]
  introduction: >-
    Jacob has twelve sons and makes no secret of his favourite. The boy’s fine coat and his dreams
    are more than the others can bear. A passing caravan takes him to Egypt, and the coat goes home
    dipped in blood.

- id: joseph-forgives
  age: patriarchs
  title: Joseph and His Brothers
  passages: [Genesis 41:25-43, Genesis 42:1-8, Genesis 45:1-15]
  introduction: >-
    Fetched from prison to explain Pharaoh’s dreams, Joseph is put in charge of Egypt’s grain.
    Famine brings his brothers to bow before a governor whom they do not recognise. He has them in
    his power, and must decide what to do with it.
