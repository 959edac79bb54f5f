title: Run-walk for beginners
otherNames: [run-walk, walk-run, couch to 5k, C25K, beginner run, jog and walk]
kind: run
tags: [running, cardio, beginner, outdoors]
makes: 8 short runs
materials:
  - Running shoes
steps:
  - id: warm-up
    name: Walk briskly to warm up
    text: Lengthen your stride and swing your arms.
    length: 5 min
  - id: run
    name: Run gently
    text: Take short, light steps, slowly enough to speak a whole sentence.
    length: 60 s
  - id: walk
    name: Walk to recover
    text: Keep moving while you get your breath back.
    length: 90 s
  - id: cool-down
    name: Walk to cool down
    text: Slow to a stroll. Leave a rest day before your next run.
    length: 5 min
repeat:
  steps: [run, walk]
  times: 8
  lastRest: false
