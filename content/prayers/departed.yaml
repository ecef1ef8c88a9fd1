- id: eternal-rest
  title: Eternal Rest
  group: departed
  summary: The Church’s prayer for the dead
  source: traditional
  aliases: [Requiem, Holy souls, Purgatory]
  text:
    - versicle: Eternal rest grant unto them, O Lord.
    - response: And let perpetual light shine upon them.
    - May they rest in peace. Amen.
  latin:
    - versicle: Requiem aeternam dona eis, Domine.
    - response: Et lux perpetua luceat eis.
    - Requiescant in pace. Amen.

- id: de-profundis
  title: Out of the Depths
  group: departed
  summary: Psalm 130, prayed for the dead
  source: traditional
  aliases: [De Profundis]
  note: From the Douay-Rheims Bible, with the traditional ending.
  text:
    - scripture: Psalm 130:1-8
    - prayer: eternal-rest

- id: for-the-faithful-departed
  title: For the Faithful Departed
  group: departed
  summary: An old collect for all the dead
  source: traditional
  text:
    - >-
      O God, the Creator and Redeemer of all the faithful, grant to the souls of thy servants
      departed the remission of all their sins, that through pious supplications they may obtain the
      pardon which they have always desired. Who livest and reignest, world without end. Amen.
  latin:
    - >-
      Fidelium, Deus, omnium Conditor et Redemptor, animabus famulorum famularumque tuarum
      remissionem cunctorum tribue peccatorum, ut indulgentiam, quam semper optaverunt, piis
      supplicationibus consequantur. Qui vivis et regnas in saecula saeculorum. Amen.

- id: in-grief
  title: In Grief
  group: departed
  summary: After the death of someone you love
  source: original
  aliases: [Mourning, Bereavement]
  text:
    - >-
      Lord Jesus, you wept at the grave of your friend, so you will not mind my tears. Take into
      your keeping the one I have lost. Forgive what needs forgiving, in that life and in mine, and
      finish what we left unsaid. Help me through today, and bring us together again on the morning
      of the resurrection. Amen.

- id: for-a-happy-death
  title: For a Happy Death
  group: departed
  summary: To the Holy Family, for yourself or beside the dying
  source: traditional
  text:
    - Jesus, Mary and Joseph, I give you my heart and my soul.
    - Jesus, Mary and Joseph, assist me in my last agony.
    - Jesus, Mary and Joseph, may I breathe forth my soul in peace with you. Amen.
