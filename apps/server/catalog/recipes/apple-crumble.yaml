title: Apple crumble
otherNames: [apple crisp, crumble, fruit crumble]
kind: pudding
role: dessert
tags: [british, autumn, comfort, baking, vegetarian]
contains: [apple, gluten, dairy, oats]
makes: 6 servings
materials:
  - 900 g cooking apples
  - 50 g caster sugar
  - 1 tsp ground cinnamon
  - 2 tbsp water
  - 175 g plain flour
  - 125 g cold butter
  - 100 g demerara sugar
  - 50 g rolled oats
steps:
  - id: apples
    name: Prepare the crumble apples
    text: Peel, core and chop the apples into 2 cm pieces. Mix in a baking dish with the caster sugar, cinnamon and water.
    length: about 10 min
    handsOn: true
  - id: rub
    name: Rub in the crumble topping
    text: Rub the butter into the flour until it looks like coarse crumbs. Stir in the demerara and oats and heap over the fruit without pressing.
    length: about 6 min
    handsOn: true
  - id: bake
    name: Bake the crumble
    text: Bake at 180 °C (350 °F) until the top is golden and juice seeps up the sides.
    length: 40 to 45 min
    uses: [oven at 180 °C]
  - id: settle
    name: Let the crumble settle
    text: Leave it out of the oven before serving, as the fruit is scalding.
    length: 10 min
    within: 0 min
