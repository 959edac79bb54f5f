title: Clear out the garage
otherNames:
  [
    clean the garage,
    clean out the garage,
    garage clean-out,
    organize the garage,
    declutter the garage,
  ]
kind: cleaning
steps:
  - id: empty
    name: Empty the garage
    text: Lay everything out on the drive, like with like.
    length: about 45 min
    handsOn: true
  - id: sort
    name: Sort into keep, give and throw
    text: Set paint, oil and batteries aside for the recycling centre.
    length: about 50 min
    handsOn: true
  - id: sweep
    name: Sweep out the garage
    text: Brush down the walls and shelves before the floor.
    length: about 20 min
    handsOn: true
    after: [empty]
  - id: return
    name: Put back what you are keeping
    text: Keep heavy things low, and what you use most by the door.
    length: about 45 min
    handsOn: true
    after: [sort, sweep]
  - id: drop
    name: Drop off the rest
    text: Go to the charity shop first, and the tip with whatever they refuse.
    length: about 40 min
    handsOn: true
