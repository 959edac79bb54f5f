title: Fish and chips
otherNames: [battered fish, battered cod, fried fish, fish n chips]
kind: fish
role: main
tags: [british, takeaway, pescatarian, dairy-free]
contains: [fish, gluten, alcohol, potato]
goesWith: [buttered-peas, coleslaw]
makes: 4 servings
materials:
  - 4 cod or haddock fillets, about 170 g each
  - 1 kg floury potatoes
  - 200 g plain flour, and 2 tbsp for dusting
  - 2 tsp baking powder
  - 300 ml very cold beer
  - 1 litre oil for frying, and 4 tbsp for the chips
  - Salt
  - Lemon and malt vinegar, to serve
steps:
  - id: cut
    name: Cut the chips
    text: Cut the potatoes into finger-thick chips, rinse, dry well and toss on a large tray with 4 tbsp oil.
    length: about 10 min
    handsOn: true
    track: Chips
  - id: bake
    name: Bake the chips
    text: Bake at 220 °C (425 °F), turning once, until crisp and golden.
    length: 40 to 45 min
    uses: [oven at 220 °C]
    track: Chips
  - id: batter
    name: Whisk the beer batter
    text: Whisk the flour, baking powder, 1 tsp salt and the beer to the thickness of double cream. Dry the fish and dust it with flour.
    length: about 6 min
    handsOn: true
    after: []
  - id: heat
    name: Heat the frying oil
    text: Heat the oil to 180 °C (350 °F) in a deep pan no more than a third full, and stay with it.
    length: about 8 min
    handsOn: true
    uses: [burner]
  - id: fry
    name: Fry the battered fish
    text: Dip two fillets at a time and lower them in away from you. Fry until deep gold and 63 °C (145 °F) inside, and drain on a rack.
    length: 12 to 16 min
    handsOn: true
    uses: [burner]
    within: 0 min
  - id: serve
    name: Serve the fish and chips
    text: Salt both and serve with lemon and vinegar.
    length: about 2 min
    handsOn: true
    after: [fry, bake]
