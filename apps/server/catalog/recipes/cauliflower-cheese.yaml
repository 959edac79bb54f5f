title: Cauliflower cheese
otherNames: [cauliflower gratin, cheesy cauliflower, cauliflower bake]
kind: bake
role: side
tags: [british, roast, christmas, comfort, vegetarian]
contains: [cauliflower, dairy, gluten, mustard]
makes: 4 to 6 servings
materials:
  - 1 large cauliflower
  - 40 g butter
  - 40 g plain flour
  - 500 ml whole milk
  - 150 g mature Cheddar
  - 1 tsp English mustard
  - Salt and black pepper
steps:
  - id: water
    name: Boil water for the cauliflower
    text: Put a large pan of salted water on to boil.
    length: 6 to 8 min
    uses: [burner]
  - id: cut
    name: Cut the cauliflower, grate the cheese
    text: Break the cauliflower into large florets and grate the Cheddar.
    length: about 6 min
    handsOn: true
    after: []
    track: Sauce
  - id: blanch
    name: Parboil the cauliflower
    text: Boil the florets until only half cooked.
    length: 4 min
    uses: [burner]
    after: [water, cut]
  - id: drain
    name: Drain the cauliflower
    text: Drain thoroughly and spread in a baking dish to steam dry.
    length: about 1 min
    handsOn: true
    within: 1 min
  - id: sauce
    name: Make the cheese sauce
    text: Melt the butter, stir in the flour and cook until it smells biscuity. Whisk in the milk little by little and simmer until thick. Off the heat, add the mustard and two thirds of the cheese, and season.
    length: about 9 min
    handsOn: true
    uses: [burner]
    after: [cut]
    track: Sauce
  - id: cover
    name: Sauce the cauliflower
    text: Pour the sauce over the florets and top with the remaining cheese.
    length: about 2 min
    handsOn: true
    after: [sauce, drain]
  - id: bake
    name: Bake the cauliflower cheese
    text: Bake at 200 °C (400 °F) until bubbling and patched with brown.
    length: 22 to 28 min
    uses: [oven at 200 °C]
