title: Beef tacos
otherNames: [tacos, ground beef tacos, mince tacos, taco night]
kind: taco
role: main
tags: [mexican, tex-mex, weeknight, quick, party]
contains: [meat, beef, dairy, onion, tomato, lettuce, garlic, chilli]
goesWith: [guacamole, salsa, refried-beans, corn-on-the-cob]
makes: 4 servings
materials:
  - 500 g minced beef
  - 1 onion
  - 2 garlic cloves
  - 1 tbsp oil
  - 2 tsp ground cumin
  - 2 tsp smoked paprika
  - 1 tsp mild chilli powder
  - 2 tbsp tomato purée
  - 12 small corn tortillas
  - ½ iceberg lettuce
  - 2 tomatoes
  - 100 g Cheddar
  - 150 ml soured cream
  - 1 lime
  - 1 tsp salt
steps:
  - id: chop
    name: Chop the taco onion and garlic
    text: Chop the onion and garlic finely.
    length: about 4 min
    handsOn: true
  - id: brown
    name: Brown the taco beef
    text: Fry the onion and beef in the oil, breaking up the lumps, until browned and at 71 °C (160 °F). Stir in the garlic, spices, salt and purée.
    length: about 9 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the taco filling
    text: Add 150 ml water and let it bubble down to a glossy coating.
    length: 8 to 12 min
    uses: [burner]
  - id: toppings
    name: Prepare the taco toppings
    text: Shred the lettuce, dice the tomatoes, grate the cheese and cut the lime into wedges.
    length: about 7 min
    handsOn: true
    after: []
    track: Toppings
  - id: warm
    name: Warm the tortillas
    text: Turn each tortilla in a hot dry pan until soft and speckled, and stack them in a tea towel.
    length: about 5 min
    handsOn: true
    uses: [burner]
    track: Toppings
  - id: fill
    name: Fill the tacos
    text: Spoon the beef into the tortillas and hand round the toppings and soured cream.
    length: about 3 min
    handsOn: true
    after: [simmer, warm]
