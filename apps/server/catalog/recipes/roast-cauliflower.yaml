title: Roast cauliflower
otherNames: [cauliflower, roasted cauliflower]
kind: vegetable
role: side
tags: [vegetarian, vegan, gluten-free, dairy-free]
contains: [cauliflower]
makes: 4 servings
materials:
  - 1 large cauliflower
  - 3 tbsp oil
  - 1 tsp cumin seeds
  - Salt
steps:
  - id: cut
    name: Cut up the cauliflower
    text: Halve the florets, toss with the oil, cumin and salt, and lay them flat side down.
    length: about 6 min
    handsOn: true
  - id: roast
    name: Roast the cauliflower
    text: Roast at 200 °C (400 °F) until the stalks are tender and the edges char.
    length: 25 to 30 min
    uses: [oven at 200 °C]
