title: Strawberry DNA extraction
otherNames: [strawberry DNA, fruit DNA extraction, classroom DNA extraction]
kind: tube
tags: [dna, teaching lab, school]
makes: 1 visible clump of DNA
materials:
  - 2 ripe strawberries, hulled
  - 2 tsp washing-up liquid
  - ½ tsp salt
  - 90 ml water
  - 20 ml isopropanol (flammable, and not to be swallowed)
  - A zip bag, coffee filter, clear cup, wooden stick and ice
  - Eye protection
steps:
  - id: chill
    name: Chill the isopropanol on ice
    text: Bury the closed bottle in ice, away from any flame.
    length: 20 min
    track: Alcohol
  - id: mash
    name: Mash the fruit in extraction liquid
    text: Stir the washing-up liquid and salt into the water. Crush the berries in the sealed bag, add 20 ml of the liquid and knead without making foam.
    length: about 5 min
    handsOn: true
    after: []
  - id: filter
    name: Filter the strawberry extract
    text: Let the pulp drip through the filter into the cup.
    length: about 10 min
  - id: layer
    name: Layer the cold alcohol on the extract
    text: Tilt the cup and trickle the isopropanol down its side so that it floats. Do not stir.
    length: about 1 min
    handsOn: true
    after: [filter, chill]
  - id: appear
    name: Wait for the strawberry DNA to appear
    text: White threads gather where the two layers meet.
    length: 3 min
  - id: spool
    name: Spool the strawberry DNA
    text: Twirl the stick in the threads and lift them out. Taste nothing, and wash your hands.
    length: about 2 min
    handsOn: true
