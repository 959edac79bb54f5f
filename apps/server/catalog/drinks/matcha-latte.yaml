title: Matcha latte
otherNames: [matcha, green tea latte]
kind: tea
role: drink
tags: [japanese, hot, vegetarian, gluten-free]
contains: [caffeine, dairy, honey]
makes: 1 cup
materials:
  - 1 tsp matcha
  - 60 ml water
  - 200 ml milk
  - 1 tsp honey
steps:
  - id: water
    name: Heat the water for the matcha
    text: Heat the water to 80 °C (175 °F), well short of boiling.
    length: about 2 min
  - id: whisk
    name: Whisk the matcha
    text: Sift the matcha into a wide cup, add the water and whisk in a zigzag until finely frothed.
    length: about 90 s
    handsOn: true
    within: 2 min
  - id: milk
    name: Froth the milk for the matcha
    text: Whisk the milk and honey in a small pan until hot and foamy, then pour onto the tea.
    length: about 3 min
    handsOn: true
    uses: [burner]
    within: 2 min
