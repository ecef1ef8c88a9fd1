- id: maranatha
  term: Maranatha
  topic: scripture
  definition: >-
    An Aramaic prayer of the first Christians, kept untranslated in 1 Corinthians 16:22 and the
    Didache. It most likely means “Come, Lord”, though it can be divided to read “The Lord has
    come”. The Book of Revelation closes with the same plea.
  seeAlso: [second-coming, advent, didache]

- id: mammon
  term: Mammon
  topic: scripture
  definition: >-
    An Aramaic word for wealth or property. Jesus speaks of it as a rival master, saying that no one
    can serve both God and mammon (Matthew 6:24). Medieval writers later turned it into the name of
    a demon of greed.
  seeAlso: [avarice, poverty-of-spirit, idolatry]

- id: annunciation
  term: Annunciation
  topic: scripture
  aliases: [Lady Day]
  definition: >-
    The angel Gabriel’s announcement to Mary at Nazareth that she would conceive the Son of God by
    the Holy Spirit (Luke 1:26-38). At her consent the Word became flesh. The solemnity is kept on
    March 25, nine months before Christmas, and the Angelus recalls it daily.
  seeAlso: [incarnation, fiat, angelus, joyful-mysteries]

- id: visitation
  term: Visitation
  topic: scripture
  definition: >-
    Mary’s visit, after the Annunciation, to her kinswoman Elizabeth in the hill country of Judah
    (Luke 1:39-56). John the Baptist leapt in the womb, Elizabeth called her blessed among women,
    and Mary answered with the Magnificat. The feast is on May 31.
  seeAlso: [magnificat, hail-mary, joyful-mysteries]

- id: nativity
  term: Nativity
  topic: scripture
  aliases: [Birth of Jesus]
  definition: >-
    The birth of Jesus from the Virgin Mary at Bethlehem, told by Saints Matthew and Luke. He was
    laid in a manger, and angels announced him to shepherds. The Gospels give no date; the Church in
    Rome has celebrated it on December 25 since at least the fourth century.
  seeAlso: [christmas, bethlehem, incarnation, infancy-narratives]

- id: flight-into-egypt
  term: Flight into Egypt
  topic: scripture
  definition: >-
    The escape of Joseph with Mary and the child Jesus, after an angel warned him in a dream that
    Herod meant to kill the boy (Matthew 2:13-15). They stayed until Herod’s death. Saint Matthew
    sees Jesus reliving Israel’s history, and the Church sees in the Holy Family the pattern of all
    refugees.
  seeAlso: [herod-the-great, holy-innocents, holy-family, seven-sorrows]

- id: temptation-of-christ
  term: Temptation of Christ
  topic: scripture
  aliases: [Temptation in the desert]
  definition: >-
    The testing of Jesus by the devil during forty days of fasting in the desert after his baptism.
    Urged to turn stones to bread, leap from the Temple and worship Satan for worldly power, he
    stayed faithful where Adam and Israel had failed. The account is read on the first Sunday of
    Lent.
  seeAlso: [lent, temptation, devil]

- id: sermon-on-the-mount
  term: Sermon on the Mount
  topic: scripture
  definition: >-
    The first great discourse of Jesus in Saint Matthew’s Gospel, chapters 5 to 7. Opening with the
    Beatitudes, it carries the commandments into the heart and teaches love of enemies, the Our
    Father and trust in providence. Saint Luke has a shorter counterpart, set on level ground.
  seeAlso: [beatitudes, new-law, lords-prayer, golden-rule]

- id: parable
  term: Parable
  topic: scripture
  definition: >-
    A short story or comparison drawn from everyday life, such as sowing, baking or hiring
    labourers, by which Jesus taught about the kingdom of God. It often takes a surprising turn that
    obliges the hearer to decide. The first three Gospels contain some forty, depending on how they
    are counted.
  seeAlso: [kingdom-of-god, good-samaritan, prodigal-son]

- id: good-samaritan
  term: Good Samaritan
  topic: scripture
  definition: >-
    The parable in Luke 10 of a traveller left half dead by robbers, passed by a priest and a
    Levite, and cared for by a Samaritan, one of a people estranged from his own. Jesus told it in
    answer to the question of who one’s neighbour is. The Fathers saw Christ himself in the rescuer.
  seeAlso: [samaritans, parable, great-commandment, corporal-works-of-mercy]

- id: prodigal-son
  term: Prodigal Son
  topic: scripture
  aliases: [Lost Son]
  definition: >-
    The parable in Luke 15 of a younger son who squanders his inheritance, comes home in want and is
    welcomed with a feast by his father, to the anger of his dutiful brother. Prodigal means
    wasteful. The Church finds in it the whole course of conversion and forgiveness.
  seeAlso: [parable, divine-mercy, sacrament-of-penance]

- id: good-shepherd
  term: Good Shepherd
  topic: scripture
  definition: >-
    The title that Jesus gives himself in John 10, as the one who knows his sheep by name and lays
    down his life for them. It takes up Psalm 23 and God’s promise in Ezekiel 34 to tend his flock
    himself. It is among the earliest images of Christ in the catacombs.
  seeAlso: [good-shepherd-sunday, ezekiel, catacombs]

- id: bread-of-life-discourse
  term: Bread of Life discourse
  topic: scripture
  definition: >-
    The teaching of Jesus in the synagogue at Capernaum after the feeding of the five thousand (John
    6). He calls himself the bread from heaven and says that his flesh and blood must be eaten and
    drunk for eternal life. Many disciples left him over it. The Church understands it of the
    Eucharist.
  seeAlso: [real-presence, manna, multiplication-of-the-loaves]

- id: transfiguration
  term: Transfiguration
  topic: scripture
  definition: >-
    The showing of Christ’s divine glory to Peter, James and John on a mountain, when his face and
    clothes shone, Moses and Elijah appeared, and the Father’s voice named him his beloved Son. It
    strengthened them for the Passion. It is celebrated on August 6 and read on the second Sunday of
    Lent.
  seeAlso: [mount-tabor, glory, luminous-mysteries]

- id: last-supper
  term: Last Supper
  topic: scripture
  definition: >-
    The meal that Jesus shared with his apostles at Passover time on the night before he died. He
    washed their feet, gave them his Body and Blood under the appearances of bread and wine, and
    told them to do this in his memory, so instituting the Eucharist and the priesthood.
  seeAlso: [eucharist, holy-thursday, upper-room, passover]

- id: great-commission
  term: Great Commission
  topic: scripture
  aliases: [Missionary mandate]
  definition: >-
    The risen Christ’s command to the eleven, at the end of Saint Matthew’s Gospel, to make
    disciples of all nations, baptising them in the name of the Trinity and teaching them. With it
    goes his promise to be with them always. It is the charter of the Church’s mission.
  seeAlso: [mission, evangelisation, trinitarian-formula]

- id: gift-of-tongues
  term: Gift of tongues
  topic: scripture
  aliases: [Glossolalia, Speaking in tongues]
  definition: >-
    A charism by which a person speaks or praises God in speech that he has not learned. At
    Pentecost the hearers understood in their own languages; at Corinth an interpreter was needed.
    Saint Paul valued the gift but ranked it below prophecy and far below love (1 Corinthians
    12–14).
  seeAlso: [charism, pentecost, charismatic-renewal]

- id: number-of-the-beast
  term: Number of the beast
  topic: scripture
  aliases: ["666"]
  definition: >-
    The number 666, given in Revelation 13:18 as a cipher for a man’s name. Hebrew and Greek letters
    served as numerals, and most scholars take it for Nero Caesar, the persecuting emperor. The
    Church gives no support to attempts to find it in present-day persons or inventions.
  seeAlso: [book-of-revelation, antichrist, apocalyptic-literature]

- id: tree-of-life
  term: Tree of life
  topic: scripture
  definition: >-
    The tree in the middle of Eden whose fruit gave unending life, and from which Adam and Eve were
    barred after their sin. It reappears in the heavenly city at the end of Revelation. Christian
    hymns and art give its name to the Cross.
  seeAlso: [eden, tree-of-knowledge, new-jerusalem, cross]

- id: tree-of-knowledge
  term: Tree of knowledge
  topic: scripture
  definition: >-
    The one tree in Eden whose fruit was forbidden, called the tree of the knowledge of good and
    evil. It stands for the limit that a creature must accept in trust, since God alone determines
    what is good. Genesis does not say that the fruit was an apple.
  seeAlso: [fall, eden, tree-of-life, original-sin]

- id: jacobs-ladder
  term: Jacob’s ladder
  topic: scripture
  definition: >-
    The stairway between earth and heaven, with angels going up and down, that Jacob saw in a dream
    at Bethel (Genesis 28). Jesus applies the image to himself in John 1:51, and spiritual writers
    such as Saint Benedict use it for the soul’s ascent to God.
  seeAlso: [jacob, bethel, angel]

- id: bronze-serpent
  term: Bronze serpent
  topic: scripture
  aliases: [Brazen serpent]
  definition: >-
    The image that Moses set on a pole at God’s command, so that Israelites bitten by snakes might
    look at it and live (Numbers 21). Hezekiah destroyed it when it became an idol. Jesus made it a
    sign of his own lifting up on the Cross (John 3:14).
  seeAlso: [typology, exaltation-of-the-holy-cross, numbers]

- id: mercy-seat
  term: Mercy seat
  topic: scripture
  aliases: [Propitiatory]
  definition: >-
    The golden cover of the Ark of the Covenant, flanked by two cherubim, above which God spoke to
    Moses. It was sprinkled with blood on the Day of Atonement. Saint Paul uses its Greek name of
    Christ, in whom sins are forgiven (Romans 3:25).
  seeAlso: [ark-of-the-covenant, day-of-atonement, cherubim]

- id: bread-of-the-presence
  term: Bread of the Presence
  topic: scripture
  aliases: [Showbread, Loaves of proposition]
  definition: >-
    Twelve loaves, one for each tribe, set before the Lord on a golden table in the sanctuary and
    replaced every Sabbath. Only priests might eat them, though David was given them in his hunger,
    as Jesus recalled. Christians have seen in them a figure of the Eucharist.
  seeAlso: [tent-of-meeting, temple, eucharist]

- id: menorah
  term: Menorah
  topic: scripture
  definition: >-
    The golden lampstand with seven branches that burned in the Tent of Meeting and the Temple. The
    Romans carried it off in AD 70, as the Arch of Titus shows. It remains a chief emblem of
    Judaism. The lamp used at Hanukkah has nine lights.
  seeAlso: [temple, hanukkah, sanctuary-lamp]

- id: ephod
  term: Ephod
  topic: scripture
  definition: >-
    A richly woven garment, something like an apron, worn by Israel’s high priest. Two stones on its
    shoulders were engraved with the tribes’ names, and the jewelled breastpiece was fastened to it
    (Exodus 28). The boy Samuel and King David wore a plain linen kind.
  seeAlso: [high-priest, urim-and-thummim, vestments]

- id: urim-and-thummim
  term: Urim and Thummim
  topic: scripture
  definition: >-
    Sacred lots kept in the high priest’s breastpiece and used in early Israel to ask God’s decision
    between two courses. Their form and the meaning of their names are uncertain. The Douay-Rheims
    calls them “doctrine and truth”. They had fallen out of use by the Exile.
  seeAlso: [ephod, high-priest, aaron]

- id: unleavened-bread
  term: Unleavened bread
  topic: scripture
  aliases: [Azymes, Matzah]
  definition: >-
    Bread made without yeast, eaten by Jews for the week of Passover in memory of the haste with
    which Israel left Egypt. The Latin Church uses it for the Eucharist, following the Last Supper;
    most Eastern Churches use leavened bread, which is equally valid.
  seeAlso: [passover, host, prosphora]

- id: first-fruits
  term: First fruits
  topic: scripture
  definition: >-
    The earliest part of the harvest, which Israel offered to God in acknowledgement that the land
    and all its yield were his gift. Saint Paul calls the risen Christ the first fruits of the dead,
    meaning that his Resurrection is the pledge of ours (1 Corinthians 15:20).
  seeAlso: [tithe, resurrection-of-the-body, sacrifice]

- id: ritual-purity
  term: Ritual purity
  topic: scripture
  aliases: [Clean and unclean]
  definition: >-
    The state required by the Law of Moses for taking part in worship. It was lost through such
    things as childbirth, skin disease or touching a corpse, and regained by washing, waiting or
    sacrifice. Being unclean was not in itself a sin. These laws, like those on foods, do not bind
    Christians.
  seeAlso: [leviticus, law-of-moses, purity-of-heart]

- id: sabbatical-year
  term: Sabbatical year
  topic: scripture
  aliases: [Shemitah]
  definition: >-
    Every seventh year in ancient Israel, when the fields were to lie fallow, what grew of itself
    was left for the poor, and debts were released (Leviticus 25; Deuteronomy 15). It declared that
    the land belonged to God. Seven such cycles led to the jubilee.
  seeAlso: [jubilee, sabbath, leviticus]

- id: purim
  term: Purim
  topic: scripture
  aliases: [Feast of Lots]
  definition: >-
    The joyful Jewish feast, in February or March, celebrating the deliverance of the Jews of Persia
    through Esther and Mordecai. Its name means “lots”, from those that Haman cast to fix the day of
    their destruction. The Book of Esther is read aloud and gifts are sent to friends and the poor.
  seeAlso: [esther, mordecai, judaism]

- id: hanukkah
  term: Hanukkah
  topic: scripture
  aliases: [Chanukah, Feast of Dedication]
  definition: >-
    The eight-day Jewish winter festival recalling the rededication of the Temple by Judas Maccabeus
    in 164 BC. One more light is kindled each evening. Its origin is told in the Books of Maccabees,
    and John 10:22 shows Jesus in the Temple during it.
  seeAlso: [judas-maccabeus, menorah, books-of-maccabees]

- id: phylacteries
  term: Phylacteries
  topic: scripture
  aliases: [Tefillin]
  definition: >-
    Two small leather cases holding verses of the Law, bound on the arm and forehead by observant
    Jews at weekday morning prayer, in obedience to Deuteronomy 6:8. Jesus criticised those who
    enlarged them in order to be noticed, without condemning the practice itself.
  seeAlso: [shema, pharisees, law-of-moses]

- id: corban
  term: Corban
  topic: scripture
  aliases: [Korban]
  definition: >-
    A Hebrew word for an offering to God, used as a formula to declare property dedicated and so
    withdrawn from ordinary use. In Mark 7 Jesus condemns the use of such a vow to escape the duty
    of supporting one’s father and mother.
  seeAlso: [vow, filial-piety, pharisees]

- id: shekinah
  term: Shekinah
  topic: scripture
  aliases: [Shekhinah]
  definition: >-
    A Jewish term for the presence of God dwelling among his people, associated with the cloud of
    glory over the Tent of Meeting and in the Temple. The word comes from the rabbis and is not in
    the Bible. Christians hear the same idea in Saint John’s saying that the Word dwelt among us.
  seeAlso: [glory, tent-of-meeting, incarnation]

- id: adonai
  term: Adonai
  topic: scripture
  definition: >-
    A Hebrew title for God meaning “my Lord”. Jews say it in prayer and public reading wherever the
    text has the sacred name YHWH. The Greek and Latin Bibles followed this custom with Kyrios and
    Dominus. One of the O Antiphons of Advent addresses Christ by it.
  seeAlso: [tetragrammaton, lord, o-antiphons]

- id: elohim
  term: Elohim
  topic: scripture
  definition: >-
    The usual Hebrew word for God, found in the first verse of Genesis and some two and a half
    thousand times in all. It is plural in form but normally takes a singular verb when it means the
    God of Israel. It can also denote pagan gods or heavenly beings.
  seeAlso: [god, tetragrammaton, adonai]

- id: lord-of-hosts
  term: Lord of hosts
  topic: scripture
  aliases: [Sabaoth]
  definition: >-
    An Old Testament title of God as commander of armies, whether those of Israel or the angels and
    stars of heaven. It proclaims his power over all. The seraphim use it in Isaiah’s vision, and
    from there it passed into the Sanctus, where the Latin keeps the Hebrew word Sabaoth.
  seeAlso: [sanctus, omnipotence, seraphim]

- id: leviathan
  term: Leviathan
  topic: scripture
  definition: >-
    A sea monster of ancient Near Eastern poetry, which in the Bible stands for the forces of chaos
    that only God can master. It is described at length near the end of Job. Psalm 104 makes it
    merely a creature that God formed to play in the sea.
  seeAlso: [job, creation, evil]

- id: day-of-the-lord
  term: Day of the Lord
  topic: scripture
  definition: >-
    In the prophets, the time when God will intervene to judge evil and save his faithful. Amos
    warned the complacent that it would be darkness for them. The New Testament applies the phrase
    to Christ’s return, which will come unexpectedly, like a thief in the night.
  seeAlso: [second-coming, last-judgement, joel, amos]

- id: new-covenant
  term: New Covenant
  topic: scripture
  definition: >-
    The final bond between God and humanity, promised in Jeremiah 31 and established by Christ in
    his blood, as he declared over the cup at the Last Supper. It brings forgiveness of sins and a
    law written on the heart by the Holy Spirit, and is open to every people. Each Mass makes its
    sacrifice present.
  seeAlso: [covenant, last-supper, new-law, jeremiah]

- id: son-of-david
  term: Son of David
  topic: scripture
  definition: >-
    A title of the Messiah, resting on God’s promise that David’s throne would endure for ever (2
    Samuel 7). Jesus belonged to David’s house through Joseph, his legal father. The sick called to
    him by this name, and the crowds acclaimed him with it as he entered Jerusalem.
  seeAlso: [messiah, david, jesse-tree, hosanna]

- id: multiplication-of-the-loaves
  term: Multiplication of the loaves
  topic: scripture
  aliases: [Feeding of the five thousand]
  definition: >-
    The miracle in which Jesus fed five thousand men, with women and children, from five loaves and
    two fish, leaving twelve baskets over. All four Gospels tell it, and Matthew and Mark add a
    feeding of four thousand. His taking, blessing, breaking and giving foreshadow the Eucharist.
  seeAlso: [bread-of-life-discourse, eucharist, miracle]

- id: farewell-discourse
  term: Farewell discourse
  topic: scripture
  aliases: [Last Supper discourse]
  definition: >-
    The long conversation of Jesus with his disciples at the Last Supper in John 13 to 17. He gives
    the new commandment of love, calls himself the way and the true vine, and promises the Holy
    Spirit. It ends with his priestly prayer that they may all be one.
  seeAlso: [last-supper, gospel-of-john, holy-spirit]

- id: four-horsemen
  term: Four horsemen
  topic: scripture
  aliases: [Four Horsemen of the Apocalypse]
  definition: >-
    The riders on white, red, black and pale horses who appear as the Lamb opens the first four
    seals in Revelation 6. They are usually understood as conquest, war, famine and death,
    calamities of history that remain subject to God. Some Fathers took the first rider for Christ.
  seeAlso: [book-of-revelation, apocalyptic-literature, zechariah]
