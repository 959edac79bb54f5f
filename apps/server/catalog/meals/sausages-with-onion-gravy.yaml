title: Sausages with onion gravy
otherNames: [sausages, bangers, baked sausages, pork sausages]
kind: roast
role: main
tags: [british, comfort food, weeknight]
contains: [meat, pork, beef, gluten, dairy, onion]
goesWith: [mashed-potatoes, buttered-peas, yorkshire-puddings, steamed-broccoli]
makes: 4 servings
materials:
  - 8 pork sausages
  - 1 tsp oil
  - 3 onions
  - 30 g butter
  - 1 tsp sugar
  - 1½ tbsp plain flour
  - 450 ml beef stock
  - 1 tsp mustard
steps:
  - id: bake
    name: Bake the sausages
    text: Roll them in the oil in a tin and bake at 200 °C (400 °F), turning once, until brown and at 71 °C (160 °F).
    length: 25 to 30 min
    uses: [oven at 200 °C]
  - id: slice
    name: Slice the gravy onions
    text: Cut the onions into thin half moons.
    length: about 5 min
    handsOn: true
    after: []
    track: Gravy
  - id: soften
    name: Let the onions caramelise
    text: Cook them slowly in the butter with the sugar, stirring occasionally, until limp and brown.
    length: 20 to 25 min
    uses: [burner]
    track: Gravy
  - id: gravy
    name: Thicken the onion gravy
    text: Stir in the flour, then the stock and mustard, and simmer until it coats the spoon.
    length: about 6 min
    handsOn: true
    uses: [burner]
    track: Gravy
  - id: serve
    name: Serve the sausages
    text: Scrape the sticky juices from the tin into the gravy and pour it over the sausages.
    length: about 2 min
    handsOn: true
    after: [bake, gravy]
