id: help-of-christians
title: Novena to Mary, Help of Christians
group: our-lady
needs: [young people, teachers, persecuted Christians, the Church, protection, danger]
saint: mary
feast: 05-24
introduction: >-
  Under this title Mary is asked to help the whole Christian people in times of danger. Pope Pius
  VII established the feast in thanks for his return to Rome on May 24, 1814, after five years as
  Napoleon’s prisoner. Saint John Bosco placed all his work for poor boys under her care and built
  her a great church in Turin. She is patroness of Australia, and is honoured at Sheshan in China.
  This novena is prayed for the young, for the persecuted, and for the Church wherever it is hard
  pressed.
prayer: >-
  Mary, Help of Christians, the Church has called on you in one danger after another, and has lived
  to give thanks. Stand by us now. Pray for the Pope and the bishops, for believers who suffer for
  the name of Jesus, and for the young who have nobody to guide them. Ask your Son to defend my home
  from evil and to help me in the need I bring. Obtain for me a cheerful courage, so that others may
  find in me some of the help that I have sought from you. Amen.
prayerSource: original
days:
  - theme: Help in trouble
    citation: Psalm 46:2-6
    meditation: >-
      The invocation was being sung in the Litany of Loreto in the sixteenth century, when Christian
      Europe was divided and afraid of invasion. Every age since has had its own reasons for
      thinking that the Church might not survive. The psalm lets the mountains fall into the sea,
      and then observes that the city is still standing, because God is within her. We ask Mary’s
      help against evil, and wish no people harm.
    prayer: >-
      Help of Christians, when the news makes me fear for the Church, pray that I may remember who
      dwells in her. Ask God to keep me free from both panic and hatred. Amen.

  - theme: The prisoner’s return
    citation: Acts 12:5-9
    meditation: >-
      Pius VII was taken from his palace by night, with hardly a change of clothes, and cut off from
      his advisers. The Church could do nothing but what it did for Peter, and prayed. Five years
      later the emperor had fallen and the Pope came home. He gave the credit to Mary. He also gave
      shelter to Napoleon’s mother, and asked that the exile on Saint Helena be treated more kindly.
    prayer: >-
      Mary, pray for the successor of Peter in all that constrains and burdens him. When I am
      delivered from a trouble of my own, may I be generous to those who caused it. Amen.

  - theme: A boy’s dream
    citation: 2 Timothy 2:22-25
    meditation: >-
      At nine years old John Bosco dreamed that he was in a yard full of swearing, fighting boys,
      and went at them with his fists. A majestic man told him that he must win them by gentleness,
      and said that he would give him a teacher. It was Mary. She laid her hand on his head and told
      him that in time he would understand. He spent his life learning that lesson.
    prayer: >-
      Mother and teacher, I am quick to scold those I most want to help. Ask Jesus to give me the
      kind of firmness in which a young person can feel loved. Amen.

  - theme: One Hail Mary
    citation: Matthew 18:2-5
    meditation: >-
      On December 8, 1841, a sacristan in Turin was chasing out a young bricklayer who did not know
      how to serve Mass. Don Bosco called him back. The boy was an orphan and could not read; asked
      whether he could whistle, he smiled. They said a Hail Mary together and began the catechism.
      The priest always traced his schools and workshops, in all their number, to that prayer.
    prayer: >-
      Help of Christians, pray for the teenagers who feel unwanted in church and everywhere else.
      Ask God to send each of them one adult who is glad to see them. Amen.

  - theme: Eight coins
    citation: Mark 6:37-42
    meditation: >-
      When the foundations of her church in Turin were laid, Don Bosco told the builder that he
      would pay him something on account, and emptied his purse into the man’s hands. It held eight
      small coins. Our Lady would see to the rest, he said. Four years later the church was
      consecrated, built largely from the thank-offerings of ordinary people. He had begged
      tirelessly for them, too.
    prayer: >-
      Lord Jesus, you asked the disciples how many loaves they had. At Mary’s prayer, take the
      little I can put towards the good that needs doing, and provide for those who serve the poor.
      Amen.

  - theme: A church without priests
    citation: Matthew 18:19-20
    meditation: >-
      For most of the thirty years after 1788, the Catholics of New South Wales, largely Irish
      convicts, had no priest who was free to minister. They said the Rosary in their cottages and
      taught their children what they could remember. When the Australian Church chose a patron in
      1844, it chose the Help of Christians. Many communities today wait months for a Mass, and are
      held together by two or three who keep turning up.
    prayer: >-
      Mary, pray for parishes that have lost their priest or their church. Ask your Son to make his
      presence known among them, and to call new labourers to his service. Amen.

  - theme: Those who suffer for the name
    citation: Hebrews 13:1-3
    meditation: >-
      On top of the basilica at Sheshan, near Shanghai, Mary holds her Child high above her head,
      his arms spread like a cross. Pope Benedict XVI asked that her feast be a day of prayer for
      the Church in China. In many countries it costs a career, or liberty, or life, to do what we
      are doing now. We are told to remember those prisoners as though we shared their cell.
    prayer: >-
      Our Lady, be near to Christians who are watched, imprisoned or driven from home. Obtain for
      them endurance and freedom, and for those who oppress them a change of heart. Amen.

  - theme: All who bear the name
    citation: John 17:20-23
    meditation: >-
      The title says Christians, and does not specify which. Some of the Church’s worst injuries
      have been dealt from within, by our quarrels and by the sins of those who were trusted. A
      mother whose children are not speaking to each other does not stop counting any of them as
      hers. Mary wants what Jesus asked for on his last night, that they be one, so that the world
      can believe.
    prayer: >-
      Mother of all the baptised, pray for our unity, and for everyone who has been harmed within
      the Church. Ask God to give us truthfulness, repentance and love for one another. Amen.

  - theme: The armour of God
    citation: Ephesians 6:13-17
    meditation: >-
      Don Bosco told his boys of a dream in which the ship of the Church, attacked on all sides, was
      moored safely between two pillars. On the taller stood the Host, and on the other Mary. His
      equipment for life was no more elaborate than that: Communion, confession, her company, and
      cheerfulness. As an old man he wept through a Mass, looking back, and said that she had done
      it all.
    prayer: >-
      Mary, Help of Christians, keep me close to Jesus in the Eucharist. I entrust my petition to
      your prayers; ask that I may stand firm in the evil day, and be good-humoured in it. Amen.
