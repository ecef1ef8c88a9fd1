- id: faith
  term: Faith
  topic: morals
  definition: >-
    The theological virtue by which we entrust ourselves to God and accept as true all that he has
    revealed, because he can neither deceive nor be deceived. It is both his gift and a free,
    reasonable human act. It can coexist with difficulties and darkness, and is lifeless unless it
    works through love (James 2:26). “The faith” also means the body of truths believed.
  seeAlso: [theological-virtues, revelation, creed, voluntary-doubt]

- id: hope
  term: Hope
  topic: morals
  definition: >-
    Confident longing for heaven and for the help needed to reach it, because God has promised both.
    It is the second of the theological virtues. Hope differs from optimism, since it rests on God’s
    faithfulness however things appear. Despair and presumption are the sins against it, and its
    emblem is the anchor (Hebrews 6:19).
  seeAlso: [theological-virtues, despair, presumption, spe-salvi]

- id: charity
  term: Charity
  topic: morals
  aliases: [Love, Agape]
  definition: >-
    Love of God simply because he is God, reaching out to everyone whom he loves, ourselves and our
    enemies included. It is a friendship with God, poured into the heart by the Holy Spirit, and
    lies in willing the good more than in feeling. It is the greatest of the theological virtues and
    gives life to every other virtue (1 Corinthians 13). Help for the needy takes its name from it.
  seeAlso: [theological-virtues, great-commandment, love-of-enemies, deus-caritas-est]

- id: prudence
  term: Prudence
  topic: morals
  aliases: [Practical wisdom]
  definition: >-
    The cardinal virtue of sound practical judgement, which works out what ought to be done here and
    now, and how. It takes advice, judges and then acts. It guides all the other moral virtues, and
    is quite different from timidity or cunning, since the prudent course is sometimes a bold one.
  seeAlso: [cardinal-virtues, conscience, counsel]

- id: justice
  term: Justice
  topic: morals
  definition: >-
    The cardinal virtue of giving everyone what he or she is owed, beginning with God. It respects
    rights, keeps agreements, shares burdens fairly and repairs wrongs. In Scripture the word often
    means uprightness as a whole, as when Saint Joseph is called a just man.
  seeAlso: [cardinal-virtues, commutative-justice, distributive-justice, social-justice]

- id: fortitude
  term: Fortitude
  topic: morals
  aliases: [Courage]
  definition: >-
    The cardinal virtue that keeps a person firm in doing good despite fear, hardship or opposition.
    It lies between cowardice and recklessness, and shows itself even more in endurance than in
    attack. Its highest act is martyrdom. One of the seven gifts of the Holy Spirit has the same
    name.
  seeAlso: [cardinal-virtues, patience, martyr, gifts-of-the-holy-spirit]

- id: temperance
  term: Temperance
  topic: morals
  aliases: [Moderation]
  definition: >-
    The cardinal virtue that keeps the desire for pleasure, especially in food, drink and sex,
    within the bounds of reason. It lets a person enjoy good things without being ruled by them. It
    does not necessarily mean giving up alcohol, although for some people it will require that.
  seeAlso: [cardinal-virtues, sobriety, chastity, gluttony]

- id: humility
  term: Humility
  topic: morals
  definition: >-
    The virtue of seeing oneself truthfully before God, acknowledging one’s gifts as received and
    one’s faults as one’s own. It involves no self-contempt or pretence of lacking ability.
    Spiritual writers call it the foundation of prayer and of the other virtues, and Jesus offers
    himself as its model (Matthew 11:29).
  seeAlso: [pride, meekness, poverty-of-spirit, litany-of-humility]

- id: chastity
  term: Chastity
  topic: morals
  definition: >-
    The virtue by which sexual desire is integrated into the whole person and placed at the service
    of real love. Everyone is called to it. The married live it in faithful self-giving that is open
    to life, and the unmarried by abstaining from sexual acts. It is learned gradually, through
    self-mastery and grace, and is distinct from celibacy.
  seeAlso: [continence, purity-of-heart, lust, conjugal-love]

- id: modesty
  term: Modesty
  topic: morals
  definition: >-
    The virtue that guards what is intimate in oneself and others, through decency in dress, speech,
    looks and curiosity. What counts as decent differs with time and place, but modesty always
    expresses respect for the person. The word also means freedom from showing off.
  seeAlso: [chastity, purity-of-heart, humility, custody-of-the-senses]

- id: purity-of-heart
  term: Purity of heart
  topic: morals
  aliases: [Purity]
  definition: >-
    An undivided love of God and of what is good, to which the sixth beatitude promises the sight of
    God (Matthew 5:8). It includes chastity in thought and desire, honesty of motive and love of
    truth. It enables one to see other people as persons to be loved.
  seeAlso: [beatitudes, chastity, modesty]

- id: continence
  term: Continence
  topic: morals
  definition: >-
    Abstaining from sexual activity. It is asked of all who are unmarried, is promised for life by
    celibate clergy and religious, and may be practised for a time by spouses who agree to it. In
    older moral writing it also means holding firm against strong desires that are not yet tamed.
  seeAlso: [chastity, clerical-celibacy, natural-family-planning, virginity]

- id: patience
  term: Patience
  topic: morals
  aliases: [Long-suffering]
  definition: >-
    The virtue of bearing pain, delay or the faults of others without giving way to bitterness or
    discouragement. It is allied to fortitude and counted among the fruits of the Holy Spirit. Saint
    Paul puts it first in his description of love (1 Corinthians 13:4).
  seeAlso: [fortitude, meekness, fruits-of-the-holy-spirit]

- id: meekness
  term: Meekness
  topic: morals
  aliases: [Gentleness]
  definition: >-
    The virtue that governs anger, so that a person stays gentle under provocation and is angry only
    when and as far as is right. It takes strength, and does not require submitting to abuse.
    Scripture praises it in Moses, and Jesus promises that the meek will inherit the earth.
  seeAlso: [anger, beatitudes, humility, clemency]

- id: generosity
  term: Generosity
  topic: morals
  aliases: [Liberality]
  definition: >-
    Readiness to give freely of one’s money, time and attention. It is the virtue opposed to
    avarice, and is measured by the giver’s heart and means more than by the amount, as Jesus showed
    in praising the widow’s two small coins (Mark 12:41-44).
  seeAlso: [avarice, almsgiving, stewardship]

- id: gratitude
  term: Gratitude
  topic: morals
  aliases: [Thankfulness]
  definition: >-
    The virtue of recognising a kindness, giving thanks for it and returning it when one can. It is
    owed first to God, from whom everything comes, then to parents and other benefactors. The
    Church’s central act of worship, the Eucharist, takes its name from the Greek for thanksgiving.
  seeAlso: [thanksgiving, eucharist, filial-piety]

- id: magnanimity
  term: Magnanimity
  topic: morals
  definition: >-
    Greatness of soul: the virtue that moves a person to attempt great and worthy things, in keeping
    with the gifts received from God. It goes together with humility. Its opposite is
    faint-heartedness, like that of the servant who buried his talent (Matthew 25:24-25).
  seeAlso: [fortitude, humility, vainglory]

- id: diligence
  term: Diligence
  topic: morals
  definition: >-
    Steady, careful attention to one’s duties towards God and other people. The word comes from the
    Latin diligere, “to love”, since we take pains over what we care about. In the traditional list
    of virtues that counter the capital sins, it is the remedy for sloth.
  seeAlso: [sloth, zeal, dignity-of-work]

- id: kindness
  term: Kindness
  topic: morals
  aliases: [Benignity]
  definition: >-
    A habitual goodwill that shows itself in considerate words and helpful deeds. Saint Paul names
    it as a mark of love and a fruit of the Holy Spirit, and asks Christians to be kind and
    forgiving as God has been to them (Ephesians 4:32). It is traditionally set against envy.
  seeAlso: [fruits-of-the-holy-spirit, charity, compassion, envy]

- id: truthfulness
  term: Truthfulness
  topic: morals
  aliases: [Honesty, Veracity]
  definition: >-
    The virtue of being honest in word and deed, free from lying, pretence and double-dealing.
    People could not live together without it. It is joined to discretion, since not everyone has a
    right to know everything, and charity or a promised secret may call for silence.
  seeAlso: [lying, hypocrisy, mental-reservation, professional-secrecy]

- id: obedience
  term: Obedience
  topic: morals
  definition: >-
    The virtue of willingly doing what rightful authority commands. It is owed without limit only to
    God. Parents, civil rulers and Church superiors are to be obeyed within their proper sphere, and
    never when they order something sinful. Its model is Christ’s loving obedience to his Father.
  seeAlso: [vow-of-obedience, filial-piety, political-authority, conscientious-objection]

- id: virtue-of-religion
  term: Virtue of religion
  topic: morals
  aliases: [Religion]
  definition: >-
    The moral virtue of giving God the worship due to him as Creator and Lord. It is counted as a
    part of justice, although the debt can never be fully paid. Its acts include adoration, prayer,
    sacrifice and the keeping of vows. Superstition and irreverence are opposed to it.
  seeAlso: [adoration, justice, superstition, sacrilege]

- id: piety
  term: Piety
  topic: morals
  definition: >-
    The gift of the Holy Spirit that moves a person to love and honour God with a child’s affection,
    and to treat others as members of his family. The word also means devoutness in general and, in
    its old Latin sense, dutiful love for parents and country.
  seeAlso: [gifts-of-the-holy-spirit, filial-piety, devotion, divine-adoption]

- id: fear-of-the-lord
  term: Fear of the Lord
  topic: morals
  aliases: [Fear of God, Wonder and awe]
  definition: >-
    The gift of the Holy Spirit that fills a person with awe before God and a dread of being
    separated from him. It is called filial fear, like a child’s unwillingness to hurt a loved
    parent, as distinct from servile fear of punishment. Scripture calls it the beginning of wisdom
    (Proverbs 9:10).
  seeAlso: [gifts-of-the-holy-spirit, wisdom, piety, attrition]

- id: wisdom
  term: Wisdom
  topic: morals
  aliases: [Gift of wisdom]
  definition: >-
    The highest of the seven gifts of the Holy Spirit, by which a person relishes the things of God
    and sees everything else in relation to him. It springs from love more than from study, and is
    often found in people of little schooling. Saint Paul calls Christ himself the wisdom of God (1
    Corinthians 1:24).
  seeAlso: [gifts-of-the-holy-spirit, understanding, charity, wisdom-literature]

- id: understanding
  term: Understanding
  topic: morals
  aliases: [Gift of understanding]
  definition: >-
    The gift of the Holy Spirit that gives insight into the truths of faith, so that a believer sees
    more deeply what they mean and how they belong together. The risen Jesus gave such light to his
    disciples when he opened their minds to the Scriptures (Luke 24:45).
  seeAlso: [gifts-of-the-holy-spirit, faith, wisdom, knowledge]

- id: counsel
  term: Counsel
  topic: morals
  aliases: [Gift of counsel, Right judgement]
  definition: >-
    The gift of the Holy Spirit that helps a person to see what God wants done here and now,
    especially in a difficult choice, and to advise others well. It perfects the virtue of prudence.
    It is distinct from the evangelical counsels of poverty, chastity and obedience.
  seeAlso: [gifts-of-the-holy-spirit, prudence, discernment-of-spirits]

- id: knowledge
  term: Knowledge
  topic: morals
  aliases: [Gift of knowledge]
  definition: >-
    The gift of the Holy Spirit by which a person judges created things at their true worth, seeing
    both how they reflect God and how little they can take his place. Saint Augustine linked it with
    the beatitude of those who mourn, since it shows us how we have misused them.
  seeAlso: [gifts-of-the-holy-spirit, understanding, wisdom, detachment]

- id: joy
  term: Joy
  topic: morals
  definition: >-
    The gladness that comes from the presence of a good that one loves, and above all from knowing
    oneself loved by God. It is a fruit of the Holy Spirit and an effect of charity. Being deeper
    than cheerfulness, it can last through grief and pain (John 16:22).
  seeAlso: [fruits-of-the-holy-spirit, happiness, charity, consolation]

- id: peace
  term: Peace
  topic: morals
  aliases: [Shalom]
  definition: >-
    The calm that comes when things are rightly ordered, within a person, between people and with
    God. The Hebrew shalom suggests wholeness and well-being. Between nations it requires justice
    and charity as well as the absence of war. It is Christ’s parting gift (John 14:27) and a fruit
    of the Holy Spirit.
  seeAlso: [pacem-in-terris, justice, fruits-of-the-holy-spirit, sign-of-peace]

- id: zeal
  term: Zeal
  topic: morals
  definition: >-
    The eagerness, born of love, to see God honoured and other people brought to him. It needs the
    guidance of prudence and humility. Saint Benedict distinguishes a good zeal, shown in patience
    and mutual respect, from a bitter zeal that separates people from God.
  seeAlso: [charity, lukewarmness, apostolate, diligence]

- id: mercy
  term: Mercy
  topic: morals
  definition: >-
    The virtue of taking another’s distress to heart and doing what one can to relieve it, whether
    by help or by pardon. It goes beyond justice without denying it. Jesus tells his followers to be
    merciful as their Father is (Luke 6:36), and promises that the merciful will receive mercy.
  seeAlso: [divine-mercy, corporal-works-of-mercy, spiritual-works-of-mercy, forgiveness]

- id: forgiveness
  term: Forgiveness
  topic: morals
  definition: >-
    Giving up resentment and revenge towards someone who has done wrong, and willing that person’s
    good. Jesus requires it of all who ask God’s pardon (Matthew 6:14-15). It is a decision, often
    slowly reached, and hurt feelings may remain. It does not mean excusing the wrong, abandoning
    justice or returning to danger.
  seeAlso: [mercy, love-of-enemies, absolution, lords-prayer]

- id: friendship
  term: Friendship
  topic: morals
  definition: >-
    Mutual love in which each person wishes the other’s good and shares something of life with him
    or her. Scripture calls a faithful friend a treasure (Sirach 6:14), and Jesus called his
    disciples friends. Saint Thomas Aquinas described charity itself as friendship with God.
  seeAlso: [charity, kindness, fraternal-correction]

- id: corporal-works-of-mercy
  term: Corporal works of mercy
  topic: morals
  definition: >-
    Seven traditional ways of meeting the bodily needs of others: feeding the hungry, giving drink
    to the thirsty, clothing the naked, sheltering the homeless, visiting the sick, visiting
    prisoners and burying the dead. Six come from Christ’s account of the Last Judgement (Matthew
    25:35-36), and the seventh from the Book of Tobit.
  seeAlso: [spiritual-works-of-mercy, mercy, almsgiving, hospitality]

- id: spiritual-works-of-mercy
  term: Spiritual works of mercy
  topic: morals
  definition: >-
    Seven traditional ways of caring for the minds and souls of others: advising the doubtful,
    teaching the ignorant, admonishing sinners, comforting the sorrowful, forgiving injuries,
    bearing wrongs patiently, and praying for the living and the dead. Several are within the reach
    even of the housebound.
  seeAlso: [corporal-works-of-mercy, fraternal-correction, forgiveness, prayer-for-the-dead]

- id: almsgiving
  term: Almsgiving
  topic: morals
  aliases: [Alms]
  definition: >-
    Giving money or goods to those in need, for love of God and neighbour. With prayer and fasting
    it is one of the three chief practices of Lent, and Jesus asks that it be done without display
    (Matthew 6:2-4). The Fathers taught that sharing our surplus with the poor is a debt of justice.
  seeAlso: [corporal-works-of-mercy, generosity, lent, universal-destination-of-goods]

- id: fraternal-correction
  term: Fraternal correction
  topic: morals
  definition: >-
    Pointing out another’s fault, out of love, to help that person amend. Jesus directs that it be
    done privately first (Matthew 18:15). It is a duty when the matter is serious, there is
    reasonable hope of doing good and no one better placed will speak.
  seeAlso: [spiritual-works-of-mercy, charity, rash-judgement]

- id: love-of-enemies
  term: Love of enemies
  topic: morals
  definition: >-
    Christ’s command to do good to those who hate us and pray for those who harm us, as the Father
    sends sun and rain on good and bad alike (Matthew 5:44-45). It means willing their true good. It
    does not require liking them, approving what they do or giving up rightful defence.
  seeAlso: [forgiveness, charity, revenge, sermon-on-the-mount]

- id: poverty-of-spirit
  term: Poverty of spirit
  topic: morals
  definition: >-
    Humble dependence on God, with a heart free from attachment to possessions and status. It is the
    subject of the first beatitude (Matthew 5:3) and is asked of every Christian, rich or poor. It
    differs both from the vow of poverty and from destitution, which is an evil to be relieved.
  seeAlso: [beatitudes, detachment, humility, vow-of-poverty]

- id: restitution
  term: Restitution
  topic: morals
  definition: >-
    Giving back what one has unjustly taken, or making good the damage one has done to another’s
    property or reputation. Justice requires it, and repentance is not sincere without the will to
    do it as far as one can. It may be made anonymously, or to the poor if the owner cannot be
    found.
  seeAlso: [theft, commutative-justice, satisfaction, calumny]

- id: hospitality
  term: Hospitality
  topic: morals
  definition: >-
    The generous welcome of guests and strangers. Scripture recalls that some who practised it, like
    Abraham, received angels without knowing (Hebrews 13:2), and Jesus counts a welcome given to the
    stranger as given to himself. The Rule of Saint Benedict accordingly has every guest received as
    Christ.
  seeAlso: [corporal-works-of-mercy, migration, rule-of-saint-benedict]

- id: compassion
  term: Compassion
  topic: morals
  definition: >-
    Sharing in another’s suffering, with the wish to relieve it; the word means “suffering with”.
    The Gospels often say that Jesus was moved by it before he healed, fed or taught. True
    compassion stays beside the sufferer, as the Good Samaritan did, and as Mary did at the cross.
  seeAlso: [mercy, good-samaritan, kindness, suffering]

- id: sobriety
  term: Sobriety
  topic: morals
  definition: >-
    Temperance in the use of alcohol, so that one’s reason and self-control are kept. For most
    people it means moderation, and for some, such as those who are addicted, total abstinence. The
    New Testament also uses the word for a clear and watchful mind (1 Peter 5:8).
  seeAlso: [temperance, drunkenness, drug-abuse]

- id: clemency
  term: Clemency
  topic: morals
  definition: >-
    The virtue that inclines someone in authority to lighten a deserved punishment, so far as
    justice and the common good allow. Meekness restrains the feeling of anger, whereas clemency
    moderates the penalty itself. Popes have often asked governments to show it to prisoners,
    especially in jubilee years.
  seeAlso: [mercy, meekness, justice, jubilee]

- id: eutrapelia
  term: Eutrapelia
  topic: morals
  definition: >-
    The virtue of good play: knowing how to relax, joke and be pleasant company at the right time
    and in the right measure. Saint Thomas Aquinas, following Aristotle, taught that the mind needs
    recreation as the body needs rest, and that never allowing any fun is a fault.
  seeAlso: [temperance, joy, friendship]

- id: filial-piety
  term: Filial piety
  topic: morals
  definition: >-
    The love, respect and gratitude that children owe their parents under the fourth commandment.
    The duty to obey ends when they are grown, but respect remains, along with the duty to look
    after parents who can no longer manage alone (Sirach 3).
  seeAlso: [ten-commandments, family, obedience, piety]

- id: virginity
  term: Virginity
  topic: morals
  definition: >-
    The state of never having had sexual intercourse and, as a virtue, the free resolve to remain so
    for life for the sake of God’s kingdom (Matthew 19:12). The Church honours it as a sign of the
    life to come, and holds marriage in honour alongside it. The virtue lies in the will and cannot
    be taken away by violence.
  seeAlso: [chastity, consecrated-virgin, continence, perpetual-virginity]

- id: sin
  term: Sin
  topic: morals
  definition: >-
    A deliberate thought, word, deed or omission against the law of God. It is an offence against
    his love, in which some lesser good is preferred to him, and it also wounds the sinner and other
    people. Sins are mortal or venial according to their gravity. Feelings, temptations and honest
    mistakes are not sins. Christ died for the forgiveness of all sin, and none is too great to be
    pardoned in one who repents.
  seeAlso: [mortal-sin, venial-sin, original-sin, sacrament-of-penance]

- id: actual-sin
  term: Actual sin
  topic: morals
  aliases: [Personal sin]
  definition: >-
    A sin that a person commits by his or her own free act, whether of thought, word, deed or
    omission. The term distinguishes it from original sin, which is an inherited condition. It
    requires the use of reason, and may be mortal or venial.
  seeAlso: [original-sin, mortal-sin, venial-sin, age-of-reason]
