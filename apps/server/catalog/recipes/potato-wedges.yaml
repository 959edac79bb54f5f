title: Potato wedges
otherNames: [wedges, spicy wedges, jojos]
kind: potato
role: side
tags: [american, baked, barbecue, vegetarian, vegan, dairy-free, gluten-free]
contains: [potato, garlic]
makes: 4 servings
materials:
  - 900 g floury potatoes
  - 3 tbsp olive oil
  - 2 tsp smoked paprika
  - 1 tsp garlic granules
  - 1 tsp salt
steps:
  - id: cut
    name: Cut the potato wedges
    text: Scrub the potatoes and cut each lengthways into eight, skin on. Rinse off the starch and dry in a tea towel.
    length: about 6 min
    handsOn: true
  - id: season
    name: Season the wedges
    text: Toss with the oil, paprika, garlic granules and salt, and lay cut side down on a large lined tray.
    length: about 3 min
    handsOn: true
  - id: bake
    name: Bake the wedges
    text: Bake at 200 °C (400 °F) without moving them, so that a crust forms underneath.
    length: 20 min
    uses: [oven at 200 °C]
  - id: turn
    name: Turn the wedges
    text: Flip each wedge onto its other cut side.
    length: about 2 min
    handsOn: true
    within: 3 min
  - id: crisp
    name: Crisp the wedges
    text: Return to the oven until browned at the tips and fluffy inside.
    length: 18 to 22 min
    uses: [oven at 200 °C]
    within: 3 min
