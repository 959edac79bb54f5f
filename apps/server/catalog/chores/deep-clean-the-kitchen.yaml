title: Deep-clean the kitchen
otherNames: [kitchen deep clean, spring clean the kitchen]
kind: cleaning
materials:
  - Oven cleaner and rubber gloves
  - Degreaser, cloths and a scourer
steps:
  - id: spray
    name: Coat the oven with cleaner
    text: Open a window and wear gloves. Put the shelves in hot soapy water.
    length: about 10 min
    handsOn: true
  - id: soak
    name: Let the oven cleaner work
    text: Keep the door shut, and go by the label if it gives another time.
    length: 45 min
    track: Oven
  - id: fridge
    name: Clean out the fridge
    text: Throw out what has expired, and wash the shelves and drawers.
    length: about 25 min
    handsOn: true
    after: [spray]
  - id: cupboards
    name: Wipe the cupboards and tiles
    text: Work from the top down, with degreaser near the hob.
    length: about 20 min
    handsOn: true
  - id: oven
    name: Scrub and rinse the oven
    text: Rinse until no cleaner is left, and scour the shelves.
    length: about 20 min
    handsOn: true
    after: [soak, cupboards]
  - id: hob
    name: Clean the hob, hood and microwave
    text: Wash the hood's filter in hot soapy water.
    length: about 20 min
    handsOn: true
  - id: sink
    name: Scrub the worktops, sink and bin
    text: Move everything off the worktops rather than wiping round it.
    length: about 15 min
    handsOn: true
  - id: floor
    name: Sweep and mop the kitchen
    text: Reach under the units, and mop towards the door.
    length: about 15 min
    handsOn: true
