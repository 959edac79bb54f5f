title: Guacamole
otherNames: [guac, avocado dip]
kind: dip
role: side
tags: [mexican, party, no-cook, quick, vegetarian, vegan, dairy-free, gluten-free]
contains: [avocado, onion, chilli, coriander, lime]
makes: 4 servings
materials:
  - 3 ripe avocados
  - ½ small white onion
  - 1 jalapeño or green chilli
  - 15 g fresh coriander
  - 1 lime
  - ½ tsp salt
steps:
  - id: chop
    name: Chop the guacamole seasonings
    text: Chop the onion, deseeded chilli and coriander very finely, then crush them with the salt in a bowl until juicy.
    length: about 5 min
    handsOn: true
  - id: mash
    name: Mash the guacamole
    text: Scoop in the avocado flesh and mash with a fork, keeping some lumps. Sharpen with lime juice to taste and serve before it browns.
    length: about 4 min
    handsOn: true
