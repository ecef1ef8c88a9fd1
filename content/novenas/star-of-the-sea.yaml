id: star-of-the-sea
title: Novena to Our Lady, Star of the Sea
group: our-lady
needs: [seafarers, travel, safe journey, storms, feeling lost, depression, loved ones far away]
saint: mary
introduction: >-
  Christians have greeted Mary as Star of the Sea, Stella Maris, for more than a thousand years.
  Sailors steered by the pole star, and saw in it a likeness of the woman who keeps her place and
  shows the way to Christ. Harbour churches all over the world bear the name, as does the Church’s
  ministry to seafarers. This novena follows a voyage from the quay to the haven. It is for those
  who work at sea, for travellers and their families, and for anyone who has lost their bearings.
prayer: >-
  Mary, Star of the Sea, the water is wide and I cannot see the farther shore. Shine where I can
  find you, and keep me headed towards your Son. Pray for all who sail and all who travel, for those
  who wait for them, and for those whom the sea has not given back. Speak of my own need to him whom
  the wind and the waves obey. Ask that I may neither drift in calm weather nor despair in foul, and
  may come at last into harbour. Amen.
prayerSource: original
days:
  - theme: Putting out
    citation: Psalm 104:24-28
    meditation: >-
      There is a moment when the last rope is dropped and a strip of water opens between the ship
      and the quay. Fishermen in many ports cross themselves then, and glance up at Our Lady’s
      statue on the harbour wall. They know how large the sea is. The psalmist knows too, and
      cheerfully lists it among the things that God made, with the ships on it and the monsters at
      play.
    prayer: >-
      Star of the Sea, pray for everyone who sets out today, by water, road or air. Ask the Maker of
      the deep to bless my own going, and those I leave behind. Amen.

  - theme: A star to steer by
    citation: Matthew 2:9-11
    meditation: >-
      The pole star is far from the brightest in the sky. Its value is that it stays put while the
      others wheel round, so that a helmsman who finds it knows where he is heading. Nobody sails to
      the star itself. Like the one that the Magi followed, Mary is there for the sake of the
      destination, and has done her work when we are kneeling before her Child.
    prayer: >-
      Mary, I have been steering by things that move: my moods, and other people’s opinions. Pray
      that I may take a true bearing today, and alter course towards Jesus. Amen.

  - theme: Those who work the sea
    citation: Psalm 107:23-28
    meditation: >-
      Most of what is in our shops has crossed an ocean, in the care of a crew of twenty or so who
      may be away for nine months together. They miss births and funerals. Some go unpaid, or are
      abandoned in foreign ports, and fishing remains among the most dangerous of trades. The psalm
      was written by someone who had seen such men reel across a deck, and heard them pray.
    prayer: >-
      Our Lady, remember the seafarers and fishermen on whose labour I depend. Ask God to give them
      fair treatment, a friend in every port, and a safe return to their families. Amen.

  - theme: The slow drift
    citation: Hebrews 2:1-3
    meditation: >-
      More than storms can put a ship off course. A current that nobody feels will do it, in fine
      weather, a mile or two each watch. Few people decide to leave God. A Sunday is missed, then a
      month, and one day the coast is unfamiliar. Navigators therefore check their position when
      nothing seems wrong, and a nightly Hail Mary has served many people for the same purpose.
    prayer: >-
      Watchful Mother, pray that I may not let slip what I have heard and believed. Ask your Son to
      recall those dear to me who have drifted without ever meaning to go. Amen.

  - theme: The storm
    citation: Mark 4:37-41
    meditation: >-
      Several of the men in the boat were professionals, and they thought that they were going down.
      Their prayer was little better than an accusation, and Jesus got up and answered it. Saint
      Bernard told anyone who was being swamped by temptation, anger or despair to look at the star
      and call on Mary. It is advice for people with both hands occupied, who have breath for one
      word.
    prayer: >-
      Mary, when the water is coming in and God seems to be asleep, call to him with me. Ask him to
      speak his peace to the storm, or else to my heart. Amen.

  - theme: Neither sun nor stars
    citation: Acts 27:20-25
    meditation: >-
      On Saint Paul’s voyage to Rome the sky was hidden for many days, and without it they had no
      idea where they were. Luke says that they gave up all hope. Depression can be like that, when
      even the things of faith disappear. The star is where it always was, above the cloud.
      Meanwhile one man on board still had hope, and the others lived on his until they reached
      land.
    prayer: >-
      Star of the Sea, shine for those who cannot see you. Pray that they may hold on through this
      night and tell someone how it is with them, and that God may send them help. Amen.

  - theme: The anchor
    citation: Hebrews 6:17-20
    meditation: >-
      The Christians of Rome scratched anchors on the graves in the catacombs. An anchor does its
      work out of sight, and the only evidence of it on deck is that the ship, for all its
      straining, stays off the rocks. Ours has been carried upwards, behind the veil, where Jesus
      has gone. There are times when no progress is possible, and good seamanship consists in
      staying where we are.
    prayer: >-
      Mother of hope, I can make no headway at present. Ask God to keep me fast to his promise, and
      to save me from rash changes until the weather clears. Amen.

  - theme: Those who wait ashore
    citation: Revelation 21:1-4
    meditation: >-
      In the chapels of fishing villages, model boats hang from the roof in thanks for rescues, and
      tablets on the wall name the crews who did not come back. The same families put up both, and
      prayed as hard each time. They would understand why Saint John, on his island, says that in
      the new creation the sea is no more. Nothing there will lie between people who love each
      other.
    prayer: >-
      Mary, keep watch with all who are waiting for news. Commend to God the drowned, among them the
      migrants whose names we never learned, and ask him to dry the tears of their people. Amen.

  - theme: Landfall
    citation: John 21:4-9
    meditation: >-
      After a long night with nothing to show for it, the disciples see someone on the beach in the
      early light. He has a fire going, and breakfast on it. The stars fade at that hour, and Mary
      is glad to be outshone. Every voyage that she has watched over was meant to end like this,
      with the keel on the shingle and someone saying, “It is the Lord.”
    prayer: >-
      Star of the Sea, I leave in your keeping what I have asked these nine days. Pray for me
      through the rest of the crossing, until I see Jesus standing on the shore. Amen.
