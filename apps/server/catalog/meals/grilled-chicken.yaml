title: Grilled chicken breast
otherNames: [grilled chicken, chicken breast, griddled chicken, barbecue chicken, bbq chicken]
kind: poultry
role: main
tags: [healthy, summer, barbecue, meal prep, gluten-free, dairy-free]
contains: [meat, chicken, garlic]
goesWith: [greek-salad, couscous, corn-on-the-cob, steamed-broccoli, steamed-rice]
makes: 4 servings
materials:
  - 4 chicken breasts
  - 3 tbsp olive oil
  - 1 lemon
  - 2 garlic cloves
  - 2 tsp dried oregano
  - 1 tsp honey
  - 1 tsp salt
  - Black pepper
steps:
  - id: flatten
    name: Flatten and coat the chicken
    text: Beat the breasts to an even 2 cm between sheets of baking paper. Coat with the oil, lemon juice, crushed garlic, oregano, honey and seasoning.
    length: about 8 min
    handsOn: true
  - id: marinate
    name: Marinate the chicken breasts
    text: Keep them covered in the fridge.
    length: 30 min
  - id: grill
    name: Grill the chicken breasts
    text: Get a griddle pan or barbecue hot and cook, turning once, until striped and 74 °C (165 °F) in the middle.
    length: 12 to 15 min
    handsOn: true
    uses: [burner]
  - id: rest
    name: Rest the grilled chicken
    text: Leave on a clean plate before slicing.
    length: 5 min
    within: 0 min
