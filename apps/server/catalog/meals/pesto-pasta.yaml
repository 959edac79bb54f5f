title: Pesto pasta
otherNames: [pasta al pesto, pasta with pesto, linguine with pesto]
kind: pasta
role: main
tags: [italian, quick, weeknight, vegetarian]
contains: [gluten, dairy, nuts, garlic, tomato]
goesWith: [green-salad, garlic-bread, green-beans]
makes: 4 servings
materials:
  - 400 g fusilli or linguine
  - 80 g basil
  - 40 g pine nuts
  - 1 small garlic clove
  - 60 g vegetarian hard cheese, grated
  - 120 ml olive oil
  - 200 g cherry tomatoes
  - Salt
steps:
  - id: water
    name: Boil water for the pesto pasta
    text: Bring 4 litres of salted water to the boil.
    length: about 10 min
    uses: [burner]
  - id: boil
    name: Boil the pasta
    text: Cook until tender with a slight bite.
    length: 9 to 12 min
    uses: [burner]
  - id: toast
    name: Toast the pine nuts
    text: Shake the nuts in a dry pan until golden and tip them out to cool.
    length: about 3 min
    handsOn: true
    uses: [burner]
    after: []
    track: Pesto
  - id: blend
    name: Blend the pesto
    text: Pulse the nuts, garlic, basil and ½ tsp salt, then add the cheese and oil and pulse to a rough paste. Halve the tomatoes.
    length: about 6 min
    handsOn: true
    uses: [blender]
    track: Pesto
  - id: toss
    name: Toss the pasta with pesto
    text: Drain, saving some water. Off the heat, stir in the pesto, the tomatoes and enough of the water to make it creamy.
    length: about 2 min
    handsOn: true
    after: [boil, blend]
    within: 0 min
