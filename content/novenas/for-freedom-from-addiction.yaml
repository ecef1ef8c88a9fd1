id: for-freedom-from-addiction
title: Novena for Freedom from Addiction
group: needs
needs: [addiction, alcohol, drugs, gambling, pornography, relapse, recovery, family of an addict]
introduction: >-
  This novena is for anyone held by drink, drugs, gambling, pornography or another compulsion. It
  speaks in the voice of the person who is struggling, and can be prayed on behalf of someone you
  love. Grace commonly works through doctors, counsellors, recovery groups and the sacraments, so
  let prayer take you towards them. Stopping alcohol or some drugs suddenly can be dangerous: ask a
  doctor first, and treat an overdose as an emergency. If you fall during these nine days, you have
  not spoiled the novena. Go on to the next day.
prayer: >-
  Lord Jesus, you came to set captives free, and you have never been disgusted by any of them. You
  know what has a hold on me, or on the one for whom I pray: how it began, what it has cost, and how
  many promises have been broken. Do for us what we cannot do alone. Give us honesty, people who
  understand and the humility to be helped. Mend what has been damaged, keep us alive, and grant us
  the grace that we need for this one day. Amen.
prayerSource: original
days:
  - theme: I cannot stop
    citation: Romans 7:18-20
    meditation: >-
      You meant it every time. Only at weekends, only one, never again. Then you watched yourself do
      it, almost like a bystander. An apostle wrote these lines about wanting one thing and doing
      another, so you are not a special kind of failure. Addiction damages the very will with which
      you have been trying to fight it. To say that it has beaten you feels like the end, and a
      great many people in recovery remember it as the day when things began.
    prayer: >-
      God, I have run out of ways to manage this. I call it by its name before you now. I cannot get
      free by myself; please help me. Amen.

  - theme: What the thirst is for
    citation: John 4:13-15
    meditation: >-
      It did something for you once, or you would not have gone back. Perhaps it quietened a memory,
      or made company bearable, or filled the evening. Now it takes more and gives less, and still
      you make the daily trip to the well. Jesus talks to this woman about her thirst before he says
      a word about her life, and he does not despise it. Underneath the craving there is a real
      need, which deserves a better answer.
    prayer: >-
      Jesus, show me gently what I have been trying not to feel. Come into that place, and give me
      the water that does not leave me worse. Amen.

  - theme: Half wanting to be well
    citation: John 5:5-8
    meditation: >-
      It seems a strange thing to ask a man who has been ill for thirty-eight years. But you may
      understand the question. Part of you longs to be free, and part cannot imagine a Friday, a
      celebration or a bad day without it. The man never actually says yes. He explains why it has
      not worked before, and Jesus takes that as enough to go on. You need not wait until all of you
      is willing.
    prayer: >-
      Lord, I want to be well, and I am afraid of losing the one thing that I rely on. Take the part
      of me that is praying, and work with that. Amen.

  - theme: Telling one person
    citation: James 5:16
    meditation: >-
      The bottles are at the bottom of the bin, the history is cleared, the statement is intercepted
      before anyone sees it. Hiding has become a second job, and it convinces you that nobody could
      know you and love you. James prescribes the opposite: say it to one another. In confession
      there is pardon, however often you have come before. At a meeting or a doctor’s surgery there
      are people who have heard it all, and some who will answer, “So did I.”
    prayer: >-
      Lord, choose the person, and do not let me put it off. When I tell it, keep me from halving
      the amount. Let me be met with mercy. Amen.

  - theme: Cutting it off
    citation: Matthew 5:29-30
    meditation: >-
      Jesus is not asking anyone to harm their body. He is saying, as forcibly as he can, that some
      things which feel like part of us have to go if we are to live. It may be a phone number, a
      bank card, a route home, a screen in the bedroom or a friend who only ever meets you for one
      purpose. Such decisions have to be made in a clear hour, because in the other kind you will
      not make them.
    prayer: >-
      Jesus, you know the way back that I have been keeping open, just in case. Give me the strength
      to close it today, and someone to see me do it. Amen.

  - theme: Missing Egypt
    citation: Exodus 16:2-4
    meditation: >-
      A few weeks out of slavery, the people remember the food and forget the whips. Craving edits
      the past in the same way. Early freedom can feel like a desert, flat and raw and endless, and
      that does not mean that you have taken a wrong turning. God’s answer is bread that comes one
      day at a time. Nobody is given strength today for the rest of their life. An urge rises and
      passes; eat something, ring someone, and get as far as bedtime.
    prayer: >-
      Father, when I remember only the first glow, remind me of the morning after. Give me this day
      what I need for this day. Amen.

  - theme: After a fall
    citation: Micah 7:8
    meditation: >-
      The most dangerous voice is the one that speaks afterwards, saying that you have ruined
      everything and may as well carry on. Micah gives you words with which to answer it, and they
      are spoken from the floor, while it is still dark. The days of freedom were real, and what you
      learned in them is still yours. Tell someone quickly. Take care, too, for after a break the
      body cannot stand what it once could. God has not moved away.
    prayer: >-
      Lord, I am ashamed to be back here, but I would rather be ashamed with you than without you.
      Be my light, and get me up once more. Amen.

  - theme: Those who carry the stretcher
    citation: Mark 2:3-5
    meditation: >-
      Round every addiction there are people listening for how the door closes, counting the money
      and making excuses to the children. If you are one, you did not cause this and cannot cure it.
      The four friends could not make the man walk. They brought him to Jesus, who saw their faith,
      and then they had to let go of the ropes. It also took four of them. You are allowed to have
      help, to refuse to lie, and to keep yourself and your children safe.
    prayer: >-
      Jesus, look on the families who are worn out with hoping. Heal what they have been through,
      and teach them how to love without being destroyed. Amen.

  - theme: Clothed and in his right mind
    citation: Mark 5:15-20
    meditation: >-
      The neighbours are not overjoyed to see him well. They remember what he was like, and are
      wary. He would prefer to sail away with Jesus, but is sent home, to the very people whom he
      frightened. Trust comes back slowly, through debts repaid and many uneventful days. Recovery
      will take much longer than a novena. Yet the worst part of this man’s story became the thing
      that he had to offer, and one day someone may need to hear yours.
    prayer: >-
      Lord, help me to make amends where I can, and to be patient with those who doubt me. Keep me
      close to my helpers, and make me of use to another sufferer. Amen.
