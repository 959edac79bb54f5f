title: Team meeting
otherNames:
  [
    meeting,
    staff meeting,
    weekly meeting,
    board meeting,
    committee meeting,
    all-hands,
    kickoff meeting,
  ]
kind: meeting
tags: [work]
steps:
  - id: open
    name: Check in and agree the agenda
    text: Say what must be decided today.
    length: 5 min
  - id: review
    name: Review the last meeting's actions
    text: Mark each as done, dropped or carried over.
    length: 5 min
  - id: updates
    name: Hear the updates
    text: Note anything that needs debate, and come back to it.
    length: 15 min
  - id: discuss
    name: Discuss and decide
    text: Take the weightiest topic first.
    length: 28 min
  - id: actions
    name: Agree actions and close
    text: Read back each action with its owner and date.
    length: 7 min
