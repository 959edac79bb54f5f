title: Prawn cocktail
otherNames: [shrimp cocktail, prawns marie rose]
kind: seafood
role: starter
tags: [british, christmas, dinner party, no-cook, gluten-free, dairy-free]
contains: [shellfish, prawn, egg, lettuce, tomato, lemon]
makes: 4 servings
materials:
  - 350 g cooked, peeled prawns
  - 5 tbsp mayonnaise
  - 1½ tbsp tomato ketchup
  - 1 lemon
  - A few drops of Tabasco
  - 2 little gem lettuces
  - A pinch of paprika
steps:
  - id: sauce
    name: Dress the prawns
    text: Mix the mayonnaise, ketchup, Tabasco and the juice of half the lemon. Pat the prawns dry and stir them in.
    length: about 5 min
    handsOn: true
  - id: chill
    name: Chill the prawns
    text: Cover and keep in the fridge until you are ready to serve.
    length: 15 min
    within: 5 min
  - id: build
    name: Build the prawn cocktails
    text: Shred the lettuce into four glasses and spoon the prawns on top. Add a dusting of paprika and a wedge of the remaining lemon.
    length: about 5 min
    handsOn: true
