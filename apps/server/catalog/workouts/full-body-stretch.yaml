title: Full-body stretch
otherNames: [stretching, stretches, stretching routine, mobility routine, flexibility routine]
kind: stretch
tags: [flexibility, recovery, beginner, home]
makes: 1 routine from neck to calves
materials:
  - A mat
  - A wall
steps:
  - id: warm-up
    name: Walk about to warm up
    text: Swing your arms as you go. Take each stretch to a mild pull, never to pain, and do not bounce.
    length: 3 min
  - id: neck
    name: Stretch your neck
    text: Tip one ear towards its shoulder, and change sides halfway.
    length: 40 s
  - id: chest
    name: Open your chest
    text: Clasp your hands behind you and lift them a little.
    length: 30 s
  - id: shoulders
    name: Stretch your shoulders
    text: Hug one straight arm across your chest, then the other.
    length: 60 s
  - id: calf-left
    name: Stretch your left calf
    text: Lean on the wall with your left leg straight behind you, heel down.
    length: 30 s
  - id: calf-right
    name: Stretch your right calf
    text: Swap feet, with your toes pointing at the wall.
    length: 30 s
  - id: thigh-left
    name: Stretch your left thigh
    text: Hold the wall and draw your left heel to your buttock.
    length: 30 s
  - id: thigh-right
    name: Stretch your right thigh
    text: Change legs, keeping your knees together.
    length: 30 s
  - id: hip-left
    name: Stretch your left hip
    text: Kneel on your left knee, tuck your pelvis under and ease forwards.
    length: 45 s
  - id: hip-right
    name: Stretch your right hip
    text: Kneel on the right knee and stay upright.
    length: 45 s
  - id: hamstring-left
    name: Stretch your left hamstring
    text: Lie back, hold behind your left thigh and straighten that leg upwards.
    length: 45 s
  - id: hamstring-right
    name: Stretch your right hamstring
    text: Raise the right leg, with your head resting on the mat.
    length: 45 s
  - id: back
    name: Release your lower back
    text: Hug both knees and rock gently from side to side.
    length: 60 s
