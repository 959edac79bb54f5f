title: Sautéed mushrooms
otherNames: [garlic mushrooms, fried mushrooms]
kind: vegetable
role: side
tags: [quick, vegetarian, gluten-free]
contains: [mushroom, dairy, garlic]
makes: 4 servings
materials:
  - 400 g mushrooms
  - 30 g butter
  - 1 garlic clove
  - Salt
steps:
  - id: slice
    name: Slice the mushrooms
    text: Wipe them, slice them thickly and chop the garlic.
    length: about 4 min
    handsOn: true
  - id: fry
    name: Fry the mushrooms
    text: Leave them in the hot butter until their water has gone and they brown, then add the garlic and salt.
    length: 7 to 10 min
    uses: [burner]
