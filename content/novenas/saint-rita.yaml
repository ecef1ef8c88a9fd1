id: saint-rita
title: Novena to Saint Rita
group: saints
needs: [impossible causes, difficult marriages, abuse, widows, family feuds, forgiveness, closed doors]
saint: rita-of-cascia
feast: 05-22
introduction: >-
  Rita lived in the Umbrian hills and died in 1457. She was a wife and mother, lost her husband to a
  vendetta and her two sons to illness, made peace between the feuding families, and spent some
  forty years as an Augustinian nun at Cascia. Her life was written down long afterwards, and many
  of its details rest on tradition. She is called the saint of the impossible, and is especially
  loved by those whose sorrow lies within their own family. If someone at home is harming you, seek
  safety and help first: that is no thorn that God asks you to bear.
prayer: >-
  Saint Rita, wife, mother, widow and nun, there is hardly a grief in a household that you did not
  meet in yours. I bring you something that seems to me impossible. Take it to Jesus crucified, and
  ask him to do what no one else can. If it is a door, may he open it; if it is a heart, may he
  soften it, beginning with mine. And if this thorn is to stay, pray that I may bear it close to
  him, and never grow bitter. Amen.
prayerSource: original
days:
  - theme: The life she did not choose
    citation: Proverbs 16:9
    meditation: >-
      As a girl she wanted the convent, and her parents arranged a marriage. For the next eighteen
      years or so she kept house in a mountain village, and must sometimes have thought that her
      real life had been mislaid. The proverb says that we plan our way and the Lord directs our
      steps, even steps that others have forced on us. Those years were no interruption of Rita’s
      holiness. They are the reason that so many people feel able to talk to her.
    prayer: >-
      Saint Rita, I had other hopes than these. Ask God to meet me in the life that I actually have,
      and to keep safe what I once desired. Amen.

  - theme: Behind a closed door
    citation: Psalm 72:12-14
    meditation: >-
      Tradition says that her husband was violent, and that in time he grew gentler. The story has
      sometimes been used to tell frightened people that they must put up with it. The Church asks
      no such thing: you may leave to protect yourself or your children, and another person’s
      cruelty is never due to your not praying enough. The king in this psalm rescues the one who
      has no helper. Rita had nowhere to go. If you are in danger, please tell someone today.
    prayer: >-
      God of the helpless, through Saint Rita’s prayers bring to safety everyone who dreads the
      sound of a key in the door. Stop the violent, and convert them. Amen.

  - theme: The bloodstained shirt
    citation: Romans 12:17-19
    meditation: >-
      When her husband was murdered, custom expected the widow to keep his shirt and show it to her
      sons until they were old enough to act. In Cascia they say that Rita hid it. She forgave the
      killers, which did not mean that the killing was a small thing. Paul tells us to leave
      vengeance to God precisely because the wrong is real and he will judge it. Many families have
      such a shirt, brought out at every gathering.
    prayer: >-
      Saint Rita, I have kept the evidence of what was done to us, and I often take it out. Help me
      to hand it to God, so that nobody inherits it. Amen.

  - theme: Her two boys
    citation: Lamentations 2:19
    meditation: >-
      She could see the feud taking hold of her sons, and nothing that she said made any difference.
      She begged God to keep them from murder at any cost. Then both fell ill and died. We need not
      suppose that she wished for that, or that faith made the house less silent. Lamentations tells
      a mother to get up in the night and pour out her heart like water for her children’s lives.
      Rita did so while they lived, and afterwards.
    prayer: >-
      Saint Rita, pray for parents who fear what a child may do, and for those who have buried one.
      Hold up my hands when I lift them for my own. Amen.

  - theme: Refused
    citation: Matthew 15:23-28
    meditation: >-
      With no one left, she went to the convent of which she had dreamed as a child, and the nuns
      said no. The story is that they said it three times. It is a special pain to be turned away by
      religious people when one has come for God. The Canaanite woman met silence, then disciples
      who wanted rid of her, then what sounded like a refusal. She stayed where she was and
      shortened her prayer to three words.
    prayer: >-
      Lord, help me. I have asked before, and I am ashamed to be asking still. Give me the stubborn
      faith of that mother and of Saint Rita. Amen.

  - theme: The impossible thing
    citation: Ephesians 2:14-16
    meditation: >-
      Legend has three saints carrying her into the locked convent by night. What seems really to
      have happened is more wonderful. The nuns feared the vendetta, so Rita went to her husband’s
      kin and to the family of his killers, and persuaded them to make peace. One can imagine those
      doorsteps. Paul says that Christ broke down the dividing wall and put enmity itself to death.
      She had the most right of anyone to hate, and so nobody could answer her.
    prayer: >-
      Christ our peace, you know which of us are not speaking, and for how long. Loosen one stone in
      that wall, and if I should go first, give me courage. Amen.

  - theme: Watering a dry stick
    citation: Job 14:7-9
    meditation: >-
      There is an old vine in the convent at Cascia, and a legend to go with it. To test her
      obedience Rita was told to water a dead stick every day, and she did, until it budded. Job
      noticed that a stump can revive at the mere scent of water, though he could hardly believe the
      same of himself. Perhaps you are tending something that shows no sign of life. Most days in
      that story, nothing happened except that she came with the jug.
    prayer: >-
      Saint Rita, I feel foolish going on with this. Ask God to show me whether I should, and if so,
      to give me faithfulness enough for today. Amen.

  - theme: One thorn
    citation: John 19:2-5
    meditation: >-
      After hearing a sermon on the Passion, she asked to share a little of it, and a wound opened
      in her forehead as if from the crown. It stayed for fifteen years, and was so unpleasant that
      she lived much apart. Pictures make it prettier than it was. Pilate brought out a man whom it
      was hard to look at, and told the crowd to look. Whoever has an affliction that makes others
      keep their distance is very near to him.
    prayer: >-
      Jesus, crowned with thorns, I did not ask for mine, and I would gladly be rid of it. While it
      remains, let it be something that we have in common. Amen.

  - theme: A rose in winter
    citation: Song of Songs 2:10-12
    meditation: >-
      It is told that in her last winter a relative asked whether she would like anything from her
      old home. Rita said that she would like a rose. The woman thought that her mind was wandering,
      but went, and found one open in the snow. It came from the village where she had suffered
      most. In the Song, the flowers are a sign that the beloved is calling and winter is over. She
      was given one, ahead of the spring.
    prayer: >-
      Saint Rita, it is still winter with me. Ask the Lord for some small token that I am
      remembered, and for patience until he tells me to arise and come. Amen.
