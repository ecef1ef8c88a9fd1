- id: luke-theophilus
  level: 2
  prompt: To whom does Luke address his Gospel?
  answer: Theophilus
  wrong:
    - Timothy
    - Philemon
    - Cornelius
  ref: Luke 1:3
  keywords:
    - Theophilus

- id: luke-elizabeth-descent
  level: 3
  prompt: From whom does Luke say that Elizabeth, the wife of Zechariah, was descended?
  answer: Aaron
  wrong:
    - David
    - Joshua
    - Benjamin
  ref: Luke 1:5
  keywords:
    - daughters of Aaron

- id: luke-elizabeth-sorrow
  level: 1
  prompt: What sorrow had Zechariah and Elizabeth carried into old age?
  answer: They had no child
  wrong:
    - They had lost their land
    - They lived in exile
    - They had buried a son
  ref: Luke 1:7
  keywords:
    - barren

- id: luke-zechariah-incense
  level: 2
  prompt: What duty was Zechariah performing in the Temple when an angel appeared to him?
  answer: Offering incense
  wrong:
    - Slaying the Passover lamb
    - Sounding the trumpet
    - Reading the law
  ref: Luke 1:9-11
  keywords:
    - offer incense

- id: luke-baptist-parents
  level: 1
  prompt: Who were the parents of John the Baptist?
  answer: Zechariah and Elizabeth
  wrong:
    - Joachim and Anne
    - Elkanah and Hannah
    - Zebedee and Salome
  ref: Luke 1:13
  keywords:
    - Zachary
    - Elizabeth
    - John

- id: luke-baptist-no-wine
  level: 2
  prompt: What did the angel tell Zechariah that his son must never take?
  answer: Wine or strong drink
  wrong:
    - Silver or gold
    - Meat or fish
    - A sword or a spear
  ref: Luke 1:15
  keywords:
    - no wine nor strong drink

- id: luke-zechariah-mute
  level: 1
  prompt: What happened to Zechariah because he did not believe the angel’s promise of a son?
  answer: He lost his speech
  wrong:
    - He lost his sight
    - He became a leper
    - He was made lame
  ref: Luke 1:20
  keywords:
    - not be able to speak

- id: luke-annunciation-angel
  level: 1
  prompt: Which angel was sent to announce to Mary that she would bear a son?
  answer: Gabriel
  wrong:
    - Michael
    - Raphael
    - Uriel
  ref: Luke 1:26-31
  keywords:
    - Gabriel

- id: luke-annunciation-town
  level: 1
  prompt: In which town did the Annunciation to Mary take place?
  answer: Nazareth
  wrong:
    - Bethlehem
    - Jerusalem
    - Cana
  ref: Luke 1:26-27
  keywords:
    - Nazareth

- id: luke-mary-betrothed
  level: 1
  prompt: To whom was Mary betrothed at the time of the Annunciation?
  answer: Joseph
  wrong:
    - Joachim
    - Simeon
    - Zechariah
  ref: Luke 1:26-27
  keywords:
    - espoused
    - Joseph

- id: luke-throne-of-david
  level: 2
  prompt: Whose throne did Gabriel tell Mary that God would give to her son?
  answer: David’s
  wrong:
    - Herod’s
    - Caesar’s
    - Pharaoh’s
  ref: Luke 1:32
  keywords:
    - throne of David

- id: luke-mary-question
  level: 2
  prompt: What did Mary ask the angel at the Annunciation?
  answer: How such a thing could come about
  wrong:
    - What name she was to give the child
    - Why she had been chosen above others
    - What sign would prove his words true
  ref: Luke 1:34
  keywords:
    - How shall this be done

- id: luke-overshadow
  level: 1
  prompt: Who, said Gabriel, would come upon Mary so that she would conceive the Son of God?
  answer: The Holy Spirit
  wrong:
    - The archangel Michael
    - The spirit of Elijah
    - A seraph
  ref: Luke 1:35
  keywords:
    - Holy Ghost shall come upon thee

- id: luke-gabriel-news
  level: 2
  prompt: What news did Gabriel give Mary to show that nothing is impossible with God?
  answer: Her aged kinswoman was with child
  wrong:
    - A new star had risen in the east
    - A priest had been struck speechless
    - Joseph had been warned in a dream
  ref: Luke 1:36-37
  keywords:
    - conceived a son in her old age

- id: luke-handmaid
  level: 1
  prompt: What did Mary call herself as she consented to the angel’s message?
  answer: The handmaid of the Lord
  wrong:
    - The daughter of Zion
    - The mother of the King
    - The ark of the covenant
  ref: Luke 1:38
  keywords:
    - handmaid of the Lord

- id: luke-visitation
  level: 1
  prompt: Whom did Mary hurry into the hill country to greet after the Annunciation?
  answer: Elizabeth
  wrong:
    - Anna
    - Martha
    - Susanna
  ref: Luke 1:39-40
  keywords:
    - saluted Elizabeth

- id: luke-infant-leaps
  level: 1
  prompt: What happened when Elizabeth heard Mary’s greeting?
  answer: The child leapt in her womb
  wrong:
    - Her husband began to speak again
    - A bright light filled the house
    - Her labour pains began
  ref: Luke 1:41
  keywords:
    - leaped in her womb

- id: luke-fruit-of-womb
  level: 1
  prompt: Who first said to Mary, “Blessed is the fruit of thy womb”?
  answer: Elizabeth
  wrong:
    - Gabriel
    - Simeon
    - Zechariah
  ref: Luke 1:41-42
  keywords:
    - Elizabeth
    - fruit of thy womb

- id: luke-magnificat
  level: 1
  prompt: Whose song of praise begins, “My soul doth magnify the Lord”?
  answer: Mary’s
  wrong:
    - Zechariah’s
    - Simeon’s
    - Anna’s
  ref: Luke 1:46
  keywords:
    - Mary said

- id: luke-magnificat-generations
  level: 2
  prompt: In the Magnificat, what does Mary say all generations will call her?
  answer: Blessed
  wrong:
    - Faithful
    - Queen
    - Mother
  ref: Luke 1:48
  keywords:
    - call me blessed

- id: luke-magnificat-rich
  level: 2
  prompt: In the Magnificat, whom has God sent away empty?
  answer: The rich
  wrong:
    - The idle
    - The foolish
    - The heathen
  ref: Luke 1:53
  keywords:
    - rich
    - empty

- id: luke-mary-stay
  level: 2
  prompt: About how long did Mary stay with Elizabeth?
  answer: Three months
  wrong:
    - Seven days
    - Forty days
    - A whole year
  ref: Luke 1:56
  keywords:
    - three months

- id: luke-baptist-family-name
  level: 2
  prompt: What name did the relatives want to give Elizabeth’s newborn son?
  answer: Zechariah
  wrong:
    - Samuel
    - Elijah
    - Aaron
  ref: Luke 1:59
  keywords:
    - Zachary

- id: luke-name-on-tablet
  level: 2
  prompt: How did Zechariah make it known that his son was to be called John?
  answer: He wrote it on a tablet
  wrong:
    - He whispered it to his wife
    - He traced it in the dust
    - He pointed to it in a scroll
  ref: Luke 1:63
  keywords:
    - he wrote

- id: luke-benedictus
  level: 2
  prompt: >-
    Who spoke the canticle that begins, “Blessed be the Lord God of Israel”, at the birth of John
    the Baptist?
  answer: Zechariah
  wrong:
    - Simeon
    - Elizabeth
    - Joseph
  ref: Luke 1:67-68
  keywords:
    - Zachary

- id: luke-baptist-youth
  level: 1
  prompt: Where did John the Baptist live until he appeared publicly to Israel?
  answer: In the desert
  wrong:
    - In the Temple courts
    - In Alexandria
    - In a fishing village
  ref: Luke 1:80
  keywords:
    - in the deserts

- id: luke-census-emperor
  level: 1
  prompt: Which emperor decreed the census that brought Joseph and Mary to Bethlehem?
  answer: Augustus
  wrong:
    - Tiberius
    - Nero
    - Claudius
  ref: Luke 2:1-5
  keywords:
    - Augustus

- id: luke-quirinius
  level: 3
  prompt: Whom does Luke name as governor of Syria in his account of the census at Jesus’ birth?
  answer: Quirinius
  wrong:
    - Gallio
    - Festus
    - Lysanias
  ref: Luke 2:2
  keywords:
    - Cyrinus

- id: luke-why-bethlehem
  level: 1
  prompt: Why was Bethlehem the town to which Joseph went to be enrolled?
  answer: He was of David’s line
  wrong:
    - Mary’s parents lived there
    - The governor lived there
    - He had found work there
  ref: Luke 2:4-5
  keywords:
    - family of David

- id: luke-manger
  level: 1
  prompt: Why was the newborn Jesus laid in a manger?
  answer: There was no room at the inn
  wrong:
    - The family was hiding from Herod
    - An angel had commanded it
    - The town gates had been shut
  ref: Luke 2:7
  keywords:
    - no room for them in the inn

- id: luke-shepherds
  level: 1
  prompt: To whom did an angel announce the Saviour’s birth on the night he was born?
  answer: Shepherds
  wrong:
    - Fishermen
    - Temple priests
    - Soldiers
  ref: Luke 2:8-11
  keywords:
    - shepherds

- id: luke-shepherds-sign
  level: 1
  prompt: What sign did the angel give the shepherds for finding the Saviour?
  answer: A swaddled baby in a manger
  wrong:
    - A star standing over a house
    - A dove resting on a rooftop
    - A lamp burning in a cave
  ref: Luke 2:12
  keywords:
    - swaddling clothes
    - manger

- id: luke-gloria
  level: 1
  prompt: With what words does the angels’ song over the fields of Bethlehem begin?
  answer: Glory to God in the highest
  wrong:
    - Holy, holy, holy is the Lord
    - Hosanna to the Son of David
    - Worthy is the Lamb
  ref: Luke 2:13-14
  keywords:
    - Glory to God in the highest

- id: luke-mary-ponders
  level: 2
  prompt: How does Luke say that Mary received what the shepherds reported?
  answer: She pondered it in her heart
  wrong:
    - She sent word of it to Elizabeth
    - She answered it with a song
    - She begged them to keep it secret
  ref: Luke 2:18-19
  keywords:
    - pondering them in her heart

- id: luke-named-at-circumcision
  level: 2
  prompt: On what occasion was the child Jesus given his name, according to Luke?
  answer: His circumcision
  wrong:
    - The shepherds’ visit
    - His presentation
    - The Magi’s visit
  ref: Luke 2:21
  keywords:
    - circumcised

- id: luke-presentation-offering
  level: 2
  prompt: >-
    What sacrifice did Mary and Joseph come to offer when they presented Jesus in the Temple?
  answer: Two turtledoves or pigeons
  wrong:
    - A year-old lamb or kid
    - A sheaf of new barley
    - A young bull and a ram
  ref: Luke 2:22-24
  keywords:
    - turtledoves
    - pigeons

- id: luke-simeon-promise
  level: 2
  prompt: What had the Holy Spirit revealed to Simeon?
  answer: He would live to see Christ
  wrong:
    - He would have a son in his old age
    - He would one day be the high priest
    - He would see Jerusalem set free
  ref: Luke 2:25-26
  keywords:
    - should not see death

- id: luke-simeon-arms
  level: 1
  prompt: Which devout man took the infant Jesus in his arms in the Temple and blessed God?
  answer: Simeon
  wrong:
    - Zechariah
    - Nicodemus
    - Annas
  ref: Luke 2:25-28
  keywords:
    - Simeon
    - into his arms

- id: luke-simeon-light
  level: 2
  prompt: Holding the infant Jesus, Simeon called him a light of revelation to whom?
  answer: The Gentiles
  wrong:
    - The priests
    - The angels
    - The scribes
  ref: Luke 2:30-32
  keywords:
    - Gentiles

- id: luke-simeon-sword
  level: 1
  prompt: What did Simeon tell Mary would pierce her soul?
  answer: A sword
  wrong:
    - An arrow
    - A thorn
    - A lance
  ref: Luke 2:34-35
  keywords:
    - sword

- id: luke-anna
  level: 2
  prompt: Which aged prophetess spoke of the child Jesus at his presentation in the Temple?
  answer: Anna
  wrong:
    - Huldah
    - Deborah
    - Miriam
  ref: Luke 2:36-38
  keywords:
    - Anna
    - prophetess

- id: luke-boy-jesus-feast
  level: 2
  prompt: For which feast did the parents of Jesus go up to Jerusalem every year?
  answer: Passover
  wrong:
    - Purim
    - Dedication
    - Trumpets
  ref: Luke 2:41
  keywords:
    - pasch
