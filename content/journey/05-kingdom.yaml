- id: saul
  age: kingdom
  title: Israel Asks for a King
  passages: [1 Samuel 8, 1 Samuel 10:17-27]
  introduction: >-
    The elders want to be like other nations. Samuel warns them what a king will take, and they
    insist. The lot falls on Saul, a head taller than anyone else, who has to be fetched from his
    hiding place.

- id: david-anointed
  age: kingdom
  title: The Shepherd Is Anointed
  passages: [1 Samuel 16, Psalm 23]
  introduction: >-
    Saul has disobeyed, and Samuel is sent in secret to Bethlehem with a horn of oil. Seven of
    Jesse’s sons pass before him. Nobody has thought to call the youngest in from the sheep.

- id: david-and-goliath
  age: kingdom
  title: David and Goliath
  passages: [1 Samuel 17:1-51]
  introduction: >-
    For forty days the Philistine champion has asked for an opponent. David comes to the camp only
    to bring his brothers their food. He tries on the king’s armour, takes it off, and goes down to
    the brook for stones.

- id: promise-to-david
  age: kingdom
  title: A Throne for Ever
  passages: [2 Samuel 6:12-19, 2 Samuel 7]
  introduction: >-
    Now king, David brings the ark to Jerusalem and plans a house for it. Through the prophet
    Nathan, God replies that he will build David a house, a royal line without end. Israel’s hope
    for a Messiah grows from this night, and Gabriel will recall it at Nazareth.

- id: david-and-bathsheba
  age: kingdom
  title: David’s Sin
  passages: [2 Samuel 11:1—12:13, Psalm 51]
  introduction: >-
    The king takes the wife of one of his soldiers and arranges the husband’s death. Nathan comes
    with a story about a poor man’s lamb, and lets David pass sentence on himself. Tradition hears
    his repentance in the psalm that follows.

- id: solomons-temple
  age: kingdom
  title: Solomon’s Temple
  passages: [1 Kings 3:5-15, 1 Kings 8:1-30]
  introduction: >-
    Offered anything he likes, David’s son asks for an understanding heart. It falls to him to
    build the Temple, and the cloud that led Israel through the desert fills it. Even on that day
    he wonders aloud whether any house could hold God.
