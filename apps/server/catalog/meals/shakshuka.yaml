title: Shakshuka
otherNames: [shakshouka, eggs in tomato sauce, baked eggs, eggs in purgatory]
kind: egg
role: breakfast
tags: [middle eastern, north african, brunch, one pan, vegetarian, gluten-free]
contains: [egg, dairy, tomato, pepper, onion, garlic, chilli]
makes: 4 servings
materials:
  - 6 eggs
  - 1 onion
  - 2 red peppers
  - 3 garlic cloves
  - 3 tbsp olive oil
  - 2 tsp ground cumin
  - 1 tbsp harissa
  - 800 g tinned chopped tomatoes
  - 80 g feta
  - Parsley
  - 1 tsp salt
steps:
  - id: fry
    name: Fry the shakshuka peppers
    text: Slice the onion, peppers and garlic and fry in the oil in a wide pan until soft. Stir in the cumin and harissa.
    length: about 14 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the shakshuka sauce
    text: Add the tomatoes and salt and reduce until a hollow keeps its shape.
    length: 10 to 14 min
    uses: [burner]
  - id: crack
    name: Crack the eggs into the sauce
    text: Make six hollows and break an egg into each.
    length: about 2 min
    handsOn: true
    uses: [burner]
  - id: set
    name: Let the shakshuka eggs set
    text: Cover and cook on low until the whites are firm. Serve from the pan with crumbled feta and parsley.
    length: 6 to 8 min
    uses: [burner]
    within: 0 min
