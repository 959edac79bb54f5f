title: 5 km pace intervals
otherNames:
  [5k intervals, 5k training, running intervals, interval run, track workout, speed session]
kind: run
tags: [running, cardio, outdoors]
makes: 5 efforts
materials:
  - Running shoes
  - A track, treadmill or flat route
steps:
  - id: jog
    name: Jog to warm up
    text: Keep to a pace at which you could chat.
    length: 10 min
  - id: stride
    name: Run a stride
    text: Build smoothly to a quick, relaxed run, short of a sprint.
    length: 20 s
  - id: walk
    name: Walk after the stride
    text: Let your breathing settle.
    length: 40 s
  - id: effort
    name: Run at 5 km pace
    text: Hold the speed that you could race 5 km at, about 8 out of 10. The last effort should match the first.
    length: 3 min
  - id: recover
    name: Jog to recover
    text: Go very slowly, walking at first if you need to.
    length: 2 min
  - id: cool-down
    name: Jog to cool down
    text: Ease from a jog to a walk.
    length: 10 min
repeat:
  - steps: [stride, walk]
    times: 4
  - steps: [effort, recover]
    times: 5
    lastRest: false
