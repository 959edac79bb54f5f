title: Lentil soup
otherNames: [red lentil soup, carrot and lentil soup, mercimek]
kind: soup
role: main
tags: [turkish, middle eastern, lunch, budget, vegetarian, vegan, dairy-free]
contains: [lentils, carrot, onion, garlic, tomato]
goesWith: [dinner-rolls, green-salad, naan]
makes: 4 servings
materials:
  - 250 g red lentils
  - 2 carrots
  - 1 onion
  - 2 garlic cloves
  - 3 tbsp olive oil
  - 2 tsp ground cumin
  - 1 tsp paprika
  - 1 tbsp tomato purée
  - 1.4 litres vegetable stock
  - 1 lemon
  - Salt
steps:
  - id: chop
    name: Chop the lentil soup vegetables
    text: Chop the carrots, onion and garlic roughly and rinse the lentils.
    length: about 6 min
    handsOn: true
  - id: fry
    name: Fry the lentil soup base
    text: Soften the vegetables in the oil, then stir in the spices and purée.
    length: about 6 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the lentil soup
    text: Add the lentils and stock and simmer until the carrots crush easily.
    length: 22 to 26 min
    uses: [burner]
  - id: blend
    name: Blend the lentil soup
    text: Blend as smooth as you like with a stick blender, and lift it with lemon juice and salt.
    length: about 3 min
    handsOn: true
    uses: [blender]
