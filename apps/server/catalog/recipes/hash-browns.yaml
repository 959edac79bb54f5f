title: Hash browns
otherNames: [breakfast potatoes]
kind: potato
role: side
tags: [american, breakfast, brunch, vegetarian, vegan, gluten-free, dairy-free]
contains: [potato]
makes: 4 servings
materials:
  - 700 g floury potatoes
  - 3 tbsp oil
  - 1 tsp salt
steps:
  - id: grate
    name: Grate and wring the potatoes
    text: Grate coarsely, rinse, twist dry in a tea towel and toss with the salt.
    length: about 8 min
    handsOn: true
  - id: fry
    name: Fry the hash browns
    text: Press into a thin layer in the hot oil, and turn once, when the underside is dark gold.
    length: 14 to 18 min
    uses: [burner]
