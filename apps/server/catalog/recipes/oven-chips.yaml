title: Oven chips
otherNames: [chips, fries, french fries, oven fries]
kind: potato
role: side
tags: [british, american, baked, vegetarian, vegan, dairy-free, gluten-free]
contains: [potato]
makes: 4 servings
materials:
  - 1 kg floury potatoes
  - 4 tbsp sunflower oil
  - Salt
steps:
  - id: water
    name: Boil water for the chips
    text: Get a large pan of salted water boiling.
    length: 8 to 10 min
    uses: [burner]
  - id: cut
    name: Cut the chips
    text: Peel the potatoes, cut them into finger-thick sticks and rinse.
    length: about 9 min
    handsOn: true
    after: []
    track: Prep
  - id: blanch
    name: Blanch the chips
    text: Boil until the outsides are just soft.
    length: 5 min
    uses: [burner]
    after: [water, cut]
  - id: oil
    name: Dry and oil the chips
    text: Drain, blot on a tea towel and turn gently in the oil on a large tray, in a single layer.
    length: about 4 min
    handsOn: true
    within: 1 min
  - id: bake
    name: Bake the chips
    text: Bake at 220 °C (425 °F), turning once, until golden and rustling. Salt them as they come out.
    length: 35 to 40 min
    uses: [oven at 220 °C]
