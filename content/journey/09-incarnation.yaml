- id: annunciation
  age: incarnation
  title: The Annunciation
  passages: [Luke 1:26-56]
  introduction: >-
    Rome now rules the land, and no son of David has reigned for nearly six centuries. Gabriel is
    sent to a young woman in a village that the Old Testament never mentions. She asks one
    question, gives her consent, and hurries off to her kinswoman Elizabeth.

- id: nativity
  age: incarnation
  title: The Nativity
  passages: [Luke 2:1-20, John 1:1-18]
  introduction: >-
    A census brings Mary and Joseph to David’s town, where the child is laid in a feeding trough
    and shepherds are the first to be told. Luke says what could be seen that night. John, opening
    with the first words of Genesis, says who had come.

- id: presentation
  age: incarnation
  title: Simeon and Anna
  passages: [Luke 2:22-40]
  introduction: >-
    Forty days after the birth, the parents bring the offering of the poor to the Temple. Two old
    people who have spent their lives waiting recognise the child. Simeon calls him a light for the
    nations, and warns his mother of a sword.

- id: magi
  age: incarnation
  title: The Magi
  passages: [Matthew 2]
  introduction: >-
    Scholars from the east follow a star and ask King Herod an alarming question. They worship the
    child, and Herod tries to kill him. Like Israel long before, Jesus goes down into Egypt and is
    called out again.

- id: finding-in-the-temple
  age: incarnation
  title: Found in the Temple
  passages: [Luke 2:41-52]
  introduction: >-
    The Gospels keep one scene from the boyhood of Jesus. At twelve he stays behind after the
    Passover, and Mary and Joseph find him on the third day. His first recorded words are about
    his Father, and they do not understand them.

- id: baptism-of-jesus
  age: incarnation
  title: The Jordan and the Desert
  passages: [Matthew 3:1—4:11]
  introduction: >-
    After some thirty hidden years, Jesus joins the sinners who are waiting for John’s baptism. The
    Father speaks and the Spirit descends. Then he spends forty days in the desert, as Israel spent
    forty years, and answers each temptation from Deuteronomy.
