title: Prawn tacos
otherNames: [shrimp tacos]
kind: taco
role: main
tags: [mexican, quick, weeknight]
contains: [shellfish, dairy, cabbage, chilli]
goesWith: [guacamole, salsa, steamed-rice]
makes: 4 servings
materials:
  - 500 g raw peeled prawns
  - 2 tsp chipotle paste
  - 1 tbsp oil
  - ¼ red cabbage
  - 2 limes
  - 120 ml soured cream
  - 12 small corn tortillas
  - Salt
steps:
  - id: season
    name: Season the prawns
    text: Dry the prawns and toss them with the chipotle, oil and a good pinch of salt.
    length: about 3 min
    handsOn: true
  - id: cabbage
    name: Shred the cabbage, mix the lime cream
    text: Scrunch the cabbage with the juice of one lime, and stir the other's into the cream.
    length: about 7 min
    handsOn: true
  - id: warm
    name: Warm the tortillas
    text: Heat each in a dry pan, and keep them wrapped in a cloth.
    length: about 5 min
    handsOn: true
    uses: [burner]
  - id: sear
    name: Sear the prawns
    text: Fry in one layer over a high heat, turning once, until pink and opaque right through.
    length: 4 to 5 min
    handsOn: true
    uses: [burner]
  - id: fill
    name: Fill the prawn tacos
    text: Pile cabbage and prawns on each tortilla, and spoon on the cream.
    length: about 3 min
    handsOn: true
