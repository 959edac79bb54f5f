title: Banana bread
otherNames: [banana loaf, banana cake]
kind: cake
role: dessert
tags: [american, baking, make-ahead, vegetarian]
contains: [banana, gluten, dairy, egg]
makes: 10 slices
materials:
  - 3 large overripe bananas
  - 115 g melted butter
  - 140 g light brown sugar
  - 2 eggs
  - 1 tsp vanilla extract
  - 240 g plain flour
  - 1 tsp bicarbonate of soda
  - 1 tsp ground cinnamon
  - ½ tsp salt
steps:
  - id: mash
    name: Mash the bananas
    text: Line a 900 g loaf tin. Mash the bananas in a big bowl and beat in the butter, sugar, eggs and vanilla.
    length: about 5 min
    handsOn: true
  - id: fold
    name: Fold the banana bread batter
    text: Sift in the flour, bicarbonate of soda, cinnamon and salt. Fold until the last streak disappears and pour into the tin.
    length: about 4 min
    handsOn: true
  - id: bake
    name: Bake the banana bread
    text: Bake at 180 °C (350 °F) until a skewer pushed into the crack comes out clean.
    length: 55 to 65 min
    uses: [oven at 180 °C]
    within: 10 min
  - id: cool
    name: Cool the banana bread
    text: Stand the tin on a rack, and lift the loaf out by its paper when it is just warm.
    length: 40 min
    within: 0 min
