id: guardian-angel
title: Novena to the Guardian Angel
group: angels
needs: [protection, children, safe travel, sleep, loneliness, guidance]
saint: guardian-angels
feast: 10-02
introduction: >-
  The Church teaches that angels watch over human life from its beginning to its end, and that each
  of the faithful has one as protector and guide. An angel is a spirit created by God, who sees his
  face and serves his purposes. Our guardians do not spare us every sorrow; their charge is to help
  us reach heaven. Many people have not spoken to theirs since childhood. This novena renews the
  acquaintance, and may also be prayed for a child or anyone far away.
prayer: >-
  My guardian angel, God entrusted me to you before I knew my own name, and you have stayed through
  years in which I never gave you a thought. Thank you. Pray for me now in the need that you see.
  Warn me when I am going wrong, encourage me when I flag, and keep me from whatever would harm my
  soul. Join with the angels of those I love in caring for them. Remain beside me until you have
  brought me to the Lord whom you already behold. Amen.
prayerSource: original
days:
  - theme: Sent ahead
    citation: Exodus 23:20-21
    meditation: >-
      The promise was made to a people in a trackless desert, and the Church reads it on the feast
      of the Guardian Angels. It mentions a place already prepared. The angel is given for the sake
      of that destination, and he is a more serious figure than the one on nursery walls. He carries
      God’s authority and expects to be listened to. A guide can do little for someone who will not
      follow.
    prayer: >-
      Holy angel, you know the place that God has prepared for me, and I do not. Go before me today,
      and pray that I may take notice of you. Amen.

  - theme: The angels of the little ones
    citation: Matthew 18:10-11
    meditation: >-
      Jesus mentions guardian angels in the course of a warning. Be careful whom you look down on,
      he says, because that person has a friend at court. The child who is bullied, the confused
      woman in the care home and the man asleep in a doorway are each represented before the
      Father’s face. So are you, on the days when you feel of no account to anybody.
    prayer: >-
      My angel, greet for me the guardians of the children I love, and pray with them for their
      safety. Check me when I am about to treat anyone as unimportant. Amen.

  - theme: A stone for a pillow
    citation: Genesis 28:11-16
    meditation: >-
      Jacob is on the run from a brother he has cheated, and he lies down where the dark overtakes
      him. He has said no prayers that we know of. In his sleep he sees that this bare spot is a
      thoroughfare of angels, with the Lord above it promising to keep him. The traffic had not
      begun for his benefit that night. A hospital ward or a silent flat is just such a place.
    prayer: >-
      Angel of my nights, keep watch when I lie down alone or cannot sleep. Take my worries up to
      God, and help me to know that he is in this room. Amen.

  - theme: In all your ways
    citation: Psalm 91:9-12
    meditation: >-
      The devil quoted these lines to Jesus, urging him to jump from the temple, and Jesus refused
      to treat them as a guarantee against injury. He trusted his Father and still came to the
      cross, with an angel to strengthen him on the way. When harm befalls someone, it does not mean
      that their guardian looked aside. We are being kept for eternal life, and along the road are
      spared more stones than we know.
    prayer: >-
      Faithful guardian, I thank God for the dangers that I never noticed. Keep me on the road and
      on the stairs, save me from recklessness, and stay close if I am hurt. Amen.

  - theme: The angel in the way
    citation: Numbers 22:31-34
    meditation: >-
      Three times Balaam’s donkey has balked, and three times he has beaten her for spoiling his
      journey. He is a professional seer, and she has seen the angel before he has. The obstruction
      that enraged him was saving his life. Not every delay is a message. Still, when a plan keeps
      jamming and conscience is uneasy about it, it is worth asking who may be standing in the road.
    prayer: >-
      My angel, block my path when it leads away from God, however much I complain. Pray that I may
      be humble enough to turn round, and to stop blaming those who warned me. Amen.

  - theme: Taken by the hand
    citation: Genesis 19:15-16
    meditation: >-
      Lot believes the warning. He knows that he must leave, and at daybreak he is still standing
      about in the house. Anyone who has stayed too long in a harmful place or habit will understand
      him. The angels waste no more words; they take the whole family by the hand, like children at
      a crossing, and walk them out. Scripture gives the reason: the Lord was sparing him.
    prayer: >-
      Patient guardian, you know what I ought to leave and how long I have lingered. Ask God to
      strengthen my will, and take my hand for the first few steps. Amen.

  - theme: Put on your sandals
    citation: Acts 12:6-10
    meditation: >-
      The angel who can make chains fall off also sees to it that Peter remembers his shoes and his
      coat. He sounds like a mother on a school morning. He does what Peter cannot, opening the iron
      gate, and leaves Peter to do what he can. One street farther on, the apostle is able to
      manage, and only then does he realise who has been with him.
    prayer: >-
      My angel, when I am too dazed to think, prompt me to the next small thing. Ask God to open the
      gates that are beyond my strength, and to comfort all prisoners. Amen.

  - theme: Joy among the angels
    citation: Luke 15:8-10
    meditation: >-
      It can be uncomfortable to reflect that someone has been present for the whole of one’s life.
      Our angel has witnessed everything and has never asked for another post. What he feels when we
      repent, Jesus tells us, is joy, like that of neighbours called in to celebrate a found coin. A
      few halting sentences in a confessional on a Saturday can give delight to a being older than
      the hills.
    prayer: >-
      Dear guardian, you have seen my worst and stayed. Hold the lamp while I search my conscience,
      and pray that I may soon give you cause for rejoicing. Amen.

  - theme: Carried home
    citation: Luke 16:20-22
    meditation: >-
      As far as anyone in the street could see, Lazarus died with only dogs for company. No mourner
      is mentioned, and no grave. But Jesus tells us who came for the beggar, and that the man whom
      no one would touch was carried. Those who grieve because they were not there when someone died
      may rest on this verse. The room was not empty.
    prayer: >-
      My angel, be with me at the end, and with all who will die unattended tonight. Bring us to
      Christ, and let me praise him beside you for ever. Amen.
