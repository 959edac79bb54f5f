title: Naan
otherNames: [naan bread, nan bread, butter naan]
kind: bread
role: bread
tags: [indian, curry night, yeast, vegetarian]
contains: [gluten, dairy]
makes: 6 naans
materials:
  - 375 g strong white flour, plus extra for rolling
  - 1½ tsp instant yeast
  - 2 tsp sugar
  - 1 tsp salt
  - 125 g plain yoghurt
  - 150 ml warm water
  - 50 g melted ghee or butter
  - 1 tsp nigella seeds
steps:
  - id: knead
    name: Mix and knead the naan dough
    text: Combine the flour, yeast, sugar and salt. Add the yoghurt, water and a tablespoon of the ghee and knead until soft and springy.
    length: about 10 min
    handsOn: true
  - id: rise
    name: Let the naan dough rise
    text: Cover and leave somewhere warm until doubled.
    length: 60 to 75 min
  - id: roll
    name: Roll out the naans
    text: Divide into six and roll each on a floured surface into a teardrop 5 mm thick. Press in the nigella seeds.
    length: about 7 min
    handsOn: true
    within: 30 min
  - id: cook
    name: Cook and butter the naans
    text: Get a dry, heavy frying pan very hot. Cook the naans one by one, flipping when they blister and char in spots. Brush with the remaining ghee and stack in a tea towel.
    length: about 16 min
    handsOn: true
    uses: [burner]
    within: 20 min
