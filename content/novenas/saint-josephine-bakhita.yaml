id: saint-josephine-bakhita
title: Novena to Saint Josephine Bakhita
group: saints
needs: [human trafficking, abuse, trauma, painful memories, Sudan, missing children, hope]
saint: josephine-bakhita
feast: 02-08
introduction: >-
  She was born in Darfur about 1869, kidnapped as a child, and sold several times to owners who
  treated her with great cruelty. Brought to Italy, she came to know Christ, refused to be taken
  back, and was declared free in 1889. She lived for half a century as a Canossian sister, mostly at
  Schio, and died in 1947. Her feast is a day of prayer against human trafficking. These pages speak
  of violence; if they touch wounds of your own, go gently, and leave any day that is too much. If
  someone is harming or controlling you now, tell the police or a person you trust as soon as you
  safely can.
prayer: >-
  Saint Josephine Bakhita, you were stolen, sold and scarred, and you discovered that all along you
  had been known and loved. Pray for everyone who is held or used by another today, that they may be
  found and set free. Pray for the peoples of Sudan and South Sudan. And take my own need, with
  whatever in my past still hurts, to the Lord whom you found so good. Ask that I may know my
  dignity as his child, and live in hope. Amen.
prayerSource: original
days:
  - theme: The name she forgot
    citation: Isaiah 43:1-2
    meditation: >-
      She had gone out to the fields with a friend when two men stepped from behind a hedge. By the
      time they asked her name she was too terrified to speak, and afterwards she could never
      remember it. They called her Bakhita, lucky, as a kind of joke. Great fear does take pieces of
      a person away. But the name that her mother gave her was never lost to God, who says “you are
      mine” as no slaver ever meant it.
    prayer: >-
      Lord, you know every missing child by name, and where each one is. Comfort their families.
      Keep safe for me the parts of myself that I cannot find. Amen.

  - theme: Who made the stars
    citation: Wisdom 13:3-5
    meditation: >-
      Nobody had told her about the God of the Bible. Yet she remembered looking at the sun, the
      moon and the stars, wondering who the master of such beautiful things could be, and wanting to
      see him and pay him homage. When at last she was instructed, she felt that she was being
      introduced to someone whom she had sensed since childhood. The book of Wisdom says that beauty
      can do this. Those who owned her had never been able to fence off the sky.
    prayer: >-
      Author of beauty, when my surroundings are ugly and I cannot leave them, show me one lovely
      thing, and let me know from whom it comes. Amen.

  - theme: What was done to her
    citation: Exodus 3:7-8
    meditation: >-
      In one household hardly a day passed without a beating, and her mistress had her cut in more
      than a hundred places for decoration. Years later, asked to tell her story, she told it
      plainly and did not make it smaller than it was. It was evil, and God did not want it. His
      words to Moses are those of a witness: he has seen, he has heard, he knows. Whatever was done
      to you out of sight was seen, and was not your fault.
    prayer: >-
      God who hears the cry of slaves, come down to the locked houses, the farms and the brothels.
      Expose those who profit there, and make me alert to the signs. Amen.

  - theme: The man on the cross
    citation: Philippians 2:6-8
    meditation: >-
      Illuminato Checchini, who managed her owners’ affairs in Italy, gave her a small silver
      crucifix, kissing it first. She did not know who the figure was, but kept looking at it in
      secret; she had never owned anything before. Then she learned that this was the master of the
      stars, and that he had been sold and flogged. She had known many masters. Here was one who had
      taken the form of a servant, and had marks like hers.
    prayer: >-
      Jesus, I do not have to explain to you what it was like. When I cannot bear anyone else near
      my wounds, let me be quiet beside yours. Amen.

  - theme: Her first refusal
    citation: Galatians 5:1
    meditation: >-
      Her mistress came to fetch her back to Africa, with pleas and then threats. Bakhita had never
      refused an order, and she loved the little girl whom she nursed. It tore her to do it, but she
      said that she would not leave the place where she had found God. The sisters stood by her, the
      authorities were called in, and on November 29, 1889, she was declared free. This gentlest of
      saints began her freedom by standing fast.
    prayer: >-
      Saint Josephine, pray for anyone gathering the courage to say no or to get away. Ask for them
      a safe moment, firm allies and the protection of the law. Amen.

  - theme: Kissing the font
    citation: 1 John 3:1
    meditation: >-
      On January 9, 1890, she was baptised, confirmed and given her First Communion in Venice. Ever
      afterwards, when she could visit that church, she would kiss the font and say that here she
      had become a daughter of God. She had been merchandise, then a present from one friend to
      another. Now she was somebody’s child again. Saint John seems hardly able to believe it
      himself, and adds that we are really to be what we are called.
    prayer: >-
      Father, other people have told me what I am, and I have believed them for too long. Take me
      back to my baptism, and say again what you said there. Amen.

  - theme: The sister at the door
    citation: Isaiah 42:2-3
    meditation: >-
      At Schio people stared at the first African whom they had seen, and children wondered whether
      her colour would rub off. She bore it with humour, took great trouble over the girls’ meals,
      and laid her hand on each small head that came through the door. Troubled mothers began to
      linger there. She had been shouted at for years, and everyone remembered her quiet voice. Like
      the Lord’s servant, she knew how to handle a bruised reed.
    prayer: >-
      Lord, let the harshness that I have received stop with me. Make me someone with whom
      frightened people feel safe. Amen.

  - theme: If she met them
    citation: Genesis 50:19-21
    meditation: >-
      Asked what she would do if she met her kidnappers, she said that she would kneel and kiss
      their hands, since otherwise she would not have become a Christian. She said it decades later,
      in safety, and nobody may demand such words from another victim. Joseph, who was also sold,
      keeps both truths: you meant evil, and God turned it to good. The first is not cancelled by
      the second.
    prayer: >-
      Saint Josephine, you know how far I am from that. Pray for those who harmed me, since I hardly
      can, and ask God to bring some good from the ruin. Amen.

  - theme: Loosen the chains
    citation: Acts 12:6-7
    meditation: >-
      In her last illness, after more than fifty years of freedom and prayer, she was a child in
      irons again, and begged the nurse to loosen them. Old terror can return even to a saint, and
      it is no sign that the healing was false. It was not the end, either. She came to herself, and
      her last words were a glad cry to Our Lady. For her, as for Peter, there was a light in the
      cell, and the chains fell off.
    prayer: >-
      Mother Bakhita, be near when the memories come back. Help me to seek the care that I need, and
      to believe that I am awaited by Love. Amen.
