title: Chicken fajitas
otherNames: [fajitas, chicken wraps, chicken tacos]
kind: taco
role: main
tags: [mexican, tex-mex, weeknight, family]
contains: [meat, chicken, gluten, dairy, pepper, onion, garlic]
goesWith: [guacamole, salsa, refried-beans, steamed-rice]
makes: 4 servings
materials:
  - 600 g chicken breast
  - 3 peppers
  - 1 red onion
  - 2 garlic cloves
  - 2 limes
  - 2 tsp smoked paprika
  - 2 tsp ground cumin
  - 3 tbsp oil
  - 8 flour tortillas
  - 150 ml soured cream
  - 1 tsp salt
steps:
  - id: coat
    name: Slice and spice the fajita chicken
    text: Cut the chicken into strips and toss with the spices, salt, crushed garlic, 1 tbsp oil and the juice of one lime.
    length: about 7 min
    handsOn: true
  - id: marinate
    name: Marinate the fajita chicken
    text: Leave it in the fridge to take up the lime and spice.
    length: 20 min
  - id: slice
    name: Slice the peppers and onion
    text: On a clean board, cut the peppers and onion into long strips.
    length: about 6 min
    handsOn: true
    after: []
    track: Peppers
  - id: sizzle
    name: Sizzle the fajitas
    text: Char the vegetables in the remaining oil in a very hot pan and tip them out. Fry the chicken to 74 °C (165 °F), then toss everything together.
    length: 11 to 14 min
    handsOn: true
    uses: [burner]
    after: [marinate, slice]
  - id: warm
    name: Warm the tortillas and serve
    text: Flip the tortillas in a dry pan and take them to the table with the filling, soured cream and lime wedges.
    length: about 4 min
    handsOn: true
    uses: [burner]
