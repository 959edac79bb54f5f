title: Chicken skewers
otherNames: [chicken kebabs, kebabs, chicken kabobs, souvlaki, chicken souvlaki]
kind: poultry
role: main
tags: [greek, mediterranean, barbecue, gluten-free, dairy-free]
contains: [meat, chicken, garlic]
goesWith: [greek-salad, tzatziki, pilau-rice]
makes: 4 servings
materials:
  - 700 g boneless chicken thighs
  - 1 lemon
  - 3 garlic cloves
  - 1 tbsp dried oregano
  - 3 tbsp olive oil
  - 1 tsp salt
  - 8 metal skewers
steps:
  - id: cube
    name: Cube and coat the chicken
    text: Toss 3 cm pieces with the lemon juice, crushed garlic, oregano, oil and salt.
    length: about 8 min
    handsOn: true
  - id: marinate
    name: Marinate the chicken for skewers
    text: Keep it covered in the fridge.
    length: 30 min
  - id: thread
    name: Thread the skewers
    text: Heat the grill, and leave a little space between the pieces.
    length: about 6 min
    handsOn: true
  - id: grill
    name: Grill the chicken skewers
    text: Turn them until charred at the edges and 74 °C (165 °F) inside.
    length: 12 to 15 min
    uses: [grill]
