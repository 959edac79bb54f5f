title: Full-body dumbbell workout
otherNames: [dumbbell workout, full-body strength, dumbbell circuit, full-body weights]
kind: strength
tags: [strength, weights, gym, home]
materials:
  - A pair of dumbbells
steps:
  - id: warm-up
    name: Warm up without weights
    text: March, swing your arms and do ten slow squats.
    length: 5 min
  - id: squat
    name: Goblet squats, 10 reps
    text: Hold one weight at your chest and sit between your heels.
    length: about 40 s
  - id: press
    name: Floor press, 10 reps
    text: Lie with your knees bent, and pause when your elbows touch down.
    length: about 40 s
  - id: breathe
    name: Rest before the deadlifts
    text: Get up slowly.
    length: 40 s
  - id: hinge
    name: Romanian deadlifts, 10 reps
    text: Push your hips back and slide the weights down your thighs.
    length: about 40 s
  - id: row
    name: Dumbbell rows, 10 reps
    text: Stay hinged, and pull both weights to your ribs.
    length: about 40 s
  - id: overhead
    name: Shoulder press, 10 reps
    text: Brace your stomach before each press.
    length: about 40 s
  - id: rest
    name: Rest between rounds
    text: Put the weights down and walk about.
    length: 90 s
  - id: cool-down
    name: Cool down and stretch
    text: Stretch your thighs, chest and back.
    length: 4 min
repeat:
  steps: [squat, press, breathe, hinge, row, overhead, rest]
  times: 4
  lastRest: false
