- id: twelve-tribes
  term: Twelve tribes
  topic: scripture
  aliases: [Tribes of Israel]
  definition: >-
    The divisions of Israel, traced to Jacob’s sons: Reuben, Simeon, Levi, Judah, Dan, Naphtali,
    Gad, Asher, Issachar, Zebulun, Joseph and Benjamin. Levi held no territory, and Joseph’s sons
    Ephraim and Manasseh each had a share. By choosing twelve apostles Jesus signified the gathering
    of all Israel.
  seeAlso: [jacob, israel, levites, apostle]

- id: judah
  term: Judah
  topic: scripture
  aliases: [Juda]
  definition: >-
    The fourth son of Jacob, the tribe descended from him, and the southern kingdom ruled from
    Jerusalem by David’s line until 587 BC. The word Jew comes from it. Jesus belonged to this
    tribe, and Revelation calls him its Lion.
  seeAlso: [twelve-tribes, david, judea, jews]

- id: jews
  term: Jews
  topic: scripture
  aliases: [Jewish people]
  definition: >-
    The people descended from ancient Israel, to whom God first spoke and whose covenant he has
    never revoked. Jesus, Mary and the apostles were Jews. In Saint John’s Gospel the term often
    means particular authorities opposed to Jesus. The Church teaches that his death cannot be
    blamed on all Jews then or on Jews today, and condemns antisemitism.
  seeAlso: [judaism, nostra-aetate, israel, antisemitism]

- id: gentiles
  term: Gentiles
  topic: scripture
  definition: >-
    In the Bible, all peoples other than the Jews, from the Latin for “nations”. The prophets
    foretold that they would come to worship Israel’s God. Their admission to the Church without
    circumcision was the great question of the apostolic age, and Saint Paul is called their
    apostle.
  seeAlso: [council-of-jerusalem, cornelius-the-centurion, god-fearers]

- id: levites
  term: Levites
  topic: scripture
  definition: >-
    Members of the tribe of Levi, set apart for the service of the sanctuary and supported by tithes
    in place of land. Aaron’s descendants among them were the priests; the rest were assistants,
    singers and gatekeepers. Christian liturgy sometimes gives the name to deacons.
  seeAlso: [aaron, leviticus, temple, deacon]

- id: high-priest
  term: High priest
  topic: scripture
  definition: >-
    The head of Israel’s priesthood, the only man allowed into the Holy of Holies, and on just one
    day a year. In the time of Jesus he presided over the Sanhedrin and was appointed by the Romans.
    The Letter to the Hebrews calls Christ the great high priest, who offered himself once for all.
  seeAlso: [aaron, caiaphas, day-of-atonement, letter-to-the-hebrews]

- id: pharisees
  term: Pharisees
  topic: scripture
  definition: >-
    A largely lay Jewish movement devoted to keeping the Law and the traditions of the elders in
    daily life. Like Jesus they taught the resurrection. He rebuked some for hypocrisy, but dined
    with others, and Nicodemus and Saint Paul were of their number. Rabbinic Judaism owes much to
    them.
  seeAlso: [sadducees, scribes, nicodemus, gamaliel]

- id: sadducees
  term: Sadducees
  topic: scripture
  definition: >-
    A Jewish party of the time of Jesus, drawn mainly from the priestly aristocracy and centred on
    the Temple. They rejected the oral traditions of the Pharisees and denied the resurrection of
    the dead. They disappeared after the Temple’s destruction in AD 70.
  seeAlso: [pharisees, high-priest, resurrection-of-the-body]

- id: scribes
  term: Scribes
  topic: scripture
  aliases: [Doctors of the Law]
  definition: >-
    Jewish scholars trained to copy, interpret and teach the Law of Moses, also called lawyers in
    the Gospels. Ezra was their model. Many were Pharisees and some sat in the Sanhedrin. Jesus
    often disputed with them, yet told one that he was close to God’s kingdom.
  seeAlso: [pharisees, law-of-moses, rabbi]

- id: essenes
  term: Essenes
  topic: scripture
  definition: >-
    A strict Jewish movement that lasted from the second century BC to the first century AD, whose
    members shared their goods, practised ritual washings and often lived unmarried. The New
    Testament never names them. Most scholars connect them with Qumran and the Dead Sea Scrolls.
  seeAlso: [dead-sea-scrolls, pharisees, ritual-purity]

- id: zealots
  term: Zealots
  topic: scripture
  definition: >-
    Jewish fighters who held that loyalty to God required armed resistance to Rome, prominent as a
    party in the revolt of AD 66 to 70. The apostle Simon is called the Zealot, which may indicate
    such sympathies or simply zeal for the Law.
  seeAlso: [pharisees, sadducees, judea]

- id: samaritans
  term: Samaritans
  topic: scripture
  definition: >-
    A people of the region between Judea and Galilee who accept only the five books of Moses and
    worship on Mount Gerizim. They and the Jews were long estranged, which gives force to the
    kindness that Jesus showed them. A small community survives today.
  seeAlso: [good-samaritan, samaritan-woman, pentateuch]

- id: philistines
  term: Philistines
  topic: scripture
  definition: >-
    A people from the Aegean who settled on the southern coast of Canaan in the twelfth century BC,
    in five cities including Gaza and Gath. They were Israel’s chief enemies in the days of Samson,
    Saul and David. The name Palestine derives from theirs.
  seeAlso: [goliath, samson, saul]

- id: sanhedrin
  term: Sanhedrin
  topic: scripture
  definition: >-
    The supreme Jewish council and court in Jerusalem, traditionally of seventy-one members, made up
    of chief priests, elders and scribes under the high priest. Its powers were limited by Rome.
    Jesus was brought before it, as were Peter, John, Stephen and Paul.
  seeAlso: [high-priest, caiaphas, gamaliel]

- id: publican
  term: Publican
  topic: scripture
  aliases: [Tax collector]
  definition: >-
    A collector of taxes and tolls for Rome or its client rulers, as older Bibles call him. Such men
    were despised as collaborators and cheats. Jesus ate with them, called Matthew from the customs
    post, and held up a publican’s humble prayer as a model (Luke 18).
  seeAlso: [zacchaeus, pharisees, humility]

- id: rabbi
  term: Rabbi
  topic: scripture
  aliases: [Rabboni]
  definition: >-
    A Hebrew title of respect meaning “my master”, by which the disciples often addressed Jesus;
    Mary Magdalene uses the form Rabboni. After the first century it became the title of an ordained
    teacher of Jewish law, and now usually denotes the leader of a synagogue congregation.
  seeAlso: [scribes, synagogue, disciple]

- id: nazirite
  term: Nazirite
  topic: scripture
  aliases: [Nazarite]
  definition: >-
    An Israelite consecrated to God by a vow, for a time or for life, to drink no wine, leave the
    hair uncut and avoid contact with the dead (Numbers 6). Samson is the best known. The word is
    distinct from Nazarene, a person from Nazareth.
  seeAlso: [samson, vow, ritual-purity]

- id: remnant
  term: Remnant
  topic: scripture
  definition: >-
    In the prophets, the faithful few who survive God’s judgement and through whom he renews his
    people and keeps his promises. Zephaniah describes them as poor and humble. Saint Paul applies
    the idea to the Jews who believed in Christ, while looking for the salvation of all Israel
    (Romans 11).
  seeAlso: [zephaniah, isaiah, israel]

- id: patriarchs-of-israel
  term: Patriarchs of Israel
  topic: scripture
  definition: >-
    The founding fathers of the chosen people: Abraham, Isaac and Jacob, and in a wider sense
    Jacob’s twelve sons. Their story fills Genesis 12 to 50. God names himself by them when he calls
    Moses, and the Church honours them as saints.
  seeAlso: [abraham, isaac, jacob, hebron]

- id: canaanites
  term: Canaanites
  topic: scripture
  definition: >-
    The peoples living in the land of Canaan before Israel settled there. Their worship of Baal and
    Asherah was a constant temptation to the Israelites. Saint Matthew uses the old name for the
    woman near Tyre and Sidon whose great faith Jesus praised.
  seeAlso: [promised-land, baal, book-of-joshua]

- id: moabites
  term: Moabites
  topic: scripture
  aliases: [Moab]
  definition: >-
    A people who lived on the plateau east of the Dead Sea, reckoned descendants of Lot and often at
    war with Israel. Moses died in their land. Although the Law excluded them from Israel’s
    assembly, Ruth the Moabite became an ancestor of David.
  seeAlso: [book-of-ruth, lot, balaam]

- id: edomites
  term: Edomites
  topic: scripture
  aliases: [Edom, Idumeans]
  definition: >-
    The descendants of Esau, who lived south of the Dead Sea and were Israel’s kinsmen and frequent
    enemies. The prophets condemn them for profiting from Jerusalem’s fall. Later called Idumeans,
    they were absorbed into the Jewish state; Herod the Great came of their stock.
  seeAlso: [esau, obadiah, herod-the-great]

- id: centurion
  term: Centurion
  topic: scripture
  definition: >-
    A Roman officer commanding a company of nominally a hundred soldiers. Several appear favourably
    in the New Testament: one at Capernaum, whose humble words are repeated before Holy Communion;
    one who acknowledged Jesus at the Cross; and Cornelius, who received Saint Peter.
  seeAlso: [domine-non-sum-dignus, cornelius-the-centurion, capernaum]

- id: god-fearers
  term: God-fearers
  topic: scripture
  definition: >-
    Gentiles who worshipped the God of Israel and attended the synagogue without becoming full
    converts, which for men required circumcision. In Acts they are among the readiest hearers of
    the Gospel. Cornelius and Lydia are usually counted among them.
  seeAlso: [gentiles, cornelius-the-centurion, synagogue]

- id: judaisers
  term: Judaisers
  topic: scripture
  aliases: [Judaizers]
  definition: >-
    A name for those early Christians who held that Gentile converts must be circumcised and keep
    the Law of Moses in order to be saved. Saint Paul opposed them strongly, and the Council of
    Jerusalem decided against them about the year 49 (Acts 15).
  seeAlso: [council-of-jerusalem, letter-to-the-galatians, circumcision]

- id: eden
  term: Eden
  topic: scripture
  aliases: [Garden of Eden]
  definition: >-
    The place of the garden in which God set the first man and woman, and from which they were sent
    out after their sin (Genesis 2–3). It pictures their original friendship with God and harmony
    with creation. The Greek Bible’s word for the garden gives us “paradise”.
  seeAlso: [original-justice, tree-of-life, fall]

- id: tower-of-babel
  term: Tower of Babel
  topic: scripture
  aliases: [Babel]
  definition: >-
    The tower meant to reach heaven, by which people sought to make a name for themselves, until God
    confused their speech and scattered them (Genesis 11). The story shows pride dividing the human
    family. Pentecost, when all understood the apostles, is seen as its reversal.
  seeAlso: [babylon, pentecost, pride]

- id: sodom-and-gomorrah
  term: Sodom and Gomorrah
  topic: scripture
  definition: >-
    Two cities near the Dead Sea destroyed by fire for their wickedness, after Abraham had pleaded
    for them and not even ten just men were found (Genesis 18–19). Scripture names among their sins
    sexual depravity, violence to guests, pride and neglect of the poor.
  seeAlso: [lot, abraham, sins-that-cry-to-heaven]

- id: promised-land
  term: Promised Land
  topic: scripture
  aliases: [Canaan]
  definition: >-
    Canaan, the country between the Jordan and the Mediterranean, which God promised to Abraham’s
    descendants and which they entered under Joshua. Scripture describes it as flowing with milk and
    honey. In Christian prayer it is also an image of heaven.
  seeAlso: [abraham, book-of-joshua, holy-land]

- id: egypt
  term: Egypt
  topic: scripture
  definition: >-
    The ancient kingdom on the Nile, which in the Bible is both a refuge and the house of slavery.
    Jacob’s family went there in famine, Moses led their descendants out, and the Holy Family fled
    there from Herod. It later became the cradle of Christian monasticism.
  seeAlso: [exodus, pharaoh, flight-into-egypt, desert-fathers]

- id: red-sea
  term: Red Sea
  topic: scripture
  aliases: [Sea of Reeds]
  definition: >-
    The water that God parted for the Israelites escaping from Egypt and closed over Pharaoh’s army
    (Exodus 14). The Hebrew name means “Sea of Reeds”, and the site is uncertain. The crossing
    prefigures baptism, and its account is always read at the Easter Vigil.
  seeAlso: [exodus, easter-vigil, baptism]

- id: mount-sinai
  term: Mount Sinai
  topic: scripture
  aliases: [Horeb, Sinai]
  definition: >-
    The desert mountain, also called Horeb, where God made his covenant with Israel and gave Moses
    the Ten Commandments, and where Elijah later met him. Christian tradition identifies it with
    Jebel Musa in the south of the Sinai peninsula, above Saint Catherine’s Monastery.
  seeAlso: [ten-commandments, moses, covenant]

- id: jordan
  term: Jordan
  topic: scripture
  aliases: [River Jordan]
  definition: >-
    The chief river of the Holy Land, flowing from the foot of Mount Hermon through the Sea of
    Galilee to the Dead Sea. Israel crossed it to enter the Promised Land, Naaman was healed in it,
    and John baptised Jesus in its waters.
  seeAlso: [baptism-of-the-lord, promised-land, naaman]

- id: jericho
  term: Jericho
  topic: scripture
  definition: >-
    An oasis city near the Jordan, among the oldest in the world, whose walls fell at the sound of
    Israel’s trumpets (Joshua 6). There Jesus healed Bartimaeus and stayed with Zacchaeus. The steep
    road down from Jerusalem is the setting of the parable of the Good Samaritan.
  seeAlso: [rahab, zacchaeus, bartimaeus, good-samaritan]

- id: jerusalem
  term: Jerusalem
  topic: scripture
  definition: >-
    The city in the Judean hills that David made his capital and where Solomon built the Temple.
    There Jesus died and rose and the Spirit came at Pentecost. It was destroyed by Babylon in 587
    BC and by Rome in AD 70. Jews, Christians and Muslims all hold it holy.
  seeAlso: [zion, temple, new-jerusalem, church-of-the-holy-sepulchre]

- id: zion
  term: Zion
  topic: scripture
  aliases: [Sion, Mount Zion]
  definition: >-
    Originally the stronghold that David captured at Jerusalem, then the Temple hill, and in poetry
    the whole city and its people. The New Testament uses it of heaven, and the Church sees in Mary
    the Daughter of Zion whom the prophets told to rejoice.
  seeAlso: [jerusalem, temple, new-jerusalem]

- id: babylon
  term: Babylon
  topic: scripture
  definition: >-
    The great city on the Euphrates, in present-day Iraq, whose armies destroyed Jerusalem and
    carried its people into exile. It became the Bible’s symbol of proud power opposed to God. In 1
    Peter and Revelation the name stands for pagan Rome.
  seeAlso: [babylonian-exile, nebuchadnezzar, tower-of-babel]

- id: nineveh
  term: Nineveh
  topic: scripture
  aliases: [Ninive]
  definition: >-
    The last great capital of Assyria, on the Tigris opposite the old city of Mosul, destroyed in
    612 BC. Nahum hails its fall, while in the Book of Jonah it repents and is spared. The
    surrounding plain is an ancient home of Chaldean and Syriac Christians.
  seeAlso: [jonah, nahum, assyria]

- id: galilee
  term: Galilee
  topic: scripture
  definition: >-
    The fertile northern region of the Holy Land, where Jesus grew up, called his first disciples
    and did most of his preaching. It was then ruled by Herod Antipas, and its people were known in
    Jerusalem by their accent. The risen Lord met the apostles there.
  seeAlso: [nazareth, capernaum, sea-of-galilee]

- id: sea-of-galilee
  term: Sea of Galilee
  topic: scripture
  aliases: [Lake of Gennesaret, Sea of Tiberias]
  definition: >-
    A freshwater lake about thirteen miles long in the north of the Holy Land, lying below sea level
    and liable to sudden storms. Peter, Andrew, James and John fished it. Jesus taught on its
    shores, calmed its waves and walked on its water.
  seeAlso: [galilee, capernaum, jordan]

- id: judea
  term: Judea
  topic: scripture
  aliases: [Judaea]
  definition: >-
    The Greek and Roman name for the southern part of the Holy Land, around Jerusalem and Bethlehem,
    roughly the old territory of Judah. During the ministry of Jesus it was under a Roman governor.
    Saint Luke sometimes uses the name for the whole Jewish homeland.
  seeAlso: [judah, jerusalem, pontius-pilate]

- id: bethlehem
  term: Bethlehem
  topic: scripture
  definition: >-
    The town about six miles south of Jerusalem where David was anointed and Jesus was born, as
    Micah had foretold. Its name is commonly explained as “house of bread”. The Church of the
    Nativity stands over a cave honoured as the birthplace since the second century.
  seeAlso: [nativity, micah, david]

- id: nazareth
  term: Nazareth
  topic: scripture
  definition: >-
    The village in Galilee where Mary received the angel’s message and Jesus lived until he was
    about thirty, so that he was called the Nazarene. It was too obscure to be mentioned in the Old
    Testament. The Basilica of the Annunciation marks the traditional site of her home.
  seeAlso: [annunciation, hidden-life, holy-family]

- id: cana
  term: Cana
  topic: scripture
  aliases: [Wedding at Cana]
  definition: >-
    The village in Galilee where Jesus, at his mother’s request, changed water into wine at a
    wedding feast, the first of his signs (John 2). The Church sees in his presence there a
    confirmation of the goodness of marriage, and in Mary’s words an example of her intercession.
  seeAlso: [matrimony, luminous-mysteries, miracle]

- id: capernaum
  term: Capernaum
  topic: scripture
  aliases: [Capharnaum]
  definition: >-
    A fishing town on the north-west shore of the Sea of Galilee, which Jesus made the base of his
    ministry. There he healed Peter’s mother-in-law and the paralysed man, called Matthew and spoke
    of the bread of life. Remains of a house long venerated as Peter’s can be seen.
  seeAlso: [sea-of-galilee, bread-of-life-discourse, centurion]

- id: bethany
  term: Bethany
  topic: scripture
  aliases: [Bethania]
  definition: >-
    A village on the eastern slope of the Mount of Olives, about two miles from Jerusalem, the home
    of Martha, Mary and Lazarus. There Jesus raised Lazarus and was anointed before his Passion.
    Another Bethany, beyond the Jordan, was where John baptised.
  seeAlso: [mount-of-olives, lazarus-saturday, jordan]

- id: mount-of-olives
  term: Mount of Olives
  topic: scripture
  aliases: [Olivet, Mount Olivet]
  definition: >-
    The ridge east of Jerusalem, facing the Temple across the Kidron valley. Jesus rode down it on
    Palm Sunday, wept there over the city and often spent the night on it. Gethsemane lies at its
    foot, and Acts places the Ascension there.
  seeAlso: [gethsemane, ascension, bethany]

- id: gethsemane
  term: Gethsemane
  topic: scripture
  aliases: [Gethsemani, Garden of Olives]
  definition: >-
    The garden on the lowest slope of the Mount of Olives where Jesus prayed in anguish after the
    Last Supper, accepted his Father’s will, and was betrayed and arrested. The name means “oil
    press”. His agony there is the first Sorrowful Mystery of the Rosary.
  seeAlso: [mount-of-olives, holy-hour, sorrowful-mysteries]

- id: calvary
  term: Calvary
  topic: scripture
  aliases: [Golgotha]
  definition: >-
    The place just outside the walls of Jerusalem where Jesus was crucified. The name comes from the
    Latin for skull, translating the Aramaic Golgotha. The traditional site is within the Church of
    the Holy Sepulchre. An outdoor representation of the Crucifixion is also called a calvary.
  seeAlso: [crucifixion, church-of-the-holy-sepulchre, via-dolorosa]

- id: upper-room
  term: Upper Room
  topic: scripture
  aliases: [Cenacle]
  definition: >-
    The room in Jerusalem where Jesus ate the Last Supper. Tradition identifies it with the place
    where he appeared to the disciples at Easter and where they prayed with Mary until Pentecost. A
    medieval hall on Mount Zion marks the site.
  seeAlso: [last-supper, pentecost, novena]

- id: emmaus
  term: Emmaus
  topic: scripture
  definition: >-
    The village to which two disciples were walking on the first Easter day when the risen Jesus
    joined them unrecognised. He explained the Scriptures, and they knew him in the breaking of
    bread (Luke 24), a sequence that the Mass still follows. Its site is disputed.
  seeAlso: [resurrection-of-christ, eucharist, liturgy-of-the-word]

- id: damascus
  term: Damascus
  topic: scripture
  definition: >-
    The ancient chief city of Syria. Saul was travelling there to arrest Christians when the risen
    Christ appeared to him in a blinding light, and in the city Ananias restored his sight and he
    was baptised (Acts 9). His conversion is celebrated on January 25.
  seeAlso: [conversion, acts-of-the-apostles, antioch]
