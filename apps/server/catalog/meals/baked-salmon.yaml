title: Baked salmon
otherNames: [salmon, roast salmon, salmon fillets, oven salmon, lemon salmon]
kind: fish
role: main
tags: [weeknight, quick, healthy, pescatarian, gluten-free, dairy-free]
contains: [fish, garlic]
goesWith: [steamed-rice, steamed-broccoli, asparagus, green-beans, couscous]
makes: 4 servings
materials:
  - 4 salmon fillets, about 150 g each
  - 2 tbsp olive oil
  - 1 lemon
  - 1 garlic clove
  - 2 tbsp chopped dill
  - Salt and black pepper
steps:
  - id: season
    name: Season the salmon
    text: Lay the fillets skin down on a lined tray. Mix the oil with the lemon's zest, the grated garlic, ¾ tsp salt and some pepper, and brush it over.
    length: about 5 min
    handsOn: true
  - id: bake
    name: Bake the salmon
    text: Bake at 200 °C (400 °F) until the flesh parts in flakes and the thickest part reads 63 °C (145 °F).
    length: 12 to 15 min
    uses: [oven at 200 °C]
  - id: serve
    name: Dress and serve the salmon
    text: Slide the fillets off their skins, squeeze the lemon over and scatter with the dill.
    length: about 2 min
    handsOn: true
    within: 0 min
