title: Sweet potato fries
otherNames: [sweet potato chips, sweet potato wedges]
kind: potato
role: side
tags: [american, baked, vegetarian, vegan, dairy-free, gluten-free]
contains: [sweet potato]
makes: 4 servings
materials:
  - 800 g sweet potatoes
  - 1½ tbsp cornflour
  - 3 tbsp sunflower oil
  - 1 tsp paprika
  - Salt
steps:
  - id: cut
    name: Cut and coat the sweet potato fries
    text: Peel the sweet potatoes and cut them into 1 cm sticks. Shake with the cornflour and paprika, then toss in the oil and spread on two lined trays, not touching.
    length: about 10 min
    handsOn: true
  - id: bake
    name: Bake the sweet potato fries
    text: Bake at 220 °C (425 °F), turning halfway, until browned at the edges.
    length: 25 to 30 min
    uses: [oven at 220 °C]
  - id: crisp
    name: Salt the fries and let them crisp
    text: Salt them only now, and leave on the trays to firm up.
    length: 3 min
    within: 0 min
