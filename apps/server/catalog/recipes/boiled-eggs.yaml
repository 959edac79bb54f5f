title: Hard-boiled eggs
otherNames: [boiled eggs, hard boiled egg, hard boil eggs, boil eggs, hard-cooked eggs]
kind: egg
role: side
tags: [basics, picnic, meal prep, vegetarian, gluten-free, dairy-free]
contains: [egg]
makes: 6 eggs
materials:
  - 6 large eggs, from the fridge
  - A bowl of iced water
steps:
  - id: water
    name: Boil water for the eggs
    text: Boil enough water to cover the eggs by 2 cm.
    length: 5 to 7 min
    uses: [burner]
  - id: boil
    name: Hard-boil the eggs
    text: Lower the eggs in on a spoon and keep them at a gentle boil.
    length: 11 min
    uses: [burner]
  - id: ice
    name: Cool the eggs in iced water
    text: Move them straight into the iced water, which stops the yolks going grey.
    length: 10 min
    within: 0 min
  - id: peel
    name: Peel the eggs
    text: Crack each all over and peel from the blunt end under a trickling tap.
    length: about 4 min
    handsOn: true
