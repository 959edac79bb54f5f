title: Cycling intervals
otherNames:
  [
    bike intervals,
    cycling workout,
    bike workout,
    spin session,
    spin class,
    indoor cycling,
    turbo session,
  ]
kind: cycle
tags: [cycling, cardio, endurance]
makes: 4 hard efforts
materials:
  - An exercise bike or a bicycle on a trainer
  - Water, a towel and a fan
steps:
  - id: warm-up
    name: Spin easily to warm up
    text: Pedal at about 90 rpm, adding resistance little by little.
    length: 10 min
  - id: fast
    name: Spin your legs fast
    text: In a light gear, go above 100 rpm without bouncing in the saddle.
    length: 30 s
  - id: easy
    name: Pedal lightly
    text: Return to your usual cadence.
    length: 60 s
  - id: effort
    name: Ride hard
    text: Stay seated at 85 to 95 rpm and about 8 out of 10, or 105 to 115% of your threshold power.
    length: 4 min
  - id: recover
    name: Spin to recover
    text: Take off the resistance, keep your legs turning and drink.
    length: 3 min
  - id: cool-down
    name: Spin to cool down
    text: Pedal gently until your breathing is back to normal.
    length: 8 min
repeat:
  - steps: [fast, easy]
    times: 3
  - steps: [effort, recover]
    times: 4
    lastRest: false
