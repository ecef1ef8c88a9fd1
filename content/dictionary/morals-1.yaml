- id: moral-theology
  term: Moral theology
  topic: morals
  aliases: [Christian ethics]
  definition: >-
    The study of how people are to live in response to God’s call, drawing on Scripture, Tradition
    and reason. It considers happiness, freedom, conscience, law, virtue, sin and grace, and applies
    them to particular areas of life. It differs from philosophical ethics in starting from
    revelation and the following of Christ.
  seeAlso: [human-act, virtue, natural-law, veritatis-splendor]

- id: human-act
  term: Human act
  topic: morals
  aliases: [Moral act]
  definition: >-
    An act done with knowledge and free choice, for which a person is therefore responsible.
    Reflexes and things done in sleep do not count. Its morality depends on three things: the object
    chosen, the intention and the circumstances. All three must be good for the act to be good.
  seeAlso: [moral-object, intention, circumstances, imputability]

- id: moral-object
  term: Moral object
  topic: morals
  definition: >-
    What a person chooses to do, described as a kind of behaviour, such as repaying a debt or
    telling a lie. It is more than the physical movement: the same cut may be surgery or assault.
    The object is the first test of an act’s morality, and no good motive can make a bad object
    good.
  seeAlso: [human-act, intention, intrinsic-evil]

- id: intention
  term: Intention
  topic: morals
  definition: >-
    The purpose for which someone acts. A bad intention spoils an otherwise good deed, as when alms
    are given for show. A good intention cannot make a wrong deed right, since evil may not be done
    to bring about good (Romans 3:8). In prayer the word means the need prayed for.
  seeAlso: [human-act, moral-object, double-effect, mass-intention]

- id: circumstances
  term: Circumstances
  topic: morals
  definition: >-
    The surrounding features of an act: who does it, when, where, how and with what results. They
    can make it better or worse, as stealing from a poor person is worse than stealing the same sum
    from a rich one, and can lessen or increase responsibility. What is wrong by its very nature
    stays wrong in any setting.
  seeAlso: [human-act, moral-object, imputability]

- id: free-will
  term: Free will
  topic: morals
  aliases: [Freedom of the will]
  definition: >-
    The power to choose and to act on one’s own responsibility. It belongs to our being made in
    God’s image, and makes love, merit and sin possible. Original sin weakened it without destroying
    it, and grace heals it without forcing it. Good choices enlarge it, while sin narrows it.
  seeAlso: [human-act, imputability, grace, determinism]

- id: imputability
  term: Imputability
  topic: morals
  aliases: [Culpability, Moral responsibility]
  definition: >-
    The degree to which an act can be laid to a person’s account, for praise or blame. Whatever
    clouds the mind or constrains the will, from ignorance and fear to habit or mental illness,
    lessens it and may remove it (Catechism 1735). An act can thus be gravely wrong while the one
    who does it bears little guilt.
  seeAlso: [guilt, full-knowledge, deliberate-consent, invincible-ignorance]

- id: passions
  term: Passions
  topic: morals
  aliases: [Emotions]
  definition: >-
    The feelings that draw us towards what seems good or away from what seems harmful, chiefly love,
    hatred, desire, fear, joy, sadness and anger. In themselves they are neither virtuous nor
    sinful. They become so when the will directs or indulges them, and virtue brings them into
    harmony with reason.
  seeAlso: [concupiscence, temperance, anger, virtue]

- id: conscience
  term: Conscience
  topic: morals
  definition: >-
    A person’s own reasoned verdict that a particular act, past or proposed, is right or wrong. In
    it one hears a law that comes from God and is not of one’s own making. When its verdict is sure
    it binds, and no one may be made to go against it. Because it can be mistaken, there is also a
    duty to form it by the truth.
  seeAlso: [formation-of-conscience, erroneous-conscience, natural-law, examination-of-conscience]

- id: erroneous-conscience
  term: Erroneous conscience
  topic: morals
  definition: >-
    A conscience that judges a wrong act to be right, or a right one wrong. If the mistake could not
    have been avoided, the person is not guilty, though the act remains harmful. If it comes from
    not caring to learn the truth, or from the blinding habit of sin, the person is responsible.
  seeAlso: [conscience, invincible-ignorance, vincible-ignorance, formation-of-conscience]

- id: formation-of-conscience
  term: Formation of conscience
  topic: morals
  definition: >-
    The lifelong work of learning to judge rightly about good and evil. It begins in childhood and
    is carried on through Scripture, prayer, the teaching of the Church, good advice, honest
    self-examination and the practice of virtue.
  seeAlso: [conscience, examination-of-conscience, prudence, magisterium]

- id: synderesis
  term: Synderesis
  topic: morals
  definition: >-
    The mind’s natural grasp of the first principles of morality, above all that we must pursue good
    and shun evil. Scholastic writers held that it is never wholly lost, even in the worst sinner.
    Conscience applies these principles to particular cases, and it is there that mistakes arise.
  seeAlso: [conscience, natural-law, prudence]

- id: scrupulosity
  term: Scrupulosity
  topic: morals
  aliases: [Scruples]
  definition: >-
    A persistent, anxious fear of having sinned where there is no sin, or of grave sin where the
    fault is slight. It is an affliction and no sign of guilt; Saint Ignatius and Saint Thérèse both
    suffered from it. The usual advice is to follow one trusted confessor and not repeat
    confessions. When it is linked with obsessive-compulsive disorder, professional treatment helps.
  seeAlso: [doubtful-conscience, confessor, spiritual-direction, guilt]

- id: invincible-ignorance
  term: Invincible ignorance
  topic: morals
  definition: >-
    A lack of knowledge that a person cannot overcome by reasonable effort, or has no cause to
    suspect. It removes guilt for what is done as a result. The term is also applied to people
    blamelessly unaware of the truth about Christ or his Church, who can still be saved by his
    grace.
  seeAlso: [vincible-ignorance, erroneous-conscience, imputability, salvation]

- id: vincible-ignorance
  term: Vincible ignorance
  topic: morals
  aliases: [Culpable ignorance]
  definition: >-
    A lack of knowledge that a person could and should have remedied by ordinary care. It may lessen
    guilt, according to how slight the negligence was, but does not remove it. Ignorance that is
    deliberately kept up in order to go on sinning is no excuse at all.
  seeAlso: [invincible-ignorance, formation-of-conscience, full-knowledge]

- id: natural-law
  term: Natural law
  topic: morals
  aliases: [Natural moral law]
  definition: >-
    The moral law that God has written into human nature and that reason can discover (Romans
    2:14-15). It directs us to goods such as life, family, truth and life in society, and binds all
    people in every age. The Ten Commandments express its main precepts. It is the basis of human
    rights and just laws, and is distinct from the laws of nature studied by science.
  seeAlso: [eternal-law, ten-commandments, conscience, human-rights]

- id: eternal-law
  term: Eternal law
  topic: morals
  definition: >-
    God’s own wisdom, considered as directing all creatures to their proper ends. It is the source
    of every other true law. Things without reason follow it by nature, while human beings share in
    it knowingly and freely, and that sharing is called the natural law.
  seeAlso: [natural-law, providence, divine-law]

- id: new-law
  term: New Law
  topic: morals
  aliases: [Law of the Gospel, Evangelical law]
  definition: >-
    The law of the Gospel, which fulfils the Law of Moses. It is above all an inner law: the Holy
    Spirit dwelling in believers and enabling them to do from love what God commands. Its words are
    found in the Sermon on the Mount and the commandment to love as Jesus loved (John 13:34).
  seeAlso: [sermon-on-the-mount, law-of-moses, great-commandment, grace]

- id: ten-commandments
  term: Ten Commandments
  topic: morals
  aliases: [Decalogue]
  definition: >-
    The basic precepts that God gave through Moses at Sinai (Exodus 20:1-17; Deuteronomy 5:6-21). In
    the usual Catholic numbering the first three concern the worship of God, his name and his day.
    The other seven command honour for parents and forbid murder, adultery, theft, false witness,
    and coveting another’s spouse or goods. Jews, Orthodox and most Protestants number them
    differently.
  seeAlso: [great-commandment, natural-law, law-of-moses, examination-of-conscience]

- id: great-commandment
  term: Great Commandment
  topic: morals
  aliases: [Greatest commandment]
  definition: >-
    The command to love God with all one’s heart, soul and mind, to which Jesus joined a second, to
    love one’s neighbour as oneself (Matthew 22:37-40). He took both from the Law of Moses, and
    taught that the whole Law and the prophets depend on them.
  seeAlso: [charity, shema, ten-commandments, golden-rule]

- id: golden-rule
  term: Golden Rule
  topic: morals
  definition: >-
    The precept to treat others as you would wish them to treat you, given by Jesus as a summary of
    the Law and the prophets (Matthew 7:12). It appears in negative form in the Book of Tobit and in
    many of the world’s moral traditions.
  seeAlso: [great-commandment, sermon-on-the-mount, natural-law]

- id: beatitudes
  term: Beatitudes
  topic: morals
  definition: >-
    The blessings with which Jesus opens the Sermon on the Mount (Matthew 5:3-12), usually counted
    as eight. He declares happy the poor in spirit, those who mourn, the meek, those who hunger for
    justice, the merciful, the pure in heart, the peacemakers and the persecuted. They portray his
    own character and promise the kingdom to those who share it. Saint Luke gives four.
  seeAlso: [sermon-on-the-mount, happiness, poverty-of-spirit, purity-of-heart]

- id: precepts-of-the-church
  term: Precepts of the Church
  topic: morals
  aliases: [Commandments of the Church]
  definition: >-
    The minimum duties of practice that the Church lays on Catholics. The Catechism lists five: to
    attend Mass and rest on Sundays and holy days of obligation; to confess any grave sins at least
    once a year; to receive Communion at least in the Easter season; to fast and abstain on the
    appointed days; and to help provide for the Church’s needs.
  seeAlso: [sunday-obligation, easter-duty, days-of-penance, holy-day-of-obligation]

- id: intrinsic-evil
  term: Intrinsic evil
  topic: morals
  aliases: [Intrinsically evil act]
  definition: >-
    A kind of act that is wrong by its very object, so that no intention or circumstance can justify
    it. Murder, adultery, rape, blasphemy and perjury are examples. The term says that the act is
    always wrong; how grave it is, and how guilty the person, are further questions.
  seeAlso: [moral-object, veritatis-splendor, proportionalism]

- id: double-effect
  term: Double effect
  topic: morals
  aliases: [Principle of double effect]
  definition: >-
    The principle for judging an act that has both a good and a bad result. The act is permissible
    if it is not wrong in itself, the harm is unintended, the good does not come by means of the
    harm, and there is a proportionately serious reason. Needed pain relief that may shorten a dying
    person’s life is an example.
  seeAlso: [intention, moral-object, legitimate-defence, palliative-care]

- id: cooperation-in-evil
  term: Cooperation in evil
  topic: morals
  aliases: [Formal cooperation, Material cooperation]
  definition: >-
    Helping in another person’s wrongdoing. It is called formal when one shares the wrong purpose,
    and this is always sinful. It is called material when one contributes something without
    approving, and this can be permissible for a sufficient reason, depending on how grave the evil
    is, how close the help and whether scandal is given.
  seeAlso: [double-effect, scandal, conscientious-objection]

- id: lesser-evil
  term: Lesser evil
  topic: morals
  definition: >-
    The smaller of two harms, when both cannot be avoided. One may sometimes tolerate a lesser evil
    to prevent a greater, or work to limit an injustice that cannot yet be ended. One may never
    choose to commit a sin, even a small one, so that good may come of it.
  seeAlso: [double-effect, intrinsic-evil, prudence]

- id: law-of-gradualness
  term: Law of gradualness
  topic: morals
  aliases: [Gradualism]
  definition: >-
    The recognition that people come to understand and live the moral law by stages, and need
    patient help along the way. Saint John Paul II distinguished it from a “gradualness of the law”,
    the mistaken idea that the commandments themselves differ from one person to another.
  seeAlso: [familiaris-consortio, amoris-laetitia, conversion]

- id: epikeia
  term: Epikeia
  topic: morals
  aliases: [Epieikeia]
  definition: >-
    The virtue of departing from the letter of a human law in a case that the lawgiver did not
    foresee, where keeping it would defeat the law’s purpose or do harm. The word is Greek for
    fairness. It gives no licence to do what is wrong in itself.
  seeAlso: [canonical-equity, dispensation, prudence, justice]

- id: casuistry
  term: Casuistry
  topic: morals
  definition: >-
    The method of applying moral principles to particular cases, especially hard ones, by comparing
    them with clearer examples. It flourished in manuals for confessors from the sixteenth century.
    Pascal’s satire gave it a name for clever excuse-making, but careful reasoning about cases
    remains necessary, as in medical ethics.
  seeAlso: [moral-theology, probabilism, laxism]

- id: probabilism
  term: Probabilism
  topic: morals
  definition: >-
    The theory that, when it is truly doubtful whether a law applies, one may follow a well-founded
    opinion in favour of freedom even if the stricter opinion seems more likely. It does not hold
    where a life, another’s rights or the validity of a sacrament is at risk. Saint Alphonsus
    Liguori taught a moderated form.
  seeAlso: [doubtful-conscience, casuistry, laxism, rigorism]

- id: laxism
  term: Laxism
  topic: morals
  definition: >-
    The tendency to excuse oneself or others from a moral duty on the flimsiest grounds. As a theory
    it was found in some seventeenth-century casuists, and many of their propositions were condemned
    by Alexander VII and Blessed Innocent XI.
  seeAlso: [rigorism, probabilism, casuistry]

- id: rigorism
  term: Rigorism
  topic: morals
  definition: >-
    Excessive severity in moral judgement. Strictly, it is the theory that in any doubt one must
    take the stricter course, however strong the reasons on the other side. Favoured by the
    Jansenists, it was condemned in 1690. It tends to produce scruples and discouragement.
  seeAlso: [laxism, jansenism, scrupulosity, probabilism]

- id: proportionalism
  term: Proportionalism
  topic: morals
  definition: >-
    A theory, advanced by some Catholic moralists from the 1960s, that judges an act by the balance
    of good and harm in it, and denies that any kind of behaviour can be called always wrong without
    weighing the reasons for it. Saint John Paul II rejected it in 1993.
  seeAlso: [veritatis-splendor, intrinsic-evil, consequentialism]

- id: consequentialism
  term: Consequentialism
  topic: morals
  definition: >-
    The theory that acts are right or wrong solely because of their foreseeable results. Catholic
    teaching agrees that results matter, but holds that some things, such as killing the innocent,
    may never be done however much good is expected to follow.
  seeAlso: [utilitarianism, proportionalism, intrinsic-evil]

- id: situation-ethics
  term: Situation ethics
  topic: morals
  aliases: [Situational ethics]
  definition: >-
    The view that no moral rule holds in every case, and that each person must simply decide what
    love requires in the situation. Pius XII rejected it in 1952. The Church teaches that prudence
    attends closely to circumstances, and that real love always keeps within the commandments.
  seeAlso: [relativism, prudence, intrinsic-evil]

- id: relativism
  term: Relativism
  topic: morals
  aliases: [Moral relativism]
  definition: >-
    The view that there is no truth, or no right and wrong, valid for everyone, but only what seems
    so to each person or culture. The Church holds that moral truth can be known, and that without
    it human rights have no defence against the will of the strong.
  seeAlso: [natural-law, veritatis-splendor, indifferentism]

- id: fundamental-option
  term: Fundamental option
  topic: morals
  definition: >-
    The basic direction of a person’s life, for God or against him. The Church accepts that there is
    such a deep choice, made in faith. She rejects the theory that it can remain intact while one
    knowingly and freely does something gravely wrong, since a single mortal sin reverses it.
  seeAlso: [mortal-sin, veritatis-splendor, conversion]

- id: hedonism
  term: Hedonism
  topic: morals
  definition: >-
    The belief that pleasure is the highest good, or a life lived as though it were. Christian
    teaching regards pleasure as God’s gift, good when it accompanies good activity, but unable to
    satisfy the heart or to serve as the measure of right and wrong.
  seeAlso: [happiness, temperance, utilitarianism]

- id: civil-law
  term: Civil law
  topic: morals
  definition: >-
    Law made by the state for the common good. Just laws bind in conscience. The state need not
    forbid every vice, but it must protect basic rights, and a law that contradicts the moral order
    lacks true authority. One that commands wrongdoing must not be obeyed (Acts 5:29).
  seeAlso: [natural-law, political-authority, civil-disobedience, canon-law]

- id: doubtful-conscience
  term: Doubtful conscience
  topic: morals
  definition: >-
    The state of being unable to decide whether a proposed act is right or wrong. One should not act
    while seriously suspecting that it is sinful, but first try to settle the question by thought,
    prayer or advice. Reasonable assurance is enough. The groundless doubts of the scrupulous are to
    be disregarded.
  seeAlso: [conscience, probabilism, scrupulosity, moral-certainty]

- id: utilitarianism
  term: Utilitarianism
  topic: morals
  definition: >-
    The theory, developed by Jeremy Bentham and John Stuart Mill, that the right act is the one
    producing the most happiness for the most people. The Church objects that it allows the few to
    be sacrificed for the many, and leads to valuing persons by their usefulness.
  seeAlso: [consequentialism, human-dignity, common-good]

- id: antinomianism
  term: Antinomianism
  topic: morals
  definition: >-
    The claim that Christians, being saved by grace, are no longer bound by the moral law; the name
    is from the Greek for “against law”. Saint Paul already rejects it (Romans 6:1-2), and the
    Council of Trent taught that the justified both can and must keep the commandments.
  seeAlso: [new-law, justification, ten-commandments]

- id: determinism
  term: Determinism
  topic: morals
  definition: >-
    The theory that every human choice is fixed in advance by causes such as heredity, upbringing,
    brain chemistry or fate. The Church acknowledges that many influences limit freedom and can
    lessen blame, while maintaining that people are normally able to choose and are answerable for
    their choices.
  seeAlso: [free-will, imputability, materialism]

- id: happiness
  term: Happiness
  topic: morals
  definition: >-
    The complete fulfilment that every person desires and seeks in all that he or she does. God
    placed the desire in us, and only he can satisfy it. Wealth, health, honour and human love give
    a partial happiness; the full measure, called beatitude, is to see and love him in heaven.
  seeAlso: [beatitudes, beatific-vision, joy, summum-bonum]

- id: guilt
  term: Guilt
  topic: morals
  definition: >-
    The state of being responsible for a wrong that one has knowingly and freely done. It is
    distinct from the feeling of guilt, which may be absent after real sin, or present where there
    was none or after it is forgiven. God’s pardon truly removes guilt, though harm may remain to be
    repaired.
  seeAlso: [imputability, contrition, absolution, scrupulosity]

- id: virtue
  term: Virtue
  topic: morals
  definition: >-
    A good habit of mind or character, so well rooted that a person acts rightly with readiness and
    even pleasure. Human virtues, such as honesty or courage, are built up by repeated acts and
    raised higher by grace. Faith, hope and charity, the theological virtues, are given directly by
    God.
  seeAlso: [cardinal-virtues, theological-virtues, infused-virtues, vice]

- id: theological-virtues
  term: Theological virtues
  topic: morals
  definition: >-
    Faith, hope and charity, so called because they come from God and have God himself as their
    object. They are given with sanctifying grace and enable a person to believe him, trust him and
    love him. Saint Paul names the three together and calls charity the greatest (1 Corinthians
    13:13).
  seeAlso: [faith, hope, charity, cardinal-virtues]

- id: cardinal-virtues
  term: Cardinal virtues
  topic: morals
  definition: >-
    Prudence, justice, fortitude and temperance, the four virtues on which all the other moral
    virtues turn; the Latin cardo means a hinge. They were known to the Greek philosophers and are
    named in Wisdom 8:7. They grow by practice, with the help of grace.
  seeAlso: [prudence, justice, fortitude, temperance]

- id: infused-virtues
  term: Infused virtues
  topic: morals
  definition: >-
    Virtues that God “pours into” the soul with sanctifying grace, as distinct from those acquired
    by practice. They are faith, hope and charity and, in the view of Saint Thomas Aquinas and many
    others, supernatural moral virtues too. They give the power to act as God’s children, though
    ease comes only with use.
  seeAlso: [theological-virtues, sanctifying-grace, virtue]
