- id: faith
  title: Faith and trust
  introduction: God loved you first. Begin by asking what place you have given him in return.
  care: >-
    Questions, dryness and honest complaint to God are not sins. Nor is depression, or a
    hopelessness that you did not choose. If you are thinking of ending your life, tell someone
    today, or call a crisis line or the emergency number. You are loved, and there is help.
  prompts:
    - id: god-left-out
      text: I lived as though God had no say in my plans and decisions.
    - id: lesser-gods
      text: I let money, success, comfort or another person take the place that belongs to God.
    - id: refused-belief
      text: I deliberately rejected something that I knew the Church teaches as revealed by God.
      note: Struggling to understand a teaching is not rejecting it.
    - id: hid-faith
      text: I denied or hid my faith because I was embarrassed by it.
    - id: left-practice
      text: I gave up the practice of the faith for a time.
    - id: faith-unfed
      text: I made no effort to learn about my faith, or fed on things that I knew were wearing it away.
    - id: occult-practices
      text: I turned to fortune-telling, horoscopes, mediums or magic for guidance or power.
    - id: superstitious-use
      text: I treated a prayer, a medal or a charm as a way of forcing a result.
    - id: presumed-mercy
      text: I went ahead with a sin, telling myself that I could always confess it later.
    - id: refused-hope
      text: I chose to give up on God’s mercy, and would not ask for it.
      note: This means a free choice. It does not mean a feeling or an illness.
    - id: grudge-against-god
      text: I nursed a hatred of God and shut him out on purpose.

- id: worship
  title: Prayer and worship
  introduction: Friendship needs time and respect. Think of God’s name, his day and his sacraments.
  care: >-
    Illness, caring for someone, unavoidable work or having no way to get there excuses you from
    Mass. Distractions and blasphemous thoughts that come unbidden are not sins.
  prompts:
    - id: prayer-neglected
      text: I let days or weeks go by without praying.
    - id: thanks-withheld
      text: I took God’s gifts for granted and did not thank him.
    - id: missed-sunday-mass
      text: I missed Mass on a Sunday or holy day of obligation without a serious reason.
    - id: careless-at-mass
      text: I came late to Mass, left early or paid no attention, through my own fault.
    - id: sunday-rest-lost
      text: I let needless work or shopping crowd worship, rest and family out of Sunday.
    - id: holy-name-misused
      text: I used the name of God or of Jesus carelessly or as a curse.
    - id: mocked-the-holy
      text: I spoke with contempt of God, Our Lady, the saints or holy things.
    - id: oath-broken
      text: I swore falsely, or broke a vow that I had freely made to God.
    - id: unworthy-communion
      text: I received Communion while sure that I had a mortal sin still to confess.
    - id: sin-concealed
      text: I deliberately kept back a grave sin in confession.
      note: >-
        The priest will help you to make that confession again. A sin that you only forgot was
        forgiven. If it was grave, just mention it now.
    - id: penance-undone
      text: I did not bother to do the penance that I was given.
    - id: yearly-duties
      text: I let more than a year pass without confessing grave sin, or without Communion in Easter Time.
    - id: fast-ignored
      text: I ignored a day of fasting or abstinence, or the hour’s fast before Communion.
      note: >-
        Fast days bind from 18 until 59, abstinence from 14. Pregnancy or illness, eating
        disorders included, can excuse you. The elderly, sick and their carers need no Communion fast.
    - id: church-unsupported
      text: I gave nothing of my time or means to the Church, though I was able to.
