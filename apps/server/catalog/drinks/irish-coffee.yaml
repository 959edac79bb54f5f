title: Irish coffee
otherNames: [whiskey coffee, liqueur coffee]
kind: coffee
role: drink
tags: [irish, after dinner, winter, hot, vegetarian]
contains: [alcohol, coffee, caffeine, dairy]
makes: 2 glasses
materials:
  - 20 g coarsely ground coffee
  - 300 ml water, plus extra to warm the glasses
  - 80 ml Irish whiskey
  - 4 tsp brown sugar
  - 80 ml cold double cream
steps:
  - id: kettle
    name: Boil the kettle for the Irish coffee
    text: Boil enough water for the coffee and to fill two heatproof glasses.
    length: about 3 min
  - id: brew
    name: Brew the coffee and warm the glasses
    text: Pour 300 ml over the coffee in a cafetière and fill the glasses with the rest.
    length: 4 min
    within: 2 min
  - id: whip
    name: Thicken the cream
    text: Whisk the cream until it leaves a trail but still pours.
    length: about 2 min
    handsOn: true
    after: []
    track: Cream
  - id: float
    name: Build the Irish coffees
    text: Empty the glasses, press the coffee and share it between them. Stir in the sugar and whiskey. Float the cream on top over the back of a spoon.
    length: about 2 min
    handsOn: true
    after: [brew, whip]
    within: 1 min
