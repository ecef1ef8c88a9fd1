id: saint-raphael
title: Novena to Saint Raphael
group: angels
needs: [healing, travel, finding a spouse, eyesight, marriage, children away from home]
saint: raphael
feast: 09-29
introduction: >-
  Raphael means “God heals”. In the book of Tobit, a tale of family life told to teach trust in
  providence, he travels in disguise with young Tobiah, leads him to his bride Sarah, frees her from
  a demon and shows him how to cure his father’s blindness. Our translation calls both father and
  son Tobias. Travellers, the sick, those who care for them and people hoping to meet a good husband
  or wife all ask Raphael’s prayers. His feast is September 29.
prayer: >-
  Saint Raphael, companion on the road and bearer of God’s healing, you walked beside Tobiah and
  brought two sorrowing households to joy. Walk with me in these nine days. Offer my prayer to the
  Lord, as you offered theirs. Ask him to heal what is sick in me and in those I love, to guard our
  journeys, and to bring into our lives the people whom we need. Whatever he grants, teach me to
  bless him for it, and guide me at last to my Father’s house. Amen.
prayerSource: original
days:
  - theme: Two prayers at one time
    citation: Tobit 3:16-17
    meditation: >-
      In Nineveh a blind old man has asked God to let him die. Far away in Media a young woman,
      taunted past bearing, has asked the same. Neither knows of the other’s prayer, and each feels
      entirely alone. The two cries arrive together, and God answers the misery behind the words by
      sending one angel to give both of them life. Each will turn out to be part of the other’s
      cure.
    prayer: >-
      Saint Raphael, go to those who feel today that they cannot continue. Ask God to keep them
      alive, to give them courage to tell someone, and to send help to their door. Amen.

  - theme: Ready for the road
    citation: Tobit 5:4-6
    meditation: >-
      Tobiah has a long journey to make and no idea of the way. He steps outside to look for a
      guide, and there stands a young man dressed for walking, who happens to know every road in
      Media. The stranger is duly offered wages. It never crosses the boy’s mind that this is
      anything but good luck. Heaven’s help often looks like a competent person who is available.
    prayer: >-
      Saint Raphael, I do not know the way through what lies ahead. Ask God to send me a trustworthy
      guide, and watch over all who are setting out from home today. Amen.

  - theme: What joy can there be?
    citation: Tobit 5:9-10
    meditation: >-
      The visitor wishes him joy, and Tobit snaps back that there is little of that for a man who
      sits in the dark. Years of disability have worn his manners thin. The angel takes no offence
      and delivers no lecture. He speaks a word of courage, though the whole journey must still be
      made before anything changes. The sick need not be cheerful in order to be visited by God.
    prayer: >-
      Saint Raphael, you listened kindly to a blind man’s bitterness. Pray for all whose sight or
      strength is failing, and ask patience for those who live with them. Amen.

  - theme: The fish in the Tigris
    citation: Tobit 6:1-5
    meditation: >-
      On the first night out, with the dog looking on, a great fish lunges at the boy as he washes
      his feet. He screams for his companion. Raphael could deal with it in an instant, but tells
      him to take hold of it himself, and then to keep certain parts for medicine. Tobiah carries
      them the rest of the way. The thing that terrified him contains the remedy for both the people
      he will love most.
    prayer: >-
      Saint Raphael, stand by while I take hold of what frightens me. Pray that God may draw from
      this trial something that will one day be medicine for another. Amen.

  - theme: Tobiah and Sarah
    citation: Tobit 8:4-8
    meditation: >-
      Sarah has been widowed seven times and has been blamed for every death. Raphael has spoken
      well of her along the road, and has told Tobiah to begin the marriage with prayer. So the two
      get up and pray, while her father, expecting the worst, is thinking about a grave. Her own
      request is a modest one, that they may grow old together. Morning finds them both asleep.
    prayer: >-
      Saint Raphael, pray for those who hope to marry and those afraid to hope again. Ask God to
      lead them wisely, and to teach husbands and wives to pray side by side. Amen.

  - theme: The mother at the roadside
    citation: Tobit 10:4-7
    meditation: >-
      The travellers are overdue, and Anna is sure that her son is dead. Every day she goes out to
      stare along each road by which he might come. The reader knows what she cannot, that he is
      late because of his wedding feast and has an archangel with him. Not every absence ends so
      happily. Yet no child, however far off or silent, has gone beyond the company of God.
    prayer: >-
      Saint Raphael, keep close to those who are away from me and do not write or call. Ask the Lord
      to guard them, and to give rest to all who watch the road. Amen.

  - theme: I see my son
    citation: Tobit 11:11-15
    meditation: >-
      The cure is a homely business, with an ointment, half an hour’s wait and a film peeled away
      like the skin of an egg. Raphael has given the prescription and stands back while a member of
      the family applies it. God’s healing is no less his for coming through chemists, surgeons and
      the hands of relatives. Of all that Tobit might have exclaimed at seeing, he mentions only his
      boy.
    prayer: >-
      Saint Raphael, pray for doctors, nurses and pharmacists, and ask God’s blessing on the
      treatment that we are trying. Where no cure comes, obtain for us the sight of his love. Amen.

  - theme: The interrupted dinner
    citation: Tobit 12:12-15
    meditation: >-
      Long ago Tobit left a meal on the table to go and bury a murdered stranger. The neighbours
      mocked, and blindness followed soon after, so that it seemed his goodness had gone for
      nothing. Now he learns that it was all seen, down to the dinner, and that his tearful prayers
      were being carried to God at the time. The years that felt most forsaken had been closely
      attended.
    prayer: >-
      Saint Raphael, one of the seven who stand before the Lord, offer him my tears and the duties
      that nobody thanked me for. Pray that I may not tire of doing good. Amen.

  - theme: Bless God
    citation: Tobit 12:17-20
    meditation: >-
      Father and son have tried to give their guide half of all that they brought home. He will
      accept neither the money nor the credit. He was there by God’s will, he says, and it is God
      whom they should thank, aloud, where others can hear. Then he leaves them to their ordinary
      life, in which there will still be old age and funerals. They know now what kind of company
      they have had in it.
    prayer: >-
      Saint Raphael, I bless God with you for every healing and safe arrival of my life. Pray that I
      may tell of his kindness, and trust him for what is still unfinished. Amen.
