title: Chickpea curry
otherNames: [chana masala, chole, garbanzo curry]
kind: curry
role: main
tags: [indian, budget, weeknight, vegetarian, vegan, gluten-free, dairy-free]
contains: [chickpeas, tomato, onion, garlic, chilli]
goesWith: [steamed-rice, naan, sauteed-spinach, raita]
makes: 4 servings
materials:
  - 2 tins of chickpeas, 400 g each
  - 1 large onion
  - 4 garlic cloves
  - 3 cm ginger
  - 1 green chilli
  - 3 tbsp oil
  - 1 tsp cumin seeds
  - 1 tbsp ground coriander
  - ½ tsp turmeric
  - 400 g tinned chopped tomatoes
  - 2 tsp garam masala
  - ½ lemon
  - 1 tsp salt
steps:
  - id: chop
    name: Chop the chickpea curry base
    text: Chop the onion, garlic, ginger and chilli as finely as you can, and drain the chickpeas.
    length: about 7 min
    handsOn: true
  - id: fry
    name: Fry the cumin and onion
    text: Let the cumin seeds crackle in the oil, brown the onion, then add the garlic, ginger, chilli, coriander and turmeric.
    length: about 10 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the chickpea curry
    text: Add the tomatoes, chickpeas, salt and 300 ml water and simmer until the sauce is thick.
    length: 20 to 25 min
    uses: [burner]
  - id: finish
    name: Finish the chickpea curry
    text: Crush a few chickpeas against the pan, then sharpen with the garam masala and lemon juice.
    length: about 2 min
    handsOn: true
