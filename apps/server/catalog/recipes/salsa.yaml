title: Fresh tomato salsa
otherNames: [salsa, pico de gallo, salsa fresca]
kind: dip
role: sauce
tags: [mexican, party, no-cook, vegetarian, vegan, dairy-free, gluten-free]
contains: [tomato, onion, chilli, coriander, lime]
makes: 4 to 6 servings
materials:
  - 450 g ripe tomatoes
  - ½ red onion
  - 1 jalapeño
  - 15 g fresh coriander
  - 1 lime
  - ½ tsp salt
steps:
  - id: dice
    name: Dice the salsa vegetables
    text: Cut the tomatoes into small dice, leaving the watery seeds behind. Mince the onion and jalapeño and chop the coriander.
    length: about 8 min
    handsOn: true
  - id: mix
    name: Mix the salsa
    text: Stir everything together with the salt and the lime's juice.
    length: about 2 min
    handsOn: true
  - id: stand
    name: Let the salsa stand
    text: Leave at room temperature for the onion to mellow. Serve with a slotted spoon.
    length: 15 min
