- id: find-a-time
  kind: step
  title: Find a time
  text: >-
    Most parishes list their times for confession, often on a Saturday. You may go to any Catholic
    church, and you need not give your name. If it has been many years, you may prefer to ring and
    ask for an appointment, so that no one is waiting behind you.

- id: prepare
  kind: step
  title: Look back, with God
  text: >-
    Ask the Holy Spirit for light, and go through the examination once. A quarter of an hour is
    enough, even for many years. You must confess the grave sins that you remember and have not yet
    confessed, and roughly how often. It is good to mention lesser ones, but you need not list them
    all.

- id: go-in
  kind: step
  title: Go in and begin
  text: >-
    You may kneel behind a screen or, in many churches, sit facing the priest. He greets you, and
    you make the Sign of the Cross. He may read a line of Scripture. Tell him about how long it
    has been. If you have forgotten what to do, say so, and he will lead you.
  say: Bless me, Father, for I have sinned. It has been a long time, and I would be glad of your help.

- id: confess
  kind: step
  title: Say your sins
  text: >-
    Speak plainly, without the story behind each one and without naming other people. Many find it
    easiest to begin with the hardest. Where you cannot count, “often, for some years” will do.
    You may read from your list. Then let him know that you have finished.
  say: For these and all my sins I am truly sorry.

- id: listen
  kind: step
  title: Listen, and accept a penance
  text: >-
    The priest may ask a question or offer a little advice. Then he gives you a penance, usually a
    few prayers or an act of kindness. If you do not know the prayers, or could not do what he
    asks, tell him and he will choose something else.

- id: contrition
  kind: step
  title: Tell God that you are sorry
  text: >-
    He asks you for an act of contrition. You may read this one, or use your own words. What
    matters is that you regret your sins and mean, with God’s help, to turn from them. You do not
    have to feel strong emotion.
  prayer: act-of-contrition

- id: absolution
  kind: step
  title: Receive absolution
  text: >-
    The priest stretches out his hand and absolves you in the name of the Trinity. It is Christ
    who forgives you through him. Make the Sign of the Cross as he does, and answer at the end.
    He then sends you away in peace.
  say: Amen.

- id: afterwards
  kind: step
  title: Give thanks
  text: >-
    Stay a moment in the church, and do your penance as soon as you can. If you have harmed
    someone, put it right as far as that is possible and safe. You may feel light, or feel
    nothing. You are forgiven either way.

- id: will-he-tell
  kind: worry
  title: Will the priest tell anyone?
  text: >-
    No. The seal of confession allows no exception. He may not repeat what you confess, use it
    against you, or bring it up with you afterwards unless you ask him to.

- id: will-he-be-shocked
  kind: worry
  title: Will he be shocked or angry?
  text: >-
    He has almost certainly heard it before, and he goes to confession himself. He is there
    because he hopes that people will come back. If one was once harsh with you, that was
    wrong, and you are free to choose another.

- id: mortal-or-venial
  kind: worry
  title: Which sins are mortal?
  text: >-
    A sin is mortal only when three things meet. The matter is grave, you knew that it was, and
    you freely chose it. Other sins are venial, and wound friendship with God without ending it.
    The examination holds both kinds. If you are unsure, ask the priest. See the Catechism,
    paragraphs 1854-1864.

- id: too-great
  kind: worry
  title: What if my sin is too great?
  text: >-
    There is no sin that God will not forgive in someone who is sorry. The wish to come back is
    already his work in you. In the parable, the father runs to meet his son before a word of the
    confession has been spoken (Luke 15:20).

- id: forgetting
  kind: worry
  title: What if I forget something?
  text: >-
    If you honestly tried, everything is forgiven, and you may receive Communion. Should a grave
    sin come back to you later, mention it at your next confession. There is no need to hurry
    back.

- id: falling-again
  kind: worry
  title: What if I do it again?
  text: >-
    You are asked for a sincere intention, not a forecast. Fearing that you may fall is different
    from planning to. Most people bring the same few sins for years, and God does not grow tired
    of them.

- id: scruples
  kind: worry
  title: I never feel sure that I did it properly
  text: >-
    That anxiety is called scrupulosity, and saints have suffered from it. Keep to one confessor
    and follow his advice, even if he tells you to put lists like this one aside. Do not confess
    doubtful sins or repeat forgiven ones. If the fear rules your days, a doctor or counsellor can
    help as well.

- id: abuse
  kind: worry
  title: Someone hurt me, and I feel ashamed
  text: >-
    Abuse is the sin of the one who did it, and never yours. You may report it to the police,
    whoever it was, a priest included. If a confessional frightens you, ask to confess somewhere
    open, with a friend in sight. You may stop and leave at any time.

- id: marriage-situation
  kind: worry
  title: I am divorced, or married outside the Church
  text: >-
    Divorce by itself does not keep you from the sacraments. If you are in a new union, or married
    without the Church’s recognition, ask a priest for an unhurried talk. You still belong to the
    Church, and he can go through what is possible in your case.
