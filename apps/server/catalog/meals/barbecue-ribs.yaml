title: Barbecue ribs
otherNames: [ribs, bbq ribs, baby back ribs, pork ribs, spare ribs]
kind: roast
role: main
tags: [american, barbecue, bbq, slow-cooked, game day, dairy-free]
contains: [meat, pork, tomato, garlic]
goesWith: [coleslaw, corn-on-the-cob, cornbread, potato-salad]
makes: 4 servings
materials:
  - 2 racks of baby back ribs
  - 5 tbsp brown sugar
  - 1 tbsp smoked paprika
  - 2 tsp garlic powder
  - 2 tsp salt
  - 200 g ketchup
  - 4 tbsp cider vinegar
  - 1 tbsp mustard
steps:
  - id: rub
    name: Rub and wrap the ribs
    text: Peel the membrane off the bony side. Rub with the paprika, garlic powder, salt and 2 tbsp sugar, and seal each rack in foil on a tray.
    length: about 12 min
    handsOn: true
  - id: bake
    name: Bake the ribs in foil
    text: Bake at 160 °C (325 °F) until the meat shrinks from the bones, at about 90 °C (195 °F) and far past a safe 63 °C (145 °F).
    length: 120 to 150 min
    uses: [oven at 160 °C]
  - id: sauce
    name: Simmer the barbecue glaze
    text: Stir the ketchup, vinegar, mustard and remaining sugar over a low heat until dark and shiny.
    length: about 8 min
    handsOn: true
    uses: [burner]
    after: []
    track: Glaze
  - id: glaze
    name: Glaze and grill the ribs
    text: Unwrap, brush thickly and grill until sticky and charred in spots, watching that the sugar doesn't burn.
    length: 6 to 9 min
    handsOn: true
    uses: [grill]
    after: [bake, sauce]
  - id: cut
    name: Cut up the ribs
    text: Slice between the bones and serve with any glaze that is left.
    length: about 3 min
    handsOn: true
