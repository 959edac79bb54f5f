title: Buttered peas
otherNames: [peas, garden peas, minted peas, petits pois]
kind: vegetable
role: side
tags: [british, quick, vegetarian, gluten-free]
contains: [peas, dairy]
makes: 4 servings
materials:
  - 400 g frozen peas
  - 25 g butter
  - 8 mint leaves
  - Salt and black pepper
steps:
  - id: water
    name: Boil water for the peas
    text: Bring about 750 ml of lightly salted water to the boil.
    length: 4 to 5 min
    uses: [burner]
  - id: cook
    name: Cook the peas
    text: Tip in the peas straight from the freezer and cook until they float and are hot through.
    length: 3 to 4 min
    uses: [burner]
  - id: butter
    name: Drain and butter the peas
    text: Drain, return to the pan with the butter, tear in the mint and add a grind of pepper.
    length: about 1 min
    handsOn: true
    within: 1 min
