title: Spaghetti and meatballs
otherNames: [meatballs, meatballs in tomato sauce, italian meatballs]
kind: pasta
role: main
tags: [italian, american, family]
contains: [meat, beef, pork, egg, dairy, gluten, tomato, garlic]
goesWith: [green-salad, garlic-bread, steamed-broccoli]
makes: 4 servings
materials:
  - 250 g minced beef
  - 250 g minced pork
  - 50 g fresh breadcrumbs
  - 4 tbsp milk
  - 1 egg
  - 50 g Parmesan, grated
  - 3 garlic cloves
  - 2 tbsp olive oil
  - 700 g passata
  - 1 tsp dried oregano
  - 350 g spaghetti
  - Salt and black pepper
steps:
  - id: shape
    name: Mix and roll the meatballs
    text: Moisten the crumbs with the milk, then mix lightly with both meats, the egg, half the cheese, one crushed garlic clove and 1 tsp salt. Roll into 20 balls with wet hands.
    length: about 15 min
    handsOn: true
  - id: brown
    name: Brown the meatballs
    text: Fry in the oil in a deep pan, turning gently, until coloured all over. Add the rest of the garlic, sliced.
    length: about 8 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the meatballs in sauce
    text: Pour in the passata, add the oregano and simmer half covered until the meatballs read 71 °C (160 °F) inside.
    length: 20 to 25 min
    uses: [burner]
  - id: water
    name: Boil water for the spaghetti
    text: Set a big pan of salted water over a high heat.
    length: about 10 min
    uses: [burner]
    after: []
    track: Pasta
  - id: boil
    name: Boil the spaghetti
    text: Boil until a strand is tender right through but not soft.
    length: 9 to 11 min
    uses: [burner]
    track: Pasta
  - id: serve
    name: Serve the spaghetti and meatballs
    text: Drain the spaghetti, turn it in a ladle of sauce and top with the meatballs and remaining cheese.
    length: about 3 min
    handsOn: true
    after: [boil, simmer]
    within: 0 min
