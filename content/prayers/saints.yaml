- id: angel-of-god
  title: Angel of God
  group: saints
  summary: To your guardian angel
  source: traditional
  text:
    - |-
      Angel of God, my guardian dear,
      to whom God’s love commits me here,
      ever this day be at my side,
      to light and guard, to rule and guide. Amen.
  latin:
    - |-
      Angele Dei, qui custos es mei,
      me, tibi commissum pietate superna,
      illumina, custodi, rege et guberna. Amen.

- id: saint-michael
  title: Prayer to Saint Michael
  group: saints
  summary: Pope Leo XIII’s prayer for protection from evil
  source: traditional
  text:
    - >-
      Saint Michael the Archangel, defend us in battle. Be our protection against the wickedness and
      snares of the devil. May God rebuke him, we humbly pray; and do thou, O Prince of the heavenly
      host, by the power of God, cast into hell Satan and all the evil spirits who prowl about the
      world seeking the ruin of souls. Amen.
  latin:
    - >-
      Sancte Michael Archangele, defende nos in proelio; contra nequitiam et insidias diaboli esto
      praesidium. Imperet illi Deus, supplices deprecamur; tuque, Princeps militiae caelestis,
      Satanam aliosque spiritus malignos, qui ad perditionem animarum pervagantur in mundo, divina
      virtute in infernum detrude. Amen.

- id: saint-joseph
  title: Memorare to Saint Joseph
  group: saints
  summary: To the guardian of the Holy Family
  source: traditional
  note: A traditional prayer. Its English is adapted for this app from older versions.
  text:
    - >-
      Remember, O most pure spouse of the Virgin Mary, my beloved patron Saint Joseph, that never
      has it been heard that anyone invoked thy patronage and sought thy aid without being
      comforted. Inspired by this confidence, I come to thee and fervently commend myself to thee.
      Despise not my petition, O foster father of our Redeemer, but graciously receive it. Amen.

- id: patron-saint
  title: To a Patron Saint
  group: saints
  summary: To the saint whose name you bear
  source: original
  text:
    - >-
      Holy patron, I carry your name, and you have finished the road that I am still on. You know
      what it is to be tired and tempted, and to begin again. Pray that I may love God in my own
      place as you did in yours, and be there to welcome me at the end. Amen.
