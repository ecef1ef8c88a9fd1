- id: fall-of-jerusalem
  age: exile
  title: Jerusalem Falls
  passages: [2 Kings 25:1-21, Lamentations 1:1-12]
  introduction: >-
    About 587 years before Christ, the army of Babylon breaks through the walls, burns the Temple
    and leads the people away. Land, king and sanctuary are lost together. A poet among the ruins
    sees the city as a widow.

- id: dry-bones
  age: exile
  title: The Valley of Dry Bones
  passages: [Ezekiel 36:22-28, Ezekiel 37:1-14]
  introduction: >-
    The exiles say that their hope has dried up. Ezekiel, a priest deported with them, is set down
    in a plain full of bones and told to preach to them. He hears a rattling.

- id: fiery-furnace
  age: exile
  title: The Fiery Furnace
  passages: ['Daniel 3:1-24, 91-97']
  introduction: >-
    Three young Jews in the king’s service will not bow to his golden statue. Their God can save
    them, they say, and they will not bow even if he does not. Looking into the furnace, the king
    counts four.

- id: lions-den
  age: exile
  title: Daniel among the Lions
  passages: [Daniel 6:2-29]
  introduction: >-
    Babylon has new rulers, and Daniel’s rivals can find no fault in him except his religion. They
    have prayer made illegal for thirty days. He goes home, opens the windows towards Jerusalem and
    kneels down as usual.

- id: suffering-servant
  age: exile
  title: The Suffering Servant
  passages: [Isaiah 40:1-11, Isaiah 52:13—53:12]
  introduction: >-
    Towards the end of the Exile comes a word of comfort: a road is to be made through the desert.
    With it comes the portrait of an innocent servant who bears the guilt of others. The Church
    reads it every Good Friday.
