title: Plain noodles
otherNames: [noodles, egg noodles, boiled noodles]
kind: noodles
role: side
tags: [chinese, asian, quick, vegetarian, dairy-free]
contains: [gluten, egg, sesame]
makes: 4 servings
materials:
  - 250 g dried egg noodles
  - 2 tsp sesame oil
steps:
  - id: water
    name: Boil water for the noodles
    text: Bring a large covered pan of water to the boil.
    length: about 7 min
    uses: [burner]
  - id: boil
    name: Boil the noodles
    text: Loosen them with a fork, and cook until just tender.
    length: 3 to 5 min
    uses: [burner]
  - id: drain
    name: Drain the noodles
    text: Toss them with the sesame oil so that they don't stick.
    length: about 1 min
    handsOn: true
    within: 0 min
