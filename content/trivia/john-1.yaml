- id: john-the-word
  level: 1
  prompt: By what title does the first sentence of John’s Gospel call the Son of God?
  answer: The Word
  wrong:
    - The Lamb
    - The Way
    - The Messiah
  ref: John 1:1
  keywords:
    - Word

- id: john-word-made-flesh
  level: 1
  prompt: What does the opening of John’s Gospel say that the Word became, to dwell among us?
  answer: Flesh
  wrong:
    - Spirit
    - Fire
    - Wisdom
  ref: John 1:14
  keywords:
    - made flesh

- id: john-witness-to-light
  level: 2
  prompt: In the prologue of John’s Gospel, who is sent from God to bear witness to the light?
  answer: John the Baptist
  wrong:
    - The angel Gabriel
    - The prophet Isaiah
    - Simon Peter
  ref: John 1:6-8
  keywords:
    - whose name was John

- id: john-power-to-become
  level: 2
  prompt: >-
    According to John’s prologue, what were those who received the Word given power to become?
  answer: Children of God
  wrong:
    - Judges of Israel
    - Workers of wonders
    - Kings of the earth
  ref: John 1:12
  keywords:
    - sons of God

- id: john-grace-and-truth
  level: 3
  prompt: >-
    The law was given through Moses. What does John’s prologue say came through Jesus Christ?
  answer: Grace and truth
  wrong:
    - Justice and peace
    - Faith and hope
    - Power and glory
  ref: John 1:17
  keywords:
    - grace and truth

- id: john-baptist-voice
  level: 2
  prompt: >-
    How did John the Baptist describe himself to the priests and Levites who asked who he was?
  answer: A voice crying in the desert
  wrong:
    - A watchman on the city wall
    - A shepherd seeking the lost
    - A prophet like Moses
  ref: John 1:22-23
  keywords:
    - voice of one crying

- id: john-lamb-of-god
  level: 1
  prompt: Who pointed to Jesus and said, “Behold the Lamb of God”?
  answer: John the Baptist
  wrong:
    - Simon Peter
    - Pontius Pilate
    - Mary Magdalene
  ref: John 1:29
  keywords:
    - John
    - Lamb of God

- id: john-andrew-brings-simon
  level: 1
  prompt: Which disciple found his brother Simon and told him, “We have found the Messiah”?
  answer: Andrew
  wrong:
    - Philip
    - James
    - Thomas
  ref: John 1:40-41
  keywords:
    - Andrew

- id: john-cephas
  level: 2
  prompt: What Aramaic name did Jesus give Simon at their first meeting?
  answer: Cephas
  wrong:
    - Didymus
    - Boanerges
    - Barnabas
  ref: John 1:42
  keywords:
    - Cephas

- id: john-bethsaida
  level: 3
  prompt: Which town does John call the home of Philip, Andrew and Peter?
  answer: Bethsaida
  wrong:
    - Cana
    - Nazareth
    - Tiberias
  ref: John 1:44
  keywords:
    - Bethsaida

- id: john-nathanael-nazareth
  level: 2
  prompt: Who asked whether anything good could come from Nazareth?
  answer: Nathanael
  wrong:
    - Nicodemus
    - Thomas
    - Caiaphas
  ref: John 1:46
  keywords:
    - Nathanael

- id: john-who-finds-nathanael
  level: 3
  prompt: Who invited Nathanael to “come and see” Jesus?
  answer: Philip
  wrong:
    - Andrew
    - Peter
    - Matthew
  ref: John 1:45-46
  keywords:
    - Philip
    - Come and see

- id: john-nathanael-fig
  level: 2
  prompt: Where did Jesus say he had seen Nathanael before they met?
  answer: Under a fig tree
  wrong:
    - Beside a well
    - In a fishing boat
    - At the city gate
  ref: John 1:48
  keywords:
    - under the fig tree

- id: john-cana-place
  level: 1
  prompt: In which town did Jesus work his first miracle, at a wedding?
  answer: Cana
  wrong:
    - Nain
    - Capernaum
    - Bethany
  ref: John 2:1, 11
  keywords:
    - marriage
    - Cana

- id: john-cana-who-tells
  level: 1
  prompt: Who told Jesus at the wedding feast, “They have no wine”?
  answer: His mother
  wrong:
    - The bridegroom
    - The steward
    - Peter
  ref: John 2:3
  keywords:
    - mother of Jesus

- id: john-cana-mary-servants
  level: 1
  prompt: What did the mother of Jesus tell the servants at the wedding in Cana?
  answer: To do as he told them
  wrong:
    - To buy more wine in town
    - To tell the bridegroom
    - To send the guests home
  ref: John 2:5
  keywords:
    - Whatsoever he shall say to you

- id: john-cana-jars
  level: 3
  prompt: What were the six stone jars at Cana normally used for?
  answer: Ritual washing
  wrong:
    - Storing grain
    - Holding olive oil
    - Watering animals
  ref: John 2:6
  keywords:
    - purifying

- id: john-cana-steward
  level: 2
  prompt: What surprised the steward of the feast at Cana?
  answer: The best wine had come last
  wrong:
    - The guests had drunk so little wine
    - The bridegroom had left the table
    - The servants had broken the jars
  ref: John 2:9-10
  keywords:
    - kept the good wine until now

- id: john-temple-whip
  level: 2
  prompt: In John, what did Jesus make in order to drive the traders from the Temple?
  answer: A whip of cords
  wrong:
    - A staff of olive wood
    - A torch of reeds
    - A leather sling
  ref: John 2:15
  keywords:
    - scourge
    - cords

- id: john-temple-body
  level: 1
  prompt: What did Jesus mean by the temple that he would raise up in three days?
  answer: His own body
  wrong:
    - Herod’s sanctuary
    - The city of David
    - The law of Moses
  ref: John 2:19-21
  keywords:
    - temple of his body

- id: john-nicodemus-night
  level: 1
  prompt: Which Pharisee came to talk with Jesus by night?
  answer: Nicodemus
  wrong:
    - Gamaliel
    - Simon
    - Saul
  ref: John 3:1-2
  keywords:
    - Nicodemus
    - by night

- id: john-born-of-water
  level: 1
  prompt: Of what did Jesus tell Nicodemus a person must be born, to enter the kingdom of God?
  answer: Water and the Spirit
  wrong:
    - Flesh and blood
    - Fire and light
    - The seed of Abraham
  ref: John 3:5
  keywords:
    - water and the Holy Ghost

- id: john-serpent-lifted
  level: 2
  prompt: To what did Jesus compare his own being lifted up, when speaking with Nicodemus?
  answer: The serpent raised by Moses
  wrong:
    - The ladder seen by Jacob
    - The chariot of Elijah
    - The ark borne on the flood
  ref: John 3:14
  keywords:
    - serpent

- id: john-god-so-loved
  level: 1
  prompt: According to John’s Gospel, what did God give because he so loved the world?
  answer: His only Son
  wrong:
    - His holy law
    - The promised land
    - The prophets
  ref: John 3:16
  keywords:
    - only begotten Son

- id: john-aenon
  level: 3
  prompt: Why was John baptising at Aenon near Salim?
  answer: There was plenty of water
  wrong:
    - It was his own birthplace
    - Herod had no power there
    - Elijah had once lived there
  ref: John 3:23
  keywords:
    - much water

- id: john-must-decrease
  level: 2
  prompt: Who said of Jesus, “He must increase, but I must decrease”?
  answer: John the Baptist
  wrong:
    - Joseph of Nazareth
    - Simon Peter
    - Nicodemus
  ref: John 3:27-30
  keywords:
    - John answered
    - must increase

- id: john-jacobs-well
  level: 2
  prompt: Whose name was borne by the well where Jesus met the Samaritan woman?
  answer: Jacob’s
  wrong:
    - Abraham’s
    - Hagar’s
    - Rachel’s
  ref: John 4:6-7
  keywords:
    - Jacob

- id: john-sychar
  level: 3
  prompt: Near which town did Jesus talk with the Samaritan woman?
  answer: Sychar
  wrong:
    - Shiloh
    - Bethel
    - Salim
  ref: John 4:5-7
  keywords:
    - Sichar

- id: john-samaritan-drink
  level: 1
  prompt: What did Jesus first ask of the Samaritan woman?
  answer: A drink of water
  wrong:
    - A piece of bread
    - A place to stay
    - The way to Galilee
  ref: John 4:7
  keywords:
    - Give me to drink

- id: john-living-water
  level: 1
  prompt: What did Jesus tell the Samaritan woman he could give her?
  answer: Living water
  wrong:
    - Hidden manna
    - New wine
    - The oil of gladness
  ref: John 4:10
  keywords:
    - living water

- id: john-five-husbands
  level: 2
  prompt: What did Jesus know about the Samaritan woman that made her call him a prophet?
  answer: She had had five husbands
  wrong:
    - She had buried her only son
    - She had hidden a stolen coin
    - She had been ill for twelve years
  ref: John 4:17-19
  keywords:
    - five husbands

- id: john-spirit-and-truth
  level: 2
  prompt: How, Jesus told the woman at the well, will true worshippers worship the Father?
  answer: In spirit and truth
  wrong:
    - In fear and trembling
    - In sackcloth and ashes
    - With harp and song
  ref: John 4:23
  keywords:
    - in spirit and in truth

- id: john-my-food
  level: 3
  prompt: >-
    When the disciples urged him to eat at the well in Samaria, what did Jesus say his food was?
  answer: To do the will of the one who sent him
  wrong:
    - To ponder the law by day and night
    - To hear the praise of little children
    - To share the bread of the angels
  ref: John 4:31-34
  keywords:
    - do the will of him that sent me

- id: john-official-son
  level: 3
  prompt: How did the royal official know that it was Jesus who had cured his son?
  answer: The fever left at the hour Jesus spoke
  wrong:
    - The boy had seen Jesus in a dream
    - An angel told him on the road home
    - The boy woke calling the name of Jesus
  ref: John 4:51-53
  keywords:
    - same hour

- id: john-pool-porches
  level: 3
  prompt: Where did Jesus find the man who had been ill for thirty-eight years?
  answer: At a pool with five porches
  wrong:
    - At the gate called Beautiful
    - Among the tombs by the lake
    - On the road out of Jericho
  ref: John 5:2-6
  keywords:
    - five porches

- id: john-pool-no-one
  level: 2
  prompt: Why had the sick man at the pool in Jerusalem never reached the water in time?
  answer: He had no one to put him in
  wrong:
    - He could not see it stirring
    - He could not pay the keepers
    - He was barred as unclean
  ref: John 5:7
  keywords:
    - I have no man

- id: john-pool-mat
  level: 2
  prompt: For what was the man healed at the pool with five porches rebuked?
  answer: Carrying his mat on the sabbath
  wrong:
    - Entering the Temple unwashed
    - Begging though able to work
    - Shouting during the sacrifice
  ref: John 5:9-10
  keywords:
    - sabbath
    - take up thy bed

- id: john-burning-lamp
  level: 3
  prompt: Whom did Jesus describe as a burning and shining lamp?
  answer: John the Baptist
  wrong:
    - The prophet Elijah
    - King David
    - Simon Peter
  ref: John 5:33-35
  keywords:
    - John
    - burning and a shining light

- id: john-moses-wrote
  level: 3
  prompt: Of whom did Jesus say, “He wrote of me”?
  answer: Moses
  wrong:
    - Solomon
    - Ezra
    - Daniel
  ref: John 5:46
  keywords:
    - Moses
    - wrote of me

- id: john-philip-tested
  level: 3
  prompt: Which apostle did Jesus test by asking where they could buy bread for the crowd?
  answer: Philip
  wrong:
    - Judas
    - Thomas
    - Matthew
  ref: John 6:5-6
  keywords:
    - Philip

- id: john-boy-loaves
  level: 1
  prompt: In John, who had the five loaves and two fish with which Jesus fed the crowd?
  answer: A boy
  wrong:
    - A widow
    - A baker
    - A soldier
  ref: John 6:9
  keywords:
    - boy

- id: john-barley
  level: 3
  prompt: Of what grain were the five loaves that Jesus multiplied?
  answer: Barley
  wrong:
    - Wheat
    - Millet
    - Spelt
  ref: John 6:9
  keywords:
    - barley

- id: john-make-him-king
  level: 2
  prompt: In John, why did Jesus withdraw to the mountain after feeding the five thousand?
  answer: The crowd meant to make him king
  wrong:
    - Herod’s soldiers were near
    - The disciples were quarrelling
    - A storm was rising on the lake
  ref: John 6:15
  keywords:
    - make him king

- id: john-bread-of-life
  level: 1
  prompt: >-
    What did Jesus call himself when he promised that whoever comes to him shall not hunger?
  answer: The bread of life
  wrong:
    - The tree of life
    - The Lord of the harvest
    - The Passover lamb
  ref: John 6:35
  keywords:
    - bread of life

- id: john-manna
  level: 1
  prompt: With which food of their ancestors did Jesus contrast the living bread from heaven?
  answer: Manna
  wrong:
    - Quail
    - Bitter herbs
    - Milk and honey
  ref: John 6:49-51
  keywords:
    - manna

- id: john-bread-is-flesh
  level: 1
  prompt: What did Jesus say is the bread that he would give for the life of the world?
  answer: His flesh
  wrong:
    - His teaching
    - His example
    - His peace
  ref: John 6:51
  keywords:
    - my flesh

- id: john-discourse-place
  level: 3
  prompt: Where did Jesus give his teaching on eating his flesh and drinking his blood?
  answer: In the synagogue at Capernaum
  wrong:
    - In the Temple at Jerusalem
    - In Martha’s house at Bethany
    - In the synagogue at Nazareth
  ref: John 6:56-59
  keywords:
    - synagogue
    - Capharnaum
