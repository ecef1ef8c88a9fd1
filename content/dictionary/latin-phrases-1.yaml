- id: ad-maiorem-dei-gloriam
  term: Ad maiorem Dei gloriam
  topic: latin-phrases
  aliases: [AMDG, Ad majorem Dei gloriam]
  definition: >-
    “For the greater glory of God.” The motto of the Jesuits, taken from a phrase that Saint
    Ignatius of Loyola used constantly as the test of any decision. Pupils in their schools have
    long written its initials, AMDG, at the head of their work.
  seeAlso: [jesuits, magis, soli-deo-gloria]

- id: ora-et-labora
  term: Ora et labora
  topic: latin-phrases
  definition: >-
    “Pray and work.” A motto summing up Benedictine life, in which the day is shared between the
    Divine Office, labour and holy reading. The phrase is not found in the Rule of Saint Benedict,
    and became popular only in the nineteenth century.
  seeAlso: [benedictines, rule-of-saint-benedict, dignity-of-work]

- id: pax-et-bonum
  term: Pax et bonum
  topic: latin-phrases
  aliases: [Pace e bene]
  definition: >-
    “Peace and good.” The customary greeting and motto of the Franciscan family, heard in Italy as
    Pace e bene. It reflects the practice of Saint Francis, who began his sermons and met strangers
    by wishing them the Lord’s peace.
  seeAlso: [franciscans, franciscan-spirituality, peace]

- id: totus-tuus
  term: Totus tuus
  topic: latin-phrases
  definition: >-
    “Wholly yours.” The motto of Saint John Paul II, addressed to Our Lady. He took it from a
    formula of self-giving in the writings of Saint Louis de Montfort, which he had read as a young
    factory worker during the war.
  seeAlso: [marian-consecration, ad-iesum-per-mariam, redemptoris-mater]

- id: ad-iesum-per-mariam
  term: Ad Iesum per Mariam
  topic: latin-phrases
  aliases: [Ad Jesum per Mariam]
  definition: >-
    “To Jesus through Mary.” A maxim associated with Saint Louis de Montfort, expressing the purpose
    of all true devotion to Our Lady: as the Son of God came to us through her, so she leads us to
    him.
  seeAlso: [marian-consecration, totus-tuus, hyperdulia]

- id: cor-ad-cor-loquitur
  term: Cor ad cor loquitur
  topic: latin-phrases
  definition: >-
    “Heart speaks to heart.” The motto chosen by Saint John Henry Newman when he became a cardinal
    in 1879, adapted from a letter of Saint Francis de Sales. It describes both prayer and the
    personal influence by which faith passes from one person to another.
  seeAlso: [mental-prayer, friendship, ecclesiastical-heraldry]

- id: instaurare-omnia-in-christo
  term: Instaurare omnia in Christo
  topic: latin-phrases
  definition: >-
    “To restore all things in Christ.” Words from the Latin of Ephesians 1:10, which Saint Pius X
    took in 1903 as the programme of his pontificate. He pursued it by reforming catechesis, church
    music and canon law and by encouraging frequent Communion.
  seeAlso: [recapitulation, frequent-communion, letter-to-the-ephesians]

- id: contemplata-aliis-tradere
  term: Contemplata aliis tradere
  topic: latin-phrases
  definition: >-
    “To hand on to others what has been contemplated.” A motto of the Dominicans, drawn from Saint
    Thomas Aquinas. He argued that preaching which flows from prayer is better than contemplation
    alone, as giving light is better than merely shining.
  seeAlso: [dominicans, contemplation, summa-theologiae]

- id: in-hoc-signo-vinces
  term: In hoc signo vinces
  topic: latin-phrases
  definition: >-
    “In this sign you will conquer.” The Latin form of words that Constantine, according to the
    historian Eusebius, saw with a cross of light in the sky before his victory at the Milvian
    Bridge in 312. He afterwards put the monogram of Christ on his standard.
  seeAlso: [chi-rho, edict-of-milan, cross]

- id: soli-deo-gloria
  term: Soli Deo gloria
  topic: latin-phrases
  definition: >-
    “Glory to God alone.” A dedication echoing 1 Timothy 1:17, inscribed on churches and organs and
    written by Bach at the end of many scores. It is also a watchword of the Reformation. Catholics
    hold that honouring the saints itself gives glory to God, whose work they are.
  seeAlso: [ad-maiorem-dei-gloriam, latria, non-nobis-domine]

- id: non-nobis-domine
  term: Non nobis Domine
  topic: latin-phrases
  definition: >-
    “Not to us, O Lord.” The opening of Psalm 115, which goes on to ask that the glory be given to
    God’s name. It has long been said or sung in thanks for a success, and is associated with the
    Knights Templar.
  seeAlso: [humility, soli-deo-gloria, knights-templar]

- id: deo-volente
  term: Deo volente
  topic: latin-phrases
  definition: >-
    “God willing.” A phrase added to plans and promises, often shortened in letters to D.V. It
    follows the advice of James 4:15 that, since no one knows what tomorrow holds, we should make
    our intentions depend on the Lord’s will.
  seeAlso: [providence, will-of-god, letter-of-james]

- id: deus-vult
  term: Deus vult
  topic: latin-phrases
  aliases: [Deus lo vult]
  definition: >-
    “God wills it.” The cry with which, chroniclers say, the crowd at Clermont answered Urban II’s
    call to the First Crusade in 1095, and which became the crusaders’ battle cry. A form of it
    survives as the motto of the Order of the Holy Sepulchre, whose work is now charitable.
  seeAlso: [crusades, council-of-clermont, order-of-the-holy-sepulchre]

- id: laus-deo
  term: Laus Deo
  topic: latin-phrases
  definition: >-
    “Praise be to God.” A brief expression of thanks, traditionally written by scribes and authors
    at the end of a finished book and carved on buildings and bells. It is sometimes lengthened to
    Laus Deo semper, “Praise be to God always”.
  seeAlso: [praise, deo-gratias, soli-deo-gloria]

- id: laudetur-iesus-christus
  term: Laudetur Iesus Christus
  topic: latin-phrases
  aliases: [Laudetur Jesus Christus]
  definition: >-
    “Praised be Jesus Christ.” A traditional Catholic greeting, answered with In aeternum, “For
    ever”, or similar words. It is still commonly used in the local language in Poland and other
    parts of Europe, and is the motto of Vatican Radio.
  seeAlso: [praise, holy-name-of-jesus, paschal-greeting]

- id: ad-multos-annos
  term: Ad multos annos
  topic: latin-phrases
  definition: >-
    “For many years.” A wish for long life, spoken or sung at ordinations, jubilees and other
    celebrations. In the older rite a newly consecrated bishop sang it three times, kneeling, to the
    bishop who had consecrated him.
  seeAlso: [episcopal-consecration, ordination, name-day]

- id: memento-mori
  term: Memento mori
  topic: latin-phrases
  definition: >-
    “Remember that you must die.” A counsel to keep death in mind so as to live wisely and be ready
    to meet God. The name is also given to an object that serves this purpose, such as the skull or
    hourglass in a saint’s portrait.
  seeAlso: [last-things, death, ash-wednesday, dance-of-death]

- id: sic-transit-gloria-mundi
  term: Sic transit gloria mundi
  topic: latin-phrases
  definition: >-
    “So passes the glory of the world.” Words formerly addressed three times to a new pope in his
    coronation procession, while a wisp of flax was burned before him. The last such coronation was
    in 1963. A similar sentence occurs in the Imitation of Christ.
  seeAlso: [memento-mori, papal-tiara, vanitas-vanitatum]

- id: requiescat-in-pace
  term: Requiescat in pace
  topic: latin-phrases
  aliases: [RIP, Rest in peace]
  definition: >-
    “May he or she rest in peace.” A prayer for someone who has died, used in the funeral liturgy
    and shortened on gravestones to RIP. The plural is requiescant. The words in pace are already
    common on Christian tombs in the catacombs.
  seeAlso: [eternal-rest, prayer-for-the-dead, catacombs]

- id: anno-domini
  term: Anno Domini
  topic: latin-phrases
  aliases: [AD]
  definition: >-
    “In the year of the Lord”, abbreviated AD: the numbering of years from the coming of Christ. The
    monk Dionysius Exiguus devised it in 525, and Saint Bede made it popular. The reckoning is
    slightly out, since Jesus was probably born shortly before Herod died in 4 BC.
  seeAlso: [nativity, computus, herod-the-great]

- id: vade-retro-satana
  term: Vade retro Satana
  topic: latin-phrases
  definition: >-
    “Get back, Satan.” The beginning of a medieval rhyme against temptation, echoing the rebuke of
    Jesus to Peter in Mark 8:33. Its initials, VRS, appear with those of the remaining lines round
    the rim of the Saint Benedict Medal.
  seeAlso: [saint-benedict-medal, temptation, spiritual-warfare]

- id: christus-vincit
  term: Christus vincit
  topic: latin-phrases
  aliases: [Laudes Regiae]
  definition: >-
    “Christ conquers”, the first words of an acclamation that continues “Christ reigns, Christ
    commands”. It is the refrain of the Laudes Regiae, chanted for popes and rulers since the eighth
    century, and is still sung at papal inaugurations and on the feast of Christ the King.
  seeAlso: [christ-the-king, gregorian-chant, litany]

- id: ave-crux-spes-unica
  term: Ave crux spes unica
  topic: latin-phrases
  aliases: [O crux ave]
  definition: >-
    “Hail, O Cross, our only hope.” A line from a verse added to the Passion hymn Vexilla Regis,
    often inscribed on wayside crosses. It is the motto of the Congregation of Holy Cross and was
    dear to Saint Teresa Benedicta of the Cross.
  seeAlso: [vexilla-regis, cross, congregation-of-holy-cross]

- id: cura-personalis
  term: Cura personalis
  topic: latin-phrases
  definition: >-
    “Care for the person.” A principle of Jesuit life and education, by which a superior or teacher
    attends to each individual’s gifts, needs and circumstances, in body, mind and spirit. The
    practice goes back to Saint Ignatius, though the phrase dates from the twentieth century.
  seeAlso: [ignatian-spirituality, jesuits, magis]

- id: magis
  term: Magis
  topic: latin-phrases
  definition: >-
    “More.” In Ignatian spirituality, the desire to answer God’s love generously by choosing, among
    good things, whichever leads more to his glory and the wider good of others. It concerns the
    quality of a choice and does not mean simply doing more.
  seeAlso: [ad-maiorem-dei-gloriam, ignatian-spirituality, holy-indifference]

- id: agere-contra
  term: Agere contra
  topic: latin-phrases
  definition: >-
    “To act against.” Saint Ignatius’s advice to meet a disordered inclination by deliberately doing
    the opposite. Someone tempted to cut prayer short, for example, stays a little longer, and
    someone inclined to avoid a tiresome neighbour makes a point of greeting him.
  seeAlso: [desolation, mortification, spiritual-exercises]

- id: serviam
  term: Serviam
  topic: latin-phrases
  definition: >-
    “I will serve.” A one-word prayer of readiness to do God’s will, the answer to the refusal
    traditionally put in the mouth of Satan. It is the motto of Ursuline schools, and Saint
    Josemaría Escrivá recommended saying it on waking.
  seeAlso: [non-serviam, morning-offering, aspiration]

- id: miserando-atque-eligendo
  term: Miserando atque eligendo
  topic: latin-phrases
  definition: >-
    “By having mercy and by choosing.” The motto of Pope Francis, from a homily of Saint Bede on how
    Jesus looked at Matthew the tax collector and called him. Francis traced his own vocation to a
    confession made as a youth on Saint Matthew’s feast.
  seeAlso: [divine-mercy, vocation, publican]

- id: dies-natalis
  term: Dies natalis
  topic: latin-phrases
  definition: >-
    “Birthday.” In Christian use, the day of a martyr’s or saint’s death, regarded as a birth into
    eternal life. The idea appears in the second-century account of Saint Polycarp. A saint’s feast
    is normally set on this day when the calendar allows.
  seeAlso: [martyr, roman-martyrology, proper-of-saints]

- id: sub-specie-aeternitatis
  term: Sub specie aeternitatis
  topic: latin-phrases
  definition: >-
    “Under the aspect of eternity.” The phrase comes from the philosopher Spinoza, but Christian
    writers have borrowed it for the habit of weighing present troubles, pleasures and choices by
    how they will appear in the light of eternal life.
  seeAlso: [eternity, last-things, memento-mori]

- id: dominus-vobiscum
  term: Dominus vobiscum
  topic: latin-phrases
  definition: >-
    “The Lord be with you.” The greeting of a bishop, priest or deacon to the people, used at Mass
    at the beginning, the Gospel, the preface and the final blessing. It is biblical: Boaz greets
    his reapers with it in Ruth 2:4.
  seeAlso: [et-cum-spiritu-tuo, pax-vobiscum, introductory-rites]

- id: et-cum-spiritu-tuo
  term: Et cum spiritu tuo
  topic: latin-phrases
  definition: >-
    “And with your spirit.” The people’s reply to the liturgical greeting of an ordained minister,
    echoing the close of several of Saint Paul’s letters. Saint John Chrysostom explained it as
    acknowledging the gift of the Spirit by which the minister acts.
  seeAlso: [dominus-vobiscum, holy-orders, liturgiam-authenticam]

- id: pax-vobiscum
  term: Pax vobiscum
  topic: latin-phrases
  aliases: [Pax vobis]
  definition: >-
    “Peace be with you.” The greeting of the risen Christ to his disciples on Easter evening, which
    the Latin Bible gives as Pax vobis. A bishop may use that shorter form to greet the people at
    the beginning of Mass.
  seeAlso: [dominus-vobiscum, sign-of-peace, peace]

- id: oremus
  term: Oremus
  topic: latin-phrases
  definition: >-
    “Let us pray.” The priest’s invitation before the collect and certain other prayers of the
    liturgy. A short silence follows, in which the people form their own petitions before he gathers
    them into one. Oremus pro invicem, used to end letters, means “Let us pray for one another”.
  seeAlso: [collect, sacred-silence, orate-fratres]

- id: sursum-corda
  term: Sursum corda
  topic: latin-phrases
  definition: >-
    “Hearts on high”, usually rendered “Lift up your hearts”. The priest’s call in the dialogue that
    opens the Eucharistic Prayer, bidding the people turn their whole attention to God. Saint
    Cyprian mentions it in the third century, and it is found throughout the ancient liturgies.
  seeAlso: [preface, eucharistic-prayer, dominus-vobiscum]

- id: deo-gratias
  term: Deo gratias
  topic: latin-phrases
  definition: >-
    “Thanks be to God.” The people’s response at Mass after the readings that precede the Gospel,
    and to the dismissal. Christians in Saint Augustine’s Africa used it as a greeting, and Saint
    Benedict tells the monastery porter to answer a knock with it.
  seeAlso: [verbum-domini, ite-missa-est, thanksgiving]

- id: mea-culpa
  term: Mea culpa
  topic: latin-phrases
  definition: >-
    “Through my fault.” Words of the Confiteor, said three times while striking the breast, the last
    time as mea maxima culpa, “through my very great fault”. They have passed into ordinary speech
    as a name for any admission of blame.
  seeAlso: [confiteor, striking-the-breast, penitential-act]

- id: ite-missa-est
  term: Ite, missa est
  topic: latin-phrases
  definition: >-
    The ancient dismissal at the end of the Roman Mass, literally something like “Go, it is the
    sending”. It is said by the deacon or priest and answered with Deo gratias. The word Mass comes
    from it, and the Church hears in it a sending out on mission.
  seeAlso: [dismissal, mass, deo-gratias]

- id: ora-pro-nobis
  term: Ora pro nobis
  topic: latin-phrases
  definition: >-
    “Pray for us.” The response to each saint’s name or title of Our Lady in a litany; when several
    saints are named it becomes orate. The wording marks a distinction, since the saints are asked
    for their prayers and God is asked for mercy.
  seeAlso: [litany-of-the-saints, miserere-nobis, intercession-of-the-saints]

- id: miserere-nobis
  term: Miserere nobis
  topic: latin-phrases
  definition: >-
    “Have mercy on us.” A plea addressed to God or to Christ, heard in the Gloria and the Agnus Dei
    and as a response in litanies. It repeats the cry of the blind men and the lepers who called to
    Jesus in the Gospels.
  seeAlso: [agnus-dei, kyrie, ora-pro-nobis]

- id: dona-nobis-pacem
  term: Dona nobis pacem
  topic: latin-phrases
  definition: >-
    “Grant us peace.” The ending of the last invocation of the Agnus Dei, sung shortly before
    Communion. It replaced a third plea for mercy about the tenth or eleventh century. The words are
    also sung by themselves as a well-known round.
  seeAlso: [agnus-dei, sign-of-peace, miserere-nobis]

- id: domine-non-sum-dignus
  term: Domine, non sum dignus
  topic: latin-phrases
  definition: >-
    “Lord, I am not worthy.” The opening of the prayer said by priest and people just before Holy
    Communion. It adapts the words of the centurion at Capernaum, who trusted that Jesus could heal
    his servant by a word without entering the house (Matthew 8:8).
  seeAlso: [centurion, ecce-agnus-dei, communion-rite]

- id: ecce-agnus-dei
  term: Ecce Agnus Dei
  topic: latin-phrases
  definition: >-
    “Behold the Lamb of God.” The words with which John the Baptist pointed to Jesus (John 1:29),
    repeated by the priest as he shows the Host to the people before Communion. In art they often
    appear on a scroll attached to the Baptist’s staff.
  seeAlso: [lamb-of-god, domine-non-sum-dignus, agnus-dei]

- id: hoc-est-enim-corpus-meum
  term: Hoc est enim corpus meum
  topic: latin-phrases
  definition: >-
    “For this is my Body.” Christ’s words at the Last Supper, as the priest speaks them over the
    bread in the Latin text of the Mass. By these words and the power of the Holy Spirit the bread
    becomes the Body of Christ.
  seeAlso: [consecration, institution-narrative, transubstantiation]

- id: mysterium-fidei
  term: Mysterium fidei
  topic: latin-phrases
  definition: >-
    “The mystery of faith.” The priest’s words after the consecration, to which the people reply by
    proclaiming Christ’s death and Resurrection. In the older Missal they stand within the words
    over the chalice. They are also the title of Saint Paul VI’s encyclical of 1965 on the
    Eucharist.
  seeAlso: [memorial-acclamation, consecration, real-presence]
