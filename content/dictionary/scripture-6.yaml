- id: antioch
  term: Antioch
  topic: scripture
  definition: >-
    The capital of Roman Syria, now Antakya in Turkey, where the disciples were first called
    Christians and from which Paul and Barnabas set out on mission. Tradition makes Saint Peter its
    first bishop. It became one of the five great patriarchal sees. Acts also mentions an Antioch in
    Pisidia.
  seeAlso: [christian, pentarchy, west-syriac-rite]

- id: sheol
  term: Sheol
  topic: scripture
  aliases: [Hades]
  definition: >-
    The Hebrew name for the abode of the dead, pictured as a place of darkness and silence to which
    good and bad alike went down; in Greek, Hades. It differs from the hell of the damned, and is
    what the Creed means in saying that Christ descended into hell.
  seeAlso: [descent-into-hell, bosom-of-abraham, gehenna]

- id: gehenna
  term: Gehenna
  topic: scripture
  aliases: [Valley of Hinnom]
  definition: >-
    The word that Jesus uses for the place of final punishment and unquenchable fire, usually
    translated “hell”. It comes from the Valley of Hinnom, south of Jerusalem, which the prophets
    cursed because children had been burned there in pagan sacrifice.
  seeAlso: [hell, sheol, last-judgement]

- id: armageddon
  term: Armageddon
  topic: scripture
  definition: >-
    The place where the kings of the earth gather for the last battle against God in Revelation
    16:16. The name probably means “mountain of Megiddo”, a scene of decisive battles in Israel’s
    history. Catholic interpreters take it as a symbol of evil’s final defeat.
  seeAlso: [book-of-revelation, apocalyptic-literature, second-coming]

- id: ur
  term: Ur
  topic: scripture
  aliases: [Ur of the Chaldees]
  definition: >-
    The city from which Abraham’s family set out for Haran and Canaan, called in Genesis Ur of the
    Chaldeans. It is usually identified with the Sumerian city in southern Iraq whose temple tower
    still stands. Pope Francis prayed there with leaders of other religions in 2021.
  seeAlso: [abraham, promised-land, babylon]

- id: hebron
  term: Hebron
  topic: scripture
  definition: >-
    An ancient town about nineteen miles south of Jerusalem, near the oaks of Mamre where Abraham
    camped. There he bought the cave of Machpelah, the burial place of the patriarchs, now revered
    by Jews, Christians and Muslims. David reigned at Hebron for seven years.
  seeAlso: [abraham, patriarchs-of-israel, david]

- id: bethel
  term: Bethel
  topic: scripture
  definition: >-
    A sanctuary north of Jerusalem, named “house of God” by Jacob after he dreamed there of a ladder
    reaching heaven. Jeroboam later made it a royal shrine with a golden calf, and Amos and Hosea
    denounced its worship.
  seeAlso: [jacobs-ladder, jeroboam, amos]

- id: shiloh
  term: Shiloh
  topic: scripture
  aliases: [Silo]
  definition: >-
    The town in the hills of Ephraim where the Ark of the Covenant was kept from the days of Joshua
    until the Philistines captured it. Samuel grew up in its sanctuary. Jeremiah pointed to its
    ruins as a warning to those who thought the Temple guaranteed their safety.
  seeAlso: [ark-of-the-covenant, eli, samuel]

- id: mount-carmel
  term: Mount Carmel
  topic: scripture
  definition: >-
    A wooded ridge reaching the Mediterranean at Haifa, where Elijah challenged the prophets of Baal
    and fire fell on his sacrifice (1 Kings 18). Hermits who settled there about 1200, round a
    chapel of Our Lady, became the Carmelite order.
  seeAlso: [elijah, carmelites, brown-scapular]

- id: mount-tabor
  term: Mount Tabor
  topic: scripture
  aliases: [Thabor]
  definition: >-
    A rounded hill standing alone in lower Galilee, a few miles east of Nazareth. Barak mustered his
    army there at Deborah’s command. The Gospels do not name the mountain of the Transfiguration,
    but Christians have identified it with Tabor since at least the fourth century.
  seeAlso: [transfiguration, deborah, galilee]

- id: dead-sea
  term: Dead Sea
  topic: scripture
  aliases: [Salt Sea]
  definition: >-
    The lake into which the Jordan empties, whose shore is the lowest land on earth and whose water
    is too salt for fish. The Bible calls it the Salt Sea. Ezekiel saw it made fresh by a river
    flowing from the Temple.
  seeAlso: [jordan, dead-sea-scrolls, sodom-and-gomorrah]

- id: assyria
  term: Assyria
  topic: scripture
  definition: >-
    An empire centred on the upper Tigris, in present-day northern Iraq, which dominated the Near
    East from the ninth to the seventh century BC. It destroyed the northern kingdom of Israel about
    722 and deported many of its people. Isaiah calls it the rod of God’s anger.
  seeAlso: [nineveh, israel, hezekiah]

- id: caesarea-philippi
  term: Caesarea Philippi
  topic: scripture
  definition: >-
    A largely pagan town at the foot of Mount Hermon, beside a source of the Jordan, now called
    Banias. In its district Simon confessed Jesus as the Messiah, and Jesus named him the rock of
    his Church and promised him the keys (Matthew 16). It is distinct from Caesarea on the coast.
  seeAlso: [tu-es-petrus, power-of-the-keys, papal-primacy]

- id: pool-of-siloam
  term: Pool of Siloam
  topic: scripture
  aliases: [Siloe]
  definition: >-
    A pool in the south of ancient Jerusalem, fed from the Gihon spring through the tunnel cut by
    King Hezekiah. Jesus sent the man born blind to wash there, and he came back seeing (John 9).
    The Church reads the story in Lent as an image of baptism.
  seeAlso: [hezekiah, scrutinies, feast-of-tabernacles]

- id: areopagus
  term: Areopagus
  topic: scripture
  aliases: [Mars Hill]
  definition: >-
    A rocky hill in Athens, and the council named after it, before which Saint Paul preached on the
    “unknown God”, quoting Greek poets (Acts 17). Saint John Paul II used the word for modern
    fields, such as the media, where the Gospel must meet the surrounding culture.
  seeAlso: [acts-of-the-apostles, inculturation, natural-theology]

- id: corinth
  term: Corinth
  topic: scripture
  definition: >-
    A wealthy port city on the isthmus of Greece from which the Romans governed Achaia. Saint Paul
    stayed there eighteen months, about 50 to 52, working as a tentmaker with Aquila and Priscilla
    and founding a church to which he later wrote at length.
  seeAlso: [letters-to-the-corinthians, acts-of-the-apostles, ephesus]

- id: ephesus
  term: Ephesus
  topic: scripture
  definition: >-
    The chief city of Roman Asia, in western Turkey, famed for its temple of Artemis. Saint Paul
    worked there for nearly three years, and tradition makes it the last home of Saint John. A
    council held there in 431 upheld Mary’s title Mother of God.
  seeAlso: [letter-to-the-ephesians, council-of-ephesus, patmos]

- id: patmos
  term: Patmos
  topic: scripture
  definition: >-
    A small Greek island in the Aegean Sea where John, banished for his witness to Jesus, received
    the visions of the Book of Revelation. Pilgrims visit the cave associated with them and the
    Orthodox monastery of Saint John, founded in 1088.
  seeAlso: [book-of-revelation, ephesus, apocalyptic-literature]

- id: new-jerusalem
  term: New Jerusalem
  topic: scripture
  aliases: [Heavenly Jerusalem]
  definition: >-
    The holy city that John sees coming down from God like a bride in Revelation 21, an image of the
    Church in final glory. Death and sorrow are gone from it, and it needs no temple or sun, because
    God and the Lamb dwell there with the redeemed.
  seeAlso: [heaven, new-heavens-and-new-earth, bride-of-christ]

- id: bosom-of-abraham
  term: Bosom of Abraham
  topic: scripture
  aliases: [Abraham’s bosom]
  definition: >-
    The place of comfort to which angels carry the poor man Lazarus in the parable of Luke 16. The
    image is of a guest reclining beside the patriarch at a feast. Tradition uses it for the state
    of the just who awaited Christ, and the funeral liturgy for heaven.
  seeAlso: [sheol, descent-into-hell, limbo]

- id: covenant
  term: Covenant
  topic: scripture
  definition: >-
    A solemn bond, sealed by oath and often by sacrifice, that makes the parties as kin to each
    other. God freely bound himself in this way to Noah, to Abraham, to Israel at Sinai and to
    David, promising to be their God and asking faithfulness in return. These covenants prepare for
    the new and everlasting one made in the blood of Christ.
  seeAlso: [new-covenant, abraham, mount-sinai, salvation-history]

- id: law-of-moses
  term: Law of Moses
  topic: scripture
  aliases: [Mosaic Law, Old Law]
  definition: >-
    The moral, ritual and civil commandments given to Israel and recorded in the Pentateuch, with
    the Ten Commandments at their heart. The Church honours it as holy and as a preparation for the
    Gospel. Christ fulfilled it: its moral teaching still binds Christians, while its ritual and
    civil rules do not.
  seeAlso: [ten-commandments, new-law, pentateuch]

- id: exodus
  term: Exodus
  topic: scripture
  definition: >-
    The departure of the Israelites from slavery in Egypt under Moses, from the Greek for “way out”.
    It is the central saving event of the Old Testament, recalled every year at Passover. Christians
    see in it the pattern of Christ’s passage through death and of their own liberation in baptism.
  seeAlso: [book-of-exodus, passover, red-sea, paschal-mystery]

- id: babylonian-exile
  term: Babylonian Exile
  topic: scripture
  aliases: [Babylonian Captivity, Exile]
  definition: >-
    The period that many of Judah’s people spent in Babylonia after the deportations of 597 and 587
    BC, until Cyrus allowed their return in 538. The prophets explained it as the fruit of
    unfaithfulness. Deprived of king and Temple, the exiles held to the Law, and much of the Old
    Testament took shape.
  seeAlso: [nebuchadnezzar, cyrus, ezekiel, diaspora]

- id: diaspora
  term: Diaspora
  topic: scripture
  aliases: [Dispersion]
  definition: >-
    The Jews living outside the land of Israel, from the Greek for “scattering”. By the time of
    Christ they outnumbered those at home, with large communities in Babylonia, Alexandria and Rome.
    Their synagogues and Greek Bible gave the apostles a starting point in city after city.
  seeAlso: [septuagint, synagogue, babylonian-exile]

- id: flood
  term: Flood
  topic: scripture
  aliases: [Deluge]
  definition: >-
    The deluge by which, in Genesis 6–9, God judges a world filled with violence, saving Noah and
    those with him in the ark. The account reshapes an ancient Near Eastern story to teach God’s
    justice and mercy. The First Letter of Peter makes it a figure of baptism.
  seeAlso: [noah, covenant, baptism]

- id: burning-bush
  term: Burning bush
  topic: scripture
  definition: >-
    The bush that blazed without being consumed, from which God called Moses at Horeb, sent him to
    free Israel and revealed his name (Exodus 3). The liturgy of East and West also sees in it an
    image of Mary, who bore God and remained a virgin.
  seeAlso: [moses, tetragrammaton, mount-sinai]

- id: plagues-of-egypt
  term: Plagues of Egypt
  topic: scripture
  aliases: [Ten plagues]
  definition: >-
    The ten disasters by which God compelled Pharaoh to release Israel (Exodus 7–12): water turned
    to blood, frogs, gnats, flies, cattle disease, boils, hail, locusts, darkness and the death of
    the firstborn. Scripture calls them signs and wonders, and a judgement on Egypt’s gods.
  seeAlso: [pharaoh, passover, exodus]

- id: passover
  term: Passover
  topic: scripture
  aliases: [Pesach]
  definition: >-
    The Jewish spring feast recalling the night when the Israelites, their doors marked with a
    lamb’s blood, were spared and set free from Egypt. It is kept with a family meal and unleavened
    bread. Jesus instituted the Eucharist and died at Passover time, and Saint Paul calls him our
    Passover.
  seeAlso: [exodus, last-supper, lamb-of-god, paschal-mystery]

- id: manna
  term: Manna
  topic: scripture
  definition: >-
    The food, fine as frost and tasting of honey, that God gave the Israelites each morning in the
    desert (Exodus 16). The name is explained by their question, “What is it?” Jesus contrasts it
    with the true bread from heaven, which is himself.
  seeAlso: [bread-of-life-discourse, eucharist, exodus]

- id: golden-calf
  term: Golden calf
  topic: scripture
  definition: >-
    The idol that Aaron made from the people’s earrings while Moses was on Sinai (Exodus 32). Moses
    broke the tablets of the Law, destroyed the image and won God’s pardon by his prayer. It is
    Scripture’s standing example of idolatry.
  seeAlso: [idolatry, aaron, jeroboam]

- id: ark-of-the-covenant
  term: Ark of the Covenant
  topic: scripture
  definition: >-
    The gilded wooden chest that held the tablets of the Law and was the sign of God’s presence with
    Israel. Carried through the desert and later placed in the Holy of Holies, it was lost by the
    time of the Exile. Mary is given the title because she carried the Lord within her.
  seeAlso: [mercy-seat, holy-of-holies, tent-of-meeting, visitation]

- id: tent-of-meeting
  term: Tent of Meeting
  topic: scripture
  definition: >-
    The portable sanctuary that Israel carried through the wilderness, also called the Tabernacle or
    Dwelling. It housed the Ark, and there God spoke with Moses while a cloud showed his presence.
    Its plan of court, holy place and inner shrine was repeated in the Temple.
  seeAlso: [ark-of-the-covenant, temple, shekinah, tabernacle]

- id: temple
  term: Temple
  topic: scripture
  aliases: [Temple of Jerusalem]
  definition: >-
    The house of God in Jerusalem and the centre of Israel’s sacrificial worship. Solomon’s building
    was destroyed in 587 BC; the second, finished in 515 BC and enlarged by Herod, was burned by the
    Romans in AD 70. Jesus loved it as his Father’s house and spoke of his own body as the true
    temple.
  seeAlso: [holy-of-holies, solomon, jerusalem, synagogue]

- id: holy-of-holies
  term: Holy of Holies
  topic: scripture
  definition: >-
    The innermost room of the Tent of Meeting and of the Temple, screened by a veil and originally
    containing the Ark. Only the high priest entered, on the Day of Atonement. The tearing of the
    Temple veil at Christ’s death signifies that he has opened the way to God.
  seeAlso: [temple, high-priest, day-of-atonement]

- id: synagogue
  term: Synagogue
  topic: scripture
  definition: >-
    A Jewish congregation, or the building where it meets for prayer and the reading of Scripture.
    Unlike the Temple it has never been a place of sacrifice. Jesus and Saint Paul regularly taught
    in synagogues, and their service of readings, explanation and prayer helped to shape the Liturgy
    of the Word.
  seeAlso: [sabbath, rabbi, liturgy-of-the-word, temple]

- id: sabbath
  term: Sabbath
  topic: scripture
  aliases: [Shabbat]
  definition: >-
    The seventh day of the week, kept holy by Jews from Friday sunset to Saturday nightfall as a day
    of rest, in memory of creation and of freedom from Egypt. Christians fulfil the commandment on
    Sunday, the day of the Resurrection, which is distinct from the Sabbath.
  seeAlso: [sunday, ten-commandments, sunday-obligation]

- id: circumcision
  term: Circumcision
  topic: scripture
  definition: >-
    The removal of the foreskin, performed on Jewish boys on the eighth day as the sign of God’s
    covenant with Abraham. Jesus received it, and with it his name. The apostles decided that
    Gentile Christians were not bound to it, and Saint Paul sees it fulfilled in baptism.
  seeAlso: [covenant, council-of-jerusalem, baptism]

- id: day-of-atonement
  term: Day of Atonement
  topic: scripture
  aliases: [Yom Kippur]
  definition: >-
    The most solemn fast of the Jewish year, kept in early autumn. In Temple times this was the one
    day when the high priest went into the Holy of Holies, with sacrificial blood for the people’s
    sins (Leviticus 16). The Letter to the Hebrews explains Christ’s sacrifice by this rite.
  seeAlso: [scapegoat, mercy-seat, high-priest, atonement]

- id: feast-of-tabernacles
  term: Feast of Tabernacles
  topic: scripture
  aliases: [Sukkot, Feast of Booths]
  definition: >-
    The week-long Jewish autumn festival of thanks for the harvest, during which people live in
    leafy shelters to recall the years in the desert. Its Temple ceremonies of water and light are
    the background to the words of Jesus about living water and the light of the world (John 7–8).
  seeAlso: [passover, exodus, pool-of-siloam]

- id: scapegoat
  term: Scapegoat
  topic: scripture
  aliases: [Emissary goat]
  definition: >-
    The goat over which the high priest confessed Israel’s sins on the Day of Atonement, and which
    was then driven into the wilderness to carry them away (Leviticus 16). Christian writers have
    seen in it a figure of Christ bearing the sins of the world.
  seeAlso: [day-of-atonement, high-priest, atonement]

- id: burnt-offering
  term: Burnt offering
  topic: scripture
  definition: >-
    An Old Testament sacrifice in which the whole animal was consumed on the altar, no meat being
    kept for priest or worshipper, as a sign of complete self-giving to God. One was offered in the
    Temple every morning and evening. Older Catholic Bibles call it a holocaust.
  seeAlso: [sacrifice, leviticus, temple]

- id: shema
  term: Shema
  topic: scripture
  definition: >-
    Israel’s confession that the Lord is one and is to be loved with all one’s heart, soul and
    strength (Deuteronomy 6:4-5), named from its first Hebrew word, “Hear”. Jews recite it, with
    further verses, morning and evening. Jesus called it the first of all the commandments.
  seeAlso: [great-commandment, monotheism, phylacteries]

- id: tetragrammaton
  term: Tetragrammaton
  topic: scripture
  aliases: [YHWH, Yahweh]
  definition: >-
    The four Hebrew letters, YHWH, of the name that God revealed to Moses, linked with the words “I
    am”. Out of reverence Jews do not pronounce it, and most Bibles print “the Lord”. In 2008 the
    Holy See directed that it not be spoken or sung in the liturgy.
  seeAlso: [adonai, burning-bush, lord]

- id: baal
  term: Baal
  topic: scripture
  definition: >-
    A Semitic word for “lord” or “owner”, used as the name of the Canaanite god of storm and
    fertility, who was worshipped at many local shrines. Israel was repeatedly drawn to his cult,
    which the prophets, above all Elijah and Hosea, denounced as betrayal of the covenant.
  seeAlso: [elijah, canaanites, idolatry]

- id: protoevangelium
  term: Protoevangelium
  topic: scripture
  aliases: [Protevangelium]
  definition: >-
    The “first gospel”: God’s words to the serpent in Genesis 3:15, announcing enmity between it and
    the woman, and between its offspring and hers. The Church reads them as the first promise of a
    Redeemer, and sees in the woman a foreshadowing of Mary.
  seeAlso: [fall, new-eve, messiah]

- id: messiah
  term: Messiah
  topic: scripture
  aliases: [Messias, Anointed One]
  definition: >-
    A Hebrew title meaning “anointed one”, in Greek Christos. First used of kings and priests, it
    came to denote the deliverer from David’s line whom Israel awaited. Christians confess that he
    is Jesus, who accepted the title with reserve because many understood it politically, and who
    fulfilled it through his Cross and Resurrection.
  seeAlso: [jesus-christ, son-of-david, suffering-servant, anointing]

- id: emmanuel
  term: Emmanuel
  topic: scripture
  aliases: [Immanuel]
  definition: >-
    A Hebrew name meaning “God with us”, given to the child whose birth Isaiah announced as a sign
    to King Ahaz (Isaiah 7:14). Saint Matthew declares the prophecy fulfilled in the birth of Jesus
    from the Virgin Mary. The last of the O Antiphons invokes him by it.
  seeAlso: [isaiah, virgin-birth, o-antiphons]

- id: son-of-man
  term: Son of Man
  topic: scripture
  definition: >-
    The name by which Jesus most often spoke of himself. In Hebrew and Aramaic it can simply mean a
    human being, but in Daniel 7 it describes one who comes on the clouds to receive an everlasting
    kingdom. Jesus used it of his authority, his suffering and his return in glory.
  seeAlso: [daniel, messiah, second-coming]

- id: suffering-servant
  term: Suffering Servant
  topic: scripture
  aliases: [Servant of the Lord]
  definition: >-
    The figure in four poems of Isaiah, in chapters 42 to 53, who is chosen by God, rejected and
    killed, and bears the sins of many. Jewish readers commonly see in him Israel itself. The New
    Testament recognises Jesus, and the poems are read in Holy Week, the last on Good Friday.
  seeAlso: [isaiah, atonement, passion-of-christ, lamb-of-god]

- id: lamb-of-god
  term: Lamb of God
  topic: scripture
  definition: >-
    The title by which John the Baptist pointed out Jesus as the one who takes away the world’s sin
    (John 1:29). It recalls the Passover lamb, whose blood saved Israel, and Isaiah’s Servant, led
    silent to slaughter. In Revelation the Lamb, slain yet living, shares God’s throne. The chant at
    Mass takes its words from this title.
  seeAlso: [passover, suffering-servant, agnus-dei, ecce-agnus-dei]

- id: abba
  term: Abba
  topic: scripture
  definition: >-
    The Aramaic word for father, used within the family by young and grown children alike. Jesus
    prayed with it in Gethsemane (Mark 14:36). Saint Paul says that the Holy Spirit puts the same
    cry in the hearts of Christians, as God’s adopted children.
  seeAlso: [god-the-father, divine-adoption, lords-prayer]
