title: Chicken tikka masala
otherNames: [tikka masala, chicken tikka]
kind: curry
role: main
tags: [indian, british, takeaway, gluten-free]
contains: [meat, chicken, dairy, tomato, onion, garlic, chilli]
goesWith: [pilau-rice, naan, raita, steamed-rice]
makes: 4 servings
materials:
  - 700 g chicken breast
  - 150 g plain yoghurt
  - 2 tbsp ginger and garlic paste
  - ½ lemon
  - 1 tbsp garam masala
  - 1 tbsp paprika
  - 2 tsp ground cumin
  - ½ tsp chilli powder
  - 2 onions
  - 3 tbsp oil
  - 500 g passata
  - 120 ml double cream
  - Fresh coriander
  - Salt
steps:
  - id: coat
    name: Coat the chicken tikka
    text: Mix the dry spices. Cube the chicken and stir it with the yoghurt, lemon juice, 1 tsp salt, half the paste and half the spices.
    length: about 8 min
    handsOn: true
  - id: marinate
    name: Marinate the chicken tikka
    text: Leave it covered in the fridge.
    length: 1 h
  - id: grill
    name: Grill the chicken tikka
    text: Spread on a foil-lined tray under a very hot grill and turn once, until charred at the corners.
    length: 10 to 12 min
    uses: [grill]
  - id: onions
    name: Fry the masala onions
    text: Chop the onions and fry in the oil until golden, then stir in the remaining paste and spices.
    length: about 14 min
    handsOn: true
    uses: [burner]
    after: []
    track: Sauce
  - id: sauce
    name: Simmer the masala sauce
    text: Add the passata, 100 ml water and ½ tsp salt and simmer until it darkens.
    length: 15 min
    uses: [burner]
    track: Sauce
  - id: finish
    name: Simmer the tikka in its sauce
    text: Add the cream and chicken and simmer until the chicken reads 74 °C (165 °F). Scatter with coriander.
    length: 5 to 7 min
    uses: [burner]
    after: [grill, sauce]
