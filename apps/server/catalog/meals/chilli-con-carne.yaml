title: Chilli con carne
otherNames: [chilli, chili, beef chili, chili con carne]
kind: stew
role: main
tags: [tex-mex, american, spicy, batch cooking, game day, dairy-free]
contains: [meat, beef, beans, tomato, pepper, onion, garlic, chilli]
goesWith: [steamed-rice, cornbread, guacamole, baked-potatoes]
makes: 6 servings
materials:
  - 750 g minced beef
  - 2 onions
  - 1 red pepper
  - 3 garlic cloves
  - 2 tbsp oil
  - 1 tbsp ground cumin
  - 1 tbsp smoked paprika
  - 2 tsp chilli powder
  - 800 g tinned chopped tomatoes
  - 250 ml beef stock
  - 2 tins of kidney beans, 400 g each
  - 2 tsp cocoa
  - Salt
steps:
  - id: chop
    name: Chop the chilli vegetables
    text: Dice the onions and pepper and crush the garlic.
    length: about 7 min
    handsOn: true
  - id: brown
    name: Brown the beef for the chilli
    text: Brown the beef hard in the oil in a large pot, to at least 71 °C (160 °F). Add the vegetables until soft, then the spices.
    length: about 14 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the chilli
    text: Add the tomatoes, stock, cocoa and 1½ tsp salt, and simmer with the lid on.
    length: 40 min
    uses: [burner]
  - id: beans
    name: Simmer the beans in the chilli
    text: Stir in the drained beans and cook uncovered until thick enough to mound on a spoon.
    length: 15 to 20 min
    uses: [burner]
