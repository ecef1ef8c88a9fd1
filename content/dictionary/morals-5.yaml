- id: artificial-nutrition-and-hydration
  term: Artificial nutrition and hydration
  topic: morals
  aliases: [Tube feeding, Assisted nutrition and hydration]
  definition: >-
    Food and water given by tube or drip. The Church regards this as in principle part of ordinary
    care, owed even to patients who are permanently unconscious. It ceases to be obligatory when the
    body can no longer absorb it, or when it causes serious harm or burden, as may happen close to
    death.
  seeAlso: [ordinary-and-extraordinary-means, palliative-care, euthanasia]

- id: rape
  term: Rape
  topic: morals
  definition: >-
    Forcing a sexual act on a person without consent. It is always gravely evil, within marriage as
    well as outside it, and is worse still when the victim is a child. The sin is wholly the
    attacker’s. The victim bears no guilt, loses nothing of chastity or dignity, and is owed care,
    protection and justice.
  seeAlso: [intrinsic-evil, human-dignity, safeguarding]

- id: incest
  term: Incest
  topic: morals
  definition: >-
    Sexual activity between people too closely related, by blood or marriage, to marry each other.
    Condemned in both Testaments (Leviticus 18:6; 1 Corinthians 5:1), it is a grave sin that
    corrupts the trust on which family life depends. When a child is abused in this way, all the
    guilt lies with the abuser.
  seeAlso: [consanguinity, affinity, safeguarding]

- id: family
  term: Family
  topic: morals
  definition: >-
    The community formed by a man and a woman in marriage, with their children, and extending to
    other relatives. It is the basic unit of society, older than the state, which must respect and
    support it. Parents are their children’s first educators. The Church’s care embraces also the
    widowed, single parents and those who have no family.
  seeAlso: [domestic-church, matrimony, familiaris-consortio, filial-piety]

- id: catholic-social-teaching
  term: Catholic social teaching
  topic: morals
  aliases: [Social doctrine of the Church, Catholic social doctrine]
  definition: >-
    The Church’s teaching on economic, political and social life, rooted in Scripture and developed
    in papal documents since 1891. Its main principles are human dignity, the common good,
    subsidiarity and solidarity, with a special concern for the poor. It offers moral standards for
    judging any system, and leaves technical solutions to the prudence of citizens.
  seeAlso: [human-dignity, common-good, subsidiarity, solidarity]

- id: human-dignity
  term: Human dignity
  topic: morals
  aliases: [Dignity of the human person]
  definition: >-
    The worth that belongs to every human being as created in God’s image, redeemed by Christ and
    called to eternal life. It is equal in all, is not earned, and cannot be lost through weakness,
    disability or even crime. Because of it, a person may never be treated merely as a means to an
    end.
  seeAlso: [image-of-god, human-rights, sanctity-of-life, catholic-social-teaching]

- id: human-rights
  term: Human rights
  topic: morals
  aliases: [Natural rights]
  definition: >-
    The claims that belong to each person simply by being human, and which the state must recognise
    since it does not confer them. First is the right to life. Others include religious freedom,
    food, shelter, health care, education, work and the founding of a family. Each right carries
    corresponding duties.
  seeAlso: [human-dignity, natural-law, pacem-in-terris, religious-freedom]

- id: common-good
  term: Common good
  topic: morals
  definition: >-
    All those conditions of social life that enable people, singly and in groups, to flourish. It
    requires respect for each person’s rights, access to what is needed for a decent life, and
    peace. It is the purpose of political authority and the responsibility of everyone, and cannot
    be reduced to the advantage of the majority.
  seeAlso: [catholic-social-teaching, political-authority, solidarity, participation]

- id: solidarity
  term: Solidarity
  topic: morals
  definition: >-
    A firm commitment to the good of all, arising from the knowledge that the human race is one
    family and that we are responsible for one another. Saint John Paul II called it a virtue, going
    beyond vague sympathy. It binds rich and poor, employers and workers, nations and generations.
  seeAlso: [subsidiarity, common-good, sollicitudo-rei-socialis, option-for-the-poor]

- id: subsidiarity
  term: Subsidiarity
  topic: morals
  definition: >-
    The principle that a larger or higher body should not take over what individuals, families and
    local groups can do for themselves, and should support them when they need it. The name comes
    from the Latin subsidium, “help”. Pius XI formulated it in 1931, and it is meant to be held
    together with solidarity.
  seeAlso: [solidarity, quadragesimo-anno, common-good, participation]

- id: social-justice
  term: Social justice
  topic: morals
  definition: >-
    The ordering of society so that every person and group can obtain what is due to them and
    contribute to the common good. It concerns laws and institutions as well as private dealings,
    and requires the overcoming of unjust discrimination and of excessive inequalities between
    people and nations.
  seeAlso: [justice, common-good, distributive-justice, structures-of-sin]

- id: commutative-justice
  term: Commutative justice
  topic: morals
  definition: >-
    The kind of justice that governs exchanges between individuals or groups, requiring that each
    give the other exactly what is owed. It obliges people to keep contracts, pay debts, charge fair
    prices and respect property. A breach of it calls for restitution.
  seeAlso: [justice, distributive-justice, restitution]

- id: distributive-justice
  term: Distributive justice
  topic: morals
  definition: >-
    The kind of justice by which a community shares out benefits and burdens fairly among its
    members, in proportion to their needs, abilities and contributions. It is chiefly the duty of
    those in authority, as in taxation and public services. Favouritism is the sin against it.
  seeAlso: [justice, commutative-justice, social-justice]

- id: option-for-the-poor
  term: Option for the poor
  topic: morals
  aliases: [Preferential option for the poor]
  definition: >-
    The priority that Christians must give to the poor and vulnerable, in personal life and in
    public policy, following Christ’s own example. It is called preferential because it excludes no
    one else, and “option” here means a commitment. The phrase arose in Latin America and has become
    part of papal teaching.
  seeAlso: [catholic-social-teaching, solidarity, medellin-conference, almsgiving]

- id: universal-destination-of-goods
  term: Universal destination of goods
  topic: morals
  definition: >-
    The principle that God gave the earth and its resources to the whole human race, so that
    everyone should have enough to live with dignity. It comes before the right to private property
    and sets its limits. Owners are stewards, who must use what they have for others’ benefit as
    well as their own.
  seeAlso: [private-property, stewardship, almsgiving, common-good]

- id: private-property
  term: Private property
  topic: morals
  definition: >-
    The right to own goods acquired by work, gift or inheritance. The Church defends it as a support
    of freedom and family security, and wishes it widely spread. The right is not absolute:
    ownership carries duties to others, and public authority may regulate it for the common good.
  seeAlso: [universal-destination-of-goods, theft, rerum-novarum, distributism]

- id: just-wage
  term: Just wage
  topic: morals
  aliases: [Living wage, Family wage]
  definition: >-
    Pay sufficient for a worker and his or her family to live decently, taking account of the work
    done, the state of the business and the common good. A wage is not made just merely by the
    worker’s agreeing to it. Scripture says that withheld wages cry out to God (James 5:4).
  seeAlso: [dignity-of-work, rerum-novarum, sins-that-cry-to-heaven]

- id: dignity-of-work
  term: Dignity of work
  topic: morals
  aliases: [Dignity of labour]
  definition: >-
    The worth that all honest work has, paid or unpaid, because a person does it. Through work
    people support their families, develop their gifts and share in God’s creative activity, as
    Jesus did at Nazareth. Workers therefore have rights to fair pay, safe conditions and rest, and
    may never be treated as mere tools.
  seeAlso: [laborem-exercens, just-wage, trade-unions, hidden-life]

- id: stewardship
  term: Stewardship
  topic: morals
  definition: >-
    The responsible care of what God has entrusted to us, including life, abilities, possessions and
    the natural world. A steward manages another’s property and must give an account of it (Luke
    12:42-48). In parishes the word often refers to giving time, skill and money to the Church’s
    work.
  seeAlso: [universal-destination-of-goods, integral-ecology, generosity, tithe]

- id: integral-ecology
  term: Integral ecology
  topic: morals
  definition: >-
    An approach that treats care for nature and care for people as a single task, since
    environmental, economic, cultural and moral problems are bound together. Pope Francis set it out
    in 2015. It joins protection of the earth to justice for the poor, respect for human life and
    duty to future generations.
  seeAlso: [laudato-si, stewardship, throwaway-culture, creation]

- id: structures-of-sin
  term: Structures of sin
  topic: morals
  aliases: [Social sin, Structural sin]
  definition: >-
    Laws, institutions and customs that embody injustice and make it hard for people to do right.
    They grow out of personal sins and lead to more. They are called sin by analogy, for
    responsibility always lies with the people who create them, profit by them or could change them
    and do not.
  seeAlso: [sollicitudo-rei-socialis, social-justice, solidarity, scandal]

- id: religious-freedom
  term: Religious freedom
  topic: morals
  aliases: [Religious liberty, Freedom of religion]
  definition: >-
    The right of every person and community to be free from coercion in religious matters, and to
    worship, teach and live by their beliefs in private and in public, within the just limits of
    public order. It rests on human dignity and the free nature of faith. It does not imply that all
    religions are equally true.
  seeAlso: [dignitatis-humanae, conscience, human-rights, indifferentism]

- id: conscientious-objection
  term: Conscientious objection
  topic: morals
  definition: >-
    Refusal on moral or religious grounds to do something that the law or an employer requires. It
    is a duty when what is ordered is evil, such as taking part in abortion or a massacre. The
    Church also asks states to provide for those who refuse to bear arms and will serve in another
    way.
  seeAlso: [conscience, civil-disobedience, cooperation-in-evil, pacifism]

- id: just-war
  term: Just war
  topic: morals
  definition: >-
    The teaching that sets strict conditions on military defence. The aggressor’s harm must be
    grave, lasting and certain; other remedies must have failed; success must be a serious prospect;
    and fighting must not cause worse evils (Catechism 2309). Civilians may never be targeted.
    Recent popes have stressed how hard modern weapons make it to meet these conditions.
  seeAlso: [legitimate-defence, peace, pacifism, disarmament]

- id: legitimate-defence
  term: Legitimate defence
  topic: morals
  aliases: [Legitimate defense, Self-defence, Self-defense]
  definition: >-
    The use of necessary force to stop an unjust attacker. It is permitted even if the attacker
    dies, provided that the aim is protection and no more force is used than is needed. For those
    responsible for the lives of others, such as parents or police, it can be a grave duty.
  seeAlso: [double-effect, just-war, murder]

- id: pacifism
  term: Pacifism
  topic: morals
  definition: >-
    The refusal to take part in war or to use violence. The Church honours those who renounce force
    as a witness to the Gospel, so long as they do not neglect the rights of others, and she
    encourages non-violent action for justice. She does not teach that all armed defence is wrong.
  seeAlso: [just-war, conscientious-objection, peace, love-of-enemies]

- id: death-penalty
  term: Death penalty
  topic: morals
  aliases: [Capital punishment]
  definition: >-
    Execution by the state as punishment for a crime. The Church long accepted it as a means of
    protecting society in grave cases. Since 2018 the Catechism (2267) has taught that it is
    inadmissible, because even the worst offender keeps human dignity and the public can now be
    protected in other ways. The Church works for its abolition everywhere.
  seeAlso: [human-dignity, evangelium-vitae, fratelli-tutti, development-of-doctrine]

- id: torture
  term: Torture
  topic: morals
  definition: >-
    The deliberate infliction of severe physical or mental pain to obtain information, punish or
    terrify. It is always wrong, whatever the emergency. The Church acknowledges with regret that in
    the past her own tribunals adopted the practice from civil law, and she calls for its complete
    abolition.
  seeAlso: [intrinsic-evil, human-dignity, inquisition]

- id: terrorism
  term: Terrorism
  topic: morals
  definition: >-
    The use or threat of indiscriminate violence, especially against civilians, to spread fear for a
    political or religious end. No grievance can justify it, and to commit it in God’s name is
    blasphemy. Nations may defend themselves against it, but must respect human rights in doing so.
  seeAlso: [murder, legitimate-defence, just-war, blasphemy]

- id: genocide
  term: Genocide
  topic: morals
  definition: >-
    The attempt to destroy a nation or an ethnic, racial or religious group, in whole or in part. It
    is among the gravest of crimes against God and humanity. Orders to take part in it must be
    resisted, and obedience is no excuse for those who carry them out.
  seeAlso: [murder, racism, antisemitism, conscientious-objection]

- id: racism
  term: Racism
  topic: morals
  definition: >-
    The belief that some people are inferior because of race or colour, and any contempt or unjust
    treatment that follows, whether by individuals or institutions. It is a sin against the equal
    dignity of all, who have one Creator, share one nature and are redeemed by the same Christ.
  seeAlso: [human-dignity, structures-of-sin, antisemitism, mit-brennender-sorge]

- id: slavery
  term: Slavery
  topic: morals
  definition: >-
    Holding a human being as property, to be bought, sold or forced to work. The Church condemns it
    as a grave offence against human dignity. For many centuries Christians, including Church
    leaders and institutions, accepted and practised it, though some popes and saints protested.
    Saint John Paul II asked forgiveness for Christians’ part in the slave trade.
  seeAlso: [human-trafficking, human-dignity, letter-to-philemon, mercedarians]

- id: human-trafficking
  term: Human trafficking
  topic: morals
  definition: >-
    Recruiting, moving or holding people by force or deceit in order to exploit them, for labour,
    sex or their organs. It is a modern form of slavery, which Pope Francis called a crime against
    humanity. A day of prayer against it is kept on February 8, the memorial of Saint Josephine
    Bakhita, herself once enslaved.
  seeAlso: [slavery, prostitution, migration]

- id: antisemitism
  term: Antisemitism
  topic: morals
  definition: >-
    Hatred of or prejudice against Jews. The Church condemns it in every form, and rejects the
    charge that the Jewish people are collectively guilty of Christ’s death. She acknowledges with
    repentance that centuries of Christian hostility fed it, and in 2000 Saint John Paul II publicly
    asked God’s forgiveness.
  seeAlso: [nostra-aetate, judaism, racism, jews]

- id: consumerism
  term: Consumerism
  topic: morals
  definition: >-
    A way of life that seeks happiness in buying and possessing, and values people by what they
    have. It creates artificial wants, dulls the desire for God, and wastes resources that the poor
    and future generations need. Recent popes have urged simplicity, gratitude and sharing as its
    remedies.
  seeAlso: [avarice, throwaway-culture, materialism, temperance]

- id: distributism
  term: Distributism
  topic: morals
  definition: >-
    An economic theory holding that land, tools and businesses should be owned by as many families
    as possible, and not concentrated in the state or a few large firms. Hilaire Belloc and G. K.
    Chesterton promoted it in the early twentieth century. It was inspired by papal teaching but is
    not itself Church doctrine.
  seeAlso: [private-property, subsidiarity, rerum-novarum, capitalism]

- id: participation
  term: Participation
  topic: morals
  definition: >-
    The right and duty of each person to take an active part in the life of society. It begins with
    caring for one’s family and doing one’s work well, and extends to voluntary associations, voting
    and public office. Justice requires that the poor and minorities have a real voice.
  seeAlso: [common-good, subsidiarity, political-authority]

- id: political-authority
  term: Political authority
  topic: morals
  aliases: [Civil authority]
  definition: >-
    The power to govern a community, which human society needs and which in that sense comes from
    God (Romans 13:1). The form of government and the choice of rulers are left to the people.
    Rulers bind the conscience so long as their aims serve the whole community and their methods are
    just.
  seeAlso: [common-good, civil-law, civil-disobedience, subsidiarity]

- id: civil-disobedience
  term: Civil disobedience
  topic: morals
  definition: >-
    The open, peaceful refusal to obey an unjust law or order. Citizens must refuse when they are
    commanded to act against the moral law, since God is to be obeyed before human beings (Acts
    5:29). They should still fulfil their other duties to the community.
  seeAlso: [conscientious-objection, civil-law, political-authority]

- id: integral-human-development
  term: Integral human development
  topic: morals
  definition: >-
    Progress that serves the whole person and all people. It includes health, education, culture,
    family life, freedom and openness to God as well as income, so that economic growth alone cannot
    measure it. Saint Paul VI set out the idea in 1967, and a department of the Roman Curia is named
    after it.
  seeAlso: [populorum-progressio, caritas-in-veritate, solidarity]

- id: trade-unions
  term: Trade unions
  topic: morals
  aliases: [Labor unions, Labour unions]
  definition: >-
    Associations formed by workers to protect their pay, conditions and rights. The Church has
    defended the right to form them since 1891 and regards them as an indispensable part of social
    life. They should seek justice with an eye to the common good, and remember the unemployed and
    unorganised.
  seeAlso: [rerum-novarum, laborem-exercens, right-to-strike, just-wage]

- id: right-to-strike
  term: Right to strike
  topic: morals
  definition: >-
    The right of workers to stop work together in pursuit of a just claim. The Church recognises it
    as a last resort, when the good sought is in proportion to the harm caused. A strike must be
    peaceful, and services essential to the community must be maintained.
  seeAlso: [trade-unions, just-wage, laborem-exercens]

- id: migration
  term: Migration
  topic: morals
  aliases: [Immigration]
  definition: >-
    The movement of people from their homeland to live elsewhere. The Church teaches that people
    have a right to find a decent life at home, and to emigrate when they cannot. Wealthy countries
    should be generous in making room for them, and may regulate entry for the common good. Migrants
    keep their dignity whatever their legal status, and owe respect to their new country’s laws.
  seeAlso: [hospitality, solidarity, human-rights, flight-into-egypt]

- id: disarmament
  term: Disarmament
  topic: morals
  definition: >-
    The reduction or abolition of weapons, which the Church urges should be mutual and verifiable.
    She teaches that the arms race gives no lasting security and robs the poor, and that destroying
    whole cities is a crime. Pope Francis declared that even the possession of nuclear weapons is
    immoral.
  seeAlso: [peace, just-war, pacem-in-terris]

- id: capitalism
  term: Capitalism
  topic: morals
  definition: >-
    An economic system based on private ownership, enterprise and markets. The Church recognises its
    ability to meet needs and the legitimate role of profit. She rejects any form of it that makes
    profit the only law or puts capital above workers, and holds that markets must be regulated for
    the common good.
  seeAlso: [centesimus-annus, private-property, socialism, consumerism]

- id: socialism
  term: Socialism
  topic: morals
  definition: >-
    A range of theories favouring social or state ownership of the means of production. The popes
    condemned its classic form for denying private property, promoting class conflict and
    subordinating the person to society. They have also distinguished that ideology from later
    movements for social reform, some of whose aims are close to Catholic teaching.
  seeAlso: [communism, capitalism, rerum-novarum, private-property]

- id: communism
  term: Communism
  topic: morals
  definition: >-
    The system derived from Karl Marx that seeks a classless society through class struggle and the
    abolition of private ownership of production. The Church has condemned it for its atheism and
    its crushing of human freedom, notably in Pius XI’s Divini Redemptoris (1937), while insisting
    that the injustices on which it fed be remedied. Communist regimes made many martyrs.
  seeAlso: [socialism, atheism, materialism, centesimus-annus]

- id: culture-of-death
  term: Culture of death
  topic: morals
  definition: >-
    Saint John Paul II’s name for a social climate that values efficiency and independence so highly
    that the unborn, the disabled and the dying come to be seen as burdens who may be removed. He
    called on Christians to build a culture of life in its place.
  seeAlso: [evangelium-vitae, sanctity-of-life, throwaway-culture, euthanasia]

- id: throwaway-culture
  term: Throwaway culture
  topic: morals
  aliases: [Culture of waste]
  definition: >-
    Pope Francis’s name for the habit of discarding whatever no longer seems useful, which spreads
    from things to people. He saw it in wasted food and polluted land, and in the treatment of the
    unborn, the elderly, the poor and migrants.
  seeAlso: [laudato-si, consumerism, culture-of-death, human-dignity]
