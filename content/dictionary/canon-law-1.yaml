- id: canon-law
  term: Canon law
  topic: canon-law
  aliases: [Church law]
  definition: >-
    The body of law by which the Church orders her life: the rights and duties of her members, her
    government, teaching, sacraments, property and courts. The name comes from a Greek word for a
    measuring rod. Some of it states divine law and cannot change; much is human discipline, which
    can. Its highest aim is the salvation of souls.
  seeAlso: [code-of-canon-law, divine-law, canonist, salus-animarum]

- id: code-of-canon-law
  term: Code of Canon Law
  topic: canon-law
  aliases: [Codex Iuris Canonici]
  definition: >-
    The chief law book of the Latin Church, promulgated by Saint John Paul II in 1983 to replace the
    first Code, of 1917. Its 1,752 canons, in seven books, give legal form to the teaching of the
    Second Vatican Council. It has often been amended, and its penal law was thoroughly revised in
    2021.
  seeAlso: [canon-law, code-of-canons-of-the-eastern-churches, corpus-iuris-canonici]

- id: code-of-canons-of-the-eastern-churches
  term: Code of Canons of the Eastern Churches
  topic: canon-law
  aliases: [Eastern Code, CCEO]
  definition: >-
    The law common to all the Eastern Catholic Churches, promulgated by Saint John Paul II in 1990.
    Its 1,546 canons draw on the ancient discipline of the East and leave many matters to each
    Church’s own legislation.
  seeAlso: [eastern-catholic-churches, church-sui-iuris, code-of-canon-law]

- id: corpus-iuris-canonici
  term: Corpus Iuris Canonici
  topic: canon-law
  aliases: [Corpus Juris Canonici]
  definition: >-
    The medieval collections that were the main source of Western Church law until the Code of 1917
    took effect. They comprise the Decretum of Gratian, compiled about 1140, the Decretals of
    Gregory IX and four later collections of papal law.
  seeAlso: [decretals, code-of-canon-law, canon-law]

- id: decretals
  term: Decretals
  topic: canon-law
  definition: >-
    Letters in which popes decided points of discipline, usually in answer to a bishop’s question,
    and which then served as precedents. Gregory IX issued an official collection in 1234, prepared
    by Saint Raymond of Peñafort.
  seeAlso: [corpus-iuris-canonici, rescript, canon-law]

- id: canonist
  term: Canonist
  topic: canon-law
  aliases: [Canon lawyer]
  definition: >-
    A person trained in the law of the Church, normally holding a licentiate or doctorate in it.
    Canonists may be clergy, religious or lay people, and work as judges, advocates, teachers and
    advisers to bishops.
  seeAlso: [canon-law, tribunal, advocate]

- id: divine-law
  term: Divine law
  topic: canon-law
  definition: >-
    Law that has God for its author, whether written into human nature or made known by revelation.
    The Church teaches and interprets it but cannot change it or dispense from it, as she can with
    laws of her own making.
  seeAlso: [natural-law, eternal-law, canon-law, dispensation]

- id: particular-law
  term: Particular law
  topic: canon-law
  definition: >-
    Law made for one territory or group of the faithful, such as a diocese or a country, as distinct
    from universal law. It explains why holy days of obligation and the rules for Friday penance
    differ from place to place.
  seeAlso: [canon-law, episcopal-conference, diocesan-synod]

- id: custom
  term: Custom
  topic: canon-law
  definition: >-
    A settled practice of a community which can gain the force of law. It must be reasonable and
    never contrary to divine law. Unless the legislator specially approves it, a custom against or
    beyond the written law needs thirty continuous years of observance (canon 26).
  seeAlso: [canon-law, particular-law, abrogation]

- id: promulgation
  term: Promulgation
  topic: canon-law
  definition: >-
    The official publication by which a law comes into being. Universal laws normally appear in the
    Acta Apostolicae Sedis and bind three months later, unless another method or date is laid down
    (canon 8).
  seeAlso: [vacatio-legis, acta-apostolicae-sedis, abrogation]

- id: abrogation
  term: Abrogation
  topic: canon-law
  definition: >-
    The complete repeal of a law. A later law abrogates an earlier one by saying so expressly, by
    directly contradicting it or by reordering its whole subject. The Code of 1983 abrogated that of
    1917.
  seeAlso: [derogation, promulgation, dispensation]

- id: derogation
  term: Derogation
  topic: canon-law
  definition: >-
    The partial repeal or alteration of a law, leaving the rest in force. It changes the law itself,
    whereas a dispensation leaves the law untouched and frees someone from it in a particular case.
  seeAlso: [abrogation, dispensation, particular-law]

- id: decree
  term: Decree
  topic: canon-law
  definition: >-
    A formal decision of Church authority. A general decree makes or applies law for a whole
    community, while a singular decree settles one case, such as an appointment. Certain documents
    of councils and rulings of judges bear the same name.
  seeAlso: [precept, rescript, hierarchical-recourse]

- id: precept
  term: Precept
  topic: canon-law
  definition: >-
    A binding command from a Church superior to a named person, often telling him or her to keep a
    law that has been neglected (canon 49). A penal precept adds the threat of a penalty. More
    widely, the word means any commandment.
  seeAlso: [decree, precepts-of-the-church, canonical-warning]

- id: rescript
  term: Rescript
  topic: canon-law
  definition: >-
    The document by which the Holy See, a bishop or another authority answers a petition and gives
    what was sought, such as a dispensation (canon 59). It can be invalid if the request concealed
    essential facts or gave only false reasons.
  seeAlso: [dispensation, privilege, indult]

- id: privilege
  term: Privilege
  topic: canon-law
  definition: >-
    A favour granted by a special act of the legislator, or someone empowered by him, to particular
    persons or institutions. It gives them a right that the general law does not, and is presumed to
    be permanent unless the contrary is proved.
  seeAlso: [rescript, indult, dispensation]

- id: dispensation
  term: Dispensation
  topic: canon-law
  definition: >-
    Release from the duty to keep a law of the Church’s own making, given to someone who has good
    reason to ask while the law goes on binding others (canons 85 and 90). A bishop may dispense
    from fasting, for example, or from certain impediments to marriage. No one can dispense from
    divine law.
  seeAlso: [impediment, indult, divine-law, epikeia]

- id: indult
  term: Indult
  topic: canon-law
  definition: >-
    A special permission, commonly from the Holy See, to do something that the general law does not
    allow. It may be given to a person or a whole country. An indult of departure allows a religious
    to leave an institute and carries release from the vows.
  seeAlso: [dispensation, privilege, exclaustration]

- id: faculty
  term: Faculty
  topic: canon-law
  aliases: [Faculties]
  definition: >-
    An authorisation, given by the law or by a superior, to perform some act of ministry or
    government. A priest needs a faculty as well as ordination to absolve validly, although any
    priest may absolve a person in danger of death.
  seeAlso: [delegation, confessor, supplied-jurisdiction]

- id: power-of-governance
  term: Power of governance
  topic: canon-law
  aliases: [Jurisdiction]
  definition: >-
    The authority to rule that exists in the Church by Christ’s institution. It is legislative,
    executive and judicial, and the pope and diocesan bishops hold all three kinds. Those in holy
    orders are qualified for it, and lay people can cooperate in its exercise (canon 129).
  seeAlso: [ordinary-power, delegation, internal-forum]

- id: ordinary-power
  term: Ordinary power
  topic: canon-law
  definition: >-
    Governing power that the law attaches to an office, so that whoever holds the office has it. It
    is called proper when exercised in one’s own name, as by a diocesan bishop, and vicarious when
    exercised in another’s, as by his vicar general.
  seeAlso: [power-of-governance, delegation, ordinary]

- id: delegation
  term: Delegation
  topic: canon-law
  aliases: [Delegated power]
  definition: >-
    The granting of a power or faculty to a person directly, without an office that carries it. A
    visiting priest, for instance, needs delegation from the parish priest or local ordinary to
    assist validly at a wedding.
  seeAlso: [ordinary-power, faculty, canonical-form]

- id: supplied-jurisdiction
  term: Supplied jurisdiction
  topic: canon-law
  aliases: [Ecclesia supplet]
  definition: >-
    Executive power that the Church herself provides when a minister lacks it, in cases of common
    error or of positive and probable doubt (canon 144). The rule protects the faithful and covers
    the faculties to confirm, absolve and assist at marriages. It cannot make good a defect in a
    sacrament’s matter or form.
  seeAlso: [faculty, power-of-governance, validity]

- id: internal-forum
  term: Internal forum
  topic: canon-law
  aliases: [Forum of conscience]
  definition: >-
    The sphere of conscience, in which the Church deals confidentially with a person’s standing
    before God. It is sacramental within confession and non-sacramental outside it, as in spiritual
    direction. What is decided there ordinarily has no public legal effect.
  seeAlso: [external-forum, seal-of-confession, apostolic-penitentiary]

- id: external-forum
  term: External forum
  topic: canon-law
  definition: >-
    The public sphere of Church government, in which acts can be recorded and proved and have
    effects in the community. Appointments, court judgements and decisions about a person’s freedom
    to marry belong to it.
  seeAlso: [internal-forum, power-of-governance, tribunal]

- id: canonical-equity
  term: Canonical equity
  topic: canon-law
  definition: >-
    Justice tempered with mercy in applying the law of the Church. It asks judges and superiors to
    weigh a person’s circumstances and spiritual good, and is one of the guides for deciding a case
    on which the law is silent (canon 19).
  seeAlso: [epikeia, salus-animarum, canon-law]

- id: juridic-person
  term: Juridic person
  topic: canon-law
  aliases: [Juridical person]
  definition: >-
    A body of people or an endowment that Church law treats as having rights and duties of its own,
    much like a corporation in civil law. Dioceses, parishes and religious institutes are examples.
    Each can own property and outlasts its individual members.
  seeAlso: [temporal-goods, statutes, parish]

- id: domicile
  term: Domicile
  topic: canon-law
  definition: >-
    A person’s legal home in the Church, which determines his or her parish priest and bishop. It is
    gained by living in a place with the intention of staying permanently, or by actually living
    there for five years (canon 102).
  seeAlso: [quasi-domicile, parish, diocese]

- id: quasi-domicile
  term: Quasi-domicile
  topic: canon-law
  definition: >-
    A temporary legal home, acquired by living in a parish or diocese for three months, or by
    settling there meaning to stay that long. A student may thus belong to a parish at college as
    well as the one at home.
  seeAlso: [domicile, parish, parish-priest]

- id: age-of-reason
  term: Age of reason
  topic: canon-law
  aliases: [Age of discretion]
  definition: >-
    The stage at which a child can tell right from wrong and answer for moral choices, presumed to
    be reached at seven years of age. From then on Church laws generally bind, and the child is
    prepared for confession and Holy Communion.
  seeAlso: [first-confession, first-communion, imputability]

- id: christian-faithful
  term: Christian faithful
  topic: canon-law
  aliases: [Christifideles, Christ’s faithful]
  definition: >-
    Canon law’s name for the members of the Church, whom baptism has joined to Christ and to one
    another (canon 204). The term embraces clergy and laity alike. They are equal in dignity, and
    each has a part of his or her own in the Church’s mission.
  seeAlso: [laity, clergy, people-of-god]

- id: ecclesiastical-office
  term: Ecclesiastical office
  topic: canon-law
  definition: >-
    A standing post in the service of the Church’s mission, which continues as its holders come and
    go (canon 145). Some offices, such as that of parish priest, require ordination; others, such as
    chancellor or finance officer, are open to lay people.
  seeAlso: [ordinary-power, canonical-election, benefice]

- id: concordat
  term: Concordat
  topic: canon-law
  definition: >-
    A treaty between the Holy See and a state on matters that concern both, such as schools,
    marriage, property and the Church’s freedom. A famous example is the agreement of 1801 between
    Pius VII and Napoleon.
  seeAlso: [holy-see, lateran-treaty, nuncio]

- id: hierarchical-recourse
  term: Hierarchical recourse
  topic: canon-law
  aliases: [Administrative recourse]
  definition: >-
    The procedure for challenging an administrative decision, such as the closing of a parish,
    before the superior of the person who made it. Normally one must first ask its author in writing
    to reconsider. The time limits are short, beginning with ten days for that request.
  seeAlso: [decree, appeal, apostolic-signatura]

- id: authentic-interpretation
  term: Authentic interpretation
  topic: canon-law
  definition: >-
    An official explanation of a law, given by the legislator or someone he has empowered. When
    issued in the form of law it binds as the law itself does (canon 16). Questions about universal
    law go to the Dicastery for Legislative Texts.
  seeAlso: [canon-law, dubium, promulgation]

- id: instruction
  term: Instruction
  topic: canon-law
  definition: >-
    A document, usually from a department of the Roman Curia, that clarifies a law and sets out how
    it is to be applied. It is addressed to those who must carry the law out, and cannot override
    the law itself (canon 34).
  seeAlso: [dicastery, decree, liturgiam-authenticam]

- id: statutes
  term: Statutes
  topic: canon-law
  definition: >-
    The governing rules of an association, foundation or other body in the Church, defining its
    purpose, structure and way of acting. They bind its members or managers, and usually need review
    or approval by Church authority.
  seeAlso: [juridic-person, association-of-the-faithful, constitutions]

- id: canonical-election
  term: Canonical election
  topic: canon-law
  definition: >-
    The filling of a Church office by the vote of a body entitled to choose, as when monks elect an
    abbot. Each vote must be free, secret, certain and unconditional. The person chosen must accept,
    and often needs confirmation by a higher authority.
  seeAlso: [postulation, conclave, general-chapter]

- id: postulation
  term: Postulation
  topic: canon-law
  definition: >-
    A request by electors to be given the candidate they prefer although a dispensable impediment,
    such as age or a limit on terms, bars an election. It needs at least two thirds of the votes.
    The word also names the office that promotes a cause of canonisation.
  seeAlso: [canonical-election, dispensation, postulator]

- id: papal-resignation
  term: Papal resignation
  topic: canon-law
  aliases: [Papal abdication]
  definition: >-
    A pope’s giving up of his office. To be valid it must be made freely and properly made known,
    but nobody has to accept it (canon 332). Saint Celestine V resigned in 1294, Gregory XII in 1415
    and Benedict XVI in 2013.
  seeAlso: [pope-emeritus, sede-vacante, conclave]

- id: exemption
  term: Exemption
  topic: canon-law
  definition: >-
    The withdrawal of a religious institute from the government of the local bishop, so that it is
    subject to the pope or another authority he names (canon 591). Exempt religious still answer to
    the bishop in public worship, the care of souls and other apostolic work.
  seeAlso: [religious-order, ordinary, privilege]

- id: encyclical
  term: Encyclical
  topic: canon-law
  aliases: [Encyclical letter]
  definition: >-
    A major teaching letter from the pope, addressed to the bishops and often to all the faithful or
    all people of good will. The name means a circular letter, and each is known by its opening
    words. Encyclicals belong to the ordinary magisterium: they call for religious assent, though
    they are not infallible merely by their form.
  seeAlso: [ordinary-magisterium, apostolic-exhortation, religious-assent, rerum-novarum]

- id: apostolic-constitution
  term: Apostolic constitution
  topic: canon-law
  definition: >-
    The most solemn kind of papal document, used to enact important laws, establish dioceses and
    sometimes define doctrine. The dogma of the Assumption and the Code of Canon Law were each
    issued in this form.
  seeAlso: [papal-bull, motu-proprio, munificentissimus-deus]

- id: apostolic-exhortation
  term: Apostolic exhortation
  topic: canon-law
  definition: >-
    A papal document that teaches and encourages the faithful in some part of Christian life. It
    often gathers up the work of a synod of bishops, and is then called post-synodal. It does not
    ordinarily define doctrine or make law.
  seeAlso: [encyclical, synod-of-bishops, evangelii-gaudium]

- id: apostolic-letter
  term: Apostolic letter
  topic: canon-law
  definition: >-
    A papal document generally less solemn than a constitution or encyclical, addressed to a person,
    a group or the whole Church. It may teach, mark an anniversary, declare a beatification or make
    law. Its authority depends on its content and wording.
  seeAlso: [motu-proprio, encyclical, ordinatio-sacerdotalis]

- id: motu-proprio
  term: Motu proprio
  topic: canon-law
  definition: >-
    A document issued by the pope “on his own initiative”, as the Latin says, and over his own
    signature. It is the usual means of amending canon law or reorganising an office of the Holy
    See.
  seeAlso: [apostolic-letter, apostolic-constitution, rescript]

- id: papal-bull
  term: Papal bull
  topic: canon-law
  aliases: [Bull]
  definition: >-
    A solemn papal letter named after the bulla, the lead seal hung from it, which bears the heads
    of Saints Peter and Paul. Bulls are used today for such acts as appointing bishops and
    proclaiming a jubilee.
  seeAlso: [papal-brief, apostolic-constitution, jubilee]

- id: papal-brief
  term: Papal brief
  topic: canon-law
  aliases: [Apostolic brief]
  definition: >-
    A papal letter shorter and less formal than a bull, in regular use since the fifteenth century.
    Traditionally sealed with the device of the Fisherman’s Ring, it serves for granting honours and
    favours.
  seeAlso: [papal-bull, fishermans-ring, apostolic-letter]

- id: pastoral-letter
  term: Pastoral letter
  topic: canon-law
  definition: >-
    An open letter from a bishop, or a group of bishops, to the clergy and people in their care,
    giving teaching, encouragement or direction. Such letters are often read aloud at Sunday Mass,
    especially in Advent and Lent.
  seeAlso: [bishop, episcopal-conference, encyclical]

- id: acta-apostolicae-sedis
  term: Acta Apostolicae Sedis
  topic: canon-law
  aliases: [AAS]
  definition: >-
    The official gazette of the Holy See, published since 1909. It prints papal documents, decrees
    of the Roman Curia and appointments. Publication in it is the standard way of promulgating a law
    for the whole Church.
  seeAlso: [promulgation, holy-see, losservatore-romano]

- id: imprimatur
  term: Imprimatur
  topic: canon-law
  definition: >-
    Permission from a bishop or other local ordinary to publish a book touching faith or morals; the
    Latin means “let it be printed”. It signifies that no doctrinal or moral error has been found,
    without implying agreement with the author’s opinions.
  seeAlso: [nihil-obstat, imprimi-potest, censor]

- id: nihil-obstat
  term: Nihil obstat
  topic: canon-law
  definition: >-
    Latin for “nothing stands in the way”: a censor’s finding that a book contains nothing against
    faith or morals, given before the imprimatur. The phrase is also used for other official
    clearances, such as Rome’s consent to opening a cause of canonisation.
  seeAlso: [imprimatur, censor, imprimi-potest]

- id: imprimi-potest
  term: Imprimi potest
  topic: canon-law
  definition: >-
    The permission that a member of a religious institute needs from a major superior to publish on
    religion or morals (canon 832). The words mean “it can be printed”. It does not replace the
    imprimatur where that is required.
  seeAlso: [imprimatur, nihil-obstat, provincial]
