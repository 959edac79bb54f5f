title: Push day
otherNames:
  [
    push workout,
    chest day,
    chest workout,
    chest and triceps,
    upper-body push day,
    chest shoulders and triceps,
  ]
kind: strength
tags: [strength, weights, gym]
materials:
  - A bench and dumbbells
steps:
  - id: warm-up
    name: Warm up for pressing
    text: Circle your arms, then do two light sets of the bench press.
    length: 6 min
  - id: bench
    name: Bench press, 8 reps
    text: Pinch your shoulder blades together and lower to mid-chest.
    length: about 40 s
  - id: rest-bench
    name: Rest after the bench press
    text: Add weight only if every repetition was smooth.
    length: 2 min
  - id: overhead
    name: Overhead press, 8 reps
    text: Squeeze your glutes so that your back stays straight.
    length: about 40 s
  - id: rest-overhead
    name: Rest after the overhead press
    text: Shake out your arms.
    length: 2 min
  - id: incline
    name: Incline press, 10 reps
    text: Set the bench at about 30 degrees.
    length: about 40 s
  - id: rest-incline
    name: Rest after the incline press
    text: Sit up and breathe slowly.
    length: 90 s
  - id: raise
    name: Lateral raises, 12 reps
    text: Lead with your elbows, and stop at shoulder height.
    length: about 40 s
  - id: triceps
    name: Triceps extensions, 12 reps
    text: Keep your upper arms still.
    length: about 40 s
  - id: rest-arms
    name: Rest after the triceps
    text: Have a drink.
    length: 60 s
  - id: cool-down
    name: Stretch your chest and triceps
    text: Hold each stretch without bouncing.
    length: 4 min
repeat:
  - steps: [bench, rest-bench]
    times: 3
  - steps: [overhead, rest-overhead]
    times: 3
  - steps: [incline, rest-incline]
    times: 3
  - steps: [raise, triceps, rest-arms]
    times: 3
    lastRest: false
