title: Upper-body strength
otherNames:
  [
    upper body,
    upper-body workout,
    upper-body day,
    arms,
    arms and shoulders,
    shoulder workout,
    arm day,
    arm workout,
    chest and back,
  ]
kind: strength
tags: [strength, weights, gym]
makes: 3 sets each of 5 lifts
materials:
  - Dumbbells that leave you about two repetitions in hand each set
  - A bench
steps:
  - id: warm-up
    name: Warm up your shoulders
    text: Circle your arms, do ten press-ups against the bench, then press and row with light weights.
    length: 6 min
  - id: press
    name: Dumbbell bench press, 8 to 10 reps
    text: With your feet flat, lower the weights beside your chest and press them up.
    length: about 40 s
  - id: rest-press
    name: Rest after the bench press
    text: Bring the weights to your thighs to sit up.
    length: 2 min
  - id: row
    name: One-arm row, 10 reps each side
    text: Put a hand and knee on the bench and pull the weight to your hip without twisting.
    length: about 70 s
  - id: rest-row
    name: Rest after the rows
    text: Loosen your grip and stand tall.
    length: 90 s
  - id: overhead
    name: Shoulder press, 8 to 10 reps
    text: Press from your shoulders to overhead without arching your lower back.
    length: about 40 s
  - id: rest-overhead
    name: Rest after the shoulder press
    text: Put the weights down and let your arms hang.
    length: 90 s
  - id: curl
    name: Biceps curls, 12 reps
    text: Keep your elbows at your sides and lower slowly.
    length: about 40 s
  - id: triceps
    name: Triceps extensions, 12 reps
    text: Hold one weight overhead in both hands, bend your elbows to lower it behind you, and straighten them.
    length: about 40 s
  - id: rest-arms
    name: Rest after the arm exercises
    text: Go lighter next set if you had to swing.
    length: 60 s
  - id: cool-down
    name: Stretch your upper body
    text: Stretch your chest in a doorway, then draw each arm across your body.
    length: 4 min
repeat:
  - steps: [press, rest-press]
    times: 3
  - steps: [row, rest-row]
    times: 3
  - steps: [overhead, rest-overhead]
    times: 3
  - steps: [curl, triceps, rest-arms]
    times: 3
    lastRest: false
