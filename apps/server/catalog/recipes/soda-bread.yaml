title: Irish soda bread
otherNames: [soda bread, wheaten bread, no-yeast bread]
kind: bread
role: bread
tags: [irish, baking, no-knead, vegetarian]
contains: [gluten, dairy]
makes: 1 round loaf
materials:
  - 250 g wholemeal flour
  - 250 g plain flour, plus extra for the tray
  - 1 tsp bicarbonate of soda
  - 1 tsp salt
  - 400 ml buttermilk
steps:
  - id: mix
    name: Mix and shape the soda bread
    text: Mix both flours with the bicarbonate of soda and salt and stir in the buttermilk. Without kneading, pat into a round 5 cm thick on a floured tray and cut a deep cross in it.
    length: about 7 min
    handsOn: true
  - id: bake
    name: Bake the soda bread
    text: Bake at 200 °C (400 °F) until the bottom of the cross looks dry and the base sounds hollow.
    length: 35 to 45 min
    uses: [oven at 200 °C]
    within: 5 min
  - id: cool
    name: Cool the soda bread
    text: Cool on a rack, under a tea towel if you like a softer crust.
    length: 25 min
    within: 0 min
