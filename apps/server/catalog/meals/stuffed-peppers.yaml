title: Stuffed peppers
otherNames: [stuffed bell peppers, gemista, rice-stuffed peppers]
kind: vegetable
role: main
tags: [greek, mediterranean, vegetarian, gluten-free]
contains: [pepper, rice, tomato, onion, garlic, dairy]
goesWith: [greek-salad, green-salad, green-beans]
makes: 4 servings
materials:
  - 4 large peppers
  - 150 g long-grain rice
  - 1 onion
  - 2 garlic cloves
  - 3 tbsp olive oil
  - 400 g tinned chopped tomatoes
  - 2 tsp dried oregano
  - 150 g feta
  - Salt and black pepper
steps:
  - id: halve
    name: Halve the peppers
    text: Split the peppers through their stalks, pull out the seeds and rub with 1 tbsp oil in a baking dish.
    length: about 5 min
    handsOn: true
  - id: roast
    name: Soften the peppers in the oven
    text: Roast them empty at 200 °C (400 °F).
    length: 20 min
    uses: [oven at 200 °C]
  - id: onion
    name: Fry the onion for the filling
    text: Chop the onion and garlic and soften in the remaining oil.
    length: about 8 min
    handsOn: true
    uses: [burner]
    after: []
    track: Filling
  - id: rice
    name: Simmer the tomato rice
    text: Add the rice, tomatoes, oregano, ¾ tsp salt and 250 ml water, cover and cook on low until tender.
    length: 17 to 20 min
    uses: [burner]
    track: Filling
  - id: stuff
    name: Stuff the peppers
    text: Fold half the feta into the rice, heap it into the peppers and crumble the rest on top.
    length: about 5 min
    handsOn: true
    after: [roast, rice]
  - id: bake
    name: Bake the stuffed peppers
    text: Bake until the feta is tinged brown and the peppers slump.
    length: 15 to 20 min
    uses: [oven at 200 °C]
