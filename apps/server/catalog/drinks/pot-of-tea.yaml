title: Pot of tea
otherNames: [tea, black tea, english breakfast tea, cup of tea, cuppa]
kind: tea
role: drink
tags: [british, breakfast, afternoon tea, hot, vegetarian, gluten-free]
contains: [caffeine, dairy]
makes: 4 cups
materials:
  - 4 tsp loose black tea, or 3 tea bags
  - 900 ml water, plus extra to warm the pot
  - Milk and sugar, to taste
steps:
  - id: kettle
    name: Boil the kettle for the tea
    text: Bring fresh cold water to a full boil.
    length: 3 to 4 min
  - id: fill
    name: Warm and fill the teapot
    text: Swirl a little boiling water round the pot and tip it out. Add the tea and pour on the rest.
    length: about 1 min
    handsOn: true
    within: 1 min
  - id: brew
    name: Brew the tea
    text: Put on the lid, and a cosy if you have one.
    length: 4 min
    within: 0 min
  - id: pour
    name: Pour the tea
    text: Stir, strain into cups and offer the milk and sugar.
    length: about 1 min
    handsOn: true
    within: 1 min
