title: Fried chicken
otherNames: [southern fried chicken, buttermilk chicken]
kind: poultry
role: main
tags: [american, comfort]
contains: [meat, chicken, gluten, dairy]
goesWith: [mashed-potatoes, coleslaw, corn-on-the-cob]
makes: 4 servings
materials:
  - 8 chicken thighs and drumsticks
  - 400 ml buttermilk
  - 250 g plain flour
  - 1 tbsp paprika
  - 3 tsp salt
  - 1 litre oil
steps:
  - id: coat
    name: Put the chicken in buttermilk
    text: Stir 2 tsp salt into the buttermilk and turn the pieces in it.
    length: about 4 min
    handsOn: true
  - id: marinate
    name: Marinate the chicken in buttermilk
    text: Keep it covered in the fridge.
    length: 60 min
  - id: dredge
    name: Flour the chicken and heat the oil
    text: Bring the oil to 170 °C (340 °F) in a deep pan no more than half full. Press each piece into the flour, paprika and remaining salt.
    length: about 10 min
    handsOn: true
    uses: [burner]
  - id: fry
    name: Fry the chicken
    text: Fry in two lots, turning, until deep gold and 74 °C (165 °F) at the bone. Never leave the oil.
    length: 24 to 30 min
    handsOn: true
    uses: [burner]
    within: 0 min
  - id: drain
    name: Drain the fried chicken
    text: Stand it on a rack, so that the underside stays crisp.
    length: 5 min
