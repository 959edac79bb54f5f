title: Cheese omelette
otherNames: [omelette, omelet, french omelette]
kind: egg
role: breakfast
tags: [french, brunch, lunch, quick, vegetarian, gluten-free]
contains: [egg, dairy]
makes: 1 serving
materials:
  - 3 eggs
  - 15 g butter
  - 30 g Cheddar
  - A few chives
  - Salt and black pepper
steps:
  - id: beat
    name: Beat the omelette eggs
    text: Beat the eggs with a pinch of salt and the snipped chives, and grate the cheese.
    length: about 3 min
    handsOn: true
  - id: cook
    name: Cook and fold the omelette
    text: Foam the butter in a 20 cm pan, add the eggs and draw the edges inward until just set. Add the cheese, fold and slide on to a plate.
    length: 2 to 4 min
    handsOn: true
    uses: [burner]
