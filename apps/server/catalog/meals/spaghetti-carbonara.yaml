title: Spaghetti carbonara
otherNames: [carbonara, pasta carbonara]
kind: pasta
role: main
tags: [italian, quick, weeknight]
contains: [meat, pork, egg, dairy, gluten]
goesWith: [green-salad, garlic-bread, asparagus]
makes: 4 servings
materials:
  - 400 g spaghetti
  - 150 g guanciale or pancetta
  - 2 eggs and 3 yolks, pasteurised if anyone must avoid lightly cooked egg
  - 80 g pecorino
  - 1 tsp coarse black pepper
  - Salt
steps:
  - id: water
    name: Boil water for the carbonara
    text: Bring 3 litres of water to the boil with only 2 tsp salt, as the pork and cheese bring plenty.
    length: about 9 min
    uses: [burner]
  - id: boil
    name: Boil the spaghetti
    text: Boil the spaghetti until it has a little bite left.
    length: 9 to 11 min
    uses: [burner]
  - id: eggs
    name: Beat the eggs and pecorino
    text: Grate the cheese finely and beat most of it with the eggs, yolks and pepper. Cut the pork into short strips.
    length: about 6 min
    handsOn: true
    after: []
    track: Sauce
  - id: crisp
    name: Crisp the guanciale
    text: Start the pork in a cold wide pan and fry over a medium heat until the fat runs and the edges are crisp, well past 63 °C (145 °F). Take the pan off the heat.
    length: 6 to 8 min
    handsOn: true
    uses: [burner]
    track: Sauce
  - id: toss
    name: Toss the carbonara
    text: Lift the spaghetti into the pork fat. Away from the heat, add the eggs and a ladle of pasta water and toss hard until creamy, then top with the last of the cheese.
    length: about 3 min
    handsOn: true
    after: [boil, crisp]
    within: 0 min
