title: Buttermilk biscuits
otherNames: [american biscuits, southern biscuits, flaky biscuits]
kind: bread
role: bread
tags: [american, southern, brunch, baking, vegetarian]
contains: [gluten, dairy]
makes: 8 biscuits
materials:
  - 300 g plain flour, plus extra for dusting
  - 1 tbsp baking powder
  - 2 tsp sugar
  - ¾ tsp salt
  - 115 g frozen butter
  - 220 ml cold buttermilk
steps:
  - id: grate
    name: Make the biscuit dough
    text: Mix the flour, baking powder, sugar and salt. Grate in the butter, toss, and stir in all but a tablespoon of the buttermilk.
    length: about 6 min
    handsOn: true
  - id: layer
    name: Fold and cut the biscuits
    text: On a floured board, flatten the dough and fold it like a letter, three times over. Pat to 2.5 cm thick, cut into eight squares and brush with the saved buttermilk.
    length: about 7 min
    handsOn: true
    within: 5 min
  - id: bake
    name: Bake the biscuits
    text: Bake close together on a lined tray at 220 °C (425 °F) until the layers lift and the tops brown. Serve hot.
    length: 14 to 18 min
    uses: [oven at 220 °C]
    within: 10 min
