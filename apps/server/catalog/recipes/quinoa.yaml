title: Quinoa
otherNames: [cooked quinoa, fluffy quinoa]
kind: grain
role: side
tags: [healthy, meal prep, basics, vegetarian, vegan, dairy-free, gluten-free]
contains: [quinoa]
makes: 4 servings
materials:
  - 220 g quinoa
  - 1 tbsp olive oil
  - 420 ml water
  - ½ tsp salt
steps:
  - id: toast
    name: Rinse and toast the quinoa
    text: Rinse the quinoa in a fine sieve to remove its bitter coating, then stir it with the oil over a medium heat until it smells nutty.
    length: about 4 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the quinoa
    text: Add the water and salt, bring to the boil, then cover and cook on low until the grains show their white tails.
    length: 16 to 19 min
    uses: [burner]
    within: 0 min
  - id: steam
    name: Let the quinoa steam
    text: Rest it off the heat under its lid, then fork it up.
    length: 5 min
    within: 0 min
