- id: sign-of-the-cross
  title: The Sign of the Cross
  group: common
  summary: The beginning and end of every prayer
  source: traditional
  aliases: [Signum Crucis]
  text:
    - In the name of the Father, and of the Son, and of the Holy Spirit. Amen.
  latin:
    - In nomine Patris, et Filii, et Spiritus Sancti. Amen.

- id: our-father
  title: Our Father
  group: common
  summary: The prayer that Jesus taught his disciples
  source: traditional
  aliases: [The Lord’s Prayer, Pater Noster]
  text:
    - >-
      Our Father, who art in heaven, hallowed be thy name; thy kingdom come; thy will be done on
      earth as it is in heaven.
    - >-
      Give us this day our daily bread; and forgive us our trespasses as we forgive those who
      trespass against us; and lead us not into temptation, but deliver us from evil. Amen.
  latin:
    - >-
      Pater noster, qui es in caelis, sanctificetur nomen tuum. Adveniat regnum tuum. Fiat voluntas
      tua, sicut in caelo et in terra.
    - >-
      Panem nostrum quotidianum da nobis hodie, et dimitte nobis debita nostra, sicut et nos
      dimittimus debitoribus nostris. Et ne nos inducas in tentationem, sed libera nos a malo. Amen.

- id: hail-mary
  title: Hail Mary
  group: common
  summary: The greetings of Gabriel and Elizabeth, and the Church’s plea
  source: traditional
  aliases: [Ave Maria]
  text:
    - >-
      Hail Mary, full of grace, the Lord is with thee; blessed art thou among women, and blessed is
      the fruit of thy womb, Jesus.
    - >-
      Holy Mary, Mother of God, pray for us sinners, now and at the hour of our death. Amen.
  latin:
    - >-
      Ave Maria, gratia plena, Dominus tecum. Benedicta tu in mulieribus, et benedictus fructus
      ventris tui, Iesus.
    - >-
      Sancta Maria, Mater Dei, ora pro nobis peccatoribus, nunc et in hora mortis nostrae. Amen.

- id: glory-be
  title: Glory Be
  group: common
  summary: Praise of the Trinity, said after psalms and decades
  source: traditional
  aliases: [Gloria Patri, Doxology]
  text:
    - Glory be to the Father, and to the Son, and to the Holy Spirit.
    - As it was in the beginning, is now, and ever shall be, world without end. Amen.
  latin:
    - Gloria Patri, et Filio, et Spiritui Sancto.
    - Sicut erat in principio, et nunc, et semper, et in saecula saeculorum. Amen.

- id: apostles-creed
  title: The Apostles’ Creed
  group: common
  summary: The baptismal faith of the Church of Rome
  source: traditional
  aliases: [Credo, Symbolum Apostolorum]
  text:
    - >-
      I believe in God, the Father almighty, Creator of heaven and earth; and in Jesus Christ, his
      only Son, our Lord, who was conceived by the Holy Spirit, born of the Virgin Mary, suffered
      under Pontius Pilate, was crucified, died, and was buried. He descended into hell; the third
      day he rose again from the dead; he ascended into heaven, and sitteth at the right hand of
      God, the Father almighty; from thence he shall come to judge the living and the dead.
    - >-
      I believe in the Holy Spirit, the holy Catholic Church, the communion of saints, the
      forgiveness of sins, the resurrection of the body, and life everlasting. Amen.
  latin:
    - >-
      Credo in Deum Patrem omnipotentem, Creatorem caeli et terrae, et in Iesum Christum, Filium
      eius unicum, Dominum nostrum, qui conceptus est de Spiritu Sancto, natus ex Maria Virgine,
      passus sub Pontio Pilato, crucifixus, mortuus, et sepultus, descendit ad inferos, tertia die
      resurrexit a mortuis, ascendit ad caelos, sedet ad dexteram Dei Patris omnipotentis, inde
      venturus est iudicare vivos et mortuos.
    - >-
      Credo in Spiritum Sanctum, sanctam Ecclesiam catholicam, sanctorum communionem, remissionem
      peccatorum, carnis resurrectionem, vitam aeternam. Amen.

- id: come-holy-spirit
  title: Come, Holy Spirit
  group: common
  summary: For light before work, study or a decision
  source: traditional
  aliases: [Veni Sancte Spiritus, Holy Ghost]
  text:
    - >-
      Come, Holy Spirit, fill the hearts of thy faithful, and kindle in them the fire of thy love.
    - versicle: Send forth thy Spirit, and they shall be created.
    - response: And thou shalt renew the face of the earth.
    - >-
      Let us pray. O God, who didst instruct the hearts of the faithful by the light of the Holy
      Spirit, grant us in the same Spirit to be truly wise, and ever to rejoice in his consolation.
      Through Christ our Lord. Amen.
  latin:
    - >-
      Veni, Sancte Spiritus, reple tuorum corda fidelium, et tui amoris in eis ignem accende.
    - versicle: Emitte Spiritum tuum, et creabuntur.
    - response: Et renovabis faciem terrae.
    - >-
      Oremus. Deus, qui corda fidelium Sancti Spiritus illustratione docuisti, da nobis in eodem
      Spiritu recta sapere, et de eius semper consolatione gaudere. Per Christum Dominum nostrum.
      Amen.

- id: come-to-my-assistance
  title: O God, Come to My Assistance
  group: common
  summary: The psalm verse that opens the hours of the Divine Office
  source: traditional
  text:
    - versicle: O God, come to my assistance.
    - response: O Lord, make haste to help me.
  latin:
    - versicle: Deus, in adiutorium meum intende.
    - response: Domine, ad adiuvandum me festina.
