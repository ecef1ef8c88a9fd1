- id: act-of-faith
  title: Act of Faith
  group: acts
  summary: Belief in all that God has revealed
  source: traditional
  text:
    - >-
      O my God, I firmly believe that thou art one God in three divine Persons, Father, Son and Holy
      Spirit. I believe that thy divine Son became man and died for our sins, and that he will come
      to judge the living and the dead. I believe these and all the truths which the holy Catholic
      Church teaches, because thou hast revealed them, who canst neither deceive nor be deceived.
      Amen.

- id: act-of-hope
  title: Act of Hope
  group: acts
  summary: Reliance on God’s power and promises
  source: traditional
  text:
    - >-
      O my God, relying on thy almighty power and infinite mercy and promises, I hope to obtain
      pardon of my sins, the help of thy grace, and life everlasting, through the merits of Jesus
      Christ, my Lord and Redeemer. Amen.

- id: act-of-charity
  title: Act of Charity
  group: acts
  summary: Love of God above all, and of neighbour for his sake
  source: traditional
  aliases: [Act of Love]
  text:
    - >-
      O my God, I love thee above all things, with my whole heart and soul, because thou art all
      good and worthy of all love. I love my neighbour as myself for the love of thee. I forgive all
      who have injured me, and ask pardon of all whom I have injured. Amen.

- id: act-of-contrition
  title: Act of Contrition
  group: acts
  summary: Sorrow for sin, in confession or at the day’s end
  source: traditional
  text:
    - >-
      O my God, I am heartily sorry for having offended thee, and I detest all my sins, because I
      dread the loss of heaven and the pains of hell; but most of all because they offend thee, my
      God, who art all good and deserving of all my love. I firmly resolve, with the help of thy
      grace, to confess my sins, to do penance, and to amend my life. Amen.

- id: suscipe
  title: Take, Lord, and Receive
  group: acts
  summary: The self-offering of Saint Ignatius of Loyola
  source: traditional
  note: A traditional prayer. Its English is adapted for this app from older versions.
  aliases: [Suscipe]
  text:
    - >-
      Take, O Lord, and receive all my liberty, my memory, my understanding and my whole will. Thou
      hast given me all that I am and all that I possess; I surrender it all to thee, that thou
      mayest dispose of it according to thy will. Give me only thy love and thy grace; with these I
      am rich enough, and have no more to desire. Amen.

- id: for-generosity
  title: For Generosity
  group: acts
  summary: To give and not to count the cost
  source: traditional
  text:
    - >-
      Teach us, good Lord, to serve thee as thou deservest; to give, and not to count the cost; to
      fight, and not to heed the wounds; to toil, and not to seek for rest; to labour, and not to
      ask for any reward, save that of knowing that we do thy will. Amen.
