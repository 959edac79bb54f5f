title: Clean the house
otherNames:
  [
    house cleaning,
    clean the apartment,
    clean the flat,
    apartment cleaning,
    housework,
    weekly cleaning,
    tidy the house,
    cleaning routine,
    clean the place,
  ]
kind: cleaning
makes: a two-bedroom home
steps:
  - id: tidy
    name: Pick up in every room
    text: Carry a basket round, and put things back where they belong.
    length: about 20 min
    handsOn: true
  - id: kitchen
    name: Clean the kitchen
    text: Wash up, then wipe the hob, worktops and sink.
    length: about 30 min
    handsOn: true
    after: []
  - id: bathroom
    name: Clean the bathroom
    text: Spray everything first, and scrub the toilet last.
    length: about 25 min
    handsOn: true
    after: []
  - id: beds
    name: Make the beds
    text: Change the sheets if they are due.
    length: about 10 min
    handsOn: true
    after: [tidy]
  - id: dust
    name: Dust every room
    text: Work from high to low.
    length: about 15 min
    handsOn: true
    after: [tidy]
  - id: bins
    name: Empty the bins
    text: Take out the recycling as well.
    length: about 5 min
    handsOn: true
    after: [kitchen, bathroom]
  - id: vacuum
    name: Vacuum every room
    text: Begin at the room farthest from the front door.
    length: about 25 min
    handsOn: true
    after: [beds, dust]
  - id: mop
    name: Mop the hard floors
    text: Wring the mop well, and back out of each room.
    length: about 15 min
    handsOn: true
    after: [vacuum, bins]
