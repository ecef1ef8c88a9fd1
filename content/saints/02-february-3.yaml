- id: peter-damian
  name: Peter Damian
  title: Saint
  feast: 02-21
  role: Bishop and Doctor
  years: 1007–1072
  place: Italy
  aliases: [Pier Damiani, Peter Damiani]
  celebrations: [peter_damian_bishop]
  bio: >-
    Orphaned early at Ravenna, Peter was left with a brother who ill-treated him and set him to herd
    pigs. Another brother, a priest called Damian, rescued him and sent him to school, and Peter is
    thought to have taken his name in gratitude. He became a successful teacher, then at about
    twenty-eight joined the hermits of Fonte Avellana, and was soon their prior.


    From his cell he wrote fierce letters against the buying of church offices and the unchastity of
    the clergy. In 1057 he was compelled to become Cardinal Bishop of Ostia, and successive popes
    sent him to settle disputes in Milan, France and Germany, where he dissuaded the young Henry IV
    from divorcing his wife. He kept begging to go back to his hermitage, where he wrote hymns and
    carved wooden spoons. He taught that a hermit praying alone has the whole Church present in him.
    He died at Faenza, returning from reconciling his native city with the Pope.
  prayer: >-
    Saint Peter Damian, a brother’s kindness saved you, and you loved the Church too well to hide
    her wounds. Pray for neglected children, and obtain for us priests and bishops whose hands and
    hearts are clean. Amen.

- id: margaret-of-cortona
  name: Margaret of Cortona
  title: Saint
  feast: 02-22
  role: Penitent
  years: 1247–1297
  place: Italy
  patronage: [single mothers, penitents, homeless people]
  aliases: [Margherita da Cortona]
  bio: >-
    A farmer’s daughter, unhappy with her stepmother, Margaret ran off in her teens with a
    young nobleman of Montepulciano. She lived with him for nine years and bore him a son, but he
    never married her. One day he failed to come home. The story goes that his dog led her to his
    murdered body in a wood.


    Turned away from her father’s house, she walked with her boy to Cortona, where two women took
    her in and the Franciscans became her guides. She earned her living by attending women in
    childbirth, and after three years was admitted to the Third Order. Her remorse was so violent
    that her confessor had to restrain her penances, and gossip followed her for years. She founded
    a hospital for the poor, made peace between factions and rebuked a warlike bishop. In prayer she
    heard Christ call her his daughter, and sinners came from far away to talk to her. Her son
    became a friar.
  prayer: >-
    Saint Margaret, you stood with your child outside a closed door, and Christ called you his
    daughter. Pray for mothers who are managing alone, and for all whose neighbours will not let
    them forget the past. Amen.

- id: polycarp
  name: Polycarp
  title: Saint
  feast: 02-23
  role: Bishop and Martyr
  years: c. 69–c. 155
  place: Smyrna (Turkey)
  aliases: [Polycarp of Smyrna]
  celebrations: [polycarp_of_smyrna_bishop]
  bio: >-
    Saint Irenaeus remembered, as a boy, hearing Polycarp tell of his conversations with John and
    others who had seen the Lord. Polycarp was Bishop of Smyrna for about half a century. He
    welcomed Saint Ignatius of Antioch on his way to martyrdom, wrote a letter to the Philippians
    that survives, and in old age went to Rome to discuss the date of Easter with Pope Anicetus.
    Neither persuaded the other, and they parted in communion.


    His people wrote down how he died, in the oldest such account outside the New Testament. When
    the police found him at a farm he ordered them a meal and asked for time to pray. In the stadium
    the proconsul urged him to curse Christ and go free. He replied that he had served him for
    eighty-six years and had never been wronged by him, and could not now blaspheme his King and
    Saviour. He was set on a pyre and finally stabbed. The Christians gathered his bones and
    resolved to meet at his grave each year on the day.
  prayer: >-
    Saint Polycarp, after eighty-six years you had no complaint to make of Christ. Pray that we may
    hand on what we received from the apostles, and be found grateful and faithful in our old age.
    Amen.

- id: ethelbert-of-kent
  name: Ethelbert of Kent
  title: Saint
  feast: 02-24
  role: King
  years: died 616
  place: England
  aliases: [Æthelberht, Aethelbert]
  bio: >-
    Ethelbert, King of Kent, was the most powerful ruler in southern England. He worshipped the old
    gods, but had married a Christian, the Frankish princess Bertha, and let her pray in the church
    of Saint Martin at Canterbury. When Saint Augustine and his monks landed in 597, the king met
    them in the open air for fear of magic. Saint Bede records his answer: their promises were fair
    but new, and he could not abandon at once what his people had always held; yet they had come a
    long way, and should have lodging, food and freedom to preach.


    In time, won by the way they lived, he was baptised, the first English king to be so. Thousands
    followed him, but he compelled nobody, having learned that Christ must be served freely. He gave
    land for the cathedral at Canterbury and built churches at Rochester and at Saint Paul’s in
    London. His code of laws is the earliest known document composed in English.
  prayer: >-
    Saint Ethelbert, you gave strangers a fair hearing and forced no one to share your faith. Pray
    for England, for those who govern, and for husbands and wives who are slowly finding their way
    to belief. Amen.

- id: walburga
  name: Walburga
  title: Saint
  feast: 02-25
  role: Abbess
  years: c. 710–779
  place: England and Germany
  patronage: [Eichstätt, sailors, protection from storms]
  aliases: [Walpurga, Walpurgis]
  bio: >-
    Walburga came of a Wessex family of missionaries. Saints Willibald and Winnibald were her
    brothers, and Saint Boniface was a kinsman. According to tradition she was educated at Wimborne
    in Dorset and had been a nun there for many years when Boniface asked for women to help in
    Germany. Legend says that her prayer calmed a storm on the crossing.


    She lived for a time under Saint Lioba at Tauberbischofsheim. When Winnibald died in 761 she
    took over his foundation at Heidenheim and governed both its monks and its nuns until her death.
    She was remembered for her care of the sick, and it was in her community that the nun Hugeburc
    wrote the lives of the two brothers. About a century later her relics were taken to Eichstätt. A
    clear liquid that gathers on the stone of her tomb, known as Saint Walburga’s oil, is still
    collected by the Benedictine nuns there and given to pilgrims.
  prayer: >-
    Saint Walburga, you left a settled cloister for a strange land and took up the work your brother
    laid down. Pray for those at sea, those who are ill, and women who carry the charge of a
    community. Amen.

- id: alexander-of-alexandria
  name: Alexander of Alexandria
  title: Saint
  feast: 02-26
  role: Bishop
  years: died c. 328
  place: Egypt
  bio: >-
    Alexander became Bishop of Alexandria in about 313, just as the persecutions ended. He was known
    as a gentle man, good to the poor. A few years later one of his senior priests, Arius, began to
    teach that the Son of God was a creature, and that there was a time when he did not exist.
    Alexander tried discussion first, for so long that some of his clergy grumbled. When that failed
    he gathered about a hundred bishops of Egypt and Libya, who condemned the teaching, and he wrote
    to warn the other Churches. In one letter he makes an early use of the title Mother of God.


    The dispute led to the Council of Nicaea in 325, which confessed the Son to be of one substance
    with the Father. The old bishop attended with his deacon and secretary, Athanasius, whose gifts
    he had noticed early and whom he wanted as his successor. He died not long after returning home.
  prayer: >-
    Lord Jesus, eternal Son of the Father, Alexander was patient with those who erred and immovable
    about who you are. By his prayers, let us mean the Creed when we say it, and prepare the young
    to say it after us. Amen.

- id: gregory-of-narek
  name: Gregory of Narek
  title: Saint
  feast: 02-27
  role: Abbot and Doctor
  years: c. 951–c. 1003
  place: Armenia
  aliases: [Grigor Narekatsi]
  celebrations: [gregory_of_narek_abbot]
  bio: >-
    Gregory lost his mother as a child. His father, a scholar who became a bishop, entrusted him to
    a relative who was abbot of Narek, near Lake Van, and he spent his life in that monastery as a
    priest and teacher. He wrote a commentary on the Song of Songs, hymns, and praises of the Mother
    of God.


    Near the end of his life, and in poor health, he composed the Book of Lamentations, ninety-five
    prayers offered as speech with God from the depths of the heart. In torrents of images he
    confesses the sins of all humanity as his own, and throws himself on a mercy that is greater.
    Armenians call the book simply the Narek. They have treasured it next to the Gospel and laid it
    under the pillows of the sick. His monastery was abandoned in the genocide of 1915 and later
    destroyed. A monk of the Armenian Apostolic Church, he was added to the Doctors of the Church by
    Pope Francis in 2015.
  prayer: >-
    Saint Gregory, you found words for every sorrow of the heart and brought them all to God. Lend
    them to us when we cannot pray, and ask his mercy on the Armenian people, living and dead. Amen.

- id: gabriel-of-our-lady-of-sorrows
  name: Gabriel of Our Lady of Sorrows
  title: Saint
  feast: 02-27
  role: Religious
  years: 1838–1862
  place: Italy
  patronage: [young people, students, seminarians, Abruzzo]
  aliases: [Gabriel Possenti, Francesco Possenti, Gabriele dell’Addolorata]
  bio: >-
    Francesco Possenti, the eleventh of thirteen children of a papal official, was born at Assisi
    and grew up in Spoleto. He was a popular student, careful of his clothes and fond of dances,
    novels and the theatre. Twice when seriously ill he promised to enter religious life, and twice
    he let the matter slide. He had lost his mother at four, and the death of a favourite sister
    shook him again. Then in August 1856, as an icon of Our Lady passed in procession, he felt her
    ask him why he was still waiting.


    Within weeks he was a Passionist novice, with the name Gabriel. He did nothing remarkable there.
    His companions remembered his cheerfulness, his exactness in small duties, his concern for the
    poor at the door and his love for the sorrowing Mother of Jesus. He died of tuberculosis at
    Isola del Gran Sasso just before his twenty-fourth birthday, without reaching ordination.
    Thousands of students visit his shrine each year before their final examinations.
  prayer: >-
    Saint Gabriel, you put God off more than once, and then went to him with your whole heart. Pray
    for the young, and ask Our Lady of Sorrows to help us keep the promises we have been postponing.
    Amen.

- id: daniel-brottier
  name: Daniel Brottier
  title: Blessed
  feast: 02-28
  role: Priest
  years: 1876–1936
  place: France and Senegal
  bio: >-
    Ordained for the diocese of Blois, Daniel Brottier joined the Holy Ghost Fathers in order to be
    a missionary and was sent to Senegal in 1903. Violent headaches, which never left him, forced
    him home after eight years. He went on serving Africa by raising the money for a cathedral at
    Dakar.


    Though exempt from service, he volunteered as a chaplain in 1914 and spent the whole war at the
    front, including Verdun and the Somme, bringing in the wounded without ever being hit.
    Afterwards his bishop told him that he had asked Thérèse of Lisieux every day to protect him. In
    1923 he was put in charge of the Orphan Apprentices of Auteuil in Paris, which was deep in debt.
    He began by building a chapel in her honour, and then wrote appeals far into each night. In
    thirteen years the number of children in his care rose from under two hundred to about fourteen
    hundred. He was beatified in 1984.
  prayer: >-
    Blessed Daniel, with an aching head you served soldiers in the mud and begged for homeless boys.
    Pray for army chaplains and for young people learning a trade, and share with us your trust in
    Providence. Amen.

- id: oswald-of-worcester
  name: Oswald of Worcester
  title: Saint
  feast: 02-29
  role: Bishop
  years: died 992
  place: England
  aliases: [Oswald of York]
  bio: >-
    Oswald was of Danish descent and was brought up by his uncle, Saint Oda, Archbishop of
    Canterbury. Dissatisfied with the easy life of the clergy at Winchester, he crossed to Fleury on
    the Loire to become a Benedictine. On his return Saint Dunstan recommended him for the see of
    Worcester, and from 972 he was Archbishop of York as well.


    With Dunstan and Saint Ethelwold he restored English monastic life after the Viking wars, and he
    was the gentlest of the three. At Worcester, the story goes, he did not expel the cathedral
    clergy, but built a church for monks next door and waited while the people moved across. He
    founded Ramsey Abbey in the fens, revived Pershore and Winchcombe, and brought the scholar Abbo
    from Fleury to teach. Every day in Lent he washed the feet of twelve poor men. On February 29,
    992, he had just finished doing so, and was saying the Glory Be, when he died.
  prayer: >-
    Saint Oswald, you reformed by patience and died at the feet of the poor. Pray that we may
    persuade by example, and that our last day may find us at some ordinary work of kindness. Amen.
