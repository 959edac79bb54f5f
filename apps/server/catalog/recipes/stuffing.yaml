title: Sage and onion stuffing
otherNames: [stuffing, bread stuffing, thanksgiving dressing]
kind: bake
role: side
tags: [british, american, roast, christmas, thanksgiving, vegetarian]
contains: [gluten, dairy, egg, onion, celery]
makes: 6 to 8 servings
materials:
  - 400 g stale white bread
  - 2 onions
  - 2 celery sticks
  - 15 sage leaves
  - 90 g butter
  - 400 ml vegetable stock, cool
  - 2 eggs
  - Salt and black pepper
steps:
  - id: chop
    name: Chop the stuffing ingredients
    text: Cut the bread into 2 cm cubes. Finely chop the onions, celery and sage.
    length: about 10 min
    handsOn: true
  - id: soften
    name: Soften the onions for the stuffing
    text: Cook the onions and celery gently in 75 g of the butter, stirring now and then, until soft but pale. Add the sage at the end.
    length: 10 to 12 min
    uses: [burner]
  - id: mix
    name: Mix the stuffing
    text: Beat the eggs into the stock and season well. Toss with the bread and the contents of the pan, then pile loosely in a dish greased with the remaining butter.
    length: about 5 min
    handsOn: true
  - id: bake
    name: Bake the stuffing
    text: Bake at 180 °C (350 °F) until crunchy on top and 74 °C (165 °F) in the centre.
    length: 35 to 40 min
    uses: [oven at 180 °C]
    within: 30 min
