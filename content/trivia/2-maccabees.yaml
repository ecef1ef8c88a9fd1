- id: 2-maccabees-ark
  level: 2
  prompt: According to Second Maccabees, which prophet hid the Ark of the Covenant in a cave?
  answer: Jeremiah
  wrong:
    - Ezekiel
    - Isaiah
    - Zechariah
  ref: 2 Maccabees 2:4-5
  keywords: [Jeremias, cave, ark]

- id: 2-maccabees-jason
  level: 3
  prompt: Second Maccabees shortens a history in five books. Who wrote that history?
  answer: Jason of Cyrene
  wrong:
    - Philo of Alexandria
    - Jesus ben Sira
    - Nicolaus of Damascus
  ref: 2 Maccabees 2:23
  keywords: [Jason, five books]

- id: 2-maccabees-heliodorus
  level: 3
  prompt: Which royal official was struck down by a heavenly horseman when he came to seize the Temple treasury?
  answer: Heliodorus
  wrong:
    - Apollonius
    - Lysias
    - Gorgias
  ref: 2 Maccabees 3:25-27
  keywords: [Heliodorus, horse]

- id: 2-maccabees-athletics
  level: 3
  prompt: When Greek fashions swept Jerusalem before the Maccabean revolt, for what did priests neglect the altar?
  answer: Athletic contests
  wrong:
    - Hunting parties
    - Stage plays
    - Trading voyages
  ref: 2 Maccabees 4:14
  keywords: [games, discus]

- id: 2-maccabees-eleazar
  level: 2
  prompt: Which aged scribe chose death under Antiochus rather than eat pork?
  answer: Eleazar
  wrong:
    - Ezra
    - Gamaliel
    - Baruch
  ref: 2 Maccabees 6:18-19
  keywords: [Eleazar]

- id: 2-maccabees-pretence
  level: 2
  prompt: Why would the old martyr Eleazar not even pretend to eat forbidden meat?
  answer: It might lead the young astray
  wrong:
    - He was sure to be found out
    - His friends would be punished
    - He distrusted the king
  ref: 2 Maccabees 6:24-25
  keywords: [young, deceived]

- id: 2-maccabees-brothers
  level: 1
  prompt: In Second Maccabees, how many brothers were martyred together with their mother?
  answer: Seven
  wrong:
    - Three
    - Five
    - Twelve
  ref: 2 Maccabees 7:1
  keywords: [seven brethren]

- id: 2-maccabees-pork
  level: 1
  prompt: What did the mother and her sons martyred by Antiochus refuse to do?
  answer: Eat pork
  wrong:
    - Pay tribute
    - Join his army
    - Speak Greek
  ref: 2 Maccabees 7:1-2
  keywords: [flesh, ready to die]

- id: 2-maccabees-resurrection
  level: 1
  prompt: What hope did the brothers tortured by Antiochus declare as they died?
  answer: God would raise them to life
  wrong:
    - An angel would put out the fire
    - Their sons would avenge them
    - The king would be converted
  ref: 2 Maccabees 7:9
  keywords: [raise us up]

- id: 2-maccabees-nothing
  level: 3
  prompt: What truth did the mother of the Maccabean martyrs urge her youngest son to see in heaven and earth?
  answer: God made them out of nothing
  wrong:
    - They will one day pass away
    - Angels keep watch over them
    - God made them in six days
  ref: 2 Maccabees 7:28
  keywords: [out of nothing]

- id: 2-maccabees-amulets
  level: 3
  prompt: What did the men of Judas Maccabeus find under the tunics of their fallen comrades?
  answer: Tokens of pagan idols
  wrong:
    - Letters from the enemy
    - Coins from the Temple
    - Scrolls of the Law
  ref: 2 Maccabees 12:39-40
  keywords: [idols]

- id: 2-maccabees-collection
  level: 2
  prompt: Why did Judas Maccabeus send a collection of silver to Jerusalem after a battle?
  answer: For a sacrifice on behalf of the dead
  wrong:
    - For the ransom of captured soldiers
    - For the repair of the city walls
    - For a monument to his victory
  ref: 2 Maccabees 12:43
  keywords: [sins of the dead]

- id: 2-maccabees-intercessor
  level: 3
  prompt: In the dream of Judas Maccabeus, which long-dead prophet was seen praying for the people and the holy city?
  answer: Jeremiah
  wrong:
    - Samuel
    - Elisha
    - Isaiah
  ref: 2 Maccabees 15:14
  keywords: [Jeremias, prayeth much]

- id: 2-maccabees-sword
  level: 3
  prompt: What gift from God was handed to Judas Maccabeus in a dream before he fought Nicanor?
  answer: A golden sword
  wrong:
    - A silver trumpet
    - A bronze shield
    - A purple banner
  ref: 2 Maccabees 15:15-16
  keywords: [sword of gold]
