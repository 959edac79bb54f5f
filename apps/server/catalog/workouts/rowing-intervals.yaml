title: Rowing intervals
otherNames: [rowing workout, rowing machine workout, erg workout, indoor rowing]
kind: interval
tags: [rowing, cardio, gym]
makes: 6 efforts of about 500 m
materials:
  - A rowing machine with its damper at 4 or 5
  - Water
steps:
  - id: warm-up
    name: Row easily to warm up
    text: Take about 20 strokes a minute. Push with the legs, lean back, then pull with the arms, and return in the opposite order.
    length: 8 min
  - id: effort
    name: Row hard
    text: Rise to 26 to 30 strokes a minute, at a split that you can repeat every time.
    length: 2 min
  - id: paddle
    name: Paddle to recover
    text: Keep sliding with almost no pressure.
    length: 2 min
  - id: cool-down
    name: Row lightly to cool down
    text: Lengthen and slow your strokes, then stand up carefully.
    length: 5 min
repeat:
  steps: [effort, paddle]
  times: 6
  lastRest: false
