title: Pour-over coffee
otherNames: [filter coffee, drip coffee, v60, pour over]
kind: coffee
role: drink
tags: [breakfast, hot, vegetarian, vegan, dairy-free, gluten-free]
contains: [coffee, caffeine]
makes: 1 mug
materials:
  - 18 g coffee beans
  - 300 ml water, plus extra for rinsing
  - 1 paper filter
steps:
  - id: kettle
    name: Heat the water for the pour-over
    text: Heat the water to about 95 °C (203 °F).
    length: about 3 min
  - id: grind
    name: Grind the coffee medium-fine
    text: Grind the beans to the texture of coarse sand.
    length: about 1 min
    handsOn: true
    after: []
    track: Beans
  - id: rinse
    name: Rinse the coffee filter
    text: Wet the paper in its cone over your mug, throw that water away and add the coffee.
    length: about 30 s
    handsOn: true
    after: [kettle, grind]
    within: 2 min
  - id: bloom
    name: Bloom the coffee
    text: Wet the grounds with 50 ml of the water, swirl and watch them swell.
    length: 45 s
    handsOn: true
    within: 0 min
  - id: pour
    name: Pour the rest of the water
    text: Add the remaining 250 ml in slow circles, keeping off the paper.
    length: 75 s
    handsOn: true
    within: 0 min
  - id: drain
    name: Let the coffee drip through
    text: Lift the cone away when the bed of grounds is flat and no water stands on it.
    length: 60 to 90 s
    within: 0 min
