- id: blessing
  section: closing
  title: The blessing
  unless: [lords-supper]
  posture: stand
  meaning: >-
    After any notices, the priest blesses the people. On great days he may first ask you to bow,
    and say several prayers, each answered with Amen.
  lines:
    - priest: The Lord be with you.
    - people: And with your spirit.
    - rubric: Make the Sign of the Cross as he blesses you.
    - people: Amen.

- id: dismissal
  title: The dismissal
  unless: [lords-supper, easter-dismissal]
  posture: stand
  postureNote: Wait until the priest has left, and genuflect towards the tabernacle as you go.
  meaning: >-
    The Mass takes its name from this sending, in Latin “Ite, missa est”. There are several forms,
    and each sends us out to live what we have celebrated.
  lines:
    - deacon: Go in peace.
    - people: Thanks be to God.

- id: easter-dismissal
  title: The dismissal
  when: [easter-dismissal]
  posture: stand
  meaning: >-
    We are sent out like the women from the empty tomb. Through the octave of Easter, and again at
    Pentecost, two alleluias are added.
  lines:
    - deacon: Go in peace, alleluia, alleluia.
    - people: Thanks be to God, alleluia, alleluia.

- id: transfer
  section: closing
  title: The procession to the place of repose
  when: [lords-supper]
  posture: kneel
  meaning: >-
    There is no blessing or dismissal tonight. The Blessed Sacrament is carried away to the hymn
    Pange lingua, and the altar is stripped. You are invited to stay and keep watch, as in
    Gethsemane.

- id: silent-departure
  section: closing
  title: The departure in silence
  when: [good-friday]
  posture: stand
  meaning: >-
    The priest prays over the people. All genuflect to the Cross and leave without a word, to wait
    by the tomb until the Easter Vigil.
  lines:
    - people: Amen.
