title: Retrospective
otherNames: [retro, sprint retro, sprint retrospective, team retro, post-mortem]
kind: meeting
tags: [work]
steps:
  - id: open
    name: Set the scene
    text: Name the period under review, and look at last time's actions.
    length: 5 min
  - id: write
    name: Write down what went well and badly
    text: Work in silence, with one point on each note.
    length: 10 min
  - id: share
    name: Share, group and vote
    text: Give everyone three votes.
    length: 15 min
  - id: discuss
    name: Discuss the top themes
    text: Look for causes rather than culprits.
    length: 20 min
  - id: actions
    name: Agree what to change
    text: Choose no more than three things, each with an owner.
    length: 10 min
