- id: matthew
  title: The Gospel of Matthew
  group: gospels
  summary: Jesus the teacher, in whom the promises are kept
  introduction: >-
    Matthew gathers the teaching of Jesus into five great discourses, beginning with the Sermon on
    the Mount, and stops often to show how the prophets are fulfilled. His Gospel opens with a
    child called God-with-us and closes with the promise to be with us always.
  days:
    - title: Son of David, son of Abraham
      passages: [Matthew 1]
    - title: The Magi and the flight to Egypt
      passages: [Matthew 2]
    - title: The Jordan and the desert
      passages: [Matthew 3-4]
    - title: The Beatitudes and the Law
      passages: [Matthew 5]
    - title: Prayer, fasting and trust
      passages: [Matthew 6]
    - title: The house on the rock
      passages: [Matthew 7]
    - title: Sickness and storm obey him
      passages: [Matthew 8]
    - title: The call of Matthew
      passages: [Matthew 9]
    - title: The Twelve are sent
      passages: [Matthew 10]
    - title: John’s question, and an easy yoke
      passages: [Matthew 11]
    - title: Lord of the Sabbath
      passages: [Matthew 12]
    - title: The sower and the weeds
      passages: [Matthew 13:1-30]
    - title: The treasure and the pearl
      passages: [Matthew 13:31-58]
    - title: Five loaves, and a walk on the water
      passages: [Matthew 14]
    - title: A Canaanite mother’s faith
      passages: [Matthew 15]
    - title: The keys of the kingdom
      passages: [Matthew 16]
    - title: The Transfiguration
      passages: [Matthew 17]
    - title: Forgiveness without counting
      passages: [Matthew 18]
    - title: Marriage, children and riches
      passages: [Matthew 19]
    - title: Workers in the vineyard
      passages: [Matthew 20]
    - title: The King enters his city
      passages: [Matthew 21]
    - title: The wedding feast and the great commandment
      passages: [Matthew 22]
    - title: A lament over Jerusalem
      passages: [Matthew 23]
    - title: Keep watch
      passages: [Matthew 24]
    - title: Lamps, talents and the least of these
      passages: [Matthew 25]
    - title: The Last Supper
      passages: [Matthew 26:1-35]
    - title: Gethsemane and the trial
      passages: [Matthew 26:36-75]
    - title: Before Pilate
      passages: [Matthew 27:1-31]
    - title: Golgotha
      passages: [Matthew 27:32-66]
    - title: To all nations
      passages: [Matthew 28]

- id: mark
  title: The Gospel of Mark
  group: gospels
  summary: The shortest Gospel, and a good one to read first
  introduction: >-
    Mark begins at the Jordan and hardly pauses until the empty tomb. An early tradition says that
    he wrote down what he heard Saint Peter preach. The first half asks who Jesus is; once Peter
    has answered, the second follows him to the Cross.
  days:
    - title: The good news begins
      passages: [Mark 1:1-28]
    - title: A leper and a paralysed man
      passages: [Mark 1:29—2:12]
    - title: New wine
      passages: [Mark 2:13—3:6]
    - title: The Twelve, and his true family
      passages: [Mark 3:7-35]
    - title: Parables of the seed
      passages: [Mark 4:1-34]
    - title: The storm and the man among the tombs
      passages: [Mark 4:35—5:20]
    - title: Two daughters
      passages: [Mark 5:21-43]
    - title: Nazareth, and the death of John
      passages: [Mark 6:1-29]
    - title: Sheep without a shepherd
      passages: [Mark 6:30-56]
    - title: What comes from the heart
      passages: [Mark 7]
    - title: Peter’s answer
      passages: [Mark 8]
    - title: On the mountain and below it
      passages: [Mark 9:1-29]
    - title: Become like a child
      passages: [Mark 9:30—10:16]
    - title: The rich man and the blind beggar
      passages: [Mark 10:17-52]
    - title: Into Jerusalem
      passages: [Mark 11]
    - title: Questions in the Temple
      passages: [Mark 12]
    - title: No one knows the hour
      passages: [Mark 13]
    - title: The ointment and the Supper
      passages: [Mark 14:1-31]
    - title: The night of the arrest
      passages: [Mark 14:32-72]
    - title: The Crucifixion
      passages: [Mark 15:1-39]
    - title: The tomb is empty
      passages: [Mark 15:40—16:20]

- id: luke
  title: The Gospel of Luke
  group: gospels
  summary: The Saviour of the poor, the sinner and the stranger
  introduction: >-
    Luke tells us that he traced everything carefully from those who saw it. We owe to him the
    Annunciation and the manger, the Good Samaritan, the Prodigal Son and the road to Emmaus.
    Notice how often Jesus is at prayer, and how often at table.
  days:
    - title: Gabriel’s two errands
      passages: [Luke 1:1-38]
    - title: The songs of Mary and Zechariah
      passages: [Luke 1:39-80]
    - title: Bethlehem
      passages: [Luke 2:1-21]
    - title: The child in the Temple
      passages: [Luke 2:22-52]
    - title: A voice in the wilderness
      passages: [Luke 3]
    - title: Good news for the poor
      passages: [Luke 4]
    - title: Put out into the deep
      passages: [Luke 5]
    - title: The sermon on the plain
      passages: [Luke 6]
    - title: A soldier, a widow and a sinner
      passages: [Luke 7]
    - title: The seed and the storm
      passages: [Luke 8:1-25]
    - title: Three lives restored
      passages: [Luke 8:26-56]
    - title: The Christ of God
      passages: [Luke 9:1-36]
    - title: Setting out for Jerusalem
      passages: [Luke 9:37-62]
    - title: The Good Samaritan, Martha and Mary
      passages: [Luke 10]
    - title: Teach us to pray
      passages: [Luke 11:1-28]
    - title: The sign of Jonah
      passages: [Luke 11:29-54]
    - title: Barns, ravens and lilies
      passages: [Luke 12:1-34]
    - title: Lamps kept burning
      passages: [Luke 12:35-59]
    - title: The narrow door
      passages: [Luke 13]
    - title: Places at the table
      passages: [Luke 14]
    - title: Lost and found
      passages: [Luke 15]
    - title: Lazarus at the gate
      passages: [Luke 16]
    - title: The one who came back
      passages: [Luke 17]
    - title: The widow and the tax collector
      passages: [Luke 18]
    - title: Zacchaeus, and tears for the city
      passages: [Luke 19]
    - title: By what authority
      passages: [Luke 20]
    - title: Lift up your heads
      passages: [Luke 21]
    - title: The Passover
      passages: [Luke 22:1-38]
    - title: The Mount of Olives
      passages: [Luke 22:39-71]
    - title: Pilate, Herod and the way of the Cross
      passages: [Luke 23:1-31]
    - title: The good thief
      passages: [Luke 23:32-56]
    - title: Emmaus and the Ascension
      passages: [Luke 24]

- id: john
  title: The Gospel of John
  group: gospels
  summary: The Word made flesh, in seven signs and one hour
  introduction: >-
    John chooses a few of the works of Jesus, calls them signs, and lets each open into a long
    conversation. From the thirteenth chapter everything slows to one supper, one death and an
    empty tomb. He says that he wrote so that the reader might believe and have life.
  days:
    - title: The Word was made flesh
      passages: [John 1:1-28]
    - title: The first disciples
      passages: [John 1:29-51]
    - title: Cana and the Temple
      passages: [John 2]
    - title: Nicodemus comes by night
      passages: [John 3]
    - title: The woman at the well
      passages: [John 4:1-42]
    - title: Two healings
      passages: [John 4:43—5:18]
    - title: The Father and the Son
      passages: [John 5:19-47]
    - title: Loaves on the hillside
      passages: [John 6:1-34]
    - title: The bread of life
      passages: [John 6:35-71]
    - title: Rivers of living water
      passages: [John 7]
    - title: The light of the world
      passages: [John 8:1-30]
    - title: Before Abraham
      passages: [John 8:31-59]
    - title: The man born blind
      passages: [John 9]
    - title: The good shepherd
      passages: [John 10]
    - title: Lazarus
      passages: [John 11]
    - title: The grain of wheat
      passages: [John 12]
    - title: The washing of feet
      passages: [John 13]
    - title: The way, the truth and the life
      passages: [John 14]
    - title: The vine and the branches
      passages: [John 15]
    - title: Sorrow turned to joy
      passages: [John 16]
    - title: That they may be one
      passages: [John 17]
    - title: The garden and the judgement hall
      passages: [John 18]
    - title: It is finished
      passages: [John 19]
    - title: Mary Magdalene and Thomas
      passages: [John 20]
    - title: Breakfast by the lake
      passages: [John 21]
