title: Tuna pasta bake
otherNames: [pasta bake, tuna casserole, tuna bake]
kind: bake
role: main
tags: [british, pasta, family, budget, pescatarian]
contains: [fish, gluten, dairy, tomato, onion, sweetcorn]
goesWith: [green-salad, buttered-peas, garlic-bread]
makes: 4 servings
materials:
  - 350 g rigatoni
  - 1 onion
  - 1 tbsp olive oil
  - 700 g passata
  - 1 tsp dried mixed herbs
  - 2 tins of tuna, 145 g each, drained
  - 200 g sweetcorn
  - 150 g Cheddar, grated
  - Salt and black pepper
steps:
  - id: onion
    name: Soften the onion for the bake
    text: Chop the onion and fry it in the oil until translucent.
    length: about 8 min
    handsOn: true
    uses: [burner]
    track: Sauce
  - id: sauce
    name: Simmer the passata
    text: Add the passata and herbs, season and leave to bubble gently.
    length: 10 min
    uses: [burner]
    track: Sauce
  - id: water
    name: Boil water for the rigatoni
    text: Heat a large pan of salted water until it boils.
    length: about 9 min
    uses: [burner]
    after: []
  - id: boil
    name: Boil the rigatoni
    text: Stop while the tubes are still chalky in the middle.
    length: 8 to 9 min
    uses: [burner]
  - id: fill
    name: Fill the pasta bake dish
    text: Drain the pasta, fold it with the sauce, tuna and sweetcorn in a baking dish and cover with the cheese.
    length: about 4 min
    handsOn: true
    after: [boil, sauce]
    within: 0 min
  - id: bake
    name: Bake the tuna pasta
    text: Bake at 200 °C (400 °F) until the cheese browns and the middle reads 74 °C (165 °F).
    length: 18 to 22 min
    uses: [oven at 200 °C]
