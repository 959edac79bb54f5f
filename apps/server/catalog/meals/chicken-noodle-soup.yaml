title: Chicken noodle soup
otherNames: [chicken soup, chicken broth with noodles]
kind: soup
role: main
tags: [american, lunch, comfort food, winter, dairy-free]
contains: [meat, chicken, gluten, egg, carrot, celery, onion]
goesWith: [dinner-rolls, green-salad]
makes: 4 servings
materials:
  - 4 large chicken thighs on the bone, skinned
  - 1 onion
  - 3 carrots
  - 2 celery sticks
  - 1 tbsp oil
  - 1.6 litres chicken stock
  - 1 bay leaf
  - 150 g egg noodles
  - Dill or parsley
  - Salt and black pepper
steps:
  - id: sweat
    name: Dice and soften the soup vegetables
    text: Dice the onion, carrots and celery and stir them in the oil without browning.
    length: about 12 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the chicken soup
    text: Add the chicken, stock and bay and simmer, skimming, until the meat leaves the bone and is past 74 °C (165 °F).
    length: 30 to 35 min
    uses: [burner]
  - id: shred
    name: Shred the soup chicken
    text: Lift out the thighs, shred the meat and discard the bones and bay.
    length: about 5 min
    handsOn: true
  - id: noodles
    name: Cook the noodles in the soup
    text: Boil the noodles in the broth until tender, with the chicken back in. Season and add chopped herbs.
    length: 5 to 7 min
    uses: [burner]
