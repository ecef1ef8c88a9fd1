id: saint-charles-lwanga
title: Novena to Saint Charles Lwanga and Companions
group: saints
needs: [persecuted Christians, young people, protection from abuse, courage, catechists, Africa, Uganda Martyrs]
saint: charles-lwanga-and-companions
feast: 06-03
introduction: >-
  Charles Lwanga had charge of the pages at the court of King Mwanga of Buganda. A new Christian in
  his twenties, he taught the boys the faith and shielded them from the king’s sexual demands. On
  June 3, 1886, he and many of them were burned at Namugongo, where Anglicans died alongside
  Catholics. The twenty-two Catholic martyrs of that persecution were canonised in 1964, and Charles
  is the patron of African youth. In the days before their feast, pilgrims walk to Namugongo from
  all over East Africa; this novena goes with them.
prayer: >-
  Saint Charles and holy martyrs of Uganda, you had known Christ for so short a time, and you would
  not give him up. Pray for me, who have often denied him for much less. Protect the young from
  those who would misuse them, and strengthen all who are threatened for their faith. Present my
  need to the King whom you chose, and ask that I may do what is right when it is costly, and help
  someone weaker to do the same. Amen.
prayerSource: original
days:
  - theme: When the priests were away
    citation: Colossians 3:16
    meditation: >-
      Only three years after they arrived, the Catholic missionaries had to withdraw across the
      lake. They left a few baptised converts and some half-instructed enquirers, and feared the
      worst. On their return they found more believers than before. Pages, soldiers and chiefs had
      been meeting in each other’s houses and passing on whatever they knew. Paul expects exactly
      this, that ordinary Christians will teach one another. You may feel that you know very little,
      and still be the only catechist whom someone has.
    prayer: >-
      Holy martyrs, pray for catechists, and for communities that seldom see a priest. Help me to
      share the little that I have understood. Amen.

  - theme: The man who spoke first
    citation: Mark 6:17-20
    meditation: >-
      Joseph Mukasa was the king’s trusted steward. He used that closeness to tell him that the
      killing of the Anglican bishop Hannington was wrong. Mwanga, like Herod, was fond of the man
      who told him the truth, and had him put to death all the same. Joseph sent word that he
      forgave the king, and that he should repent. He had spoken for a foreigner of another church,
      when silence would have kept him safe.
    prayer: >-
      Saint Joseph Mukasa, pray for all who know of a wrong and stand to lose by naming it. If I am
      one of them, ask for me clear words and no hatred. Amen.

  - theme: Asking for baptism that night
    citation: Romans 6:3-5
    meditation: >-
      The execution was meant to frighten the catechumens away. Instead, Charles and others slipped
      out of the palace after dark and went to the mission, asking not to be kept waiting any
      longer, since they might be next. He was baptised within a day of his friend’s death. Nobody
      had to explain to him Paul’s saying that we are baptised into the death of Christ. Most of us
      were carried to the font asleep, and received just the same gift.
    prayer: >-
      Lord Jesus, I have taken for granted what Charles risked his life to receive. Today, awake and
      of my own will, I accept my baptism. Amen.

  - theme: Between the king and the boys
    citation: John 10:11-13
    meditation: >-
      The pages were in the power of a man whom nobody could refuse. Charles, who was responsible
      for them, contrived to have them elsewhere when they were sent for, and taught them that they
      had the right to say no. He could have looked away and kept his prospects, as the hired man
      does. Many children have had no such protector, or had no chance to refuse. They have lost
      nothing in God’s eyes; the guilt belongs wholly to the wolf.
    prayer: >-
      Good Shepherd, heal all who were abused by someone with power over them. Make me an adult who
      notices, believes a child and reports what must be reported. Amen.

  - theme: Kizito’s hand
    citation: Ecclesiastes 4:9-10
    meditation: >-
      The youngest, a cheerful boy of about fourteen, had been pestering the priests for baptism.
      Hours before they were condemned, Charles baptised him in secret. Kizito was afraid that his
      nerve would fail, and it is remembered that Charles had made him a promise: when the time came
      they would take each other by the hand and go together. He did not tell him that there was
      nothing to fear. Ecclesiastes knows that courage is often something which two people have
      between them.
    prayer: >-
      Saint Kizito, I am not sure that I can face what is coming. Ask God to give me a hand to hold,
      and to show me who needs mine. Amen.

  - theme: Those who pray
    citation: Daniel 3:16-18
    meditation: >-
      In Buganda Christians were known simply as those who pray. In the morning the king had the
      gates shut and ordered all such people to stand on one side. Charles got up and walked across,
      and the others followed. Asked whether they meant to remain Christians, they said, “Until
      death.” They were loyal servants who would have obeyed him in anything else. Like the three
      young men before another furnace, they knew that God could save them and did not make it a
      condition.
    prayer: >-
      God, you are able to give what I am asking in this novena. If you do not, let me still be
      found among those who pray. Amen.

  - theme: The executioner’s son
    citation: Matthew 10:37-39
    meditation: >-
      Mbaga Tuzinde belonged to the family of the chief executioner, who regarded him as a son and
      begged him to hide, or just to say that he had given up praying. This was harder to resist
      than threats, because it came from love. The boy would not, and went back to his friends. The
      hard saying of Jesus about father and mother is for such moments. Those dearest to us may want
      our safety so much that they ask us to be false.
    prayer: >-
      Saint Mbaga, pray for those who must grieve their families in order to follow Christ. Comfort
      the families too, and never let my love stand in the way of another’s conscience. Amen.

  - theme: Namugongo
    citation: Isaiah 43:2
    meditation: >-
      Charles was taken aside and burned slowly, apart from the rest. He is reported to have told
      his executioner that it was as though water were being poured on him, and to have wished that
      the man might become a Christian. He is said to have died calling on Katonda, God. From the
      great pyre the guards heard a murmur of prayer. The flames did burn them, and we should not
      pretend otherwise. What held was the heart of the promise: I will be with you.
    prayer: >-
      Lord, be with those who will suffer for your name today, in places that I never hear of. Be
      with me in my lesser trial, and have mercy on all persecutors. Amen.

  - theme: The roads in June
    citation: Revelation 7:9-10
    meditation: >-
      The king supposed that he had put an end to the matter. Catholics and Anglicans, whose
      missionaries had been rivals, lay in the same ashes, and more people than ever came asking to
      be taught. Now each June the roads to that place are filled with pilgrims of many nations and
      languages, some of whom have walked for weeks, singing. It looks very like John’s vision. The
      young men who were marched along there with ropes round them saw none of it.
    prayer: >-
      Saint Charles and companions, I cannot see what will come of my small fidelity. Pray for
      Africa and her young people, and keep me walking until I join your crowd. Amen.
