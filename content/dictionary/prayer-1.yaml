- id: prayer
  term: Prayer
  topic: prayer
  definition: >-
    Turning the mind and heart to God, to adore him, thank him, ask his pardon or seek his help. It
    is his gift before it is our effort, and Christians make it to the Father, through Christ, in
    the Holy Spirit. It may be spoken, pondered or silent, alone or in common. The fourth part of
    the Catechism is devoted to it.
  seeAlso: [vocal-prayer, meditation, contemplation, lords-prayer]

- id: adoration
  term: Adoration
  topic: prayer
  definition: >-
    The act by which a creature acknowledges God as its maker and Lord and bows before his
    greatness. It is the first duty of religion and is given to God alone, differing in kind from
    the honour paid to Mary and the saints. In everyday speech it often means prayer before the
    Blessed Sacrament.
  seeAlso: [latria, eucharistic-adoration, virtue-of-religion]

- id: petition
  term: Petition
  topic: prayer
  aliases: [Supplication]
  definition: >-
    Prayer that asks God for what we need. Following the Our Father, it seeks his kingdom and his
    forgiveness, and then any real good of soul or body. God already knows our needs; asking
    expresses our dependence and trust, and leaves the answer to his wisdom.
  seeAlso: [intercession, lords-prayer, providence]

- id: intercession
  term: Intercession
  topic: prayer
  aliases: [Intercessory prayer]
  definition: >-
    Prayer made on behalf of others, including enemies. It shares in the prayer of Christ, the one
    mediator, who pleads for all before the Father. Abraham and Moses are its great Old Testament
    examples, and the saints continue it in heaven.
  seeAlso: [petition, intercession-of-the-saints, prayer-of-the-faithful, mediator]

- id: thanksgiving
  term: Thanksgiving
  topic: prayer
  definition: >-
    Prayer that acknowledges God’s gifts with gratitude, which Saint Paul asks of Christians in all
    circumstances. Its highest form is the Eucharist, whose name is the Greek word for it. The term
    also means the time spent in private prayer after Holy Communion.
  seeAlso: [eucharist, gratitude, praise]

- id: praise
  term: Praise
  topic: prayer
  definition: >-
    Prayer that rejoices in God for who he is, apart from any benefit received. In this it differs
    from thanksgiving, which answers his gifts. The psalms are full of it, and the Gloria, the
    Sanctus and the Te Deum are its chief expressions in the liturgy.
  seeAlso: [adoration, doxology, te-deum]

- id: vocal-prayer
  term: Vocal prayer
  topic: prayer
  definition: >-
    Prayer expressed in words, whether set forms or one’s own, said aloud or silently. Jesus taught
    it in giving the Our Father, and no one outgrows it. It joins the body to the heart’s prayer,
    and requires attention to the one being addressed.
  seeAlso: [mental-prayer, lords-prayer, aspiration]

- id: mental-prayer
  term: Mental prayer
  topic: prayer
  definition: >-
    Inward prayer made with one’s own thoughts and affections, without a set form of words. It
    includes both meditation and contemplation. Saint Teresa of Ávila understood it as friendship:
    often spending time alone with the God by whom we know we are loved.
  seeAlso: [meditation, contemplation, vocal-prayer, carmelite-spirituality]

- id: meditation
  term: Meditation
  topic: prayer
  definition: >-
    Prayer in which one thinks over a passage of Scripture or a truth of faith, using imagination
    and feeling as well as reason, in order to love God and follow him better. It usually ends in
    conversation with him and a resolution. Its aim, unlike that of relaxation techniques, is union
    with Christ.
  seeAlso: [lectio-divina, contemplation, mental-prayer, rosary]

- id: contemplation
  term: Contemplation
  topic: prayer
  aliases: [Contemplative prayer]
  definition: >-
    A simple, loving and largely wordless attention to God, in which reasoning gives way to resting
    in his presence. It is a gift for which any Christian may prepare by faithful prayer. Writers
    distinguish an acquired form, reached with ordinary grace, from an infused form that God alone
    produces.
  seeAlso: [meditation, prayer-of-quiet, mysticism, contemplative-life]

- id: lectio-divina
  term: Lectio divina
  topic: prayer
  definition: >-
    The slow, prayerful reading of Scripture as God’s word to oneself; the Latin means “divine
    reading”. Rooted in monastic life, it was set out in four steps by the twelfth-century
    Carthusian Guigo II: reading the text, pondering it, answering in prayer and resting in
    contemplation.
  seeAlso: [meditation, contemplation, spiritual-reading]

- id: aspiration
  term: Aspiration
  topic: prayer
  aliases: [Ejaculatory prayer, Arrow prayer]
  definition: >-
    A very short prayer that can be said in a breath at any moment, such as “My Jesus, mercy” or “My
    Lord and my God”. Saint Augustine reports that the monks of Egypt used such prayers, darted like
    arrows, to keep their attention on God.
  seeAlso: [jesus-prayer, practice-of-the-presence-of-god, vocal-prayer]

- id: amen
  term: Amen
  topic: prayer
  definition: >-
    A Hebrew word meaning “truly” or “so be it”, from a root that suggests firmness. By it people
    make a prayer or creed their own, and at Holy Communion profess faith in Christ’s presence.
    Jesus often began his solemn sayings with it.
  seeAlso: [great-amen, hebrew, faith]

- id: sign-of-the-cross
  term: Sign of the Cross
  topic: prayer
  aliases: [Blessing oneself]
  definition: >-
    The gesture of tracing a cross from forehead to breast and shoulder to shoulder while naming the
    Father, Son and Holy Spirit. It professes faith in the Trinity and the Redemption and recalls
    baptism. Latin Catholics touch the left shoulder first, Byzantine Christians the right. Signing
    the forehead is attested about the year 200.
  seeAlso: [trinity, holy-water, sacramental]

- id: lords-prayer
  term: Lord’s Prayer
  topic: prayer
  aliases: [Our Father, Pater Noster]
  definition: >-
    The prayer that Jesus taught his disciples, given in Matthew 6:9-13 and more briefly in Luke 11.
    Of its seven petitions, three concern God’s name, kingdom and will, and four ask for bread,
    forgiveness, help in temptation and deliverance from evil. The model of all Christian prayer, it
    is said at every Mass and at Lauds and Vespers.
  seeAlso: [abba, embolism, sermon-on-the-mount, petition]

- id: hail-mary
  term: Hail Mary
  topic: prayer
  aliases: [Ave Maria, Angelic Salutation]
  definition: >-
    The best-known prayer to Our Lady. Its first half joins the greetings of Gabriel and Elizabeth
    in Luke 1; the second asks her to pray for us now and at the hour of our death. The present
    wording was fixed in the Roman Breviary of 1568.
  seeAlso: [rosary, annunciation, visitation, angelus]

- id: glory-be
  term: Glory Be
  topic: prayer
  aliases: [Gloria Patri, Lesser doxology]
  definition: >-
    A short prayer giving equal praise to the Father, the Son and the Holy Spirit, in use since the
    early centuries. It ends psalms and canticles in the Liturgy of the Hours and each decade of the
    Rosary. It is called the lesser doxology, the greater being the Gloria of the Mass.
  seeAlso: [doxology, trinity, gloria]

- id: salve-regina
  term: Salve Regina
  topic: prayer
  aliases: [Hail Holy Queen]
  definition: >-
    The “Hail, Holy Queen”, an antiphon of about the eleventh century in which Eve’s exiled children
    appeal to Mary as mother of mercy. Its author is uncertain. It is sung after Night Prayer,
    customarily in Ordinary Time, and is said at the end of the Rosary.
  seeAlso: [marian-antiphons, compline, rosary]

- id: memorare
  term: Memorare
  topic: prayer
  definition: >-
    A prayer of confidence in Mary’s help, beginning “Remember, O most gracious Virgin Mary”. Often
    ascribed to Saint Bernard, it is in fact drawn from a longer prayer of the fifteenth century,
    and was spread in the seventeenth by the Paris priest Claude Bernard.
  seeAlso: [sub-tuum-praesidium, intercession-of-the-saints, hail-mary]

- id: angelus
  term: Angelus
  topic: prayer
  definition: >-
    A prayer in honour of the Incarnation, made of three verses, each followed by a Hail Mary, and a
    closing verse and collect. It is said morning, noon and evening, traditionally at the sound of a
    bell, and is named from its first Latin word. The Regina Caeli replaces it in Eastertide.
  seeAlso: [annunciation, regina-caeli, church-bells]

- id: regina-caeli
  term: Regina Caeli
  topic: prayer
  aliases: [Regina Coeli]
  definition: >-
    The Easter antiphon to Our Lady, “Queen of Heaven, rejoice”, which bids her be glad that her Son
    has risen. Known since about the twelfth century, it is sung after Night Prayer and said in
    place of the Angelus from Easter Sunday to Pentecost.
  seeAlso: [angelus, marian-antiphons, eastertide]

- id: sub-tuum-praesidium
  term: Sub Tuum Praesidium
  topic: prayer
  aliases: [We Fly to Thy Protection]
  definition: >-
    One of the oldest prayers to Mary, beginning “We fly to thy protection, O holy Mother of God”.
    It survives on a Greek papyrus from Egypt, often dated to the third or fourth century though
    some place it later, and is used in the Roman, Byzantine and Coptic rites.
  seeAlso: [mother-of-god, marian-antiphons, memorare]

- id: alma-redemptoris-mater
  term: Alma Redemptoris Mater
  topic: prayer
  definition: >-
    A medieval antiphon, “Loving Mother of the Redeemer”, which calls Mary gate of heaven and star
    of the sea and asks her help for a fallen people. Traditionally ascribed to Hermann of
    Reichenau, it is customarily sung after Night Prayer from Advent until February 2.
  seeAlso: [marian-antiphons, compline, star-of-the-sea]

- id: ave-regina-caelorum
  term: Ave Regina Caelorum
  topic: prayer
  definition: >-
    An antiphon of about the twelfth century greeting Mary as Queen of the heavens and Lady of the
    angels, the gate through which light rose on the world. By custom it follows Night Prayer from
    the Presentation of the Lord until Holy Week.
  seeAlso: [marian-antiphons, queenship-of-mary, compline]

- id: ave-maris-stella
  term: Ave Maris Stella
  topic: prayer
  definition: >-
    A Latin hymn in seven short verses, “Hail, star of the sea”, known since the ninth century and
    sung at Vespers on feasts of Our Lady. It plays on Gabriel’s Ave as the reversal of the name
    Eva, and asks Mary to show herself a mother.
  seeAlso: [star-of-the-sea, vespers, new-eve]

- id: stabat-mater
  term: Stabat Mater
  topic: prayer
  definition: >-
    A thirteenth-century hymn on Mary standing by the Cross, often ascribed to the Franciscan
    Jacopone da Todi. It is the optional sequence for Our Lady of Sorrows on September 15, and its
    verses, beginning “At the Cross her station keeping”, are commonly sung between the Stations.
  seeAlso: [seven-sorrows, sequence, stations-of-the-cross]

- id: anima-christi
  term: Anima Christi
  topic: prayer
  aliases: [Soul of Christ]
  definition: >-
    A fourteenth-century prayer beginning “Soul of Christ, sanctify me”, which asks for shelter in
    his wounds and a place with him at death. It is often said after Communion. Saint Ignatius of
    Loyola recommends it in the Spiritual Exercises, but it is older than he.
  seeAlso: [holy-communion, spiritual-exercises, five-wounds]

- id: adoro-te-devote
  term: Adoro Te Devote
  topic: prayer
  aliases: [Godhead Here in Hiding]
  definition: >-
    A prayer in verse to Christ hidden in the Eucharist, ascribed to Saint Thomas Aquinas. It
    confesses that sight, touch and taste fail here and that faith relies on his word. Gerard Manley
    Hopkins translated it as “Godhead here in hiding”.
  seeAlso: [real-presence, pelican, eucharistic-adoration]

- id: pange-lingua
  term: Pange Lingua
  topic: prayer
  definition: >-
    The opening words, “Sing, my tongue”, of two Latin hymns. The one by Saint Thomas Aquinas
    praises the Eucharist, ends with the Tantum Ergo, and is sung on Corpus Christi and in the Holy
    Thursday procession. Its sixth-century model, by Venantius Fortunatus, honours the Cross on Good
    Friday.
  seeAlso: [tantum-ergo, corpus-christi, altar-of-repose]

- id: tantum-ergo
  term: Tantum Ergo
  topic: prayer
  aliases: [Down in Adoration Falling]
  definition: >-
    The last two verses of the Pange Lingua of Saint Thomas Aquinas, calling the faithful to bow
    before so great a sacrament and ending in praise of the Trinity. They are customarily sung just
    before the blessing at Benediction, while the Host is incensed.
  seeAlso: [pange-lingua, benediction, o-salutaris-hostia]

- id: o-salutaris-hostia
  term: O Salutaris Hostia
  topic: prayer
  aliases: [O Saving Victim]
  definition: >-
    A short Eucharistic hymn, “O saving Victim”, which asks Christ for strength against our foes and
    for life in our true homeland. It forms the last two verses of Saint Thomas Aquinas’s morning
    hymn for Corpus Christi, and is commonly sung as the Blessed Sacrament is exposed.
  seeAlso: [exposition, tantum-ergo, corpus-christi]

- id: ave-verum-corpus
  term: Ave Verum Corpus
  topic: prayer
  aliases: [Ave Verum]
  definition: >-
    A brief medieval hymn greeting the true Body of Christ, born of Mary and pierced on the Cross,
    and asking to receive it in the trial of death. It was sung at the elevation of the Host. The
    settings by Byrd, Mozart and Elgar are well known.
  seeAlso: [real-presence, elevation, motet]

- id: panis-angelicus
  term: Panis Angelicus
  topic: prayer
  definition: >-
    “Bread of angels”: the last two verses of Sacris Solemniis, a hymn written by Saint Thomas
    Aquinas for Corpus Christi. They marvel that a poor and lowly servant may feed upon his Lord.
    César Franck’s setting of 1872 is often sung at weddings and funerals.
  seeAlso: [corpus-christi, holy-communion, manna]

- id: veni-creator-spiritus
  term: Veni Creator Spiritus
  topic: prayer
  aliases: [Veni Creator, "Come, Creator Spirit"]
  definition: >-
    A ninth-century hymn to the Holy Spirit, “Come, Creator Spirit”, often ascribed to Rabanus
    Maurus. It belongs to Vespers of Pentecost and is sung at solemn beginnings, such as
    ordinations, councils and conclaves. It is distinct from the sequence Veni Sancte Spiritus.
  seeAlso: [holy-spirit, veni-sancte-spiritus, pentecost]

- id: veni-sancte-spiritus
  term: Veni Sancte Spiritus
  topic: prayer
  aliases: [Golden Sequence]
  definition: >-
    The sequence sung before the Gospel on Pentecost Sunday, asking the Holy Spirit to come as
    light, comfort and healing. It dates from about 1200 and is usually ascribed to Stephen Langton,
    Archbishop of Canterbury. A familiar short prayer to the Spirit begins with the same words.
  seeAlso: [sequence, pentecost, veni-creator-spiritus]

- id: divine-praises
  term: Divine Praises
  topic: prayer
  definition: >-
    A series of acclamations beginning “Blessed be God”, which honour the Lord, the Holy Spirit, Our
    Lady, Saint Joseph and the angels and saints. The Jesuit Luigi Felici composed the first form in
    1797 in reparation for blasphemy. They are customarily said after the blessing at Benediction.
  seeAlso: [benediction, reparation, blasphemy]

- id: act-of-contrition
  term: Act of Contrition
  topic: prayer
  definition: >-
    A prayer expressing sorrow for one’s sins and the resolve, with God’s help, to sin no more. The
    penitent says one in confession before absolution, and many say it each night. Several forms are
    in use, and one’s own words will serve.
  seeAlso: [contrition, perfect-contrition, sacrament-of-penance, purpose-of-amendment]

- id: acts-of-faith-hope-and-love
  term: Acts of faith, hope and love
  topic: prayer
  aliases: [Act of Faith, Act of Hope, Act of Charity, Act of Love]
  definition: >-
    Three short prayers that put the theological virtues into words. In them one believes what God
    has revealed, relies on his promises for pardon and eternal life, and loves him above all things
    and one’s neighbour for his sake. They have long been taught in catechisms.
  seeAlso: [theological-virtues, faith, hope, charity]

- id: morning-offering
  term: Morning Offering
  topic: prayer
  aliases: [Daily offering]
  definition: >-
    A prayer on rising that gives God the day’s prayers, works, joys and sufferings, in union with
    Christ’s sacrifice in the Mass. Its best-known form was spread by the Apostleship of Prayer,
    founded in France in 1844, and includes the Pope’s intentions.
  seeAlso: [popes-worldwide-prayer-network, offering-up, common-priesthood]

- id: grace-at-meals
  term: Grace at meals
  topic: prayer
  aliases: [Grace before meals, Grace after meals]
  definition: >-
    A short prayer asking God’s blessing before eating, or thanking him afterwards. The name comes
    from the Latin gratiae, “thanks”. The custom is inherited from Jewish practice and the example
    of Jesus. The usual form begins “Bless us, O Lord, and these thy gifts”.
  seeAlso: [blessing, thanksgiving, domestic-church]

- id: prayer-to-saint-michael
  term: Prayer to Saint Michael
  topic: prayer
  aliases: [Saint Michael Prayer]
  definition: >-
    A prayer asking the archangel to defend us in battle against the devil. Leo XIII added it in
    1886 to the prayers said after Low Mass, which were discontinued in the 1960s. It remains widely
    used. The story that he wrote it after a vision lacks contemporary evidence.
  seeAlso: [leonine-prayers, archangel, spiritual-warfare]

- id: angel-of-god
  term: Angel of God
  topic: prayer
  aliases: [Angele Dei, Guardian Angel Prayer]
  definition: >-
    A short medieval prayer asking one’s guardian angel to light, guard, rule and guide. Once
    ascribed to Saint Anselm, it is now traced to verses by the monk Reginald of Canterbury. Its
    rhyming English version is among the first prayers that children learn.
  seeAlso: [guardian-angel, angel, vocal-prayer]

- id: eternal-rest
  term: Eternal Rest
  topic: prayer
  aliases: [Requiem aeternam]
  definition: >-
    The Church’s most familiar prayer for the dead, asking that the Lord grant them rest and that
    perpetual light shine upon them. Its Latin, Requiem aeternam, opens the funeral Mass and gives
    it its name. It is often said at graves and after meals.
  seeAlso: [prayer-for-the-dead, requiem, requiescat-in-pace]

- id: fatima-prayer
  term: Fatima Prayer
  topic: prayer
  aliases: [O My Jesus, Decade prayer]
  definition: >-
    The prayer beginning “O my Jesus, forgive us our sins”, commonly added after the Glory Be in
    each decade of the Rosary. Sister Lúcia said that Our Lady taught it at Fatima in July 1917. It
    is an optional custom, and the Rosary is complete without it.
  seeAlso: [fatima, decade, rosary]

- id: suscipe
  term: Suscipe
  topic: prayer
  aliases: ["Take, Lord, and Receive"]
  definition: >-
    The prayer of self-offering near the end of Saint Ignatius’s Spiritual Exercises, beginning
    “Take, Lord, and receive”. It hands back to God one’s liberty, memory, understanding and will,
    asking only his love and grace. Benedictines give the same name to the psalm verse sung at
    profession.
  seeAlso: [spiritual-exercises, holy-indifference, religious-profession]

- id: saint-patricks-breastplate
  term: Saint Patrick’s Breastplate
  topic: prayer
  aliases: [Lorica of Saint Patrick, Deer’s Cry]
  definition: >-
    An Old Irish prayer for protection, which invokes the Trinity and asks that Christ be before,
    behind, within and around the one praying. Tradition ascribes it to Saint Patrick, though its
    language suggests about the eighth century. It is sung as “I bind unto myself today”.
  seeAlso: [trinity, spiritual-warfare, croagh-patrick]

- id: canticle-of-the-creatures
  term: Canticle of the Creatures
  topic: prayer
  aliases: [Canticle of the Sun, Canticle of Brother Sun]
  definition: >-
    The song composed by Saint Francis of Assisi about 1225, when he was ill and nearly blind,
    praising God through Brother Sun, Sister Moon, Mother Earth and at last Sister Death. It is
    among the earliest poems in Italian, and gave the encyclical Laudato Si’ its title.
  seeAlso: [franciscan-spirituality, laudato-si, benedicite]

- id: miserere
  term: Miserere
  topic: prayer
  definition: >-
    Psalm 51 (50 in the Douay-Rheims), named from its first Latin word, “Have mercy”. Its heading
    links it to David’s repentance after his sin with Bathsheba. The greatest of the penitential
    psalms, it begs for a clean heart and is prayed at Lauds on Fridays.
  seeAlso: [penitential-psalms, bathsheba, contrition, lauds]

- id: de-profundis
  term: De Profundis
  topic: prayer
  aliases: [Out of the Depths]
  definition: >-
    Psalm 130 (129 in the Douay-Rheims), named from its opening, “Out of the depths”. It is a cry
    for forgiveness from one who waits for the Lord as watchmen wait for dawn. Catholics have long
    prayed it for the dead.
  seeAlso: [penitential-psalms, prayer-for-the-dead, office-of-the-dead]

- id: penitential-psalms
  term: Penitential psalms
  topic: prayer
  aliases: [Seven penitential psalms]
  definition: >-
    Seven psalms of sorrow for sin and appeal for mercy: 6, 32, 38, 51, 102, 130 and 143 in modern
    numbering. They have been grouped together since at least the sixth century and are prayed
    especially in Lent.
  seeAlso: [miserere, de-profundis, psalms, penance]

- id: prayer-of-saint-francis
  term: Prayer of Saint Francis
  topic: prayer
  aliases: [Peace Prayer]
  definition: >-
    The prayer beginning “Lord, make me an instrument of your peace”. Despite its name it is not
    among the writings of Saint Francis of Assisi. It first appeared anonymously in a French
    devotional magazine in 1912, and was later printed on the back of his picture.
  seeAlso: [peace, franciscan-spirituality, canticle-of-the-creatures]

- id: prayer-before-a-crucifix
  term: Prayer before a Crucifix
  topic: prayer
  aliases: [En ego]
  definition: >-
    The prayer to the “good and sweetest Jesus” in which one kneels and asks for faith, hope,
    charity and true sorrow while pondering his five wounds. It ends with words from Psalm 22 and is
    traditionally said after Holy Communion. Saint Francis left a different prayer of the same name.
  seeAlso: [crucifix, five-wounds, anima-christi]

- id: universal-prayer-of-clement-xi
  term: Universal Prayer of Clement XI
  topic: prayer
  definition: >-
    A long prayer ascribed to Clement XI, pope from 1700 to 1721, asking in short balanced phrases
    for everything needed for salvation, from firmer faith to a good death. The Roman Missal prints
    it among the thanksgivings after Mass. It is distinct from the Prayer of the Faithful.
  seeAlso: [thanksgiving, petition, prayer-of-the-faithful]

- id: itinerarium
  term: Itinerarium
  topic: prayer
  definition: >-
    A short office of prayer before a journey, printed in the older Roman Breviary for the use of
    clergy. It consists of the Benedictus with an antiphon, verses and collects, which recall God’s
    guidance of Abraham, Israel and the Magi and ask for the company of the angel Raphael.
  seeAlso: [benedictus, breviary, pilgrimage]

- id: devotion
  term: Devotion
  topic: prayer
  aliases: [Devotions]
  definition: >-
    The readiness of the will to give itself to God’s service, which may be present with or without
    warm feeling. A devotion is also a particular practice of prayer outside the liturgy, such as
    the Rosary or the Stations. Such practices are freely chosen and should lead towards the Mass.
  seeAlso: [popular-piety, virtue-of-religion, liturgy]
