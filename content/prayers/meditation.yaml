- id: examen
  title: The Examen
  group: meditation
  summary: Look back over the day with God, in five steps
  source: original
  form: guided
  note: Written for this app, after the five points of Saint Ignatius of Loyola.
  aliases: [Daily examination]
  text:
    - heading: Give thanks
    - prayer: sign-of-the-cross
    - rubric: >-
        Sit comfortably and let the day settle. What were you given today? A meal, a kindness, a job
        finished, a moment of quiet: name two or three things, however small.
    - >-
      Father, all that was good in this day came from you. Thank you for the gifts I noticed, and
      for those I hurried past.
    - heading: Ask for light
    - rubric: >-
        Left to ourselves we excuse too much or blame too much. Ask to see the day as God sees it,
        and wait a little.
    - >-
      Holy Spirit, you were with me in every hour. Show me what you would have me see, and let me
      look at it without fear.
    - heading: Walk through the day
    - rubric: >-
        Begin from waking, and go from place to place and from person to person. There is no need to
        remember everything.
    - When was I most at peace, most generous, most alive?
    - When was I restless, hard or closed? What lay behind it?
    - Who needed me today, and how did I answer?
    - rubric: >-
        Stay with the one moment that stands out, and speak to the Lord about it as to a friend.
    - heading: Ask pardon
    - rubric: >-
        Name plainly what you did wrong or left undone. If someone hurt you, ask for the grace to
        forgive.
    - >-
      Lord Jesus, I am sorry for the times today when I turned from you and from my neighbour.
      Forgive me, mend what I have harmed, and do not let me lose heart.
    - heading: Look to tomorrow
    - rubric: >-
        What is waiting for you? Choose one small thing to do differently, and ask for the help it
        will take.
    - Lord, I leave this day in your hands. Meet me in the next.
    - prayer: our-father

- id: silent-prayer
  title: Silent Prayer
  group: meditation
  summary: A timer for keeping still before God
  source: original
  form: timed
  aliases: [Meditation, Mental prayer, Adoration, Holy hour]
  text:
    - Lord, you are here, and you know me. Quiet my mind, and keep me near you.
    - rubric: When your thoughts wander, come gently back to the name of Jesus.

- id: stations-of-the-cross
  title: The Stations of the Cross
  group: meditation
  summary: Follow Jesus from Pilate’s court to the tomb
  source: original
  form: guided
  note: >-
    The fourteen stations and their versicle are traditional. The meditations were written for this
    app.
  aliases: [Way of the Cross, Via Crucis]
  text:
    - heading: Before setting out
    - prayer: sign-of-the-cross
    - >-
      Lord Jesus, you walked this road for love of me. Let me walk it now beside you, slowly,
      without looking away. I bring with me everyone who is carrying a cross today.
    - prayer: act-of-contrition
    - rubric: >-
        It is customary to genuflect at “We adore thee”. Many add an Our Father, a Hail Mary and a
        Glory Be after each station.
    - heading: 'First station: Jesus is condemned to death'
    - prayer: we-adore-thee
    - scripture: Mark 15:15
    - >-
      Pilate knows that the man before him has done nothing wrong. But the crowd is loud and his
      post is at risk, so he gives the order. The judge of all the world hears the sentence in
      silence.
    - >-
      Lord, when it would cost me something to defend the innocent, give me the courage to speak.
    - heading: 'Second station: Jesus takes up his Cross'
    - prayer: we-adore-thee
    - scripture: John 19:16-17
    - >-
      The beam is laid on shoulders already torn. He worked with wood for most of his life, and he
      knows what it weighs. He closes his hands on it and takes the first step.
    - Lord, help me to take up the duty that I have been walking around.
    - heading: 'Third station: Jesus falls the first time'
    - prayer: we-adore-thee
    - scripture: Isaiah 53:4
    - >-
      He has had no sleep and has lost much blood. His foot catches on the paving, and the one
      through whom the earth was made lies with his face against it. Then he gets to his knees.
    - Lord, when my own weakness takes me by surprise, keep me from despair.
    - heading: 'Fourth station: Jesus meets his Mother'
    - prayer: we-adore-thee
    - scripture: Luke 2:34-35
    - >-
      Tradition places Mary at a turn of the street. She cannot lift the wood or stop the soldiers.
      She can let him see one face in that crowd that loves him, and she does.
    - Lord, be near to every parent who must watch a child suffer.
    - heading: 'Fifth station: Simon of Cyrene helps Jesus'
    - prayer: we-adore-thee
    - scripture: Mark 15:21
    - >-
      Simon was on his way in from the country and had other plans. He is given no choice. Yet Mark
      can name his two sons, as though the first Christians knew the family well.
    - Lord, let me find you under the burdens that I did not ask for.
    - heading: 'Sixth station: Veronica wipes the face of Jesus'
    - prayer: we-adore-thee
    - scripture: Isaiah 53:2-3
    - >-
      An old legend tells of a woman who stepped past the guards with a cloth, and found his
      likeness left upon it. What she did changed nothing about the sentence. For a moment he could
      see again.
    - Lord, do not let me withhold a small kindness because it is small.
    - heading: 'Seventh station: Jesus falls the second time'
    - prayer: we-adore-thee
    - scripture: Hebrews 4:15
    - >-
      Even with Simon’s help he goes down again. It is harder to rise now, for he knows how little
      strength is left and how far there is to go. He rises.
    - Lord, when I fall into the same sin again, bring me back to your mercy again.
    - heading: 'Eighth station: Jesus meets the women of Jerusalem'
    - prayer: we-adore-thee
    - scripture: Luke 23:27-28
    - >-
      They are weeping for him, and he stops to speak. With what breath he has, he turns their minds
      to their own children and to the days that are coming on the city.
    - Lord, let my sorrow for you change the way I live.
    - heading: 'Ninth station: Jesus falls the third time'
    - prayer: we-adore-thee
    - scripture: Psalm 22:16
    - >-
      The hill is in sight, and his body gives way altogether. Nothing waits for him at the top but
      the nails. He gathers himself and goes on, because he has not finished loving us.
    - Lord, lie beside those who cannot get up today, and be their strength.
    - heading: 'Tenth station: Jesus is stripped of his garments'
    - prayer: we-adore-thee
    - scripture: John 19:23
    - >-
      The soldiers take the last things he owns and share them out. He stands before the passers-by
      as poor as he was at Bethlehem, with no one now to wrap him.
    - >-
      Lord, cover all who have been shamed or abused, and loosen my hold on what I possess.
    - heading: 'Eleventh station: Jesus is nailed to the Cross'
    - prayer: we-adore-thee
    - scripture: Luke 23:33-34
    - >-
      These hands touched lepers and blessed children. Now they are fastened open. While the hammer
      is still at work he is praying for the men who hold it.
    - Lord, I name before you the person I find hardest to forgive.
    - heading: 'Twelfth station: Jesus dies on the Cross'
    - prayer: we-adore-thee
    - scripture: Luke 23:44-46
    - rubric: Kneel, if you can, and keep silence for a while.
    - >-
      He has given paradise to a thief and his Mother to a friend. Only his breath remains, and he
      gives that to the Father.
    - Lord, you died for me. Be with me in the hour of my own death.
    - heading: 'Thirteenth station: Jesus is taken down from the Cross'
    - prayer: we-adore-thee
    - scripture: John 19:38
    - >-
      Joseph of Arimathea, who was afraid to be known as a disciple, now asks openly for the body.
      Christians have long pictured it laid in Mary’s lap, where it first lay.
    - Lord, comfort those who are holding their dead.
    - heading: 'Fourteenth station: Jesus is laid in the tomb'
    - prayer: we-adore-thee
    - scripture: Matthew 27:59-61
    - >-
      There is clean linen, a borrowed grave and a stone. The sabbath is beginning. Two women stay
      on, sitting opposite the door, and they will be back as soon as it is light on the third day.
    - Lord, when all seems over, teach me to wait for you.
    - heading: At the end of the way
    - >-
      Father, your Son went down into death for us, and you raised him to life. May what we have
      seen on this road stay with us, and make us gentler with all who suffer.
    - rubric: 'For the intentions of the Pope:'
    - prayer: our-father
    - prayer: hail-mary
    - prayer: glory-be

- id: jesus-prayer
  title: The Jesus Prayer
  group: meditation
  summary: From the Christian East, to be repeated slowly
  source: traditional
  text:
    - Lord Jesus Christ, Son of God, have mercy on me, a sinner.
