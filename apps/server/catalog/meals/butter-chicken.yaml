title: Butter chicken
otherNames: [murgh makhani, chicken makhani]
kind: curry
role: main
tags: [indian, mild, takeaway, gluten-free]
contains: [meat, chicken, dairy, nuts, tomato, garlic]
goesWith: [naan, steamed-rice, pilau-rice, raita]
makes: 4 servings
materials:
  - 700 g boneless chicken thighs
  - 100 g thick yoghurt
  - 2 tbsp ginger and garlic paste
  - 3 tsp Kashmiri chilli powder
  - 2 tsp garam masala
  - 70 g butter
  - 600 g tinned tomatoes
  - 40 g cashews
  - 100 ml double cream
  - 1 tbsp dried fenugreek leaves
  - 2 tsp sugar
  - Salt
steps:
  - id: coat
    name: Coat the butter chicken in yoghurt
    text: Quarter the thighs and rub with the yoghurt, 1 tsp salt, and half each of the paste, chilli powder and garam masala.
    length: about 7 min
    handsOn: true
  - id: marinate
    name: Marinate the butter chicken
    text: Chill it in a covered bowl.
    length: 30 min
  - id: sear
    name: Sear the marinated chicken
    text: Fry in 20 g of the butter in two lots, until dark in patches.
    length: about 10 min
    handsOn: true
    uses: [burner]
  - id: stew
    name: Stew the tomatoes and cashews
    text: Simmer the tomatoes with the cashews, 150 ml water and the remaining paste and spices until the nuts are soft.
    length: 20 min
    uses: [burner]
    after: []
    track: Sauce
  - id: blend
    name: Blend the makhani sauce
    text: Let it stop bubbling, then blend until silky, with the lid vented under a cloth.
    length: about 4 min
    handsOn: true
    uses: [blender]
    track: Sauce
  - id: simmer
    name: Simmer the butter chicken
    text: Pour the sauce over the chicken with the cream, sugar, crumbled fenugreek and remaining butter. Simmer until the chicken reads 74 °C (165 °F), and salt to taste.
    length: 8 to 10 min
    uses: [burner]
    after: [sear, blend]
