title: Baked chicken thighs
otherNames: [chicken thighs, baked chicken, chicken traybake, chicken drumsticks, chicken legs]
kind: poultry
role: main
tags: [weeknight, budget, one pan, gluten-free, dairy-free]
contains: [meat, chicken, onion, garlic]
goesWith: [roast-vegetables, mashed-potatoes, green-beans, couscous]
makes: 4 servings
materials:
  - 8 chicken thighs or drumsticks, bone in and skin on
  - 2 red onions
  - 2 tbsp olive oil
  - 2 tsp smoked paprika
  - 1 tsp garlic powder
  - 1 tsp dried oregano
  - 1 lemon
  - 1½ tsp salt
steps:
  - id: rub
    name: Rub the chicken thighs with spice
    text: Cut the onions into wedges in a roasting tin. Rub the chicken with the oil, spices, oregano and salt and set it on top, skin up.
    length: about 7 min
    handsOn: true
  - id: bake
    name: Bake the chicken thighs
    text: Bake at 200 °C (400 °F) until the skin crackles and the meat by the bone reads at least 74 °C (165 °F).
    length: 38 to 45 min
    uses: [oven at 200 °C]
  - id: rest
    name: Rest the chicken thighs
    text: Squeeze the lemon into the tin and leave the chicken to sit in the juices.
    length: 5 min
    within: 0 min
