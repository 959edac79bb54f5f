title: Egg fried rice
otherNames: [fried rice, chinese fried rice]
kind: rice
role: side
tags: [chinese, asian, wok, vegetarian, dairy-free]
contains: [rice, egg, peas, onion, soy, gluten, sesame]
makes: 4 servings
materials:
  - 250 g long-grain rice
  - 400 ml water
  - 3 eggs
  - 4 spring onions
  - 120 g frozen peas
  - 2 tbsp vegetable oil
  - 2 tbsp light soy sauce
  - 2 tsp sesame oil
steps:
  - id: rinse
    name: Rinse the rice for frying
    text: Wash the rice well and put it in a pan with the measured water.
    length: about 2 min
    handsOn: true
  - id: cook
    name: Cook the rice for frying
    text: Bring to the boil, then cover and cook on low until dry and just tender.
    length: 15 to 17 min
    uses: [burner]
  - id: spread
    name: Spread the rice on a tray
    text: Rake the rice out in a thin layer so that the steam leaves it.
    length: about 2 min
    handsOn: true
    within: 5 min
  - id: chill
    name: Chill the rice
    text: Refrigerate uncovered. Cold, dry grains fry without clumping.
    length: 30 min
    within: 10 min
  - id: beat
    name: Beat the eggs, slice the spring onions
    text: Beat the eggs with the sesame oil and slice the spring onions finely.
    length: about 3 min
    handsOn: true
    after: []
    track: Eggs
  - id: fry
    name: Fry the rice and eggs
    text: Scramble the eggs in half the vegetable oil in a hot wok and push them aside. Add the remaining oil, the rice and peas and toss until steaming hot throughout. Stir in the soy sauce and spring onions.
    length: about 7 min
    handsOn: true
    uses: [burner]
    after: [chill, beat]
