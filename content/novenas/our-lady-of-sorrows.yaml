id: our-lady-of-sorrows
title: Novena to Our Lady of Sorrows
group: our-lady
needs: [sorrow, loss of a child, suffering, missing person, helplessness, heartbreak]
saint: mary
feast: 09-15
introduction: >-
  Since the Middle Ages Christians have counted seven sorrows in Mary’s life, from Simeon’s prophecy
  to the burial of her Son. The Servite friars did much to spread the devotion, and its feast is
  kept on September 15, the day after that of the Holy Cross. This novena takes the seven in order,
  then waits with her through Holy Saturday and looks towards Easter. It belongs especially to
  parents who suffer for a child, and to anyone who must watch a pain that they cannot take away.
prayer: >-
  Mother of Sorrows, you loved Jesus more than anyone has, and so you suffered with him more than
  anyone could. I do not need to explain my trouble to you. Stay with me in it, and speak of it to
  your Son. Ask him to give me the strength to remain beside those who suffer, sorrow for the sins
  that he bore, and a faith that lasts through the dark. May I who keep you company at his Cross
  come to share your joy in his resurrection. Amen.
prayerSource: original
days:
  - theme: Simeon’s prophecy
    citation: Luke 2:33-35
    meditation: >-
      The baby is forty days old, and it has been a happy morning. Then the old man turns to the
      mother and speaks of a sword. He gives no date and no details. Mary carries that sentence
      home, and it is there at every birthday. Parents who have been told something grave about a
      child know how it is to love and dread in the same glance.
    prayer: >-
      Mary, you lived for years with Simeon’s words. Pray for all who have been warned of sorrow to
      come, that fear may not rob them of the good days they are given. Amen.

  - theme: The flight into Egypt
    citation: Matthew 2:13-15
    meditation: >-
      Joseph wakes her in the dark, and they take what they can carry. Ahead lie the desert road and
      a country where they will be foreigners looking for work. Behind them are the other mothers of
      Bethlehem, women she must have known, whose boys had no warning. She holds the child close and
      tries to keep him from crying until they are clear of the town.
    prayer: >-
      Mother in exile, pray for the families who are fleeing tonight. Ask God to guard their
      children on the road, and to move someone to take them in when they arrive. Amen.

  - theme: The child lost
    citation: Luke 2:43-48
    meditation: >-
      Three days means two nights at least. She goes from one group of relatives to the next, then
      back along the road, then through the streets, describing him to strangers. Each of them had
      supposed that he was with someone else. Even when he is found, the pain comes out in her
      question: why have you done this to us? The Mother of God has asked him why.
    prayer: >-
      Mary, you searched for your Son in anguish. Pray for those whose children are missing,
      estranged or far from God, and ask him to watch over the ones whom they cannot reach. Amen.

  - theme: The meeting on the way
    citation: Luke 23:26-28
    meditation: >-
      The Gospels do not record it, but the fourth Station of the Cross has them meet in the street.
      She sees what the soldiers have done to him. She cannot lift the beam or wipe his face, and in
      a moment the procession has pushed on. All she has been able to give him is one face in that
      crowd that loves him.
    prayer: >-
      Sorrowful Mother, I too have had to watch and been unable to help. Ask Jesus to accept my
      helplessness, and to let the one I love know that I am there. Amen.

  - theme: Beneath the Cross
    citation: John 19:25-27
    meditation: >-
      Saint John says that she stood. He records no word of hers through all those hours, while the
      soldiers shared out her Son’s clothes and his breathing grew worse. Near the end Jesus sees
      her, and uses some of his last breath to provide for her. He gives her the disciple, and in
      him all of us. She became our mother on the worst day of her life.
    prayer: >-
      Jesus, from the Cross you gave me your mother. I take her into my home and into my sorrow.
      Through her prayers, give me strength to stay where love requires me. Amen.

  - theme: Taken down
    citation: Mark 15:42-46
    meditation: >-
      There are formalities. Someone has to go to the governor, and an officer must confirm the
      death. Then the nails are drawn, and Christian devotion has always seen the body laid in her
      lap. She knows every inch of it. Nothing more can hurt him now, and there is no need for her
      to be brave. Bereaved parents stand a long time before this image.
    prayer: >-
      Mary, you held your dead child. Be near every mother and father who has done the same, or was
      denied the chance, and pray for them when they cannot pray at all. Amen.

  - theme: The burial
    citation: John 19:40-42
    meditation: >-
      It is all done too quickly, because the Sabbath is coming. The tomb belongs to someone else
      and is chosen because it is near. Kind men see to the linen and the spices; there is a last
      sight of his face, and then the stone. Now she must do what every mourner finds so strange,
      which is to turn round and walk away without him.
    prayer: >-
      Mother, you left the garden at dusk on another’s arm. Pray for those who come home from a
      funeral today, and commend to your Son the dead whom I have had to leave. Amen.

  - theme: Holy Saturday
    citation: Lamentations 3:25-29
    meditation: >-
      Nothing happens on this day. The city keeps its feast, the disciples are scattered and
      ashamed, and Mary wakes and remembers. An old tradition says that the Church’s faith was kept
      alive that Sabbath in her alone, and that this is why Saturdays are hers. Her faith did not
      make it hurt less. She waited in silence for a God who seemed to have finished speaking.
    prayer: >-
      Our Lady of Holy Saturday, believe for me while I am numb. Ask God to keep a little hope alive
      in me through the days when there is nothing to do but wait. Amen.

  - theme: Sorrow turned to joy
    citation: John 16:20-22
    meditation: >-
      Jesus told his friends that they would weep, and compared it to a woman’s labour. Then he said
      that he would see them again. The Gospels draw no picture of his mother’s Easter, but she has
      that joy now, and nobody can take it from her. He kept the marks of the nails, and she has not
      forgotten the sword. It is how she recognises us.
    prayer: >-
      Mary, your mourning is ended and mine is not. Keep before your risen Son all that I have told
      you in these nine days, and stay with me until I too see his face. Amen.
