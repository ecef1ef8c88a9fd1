- id: 2-samuel-lament
  level: 2
  prompt: For whom did David compose the lament that mourns how the mighty have fallen?
  answer: Saul and Jonathan
  wrong:
    - Abner and Asahel
    - Amnon and Absalom
    - Samuel and Eli
  ref: 2 Samuel 1:17-19
  keywords: [Saul, Jonathan, fallen]

- id: 2-samuel-amalekite
  level: 3
  prompt: What did the Amalekite who claimed to have killed Saul bring to David?
  answer: Saul’s crown and armlet
  wrong:
    - Saul’s sword and shield
    - Saul’s robe and sandals
    - Saul’s horse and spear
  ref: 2 Samuel 1:8-10
  keywords: [diadem, bracelet]

- id: 2-samuel-hebron
  level: 2
  prompt: In which city did David reign over Judah before he moved to Jerusalem?
  answer: Hebron
  wrong:
    - Bethlehem
    - Gibeah
    - Shechem
  ref: 2 Samuel 5:5
  keywords: [Hebron]

- id: 2-samuel-ishbosheth
  level: 3
  prompt: Which son of Saul did Abner set up as a rival king to David?
  answer: Ishbosheth
  wrong:
    - Jonathan
    - Abinadab
    - Malchishua
  ref: 2 Samuel 2:8-10
  keywords: [Isboseth]

- id: 2-samuel-asahel
  level: 3
  prompt: Which brother of Joab, a famously swift runner, died pursuing Abner?
  answer: Asahel
  wrong:
    - Abishai
    - Amasa
    - Ahimaaz
  ref: 2 Samuel 2:18-23
  keywords: [Asael, swift runner]

- id: 2-samuel-abner-killed
  level: 3
  prompt: Who killed Abner at the gate of Hebron to avenge a brother?
  answer: Joab
  wrong:
    - Benaiah
    - Ittai
    - Uriah
  ref: 2 Samuel 3:27
  keywords: [Joab]

- id: 2-samuel-zion
  level: 1
  prompt: Which city did David capture from the Jebusites and make his capital?
  answer: Jerusalem
  wrong:
    - Samaria
    - Jericho
    - Damascus
  ref: 2 Samuel 5:6-9
  keywords: [Jerusalem, city of David]

- id: 2-samuel-reign-length
  level: 2
  prompt: How long did David reign in all?
  answer: Forty years
  wrong:
    - Twenty years
    - Twelve years
    - Seventy years
  ref: 2 Samuel 5:4
  keywords: [forty years]

- id: 2-samuel-uzzah
  level: 2
  prompt: Why was Uzzah struck dead on the road to Jerusalem?
  answer: He took hold of the Ark
  wrong:
    - He cursed the king
    - He ate the holy bread
    - He mocked the singers
  ref: 2 Samuel 6:6-7
  keywords: [Oza, took hold]

- id: 2-samuel-obed-edom
  level: 3
  prompt: Whose household was blessed while the Ark stayed there for three months?
  answer: Obed-edom’s
  wrong:
    - Barzillai’s
    - Araunah’s
    - Ahithophel’s
  ref: 2 Samuel 6:11
  keywords: [Obededom, three months]

- id: 2-samuel-david-dances
  level: 1
  prompt: What did David do with all his might as the Ark was brought into Jerusalem?
  answer: He danced
  wrong:
    - He wept
    - He preached
    - He fought
  ref: 2 Samuel 6:14-15
  keywords: [danced with all his might]

- id: 2-samuel-michal-despises
  level: 2
  prompt: Who watched from a window and despised David for leaping before the Ark?
  answer: Michal
  wrong:
    - Abigail
    - Bathsheba
    - Tamar
  ref: 2 Samuel 6:16
  keywords: [Michol, despised]

- id: 2-samuel-house-of-cedar
  level: 2
  prompt: What troubled David once he was settled in his house of cedar?
  answer: The Ark was still kept in a tent
  wrong:
    - The city still had no walls
    - The poor had no roof over them
    - Saul still had no tomb
  ref: 2 Samuel 7:1-2
  keywords: [ark of God, within skins]

- id: 2-samuel-throne-for-ever
  level: 1
  prompt: What did God promise David through the prophet Nathan?
  answer: His throne would endure
  wrong:
    - He would never see death
    - He would rule over Egypt
    - His sons would never sin
  ref: 2 Samuel 7:16-17
  keywords: [throne, for ever]

- id: 2-samuel-mephibosheth
  level: 2
  prompt: Which lame son of Jonathan was given a place at David’s table?
  answer: Mephibosheth
  wrong:
    - Ishbosheth
    - Adonijah
    - Ahimelech
  ref: 2 Samuel 9:6-7, 13
  keywords: [Miphiboseth, lame]

- id: 2-samuel-mephibosheth-fall
  level: 3
  prompt: How had Jonathan’s son Mephibosheth become lame?
  answer: He fell as his nurse fled with him
  wrong:
    - He was wounded on Mount Gilboa
    - He was thrown from a mule
    - He was born with twisted feet
  ref: 2 Samuel 4:4
  keywords: [nurse, lame]

- id: 2-samuel-envoys-shamed
  level: 3
  prompt: How did Hanun, king of the Ammonites, insult David’s envoys?
  answer: He shaved off half their beards
  wrong:
    - He made them eat with his dogs
    - He kept them waiting for a year
    - He burned David’s letter
  ref: 2 Samuel 10:4
  keywords: [half of their beards]

- id: 2-samuel-bathsheba
  level: 1
  prompt: Whom did David see bathing as he walked on the roof of his palace?
  answer: Bathsheba
  wrong:
    - Abigail
    - Susanna
    - Michal
  ref: 2 Samuel 11:2-3
  keywords: [Bethsabee]

- id: 2-samuel-uriah
  level: 1
  prompt: Who was Bathsheba’s first husband?
  answer: Uriah
  wrong:
    - Nabal
    - Joab
    - Ittai
  ref: 2 Samuel 11:3
  keywords: [wife of Urias]

- id: 2-samuel-uriah-refuses
  level: 3
  prompt: Why would Uriah not go home to his wife when David recalled him from the war?
  answer: The Ark and the army were in tents
  wrong:
    - He had taken a Nazirite vow
    - A prophet had warned him not to
    - He was in mourning for his father
  ref: 2 Samuel 11:11
  keywords: [dwell in tents]

- id: 2-samuel-uriah-death
  level: 1
  prompt: How did David bring about the death of Uriah?
  answer: He had him abandoned in battle
  wrong:
    - He had poison put in his wine
    - He had him tried for treason
    - He had him ambushed on the road
  ref: 2 Samuel 11:14-15
  keywords: [front of the battle, leave ye him]

- id: 2-samuel-nathan
  level: 1
  prompt: Which prophet confronted David over his sin with Bathsheba?
  answer: Nathan
  wrong:
    - Samuel
    - Elijah
    - Gad
  ref: 2 Samuel 12:7-9
  keywords: [Nathan, Thou art the man]

- id: 2-samuel-ewe-lamb
  level: 2
  prompt: In the story that Nathan told David, what did the rich man take from the poor man?
  answer: His one ewe lamb
  wrong:
    - His small vineyard
    - His only cloak
    - His yoke of oxen
  ref: 2 Samuel 12:1-4
  keywords: [ewe lamb]

- id: 2-samuel-david-confesses
  level: 1
  prompt: What did David answer when Nathan accused him over Uriah?
  answer: That he had sinned
  wrong:
    - That a king is above the Law
    - That the fault lay with Joab
    - That the woman had deceived him
  ref: 2 Samuel 12:13
  keywords: [I have sinned against the Lord]

- id: 2-samuel-child-dies
  level: 3
  prompt: What did David do on learning that his first child by Bathsheba had died?
  answer: He washed, worshipped and ate
  wrong:
    - He began a forty-day fast
    - He fled into the wilderness
    - He sent Nathan into exile
  ref: 2 Samuel 12:19-20
  keywords: [washed, worshipped]

- id: 2-samuel-solomon-mother
  level: 1
  prompt: Who was the mother of Solomon?
  answer: Bathsheba
  wrong:
    - Abigail
    - Michal
    - Haggith
  ref: 2 Samuel 12:24
  keywords: [Bethsabee, Solomon]

- id: 2-samuel-amnon
  level: 3
  prompt: Which half-brother did Absalom have killed for violating his sister Tamar?
  answer: Amnon
  wrong:
    - Adonijah
    - Chileab
    - Shephatiah
  ref: 2 Samuel 13:28-29, 32
  keywords: [Amnon, Thamar]

- id: 2-samuel-tekoa
  level: 3
  prompt: Whom did Joab send to David with an invented story, to win Absalom’s return from exile?
  answer: A wise woman of Tekoa
  wrong:
    - A Levite of Hebron
    - An old prophet of Bethel
    - A widow of Zarephath
  ref: 2 Samuel 14:1-3
  keywords: [Thecua, wise woman]

- id: 2-samuel-absalom-hair
  level: 2
  prompt: Which son of David was famed for his beauty and the weight of his hair?
  answer: Absalom
  wrong:
    - Solomon
    - Amnon
    - Nathan
  ref: 2 Samuel 14:25-26
  keywords: [Absalom, hair]

- id: 2-samuel-absalom-gate
  level: 2
  prompt: How did Absalom win the hearts of the men of Israel?
  answer: By courting petitioners at the gate
  wrong:
    - By defeating a Philistine giant
    - By handing out grain in a famine
    - By rebuilding the shrine at Shiloh
  ref: 2 Samuel 15:2-6
  keywords: [gate, hearts of the men of Israel]

- id: 2-samuel-absalom-revolt
  level: 1
  prompt: Whose rebellion forced King David to flee from Jerusalem?
  answer: Absalom’s
  wrong:
    - Solomon’s
    - Jeroboam’s
    - Jonathan’s
  ref: 2 Samuel 15:13-14
  keywords: [Absalom, let us flee]

- id: 2-samuel-olivet
  level: 2
  prompt: Which hill did David climb barefoot and weeping as he fled from his son?
  answer: The Mount of Olives
  wrong:
    - Mount Gerizim
    - Mount Carmel
    - The hill of Moreh
  ref: 2 Samuel 15:30
  keywords: [Olivet, barefoot]

- id: 2-samuel-shimei
  level: 3
  prompt: Who cursed David and threw stones at him as he fled from Jerusalem?
  answer: Shimei
  wrong:
    - Ziba
    - Sheba
    - Doeg
  ref: 2 Samuel 16:5-6
  keywords: [Semei, threw stones]

- id: 2-samuel-hushai
  level: 3
  prompt: Which friend of David stayed in Jerusalem to defeat the advice given to Absalom?
  answer: Hushai
  wrong:
    - Ittai
    - Barzillai
    - Abishai
  ref: 2 Samuel 15:32-37
  keywords: [Chusai, defeat the counsel]

- id: 2-samuel-ahithophel
  level: 3
  prompt: Which counsellor hanged himself when Absalom did not follow his advice?
  answer: Ahithophel
  wrong:
    - Abiathar
    - Jonadab
    - Hushai
  ref: 2 Samuel 17:23
  keywords: [Achitophel, hanged himself]

- id: 2-samuel-absalom-oak
  level: 1
  prompt: What happened to Absalom as he rode his mule through the forest?
  answer: His head was caught in a tree
  wrong:
    - He fell into a hunter’s pit
    - A lion dragged him down
    - He sank in a marsh
  ref: 2 Samuel 18:9
  keywords: [head stuck in the oak]

- id: 2-samuel-joab-absalom
  level: 2
  prompt: Who struck Absalom through the heart despite David’s order to spare him?
  answer: Joab
  wrong:
    - Abner
    - Amasa
    - Benaiah
  ref: 2 Samuel 18:5, 14
  keywords: [Joab, heart of Absalom]

- id: 2-samuel-david-grief
  level: 1
  prompt: What did David wish when he heard that Absalom was dead?
  answer: That he had died in his place
  wrong:
    - That he had never been king
    - That he had struck the blow
    - That the day be kept as a feast
  ref: 2 Samuel 19:1
  keywords: [die for thee]

- id: 2-samuel-barzillai
  level: 3
  prompt: >-
    Which man of eighty, who had fed David in his flight, declined an invitation to live at court?
  answer: Barzillai
  wrong:
    - Ahithophel
    - Araunah
    - Zadok
  ref: 2 Samuel 19:33-36
  keywords: [Berzellai, fourscore]

- id: 2-samuel-rizpah
  level: 3
  prompt: Which mother kept the birds and beasts from the bodies of her sons until the rains came?
  answer: Rizpah
  wrong:
    - Merab
    - Maacah
    - Zeruiah
  ref: 2 Samuel 21:10
  keywords: [Respha, birds]

- id: 2-samuel-bethlehem-water
  level: 2
  prompt: >-
    What did David do with the water that three warriors risked their lives to fetch from Bethlehem?
  answer: He offered it to God
  wrong:
    - He shared it among them
    - He gave it to the wounded
    - He drank it on his knees
  ref: 2 Samuel 23:15-17
  keywords: [would not drink, offered it to the Lord]

- id: 2-samuel-census
  level: 2
  prompt: Which act late in David’s reign was followed by a plague on Israel?
  answer: Counting the people
  wrong:
    - Taxing the Levites
    - Making a treaty with Egypt
    - Building a second palace
  ref: 2 Samuel 24:10, 15
  keywords: [numbered, pestilence]

- id: 2-samuel-hand-of-lord
  level: 3
  prompt: Offered three punishments, why did David prefer to fall into the hand of the Lord?
  answer: The Lord’s mercies are many
  wrong:
    - The Lord’s blows are swift
    - The Lord spares all kings
    - The prophet had advised it
  ref: 2 Samuel 24:14
  keywords: [mercies are many]

- id: 2-samuel-araunah
  level: 2
  prompt: What did David buy from Araunah the Jebusite as the site for an altar?
  answer: A threshing floor
  wrong:
    - An olive grove
    - A potter’s field
    - A stone quarry
  ref: 2 Samuel 24:18, 24-25
  keywords: [Areuna, floor]

- id: 2-samuel-david-rock
  level: 2
  prompt: >-
    What does David first call the Lord in his song of thanks for deliverance from all his enemies?
  answer: His rock
  wrong:
    - His shepherd
    - His portion
    - His physician
  ref: 2 Samuel 22:1-2
  keywords: [The Lord is my rock]
