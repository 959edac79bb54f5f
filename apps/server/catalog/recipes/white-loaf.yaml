title: White loaf
otherNames: [bread, white bread, sandwich bread, homemade bread, tin loaf]
kind: bread
role: bread
tags: [british, baking, yeast, vegetarian]
contains: [gluten, dairy]
makes: 1 large loaf
materials:
  - 500 g strong white flour, plus extra for dusting
  - 7 g instant yeast
  - 1½ tsp salt
  - 25 g soft butter, plus extra for the tin
  - 320 ml lukewarm water
steps:
  - id: knead
    name: Mix and knead the bread dough
    text: Rub the butter into the flour, stir in the yeast and salt, and add the water. Knead until a piece stretches thin enough to let light through.
    length: about 14 min
    handsOn: true
  - id: rise
    name: Let the bread dough rise
    text: Leave in a covered bowl, out of draughts, until doubled.
    length: 60 to 90 min
  - id: shape
    name: Shape the loaf
    text: Butter a 900 g loaf tin. Press the dough into a rectangle, roll it up tightly and lay it in seam down.
    length: about 5 min
    handsOn: true
    within: 30 min
  - id: prove
    name: Prove the loaf
    text: Cover loosely and leave until it crowns above the rim and a gentle poke springs back slowly.
    length: 40 to 55 min
    within: 0 min
  - id: bake
    name: Bake the loaf
    text: Dust with flour, slash lengthways and bake at 220 °C (425 °F) until brown, and hollow-sounding when tapped underneath.
    length: 30 to 35 min
    uses: [oven at 220 °C]
    within: 10 min
  - id: cool
    name: Cool the loaf
    text: Turn out onto a rack straight away so that the crust stays dry.
    length: 45 min
    within: 0 min
