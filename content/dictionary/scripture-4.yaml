- id: solomon
  term: Solomon
  topic: scripture
  aliases: [King Solomon]
  definition: >-
    The son of David and Bathsheba, king of Israel in the tenth century BC and builder of the first
    Temple. He asked God for wisdom and became famous for it, and for his wealth. In old age he
    turned to foreign gods, and at his death the kingdom split.
  seeAlso: [temple, queen-of-sheba, proverbs, jeroboam]

- id: elijah
  term: Elijah
  topic: scripture
  aliases: [Elias]
  definition: >-
    A prophet of the ninth century BC who defended the worship of the Lord against Ahab and the
    prophets of Baal. He met God in a faint whisper on Horeb and was taken up in a whirlwind. Jesus
    said that his expected return was fulfilled in John the Baptist.
  seeAlso: [mount-carmel, elisha, transfiguration, ahab]

- id: elisha
  term: Elisha
  topic: scripture
  aliases: [Eliseus]
  definition: >-
    The disciple and successor of Elijah, called from the plough and heir to his mantle. His
    miracles in 2 Kings anticipate those of Jesus: he raised a dead boy, fed a hundred men with
    twenty loaves and cured Naaman of leprosy.
  seeAlso: [elijah, naaman, books-of-kings]

- id: jezebel
  term: Jezebel
  topic: scripture
  aliases: [Jezabel]
  definition: >-
    The Phoenician wife of King Ahab, who promoted the worship of Baal, killed the Lord’s prophets
    and had Naboth stoned on false evidence to get his vineyard. She died violently as Elijah had
    foretold. Revelation gives her name to a false prophetess.
  seeAlso: [ahab, elijah, baal]

- id: hezekiah
  term: Hezekiah
  topic: scripture
  aliases: [Ezechias]
  definition: >-
    A king of Judah in the time of Isaiah, praised for his trust in God and his reform of worship.
    Jerusalem was delivered from the Assyrians in his reign, in 701 BC. When mortally ill he prayed
    and was granted fifteen more years.
  seeAlso: [isaiah, assyria, pool-of-siloam]

- id: josiah
  term: Josiah
  topic: scripture
  aliases: [Josias]
  definition: >-
    King of Judah from 640 to 609 BC. When a book of the Law, probably a form of Deuteronomy, was
    found in the Temple, he renewed the covenant, destroyed the idols and kept a great Passover. He
    was killed at Megiddo opposing the Egyptians.
  seeAlso: [deuteronomy, jeremiah, books-of-kings]

- id: nebuchadnezzar
  term: Nebuchadnezzar
  topic: scripture
  aliases: [Nabuchodonosor]
  definition: >-
    King of Babylon from 605 to 562 BC, who destroyed Jerusalem and its Temple and deported its
    leading people. The Book of Daniel shows him as the proud ruler who dreams of a great statue,
    casts three young men into a furnace and is humbled by God.
  seeAlso: [babylonian-exile, babylon, daniel]

- id: cyrus
  term: Cyrus
  topic: scripture
  aliases: [Cyrus the Great]
  definition: >-
    The founder of the Persian Empire, who took Babylon in 539 BC and the next year allowed the Jews
    to go home and rebuild the Temple. Although he did not know the God of Israel, the Book of
    Isaiah calls him the Lord’s shepherd and anointed.
  seeAlso: [babylonian-exile, book-of-ezra, isaiah]

- id: judas-maccabeus
  term: Judas Maccabeus
  topic: scripture
  aliases: [Judas Machabeus, Judas Maccabaeus]
  definition: >-
    The son of the priest Mattathias who led the Jewish revolt against Antiochus Epiphanes and
    rededicated the Temple in 164 BC. His surname probably means “hammer”. The sacrifice that he
    arranged for his fallen soldiers (2 Maccabees 12) is a scriptural ground of prayer for the dead.
  seeAlso: [books-of-maccabees, hanukkah, prayer-for-the-dead]

- id: herod-the-great
  term: Herod the Great
  topic: scripture
  definition: >-
    King of Judea under Rome from 37 to 4 BC, who rebuilt the Temple magnificently and killed a wife
    and three sons out of suspicion. Jesus was born near the end of his reign. Saint Matthew tells
    how he questioned the Magi and ordered the massacre of Bethlehem’s infant boys.
  seeAlso: [magi, holy-innocents, flight-into-egypt, herod-antipas]

- id: herod-antipas
  term: Herod Antipas
  topic: scripture
  aliases: [Herod the Tetrarch]
  definition: >-
    A son of Herod the Great who ruled Galilee and Perea as tetrarch from 4 BC to AD 39. He beheaded
    John the Baptist, who had condemned his marriage to Herodias. Jesus called him a fox, and kept
    silent when Pilate sent him to Herod during the Passion.
  seeAlso: [herod-the-great, galilee, pontius-pilate]

- id: pontius-pilate
  term: Pontius Pilate
  topic: scripture
  aliases: [Pilate]
  definition: >-
    The Roman governor of Judea from about AD 26 to 36, who sentenced Jesus to crucifixion though he
    found no guilt in him. An inscription discovered at Caesarea in 1961 bears his name. His mention
    in the Creed fixes the Passion at a known point in history.
  seeAlso: [ecce-homo, barabbas, crucifixion, inri]

- id: caiaphas
  term: Caiaphas
  topic: scripture
  aliases: [Caiphas]
  definition: >-
    The Jewish high priest from about AD 18 to 36, son-in-law of Annas, who presided when Jesus was
    questioned before the council. He had advised that one man should die for the people, which
    Saint John treats as an unwitting prophecy.
  seeAlso: [high-priest, sanhedrin, passion-of-christ]

- id: judas-iscariot
  term: Judas Iscariot
  topic: scripture
  definition: >-
    The apostle who kept the common purse and betrayed Jesus for thirty pieces of silver, pointing
    him out with a kiss. Saint Matthew tells that in remorse he returned the money and hanged
    himself. Matthias took his place. The Church has made no declaration about his eternal fate.
  seeAlso: [gethsemane, spy-wednesday, apostle]

- id: barabbas
  term: Barabbas
  topic: scripture
  definition: >-
    The prisoner, held for rebellion and murder, whom Pilate released at Passover when the crowd
    chose him in place of Jesus. All four Gospels tell of the exchange. His Aramaic name appears to
    mean “son of the father”.
  seeAlso: [pontius-pilate, passion-of-christ, abba]

- id: nicodemus
  term: Nicodemus
  topic: scripture
  definition: >-
    A Pharisee and member of the Sanhedrin who came to Jesus by night and was told that one must be
    born again of water and the Spirit (John 3). He later asked that Jesus be given a fair hearing,
    and brought myrrh and aloes for his burial.
  seeAlso: [pharisees, regeneration, sanhedrin]

- id: zacchaeus
  term: Zacchaeus
  topic: scripture
  aliases: [Zacheus]
  definition: >-
    A wealthy chief tax collector of Jericho who, being short, climbed a sycamore to see Jesus pass
    (Luke 19). Jesus invited himself to his house, and Zacchaeus promised half his goods to the poor
    and fourfold repayment to anyone he had cheated.
  seeAlso: [publican, jericho, restitution]

- id: simon-of-cyrene
  term: Simon of Cyrene
  topic: scripture
  definition: >-
    The passer-by, a native of Cyrene in present-day Libya, whom the soldiers forced to carry the
    cross of Jesus. Saint Mark names his sons Alexander and Rufus, as if his readers knew them. He
    is remembered at the fifth Station of the Cross.
  seeAlso: [stations-of-the-cross, via-dolorosa, calvary]

- id: magi
  term: Magi
  topic: scripture
  aliases: [Wise Men, Three Kings]
  definition: >-
    The wise men from the East who followed a star to adore the infant Jesus, bringing gold,
    frankincense and myrrh (Matthew 2). They represent the nations coming to Christ. The Gospel does
    not number them or call them kings; the names Caspar, Melchior and Balthasar come from later
    legend.
  seeAlso: [epiphany, herod-the-great, chalking-the-door]

- id: brothers-of-the-lord
  term: Brothers of the Lord
  topic: scripture
  aliases: [Brethren of the Lord, Brothers of Jesus]
  definition: >-
    James, Joseph, Simon and Jude, whom the Gospels call brothers of Jesus. The Church, holding Mary
    ever a virgin, understands them as close kinsmen, as biblical usage allows; two are elsewhere
    called sons of another Mary. Western tradition takes them for cousins, Eastern for Saint
    Joseph’s children by an earlier marriage.
  seeAlso: [perpetual-virginity, letter-of-james, holy-family]

- id: seth
  term: Seth
  topic: scripture
  definition: >-
    The third son of Adam and Eve, whom his mother received as God’s gift in place of the murdered
    Abel (Genesis 4:25). The line of Noah descends from him, and Saint Luke includes him in the
    genealogy of Jesus.
  seeAlso: [adam, abel, noah]

- id: methuselah
  term: Methuselah
  topic: scripture
  aliases: [Mathusala]
  definition: >-
    The son of Enoch and grandfather of Noah, whose 969 years are the longest life recorded in the
    Bible (Genesis 5:27). The great ages given to those before the Flood follow an ancient
    convention and need not be taken as ordinary chronology.
  seeAlso: [enoch, noah, literary-genre]

- id: leah
  term: Leah
  topic: scripture
  aliases: [Lia]
  definition: >-
    The elder daughter of Laban, married to Jacob by her father’s trick in place of her sister
    Rachel. Though less loved, she bore six of his sons, including Levi and Judah, from whom came
    Israel’s priests and the house of David.
  seeAlso: [rachel, jacob, judah]

- id: benjamin
  term: Benjamin
  topic: scripture
  definition: >-
    The youngest son of Jacob, at whose birth Rachel died, and the small tribe descended from him,
    which settled just north of Jerusalem. Joseph tested his brothers by threatening to keep him in
    Egypt. King Saul and Saint Paul both belonged to this tribe.
  seeAlso: [rachel, joseph-son-of-jacob, twelve-tribes]

- id: pharaoh
  term: Pharaoh
  topic: scripture
  aliases: [Pharao]
  definition: >-
    The title of the kings of ancient Egypt, from words meaning “great house”. One pharaoh raised
    Joseph to power; another hardened his heart and refused to let Israel go. Exodus does not name
    the latter, who is often identified with Ramesses II.
  seeAlso: [egypt, plagues-of-egypt, moses]

- id: jethro
  term: Jethro
  topic: scripture
  definition: >-
    The priest of Midian, also called Reuel, who sheltered the fugitive Moses and gave him his
    daughter Zipporah in marriage. Visiting Israel’s camp after the Exodus, he blessed the Lord and
    advised Moses to share the burden of judging with capable men (Exodus 18).
  seeAlso: [moses, burning-bush, exodus]

- id: caleb
  term: Caleb
  topic: scripture
  definition: >-
    One of the twelve men sent by Moses to explore Canaan. Only he and Joshua urged the people to
    trust God and go in, and so only they among the men numbered at Sinai lived to enter it. He
    received Hebron as his inheritance.
  seeAlso: [promised-land, book-of-joshua, hebron]

- id: naomi
  term: Naomi
  topic: scripture
  aliases: [Noemi]
  definition: >-
    A woman of Bethlehem who lost her husband and both sons in Moab and came home asking to be
    called Mara, “bitter”. Through the loyalty of her daughter-in-law Ruth she lived to nurse Obed,
    the grandfather of David.
  seeAlso: [book-of-ruth, boaz, moabites]

- id: boaz
  term: Boaz
  topic: scripture
  aliases: [Booz]
  definition: >-
    A landowner of Bethlehem who protected Ruth as she gleaned in his fields and then married her.
    He acted as the family’s redeemer, the kinsman who buys back a dead relative’s land and keeps
    his name alive. He was David’s great-grandfather.
  seeAlso: [book-of-ruth, naomi, redemption]

- id: eli
  term: Eli
  topic: scripture
  aliases: [Heli]
  definition: >-
    The priest of Shiloh who brought up the boy Samuel and taught him how to answer God’s call. He
    failed to restrain his two corrupt sons, and fell dead on hearing that they were slain and the
    Ark captured by the Philistines (1 Samuel 1–4).
  seeAlso: [samuel, hannah, shiloh]

- id: jonathan
  term: Jonathan
  topic: scripture
  definition: >-
    The eldest son of King Saul and the devoted friend of David, whom he shielded from his father’s
    anger though it cost him his own prospect of the throne. He died with Saul on Mount Gilboa, and
    David mourned them in a famous lament (2 Samuel 1).
  seeAlso: [david, saul, friendship]

- id: absalom
  term: Absalom
  topic: scripture
  definition: >-
    A handsome son of David who won over the people and drove his father from Jerusalem. Fleeing
    from battle, he was caught by the head in an oak and killed by Joab against the king’s orders.
    David wept and wished that he had died in his place (2 Samuel 15–18).
  seeAlso: [david, books-of-samuel, hebron]

- id: queen-of-sheba
  term: Queen of Sheba
  topic: scripture
  aliases: [Queen of Saba, Queen of the South]
  definition: >-
    The ruler, probably from southern Arabia, who came with gold and spices to test Solomon with
    hard questions (1 Kings 10). Jesus calls her the queen of the south, and contrasts her long
    journey in search of wisdom with his hearers’ indifference to one greater than Solomon.
  seeAlso: [solomon, books-of-kings, magi]

- id: jeroboam
  term: Jeroboam
  topic: scripture
  definition: >-
    The first king of the northern kingdom of Israel, who led ten tribes away from Solomon’s son
    about 930 BC. To keep his people from going to Jerusalem he set up golden calves at Bethel and
    Dan. A second Jeroboam reigned in the days of Amos.
  seeAlso: [israel, bethel, golden-calf]

- id: ahab
  term: Ahab
  topic: scripture
  aliases: [Achab]
  definition: >-
    A powerful king of northern Israel in the ninth century BC, husband of Jezebel and adversary of
    Elijah. Scripture condemns him for building a temple to Baal and seizing Naboth’s vineyard. He
    died in battle, struck by a chance arrow (1 Kings 16–22).
  seeAlso: [jezebel, elijah, baal]

- id: naaman
  term: Naaman
  topic: scripture
  definition: >-
    A Syrian commander cured of leprosy when, swallowing his pride, he washed seven times in the
    Jordan at Elisha’s word (2 Kings 5). Jesus cited him as proof of God’s care for foreigners, and
    the Fathers saw his cleansing as a figure of baptism.
  seeAlso: [elisha, jordan, baptism]

- id: zerubbabel
  term: Zerubbabel
  topic: scripture
  aliases: [Zorobabel]
  definition: >-
    A descendant of David who led exiles home from Babylon and governed Judah under the Persians.
    Encouraged by Haggai and Zechariah, he undertook the building of the second Temple, finished in
    515 BC. Both Gospel genealogies of Jesus include him.
  seeAlso: [haggai, temple, book-of-ezra]

- id: susanna
  term: Susanna
  topic: scripture
  definition: >-
    A virtuous wife in Babylon who refused two lustful elders and was condemned to death on their
    false charge of adultery. The young Daniel saved her by questioning them separately. Her story,
    in the deuterocanonical thirteenth chapter of Daniel, is read in Lent.
  seeAlso: [daniel, deuterocanonical-books, calumny]

- id: mordecai
  term: Mordecai
  topic: scripture
  aliases: [Mardochai]
  definition: >-
    The cousin and guardian of Esther. His refusal to bow to the royal minister Haman provoked a
    plot against all the Jews of Persia, and he persuaded Esther to plead with the king. Haman was
    hanged on the gallows prepared for Mordecai, who succeeded to his office.
  seeAlso: [esther, purim, diaspora]

- id: antiochus-epiphanes
  term: Antiochus Epiphanes
  topic: scripture
  aliases: [Antiochus IV]
  definition: >-
    Antiochus IV, Greek king of Syria from 175 to 164 BC, who forbade the practice of the Jewish
    religion and set up a pagan altar in the Temple, the “abomination of desolation”. His
    persecution provoked the Maccabean revolt and lies behind the visions of Daniel.
  seeAlso: [books-of-maccabees, judas-maccabeus, daniel]

- id: simeon
  term: Simeon
  topic: scripture
  definition: >-
    The devout man of Jerusalem who had been promised that he would see the Messiah before he died.
    He took the infant Jesus in his arms in the Temple, blessed God, and foretold that a sword would
    pierce Mary’s soul (Luke 2). A son of Jacob and his tribe share the name.
  seeAlso: [nunc-dimittis, presentation-of-the-lord, anna-the-prophetess, seven-sorrows]

- id: anna-the-prophetess
  term: Anna the prophetess
  topic: scripture
  definition: >-
    An aged widow of the tribe of Asher who spent her days and nights in the Temple in fasting and
    prayer. When the child Jesus was presented there she gave thanks and spoke of him to all who
    awaited redemption (Luke 2:36-38).
  seeAlso: [simeon, presentation-of-the-lord, prophet]

- id: samaritan-woman
  term: Samaritan woman
  topic: scripture
  aliases: [Woman at the well]
  definition: >-
    The woman whom Jesus asked for a drink at Jacob’s well, and to whom he offered living water and
    made himself known as the Messiah (John 4). She brought her townspeople to him. Her story is
    read in Lent for those preparing for baptism. Eastern tradition names her Photini.
  seeAlso: [samaritans, scrutinies, messiah]

- id: bartimaeus
  term: Bartimaeus
  topic: scripture
  aliases: [Bartimeus]
  definition: >-
    The blind beggar outside Jericho who cried to Jesus as Son of David for mercy, and cried louder
    when told to be quiet. He received his sight and followed Jesus along the road (Mark 10:46-52).
    His plea is one source of the Jesus Prayer.
  seeAlso: [jericho, son-of-david, jesus-prayer]

- id: beloved-disciple
  term: Beloved disciple
  topic: scripture
  definition: >-
    The unnamed “disciple whom Jesus loved” in the fourth Gospel, who leans on him at the Last
    Supper, receives his mother at the Cross and believes at the empty tomb. The Gospel rests on his
    testimony. Tradition since the second century identifies him as the apostle John.
  seeAlso: [gospel-of-john, last-supper, empty-tomb]

- id: gamaliel
  term: Gamaliel
  topic: scripture
  definition: >-
    A respected Pharisee and teacher of the Law in Jerusalem, under whom Saint Paul studied. He
    persuaded the Sanhedrin to let the apostles go, arguing that their movement would fail if it was
    merely human and could not be stopped if it came from God (Acts 5).
  seeAlso: [pharisees, sanhedrin, rabbi]

- id: cornelius-the-centurion
  term: Cornelius the centurion
  topic: scripture
  definition: >-
    A devout Roman officer at Caesarea who was told by an angel to send for Saint Peter. As Peter
    preached, the Holy Spirit came upon the household and they were baptised (Acts 10). The event
    showed that Gentiles could enter the Church without first becoming Jews.
  seeAlso: [god-fearers, gentiles, centurion, council-of-jerusalem]

- id: apostle
  term: Apostle
  topic: scripture
  aliases: [Twelve Apostles, The Twelve]
  definition: >-
    One of the twelve men whom Jesus chose and sent with his authority to preach and to be witnesses
    of his Resurrection, with Peter at their head. The Greek word means “one sent”, and is given
    also to Matthias, Paul and Barnabas. The Church is founded on them, and the bishops are their
    successors.
  seeAlso: [apostolic-succession, disciple, great-commission, bishop]

- id: disciple
  term: Disciple
  topic: scripture
  definition: >-
    A learner who follows a master and shares his way of life. The Gospels use the word for the
    Twelve and for the wider circle around Jesus, from which he sent out seventy-two. In Acts it
    simply means a Christian, as it does today.
  seeAlso: [apostle, rabbi, christian]

- id: evangelist
  term: Evangelist
  topic: scripture
  aliases: [Four Evangelists]
  definition: >-
    One of the four Gospel writers, Matthew, Mark, Luke and John, represented in art by a man, a
    lion, an ox and an eagle. In the New Testament itself the word means a preacher of the good
    news, such as Philip, one of the seven.
  seeAlso: [gospel, tetramorph, evangelisation]

- id: prophet
  term: Prophet
  topic: scripture
  definition: >-
    A person called by God to speak in his name. Israel’s prophets recalled the people to the
    covenant, defended the poor and kept alive the hope of salvation; foretelling was only part of
    their task. Their line ends with John the Baptist. All the baptised share in Christ’s prophetic
    office.
  seeAlso: [major-prophets, minor-prophets, elijah, threefold-office]

- id: israel
  term: Israel
  topic: scripture
  aliases: [Israelites]
  definition: >-
    The name given to Jacob after he wrestled with God, and so the name of the people descended from
    him, whom God chose as his own. After Solomon it also denotes the northern kingdom, which fell
    to Assyria about 722 BC. Its biblical and liturgical use is distinct from the name of the modern
    state.
  seeAlso: [jacob, twelve-tribes, jews, people-of-god]
