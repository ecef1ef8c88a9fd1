- id: alter-christus
  term: Alter Christus
  topic: latin-phrases
  definition: >-
    “Another Christ.” A devotional title for the priest, who is configured to Christ by ordination
    and called to resemble him in life. It is also rightly used of every baptised person, and has
    been given in a special way to Saint Francis of Assisi.
  seeAlso: [in-persona-christi, ministerial-priesthood, common-priesthood]

- id: lex-orandi-lex-credendi
  term: Lex orandi, lex credendi
  topic: latin-phrases
  definition: >-
    “The law of praying is the law of believing.” The principle that the Church’s worship expresses
    her faith and hands it on, so that the liturgy is a witness to doctrine. It condenses a sentence
    of Prosper of Aquitaine, who in the fifth century argued from her prayers to the need for grace.
  seeAlso: [liturgy, tradition, mediator-dei]

- id: extra-ecclesiam-nulla-salus
  term: Extra Ecclesiam nulla salus
  topic: latin-phrases
  definition: >-
    “Outside the Church there is no salvation.” This saying, drawn from Saint Cyprian, means that
    whoever is saved is saved by Christ through his Church, and that one who knows her to be
    necessary may not refuse her. It does not condemn the blamelessly unaware, whom grace can save
    as they look for God and do what they see to be right (Catechism 846–848).
  seeAlso: [salvation, invincible-ignorance, baptism-of-desire, feeneyism]

- id: fides-quaerens-intellectum
  term: Fides quaerens intellectum
  topic: latin-phrases
  definition: >-
    “Faith seeking understanding.” Saint Anselm’s first title for the work that he later called the
    Proslogion, and the classic definition of theology. The believer, already trusting God, uses
    reason to see more deeply into what he believes and loves.
  seeAlso: [theology, credo-ut-intelligam, fides-et-ratio]

- id: credo-ut-intelligam
  term: Credo ut intelligam
  topic: latin-phrases
  definition: >-
    “I believe so that I may understand.” A saying of Saint Anselm, following Saint Augustine. It
    holds that in the things of God one does not wait for complete understanding before believing,
    since faith itself opens the mind to truths that it could not otherwise reach.
  seeAlso: [fides-quaerens-intellectum, faith, fideism]

- id: de-fide
  term: De fide
  topic: latin-phrases
  definition: >-
    “Of the faith.” The label that theologians give to a teaching of the highest certainty, one
    revealed by God and proposed as such by the Church, either by solemn definition or by her
    ordinary and universal magisterium. Obstinate denial of it by a baptised person is heresy.
  seeAlso: [dogma, heresy, magisterium, religious-assent]

- id: capax-dei
  term: Capax Dei
  topic: latin-phrases
  definition: >-
    “Capable of God.” A phrase from Saint Augustine for the human person’s ability, as God’s image,
    to know and love him and to receive his life by grace. It explains why no created good can
    wholly satisfy us. The Catechism’s account of faith begins from this theme.
  seeAlso: [image-of-god, christian-anthropology, beatific-vision]

- id: summum-bonum
  term: Summum bonum
  topic: latin-phrases
  definition: >-
    “The highest good.” Ancient philosophers used the term for whatever is sought for its own sake
    and makes life happy. Saint Augustine and Saint Thomas Aquinas identify it with God, the source
    of all other goods and the final end of every person.
  seeAlso: [happiness, beatific-vision, god]

- id: sensus-plenior
  term: Sensus plenior
  topic: latin-phrases
  aliases: [Fuller sense]
  definition: >-
    “The fuller sense.” A deeper meaning of a biblical text, intended by God though not clearly seen
    by its human author, which comes to light through later Scripture or the Church’s teaching.
    Saint Matthew’s reading of Isaiah 7:14 as a prophecy of the virginal conception is the usual
    example.
  seeAlso: [senses-of-scripture, typology, emmanuel]

- id: subsistit-in
  term: Subsistit in
  topic: latin-phrases
  definition: >-
    “Subsists in.” The words by which the Second Vatican Council (Lumen Gentium 8) taught that the
    one Church of Christ continues to exist fully in the Catholic Church. They also leave room to
    acknowledge the many elements of holiness and truth found in other Churches and Christian
    communities.
  seeAlso: [lumen-gentium, church, ecclesial-community, dominus-iesus]

- id: semina-verbi
  term: Semina Verbi
  topic: latin-phrases
  aliases: [Seeds of the Word]
  definition: >-
    “Seeds of the Word.” An image from Saint Justin Martyr for the portions of truth that the divine
    Word sowed among pagan thinkers. The Second Vatican Council applied it to what is true and good
    in the world’s cultures and religions, which finds its fullness in Christ.
  seeAlso: [logos, ad-gentes, interreligious-dialogue]

- id: christus-totus
  term: Christus totus
  topic: latin-phrases
  aliases: [Totus Christus]
  definition: >-
    “The whole Christ.” Saint Augustine’s expression for Christ the Head together with the Church
    his Body, united as if one person. He used it to explain the psalms, in which Christ speaks
    sometimes in his own name and sometimes in that of his members.
  seeAlso: [mystical-body-of-christ, psalms, communion-of-saints]

- id: sentire-cum-ecclesia
  term: Sentire cum Ecclesia
  topic: latin-phrases
  definition: >-
    “To think and feel with the Church.” An attitude of loyal love that makes the Church’s faith,
    worship and concerns one’s own and is ready to trust her judgement. Saint Ignatius of Loyola
    ends the Spiritual Exercises with eighteen rules for cultivating it.
  seeAlso: [religious-assent, sense-of-the-faithful, spiritual-exercises]

- id: ecclesia-semper-reformanda
  term: Ecclesia semper reformanda
  topic: latin-phrases
  definition: >-
    “The Church always in need of reform.” A saying of Reformed Protestant origin that Catholics
    also use. The Second Vatican Council taught that the Church, though holy, needs continual
    purification in her members and human arrangements. Such reform is a return to greater fidelity
    and leaves the deposit of faith intact.
  seeAlso: [aggiornamento, unitatis-redintegratio, hermeneutic-of-reform]

- id: sola-scriptura
  term: Sola scriptura
  topic: latin-phrases
  definition: >-
    “By Scripture alone.” The Reformation principle that the Bible is the only infallible rule of
    faith. The Catholic Church venerates Scripture as God’s word but holds that revelation is handed
    on by Scripture and Tradition together, and is authentically interpreted by the magisterium,
    which serves that word.
  seeAlso: [tradition, magisterium, reformation, dei-verbum]

- id: sola-fide
  term: Sola fide
  topic: latin-phrases
  definition: >-
    “By faith alone.” Luther’s formula for how sinners are justified. The Council of Trent taught
    that faith is the root of justification but must be alive with hope and charity. In 1999
    Catholics and Lutherans declared their agreement on the basic truths of the matter, though
    differences remain.
  seeAlso: [justification, sola-gratia, joint-declaration-on-the-doctrine-of-justification]

- id: sola-gratia
  term: Sola gratia
  topic: latin-phrases
  definition: >-
    “By grace alone.” The Reformation principle that salvation is wholly God’s unearned gift.
    Catholics also confess that no one can merit the grace of justification. They add that grace
    enables a person to cooperate freely with it, so that our merits are themselves God’s gifts.
  seeAlso: [grace, merit, sola-fide, pelagianism]

- id: roma-locuta-causa-finita
  term: Roma locuta, causa finita
  topic: latin-phrases
  definition: >-
    “Rome has spoken; the case is closed.” A proverb on the finality of papal decisions. It
    condenses a sermon of 417 in which Saint Augustine said that two councils’ findings against
    Pelagianism had gone to the Apostolic See, replies had come, and the matter was ended.
  seeAlso: [papal-primacy, pelagianism, holy-see]

- id: ubi-petrus-ibi-ecclesia
  term: Ubi Petrus, ibi Ecclesia
  topic: latin-phrases
  definition: >-
    “Where Peter is, there is the Church.” A saying from Saint Ambrose’s commentary on the psalms.
    It is quoted to express the Catholic conviction that communion with the Bishop of Rome, Peter’s
    successor, is a visible mark of full belonging to the Church.
  seeAlso: [papal-primacy, full-communion, tu-es-petrus]

- id: admirabile-commercium
  term: Admirabile commercium
  topic: latin-phrases
  definition: >-
    “Wonderful exchange.” The theme, dear to the Fathers, that the Son of God took our human nature
    in order to give us a share in his divine life. The words open an antiphon sung at Vespers for
    January 1, the octave day of Christmas.
  seeAlso: [incarnation, theosis, mingling-of-water-and-wine]

- id: via-pulchritudinis
  term: Via pulchritudinis
  topic: latin-phrases
  aliases: [Way of beauty]
  definition: >-
    “The way of beauty.” The approach to God through the beauty of creation, art, worship and holy
    lives, which can move a heart that argument leaves cold. Benedict XVI and Pope Francis both
    commended it as a path for evangelisation and catechesis.
  seeAlso: [sacred-art, evangelii-gaudium, evangelisation]

- id: praeambula-fidei
  term: Praeambula fidei
  topic: latin-phrases
  aliases: [Preambles of faith]
  definition: >-
    “The preambles of faith.” Truths that reason can reach by itself and that faith presupposes,
    such as the existence of God and the spiritual nature of the soul. Saint Thomas Aquinas notes
    that God has revealed them too, so that everyone may know them readily and without error.
  seeAlso: [natural-theology, five-ways, motives-of-credibility]

- id: res-et-sacramentum
  term: Res et sacramentum
  topic: latin-phrases
  definition: >-
    “Reality and sign.” In scholastic theology, the first effect of a sacrament, which is produced
    by the outward rite and in turn signifies grace. In baptism, confirmation and orders it is the
    character; in the Eucharist, Christ’s Body and Blood really present; in marriage, the bond.
  seeAlso: [sacramental-character, sacramental-grace, matter-and-form]

- id: habemus-papam
  term: Habemus papam
  topic: latin-phrases
  definition: >-
    “We have a pope.” The announcement made from the central balcony of Saint Peter’s by the senior
    cardinal deacon after a papal election. He gives the name of the man chosen and the name that he
    has taken, and the new pope then appears to give his blessing.
  seeAlso: [conclave, protodeacon, urbi-et-orbi]

- id: urbi-et-orbi
  term: Urbi et Orbi
  topic: latin-phrases
  definition: >-
    “To the city and to the world.” The Pope’s most solemn blessing, addressed to Rome and to all
    the faithful. He gives it from the balcony of Saint Peter’s on his election and at Christmas and
    Easter, and exceptionally at other times, as during the pandemic in March 2020.
  seeAlso: [pope, blessing, habemus-papam]

- id: sede-vacante
  term: Sede vacante
  topic: latin-phrases
  aliases: [Vacant see]
  definition: >-
    “The see being vacant.” The period between the death, resignation or transfer of a bishop and
    the arrival of his successor, and especially the interval between two popes. Ordinary business
    continues, but the rule is that nothing is to be changed until the see is filled.
  seeAlso: [camerlengo, conclave, diocesan-administrator]

- id: extra-omnes
  term: Extra omnes
  topic: latin-phrases
  definition: >-
    “Everyone out.” The order given by the master of papal liturgical celebrations at the start of a
    conclave, once the cardinal electors have taken their oath. Those with no part in the election
    leave the Sistine Chapel, and its doors are shut.
  seeAlso: [conclave, sistine-chapel, habemus-papam]

- id: in-pectore
  term: In pectore
  topic: latin-phrases
  aliases: [In petto]
  definition: >-
    “In the breast”, that is, in secret. Said of a cardinal whom the Pope has appointed without
    publishing his name, often to protect him from a hostile government. He has no duties or rights
    as a cardinal until named, and the appointment lapses if the Pope dies first.
  seeAlso: [cardinal, consistory, college-of-cardinals]

- id: servus-servorum-dei
  term: Servus servorum Dei
  topic: latin-phrases
  aliases: [Servant of the servants of God]
  definition: >-
    “Servant of the servants of God.” This papal title was made customary by Saint Gregory the Great
    and is placed after the Pope’s name at the head of his most solemn documents. It recalls
    Christ’s teaching that whoever would be first must be the servant of all.
  seeAlso: [pope, papal-bull, vicar-of-christ]

- id: pontifex-maximus
  term: Pontifex maximus
  topic: latin-phrases
  definition: >-
    “Greatest pontiff.” The title of the chief priest of pagan Rome, later held by the emperors;
    pontifex is usually explained as “bridge-builder”. Since the Renaissance it has been applied to
    popes on buildings and coins, often as Pont. Max., although their official title is Summus
    Pontifex, Supreme Pontiff.
  seeAlso: [pope, servus-servorum-dei, vicar-of-christ]

- id: primus-inter-pares
  term: Primus inter pares
  topic: latin-phrases
  definition: >-
    “First among equals.” Said of one who has precedence in a body without governing its other
    members, such as the dean of the College of Cardinals. The Orthodox so describe the Ecumenical
    Patriarch. Catholic teaching holds that the Pope’s primacy goes further and includes real
    authority over the whole Church.
  seeAlso: [papal-primacy, ecumenical-patriarch, dean-of-the-college-of-cardinals]

- id: in-articulo-mortis
  term: In articulo mortis
  topic: latin-phrases
  definition: >-
    “At the point of death.” The phrase describes a person’s last moments, and is narrower than “in
    danger of death”, the term that present law mostly uses. In either case any priest may absolve
    from every sin and censure, even if he otherwise lacks the faculty (canon 976).
  seeAlso: [apostolic-pardon, viaticum, last-rites]

- id: in-odium-fidei
  term: In odium fidei
  topic: latin-phrases
  aliases: [Odium fidei]
  definition: >-
    “In hatred of the faith.” The motive that must be shown in a persecutor before the Church
    recognises the victim as a martyr. It includes hatred of a virtue that faith requires, such as
    justice or chastity. A recognised martyr may be beatified without a miracle.
  seeAlso: [martyr, beatification, offering-of-life]

- id: ipso-facto
  term: Ipso facto
  topic: latin-phrases
  definition: >-
    “By the fact itself.” In canon law, said of a consequence that follows automatically from an
    act, without any sentence being needed to impose it. A religious who attempts marriage, for
    example, is by that very fact dismissed from the institute (canon 694).
  seeAlso: [latae-sententiae, ferendae-sententiae, canon-law]

- id: ad-experimentum
  term: Ad experimentum
  topic: latin-phrases
  definition: >-
    “By way of trial.” Said of statutes, liturgical texts or other arrangements that Church
    authority approves for a limited time, often three or five years. They have real force during
    that period, after which they may be confirmed, amended or withdrawn.
  seeAlso: [statutes, constitutions, indult]

- id: salus-animarum
  term: Salus animarum
  topic: latin-phrases
  aliases: [Salus animarum suprema lex]
  definition: >-
    “The salvation of souls.” The last canon of the Code of Canon Law (1752) recalls that this must
    always be the Church’s supreme law. It states the purpose of all her rules, and guides the way
    in which they are interpreted, applied and dispensed from.
  seeAlso: [code-of-canon-law, canonical-equity, dispensation]

- id: cura-animarum
  term: Cura animarum
  topic: latin-phrases
  aliases: [Care of souls, Cure of souls]
  definition: >-
    “The care of souls.” The pastoral charge of teaching, sanctifying and guiding a particular body
    of the faithful, such as a bishop or parish priest holds. An office that carries it in full can
    be given only to a priest (canon 150). The words curate and curé come from it.
  seeAlso: [parish-priest, parochial-vicar, ecclesiastical-office]

- id: communicatio-in-sacris
  term: Communicatio in sacris
  topic: latin-phrases
  aliases: [Sacramental sharing]
  definition: >-
    “Sharing in sacred things”: participation by divided Christians in one another’s liturgical
    worship, especially the sacraments. Common prayer is encouraged, but the sacraments normally
    require full communion. Canon 844 allows penance, the Eucharist and anointing to be shared in
    certain cases, more readily with the Eastern Churches.
  seeAlso: [full-communion, ecumenism, eastern-orthodox-church]

- id: ratum-sed-non-consummatum
  term: Ratum sed non consummatum
  topic: latin-phrases
  aliases: [Ratum et non consummatum]
  definition: >-
    “Ratified but not consummated.” Said of a valid marriage between baptised persons who have not
    had marital intercourse since the wedding. The Pope can dissolve it for a just cause (canon
    1142). This differs from a declaration of nullity, which finds that no valid marriage existed.
  seeAlso: [consummation, indissolubility, declaration-of-nullity]

- id: vacatio-legis
  term: Vacatio legis
  topic: latin-phrases
  definition: >-
    The interval between the promulgation of a law and its coming into force, which allows people to
    learn of it. For universal Church laws it is normally three months, and for particular laws one
    month, unless the lawgiver sets another period (canon 8).
  seeAlso: [promulgation, acta-apostolicae-sedis, particular-law]

- id: dubium
  term: Dubium
  topic: latin-phrases
  aliases: [Dubia]
  definition: >-
    “A doubt”; plural dubia. A formal question on doctrine, law or liturgy submitted to the Holy
    See, usually by a bishop and traditionally framed to be answered yes or no. The reply, called a
    responsum, is often published with an explanatory note.
  seeAlso: [authentic-interpretation, dicastery-for-the-doctrine-of-the-faith, holy-see]

- id: recognitio
  term: Recognitio
  topic: latin-phrases
  definition: >-
    The review by which the Holy See examines and clears certain acts of a lower authority, such as
    the general decrees of a bishops’ conference, before they can take effect. Since 2017 liturgical
    adaptations still require it, while translations receive a simpler confirmation, the
    confirmatio.
  seeAlso: [episcopal-conference, dicastery-for-divine-worship, liturgiam-authenticam]

- id: fidei-donum
  term: Fidei donum
  topic: latin-phrases
  definition: >-
    “The gift of faith.” An encyclical of 1957 in which Pius XII asked bishops to lend priests to
    the missions, especially in Africa. Diocesan priests who serve abroad for some years while still
    belonging to their home diocese are called Fidei donum priests after it.
  seeAlso: [missionary, incardination, diocesan-priest]

- id: missa-pro-populo
  term: Missa pro populo
  topic: latin-phrases
  aliases: [Mass for the people]
  definition: >-
    “Mass for the people.” The Mass that a diocesan bishop or parish priest is bound to offer for
    those in his care on every Sunday and holy day of obligation (canons 388 and 534). Parish
    newsletters often list its intention as “for the people of the parish”.
  seeAlso: [mass-intention, parish-priest, holy-day-of-obligation]

- id: cuius-regio-eius-religio
  term: Cuius regio, eius religio
  topic: latin-phrases
  definition: >-
    “Whose realm, his religion.” A lawyers’ summary of the Peace of Augsburg of 1555, which let each
    German ruler decide whether his territory would be Catholic or Lutheran, dissenters being free
    to leave. It was a political settlement. The Church teaches that no one may be coerced in
    religion.
  seeAlso: [reformation, religious-freedom, dignitatis-humanae]
