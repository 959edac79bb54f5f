title: Garlic bread
otherNames: [garlic baguette, garlic toast]
kind: bread
role: bread
tags: [italian, american, party, baked, vegetarian]
contains: [gluten, dairy, garlic]
makes: 4 to 6 servings
materials:
  - 1 baguette
  - 100 g soft butter
  - 4 garlic cloves
  - 10 g parsley
  - ¼ tsp salt
steps:
  - id: butter
    name: Make the garlic butter
    text: Crush the garlic, chop the parsley and work both into the butter with the salt.
    length: about 4 min
    handsOn: true
  - id: fill
    name: Butter and wrap the baguette
    text: Slice the baguette every 2 cm, stopping short of the base. Spread the butter into the cuts and wrap in foil.
    length: about 4 min
    handsOn: true
  - id: bake
    name: Bake the garlic bread
    text: Bake at 200 °C (400 °F) until the butter has soaked in.
    length: 10 min
    uses: [oven at 200 °C]
  - id: crisp
    name: Unwrap and crisp the garlic bread
    text: Fold back the foil and bake on until the crust is golden.
    length: 4 to 6 min
    uses: [oven at 200 °C]
    within: 0 min
