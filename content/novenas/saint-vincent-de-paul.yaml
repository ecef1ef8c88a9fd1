id: saint-vincent-de-paul
title: Novena to Saint Vincent de Paul
group: saints
needs: [the poor, charity workers, volunteers, prisoners, abandoned children, exhaustion, generosity]
saint: vincent-de-paul
feast: 09-27
introduction: >-
  Vincent de Paul, a peasant’s son from Gascony, became a priest largely to better himself, and was
  slowly converted by the poor whom he met. From 1617 he organised parish charities, missions to the
  countryside and the relief of convicts, foundlings and victims of war. He founded the Congregation
  of the Mission and, with Saint Louise de Marillac, the Daughters of Charity. He died in Paris in
  1660 and is the patron of all charitable works. His novena is for people in want, and for those
  who try to help them.
prayer: >-
  Saint Vincent, you never heard of a need without asking what could be done and who would do it.
  Take up mine before God, together with those of everyone who is short of food, rent or friends
  today. Pray that I may receive help without shame and give it without pride. Ask for me a love
  that turns up on time and keeps on coming, and that knows the face of Jesus Christ when it meets
  him in the poor. Amen.
prayerSource: original
days:
  - theme: Mixed motives
    citation: Mark 10:35-38
    meditation: >-
      His father sold a pair of oxen to pay for his studies, as an investment. Ordained at nineteen,
      Vincent spent the next ten years chasing a comfortable post, and wrote to his mother that he
      hoped soon to retire on it. James and John also followed Jesus with an eye to the best seats.
      He did not dismiss them; he kept them near him until they wanted something better. God is
      prepared to start with the reasons that we have.
    prayer: >-
      Lord, even my good deeds have a great deal of me in them. Do not wait for my motives to be
      pure. Employ me, and change them as we go. Amen.

  - theme: The visitor he would not see
    citation: Sirach 7:27-28
    meditation: >-
      In old age, when he advised the queen and was called the father of the poor, Vincent still
      told a story against himself. As a schoolboy he had been informed that his father was at the
      door, shabby and limping, and he had refused to go down. He could never make the return of
      which Sirach speaks. But he took to telling grand people that he had kept pigs, and when a
      rustic nephew called, he mastered his embarrassment and introduced him to everyone.
    prayer: >-
      Saint Vincent, I too have been ashamed of people who loved me. Pray that I may make it good to
      them, or, if it is too late, to someone else. Amen.

  - theme: A deathbed in the country
    citation: Luke 4:17-18
    meditation: >-
      In January 1617 he was called to a dying peasant who was thought an excellent man. The man
      confessed sins that he had been too ashamed to tell for years, and spoke openly afterwards of
      his relief. How many more were there, in villages where the priest hardly knew the words of
      absolution? Vincent preached on it at Folleville, and so many came that he had to send for
      help. He took this text for his motto: good news to the poor.
    prayer: >-
      Jesus, come to those whom even the Church has overlooked. If I am keeping up a good name over
      an old wound, give me the relief of telling it. Amen.

  - theme: Too much soup at once
    citation: Acts 6:1-4
    meditation: >-
      One Sunday at Châtillon he mentioned a family who were all ill, and that afternoon found the
      road crowded with parishioners carrying food. It was great charity, he reflected, and badly
      arranged: some would spoil, and next week they would be as hungry as before. Within days he
      had a rota. His rules even say to spread a cloth and greet the patient cheerfully. The
      apostles, when widows were being missed, likewise answered with names and duties.
    prayer: >-
      Lord, I am generous in the first week of someone’s trouble. Show me who is now in the tenth,
      and help me to choose a day and keep it. Amen.

  - theme: Among the galley convicts
    citation: Hebrews 13:3
    meditation: >-
      Men sentenced to the oars were kept beforehand in Paris dungeons, chained and crawling with
      vermin. Vincent, whose employer commanded the galleys, went down to see. He got them better
      quarters, food and nursing, and became their chaplain. That he once took a rower’s place is
      probably legend, but it shows how people felt he visited: as if bound with them. He said that
      they listened to him only when he had first grieved over their sufferings.
    prayer: >-
      Saint Vincent, pray for prisoners, the guilty as well as the innocent, and for those who visit
      them. Let me hear a person’s pain before I offer advice. Amen.

  - theme: The foundlings
    citation: Exodus 2:5-9
    meditation: >-
      Hundreds of babies were abandoned in Paris each year, and nearly all died. Vincent persuaded
      wealthy ladies to take them on, but war came, money ran short, and they were ready to stop. He
      called a meeting. They had been these children’s mothers, he said; now they must be their
      judges, and he would take the votes. They carried on. Pharaoh’s daughter, too, was moved by a
      crying child, and then committed herself to years of wages.
    prayer: >-
      Father, bless children who are in care, and those who foster and adopt them. When my first
      pity has worn off, keep me to the promises that it made. Amen.

  - theme: Leaving God for God
    citation: Mark 6:31-34
    meditation: >-
      The Daughters of Charity were to have the streets for their cloister and a hired room for
      their cell. Vincent insisted on their morning prayer, but told them that if a sick person
      needed medicine at that hour they should go with an easy mind, for they would be leaving God
      for God. Jesus had planned a quiet day when he saw the crowd on the shore. If someone calls
      you away before you finish this page, your prayer will not have been broken.
    prayer: >-
      Lord Jesus, I seldom get ten minutes alone with you. Be in the interruption, and bring me back
      to the quiet when I can come. Amen.

  - theme: Turn the medal over
    citation: Isaiah 53:2-4
    meditation: >-
      He had no illusions about poverty. He knew that it can make people coarse, demanding and hard
      to like, and he was by nature moody and sharp himself. But turn the medal over, he told his
      priests, and by the light of faith you will see the Son of God, who chose to be poor and in
      his Passion scarcely looked human. Isaiah says that there was nothing attractive about him,
      and that we drew the wrong conclusion.
    prayer: >-
      Despised and rejected Lord, there is someone whom I help with gritted teeth. Show me the other
      side of the medal, and remember it when I am the difficult one. Amen.

  - theme: Doing more than you can
    citation: Exodus 18:17-18
    meditation: >-
      The busiest man in France wrote to Louise de Marillac begging her to look after her health. It
      is a trick of the devil, he said, to push good people into doing more than they are able, so
      that they end by doing nothing. He himself moved slowly, shared out the work and disliked
      treading on the heels of Providence. Moses had to hear the same from his father-in-law. The
      needs will always outrun you, and they are God’s before they are yours.
    prayer: >-
      Saint Vincent, help me to see which part is mine and who might share it. I leave the
      remainder, with all that I have asked, to Providence. Amen.
