title: Laundry
otherNames: [load of laundry, wash clothes, load of washing, laundry day, washing]
kind: laundry
makes: one load
steps:
  - id: load
    name: Sort and load the washing
    text: Empty the pockets, keep darks from lights and add the detergent.
    length: about 5 min
    handsOn: true
    uses: [washer]
  - id: wash
    name: Run the washer
    text: Use the cycle that the most delicate item allows.
    length: about 50 min
    uses: [washer]
    within: 0 min
  - id: move
    name: Move the washing to the dryer
    text: Clear the lint filter, and hang up anything that would shrink.
    length: about 3 min
    handsOn: true
    uses: [washer, dryer]
    within: 0 min
  - id: dry
    name: Run the dryer
    text: It is done when seams and waistbands feel dry.
    length: about 55 min
    uses: [dryer]
    within: 0 min
  - id: fold
    name: Fold and put away the laundry
    text: Fold it while it is warm, in a pile for each person.
    length: about 15 min
    handsOn: true
