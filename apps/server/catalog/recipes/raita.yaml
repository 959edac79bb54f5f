title: Cucumber raita
otherNames: [raita, mint yoghurt, cucumber yogurt sauce]
kind: dip
role: sauce
tags: [indian, curry night, no-cook, vegetarian, gluten-free]
contains: [dairy, cucumber]
makes: 4 servings
materials:
  - 300 g plain yoghurt
  - ½ cucumber
  - 10 g mint
  - ½ tsp ground cumin
  - ¼ tsp salt
steps:
  - id: grate
    name: Grate the cucumber for the raita
    text: Grate the cucumber coarsely and squeeze out its water by the handful. Shred the mint leaves.
    length: about 4 min
    handsOn: true
  - id: stir
    name: Stir the raita together
    text: Beat the yoghurt smooth with the cumin and salt, then add the cucumber and mint.
    length: about 2 min
    handsOn: true
  - id: chill
    name: Chill the raita
    text: Cover and refrigerate so that it reaches the table cold.
    length: 15 min
