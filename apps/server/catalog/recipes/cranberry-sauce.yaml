title: Cranberry sauce
otherNames: [cranberry relish, cranberry and orange sauce, cranberries]
kind: sauce
role: sauce
tags:
  [
    american,
    british,
    thanksgiving,
    christmas,
    make-ahead,
    vegetarian,
    vegan,
    dairy-free,
    gluten-free,
  ]
contains: [cranberry, orange]
makes: 8 servings
materials:
  - 350 g fresh or frozen cranberries
  - 150 g sugar
  - 1 orange
  - 100 ml water
steps:
  - id: combine
    name: Start the cranberry sauce
    text: Pick out any soft cranberries. Put the rest in a saucepan with the sugar, water and the orange's grated zest and juice.
    length: about 4 min
    handsOn: true
  - id: simmer
    name: Simmer the cranberries
    text: Cook over a medium heat, with an occasional stir, until most berries have popped and the juice is syrupy.
    length: 12 to 15 min
    uses: [burner]
  - id: cool
    name: Cool the cranberry sauce
    text: Scrape into a bowl and leave; it sets as it cools.
    length: 40 min
