id: saint-peter
title: Novena to Saint Peter
group: saints
needs: [failure, starting again, faith, the Pope, the Church, leadership, growing old]
saint: peter
feast: 06-29
introduction: >-
  Simon was a married fisherman of Galilee when Jesus called him and renamed him Peter, the rock. He
  was the first of the Twelve to confess Jesus as the Christ, and on the night of the arrest he
  denied him three times. Forgiven and given charge of the flock, he led the young Church and was
  martyred in Rome under Nero. The popes are his successors. People turn to him for the Church, for
  stronger faith, and when they have failed badly and must begin again.
prayer: >-
  Saint Peter, you loved the Lord, you let him down, and you let him forgive you. Pray for me, for I
  am often bold in promising and weak in the event. Ask Jesus, who prayed that your faith would not
  fail, to uphold mine, and lay before him the need that I bring. Watch over the Pope and the whole
  flock that was put in your care. Keeper of the keys, help me to follow Christ to the end, and be
  there to welcome me home. Amen.
prayerSource: original
days:
  - theme: Empty nets
    citation: Luke 5:4-10
    meditation: >-
      Simon knows the lake, and knows that a carpenter’s advice about fishing in daylight is
      worthless. He has been up all night and has just finished washing the nets. He lets them down
      anyway. When the boats begin to sink under the catch, his one thought is that such a person
      should not be near a man like him. Jesus hears this confession and responds by offering him
      work.
    prayer: >-
      Saint Peter, I have laboured a long time and have little to show. Pray that I may try once
      more at the Lord’s word, and not send him away because I am sinful. Amen.

  - theme: Beginning to sink
    citation: Matthew 14:28-31
    meditation: >-
      The rest stay in the boat, and of the Twelve only Peter learns what it is to walk on water. He
      manages well until he notices the wind, which had been blowing all along. Then he has time for
      a prayer of three words. The hand comes at once, and the question about his little faith is
      put to him afterwards, when he is already being held.
    prayer: >-
      Saint Peter, I am out of my depth and have started looking at the waves. Cry out with me to
      the Lord who caught you, and ask him to take hold of me. Amen.

  - theme: To whom shall we go?
    citation: John 6:66-69
    meditation: >-
      People are leaving, among them friends with whom Peter has shared the road. Jesus has spoken
      of eating his flesh, and there is no sign that Peter understands it any better than they do.
      He does not claim to. He has considered the alternatives and knows where he has heard the
      words of life. Many who remain in the Church through bewilderment or scandal have no other
      reason to give, and it is a good one.
    prayer: >-
      Saint Peter, when others walk away and I cannot answer them, pray that I may stay with Jesus.
      Ask him to bless those who have left and to draw them back. Amen.

  - theme: The rock and the keys
    citation: Matthew 16:15-19
    meditation: >-
      For once Peter says exactly the right thing, and is told that he did not think of it himself.
      On this man, who will be sharply rebuked a few verses later, Jesus undertakes to build. He
      calls it “my church”, and he remains the builder. That is why it has outlasted its persecutors
      and the sins of its own pastors. The keys have passed through many hands, all of them in need
      of prayer.
    prayer: >-
      Saint Peter, pray for the Pope, who carries your keys today. Ask God to give him wisdom and
      holiness, and to bring all Christians together in the faith that you confessed. Amen.

  - theme: Letting himself be washed
    citation: John 13:6-9
    meditation: >-
      Peter would gladly have washed the feet of Jesus. What he cannot endure is to sit still and
      have it done to him. Capable people often find this the hardest lesson, when illness comes and
      someone else must bring the basin. Jesus is firm that there is no other way to belong to him.
      Peter, who never does anything by halves, immediately asks for a bath.
    prayer: >-
      Saint Peter, I would much rather help than be helped. Obtain for me the humility to accept
      care from others, and to let Christ kneel at what is least presentable in me. Amen.

  - theme: The cock crows
    citation: Mark 14:66-72
    meditation: >-
      He had been ready for a sword fight. He was unprepared for a servant girl’s remark while he
      was warming his hands, and one small evasion led on to oaths. Early tradition says that Mark’s
      Gospel rests on Peter’s preaching, in which case we know this story because he kept telling
      it. He wanted the Church to know what its chief apostle had done, and that it had not been the
      end.
    prayer: >-
      Saint Peter, you know how it feels to do what you swore you never would. Pray that my failures
      may bring me to honest tears, and that I may never despair of pardon. Amen.

  - theme: Do you love me?
    citation: John 21:15-17
    meditation: >-
      There is a charcoal fire on the beach, as there was in the courtyard. Jesus gives him
      breakfast first. Then he asks one question three times, once for each denial, and never
      mentions the denials at all. Peter has stopped comparing himself with the others and can only
      appeal to what Jesus knows. Each time, he is handed something to look after. He is trusted
      with more than before he fell.
    prayer: >-
      Saint Peter, I make your answer mine: the Lord knows everything, and he knows that I love him.
      Ask him to heal my memories and to show me whom I am to feed. Amen.

  - theme: The house of Cornelius
    citation: Acts 10:25-28
    meditation: >-
      It took a vision, repeated three times, to get Peter across this doorstep. Cornelius is a
      Gentile and an officer of the occupying army, and a lifetime’s habit tells Peter to stay
      outside. He goes in, pulls the man up off the floor and admits before a roomful of strangers
      that God has had to teach him something. He was by then the leader of the Church, and still
      being converted.
    prayer: >-
      Saint Peter, pray that I may never be too old or too sure to learn from God. Ask him to show
      me whose door I have been unwilling to enter. Amen.

  - theme: Where you would not go
    citation: John 21:18-19
    meditation: >-
      To be dressed by someone else and taken where one has no wish to go: Jesus is speaking of
      martyrdom, but many old people will recognise the description. He says that God can be
      glorified in it. Tradition tells that Peter was crucified head downwards, and his grave is
      honoured beneath the basilica on the Vatican hill. He had once promised to die for his Lord,
      and in the end he was allowed to keep his word.
    prayer: >-
      Saint Peter, when I can no longer choose my own road, pray that I may still hear Jesus telling
      me to follow, and glorify God by the way I go. Amen.
