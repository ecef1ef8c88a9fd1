id: saint-bernadette
title: Novena to Saint Bernadette
group: saints
needs: [illness, asthma, poverty, learning difficulties, not being believed, feeling useless, humility]
saint: bernadette-soubirous
feast: 04-16
introduction: >-
  Bernadette Soubirous was fourteen, asthmatic and unable to read when she saw Our Lady at Lourdes
  in 1858. Eight years later she joined the Sisters of Charity at Nevers, where she nursed the sick
  and then became one of them, dying at thirty-five. She was canonised in 1933 for the way she
  lived, with a truthfulness and dry good sense that neither fame nor pain could spoil. This novena
  keeps company with Bernadette herself, before the visions and in the long years after them.
prayer: >-
  Saint Bernadette, you knew a cold home, a tight chest and the feeling of being the slowest in the
  class, and it was to you that the Mother of God came smiling. You uncovered a spring for others
  and stayed ill yourself. Pray for me, and for the sick whom I love. Ask for our relief, if God
  wills it, and for enough patience to get through each night. Keep me simple and truthful, and
  content to be wherever I am put. Amen.
prayerSource: original
days:
  - theme: The old prison cell
    citation: Luke 2:6-7
    meditation: >-
      Her father had lost his mill, and had been locked up on suspicion of stealing flour for no
      better reason than that he was poor. Six of them lived in one damp room that had been judged
      unfit for prisoners. A woman of the town remembered finding a small brother eating candle wax
      in the church. Yet they said their prayers together every night. When Mary came to Lourdes she
      chose a child from the kind of lodging that she remembered.
    prayer: >-
      Saint Bernadette, pray for families in cold and crowded rooms, and parents ashamed that they
      cannot provide. Ask for them food, fair treatment and peace with one another. Amen.

  - theme: Too stupid for the catechism
    citation: 1 Corinthians 8:2-3
    meditation: >-
      At Bartrès, where she minded sheep, her foster mother tried in the evenings to drum the
      catechism into her. It was in French, and Bernadette spoke only the local dialect. The woman
      would throw the book down and say that she would never learn anything. So at fourteen she
      still had not made her First Communion. She knew her rosary, and little else. Paul says that
      whoever loves God is known by him, and that this is the knowledge which counts.
    prayer: >-
      Lord, be close to everyone who struggles to learn and has been made to feel a fool. Send them
      patient teachers, and let them know how well you understand them. Amen.

  - theme: Spoken to with courtesy
    citation: Luke 1:46-48
    meditation: >-
      People did not waste manners on a Soubirous. But the Lady used the polite form of address, and
      asked whether she would do her the kindness of coming for a fortnight. Bernadette never got
      over it. She said that the Lady looked at her as one person looks at another. Mary had once
      been astonished that God should regard someone so lowly, and now she passed the same look on.
      It is how you are regarded as you pray.
    prayer: >-
      Bernadette, I am used to being a case or a nuisance. Help me to believe in heaven’s respect
      for me, and to show it to someone who seldom gets any. Amen.

  - theme: Only what she saw
    citation: Matthew 5:37
    meditation: >-
      The police commissioner read her statement back with alterations, and she corrected every one.
      Devout people pressed her for more edifying details, and she would not supply them. For weeks
      she did not even claim that it was Mary whom she had seen. To a doubter she said that her task
      was to tell him, and that she had not been asked to make him believe. There is great rest in a
      plain yes and no.
    prayer: >-
      Saint Bernadette, stand by those who are telling the truth and are not believed. Keep me from
      improving my own story, and from wearing myself out to convince everyone. Amen.

  - theme: It burns me
    citation: Acts 8:18-20
    meditation: >-
      Visitors saw how the family lived and pressed gold coins into her hand. She dropped them,
      saying that they burned her. When her little brother accepted a tip for fetching water from
      the spring, she made him take it back. They badly needed the money, and one can hardly blame
      him. But she understood as fiercely as Peter did that the gift of God has no price. Nor is
      this novena a payment; you may simply ask.
    prayer: >-
      Father, I catch myself trying to strike bargains with you. Let me come with empty hands, and
      when money is short keep me honest. Amen.

  - theme: Good for nothing
    citation: 1 Corinthians 12:21-22
    meditation: >-
      On the day of her profession every new sister was given a posting except Bernadette. The
      superior, anxious to keep her humble, told the bishop in front of them all that she was good
      for nothing. He gave her the job of praying. It hurt, as she later admitted. Sent to help in
      the infirmary, she proved a skilful and funny nurse. Paul forbids any part of the body to tell
      another that it is not needed, least of all the feeblest.
    prayer: >-
      Jesus, I still remember certain things that were said about me. Loosen their hold, and show me
      the work that you have kept for me. Amen.

  - theme: Not understood
    citation: 1 Peter 3:4
    meditation: >-
      Her novice mistress liked young sisters to open their souls to her, and Bernadette had nothing
      interesting to confide. Mother Vauzou concluded that she was ordinary and rather touchy, and
      could never see why Our Lady had chosen a peasant. The coldness went on for years. Bernadette
      felt it keenly, fought her own stubbornness and went on being affectionate. What Peter calls
      the hidden person of the heart may stay hidden even from good people. God has a clear view.
    prayer: >-
      Saint Bernadette, there is someone whose approval I cannot win. Pray that I may stop straining
      for it without growing hard, and be satisfied that God sees me. Amen.

  - theme: Behind the door
    citation: John 3:28-30
    meditation: >-
      While basilicas rose at Lourdes and trains brought pilgrims in thousands, she was hundreds of
      miles away and never went back. She once asked a sister what one does with a broom after
      sweeping. It goes behind the door, she said; Our Lady had used her and put her back, and she
      was happy there. John the Baptist also watched the crowds move on, and called that the
      completion of his joy. Being finished with a task had not made either less loved.
    prayer: >-
      Lord, a part of my life in which I mattered is over. Thank you for using me. Give me peace in
      the corner, and gladness that the work goes on. Amen.

  - theme: The white chapel
    citation: 2 Corinthians 12:8-9
    meditation: >-
      The spring, she said, was not for her. Tuberculosis ate into her knee, and she lay in a
      curtained bed that she called her white chapel, telling a visitor that her job was to be ill.
      The miller’s daughter said that she was being ground like wheat. She was sometimes frightened,
      and grace, like Paul’s, was sufficient with nothing to spare. She died in the middle of a Hail
      Mary, asking prayers for a poor sinner.
    prayer: >-
      Saint Bernadette, you know how long a night can be. If healing does not come, ask that
      strength may, hour by hour, until I too see the Lady smile. Amen.
