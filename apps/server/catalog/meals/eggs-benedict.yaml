title: Eggs Benedict
otherNames: [eggs benny, poached eggs with hollandaise]
kind: egg
role: breakfast
tags: [american, brunch, weekend]
contains: [meat, pork, egg, dairy, gluten]
makes: 2 servings
materials:
  - 4 very fresh eggs and 2 yolks, pasteurised if anyone must avoid runny egg
  - 110 g butter, melted
  - 2 tsp lemon juice
  - 1 tbsp white vinegar
  - 2 English muffins
  - 4 slices of cooked ham
  - Cayenne
  - Salt
steps:
  - id: sauce
    name: Whisk the hollandaise
    text: Whisk the yolks with the lemon juice and 1 tbsp water in a bowl over barely simmering water until thick. Trickle in the butter, whisking, then season and keep warm.
    length: about 9 min
    handsOn: true
    uses: [burner]
    track: Hollandaise
  - id: muffins
    name: Toast the muffins, warm the ham
    text: Split and toast the muffins, and heat the ham in a pan until steaming, at 74 °C (165 °F).
    length: about 4 min
    handsOn: true
    uses: [burner]
    track: Hollandaise
  - id: water
    name: Heat the poaching water
    text: Bring a wide pan of water and the vinegar to a tremble.
    length: about 7 min
    uses: [burner]
    after: []
  - id: poach
    name: Poach the eggs
    text: Slip each egg in from a cup and cook until the white is set around a soft yolk.
    length: 3 to 4 min
    handsOn: true
    uses: [burner]
    after: [water, muffins]
  - id: stack
    name: Stack the eggs Benedict
    text: Drain the eggs on a cloth, set them on the ham and muffins and coat with hollandaise and a pinch of cayenne.
    length: about 2 min
    handsOn: true
    within: 0 min
