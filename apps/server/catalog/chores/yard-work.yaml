title: Yard work
otherNames: [gardening, garden tidy-up, tidy the garden, yard clean-up, lawn care, clean the yard]
kind: garden
steps:
  - id: clear
    name: Clear the lawn
    text: Pick up sticks, stones and toys.
    length: about 10 min
    handsOn: true
  - id: mow
    name: Mow and edge the lawn
    text: Take off no more than a third of the height.
    length: about 45 min
    handsOn: true
  - id: weed
    name: Weed the beds and trim the shrubs
    text: Check for nests before cutting.
    length: about 40 min
    handsOn: true
    after: []
  - id: rake
    name: Rake up and sweep the paths
    text: Compost the clippings, but not weeds that have seeded.
    length: about 15 min
    handsOn: true
    after: [mow, weed]
  - id: water
    name: Water the beds and pots
    text: Water the soil rather than the leaves.
    length: about 10 min
    handsOn: true
