title: Clean the kitchen
otherNames: [kitchen, kitchen cleaning, kitchen clean-up]
kind: cleaning
steps:
  - id: clear
    name: Clear the worktops and spray the hob
    text: Put food away, and leave burnt pans to soak.
    length: about 5 min
    handsOn: true
  - id: dishes
    name: Wash the dishes
    text: Do the glasses first and the pans last.
    length: about 10 min
    handsOn: true
  - id: wipe
    name: Wipe the hob, worktops and sink
    text: Include the handles and the front of the fridge.
    length: about 8 min
    handsOn: true
  - id: floor
    name: Sweep and mop the kitchen
    text: Empty the bin first, and mop towards the door.
    length: about 10 min
    handsOn: true
