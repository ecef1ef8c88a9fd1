id: our-lady-of-mount-carmel
title: Novena to Our Lady of Mount Carmel
group: our-lady
needs: [protection, scapular, dryness in prayer, silence, exhaustion, happy death]
saint: our-lady-of-mount-carmel
feast: 07-16
introduction: >-
  About the year 1200 some hermits settled on Mount Carmel in the Holy Land, near the spring of the
  prophet Elijah, and dedicated their chapel to Mary. From them came the Carmelite Order, which
  looks on her as mother and sister and has given the Church some of its greatest teachers of
  prayer. Many lay people share in its life by wearing the brown scapular. This novena, leading to
  her feast on July 16, asks for her protection and for a deeper friendship with God.
prayer: >-
  Our Lady of Mount Carmel, mother and sister of all who seek the face of God, take me into your
  family. Cover me with your care in life and at the hour of death. Ask for me a love of silence,
  faithfulness when prayer is dry, and a heart that is not satisfied with less than God. Remember
  before him the need that has brought me here, and go ahead of me on the path until I reach the
  summit, where Christ your Son is waiting. Amen.
prayerSource: original
days:
  - theme: Elijah’s question
    citation: 1 Kings 18:20-21
    meditation: >-
      In Scripture, Carmel is a place of decision. Elijah gathers the people there and asks how long
      they mean to limp between two sides. They have not exactly abandoned the Lord; they have only
      been keeping another god in reserve, in case of drought. They answer him not a word. The
      hermits who came long afterwards chose Mary as their patron because she had kept nothing in
      reserve.
    prayer: >-
      Living God, you know what I rely on when I do not quite rely on you. Through the prayers of
      Mary and Elijah, bring my long hesitation to an end. Amen.

  - theme: A little cloud
    citation: 1 Kings 18:42-45
    meditation: >-
      After three years without rain, Elijah crouches on the mountain with his face between his
      knees and sends his servant to look at the sea. Six times the report is that there is nothing.
      The seventh time there is a very small cloud. Carmelites have loved to see Mary in it, rising
      unnoticed and bringing the Saviour like rain to a parched world.
    prayer: >-
      Lady of Carmel, I have looked many times and seen nothing. Pray that I may have the faith to
      go back and look again, and to welcome even a small sign of mercy. Amen.

  - theme: A gentle air
    citation: 1 Kings 19:9-13
    meditation: >-
      Soon after his triumph the prophet is in a cave, worn out and convinced that he is the only
      one left. Wind, earthquake and fire go by. Then comes a sound so slight that a man would have
      to be very still to catch it, and Elijah covers his face. Carmel keeps silence in order to
      hear that, and looks to Mary, of whom so few words are recorded.
    prayer: >-
      Lord, I am tired, and there is a great deal of noise in me. At your mother’s intercession,
      help me to turn off what I can and wait for you to pass. Amen.

  - theme: The chapel among the cells
    citation: Psalm 1:1-3
    meditation: >-
      The rule that Saint Albert of Jerusalem wrote for the hermits fills only a few pages. Each is
      to stay in or near his cell, pondering the law of the Lord day and night, and every morning
      they are to come together for Mass in a chapel built in the middle. That chapel was Mary’s.
      Every path in the little valley led to it, and they became known as her brothers.
    prayer: >-
      Mary, be at the centre of my home as you were of theirs. Ask God to help me set aside a place
      and a time for him, and to keep to them. Amen.

  - theme: Leaving the mountain
    citation: Hebrews 11:13-16
    meditation: >-
      Within a century war had driven the brothers from Carmel. In the damp towns of Europe they
      were unknown and unwanted, and their Order came close to being suppressed. They turned to
      Mary, whom they sing to as the Flower of Carmel, and slowly learned to be friars in a city
      street. They discovered that what they had loved on the mountain could be carried within them.
    prayer: >-
      Flower of Carmel, pray for all who have had to leave a place where they were happy. May they
      find God in their new surroundings, and grow in longing for the better country. Amen.

  - theme: The brown scapular
    citation: Colossians 3:12-14
    meditation: >-
      Carmelite tradition, recorded long after his time, tells that Our Lady gave the scapular to
      Saint Simon Stock. It began as a working apron, and the small one is that habit in miniature.
      It is no charm. To wear it is to accept her care and undertake to dress as she does, in mercy,
      humility and patience. It lies under the shirt, where only the wearer knows of it.
    prayer: >-
      Mother, you once made clothes for Jesus. Keep me under your protection, and ask him to clothe
      me in his own kindness, so that no holy thing I wear may be a pretence. Amen.

  - theme: Friendship with God
    citation: John 15:13-15
    meditation: >-
      When her mother died, the young Teresa of Ávila went in tears to a statue of Our Lady and
      asked her to be her mother instead. Years later, in Mary’s Order, after a long spell of
      listening for the clock to end the hour of prayer, she came to understand what prayer is: time
      spent often and alone with a friend who we know loves us. She thought anyone could begin.
    prayer: >-
      Jesus, you have called me your friend, and I have often treated you as a duty. Through Our
      Lady and Saint Teresa, teach me to enjoy your company and speak to you frankly. Amen.

  - theme: The dark night
    citation: Song of Songs 3:1-4
    meditation: >-
      Saint John of the Cross was shut for nine months in a cupboard of a cell at Toledo, by friars
      of his own Order. There he composed poems about a bride searching for her beloved. He escaped
      by night, in the octave of Our Lady’s Assumption. He would teach that when prayer loses all
      its sweetness God may be nearer than before, drawing us to love him for himself.
    prayer: >-
      Mother of Carmel, when I seek your Son and cannot find him, pray that I may not turn back. Ask
      him to lead me by faith where I can no longer see. Amen.

  - theme: The summit
    citation: Psalm 24:3-6
    meditation: >-
      In July 1794, on the day after this feast, sixteen Carmelites of Compiègne climbed the
      scaffold in Paris, singing. They renewed their vows, and each, it is told, kissed a tiny
      statue of the Virgin in the prioress’s hand. Years of unremarkable fidelity had made them
      ready. Carmel has always trusted Mary for the last part of the ascent, and for her prayers
      during whatever cleansing remains beyond it.
    prayer: >-
      Our Lady of Mount Carmel, remember my petition, and remember me on the day I die. Pray for the
      souls who are still being purified, that we may stand together in God’s holy place. Amen.
