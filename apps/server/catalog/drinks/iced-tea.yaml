title: Iced tea
otherNames: [ice tea, sweet tea, lemon iced tea]
kind: tea
role: drink
tags: [american, southern, summer, barbecue, make-ahead, vegetarian, vegan, dairy-free, gluten-free]
contains: [caffeine, lemon]
makes: 6 glasses
materials:
  - 6 black tea bags
  - 1.5 litres water
  - 70 g sugar
  - 1 lemon
  - Ice cubes
steps:
  - id: kettle
    name: Boil water for the iced tea
    text: Boil a third of the water.
    length: about 3 min
  - id: steep
    name: Steep the tea bags
    text: Pour it over the bags in a large heatproof jug.
    length: 5 min
    within: 2 min
  - id: sweeten
    name: Sweeten and dilute the tea
    text: Lift out the bags without squeezing, dissolve the sugar in the tea and add the remaining water, cold.
    length: about 2 min
    handsOn: true
    within: 1 min
  - id: chill
    name: Chill the tea
    text: Refrigerate until thoroughly cold.
    length: 2 h
  - id: serve
    name: Pour the iced tea
    text: Slice the lemon into ice-filled glasses and pour the tea over.
    length: about 2 min
    handsOn: true
