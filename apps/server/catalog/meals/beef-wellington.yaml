title: Beef Wellington
otherNames: [wellington, beef en croute]
kind: roast
role: main
tags: [british, christmas, celebration]
contains: [meat, beef, pork, gluten, dairy, egg, mushroom]
goesWith: [roast-potatoes, green-beans, glazed-carrots, gravy]
makes: 6 servings
materials:
  - 1 kg centre-cut beef fillet
  - 500 g mushrooms
  - 10 slices of prosciutto
  - 500 g puff pastry
  - 1 tbsp mustard
  - 1 egg
  - 2 tbsp oil
  - Salt and pepper
steps:
  - id: sear
    name: Sear the fillet, fry the mushrooms
    text: Season and brown the beef all over, and brush it with mustard. Mince the mushrooms and fry them until quite dry.
    length: about 22 min
    handsOn: true
    uses: [burner]
  - id: cool
    name: Cool the fillet and mushrooms
    text: Spread them out in the fridge, or they will melt the pastry.
    length: 25 min
  - id: wrap
    name: Wrap the Wellington
    text: Roll the beef tightly in the prosciutto and mushrooms, then in the pastry. Seal and glaze with beaten egg.
    length: about 15 min
    handsOn: true
  - id: chill
    name: Chill the Wellington
    text: Keep it seam down on its tray.
    length: 30 min
  - id: bake
    name: Bake the Wellington
    text: Bake at 200 °C (400 °F) until the pastry is deep gold and the centre reaches 63 °C (145 °F).
    length: 40 to 50 min
    uses: [oven at 200 °C]
  - id: rest
    name: Rest the Wellington
    text: Leave it uncovered, then slice it thickly.
    length: 10 min
    within: 0 min
