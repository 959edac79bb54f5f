title: Chicken curry
otherNames: [curry, indian chicken curry, murgh curry, chicken masala]
kind: curry
role: main
tags: [indian, spicy, weeknight, gluten-free]
contains: [meat, chicken, dairy, onion, tomato, garlic, chilli]
goesWith: [steamed-rice, naan, raita, pilau-rice, sauteed-spinach]
makes: 4 servings
materials:
  - 700 g boneless chicken thighs
  - 2 onions
  - 4 garlic cloves
  - 3 cm ginger
  - 3 tbsp oil
  - 2 tsp ground cumin
  - 2 tsp ground coriander
  - 1 tsp turmeric
  - ½ tsp chilli powder
  - 400 g tinned chopped tomatoes
  - 100 g plain yoghurt
  - 1 tsp garam masala
  - 1 tsp salt
  - Fresh coriander
steps:
  - id: chop
    name: Chop the curry onions and chicken
    text: Chop the onions finely, grate the garlic and ginger, and lastly cut the chicken into large bites.
    length: about 10 min
    handsOn: true
  - id: base
    name: Fry the curry onions and spices
    text: Fry the onions in the oil until properly golden. Stir in the garlic, ginger, cumin, ground coriander, turmeric and chilli until fragrant.
    length: about 12 min
    handsOn: true
    uses: [burner]
  - id: coat
    name: Add the chicken and tomatoes
    text: Turn the chicken in the spices until white all over, then add the tomatoes, salt and 150 ml water.
    length: about 5 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the chicken curry
    text: Simmer half covered until the oil shows at the edges and the chicken reads 74 °C (165 °F).
    length: 20 to 25 min
    uses: [burner]
  - id: finish
    name: Finish the chicken curry
    text: Off the heat, stir in the yoghurt a spoonful at a time, then the garam masala and chopped coriander.
    length: about 2 min
    handsOn: true
