title: Vegetable curry
otherNames: [veggie curry, veg curry, coconut vegetable curry, sweet potato curry]
kind: curry
role: main
tags: [indian, mild, weeknight, vegetarian, vegan, gluten-free, dairy-free]
contains: [sweet potato, cauliflower, spinach, tomato, onion, garlic, coconut]
goesWith: [steamed-rice, naan, pilau-rice, raita]
makes: 4 servings
materials:
  - 400 g sweet potato
  - ½ cauliflower
  - 100 g spinach
  - 1 onion
  - 3 garlic cloves
  - 2 tbsp oil
  - 2 tbsp medium curry powder
  - 400 ml coconut milk
  - 200 g tinned chopped tomatoes
  - 1 lime
  - 1 tsp salt
steps:
  - id: cut
    name: Cut the curry vegetables
    text: Peel the sweet potato and cut it into 2 cm cubes, break up the cauliflower and chop the onion and garlic.
    length: about 10 min
    handsOn: true
  - id: fry
    name: Fry the onion and curry powder
    text: Soften the onion in the oil, stir in the garlic and curry powder, then coat the sweet potato and cauliflower.
    length: about 7 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the vegetable curry
    text: Add the coconut milk, tomatoes and salt, cover and simmer until a knife meets no resistance.
    length: 18 to 22 min
    uses: [burner]
  - id: wilt
    name: Wilt the spinach into the curry
    text: Fold in the spinach until it collapses, and squeeze in the lime.
    length: about 2 min
    handsOn: true
    uses: [burner]
