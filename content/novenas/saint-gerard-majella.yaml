id: saint-gerard-majella
title: Novena to Saint Gerard Majella
group: saints
needs: [pregnancy, safe childbirth, longing for a child, infertility, unborn children, mothers, false accusation]
saint: gerard-majella
feast: 10-16
introduction: >-
  Gerard Majella was a tailor from Muro in southern Italy who became a Redemptorist lay brother and
  died of tuberculosis in 1755, aged twenty-nine. He was known for hard work, kindness to the poor
  and silence under a cruel slander, and many stories of wonders gathered round him. Because of one
  of them, mothers have long asked his prayers in pregnancy and labour, as do couples who hope for a
  child. Pray this novena for yourself or for someone else, alongside the care of a midwife or
  doctor. No outcome depends on your praying it perfectly.
prayer: >-
  Saint Gerard, generations of women have told you hopes and fears that they could tell nobody else.
  Listen now to mine. Pray to God, the giver of life, for every child in the womb and every mother
  who is counting the weeks, for those who long to conceive, and for those whose arms are empty. Ask
  him for the gift on which my heart is set. Whatever the coming months hold, pray that I may know
  myself and those I love to be in his keeping. Amen.
prayerSource: original
days:
  - theme: The boy and the white loaf
    citation: Mark 10:13-16
    meditation: >-
      Gerard was so frail at birth that he was baptised at once. In Muro they tell how, as a little
      boy, he kept coming home from a country chapel with a white loaf, given to him, he said, by a
      beautiful lady’s child who played with him. It is a legend, and what it remembers is true:
      Jesus has his own dealings with children, earlier than we suppose. He was indignant with those
      who thought them too small to bring.
    prayer: >-
      Jesus, you know each child before we do. Take in your arms the one for whom I am praying,
      born, unborn or only hoped for, and give your blessing. Amen.

  - theme: The key in the well
    citation: 2 Kings 6:5-7
    meditation: >-
      As servant to a bad-tempered bishop, the story goes, Gerard dropped the house key down a well.
      He fetched a statue of the infant Jesus, lowered it on a rope, and drew it up with the key in
      its hand. Scripture has a tale just as homely, about a borrowed axe. Both were handed on by
      people sure that God cares about the thing making us panic, even if it is only how to afford
      the pram or what to tell the employer.
    prayer: >-
      Saint Gerard, I have a dozen worries that seem too small for prayer. Help me to lower them all
      into God’s care with your simplicity. Amen.

  - theme: Out of the window
    citation: 1 Samuel 1:10-11
    meditation: >-
      He wanted one thing, and was told repeatedly that his body was not up to it. The Capuchins
      refused him, then the Redemptorists. Locked in his room, he climbed out, left a note that he
      had gone to become a saint, and ran after them to ask again. Anyone who hopes month after
      month for a child knows such asking. Hannah did it in tears, year upon year. Not everyone
      receives her answer, but no one’s longing is a nuisance to God.
    prayer: >-
      Lord, remember those who flinch at other people’s good news and then feel ashamed. Keep
      husband and wife tender with each other. Hear us as we ask again. Amen.

  - theme: A useless brother
    citation: 1 Samuel 16:6-7
    meditation: >-
      The priest who finally gave in sent him on with a note saying that here was a useless brother.
      Thin and pale, he went on to do the work of three. Samuel made the same mistake in reverse,
      judging by height. Today a life may be measured and assessed before it is even born, and the
      words used can be frightening. Such reports may tell us what care a child will need. What the
      child is worth is something that God already knows.
    prayer: >-
      Saint Gerard, stay with parents who are waiting for a scan or have had hard news from one. Ask
      for them wise doctors, real support and room to love. Amen.

  - theme: Accused
    citation: Psalm 37:5-7
    meditation: >-
      In 1754 a young woman accused him of a grave sin. Summoned by Saint Alphonsus, Gerard made no
      defence, and was forbidden Communion, which hurt him more than the disgrace. He said that it
      was God’s affair. In time she confessed that she had lied. Nobody is obliged to keep silent as
      he did, and often we should speak. But when all has been said, a good name may still have to
      be left where this psalm leaves it.
    prayer: >-
      Just God, you know what really happened. Bring it into the daylight. Uphold those who are
      slandered, and any mother who is whispered about when she should be helped. Amen.

  - theme: The hard winter
    citation: Luke 6:38
    meditation: >-
      When snow put the labourers of Caposele out of work, as many as two hundred came each day to
      the door that Gerard kept. He lit fires for them, warmed the children’s hands in his own, and
      gave away so much bread that the cook protested. Somehow the larder held out. Jesus speaks of
      a measure pressed down and running over, and often it is poured by a neighbour. Many a
      mother’s chief fear is simply that there will not be enough.
    prayer: >-
      Brother Gerard, pray for women expecting a baby without money or anyone beside them. Lead them
      to a door that opens, and let mine be one. Amen.

  - theme: The handkerchief
    citation: Psalm 22:10-12
    meditation: >-
      It is told that he left a handkerchief at a friend’s house, and when a daughter ran after him
      he said to keep it, for it might be useful one day. Years later, near death in labour, she
      called for it and was safely delivered. The cloth was no charm; it reminded her that she had a
      friend with God. This psalm goes further, and pictures the Lord himself as the midwife, whose
      hands are the first to receive us.
    prayer: >-
      Lord, be in the room when the hour comes. Give strength to the mother, breath to the child and
      alertness to all who attend them. Do not be far off. Amen.

  - theme: The notice on the door
    citation: Mark 14:35-36
    meditation: >-
      Dying at twenty-nine, he had a card fixed to his door saying that here the will of God was
      done, as God wished and for as long as he wished. Those are words that one may choose for
      oneself and should never press on another. Jesus came to them only after begging to be spared.
      Some pregnancies end in grief despite every prayer. If that has happened to you, it was no
      punishment, and it was not because you asked badly.
    prayer: >-
      Father, I entrust to your mercy the children whom we did not get to keep. Hold their parents,
      and be gentle with those who are now afraid to hope. Amen.

  - theme: Passing the tabernacle
    citation: Psalm 131:1-3
    meditation: >-
      Gerard would have stayed before the Blessed Sacrament all day, but there was always a bell to
      answer. He was once overheard, as he hurried past the altar, asking the Lord to let him go
      because he had work to do. Anyone who looks after a baby will pray like that, in snatches. The
      psalm offers a picture for it, and for all who are still waiting: a child resting against its
      mother, with great matters left to someone else.
    prayer: >-
      Saint Gerard, go on praying when I am too tired or too anxious to. Whatever lies ahead, remind
      me that I also am someone’s child, and am being carried. Amen.
