title: Pasta with tomato and basil
otherNames: [pasta, tomato pasta, pasta al pomodoro, spaghetti marinara, penne arrabbiata]
kind: pasta
role: main
tags: [italian, weeknight, quick, vegetarian, vegan, dairy-free]
contains: [gluten, tomato, garlic]
goesWith: [green-salad, garlic-bread, roast-vegetables]
makes: 4 servings
materials:
  - 400 g penne or spaghetti
  - 800 g tinned plum tomatoes
  - 4 garlic cloves
  - 5 tbsp olive oil
  - 1 tsp chilli flakes, for arrabbiata
  - 1 bunch of basil
  - Salt
steps:
  - id: garlic
    name: Start the tomato sauce
    text: Slice the garlic and warm it in 4 tbsp oil, with the chilli if you like, until barely gold. Crush in the tomatoes by hand and add 1 tsp salt.
    length: about 5 min
    handsOn: true
    uses: [burner]
    track: Sauce
  - id: simmer
    name: Simmer the tomato sauce
    text: Let it bubble uncovered until a spoon leaves a trail.
    length: 18 to 22 min
    uses: [burner]
    track: Sauce
  - id: water
    name: Boil water for the pasta
    text: Fill your largest pan, salt it and bring it to a rolling boil.
    length: about 10 min
    uses: [burner]
    after: []
  - id: boil
    name: Boil the pasta
    text: Boil the pasta, stirring at first, until just short of tender.
    length: 9 to 11 min
    uses: [burner]
  - id: toss
    name: Toss the pasta in the sauce
    text: Scoop the pasta into the sauce with a little of its water and toss with the torn basil and the last of the oil.
    length: about 2 min
    handsOn: true
    after: [boil, simmer]
    within: 0 min
