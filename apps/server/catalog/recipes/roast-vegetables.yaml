title: Roast vegetables
otherNames: [roasted vegetables, roast veg, roasted veggies, mediterranean vegetables]
kind: vegetable
role: side
tags: [mediterranean, roast, traybake, vegetarian, vegan, dairy-free, gluten-free]
contains: [courgette, pepper, aubergine, onion, tomato, garlic]
makes: 4 servings
materials:
  - 2 courgettes
  - 2 red or yellow peppers
  - 1 small aubergine
  - 1 red onion
  - 200 g cherry tomatoes
  - 4 garlic cloves
  - 4 tbsp olive oil
  - 1 tsp dried oregano
  - 1 tsp salt
  - 1 tbsp balsamic vinegar
steps:
  - id: chop
    name: Chop the vegetables for roasting
    text: Cut the courgettes, peppers, aubergine and onion into 3 cm pieces. Toss on your largest tray with the unpeeled garlic, oil, oregano and salt.
    length: about 10 min
    handsOn: true
  - id: roast
    name: Roast the vegetables
    text: Roast in one layer at 200 °C (400 °F) until they start to colour.
    length: 25 min
    uses: [oven at 200 °C]
  - id: turn
    name: Turn the vegetables, add the tomatoes
    text: Turn everything over, add the tomatoes and sprinkle with the vinegar.
    length: about 2 min
    handsOn: true
    within: 5 min
  - id: finish
    name: Finish roasting the vegetables
    text: Roast again until the edges caramelise and the tomatoes burst. Squeeze the garlic from its skins as you serve.
    length: 12 to 18 min
    uses: [oven at 200 °C]
    within: 5 min
