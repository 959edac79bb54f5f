title: Chicken fried rice
otherNames: [special fried rice, chinese chicken rice]
kind: rice
role: main
tags: [chinese, asian, quick, leftovers, dairy-free]
contains: [meat, chicken, egg, gluten, soy, sesame, rice, peas, carrot, onion, garlic]
goesWith: [steamed-broccoli, sauteed-spinach]
makes: 4 servings
materials:
  - 600 g cooked rice, chilled promptly and no more than a day old, or from pouches
  - 350 g boneless chicken thighs
  - 3 eggs
  - 1 carrot
  - 120 g frozen peas
  - 4 spring onions
  - 2 garlic cloves
  - 3 tbsp soy sauce
  - 2 tsp sesame oil
  - 3 tbsp oil
steps:
  - id: dice
    name: Dice everything for the fried rice
    text: Dice the carrot, slice the spring onions and garlic, beat the eggs and break up the rice. Cut the chicken into 1 cm pieces.
    length: about 10 min
    handsOn: true
  - id: chicken
    name: Fry the diced chicken
    text: Stir-fry the chicken and carrot in half the oil until the chicken reads 74 °C (165 °F). Push aside and scramble the eggs in the gap.
    length: 6 to 8 min
    handsOn: true
    uses: [burner]
  - id: rice
    name: Fry the rice with the chicken
    text: Add the rest of the oil with the garlic, rice and peas and toss over the highest heat until steaming right through. Finish with the soy sauce, sesame oil and spring onions.
    length: 5 to 6 min
    handsOn: true
    uses: [burner]
    within: 0 min
