id: annunciation
title: Novena for the Annunciation
group: our-lady
needs: [vocation, unexpected news, pregnancy, unborn children, fear of the future, trust]
saint: mary
feast: annunciation_of_the_lord
introduction: >-
  Nine months before Christmas, the Church remembers the day when the angel Gabriel came to Nazareth
  and the Son of God was conceived in Mary’s womb. Saint Luke tells it in thirteen verses. This
  novena goes through the conversation slowly, from the greeting to the moment when the angel
  leaves. It suits anyone whose plans have been overturned by unexpected news, anyone who senses
  that God is asking something of them, and all who pray for children not yet born.
prayer: >-
  Lord God, you sent Gabriel to a young woman of Nazareth and waited for her answer. Through her
  consent your Word took flesh and came to live among us. Speak to me in the place where I am. When
  I am troubled, steady me; when I do not understand, bear with my questions; when your will is
  plain, give me the freedom to accept it. Hear the Virgin Mary as she prays for the need I bring
  you, and let your Spirit overshadow all that lies ahead. Amen.
prayerSource: original
days:
  - theme: A town called Nazareth
    citation: Luke 1:26-27
    meditation: >-
      Gabriel’s last errand was to a priest in the Temple, at the hour of incense. Now he is sent to
      a hill village that the Old Testament never mentions. Luke gives the address with care: the
      region, the town, the name of the man she is to marry, her own name. Mary’s future seemed
      settled. God came into the middle of arrangements already made.
    prayer: >-
      Lord, you knew the way to Mary’s door, and you know the way to mine. Here are my plans for
      this year. Come into them, and alter what you see fit. Amen.

  - theme: The greeting
    citation: Luke 1:28-29
    meditation: >-
      Before anything is asked of her, Mary is told that she is graced and that the Lord is with
      her. It is this that troubles her. She knew the Scriptures, and that Moses and Gideon had
      heard such an assurance just before being given something hard to do. Still she stays where
      she is, shaken and attentive, and tries to think what it might mean.
    prayer: >-
      Mary, full of grace, you went on listening while your heart was disturbed. Pray that I may
      stay in God’s presence when I would rather find something else to do. Amen.

  - theme: Do not be afraid
    citation: Luke 1:30-33
    meditation: >-
      The angel sees her fear and calls her by her name. Then he gives her another name, which she
      is the first on earth to hear as her child’s: Jesus. She is told much about who he will be,
      and nothing about how she will manage or what the neighbours will say. Her reason for courage
      is a person, and she will have him with her.
    prayer: >-
      Jesus, your name was the answer to your mother’s fear. When news comes that I did not expect,
      and my thoughts run ahead into trouble, bring that name to my lips. Amen.

  - theme: An honest question
    citation: Luke 1:34-35
    meditation: >-
      Mary asks how this can be, and she is not rebuked. Faith is allowed to want to understand. The
      reply recalls the cloud that rested on the tent of meeting in the desert: the power of the
      Most High will overshadow her. It hardly explains the method. It does tell her whose work this
      will be, and that she is not expected to bring it about herself.
    prayer: >-
      Holy Spirit, I cannot see how the thing before me is to be done. Rest upon me as you rested on
      the Virgin, and supply what is beyond my strength. Amen.

  - theme: Nothing too hard
    citation: Genesis 18:10-14
    meditation: >-
      Gabriel ends with family news: old Elizabeth is six months pregnant, for nothing is impossible
      with God. He is almost quoting what was said outside Sarah’s tent, when she laughed at the
      idea of a son. Mary had asked for no sign. She is given one out of kindness, and it is another
      woman, someone she knows, a little further along the same road.
    prayer: >-
      God of Sarah and Elizabeth, you gave Mary a companion in believing. Show me someone in whom
      your faithfulness can be seen, and forgive the tired laugh with which I sometimes meet your
      promises. Amen.

  - theme: Her answer
    citation: Luke 1:37-38
    meditation: >-
      Saint Bernard, preaching on this scene, imagines Adam and David and the whole world waiting
      for Mary to speak, and begs her to hurry. God would not do this without her consent. She gives
      it freely, in a single sentence, with no conditions attached. It covers years that she cannot
      foresee, and she will have to mean it afresh in each of them.
    prayer: >-
      Handmaid of the Lord, there is an answer that I have been slow to give. Ask God to make me
      willing, and help me to renew the promises I have already made. Amen.

  - theme: His answer
    citation: Hebrews 10:5-7
    meditation: >-
      Two consents meet at Nazareth. The Letter to the Hebrews lets us overhear the other, spoken by
      the Son as he comes into the world: a body has been prepared for him, and he has come to do
      the Father’s will. He will do it with hands and feet and breath that he takes from Mary. Our
      obedience is bodily too, a matter of getting up and going where we are needed.
    prayer: >-
      Lord Jesus, you received a body from Mary and offered it for us. Take mine, with its energy
      and its aches, and use it for the Father’s purposes today. Amen.

  - theme: The Word made flesh
    citation: John 1:11-14
    meditation: >-
      Nothing in Nazareth looked different that evening. Yet he through whom the stars were made was
      now a human life smaller than a mustard seed, depending on his mother for everything. He
      passed over no stage of our existence. On this feast and at Christmas the Church kneels during
      the Creed at the words that tell of it, for the wonder of Bethlehem began here.
    prayer: >-
      Word made flesh, you spent nine months unseen. Protect every child in the womb, and at Mary’s
      prayer send faithful friends to each mother who is frightened by her news. Amen.

  - theme: The angel leaves
    citation: Isaiah 50:7-10
    meditation: >-
      Luke’s last remark is that the angel departed. The Gospel records no second visit to her.
      There was water to fetch, and Joseph still to be faced, and for a long while only the memory
      of a few sentences to go on. Isaiah tells whoever walks without light to lean upon his God.
      Most of any calling is lived after the angel has gone.
    prayer: >-
      Faithful Virgin, you held to God’s word when the room was ordinary again. Keep my petition in
      your prayers, and ask that I may persevere on days when I feel nothing. Amen.
