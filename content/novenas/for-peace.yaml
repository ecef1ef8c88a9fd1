id: for-peace
title: Novena for Peace
group: needs
needs: [peace, war, violence, refugees, soldiers, reconciliation, conflict]
introduction: >-
  Faced with war, most of us feel that we can do nothing. The Church has always answered by praying,
  and teaches that peace is more than a silence of weapons: it is built on justice and completed by
  love. This novena begins with the first killing in Scripture, prays in turn for those who suffer,
  fight and govern, and comes home to our own quarrels before it looks to God’s promise. It may be
  offered for a particular country, a divided community or the whole world.
prayer: >-
  God and Father of all, you made the peoples of the earth one family, and you see what we do to
  each other. Have mercy on every place where there is fighting, and on the one I name before you
  now. Protect the defenceless, restrain the violent, and give those in power the will to seek a
  just peace. Bring home the captive and the refugee. Take out of my own heart whatever is akin to
  war, and make me useful in the work of your Son, who reconciled us by his Cross. Amen.
prayerSource: original
days:
  - theme: Where is your brother?
    citation: Genesis 4:8-10
    meditation: >-
      The first death in the Bible is a killing, and the two men are brothers. Every war since has
      been within the family. We hear the casualties given in round numbers, and after some weeks we
      stop hearing them at all. God does not grow used to it. Each one’s blood has its own voice,
      and he still comes asking the question that Cain tried to shrug off.
    prayer: >-
      Father, you know by name everyone who was killed yesterday. Receive them, comfort those who
      loved them, and do not let me become accustomed to the deaths of my brothers and sisters.
      Amen.

  - theme: Those caught in the way
    citation: Jeremiah 31:15-17
    meditation: >-
      Ramah was where the captives were assembled for the march to Babylon, and Jeremiah hears
      Rachel crying there for her children. War falls most heavily on people who were never
      consulted: the family in the cellar, the old man who will not leave his animals, the child who
      can tell one kind of shell from another. God’s word to Rachel is about a road home.
    prayer: >-
      Lord, shelter those who are under fire, and open a way for food and medicine to reach them.
      Reunite scattered families, free the hostages, and bring the displaced back to their own land.
      Amen.

  - theme: Those who bear arms
    citation: Luke 3:12-14
    meditation: >-
      Soldiers came to John the Baptist with the same question as everyone else, and he took it
      seriously. They were not to use their strength to bully or rob. Those who defend others
      honourably serve peace, and many of them are very young. They may be ordered to do what no one
      should, and some who come home unmarked never sleep soundly again.
    prayer: >-
      Lord Jesus, guard the lives and the consciences of all who serve in war. Make them merciful to
      prisoners and civilians, brave in refusing wicked orders, and whole again when they return.
      Amen.

  - theme: Those who decide
    citation: 1 Samuel 25:32-33
    meditation: >-
      David had been insulted and was on his way with four hundred men to wipe out a household.
      Abigail rode to meet him with loaves, raisins and a well-judged speech. He had sworn an oath
      in front of his troops, and he turned back nevertheless, and thanked her. Peace often depends
      on someone who is willing to go and talk, and on a leader who can bear to change his mind.
    prayer: >-
      God of wisdom, give rulers the courage to turn back from bloodshed. Strengthen negotiators
      when talks seem useless, and keep from every hand the weapons that could destroy us all. Amen.

  - theme: The work of justice
    citation: Isaiah 32:16-18
    meditation: >-
      A country can be quiet because people are too frightened to speak. Isaiah means something
      else, a peace that grows out of justice as a crop grows from the soil. Wars are long in
      preparation, in stolen land, hunger, humiliation and lies told about the neighbours. Whoever
      sees that a wage is fair or a court is honest is preventing violence that will never be
      reported.
    prayer: >-
      Just God, show us the wrongs from which tomorrow’s wars could grow, including those from which
      I profit. Give us the will to right them while there is time. Amen.

  - theme: Our enemies
    citation: Matthew 5:43-48
    meditation: >-
      Jesus said this in an occupied country, to people who had seen crucifixions. They knew exactly
      whom he meant. He does not ask us to call evil good or to leave the innocent undefended. He
      asks us to pray for those who do the evil, on whom the Father’s sun rose this morning as it
      did on us. There is probably a name or a nation that we have been leaving out.
    prayer: >-
      Father, I pray for those whom I think of as the enemy, though I find it hard. Turn them from
      cruelty, protect their children, and keep me from rejoicing in anyone’s death. Amen.

  - theme: Peace at my own door
    citation: Romans 12:17-21
    meditation: >-
      It is possible to long for peace between nations and not be speaking to one’s sister. The
      materials are the same on any scale: the score kept, the story told from one side, the
      pleasure of the cutting reply. Saint Paul is realistic, and says to be at peace as far as it
      depends on us. That part may be small, but it is the one front on which we can order a
      ceasefire.
    prayer: >-
      Lord, show me the quarrel that I have the power to end. Guard what I say and what I pass on,
      and give me the humility to make the first move. Amen.

  - theme: After the fighting
    citation: Genesis 33:1-4
    meditation: >-
      Jacob has dreaded this meeting for twenty years, and limps towards it bowing. Esau, who once
      swore to kill him, runs and throws his arms round his neck. Such things do happen. Within a
      generation of 1945, French and German towns were exchanging schoolchildren. It takes truth
      about the past and long patience, for after the treaty there are still mines in the fields and
      in the memory.
    prayer: >-
      God of reconciliation, bless those who must live beside their former enemies. Let the truth be
      told and the missing be found, and spare the children from inheriting the hatred. Amen.

  - theme: Ploughshares
    citation: Isaiah 2:2-4
    meditation: >-
      The prophet sees a blacksmith at work. The metal is kept, and hammered into something that
      will feed people; all the skill and money that went into weapons find their proper use. Nobody
      is even taught war any more. We do not know how far off that day is, but God has promised it,
      and the risen Christ’s first word to his frightened friends was peace.
    prayer: >-
      Prince of Peace, hasten the day that Isaiah saw. Until it comes, keep me faithful in praying
      for the place I have named, and ready to do what lies within my reach. Amen.
