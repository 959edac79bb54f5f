title: Baked potatoes
otherNames: [jacket potatoes, baked potato, jacket potato]
kind: potato
role: side
tags: [british, american, baked, vegetarian, gluten-free]
contains: [potato, dairy]
makes: 4 servings
materials:
  - 4 baking potatoes, about 275 g each
  - 1 tbsp olive oil
  - 1 tsp flaky salt
  - 40 g butter
steps:
  - id: prick
    name: Scrub and oil the baking potatoes
    text: Scrub and dry the potatoes, prick each several times with a fork, and rub with the oil and salt.
    length: about 4 min
    handsOn: true
  - id: bake
    name: Bake the jacket potatoes
    text: Bake straight on the shelf at 200 °C (400 °F) until the skins crackle and a skewer slides to the centre.
    length: 60 to 75 min
    uses: [oven at 200 °C]
  - id: split
    name: Split and butter the potatoes
    text: Cut a cross in each before the skin softens, squeeze it open in a cloth and drop in the butter.
    length: about 2 min
    handsOn: true
    within: 10 min
