title: Moscow mule
otherNames: [vodka mule, vodka and ginger beer]
kind: highball
role: drink
tags: [cocktail, american, party, vegetarian, vegan, dairy-free]
contains: [alcohol, ginger, lime]
makes: 1 mug
materials:
  - 50 ml vodka
  - 1 lime
  - 125 ml cold ginger beer
  - Ice cubes
steps:
  - id: lime
    name: Squeeze the lime for the mule
    text: Squeeze half the lime into a mug or tall glass and add the vodka. Cut a wheel from the other half.
    length: about 1 min
    handsOn: true
  - id: build
    name: Top the mule with ginger beer
    text: Pack with ice, pour in the ginger beer, stir lightly and add the lime wheel.
    length: about 1 min
    handsOn: true
