title: Chicken and leek pie
otherNames: [chicken pie, chicken pot pie, pot pie]
kind: pie
role: main
tags: [british, american, comfort food, winter]
contains: [meat, chicken, gluten, dairy, egg, leek, peas]
goesWith: [mashed-potatoes, green-beans, glazed-carrots, steamed-broccoli]
makes: 4 servings
materials:
  - 650 g boneless chicken thighs
  - 2 leeks
  - 50 g butter
  - 40 g plain flour
  - 350 ml chicken stock
  - 120 ml double cream
  - 2 tsp Dijon mustard
  - 100 g frozen peas
  - 320 g ready-rolled puff pastry
  - 1 egg
  - Salt and black pepper
steps:
  - id: cut
    name: Cut the leeks and chicken
    text: Slice and wash the leeks, then cut the chicken into chunks and season it.
    length: about 9 min
    handsOn: true
  - id: filling
    name: Cook the chicken pie filling
    text: Seal the chicken in the butter, add the leeks until soft and stir in the flour. Add the stock gradually, simmer until thick, then add the cream, mustard and peas.
    length: about 16 min
    handsOn: true
    uses: [burner]
  - id: cool
    name: Cool the pie filling
    text: Spread it in a pie dish and let the steam go, or the pastry will melt.
    length: 20 min
  - id: lid
    name: Put the lid on the pie
    text: Lay the pastry over, trim and crimp it, cut a slit and brush with beaten egg.
    length: about 6 min
    handsOn: true
  - id: bake
    name: Bake the chicken pie
    text: Bake at 200 °C (400 °F) until risen and deep gold, with the filling at 74 °C (165 °F).
    length: 30 to 35 min
    uses: [oven at 200 °C]
  - id: stand
    name: Let the chicken pie stand
    text: Leave it to cool a little before breaking the crust.
    length: 5 min
    within: 0 min
