title: Butternut squash soup
otherNames: [squash soup, pumpkin soup, butternut soup]
kind: soup
role: main
tags: [autumn, lunch, starter, vegetarian, vegan, dairy-free]
contains: [squash, onion, garlic, coconut]
goesWith: [dinner-rolls, garlic-bread, green-salad]
makes: 4 servings
materials:
  - 1 butternut squash, about 1.2 kg
  - 1 onion
  - 2 garlic cloves
  - 3 cm ginger
  - 2 tbsp olive oil
  - 800 ml vegetable stock
  - 200 ml coconut milk
  - 2 tbsp pumpkin seeds
  - Salt and black pepper
steps:
  - id: cube
    name: Peel and cube the squash
    text: Peel and seed the squash and cut it into 3 cm cubes. Chop the onion, garlic and ginger.
    length: about 12 min
    handsOn: true
  - id: fry
    name: Soften the onion and ginger
    text: Fry the onion, garlic and ginger gently in the oil.
    length: about 5 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the squash soup
    text: Add the squash and stock, cover and cook until completely soft.
    length: 20 to 25 min
    uses: [burner]
  - id: blend
    name: Blend the squash soup
    text: Pour in the coconut milk, purée with a stick blender, season and top with the seeds.
    length: about 4 min
    handsOn: true
    uses: [blender]
