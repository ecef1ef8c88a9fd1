id: holy-trinity
title: Novena to the Holy Trinity
group: trinity
needs: [faith, doubt, unity, thanksgiving, loneliness, baptism]
feast: most_holy_trinity
introduction: >-
  There is one God, who is Father, Son and Holy Spirit. Christians learned this from what happened
  among them: the Father sent his Son, and the Spirit was poured out. We were baptised in that
  threefold name and repeat it whenever we make the sign of the cross. People pray this novena to
  give thanks, to steady their faith and to ask for unity where there is division. It leads to
  Trinity Sunday, a week after Pentecost.
prayer: >-
  Holy Trinity, one God, I adore you. Father, I have my life from you. Lord Jesus, eternal Son, you
  took that life upon yourself and redeemed it. Holy Spirit, you keep it turned towards its home.
  You needed nothing, and you made me out of love. Receive my thanks for all that I have been given,
  and hear the request that I bring in these nine days. Keep me in the faith of my baptism until I
  see the glory that I now believe. Amen.
prayerSource: original
days:
  - theme: The Lord is one
    citation: Deuteronomy 6:4-7
    meditation: >-
      Jewish people say these words morning and evening, and Jesus called them the first of all the
      commandments. Faith in the Trinity begins here and takes back none of it. There are no rival
      powers in heaven to be played against each other or separately appeased. One Lord has charge
      of the house and the road, the night and the morning, so a whole heart can safely be given to
      him.
    prayer: >-
      One and only God, my heart is pulled in many directions. Gather it together, and be my first
      thought on rising and my last before I sleep. Amen.

  - theme: Before the light
    citation: Genesis 1:1-3
    meditation: >-
      God creates, his spirit moves over the waters, and a word is spoken. Reading these lines after
      Easter, Christians found in them a first hint of the Three. Before there was any world, the
      Father already loved the Son in the Holy Spirit. No loneliness drove God to make us. Light,
      sea and every living person exist because he was happy and wished to share it.
    prayer: >-
      Father, who made all things through your Word and in your Spirit, thank you for wanting me to
      exist. Speak your light over whatever in me is still dark and unformed. Amen.

  - theme: At the Jordan
    citation: Matthew 3:16-17
    meditation: >-
      What had been hinted is shown openly on a riverbank. The Son comes up dripping from the water,
      the Spirit descends like a dove, and the Father speaks. The Eastern Churches keep this as the
      great feast of God’s self-disclosure. We are allowed to overhear what has been true from
      eternity, and it turns out to be a Father’s delight in his Son.
    prayer: >-
      Father, at the font you joined me to your beloved Son and gave me the Spirit who rested on
      him. Help me to believe that your delight reaches me too. Amen.

  - theme: The Son shows the Father
    citation: John 14:8-10
    meditation: >-
      Philip supposes that somewhere behind Jesus there is another, more remote God still to be met.
      Many of us suspect the same, and fear that he may be less kind. Jesus answers that Philip has
      been seeing the Father all along, at every sickbed and every table. The Son is a distinct
      Person, yet there is no mercy in him that he does not have from the Father.
    prayer: >-
      Lord Jesus, you were patient with Philip’s slowness. Correct the harsh pictures of God that I
      have carried, and let me learn the Father by watching you. Amen.

  - theme: The Spirit shows the Son
    citation: John 16:13-15
    meditation: >-
      Everything the Father has belongs to the Son, and the Spirit takes what is the Son’s and opens
      it to us. Nothing is hoarded in God. Each Person directs our gaze to another. This is why the
      Spirit can be so hard to notice: when a line of the Gospel suddenly comes alive, we think of
      Jesus, and the one who lit the page is content.
    prayer: >-
      Spirit of truth, adored with the Father and the Son, open to me the things of Christ, and
      teach me your gladness in giving honour to another. Amen.

  - theme: Baptised into the name
    citation: Matthew 28:16-20
    meditation: >-
      Some of the eleven doubted, even on the mountain with the risen Lord before them. He came
      closer and entrusted the name to them anyway. It has passed from mouth to mouth ever since,
      until someone spoke it over you as the water ran. You may have been asleep or crying. God’s
      hold on you began before you could understand it, and it outlasts the days when you cannot.
    prayer: >-
      Father, Son and Holy Spirit, I bring you my worship with my doubts still in it. Bless those
      who brought me to baptism, and renew what you began that day. Amen.

  - theme: God makes his home
    citation: John 14:21-23
    meditation: >-
      “We will come,” Jesus says, and the plural is astonishing. The Trinity lives in a soul in
      grace. Saint Elizabeth of the Trinity, a young Carmelite of Dijon, built her whole prayer on
      this and held to it through the illness that killed her at twenty-six. Someone who has had no
      caller all week can turn inward, in the same chair, and find company.
    prayer: >-
      Blessed Trinity, you live within me and I am so seldom at home. Quiet me for a few minutes
      today, so that I may attend to my Guest. Amen.

  - theme: That they may be one
    citation: John 17:20-23
    meditation: >-
      On his last night Jesus prayed for believers not yet born, and asked that they be one as he
      and the Father are. In that unity neither Person is swallowed up or silenced. The Father
      remains Father and the Son remains Son. Divided churches and divided families are offered the
      same pattern, a closeness in which each is wholly for the others and still has a name.
    prayer: >-
      Undivided Trinity, heal the separations among Christians and among those I love. Show me where
      I have demanded my own way and called it keeping the peace. Amen.

  - theme: Face to face
    citation: 1 Corinthians 13:12-13
    meditation: >-
      The mirrors of Paul’s day were polished metal, and they gave an imperfect likeness. He says
      that our best knowledge of God is like that. The creeds are true, and the reality exceeds
      them. After nine days the mystery is no smaller, but the dimness is all on our side. We are
      already known completely by the Three whom we hope one day to see.
    prayer: >-
      Eternal Trinity, I know you in part and love you a little. Increase my faith, hope and
      charity, and bring me, with those who have gone before me, to see you unveiled. Amen.
