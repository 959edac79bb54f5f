title: Roast courgettes
otherNames: [courgettes, zucchini, roasted zucchini]
kind: vegetable
role: side
tags: [mediterranean, vegetarian, vegan, gluten-free, dairy-free]
contains: [courgette]
makes: 4 servings
materials:
  - 3 courgettes
  - 2 tbsp olive oil
  - Salt and pepper
steps:
  - id: cut
    name: Cut the courgettes
    text: Cut into thick half-moons, and toss on a tray with the oil and seasoning.
    length: about 4 min
    handsOn: true
  - id: roast
    name: Roast the courgettes
    text: Roast at 200 °C (400 °F) until browned underneath but not collapsing.
    length: 16 to 20 min
    uses: [oven at 200 °C]
