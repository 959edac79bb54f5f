title: Porridge
otherNames: [oatmeal, oats, porridge oats]
kind: porridge
role: breakfast
tags: [scottish, quick, healthy, vegetarian]
contains: [oats, gluten, dairy, banana]
makes: 2 servings
materials:
  - 100 g rolled oats
  - 350 ml milk
  - 250 ml water
  - A pinch of salt
  - 1 banana
  - 2 tsp honey
steps:
  - id: simmer
    name: Stir the porridge
    text: Bring the oats, milk, water and salt to a simmer and stir until thick and creamy.
    length: 6 to 8 min
    handsOn: true
    uses: [burner]
  - id: stand
    name: Let the porridge stand
    text: Cover it off the heat.
    length: 2 min
    within: 0 min
  - id: top
    name: Top the porridge
    text: Spoon into bowls and add the sliced banana and honey.
    length: about 1 min
    handsOn: true
