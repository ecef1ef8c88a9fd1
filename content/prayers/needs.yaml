- id: for-the-sick
  title: For Someone Who Is Ill
  group: needs
  summary: For healing, and for those who nurse
  source: original
  aliases: [Sick]
  text:
    - >-
      Lord Jesus, people carried their sick to you and laid them at your feet. I bring you now the
      one I love. Ease the pain, give rest in the long nights, and restore health if that is your
      will. Guide the doctors and nurses, strengthen those who watch by the bed, and let none of
      them feel alone. Amen.

- id: for-the-family
  title: For the Family
  group: needs
  summary: For those at home and those far away
  source: original
  text:
    - >-
      Father, you placed your Son in a family, with work to do and meals to share. Bless mine. Make
      us slow to take offence and quick to say that we are sorry. Watch over the youngest and the
      oldest, those who live far off and those who no longer speak to us, and gather us all at last
      in your house. Amen.

- id: in-anxiety
  title: In Time of Worry
  group: needs
  summary: When the mind will not rest
  source: original
  aliases: [Anxiety, Fear]
  text:
    - >-
      Jesus, you slept in the boat while the storm blew, and you woke when your friends cried out. I
      am crying out now. You know what I am afraid of. Show me the one thing that I can do today,
      and take from me what I cannot carry. Whatever comes, be there before me. Amen.

- id: for-peace
  title: For Peace
  group: needs
  summary: An ancient antiphon for troubled times
  source: traditional
  text:
    - >-
      Give peace, O Lord, in our days, for there is none other that fighteth for us, but only thou,
      our God.
  latin:
    - >-
      Da pacem, Domine, in diebus nostris, quia non est alius qui pugnet pro nobis, nisi tu, Deus
      noster.

- id: for-the-pope
  title: For the Pope
  group: needs
  summary: For the successor of Saint Peter
  source: original
  text:
    - >-
      Lord Jesus, you prayed for Peter that his faith would not fail, and told him to feed your
      sheep. Uphold our Pope under the weight of that charge. Give him wisdom in teaching, honest
      counsellors and a shepherd’s heart, and keep your Church one around him. Amen.

- id: for-priests
  title: For Priests and Vocations
  group: needs
  summary: For those who serve, and those being called
  source: original
  text:
    - >-
      Lord of the harvest, thank you for the priests who have baptised, fed and forgiven me in your
      name. Refresh those who are weary, befriend those who are lonely, and make them all holy. Call
      others from our own parishes to the priesthood, the diaconate and the consecrated life, and
      give them the courage to answer. Amen.

- id: before-a-journey
  title: Before a Journey
  group: needs
  summary: For a safe going and return
  source: original
  aliases: [Travel]
  text:
    - >-
      God of Abraham, you sent Raphael to walk beside young Tobiah and bring him home. Send your
      angel with me today. Make me careful of others on the way and patient with delay, guard those
      I leave behind, and bring me safely to the journey’s end. Amen.

- id: in-thanksgiving
  title: In Thanksgiving
  group: needs
  summary: When a prayer has been answered
  source: original
  text:
    - >-
      Father, I was quick to ask, and I do not want to be slow to thank you. Like the one leper who
      turned back, I have come to say that I know whose gift this is. Let me remember it on darker
      days, and be as generous to others as you have been to me. Amen.
