title: Gravy
otherNames: [chicken gravy, turkey gravy, brown gravy, pan gravy]
kind: sauce
role: sauce
tags: [british, american, roast, christmas, thanksgiving]
contains: [meat, chicken, gluten, dairy, fish]
makes: 6 servings
materials:
  - 40 g butter
  - 40 g plain flour
  - 600 ml chicken stock
  - 2 thyme sprigs
  - 1 tsp Worcestershire sauce (made with anchovies)
  - Juices from the roast, if you have them
  - Salt and black pepper
steps:
  - id: roux
    name: Brown the flour for the gravy
    text: Melt the butter in a saucepan, add the flour and stir over a medium heat until nut brown.
    length: about 4 min
    handsOn: true
    uses: [burner]
  - id: whisk
    name: Whisk the stock into the gravy
    text: Add the stock a splash at a time, whisking each in smoothly, then drop in the thyme.
    length: about 3 min
    handsOn: true
    uses: [burner]
    within: 0 min
  - id: simmer
    name: Simmer the gravy
    text: Let it bubble gently until it coats a spoon.
    length: 8 to 10 min
    uses: [burner]
  - id: finish
    name: Season and strain the gravy
    text: Add the Worcestershire sauce and any roasting juices, skimmed of fat. Bring back to the boil, season and strain into a warm jug.
    length: about 2 min
    handsOn: true
    uses: [burner]
