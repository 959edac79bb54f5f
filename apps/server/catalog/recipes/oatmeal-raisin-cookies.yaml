title: Oatmeal raisin cookies
otherNames: [oatmeal cookies, oat and raisin cookies, oat biscuits]
kind: cookie
role: dessert
tags: [american, baking, lunchbox, vegetarian]
contains: [oats, raisin, gluten, dairy, egg]
makes: 18 cookies
materials:
  - 130 g raisins
  - 115 g soft butter
  - 150 g light brown sugar
  - 1 large egg
  - 110 g plain flour
  - ½ tsp bicarbonate of soda
  - 1 tsp ground cinnamon
  - ¼ tsp salt
  - 150 g rolled oats
steps:
  - id: plump
    name: Soak the raisins
    text: Cover the raisins with hot water to plump them.
    length: 10 min
    track: Raisins
  - id: beat
    name: Beat the oat cookie dough
    text: Beat the butter and sugar until fluffy. Add the egg, then mix in the flour, bicarbonate of soda, cinnamon, salt and oats on low.
    length: about 7 min
    handsOn: true
    uses: [mixer]
    after: []
  - id: spoon
    name: Spoon out the oat cookies
    text: Drain and dry the raisins and stir them in. Drop heaped tablespoons, well spaced, on two lined trays and flatten slightly.
    length: about 6 min
    handsOn: true
    after: [beat, plump]
  - id: bake
    name: Bake the oat cookies
    text: Bake at 180 °C (350 °F) until the edges are golden and the tops no longer look wet.
    length: 12 to 14 min
    uses: [oven at 180 °C]
  - id: cool
    name: Cool the oat cookies
    text: Let them turn chewy on the trays before you move them.
    length: 12 min
    within: 0 min
