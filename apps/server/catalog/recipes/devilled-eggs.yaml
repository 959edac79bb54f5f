title: Devilled eggs
otherNames: [deviled eggs, stuffed eggs]
kind: egg
role: starter
tags: [american, party, easter, picnic, vegetarian, gluten-free, dairy-free]
contains: [egg, mustard]
makes: 12 halves
materials:
  - 6 large eggs
  - 3 tbsp mayonnaise
  - 1 tsp Dijon mustard
  - 1 tsp cider vinegar
  - Salt
  - Paprika, for dusting
steps:
  - id: water
    name: Boil water for the devilled eggs
    text: Half fill a saucepan with water and bring it to the boil.
    length: 5 to 7 min
    uses: [burner]
  - id: boil
    name: Boil the eggs for devilling
    text: Add the eggs carefully and simmer until the yolks are fully hard.
    length: 12 min
    uses: [burner]
  - id: cool
    name: Cool the eggs for devilling
    text: Drain and cover with very cold water.
    length: 15 min
    within: 0 min
  - id: mash
    name: Peel the eggs and mash the yolks
    text: Shell and halve the eggs. Mash the yolks with the mayonnaise, mustard, vinegar and a little salt until smooth.
    length: about 8 min
    handsOn: true
  - id: fill
    name: Fill the devilled eggs
    text: Spoon or pipe the yolks back into the whites and dust with paprika. Keep chilled until needed.
    length: about 5 min
    handsOn: true
