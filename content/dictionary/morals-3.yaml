- id: mortal-sin
  term: Mortal sin
  topic: morals
  aliases: [Grave sin, Serious sin]
  definition: >-
    A sin that destroys charity in the soul and breaks a person’s friendship with God. Three
    conditions must all be met: grave matter, full knowledge and deliberate consent (Catechism
    1857). If never repented, it leads to eternal separation from him. It is forgiven in the
    sacrament of Penance, or through perfect contrition with the resolve to confess, and must
    ordinarily be confessed before receiving Holy Communion.
  seeAlso: [grave-matter, full-knowledge, deliberate-consent, venial-sin]

- id: venial-sin
  term: Venial sin
  topic: morals
  definition: >-
    A sin that weakens a person’s love for God without ending friendship with him, either because
    the matter is slight or because full knowledge or consent is lacking. It can be forgiven through
    prayer, acts of charity and Holy Communion. Confessing it is recommended, though not required.
    Left unchecked, it makes grave sin easier.
  seeAlso: [mortal-sin, imperfection, devotional-confession, temporal-punishment]

- id: grave-matter
  term: Grave matter
  topic: morals
  definition: >-
    Something seriously wrong in itself, the first of the three conditions for mortal sin. The Ten
    Commandments indicate what it covers, such as murder, adultery, perjury or the theft of a large
    amount. An act involving grave matter is a mortal sin only if it is also done knowingly and
    freely.
  seeAlso: [mortal-sin, full-knowledge, deliberate-consent, ten-commandments]

- id: full-knowledge
  term: Full knowledge
  topic: morals
  aliases: [Sufficient reflection]
  definition: >-
    Awareness, at the time of acting, of what one is doing and that it is seriously against God’s
    law. It is the second condition for mortal sin. Learning only afterwards that something was
    gravely wrong does not make it a mortal sin, although ignorance that is pretended or
    deliberately maintained is no excuse.
  seeAlso: [mortal-sin, grave-matter, deliberate-consent, vincible-ignorance]

- id: deliberate-consent
  term: Deliberate consent
  topic: morals
  aliases: [Full consent]
  definition: >-
    The free “yes” of the will that makes an act truly one’s own, and the third condition for mortal
    sin. Force, fear, addiction, overwhelming emotion or mental illness can diminish it. Unwanted
    thoughts and feelings, however vivid or persistent, do not amount to consent.
  seeAlso: [mortal-sin, full-knowledge, imputability, temptation]

- id: sin-of-omission
  term: Sin of omission
  topic: morals
  definition: >-
    The wilful failure to do a good that one could do and is obliged to do, such as supporting one’s
    children or helping someone in danger. In Christ’s account of the Last Judgement, those who are
    condemned are charged entirely with what they left undone (Matthew 25:41-45).
  seeAlso: [sin, sloth, confiteor, corporal-works-of-mercy]

- id: occasion-of-sin
  term: Occasion of sin
  topic: morals
  aliases: [Near occasion of sin, Proximate occasion of sin]
  definition: >-
    A person, place, thing or situation that is likely to lead someone into sin. It is called near
    when the danger is great and remote when it is slight, and it varies from person to person. Near
    occasions of grave sin must be avoided or, where that is impossible, met with precautions and
    prayer.
  seeAlso: [temptation, purpose-of-amendment, act-of-contrition]

- id: temptation
  term: Temptation
  topic: morals
  definition: >-
    An attraction or prompting to sin, traditionally said to come from the world, the flesh or the
    devil. It is no sin unless one consents, and Jesus himself was tempted. God tempts no one, and
    does not allow anyone to be tried beyond the strength that he gives (1 Corinthians 10:13).
  seeAlso: [concupiscence, occasion-of-sin, deliberate-consent, temptation-of-christ]

- id: vice
  term: Vice
  topic: morals
  definition: >-
    A settled bad habit, formed by repeating a sin, which makes that sin easier and clouds the
    judgement about it. It is the opposite of a virtue. The inclination can linger after the sins
    are forgiven, and is worn away by grace and by practising the contrary good.
  seeAlso: [virtue, capital-sins, habitual-sin]

- id: capital-sins
  term: Capital sins
  topic: morals
  aliases: [Seven deadly sins, Deadly sins, Capital vices]
  definition: >-
    Pride, avarice, envy, anger, lust, gluttony and sloth. They are called capital, from the Latin
    for “head”, because other sins flow from them; a given act of one of them need not be mortal.
    The list descends from the desert monks through Saint John Cassian and Saint Gregory the Great.
  seeAlso: [pride, vice, predominant-fault, mortal-sin]

- id: pride
  term: Pride
  topic: morals
  definition: >-
    A disordered love of one’s own excellence, which refuses to depend on God and looks down on
    others. Tradition sees it as the sin of the fallen angels and the root of the other capital
    sins. It differs from proper self-respect and from grateful pleasure in one’s work or family.
  seeAlso: [humility, capital-sins, vainglory, non-serviam]

- id: avarice
  term: Avarice
  topic: morals
  aliases: [Greed, Covetousness]
  definition: >-
    An excessive desire to get and keep money or possessions, one of the seven capital sins. It
    hardens the heart towards the needy and leads to fraud and anxiety. The tenth commandment
    forbids it, and Saint Paul calls it a form of idolatry (Colossians 3:5).
  seeAlso: [generosity, capital-sins, mammon, consumerism]

- id: lust
  term: Lust
  topic: morals
  definition: >-
    Sexual appetite indulged without regard for the married love and new life that it is meant to
    serve. A capital sin, it treats a person as something to be used, and can be committed in the
    heart (Matthew 5:28). Sexual attraction itself, and feelings that come unbidden, are not sinful.
  seeAlso: [chastity, capital-sins, concupiscence, purity-of-heart]

- id: anger
  term: Anger
  topic: morals
  aliases: [Wrath]
  definition: >-
    The passion aroused by a real or imagined wrong. It can be right, when it moves someone to
    correct injustice in due measure. It is a capital sin when it is out of proportion, is nursed
    into resentment or seeks to hurt. Saint Paul advises ending it before sunset (Ephesians 4:26).
  seeAlso: [meekness, passions, revenge, capital-sins]

- id: gluttony
  term: Gluttony
  topic: morals
  definition: >-
    Disordered indulgence in food or drink, to the harm of one’s health, one’s duties or other
    people’s needs. It is a capital sin, though usually venial, and older writers include fussiness
    as well as excess. Enjoying a feast is no sin, and eating disorders are illnesses that call for
    care.
  seeAlso: [temperance, capital-sins, drunkenness, fasting]

- id: envy
  term: Envy
  topic: morals
  definition: >-
    Sadness at another’s good fortune, felt as though it were one’s own loss. It is a capital sin
    when welcomed, and breeds gossip, hatred and pleasure in other people’s troubles. Scripture
    traces death’s entry into the world to the devil’s envy (Wisdom 2:24). Its remedies are
    goodwill, gratitude and humility.
  seeAlso: [capital-sins, kindness, gratitude, detraction]

- id: sloth
  term: Sloth
  topic: morals
  aliases: [Acedia]
  definition: >-
    A weariness or distaste for the things of God because of the effort that they ask, leading to
    neglect of prayer and duty. The desert monks called this capital sin acedia. It can hide behind
    busyness as well as idleness. It should be distinguished from tiredness and depression, which
    are not sins.
  seeAlso: [capital-sins, diligence, lukewarmness, dryness]

- id: vainglory
  term: Vainglory
  topic: morals
  aliases: [Vanity]
  definition: >-
    An excessive desire to be noticed and praised. Pride wants to be superior, while vainglory wants
    to be thought so. Saint Gregory the Great counted it among the capital sins, and Jesus warns
    against praying, fasting or giving alms in order to be seen (Matthew 6:1-18).
  seeAlso: [pride, boasting, hypocrisy, human-respect]

- id: hatred
  term: Hatred
  topic: morals
  definition: >-
    Deliberately wishing evil on another person. It is directly opposed to charity, and is grave
    when the harm wished is serious; hatred of God is the worst of sins. It differs from an
    involuntary dislike, and from hating a wrong while desiring the good of the one who did it.
  seeAlso: [charity, anger, love-of-enemies, forgiveness]

- id: despair
  term: Despair
  topic: morals
  definition: >-
    The deliberate giving up of hope that God will forgive one’s sins or bring one to salvation. It
    is a sin because it denies his mercy and his faithfulness to his promises. Feelings of
    hopelessness that come from depression, grief or spiritual trial are a suffering and are not
    this sin.
  seeAlso: [hope, presumption, divine-mercy, desolation]

- id: presumption
  term: Presumption
  topic: morals
  definition: >-
    A sin against hope that takes salvation for granted. It has two forms: expecting to reach heaven
    by one’s own strength without God’s help, and expecting his forgiveness without any repentance,
    as when someone sins more freely because confession is available.
  seeAlso: [hope, despair, pelagianism, final-perseverance]

- id: lukewarmness
  term: Lukewarmness
  topic: morals
  aliases: [Tepidity]
  definition: >-
    A settled half-heartedness in responding to God’s love, shown in careless prayer and easy
    acceptance of venial sin. The name comes from Christ’s rebuke to the Church of Laodicea, which
    was neither cold nor hot (Revelation 3:15-16). It differs from dryness, in which a person stays
    faithful without feeling devout.
  seeAlso: [sloth, zeal, dryness, venial-sin]

- id: sin-against-the-holy-spirit
  term: Sin against the Holy Spirit
  topic: morals
  aliases: [Unforgivable sin, Blasphemy against the Holy Spirit]
  definition: >-
    The sin that Jesus says will not be forgiven (Matthew 12:31-32). The Church understands it as
    the stubborn refusal, to the end, to repent and accept God’s mercy. That mercy has no limit, but
    it is not forced on anyone. A person who is sorry and wants forgiveness has not committed this
    sin.
  seeAlso: [impenitence, despair, presumption, divine-mercy]

- id: sins-that-cry-to-heaven
  term: Sins that cry to heaven
  topic: morals
  definition: >-
    Sins that Scripture describes as crying out to God for justice. The traditional four are wilful
    murder, the sin of Sodom, oppression of the poor and cheating workers of their wages. The
    Catechism (1867) speaks of the oppressed under two heads: the people enslaved in Egypt, and the
    foreigner, widow and orphan.
  seeAlso: [murder, just-wage, sodom-and-gomorrah, social-justice]

- id: scandal
  term: Scandal
  topic: morals
  definition: >-
    Conduct or speech that leads another person into sin, from the Greek for a stumbling block. The
    meaning differs from the everyday one of shocking news. It is especially grave in those who
    teach or hold authority, and Jesus gave a severe warning to anyone who causes the little ones to
    fall (Matthew 18:6).
  seeAlso: [cooperation-in-evil, occasion-of-sin, structures-of-sin]

- id: blasphemy
  term: Blasphemy
  topic: morals
  definition: >-
    Insulting God, aloud or in deliberate thought, and by extension insulting the saints or holy
    things. Using his name to justify crime or violence is also blasphemy. It is in itself a grave
    sin against the second commandment. Honest complaint in prayer and unwanted intrusive thoughts
    are quite different.
  seeAlso: [cursing, sacrilege, ten-commandments, divine-praises]

- id: sacrilege
  term: Sacrilege
  topic: morals
  definition: >-
    The abuse of something holy, whether a sacrament or a person, building or object that has been
    given over to God. Examples are desecrating a church and knowingly receiving Communion in mortal
    sin. It is gravest when committed against the Eucharist, and throwing away the consecrated
    species or keeping them for a sacrilegious purpose brings automatic excommunication.
  seeAlso: [desecration, blasphemy, simony, reserved-delicts]

- id: simony
  term: Simony
  topic: morals
  definition: >-
    Trading in what is holy, by putting a price on sacraments, blessings or Church offices, or by
    paying one. It is named after Simon the magician, who offered the apostles money for the power
    to give the Holy Spirit (Acts 8:18-20). Customary offerings for the support of the clergy are
    not payment, and the poor may never be refused the sacraments.
  seeAlso: [sacrilege, mass-stipend, gregorian-reform]

- id: idolatry
  term: Idolatry
  topic: morals
  definition: >-
    Giving to a creature the worship or ultimate trust that belongs to God alone. The first
    commandment forbids it. Besides the worship of false gods, it includes making an absolute of
    money, power, pleasure, race or the state. Honouring a sacred image for the sake of the person
    shown is not idolatry.
  seeAlso: [latria, veneration-of-images, golden-calf, mammon]

- id: superstition
  term: Superstition
  topic: morals
  definition: >-
    A distortion of religion that credits objects, words or actions with a power that they do not
    have. It includes trust in charms and omens. It can also infect Catholic practice, as when a
    medal, a chain letter or a set number of prayers is thought to guarantee a result regardless of
    faith and God’s will.
  seeAlso: [virtue-of-religion, magic, divination, sacramental]

- id: divination
  term: Divination
  topic: morals
  aliases: [Fortune-telling]
  definition: >-
    The attempt to learn the future or other hidden things by occult means, such as tarot cards,
    palm reading, horoscopes or mediums. Scripture forbids it (Deuteronomy 18:10-12). It offends
    against the first commandment by seeking a control over events that is at odds with trust in
    God’s providence.
  seeAlso: [astrology, spiritism, superstition, providence]

- id: magic
  term: Magic
  topic: morals
  aliases: [Sorcery, Witchcraft]
  definition: >-
    The attempt to harness occult powers by spells or rites in order to control events or people. It
    is gravely contrary to the worship of God even when meant to heal, and worse when meant to harm
    or when demons are invoked. Conjuring tricks for entertainment are another matter entirely.
  seeAlso: [superstition, divination, satanism]

- id: spiritism
  term: Spiritism
  topic: morals
  aliases: [Spiritualism, Necromancy]
  definition: >-
    The practice of trying to call up and question the dead, through mediums, séances or ouija
    boards. Scripture and the Church forbid it, and it often preys on the bereaved. It differs from
    praying for the dead or asking the prayers of the saints, which leaves everything in God’s
    hands.
  seeAlso: [divination, prayer-for-the-dead, communion-of-saints]

- id: astrology
  term: Astrology
  topic: morals
  aliases: [Horoscopes]
  definition: >-
    The belief that the positions of the stars and planets govern character and events and can be
    used to foretell them. The Church rejects reliance on it as a form of divination, contrary to
    human freedom and to trust in God. Astronomy, the science of the heavens, she has long
    encouraged.
  seeAlso: [divination, providence, free-will, vatican-observatory]

- id: tempting-god
  term: Tempting God
  topic: morals
  definition: >-
    Trying to force God to prove himself, by demanding a sign as the price of belief or by running a
    needless risk and expecting to be rescued. Jesus refused to do so when the devil urged him to
    leap from the Temple (Matthew 4:5-7).
  seeAlso: [presumption, temptation-of-christ, virtue-of-religion]

- id: cursing
  term: Cursing
  topic: morals
  definition: >-
    Calling down evil on someone, especially in God’s name. When seriously meant it is a grave sin
    against charity, and Christians are told to bless even their persecutors (Romans 12:14). In
    everyday speech the word also covers coarse language, which may be unkind or unseemly but is a
    much lesser matter.
  seeAlso: [blasphemy, hatred, anger]

- id: oath
  term: Oath
  topic: morals
  definition: >-
    Calling on God as witness that one is telling the truth or will keep a promise. Jesus warned
    against swearing and asked for plain honesty (Matthew 5:33-37). Following Saint Paul’s example,
    the Church understands that an oath may still be taken for a serious and just reason, as in
    court.
  seeAlso: [perjury, vow, truthfulness, oath-of-fidelity]

- id: perjury
  term: Perjury
  topic: morals
  aliases: [False oath]
  definition: >-
    Lying under oath, or swearing to a promise that one does not mean to keep or afterwards breaks.
    It is a grave sin against the second commandment, because it asks God to vouch for a falsehood.
    In court it also offends against justice, and may condemn the innocent.
  seeAlso: [oath, lying, calumny]

- id: lying
  term: Lying
  topic: morals
  aliases: [Lie]
  definition: >-
    Saying what one believes to be false in order to deceive. It is wrong by its nature, since
    speech exists to share truth, and is forbidden by the eighth commandment. Its gravity depends on
    the matter, the motive and the harm done. Keeping silent, or declining to tell someone what he
    has no right to know, is not lying.
  seeAlso: [truthfulness, mental-reservation, calumny, perjury]

- id: mental-reservation
  term: Mental reservation
  topic: morals
  definition: >-
    Using words in a limited sense in order to keep a secret without lying. Traditional moralists
    allow the “broad” kind, for a good reason, where the true meaning could be gathered from custom
    or circumstances. The “strict” kind, where the qualification exists only in the speaker’s mind,
    is simply a lie, and was condemned in 1679.
  seeAlso: [lying, truthfulness, professional-secrecy]

- id: calumny
  term: Calumny
  topic: morals
  aliases: [Slander]
  definition: >-
    Harming someone’s reputation by saying what is false. It offends against truth, justice and
    charity at once, and is grave when the damage is serious. Whoever is guilty of it must withdraw
    the falsehood and repair the harm as far as possible.
  seeAlso: [detraction, lying, restitution, rash-judgement]

- id: detraction
  term: Detraction
  topic: morals
  aliases: [Backbiting]
  definition: >-
    Needlessly damaging a reputation by spreading word of someone’s hidden faults. That the report
    is true is no excuse, since everyone has a right to a good name. It is not detraction to report
    abuse or crime, to warn someone in danger or to seek needed advice.
  seeAlso: [calumny, gossip, rash-judgement]

- id: rash-judgement
  term: Rash judgement
  topic: morals
  aliases: [Rash judgment]
  definition: >-
    Thinking badly of someone on too little evidence, whether or not one says so. It wrongs that
    person’s good name in one’s own mind. Charity gives others the benefit of the doubt, though it
    does not forbid sensible caution.
  seeAlso: [detraction, calumny, charity]

- id: gossip
  term: Gossip
  topic: morals
  aliases: [Tale-bearing]
  definition: >-
    Idle talk about the private affairs or failings of people who are absent. It becomes sinful when
    it damages reputations, betrays confidences or sets friends against each other, and a willing
    listener shares in the fault. Saint James compares the tongue to a small fire that burns a
    forest (James 3:5-6).
  seeAlso: [detraction, calumny, rash-judgement]

- id: flattery
  term: Flattery
  topic: morals
  aliases: [Adulation]
  definition: >-
    False or exaggerated praise, given to please someone or to gain an advantage. Usually a small
    fault, it becomes grave if it encourages someone in serious wrongdoing. Sincere praise is an act
    of kindness.
  seeAlso: [lying, human-respect, vainglory]

- id: hypocrisy
  term: Hypocrisy
  topic: morals
  definition: >-
    Pretending to a goodness or devotion that one does not have and is not seeking, from the Greek
    for acting on a stage. Jesus rebuked it more sharply than almost any other fault. A person who
    sincerely holds an ideal and falls short of it through weakness is not a hypocrite.
  seeAlso: [truthfulness, vainglory, lying]

- id: theft
  term: Theft
  topic: morals
  aliases: [Stealing]
  definition: >-
    Taking or keeping what belongs to someone else, when the owner would rightly object. The seventh
    commandment forbids it, and what was stolen must be restored. Its gravity depends on the value
    and the harm done. Someone in urgent need who has no other way to get food or shelter does not
    commit theft by taking what is necessary.
  seeAlso: [restitution, private-property, fraud, universal-destination-of-goods]

- id: fraud
  term: Fraud
  topic: morals
  definition: >-
    Gaining money or advantage by deceit, as with false weights, hidden defects, forged documents or
    dishonest claims. It breaks both the seventh and the eighth commandments and obliges the
    offender to make restitution. The prophets denounced traders who cheated the poor in this way
    (Amos 8:4-6).
  seeAlso: [theft, lying, restitution, commutative-justice]

- id: bribery
  term: Bribery
  topic: morals
  definition: >-
    Offering or accepting money or favours to sway someone in the exercise of a public or
    professional duty. Scripture says that a bribe blinds even the clear-sighted (Exodus 23:8). It
    corrupts justice and public trust, and weighs most heavily on the poor, who cannot pay.
  seeAlso: [justice, common-good, fraud, simony]

- id: usury
  term: Usury
  topic: morals
  definition: >-
    Exploiting another’s need by lending at excessive interest. For centuries the word meant any
    charge made simply for a loan, which the Church forbade while allowing compensation for a
    lender’s loss or risk. Moderate interest is accepted in modern economies, but lending that traps
    people or nations in debt is still condemned.
  seeAlso: [avarice, commutative-justice, option-for-the-poor]
