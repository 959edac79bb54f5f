title: Rosemary focaccia
otherNames: [focaccia, focaccia bread]
kind: bread
role: bread
tags: [italian, baking, yeast, no-knead, vegetarian, vegan, dairy-free]
contains: [gluten]
makes: 12 pieces
materials:
  - 500 g strong white flour
  - 7 g instant yeast
  - 10 g fine salt
  - 400 ml lukewarm water
  - 6 tbsp olive oil
  - 2 rosemary sprigs
  - 1 tsp flaky salt
steps:
  - id: mix
    name: Beat the focaccia dough together
    text: Beat the flour, yeast, fine salt, water and a third of the oil with a wooden spoon to a very wet, stringy dough.
    length: about 6 min
    handsOn: true
  - id: rise
    name: Let the focaccia rise
    text: Cover and keep warm until at least doubled.
    length: 75 to 90 min
  - id: tin
    name: Ease the focaccia into its tin
    text: Coat a 23 × 33 cm tin with half the remaining oil. Scrape in the dough, fold it in three, turn it over and coax it towards the corners.
    length: about 4 min
    handsOn: true
    within: 30 min
  - id: prove
    name: Prove the focaccia
    text: Cover and leave until it fills the tin and jiggles.
    length: 40 to 50 min
    within: 0 min
  - id: dimple
    name: Dimple the focaccia
    text: Pour on the last of the oil and press your fingertips right to the bottom all over. Strew with rosemary leaves and the flaky salt.
    length: about 3 min
    handsOn: true
    within: 15 min
  - id: bake
    name: Bake the focaccia
    text: Bake at 220 °C (425 °F) until golden on top and crisp beneath.
    length: 22 to 26 min
    uses: [oven at 220 °C]
    within: 10 min
  - id: cool
    name: Cool the focaccia
    text: Slide onto a rack and cut while still warm.
    length: 10 min
    within: 0 min
