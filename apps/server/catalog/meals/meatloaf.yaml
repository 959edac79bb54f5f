title: Meatloaf
otherNames: [meat loaf, glazed meatloaf]
kind: roast
role: main
tags: [american, comfort food, family]
contains: [meat, beef, egg, dairy, gluten, fish, onion, tomato]
goesWith: [mashed-potatoes, green-beans, glazed-carrots, gravy]
makes: 6 servings
materials:
  - 900 g minced beef
  - 1 onion
  - 80 g dried breadcrumbs
  - 120 ml milk
  - 2 eggs
  - 1 tbsp Worcestershire sauce
  - 1 tsp dried thyme
  - 120 g ketchup
  - 1 tbsp brown sugar
  - 2 tsp vinegar
  - 1½ tsp salt
steps:
  - id: shape
    name: Mix and shape the meatloaf
    text: Grate the onion into the crumbs, milk, eggs, Worcestershire sauce, thyme and salt. Work in the beef lightly and pat into a 23 × 12 cm loaf on a lined tray.
    length: about 12 min
    handsOn: true
  - id: glaze
    name: Glaze the meatloaf
    text: Mix the ketchup, sugar and vinegar and spread it over the top and sides.
    length: about 3 min
    handsOn: true
  - id: bake
    name: Bake the meatloaf
    text: Bake at 180 °C (350 °F) until the middle reads 71 °C (160 °F).
    length: 55 to 70 min
    uses: [oven at 180 °C]
  - id: rest
    name: Rest the meatloaf
    text: Let it firm up so that thick slices hold together.
    length: 10 min
    within: 0 min
