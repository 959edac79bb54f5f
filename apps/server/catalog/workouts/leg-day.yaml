title: Leg day
otherNames:
  [
    legs,
    glutes,
    leg workout,
    lower body,
    lower-body workout,
    lower-body strength,
    legs and glutes,
    glute workout,
  ]
kind: strength
tags: [strength, weights, gym]
makes: 3 sets each of 4 lifts
materials:
  - A barbell, and a squat rack with its safety bars set
  - A pair of dumbbells
  - A low step
steps:
  - id: warm-up
    name: Warm up your legs
    text: Cycle or walk uphill, then swing each leg forwards and sideways.
    length: 5 min
  - id: build-up
    name: Build up to your squat weight
    text: Do ten with the empty bar, then five and three with more. Settle on a weight that you could lift ten times.
    length: about 6 min
  - id: squat
    name: Back squat, 8 reps
    text: Brace your trunk, sit down between your heels and drive up through the whole foot.
    length: about 45 s
  - id: rest-squat
    name: Rest after the squats
    text: Rack the bar and recover fully.
    length: 150 s
  - id: deadlift
    name: Romanian deadlift, 10 reps
    text: With soft knees and a flat back, push your hips back until your hamstrings pull, then stand.
    length: about 45 s
  - id: rest-deadlift
    name: Rest after the deadlifts
    text: Take weight off if your back began to round.
    length: 2 min
  - id: lunge
    name: Walking lunges, 10 each leg
    text: Carry the dumbbells at your sides and take long, steady steps.
    length: about 60 s
  - id: rest-lunge
    name: Rest after the lunges
    text: Stroll about and drink.
    length: 90 s
  - id: calf
    name: Calf raises, 15 reps
    text: On the edge of the step, rise high, pause and sink your heels slowly.
    length: about 40 s
  - id: rest-calf
    name: Rest after the calf raises
    text: Circle your ankles.
    length: 60 s
  - id: cool-down
    name: Stretch your legs
    text: Walk a little, then stretch your thighs, buttocks and calves.
    length: 5 min
repeat:
  - steps: [squat, rest-squat]
    times: 3
  - steps: [deadlift, rest-deadlift]
    times: 3
  - steps: [lunge, rest-lunge]
    times: 3
  - steps: [calf, rest-calf]
    times: 3
    lastRest: false
