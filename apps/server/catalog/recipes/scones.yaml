title: Scones
otherNames: [plain scones, english scones, cream tea]
kind: bread
role: dessert
tags: [british, afternoon tea, baking, vegetarian]
contains: [gluten, dairy, egg]
makes: 8 scones
materials:
  - 350 g self-raising flour, plus extra for dusting
  - 1 tsp baking powder
  - ¼ tsp salt
  - 85 g cold butter
  - 40 g caster sugar
  - 185 ml milk
  - 1 egg
  - Jam and clotted cream, to serve
steps:
  - id: dough
    name: Make the scone dough
    text: Rub the butter into the flour, baking powder and salt. Add the sugar, then stir in the milk with a table knife until the dough clumps.
    length: about 7 min
    handsOn: true
  - id: cut
    name: Cut out the scones
    text: Pat out 3 cm thick on a floured surface and stamp out 6 cm rounds without twisting. Set on a lined tray and brush only the tops with beaten egg.
    length: about 6 min
    handsOn: true
    within: 10 min
  - id: bake
    name: Bake the scones
    text: Bake at 220 °C (425 °F) until well risen and golden.
    length: 11 to 14 min
    uses: [oven at 220 °C]
    within: 10 min
  - id: cool
    name: Cool the scones
    text: Cool a little on a rack, then serve with the jam and cream.
    length: 10 min
    within: 0 min
