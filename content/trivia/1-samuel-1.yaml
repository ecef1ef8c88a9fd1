- id: 1-samuel-hannah
  level: 1
  prompt: Who was the mother of the prophet Samuel?
  answer: Hannah
  wrong:
    - Peninnah
    - Naomi
    - Abigail
  ref: 1 Samuel 1:20
  keywords: [Anna, Samuel]

- id: 1-samuel-elkanah
  level: 3
  prompt: Who asked the childless Hannah whether he was not more to her than ten sons?
  answer: Elkanah
  wrong:
    - Eli
    - Manoah
    - Kish
  ref: 1 Samuel 1:8
  keywords: [Elcana, ten children]

- id: 1-samuel-hannah-vow
  level: 1
  prompt: What did Hannah promise to do if God gave her a son?
  answer: Give him to the Lord for life
  wrong:
    - Name him after the high priest
    - Build an altar at Ramah
    - Fast every new moon
  ref: 1 Samuel 1:11
  keywords: [give him to the Lord]

- id: 1-samuel-eli-mistake
  level: 2
  prompt: What did Eli think when he saw Hannah’s lips moving in silent prayer?
  answer: That she was drunk
  wrong:
    - That she was ill
    - That she was cursing
    - That she was deaf
  ref: 1 Samuel 1:12-14
  keywords: [drunk]

- id: 1-samuel-little-robe
  level: 2
  prompt: What did Samuel’s mother bring him each year at the sanctuary?
  answer: A little robe
  wrong:
    - A honey cake
    - A new lamp
    - A pair of sandals
  ref: 1 Samuel 2:19
  keywords: [little coat]

- id: 1-samuel-hannah-song
  level: 2
  prompt: >-
    Whose song of thanks, telling how God lifts the needy from the dust, is echoed in Mary’s
    Magnificat?
  answer: Hannah’s
  wrong:
    - Miriam’s
    - Deborah’s
    - Naomi’s
  ref: 1 Samuel 1:28; 2:1, 8
  keywords: [Anna, needy from the dust]

- id: 1-samuel-eli-sons
  level: 3
  prompt: Who were the two corrupt sons of the priest Eli?
  answer: Hophni and Phinehas
  wrong:
    - Nadab and Abihu
    - Joel and Abijah
    - Mahlon and Chilion
  ref: 1 Samuel 1:3; 2:12
  keywords: [Ophni and Phinees]

- id: 1-samuel-samuel-called
  level: 1
  prompt: Who did the boy Samuel think was calling him in the night?
  answer: Eli
  wrong:
    - His mother
    - An angel
    - Saul
  ref: 1 Samuel 3:4-5
  keywords: [ran to Heli]

- id: 1-samuel-speak-lord
  level: 1
  prompt: What did Eli tell the boy Samuel to say if he was called again in the night?
  answer: “Speak, Lord, for thy servant heareth”
  wrong:
    - “Depart from me, for I am a sinful man”
    - “Lord, what wilt thou have me to do?”
    - “Lo, here am I, send me”
  ref: 1 Samuel 3:9
  keywords: ["Speak, Lord", thy servant heareth]

- id: 1-samuel-ark-captured
  level: 2
  prompt: What did the Philistines capture in the battle in which Eli’s sons died?
  answer: The Ark of the Covenant
  wrong:
    - The golden lampstand
    - The bronze serpent
    - The city of Jerusalem
  ref: 1 Samuel 4:10-11
  keywords: [ark of God was taken]

- id: 1-samuel-eli-death
  level: 2
  prompt: How did the old priest Eli die?
  answer: He fell from his seat
  wrong:
    - He was killed at the altar
    - He was struck by lightning
    - He died quietly in his sleep
  ref: 1 Samuel 4:18
  keywords: [fell from his stool]

- id: 1-samuel-ichabod
  level: 3
  prompt: Which child was given a name meaning that the glory had departed from Israel?
  answer: Ichabod
  wrong:
    - Ishbosheth
    - Ithamar
    - Abiathar
  ref: 1 Samuel 4:21
  keywords: [Ichabod]

- id: 1-samuel-dagon
  level: 2
  prompt: What happened when the Philistines put the Ark in the temple of Dagon?
  answer: The idol fell on its face
  wrong:
    - The temple caught fire
    - The priests went blind
    - The doors would not close
  ref: 1 Samuel 5:2-4
  keywords: [Dagon lay upon his face]

- id: 1-samuel-ark-returned
  level: 3
  prompt: How did the Philistines send the Ark back to Israel?
  answer: On a cart drawn by two cows
  wrong:
    - On a raft along the coast
    - On the backs of captives
    - On a white camel
  ref: 1 Samuel 6:10-12
  keywords: [two kine, cart]

- id: 1-samuel-ebenezer
  level: 3
  prompt: What did the stone Ebenezer, set up by Samuel, commemorate?
  answer: The Lord’s help in battle
  wrong:
    - The burial place of Eli
    - The crowning of Saul
    - The crossing of the Jordan
  ref: 1 Samuel 7:10-12
  keywords: [stone of help]

- id: 1-samuel-demand-king
  level: 1
  prompt: What did the elders of Israel ask of the aged Samuel, so as to be like other nations?
  answer: A king
  wrong:
    - A temple
    - A fleet
    - A code of law
  ref: 1 Samuel 8:4-5
  keywords: [make us a king]

- id: 1-samuel-king-warning
  level: 2
  prompt: What did Samuel warn the people that a king would do?
  answer: Take their sons and land
  wrong:
    - Lead them back into Egypt
    - Close the sanctuary at Shiloh
    - Abolish the twelve tribes
  ref: 1 Samuel 8:11-14
  keywords: [take your sons, take your fields]

- id: 1-samuel-saul-donkeys
  level: 2
  prompt: What was Saul looking for when he first met Samuel?
  answer: His father’s lost donkeys
  wrong:
    - A runaway servant
    - A bride from his own tribe
    - Pasture for his sheep
  ref: 1 Samuel 9:3, 18-20
  keywords: [asses, lost]

- id: 1-samuel-saul-tribe
  level: 2
  prompt: To which tribe did King Saul belong?
  answer: Benjamin
  wrong:
    - Judah
    - Ephraim
    - Reuben
  ref: 1 Samuel 9:1-2
  keywords: [Benjamin, Saul]

- id: 1-samuel-first-king
  level: 1
  prompt: Whom did Samuel present to the people as Israel’s first king?
  answer: Saul
  wrong:
    - David
    - Jonathan
    - Abner
  ref: 1 Samuel 10:21-24
  keywords: [Saul, God save the king]

- id: 1-samuel-saul-height
  level: 2
  prompt: What made Saul stand out in a crowd?
  answer: His great height
  wrong:
    - His red hair
    - His loud voice
    - His rich clothing
  ref: 1 Samuel 10:23
  keywords: [higher than any of the people]

- id: 1-samuel-jabesh
  level: 3
  prompt: >-
    Which town did Saul rescue from Nahash the Ammonite, who threatened to put out every right eye?
  answer: Jabesh-gilead
  wrong:
    - Beth-shemesh
    - Ziklag
    - Beersheba
  ref: 1 Samuel 11:1-2, 9-11
  keywords: [Jabes, right eyes]

- id: 1-samuel-saul-gilgal
  level: 2
  prompt: What did Saul do at Gilgal when Samuel was late in coming?
  answer: He offered sacrifice
  wrong:
    - He sent the whole army home
    - He made peace with the enemy
    - He named another prophet
  ref: 1 Samuel 13:8-10
  keywords: [offered the holocaust]

- id: 1-samuel-no-smith
  level: 3
  prompt: Which craftsmen did the Philistines keep out of Israel in Saul’s day?
  answer: Smiths
  wrong:
    - Potters
    - Masons
    - Carpenters
  ref: 1 Samuel 13:19
  keywords: [no smith]

- id: 1-samuel-jonathan-honey
  level: 3
  prompt: What did Jonathan taste, unaware that his father had forbidden the army to eat?
  answer: Honey
  wrong:
    - Figs
    - Raisins
    - Curds
  ref: 1 Samuel 14:27
  keywords: [honeycomb]

- id: 1-samuel-agag
  level: 3
  prompt: Which Amalekite king did Saul spare against the Lord’s command?
  answer: Agag
  wrong:
    - Achish
    - Nahash
    - Eglon
  ref: 1 Samuel 15:8-9
  keywords: [spared Agag]

- id: 1-samuel-obedience
  level: 1
  prompt: What did Samuel tell Saul is better than sacrifice?
  answer: Obedience
  wrong:
    - Victory
    - Fasting
    - Wisdom
  ref: 1 Samuel 15:22
  keywords: [obedience is better]

- id: 1-samuel-jesse
  level: 1
  prompt: Who was David’s father?
  answer: Jesse
  wrong:
    - Kish
    - Obed
    - Boaz
  ref: 1 Samuel 16:19
  keywords: [Isai, David thy son]

- id: 1-samuel-looks-on-heart
  level: 1
  prompt: God told Samuel that people look at appearances. At what does the Lord look?
  answer: The heart
  wrong:
    - The hands
    - The lineage
    - The offering
  ref: 1 Samuel 16:7
  keywords: [beholdeth the heart]

- id: 1-samuel-david-shepherd
  level: 1
  prompt: Where was David while his brothers were being presented to Samuel?
  answer: Out keeping the sheep
  wrong:
    - Away with the army
    - At work in the vineyard
    - Asleep in the house
  ref: 1 Samuel 16:11
  keywords: [keepeth the sheep]

- id: 1-samuel-david-anointed
  level: 1
  prompt: Which prophet anointed the young David among his brothers?
  answer: Samuel
  wrong:
    - Nathan
    - Elijah
    - Gad
  ref: 1 Samuel 16:13
  keywords: [Samuel, anointed him]

- id: 1-samuel-david-town
  level: 1
  prompt: To which town was Samuel sent to find a king among the sons of Jesse?
  answer: Bethlehem
  wrong:
    - Nazareth
    - Hebron
    - Jericho
  ref: 1 Samuel 16:1, 4
  keywords: [Bethlehem]

- id: 1-samuel-david-harp
  level: 1
  prompt: How did David soothe Saul when an evil spirit troubled him?
  answer: By playing the harp
  wrong:
    - By reading the Law
    - By burning incense
    - By telling riddles
  ref: 1 Samuel 16:23
  keywords: [harp]

- id: 1-samuel-goliath-city
  level: 2
  prompt: From which Philistine city did Goliath come?
  answer: Gath
  wrong:
    - Gaza
    - Ekron
    - Ashdod
  ref: 1 Samuel 17:4
  keywords: [Goliath, Geth]

- id: 1-samuel-goliath
  level: 1
  prompt: Which Philistine champion challenged Israel to send one man to fight him?
  answer: Goliath
  wrong:
    - Achish
    - Sisera
    - Og
  ref: 1 Samuel 17:4, 8-9
  keywords: [Goliath, fight]
