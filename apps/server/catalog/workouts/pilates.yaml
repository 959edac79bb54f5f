title: Mat Pilates
otherNames: [pilates, pilates workout, pilates class]
kind: stretch
tags: [core, home]
materials:
  - A mat
steps:
  - id: warm-up
    name: Breathe and tilt your pelvis
    text: Lie with your knees bent, and breathe into the sides of your ribs.
    length: 3 min
  - id: hundred
    name: The hundred
    text: Curl up and pump your arms, breathing in for five beats and out for five.
    length: 60 s
  - id: roll
    name: Roll-ups
    text: Peel your spine off the mat a little at a time.
    length: 60 s
  - id: circles
    name: Leg circles
    text: Keep your hips still, and change legs halfway.
    length: 60 s
  - id: bridge
    name: Shoulder bridge
    text: Roll up until your knees, hips and shoulders are in line.
    length: 60 s
  - id: swim
    name: Swimming
    text: Lie face down and flutter opposite arms and legs.
    length: 60 s
  - id: rest
    name: Rest back on your heels
    text: Let your forehead sink to the mat.
    length: 30 s
  - id: cool-down
    name: Stretch your spine
    text: Sit tall, curl forward, and then twist to each side.
    length: 3 min
repeat:
  steps: [hundred, roll, circles, bridge, swim, rest]
  times: 3
  lastRest: false
