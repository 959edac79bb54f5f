title: Glazed carrots
otherNames: [carrots, honey carrots, honey-glazed carrots, vichy carrots]
kind: vegetable
role: side
tags: [british, french, roast, christmas, thanksgiving, vegetarian, gluten-free]
contains: [carrot, dairy, honey]
makes: 4 servings
materials:
  - 600 g carrots
  - 30 g butter
  - 1 tbsp honey
  - 200 ml water
  - ½ tsp salt
  - 1 tbsp chopped parsley
steps:
  - id: slice
    name: Peel and slice the carrots
    text: Peel the carrots and cut them on the slant, 1 cm thick. Put them in a wide pan with the butter, honey, water and salt.
    length: about 6 min
    handsOn: true
  - id: simmer
    name: Simmer the carrots
    text: Cover, bring to a simmer and cook until nearly tender.
    length: 10 to 12 min
    uses: [burner]
  - id: glaze
    name: Glaze the carrots
    text: Uncover and boil hard, shaking the pan, until the liquid is a shiny coating. Scatter with the parsley.
    length: 4 to 6 min
    handsOn: true
    uses: [burner]
