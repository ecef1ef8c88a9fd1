- id: force-and-fear
  term: Force and fear
  topic: canon-law
  definition: >-
    A ground of nullity that applies when someone marries under compulsion, or out of grave fear
    caused by another, seeing marriage as the only escape (canon 1103). Severe pressure from parents
    can amount to such fear.
  seeAlso: [matrimonial-consent, abduction, declaration-of-nullity]

- id: prenuptial-investigation
  term: Prenuptial investigation
  topic: canon-law
  aliases: [Premarital investigation, Prenuptial enquiry]
  definition: >-
    The enquiry made before a wedding to establish that nothing prevents its valid and lawful
    celebration. The priest or deacon questions the couple about their freedom and intentions, and
    gathers documents such as baptismal certificates.
  seeAlso: [marriage-preparation, banns, impediment]

- id: tribunal
  term: Tribunal
  topic: canon-law
  aliases: [Church court, Ecclesiastical court]
  definition: >-
    A court of the Church. Each diocese has one or shares one, directed for the bishop by a judicial
    vicar. Most cases concern the validity of marriages, though tribunals also try offences and
    disputes about rights.
  seeAlso: [judicial-vicar, declaration-of-nullity, roman-rota, appeal]

- id: defender-of-the-bond
  term: Defender of the bond
  topic: canon-law
  definition: >-
    The tribunal officer who must put forward every reasonable argument against declaring a marriage
    null or dissolving it. The defender, a cleric or lay person qualified in canon law, also takes
    part when the validity of an ordination is questioned.
  seeAlso: [tribunal, declaration-of-nullity, promoter-of-justice]

- id: promoter-of-justice
  term: Promoter of justice
  topic: canon-law
  definition: >-
    The officer who protects the public good in a Church court, acting as prosecutor in penal cases.
    A promoter also takes part in the diocesan enquiry into a cause of canonisation, to see that it
    is thorough and lawful.
  seeAlso: [tribunal, defender-of-the-bond, delict]

- id: advocate
  term: Advocate
  topic: canon-law
  definition: >-
    A person approved to advise a party and argue his or her case before a Church tribunal. An
    advocate must be of good reputation and skilled in canon law. The accused in a penal trial must
    always have one.
  seeAlso: [procurator, canonist, tribunal]

- id: auditor
  term: Auditor
  topic: canon-law
  definition: >-
    A tribunal official, clerical or lay, who gathers evidence for the judge, chiefly by questioning
    the parties and witnesses. The word means “hearer”. At the Roman Rota it is the title of the
    judges themselves.
  seeAlso: [tribunal, roman-rota, notary]

- id: notary
  term: Notary
  topic: canon-law
  definition: >-
    An official whose signature establishes that a Church document is authentic. Notaries draw up
    and witness the records of a diocesan curia or tribunal, and the acts of a trial are null unless
    one has signed them.
  seeAlso: [chancellor, tribunal, diocesan-curia]

- id: libellus
  term: Libellus
  topic: canon-law
  definition: >-
    The written petition that opens a case in a Church court, from the Latin for “little book”. It
    states what is being asked, on what grounds, and in outline what facts and evidence will support
    the claim.
  seeAlso: [petitioner, tribunal, joinder-of-the-issue]

- id: petitioner
  term: Petitioner
  topic: canon-law
  definition: >-
    The person who brings a case before a Church tribunal, such as a spouse asking for a declaration
    of nullity. Anyone, baptised or not, may do so, and bears the burden of proving what he or she
    alleges.
  seeAlso: [respondent, libellus, declaration-of-nullity]

- id: respondent
  term: Respondent
  topic: canon-law
  definition: >-
    The party called to answer a case in a Church court; in a marriage case, the other spouse. The
    respondent has the right to be informed, give evidence, have an advocate and appeal, but cannot
    halt the case by refusing to take part.
  seeAlso: [petitioner, advocate, appeal]

- id: moral-certainty
  term: Moral certainty
  topic: canon-law
  aliases: [Moral certitude]
  definition: >-
    The assurance that excludes all reasonable doubt, although the contrary remains theoretically
    possible. A Church judge must reach it from the evidence before finding a claim proved (canon
    1608). Probability alone is not enough.
  seeAlso: [tribunal, declaration-of-nullity, doubtful-conscience]

- id: appeal
  term: Appeal
  topic: canon-law
  definition: >-
    A request that a higher tribunal review a judgement. It must be lodged within fifteen available
    days of notice of the sentence, and ordinarily suspends its effect. There is no appeal from a
    judgement of the pope.
  seeAlso: [tribunal, roman-rota, res-iudicata, hierarchical-recourse]

- id: documentary-process
  term: Documentary process
  topic: canon-law
  definition: >-
    A short procedure for declaring a marriage null when an unchallengeable document proves an
    undispensed impediment, a defect of form or the lack of a valid proxy mandate. Most formalities
    of a trial are omitted, but the parties and the defender of the bond are still involved.
  seeAlso: [declaration-of-nullity, briefer-process, impediment]

- id: briefer-process
  term: Briefer process
  topic: canon-law
  aliases: [Processus brevior]
  definition: >-
    A quicker procedure for marriage nullity cases, introduced by Pope Francis in 2015, in which the
    diocesan bishop himself is judge. Both spouses must agree to the petition, and the evidence must
    make nullity manifest. If he cannot reach certainty, the case goes to the ordinary process.
  seeAlso: [declaration-of-nullity, documentary-process, tribunal]

- id: impediment-of-crime
  term: Impediment of crime
  topic: canon-law
  aliases: [Crimen]
  definition: >-
    The bar to marriage incurred by someone who, in order to marry a particular person, brings about
    the death of that person’s spouse or his or her own. It also binds two people who together kill
    the spouse of either (canon 1090). Dispensation is reserved to the Holy See.
  seeAlso: [impediment, murder, dispensation]

- id: error-of-person
  term: Error of person
  topic: canon-law
  definition: >-
    A mistake about the very identity of the person one is marrying, which makes the marriage
    invalid. A mistake about some quality, such as health or wealth, does not do so unless that
    quality was directly and principally intended (canon 1097).
  seeAlso: [matrimonial-consent, conditional-consent, declaration-of-nullity]

- id: conditional-consent
  term: Conditional consent
  topic: canon-law
  definition: >-
    Consent to marriage made to depend on some circumstance. In Latin law a condition about the
    future makes the marriage invalid. With one about the past or present, which needs the
    ordinary’s written permission, validity depends on whether it is in fact met (canon 1102).
  seeAlso: [matrimonial-consent, simulation-of-consent, error-of-person]

- id: procurator
  term: Procurator
  topic: canon-law
  definition: >-
    Someone authorised to act for another, especially to represent a party before a Church tribunal.
    In religious orders the title belongs to a member who manages the community’s business, and a
    procurator general handles its dealings with the Holy See.
  seeAlso: [advocate, tribunal, cellarer]

- id: joinder-of-the-issue
  term: Joinder of the issue
  topic: canon-law
  aliases: [Contestatio litis]
  definition: >-
    The stage of a Church trial at which the judge, having heard the parties, fixes the exact
    question to be decided. In a marriage case the decree names the grounds on which validity is
    challenged.
  seeAlso: [libellus, tribunal, respondent]

- id: res-iudicata
  term: Res iudicata
  topic: canon-law
  aliases: [Res judicata]
  definition: >-
    Latin for “a matter judged”: a case finally settled and no longer open to appeal. Cases about a
    person’s status, including marriage, never become final in this sense, and may be reopened on
    new and grave evidence (canons 1643 and 1644).
  seeAlso: [appeal, tribunal, declaration-of-nullity]

- id: vetitum
  term: Vetitum
  topic: canon-law
  definition: >-
    A prohibition, sometimes attached to a declaration of nullity, that forbids a party to marry
    until some condition is met, such as receiving counselling. Its purpose is to keep what
    invalidated the first union from harming another.
  seeAlso: [declaration-of-nullity, marriage-preparation, tribunal]

- id: delict
  term: Delict
  topic: canon-law
  aliases: [Canonical crime]
  definition: >-
    A crime in Church law: an outward and gravely imputable violation of a law or precept that
    carries a penalty. Most sins, even grave ones, are not delicts. No one under sixteen is liable
    to a canonical penalty.
  seeAlso: [censure, expiatory-penalty, imputability]

- id: censure
  term: Censure
  topic: canon-law
  aliases: [Medicinal penalty]
  definition: >-
    A penalty meant chiefly to bring an offender to repentance by withholding certain spiritual
    goods. There are three: excommunication, interdict and suspension. A censure has no fixed term,
    and is to be lifted when the person repents and undertakes to repair the harm.
  seeAlso: [excommunication, interdict, suspension, contumacy]

- id: excommunication
  term: Excommunication
  topic: canon-law
  definition: >-
    The gravest censure, which forbids a Catholic to receive or celebrate the sacraments and to
    exercise any office or ministry (canon 1331). It is attached to offences such as schism and
    desecration of the Eucharist. The person remains baptised and bound by a Catholic’s duties. Its
    aim is repentance, and it can always be lifted.
  seeAlso: [censure, latae-sententiae, remission-of-a-penalty, interdict]

- id: interdict
  term: Interdict
  topic: canon-law
  definition: >-
    A censure that bars a person from receiving or celebrating the sacraments, without all the
    effects of excommunication on office and government. In the Middle Ages it could be laid on a
    whole country, as on England in 1208; today it applies only to individuals.
  seeAlso: [excommunication, censure, suspension]

- id: suspension
  term: Suspension
  topic: canon-law
  definition: >-
    A censure that forbids some or all acts of ordained ministry, of governance or of an office
    (canon 1333). A suspended priest remains a cleric. Once confined to the clergy, it has applied
    also to lay office holders since the revision of 2021.
  seeAlso: [censure, laicisation, interdict]

- id: expiatory-penalty
  term: Expiatory penalty
  topic: canon-law
  definition: >-
    A penalty intended chiefly to restore justice and repair scandal. Examples are a fine, an order
    to live in a certain place, loss of office and dismissal from the clerical state. Unlike a
    censure, it may be permanent and need not end when the offender repents.
  seeAlso: [censure, delict, laicisation]

- id: latae-sententiae
  term: Latae sententiae
  topic: canon-law
  aliases: [Automatic penalty]
  definition: >-
    Said of a penalty incurred by the very act of committing an offence, without any judgement. Only
    a few grave offences carry one. It is not incurred by someone under eighteen, acting from grave
    fear, or blamelessly unaware that a penalty was attached.
  seeAlso: [ferendae-sententiae, excommunication, ipso-facto]

- id: ferendae-sententiae
  term: Ferendae sententiae
  topic: canon-law
  definition: >-
    Said of a penalty that binds only after a judge or superior has imposed it by due process. The
    Latin means “of a sentence to be passed”. Most penalties in Church law are of this kind (canon
    1314).
  seeAlso: [latae-sententiae, delict, canonical-warning]

- id: contumacy
  term: Contumacy
  topic: canon-law
  definition: >-
    Stubborn persistence in an offence in defiance of Church authority, which is the condition for a
    censure. It ends when the offender truly repents and makes amends for the harm and scandal, or
    seriously promises to do so.
  seeAlso: [censure, canonical-warning, remission-of-a-penalty]

- id: canonical-warning
  term: Canonical warning
  topic: canon-law
  aliases: [Canonical admonition]
  definition: >-
    A formal notice from a superior telling someone to avoid or cease an offence. A censure cannot
    validly be imposed until the person has been warned at least once and given suitable time to
    repent (canon 1347).
  seeAlso: [contumacy, censure, precept]

- id: reserved-delicts
  term: Reserved delicts
  topic: canon-law
  aliases: [Graviora delicta]
  definition: >-
    Offences so serious that their judgement belongs to the Dicastery for the Doctrine of the Faith.
    Besides crimes against the faith, they include desecration of the Eucharist, violation of the
    seal of confession and the sexual abuse of a minor by a cleric.
  seeAlso: [dicastery-for-the-doctrine-of-the-faith, delict, solicitation, safeguarding]

- id: remission-of-a-penalty
  term: Remission of a penalty
  topic: canon-law
  definition: >-
    The lifting of a canonical penalty by competent authority. Most can be remitted by the bishop,
    and some by a confessor, while a few are reserved to the Holy See. Someone in danger of death
    can be freed from every censure by any priest (canon 976).
  seeAlso: [censure, apostolic-penitentiary, canon-penitentiary]

- id: prescription
  term: Prescription
  topic: canon-law
  aliases: [Statute of limitations]
  definition: >-
    The gaining or losing of a right through the passage of time. In penal law it is the limit after
    which an offence can no longer be prosecuted: generally three years, but seven or twenty for
    graver crimes. Rome can set the limit aside for reserved delicts.
  seeAlso: [delict, temporal-goods, reserved-delicts]

- id: apostasy
  term: Apostasy
  topic: canon-law
  definition: >-
    Abandoning Christianity altogether after baptism (canon 751). It goes beyond heresy, which
    denies a particular truth, and is different from merely ceasing to practise. As a canonical
    crime it carries automatic excommunication, which is lifted on repentance.
  seeAlso: [heresy, schism, excommunication]

- id: schism
  term: Schism
  topic: canon-law
  definition: >-
    Breaking away from the Church by rejecting the pope’s authority, or by cutting oneself off from
    the Catholics who accept it (canon 751). It wounds her unity without necessarily denying a
    doctrine. People born into communities that separated long ago are not charged with the sin of
    that separation.
  seeAlso: [heresy, apostasy, east-west-schism, full-communion]

- id: solicitation
  term: Solicitation
  topic: canon-law
  definition: >-
    The crime of a priest who uses confession, or its occasion or pretext, to urge a penitent to
    sexual sin. It is punished according to its gravity, in the worst cases by dismissal from the
    clerical state.
  seeAlso: [reserved-delicts, confessor, safeguarding]

- id: pontifical-secret
  term: Pontifical secret
  topic: canon-law
  aliases: [Papal secret]
  definition: >-
    The strictest duty of confidentiality in the Church’s administration, covering such business as
    the choice of bishops. It is distinct from the seal of confession. Since 2019 it has not applied
    to accusations, trials and decisions concerning the sexual abuse of minors or vulnerable people.
  seeAlso: [roman-curia, safeguarding, professional-secrecy]

- id: safeguarding
  term: Safeguarding
  topic: canon-law
  aliases: [Child protection, Safe environment]
  definition: >-
    The work of protecting children and vulnerable adults from abuse in the Church and responding
    justly to those harmed. Developed after grave crimes and their concealment came to light, it
    includes vetting, training and cooperation with civil authorities. Since 2019 universal law has
    obliged clergy and religious to report abuse and cover-ups to Church authority.
  seeAlso: [reserved-delicts, pontifical-secret, laicisation]

- id: inquisition
  term: Inquisition
  topic: canon-law
  definition: >-
    The name of several former tribunals for prosecuting heresy: the medieval inquisitions begun
    about 1231, the Spanish and Portuguese under royal control, and the Roman, founded in 1542. They
    could use torture and hand the condemned to the state for execution. In 2000 Saint John Paul II
    asked pardon for violence used in the service of truth.
  seeAlso: [heresy, dicastery-for-the-doctrine-of-the-faith, religious-freedom, catharism]

- id: freemasonry
  term: Freemasonry
  topic: canon-law
  aliases: [Masons]
  definition: >-
    A system of fraternal lodges with secret rites, organised in its modern form in London in 1717.
    The Church judges its principles irreconcilable with her faith and has forbidden membership
    since 1738. A declaration of 1983, reaffirmed in 2023, says that Catholics who join sin gravely
    and may not receive Communion.
  seeAlso: [indifferentism, deism, interdict]

- id: canonisation
  term: Canonisation
  topic: canon-law
  aliases: [Canonization]
  definition: >-
    The pope’s definitive declaration that a person is in heaven and is to be honoured as a saint by
    the whole Church. It normally follows beatification and the approval of a further miracle. Early
    saints were recognised locally; the first known papal canonisation was that of Saint Ulrich of
    Augsburg in 993.
  seeAlso: [beatification, saint, miracle, dicastery-for-the-causes-of-saints]

- id: beatification
  term: Beatification
  topic: canon-law
  definition: >-
    The act by which the pope allows a person to be called Blessed and publicly honoured, usually in
    a particular region or religious family. It normally requires one miracle attributed to the
    person’s intercession, though none is needed for a martyr.
  seeAlso: [blessed, canonisation, venerable, miracle]

- id: equipollent-canonisation
  term: Equipollent canonisation
  topic: canon-law
  aliases: [Equipollent canonization, Equivalent canonisation]
  definition: >-
    The recognition of a saint by papal decree without the usual process and ceremony. It rests on
    long-standing veneration, reliable testimony to virtue or martyrdom, and a lasting reputation
    for miracles. Saint Hildegard of Bingen was so recognised in 2012.
  seeAlso: [canonisation, beatification, saint]

- id: servant-of-god
  term: Servant of God
  topic: canon-law
  definition: >-
    The title of a Catholic whose cause of canonisation has been officially opened, normally at
    least five years after death. It implies no verdict on the person’s holiness, and public
    veneration is not yet allowed.
  seeAlso: [venerable, postulator, canonisation]

- id: venerable
  term: Venerable
  topic: canon-law
  definition: >-
    The title given to a Servant of God once the pope has recognised his or her heroic virtue,
    martyrdom or offering of life. The faithful may privately ask the person’s prayers, but there is
    no feast or public veneration before beatification.
  seeAlso: [heroic-virtue, servant-of-god, blessed]

- id: blessed
  term: Blessed
  topic: canon-law
  aliases: [Beatus, Beata]
  definition: >-
    The title of a person who has been beatified, the last stage before canonisation. A Blessed may
    be honoured at Mass and in the Office in specified places or communities. More broadly, “the
    blessed” are all those in heaven.
  seeAlso: [beatification, venerable, saint]

- id: heroic-virtue
  term: Heroic virtue
  topic: canon-law
  definition: >-
    The practice of faith, hope, charity and the moral virtues to an outstanding degree, readily,
    joyfully and over a long time, even amid difficulty. Proof of it is the usual basis for the
    beatification of someone who was not a martyr.
  seeAlso: [venerable, theological-virtues, cardinal-virtues, positio]

- id: offering-of-life
  term: Offering of life
  topic: canon-law
  aliases: [Oblatio vitae]
  definition: >-
    A path to beatification established by Pope Francis in 2017 for Christians who, out of charity,
    freely accepted a certain and early death for others. It requires at least ordinary Christian
    virtue, a reputation for holiness and a miracle after death.
  seeAlso: [heroic-virtue, martyr, beatification]

- id: postulator
  term: Postulator
  topic: canon-law
  definition: >-
    The person appointed to conduct a cause of beatification or canonisation on behalf of those who
    seek it. The postulator, who may be a priest, religious or lay person, researches the
    candidate’s life and follows the case through its stages.
  seeAlso: [positio, servant-of-god, dicastery-for-the-causes-of-saints]

- id: devils-advocate
  term: Devil’s advocate
  topic: canon-law
  aliases: [Promoter of the faith, Advocatus diaboli]
  definition: >-
    The popular name for the Promoter of the Faith, the Roman official who once raised every
    possible objection to a candidate’s virtues and miracles. The reform of 1983 ended this
    adversarial role, and the promoter now presides over the theologians who assess a cause.
  seeAlso: [canonisation, postulator, promoter-of-justice]

- id: positio
  term: Positio
  topic: canon-law
  definition: >-
    The printed dossier that presents the case for a candidate’s heroic virtue, martyrdom or a
    reported miracle. Prepared under an official called a relator, it contains biography, testimony
    and documents, and is studied by theologians and then by cardinals and bishops.
  seeAlso: [postulator, heroic-virtue, dicastery-for-the-causes-of-saints]
