title: Tomato soup
otherNames: [tomato and basil soup, roasted tomato soup]
kind: soup
role: main
tags: [lunch, starter, vegetarian, vegan, dairy-free]
contains: [tomato, onion, garlic]
goesWith: [garlic-bread, dinner-rolls, green-salad]
makes: 4 servings
materials:
  - 1.2 kg ripe tomatoes
  - 1 onion
  - 5 garlic cloves
  - 4 tbsp olive oil
  - 1 tbsp tomato purée
  - 500 ml vegetable stock
  - 1 tsp sugar
  - Basil
  - Salt and black pepper
steps:
  - id: halve
    name: Halve the tomatoes for the soup
    text: Halve the tomatoes, cut the onion into wedges and toss in a tin with the peeled garlic, oil, sugar and 1 tsp salt.
    length: about 7 min
    handsOn: true
  - id: roast
    name: Roast the tomatoes
    text: Roast at 200 °C (400 °F) until collapsed and catching at the edges.
    length: 35 to 40 min
    uses: [oven at 200 °C]
  - id: simmer
    name: Simmer the tomato soup
    text: Scrape everything into a pan with the stock and purée and let it bubble.
    length: 10 min
    uses: [burner]
  - id: blend
    name: Blend the tomato soup
    text: Add a handful of basil, blend smooth with a stick blender and season.
    length: about 3 min
    handsOn: true
    uses: [blender]
