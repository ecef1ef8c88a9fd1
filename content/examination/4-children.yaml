- id: child-and-god
  title: Loving God
  for: child
  introduction: Jesus loves you and is always glad to forgive you. Ask him to help you remember.
  care: A sin is something wrong that you chose to do. Accidents are not sins. If no one took you to Mass, that is not your fault.
  prompts:
    - id: child-no-prayers
      text: I did not bother to say my prayers.
    - id: child-fuss-about-mass
      text: I made a fuss about going to Mass.
    - id: child-played-in-church
      text: I messed about in church on purpose.
    - id: child-holy-name
      text: I said God’s name in a rude or angry way.

- id: child-at-home
  title: At home
  for: child
  introduction: Think about the people who look after you, and the people you live with.
  care: >-
    When grown-ups argue, it is not your fault. If anyone hurts you, or touches you in a way that
    feels wrong, you have not sinned. Tell a grown-up you trust, even if you were told not to.
  prompts:
    - id: child-disobeyed
      text: I would not do something good that my parents asked me to do.
    - id: child-answered-back
      text: I answered back, or sulked to get what I wanted.
    - id: child-fought
      text: I hit or teased my brother, my sister or another child.
    - id: child-would-not-share
      text: I would not share or take turns.
    - id: child-told-lie
      text: I told a lie, or blamed someone else.
    - id: child-forbidden-screen
      text: I watched or played something that I knew I was not allowed to.

- id: child-with-others
  title: At school and at play
  for: child
  introduction: Jesus asks us to treat other people the way we like to be treated.
  care: You do not have to remember everything. If you get stuck, the priest will help you.
  prompts:
    - id: child-called-names
      text: I called someone names, or left them out to be mean.
    - id: child-copied
      text: I copied someone’s work, or cheated in a game.
    - id: child-took-things
      text: I stole something, or broke it on purpose.
    - id: child-rude-in-class
      text: I was rude to a teacher, or stopped others from learning.
    - id: child-did-not-help
      text: I saw that someone was sad or hurt, and chose not to help.
    - id: child-not-sorry
      text: I would not say sorry, or make friends again.
