title: Cheeseburgers
otherNames: [burgers, hamburgers, beef burgers]
kind: burger
role: main
tags: [american, barbecue, bbq, quick, family]
contains: [meat, beef, dairy, gluten, egg, tomato, lettuce, onion]
goesWith: [potato-wedges, coleslaw, corn-on-the-cob, potato-salad]
makes: 4 burgers
materials:
  - 600 g minced beef, 20% fat
  - 4 slices of Cheddar
  - 4 burger buns
  - 1 tomato
  - ½ red onion
  - 4 lettuce leaves
  - 2 gherkins
  - 3 tbsp mayonnaise
  - 1 tbsp ketchup
  - 1 tsp oil
  - Salt and black pepper
steps:
  - id: toppings
    name: Slice the burger toppings
    text: Slice the tomato, onion and gherkins, and stir the mayonnaise with the ketchup.
    length: about 5 min
    handsOn: true
  - id: shape
    name: Shape the burgers
    text: Press the beef into four patties a little wider than the buns, dimple the centres and season the outsides well.
    length: about 5 min
    handsOn: true
  - id: toast
    name: Toast the burger buns
    text: Brown the cut sides in a large dry pan.
    length: about 2 min
    handsOn: true
    uses: [burner]
  - id: fry
    name: Fry the burgers
    text: Oil the pan and fry over a high heat, flipping once. Lay on the cheese and cover until it melts and the middles read 71 °C (160 °F).
    length: 8 to 10 min
    handsOn: true
    uses: [burner]
  - id: build
    name: Build the burgers
    text: Spread the buns with the sauce and stack up lettuce, patty, tomato, onion and gherkin.
    length: about 3 min
    handsOn: true
    within: 2 min
