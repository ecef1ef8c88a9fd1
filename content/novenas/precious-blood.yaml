id: precious-blood
title: Novena to the Precious Blood
group: trinity
needs: [protection, forgiveness, violence, guilty conscience, reconciliation, suffering]
feast: 07-01
introduction: >-
  In Scripture blood stands for life, and to honour the Blood of Christ is to honour his life poured
  out for us. Saint Catherine of Siena began her letters in it, and Saint Gaspar del Bufalo preached
  it among the bandits of central Italy. July is its traditional month, opening with the older feast
  on July 1; the present calendar joins that feast to Corpus Christi. People pray this novena for
  pardon, for protection and for an end to bloodshed.
prayer: >-
  Lord Jesus Christ, you took flesh and blood from the Virgin Mary and spent them to the last drop
  for our sake. I adore the Blood that bought me. Let it cleanse what is guilty in me, strengthen
  what is faint, and plead before the Father for the intention I bring. Mark my household as your
  own and defend us from evil. May I never hold cheap any person for whom it was shed, and may I
  come at last among those whom it has made clean. Amen.
prayerSource: original
days:
  - theme: The cry from the ground
    citation: Genesis 4:8-10
    meditation: >-
      The first death in the Bible is a murder, done in a field with no witnesses. God hears it
      nonetheless, for spilt blood has a voice. No victim since has gone unheard, though the case
      was closed or the grave never found. The Letter to the Hebrews says that the blood of Jesus
      speaks too, and better than Abel’s. It takes up the cause of the slain and asks for the
      killer’s soul as well.
    prayer: >-
      Jesus, innocent brother slain by your own, hear the blood that cries from our streets and
      battlefields. Give justice to the dead, comfort to their families and repentance to the
      violent. Amen.

  - theme: The marked door
    citation: Exodus 12:21-23
    meditation: >-
      Behind some of those doors people must have slept, and behind others they sat rigid until
      dawn. Both were equally safe. What protected them was the lamb’s blood on the lintel, which
      they could not even see from indoors. The Jewish people still keep the memory of that night,
      and Christians learned from it to call Christ their Passover. His protection of the soul does
      not vary with our nerves.
    prayer: >-
      Lamb of God, set your mark on my door and on all who go in and out by it. Keep us from the
      destroyer of souls, and bring us through to morning. Amen.

  - theme: The cup of the covenant
    citation: Matthew 26:27-28
    meditation: >-
      Before anyone could take his blood by force, he gave it away at supper, and gave thanks as he
      did so. At Sinai Moses had sprinkled the blood of the covenant over the people. Now it is
      handed to them to drink, so that God’s own life may run in them. The chalice raised at a
      weekday Mass, before a dozen people, holds the same gift.
    prayer: >-
      Lord Jesus, you passed the cup to friends who were about to fail you. Renew your covenant with
      me, and never let me grow used to what the chalice holds. Amen.

  - theme: The sweat of Gethsemane
    citation: Luke 22:41-44
    meditation: >-
      No hand has touched him yet. The first drops of the Passion are drawn by dread alone, in the
      dark, as he thinks about tomorrow. Anguish of mind therefore has its place in the price of our
      redemption, alongside the nails. Whoever has lain drenched and shaking at three in the morning
      has been on this ground. An angel strengthened him, and even then he had to go on praying.
    prayer: >-
      Jesus, by the blood of your agony, be near to all whose suffering leaves no visible wound.
      When panic takes hold of me, send me strength to keep praying. Amen.

  - theme: The scourge and the thorns
    citation: John 19:1-3
    meditation: >-
      John gives the scourging one short sentence, because his readers knew what it meant. Pilate
      ordered it for a man he believed innocent, and the soldiers added the thorns for their own
      amusement. It was routine cruelty in a barracks, of a kind that still goes on. God has felt it
      in his own skin, and nobody in bodily pain has to explain to him what it is like.
    prayer: >-
      Jesus, scourged and crowned, rescue those who are tortured or beaten behind closed doors. Join
      the pains of my body to yours, and let none of them be wasted. Amen.

  - theme: The price paid
    citation: 1 Peter 1:18-19
    meditation: >-
      Some who first heard this letter were slaves, and knew to the coin what they had fetched.
      Peter tells them of another valuation. Gold and silver were too cheap to buy their freedom; it
      took the precious blood of Christ. The world goes on pricing people by their wages, their
      looks or the cost of their care. Every such figure was overruled on Calvary.
    prayer: >-
      My Redeemer, when I feel worthless or a burden, show me what you were willing to pay. Teach me
      to set the same value on the person I most easily dismiss. Amen.

  - theme: The wall comes down
    citation: Ephesians 2:13-16
    meditation: >-
      A stone barrier in the temple courts marked the point beyond which no Gentile might go. Paul
      had seen it, and he had also seen Jews and Greeks drinking from one chalice. In a feud each
      shedding of blood calls for the next. Christ let the hostility spend itself on him and
      demanded nothing back, so that people who had been enemies could find themselves blood
      relations.
    prayer: >-
      Christ our peace, you bled for me and for the one from whom I am estranged. Bring us both near
      to you, and show me which stone of the wall is mine to lift. Amen.

  - theme: A clean conscience
    citation: Hebrews 9:11-14
    meditation: >-
      Year after year the high priest went behind the veil on the Day of Atonement. Christ has
      entered once, and what he obtained is eternal. It reaches the conscience, where no scrubbing
      of ours can get. Some people confess the same long-forgiven sin again and again, in case it
      did not take. They may leave it now. The cleansing was given so that they could get on with
      serving the living God.
    prayer: >-
      Jesus, High Priest, let your Blood reach the memory that still makes me wince. Help me to
      believe the absolution I have received, and free me for your service. Amen.

  - theme: Robes washed white
    citation: Revelation 7:13-17
    meditation: >-
      Anyone who has done laundry knows that blood stains. In this vision it is the one thing that
      makes white. The people before the throne did not keep their robes spotless; they came through
      great trouble and had to wash them. Now the hunger and the heat are over. The Lamb who bled
      for them leads them to water, and God attends to their faces, tear by tear.
    prayer: >-
      Lamb of God, finish the cleansing of the faithful departed, and lead them to the fountains of
      life. Bring me through my own tribulation to thank you in their company. Amen.
