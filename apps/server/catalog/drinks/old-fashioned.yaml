title: Old fashioned
otherNames: [bourbon old fashioned, whiskey old fashioned]
kind: cocktail
role: drink
tags: [american, after dinner, stirred, vegetarian, vegan, dairy-free]
contains: [alcohol, orange]
makes: 1 glass
materials:
  - 60 ml bourbon or rye whiskey
  - 1 sugar cube
  - 3 dashes of Angostura bitters
  - 1 tsp water
  - 1 strip of orange peel
  - Large ice cubes
steps:
  - id: dissolve
    name: Crush the sugar with the bitters
    text: Soak the sugar cube with the bitters and water in a heavy tumbler and grind it to a syrup.
    length: about 1 min
    handsOn: true
  - id: stir
    name: Stir the old fashioned
    text: Add the whiskey and ice and stir steadily until the glass feels cold.
    length: 45 s
    handsOn: true
  - id: peel
    name: Twist the orange over the glass
    text: Squeeze the peel, skin side down, over the drink and drop it in.
    length: about 20 s
    handsOn: true
    within: 1 min
