title: Chicken stir-fry
otherNames: [stir-fry, chicken and vegetable stir-fry, stir-fried chicken]
kind: stir-fry
role: main
tags: [chinese, asian, weeknight, quick, dairy-free]
contains: [meat, chicken, gluten, soy, shellfish, broccoli, pepper, onion, garlic]
goesWith: [steamed-rice, egg-fried-rice]
makes: 4 servings
materials:
  - 500 g chicken breast
  - 1 red pepper
  - 200 g broccoli
  - 4 spring onions
  - 2 garlic cloves
  - 3 cm ginger
  - 3 tbsp soy sauce
  - 2 tbsp oyster sauce
  - 1 tsp sugar
  - 1 tbsp cornflour
  - 3 tbsp oil
steps:
  - id: vegetables
    name: Cut the stir-fry vegetables
    text: Slice the pepper and spring onions, cut the broccoli into small florets and chop the garlic and ginger. Mix 2 tbsp soy sauce with the oyster sauce, sugar and 5 tbsp water.
    length: about 9 min
    handsOn: true
  - id: slice
    name: Slice and coat the chicken
    text: Slice the chicken thinly and mix it with the cornflour and the rest of the soy sauce.
    length: about 5 min
    handsOn: true
  - id: marinate
    name: Marinate the stir-fry chicken
    text: Leave it so that the coating clings.
    length: 10 min
  - id: sear
    name: Stir-fry the chicken
    text: Heat 2 tbsp oil in a wok until it shimmers. Fry the chicken in two lots until golden and at 74 °C (165 °F), and lift it out.
    length: 5 to 7 min
    handsOn: true
    uses: [burner]
  - id: toss
    name: Stir-fry the vegetables and sauce
    text: Fry the broccoli and pepper in the last of the oil until bright, add the garlic, ginger and spring onions, then toss with the chicken and sauce until glossy.
    length: 4 to 6 min
    handsOn: true
    uses: [burner]
    within: 2 min
