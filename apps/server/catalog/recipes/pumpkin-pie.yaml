title: Pumpkin pie
otherNames: [pumpkin tart, thanksgiving pie]
kind: pie
role: dessert
tags: [american, thanksgiving, autumn, baking, make-ahead, vegetarian]
contains: [pumpkin, gluten, dairy, egg]
makes: 8 slices
materials:
  - 200 g plain flour, plus extra for rolling
  - 110 g cold butter
  - 3 tbsp iced water
  - ¾ tsp salt
  - 425 g tinned pumpkin purée
  - 340 ml evaporated milk
  - 2 large eggs
  - 140 g light brown sugar
  - 1½ tsp ground cinnamon
  - 1 tsp ground ginger
  - ¼ tsp grated nutmeg
steps:
  - id: pastry
    name: Make the pumpkin pie pastry
    text: Rub the butter into the flour and a third of the salt. Bind with the water, pat into a disc and wrap.
    length: about 8 min
    handsOn: true
  - id: chill
    name: Chill the pumpkin pie pastry
    text: Rest in the fridge until firm.
    length: 40 min
  - id: line
    name: Line the pumpkin pie dish
    text: Roll out on a floured surface to fit a deep 23 cm pie dish. Crimp the rim, prick the base and fill with baking paper and baking beans.
    length: about 8 min
    handsOn: true
  - id: blind
    name: Blind-bake the pie crust
    text: Bake at 200 °C (400 °F), lifting out the paper and beans near the end so that the base dries.
    length: 20 min
    uses: [oven at 200 °C]
  - id: filling
    name: Whisk the pumpkin filling
    text: Whisk the eggs with the sugar, cinnamon, ginger, nutmeg and remaining salt, then blend in the pumpkin and evaporated milk.
    length: about 5 min
    handsOn: true
    after: [line]
    track: Filling
  - id: fill
    name: Fill the pumpkin pie
    text: Turn the oven down to 180 °C (350 °F). Stand the dish on a tray and pour in the filling.
    length: about 2 min
    handsOn: true
    after: [blind, filling]
  - id: bake
    name: Bake the pumpkin pie
    text: Bake at 180 °C (350 °F) until the edge is set and the centre only quivers, at about 80 °C (175 °F).
    length: 50 to 60 min
    uses: [oven at 180 °C]
    within: 15 min
  - id: cool
    name: Cool the pumpkin pie
    text: Leave on a rack to finish setting, then serve or refrigerate.
    length: 2 h
    within: 0 min
