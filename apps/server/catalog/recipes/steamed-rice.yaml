title: Steamed rice
otherNames: [rice, white rice, boiled rice, plain rice, basmati rice, jasmine rice]
kind: rice
role: side
tags: [asian, indian, chinese, thai, vegetarian, vegan, dairy-free, gluten-free]
contains: [rice]
makes: 4 servings
materials:
  - 300 g basmati or jasmine rice
  - 475 ml water
  - ½ tsp salt
steps:
  - id: rinse
    name: Rinse the rice
    text: Rinse the rice in a sieve until the water runs nearly clear, then put it in a saucepan with the measured water and salt.
    length: about 2 min
    handsOn: true
  - id: boil
    name: Bring the rice to the boil
    text: Set over a medium-high heat, uncovered, until bubbling right across.
    length: 4 to 6 min
    uses: [burner]
  - id: simmer
    name: Simmer the rice
    text: Cover tightly, turn the heat to its lowest and leave the lid alone.
    length: 11 min
    uses: [burner]
    within: 0 min
  - id: rest
    name: Rest the rice
    text: Move the pan off the heat, still covered, to finish in its own steam.
    length: 10 min
    within: 0 min
  - id: fluff
    name: Fluff the rice
    text: Loosen the grains with a fork and serve. Cool any leftovers quickly and refrigerate them.
    length: about 1 min
    handsOn: true
    within: 20 min
