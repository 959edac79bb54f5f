title: Baked cod
otherNames: [cod, baked fish, haddock, halibut, tilapia]
kind: fish
role: main
tags: [quick, weeknight, gluten-free]
contains: [fish, dairy]
goesWith: [steamed-rice, asparagus, buttered-peas]
makes: 4 servings
materials:
  - 4 fillets of cod or other white fish
  - 40 g butter
  - 1 lemon
  - Parsley
  - Salt
steps:
  - id: season
    name: Butter and season the fish
    text: Dry the fillets, tuck any thin tails under, and top with the butter, salt and lemon zest.
    length: about 4 min
    handsOn: true
  - id: bake
    name: Bake the fish
    text: Bake at 200 °C (400 °F) until it flakes and reads 63 °C (145 °F). Finish with lemon juice and parsley.
    length: 10 to 14 min
    uses: [oven at 200 °C]
