title: Minestrone
otherNames: [vegetable soup, minestrone soup, italian bean soup]
kind: soup
role: main
tags: [italian, lunch, batch cooking, vegetarian, vegan, dairy-free]
contains: [gluten, beans, tomato, carrot, celery, courgette, cabbage, onion, garlic]
goesWith: [garlic-bread, green-salad, dinner-rolls]
makes: 6 servings
materials:
  - 1 onion
  - 2 carrots
  - 2 celery sticks
  - 1 courgette
  - 2 garlic cloves
  - ¼ Savoy cabbage
  - 4 tbsp olive oil
  - 400 g tinned chopped tomatoes
  - 400 g tinned cannellini beans
  - 1.5 litres vegetable stock
  - 100 g ditalini or broken spaghetti
  - Salt and black pepper
steps:
  - id: dice
    name: Dice the minestrone vegetables
    text: Shred the cabbage and cut the other vegetables into pea-sized dice.
    length: about 14 min
    handsOn: true
  - id: sweat
    name: Sweat the minestrone vegetables
    text: Cook all but the cabbage in 3 tbsp oil under a lid on a low heat, stirring once or twice.
    length: 10 min
    uses: [burner]
  - id: simmer
    name: Simmer the minestrone
    text: Add the tomatoes and stock and keep at a steady bubble.
    length: 20 min
    uses: [burner]
  - id: pasta
    name: Add the beans, cabbage and pasta
    text: Add the drained beans, cabbage and pasta and cook until the pasta is tender. Season and finish with the last of the oil.
    length: 9 to 12 min
    uses: [burner]
