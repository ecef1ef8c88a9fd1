- id: 1-kings-adonijah
  level: 3
  prompt: Which son of David tried to make himself king while his father lay old and frail?
  answer: Adonijah
  wrong:
    - Absalom
    - Amnon
    - Nathan
  ref: 1 Kings 1:1, 5
  keywords: [Adonias, I will be king]

- id: 1-kings-zadok
  level: 2
  prompt: Which priest anointed Solomon king?
  answer: Zadok
  wrong:
    - Abiathar
    - Eli
    - Jehoiada
  ref: 1 Kings 1:39
  keywords: [Sadoc, anointed Solomon]

- id: 1-kings-david-mule
  level: 3
  prompt: On what did Solomon ride to his anointing at Gihon?
  answer: David’s own mule
  wrong:
    - A white war horse
    - An Egyptian chariot
    - A Midianite camel
  ref: 1 Kings 1:38
  keywords: [mule of king David]

- id: 1-kings-successor
  level: 1
  prompt: Who succeeded David as king?
  answer: Solomon
  wrong:
    - Absalom
    - Rehoboam
    - Adonijah
  ref: 1 Kings 2:10-12
  keywords: [Solomon sat upon the throne]

- id: 1-kings-solomon-asks
  level: 1
  prompt: What did Solomon ask for when God offered him whatever he wished?
  answer: Wisdom to govern
  wrong:
    - Long life
    - Victory in war
    - Great riches
  ref: 1 Kings 3:9-11
  keywords: [understanding heart]

- id: 1-kings-gibeon-dream
  level: 3
  prompt: >-
    Where did the Lord appear to the young Solomon in a dream and invite him to ask for a gift?
  answer: Gibeon
  wrong:
    - Bethel
    - Shiloh
    - Hebron
  ref: 1 Kings 3:4-5
  keywords: [Gabaon, dream]

- id: 1-kings-judgement
  level: 1
  prompt: What did Solomon order when two women claimed the same baby?
  answer: That the child be cut in two
  wrong:
    - That the women draw lots
    - That the priests raise him
    - That each keep him in turn
  ref: 1 Kings 3:24-25
  keywords: [Divide, living child]

- id: 1-kings-true-mother
  level: 1
  prompt: How did Solomon know which of two women was the baby’s true mother?
  answer: She would give him up to save him
  wrong:
    - She knew of a mark on his body
    - The child stopped crying in her arms
    - She swore an oath at the altar
  ref: 1 Kings 3:26-27
  keywords: [do not kill it, mother]

- id: 1-kings-hiram
  level: 2
  prompt: Which king of Tyre supplied timber for Solomon’s Temple?
  answer: Hiram
  wrong:
    - Ethbaal
    - Hazael
    - Ben-hadad
  ref: 1 Kings 5:22-24
  keywords: [Hiram, cedar]

- id: 1-kings-cedars
  level: 1
  prompt: Which famous wood was brought from Lebanon for Solomon’s Temple?
  answer: Cedar
  wrong:
    - Oak
    - Acacia
    - Ebony
  ref: 1 Kings 5:20
  keywords: [cedar, Libanus]

- id: 1-kings-temple-builder
  level: 1
  prompt: Which king built the first Temple in Jerusalem?
  answer: Solomon
  wrong:
    - David
    - Hezekiah
    - Josiah
  ref: 1 Kings 6:1-2
  keywords: [Solomon, house to the Lord]

- id: 1-kings-no-hammer
  level: 3
  prompt: What was never heard on the site while Solomon’s Temple was being built?
  answer: The sound of iron tools
  wrong:
    - The speech of foreigners
    - The singing of workmen
    - The lowing of oxen
  ref: 1 Kings 6:7
  keywords: [neither hammer nor axe]

- id: 1-kings-seven-years
  level: 3
  prompt: How long did Solomon take to build the Temple?
  answer: Seven years
  wrong:
    - Three years
    - Thirteen years
    - Forty-six years
  ref: 1 Kings 6:38
  keywords: [seven years]

- id: 1-kings-pillars
  level: 3
  prompt: What were Jachin and Boaz in Solomon’s Temple?
  answer: Two pillars
  wrong:
    - Two cherubim
    - Two gates
    - Two altars
  ref: 1 Kings 7:21
  keywords: [pillars, Jachin, Booz]

- id: 1-kings-bronze-sea
  level: 3
  prompt: On what did the great basin called the Sea stand in Solomon’s Temple?
  answer: Twelve oxen
  wrong:
    - Four lions
    - Seven pillars
    - Two cherubim
  ref: 1 Kings 7:23-25
  keywords: [twelve oxen]

- id: 1-kings-cloud
  level: 2
  prompt: >-
    What filled Solomon’s Temple when the Ark was brought in, so that the priests could not
    minister?
  answer: A cloud
  wrong:
    - A great wind
    - A sweet scent
    - A peal of thunder
  ref: 1 Kings 8:10-11
  keywords: [cloud filled]

- id: 1-kings-heavens-cannot-contain
  level: 2
  prompt: In his prayer dedicating the Temple, what did Solomon say even the heavens cannot do?
  answer: Contain God
  wrong:
    - Praise God worthily
    - Outlast God’s word
    - Hide a sinner
  ref: 1 Kings 8:27
  keywords: [cannot contain thee]

- id: 1-kings-sheba
  level: 1
  prompt: Which ruler travelled to Jerusalem to test Solomon with hard questions?
  answer: The queen of Sheba
  wrong:
    - The king of Tyre
    - The pharaoh of Egypt
    - The king of Babylon
  ref: 1 Kings 10:1
  keywords: [queen of Saba, hard questions]

- id: 1-kings-ivory-throne
  level: 3
  prompt: Of what was Solomon’s great throne made, beneath its covering of gold?
  answer: Ivory
  wrong:
    - Marble
    - Bronze
    - Ebony
  ref: 1 Kings 10:18
  keywords: [throne of ivory]

- id: 1-kings-solomon-wives
  level: 1
  prompt: Who turned Solomon’s heart to other gods in his old age?
  answer: His foreign wives
  wrong:
    - His young advisers
    - His court magicians
    - His trading partners
  ref: 1 Kings 11:1-4
  keywords: [turned away by women]

- id: 1-kings-ahijah-cloak
  level: 3
  prompt: How did the prophet Ahijah show Jeroboam that he would rule ten tribes?
  answer: He tore a new cloak in pieces
  wrong:
    - He shot arrows to the north
    - He broke a clay jar
    - He set up a ring of stones
  ref: 1 Kings 11:29-31
  keywords: [new garment, ten pieces]

- id: 1-kings-rehoboam
  level: 2
  prompt: Which son of Solomon succeeded him and lost most of the kingdom?
  answer: Rehoboam
  wrong:
    - Jeroboam
    - Abijah
    - Adonijah
  ref: 1 Kings 11:43; 12:19-20
  keywords: [Roboam]

- id: 1-kings-heavier-yoke
  level: 2
  prompt: How did Rehoboam answer the people who asked him to lighten their burden?
  answer: He vowed to make it heavier
  wrong:
    - He promised to halve it
    - He told them to ask the priests
    - He put them off for a year
  ref: 1 Kings 12:13-14
  keywords: [add to your yoke]

- id: 1-kings-rehoboam-advisers
  level: 2
  prompt: Whose advice did Rehoboam follow when the people asked for relief?
  answer: The young men he grew up with
  wrong:
    - The elders who served Solomon
    - The priests of the Temple
    - The envoys of Pharaoh
  ref: 1 Kings 12:8, 13-14
  keywords: [counsel of the young men]

- id: 1-kings-jeroboam
  level: 2
  prompt: Whom did the northern tribes make their king when they broke with the house of David?
  answer: Jeroboam
  wrong:
    - Omri
    - Baasha
    - Jehu
  ref: 1 Kings 12:20
  keywords: [Jeroboam]

- id: 1-kings-golden-calves
  level: 2
  prompt: What did Jeroboam set up at Bethel and Dan to keep his people from going to Jerusalem?
  answer: Golden calves
  wrong:
    - Bronze serpents
    - Copies of the Ark
    - Statues of himself
  ref: 1 Kings 12:27-29
  keywords: [two golden calves]

- id: 1-kings-shishak
  level: 3
  prompt: Which king of Egypt carried off the Temple treasures in Rehoboam’s reign?
  answer: Shishak
  wrong:
    - Neco
    - Hophra
    - Tirhakah
  ref: 1 Kings 14:25-26
  keywords: [Sesac]

- id: 1-kings-omri
  level: 3
  prompt: Which king of Israel bought a hill and built the city of Samaria on it?
  answer: Omri
  wrong:
    - Ahab
    - Jehu
    - Zimri
  ref: 1 Kings 16:23-24
  keywords: [Amri, Samaria]

- id: 1-kings-jezebel
  level: 1
  prompt: Who was the wife of King Ahab?
  answer: Jezebel
  wrong:
    - Athaliah
    - Delilah
    - Vashti
  ref: 1 Kings 16:30-31
  keywords: [Jezabel]

- id: 1-kings-drought
  level: 2
  prompt: What did Elijah announce to Ahab when he first appeared before him?
  answer: There would be no dew or rain
  wrong:
    - Locusts would strip the land
    - An army would besiege Samaria
    - An earthquake would strike
  ref: 1 Kings 17:1
  keywords: [dew nor rain]

- id: 1-kings-ravens
  level: 1
  prompt: Which birds brought Elijah bread and meat beside the brook?
  answer: Ravens
  wrong:
    - Doves
    - Eagles
    - Storks
  ref: 1 Kings 17:6
  keywords: [ravens]

- id: 1-kings-zarephath
  level: 2
  prompt: In which town did a widow share her last handful of flour with Elijah?
  answer: Zarephath
  wrong:
    - Shunem
    - Nain
    - Bethany
  ref: 1 Kings 17:10-15
  keywords: [Sarephta, handful of meal]

- id: 1-kings-flour-and-oil
  level: 1
  prompt: How was the widow who fed Elijah provided for during the famine?
  answer: Her flour and oil never ran out
  wrong:
    - Manna fell around her house
    - Her fig tree bore fruit daily
    - She found silver in her field
  ref: 1 Kings 17:14-16
  keywords: [meal wasted not, oil]

- id: 1-kings-widow-son
  level: 2
  prompt: What did Elijah do for the son of the widow with whom he lodged?
  answer: He prayed him back to life
  wrong:
    - He cured him of leprosy
    - He freed him from slavery
    - He gave him his sight
  ref: 1 Kings 17:21-23
  keywords: [revived]

- id: 1-kings-obadiah
  level: 3
  prompt: Which steward of Ahab hid a hundred of the Lord’s prophets in caves?
  answer: Obadiah
  wrong:
    - Micaiah
    - Gehazi
    - Naboth
  ref: 1 Kings 18:3-4
  keywords: [Abdias, caves]

- id: 1-kings-carmel
  level: 1
  prompt: On which mountain did Elijah challenge the prophets of Baal?
  answer: Carmel
  wrong:
    - Sinai
    - Tabor
    - Hermon
  ref: 1 Kings 18:19-21
  keywords: [Carmel]

- id: 1-kings-contest-sign
  level: 1
  prompt: In Elijah’s contest with the prophets of Baal, how was the true God to answer?
  answer: By fire
  wrong:
    - By thunder
    - By a dream
    - By an earthquake
  ref: 1 Kings 18:24
  keywords: [answer by fire]

- id: 1-kings-elijah-mocks
  level: 2
  prompt: What did Elijah mockingly suggest when Baal did not answer his prophets?
  answer: That he might be asleep
  wrong:
    - That he might be ill
    - That he wanted more gold
    - That he feared the king
  ref: 1 Kings 18:27
  keywords: [asleep]

- id: 1-kings-altar-drenched
  level: 2
  prompt: What did Elijah have poured over his sacrifice before he prayed on Carmel?
  answer: Water
  wrong:
    - Oil
    - Wine
    - Pitch
  ref: 1 Kings 18:34-35
  keywords: [water]

- id: 1-kings-little-cloud
  level: 2
  prompt: On Mount Carmel, what did Elijah’s servant see the seventh time he looked towards the sea?
  answer: A little cloud
  wrong:
    - A distant sail
    - A flock of birds
    - A rainbow
  ref: 1 Kings 18:43-44
  keywords: [little cloud]

- id: 1-kings-elijah-flees
  level: 2
  prompt: Whose threat sent Elijah fleeing into the wilderness after his victory on Carmel?
  answer: Jezebel’s
  wrong:
    - Ben-hadad’s
    - Athaliah’s
    - Jehu’s
  ref: 1 Kings 19:2-4
  keywords: [Jezabel]

- id: 1-kings-angel-food
  level: 2
  prompt: Who woke the despairing Elijah and gave him food for a journey of forty days?
  answer: An angel
  wrong:
    - A widow
    - A shepherd
    - Elisha
  ref: 1 Kings 19:5-8
  keywords: [angel, forty days]

- id: 1-kings-gentle-air
  level: 1
  prompt: What came after the wind, the earthquake and the fire when Elijah stood on Horeb?
  answer: A soft, gentle sound
  wrong:
    - A blast of trumpets
    - A blinding light
    - A storm of hail
  ref: 1 Kings 19:11-12
  keywords: [gentle air]

- id: 1-kings-seven-thousand
  level: 3
  prompt: When Elijah thought he alone was faithful, how many did God say had not bowed to Baal?
  answer: Seven thousand
  wrong:
    - Four hundred
    - Twelve thousand
    - Seventy
  ref: 1 Kings 19:18
  keywords: [seven thousand]

- id: 1-kings-elisha-ploughing
  level: 2
  prompt: What was Elisha doing when Elijah called him?
  answer: Ploughing with oxen
  wrong:
    - Mending his nets
    - Treading grapes
    - Shearing sheep
  ref: 1 Kings 19:19
  keywords: [Eliseus, oxen]

- id: 1-kings-elisha-mantle
  level: 2
  prompt: By what gesture did Elijah call Elisha to follow him?
  answer: He threw his cloak over him
  wrong:
    - He handed him his staff
    - He touched his lips
    - He washed his feet
  ref: 1 Kings 19:19
  keywords: [cast his mantle upon him]

- id: 1-kings-naboth
  level: 1
  prompt: What did Naboth own that King Ahab coveted?
  answer: A vineyard
  wrong:
    - A war horse
    - A deep well
    - An ivory house
  ref: 1 Kings 21:1-2
  keywords: [vineyard]

- id: 1-kings-naboth-refuses
  level: 2
  prompt: Why would Naboth not sell his land to Ahab?
  answer: It was his inheritance
  wrong:
    - The price offered was too low
    - He had vowed it to the Temple
    - Elijah had told him not to
  ref: 1 Kings 21:3
  keywords: [inheritance of my fathers]

- id: 1-kings-naboth-death
  level: 2
  prompt: How did Jezebel get rid of Naboth?
  answer: She had him falsely accused and stoned
  wrong:
    - She had him sent to the front in battle
    - She poisoned him at a royal banquet
    - She had him sold to Sidonian traders
  ref: 1 Kings 21:8-13
  keywords: [false witness, stoned]

- id: 1-kings-ahab-repents
  level: 2
  prompt: What did Ahab do on hearing Elijah’s sentence for the death of Naboth?
  answer: He fasted in sackcloth
  wrong:
    - He had Elijah arrested
    - He sent Jezebel away
    - He fled to Damascus
  ref: 1 Kings 21:27-29
  keywords: [fasted, sackcloth]

- id: 1-kings-micaiah
  level: 3
  prompt: Which prophet did Ahab say he hated for never foretelling anything good about him?
  answer: Micaiah
  wrong:
    - Zedekiah
    - Ahijah
    - Obadiah
  ref: 1 Kings 22:8
  keywords: [Micheas, I hate him]

- id: 1-kings-ahab-death
  level: 3
  prompt: How did Ahab die, although he had gone into battle in disguise?
  answer: An arrow shot at random hit him
  wrong:
    - His chariot overturned on him
    - His armour-bearer betrayed him
    - A slingstone struck his head
  ref: 1 Kings 22:30, 34-35
  keywords: [bent his bow, shooting at a venture]

- id: 1-kings-unasked-gifts
  level: 2
  prompt: What did God give Solomon besides wisdom, although he had not asked for it?
  answer: Riches and honour
  wrong:
    - Strength and beauty
    - The power of healing
    - The gift of prophecy
  ref: 1 Kings 3:12-13
  keywords: [riches, glory]

- id: 1-kings-ophir
  level: 3
  prompt: From which land did Solomon’s fleet bring back gold?
  answer: Ophir
  wrong:
    - Cyprus
    - Elam
    - Put
  ref: 1 Kings 9:26-28
  keywords: [Ophir, gold]

- id: 1-kings-jeroboam-hand
  level: 3
  prompt: What happened when Jeroboam pointed at a man of God at Bethel and ordered his arrest?
  answer: His hand withered
  wrong:
    - His sight failed
    - His crown fell off
    - His guards fled
  ref: 1 Kings 13:4
  keywords: [withered]

- id: 1-kings-david-charge
  level: 2
  prompt: What did the dying David tell Solomon he must do in order to prosper?
  answer: Keep the Law of Moses
  wrong:
    - Make an ally of Egypt
    - Build up his chariots
    - Fill the treasury
  ref: 1 Kings 2:1-3
  keywords: [law of Moses]

- id: 1-kings-queen-mother
  level: 2
  prompt: For whom did King Solomon have a throne set at his right hand?
  answer: His mother
  wrong:
    - His eldest son
    - His high priest
    - His Egyptian wife
  ref: 1 Kings 2:19
  keywords: [mother, right hand]

- id: 1-kings-two-sides
  level: 2
  prompt: With what did Elijah reproach the people gathered on Mount Carmel?
  answer: Wavering between gods
  wrong:
    - Withholding their tithes
    - Trading on the Sabbath day
    - Asking for a king to rule them
  ref: 1 Kings 18:21
  keywords: [halt between two sides]
