id: saint-frances-cabrini
title: Novena to Saint Frances Cabrini
group: saints
needs: [immigrants, migrants, far from home, hospitals, fear of travel, obstacles, Mother Cabrini]
saint: frances-xavier-cabrini
feast: 11-13
introduction: >-
  Francesca Cabrini, a delicate schoolteacher from Lombardy, founded the Missionary Sisters of the
  Sacred Heart in 1880. Pope Leo XIII sent her to the Italian emigrants in America, and she landed
  in New York in 1889 with six sisters and nowhere to live. By her death in Chicago in 1917 she had
  opened sixty-seven schools, hospitals and homes. An immigrant herself, she was the first citizen
  of the United States to be canonised, and is the patron of all who leave their own country to live
  in another.
prayer: >-
  Mother Cabrini, you stood on a foreign quay with little money and less English, and trusted the
  Heart of Jesus to find you a way. Pray for all who are on the road or the sea tonight, who are
  waiting for papers, or who are parted from their families by a border. Take up my own need with
  the energy that you gave to theirs. Ask that I may do everything that lies in my power, and rest
  in him for everything that does not. Amen.
prayerSource: original
days:
  - theme: Paper boats
    citation: Isaiah 6:8
    meditation: >-
      In the evenings her family read aloud from the missionary magazines. Staying with her uncle,
      little Francesca folded paper boats, filled them with violets, and launched them on the canal
      as missionaries bound for China. The grown-ups smiled; she had been born two months early and
      was never strong. But a child’s game can be a true answer to God’s question about whom he
      shall send. He took her at her word, and changed only the destination.
    prayer: >-
      Lord, you remember what I offered you when I was young and knew no better. If you can still
      use it, here I am. Amen.

  - theme: Refused on grounds of health
    citation: Judges 6:14-16
    meditation: >-
      Two convents turned her down. She then spent six years in a badly run orphanage under a woman
      who bullied her, and it ended in closure. She was thirty, with nothing to show. Her bishop
      remarked that she wanted to be a missionary, that he knew of no such order for women, and that
      she had better found one. She said that she would look for a house. Gideon, the least of his
      family, was likewise told to go in the strength that he had.
    prayer: >-
      Saint Frances, I have been waiting to feel stronger or to be chosen by somebody. Pray that I
      may see what could be started as I am. Amen.

  - theme: Not to the East
    citation: Acts 16:6-10
    meditation: >-
      She had taken the name Xavier after the apostle of Asia, and had pointed her whole life
      towards China. Kneeling before Leo XIII, she heard him say that she was to go west instead,
      where her own countrymen were living in cellars with nobody to care for them. Paul also had a
      sound plan for Asia, and was blocked twice before he heard the voice from the other shore.
      There were real people at the end of the road that neither had wanted.
    prayer: >-
      Jesus, it is hard to give up a dream that I thought was yours. Let me hear who is calling from
      the direction in which I have not been looking. Amen.

  - theme: Afraid of the water
    citation: Psalm 107:26-30
    meditation: >-
      She had nearly drowned as a child, and the dread stayed with her. Her work required her to
      cross the Atlantic more than twenty times. She went up the gangway, looked after the seasick,
      and wrote long, lively letters on deck, picturing herself sheltered in the Heart of Jesus. The
      psalm does not mock the travellers whose courage melts. Many people are making worse crossings
      now, in smaller boats, because what lies behind them is more frightening still.
    prayer: >-
      Lord of the sea, bring to harbour all who are risking their lives to reach safety. When love
      requires a journey that I dread, come aboard with me. Amen.

  - theme: The same ship home
    citation: Philippians 4:11-13
    meditation: >-
      The promised house in New York did not exist. The sisters spent their first night in a lodging
      so verminous that they dared not lie down, and in the morning the archbishop advised them to
      sail back. She answered that the Pope had sent her and she was staying. Within weeks she had
      an orphanage, and he became her supporter. Her motto was the last verse of this passage, which
      Paul wrote about coping with hunger as well as plenty.
    prayer: >-
      Mother Cabrini, be with everyone who sits across a desk from someone with the power to say no.
      Lend them your courtesy and your refusal to be got rid of. Amen.

  - theme: Unwelcome
    citation: Leviticus 19:33-34
    meditation: >-
      Italians were wanted for digging and despised for everything else. In 1891 a mob in New
      Orleans lynched eleven of them. The following year she sent her sisters to live in that city’s
      poorest tenements. She helped newcomers to learn English and become citizens, as she did
      herself, without being ashamed of where they came from. God’s law goes beyond tolerating the
      foreigner. It says to love him, and gives as the reason that our own people were once
      foreigners too.
    prayer: >-
      God of the stranger, protect those who are blamed for being here. Remind me of my family’s own
      journeys, and show me a newcomer whom I can befriend. Amen.

  - theme: Down the mine
    citation: Psalm 139:9-12
    meditation: >-
      In Colorado she learned that there were Italians who worked underground from dark to dark and
      had not been near a church for years. She and her sisters had themselves lowered down the
      shafts. The men looked up and heard a woman asking after their families in the language of
      home. The sisters went into prisons in the same way. Those who have gone to the far side of
      the sea can feel that God stayed behind in the village; the psalm knows better.
    prayer: >-
      Lord, find those who lost the habit of prayer when they left home. Speak to them in their
      mother tongue, and keep them safe at their work. Amen.

  - theme: A length of string
    citation: Matthew 10:16
    meditation: >-
      When she was buying a hotel in Chicago to turn into a hospital, she suspected that the sellers
      had quietly kept back a strip of the land. The story goes that at dawn her sisters were out
      measuring the block with string, and the contract was corrected. She trusted Providence
      entirely and read every clause. Jesus recommends the serpent as well as the dove. It is no
      part of holiness to be cheated, particularly when others depend on you.
    prayer: >-
      Saint Frances, guard those who must sign what they barely understand. Find them honest
      advisers, and give me a clear head for the business in front of me. Amen.

  - theme: Sweets for Christmas
    citation: Luke 12:42-44
    meditation: >-
      In December 1917, worn out by malaria, she heard that the children at one of her Chicago
      schools would have no sweets because of the war. She would not allow it, and spent her last
      full day wrapping parcels. The next day she died in her chair. She had often longed to retire
      and pray, and the time had never come. The steward whom Jesus calls blessed is simply found at
      it when the master arrives, giving the household its food.
    prayer: >-
      Heart of Jesus, I entrust to you all that I have asked and all that is unfinished. Let me be
      found doing some small kindness, and bring me to the country where nobody is foreign. Amen.
