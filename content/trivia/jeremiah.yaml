- id: jeremiah-anathoth
  level: 3
  prompt: From which town of priests did Jeremiah come?
  answer: Anathoth
  wrong:
    - Shiloh
    - Tekoa
    - Beth-shemesh
  ref: Jeremiah 1:1
  keywords: [Anathoth]

- id: jeremiah-womb
  level: 1
  prompt: When did God say that he had set Jeremiah apart as a prophet?
  answer: Before he was born
  wrong:
    - When he was circumcised
    - When he turned twelve
    - When his father died
  ref: Jeremiah 1:5
  keywords: [womb]

- id: jeremiah-young
  level: 1
  prompt: What objection did Jeremiah raise when God called him?
  answer: He was too young
  wrong:
    - He was too sinful
    - He was too poor
    - He was too ill
  ref: Jeremiah 1:6
  keywords: [child]

- id: jeremiah-pot
  level: 3
  prompt: What did Jeremiah see as a sign that disaster would come from the north?
  answer: A boiling pot
  wrong:
    - A flying scroll
    - A swarm of locusts
    - A falling star
  ref: Jeremiah 1:13-14
  keywords: [boiling caldron]

- id: jeremiah-cisterns
  level: 2
  prompt: In Jeremiah, for what have the people forsaken God, the fountain of living water?
  answer: Broken cisterns
  wrong:
    - Bitter springs
    - Desert mirages
    - Dry wineskins
  ref: Jeremiah 2:13
  keywords: [broken cisterns]

- id: jeremiah-branch
  level: 2
  prompt: By what image does Jeremiah describe the just and wise king whom God will raise up for David?
  answer: A branch
  wrong:
    - A young lion
    - A morning star
    - A cornerstone
  ref: Jeremiah 23:5
  keywords: [just branch]

- id: jeremiah-balm
  level: 2
  prompt: Grieving for his people, Jeremiah asked whether there was no balm in which place?
  answer: Gilead
  wrong:
    - Sharon
    - Lebanon
    - Moab
  ref: Jeremiah 8:22
  keywords: [Galaad]

- id: jeremiah-loincloth
  level: 3
  prompt: What did Jeremiah hide in a cleft of rock and later dig up, rotted and useless?
  answer: A linen loincloth
  wrong:
    - A leather sandal
    - A woollen cloak
    - A barley loaf
  ref: Jeremiah 13:4-7
  keywords: [girdle, rotten]

- id: jeremiah-leopard
  level: 1
  prompt: To show how hard it is to leave evil habits, Jeremiah asks whether which animal can change its markings?
  answer: The leopard
  wrong:
    - The serpent
    - The gazelle
    - The hyena
  ref: Jeremiah 13:23
  keywords: [leopard]

- id: jeremiah-unmarried
  level: 2
  prompt: What did God forbid Jeremiah to do, as a sign of the disaster that was coming?
  answer: Marry and have children
  wrong:
    - Cut his hair or beard
    - Own a house or a field
    - Eat meat or drink milk
  ref: Jeremiah 16:2-4
  keywords: [not take thee a wife]

- id: jeremiah-potter
  level: 1
  prompt: Which craftsman was Jeremiah sent to watch, to learn that Israel is in God’s hands?
  answer: A potter
  wrong:
    - A weaver
    - A blacksmith
    - A carpenter
  ref: Jeremiah 18:2-6
  keywords: [potter]

- id: jeremiah-pashhur
  level: 3
  prompt: Which priest had Jeremiah beaten and put in the stocks?
  answer: Pashhur
  wrong:
    - Amaziah
    - Hilkiah
    - Abiathar
  ref: Jeremiah 20:1-2
  keywords: [Phassur, stocks]

- id: jeremiah-fire
  level: 2
  prompt: What did God’s word become within Jeremiah when he resolved to speak it no more?
  answer: A fire shut up in his bones
  wrong:
    - A stone lying on his heart
    - A thorn lodged in his flesh
    - A flood rising to his neck
  ref: Jeremiah 20:9
  keywords: [burning fire, bones]

- id: jeremiah-figs
  level: 3
  prompt: Jeremiah saw two baskets before the Temple, one very good and one very bad. What was in them?
  answer: Figs
  wrong:
    - Loaves
    - Grapes
    - Fish
  ref: Jeremiah 24:1-2
  keywords: [figs]

- id: jeremiah-seventy
  level: 2
  prompt: How long did Jeremiah say Babylon’s time would last before God brought the exiles home?
  answer: Seventy years
  wrong:
    - Forty years
    - Seven years
    - Ninety years
  ref: Jeremiah 29:10
  keywords: [seventy years]

- id: jeremiah-hananiah
  level: 3
  prompt: Which false prophet opposed Jeremiah by announcing that Babylon’s yoke would be broken in two years?
  answer: Hananiah
  wrong:
    - Micaiah
    - Balaam
    - Uriah
  ref: Jeremiah 28:10-11
  keywords: [Hananias, two full years]

- id: jeremiah-letter
  level: 2
  prompt: What did Jeremiah’s letter tell the exiles in Babylon to do?
  answer: Settle down there
  wrong:
    - Rise up against their captors
    - Slip away by night to Egypt
    - Stay unmarried and wait
  ref: Jeremiah 29:5-7
  keywords: [Build ye houses, pray]

- id: jeremiah-plans
  level: 1
  prompt: Through Jeremiah, what kind of plans did God tell the exiles that he had for them?
  answer: Plans for their peace and good
  wrong:
    - Plans to scatter them further
    - Plans to make them rule Babylon
    - Plans to choose another people
  ref: Jeremiah 29:11
  keywords: [thoughts of peace]

- id: jeremiah-mouth-touched
  level: 2
  prompt: What did the Lord reach out and touch when he made Jeremiah a prophet?
  answer: His mouth
  wrong:
    - His eyelids
    - His forehead
    - His right hand
  ref: Jeremiah 1:9
  keywords: [touched my mouth]

- id: jeremiah-covenant
  level: 1
  prompt: In the new covenant foretold by Jeremiah, where will God write his law?
  answer: On his people’s hearts
  wrong:
    - On new tablets of stone
    - On the gates of the Temple
    - On a scroll sealed in heaven
  ref: Jeremiah 31:31-33
  keywords: [write it in their heart]

- id: jeremiah-field
  level: 3
  prompt: What did Jeremiah do during the siege of Jerusalem as a sign of hope?
  answer: Bought a field
  wrong:
    - Planted a cedar
    - Dug a well
    - Built a house
  ref: Jeremiah 32:9,15
  keywords: [bought the field]

- id: jeremiah-rechabites
  level: 3
  prompt: What did the Rechabites refuse when Jeremiah offered it, out of obedience to their ancestor?
  answer: Wine
  wrong:
    - Meat
    - Silver
    - Weapons
  ref: Jeremiah 35:5-6
  keywords: [not drink wine]

- id: jeremiah-baruch
  level: 2
  prompt: Who wrote down Jeremiah’s prophecies at his dictation?
  answer: Baruch
  wrong:
    - Ezra
    - Gehazi
    - Shaphan
  ref: Jeremiah 36:4
  keywords: [Baruch]

- id: jeremiah-scroll
  level: 2
  prompt: What did King Jehoiakim do as Jeremiah’s scroll was read to him?
  answer: Cut it up and burned it
  wrong:
    - Tore his robes and wept
    - Had it sealed in a jar
    - Fell asleep on his throne
  ref: Jeremiah 36:22-24
  keywords: [penknife, fire]

- id: jeremiah-cistern
  level: 1
  prompt: Where did the princes of Judah throw Jeremiah to silence him?
  answer: Into a muddy cistern
  wrong:
    - Into a den of lions
    - Into a furnace
    - Into the open sea
  ref: Jeremiah 38:6
  keywords: [dungeon, mire]

- id: jeremiah-ebed-melech
  level: 3
  prompt: Which Ethiopian court official pulled Jeremiah out of the mud with ropes and old rags?
  answer: Ebed-melech
  wrong:
    - Nebuzaradan
    - Tirhakah
    - Elnathan
  ref: Jeremiah 38:11-13
  keywords: [Abdemelech]

- id: jeremiah-broken-flask
  level: 3
  prompt: What did Jeremiah smash before the elders, as a sign that Jerusalem would be broken beyond repair?
  answer: A clay flask
  wrong:
    - A stone tablet
    - A wooden idol
    - A shepherd’s staff
  ref: Jeremiah 19:1, 10-11
  keywords: [earthen bottle, break]

- id: jeremiah-egypt
  level: 2
  prompt: To which country was Jeremiah taken by his own people after Jerusalem fell?
  answer: Egypt
  wrong:
    - Moab
    - Persia
    - Syria
  ref: Jeremiah 43:5-7
  keywords: [Jeremias, Egypt]
