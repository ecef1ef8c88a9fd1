id: for-the-dying
title: Novena for the Dying
group: needs
needs: [dying, terminal illness, hospice, last hours, fear of death, happy death, bedside vigil]
introduction: >-
  The Church has always kept watch with the dying, and asks in every Hail Mary for help at that
  hour. This novena is for someone whose life is drawing to its close. It can be said at the bedside
  or far away, and if you are the one who is dying, you can make its words your own. Ask for a
  priest early, without waiting for the last moments. If time is short, the nine parts may be prayed
  in one day; if death comes first, they may be finished for the one who has died.
prayer: >-
  Lord Jesus Christ, you have been through death and know the way. Be close to your servant, whose
  life on earth is ending. Forgive every sin, relieve all distress, and drive away fear. Let there
  be peace with you and with those who must stay behind. May Mary your mother and Saint Joseph pray
  at this bedside, and at every other where someone will die today. When the hour comes, come
  yourself, and lead the one we love into your Father’s house. Amen.
prayerSource: original
days:
  - theme: When nothing more can be done
    citation: Ecclesiastes 3:1-2
    meditation: >-
      A day comes when the talk changes from cure to comfort. It can feel like desertion to stop
      fighting, but the Church does not ask anyone to go on with treatment that has become a burden
      and no longer helps. Life is God’s to give and to gather in. And a great deal can still be
      done: pain eased, lips moistened, a window opened, a favourite voice brought to the telephone.
    prayer: >-
      Lord of all our times, help us to accept the one that has come. Guide the decisions that must
      be made, and let the days that remain be gentle and full of care. Amen.

  - theme: Fear
    citation: Matthew 26:37-39
    meditation: >-
      Jesus did not meet death serenely at every moment. He told his friends that he was sorrowful
      enough to die of it, asked them not to leave him, and begged the Father for another way. A
      lifelong believer may be frightened at the end, and ashamed of being frightened. There is no
      need for shame. The Lord has lain on that same ground, and he got up from it able to go on.
    prayer: >-
      Jesus of Gethsemane, come to your servant when dread rises. You asked for company in your own
      fear; give yours now, and bring the trust that we cannot produce for ourselves. Amen.

  - theme: Mercy for a whole life
    citation: Luke 15:20-24
    meditation: >-
      Lying still, a person has time to go back over everything, and old sins can look larger than
      they have for years. Some think it shabby to turn to God so late. The son in the parable came
      home only when he had run out of everything else, and his father ran down the road and did not
      let him finish his speech. No priest minds being called after fifty years.
    prayer: >-
      Father, go out to meet your child who is coming home. Grant true sorrow and complete pardon,
      and let no memory of the past seem greater than your mercy. Amen.

  - theme: Things to be said
    citation: Acts 20:36-38
    meditation: >-
      Paul’s friends at Miletus know that they will not see him again, and nobody pretends
      otherwise. They kneel, cry, embrace him and walk with him as far as the ship. Families
      sometimes spend their last days together protecting each other from what they all know. What
      needs saying is usually short: thank you, I am sorry, I forgive you, I love you. It is worth
      saying even to someone who seems past hearing.
    prayer: >-
      Lord, give us the moment and the courage to say goodbye. Bring those who should be here, mend
      what can still be mended, and take into your care whatever is left unsaid. Amen.

  - theme: Food for the journey
    citation: John 6:54-58
    meditation: >-
      The last sacrament of a Christian is Holy Communion, which is then called Viaticum, provision
      for the road. A fragment of the Host is enough, or a drop from the chalice. The one who came
      at First Communion, on a morning of new shoes long ago, comes again with a promise about the
      last day. When swallowing is no longer possible, the Church still anoints and prays, and he is
      no farther off.
    prayer: >-
      Jesus, Bread of life, do not let your servant set out without you. Come in your sacraments, or
      in the hidden ways you know, and be both companion and strength. Amen.

  - theme: Letting go
    citation: John 21:18-19
    meditation: >-
      Jesus tells Peter that when he is old he will stretch out his hands, and someone else will
      dress him and take him where he would rather not go. The Gospel says that such a death will
      glorify God. One by one the dying hand over their keys, their privacy and their worry about
      how the rest of us will manage. It may help them to be told that we shall look after each
      other.
    prayer: >-
      Lord, as strength and speech are laid aside, guard your servant’s dignity. Take over the cares
      of a lifetime, and provide for each person whom it is so hard to leave. Amen.

  - theme: Keeping watch
    citation: Psalm 23:1-4
    meditation: >-
      There is more sleep now, and long pauses in the breathing. Those in the chairs feel useless,
      and may catch themselves wishing that it were over; that too is usually love. A held hand and
      a familiar psalm are enough. If the end should come while we are out of the room, we have
      failed nobody. We could only ever go as far as the entrance of the valley, and the Shepherd
      goes through.
    prayer: >-
      Good Shepherd, stay when we have to sleep. Uphold those who watch and those who nurse, and be
      yourself at the side of everyone who is dying alone tonight. Amen.

  - theme: Into your hands
    citation: Luke 23:44-46
    meditation: >-
      The last words of Jesus in this Gospel come from a psalm, with the word “Father” added. The
      Church says them every night at Compline, so that falling asleep becomes a kind of practice.
      They tell us where the dying go, which is into someone’s hands. When a person can no longer
      say them, another may do it on their behalf, quietly and close to the ear.
    prayer: >-
      Father, into your hands I commend this life, which you made and your Son redeemed. It has been
      very dear to us. Receive it gently, at the hour that you know to be best. Amen.

  - theme: Go in peace
    citation: Luke 2:29-32
    meditation: >-
      Old Simeon speaks like a servant at the end of a long watch, who has seen what he was waiting
      for and may now go off duty. In her prayers at the deathbed the Church actually tells the
      Christian soul to set out, and calls the angels and saints to come and meet it. On our side
      the room grows very quiet. On the other, we trust, someone is being welcomed.
    prayer: >-
      Lord, let your servant go in peace, and open those eyes to your salvation. May Mary and the
      angels come to meet the one we love. Comfort us until we follow. Amen.
