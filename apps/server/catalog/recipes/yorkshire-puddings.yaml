title: Yorkshire puddings
otherNames: [yorkshires, yorkies, yorkshire pudding, popovers]
kind: bake
role: side
tags: [british, roast, christmas, vegetarian]
contains: [gluten, egg, dairy]
makes: 12 puddings
materials:
  - 140 g plain flour
  - 4 medium eggs
  - 200 ml milk
  - ½ tsp salt
  - 4 tbsp sunflower oil
steps:
  - id: batter
    name: Whisk the Yorkshire batter
    text: Beat the eggs into the flour and salt until smooth, then loosen with the milk. Pour into a jug.
    length: about 5 min
    handsOn: true
  - id: rest
    name: Rest the Yorkshire batter
    text: Leave on the worktop; rested batter rises higher.
    length: 30 min
  - id: tin
    name: Heat the oiled Yorkshire tin
    text: Put a teaspoon of oil in each hole of a 12-hole muffin tin and heat at 220 °C (425 °F) until shimmering.
    length: 10 min
    uses: [oven at 220 °C]
    after: []
    track: Tin
  - id: pour
    name: Pour the batter into the hot tin
    text: Stir the batter and share it quickly between the holes. Stand back, as the oil will spit.
    length: about 2 min
    handsOn: true
    after: [tin, rest]
    within: 1 min
  - id: bake
    name: Bake the Yorkshire puddings
    text: Bake at 220 °C (425 °F), keeping the door shut, until tall, brown and crisp.
    length: 20 to 25 min
    uses: [oven at 220 °C]
    within: 0 min
