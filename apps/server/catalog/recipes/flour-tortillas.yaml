title: Flour tortillas
otherNames: [tortillas, homemade wraps, tortillas de harina]
kind: bread
role: bread
tags: [mexican, tex-mex, flatbread, vegetarian, vegan, dairy-free]
contains: [gluten]
makes: 8 tortillas
materials:
  - 300 g plain flour, plus extra for rolling
  - ¾ tsp salt
  - ½ tsp baking powder
  - 4 tbsp vegetable oil
  - 170 ml hot water
steps:
  - id: knead
    name: Knead the tortilla dough
    text: Rub the oil through the flour, salt and baking powder. Stir in the water, knead until smooth and roll into eight balls.
    length: about 7 min
    handsOn: true
  - id: rest
    name: Rest the tortilla dough
    text: Leave under a damp cloth so that the dough stops springing back.
    length: 25 min
  - id: roll
    name: Roll out the tortillas
    text: Roll each ball on a floured board to a thin 20 cm round.
    length: about 9 min
    handsOn: true
  - id: cook
    name: Cook the tortillas
    text: Lay one at a time in a hot, dry pan and flip when it bubbles and is freckled beneath. Wrap each in a cloth as it comes off to keep it supple.
    length: about 12 min
    handsOn: true
    uses: [burner]
    within: 15 min
