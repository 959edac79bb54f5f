title: Cosmopolitan
otherNames: [cosmo, cosmos]
kind: cocktail
role: drink
tags: [american, party, shaken, vegetarian, vegan, dairy-free]
contains: [alcohol, cranberry, lime, orange]
makes: 2 glasses
materials:
  - 80 ml citrus vodka
  - 30 ml triple sec
  - 60 ml cranberry juice
  - 1 lime
  - 1 orange
  - Ice cubes
steps:
  - id: citrus
    name: Prepare the citrus for the cosmos
    text: Squeeze 20 ml of juice from the lime and pare two coins of peel from the orange.
    length: about 2 min
    handsOn: true
  - id: shake
    name: Shake and pour the cosmopolitans
    text: Shake the vodka, triple sec, cranberry juice and lime juice with ice. Strain into martini glasses and pinch a piece of peel over each.
    length: about 2 min
    handsOn: true
    uses: [shaker]
