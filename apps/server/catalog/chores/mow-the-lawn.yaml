title: Mow the lawn
otherNames: [cut the grass, lawn mowing]
kind: garden
steps:
  - id: clear
    name: Check the lawn and the mower
    text: Move toys and hoses, and set the cutting height.
    length: about 5 min
    handsOn: true
  - id: mow
    name: Mow the grass
    text: Overlap each strip a little, and empty the box before it is full.
    length: about 30 min
    handsOn: true
  - id: edge
    name: Trim the edges and clean up
    text: Switch the mower off before you touch its underside.
    length: about 10 min
    handsOn: true
