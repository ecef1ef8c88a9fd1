- id: james-addressed
  level: 3
  prompt: To whom is the Letter of James addressed?
  answer: The twelve scattered tribes
  wrong:
    - The seven churches of Asia
    - The elders of Jerusalem
    - The saints in Achaia
  ref: James 1:1
  keywords: [twelve tribes]

- id: james-trials
  level: 2
  prompt: How does James tell his readers to regard the trials that test their faith?
  answer: As a joy
  wrong:
    - As a punishment
    - As a riddle
    - As a disgrace
  ref: James 1:2-3
  keywords: [all joy]

- id: james-wisdom
  level: 1
  prompt: What does James advise anyone who lacks wisdom to do?
  answer: Ask God for it
  wrong:
    - Travel in search of it
    - Wait for old age
    - Study the philosophers
  ref: James 1:5
  keywords: [wisdom, ask of God]

- id: james-doubter
  level: 2
  prompt: To what does James compare a person who doubts while praying?
  answer: A wave of the sea
  wrong:
    - A house built on sand
    - A lamp without oil
    - A sheep gone astray
  ref: James 1:6
  keywords: [wave of the sea]

- id: james-mirror
  level: 2
  prompt: Whom does James say a person resembles who hears the word but does not act on it?
  answer: A man who forgets his face
  wrong:
    - A farmer who sows but never reaps
    - A servant who buries his money
    - A guest with no wedding garment
  ref: James 1:23-24
  keywords: [glass, forgot]

- id: james-pure-religion
  level: 2
  prompt: For whom must we care, says James, if our religion is to be pure?
  answer: Orphans and widows
  wrong:
    - Priests and Levites
    - Pilgrims and exiles
    - Slaves and captives
  ref: James 1:27
  keywords: [fatherless and widows]

- id: james-favouritism
  level: 2
  prompt: What does James condemn in the way visitors are treated at the assembly?
  answer: Giving the rich the better seats
  wrong:
    - Making foreigners wait outside
    - Asking newcomers for money
    - Sending the children away
  ref: James 2:2-4
  keywords: [fine apparel, poor man]

- id: james-dead-faith
  level: 1
  prompt: What kind of faith does James call dead?
  answer: Faith without works
  wrong:
    - Faith without learning
    - Faith without miracles
    - Faith without feeling
  ref: James 2:26
  keywords: [faith without works is dead]

- id: james-demons
  level: 2
  prompt: Who, James points out, also believe that God is one, and tremble?
  answer: The demons
  wrong:
    - The pagans
    - The Pharisees
    - The kings
  ref: James 2:19
  keywords: [devils also believe]

- id: james-tongue
  level: 1
  prompt: Which part of the body does James compare to a ship’s rudder and to a small fire?
  answer: The tongue
  wrong:
    - The eye
    - The heart
    - The hand
  ref: James 3:4-5
  keywords: [tongue]

- id: james-resist
  level: 1
  prompt: What does James promise the devil will do if he is resisted?
  answer: Flee
  wrong:
    - Repent
    - Bargain
    - Fight back
  ref: James 4:7
  keywords: [resist the devil, fly from you]

- id: james-plans
  level: 2
  prompt: What does James tell merchants to say when they make plans for the coming year?
  answer: “If the Lord wills”
  wrong:
    - “Fortune favours us”
    - “The Lord will provide”
    - “Peace be on this house”
  ref: James 4:13-15
  keywords: [If the Lord will]

- id: james-job
  level: 2
  prompt: Whose patient endurance does James recall as proof that the Lord is merciful?
  answer: Job’s
  wrong:
    - Noah’s
    - Tobit’s
    - Jacob’s
  ref: James 5:11
  keywords: [patience of Job]

- id: james-sick
  level: 1
  prompt: What does James say the presbyters should do for a sick person as they pray over him?
  answer: Anoint him with oil
  wrong:
    - Sprinkle him with water
    - Mark him with ashes
    - Wrap him in linen
  ref: James 5:14-15
  keywords: [anointing him with oil]

- id: james-elijah
  level: 2
  prompt: Whose prayers for drought and then for rain does James give as an example?
  answer: Elijah’s
  wrong:
    - Elisha’s
    - Samuel’s
    - Joel’s
  ref: James 5:17-18
  keywords: [Elias]
