title: Pull day
otherNames: [pull workout, back day, back workout, back and biceps, upper-body pull day]
kind: strength
tags: [strength, weights, gym]
materials:
  - A pull-up bar or pulldown machine
  - Dumbbells
steps:
  - id: warm-up
    name: Warm up for pulling
    text: Hang from the bar, roll your shoulders and row a light weight.
    length: 6 min
  - id: pull
    name: Pull-ups or pulldowns, 8 reps
    text: Start from straight arms and drive your elbows down.
    length: about 40 s
  - id: rest-pull
    name: Rest after the pull-ups
    text: Open and close your hands.
    length: 2 min
  - id: row
    name: Bent-over row, 10 reps
    text: Hinge at the hips with a flat back, and pull to your waist.
    length: about 40 s
  - id: rest-row
    name: Rest after the rows
    text: Stand tall and walk about.
    length: 2 min
  - id: fly
    name: Reverse flyes, 15 reps
    text: Use light weights, and don't shrug.
    length: about 45 s
  - id: rest-fly
    name: Rest after the flyes
    text: Let your neck relax.
    length: 60 s
  - id: curl
    name: Biceps curls, 12 reps
    text: Lower more slowly than you lift.
    length: about 40 s
  - id: rest-curl
    name: Rest after the curls
    text: Straighten your arms fully.
    length: 60 s
  - id: cool-down
    name: Stretch your back and arms
    text: Kneel and reach forward along the floor, then to each side.
    length: 4 min
repeat:
  - steps: [pull, rest-pull]
    times: 3
  - steps: [row, rest-row]
    times: 3
  - steps: [fly, rest-fly]
    times: 3
  - steps: [curl, rest-curl]
    times: 3
    lastRest: false
