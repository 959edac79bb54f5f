title: Teriyaki chicken
otherNames: [chicken teriyaki, teriyaki]
kind: stir-fry
role: main
tags: [japanese, asian, quick, weeknight, dairy-free]
contains: [meat, chicken, soy, gluten, alcohol, onion]
goesWith: [steamed-rice, steamed-broccoli, green-beans]
makes: 4 servings
materials:
  - 700 g boneless chicken thighs, skin on
  - 4 tbsp soy sauce
  - 4 tbsp mirin
  - 4 tbsp sake
  - 1½ tbsp sugar
  - 2 cm ginger
  - 1 tsp oil
  - 2 spring onions
steps:
  - id: mix
    name: Mix the teriyaki sauce
    text: Stir the soy sauce, mirin, sake, sugar and grated ginger. Slice the spring onions, then dry the chicken and prick its skin.
    length: about 5 min
    handsOn: true
  - id: fry
    name: Fry the teriyaki chicken
    text: Fry skin down in the oil until crisp, turn, and carry on to 74 °C (165 °F). Blot the fat from the pan.
    length: 11 to 14 min
    handsOn: true
    uses: [burner]
  - id: glaze
    name: Glaze and slice the chicken
    text: Pour in the sauce and turn the thighs as it boils to a syrup. Slice and top with the spring onions.
    length: about 5 min
    handsOn: true
    uses: [burner]
    within: 0 min
