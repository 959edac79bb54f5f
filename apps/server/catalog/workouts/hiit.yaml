title: HIIT workout
otherNames: [HIIT, high-intensity interval training, interval training, cardio workout]
kind: interval
tags: [cardio, bodyweight, high intensity, home]
makes: 4 rounds of 4 exercises
materials:
  - A mat
  - Water
steps:
  - id: warm-up
    name: Warm up for HIIT
    text: March, swing your legs and try each exercise slowly. The efforts should be hard enough that you can say only a few words.
    length: 5 min
  - id: jacks
    name: Star jumps
    text: Jump your feet wide as your hands meet overhead. Step out instead for less impact.
    length: 40 s
  - id: rest-jacks
    name: Rest before mountain climbers
    text: Come down to the mat.
    length: 20 s
  - id: climbers
    name: Mountain climbers
    text: From a high plank, drive each knee to your chest in turn with your hips low.
    length: 40 s
  - id: rest-climbers
    name: Rest before squat jumps
    text: Stand up slowly.
    length: 20 s
  - id: jumps
    name: Squat jumps
    text: Squat, spring up and land quietly with your knees in line with your toes.
    length: 40 s
  - id: rest-jumps
    name: Rest before burpees
    text: Shake out your legs.
    length: 20 s
  - id: burpees
    name: Burpees
    text: Put your hands down, jump or step back to a plank, come back in and jump up.
    length: 40 s
  - id: recover
    name: Recover between rounds
    text: Walk about and sip some water.
    length: 60 s
  - id: cool-down
    name: Cool down after HIIT
    text: Walk as your pulse falls, then stretch your calves, thighs and chest.
    length: 5 min
repeat:
  steps: [jacks, rest-jacks, climbers, rest-climbers, jumps, rest-jumps, burpees, recover]
  times: 4
  lastRest: false
