title: Tomato sauce
otherNames: [marinara, marinara sauce, pasta sauce, pomodoro sauce, pizza sauce]
kind: sauce
role: sauce
tags: [italian, batch cooking, make-ahead, vegetarian, vegan, dairy-free, gluten-free]
contains: [tomato, onion, garlic]
makes: 4 servings
materials:
  - 2 tins plum tomatoes, 400 g each
  - 1 small onion
  - 3 garlic cloves
  - 4 tbsp olive oil
  - 1 tsp salt
  - 10 g basil
steps:
  - id: chop
    name: Chop the onion for the tomato sauce
    text: Dice the onion finely and slice the garlic. Crush the tomatoes by hand in a bowl.
    length: about 4 min
    handsOn: true
  - id: soften
    name: Soften the onion and garlic
    text: Stir the onion in the oil over a medium-low heat until translucent, adding the garlic near the end.
    length: about 7 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the tomato sauce
    text: Add the tomatoes and salt and let them bubble lazily, uncovered, until thick with beads of oil on top.
    length: 25 to 35 min
    uses: [burner]
    within: 5 min
  - id: basil
    name: Finish the tomato sauce
    text: Tear in the basil and taste for salt.
    length: about 1 min
    handsOn: true
