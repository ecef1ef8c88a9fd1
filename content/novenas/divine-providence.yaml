id: divine-providence
title: Novena to Divine Providence
group: trinity
needs: [money worries, debt, work, anxiety, the future, housing, trust]
introduction: >-
  Providence is the care with which God sustains everything he has made and guides it towards its
  end. He works through nature, through apparent chance and very often through other people, and he
  can draw good even from evils that he does not will. Saints such as Cajetan and Joseph Cottolengo
  relied on it to feed the poor from empty cupboards. People turn to this novena when money is
  short, work is uncertain or the future cannot be made out.
prayer: >-
  God of all providence, you feed the birds and number the hairs of my head. You know what I have,
  what I owe and what I fear. Provide what I and those who depend on me need for today. Show me the
  work that is mine to do, make me humble enough to accept help, and keep my hand open to those who
  have less. What I cannot foresee or control I leave with you, who will be there before me
  tomorrow. Through Christ our Lord. Amen.
prayerSource: original
days:
  - theme: Birds and lilies
    citation: Matthew 6:26-30
    meditation: >-
      Jesus said this to people who were one bad harvest from hunger, and he had earned his own
      living long enough to know it. He asks them to look up from their reckoning for a moment.
      Birds are busy all day, yet they do not lie awake. Wild flowers bound for the oven are dressed
      better than Solomon. The one who takes such trouble over grass has you in mind.
    prayer: >-
      Father, I have gone over the figures again and again, and worry has added nothing to them.
      Lift my eyes today to one living thing that you are feeding. Amen.

  - theme: Enough for one day
    citation: Exodus 16:14-19
    meditation: >-
      The manna looked so little like food that the people had to ask what it was. It lay on the
      ground like frost, it had to be gathered, and it would not keep. They would surely have
      preferred a granary. For forty years they went to bed with next to nothing in the tent, and
      learned morning by morning what sort of God was leading them.
    prayer: >-
      Lord, I would like to see a year’s supply, and you offer me today’s. Help me to recognise it,
      even in an unfamiliar form, and to sleep tonight in peace. Amen.

  - theme: The well in the desert
    citation: Genesis 21:15-19
    meditation: >-
      Hagar has been turned out of her home with a child and one skin of water. When it is empty she
      sits a bowshot away, because she cannot watch him die. God calls her by name and tells her
      first to take the boy’s hand. Then he opens her eyes, and there is a well. Fear and weeping
      can hide help that is within walking distance.
    prayer: >-
      God who heard Ishmael under the tree, look on every parent who has nothing left to give. Open
      my eyes to any help that I am too frightened to see. Amen.

  - theme: A handful of meal
    citation: 1 Kings 17:12-16
    meditation: >-
      To feed his prophet in a famine, God chooses a foreign widow who is gathering two sticks to
      cook her last meal. Each turns out to be the other’s rescue. We are never told that the pot
      became full, only that it did not run out. Perhaps she scraped the bottom of it every day
      until the rain came, and every day three people ate.
    prayer: >-
      Lord of the widow of Zarephath, bless the little that is in my cupboard. Keep hardship from
      making me mean, and show me who could share my table. Amen.

  - theme: As it happened
    citation: Ruth 2:2-3
    meditation: >-
      No angel appears in the book of Ruth. A young widow in a strange country gets up and takes the
      only work open to her, picking up what the reapers drop. It happens that the field belongs to
      Boaz. From that accident will come a marriage, King David and at last the family of Jesus. On
      the day itself she knew only that she had found some barley.
    prayer: >-
      Lord, you guided Ruth without a word. Give me courage to make the enquiry and take the humble
      job, and be at work in the meetings that seem to be chance. Amen.

  - theme: Five barley loaves
    citation: John 6:8-13
    meditation: >-
      Andrew is almost embarrassed to mention the boy’s food. Barley was the bread of the poor, and
      there are thousands on the hillside. Jesus takes it and gives thanks while it is still plainly
      too little. He could have fed them from nothing, but he chooses to begin with what someone has
      handed over. Afterwards, with everyone satisfied, he has the scraps saved.
    prayer: >-
      Lord Jesus, my means and my strength are too small for what is asked of me. I thank you for
      them as they are, and put them into your hands. Amen.

  - theme: When the harvest fails
    citation: Habakkuk 3:17-18
    meditation: >-
      Sometimes the business closes and the house is sold, though good people prayed. Habakkuk walks
      in thought round a ruined farm and leaves nothing out: figs, vines, olives, fields, fold,
      stalls. Scripture makes room for that inventory, and such losses are no proof of weak faith.
      When the list is finished he finds that he still has God, and from somewhere beneath the grief
      he sings.
    prayer: >-
      God my Saviour, you know what I have lost and what I may yet lose. Stay with me beside the
      empty stalls, and keep a song for me until I can sing it. Amen.

  - theme: Turned to good
    citation: Genesis 50:19-21
    meditation: >-
      Joseph does not pretend that his brothers meant well. They sold him, and it cost him his
      youth. But he has lived to see corn in Egypt and their children alive because of it. God never
      approved the crime; he refused to let it be the end of the story. It took Joseph more than
      twenty years to see this, and some of us will see it only in heaven.
    prayer: >-
      Lord, I give you the wrong that altered the course of my life. Bring from it some good that I
      cannot imagine, and preserve me from bitterness while I wait. Amen.

  - theme: Remember the whole road
    citation: Deuteronomy 8:2-4
    meditation: >-
      At the edge of the promised land Moses asks the people to look back. They remember the hunger
      well enough. He points out something that they had overlooked: their clothes lasted, and their
      feet held up. Providence is most easily read in this direction. Think of a year that you did
      not expect to get through, and of who and what arrived in the course of it.
    prayer: >-
      Faithful God, you have brought me as far as this day. Thank you for the things that lasted and
      the people who came. I trust you with the road that remains. Amen.
