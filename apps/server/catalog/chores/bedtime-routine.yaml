title: Children's bedtime
otherNames:
  [bedtime routine, kids bedtime, toddler bedtime, toddler bedtime routine, kids bedtime routine]
kind: routine
steps:
  - id: tidy
    name: Put the toys away
    text: Say that the bath is next, and start running it.
    length: about 5 min
    handsOn: true
  - id: bath
    name: Bath time
    text: Test the water, and stay within reach throughout.
    length: about 15 min
    handsOn: true
  - id: pyjamas
    name: Pyjamas, teeth and toilet
    text: Dim the lights from here on.
    length: about 10 min
    handsOn: true
  - id: story
    name: Read stories
    text: Agree how many before you begin.
    length: about 15 min
    handsOn: true
  - id: lights
    name: Tuck in and turn out the light
    text: End with the same words every night.
    length: about 5 min
    handsOn: true
