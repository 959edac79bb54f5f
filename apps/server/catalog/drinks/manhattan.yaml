title: Manhattan
otherNames: [rye manhattan, manhattan cocktail]
kind: cocktail
role: drink
tags: [american, aperitif, stirred, dairy-free]
contains: [alcohol, cherry]
makes: 1 glass
materials:
  - 60 ml rye whiskey
  - 30 ml sweet red vermouth
  - 2 dashes of Angostura bitters
  - 1 cocktail cherry
  - Ice cubes
steps:
  - id: chill
    name: Chill the Manhattan glass
    text: Leave a coupe in the freezer to mist over.
    length: 5 min
  - id: stir
    name: Stir and strain the Manhattan
    text: Stir the whiskey, vermouth and bitters over ice in a jug; shaking would cloud them. Put the cherry in the coupe and strain the drink over it.
    length: about 2 min
    handsOn: true
