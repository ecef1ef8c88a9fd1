- id: ecclesiastes-preacher
  level: 2
  prompt: How is the speaker of Ecclesiastes introduced?
  answer: As David’s son, king in Jerusalem
  wrong:
    - As Aaron’s son, priest at Shiloh
    - As a shepherd from the hills of Judah
    - As an exile by the rivers of Babylon
  ref: Ecclesiastes 1:1
  keywords: [son of David]

- id: ecclesiastes-vanity
  level: 1
  prompt: What verdict on all things opens the Book of Ecclesiastes?
  answer: All is vanity
  wrong:
    - All is grace
    - All is very good
    - All is hidden
  ref: Ecclesiastes 1:2
  keywords: [all is vanity]

- id: ecclesiastes-nothing-new
  level: 1
  prompt: According to Ecclesiastes, what is never found under the sun?
  answer: Anything new
  wrong:
    - Anything crooked
    - Any oppression
    - Any folly
  ref: Ecclesiastes 1:9-10
  keywords: [new]

- id: ecclesiastes-season
  level: 1
  prompt: Which book says that there is a time to be born and a time to die, a time to weep and a time to laugh?
  answer: Ecclesiastes
  wrong:
    - Wisdom
    - Proverbs
    - Sirach
  ref: Ecclesiastes 3:1-4
  keywords: [time to be born, time to laugh]

- id: ecclesiastes-two
  level: 2
  prompt: Why, according to Ecclesiastes, are two better than one?
  answer: If one falls, the other lifts him up
  wrong:
    - If one forgets, the other reminds him
    - If one sleeps, the other keeps watch
    - If one sows, the other can reap
  ref: Ecclesiastes 4:9-10
  keywords: [If one fall]

- id: ecclesiastes-cord
  level: 2
  prompt: What does Ecclesiastes say is not easily broken?
  answer: A threefold cord
  wrong:
    - A bow of bronze
    - A father’s oath
    - An oaken yoke
  ref: Ecclesiastes 4:12
  keywords: [threefold cord]

- id: ecclesiastes-sleep
  level: 3
  prompt: Whose sleep does Ecclesiastes call sweet, whether he eats little or much?
  answer: The labourer’s
  wrong:
    - The rich man’s
    - The child’s
    - The wise king’s
  ref: Ecclesiastes 5:11
  keywords: [labouring man]

- id: ecclesiastes-lion
  level: 3
  prompt: What does Ecclesiastes say is better than a dead lion?
  answer: A living dog
  wrong:
    - A sleeping fox
    - A limping donkey
    - A caged sparrow
  ref: Ecclesiastes 9:4
  keywords: [living dog]

- id: ecclesiastes-youth
  level: 2
  prompt: When does Ecclesiastes urge you to remember your Creator?
  answer: In the days of your youth
  wrong:
    - In the watches of the night
    - At the time of harvest
    - At the hour of your death
  ref: Ecclesiastes 12:1
  keywords: [youth]

- id: ecclesiastes-conclusion
  level: 2
  prompt: With what advice does Ecclesiastes sum up everything at its close?
  answer: Fear God and keep his commandments
  wrong:
    - Eat and drink, for tomorrow we die
    - Love your neighbour as yourself
    - Seek wisdom and write it in a book
  ref: Ecclesiastes 12:13
  keywords: [Fear God]
