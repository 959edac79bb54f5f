title: Boxing rounds
otherNames: [boxing, boxing workout, heavy bag workout, punchbag workout, bag work]
kind: interval
tags: [boxing, cardio, high intensity, gym]
makes: 6 rounds on the bag
materials:
  - A punchbag
  - Hand wraps and gloves
  - A skipping rope
steps:
  - id: wrap
    name: Wrap your hands
    text: Cover the wrists and knuckles firmly, without numbing your fingers.
    length: about 4 min
  - id: skip
    name: Skip to warm up
    text: Make small jumps on the balls of your feet.
    length: 3 min
  - id: shadow
    name: Shadow-box
    text: Move in your stance and throw loose punches without locking your elbows.
    length: 3 min
  - id: gloves
    name: Put your gloves on
    text: Have a sip of water first.
    length: about 1 min
  - id: box
    name: Box on the bag
    text: Work from jabs to jab-cross and jab-cross-hook, with straight wrists and your guard up. Finish with a fast flurry.
    length: 3 min
  - id: rest
    name: Rest in your corner
    text: Stay standing and breathe deeply.
    length: 60 s
  - id: cool-down
    name: Cool down after boxing
    text: Unwrap as you walk, then stretch your shoulders, wrists and calves.
    length: 5 min
repeat:
  steps: [box, rest]
  times: 6
  lastRest: false
