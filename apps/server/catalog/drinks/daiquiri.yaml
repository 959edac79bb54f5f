title: Daiquiri
otherNames: [classic daiquiri, lime daiquiri]
kind: cocktail
role: drink
tags: [cuban, summer, shaken, vegetarian, vegan, dairy-free, gluten-free]
contains: [alcohol, lime]
makes: 1 glass
materials:
  - 60 ml white rum
  - 1 large lime
  - 15 ml sugar syrup
  - Ice cubes
steps:
  - id: chill
    name: Chill the daiquiri glass
    text: Stand a coupe full of ice and water.
    length: 3 min
    track: Glass
  - id: juice
    name: Juice the lime for the daiquiri
    text: Squeeze the lime and measure 25 ml of juice.
    length: about 1 min
    handsOn: true
    after: []
  - id: shake
    name: Shake and strain the daiquiri
    text: Shake the rum, juice and syrup briskly with ice. Empty the coupe and pour in the drink through a tea strainer.
    length: about 90 s
    handsOn: true
    uses: [shaker]
    after: [juice, chill]
