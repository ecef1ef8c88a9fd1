- id: leviticus-salt
  level: 2
  prompt: With what does Leviticus say every grain offering must be seasoned?
  answer: Salt
  wrong:
    - Honey
    - Cumin
    - Mint
  ref: Leviticus 2:13
  keywords: [salt]

- id: leviticus-perpetual-fire
  level: 2
  prompt: What does Leviticus command about the fire on the altar?
  answer: It must never go out
  wrong:
    - It must be lit anew each Sabbath
    - It must burn only cedar
    - It must be hidden
  ref: Leviticus 6:5-6
  keywords: [fire, never go out]

- id: leviticus-aaron-anointed
  level: 2
  prompt: What did Moses pour on Aaron’s head to consecrate him as priest?
  answer: Oil
  wrong:
    - Water
    - Wine
    - Blood
  ref: Leviticus 8:10-12
  keywords: [oil, head]

- id: leviticus-nadab-abihu
  level: 3
  prompt: Which sons of Aaron died for offering fire that the Lord had not commanded?
  answer: Nadab and Abihu
  wrong:
    - Eleazar and Ithamar
    - Hophni and Phinehas
    - Eldad and Medad
  ref: Leviticus 10:1-2
  keywords: [Nadab, Abiu, strange fire]

- id: leviticus-priests-wine
  level: 2
  prompt: What were Aaron and his sons forbidden to do when going into the tent of meeting?
  answer: Drink wine
  wrong:
    - Wear linen
    - Wash their feet
    - Cover their heads
  ref: Leviticus 10:8-9
  keywords: [drink wine]

- id: leviticus-clean-animals
  level: 2
  prompt: Which two marks made a land animal fit to eat under the Law of Moses?
  answer: A split hoof and chewing the cud
  wrong:
    - Two horns and a coat of wool
    - A solid hoof and eating grass
    - A white coat and a tame nature
  ref: Leviticus 11:3
  keywords: [hoof divided, cud]

- id: leviticus-pig
  level: 1
  prompt: Which of these animals does Leviticus forbid the Israelites to eat?
  answer: The pig
  wrong:
    - The goat
    - The ox
    - The sheep
  ref: Leviticus 11:7-8
  keywords: [swine]

- id: leviticus-locust
  level: 3
  prompt: Which of these creatures does Leviticus allow as food?
  answer: The locust
  wrong:
    - The hare
    - The lizard
    - The ostrich
  ref: Leviticus 11:21-22
  keywords: [locust]

- id: leviticus-poor-mother
  level: 2
  prompt: >-
    Under the Law of Moses, what could a mother offer after childbirth if she could not afford a
    lamb?
  answer: Two turtledoves or pigeons
  wrong:
    - Two loaves of barley
    - Two jars of oil or wine
    - Two small copper coins
  ref: Leviticus 12:8
  keywords: [two turtles, pigeons]

- id: leviticus-leper-cry
  level: 2
  prompt: What did the Law of Moses require a person with leprosy to call out?
  answer: “Unclean”
  wrong:
    - “Have mercy”
    - “Make way”
    - “Repent”
  ref: Leviticus 13:44-45
  keywords: [cry out, unclean]

- id: leviticus-leper-examined
  level: 2
  prompt: Under the Law of Moses, who examined a person suspected of leprosy?
  answer: A priest
  wrong:
    - A physician
    - A judge
    - A prophet
  ref: Leviticus 13:2-3
  keywords: [priest, leprosy]

- id: leviticus-scapegoat
  level: 1
  prompt: >-
    On the Day of Atonement, which animal was sent into the wilderness bearing the sins of the
    people?
  answer: A goat
  wrong:
    - A lamb
    - A heifer
    - An ox
  ref: Leviticus 16:21-22
  keywords: [goat, desert]

- id: leviticus-atonement
  level: 2
  prompt: What does Leviticus appoint for the tenth of the seventh month?
  answer: The Day of Atonement
  wrong:
    - The feast of Passover
    - The feast of Weeks
    - The feast of Purim
  ref: Leviticus 23:27
  keywords: [day of atonement]

- id: leviticus-blood-life
  level: 2
  prompt: Why does Leviticus forbid the eating of blood?
  answer: Life is in it
  wrong:
    - It was the food of Egypt
    - It spreads disease
    - It recalls the first plague
  ref: Leviticus 17:11-12
  keywords: [life of the flesh]

- id: leviticus-be-holy
  level: 1
  prompt: What reason does God give in Leviticus for telling his people to be holy?
  answer: He himself is holy
  wrong:
    - The nations are watching
    - The angels dwell among them
    - Their days are few
  ref: Leviticus 19:2
  keywords: [am holy]

- id: leviticus-gleanings
  level: 1
  prompt: For whom were Israel’s farmers to leave the gleanings of field and vineyard?
  answer: The poor and the stranger
  wrong:
    - The priest and the Levite
    - The king and his army
    - The birds and the beasts
  ref: Leviticus 19:9-10
  keywords: [poor, strangers]

- id: leviticus-love-neighbour
  level: 1
  prompt: How does Leviticus say you are to love your neighbour?
  answer: As yourself
  wrong:
    - As your guest
    - As he loves you
    - As he deserves
  ref: Leviticus 19:18
  keywords: [as thyself]

- id: leviticus-grey-head
  level: 3
  prompt: What does Leviticus tell people to do in the presence of the aged?
  answer: Stand up
  wrong:
    - Keep silent
    - Cover the head
    - Kneel
  ref: Leviticus 19:32
  keywords: [Rise up, hoary head]

- id: leviticus-booths
  level: 2
  prompt: >-
    In what were the Israelites to live for seven days each year, to recall the journey from Egypt?
  answer: Shelters of branches
  wrong:
    - Caves in the hillside
    - Courts of the sanctuary
    - Covered wagons
  ref: Leviticus 23:40-43
  keywords: [bowers, seven days]

- id: leviticus-sabbath-year
  level: 2
  prompt: What does Leviticus command for Israel’s fields every seventh year?
  answer: They are to lie unsown
  wrong:
    - They are to be shared out by lot
    - They are to be burned
    - They are to be sown twice
  ref: Leviticus 25:3-4
  keywords: [seventh year, not sow]

- id: leviticus-jubilee
  level: 1
  prompt: >-
    What is the name of the fiftieth year, when every Israelite returned to his family’s property?
  answer: The jubilee
  wrong:
    - The Passover
    - The atonement
    - The firstfruits
  ref: Leviticus 25:10
  keywords: [fiftieth year, jubilee]

- id: leviticus-land-is-mine
  level: 2
  prompt: Why, according to Leviticus, could land in Israel never be sold for ever?
  answer: It belonged to God
  wrong:
    - It belonged to the king
    - It held the ancestors’ graves
    - It was won in war
  ref: Leviticus 25:23
  keywords: [it is mine]
