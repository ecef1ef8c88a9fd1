id: saint-philip-neri
title: Novena to Saint Philip Neri
group: saints
needs: [joy, humility, young people, confession, priests, gloom, friendship]
saint: philip-neri
feast: 05-26
introduction: >-
  Philip Neri came from Florence to Rome as a young man and stayed for sixty years, changing the
  city one friendship at a time. He was a layman until his middle thirties, then a tireless
  confessor and the founder of the Oratory. He prayed for whole nights and played absurd jokes,
  often in order to hide the praying. He died in 1595. People ask him for joy, for humility, and for
  help in not taking themselves quite so seriously.
prayer: >-
  Saint Philip, your door was never shut, and people who came to you miserable went away wondering
  what had been the matter. Let me in too. Listen to my trouble, and tell the Lord about it in your
  own way. Ask the Holy Spirit, who set your heart on fire, to warm mine. Cure me of fussing about
  what others think, make me quick to confess and quick to begin again, and obtain for me the kind
  of cheerfulness that does other people good. Amen.
prayerSource: original
days:
  - theme: When shall we begin?
    citation: 2 Corinthians 6:1-2
    meditation: >-
      He used to hang about the banks and warehouses, joking with the young clerks, and sooner or
      later he would ask, “Well, brothers, when shall we begin to do good?” He did not ask whether,
      and he included himself. It was hard to take offence, and somehow one found oneself that
      afternoon making beds in a hospital. Paul has the same friendly urgency: the acceptable time
      is now. Most of us have nothing against holiness, and simply have not fixed a date.
    prayer: >-
      Saint Philip, I have been meaning to for years. Take me by the sleeve today, and find me
      something small and good to do before supper. Amen.

  - theme: An enlarged heart
    citation: Psalm 119:32
    meditation: >-
      Shortly before Pentecost in 1544 he was praying for the gifts of the Spirit, when a ball of
      fire seemed to enter him and lodge in his chest. Ever afterwards he went about unbuttoned in
      winter. When he died the doctors found that two ribs had been pushed outward over his heart.
      The psalmist means it less literally, but he has noticed the same thing: the commandments,
      which are such a trudge, can be run when God has made the heart bigger.
    prayer: >-
      Holy Spirit, I do my duty in a pinched and grudging way. Make more room in me, as you did in
      Philip, even if something has to give. Amen.

  - theme: Your Indies are in Rome
    citation: Jeremiah 29:5-7
    meditation: >-
      When Francis Xavier’s letters were read aloud in his room, Philip was wild to go to the
      missions. He consulted a holy monk, who told him that his Indies were in Rome. So he stayed
      within the same few streets for the rest of his life. Jeremiah told people who longed to be
      elsewhere to plant orchards and seek the good of the city where they were. It is possible to
      dream so much of serving God abroad that one never learns the neighbours’ names.
    prayer: >-
      Apostle of Rome, pray for the town where I live. Help me to stop thinking of it as a waiting
      room, and to love it street by street. Amen.

  - theme: Half a beard
    citation: 2 Samuel 6:20-22
    meditation: >-
      When people began calling him a saint, he took steps. He went out with half his beard shaved
      off, and had a joke book read to him when distinguished foreigners came to be edified. A
      penitent who asked to wear a hair shirt was told that he might, outside his coat. King David,
      scolded for making a fool of himself before the Lord, promised to do worse. Guarding one’s
      dignity is a full-time job, and both men had found something better to do.
    prayer: >-
      Lord, I spend so much effort on the impression that I make. The next time that I look
      ridiculous, give me Philip’s grace to join in the laughter. Amen.

  - theme: The feathers
    citation: James 3:5-6
    meditation: >-
      A story that has attached itself to Philip says that he told a gossip to pluck a hen as she
      walked through Rome, and then sent her back to collect the feathers. She protested that the
      wind had taken them everywhere. Just so, he said. Saint James prefers the image of a spark in
      a forest. There is a sort of fun that needs an absent victim, and Philip, the most amusing man
      in the city, preferred to be the joke himself.
    prayer: >-
      Saint Philip, I cannot fetch back what I have said. Ask God to mend the harm, and to stop me
      when a good story is about to cost someone their name. Amen.

  - theme: Come back tomorrow
    citation: Matthew 18:21-22
    meditation: >-
      A young man came to him who could not break a habit of sin. Philip gave him hardly any
      penance, except that whenever he fell he was to come back at once. He came nearly every day,
      and was received each time as warmly as the first, and after some months he was free. If Peter
      is to forgive seventy times seven, it is because God does. The embarrassment of saying the
      same thing again is all on our side.
    prayer: >-
      Jesus, I am tempted to stay away until I have something better to report. Bring me back to
      confession, and give your priests the patience of Saint Philip. Amen.

  - theme: Beware of Philip
    citation: 1 Corinthians 10:12-13
    meditation: >-
      His morning prayer was a warning: “Lord, keep your hand on Philip today, or Philip will betray
      you.” He said it without any gloom. Expecting nothing of himself, he was spared the shocked
      disappointment that makes us sulk after a fall, and when he heard of someone’s disgrace he
      only thought how easily it might have been his. Paul puts the two truths side by side. Anyone
      who thinks that he is standing should take care, and God is faithful.
    prayer: >-
      Lord, watch out for me today; you know what I am like, and at what hour. I have no confidence
      in myself, and a great deal in you. Amen.

  - theme: The picnic
    citation: Nehemiah 8:10
    meditation: >-
      During the carnival Philip did not preach against it. He led crowds on a day’s walk round the
      seven churches, with singing, and a stop in a vineyard for bread, eggs, cheese and wine. He
      said that he would have no scruples or melancholy in his house. The weeping people in this
      passage are likewise sent off to eat, and to share. Sadness is seldom scolded away, but it can
      sometimes be taken for a walk.
    prayer: >-
      Saint Philip, I have been heavy-hearted for a good while. Ask God to send me fresh air, good
      company, and some of the joy that is strength. Amen.

  - theme: A very good day
    citation: Philippians 4:4-5
    meditation: >-
      On Corpus Christi in 1595, nearly eighty, he heard confessions from early morning and sang the
      Gloria at his Mass out of sheer happiness. He saw visitors all day, and seemed in perfect
      health. At bedtime, his biographer says, he remarked, “Last of all, one has to die,” and in
      the night he did. Paul gives a short reason for rejoicing always: the Lord is near. Philip had
      never had any other, and that evening he was nearer.
    prayer: >-
      Dear Saint Philip, you used to say that nobody becomes a saint in four days, and I have not
      managed it in nine. Keep me going cheerfully, all the way to paradise. Amen.
