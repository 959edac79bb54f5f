title: Full-body circuit
otherNames:
  [
    circuit,
    circuit training,
    bodyweight circuit,
    full-body workout,
    home workout,
    bodyweight workout,
  ]
kind: strength
tags: [strength, bodyweight, beginner, home]
makes: 3 rounds of 5 exercises
materials:
  - A mat
  - A loaded rucksack or a pair of dumbbells
steps:
  - id: warm-up
    name: Warm up for the circuit
    text: March briskly, circle your shoulders and hips, and do a few shallow squats.
    length: 5 min
  - id: squats
    name: Bodyweight squats
    text: Sit back until your thighs are about level, keeping your heels down.
    length: 45 s
  - id: to-press-ups
    name: Get ready for press-ups
    text: Place your hands just wider than your shoulders.
    length: 15 s
  - id: press-ups
    name: Press-ups
    text: Lower your chest with your body in one line. Drop to your knees when your hips begin to sag.
    length: 45 s
  - id: to-lunges
    name: Get ready for lunges
    text: Stand with your feet hip-width apart.
    length: 15 s
  - id: lunges
    name: Reverse lunges
    text: Step back and lower that knee towards the floor, changing legs each time.
    length: 45 s
  - id: to-rows
    name: Get ready for rows
    text: Pick up your weight.
    length: 15 s
  - id: rows
    name: Bent-over rows
    text: Lean forwards with a flat back and pull the weight to your lower ribs.
    length: 45 s
  - id: to-plank
    name: Get ready for the plank
    text: Set your elbows under your shoulders.
    length: 15 s
  - id: plank
    name: Hold a plank
    text: Tighten your stomach and buttocks, and keep breathing.
    length: 45 s
  - id: rest
    name: Rest between circuits
    text: Walk around and have a drink.
    length: 75 s
  - id: cool-down
    name: Stretch after the circuit
    text: Ease out your thighs, hips, chest and upper back.
    length: 5 min
repeat:
  steps: [squats, to-press-ups, press-ups, to-lunges, lunges, to-rows, rows, to-plank, plank, rest]
  times: 3
  lastRest: false
