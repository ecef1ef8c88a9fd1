id: divine-mercy
title: Novena to the Divine Mercy
group: trinity
needs: [forgiveness, guilt, shame, confession, the dying, conversion, despair]
feast: divine_mercy_sunday
introduction: >-
  Mercy is what the love of God does when it meets sin and misery. The Church celebrates it on the
  Second Sunday of Easter, which Saint John Paul II named for the Divine Mercy in 2000, when he
  canonised Saint Faustina Kowalska. Many people prepare from Good Friday onwards. These nine days
  are drawn from Scripture and are distinct from the novena in her Diary. They are for anyone
  burdened by the past, or afraid for another person’s soul.
prayer: >-
  Merciful Jesus, you came looking for sinners, and you kept your wounds when you rose so that we
  should know you. I bring you what I have done and what I have failed to do, and I will not call it
  greater than your cross. Forgive me and make me new. Have mercy on those for whom I am anxious, on
  all who will die today, and on those who dare not ask. As you have dealt with me, teach me to deal
  with others. Amen.
prayerSource: original
days:
  - theme: The second tablets
    citation: Exodus 34:4-6
    meditation: >-
      The first tablets lie in pieces at the foot of the mountain, where the people danced round a
      golden calf. Now Moses climbs again in the early morning with two blank stones. It is at this
      meeting, after the worst has happened, that God is proclaimed merciful, gracious and patient.
      Israel learned its dearest description of him on the day he agreed to write everything out a
      second time.
    prayer: >-
      Lord, patient and rich in compassion, I have broken what I promised to keep. I come up to you
      with a blank stone. Write your covenant in me again. Amen.

  - theme: Telling the truth
    citation: Psalm 51:3-6
    meditation: >-
      This psalm is headed with David’s name and the memory of his worst deeds, the taking of
      Bathsheba and the killing of her husband. For months he had managed the matter. Now he stops,
      and offers no word about pressure or circumstances. His whole case rests on the size of God’s
      mercy. It is possible to look straight at a sin once we know that it can be washed away.
    prayer: >-
      God of great mercy, I am tired of my own excuses. Help me to call my sin by its name, to
      repair what I can, and to let you wash me. Amen.

  - theme: The doctor’s place
    citation: Matthew 9:10-13
    meditation: >-
      Matthew has left his tax desk, and the table fills with the only sort of friends that a tax
      collector had. Jesus sits down among them before any has shown signs of improvement. Asked
      why, he says that he is a doctor. Nobody waits to recover before going to the surgery, yet
      many stay away from confession for years, hoping to become presentable first.
    prayer: >-
      Jesus, physician of souls, I have put off coming until I was better. Sit down with me as I am,
      and give me courage to show you where it hurts. Amen.

  - theme: The stones are dropped
    citation: John 8:7-11
    meditation: >-
      She has been stood in the middle of a crowd with her shame read out. Jesus bends and looks at
      the ground, the one man there who is not staring. When the others have gone, eldest first, she
      is left with the only person who was qualified to throw. He speaks to her courteously,
      declines to condemn her, and talks of her future as something that can be different.
    prayer: >-
      Lord Jesus, when you have sent my accusers away, keep me from picking up their stones to use
      on myself. Let me go forward forgiven, and sin no more. Amen.

  - theme: Mercy for Nineveh
    citation: Jonah 4:9-11
    meditation: >-
      Nineveh was the capital of a cruel empire, and Jonah is furious that it has been let off. He
      sits outside the walls grieving for a dead plant. God reasons with him gently: there are a
      hundred and twenty thousand bewildered people in there, and the animals too. The book ends on
      that question. We never hear Jonah’s reply, and are left to give our own.
    prayer: >-
      Lord, you pity people whom I would rather see punished. Bring them to repentance, do justice
      for those they have harmed, and be as patient with me as you were with Jonah. Amen.

  - theme: The smaller debt
    citation: Matthew 18:27-33
    meditation: >-
      A hundred pence was a real sum, some months of a labourer’s pay. Jesus does not say that the
      wrongs done to us are nothing. But this servant has just been released from a debt beyond
      counting, and he walks out as though it had never happened. Forgiving may take years, and need
      not mean trusting again. It begins when we take our hand from the other’s throat.
    prayer: >-
      Merciful Master, you have cancelled all that I owed. You know the name of my debtor. I am
      willing to begin forgiving; carry me the rest of the way. Amen.

  - theme: Oil, wine and two coins
    citation: Luke 10:33-37
    meditation: >-
      The Samaritan’s pity takes up half a verse, and the rest is work. He cleans wounds, gives up
      his mount, loses a night’s sleep and leaves money with the innkeeper. Early preachers saw
      Christ in him, and the whole human race in the ditch. Those who have been picked up and paid
      for in this way are sent back along the same road with their eyes open.
    prayer: >-
      Jesus, good Samaritan, you did not pass me by. Put one work of mercy in my path today, and
      make me willing to be late on account of it. Amen.

  - theme: The last hour
    citation: Luke 23:39-43
    meditation: >-
      This man has no time left to reform. He cannot return what he stole or even join his hands. He
      admits his guilt and asks to be remembered, and is given paradise that same day. If his mother
      was at home, she may never have learned of it. We do not know what passes between Christ and a
      soul at the end, and so we may hope for everyone.
    prayer: >-
      Crucified Lord, remember those who are dying now, and those whose deaths have left me afraid
      for them. Turn your head towards them, as you did towards the thief. Amen.

  - theme: Through shut doors
    citation: John 20:19-23
    meditation: >-
      The men in this room ran away three nights ago, and now the one they deserted is standing
      among them. His first word is peace. He shows his wounds without a syllable of reproach, then
      breathes on these same failures and gives them the power to forgive sins. Every absolution
      since has come from that evening, through the voice of a man who needed it himself.
    prayer: >-
      Risen Jesus, come through the door that I have locked. Breathe your peace into me, bring me
      gladly to the sacrament of your pardon, and keep me trusting you to the end. Amen.
