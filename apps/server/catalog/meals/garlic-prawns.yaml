title: Garlic butter prawns
otherNames: [garlic prawns, garlic shrimp, shrimp scampi, prawns, shrimp]
kind: seafood
role: main
tags: [spanish, american, quick, date night, pescatarian, gluten-free]
contains: [shellfish, dairy, alcohol, garlic, chilli]
goesWith: [steamed-rice, green-salad, garlic-bread, asparagus]
makes: 4 servings
materials:
  - 600 g large raw peeled prawns
  - 6 garlic cloves
  - 2 tbsp olive oil
  - 50 g butter
  - ½ tsp chilli flakes
  - 100 ml dry white wine
  - 1 lemon
  - Parsley
  - ½ tsp salt
steps:
  - id: prepare
    name: Devein the prawns
    text: Slice the garlic and chop the parsley. Pull the dark vein from each prawn, then dry and salt them.
    length: about 9 min
    handsOn: true
  - id: sear
    name: Sear the prawns
    text: Sear in the oil in a single layer until pink, opaque and at 63 °C (145 °F), and lift them out.
    length: 3 to 4 min
    handsOn: true
    uses: [burner]
  - id: sauce
    name: Toss the prawns in garlic butter
    text: Soften the garlic and chilli in the butter, boil the wine down by half, and toss in the prawns with lemon juice and parsley.
    length: about 4 min
    handsOn: true
    uses: [burner]
    within: 0 min
