title: Barbell strength, 5×5
otherNames:
  [
    5x5,
    five by five,
    barbell strength,
    strength training,
    strength workout,
    weightlifting,
    gym workout,
  ]
kind: strength
tags: [strength, weights, gym]
makes: 5 sets each of 3 lifts
materials:
  - A barbell, plates and collars
  - A rack with safety bars, or a spotter
  - A bench
steps:
  - id: warm-up
    name: Warm up and load the squat bar
    text: Row or cycle gently, then squat three rising sets. For each lift, choose a weight that you could manage eight times.
    length: about 10 min
  - id: squat
    name: Squat, 5 reps
    text: Take a breath and brace, sink until your thighs are level, and stand.
    length: about 30 s
  - id: rest-squat
    name: Rest between squat sets
    text: Take the whole rest, even if you feel ready.
    length: 3 min
  - id: set-bench
    name: Set up and warm up for the bench
    text: Set the safety bars just under chest height and press two light sets.
    length: about 5 min
  - id: bench
    name: Bench press, 5 reps
    text: Pinch your shoulder blades, touch the bar to your lower chest and press, thumbs around the bar.
    length: about 30 s
  - id: rest-bench
    name: Rest between bench sets
    text: Check that the bar is on both hooks before letting go.
    length: 150 s
  - id: set-row
    name: Set up and warm up for the row
    text: Move the bar to the floor and row one light set.
    length: about 4 min
  - id: row
    name: Barbell row, 5 reps
    text: With your back flat and nearly level, pull the bar to your lower ribs.
    length: about 30 s
  - id: rest-row
    name: Rest between row sets
    text: Stand upright and relax your back.
    length: 2 min
  - id: finish
    name: Unload the bar and note your weights
    text: Add up to 2.5 kg next time to any lift in which every repetition was clean.
    length: about 4 min
repeat:
  - steps: [squat, rest-squat]
    times: 5
    lastRest: false
  - steps: [bench, rest-bench]
    times: 5
    lastRest: false
  - steps: [row, rest-row]
    times: 5
    lastRest: false
