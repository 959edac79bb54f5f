title: Sticky toffee pudding
otherNames: [sticky date pudding, toffee pudding]
kind: pudding
role: dessert
tags: [british, winter, comfort, baking, vegetarian]
contains: [dates, gluten, dairy, egg]
makes: 8 servings
materials:
  - 200 g chopped dates
  - 225 ml boiling water
  - 1 tsp bicarbonate of soda
  - 170 g soft butter
  - 300 g dark brown sugar
  - 2 eggs
  - 180 g self-raising flour
  - 275 ml double cream
  - ¼ tsp salt
steps:
  - id: soak
    name: Soak the dates
    text: Cover the dates with the boiling water, add the bicarbonate of soda and leave to soften.
    length: 15 min
  - id: batter
    name: Mix the toffee pudding batter
    text: Beat half the butter with half the sugar, then add the eggs and flour. Mash the dates in their liquid, stir them in and pour into a lined 23 cm square tin.
    length: about 9 min
    handsOn: true
    uses: [mixer]
  - id: bake
    name: Bake the toffee pudding
    text: Bake at 180 °C (350 °F) until risen and springy in the middle.
    length: 30 to 35 min
    uses: [oven at 180 °C]
    within: 10 min
  - id: sauce
    name: Make the toffee sauce
    text: Melt the remaining butter and sugar with the salt. Add the cream and stir at a gentle boil until it coats the spoon.
    length: about 7 min
    handsOn: true
    uses: [burner]
    after: [batter]
    track: Sauce
  - id: pour
    name: Sauce the toffee pudding
    text: Prick the hot sponge and pour half the sauce over it.
    length: about 2 min
    handsOn: true
    after: [bake, sauce]
    within: 10 min
  - id: stand
    name: Let the toffee sauce soak in
    text: Leave to stand, then serve in squares with the rest of the sauce.
    length: 10 min
