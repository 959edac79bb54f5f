title: Tarka dal
otherNames: [dal, dhal, daal, dal tadka, lentil curry, red lentil dal]
kind: curry
role: main
tags: [indian, budget, vegetarian, vegan, gluten-free, dairy-free]
contains: [lentils, tomato, onion, garlic, chilli]
goesWith: [steamed-rice, naan, sauteed-spinach, raita]
makes: 4 servings
materials:
  - 300 g red lentils
  - 1 tsp turmeric
  - 4 tbsp oil
  - 2 tsp cumin seeds
  - 2 dried red chillies
  - 1 onion
  - 5 garlic cloves
  - 2 tomatoes
  - 1½ tsp salt
  - Fresh coriander
steps:
  - id: rinse
    name: Rinse the lentils
    text: Wash the lentils until the water is nearly clear, and put them in a pan with 1.1 litres of water and the turmeric.
    length: about 3 min
    handsOn: true
  - id: simmer
    name: Simmer the dal
    text: Bring to the boil, skim, and simmer with the lid ajar until the lentils fall apart.
    length: 25 to 30 min
    uses: [burner]
  - id: slice
    name: Slice the onion for the tarka
    text: Slice the onion and garlic thinly and chop the tomatoes.
    length: about 5 min
    handsOn: true
    after: []
    track: Tarka
  - id: tarka
    name: Fry the tarka
    text: Sizzle the cumin and chillies in the oil, add the onion and garlic until brown at the edges, then cook the tomatoes to a pulp.
    length: about 10 min
    handsOn: true
    uses: [burner]
    track: Tarka
  - id: finish
    name: Stir the tarka into the dal
    text: Whisk the salt into the lentils, pour the tarka over and add chopped coriander.
    length: about 2 min
    handsOn: true
    after: [simmer, tarka]
