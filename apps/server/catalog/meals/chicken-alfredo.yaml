title: Chicken Alfredo
otherNames: [fettuccine alfredo, alfredo, creamy chicken pasta, chicken pasta]
kind: pasta
role: main
tags: [italian, american, weeknight]
contains: [meat, chicken, dairy, gluten, egg, garlic]
goesWith: [steamed-broccoli, green-salad, garlic-bread]
makes: 4 servings
materials:
  - 2 large chicken breasts
  - 1 tbsp oil
  - 350 g fettuccine
  - 40 g butter
  - 2 garlic cloves
  - 300 ml double cream
  - 90 g Parmesan, grated
  - Parsley
  - Salt and black pepper
steps:
  - id: split
    name: Split and season the chicken
    text: Chop the garlic and parsley, then slice each breast into two thin cutlets and season well.
    length: about 5 min
    handsOn: true
  - id: fry
    name: Fry the chicken cutlets
    text: Fry in the oil, turning once, until golden and at 74 °C (165 °F). Move to a board.
    length: 8 to 10 min
    handsOn: true
    uses: [burner]
  - id: sauce
    name: Make the Alfredo sauce
    text: Melt the butter in the same pan with the garlic, add the cream and let it just bubble, then stir in the Parmesan off the heat. Slice the chicken.
    length: about 6 min
    handsOn: true
    uses: [burner]
  - id: water
    name: Boil water for the fettuccine
    text: Bring a deep pan of salted water to the boil.
    length: about 10 min
    uses: [burner]
    after: []
    track: Pasta
  - id: boil
    name: Boil the fettuccine
    text: Separate the ribbons with a fork and boil until just tender.
    length: 8 to 11 min
    uses: [burner]
    track: Pasta
  - id: toss
    name: Toss the fettuccine Alfredo
    text: Lift the pasta into the sauce, thin with pasta water and top with the chicken and parsley.
    length: about 2 min
    handsOn: true
    after: [boil, sauce]
    within: 0 min
