- id: kingdom-divided
  age: prophets
  title: The Kingdom Is Torn
  passages: [1 Kings 11:4-13, 1 Kings 12:1-30]
  introduction: >-
    Solomon in old age serves other gods, and his heir answers a plea for lighter burdens with a
    threat. Ten tribes walk away. From now on there are two kingdoms, Israel in the north and Judah
    in the south.

- id: elijah-on-carmel
  age: prophets
  title: Elijah on Carmel
  passages: [1 Kings 18:17-46, 1 Kings 19:1-18]
  introduction: >-
    King Ahab and Queen Jezebel have brought the worship of Baal to the north, and Elijah
    challenges its prophets to a trial by fire. Soon after his triumph he is a fugitive who wants
    to die. God feeds him, and meets him in a whisper of air.

- id: elisha-and-naaman
  age: prophets
  title: Elisha and Naaman
  passages: [2 Kings 2:1-14, 2 Kings 5:1-19]
  introduction: >-
    Elijah is taken up in a whirlwind, and his cloak falls to Elisha. On the word of a captive
    girl, an enemy general comes to the new prophet to be cured of leprosy. He is offended at how
    little he is asked to do.

- id: jonah
  age: prophets
  title: Jonah
  passages: [Jonah 1-4]
  introduction: >-
    Sent east to Nineveh, the capital of Israel’s cruellest enemy, Jonah takes ship for the west.
    Everyone in this pointed tale obeys God more readily than the prophet does, including the fish.
    It ends with a question left for the reader.

- id: call-of-isaiah
  age: prophets
  title: Isaiah’s Vision
  passages: [Isaiah 6, Isaiah 7:10-14, Isaiah 9:1-6]
  introduction: >-
    In the Temple at Jerusalem, Isaiah sees the Lord enthroned and hears the song that is now sung
    at every Mass. Assyria will destroy the northern kingdom in his lifetime. To frightened Judah
    he promises a child who will sit on David’s throne.

- id: jeremiah
  age: prophets
  title: Jeremiah’s Warning
  passages: [Jeremiah 1:4-10, Jeremiah 7:1-15, Jeremiah 31:31-34]
  introduction: >-
    A century later Judah believes that the Temple makes it safe, however it treats the poor.
    Jeremiah, who thought himself too young to speak, stands at the gate and says otherwise. He
    also foresees a new covenant, written on the heart.
