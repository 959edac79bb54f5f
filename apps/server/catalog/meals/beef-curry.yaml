title: Beef curry
otherNames: [beef madras, madras]
kind: curry
role: main
tags: [indian, gluten-free, dairy-free]
contains: [meat, beef, onion, tomato, garlic, chilli]
goesWith: [steamed-rice, naan, raita]
makes: 4 servings
materials:
  - 800 g braising steak
  - 2 onions
  - 4 garlic cloves
  - 4 cm ginger
  - 3 tbsp Madras curry powder
  - 400 g tinned tomatoes
  - 3 tbsp oil
  - 1½ tsp salt
steps:
  - id: chop
    name: Cut up the beef and onions
    text: Cube the beef, slice the onions, and grate the garlic and ginger.
    length: about 10 min
    handsOn: true
  - id: brown
    name: Brown the beef with the spices
    text: Brown the beef in two lots, then the onions. Stir in the garlic, ginger and curry powder.
    length: about 16 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the beef curry
    text: Add the tomatoes, salt and 300 ml water. Cover and cook gently until the beef cuts with a spoon.
    length: 90 to 120 min
    uses: [burner]
