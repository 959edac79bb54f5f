title: Mango lassi
otherNames: [lassi, mango yoghurt drink]
kind: smoothie
role: drink
tags: [indian, curry night, summer, blended, vegetarian, gluten-free]
contains: [mango, dairy]
makes: 2 glasses
materials:
  - 2 ripe mangoes
  - 250 g cold plain yoghurt
  - 100 ml cold milk
  - 1 tbsp sugar
  - ¼ tsp ground cardamom
  - 4 ice cubes
steps:
  - id: cut
    name: Cut up the mangoes
    text: Slice the cheeks from the stones and scoop out about 300 g of flesh.
    length: about 4 min
    handsOn: true
  - id: blend
    name: Blend and pour the lassi
    text: Blend the mango with the yoghurt, milk, sugar, cardamom and ice until frothy, and pour into glasses.
    length: about 2 min
    handsOn: true
    uses: [blender]
