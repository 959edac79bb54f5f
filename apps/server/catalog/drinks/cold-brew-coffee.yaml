title: Cold brew coffee
otherNames: [cold brew, iced coffee, cold brew concentrate]
kind: coffee
role: drink
tags: [summer, overnight, make-ahead, vegetarian, vegan, dairy-free, gluten-free]
contains: [coffee, caffeine]
makes: 6 glasses
materials:
  - 125 g coffee beans
  - 1 litre cold water, plus extra to dilute
  - Ice cubes
steps:
  - id: mix
    name: Grind and wet the cold brew coffee
    text: Grind the beans very coarsely and stir them into the litre of water in a large jar.
    length: about 4 min
    handsOn: true
  - id: steep
    name: Steep the cold brew
    text: Close the jar and leave it in the fridge.
    length: 14 to 18 h
  - id: filter
    name: Filter the cold brew
    text: Pour through a sieve, then through a paper filter or muslin, without pressing.
    length: about 8 min
    handsOn: true
  - id: serve
    name: Pour the cold brew over ice
    text: Dilute with up to the same amount of water and serve over ice. Keep the rest refrigerated.
    length: about 1 min
    handsOn: true
