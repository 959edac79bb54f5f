title: Chicken enchiladas
otherNames: [enchiladas, enchiladas rojas]
kind: bake
role: main
tags: [mexican, tex-mex, family]
contains: [meat, chicken, dairy, gluten, beans, tomato, onion, garlic, chilli]
goesWith: [guacamole, steamed-rice, refried-beans, green-salad]
makes: 4 servings
materials:
  - 500 g chicken breast
  - 1 onion
  - 2 garlic cloves
  - 1 tbsp oil
  - 1 tbsp ancho or mild chilli powder
  - 2 tsp ground cumin
  - 600 g passata
  - 400 g tinned black beans
  - 8 small flour tortillas
  - 180 g Cheddar or Monterey Jack, grated
  - Salt
steps:
  - id: poach
    name: Poach the enchilada chicken
    text: Cover the breasts with salted water, bring to a bare simmer and cook until they read 74 °C (165 °F).
    length: 18 to 22 min
    uses: [burner]
  - id: shred
    name: Shred the poached chicken
    text: Lift it out and pull it apart with two forks.
    length: about 5 min
    handsOn: true
    within: 2 min
  - id: base
    name: Start the enchilada sauce
    text: Chop the onion and garlic, soften in the oil and stir in the spices.
    length: about 8 min
    handsOn: true
    uses: [burner]
    after: []
    track: Sauce
  - id: simmer
    name: Simmer the enchilada sauce
    text: Add the passata, 100 ml water and 1 tsp salt and let it mellow.
    length: 10 min
    uses: [burner]
    track: Sauce
  - id: roll
    name: Roll the enchiladas
    text: Mix the chicken with the drained beans, a third of the sauce and half the cheese. Roll it in the tortillas, pack them seam down in a dish and cover with the rest of the sauce and cheese.
    length: about 9 min
    handsOn: true
    after: [shred, simmer]
  - id: bake
    name: Bake the enchiladas
    text: Bake at 200 °C (400 °F) until the cheese blisters.
    length: 18 to 22 min
    uses: [oven at 200 °C]
