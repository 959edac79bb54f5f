title: Lemon drizzle cake
otherNames: [lemon drizzle, lemon loaf, lemon cake, lemon pound cake]
kind: cake
role: dessert
tags: [british, afternoon tea, baking, vegetarian]
contains: [lemon, gluten, dairy, egg]
makes: 10 slices
materials:
  - 175 g soft butter
  - 175 g caster sugar
  - 3 medium eggs
  - 200 g self-raising flour
  - 3 tbsp milk
  - 2 unwaxed lemons
  - 90 g granulated sugar
steps:
  - id: batter
    name: Beat the lemon cake batter
    text: Beat the butter, caster sugar and the zest of both lemons until light. Add the eggs one by one, fold in the flour and milk, and level in a lined 900 g loaf tin.
    length: about 11 min
    handsOn: true
    uses: [mixer]
  - id: bake
    name: Bake the lemon cake
    text: Bake at 180 °C (350 °F) until risen and a skewer comes out dry.
    length: 45 to 50 min
    uses: [oven at 180 °C]
    within: 10 min
  - id: drizzle
    name: Drizzle the lemon cake
    text: Stir the lemons' juice with the granulated sugar. Skewer the hot cake all over and spoon the syrup on slowly.
    length: about 4 min
    handsOn: true
    within: 10 min
  - id: cool
    name: Cool the lemon cake
    text: Leave in the tin until the sugar dries to a crust.
    length: 1 h
