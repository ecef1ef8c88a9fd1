id: luminous
mysteries:
  - title: The Baptism in the Jordan
    passage: Matthew 3:13-17
    citation: Matthew 3:16-17
    fruit: Openness to the Holy Spirit
    meditation: >-
      Jesus has nothing to repent of, yet he takes his place among sinners and goes down into the
      river. The Father calls him beloved. At your own baptism you were brought within those words.
  - title: The Wedding at Cana
    passage: John 2:1-11
    citation: John 2:3, 5
    fruit: To Jesus through Mary
    meditation: >-
      Mary sees what is running short, tells her Son, and leaves it with him. The servants have only
      water, but they fill the jars to the brim. What they draw out is the best wine of the feast.
  - title: The Proclamation of the Kingdom
    passage: Mark 1:14-22
    citation: Mark 1:14-15
    fruit: Repentance and trust
    meditation: >-
      Jesus goes from town to town, healing the sick and eating with people whom others avoid.
      Wherever he stands, God’s reign has come near. He asks each hearer to turn round and believe
      it.
  - title: The Transfiguration
    passage: Matthew 17:1-8
    citation: Matthew 17:2
    fruit: Desire for holiness
    meditation: >-
      On the mountain three fishermen see who has been walking beside them. Peter would like to
      stay, but the voice from the cloud tells them to listen. The way down leads to Jerusalem and
      the Cross.
  - title: The Institution of the Eucharist
    passage: Luke 22:14-20
    citation: Luke 22:19
    fruit: Adoration
    meditation: >-
      One friend at this table will sell him and another deny him. Knowing it, Jesus puts his Body
      and Blood into their hands. Before anyone can take his life, he has given it.
