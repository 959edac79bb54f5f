title: Easy run
otherNames: [recovery run, easy jog, steady run]
kind: run
tags: [running, cardio]
steps:
  - id: warm-up
    name: Walk briskly to warm up
    text: Add a few leg swings at the end.
    length: 5 min
  - id: run
    name: Run at an easy pace
    text: You should be able to speak in whole sentences.
    length: 30 min
  - id: cool-down
    name: Walk and stretch to cool down
    text: Stretch your calves and thighs once your breathing settles.
    length: 5 min
