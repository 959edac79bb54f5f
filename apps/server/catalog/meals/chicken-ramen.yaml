title: Chicken ramen
otherNames: [ramen, shoyu ramen, ramen noodles]
kind: noodles
role: main
tags: [japanese, asian, soup, dairy-free]
contains: [meat, chicken, egg, gluten, soy, alcohol, pak choi, mushroom, onion, garlic]
makes: 4 bowls
materials:
  - 4 boneless chicken thighs
  - 1.6 litres chicken stock
  - 5 cm ginger
  - 4 garlic cloves
  - 4 dried shiitake
  - 5 tbsp soy sauce
  - 2 tbsp mirin
  - 4 eggs
  - 320 g ramen noodles
  - 2 heads of pak choi
  - 3 spring onions
steps:
  - id: start
    name: Start the ramen broth
    text: Slice the ginger and garlic into the stock with the shiitake, soy sauce and mirin. Quarter the pak choi and shred the spring onions for later.
    length: about 7 min
    handsOn: true
  - id: simmer
    name: Simmer the chicken in the broth
    text: Add the thighs and simmer gently until tender and at 74 °C (165 °F).
    length: 25 to 30 min
    uses: [burner]
  - id: strain
    name: Strain the broth, slice the chicken
    text: Slice the chicken and mushrooms, strain the broth and keep it very hot.
    length: about 5 min
    handsOn: true
  - id: eggs
    name: Boil the ramen eggs
    text: Lower the eggs into boiling water.
    length: 7 min
    uses: [burner]
    after: []
    track: Eggs
  - id: peel
    name: Chill and peel the ramen eggs
    text: Plunge them into iced water, then peel and halve.
    length: about 5 min
    handsOn: true
    within: 0 min
    track: Eggs
  - id: noodles
    name: Boil the ramen and pak choi
    text: Drop both into a pan of boiling water and cook until the noodles are springy.
    length: 3 to 4 min
    uses: [burner]
    after: [strain, peel]
  - id: bowls
    name: Fill the ramen bowls
    text: Drain into deep bowls, ladle on the broth and arrange everything else on top.
    length: about 3 min
    handsOn: true
    within: 0 min
