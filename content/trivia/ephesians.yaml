- id: ephesians-saved-by-grace
  level: 1
  prompt: How does Paul tell the Ephesians they have been saved, so that no one may boast?
  answer: By grace, through faith
  wrong:
    - By the law, through Moses
    - By wisdom, through study
    - By birth, through Abraham
  ref: Ephesians 2:8-9
  keywords: [by grace, through faith]

- id: ephesians-wall
  level: 2
  prompt: According to Ephesians, what did Christ break down in making Jews and Gentiles one?
  answer: A dividing wall
  wrong:
    - A gate of bronze
    - A lofty tower
    - A pagan altar
  ref: Ephesians 2:14
  keywords: [wall of partition]

- id: ephesians-foundation
  level: 2
  prompt: In Ephesians, Christ is the cornerstone of God’s household. Who form its foundation?
  answer: The apostles and prophets
  wrong:
    - The patriarchs and kings
    - The priests and Levites
    - The martyrs and virgins
  ref: Ephesians 2:19-20
  keywords: [apostles and prophets]

- id: ephesians-mystery
  level: 3
  prompt: What mystery, hidden from earlier generations, does Paul tell the Ephesians has now been revealed?
  answer: The Gentiles are fellow heirs
  wrong:
    - The date of the Lord’s return
    - The names of the seven archangels
    - The Temple is to be rebuilt
  ref: Ephesians 3:4-6
  keywords: [Gentiles, fellow heirs]

- id: ephesians-one-baptism
  level: 1
  prompt: When Paul pleads for unity in Ephesians, which rite does he name alongside the one Lord and the one faith?
  answer: Baptism
  wrong:
    - Anointing
    - Marriage
    - Ordination
  ref: Ephesians 4:4-6
  keywords: [one baptism]

- id: ephesians-anger
  level: 1
  prompt: By when does Paul tell the Ephesians to let go of their anger?
  answer: Sunset
  wrong:
    - Cockcrow
    - The Sabbath
    - Noon
  ref: Ephesians 4:26
  keywords: [sun go down]

- id: ephesians-thief
  level: 3
  prompt: What does Paul tell the Ephesians a former thief should do?
  answer: Work, so as to share with the needy
  wrong:
    - Repay four times what he has taken
    - Give himself up to the magistrates
    - Fast, so as to master his own greed
  ref: Ephesians 4:28
  keywords: [labour, give to him]

- id: ephesians-grieve
  level: 2
  prompt: Whom does Paul warn the Ephesians not to grieve, reminding them that they were sealed for the day of redemption?
  answer: The Holy Spirit
  wrong:
    - Their guardian angels
    - Their elders
    - The widows among them
  ref: Ephesians 4:30
  keywords: [grieve not, holy Spirit]

- id: ephesians-wine
  level: 2
  prompt: What does Paul tell the Ephesians to do instead of getting drunk on wine?
  answer: Be filled with the Spirit
  wrong:
    - Take the Nazirite vow
    - Drink nothing but water
    - Keep watch through the night
  ref: Ephesians 5:18
  keywords: [filled with the Holy Spirit]

- id: ephesians-husbands
  level: 1
  prompt: What model does Paul give husbands for loving their wives?
  answer: Christ’s love for the Church
  wrong:
    - Jacob’s long service for Rachel
    - A shepherd’s care for his sheep
    - Boaz’s kindness to Ruth
  ref: Ephesians 5:25
  keywords: [Christ also loved the church]

- id: ephesians-fathers
  level: 2
  prompt: In Ephesians, what does Paul warn fathers not to do to their children?
  answer: Provoke them to anger
  wrong:
    - Spoil them with gifts
    - Leave them in poverty
    - Praise them too highly
  ref: Ephesians 6:4
  keywords: [provoke, anger]

- id: ephesians-shield
  level: 1
  prompt: In the armour of God described in Ephesians, what is the shield?
  answer: Faith
  wrong:
    - Truth
    - Hope
    - Salvation
  ref: Ephesians 6:16
  keywords: [shield of faith]

- id: ephesians-sword
  level: 1
  prompt: In the armour of God, what is the sword of the Spirit?
  answer: The word of God
  wrong:
    - The fear of the Lord
    - The gift of tongues
    - The prayer of the just
  ref: Ephesians 6:17
  keywords: [sword of the Spirit, word of God]

- id: ephesians-belt
  level: 3
  prompt: In the armour of God, what is fastened round the waist?
  answer: Truth
  wrong:
    - Purity
    - Zeal
    - Humility
  ref: Ephesians 6:13-14
  keywords: [girt about with truth]

- id: ephesians-tychicus
  level: 3
  prompt: Whom does Paul send to give the Ephesians news of how he is?
  answer: Tychicus
  wrong:
    - Trophimus
    - Epaphroditus
    - Crescens
  ref: Ephesians 6:21-22
  keywords: [Tychicus]
