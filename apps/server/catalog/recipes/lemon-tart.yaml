title: Lemon tart
otherNames: [tarte au citron, french lemon tart]
kind: tart
role: dessert
tags: [french, dinner party, baking, make-ahead, vegetarian]
contains: [lemon, gluten, dairy, egg]
makes: 8 slices
materials:
  - 180 g plain flour, plus extra for rolling
  - 100 g cold butter
  - 30 g icing sugar
  - 1 egg yolk
  - 1 tbsp cold water
  - 5 eggs
  - 190 g caster sugar
  - 150 ml double cream
  - 4 unwaxed lemons
steps:
  - id: pastry
    name: Make the sweet pastry
    text: Rub the butter into the flour and icing sugar, bind with the yolk and water, and wrap.
    length: about 8 min
    handsOn: true
  - id: chill
    name: Chill the sweet pastry
    text: Firm it up in the fridge.
    length: 30 min
  - id: line
    name: Line the tart tin
    text: Roll thinly on a floured surface and ease into a 23 cm loose-based tin. Trim, patch any cracks and fill with baking paper and baking beans.
    length: about 8 min
    handsOn: true
  - id: blind
    name: Blind-bake the tart case
    text: Bake at 180 °C (350 °F) until the sides are set.
    length: 15 min
    uses: [oven at 180 °C]
    within: 15 min
  - id: dry
    name: Bake the tart case without the beans
    text: Lift out the paper and beans and bake until the base is sandy and pale gold.
    length: 8 to 10 min
    uses: [oven at 180 °C]
    within: 2 min
  - id: filling
    name: Whisk the lemon filling
    text: Zest two lemons and squeeze all four for 160 ml of juice. Whisk gently with the whole eggs, caster sugar and cream in a jug.
    length: about 8 min
    handsOn: true
    after: [line]
    track: Filling
  - id: bake
    name: Fill and bake the lemon tart
    text: Turn the oven down to 160 °C (325 °F). Pour the filling into the case on the oven shelf and bake until barely set in the centre.
    length: 30 to 35 min
    uses: [oven at 160 °C]
    after: [dry, filling]
  - id: cool
    name: Cool the lemon tart
    text: Cool in the tin, then unmould and serve or refrigerate.
    length: 1 h
    within: 0 min
