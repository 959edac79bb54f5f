title: Quiche Lorraine
otherNames: [quiche, bacon and egg tart, bacon quiche]
kind: tart
role: main
tags: [french, lunch, brunch, picnic]
contains: [meat, pork, egg, dairy, gluten]
goesWith: [green-salad, potato-salad, asparagus]
makes: 6 servings
materials:
  - 320 g ready-rolled shortcrust pastry
  - 200 g smoked lardons
  - 3 eggs
  - 200 ml crème fraîche
  - 150 ml milk
  - 80 g Gruyère, grated
  - Nutmeg
  - Black pepper
steps:
  - id: line
    name: Line the quiche tin
    text: Ease the pastry into a 23 cm tart tin, prick the base and fill with baking paper and baking beans.
    length: about 7 min
    handsOn: true
  - id: blind
    name: Bake the quiche case blind
    text: Bake at 180 °C (350 °F), lifting out the beans once the sides have set, until the base is dry and sandy.
    length: 22 to 26 min
    uses: [oven at 180 °C]
  - id: filling
    name: Fry the lardons, beat the custard
    text: Fry the lardons until golden and drain them. Beat the eggs with the crème fraîche, milk, nutmeg and pepper.
    length: about 9 min
    handsOn: true
    uses: [burner]
    after: []
    track: Filling
  - id: fill
    name: Fill the quiche
    text: Scatter the lardons and cheese in the case and pour in the custard.
    length: about 3 min
    handsOn: true
    after: [blind, filling]
  - id: bake
    name: Bake the quiche
    text: Bake until golden with a faint wobble, and 71 °C (160 °F) in the centre.
    length: 28 to 35 min
    uses: [oven at 180 °C]
  - id: cool
    name: Cool the quiche
    text: Let it set in the tin and serve warm.
    length: 15 min
    within: 0 min
