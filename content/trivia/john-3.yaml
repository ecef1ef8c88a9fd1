- id: john-if-you-love-me
  level: 2
  prompt: At the Last Supper, what did Jesus say those who love him are to keep?
  answer: His commandments
  wrong:
    - His garments
    - The ancient feasts
    - A night watch
  ref: John 14:15
  keywords:
    - keep my commandments

- id: john-paraclete
  level: 1
  prompt: Who is the Paraclete whom Jesus promised that the Father would send?
  answer: The Holy Spirit
  wrong:
    - The archangel Michael
    - The prophet Elijah
    - The apostle Paul
  ref: John 14:26
  keywords:
    - Paraclete
    - Holy Ghost

- id: john-peace-i-leave
  level: 2
  prompt: What did Jesus leave his disciples, giving it “not as the world giveth”?
  answer: His peace
  wrong:
    - His wisdom
    - His power
    - His name
  ref: John 14:27
  keywords:
    - my peace I give

- id: john-vine-branches
  level: 1
  prompt: When Jesus calls himself the vine, what does he call his disciples?
  answer: The branches
  wrong:
    - The grapes
    - The roots
    - The labourers
  ref: John 15:5
  keywords:
    - branches

- id: john-vinedresser
  level: 2
  prompt: In Jesus’ image of the true vine, who tends and prunes it?
  answer: The Father
  wrong:
    - The apostles
    - The angels
    - The prophets
  ref: John 15:1-2
  keywords:
    - my Father is the husbandman

- id: john-greater-love
  level: 1
  prompt: What did Jesus name as the greatest love that anyone can have?
  answer: To die for one’s friends
  wrong:
    - To give one’s goods to the poor
    - To leave home for the Gospel
    - To care for one’s aged parents
  ref: John 15:13
  keywords:
    - lay down his life for his friends

- id: john-friends
  level: 2
  prompt: At the Last Supper, what did Jesus say he now called his disciples instead of servants?
  answer: Friends
  wrong:
    - Heirs
    - Soldiers
    - Stewards
  ref: John 15:15
  keywords:
    - called you friends

- id: john-sorrow-to-joy
  level: 3
  prompt: To whom did Jesus compare the disciples, whose sorrow at his going would turn to joy?
  answer: A woman giving birth
  wrong:
    - A farmer awaiting rain
    - A sailor nearing port
    - An exile coming home
  ref: John 16:20-22
  keywords:
    - in labour

- id: john-that-they-be-one
  level: 2
  prompt: >-
    What did Jesus ask for all future believers, so that the world might believe he was sent?
  answer: That they might be one
  wrong:
    - That they might work wonders
    - That they might never suffer
    - That they might be many
  ref: John 17:20-21
  keywords:
    - all may be one

- id: john-kidron
  level: 3
  prompt: Which valley stream did Jesus cross to reach the garden where he was arrested?
  answer: The Kidron
  wrong:
    - The Cherith
    - The Jabbok
    - The Kishon
  ref: John 18:1
  keywords:
    - Cedron

- id: john-fell-to-ground
  level: 3
  prompt: What happened when Jesus said “I am he” to those who came to arrest him?
  answer: They drew back and fell down
  wrong:
    - Their torches went out
    - They were struck speechless
    - The earth shook under them
  ref: John 18:6
  keywords:
    - fell to the ground

- id: john-peter-sword
  level: 1
  prompt: Which disciple cut off the ear of the high priest’s servant?
  answer: Peter
  wrong:
    - James
    - Thomas
    - John
  ref: John 18:10
  keywords:
    - Simon Peter
    - right ear

- id: john-malchus
  level: 3
  prompt: What was the name of the servant whose ear was cut off at the arrest of Jesus?
  answer: Malchus
  wrong:
    - Rufus
    - Onesimus
    - Chuza
  ref: John 18:10
  keywords:
    - Malchus

- id: john-annas
  level: 3
  prompt: How was Annas, to whom Jesus was first led, related to Caiaphas?
  answer: He was his father-in-law
  wrong:
    - He was his elder brother
    - He was his uncle
    - He was his son-in-law
  ref: John 18:13
  keywords:
    - father in law

- id: john-what-is-truth
  level: 1
  prompt: Who asked Jesus, “What is truth?”
  answer: Pilate
  wrong:
    - Herod
    - Caiaphas
    - Nicodemus
  ref: John 18:38
  keywords:
    - Pilate
    - What is truth

- id: john-kingdom-not-of-world
  level: 2
  prompt: What did Jesus tell Pilate about his kingdom?
  answer: It is not of this world
  wrong:
    - It would overthrow Rome
    - It was for Israel alone
    - It would begin in Galilee
  ref: John 18:36
  keywords:
    - not of this world

- id: john-behold-the-man
  level: 2
  prompt: >-
    With what words did Pilate present Jesus as he came out in the crown of thorns and purple robe?
  answer: Behold the man
  wrong:
    - Behold the Lamb
    - Behold the prophet
    - Behold your son
  ref: John 19:5
  keywords:
    - Behold the Man

- id: john-friend-of-caesar
  level: 3
  prompt: What was Pilate told he would not be, if he released Jesus?
  answer: A friend of Caesar
  wrong:
    - A just judge
    - A true Roman
    - A keeper of the peace
  ref: John 19:12
  keywords:
    - friend
    - Caesar

- id: john-inscription
  level: 1
  prompt: What title did Pilate put after the name of Jesus of Nazareth on the cross?
  answer: King of the Jews
  wrong:
    - Son of David
    - Prophet of Galilee
    - Enemy of Caesar
  ref: John 19:19
  keywords:
    - King of the Jews

- id: john-inscription-languages
  level: 2
  prompt: In which languages was the inscription on the cross written?
  answer: Hebrew, Greek and Latin
  wrong:
    - Hebrew, Egyptian and Greek
    - Greek, Latin and Persian
    - Hebrew, Arabic and Latin
  ref: John 19:20
  keywords:
    - Hebrew
    - Greek
    - Latin

- id: john-seamless-tunic
  level: 2
  prompt: Why did the soldiers cast lots for the tunic of Jesus rather than divide it?
  answer: It was woven without a seam
  wrong:
    - It was dyed with purple
    - It was said to work cures
    - Pilate had told them to
  ref: John 19:23-24
  keywords:
    - without seam

- id: john-behold-thy-mother
  level: 1
  prompt: To whose care did Jesus entrust his mother from the cross?
  answer: The beloved disciple’s
  wrong:
    - Simon Peter’s
    - Mary Magdalene’s
    - Joseph of Arimathea’s
  ref: John 19:26-27
  keywords:
    - whom he loved
    - Behold thy mother

- id: john-i-thirst
  level: 1
  prompt: What was Jesus given on the cross when he said, “I thirst”?
  answer: Wine vinegar
  wrong:
    - Cold water
    - Goat’s milk
    - Olive oil
  ref: John 19:28-30
  keywords:
    - vinegar

- id: john-last-word
  level: 2
  prompt: What are the last words of Jesus before he dies, in John’s Gospel?
  answer: It is finished
  wrong:
    - I thirst
    - Father, forgive them
    - Behold your mother
  ref: John 19:30
  keywords:
    - It is consummated

- id: john-legs-not-broken
  level: 2
  prompt: Why did the soldiers not break the legs of Jesus?
  answer: He was already dead
  wrong:
    - Pilate had forbidden it
    - His mother begged them
    - The sabbath had begun
  ref: John 19:33
  keywords:
    - already dead

- id: john-blood-and-water
  level: 1
  prompt: What flowed from the side of Jesus when a soldier pierced it?
  answer: Blood and water
  wrong:
    - Water and wine
    - Blood and oil
    - Myrrh and aloes
  ref: John 19:34
  keywords:
    - blood and water

- id: john-nicodemus-spices
  level: 3
  prompt: Who brought a great weight of myrrh and aloes for the burial of Jesus?
  answer: Nicodemus
  wrong:
    - Lazarus
    - Salome
    - Zacchaeus
  ref: John 19:39
  keywords:
    - Nicodemus
    - myrrh and aloes

- id: john-tomb-in-garden
  level: 2
  prompt: Where, according to John, was the new tomb in which Jesus was laid?
  answer: In a garden
  wrong:
    - In a potter’s field
    - In a vineyard
    - Beside the Temple
  ref: John 19:41
  keywords:
    - garden
    - new sepulchre

- id: john-first-at-tomb
  level: 1
  prompt: In John, who came to the tomb while it was still dark and saw the stone taken away?
  answer: Mary Magdalene
  wrong:
    - Simon Peter
    - Martha of Bethany
    - Nicodemus
  ref: John 20:1
  keywords:
    - Mary Magdalen

- id: john-race-to-tomb
  level: 2
  prompt: Who ran to the empty tomb with the beloved disciple, and was outrun?
  answer: Peter
  wrong:
    - Andrew
    - James
    - Thomas
  ref: John 20:3-4
  keywords:
    - outrun Peter

- id: john-linen-cloths
  level: 2
  prompt: What did Peter see when he went into the tomb of Jesus?
  answer: The linen burial cloths
  wrong:
    - The crown of thorns
    - A jar of spices
    - The sleeping guards
  ref: John 20:6-7
  keywords:
    - linen cloths

- id: john-gardener
  level: 1
  prompt: For whom did Mary Magdalene at first mistake the risen Jesus?
  answer: The gardener
  wrong:
    - A soldier
    - An angel
    - A shepherd
  ref: John 20:15
  keywords:
    - gardener

- id: john-called-by-name
  level: 2
  prompt: What made Mary Magdalene recognise the risen Jesus?
  answer: He spoke her name
  wrong:
    - He showed his hands
    - He broke bread
    - His face shone
  ref: John 20:16
  keywords:
    - Mary
    - Rabboni

- id: john-rabboni
  level: 3
  prompt: What did Mary Magdalene exclaim on recognising the risen Lord?
  answer: Rabboni
  wrong:
    - Hosanna
    - Maranatha
    - Abba
  ref: John 20:16
  keywords:
    - Rabboni

- id: john-forgive-sins
  level: 2
  prompt: What power did the risen Jesus give the disciples when he breathed on them?
  answer: To forgive sins
  wrong:
    - To speak in tongues
    - To raise the dead
    - To read hearts
  ref: John 20:22-23
  keywords:
    - Whose sins you shall forgive

- id: john-doubting-thomas
  level: 1
  prompt: >-
    Which apostle would not believe in the Resurrection until he saw the marks of the nails?
  answer: Thomas
  wrong:
    - Philip
    - Andrew
    - James
  ref: John 20:24-25
  keywords:
    - Thomas
    - print of the nails

- id: john-didymus
  level: 3
  prompt: By what other name does John’s Gospel call the apostle Thomas?
  answer: Didymus
  wrong:
    - Thaddaeus
    - Justus
    - Levi
  ref: John 20:24
  keywords:
    - Didymus

- id: john-my-lord-my-god
  level: 1
  prompt: What did Thomas say when the risen Jesus invited him to touch his wounds?
  answer: My Lord and my God
  wrong:
    - Lord, I am not worthy
    - Have mercy on me, Lord
    - You are the Christ
  ref: John 20:27-28
  keywords:
    - My Lord and my God

- id: john-not-seen-believed
  level: 2
  prompt: Whom did the risen Jesus call blessed when he spoke to Thomas?
  answer: Those who believe without seeing
  wrong:
    - Those who stood by the cross
    - Those who touch his wounds
    - Those who suffer for his name
  ref: John 20:29
  keywords:
    - have not seen and have believed

- id: john-purpose
  level: 3
  prompt: Why does John say that he wrote down the signs in his Gospel?
  answer: So that readers may believe and have life
  wrong:
    - So that no deed of Jesus may be left out
    - So that other Gospels may be corrected
    - So that rulers may cease to persecute
  ref: John 20:30-31
  keywords:
    - that you may believe

- id: john-right-side
  level: 2
  prompt: >-
    What did the risen Jesus call from the shore to disciples who had caught nothing all night?
  answer: To cast the net on the right side
  wrong:
    - To row across to the other shore
    - To wait until the sun was high
    - To mend the net and try again
  ref: John 21:3-6
  keywords:
    - right side

- id: john-peter-swims
  level: 2
  prompt: What did Peter do on hearing that the man on the shore was the risen Lord?
  answer: Leapt into the lake
  wrong:
    - Hid his face in shame
    - Knelt in the boat
    - Cut the net loose
  ref: John 21:7
  keywords:
    - cast himself into the sea

- id: john-catch-count
  level: 3
  prompt: How many large fish were in the net that Peter hauled ashore after the Resurrection?
  answer: '153'
  wrong:
    - '144'
    - '120'
    - '276'
  ref: John 21:11
  keywords:
    - fifty three

- id: john-lovest-thou-me
  level: 1
  prompt: What did the risen Jesus ask Peter three times by the lake?
  answer: Whether he loved him
  wrong:
    - Whether he believed in him
    - Why he had denied him
    - Where the others were
  ref: John 21:15-17
  keywords:
    - lovest thou me

- id: john-feed-my-sheep
  level: 2
  prompt: What charge did the risen Jesus give Peter after breakfast by the Sea of Tiberias?
  answer: To feed his sheep
  wrong:
    - To write his story
    - To guard his mother
    - To sail for Rome
  ref: John 21:17
  keywords:
    - Feed my sheep

- id: john-books
  level: 3
  prompt: What does the end of John’s Gospel say of writing down everything that Jesus did?
  answer: The world could not hold the books
  wrong:
    - Only the angels would understand it
    - It must wait until his return
    - Another disciple would complete it
  ref: John 21:25
  keywords:
    - contain the books
