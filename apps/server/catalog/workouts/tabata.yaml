title: Tabata
otherNames: [Tabata workout, Tabata intervals, 20/10 intervals]
kind: interval
tags: [cardio, bodyweight, high intensity, home]
makes: 8 rounds
materials:
  - Clear floor space
  - Water
steps:
  - id: warm-up
    name: Warm up for Tabata
    text: Jog on the spot, then move through arm circles, squats and star jumps, getting quicker as you go.
    length: 5 min
  - id: work
    name: Go all out
    text: Do burpees, squat jumps or high knees as fast as good form allows. Stop if you feel dizzy or have any chest pain.
    length: 20 s
  - id: rest
    name: Rest and breathe
    text: Stay on your feet, ready to go again.
    length: 10 s
  - id: cool-down
    name: Cool down after Tabata
    text: Walk until you can talk easily, then stretch your thighs and calves.
    length: 4 min
repeat:
  steps: [work, rest]
  times: 8
