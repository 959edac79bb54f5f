title: Masala chai
otherNames: [chai, chai tea, chai latte, indian spiced tea]
kind: tea
role: drink
tags: [indian, breakfast, hot, vegetarian, gluten-free]
contains: [caffeine, dairy, ginger]
makes: 2 mugs
materials:
  - 350 ml water
  - 250 ml whole milk
  - 3 tsp loose Assam tea
  - 2 cm fresh ginger
  - 5 cardamom pods
  - 2 cloves
  - ½ cinnamon stick
  - 3 tsp sugar
steps:
  - id: crush
    name: Crush the chai spices
    text: Pound the ginger, cardamom, cloves and cinnamon roughly in a mortar.
    length: about 2 min
    handsOn: true
  - id: spices
    name: Simmer the chai spices
    text: Bring them to the boil in the water and simmer until it is fragrant and tinted.
    length: 7 to 8 min
    uses: [burner]
  - id: tea
    name: Add the tea to the chai
    text: Spoon in the tea and let it bubble until dark.
    length: 2 min
    uses: [burner]
    within: 2 min
  - id: milk
    name: Boil up the chai with the milk
    text: Add the milk and sugar and watch until it foams up the pan. Lift it off, let it rise once more, and strain into mugs.
    length: about 4 min
    handsOn: true
    uses: [burner]
    within: 1 min
