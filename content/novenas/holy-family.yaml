id: holy-family
title: Novena to the Holy Family
group: needs
needs: [family, parents, children, teenagers, grandparents, family quarrels, peace at home]
feast: holy_family_of_jesus_mary_and_joseph
introduction: >-
  The Son of God spent most of his earthly life at home with Mary and Joseph. Pictures make it look
  serene, but the Gospels tell of a birth away from home, a flight by night, a lost child and
  relatives who did not understand. This novena brings our own families to theirs, whatever their
  shape and state. It may be prayed at any time, or before the feast of the Holy Family in the days
  after Christmas. Name each member of your family as you begin.
prayer: >-
  Jesus, Mary and Joseph, you know what it is to share a small house, to worry about one another and
  to begin again each morning. Come and be at home with us. Lord Jesus, bless each one of my family,
  the near and the distant, the easy and the difficult, the living and the dead. Mary and Joseph,
  pray that we may have what we need, forgive each other quickly, and keep a place for whoever is
  alone. May none of us be missing when we are gathered in the Father’s house. Amen.
prayerSource: original
days:
  - theme: The family tree
    citation: Matthew 1:1-6
    meditation: >-
      Matthew could have tidied it up. Instead he goes out of his way to mention Tamar, and Rahab,
      and the woman who had been Uriah’s wife, so that every old scandal comes to mind. There are
      cheats in this list, and brothers who sold a brother. Jesus, the only person ever able to
      choose his ancestors, chose these. Whatever runs in your family, and whatever is never
      mentioned at its gatherings, he has not been put off by worse.
    prayer: >-
      Jesus, son of David, enter our history too. Thank you for the good that has been handed down
      to me. Let the harm go no further than my generation. Amen.

  - theme: A baby in the house
    citation: Luke 2:6-7
    meditation: >-
      She wrapped him up and laid him down, and before long, no doubt, he woke again. God’s first
      requirements of the human race were milk, warmth and a change of linen. Parents of small
      children often feel that they have no spiritual life left, only washing and tiredness. But
      this was the whole of Mary’s and Joseph’s service of him for many months, done in makeshift
      conditions, and no worship has ever pleased him more.
    prayer: >-
      Mary and Joseph, pray for all who were up in the night, especially those who manage alone or
      whose child will always need such care. Ask God to send them rest and help. Amen.

  - theme: Keeping together
    citation: Matthew 2:14-15
    meditation: >-
      Overnight they became foreigners, with what they could carry and no idea for how long. Being
      the Holy Family did not exempt them from politics or from fear. Matthew keeps repeating one
      phrase, “the child and his mother”, as though counting heads. When a family is hit by
      eviction, illness or war, much that seemed essential has to be left behind. For a small boy in
      Egypt, home was simply wherever those two faces were.
    prayer: >-
      Lord, shelter the families who are on the road tonight, and reunite those whom borders have
      parted. When trouble comes to ours, make us turn towards each other. Amen.

  - theme: Old arms
    citation: Luke 2:25-28
    meditation: >-
      A young mother lets an old man take her baby. Simeon has something to tell the parents that
      they could not have known, and they have brought him the one thing that he was living for. The
      generations need each other like that. It takes some trouble to arrange, when the old are slow
      and repeat themselves and the young are always busy. Many a child has first been blessed, and
      first heard about God, on a grandparent’s knee.
    prayer: >-
      God of Simeon, bless the oldest among us, and those who look after them. Make me patient with
      their frailty, and prompt me to visit while I can. Amen.

  - theme: What we always do
    citation: Luke 2:39-42
    meditation: >-
      Every year they went to Jerusalem. Luke mentions it in passing, as one of the things that this
      family did. Jesus learned the psalms by hearing them at home, and the story of his people by
      asking questions at supper. Faith is mostly handed on through such customs, repeated whether
      or not anybody feels devout. Grace before a meal, or a cross traced on a forehead at bedtime,
      is enough to start with. Fidgeting does not spoil it.
    prayer: >-
      Holy Family, we are awkward about praying together. Help us to find one small custom and to
      keep it, and pray for those of us who no longer join in. Amen.

  - theme: Why have you done this to us?
    citation: Luke 2:46-50
    meditation: >-
      He is twelve, he has frightened them out of their wits, and he seems surprised that they were
      worried. Nobody in this scene has sinned, and still they hurt and baffle one another. So not
      every painful passage in a family is somebody’s fault. Children have to grow towards a life
      that their parents did not design. Mary says frankly how she feels, asks a question, and
      listens to an answer that she does not understand. Then they all go home together.
    prayer: >-
      Father, our children were yours before they were ours. Guard them as they pull away, and keep
      us talking, even when we cannot make each other out. Amen.

  - theme: Eighteen years in two verses
    citation: Luke 2:51-52
    meditation: >-
      After that, nothing happened that anyone wrote down. There were thousands of meals, and water
      to be fetched, and the same three people in the same few rooms. It was there that Jesus grew
      in wisdom, and he evidently did not think the time wasted. Most of what a family gives is
      given on days that no one will remember. It lies in how we say good morning, and whether we
      bother with please, thank you and sorry.
    prayer: >-
      Jesus of Nazareth, I keep my best manners for strangers. Help me to look up when someone comes
      into the room, and to be kind on an ordinary day. Amen.

  - theme: Difficult relations
    citation: Mark 3:20-21
    meditation: >-
      These “friends” are his own kinsfolk, setting out to fetch him home because they think he has
      gone mad. Jesus knows what it is to be discussed by the family. He did not give in to them,
      and he did not write them off. It looked like a lasting breach; yet after Easter his relatives
      are found praying with Mary and the apostles. Some distances have to be kept for a time, or
      for safety. We need not declare any of them final.
    prayer: >-
      Lord, you know who is not invited, and who will not come. Bless them today. Show me my share
      in it, and whether the time has come for a message. Amen.

  - theme: Room for one more
    citation: John 19:26-27
    meditation: >-
      Joseph is gone by now, it seems, and Mary is losing her only son. The household at Nazareth
      has come to its end, as every household does. With almost his last breath Jesus makes a new
      one, out of a widow and a friend who is no son of hers. Ever since, the Holy Family has been
      taking people in. If your own is broken, or far away, or all in the churchyard, you are the
      disciple to whom he is speaking.
    prayer: >-
      Jesus, keep our dead in your peace. Thank you for giving me your mother and your friends, and
      show me who is waiting to be treated as one of the family. Amen.
