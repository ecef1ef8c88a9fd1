- id: zechariah-wall
  level: 3
  prompt: In Zechariah, what kind of wall does the Lord promise to be around Jerusalem?
  answer: A wall of fire
  wrong:
    - A wall of bronze
    - A wall of water
    - A wall of jasper
  ref: Zechariah 2:8-9
  keywords: [wall of fire]

- id: zechariah-joshua
  level: 3
  prompt: In Zechariah’s vision, what was the high priest Joshua wearing as Satan accused him?
  answer: Filthy garments
  wrong:
    - Bronze armour
    - A golden crown
    - Iron chains
  ref: Zechariah 3:1-3
  keywords: [filthy garments]

- id: zechariah-olive-trees
  level: 3
  prompt: What stood on either side of the golden lampstand in Zechariah’s vision?
  answer: An olive tree
  wrong:
    - A bronze pillar
    - A winged lion
    - A palm tree
  ref: Zechariah 4:2-3
  keywords: [two olive trees]

- id: zechariah-spirit
  level: 2
  prompt: Zechariah told Zerubbabel that success would come not by might or power, but by what?
  answer: God’s spirit
  wrong:
    - The king’s favour
    - Patient toil
    - Wise counsel
  ref: Zechariah 4:6
  keywords: [my spirit]

- id: zechariah-scroll
  level: 3
  prompt: What did Zechariah see flying through the air, carrying a curse on thieves?
  answer: A scroll
  wrong:
    - A sword
    - A raven
    - A chariot
  ref: Zechariah 5:1-3
  keywords: [volume flying]

- id: zechariah-streets
  level: 2
  prompt: In Zechariah’s promise for Jerusalem, who will fill the streets where the old sit with their staffs?
  answer: Boys and girls playing
  wrong:
    - Merchants from every land
    - Soldiers home from war
    - Priests singing psalms
  ref: Zechariah 8:4-5
  keywords: [boys and girls]

- id: zechariah-donkey
  level: 1
  prompt: How does Zechariah say that Zion’s king will come to her?
  answer: Riding on a donkey
  wrong:
    - Driving a chariot
    - On a white horse
    - Walking barefoot
  ref: Zechariah 9:9
  keywords: [riding upon an ass]

- id: zechariah-thirty
  level: 2
  prompt: What wage was weighed out to the shepherd in Zechariah, and then thrown into the house of the Lord?
  answer: Thirty pieces of silver
  wrong:
    - Twenty pieces of silver
    - Ten talents of gold
    - Fifty shekels of bronze
  ref: Zechariah 11:12-13
  keywords: [thirty pieces of silver]

- id: zechariah-pierced
  level: 2
  prompt: In Zechariah, how will the people of Jerusalem mourn for the one they have pierced?
  answer: As for an only son
  wrong:
    - As for a fallen king
    - As for a bridegroom
    - As for an aged father
  ref: Zechariah 12:10
  keywords: [only son]

- id: zechariah-shepherd
  level: 1
  prompt: In words of Zechariah that Jesus quoted, what happens when the shepherd is struck?
  answer: The sheep scatter
  wrong:
    - The wolves gather
    - The pastures wither
    - The hired men mourn
  ref: Zechariah 13:7
  keywords: [scattered]
