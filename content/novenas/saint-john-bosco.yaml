id: saint-john-bosco
title: Novena to Saint John Bosco
group: saints
needs: [teenagers, young people in trouble, teachers, parents, youth workers, apprentices, Don Bosco]
saint: john-bosco
feast: 01-31
introduction: >-
  Don Bosco was a farm boy from Piedmont who became a priest in 1841 and gave his life to the boys
  sleeping rough in Turin. Beginning with Sunday games and catechism, he built a home, workshops and
  schools, and founded the Salesians to carry them round the world. In an age of the cane he relied
  on reason, religion and loving kindness. He died in 1888. This novena is for young people, and for
  the parents, teachers and friends who lie awake over them.
prayer: >-
  Saint John Bosco, it was enough for someone to be young for you to love them. I bring you the
  young people who are on my heart, and the need that I have today. Pray that they may be kept from
  harm, find good friends and honest work, and discover that God is glad of them. With Mary, Help of
  Christians, ask for me your patience and good humour, so that nobody in my care may have to wonder
  whether they are loved. Amen.
prayerSource: original
days:
  - theme: Not with blows
    citation: 2 Timothy 2:24-25
    meditation: >-
      At nine he dreamed of a yard full of boys fighting and swearing, and waded in with his fists
      to stop them. A man in white told him that he would have to win these friends by gentleness.
      John had a hot temper, and the lesson took a lifetime; as an old priest he wept at the altar,
      understanding it at last. Paul gives Timothy the same instruction. Correction is still needed,
      but the change of heart is God’s work and cannot be forced.
    prayer: >-
      Don Bosco, I shout because I am frightened for them. Help me to wait until I am calm, and then
      to say the one thing that is needed. Amen.

  - theme: The tightrope
    citation: 1 Corinthians 9:22-23
    meditation: >-
      He studied the acrobats and conjurors at country fairs, went home and fell off ropes until he
      could do what they did. Then he put on shows in a field, and the price of admission was to
      join in the prayers. Later he told his helpers to love what the young love, so that the young
      might come to love what they did. For Paul that meant becoming all things to all. For you it
      may mean learning about some very unpromising music.
    prayer: >-
      Lord, you came into our world to find us. Give me real curiosity about theirs, and willingness
      to look a little foolish there. Amen.

  - theme: Visiting the cells
    citation: Matthew 18:12-14
    meditation: >-
      As a new priest he was taken round the prisons of Turin, and saw boys of twelve to eighteen,
      healthy and bright, lying idle among the lice. What horrified him most was that they left with
      good resolutions and were soon back. He wondered what would happen if they had one friend
      outside. All his work grew from that question. The shepherd, too, refuses to regard one in a
      hundred as an acceptable loss.
    prayer: >-
      Father, it is not your will that one of them should be lost. Go after the young person in
      custody, on drugs or gone from home, and have a friend waiting. Amen.

  - theme: Can you whistle?
    citation: Mark 9:36-37
    meditation: >-
      A sacristan was chasing out a young bricklayer who did not know how to serve Mass. Don Bosco
      called him back, saying that the lad was his friend. Bartolomeo had no parents and could
      neither read nor write. As the Salesians tell it, the priest went on asking until he reached
      something that the boy could do: could he whistle? They said a Hail Mary together, and that
      was the beginning. Jesus says that whoever receives one such child receives him.
    prayer: >-
      Saint John, I could list everything that a certain young person is failing at. Help me to find
      the thing that they can do, and to delight in it. Amen.

  - theme: The last day in the field
    citation: Psalm 84:4
    meditation: >-
      Nobody wanted several hundred noisy boys next door. They were turned out of one place after
      another, and some fellow priests tried to have Don Bosco taken to an asylum. In the spring of
      1846, on the last day that they could use a rented meadow, he walked apart and cried. A man
      came up and mentioned a shed. It was too low to stand in comfortably, but like the sparrow he
      had somewhere to put his young, and soon an altar.
    prayer: >-
      Lord of hosts, I have run out of places to try. Help me to recognise your answer if it looks
      like a shed, and shelter every child without a home. Amen.

  - theme: Mamma Margaret’s cabbages
    citation: Hebrews 12:2-3
    meditation: >-
      His mother left her quiet farm at fifty-eight to cook and mend for his boys. They stole the
      blankets, and one day, playing soldiers, they trampled her vegetable garden flat. She told her
      son that she had had enough and was going home. He said nothing, and pointed to the crucifix.
      She looked for a while, and put her apron back on. This letter was written for people just as
      worn out, and points in the same direction.
    prayer: >-
      Jesus, I am tired of giving to people who do not notice. You know what that is. Let me look at
      you until I can go on, and send me some help. Amen.

  - theme: A contract for an apprentice
    citation: Deuteronomy 24:14-15
    meditation: >-
      During the week he climbed scaffolding and called at workshops to see how his boys were
      treated. Agreements survive, with his signature on them, binding a master to teach the trade
      properly, correct only with words, pay a rising wage and allow days of rest. He wanted good
      Christians and honest citizens, and knew that a cheated boy finds it hard to be either. The
      law of Moses makes prompt wages a matter between the employer and God.
    prayer: >-
      Patron of apprentices, pray for those seeking a first job, and those being exploited in one.
      May they meet someone who takes the trouble to teach them. Amen.

  - theme: They must know it
    citation: 1 Thessalonians 2:7-8
    meditation: >-
      In 1884, old and ill in Rome, he wrote home about a dream. He had seen the playground as it
      used to be, loud and trusting, and as it now was, with boys sulking in corners and the staff
      elsewhere. His Salesians were working themselves to death for those boys. That was not enough,
      he said: the young must know that they are loved. Paul was not embarrassed to tell his
      converts in so many words how dear they were.
    prayer: >-
      Lord, I have assumed that all I do for them speaks for itself. Give me the words today, and an
      hour to waste in their company. Amen.

  - theme: Holiness and high spirits
    citation: Philippians 4:4-5
    meditation: >-
      When young Dominic Savio resolved to be a saint, he grew solemn and began putting stones in
      his bed. Don Bosco forbade it, and prescribed cheerfulness, his lessons and joining in the
      games. Dominic was soon telling a newcomer that in this house holiness consisted in being very
      happy. Paul’s reason for rejoicing is simply that the Lord is near. Dying, Don Bosco sent word
      to his boys that he would be waiting for them all in paradise.
    prayer: >-
      Don Bosco, worry has made me poor company. Pray that there may be laughter in our house again,
      and that none of us may be missing when you count heads in heaven. Amen.
