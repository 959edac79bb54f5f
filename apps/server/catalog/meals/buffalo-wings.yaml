title: Buffalo wings
otherNames: [chicken wings, wings, hot wings]
kind: poultry
role: main
tags: [american, spicy, party, game day]
contains: [meat, chicken, dairy, chilli, celery]
goesWith: [potato-wedges, coleslaw, corn-on-the-cob]
makes: 4 servings
materials:
  - 1.2 kg chicken wings, split at the joint
  - 1 tbsp baking powder
  - 1 tsp salt
  - 60 g butter
  - 120 ml cayenne hot sauce
  - 1 tbsp honey
  - Celery sticks and blue cheese dip, to serve
steps:
  - id: dust
    name: Dry and dust the wings
    text: Dry the wings well, toss with the baking powder and salt and space them on a rack over a lined tray.
    length: about 8 min
    handsOn: true
  - id: bake
    name: Bake the wings
    text: Bake at 220 °C (425 °F), turning once, until very crisp and past 74 °C (165 °F).
    length: 40 to 50 min
    uses: [oven at 220 °C]
  - id: sauce
    name: Melt the Buffalo sauce
    text: Whisk the butter, hot sauce and honey over a low heat.
    length: about 3 min
    handsOn: true
    uses: [burner]
    after: []
    track: Sauce
  - id: toss
    name: Toss the wings in sauce
    text: Shake the wings and sauce together in a big bowl and serve with the celery and dip.
    length: about 2 min
    handsOn: true
    after: [bake, sauce]
    within: 2 min
