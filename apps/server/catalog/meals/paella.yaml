title: Chicken and prawn paella
otherNames: [paella, paella mixta, seafood paella]
kind: rice
role: main
tags: [spanish, party, one pan, dairy-free]
contains: [meat, chicken, shellfish, rice, tomato, pepper, onion, garlic, peas]
goesWith: [green-salad, garlic-bread]
makes: 4 servings
materials:
  - 300 g paella rice
  - 400 g boneless chicken thighs
  - 250 g large raw prawns
  - 1 onion
  - 1 red pepper
  - 3 garlic cloves
  - 2 tomatoes
  - 100 g frozen peas
  - 900 ml hot chicken stock
  - A pinch of saffron
  - 2 tsp smoked paprika
  - 4 tbsp olive oil
  - 1 lemon
  - Salt
steps:
  - id: chop
    name: Chop everything for the paella
    text: Drop the saffron into the stock. Dice the onion, pepper and garlic, grate the tomatoes, then cut the chicken into chunks and salt it.
    length: about 12 min
    handsOn: true
  - id: fry
    name: Fry the paella chicken and base
    text: Brown the chicken in the oil in your widest pan. Add the onion and pepper until soft, then the garlic, paprika and tomato until jammy.
    length: about 15 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the paella rice
    text: Stir in the rice and stock, level it and simmer uncovered without stirring again.
    length: 12 min
    uses: [burner]
  - id: prawns
    name: Cook the prawns on the paella
    text: Press in the prawns and peas. Cook until the rice is dry and crackles beneath, the prawns are pink and opaque and the chicken reads 74 °C (165 °F).
    length: 7 to 9 min
    uses: [burner]
    within: 0 min
  - id: rest
    name: Rest the paella
    text: Cover with a tea towel off the heat, then serve from the pan with lemon wedges.
    length: 5 min
    within: 0 min
