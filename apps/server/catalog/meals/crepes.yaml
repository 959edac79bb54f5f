title: Crêpes
otherNames: [thin pancakes, english pancakes, french pancakes]
kind: pancake
role: breakfast
tags: [french, brunch, sweet, pancake day, vegetarian]
contains: [gluten, egg, dairy]
makes: 10 crêpes
materials:
  - 150 g plain flour
  - 3 eggs
  - 375 ml milk
  - 30 g butter, melted, and more for the pan
  - A pinch of salt
  - Lemon and sugar, to serve
steps:
  - id: whisk
    name: Whisk the crêpe batter
    text: Beat the eggs into the flour and salt, then thin gradually with the milk and melted butter.
    length: about 5 min
    handsOn: true
  - id: rest
    name: Rest the crêpe batter
    text: Let the flour swell, which keeps the crêpes tender.
    length: 20 min
  - id: fry
    name: Fry the crêpes
    text: Swirl a small ladleful over a hot buttered pan, flip when the rim browns and stack on a warm plate. Serve with lemon and sugar.
    length: 18 to 22 min
    handsOn: true
    uses: [burner]
