title: Mashed potatoes
otherNames: [mash, mashed potato, creamed potatoes]
kind: potato
role: side
tags: [british, american, thanksgiving, comfort, vegetarian, gluten-free]
contains: [potato, dairy]
makes: 4 servings
materials:
  - 1 kg floury potatoes
  - 60 g butter
  - 120 ml whole milk
  - 2 tsp salt
  - Black pepper
steps:
  - id: peel
    name: Peel the potatoes for the mash
    text: Peel the potatoes and cut them into even 4 cm pieces. Put them in a large pan with the salt and cold water to cover.
    length: about 8 min
    handsOn: true
  - id: boil
    name: Boil the potatoes for the mash
    text: Bring to the boil, then simmer until a knife meets no resistance.
    length: 22 to 28 min
    uses: [burner]
  - id: drain
    name: Drain the potatoes for the mash
    text: Tip into a colander and leave the steam to escape.
    length: about 1 min
    handsOn: true
    within: 2 min
  - id: mash
    name: Mash the potatoes
    text: Warm the milk and butter in the empty pan. Take it off the heat, return the potatoes and mash until smooth. Season with pepper.
    length: about 5 min
    handsOn: true
    uses: [burner]
    within: 10 min
