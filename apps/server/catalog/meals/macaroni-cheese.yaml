title: Macaroni cheese
otherNames: [mac and cheese, macaroni and cheese, mac n cheese]
kind: bake
role: main
tags: [american, british, pasta, comfort food, family, vegetarian]
contains: [gluten, dairy]
goesWith: [green-salad, steamed-broccoli, buttered-peas, garlic-bread]
makes: 4 servings
materials:
  - 350 g macaroni
  - 50 g butter
  - 50 g plain flour
  - 750 ml milk
  - 1 tsp mustard
  - 275 g mature Cheddar, grated
  - 40 g breadcrumbs
  - Salt and black pepper
steps:
  - id: water
    name: Boil water for the macaroni
    text: Put a large pan of well-salted water on to boil.
    length: about 9 min
    uses: [burner]
  - id: boil
    name: Boil the macaroni
    text: Cook the macaroni until still quite firm, since it softens further in the oven.
    length: 6 to 7 min
    uses: [burner]
  - id: drain
    name: Drain the macaroni
    text: Drain and rinse briefly so that it doesn't clump.
    length: about 1 min
    handsOn: true
    within: 0 min
  - id: sauce
    name: Make the cheese sauce
    text: Cook the butter and flour to a pale paste, whisk in the milk by degrees and simmer until smooth. Off the heat, melt in the mustard and 225 g of the cheese, and season.
    length: about 10 min
    handsOn: true
    uses: [burner]
    after: []
    track: Sauce
  - id: mix
    name: Mix the macaroni and sauce
    text: Stir the two together, tip into a baking dish and cover with the crumbs and remaining cheese.
    length: about 3 min
    handsOn: true
    after: [drain, sauce]
  - id: bake
    name: Bake the macaroni cheese
    text: Bake at 200 °C (400 °F) until the top is crisp and the edges bubble.
    length: 20 to 25 min
    uses: [oven at 200 °C]
  - id: stand
    name: Let the macaroni cheese stand
    text: Leave it on the table for the sauce to thicken.
    length: 5 min
    within: 0 min
