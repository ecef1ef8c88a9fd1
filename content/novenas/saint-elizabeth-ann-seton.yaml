id: saint-elizabeth-ann-seton
title: Novena to Saint Elizabeth Ann Seton
group: saints
needs: [widows, single parents, loss of a child, converts, teachers, Catholic schools, money troubles]
saint: elizabeth-ann-seton
feast: 01-04
introduction: >-
  Elizabeth Seton was a New York wife and mother of five who lost her fortune and then her husband
  before she was thirty. A devout Episcopalian, she was drawn to the Catholic Church by the Blessed
  Sacrament and was received in 1805, at great social cost. At Emmitsburg in Maryland she founded
  the Sisters of Charity of Saint Joseph and a school, while bringing up her own children. She died
  in 1821, and in 1975 became the first person born in what is now the United States to be
  canonised.
prayer: >-
  Saint Elizabeth Ann, you did the accounts when there was no money, sat up with a dying husband and
  worried over your children to the end of your days. There is little that I could tell you about my
  troubles that you would not understand. Bring them to our Father. Ask that I may find him in the
  Scriptures and the Eucharist as you did, meet the grace that each day holds, and be reunited with
  all my own in eternity. Amen.
prayerSource: original
days:
  - theme: A girl in the woods
    citation: Psalm 23:1-4
    meditation: >-
      Her mother died before she was three, her father was often abroad, and her stepmother had
      little warmth for her, but did teach her this psalm. One May morning at about fourteen, lodged
      with relatives and feeling that she belonged to nobody, she lay under a chestnut tree and it
      came to her that God was her Father. She laughed and sang aloud. The psalm remained her
      favourite, through more dark valleys than she could then have imagined.
    prayer: >-
      Good Shepherd, you found Elizabeth when she felt left over. Bring back to my mind a time when
      I knew that you were near, and let me live on it today. Amen.

  - theme: The inventory
    citation: Habakkuk 3:17-18
    meditation: >-
      She had married for love, and had a house on Wall Street and a piano. Then ships were lost and
      the firm began to sink. She sat up at night doing William’s books, with his young brothers and
      sisters to care for as well as her own babies, and saw their belongings listed for the
      creditors. Habakkuk makes an inventory too: no figs, no oil, no flock. At the bottom of the
      page he finds one thing that cannot be seized.
    prayer: >-
      Saint Elizabeth, pray for households where the bills are left unopened. Help us to face the
      figures together, without blaming each other, and to remember what we still have. Amen.

  - theme: In quarantine
    citation: Song of Songs 8:6-7
    meditation: >-
      They sailed to Italy to save William’s lungs, and on arrival were locked for weeks in a stone
      room with the wind blowing through it. The voyage meant to cure him was killing him. She
      warmed him and read him the Psalms, while their eight-year-old skipped to keep off the cold.
      He had never been very religious, but there he turned to God. He died soon after their
      release. All that water had not quenched anything.
    prayer: >-
      Lord, strengthen those who are nursing a husband or wife. When a decision made in love turns
      out badly, spare them self-reproach, and fill the time that is left. Amen.

  - theme: Under her window
    citation: John 6:51
    meditation: >-
      The Filicchi family took the widow in, and she went with them to Mass. When the Blessed
      Sacrament was carried past the house to the sick, she found herself on her knees. How happy we
      should be, she wrote home, if we believed what these people do, that they possess God and that
      he comes to them when they are ill. She did not yet believe it; she only longed to. That was
      how the living bread first drew her, by hunger.
    prayer: >-
      Jesus, I need you to be more than a memory or an idea. Where my faith in your Sacrament is
      only a wish, take the wish and make it grow. Amen.

  - theme: A year of not knowing
    citation: John 6:67-69
    meditation: >-
      Back in New York, the minister whom she revered gave her one set of books and her Catholic
      friends another. For months she wept and grew thin, afraid of leading five children astray. No
      argument ever made it painless. In March 1805 she went to Saint Peter’s, the church of poor
      immigrants, and many doors closed behind her. The apostle for whom it was named had not
      understood everything either. He only knew to whom he had to go.
    prayer: >-
      Saint Elizabeth, pray for those whose conscience is taking them where their friends will not
      follow. Keep them grateful for what they have received, and brave enough to decide. Amen.

  - theme: Snow on the beds
    citation: Psalm 78:3-7
    meditation: >-
      She began teaching because she had a family to feed, and her first attempts collapsed. In
      Maryland the necessity turned into a vocation. The first sisters lived in a stone farmhouse
      where snow sifted through the roof, and washed their clothes in the creek. Within months they
      had a school, in which poor girls paid nothing. She wanted to fit her pupils for the world in
      which they would live, and above all, as the psalm says, to put their hope in God.
    prayer: >-
      Lord, bless teachers in their tiredness, and schools that are short of everything. Take the
      work that I do because I must, and make a calling of it. Amen.

  - theme: Two sons
    citation: Job 1:4-5
    meditation: >-
      She accepted the leadership of a community only on condition that her children came first. Her
      boys gave her no end of anxiety. William would go to sea, and Richard failed at the posts that
      she begged for him; neither showed much sign of her piety. She wrote them aching letters and
      waited months for replies. Like Job, rising early in case his grown children had sinned, she
      could by then do little but pray. Holiness had not made her able to steer them.
    prayer: >-
      Mother Seton, you know what it is to wait for word. Watch with me over those who are too old
      to be told, and keep my love from turning into nagging. Amen.

  - theme: Anna and Rebecca
    citation: Jeremiah 31:15-17
    meditation: >-
      Anna died at sixteen and Rebecca at fourteen, and she nursed them both. After Anna’s death
      this woman of great faith was for months so stricken that those around her were alarmed. She
      went on with her duties and kept returning to the grave in the little wood. Scripture lets
      Rachel refuse to be comforted, and records that her voice was heard on high. Only after
      hearing it does God speak of children coming back. Elizabeth’s favourite word became
      “eternity”.
    prayer: >-
      Saint Elizabeth, stay beside every parent who has outlived a child. Ask nothing of them yet.
      Hold their hope for them until they are able to carry it. Amen.

  - theme: Children of the Church
    citation: Ephesians 2:19-20
    meditation: >-
      Tuberculosis, which had taken so many of her family, came for her at forty-six. On one of her
      last nights she refused a drink, parched as she was, so as to be able to receive Communion in
      the morning. Her parting advice to the sisters was to be children of the Church. She had been
      a lodger in other people’s houses from girlhood and had lost every home that she made. Here
      was a household in which she was no longer a stranger.
    prayer: >-
      Father, whatever else I must give up, keep me in your family. With Elizabeth I leave my
      request to your will, and ask to be brought home at last. Amen.
