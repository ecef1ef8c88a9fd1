- id: luke-martha-complaint
  level: 1
  prompt: What did Martha complain of when Jesus was a guest in her house?
  answer: Her sister had left her to serve alone
  wrong:
    - Her brother had invited too many guests
    - The disciples had not washed their hands
    - The wine had run out too soon
  ref: Luke 10:38-40
  keywords:
    - left me alone to serve

- id: luke-mary-better-part
  level: 1
  prompt: What was Martha’s sister Mary doing when Jesus praised the part she had chosen?
  answer: Listening at his feet
  wrong:
    - Baking bread for him
    - Giving alms at the door
    - Singing a psalm
  ref: Luke 10:39-42
  keywords:
    - feet
    - heard his word

- id: luke-teach-us-to-pray
  level: 3
  prompt: In Luke, whose example did a disciple mention when he asked Jesus, “Teach us to pray”?
  answer: John the Baptist’s
  wrong:
    - King David’s
    - The prophet Daniel’s
    - Rabbi Gamaliel’s
  ref: Luke 11:1
  keywords:
    - as John also taught

- id: luke-friend-midnight
  level: 3
  prompt: In the parable, what does a man ask of his friend at midnight?
  answer: Three loaves
  wrong:
    - Oil for his lamp
    - A bed for the night
    - Two coins
  ref: Luke 11:5
  keywords:
    - three loaves

- id: luke-egg-scorpion
  level: 3
  prompt: In Luke, what would no father give a child who asks for an egg?
  answer: A scorpion
  wrong:
    - A pebble
    - A locust
    - A lizard
  ref: Luke 11:11-12
  keywords:
    - scorpion

- id: luke-father-gives-spirit
  level: 2
  prompt: In Luke, what does Jesus say the heavenly Father will give to those who ask him?
  answer: The Spirit
  wrong:
    - A long life
    - Many children
    - A rich harvest
  ref: Luke 11:13
  keywords:
    - Spirit

- id: luke-blessed-rather
  level: 3
  prompt: When a woman in the crowd called his mother blessed, whom did Jesus call blessed?
  answer: Those who hear God’s word and keep it
  wrong:
    - Those who have never borne children
    - Those who have left home and fields
    - Those who have seen his mighty works
  ref: Luke 11:27-28
  keywords:
    - hear the word of God and keep it

- id: luke-inheritance-dispute
  level: 3
  prompt: >-
    What did a man in the crowd ask Jesus to settle, just before the parable of the rich fool?
  answer: An inheritance
  wrong:
    - A boundary
    - A dowry
    - A tax bill
  ref: Luke 12:13-16
  keywords:
    - divide the inheritance

- id: luke-rich-fool-barns
  level: 2
  prompt: What did the rich fool in the parable plan to do about his great harvest?
  answer: Build bigger barns
  wrong:
    - Sell it in Egypt
    - Buy more fields
    - Feast the whole village
  ref: Luke 12:16-20
  keywords:
    - pull down my barns

- id: luke-ravens
  level: 3
  prompt: >-
    In Luke, which birds does Jesus say God feeds, though they have neither storehouse nor barn?
  answer: Ravens
  wrong:
    - Storks
    - Swallows
    - Doves
  ref: Luke 12:24
  keywords:
    - ravens

- id: luke-little-flock
  level: 2
  prompt: What does Jesus tell his “little flock” that the Father is pleased to give them?
  answer: The kingdom
  wrong:
    - The land
    - The harvest
    - The law
  ref: Luke 12:32
  keywords:
    - little flock
    - kingdom

- id: luke-watchful-servants
  level: 3
  prompt: What will the master do for servants he finds awake when he returns from the wedding?
  answer: Seat them and wait on them
  wrong:
    - Give each of them a gold ring
    - Set them free the next day
    - Double their year’s wages
  ref: Luke 12:36-37
  keywords:
    - minister unto them

- id: luke-much-given
  level: 1
  prompt: What does Jesus say of the person to whom much has been given?
  answer: Much will be required of him
  wrong:
    - Much will be forgiven him
    - Many will envy him
    - Many will serve him
  ref: Luke 12:48
  keywords:
    - much shall be required

- id: luke-siloam-tower
  level: 3
  prompt: Jesus spoke of eighteen people killed by a falling tower. Where had it stood?
  answer: Siloam
  wrong:
    - Shechem
    - Jericho
    - Magdala
  ref: Luke 13:4
  keywords:
    - tower
    - Siloe

- id: luke-barren-fig
  level: 3
  prompt: In the parable of the barren fig tree, what does the gardener ask of the owner?
  answer: One more year to tend it
  wrong:
    - Leave to cut it down
    - A new place to plant it
    - A shoot to graft on it
  ref: Luke 13:6-9
  keywords:
    - let it alone this year

- id: luke-bent-woman
  level: 3
  prompt: What ailed the woman, afflicted for eighteen years, whom Jesus healed on a sabbath?
  answer: She could not stand upright
  wrong:
    - She could not hear or speak
    - She was covered with sores
    - She had lost her sight
  ref: Luke 13:10-13
  keywords:
    - bowed together

- id: luke-herod-fox
  level: 2
  prompt: What did Jesus call Herod when told that Herod wanted to kill him?
  answer: A fox
  wrong:
    - A wolf
    - A viper
    - A dog
  ref: Luke 13:31-32
  keywords:
    - fox

- id: luke-lowest-place
  level: 1
  prompt: Where does Jesus advise a guest to sit at a wedding feast?
  answer: In the lowest place
  wrong:
    - Beside the host
    - Among his own kin
    - Next to the bridegroom
  ref: Luke 14:8-10
  keywords:
    - lowest place

- id: luke-exalts-himself
  level: 1
  prompt: What does Jesus say will happen to everyone who exalts himself?
  answer: He will be humbled
  wrong:
    - He will be forgotten
    - He will be imitated
    - He will be flattered
  ref: Luke 14:11
  keywords:
    - shall be humbled

- id: luke-whom-to-invite
  level: 2
  prompt: Why does Jesus say a host is blessed if he invites the poor, the lame and the blind?
  answer: They cannot repay him
  wrong:
    - They will pray for him
    - They will spread his good name
    - They ask for little
  ref: Luke 14:13-14
  keywords:
    - recompense

- id: luke-banquet-excuses
  level: 3
  prompt: Which excuse is made by a guest in Luke’s parable of the great banquet?
  answer: He must try out his new oxen
  wrong:
    - He must go and bury his father
    - He must shear his sheep
    - He must appear before a judge
  ref: Luke 14:18-20
  keywords:
    - five yoke of oxen

- id: luke-highways-hedges
  level: 2
  prompt: In Luke’s parable of the great banquet, where is the servant sent last to find guests?
  answer: The highways and hedges
  wrong:
    - The palace and its courts
    - The harbour and its ships
    - The synagogues and schools
  ref: Luke 14:22-23
  keywords:
    - highways and hedges

- id: luke-count-the-cost
  level: 3
  prompt: What does a sensible man do first, says Jesus, if he wants to build a tower?
  answer: Works out the cost
  wrong:
    - Hires skilled masons
    - Asks the king’s leave
    - Chooses a hilltop
  ref: Luke 14:28
  keywords:
    - reckon the charges

- id: luke-receives-sinners
  level: 2
  prompt: What complaint about Jesus prompted his parables of the lost sheep and the lost coin?
  answer: He ate with sinners
  wrong:
    - He healed the sick on the sabbath
    - He spoke against the Temple
    - He did not keep the fasts
  ref: Luke 15:1-4
  keywords:
    - receiveth sinners

- id: luke-lost-sheep
  level: 1
  prompt: What does the shepherd in the parable do when one of his hundred sheep is lost?
  answer: Leaves the rest and searches for it
  wrong:
    - Sends a hired man out to look for it
    - Waits at the gate for it to return
    - Buys another to take its place
  ref: Luke 15:4
  keywords:
    - go after that which was lost

- id: luke-joy-in-heaven
  level: 1
  prompt: Over what, in the parable of the lost sheep, is there joy in heaven?
  answer: One sinner who repents
  wrong:
    - One child who is born
    - One prophet who is heard
    - One debt that is paid
  ref: Luke 15:7
  keywords:
    - one sinner

- id: luke-lost-coin
  level: 1
  prompt: In the parable, for what does a woman light a lamp and sweep her house?
  answer: A coin
  wrong:
    - A ring
    - A needle
    - A key
  ref: Luke 15:8
  keywords:
    - groat

- id: luke-prodigal-request
  level: 1
  prompt: What did the prodigal son ask of his father before leaving home?
  answer: His share of the estate
  wrong:
    - A blessing for the road
    - His brother’s birthright
    - A loan to start a trade
  ref: Luke 15:12
  keywords:
    - portion of substance

- id: luke-prodigal-work
  level: 1
  prompt: What work did the prodigal son take when his money was gone?
  answer: Feeding pigs
  wrong:
    - Making bricks
    - Treading grapes
    - Herding goats
  ref: Luke 15:14-15
  keywords:
    - feed swine

- id: luke-prodigal-plan
  level: 2
  prompt: What did the prodigal son plan to ask his father on his return?
  answer: To be treated as a hired servant
  wrong:
    - To be given a second inheritance
    - To be allowed time to repay him
    - To be reconciled with his brother
  ref: Luke 15:18-19
  keywords:
    - hired servants

- id: luke-prodigal-father
  level: 1
  prompt: What did the father do when he saw the prodigal son still far off?
  answer: Ran to embrace him
  wrong:
    - Sent a servant to him
    - Barred the door
    - Waited in the house
  ref: Luke 15:20
  keywords:
    - running to him

- id: luke-prodigal-gifts
  level: 2
  prompt: What did the father order to be put on the prodigal son?
  answer: A robe, a ring and sandals
  wrong:
    - A crown, a belt and a sword
    - A cloak, a chain and a turban
    - Sackcloth, ashes and a cord
  ref: Luke 15:22
  keywords:
    - robe
    - ring
    - shoes

- id: luke-fatted-calf
  level: 1
  prompt: What was killed for the feast when the prodigal son came home?
  answer: The fatted calf
  wrong:
    - A young goat
    - A spotless lamb
    - The oldest ram
  ref: Luke 15:23
  keywords:
    - fatted calf

- id: luke-elder-brother
  level: 1
  prompt: Who was angry and would not join the feast for the prodigal son?
  answer: His elder brother
  wrong:
    - His father’s steward
    - His mother
    - His uncle
  ref: Luke 15:25-28
  keywords:
    - elder son
    - angry

- id: luke-dishonest-steward
  level: 3
  prompt: How did the dishonest steward make friends before he lost his post?
  answer: He reduced the debtors’ bills
  wrong:
    - He gave a feast for the village
    - He raised the servants’ wages
    - He opened the barns to the poor
  ref: Luke 16:4-7
  keywords:
    - bill
    - write fifty

- id: luke-lazarus-beggar
  level: 1
  prompt: In Jesus’ parable, what is the name of the poor man lying at the rich man’s gate?
  answer: Lazarus
  wrong:
    - Bartimaeus
    - Tobias
    - Simon
  ref: Luke 16:19-20
  keywords:
    - Lazarus

- id: luke-lazarus-dogs
  level: 2
  prompt: >-
    In the parable, which animals came to the beggar Lazarus as he lay at the rich man’s gate?
  answer: Dogs
  wrong:
    - Ravens
    - Goats
    - Doves
  ref: Luke 16:20-21
  keywords:
    - dogs

- id: luke-lazarus-abraham
  level: 2
  prompt: To whose side did angels carry the beggar Lazarus when he died?
  answer: Abraham’s
  wrong:
    - Elijah’s
    - David’s
    - Jacob’s
  ref: Luke 16:22
  keywords:
    - Abraham

- id: luke-great-chasm
  level: 2
  prompt: In the parable, why could Lazarus not go to cool the rich man’s tongue?
  answer: A chasm divided them
  wrong:
    - An angel guarded the gate
    - He could not hear him call
    - He had not forgiven him
  ref: Luke 16:24-26
  keywords:
    - great chaos
    - cannot

- id: luke-rich-man-brothers
  level: 3
  prompt: Why was Lazarus not sent back to warn the rich man’s five brothers?
  answer: They had Moses and the prophets
  wrong:
    - They had already repented
    - They had moved to a far country
    - They had never known Lazarus
  ref: Luke 16:27-31
  keywords:
    - Moses and the prophets

- id: luke-mulberry
  level: 3
  prompt: In Luke, which tree could faith like a mustard seed command to be planted in the sea?
  answer: A mulberry
  wrong:
    - A cedar
    - An olive
    - An almond
  ref: Luke 17:6
  keywords:
    - mulberry tree

- id: luke-unprofitable-servants
  level: 2
  prompt: >-
    What should disciples say, according to Jesus, when they have done all that they were
    commanded?
  answer: We have only done our duty
  wrong:
    - We have earned our wages
    - We are servants no more
    - We have kept the faith
  ref: Luke 17:10
  keywords:
    - which we ought to do
