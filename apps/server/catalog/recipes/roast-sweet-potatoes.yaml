title: Roast sweet potatoes
otherNames: [sweet potatoes, roasted sweet potatoes, baked sweet potatoes, yams]
kind: potato
role: side
tags: [vegetarian, vegan, gluten-free, dairy-free]
contains: [sweet potato]
makes: 4 servings
materials:
  - 900 g sweet potatoes
  - 2 tbsp oil
  - 1 tsp smoked paprika
  - Salt
steps:
  - id: cut
    name: Cube the sweet potatoes
    text: Cut into 3 cm pieces, toss with the oil, paprika and salt, and space them out on a tray.
    length: about 7 min
    handsOn: true
  - id: roast
    name: Roast the sweet potatoes
    text: Roast at 200 °C (400 °F) until soft, with browned corners.
    length: 30 to 35 min
    uses: [oven at 200 °C]
