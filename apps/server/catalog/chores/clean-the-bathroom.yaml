title: Clean the bathroom
otherNames: [bathroom, bathroom cleaning, scrub the bathroom, deep clean the bathroom]
kind: cleaning
steps:
  - id: spray
    name: Spray the shower, basin and toilet
    text: Open a window, and never mix bleach with another cleaner.
    length: about 4 min
    handsOn: true
  - id: soak
    name: Let the bathroom cleaner work
    text: Keep the surfaces wet.
    length: 5 min
    track: Soaking
  - id: mirror
    name: Polish the mirror and wipe the shelves
    text: Empty the bin and take out the used towels too.
    length: about 5 min
    handsOn: true
    after: [spray]
  - id: scrub
    name: Scrub the shower, basin and toilet
    text: Leave the toilet until last, and give it a cloth of its own.
    length: about 15 min
    handsOn: true
    after: [soak, mirror]
  - id: floor
    name: Mop the bathroom floor
    text: Start behind the toilet, then hang fresh towels.
    length: about 6 min
    handsOn: true
