id: our-lady-of-fatima
title: Novena to Our Lady of Fatima
group: our-lady
needs: [conversion, peace, war, lapsed family, sick children, the Pope]
saint: our-lady-of-fatima
feast: 05-13
introduction: >-
  In 1917, while Europe was at war, three shepherd children told of seeing Our Lady six times near
  Fatima in Portugal. They were Lúcia dos Santos, aged ten, and her younger cousins Francisco and
  Jacinta Marto. She asked for the daily Rosary, for penance, and for prayer for sinners and for
  peace. The local bishop declared the visions worthy of belief in 1930. They are private
  revelations, which add nothing to the Gospel and repeat its call to conversion. People pray this
  novena for the world, and for those they love who have drifted from God.
prayer: >-
  Our Lady of Fatima, you came in a time of slaughter and asked three children for their help. Let
  me offer mine. Pray that my own heart may be converted first, and that I may bear the day’s
  hardships with love for the sake of others. Plead for those who have forgotten God, for the Holy
  Father, and for the nations that cannot find their way to peace. Take my intention into your
  Immaculate Heart, and present it to Jesus, who wills that none should be lost. Amen.
prayerSource: original
days:
  - theme: The angel of peace
    citation: Psalm 95:3-7
    meditation: >-
      Lúcia later told how, the year before Our Lady came, an angel found them at play among the
      olive trees. He knelt, bent his forehead to the ground, and taught them to adore God and to
      ask pardon for those who do not. Until then they had hurried through the Rosary by saying only
      the first two words of each prayer. Now they stayed bowed among the rocks while the sheep
      grazed.
    prayer: >-
      Most Holy Trinity, I kneel before you as the little shepherds did. Accept my worship, joined
      to Mary’s, on behalf of everyone who will not think of you today. Amen.

  - theme: Are you willing?
    citation: Romans 12:1-2
    meditation: >-
      On May 13 the children were building a little wall at the Cova da Iria when they saw what they
      took for lightning. A lady brighter than the sun stood above a small holm oak. She said that
      she came from heaven, and asked whether they were willing to offer themselves to God. They
      were ten, eight and seven years old, and she treated their answer as a serious matter.
    prayer: >-
      Lady of the Cova, put the same question to me. I have little to offer beyond an ordinary day;
      pray that I may give it to God each morning without holding part of it back. Amen.

  - theme: A refuge for Lúcia
    citation: Psalm 27:7-10
    meditation: >-
      In June Lúcia learned that her cousins would soon go to heaven and that she must stay, and
      learn to read. Her own mother thought her a liar, and home had become miserable. She asked
      whether she would be left alone. Our Lady promised never to forsake her, and offered her
      Immaculate Heart as a refuge and a way to God. Lúcia lived on that promise to the age of
      ninety-seven.
    prayer: >-
      Immaculate Heart of Mary, be a shelter for those whose faith has made them lonely in their own
      families. Ask God to keep them gentle, and faithful for as long as he leaves them here. Amen.

  - theme: That none be lost
    citation: 1 Timothy 2:1-6
    meditation: >-
      In July the children were shown, for a moment, what it is to lose God for ever. The effect on
      Jacinta was an enormous pity. She wanted to pray for everybody, and could not bear that anyone
      should be left out. The short prayer that many add to each decade comes from that day. It asks
      heaven for all souls, and puts first the ones who seem least likely.
    prayer: >-
      Jesus, you gave yourself as a ransom for all. With Our Lady of Fatima I name those for whom I
      am most afraid, and I ask your mercy for them and for me. Amen.

  - theme: Small sacrifices
    citation: Colossians 1:21-24
    meditation: >-
      The children gave their lunch to poorer children and ate acorns instead. They put up with
      endless questioning when they might have run away and hidden. Each time they told Jesus that
      it was for love of him and for sinners. When they overdid their penances, Our Lady moderated
      them. Most days bring material enough unasked: a sleepless night, a tedious caller, a sharp
      reply that could go unsaid.
    prayer: >-
      Lord, I join to your Cross the annoyances that today will bring. Through your mother’s
      intercession, let them be of some use to a person who is far from you. Amen.

  - theme: In the jail at Ourém
    citation: Daniel 3:16-18
    meditation: >-
      On August 13 the district administrator offered the children a lift and drove off with them.
      He put them among the prisoners and threatened to boil them in oil unless they told the Lady’s
      secret. They believed him, and still refused. Jacinta cried for her mother. Then they hung a
      medal on a nail in the cell wall and began the Rosary, and the prisoners knelt down too.
    prayer: >-
      Mary, pray for children who are frightened by those who should protect them, and for everyone
      in a cell tonight. Ask God to make me steadfast even when I am afraid. Amen.

  - theme: The day of the sun
    citation: Mark 1:14-15
    meditation: >-
      Tens of thousands stood in the rain and mud on October 13, and many, including a reporter from
      a secular Lisbon paper, described how the sun seemed to spin and plunge. That is what the
      world remembers. What stayed with Lúcia was the Lady’s sadness just beforehand, as she asked
      people to amend their lives and stop offending God. It was the request with which Jesus began
      in Galilee.
    prayer: >-
      Lady of the Rosary, I would often rather see a wonder than change a habit. Obtain for me the
      grace to repent of one definite thing, and to begin today. Amen.

  - theme: Francisco and Jacinta
    citation: Mark 10:13-16
    meditation: >-
      Francisco liked to slip into the parish church and keep company with the hidden Jesus, as he
      called him, wanting only to console him. He died in the influenza epidemic, aged ten. Jacinta
      died the next year in a Lisbon hospital, with none of her family near. The Church canonised
      them in 2017 for the way they had lived and loved. Their short lives had been long enough for
      that.
    prayer: >-
      Jesus, you gathered children into your arms. At the prayer of Our Lady and of Saints Francisco
      and Jacinta, hold close every child in hospital, and give me their simple affection for you.
      Amen.

  - theme: The last word
    citation: John 16:32-33
    meditation: >-
      The children saw a bishop in white struck down amid the ruins of a city. When Saint John Paul
      II survived being shot on May 13, 1981, he believed that a mother’s hand had guided the
      bullet; it is now set in the crown of her statue. He also visited the gunman and forgave him.
      Our Lady said that in the end her heart would triumph. She could say so because her Son has
      overcome the world.
    prayer: >-
      Our Lady of Fatima, pray for the Pope and for peace among nations. Keep me from brooding over
      disasters to come, and help me to leave the future, and my own petition, with God. Amen.
