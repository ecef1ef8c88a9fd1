id: precious-blood
title: Chaplet of the Precious Blood
summary: The seven times that Jesus shed his blood
about: >-
  Francesco Albertini, a Roman priest, composed this chaplet early in the nineteenth century, and
  Saint Gaspar del Bufalo spread it on his missions. Its thirty-three Our Fathers recall the years
  of the Lord’s life: five for each of six mysteries, and three for the last.
source: traditional
note: >-
  The order and its prayers are traditional, with a shorter ending. The meditations were written for
  this app.
prayers:
  - id: te-ergo
    title: Help Thy Servants
    text:
      - >-
        We therefore pray thee, help thy servants, whom thou hast redeemed with thy Precious Blood.
    latin:
      - Te ergo quaesumus, tuis famulis subveni, quos pretioso sanguine redemisti.
  - id: closing
    title: Closing Prayer
    text:
      - versicle: Thou hast redeemed us, O Lord, in thy Blood.
      - response: And hast made us a kingdom to our God.
      - >-
        Almighty and everlasting God, who didst appoint thine only-begotten Son to be the Redeemer
        of the world, and didst will to be appeased by his Blood: grant us, we beseech thee, so to
        venerate this price of our salvation, and by its power to be so defended from the evils of
        this present life on earth, that we may rejoice in its fruit for ever in heaven. Through the
        same Christ our Lord. Amen.
order:
  pendant: [medal]
  groupName: Mystery
  opening:
    - say: sign-of-the-cross
      on: 1
    - say: come-to-my-assistance
    - say: glory-be
  onSmall: our-father
  afterGroup: [glory-be, te-ergo]
  groups:
    - title: The Circumcision
      citation: Luke 2:21
      meditation: >-
        At eight days old he enters the covenant of Abraham, as a true son of his people. With these
        first drops of blood he receives his name, which means that the Lord saves.
      beads: 5
    - title: The Agony in the Garden
      citation: Luke 22:44
      meditation: >-
        No one has yet laid a hand on him. It is the weight of what is coming, and of the sin that
        brings it, that presses the blood from his skin. Pray for all who are in anguish tonight.
      beads: 5
    - title: The Scourging
      citation: John 19:1
      meditation: >-
        He is tied so that he cannot shield himself, and the pavement reddens. Pray for prisoners,
        and for all who are beaten where no one sees.
      beads: 5
    - title: The Crowning with Thorns
      citation: John 19:2
      meditation: >-
        Blood runs into the eyes that looked with love on the rich young man and on Peter. Ask him
        to heal the pride and the contempt that hide in your own thoughts.
      beads: 5
    - title: The Way of the Cross
      citation: John 19:17
      meditation: >-
        The beam opens his wounds again, and he marks the road as he goes. Whoever has lost the way
        to God can find it by that trail.
      beads: 5
    - title: The Crucifixion
      citation: Luke 23:33
      meditation: >-
        At supper he had spoken of blood poured out for many. Now it flows from his hands and feet.
        There is no one you will ever meet for whom it was not shed.
      beads: 5
    - title: The Piercing of His Side
      citation: John 19:34
      meditation: >-
        Even after death he has something left to give. In the water and the blood the Church sees
        baptism and the Eucharist, and her own birth from his open heart.
      beads: 3
  closing:
    - say: closing
    - say: sign-of-the-cross
      on: 1
