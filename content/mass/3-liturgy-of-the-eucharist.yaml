- id: preparation-of-gifts
  section: eucharist
  title: The preparation of the gifts
  posture: sit
  meaning: >-
    Bread and wine are brought to the altar, and there may be a collection for the Church and the
    poor. Offer your own week with them, its work and its troubles.
  lines:
    - rubric: If the priest blesses God aloud for the bread, and then for the wine, answer each time.
    - people: Blessed be God for ever.

- id: prayer-over-offerings
  title: The prayer over the offerings
  posture: stand
  meaning: >-
    Having washed his hands, the priest asks for your prayer. The sacrifice is yours as well as
    his, and you are there to offer it with him.
  lines:
    - priest: Pray, brethren…
    - people: >-
        May the Lord accept the sacrifice at your hands for the praise and glory of his name, for
        our good and the good of all his holy Church.
    - rubric: After the prayer that follows.
    - people: Amen.

- id: preface
  title: The Preface
  posture: stand
  meaning: >-
    The Eucharistic Prayer, the heart of the Mass, begins here. Eucharist means thanksgiving, and
    the Preface names what we are thanking God for today.
  lines:
    - priest: The Lord be with you.
    - people: And with your spirit.
    - priest: Lift up your hearts.
    - people: We lift them up to the Lord.
    - priest: Let us give thanks to the Lord our God.
    - people: It is right and just.

- id: sanctus
  title: The Sanctus
  posture: stand
  meaning: >-
    We join the song that Isaiah heard from the seraphim, and add the shout of the crowd that
    welcomed Jesus into Jerusalem.
  lines:
    - people: >-
        Holy, Holy, Holy Lord God of hosts. Heaven and earth are full of your glory. Hosanna in the
        highest.
    - people: Blessed is he who comes in the name of the Lord. Hosanna in the highest.

- id: epiclesis
  title: The calling of the Spirit
  posture: stand
  postureInUs: kneel
  postureNote: >-
    In the United States, kneel from now until after the Great Amen. Many other countries do the
    same. Elsewhere people kneel only for the Consecration.
  meaning: >-
    The priest holds his hands over the bread and wine, and asks the Father to make them, by the
    Holy Spirit, the Body and Blood of his Son. A bell may be rung.

- id: consecration
  title: The Consecration
  posture: kneel
  postureNote: If you cannot kneel, bow deeply when the priest genuflects.
  meaning: >-
    The priest speaks Christ’s words from the Last Supper. The bread and wine become his Body and
    Blood, though they look and taste as before, and his one sacrifice on the Cross is made
    present.
  lines:
    - rubric: As the host and then the chalice are shown, look, and adore in silence.

- id: mystery-of-faith
  title: The Memorial Acclamation
  posture: stand
  postureInUs: kneel
  postureNote: Stay kneeling in the United States, and wherever that is the custom.
  meaning: >-
    The rest of this prayer is addressed to the Father. Here we speak straight to Christ, now
    present on the altar.
  lines:
    - priest: The mystery of faith.
    - people: We proclaim your Death, O Lord, and profess your Resurrection until you come again.
    - rubric: Or
    - people: When we eat this Bread and drink this Cup, we proclaim your Death, O Lord, until you come again.
    - rubric: Or
    - people: Save us, Saviour of the world, for by your Cross and Resurrection you have set us free.

- id: great-amen
  title: The offering and the Great Amen
  posture: stand
  postureInUs: kneel
  postureNote: In the United States, rise only after the Amen.
  meaning: >-
    The Church offers Christ to the Father, and prays with the saints for the living and the dead.
    Remember your own. Your Amen then sets your name to the whole prayer.
  lines:
    - priest: Through him, and with him, and in him… for ever and ever.
    - people: Amen.

- id: lords-prayer
  section: communion
  title: The Lord’s Prayer
  when: [mass, good-friday]
  posture: stand
  meaning: >-
    We prepare for Communion in the words that Jesus taught, asking for our daily bread and for
    forgiveness. No Amen is said here, because the priest carries the last petition on.
  lines:
    - people: >-
        Our Father, who art in heaven, hallowed be thy name; thy kingdom come, thy will be done on
        earth as it is in heaven.
    - people: >-
        Give us this day our daily bread, and forgive us our trespasses, as we forgive those who
        trespass against us; and lead us not into temptation, but deliver us from evil.
    - priest: Deliver us, Lord, we pray…
    - people: For the kingdom, the power and the glory are yours now and for ever.

- id: peace
  title: The sign of peace
  posture: stand
  meaning: >-
    The peace is the risen Christ’s, and we pass it on before sharing one bread. If invited, greet
    those nearest to you with a handshake or a bow.
  lines:
    - rubric: After the prayer for peace.
    - people: Amen.
    - priest: The peace of the Lord be with you always.
    - people: And with your spirit.

- id: lamb-of-god
  title: The Lamb of God
  posture: stand
  meaning: >-
    The priest breaks the host, as Jesus broke the bread, so that many may become one. We call on
    him by the name that John the Baptist gave him.
  lines:
    - rubric: Twice.
    - people: Lamb of God, you take away the sins of the world, have mercy on us.
    - rubric: Then
    - people: Lamb of God, you take away the sins of the world, grant us peace.

- id: invitation
  title: The invitation to Communion
  when: [mass, good-friday]
  posture: stand
  postureInUs: kneel
  postureNote: >-
    In the United States, kneel unless the bishop has decided otherwise. Elsewhere follow the
    local custom, which is often to kneel.
  meaning: >-
    The priest shows the host. We answer with the words of the centurion, who knew that he had no
    claim on Jesus and trusted him completely.
  lines:
    - priest: Behold the Lamb of God…
    - people: >-
        Lord, I am not worthy that you should enter under my roof, but only say the word and my
        soul shall be healed.

- id: communion
  title: Holy Communion
  when: [mass, good-friday]
  posture: come-forward
  postureNote: >-
    In the United States it is usual to bow your head and receive standing, though you may kneel.
    Receive on the tongue or, where it is allowed, in the hand.
  meaning: >-
    Christ gives himself whole under either form. Catholics may receive who know of no unconfessed
    mortal sin and have fasted for an hour. The elderly, the sick and their carers need not fast.
    Anyone not receiving is welcome to stay and pray or, in many parishes, to come up with arms
    crossed for a blessing.
  lines:
    - minister: The Body of Christ.
    - people: Amen.
    - rubric: If the chalice is offered.
    - minister: The Blood of Christ.
    - people: Amen.

- id: thanksgiving
  title: The silence after Communion
  when: [mass, good-friday]
  posture: sit-or-kneel
  meaning: >-
    The Lord is with you. Thank him and speak to him as you would to a friend, or simply rest.
    There may be a hymn.

- id: prayer-after-communion
  title: The prayer after Communion
  when: [mass, good-friday]
  posture: stand
  meaning: The priest asks that what we have received may bear fruit in the way that we live.
  lines:
    - priest: Let us pray.
    - rubric: At the end of the prayer.
    - people: Amen.
