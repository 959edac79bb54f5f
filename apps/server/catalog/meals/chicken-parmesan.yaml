title: Chicken Parmesan
otherNames: [chicken parmigiana, chicken parm, breaded chicken, chicken schnitzel]
kind: bake
role: main
tags: [italian, american, family]
contains: [meat, chicken, egg, dairy, gluten, tomato, garlic]
goesWith: [green-salad, garlic-bread, steamed-broccoli, potato-wedges]
makes: 4 servings
materials:
  - 2 large chicken breasts
  - 40 g plain flour
  - 2 eggs
  - 120 g panko breadcrumbs
  - 50 g Parmesan, grated
  - 100 ml olive oil
  - 350 g passata
  - 1 garlic clove
  - 125 g mozzarella
  - Salt and black pepper
steps:
  - id: crumb
    name: Flatten and crumb the chicken
    text: Halve the breasts through their thickness, beat to 1 cm and season. Dip in flour, beaten egg, and the crumbs mixed with half the Parmesan.
    length: about 14 min
    handsOn: true
  - id: fry
    name: Fry the crumbed chicken
    text: Shallow-fry in the oil, two at a time, until golden on both sides.
    length: 10 to 12 min
    handsOn: true
    uses: [burner]
  - id: sauce
    name: Reduce the tomato topping
    text: Simmer the passata with the crushed garlic and a pinch of salt until spoonable.
    length: 12 to 15 min
    uses: [burner]
    after: []
    track: Sauce
  - id: top
    name: Top the chicken with cheese
    text: Lay the cutlets on a tray, spoon sauce down the middles and add the mozzarella and remaining Parmesan.
    length: about 3 min
    handsOn: true
    after: [fry, sauce]
  - id: bake
    name: Bake the chicken Parmesan
    text: Bake at 200 °C (400 °F) until the cheese bubbles and the chicken reads 74 °C (165 °F).
    length: 10 to 14 min
    uses: [oven at 200 °C]
