title: French toast
otherNames: [eggy bread, pain perdu, cinnamon french toast]
kind: pancake
role: breakfast
tags: [american, french, brunch, sweet, vegetarian]
contains: [gluten, egg, dairy]
makes: 4 servings
materials:
  - 8 thick slices of day-old brioche
  - 4 eggs
  - 240 ml milk
  - 1 tbsp sugar
  - 1 tsp cinnamon
  - 1 tsp vanilla extract
  - 40 g butter
  - Maple syrup, to serve
steps:
  - id: custard
    name: Whisk the French toast custard
    text: Whisk the eggs, milk, sugar, cinnamon and vanilla in a shallow dish.
    length: about 4 min
    handsOn: true
  - id: fry
    name: Dip and fry the French toast
    text: Soak each slice until heavy, let it drip, and fry in batches in the butter over a medium heat until brown and no longer wet inside.
    length: 12 to 16 min
    handsOn: true
    uses: [burner]
  - id: serve
    name: Serve the French toast
    text: Cut the slices on the slant and pour syrup over.
    length: about 1 min
    handsOn: true
