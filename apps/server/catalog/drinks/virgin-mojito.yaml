title: Virgin mojito
otherNames: [nojito, mojito mocktail, mocktail, lime and mint cooler]
kind: highball
role: drink
tags: [cocktail, summer, party, alcohol-free, vegetarian, vegan, dairy-free, gluten-free]
contains: [lime, mint, apple]
makes: 4 glasses
materials:
  - 4 limes
  - 25 g mint
  - 3 tbsp caster sugar
  - 200 ml cloudy apple juice
  - 500 ml cold soda water
  - Ice cubes
steps:
  - id: press
    name: Press the mint with the lime and sugar
    text: Squeeze the limes into a jug, add the sugar and mint and press with the end of a rolling pin. Stir in the apple juice.
    length: about 5 min
    handsOn: true
  - id: infuse
    name: Let the mint infuse
    text: Leave in the fridge until the sugar has dissolved.
    length: 10 min
  - id: fizz
    name: Add the soda to the virgin mojitos
    text: Pour in the soda, stir from the bottom and serve in glasses full of ice.
    length: about 2 min
    handsOn: true
