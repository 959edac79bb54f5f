title: Margherita pizza
otherNames: [pizza, homemade pizza, cheese pizza, pizza night]
kind: pizza
role: main
tags: [italian, family, party, vegetarian]
contains: [gluten, dairy, tomato, garlic]
goesWith: [green-salad, garlic-bread, potato-wedges]
makes: 2 large pizzas
materials:
  - 400 g strong white flour
  - 7 g instant yeast
  - 260 ml warm water
  - 3 tbsp olive oil
  - 250 g passata
  - 1 garlic clove
  - 1 tsp dried oregano
  - 250 g mozzarella
  - Basil
  - Salt
steps:
  - id: knead
    name: Knead the pizza dough
    text: Mix the flour, yeast, water, 2 tbsp oil and 1½ tsp salt, and knead until smooth and stretchy.
    length: about 12 min
    handsOn: true
  - id: rise
    name: Let the pizza dough rise
    text: Cover and leave somewhere warm until doubled.
    length: 60 to 80 min
  - id: sauce
    name: Mix the pizza sauce
    text: Stir the passata with the grated garlic, oregano and a pinch of salt. Tear the mozzarella on to kitchen paper to drain.
    length: about 5 min
    handsOn: true
    after: []
    track: Toppings
  - id: top
    name: Stretch and top the pizzas
    text: Halve the dough and press each piece out to 30 cm on an oiled tray. Spread thinly with sauce and dot with the cheese.
    length: about 10 min
    handsOn: true
    after: [rise, sauce]
  - id: bake
    name: Bake the pizzas
    text: Bake at 220 °C (425 °F), swapping the trays halfway, until the crusts are brown underneath.
    length: 12 to 16 min
    uses: [oven at 220 °C]
  - id: slice
    name: Slice the pizzas
    text: Scatter with basil and cut into wedges.
    length: about 2 min
    handsOn: true
    within: 0 min
