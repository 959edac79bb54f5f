title: Aubergine parmigiana
otherNames: [eggplant parmesan, eggplant parmigiana, melanzane alla parmigiana, aubergine bake]
kind: bake
role: main
tags: [italian, dinner party, vegetarian, gluten-free]
contains: [aubergine, tomato, garlic, dairy]
goesWith: [green-salad, garlic-bread, green-beans]
makes: 4 servings
materials:
  - 3 large aubergines
  - 7 tbsp olive oil
  - 3 garlic cloves
  - 700 g passata
  - 1 bunch of basil
  - 250 g mozzarella
  - 80 g vegetarian hard cheese, grated
  - Salt
steps:
  - id: slice
    name: Slice and oil the aubergines
    text: Cut them lengthways 1 cm thick, brush with 6 tbsp oil, salt and spread over large trays. Slice the garlic.
    length: about 10 min
    handsOn: true
  - id: roast
    name: Roast the aubergine slices
    text: Roast at 200 °C (400 °F), turning once, until floppy and golden.
    length: 25 to 30 min
    uses: [oven at 200 °C]
  - id: sauce
    name: Simmer the parmigiana sauce
    text: Warm the garlic in the last of the oil, add the passata and ½ tsp salt and leave to thicken.
    length: 20 min
    uses: [burner]
    after: [slice]
    track: Sauce
  - id: layer
    name: Layer the parmigiana
    text: Make three layers of sauce, aubergine, basil and both cheeses in a baking dish.
    length: about 8 min
    handsOn: true
    after: [roast, sauce]
  - id: bake
    name: Bake the parmigiana
    text: Bake until dark at the corners and bubbling in the middle.
    length: 28 to 32 min
    uses: [oven at 200 °C]
  - id: settle
    name: Let the parmigiana settle
    text: It slices and tastes better once it has cooled a little.
    length: 15 min
    within: 0 min
