title: Soft-boiled eggs and soldiers
otherNames: [soft-boiled eggs, soft boiled egg, dippy eggs, runny eggs]
kind: egg
role: breakfast
tags: [british, quick, vegetarian]
contains: [egg, gluten, dairy]
makes: 2 servings
materials:
  - 4 large eggs from the fridge, pasteurised or British Lion, as the yolks stay runny
  - 2 slices of bread
  - 15 g butter
  - Salt
steps:
  - id: water
    name: Boil water for the dippy eggs
    text: Bring a small, deep pan of water to a steady simmer.
    length: 4 to 6 min
    uses: [burner]
  - id: boil
    name: Soft-boil the eggs
    text: Slip in the eggs and simmer for set whites and liquid yolks.
    length: 6 min
    uses: [burner]
  - id: toast
    name: Make the toast soldiers
    text: Toast and butter the bread and cut it into strips narrow enough to dip.
    length: about 4 min
    handsOn: true
    after: [water]
    track: Toast
  - id: top
    name: Take the tops off the eggs
    text: Stand the eggs in cups, slice off the tops so that they stop cooking, and add a pinch of salt.
    length: about 1 min
    handsOn: true
    after: [boil, toast]
    within: 0 min
