title: Fluffy pancakes
otherNames: [pancakes, american pancakes, buttermilk pancakes, hotcakes]
kind: pancake
role: breakfast
tags: [american, brunch, sweet, vegetarian]
contains: [gluten, egg, dairy]
makes: 12 pancakes
materials:
  - 250 g plain flour
  - 2 tbsp caster sugar
  - 2 tsp baking powder
  - ½ tsp bicarbonate of soda
  - ½ tsp salt
  - 2 eggs
  - 400 ml buttermilk
  - 40 g butter, melted, and more for the pan
  - Maple syrup and berries, to serve
steps:
  - id: mix
    name: Mix the pancake batter
    text: Whisk the dry ingredients in one bowl and the eggs, buttermilk and melted butter in another. Fold them together and stop while there are still lumps.
    length: about 6 min
    handsOn: true
  - id: rest
    name: Rest the pancake batter
    text: Leave the batter to thicken and start to bubble.
    length: 10 min
  - id: fry
    name: Fry the pancakes
    text: Butter a large pan over a medium heat and ladle in three or four at a time. Flip when bubbles burst on top, cook until springy and stack under a tea towel.
    length: 14 to 18 min
    handsOn: true
    uses: [burner]
  - id: serve
    name: Serve the pancakes
    text: Pile on to warm plates with the syrup and berries.
    length: about 1 min
    handsOn: true
