title: Tzatziki
otherNames: [cacik, greek yogurt dip, cucumber and garlic dip]
kind: dip
role: sauce
tags: [greek, mezze, barbecue, no-cook, vegetarian, gluten-free]
contains: [dairy, cucumber, garlic]
makes: 6 servings
materials:
  - 1 cucumber
  - ½ tsp salt
  - 400 g thick Greek yoghurt
  - 2 garlic cloves
  - 1 tbsp olive oil
  - 2 tsp red wine vinegar
  - 1 tbsp chopped dill
steps:
  - id: grate
    name: Grate and salt the cucumber
    text: Halve the cucumber, scrape out its seeds, grate it into a sieve and toss with the salt.
    length: about 4 min
    handsOn: true
  - id: drain
    name: Let the cucumber drain
    text: Leave over a bowl while the salt draws out the water.
    length: 20 min
  - id: mix
    name: Mix the tzatziki
    text: Wring the cucumber in a cloth and stir it into the yoghurt with the crushed garlic, oil, vinegar and dill. Keep cold.
    length: about 4 min
    handsOn: true
