title: Full English breakfast
otherNames: [full english, fry-up, cooked breakfast, english breakfast]
kind: egg
role: breakfast
tags: [british, brunch, weekend]
contains: [meat, pork, egg, gluten, dairy, beans, tomato, mushroom]
makes: 2 servings
materials:
  - 4 pork sausages
  - 4 rashers of back bacon
  - 2 tomatoes
  - 2 large flat mushrooms
  - 200 g baked beans
  - 2 eggs
  - 2 slices of bread
  - 2 tbsp oil
  - Butter
  - Salt and black pepper
steps:
  - id: tray
    name: Fill the breakfast tray
    text: Halve the tomatoes, season them and the mushrooms, and put both on a tray with the sausages and half the oil.
    length: about 4 min
    handsOn: true
  - id: bake
    name: Bake the sausages and tomatoes
    text: Bake at 200 °C (400 °F) until the sausages are brown and read 71 °C (160 °F).
    length: 25 to 28 min
    uses: [oven at 200 °C]
  - id: beans
    name: Warm the baked beans
    text: Heat them gently in a small pan.
    length: 5 min
    uses: [burner]
    after: []
    track: Beans
  - id: bacon
    name: Fry the bacon
    text: Fry in the remaining oil until the fat is golden, and keep warm. Put the bread in to toast.
    length: 5 to 6 min
    handsOn: true
    uses: [burner]
    after: []
    track: Frying pan
  - id: eggs
    name: Fry the eggs
    text: Crack them into the bacon fat and baste until the whites are set.
    length: 3 to 4 min
    handsOn: true
    uses: [burner]
    track: Frying pan
  - id: plate
    name: Plate the breakfast
    text: Butter the toast and share everything between hot plates.
    length: about 2 min
    handsOn: true
    after: [eggs, bake, beans]
    within: 0 min
