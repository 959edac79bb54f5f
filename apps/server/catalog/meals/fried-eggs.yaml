title: Fried eggs
otherNames: [eggs over easy, sunny-side-up eggs]
kind: egg
role: breakfast
tags: [breakfast, quick, vegetarian, gluten-free]
contains: [egg, dairy]
makes: 4 servings
materials:
  - 4 eggs
  - 15 g butter
  - Salt and pepper
steps:
  - id: fry
    name: Fry the eggs
    text: Crack the eggs into foaming butter over a medium heat, and baste them until the whites are set. Season.
    length: 4 to 5 min
    handsOn: true
    uses: [burner]
