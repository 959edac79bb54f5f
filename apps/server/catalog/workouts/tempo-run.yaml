title: Tempo run
otherNames: [threshold run, tempo session, lactate threshold run]
kind: run
tags: [running, cardio, endurance, outdoors]
makes: 1 sustained effort
materials:
  - Running shoes
  - A level route with few crossings
steps:
  - id: warm-up
    name: Run easily to warm up
    text: Begin at a slow jog and pick up a little near the end.
    length: 12 min
  - id: tempo
    name: Hold tempo pace
    text: Run comfortably hard, about 7 out of 10, able to speak in short phrases. Resist starting too fast.
    length: 20 min
  - id: cool-down
    name: Jog home easily
    text: Drop right back until your breathing is quiet.
    length: 8 min
  - id: stretch
    name: Stretch after the run
    text: Stretch the calf, hamstring and front of the hip on each side.
    length: 5 min
