title: Morning routine
otherNames: [get ready for work, getting ready for work, work morning]
kind: routine
steps:
  - id: up
    name: Get up and make the bed
    text: Open the curtains and drink some water.
    length: about 5 min
    handsOn: true
  - id: shower
    name: Shower
    text: Put out a towel first.
    length: about 10 min
    handsOn: true
  - id: dress
    name: Get dressed and ready
    text: Check the weather before you choose.
    length: about 15 min
    handsOn: true
  - id: breakfast
    name: Have breakfast
    text: Rinse the dishes when you finish.
    length: about 15 min
    handsOn: true
  - id: leave
    name: Brush your teeth and pack your bag
    text: Check for keys, phone, wallet and lunch.
    length: about 10 min
    handsOn: true
