title: Margarita
otherNames: [margaritas, classic margarita, tequila margarita]
kind: cocktail
role: drink
tags: [mexican, party, shaken, vegetarian, vegan, dairy-free, gluten-free]
contains: [alcohol, lime]
makes: 2 glasses
materials:
  - 100 ml blanco tequila
  - 40 ml triple sec
  - 3 limes
  - 2 tsp agave syrup
  - 1 tbsp flaky salt
  - Ice cubes
steps:
  - id: juice
    name: Juice the limes for the margaritas
    text: Cut two wedges from one lime and squeeze the rest to get 50 ml of juice.
    length: about 2 min
    handsOn: true
  - id: rim
    name: Salt the margarita glasses
    text: Wipe a wedge round the rim of each glass, then dip the rim in the salt.
    length: about 1 min
    handsOn: true
  - id: shake
    name: Shake and pour the margaritas
    text: Shake the tequila, triple sec, juice and agave hard with ice until the tin frosts. Strain over fresh ice and add the wedges.
    length: about 2 min
    handsOn: true
    uses: [shaker]
