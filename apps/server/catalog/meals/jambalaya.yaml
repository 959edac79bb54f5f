title: Jambalaya
otherNames: [creole jambalaya, cajun rice, chicken and sausage jambalaya]
kind: rice
role: main
tags: [american, cajun, spicy, one pan, dairy-free]
contains: [meat, chicken, pork, shellfish, rice, tomato, pepper, celery, onion, garlic]
goesWith: [cornbread, green-salad, green-beans]
makes: 6 servings
materials:
  - 400 g boneless chicken thighs
  - 250 g andouille or other smoked sausage
  - 250 g raw peeled prawns
  - 1 onion
  - 1 green pepper
  - 2 celery sticks
  - 3 garlic cloves
  - 2 tbsp Cajun seasoning
  - 350 g long-grain rice
  - 400 g tinned chopped tomatoes
  - 650 ml chicken stock
  - 2 tbsp oil
  - Hot sauce, to serve
steps:
  - id: dice
    name: Dice everything for the jambalaya
    text: Dice the onion, pepper, celery and garlic, slice the sausage, and toss bite-sized chicken with half the seasoning.
    length: about 12 min
    handsOn: true
  - id: brown
    name: Brown the sausage and chicken
    text: Brown both in the oil in a heavy pot, then add the vegetables and the rest of the seasoning and stir until soft.
    length: about 13 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the jambalaya
    text: Add the rice, tomatoes and stock, scrape the base clean, cover and cook on a low heat until the rice is nearly tender.
    length: 20 to 25 min
    uses: [burner]
  - id: prawns
    name: Steam the prawns in the jambalaya
    text: Fold in the prawns and cover again until they are opaque and the chicken reads 74 °C (165 °F). Serve with hot sauce.
    length: 5 to 6 min
    uses: [burner]
    within: 0 min
