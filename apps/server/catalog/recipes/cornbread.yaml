title: Cornbread
otherNames: [corn bread, buttermilk cornbread]
kind: bread
role: bread
tags: [american, southern, thanksgiving, barbecue, baking, vegetarian]
contains: [corn, gluten, dairy, egg]
makes: 9 squares
materials:
  - 170 g fine cornmeal
  - 125 g plain flour
  - 40 g sugar
  - 2 tsp baking powder
  - ¼ tsp bicarbonate of soda
  - ¾ tsp salt
  - 285 ml buttermilk
  - 2 eggs
  - 85 g melted butter, plus extra for the tin
steps:
  - id: dry
    name: Weigh out the cornbread
    text: Butter a 20 cm square tin. Whisk the cornmeal, flour, sugar, baking powder, bicarbonate of soda and salt in a bowl.
    length: about 4 min
    handsOn: true
  - id: batter
    name: Mix the cornbread batter
    text: Beat the buttermilk, eggs and butter together, stir into the bowl just until no dry patches remain, and scrape into the tin.
    length: about 4 min
    handsOn: true
  - id: bake
    name: Bake the cornbread
    text: Bake at 200 °C (400 °F) until the sides shrink from the tin and a skewer comes out clean.
    length: 20 to 25 min
    uses: [oven at 200 °C]
    within: 5 min
  - id: cool
    name: Cool the cornbread
    text: Let it firm up in the tin, and cut into squares while warm.
    length: 10 min
    within: 0 min
