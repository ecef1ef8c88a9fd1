id: joyful
mysteries:
  - title: The Annunciation
    passage: Luke 1:26-38
    citation: Luke 1:38
    fruit: Humility
    meditation: >-
      In a village of no importance, God asks a young woman for her consent. Mary is troubled, and
      puts her question. Then, without seeing where it will lead, she says yes, and the Word is made
      flesh.
  - title: The Visitation
    passage: Luke 1:39-56
    citation: Luke 1:41-42
    fruit: Love of neighbour
    meditation: >-
      With her own great news only days old, Mary hurries into the hills to an older cousin who is
      six months pregnant. She brings Christ into that house simply by coming through the door.
  - title: The Nativity
    passage: Luke 2:1-20
    citation: Luke 2:7
    fruit: Poverty of spirit
    meditation: >-
      The maker of the stars needs to be fed and kept warm. He is laid where the animals eat, and
      his first visitors come straight from the night shift. Kneel among them and look at him.
  - title: The Presentation in the Temple
    passage: Luke 2:22-38
    citation: Luke 2:22
    fruit: Obedience
    meditation: >-
      Mary and Joseph keep the Law, bringing the two birds that the poor were allowed to offer. Old
      Simeon has waited all his life for this child. He blesses God, and warns Mary of a sword.
  - title: The Finding in the Temple
    passage: Luke 2:41-52
    citation: Luke 2:46
    fruit: Joy in finding Jesus
    meditation: >-
      For three days they search the road and the city, sick with fear. They find him in his
      Father’s house, and do not understand his answer. Mary takes it home and keeps it in her
      heart.
