id: holy-face
title: Novena to the Holy Face of Jesus
group: trinity
needs: [reparation, humiliation, God feels absent, disfigurement, shame, conversion]
introduction: >-
  In Jesus, the God whom no one could see has a human face. Christians have long contemplated it,
  radiant on the mountain and bruised in the Passion, and the legend of Veronica’s veil expresses
  their wish to wipe it clean. The devotion was fostered at Tours in the nineteenth century as
  reparation for blasphemy, and Saint Thérèse of Lisieux took the Holy Face into her religious name.
  It draws those who feel that God is hidden, and those who have been shamed.
prayer: >-
  Lord Jesus, in your face we see the glory of the Father, and on your face we left the marks of our
  sin. I wish to look at you with love, in amends for all the contempt that you have been shown, my
  own included. Turn towards me and towards those for whom I pray. Restore in me the likeness that I
  have spoiled, teach me to know you in the faces of the afflicted, and bring me to the day when I
  shall see you as you are. Amen.
prayerSource: original
days:
  - theme: Seeking his face
    citation: Psalm 27:7-9
    meditation: >-
      A small child who wakes in the night is not satisfied by being told that someone is in the
      house. She wants a face. The psalmist has enemies to worry about and favours to ask, but
      underneath them he finds this same want, and with it the fear that God has turned away. He
      resolves to go on looking. To miss God so sharply is already to have been touched by him.
    prayer: >-
      Lord, you seem hidden from me, and I do not know why. I will still seek your face. Keep that
      longing alive, and do not leave me long in the dark. Amen.

  - theme: The ancient blessing
    citation: Numbers 6:24-26
    meditation: >-
      Words of this blessing have been found scratched on tiny silver scrolls in a Jerusalem tomb,
      some six centuries older than Christ. Someone wanted to carry them always. They ask that God
      would look our way, as a friend looks up with pleasure when we enter a room. At Bethlehem the
      prayer was granted more literally than anyone had imagined, when a newborn child turned his
      head towards his mother.
    prayer: >-
      Jesus, countenance of God turned towards us, bless and keep those whom I now name. Let them
      know that you are glad of them, and give them your peace. Amen.

  - theme: Bright as the sun
    citation: Matthew 17:1-8
    meditation: >-
      The three disciples knew that face in every weather. They had seen it dusty, laughing and
      asleep. For a few moments on the mountain they see what has been within it all along, and they
      fall to the ground. Then comes a touch, and when they look up there is only Jesus, as usual.
      They will need this memory, for the same three are to be taken into Gethsemane.
    prayer: >-
      Transfigured Lord, thank you for the few moments when I have been sure of your glory. Keep
      them fresh in me for the days when everything looks ordinary or worse. Amen.

  - theme: Set towards Jerusalem
    citation: Luke 9:51-56
    meditation: >-
      There came a day when his expression changed, and those walking with him could see that he had
      made up his mind. He knew what waited in Jerusalem. A village shuts its doors on him for going
      there, and James and John want it burned. The only time he turns round is to rebuke them. All
      the firmness in that face is directed to his own sacrifice, and he leaves the village in
      peace.
    prayer: >-
      Steadfast Jesus, help me to face what I have been avoiding. Make me resolute about my own
      duty, and mild towards the people who will not make it easier. Amen.

  - theme: The look across the courtyard
    citation: Luke 22:60-62
    meditation: >-
      Luke alone tells us that the Lord turned. He was a prisoner, with his life in the balance, and
      he gave his attention to the friend who had just disowned him. The look is not described. We
      can judge it only by its effect: Peter remembered, wept and eventually came back. A glance of
      contempt would hardly have done that to him.
    prayer: >-
      Lord Jesus, when I have sinned I avoid your eyes. Give me courage to meet them, and let what I
      find there bring me to tears and bring me back. Amen.

  - theme: Covered and struck
    citation: Mark 14:64-65
    meditation: >-
      They cover his face before they hit it. It is hard to strike someone who is looking at you,
      and cruelty has always found ways to avoid the eyes: a hood, a label, a message sent from a
      distance. Beneath the cloth he knows each of them and goes on loving them. Reparation begins
      with the wish to lift that cloth and give him reverence where he had spittle.
    prayer: >-
      Holy Face of Jesus, spat upon and struck, I honour you. Pardon every insult offered to God,
      and every time that I have hurt someone whom I refused to look at. Amen.

  - theme: No beauty to attract us
    citation: Isaiah 53:2-4
    meditation: >-
      People look away from the servant in Isaiah’s song, and assume that he must have done
      something to deserve it. Saint Thérèse held on to these verses while her beloved father lost
      his reason and was shut in an asylum. She learned to recognise one humiliated face in the
      other. Those altered by a stroke, a scar or great age have a likeness to Christ that the
      handsome may lack.
    prayer: >-
      Man of sorrows, be close to all who dread the mirror or the stares of strangers. When illness
      changes a face that I love, keep my gaze steady and tender. Amen.

  - theme: When did we see you?
    citation: Matthew 25:37-40
    meditation: >-
      The legend says that a woman stepped out of the crowd to wipe a condemned man’s face, and
      found his portrait on her cloth. The Gospels do not mention Veronica, but they promise her
      discovery to many. The just are puzzled to hear that they have met Christ. They remember only
      a prisoner, a foreigner, an old man whose chin needed wiping, and they did what was obvious.
    prayer: >-
      Jesus, you will pass me today looking like someone else. Give me Veronica’s quickness to step
      forward, and leave the print of your face on my heart. Amen.

  - theme: They shall see his face
    citation: Revelation 22:3-5
    meditation: >-
      Moses asked to see God’s glory and was sheltered in a cleft of the rock until it had gone by.
      On the last page of the Bible the old request is granted, in a handful of words, to all God’s
      servants. No Gospel tells us what Jesus looked like, and every painter has had to guess. Yet
      we may hope that when we see him it will feel like recognition.
    prayer: >-
      Lord Jesus, show your face to my dead, who looked for you by lamplight. When my eyes close on
      this world, let them open on you, where night is no more. Amen.
