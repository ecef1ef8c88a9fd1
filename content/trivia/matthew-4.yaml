- id: matthew-children-in-temple
  level: 3
  prompt: >-
    Whose cries of praise in the Temple angered the chief priests after Jesus entered Jerusalem?
  answer: The children’s
  wrong:
    - The beggars’
    - The soldiers’
    - The Levites’
  ref: Matthew 21:15
  keywords:
    - children crying in the temple

- id: matthew-two-sons
  level: 3
  prompt: >-
    In the parable of the two sons, what did the one who refused to work in the vineyard do
    afterwards?
  answer: He thought better of it and went
  wrong:
    - He sent a servant in his place
    - He left home for a far country
    - He blamed his brother
  ref: Matthew 21:28-31
  keywords:
    - moved with repentance

- id: matthew-wedding-garment
  level: 2
  prompt: Why was one guest thrown out of the marriage feast of the king’s son?
  answer: He had no wedding garment
  wrong:
    - He had brought no present
    - He had taken the highest seat
    - He had come after dark
  ref: Matthew 22:11-13
  keywords:
    - wedding garment

- id: matthew-tribute-coin
  level: 1
  prompt: Whose image was on the coin shown to Jesus when he was asked about paying tax?
  answer: Caesar’s
  wrong:
    - Herod’s
    - Pilate’s
    - Solomon’s
  ref: Matthew 22:19-21
  keywords:
    - image
    - Caesar

- id: matthew-greatest-commandment
  level: 1
  prompt: Which commandment did Jesus call the greatest and the first?
  answer: To love God wholly
  wrong:
    - To keep the sabbath day holy
    - To honour one’s parents
    - To bear no false witness
  ref: Matthew 22:37-38
  keywords:
    - love the Lord thy God

- id: matthew-tithe-herbs
  level: 3
  prompt: >-
    Which weightier matters of the law did Jesus say were neglected by some who tithed their herbs?
  answer: Justice, mercy and faith
  wrong:
    - Fasts, feasts and vows
    - Prayer, study and rest
    - Alms, lamps and incense
  ref: Matthew 23:23
  keywords:
    - judgment and mercy and faith

- id: matthew-gnat-camel
  level: 3
  prompt: What did Jesus say the blind guides strain out while they swallow a camel?
  answer: A gnat
  wrong:
    - A hair
    - A seed
    - A moth
  ref: Matthew 23:24
  keywords:
    - gnat

- id: matthew-whited-tombs
  level: 2
  prompt: >-
    To what did Jesus compare hypocrites, who look beautiful outside and are corrupt within?
  answer: Whitewashed tombs
  wrong:
    - Gilded wooden idols
    - Painted city gates
    - Worm-eaten figs
  ref: Matthew 23:27
  keywords:
    - whited sepulchres

- id: matthew-hen-chicks
  level: 2
  prompt: Lamenting over Jerusalem, Jesus compared himself to which bird gathering her young?
  answer: A hen
  wrong:
    - An eagle
    - A pelican
    - A dove
  ref: Matthew 23:37
  keywords:
    - hen

- id: matthew-days-of-noah
  level: 3
  prompt: >-
    In Matthew, Jesus likens his coming to whose days, when people ate, drank and married,
    suspecting nothing?
  answer: Noah’s
  wrong:
    - Solomon’s
    - Ahab’s
    - Job’s
  ref: Matthew 24:37-39
  keywords:
    - days of Noe

- id: matthew-thief-in-night
  level: 2
  prompt: >-
    Urging watchfulness for his coming, Jesus spoke of a householder who would have stayed awake
    for whom?
  answer: A thief
  wrong:
    - A king
    - A creditor
    - A messenger
  ref: Matthew 24:43-44
  keywords:
    - thief

- id: matthew-foolish-virgins
  level: 1
  prompt: What had the five foolish virgins failed to bring as they waited for the bridegroom?
  answer: Oil
  wrong:
    - Veils
    - Wine
    - Garlands
  ref: Matthew 25:1-3
  keywords:
    - oil

- id: matthew-buried-talent
  level: 1
  prompt: What did the servant who was given one talent do with it?
  answer: Buried it in the ground
  wrong:
    - Lent it to the bankers
    - Gave it away to the poor
    - Lost it in trading
  ref: Matthew 25:18
  keywords:
    - digged into the earth

- id: matthew-sheep-goats
  level: 1
  prompt: >-
    At the Last Judgement, the Son of Man divides the nations as a shepherd parts his sheep from
    what?
  answer: Goats
  wrong:
    - Wolves
    - Oxen
    - Swine
  ref: Matthew 25:31-33
  keywords:
    - sheep from the goats

- id: matthew-least-brethren
  level: 1
  prompt: At the Last Judgement, when does the King say the just fed and clothed him?
  answer: When they did so for the least of his brethren
  wrong:
    - When they brought their tithes to the Temple
    - When they kept the appointed feasts and fasts
    - When they worked wonders in his name
  ref: Matthew 25:37-40
  keywords:
    - least brethren

- id: matthew-thirty-pieces
  level: 1
  prompt: What did the chief priests agree to pay Judas for handing Jesus over?
  answer: Thirty pieces of silver
  wrong:
    - Twenty pieces of silver
    - Ten talents of gold
    - Three hundred denarii
  ref: Matthew 26:14-15
  keywords:
    - thirty pieces of silver

- id: matthew-this-is-my-body
  level: 1
  prompt: >-
    What did Jesus declare the bread to be when he gave it to his disciples at the Last Supper?
  answer: His body
  wrong:
    - His word
    - His law
    - His peace
  ref: Matthew 26:26
  keywords:
    - This is my body

- id: matthew-blood-shed-for
  level: 2
  prompt: In Matthew’s account of the Last Supper, for what does Jesus say his blood is shed?
  answer: The forgiveness of sins
  wrong:
    - The healing of bodies
    - The fall of his foes
    - The freeing of Judea
  ref: Matthew 26:28
  keywords:
    - remission of sins

- id: matthew-hymn
  level: 3
  prompt: >-
    In Matthew, what did Jesus and the disciples do just before going out to the Mount of Olives
    after the Last Supper?
  answer: They sang a hymn
  wrong:
    - They cast lots
    - They gave alms
    - They lit torches
  ref: Matthew 26:30
  keywords:
    - hymn

- id: matthew-gethsemane
  level: 1
  prompt: In what place did Jesus pray in sorrow on the night of his arrest?
  answer: Gethsemane
  wrong:
    - Golgotha
    - Gabbatha
    - Gennesaret
  ref: Matthew 26:36-38
  keywords:
    - Gethsemani

- id: matthew-disciples-asleep
  level: 1
  prompt: >-
    What were the disciples doing when Jesus came back to them from his prayer in the garden?
  answer: Sleeping
  wrong:
    - Arguing
    - Singing a psalm
    - Keeping watch
  ref: Matthew 26:40
  keywords:
    - asleep

- id: matthew-judas-kiss
  level: 1
  prompt: By what sign did Judas point Jesus out to those who came to arrest him?
  answer: A kiss
  wrong:
    - A bow
    - A raised lantern
    - A whistle
  ref: Matthew 26:48-49
  keywords:
    - kiss

- id: matthew-sword-perish
  level: 2
  prompt: What did Jesus say, at his arrest, of all who take up the sword?
  answer: They will perish by it
  wrong:
    - They will rule by it
    - They must first be purified
    - They must leave his company
  ref: Matthew 26:52
  keywords:
    - perish with the sword

- id: matthew-twelve-legions
  level: 3
  prompt: At his arrest, what did Jesus say his Father would send if he asked?
  answer: Legions of angels
  wrong:
    - Chariots and horses of fire
    - Three days of thick darkness
    - Michael with a drawn sword
  ref: Matthew 26:53
  keywords:
    - twelve legions of angels

- id: matthew-false-witnesses
  level: 3
  prompt: What did two witnesses before Caiaphas claim that Jesus had said he could do?
  answer: Destroy God’s Temple
  wrong:
    - Drive the Romans out of Judea
    - Change the law given to Moses
    - Call down fire on Jerusalem
  ref: Matthew 26:60-61
  keywords:
    - destroy the temple

- id: matthew-peter-accent
  level: 2
  prompt: In Matthew, what did the bystanders in the high priest’s courtyard say gave Peter away?
  answer: His speech
  wrong:
    - His clothing
    - His sword
    - His tears
  ref: Matthew 26:73
  keywords:
    - thy speech

- id: matthew-cock-crow
  level: 1
  prompt: >-
    What sound made Peter remember the words of Jesus, so that he went out and wept bitterly?
  answer: A cock crowing
  wrong:
    - A trumpet sounding
    - A dog barking
    - A lamb bleating
  ref: Matthew 26:74-75
  keywords:
    - cock crew

- id: matthew-potters-field
  level: 2
  prompt: What did the chief priests buy with the silver that Judas threw down in the Temple?
  answer: A potter’s field
  wrong:
    - A new Temple veil
    - Lambs for the Passover
    - An olive grove
  ref: Matthew 27:5-7
  keywords:
    - field
    - burying place for strangers

- id: matthew-pilate-wife
  level: 2
  prompt: Who sent word to Pilate, because of a dream, to have nothing to do with Jesus?
  answer: His wife
  wrong:
    - His centurion
    - His physician
    - His son
  ref: Matthew 27:19
  keywords:
    - his wife
    - dream

- id: matthew-barabbas
  level: 1
  prompt: Which prisoner did the crowd ask Pilate to release instead of Jesus?
  answer: Barabbas
  wrong:
    - Barnabas
    - Bartimaeus
    - Barsabbas
  ref: Matthew 27:20-21
  keywords:
    - Barabbas

- id: matthew-pilate-washes
  level: 1
  prompt: What did Pilate do before the crowd as he claimed to be innocent of Jesus’ blood?
  answer: Washed his hands
  wrong:
    - Tore his garments
    - Broke his staff
    - Covered his face
  ref: Matthew 27:24
  keywords:
    - washed his hands

- id: matthew-crown-of-thorns
  level: 1
  prompt: Of what did the soldiers make the crown that they put on Jesus’ head?
  answer: Thorns
  wrong:
    - Reeds
    - Laurel
    - Nettles
  ref: Matthew 27:29
  keywords:
    - crown of thorns

- id: matthew-veil-torn
  level: 1
  prompt: What happened in the Temple when Jesus died?
  answer: The veil was torn in two
  wrong:
    - The altar fire went out
    - The lampstand fell over
    - The doors burst open
  ref: Matthew 27:50-51
  keywords:
    - veil of the temple was rent

- id: matthew-saints-raised
  level: 3
  prompt: Which wonder at the death of Jesus is told only by Matthew?
  answer: The tombs were opened
  wrong:
    - The Jordan stopped in its course
    - Stars fell out of the sky
    - Fire came down upon the altar
  ref: Matthew 27:52-53
  keywords:
    - graves were opened

- id: matthew-tomb-guard
  level: 2
  prompt: Why did the chief priests ask Pilate to have the tomb of Jesus guarded?
  answer: Lest the disciples steal the body
  wrong:
    - Lest robbers take the spices
    - Lest mourners break the sabbath
    - Lest the people build a shrine
  ref: Matthew 27:62-64
  keywords:
    - steal him away

- id: matthew-stone-rolled
  level: 1
  prompt: In Matthew, who rolled back the stone from Jesus’ tomb?
  answer: An angel
  wrong:
    - The guards
    - Peter
    - The gardener
  ref: Matthew 28:2
  keywords:
    - angel
    - rolled back the stone

- id: matthew-guards-bribed
  level: 3
  prompt: What were the guards at the tomb paid to say?
  answer: That the body was stolen as they slept
  wrong:
    - That the women went to the wrong tomb
    - That Pilate had had the body moved
    - That the earth had swallowed the body
  ref: Matthew 28:12-13
  keywords:
    - stole him away
    - asleep

- id: matthew-commission-place
  level: 2
  prompt: In Matthew, where do the eleven disciples go to meet the risen Jesus?
  answer: A mountain in Galilee
  wrong:
    - A house in Bethany
    - A garden in Jericho
    - A well in Samaria
  ref: Matthew 28:16-17
  keywords:
    - Galilee
    - mountain

- id: matthew-baptismal-name
  level: 1
  prompt: In whose name did the risen Jesus command baptism at the end of Matthew’s Gospel?
  answer: The Father, the Son and the Holy Spirit
  wrong:
    - The God of Abraham, Isaac and Jacob
    - The Lord of hosts, the King of Israel
    - The Creator of heaven and earth
  ref: Matthew 28:19
  keywords:
    - Father
    - Son
    - Holy Ghost

- id: matthew-last-promise
  level: 2
  prompt: With what promise of Jesus does Matthew’s Gospel end?
  answer: He will be with us always
  wrong:
    - He will send another Advocate
    - He will wipe away every tear
    - He will make all things new
  ref: Matthew 28:20
  keywords:
    - with you all days
