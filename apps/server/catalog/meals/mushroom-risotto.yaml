title: Mushroom risotto
otherNames: [risotto, risotto ai funghi]
kind: rice
role: main
tags: [italian, date night, vegetarian, gluten-free]
contains: [dairy, alcohol, mushroom, onion, garlic, rice]
goesWith: [green-salad, asparagus, sauteed-spinach]
makes: 4 servings
materials:
  - 320 g arborio rice
  - 400 g chestnut mushrooms
  - 15 g dried porcini
  - 1.3 litres gluten-free vegetable stock
  - 1 onion
  - 2 garlic cloves
  - 125 ml dry white wine
  - 2 tbsp olive oil
  - 60 g butter
  - 60 g vegetarian hard cheese, grated
  - Salt and black pepper
steps:
  - id: stock
    name: Heat the stock with the porcini
    text: Bring the stock to a simmer with the dried porcini in it, and keep it hot.
    length: about 10 min
    uses: [burner]
    track: Stock
  - id: chop
    name: Slice the risotto mushrooms
    text: Slice the fresh mushrooms and chop the onion and garlic finely.
    length: about 7 min
    handsOn: true
    after: []
  - id: fry
    name: Fry the mushrooms and onion
    text: Brown the mushrooms in the oil and set them aside. Soften the onion and garlic in half the butter in the same pan.
    length: about 11 min
    handsOn: true
    uses: [burner]
  - id: stir
    name: Stir the risotto
    text: Toast the rice in the pan, add the wine and stir until dry. Add the stock and porcini a ladle at a time, leaving any grit behind, until the rice is creamy with a slight bite.
    length: 18 to 22 min
    handsOn: true
    uses: [burner]
    after: [fry, stock]
  - id: rest
    name: Finish and rest the risotto
    text: Off the heat, beat in the mushrooms, cheese and remaining butter. Season, cover and let it relax before serving.
    length: 3 min
    within: 0 min
