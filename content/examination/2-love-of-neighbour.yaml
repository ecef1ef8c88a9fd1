- id: family
  title: Family and friends
  introduction: Those nearest to us often get the least of our patience. Call their faces to mind.
  care: >-
    Honouring a parent or loving a relative never means putting up with abuse. Keeping away from
    someone who harms you is not a sin.
  prompts:
    - id: parents-scorned
      text: I treated my parents with contempt or ingratitude.
    - id: relative-neglected
      text: I neglected an old, sick or lonely relative who needed me.
    - id: temper-at-home
      text: I took my bad moods out on the people I live with.
    - id: share-left-undone
      text: I left others to do my share of the work at home.
    - id: attention-withheld
      text: I gave a screen the attention that someone beside me needed.
    - id: feud-kept-alive
      text: I kept a family quarrel going when I could have helped to end it.
    - id: friend-deserted
      text: I deserted a friend in trouble, or kept one only for what I could get.
    - id: guilt-as-lever
      text: I used guilt, sulking or silence to get my own way.

- id: life
  title: Life and health
  introduction: Every life is God’s gift, from conception to natural death. That includes your own.
  care: >-
    A miscarriage is no one’s sin, and neither is an illness of body or mind. Addiction, fear and
    pressure from others can lessen guilt, or even remove it. If you hurt yourself or have tried to
    end your life, God looks on you with tenderness. Please tell a doctor or someone you trust.
  prompts:
    - id: violence-done
      text: I struck, injured or threatened someone.
      note: Defending yourself or another with no more force than is needed is not a sin.
    - id: abortion-part
      text: I had an abortion, or urged, paid for or helped with one.
      note: Any confessor can absolve this, and God’s mercy is for you too. If you were forced, the sin was not yours.
    - id: death-hastened
      text: I helped or encouraged someone to end a life, their own or another’s.
      note: Declining burdensome treatment, or giving pain relief to the dying, is not this.
    - id: embryos-harmed
      text: I agreed to the destruction of human embryos, or to experiments on them.
    - id: dangerous-driving
      text: I drove recklessly, or while drunk, drugged or looking at my phone.
    - id: drank-to-excess
      text: I chose to drink until I was no longer in control of myself.
    - id: drugs-misused
      text: I misused drugs or medicines, or supplied them for someone else to misuse.
    - id: health-disregarded
      text: I took foolish risks with my health, or would not give my body the care that it needs.
    - id: led-into-sin
      text: I drew someone else into sin by my urging or my example.
    - id: harm-ignored
      text: I looked away when a child or a vulnerable adult was being harmed, though I could safely have acted.
      note: If you were a victim too, your silence is not what is meant here.

- id: anger
  title: Anger and forgiveness
  introduction: We ask to be forgiven as we forgive. Is there anyone you would rather not meet?
  care: >-
    Feeling angry is not a sin, and anger at a real wrong can be right. To forgive is to give up
    revenge. It may take years, and it does not require you to trust the person again, or to keep
    a crime from the police.
  prompts:
    - id: temper-lost
      text: I lost my temper and said things that were meant to wound.
    - id: grudge-fed
      text: I fed a grudge, and refused even to want to forgive.
    - id: revenge-taken
      text: I took revenge, or planned how I might.
    - id: evil-wished
      text: I willingly hated someone or wished them harm.
    - id: bullied-another
      text: I bullied, mocked or humiliated another person.
    - id: cruel-online
      text: I wrote things online that I would be ashamed to say to someone’s face.
    - id: apology-refused
      text: I would not apologise when I knew that I was in the wrong.
    - id: discord-sown
      text: I picked quarrels, or set people against each other.

- id: chastity
  title: Chastity
  introduction: >-
    The body is good, and made for faithful love. The Church keeps sexual union for the marriage
    of a man and a woman. In confession, name the sin simply and leave out the details.
  care: >-
    Whatever was done to you by force, by pressure or when you were a child is not your sin, and
    needs no confessing. Attractions, dreams and thoughts that you did not invite are not sins.
    Long habit and anxiety can lessen guilt, so do not lose heart over a repeated fall.
  prompts:
    - id: lust-entertained
      text: I deliberately dwelt on lustful thoughts, or looked at someone as a thing to be used.
    - id: pornography-used
      text: I chose to look at or read pornography.
    - id: solitary-sin
      text: I masturbated.
    - id: sex-outside-marriage
      text: I freely took part in sexual acts outside marriage.
    - id: another-marriage-harmed
      text: I pursued someone who is married, or who is vowed to celibacy.
    - id: consent-ignored
      text: I pressured, harassed or touched someone sexually against their will.
    - id: sex-bought
      text: I paid for sex, or profited from the use of another person’s body.
    - id: indecent-messages
      text: I willingly sent, asked for or passed on sexual messages or pictures.
    - id: degrading-talk
      text: I joined in talk or jokes that degrade people sexually.
    - id: temptation-sought
      text: I sought out situations in which I knew that I, or someone else, was likely to fall.

- id: truth
  title: Truth and speech
  introduction: People rely on our word, and their good name is often in our keeping.
  care: >-
    Not everyone has a right to know everything. Asking advice about someone, or reporting a wrong
    to those who can stop it, is not gossip.
  prompts:
    - id: lied-for-myself
      text: I lied to protect myself or to gain something.
    - id: slander-spoken
      text: I said something false that damaged a person’s good name.
    - id: faults-exposed
      text: I gossiped, making known someone’s faults without good reason.
    - id: rashly-judged
      text: I assumed the worst about another person’s motives.
    - id: confidence-betrayed
      text: I gave away a secret that I ought to have kept.
    - id: promise-dropped
      text: I broke a promise, or made one that I never meant to keep.
    - id: rumour-forwarded
      text: I spread a story or a piece of news without caring whether it was true.
    - id: blame-shifted
      text: I let someone else take the blame for what I had done.
    - id: flattery-used
      text: I flattered someone, or approved of a wrong, in order to stay in favour.
    - id: privacy-invaded
      text: I pried into messages or affairs that were none of my business.

- id: goods
  title: Money and possessions
  introduction: What we own is lent to us, for our own needs and for the good of others.
  care: >-
    Being poor or in debt is not a sin. If you have taken something, the priest can help you find
    a way to make it good, as far as you are able, without exposing yourself.
  prompts:
    - id: theft-committed
      text: I took something that was not mine.
    - id: not-given-back
      text: I kept what I had borrowed, or left a debt unpaid when I could have paid it.
    - id: cheated-in-dealing
      text: I cheated someone in buying, selling or making a claim.
    - id: taxes-evaded
      text: I evaded taxes, or took benefits to which I knew I had no right.
    - id: property-damaged
      text: I damaged another’s property and did not put it right.
    - id: work-pirated
      text: I used other people’s work without paying for it, or passed it off as mine.
    - id: needs-gambled
      text: I gambled with money that was needed for something else.
    - id: money-squandered
      text: I spent wastefully on myself while my obligations went unmet.
    - id: always-wanting-more
      text: I set my heart on having more, though I had enough.

- id: justice
  title: Justice and mercy
  introduction: >-
    Christ meets us in the hungry, the stranger, the sick and the prisoner. Think here of the good
    that was left undone.
  care: No one can meet every need. Ask only about what was plainly yours to do, and within your power.
  prompts:
    - id: poor-passed-by
      text: I closed my heart to the poor when I had something to spare.
    - id: suffering-avoided
      text: I avoided someone who was ill, grieving or in prison because it was awkward.
    - id: prejudice-shown
      text: I looked down on people, or treated them unfairly, for their race, religion, sex or disability.
    - id: stranger-unwelcomed
      text: I was cold or hostile to a migrant, a newcomer or someone who did not fit in.
    - id: opponents-despised
      text: I despised those who disagree with me in politics or in the Church.
    - id: silent-at-injustice
      text: I kept quiet about an injustice when it was my place to speak.
    - id: common-good-ignored
      text: I disregarded just laws, or my duties as a citizen.
    - id: evil-promoted
      text: I gave my support to a cause for the sake of something in it that I knew was gravely wrong.
    - id: creation-wasted
      text: I wasted food or spoiled the natural world, with no thought for those who share it.
    - id: animals-mistreated
      text: I was cruel to an animal, or neglected one in my care.

- id: heart
  title: The heart
  introduction: Most sins grow from a few roots. Finding yours is worth more than a long list.
  care: >-
    Tiredness is not laziness, and knowing your gifts is not pride. A temptation becomes a sin
    only when you agree to it.
  prompts:
    - id: thought-myself-better
      text: I thought myself better than others, and let it show.
    - id: correction-refused
      text: I was too proud to accept advice, correction or help.
    - id: praise-hunted
      text: I boasted, or did good mainly in order to be seen.
    - id: envy-indulged
      text: I resented another person’s happiness, or took pleasure in their failure.
    - id: greedy-at-table
      text: I was greedy with food or drink.
      note: An eating disorder is an illness, and is not what is meant here.
    - id: duty-put-off
      text: I put off my duties out of laziness, and others bore the cost.
    - id: hours-frittered
      text: I lost hours to scrolling, games or shows when I was needed elsewhere.
    - id: complaint-indulged
      text: I gave way to grumbling over small things.
    - id: conscience-overruled
      text: I did something that I was sure was wrong, because it was easier than refusing.
