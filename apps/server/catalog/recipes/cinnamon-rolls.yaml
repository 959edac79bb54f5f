title: Cinnamon rolls
otherNames: [cinnamon buns, cinnamon swirls]
kind: bread
role: dessert
tags: [baking, brunch, vegetarian]
contains: [gluten, dairy, egg]
makes: 12 rolls
materials:
  - 500 g strong white flour
  - 7 g instant yeast
  - 1 tsp salt
  - 260 ml warm milk
  - 1 egg
  - 140 g soft butter
  - 150 g brown sugar
  - 2 tbsp cinnamon
  - 120 g icing sugar
steps:
  - id: knead
    name: Knead the cinnamon roll dough
    text: Work the flour, yeast, salt, milk, egg, half the butter and 40 g of the brown sugar until silky.
    length: about 15 min
    handsOn: true
  - id: rise
    name: Let the sweet dough rise
    text: Cover and leave somewhere warm until doubled.
    length: 60 to 80 min
  - id: shape
    name: Fill and slice the cinnamon rolls
    text: Roll to 30 by 45 cm, spread with the remaining butter, brown sugar and cinnamon, roll up and cut into 12. Set in a lined tin.
    length: about 15 min
    handsOn: true
  - id: prove
    name: Prove the cinnamon rolls
    text: Cover until they are puffy and touching.
    length: 30 to 40 min
  - id: bake
    name: Bake the cinnamon rolls
    text: Bake at 180 °C (350 °F) until the middle ones are golden.
    length: 22 to 28 min
    uses: [oven at 180 °C]
  - id: ice
    name: Ice the cinnamon rolls
    text: Stir 2 tbsp water into the icing sugar and spread it over the warm rolls.
    length: about 4 min
    handsOn: true
