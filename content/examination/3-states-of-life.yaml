- id: teenage-years
  title: As a teenager
  for: teenager
  introduction: Your faith is becoming your own. God is interested in the person you are choosing to be.
  care: >-
    If anyone hurts you, pressures you for pictures or asks you to keep a secret that frightens
    you, it is not your fault, whoever they are. Tell an adult you trust.
  prompts:
    - id: teen-rules-defied
      text: I defied fair rules set by my parents or teachers.
    - id: teen-whereabouts
      text: I deceived my family about where I was, who I was with or what I did online.
    - id: teen-cheated
      text: I cheated in a test, or handed in work that I had not done myself.
    - id: teen-studies-dropped
      text: I made no real effort at my studies.
    - id: teen-shut-out
      text: I helped to shut someone out of a group or a chat.
    - id: teen-followed-crowd
      text: I went along with drinking, vaping or a dangerous dare in order to fit in.

- id: single-life
  title: In single life
  for: single
  introduction: Whether it is chosen, passing or left to you by loss, single life is a call to love.
  care: Loneliness is not a sin. Nor is having been left, and divorce alone does not bar you from the sacraments.
  prompts:
    - id: single-led-on
      text: I led someone on, or was dishonest about my intentions.
    - id: single-cohabiting
      text: I lived with someone as though we were married.
    - id: single-ended-cruelly
      text: I ended a relationship in a cruel or cowardly way.
    - id: single-closed-in
      text: I arranged my life around my own comfort, leaving no room for anyone’s needs.
    - id: single-call-avoided
      text: I refused to ask what God might be calling me to.

- id: marriage
  title: In marriage
  for: married
  introduction: You promised to love and honour one person every day. Look at your own part, and leave theirs to God.
  care: >-
    Your vows do not bind you to endure violence or control, and you may leave to be safe.
    Infertility is no fault. Spacing births by natural means, for just reasons, is no sin.
  prompts:
    - id: spouse-betrayed
      text: I committed adultery.
    - id: spouse-displaced
      text: I gave someone else the intimacy of heart that belongs to my spouse.
    - id: spouse-belittled
      text: I belittled my spouse, in private or in front of others.
    - id: spouse-controlled
      text: I controlled or frightened my spouse with threats, money or force.
    - id: spouse-unattended
      text: I stopped making time to listen, to show affection or to pray for our marriage.
    - id: spouse-deceived
      text: I hid spending, debts or other things that my spouse had a right to know.
    - id: contraception-chosen
      text: I chose contraception or sterilisation in order to prevent a child.
      note: Treatment for an illness is not this, even if it makes you infertile.
    - id: conception-replaced
      text: I turned to IVF, a donor or a surrogate in order to have a child.
      note: A child, however conceived, is wholly good and loved by God.
    - id: married-outside-church
      text: I married outside the Church without its permission, or while an earlier marriage still stood.
      note: Speak to a priest about it. There is often a way forward.

- id: parenthood
  title: As a parent
  for: parent
  introduction: Children form their first picture of God from the way that they are loved.
  care: Being worn out is not a sin. The choices of your grown children, about faith too, are their own.
  prompts:
    - id: children-untaught
      text: I neglected to pray with my children, teach them the faith or bring them to the sacraments.
    - id: children-harshly-treated
      text: I punished a child in anger, or with words that shamed them.
    - id: children-uncorrected
      text: I let wrong behaviour pass because correcting it was too much trouble.
    - id: children-unheard
      text: I was absent or distracted when my children needed me, and could have been there.
    - id: children-compared
      text: I favoured one child, or measured one against another.
    - id: children-unguarded
      text: I took no care over what my children watch, or whose company they are in.
    - id: children-as-weapons
      text: I drew a child into my quarrel with their other parent.
    - id: children-overruled
      text: I pressed my own ambitions on a son or daughter, or stood in the way of their vocation.

- id: consecration
  title: In ordained or consecrated life
  for: consecrated
  introduction: Remember the day when you gave your life to Christ, and the people to whom he sent you.
  care: Exhaustion and darkness in prayer are not infidelity. Obedience never requires you to sin, or to hide abuse.
  prompts:
    - id: office-omitted
      text: I omitted the Liturgy of the Hours or my time of prayer without good cause.
    - id: liturgy-as-routine
      text: I celebrated or served at the liturgy carelessly, or preached and taught unprepared.
    - id: obedience-evaded
      text: I evaded or undermined a lawful decision of my bishop or superior.
    - id: simplicity-lost
      text: I gathered comforts and money beyond the simplicity that I profess.
    - id: chastity-compromised
      text: I kept up an attachment that is at odds with my promises or vows.
    - id: office-abused
      text: I used my position to dominate people, or to be served by them.
    - id: flock-put-off
      text: I was curt with someone who came to me for help, or made myself hard to find.
    - id: community-soured
      text: I withdrew from my community or my fellow clergy, or murmured against them.
    - id: reputation-first
      text: I put the Church’s reputation before the safety of a person or the truth.

- id: work
  title: At work
  for: worker
  introduction: Honest work shares in God’s own, and serves people whom you may never see.
  care: Being out of work is no fault, and asking for fair treatment is not disloyalty.
  prompts:
    - id: work-shirked
      text: I was paid for time or effort that I did not give.
    - id: expenses-padded
      text: I falsified expenses or records, or helped myself to my employer’s property.
    - id: colleague-undermined
      text: I undermined a colleague, or took the credit that was due to them.
    - id: customer-misled
      text: I misled a customer, patient or client who trusted me.
    - id: wrongdoing-joined
      text: I went along with a dishonest practice, or gave or took a bribe.
    - id: work-idolised
      text: I let ambition take the time that I owed to God and my family.

- id: authority
  title: In charge of others
  for: employer
  introduction: Those who work for you have homes, bodies and souls. Authority is given for their good.
  care: A hard decision, made honestly and carried out with care, is not a sin because it hurt.
  prompts:
    - id: wages-unjust
      text: I paid less than a just wage, or kept workers or suppliers waiting for their money.
    - id: safety-skimped
      text: I allowed conditions that put people’s health or safety at risk.
    - id: rest-denied
      text: I demanded hours that left no room for rest, family or worship.
    - id: staff-unfairly-judged
      text: I hired, promoted or dismissed someone out of favouritism or spite.
    - id: complaint-punished
      text: I ignored a just complaint, or punished people for speaking up or organising.
    - id: weakness-exploited
      text: I took advantage of someone who was in no position to say no.
