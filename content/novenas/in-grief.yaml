id: in-grief
title: Novena in Time of Grief
group: needs
needs: [grief, bereavement, death of a loved one, widowed, loss of a child, miscarriage, loneliness]
introduction: >-
  This novena is for anyone who has lost someone, last week or many years ago, at the end of a long
  life or before birth. Faith in the resurrection does not spare us from mourning, and the Bible is
  full of people who loved God and were broken by a death. Each day keeps company with one of them,
  or with their words. Grief follows no timetable and will not be over in nine days. Take them as
  slowly as you need, and let someone you trust know how you are. If you begin to think of ending
  your own life, tell someone at once, or call a crisis line or the emergency services.
prayer: >-
  God of all consolation, someone I love has died, and I do not know how to live with it. You know
  the name, and all that it means to me. Keep that dear life safe in your mercy. Stay with me when I
  wake and remember, and through the hours that are hardest. Bear with my questions, forgive what I
  regret, and send me people who are not afraid of my sorrow. Through your Son, who wept at a grave
  and rose from his own, bring us together again. Amen.
prayerSource: original
days:
  - theme: When it does not seem real
    citation: Romans 8:26-27
    meditation: >-
      There are forms to sign and people to tell, and you may hear yourself doing it all quite
      calmly. Then you put out two cups. The mind takes in a death a little at a time, and numbness
      is no sign that you did not love. Prayer may be impossible just now. Saint Paul says that when
      we do not know how to pray, the Spirit does it for us, and needs no words.
    prayer: >-
      Lord, I cannot take it in, and I have nothing to say to you. Be near me anyway. Help me to eat
      something, to rest, and to get through today. Amen.

  - theme: Jesus wept
    citation: John 11:32-36
    meditation: >-
      He knew what he was about to do for Lazarus, and still, when he saw Mary crying and was shown
      the way to the grave, he wept. Nobody has ever had more faith in the resurrection. So tears
      cannot be a lack of it, whether they come at the funeral or months later in a shop. The
      bystanders drew the right conclusion, and said how much he must have loved him.
    prayer: >-
      Jesus, you cried for your friend in front of everyone. Let me not be ashamed of my tears, or
      troubled when they will not come. Stand beside me at this grave. Amen.

  - theme: Anger
    citation: Ruth 1:19-21
    meditation: >-
      Naomi comes home without her husband and both her sons, and tells the neighbours to call her
      Bitter, because that is what the Almighty has made her life. She says it in the street, and
      the book never rebukes her. You may be angry with the doctors, with God, or with the one who
      left you. He would rather hear it than have you stay politely away.
    prayer: >-
      God, I do not understand why you allowed this, and some days I am angry with you. I am
      bringing it to you because there is nowhere else. Do not let go of me. Amen.

  - theme: If only
    citation: 2 Samuel 19:1-5
    meditation: >-
      David’s dealings with Absalom had gone wrong for years, and now there is no time left to mend
      them. He can only repeat the name and wish that he had died instead. Nearly every mourner has
      an “if only”: the symptom missed, the sharp word, the visit put off. You are judging yourself
      by what you know now. Where there was real fault it can be forgiven, and the rest was never in
      your power.
    prayer: >-
      Merciful Lord, I give you the scene that I keep going over. Pardon what needs pardon, free me
      from the blame that is not mine, and carry my love where I cannot. Amen.

  - theme: The empty place
    citation: Psalm 38:10-12
    meditation: >-
      After a few weeks the cards stop. People who do not know what to say cross the road, and
      others avoid the name for fear of reminding you, as if you might have forgotten. Meanwhile
      there is the coat on the hook, or the cot that was never used, and nobody to tell about your
      day. The psalmist’s friends kept their distance too. He took comfort that his groaning was not
      hidden from God.
    prayer: >-
      Lord, you know how quiet it is here, and which hour I dread. Meet me in it. Send me someone
      who will speak the name I love and let me talk. Amen.

  - theme: In the hand of God
    citation: Wisdom 3:1-3
    meditation: >-
      Love goes on wanting to know where they are and whether they are all right. We are told
      little, but we are told whose hand they are in. It is the one that made them, and it is
      gentler than ours. We may entrust to it, with real hope, the child who never drew breath and
      the one whose life or death leaves us anxious. Praying for them is something that you can
      still do.
    prayer: >-
      Father, I can no longer look after the one I love, so I ask you to. Forgive, heal and welcome
      them, and let them be at peace in your hand. Amen.

  - theme: Telling the story
    citation: Luke 24:13-19
    meditation: >-
      Two people are walking away from Jerusalem, going over it all again. Jesus knows better than
      anyone what has happened, yet he asks them, and listens for miles. They do not recognise him
      until evening. You may need to tell it many times, to a friend, a priest or a counsellor,
      especially if the days are growing heavier. Afterwards you may see who else was on the road.
    prayer: >-
      Lord Jesus, walk with me at my own slow pace, even when I cannot tell that it is you. Give me
      courage to accept company, and stay with me when evening comes. Amen.

  - theme: The first good day
    citation: Lamentations 3:21-24
    meditation: >-
      One morning you will notice a blackbird, or laugh at something, and may feel at once that you
      have been disloyal. These verses about mercies that are new each morning come in the very
      middle of the Bible’s saddest book, and the lament resumes after them. Both are true together.
      Your love does not depend on your staying in pain, and you will not forget by being glad for
      an hour.
    prayer: >-
      Faithful God, when a little gladness comes, help me to receive it. Thank you for all that we
      had together, and for what that love has made of me. Amen.

  - theme: Together again
    citation: 1 Thessalonians 4:13-18
    meditation: >-
      Saint Paul takes it for granted that Christians will grieve; he only wants them to do it with
      hope. His reason is a fact, that Jesus died and rose. And when he describes the end, the word
      he reaches for is “together”: those who have died and those who were left, with the Lord,
      always. You will go on missing them, and you may do it as one who expects to see them again.
    prayer: >-
      Risen Jesus, keep the one I love until I come. Help me to live the time between with kindness
      and purpose, and one day to be of comfort to someone else who mourns. Amen.
