title: Fish pie
otherNames: [fisherman's pie, seafood pie]
kind: pie
role: main
tags: [british, comfort food, family, pescatarian]
contains: [fish, shellfish, dairy, gluten, potato]
goesWith: [buttered-peas, steamed-broccoli, green-beans]
makes: 4 servings
materials:
  - 500 g mixed skinless salmon, cod and smoked haddock
  - 150 g raw peeled prawns
  - 1 kg floury potatoes
  - 90 g butter
  - 45 g plain flour
  - 550 ml milk
  - 1 tsp mustard
  - 3 tbsp chopped parsley
  - 50 g Cheddar, grated
  - Salt and black pepper
steps:
  - id: peel
    name: Peel the fish pie potatoes
    text: Peel the potatoes and cut them into even chunks.
    length: about 8 min
    handsOn: true
    track: Topping
  - id: boil
    name: Boil the fish pie potatoes
    text: Start them in cold salted water and boil until soft.
    length: 20 to 24 min
    uses: [burner]
    track: Topping
  - id: mash
    name: Mash the fish pie topping
    text: Drain, let the steam go, and mash with half the butter and 50 ml of the milk.
    length: about 4 min
    handsOn: true
    within: 2 min
    track: Topping
  - id: sauce
    name: Make the parsley sauce
    text: Cook the flour in the remaining butter, whisk in the rest of the milk and boil until thick. Add the mustard, parsley and pepper.
    length: about 9 min
    handsOn: true
    uses: [burner]
    after: []
  - id: fill
    name: Assemble the fish pie
    text: Cut the raw fish into large pieces and fold it into the sauce with the prawns in a baking dish. Top with the mash and cheese.
    length: about 7 min
    handsOn: true
    after: [sauce, mash]
  - id: bake
    name: Bake the fish pie
    text: Bake at 200 °C (400 °F) until golden and bubbling, with the fish in the centre at 63 °C (145 °F) or more.
    length: 30 to 35 min
    uses: [oven at 200 °C]
