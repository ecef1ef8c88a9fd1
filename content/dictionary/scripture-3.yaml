- id: gospel-of-luke
  term: Gospel of Luke
  topic: scripture
  definition: >-
    The third Gospel, ascribed to the physician who travelled with Saint Paul, and continued in
    Acts. It dwells on mercy, prayer and the poor, and alone gives the Annunciation to Mary, the
    Good Samaritan and the Prodigal Son. It is read on Sundays in Year C.
  seeAlso: [acts-of-the-apostles, infancy-narratives, prodigal-son, synoptic-gospels]

- id: gospel-of-john
  term: Gospel of John
  topic: scripture
  aliases: [Fourth Gospel]
  definition: >-
    The fourth Gospel, completed near the end of the first century and resting on the witness of the
    beloved disciple, traditionally the apostle John. Opening with the Word made flesh, it reveals
    Christ’s divinity through chosen signs and long discourses. It is read every year, above all in
    Lent and Eastertide.
  seeAlso: [logos, beloved-disciple, bread-of-life-discourse, farewell-discourse]

- id: acts-of-the-apostles
  term: Acts of the Apostles
  topic: scripture
  aliases: [Acts]
  definition: >-
    Saint Luke’s sequel to his Gospel, telling how the Holy Spirit led the Church from Jerusalem to
    Rome in its first thirty years. The earlier chapters centre on Saint Peter and the later on the
    journeys of Saint Paul. It is read at Mass throughout Eastertide.
  seeAlso: [pentecost, council-of-jerusalem, gospel-of-luke]

- id: letter-to-the-romans
  term: Letter to the Romans
  topic: scripture
  aliases: [Romans]
  definition: >-
    The longest of Saint Paul’s letters, sent from Corinth about 57 to a church that he hoped to
    visit. It argues that Jews and Gentiles alike need the grace of Christ, received through faith,
    and treats baptism, life in the Spirit and God’s enduring faithfulness to Israel.
  seeAlso: [justification, original-sin, letter-to-the-galatians]

- id: letters-to-the-corinthians
  term: Letters to the Corinthians
  topic: scripture
  aliases: [1 Corinthians, 2 Corinthians]
  definition: >-
    Two letters of Saint Paul, from the mid-50s, to a gifted and quarrelsome church. The first deals
    with factions, marriage, spiritual gifts and the resurrection, and contains the hymn to love and
    the earliest account of the Last Supper. The second defends his ministry, in which God’s power
    works through weakness.
  seeAlso: [corinth, charism, last-supper]

- id: letter-to-the-galatians
  term: Letter to the Galatians
  topic: scripture
  aliases: [Galatians]
  definition: >-
    Saint Paul’s urgent letter to converts in central Asia Minor who were being told that they must
    be circumcised. He defends his calling as an apostle and teaches that we are justified through
    faith in Christ, a faith that works through love and bears the fruit of the Spirit.
  seeAlso: [judaisers, justification, fruits-of-the-holy-spirit]

- id: letter-to-the-ephesians
  term: Letter to the Ephesians
  topic: scripture
  aliases: [Ephesians]
  definition: >-
    A letter bearing Saint Paul’s name, perhaps meant for several churches, on God’s plan to unite
    all things in Christ. It describes the Church as his body and bride, in which Jew and Gentile
    are made one, and presents marriage as a sign of that union.
  seeAlso: [mystical-body-of-christ, bride-of-christ, ephesus, captivity-epistles]

- id: letter-to-the-philippians
  term: Letter to the Philippians
  topic: scripture
  aliases: [Philippians]
  definition: >-
    Saint Paul’s affectionate letter from prison to Philippi in Macedonia, the first church that he
    founded in Europe. He thanks them for a gift and urges joy and unity. Its second chapter holds
    the hymn to Christ who emptied himself and was exalted above all.
  seeAlso: [kenosis, captivity-epistles, holy-name-of-jesus]

- id: letter-to-the-colossians
  term: Letter to the Colossians
  topic: scripture
  aliases: [Colossians]
  definition: >-
    A letter in Saint Paul’s name to the Christians of Colossae in Asia Minor, who were drawn to the
    cult of angels and to special observances. It answers that Christ, the image of the unseen God,
    is above every power, and that the baptised have all they need in him.
  seeAlso: [captivity-epistles, letter-to-the-ephesians, pre-existence-of-christ]

- id: letters-to-the-thessalonians
  term: Letters to the Thessalonians
  topic: scripture
  aliases: [1 Thessalonians, 2 Thessalonians]
  definition: >-
    Two Pauline letters to the young church of Thessalonica in Macedonia. The first, from about 50,
    is probably the oldest book of the New Testament, and comforts the bereaved with the hope of
    Christ’s return. The second corrects those who thought that day had already come, and rebukes
    idleness.
  seeAlso: [second-coming, day-of-the-lord, epistle]

- id: letters-to-timothy
  term: Letters to Timothy
  topic: scripture
  aliases: [1 Timothy, 2 Timothy]
  definition: >-
    Two letters addressed in Saint Paul’s name to his younger companion, left in charge at Ephesus.
    The first concerns public prayer, bishops, deacons and widows. The second is a farewell from
    prison, urging Timothy to guard the faith and rekindle the gift received through the laying on
    of hands.
  seeAlso: [pastoral-epistles, deposit-of-faith, laying-on-of-hands]

- id: letter-to-titus
  term: Letter to Titus
  topic: scripture
  definition: >-
    A short pastoral letter to Saint Paul’s Greek fellow worker, who was to appoint presbyters in
    the towns of Crete. It lists the qualities needed in them. Its passages on the appearing of
    God’s grace and kindness are read at the Masses of Christmas.
  seeAlso: [pastoral-epistles, letters-to-timothy, regeneration]

- id: letter-to-philemon
  term: Letter to Philemon
  topic: scripture
  aliases: [Philemon]
  definition: >-
    The shortest of Saint Paul’s letters, written from prison on behalf of Onesimus, a slave whom he
    had brought to the faith. Paul asks his master Philemon to welcome him back as a beloved
    brother, and offers to pay whatever he owes.
  seeAlso: [captivity-epistles, slavery, letter-to-the-colossians]

- id: letter-to-the-hebrews
  term: Letter to the Hebrews
  topic: scripture
  aliases: [Epistle to the Hebrews]
  definition: >-
    A New Testament sermon by an unknown author, long associated with Saint Paul, encouraging
    Christians who were tempted to give up. It presents Jesus as the eternal high priest whose one
    sacrifice opens the heavenly sanctuary. Its eleventh chapter recalls the great Old Testament
    examples of faith.
  seeAlso: [high-priest, melchizedek, new-covenant, day-of-atonement]

- id: letter-of-james
  term: Letter of James
  topic: scripture
  aliases: [Epistle of James]
  definition: >-
    A letter of practical teaching ascribed to James, the Lord’s kinsman and leader of the Jerusalem
    church. It warns against an unruly tongue and favour to the rich, and insists that faith without
    works is dead. Its fifth chapter is the chief scriptural witness to the anointing of the sick.
  seeAlso: [anointing-of-the-sick, catholic-epistles, sola-fide]

- id: letters-of-peter
  term: Letters of Peter
  topic: scripture
  aliases: [1 Peter, 2 Peter]
  definition: >-
    Two letters bearing the apostle’s name. The first, sent from Rome, encourages suffering
    Christians in Asia Minor by recalling their baptism and royal priesthood. The second, which many
    scholars think the latest New Testament book, warns of false teachers and explains the delay of
    Christ’s return as God’s patience.
  seeAlso: [catholic-epistles, common-priesthood, second-coming]

- id: letters-of-john
  term: Letters of John
  topic: scripture
  aliases: [1 John, 2 John, 3 John]
  definition: >-
    Three letters close in thought and style to the fourth Gospel. The first teaches that God is
    love, that his Son truly came in the flesh, and that love of God requires love of one another.
    The other two are brief notes from a writer who calls himself the elder.
  seeAlso: [gospel-of-john, catholic-epistles, antichrist, charity]

- id: letter-of-jude
  term: Letter of Jude
  topic: scripture
  aliases: [Epistle of Jude]
  definition: >-
    A letter of twenty-five verses from Jude, the brother of James, urging Christians to defend the
    faith handed down to them against teachers who made grace an excuse for immorality. Much of it
    reappears in 2 Peter. It ends with a solemn doxology.
  seeAlso: [catholic-epistles, letters-of-peter, brothers-of-the-lord]

- id: book-of-revelation
  term: Book of Revelation
  topic: scripture
  aliases: [Apocalypse]
  definition: >-
    The last book of the Bible, recording visions given to John on Patmos, probably about 95. In
    symbols drawn largely from the prophets it shows the worship of heaven, the Lamb’s victory over
    evil and the new Jerusalem. Written to strengthen Christians under pressure, it gives no
    timetable for the end of the world.
  seeAlso: [apocalyptic-literature, patmos, new-jerusalem, lamb-of-god]

- id: adam
  term: Adam
  topic: scripture
  definition: >-
    The first man in Genesis, formed from the earth and made in God’s image; the name is also the
    Hebrew word for mankind. By his disobedience he lost original holiness for himself and his
    descendants. Saint Paul sets beside him Christ, the last Adam, whose obedience brings life to
    all.
  seeAlso: [eve, original-sin, new-adam, eden]

- id: eve
  term: Eve
  topic: scripture
  definition: >-
    The first woman in Genesis, Adam’s equal and companion, whose name is linked with the Hebrew for
    life. Deceived by the serpent, she shared with him in the first sin. From the second century
    Christian writers have contrasted her disobedience with the obedience of Mary.
  seeAlso: [adam, new-eve, fall, protoevangelium]

- id: cain
  term: Cain
  topic: scripture
  definition: >-
    The firstborn of Adam and Eve, a farmer who killed his brother Abel out of envy when God
    favoured Abel’s offering (Genesis 4). He was condemned to wander, yet God put a mark on him to
    protect him from vengeance.
  seeAlso: [abel, envy, murder]

- id: abel
  term: Abel
  topic: scripture
  definition: >-
    The second son of Adam and Eve, a shepherd whose offering pleased God and who was murdered by
    his brother Cain. Jesus calls him just. As the first innocent victim he prefigures Christ, and
    the Roman Canon recalls his sacrifice.
  seeAlso: [cain, roman-canon, sins-that-cry-to-heaven]

- id: enoch
  term: Enoch
  topic: scripture
  aliases: [Henoch]
  definition: >-
    The father of Methuselah, of whom Genesis says that he walked with God and that God took him,
    without mention of his death. Later Jewish visionary books were written in his name. One is
    quoted in the Letter of Jude, though it is outside the Catholic canon.
  seeAlso: [methuselah, apocrypha, letter-of-jude]

- id: noah
  term: Noah
  topic: scripture
  aliases: [Noe]
  definition: >-
    The just man who at God’s command built the ark in which his family and the animals survived the
    Flood (Genesis 6–9). God then made a covenant with him and every living creature, with the
    rainbow as its sign. The Fathers saw the ark as an image of the Church.
  seeAlso: [flood, covenant, typology]

- id: abraham
  term: Abraham
  topic: scripture
  aliases: [Abram]
  definition: >-
    The first patriarch of Israel, who left his homeland at God’s call, trusting a promise of land,
    descendants and blessing for all nations. His faith was tested in the command to offer Isaac.
    Saint Paul calls him the father of all believers, and Jews, Christians and Muslims all honour
    him.
  seeAlso: [sarah, isaac, covenant, patriarchs-of-israel]

- id: sarah
  term: Sarah
  topic: scripture
  aliases: [Sara, Sarai]
  definition: >-
    The wife of Abraham, first called Sarai. Long childless, she laughed on hearing that she would
    bear a son in old age, and became the mother of Isaac, whose name recalls that laughter. The
    Letter to the Hebrews praises her faith.
  seeAlso: [abraham, isaac, hagar]

- id: hagar
  term: Hagar
  topic: scripture
  aliases: [Agar]
  definition: >-
    Sarah’s Egyptian slave, who bore Abraham his son Ishmael. Twice she found herself in the desert,
    first fleeing and then sent away, and both times God’s angel came to her help. She named the
    Lord as the God who sees her (Genesis 16 and 21).
  seeAlso: [ishmael, sarah, abraham]

- id: ishmael
  term: Ishmael
  topic: scripture
  aliases: [Ismael]
  definition: >-
    The son of Abraham and Hagar, whose name means “God hears”. Though the covenant passed to Isaac,
    God saved him from dying of thirst and promised to make him a great nation. Arab and Muslim
    tradition honours him as a forefather.
  seeAlso: [hagar, isaac, islam]

- id: lot
  term: Lot
  topic: scripture
  definition: >-
    Abraham’s nephew, who chose the fertile Jordan plain and settled in Sodom. Angels led him out
    before the city was destroyed, but his wife looked back and became a pillar of salt (Genesis
    19). The Moabites and Ammonites were reckoned his descendants.
  seeAlso: [sodom-and-gomorrah, abraham, moabites]

- id: melchizedek
  term: Melchizedek
  topic: scripture
  aliases: [Melchisedech]
  definition: >-
    The king of Salem and priest of God Most High who brought out bread and wine and blessed Abraham
    (Genesis 14). The Letter to the Hebrews, following Psalm 110, makes him a figure of Christ’s
    eternal priesthood, and the Church sees the Eucharist foreshadowed in his offering.
  seeAlso: [letter-to-the-hebrews, roman-canon, typology]

- id: isaac
  term: Isaac
  topic: scripture
  definition: >-
    The son promised to Abraham and Sarah in their old age, husband of Rebekah and father of Esau
    and Jacob. He carried the wood for his own sacrifice up the mountain, where God spared him and
    provided a ram (Genesis 22). Christians see in this a figure of Calvary.
  seeAlso: [abraham, rebekah, jacob, typology]

- id: rebekah
  term: Rebekah
  topic: scripture
  aliases: [Rebecca]
  definition: >-
    The wife of Isaac, found for him by Abraham’s servant when she offered to water his camels at a
    well (Genesis 24). Mother of the twins Esau and Jacob, she favoured the younger and contrived
    that he should receive his father’s blessing.
  seeAlso: [isaac, jacob, esau]

- id: jacob
  term: Jacob
  topic: scripture
  definition: >-
    The younger son of Isaac, who gained his brother Esau’s birthright and blessing by cunning. God
    renewed the promises to him at Bethel and, after a night of wrestling, named him Israel. His
    twelve sons were the ancestors of the twelve tribes.
  seeAlso: [israel, jacobs-ladder, twelve-tribes, esau]

- id: esau
  term: Esau
  topic: scripture
  definition: >-
    The elder twin of Jacob, a hunter who sold his birthright for a dish of lentils and was later
    cheated of his father’s blessing. He vowed revenge, but years afterwards ran to embrace his
    brother. He is the ancestor of the Edomites.
  seeAlso: [jacob, edomites, rebekah]

- id: rachel
  term: Rachel
  topic: scripture
  definition: >-
    The best-loved wife of Jacob, who worked fourteen years for her father Laban to win her. She
    bore Joseph and died giving birth to Benjamin. Jeremiah pictures her weeping for her exiled
    children, words that Saint Matthew applies to the massacre at Bethlehem.
  seeAlso: [jacob, leah, benjamin, holy-innocents]

- id: joseph-son-of-jacob
  term: Joseph son of Jacob
  topic: scripture
  aliases: [Joseph the patriarch]
  definition: >-
    Jacob’s favourite son, sold into Egypt by his jealous brothers. By interpreting Pharaoh’s dreams
    he rose from prison to govern the land, and in a famine he fed and forgave those who had wronged
    him (Genesis 37–50). He told them that God had turned their evil to good.
  seeAlso: [jacob, egypt, providence, benjamin]

- id: moses
  term: Moses
  topic: scripture
  definition: >-
    The prophet and lawgiver who led Israel out of Egypt, commonly placed in the thirteenth century
    BC. Called at the burning bush, he received the Law on Sinai, pleaded for the people through
    forty years in the desert and died within sight of the Promised Land. He appears beside Jesus at
    the Transfiguration.
  seeAlso: [exodus, burning-bush, law-of-moses, transfiguration]

- id: aaron
  term: Aaron
  topic: scripture
  definition: >-
    The elder brother of Moses, his spokesman before Pharaoh, and the first high priest of Israel.
    Although he gave way to the people and made the golden calf, God confirmed his office by causing
    his staff to blossom. Israel’s priests traced their descent from him.
  seeAlso: [moses, high-priest, levites, golden-calf]

- id: miriam
  term: Miriam
  topic: scripture
  definition: >-
    The sister of Moses and Aaron, a prophetess who led the women in song and dance after the
    crossing of the Red Sea. Struck with leprosy for speaking against Moses, she was healed at his
    prayer. Mary is a form of her name.
  seeAlso: [moses, aaron, red-sea]

- id: balaam
  term: Balaam
  topic: scripture
  definition: >-
    A foreign seer hired by the king of Moab to curse Israel, who could only bless it (Numbers
    22–24). On the way his donkey saw an angel that he could not, and spoke. His oracle of a star
    rising from Jacob is read as a prophecy of the Messiah.
  seeAlso: [numbers, moabites, magi]

- id: rahab
  term: Rahab
  topic: scripture
  definition: >-
    A prostitute of Jericho who hid Joshua’s spies and was spared with her household, marked out by
    a scarlet cord in her window. The New Testament praises both her faith and her deeds, and Saint
    Matthew names her among the ancestors of Jesus.
  seeAlso: [jericho, book-of-joshua, boaz]

- id: deborah
  term: Deborah
  topic: scripture
  aliases: [Debbora]
  definition: >-
    A prophetess and the only woman among the judges of Israel. She summoned Barak to fight the
    Canaanite general Sisera and went with him to the victory. Her song in Judges 5 is thought to be
    one of the oldest poems in the Bible.
  seeAlso: [book-of-judges, mount-tabor, canaanites]

- id: gideon
  term: Gideon
  topic: scripture
  aliases: [Gedeon]
  definition: >-
    A judge of Israel who routed the Midianites with only three hundred men carrying trumpets, jars
    and torches (Judges 6–8). He had asked God for the sign of a fleece wet with dew on dry ground,
    which Christian tradition takes as a figure of the virginal conception.
  seeAlso: [book-of-judges, typology, baal]

- id: samson
  term: Samson
  topic: scripture
  definition: >-
    A judge of Israel, consecrated from the womb and gifted with enormous strength, of which his
    uncut hair was the sign. Betrayed by Delilah and blinded by the Philistines, he died pulling
    down their temple on himself and them (Judges 13–16).
  seeAlso: [nazirite, philistines, book-of-judges]

- id: hannah
  term: Hannah
  topic: scripture
  definition: >-
    The mother of Samuel. Childless and taunted, she prayed so intently at Shiloh that the priest
    Eli thought her drunk. When her son was born she gave him to God’s service, with a song of
    thanks that Mary’s Magnificat closely echoes (1 Samuel 1–2).
  seeAlso: [samuel, eli, magnificat]

- id: samuel
  term: Samuel
  topic: scripture
  definition: >-
    The last of Israel’s judges and a great prophet, who lived in the eleventh century BC. As a boy
    he heard God call him by night in the sanctuary at Shiloh. When the people demanded a king he
    anointed Saul, and afterwards David.
  seeAlso: [hannah, saul, david, books-of-samuel]

- id: saul
  term: Saul
  topic: scripture
  aliases: [King Saul]
  definition: >-
    The first king of Israel, from the tribe of Benjamin. Rejected by God for disobedience, he grew
    jealous of David and hunted him, and died in defeat by the Philistines on Mount Gilboa. Saul was
    also the Jewish name of Saint Paul.
  seeAlso: [samuel, david, jonathan]

- id: david
  term: David
  topic: scripture
  aliases: [King David]
  definition: >-
    The shepherd of Bethlehem who became Israel’s greatest king, about 1000 BC, and made Jerusalem
    his capital. He sinned gravely and repented deeply, and many psalms bear his name. God’s promise
    that his throne would last for ever gave rise to the hope of a Messiah from his line.
  seeAlso: [son-of-david, psalms, bathsheba, goliath]

- id: goliath
  term: Goliath
  topic: scripture
  definition: >-
    The giant Philistine champion from Gath who defied Israel’s army for forty days. The young
    David, refusing armour and trusting in the name of the Lord, felled him with a stone from his
    sling (1 Samuel 17).
  seeAlso: [david, philistines, saul]

- id: bathsheba
  term: Bathsheba
  topic: scripture
  aliases: [Bethsabee]
  definition: >-
    The wife of Uriah the Hittite, whom David took for himself, afterwards arranging her husband’s
    death in battle (2 Samuel 11). She became David’s wife and the mother of Solomon, who gave her a
    throne at his right hand as queen mother.
  seeAlso: [david, nathan, solomon, miserere]

- id: nathan
  term: Nathan
  topic: scripture
  definition: >-
    A prophet at the court of David. He brought God’s promise of an everlasting dynasty, and later
    led the king to confess his adultery and murder by telling of a rich man who stole a poor man’s
    only lamb (2 Samuel 7 and 12).
  seeAlso: [david, bathsheba, son-of-david]
