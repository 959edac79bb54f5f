title: Oat flapjacks
otherNames: [flapjacks, flapjack, oat bars]
kind: cookie
role: dessert
tags: [british, baking, lunchbox, vegetarian]
contains: [oats, gluten, dairy]
makes: 12 bars
materials:
  - 175 g butter
  - 125 g light brown sugar
  - 125 g golden syrup
  - 325 g porridge oats
  - ¼ tsp salt
steps:
  - id: melt
    name: Melt the butter and syrup
    text: Stir the butter, sugar and syrup over a low heat until they run together.
    length: about 5 min
    handsOn: true
    uses: [burner]
  - id: press
    name: Press the flapjack into the tin
    text: Mix in the oats and salt and pack down hard in a lined 20 cm square tin.
    length: about 4 min
    handsOn: true
    within: 5 min
  - id: bake
    name: Bake the flapjacks
    text: Bake at 180 °C (350 °F) until amber at the edges. The middle will seem too soft.
    length: 20 to 25 min
    uses: [oven at 180 °C]
  - id: cool
    name: Let the flapjacks set
    text: Cool completely in the tin before cutting into bars, or they will crumble.
    length: 1 h
    within: 0 min
