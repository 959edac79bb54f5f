title: Baked rice pudding
otherNames: [rice pudding, creamed rice]
kind: pudding
role: dessert
tags: [british, winter, comfort, baked, vegetarian, gluten-free]
contains: [rice, dairy]
makes: 4 servings
materials:
  - 100 g pudding rice
  - 50 g caster sugar
  - 750 ml whole milk
  - 150 ml double cream
  - 1 tsp vanilla extract
  - 15 g butter
  - Whole nutmeg, for grating
steps:
  - id: mix
    name: Put the rice pudding together
    text: Rub a 1.5 litre dish with the butter. Stir the rice, sugar, milk, cream and vanilla in it.
    length: about 4 min
    handsOn: true
  - id: start
    name: Start baking the rice pudding
    text: Bake uncovered at 160 °C (325 °F) until the grains begin to swell.
    length: 30 min
    uses: [oven at 160 °C]
  - id: stir
    name: Stir the rice pudding
    text: Loosen the rice from the bottom and grate nutmeg over the surface.
    length: about 1 min
    handsOn: true
    within: 5 min
  - id: finish
    name: Finish baking the rice pudding
    text: Bake until it has a brown skin and the rice is soft and still creamy.
    length: 60 to 75 min
    uses: [oven at 160 °C]
    within: 5 min
  - id: stand
    name: Let the rice pudding stand
    text: Leave it to thicken a little before spooning out.
    length: 10 min
    within: 0 min
