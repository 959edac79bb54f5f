title: Wash the bedding
otherNames: [wash sheets, wash the bed sheets, wash the linens]
kind: laundry
makes: two beds
steps:
  - id: strip
    name: Strip the beds and load the washer
    text: Button the duvet covers so that nothing balls up inside them.
    length: about 8 min
    handsOn: true
    uses: [washer]
  - id: wash
    name: Wash the bedding
    text: Use a 60 °C cycle if the labels allow it.
    length: about 60 min
    uses: [washer]
    within: 0 min
  - id: move
    name: Move the bedding to the dryer
    text: Shake out each sheet first.
    length: about 3 min
    handsOn: true
    uses: [washer, dryer]
    within: 0 min
  - id: dry
    name: Dry the bedding
    text: Check the corners of fitted sheets for damp.
    length: about 50 min
    uses: [dryer]
    within: 0 min
  - id: make
    name: Make the beds
    text: Put on the sheets, then the pillowcases and duvet covers.
    length: about 15 min
    handsOn: true
