id: our-lady-of-lourdes
title: Novena to Our Lady of Lourdes
group: our-lady
needs: [healing, illness, disability, chronic pain, carers, not being believed]
saint: our-lady-of-lourdes
feast: 02-11
introduction: >-
  Between February 11 and July 16, 1858, Bernadette Soubirous, a poor and sickly girl of fourteen,
  saw a young lady eighteen times in a grotto outside Lourdes, in the French Pyrenees. The Lady
  asked for prayer and penance, and showed her a spring. The bishop recognised the apparitions in
  1862, though no Catholic is bound to believe a private revelation. The sick have been coming ever
  since. A few are cured; many more go home with new courage. This novena follows Bernadette’s
  story, and is prayed above all for healing of body and soul.
prayer: >-
  Our Lady of Lourdes, you came to a child who was short of breath and short of bread, and you
  smiled at her. I come to your grotto in spirit, among all the sick who gather there. Ask your Son
  to heal me and those for whom I pray, in body if that is his will, and in soul whatever else may
  come. Pray for sinners, of whom I am one. Obtain for me Bernadette’s honesty and her patience, and
  lead me to Christ, the spring of living water. Amen.
prayerSource: original
days:
  - theme: Gathering firewood
    citation: 1 Corinthians 1:26-29
    meditation: >-
      The Soubirous family lived in one room of a disused jail. Bernadette had asthma, could not
      read, and had not yet made her First Communion because she could not learn the catechism. That
      Thursday she was looking for sticks by the river, at a place where pigs were pastured, and had
      fallen behind the others. She was taking off her stockings to wade across when she heard a
      sound like wind.
    prayer: >-
      God, you chose the child who could not keep up. Through Our Lady of Lourdes, look on all who
      are left behind by illness or poverty, and let them know their worth to you. Amen.

  - theme: The sign of the cross
    citation: Galatians 6:14-16
    meditation: >-
      Frightened, Bernadette reached for her rosary and tried to cross herself, but her arm would
      not move until the Lady had made the sign first. Nothing was said that day. For the rest of
      her life people were struck by the way Bernadette did it, slowly and widely, as though
      wrapping herself in it. The first lesson at Lourdes was the first one that any Catholic child
      is taught.
    prayer: >-
      Mary, teach me as you taught Bernadette. When I am too ill or too tired for any other prayer,
      may I make the sign of your Son’s Cross and rest within it. Amen.

  - theme: Happiness in the other world
    citation: 2 Corinthians 4:16-18
    meditation: >-
      At the third meeting the Lady spoke, in the local dialect, and asked whether Bernadette would
      be so kind as to come for a fortnight. The girl was not used to such courtesy. The Lady was
      truthful too: she did not promise to make her happy in this world, but in the other. The sick,
      who are often talked over and often told comforting untruths, can appreciate both things.
    prayer: >-
      Courteous Lady, ask God to give me a hope that can bear the truth. While my outward strength
      wears away, may he renew me within and keep my eyes on what is eternal. Amen.

  - theme: Pray for sinners
    citation: Mark 2:3-5
    meditation: >-
      Four men go to great trouble to bring a paralysed friend to Jesus, and the first thing he does
      is forgive the man’s sins. Lourdes keeps the same order. In her recorded words the Lady never
      mentions illness; she asks for penance, and for prayer for sinners, and Bernadette’s face grew
      sad as she listened. Many a pilgrim who came about his body has found his way to the
      confessional.
    prayer: >-
      Lord Jesus, you see what ails me beneath the things I complain of. At your mother’s prayer,
      bring me to a good confession, and have mercy on those who do not yet want your mercy. Amen.

  - theme: The muddy spring
    citation: John 7:37-39
    meditation: >-
      Told to drink at the spring and wash, Bernadette could see no spring. She scraped at the back
      of the grotto until a little muddy water came, and managed to swallow it at the fourth
      attempt. The onlookers saw her smeared face and decided that she was mad. But the trickle went
      on, and cleared, and is running still. She always said that the water was nothing without
      faith and prayer.
    prayer: >-
      Jesus, I am thirsty and I come to you. Through Our Lady’s intercession, open the spring that
      lies under the mud in me, and do not let me give up digging too soon. Amen.

  - theme: A message for the priests
    citation: Acts 4:18-20
    meditation: >-
      The police commissioner threatened her with prison. The parish priest, to whom she brought the
      request for a chapel and a procession, roared at her. She gave each of them the same account,
      corrected them when they twisted it, and refused every coin that was pressed on her. Her task,
      she said, was to tell them; she had not been asked to make them believe it.
    prayer: >-
      Our Lady of Lourdes, pray for those who tell the truth and are not believed, especially about
      their own pain. Ask God to keep me calm and exact when I am doubted. Amen.

  - theme: The Lady’s name
    citation: Matthew 11:25-27
    meditation: >-
      The priest had insisted on a name. On March 25 Bernadette asked again and again, and at last
      the Lady raised her eyes and said that she was the Immaculate Conception. The girl repeated
      the words all the way to the presbytery so as not to lose them, for she did not know what they
      meant. The Pope had defined the doctrine less than four years earlier. The priest could hardly
      speak.
    prayer: >-
      Father, you show to little ones what the learned labour to find. Through Mary Immaculate, help
      me to carry faithfully the truths that I have received and only partly understand. Amen.

  - theme: The sick go first
    citation: John 5:5-9
    meditation: >-
      The man at the pool had been ill for thirty-eight years, and his complaint was that he had
      nobody to help him into the water. At Lourdes there is somebody. Students and retired nurses
      pay their own fares to push wheelchairs, and the stretchers have the best places. Some seventy
      cures have been declared miraculous. No count is kept of those who found that they were
      wanted.
    prayer: >-
      Health of the sick, I name before you those who need healing. Ask Jesus to stop beside each of
      them, and to show me who is lying near me with nobody to help. Amen.

  - theme: Bernadette’s own illness
    citation: 2 Corinthians 12:8-10
    meditation: >-
      The spring was not for her, she said. Bernadette became a Sister at Nevers, nursed in the
      infirmary and then became its patient, with tuberculosis in her lungs and bones. A miller’s
      daughter, she said that she was being ground like a grain of wheat. She died at thirty-five,
      asking the Mother of God to pray for her. Those who are not cured have the saint of Lourdes
      for company.
    prayer: >-
      Our Lady, I have asked for what I long for, and I leave the answer to God. With Saint
      Bernadette, pray that his grace may be enough for me, whichever way it comes. Amen.
