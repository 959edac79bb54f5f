title: Dry martini
otherNames: [martini, gin martini, vodka martini]
kind: cocktail
role: drink
tags: [aperitif, stirred, dairy-free]
contains: [alcohol, olive]
makes: 1 glass
materials:
  - 60 ml gin or vodka
  - 10 ml dry vermouth
  - 1 green olive
  - Ice cubes
steps:
  - id: chill
    name: Chill the martini glass
    text: Put a stemmed glass in the freezer.
    length: 10 min
  - id: stir
    name: Stir the martini
    text: Fill a jug with ice, add the gin or vodka and the vermouth, and stir smoothly until very cold.
    length: about 90 s
    handsOn: true
  - id: strain
    name: Strain the martini
    text: Strain into the frosted glass and add the olive.
    length: about 30 s
    handsOn: true
    within: 0 min
