title: Pizza dough
otherNames: [pizza base, pizza crust, pizza bases]
kind: pizza
role: bread
tags: [italian, yeast, make-ahead, vegetarian, vegan, dairy-free]
contains: [gluten]
makes: 4 bases of 25 cm, ready to top
materials:
  - 500 g strong white or 00 flour, plus extra for dusting
  - 1 tsp instant yeast
  - 10 g salt
  - 320 ml lukewarm water
  - 1 tbsp olive oil
steps:
  - id: mix
    name: Mix the pizza dough
    text: Stir the flour, yeast and salt together, then mix in the water and oil to a rough lump.
    length: about 4 min
    handsOn: true
  - id: rest
    name: Rest the pizza dough
    text: Cover the bowl and leave the dough; it will be far less sticky afterwards.
    length: 15 min
  - id: knead
    name: Knead the pizza dough
    text: Push and fold on a barely floured worktop until smooth and elastic.
    length: about 8 min
    handsOn: true
  - id: rise
    name: Let the pizza dough rise
    text: Return to the bowl, cover and leave until doubled and full of bubbles.
    length: 90 to 120 min
  - id: ball
    name: Divide the pizza dough
    text: Cut into quarters, tuck each into a tight ball and set well apart on a floured tray.
    length: about 4 min
    handsOn: true
    within: 45 min
  - id: relax
    name: Let the dough balls relax
    text: Cover with a damp cloth until they are slack enough to stretch.
    length: 30 min
    within: 0 min
  - id: stretch
    name: Stretch the pizza bases
    text: Press each ball outwards from the middle, sparing the rim, and stretch over your knuckles to 25 cm. They are now ready to top and bake in your hottest oven.
    length: about 8 min
    handsOn: true
