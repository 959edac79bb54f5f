title: Cheese quesadillas
otherNames: [quesadillas, vegetable quesadillas]
kind: taco
role: main
tags: [mexican, lunch, quick, vegetarian]
contains: [gluten, dairy, sweetcorn, pepper, onion]
goesWith: [salsa, guacamole, refried-beans]
makes: 4 servings
materials:
  - 4 large flour tortillas
  - 250 g Cheddar or Monterey Jack
  - 1 red pepper
  - 150 g sweetcorn
  - 3 spring onions
  - 1 tbsp sliced jalapeños
  - 2 tsp oil
steps:
  - id: fill
    name: Fill the quesadillas
    text: Grate the cheese and chop the pepper and spring onions small. Scatter over half of each tortilla with the sweetcorn and jalapeños, and fold.
    length: about 9 min
    handsOn: true
  - id: fry
    name: Fry the quesadillas
    text: Cook two at a time in a lightly oiled pan over a medium heat, pressing and turning, until crisp outside and molten within.
    length: 10 to 12 min
    handsOn: true
    uses: [burner]
  - id: cut
    name: Cut the quesadillas
    text: Cut each into three wedges.
    length: about 1 min
    handsOn: true
