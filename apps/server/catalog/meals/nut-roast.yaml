title: Nut roast
otherNames: [nut loaf, vegan roast, vegetarian roast, lentil loaf]
kind: roast
role: main
tags: [british, roast, christmas, thanksgiving, sunday lunch, vegetarian, vegan, dairy-free]
contains: [nuts, gluten, soy, lentils, mushroom, carrot, onion, garlic]
goesWith: [roast-potatoes, roast-vegetables, brussels-sprouts, cranberry-sauce, steamed-broccoli]
makes: 6 servings
materials:
  - 200 g mixed nuts
  - 400 g tinned green lentils
  - 200 g mushrooms
  - 1 onion
  - 1 carrot
  - 2 garlic cloves
  - 100 g fresh breadcrumbs
  - 2 tbsp ground flaxseed
  - 2 tbsp soy sauce
  - 2 tbsp tomato purée
  - 1 tbsp chopped sage
  - 3 tbsp olive oil
steps:
  - id: chop
    name: Chop the nuts and vegetables
    text: Soak the flaxseed in 6 tbsp water. Chop the nuts, mushrooms, onion and garlic finely and grate the carrot.
    length: about 14 min
    handsOn: true
  - id: fry
    name: Fry the nut roast vegetables
    text: Cook the vegetables in the oil until the pan is dry.
    length: about 10 min
    handsOn: true
    uses: [burner]
  - id: pack
    name: Pack the nut roast into its tin
    text: Mash in the drained lentils, mix with everything else and press firmly into a lined 900 g loaf tin.
    length: about 6 min
    handsOn: true
  - id: bake
    name: Bake the nut roast
    text: Bake at 200 °C (400 °F) until firm in the middle, covering with foil once the top is brown.
    length: 40 to 50 min
    uses: [oven at 200 °C]
  - id: rest
    name: Rest the nut roast
    text: Leave it in the tin before turning out and slicing.
    length: 10 min
    within: 0 min
