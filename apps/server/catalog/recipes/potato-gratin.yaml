title: Potato gratin
otherNames: [scalloped potatoes, dauphinoise, dauphinoise potatoes, potatoes au gratin]
kind: potato
role: side
tags: [french, easter, vegetarian, gluten-free]
contains: [potato, dairy, garlic]
makes: 6 servings
materials:
  - 1.2 kg potatoes
  - 300 ml double cream
  - 250 ml milk
  - 2 garlic cloves
  - 80 g grated cheese
  - 1½ tsp salt
steps:
  - id: slice
    name: Slice and layer the potatoes
    text: Peel, slice 3 mm thick and layer in a dish. Pour on the cream, milk, crushed garlic and salt, and top with the cheese.
    length: about 15 min
    handsOn: true
  - id: bake
    name: Bake the gratin
    text: Bake at 180 °C (350 °F) until a knife meets no resistance.
    length: 60 to 75 min
    uses: [oven at 180 °C]
  - id: stand
    name: Let the gratin stand
    text: The cream thickens as it settles.
    length: 10 min
