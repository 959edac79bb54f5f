title: Core workout
otherNames: [core, core exercises, abs, ab workout, abs workout, core circuit, plank workout]
kind: strength
tags: [strength, bodyweight, home]
makes: 3 rounds
materials:
  - A mat
steps:
  - id: warm-up
    name: Loosen your spine
    text: On all fours, round and hollow your back, then reach out opposite arms and legs.
    length: 2 min
  - id: plank
    name: Forearm plank
    text: Make a straight line from ears to heels.
    length: 40 s
  - id: left
    name: Side plank on the left
    text: Roll onto your left forearm and lift your hips. Rest the lower knee down to make it easier.
    length: 30 s
  - id: right
    name: Side plank on the right
    text: Turn over, with your right elbow beneath its shoulder.
    length: 30 s
  - id: turn
    name: Turn onto your back
    text: Point your arms at the ceiling and lift your bent knees above your hips.
    length: 20 s
  - id: dead-bug
    name: Dead bugs
    text: Lower one arm and the opposite leg while your lower back stays on the mat. Swap sides.
    length: 40 s
  - id: bridge
    name: Glute bridges
    text: Plant your feet, lift your hips, squeeze and lower.
    length: 40 s
  - id: bicycle
    name: Bicycle crunches
    text: Slowly turn each shoulder towards the opposite knee without pulling on your neck.
    length: 40 s
  - id: rest
    name: Rest between core rounds
    text: Hug your knees, then roll onto your front.
    length: 60 s
  - id: cool-down
    name: Stretch your stomach and back
    text: Lie face down propped on your forearms, then sit back on your heels.
    length: 2 min
repeat:
  steps: [plank, left, right, turn, dead-bug, bridge, bicycle, rest]
  times: 3
  lastRest: false
