title: Falafel in pitta
otherNames: [falafel, falafel wraps, chickpea fritters]
kind: sandwich
role: main
tags: [middle eastern, lunch, vegetarian, vegan, dairy-free]
contains: [chickpeas, gluten, sesame, onion, garlic, tomato, cucumber]
goesWith: [couscous, green-salad, roast-vegetables, greek-salad]
makes: 4 servings
materials:
  - 2 tins of chickpeas, 400 g each
  - ½ onion
  - 3 garlic cloves
  - 1 large bunch of parsley
  - 2 tsp ground cumin
  - 2 tsp ground coriander
  - 4 tbsp plain flour
  - 1 tsp baking powder
  - 100 ml oil
  - 4 tbsp tahini
  - 1 lemon
  - 2 tomatoes
  - ½ cucumber
  - 4 pittas
  - Salt
steps:
  - id: pulse
    name: Pulse and shape the falafel
    text: Drain and dry the chickpeas thoroughly. Pulse to a coarse crumb with the onion, garlic, parsley, spices, flour, baking powder and 1 tsp salt, and press into 16 discs.
    length: about 14 min
    handsOn: true
    uses: [blender]
  - id: chill
    name: Chill the falafel
    text: Refrigerate so that they hold together in the pan.
    length: 25 min
  - id: sauce
    name: Make the tahini sauce and salad
    text: Beat the tahini with the lemon juice, salt and enough cold water to pour. Dice the tomatoes and cucumber.
    length: about 7 min
    handsOn: true
    after: []
    track: Sauce
  - id: fry
    name: Fry the falafel
    text: Shallow-fry in the hot oil in two batches, turning once, until dark gold.
    length: 12 to 14 min
    handsOn: true
    uses: [burner]
    after: [chill]
  - id: fill
    name: Fill the pittas
    text: Split the pittas and stuff with falafel, salad and sauce.
    length: about 4 min
    handsOn: true
    after: [fry, sauce]
