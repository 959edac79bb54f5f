title: Dinner rolls
otherNames: [bread rolls, soft rolls, rolls, yeast rolls]
kind: bread
role: bread
tags: [american, thanksgiving, baking, yeast, vegetarian]
contains: [gluten, dairy, egg]
makes: 12 rolls
materials:
  - 500 g strong white flour
  - 7 g instant yeast
  - 30 g sugar
  - 1½ tsp salt
  - 280 ml lukewarm milk
  - 1 egg
  - 75 g soft butter
steps:
  - id: knead
    name: Knead the dough for the rolls
    text: Mix the flour, yeast, sugar, salt, milk and egg. Knead in 50 g of the butter and keep going until the dough is silky and stretchy.
    length: about 14 min
    handsOn: true
  - id: rise
    name: Let the roll dough rise
    text: Leave covered in a warm place until doubled in size.
    length: 60 to 80 min
  - id: shape
    name: Shape the rolls
    text: Grease a 23 × 33 cm tin with a little of the butter. Cut the dough into twelve, roll each piece tight under a cupped hand and space them in the tin.
    length: about 10 min
    handsOn: true
    within: 30 min
  - id: prove
    name: Prove the rolls
    text: Cover and leave until puffy and touching.
    length: 35 to 45 min
    within: 0 min
  - id: bake
    name: Bake the rolls
    text: Bake at 180 °C (350 °F) until golden, and 88 °C (190 °F) inside a middle roll.
    length: 20 to 25 min
    uses: [oven at 180 °C]
    within: 15 min
  - id: brush
    name: Butter the tops of the rolls
    text: Rub the remaining butter over the hot crusts to keep them soft.
    length: about 2 min
    handsOn: true
    within: 10 min
