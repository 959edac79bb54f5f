title: Cafetière coffee
otherNames: [coffee, french press, french press coffee, plunger coffee, black coffee]
kind: coffee
role: drink
tags: [breakfast, hot, vegetarian, vegan, dairy-free, gluten-free]
contains: [coffee, caffeine]
makes: 2 mugs
materials:
  - 32 g coffee beans
  - 500 ml water
steps:
  - id: kettle
    name: Boil the kettle for the coffee
    text: Boil freshly drawn water.
    length: about 3 min
  - id: grind
    name: Grind the coffee coarsely
    text: Grind the beans to the size of coarse sea salt and tip them into the cafetière.
    length: about 1 min
    handsOn: true
    after: []
    track: Beans
  - id: pour
    name: Pour the water on the coffee
    text: Add the water just off the boil, stir once and rest the lid on top.
    length: about 30 s
    handsOn: true
    after: [kettle, grind]
    within: 2 min
  - id: steep
    name: Steep the coffee
    text: Leave it with the plunger up.
    length: 4 min
    within: 0 min
  - id: press
    name: Press and pour the coffee
    text: Push the plunger down slowly and pour it all, as coffee left on the grounds turns bitter.
    length: about 1 min
    handsOn: true
    within: 1 min
