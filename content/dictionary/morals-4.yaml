- id: gambling
  term: Gambling
  topic: morals
  aliases: [Betting, Games of chance]
  definition: >-
    Staking money on a game or an uncertain event. It is not wrong in itself, if the play is fair
    and the stake is one that a person can afford to lose. It becomes sinful when it takes what is
    needed for oneself or one’s dependants, and it can grow into an addiction (Catechism 2413).
  seeAlso: [temperance, stewardship, avarice]

- id: drunkenness
  term: Drunkenness
  topic: morals
  definition: >-
    Deliberately drinking so much as to lose the proper use of reason and self-control. Saint Paul
    lists it among serious sins (Galatians 5:21), and it is graver still when it endangers others,
    as on the road. Alcoholism is an illness that can greatly lessen responsibility and needs
    treatment and support.
  seeAlso: [sobriety, gluttony, temperance, drug-abuse]

- id: drug-abuse
  term: Drug abuse
  topic: morals
  definition: >-
    The use of drugs, without medical reason, in ways that damage health and impair reason. The
    Church regards it as gravely wrong, and condemns still more strongly their illicit production
    and sale. Addiction can much reduce a person’s guilt, and those caught in it should be helped
    towards recovery with respect.
  seeAlso: [sobriety, drunkenness, imputability]

- id: voluntary-doubt
  term: Voluntary doubt
  topic: morals
  aliases: [Wilful doubt]
  definition: >-
    Choosing to treat a revealed truth as uncertain, while knowing that it belongs to the Church’s
    faith. It is a sin against the first commandment. It differs from involuntary doubt, the
    hesitation or trouble that a believer may feel without choosing it, and from asking honest
    questions in order to understand.
  seeAlso: [faith, heresy, apostasy]

- id: revenge
  term: Revenge
  topic: morals
  aliases: [Vengeance]
  definition: >-
    Harming someone in return for an injury, for the satisfaction of seeing that person suffer.
    Christians are forbidden it, and told to leave retribution to God and overcome evil with good
    (Romans 12:19-21). Seeking lawful redress, or the just punishment of a crime, is a different
    thing.
  seeAlso: [anger, forgiveness, love-of-enemies]

- id: material-sin
  term: Material sin
  topic: morals
  definition: >-
    An act that is against God’s law but is done without the knowledge or freedom needed for guilt,
    as when someone takes another’s property believing it to be his own. It is contrasted with
    formal sin, in which the person knows the act to be wrong and freely chooses it.
  seeAlso: [sin, invincible-ignorance, imputability]

- id: habitual-sin
  term: Habitual sin
  topic: morals
  definition: >-
    In common use, a sin that a person falls into again and again. A habit that one is sincerely
    fighting can lessen guilt, and repeated falls are no reason to stay away from confession. In
    older theology the term means the state of guilt that remains after a sinful act until it is
    forgiven.
  seeAlso: [vice, imputability, purpose-of-amendment, predominant-fault]

- id: imperfection
  term: Imperfection
  topic: morals
  definition: >-
    A shortcoming that does not amount to sin, such as an unintended flash of impatience, or
    choosing the less generous of two good courses. Imperfections need not be confessed. Spiritual
    writers advise working at them calmly, since clinging to them slows the growth of love.
  seeAlso: [venial-sin, scrupulosity, detachment]

- id: impenitence
  term: Impenitence
  topic: morals
  aliases: [Hardness of heart, Final impenitence]
  definition: >-
    The refusal to be sorry for sin and turn from it, which Scripture calls hardness of heart.
    Persisted in until death it is called final impenitence, and shuts out God’s forgiveness. No one
    can know this of another person, since grace may be accepted in the last moment.
  seeAlso: [sin-against-the-holy-spirit, contrition, hell, conversion]

- id: human-respect
  term: Human respect
  topic: morals
  definition: >-
    A traditional name for the fear of what others will think, when it leads a person to do wrong or
    to leave a duty undone. Pilate’s surrender to the crowd and Peter’s denial are examples. It has
    nothing to do with the respect that is owed to every human being.
  seeAlso: [fortitude, vainglory, flattery]

- id: boasting
  term: Boasting
  topic: morals
  aliases: [Bragging]
  definition: >-
    Speaking of oneself so as to claim more than is true, or parading what is true in order to be
    admired. It offends against truthfulness and usually springs from vainglory. Saint Paul says
    that he will boast only of his weakness and of the cross of Christ (2 Corinthians 12:9;
    Galatians 6:14).
  seeAlso: [vainglory, humility, truthfulness]

- id: contumely
  term: Contumely
  topic: morals
  aliases: [Insult, Reviling]
  definition: >-
    Insulting or humiliating a person to his or her face, by word or gesture. It attacks honour, as
    detraction and calumny attack reputation behind someone’s back, and it calls for an apology.
    Jesus treats contemptuous name-calling as a matter for judgement (Matthew 5:22).
  seeAlso: [detraction, calumny, anger]

- id: tax-evasion
  term: Tax evasion
  topic: morals
  definition: >-
    Dishonestly failing to pay taxes that are lawfully due. Paying them is a moral duty, taught by
    Saint Paul (Romans 13:6-7), because all should contribute to the common good. Evasion shifts the
    burden on to others. It differs from making honest use of reliefs that the law allows.
  seeAlso: [common-good, fraud, distributive-justice, civil-law]

- id: professional-secrecy
  term: Professional secrecy
  topic: morals
  aliases: [Confidentiality]
  definition: >-
    The duty of doctors, lawyers, counsellors and others to keep private what they learn through
    their work. It yields only in exceptional cases, when very grave harm can be prevented in no
    other way (Catechism 2491). The seal of confession, by contrast, admits no exception at all.
  seeAlso: [seal-of-confession, truthfulness, detraction]

- id: satanism
  term: Satanism
  topic: morals
  aliases: [Devil worship]
  definition: >-
    The worship or invocation of the devil, or the use of rites that honour him and mock Christian
    worship. It is a grave sin against the first commandment and may involve sacrilege against the
    Eucharist. Anyone who has taken part and repents can be forgiven and reconciled.
  seeAlso: [devil, idolatry, sacrilege, magic]

- id: sanctity-of-life
  term: Sanctity of life
  topic: morals
  aliases: [Sacredness of life]
  definition: >-
    The principle that every human life is sacred from conception to natural death, because it comes
    from God, bears his image and is destined for him. Its worth does not depend on age, health or
    usefulness. No one may ever deliberately kill an innocent human being.
  seeAlso: [human-dignity, evangelium-vitae, abortion, euthanasia]

- id: bioethics
  term: Bioethics
  topic: morals
  definition: >-
    The study of moral questions raised by medicine and the life sciences, from fertility treatment
    and genetics to the care of the dying. Catholic bioethics welcomes research that heals, and
    judges each technique by whether it respects the life and dignity of every human being involved.
  seeAlso: [sanctity-of-life, ordinary-and-extraordinary-means, double-effect, principle-of-totality]

- id: murder
  term: Murder
  topic: morals
  aliases: [Intentional homicide]
  definition: >-
    The deliberate killing of an innocent human being, forbidden by the fifth commandment. It is
    always gravely wrong, as an offence against the victim and against the Creator whose image each
    person bears. It is distinguished from accidental killing and from a death caused in legitimate
    defence.
  seeAlso: [sanctity-of-life, legitimate-defence, intrinsic-evil, cain]

- id: abortion
  term: Abortion
  topic: morals
  definition: >-
    The deliberate killing of a human being between conception and birth. The Church has always
    taught that it is gravely wrong. Urgent treatment of a mother’s grave illness, if no direct
    attack on the child, is permitted even when the child’s death follows unintended. In Latin law
    procuring an abortion brings automatic excommunication (canon 1397), unless, for example, youth,
    grave fear or blameless ignorance of the penalty excuses. Any confessor can now absolve the sin
    and lift the penalty; mercy is offered to all involved.
  seeAlso: [sanctity-of-life, evangelium-vitae, double-effect, latae-sententiae]

- id: euthanasia
  term: Euthanasia
  topic: morals
  aliases: [Mercy killing]
  definition: >-
    Deliberately ending the life of a sick, disabled or dying person to spare him or her suffering,
    whether by a lethal act or by withholding care for that purpose. The Church teaches that it is
    gravely wrong whatever the motive, even when requested. It differs from declining burdensome
    treatment and from giving necessary pain relief, both of which accept death without seeking to
    bring it about.
  seeAlso: [assisted-suicide, ordinary-and-extraordinary-means, palliative-care, sanctity-of-life]

- id: suicide
  term: Suicide
  topic: morals
  definition: >-
    The deliberate taking of one’s own life. It is gravely wrong in itself, since life is entrusted
    to us by God, but mental illness, anguish or fear can greatly lessen responsibility. The Church
    does not despair of those who have died in this way; she prays for them and gives them Christian
    funerals. Anyone troubled by thoughts of suicide should tell someone and seek medical or
    emergency help at once.
  seeAlso: [imputability, sanctity-of-life, divine-mercy, prayer-for-the-dead]

- id: assisted-suicide
  term: Assisted suicide
  topic: morals
  aliases: [Physician-assisted suicide, Assisted dying]
  definition: >-
    Providing a person with the means or help to end his or her own life, usually by lethal drugs.
    The Church holds that it is gravely wrong even where legal, and that health workers must be free
    to refuse. A request to die is often a plea for relief and companionship, and should be met with
    both.
  seeAlso: [euthanasia, suicide, palliative-care, conscientious-objection]

- id: ordinary-and-extraordinary-means
  term: Ordinary and extraordinary means
  topic: morals
  aliases: [Proportionate and disproportionate means, Extraordinary means]
  definition: >-
    The distinction between medical care that one is obliged to accept and care that one may
    decline. Means are ordinary when they offer reasonable hope of benefit without excessive burden.
    They are extraordinary when the pain, risk or cost is out of proportion to the likely good for
    this patient. Refusing these is neither suicide nor euthanasia, and basic care must always
    continue.
  seeAlso: [euthanasia, palliative-care, artificial-nutrition-and-hydration, advance-directive]

- id: palliative-care
  term: Palliative care
  topic: morals
  definition: >-
    Care that relieves the pain and distress of serious or terminal illness and supports the patient
    and family, without trying to hasten death. The Church warmly encourages it. Painkillers and,
    where needed, sedation may be used even at the risk of shortening life, with care that the
    person has the chance to receive the sacraments and take leave.
  seeAlso: [double-effect, ordinary-and-extraordinary-means, anointing-of-the-sick, euthanasia]

- id: advance-directive
  term: Advance directive
  topic: morals
  aliases: [Living will, Advance decision]
  definition: >-
    A document stating a person’s wishes about medical treatment, or naming someone to decide, in
    case he or she becomes unable to do so. Catholics may use one to decline disproportionate
    treatment and to ask for a priest, but never to request euthanasia. Many bishops recommend
    appointing a trusted proxy, since future circumstances are hard to foresee.
  seeAlso: [ordinary-and-extraordinary-means, palliative-care, last-rites]

- id: organ-donation
  term: Organ donation
  topic: morals
  definition: >-
    Giving an organ or tissue for transplant, which the Church praises as an act of generous love.
    It requires free consent from the donor or those entitled to speak for him or her. A living
    donor must not be seriously disabled by it, vital organs may be taken only after death is
    certain, and organs may not be sold.
  seeAlso: [brain-death, principle-of-totality, bioethics]

- id: principle-of-totality
  term: Principle of totality
  topic: morals
  aliases: [Therapeutic principle]
  definition: >-
    The principle that a part of the body exists for the good of the whole, and may be removed or
    its function suppressed when that is necessary for the person’s life or health. It justifies
    amputating a diseased limb, for example. It gives society no right to sacrifice an individual.
  seeAlso: [bioethics, sterilisation, double-effect, organ-donation]

- id: stem-cell-research
  term: Stem cell research
  topic: morals
  definition: >-
    The study of cells that can develop into many kinds of tissue, in the hope of treating disease.
    The Church supports it when the cells come from adults, from umbilical cord blood or from other
    sources that harm no one. She opposes taking them from living human embryos, who are destroyed
    in the process.
  seeAlso: [bioethics, human-cloning, sanctity-of-life]

- id: human-cloning
  term: Human cloning
  topic: morals
  aliases: [Cloning]
  definition: >-
    Producing a human embryo that is a genetic copy of another individual, without the union of
    sperm and egg. The Church rejects it because it makes a person a manufactured product. Cloning
    for research or therapy is graver still, since the embryo is made in order to be destroyed.
    Anyone so conceived would have full human dignity.
  seeAlso: [stem-cell-research, in-vitro-fertilisation, human-dignity]

- id: in-vitro-fertilisation
  term: In vitro fertilisation
  topic: morals
  aliases: [IVF, In vitro fertilization]
  definition: >-
    The conceiving of human embryos in a laboratory for transfer to the womb. The Church, while
    recognising the pain of infertility, judges it wrong because it replaces the marriage act with a
    technical procedure, and because embryos are commonly discarded or frozen. Children so conceived
    have the same dignity as any others. Treatment of the causes of infertility is encouraged.
  seeAlso: [artificial-insemination, surrogacy, bioethics, conjugal-love]

- id: surrogacy
  term: Surrogacy
  topic: morals
  aliases: [Surrogate motherhood]
  definition: >-
    An arrangement in which a woman carries a child in order to hand him or her over to others at
    birth. The Church opposes it, whether paid or unpaid, because it divides motherhood, separates
    procreation from marriage, makes the child the object of an agreement and often exploits women
    who are poor.
  seeAlso: [in-vitro-fertilisation, artificial-insemination, human-dignity]

- id: sterilisation
  term: Sterilisation
  topic: morals
  aliases: [Sterilization]
  definition: >-
    A procedure that makes a person unable to have children. It is wrong when done in order to
    prevent conception, and a grave violation of rights when imposed by force. Treatment of a
    serious disease, such as removing a cancerous womb, is permitted even though infertility
    results.
  seeAlso: [contraception, principle-of-totality, double-effect, eugenics]

- id: contraception
  term: Contraception
  topic: morals
  aliases: [Artificial birth control]
  definition: >-
    Deliberately making sexual intercourse infertile, by drugs, barriers or any other means. The
    Church teaches that this is wrong in itself, because it separates the two meanings of the
    marriage act, the spouses’ complete gift of themselves and their openness to life. Couples with
    just reasons may space births by natural methods. Medicine taken to treat a disease is permitted
    even if it also prevents conception.
  seeAlso: [humanae-vitae, natural-family-planning, responsible-parenthood, sterilisation]

- id: natural-family-planning
  term: Natural family planning
  topic: morals
  aliases: [NFP, Periodic continence]
  definition: >-
    Methods of recognising the fertile days of a woman’s cycle from bodily signs, so that a couple
    can seek a pregnancy or, by abstaining on those days, postpone one. The Church approves their
    use for just reasons. They differ from contraception because nothing is done to make any act of
    intercourse infertile.
  seeAlso: [responsible-parenthood, contraception, humanae-vitae, continence]

- id: responsible-parenthood
  term: Responsible parenthood
  topic: morals
  definition: >-
    The generous and prudent judgement by which spouses decide, before God, on the number and
    spacing of their children. They weigh their health and means, the good of the children they have
    and the needs of society. The decision is theirs alone, to be carried out by morally good
    methods, and the Church sets no number.
  seeAlso: [natural-family-planning, humanae-vitae, family]

- id: conjugal-love
  term: Conjugal love
  topic: morals
  aliases: [Married love, Marital love]
  definition: >-
    The love proper to husband and wife, in which each gives the whole self, body and soul, to the
    other. Saint Paul VI described it as fully human, total, faithful and fruitful. Sexual union
    expresses and strengthens it, and in the sacrament of Matrimony it becomes a sign of Christ’s
    love for the Church.
  seeAlso: [matrimony, goods-of-marriage, theology-of-the-body, humanae-vitae]

- id: adultery
  term: Adultery
  topic: morals
  definition: >-
    Sexual intercourse by a married person with anyone but his or her spouse; a willing partner
    commits the same sin. Forbidden by the sixth commandment, it gravely offends both chastity and
    justice, breaking the marriage promise and harming spouse and children. Jesus condemned even the
    deliberate desire, and showed mercy to a woman caught in the act (John 8:3-11).
  seeAlso: [chastity, fornication, unity-of-marriage, divorce]

- id: fornication
  term: Fornication
  topic: morals
  aliases: [Premarital sex]
  definition: >-
    Sexual intercourse between two people who are married neither to each other nor to anyone else.
    The Church teaches that it is gravely wrong, even for an engaged couple, because the act
    expresses a complete and permanent gift of self that has not yet been made, and may give life to
    a child without the security of marriage.
  seeAlso: [chastity, cohabitation, adultery]

- id: cohabitation
  term: Cohabitation
  topic: morals
  aliases: [Living together]
  definition: >-
    Living together in a sexual relationship without being married. The Church teaches that this is
    contrary to chastity and that love cannot be given on trial. Pastors are asked to approach such
    couples with patience, to understand their reasons, which are often financial, and to help them
    towards marriage. It is no impediment to a church wedding.
  seeAlso: [fornication, marriage-preparation, law-of-gradualness]

- id: divorce
  term: Divorce
  topic: morals
  definition: >-
    The civil dissolution of a marriage. Following Jesus (Mark 10:2-12), the Church holds that it
    cannot end a valid bond, so neither spouse is free to remarry while the other lives. Breaking up
    a marriage is a grave wrong, but an abandoned spouse is not at fault, and civil divorce may be
    needed to secure safety, children or legal rights. Being divorced does not in itself bar anyone
    from the sacraments.
  seeAlso: [indissolubility, declaration-of-nullity, separation-of-spouses, amoris-laetitia]

- id: polygamy
  term: Polygamy
  topic: morals
  definition: >-
    Having more than one spouse at the same time. Though found among the patriarchs and kings of the
    Old Testament, it is contrary to God’s plan for marriage as Christ restored it. It contradicts
    the equal dignity of husband and wife and the undivided gift that each makes to the other.
  seeAlso: [unity-of-marriage, prior-bond, conjugal-love]

- id: pornography
  term: Pornography
  topic: morals
  definition: >-
    Images or writing that display sexual acts or the body in order to arouse lust. The Church
    teaches that making, selling or using it is gravely wrong: it turns persons into objects, often
    exploits them and damages the ability to love. Its use can become compulsive, which may lessen
    guilt and calls for practical help as well as confession.
  seeAlso: [lust, chastity, purity-of-heart, habitual-sin]

- id: masturbation
  term: Masturbation
  topic: morals
  definition: >-
    Deliberately arousing oneself to obtain sexual pleasure. The Church teaches that it is gravely
    disordered in itself, because sexuality is meant for the mutual self-giving of marriage. In
    judging a person’s responsibility she takes account of immaturity, habit, anxiety and other
    factors, which can reduce guilt even to a minimum (Catechism 2352).
  seeAlso: [chastity, lust, imputability, habitual-sin]

- id: homosexuality
  term: Homosexuality
  topic: morals
  aliases: [Same-sex attraction]
  definition: >-
    Sexual attraction chiefly or solely towards people of one’s own sex. The Church teaches that the
    inclination, which she describes as objectively disordered, is not a sin, and that homosexual
    acts are wrong, since sexual union belongs to the marriage of a man and a woman. Homosexual
    people are loved by God and called, like everyone, to chastity and holiness. They must be
    treated with respect and never subjected to unjust discrimination (Catechism 2357-2359).
  seeAlso: [chastity, human-dignity, matrimony, friendship]

- id: prostitution
  term: Prostitution
  topic: morals
  definition: >-
    The selling and buying of sexual acts. It is gravely wrong, reducing a person to an instrument
    of pleasure, and those who pay or profit sin seriously. Many are driven into it by poverty,
    threats or trafficking, which lessens or removes their guilt, and a number of religious
    congregations work to help them leave.
  seeAlso: [human-trafficking, chastity, human-dignity]

- id: artificial-insemination
  term: Artificial insemination
  topic: morals
  definition: >-
    Introducing sperm into a woman’s body by technical means in order to achieve pregnancy. The
    Church rejects the use of a donor as contrary to marriage and to the child’s rights. She also
    rejects it between spouses when it replaces their sexual union, while allowing medical help that
    assists that union to be fruitful.
  seeAlso: [in-vitro-fertilisation, surrogacy, conjugal-love]

- id: prenatal-diagnosis
  term: Prenatal diagnosis
  topic: morals
  aliases: [Prenatal testing, Antenatal testing]
  definition: >-
    Testing a child in the womb for illness or disability. It is permissible, with the parents’
    informed consent, when it carries no disproportionate risk and aims at treating the child or
    preparing for the birth. It is gravely wrong when undertaken with a view to abortion if the
    result is unwelcome.
  seeAlso: [abortion, eugenics, bioethics]

- id: eugenics
  term: Eugenics
  topic: morals
  definition: >-
    The attempt to improve the human race by controlling who is born or who may have children. In
    the twentieth century it led to forced sterilisation and mass murder, and it continues in the
    selection of embryos and the abortion of disabled children. The Church condemns it as a denial
    of the equal worth of every person.
  seeAlso: [human-dignity, sterilisation, prenatal-diagnosis, casti-connubii]

- id: gene-therapy
  term: Gene therapy
  topic: morals
  definition: >-
    Treating disease by correcting a person’s genes. The Church accepts it in principle when it
    affects only the patient, with informed consent and proportionate risk. The instruction Dignitas
    Personae (2008) judged changes that would pass to descendants unacceptable in the present state
    of research, and rejected genetic alteration aimed at designing superior people.
  seeAlso: [bioethics, eugenics, principle-of-totality]

- id: brain-death
  term: Brain death
  topic: morals
  definition: >-
    The complete and irreversible loss of all activity of the brain, including the brain stem. It
    differs from a coma or a vegetative state, in which the patient is alive. Saint John Paul II
    said in 2000 that this criterion, rigorously applied, can give sufficient certainty of death for
    organ donation. Some Catholic doctors and scholars continue to question it.
  seeAlso: [organ-donation, death, bioethics]
