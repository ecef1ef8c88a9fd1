- id: deuteronomy-speaker
  level: 1
  prompt: Who gives the farewell addresses to Israel that make up most of Deuteronomy?
  answer: Moses
  wrong:
    - Aaron
    - Joshua
    - Samuel
  ref: Deuteronomy 1:1
  keywords: [Moses spoke to all Israel]

- id: deuteronomy-carried-as-son
  level: 2
  prompt: Moses said that God had carried Israel through the wilderness in what way?
  answer: As a man carries his son
  wrong:
    - As a soldier bears a shield
    - As a reaper carries a sheaf
    - As a river carries a leaf
  ref: Deuteronomy 1:31
  keywords: [carry his little son]

- id: deuteronomy-og-bed
  level: 3
  prompt: Which huge iron possession of King Og does Deuteronomy describe?
  answer: His bed
  wrong:
    - His chariot
    - His throne
    - His spear
  ref: Deuteronomy 3:11
  keywords: [bed of iron]

- id: deuteronomy-no-form
  level: 3
  prompt: What reason did Moses give Israel for making no image of God?
  answer: They saw no form at Horeb
  wrong:
    - They had no skilled craftsmen
    - Their gold had come from Egypt
    - Images could be captured
  ref: Deuteronomy 4:15-16
  keywords: [saw not any similitude]

- id: deuteronomy-sabbath-reason
  level: 2
  prompt: What does the Sabbath commandment in Deuteronomy tell Israel to remember?
  answer: Their slavery in Egypt
  wrong:
    - The flood in Noah’s day
    - The testing of Abraham
    - The garden of Eden
  ref: Deuteronomy 5:14-15
  keywords: [serve in Egypt]

- id: deuteronomy-shema
  level: 1
  prompt: What does the prayer that begins “Hear, O Israel” first declare about the Lord?
  answer: He is one
  wrong:
    - He is near
    - He is just
    - He is mighty
  ref: Deuteronomy 6:4
  keywords: [one Lord]

- id: deuteronomy-love-god
  level: 1
  prompt: What does Moses command Israel to do with all their heart, soul and strength?
  answer: Love the Lord
  wrong:
    - Fight for the land
    - Build the sanctuary
    - Work the soil
  ref: Deuteronomy 6:5
  keywords: [love the Lord]

- id: deuteronomy-doorposts
  level: 2
  prompt: Where on their homes were the Israelites to write God’s words?
  answer: At the doorway
  wrong:
    - Over the hearth
    - On the roof
    - Under the window
  ref: Deuteronomy 6:6-9
  keywords: [doors of thy house]

- id: deuteronomy-why-chosen
  level: 2
  prompt: Why, according to Moses, did the Lord choose Israel?
  answer: Because he loved them
  wrong:
    - Because they were many
    - Because they were upright
    - Because they were wise
  ref: Deuteronomy 7:7-8
  keywords: [loved you]

- id: deuteronomy-not-bread-alone
  level: 1
  prompt: What did Moses say the manna was given to teach?
  answer: Man does not live by bread alone
  wrong:
    - The labourer deserves his pay
    - Pride goes before a fall
    - God loves a cheerful giver
  ref: Deuteronomy 8:3
  keywords: [not in bread alone]

- id: deuteronomy-clothes
  level: 2
  prompt: What did Moses say about the Israelites’ clothes during their forty years in the desert?
  answer: They did not wear out
  wrong:
    - They stayed white as snow
    - They were woven by angels
    - They turned to rags
  ref: Deuteronomy 8:4
  keywords: [raiment, not decayed]

- id: deuteronomy-circumcise-heart
  level: 2
  prompt: >-
    Using the sign of the covenant as an image of conversion, what did Moses tell Israel to
    circumcise?
  answer: Their hearts
  wrong:
    - Their lips
    - Their ears
    - Their thoughts
  ref: Deuteronomy 10:16
  keywords: [Circumcise, heart]

- id: deuteronomy-gerizim
  level: 3
  prompt: On which mountain was the blessing to be proclaimed, opposite the curse on Mount Ebal?
  answer: Gerizim
  wrong:
    - Gilboa
    - Hermon
    - Carmel
  ref: Deuteronomy 11:29
  keywords: [Garizim]

- id: deuteronomy-open-hand
  level: 1
  prompt: Since there will always be poor people in the land, what does Deuteronomy command?
  answer: Open your hand to them
  wrong:
    - Settle them in their own towns
    - Send them to the priests
    - Set them to work
  ref: Deuteronomy 15:11
  keywords: [open thy hand]

- id: deuteronomy-debts
  level: 2
  prompt: What does Deuteronomy tell creditors to do for fellow Israelites every seventh year?
  answer: Release them from debt
  wrong:
    - Halve the interest owed
    - Renew their pledges in writing
    - Give them a feast
  ref: Deuteronomy 15:1-2
  keywords: [seventh year, remission]

- id: deuteronomy-king-copy
  level: 2
  prompt: What does Deuteronomy say a king of Israel must keep by him and read all his life?
  answer: A copy of the Law
  wrong:
    - A roll of the tribes
    - A record of his wars
    - A book of proverbs
  ref: Deuteronomy 17:18-19
  keywords: [law, read it all the days]

- id: deuteronomy-prophet-like-moses
  level: 2
  prompt: Whom did Moses promise that God would raise up from among the people, one like himself?
  answer: A prophet
  wrong:
    - A king
    - A high priest
    - A warrior
  ref: Deuteronomy 18:15
  keywords: [PROPHET]

- id: deuteronomy-witnesses
  level: 2
  prompt: How many witnesses does Deuteronomy require to establish a charge?
  answer: Two or three
  wrong:
    - One alone
    - Five or six
    - At least seven
  ref: Deuteronomy 19:15
  keywords: [two or three witnesses]

- id: deuteronomy-fruit-trees
  level: 3
  prompt: What does Deuteronomy forbid an army to destroy when besieging a city?
  answer: The fruit trees
  wrong:
    - The wells
    - The burial places
    - The granaries
  ref: Deuteronomy 20:19-20
  keywords: [not cut down the trees]

- id: deuteronomy-parapet
  level: 3
  prompt: What does Deuteronomy require the builder of a new house to add?
  answer: A parapet round the roof
  wrong:
    - A room for travellers
    - A cistern in the yard
    - A window to the east
  ref: Deuteronomy 22:8
  keywords: [battlement, roof]

- id: deuteronomy-newly-wed
  level: 3
  prompt: From what does Deuteronomy excuse a newly married man for one year?
  answer: Going to war
  wrong:
    - Paying tithes
    - Keeping fasts
    - Repaying debts
  ref: Deuteronomy 24:5
  keywords: [not go out to war, one year]

- id: deuteronomy-wages
  level: 2
  prompt: When does Deuteronomy say a poor labourer must be paid?
  answer: The same day
  wrong:
    - On the Sabbath eve
    - At the new moon
    - After harvest
  ref: Deuteronomy 24:14-15
  keywords: [same day]

- id: deuteronomy-muzzle
  level: 2
  prompt: What does Deuteronomy forbid a farmer to do to an ox that is treading out grain?
  answer: Muzzle it
  wrong:
    - Goad it
    - Blindfold it
    - Lend it out
  ref: Deuteronomy 25:4
  keywords: [muzzle the ox]

- id: deuteronomy-choose-life
  level: 1
  prompt: Having set a blessing and a curse before Israel, what did Moses urge them to choose?
  answer: Life
  wrong:
    - Wisdom
    - Freedom
    - Peace
  ref: Deuteronomy 30:19
  keywords: [Choose therefore life]

- id: deuteronomy-word-near
  level: 3
  prompt: Where did Moses say God’s word is, since it is neither up in heaven nor beyond the sea?
  answer: In your mouth and heart
  wrong:
    - In the cloud and the fire
    - In the hills and valleys
    - In dreams and visions
  ref: Deuteronomy 30:12-14
  keywords: [in thy mouth and in thy heart]

- id: deuteronomy-apple-of-eye
  level: 2
  prompt: In the Song of Moses, God guarded Israel in the wilderness as what?
  answer: The apple of his eye
  wrong:
    - The signet on his hand
    - The jewel of his crown
    - The lamp of his house
  ref: Deuteronomy 32:10
  keywords: [apple of his eye]

- id: deuteronomy-nebo
  level: 2
  prompt: From which mountain did Moses see the Promised Land before he died?
  answer: Nebo
  wrong:
    - Sinai
    - Hor
    - Tabor
  ref: Deuteronomy 34:1
  keywords: [Nebo]

- id: deuteronomy-moses-not-enter
  level: 1
  prompt: Who was allowed to see the Promised Land from afar but died without crossing into it?
  answer: Moses
  wrong:
    - Joshua
    - Caleb
    - Eleazar
  ref: Deuteronomy 34:4-5
  keywords: [shalt not pass over, Moses]

- id: deuteronomy-moses-grave
  level: 2
  prompt: What does Deuteronomy say about the grave of Moses?
  answer: No one knows where it is
  wrong:
    - It lies beside that of Aaron
    - Twelve stones stand over it
    - A spring flows from it
  ref: Deuteronomy 34:5-6
  keywords: [no man hath known]

- id: deuteronomy-moses-age
  level: 2
  prompt: How old was Moses when he died, his sight still undimmed?
  answer: A hundred and twenty
  wrong:
    - Eighty
    - A hundred and ten
    - A hundred and seventy-five
  ref: Deuteronomy 34:7
  keywords: [hundred and twenty]

- id: deuteronomy-joshua-wisdom
  level: 2
  prompt: With what was Joshua filled because Moses had laid his hands on him?
  answer: The spirit of wisdom
  wrong:
    - The gift of healing
    - The strength of ten men
    - The gift of tongues
  ref: Deuteronomy 34:9
  keywords: [spirit of wisdom]

- id: deuteronomy-teach-children
  level: 1
  prompt: To whom does Moses tell Israel to repeat God’s commandments, at home and on the road?
  answer: Their children
  wrong:
    - Their enemies
    - Their kings
    - Their hired workers
  ref: Deuteronomy 6:6-7
  keywords: [children]
