title: Sangria
otherNames: [red sangria, red wine punch]
kind: wine
role: drink
tags: [spanish, summer, party, make-ahead, gluten-free, dairy-free]
contains: [alcohol, orange, lemon, apple]
makes: 6 glasses
materials:
  - 750 ml fruity red wine
  - 75 ml brandy
  - 3 oranges
  - 1 lemon
  - 1 apple
  - 3 tbsp caster sugar
  - 250 ml cold soda water
  - Ice cubes
steps:
  - id: fruit
    name: Cut the fruit and mix the sangria
    text: Juice two oranges into a large jug and dissolve the sugar in it. Slice the third orange and the lemon, dice the apple, and add them with the wine and brandy.
    length: about 8 min
    handsOn: true
  - id: steep
    name: Steep the sangria
    text: Cover and refrigerate so that the fruit flavours the wine.
    length: 2 h
  - id: serve
    name: Top up and pour the sangria
    text: Add the soda and pour over ice, spooning some fruit into every glass.
    length: about 2 min
    handsOn: true
