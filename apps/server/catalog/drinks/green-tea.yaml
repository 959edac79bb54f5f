title: Green tea
otherNames: [sencha, loose-leaf green tea]
kind: tea
role: drink
tags: [japanese, chinese, hot, vegetarian, vegan, dairy-free, gluten-free]
contains: [caffeine]
makes: 2 cups
materials:
  - 2 tsp loose green tea
  - 400 ml water
steps:
  - id: kettle
    name: Boil water for the green tea
    text: Boil the water in a kettle.
    length: 2 to 3 min
  - id: cool
    name: Let the water cool for the green tea
    text: Pour it into the cups and let it fall to about 80 °C (175 °F); hotter water makes the tea harsh.
    length: 3 to 4 min
    within: 1 min
  - id: steep
    name: Steep the green tea
    text: Put the leaves in a pot and tip the water from the cups over them.
    length: 2 min
    within: 0 min
  - id: pour
    name: Pour the green tea
    text: Strain to the last drop, so that the leaves can be brewed again.
    length: about 30 s
    handsOn: true
    within: 0 min
