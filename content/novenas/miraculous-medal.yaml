id: miraculous-medal
title: Novena to Our Lady of the Miraculous Medal
group: our-lady
needs: [conversion of a loved one, protection, special favour, confidence, illness, hidden work]
saint: mary
feast: 11-27
introduction: >-
  In 1830 Catherine Labouré, a novice of the Daughters of Charity in the Rue du Bac in Paris, told
  her confessor of a private revelation: she had seen Our Lady and been shown the design for a
  medal. The first were struck in 1832, during an epidemic of cholera, and so many cures and
  conversions were reported that people began to call it miraculous. The medal has no power of its
  own; it is a small sign of trust in Mary’s prayer. This novena reads its two sides, and is often
  offered for someone’s healing or return to God.
prayer: >-
  Mary, conceived without sin, you showed yourself to Saint Catherine with your hands open and full
  of light. I turn to you with the confidence that you asked for. Obtain from your Son the graces I
  know I need, and those for which I have never thought to ask. Pray for the person and the
  intention that I hold before you now. May your medal keep me mindful of his Cross and of your
  care, and may I serve him faithfully without needing to be noticed. Amen.
prayerSource: original
days:
  - theme: Woken in the night
    citation: 1 Samuel 3:8-10
    meditation: >-
      Catherine was a farmer’s daughter, practical and barely schooled, who had run her father’s
      house from the age of twelve. When her mother died she had climbed up to embrace a statue of
      Mary and claimed her instead. On a July night in 1830 a child’s voice woke her and said that
      the Blessed Virgin was waiting in the chapel. She objected that someone would hear. Then she
      dressed and went.
    prayer: >-
      Lord, you call sensible people at inconvenient hours. Through the prayers of Mary and Saint
      Catherine, make me ready to get up and come when you want me. Amen.

  - theme: The foot of the altar
    citation: Psalm 43:3-5
    meditation: >-
      Our Lady sat down in the chaplain’s chair, and Catherine knelt and rested her hands on her
      lap. She remembered it as the sweetest time of her life. She was told of troubles ahead, for
      France and for herself, and then shown where to take them: Mary pointed to the foot of the
      altar. The vision would end before morning, and the tabernacle would be there every day.
    prayer: >-
      Mother, I should like to lean on your knees as Catherine did. Lead me to the altar of your
      Son, and pray that I may pour out my heart to him there. Amen.

  - theme: The globe in her hands
    citation: Wisdom 11:22-26
    meditation: >-
      On November 27, during evening meditation, Catherine saw Our Lady holding a small golden ball
      and offering it to God with her eyes raised. She understood that it was the whole world, and
      France, and each person in particular. It is hard for us to care about everyone without losing
      sight of someone. God loves all that he has made, one by one, and Mary has learned to pray in
      that way.
    prayer: >-
      Mary, lift up the world to God again today, and within it the one person for whom I am most
      anxious. Ask the Lover of souls to spare and keep us. Amen.

  - theme: The stones that gave no light
    citation: Matthew 7:7-11
    meditation: >-
      Then the hands were lowered, and rays streamed from the rings on her fingers. These were the
      graces given to those who ask. Some of the gems stayed dark, and they stood for graces that
      nobody asks for. We are prompt to pray about health and money, and rightly so. It may never
      have occurred to us to ask for a liking for a difficult neighbour, or for joy.
    prayer: >-
      Generous Father, I have asked you for too little. Through Mary’s intercession give me the good
      things that I have overlooked, and above all the one that you most wish to give. Amen.

  - theme: The words round the edge
    citation: James 5:16-18
    meditation: >-
      An oval frame formed round her, bearing a short prayer in gold letters. It calls on Mary as
      conceived without sin, and asks her to pray for us who turn to her. Saint James says that the
      prayer of a just person has great power, and here we are asking the most innocent of all God’s
      creatures. The sentence takes one breath. It can be said on a staircase, or in an ambulance.
    prayer: >-
      O Mary, conceived without sin, pray for us who have recourse to you. Pray also for those who
      do not know that they may, and bring us all to Jesus. Amen.

  - theme: The letter and the Cross
    citation: 1 Corinthians 1:22-25
    meditation: >-
      On the back is an M, with a cross standing on a bar that is threaded through it. Neither could
      be lifted away without the other. Catherine was told to ask what words should go on this side,
      and the answer was that the letter and the two hearts beneath it said enough. One heart is
      crowned with thorns and the other pierced. Whoever wears the medal wears the Passion next to
      the skin.
    prayer: >-
      Christ crucified, power and wisdom of God, let my life be woven into yours as your mother’s
      is. At her prayer, keep me from wanting your gifts without wanting you. Amen.

  - theme: Something to hold
    citation: Mark 5:27-34
    meditation: >-
      The Sisters gave out the first medals among the sick of Paris, to people who could not read
      and had no strength for long prayers. A bit of stamped metal cures nobody, any more than the
      cloth of a cloak does. But the woman in the crowd needed something to reach for, and Jesus did
      not despise her. He turned round, found her, and told her that it was her faith.
    prayer: >-
      Lord Jesus, you know that I need things I can touch. Through Mary’s prayers keep my trust free
      of superstition, and turn your face to all the sick who are reaching for you. Amen.

  - theme: No one out of reach
    citation: Ezekiel 34:11-16
    meditation: >-
      Saint Maximilian Kolbe kept his pockets full of these medals, and Saint Teresa of Calcutta
      would kiss them and press them into any hand. Many a mother has sewn one into a coat, or given
      it to a son who took it only to please her. It is a way of going on loving when argument has
      failed. The Shepherd does his own searching, and respects the freedom of those he finds.
    prayer: >-
      Mary, I entrust to you the one I love who wants nothing to do with God. Ask the Good Shepherd
      to go after them, and to teach me when to be silent. Amen.

  - theme: Forty-six years of silence
    citation: Matthew 6:1-4
    meditation: >-
      While the medal went round the world in its millions, Catherine looked after old men in a
      hospice on the edge of Paris, and kept the hens. She had told her confessor, and almost until
      her death in 1876 she told no one else. The Sisters found her rather ordinary. She had rested
      her hands on Our Lady’s lap, and she used them for changing beds.
    prayer: >-
      Our Lady of the Miraculous Medal, keep my request before God. Whatever he grants, pray that I
      may return to my duties as quietly as Catherine did, content that he sees. Amen.
