title: Pan-fried sea bass
otherNames: [sea bass, pan-fried fish, white fish, fish, branzino, sea bream]
kind: fish
role: main
tags: [french, date night, quick, pescatarian, gluten-free]
contains: [fish, dairy]
goesWith: [green-beans, mashed-potatoes, sauteed-spinach, asparagus]
makes: 2 servings
materials:
  - 2 large sea bass or bream fillets, skin on
  - 1 tbsp oil
  - 40 g butter
  - 1 tbsp capers
  - ½ lemon
  - Parsley
  - Salt
steps:
  - id: score
    name: Score the sea bass
    text: Dry the skin thoroughly, slash it three times and salt both sides.
    length: about 3 min
    handsOn: true
  - id: fry
    name: Fry the sea bass
    text: Lay the fillets skin down in the hot oil and press them flat. When the skin is crisp and only the top is raw, flip briefly to reach 63 °C (145 °F), then plate.
    length: 5 to 6 min
    handsOn: true
    uses: [burner]
  - id: butter
    name: Brown the caper butter
    text: Foam the butter in the pan until nutty, add the capers, lemon juice and chopped parsley and spoon it round the fish.
    length: about 2 min
    handsOn: true
    uses: [burner]
    within: 0 min
