- id: giles
  name: Giles
  title: Saint
  feast: 09-01
  role: Hermit and Abbot
  years: 7th–8th century
  place: France
  patronage: [people with disabilities, beggars, nursing mothers, Edinburgh]
  aliases: [Aegidius, Gilles, Egidio]
  bio: >-
    Giles was a hermit and abbot near the mouth of the Rhône, where the town of Saint-Gilles grew up
    round his tomb. Almost everything else told of him comes from a legend written some centuries
    later.


    It makes him an Athenian who fled from his own reputation for holiness and hid in a forest near
    Nîmes, living on herbs and the milk of a hind. When the king’s huntsmen chased the animal to his
    cave, the arrow meant for her struck Giles. He refused all compensation, and the king at last
    persuaded him to accept a monastery and take disciples.


    His shrine became a great halt on the road to Compostela, and he was counted among the Fourteen
    Holy Helpers. In Britain his churches often stood at the edge of town, where beggars and the
    lame gathered.
  prayer: >-
    Saint Giles, remembered for sheltering a hunted creature, pray for all who live with a wound or
    a disability. May they find open doors and steady friends, and may we stand between the weak and
    whatever pursues them. Amen.

- id: solomon-leclercq
  name: Solomon Leclercq
  title: Saint
  feast: 09-02
  role: Religious and Martyr
  years: 1745–1792
  place: France
  aliases: [Salomon Leclercq, Nicolas Leclercq, Brother Solomon]
  bio: >-
    Nicolas Leclercq, a merchant’s son from Boulogne, was schooled by the Brothers of the Christian
    Schools and joined them in 1767, receiving the name Solomon. He taught large classes of boys,
    trained novices, kept accounts and finally became secretary to the superior general.


    During the French Revolution most of the Brothers refused the oath that would have placed the
    Church under the state, and their institute was suppressed. Solomon stayed on in Paris in lay
    clothes, writing calm and affectionate letters to his family. The last is dated August 15, 1792,
    the day of his arrest. He was shut up with bishops and priests in the Carmelite friary, and on
    September 2 armed men killed most of the prisoners there, many of them in the garden.


    He was the first martyr of his congregation. Pope Francis canonised him in 2016.
  prayer: >-
    Saint Solomon, years of lessons, ledgers and letters made you ready for one terrible afternoon.
    Pray for teachers, and ask that our own daily duties may form in us a conscience that will hold
    under threat. Amen.

- id: gregory-the-great
  name: Gregory the Great
  title: Saint
  feast: 09-03
  role: Pope and Doctor
  years: c. 540–604
  place: Rome
  patronage: [musicians, singers, teachers, students]
  aliases: [Gregory I, Pope Gregory the Great, Gregory the Dialogist]
  celebrations: [gregory_i_the_great_pope]
  bio: >-
    Gregory had been prefect of Rome before he turned his family house into a monastery and became a
    monk in it. He counted those years his happiest. He was called out of them to serve as deacon
    and as papal envoy in Constantinople, and in 590, with the city stricken by flood and plague, he
    was elected pope.


    He used the Church’s estates to feed the hungry, ransomed captives and negotiated with the
    invading Lombards when the emperor sent no help. In 596 he dispatched Augustine and a band of
    monks to preach to the English. His chosen title was servant of the servants of God.


    Though often too ill to leave his bed, he left more than eight hundred letters, a vast
    commentary on Job, the Dialogues with their life of Saint Benedict, and the Pastoral Rule, which
    guided bishops for centuries. He also cared for the Roman liturgy, whose chant was later named
    after him.
  prayer: >-
    Saint Gregory, you longed for your cell and were given a starving city to feed. Pray for the
    Pope and for all who carry burdens they did not seek, that in the press of business they may
    keep a quiet place for God. Amen.

- id: rosalia
  name: Rosalia
  title: Saint
  feast: 09-04
  role: Virgin and Hermit
  years: 12th century
  place: Sicily
  patronage: [Palermo, plague, epidemics]
  aliases: [Rosalie, La Santuzza, Rosalia of Palermo]
  bio: >-
    Churches in Sicily were dedicated to Rosalia by the thirteenth century, but her story was
    written down only much later. According to local tradition she was the daughter of a nobleman
    named Sinibald, and left home while young to live for Christ alone, first in a cave at Quisquina
    and then on Monte Pellegrino, the headland above Palermo. There she died in solitude.


    In 1624, while plague was raging in the city, bones believed to be hers were found in the cave
    on the mountain. They were carried through the streets, the epidemic died away, and the people
    took her as their protector. Anthony van Dyck, caught in Palermo by the quarantine, painted her
    several times. The city still honours its “little saint” with a festival each July, and pilgrims
    climb to her cave for her September feast.
  prayer: >-
    Saint Rosalia, from your cave you could see the roofs of the city that you had left. Pray for
    every town where sickness is spreading, for those shut away by it, and for those who go in to
    nurse them. Amen.

- id: teresa-of-calcutta
  name: Teresa of Calcutta
  title: Saint
  feast: 09-05
  role: Virgin and Foundress
  years: 1910–1997
  place: India
  patronage: [Missionaries of Charity, Archdiocese of Calcutta]
  aliases: [Mother Teresa, Teresa of Kolkata, Agnes Gonxha Bojaxhiu, Mother Theresa]
  celebrations: [teresa_of_calcutta_virgin]
  bio: >-
    Agnes Gonxha Bojaxhiu was born to Albanian parents in Skopje. At eighteen she joined the Loreto
    Sisters, who sent her to India, and she taught for many years at a girls’ school in Calcutta. On
    a train to Darjeeling in 1946 she understood that Christ was asking her to leave the convent and
    serve him among the very poorest.


    She went into the slums two years later in a white sari with a blue border. Former pupils
    followed, and in 1950 they became the Missionaries of Charity. They carried the dying in from
    the pavements, took in abandoned children and cared for people with leprosy. By her death nearly
    four thousand sisters were at work in more than a hundred countries. She received the Nobel
    Peace Prize in 1979 and used the occasion to plead for the unborn.


    Her letters later revealed that for almost fifty years she had felt God to be absent, and had
    gone on praying and working. She was canonised in 2016.
  prayer: >-
    Saint Teresa of Calcutta, you heard Jesus say that he was thirsty and went to find him in the
    streets. Help us to notice the unwanted person nearest to us, and to go on loving when prayer is
    dark. Amen.

- id: bertrand-of-garrigues
  name: Bertrand of Garrigues
  title: Blessed
  feast: 09-06
  role: Priest
  years: died c. 1230
  place: France
  aliases: [Bertrand de Garrigue]
  bio: >-
    Bertrand, a priest from Garrigues near Nîmes, was among the first to join Saint Dominic in
    preaching through the south of France, a region torn by the Albigensian war. He belonged to the
    little community formed at Toulouse in 1215, and Dominic trusted him with its care in his own
    absence. When the friars were dispersed in 1217, Bertrand went with the party that established
    the order in Paris. He later governed the province of Provence.


    He often walked the roads with Dominic, and some of what we know about the founder comes from
    his memories. An early story says that he wept so much over his own sins that Dominic told him
    to weep for other people’s instead. He died while visiting the Cistercian nuns of Bouchet to
    preach to them.
  prayer: >-
    Blessed Bertrand, companion of Dominic on many roads, teach us to be content with second place
    in a good work. When we brood on our own faults, turn our prayer outwards to the needs of
    others. Amen.

- id: clodoald
  name: Clodoald
  title: Saint
  feast: 09-07
  role: Priest
  years: c. 522–560
  place: France
  patronage: [nail makers]
  aliases: [Cloud, Clodoaldus]
  bio: >-
    Clodoald was a grandson of Clovis, king of the Franks. His father fell in battle when he was
    very small, and he and his two brothers were brought up in Paris by their grandmother, Saint
    Clotilde. Their uncles wanted the boys’ inheritance. They got hold of the two elder children by
    a trick and murdered them; Clodoald was carried to safety by loyal men.


    When he was old enough to claim a kingdom and seek revenge, he cut off with his own hand the
    long hair that marked a Frankish prince, and gave himself to the service of God. Tradition says
    that he lived for some years as a hermit. He was ordained priest and settled at Nogent on the
    Seine, where he built a church and taught the people. The place is now called Saint-Cloud after
    him.
  prayer: >-
    Saint Clodoald, you had every reason for vengeance and let it go together with your crown. Pray
    for families divided over an inheritance, and for children who have been harmed by those who
    should have protected them. Amen.

- id: thomas-of-villanova
  name: Thomas of Villanova
  title: Saint
  feast: 09-08
  role: Bishop
  years: c. 1486–1555
  place: Spain
  aliases: [Tomás de Villanueva, Thomas of Villanueva]
  bio: >-
    A miller’s son from La Mancha, Thomas learned almsgiving from his parents. He taught philosophy
    at Alcalá, joined the Augustinian friars at Salamanca in 1516, and became a preacher whom the
    emperor Charles V liked to hear. As provincial he sent friars to the new mission in Mexico.


    Named archbishop of Valencia in 1544, he arrived in a worn habit that he mended himself. The
    canons gave him a large sum to furnish his house, and he sent it to the hospital. The diocese
    had long lacked a resident bishop; he visited its parishes, corrected its clergy patiently and
    opened a college to train priests. Hundreds came to his door each day for a meal. He maintained
    foundlings, provided dowries and bought tools for workmen so that they could support themselves.


    In his last illness he had all his remaining money distributed, and died on a bed that he had
    already given away. The Augustinians keep his feast on October 10.
  prayer: >-
    Saint Thomas of Villanova, you held that a bishop’s income belonged to the poor. Show us what we
    are keeping that another person needs, and help us to hand it over while there is time. Amen.

- id: peter-claver
  name: Peter Claver
  title: Saint
  feast: 09-09
  role: Priest
  years: 1580–1654
  place: Spain and Colombia
  patronage: [enslaved people, Colombia, African Americans, racial justice]
  aliases: [Pedro Claver, Pere Claver]
  celebrations: [peter_claver_priest]
  bio: >-
    As a young Jesuit in Majorca, the Catalan Peter Claver was urged by the college doorkeeper,
    Saint Alphonsus Rodríguez, to offer himself for the Americas. He was ordained at Cartagena, a
    port through which thousands of enslaved Africans passed each year. At his final profession he
    signed himself their slave for ever.


    Whenever a ship came in he went down into the hold with water, fruit and medicines. He tended
    the dying first, washed sores and wrapped the sick in his cloak. Then, with pictures and the
    help of African interpreters, he told the captives of a God who loved them and had suffered too.
    He is said to have baptised some three hundred thousand people in nearly forty years. On visits
    to the plantations he lodged in the slaves’ quarters and pressed their owners to treat them
    humanely.


    He spent his last four years ill and largely neglected in his room. He was canonised in 1888,
    together with Alphonsus.
  prayer: >-
    Saint Peter Claver, you went down into the slave ships and found your brothers and sisters
    there. Pray for all who are bought and sold today, and ask God to root out of us every contempt
    for another race. Amen.

- id: frederic-ozanam
  name: Frédéric Ozanam
  title: Blessed
  feast: 09-09
  role: Layman and Founder
  years: 1813–1853
  place: France
  aliases: [Antoine-Frédéric Ozanam, Frederick Ozanam]
  bio: >-
    Frédéric Ozanam grew up in Lyon and went to Paris to study law. He was defending the Church’s
    history in a student debate when an opponent asked what Catholics like him were doing for the
    poor now. He had no good answer. In 1833, aged twenty, he and a few friends began taking
    firewood and food to families in their homes, guided by a Daughter of Charity, Blessed Rosalie
    Rendu. Their small conference became the Society of Saint Vincent de Paul, which now works in
    parishes across the world.


    He went on to be professor of foreign literature at the Sorbonne and an authority on Dante. He
    married Amélie Soulacroix in 1841, and they had one daughter. In lectures and newspapers he
    argued that workers were owed a just wage, and that alms could never take its place. He died at
    Marseille at the age of forty, and was beatified in Notre-Dame in 1997.
  prayer: >-
    Blessed Frédéric, you answered a hard question by climbing the stairs to a poor family’s room.
    Pray that our belief may be visible in what we do, and that we may enter the homes of others
    with respect. Amen.

- id: nicholas-of-tolentino
  name: Nicholas of Tolentino
  title: Saint
  feast: 09-10
  role: Priest
  years: 1245–1305
  place: Italy
  patronage: [souls in purgatory]
  aliases: [Nicola da Tolentino, Nicholas of Tolentine]
  bio: >-
    His parents, long childless, named him after Saint Nicholas of Myra, at whose shrine they had
    prayed for a son. He joined the Augustinian friars as a youth and, after serving in several
    houses, was sent in 1275 to Tolentino in the Marches, a town worn out by feuds. He stayed for
    thirty years.


    Nicholas preached, sat for long hours in the confessional, where he was known for giving light
    penances, and went through the poorest streets to visit the sick. He was severe only with
    himself. It is told that one night a dead friar appeared and begged him to offer Mass for the
    suffering souls, and that after a week of Masses he was shown them set free. Another story has
    him recovering from illness on eating bread dipped in water at Our Lady’s bidding. Augustinians
    still bless small loaves on his feast.
  prayer: >-
    Saint Nicholas of Tolentino, you did not forget the dead when you stood at the altar. Join your
    prayer to ours for those whom we have buried, and for the souls whom no one on earth remembers.
    Amen.
