title: Plain pasta
otherNames: [boiled pasta, plain spaghetti, boiled spaghetti]
kind: pasta
role: side
tags: [italian, quick, basics, vegetarian, vegan, dairy-free]
contains: [gluten]
makes: 4 servings
materials:
  - 300 g dried pasta
  - 1 tbsp salt
  - 1 tbsp olive oil
steps:
  - id: water
    name: Boil water for the pasta
    text: Bring 3 litres of water to a rolling boil in a covered pan, and add the salt.
    length: 8 to 12 min
    uses: [burner]
  - id: boil
    name: Boil the pasta
    text: Add the pasta, stir once and boil uncovered until it is tender with a little bite.
    length: 9 to 11 min
    uses: [burner]
    within: 0 min
  - id: drain
    name: Drain and oil the pasta
    text: Drain, tip back into the pan and toss with the olive oil.
    length: about 1 min
    handsOn: true
    within: 0 min
