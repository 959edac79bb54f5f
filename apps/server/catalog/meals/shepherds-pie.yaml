title: Shepherd's pie
otherNames: [cottage pie, shepherd pie, mince and potato pie]
kind: pie
role: main
tags: [british, irish, comfort food, family]
contains: [meat, lamb, dairy, gluten, fish, potato, carrot, onion]
goesWith: [buttered-peas, steamed-broccoli, green-beans, glazed-carrots]
makes: 4 servings
materials:
  - 500 g minced lamb, or beef for cottage pie
  - 1 onion
  - 2 carrots
  - 1 tbsp plain flour
  - 2 tbsp tomato purée
  - 1 tbsp Worcestershire sauce
  - 400 ml lamb stock
  - 900 g floury potatoes
  - 60 g butter
  - 4 tbsp milk
  - Salt and black pepper
steps:
  - id: dice
    name: Dice the pie vegetables
    text: Cut the onion and carrots into small dice.
    length: about 6 min
    handsOn: true
  - id: brown
    name: Brown the mince for the pie
    text: Fry the mince in its own fat until brown and pour off the excess. Soften the vegetables with it and stir in the flour and purée.
    length: about 11 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the pie filling
    text: Add the stock and Worcestershire sauce and simmer to a thick gravy.
    length: 25 to 30 min
    uses: [burner]
  - id: peel
    name: Peel the potatoes for the topping
    text: Peel and quarter the potatoes and cover with cold salted water.
    length: about 7 min
    handsOn: true
    after: []
    track: Topping
  - id: boil
    name: Boil the topping potatoes
    text: Bring to the boil and cook until they slip off a knife.
    length: 20 to 24 min
    uses: [burner]
    track: Topping
  - id: mash
    name: Mash the pie topping
    text: Drain well and mash with the butter, milk and seasoning.
    length: about 4 min
    handsOn: true
    within: 2 min
    track: Topping
  - id: top
    name: Top the shepherd's pie
    text: Spread the mince in a dish, cover with mash from the edges inward and rough it up with a fork.
    length: about 4 min
    handsOn: true
    after: [simmer, mash]
  - id: bake
    name: Bake the shepherd's pie
    text: Bake at 200 °C (400 °F) until the ridges brown and the centre reads 74 °C (165 °F).
    length: 25 to 30 min
    uses: [oven at 200 °C]
  - id: stand
    name: Let the shepherd's pie stand
    text: Let the gravy stop bubbling before you spoon it out.
    length: 5 min
    within: 0 min
